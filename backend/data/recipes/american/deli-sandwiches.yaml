- title: Tempeh Reuben
  description: Pastrami-spiced tempeh griddled on rye with sauerkraut and Russian dressing.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    tempeh: 200, thinly sliced
    ground-coriander: 3
    smoked-paprika: 3
    black-pepper: 1
    rapeseed-oil: 16
    vegan-mayonnaise: 25
    ketchup: 12
    rye-bread: 130
    sauerkraut: 80, squeezed
  steps:
    - Rub the tempeh with the ground coriander, paprika, black pepper and half the oil and fry over medium heat for 3 minutes a side.
    - Mix the mayonnaise and ketchup and spread on the bread.
    - Sandwich with the tempeh and sauerkraut and griddle in the remaining oil for 2 minutes a side, until crisp.
- title: Smoked tofu BLT
  description: Thin maple-glazed rashers with ripe tomato and cold lettuce on toast.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    smoked-tofu: 200, very thinly sliced
    sunflower-oil: 10
    maple-syrup: 12
    smoked-paprika: 2
    white-bread: 140
    vegan-mayonnaise: 25
    tomato: 160, thickly sliced
    iceberg-lettuce: 60
  steps:
    - Fry the tofu in the oil over medium-high heat for 3 minutes a side, until crisp at the edges.
    - Add the maple syrup and paprika and turn for 30 seconds to lacquer.
    - Toast the bread until golden, spread with the mayonnaise and layer with lettuce, tomato and rashers.
- title: California club sandwich
  description: A triple-decker of seitan, avocado and sprouts, pinned and cut in triangles.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    wholemeal-bread: 180, thinly sliced
    avocado: 130
    lemon-juice: 10
    seitan: 130, shaved
    dijon-mustard: 6
    tomato: 110, sliced
    cucumber: 70, sliced
    alfalfa-sprouts: 25
  steps:
    - Toast the bread until pale gold and mash the avocado with the lemon juice.
    - Build a lower deck of mustard, seitan and tomato, add a middle slice, then the avocado, cucumber and alfalfa sprouts.
    - Close, secure with cocktail sticks and cut corner to corner.
- title: Seitan Philly cheesesteak
  description: Shaved seitan and sweet onions chopped on the griddle with melting cheese.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    onion: 150, sliced
    green-pepper: 100, sliced
    portobello-mushrooms: 140, thinly sliced
    sunflower-oil: 16
    seitan: 130, shaved
    swiss-cheese: 60, sliced
    baguette: 150
  steps:
    - Fry the onion, green pepper and mushrooms in the oil over medium-high heat for 9 minutes, until caramelised.
    - Add the seitan and chop it in with a spatula for 3 minutes.
    - Push into a long heap, cover with the cheese and lay the opened baguette on top to steam for 1 minute.
    - Scoop it all up into the bread.
- title: Oyster mushroom po' boy
  description: Cornmeal-crusted mushrooms in French bread, dressed the New Orleans way.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    oyster-mushrooms: 240
    oat-milk: 70
    cornmeal: 55
    cajun-seasoning: 3
    sunflower-oil: 26
    vegan-mayonnaise: 28
    gherkins: 20, chopped
    baguette: 150
    iceberg-lettuce: 60, shredded
    tomato: 100, sliced
  steps:
    - Wet the mushrooms in the oat milk and dredge in the cornmeal and Cajun seasoning.
    - Fry in the oil over medium-high heat for 3 minutes a side, until crunchy.
    - Stir the gherkins into the mayonnaise and spread inside the baguette.
    - Pack with the lettuce, tomato and hot mushrooms.
- title: Lentil sloppy joes
  description: Sweet, tangy lentils spilling out of soft toasted buns.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 25
  cover: burger
  ingredients:
    onion: 140, finely diced
    green-pepper: 140, finely diced
    rapeseed-oil: 18
    lentils-cooked: 600
    passata: 320
    ketchup: 60
    yellow-mustard: 16
    brown-sugar: 12
    burger-bun: 260
  steps:
    - Soften the onion and green pepper in the oil over medium heat for 7 minutes.
    - Add the lentils, passata, ketchup, mustard and sugar and simmer for 12 minutes, until it mounds on a spoon.
    - Toast the buns until golden and overfill them.
- title: Carolina pulled mushroom sandwich
  description: Roasted shreds in a mustard and vinegar barbecue sauce, topped with slaw.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 35
  cover: burger
  ingredients:
    oyster-mushrooms: 550, shredded
    smoked-paprika: 5
    rapeseed-oil: 25
    yellow-mustard: 40
    cider-vinegar: 30
    brown-sugar: 28
    white-cabbage: 180, finely shredded
    vegan-mayonnaise: 35
    burger-bun: 195
  steps:
    - Roast the mushrooms with the paprika and oil at 210°C (410°F) for 20 minutes, until chewy.
    - Mix the mustard, sugar and most of the vinegar, stir through and roast for 5 minutes more.
    - Toss the cabbage with the mayonnaise and remaining vinegar.
    - Heap the mushrooms and slaw into the buns.
- title: Diner chickpea melt
  description: Briny chickpea and celery salad griddled with cheddar until it runs.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    chickpeas-cooked: 200
    celery: 50, finely diced
    red-onion: 25, finely diced
    nori: 2, crumbled
    mayonnaise: 30
    sourdough-bread: 150
    cheddar: 50, sliced
  steps:
    - Fork the chickpeas into flakes and mix with the celery, onion, nori and two-thirds of the mayonnaise.
    - Sandwich in the bread with the cheddar and spread the outsides with the remaining mayonnaise.
    - Fry over medium-low heat for 4 minutes a side, until golden and melted.
- title: Grilled cheese with tomato soup
  description: The rainy-day pairing of a buttery toasted sandwich and a mug of smooth soup.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    unsalted-butter: 25, soft
    onion: 90, chopped
    tomatoes-canned: 400
    water: 180
    dried-basil: 1
    white-bread: 140
    cheddar: 80, grated
  steps:
    - Cook the onion in half the butter for 5 minutes, add the tomatoes, water and basil, simmer for 15 minutes and blend.
    - Spread the bread with the remaining butter and sandwich it, buttered side out, round the cheddar.
    - Fry over medium-low heat for 3 minutes a side, until evenly gold, and cut into strips for dunking.
- title: Buffalo cauliflower wrap
  description: Hot, vinegary roast cauliflower and chickpeas with celery and dill yogurt.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 30
  cover: wrap
  ingredients:
    cauliflower: 320, in small florets
    chickpeas-cooked: 160
    rapeseed-oil: 14
    hot-sauce: 20
    soya-yogurt: 80
    dill: 4, chopped
    flour-tortilla: 125
    celery: 60, cut into sticks
  steps:
    - Roast the cauliflower and chickpeas in the oil at 230°C (450°F) for 20 minutes, until charred.
    - Toss with the hot sauce on the tray.
    - Mix the yogurt and dill, spread over the tortillas and roll up with the cauliflower mixture and celery.
- title: Nashville hot tofu sandwich
  description: Crunchy fried tofu painted with cayenne oil and cooled with pickles.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 25
  cover: burger
  ingredients:
    extra-firm-tofu: 260, cut into slabs
    soya-milk: 60
    plain-flour: 40
    cornflour: 20
    sunflower-oil: 32
    cayenne: 2
    paprika: 2
    brown-sugar: 6
    burger-bun: 130
    gherkins: 50, sliced
  steps:
    - Mix the flour and cornflour. Dip the tofu in the soya milk and then the flour, twice over, to build a shaggy coat.
    - Fry in the oil over medium-high heat for 4 minutes a side, until hard and golden.
    - Stir the hot oil from the pan into the cayenne, paprika and sugar and brush it over the tofu.
    - Serve in the buns with the gherkins.
- title: Portobello French dip
  description: Thyme mushrooms in a toasted roll, with a cup of dark onion jus for dunking.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 30
  cover: sandwich
  ingredients:
    onion: 200, thinly sliced
    olive-oil: 25
    portobello-mushrooms: 380, sliced
    thyme: 2
    red-wine: 60
    water: 250
    dark-soy-sauce: 8
    baguette: 160
    horseradish: 12
  steps:
    - Brown the onion in the oil over medium heat for 12 minutes, then add the mushrooms and thyme for 6 minutes.
    - Add the wine, water and soy sauce and simmer for 5 minutes.
    - Strain the jus into cups.
    - Toast the baguette until golden, spread with the horseradish and fill with the mushrooms.
- title: Maine-style hearts of palm roll
  description: Cold, lemony chunks in mayonnaise, stuffed into a warm buttered bun.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    hearts-of-palm: 170, cut into chunks
    butter-beans-cooked: 130
    celery: 45, finely diced
    vegan-mayonnaise: 32
    lemon-juice: 12
    chives: 5, snipped
    burger-bun: 130
    vegan-butter: 10
  steps:
    - Fold the hearts of palm, beans and celery with the mayonnaise and lemon juice.
    - Slit the buns from the top and brown their sides in the vegan butter over medium heat for 2 minutes.
    - Fill to overflowing and sprinkle with the chives.
- title: Bean ball sub
  description: Fennel-scented bean balls and marinara in a toasted Italian roll.
  cuisine: american
  meal: lunch
  servings: 3
  minutes: 30
  cover: sandwich
  ingredients:
    borlotti-beans-cooked: 360
    rolled-oats: 45
    fennel-seeds: 2
    garlic: 10
    nutritional-yeast: 15
    salt: 1.5
    olive-oil: 25
    passata: 280
    ciabatta: 220
    basil: 8
  steps:
    - Pulse the beans, oats, fennel seeds, garlic, nutritional yeast and salt and squeeze into walnut-sized balls.
    - Fry in the oil over medium heat for 10 minutes, rolling until browned, and lift out.
    - Reduce the passata in the pan for 5 minutes and turn the balls in it.
    - Line up in the toasted ciabatta with the basil.
- title: Muffuletta
  description: A pressed New Orleans loaf of olive salad, grilled aubergine and sweet peppers.
  cuisine: american
  meal: lunch
  servings: 4
  minutes: 55
  cover: sandwich
  ingredients:
    aubergine: 400, sliced
    olive-oil: 40
    green-olives: 50, chopped
    celery: 50, finely chopped
    carrot: 50, finely chopped
    red-wine-vinegar: 20
    ciabatta: 320
    smoked-tofu: 200, thinly sliced
    roasted-red-peppers: 100
  steps:
    - Brush the aubergine with half the oil and grill on high for 5 minutes a side, until floppy.
    - Mix the olives, celery, carrot, vinegar and remaining oil and spread on both halves of the ciabatta.
    - Layer in the aubergine, tofu and peppers, wrap and press under a weight for 30 minutes before cutting.
- title: Pimento cheese and fried green tomato sandwich
  description: Two Southern classics, one creamy and one tart and crunchy, in a single bite.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    cheddar: 60, grated
    cream-cheese: 30
    roasted-red-peppers: 35, chopped
    green-tomato: 200, thickly sliced
    buttermilk: 40
    cornmeal: 40
    sunflower-oil: 18
    white-bread: 135
  steps:
    - Beat the cheddar, cream cheese and peppers to a rough spread.
    - Dip the green tomato in the buttermilk, then the cornmeal, and fry in the oil over medium-high heat for 3 minutes a side.
    - Toast the bread until golden, spread thickly and close round the hot slices.
- title: Chicago-style carrot hot dogs
  description: Smoky braised carrots dragged through the garden, with a side of beans.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 30
  cover: sandwich
  ingredients:
    carrot: 280, whole, trimmed to bun length
    cider-vinegar: 20
    smoked-paprika: 3
    rapeseed-oil: 15
    burger-bun: 130, long
    yellow-mustard: 14
    tomato: 80, cut into wedges
    gherkins: 30, cut into spears
    celery-seeds: 0.5
    baked-beans: 160
  steps:
    - Boil the carrots for 12 minutes, until just tender, drain and roll in the vinegar and paprika. Leave for 8 minutes.
    - Fry in the oil over medium-high heat for 5 minutes, until blistered. Heat the baked beans.
    - Put the carrots in the warmed buns with the mustard, tomato, gherkins and celery seeds and serve with the beans.
- title: Harlem chopped cheese
  description: Seasoned mince and onion chopped together with cheese on a hero roll.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    soya-mince-dry: 65
    water: 140, boiling
    garlic-powder: 2
    onion: 100, diced
    sunflower-oil: 15
    cheddar: 55, sliced
    baguette: 150
    ketchup: 20
    iceberg-lettuce: 50, shredded
    tomato: 90, sliced
  steps:
    - Swell the soya mince in the water with the garlic powder for 5 minutes.
    - Fry with the onion in the oil over high heat for 7 minutes, pressing to get a crust.
    - Lay on the cheddar and chop it through as it melts.
    - Load into the baguette with the ketchup, lettuce and tomato.
- title: Binghamton tofu spiedies
  description: Mint and vinegar marinated cubes, pulled off the skewer with a slice of soft bread.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 45
  cover: skewers
  ingredients:
    extra-firm-tofu: 320, cubed
    red-wine-vinegar: 30
    olive-oil: 20
    garlic: 8, crushed
    dried-mint: 1.5
    dried-oregano: 1.5
    salt: 1.2
    white-bread: 130
  steps:
    - Marinate the tofu in the vinegar, oil, garlic, mint, oregano and salt for 30 minutes.
    - Skewer and grill on high for 10 minutes, turning, until the corners char.
    - Fold the bread round each skewer, pull out the stick and spoon in the leftover marinade.
- title: Tempeh patty melt
  description: A thin seared patty with slow onions and Swiss cheese on griddled rye.
  cuisine: american
  meal: lunch
  servings: 2
  minutes: 30
  cover: sandwich
  ingredients:
    onion: 240, thinly sliced
    butter: 22
    tempeh: 170, cut into thin squares
    balsamic-vinegar: 12
    rye-bread: 130
    swiss-cheese: 55, sliced
    dijon-mustard: 10
  steps:
    - Cook the onion in half the butter over medium heat for 15 minutes, until brown and jammy.
    - Push aside, sear the tempeh for 3 minutes a side and splash everything with the vinegar.
    - Layer in the bread with the cheese and mustard.
    - Griddle in the remaining butter for 2 minutes a side, pressing, until the cheese runs.
