- title: Trinidad doubles
  description: Two soft turmeric flatbreads cradling curried chickpeas, cucumber and tamarind.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 90
  cover: flatbread
  ingredients:
    plain-flour: 230
    dried-yeast: 3
    turmeric: 2
    salt: 4
    water: 500
    chickpeas-cooked: 520
    garlic: 14, crushed
    curry-powder: 8
    sunflower-oil: 45
    cucumber: 150, grated
    tamarind-paste: 20
  steps:
    - Mix the flour, yeast, turmeric and half the salt with a third of the water to a sticky dough. Leave for 1 hour.
    - Simmer the chickpeas, garlic, curry powder and remaining water and salt for 25 minutes, mashing some, until sloppy.
    - Stretch walnut-sized pieces of dough very thin and fry in the oil over high heat for 20 seconds a side. Stack under a cloth to keep them soft.
    - Overlap in pairs and top with the chickpeas, cucumber and tamarind paste.
- title: Jamaican lentil patties
  description: Flaky yellow pastries with a peppery thyme and lentil filling.
  cuisine: caribbean
  meal: lunch
  servings: 6
  minutes: 75
  cover: dumplings
  ingredients:
    plain-flour: 340
    turmeric: 4
    vegan-butter: 140, cold
    water: 220, cold
    spring-onion: 100, chopped
    scotch-bonnet: 5, finely chopped
    rapeseed-oil: 12
    lentils-cooked: 520
    curry-powder: 8
    dried-thyme: 2
    salt: 4
  steps:
    - Grate the vegan butter into the flour and turmeric, bind with half the water and chill for 30 minutes.
    - Fry the spring onion and scotch bonnet in the oil for 3 minutes. Add the lentils, curry powder, thyme, salt and remaining water, simmer until pasty and cool.
    - Roll the pastry thinly, cut saucer-sized rounds, fill, fold and seal with a fork.
    - Bake at 200°C (400°F) for 25 minutes, until dry and crisp.
- title: Jamaican red peas soup with spinners
  description: Saturday soup of kidney beans, yam and little rolled dumplings in coconut broth.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    kidney-beans-cooked: 600
    light-coconut-milk: 300
    water: 1100
    yam: 300, cubed
    carrot: 140, sliced
    spring-onion: 60, bruised
    thyme: 4
    allspice: 2
    salt: 5
    plain-flour: 100
  steps:
    - Knead the flour with just enough of the water to make a stiff dough.
    - Mash a third of the beans and put them all in a pot with the coconut milk, remaining water, yam, carrot, spring onion, thyme, allspice and salt. Simmer for 20 minutes.
    - Roll pinches of dough into thin tapers and drop them in.
    - Cook for 15 minutes, until the spinners float and the soup is thick.
- title: Ital sip (pumpkin and split pea soup)
  description: A Rastafari soup in which pumpkin and peas dissolve around chunks of chayote.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 70
  cover: stew
  ingredients:
    split-peas-dry: 280, rinsed
    water: 1600
    pumpkin: 550, diced
    chayote: 250, cubed
    coconut-milk: 150
    ginger: 15, grated
    garlic: 12, crushed
    thyme: 4
    scotch-bonnet: 8, whole
    salt: 3
  steps:
    - Boil the split peas in the water for 35 minutes, skimming, until soft.
    - Add the pumpkin, chayote, coconut milk, ginger, garlic, thyme, salt and unpierced scotch bonnet.
    - Simmer over low heat for 25 minutes, until the pumpkin melts when stirred.
    - Fish out the scotch bonnet and thyme stalks before serving.
- title: Trini corn soup
  description: The late-night Carnival soup of sweetcorn, split peas and green seasoning.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    coriander: 25
    celery: 80
    onion: 120
    garlic: 12
    coconut-oil: 15
    split-peas-cooked: 450
    sweetcorn: 450
    potato: 300, diced
    light-coconut-milk: 250
    water: 850
    salt: 4
    hot-sauce: 8
  steps:
    - Mince the coriander, celery, onion and garlic in a processor and fry in the oil over medium heat for 4 minutes.
    - Add the split peas, half the sweetcorn, the coconut milk, water and salt and blend roughly.
    - Add the potato and remaining sweetcorn and simmer for 18 minutes, stirring, until the potato is soft.
    - Serve in mugs with the hot sauce.
- title: Trinidad callaloo with rice
  description: Greens and okra simmered in coconut milk and swizzled into a thick sauce.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    spinach: 500
    okra: 220, sliced
    pumpkin: 250, diced
    onion: 110, chopped
    thyme: 3, leaves only
    scotch-bonnet: 8, whole
    coconut-milk: 280
    water: 250
    salt: 3.5
    brown-rice-dry: 240
  steps:
    - Put the spinach, okra, pumpkin, onion, thyme, coconut milk, water and salt in a pot with the scotch bonnet on top.
    - Cover and simmer over medium-low heat for 25 minutes, until the okra seeds turn pink.
    - Meanwhile, boil the rice for 25 minutes and drain.
    - Remove the scotch bonnet, whisk the callaloo to a rough purée and ladle over the rice.
- title: Aloo pies
  description: Long, soft fried turnovers of cumin potato, split and topped with chickpeas.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 45
  cover: dumplings
  ingredients:
    plain-flour: 230
    baking-powder: 7
    water: 145
    potato: 420, peeled and cubed
    ground-cumin: 4
    coriander: 12, chopped
    salt: 3
    sunflower-oil: 45
    chickpeas-cooked: 240
    tamarind-paste: 20
  steps:
    - Knead the flour, baking powder and water and rest the dough while the potato boils for 14 minutes.
    - Drain and mash the potato with the cumin, coriander and salt.
    - Flatten lemon-sized balls of dough, fill, seal and pat into long ovals.
    - Fry in the oil over medium heat for 3 minutes a side, until puffed and golden.
    - Warm the chickpeas with the tamarind paste and spoon into a slit in each pie.
- title: Cuban black bean soup
  description: Sofrito-rich beans sharpened with vinegar and served round a scoop of rice.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 180, finely chopped
    green-pepper: 180, finely chopped
    garlic: 18, crushed
    olive-oil: 30
    ground-cumin: 4
    dried-oregano: 2
    black-beans-cooked: 780
    water: 750
    salt: 5
    red-wine-vinegar: 20
    white-rice-dry: 100
  steps:
    - Cook most of the onion with the green pepper and garlic in the oil over medium heat for 8 minutes, until sweet.
    - Add the cumin, oregano, beans, water and salt and simmer for 15 minutes. Meanwhile boil the rice for 11 minutes.
    - Work a masher through the soup until creamy, then add the vinegar.
    - Serve with the drained rice and remaining raw onion.
- title: Cubano with mojo mushrooms
  description: A hot pressed sandwich of citrus mushrooms, Swiss cheese, pickles and mustard.
  cuisine: caribbean
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    portobello-mushrooms: 260, sliced
    olive-oil: 15
    garlic: 8, crushed
    orange-juice: 50
    ciabatta: 170, split
    yellow-mustard: 14
    gherkins: 35, sliced
    swiss-cheese: 70, sliced
  steps:
    - Brown the mushrooms in most of the oil over high heat for 6 minutes, add the garlic and orange juice and reduce to a glaze.
    - Spread the ciabatta with the mustard and fill with the gherkins, mushrooms and cheese.
    - Toast in the last of the oil over medium-low heat, weighted with a heavy pan, for 3 minutes a side, until flat and oozing.
- title: Jibarito (plantain sandwich)
  description: Seared seitan and onions between two crisp planks of fried green plantain.
  cuisine: caribbean
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    plantain: 340, green, halved lengthways
    sunflower-oil: 28
    seitan: 160, thinly sliced
    onion: 90, sliced
    vegan-mayonnaise: 20
    garlic: 4, crushed
    tomato: 90, sliced
    round-lettuce: 30
  steps:
    - Fry the plantain in the oil over medium heat for 8 minutes, until tender, then flatten under a board.
    - Fry again over high heat for 2 minutes a side, until rigid, and drain.
    - Sear the seitan and onion in the pan for 5 minutes.
    - Spread the planks with the mayonnaise and garlic and sandwich with the seitan, tomato and lettuce.
- title: Jerk tempeh wraps with mango slaw
  description: Blackened spicy tempeh rolled up with cooling mango and cabbage.
  cuisine: caribbean
  meal: lunch
  servings: 2
  minutes: 20
  cover: wrap
  ingredients:
    tempeh: 200, cut into fingers
    jerk-seasoning: 6
    rapeseed-oil: 12
    mango: 140, cut into matchsticks
    red-cabbage: 120, shredded
    lime-juice: 20
    soya-yogurt: 50
    wholemeal-tortilla: 125
  steps:
    - Simmer the tempeh for 4 minutes, drain and coat while damp in the jerk seasoning.
    - Fry in the oil over medium-high heat for 6 minutes, until very dark on all sides.
    - Toss the mango and cabbage with the lime juice and yogurt.
    - Roll the slaw and tempeh in the tortillas and halve on the slant.
- title: Bajan black-eyed bean cakes
  description: Herby, peppery fritters with a quick cucumber pickle.
  cuisine: caribbean
  meal: lunch
  servings: 3
  minutes: 25
  cover: fritters
  ingredients:
    cucumber: 250, finely diced
    lime-juice: 30
    black-eyed-beans-cooked: 450
    plain-flour: 90
    baking-powder: 4
    water: 90
    onion: 80, grated
    dried-marjoram: 2
    scotch-bonnet: 3, finely chopped
    salt: 2.5
    sunflower-oil: 35
  steps:
    - Steep the cucumber in the lime juice.
    - Crush the beans and beat in the flour, baking powder, water, onion, marjoram, scotch bonnet and salt to make a batter that drops reluctantly.
    - Fry spoonfuls in the oil over medium heat for 3 minutes a side, until craggy and brown.
    - Eat hot with the pickle.
- title: Soup joumou (Haitian pumpkin soup)
  description: Haiti's Independence Day soup of puréed squash with cabbage, turnip and pasta.
  cuisine: caribbean
  meal: lunch
  servings: 5
  minutes: 55
  cover: stew
  ingredients:
    butternut-squash: 800, cubed
    leek: 150, sliced
    olive-oil: 35
    cloves: 0.4, ground
    thyme: 3, leaves only
    water: 1800
    salt: 6
    soya-chunks-dry: 110
    turnip: 200, diced
    white-cabbage: 250, chopped
    pasta-dry: 180
    lime-juice: 35
  steps:
    - Soften the leek in the oil over medium heat for 5 minutes, add the squash, cloves, thyme, water and salt and simmer for 15 minutes.
    - Blend until smooth, then add the soya chunks, turnip and cabbage and simmer for 12 minutes.
    - Stir in the pasta and cook for 12 minutes more, scraping the base often, until tender.
    - Add the lime juice off the heat.
- title: Asopao de gandules
  description: Puerto Rican soupy rice with pigeon peas, olives and sofrito.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    green-pepper: 130
    onion: 120
    garlic: 14
    coriander: 20
    olive-oil: 28
    passata: 180
    pigeon-peas-cooked: 500
    paella-rice-dry: 160
    green-olives: 45
    water: 1400
    salt: 3
  steps:
    - Process the green pepper, onion, garlic and coriander to a paste and fry in the oil over medium heat for 5 minutes.
    - Add the passata, pigeon peas, olives, water and salt and bring to the boil.
    - Rain in the rice and simmer uncovered for 20 minutes, until swollen and the broth is silky.
    - Serve immediately, before it sets.
- title: Fried tofu and bake
  description: Maracas Bay's beach sandwich, with herb-marinated tofu and pineapple in fried bread.
  cuisine: caribbean
  meal: lunch
  servings: 4
  minutes: 45
  cover: sandwich
  ingredients:
    self-raising-flour: 220
    water: 135
    firm-tofu: 450, cut into slabs
    lime-juice: 30
    garlic: 10, crushed
    chives: 15, chopped
    cornmeal: 50
    sunflower-oil: 55
    pineapple: 160, thinly sliced
    white-cabbage: 120, shredded
    tamarind-paste: 16
  steps:
    - Knead the flour and water until smooth. Rub the tofu with the lime juice, garlic and chives, and leave both for 20 minutes.
    - Roll one round of dough per serving and fry in the oil over medium-high heat for 2 minutes a side, basting so that it balloons.
    - Coat the tofu in the cornmeal and fry in the same pan for 3 minutes a side, until crunchy.
    - Split the bakes and fill with tofu, pineapple, cabbage and a smear of tamarind paste.
- title: Jamaican steamed cabbage with butter beans
  description: Sweet, thyme-scented cabbage and carrot cooked in their own steam, with rice.
  cuisine: caribbean
  meal: lunch
  servings: 3
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 150
    onion: 100, sliced
    red-pepper: 120, sliced
    coconut-oil: 22
    white-cabbage: 550, shredded
    carrot: 140, cut into matchsticks
    butter-beans-cooked: 330
    thyme: 3
    black-pepper: 1
    salt: 3
  steps:
    - Set the rice to boil for 11 minutes. Meanwhile fry the onion and red pepper in the oil over medium heat for 3 minutes.
    - Add the cabbage, still wet from washing, with the carrot, beans, thyme, black pepper and salt.
    - Cover tightly and cook for 9 minutes, stirring once, until soft with a little bite.
    - Drain the rice and serve the cabbage over it.
