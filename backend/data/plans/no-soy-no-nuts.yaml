title: No soya, no nuts
title_es: Sin soja ni frutos secos
description: >-
  A vegan week without soya, nuts or peanuts. Beans, chickpeas and seeds, including sesame, supply the
  protein.
description_es: >-
  Una semana vegana sin soja, frutos secos ni cacahuetes. La proteína viene de alubias, garbanzos y
  semillas, incluido el sésamo.
goal: keep
kcal_per_day: 1900
premium: true
cover: portobello-fajitas
days:
  # Day 1
  - breakfast: { lemony-white-beans-and-greens: 1.75 }
    lunch: { erbazzone: 1.25 }
    dinner: { cauliflower-kapama: 1.25 }
    snack: { seed-and-oat-loaf: 0.75 }
  # Day 2
  - breakfast: { grated-apple-wholemeal-pancakes: 1.25 }
    lunch: { carrot-lentil-and-tahini-pitta: 1.25 }
    dinner: { finocchi-gratinati-with-white-beans: 1.25 }
    snack: { seed-and-oat-loaf: 1 }
  # Day 3
  - breakfast: { lemony-white-beans-and-greens: 1.5 }
    lunch: { baked-black-bean-taquitos: 1.25 }
    dinner: { bhindi-do-pyaza: 1.25 }
    snack: { seed-and-oat-loaf: 0.75 }
  # Day 4
  - breakfast: { grated-apple-wholemeal-pancakes: 1.25 }
    lunch: { insalata-di-rinforzo: 1.25 }
    dinner: { burghul-bi-banadoura-tomato-bulgur: 1.25 }
    snack: { chickpea-and-cumin-crackers: 1.5 }
  # Day 5
  - breakfast: { avocado-and-lime-smoothie: 1.25 }
    lunch: { chickpea-cucumber-and-dill-lunchbox-salad: 1.5 }
    dinner: { portobello-fajitas: 1.25 }
    snack: { chickpea-and-cumin-crackers: 1.5 }
  # Day 6
  - breakfast: { tahini-and-date-porridge: 1.25 }
    lunch: { new-england-mushroom-chowder: 1.25 }
    dinner: { sinkonta-aegean-baked-pumpkin-and-onions: 1.25 }
    snack: { parsnip-and-beetroot-crisps: 1.5 }
  # Day 7
  - breakfast: { warm-hemp-and-flax-porridge: 1.25 }
    lunch: { zucchine-alla-scapece-with-bean-puree: 1.25 }
    dinner: { khoresh-aloo-esfenaj-spinach-and-prune-stew: 1.25 }
    snack: { parsnip-and-beetroot-crisps: 0.5 }
