title: Your first plant-based week
summary: Change the meals you already like, do one useful shop, and know what to do when you feel hungry, bloated or fed up on day four.
category: beginners
premium: false
cover:
  palette: mint
  art: [dish/sweet-potato-and-chickpea-bowl-with-tahini, icon/seedling]
sources: [nhs-vegan-diet, vegan-society-b12, food-table]
lessons:
  - title: Start with what you already eat
    summary: You need three dinners, not a new personality.
    art: dish/spaghetti-with-lentil-bolognese
    scenes:
      - kind: step
        heading: List your usual dinners
        text: Most of us rotate the same handful of meals. Write yours down. That list is your first menu.
        art: icon/memo
      - kind: step
        heading: Tick the easy wins
        text: Tomato pasta, vegetable curry and beans on toast may be meat-free already. Cook those first.
        art: food/cherry-tomatoes+pasta-cooked+basil
      - kind: step
        heading: Swap, don’t subtract
        text: Take the meat away and you have a side dish. Put lentils where the mince was, and chickpeas where the chicken was.
        art: food/lentils-cooked+chickpeas-cooked+kidney-beans-cooked
      - kind: dish
        heading: Spaghetti with lentil bolognese
        text: A familiar sauce with one change. Make double and freeze half for a tired evening.
      - kind: step
        heading: Repeat one breakfast
        text: Porridge with soya milk, or peanut butter on toast. Eat it all week and save your decisions for dinner.
        art: icon/bowl
    recap:
      - Begin with meals you already like
      - Replace meat with beans, lentils or tofu
      - Try one new recipe a week, not seven

  - title: Your first shop
    summary: Four short stops cover nearly everything.
    art: icon/basket
    scenes:
      - kind: step
        heading: Tins and packets
        text: Two tins each of chickpeas, beans and tomatoes. Add red lentils, oats, pasta and a jar of peanut butter.
        art: icon/can
      - kind: step
        heading: The chiller
        text: A block of firm tofu, a tub of hummus and a plant milk that lists calcium and vitamin B12 on its label.
        art: icon/milk
      - kind: chart
        heading: Protein in a 250 ml glass
        text: Soya is the closest match for dairy.
        nutrient: protein
        bars:
          - {label: Cow’s milk, food: semi-skimmed-milk, grams: 250}
          - {label: Soya, food: soya-milk, grams: 250}
          - {label: Oat, food: oat-milk, grams: 250}
          - {label: Almond, food: almond-milk, grams: 250}
      - kind: step
        heading: Fresh and frozen
        text: Onions, garlic, lemons, fruit and three vegetables you enjoy. Frozen peas and spinach cover the days you forget.
        art: food/broccoli+carrot+peas
      - kind: step
        heading: The vitamin shelf
        text: Going vegan? Pick up vitamin B12 on this trip. It is the one nutrient that no amount of vegetables will supply.
        art: icon/pill
    recap:
      - Pulses and tofu are your new staples
      - Choose a fortified plant milk
      - Start B12 in week one

  - title: When it gets difficult
    summary: Hunger, wind and slip-ups all have simple fixes.
    art: icon/heart
    scenes:
      - kind: point
        heading: Hungry by mid-afternoon?
        text: Vegetables fill a plate with few calories. Serve more than you used to, and add bread, nuts or a spoonful of tahini.
        art: icon/plate
      - kind: point
        heading: Feeling bloated?
        text: You may have doubled your fibre overnight. Start with a few spoonfuls of rinsed beans and build up over some weeks.
        art: icon/beans
      - kind: point
        heading: Missing something?
        text: It is usually salt, fat and browning. Fry mushrooms hard, and reach for olives, miso or smoked paprika.
        art: food/mushrooms+sun-dried-tomatoes+black-olives
      - kind: dish
        heading: Smashed chickpea and gherkin sandwich
        text: Keep one meal that needs no cooking. This takes ten minutes and a fork.
      - kind: point
        heading: Ate something by mistake?
        text: Everyone gets caught by milk powder in the crisps. Note the brand and carry on. There is no counter to reset.
        art: icon/calendar
    recap:
      - Eat bigger portions, with some fat
      - Increase beans gradually
      - One meal never undoes a week
