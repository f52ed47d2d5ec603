- title: Edamame and lime dip with radishes
  description: A zingy green dip with coriander and a little chilli.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 12
  cover: dip
  ingredients:
    edamame: 280
    peas: 100
    lime-juice: 30
    coriander: 15
    green-chilli: 6
    water: 70
    salt: 2
    radish: 240, halved
  steps:
    - Boil the edamame and peas for 5 minutes and cool under the tap.
    - Process with the lime juice, coriander, chilli and salt, adding the water until it turns creamy.
    - Serve with the radishes for scooping.
- title: Whipped tofu and herb dip with cucumber
  description: Cool and tangy, with dill, chives and a hint of garlic.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 10
  cover: dip
  ingredients:
    firm-tofu: 260
    soya-yogurt: 90
    nutritional-yeast: 12
    white-wine-vinegar: 14
    garlic-powder: 1
    salt: 1.6
    dill: 8, chopped
    chives: 8, snipped
    cucumber: 300, in sticks
  steps:
    - Run the tofu, yogurt, nutritional yeast, vinegar, garlic powder and salt in a blender for 2 minutes, until fluffy.
    - Stir in the dill and chives by hand so that the dip stays white, and serve with the cucumber.
- title: White bean and rosemary dip with carrots
  description: Smooth beans flavoured with gently fried garlic and rosemary.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 10
  cover: dip
  ingredients:
    garlic: 8, sliced
    rosemary: 2, chopped
    olive-oil: 18
    cannellini-beans-cooked: 280
    lemon-juice: 18
    water: 35
    salt: 1.6
    carrot: 280, in sticks
  steps:
    - Infuse the garlic and rosemary in the oil over low heat for 3 minutes, until barely coloured.
    - Blend most of this with the beans, lemon juice, water and salt.
    - Spoon the rest on top and serve with the carrots.
- title: Beetroot and butter bean dip
  description: A bright pink dip with horseradish, served with rye crispbread.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 8
  cover: dip
  ingredients:
    beetroot-cooked: 180
    butter-beans-cooked: 240
    horseradish: 16
    olive-oil: 12
    salt: 1
    rye-crispbread: 60
  steps:
    - Finely dice a little of the beetroot and puree the rest with the beans, horseradish, oil and salt.
    - Swirl into a bowl, top with the diced beetroot and serve with shards of crispbread.
- title: Smoked tofu pate with celery
  description: A coarse, smoky spread with lemon and plenty of black pepper.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 8
  cover: dip
  ingredients:
    smoked-tofu: 180
    cannellini-beans-cooked: 140
    soya-yogurt: 60
    nutritional-yeast: 16
    lemon-juice: 16
    black-pepper: 1
    celery: 260, in lengths
  steps:
    - Blend half the tofu with the beans, yogurt, nutritional yeast and lemon juice until smooth.
    - Grate in the other half for texture and season with the pepper.
    - Spread into the hollows of the celery.
- title: Red lentil and roasted pepper dip
  description: A sunset-coloured dip with smoked paprika and crisp chicory leaves.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 30
  cover: dip
  ingredients:
    red-lentils-dry: 130, rinsed
    water: 300
    garlic: 6
    roasted-red-peppers: 90
    nutritional-yeast: 16
    smoked-paprika: 2
    chicory: 200, leaves separated
  steps:
    - Cook the lentils and garlic in the water over low heat for 15 minutes, until soft and dry.
    - Blend with the peppers, nutritional yeast and paprika and leave for 10 minutes to cool and thicken.
    - Scoop up with the chicory.
- title: Pea and mint dip
  description: Sweet, fresh and light, with lettuce hearts for dipping.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 10
  cover: dip
  ingredients:
    peas: 300
    silken-tofu: 140
    mint: 8
    lemon-zest: 2
    salt: 1.2
    romaine-lettuce: 150, inner leaves
  steps:
    - Blanch the peas for 2 minutes and chill them quickly to hold their colour.
    - Pulse with the tofu, mint, lemon zest and salt, leaving some texture, and serve with the lettuce.
- title: Caramelised onion yogurt dip
  description: Slow-browned onions folded into thick yogurt, with toasted pitta.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 45
  cover: dip
  ingredients:
    onion: 300, finely sliced
    olive-oil: 12
    salt: 1.2
    balsamic-vinegar: 8
    fat-free-greek-yogurt: 300
    wholemeal-pitta: 100, toasted
  steps:
    - Cook the onion with the oil and salt over medium-low heat for 30 minutes, stirring often, until mahogany.
    - Add the vinegar, cool and chop.
    - Fold through the yogurt and serve with strips of pitta.
- title: Roasted carrot and cumin dip
  description: Sweet roasted carrots blended with chickpeas and harissa, on rice cakes.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 38
  cover: dip
  ingredients:
    carrot: 380, in chunks
    cumin-seeds: 3
    olive-oil: 18
    chickpeas-canned: 140
    harissa: 10
    lemon-juice: 18
    water: 60
    rice-cakes: 36
  steps:
    - Roast the carrots with the cumin and oil at 200°C (400°F) for 28 minutes, until soft and browned.
    - Scrape into a processor with the chickpeas, harissa, lemon juice and water and blend.
    - Serve warm or cold with the rice cakes.
- title: Black bean and lime dip
  description: A dark, smoky dip with sweet pepper scoops.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 8
  cover: dip
  ingredients:
    black-beans-cooked: 320
    chipotle-paste: 10
    lime-juice: 25
    water: 40
    salt: 1.4
    spring-onion: 30, sliced
    yellow-pepper: 260, in wide strips
  steps:
    - Blend the beans, chipotle paste, lime juice, water, salt and spring onion whites until thick and smooth.
    - Scatter with the onion greens and surround with the pepper strips.
- title: Warm spinach and tofu dip
  description: A bubbling, garlicky baked dip with thin toasts.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 28
  cover: dip
  ingredients:
    silken-tofu: 350
    nutritional-yeast: 32
    garlic: 6
    lemon-juice: 12
    salt: 1.2
    frozen-spinach: 220, thawed and squeezed
    baguette: 80, thinly sliced
  steps:
    - Blend the tofu, nutritional yeast, garlic, lemon juice and salt and stir in the spinach.
    - Bake in a small dish at 200°C (400°F) for 20 minutes, until puffed at the edges.
    - Toast the baguette on the shelf beneath for the last 6 minutes and serve together.
- title: Cashew and chive spread
  description: A rich, tangy soft cheese stand-in on cucumber rounds.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 55
  cover: dip
  ingredients:
    cashews: 160
    lemon-juice: 25
    water: 70
    onion-powder: 2
    salt: 2
    chives: 12, snipped
    cucumber: 360, thickly sliced
  steps:
    - Boil the cashews for 15 minutes, until they squash between your fingers, and drain.
    - Blend with the lemon juice, water, onion powder and salt until satiny, add the chives and chill for 30 minutes.
    - Spoon onto the cucumber slices.
- title: Sunflower seed and dill pate
  description: A nubbly, nut-free pate with capers, spooned into chicory.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 130
  cover: dip
  ingredients:
    sunflower-seeds: 140
    lemon-juice: 30
    water: 40
    capers: 24
    shallot: 25
    dill: 10
    chicory: 240, leaves separated
  steps:
    - Soak the sunflower seeds for 2 hours and rinse.
    - Process with the lemon juice and water to a coarse paste, then pulse in the capers, shallot and dill.
    - Put a spoonful at the base of each chicory leaf.
- title: Whipped cottage cheese with peppers
  description: A smooth, salty dip topped with zaatar and served with crunchy peppers.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 6
  cover: dip
  ingredients:
    cottage-cheese: 200
    lemon-zest: 1
    garlic: 1
    zaatar: 2
    red-pepper: 180, in strips
  steps:
    - Whip the cottage cheese, lemon zest and garlic with a stick blender until it looks like thick cream.
    - Sprinkle with the zaatar and dip in the pepper strips.
- title: Mushroom and lentil pate
  description: A dark, savoury spread with thyme and sherry vinegar.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 50
  cover: dip
  ingredients:
    mushrooms: 300, chopped
    olive-oil: 4
    garlic: 6, chopped
    thyme: 2, leaves only
    lentils-cooked: 240
    nutritional-yeast: 18
    sherry-vinegar: 8
    salt: 2
    radish: 200
  steps:
    - Fry the mushrooms in the oil over medium-high heat for 11 minutes, until completely dry, adding the garlic and thyme near the end.
    - Process with the lentils, nutritional yeast, vinegar and salt.
    - Press into a dish, chill for 30 minutes and serve with the radishes.
- title: Sweet potato and tahini dip
  description: A fork-mashed, sweet and earthy dip with tortilla chips.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 8
  cover: dip
  ingredients:
    sweet-potato-baked: 300, flesh only
    tahini: 36
    lime-juice: 18
    cayenne: 0.4
    salt: 1
    tortilla-chips: 60
  steps:
    - Beat the sweet potato with a fork until smooth, then work in the lime juice, cayenne, salt and most of the tahini.
    - Trickle over the last of the tahini and serve with the tortilla chips.
- title: Cheesy nutritional yeast dip with broccoli
  description: A warm, golden dip of white beans for dunking florets.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 12
  cover: dip
  ingredients:
    haricot-beans-cooked: 220
    nutritional-yeast: 45
    water: 140
    yellow-mustard: 10
    paprika: 2
    pickled-jalapenos: 15
    salt: 1
    broccoli: 320, in florets
  steps:
    - Blend the beans, nutritional yeast, water, mustard, paprika, jalapenos and salt until glossy.
    - Stir over medium heat for 4 minutes, until it falls from the spoon in a ribbon.
    - Steam the broccoli for 2 minutes, so that it is still firm enough to dip.
- title: Peanut yogurt dip with apple slices
  description: A fluffy, cinnamon-spiced dip for crisp apple.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 5
  cover: dip
  ingredients:
    peanut-butter: 18
    soya-yogurt: 160
    soya-protein-powder: 24
    cinnamon: 1
    apple: 180, sliced
  steps:
    - Slacken the peanut butter with a spoonful of the yogurt, then whisk in the rest with the protein powder.
    - Dust with the cinnamon and serve with the apple.
- title: Chocolate hummus with strawberries
  description: Chickpeas blended with cocoa and maple until they taste like brownie batter.
  cuisine: everyday
  meal: snack
  servings: 5
  minutes: 10
  cover: dip
  ingredients:
    chickpeas-cooked: 240
    tahini: 28
    maple-syrup: 60
    cocoa-powder: 25
    rice-milk: 60
    strawberries: 350
  steps:
    - Process the chickpeas, tahini and maple syrup for 2 minutes, scraping down the sides.
    - Add the cocoa and stream in the rice milk until it is as smooth as icing.
    - Serve with whole strawberries.
- title: Lemon and feta dip with mangetout
  description: Sharp, salty whipped feta with cold, crisp pods.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 10
  cover: dip
  ingredients:
    mangetout: 260
    feta: 100
    greek-yogurt: 160
    lemon-zest: 3
    black-pepper: 0.5
  steps:
    - Plunge the mangetout into a boiling pan for 30 seconds, then cool and dry them.
    - Process the feta, yogurt and lemon zest for 2 minutes, until airy, and top with the pepper.
