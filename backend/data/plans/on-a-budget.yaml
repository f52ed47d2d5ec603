title: On a budget
title_es: Comer bien por poco
description: >-
  Beans, potatoes, oats and everyday vegetables, with no costly berries or specialist ingredients. Each
  dinner is also the next day’s lunch.
description_es: >-
  Legumbres, patatas, avena y verduras de siempre, sin frutos rojos caros ni ingredientes raros. Cada cena
  es también la comida del día siguiente.
goal: keep
kcal_per_day: 2000
premium: false
cover: gigantes-plaki
days:
  # Day 1
  - breakfast: { sage-and-apple-soy-mince-skillet: 1.5 }
    lunch: { soup-beans-with-hoecakes: 1 }
    dinner: { vegetable-asado-with-chimichurri: 1.5 }
    snack: { chocolate-courgette-muffins: 1 }
  # Day 2
  - breakfast: { spinach-pancakes-with-garlic-mushrooms: 1.5 }
    lunch: { vegetable-asado-with-chimichurri: 1.5 }
    dinner: { lobia-ka-salan-with-spinach: 1 }
    snack: { chocolate-courgette-muffins: 1 }
  # Day 3
  - breakfast: { sage-and-apple-soy-mince-skillet: 1.5 }
    lunch: { lobia-ka-salan-with-spinach: 1 }
    dinner: { kaposztas-teszta-peppery-cabbage-noodles: 1.25 }
    snack: { chocolate-courgette-muffins: 1 }
  # Day 4
  - breakfast: { spinach-pancakes-with-garlic-mushrooms: 1.5 }
    lunch: { kaposztas-teszta-peppery-cabbage-noodles: 1 }
    dinner: { roasted-carrots-with-lentils-and-tahini: 1.5 }
    snack: { vanilla-soy-steamer: 1.5 }
  # Day 5
  - breakfast: { apple-and-cinnamon-porridge: 1 }
    lunch: { roasted-carrots-with-lentils-and-tahini: 1.25 }
    dinner: { pochas-a-la-navarra: 1.25 }
    snack: { vanilla-soy-steamer: 2 }
  # Day 6
  - breakfast: { pain-perdu-with-caramelised-apples: 0.75 }
    lunch: { pochas-a-la-navarra: 1.25 }
    dinner: { gigantes-plaki: 1.5 }
    snack: { frozen-banana-and-peanut-bites: 1 }
  # Day 7
  - breakfast: { tattie-scones-with-grilled-tomatoes: 1.5 }
    lunch: { gigantes-plaki: 1 }
    dinner: { tofu-shish-taouk: 1.5 }
    snack: { frozen-banana-and-peanut-bites: 1 }
