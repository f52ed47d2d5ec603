# Invented members' recipes. The other fields are those of `POST /recipes`.
- author: subscriber@example.com
  status: approved
  title: Smoky butter bean stew
  description: What I make when there is nothing in the house but tins.
  mealType: dinner
  servings: 2
  minutes: 25
  ingredients: { butter-beans-cooked: 480, passata: 350, onion: 110, spinach: 90, olive-oil: 20, smoked-paprika: 5 }
  steps:
    - Chop the onion and soften it in the oil over medium heat for 6 minutes, then stir in the paprika.
    - Add the passata and beans and simmer for 12 minutes, until thick.
    - Fold in the spinach and cook for 1 minute, until it wilts.

- author: moderator@example.com
  status: approved
  title: Lunchbox chickpea salad
  description: It stays crunchy until noon, even when dressed the night before.
  mealType: lunch
  cuisine: levantine
  servings: 2
  minutes: 10
  ingredients: { chickpeas-canned: 380, cucumber: 200, cherry-tomatoes: 200, parsley: 15, tahini: 30, lemon-juice: 30 }
  steps:
    - Whisk the tahini with the lemon juice until it is pale and smooth.
    - Slice the cucumber, halve the tomatoes and chop the parsley.
    - Toss everything with the chickpeas.

- author: member@example.com
  status: approved
  title: Peanut butter and berry oats
  description: Tastes like a jam sandwich and keeps me going all morning.
  mealType: breakfast
  servings: 1
  minutes: 8
  ingredients: { rolled-oats: 50, soya-milk: 240, raspberries: 60, blueberries: 50, peanut-butter: 16 }
  steps:
    - Simmer the oats in the milk for 5 minutes, stirring, until creamy.
    - Swirl in the peanut butter and top with the raspberries and blueberries.

- author: subscriber@example.com
  status: approved
  title: Friday black bean tacos
  mealType: dinner
  cuisine: mexican
  servings: 2
  minutes: 15
  ingredients: { corn-tortilla: 150, black-beans-canned: 260, avocado: 140, tomato: 120, red-onion: 40, ground-cumin: 2 }
  steps:
    - Warm the beans with the cumin for 5 minutes and crush half of them.
    - Toast the tortillas in a dry pan for 30 seconds a side.
    - Fill with the beans and the sliced avocado, tomato and onion.

- author: subscriber@example.com
  status: pending
  title: Ginger tofu and broccoli stir-fry
  description: Faster than a takeaway.
  mealType: dinner
  cuisine: chinese
  servings: 2
  minutes: 20
  ingredients: { firm-tofu: 350, broccoli: 300, red-pepper: 120, ginger: 12, soy-sauce: 32, sesame-oil: 18 }
  steps:
    - Cube the tofu and fry it in the oil over medium-high heat for 8 minutes, until golden.
    - Add the broccoli, pepper and ginger and stir-fry for 5 minutes.
    - Pour in the soy sauce and toss for 1 minute.

- author: subscriber@example.com
  status: rejected
  rejectReason: Please add the oven temperature and the baking time.
  title: Two-ingredient banana cookies
  mealType: snack
  servings: 4
  minutes: 25
  ingredients: { banana: 240, rolled-oats: 100 }
  steps:
    - Mash the bananas, stir in the oats and bake in spoonfuls.

- author: subscriber@example.com
  status: draft
  title: Carrot and red lentil soup
  mealType: lunch
  servings: 4
  minutes: 35
  ingredients: { carrot: 500, red-lentils-dry: 200, onion: 110, water: 1200 }
  steps: []
