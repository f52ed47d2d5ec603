- title: Lemon and herb tofu tray bake
  description: Garlicky tofu, crisp new potatoes and broad beans roasted with lemon.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 45
  cover: tray_bake
  ingredients:
    new-potatoes: 360, quartered
    olive-oil: 6
    extra-firm-tofu: 400, in thick triangles
    lemon-juice: 35
    garlic: 8, crushed
    mixed-herbs: 3
    nutritional-yeast: 18
    salt: 2.4
    broad-beans: 220, podded
    water: 60
  steps:
    - Start the potatoes roasting in the oil at 220°C (425°F) for 12 minutes.
    - Turn the tofu in the lemon juice, garlic, mixed herbs, nutritional yeast and salt, add to the tray and roast for 18 minutes.
    - Scatter in the broad beans with the water and cook for 7 minutes more, until the beans are tender and the tofu golden.
- title: Seitan, pepper and red onion tray bake
  description: Paprika seitan with sweet peppers and cubes of roast potato.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 45
  cover: tray_bake
  ingredients:
    potato: 900, cubed
    red-pepper: 400, in chunks
    red-onion: 260, in wedges
    olive-oil: 32
    salt: 1.5
    seitan: 520, in chunks
    paprika: 7
    sherry-vinegar: 18
  steps:
    - Spread the potato, pepper and onion over a large tray with the salt and half the oil and roast at 220°C (425°F) for 25 minutes.
    - Coat the seitan in the paprika and remaining oil and tuck it among the vegetables.
    - Roast for 12 minutes, until its edges sizzle, and sprinkle the hot tray with the vinegar.
- title: Maple tempeh and root vegetable tray bake
  description: Glazed tempeh with parsnips, carrots and swede for a cold evening.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 55
  cover: tray_bake
  ingredients:
    tempeh: 500, in chunks
    maple-syrup: 40
    tamari: 40
    parsnip: 450, in batons
    carrot: 400, in batons
    swede: 350, cubed
    rapeseed-oil: 28
    thyme: 5
  steps:
    - Leave the tempeh in the maple syrup and tamari while the oven heats to 200°C (400°F).
    - Roast the parsnip, carrot and swede with the oil and thyme for 25 minutes.
    - Add the tempeh and its marinade, toss and roast for 20 minutes, until everything is burnished.
- title: Harissa cauliflower and chickpea tray bake
  description: Spicy cauliflower and chickpeas with apricots, finished with couscous in the same tin.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 45
  cover: tray_bake
  ingredients:
    cauliflower: 800, in florets
    chickpeas-canned: 480
    harissa: 45
    olive-oil: 32
    couscous-dry: 180
    dried-apricots: 70, chopped
    water: 290, boiling
    coriander: 20, chopped
  steps:
    - Coat the cauliflower and chickpeas in the harissa and oil and roast in a deep tin at 210°C (410°F) for 28 minutes, until well coloured.
    - Shake the couscous and apricots into the gaps, pour in the water and cover with foil.
    - Stand for 8 minutes, then fork everything together with the coriander.
- title: Halloumi and summer vegetable tray bake
  description: Golden halloumi over jammy aubergine, courgette and tomatoes.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: tray_bake
  ingredients:
    new-potatoes: 800, sliced
    aubergine: 350, cubed
    courgette: 350, in chunks
    olive-oil: 36
    dried-oregano: 3
    cherry-tomatoes: 300
    halloumi: 225, sliced
  steps:
    - Roast the potatoes, aubergine and courgette with the oil and oregano at 210°C (410°F) for 30 minutes.
    - Stir in the tomatoes, lay the halloumi on top and roast for 8 minutes.
    - Switch to a hot grill for 3 minutes, until the cheese is spotted brown.
- title: Sesame tofu and broccoli tray bake
  description: Sesame-coated tofu and frizzled broccoli with a ginger glaze and rice.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: tray_bake
  ingredients:
    extra-firm-tofu: 400, cubed
    sesame-oil: 12
    sesame-seeds: 16
    broccoli: 320, in florets
    jasmine-rice-dry: 110
    tamari: 22
    agave-syrup: 16
    ginger: 10, grated
  steps:
    - Roll the tofu in half the oil and the sesame seeds and bake at 220°C (425°F) for 10 minutes.
    - Add the broccoli with the remaining oil and bake for 13 minutes, while the rice boils for 11 minutes.
    - Mix the tamari, agave and ginger, toss through the sizzling tray and serve on the drained rice.
- title: Balsamic mushroom and lentil tray bake
  description: Lentils soak up the juices of roasted mushrooms and shallots.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 35
  cover: tray_bake
  ingredients:
    portobello-mushrooms: 480, thickly sliced
    shallot: 100, halved
    olive-oil: 12
    rosemary: 3
    lentils-cooked: 500
    balsamic-vinegar: 25
    tamari: 20
    rocket: 50
    nutritional-yeast: 16
  steps:
    - Roast the mushrooms and shallots with the oil and rosemary at 210°C (410°F) for 22 minutes, until shrunken and dark.
    - Stir in the lentils, vinegar and tamari and return to the oven for 7 minutes.
    - Top with the rocket and a shower of nutritional yeast.
- title: Squash, sage and butter bean tray bake
  description: Wedges of squash and leek with crackly beans and hazelnuts.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: tray_bake
  ingredients:
    butternut-squash: 1000, in wedges
    olive-oil: 40
    dried-sage: 3
    salt: 4
    leek: 350, in thick rounds
    butter-beans-cooked: 720
    hazelnuts: 45, halved
    lemon-juice: 20
  steps:
    - Toss the squash with the sage, salt and half the oil and roast at 200°C (400°F) for 18 minutes.
    - Add the leek and beans in the remaining oil and roast for 18 minutes, until the beans split.
    - Throw on the hazelnuts for a final 5 minutes and finish with the lemon juice.
- title: Barbecue seitan with sweet potato wedges
  description: Sticky, treacly strips of seitan baked beside wedges and green beans.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 40
  cover: tray_bake
  ingredients:
    sweet-potato: 420, in wedges
    rapeseed-oil: 14
    tomato-puree: 35
    black-treacle: 16
    cider-vinegar: 16
    smoked-paprika: 3
    seitan: 280, in thick strips
    green-beans: 200
  steps:
    - Roast the sweet potato wedges in half the oil at 220°C (425°F) for 18 minutes.
    - Mix the tomato puree, treacle, vinegar and paprika and slather it over the seitan.
    - Add the seitan and the beans, tossed in the remaining oil, and bake for 14 minutes, until the glaze darkens.
- title: Miso aubergine and edamame tray bake
  description: Melting aubergine wedges with edamame and spring onions over brown rice.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 40
  cover: tray_bake
  ingredients:
    aubergine: 480, in long wedges
    rapeseed-oil: 16
    brown-rice-dry: 110
    miso: 32
    maple-syrup: 14
    rice-vinegar: 16
    edamame: 240, thawed
    spring-onion: 80, in lengths
  steps:
    - Brush the aubergine with the oil and roast at 220°C (425°F) for 22 minutes, and boil the rice for 25 minutes.
    - Mix the miso, maple syrup and vinegar and spread it over the wedges.
    - Surround with the edamame and spring onion, roast for 9 minutes, until bubbling, and serve on the drained rice.
- title: Baked feta with tomatoes and chickpeas
  description: A block of feta softening in burst tomatoes, with honey and chilli.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: tray_bake
  ingredients:
    cherry-tomatoes: 700
    chickpeas-cooked: 560
    olive-oil: 28
    feta: 180
    honey: 18
    chilli-flakes: 1.5
    pitta: 180
  steps:
    - Tumble the tomatoes and chickpeas in the oil in a baking dish and nestle the feta in the middle.
    - Trickle the honey and chilli over the cheese and bake at 220°C (425°F) for 24 minutes, until its corners brown.
    - Warm the pitta on the oven shelf and use it to scoop everything up.
- title: Mustard tempeh with cabbage wedges
  description: Charred savoy, potatoes and tempeh under a caraway and mustard coating.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 45
  cover: tray_bake
  ingredients:
    potato: 320, thinly sliced
    savoy-cabbage: 400, in wedges
    rapeseed-oil: 16
    salt: 1.2
    tempeh: 260, in slabs
    dijon-mustard: 25
    apple-juice: 50
    caraway-seeds: 2
  steps:
    - Oil and salt the potato and cabbage and roast at 210°C (410°F) for 15 minutes.
    - Whisk the mustard, apple juice and caraway and dip the tempeh in it.
    - Turn the cabbage, add the tempeh, spoon over what is left of the mustard and roast for 20 minutes, until the cabbage cores are soft.
- title: Fennel, olive and cannellini tray bake
  description: Fennel roasted with wine and beans beneath torn, crunchy bread.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: tray_bake
  ingredients:
    fennel: 750, in wedges
    olive-oil: 40
    cannellini-beans-cooked: 720
    tomato: 400, quartered
    green-olives: 70
    white-wine: 120
    ciabatta: 160, torn
  steps:
    - Roast the fennel in half the oil at 200°C (400°F) for 25 minutes, until caramelised underneath.
    - Mix in the beans, tomato, olives and wine.
    - Squeeze the remaining oil into the ciabatta, strew it on top and bake for 17 minutes, until toasted.
- title: Beetroot and smoked tofu tray bake
  description: Roast beetroot and smoky tofu with lentils and a horseradish sauce.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 55
  cover: tray_bake
  ingredients:
    beetroot: 400, in thin wedges
    red-onion: 120, in wedges
    rapeseed-oil: 10
    smoked-tofu: 240, torn
    lentils-cooked: 260
    soya-yogurt: 90
    horseradish: 18
    dill: 6
  steps:
    - Roast the beetroot and onion in the oil at 200°C (400°F) for 28 minutes.
    - Add the tofu for 15 minutes, then the lentils for 5 minutes, by when the beetroot should be tender.
    - Stir the horseradish into the yogurt, dollop it over and add sprigs of dill.
- title: Sprout, chestnut and seitan tray bake
  description: A festive trayful with sage and bursting cranberries.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: tray_bake
  ingredients:
    brussels-sprouts: 400, halved
    olive-oil: 16
    seitan: 270, torn
    chestnuts-cooked: 140
    cranberries: 70
    dried-sage: 1.5
    maple-syrup: 18
  steps:
    - Lay the sprouts cut side down in half the oil and roast at 220°C (425°F) for 12 minutes.
    - Mix the seitan, chestnuts and cranberries with the sage, maple syrup and remaining oil.
    - Add to the tray and roast for 12 minutes, until the berries pop.
- title: Sweet potato, black bean and lime tray bake
  description: Chilli-dusted sweet potato with beans, corn and toasted pumpkin seeds.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 40
  cover: tray_bake
  ingredients:
    sweet-potato: 850, cubed
    chilli-powder: 6
    rapeseed-oil: 26
    salt: 3.5
    black-beans-cooked: 640
    frozen-sweetcorn: 240
    pumpkin-seeds: 45
    lime-juice: 45
    coriander: 20
  steps:
    - Roast the sweet potato with the chilli powder, oil and salt at 220°C (425°F) for 22 minutes.
    - Fold in the beans and sweetcorn, sprinkle with the pumpkin seeds and roast for 10 minutes, until the seeds swell.
    - Douse with the lime juice and cover with coriander.
- title: Asparagus, new potato and egg tray bake
  description: Eggs baked among crisp potatoes and asparagus, with grated cheese.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 45
  cover: tray_bake
  ingredients:
    new-potatoes: 520, halved
    olive-oil: 16
    salt: 1
    asparagus: 260
    egg: 200
    vegetarian-hard-cheese: 22, grated
    chives: 6, snipped
  steps:
    - Roast the potatoes with the oil and salt at 200°C (400°F) for 27 minutes, then add the asparagus for 4 minutes.
    - Clear small spaces, crack in the eggs and bake for 7 minutes, until the whites are set.
    - Scatter with the cheese and chives.
- title: Peanut-roasted tofu with green beans
  description: Craggy tofu baked in a peanut crust, with blistered beans and rice.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 35
  cover: tray_bake
  ingredients:
    peanut-butter: 40
    soy-sauce: 20
    lime-juice: 22
    brown-sugar: 8
    extra-firm-tofu: 380, torn
    green-beans: 280
    groundnut-oil: 5
    basmati-rice-dry: 110
    red-chilli: 8, sliced
  steps:
    - Stir the peanut butter, soy sauce, lime juice and sugar to a paste and rub it over the tofu.
    - Bake on a lined tray at 200°C (400°F) for 12 minutes, add the beans in the oil and bake for 14 minutes, until wrinkled.
    - Meanwhile, boil the rice for 10 minutes, drain and serve with the tofu, beans and chilli.
- title: Roasted carrots with lentils and tahini
  description: Whole spiced carrots on warm lentils with a garlic tahini sauce.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 45
  cover: tray_bake
  ingredients:
    carrot: 480, slim, left whole
    coriander-seeds: 3, crushed
    olive-oil: 12
    salt: 1.8
    lentils-cooked: 400
    tahini: 36
    garlic: 3, crushed
    lemon-juice: 22
    water: 35
    mint: 8
  steps:
    - Roll the carrots in the oil, coriander seeds and salt and roast at 210°C (410°F) for 32 minutes, until they bend.
    - Spoon the lentils around them and heat for 5 minutes.
    - Beat the tahini with the garlic, lemon juice and water, pour it across and add the mint.
- title: Soy mince meatball and tomato tray bake
  description: Firm, herby meatballs baked with potatoes and finished in tomato sauce.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 55
  cover: tray_bake
  ingredients:
    soya-mince-dry: 180
    water: 330, hot
    soy-sauce: 35
    vital-wheat-gluten: 70
    garlic-powder: 5
    dried-oregano: 4
    potato: 750, in small cubes
    olive-oil: 30
    tomatoes-canned: 600
  steps:
    - Soak the soya mince in the water and soy sauce for 10 minutes, then knead in the wheat gluten, garlic powder and oregano until stringy.
    - Squeeze into walnut-sized balls, turn them and the potato in the oil and bake at 210°C (410°F) for 25 minutes.
    - Pour the tomatoes around the balls and bake for 14 minutes, until thick.
- title: Herb-crusted tofu with roasted courgettes
  description: Tofu slabs with a green crumb topping, baked over courgettes and beans.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 38
  cover: tray_bake
  ingredients:
    courgette: 380, sliced
    borlotti-beans-cooked: 260
    olive-oil: 12
    salt: 1.4
    breadcrumbs: 40
    parsley: 20
    nutritional-yeast: 16
    extra-firm-tofu: 380, in slabs
    dijon-mustard: 16
  steps:
    - Spread the courgette and beans on a tray with the salt and half the oil.
    - Whizz the breadcrumbs, parsley, nutritional yeast and remaining oil until green.
    - Smear the tofu with the mustard, press on the crumbs and set it on the tray.
    - Bake at 200°C (400°F) for 25 minutes, until the crust is crisp.
- title: Pineapple and tempeh tray bake
  description: Sweet and sour from the oven, with caramelised pineapple and peppers.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 38
  cover: tray_bake
  ingredients:
    tempeh: 480, cubed
    pineapple: 400, in chunks
    green-pepper: 300, in squares
    rapeseed-oil: 22
    white-rice-dry: 220
    ketchup: 55
    rice-vinegar: 35
    tamari: 30
  steps:
    - Roast the tempeh, pineapple and pepper in the oil at 220°C (425°F) for 22 minutes, until the fruit browns.
    - Meanwhile, boil the rice for 11 minutes and drain.
    - Stir the ketchup, vinegar and tamari into the tray, roast for 5 minutes to glaze and spoon over the rice.
- title: Crushed potato and chickpea tray bake
  description: Craggy squashed potatoes and chickpeas with a sharp parsley and caper relish.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 55
  cover: tray_bake
  ingredients:
    new-potatoes: 950
    chickpeas-cooked: 560
    olive-oil: 48
    salt: 2.5
    tenderstem-broccoli: 320
    parsley: 30, chopped
    capers: 28, chopped
    lemon-juice: 35
  steps:
    - Boil the potatoes for 15 minutes, drain and flatten them on a tray with the base of a glass.
    - Add the chickpeas, salt and half the oil and roast at 230°C (450°F) for 22 minutes, then add the broccoli for 8 minutes.
    - Mix the parsley, capers, lemon juice and remaining oil and spoon it into the crevices.
- title: Celeriac, apple and seitan tray bake
  description: Fennel-rubbed seitan with roast celeriac and apples that collapse into a sauce.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 50
  cover: tray_bake
  ingredients:
    celeriac: 400, cubed
    onion: 140, in wedges
    rapeseed-oil: 20
    apple: 280, quartered
    seitan: 260, thickly sliced
    fennel-seeds: 3, crushed
    apple-juice: 90
  steps:
    - Roast the celeriac and onion in half the oil at 200°C (400°F) for 22 minutes.
    - Rub the seitan with the fennel seeds and remaining oil, add it with the apples and roast for 18 minutes.
    - Pour the apple juice onto the hot tray and scrape up the sticky bits to make a gravy.
- title: Cauliflower steaks with butter bean mash
  description: Thick, smoky slices of cauliflower on a smooth garlic mash.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 35
  cover: tray_bake
  ingredients:
    cauliflower: 550, thickly sliced through the core
    olive-oil: 24
    smoked-paprika: 3
    salt: 2
    butter-beans-cooked: 440
    garlic: 6, sliced
    water: 110
    sunflower-seeds: 22
  steps:
    - Brush the cauliflower with the paprika, half the salt and half the oil and roast at 220°C (425°F) for 26 minutes, turning once and adding the sunflower seeds near the end.
    - Simmer the beans and garlic in the water for 6 minutes, then blend with the remaining oil and salt.
    - Rest the steaks on the mash and scatter with the seeds.
- title: Tofu-stuffed portobello mushrooms
  description: Big mushrooms with a tomato and basil tofu filling, on a bed of bulgur.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 35
  cover: stuffed
  ingredients:
    portobello-mushrooms: 450
    firm-tofu: 380
    sun-dried-tomatoes: 24, chopped
    basil: 12, chopped
    nutritional-yeast: 28
    salt: 2.2
    olive-oil: 6
    bulgur-dry: 90
    peas: 120
  steps:
    - Chop the mushroom stalks and mash them with the tofu, tomatoes, basil, nutritional yeast and salt.
    - Oil the caps, dome the filling into them and bake at 200°C (400°F) for 24 minutes, until browned.
    - Meanwhile, boil the bulgur and peas for 10 minutes, drain and moisten with the mushroom juices to serve.
- title: Peppers stuffed with soy mince and quinoa
  description: Soft roasted peppers with a cumin-spiced, tomatoey filling.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 45
  cover: stuffed
  ingredients:
    red-pepper: 750, halved
    olive-oil: 22
    quinoa-dry: 140, rinsed
    soya-mince-dry: 200
    passata: 400
    water: 650
    ground-cumin: 6
    salt: 4.5
    nutritional-yeast: 28
  steps:
    - Roast the peppers in half the oil at 200°C (400°F) for 20 minutes.
    - Meanwhile, simmer the quinoa, soya mince, passata, water, cumin and salt, covered, for 18 minutes, until thick.
    - Pack into the peppers, top with the nutritional yeast and remaining oil and bake for 15 minutes, until crusty.
- title: Roast squash halves with wild rice and cranberries
  description: Acorn squash filled with wild rice, lentils and walnuts.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 65
  cover: stuffed
  ingredients:
    acorn-squash: 1100, halved and seeded
    olive-oil: 28
    wild-rice-dry: 150
    celery: 130, diced
    lentils-cooked: 360
    dried-cranberries: 55
    walnuts: 50, chopped
    salt: 4
  steps:
    - Rub the squash with half the oil and roast face down at 200°C (400°F) for 40 minutes, while the wild rice boils for the same time.
    - Soften the celery in the remaining oil over medium heat for 6 minutes and mix with the drained rice, lentils, cranberries, walnuts and salt.
    - Fill the hollows and bake for 12 minutes, until the nuts are toasted.
- title: Lentil-stuffed courgette boats
  description: Hollowed courgettes baked with garlicky lentils and a savoury hemp crumb.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 45
  cover: stuffed
  ingredients:
    courgette: 600, halved lengthways
    garlic: 10, chopped
    olive-oil: 8
    lentils-cooked: 440
    tomato-puree: 45
    dried-mint: 1.5
    salt: 2.2
    hemp-seeds: 24
    nutritional-yeast: 18
  steps:
    - Scoop out and chop the courgette flesh and fry it with the garlic in the oil over medium-high heat for 6 minutes, until dry.
    - Stir in the lentils, tomato puree, mint and salt and heap into the shells.
    - Sprinkle with the hemp seeds and nutritional yeast and bake at 190°C (375°F) for 27 minutes, until the shells are tender.
- title: Orange and rosemary tempeh with fennel
  description: Tempeh in a bittersweet marmalade glaze with fennel and chickpeas.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 38
  cover: tray_bake
  ingredients:
    fennel: 380, sliced
    tempeh: 250, sliced
    chickpeas-cooked: 180
    olive-oil: 12
    salt: 1.8
    orange-juice: 90
    marmalade: 22
    rosemary: 3, chopped
  steps:
    - Arrange the fennel, tempeh and chickpeas in one layer with the oil and salt and roast at 210°C (410°F) for 18 minutes.
    - Mix the orange juice, marmalade and rosemary and pour it over.
    - Roast for 12 minutes more, basting once, until the juice has reduced to a shine.
- title: Salt and vinegar tofu with oven chips
  description: Chip-shop flavours from the oven, with crushed peas on the side.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 50
  cover: tray_bake
  ingredients:
    extra-firm-tofu: 380, in fingers
    cider-vinegar: 50
    salt: 2.6
    potato: 480, cut into chips
    sunflower-oil: 18
    cornflour: 22
    peas: 220
  steps:
    - Steep the tofu in the vinegar and half the salt while the potato chips bake in half the oil at 220°C (425°F) for 15 minutes.
    - Drain the tofu, dust with the cornflour, drizzle with the remaining oil and bake beside the chips for 25 minutes, turning both once.
    - Boil the peas for 3 minutes and crush them, and shake the remaining salt over the tray.
- title: Loaded wedges with smoky soy mince
  description: Potato wedges heaped with spicy mince, fresh tomato and jalapenos.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 45
  cover: tray_bake
  ingredients:
    potato: 480, in wedges
    rapeseed-oil: 14
    soya-mince-dry: 120
    water: 250, boiling
    chipotle-paste: 20
    salt: 1.2
    tomato: 160, diced
    pickled-jalapenos: 20
    soya-yogurt: 80
  steps:
    - Bake the potato wedges in half the oil at 220°C (425°F) for 28 minutes.
    - Plump the soya mince in the water with the chipotle paste and salt, then stir in the remaining oil.
    - Scatter it over the wedges and bake for 10 minutes, until it crisps on top.
    - Finish with the tomato, jalapenos and yogurt.
