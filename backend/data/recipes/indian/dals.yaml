- title: Kashmiri rajma gogji
  description: Red beans and turnips simmered with fennel and dried ginger, over rice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    mustard-oil: 30
    turnip: 450, in wedges
    kashmiri-chilli: 6
    fennel-seeds: 6, ground
    ground-ginger: 4
    water: 500
    kidney-beans-cooked: 650
    salt: 4
    white-rice-dry: 240
  steps:
    - Fry the turnip in the oil over medium-high heat for 8 minutes, until browned at the edges.
    - Slake the chilli, fennel and ginger in the water and pour in. Add the beans and salt and simmer for 25 minutes, until the turnip is buttery and the broth has body.
    - Meanwhile boil the rice for 12 minutes, drain and flood with the beans.
- title: Dhaba dal tadka with jeera rice
  description: Roadside-style yellow dal under a smoking spoonful of garlic and chilli.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    toor-dal-dry: 280, rinsed
    water: 1200
    turmeric: 3
    salt: 5
    sunflower-oil: 40
    onion: 150, chopped
    tomato: 220, chopped
    basmati-rice-dry: 240
    cumin-seeds: 6
    garlic: 20, sliced
    kashmiri-chilli: 4
  steps:
    - Simmer the toor dal with the water, turmeric and salt for 40 minutes, until it whisks smooth.
    - Towards the end, boil the rice for 10 minutes, drain and toss with the cumin crackled in a third of the oil. Keep covered.
    - Brown the onion in another third of the oil, cook the tomato with it for 5 minutes and stir into the dal.
    - Fry the garlic in the last of the oil until golden, add the chilli off the heat and pour it hissing over the dal.
- title: Dal makhani
  description: Black lentils and kidney beans simmered for hours with butter and cream.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 150
  cover: curry_rice
  ingredients:
    urad-dal-dry: 230, whole black if possible
    water: 1500
    butter: 55
    ginger: 20, grated
    garlic: 18, crushed
    passata: 280
    kashmiri-chilli: 5
    kidney-beans-cooked: 180
    salt: 3.5
    garam-masala: 3
    double-cream: 60
    basmati-rice-dry: 220
  steps:
    - Boil the urad dal in the water for 10 minutes, skim, then simmer for 1 hour, until it crushes to a cream.
    - Fry the ginger and garlic in half the butter, add the passata and chilli and reduce for 8 minutes.
    - Combine with the dal, beans and salt and cook on the lowest heat for 1 hour, stirring and mashing often.
    - Meanwhile boil the rice for 10 minutes. Finish the dal with the garam masala, cream and remaining butter.
- title: Chana masala
  description: Chickpeas in a dark, tangy onion and tomato masala with basmati.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    rapeseed-oil: 30
    onion: 220, finely chopped
    ginger: 20, grated
    garlic: 15, crushed
    ground-coriander: 8
    garam-masala: 6
    cayenne: 2
    tomatoes-canned: 400
    chickpeas-canned: 720, rinsed
    water: 250
    basmati-rice-dry: 240
    lemon-juice: 25
  steps:
    - Fry the onion in the oil over medium-high heat for 8 minutes, until properly brown. Add the ginger, garlic, coriander, garam masala and cayenne for 1 minute.
    - Add the tomatoes, chickpeas and water and simmer for 15 minutes, mashing a ladleful to thicken the sauce.
    - Meanwhile boil the rice for 10 minutes and serve with the chickpeas, soured with the lemon juice.
- title: Pindi chole
  description: Tea-blackened chickpeas fried dry with pomegranate and shreds of ginger.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chickpeas-cooked: 800
    black-tea: 400, strongly brewed
    salt: 3
    coriander-seeds: 10
    cumin-seeds: 6
    cloves: 0.6
    black-pepper: 2
    pomegranate-molasses: 25
    sunflower-oil: 35
    ginger: 25, shredded
    green-chilli: 15, slit
    chapati: 240
  steps:
    - Simmer the chickpeas in the tea with the salt for 15 minutes, until stained and nearly dry.
    - Roast the coriander seeds, cumin, cloves and pepper until very dark, grind and heap on the chickpeas with the molasses.
    - Fry the ginger and chilli in the oil for 1 minute, pour over the heap and stir on medium heat for 5 minutes. Serve with the chapati.
- title: Rajma chawal
  description: The Punjabi Sunday plate of kidney beans in thick tomato gravy over rice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    sunflower-oil: 30
    bay-leaves: 0.5
    red-onion: 240, grated
    ginger: 20, grated
    garlic: 15, grated
    tomato: 400, puréed
    kashmiri-chilli: 5
    ground-cumin: 5
    kidney-beans-cooked: 750
    water: 500
    salt: 4
    basmati-rice-dry: 260
  steps:
    - Fry the bay and onion in the oil over medium heat for 12 minutes, then the ginger and garlic for 2 minutes.
    - Add the tomato, chilli and cumin and cook for 8 minutes, until oil beads at the edge.
    - Add the beans, water and salt and simmer for 25 minutes, pressing some against the pan until the gravy is creamy.
    - Meanwhile boil the rice for 10 minutes, drain and smother with the beans.
- title: Sambar with rice
  description: Tamarind lentils with shallots, aubergine and freshly roasted spices.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    toor-dal-dry: 240
    water: 1500
    coriander-seeds: 10
    fenugreek-seeds: 2
    dried-chillies: 4
    groundnut-oil: 28
    mustard-seeds: 4
    curry-leaves: 3
    shallot: 180, peeled
    aubergine: 220, cubed
    carrot: 160, sliced
    tamarind-paste: 35
    salt: 5
    white-rice-dry: 250
  steps:
    - Simmer the toor dal in two-thirds of the water for 40 minutes and mash. Toast the coriander seeds, fenugreek and chillies and grind finely.
    - Meanwhile pop the mustard seeds and curry leaves in the oil, fry the shallot for 4 minutes, then add the aubergine, carrot, tamarind, salt and remaining water. Cook for 15 minutes, until tender.
    - Add the dal and ground spice and bubble for 6 minutes while the rice boils for 11 minutes.
- title: Cholar dal with coconut
  description: Slightly sweet Bengali chana dal with fried coconut chips and raisins.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 65
  cover: stew
  ingredients:
    chana-dal-dry: 300
    water: 1200
    turmeric: 2
    salt: 3
    mustard-oil: 22
    fresh-coconut: 60, in small slivers
    raisins: 30
    ginger: 18, grated
    cinnamon: 1
    cardamom: 1
    sugar: 12
    chapati: 240
  steps:
    - Simmer the chana dal with the water, turmeric and salt for 50 minutes, until soft yet distinct.
    - Fry the coconut in the oil over medium heat until golden, then add the raisins, ginger, cinnamon and cardamom for 1 minute.
    - Stir into the dal with the sugar, boil for 5 minutes to thicken and serve with the chapati.
- title: Odia dalma
  description: Temple-style lentils with pumpkin and plantain, dusted with roasted cumin and chilli.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    toor-dal-dry: 250
    water: 1400
    turmeric: 3
    pumpkin: 280, in chunks
    plantain: 180, green, in chunks
    aubergine: 160, in chunks
    ginger: 18, crushed
    salt: 5
    cumin-seeds: 7
    dried-chillies: 3
    mustard-oil: 22
    white-rice-dry: 220
  steps:
    - Simmer the toor dal in the water with the turmeric for 22 minutes. Add the pumpkin, plantain, aubergine and salt and cook for 20 minutes more.
    - Meanwhile dry-roast the cumin and chillies until smoky and crush them. Boil the rice for 11 minutes.
    - Sizzle the ginger in the oil, stir into the dal and sprinkle the roasted powder on top. Serve with the rice.
- title: Dal baati
  description: Rajasthani baked wheat rolls, crushed with ghee under a three-lentil dal.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 70
  cover: dumplings
  ingredients:
    chana-dal-dry: 80
    toor-dal-dry: 80
    mung-dal-dry: 80
    water: 1300
    salt: 5
    wholemeal-flour: 250
    semolina: 50
    ghee: 75
    cumin-seeds: 4
    cloves: 0.4
    tomato: 200, chopped
    kashmiri-chilli: 5
  steps:
    - Rub half the ghee into the flour, semolina and half the salt and bind stiffly with a little of the water. Shape golf balls and dent each.
    - Simmer the chana, toor and mung dal in the remaining water and salt for 50 minutes. Meanwhile bake the balls at 190°C (375°F) for 35 minutes, turning once, until cracked.
    - Fry the cumin, cloves, tomato and chilli in some ghee for 5 minutes and add to the dal.
    - Crush the rolls, soak with the last of the ghee and ladle on the dal.
- title: Gujarati khatti meethi dal
  description: A thin, sweet and sour dal with boiled peanuts, served over rice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    toor-dal-dry: 230
    water: 1400
    peanuts: 60
    tomato: 160, chopped
    palm-sugar: 30
    ginger: 12, grated
    salt: 5
    groundnut-oil: 22
    mustard-seeds: 3
    cloves: 0.4
    fenugreek-seeds: 1
    lemon-juice: 35
    basmati-rice-dry: 250
  steps:
    - Simmer the toor dal in the water for 35 minutes and blend smooth.
    - Add the peanuts, tomato, sugar, ginger and salt and let it roll for 15 minutes while you boil the rice for 10 minutes.
    - Crackle the mustard seeds, cloves and fenugreek in the oil, add to the dal with the lemon juice and pour over the rice.
- title: Vegetable dhansak with caramelised rice
  description: Parsi lentils puréed with squash and mint, beside burnt-sugar brown rice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 70
  cover: curry_rice
  ingredients:
    toor-dal-dry: 130
    red-lentils-dry: 130
    butternut-squash: 300, cubed
    aubergine: 160, cubed
    mint: 12
    water: 1600
    salt: 5
    sunflower-oil: 35
    onion: 250, sliced
    garam-masala: 10
    tamarind-paste: 25
    sugar: 15
    basmati-rice-dry: 240
  steps:
    - Simmer the toor dal, lentils, squash, aubergine, mint and salt in a generous two-thirds of the water for 40 minutes, then mash smooth.
    - Brown the onion in the oil for 14 minutes. Stir half into the dal with the garam masala and tamarind and keep it simmering.
    - Melt the sugar among the remaining onion until dark, add the rice and remaining water, cover and cook on low for 13 minutes. Serve side by side.
- title: Sindhi sai bhaji
  description: Spinach, dill and sorrel cooked to a mash with chana dal.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 65
  cover: curry_rice
  ingredients:
    chana-dal-dry: 220
    water: 850
    rapeseed-oil: 28
    onion: 150, chopped
    garlic: 20, chopped
    tomato: 200, chopped
    carrot: 120, diced
    spinach: 550, chopped
    dill: 30
    sorrel: 50
    salt: 4
    basmati-rice-dry: 230
  steps:
    - Give the chana dal a 30-minute start, simmering in the water.
    - Fry the onion and garlic in the oil for 6 minutes, add the tomato, carrot, spinach, dill, sorrel and salt and let them slump.
    - Pour in the dal with its liquid, cover and cook on low for 25 minutes, then whisk to a coarse purée.
    - Meanwhile boil the rice for 10 minutes and serve alongside.
- title: Chow chow kootu
  description: Mild chayote and mung dal thickened with ground coconut and cumin.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    mung-dal-dry: 170
    chayote: 450, peeled and diced
    water: 700
    salt: 3.5
    fresh-coconut: 60
    cumin-seeds: 4
    green-chilli: 8
    white-rice-dry: 180
    coconut-oil: 12
    urad-dal-dry: 10
  steps:
    - Simmer the mung dal and chayote with the salt and most of the water for 22 minutes. Meanwhile boil the rice separately for 11 minutes.
    - Grind the coconut, cumin and chilli with the remaining water, stir in and cook for 3 minutes.
    - Fry the urad dal in the oil until brown, scatter over for crunch and serve with the rice.
- title: Mamidikaya pappu (green mango dal)
  description: Thick Andhra dal made mouth-puckering with unripe mango.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    toor-dal-dry: 280
    water: 1100
    mango: 280, hard and unripe, cubed
    green-chilli: 18, slit
    turmeric: 2
    salt: 5
    white-rice-dry: 250
    groundnut-oil: 30
    mustard-seeds: 4
    garlic: 18, bruised
    curry-leaves: 3
  steps:
    - Cook the toor dal in the water for 30 minutes before adding the mango, chilli, turmeric and salt. Simmer for 12 minutes more and mash.
    - Meanwhile boil the rice for 11 minutes and drain.
    - Fry the mustard seeds, garlic and curry leaves in the oil until the garlic is tan, fold into the dal and spoon over the rice.
- title: Kerala kadala curry
  description: Chickpeas in a brown gravy of roasted coconut, fennel and shallots.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    fresh-coconut: 110, grated
    coriander-seeds: 10
    fennel-seeds: 4
    dried-chillies: 4
    water: 550
    coconut-oil: 16
    shallot: 180, sliced
    curry-leaves: 3
    chickpeas-cooked: 680
    salt: 4.5
    brown-rice-dry: 220
  steps:
    - Put the rice on to boil for 25 minutes. Meanwhile stir the coconut, coriander seeds, fennel and chillies in a dry pan over medium heat for 9 minutes, until coffee brown, and blend with half the water.
    - Fry the shallot and curry leaves in the oil for 6 minutes.
    - Add the paste, chickpeas, salt and remaining water and simmer for 14 minutes, until dark and glossy. Serve with the drained rice.
- title: Lobia masala
  description: Creamy black-eyed beans in a light, homely North Indian gravy.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    rapeseed-oil: 22
    cumin-seeds: 3
    onion: 150, minced
    passata: 220
    ground-coriander: 6
    turmeric: 2
    black-eyed-beans-cooked: 560
    water: 350
    salt: 3
    basmati-rice-dry: 180
    coriander: 12, chopped
  steps:
    - Fry the cumin and onion in the oil over medium-high heat for 6 minutes, then the passata, ground coriander and turmeric for 3 minutes.
    - Add the beans, water and salt and simmer for 12 minutes, until the gravy coats them. Boil the rice for 10 minutes in the meantime.
    - Shower with the fresh coriander and serve on the rice.
- title: Dal palak
  description: Red lentils and shredded spinach with ginger and a browned garlic finish.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    red-lentils-dry: 320
    water: 1150
    ginger: 20, minced
    tomato: 180, chopped
    salt: 4
    spinach: 400, shredded
    brown-rice-dry: 200
    rapeseed-oil: 28
    garlic: 22, chopped
    chilli-flakes: 2
  steps:
    - Boil the rice for 25 minutes. In a second pan simmer the lentils, water, ginger, tomato and salt for 18 minutes.
    - Stir the spinach into the dal by handfuls and give it 3 minutes.
    - Cook the garlic in the oil over medium-low heat until nut brown, add the chilli flakes and swirl through. Serve with the drained rice.
- title: Sabut masoor dal
  description: Earthy whole brown lentils with slow-fried onion and warm spice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 320, brown
    water: 1250
    bay-leaves: 0.5
    mustard-oil: 30
    onion: 240, sliced
    garlic: 14, crushed
    tomato-puree: 45
    garam-masala: 6
    salt: 3
    chapati: 240
  steps:
    - Simmer the lentils with the water and bay for 30 minutes, until some burst.
    - Meanwhile fry the onion in the oil over medium heat for 15 minutes, then stir in the garlic, tomato purée and garam masala for 2 minutes.
    - Scrape into the lentils, add the salt and simmer for 8 minutes. Eat with hot chapati.
- title: Lauki chana dal
  description: Split chickpeas stewed with bottle gourd until it turns translucent.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    chana-dal-dry: 290
    water: 1100
    turmeric: 3
    bottle-gourd: 550, peeled and cubed
    salt: 3
    sunflower-oil: 26
    cumin-seeds: 5
    green-chilli: 10, chopped
    tomato: 220, chopped
    chapati: 240
  steps:
    - Simmer the chana dal, water and turmeric for 30 minutes, add the gourd and salt and continue for 22 minutes, until both are soft.
    - Fry the cumin and chilli in the oil, add the tomato and cook over medium heat for 6 minutes to a pulp.
    - Mix into the dal without breaking the gourd and serve with the chapati.
- title: Punjabi kadhi pakora
  description: Onion fritters soaked in a slow-simmered sour yogurt sauce.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    plain-yogurt: 500
    gram-flour: 190
    water: 1100
    turmeric: 3
    salt: 5
    onion: 200, sliced
    mustard-oil: 45, plus extra for shallow-frying
    fenugreek-seeds: 2
    coriander-seeds: 4, crushed
    dried-chillies: 3
    basmati-rice-dry: 240
  steps:
    - Whisk the yogurt, a third of the gram flour, the turmeric, half the salt and nearly all the water. Stir until boiling, then simmer for 35 minutes.
    - Mix the onion with the remaining flour, salt and water. Shallow-fry spoonfuls in the oil over medium heat for 3 minutes a side.
    - Fry the fenugreek, coriander seeds and chillies in the oil left behind for 30 seconds, until fragrant, and add to the sauce with the fritters.
    - Let them soak while the rice boils for 10 minutes.
- title: Goan moong gathi
  description: Whole mung beans in a coconut and tamarind sauce with cashews.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 170
    fresh-coconut: 70
    tamarind-paste: 15
    kashmiri-chilli: 4
    turmeric: 1
    water: 380
    coconut-oil: 10
    mustard-seeds: 3
    cashews: 30
    mung-beans-cooked: 520
    palm-sugar: 8
    salt: 3.5
  steps:
    - Boil the rice for 11 minutes. Blend the coconut, tamarind, chilli, turmeric and water until fine.
    - Pop the mustard seeds in the oil with the cashews, then add the beans, coconut sauce, sugar and salt.
    - Simmer over medium-low heat for 12 minutes, until thick and the cashews have softened, and serve with the rice.
- title: Himachali chana madra
  description: Feast-day chickpeas cooked in yogurt, ghee and cardamom with no onion.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    ghee: 35
    cardamom: 2
    cloves: 0.5
    cinnamon: 1
    chickpeas-cooked: 620
    turmeric: 2
    plain-yogurt: 550
    rice-flour: 10
    raisins: 30
    salt: 4
    basmati-rice-dry: 230
  steps:
    - Fry the cardamom, cloves and cinnamon in the ghee for 30 seconds, then the chickpeas and turmeric for 3 minutes.
    - Whisk the yogurt with the rice flour, add over low heat and stir without stopping until it simmers.
    - Add the raisins and salt and cook for 20 minutes, until the ghee resurfaces. Meanwhile boil the rice for 10 minutes to go with it.
- title: Garhwali chainsoo
  description: Roasted, cracked urad dal simmered into a dark, nutty mountain stew.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    urad-dal-dry: 200
    mustard-oil: 26
    garlic: 20, sliced
    cumin-seeds: 3
    black-pepper: 2
    dried-chillies: 2
    water: 1000
    salt: 3.5
    white-rice-dry: 170
  steps:
    - Roast the urad dal in a dry pan over medium heat for 5 minutes, until brown, and grind to coarse grits.
    - Fry the garlic, cumin, pepper and chillies in the oil, then stir in the grits for 2 minutes.
    - Whisk in the water and salt and simmer for 30 minutes, scraping the base, until smooth on the tongue. Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Kerala parippu curry
  description: Toasted mung dal with coconut milk and golden shallots, the first course of a sadya.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    mung-dal-dry: 210
    water: 800
    turmeric: 2
    ground-cumin: 2
    salt: 3.5
    white-rice-dry: 170
    coconut-milk: 130
    coconut-oil: 14
    shallot: 80, thinly sliced
    curry-leaves: 3
  steps:
    - Toast the mung dal for 3 minutes, add the water, turmeric, cumin and salt and simmer for 22 minutes. Meanwhile boil the rice for 11 minutes.
    - Mash the dal and loosen with the coconut milk without letting it boil again.
    - Fry the shallot and curry leaves in the oil for 5 minutes, until crisp, and spoon over the dal and rice.
- title: Maharashtrian masoor amti
  description: Brothy red lentils with toasted sesame, coconut, tamarind and a little sweetness.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    red-lentils-dry: 210
    water: 950
    sesame-seeds: 15
    desiccated-coconut: 15
    garam-masala: 5
    tamarind-paste: 18
    palm-sugar: 12
    salt: 3.5
    white-rice-dry: 170
    groundnut-oil: 16
    mustard-seeds: 3
  steps:
    - Simmer the lentils in the water for 15 minutes. Toast the sesame and coconut until dark and pound with the garam masala.
    - Add this to the lentils with the tamarind, sugar and salt and boil gently for 8 minutes, while the rice boils for 11 minutes.
    - Burst the mustard seeds in the oil, stir in and serve soupy over the rice.
- title: Dhokar dalna
  description: Fried chana dal cakes in a light Bengali ginger and cumin gravy.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 300
  cover: curry_rice
  ingredients:
    chana-dal-dry: 260
    green-chilli: 10
    water: 750
    salt: 5
    mustard-oil: 55
    bay-leaves: 0.5
    ginger: 25, grated
    tomato: 220, grated
    ground-cumin: 6
    turmeric: 2
    basmati-rice-dry: 220
  steps:
    - Soak the chana dal for 4 hours, drain and grind with the chilli, half the salt and a fifth of the water.
    - Stir the paste in a quarter of the oil over medium-low heat for 8 minutes, until it leaves the pan. Press flat, cool, cut into diamonds and brown in half the oil.
    - Fry the bay, ginger, tomato, cumin and turmeric in the remaining oil for 6 minutes, add the remaining water and salt and simmer the cakes in it for 8 minutes.
    - Meanwhile boil the rice for 10 minutes and serve with the curry.
- title: Paruppu urundai kuzhambu
  description: Fennel-scented lentil balls poached in a Chettinad tamarind gravy.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 170
  cover: curry_rice
  ingredients:
    toor-dal-dry: 250
    fennel-seeds: 5
    salt: 5
    shallot: 200, minced
    sesame-oil: 28
    tomato: 200, chopped
    ground-coriander: 10
    kashmiri-chilli: 6
    tamarind-paste: 35
    water: 700
    coconut-milk: 100
    white-rice-dry: 230
  steps:
    - Soak the toor dal for 2 hours, drain and grind coarsely with the fennel and half the salt. Add a third of the shallot, roll into small balls and steam for 12 minutes.
    - Fry the remaining shallot in the oil for 5 minutes, add the tomato, coriander and chilli, then the tamarind, water and remaining salt. Boil for 12 minutes.
    - Slip in the balls and coconut milk and simmer for 8 minutes without stirring, while the rice boils for 11 minutes.
- title: Langarwali dal
  description: The gurdwara kitchen's creamy pot of urad and chana dal, with chapati.
  cuisine: indian
  meal: dinner
  servings: 6
  minutes: 90
  cover: stew
  ingredients:
    urad-dal-dry: 300
    chana-dal-dry: 150
    water: 2300
    ginger: 40, chopped
    turmeric: 4
    salt: 5
    sunflower-oil: 45
    onion: 280, chopped
    green-chilli: 18, chopped
    tomato: 280, chopped
    chapati: 360
  steps:
    - Simmer the urad dal and chana dal with the water, half the ginger, the turmeric and salt for 70 minutes, stirring more often as it thickens.
    - Brown the onion in the oil over medium heat, add the chilli, tomato and remaining ginger and fry for 7 minutes.
    - Stir into the pot, cook for 10 minutes more and serve with the chapati.
- title: Gatte ki sabzi
  description: Gram flour dumplings in a sharp red Rajasthani yogurt gravy.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    gram-flour: 230
    coriander-seeds: 5, crushed
    salt: 5
    sunflower-oil: 40
    plain-yogurt: 450
    cumin-seeds: 3
    garlic: 12, crushed
    kashmiri-chilli: 6
    water: 350
    basmati-rice-dry: 220
  steps:
    - Knead the gram flour and coriander seeds with half the salt and oil and enough yogurt to make a firm dough. Roll into ropes, boil for 12 minutes and slice.
    - Fry the cumin and garlic in the remaining oil for 1 minute, until golden. Whisk the rest of the yogurt with the chilli, water and remaining salt, add and stir until it boils.
    - Simmer the dumplings in the gravy for 10 minutes. Meanwhile boil the rice for 10 minutes and drain.
- title: Tok dal with tomatoes and greens
  description: A cooling, sour Bengali summer dal with garlicky fried chard.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    red-lentils-dry: 210
    water: 950
    green-tomato: 250, in wedges
    sugar: 8
    salt: 2.5
    white-rice-dry: 170
    mustard-oil: 24
    mustard-seeds: 4
    dried-chillies: 2
    garlic: 8, sliced
    chard: 280, shredded
  steps:
    - Simmer the lentils in the water for 12 minutes, add the green tomato, sugar and salt and cook for 10 minutes more. Meanwhile boil the rice for 11 minutes.
    - Pop the mustard seeds and chillies in half the oil and add to the dal.
    - Fry the garlic and chard in the remaining oil over high heat for 4 minutes, until dry, and serve beside the dal and rice.
- title: Khatta moong
  description: Gujarati mung beans in a tangy yogurt and gram flour sauce.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 20
  cover: stew
  ingredients:
    soya-yogurt: 300
    gram-flour: 25
    water: 250
    turmeric: 2
    groundnut-oil: 20
    mustard-seeds: 3
    garlic: 10, crushed
    green-chilli: 8, minced
    mung-beans-cooked: 520
    salt: 2
    lemon-juice: 20
    chapati: 180
  steps:
    - Whisk the yogurt, gram flour, water and turmeric until free of lumps.
    - Pop the mustard seeds in the oil, fry the garlic and chilli for 30 seconds and add the beans and salt.
    - Pour in the yogurt mixture and stir over medium-low heat for 10 minutes, until it thickens. Add the lemon juice and serve with the chapati.
