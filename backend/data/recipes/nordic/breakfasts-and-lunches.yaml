- title: Øllebrød, Danish rye bread porridge
  description: Ends of dark rye simmered into a malty porridge with orange, served with cold milk.
  cuisine: nordic
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    pumpernickel: 170, crumbled
    water: 420, boiling
    brown-sugar: 24
    orange-zest: 3
    cinnamon: 1
    soya-milk: 220, cold
    hazelnuts: 16, chopped
  steps:
    - Soak the pumpernickel in the water for 10 minutes.
    - Simmer with the sugar, orange zest and cinnamon over medium-low heat for 10 minutes, whisking until smooth.
    - Pour the soya milk around each helping and scatter with the hazelnuts.
- title: Ruispuuro, Finnish rye and berry porridge
  description: Rye flour whisked into simmering berries for a tart, purple porridge.
  cuisine: nordic
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    water: 520
    frozen-berries: 180
    rye-flour: 100
    salt: 0.5
    sugar: 22
    oat-milk: 240
    hemp-seeds: 18
  steps:
    - Boil the water and berries for 3 minutes.
    - Whisk in the rye flour a little at a time and cook on low for 17 minutes, stirring often, until glossy.
    - Add the salt and sugar and serve with the oat milk and hemp seeds.
- title: Vispipuuro, whipped berry semolina
  description: Cranberry semolina cooled and whisked until it turns into a pink cloud.
  cuisine: nordic
  meal: breakfast
  servings: 2
  minutes: 50
  cover: porridge
  ingredients:
    cranberries: 150
    water: 480
    sugar: 45
    semolina: 70
    soya-milk: 320, cold
  steps:
    - Boil the cranberries in the water for 8 minutes, crushing them as they burst.
    - Whisk in the sugar and semolina and simmer for 6 minutes. Stand the pan in a cold sink for 25 minutes.
    - Beat with an electric whisk for 6 minutes, until pale and fluffy, and serve with the soya milk.
- title: Risgrynsgröt, Swedish rice porridge
  description: Slow, milky Christmas porridge with cinnamon sugar and almonds.
  cuisine: nordic
  meal: breakfast
  servings: 4
  minutes: 50
  cover: porridge
  ingredients:
    risotto-rice-dry: 190
    water: 350
    salt: 1.5
    oat-milk: 900
    vegan-butter: 18
    sugar: 28
    cinnamon: 4
    almonds: 24
  steps:
    - Simmer the rice with the water and salt, covered, for 10 minutes.
    - Add the oat milk and cook covered on the lowest heat for 35 minutes, stirring now and then, until thick.
    - Hide the almonds in the porridge and top each bowl with the vegan butter, sugar and cinnamon.
- title: Pannukakku, Finnish oven pancake
  description: A custardy tray pancake that billows in the oven, cut into squares for strawberries.
  cuisine: nordic
  meal: breakfast
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    egg: 150
    whole-milk: 600
    plain-flour: 180
    sugar: 28
    salt: 1.5
    butter: 38
    strawberries: 320, sliced
  steps:
    - Whisk the eggs, milk, flour, sugar and salt and rest for 20 minutes.
    - Melt the butter in a lined roasting tin at 220°C (425°F), swirl and pour in the batter.
    - Bake for 27 minutes, until puffed with dark brown patches. Let it sink, cut up and top with the strawberries.
- title: Norwegian cardamom lapper
  description: Soft, thick griddle cakes from western Norway, with crushed raspberries.
  cuisine: nordic
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    soya-yogurt: 140
    soya-milk: 130
    sugar: 24
    plain-flour: 125
    cardamom: 1.5, ground
    bicarbonate-of-soda: 2
    vegan-butter: 20, melted
    raspberries: 140
  steps:
    - Whisk the soya yogurt, soya milk and half the sugar, then stir in the flour, cardamom, bicarbonate of soda and half the vegan butter. Rest for 8 minutes.
    - Fry ladlefuls in the remaining butter over medium heat for 2 minutes a side, turning when the bubbles stay open.
    - Crush the raspberries with the remaining sugar and spoon over.
- title: Skyr-style bowl with rye crumbs and blueberries
  description: Thick strained yogurt layered with caramelised rye crumbs and berries.
  cuisine: nordic
  meal: breakfast
  servings: 2
  minutes: 14
  cover: porridge
  ingredients:
    rye-bread: 70, crumbled
    pumpkin-seeds: 20
    brown-sugar: 18
    fat-free-greek-yogurt: 380
    blueberries: 180
  steps:
    - Toast the rye bread and pumpkin seeds in a dry pan over medium heat for 5 minutes.
    - Add the sugar, stir for 1 minute until it melts and cool on a plate.
    - Crush half the blueberries into the yogurt and top with the rest and the crumbs.
- title: Ärtsoppa, Swedish yellow pea soup
  description: Thursday's plain, thick pea soup with thyme, mustard and crispbread.
  cuisine: nordic
  meal: lunch
  servings: 4
  minutes: 75
  cover: soup
  ingredients:
    rapeseed-oil: 24
    onion: 240, chopped
    split-peas-dry: 360, yellow, rinsed
    water: 1650
    dried-thyme: 2
    cloves: 0.2
    salt: 4
    wholegrain-mustard: 28
    rye-crispbread: 70
  steps:
    - Soften the onion in the oil over medium heat for 5 minutes.
    - Add the split peas, water, thyme and cloves, skim and simmer covered for 65 minutes, until the peas have broken down.
    - Add the salt. Serve with the mustard on the rim of the bowl and the crispbread.
- title: Kartoffelmad, potato smørrebrød
  description: Cold new potatoes on dark rye with mayonnaise, crisp shallots and cress.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    shallot: 70, in thin rings
    rapeseed-oil: 14
    pumpernickel: 130
    vegan-mayonnaise: 34
    potato-boiled: 290, small, sliced
    radish: 60, thinly sliced
    cress: 12
  steps:
    - Fry the shallot in the oil over medium heat for 7 minutes, until brown, and drain until crisp.
    - Spread the pumpernickel with half the vegan mayonnaise and overlap the potato to hide the bread.
    - Dot with the remaining mayonnaise and add the radishes, shallot and cress.
- title: Carrot lox smørrebrød
  description: Silky, smoky cured carrot ribbons on rye with horseradish bean cream.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 30
  cover: toast
  ingredients:
    carrot: 240, peeled into wide ribbons
    rapeseed-oil: 20
    cider-vinegar: 14
    smoked-paprika: 2
    nori: 2, crumbled
    cannellini-beans-cooked: 200
    horseradish: 14
    lemon-juice: 12
    rye-bread: 140
    dill: 6
  steps:
    - Steam the carrot for 4 minutes, until supple. Toss with the vinegar, smoked paprika, nori and half the oil and leave for 18 minutes.
    - Blend the beans with the horseradish, lemon juice and remaining oil.
    - Spread on the rye bread, drape the carrot in folds and top with the dill.
- title: Tofu Skagen toast
  description: Diced tofu in a dill and lemon dressing, heaped on fried bread.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    firm-tofu: 250, pressed and finely diced
    vegan-mayonnaise: 35
    soya-yogurt: 50
    red-onion: 35, minced
    dill: 14, chopped
    horseradish: 8
    lemon-juice: 14
    nori: 1, crumbled
    sourdough-bread: 120
    vegan-butter: 10
  steps:
    - Stir the vegan mayonnaise, soya yogurt, red onion, dill, horseradish, lemon juice and nori together and fold in the tofu.
    - Fry the bread in the vegan butter over medium heat for 2 minutes a side, until golden.
    - Mound the cold mixture on the hot bread.
- title: Kesäkeitto, Finnish summer soup
  description: The season's first small vegetables barely cooked in a sweet, milky broth.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    new-potatoes: 300, quartered
    carrot: 130, sliced
    water: 340
    salt: 1.5
    cauliflower: 180, in tiny florets
    peas: 170
    soya-milk: 420
    cornflour: 12
    spinach: 50
    vegan-butter: 16
    dill: 8, chopped
  steps:
    - Simmer the potatoes and carrot in the water with the salt, covered, for 8 minutes. Add the cauliflower and peas for 4 minutes.
    - Whisk the cornflour into the soya milk, pour in and simmer gently for 3 minutes.
    - Stir in the spinach, vegan butter and dill and serve as soon as the leaves wilt.
- title: Karelian pies with egg butter
  description: Crimped rye crusts filled with rice porridge and spread with chopped egg and butter.
  cuisine: nordic
  meal: lunch
  servings: 4
  minutes: 95
  cover: dumplings
  ingredients:
    risotto-rice-dry: 120
    whole-milk: 620
    salt: 3
    rye-flour: 140
    plain-flour: 45
    water: 110
    butter: 55, soft
    egg-boiled: 150, chopped
  steps:
    - Cook the rice in the milk with half the salt over low heat for 35 minutes, stirring, until thick. Cool.
    - Knead the rye flour, plain flour, water and remaining salt and roll small pieces into paper-thin ovals.
    - Spread with porridge, fold in the edges and crimp. Bake at 250°C (480°F) for 13 minutes, until spotted brown.
    - Brush with a little of the butter and cover to soften. Mash the rest with the eggs and spread on top.
- title: Rosolli, Finnish beetroot salad
  description: Diced beetroot, apple and potato over lentils, with a pink sweet-sour cream.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    beetroot-cooked: 240
    potato-boiled: 200
    apple: 140
    gherkins: 60
    red-onion: 40
    soya-cream: 90
    white-vinegar: 10
    white-pepper: 0.4
    lentils-cooked: 260
  steps:
    - Cut the beetroot, potato, apple, gherkins and red onion into small, even dice, saving the beetroot juice.
    - Whisk the soya cream with the vinegar, white pepper and that juice until thick and pink.
    - Arrange the dice in stripes over the lentils and spoon on the dressing.
- title: Spenatsoppa with egg halves
  description: The Swedish school-lunch soup of creamy spinach and nutmeg, with eggs and crispbread.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 20
  cover: soup
  ingredients:
    butter: 16
    onion: 80, minced
    plain-flour: 18
    semi-skimmed-milk: 380
    water: 220
    frozen-spinach: 280, chopped
    nutmeg: 0.4
    salt: 1
    egg-boiled: 150, halved
    rye-crispbread: 40
  steps:
    - Soften the onion in the butter over medium heat for 4 minutes and stir in the flour.
    - Whisk in the milk and water, add the spinach, nutmeg and salt and simmer for 8 minutes.
    - Float the eggs in the bowls and serve with the crispbread.
- title: Grønlangkål on rye with white beans
  description: Danish creamed kale with a dusting of cinnamon, spooned over toasted rye.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 22
  cover: toast
  ingredients:
    kale: 280, stripped
    vegan-butter: 18
    plain-flour: 16
    oat-milk: 260
    haricot-beans-cooked: 220
    salt: 0.7
    rye-bread: 110
    cinnamon: 0.5
  steps:
    - Boil the kale for 7 minutes, squeeze into a ball and chop finely.
    - Melt the vegan butter over medium heat, stir in the flour and whisk in the oat milk. Add the kale, beans and salt and simmer for 6 minutes, until thick.
    - Toast the rye bread until golden, heap the kale on it and dust with the cinnamon.
- title: Raggmunk with stirred berries
  description: Thin Swedish potato pancakes with crisp edges, raw sugared berries and fried smoked tofu.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 30
  cover: pancakes
  ingredients:
    redcurrants: 120
    sugar: 18
    plain-flour: 60
    oat-milk: 160
    salt: 1.5
    potato: 380, peeled
    rapeseed-oil: 26
    smoked-tofu: 110, thinly sliced
  steps:
    - Stir the redcurrants with the sugar until they bleed.
    - Whisk the flour, oat milk and salt and grate the potato straight in.
    - Spread thin ladlefuls in most of the oil over medium heat and fry for 3 minutes a side, until lacy and brown.
    - Crisp the tofu in the remaining oil and serve with the pancakes and berries.
- title: Tunnbrödsrulle, smoked tofu and mash wrap
  description: Stockholm's late-night roll of mashed potato, smoky tofu, gherkin and mustard.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 25
  cover: wrap
  ingredients:
    potato: 320, peeled and diced
    oat-milk: 60
    nutmeg: 0.3
    rapeseed-oil: 16
    smoked-tofu: 140, in long batons
    onion: 80, thinly sliced
    flour-tortilla: 120
    iceberg-lettuce: 60, shredded
    gherkins: 20, chopped
    yellow-mustard: 8
  steps:
    - Boil the potato for 12 minutes, drain and mash with the oat milk and nutmeg.
    - Meanwhile, fry the tofu and onion in the oil over medium-high heat for 9 minutes, until well browned.
    - Spread the mash on warm tortillas, add the tofu, onion, lettuce, gherkins and mustard and roll into cones.
- title: Västerbotten-style cheese pie
  description: The late-summer party tart of strong cheese custard, topped with fried chanterelles.
  cuisine: nordic
  meal: lunch
  servings: 6
  minutes: 60
  cover: pie
  ingredients:
    shortcrust-pastry: 270
    egg: 160
    single-cream: 240
    cheddar: 130, mature, grated
    vegetarian-hard-cheese: 50, grated
    black-pepper: 1
    chanterelles: 260
    butter: 12
    dill: 8
  steps:
    - Line a tart tin with the pastry, prick it and bake at 200°C (400°F) for 12 minutes.
    - Whisk the eggs, cream and black pepper, add the cheddar and hard cheese and pour in. Bake for 24 minutes, until set and golden.
    - Cool for 10 minutes. Fry the chanterelles in the butter over high heat for 6 minutes and pile on top with the dill.
- title: Danish kale, apple and barley salad
  description: Finely cut raw kale with chewy barley, apple and toasted hazelnuts.
  cuisine: nordic
  meal: lunch
  servings: 2
  minutes: 35
  cover: salad
  ingredients:
    pearl-barley-dry: 105
    hazelnuts: 32
    kale: 160, finely shredded
    rapeseed-oil: 18
    cider-vinegar: 22
    dijon-mustard: 8
    salt: 1
    apple: 180, thinly sliced
    dried-cranberries: 24
  steps:
    - Boil the barley for 28 minutes, rinse and drain. Toast the hazelnuts in a dry pan for 4 minutes and crush them.
    - Rub the kale with the oil, vinegar, mustard and salt for 1 minute, until dark and soft.
    - Toss with the barley, apple, cranberries and nuts.
