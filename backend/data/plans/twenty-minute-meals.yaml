title: 20-minute meals
title_es: Listo en 20 minutos
description: >-
  For weeks with no time to spare: smoothies, wraps and quick stir-fries, each on the table in 20 minutes or
  less.
description_es: >-
  Para semanas sin tiempo: batidos, wraps y salteados rápidos, todos en la mesa en 20 minutos o menos.
goal: keep
kcal_per_day: 1900
premium: true
cover: linguine-with-trapanese-almond-pesto
days:
  # Day 1
  - breakfast: { strawberry-and-silken-tofu-smoothie: 1.25 }
    lunch: { smashed-chickpea-and-gherkin-sandwich: 1.25 }
    dinner: { tofu-pad-krapow: 1.5 }
    snack: { gingerbread-sunflower-bites: 1 }
  # Day 2
  - breakfast: { smoky-cannellini-beans-on-toast: 1 }
    lunch: { pear-walnut-and-white-bean-salad: 1.5 }
    dinner: { cashew-and-vegetable-stir-fry: 1 }
    snack: { gingerbread-sunflower-bites: 1 }
  # Day 3
  - breakfast: { strawberry-and-silken-tofu-smoothie: 1.5 }
    lunch: { artichoke-and-butter-bean-sandwich: 1.25 }
    dinner: { lemon-and-garlic-seitan-with-spinach: 1.5 }
    snack: { gingerbread-sunflower-bites: 1 }
  # Day 4
  - breakfast: { smoky-cannellini-beans-on-toast: 1 }
    lunch: { beetroot-hummus-and-avocado-wrap: 1 }
    dinner: { quinoa-chaufa: 1.25 }
    snack: { sticky-ginger-tempeh-bites: 1.75 }
  # Day 5
  - breakfast: { golden-turmeric-porridge-with-apricots: 1.25 }
    lunch: { taco-salad-with-walnut-and-lentil-crumble: 1 }
    dinner: { vegetable-chop-suey: 1.5 }
    snack: { sticky-ginger-tempeh-bites: 1 }
  # Day 6
  - breakfast: { raspberry-and-white-bean-smoothie: 1.25 }
    lunch: { sweet-potato-and-black-bean-wrap: 1.25 }
    dinner: { linguine-with-trapanese-almond-pesto: 1 }
    snack: { edamame-and-lime-dip-with-radishes: 2 }
  # Day 7
  - breakfast: { chocolate-hazelnut-smoothie-bowl: 1 }
    lunch: { smoky-seitan-and-sweetcorn-bowl: 1.5 }
    dinner: { hongos-al-ajillo-with-rice: 1.25 }
    snack: { edamame-and-lime-dip-with-radishes: 1.5 }
