- title: Acılı ezme with pitta
  description: The kebab-house relish of knife-minced tomato, pepper and chilli.
  cuisine: turkish
  meal: snack
  servings: 4
  minutes: 18
  cover: dip
  ingredients:
    tomato: 350
    red-pepper: 110
    onion: 70
    red-chilli: 15
    parsley: 20
    tomato-puree: 20
    pomegranate-molasses: 18
    olive-oil: 18
    salt: 1
    pitta: 130
  steps:
    - Chop the tomatoes, red pepper, onion, chilli and parsley together on one board until almost a pulp.
    - Drain in a sieve for 5 minutes, then stir in the tomato purée, pomegranate molasses, oil and salt.
    - Spread thinly on a plate and scoop up with warm pitta.
- title: Haydari, thick yogurt and mint dip
  description: Dense yogurt and white cheese rippled with warm mint oil.
  cuisine: turkish
  meal: snack
  servings: 4
  minutes: 10
  cover: dip
  ingredients:
    olive-oil: 14
    dried-mint: 2
    feta: 50
    greek-yogurt: 300
    garlic: 3, crushed
    dill: 8, chopped
    radish: 240, halved
  steps:
    - Warm the oil with the dried mint over low heat for 1 minute and let it cool.
    - Mash the feta smooth and beat in the yogurt, garlic and dill.
    - Ripple the mint oil through and serve with the radishes.
- title: Havuç tarator, carrot and walnut dip
  description: Sweet sautéed carrot stirred into garlicky soya yogurt with walnuts.
  cuisine: turkish
  meal: snack
  servings: 4
  minutes: 22
  cover: dip
  ingredients:
    carrot: 350, coarsely grated
    olive-oil: 16
    soya-yogurt: 250
    garlic: 4, crushed
    salt: 1.5
    walnuts: 35, chopped
    celery: 200, cut into sticks
  steps:
    - Cook the carrot in the oil over medium heat for 7 minutes, until limp and a shade paler. Cool for 10 minutes.
    - Mix with the soya yogurt, garlic, salt and most of the walnuts.
    - Top with the remaining walnuts and serve with the celery.
- title: Sigara böreği, baked cheese rolls
  description: Slim, crackling filo rolls filled with white cheese and parsley.
  cuisine: turkish
  meal: snack
  servings: 6
  minutes: 30
  cover: rolls
  ingredients:
    feta: 110
    quark: 100
    parsley: 25, chopped
    filo-pastry: 160
    olive-oil: 28
    sesame-seeds: 8
  steps:
    - Mash the feta with the quark and parsley.
    - Cut the filo into long triangles and brush with most of the oil. Put a line of filling at each wide end, fold in the sides and roll to the tip.
    - Brush with the remaining oil, sprinkle with the sesame seeds and bake at 200°C (400°F) for 14 minutes, until crisp.
- title: Aşure, Noah's pudding
  description: A pudding made for sharing, with barley, pulses and dried fruit under pomegranate and nuts.
  cuisine: turkish
  meal: snack
  servings: 8
  minutes: 140
  cover: pudding
  ingredients:
    pearl-barley-dry: 130
    water: 1500
    chickpeas-cooked: 120
    haricot-beans-cooked: 120
    dried-apricots: 80, diced
    sultanas: 55
    orange-zest: 4
    sugar: 120
    hazelnuts: 45, chopped
    pomegranate-seeds: 100
    cinnamon: 2
  steps:
    - Simmer the barley in the water, half covered, for 55 minutes, until burst and starchy.
    - Add the chickpeas, beans, apricots, sultanas and orange zest for 10 minutes, then the sugar for 10 minutes more, until like loose porridge.
    - Cool in bowls for 1 hour and decorate with the hazelnuts, pomegranate seeds and cinnamon.
- title: Kabak tatlısı, candied pumpkin with tahini
  description: Pumpkin cooked in its own syrup until translucent, with tahini and walnuts.
  cuisine: turkish
  meal: snack
  servings: 6
  minutes: 570
  cover: pudding
  ingredients:
    pumpkin: 850, in thick slabs
    sugar: 160
    cloves: 0.5
    tahini: 50
    walnuts: 40, crushed
  steps:
    - Layer the pumpkin and sugar in a wide pan and leave for 8 hours to draw out the juice.
    - Add the cloves, cover and simmer on low for 30 minutes, then uncover and baste for 20 minutes, until glassy.
    - Cool in the syrup and serve drizzled with the tahini and scattered with the walnuts.
- title: İrmik helvası, semolina halva
  description: Warm, crumbly semolina toasted in olive oil with pine nuts and a hint of lemon.
  cuisine: turkish
  meal: snack
  servings: 8
  minutes: 30
  cover: pudding
  ingredients:
    almond-milk: 480
    sugar: 130
    lemon-zest: 2
    olive-oil: 65
    semolina: 190, coarse
    pine-nuts: 30
    cinnamon: 1
  steps:
    - Warm the almond milk with the sugar and lemon zest until dissolved.
    - Stir the semolina and pine nuts in the oil over medium-low heat for 12 minutes, until the colour of wet sand.
    - Stand back and pour in the milk. Stir for 3 minutes, until absorbed, then cover and rest for 10 minutes.
    - Fluff, press into a small cup to mould each serving and dust with the cinnamon.
- title: Fırın sütlaç, baked rice pudding
  description: Cold, creamy rice pudding in little pots with a scorched skin.
  cuisine: turkish
  meal: snack
  servings: 6
  minutes: 170
  cover: pudding
  ingredients:
    risotto-rice-dry: 65
    water: 260
    whole-milk: 850
    sugar: 100
    cornflour: 22
    vanilla-extract: 4
  steps:
    - Simmer the rice in the water for 15 minutes, until it is absorbed. Add the sugar and most of the milk and simmer for 10 minutes.
    - Mix the cornflour with the remaining milk and the vanilla, stir it in and cook for 4 minutes, until thickened.
    - Ladle into ovenproof pots and put under a hot grill for 6 minutes, until blotched dark brown. Cool, then chill for 2 hours.
- title: Pistachio baklava
  description: Dozens of crisp filo leaves around green pistachios, soaked in lemon syrup.
  cuisine: turkish
  meal: snack
  servings: 16
  minutes: 300
  cover: bars
  ingredients:
    sugar: 240
    water: 180
    lemon-juice: 12
    filo-pastry: 320
    vegan-butter: 160, melted
    pistachios: 220, finely chopped
  steps:
    - Simmer the sugar, water and lemon juice for 10 minutes and leave to go cold.
    - Layer half the filo in a tin, brushing each sheet with vegan butter. Add nearly all the pistachios and layer the rest on top.
    - Cut into small diamonds, pour over any remaining butter and bake at 170°C (340°F) for 45 minutes, until golden through the layers.
    - Pour the cold syrup over the hot pastry, sprinkle with the last pistachios and leave uncovered for at least 3 hours.
- title: İncir tatlısı, walnut-stuffed figs
  description: Dried figs plumped in clove-scented tea and packed with walnuts.
  cuisine: turkish
  meal: snack
  servings: 4
  minutes: 45
  cover: bites
  ingredients:
    dried-figs: 200
    black-tea: 280, hot
    walnuts: 50, chopped
    cloves: 0.3
    lemon-juice: 8
  steps:
    - Soak the figs in the tea for 20 minutes, then lift them out and trim off the stalks.
    - Open each with a finger and fill with the walnuts.
    - Sit them in a small pan with the tea, cloves and lemon juice and simmer for 18 minutes, basting, until soft and glazed.
