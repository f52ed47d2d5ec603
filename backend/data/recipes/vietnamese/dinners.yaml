- title: Pho chay
  description: Flat rice noodles in a clear broth of charred onion, ginger and star anise, with tofu and herbs.
  cuisine: vietnamese
  meal: dinner
  servings: 4
  minutes: 70
  cover: noodle_soup
  ingredients:
    onion: 240, halved
    ginger: 50, split
    star-anise: 4
    cinnamon: 4, in a stick
    coriander-seeds: 4
    water: 2200
    dried-shiitake: 28
    carrot: 180, thickly sliced
    tamari: 48
    firm-tofu: 480, sliced
    rapeseed-oil: 18
    rice-noodles-dry: 280, flat
    beansprouts: 200
    thai-basil: 20
    lime: 70, in wedges
  steps:
    - Blacken the onion and ginger cut side down in a dry stockpot over high heat for 7 minutes. Add the star anise, cinnamon and coriander seeds for the last minute.
    - Add the water, shiitake and carrot and simmer for 45 minutes. Strain, keep the mushrooms and carrot, and season the broth with the tamari.
    - Fry the tofu in the oil over medium-high heat for 4 minutes a side. Meanwhile boil the noodles for 5 minutes, with the beansprouts for the last minute.
    - Fill bowls with noodles, sprouts, tofu, carrot and sliced shiitake, pour on boiling broth and add the basil and lime.
- title: Bun Hue chay (spicy lemongrass noodle soup)
  description: Round noodles in a bold lemongrass and pineapple broth capped with red chilli oil.
  cuisine: vietnamese
  meal: dinner
  servings: 4
  minutes: 55
  cover: noodle_soup
  ingredients:
    lemongrass: 80
    water: 2000
    pineapple: 200, cut into chunks
    daikon: 240, sliced
    shallot: 80, minced
    rapeseed-oil: 32
    chilli-flakes: 5
    oyster-mushrooms: 300, torn
    tofu-puffs: 220
    miso: 70
    rice-noodles-dry: 280, thick and round
    red-cabbage: 140, shaved
    mint: 16
  steps:
    - Mince the tender cores of the lemongrass and bruise the rest. Simmer the bruised stalks with the water, pineapple and daikon for 30 minutes, then remove them.
    - Fry the minced lemongrass and shallot in the oil over medium heat for 4 minutes. Add the chilli flakes and mushrooms for 4 minutes more.
    - Tip into the broth with the tofu puffs, simmer for 5 minutes and whisk in the miso.
    - Meanwhile boil the noodles for 8 minutes, drain, cover with soup and top with the cabbage and mint.
- title: Bun rieu chay (tomato and tofu noodle soup)
  description: A tangy tomato broth with soft rafts of curd made from soya milk right in the pot.
  cuisine: vietnamese
  meal: dinner
  servings: 3
  minutes: 40
  cover: noodle_soup
  ingredients:
    soya-milk: 750
    tamarind-paste: 20
    rice-vinegar: 25
    shallot: 70, sliced
    rapeseed-oil: 22
    tomato: 450, cut into wedges
    mushrooms: 160, chopped
    water: 700
    salt: 4
    tofu-puffs: 120
    rice-noodles-dry: 190, vermicelli
    water-spinach: 140, shredded
  steps:
    - Bring the soya milk just to the boil, stir in the vinegar once and leave off the heat for 10 minutes, until curds float.
    - Fry the shallot, mushrooms and tomato in the oil over medium heat for 6 minutes. Add the water, tamarind, salt and tofu puffs and simmer for 10 minutes.
    - Slide in the curds with their whey and heat gently for 3 minutes without stirring.
    - Meanwhile boil the noodles and water spinach for 3 minutes, drain and ladle the soup over.
- title: Mi Quang (turmeric noodles)
  description: Wide yellow noodles with just a ladle of intense squash broth, peanuts and crisp rice paper.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 35
  cover: noodles
  ingredients:
    extra-firm-tofu: 220, sliced
    groundnut-oil: 18
    shallot: 60, crushed
    turmeric: 3
    butternut-squash: 200, diced
    tomato: 120, chopped
    water: 400
    soy-sauce: 22
    rice-noodles-dry: 130, wide
    rice-paper: 10
    salad-leaves: 70
    roasted-peanuts: 26, crushed
  steps:
    - Brown the tofu in the oil over medium-high heat for 6 minutes, then add the shallot and half the turmeric for 2 minutes.
    - Add the squash, tomato, water and soy sauce and simmer for 15 minutes, until the squash starts to thicken the broth.
    - Meanwhile boil the noodles with the remaining turmeric for 6 minutes and drain. Toast the rice paper in a dry pan until white and puffed.
    - Put the noodles on the salad leaves, half cover with the broth and tofu, and add the peanuts and broken rice paper.
- title: Bun cha with tempeh patties
  description: Caramelised patties in a bowl of warm sweet-sour dressing, with noodles and herbs to dunk.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    tempeh: 240
    shallot: 50
    garlic: 10
    tapioca-flour: 18
    black-pepper: 1
    tamari: 24
    brown-sugar: 26
    rapeseed-oil: 18
    water: 220
    rice-vinegar: 32
    kohlrabi: 120, sliced paper thin
    rice-noodles-dry: 120, vermicelli
    round-lettuce: 90
    mint: 12
  steps:
    - Steam the tempeh for 8 minutes. Pulse with the shallot, garlic, tapioca flour, pepper, half the tamari and a third of the sugar, and press into small patties.
    - Warm the water with the vinegar and the remaining tamari and sugar and add the kohlrabi.
    - Fry the patties in the oil over medium heat for 4 minutes a side, until dark. Meanwhile boil the noodles for 3 minutes and rinse.
    - Drop the patties into bowls of the dressing and dip in the noodles, lettuce and mint.
- title: Cao lau (Hoi An five-spice noodles)
  description: Thick, chewy noodles with five-spice braised tofu, peppery leaves and crunchy croutons.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 30
  cover: noodles
  ingredients:
    dumpling-wrappers: 20, cut into squares
    rapeseed-oil: 20
    extra-firm-tofu: 280, in slabs
    garlic: 10, crushed
    five-spice: 3
    soy-sauce: 18
    sugar: 9
    water: 170
    udon-noodles-dry: 130
    beansprouts: 130
    rocket: 50
    thai-basil: 10
  steps:
    - Fry the wrapper squares in the oil over medium-high heat for 1 minute, until blistered, and lift out. Brown the tofu in the same pan for 3 minutes a side.
    - Add the garlic, five-spice, soy sauce, sugar and water and simmer for 8 minutes, until halved. Slice the tofu.
    - Meanwhile boil the udon for 9 minutes, adding the beansprouts for the last minute, and drain.
    - Top with the tofu, rocket, basil and croutons and moisten with the braising juices.
- title: Vietnamese tofu in tomato sauce
  description: Dau sot ca chua, the weeknight staple of fried tofu simmered in fresh tomatoes.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 120
    firm-tofu: 400, cubed
    rapeseed-oil: 20
    shallot: 40, minced
    tomato: 400, chopped
    tamari: 22
    sugar: 5
    water: 70
    spring-onion: 40, sliced
    black-pepper: 0.5
  steps:
    - Fry the tofu in the oil over medium-high heat for 8 minutes, until golden. Meanwhile boil the rice for 10 minutes and drain.
    - Push the tofu aside, add the shallot and tomato and cook for 4 minutes, until pulpy.
    - Add the tamari, sugar and water and simmer together for 7 minutes. Stir in the spring onion and pepper and serve over the rice.
- title: Lemongrass and chilli seitan
  description: Mi can xao sa ot, with torn seitan fried in a dry, fragrant crumb of lemongrass.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 120
    okra: 160, whole
    seitan: 240, torn into strips
    curry-powder: 2
    sugar: 7
    rapeseed-oil: 22
    lemongrass: 40, very finely minced
    red-chilli: 12, minced
    garlic: 10, minced
    coconut-water: 80
  steps:
    - Boil the rice for 10 minutes and the okra for 3 minutes, and drain. Toss the seitan with the curry powder and sugar.
    - Fry the seitan in the oil over medium-high heat for 4 minutes. Add the lemongrass, chilli and garlic and stir for 3 minutes, until golden.
    - Add the coconut water and cook until it has gone and the pan is frying again. Serve with the rice and okra.
- title: Nam kho tieu (caramel pepper mushrooms)
  description: Mushrooms and tofu braised in bittersweet caramel, coconut water and cracked pepper.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    sugar: 16
    rapeseed-oil: 14
    shallot: 50, sliced
    mushrooms: 380, small, whole
    tofu-puffs: 100, halved
    tamari: 22
    coconut-water: 170
    black-pepper: 2.5, cracked
    jasmine-rice-dry: 130
    cucumber: 150, sliced
  steps:
    - Melt the sugar in the oil in a heavy pot over medium heat for 3 minutes, until the colour of strong tea.
    - Add the shallot and mushrooms, standing back, and stir for 3 minutes.
    - Add the tofu puffs, tamari, coconut water and pepper and simmer for 15 minutes, until dark and sticky.
    - Meanwhile boil the rice for 10 minutes, drain and serve with the mushrooms and cucumber.
- title: Ca ri chay (Vietnamese sweet potato curry)
  description: A mild, soupy lemongrass curry of sweet potato, taro and tofu, with baguette for dipping.
  cuisine: vietnamese
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    sweet-potato: 450, cut into chunks
    taro: 250, peeled and cut into chunks
    rapeseed-oil: 20
    onion: 160, cut into wedges
    lemongrass: 40, bruised
    curry-powder: 14
    carrot: 160, thickly sliced
    water: 700
    salt: 3.5
    firm-tofu: 400, cubed
    coconut-milk: 280
    baguette: 240
  steps:
    - Brown the sweet potato and taro in the oil over medium-high heat for 6 minutes so that they keep their shape.
    - Add the onion, lemongrass and curry powder for 2 minutes, then the carrot, water and salt. Simmer for 18 minutes, until the taro is completely tender.
    - Add the tofu and coconut milk and heat gently for 6 minutes. Remove the lemongrass and serve with the warmed baguette.
- title: Bo kho chay (star anise and carrot stew)
  description: Soya chunks and carrots slowly simmered in a red, aniseedy broth and served over noodles.
  cuisine: vietnamese
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    soya-chunks-dry: 170
    five-spice: 4
    tamari: 36
    rapeseed-oil: 32
    onion: 180, chopped
    tomato-puree: 50
    lemongrass: 35, bruised
    star-anise: 3
    carrot: 480, cut into chunks
    coconut-water: 350
    water: 850
    rice-noodles-dry: 220
    thai-basil: 16
  steps:
    - Soak the soya chunks for 10 minutes, squeeze and rub with the five-spice and tamari.
    - Brown them with the onion in the oil over medium-high heat for 7 minutes and stir in the tomato puree.
    - Add the lemongrass, star anise, carrot, coconut water and water and simmer for 30 minutes, until the carrot is very tender. Remove the whole aromatics.
    - Meanwhile boil the noodles for 5 minutes, drain and cover with the stew and basil.
- title: Turmeric and dill tofu with noodles
  description: Hanoi's cha ca with tofu, sizzled under a mountain of dill and spring onion.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 35
  cover: skillet
  ingredients:
    firm-tofu: 360, cut into thick pieces
    soya-yogurt: 45
    turmeric: 3
    galangal: 12, grated
    tamari: 22
    rice-noodles-dry: 120, vermicelli
    rapeseed-oil: 22
    spring-onion: 110, cut into lengths
    dill: 45, torn
    lime-juice: 24
    roasted-peanuts: 24
  steps:
    - Coat the tofu in the yogurt, turmeric, galangal and half the tamari and leave for 15 minutes. Boil the noodles for 3 minutes and rinse.
    - Fry the tofu in the oil over medium-high heat for 4 minutes a side, until crusted.
    - Pile in the spring onion and dill and turn for 1 minute, until just collapsed.
    - Serve on the noodles with the peanuts, sprinkled with the lime juice and remaining tamari.
- title: Shaking tofu with watercress
  description: Peppery seared cubes tipped hot over watercress and tomato, with lime for dipping.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 110
    extra-firm-tofu: 380, cubed
    rapeseed-oil: 14
    red-onion: 110, cut into petals
    garlic: 14, chopped
    vegan-butter: 10
    soy-sauce: 22
    brown-sugar: 10
    watercress: 110
    tomato: 160, sliced
    lime-juice: 24
    black-pepper: 2
  steps:
    - Boil the rice for 10 minutes and drain. Spread the watercress and tomato on a platter.
    - Sear the tofu in the oil over high heat for 8 minutes, shaking the pan to turn it. Add the onion and garlic for 2 minutes.
    - Add the vegan butter, soy sauce, sugar and half the pepper, shake until glazed and tip over the salad.
    - Mix the lime juice with the remaining pepper as a dip and serve with the rice.
- title: Grilled aubergine with spring onion oil
  description: Smoky peeled aubergine in sweet chilli and lime, over rice mixed with mung beans.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    aubergine: 560, slim
    jasmine-rice-dry: 110
    mung-beans-cooked: 260
    spring-onion: 60, finely sliced
    salt: 2
    rapeseed-oil: 24
    sweet-chilli-sauce: 30
    lime-juice: 24
    garlic: 5, minced
  steps:
    - Prick the aubergines and char under a hot grill for 18 minutes, turning, until soft to the stalk. Strip off the skin.
    - Meanwhile boil the rice for 10 minutes, add the mung beans for a moment to heat, and drain.
    - Put the spring onion and salt in a heatproof bowl and pour on the oil, heated until it shimmers.
    - Open the aubergines over the rice and spoon on the onion oil, then the sweet chilli sauce mixed with the lime juice and garlic.
- title: Com tam chay (rice with shredded tofu)
  description: A Saigon rice plate with crisp shreds of tofu and potato dusted in toasted rice flour.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 35
  cover: bowl
  ingredients:
    jasmine-rice-dry: 110, broken if available
    glass-noodles-dry: 20
    rice-flour: 14
    potato: 150, finely shredded and dried
    extra-firm-tofu: 260, thinly sliced
    rapeseed-oil: 26
    tamari: 24
    lime-juice: 24
    sugar: 14
    water: 45
    cucumber: 120, sliced
    tomato: 120, sliced
  steps:
    - Boil the rice for 10 minutes and the noodles for 3 minutes. Drain both and chop the noodles.
    - Toast the rice flour in a dry pan over medium heat for 4 minutes, until fawn, and tip into a bowl.
    - Fry the tofu in half the oil for 3 minutes a side and shred it. Fry the potato in the rest for 7 minutes, until crisp, then toss both with the noodles and toasted flour.
    - Heap on the rice with the cucumber and tomato. Mix the tamari, lime juice, sugar and water and spoon over.
- title: Vietnamese stuffed tomatoes
  description: Tomatoes packed with tofu, wood ear and glass noodles, braised in their own pulp.
  cuisine: vietnamese
  meal: dinner
  servings: 2
  minutes: 45
  cover: stuffed
  ingredients:
    dried-wood-ear: 8
    glass-noodles-dry: 20
    tomato: 600, large and firm
    firm-tofu: 280, squeezed and mashed
    shallot: 45, minced
    cornflour: 14
    black-pepper: 1
    soy-sauce: 24
    rapeseed-oil: 18
    white-rice-dry: 110
  steps:
    - Soak the wood ear and noodles for 15 minutes and chop finely. Halve the tomatoes and scoop out the pulp, saving it.
    - Mix the tofu, wood ear, noodles, shallot, cornflour, pepper and half the soy sauce and pack into the shells.
    - Fry filling side down in the oil over medium heat for 5 minutes, until browned. Turn, add the pulp and remaining soy sauce, cover and simmer for 10 minutes.
    - Meanwhile boil the rice for 11 minutes, drain and serve with the tomatoes and their sauce.
- title: Lagu chay (Vietnamese white bean stew)
  description: The French-influenced wedding ragout of beans, potato and carrot in tomato and coconut water.
  cuisine: vietnamese
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    potato: 450, cut into chunks
    carrot: 280, cut into chunks
    mushrooms: 250, halved
    rapeseed-oil: 35
    leek: 140, chopped
    tomato-puree: 60
    five-spice: 2
    bay-leaves: 0.5
    coconut-water: 450
    water: 350
    cannellini-beans-cooked: 600
    salt: 2
    baguette: 220
  steps:
    - Fry the potato, carrot and mushrooms in the oil over medium-high heat for 8 minutes, until browned at the edges.
    - Add the leek, tomato puree, five-spice and bay leaves and stir for 2 minutes.
    - Pour in the coconut water and water, add the beans and salt and simmer for 22 minutes, until the potato is soft and the sauce coats it.
    - Discard the bay and serve with torn baguette.
