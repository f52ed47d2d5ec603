- title: South Indian lemon rice
  description: Bright turmeric rice with peanuts, crunchy dal and lots of lemon.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: rice
  ingredients:
    basmati-rice-dry: 150
    groundnut-oil: 18
    peanuts: 40
    chana-dal-dry: 15
    mustard-seeds: 3
    green-chilli: 6, slit
    curry-leaves: 2
    turmeric: 1.5
    salt: 2.5
    lemon-juice: 40
  steps:
    - Boil the rice for 10 minutes, drain and spread on a tray so the grains dry apart.
    - Fry the peanuts and chana dal in the oil over medium heat for 3 minutes. Add the mustard seeds, chilli and curry leaves and wait for the crackle.
    - Off the heat, add the turmeric, salt and lemon juice, then toss with the rice until evenly yellow.
- title: Puliyodarai (tamarind rice)
  description: Dark, sour temple-style rice with roasted sesame and fenugreek.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    white-rice-dry: 300
    sesame-seeds: 25
    coriander-seeds: 6
    fenugreek-seeds: 1.5
    dried-chillies: 4
    groundnut-oil: 35
    peanuts: 70
    mustard-seeds: 4
    tamarind-paste: 55
    palm-sugar: 12
    water: 150
    salt: 5
  steps:
    - Boil the rice for 11 minutes and drain. Meanwhile toast the sesame, coriander seeds, fenugreek and chillies for 3 minutes and grind them.
    - Fry the peanuts and mustard seeds in the oil until popping, then add the tamarind, sugar, water and salt. Reduce over medium heat for 8 minutes, until the oil floats.
    - Work the paste and the ground spice through the rice and let it stand for 5 minutes.
- title: Curd rice with pomegranate
  description: Cool, creamy yogurt rice with cucumber and a ginger and mustard-seed tempering.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    white-rice-dry: 120
    whole-milk: 80
    plain-yogurt: 350
    cucumber: 120, finely diced
    salt: 2
    sunflower-oil: 10
    mustard-seeds: 3
    ginger: 8, minced
    curry-leaves: 2
    pomegranate-seeds: 60
  steps:
    - Boil the rice for 17 minutes, until very soft. Drain, mash lightly with the cold milk and cool for 8 minutes.
    - Beat in the yogurt, cucumber and salt.
    - Sizzle the mustard seeds, ginger and curry leaves in the oil for 40 seconds, pour over and top with the pomegranate.
- title: Thengai sadam (coconut rice)
  description: White rice tossed with gently toasted coconut, cashews and red chilli.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    coconut-oil: 10
    mustard-seeds: 3
    urad-dal-dry: 12
    cashews: 25
    dried-chillies: 2
    curry-leaves: 2
    fresh-coconut: 70, grated
    white-rice-cooked: 400
    salt: 2
  steps:
    - Heat the oil over medium heat and fry the mustard seeds, urad dal and cashews for 2 minutes, until amber.
    - Add the chillies, curry leaves and coconut and stir for 2 minutes, so that it dries without browning.
    - Break in the rice, add the salt and toss for 4 minutes, until steaming hot throughout.
- title: Vangi bath (aubergine rice)
  description: Karnataka rice with melting aubergine and a freshly roasted coconut spice powder.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    white-rice-dry: 210
    chana-dal-dry: 25
    coriander-seeds: 7
    dried-chillies: 3
    cloves: 0.4
    desiccated-coconut: 20
    groundnut-oil: 32
    mustard-seeds: 3
    aubergine: 450, in short fingers
    tamarind-paste: 18
    salt: 3.5
  steps:
    - Boil the rice for 11 minutes and drain. Roast the chana dal, coriander seeds, chillies and cloves in a dry pan for 4 minutes, add the coconut for a few seconds and grind.
    - Pop the mustard seeds in the oil, add the aubergine and salt and cook, covered, over medium heat for 10 minutes, until soft but shapely.
    - Stir in the tamarind and spice powder for 2 minutes, then fold through the rice.
- title: Bisi bele bath
  description: Mysore's hot, soupy rice and lentils with vegetables, tamarind and cinnamon.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    toor-dal-dry: 180, rinsed
    water: 1700
    white-rice-dry: 180
    carrot: 180, diced
    green-beans: 160, chopped
    coriander-seeds: 9
    dried-chillies: 5
    desiccated-coconut: 25
    cinnamon: 2
    tamarind-paste: 30
    salt: 5
    groundnut-oil: 25
    cashews: 30
  steps:
    - Simmer the toor dal in the water for 25 minutes, add the rice, carrot and beans and cook for 20 minutes more, until everything is soft.
    - Toast the coriander seeds, chillies and coconut until the coconut is tan, and grind with the cinnamon.
    - Stir the powder, tamarind and salt into the pot and bubble gently for 8 minutes; it should pour slowly from a ladle.
    - Brown the cashews in the oil and tip both over the top.
- title: Moong dal khichdi
  description: Gentle one-pot rice and yellow lentils with cumin and ginger.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    rapeseed-oil: 20
    cumin-seeds: 4
    ginger: 15, grated
    turmeric: 2
    mung-dal-dry: 180, rinsed
    basmati-rice-dry: 140, rinsed
    water: 1200
    salt: 3.5
    black-pepper: 1
  steps:
    - Let the cumin darken in the oil over medium heat, then stir in the ginger and turmeric.
    - Add the mung dal, rice, water and salt and simmer with the lid ajar for 25 minutes, until the grains lose their edges.
    - Beat briefly to make it creamy and grind the pepper over.
- title: Bhoger khichuri
  description: Bengali festival rice with roasted mung dal, fried cauliflower and potato.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    mung-dal-dry: 200
    mustard-oil: 35
    cauliflower: 300, in large florets
    potato: 250, in chunks
    bay-leaves: 0.5
    ginger: 25, grated
    turmeric: 3
    white-rice-dry: 170
    water: 1300
    salt: 5
    sugar: 10
    garam-masala: 3
  steps:
    - Roast the mung dal in a dry pot over medium heat for 6 minutes, until reddish, then rinse it.
    - Brown the cauliflower and potato in the oil for 7 minutes and lift out. Fry the bay, ginger and turmeric in what remains for 1 minute.
    - Add the dal, rice, water and salt, simmer for 10 minutes, return the vegetables and cook for 15 minutes more, until tender.
    - Stir in the sugar and garam masala and leave covered for 5 minutes.
- title: Rajasthani millet khichdi
  description: A desert-winter pot of millet and whole mung beans with ghee and yogurt.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 55
  cover: porridge
  ingredients:
    mung-beans-dry: 130
    water: 1250
    millet-dry: 160
    salt: 3
    ghee: 25
    cumin-seeds: 4
    green-chilli: 6, chopped
    plain-yogurt: 240
  steps:
    - Boil the mung beans gently in the water for 20 minutes.
    - Add the millet and salt and cook on low for 30 minutes, scraping the bottom now and then, until thick and the beans have split.
    - Fry the cumin and chilli in the ghee for 30 seconds, pour into a well in each bowl and serve with the yogurt.
- title: Mumbai tawa pulao
  description: Street-stall rice fried hard with peppers, tomato and red chilli.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    sunflower-oil: 22
    onion: 100, chopped
    green-pepper: 110, diced
    garlic: 10, crushed
    tomato: 180, chopped
    kashmiri-chilli: 3
    garam-masala: 4
    salt: 2.5
    peas: 140
    white-rice-cooked: 400
    lime-juice: 15
  steps:
    - Fry the onion, green pepper and garlic in the oil in your widest pan over high heat for 3 minutes.
    - Add the tomato, chilli, garam masala and salt and chop at them with a spatula for 4 minutes, until they form a paste.
    - Toss in the peas and rice for 5 minutes, until red and piping hot, and add the lime juice.
- title: Masale bhat
  description: Maharashtrian wedding rice, dark with roasted sesame, coconut and cloves.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    coriander-seeds: 8
    sesame-seeds: 15
    cloves: 0.6
    desiccated-coconut: 25
    groundnut-oil: 30
    cashews: 40
    aubergine: 200, cubed
    potato: 200, cubed
    basmati-rice-dry: 270, rinsed
    peas: 150
    water: 560
    palm-sugar: 8
    salt: 5
  steps:
    - Roast the coriander seeds, sesame, cloves and coconut over low heat for 5 minutes, until deep brown, and pound to a powder.
    - Fry the cashews, aubergine and potato in the oil over medium heat for 6 minutes, then coat the rice in the pan with the powder.
    - Add the peas, water, sugar and salt, cover and cook on low for 14 minutes. Leave shut for 8 minutes so that the grains firm up.
- title: Awadhi tehri
  description: Yellow mustard-oil rice with potatoes and cauliflower from Uttar Pradesh.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    mustard-oil: 38
    potato: 300, in small chunks
    cauliflower: 300, in florets
    onion: 130, sliced
    cardamom: 1
    turmeric: 4
    cayenne: 2
    basmati-rice-dry: 280, rinsed
    peas: 180
    water: 560
    salt: 5
  steps:
    - Heat the oil until shimmering and fry the potato and cauliflower for 7 minutes, until patched with brown.
    - Add the onion and cardamom for 4 minutes, followed by the turmeric and cayenne.
    - Stir in the rice, peas, water and salt. Boil until craters appear, then cover and cook on the lowest heat for 12 minutes and rest for 5 minutes.
- title: Soya chunk pulao
  description: Minty basmati with chewy soya chunks that drink up the spices.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    soya-chunks-dry: 120
    rapeseed-oil: 22
    onion: 140, sliced
    ginger: 12, grated
    garlic: 10, crushed
    garam-masala: 5
    carrot: 130, diced
    mint: 15, chopped
    basmati-rice-dry: 190, rinsed
    water: 380
    salt: 4
  steps:
    - Boil the soya chunks for 4 minutes, rinse cold and wring out. Meanwhile brown the onion in the oil over medium-high heat.
    - Add the chunks, ginger, garlic, garam masala and carrot and fry for 3 minutes.
    - Add the mint, rice, water and salt, cover and cook on low for 12 minutes, until absorbed; stand for 5 minutes before serving.
- title: Pudina rice with chickpeas
  description: Green rice fried in a fresh paste of mint, coconut and chilli.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    basmati-rice-dry: 120
    mint: 40
    fresh-coconut: 25
    green-chilli: 6
    garlic: 6
    water: 50
    sunflower-oil: 14
    star-anise: 0.5
    chickpeas-cooked: 220
    salt: 2.5
    lime-juice: 15
  steps:
    - While the rice boils for 10 minutes, blend the mint, coconut, chilli, garlic and water.
    - Fry the star anise and the paste in the oil over medium heat for 3 minutes, until the raw garlic smell goes.
    - Warm the chickpeas in it with the salt, then fold in the drained rice and lime juice.
- title: Ellu sadam (sesame rice)
  description: Rice coated in a nutty, coarse powder of roasted sesame and urad dal.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    white-rice-dry: 140
    urad-dal-dry: 25
    dried-chillies: 2
    sesame-seeds: 50
    salt: 2
    sesame-oil: 10
    curry-leaves: 3
    cucumber: 160, sliced
  steps:
    - Boil the rice for 11 minutes, drain and let the steam blow off.
    - Dry-roast the urad dal and chillies over medium heat until golden, add the sesame seeds until they jump, then grind coarsely with the salt.
    - Crisp the curry leaves in the oil, toss with the rice and powder and serve with the cucumber.
- title: Arisi paruppu sadam
  description: Coimbatore's one-pot rice and toor dal with shallots, garlic and pepper.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 50
  cover: rice
  ingredients:
    toor-dal-dry: 130
    coconut-oil: 22
    mustard-seeds: 3
    shallot: 130, halved
    garlic: 18, bruised
    tomato: 150, chopped
    black-pepper: 2, crushed
    turmeric: 2
    white-rice-dry: 190
    water: 580
    salt: 3.5
  steps:
    - Parboil the toor dal for 18 minutes and drain.
    - Pop the mustard seeds in the oil and fry the shallot and garlic over medium heat for 5 minutes. Add the tomato, pepper and turmeric and cook until soft.
    - Add the dal, rice, water and salt, cover and cook on low for 18 minutes, until both are tender but separate.
- title: Kashmiri pulao
  description: Saffron rice with fennel, walnuts, fried paneer and fresh fruit.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    ghee: 28
    fennel-seeds: 3
    cardamom: 1
    basmati-rice-dry: 260, rinsed
    saffron: 0.1
    water: 490
    salt: 4
    paneer: 180, cubed
    walnuts: 40
    sultanas: 40
    apple: 120, diced
    pomegranate-seeds: 70
  steps:
    - Warm half the ghee with the fennel and cardamom, then add the rice, saffron, water and salt. Cover, cook on low for 12 minutes and rest.
    - Fry the paneer in the remaining ghee over medium heat for 4 minutes, adding the walnuts and sultanas at the end until the fruit puffs.
    - Fold into the rice and scatter with the apple and pomegranate.
- title: Palak corn pulao
  description: Deep green spinach rice dotted with sweetcorn.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: rice
  ingredients:
    basmati-rice-dry: 140
    spinach: 280
    green-chilli: 5
    garlic: 8
    rapeseed-oil: 16
    cumin-seeds: 3
    onion: 90, sliced
    frozen-sweetcorn: 160
    garam-masala: 2
    salt: 2
  steps:
    - Boil the rice for 10 minutes. Put the spinach in a colander, scald it from the kettle and purée with the chilli and garlic.
    - Fry the cumin and onion in the oil over medium heat for 5 minutes, then add the purée, sweetcorn, garam masala and salt and cook for 4 minutes, until nearly dry.
    - Turn the drained rice through until no white shows.
- title: Kanji payar
  description: Kerala rice gruel with a heap of coconut-tossed mung beans.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 55
  cover: bowl
  ingredients:
    brown-rice-dry: 160
    water: 1300
    salt: 3.5
    mung-beans-dry: 180
    fresh-coconut: 55, grated
    shallot: 60
    green-chilli: 8
    coconut-oil: 12
    curry-leaves: 3
  steps:
    - Simmer the rice in the water with half the salt for 50 minutes, until split and soupy.
    - In another pan boil the mung beans for 35 minutes, until soft, and drain.
    - Crush the coconut, shallot and chilli, fry in the oil with the curry leaves for 3 minutes and toss with the beans and remaining salt.
    - Ladle the rice and its liquid into bowls and spoon the beans on top.
- title: Gatte ka pulao
  description: Marwari rice with sliced, fried gram flour dumplings in place of vegetables.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    gram-flour: 180
    fennel-seeds: 3
    kashmiri-chilli: 4
    salt: 5
    sunflower-oil: 42
    water: 70
    basmati-rice-dry: 240
    onion: 180, sliced
    turmeric: 2
    garam-masala: 3
    raisins: 30
  steps:
    - Knead the gram flour, fennel, chilli, half the salt, a third of the oil and the water into a stiff dough and roll into finger-thick ropes.
    - Boil the ropes for 12 minutes, until they float and blister, then slice into coins. Meanwhile boil the rice for 10 minutes and drain.
    - Fry the onion and coins in the remaining oil over medium-high heat for 8 minutes, until golden.
    - Add the turmeric, garam masala, raisins, remaining salt and rice and toss well.
- title: Hyderabadi vegetable dum biryani
  description: Yogurt-marinated vegetables steamed under saffron rice, mint and fried onions.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 80
  cover: rice
  ingredients:
    onion: 300, thinly sliced
    ghee: 45
    plain-yogurt: 250
    ginger: 18, grated
    garlic: 15, crushed
    garam-masala: 8
    kashmiri-chilli: 5
    salt: 6
    cauliflower: 250, in small florets
    carrot: 160, in thin batons
    green-beans: 160, halved
    basmati-rice-dry: 320
    mint: 20
    saffron: 0.1
    whole-milk: 60, warm
  steps:
    - Fry the onion in the ghee in a heavy pot over medium heat for 18 minutes, until brown, and lift out half.
    - Off the heat, mix in the yogurt, ginger, garlic, garam masala, chilli, salt, cauliflower, carrot and beans and leave for 15 minutes.
    - Meanwhile boil the rice for 6 minutes, drain and pile over the vegetables. Top with the mint, reserved onion and the saffron steeped in the milk.
    - Seal with foil and a lid, cook on medium for 5 minutes and very low for 22 minutes, then rest for 10 minutes before digging through the layers.
- title: Qabooli (chana dal biryani)
  description: A Deccan biryani of nutty split chickpeas layered with rice, herbs and lemon.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 80
  cover: rice
  ingredients:
    chana-dal-dry: 220
    sunflower-oil: 40
    onion: 280, thinly sliced
    ginger: 15, grated
    turmeric: 2
    garam-masala: 6
    soya-yogurt: 200
    salt: 5
    basmati-rice-dry: 260
    mint: 15
    green-chilli: 12, slit
    lemon-juice: 30
  steps:
    - Boil the chana dal for 40 minutes, until tender but whole, and drain.
    - Meanwhile fry the onion in the oil for 15 minutes, until dark gold. Stir in the ginger, turmeric, garam masala, yogurt, salt and dal.
    - Parboil the rice for 7 minutes. Sandwich the dal between two layers of it in a heavy pot, with the mint, chilli and lemon juice.
    - Cover tightly and steam over very low heat for 18 minutes, until the top grains stand up.
- title: Dindigul mushroom biryani
  description: A peppery, brown Tamil biryani cooked in a paste of shallots and herbs.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    shallot: 180
    garlic: 20
    ginger: 20
    mint: 20
    cashews: 40
    groundnut-oil: 40
    cinnamon: 2
    mace: 0.5
    black-pepper: 3
    chestnut-mushrooms: 600, halved
    white-rice-dry: 320, rinsed
    water: 520
    salt: 5
    lime-juice: 20
  steps:
    - Grind the shallot, garlic, ginger, mint and cashews to a paste.
    - Fry it in the oil with the cinnamon, mace and pepper over medium heat for 8 minutes, until olive-brown, then add the mushrooms for 5 minutes.
    - Add the rice, water, salt and lime juice, cover and cook on low for 15 minutes. Keep the lid on for 10 minutes more before mixing.
- title: Kolkata egg and potato biryani
  description: A delicate rose-scented biryani with golden potatoes and whole eggs.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 70
  cover: rice
  ingredients:
    ghee: 40
    onion: 220, thinly sliced
    potato: 450, peeled and halved
    egg-boiled: 300, peeled
    plain-yogurt: 100
    cardamom: 2, ground
    mace: 1, ground
    white-pepper: 2
    water: 250
    salt: 5
    basmati-rice-dry: 280
    saffron: 0.1
    rose-water: 5
  steps:
    - Brown the onion in the ghee over medium heat for 12 minutes, add the potato and eggs and turn until gilded. Lift out the eggs.
    - Add the yogurt, cardamom, mace, pepper, water and salt and simmer, covered, for 18 minutes, until the potato is nearly done.
    - Meanwhile boil the rice for 7 minutes and drain. Return the eggs, bury them in the rice and sprinkle with the saffron crushed into the rose water.
    - Steam under a tight lid on the lowest heat for 20 minutes.
