title: High protein
title_es: Alto en proteína
description: >-
  A training week with at least 140 g of plant protein a day, spread over three meals and two snacks.
description_es: >-
  Una semana de entrenamiento con al menos 140 g de proteína vegetal al día, repartida en tres comidas y dos
  tentempiés.
goal: keep
kcal_per_day: 2400
premium: true
cover: lemon-pepper-seitan-and-bulgur-bowl
days:
  # Day 1
  - breakfast: { seitan-breakfast-patties-with-wilted-spinach: 2 }
    lunch: { butter-bean-and-blistered-tomato-quinoa-bowl: 1.5 }
    dinner: { linguine-with-artichokes-and-mint: 1.25 }
    snack: { lime-and-pistachio-bites: 1, cheesy-kale-crisps: 1.25 }
  # Day 2
  - breakfast: { chocolate-peanut-yogurt-bowl: 1.75 }
    lunch: { charred-courgette-and-cannellini-salad: 1.75 }
    dinner: { seitan-steak-au-poivre-with-oven-frites: 1.25 }
    snack: { lime-and-pistachio-bites: 1, cheesy-kale-crisps: 0.75 }
  # Day 3
  - breakfast: { seitan-breakfast-patties-with-wilted-spinach: 2 }
    lunch: { warm-puy-lentil-salad-with-dijon-vinaigrette: 1.25 }
    dinner: { fabada-with-smoked-tofu: 1.5 }
    snack: { lime-and-pistachio-bites: 1.5, cheesy-kale-crisps: 1 }
  # Day 4
  - breakfast: { chocolate-peanut-yogurt-bowl: 1.5 }
    lunch: { jacket-sweet-potatoes-with-tempeh-and-kale: 1.25 }
    dinner: { tofu-in-creamy-sun-dried-tomato-sauce: 1.75 }
    snack: { chewy-apricot-and-seed-bars: 1, vanilla-soy-steamer: 0.5 }
  # Day 5
  - breakfast: { chickpea-pancakes-with-tomatoes-and-rocket: 1.25 }
    lunch: { spinach-and-tofu-folded-tortilla: 2 }
    dinner: { pinchos-morunos: 1.25 }
    snack: { chewy-apricot-and-seed-bars: 2, vanilla-soy-steamer: 1.5 }
  # Day 6
  - breakfast: { smashed-edamame-toast-with-radishes: 1.5 }
    lunch: { carciofi-e-patate-in-tegame: 1.25 }
    dinner: { petit-sale-of-lentils-and-smoked-tofu: 1.5 }
    snack: { high-protein-hot-cocoa: 1, crunchy-peanut-and-soy-bars: 1.5 }
  # Day 7
  - breakfast: { scrambled-tofu-breakfast-wrap: 1.75 }
    lunch: { lemon-pepper-seitan-and-bulgur-bowl: 1.25 }
    dinner: { sweet-potato-black-bean-and-lime-tray-bake: 1.5 }
    snack: { high-protein-hot-cocoa: 0.5, crunchy-peanut-and-soy-bars: 1.5 }
