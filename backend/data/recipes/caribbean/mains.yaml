- title: Jerk tofu with rice and peas
  description: Tofu roasted in a fresh scotch bonnet and allspice paste, with coconut rice.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 640, cut into slabs and scored
    spring-onion: 100
    scotch-bonnet: 8
    ginger: 20
    allspice: 5
    thyme: 5
    tamari: 40
    brown-sugar: 20
    rapeseed-oil: 18
    white-rice-dry: 240
    kidney-beans-cooked: 240
    light-coconut-milk: 250
    water: 250
  steps:
    - Blend the spring onion, scotch bonnet, ginger, allspice, half the thyme, the tamari, sugar and oil. Rub into the tofu and leave for 20 minutes.
    - Roast at 220°C (425°F) for 28 minutes, turning once, until blackened at the edges.
    - Meanwhile, bring the rice, beans, coconut milk, water and remaining thyme to the boil, cover and cook on low for 18 minutes.
    - Fork up the rice and serve with the tofu.
- title: Ital stew
  description: Roots, okra and beans simmered in coconut milk with thyme and allspice.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    coconut-milk: 350
    onion: 140, chopped
    garlic: 14, chopped
    allspice: 2
    thyme: 4
    sweet-potato: 450, cubed
    plantain: 250, thickly sliced
    water: 500
    salt: 3
    black-eyed-beans-cooked: 480
    okra: 160
    kale: 150, shredded
  steps:
    - Boil the coconut milk with the onion, garlic, allspice and thyme over medium-high heat for 5 minutes.
    - Add the sweet potato, plantain, water and salt, cover and simmer for 15 minutes.
    - Stir in the beans, whole okra and kale and cook uncovered for 10 minutes, until the roots start to thicken the broth.
- title: Jamaican stew peas
  description: Kidney beans cooked from dry until they melt into a rich coconut gravy.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 590
  cover: curry_rice
  ingredients:
    kidney-beans-dry: 300
    water: 1200
    garlic: 16, crushed
    allspice: 2
    coconut-milk: 280
    carrot: 130, sliced
    spring-onion: 70, chopped
    thyme: 4
    scotch-bonnet: 8, whole
    salt: 5
    white-rice-dry: 220
  steps:
    - Soak the beans for 8 hours and drain. Cover with the measured water and boil hard for 10 minutes.
    - Add the garlic and allspice and simmer for 60 minutes, until a bean crushes easily.
    - Add the coconut milk, carrot, spring onion, thyme, scotch bonnet and salt and cook uncovered for 30 minutes, until thick and pink.
    - Meanwhile, boil the rice for 11 minutes and drain. Remove the scotch bonnet and serve.
- title: Brown stew tofu
  description: Fried tofu in a glossy, dark gravy of peppers, ginger and thyme.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    firm-tofu: 650, torn into chunks
    cornflour: 25
    rapeseed-oil: 35
    onion: 150, sliced
    red-pepper: 200, sliced
    ginger: 15, grated
    dark-soy-sauce: 25
    ketchup: 45
    thyme: 4
    allspice: 2
    water: 400
    brown-rice-dry: 240
  steps:
    - Put the rice on to boil for 25 minutes.
    - Meanwhile, toss the tofu in the cornflour and fry in the oil over medium-high heat for 9 minutes, until well browned. Lift out.
    - Fry the onion, red pepper and ginger for 4 minutes, then add the soy sauce, ketchup, thyme, allspice and water.
    - Return the tofu and simmer for 12 minutes, until the gravy is sticky. Serve on the drained rice.
- title: Vegetable rundown
  description: Coconut milk boiled down to a custard around yam, squash and butter beans.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    coconut-milk: 400
    onion: 130, sliced
    tomato: 250, chopped
    turmeric: 2
    scotch-bonnet: 3, chopped
    yam: 500, cubed
    butternut-squash: 350, cubed
    water: 250
    salt: 4
    butter-beans-cooked: 450
    lime-juice: 20
  steps:
    - Boil the coconut milk in a wide pan over high heat for 8 minutes, until thick and starting to split.
    - Fry the onion, tomato, turmeric and scotch bonnet in it for 4 minutes.
    - Add the yam, squash, water and salt, cover and simmer for 20 minutes, until completely tender.
    - Fold in the beans to heat through and add the lime juice.
- title: Jamaican curry chunks
  description: The cookshop classic of soya chunks and potato in a peppery yellow gravy.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    soya-chunks-dry: 190
    coconut-oil: 30
    curry-powder: 18
    onion: 150, chopped
    ginger: 15, grated
    scotch-bonnet: 4, chopped
    potato: 350, diced
    allspice: 1
    thyme: 4
    water: 700
    salt: 5
    white-rice-dry: 220
  steps:
    - Cover the soya chunks with boiling water for 10 minutes and wring them out.
    - Fry the curry powder in the oil over medium heat for 1 minute, until a shade darker, then add the onion, ginger, scotch bonnet and chunks for 5 minutes.
    - Add the potato, allspice, thyme, water and salt and simmer for 20 minutes, crushing a few pieces of potato into the gravy.
    - Meanwhile, boil the rice for 11 minutes, drain and serve it alongside.
- title: Channa and aloo roti
  description: Trinidadian chickpea and potato curry folded into a soft flatbread parcel.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 35
  cover: wrap
  ingredients:
    curry-powder: 16
    water: 550
    sunflower-oil: 22
    onion: 110, sliced
    garlic: 14, crushed
    potato: 480, cubed
    chickpeas-cooked: 500
    salt: 3
    ground-cumin: 3
    coriander: 15, chopped
    chapati: 280, large
  steps:
    - Brown the onion and garlic in the oil over medium heat for 4 minutes. Add the curry powder mixed with a splash of the water and fry until grainy.
    - Coat the potato and chickpeas in the paste, add the salt and remaining water and simmer for 22 minutes, until thick enough to mound.
    - Stir in the cumin and coriander.
    - Warm the chapatis, spoon curry into the middle and fold in all four sides.
- title: Trinidad pelau
  description: One-pot rice and pigeon peas, dark and savoury from burnt sugar.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    sunflower-oil: 20
    brown-sugar: 30
    pumpkin: 350, cubed
    carrot: 140, diced
    onion: 130, diced
    pigeon-peas-cooked: 520
    white-rice-dry: 260
    light-coconut-milk: 300
    water: 320
    thyme: 4
    salt: 5
    watercress: 80
  steps:
    - Heat the oil and sugar in a heavy pot over medium-high heat for 3 minutes, until frothing and dark brown.
    - Standing back, add the pumpkin, carrot and onion and stir for 5 minutes.
    - Add the pigeon peas, rice, coconut milk, water, thyme and salt, cover and cook on low for 25 minutes, until the liquid has gone.
    - Turn gently and serve with the watercress.
- title: Guyanese cook-up rice
  description: Soft coconut rice with black-eyed beans and spinach, made for Old Year's Night.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    onion: 140, chopped
    garlic: 14, chopped
    red-chilli: 10, chopped
    coconut-oil: 12
    white-rice-dry: 260
    black-eyed-beans-cooked: 560
    coconut-milk: 260
    water: 420
    salt: 4.5
    spinach: 220
    basil: 10, torn
  steps:
    - Fry the onion, garlic and chilli in the oil over medium heat for 4 minutes.
    - Add the rice, beans, coconut milk, water and salt and boil for 3 minutes.
    - Cover and cook on low for 15 minutes, until tender and still moist.
    - Lay the spinach and basil on top, cover for 3 minutes and fold them through.
- title: Rasta pasta
  description: Creamy jerk-spiced pasta with red, gold and green peppers.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 320
    red-pepper: 150, sliced
    yellow-pepper: 150, sliced
    green-pepper: 150, sliced
    smoked-tofu: 280, cut into strips
    rapeseed-oil: 15
    jerk-seasoning: 12
    coconut-milk: 280
    nutritional-yeast: 25
    spring-onion: 40, sliced
  steps:
    - Boil the pasta for 10 minutes and drain it loosely.
    - Fry the tofu with the red, yellow and green peppers in the oil over high heat for 6 minutes, until blistered.
    - Add the jerk seasoning for 30 seconds, then the coconut milk and nutritional yeast, and bubble for 3 minutes.
    - Toss in the pasta until the sauce clings and top with the spring onion.
- title: Escovitch tofu with bammy
  description: Crisp tofu under hot pickled vegetables, with coconut-soaked cassava cakes.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 55
  cover: stir_fry
  ingredients:
    cassava: 600, sweet variety, peeled, cored and finely grated
    salt: 5
    sunflower-oil: 45
    light-coconut-milk: 150
    firm-tofu: 600, sliced
    carrot: 140, cut into matchsticks
    onion: 140, cut into rings
    scotch-bonnet: 5, sliced
    white-vinegar: 110
    sugar: 15
    allspice: 1
  steps:
    - Squeeze the cassava dry, discarding the juice, add half the salt and press into thin cakes. Cook in a little of the oil over medium-low heat for 8 minutes a side.
    - Soak them in the coconut milk for 5 minutes, then fry for 4 minutes a side more, until golden and cooked through.
    - Season the tofu with the remaining salt and fry in the rest of the oil over high heat for 4 minutes a side.
    - Boil the vinegar, sugar, allspice, carrot, onion and scotch bonnet for 2 minutes, pour over the tofu and serve with the bammy.
- title: Grenadian oil down
  description: A layered pot of taro, plantain and greens that absorbs every drop of turmeric coconut milk.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    taro: 550, peeled and cut into chunks
    plantain: 260, green, halved
    carrot: 160, thickly sliced
    pigeon-peas-cooked: 360
    celery: 70, chopped
    spring-onion: 70, chopped
    chard: 250
    coconut-milk: 380
    water: 350
    turmeric: 5
    salt: 3.5
  steps:
    - Pack the taro and plantain into a heavy pot, followed by the carrot, pigeon peas, celery and spring onion. Cover with the chard leaves.
    - Whisk the coconut milk, water, turmeric and salt and pour over.
    - Cover and cook over medium-low heat for 40 minutes without stirring.
    - Uncover for 5 to 10 minutes, until the taro is soft to the core and the liquid has cooked down to a glaze.
- title: Seitan ropa vieja
  description: Cuban-style shreds in a tomato, pepper and wine sauce with olives.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    seitan: 400, pulled into shreds
    olive-oil: 30
    onion: 180, sliced
    red-pepper: 300, sliced
    garlic: 14, sliced
    ground-cumin: 3
    white-wine: 100
    passata: 450
    green-olives: 35, sliced
    white-rice-dry: 240
  steps:
    - Fry the seitan in half the oil over high heat for 4 minutes, until the ends frizzle, and remove.
    - Soften the onion, red pepper and garlic in the remaining oil over medium heat for 8 minutes. Add the cumin and wine and boil for 2 minutes.
    - Add the passata, olives and seitan, cover and simmer for 15 minutes.
    - Meanwhile, boil the rice for 11 minutes, drain and serve alongside.
- title: Moros y cristianos with sweet plantain
  description: Cuban black beans and rice cooked together, with caramelised maduros.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 35
  cover: rice
  ingredients:
    onion: 150, diced
    green-pepper: 150, diced
    garlic: 16, crushed
    olive-oil: 40
    white-rice-dry: 240
    black-beans-cooked: 560
    bay-leaves: 0.5
    smoked-paprika: 3
    water: 460
    salt: 5
    plantain: 320, black-ripe, sliced
  steps:
    - Cook the onion, green pepper and garlic in half the oil over medium heat for 7 minutes.
    - Stir in the rice, beans, bay leaves, paprika, water and salt, cover and cook on low for 20 minutes, until the grains are grey and separate.
    - Fry the plantain in the remaining oil over medium-low heat for 3 minutes a side, until sticky.
    - Discard the bay and serve the rice with the plantain on top.
- title: Cuban picadillo with raisins and olives
  description: Sweet and salty soya mince with little cubes of fried potato.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    potato: 280, finely diced
    olive-oil: 35
    onion: 150, diced
    soya-mince-dry: 160
    tomatoes-canned: 400
    water: 350
    raisins: 50
    green-olives: 70, halved
    ground-cumin: 4
    cinnamon: 1
    salt: 1.5
    white-rice-dry: 200
  steps:
    - Fry the potato in the oil over medium-high heat for 9 minutes, until crisp, and scoop out.
    - Soften the onion for 3 minutes, then add the soya mince, tomatoes, water, raisins, olives, cumin, cinnamon and salt.
    - Simmer for 12 minutes, until moist but not wet, boiling the rice alongside for 11 minutes.
    - Fold the potato back in and serve with the drained rice.
- title: Mofongo with mushrooms in salsa criolla
  description: A garlicky dome of pounded plantain in a moat of tomato and pepper sauce.
  cuisine: caribbean
  meal: dinner
  servings: 3
  minutes: 40
  cover: curry_rice
  ingredients:
    plantain: 620, green, sliced
    olive-oil: 45
    garlic: 16
    vegetable-stock: 250, hot
    mushrooms: 300, quartered
    green-pepper: 130, sliced
    passata: 280
    kidney-beans-cooked: 240
    dried-oregano: 1
    salt: 2
  steps:
    - Brown the mushrooms and green pepper in a third of the oil over high heat for 6 minutes. Add the passata, beans, oregano and half the stock and simmer for 12 minutes.
    - Fry the plantain in the remaining oil over medium-low heat for 12 minutes, until tender and barely coloured.
    - Pound the garlic and salt, then pound in the plantain and remaining stock until it holds together.
    - Pack into a cup, unmould and surround with the sauce.
- title: Pastelón (sweet plantain lasagne)
  description: Ripe plantain layered with savoury lentils and cheese, bound with egg.
  cuisine: caribbean
  meal: dinner
  servings: 6
  minutes: 65
  cover: casserole
  ingredients:
    plantain: 1000, very ripe, sliced lengthways
    olive-oil: 40
    onion: 160, diced
    red-pepper: 160, diced
    lentils-cooked: 650
    passata: 350
    dried-oregano: 2
    salt: 4
    mozzarella: 200, grated
    egg: 150, beaten
  steps:
    - Brush the plantain with half the oil and bake at 200°C (400°F) for 15 minutes, until golden.
    - Fry the onion and red pepper in the remaining oil for 6 minutes, add the lentils, passata, oregano and salt and reduce for 8 minutes.
    - Layer plantain, lentils and mozzarella in a dish, pouring the egg over before the final cheese.
    - Bake at 180°C (350°F) for 28 minutes, until set and browned.
- title: Arroz con gandules
  description: Puerto Rico's festive orange rice with pigeon peas and a prized crisp base.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    smoked-tofu: 200, finely diced
    sunflower-oil: 35
    onion: 110, finely chopped
    red-pepper: 130, finely chopped
    coriander: 20, chopped
    paprika: 5
    tomato-puree: 40
    capers: 20
    pigeon-peas-cooked: 420
    white-rice-dry: 300
    water: 540
    salt: 3
  steps:
    - Brown the tofu in the oil in a heavy pot over medium-high heat for 4 minutes, then add the onion, red pepper and coriander for 4 minutes more.
    - Stir in the paprika, tomato purée, capers, pigeon peas, rice, water and salt and boil until the surface is dry.
    - Heap into a mound, cover and cook on low for 20 minutes.
    - Raise the heat for 3 minutes to crisp the base, and share that out too.
- title: La bandera (Dominican stewed beans and rice)
  description: Creamy beans stewed with squash, served with white rice and avocado.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    red-onion: 120, diced
    garlic: 12, crushed
    olive-oil: 20
    tomato-puree: 35
    dried-oregano: 2
    borlotti-beans-cooked: 680
    butternut-squash: 250, finely diced
    water: 550
    salt: 5
    white-rice-dry: 240
    avocado: 160, sliced
  steps:
    - Fry the onion and garlic in the oil over medium heat for 4 minutes, then the tomato purée and oregano for 1 minute.
    - Add the beans, squash, water and salt and simmer briskly for 18 minutes, pressing the squash against the pan until the sauce is creamy.
    - Meanwhile, boil the rice for 11 minutes and drain.
    - Plate the rice, beans and avocado in three bands, like the flag.
- title: Yuca con mojo with black beans
  description: Tender cassava drenched in hot garlic, onion and citrus oil.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 40
  cover: bowl
  ingredients:
    cassava: 720, sweet variety, peeled and cut into chunks
    onion: 180, cut into rings
    garlic: 24, crushed
    olive-oil: 45
    orange-juice: 80
    lime-juice: 40
    salt: 4.5
    black-beans-cooked: 560
    ground-cumin: 3
    watercress: 100
  steps:
    - Boil the cassava uncovered in plenty of water for 30 minutes, until splitting. Drain and pull out the woody cores.
    - Cook the onion and garlic in the oil over low heat for 6 minutes, then carefully add the orange juice, lime juice and half the salt.
    - Heat the beans with the cumin and remaining salt for 4 minutes.
    - Pour the mojo over the cassava and serve with the beans and watercress.
- title: Haitian legim
  description: Aubergine, chayote and cabbage braised until they can be mashed into a rich stew.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    parsley: 20
    spring-onion: 70
    garlic: 16
    olive-oil: 40
    tomato-puree: 50
    cloves: 0.4, ground
    aubergine: 500, peeled and cubed
    chayote: 250, diced
    white-cabbage: 250, chopped
    water: 250
    salt: 5
    butter-beans-cooked: 420
    white-rice-dry: 220
  steps:
    - Blend the parsley, spring onion, garlic and oil and fry with the tomato purée and cloves over medium heat for 3 minutes.
    - Add the aubergine, chayote, cabbage, water and salt, cover and braise on low for 35 minutes.
    - Mash the vegetables in the pot, add the beans and cook uncovered for 10 minutes, until thick.
    - Meanwhile, boil the rice for 11 minutes, drain and spoon the legim over it.
- title: Mayi moulen with sòs pwa
  description: Haitian savoury cornmeal with spinach, under a smooth black bean sauce.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    shallot: 100, chopped
    garlic: 14, chopped
    olive-oil: 28
    water: 1350
    cornmeal: 240, coarse
    spinach: 200, chopped
    salt: 5
    black-beans-cooked: 560
    coconut-milk: 120
    cloves: 0.3, ground
  steps:
    - Fry the shallot and garlic in the oil over medium heat for 4 minutes and put half in a blender.
    - Add three-quarters of the water and half the salt to the pan, whisk in the cornmeal and stir on low for 20 minutes, adding the spinach at the end.
    - Meanwhile, blend the beans, coconut milk, cloves and remaining water and salt with the reserved shallot, and simmer for 8 minutes, until like cream.
    - Pour the sauce over mounds of cornmeal.
- title: Cou-cou with creole chickpeas
  description: Barbados's firm okra and cornmeal mound with a buttery tomato and onion gravy.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    okra: 180, thinly sliced
    water: 1000
    salt: 4
    cornmeal: 230, fine
    vegan-butter: 40
    onion: 200, sliced
    tomato: 450, chopped
    thyme: 3
    hot-sauce: 8
    chickpeas-cooked: 500
  steps:
    - Soften the onion in half the vegan butter for 5 minutes. Add the tomato, thyme, hot sauce, chickpeas and half the salt, cover and simmer for 15 minutes.
    - Meanwhile, boil the okra in half the water with the remaining salt for 6 minutes. Soak the cornmeal in the rest.
    - Beat the wet cornmeal into the okra and stir over low heat for 14 minutes, until it leaves the sides clean. Add the remaining butter.
    - Mould in a bowl, turn out and spoon the chickpeas into a hollow on top.
- title: Trini macaroni pie with tomato salad
  description: Sunday's firm, sliceable macaroni bake with mustard, thyme and a little heat.
  cuisine: caribbean
  meal: dinner
  servings: 6
  minutes: 60
  cover: casserole
  ingredients:
    pasta-dry: 380, macaroni
    egg: 100
    evaporated-milk: 500
    onion: 80, grated
    ketchup: 30
    mustard-powder: 4
    dried-thyme: 1
    cayenne: 1
    cheddar: 260, grated
    tomato: 450, sliced
    lime-juice: 20
  steps:
    - Boil the pasta for 8 minutes and drain.
    - Whisk the eggs with the evaporated milk, onion, ketchup, mustard powder, thyme and cayenne, then stir in the pasta and most of the cheddar.
    - Top with the remaining cheese and bake at 180°C (350°F) for 35 minutes, until firm. Rest for 10 minutes.
    - Cut into blocks and serve with the tomato dressed in the lime juice.
- title: Martinique vegetable colombo
  description: A mild, tangy French Antillean curry of aubergine, sweet potato and lentils.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    coriander-seeds: 6
    mustard-seeds: 3
    fenugreek-seeds: 1.5
    turmeric: 4
    onion: 150, chopped
    aubergine: 350, cubed
    sunflower-oil: 35
    sweet-potato: 600, cubed
    red-lentils-dry: 220
    water: 1000
    salt: 4.5
    lime-juice: 35
  steps:
    - Toast the coriander, mustard and fenugreek seeds over medium heat for 2 minutes and grind with the turmeric.
    - Fry the onion and aubergine in the oil for 7 minutes, then stir in the ground mixture.
    - Add the sweet potato, lentils, water and salt and simmer for 22 minutes, until the lentils have become the sauce.
    - Stir in the lime juice just before serving.
- title: Trini stewed lentils with rice and cucumber
  description: Lentils browned in caramel and cooked down with pumpkin and herbs.
  cuisine: caribbean
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    rapeseed-oil: 22
    brown-sugar: 15
    lentils-cooked: 750
    pumpkin: 220, grated
    spring-onion: 60, chopped
    garlic: 12, crushed
    ketchup: 35
    water: 350
    salt: 4
    basmati-rice-dry: 240
    cucumber: 200, sliced
  steps:
    - Let the sugar melt in the oil over medium heat for 2 minutes, until chestnut brown.
    - Add the lentils, pumpkin, spring onion and garlic and stir for 3 minutes.
    - Add the ketchup, water and salt and simmer for 15 minutes, until the pumpkin has vanished.
    - Meanwhile, boil the rice for 10 minutes, drain and serve with the lentils and cucumber.
