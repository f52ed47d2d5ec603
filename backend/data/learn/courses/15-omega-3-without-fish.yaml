title: Omega-3 without fish
summary: A spoonful of the right seeds covers the essential omega-3. Learn which seeds, which oil to cook with, and what algae oil adds.
category: nutrition
premium: true
cover:
  palette: lavender
  art: [dish/vanilla-chia-pudding-with-crushed-berries, icon/brain]
sources: [vegan-society-omega-3, reference-intakes, food-table]
lessons:
  - title: A spoonful a day
    summary: The essential omega-3 comes from plants.
    art: food/walnuts+hemp-seeds
    scenes:
      - kind: point
        heading: Meet ALA
        text: Alpha-linolenic acid is the omega-3 your body can’t make. This family of fats matters to your brain, nerves and eyes.
        art: icon/brain
      - kind: figure
        figure: 1.1–1.6 g
        heading: The daily reference intake
        text: The lower figure is for women and the higher for men. Only a few foods are rich in it, so choose one on purpose.
        art: icon/target
      - kind: chart
        heading: ALA in one portion
        text: Walnuts are the only common nut that counts.
        nutrient: ala
        bars:
          - {label: 'Ground flaxseed, 10 g', food: ground-flaxseed, grams: 10}
          - {label: 'Walnuts, 20 g', food: walnuts, grams: 20}
          - {label: 'Chia seeds, 10 g', food: chia-seeds, grams: 10}
          - {label: 'Hemp seeds, 20 g', food: hemp-seeds, grams: 20}
          - {label: 'Cashews, 20 g', food: cashews, grams: 20}
      - kind: point
        heading: Buy flaxseed ground
        text: Whole seeds tend to pass through undigested. Keep the opened pack in the fridge, and replace it if it smells of paint.
        art: icon/jar
      - kind: dish
        heading: Vanilla chia pudding with crushed berries
        text: Stir it together tonight, and tomorrow’s omega-3 is dealt with by breakfast.
    recap:
      - Eat flax, chia, hemp or walnuts daily
      - About a tablespoon of flax or chia will do
      - Grind flaxseed and keep it cold

  - title: Choose your cooking oil
    summary: One swap helps your body use what you eat.
    art: icon/olive
    scenes:
      - kind: point
        heading: Your body builds the rest
        text: It turns some ALA into EPA and DHA, the longer omega-3 fats that are found in oily fish.
        art: icon/test-tube
      - kind: point
        heading: Omega-6 competes
        text: You need omega-6 too, and plant diets have plenty. But a great deal of it may reduce how much ALA you convert.
        art: icon/scale
      - kind: chart
        heading: ALA in a tablespoon of oil
        text: Rapeseed oil is also sold as canola.
        nutrient: ala
        bars:
          - {label: Rapeseed, food: rapeseed-oil, grams: 14}
          - {label: Olive, food: olive-oil, grams: 14}
          - {label: Coconut, food: coconut-oil, grams: 14}
      - kind: comparison
        heading: Your everyday bottle
        positive:
          label: Reach for
          text: Rapeseed oil for frying, roasting and baking. Olive oil is fine for flavour.
        negative:
          label: Use less
          text: Sunflower, corn and sesame oils, which are high in omega-6.
      - kind: figure
        figure: 30 g
        heading: A sensible handful
        text: Pumpkin and sunflower seeds are nutritious but rich in omega-6. The Vegan Society suggests servings of about this size.
        art: food/pumpkin-seeds+sunflower-seeds
    recap:
      - Make rapeseed your main oil
      - Go easier on sunflower and corn oil
      - There’s no need to calculate ratios

  - title: Do you need algae oil?
    summary: An honest answer to an open question.
    art: icon/pill
    scenes:
      - kind: point
        heading: Where fish get theirs
        text: EPA and DHA begin in microalgae and travel up the food chain. Oil from farmed algae gives you the same fats directly.
        art: icon/wave
      - kind: figure
        figure: 250 mg
        heading: The suggested daily amount
        text: European and UN bodies suggest this much EPA and DHA for adults. Vegans get almost none from ordinary food.
        art: icon/target
      - kind: comparison
        heading: What do we know?
        positive:
          label: Clear
          text: You need ALA every day, and algae oil is a vegan source of EPA and DHA.
        negative:
          label: Unsettled
          text: Whether healthy adults who get enough ALA are better off taking it.
      - kind: point
        heading: When to ask about it
        text: Raise it with your doctor or midwife if you are pregnant or breastfeeding. Check first if you take blood thinners.
        art: icon/baby
      - kind: point
        heading: Read the back of the pot
        text: The big number on the front is often just the weight of oil. Add up the EPA and DHA, and check the capsule has no gelatine.
        art: icon/label
    recap:
      - Cover ALA first
      - Algae oil is an option, not a must
      - Compare EPA plus DHA, not total oil
