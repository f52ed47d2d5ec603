- title: Menemen
  description: Eggs barely set in a juicy pan of tomatoes and green peppers, with crusty bread.
  cuisine: turkish
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    olive-oil: 18
    green-pepper: 140, finely chopped
    tomato: 350, peeled and chopped
    chilli-flakes: 1
    salt: 1
    egg: 200
    sourdough-bread: 90
  steps:
    - Soften the green pepper in the oil over medium heat for 5 minutes.
    - Add the tomatoes, chilli flakes and salt and cook for 8 minutes, until saucy.
    - Crack in the eggs and drag a spoon through them for 2 minutes, until just set in streaks of white and yellow. Serve in the pan with the bread.
- title: Çılbır, poached eggs on garlic yogurt
  description: Soft poached eggs on thick yogurt with a spoonful of red pepper butter.
  cuisine: turkish
  meal: breakfast
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    greek-yogurt: 240, at room temperature
    garlic: 3, crushed
    salt: 0.5
    egg: 200
    butter: 18
    chilli-flakes: 2
    dill: 5
    sourdough-bread: 80, toasted
  steps:
    - Beat the yogurt with the garlic and salt and spread it in shallow bowls.
    - Poach the eggs at the barest simmer for 3 minutes, until the whites are set, and drain them well.
    - Melt the butter over medium heat until it smells nutty, then add the chilli flakes off the heat.
    - Sit the eggs on the yogurt, pour the butter over, add the dill and serve with the toasted bread.
- title: Simit, sesame bread rings
  description: Twisted, chewy street-cart rings dipped in treacle and crusted all over with sesame.
  cuisine: turkish
  meal: breakfast
  servings: 6
  minutes: 115
  cover: muffins
  ingredients:
    strong-white-flour: 450
    dried-yeast: 6
    salt: 6
    water: 320, warm
    sesame-seeds: 110
    black-treacle: 45
  steps:
    - Knead the flour, yeast and salt with all but a good splash of the water for 10 minutes, to a firm dough. Leave covered for 1 hour.
    - Toast the sesame seeds over medium heat for 5 minutes, until golden. Thin the treacle with the reserved water.
    - For each serving, roll a pair of long ropes, twist them together and join into a ring. Dip in the treacle, then the sesame.
    - Rest on a tray for 15 minutes and bake at 230°C (450°F) for 16 minutes, until deep brown.
- title: Patatesli gözleme, potato-filled flatbreads
  description: Paper-thin dough folded over peppery crushed potato and blistered in a dry pan.
  cuisine: turkish
  meal: breakfast
  servings: 4
  minutes: 50
  cover: flatbread
  ingredients:
    plain-flour: 260
    water: 155
    salt: 4
    olive-oil: 35
    onion: 140, finely chopped
    potato-boiled: 420, crushed
    chilli-flakes: 3
    parsley: 20, chopped
  steps:
    - Knead the flour, water and half the salt until smooth and rest under a bowl for 20 minutes.
    - Fry the onion in half the oil over medium heat for 7 minutes, then mix with the potato, chilli flakes, parsley and remaining salt.
    - Roll out one very thin round per serving, spread filling over the middle and fold in the sides like an envelope.
    - Cook in a dry pan over medium-high heat for 3 minutes a side, until brown-spotted, brushing with the remaining oil as you turn them.
- title: Ispanaklı yumurta, eggs in spinach
  description: Eggs steamed in hollows of buttery spinach and sweet onion.
  cuisine: turkish
  meal: breakfast
  servings: 2
  minutes: 18
  cover: skillet
  ingredients:
    butter: 22
    onion: 130, finely chopped
    tomato-puree: 12
    spinach: 350, chopped
    salt: 0.5
    egg: 220
    sumac: 1
  steps:
    - Cook the onion in the butter over medium heat for 6 minutes, until golden, and stir in the tomato purée.
    - Add the spinach and salt and toss for 4 minutes, until wilted and the pan is nearly dry.
    - Make hollows, break in the eggs, cover and cook on low for 4 minutes, until the whites are firm. Dust with the sumac.
- title: Acuka toast with cucumber
  description: A punchy breakfast paste of red pepper, walnuts and fenugreek on hot toast.
  cuisine: turkish
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    walnuts: 45
    roasted-red-peppers: 70, patted dry
    tomato-puree: 25
    garlic: 3
    ground-cumin: 1
    fenugreek-seeds: 0.5, ground
    olive-oil: 8
    wholemeal-bread: 140
    cucumber: 160, thinly sliced
  steps:
    - Grind the walnuts and garlic to coarse crumbs in a small processor.
    - Add the roasted peppers, tomato purée, cumin, fenugreek and oil and pulse to a stiff paste.
    - Toast the bread until golden, spread it thickly and overlap the cucumber on top.
- title: Nohut dürümü, Antep chickpea wrap
  description: Gaziantep's early-morning wrap of hot crushed chickpeas, cumin and parsley salad.
  cuisine: turkish
  meal: breakfast
  servings: 2
  minutes: 15
  cover: wrap
  ingredients:
    chickpeas-cooked: 280
    vegetable-stock: 120
    ground-cumin: 3
    chilli-flakes: 1
    red-onion: 60, thinly sliced
    sumac: 3
    parsley: 25, chopped
    lemon-juice: 15
    flour-tortilla: 120
  steps:
    - Simmer the chickpeas in the stock with the cumin and chilli flakes for 8 minutes, until almost dry.
    - Scrunch the red onion with the sumac and mix with the parsley and lemon juice.
    - Warm the tortillas, press the chickpeas onto them with the back of a ladle, add the salad and roll up.
- title: Tofu menemen with green peppers
  description: Silken tofu folded in soft curds through tomatoes and peppers, over golden potato.
  cuisine: turkish
  meal: breakfast
  servings: 2
  minutes: 22
  cover: skillet
  ingredients:
    olive-oil: 22
    potato-boiled: 240, sliced
    green-pepper: 150, chopped
    spring-onion: 40, sliced
    tomato: 320, grated
    silken-tofu: 340, drained
    turmeric: 1
    dried-oregano: 1
    black-salt: 2
  steps:
    - Brown the potato in half the oil over medium-high heat for 6 minutes and move to warm plates.
    - Soften the green pepper and spring onion in the remaining oil for 4 minutes, add the tomato and reduce for 5 minutes.
    - Spoon in the tofu, add the turmeric and oregano and fold gently for 3 minutes, until hot. Season with the black salt and pile on the potato.
- title: Zeytinli poğaça, olive breakfast buns
  description: Tender olive oil buns with a dark olive and oregano filling.
  cuisine: turkish
  meal: breakfast
  servings: 6
  minutes: 115
  cover: muffins
  ingredients:
    plain-flour: 380
    dried-yeast: 6
    sugar: 15
    salt: 3
    soya-milk: 220, warm
    olive-oil: 65
    black-olives: 120, chopped
    dried-oregano: 2
    nigella-seeds: 5
  steps:
    - Keep back a little of the soya milk. Knead the rest with the flour, yeast, sugar, salt and oil to a very soft dough and leave for 1 hour.
    - Mix the olives with the oregano. Pat small handfuls of dough flat, fill them and seal into ovals.
    - Prove seam down for 20 minutes, brush with the reserved milk and sprinkle with the nigella seeds.
    - Bake at 190°C (375°F) for 20 minutes, until golden, and cool under a cloth to keep them soft.
- title: Tahinli çörek, tahini spirals
  description: Flat, flaky coils of bread layered with sweet tahini and cinnamon.
  cuisine: turkish
  meal: breakfast
  servings: 6
  minutes: 120
  cover: muffins
  ingredients:
    strong-white-flour: 330
    dried-yeast: 5
    water: 205, warm
    salt: 2
    tahini: 160
    brown-sugar: 80
    cinnamon: 3
    sesame-seeds: 15
  steps:
    - Knead the flour, yeast, water and salt for 8 minutes and leave for 1 hour, until doubled.
    - Roll one piece per serving as thin as it will go, spread with the tahini and sprinkle with the sugar and cinnamon.
    - Roll each into a rope, twist, coil and rest for 15 minutes. Scatter with the sesame seeds and flatten gently with the pin.
    - Bake at 190°C (375°F) for 20 minutes, until browned and flaking.
