title: Calcium without dairy
title_es: Calcio sin lácteos
description: >-
  At least 1,200 mg of calcium a day from tofu, greens, tahini and fortified soya milk. Check that the soya
  milk you buy has calcium added.
description_es: >-
  Al menos 1200 mg de calcio al día con tofu, verduras de hoja, tahini y bebida de soja enriquecida.
  Comprueba que tu bebida de soja lleve calcio añadido.
goal: keep
kcal_per_day: 1900
premium: true
cover: jollof-rice-with-plantain
days:
  # Day 1
  - breakfast: { mint-choc-chip-smoothie: 1.75 }
    lunch: { petits-pois-a-la-francaise: 1 }
    dinner: { gratin-de-courge: 1.5 }
    snack: { chickpea-flour-and-vegetable-muffins: 1 }
  # Day 2
  - breakfast: { lemon-tofu-cream-with-warm-blueberries: 1.75 }
    lunch: { chip-butty-with-mushy-peas: 1 }
    dinner: { yakhnet-sabanekh-spinach-and-lemon-stew: 1.25 }
    snack: { chickpea-flour-and-vegetable-muffins: 1 }
  # Day 3
  - breakfast: { mint-choc-chip-smoothie: 1.75 }
    lunch: { fennel-and-haricot-bean-soup: 1.25 }
    dinner: { zucchine-ripiene-with-lentils: 1.5 }
    snack: { chickpea-flour-and-vegetable-muffins: 1 }
  # Day 4
  - breakfast: { lemon-tofu-cream-with-warm-blueberries: 1.25 }
    lunch: { courgette-basil-and-white-bean-soup: 1.5 }
    dinner: { mchicha-wa-nazi: 1.25 }
    snack: { oatmeal-raisin-cookies: 1 }
  # Day 5
  - breakfast: { cinnamon-protein-waffles: 1.5 }
    lunch: { summer-succotash: 1 }
    dinner: { spinach-canederli: 1.5 }
    snack: { oatmeal-raisin-cookies: 1 }
  # Day 6
  - breakfast: { grated-apple-wholemeal-pancakes: 1.25 }
    lunch: { lemony-chickpea-and-quinoa-soup: 1 }
    dinner: { country-fried-seitan-with-cream-gravy: 1.25 }
    snack: { whipped-tofu-and-herb-dip-with-cucumber: 2 }
  # Day 7
  - breakfast: { tahini-fig-and-banana-shake: 1 }
    lunch: { three-green-bean-salad-with-lemon-and-hemp: 1.25 }
    dinner: { jollof-rice-with-plantain: 1.25 }
    snack: { whipped-tofu-and-herb-dip-with-cucumber: 2 }
