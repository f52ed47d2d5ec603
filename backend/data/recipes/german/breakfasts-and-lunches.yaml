- title: Original Swiss Birchermüesli
  description: The Zurich original, mostly grated apple with a few oats, lemon and condensed milk.
  cuisine: german
  meal: breakfast
  servings: 2
  minutes: 20
  cover: porridge
  ingredients:
    rolled-oats: 45
    water: 100
    condensed-milk: 45
    lemon-juice: 22
    apple: 420
    hazelnuts: 30, chopped
  steps:
    - Soak the oats in the water for 15 minutes, until soft.
    - Stir in the condensed milk and lemon juice.
    - Grate in the apples, skin and all, stirring as you go so that they stay pale. Top with the hazelnuts.
- title: Bauernfrühstück, farmer's breakfast
  description: Fried potatoes and onion folded in a rough omelette, with gherkins.
  cuisine: german
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    rapeseed-oil: 20
    potato-boiled: 360, sliced
    onion: 90, diced
    smoked-paprika: 1.5
    egg: 200
    whole-milk: 40
    salt: 1
    chives: 8, snipped
    gherkins: 50
  steps:
    - Fry the potato in the oil over medium-high heat for 7 minutes, then add the onion and smoked paprika for 4 minutes.
    - Beat the eggs with the milk and salt, pour over and cook on low for 4 minutes, lifting the edges, until set.
    - Fold in half, sprinkle with the chives and serve with the gherkins.
- title: Kaiserschmarrn with plum compote
  description: A fluffy Austrian pancake torn up and caramelised in the pan.
  cuisine: german
  meal: breakfast
  servings: 3
  minutes: 30
  cover: skillet
  ingredients:
    plum: 360, quartered
    sugar: 45
    egg: 200, separated
    whole-milk: 190
    plain-flour: 120
    raisins: 30
    butter: 30
    icing-sugar: 8
  steps:
    - Stew the plums with a third of the sugar, covered, over medium-low heat for 10 minutes.
    - Whisk the egg yolks, milk and flour. Whip the whites with another third of the sugar and fold in with the raisins.
    - Cook in half the butter in a wide covered pan over medium-low heat for 6 minutes. Quarter, turn and cook for 3 minutes.
    - Tear into pieces, toss with the remaining butter and sugar until caramelised and serve with the icing sugar and plums.
- title: Bernese rösti with tomatoes
  description: One big golden cake of yesterday's potatoes, with blistered tomatoes.
  cuisine: german
  meal: breakfast
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    potato-boiled: 520, firm and cold
    salt: 2
    nutmeg: 0.3
    rapeseed-oil: 26
    cherry-tomatoes: 200
    chives: 6, snipped
  steps:
    - Grate the potato coarsely and toss with the salt and nutmeg.
    - Press into a cake in half the oil and fry over medium heat for 11 minutes. Invert onto a plate, add the remaining oil and slide back for 9 minutes, until crisp.
    - Turn out, blister the cherry tomatoes in the hot pan for 3 minutes and serve on top with the chives.
- title: Frischkornbrei, soaked grain with apple
  description: Coarsely cracked buckwheat soaked overnight and stirred with apple, grapes and seeds.
  cuisine: german
  meal: breakfast
  servings: 2
  minutes: 490
  cover: porridge
  ingredients:
    buckwheat-dry: 100
    water: 150
    apple: 240, grated
    banana: 100, mashed
    lemon-juice: 10
    grapes: 100, halved
    sunflower-seeds: 30
  steps:
    - Crack the buckwheat coarsely in a blender, stir in the water and refrigerate for 8 hours, until soft.
    - Mix in the apple, banana and lemon juice.
    - Top with the grapes and sunflower seeds.
- title: Pumpernickel with lentil Leberwurst
  description: A smoky, marjoram-heavy lentil spread on dark bread with radishes.
  cuisine: german
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    rapeseed-oil: 12
    onion: 80, chopped
    sunflower-seeds: 22
    dried-marjoram: 2
    smoked-paprika: 1
    allspice: 0.4
    lentils-cooked: 200
    salt: 0.7
    pumpernickel: 120
    radish: 70, sliced
  steps:
    - Fry the onion and sunflower seeds in the oil over medium heat for 7 minutes, until browned. Add the marjoram, smoked paprika and allspice.
    - Blend with the lentils and salt to a slightly coarse pâté.
    - Spread on the pumpernickel and cover with the radishes.
- title: Kartoffelsuppe with marjoram
  description: Half-mashed potato soup with leek, celeriac and white beans.
  cuisine: german
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    rapeseed-oil: 40
    leek: 220, sliced
    carrot: 180, diced
    celeriac: 180, diced
    potato: 850, floury, diced
    water: 1300, hot
    salt: 5
    dried-marjoram: 3
    cannellini-beans-cooked: 340
    nutmeg: 0.5
  steps:
    - Lightly brown the leek, carrot and celeriac in the oil over medium-high heat for 5 minutes.
    - Add the potato, water, salt and marjoram and simmer for 16 minutes, until soft.
    - Mash about half in the pot, add the beans and nutmeg and heat for 2 minutes.
- title: Swabian potato salad with smoked tofu
  description: Thin potato slices steeped in hot mustard broth until glossy, with cucumber and crisp tofu.
  cuisine: german
  meal: lunch
  servings: 4
  minutes: 60
  cover: salad
  ingredients:
    new-potatoes: 1000
    vegetable-stock: 240
    onion: 100, minced
    white-wine-vinegar: 45
    dijon-mustard: 16
    sunflower-oil: 48
    smoked-tofu: 280, diced
    cucumber: 220, thinly sliced
    chives: 14, snipped
  steps:
    - Boil the potatoes for 20 minutes, then peel and slice thinly while warm.
    - Boil the stock with the onion, add the vinegar and mustard and pour over. Leave for 25 minutes.
    - Crisp the tofu in a little of the oil over medium-high heat for 6 minutes.
    - Fold the remaining oil and the cucumber into the potatoes and top with the tofu and chives.
- title: Erbseneintopf, Berlin pea soup
  description: Green split peas cooked down with soup vegetables and topped with rye croutons.
  cuisine: german
  meal: lunch
  servings: 4
  minutes: 75
  cover: stew
  ingredients:
    split-peas-dry: 310, green, rinsed
    water: 1750
    dried-thyme: 2
    leek: 200, sliced
    celeriac: 180, diced
    potato: 300, diced
    salt: 4
    rapeseed-oil: 32
    rye-bread: 100, cubed
    cider-vinegar: 14
  steps:
    - Simmer the split peas with the water and thyme for 42 minutes.
    - Add the leek, celeriac, potato and salt and cook for 22 minutes, stirring, until the peas have dissolved.
    - Fry the rye bread in the oil over medium heat for 5 minutes, until crunchy. Stir the vinegar into the soup and scatter the croutons over.
- title: Reibekuchen with apple sauce
  description: Lacy Rhineland market potato cakes with cold apple sauce.
  cuisine: german
  meal: lunch
  servings: 2
  minutes: 28
  cover: fritters
  ingredients:
    potato: 560, peeled
    onion: 70
    gram-flour: 35
    nutmeg: 0.4
    salt: 2
    rapeseed-oil: 32
    apple-sauce: 200
  steps:
    - Coarsely grate the potatoes and onion and squeeze out most of the liquid.
    - Mix with the gram flour, nutmeg and salt.
    - Spread thin heaps in the oil over medium-high heat and fry for 4 minutes a side, until brown and spiky. Serve with the apple sauce.
- title: Flammkuchen with onions and smoked tofu
  description: A cracker-thin Baden tart with tangy cashew cream, onion and smoky lardons of tofu.
  cuisine: german
  meal: lunch
  servings: 2
  minutes: 30
  cover: pizza
  ingredients:
    plain-flour: 150
    water: 80
    rapeseed-oil: 14
    salt: 1.5
    soya-yogurt: 100
    cashew-butter: 25
    nutmeg: 0.3
    onion: 130, sliced paper thin
    smoked-tofu: 100, in matchsticks
    chives: 6, snipped
  steps:
    - Heat a baking sheet at 250°C (480°F). Knead the flour, water, oil and half the salt and rest for 10 minutes.
    - Beat the soya yogurt with the cashew butter, nutmeg and remaining salt.
    - Roll the dough as thinly as possible on baking paper, spread with this and scatter with the onion and tofu.
    - Bake for 9 minutes, until the edges char, and add the chives.
- title: Zwiebelkuchen, onion and caraway tart
  description: The wine harvest tart of soft onions in soured cream on a yeast crust.
  cuisine: german
  meal: lunch
  servings: 6
  minutes: 110
  cover: pie
  ingredients:
    plain-flour: 290
    dried-yeast: 4
    whole-milk: 170, warm
    butter: 60
    salt: 6
    onion: 950, thinly sliced
    soured-cream: 240
    egg: 150
    caraway-seeds: 5
  steps:
    - Knead the flour, yeast, milk and half each of the butter and salt, and leave for 50 minutes.
    - Stew the onions in the remaining butter over medium-low heat for 22 minutes without browning. Cool, then mix with the soured cream, eggs and remaining salt.
    - Line a wide tin with the dough, fill and sprinkle with the caraway.
    - Bake at 200°C (400°F) for 36 minutes, until set and golden.
- title: Bündner Gerstensuppe, Swiss barley soup
  description: A creamy ski-hut soup of barley, borlotti beans and finely diced vegetables.
  cuisine: german
  meal: lunch
  servings: 4
  minutes: 70
  cover: stew
  ingredients:
    rapeseed-oil: 28
    leek: 180, finely diced
    carrot: 180, finely diced
    celeriac: 160, finely diced
    pearl-barley-dry: 160
    vegetable-stock: 750
    water: 950
    cloves: 0.2
    borlotti-beans-cooked: 320
    soya-cream: 150
    chives: 12, snipped
  steps:
    - Sweat the leek, carrot and celeriac in the oil over medium heat for 6 minutes.
    - Add the barley, stock, water and cloves and simmer, half covered, for 55 minutes, until very soft.
    - Stir in the beans and soya cream, heat for 4 minutes and sprinkle with the chives.
- title: Frittatensuppe, broth with pancake ribbons
  description: Viennese clear soup with coils of herb pancake, carrot and peas.
  cuisine: german
  meal: lunch
  servings: 2
  minutes: 28
  cover: noodle_soup
  ingredients:
    plain-flour: 75
    gram-flour: 30
    soya-milk: 210
    parsley: 10, finely chopped
    rapeseed-oil: 18
    vegetable-stock: 420
    water: 330
    carrot: 140, in matchsticks
    peas: 120
    chives: 8, snipped
  steps:
    - Whisk the plain flour, gram flour, soya milk and parsley. Fry thin pancakes in the oil over medium-high heat for 90 seconds a side, until well browned.
    - Roll them up and slice into fine ribbons.
    - Simmer the carrot and peas in the stock and water for 5 minutes. Pour over the ribbons and add the chives.
- title: Berlin vegetable kebap
  description: Toasted flatbread crammed with fried vegetables, seitan, red cabbage and garlic sauce.
  cuisine: german
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    red-cabbage: 100, finely shredded
    lemon-juice: 16
    soya-yogurt: 100
    garlic: 4, crushed
    rapeseed-oil: 22
    potato-boiled: 130, sliced
    courgette: 140, sliced
    red-pepper: 120, in strips
    seitan: 120, shaved
    paprika: 3
    pitta: 150
  steps:
    - Scrunch the red cabbage with the lemon juice. Stir the garlic into the soya yogurt.
    - Fry the potato, courgette and red pepper in the oil over high heat for 8 minutes. Add the seitan and paprika and fry for 4 minutes, until crisp at the edges.
    - Toast the pitta until puffed, open it, coat the inside with the sauce and stuff with the hot filling and cabbage.
- title: Bavarian bread and radish salad
  description: A beer-garden salad of fried bread, radishes and lentils in sweet mustard dressing.
  cuisine: german
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    sourdough-bread: 110, stale, thinly sliced
    rapeseed-oil: 26
    wholegrain-mustard: 14
    maple-syrup: 8
    white-wine-vinegar: 22
    radish: 200, sliced
    lentils-cooked: 240
    lambs-lettuce: 60
    chives: 10, snipped
  steps:
    - Fry the bread in half the oil over medium heat for 5 minutes, until crunchy.
    - Whisk the mustard, maple syrup, vinegar and remaining oil and toss with the radishes and lentils.
    - Fold in the bread, lamb's lettuce and chives just before eating.
- title: Frankfurt green sauce with eggs and potatoes
  description: A cold, bright green herb sauce poured around hot potatoes and boiled eggs.
  cuisine: german
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    new-potatoes: 440
    parsley: 30
    sorrel: 30
    chives: 20
    cress: 15
    plain-yogurt: 140
    dijon-mustard: 8
    salt: 1
    soured-cream: 110
    egg-boiled: 200, halved
  steps:
    - Boil the potatoes for 18 minutes, until tender, and drain.
    - Blend the parsley, sorrel, chives and cress with the yogurt, mustard and salt until vivid, then stir in the soured cream by hand.
    - Pool the sauce on plates and sit the eggs and potatoes in it.
- title: Spargelsuppe, asparagus soup
  description: A velvety springtime soup with the tips saved for the top, served with bread.
  cuisine: german
  meal: lunch
  servings: 2
  minutes: 30
  cover: soup
  ingredients:
    asparagus: 480, peeled
    water: 600
    salt: 1.5
    vegan-butter: 22
    plain-flour: 24
    soya-cream: 110
    lemon-juice: 10
    nutmeg: 0.3
    wholemeal-bread: 100
  steps:
    - Simmer the asparagus tips in the water with the salt for 3 minutes and lift out. Add the chopped stalks, cook for 12 minutes and blend.
    - Cook the flour in the vegan butter over medium heat for 1 minute, whisk in the purée and simmer for 5 minutes.
    - Add the soya cream, lemon juice, nutmeg and tips and serve with the bread.
- title: Frikadellen rolls with mustard
  description: Plump bean and oat patties seasoned with onion and marjoram, in a roll with mustard.
  cuisine: german
  meal: lunch
  servings: 4
  minutes: 30
  cover: burger
  ingredients:
    onion: 160, finely diced
    rapeseed-oil: 38
    kidney-beans-cooked: 460
    rolled-oats: 75
    dried-marjoram: 3
    parsley: 18, chopped
    yellow-mustard: 36
    salt: 1
    burger-bun: 240
    round-lettuce: 60
  steps:
    - Soften the onion in a third of the oil over medium heat for 5 minutes.
    - Mash with the beans, oats, marjoram, parsley, salt and half the mustard. Rest for 8 minutes and shape one thick patty per serving.
    - Fry in the remaining oil for 5 minutes a side, until dark and crusty. Serve in the buns with the lettuce and remaining mustard.
