- title: Lentil moussaka
  description: Potato, aubergine and cinnamon-spiced lentils under a thick, browned béchamel.
  cuisine: greek
  meal: dinner
  servings: 6
  minutes: 105
  cover: casserole
  ingredients:
    aubergine: 950, sliced
    potato: 650, sliced
    lentils-cooked: 650
    onion: 180, chopped
    tomatoes-canned: 550
    cinnamon: 3
    plain-flour: 75
    soya-milk: 800
    nutritional-yeast: 20
    nutmeg: 1
    olive-oil: 115
    salt: 7
  steps:
    - Roast the aubergine and potato with a third of the oil and salt at 210°C (410°F) for 28 minutes.
    - Soften the onion in a little more oil, add the lentils, tomatoes, cinnamon and half the remaining salt and cook for 15 minutes, until dry.
    - Cook the flour in the rest of the oil, whisk in the soya milk and boil until very thick. Add the nutritional yeast, nutmeg and last of the salt.
    - Layer potato, aubergine, lentils, aubergine and sauce. Bake at 190°C (375°F) for 35 minutes and rest for 20 minutes.
- title: Gigantes plaki
  description: Giant beans baked in tomato and dill until the top ones are chewy.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 65
  cover: casserole
  ingredients:
    butter-beans-cooked: 1050
    tomatoes-canned: 550
    onion: 200, chopped
    carrot: 160, in thin rounds
    garlic: 12, sliced
    dill: 18, chopped
    water: 200
    olive-oil: 70
    salt: 4
  steps:
    - Cook the onion, carrot and garlic in half the oil over medium heat for 8 minutes, then add the tomatoes, water and salt for 8 minutes more.
    - Mix with the beans and dill in a wide tin and pour the remaining oil over.
    - Bake at 180°C (350°F) for 45 minutes without stirring, until the sauce is reduced to a jam.
- title: Gemista
  description: Peppers and courgettes filled with minty rice and roasted until their tops catch.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 105
  cover: stuffed
  ingredients:
    green-pepper: 600
    courgette: 500, fat
    risotto-rice-dry: 220
    tomato: 550, grated
    onion: 180, grated
    mint: 18, chopped
    potato: 400, in wedges
    water: 300
    olive-oil: 80
    salt: 5
  steps:
    - Hollow the peppers and courgettes, keeping their tops. Chop the courgette flesh and fry with the onion in half the oil for 7 minutes.
    - Add the rice, two thirds of the tomato and half the salt and water, simmer for 5 minutes and add the mint.
    - Fill the vegetables loosely, cap them and surround with the potatoes. Pour over the remaining tomato, water, oil and salt.
    - Bake at 180°C (350°F) for 50 minutes covered and 30 minutes uncovered, until slumped.
- title: Briam
  description: A big tin of sliced summer vegetables roasted slowly in tomato and oil.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 95
  cover: tray_bake
  ingredients:
    potato: 900, sliced
    courgette: 650, sliced
    aubergine: 350, in chunks
    red-onion: 220, sliced
    tomato: 600, grated
    garlic: 14, sliced
    dried-oregano: 3
    parsley: 20, chopped
    olive-oil: 95
    salt: 5
  steps:
    - Mix the potatoes, courgettes, aubergine and onion by hand with the tomato, garlic, oregano, parsley, oil and salt in your largest tin.
    - Cover and bake at 200°C (400°F) for 40 minutes.
    - Uncover, turn once and roast for 40 minutes more, until only oil is left in the tin. Eat just warm.
- title: Fasolakia ladera
  description: Green beans and potatoes braised in oil and tomato until meltingly soft.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    green-beans: 900
    potato: 650, quartered
    carrot: 150, sliced
    onion: 180, grated
    tomato: 500, grated
    parsley: 20, chopped
    water: 200
    olive-oil: 95
    salt: 5
  steps:
    - Soften the onion in the oil, then turn the beans, potatoes and carrot in it over medium heat for 5 minutes.
    - Add the tomato, water and salt, cover and simmer on low for 45 minutes, until the beans are olive green.
    - Boil off any thin liquid and add the parsley.
- title: Spanakorizo with white beans
  description: More spinach than rice, cooked creamy with dill and lots of lemon.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    spinach: 850
    risotto-rice-dry: 210
    cannellini-beans-cooked: 340
    spring-onion: 160, sliced
    dill: 25, chopped
    lemon-juice: 50
    water: 600
    olive-oil: 60
    salt: 3
  steps:
    - Sauté the spring onions in half the oil for 3 minutes and add the spinach by armfuls until it all fits.
    - Stir in the rice, water and salt, cover and cook on low for 18 minutes, until the rice is soft.
    - Fold in the beans, dill, lemon juice and remaining oil and heat through.
- title: Tofu souvlaki
  description: Charred lemon and oregano skewers with pitta and cucumber yogurt.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: skewers
  ingredients:
    extra-firm-tofu: 640, cubed
    lemon-juice: 55
    dried-oregano: 5
    garlic: 12, crushed
    soya-yogurt: 240
    cucumber: 180, grated and squeezed
    pitta: 260
    tomato: 260, in wedges
    olive-oil: 45
    salt: 3
  steps:
    - Whisk the lemon juice, oregano, oil, salt and half the garlic and marinate the tofu for 12 minutes.
    - Mix the soya yogurt with the cucumber and remaining garlic.
    - Skewer the tofu and griddle over high heat for 10 minutes, until striped on all sides, then dip back in the marinade.
    - Warm the pittas on the griddle and serve with the skewers, yogurt and tomato.
- title: Chestnut and shallot stifado
  description: A sweet, vinegary Cretan mountain stew perfumed with allspice.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    shallot: 650, peeled
    chestnuts-cooked: 450
    chestnut-mushrooms: 350, halved
    new-potatoes: 400, halved
    red-wine: 160
    red-wine-vinegar: 30
    passata: 320
    allspice: 2
    water: 300
    olive-oil: 60
    salt: 4
  steps:
    - Brown the whole shallots and the mushrooms in the oil over medium-high heat for 10 minutes.
    - Add the vinegar and wine, then the passata, allspice, potatoes, water and salt. Cover and simmer for 25 minutes.
    - Add the chestnuts and cook uncovered for 15 minutes, without stirring, until the sauce is thick and shining.
- title: Revithada
  description: The Sunday chickpeas of Sifnos, baked for hours with onions in a sealed pot.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 735
  cover: stew
  ingredients:
    chickpeas-dry: 400
    onion: 380, sliced
    rosemary: 3
    water: 1050
    olive-oil: 75
    lemon-juice: 40
    salt: 5
  steps:
    - Soak the chickpeas for 8 hours, then boil for 10 minutes and drain.
    - Put in a clay pot with the onions, rosemary, oil, salt and the water, boiling hot. Seal the lid with foil.
    - Bake at 150°C (300°F) for 4 hours, until tawny and buttery, and season with the lemon juice.
- title: Arakas latheros
  description: Peas stewed with potato, carrot, tomato and dill as a meal in themselves.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    peas: 900
    potato: 520, diced
    carrot: 200, diced
    spring-onion: 120, sliced
    passata: 250
    dill: 22, chopped
    water: 320
    olive-oil: 70
    salt: 2
  steps:
    - Sauté the spring onions, potatoes and carrots in the oil over medium-high heat for 4 minutes.
    - Add the peas, passata, water and salt and cook with the lid ajar for 22 minutes, until the sauce is down to its oil.
    - Stir in the dill off the heat.
- title: Aginares a la polita
  description: Artichokes, potatoes and carrots in a silky lemon and dill sauce.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    artichoke: 650, trimmed to the bottoms
    potato: 750, in chunks
    carrot: 260, in rounds
    spring-onion: 150, sliced
    lemon-juice: 75
    cornflour: 12
    dill: 22, chopped
    water: 650
    olive-oil: 85
    salt: 4
  steps:
    - Rub the artichokes with a little of the lemon juice. Soften the spring onions and carrots in the oil for 5 minutes.
    - Add the potatoes, artichokes, water and salt, cover with paper and a lid and simmer for 30 minutes, until tender.
    - Pour in the cornflour mixed with the remaining lemon juice, add the dill and shake the pot over the heat for 2 minutes.
- title: Baked bamies with chickpeas
  description: Whole okra, firmed with vinegar and roasted in sweet tomato and onion.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 65
  cover: tray_bake
  ingredients:
    okra: 650, small
    chickpeas-cooked: 640
    onion: 240, sliced
    tomato: 550, grated
    red-wine-vinegar: 40
    parsley: 15, chopped
    olive-oil: 65
    salt: 4
  steps:
    - Toss the okra with the vinegar and salt in a roasting tin and bake at 190°C (375°F) for 12 minutes to dry.
    - Meanwhile, soften the onions in the oil and add the tomato and chickpeas.
    - Pour over the okra and bake for 40 minutes, leaving the pods undisturbed, until tender. Add the parsley.
- title: Lemon potatoes roasted with tempeh
  description: Patates lemonates that soak up mustard, garlic and oregano before they brown.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 75
  cover: tray_bake
  ingredients:
    potato: 1200, in long wedges
    tempeh: 380, in thick fingers
    lemon-juice: 90
    yellow-mustard: 20
    garlic: 16, crushed
    dried-oregano: 4
    water: 380
    olive-oil: 60
    salt: 4
  steps:
    - Shake the lemon juice, mustard, garlic, oregano, water, oil and salt together and pour over the potatoes in a metal tin.
    - Roast at 200°C (400°F) for 30 minutes, then turn them and tuck in the tempeh.
    - Roast for 35 minutes more, until the liquid has gone and the edges are sticky.
- title: Papoutsakia
  description: Little shoes of aubergine with a spiced soya filling and a mashed potato cap.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 70
  cover: stuffed
  ingredients:
    aubergine: 1100, halved and scored
    soya-mince-dry: 110
    onion: 140, chopped
    passata: 420
    water: 200
    allspice: 1
    potato: 650, diced
    soya-milk: 140
    olive-oil: 70
    salt: 5
  steps:
    - Brush the aubergines with a third of the oil and roast face down at 200°C (400°F) for 35 minutes.
    - Fry the onion in another third, add the soya mince, passata, water, allspice and half the salt and simmer for 15 minutes.
    - Meanwhile, boil the potatoes for 14 minutes and whip with the soya milk and remaining oil and salt.
    - Press hollows in the aubergines, fill with the mince, cap with the mash and bake for 20 minutes, until tinged brown.
- title: Black bean soutzoukakia with rice
  description: Smyrna's cumin and garlic ovals in a red wine tomato sauce.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    black-beans-cooked: 520
    gram-flour: 60
    garlic: 14, crushed
    ground-cumin: 7
    red-wine: 90
    passata: 520
    cinnamon: 1
    white-rice-dry: 210
    olive-oil: 50
    salt: 4
  steps:
    - Mash the beans with the gram flour, garlic, cumin, half the salt and a splash of the wine. Mould into stubby ovals.
    - Fry in the oil over medium heat for 10 minutes, until crusted all over, and lift out.
    - Simmer the passata, cinnamon and remaining wine and salt in the pan for 12 minutes while the rice boils for 11 minutes.
    - Return the ovals for 2 minutes and serve on the drained rice.
- title: Tempeh spetsofai
  description: Pelion's spicy pan of peppers and sausage-seasoned tempeh, with country bread.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: skillet
  ingredients:
    tempeh: 400, in thick slices
    green-pepper: 520, in wide strips
    tomato: 450, grated
    fennel-seeds: 3
    chilli-flakes: 2
    orange-zest: 2
    red-wine: 90
    sourdough-bread: 200
    olive-oil: 50
    salt: 3
  steps:
    - Fry the peppers in the oil over high heat for 5 minutes, push aside and brown the tempeh for 5 minutes.
    - Add the fennel seeds, chilli flakes and orange zest, then the wine, tomato and salt.
    - Cook over medium heat for 14 minutes, until the oil separates, and serve from the pan with the bread.
- title: Lahanodolmades
  description: White cabbage rolls of rice and mushrooms in a thick lemon sauce.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 95
  cover: rolls
  ingredients:
    white-cabbage: 950, whole, cored
    risotto-rice-dry: 210
    mushrooms: 350, minced
    onion: 150, grated
    dill: 22, chopped
    lemon-juice: 70
    tahini: 50
    cornflour: 12
    water: 800
    olive-oil: 55
    salt: 5
  steps:
    - Simmer the cabbage for 12 minutes, peeling off leaves as they loosen.
    - Fry the onion and mushrooms in the oil for 8 minutes and mix with the raw rice, dill and salt. Roll up in the leaves and pack into a pot.
    - Add the water, hold down with a plate and simmer for 50 minutes.
    - Pour the broth into a pan, whisk in the cornflour blended with the lemon juice and tahini, boil for a minute and pour over the rolls.
- title: Corfu sofrito with seitan
  description: Floured slices in a white garlic, vinegar and parsley sauce, over rice.
  cuisine: greek
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    seitan: 230, thinly sliced
    plain-flour: 16
    garlic: 18, sliced
    white-wine: 80
    white-wine-vinegar: 20
    water: 160
    parsley: 22, chopped
    white-pepper: 0.5
    white-rice-dry: 120
    olive-oil: 28
  steps:
    - Put the rice on to boil for 11 minutes. Dredge the seitan in the flour and brown in the oil over medium-high heat for 2 minutes a side.
    - Add the garlic and white pepper, and when fragrant the vinegar, wine and water.
    - Simmer with the parsley for 8 minutes, until the sauce is creamy, and spoon over the drained rice.
- title: Cauliflower kapama
  description: Browned cauliflower and chickpeas braised in cinnamon tomato sauce with currants.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    cauliflower: 850, in large florets
    chickpeas-cooked: 560
    onion: 170, sliced
    tomato-puree: 70
    cinnamon: 2
    currants: 45
    water: 450
    olive-oil: 60
    salt: 4
  steps:
    - Fry the cauliflower and onion in the oil over high heat for 7 minutes, until well marked.
    - Rub the tomato purée and cinnamon against the base of the pot for a minute, then add the water, chickpeas, currants and salt.
    - Cover and simmer for 16 minutes, until the stalks are tender and the sauce is thick.
- title: Pligouri pilaf with aubergine
  description: Tomato bulgur with fried aubergine, lentils and basil.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    bulgur-dry: 260, coarse
    aubergine: 480, diced
    lentils-cooked: 320
    onion: 130, chopped
    tomato: 350, grated
    water: 480
    basil: 12
    olive-oil: 60
    salt: 5
  steps:
    - Fry the aubergine and onion in the oil over medium-high heat for 9 minutes, until golden.
    - Stir in the bulgur, tomato, water and salt, cover and cook on low for 12 minutes.
    - Scatter the lentils on top, leave under a cloth for 5 minutes and fork through with the basil.
- title: Bourdeto of leeks and butter beans
  description: Corfu's fiery red pepper stew, made with vegetables for fast days.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    leek: 550, in short lengths
    potato: 600, sliced
    butter-beans-cooked: 560
    paprika: 10
    cayenne: 1.5
    tomato-puree: 40
    water: 600
    lemon-juice: 25
    olive-oil: 60
    salt: 4
  steps:
    - Turn the leeks in the oil over medium heat for 4 minutes, then add the paprika, cayenne and tomato purée.
    - Add the potatoes, water and salt and boil, covered, for 14 minutes.
    - Add the beans, reduce uncovered for 6 minutes to a scarlet sauce and finish with the lemon juice.
- title: Vegetable kleftiko
  description: Potatoes, peppers and feta baked in a paper parcel with garlic and wine.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 85
  cover: tray_bake
  ingredients:
    potato: 950, in small chunks
    portobello-mushrooms: 350, quartered
    red-pepper: 280, in squares
    feta: 180, cubed
    garlic: 18, halved
    white-wine: 80
    dried-oregano: 3
    olive-oil: 55
    salt: 1
  steps:
    - Toss the potatoes, mushrooms, pepper and garlic with the oregano, oil and salt and heap on crossed sheets of baking paper in a tin.
    - Add the feta and wine, gather the paper and tie it shut.
    - Bake at 190°C (375°F) for 55 minutes, then tear open and bake for 15 minutes more to colour.
- title: Tofu plaki with potatoes
  description: Spetses-style tofu baked under tomato, garlic, parsley and crumbs.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    firm-tofu: 600, in fillets
    potato: 700, thinly sliced
    tomato: 520, chopped
    garlic: 14, chopped
    parsley: 30, chopped
    white-wine: 100
    breadcrumbs: 45
    olive-oil: 55
    salt: 5
  steps:
    - Parboil the potatoes for 5 minutes, overlap in a dish and lay the tofu on top.
    - Mix the tomatoes, garlic, parsley, wine, salt and two thirds of the oil and spoon over.
    - Sprinkle with the breadcrumbs and remaining oil and bake at 200°C (400°F) for 38 minutes, until a red crust forms.
- title: Soya tigania with mustard and lemon
  description: The taverna frying-pan dish of browned bites and leeks in a sharp sauce, with rice.
  cuisine: greek
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    soya-chunks-dry: 180
    leek: 260, sliced
    yellow-pepper: 200, sliced
    white-wine: 130
    yellow-mustard: 30
    lemon-juice: 40
    dried-thyme: 2
    water: 160
    white-rice-dry: 200
    olive-oil: 55
    salt: 3
  steps:
    - Boil the soya chunks for 6 minutes, rinse and squeeze hard. Boil the rice separately for 11 minutes.
    - Fry the chunks in the oil over high heat for 6 minutes, until browned, then add the leek and pepper for 5 minutes.
    - Add the wine, water, mustard, thyme and salt and reduce for 5 minutes. Add the lemon juice and serve with the rice.
- title: Butter bean saganaki
  description: Beans in a quick aniseed-scented tomato sauce with feta melted on top.
  cuisine: greek
  meal: dinner
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    butter-beans-cooked: 460
    cherry-tomatoes: 350, halved
    garlic: 8, sliced
    aniseed: 1
    chilli-flakes: 0.5
    feta: 80
    olive-oil: 26
  steps:
    - Fry the garlic, aniseed and chilli flakes in the oil for a minute, add the tomatoes and cook over high heat for 6 minutes, until burst.
    - Stir in the beans and simmer for 4 minutes.
    - Break the feta over and grill for 4 minutes, until soft and browned at the corners.
