title: Calcium and strong bones
summary: Reach your calcium target without dairy, learn which greens really count, and cover vitamin D through the winter.
category: nutrition
premium: true
cover:
  palette: sky
  art: [dish/turmeric-tofu-and-kale-bowl, icon/bone]
sources: [nhs-vegan-diet, heaney-spinach, titchenal-calcium, phw-vitamin-d, viva-vitamin-d, reference-intakes, food-table]
lessons:
  - title: Reaching your target
    summary: Two dependable foods do most of the work.
    art: icon/milk
    scenes:
      - kind: figure
        figure: 1,000 mg
        heading: The daily target for most adults
        text: Calcium builds bones and teeth. The target rises to 1,200 mg for women over 50 and for men over 70.
        art: icon/bone
      - kind: chart
        heading: Calcium in one portion
        text: Start with the top two and let the rest add up.
        nutrient: calcium
        bars:
          - {label: 'Calcium-set tofu, 100 g', food: calcium-set-tofu, grams: 100}
          - {label: 'Fortified soya milk, 250 ml', food: soya-milk, grams: 250}
          - {label: 'Cooked pak choi, 150 g', food: pak-choi-cooked, grams: 150}
          - {label: 'Dried figs, 40 g', food: dried-figs, grams: 40}
          - {label: 'Tahini, 1 tbsp', food: tahini, grams: 15}
      - kind: step
        heading: Read your tofu
        text: Look for calcium sulphate, E516, in the ingredients. Tofu set only with nigari has far less, and brands vary a lot.
        art: food/calcium-set-tofu
      - kind: step
        heading: Shake the carton
        text: Added calcium settles at the bottom. Shake before every pour, or much of it goes out with the recycling.
        art: icon/milk
      - kind: step
        heading: Give it a regular slot
        text: Fortified milk at breakfast, a fortified yogurt later, and tofu or greens at dinner. A splash in tea barely counts.
        art: icon/bowl
    recap:
      - Have fortified milk or yogurt daily
      - Choose tofu set with calcium
      - Shake before you pour

  - title: Which greens count?
    summary: What you absorb matters more than what is there.
    art: food/kale+pak-choi+broccoli
    scenes:
      - kind: point
        heading: Spinach looks good on paper
        text: It holds plenty of calcium, but also oxalate, which binds the mineral so that most of it passes straight through you.
        art: food/spinach
      - kind: chart
        heading: Share of calcium absorbed
        text: Measured in 13 adults given the same amount of calcium from each.
        unit: '%'
        bars:
          - {label: From milk, value: 27.6}
          - {label: From spinach, value: 5.1}
      - kind: comparison
        heading: Choose the cabbage family
        positive:
          label: Low in oxalate
          text: Kale, pak choi, spring greens, broccoli and watercress.
        negative:
          label: High in oxalate
          text: Spinach and chard. Eat them for their other nutrients, not for calcium.
      - kind: dish
        heading: Ginger broth with tofu and greens
        text: Tofu and greens in one bowl. Greens shrink as they cook, so a useful portion is easy to eat.
      - kind: point
        heading: Read your log with care
        text: Sorrel adds up the calcium in your food. If much of a day’s total came from spinach, that day was weaker than it looks.
        art: icon/chart
    recap:
      - Spinach calcium is poorly absorbed
      - Kale and pak choi are better bets
      - Cook greens to eat more of them

  - title: Vitamin D and movement
    summary: Calcium can’t build bone by itself.
    art: icon/sun
    scenes:
      - kind: point
        heading: Made in your skin
        text: Vitamin D helps you absorb calcium. Summer sun supplies most people, but winter sun far from the equator is too weak.
        art: icon/sun
      - kind: chart
        heading: Food gives only a little
        text: A full bar is the usual daily target of 15 µg.
        axis_maximum: 15
        nutrient: vitamin_d
        bars:
          - {label: 'Fortified soya milk, 250 ml', food: soya-milk, grams: 250}
          - {label: 'Fortified cornflakes, 30 g', food: fortified-cornflakes, grams: 30}
          - {label: One egg, food: egg, grams: 50}
          - {label: 'Ordinary mushrooms, 100 g', food: mushrooms, grams: 100}
      - kind: figure
        figure: 10 µg
        heading: The UK’s winter advice
        text: Take this daily in autumn and winter, or all year if you get little sun. Stay under the adult limit of 100 µg a day.
        art: icon/pill
      - kind: point
        heading: Is it vegan?
        text: Vitamin D2 is. Most D3 comes from sheep’s wool, so look for D3 made from lichen.
        art: icon/label
      - kind: point
        heading: Give bones a job to do
        text: Bone responds to load. Brisk walks, stairs, dancing and lifting weights all give it a reason to stay strong.
        art: icon/shoe
    recap:
      - Food alone rarely covers vitamin D
      - Consider 10 µg a day in winter
      - Keep up weight-bearing exercise
