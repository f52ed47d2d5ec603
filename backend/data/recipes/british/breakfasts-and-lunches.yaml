- title: Full English breakfast
  description: Smoky rashers, fried potatoes, mushrooms, tomatoes and beans on one hot plate.
  cuisine: british
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    potato-boiled: 220, sliced
    rapeseed-oil: 22
    mushrooms: 160, halved
    tomato: 160, halved
    smoked-tofu: 140, cut into rashers
    baked-beans: 220
    wholemeal-bread: 70
  steps:
    - Fry the potato in half the oil over medium-high heat for 8 minutes, until crisp, and keep warm.
    - Fry the mushrooms, tomatoes and tofu in the remaining oil for 4 minutes a side, until well coloured.
    - Simmer the baked beans for 4 minutes to thicken their sauce and toast the bread.
    - Bring everything together on warmed plates.
- title: Smoked tofu kedgeree
  description: Gently curried breakfast rice with smoky flakes, peas and lots of parsley.
  cuisine: british
  meal: breakfast
  servings: 3
  minutes: 25
  cover: rice
  ingredients:
    onion: 120, finely chopped
    vegan-butter: 25
    curry-powder: 8
    basmati-rice-dry: 170, rinsed
    water: 340
    salt: 1.5
    smoked-tofu: 220, flaked
    peas: 120
    parsley: 15, chopped
    lemon-juice: 20
  steps:
    - Soften the onion in the vegan butter over medium heat for 5 minutes and stir in the curry powder.
    - Add the rice, water and salt, cover and cook on low for 9 minutes.
    - Scatter the tofu and peas on top and cover for 5 minutes more, until the rice is tender.
    - Fork through the parsley and lemon juice.
- title: Bubble and squeak
  description: Leftover potato, cabbage and sprouts fried into one big crusty cake.
  cuisine: british
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    savoy-cabbage: 150, shredded
    brussels-sprouts: 120, sliced
    onion: 70, sliced
    rapeseed-oil: 22
    potato-boiled: 420, crushed
    salt: 2
    white-pepper: 0.5
  steps:
    - Fry the cabbage, sprouts and onion in half the oil over medium-high heat for 6 minutes, until squeaking.
    - Mix with the potato, salt and white pepper.
    - Press into the pan with the remaining oil and fry for 7 minutes, fold the crust in, press again and fry for 7 minutes more.
    - Turn out brown side up.
- title: Crumpets
  description: Spongy, hole-riddled griddle cakes, toasted and spread with jam.
  cuisine: british
  meal: breakfast
  servings: 4
  minutes: 70
  cover: pancakes
  ingredients:
    plain-flour: 260
    water: 340, warm
    dried-yeast: 5
    salt: 2
    baking-powder: 6
    vegan-butter: 35
    jam: 60
  steps:
    - Beat the flour, water, yeast and salt for 3 minutes, cover and leave for 40 minutes, until frothy. Stir in the baking powder.
    - Grease metal rings and a frying pan with a little of the vegan butter and half fill the rings.
    - Cook over medium-low heat for 8 minutes, until the tops are dry and full of holes.
    - Toast until crisp on top and serve with the remaining butter and the jam.
- title: Staffordshire oatcakes with mushrooms
  description: Floppy, yeasted oat pancakes from the Potteries, rolled round cheese and mushrooms.
  cuisine: british
  meal: breakfast
  servings: 4
  minutes: 85
  cover: wrap
  ingredients:
    oat-flour: 120
    wholemeal-flour: 100
    dried-yeast: 4
    semi-skimmed-milk: 230, warm
    water: 230, warm
    salt: 2
    mushrooms: 300, sliced
    rapeseed-oil: 20
    cheddar: 100, grated
  steps:
    - Whisk the oat flour, wholemeal flour, yeast, milk, water and salt and leave for 1 hour.
    - Brown the mushrooms in half the oil over high heat for 6 minutes and set aside.
    - Swirl ladlefuls of batter in the remaining oil over medium heat and cook for 2 minutes, until lacy and dry.
    - Flip, add the cheddar and mushrooms and roll up once melted.
- title: Tattie scones with grilled tomatoes
  description: Thin, soft Scottish potato triangles, hot from the girdle.
  cuisine: british
  meal: breakfast
  servings: 2
  minutes: 20
  cover: flatbread
  ingredients:
    potato-boiled: 300, warm
    vegan-butter: 25
    self-raising-flour: 75
    cherry-tomatoes: 220
    black-pepper: 0.5
  steps:
    - Mash the potato with two-thirds of the vegan butter and work in the flour lightly.
    - Roll into thin rounds, prick and cut into quarters.
    - Cook in a dry pan over medium heat for 3 minutes a side, until blotched, while the tomatoes burst under a hot grill.
    - Spread with the remaining butter and top with the tomatoes and black pepper.
- title: Lorne sausage roll with lentils
  description: Scotland's square, coriander-spiced slice in a soft morning roll.
  cuisine: british
  meal: breakfast
  servings: 3
  minutes: 25
  cover: burger
  ingredients:
    lentils-cooked: 300
    rolled-oats: 50
    ground-coriander: 3
    nutmeg: 0.5
    black-pepper: 1
    yeast-extract: 8
    sunflower-oil: 20
    burger-bun: 180
    ketchup: 30
  steps:
    - Process the lentils, oats, ground coriander, nutmeg, black pepper and yeast extract to a firm paste and rest for 10 minutes.
    - Pat into one finger-thick square per serving.
    - Fry in the oil over medium heat for 4 minutes a side, until dark and crisp, and serve in the buns with the ketchup.
- title: Welsh rarebit
  description: Ale, mustard and mature cheddar grilled on toast until blistered.
  cuisine: british
  meal: lunch
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    unsalted-butter: 12
    plain-flour: 12
    beer: 90, dark
    mustard-powder: 3
    cheddar: 110, grated
    wholemeal-bread: 150, thickly sliced
    watercress: 60
  steps:
    - Cook the butter and flour over medium heat for 1 minute and whisk in the beer and mustard powder.
    - Melt in the cheddar over low heat to make a thick paste.
    - Toast the bread, spread right to the crusts and grill on high for 3 minutes, until brown.
    - Serve with the watercress.
- title: Ploughman's lunch with quick pickle
  description: Cheddar, crusty bread and apple with a dark, chunky home-made relish.
  cuisine: british
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    swede: 80, finely diced
    onion: 50, finely diced
    dates: 30, chopped
    cider-vinegar: 45
    water: 70
    cheddar: 100
    sourdough-bread: 140
    apple: 150, cut into wedges
    radish: 80
  steps:
    - Simmer the swede, onion, dates, vinegar and water over medium-low heat for 15 minutes, until sticky but still crunchy.
    - Spread the pickle on a plate to cool for 10 minutes.
    - Set out on a board with the cheddar, bread, apple and radishes.
- title: Coronation chickpea sandwich
  description: Chickpeas in a fruity curried dressing with toasted almonds.
  cuisine: british
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    flaked-almonds: 14
    curry-powder: 4
    vegan-mayonnaise: 32
    apricot-jam: 16
    chickpeas-canned: 220
    sultanas: 22
    wholemeal-bread: 150
    lambs-lettuce: 30
  steps:
    - Toast the almonds over medium heat for 2 minutes, adding the curry powder for the last 20 seconds.
    - Stir into the mayonnaise and apricot jam.
    - Half crush the chickpeas, fold in with the sultanas and sandwich in the bread with the lamb's lettuce.
- title: Cornish-style vegetable pasties
  description: Swede, potato and onion steamed in their own peppery juices inside a crimped crust.
  cuisine: british
  meal: lunch
  servings: 5
  minutes: 105
  cover: dumplings
  ingredients:
    strong-white-flour: 350
    vegan-butter: 145
    water: 125, cold
    potato: 320, thinly chipped
    swede: 200, thinly chipped
    onion: 130, chopped
    seitan: 170, diced
    black-pepper: 3
    salt: 2
  steps:
    - Rub most of the vegan butter into the flour, knead with the water until elastic and chill for 30 minutes.
    - Toss the raw potato, swede, onion and seitan with the black pepper and salt.
    - Roll one side-plate round per serving, fill, dot with the remaining butter, fold and crimp along the side.
    - Bake at 180°C (350°F) for 50 minutes, until golden and tender when skewered.
- title: Chestnut and sage sausage rolls
  description: Puff pastry round a savoury filling of chestnuts, beans and sage.
  cuisine: british
  meal: lunch
  servings: 5
  minutes: 45
  cover: rolls
  ingredients:
    onion: 130, finely chopped
    olive-oil: 12
    chestnuts-cooked: 180
    cannellini-beans-cooked: 300
    dried-sage: 3
    mace: 0.5
    salt: 2.5
    puff-pastry: 320
    oat-milk: 15
  steps:
    - Fry the onion in the oil for 7 minutes and mash with the chestnuts, beans, sage, mace and salt.
    - Cut the pastry into long strips, lay a sausage of filling down each, fold over and seal with a fork.
    - Cut into lengths, slash and brush with the oat milk.
    - Bake at 200°C (400°F) for 26 minutes, until risen and crisp underneath.
- title: Glamorgan sausages
  description: Crumbed Welsh sausages of leek and cheese, with an apple salad.
  cuisine: british
  meal: lunch
  servings: 3
  minutes: 30
  cover: fritters
  ingredients:
    leek: 180, finely chopped
    rapeseed-oil: 30
    breadcrumbs: 120
    cheddar: 130, grated
    egg: 100, separated
    thyme: 2
    apple: 150, sliced
    salad-leaves: 90
  steps:
    - Soften the leek in a little of the oil for 5 minutes.
    - Mix with the cheddar, egg yolks, thyme and two-thirds of the breadcrumbs and squeeze into sausages.
    - Roll in the frothed whites, then the remaining crumbs, and fry in the rest of the oil over medium heat for 8 minutes, until golden.
    - Serve with the apple and salad leaves.
- title: Leek and potato soup
  description: A pale, soothing soup given body by butter beans, with toast.
  cuisine: british
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    leek: 550, sliced
    vegan-butter: 35
    potato: 550, peeled and diced
    butter-beans-cooked: 260
    water: 900
    salt: 3
    oat-milk: 250
    wholemeal-bread: 140
  steps:
    - Sweat the leek in the vegan butter, covered, over medium-low heat for 8 minutes.
    - Add the potato, beans, water and salt and simmer for 14 minutes, until soft.
    - Add the oat milk and blend only briefly, or it turns gluey.
    - Toast the bread until golden and serve alongside.
- title: Scotch broth
  description: Barley, split peas and roots simmered until thick, with kale at the end.
  cuisine: british
  meal: lunch
  servings: 4
  minutes: 80
  cover: stew
  ingredients:
    leek: 180, sliced
    carrot: 220, diced
    swede: 280, diced
    rapeseed-oil: 28
    pearl-barley-dry: 140
    split-peas-dry: 160
    vegetable-stock: 800
    water: 1100
    kale: 140, shredded
  steps:
    - Turn the leek, carrot and swede in the oil over medium heat for 6 minutes.
    - Add the barley, split peas, stock and water, boil and skim.
    - Simmer, half covered, for 60 minutes, until the peas have broken down.
    - Stir in the kale for the last 6 minutes.
- title: London particular
  description: Green split pea soup as thick as the fog it was named after.
  cuisine: british
  meal: lunch
  servings: 4
  minutes: 75
  cover: soup
  ingredients:
    onion: 160, chopped
    celery: 100, chopped
    rapeseed-oil: 30
    split-peas-dry: 340, green
    water: 1700
    salt: 4.5
    tempeh: 120, finely diced
    smoked-paprika: 3
  steps:
    - Soften the onion and celery in half the oil for 6 minutes.
    - Add the split peas and water, boil for 10 minutes, then simmer for 50 minutes, until mushy. Add most of the salt and blend.
    - Fry the tempeh in the remaining oil over high heat for 5 minutes, toss with the paprika and remaining salt and scatter on the soup.
- title: Welsh cawl with butter beans
  description: A clear broth of big-cut roots with leeks added at the very end.
  cuisine: british
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    swede: 320, cut into chunks
    parsnip: 220, cut into chunks
    carrot: 220, cut into chunks
    rapeseed-oil: 30
    potato: 480, quartered
    vegetable-stock: 850
    water: 450
    butter-beans-cooked: 450
    leek: 280, sliced
    parsley: 15, chopped
  steps:
    - Brown the swede, parsnip and carrot in the oil over medium-high heat for 7 minutes.
    - Add the potato, stock and water and simmer for 22 minutes, until tender.
    - Add the beans and leek for 7 minutes, so that the leek stays green, and finish with the parsley.
- title: Mulligatawny
  description: The Anglo-Indian soup of curried lentils, apple and rice.
  cuisine: british
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 150, diced
    carrot: 180, diced
    sunflower-oil: 22
    curry-powder: 14
    apple: 180, diced
    red-lentils-dry: 210
    basmati-rice-dry: 70
    water: 1400
    salt: 4.5
    light-coconut-milk: 200
    sultanas: 30
  steps:
    - Fry the onion and carrot in the oil over medium heat for 5 minutes, then the curry powder and apple for 1 minute.
    - Add the lentils, rice, water and salt and simmer for 18 minutes, until the lentils dissolve.
    - Stir in the coconut milk and sultanas and heat for 2 minutes.
- title: Smoked tofu Cullen skink
  description: A milky Moray Firth soup of crushed potato and smoky flakes.
  cuisine: british
  meal: lunch
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    onion: 160, finely chopped
    vegan-butter: 28
    potato: 600, peeled and diced
    water: 350
    kombu: 10
    salt: 2
    soya-milk: 550
    smoked-tofu: 250, flaked
    chives: 8, snipped
  steps:
    - Cook the onion in the vegan butter over low heat for 7 minutes, until clear.
    - Add the potato, water, kombu and salt, cover and simmer for 12 minutes. Discard the kombu and crush half the potato.
    - Add the soya milk and tofu and heat for 5 minutes without boiling. Top with the chives.
- title: Broccoli and blue cheese soup
  description: The pub favourite, deep green and savoury, with bread on the side.
  cuisine: british
  meal: lunch
  servings: 3
  minutes: 25
  cover: soup
  ingredients:
    onion: 120, chopped
    unsalted-butter: 18
    potato: 260, diced
    water: 700
    broccoli: 500, stalks and florets separated
    whole-milk: 200
    blue-cheese: 100
    wholemeal-bread: 110
  steps:
    - Soften the onion in the butter for 5 minutes, add the potato, broccoli stalks and water and simmer for 10 minutes.
    - Add the florets for 4 minutes, until just tender.
    - Blend with the milk and most of the blue cheese.
    - Crumble the rest on top and serve with the bread.
- title: Pease pudding stottie
  description: Tyneside's thick split pea spread in soft bread with vinegared beetroot.
  cuisine: british
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    onion: 70, finely chopped
    vegan-butter: 16
    split-peas-cooked: 280, yellow
    white-pepper: 0.5
    salt: 1
    beetroot-cooked: 110, sliced
    cider-vinegar: 12
    white-bread: 150, from a flat round loaf
  steps:
    - Cook the onion in the vegan butter over medium-low heat for 8 minutes.
    - Add the split peas, white pepper and salt and beat for 4 minutes, until smooth and stiff.
    - Sprinkle the beetroot with the vinegar.
    - Split the bread, spread with the pudding as thick as your finger and add the beetroot.
- title: Homity pie
  description: The Land Girls' open pie of potato, leek, garlic and cheese.
  cuisine: british
  meal: lunch
  servings: 6
  minutes: 65
  cover: pie
  ingredients:
    wholemeal-flour: 200
    butter: 115
    water: 45, cold
    potato: 700, diced
    leek: 380, sliced
    garlic: 12, crushed
    single-cream: 100
    cheddar: 140, grated
    parsley: 15, chopped
  steps:
    - Rub most of the butter into the flour, bind with the water and press into a deep tart tin.
    - Boil the potato for 10 minutes and drain. Soften the leek and garlic in the remaining butter.
    - Mix both with the cream, parsley and half the cheddar, heap into the case and top with the rest.
    - Bake on a hot tray at 200°C (400°F) for 35 minutes, until well browned.
- title: Bean-wrapped Scotch eggs
  description: Jammy eggs in a herby bean coat and crisp crumbs, with mustard and cress.
  cuisine: british
  meal: lunch
  servings: 4
  minutes: 40
  cover: bites
  ingredients:
    egg: 200
    borlotti-beans-cooked: 440
    mixed-herbs: 3
    onion-powder: 5
    salt: 2
    plain-flour: 35
    water: 60
    breadcrumbs: 95
    sunflower-oil: 40, absorbed in frying, plus extra to fill the pan 5 cm deep
    wholegrain-mustard: 20
    cress: 30
  steps:
    - Boil the eggs for 6 and a half minutes, chill under the tap and peel.
    - Mash the beans with the mixed herbs, onion powder, salt and a third of the breadcrumbs and mould round the eggs.
    - Dip in the flour whisked with the water and roll in the remaining crumbs.
    - Fry in the oil at 180°C (350°F) for 4 minutes, until brown, and serve halved with the mustard and cress.
- title: Chip butty with mushy peas
  description: Fat oven chips and minted peas squashed into soft white bread.
  cuisine: british
  meal: lunch
  servings: 2
  minutes: 40
  cover: sandwich
  ingredients:
    potato: 360, cut into thick chips
    sunflower-oil: 16
    peas: 200
    mint: 4
    vegan-butter: 14
    white-bread: 150
    cider-vinegar: 10
    salt: 1
  steps:
    - Parboil the potato for 5 minutes, drain, toss in the oil and bake at 220°C (425°F) for 28 minutes.
    - Boil the peas for 5 minutes and crush with the mint.
    - Spread the bread with the vegan butter and peas.
    - Line up the chips on it, shake on the vinegar and salt and press shut.
- title: Lancashire butter pie
  description: Layers of potato and sweet, buttery onion in shortcrust, with pickled red cabbage.
  cuisine: british
  meal: lunch
  servings: 6
  minutes: 70
  cover: pie
  ingredients:
    potato: 850, thickly sliced
    onion: 350, sliced
    vegan-butter: 50
    white-pepper: 1.5
    salt: 2
    shortcrust-pastry: 380
    red-cabbage: 260, finely shredded
    red-wine-vinegar: 50
  steps:
    - Steep the cabbage in the vinegar. Boil the potato for 8 minutes and drain.
    - Melt the onion in the vegan butter over low heat for 15 minutes, without colour.
    - Line a dish with two-thirds of the pastry, layer in the potato and onion with the white pepper and salt and add a lid.
    - Bake at 190°C (375°F) for 35 minutes, until golden, and serve with the cabbage.
