- title: Chiura with fried chana
  description: Tea-shop chickpeas with crisp toasted beaten rice.
  cuisine: nepali
  meal: breakfast
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    flattened-rice: 70
    mustard-oil: 14
    fenugreek-seeds: 0.5
    onion: 80, sliced
    chickpeas-cooked: 260
    ground-cumin: 3
    turmeric: 1
    tomato: 90, chopped
    salt: 2
  steps:
    - Toast the flattened rice in a dry pan for 3 minutes, until crunchy, and divide between plates.
    - Darken the fenugreek in the oil, add the onion and chickpeas and fry over high heat for 5 minutes.
    - Add the cumin, turmeric, tomato and salt for 3 minutes and spoon beside the rice.
- title: Phapar ko roti
  description: Himalayan buckwheat pancakes with a tingling tomato relish.
  cuisine: nepali
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    buckwheat-flour: 150
    water: 250
    salt: 2
    tomato: 220, halved
    garlic: 5
    sichuan-pepper: 0.6
    sunflower-oil: 14
  steps:
    - Beat the flour, water and half the salt for 2 minutes and let it stand.
    - Blacken the tomato in a dry pan for 8 minutes and crush with the garlic, Sichuan pepper and remaining salt.
    - Fry ladlefuls of batter in the oil over medium heat for 2 minutes a side, until full of holes, and eat with the relish.
- title: Gwaramari
  description: Kathmandu's puffy breakfast dough balls, with yogurt for dipping.
  cuisine: nepali
  meal: breakfast
  servings: 3
  minutes: 500
  cover: bites
  ingredients:
    plain-flour: 190
    baking-powder: 4
    ginger: 6, grated
    ground-cumin: 2
    salt: 2
    water: 170
    sunflower-oil: 32
    plain-yogurt: 220
  steps:
    - Beat the flour, baking powder, ginger, cumin, salt and water into a sticky paste and refrigerate overnight.
    - With wet fingers drop walnut-sized lumps into the oil in a small, medium-hot pan. Turn for 7 minutes, until round, golden and cooked through.
    - Eat hot with the yogurt.
- title: Vegetable momos with tomato achar
  description: Pleated cabbage and tofu dumplings with a sesame and tomato dip.
  cuisine: nepali
  meal: lunch
  servings: 4
  minutes: 65
  cover: dumplings
  ingredients:
    plain-flour: 280
    water: 150
    white-cabbage: 320, minced
    salt: 5
    firm-tofu: 220, crumbled
    spring-onion: 70, minced
    ginger: 18, grated
    garam-masala: 4
    sunflower-oil: 32
    tomato: 320, chopped
    sesame-seeds: 30, toasted
    dried-chillies: 2
  steps:
    - Knead the flour and water and rest for 25 minutes. Toss the cabbage with two-thirds of the salt, squeeze and mix with the tofu, spring onion, ginger, garam masala and half the oil.
    - Fry the tomato and chillies in the remaining oil for 10 minutes and blend with the sesame and remaining salt.
    - Roll the dough into thin palm-sized rounds, fill and pleat shut.
    - Steam on baking paper for 11 minutes, until no longer tacky, and serve with the dip.
- title: Chatamari
  description: A Newari rice-flour crepe topped with spiced vegetables and egg.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 25
  cover: pizza
  ingredients:
    rice-flour: 120
    water: 190
    egg: 165
    red-onion: 60, minced
    tomato: 90, diced
    peas: 80
    ground-cumin: 2
    salt: 2
    mustard-oil: 14
  steps:
    - Whisk the rice flour and water. Separately beat the eggs with the onion, tomato, peas, cumin and salt.
    - Spread a ladleful of batter in a little of the oil over medium heat and spoon some egg mixture on top.
    - Cover and cook for 5 minutes without turning, until set above and crisp below. Repeat.
- title: Wo (Newari lentil patties)
  description: Soft, gingery urad dal cakes griddled in mustard oil.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 265
  cover: pancakes
  ingredients:
    urad-dal-dry: 180
    ginger: 15
    water: 100
    ground-cumin: 3
    salt: 2.5
    mustard-oil: 22
    radish: 100, sliced
  steps:
    - Soak the urad dal for 4 hours, drain and grind with the ginger, water, cumin and salt to a thick, fluffy paste.
    - Pat spoonfuls into 1 cm cakes in the oil over medium heat and cook for 4 minutes a side, until golden and springy.
    - Serve hot with the radish.
- title: Aloo ko achar with beaten rice
  description: Potato, cucumber and pea salad in a lemony ground sesame dressing.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    sesame-seeds: 40
    potato-boiled: 350, cubed
    cucumber: 150, in batons
    peas: 100, thawed
    lemon-juice: 35
    salt: 2.5
    mustard-oil: 14
    fenugreek-seeds: 1
    green-chilli: 7, slit
    turmeric: 1
    flattened-rice: 40
  steps:
    - Toast the sesame for 3 minutes, until golden, then grind it and mix with the potato, cucumber, peas, lemon juice and salt.
    - Crisp the flattened rice in the same pan and tip out. Heat the oil, blacken the fenugreek, add the chilli and turmeric and pour over the salad.
    - Toss and eat with the rice.
- title: Bhatmas sadeko
  description: Pan-crisped soya beans dressed with raw ginger, garlic and mustard oil.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    soya-beans-cooked: 320, dried well
    mustard-oil: 14
    red-onion: 70, minced
    tomato: 100, diced
    ginger: 10, shredded
    garlic: 5, minced
    lemon-juice: 22
    salt: 2
    puffed-rice: 35
  steps:
    - Fry the soya beans in half the oil over medium-high heat for 12 minutes, until browned and chewy-crisp.
    - Tip on to the onion, tomato, ginger and garlic and mix by hand with the lemon juice, salt and remaining oil.
    - Fold in the puffed rice last.
- title: Vegetable thukpa
  description: A warming Himalayan noodle soup with cumin, greens and Sichuan pepper.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodle_soup
  ingredients:
    sunflower-oil: 16
    garlic: 10, minced
    ginger: 12, minced
    tomato: 150, chopped
    ground-cumin: 3
    sichuan-pepper: 0.8, ground
    carrot: 110, in matchsticks
    water: 850
    salt: 1.5
    wheat-noodles-dry: 140
    pak-choi: 180, sliced
    lime-juice: 15
  steps:
    - Fry the garlic, ginger, tomato, cumin and Sichuan pepper in the oil over medium heat for 5 minutes.
    - Add the carrot, water and salt and simmer for 7 minutes.
    - Cook the noodles in the broth for 4 minutes, adding the pak choi halfway, and finish with the lime juice.
- title: Jaulo with spinach
  description: A soft, soothing bowl of rice and red lentils with greens.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    sunflower-oil: 14
    cumin-seeds: 2
    white-rice-dry: 100
    red-lentils-dry: 100
    turmeric: 1
    water: 850
    salt: 2
    spinach: 150, chopped
    lemon-juice: 12
  steps:
    - Stir the cumin, rice and lentils in the oil over medium heat for 2 minutes.
    - Add the turmeric, water and salt and simmer for 22 minutes, until porridgy.
    - Fold in the spinach for 2 minutes and brighten with the lemon juice.
- title: Mushroom choila
  description: Charred mushrooms in a smoky Newari chilli dressing, with beaten rice.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    oyster-mushrooms: 450
    tomato: 130, halved
    red-chilli: 12
    garlic: 10
    sichuan-pepper: 0.6
    salt: 2.5
    mustard-oil: 24
    fenugreek-seeds: 1
    spring-onion: 40, sliced
    flattened-rice: 110, toasted
  steps:
    - Grill the mushrooms, tomato and chilli on high for 12 minutes, until blackened at the edges.
    - Pound the tomato and chilli with the garlic, Sichuan pepper and salt and toss with the torn mushrooms and spring onion.
    - Fry the fenugreek in the oil until very dark, pour over and serve with the flattened rice.
- title: Rikikur (Sherpa potato pancakes)
  description: Grated potato pancakes with butter and a spring onion yogurt sauce.
  cuisine: nepali
  meal: lunch
  servings: 2
  minutes: 30
  cover: pancakes
  ingredients:
    potato: 520, peeled
    plain-flour: 60
    salt: 2
    butter: 24
    plain-yogurt: 160
    spring-onion: 30
    green-chilli: 6
  steps:
    - Grate the potato to a pulp on the finest holes and mix with the flour and salt.
    - Spread into plate-sized pancakes in a little of the butter and cook over medium heat for 5 minutes a side.
    - Pound the spring onion and chilli into the yogurt. Melt the remaining butter over the pancakes and serve with the sauce.
- title: Dal bhat tarkari
  description: Nepal's daily plate of thin lentils, rice and cauliflower curry.
  cuisine: nepali
  meal: dinner
  servings: 4
  minutes: 45
  cover: bowl
  ingredients:
    red-lentils-dry: 230
    water: 1200
    turmeric: 4
    salt: 5.5
    mustard-oil: 38
    cauliflower: 420, in florets
    potato: 280, cubed
    ginger: 18, grated
    tomato: 180, chopped
    white-rice-dry: 260
    garlic: 14, sliced
    dried-chillies: 2
  steps:
    - Simmer the lentils in the water with half the turmeric and salt for 25 minutes.
    - Brown the cauliflower and potato in two-thirds of the oil, add the ginger, tomato and remaining turmeric and salt and cover on low for 18 minutes.
    - Meanwhile boil the rice for 11 minutes. Fry the garlic and chillies in the last of the oil for 1 minute, until golden, add to the dal and serve everything on one plate.
- title: Aloo tama bodi
  description: A sour, soupy curry of potato, bamboo shoots and black-eyed beans.
  cuisine: nepali
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    mustard-oil: 26
    bamboo-shoots: 220, sliced
    potato: 300, cubed
    ground-cumin: 5
    turmeric: 2
    cayenne: 1.5
    black-eyed-beans-cooked: 380
    water: 600
    salt: 3.5
    lemon-juice: 35
    white-rice-dry: 150
  steps:
    - Fry the bamboo shoots and potato in the oil over medium-high heat for 7 minutes, until lightly browned.
    - Add the cumin, turmeric, cayenne, beans, water and salt and boil gently for 16 minutes. Meanwhile cook the rice for 11 minutes.
    - Make the broth properly sour with the lemon juice and serve with the rice.
- title: Kwati
  description: The Newari festival soup of many beans, with caraway and ginger.
  cuisine: nepali
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    mung-beans-dry: 140
    water: 1300
    chickpeas-cooked: 250
    kidney-beans-cooked: 250
    soya-beans-cooked: 200
    ginger: 25, grated
    garam-masala: 7
    salt: 3.5
    mustard-oil: 30
    caraway-seeds: 3
    garlic: 15, sliced
    chapati: 180
  steps:
    - Simmer the mung beans in the water for 25 minutes.
    - Add the chickpeas, kidney beans, soya beans, ginger, garam masala and salt and cook for 22 minutes, until the mung dissolves into the broth.
    - Fry the caraway and garlic in the oil until brown, stir in and serve with the chapati.
- title: Dhido with rayo ko saag
  description: Stiff buckwheat porridge with fried mustard greens and soya bean broth.
  cuisine: nepali
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    mustard-oil: 20
    garlic: 12, crushed
    tomato: 160, chopped
    soya-beans-cooked: 160
    water: 750
    salt: 2.5
    dried-chillies: 2
    mustard-greens: 300, torn
    buckwheat-flour: 160
  steps:
    - Fry the garlic and tomato in half the oil, add the soya beans, half the salt and a third of the water and simmer for 12 minutes.
    - Scorch the chillies in the remaining oil and stir-fry the mustard greens with the remaining salt for 5 minutes.
    - Boil the rest of the water, pour in the flour and beat over low heat for 6 minutes, until it pulls from the pan. Serve with both.
- title: Jhol momo
  description: Soya dumplings swimming in a tangy sesame and tomato broth.
  cuisine: nepali
  meal: dinner
  servings: 3
  minutes: 50
  cover: dumplings
  ingredients:
    soya-mince-dry: 95
    red-onion: 150, minced
    coriander: 20, chopped
    garam-masala: 4
    sunflower-oil: 30
    salt: 2
    dumpling-wrappers: 250
    tomato: 380, chopped
    sesame-seeds: 45
    sichuan-pepper: 1
    water: 450
    lemon-juice: 25
  steps:
    - Scald the soya mince for 8 minutes, squeeze and mix with the onion, coriander, garam masala, two-thirds of the oil and half the salt. Pleat into the wrappers.
    - Fry the sesame, Sichuan pepper and tomato in the remaining oil for 8 minutes. Blend with the water and remaining salt, simmer for 5 minutes and add the lemon juice.
    - Steam the dumplings for 10 minutes and sit them in bowls of the broth.
- title: Syakpa (Sherpa stew)
  description: A trekking-lodge pot of potato, radish and hand-torn noodles.
  cuisine: nepali
  meal: dinner
  servings: 3
  minutes: 45
  cover: stew
  ingredients:
    plain-flour: 190
    water: 1400
    sunflower-oil: 28
    onion: 130, chopped
    garlic: 15, chopped
    potato: 400, in chunks
    daikon: 220, sliced
    sichuan-pepper: 1
    salt: 4
    broad-beans: 220
    spring-greens: 150, shredded
  steps:
    - Knead the flour with enough of the water for a firm dough and let it relax.
    - Brown the onion and garlic in the oil, add the potato, daikon, Sichuan pepper, salt and remaining water and simmer for 15 minutes.
    - Flatten the dough and tear thumb-sized pieces into the pot. Add the broad beans and spring greens and boil for 8 minutes.
- title: Thakali kalo dal
  description: Urad dal simmered in an iron pot and finished with chives fried in ghee.
  cuisine: nepali
  meal: dinner
  servings: 3
  minutes: 65
  cover: curry_rice
  ingredients:
    urad-dal-dry: 210
    water: 1200
    ginger: 20, crushed
    salt: 3.5
    basmati-rice-dry: 180
    ghee: 32
    chives: 12, snipped
    sichuan-pepper: 0.8
  steps:
    - Simmer the urad dal, water, ginger and salt, in cast iron if you have it, for 55 minutes, whisking now and then until velvety.
    - Meanwhile boil the rice for 10 minutes.
    - Fry the chives and Sichuan pepper in the ghee until the herbs turn dark, plunge into the dal and serve over the rice.
- title: Pharsi ko tarkari with soya beans
  description: Hill-village pumpkin curry with blackened fenugreek, over rice.
  cuisine: nepali
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    mustard-oil: 24
    fenugreek-seeds: 1.5
    pumpkin: 700, cubed
    ginger: 15, crushed
    green-chilli: 10, slit
    soya-beans-cooked: 270
    water: 180
    salt: 3.5
    sichuan-pepper: 0.8, ground
    white-rice-dry: 170
  steps:
    - Let the fenugreek turn almost black in the oil, then add the pumpkin and fry over medium-high heat for 5 minutes.
    - Add the ginger, chilli, soya beans, water and salt and cover for 14 minutes, until half collapsed. Meanwhile boil the rice for 11 minutes.
    - Season the pumpkin with the Sichuan pepper and serve on the rice.
- title: Aloo bodi tareko with tofu
  description: Long beans, potato and tofu fried dry with cumin and garlic.
  cuisine: nepali
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    mustard-oil: 26
    potato: 440, in thin batons
    firm-tofu: 260, in batons
    yardlong-beans: 260, in short lengths
    garlic: 12, crushed
    ground-cumin: 4
    turmeric: 1.5
    salt: 2.5
  steps:
    - Fry the potato and tofu in the oil over medium-high heat for 10 minutes, until golden.
    - Add the beans, turmeric and salt, cover and cook on medium-low for 9 minutes.
    - Add the garlic and cumin and fry uncovered for 3 minutes, until the beans wrinkle.
- title: Chyau ko jhol
  description: A brothy Nepali mushroom and pea curry on soft cornmeal.
  cuisine: nepali
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    mustard-oil: 22
    onion: 100, sliced
    oyster-mushrooms: 350, torn
    ginger: 12, grated
    tomato: 150, chopped
    ground-coriander: 4
    peas: 150
    water: 780
    salt: 2.5
    cornmeal: 130
  steps:
    - Fry the onion and mushrooms in the oil over high heat for 7 minutes. Add the ginger, tomato and coriander for 3 minutes.
    - Add the peas, salt and a third of the water and simmer for 10 minutes.
    - Meanwhile whisk the cornmeal into the remaining water at a boil and stir for 10 minutes, until stiff. Serve with the curry poured round.
- title: Chukauni with rice
  description: Palpa's potato and yogurt salad, stained gold with hot spiced oil.
  cuisine: nepali
  meal: dinner
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    white-rice-dry: 100
    sesame-seeds: 20
    plain-yogurt: 350
    potato-boiled: 320, cubed
    red-onion: 70, sliced
    salt: 2
    mustard-oil: 14
    fenugreek-seeds: 1
    turmeric: 1.5
    cayenne: 1
  steps:
    - Boil the rice for 11 minutes. Toast and crush the sesame and stir into the yogurt with the potato, onion and salt.
    - Brown the fenugreek in the oil, add the turmeric and cayenne off the heat and marble it through.
    - Serve cool over the hot rice.
- title: Tofu sekuwa
  description: Skewers marinated in cumin, lemon and Sichuan pepper, with puffed rice salad.
  cuisine: nepali
  meal: dinner
  servings: 2
  minutes: 45
  cover: skewers
  ingredients:
    mustard-oil: 22
    ginger: 12, grated
    ground-cumin: 5
    sichuan-pepper: 1, ground
    smoked-paprika: 3
    lemon-juice: 30
    salt: 2.5
    extra-firm-tofu: 420, cubed
    puffed-rice: 80
    cucumber: 160, diced
    red-onion: 60, diced
  steps:
    - Mix the oil, ginger, cumin, Sichuan pepper, paprika, salt and half the lemon juice and marinate the tofu for 25 minutes.
    - Skewer and barbecue or grill over high heat for 12 minutes, basting, until charred.
    - Toss the puffed rice, cucumber and onion with the remaining lemon juice and lay the skewers on top.
- title: Kathmandu chow mein
  description: Canteen noodles fried with soya chunks, cabbage and cumin.
  cuisine: nepali
  meal: dinner
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    soya-chunks-dry: 60
    wheat-noodles-dry: 150
    mustard-oil: 24
    red-onion: 90, sliced
    savoy-cabbage: 180, shredded
    carrot: 90, shredded
    ground-cumin: 3
    dark-soy-sauce: 10
    hot-sauce: 8
  steps:
    - Boil the soya chunks for 5 minutes, squeeze and slice. Boil the noodles for 3 minutes and drain.
    - Fry the soya in the oil over high heat until brown, then the onion, cabbage, carrot and cumin for 3 minutes.
    - Add the noodles and soy sauce, toss until they begin to stick and serve dashed with the hot sauce.
- title: Mula ko tarkari with split peas
  description: White radish stewed sweet with yellow peas and tomato, with millet.
  cuisine: nepali
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    millet-dry: 180
    mustard-oil: 26
    cumin-seeds: 3
    daikon: 520, in half-moons
    turmeric: 2
    tomato: 200, chopped
    red-chilli: 10, sliced
    split-peas-cooked: 380
    water: 250
    salt: 3.5
  steps:
    - Boil the millet for 16 minutes and drain.
    - Meanwhile fry the cumin and daikon in the oil over medium-high heat for 7 minutes, to drive off its sharpness.
    - Add the turmeric, tomato, chilli, split peas, water and salt and simmer for 15 minutes, until translucent. Serve on the millet.
- title: Sel roti
  description: Sweet rice-flour rings with banana and cardamom, made for Tihar.
  cuisine: nepali
  meal: snack
  servings: 8
  minutes: 90
  cover: fritters
  ingredients:
    rice-flour: 260, coarse
    banana: 90, mashed
    sugar: 65
    cardamom: 1, ground
    water: 200
    sunflower-oil: 60, absorbed in frying, plus extra to fill the pan 5 cm deep
  steps:
    - Beat the rice flour, banana, sugar, cardamom and water for 5 minutes into a thick, pourable batter. Rest for 1 hour.
    - Heat the oil to 175°C (350°F) in a small pan and pipe in a ring of batter.
    - Fry for 90 seconds a side, until reddish brown, hook out with a chopstick and repeat.
- title: Yomari
  description: Fig-shaped Newari rice dumplings filled with molten palm sugar and sesame.
  cuisine: nepali
  meal: snack
  servings: 6
  minutes: 50
  cover: dumplings
  ingredients:
    rice-flour: 190
    water: 220, boiling
    sesame-seeds: 60
    palm-sugar: 110
    sunflower-oil: 6
  steps:
    - Stir most of the water into the rice flour and knead when cool enough. Toast and grind the sesame and melt it with the sugar and remaining water.
    - With the oil on your fingers, shape cones of dough and hollow them out. Fill and pinch the opening into a tail.
    - Steam for 13 minutes, until glossy, and cool slightly before biting.
- title: Badam sadeko
  description: Warm peanuts tossed with onion, chilli and lemon.
  cuisine: nepali
  meal: snack
  servings: 4
  minutes: 12
  cover: nibbles
  ingredients:
    peanuts: 150
    mustard-oil: 6
    red-onion: 60, minced
    green-chilli: 6, minced
    coriander: 8, chopped
    lemon-juice: 18
    salt: 1.5
  steps:
    - Roast the peanuts in the oil over medium heat for 6 minutes, until their skins crack.
    - Cool for 3 minutes, then toss with the onion, chilli, coriander, lemon juice and salt.
