- title: Southern baked mac and cheese
  description: Custardy macaroni with browned corners, served with vinegared greens.
  cuisine: american
  meal: dinner
  servings: 6
  minutes: 55
  cover: casserole
  ingredients:
    pasta-dry: 400, macaroni
    whole-milk: 550
    cream-cheese: 90
    egg: 100
    cheddar: 260, grated
    paprika: 2
    salt: 2
    spring-greens: 450, shredded
    cider-vinegar: 15
  steps:
    - Boil the pasta for 7 minutes, drain and stir in the cream cheese until melted.
    - Layer in a dish with the cheddar and pour over the milk beaten with the eggs and salt.
    - Dust with the paprika and bake at 180°C (350°F) for 35 minutes, until just set.
    - Meanwhile, boil the greens for 5 minutes, drain, toss with the vinegar and serve alongside.
- title: Stovetop cashew mac and cheese with broccoli
  description: Macaroni in a glossy orange sauce of potato, carrot and cashews.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    potato: 220, diced
    carrot: 110, sliced
    cashews: 90
    pasta-dry: 320, macaroni
    broccoli: 320, in florets
    fortified-nutritional-yeast: 35
    yellow-mustard: 12
    garlic-powder: 3
    salt: 4
    water: 320, hot
  steps:
    - Boil the potato, carrot and cashews for 12 minutes and drain.
    - Meanwhile, boil the pasta for 9 minutes, with the broccoli for the last 3 minutes.
    - Blend the potato mixture with the nutritional yeast, mustard, garlic powder, salt and hot water until stretchy.
    - Stir into the drained pasta over low heat for 1 minute.
- title: Okra and mushroom gumbo
  description: A Louisiana stew built on a roux cooked to the colour of chocolate.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 70
  cover: curry_rice
  ingredients:
    sunflower-oil: 55
    plain-flour: 55
    onion: 170, diced
    celery: 110, diced
    green-pepper: 150, diced
    chestnut-mushrooms: 320, quartered
    okra: 240, sliced
    cajun-seasoning: 9
    vegetable-stock: 500
    water: 500
    kidney-beans-cooked: 340
    white-rice-dry: 200
  steps:
    - Stir the oil and flour over medium-low heat for 20 minutes without stopping, until dark brown.
    - Add the onion, celery and green pepper and cook for 5 minutes.
    - Add the Cajun seasoning, then the stock and water a little at a time, then the mushrooms, okra and beans. Simmer for 35 minutes.
    - Meanwhile, boil the rice for 11 minutes, drain and put a scoop in each bowl of gumbo.
- title: Gumbo z'herbes
  description: The Holy Thursday gumbo of many greens, thickened here with white beans.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    onion: 180, diced
    garlic: 16, chopped
    rapeseed-oil: 35
    rice-flour: 25
    mustard-greens: 250, chopped
    spring-greens: 250, chopped
    kale: 200, chopped
    water: 1100
    cayenne: 1
    smoked-paprika: 5
    salt: 4.5
    haricot-beans-cooked: 520
    white-rice-dry: 180
  steps:
    - Brown the onion and garlic in the oil over medium heat for 8 minutes, add the rice flour and stir for 4 minutes, until tan.
    - Add the water, cayenne, paprika and salt, then the mustard greens, spring greens and kale.
    - Simmer for 25 minutes, add the beans, half of them mashed, and cook for 10 minutes more.
    - Meanwhile, boil the rice for 11 minutes, drain and serve it underneath.
- title: Creole jambalaya
  description: Red rice with smoked tofu, peppers and celery, all from one pot.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    smoked-tofu: 360, sliced
    rapeseed-oil: 30
    onion: 160, diced
    celery: 120, diced
    green-pepper: 180, diced
    cajun-seasoning: 10
    dried-thyme: 1
    tomatoes-canned: 400
    white-rice-dry: 290
    water: 500
    spring-onion: 40, sliced
  steps:
    - Brown the tofu in the oil over medium-high heat for 5 minutes, then add the onion, celery and green pepper for 6 minutes.
    - Stir in the Cajun seasoning, thyme, tomatoes, rice and water.
    - Cover and cook on low for 24 minutes, turning once, until the rice is tender.
    - Rest for 5 minutes and fork in the spring onion.
- title: New Orleans red beans and rice
  description: Monday's beans, simmered with the trinity of vegetables until they turn to cream.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    onion: 170, diced
    celery: 100, diced
    green-pepper: 140, diced
    olive-oil: 32
    smoked-paprika: 6
    dried-sage: 1
    bay-leaves: 0.5
    kidney-beans-canned: 720
    water: 600
    white-rice-dry: 240
    hot-sauce: 12
  steps:
    - Cook the onion, celery and green pepper in the oil over medium heat for 10 minutes, until very soft.
    - Add the paprika, sage, bay leaves, beans and water and simmer for 28 minutes.
    - Remove the bay and smash a third of the beans against the pot. Meanwhile, boil the rice for 11 minutes.
    - Serve the beans round the drained rice with the hot sauce.
- title: Mushroom étouffée
  description: Mushrooms and chickpeas smothered in a buttery, peppery blond sauce.
  cuisine: american
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    vegan-butter: 42
    plain-flour: 32
    shallot: 110, diced
    celery: 80, diced
    oyster-mushrooms: 380, torn
    tomato-puree: 20
    cayenne: 1
    vegetable-stock: 450
    chickpeas-cooked: 240
    white-rice-dry: 170
    parsley: 10, chopped
  steps:
    - Cook the vegan butter and flour over medium heat for 6 minutes, until the colour of toffee.
    - Add the shallot, celery and mushrooms and stir for 6 minutes.
    - Add the tomato purée, cayenne, stock and chickpeas, cover and simmer for 12 minutes. Meanwhile, boil the rice for 11 minutes.
    - Drain the rice, smother it and sprinkle with the parsley.
- title: Cajun dirty rice
  description: Rice speckled dark with minced mushrooms, lentils and plenty of pepper.
  cuisine: american
  meal: dinner
  servings: 3
  minutes: 25
  cover: rice
  ingredients:
    white-rice-dry: 190
    chestnut-mushrooms: 300, minced
    rapeseed-oil: 30
    onion: 120, minced
    green-pepper: 120, minced
    lentils-cooked: 360
    cajun-seasoning: 6
    black-pepper: 1
    tamari: 16
  steps:
    - Boil the rice for 10 minutes and drain.
    - Fry the mushrooms in the oil over high heat for 8 minutes, letting them stick and darken.
    - Add the onion and green pepper for 4 minutes, then the lentils, Cajun seasoning, black pepper and tamari, scraping the pan.
    - Toss in the rice until no white grains show.
- title: Hoppin' John with collards
  description: Lowcountry black-eyed beans and rice with slow greens, for luck at New Year.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    onion: 180, diced
    olive-oil: 35
    smoked-paprika: 5
    white-rice-dry: 220
    black-eyed-beans-cooked: 600
    water: 620
    salt: 4.5
    spring-greens: 450, cut into ribbons
    chilli-flakes: 1.5
    cider-vinegar: 20
  steps:
    - Brown the onion in half the oil over medium heat for 6 minutes.
    - Add the paprika, rice, beans, three-quarters of the water and most of the salt. Cover and cook on low for 17 minutes.
    - Meanwhile, braise the greens with the chilli flakes and remaining oil, water and salt, covered, for 18 minutes, until silky.
    - Splash them with the vinegar and serve over the rice with their pot liquor.
- title: Lowcountry mushrooms and grits
  description: Seared mushrooms and smoky tofu in lemony pan gravy on creamy corn.
  cuisine: american
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    polenta-dry: 120, coarse
    soya-milk: 250
    water: 400
    salt: 2
    vegan-butter: 26
    smoked-tofu: 130, diced
    oyster-mushrooms: 260
    garlic: 8, sliced
    lemon-juice: 15
    spring-onion: 35, sliced
  steps:
    - Whisk the polenta into the soya milk, salt and most of the water and cook on low for 22 minutes, until creamy.
    - Sear the tofu and mushrooms in half the vegan butter over high heat for 8 minutes.
    - Add the garlic, then the lemon juice and remaining water and butter, and shake into a sauce.
    - Spoon on to the grits with the spring onion.
- title: Country-fried seitan with cream gravy
  description: Crunchy dredged cutlets with mashed potato and black pepper gravy.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 40
  cover: fritters
  ingredients:
    potato: 800, peeled and cubed
    green-beans: 300
    seitan: 400, cut into thin cutlets
    oat-milk: 560
    plain-flour: 110
    garlic-powder: 3
    black-pepper: 3
    sunflower-oil: 50
    salt: 1
  steps:
    - Boil the potato for 15 minutes, steaming the green beans above it for the last 6 minutes. Mash with the salt and a splash of the oat milk.
    - Mix the flour, garlic powder and half the black pepper. Dip the seitan in a little milk and dredge it twice.
    - Fry in the oil over medium-high heat for 3 minutes a side and remove.
    - Stir the leftover flour into the pan, whisk in the remaining milk and pepper and boil for 3 minutes. Pour over everything.
- title: Glazed chickpea meatloaf with mash
  description: The blue-plate special, with a sticky ketchup top and buttery potatoes.
  cuisine: american
  meal: dinner
  servings: 6
  minutes: 80
  cover: loaf
  ingredients:
    onion: 170, diced
    carrot: 140, grated
    vegan-butter: 55
    chickpeas-cooked: 720
    breadcrumbs: 120
    ground-flaxseed: 25
    soy-sauce: 30
    smoked-paprika: 4
    ketchup: 110
    potato: 1000, peeled and cubed
    peas: 360
  steps:
    - Soften the onion and carrot in a third of the vegan butter for 7 minutes.
    - Pulse with the chickpeas, breadcrumbs, flaxseed, soy sauce, paprika and half the ketchup and press into a lined loaf tin.
    - Bake at 190°C (375°F) for 30 minutes, spread with the remaining ketchup and bake for 20 minutes more. Rest for 10 minutes.
    - Meanwhile, boil the potato for 15 minutes and mash with the remaining butter. Boil the peas for 3 minutes and serve both with thick slices.
- title: Vegetable pot pie with biscuit top
  description: Tofu, carrots and peas in thyme gravy under golden drop biscuits.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    extra-firm-tofu: 340, diced
    onion: 140, diced
    vegan-butter: 75
    plain-flour: 220
    vegetable-stock: 400
    soya-milk: 320
    frozen-mixed-vegetables: 450
    dried-thyme: 2
    baking-powder: 8
  steps:
    - Fry the tofu and onion in a third of the vegan butter in an ovenproof pan for 8 minutes.
    - Stir in a sixth of the flour, then the stock, just over half the soya milk, the mixed vegetables and thyme. Simmer until thick.
    - Rub the remaining butter into the remaining flour and baking powder, stir in the rest of the milk and drop spoonfuls on top.
    - Bake at 210°C (410°F) for 24 minutes, until the biscuits are brown and dry underneath.
- title: Boston baked beans with toast
  description: Haricots baked slowly with treacle and mustard until mahogany and sticky.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 110
  cover: casserole
  ingredients:
    haricot-beans-cooked: 900
    onion: 200, diced
    rapeseed-oil: 25
    black-treacle: 65
    mustard-powder: 5
    smoked-paprika: 4
    water: 550
    salt: 3
    cider-vinegar: 15
    pumpernickel: 180
  steps:
    - Brown the onion in the oil in a casserole over medium heat for 8 minutes.
    - Add the beans, treacle, mustard powder, paprika, water and salt.
    - Cover and bake at 160°C (325°F) for 60 minutes, then uncover for 35 minutes, until crusted.
    - Stir in the vinegar and serve with the toasted pumpernickel.
- title: Minnesota hotdish
  description: Mince and green beans in mushroom cream under rows of crisp potato nuggets.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 65
  cover: casserole
  ingredients:
    mushrooms: 300, chopped
    onion: 130, diced
    sunflower-oil: 42
    cornflour: 40
    soya-milk: 600
    soya-mince-dry: 110
    green-beans: 260, chopped
    salt: 4.5
    potato-boiled: 750, cold, coarsely grated
  steps:
    - Brown the mushrooms and onion in a third of the oil over high heat for 8 minutes.
    - Add half the cornflour slaked in the soya milk, the soya mince, green beans and half the salt. Simmer for 5 minutes and pour into a dish.
    - Mix the potato with the remaining cornflour and salt, squeeze into corks and arrange in rows on top.
    - Brush with the remaining oil and bake at 220°C (425°F) for 32 minutes, until crunchy.
- title: Kansas City tofu burnt ends
  description: Dark, chewy barbecue cubes with corn and roast potato wedges.
  cuisine: american
  meal: dinner
  servings: 3
  minutes: 50
  cover: tray_bake
  ingredients:
    extra-firm-tofu: 520, cubed
    smoked-paprika: 7
    onion-powder: 4
    brown-sugar: 25
    rapeseed-oil: 26
    potato: 520, cut into wedges
    salt: 1.5
    ketchup: 85
    cider-vinegar: 20
    sweetcorn: 240
  steps:
    - Rub the tofu with the paprika, onion powder, half the sugar and half the oil. Toss the potato with the salt and remaining oil.
    - Roast side by side at 210°C (410°F) for 28 minutes.
    - Coat the tofu in the ketchup, vinegar and remaining sugar, add the sweetcorn to the tray and roast for 12 minutes, until the glaze blackens at the corners.
- title: Yankee pot roast with portobellos
  description: Big pieces of mushroom, carrot and potato braised in rosemary and red wine gravy.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 80
  cover: stew
  ingredients:
    portobello-mushrooms: 550, halved
    onion: 240, cut into wedges
    olive-oil: 38
    tomato-puree: 35
    red-wine: 180
    vegetable-stock: 650
    carrot: 380, cut into chunks
    new-potatoes: 750
    rosemary: 4
    borlotti-beans-cooked: 400
    cornflour: 14
  steps:
    - Sear the mushrooms and onion in the oil in a casserole over high heat for 9 minutes.
    - Add the tomato purée and wine, then most of the stock, the carrot, potatoes, rosemary and beans.
    - Cover and bake at 180°C (350°F) for 55 minutes, until the carrots cut with a spoon.
    - Stir in the cornflour mixed with the remaining cold stock and boil for 2 minutes.
- title: Three sisters stew
  description: Squash, corn and beans, the companions of Native American fields, stewed with sage.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 160, diced
    sunflower-oil: 28
    acorn-squash: 650, peeled and diced
    green-chilli: 12, chopped
    dried-sage: 2
    water: 700
    salt: 4.5
    pinto-beans-cooked: 620
    sweetcorn: 340
    sunflower-seeds: 45, toasted
  steps:
    - Fry the onion and squash in the oil over medium-high heat for 6 minutes, until tinged with brown.
    - Add the chilli, sage, water and salt and simmer for 10 minutes.
    - Add the beans and sweetcorn and cook for 8 minutes, until the squash thickens the broth.
    - Serve sprinkled with the sunflower seeds.
- title: Thanksgiving cornbread dressing bake
  description: Crumbled cornbread baked with tempeh, celery and pecans, with fresh cranberry sauce.
  cuisine: american
  meal: dinner
  servings: 6
  minutes: 80
  cover: casserole
  ingredients:
    cornmeal: 300
    baking-powder: 10
    soya-milk: 380
    rapeseed-oil: 60
    tempeh: 360, crumbled
    onion: 220, diced
    celery: 200, diced
    dried-sage: 4
    pecans: 60, chopped
    vegetable-stock: 600
    cranberries: 250
    sugar: 60
  steps:
    - Mix the cornmeal, baking powder, soya milk and half the oil and bake in a lined tin at 200°C (400°F) for 20 minutes.
    - Fry the tempeh, onion and celery in the remaining oil for 10 minutes and add the sage.
    - Crumble in the cornbread, add the pecans, moisten with the stock and bake in a dish for 32 minutes, until crisp on top.
    - Meanwhile, cook the cranberries and sugar, covered, over low heat for 10 minutes, until burst, and serve alongside.
- title: Mushroom Tetrazzini
  description: A retro spaghetti bake in white wine cream with peas and an almond crust.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 45
  cover: casserole
  ingredients:
    spaghetti-dry: 300
    mushrooms: 450, sliced
    vegan-butter: 45
    plain-flour: 35
    white-wine: 90
    soya-milk: 600
    nutmeg: 0.5
    salt: 3.5
    peas: 180
    breadcrumbs: 35
    flaked-almonds: 30
  steps:
    - Boil the spaghetti for 7 minutes and drain.
    - Brown the mushrooms in the vegan butter over high heat for 8 minutes. Stir in the flour, then the wine and soya milk, and simmer for 4 minutes.
    - Add the nutmeg, salt, peas and pasta and tip into a dish.
    - Cover with the breadcrumbs and almonds and bake at 200°C (400°F) for 20 minutes, until golden.
- title: Cioppino with artichokes and white beans
  description: San Francisco's fennel, tomato and wine stew, with sourdough for the broth.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    fennel: 320, sliced
    garlic: 16, sliced
    olive-oil: 45
    chilli-flakes: 1.5
    white-wine: 180
    tomatoes-canned: 600
    water: 450
    nori: 3, crumbled
    oyster-mushrooms: 250
    artichoke-hearts: 200
    cannellini-beans-cooked: 480
    sourdough-bread: 220
  steps:
    - Soften the fennel and garlic in two-thirds of the oil over medium heat for 8 minutes.
    - Add the chilli flakes and wine, reduce by half, then add the tomatoes, water and nori and simmer for 12 minutes.
    - Poach the mushrooms, artichokes and beans in the broth for 8 minutes.
    - Grill the bread with the remaining oil until charred at the edges and stand it in the bowls.
- title: Chicago deep-dish spinach pizza
  description: A tall, buttery crust filled with cheese and spinach, with the sauce on top.
  cuisine: american
  meal: dinner
  servings: 5
  minutes: 130
  cover: pizza
  ingredients:
    plain-flour: 330
    cornmeal: 45
    dried-yeast: 5
    salt: 3
    water: 205, warm
    unsalted-butter: 50, soft
    mozzarella: 300, sliced
    frozen-spinach: 320, thawed and squeezed
    tomatoes-canned: 600
    dried-oregano: 2
  steps:
    - Knead the flour, cornmeal, yeast, salt, water and most of the butter for 5 minutes and leave for 75 minutes.
    - Meanwhile, simmer the tomatoes and oregano for 20 minutes, until very thick.
    - Grease a deep cake tin with the remaining butter and press the dough up its sides. Fill with mozzarella, then spinach, then sauce.
    - Bake at 220°C (425°F) for 30 minutes, until the rim is brown, and wait 10 minutes before slicing.
- title: Santa Maria tempeh with pinquito-style beans
  description: Garlic and pepper rubbed steaks from the Californian grill, with beans and celery salsa.
  cuisine: american
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    tempeh: 240, cut into steaks
    garlic-powder: 3
    black-pepper: 1.5
    salt: 2.5
    olive-oil: 16
    pinto-beans-cooked: 300
    passata: 130
    mustard-powder: 2
    tomato: 150, diced
    celery: 45, finely diced
    red-wine-vinegar: 12
  steps:
    - Steam the tempeh for 6 minutes, then rub with the garlic powder, black pepper, oil and half the salt.
    - Simmer the beans, passata, mustard powder and remaining salt for 10 minutes.
    - Griddle the tempeh over high heat for 4 minutes a side and slice.
    - Mix the tomato, celery and vinegar and spoon over the tempeh and beans.
- title: Smothered tofu with onion gravy and rice
  description: Soul food cutlets simmered under a blanket of soft brown onions.
  cuisine: american
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    firm-tofu: 500, cut into cutlets
    plain-flour: 40
    paprika: 4
    sunflower-oil: 32
    onion: 320, sliced
    vegetable-stock: 480
    white-rice-dry: 170
    kale: 200, shredded
  steps:
    - Dredge the tofu in the flour and paprika and fry in the oil over medium-high heat for 3 minutes a side. Remove.
    - Brown the onion for 9 minutes, stir in the leftover flour and add the stock.
    - Return the tofu, cover and simmer for 10 minutes.
    - Meanwhile, boil the rice for 11 minutes, with the kale for the last 4 minutes, drain and serve under the gravy.
- title: Navajo tacos
  description: Puffy frybread piled with chilli beans, lettuce and tomato.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 40
  cover: flatbread
  ingredients:
    plain-flour: 260
    baking-powder: 8
    water: 170, warm
    pinto-beans-cooked: 560
    passata: 220
    chilli-powder: 7
    salt: 2
    sunflower-oil: 48, absorbed in frying, plus extra to fill the pan 2 cm deep
    iceberg-lettuce: 140, shredded
    tomato: 200, diced
  steps:
    - Mix the flour, baking powder and water to a soft dough and rest for 20 minutes.
    - Simmer the beans, passata, chilli powder and salt for 12 minutes.
    - Stretch one thin round of dough per serving, poke a hole in the middle and fry in the oil at 185°C (365°F) for 90 seconds a side, until blistered.
    - Top with the beans, lettuce and tomato.
- title: Green bean casserole with wild rice
  description: The holiday bake of beans in mushroom sauce with a thatch of crisp shallots.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 70
  cover: casserole
  ingredients:
    wild-rice-dry: 220
    green-beans: 500, halved
    shallot: 180, thinly sliced
    sunflower-oil: 45
    mushrooms: 350, chopped
    gram-flour: 45
    soya-milk: 550
    tamari: 35
  steps:
    - Boil the wild rice for 40 minutes, adding the green beans for the last 5 minutes, and drain.
    - Meanwhile, fry the shallot in the oil over medium heat for 12 minutes, until crisp, and lift out.
    - Brown the mushrooms in the same pan, stir in the gram flour, soya milk and tamari and simmer for 5 minutes.
    - Combine with the rice and beans and bake at 190°C (375°F) for 20 minutes, adding the shallot for the final 3 minutes.
- title: Charleston red rice with butter beans
  description: Gullah tomato rice baked until every grain is separate, with seared okra.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    onion: 170, diced
    rapeseed-oil: 38
    tomato-puree: 120
    smoked-paprika: 5
    sugar: 8
    white-rice-dry: 270, rinsed
    butter-beans-cooked: 440
    water: 580
    salt: 4
    okra: 280, split lengthways
  steps:
    - Soften the onion in two-thirds of the oil in a casserole, then fry the tomato purée, paprika and sugar for 3 minutes.
    - Add the rice, beans, water and salt and bring to the boil.
    - Seal tightly and bake at 180°C (350°F) for 32 minutes.
    - Sear the okra in the remaining oil over high heat for 5 minutes and lay over the fluffed rice.
