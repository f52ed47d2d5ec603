title: Lighter Mediterranean
title_es: Mediterráneo ligero
description: >-
  A week between Portugal and the Levant, with greens, pulses, olive oil and a little egg and cheese, in
  portions for steady weight loss.
description_es: >-
  Una semana entre Portugal y el Levante mediterráneo, con verduras, legumbres, aceite de oliva y algo de
  huevo y queso, en raciones para adelgazar poco a poco.
goal: lose
kcal_per_day: 1500
premium: true
cover: mucver-courgette-and-dill-fritters
days:
  # Day 1
  - breakfast: { nohut-durumu-antep-chickpea-wrap: 1 }
    lunch: { fagiolini-al-pomodoro-with-borlotti: 1 }
    dinner: { karnabahar-musakka-with-soya-mince: 1 }
    snack: { moroccan-avocado-and-date-shake: 0.5 }
  # Day 2
  - breakfast: { polenta-dolce-with-stewed-plums: 0.75 }
    lunch: { silq-bi-loubieh-chard-with-black-eyed-beans: 1.25 }
    dinner: { tofu-souvlaki: 1.25 }
    snack: { moroccan-avocado-and-date-shake: 0.5 }
  # Day 3
  - breakfast: { nohut-durumu-antep-chickpea-wrap: 1 }
    lunch: { mucver-courgette-and-dill-fritters: 1 }
    dinner: { risi-e-bisi: 1 }
    snack: { moroccan-avocado-and-date-shake: 0.5 }
  # Day 4
  - breakfast: { polenta-dolce-with-stewed-plums: 0.75 }
    lunch: { eggah-egyptian-baked-omelette: 1.5 }
    dinner: { spaghetti-with-cavolo-nero-sauce: 1 }
    snack: { incir-tatlisi-walnut-stuffed-figs: 0.5 }
  # Day 5
  - breakfast: { aleppo-style-ful-with-tahini: 0.75 }
    lunch: { mushroom-gyros: 1 }
    dinner: { spanakorizo-with-white-beans: 1.25 }
    snack: { incir-tatlisi-walnut-stuffed-figs: 0.5 }
  # Day 6
  - breakfast: { papas-de-milho-with-cinnamon: 1 }
    lunch: { hindbeh-bitter-greens-with-crisp-onions: 1 }
    dinner: { egyptian-fattah-with-garlic-and-vinegar: 1 }
    snack: { havuc-tarator-carrot-and-walnut-dip: 0.5 }
  # Day 7
  - breakfast: { ispanakli-yumurta-eggs-in-spinach: 1.25 }
    lunch: { fasolia-mtabbaleh-garlicky-white-bean-salad: 0.75 }
    dinner: { malloreddus-with-saffron-soya-ragu: 1 }
    snack: { havuc-tarator-carrot-and-walnut-dip: 1 }
