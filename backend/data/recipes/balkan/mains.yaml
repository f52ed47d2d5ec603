- title: Prebranac
  description: Serbian baked beans layered with almost their own weight of paprika onions.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 75
  cover: casserole
  ingredients:
    butter-beans-cooked: 1000
    onion: 750, sliced
    paprika: 12
    bay-leaves: 0.6
    water: 320
    sunflower-oil: 70
    salt: 5
  steps:
    - Cook the onions in the oil over medium-low heat for 28 minutes, until golden and limp, then add the paprika and salt.
    - Alternate beans and onions in an earthenware dish, bury the bay leaves and add the water.
    - Bake at 200°C (400°F) for 38 minutes, until a brown skin forms. Remove the bay as you serve.
- title: Tavče gravče
  description: Macedonian pan beans with dried red peppers, a paprika roux and mint.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 50
  cover: casserole
  ingredients:
    cannellini-beans-cooked: 1000
    leek: 180, sliced
    red-pepper: 180, in rings
    ancho-chillies: 12, seeded and torn
    plain-flour: 18
    paprika: 8
    dried-mint: 2
    water: 550
    sunflower-oil: 55
    salt: 5
  steps:
    - Simmer the beans and ancho in the water with the salt for 10 minutes.
    - Fry the leek in the oil for 6 minutes, stir in the flour and paprika for 1 minute and mix into the beans with the mint.
    - Pour into a shallow clay pan, lay the pepper rings on top and bake at 220°C (425°F) for 25 minutes, until crusted but moist below.
- title: Posna sarma with walnuts
  description: Serbian fast-day cabbage rolls of rice, leek and walnuts, simmered on sauerkraut.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 125
  cover: rolls
  ingredients:
    white-cabbage: 700, in whole leaves
    sauerkraut: 280, rinsed
    white-rice-dry: 200
    leek: 280, chopped
    carrot: 130, grated
    walnuts: 80, chopped
    smoked-paprika: 7
    water: 800
    sunflower-oil: 45
    salt: 1
  steps:
    - Scald the cabbage leaves for 4 minutes and shave down their ribs.
    - Soften the leek and carrot in the oil for 10 minutes, then add the rice, walnuts, paprika and salt.
    - Roll the filling in the leaves, poking in the ends, and layer in a pot with the sauerkraut.
    - Add the water, cover and simmer very gently for 90 minutes, until a spoon cuts through a roll.
- title: Đuveč
  description: Red oven rice with peppers, aubergine and peas, soft and juicy throughout.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 60
  cover: rice
  ingredients:
    white-rice-dry: 280
    red-pepper: 320, diced
    aubergine: 280, diced
    onion: 180, chopped
    peas: 200
    tomatoes-canned: 400
    paprika: 7
    water: 560, hot
    sunflower-oil: 55
    salt: 4
  steps:
    - Fry the onion, pepper and aubergine in the oil in a casserole over medium-high heat for 12 minutes.
    - Stir in the paprika and rice, then the tomatoes, peas, water and salt.
    - Bake at 190°C (375°F) for 25 minutes with a lid and 12 minutes without, until the top grains toast.
- title: Tempeh ćevapi in flatbread
  description: Garlicky little grilled fingers with raw onion and red pepper relish.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 30
  cover: sandwich
  ingredients:
    tempeh: 340
    kidney-beans-cooked: 220
    gram-flour: 35
    garlic: 14
    smoked-paprika: 5
    roasted-red-peppers: 90
    onion: 130, diced
    pitta: 280
    sunflower-oil: 40
    salt: 0.5
  steps:
    - Process the tempeh, beans, gram flour, garlic, paprika and salt until sticky, and roll into thumb-length sausages.
    - Fry in most of the oil over medium heat for 11 minutes, turning, until dark all round. Steam the pittas on top for the last 2 minutes.
    - Chop the peppers to a relish with the remaining oil. Stuff the bread with the ćevapi, relish and onion.
- title: Bulgarian peppers stuffed with beans
  description: Christmas Eve peppers with a soft, minty bean filling, baked in tomato.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 65
  cover: stuffed
  ingredients:
    red-pepper: 850, long
    haricot-beans-cooked: 780
    onion: 200, chopped
    carrot: 130, grated
    paprika: 6
    dried-mint: 2
    dried-thyme: 1
    passata: 350
    sunflower-oil: 55
    salt: 4
  steps:
    - Soften the onion and carrot in two thirds of the oil for 9 minutes. Add the paprika, mint, thyme, salt and beans and mash about half.
    - Core the peppers, fill them to the tips and lay in a dish with the passata and remaining oil.
    - Bake at 190°C (375°F) for 45 minutes, turning once, until wrinkled and scorched.
- title: Mushroom tocăniță with mămăligă
  description: Romanian mushroom and dill stew with a firm mound of cornmeal and raw garlic sauce.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    mushrooms: 800, sliced
    onion: 200, chopped
    red-pepper: 150, diced
    passata: 220
    dill: 15, chopped
    garlic: 12, crushed
    cornmeal: 270
    water: 1100
    sunflower-oil: 55
    salt: 5
  steps:
    - Whisk the cornmeal into the boiling water with half the salt and cook on low for 22 minutes, stirring often.
    - Meanwhile, fry the onion, pepper and mushrooms in two thirds of the oil over high heat for 12 minutes. Add the passata and simmer for 8 minutes, then add the dill.
    - Beat the garlic with the remaining salt and oil. Turn the mămăligă onto a board and serve with the stew and a dab of the sauce.
- title: Serbian potato musaka
  description: Sliced potatoes and paprika lentils baked under a yogurt and egg custard.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 75
  cover: casserole
  ingredients:
    potato: 1000, thinly sliced
    lentils-cooked: 440
    onion: 180, chopped
    paprika: 6
    egg: 165
    plain-yogurt: 260
    water: 150
    sunflower-oil: 40
    salt: 4
  steps:
    - Brown the onion in half the oil and stir in the lentils and paprika.
    - Toss the potatoes with the salt and remaining oil and layer below and above the lentils. Add the water, cover and bake at 200°C (400°F) for 40 minutes.
    - Pour on the eggs beaten with the yogurt and bake uncovered for 18 minutes, until set and mottled.
- title: Ghiveci
  description: Romania's end-of-garden stew, with a little of every vegetable in the market.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 75
  cover: stew
  ingredients:
    potato: 700, cubed
    cauliflower: 320, in florets
    celeriac: 200, cubed
    green-beans: 200
    white-cabbage: 220, chopped
    onion: 160, chopped
    pinto-beans-cooked: 380
    tomato: 550, grated
    dried-thyme: 2
    water: 250
    sunflower-oil: 65
    salt: 5
  steps:
    - Brown the onion, celeriac and cauliflower in the oil in a casserole over medium-high heat for 9 minutes.
    - Add the potatoes, cabbage, green beans, pinto beans, thyme, salt and water, and spread the tomato over the top.
    - Bake at 180°C (350°F) for 35 minutes covered and 20 minutes uncovered, until everything is soft and the juices thick.
- title: Podvarak with smoked tofu
  description: Sauerkraut and rice baked until caramelised, with smoky slices on top.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 75
  cover: casserole
  ingredients:
    sauerkraut: 300, rinsed
    white-cabbage: 450, shredded
    onion: 240, chopped
    white-rice-dry: 170
    smoked-tofu: 320, sliced
    paprika: 7
    black-pepper: 1
    water: 520
    sunflower-oil: 55
  steps:
    - Fry the onion, cabbage and sauerkraut in most of the oil over medium heat for 20 minutes, until tan.
    - Mix in the rice, paprika, pepper and water, cover and bake at 190°C (375°F) for 25 minutes.
    - Lay on the tofu, brush with the remaining oil and bake uncovered for 20 minutes, until the edges are dark.
- title: Bosanski lonac with seitan
  description: The Bosnian pot of big vegetable pieces, layered and never stirred.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 105
  cover: stew
  ingredients:
    seitan: 360, in large chunks
    white-cabbage: 550, in wedges
    potato: 750, halved
    carrot: 240, in chunks
    tomato: 320, quartered
    garlic: 20, whole cloves
    paprika: 6
    white-wine: 120
    water: 450
    sunflower-oil: 50
    salt: 2
  steps:
    - Build layers of cabbage, seitan, carrot, potato and tomato in a tall pot, dropping in the garlic and finishing with cabbage.
    - Mix the wine, water, oil, paprika and salt and pour over.
    - Tie baking paper over the top, add the lid and bake at 170°C (340°F) for 90 minutes, until spoon-tender.
- title: Mushroom kavarma
  description: A Bulgarian tavern pot of leeks, mushrooms and soya chunks in red wine.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chestnut-mushrooms: 450, quartered
    soya-chunks-dry: 130
    leek: 450, sliced
    red-wine: 130
    passata: 280
    paprika: 6
    dried-thyme: 2
    green-chilli: 15
    wholemeal-bread: 200
    sunflower-oil: 50
    salt: 3
  steps:
    - Simmer the soya chunks for 5 minutes and press dry. Fry with the mushrooms in the oil over high heat for 6 minutes.
    - Add the leeks and cook for 4 minutes, then the paprika, thyme, wine, passata and salt.
    - Push in the whole chilli, cover and simmer for 12 minutes, until the leeks have melted. Serve with the bread.
- title: Ričet
  description: Slovenian barley and bean hotpot, thick enough to eat with a fork.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    pearl-barley-dry: 230
    pinto-beans-cooked: 520
    carrot: 180, diced
    kohlrabi: 200, diced
    onion: 130, chopped
    smoked-paprika: 5
    dried-marjoram: 2
    water: 1600
    sunflower-oil: 40
    salt: 5
  steps:
    - Brown the onion in the oil over medium heat for 7 minutes and stir in the paprika and barley.
    - Add the water, carrot, kohlrabi, marjoram and salt and simmer for 35 minutes.
    - Add the beans and cook for 12 minutes, stirring so that it does not catch, until porridge-thick.
- title: Bulgarian leeks with rice and olives
  description: Praz s oriz, a Lenten oven dish with lemon slices baked on top.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    leek: 700, sliced
    paella-rice-dry: 280
    black-olives: 100
    tomato-puree: 30
    paprika: 5
    lemon: 60, thinly sliced
    water: 820, hot
    sunflower-oil: 55
    salt: 3
  steps:
    - Stew the leeks in the oil over medium heat for 10 minutes, add the rice and stir until glassy.
    - Mix in the tomato purée, paprika, olives, water and salt and pour into a roasting tin.
    - Float the lemon on top and bake at 190°C (375°F) for 28 minutes, until steam holes appear in the rice.
- title: Mâncare de mazăre with tofu
  description: Romanian peas in a sweet paprika and dill sauce, with golden tofu and bread.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 25
  cover: stew
  ingredients:
    peas: 750
    firm-tofu: 380, cubed
    onion: 150, minced
    tomato-puree: 50
    paprika: 5
    dill: 25, chopped
    water: 420
    white-bread: 160
    sunflower-oil: 40
    salt: 1
  steps:
    - Fry the tofu in the oil over medium-high heat for 7 minutes, until gold, adding the onion halfway.
    - Stir in the paprika and tomato purée, then the peas, water and salt, and simmer for 13 minutes, until the sauce coats them.
    - Add the dill and serve with the bread.
- title: Dalmatian chickpea brudet with polenta
  description: The fishermen's onion, tomato and vinegar stew, made with chickpeas and courgette.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    chickpeas-cooked: 520
    courgette: 350, in thick rounds
    onion: 260, sliced
    tomatoes-canned: 420
    white-wine: 110
    red-wine-vinegar: 18
    parsley: 15, chopped
    polenta-dry: 190, quick-cook
    water: 900
    olive-oil: 50
    salt: 4
  steps:
    - Fry the onions in the oil over medium-high heat for 7 minutes. Lay in the courgettes and chickpeas and add the vinegar, wine, tomatoes and half the salt.
    - Simmer for 17 minutes, twisting the pot by its handles instead of stirring.
    - Meanwhile, cook the polenta in the boiling water with the remaining salt for 5 minutes and top with the stew and parsley.
- title: Kartofena yahnia with lentils
  description: Bulgarian weekday potato stew, red with paprika and finished with raw garlic.
  cuisine: balkan
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    potato: 1000, cubed
    red-lentils-dry: 170
    onion: 160, chopped
    green-pepper: 140, chopped
    tomato: 260, grated
    paprika: 8
    garlic: 8, crushed
    parsley: 15, chopped
    water: 950, hot
    sunflower-oil: 50
    salt: 5
  steps:
    - Soften the onion and pepper in the oil over medium-high heat for 4 minutes and stir in the paprika.
    - Add the potatoes, lentils, water and salt, cover and boil gently for 16 minutes, until soft.
    - Add the tomato for 5 minutes, then stir in the garlic and parsley off the heat.
