title: Batch cooking without boredom
summary: Cook parts instead of identical boxes, fit the work into ninety minutes, and store it so that Friday’s dinner is as safe as Monday’s.
category: cooking
premium: true
cover:
  palette: mint
  art: [dish/three-bean-chilli, icon/timer]
sources: [leftovers-safety, rice-safety]
lessons:
  - title: Cook parts, not meals
    summary: One pot can be three different dinners.
    art: dish/chilli-sin-carne
    scenes:
      - kind: point
        heading: The four-part plan
        text: Make one pot of pulses, one tray of vegetables, one grain and one sauce. Keep them apart, and combine them differently.
        art: icon/bowl
      - kind: step
        heading: Keep the base plain
        text: Simmer lentils with onion, garlic and tomatoes. Leave out the spices for now, so that it can go in any direction.
        art: food/lentils-cooked+tomato+onion
      - kind: dish
        heading: Spaghetti with lentil bolognese
        text: On the first night, add oregano and a splash of balsamic vinegar.
      - kind: dish
        heading: Jacket potatoes with smoky lentils
        text: On the second, stir in smoked paprika. Freeze the third portion to become a chilli.
      - kind: step
        heading: Add one fresh thing
        text: Reheated food is soft all through. Herbs, toasted seeds or something raw and crunchy make it taste newly cooked.
        art: food/cucumber+pumpkin-seeds+coriander
    recap:
      - A pot, a tray, a grain and a sauce
      - Season on the day you eat it
      - Finish with something fresh

  - title: The ninety-minute session
    summary: Start the slowest thing first.
    art: icon/timer
    scenes:
      - kind: step
        heading: Set up and chop
        text: Heat the oven to 220°C (425°F), empty the sink and find your lids. Then chop all the onions and vegetables in one go.
        art: icon/knife
      - kind: step
        heading: Fill the oven
        text: By minute 20, have roots on one tray and quicker vegetables on another, so each can come out when it is ready.
        art: food/sweet-potato+red-pepper+cauliflower
      - kind: step
        heading: Start the hob
        text: Get the pot of pulses simmering, then the grain. Stop grains a little short, because reheating cooks them further.
        art: icon/fire
      - kind: step
        heading: Shake up a sauce
        text: While you wait, put equal parts tahini and water in a jar with lemon and salt. There is time to wash up, too.
        art: icon/jar
      - kind: step
        heading: Portion and label
        text: Spread everything in shallow tubs to cool. Write the name and date on each. Once frozen, all stews look the same.
        art: icon/label
    recap:
      - Chop everything first
      - Oven, then hob, then sauce
      - Label it before you forget

  - title: Store it safely
    summary: The fridge is for days. The freezer is for the rest.
    art: icon/snowflake
    scenes:
      - kind: figure
        figure: 2 hours
        heading: Cool it and chill it
        text: Get leftovers into the fridge within two hours. Small, shallow portions cool far faster than a deep pan.
        art: icon/timer
      - kind: figure
        figure: 2 days
        heading: Then eat it or freeze it
        text: That is the cautious UK advice. If you cook on Sunday, freeze Wednesday’s meals onwards straight away.
        art: icon/calendar
      - kind: figure
        figure: 1 day
        heading: Rice has stricter rules
        text: Its spores survive cooking and grow in the warm. Cool rice within an hour, and keep it chilled for a day at most.
        art: icon/rice
      - kind: comparison
        heading: What freezes well?
        positive:
          label: Freeze
          text: Dal, chilli, soup, tomato sauce, cooked beans and burgers.
        negative:
          label: Make fresh
          text: Salad leaves, cucumber, boiled potatoes and anything meant to be crisp.
      - kind: point
        heading: Reheat once, thoroughly
        text: Thaw in the fridge and heat only what you will eat. Stir halfway, and make sure it is steaming right through.
        art: icon/thermometer
    recap:
      - Chill within two hours, rice within one
      - Freeze what you won’t eat in two days
      - Reheat once, until steaming
