- title: Champorado (chocolate rice porridge)
  description: Sticky rice cooked with cocoa and dark chocolate, with a swirl of cold milk.
  cuisine: filipino
  meal: breakfast
  servings: 3
  minutes: 30
  cover: porridge
  ingredients:
    sticky-rice-dry: 150
    water: 700
    cocoa-powder: 22
    dark-chocolate: 30, chopped
    brown-sugar: 32
    oat-milk: 300
  steps:
    - Simmer the rice in the water over medium-low heat for 17 minutes, stirring often, until translucent.
    - Whisk the cocoa into two thirds of the oat milk and add with the chocolate and sugar. Cook for 5 minutes, until thick and glossy.
    - Swirl the remaining cold milk over each bowl.
- title: Tortang talong (aubergine omelette)
  description: A whole charred aubergine flattened, dipped in egg and fried, stalk and all.
  cuisine: filipino
  meal: breakfast
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    aubergine: 340, long and slim
    egg: 150
    salt: 1.2
    rapeseed-oil: 14
    white-rice-cooked: 220
    ketchup: 24
  steps:
    - Prick the aubergines and grill on high for 14 minutes, turning, until blackened. Peel, leaving the stalks on, and fan out the flesh with a fork.
    - Beat the eggs with the salt and soak each aubergine in them.
    - Fry in the oil over medium heat, pouring on any spare egg, for 3 minutes a side.
    - Serve with the ketchup and the rice, heated until piping hot.
- title: Tofu tocino with garlic rice
  description: Sweet, sticky red slices of tofu with garlicky fried rice and fresh tomato.
  cuisine: filipino
  meal: breakfast
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    extra-firm-tofu: 240, thinly sliced
    rapeseed-oil: 18
    pineapple-juice: 100
    brown-sugar: 14
    paprika: 3
    salt: 2.2
    garlic: 20, chopped
    white-rice-cooked: 280, cold
    tomato: 140, sliced
  steps:
    - Fry the tofu in half the oil over medium-high heat for 3 minutes a side.
    - Add the pineapple juice, sugar, paprika and half the salt and boil for 4 minutes, until it caramelises.
    - In another pan turn the garlic golden in the remaining oil, add the rice and remaining salt and fry for 5 minutes, until very hot.
    - Plate together with the tomato.
- title: Arroz caldo with oyster mushrooms
  description: A thick, very gingery rice porridge with toasted garlic and a squeeze of citrus.
  cuisine: filipino
  meal: breakfast
  servings: 4
  minutes: 40
  cover: porridge
  ingredients:
    garlic: 28, chopped
    rapeseed-oil: 28
    onion: 120, chopped
    ginger: 40, shredded
    oyster-mushrooms: 320, shredded
    sticky-rice-dry: 200
    vegetable-stock: 700
    water: 800
    saffron: 0.1
    spring-onion: 30, sliced
    lime: 60, in wedges
  steps:
    - Fry the garlic in the oil over medium-low heat for 3 minutes, until golden, and spoon it out.
    - Cook the onion, ginger and mushrooms in the same pot on medium-high for 6 minutes and stir in the rice.
    - Add the stock, water and saffron and simmer for 25 minutes, stirring, until thick.
    - Top with the garlic and spring onion and squeeze in the lime.
- title: Pancit bihon
  description: Birthday rice noodles that soak up a soy broth, tossed with crisp vegetables and lemon.
  cuisine: filipino
  meal: lunch
  servings: 3
  minutes: 25
  cover: noodles
  ingredients:
    firm-tofu: 270, cut into strips
    rapeseed-oil: 26
    onion: 100, sliced
    garlic: 14, chopped
    carrot: 120, shredded
    white-cabbage: 220, shredded
    mangetout: 110
    water: 430
    soy-sauce: 34
    rice-noodles-dry: 190, vermicelli
    lemon: 60, in wedges
  steps:
    - Brown the tofu in the oil over high heat for 5 minutes. Add the onion, garlic, carrot, cabbage and mangetout for 3 minutes and tip it all out.
    - Boil the water and soy sauce in the wok, add the dry noodles and turn for 5 minutes, until the liquid is gone.
    - Toss the tofu and vegetables back through and serve with the lemon.
- title: Lumpiang sariwa (fresh vegetable crepes)
  description: Soft crepes round sweet potato and hearts of palm, with a sweet garlic sauce and peanuts.
  cuisine: filipino
  meal: lunch
  servings: 3
  minutes: 45
  cover: wrap
  ingredients:
    plain-flour: 110
    cornflour: 36
    water: 480
    rapeseed-oil: 22
    sweet-potato: 260, cut into matchsticks
    green-beans: 150, finely sliced
    hearts-of-palm: 130, shredded
    brown-sugar: 30
    soy-sauce: 20
    garlic: 10, minced
    round-lettuce: 70
    roasted-peanuts: 50, crushed
  steps:
    - Whisk the flour with three quarters of the cornflour and half the water. Cook thin crepes in a little of the oil over medium-low heat for 90 seconds, on one side only.
    - Fry the sweet potato and beans in the remaining oil, covered, for 9 minutes, until tender, and add the hearts of palm.
    - Boil the sugar, soy sauce and garlic with the remaining water and cornflour until thick.
    - Roll the lettuce and filling in the crepes and top with the sauce and peanuts.
- title: Ensaladang talong (aubergine salad) with rice
  description: Smoky aubergine chopped with tomato, green mango and black-eyed beans in sharp vinegar.
  cuisine: filipino
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    aubergine: 440, slim
    jasmine-rice-dry: 100
    cider-vinegar: 36
    ginger: 8, minced
    sugar: 5
    salt: 2.4
    red-onion: 60, diced
    tomato: 180, diced
    mango: 100, unripe, diced
    black-eyed-beans-cooked: 240
  steps:
    - Prick the aubergines and char over a flame or under the grill for 15 minutes, until soft. Peel and chop.
    - Meanwhile boil the rice for 10 minutes and drain.
    - Mix the vinegar, ginger, sugar, salt and onion, then fold in the aubergine, tomato, mango and beans. Serve with the hot rice.
- title: Tokwa't kabute (tofu and mushrooms in vinegar)
  description: Crisp tofu and chewy mushrooms doused in soy, vinegar and raw red onion.
  cuisine: filipino
  meal: lunch
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    white-rice-dry: 100
    extra-firm-tofu: 280, cubed
    oyster-mushrooms: 200, torn
    sunflower-oil: 22
    white-vinegar: 50
    tamari: 22
    sugar: 10
    red-onion: 80, diced
    green-chilli: 10, sliced
  steps:
    - Boil the rice for 11 minutes and drain.
    - Fry the tofu in the oil over medium-high heat for 8 minutes, until hard-edged. Remove, and fry the mushrooms for 6 minutes, pressing them flat.
    - Warm the vinegar, tamari and sugar, add the onion and chilli and pour over the tofu and mushrooms. Eat with the rice.
- title: Sopas (creamy macaroni soup)
  description: A milky rainy-day soup of soft macaroni, cabbage and carrot.
  cuisine: filipino
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    butter: 26
    onion: 130, diced
    celery: 100, diced
    carrot: 170, diced
    vegetable-stock: 600
    water: 850
    pasta-dry: 220, macaroni
    chickpeas-cooked: 260
    white-cabbage: 220, shredded
    evaporated-milk: 260
    black-pepper: 1.5
  steps:
    - Soften the onion, celery and carrot in the butter over medium heat for 6 minutes.
    - Add the stock and water, bring to the boil and cook the pasta and chickpeas in it for 10 minutes.
    - Add the cabbage for 3 minutes, then stir in the evaporated milk and pepper and heat without boiling.
- title: Ginisang togue (sauteed beansprouts)
  description: Beansprouts and tofu in the garlic, onion and tomato base that starts most Filipino cooking.
  cuisine: filipino
  meal: lunch
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 100
    firm-tofu: 240, diced
    rapeseed-oil: 18
    garlic: 10, crushed
    onion: 70, sliced
    tomato: 130, chopped
    red-pepper: 90, sliced
    beansprouts: 340
    soy-sauce: 22
  steps:
    - Boil the rice for 10 minutes and drain. Meanwhile brown the tofu in the oil over medium-high heat for 6 minutes.
    - Add the garlic, onion and tomato and cook for 4 minutes, squashing the tomato to a sauce.
    - Add the red pepper, beansprouts and soy sauce and toss for 3 minutes, until hot and juicy. Spoon over the rice.
- title: Suam na mais (sweetcorn and spinach soup)
  description: A Pampanga soup thickened by its own grated corn, with white beans and greens.
  cuisine: filipino
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    sweetcorn: 420, kernels
    garlic: 10, chopped
    onion: 90, chopped
    ginger: 10, shredded
    rapeseed-oil: 18
    water: 650
    haricot-beans-cooked: 200
    salt: 2.4
    spinach: 140
  steps:
    - Crush or pulse half the sweetcorn to a milky pulp.
    - Fry the garlic, onion and ginger in the oil over medium heat for 4 minutes, then all the corn for 2 minutes.
    - Add the water, beans and salt and simmer for 12 minutes, stirring, until lightly thickened. Add the spinach and cover off the heat for 1 minute.
- title: Tofu and potato adobo
  description: The national braise of vinegar, soy, bay and a whole lot of garlic.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 620, cut into chunks
    rapeseed-oil: 36
    potato: 450, cut into chunks
    garlic: 40, smashed
    cider-vinegar: 90
    soy-sauce: 50
    water: 350
    bay-leaves: 1
    black-pepper: 3, cracked
    brown-sugar: 14
    jasmine-rice-dry: 200
  steps:
    - Brown the tofu in the oil over medium-high heat for 9 minutes, then add the potato and garlic for 3 minutes.
    - Pour in the vinegar and let it boil for 2 minutes without stirring.
    - Add the soy sauce, water, bay leaves, pepper and sugar and simmer, half covered, for 20 minutes, until the potato is soft and the sauce reduced.
    - Meanwhile boil the rice for 10 minutes, drain and spoon the adobo over.
- title: Adobong sitaw (green bean adobo)
  description: Long beans and tempeh cooked quickly in a sharp, garlicky sauce.
  cuisine: filipino
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    tempeh: 160, diced
    rapeseed-oil: 18
    onion: 80, sliced
    garlic: 20, chopped
    yardlong-beans: 360, cut into lengths
    tamari: 24
    white-vinegar: 36
    water: 100
    black-pepper: 1
  steps:
    - Boil the rice for 11 minutes and drain.
    - Meanwhile fry the tempeh in the oil over medium-high heat for 5 minutes, then the onion and garlic for 2 minutes.
    - Add the beans, tamari, vinegar, water and pepper. Cover for 5 minutes, then boil uncovered for 2 minutes, until the beans are tender. Serve with the rice.
- title: Vegetable kare-kare
  description: Aubergine, long beans and pak choi in a thick golden peanut sauce, with a salty bean relish.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    rice-flour: 22
    aubergine: 400, thickly sliced
    rapeseed-oil: 32
    onion: 150, minced
    paprika: 5
    peanut-butter: 140
    water: 700
    yardlong-beans: 260, cut into lengths
    pak-choi: 320, halved
    fermented-black-beans: 40, chopped
    garlic: 16, minced
    jasmine-rice-dry: 220
  steps:
    - Toast the rice flour in a dry casserole over medium heat for 3 minutes and tip out. Brown the aubergine in half the oil for 8 minutes and remove.
    - Soften the onion in half the remaining oil, then whisk in the paprika, peanut butter, toasted flour and water.
    - Simmer the yardlong beans in the sauce for 6 minutes, then the aubergine and pak choi for 4 minutes. Meanwhile boil the jasmine rice for 10 minutes and drain.
    - Fry the black beans and garlic in the last of the oil for 2 minutes and serve as a relish with the stew and rice.
- title: Sinigang (sour tamarind stew)
  description: A mouth-puckering broth with taro, radish, okra and tofu, poured over rice.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    water: 1500
    onion: 140, quartered
    tomato: 280, quartered
    taro: 300, peeled and cubed
    daikon: 220, sliced
    okra: 160
    green-chilli: 16, whole
    firm-tofu: 560, cubed
    tamarind-paste: 60
    salt: 6
    water-spinach: 200
    white-rice-dry: 230
  steps:
    - Boil the water with the onion, tomato and taro for 20 minutes, until the taro is soft enough to cloud the broth.
    - Add the daikon, okra, chilli and tofu and simmer for 8 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Stir in the tamarind and salt, push in the water spinach and cover off the heat for 2 minutes. Serve with the rice.
- title: Ginisang munggo (mung bean stew)
  description: Friday's pot of soft mung beans with sauteed tomato, garlic and greens.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    mung-beans-dry: 300, rinsed
    water: 1400
    garlic: 24, crushed
    onion: 160, chopped
    tomato: 300, chopped
    rapeseed-oil: 34
    smoked-paprika: 2
    salt: 5
    spinach: 260
    white-rice-dry: 190
  steps:
    - Boil the mung beans in the water for 10 minutes, then simmer for 30 minutes, until they burst.
    - Fry the garlic and onion in the oil over medium heat for 5 minutes, add the tomato and smoked paprika and cook to a pulp. Meanwhile boil the rice for 11 minutes and drain.
    - Stir the tomato mixture and salt into the beans and simmer for 8 minutes. Wilt in the spinach and serve over the rice.
- title: Ginataang kalabasa (squash in coconut milk)
  description: Squash simmered with ginger until it melts into the coconut, with long beans and pigeon peas.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    onion: 130, sliced
    garlic: 16, chopped
    ginger: 22, shredded
    coconut-oil: 12
    butternut-squash: 650, cubed
    coconut-milk: 360
    water: 200
    salt: 5
    yardlong-beans: 260, cut into lengths
    pigeon-peas-cooked: 360
    jasmine-rice-dry: 200
  steps:
    - Soften the onion, garlic and ginger in the coconut oil over medium heat for 4 minutes.
    - Add the squash, coconut milk, water and salt and simmer for 10 minutes. Meanwhile boil the rice for 10 minutes and drain.
    - Add the yardlong beans and pigeon peas for 7 minutes, crushing a few cubes of squash to turn the sauce gold. Serve with the rice.
- title: Pinakbet
  description: Ilocano vegetables layered in a pot and steamed in their own juices until shrivelled.
  cuisine: filipino
  meal: dinner
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    onion: 100, sliced
    tomato: 260, chopped
    fermented-black-beans: 32, mashed
    rapeseed-oil: 24
    pumpkin: 340, cubed
    aubergine: 240, cut into chunks
    okra: 140
    bitter-gourd: 130, deseeded and sliced
    tofu-puffs: 130
    water: 180
    white-rice-dry: 180
  steps:
    - Cook the onion, tomato and black beans in the oil over medium heat for 6 minutes.
    - Layer in the pumpkin, aubergine, okra, bitter gourd and tofu puffs, in that order, and add the water.
    - Cover and cook for 18 minutes, shaking the pot now and then, since stirring brings out the bitterness.
    - Meanwhile boil the rice for 11 minutes, drain and serve with the vegetables.
- title: Tofu sisig
  description: Finely chopped crisp tofu and mushrooms, sizzling with onion, chilli and citrus.
  cuisine: filipino
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    jasmine-rice-dry: 110
    extra-firm-tofu: 320, finely diced
    rapeseed-oil: 18
    chestnut-mushrooms: 140, finely diced
    red-onion: 120, finely diced
    green-chilli: 18, sliced
    soy-sauce: 20
    vegan-mayonnaise: 26
    lime-juice: 24
  steps:
    - Boil the rice for 10 minutes and drain.
    - Fry the tofu in the oil in a cast-iron pan over medium-high heat for 8 minutes, until crunchy. Add the mushrooms and half the onion for 4 minutes.
    - Stir in the chilli, soy sauce and mayonnaise and leave on high for 1 minute to crust.
    - Add the lime juice and remaining raw onion and serve from the pan with the rice.
- title: Kale laing
  description: Bicol's slow-cooked leaves in coconut and chilli, made with kale and black-eyed beans.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    coconut-milk: 440
    water: 200
    onion: 130, chopped
    ginger: 32, shredded
    garlic: 20, chopped
    nori: 4, crumbled
    salt: 4.4
    kale: 480, torn
    black-eyed-beans-cooked: 440
    red-chilli: 22, sliced
    jasmine-rice-dry: 210
  steps:
    - Simmer three quarters of the coconut milk with the water, onion, ginger, garlic, nori and salt for 6 minutes.
    - Press in the kale, cover and cook on low for 25 minutes.
    - Add the beans, chilli and remaining coconut milk and cook uncovered for 12 minutes, until nearly dry and glistening.
    - Meanwhile boil the rice for 10 minutes, drain and serve with the laing.
- title: Tempeh Bicol express
  description: A creamy coconut stew in which long green chillies are the main vegetable.
  cuisine: filipino
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    tempeh: 300, cut into strips
    rapeseed-oil: 14
    onion: 110, chopped
    garlic: 16, chopped
    miso: 44
    coconut-milk: 260
    water: 160
    jalapeno: 90, deseeded and sliced
    green-beans: 180, sliced
    white-rice-dry: 160
  steps:
    - Brown the tempeh in the oil over medium-high heat for 5 minutes, then add the onion and garlic for 3 minutes.
    - Stir in the miso, coconut milk and water and simmer for 8 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Add the jalapenos and green beans and cook for 8 minutes, until the sauce is thick and just turning oily. Serve with the rice.
- title: Chickpea kaldereta
  description: A fiesta tomato stew with potatoes, peppers and olives, enriched with a little peanut butter.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    potato: 420, cut into chunks
    carrot: 200, cut into chunks
    onion: 160, chopped
    olive-oil: 28
    passata: 400
    water: 400
    chickpeas-cooked: 520
    chilli-flakes: 2
    salt: 3
    red-pepper: 220, cut into strips
    green-olives: 55
    peanut-butter: 40
    white-rice-dry: 160
  steps:
    - Fry the potato, carrot and onion in the oil over medium-high heat for 8 minutes, until coloured.
    - Add the passata, water, chickpeas, chilli flakes and salt, cover and simmer for 20 minutes.
    - Stir in the red pepper, olives and peanut butter and cook uncovered for 8 minutes, until thick.
    - Meanwhile boil the rice for 11 minutes, drain and serve with the stew.
- title: Lentil giniling
  description: Canteen-style picadillo with lentils, tiny cubes of potato, peas and raisins.
  cuisine: filipino
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    onion: 140, minced
    garlic: 16, minced
    rapeseed-oil: 30
    potato: 280, finely diced
    carrot: 170, finely diced
    tomato-puree: 60
    lentils-cooked: 580
    raisins: 45
    tamari: 42
    water: 380
    peas: 140
    jasmine-rice-dry: 190
  steps:
    - Fry the onion, garlic, potato and carrot in the oil over medium heat for 6 minutes and stir in the tomato puree.
    - Add the lentils, raisins, tamari and water, cover and simmer for 12 minutes, until the potato is tender.
    - Meanwhile boil the rice for 10 minutes and drain. Add the peas to the lentils for 3 minutes and serve together.
- title: Turon (caramel banana rolls)
  description: Ripe plantain in a crackling wrapper coated with burnt sugar.
  cuisine: filipino
  meal: snack
  servings: 5
  minutes: 25
  cover: rolls
  ingredients:
    plantain: 360, very ripe, cut into fingers
    brown-sugar: 50
    spring-roll-wrappers: 100
    sunflower-oil: 34
  steps:
    - Roll the plantain in half the sugar and wrap each finger tightly in a wrapper, sealing the edge with a wet fingertip.
    - Fry in the oil over medium heat for 6 minutes, turning, until light gold.
    - Sprinkle in the remaining sugar and roll them in it as it melts. Cool on baking paper for 5 minutes, until the caramel hardens.
- title: Maja blanca (coconut and sweetcorn pudding)
  description: Cool, wobbly white squares studded with sweetcorn and topped with toasted coconut.
  cuisine: filipino
  meal: snack
  servings: 8
  minutes: 140
  cover: bars
  ingredients:
    coconut-milk: 400
    sugar: 85
    sweetcorn-canned: 150
    cornflour: 70
    water: 200
    desiccated-coconut: 20
  steps:
    - Bring the coconut milk, sugar and sweetcorn to a simmer.
    - Pour in the cornflour mixed with the water and stir over medium-low heat for 6 minutes, until very thick and no longer starchy.
    - Spread in a dish and chill for 2 hours. Toast the desiccated coconut for 3 minutes, scatter over and cut into squares.
- title: Lumpiang Shanghai
  description: Finger-thin party spring rolls with a peppery tofu and carrot filling.
  cuisine: filipino
  meal: snack
  servings: 6
  minutes: 40
  cover: rolls
  ingredients:
    extra-firm-tofu: 280, squeezed and crumbled
    carrot: 90, minced
    onion: 60, minced
    garlic: 10, minced
    soy-sauce: 14
    black-pepper: 1.5
    spring-roll-wrappers: 140
    sunflower-oil: 45, absorbed in frying, plus extra for shallow-frying
    cider-vinegar: 40
  steps:
    - Mix the tofu, carrot, onion, soy sauce, pepper and most of the garlic.
    - Lay a thin line along each wrapper, roll tightly, seal with a wet finger and cut into short lengths.
    - Shallow-fry in the oil at 175°C (350°F) for 5 minutes, turning, until evenly brown.
    - Dip in the vinegar mixed with the remaining garlic.
- title: Biko (sticky rice squares)
  description: Chewy rice stirred in coconut caramel and baked under more of the same.
  cuisine: filipino
  meal: snack
  servings: 10
  minutes: 90
  cover: bars
  ingredients:
    sticky-rice-dry: 300, rinsed
    water: 330
    coconut-milk: 450
    brown-sugar: 140
    salt: 2
  steps:
    - Cook the rice in the water, covered, on low heat for 13 minutes, until almost tender.
    - Boil the coconut milk, sugar and salt in a wide pan for 14 minutes, until syrupy, and set a third aside.
    - Stir the rice into the rest over medium-low heat for 8 minutes, until stiff, and press into a lined tin.
    - Spread with the reserved caramel and bake at 180°C (350°F) for 20 minutes, until bubbling. Cool for 30 minutes before cutting.
