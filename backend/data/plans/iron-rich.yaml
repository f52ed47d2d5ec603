title: Rich in iron
title_es: Rico en hierro
description: >-
  At least 27 mg of iron a day from lentils, beans, tofu and greens, with 150 mg or more of vitamin C to
  help you absorb it.
description_es: >-
  Al menos 27 mg de hierro al día con lentejas, alubias, tofu y verduras de hoja, y 150 mg o más de vitamina
  C para absorberlo mejor.
goal: keep
kcal_per_day: 1900
premium: true
cover: saag-aloo-with-butter-beans
days:
  # Day 1
  - breakfast: { lemony-white-beans-and-greens: 1.5 }
    lunch: { leek-and-potato-soup: 1.25 }
    dinner: { cauliflower-mqualli-tagine: 1.25 }
    snack: { strawberry-frozen-soy-yogurt: 1 }
  # Day 2
  - breakfast: { asparagus-and-lemon-tofu-toast: 1.5 }
    lunch: { piadina-with-garlicky-greens: 1.25 }
    dinner: { angu-with-okra-and-white-beans: 1.25 }
    snack: { strawberry-frozen-soy-yogurt: 1 }
  # Day 3
  - breakfast: { lemony-white-beans-and-greens: 1.5 }
    lunch: { roman-pasta-and-broccoli-soup: 1.25 }
    dinner: { celeriac-meuniere-with-lentils: 1.25 }
    snack: { strawberry-frozen-soy-yogurt: 1 }
  # Day 4
  - breakfast: { asparagus-and-lemon-tofu-toast: 1.5 }
    lunch: { jacket-potatoes-with-garlic-mushrooms-and-beans: 1.25 }
    dinner: { fellah-koftesi-bulgur-buttons-in-tomato-sauce: 1.25 }
    snack: { paprika-roasted-broad-beans: 1.5 }
  # Day 5
  - breakfast: { pear-and-hemp-green-smoothie: 1.25 }
    lunch: { lentil-sloppy-joes: 1.25 }
    dinner: { black-bean-enchiladas-rojas: 1.25 }
    snack: { paprika-roasted-broad-beans: 2 }
  # Day 6
  - breakfast: { southern-tomato-gravy-over-grits: 1.25 }
    lunch: { turmeric-tofu-and-kale-bowl: 1.25 }
    dinner: { loubia-moroccan-white-beans: 1.25 }
    snack: { chilli-and-lime-roasted-edamame: 1 }
  # Day 7
  - breakfast: { avocado-and-lime-smoothie: 1.5 }
    lunch: { chickpea-cucumber-and-dill-lunchbox-salad: 1.25 }
    dinner: { saag-aloo-with-butter-beans: 1.5 }
    snack: { chilli-and-lime-roasted-edamame: 1 }
