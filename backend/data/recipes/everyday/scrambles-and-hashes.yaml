- title: Spinach and tomato tofu scramble
  description: Golden curds of tofu with softened tomatoes and spinach on wholemeal toast.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: skillet
  ingredients:
    olive-oil: 6
    cherry-tomatoes: 160, halved
    firm-tofu: 320
    turmeric: 1
    nutritional-yeast: 12
    salt: 1.2
    spinach: 100
    wholemeal-bread: 80, toasted
  steps:
    - Soften the tomatoes in the oil over medium heat for 2 minutes.
    - Crumble in the tofu, add the turmeric, nutritional yeast and salt and stir for 5 minutes, until hot and evenly yellow.
    - Fold the spinach through until it wilts and pile onto the toast.
- title: Soft silken tofu scramble with chives
  description: A slow, creamy scramble for anyone who likes theirs barely set.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: skillet
  ingredients:
    silken-tofu: 550, drained
    gram-flour: 12
    nutritional-yeast: 20
    turmeric: 0.5
    vegan-butter: 5
    black-salt: 1.2
    chives: 8, snipped
    rye-bread: 64, toasted
  steps:
    - Whisk a quarter of the tofu to a cream with the gram flour, nutritional yeast and turmeric.
    - Melt the vegan butter over medium heat, add the other tofu in large spoonfuls and let it steam dry for 4 minutes.
    - Pour in the tofu mixture and fold gently for 4 minutes, until thickened.
    - Season with the black salt and chives and serve on the rye toast.
- title: Mushroom and thyme tofu scramble
  description: Deeply browned mushrooms and shallot folded through chunky tofu.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 18
  cover: skillet
  ingredients:
    chestnut-mushrooms: 300, torn
    olive-oil: 12
    shallot: 60, sliced
    thyme: 3, leaves only
    firm-tofu: 400
    tamari: 16
    nutritional-yeast: 10
  steps:
    - Cook the mushrooms in a dry pan over high heat for 5 minutes, until they squeak and colour.
    - Lower the heat to medium, add the oil, shallot and thyme and fry for 3 minutes.
    - Break in the tofu in big pieces, sprinkle with the tamari and nutritional yeast and toss for 5 minutes, until the pan is dry.
- title: Smoky pepper and black bean scramble
  description: Tofu, beans and charred pepper to scoop up with warm corn tortillas.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    red-pepper: 150, diced
    rapeseed-oil: 5
    firm-tofu: 320, crumbled
    smoked-paprika: 3
    salt: 2
    black-beans-cooked: 140
    coriander: 8, chopped
    corn-tortilla: 50
  steps:
    - Char the pepper in the oil over high heat for 4 minutes.
    - Add the tofu, paprika and salt, cook over medium heat for 4 minutes, then warm the beans through in it.
    - Stir in the coriander and serve with the tortillas, heated for 20 seconds a side in a dry pan.
- title: Green pesto tofu scramble
  description: Hot tofu tossed in a quick basil and pumpkin seed pesto with peas.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    basil: 25
    pumpkin-seeds: 18
    nutritional-yeast: 12
    lemon-juice: 15
    water: 40
    salt: 2
    olive-oil: 6
    firm-tofu: 360, crumbled
    peas: 140
  steps:
    - Blitz the basil, pumpkin seeds, nutritional yeast, lemon juice, water and salt to a coarse paste.
    - Fry the tofu and peas in the oil over medium-high heat for 6 minutes, until the tofu is lightly coloured.
    - Take the pan off the heat before stirring in the paste, so that it stays green.
- title: Leek and mustard smoked tofu scramble
  description: Sweet, soft leeks and grated smoked tofu in a little mustardy sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 18
  cover: skillet
  ingredients:
    leek: 200, thinly sliced
    rapeseed-oil: 6
    smoked-tofu: 280
    soya-milk: 100
    wholegrain-mustard: 10
    rye-crispbread: 40
  steps:
    - Sweat the leek in the oil, covered, over medium-low heat for 8 minutes, until silky.
    - Grate in the tofu, add the soya milk and mustard and stir for 3 minutes, until moist but not wet.
    - Spoon onto the crispbread just before eating.
- title: Chickpea flour scramble with peppers
  description: A savoury batter set in the pan and chopped into tender golden pieces.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 18
  cover: skillet
  ingredients:
    gram-flour: 120
    water: 190
    nutritional-yeast: 20
    black-salt: 1.6
    olive-oil: 10
    green-pepper: 140, diced
    spring-onion: 40, sliced
  steps:
    - Whisk the gram flour, water, nutritional yeast and black salt until free of lumps.
    - Fry the pepper and spring onion in the oil over medium heat for 4 minutes, pour in the batter and leave for 3 minutes to set underneath.
    - Chop and turn it with a spatula for 5 minutes more, until the pieces are dry inside with no raw taste.
- title: Crushed chickpea and kale scramble
  description: Half-mashed chickpeas fried with garlic and kale and loosened with tahini.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: skillet
  ingredients:
    chickpeas-cooked: 300
    tahini: 20
    water: 50
    turmeric: 1
    salt: 1.6
    kale: 100, shredded
    garlic: 5, sliced
    olive-oil: 6
  steps:
    - Crush the chickpeas roughly with the tahini, water, turmeric and salt.
    - Toss the kale and garlic in the oil over medium heat for 3 minutes, until the leaves darken.
    - Add the chickpeas and turn for 4 minutes, until hot and beginning to catch.
- title: Scrambled eggs with cottage cheese and asparagus
  description: Extra-creamy eggs with crisp asparagus on sourdough.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: skillet
  ingredients:
    asparagus: 160, sliced on the diagonal
    butter: 6
    egg: 200
    cottage-cheese: 120
    black-pepper: 0.5
    sourdough-bread: 80, toasted
  steps:
    - Sizzle the asparagus in the butter over medium heat for 3 minutes, until bright.
    - Beat the eggs with the cottage cheese and pepper, pour in and lower the heat.
    - Draw a spatula slowly through for 3 minutes, until just set, and slide onto the sourdough.
- title: Feta and dill scrambled eggs
  description: Soft eggs with salty feta, served with cucumber and warm pitta.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: skillet
  ingredients:
    egg: 200
    dill: 8, chopped
    spring-onion: 30, sliced
    olive-oil: 6
    feta: 45
    wholemeal-pitta: 70, warmed
    cucumber: 140, sliced
  steps:
    - Beat the eggs with the dill while the spring onion softens in the oil over medium-low heat for 2 minutes.
    - Scramble the eggs in the pan for 2 minutes, crumbling in the feta as they start to hold.
    - Serve immediately with the pitta and cucumber.
- title: Tempeh and sweet potato hash
  description: Small, crisp cubes of tempeh and sweet potato with smoked paprika.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    sweet-potato: 200, finely diced
    tempeh: 260, diced
    water: 100
    rapeseed-oil: 6
    red-onion: 70, chopped
    smoked-paprika: 3
    tamari: 16
    spinach: 80
  steps:
    - Steam the sweet potato and tempeh with the water in a covered frying pan for 7 minutes, then uncover and let it boil dry.
    - Add the oil, onion and paprika and fry over medium-high heat for 9 minutes, until crisp at the corners.
    - Splash in the tamari and turn the spinach through until limp.
- title: Seitan and potato breakfast hash
  description: Crusty potatoes and peppery seitan sharpened with chopped gherkin.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    potato-boiled: 280, diced
    rapeseed-oil: 10
    seitan: 220, chopped
    onion: 100, chopped
    black-pepper: 1
    gherkins: 25, chopped
    parsley: 8, chopped
  steps:
    - Press the potato into the oil over medium-high heat and leave for 6 minutes to form a crust.
    - Turn it over with the seitan, onion and pepper and cook for 8 minutes, scraping up the browned bits.
    - Scatter with the gherkins and parsley.
- title: Beetroot and lentil hash
  description: A ruby pan of beetroot, potato and lentils with caraway and horseradish.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    potato-boiled: 200, cubed
    red-onion: 80, sliced
    caraway-seeds: 1
    olive-oil: 12
    beetroot-cooked: 160, cubed
    lentils-cooked: 260
    salt: 1.5
    horseradish: 10
    watercress: 40
  steps:
    - Fry the potato, onion and caraway in the oil over medium-high heat for 9 minutes, until golden.
    - Add the beetroot, lentils and salt and cook for 5 minutes, until the lentils start to crackle.
    - Stir in the horseradish and top with the watercress.
- title: Sprout and smoked tofu hash
  description: Shredded sprouts scorched with smoky tofu and a little potato.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    smoked-tofu: 260, cut into small strips
    potato-boiled: 160, diced
    rapeseed-oil: 8
    brussels-sprouts: 260, shredded
    cider-vinegar: 10
    black-pepper: 0.5
  steps:
    - Crisp the tofu and potato in the oil over medium-high heat for 7 minutes and push to one side.
    - Add the sprouts and leave for 2 minutes to scorch, then toss everything for 4 minutes, until just tender.
    - Season with the vinegar and pepper.
- title: Sage and apple soy mince skillet
  description: Savoury crumbles seasoned like breakfast sausage, with fried apple and white beans.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    soya-mince-dry: 90
    vegetable-stock: 220, hot
    dried-sage: 2
    fennel-seeds: 1, crushed
    apple: 160, diced
    onion: 80, chopped
    rapeseed-oil: 12
    haricot-beans-cooked: 120
  steps:
    - Soak the soya mince in the stock with the sage and fennel seeds for 5 minutes.
    - Fry the apple and onion in the oil over medium-high heat for 5 minutes, until golden.
    - Add the mince and brown for 6 minutes, then stir in the beans until hot.
- title: Squash and butter bean hash
  description: Caramelised squash and blistered butter beans with rosemary and chilli.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    butternut-squash: 320, finely diced
    olive-oil: 14
    butter-beans-cooked: 280, patted dry
    rosemary: 2, chopped
    chilli-flakes: 0.5
    salt: 1.6
    pumpkin-seeds: 20
  steps:
    - Cook the squash in half the oil, covered, over medium heat for 10 minutes, shaking the pan often.
    - Uncover, raise the heat and add the remaining oil, the beans, rosemary, chilli and salt.
    - Fry for 7 minutes, until the bean skins split and crisp, adding the pumpkin seeds for the last 2 minutes.
- title: Maple tempeh rashers with tomatoes and mushrooms
  description: Thin, sticky, smoky slices of tempeh with a plate of grilled vegetables.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    portobello-mushrooms: 240
    tomato: 200, halved
    rapeseed-oil: 8
    tempeh: 240, very thinly sliced
    tamari: 18
    maple-syrup: 14
    smoked-paprika: 2
  steps:
    - Brush the mushrooms and tomatoes with half the oil and grill under a high heat for 10 minutes, until juicy.
    - Fry the tempeh in the remaining oil over medium-high heat for 3 minutes a side.
    - Mix the tamari, maple syrup and paprika, pour over the tempeh and turn for 30 seconds, until lacquered. Serve with the vegetables.
- title: Seitan breakfast patties with wilted spinach
  description: Herby little patties of minced seitan and beans on a heap of greens.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: fritters
  ingredients:
    seitan: 220
    cannellini-beans-cooked: 130
    gram-flour: 20
    dried-sage: 1.5
    white-pepper: 0.5
    rapeseed-oil: 10
    spinach: 220
    nutmeg: 0.2
  steps:
    - Pulse the seitan, beans, gram flour, sage and pepper until the mixture clumps when squeezed.
    - Shape into small flat patties and fry in the oil over medium heat for 4 minutes a side, until dark brown.
    - Lift them out, collapse the spinach in the pan with the nutmeg and serve together.
- title: Tofu omelette with mushrooms
  description: A tender, foldable omelette of silken tofu filled with parsley mushrooms.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 30
  cover: tacos
  ingredients:
    silken-tofu: 400
    gram-flour: 55
    nutritional-yeast: 22
    black-salt: 1.8
    turmeric: 0.5
    olive-oil: 8
    mushrooms: 250, sliced
    parsley: 6, chopped
  steps:
    - Blend the tofu, gram flour, nutritional yeast, black salt and turmeric to a thick batter.
    - Brown the mushrooms in half the oil over high heat for 5 minutes, add the parsley and set aside.
    - Spread one thin omelette per serving in the remaining oil, cover and cook over medium-low heat for 8 minutes, until dry on top.
    - Fill with the mushrooms and fold carefully.
- title: Chickpea omelette with red onion and spinach
  description: A thick, fluffy gram flour omelette with a little green chilli.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 18
  cover: tacos
  ingredients:
    gram-flour: 58
    nutritional-yeast: 14
    baking-powder: 1.5
    salt: 0.7
    water: 115
    red-onion: 30, finely chopped
    spinach: 70, shredded
    green-chilli: 4, chopped
    rapeseed-oil: 3
  steps:
    - Beat the gram flour, nutritional yeast, baking powder and salt with the water, then mix in the onion, spinach and chilli.
    - Pour into the oil in a non-stick pan, cover and cook over medium heat for 6 minutes, until the surface is pitted and set.
    - Flip, cook uncovered for 4 minutes and fold onto a plate.
- title: Pea and goat's cheese omelette
  description: A soft omelette folded over minted peas and melting goat's cheese.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 10
  cover: tacos
  ingredients:
    peas: 80
    mint: 2, shredded
    butter: 4
    egg: 150, beaten
    goats-cheese: 25
  steps:
    - Boil the peas for 2 minutes, drain and bruise them with the mint.
    - Foam the butter over medium-high heat, add the eggs and pull the edges inwards for 1 minute, until nearly set.
    - Lay the peas and goat's cheese on one half, fold and leave for 30 seconds to melt.
- title: Mini tofu and broccoli frittatas
  description: Savoury muffin-tin frittatas that are good hot or from the fridge.
  cuisine: everyday
  meal: breakfast
  servings: 3
  minutes: 45
  cover: muffins
  ingredients:
    firm-tofu: 480
    soya-milk: 120
    gram-flour: 65
    nutritional-yeast: 24
    onion-powder: 4
    black-salt: 2.8
    broccoli: 220, finely chopped
    olive-oil: 6
  steps:
    - Process the tofu, soya milk, gram flour, nutritional yeast, onion powder and black salt until smooth, and stir in the broccoli.
    - Grease a muffin tin with the oil and fill the holes to the brim.
    - Bake at 190°C (375°F) for 27 minutes, until cracked and golden, and let them firm up for 10 minutes before unmoulding.
- title: Red pepper and cheddar egg cups
  description: Puffy baked eggs with roasted pepper and cubes of potato.
  cuisine: everyday
  meal: breakfast
  servings: 3
  minutes: 28
  cover: muffins
  ingredients:
    sunflower-oil: 5
    potato-boiled: 200, finely diced
    roasted-red-peppers: 100, chopped
    egg: 350
    chives: 8, snipped
    cheddar: 55, grated
  steps:
    - Oil the holes of a muffin tin and share the potato and peppers between them.
    - Beat the eggs with the chives, pour in until three-quarters full and top with the cheddar.
    - Bake at 180°C (350°F) for 18 minutes, until risen with no wobble.
- title: Eggs baked in portobello mushrooms
  description: Garlicky mushroom caps holding soft eggs, with toast for dipping.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 28
  cover: stuffed
  ingredients:
    portobello-mushrooms: 340, stalks removed
    olive-oil: 8
    garlic: 4, crushed
    egg: 200
    vegetarian-hard-cheese: 18, grated
    wholemeal-bread: 80, toasted
  steps:
    - Rub the mushrooms with the oil and garlic, roast at 200°C (400°F) for 10 minutes and pour off their liquid.
    - Crack an egg into each cap, sprinkle with the cheese and bake for 12 minutes, until the whites are set.
    - Serve with the toast cut into fingers.
- title: Breakfast tray bake with tofu and beans
  description: A cooked breakfast on one tray, with peppered tofu slices and bubbling beans.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 30
  cover: tray_bake
  ingredients:
    extra-firm-tofu: 320, sliced
    mushrooms: 200
    rapeseed-oil: 8
    paprika: 2
    black-pepper: 1
    cherry-tomatoes: 160
    baked-beans: 280
  steps:
    - Coat the tofu and mushrooms in the oil, paprika and pepper and roast at 220°C (425°F) for 14 minutes.
    - Turn the tofu, add the tomatoes and stand the beans on the tray in a small ovenproof dish.
    - Roast for 10 minutes more, until the beans bubble and the tomatoes split.
- title: Lemony white beans and greens
  description: A quick, brothy pan of cannellini beans and chard with hemp seeds.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 14
  cover: skillet
  ingredients:
    chard: 200, stalks and leaves chopped separately
    garlic: 6, sliced
    olive-oil: 5
    cannellini-beans-cooked: 360
    water: 100
    salt: 1
    nutritional-yeast: 18
    lemon-juice: 18
    hemp-seeds: 14
  steps:
    - Fry the chard stalks and garlic in the oil over medium heat for 3 minutes.
    - Add the beans, water, salt and chard leaves and simmer for 5 minutes, squashing some beans to thicken the juices.
    - Stir in the nutritional yeast and lemon juice and top with the hemp seeds.
- title: Breakfast lentils with tomatoes and spinach
  description: Savoury lentils in burst tomatoes, deepened with yeast extract.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: skillet
  ingredients:
    cherry-tomatoes: 200
    olive-oil: 5
    lentils-cooked: 420
    yeast-extract: 12
    water: 60
    spinach: 160
    nutritional-yeast: 12
  steps:
    - Blister the tomatoes in the oil over high heat for 4 minutes and press them until they pop.
    - Tip in the lentils, yeast extract and water and bubble for 3 minutes, until saucy.
    - Add the spinach by the handful and serve dusted with the nutritional yeast.
- title: Quinoa breakfast bowl with edamame and avocado
  description: Warm quinoa with edamame, avocado and a tamari and lime dressing.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 22
  cover: bowl
  ingredients:
    quinoa-dry: 80, rinsed
    edamame: 200
    tamari: 14
    lime-juice: 15
    avocado: 90, sliced
    radish: 60, sliced
    sesame-seeds: 8
  steps:
    - Boil the quinoa for 9 minutes, add the edamame for 5 minutes more and drain well.
    - Season with the tamari and lime juice while still steaming.
    - Top with the avocado, radish and sesame seeds.
- title: Cauliflower and tempeh breakfast skillet
  description: Nuggets of browned cauliflower and crumbled tempeh with cumin and hot sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    cauliflower: 320, chopped small
    rapeseed-oil: 9
    tempeh: 240, crumbled
    cumin-seeds: 2
    salt: 1.4
    water: 50
    spring-onion: 40, sliced
    hot-sauce: 10
  steps:
    - Sear the cauliflower in the oil over high heat for 5 minutes, until patched with brown.
    - Add the tempeh, cumin and salt and fry over medium heat for 6 minutes.
    - Pour in the water, cover for 3 minutes to soften the stalks and finish with the spring onion and hot sauce.
- title: Sweetcorn and courgette tofu scramble
  description: A summery scramble with popping corn and torn basil.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    courgette: 200, diced
    sweetcorn: 150
    olive-oil: 7
    firm-tofu: 380
    garlic-powder: 2
    nutritional-yeast: 14
    salt: 2
    basil: 8
  steps:
    - Fry the courgette and sweetcorn in the oil over high heat for 5 minutes, until the kernels jump.
    - Mash the tofu with the garlic powder, nutritional yeast and salt and add it to the pan.
    - Cook over medium heat for 5 minutes, until fluffy, and tear in the basil.
- title: Crispy polenta with balsamic tomatoes
  description: Fried slabs of polenta under sweet-sharp tomatoes and borlotti beans.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 55
  cover: skillet
  ingredients:
    polenta-dry: 90, quick-cook
    water: 360
    salt: 1.8
    olive-oil: 14
    cherry-tomatoes: 250
    borlotti-beans-cooked: 160
    balsamic-vinegar: 14
  steps:
    - Whisk the polenta into the boiling water with the salt, stir for 4 minutes and spread on a plate to set for 30 minutes.
    - Cut into wedges and fry in the oil over medium-high heat for 5 minutes a side, until crisp, then lift out.
    - Cook the tomatoes and beans in the pan for 4 minutes, add the vinegar and spoon over the polenta.
- title: Kale and sweet potato chickpea frittata
  description: A sturdy oven frittata set with gram flour, to slice through the week.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 55
  cover: pie
  ingredients:
    sweet-potato: 300, thinly sliced
    onion: 120, sliced
    olive-oil: 22
    kale: 120, shredded
    gram-flour: 200
    water: 400
    nutritional-yeast: 20
    salt: 3.5
  steps:
    - Cook the sweet potato and onion in the oil in a covered ovenproof pan over medium heat for 10 minutes, then wilt in the kale.
    - Whisk the gram flour, water, nutritional yeast and salt and pour it between the vegetables.
    - Bake at 200°C (400°F) for 25 minutes, until a knife comes out clean, and rest for 10 minutes before cutting.
