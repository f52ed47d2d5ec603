title: Healthy weight gain
title_es: Ganar peso con salud
description: >-
  Generous plates and two snacks a day, with the extra energy coming from grains, pulses, nuts and seeds.
description_es: >-
  Platos generosos y dos tentempiés al día, con la energía extra de cereales, legumbres, frutos secos y
  semillas.
goal: gain
kcal_per_day: 2900
premium: true
cover: portobello-burgers-with-sweet-potato-fries
days:
  # Day 1
  - breakfast: { overnight-quinoa-with-apricots-and-pumpkin-seeds: 1.75 }
    lunch: { roasted-cauliflower-and-date-salad: 1.75 }
    dinner: { portobello-burgers-with-sweet-potato-fries: 1.25 }
    snack: { banana-bread-with-walnuts: 1.5, peanut-yogurt-dip-with-apple-slices: 1.5 }
  # Day 2
  - breakfast: { tahini-fig-and-banana-shake: 1.5 }
    lunch: { jacket-potatoes-with-edamame-slaw: 1.75 }
    dinner: { feijoada-with-greens-and-orange: 1.25 }
    snack: { banana-bread-with-walnuts: 1, peanut-yogurt-dip-with-apple-slices: 2 }
  # Day 3
  - breakfast: { overnight-quinoa-with-apricots-and-pumpkin-seeds: 1.5 }
    lunch: { caesar-salad-with-crisp-chickpeas: 1.5 }
    dinner: { seitan-iskender: 1.5 }
    snack: { banana-bread-with-walnuts: 1.5, peanut-yogurt-dip-with-apple-slices: 2 }
  # Day 4
  - breakfast: { pompe-a-lhuile: 1.75 }
    lunch: { butter-bean-and-blistered-tomato-quinoa-bowl: 2 }
    dinner: { discada-nortena: 1.75 }
    snack: { palmiers: 1, carrot-and-sultana-wholemeal-muffins: 1 }
  # Day 5
  - breakfast: { black-sesame-and-walnut-porridge: 1.25 }
    lunch: { chopped-seitan-deli-salad: 2 }
    dinner: { fideo-seco-with-chipotle: 2 }
    snack: { cocoa-and-hazelnut-energy-balls: 1.5, carrot-and-sultana-wholemeal-muffins: 1.25 }
  # Day 6
  - breakfast: { blueberry-muffin-smoothie: 1.75 }
    lunch: { white-bean-and-sun-dried-tomato-toastie: 1.5 }
    dinner: { penne-allarrabbiata: 2 }
    snack: { chocolate-hummus-with-strawberries: 1, fig-and-walnut-slices: 2 }
  # Day 7
  - breakfast: { tahini-toast-with-warm-pears: 2 }
    lunch: { split-pea-soup-with-smoked-tofu: 1.5 }
    dinner: { red-red: 1.5 }
    snack: { chocolate-hummus-with-strawberries: 2, fig-and-walnut-slices: 2 }
  # Day 8
  - breakfast: { soaked-quinoa-pancakes-with-orange: 2 }
    lunch: { baja-cauliflower-tacos: 1.25 }
    dinner: { ethiopian-pasta-with-berbere-sugo: 1.5 }
    snack: { garlic-roasted-peas: 2, lemon-and-coconut-bites: 2 }
  # Day 9
  - breakfast: { ciambella-breakfast-ring-cake: 2 }
    lunch: { celeri-remoulade-with-lentils: 2 }
    dinner: { dal-palak: 1.5 }
    snack: { garlic-roasted-peas: 1.5, lemon-and-coconut-bites: 2 }
  # Day 10
  - breakfast: { soaked-quinoa-pancakes-with-orange: 1.75 }
    lunch: { insalata-di-riso: 1.75 }
    dinner: { fabada-with-smoked-tofu: 1.5 }
    snack: { garlic-roasted-peas: 2, lemon-and-coconut-bites: 1.25 }
  # Day 11
  - breakfast: { ciambella-breakfast-ring-cake: 2 }
    lunch: { miso-mushroom-and-barley-bowl: 2 }
    dinner: { bruna-bonor-sweet-and-sour-beans: 1.25 }
    snack: { peanut-and-date-bars: 2, banana-and-oat-cookies: 2 }
  # Day 12
  - breakfast: { red-flannel-hash: 1.75 }
    lunch: { carrot-chickpea-and-raisin-salad: 1.75 }
    dinner: { madeiran-espetada-with-milho-frito: 1.5 }
    snack: { peanut-and-date-bars: 2, banana-and-oat-cookies: 1.5 }
  # Day 13
  - breakfast: { pear-and-ginger-millet-porridge: 1.5 }
    lunch: { jacket-sweet-potatoes-with-black-beans-and-avocado: 1.5 }
    dinner: { adelaide-pie-floater: 1.25 }
    snack: { sun-dried-tomato-and-olive-muffins: 2, fresh-strawberry-milk: 2 }
  # Day 14
  - breakfast: { mango-and-lime-chia-pudding: 1.75 }
    lunch: { auvergne-lentil-soup: 1.25 }
    dinner: { walnut-and-lentil-lahmacun: 1.75 }
    snack: { sun-dried-tomato-and-olive-muffins: 2, fresh-strawberry-milk: 2 }
