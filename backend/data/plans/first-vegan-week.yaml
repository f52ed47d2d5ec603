title: Your first vegan week
title_es: Tu primera semana vegana
description: >-
  Porridge, wraps, pasta and stir-fries: food you already know, made with plants. Nothing takes more than 35
  minutes, and everything comes from an ordinary supermarket.
description_es: >-
  Gachas, wraps, pasta y salteados: platos que ya conoces, hechos con plantas. Ninguno lleva más de 35
  minutos y todo se compra en un supermercado normal.
goal: keep
kcal_per_day: 2000
premium: false
cover: black-bean-mango-and-lime-rice-bowl
days:
  # Day 1
  - breakfast: { sweet-potato-toasts-with-black-beans: 1.25 }
    lunch: { frijoles-charros-cowboy-beans: 1.5 }
    dinner: { spaghetti-aglio-olio-e-peperoncino: 1.25 }
    snack: { vanilla-soy-steamer: 1 }
  # Day 2
  - breakfast: { caramelised-banana-porridge: 1.25 }
    lunch: { sweet-potato-and-black-bean-wrap: 1 }
    dinner: { saag-aloo-with-butter-beans: 1.75 }
    snack: { vanilla-soy-steamer: 1 }
  # Day 3
  - breakfast: { sweet-potato-toasts-with-black-beans: 1.25 }
    lunch: { pasta-e-fagioli: 1.25 }
    dinner: { green-risotto-with-spinach-and-almonds: 1.5 }
    snack: { vanilla-soy-steamer: 1 }
  # Day 4
  - breakfast: { caramelised-banana-porridge: 1.25 }
    lunch: { smashed-chickpea-and-gherkin-sandwich: 1.25 }
    dinner: { butter-beans-in-parsley-sauce-with-new-potatoes: 1.25 }
    snack: { smoked-tofu-pate-with-celery: 1.5 }
  # Day 5
  - breakfast: { smashed-edamame-toast-with-radishes: 1.5 }
    lunch: { warm-mushroom-spinach-and-lentil-salad: 1.5 }
    dinner: { tofu-piccata-with-new-potatoes: 1.5 }
    snack: { smoked-tofu-pate-with-celery: 1 }
  # Day 6
  - breakfast: { spinach-pancakes-with-garlic-mushrooms: 1.75 }
    lunch: { black-bean-mango-and-lime-rice-bowl: 1.25 }
    dinner: { cashew-and-vegetable-stir-fry: 1 }
    snack: { tamari-pumpkin-and-sunflower-seeds: 1.5 }
  # Day 7
  - breakfast: { spinach-and-tomato-tofu-scramble: 1.75 }
    lunch: { jacket-potatoes-with-leeks-and-smoked-tofu: 1 }
    dinner: { cauliflower-steaks-with-butter-bean-mash: 1.5 }
    snack: { tamari-pumpkin-and-sunflower-seeds: 1 }
