- title: Thai green curry with tofu and aubergine
  description: A soupy, fragrant coconut curry with bamboo shoots and handfuls of Thai basil.
  cuisine: thai
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 240
    coconut-milk: 400
    green-curry-paste: 55
    water: 300
    aubergine: 350, cut into chunks
    firm-tofu: 450, cubed
    bamboo-shoots: 140
    lime-leaves: 3, torn
    palm-sugar: 12
    tamari: 14
    thai-basil: 25
  steps:
    - Boil a third of the coconut milk over medium heat for 4 minutes, until thick, and fry the curry paste in it for 2 minutes.
    - Add the remaining coconut milk, water, aubergine, lime leaves, palm sugar and tamari and simmer for 10 minutes.
    - Meanwhile boil the rice for 10 minutes and drain.
    - Add the tofu and bamboo shoots to the curry for 5 minutes, until the aubergine is soft. Stir in the basil and serve with the rice.
- title: Thai red curry with pumpkin and chickpeas
  description: Sweet pumpkin softens into a spicy red coconut sauce with chickpeas and spinach.
  cuisine: thai
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    red-curry-paste: 55
    coconut-oil: 10
    coconut-milk: 360
    water: 280
    pumpkin: 650, cubed
    chickpeas-canned: 400
    jasmine-rice-dry: 240
    spinach: 160
    lime-juice: 20
  steps:
    - Fry the curry paste in the coconut oil over medium heat for 2 minutes, until it darkens.
    - Stir in the coconut milk and water, add the pumpkin and chickpeas and simmer for 15 minutes, until the pumpkin yields to a spoon.
    - Meanwhile boil the rice for 10 minutes and drain.
    - Wilt the spinach into the curry, add the lime juice and spoon beside the rice.
- title: Massaman curry with potatoes and peanuts
  description: A rich, mild southern curry with cinnamon, cardamom, tamarind and tender soya chunks.
  cuisine: thai
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    soya-chunks-dry: 110
    coconut-milk: 400
    red-curry-paste: 50
    cinnamon: 2
    cardamom: 1
    ground-cumin: 3
    new-potatoes: 500, halved
    onion: 180, cut into wedges
    roasted-peanuts: 50
    water: 450
    tamarind-paste: 20
    palm-sugar: 20
    salt: 2
    jasmine-rice-dry: 200
  steps:
    - Soak the soya chunks for 10 minutes and squeeze dry.
    - Fry the curry paste, cinnamon, cardamom and cumin in the thick top of the coconut milk over medium heat for 4 minutes, until the fat separates.
    - Add the soya chunks, potatoes, onion, peanuts, water, salt and remaining coconut milk and simmer for 28 minutes, until the potatoes are soft.
    - Meanwhile boil the rice for 10 minutes and drain. Balance the curry with the tamarind and palm sugar and serve together.
- title: Tempeh panang curry
  description: Golden tempeh in a thick, peanutty sauce finished with threads of lime leaf.
  cuisine: thai
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 170
    tempeh: 320, sliced
    rapeseed-oil: 14
    red-curry-paste: 45
    ground-coriander: 2
    light-coconut-milk: 400
    peanut-butter: 32
    palm-sugar: 14
    red-pepper: 200, sliced
    lime-leaves: 3, finely shredded
  steps:
    - Boil the rice for 10 minutes and drain. Brown the tempeh in the oil over medium-high heat for 3 minutes a side.
    - Add the curry paste, ground coriander and a splash of the coconut milk and fry for 2 minutes.
    - Stir in the peanut butter, palm sugar, red pepper and remaining coconut milk and reduce for 7 minutes, until the sauce clings.
    - Scatter with the lime leaves and serve with the rice.
- title: Thai yellow curry with cauliflower
  description: Mellow turmeric curry with cauliflower and butter beans, cut by a cucumber relish.
  cuisine: thai
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    yellow-curry-paste: 60
    coconut-milk: 380
    water: 350
    carrot: 200, sliced
    cauliflower: 500, in florets
    butter-beans-cooked: 400
    salt: 1
    jasmine-rice-dry: 220
    cucumber: 180, quartered and sliced
    shallot: 40, sliced
    rice-vinegar: 40
    sugar: 14
  steps:
    - Cook the curry paste in a ladle of the coconut milk over medium heat for 3 minutes. Add the rest with the water, carrot and salt and simmer for 6 minutes.
    - Add the cauliflower and beans and cook for 10 minutes, until the stalks are tender. Meanwhile boil the rice for 10 minutes and drain.
    - Dissolve the sugar in the vinegar, toss with the cucumber and shallot and serve alongside the curry and rice.
- title: Jungle curry
  description: A thin, ferociously hot curry with no coconut, crowded with vegetables and basil.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    jasmine-rice-dry: 120
    red-curry-paste: 32
    green-chilli: 10, bruised
    galangal: 10, finely shredded
    rapeseed-oil: 14
    water: 500
    aubergine: 180, diced
    green-beans: 120, halved
    bamboo-shoots: 90
    extra-firm-tofu: 260, cubed
    tamari: 8
    thai-basil: 18
  steps:
    - Boil the rice for 10 minutes and drain.
    - Fry the curry paste, chilli and galangal in the oil over medium heat for 2 minutes, until the fumes catch your throat.
    - Add the water and aubergine and boil for 6 minutes, then the green beans, bamboo shoots, tofu and tamari for 5 minutes.
    - Push the basil under the surface and serve with the rice.
- title: Gaeng som (sour vegetable curry)
  description: A sharp orange tamarind broth thickened with pounded white beans, full of papaya and greens.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 35
  cover: stew
  ingredients:
    dried-chillies: 5, deseeded
    shallot: 60
    turmeric: 2
    salt: 3
    cannellini-beans-cooked: 280
    water: 650
    green-papaya: 220, thinly sliced
    yardlong-beans: 110, cut into lengths
    chinese-cabbage: 160, chopped
    tamarind-paste: 28
    palm-sugar: 14
    jasmine-rice-dry: 120
  steps:
    - Soak the chillies for 10 minutes, then blend with the shallot, turmeric, salt, a third of the cannellini beans and a little of the water.
    - Bring the paste to the boil with the remaining water and simmer the papaya in it for 8 minutes. Meanwhile boil the rice for 10 minutes and drain.
    - Add the yardlong beans, cabbage and whole cannellini and cook for 5 minutes, until tender.
    - Season with the tamarind and palm sugar so that sourness leads, and serve with the rice.
- title: Gaeng hang lay (northern ginger curry)
  description: A dark, sweet-sour northern curry with shredded ginger, whole garlic and pinto beans.
  cuisine: thai
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    oyster-mushrooms: 550, in large pieces
    rapeseed-oil: 35
    red-curry-paste: 50
    garam-masala: 6
    turmeric: 2
    shallot: 180, halved
    garlic: 30, whole cloves
    ginger: 45, shredded
    pinto-beans-cooked: 450
    water: 550
    tamarind-paste: 30
    palm-sugar: 28
    salt: 1.5
    jasmine-rice-dry: 240
  steps:
    - Brown the mushrooms in the oil over high heat for 8 minutes. Lower the heat and fry the curry paste, garam masala and turmeric with them for 2 minutes.
    - Add the shallots, garlic, ginger, beans, water, tamarind, palm sugar and salt.
    - Simmer uncovered for 30 minutes, until the garlic is soft and red oil pools on top.
    - Meanwhile boil the rice for 10 minutes, drain and serve with the curry.
- title: Choo chee tofu
  description: Crisp tofu steaks under a spoonful of thick, sizzled red curry cream.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 110
    asparagus: 180
    firm-tofu: 360, cut into steaks
    rice-flour: 18
    rapeseed-oil: 14
    coconut-cream: 100
    red-curry-paste: 34
    water: 80
    palm-sugar: 10
    lime-leaves: 2, cut into threads
  steps:
    - Boil the rice for 10 minutes, steaming the asparagus over it for the last 4 minutes, and drain.
    - Dust the tofu with the rice flour and fry in the oil over medium-high heat for 4 minutes a side. Move to plates.
    - Fry the curry paste in half the coconut cream for 3 minutes, until it sputters. Add the water, palm sugar and remaining cream and boil for 2 minutes.
    - Pour over the tofu, top with the lime leaves and serve with the rice and asparagus.
- title: Gaeng om (Isan dill stew)
  description: A brothy north-eastern stew of squash, cabbage and beans with dill used by the bunch.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 35
  cover: stew
  ingredients:
    jasmine-rice-dry: 120
    lemongrass: 20, sliced
    shallot: 60
    green-chilli: 12
    rapeseed-oil: 12
    vegetable-stock: 420
    water: 150
    butternut-squash: 240, cubed
    savoy-cabbage: 160, torn
    black-eyed-beans-cooked: 260
    dill: 35, cut into lengths
  steps:
    - Toast a spoonful of the rice over medium heat for 5 minutes and grind it. Boil the remainder for 10 minutes and drain.
    - Pound the lemongrass, shallot and chilli coarsely and fry in the oil for 2 minutes.
    - Add the stock, water and squash and simmer for 8 minutes. Add the cabbage, beans and ground rice and cook for 5 minutes, until lightly thickened.
    - Stir in the dill off the heat and serve with the rice.
- title: Gaeng liang (peppery squash soup)
  description: An old-fashioned vegetable soup that takes its heat from white peppercorns and shallots.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    brown-rice-dry: 120
    shallot: 80
    white-pepper: 2.5
    miso: 34
    water: 750
    pumpkin: 280, cubed
    courgette: 180, cut into chunks
    sweetcorn: 100, kernels
    edamame: 180
    basil: 20
  steps:
    - Boil the rice for 25 minutes and drain.
    - Meanwhile pound the shallot, white pepper and miso to a paste and dissolve it in the water over medium heat.
    - Simmer the pumpkin in the broth for 7 minutes, then add the courgette, sweetcorn and edamame for 5 minutes, until all are tender.
    - Throw in the basil and serve with the rice.
- title: Red curry with seitan and pineapple
  description: The roast duck curry of Thai restaurants, made with five-spiced seitan, fruit and tomatoes.
  cuisine: thai
  meal: dinner
  servings: 4
  minutes: 25
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 240
    seitan: 360, sliced
    five-spice: 2
    rapeseed-oil: 16
    red-curry-paste: 48
    coconut-milk: 380
    water: 220
    pineapple: 280, cut into chunks
    cherry-tomatoes: 220
    grapes: 100
    thai-basil: 20
  steps:
    - Boil the rice for 10 minutes and drain. Rub the seitan with the five-spice, fry in the oil over high heat for 5 minutes and set aside.
    - Lower the heat and fry the curry paste for 1 minute, then add the coconut milk, water and pineapple and simmer for 6 minutes.
    - Add the seitan, tomatoes and grapes for 3 minutes, until the tomato skins just split. Stir in the basil and serve over the rice.
- title: Khao soi (Chiang Mai curry noodles)
  description: Soft noodles in golden coconut broth under a nest of crisp ones, with shallot and lime.
  cuisine: thai
  meal: dinner
  servings: 3
  minutes: 30
  cover: noodle_soup
  ingredients:
    wheat-noodles-dry: 220, flat
    rapeseed-oil: 22
    red-curry-paste: 42
    curry-powder: 6
    ginger: 14, grated
    coconut-milk: 330
    water: 600
    tofu-puffs: 150, halved
    palm-sugar: 12
    sauerkraut: 60
    shallot: 50, sliced
    lime: 60, in wedges
  steps:
    - Boil the noodles for 4 minutes and drain. Dry a handful well and fry in the oil in a saucepan over medium-high heat for 4 minutes, until crunchy. Lift out.
    - Fry the curry paste, curry powder and ginger in the same pan for 1 minute.
    - Add the coconut milk, water, tofu puffs and palm sugar and simmer for 10 minutes.
    - Ladle over the soft noodles and top with the crisp ones, the sauerkraut, shallot and lime.
- title: Tofu pad thai
  description: Chewy rice noodles in tamarind and palm sugar with beansprouts, chives and peanuts.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 30
  cover: noodles
  ingredients:
    rice-noodles-dry: 140, flat
    tamarind-paste: 26
    palm-sugar: 26
    tamari: 22
    water: 80
    extra-firm-tofu: 240, cut into small batons
    rapeseed-oil: 24
    shallot: 50, chopped
    beansprouts: 160
    chives: 25, cut into lengths
    roasted-peanuts: 28, crushed
    lime: 40, in wedges
  steps:
    - Soak the noodles in warm water for 20 minutes, until bendy. Stir the tamarind, palm sugar, tamari and water together.
    - Fry the tofu in the oil over high heat for 5 minutes and the shallot for 1 minute more.
    - Add the drained noodles and sauce and toss for 3 minutes, until it is absorbed and the noodles are tender.
    - Fold in the beansprouts and chives for 1 minute and serve with the peanuts and lime.
- title: Pad see ew
  description: Wide rice noodles charred in dark soy with egg and Chinese broccoli.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    rice-noodles-dry: 160, wide
    rapeseed-oil: 26
    garlic: 12, chopped
    chinese-broccoli: 280, sliced on the slant
    egg: 150
    dark-soy-sauce: 20
    sugar: 9
    white-pepper: 0.5
    rice-vinegar: 12
  steps:
    - Boil the noodles for 5 minutes, until barely tender, rinse and drain well.
    - Stir-fry the garlic and Chinese broccoli in half the oil over high heat for 2 minutes, scramble in the egg and tip everything out.
    - Add the remaining oil, noodles, soy sauce and sugar. Spread out and leave for 40 seconds at a time until scorched in patches.
    - Return the greens and egg and sprinkle with the white pepper and vinegar.
- title: Pad kee mao (drunken noodles)
  description: Broad noodles with a reckless amount of chilli, garlic and basil.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    rice-noodles-dry: 150, wide
    red-chilli: 20
    garlic: 16
    lime-leaves: 2, torn
    rapeseed-oil: 24
    tempeh: 160, thinly sliced
    tenderstem-broccoli: 160, sliced
    carrot: 80, thinly sliced
    soy-sauce: 16
    kecap-manis: 16
    thai-basil: 25
  steps:
    - Boil the noodles for 5 minutes and rinse. Crush the chilli and garlic together.
    - Brown the tempeh in the oil over high heat for 3 minutes. Add the crushed mixture, lime leaves, broccoli and carrot and toss for 3 minutes.
    - Add the noodles, soy sauce and kecap manis and fry for 2 minutes, until dry and smoky. Wilt the basil through.
- title: Rad na (noodles in gravy)
  description: Seared rice noodles flooded with a silky soya bean gravy of greens and mushrooms.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    rice-noodles-dry: 140, wide
    dark-soy-sauce: 8
    rapeseed-oil: 22
    garlic: 12, chopped
    miso: 24
    mushrooms: 150, halved
    firm-tofu: 200, sliced
    water: 480
    chinese-broccoli: 240, sliced
    tapioca-flour: 22
    white-vinegar: 15
  steps:
    - Boil the noodles for 5 minutes, drain and toss with the soy sauce. Sear in half the oil over high heat for 3 minutes and divide between deep plates.
    - Fry the mushrooms, tofu and garlic in the remaining oil for 4 minutes. Add the miso, most of the water and the Chinese broccoli and simmer for 3 minutes.
    - Stir in the tapioca flour mixed with the remaining water and boil until stretchy. Pour over the noodles and sprinkle with the vinegar.
- title: Tofu pad krapow
  description: Crumbled tofu fried hard with chilli, green beans and basil, heaped on jasmine rice.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 130
    extra-firm-tofu: 360, crumbled
    rapeseed-oil: 20
    garlic: 18, pounded
    red-chilli: 18, pounded
    green-beans: 130, cut into short pieces
    tamari: 25
    brown-sugar: 7
    water: 50
    thai-basil: 30
  steps:
    - Boil the rice for 10 minutes and drain.
    - Fry the tofu in the oil over high heat for 7 minutes, until golden and chewy. Add the garlic, chilli and green beans for 3 minutes.
    - Splash in the tamari, sugar and water and toss until nearly dry.
    - Turn off the heat, stir in the basil and spoon next to the rice.
- title: Pad prik king with green beans
  description: A dry red curry in which fried paste clings to snappy beans and tofu puffs.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 120
    green-beans: 320, halved
    red-curry-paste: 38
    rapeseed-oil: 14
    palm-sugar: 10
    water: 50
    tofu-puffs: 140, halved
    lime-leaves: 3, shredded
  steps:
    - Boil the rice for 10 minutes and the green beans for 3 minutes, and drain separately.
    - Fry the curry paste in the oil over medium heat for 2 minutes, then melt in the palm sugar with the water.
    - Add the beans, tofu puffs and lime leaves and toss on high for 3 minutes, until coated and dry. Serve with the rice.
- title: Pad khing (ginger and mushroom stir-fry)
  description: Ginger treated as a vegetable, with crunchy wood ear, onion and seitan.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    dried-wood-ear: 12
    jasmine-rice-dry: 130
    ginger: 45, cut into fine matchsticks
    rapeseed-oil: 20
    seitan: 160, sliced
    chestnut-mushrooms: 180, sliced
    onion: 100, cut into wedges
    miso: 20
    sugar: 5
    water: 70
    spring-onion: 40, cut into lengths
  steps:
    - Soak the wood ear for 15 minutes and tear it up. Meanwhile boil the rice for 10 minutes and drain.
    - Fry the ginger in the oil over medium-high heat for 1 minute, then add the seitan, chestnut mushrooms and onion for 5 minutes.
    - Add the wood ear and the miso mixed with the sugar and water and bubble for 3 minutes. Toss in the spring onion and serve with the rice.
- title: Thai cashew tofu with dried chillies
  description: Crisp tofu, toasted cashews and smoky chillies in a sweet tamarind glaze.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 110
    cashews: 45
    dried-chillies: 4, halved
    rapeseed-oil: 20
    firm-tofu: 280, cubed
    cornflour: 16
    onion: 100, cut into petals
    yellow-pepper: 140, cut into squares
    sweet-chilli-sauce: 25
    tamarind-paste: 8
    soy-sauce: 18
  steps:
    - Boil the rice for 10 minutes and drain. Fry the cashews and chillies in the oil over medium-low heat for 2 minutes, until the nuts colour, and scoop out.
    - Toss the tofu in the cornflour and fry on medium-high for 7 minutes. Add the onion and yellow pepper for 2 minutes.
    - Stir in the sweet chilli sauce, tamarind and soy sauce, return the cashews and chillies and serve with the rice.
- title: Thai basil aubergine
  description: Soft wedges of aubergine in salty bean sauce with garlic and aniseedy basil.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 120
    aubergine: 480, cut into slanted wedges
    rapeseed-oil: 24
    garlic: 14, chopped
    red-chilli: 10, chopped
    soya-beans-cooked: 130
    miso: 32
    sugar: 7
    water: 130
    thai-basil: 25
  steps:
    - Boil the rice for 10 minutes and drain.
    - Sear the aubergine in the oil over high heat for 4 minutes, then add the garlic and chilli for 30 seconds.
    - Add the soya beans and the miso and sugar dissolved in the water. Cover and cook on medium for 5 minutes, until the aubergine is creamy.
    - Fold in the basil and serve on the rice.
- title: Pad priew wan (Thai sweet and sour)
  description: A light, unbattered sweet and sour with cucumber, tomato, pineapple and chickpeas.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 110
    chickpeas-cooked: 280
    rapeseed-oil: 18
    garlic: 8, chopped
    onion: 90, cut into wedges
    cucumber: 160, deseeded and cut into chunks
    pineapple: 160, cut into chunks
    tomato: 160, cut into wedges
    sriracha: 20
    rice-vinegar: 18
    sugar: 10
    salt: 1.5
  steps:
    - Boil the rice for 10 minutes and drain. Fry the chickpeas in the oil over high heat for 4 minutes, until blistered.
    - Add the garlic, onion, cucumber and pineapple and toss for 3 minutes.
    - Add the tomato, sriracha, vinegar, sugar and salt and cook for 2 minutes, until juicy but not collapsed. Serve with the rice.
- title: Pra ram tofu with spinach and peanut sauce
  description: Tofu on a green bed of spinach, bathed in warm curried peanut sauce.
  cuisine: thai
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 160
    firm-tofu: 450, cut into triangles
    rapeseed-oil: 12
    red-curry-paste: 30
    light-coconut-milk: 280
    peanut-butter: 65
    tamarind-paste: 14
    brown-sugar: 16
    spinach: 450
  steps:
    - Boil the rice for 10 minutes and drain. Fry the tofu in the oil over medium-high heat for 4 minutes a side.
    - Simmer the curry paste, coconut milk, peanut butter, tamarind and sugar for 5 minutes, whisking, until smooth and pourable.
    - Blanch the spinach for 20 seconds and press out the liquid.
    - Lay the tofu on the spinach, cover with the sauce and serve with the rice.
- title: Son-in-law eggs
  description: Boiled eggs fried until blistered, with tamarind caramel and crisp shallots.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    egg: 200
    jasmine-rice-dry: 120
    broccoli: 200, in florets
    shallot: 80, thinly sliced
    sunflower-oil: 24
    palm-sugar: 32
    tamarind-paste: 22
    soy-sauce: 18
    water: 45
    chilli-flakes: 1
  steps:
    - Boil the eggs for 7 minutes, cool, peel and dry well. Boil the rice for 10 minutes, adding the broccoli for the last 3 minutes, and drain.
    - Fry the shallot in the oil over medium heat for 6 minutes, until crisp, and lift out. Roll the eggs in the hot oil for 3 minutes, until golden.
    - Boil the palm sugar, tamarind, soy sauce and water for 2 minutes to a syrup.
    - Halve the eggs over the rice and broccoli and top with the syrup, shallot and chilli flakes.
- title: Khao mok (Thai turmeric rice with chickpeas)
  description: Southern Thailand's biryani, cooked in one pot and served with a sweet green mint sauce.
  cuisine: thai
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    shallot: 160, sliced
    rapeseed-oil: 36
    curry-powder: 10
    turmeric: 3
    cinnamon: 1.5
    jasmine-rice-dry: 280, rinsed
    chickpeas-cooked: 520
    water: 470
    salt: 5
    mint: 25
    green-chilli: 12
    rice-vinegar: 55
    sugar: 20
    cucumber: 250, sliced
  steps:
    - Fry the shallot in the oil over medium heat for 9 minutes, until brown, and remove half.
    - Stir in the curry powder, turmeric, cinnamon and rice, then the chickpeas, water and salt. Cover and cook on low for 15 minutes and rest for 10 minutes.
    - Blend the mint, chilli, vinegar and sugar to a thin sauce.
    - Fluff the rice and serve with the reserved shallot, the cucumber and the sauce.
- title: Khao man tofu (ginger rice with chilli sauce)
  description: Glossy garlic and ginger rice with steamed tofu and a punchy fermented bean sauce.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    garlic: 16, chopped
    ginger: 30, chopped
    rapeseed-oil: 18
    jasmine-rice-dry: 140, rinsed
    water: 220
    firm-tofu: 340, thickly sliced
    miso: 22
    kecap-manis: 14
    red-chilli: 8, minced
    lime-juice: 24
    cucumber: 180, sliced
    coriander: 8
  steps:
    - Fry the garlic and half the ginger in the oil over medium heat for 2 minutes and stir in the rice until shiny.
    - Add the water, lay the tofu on top, cover and cook on low for 14 minutes. Rest for 8 minutes.
    - Mix the miso, kecap manis, chilli, lime juice and remaining ginger.
    - Serve the tofu on domes of rice with the sauce, cucumber and coriander.
- title: Khanom jeen nam ya (noodles in curry sauce)
  description: Nests of cool vermicelli with a hot lemongrass sauce thickened with crushed chickpeas.
  cuisine: thai
  meal: dinner
  servings: 3
  minutes: 30
  cover: noodles
  ingredients:
    lemongrass: 25, finely sliced
    galangal: 15, finely sliced
    shallot: 80, halved
    dried-chillies: 5
    water: 450
    chickpeas-cooked: 340
    coconut-milk: 260
    salt: 3.5
    rice-noodles-dry: 190, vermicelli
    white-cabbage: 160, finely shredded
    mangetout: 100, sliced
    basil: 15
  steps:
    - Simmer the lemongrass, galangal, shallot and chillies in the water for 10 minutes, then blend until smooth.
    - Add the chickpeas and pulse to a flaky texture. Return to the pan with the coconut milk and salt and simmer for 8 minutes.
    - Meanwhile boil the noodles for 3 minutes, rinse and wind into nests.
    - Ladle the sauce over and top with the raw cabbage, mangetout and basil.
- title: Nam prik ong with lentils
  description: A northern tomato and chilli relish as thick as ragu, with rice and vegetables for scooping.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    dried-chillies: 4, deseeded
    shallot: 60
    garlic: 12
    salt: 2.5
    rapeseed-oil: 20
    cherry-tomatoes: 320, halved
    lentils-cooked: 300
    jasmine-rice-dry: 110
    green-beans: 140
    cucumber: 140, thickly sliced
  steps:
    - Soak the chillies for 10 minutes and pound with the shallot, garlic and salt.
    - Fry the paste in the oil over medium heat for 2 minutes. Add the tomatoes and lentils and cook for 12 minutes, crushing the tomatoes, until thick.
    - Meanwhile boil the rice for 10 minutes and the green beans for 4 minutes.
    - Serve the relish with the drained rice, beans and cucumber.
- title: Pad fak thong (pumpkin and egg stir-fry)
  description: Tender squash coated in soft egg and basil, a sweet and mild family dish.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 110
    garlic: 12, chopped
    rapeseed-oil: 18
    butternut-squash: 450, cut into thin chunks
    water: 150
    soy-sauce: 20
    egg: 150
    thai-basil: 15
  steps:
    - Boil the rice for 10 minutes and drain.
    - Fry the garlic in the oil over medium heat for 30 seconds. Add the squash, water and soy sauce, cover and cook for 8 minutes, until tender and almost dry.
    - Crack in the eggs, break the yolks, wait 40 seconds and fold gently until set. Add the basil and serve with the rice.
- title: Crying tiger seitan with sticky rice
  description: Pepper-crusted seared seitan, sliced thin, with a smoky tamarind dipping sauce.
  cuisine: thai
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    sticky-rice-dry: 135
    water: 200
    seitan: 240, in thick slabs
    rapeseed-oil: 16
    black-pepper: 2
    palm-sugar: 14
    tamarind-paste: 16
    lime-juice: 22
    soy-sauce: 10
    chilli-flakes: 2
    shallot: 30, minced
    tomato: 200, sliced
  steps:
    - Toast a spoonful of the rice until brown and grind it. Cook the rest with most of the water, covered, on low for 15 minutes and let it stand.
    - Mix the remaining water with the palm sugar, tamarind, lime juice, soy sauce, chilli flakes, shallot and ground rice.
    - Rub the seitan with the oil and black pepper and griddle over high heat for 3 minutes a side, until striped.
    - Slice thinly and serve with the sauce, tomato and sticky rice.
