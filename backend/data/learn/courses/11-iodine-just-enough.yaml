title: Iodine, just enough
summary: The nutrient that quietly disappears when you give up dairy and fish, and one of the few where too much is as unhelpful as too little.
category: nutrition
premium: true
cover:
  palette: mint
  art: [dish/avocado-and-cucumber-maki, icon/wave]
sources: [veganuary-iodine, ata-iodine, reference-intakes, food-table]
lessons:
  - title: The gap dairy leaves
    summary: Changing your milk can remove your main source.
    art: icon/milk
    scenes:
      - kind: point
        heading: Fuel for your thyroid
        text: This butterfly-shaped gland in your neck uses iodine to make the hormones that set how fast your body uses energy.
        art: icon/butterfly
      - kind: figure
        figure: 150 µg
        heading: The daily target for adults
        text: Vegetables and grains contain some, but the amount depends on the soil they grew in. You can’t count on it.
        art: icon/target
      - kind: chart
        heading: Iodine in one portion
        text: Plant milk only matches dairy when iodine is added.
        nutrient: iodine
        bars:
          - {label: 'Cow’s milk, 250 ml', food: whole-milk, grams: 250}
          - {label: 'Yogurt, 150 g', food: plain-yogurt, grams: 150}
          - {label: One egg, food: egg, grams: 50}
          - {label: 'Soya milk, none added, 250 ml', food: soya-milk, grams: 250}
      - kind: point
        heading: It matters most in pregnancy
        text: A baby’s brain needs iodine to develop, and your own needs rise. Talk to a doctor or midwife, ideally before conceiving.
        art: icon/baby
      - kind: point
        heading: Why your log may look empty
        text: Most foods have no iodine figure on record. Sorrel treats those as unknown, so it may say there is not enough data.
        art: icon/chart
    recap:
      - Adults need 150 µg a day
      - Many plant milks have almost none
      - Get advice if you plan a pregnancy

  - title: The trouble with seaweed
    summary: One kind is useful. Another can overdo it.
    art: icon/wave
    scenes:
      - kind: point
        heading: It soaks up the sea’s iodine
        text: How much varies with the species and the harvest. Two packets that look alike can hold very different amounts.
        art: icon/wave
      - kind: figure
        figure: 116 µg
        heading: Nori is the moderate one
        text: That is a typical figure for 5 g, about two sushi sheets. It makes a reasonable addition to your week.
        art: food/nori
      - kind: comparison
        heading: Know your seaweeds
        positive:
          label: Enjoy
          text: Nori, in sushi or crumbled over rice and noodles.
        negative:
          label: Take care
          text: Use kelp, or kombu, very sparingly. Avoid hijiki, which can contain arsenic.
      - kind: figure
        figure: 1,100 µg
        heading: The daily upper limit
        text: Too much iodine can make the thyroid overactive or underactive. Some kelp supplements go far beyond this limit.
        art: icon/warning
      - kind: dish
        heading: Vegetable kimbap
        text: Korean rolls wrapped in nori. They are a pleasant top-up, though not an exact dose.
    recap:
      - Seaweed’s iodine is unpredictable
      - Nori is moderate and kelp is extreme
      - Skip kelp tablets

  - title: Pick a steady source
    summary: Fortified milk, iodised salt or a tablet.
    art: icon/salt
    scenes:
      - kind: point
        heading: A milk with iodine added
        text: Look for potassium iodide or iodate in the ingredients. Multiply the figure per 100 ml by what you really drink.
        art: icon/milk
      - kind: figure
        figure: 78 µg
        heading: A quarter teaspoon of iodised salt
        text: Use it in place of your usual salt, never on top. Levels differ by country, so check the packet.
        art: icon/salt
      - kind: comparison
        heading: Not all salt is iodised
        positive:
          label: Counts
          text: Salt that says iodised on the label.
        negative:
          label: Usually doesn’t
          text: Sea salt, pink salt, soy sauce and the salt in most packaged food.
      - kind: point
        heading: Or a modest supplement
        text: Up to 150 µg a day is plenty. Many vegan multivitamins include it already, so check before you add a second pot.
        art: icon/pill
      - kind: point
        heading: Thyroid condition? Ask first
        text: If you have one, or take thyroid medicine, speak to your doctor before you change how much iodine you get.
        art: icon/stethoscope
    recap:
      - Choose one regular source
      - Swap your salt, don’t add more
      - Keep supplements modest
