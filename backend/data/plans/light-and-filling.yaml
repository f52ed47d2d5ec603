title: Light and filling
title_es: Ligero y saciante
description: >-
  Two weeks of soups, big salads and bean dishes. Each day has at least 40 g of fibre, so fewer calories
  still feel like proper meals.
description_es: >-
  Dos semanas de sopas, ensaladas abundantes y legumbres. Cada día aporta al menos 40 g de fibra, para comer
  menos calorías sin quedarte con hambre.
goal: lose
kcal_per_day: 1400
premium: false
cover: crunchy-edamame-and-cabbage-salad
days:
  # Day 1
  - breakfast: { croute-aux-champignons: 1 }
    lunch: { roasted-cauliflower-and-date-salad: 1 }
    dinner: { sukuma-wiki-with-ugali: 0.75 }
    snack: { high-protein-hot-cocoa: 1 }
  # Day 2
  - breakfast: { spinach-and-tomato-tofu-scramble: 1.5 }
    lunch: { sopa-de-hongos-mountain-mushroom-soup: 1 }
    dinner: { pechenia-potato-and-bean-pot-roast-with-prunes: 0.75 }
    snack: { high-protein-hot-cocoa: 0.5 }
  # Day 3
  - breakfast: { croute-aux-champignons: 0.75 }
    lunch: { split-pea-soup-with-smoked-tofu: 1 }
    dinner: { le-grand-aioli: 0.75 }
    snack: { high-protein-hot-cocoa: 1 }
  # Day 4
  - breakfast: { spinach-and-tomato-tofu-scramble: 1 }
    lunch: { crunchy-edamame-and-cabbage-salad: 1.25 }
    dinner: { bulgarian-peppers-stuffed-with-beans: 1 }
    snack: { white-bean-and-rosemary-dip-with-carrots: 0.5 }
  # Day 5
  - breakfast: { peanut-butter-and-jam-porridge: 0.75 }
    lunch: { toasted-soy-mince-and-pepper-wrap: 0.75 }
    dinner: { mancare-de-mazare-with-tofu: 1.25 }
    snack: { white-bean-and-rosemary-dip-with-carrots: 1 }
  # Day 6
  - breakfast: { farcous-aveyron-chard-pancakes: 1 }
    lunch: { cauliflower-and-roasted-garlic-soup: 1 }
    dinner: { belboula-barley-with-turnips-and-broad-beans: 1 }
    snack: { guacamole-with-tortilla-chips: 0.5 }
  # Day 7
  - breakfast: { papas-a-la-mexicana: 1 }
    lunch: { smoky-aubergine-and-white-bean-sandwich: 0.75 }
    dinner: { ispanak-yemegi-spinach-stewed-with-rice: 1 }
    snack: { guacamole-with-tortilla-chips: 0.5 }
  # Day 8
  - breakfast: { carrot-and-orange-sunrise-smoothie: 1 }
    lunch: { spinach-and-tofu-folded-tortilla: 1.25 }
    dinner: { green-bean-braised-noodles: 0.75 }
    snack: { cheesy-kale-crisps: 1.5 }
  # Day 9
  - breakfast: { golden-turmeric-porridge-with-apricots: 0.75 }
    lunch: { beetroot-orange-and-lentil-salad: 1 }
    dinner: { balsamic-mushroom-and-lentil-tray-bake: 1.25 }
    snack: { cheesy-kale-crisps: 0.75 }
  # Day 10
  - breakfast: { carrot-and-orange-sunrise-smoothie: 1.25 }
    lunch: { pea-edamame-and-mint-soup: 1 }
    dinner: { mantar-sote-with-bulgur-pilaf: 1 }
    snack: { cheesy-kale-crisps: 1 }
  # Day 11
  - breakfast: { golden-turmeric-porridge-with-apricots: 1 }
    lunch: { roasted-pepper-and-butter-bean-salad: 1.25 }
    dinner: { blackened-tofu-with-sweetcorn-salad: 0.75 }
    snack: { gingerbread-sunflower-bites: 1 }
  # Day 12
  - breakfast: { smoky-pepper-and-black-bean-scramble: 1.25 }
    lunch: { smoky-black-eyed-bean-and-tomato-soup: 1 }
    dinner: { mushroom-paprikash-with-nokedli: 1 }
    snack: { gingerbread-sunflower-bites: 0.5 }
  # Day 13
  - breakfast: { smoky-cannellini-beans-on-toast: 0.75 }
    lunch: { poireaux-vinaigrette-with-butter-beans: 1 }
    dinner: { one-pan-green-quinoa-with-edamame: 1 }
    snack: { peanut-yogurt-dip-with-apple-slices: 0.5 }
  # Day 14
  - breakfast: { breakfast-lentils-with-tomatoes-and-spinach: 1.25 }
    lunch: { spinach-soup-with-tempeh-crumbs: 1 }
    dinner: { cornmeal-crusted-tofu-with-braised-greens: 1 }
    snack: { peanut-yogurt-dip-with-apple-slices: 0.5 }
