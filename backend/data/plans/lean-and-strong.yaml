title: Lean and strong
title_es: Menos peso, más fuerza
description: >-
  At least 100 g of protein a day from tofu, tempeh, seitan and pulses, to help you keep your muscle while
  you lose weight.
description_es: >-
  Al menos 100 g de proteína al día con tofu, tempeh, seitán y legumbres, para ayudarte a conservar el
  músculo mientras pierdes peso.
goal: lose
kcal_per_day: 1600
premium: true
cover: smoky-tofu-skewers-with-quinoa
days:
  # Day 1
  - breakfast: { squash-and-butter-bean-hash: 1.25 }
    lunch: { jacket-potatoes-with-peppered-seitan: 1.25 }
    dinner: { crespelle-alla-fiorentina: 1 }
    snack: { edamame-and-lime-dip-with-radishes: 1 }
  # Day 2
  - breakfast: { seitan-breakfast-patties-with-wilted-spinach: 1.25 }
    lunch: { crema-di-cannellini-with-rosemary-oil: 1 }
    dinner: { tofu-a-lagareiro-with-punched-potatoes: 1.25 }
    snack: { edamame-and-lime-dip-with-radishes: 0.75 }
  # Day 3
  - breakfast: { squash-and-butter-bean-hash: 1 }
    lunch: { ginger-soy-mince-and-cucumber-bowl: 1 }
    dinner: { king-ranch-casserole: 1.5 }
    snack: { edamame-and-lime-dip-with-radishes: 1 }
  # Day 4
  - breakfast: { seitan-breakfast-patties-with-wilted-spinach: 1.25 }
    lunch: { fagioli-e-cipolla-bean-and-red-onion-salad: 1 }
    dinner: { turai-with-mung-daal: 1 }
    snack: { tofu-fries-with-tomato-dip: 1 }
  # Day 5
  - breakfast: { soy-yogurt-bowl-with-berries-and-hemp: 1.25 }
    lunch: { hot-sauce-tempeh-bowl-with-ranch-yogurt: 1.25 }
    dinner: { hortobagyi-pancakes-with-lentils: 0.75 }
    snack: { tofu-fries-with-tomato-dip: 0.75 }
  # Day 6
  - breakfast: { spinach-mango-and-ginger-smoothie: 1.25 }
    lunch: { green-lentil-and-kale-soup: 1 }
    dinner: { seitan-steaks-with-peppercorn-sauce: 1.25 }
    snack: { strawberry-frozen-soy-yogurt: 1 }
  # Day 7
  - breakfast: { mushroom-and-thyme-tofu-scramble: 1.5 }
    lunch: { spinach-soup-with-tempeh-crumbs: 1 }
    dinner: { one-pot-tomato-quinoa-with-black-beans: 1.25 }
    snack: { strawberry-frozen-soy-yogurt: 1 }
  # Day 8
  - breakfast: { mint-choc-chip-smoothie: 1.5 }
    lunch: { spring-green-wraps-with-tempeh: 1 }
    dinner: { penne-alla-boscaiola: 1 }
    snack: { buffalo-cauliflower-wings: 1 }
  # Day 9
  - breakfast: { melted-leeks-and-butter-beans-on-toast: 1 }
    lunch: { twice-baked-spinach-and-tofu-potatoes: 1.25 }
    dinner: { seitan-alla-pizzaiola: 1.25 }
    snack: { buffalo-cauliflower-wings: 0.75 }
  # Day 10
  - breakfast: { mint-choc-chip-smoothie: 1.5 }
    lunch: { chickpea-frittata-with-artichokes: 1 }
    dinner: { peppers-stuffed-with-soy-mince-and-quinoa: 1 }
    snack: { buffalo-cauliflower-wings: 1.5 }
  # Day 11
  - breakfast: { melted-leeks-and-butter-beans-on-toast: 1 }
    lunch: { crunchy-edamame-and-cabbage-salad: 1.5 }
    dinner: { smoky-tofu-skewers-with-quinoa: 1 }
    snack: { pico-de-gallo-with-baked-totopos: 1 }
  # Day 12
  - breakfast: { vanilla-protein-porridge-with-strawberries: 1 }
    lunch: { roasted-squash-soup-with-crisp-chickpeas: 1 }
    dinner: { barbecue-seitan-with-sweet-potato-wedges: 1.25 }
    snack: { pico-de-gallo-with-baked-totopos: 1 }
  # Day 13
  - breakfast: { courgette-and-edamame-breakfast-fritters: 1.25 }
    lunch: { insalata-di-rinforzo: 1.25 }
    dinner: { seitan-with-leeks-and-mustard-sauce: 1 }
    snack: { rosemary-roasted-almonds: 0.75 }
  # Day 14
  - breakfast: { breakfast-lentils-with-tomatoes-and-spinach: 1.25 }
    lunch: { scarola-e-fagioli-greens-and-beans: 1 }
    dinner: { tofu-steaks-with-herb-sauce-and-crushed-peas: 1.25 }
    snack: { rosemary-roasted-almonds: 0.75 }
