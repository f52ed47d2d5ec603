- title: Avial
  description: Kerala vegetable batons in crushed coconut and yogurt, finished with raw coconut oil.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    brown-rice-dry: 240
    yam: 250, peeled, in batons
    plantain: 200, green, in batons
    carrot: 200, in batons
    yardlong-beans: 200, in short lengths
    water: 280
    salt: 4.5
    fresh-coconut: 130
    cumin-seeds: 4
    green-chilli: 12
    soya-yogurt: 220
    coconut-oil: 15
    curry-leaves: 3
  steps:
    - Boil the rice for 25 minutes. Meanwhile cook the yam, plantain, carrot and beans with the water and salt, covered, for 16 minutes, until tender but unbroken.
    - Crush the coconut, cumin and chilli coarsely, fold in and cook on low for 4 minutes.
    - Off the heat add the yogurt, oil and curry leaves, cover for 5 minutes and serve with the rice.
- title: Kerala ishtu with idiyappam
  description: A white, gingery coconut stew of potato and peas over nests of rice noodles.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 30
  cover: noodle_soup
  ingredients:
    coconut-oil: 14
    onion: 160, sliced
    ginger: 25, shredded
    cloves: 0.4
    black-pepper: 2, cracked
    potato: 400, cubed
    carrot: 160, cubed
    water: 400
    salt: 4
    peas: 260
    coconut-milk: 400
    rice-noodles-dry: 220, fine
  steps:
    - Soften the onion, ginger, cloves and pepper in the oil over low heat for 5 minutes without colouring.
    - Add the potato, carrot, water and salt and simmer for 14 minutes. Add the peas and coconut milk and bring just back to a tremble.
    - Scald the noodles for 3 minutes, drain, twist into nests and ladle the stew round them.
- title: Olan
  description: Pale, soothing gourd and black-eyed beans in coconut milk.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    bottle-gourd: 480, in thin squares
    green-chilli: 14, slit
    water: 200
    salt: 3.5
    white-rice-dry: 160
    black-eyed-beans-cooked: 400
    coconut-milk: 280
    curry-leaves: 3
  steps:
    - Simmer the gourd and chilli with the water and salt for 10 minutes, until glassy. Meanwhile boil the rice for 11 minutes.
    - Add the beans and coconut milk to the gourd and warm over low heat for 6 minutes.
    - Bruise the curry leaves in your hand, stir them in and serve with the rice.
- title: Ulli theeyal
  description: Whole shallots in a bittersweet sauce of dark-roasted coconut and tamarind.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    mung-beans-dry: 90
    brown-rice-dry: 150
    fresh-coconut: 100, grated
    coriander-seeds: 8
    dried-chillies: 4
    water: 420
    coconut-oil: 14
    shallot: 380, small, peeled
    tamarind-paste: 25
    salt: 3.5
  steps:
    - Boil the mung beans and rice together for 32 minutes and drain.
    - Meanwhile roast the coconut, coriander seeds and chillies over medium-low heat for 12 minutes, until very dark brown, and blend with half the water.
    - Brown the shallots in the oil, add the paste, tamarind, salt and remaining water and simmer for 15 minutes. Spoon over the rice and beans.
- title: Kerala egg roast
  description: Boiled eggs buried in sweet, peppery caramelised onions.
  cuisine: indian
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    coconut-oil: 22
    onion: 350, thinly sliced
    curry-leaves: 3
    salt: 1
    kashmiri-chilli: 4
    fennel-seeds: 2, ground
    black-pepper: 1.5
    tomato: 150, sliced
    egg-boiled: 220, peeled
    chapati: 130
  steps:
    - Cook the onion, curry leaves and salt in the oil over medium heat for 16 minutes, until brown and sticky.
    - Add the chilli, fennel, pepper and tomato and fry for 6 minutes, until it all melts together.
    - Score the eggs, roll them in the masala for 3 minutes and serve with the chapati.
- title: Chettinad pepper mushrooms
  description: Mushrooms and chickpeas in a fierce masala of black pepper, fennel and star anise.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    black-pepper: 5
    fennel-seeds: 5
    star-anise: 1
    desiccated-coconut: 30
    sesame-oil: 24
    shallot: 150, sliced
    chestnut-mushrooms: 480, quartered
    tomato: 180, chopped
    chickpeas-cooked: 260
    water: 180
    salt: 3.5
    white-rice-dry: 170
  steps:
    - Toast the pepper, fennel, star anise and coconut for 3 minutes and grind finely.
    - Fry the shallot and mushrooms in the oil over high heat for 8 minutes.
    - Add the ground masala, tomato, chickpeas, water and salt and simmer for 12 minutes, until dark and thick. Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Hotel vegetable kurma
  description: The South Indian restaurant curry of vegetables in coconut, poppy seed and fennel.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    fresh-coconut: 75
    poppy-seeds: 15
    cashews: 25
    fennel-seeds: 4
    green-chilli: 10
    water: 520
    sunflower-oil: 14
    onion: 120, chopped
    potato: 220, diced
    frozen-mixed-vegetables: 400
    salt: 2
    chapati: 180
  steps:
    - Blend the coconut, poppy seeds, cashews, fennel and chilli with a third of the water until creamy.
    - Soften the onion in the oil, add the potato, mixed vegetables, salt and remaining water and boil for 10 minutes.
    - Add the paste and simmer gently for 8 minutes, until it loses its raw taste. Serve with the chapati.
- title: Poondu kuzhambu (garlic tamarind curry)
  description: Whole garlic cloves and butter beans mellowed in a tart, spicy Tamil gravy.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    sesame-oil: 32
    fenugreek-seeds: 1.5
    garlic: 75, whole cloves
    tomato: 180, puréed
    ground-coriander: 9
    kashmiri-chilli: 5
    tamarind-paste: 35
    water: 450
    salt: 3.5
    butter-beans-cooked: 340
    white-rice-dry: 180
  steps:
    - Fry the fenugreek and garlic in the oil over medium-low heat for 5 minutes, until pale gold.
    - Add the tomato, coriander and chilli for 4 minutes, then the tamarind, water, salt and beans.
    - Reduce for 18 minutes, until the garlic is soft and oil rims the pan. Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Bagara baingan
  description: Hyderabadi baby aubergines in a thick peanut, sesame and tamarind sauce.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    peanuts: 85
    sesame-seeds: 45
    desiccated-coconut: 25
    water: 550
    groundnut-oil: 35
    aubergine: 700, small, slit
    onion: 170, minced
    ground-cumin: 5
    cayenne: 2
    tamarind-paste: 35
    salt: 5
    basmati-rice-dry: 240
  steps:
    - Roast the peanuts for 4 minutes, adding the sesame and coconut for the last 1 minute, and blend with half the water.
    - Fry the aubergines in the oil over medium heat for 9 minutes and remove. Brown the onion in the pan with the cumin and cayenne.
    - Add the nut paste, tamarind, salt, remaining water and aubergines, cover and simmer for 20 minutes. Meanwhile boil the rice for 10 minutes to serve.
- title: Mirchi ka salan with tofu
  description: Blistered mild chillies and tofu in a nutty, sour Deccan gravy.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    groundnut-oil: 20
    poblano: 280, in wide strips
    firm-tofu: 300, cubed
    nigella-seeds: 2
    ginger: 14, grated
    peanut-butter: 45
    tahini: 30
    tamarind-paste: 25
    water: 400
    salt: 3
    basmati-rice-dry: 170
  steps:
    - Blister the poblano and brown the tofu in the oil over high heat for 7 minutes, adding the nigella and ginger at the end.
    - Whisk the peanut butter, tahini, tamarind, water and salt and pour in.
    - Simmer on low for 14 minutes, until the oil separates. Meanwhile boil the rice for 10 minutes, drain and serve it alongside.
- title: Mangalorean chana gassi
  description: Chickpeas and yam in a red, tangy Bunt coconut curry.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    yam: 350, peeled and cubed
    water: 400
    salt: 3
    coconut-oil: 15
    garlic: 18, crushed
    kashmiri-chilli: 8
    ground-coriander: 8
    coconut-milk: 300
    tamarind-paste: 22
    chickpeas-canned: 480
    white-rice-dry: 200
  steps:
    - Simmer the yam in the water with the salt for 15 minutes, until tender.
    - Brown the garlic in the oil, add the chilli and coriander off the heat and scrape into the yam.
    - Add the coconut milk, tamarind and chickpeas and simmer for 12 minutes, until deep orange. Meanwhile boil the rice for 11 minutes and serve with it.
- title: Paneer ghee roast
  description: Kundapur's glossy red chilli and tamarind paste, fried in ghee round paneer.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: stir_fry
  ingredients:
    coriander-seeds: 7
    fennel-seeds: 2
    kashmiri-chilli: 9
    garlic: 18
    tamarind-paste: 18
    plain-yogurt: 90
    salt: 3
    ghee: 32
    paneer: 300, cubed
    curry-leaves: 3
    white-rice-dry: 170
    cucumber: 240, sliced
  steps:
    - Toast the coriander seeds and fennel for 2 minutes, until fragrant, and grind with the chilli, garlic, tamarind, yogurt and salt.
    - Sear the paneer in the ghee and remove. Fry the paste over medium-low heat for 10 minutes, until dark and the ghee runs out. Meanwhile boil the rice for 11 minutes.
    - Coat the paneer and curry leaves in the paste and serve with the rice and cucumber.
- title: Pineapple menaskai
  description: Udupi's hot, sweet and sour pineapple curry with roasted sesame and peanuts.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    pineapple: 420, cubed
    peanuts: 55
    tamarind-paste: 15
    water: 420
    salt: 3.5
    urad-dal-dry: 25
    sesame-seeds: 30
    dried-chillies: 4
    fresh-coconut: 55
    white-rice-dry: 190
  steps:
    - Simmer the pineapple, peanuts, tamarind and salt in two-thirds of the water for 10 minutes.
    - Dry-roast the urad dal, sesame and chillies until brown and blend with the coconut and remaining water.
    - Stir the paste in and cook for 10 minutes, until thick, while you boil the rice for 11 minutes.
- title: Tofu moilee
  description: Turmeric-rubbed tofu in a gentle Keralan coconut broth with tomato and lime.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    firm-tofu: 450, in slabs
    turmeric: 3
    salt: 3
    coconut-oil: 15
    onion: 130, sliced
    ginger: 18, shredded
    green-chilli: 10, slit
    light-coconut-milk: 400
    cherry-tomatoes: 160, halved
    lime-juice: 18
    basmati-rice-dry: 170
  steps:
    - Rub the tofu with half the turmeric and salt and sear in the oil for 2 minutes a side. Remove, and boil the rice for 10 minutes.
    - Soften the onion, ginger and chilli in the pan, then add the coconut milk and remaining turmeric and salt.
    - Lay in the tofu and tomatoes and simmer for 6 minutes, swirling rather than stirring. Add the lime juice and serve with the rice.
- title: Soya ularthiyathu
  description: Kerala toddy-shop black pepper fry of soya chunks and coconut slivers.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 35
  cover: stir_fry
  ingredients:
    cassava: 480, peeled, cored and cubed
    soya-chunks-dry: 150
    coconut-oil: 30
    fresh-coconut: 45, slivered
    shallot: 180, sliced
    ginger: 20, crushed
    curry-leaves: 4
    garam-masala: 6
    black-pepper: 3
    salt: 3.5
  steps:
    - Boil the cassava, uncovered, for 25 minutes, until completely soft, and drain. Boil the soya chunks for 5 minutes and squeeze dry.
    - Meanwhile fry the coconut, shallot, ginger and curry leaves in the oil for 6 minutes.
    - Add the chunks, garam masala, pepper and salt and keep turning over medium heat for 14 minutes, until nearly black. Pile on the cassava.
- title: Kappa puzhukku with red beans
  description: Crushed cassava and adzuki beans with coconut, garlic and green chilli.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 40
  cover: stew
  ingredients:
    cassava: 550, peeled, cored and cubed
    fresh-coconut: 70
    garlic: 10
    green-chilli: 10
    turmeric: 2
    adzuki-beans-cooked: 350
    water: 120
    salt: 3.5
    coconut-oil: 12
    mustard-seeds: 3
  steps:
    - Boil the cassava in an open pan for 25 minutes, until falling apart, and drain.
    - Crush the coconut, garlic, chilli and turmeric and add to the cassava with the beans, water and salt. Cover on low for 6 minutes, then pound roughly with a wooden spoon.
    - Pop the mustard seeds in the oil and fold through.
- title: Chennai vada curry
  description: Crumbled chana dal fritters in a fennel-scented onion gravy.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 165
  cover: curry_rice
  ingredients:
    chana-dal-dry: 280
    fennel-seeds: 6
    salt: 5
    groundnut-oil: 45
    onion: 220, minced
    garlic: 16, crushed
    tomato: 240, chopped
    curry-powder: 12
    water: 750
    mint: 10, chopped
    white-rice-dry: 210
  steps:
    - Soak the chana dal for 2 hours, drain and grind roughly with the fennel and half the salt.
    - Fry flat lumps of it in two-thirds of the oil over medium heat for 4 minutes a side, then break up.
    - Brown the onion and garlic in the rest, add the tomato, curry powder, water and remaining salt and boil for 8 minutes.
    - Simmer the crumbled fritters and mint in the gravy for 10 minutes. Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Bassaru with millet mudde
  description: Karnataka dill and lentil broth, its strained greens and a firm millet ball.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 55
  cover: bowl
  ingredients:
    toor-dal-dry: 170
    water: 1500
    spinach: 250, chopped
    dill: 50, chopped
    salt: 3
    fresh-coconut: 45
    garlic: 12
    tamarind-paste: 18
    black-pepper: 2
    groundnut-oil: 18
    onion: 110, chopped
    millet-flour: 190
  steps:
    - Simmer the toor dal in three-quarters of the water for 28 minutes, add the spinach, dill and salt for 5 minutes, then strain, keeping the broth.
    - Blend the coconut, garlic, tamarind, pepper and a spoonful of the dal, and boil in the broth for 6 minutes.
    - Fry the onion in the oil for 5 minutes, until golden, and toss with the strained dal and greens.
    - Boil the remaining water, beat in the flour and cook, covered, on low for 6 minutes. Shape one ball per serving and pinch off pieces to dip.
- title: Bendakaya pulusu
  description: Andhra okra and sweet potato stewed in tamarind, with mashed dal and rice.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    toor-dal-dry: 130
    water: 850
    groundnut-oil: 24
    okra: 300, in long pieces
    onion: 120, sliced
    sweet-potato: 200, cubed
    tamarind-paste: 32
    cayenne: 2
    salt: 3.5
    white-rice-dry: 150
  steps:
    - Simmer the toor dal in just over half the water for 38 minutes and mash it plain and thick.
    - Meanwhile fry the okra and onion in the oil over medium-high heat for 7 minutes. Add the sweet potato, tamarind, cayenne, salt and remaining water and simmer for 18 minutes.
    - While the stew simmers, boil the rice for 11 minutes and top with a spoonful of dal and plenty of the sour stew.
- title: Goan vegetable vindaloo
  description: Aubergine and kidney beans in a hot, garlicky vinegar masala.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    kashmiri-chilli: 12
    garlic: 30
    cumin-seeds: 5
    cloves: 0.6
    cinnamon: 2
    cider-vinegar: 55
    sunflower-oil: 40
    onion: 240, sliced
    aubergine: 480, cubed
    kidney-beans-canned: 480, rinsed
    water: 400
    brown-sugar: 12
    salt: 2
    white-rice-dry: 250
  steps:
    - Grind the chilli, garlic, cumin, cloves and cinnamon with the vinegar.
    - Fry the onion and aubergine in the oil over medium-high heat for 12 minutes, then the paste for 3 minutes.
    - Add the beans, water, sugar and salt and simmer for 20 minutes, until the vinegar mellows. Meanwhile boil the rice for 11 minutes and serve with it.
- title: Cauliflower xacuti
  description: A complex Goan curry of toasted coconut, poppy seeds and nutmeg.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    desiccated-coconut: 80
    poppy-seeds: 18
    coriander-seeds: 9
    star-anise: 1
    dried-chillies: 4
    nutmeg: 1
    water: 650
    coconut-oil: 20
    onion: 200, sliced
    cauliflower: 600, in florets
    peas: 280
    tamarind-paste: 18
    salt: 4.5
    white-rice-dry: 240
  steps:
    - Toast the coconut, poppy seeds, coriander seeds, star anise and chillies until well browned. Blend with the nutmeg and half the water.
    - Brown the onion in the oil, add the paste, cauliflower, salt and remaining water and simmer for 14 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Add the peas and tamarind for 4 minutes more. Serve with the rice.
- title: Tofu cafreal
  description: Slabs of tofu fried in Goa's green coriander marinade, with potato wedges.
  cuisine: indian
  meal: dinner
  servings: 2
  minutes: 40
  cover: tray_bake
  ingredients:
    potato: 480, in wedges
    sunflower-oil: 26
    coriander: 60
    green-chilli: 10
    garlic: 12
    cinnamon: 1
    black-pepper: 1.5
    lime-juice: 30
    salt: 2.5
    extra-firm-tofu: 360, in scored slabs
  steps:
    - Roast the potato in half the oil at 220°C (425°F) for 32 minutes.
    - Meanwhile blend the coriander, chilli, garlic, cinnamon, pepper, lime juice and salt, rub into the tofu and leave for 20 minutes.
    - Fry the slabs in the remaining oil over medium heat for 4 minutes a side, adding the spare marinade at the end to make a sauce for the wedges.
- title: Goan caldine
  description: A mild yellow coconut curry of okra, courgette and white beans.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 160
    sunflower-oil: 12
    onion: 120, sliced
    okra: 200, whole
    courgette: 250, in chunks
    turmeric: 3
    ground-cumin: 4
    coconut-milk: 280
    water: 150
    haricot-beans-cooked: 300
    salt: 3.5
    white-vinegar: 10
  steps:
    - Boil the rice for 11 minutes. Meanwhile fry the onion, okra and courgette in the oil over medium heat for 5 minutes.
    - Stir in the turmeric and cumin, then the coconut milk, water, beans and salt, and simmer for 10 minutes, until the okra bends.
    - Season with the vinegar and pour over the rice.
- title: Undhiyu
  description: Gujarat's winter pot of roots and beans layered with green coconut masala.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    coriander: 70
    fresh-coconut: 70
    roasted-peanuts: 55
    green-chilli: 15
    garlic: 18
    ground-cumin: 7
    salt: 5
    groundnut-oil: 48
    sweet-potato: 350, in chunks
    new-potatoes: 350, halved
    aubergine: 280, in chunks
    green-beans: 220
    pigeon-peas-cooked: 380
    water: 280
    lemon-juice: 25
  steps:
    - Pulse the coriander, coconut, peanuts, chilli, garlic, cumin and salt and toss with the sweet potato, new potatoes and aubergine.
    - Heat the oil in a heavy pot, lay in the green beans and pigeon peas and stack the coated vegetables on top.
    - Add the water, seal and cook on low for 40 minutes without stirring. Add the lemon juice and turn the pot over gently.
- title: Ringan no olo with bajra rotla
  description: Kathiawadi smoked aubergine with spring onions and thick millet bread.
  cuisine: indian
  meal: dinner
  servings: 2
  minutes: 45
  cover: flatbread
  ingredients:
    aubergine: 600
    groundnut-oil: 28
    garlic: 20, pounded
    spring-onion: 160, sliced
    tomato: 130, chopped
    kashmiri-chilli: 3
    salt: 2.5
    millet-flour: 170
    water: 140, hot
  steps:
    - Grill the pricked aubergines on high for 22 minutes, turning, until black, then skin and mash.
    - Fry the garlic and spring onion in the oil for 3 minutes, add the tomato, chilli, salt and aubergine and cook for 8 minutes.
    - Knead the flour and hot water with the heel of your hand, pat into rounds 5 mm thick and dry-griddle for 4 minutes a side.
- title: Vegetable Kolhapuri
  description: Mixed vegetables in a fiery red paste of sesame, coconut and chilli.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    sesame-seeds: 28
    desiccated-coconut: 30
    dried-chillies: 5
    cloves: 0.4
    tomato: 260
    groundnut-oil: 26
    onion: 160, minced
    cauliflower: 280, in florets
    carrot: 150, in batons
    peas: 230
    water: 300
    salt: 2
    chapati: 190
  steps:
    - Roast the sesame, coconut, chillies and cloves for 3 minutes and blend with the tomato.
    - Brown the onion in the oil, add the paste and fry over medium heat for 6 minutes, until it glistens.
    - Add the cauliflower, carrot, water and salt, cover for 12 minutes, then add the peas for 3 minutes. Serve with the chapati.
- title: Sindhi kadhi
  description: Vegetables in a tangy broth of slowly roasted gram flour and tamarind.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    sunflower-oil: 42
    fenugreek-seeds: 2
    cumin-seeds: 4
    gram-flour: 95
    water: 1300
    turmeric: 2
    salt: 5
    potato: 300, in chunks
    green-beans: 200
    okra: 220, whole
    tamarind-paste: 35
    basmati-rice-dry: 260
  steps:
    - Sizzle the fenugreek and cumin in the oil, add the gram flour and stir over low heat for 7 minutes, until golden brown.
    - Whisk in the water, turmeric and salt, add the potato and simmer for 12 minutes.
    - Add the beans, okra and tamarind and cook for 15 minutes more. Meanwhile boil the rice for 10 minutes and ladle the kadhi over.
- title: Shukto
  description: Bengal's gently bitter vegetable stew in a poppy seed and mustard sauce.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 40
  cover: curry_rice
  ingredients:
    poppy-seeds: 28
    mustard-seeds: 7
    ginger: 15
    soya-milk: 300
    mustard-oil: 28
    bitter-gourd: 110, sliced
    sweet-potato: 220, in batons
    plantain: 150, green, in batons
    aubergine: 180, in batons
    water: 280
    salt: 3
    white-rice-dry: 160
  steps:
    - Grind the poppy seeds and mustard seeds, then blend with the ginger and soya milk.
    - Brown the bitter gourd in the oil and lift out. Fry the sweet potato, plantain and aubergine for 5 minutes, add the water and salt and cover for 12 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Add the seed milk and gourd and simmer on low for 5 minutes. Serve with the rice.
- title: Labra with mung dal
  description: A soft Bengali jumble of pumpkin, radish and greens with fennel and nigella.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    mustard-oil: 38
    fennel-seeds: 2
    nigella-seeds: 2
    cumin-seeds: 2
    pumpkin: 420, cubed
    daikon: 220, cubed
    white-cabbage: 220, chopped
    spinach: 200
    ginger: 20, grated
    salt: 4.5
    mung-dal-dry: 190
    white-rice-dry: 200
    water: 1000
  steps:
    - Crackle the fennel, nigella and cumin in the oil, then add the pumpkin, daikon, cabbage, spinach and half the salt. Cover and cook on low for 30 minutes in their own juices.
    - Meanwhile simmer the mung dal and rice in the water with the remaining salt for 22 minutes, until soft.
    - Add the ginger to the vegetables, fry until dry and slightly mashed, and serve on the dal and rice.
- title: Shorshe tofu
  description: Tofu steamed in a sinus-clearing Bengali mustard and coconut paste.
  cuisine: indian
  meal: dinner
  servings: 2
  minutes: 40
  cover: curry_rice
  ingredients:
    mustard-seeds: 12, mostly yellow
    water: 90
    fresh-coconut: 35
    green-chilli: 10
    turmeric: 1
    salt: 2.5
    firm-tofu: 320, sliced
    mustard-oil: 14
    basmati-rice-dry: 120
  steps:
    - Soak the mustard seeds in the water for 15 minutes, then grind with the coconut, chilli, turmeric and salt.
    - Coat the tofu in a heatproof dish, pour the oil over and cover with foil.
    - Steam for 15 minutes, until the paste has set. Meanwhile boil the rice for 10 minutes, drain and serve it alongside.
- title: Chanar dalna
  description: Fried paneer and potato in a light, onion-free Bengali cumin broth.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    mustard-oil: 22
    paneer: 250, cubed
    potato: 280, cubed
    bay-leaves: 0.4
    ginger: 20, grated
    ground-cumin: 6
    tomato: 140, grated
    water: 400
    sugar: 5
    salt: 3
    white-rice-dry: 160
  steps:
    - Lightly brown the paneer in the oil and remove, then fry the potato and bay for 5 minutes.
    - Add the ginger, cumin and tomato and cook for 4 minutes. Add the water, sugar and salt and simmer for 10 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Return the paneer for 4 minutes, until spongy, and serve with the drained rice.
- title: Niramish kosha with soya
  description: Soya chunks and potato slow-fried in a dark, sweet-spiced Bengali masala.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    soya-chunks-dry: 140
    soya-yogurt: 110
    kashmiri-chilli: 5
    mustard-oil: 32
    sugar: 7
    potato: 300, quartered
    ginger: 25, grated
    tomato: 180, chopped
    water: 380
    salt: 3.5
    garam-masala: 4
    basmati-rice-dry: 140
  steps:
    - Boil the soya chunks for 5 minutes, squeeze and mix with the yogurt and chilli.
    - Caramelise the sugar in the oil, then brown the potato in it. Add the ginger, tomato and chunks and fry over medium heat for 12 minutes, scraping constantly.
    - Add the water and salt, cover for 18 minutes and finish with the garam masala. Meanwhile boil the rice for 10 minutes to serve.
- title: Assamese bor tenga
  description: Red lentil fritters floating in a light, sour tomato and lemon broth.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 95
  cover: curry_rice
  ingredients:
    red-lentils-dry: 190
    green-chilli: 8
    salt: 3.5
    mustard-oil: 36
    fenugreek-seeds: 1
    tomato: 420, sliced
    turmeric: 2
    water: 550
    lemon-juice: 30
    white-rice-dry: 160
  steps:
    - Soak the lentils for 1 hour, drain and grind with the chilli and half the salt. Fry small spoonfuls in the oil for 3 minutes a side and remove.
    - Add the fenugreek, tomato, turmeric and remaining salt to the pan and cook to a pulp, then add the water and boil for 6 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Simmer the fritters in it for 5 minutes, add the lemon juice and serve with the rice.
- title: Odia besara
  description: Pumpkin, beans and potato in a pungent paste of mustard and garlic.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    mustard-seeds: 14
    garlic: 15
    dried-chillies: 2
    water: 420
    mustard-oil: 24
    pumpkin: 350, cubed
    potato: 200, cubed
    turmeric: 2
    salt: 3.5
    broad-beans: 300
    white-rice-dry: 180
  steps:
    - Grind the mustard seeds, garlic and chillies with a little of the water until smooth.
    - Fry the pumpkin and potato in the oil for 5 minutes. Add the remaining water first, then the paste, turmeric and salt, since frying would make it bitter.
    - Simmer for 10 minutes, then add the broad beans for 6 minutes. Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Naga beans with bamboo shoot
  description: An oil-free kidney bean stew with smashed ginger, chilli and tingling pepper.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    kidney-beans-cooked: 600
    bamboo-shoots: 170, shredded
    tomato: 220, chopped
    red-chilli: 15, slit
    water: 450
    salt: 3.5
    jasmine-rice-dry: 190
    ginger: 22
    garlic: 15
    sichuan-pepper: 1.5
  steps:
    - Boil the beans, bamboo shoots, tomato, chilli, water and salt over medium heat for 18 minutes, until thick. Cook the rice separately for 11 minutes.
    - Smash the ginger, garlic and Sichuan pepper in a mortar.
    - Stir into the beans for the last 3 minutes, so that they stay sharp, and serve over the rice.
- title: Gobi Manchurian
  description: Oven-crisped cauliflower in a sticky garlic, chilli and soy sauce.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: stir_fry
  ingredients:
    gram-flour: 70
    cornflour: 40
    water: 220
    cauliflower: 600, in small florets
    sunflower-oil: 36
    white-rice-dry: 170
    garlic: 22, minced
    green-chilli: 10, minced
    spring-onion: 70, sliced
    tamari: 20
    ketchup: 40
    rice-vinegar: 15
  steps:
    - Whisk the gram flour, cornflour and half the water and coat the cauliflower. Drizzle with two-thirds of the oil and bake on a lined tray at 230°C (450°F) for 28 minutes.
    - Meanwhile boil the rice for 11 minutes. Stir-fry the garlic, chilli and spring onion in the remaining oil, add the tamari, ketchup, vinegar and remaining water and boil until syrupy.
    - Toss the florets through and serve at once on the rice.
- title: Green egg curry with cashews
  description: Halved eggs in a smooth cashew, coconut and green chilli sauce.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    cashews: 55
    coriander: 35
    green-chilli: 10
    garlic: 10
    light-coconut-milk: 350
    sunflower-oil: 12
    cumin-seeds: 3
    salt: 2
    egg-boiled: 330, halved
    lime-juice: 18
    basmati-rice-dry: 170
  steps:
    - Blend the cashews, coriander, chilli, garlic and coconut milk until no specks of nut remain.
    - Fry the cumin in the oil, add the sauce and salt and stir over low heat for 10 minutes. Meanwhile boil the rice for 10 minutes and drain.
    - Settle the eggs in, yolks up, for 3 minutes, add the lime juice and serve with the rice.
- title: Parsi aubergine patio with dhan dar
  description: A hot, sweet and sour aubergine relish over plain yellow dal and rice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    toor-dal-dry: 240
    water: 950
    turmeric: 3
    salt: 5
    sunflower-oil: 38
    onion: 200, minced
    aubergine: 420, diced
    passata: 280
    kashmiri-chilli: 6
    palm-sugar: 22
    cider-vinegar: 30
    basmati-rice-dry: 220
  steps:
    - Simmer the toor dal with the water, turmeric and half the salt for 40 minutes and purée.
    - Meanwhile fry the onion and aubergine in the oil over medium heat for 14 minutes. Add the passata, chilli, sugar, vinegar and remaining salt and reduce for 15 minutes, until it holds on a spoon.
    - While the relish reduces, boil the rice for 10 minutes and layer rice, dal and relish on each plate.
