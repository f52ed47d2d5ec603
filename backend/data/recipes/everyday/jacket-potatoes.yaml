- title: Jacket potatoes with smoky lentils
  description: Crisp-skinned potatoes overflowing with lentils in a tangy tomato sauce.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 70
  cover: stuffed
  ingredients:
    potato: 500, one per serving
    olive-oil: 10
    onion: 80, chopped
    smoked-paprika: 3
    lentils-cooked: 300
    passata: 200
    balsamic-vinegar: 10
    salt: 1.8
  steps:
    - Prick the potatoes, rub with a little of the oil and bake at 200°C (400°F) for 65 minutes, until they give when squeezed.
    - Meanwhile fry the onion in the remaining oil over medium heat for 6 minutes, add the paprika, lentils, passata, vinegar and salt and simmer for 10 minutes.
    - Cut a cross in each potato, push it open and fill.
- title: Jacket potatoes with chive tofu cream
  description: A generous, cold, sour topping melting into hot potato, with broccoli alongside.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 65
  cover: stuffed
  ingredients:
    potato: 400, one per serving
    firm-tofu: 350
    soya-yogurt: 100
    nutritional-yeast: 16
    lemon-juice: 22
    salt: 2.2
    chives: 15, snipped
    broccoli: 200, in florets
  steps:
    - Bake the pricked potatoes straight on the oven shelf at 210°C (410°F) for 55 minutes, until the skins crackle.
    - Blend the tofu, yogurt, nutritional yeast, lemon juice and salt until glossy and stir in the chives.
    - Steam the broccoli for 4 minutes, and serve beside the split potatoes with the tofu spooned over both.
- title: Jacket sweet potatoes with chickpeas and tahini
  description: Sticky baked halves with crunchy chickpeas and a parsley and tomato salad.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 40
  cover: stuffed
  ingredients:
    sweet-potato: 460, halved lengthways
    chickpeas-canned: 240
    olive-oil: 8
    zaatar: 6
    tahini: 30
    garlic: 2, crushed
    water: 35
    tomato: 120, diced
    parsley: 15, chopped
  steps:
    - Oil the sweet potatoes and chickpeas and bake at 200°C (400°F), potatoes cut side down, for 32 minutes, until soft.
    - Whisk the tahini, garlic and water to a sauce, and toss the chickpeas in the zaatar.
    - Turn and squash the potatoes and load with the chickpeas, tomato, parsley and sauce.
- title: Jacket potatoes with peppered seitan
  description: Quick jackets piled with sizzling seitan, onion and green pepper.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: stuffed
  ingredients:
    potato: 460, one per serving
    onion: 100, sliced
    green-pepper: 130, sliced
    rapeseed-oil: 10
    seitan: 260, in strips
    black-pepper: 2, cracked
    vegetable-stock: 80
  steps:
    - Microwave the pricked potatoes for 10 minutes, then crisp at 230°C (450°F) for 10 minutes.
    - Meanwhile fry the onion and green pepper in the oil over high heat for 5 minutes, add the seitan and black pepper for 3 minutes and moisten with the stock.
    - Fluff the insides of the potatoes and pile the filling in.
- title: Twice-baked broccoli and cheddar potatoes
  description: Skins refilled with cheesy broccoli mash and baked until blistered.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 85
  cover: stuffed
  ingredients:
    potato: 540, one per serving
    broccoli: 200, chopped small
    greek-yogurt: 80
    dijon-mustard: 8
    cheddar: 70, grated
  steps:
    - Bake the potatoes at 200°C (400°F) for 1 hour, and steam the broccoli for 4 minutes.
    - Halve the potatoes, scoop out the flesh and mash it with the yogurt, mustard, broccoli and half the cheddar.
    - Heap back into the skins, add the remaining cheese and bake for 15 minutes, until browned.
- title: Jacket potatoes with garlic mushrooms and beans
  description: Buttery-tasting mushrooms and haricot beans with plenty of parsley.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: stuffed
  ingredients:
    potato: 500, one per serving
    mushrooms: 300, quartered
    olive-oil: 14
    garlic: 12, chopped
    haricot-beans-cooked: 220
    water: 70
    salt: 2
    parsley: 12, chopped
  steps:
    - Pierce the potatoes and microwave on full power for 12 minutes, turning halfway, until a skewer slides in.
    - Brown the mushrooms in the oil over high heat for 6 minutes, then add the garlic for 1 minute.
    - Add the beans, water and salt, bubble until creamy, stir in the parsley and pour over the opened potatoes.
- title: Jacket sweet potatoes with black beans and avocado
  description: Soft sweet potatoes with chilli beans, avocado and lime-pickled onion.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 55
  cover: stuffed
  ingredients:
    sweet-potato: 460, one per serving
    red-onion: 50, finely sliced
    lime-juice: 25
    black-beans-cooked: 280
    chilli-powder: 2
    water: 60
    salt: 1.6
    avocado: 100, diced
  steps:
    - Bake the sweet potatoes on a tray at 200°C (400°F) for 48 minutes, until syrup leaks out, leaving the onion in the lime juice meanwhile.
    - Simmer the beans with the chilli powder, water and salt for 5 minutes.
    - Slit the potatoes and fill with the beans, avocado and onion with its juice.
- title: Jacket potatoes with cottage cheese and beetroot
  description: Hot potato with cold curds and a sharp beetroot and dill relish.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 65
  cover: stuffed
  ingredients:
    potato: 520, one per serving
    olive-oil: 5
    beetroot-cooked: 150, diced
    cider-vinegar: 10
    dill: 6, chopped
    cottage-cheese: 300
  steps:
    - Shine the potatoes with the oil and bake at 210°C (410°F) for 1 hour, until crisp outside.
    - Mix the beetroot with the vinegar and dill.
    - Break the potatoes open, spoon in the cottage cheese and top with the relish.
- title: Jacket potatoes with soy mince and gravy
  description: A cottage pie turned inside out, with carrots and rich gravy.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 65
  cover: stuffed
  ingredients:
    potato: 450, one per serving
    carrot: 100, finely diced
    onion: 80, finely diced
    rapeseed-oil: 7
    soya-mince-dry: 110
    tomato-puree: 20
    tamari: 22
    water: 420
    cornflour: 6
  steps:
    - Put the pricked potatoes in the oven at 200°C (400°F) for 1 hour.
    - Meanwhile brown the carrot and onion in the oil over medium heat for 8 minutes, add the soya mince, tomato puree, tamari and most of the water and simmer for 12 minutes.
    - Slake the cornflour in the remaining water, stir it in until the gravy thickens and ladle over the split potatoes.
- title: Jacket sweet potatoes with tempeh and kale
  description: Garlicky tempeh crumbs and kale against sweet orange flesh.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: stuffed
  ingredients:
    sweet-potato: 320, one small per serving
    tempeh: 280, crumbled
    olive-oil: 4
    garlic: 8, chopped
    kale: 140, shredded
    tamari: 18
    water: 40
    nutritional-yeast: 14
  steps:
    - Stab the sweet potatoes with a fork and microwave for 7 minutes, until yielding.
    - Fry the tempeh in the oil over medium-high heat for 6 minutes, add the garlic, kale, tamari and water and cover for 3 minutes.
    - Mash the nutritional yeast into the opened potatoes and bury them in the filling.
- title: Jacket potatoes with edamame slaw
  description: A crunchy miso-dressed slaw on floury baked potatoes.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 65
  cover: stuffed
  ingredients:
    potato: 480, one per serving
    edamame: 220
    soya-yogurt: 110
    miso: 22
    rice-vinegar: 12
    red-cabbage: 130, finely shredded
    sesame-seeds: 10
  steps:
    - Score the potatoes around the middle and bake at 210°C (410°F) for 58 minutes, until fluffy within.
    - Boil the edamame for 4 minutes and cool, then mix with the cabbage, yogurt, miso and vinegar.
    - Pull the potatoes apart, heap on the slaw and sprinkle with the sesame seeds.
- title: Jacket potatoes with hummus and peppers
  description: Hummus forked into the potato, with soft peppers roasted alongside.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 65
  cover: stuffed
  ingredients:
    potato: 500, one per serving
    red-pepper: 160, in strips
    yellow-pepper: 160, in strips
    olive-oil: 7
    hummus: 160
    green-olives: 20, sliced
    sumac: 2
  steps:
    - Bake the potatoes in a roasting tin at 200°C (400°F) for 30 minutes.
    - Add the red and yellow peppers, turned in the oil, and bake for 30 minutes more, until everything is tender.
    - Work the hummus into the potato flesh and top with the peppers, olives and sumac.
- title: Twice-baked spinach and tofu potatoes
  description: High-piled skins with a creamy spinach filling and a golden top.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 40
  cover: stuffed
  ingredients:
    potato: 420, one per serving
    firm-tofu: 340
    soya-milk: 70
    nutritional-yeast: 26
    garlic: 4
    salt: 2
    nutmeg: 0.3
    frozen-spinach: 180, thawed and squeezed
  steps:
    - Microwave the pricked potatoes for 11 minutes, halve them and hollow out, leaving a sturdy shell.
    - Blend the tofu, soya milk, nutritional yeast, garlic, salt and nutmeg, then mash in the potato flesh and spinach by hand.
    - Mound into the shells, rough up the tops and bake at 220°C (425°F) for 18 minutes, until the peaks brown.
- title: Jacket sweet potatoes with peanut and lime
  description: Sweet potatoes with charred broccoli and a pourable peanut sauce.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 55
  cover: stuffed
  ingredients:
    sweet-potato: 480, one per serving
    tenderstem-broccoli: 200
    groundnut-oil: 5
    peanut-butter: 55
    lime-juice: 25
    water: 45, hot
    sambal-oelek: 12
    coriander: 8
  steps:
    - Bake the sweet potatoes at 200°C (400°F) for 38 minutes, then add the broccoli, tossed in the oil, for 10 minutes more.
    - Stir the peanut butter, lime juice, water and sambal until the sauce comes together.
    - Lay the broccoli in the split potatoes, flood with sauce and add the coriander.
- title: Jacket potatoes with leeks and smoked tofu
  description: A creamy leek sauce studded with smoky fried tofu.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: stuffed
  ingredients:
    potato: 400, one per serving
    smoked-tofu: 300, diced
    rapeseed-oil: 4
    leek: 170, sliced
    cornflour: 6
    soya-milk: 220
    nutritional-yeast: 18
    white-pepper: 0.4
  steps:
    - Prick the potatoes and microwave for 10 minutes, then rest them in a tea towel.
    - Fry the tofu in the oil over medium-high heat for 4 minutes, add the leek, cover and cook on low for 7 minutes.
    - Whisk the cornflour into the soya milk, add with the nutritional yeast and pepper and stir until thick. Spoon into the potatoes.
