- title: One-pot lentils with mushrooms and kale
  description: Dark, savoury lentils enriched with dried mushrooms and miso.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    chestnut-mushrooms: 600, quartered
    onion: 140, chopped
    olive-oil: 14
    lentils-dry: 390
    dried-shiitake: 12, crumbled
    water: 1250
    kale: 260, shredded
    miso: 55
    nutritional-yeast: 24
  steps:
    - Brown the chestnut mushrooms and onion in the oil over high heat for 9 minutes.
    - Add the lentils, shiitake and water, cover and simmer for 25 minutes, until tender.
    - Steam the kale on top for 5 minutes, then stir it in with the miso and nutritional yeast.
- title: Seitan and root vegetable casserole
  description: Chunky seitan, parsnips and potatoes in a thyme gravy.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 65
  cover: stew
  ingredients:
    seitan: 540, in large chunks
    plain-flour: 25
    rapeseed-oil: 26
    shallot: 180, halved
    tomato-puree: 35
    water: 850
    parsnip: 300, in chunks
    potato: 550, in chunks
    yeast-extract: 14
    thyme: 4
  steps:
    - Dust the seitan with the flour and brown it with the shallots in the oil over medium-high heat for 7 minutes.
    - Stir in the tomato puree and water, then the parsnip, potato, yeast extract and thyme.
    - Cover and bake at 180°C (350°F) for 45 minutes, until the vegetables are soft and the gravy coats them.
- title: One-pot tomato quinoa with black beans
  description: Quinoa simmered with tomatoes, beans and jalapeno and topped with avocado.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    garlic: 12, chopped
    jalapeno: 25, chopped
    cumin-seeds: 4
    olive-oil: 14
    quinoa-dry: 240, rinsed
    tomatoes-canned: 400
    black-beans-cooked: 560
    water: 400
    salt: 4
    avocado: 160, diced
  steps:
    - Sizzle the garlic, jalapeno and cumin in the oil over medium heat for 1 minute.
    - Add the quinoa, tomatoes, beans, water and salt, cover and cook on low for 20 minutes, until the liquid has gone.
    - Rest for 5 minutes, fluff and add the avocado.
- title: Creamy butter beans with spinach and lemon
  description: Big soft beans in a cashew-enriched sauce, with sourdough for mopping.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 18
  cover: stew
  ingredients:
    shallot: 70, finely chopped
    olive-oil: 8
    butter-beans-cooked: 440
    cashew-butter: 28
    water: 220
    salt: 1.2
    spinach: 180
    lemon-juice: 22
    sourdough-bread: 90
  steps:
    - Cook the shallot gently in the oil for 4 minutes, then add the beans, cashew butter, water and salt.
    - Simmer over medium heat for 7 minutes, stirring, until the sauce is like double cream.
    - Wilt in the spinach, add the lemon juice and serve with the sourdough.
- title: Tempeh and white bean pot
  description: Browned tempeh and haricot beans simmered with garlic, sage and tomato.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    tempeh: 520, in chunks
    olive-oil: 10
    celery: 140, sliced
    garlic: 20, sliced
    dried-sage: 2
    tomato-puree: 55
    haricot-beans-cooked: 640
    water: 650
    tamari: 38
    nutritional-yeast: 24
  steps:
    - Colour the tempeh in the oil over medium-high heat for 7 minutes, then add the celery, garlic and sage for 3 minutes.
    - Add the tomato puree, beans, water and tamari and simmer uncovered for 22 minutes.
    - Crush some of the beans against the pot and stir in the nutritional yeast to thicken.
- title: One-pot lemon rice with chickpeas
  description: Fragrant yellow rice with chickpeas, leek and handfuls of dill.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    leek: 280, sliced
    olive-oil: 30
    basmati-rice-dry: 260, rinsed
    turmeric: 2
    chickpeas-cooked: 520
    vegetable-stock: 560
    lemon-juice: 50
    dill: 20, chopped
  steps:
    - Soften the leek in the oil over medium heat for 6 minutes and stir in the rice and turmeric.
    - Add the chickpeas and stock, bring to the boil, cover tightly and cook on the lowest heat for 12 minutes.
    - Leave covered for 6 minutes, then fork in the lemon juice and dill.
- title: Soy mince and cabbage skillet
  description: Sweet browned cabbage with peppery mince and bulgur.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    white-cabbage: 400, in ribbons
    onion: 100, sliced
    rapeseed-oil: 16
    soya-mince-dry: 110
    bulgur-dry: 70
    allspice: 1
    black-pepper: 1
    soy-sauce: 22
    water: 430
  steps:
    - Fry the cabbage and onion in the oil over medium-high heat for 12 minutes, until the colour of toffee.
    - Stir in the soya mince, bulgur, allspice, pepper, soy sauce and water and cover for 10 minutes on low.
    - Uncover and let the bottom sizzle for 3 minutes before serving.
- title: Smoked tofu and split pea pot
  description: Thick split peas with swede, spring greens and chunks of smoky tofu.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 75
  cover: stew
  ingredients:
    smoked-tofu: 400, in chunks
    rapeseed-oil: 6
    split-peas-dry: 340, rinsed
    water: 1350
    bay-leaves: 0.5
    swede: 260, diced
    spring-greens: 240, shredded
    mustard-powder: 4
    yeast-extract: 26
  steps:
    - Sear the tofu in the oil in a heavy pot over high heat for 5 minutes and set aside.
    - Add the split peas, water and bay, boil for 10 minutes, then add the swede and simmer for 45 minutes, until porridge-thick.
    - Remove the bay and stir in the spring greens, mustard powder, yeast extract and tofu for a last 6 minutes.
- title: Baked barley with squash and sage
  description: A no-stir, creamy barley supper in which the squash melts to a sauce.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 65
  cover: rice
  ingredients:
    onion: 150, chopped
    olive-oil: 26
    pearl-barley-dry: 300
    butternut-squash: 650, diced
    dried-sage: 3
    vegetable-stock: 650
    water: 500
    nutritional-yeast: 28
    pumpkin-seeds: 50
  steps:
    - Fry the onion in the oil in a casserole over medium heat for 5 minutes, then add the barley, squash, sage, stock and water.
    - Bring to the boil, cover and bake at 180°C (350°F) for 48 minutes, until the barley is tender.
    - Beat in the nutritional yeast, breaking up the squash, and top with the pumpkin seeds.
- title: Spring vegetable and tofu braise
  description: Tofu, baby potatoes, peas and lettuce in a light tarragon broth.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    firm-tofu: 420, in thick slices
    olive-oil: 6
    new-potatoes: 280, sliced
    vegetable-stock: 400
    dried-tarragon: 1.5
    peas: 260
    asparagus: 180, halved
    romaine-lettuce: 140, in wedges
    nutritional-yeast: 16
  steps:
    - Gild the tofu in the oil in a wide pan over medium-high heat for 3 minutes a side and lift out.
    - Simmer the potatoes in the stock with the tarragon, covered, for 12 minutes.
    - Stir in the nutritional yeast, add the peas, asparagus, lettuce and tofu and cover for 5 minutes, until just tender.
- title: Red lentil and sweet potato pot
  description: A mild, soft supper with rosemary, sun-dried tomatoes and spinach.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    red-onion: 160, chopped
    rosemary: 3, chopped
    olive-oil: 28
    sweet-potato: 600, diced
    red-lentils-dry: 300, rinsed
    sun-dried-tomatoes: 45, sliced
    water: 1200
    salt: 3.5
    spinach: 200
  steps:
    - Let the onion and rosemary soften in the oil over medium heat for 5 minutes.
    - Add the sweet potato, lentils, tomatoes, water and salt and simmer for 18 minutes, stirring as it thickens.
    - Fold in the spinach and serve as soon as it has wilted.
- title: Seitan with leeks and mustard sauce
  description: Golden seitan and new potatoes in a creamy wholegrain mustard sauce.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    seitan: 280, in medallions
    olive-oil: 10
    leek: 260, in rounds
    new-potatoes: 360, thinly sliced
    water: 320
    soya-cream: 70
    wholegrain-mustard: 18
  steps:
    - Brown the seitan in the oil over medium-high heat for 2 minutes a side and move it to a plate.
    - Add the leeks, potatoes and water, cover and simmer for 15 minutes, until soft.
    - Stir in the soya cream and mustard, return the seitan and bubble for 3 minutes, until the sauce thickens.
- title: One-pan green quinoa with edamame
  description: Quinoa cooked with edamame and broccoli, then stirred with a spinach and coriander puree.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: rice
  ingredients:
    quinoa-dry: 100, rinsed
    water: 330
    salt: 2
    edamame: 340
    broccoli: 200, chopped
    spinach: 100
    coriander: 20
    green-chilli: 8
    nutritional-yeast: 20
    lime-juice: 20
  steps:
    - Simmer the quinoa with the salt in three-quarters of the water, covered, for 10 minutes.
    - Lay the edamame and broccoli on top and cover for 7 minutes more.
    - Blend the spinach, coriander, chilli, nutritional yeast, lime juice and remaining water and stir it through over low heat for 1 minute.
- title: Pizza beans with mozzarella
  description: Beans in oregano tomato sauce under a bubbling blanket of cheese.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 25
  cover: casserole
  ingredients:
    green-pepper: 180, sliced
    garlic: 12, chopped
    olive-oil: 20
    passata: 560
    cannellini-beans-cooked: 900
    dried-oregano: 3
    salt: 1.5
    mozzarella: 200, torn
    black-olives: 40
  steps:
    - Fry the pepper and garlic in the oil in an ovenproof pan over medium heat for 5 minutes.
    - Add the passata, beans, oregano and salt and reduce for 10 minutes.
    - Cover with the mozzarella and olives and grill on high for 5 minutes, until blistered.
- title: Aubergine and lentil stew with mint yogurt
  description: Silky aubergine and lentils with cinnamon and a cooling topping.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    aubergine: 650, in chunks
    olive-oil: 36
    garlic: 14, chopped
    cinnamon: 2
    lentils-dry: 280
    water: 850
    tomatoes-canned: 400
    salt: 4
    greek-yogurt: 200
    mint: 12, chopped
  steps:
    - Fry the aubergine in the oil over high heat for 8 minutes, adding the garlic and cinnamon at the end.
    - Add the lentils and water and simmer for 20 minutes, then the tomatoes and salt for 15 minutes, until thick.
    - Mix the yogurt and mint and drop a spoonful into each bowl.
- title: Apple-braised tempeh with red cabbage
  description: Tempeh slowly cooked with sweet-sour cabbage and whole baby potatoes.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    tempeh: 480, in thick fingers
    rapeseed-oil: 22
    red-cabbage: 550, shredded
    new-potatoes: 600, small
    apple-juice: 350
    cider-vinegar: 35
    allspice: 1.5
    salt: 4.5
    apple: 220, in wedges
  steps:
    - Brown the tempeh in the oil in a casserole over medium-high heat for 7 minutes.
    - Add the cabbage, potatoes, apple juice, vinegar, allspice and salt, cover and cook on low for 30 minutes.
    - Add the apple wedges and cook uncovered for 10 minutes, until the juices turn syrupy.
- title: Chickpea and potato pot with chard
  description: A garlicky, paprika-stained stew thickened by its own potatoes.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    chard: 400, stalks and leaves separated
    garlic: 20, sliced
    olive-oil: 36
    paprika: 7
    potato: 700, in rough chunks
    chickpeas-cooked: 640
    water: 800
    salt: 3
    sherry-vinegar: 14
  steps:
    - Dice the chard stalks and fry with the garlic in the oil over medium heat for 4 minutes, then add the paprika.
    - Add the potato, chickpeas, water and salt and boil gently for 20 minutes, until the potato edges crumble.
    - Tear in the leaves, cook for 3 minutes and add the vinegar.
- title: Oven-baked mushroom and brown rice
  description: Nutty rice and lentils baked under a lid with mushrooms and thyme.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 65
  cover: rice
  ingredients:
    mushrooms: 600, halved
    onion: 180, sliced
    olive-oil: 32
    brown-rice-dry: 250
    lentils-dry: 160
    dried-thyme: 2
    water: 900
    salt: 4.5
    parsley: 20, chopped
  steps:
    - Cook the mushrooms and onion in the oil in a casserole over high heat for 10 minutes, until sticking and brown.
    - Add the rice, lentils, thyme, water and salt and bring to the boil.
    - Cover and bake at 190°C (375°F) for 45 minutes, until dry and tender, then fold in the parsley.
- title: Soy mince and lentil pot with sliced potatoes
  description: Savoury mince and lentils under overlapping potatoes browned by the grill.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 45
  cover: casserole
  ingredients:
    onion: 160, chopped
    carrot: 200, diced
    rapeseed-oil: 22
    soya-mince-dry: 170
    red-lentils-dry: 130, rinsed
    water: 1000
    tamari: 42
    dried-rosemary: 2
    potato: 650, very thinly sliced
  steps:
    - Fry the onion and carrot in half the oil in a wide ovenproof pan over medium heat for 6 minutes.
    - Add the soya mince, lentils, water, tamari and rosemary, bring to a simmer and shingle the potato on top.
    - Cover and cook on low for 24 minutes, until the slices are tender.
    - Brush with the remaining oil and grill on high for 6 minutes, until golden.
- title: Tofu poached in tomato and caper sauce
  description: Tender tofu simmered in a punchy sauce with white beans.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    garlic: 10, sliced
    chilli-flakes: 1
    olive-oil: 7
    tomatoes-canned: 400
    capers: 22
    cannellini-beans-cooked: 320
    firm-tofu: 440, in slabs
    parsley: 12, chopped
  steps:
    - Warm the garlic and chilli in the oil over medium heat until fragrant, add the tomatoes and capers and simmer for 6 minutes.
    - Stir in the beans and sink the tofu into the sauce.
    - Cover and poach on low for 12 minutes, basting once, then scatter with the parsley.
- title: Brothy beans with rosemary and garlic toast
  description: Borlotti beans and cavolo nero ladled over bread fried in olive oil.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    sourdough-bread: 100, thickly sliced
    olive-oil: 22
    garlic: 14
    rosemary: 3
    borlotti-beans-cooked: 420
    water: 450
    salt: 1.6
    cavolo-nero: 140, torn
  steps:
    - Fry the sourdough in half the oil in a wide pot over medium heat for 2 minutes a side, rub with garlic and put it in bowls.
    - Slice the rest of the garlic into the pot with the remaining oil and rosemary, then add the beans, water and salt and boil for 10 minutes.
    - Add the cavolo nero for 5 minutes and ladle over the toast.
- title: Buckwheat, mushroom and tempeh skillet
  description: Toasted buckwheat steamed with mushrooms and tempeh, with sauerkraut on top.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    tempeh: 260, diced
    mushrooms: 320, sliced
    sunflower-oil: 6
    buckwheat-dry: 105
    water: 250
    tamari: 12
    nutritional-yeast: 12
    sauerkraut: 80
    dill: 8, chopped
  steps:
    - Fry the tempeh and mushrooms in the oil over high heat for 8 minutes, then toast the buckwheat with them for 2 minutes.
    - Add the water, tamari and nutritional yeast, cover and cook on low for 14 minutes, until the grains are fluffy.
    - Serve with the cold sauerkraut and dill.
- title: Coconut and lime rice with black-eyed beans
  description: Gently rich rice with ginger, beans and sweet red pepper.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    jasmine-rice-dry: 250, rinsed
    light-coconut-milk: 400
    water: 160
    ginger: 20, grated
    salt: 4
    black-eyed-beans-cooked: 560
    red-pepper: 260, diced
    lime-juice: 35
    spring-onion: 60, sliced
  steps:
    - Bring the rice, coconut milk, water, ginger and salt to a simmer, stirring so that nothing sticks.
    - Scatter the beans and pepper on top, cover and cook on very low heat for 15 minutes, then rest for 7 minutes.
    - Turn the lime juice and spring onion through it.
- title: Paprika seitan and rice pot
  description: A family pan of red rice with browned seitan and green beans.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 35
  cover: rice
  ingredients:
    seitan: 520, in bite-sized pieces
    onion: 160, chopped
    olive-oil: 26
    smoked-paprika: 7
    tomato: 300, grated
    white-rice-dry: 230
    green-beans: 280, halved
    water: 520
    salt: 1.8
  steps:
    - Fry the seitan and onion in the oil over medium-high heat for 7 minutes.
    - Add the paprika and tomato and cook for 3 minutes, until the oil separates.
    - Stir in the rice, beans, water and salt, cover and simmer for 17 minutes, until steam holes appear in the rice.
- title: Millet, sweetcorn and pinto bean pot
  description: Soft, spoonable millet with corn, beans and Cajun spice.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 35
  cover: rice
  ingredients:
    yellow-pepper: 240, diced
    onion: 140, diced
    sunflower-oil: 24
    millet-dry: 200
    cajun-seasoning: 9
    water: 800
    salt: 2
    pinto-beans-cooked: 500
    frozen-sweetcorn: 260
  steps:
    - Soften the pepper and onion in the oil over medium heat for 6 minutes, then stir in the millet and Cajun seasoning until they crackle.
    - Add the water and salt, cover and simmer for 17 minutes.
    - Stir in the beans and sweetcorn and cook for 6 minutes, until creamy.
- title: Cheesy broccoli and bean rice
  description: Comforting, stretchy rice with little broccoli florets and white beans.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 25
  cover: rice
  ingredients:
    white-rice-dry: 240
    water: 520
    semi-skimmed-milk: 260
    onion-powder: 5
    salt: 2
    broccoli: 450, in tiny florets
    haricot-beans-cooked: 320
    cheddar: 140, grated
  steps:
    - Simmer the rice with the water, milk, onion powder and salt, partly covered, over low heat for 10 minutes.
    - Stir in the broccoli and beans and cover for 7 minutes, until tender.
    - Beat in most of the cheddar, sprinkle on the rest and replace the lid until it melts.
- title: Red wine lentils with seitan
  description: Glossy, wine-dark lentils with carrots and seared pieces of seitan.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    seitan: 400, in chunks
    olive-oil: 24
    carrot: 240, diced
    shallot: 160, sliced
    red-wine: 240
    lentils-dry: 280
    water: 850
    bay-leaves: 0.5
    dijon-mustard: 18
    salt: 1.8
  steps:
    - Sear the seitan in half the oil over high heat for 4 minutes and reserve it.
    - Cook the carrot and shallot in the remaining oil for 6 minutes, pour in the wine and boil it down by half.
    - Add the lentils, water and bay and simmer for 28 minutes, until soft.
    - Discard the bay and stir in the mustard, salt and seitan until hot.
- title: Vegetable stew with chickpea dumplings
  description: Chive-flecked gram flour dumplings steamed on a tomatoey root stew.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    leek: 240, sliced
    carrot: 300, sliced
    turnip: 300, cubed
    olive-oil: 40
    passata: 350
    water: 950
    salt: 4
    butter-beans-cooked: 320
    gram-flour: 200
    baking-powder: 6
    chives: 12, snipped
  steps:
    - Sweat the leek, carrot and turnip in half the oil over medium heat for 8 minutes.
    - Add the passata, beans, half the salt and most of the water and simmer for 15 minutes.
    - Mix the gram flour, baking powder, chives and remaining oil and salt with enough of the remaining water to make a stiff, sticky dough.
    - Drop small spoonfuls on the stew, cover and simmer for 15 minutes, until dry in the centre.
- title: Cauliflower and tofu gratin
  description: Cauliflower and beans baked in a thick, mustardy tofu sauce.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 45
  cover: casserole
  ingredients:
    cauliflower: 900, in florets
    firm-tofu: 600
    soya-milk: 400
    nutritional-yeast: 60
    mustard-powder: 5
    salt: 3.5
    cannellini-beans-cooked: 480
    breadcrumbs: 70
    olive-oil: 12
  steps:
    - Parboil the cauliflower in a shallow casserole for 5 minutes and drain it very well.
    - Blend the tofu, soya milk, nutritional yeast, mustard powder and salt and stir into the cauliflower with the beans.
    - Top with the breadcrumbs and oil and bake at 200°C (400°F) for 27 minutes, until golden and bubbling.
- title: Lentil bake with celeriac mash
  description: Rich tomato lentils beneath a ridged celeriac and potato top.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    celeriac: 550, cubed
    potato: 400, cubed
    olive-oil: 40
    salt: 3.5
    red-onion: 180, chopped
    lentils-cooked: 800
    tomatoes-canned: 400
    dried-marjoram: 2
    balsamic-vinegar: 16
  steps:
    - Boil the celeriac and potato in a casserole for 17 minutes, drain into a bowl and mash with half the oil and half the salt.
    - In the same pot, brown the onion in the remaining oil over medium heat, then simmer with the lentils, tomatoes, marjoram, vinegar and remaining salt for 6 minutes.
    - Spread the mash over, fork it into ridges and bake at 210°C (410°F) for 22 minutes, until they brown.
- title: Ginger-braised tofu with squash
  description: Squash, tofu and adzuki beans in a star anise broth that cooks down to a glaze.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    firm-tofu: 380, in large cubes
    sesame-oil: 10
    ginger: 22, in matchsticks
    butternut-squash: 400, in chunks
    star-anise: 1
    tamari: 24
    water: 300
    adzuki-beans-cooked: 240
    spring-onion: 30, sliced
  steps:
    - Fry the tofu and ginger in the sesame oil over medium-high heat for 6 minutes.
    - Add the squash, star anise, tamari and water, cover and simmer for 13 minutes.
    - Add the beans and boil uncovered for 5 minutes, until little liquid is left. Remove the star anise and add the spring onion.
- title: Courgette, tomato and soy mince bake
  description: Herby mince and rice baked under a lid of courgette coins.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    soya-mince-dry: 210
    white-rice-dry: 150
    tomatoes-canned: 600
    water: 650, boiling
    garlic: 14, crushed
    dried-basil: 3
    salt: 4
    courgette: 600, thinly sliced
    olive-oil: 26
    nutritional-yeast: 20
  steps:
    - Stir the soya mince, rice, tomatoes, water, garlic, basil and salt together in a deep baking dish.
    - Cover with overlapping courgette, then foil, and bake at 200°C (400°F) for 35 minutes.
    - Uncover, add the oil and nutritional yeast and bake for 15 minutes, until the rice is soft and the top golden.
