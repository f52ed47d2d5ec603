title: B12 made simple
summary: The one vitamin every vegan has to plan for. Learn where it comes from, choose a routine that suits you, and know when to see a doctor.
category: nutrition
premium: false
cover:
  palette: lavender
  art: [dish/blueberry-almond-porridge, icon/pill]
sources: [vegan-society-b12, rizzo-b12, b12-symptoms, food-table]
lessons:
  - title: Why B12 is different
    summary: Plants don’t make it, so you need a plan.
    art: icon/pill
    scenes:
      - kind: point
        heading: Nerves and blood need it
        text: Going short of vitamin B12 can cause anaemia and damage your nervous system. Happily, it is easy to prevent.
        art: icon/brain
      - kind: point
        heading: Microbes make it
        text: B12 comes from micro-organisms, not plants. Manufacturers grow them to supply tablets and fortified foods.
        art: icon/microbe
      - kind: comparison
        heading: What can a vegan rely on?
        positive:
          label: Reliable
          text: Supplements, and foods with B12 added, such as some plant milks and cereals.
        negative:
          label: Not reliable
          text: Spirulina, seaweed, mushrooms, fermented foods and unwashed vegetables.
      - kind: chart
        heading: Vegetarians, check too
        text: A full bar is Sorrel’s daily target of 4 µg.
        axis_maximum: 4
        nutrient: b12
        bars:
          - {label: 'Milk, 250 ml', food: semi-skimmed-milk, grams: 250}
          - {label: 'Yogurt, 150 g', food: plain-yogurt, grams: 150}
          - {label: One egg, food: egg, grams: 50}
          - {label: 'Cheddar, 30 g', food: cheddar, grams: 30}
      - kind: point
        heading: Feeling fine proves little
        text: Your body stores B12, so a shortfall can stay hidden for a long time. Start a routine before you notice anything.
        art: icon/hourglass
    recap:
      - B12 protects your nerves and blood
      - Vegans need fortified food or a supplement
      - Don’t wait for symptoms

  - title: Choose your routine
    summary: Three ways work. You only need one.
    art: icon/calendar
    scenes:
      - kind: figure
        figure: 3 µg
        heading: Fortified food, twice a day
        text: The Vegan Society advises at least 3 micrograms a day from food, spread over two meals or more. Sorrel’s own target is 4 µg.
        art: icon/milk
      - kind: figure
        figure: 10 µg
        heading: Or one tablet a day
        text: Take at least 10 micrograms. Keep the pot beside your toothbrush or kettle, where you will see it.
        art: icon/pill
      - kind: figure
        figure: 2,000 µg
        heading: Or one tablet a week
        text: Take at least 2,000 micrograms. Choose a day, add it to your supplements in Sorrel and switch on the reminder.
        art: icon/calendar
      - kind: point
        heading: Why such a jump?
        text: You absorb B12 best in small, frequent amounts. The less often you take it, the bigger each dose has to be.
        art: icon/scale
      - kind: point
        heading: Which kind to buy
        text: Look for cyanocobalamin. It is the most stable form, and your body converts it into the two active ones.
        art: icon/label
    recap:
      - Fortified food at least twice a day
      - Or at least 10 µg every day
      - Or at least 2,000 µg once a week

  - title: Check that it’s working
    summary: Read the carton, watch the week, know the signs.
    art: icon/magnifier
    scenes:
      - kind: step
        heading: Find B12 on the label
        text: Two similar cartons can differ completely. Organic plant milks and some nutritional yeasts have none added.
        art: icon/label
      - kind: chart
        heading: B12 in fortified foods
        text: Brands vary widely. Your own label has the last word.
        nutrient: b12
        bars:
          - {label: 'Soya milk, 250 ml', food: soya-milk, grams: 250}
          - {label: 'Nutritional yeast, 5 g', food: fortified-nutritional-yeast, grams: 5}
          - {label: 'Cornflakes, 30 g', food: fortified-cornflakes, grams: 30}
          - {label: 'Oat milk, 250 ml', food: oat-milk, grams: 250}
      - kind: step
        heading: Look at your week
        text: Sorrel warns you when fewer than four days in seven reach the target. If that keeps happening, a tablet is simpler.
        art: icon/chart
      - kind: step
        heading: Know the warning signs
        text: Unusual tiredness, tingling hands or feet, a sore tongue, poor balance and memory trouble can all point to low B12.
        art: icon/warning
      - kind: step
        heading: See a doctor promptly
        text: Don’t treat those signs yourself. They have other causes too, and nerve damage can last. Mention your diet and tablets.
        art: icon/stethoscope
    recap:
      - Check the label of every new brand
      - Judge the week, not a single day
      - Tingling or numbness needs a doctor
