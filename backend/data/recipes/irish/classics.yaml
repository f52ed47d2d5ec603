- title: Brown soda bread with marmalade
  description: A nutty, no-knead wholemeal loaf, on the table within the hour.
  cuisine: irish
  meal: breakfast
  servings: 6
  minutes: 55
  cover: loaf
  ingredients:
    soya-milk: 370
    lemon-juice: 22
    wholemeal-flour: 400
    rolled-oats: 55
    bicarbonate-of-soda: 5
    salt: 2
    black-treacle: 18
    marmalade: 100
  steps:
    - Thicken the soya milk with the lemon juice and stir in the treacle.
    - Mix into the flour, oats, bicarbonate of soda and salt with a clawed hand, just until it holds.
    - Shape into a round, cut a deep cross and bake at 200°C (400°F) for 38 minutes, until the base sounds hollow.
    - Cool in a cloth for 10 minutes and serve with the marmalade.
- title: Boxty with mushrooms
  description: Leitrim's pancakes of raw and mashed potato, with peppery fried mushrooms.
  cuisine: irish
  meal: breakfast
  servings: 3
  minutes: 30
  cover: pancakes
  ingredients:
    potato: 230, finely grated
    potato-boiled: 230, mashed
    plain-flour: 110
    baking-powder: 4
    oat-milk: 190
    salt: 2
    rapeseed-oil: 26
    chestnut-mushrooms: 260, sliced
    black-pepper: 1
  steps:
    - Wring out the grated potato and beat with the mashed potato, flour, baking powder, oat milk and salt.
    - Fry ladlefuls in two-thirds of the oil over medium heat for 4 minutes a side, until brown and cooked through.
    - Sear the mushrooms in the remaining oil with the black pepper for 5 minutes and spoon over.
- title: Ulster fry with soda farls
  description: Griddled quarters of soda bread with a fried egg, tomato and mushrooms.
  cuisine: irish
  meal: breakfast
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    plain-flour: 130
    bicarbonate-of-soda: 2
    buttermilk: 110
    butter: 20
    tomato: 150, halved
    portobello-mushrooms: 150
    egg: 100
  steps:
    - Mix the flour, bicarbonate of soda and buttermilk, pat into a finger-thick round and quarter it.
    - Cook in a dry pan over medium-low heat for 7 minutes a side, then split.
    - Fry the tomatoes and mushrooms in the butter for 6 minutes, push aside and add the eggs and farls.
    - Serve when the whites are set and the farls are golden.
- title: Armagh potato apple bread
  description: Griddled potato cakes with a layer of soft, sweet apple sealed inside.
  cuisine: irish
  meal: breakfast
  servings: 3
  minutes: 30
  cover: flatbread
  ingredients:
    potato-boiled: 380, warm
    vegan-butter: 30
    plain-flour: 100
    salt: 1
    apple: 240, very thinly sliced
    sugar: 22
  steps:
    - Mash the potato with half the vegan butter and the salt, work in the flour and roll into saucer-sized rounds.
    - Cover half of each with apple, fold and pinch shut.
    - Cook in a dry pan over medium-low heat for 9 minutes a side, until the fruit is soft.
    - Lift the edge, slip in the sugar and remaining butter and let them melt.
- title: Irish farmhouse vegetable soup
  description: The smooth, golden soup of every Irish pub, with brown bread.
  cuisine: irish
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    leek: 200, sliced
    carrot: 350, sliced
    parsnip: 220, sliced
    celery: 90, sliced
    vegan-butter: 35
    red-lentils-dry: 140
    water: 1400
    salt: 2.5
    wholemeal-bread: 200
  steps:
    - Sweat the leek, carrot, parsnip and celery in the vegan butter under a lid for 8 minutes.
    - Add the lentils, water and salt and simmer for 17 minutes, until everything is soft.
    - Blend until velvety and serve with thick slices of the bread.
- title: Dublin spice bag with tofu
  description: Chips, crisp tofu, peppers and onions shaken with chilli and five-spice.
  cuisine: irish
  meal: lunch
  servings: 3
  minutes: 45
  cover: tray_bake
  ingredients:
    potato: 650, cut into thin chips
    extra-firm-tofu: 360, cut into strips
    cornflour: 28
    sunflower-oil: 36
    red-pepper: 150, sliced
    onion: 120, sliced
    red-chilli: 14, sliced
    five-spice: 4
    sugar: 5
    salt: 3.5
  steps:
    - Coat the tofu in the cornflour, toss it and the potato in most of the oil and bake at 220°C (425°F) for 32 minutes, until crisp.
    - Stir-fry the red pepper, onion and chilli in the remaining oil over high heat for 3 minutes.
    - Shake everything in a paper bag with the five-spice, sugar and salt.
- title: Belfast pastie bap
  description: A battered, peppery patty of potato and mince in a floury roll.
  cuisine: irish
  meal: lunch
  servings: 3
  minutes: 30
  cover: burger
  ingredients:
    soya-mince-dry: 60
    water: 190
    potato-boiled: 280, mashed
    onion: 60, grated
    white-pepper: 1.5
    salt: 1
    self-raising-flour: 55
    sunflower-oil: 32
    burger-bun: 190
  steps:
    - Boil just over half the water, pour on to the soya mince and leave for 5 minutes.
    - Mix with the potato, onion, white pepper and salt and shape into thick rounds.
    - Whisk the flour with the remaining cold water, coat the rounds and fry in the oil over medium-high heat for 4 minutes a side, until crisp.
    - Serve in the buns.
- title: White pudding cakes with apple and watercress
  description: Spiced oat and bean slices fried crisp and served as a warm salad.
  cuisine: irish
  meal: lunch
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    haricot-beans-cooked: 260
    rolled-oats: 65
    onion: 60, grated
    allspice: 1
    white-pepper: 1
    salt: 2
    rapeseed-oil: 22
    apple: 160, cut into wedges
    watercress: 80
    cider-vinegar: 12
  steps:
    - Mash the beans with the oats, onion, allspice, white pepper and salt and leave for 10 minutes.
    - Roll into a fat log, slice and fry in the oil over medium heat for 4 minutes a side, browning the apple around them.
    - Swirl the vinegar in the pan and tip it all over the watercress.
- title: Potato and sorrel soup with seed crunch
  description: A lemony green spring soup topped with toasted seeds and seaweed.
  cuisine: irish
  meal: lunch
  servings: 3
  minutes: 30
  cover: soup
  ingredients:
    onion: 140, chopped
    potato: 700, peeled and diced
    rapeseed-oil: 22
    vegetable-stock: 600
    soya-milk: 350
    sorrel: 70
    spinach: 100
    sunflower-seeds: 45
    nori: 2, crumbled
  steps:
    - Sweat the onion and potato in the oil, covered, over low heat for 8 minutes.
    - Add the stock and simmer for 10 minutes, then the soya milk, sorrel and spinach for 2 minutes. Blend at once to keep the colour.
    - Toast the sunflower seeds for 3 minutes, mix with the nori and sprinkle on top.
- title: Irish stew with barley
  description: A pale, thyme-scented stew of potatoes, carrots and soya chunks.
  cuisine: irish
  meal: dinner
  servings: 4
  minutes: 65
  cover: stew
  ingredients:
    soya-chunks-dry: 140
    onion: 240, quartered
    rapeseed-oil: 32
    pearl-barley-dry: 80
    carrot: 350, cut into chunks
    thyme: 4
    vegetable-stock: 850
    water: 450
    potato: 850, halved
    parsley: 15, chopped
  steps:
    - Scald the soya chunks for 5 minutes, squeeze and brown with the onion in the oil over medium-high heat for 7 minutes.
    - Add the barley, carrot, thyme, stock and water and simmer for 15 minutes.
    - Lay the potato on top, cover and cook on low for 32 minutes, until floury at the edges.
    - Finish with the parsley.
- title: Colcannon with crisp tempeh
  description: Kale and spring onion mash with a well of melting butter and smoky rashers.
  cuisine: irish
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    potato: 800, peeled and cubed
    kale: 240, shredded
    spring-onion: 70, sliced
    soya-milk: 160
    salt: 3
    vegan-butter: 42
    tempeh: 240, thinly sliced
    smoked-paprika: 2
  steps:
    - Boil the potato for 15 minutes, adding the kale for the last 4 minutes, and drain well.
    - Simmer the spring onion in the soya milk for 3 minutes and mash in with most of the salt.
    - Fry the tempeh in a third of the vegan butter for 3 minutes a side and dust with the paprika and remaining salt.
    - Mound the colcannon, put the remaining butter in a hollow and add the rashers.
- title: Dublin coddle
  description: Potatoes, onions and smoky seitan simmered gently in a peppery broth.
  cuisine: irish
  meal: dinner
  servings: 4
  minutes: 80
  cover: stew
  ingredients:
    seitan: 260, thickly sliced
    smoked-tofu: 180, cubed
    sunflower-oil: 25
    onion: 380, thickly sliced
    potato: 1050, thickly sliced
    parsley: 20, chopped
    black-pepper: 2
    vegetable-stock: 400
    water: 350
  steps:
    - Lightly brown the seitan and tofu in the oil in a casserole for 5 minutes and lift out.
    - Layer them back in with the onion, parsley and black pepper, ending with the potato.
    - Add the stock and water, cover and bake at 160°C (325°F) for 65 minutes, until the onions have melted.
- title: Stout and mushroom stew with champ
  description: Black, bittersweet gravy and lentils over spring onion mash.
  cuisine: irish
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    portobello-mushrooms: 520, cut into chunks
    carrot: 240, sliced
    vegan-butter: 55
    tomato-puree: 35
    plain-flour: 20
    beer: 300, stout
    water: 250
    lentils-cooked: 400
    prunes: 40, chopped
    salt: 3.5
    potato: 900, peeled and cubed
    spring-onion: 90, sliced
    oat-milk: 160
  steps:
    - Brown the mushrooms and carrot in half the vegan butter over high heat for 9 minutes, then stir in the tomato purée and flour.
    - Add the beer, water, lentils, prunes and half the salt and simmer for 28 minutes, until the bitterness mellows.
    - Meanwhile boil the potato for 15 minutes. Warm the spring onion in the oat milk and mash in with the remaining butter and salt.
    - Ladle the stew over the champ.
- title: Glazed tofu with cabbage and mustard sauce
  description: The traditional bacon-and-cabbage dinner, with a clove-studded block of smoked tofu.
  cuisine: irish
  meal: dinner
  servings: 3
  minutes: 35
  cover: tray_bake
  ingredients:
    smoked-tofu: 420, in blocks, scored
    brown-sugar: 25
    wholegrain-mustard: 30
    cloves: 0.5
    new-potatoes: 620
    savoy-cabbage: 420, cut into wedges
    soya-cream: 130
  steps:
    - Spread the tofu with the sugar and half the mustard, stud with the cloves and roast at 200°C (400°F) for 25 minutes, until lacquered.
    - Meanwhile boil the potatoes for 18 minutes, adding the cabbage for the last 7 minutes.
    - Warm the soya cream with the remaining mustard.
    - Pull out the cloves, carve and serve with the drained vegetables and sauce.
- title: Donegal shore pie
  description: Oyster mushrooms, beans and seaweed in dill sauce under a potato top.
  cuisine: irish
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    potato: 900, peeled and cubed
    vegan-butter: 55
    oat-milk: 560
    leek: 240, sliced
    oyster-mushrooms: 340, torn
    plain-flour: 35
    butter-beans-cooked: 400
    wakame: 30, chopped
    dill: 12, chopped
    salt: 2.5
  steps:
    - Boil the potato for 15 minutes and mash with half the vegan butter and a splash of the oat milk.
    - Cook the leek and mushrooms in the remaining butter for 8 minutes, add the flour and remaining milk and simmer until thick.
    - Add the beans, wakame, dill and salt, put in a dish and cover with the mash.
    - Bake at 200°C (400°F) for 25 minutes, until tipped with gold.
- title: Barmbrack
  description: Halloween's yeasted fruit loaf, best toasted.
  cuisine: irish
  meal: snack
  servings: 14
  minutes: 200
  cover: loaf
  ingredients:
    raisins: 240
    black-tea: 300, warm
    strong-white-flour: 450
    dried-yeast: 8
    sugar: 65
    mixed-spice: 5
    vegan-butter: 50
    orange-zest: 5
    salt: 4
  steps:
    - Soak the raisins in the tea for 15 minutes and strain, keeping the liquid.
    - Knead it with the flour, yeast, sugar, mixed spice, vegan butter, orange zest and salt for 10 minutes, then add the fruit. Leave for 80 minutes.
    - Shape into a lined round tin and prove for 45 minutes.
    - Bake at 180°C (350°F) for 42 minutes, until dark and hollow-sounding.
- title: Kerry apple cake
  description: A plain, rubbed-in farmhouse cake that is more apple than crumb.
  cuisine: irish
  meal: snack
  servings: 10
  minutes: 60
  cover: cake
  ingredients:
    self-raising-flour: 250
    vegan-butter: 110
    demerara-sugar: 125
    cloves: 0.5, ground
    apple: 480, peeled and diced
    oat-milk: 110
  steps:
    - Rub the vegan butter into the flour and add the cloves, apple and most of the sugar.
    - Stir in the oat milk, spread the stiff mixture in a lined round tin and sprinkle on the remaining sugar.
    - Bake at 180°C (350°F) for 45 minutes, until crusty and cooked in the centre.
- title: Gur cake
  description: Dublin bakers' thrifty slice of tea-soaked bread and fruit between sheets of pastry.
  cuisine: irish
  meal: snack
  servings: 12
  minutes: 90
  cover: bars
  ingredients:
    wholemeal-bread: 280, stale, crumbled
    black-tea: 300, hot
    currants: 170
    brown-sugar: 90
    black-treacle: 25
    cinnamon: 5
    shortcrust-pastry: 340
  steps:
    - Soak the bread and currants in the tea for 20 minutes and beat in the sugar, treacle and cinnamon.
    - Line a shallow tin with half the pastry, spread with the filling and cover with the rest, pricking it well.
    - Bake at 190°C (375°F) for 42 minutes, until golden, and cool before cutting into slabs.
- title: Irish oatcakes
  description: Thin, snappy oat triangles dried slowly in the oven.
  cuisine: irish
  meal: snack
  servings: 8
  minutes: 40
  cover: cookies
  ingredients:
    rolled-oats: 150
    oat-flour: 90
    salt: 2.5
    rapeseed-oil: 38
    water: 110, boiling
  steps:
    - Stir the oil and water into the oats, oat flour and salt and squeeze into a ball.
    - Roll thin while warm and cut into triangles.
    - Bake at 170°C (340°F) for 28 minutes, turning once, until dry and curling at the tips.
