- title: Pe byouk htamin kyaw
  description: Burmese breakfast fried rice with soft peas and golden shallots.
  cuisine: burmese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    groundnut-oil: 20
    shallot: 90, thinly sliced
    turmeric: 1
    pigeon-peas-cooked: 200
    white-rice-cooked: 320
    salt: 2
  steps:
    - Fry the shallot in the oil over medium heat for 6 minutes, until golden, and lift out half.
    - Add the turmeric, pigeon peas, rice and salt and toss over high heat for 5 minutes, until very hot.
    - Top with the reserved shallot.
- title: Mohinga with oyster mushrooms
  description: Myanmar's morning noodle soup of lemongrass broth thickened with toasted gram flour.
  cuisine: burmese
  meal: breakfast
  servings: 4
  minutes: 40
  cover: noodle_soup
  ingredients:
    gram-flour: 70
    groundnut-oil: 30
    lemongrass: 30, minced
    ginger: 20, minced
    oyster-mushrooms: 320, shredded
    turmeric: 2
    paprika: 4
    water: 1500
    shallot: 160, small, whole
    tamari: 35
    rice-noodles-dry: 220
    lime-juice: 30
  steps:
    - Toast the gram flour for 4 minutes and whisk it into the water.
    - Fry the lemongrass, ginger and mushrooms in the oil over medium-high heat for 7 minutes, adding the turmeric and paprika at the end.
    - Add the floury water, shallots and tamari and simmer for 22 minutes, stirring often.
    - Meanwhile boil the noodles for 3 minutes, drain, cover with soup and add the lime juice.
- title: Si htamin
  description: Golden sticky rice with fried onion and crushed salted sesame.
  cuisine: burmese
  meal: breakfast
  servings: 3
  minutes: 100
  cover: rice
  ingredients:
    sticky-rice-dry: 210
    groundnut-oil: 26
    onion: 160, thinly sliced
    turmeric: 2
    water: 270
    sesame-seeds: 28
    salt: 2.5
  steps:
    - Soak the rice for 1 hour and drain. Fry the onion in the oil with the turmeric for 10 minutes and remove half.
    - Add the rice and water to the pan, cover and cook on very low heat for 22 minutes.
    - Toast the sesame in a dry pan for 2 minutes, until golden, crush with the salt and scatter over the rice with the reserved onion.
- title: Tohu nway (warm Shan tofu noodles)
  description: Rice noodles under a ladle of molten chickpea custard with chilli oil.
  cuisine: burmese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: noodle_soup
  ingredients:
    gram-flour: 85
    water: 550
    turmeric: 0.5
    rice-noodles-dry: 90
    tamari: 15
    chilli-oil: 10
    sesame-seeds: 10, toasted
    coriander: 8, chopped
  steps:
    - Whisk the gram flour, turmeric and water and stir over medium heat for 10 minutes, until it flows like custard.
    - Meanwhile boil the noodles for 4 minutes and drain into bowls.
    - Blanket them with the custard and top with the tamari, chilli oil, sesame and coriander.
- title: Tohu thoke (Shan tofu salad)
  description: Cool slices of home-made chickpea tofu in tamarind and garlic oil.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 90
  cover: salad
  ingredients:
    gram-flour: 130
    water: 480
    turmeric: 1
    salt: 2.5
    groundnut-oil: 20
    garlic: 14, sliced
    tamarind-paste: 18
    white-cabbage: 130, shredded
    lime-leaves: 1, finely shredded
    roasted-peanuts: 25, crushed
  steps:
    - Cook the gram flour, water, turmeric and salt over medium heat, whisking, for 8 minutes, until very thick. Pour into a dish and chill for 1 hour.
    - Fry the garlic in the oil until golden and stir in the tamarind off the heat.
    - Cut the set block into strips and turn gently with the cabbage, lime leaves, peanuts and dressing.
- title: Gin thoke (ginger salad)
  description: Lime-cured ginger tossed with cabbage and a heap of fried beans and seeds.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    ginger: 35, young, in fine threads
    lime-juice: 35
    salt: 2
    groundnut-oil: 16
    chickpeas-cooked: 220, dried well
    peanuts: 40
    sesame-seeds: 18
    chinese-cabbage: 200, shredded
    tomato: 110, sliced
  steps:
    - Steep the ginger in the lime juice and salt for 20 minutes, until it blushes.
    - Fry the chickpeas in the oil over medium-high heat for 9 minutes, adding the peanuts and sesame for the last 3 minutes.
    - Mix everything by hand with the cabbage and tomato.
- title: Burmese tomato salad with rice
  description: Firm tomatoes dressed with shallot oil, peanuts and toasted gram flour.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    jasmine-rice-dry: 100
    gram-flour: 15
    groundnut-oil: 18
    shallot: 90, thinly sliced
    tomato: 280, in thin wedges
    green-tomato: 150, in thin wedges
    roasted-peanuts: 45, pounded
    salt: 2
    coriander: 10
  steps:
    - Boil the rice for 11 minutes. Toast the gram flour until tan and set aside, then crisp half the shallot in the oil.
    - Toss the red and green tomatoes with the raw shallot, peanuts, salt, flour and the oil from the pan.
    - Crown with the fried shallot and coriander and eat with the rice.
- title: Khauk swe thoke
  description: Street-stall noodle salad with cabbage, cucumber and a nutty, clinging dressing.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    wheat-noodles-dry: 140
    gram-flour: 30
    chilli-oil: 18
    tamarind-paste: 18
    soy-sauce: 12
    water: 40
    white-cabbage: 110, shredded
    cucumber: 120, shredded
    tofu-puffs: 60, sliced
  steps:
    - Boil the noodles for 4 minutes, with the tofu puffs for the last 1 minute, and cool under the tap.
    - Toast the gram flour over medium heat for 4 minutes, then mix with the chilli oil, tamarind, soy sauce and water.
    - Work the dressing through the noodles, cabbage and cucumber with your fingers.
- title: Samusa thoke
  description: Broken potato pastries in a salad of chickpeas, mint and cabbage.
  cuisine: burmese
  meal: lunch
  servings: 3
  minutes: 40
  cover: salad
  ingredients:
    potato-boiled: 300, crushed
    garam-masala: 4
    red-onion: 120, thinly sliced
    salt: 2
    spring-roll-wrappers: 110, in strips
    groundnut-oil: 28
    chickpeas-cooked: 300
    white-cabbage: 160, shredded
    mint: 14
    lime-juice: 35
  steps:
    - Mix the potato, garam masala, half the onion and half the salt and fold into triangles in the wrappers.
    - Brush with most of the oil and bake at 200°C (400°F) for 18 minutes, until crackly.
    - Snip into pieces over the chickpeas, cabbage, mint and remaining onion, and dress with the lime juice and remaining oil and salt.
- title: Shan noodles with tofu
  description: Sticky rice noodles with a five-spice tomato sauce and sharp greens.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    mustard-greens: 90, finely sliced
    rice-vinegar: 20
    groundnut-oil: 16
    garlic: 10, minced
    firm-tofu: 200, crumbled
    tomato: 280, chopped
    five-spice: 1.5
    tamari: 18
    rice-noodles-dry: 130
    roasted-peanuts: 20, crushed
  steps:
    - Scrunch the mustard greens with the vinegar and set aside.
    - Fry the garlic and tofu in the oil for 4 minutes, add the tomato, five-spice and tamari and simmer for 10 minutes.
    - Meanwhile boil the noodles for 5 minutes and top with the sauce, pickled leaves and peanuts.
- title: Htamin thoke (hand-mixed rice salad)
  description: Rice, potato and glass noodles squeezed together with tamarind and red oil.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 25
  cover: rice
  ingredients:
    jasmine-rice-dry: 80
    glass-noodles-dry: 35
    gram-flour: 28
    groundnut-oil: 22
    paprika: 3
    potato-boiled: 150, sliced
    green-papaya: 110, shredded
    tamarind-paste: 20
    tamari: 18
  steps:
    - Boil the rice for 11 minutes, adding the noodles for the last 3 minutes, then drain and rinse cool.
    - Toast the gram flour until fragrant and tip out. Warm the oil with the paprika until red.
    - Mix everything by hand with the potato, papaya, tamarind and tamari, crushing the potato as you go.
- title: Khayan thee thoke
  description: Smoky aubergine salad with sesame, crisp garlic and rice.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    aubergine: 520, slim
    jasmine-rice-dry: 100
    groundnut-oil: 16
    garlic: 14, sliced
    shallot: 50, sliced
    sesame-seeds: 28, toasted
    lime-juice: 22
    salt: 2
  steps:
    - Char the aubergines over a flame or under the grill for 15 minutes, then peel and shred. Meanwhile boil the rice for 11 minutes.
    - Fry the garlic in the oil over medium-low heat until crisp.
    - Mix the flesh with the garlic and its oil, the shallot, sesame, lime juice and salt, and serve warm with the rice.
- title: Kyazan hinga
  description: A peppery glass noodle soup with wood ear mushrooms and tofu.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    dried-wood-ear: 10
    groundnut-oil: 14
    onion: 90, sliced
    garlic: 14, crushed
    water: 900
    tamari: 22
    firm-tofu: 220, in strips
    glass-noodles-dry: 110
    black-pepper: 2
    coriander: 8
  steps:
    - Soak the wood ear for 15 minutes in a hot bowlful from the kettle, then slice.
    - Fry the onion and garlic in the oil for 4 minutes, add the water, tamari, tofu and wood ear and simmer for 6 minutes.
    - Add the noodles for 4 minutes, until clear, and finish with the pepper and coriander.
- title: Pe hin cho with gourd
  description: A light Burmese lentil soup with bottle gourd and turmeric-fried onion.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    red-lentils-dry: 140
    water: 850
    ginger: 10, bruised
    bottle-gourd: 260, sliced
    salt: 2.5
    glass-noodles-dry: 35
    groundnut-oil: 18
    onion: 100, sliced
    turmeric: 1.5
  steps:
    - Simmer the lentils, water and ginger for 12 minutes, then add the gourd and salt for 8 minutes and the noodles for 4 minutes.
    - Meanwhile fry the onion in the oil with the turmeric until frizzled.
    - Pour it, oil and all, over the soup.
- title: Ohn no khao swe with tofu
  description: Wheat noodles in a silky coconut and gram flour broth with lime and raw onion.
  cuisine: burmese
  meal: dinner
  servings: 4
  minutes: 35
  cover: noodle_soup
  ingredients:
    groundnut-oil: 25
    onion: 250, thinly sliced
    ginger: 18, grated
    paprika: 5
    turmeric: 2
    firm-tofu: 420, cubed
    gram-flour: 55
    water: 950
    coconut-milk: 300
    soy-sauce: 30
    wheat-noodles-dry: 270
    lime-juice: 35
  steps:
    - Soften most of the onion with the ginger in the oil for 8 minutes, then add the paprika, turmeric and tofu.
    - Whisk the gram flour into the water, pour in with the coconut milk and soy sauce and simmer for 16 minutes.
    - Meanwhile boil the noodles for 4 minutes, ladle the broth over and top with the raw onion and lime juice.
- title: Burmese golden egg curry
  description: Turmeric-fried eggs in a sweet shallot and tomato sauce.
  cuisine: burmese
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    groundnut-oil: 24
    turmeric: 1
    egg-boiled: 220, peeled
    shallot: 130, minced
    paprika: 3
    tomato: 260, chopped
    tamarind-paste: 8
    salt: 2
    green-chilli: 8, slit
    jasmine-rice-dry: 125
  steps:
    - Fry the eggs in the oil and turmeric for 4 minutes, until bubbled and gold, then remove and halve.
    - Cook the shallot in the pan for 6 minutes, add the paprika, tomato, tamarind and salt and simmer for 10 minutes. Meanwhile boil the rice for 11 minutes.
    - Lay the eggs and chilli in the sauce for 2 minutes and serve with the rice.
- title: Shwe payon thee hin
  description: Pumpkin and peanuts simmered with tamarind until the oil returns.
  cuisine: burmese
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    shallot: 140
    garlic: 14
    groundnut-oil: 26
    turmeric: 2
    pumpkin: 700, in chunks
    peanuts: 70
    tamarind-paste: 18
    miso: 35
    water: 280
    jasmine-rice-dry: 180
  steps:
    - Pound the shallot and garlic and fry in the oil with the turmeric over medium-low heat for 8 minutes.
    - Add the pumpkin, peanuts, tamarind, miso and water, cover for 12 minutes, then reduce uncovered until oil glints on top.
    - Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Khayan thee hnat
  description: Aubergines braised soft in onion and paprika oil with butter beans.
  cuisine: burmese
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    groundnut-oil: 38
    onion: 220, minced
    paprika: 6
    dried-shiitake: 10, ground
    aubergine: 600, quartered
    water: 280
    tamari: 30
    butter-beans-cooked: 300
    jasmine-rice-dry: 170
  steps:
    - Fry the onion in the oil for 10 minutes and stir in the paprika and ground shiitake.
    - Turn the aubergine in it, add the water and tamari, cover and braise on low for 22 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Add the beans and cook uncovered for 6 minutes, until sizzling again. Serve with the rice.
- title: Burmese potato and chana dal curry
  description: Potatoes and split chickpeas with lemongrass in a mild red gravy.
  cuisine: burmese
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    chana-dal-dry: 220
    groundnut-oil: 36
    onion: 220, grated
    lemongrass: 20, bruised
    paprika: 6
    garam-masala: 4
    potato: 450, in chunks
    water: 600
    salt: 5
    jasmine-rice-dry: 190
  steps:
    - Boil the chana dal for 30 minutes and drain. Meanwhile fry the onion and lemongrass in the oil until reddish.
    - Add the paprika, potato, dal, water and salt and simmer for 22 minutes, until the potato is soft. Meanwhile boil the rice for 11 minutes and drain.
    - Dust with the garam masala and serve with the rice.
- title: Chin baung kyaw with sorrel
  description: Sour leaves fried down with bamboo shoots, chilli and tofu.
  cuisine: burmese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 125
    groundnut-oil: 22
    firm-tofu: 260, diced
    onion: 100, sliced
    bamboo-shoots: 130, shredded
    sorrel: 120
    spinach: 160
    green-chilli: 10, slit
    salt: 2
  steps:
    - Boil the rice for 11 minutes. Meanwhile brown the tofu and onion in the oil over medium-high heat for 7 minutes.
    - Add the bamboo shoots, sorrel, spinach, chilli and salt and fry for 8 minutes, until khaki and quite dry.
    - Serve in small spoonfuls with plenty of the rice.
- title: Thee sone hin
  description: A sour mixed vegetable and lentil curry with okra and radish.
  cuisine: burmese
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    groundnut-oil: 24
    garlic: 14, crushed
    dried-chillies: 2
    red-lentils-dry: 150
    daikon: 200, sliced
    taro: 180, peeled and diced
    water: 850
    okra: 160
    tamarind-paste: 28
    salt: 3.5
    jasmine-rice-dry: 150
  steps:
    - Fry the garlic and chillies in the oil for 1 minute, add the lentils, daikon, taro and water and simmer for 17 minutes.
    - Add the okra, tamarind and salt and cook for 8 minutes, until the taro is completely soft.
    - Meanwhile boil the rice for 11 minutes and serve in deep plates with the curry.
- title: Water spinach and mushrooms with coconut rice
  description: Flash-fried greens and smoked tofu beside rich Burmese ohn htamin.
  cuisine: burmese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 130
    coconut-milk: 100
    water: 150
    shallot: 50, quartered
    groundnut-oil: 12
    mushrooms: 180, halved
    smoked-tofu: 150, sliced
    garlic: 14, smashed
    water-spinach: 260, in lengths
    salt: 0.5
  steps:
    - Cook the rice with the coconut milk, water, shallot and salt, covered, on low for 14 minutes and rest.
    - Sear the mushrooms and tofu in the oil over the highest heat for 4 minutes.
    - Add the garlic and water spinach, toss for 90 seconds and serve with the rice.
- title: Shan htamin chin
  description: Inle Lake rice kneaded with potato and tomato, topped with garlic oil and soya beans.
  cuisine: burmese
  meal: dinner
  servings: 3
  minutes: 35
  cover: rice
  ingredients:
    sushi-rice-dry: 200
    water: 300
    turmeric: 2
    groundnut-oil: 32
    garlic: 20, sliced
    tomato: 300, chopped
    salt: 3.5
    potato-boiled: 220, mashed
    edamame: 240
    spring-onion: 40, sliced
  steps:
    - Cook the rice with the water and turmeric, covered, for 16 minutes.
    - Crisp the garlic in the oil and pour most of it into a cup. Reduce the tomato and salt in the pan to a paste.
    - Knead the warm rice with the tomato and potato and shape one cake per serving.
    - Boil the edamame for 4 minutes and spoon over with the garlic oil and spring onion.
- title: Sanwin makin
  description: A soft Burmese semolina and coconut cake under poppy seeds.
  cuisine: burmese
  meal: snack
  servings: 10
  minutes: 80
  cover: bars
  ingredients:
    semolina: 200
    coconut-milk: 400
    water: 400
    brown-sugar: 150
    salt: 1.5
    raisins: 40
    poppy-seeds: 12
  steps:
    - Toast the semolina until golden, then whisk in the coconut milk, water, sugar and salt off the heat.
    - Stir over medium heat for 10 minutes, until it leaves the pan, add the raisins and smooth into a lined tin.
    - Sprinkle with the poppy seeds, bake at 200°C (400°F) for 25 minutes and cool before cutting.
- title: Mont lone yay paw
  description: New Year sticky rice balls that hide a nugget of palm sugar.
  cuisine: burmese
  meal: snack
  servings: 4
  minutes: 25
  cover: bites
  ingredients:
    glutinous-rice-flour: 140
    water: 110
    palm-sugar: 55, in small nuggets
    fresh-coconut: 40, grated
  steps:
    - Knead the flour and water into a smooth dough and seal a nugget of sugar inside each marble-sized piece.
    - Drop into a boiling pan and cook for 2 minutes after they bob up.
    - Drain, roll in the coconut and wait a moment, as the centres are very hot.
- title: Buthi kyaw
  description: Crisp gourd fingers with a tamarind and garlic dip.
  cuisine: burmese
  meal: snack
  servings: 4
  minutes: 25
  cover: fritters
  ingredients:
    rice-flour: 85
    gram-flour: 30
    salt: 2
    water: 150, ice-cold
    bottle-gourd: 330, in fingers
    groundnut-oil: 38, absorbed in frying, plus extra for shallow-frying
    tamarind-paste: 20
    garlic: 4, crushed
    sugar: 8
  steps:
    - Whisk the rice flour, gram flour, salt and three-quarters of the water.
    - Dip the gourd and shallow-fry in the oil over medium-high heat for 7 minutes, turning, until brittle.
    - Stir the tamarind, garlic and sugar into the remaining water for dipping.
- title: Shauk thee thoke (Burmese citrus salad)
  description: Burmese citrus salad with fried shallots, edamame and toasted gram flour.
  cuisine: burmese
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    edamame: 260
    gram-flour: 22
    groundnut-oil: 22
    shallot: 90, thinly sliced
    grapefruit: 380, segmented
    chilli-flakes: 1.5
    salt: 2
    coriander: 12
  steps:
    - Boil the edamame for 4 minutes and cool. Brown the gram flour in a dry pan and set aside.
    - Fry the shallot in the oil over medium heat for 7 minutes, until crisp.
    - Break up the grapefruit and toss with the beans, flour, chilli flakes, salt and coriander, then the shallot and its oil.
