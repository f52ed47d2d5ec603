title: Read any label in seconds
summary: Spot hidden animal ingredients, make sense of the nutrition table, and find the fortified carton on a shelf of lookalikes.
category: beginners
premium: true
cover:
  palette: butter
  art: [dish/maple-pecan-granola, icon/label]
sources: [nhs-food-labels, vegan-society-b12, viva-vitamin-d, food-table]
lessons:
  - title: Is it vegan?
    summary: A quick scan, always in the same order.
    art: icon/magnifier
    scenes:
      - kind: step
        heading: Look for a vegan mark
        text: A certification logo settles it. “Plant-based” and “dairy-free” are looser terms, so keep reading.
        art: icon/seedling
      - kind: step
        heading: Scan the bold words
        text: UK and EU labels highlight allergens. Milk, egg, fish and shellfish jump out, even when they hide in whey or a sauce.
        art: icon/label
      - kind: step
        heading: Check what isn’t bold
        text: Meat, lard, gelatine, honey, shellac and the red dye carmine, E120, aren’t listed allergens. Sweets are the usual trap.
        art: icon/candy
      - kind: point
        heading: Vegetarians, check cheese
        text: Parmesan and several other traditional cheeses are set with animal rennet. That includes the cheese in most pesto.
        art: icon/cheese
      - kind: comparison
        heading: What about “may contain milk”?
        positive:
          label: Fine for most vegans
          text: It warns of traces from shared equipment. Milk is not an ingredient.
        negative:
          label: Not with an allergy
          text: A vegan label is no promise that a food is free of milk or egg.
    recap:
      - Logo first, then the bold words
      - Gelatine, honey and E120 aren’t bold
      - Vegan doesn’t mean allergy-safe

  - title: The nutrition table
    summary: Three numbers tell you most of the story.
    art: icon/chart
    scenes:
      - kind: point
        heading: Compare per 100 g
        text: A “serving” is whatever the maker says it is. The 100 g column puts two packets on equal terms.
        art: icon/scale
      - kind: figure
        figure: 1.5 g
        heading: Above this, salt is high
        text: Low is 0.3 g or less per 100 g. Check meat-free sausages and slices. If a label gives sodium, multiply by 2.5.
        art: icon/salt
      - kind: figure
        figure: 5 g
        heading: Above this, saturates are high
        text: Low is 1.5 g or less per 100 g. Vegan cheese made from coconut oil is often far over the line.
        art: icon/coconut
      - kind: figure
        figure: 22.5 g
        heading: Above this, sugars are high
        text: Low is 5 g or less per 100 g. Agave, maple and date syrup are all sugars, however wholesome they sound.
        art: icon/cookie
      - kind: point
        heading: Then picture your portion
        text: Yeast extract is very salty, but you eat a scrape. A middling ready meal can give you far more, because you eat 400 g.
        art: icon/spoon
    recap:
      - Use the per 100 g column
      - Check salt, saturates and sugars
      - Allow for how much you really eat

  - title: Finding the fortified one
    summary: Similar cartons can be very different foods.
    art: icon/milk
    scenes:
      - kind: step
        heading: Read the end of the list
        text: Added vitamins and minerals come last. Look for calcium, B12, vitamin D and iodine, often as potassium iodide.
        art: icon/magnifier
      - kind: chart
        heading: Calcium in a 250 ml glass
        text: Organic versions are usually the unfortified kind.
        nutrient: calcium
        bars:
          - {label: Fortified soya milk, food: soya-milk, grams: 250}
          - {label: Cow’s milk, food: semi-skimmed-milk, grams: 250}
          - {label: Unfortified soya milk, food: unfortified-soya-milk, grams: 250}
      - kind: step
        heading: Know your units
        text: The symbols µg and mcg both mean micrograms. For vitamin D, 40 IU make one microgram, so 400 IU is 10 µg.
        art: icon/scale
      - kind: step
        heading: Check that a swap is a swap
        text: Jackfruit and most vegan cheeses have little protein. Enjoy them, but put some beans or tofu in the meal as well.
        art: icon/muscle
      - kind: step
        heading: Save your regular brands
        text: Enter each label in Sorrel once, as your own food. Your totals will then reflect what is really in your fridge.
        art: icon/phone
    recap:
      - Look for calcium, B12, D and iodine
      - Organic often means unfortified
      - Check the protein in substitutes
