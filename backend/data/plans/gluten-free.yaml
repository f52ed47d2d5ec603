title: Gluten-free fortnight
title_es: Dos semanas sin gluten
description: >-
  Rice, quinoa, corn and potatoes take the place of wheat, barley, rye and oats. If you have coeliac
  disease, still check the labels on packaged foods.
description_es: >-
  Arroz, quinoa, maíz y patatas en lugar de trigo, cebada, centeno y avena. Si tienes celiaquía, revisa
  igualmente las etiquetas de los productos envasados.
goal: keep
kcal_per_day: 2000
premium: true
cover: crispy-tofu-and-quinoa-bowl
days:
  # Day 1
  - breakfast: { soy-yogurt-bowl-with-berries-and-hemp: 1.75 }
    lunch: { crispy-tofu-and-quinoa-bowl: 1.25 }
    dinner: { pap-with-morogo-and-peanuts: 1.25 }
    snack: { mushroom-and-lentil-pate: 0.5 }
  # Day 2
  - breakfast: { carrot-and-orange-sunrise-smoothie: 1.75 }
    lunch: { insalata-pantesca: 1.5 }
    dinner: { tempeh-and-white-bean-pot: 1.25 }
    snack: { mushroom-and-lentil-pate: 1.5 }
  # Day 3
  - breakfast: { soy-yogurt-bowl-with-berries-and-hemp: 1 }
    lunch: { jacket-potatoes-with-soy-mince-and-gravy: 1.25 }
    dinner: { zucca-in-agrodolce-with-chickpeas: 1.5 }
    snack: { mushroom-and-lentil-pate: 2 }
  # Day 4
  - breakfast: { carrot-and-orange-sunrise-smoothie: 1.5 }
    lunch: { shredded-tofu-salad-with-lime-and-mint: 1.75 }
    dinner: { lobia-egyptian-black-eyed-bean-stew: 1.25 }
    snack: { peanut-butter-blender-muffins: 1 }
  # Day 5
  - breakfast: { sweetcorn-and-courgette-tofu-scramble: 1.75 }
    lunch: { black-bean-mango-and-lime-rice-bowl: 1.5 }
    dinner: { mehshi-silq-stuffed-chard-rolls: 1.25 }
    snack: { peanut-butter-blender-muffins: 1 }
  # Day 6
  - breakfast: { pea-and-mint-pancakes: 1.5 }
    lunch: { mushroom-tacos-al-pastor: 1.5 }
    dinner: { daal-chawal-with-kachumber: 1.25 }
    snack: { pumpkin-seed-and-maple-clusters: 1 }
  # Day 7
  - breakfast: { baked-quinoa-with-apple-and-sultanas: 1.5 }
    lunch: { creamy-mushroom-and-tofu-soup: 1.25 }
    dinner: { rouz-jerbi-djerba-steamed-rice: 1.25 }
    snack: { pumpkin-seed-and-maple-clusters: 0.75 }
  # Day 8
  - breakfast: { rhode-island-johnnycakes: 1 }
    lunch: { rainbow-bowl-with-carrot-ginger-dressing: 1.5 }
    dinner: { edamame-cakes-with-cucumber-salad: 1.5 }
    snack: { cinnamon-and-white-bean-protein-bites: 2 }
  # Day 9
  - breakfast: { quinoa-porridge-with-raspberries: 1.25 }
    lunch: { quinoa-black-bean-and-sweetcorn-jar-salad: 1.25 }
    dinner: { charleston-red-rice-with-butter-beans: 1.5 }
    snack: { cinnamon-and-white-bean-protein-bites: 1 }
  # Day 10
  - breakfast: { rhode-island-johnnycakes: 1.25 }
    lunch: { pea-edamame-and-mint-soup: 1.25 }
    dinner: { mushroom-anticuchos-with-potatoes-and-corn: 1.5 }
    snack: { cinnamon-and-white-bean-protein-bites: 2 }
  # Day 11
  - breakfast: { quinoa-porridge-with-raspberries: 1.25 }
    lunch: { jacket-potatoes-with-chive-tofu-cream: 1.5 }
    dinner: { lentil-and-walnut-patties-with-tomato-salad: 1.5 }
    snack: { white-bean-and-rosemary-dip-with-carrots: 1 }
  # Day 12
  - breakfast: { spinach-mango-and-ginger-smoothie: 1.5 }
    lunch: { dublin-spice-bag-with-tofu: 1.5 }
    dinner: { acelgas-con-garbanzos-chard-and-chickpea-guisado: 1.25 }
    snack: { white-bean-and-rosemary-dip-with-carrots: 1 }
  # Day 13
  - breakfast: { tempeh-and-sweet-potato-hash: 1.5 }
    lunch: { warm-mushroom-spinach-and-lentil-salad: 1.75 }
    dinner: { involtini-di-melanzane: 1.25 }
    snack: { palanquetas-peanut-and-pumpkin-seed-brittle: 0.5 }
  # Day 14
  - breakfast: { mini-tofu-and-broccoli-frittatas: 2 }
    lunch: { watercress-potage-with-white-beans: 1 }
    dinner: { vegetable-jalfrezi: 1.5 }
    snack: { palanquetas-peanut-and-pumpkin-seed-brittle: 1 }
