- title: Bibimbap
  description: Rice under a wheel of separately seasoned vegetables and tofu, mixed with gochujang at the table.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    sushi-rice-dry: 130
    beansprouts: 120
    spinach: 160
    garlic: 6, crushed
    sesame-oil: 22
    carrot: 100, cut into matchsticks
    shiitake-mushrooms: 120, sliced
    firm-tofu: 220, diced
    soy-sauce: 8
    gochujang: 34
    rice-vinegar: 12
    sugar: 6
  steps:
    - Boil the rice for 12 minutes, drain and cover.
    - Blanch the beansprouts for 2 minutes and the spinach for 30 seconds. Squeeze each and dress with the garlic and a little of the sesame oil.
    - Using the remaining oil over medium-high heat, fry the carrot for 2 minutes, the shiitake for 4 minutes and the tofu for 6 minutes, in turn. Season the last two with the soy sauce.
    - Arrange in wedges on the rice. Mix the gochujang, vinegar and sugar and put a spoonful in the middle.
- title: Japchae
  description: Bouncy sweet potato noodles tossed with vegetables, sesame and sweetened soy.
  cuisine: korean
  meal: dinner
  servings: 3
  minutes: 30
  cover: noodles
  ingredients:
    glass-noodles-dry: 210, sweet potato
    spinach: 200
    tamari: 38
    brown-sugar: 20
    sesame-oil: 18
    rapeseed-oil: 18
    extra-firm-tofu: 270, cut into strips
    shiitake-mushrooms: 140, sliced
    onion: 120, sliced
    carrot: 120, shredded
    red-pepper: 120, sliced
    sesame-seeds: 12
  steps:
    - Boil the noodles for 7 minutes, wilting the spinach in the pan at the end. Drain, snip and mix with the tamari, sugar and sesame oil.
    - Fry the tofu and shiitake in half the rapeseed oil over medium-high heat for 6 minutes and add to the noodles.
    - Fry the onion, carrot and red pepper in the rest for 3 minutes, until just bending.
    - Toss everything together with the sesame seeds and serve warm.
- title: Sundubu jjigae (soft tofu stew)
  description: Clouds of silken tofu in a scarlet chilli broth, brought to the table still boiling.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    white-rice-dry: 120
    spring-onion: 50, sliced
    sesame-oil: 18
    gochugaru: 8
    garlic: 12, minced
    courgette: 130, sliced
    oyster-mushrooms: 120, torn
    tamari: 24
    water: 380
    kombu: 8
    silken-tofu: 500
  steps:
    - Boil the rice for 11 minutes and drain.
    - Fry the spring onion in the sesame oil over medium-low heat for 2 minutes, then the gochugaru and garlic for 1 minute, until the oil is red but not scorched.
    - Add the courgette, mushrooms, tamari, water and kombu, boil for 6 minutes and fish out the kombu.
    - Add the tofu in big spoonfuls, boil for 4 minutes without stirring and serve with the rice.
- title: Kimchi jjigae
  description: Well-aged kimchi stewed until mellow, with slabs of tofu to soak up the broth.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 35
  cover: stew
  ingredients:
    kimchi: 260, sour, chopped
    onion: 100, sliced
    shiitake-mushrooms: 100, sliced
    rapeseed-oil: 16
    gochugaru: 4
    sugar: 4
    water: 550
    firm-tofu: 320, sliced
    spring-onion: 30, sliced
    sushi-rice-dry: 120
  steps:
    - Fry the kimchi, onion and shiitake in the oil over medium heat for 6 minutes, until the kimchi turns translucent.
    - Add the gochugaru, sugar and water, cover and simmer for 18 minutes. Meanwhile boil the rice for 12 minutes and drain.
    - Fan the tofu on top of the stew, baste and cook for 5 minutes. Add the spring onion and eat with the rice.
- title: Doenjang jjigae (soya bean paste stew)
  description: The earthy everyday stew of potato, courgette and tofu with green chilli.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    brown-rice-dry: 110
    doenjang: 40
    sesame-oil: 8
    water: 600
    potato: 200, diced
    onion: 90, diced
    courgette: 180, diced
    garlic: 10, minced
    firm-tofu: 260, diced
    green-chilli: 12, sliced
  steps:
    - Put the rice on to boil for 25 minutes.
    - Meanwhile fry the doenjang in the sesame oil over low heat for 2 minutes, whisk in the water and add the potato and onion. Boil for 8 minutes.
    - Add the courgette, garlic, tofu and chilli and cook for 7 minutes, until the potato is soft and the broth has body. Serve with the drained rice.
- title: Budae jjigae (army stew)
  description: A rowdy shared pot of kimchi, baked beans, smoked tofu and ramen noodles.
  cuisine: korean
  meal: dinner
  servings: 4
  minutes: 25
  cover: noodle_soup
  ingredients:
    kimchi: 180
    smoked-tofu: 280, sliced
    mushrooms: 250, sliced
    onion: 160, sliced
    korean-rice-cakes: 200, sliced
    baked-beans: 220
    gochujang: 26
    gochugaru: 10
    garlic: 18, minced
    sesame-oil: 18
    water: 1400
    wheat-noodles-dry: 200, ramen
  steps:
    - Arrange the kimchi, tofu, mushrooms, onion, rice cakes and baked beans in heaps in a wide, shallow pot.
    - Mix the gochujang, gochugaru, garlic and sesame oil, put it in the centre and pour in the water.
    - Boil over medium-high heat for 10 minutes, nudging the paste into the broth.
    - Sink the noodles in the middle, cook for 4 minutes and serve from the pot.
- title: Dubu jorim (spicy braised tofu)
  description: Pan-fried tofu simmered in soy, chilli and onion until the sauce is nearly gone.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    white-rice-dry: 120
    tenderstem-broccoli: 180
    firm-tofu: 420, sliced finger thick
    rapeseed-oil: 14
    onion: 100, sliced
    tamari: 24
    gochugaru: 6
    garlic: 8, minced
    sugar: 6
    water: 140
  steps:
    - Boil the rice for 11 minutes and the broccoli for 3 minutes, and drain them.
    - Meanwhile fry the tofu in the oil over medium-high heat for 4 minutes a side, then tuck the onion underneath.
    - Mix the tamari, gochugaru, garlic, sugar and water, pour over and simmer for 7 minutes, basting, until only a red slick remains.
    - Serve with the rice and broccoli.
- title: Dubu gangjeong (sweet crisp tofu)
  description: Crunchy tofu cubes in a candy-like chilli glaze with crushed peanuts.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    white-rice-dry: 100
    extra-firm-tofu: 340, cubed and dried
    cornflour: 32
    rapeseed-oil: 24
    gochujang: 28
    ketchup: 28
    golden-syrup: 28
    garlic: 8, minced
    roasted-peanuts: 18, crushed
    radish: 140, quartered
  steps:
    - Boil the rice for 11 minutes and drain. Shake the tofu in the cornflour.
    - Fry it in the oil over medium-high heat for 10 minutes, keeping the cubes apart, until they rattle in the pan. Lift out.
    - Bubble the gochujang, ketchup, syrup and garlic on low for 1 minute, then roll the tofu through it.
    - Add the peanuts and serve with the rice and raw radishes.
- title: Oyster mushroom bulgogi
  description: Pear-marinated mushrooms seared hard and wrapped in lettuce with edamame rice.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    asian-pear: 100, grated
    soy-sauce: 24
    garlic: 10, grated
    brown-sugar: 8
    sesame-oil: 8
    oyster-mushrooms: 450, torn
    onion: 100, sliced
    sushi-rice-dry: 120
    edamame: 120
    rapeseed-oil: 14
    round-lettuce: 100
  steps:
    - Mix the pear, soy sauce, garlic, sugar and sesame oil and marinate the mushrooms and onion for 12 minutes.
    - Meanwhile boil the rice for 12 minutes, adding the edamame near the end, and drain.
    - Sear the mushrooms and onion in the rapeseed oil over the highest heat, in batches, for 5 minutes, until charred. Return them all with any marinade and boil dry.
    - Wrap in the lettuce with spoonfuls of rice.
- title: Jajangmyeon (black bean noodles)
  description: Thick noodles under a glossy black sauce of sweet onion, potato and crushed beans.
  cuisine: korean
  meal: dinner
  servings: 3
  minutes: 35
  cover: noodles
  ingredients:
    onion: 280, diced
    potato: 180, finely diced
    white-cabbage: 160, diced
    rapeseed-oil: 32
    black-beans-cooked: 240
    doenjang: 24
    dark-soy-sauce: 22
    brown-sugar: 14
    cornflour: 10
    water: 380
    wheat-noodles-dry: 220, thick
    cucumber: 100, shredded
  steps:
    - Fry the onion, potato and cabbage in the oil over medium-high heat for 8 minutes, until browning.
    - Blend the beans, doenjang, soy sauce, sugar, cornflour and water, pour into the pan and simmer for 12 minutes, stirring, until the potato is tender.
    - Meanwhile boil the noodles for 5 minutes and drain. Bury them in the sauce and top with the cucumber.
- title: Vegetable jjamppong (spicy noodle soup)
  description: Wok-scorched cabbage and mushrooms give this fiery red soup its smoky taste.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    leek: 90, sliced
    ginger: 8, minced
    rapeseed-oil: 22
    chinese-cabbage: 220, chopped
    carrot: 70, sliced
    oyster-mushrooms: 200, torn
    gochugaru: 9
    soy-sauce: 22
    water: 850
    wakame: 20
    tofu-puffs: 60, sliced
    wheat-noodles-dry: 140
  steps:
    - Fry the leek and ginger in the oil over high heat for 1 minute. Add the cabbage, carrot and mushrooms and let them char for 5 minutes.
    - Lower the heat, stir in the gochugaru and soy sauce for 1 minute, then add the water, wakame and tofu puffs. Boil for 10 minutes.
    - Meanwhile cook the noodles in another pan for 4 minutes, drain and cover with the soup.
- title: Kalguksu (knife-cut noodle soup)
  description: Soft home-made noodles cooked right in the broth with potato and courgette.
  cuisine: korean
  meal: dinner
  servings: 3
  minutes: 65
  cover: noodle_soup
  ingredients:
    strong-white-flour: 270
    water: 1750
    kombu: 15
    dried-shiitake: 15, broken up
    potato: 280, sliced
    courgette: 220, cut into strips
    garlic: 12, minced
    salt: 4.5
    spring-onion: 40, sliced
    sesame-oil: 18
  steps:
    - Set a little flour aside for dusting and knead the rest with about half its weight of the water. Rest for 30 minutes.
    - Meanwhile simmer the kombu and shiitake in the remaining water for 15 minutes, then remove the kombu.
    - Roll the dough thin, dust well, fold loosely and slice into noodles.
    - Boil the potato, garlic and salt in the broth for 5 minutes. Shake in the noodles and courgette and cook for 6 minutes, until the soup thickens. Finish with the spring onion and sesame oil.
- title: Kimchi sujebi (hand-torn noodle soup)
  description: Ragged flakes of dough stretched thin and dropped into a sour, spicy broth.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 55
  cover: stew
  ingredients:
    plain-flour: 160
    rapeseed-oil: 10
    water: 1050
    kimchi: 190, chopped
    potato: 180, sliced
    kombu: 10
    soy-sauce: 10
    soya-beansprouts: 130
    leek: 60, sliced
  steps:
    - Knead the flour and oil with enough of the water to make a soft dough. Cover and rest for 30 minutes.
    - Boil the kimchi, potato, kombu and soy sauce in the remaining water for 10 minutes and discard the kombu.
    - With wet hands, stretch the dough until almost transparent and tear pieces straight into the pot.
    - Add the beansprouts and leek and cook for 5 minutes, until all the flakes are floating.
- title: Kimchi mandu
  description: Plump steamed dumplings filled with kimchi, tofu, beansprouts and glass noodles.
  cuisine: korean
  meal: dinner
  servings: 4
  minutes: 55
  cover: dumplings
  ingredients:
    glass-noodles-dry: 70
    beansprouts: 200
    firm-tofu: 480
    kimchi: 260, finely chopped
    chives: 50, chopped
    garlic: 12, minced
    sesame-oil: 32
    dumpling-wrappers: 340, large
    rice-vinegar: 40
    gochugaru: 3
  steps:
    - Boil the noodles for 5 minutes, with the beansprouts for the last 2 minutes, then drain and chop.
    - Wring the tofu and kimchi in a cloth until crumbly. Mix with the noodles, sprouts, chives, garlic and sesame oil.
    - Fill the wrappers generously, seal into half-moons with a wet finger and join the tips to make rounds.
    - Steam on baking paper for 9 minutes, until the red shows through. Dip in the vinegar sprinkled with the gochugaru.
- title: Beoseot jeongol (mushroom hot pot)
  description: A pinwheel of mushrooms, tofu and greens simmered in a light garlicky broth.
  cuisine: korean
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    brown-rice-dry: 260
    chinese-cabbage: 300, sliced
    shiitake-mushrooms: 200, sliced
    oyster-mushrooms: 250, torn
    enoki-mushrooms: 200
    firm-tofu: 450, sliced
    red-pepper: 120, sliced
    garlic: 16, minced
    tamari: 26
    vegetable-stock: 450
    water: 550
    watercress: 100
    sesame-oil: 16
  steps:
    - Boil the rice for 25 minutes and drain.
    - Meanwhile line a wide pan with the cabbage and arrange the shiitake, oyster mushrooms, enoki, tofu and red pepper on it like spokes.
    - Add the garlic, tamari, stock and water and simmer over medium heat for 12 minutes, until the mushrooms sink into the broth.
    - Lay the watercress in the middle, add the sesame oil and serve with the rice.
- title: Tempeh dakgalbi with sweet potato
  description: A sizzling pan of tempeh, cabbage, sweet potato and rice cakes in curry-tinged chilli sauce.
  cuisine: korean
  meal: dinner
  servings: 3
  minutes: 30
  cover: skillet
  ingredients:
    gochujang: 55
    curry-powder: 4
    garlic: 14, minced
    mirin: 35
    tempeh: 330, cubed
    rapeseed-oil: 24
    sweet-potato: 300, cut into thin batons
    white-cabbage: 320, roughly chopped
    korean-rice-cakes: 200
    water: 180
    basil: 10
  steps:
    - Mix the gochujang, curry powder, garlic and mirin and coat the tempeh in it.
    - Put the oil in a large frying pan and layer in the sweet potato, cabbage, rice cakes and tempeh. Sizzle over medium-high heat for 3 minutes.
    - Add the water, cover and cook on medium for 10 minutes, stirring twice.
    - Uncover and fry for 4 minutes, until the sweet potato is soft and the sauce catches. Tear in the basil.
- title: Andong braised seitan with glass noodles
  description: Jjimdak-style dark soy braise with potatoes, dried chillies and slippery noodles.
  cuisine: korean
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    glass-noodles-dry: 170
    seitan: 360, torn into chunks
    dried-chillies: 4
    sesame-oil: 28
    potato: 550, thickly sliced
    carrot: 180, thickly sliced
    onion: 180, cut into wedges
    garlic: 20, minced
    dark-soy-sauce: 34
    brown-sugar: 28
    water: 750
    spinach: 120
  steps:
    - Put the noodles to soak. Fry the seitan and chillies in the sesame oil over medium heat for 5 minutes.
    - Add the potato, carrot, onion, garlic, soy sauce, sugar and water. Cover and boil for 15 minutes.
    - Add the drained noodles and cook uncovered on high for 6 minutes, until they are brown and clear. Fold in the spinach.
- title: Gamja jorim (glazed potatoes) with tofu
  description: Baby potatoes and tofu reduced in soy and syrup until wrinkled and shiny.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 35
  cover: skillet
  ingredients:
    extra-firm-tofu: 280, cubed
    rapeseed-oil: 18
    new-potatoes: 560, halved
    water: 260
    tamari: 25
    garlic: 10, sliced
    green-pepper: 140, cut into chunks
    golden-syrup: 26
    sesame-seeds: 8
  steps:
    - Brown the tofu in the oil over medium-high heat for 6 minutes and lift out. Fry the potatoes cut side down for 4 minutes.
    - Add the water, tamari and garlic, cover and simmer for 12 minutes, until a knife goes in.
    - Add the tofu, green pepper and syrup and boil uncovered for 6 minutes, rolling everything in the glaze. Sprinkle with the sesame seeds.
- title: Yangnyeom cauliflower
  description: Battered, oven-crisped florets in Korean fried chicken sauce, with rice and pickled radish.
  cuisine: korean
  meal: dinner
  servings: 3
  minutes: 45
  cover: stir_fry
  ingredients:
    daikon: 200, diced
    rice-vinegar: 45
    gram-flour: 90
    cornflour: 35
    water: 150
    rapeseed-oil: 30
    cauliflower: 650, in florets
    white-rice-dry: 160
    gochujang: 45
    ketchup: 35
    maple-syrup: 36
    garlic: 12, grated
  steps:
    - Heat the oven to 220°C (425°F). Steep the daikon in the vinegar.
    - Whisk the gram flour, cornflour, water and oil, coat the cauliflower and bake on a lined tray for 30 minutes, turning once, until crisp. Meanwhile boil the rice for 11 minutes and drain.
    - Simmer the gochujang, ketchup, maple syrup and garlic with a splash of the pickling vinegar for 2 minutes.
    - Toss the florets in the sauce and serve immediately with the rice and daikon.
- title: Mushroom tangsuyuk (Korean sweet and sour)
  description: Shiitake in a chewy-crisp starch batter with a clear, fruity sauce to pour or dip.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 35
  cover: stir_fry
  ingredients:
    white-rice-dry: 100
    cornflour: 65
    water: 260
    shiitake-mushrooms: 300, halved
    sunflower-oil: 34, absorbed in frying, plus extra for shallow-frying
    carrot: 60, thinly sliced
    apple: 90, sliced
    peas: 100
    cider-vinegar: 35
    sugar: 28
    tamari: 20
  steps:
    - Boil the rice for 11 minutes and drain. Reserve a spoonful of the cornflour and mix the rest with just enough of the water to make a gluey batter.
    - Coat the shiitake and shallow-fry in the oil at 180°C (350°F) for 7 minutes, turning, until hard and pale gold.
    - Whisk the remaining water and cornflour with the vinegar, sugar and tamari. Add the carrot, apple and peas and boil for 4 minutes, until clear.
    - Pour over the mushrooms at the table and eat with the rice.
- title: Gungjung tteokbokki (royal rice cakes)
  description: The mild palace version, with rice cakes, peppers and shiitake in soy and pine nuts.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    korean-rice-cakes: 300
    tamari: 18
    sesame-oil: 18
    extra-firm-tofu: 180, cut into batons
    shiitake-mushrooms: 130, sliced
    yellow-pepper: 120, sliced
    courgette: 120, cut into batons
    brown-sugar: 9
    water: 90
    pine-nuts: 14
  steps:
    - Boil the rice cakes for 2 minutes, drain and toss with half the tamari and a little of the sesame oil.
    - Fry the tofu and shiitake in the remaining oil over medium-high heat for 6 minutes, then the yellow pepper and courgette for 2 minutes.
    - Add the rice cakes, sugar, water and remaining tamari and stir for 3 minutes, until glazed. Scatter with the pine nuts.
- title: Gaji bokkeum (Korean aubergine stir-fry)
  description: Aubergine seared dry, then tossed in spring onion oil and chilli, over soya bean rice.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    soya-beans-cooked: 140
    aubergine: 450, cut into half-moons
    rapeseed-oil: 20
    spring-onion: 60, sliced
    garlic: 10, minced
    soy-sauce: 22
    gochugaru: 4
    sugar: 5
    sesame-seeds: 8
  steps:
    - Boil the rice for 11 minutes, adding the soya beans for the last 2 minutes, and drain.
    - Cook the aubergine in a dry wok over medium-high heat for 5 minutes, until browned and wilting.
    - Push aside, add the oil, spring onion and garlic and fry for 1 minute.
    - Toss with the soy sauce, gochugaru and sugar for 3 minutes, until silky. Add the sesame seeds and spoon over the rice.
- title: Kongbiji jjigae (ground soya bean stew)
  description: A thick, creamy stew of blended soya beans with kimchi running through it.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    sushi-rice-dry: 110
    soya-beans-cooked: 280
    water: 450
    kimchi: 170, chopped
    chestnut-mushrooms: 120, diced
    garlic: 8, minced
    sesame-oil: 12
    tamari: 10
    red-chilli: 6, sliced
  steps:
    - Boil the rice for 12 minutes and drain. Meanwhile blend the soya beans with the water to a coarse puree.
    - Meanwhile fry the kimchi, mushrooms and garlic in the sesame oil over medium heat for 6 minutes.
    - Pour in the puree and let it blip on low for 10 minutes, stirring only enough to stop it catching.
    - Season with the tamari, top with the chilli and serve with the rice.
- title: Black bean tteokgalbi patties
  description: Sweet, garlicky glazed patties of beans and walnuts with rice and a sharp leaf salad.
  cuisine: korean
  meal: dinner
  servings: 3
  minutes: 35
  cover: fritters
  ingredients:
    shiitake-mushrooms: 150, minced
    sesame-oil: 26
    black-beans-cooked: 380, dried well
    walnuts: 40, finely chopped
    glutinous-rice-flour: 30
    garlic: 12, grated
    tamari: 32
    maple-syrup: 28
    white-rice-dry: 150
    salad-leaves: 120
    rice-vinegar: 15
  steps:
    - Fry the shiitake in a third of the sesame oil over medium heat for 5 minutes. Mash with the beans, walnuts, rice flour, garlic and half the tamari and shape into flat patties.
    - Boil the white rice for 11 minutes and drain.
    - Fry the patties in the remaining oil for 4 minutes a side. Brush with the maple syrup and remaining tamari and turn for 1 minute, until shiny.
    - Serve with the rice and the leaves tossed in the vinegar.
- title: Ogokbap (five-grain rice) with namul
  description: First full moon rice with beans, millet and chestnuts, served with braised radish and greens.
  cuisine: korean
  meal: dinner
  servings: 4
  minutes: 45
  cover: bowl
  ingredients:
    sticky-rice-dry: 140
    sushi-rice-dry: 80
    millet-dry: 60
    adzuki-beans-cooked: 220
    black-beans-cooked: 220
    chestnuts-cooked: 100, halved
    water: 420
    salt: 5
    daikon: 400, cut into matchsticks
    spring-greens: 400, shredded
    sesame-oil: 32
    garlic: 12, minced
    sesame-seeds: 24, ground
  steps:
    - Rinse the sticky rice, sushi rice and millet. Put in a heavy pan with the adzuki beans, black beans, chestnuts, water and half the salt.
    - Bring to the boil, cover, cook on low for 18 minutes and rest for 10 minutes.
    - Cook the daikon with half the sesame oil and half the garlic, covered, over medium-low heat for 8 minutes, until limp.
    - Boil the greens for 3 minutes, squeeze and rub with the remaining oil and garlic. Season both vegetables with the sesame seeds and remaining salt and serve on the rice.
- title: Spicy soya bulgogi with cabbage
  description: Chewy soya chunks in a red-hot marinade, fried until smoky like a drivers' canteen special.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    soya-chunks-dry: 100
    gochujang: 40
    gochugaru: 4
    apple: 80, grated
    garlic: 12, grated
    ginger: 6, grated
    soy-sauce: 6
    white-rice-dry: 120
    rapeseed-oil: 22
    white-cabbage: 200, chopped
    onion: 100, sliced
  steps:
    - Boil the soya chunks for 6 minutes, rinse, squeeze hard and slice in half.
    - Massage with the gochujang, gochugaru, apple, garlic, ginger and soy sauce and leave while the rice boils for 11 minutes.
    - Fry in the oil over medium-high heat for 4 minutes, add the cabbage and onion and cook for 5 minutes, until the marinade chars in places. Serve with the drained rice.
- title: Hobak jjigae (courgette and bean stew)
  description: A Jeolla-style summer stew with thick strips of courgette and butter beans in chilli broth.
  cuisine: korean
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    white-rice-dry: 110
    onion: 120, sliced
    shiitake-mushrooms: 90, sliced
    sesame-oil: 20
    gochugaru: 7
    garlic: 12, minced
    water: 520
    courgette: 400, cut into thick batons
    butter-beans-cooked: 280
    salt: 3
  steps:
    - Boil the rice for 11 minutes and drain.
    - Meanwhile fry the onion and shiitake in the sesame oil over medium heat for 5 minutes, then stir in the gochugaru and garlic for 30 seconds.
    - Add the water, courgette, beans and salt and simmer for 12 minutes, until the courgette is very tender and has sweetened the broth. Ladle over the rice.
