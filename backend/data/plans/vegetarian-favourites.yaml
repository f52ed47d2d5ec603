title: Vegetarian favourites
title_es: Clásicos vegetarianos
description: >-
  Eggs on toast, toasties, stuffed peppers and pasta. Every main meal has eggs or dairy, and there is no
  tofu or other soya.
description_es: >-
  Huevos con tostadas, sándwiches, pimientos rellenos y pasta. Todas las comidas principales llevan huevo o
  lácteos, y no hay tofu ni soja.
goal: keep
kcal_per_day: 2000
premium: true
cover: tex-mex-stuffed-peppers
days:
  # Day 1
  - breakfast: { cheddar-and-spring-onion-porridge-with-a-soft-egg: 1.5 }
    lunch: { caprese-salad-with-ciabatta: 1 }
    dinner: { pasta-with-broad-beans-and-ricotta: 1.25 }
    snack: { cantucci: 1.5 }
  # Day 2
  - breakfast: { almond-flour-pancakes-with-raspberries: 1 }
    lunch: { asparagus-soup-with-a-poached-egg: 1.25 }
    dinner: { cheesy-broccoli-and-bean-rice: 1.5 }
    snack: { cantucci: 1.5 }
  # Day 3
  - breakfast: { cheddar-and-spring-onion-porridge-with-a-soft-egg: 1.25 }
    lunch: { pesto-courgette-and-mozzarella-toastie: 1.25 }
    dinner: { tex-mex-stuffed-peppers: 1.25 }
    snack: { cantucci: 1.5 }
  # Day 4
  - breakfast: { almond-flour-pancakes-with-raspberries: 1.25 }
    lunch: { tlayuda-with-black-beans-and-avocado: 1.25 }
    dinner: { cincinnati-chilli-on-spaghetti: 1 }
    snack: { banana-and-honey-bedtime-milk: 1 }
  # Day 5
  - breakfast: { asparagi-alla-bismarck: 1.25 }
    lunch: { ploughmans-lunch-with-quick-pickle: 1 }
    dinner: { pizza-beans-with-mozzarella: 1.25 }
    snack: { banana-and-honey-bedtime-milk: 1.5 }
  # Day 6
  - breakfast: { cottage-cheese-and-oat-pancakes: 1.25 }
    lunch: { quesadillas-de-hongos-mushroom-quesadillas: 1.25 }
    dinner: { pasta-alla-norma: 1 }
    snack: { carrot-cake-bites: 2 }
  # Day 7
  - breakfast: { poached-eggs-and-garlicky-kale-on-toast: 1.25 }
    lunch: { broccoli-and-feta-fritters-with-bean-salad: 1.25 }
    dinner: { baked-feta-with-tomatoes-and-chickpeas: 1 }
    snack: { carrot-cake-bites: 1.5 }
