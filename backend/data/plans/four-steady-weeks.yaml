title: Four steady weeks
title_es: Cuatro semanas a tu ritmo
description: >-
  A gentle month that builds one habit: cook dinner once and take the rest for lunch the next day.
description_es: >-
  Un mes tranquilo para crear un solo hábito: cocinar la cena y guardar el resto para la comida del día
  siguiente.
goal: lose
kcal_per_day: 1700
premium: true
cover: squash-sage-and-butter-bean-tray-bake
days:
  # Day 1
  - breakfast: { double-chocolate-protein-pancakes: 1 }
    lunch: { warm-squash-and-kale-salad: 1.25 }
    dinner: { general-tsos-tofu: 1 }
    snack: { black-bean-and-lime-dip: 1 }
  # Day 2
  - breakfast: { seitan-rasher-breakfast-sandwich: 1 }
    lunch: { general-tsos-tofu: 1 }
    dinner: { artichokes-a-la-barigoule: 1 }
    snack: { black-bean-and-lime-dip: 1.5 }
  # Day 3
  - breakfast: { double-chocolate-protein-pancakes: 1.25 }
    lunch: { artichokes-a-la-barigoule: 0.75 }
    dinner: { gobi-manchurian: 1 }
    snack: { black-bean-and-lime-dip: 1.5 }
  # Day 4
  - breakfast: { seitan-rasher-breakfast-sandwich: 1 }
    lunch: { gobi-manchurian: 1 }
    dinner: { hoppin-john-with-collards: 1.25 }
    snack: { salted-chocolate-hemp-milk: 1 }
  # Day 5
  - breakfast: { maple-tempeh-rashers-with-tomatoes-and-mushrooms: 1.25 }
    lunch: { hoppin-john-with-collards: 1 }
    dinner: { prebranac: 1.25 }
    snack: { salted-chocolate-hemp-milk: 0.5 }
  # Day 6
  - breakfast: { apple-and-cinnamon-porridge: 1 }
    lunch: { prebranac: 1 }
    dinner: { kenyan-minji-stew: 1 }
    snack: { cacahuates-enchilados-chilli-and-lime-peanuts: 1 }
  # Day 7
  - breakfast: { yeast-extract-toast-with-seared-tofu: 1.5 }
    lunch: { kenyan-minji-stew: 1.25 }
    dinner: { lentil-stuffed-courgette-boats: 1 }
    snack: { cacahuates-enchilados-chilli-and-lime-peanuts: 0.5 }
  # Day 8
  - breakfast: { peanut-butter-and-cocoa-breakfast-shake: 1.25 }
    lunch: { lentil-stuffed-courgette-boats: 1 }
    dinner: { charred-leeks-with-romesco-and-white-beans: 1 }
    snack: { smoked-tofu-and-chive-muffins: 1 }
  # Day 9
  - breakfast: { quinoa-breakfast-bowl-with-edamame-and-avocado: 1 }
    lunch: { charred-leeks-with-romesco-and-white-beans: 1 }
    dinner: { olla-gitana: 1 }
    snack: { smoked-tofu-and-chive-muffins: 1 }
  # Day 10
  - breakfast: { peanut-butter-and-cocoa-breakfast-shake: 1.25 }
    lunch: { olla-gitana: 1 }
    dinner: { minnesota-hotdish: 1.25 }
    snack: { smoked-tofu-and-chive-muffins: 1 }
  # Day 11
  - breakfast: { quinoa-breakfast-bowl-with-edamame-and-avocado: 1.25 }
    lunch: { minnesota-hotdish: 1 }
    dinner: { madfouna-slow-cooked-chard-and-beans: 1 }
    snack: { criss-cross-peanut-butter-cookies: 1 }
  # Day 12
  - breakfast: { devilled-seitan-on-toast: 1.25 }
    lunch: { madfouna-slow-cooked-chard-and-beans: 0.75 }
    dinner: { frejon-with-pepper-sauce: 1.25 }
    snack: { criss-cross-peanut-butter-cookies: 0.5 }
  # Day 13
  - breakfast: { carrot-cake-porridge: 1 }
    lunch: { frejon-with-pepper-sauce: 1 }
    dinner: { aloo-palak-with-dill: 1.25 }
    snack: { microwave-apple-and-oat-pot: 0.5 }
  # Day 14
  - breakfast: { crique-ardechoise: 1 }
    lunch: { aloo-palak-with-dill: 1.25 }
    dinner: { gaji-bokkeum-korean-aubergine-stir-fry: 1 }
    snack: { microwave-apple-and-oat-pot: 0.5 }
  # Day 15
  - breakfast: { crushed-chickpea-and-kale-scramble: 1.25 }
    lunch: { gaji-bokkeum-korean-aubergine-stir-fry: 1 }
    dinner: { tofu-stuffed-portobello-mushrooms: 1.25 }
    snack: { sunflower-seed-and-dill-pate: 0.75 }
  # Day 16
  - breakfast: { courgette-bread-porridge: 1 }
    lunch: { tofu-stuffed-portobello-mushrooms: 1 }
    dinner: { squash-sage-and-butter-bean-tray-bake: 1.25 }
    snack: { sunflower-seed-and-dill-pate: 1 }
  # Day 17
  - breakfast: { crushed-chickpea-and-kale-scramble: 1.25 }
    lunch: { squash-sage-and-butter-bean-tray-bake: 1 }
    dinner: { tofu-poached-in-tomato-and-caper-sauce: 1.25 }
    snack: { sunflower-seed-and-dill-pate: 1 }
  # Day 18
  - breakfast: { courgette-bread-porridge: 1.25 }
    lunch: { tofu-poached-in-tomato-and-caper-sauce: 1.25 }
    dinner: { bulgarian-peppers-stuffed-with-beans: 1 }
    snack: { crispy-seitan-bites-with-mustard-dip: 0.75 }
  # Day 19
  - breakfast: { blueberry-muffin-smoothie: 1.25 }
    lunch: { bulgarian-peppers-stuffed-with-beans: 1 }
    dinner: { tavce-gravce: 1 }
    snack: { crispy-seitan-bites-with-mustard-dip: 1 }
  # Day 20
  - breakfast: { quinoa-porridge-with-raspberries: 1 }
    lunch: { tavce-gravce: 1 }
    dinner: { ginisang-munggo-mung-bean-stew: 1.25 }
    snack: { apricot-and-hemp-balls: 0.75 }
  # Day 21
  - breakfast: { peanut-butter-banana-and-hemp-toast: 1 }
    lunch: { ginisang-munggo-mung-bean-stew: 1 }
    dinner: { one-pan-green-quinoa-with-edamame: 1.25 }
    snack: { apricot-and-hemp-balls: 0.75 }
  # Day 22
  - breakfast: { green-pesto-tofu-scramble: 1.25 }
    lunch: { one-pan-green-quinoa-with-edamame: 1.5 }
    dinner: { chanakhi-clay-pot-aubergine-and-beans: 1 }
    snack: { garlic-roasted-peas: 0.75 }
  # Day 23
  - breakfast: { apple-crumble-yogurt-pots: 1.25 }
    lunch: { chanakhi-clay-pot-aubergine-and-beans: 1 }
    dinner: { ceci-in-zimino-chickpeas-with-chard: 1.25 }
    snack: { garlic-roasted-peas: 0.75 }
  # Day 24
  - breakfast: { green-pesto-tofu-scramble: 1.5 }
    lunch: { ceci-in-zimino-chickpeas-with-chard: 0.75 }
    dinner: { ginger-and-spring-onion-lentil-stir-fry: 1.25 }
    snack: { garlic-roasted-peas: 0.75 }
  # Day 25
  - breakfast: { apple-crumble-yogurt-pots: 1.25 }
    lunch: { ginger-and-spring-onion-lentil-stir-fry: 1 }
    dinner: { pallares-guisados-ica-butter-bean-stew: 1 }
    snack: { pea-and-mint-dip: 1 }
  # Day 26
  - breakfast: { gingerbread-porridge: 1.25 }
    lunch: { pallares-guisados-ica-butter-bean-stew: 1 }
    dinner: { tofu-cafreal: 1 }
    snack: { pea-and-mint-dip: 1.5 }
  # Day 27
  - breakfast: { chickpea-omelette-with-red-onion-and-spinach: 1.25 }
    lunch: { tofu-cafreal: 1 }
    dinner: { smoked-tofu-and-split-pea-pot: 1.25 }
    snack: { golden-turmeric-milk: 1.5 }
  # Day 28
  - breakfast: { crushed-pea-toast-with-pumpkin-seeds: 1.25 }
    lunch: { smoked-tofu-and-split-pea-pot: 1 }
    dinner: { mushroom-tangsuyuk-korean-sweet-and-sour: 1 }
    snack: { golden-turmeric-milk: 0.75 }
