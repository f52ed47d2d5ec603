- title: Cobb salad
  description: Neat rows of egg, avocado, blue cheese and smoky crisp tofu on chopped leaves.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    smoked-tofu: 120, diced
    olive-oil: 20
    red-wine-vinegar: 15
    dijon-mustard: 5
    romaine-lettuce: 180, chopped
    watercress: 40
    egg-boiled: 100, chopped
    avocado: 120, diced
    tomato: 150, diced
    blue-cheese: 40, crumbled
  steps:
    - Fry the tofu in a little of the oil over high heat for 5 minutes, until crisp.
    - Whisk the remaining oil with the vinegar and mustard and toss half with the lettuce and watercress.
    - Lay the tofu, egg, avocado, tomato and blue cheese across the top in stripes and spoon on the rest.
- title: Caesar salad with crisp chickpeas
  description: Romaine and garlic croutons in a punchy caper and tahini dressing.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    chickpeas-cooked: 240, dried well
    sourdough-bread: 70, torn
    olive-oil: 14
    tahini: 35
    lemon-juice: 28
    capers: 14
    garlic: 4
    fortified-nutritional-yeast: 10
    water: 45
    romaine-lettuce: 280
  steps:
    - Toss the chickpeas in the oil and roast at 210°C (410°F) for 20 minutes, adding the bread halfway.
    - Blend the tahini, lemon juice, capers, garlic, nutritional yeast and water.
    - Coat the lettuce leaves in the dressing by hand and scatter with the hot chickpeas and croutons.
- title: Waldorf salad with white beans
  description: Apple, celery, grapes and toasted walnuts in a light lemon mayonnaise.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    walnuts: 45
    vegan-mayonnaise: 25
    soya-yogurt: 60
    lemon-juice: 12
    apple: 220, diced
    celery: 130, sliced
    grapes: 120, halved
    haricot-beans-cooked: 200
    round-lettuce: 70
  steps:
    - Toast the walnuts over medium heat for 4 minutes and break them up.
    - Mix the mayonnaise, yogurt and lemon juice and stir in the apple before it browns.
    - Add the celery, grapes and beans, spoon into the lettuce leaves and top with the nuts.
- title: Wedge salad with ranch and tempeh bits
  description: Steakhouse iceberg under herby dressing, tomatoes and sweet, salty crumbs.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    tempeh: 200, crumbled
    rapeseed-oil: 12
    tamari: 12
    maple-syrup: 12
    vegan-mayonnaise: 35
    soya-yogurt: 70
    chives: 8, snipped
    garlic-powder: 1
    iceberg-lettuce: 360, cut into wedges
    cherry-tomatoes: 160, quartered
  steps:
    - Fry the tempeh in the oil over medium-high heat for 6 minutes, add the tamari and maple syrup and stir until dry.
    - Whisk the mayonnaise, yogurt, chives and garlic powder.
    - Pour over the cold lettuce and pile on the tomatoes and tempeh.
- title: Picnic three-bean salad
  description: Green beans, kidney beans and chickpeas in the old-fashioned sweet vinegar dressing.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 30
  cover: salad
  ingredients:
    green-beans: 300, cut into lengths
    cider-vinegar: 60
    sugar: 20
    sunflower-oil: 28
    celery-seeds: 1
    red-onion: 80, sliced
    kidney-beans-canned: 320
    chickpeas-canned: 320
  steps:
    - Boil the green beans for 4 minutes and drain.
    - Warm the vinegar, sugar, oil and celery seeds until the sugar dissolves and pour over the onion.
    - Add the green beans, kidney beans and chickpeas and leave for 20 minutes, turning twice.
- title: Deli macaroni salad
  description: Cold, creamy elbows with crunchy vegetables, peas and pickle.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 300, macaroni
    peas: 220
    cider-vinegar: 25
    vegan-mayonnaise: 95
    yellow-mustard: 18
    celery: 110, finely diced
    red-pepper: 130, finely diced
    gherkins: 70, chopped
  steps:
    - Boil the pasta for 11 minutes, until fully soft, adding the peas at the end.
    - Drain, sprinkle with the vinegar and spread out to cool for 10 minutes.
    - Fold in the mayonnaise, mustard, celery, red pepper and gherkins.
- title: Southern potato salad with devilled eggs
  description: Mustard-yellow, half-mashed potato salad dusted with paprika.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 30
  cover: salad
  ingredients:
    potato: 750, peeled and cubed
    egg-boiled: 200
    mayonnaise: 45
    yellow-mustard: 22
    gherkins: 55, chopped
    celery: 80, diced
    paprika: 1
  steps:
    - Boil the potato for 12 minutes, drain and cool until just warm.
    - Halve the eggs, mash the yolks with the mayonnaise and mustard and spoon half of this back into the whites.
    - Beat the rest into the potato with the gherkins and celery.
    - Top with the filled eggs and the paprika.
- title: Summer succotash
  description: Butter beans, sweetcorn and okra tossed in a skillet with tomatoes and basil.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    okra: 120, sliced
    onion: 80, diced
    vegan-butter: 22
    sweetcorn: 280
    butter-beans-cooked: 300
    salt: 1.5
    cherry-tomatoes: 160, halved
    basil: 8
  steps:
    - Fry the okra and onion in half the vegan butter over medium-high heat for 6 minutes.
    - Add the sweetcorn, beans and salt and cook for 5 minutes, until the corn is bright and tender.
    - Take off the heat and stir in the tomatoes, basil and remaining butter.
- title: Tofu poke bowl
  description: Sesame and soy marinated cubes on warm rice with seaweed and sweet onion.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    sushi-rice-dry: 120, rinsed
    water: 170
    firm-tofu: 280, cubed
    tamari: 22
    sesame-oil: 10
    onion: 40, finely sliced
    wakame: 25
    cucumber: 120, diced
    pineapple: 120, diced
    macadamias: 16, chopped
  steps:
    - Cook the rice in the water, covered, on low for 12 minutes and rest for 10 minutes.
    - Turn the tofu with the tamari, sesame oil, onion and wakame and leave while the rice cooks.
    - Spoon over the rice with the cucumber and pineapple and sprinkle with the macadamias.
- title: Corn chowder
  description: A chunky, sweet chowder of corn and potato with a hint of smoke.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 150, diced
    celery: 100, diced
    vegan-butter: 35
    smoked-paprika: 2
    potato: 600, diced
    frozen-sweetcorn: 650
    vegetable-stock: 550
    soya-milk: 500
    chives: 10, snipped
  steps:
    - Sweat the onion and celery in the vegan butter over medium heat for 6 minutes.
    - Add the paprika, potato, sweetcorn and stock, cover and simmer for 13 minutes, until the potato is tender.
    - Blend a third of it with the soya milk, stir back and reheat gently.
    - Scatter with the chives.
- title: New England mushroom chowder
  description: Thick white chowder with chewy oyster mushrooms and a taste of the sea.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    oyster-mushrooms: 300, chopped
    olive-oil: 32
    onion: 130, diced
    celery: 90, diced
    plain-flour: 30
    oat-milk: 600
    water: 250
    potato: 520, diced
    nori: 3, crumbled
    dried-thyme: 1
    salt: 3
  steps:
    - Brown the mushrooms in half the oil over high heat for 6 minutes and set aside.
    - Soften the onion and celery in the remaining oil, stir in the flour, then gradually the oat milk and water.
    - Add the potato, nori, thyme and salt and simmer on low for 16 minutes, stirring, until tender.
    - Return the mushrooms for the last 2 minutes.
- title: Manhattan chowder with butter beans
  description: The red, brothy chowder, full of tomato, potato and peppers.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    leek: 130, sliced
    green-pepper: 120, diced
    carrot: 120, diced
    olive-oil: 25
    tomatoes-canned: 400
    potato: 400, diced
    kombu: 10
    water: 650
    salt: 2
    butter-beans-cooked: 400
  steps:
    - Cook the leek, green pepper and carrot in the oil over medium heat for 6 minutes.
    - Add the tomatoes, potato, kombu, water and salt and simmer for 18 minutes, until the potato gives.
    - Remove the kombu, add the beans and heat for 3 minutes.
- title: Senate bean soup
  description: The plain, creamy haricot soup served daily on Capitol Hill.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    haricot-beans-cooked: 850
    potato: 200, grated
    celery: 100, finely diced
    water: 1100
    salt: 4.5
    onion: 200, diced
    vegan-butter: 35
    smoked-paprika: 4
  steps:
    - Simmer the beans, potato, celery, water and salt for 20 minutes, until the potato has melted away.
    - Meanwhile, fry the onion in the vegan butter over medium heat for 12 minutes, until brown, and add the paprika.
    - Stir into the soup, mash briefly and simmer for 3 minutes.
- title: Minnesota wild rice soup
  description: Nutty wild rice and mushrooms in a broth made creamy with sunflower seeds.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    chestnut-mushrooms: 350, sliced
    onion: 140, diced
    carrot: 180, diced
    olive-oil: 22
    wild-rice-dry: 200
    vegetable-stock: 800
    water: 700
    dried-sage: 1
    sunflower-seeds: 100
    sherry-vinegar: 12
  steps:
    - Brown the mushrooms, onion and carrot in the oil over medium-high heat for 8 minutes.
    - Add the wild rice, stock, sage and half the water, cover and simmer for 45 minutes, until the grains split.
    - Soak the sunflower seeds in the remaining water meanwhile, then blend to a cream.
    - Stir it in with the vinegar and warm through.
- title: Deli noodle soup with tofu
  description: Golden broth, soft noodles, carrots and dill for days on the sofa.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 30
  cover: noodle_soup
  ingredients:
    extra-firm-tofu: 280, torn small
    olive-oil: 22
    carrot: 180, sliced
    parsnip: 100, diced
    celery: 100, sliced
    vegetable-stock: 700
    water: 600
    pasta-dry: 150, ribbons
    dill: 10, chopped
  steps:
    - Fry the tofu in the oil in a soup pot over medium-high heat for 6 minutes, until pale gold.
    - Add the carrot, parsnip and celery for 3 minutes, then the stock and water, and simmer for 8 minutes.
    - Add the pasta and cook for 10 minutes, until soft. Stir in the dill.
- title: Wisconsin beer cheese soup
  description: A tangy cheddar and lager soup, topped as it is at home with popcorn.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    onion: 130, chopped
    carrot: 180, chopped
    unsalted-butter: 30
    plain-flour: 40
    beer: 250
    semi-skimmed-milk: 500
    water: 300
    mustard-powder: 3
    cheddar: 190, grated
    popcorn: 25
  steps:
    - Soften the onion and carrot in the butter over medium heat for 8 minutes and stir in the flour.
    - Add the beer, milk, water and mustard powder and simmer gently for 12 minutes.
    - Blend, then melt in the cheddar by handfuls off the heat.
    - Float the popcorn on top.
- title: Brunswick stew
  description: A sweet, smoky Southern pot of butter beans, corn and shredded seitan.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    seitan: 240, shredded
    onion: 150, diced
    rapeseed-oil: 22
    tomatoes-canned: 600
    potato: 320, diced
    butter-beans-cooked: 360
    frozen-sweetcorn: 260
    black-treacle: 18
    smoked-paprika: 5
    water: 500
    cider-vinegar: 22
  steps:
    - Brown the seitan and onion in the oil over medium-high heat for 7 minutes.
    - Add the tomatoes, potato, beans, sweetcorn, treacle, paprika and water.
    - Simmer uncovered for 28 minutes, until thick enough to eat with a fork, and stir in the vinegar.
- title: Maryland-style artichoke cakes
  description: Flaky, celery-spiced cakes with a sweetcorn and tomato salad.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 25
  cover: fritters
  ingredients:
    artichoke-hearts: 240, squeezed and shredded
    chickpeas-cooked: 280
    breadcrumbs: 70
    vegan-mayonnaise: 40
    celery-seeds: 1.5
    paprika: 3
    sunflower-oil: 24
    sweetcorn-canned: 160
    cherry-tomatoes: 200, halved
    lemon-juice: 20
  steps:
    - Crush the chickpeas and mix with the artichokes, mayonnaise, celery seeds, paprika and half the breadcrumbs.
    - Shape into plump cakes and coat with the remaining crumbs.
    - Fry in the oil over medium heat for 4 minutes a side, until golden.
    - Toss the sweetcorn and tomatoes in the lemon juice and serve alongside.
- title: Soup beans with hoecakes
  description: Appalachian pintos in their own gravy, with fried cornbread and raw onion.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    onion: 150, diced
    rapeseed-oil: 30
    pinto-beans-cooked: 540
    water: 650
    black-pepper: 1
    salt: 3.5
    cornmeal: 130
  steps:
    - Fry most of the onion in a third of the oil for 5 minutes. Add the beans, black pepper and two-thirds of the water and salt and simmer for 20 minutes, until cloudy and thick.
    - Boil the remaining water and stir it into the cornmeal with the remaining salt.
    - Fry flattened spoonfuls in the rest of the oil over medium heat for 4 minutes a side.
    - Serve with the beans, topped with the raw onion.
