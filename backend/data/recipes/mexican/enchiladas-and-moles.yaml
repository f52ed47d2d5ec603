- title: Black bean enchiladas rojas
  description: Bean and pepper enchiladas baked in a deep red ancho sauce.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 50
  cover: casserole
  ingredients:
    ancho-chillies: 30, deseeded
    water: 250, boiling
    tomatoes-canned: 400
    garlic: 12
    ground-cumin: 3
    salt: 4
    onion: 150, diced
    red-pepper: 200, diced
    rapeseed-oil: 28
    black-beans-cooked: 600
    corn-tortilla: 300
    avocado: 140, sliced
  steps:
    - Soak the ancho chillies in the water for 10 minutes, then blend both with the tomatoes, garlic, cumin and salt. Simmer for 8 minutes.
    - Fry the onion and red pepper in half the oil over medium heat for 7 minutes and add the beans and a ladle of sauce.
    - Brush the tortillas with the remaining oil, warm until supple and roll around the beans. Pack into a baking dish and cover with the sauce.
    - Bake at 190°C (375°F) for 15 minutes, until bubbling at the corners, and top with the avocado.
- title: Spinach and potato enchiladas verdes
  description: Soft potato and spinach rolls under tart tomatillo sauce and pumpkin seeds.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 40
  cover: wrap
  ingredients:
    potato: 600, diced
    spinach: 350
    tomatillo: 600, husked
    onion: 120, quartered
    jalapeno: 30
    coriander: 25
    salt: 4
    sunflower-oil: 30
    corn-tortilla: 300
    pumpkin-seeds: 70
  steps:
    - Boil the potato for 10 minutes, adding the spinach for the last minute. Drain hard and crush with half the salt.
    - Grill the tomatillos, onion and jalapeño on high for 10 minutes, until blotched and soft, then blend with the coriander and remaining salt and keep hot.
    - Pass the tortillas through the oil over medium heat for 10 seconds a side and roll around the filling.
    - Drown in the sauce on warm plates and scatter with the pumpkin seeds.
- title: Enchiladas suizas
  description: Mushroom enchiladas gratinated in creamy green sauce and Swiss cheese.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 50
  cover: casserole
  ingredients:
    tomatillo: 500, husked
    green-chilli: 18
    coriander: 20
    soured-cream: 150
    salt: 4
    mushrooms: 500, sliced
    onion: 130, sliced
    rapeseed-oil: 18
    cannellini-beans-cooked: 240
    corn-tortilla: 300
    swiss-cheese: 140, grated
  steps:
    - Simmer the tomatillos and chilli for 8 minutes, drain and blend with the coriander, soured cream and half the salt.
    - Brown the mushrooms and onion in the oil over high heat for 9 minutes, then add the beans and remaining salt.
    - Roll the filling in warmed tortillas, line them up in a dish and blanket with the sauce and cheese.
    - Bake at 200°C (400°F) for 18 minutes, until spotted with brown.
- title: Enchiladas mineras
  description: Guanajuato's miners' enchiladas, fried in their sauce and buried under potato and carrot.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 45
  cover: wrap
  ingredients:
    potato: 450, diced
    carrot: 300, diced
    ancho-chillies: 35, deseeded
    water: 300, boiling
    garlic: 8
    dried-oregano: 1
    salt: 2
    corn-tortilla: 300
    sunflower-oil: 45
    queso-fresco: 220, crumbled
    onion: 80, finely chopped
    romaine-lettuce: 120, shredded
  steps:
    - Boil the potato and carrot for 8 minutes and drain. Soften the ancho chillies in the measured water and blend both with the garlic, oregano and salt.
    - Dip each tortilla in the sauce, then fry in a little of the oil over medium heat for 20 seconds a side.
    - Fold around the onion and most of the queso fresco and keep warm.
    - Fry the vegetables in the remaining oil and sauce for 5 minutes, until red and catching, and heap over the enchiladas with the lettuce and the last of the cheese.
- title: Enmoladas with plantain
  description: Tortillas filled with sweet plantain and cloaked in a dark almond and chocolate mole.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 55
  cover: wrap
  ingredients:
    ancho-chillies: 40, deseeded
    almonds: 45
    raisins: 30
    onion: 120, chopped
    rapeseed-oil: 30
    tomato: 200, chopped
    cinnamon: 2
    vegetable-stock: 650
    dark-chocolate: 30
    plantain: 350, ripe, diced
    black-beans-cooked: 300
    corn-tortilla: 280
    sesame-seeds: 15
  steps:
    - Fry the onion and almonds in half the oil over medium heat for 6 minutes, then the ancho chillies and raisins for 1 minute, until the raisins puff.
    - Add the tomato, cinnamon and stock, simmer for 15 minutes and blend very smooth.
    - Melt in the chocolate and cook over low heat for 10 minutes, stirring, until the mole is dark and shiny.
    - Brown the plantain in the remaining oil for 6 minutes and stir in the beans.
    - Fold warmed tortillas around the filling, coat with the mole and sprinkle with the sesame seeds.
- title: Mole verde with white beans
  description: A fresh, herby pumpkin seed mole with beans and courgette over rice.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    white-rice-dry: 220
    pumpkin-seeds: 110
    tomatillo: 300, husked
    jalapeno: 30
    romaine-lettuce: 80
    coriander: 35
    garlic: 10
    vegetable-stock: 500
    rapeseed-oil: 15
    courgette: 300, cubed
    cannellini-beans-cooked: 500
    salt: 2
  steps:
    - Boil the rice for 11 minutes and drain. Meanwhile, toast the pumpkin seeds over medium heat until most have popped.
    - Blend the seeds with the tomatillos, jalapeño, lettuce, coriander, garlic and stock.
    - Colour the courgette in the oil over high heat for 3 minutes, lower the heat and pour in the mole.
    - Add the beans and salt and barely simmer for 12 minutes, as hard boiling splits the sauce. Serve with the rice.
- title: Mole amarillo with chayote
  description: Oaxaca's light yellow mole, thickened with masa around chunky vegetables.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    yellow-pepper: 250, chopped
    tomatillo: 200, husked
    ancho-chillies: 14, deseeded
    garlic: 12
    cloves: 0.4
    water: 900
    olive-oil: 30
    masa-harina: 35
    salt: 5
    chayote: 400, cut into wedges
    new-potatoes: 450, halved
    butter-beans-cooked: 480
    corn-tortilla: 200
  steps:
    - Simmer the yellow pepper, tomatillos, ancho chillies, garlic and cloves in the water for 12 minutes, then blend everything with the masa harina and salt.
    - Meanwhile, boil the chayote and potatoes for 15 minutes, until just tender, and drain.
    - Heat the oil in a casserole, sieve in the sauce and stir over medium heat for 8 minutes, until it coats the spoon.
    - Add the vegetables and butter beans for 8 minutes and serve with hot tortillas.
- title: Mole de olla
  description: A brothy red chilli pot of soya chunks, corn and green vegetables.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    soya-chunks-dry: 150
    ancho-chillies: 28, deseeded
    tomato: 250
    onion: 120
    water: 1400
    rapeseed-oil: 28
    salt: 5
    potato: 500, cut into chunks
    sweetcorn: 300
    green-beans: 200
    courgette: 250, thickly sliced
    lime-juice: 30
  steps:
    - Soak the soya chunks and ancho chillies in separate bowls of boiling water for 10 minutes, then drain and squeeze the chunks.
    - Blend the chillies with the tomato, onion and a little of the measured water.
    - Brown the chunks in the oil over medium-high heat for 5 minutes, add the purée and fry for 3 minutes.
    - Add the remaining water, salt and potato and simmer for 10 minutes, then the sweetcorn, green beans and courgette for 10 minutes more, until all are tender.
    - Brighten with the lime juice at the table.
- title: Pipián rojo with roast squash
  description: Caramelised squash and chickpeas on a rust-red sauce of toasted seeds.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    butternut-squash: 900, cut into wedges
    chickpeas-cooked: 400
    olive-oil: 22
    salt: 4
    sesame-seeds: 55
    pumpkin-seeds: 55
    ancho-chillies: 22, deseeded
    tomatoes-canned: 200
    garlic: 8
    allspice: 1
    water: 450
    corn-tortilla: 200
  steps:
    - Roast the squash and chickpeas with the oil and half the salt at 210°C (410°F) for 30 minutes, until browned at the edges.
    - Meanwhile, toast the sesame and pumpkin seeds in a saucepan over medium heat for 4 minutes, adding the ancho chillies for the last 30 seconds.
    - Add the tomatoes, garlic, allspice, water and remaining salt, simmer for 15 minutes and blend until silky.
    - Spread the sauce over plates, arrange the squash and chickpeas on it and mop up with warm tortillas.
- title: Tofu encacahuatado (in peanut mole)
  description: Golden tofu in a quick, smoky peanut and tomato sauce.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    white-rice-dry: 220
    firm-tofu: 560, cut into triangles
    groundnut-oil: 20
    onion: 120, chopped
    garlic: 8
    peanuts: 90
    tomatoes-canned: 400
    chipotle-paste: 25
    cinnamon: 1
    water: 300
    salt: 3
  steps:
    - Fry the tofu in the oil over medium-high heat for 4 minutes a side and lift out. Meanwhile, put the rice on to boil for 11 minutes.
    - In the tofu pan, fry the onion, garlic and peanuts for 5 minutes, until the nuts are golden.
    - Blend them with the tomatoes, chipotle paste, cinnamon, water and salt.
    - Simmer the sauce and tofu over low heat for 10 minutes, stirring so that it does not catch, and spoon beside the drained rice.
- title: Manchamanteles (fruit mole)
  description: The tablecloth-stainer, a sweet and sour red mole with tempeh, pineapple and apple.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    ancho-chillies: 35, deseeded
    water: 550, boiling
    tomato: 250
    garlic: 10
    cinnamon: 2
    cider-vinegar: 20
    salt: 5
    tempeh: 360, cubed
    rapeseed-oil: 28
    pineapple: 250, cubed
    apple: 150, cut into wedges
    sweet-potato: 300, cubed
    brown-rice-dry: 200
  steps:
    - Steep the ancho chillies in the water for 10 minutes and blend both with the tomato, garlic, cinnamon, vinegar and salt.
    - Brown the tempeh in the oil in a casserole over medium-high heat for 6 minutes, then the pineapple for 2 minutes.
    - Add the sauce, apple and sweet potato, cover and simmer for 25 minutes, until the fruit is soft but whole.
    - Meanwhile, boil the rice for 25 minutes, drain and serve under the mole.
- title: Pozole rojo
  description: Hominy and pinto beans in red chilli broth, crowned with cabbage and radish.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    ancho-chillies: 35, deseeded
    onion: 150, chopped
    garlic: 16
    water: 1400
    rapeseed-oil: 28
    hominy: 600, rinsed
    pinto-beans-cooked: 560
    dried-oregano: 3
    salt: 2
    white-cabbage: 160, shredded
    radish: 100, sliced
    lime-juice: 40
    tortilla-chips: 60
  steps:
    - Simmer the ancho chillies, onion and garlic in a third of the water for 10 minutes and blend smooth.
    - Fry the purée in the oil in a large pot over medium heat for 5 minutes, until it darkens.
    - Add the hominy, beans, oregano, salt and remaining water and simmer for 25 minutes, until the kernels begin to burst.
    - Top each bowl with cabbage, radish and lime juice and pass the tortilla chips.
- title: Pozole verde
  description: Guerrero's green pozole with seared oyster mushrooms and ground pumpkin seeds.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    oyster-mushrooms: 500, shredded
    sunflower-oil: 30
    pumpkin-seeds: 110
    tomatillo: 400, husked
    poblano: 150, deseeded
    onion: 100
    coriander: 30
    water: 1100
    hominy: 700, rinsed
    salt: 1.5
    avocado: 180, diced
    radish: 80, sliced
  steps:
    - Toast the pumpkin seeds in a large pot over medium heat for 3 minutes, then blend with the tomatillos, poblano, onion, coriander and half the water.
    - Sear the mushrooms in the oil over high heat for 8 minutes, until frazzled, and set half aside.
    - Pour in the purée and remaining water, add the hominy and salt and simmer gently for 20 minutes, until khaki green.
    - Serve topped with the reserved mushrooms, avocado and radish.
- title: Chiles rellenos
  description: Cheese-filled poblanos in a cloud of egg batter, set in tomato broth with rice.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 60
  cover: stuffed
  ingredients:
    poblano: 560
    mozzarella: 220, cut into sticks
    plain-flour: 30
    egg: 200, separated
    sunflower-oil: 50
    tomatoes-canned: 400
    onion: 80
    water: 200
    salt: 2
    white-rice-dry: 200
  steps:
    - Blacken the poblanos under a hot grill for 10 minutes, cover until cool and peel. Slit, remove the seeds, fill with the mozzarella and roll in the flour.
    - Blend the tomatoes, onion, water and salt and simmer for 15 minutes. Meanwhile, boil the rice for 11 minutes and drain.
    - Whisk the egg whites to stiff peaks and fold in the yolks.
    - Coat the poblanos in this foam and fry in the oil over medium heat for 3 minutes a side, basting until puffed and golden.
    - Sit them in the tomato broth with the rice alongside.
- title: Chiles en nogada
  description: Poblanos stuffed with fruited lentils under white walnut sauce and pomegranate.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 60
  cover: stuffed
  ingredients:
    poblano: 600
    walnuts: 130
    almond-milk: 220
    cinnamon: 2
    salt: 4
    onion: 120, diced
    olive-oil: 18
    tomato: 200, chopped
    pear: 150, diced
    peach: 130, diced
    raisins: 40
    lentils-cooked: 600
    pomegranate-seeds: 100
    parsley: 10
  steps:
    - Soak the walnuts in boiling water for 30 minutes. Meanwhile, grill the poblanos on high until blistered all over, then peel, slit and deseed.
    - Soften the onion in the oil over medium heat for 5 minutes. Add the tomato, pear, peach, raisins, lentils and most of the cinnamon and salt and cook for 12 minutes, until thick.
    - Drain the walnuts and blend with the almond milk and the remaining cinnamon and salt.
    - Stuff the poblanos, coat with the cool sauce and stripe with the pomegranate seeds and parsley.
- title: Tamales de frijol (bean tamales)
  description: Fluffy steamed masa around black beans and strips of jalapeño.
  cuisine: mexican
  meal: dinner
  servings: 5
  minutes: 100
  cover: rolls
  ingredients:
    coconut-oil: 85, soft
    masa-harina: 340
    baking-powder: 7
    salt: 3
    water: 520, warm
    black-beans-cooked: 500
    ground-cumin: 3
    jalapeno: 60, cut into strips
    salsa: 250
  steps:
    - Beat the coconut oil with the baking powder and salt, then beat in the masa harina and water by turns for 5 minutes, until light and spreadable.
    - Mash the beans with the cumin and a third of the salsa.
    - Spread the masa in palm-sized patches on squares of baking paper, add beans and jalapeño, fold so that the masa meets and tuck the ends under.
    - Steam upright over medium heat for 60 minutes, until the paper peels away cleanly.
    - Rest for 10 minutes to firm up and serve with the remaining salsa.
- title: Tamale pie
  description: Spiced kidney beans, olives and peppers baked beneath a soft cornmeal crust.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    onion: 150, diced
    green-pepper: 180, diced
    olive-oil: 35
    chilli-powder: 6
    tomatoes-canned: 400
    kidney-beans-cooked: 520
    black-olives: 50, sliced
    frozen-sweetcorn: 150
    cornmeal: 180
    water: 720
    salt: 3
    nutritional-yeast: 20
  steps:
    - Fry the onion and green pepper in half the oil in an ovenproof pan over medium heat for 7 minutes.
    - Add the chilli powder, tomatoes, beans, olives and sweetcorn and simmer for 10 minutes.
    - Meanwhile whisk the cornmeal into the water and salt and stir over medium heat for 6 minutes, until thick. Beat in the nutritional yeast and remaining oil.
    - Spread over the beans and bake at 200°C (400°F) for 25 minutes, until the crust is set and sauce bubbles up the sides.
- title: Pastel azteca (layered tortilla bake)
  description: Tortillas layered like lasagne with poblano, corn, tomato sauce and cheese.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    corn-tortilla: 280
    rapeseed-oil: 25
    poblano: 280, sliced
    courgette: 250, diced
    sweetcorn: 250
    passata: 550
    garlic: 8, crushed
    salt: 2
    creme-fraiche: 100
    gouda: 150, grated
  steps:
    - Brush the tortillas with half the oil and bake at 190°C (375°F) for 5 minutes, until leathery.
    - Fry the poblano, courgette and sweetcorn in the remaining oil over high heat for 8 minutes. Season the passata with the garlic and salt.
    - Layer tortillas, passata, vegetables, crème fraîche and gouda in a deep dish, ending with cheese.
    - Bake for 28 minutes, until browned, and let it settle for 5 minutes before cutting.
- title: King Ranch casserole
  description: The Texan potluck bake, with soya pieces and tortillas in a creamy pepper sauce.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    soya-chunks-dry: 130
    onion: 140, diced
    red-pepper: 160, diced
    mushrooms: 200, chopped
    vegan-butter: 40
    plain-flour: 35
    chilli-powder: 5
    soya-milk: 500
    tomatoes-canned: 300
    nutritional-yeast: 25
    salt: 3
    corn-tortilla: 240, quartered
  steps:
    - Boil the soya chunks for 8 minutes, drain, press dry and tear into shreds.
    - Cook the onion, red pepper and mushrooms in the vegan butter over medium heat for 8 minutes, then stir in the flour and chilli powder.
    - Add the soya milk gradually and simmer until thick. Stir in the tomatoes, nutritional yeast, salt and shreds.
    - Layer with the tortillas in a dish, finishing with sauce, and bake at 180°C (350°F) for 30 minutes, until a golden skin forms.
- title: Baked chimichangas
  description: Big crackly parcels of seitan, rice and beans with cool lettuce on top.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 40
  cover: wrap
  ingredients:
    seitan: 220, chopped
    onion: 120, diced
    rapeseed-oil: 30
    ground-cumin: 4
    smoked-paprika: 4
    tomato: 300, diced
    pinto-beans-cooked: 360
    brown-rice-cooked: 250
    flour-tortilla: 260, large
    iceberg-lettuce: 150, shredded
    soya-yogurt: 120
  steps:
    - Brown the seitan and onion in half the oil over medium-high heat for 6 minutes.
    - Add the cumin, paprika, two-thirds of the tomato, the beans and rice and stir for 5 minutes, until steaming hot and fairly dry.
    - Wrap in the tortillas as square parcels, brush with the remaining oil and bake seam down at 220°C (425°F) for 18 minutes, until blistered.
    - Top with the lettuce, yogurt and remaining tomato.
- title: Tex-Mex stuffed peppers
  description: Sweet peppers packed with salsa rice and black beans under melted cheddar.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 45
  cover: stuffed
  ingredients:
    red-pepper: 680, halved and deseeded
    olive-oil: 15
    white-rice-dry: 160
    black-beans-cooked: 420
    frozen-sweetcorn: 140
    salsa: 240
    ground-cumin: 4
    cheddar: 110, grated
    spring-onion: 40, sliced
  steps:
    - Rub the peppers with the oil and roast cut side up at 200°C (400°F) for 18 minutes, until starting to sag.
    - Meanwhile, boil the rice for 10 minutes, adding the sweetcorn for the last 2 minutes, and drain.
    - Mix with the beans, salsa and cumin, mound into the peppers and cover with the cheddar.
    - Bake for 15 minutes more, until the cheese is browned, and scatter with the spring onion.
