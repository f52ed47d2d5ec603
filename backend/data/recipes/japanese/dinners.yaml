- title: Japanese vegetable curry rice
  description: Chunky potato and carrot in a thick, mild home-made roux sweetened with grated apple.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    onion: 300, sliced
    rapeseed-oil: 45
    potato: 400, cut into chunks
    carrot: 250, cut into chunks
    apple: 120, grated
    water: 850
    plain-flour: 40
    curry-powder: 18
    soy-sauce: 40
    ketchup: 30
    chickpeas-cooked: 300
    sushi-rice-dry: 260
  steps:
    - Cook the onion in a third of the oil over medium heat for 12 minutes, until golden. Add the potato, carrot, apple and water and simmer for 15 minutes.
    - In a small pan stir the flour in the remaining oil over medium-low heat for 8 minutes, until biscuit brown, then add the curry powder for 30 seconds.
    - Loosen the roux with a ladle of broth and stir it into the pot with the soy sauce, ketchup and chickpeas. Simmer for 10 minutes, until thick.
    - Meanwhile boil the rice for 12 minutes, drain and ladle the curry alongside.
- title: Aubergine katsu curry
  description: Oven-crisp panko aubergine with a smooth carrot curry sauce, rice and edamame.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    aubergine: 550, thickly sliced
    gram-flour: 60
    water: 500
    breadcrumbs: 110, panko
    rapeseed-oil: 42
    onion: 160, chopped
    carrot: 220, thinly sliced
    ginger: 15, chopped
    curry-powder: 14
    light-coconut-milk: 200
    soy-sauce: 30
    white-rice-dry: 240
    edamame: 200
  steps:
    - Heat the oven to 210°C (410°F). Whisk the gram flour with a fifth of the water, and rub two thirds of the oil into the breadcrumbs.
    - Dip the aubergine in batter, then crumbs, and bake for 30 minutes, turning once, until brown outside and soft within.
    - Meanwhile soften the onion, carrot and ginger in the remaining oil over medium heat for 7 minutes. Add the curry powder, coconut milk, soy sauce and remaining water, simmer for 15 minutes and blend.
    - While the sauce simmers, boil the rice for 11 minutes, with the edamame for the last 4 minutes. Drain and serve with the sliced katsu and sauce.
- title: Teriyaki tofu with broccoli
  description: Crisp-edged tofu lacquered in a three-ingredient glaze, with rice and broccoli.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    sushi-rice-dry: 120
    broccoli: 250, in florets
    firm-tofu: 350, sliced and patted dry
    cornflour: 20
    rapeseed-oil: 16
    tamari: 24
    mirin: 45
    sugar: 8
    sesame-seeds: 6
  steps:
    - Boil the rice for 12 minutes, steaming the broccoli above it for the last 4 minutes, and drain.
    - Dust the tofu in the cornflour and fry in the oil over medium-high heat for 4 minutes a side, until crusty.
    - Add the tamari, mirin and sugar and spoon over the tofu for 1 minute, until syrupy.
    - Lay on the rice with the broccoli and sesame seeds.
- title: Nasu dengaku (miso-glazed aubergine)
  description: Meltingly soft aubergine halves under a bubbling sweet miso crust.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 40
  cover: stuffed
  ingredients:
    aubergine: 550, halved lengthways
    rapeseed-oil: 18
    miso: 36
    mirin: 28
    sugar: 10
    brown-rice-dry: 120
    edamame: 160
    sesame-seeds: 8
  steps:
    - Score the aubergine flesh in deep diamonds, brush with the oil and roast cut side down at 210°C (410°F) for 25 minutes, until collapsing.
    - Meanwhile boil the rice for 25 minutes, adding the edamame for the final 4 minutes, and drain.
    - Mix the miso, mirin and sugar, spread over the cut faces and grill for 3 minutes, until charred in spots.
    - Sprinkle with the sesame seeds and serve on the rice.
- title: Agedashi tofu with grated daikon
  description: Custardy tofu in a thin fried shell, standing in hot broth with rice and spinach beside it.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 35
  cover: bowl
  ingredients:
    soft-tofu: 450, cut into large cubes
    white-rice-dry: 120
    water: 200
    kombu: 8
    tamari: 20
    mirin: 28
    spinach: 160
    cornflour: 35
    rapeseed-oil: 28
    daikon: 100, finely grated
    ginger: 8, grated
  steps:
    - Drain the tofu on a cloth for 15 minutes while you boil the rice for 11 minutes and drain it.
    - Bring the water, kombu, tamari and mirin to a simmer and remove the kombu. Wilt the spinach in the broth and lift it out.
    - Coat the tofu in the cornflour and fry straight away in the oil over medium-high heat for 8 minutes, turning gently, until crisp all over.
    - Pour the broth around the tofu, top with the daikon and ginger and eat at once with the rice and spinach.
- title: Sapporo miso ramen
  description: A rich, garlicky miso broth made in the wok, heaped with beansprouts and sweetcorn.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 25
  cover: noodle_soup
  ingredients:
    sesame-oil: 14
    firm-tofu: 200, crumbled
    garlic: 12, grated
    ginger: 10, grated
    beansprouts: 160
    water: 600
    soya-milk: 200
    frozen-sweetcorn: 120
    miso: 44
    wheat-noodles-dry: 140, ramen
    vegan-butter: 8
    spring-onion: 30, sliced
  steps:
    - Brown the tofu in the sesame oil in a wok over high heat for 6 minutes. Add the garlic, ginger and beansprouts and toss for 1 minute.
    - Pour in the water, add the sweetcorn and simmer for 4 minutes. Whisk the miso into the soya milk, add and heat without boiling.
    - Meanwhile boil the noodles for 3 minutes and drain into warm bowls.
    - Ladle on the broth, pile the vegetables in the centre and finish with the vegan butter and spring onion.
- title: Shoyu ramen with shiitake and egg
  description: Clear soy broth deepened with charred leek, topped with a jammy egg and bamboo shoots.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 50
  cover: noodle_soup
  ingredients:
    leek: 120, split
    ginger: 15, sliced
    sesame-oil: 16
    water: 1100
    dried-shiitake: 20
    kombu: 12
    egg: 100
    soy-sauce: 26
    mirin: 20
    wheat-noodles-dry: 160, ramen
    bamboo-shoots: 70
    nori: 3
  steps:
    - Char the leek and ginger in the sesame oil in a saucepan over medium-high heat for 5 minutes. Add the water, shiitake and kombu and keep at a bare simmer for 30 minutes.
    - Boil the eggs for 7 minutes, cool, peel and halve.
    - Strain the broth, season with the soy sauce and mirin and warm the bamboo shoots in it. Slice the shiitake.
    - Boil the noodles for 3 minutes, drain into the broth and arrange the egg, mushrooms and nori on top.
- title: Tantanmen (spicy sesame ramen)
  description: Creamy sesame broth slicked with chilli oil, under a mound of spicy tempeh crumbs.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 25
  cover: noodle_soup
  ingredients:
    tempeh: 150, finely crumbled
    chilli-oil: 16
    doubanjiang: 12
    garlic: 8, minced
    tahini: 40
    soy-sauce: 14
    rice-vinegar: 8
    soya-milk: 350
    water: 350
    wheat-noodles-dry: 130, ramen
    pak-choi: 180, halved
  steps:
    - Fry the tempeh in half the chilli oil over medium-high heat for 5 minutes, then add the doubanjiang and garlic for 1 minute, until red and fragrant.
    - Heat the soya milk and water until steaming. Mix the tahini, soy sauce and vinegar in the serving bowls and whisk the hot liquid in.
    - Meanwhile boil the noodles and pak choi for 3 minutes, drain and lower into the broth.
    - Spoon on the tempeh and the remaining chilli oil.
- title: Curry udon
  description: Fat noodles in a glossy curry broth with sweet onion and tofu puffs.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 25
  cover: noodle_soup
  ingredients:
    onion: 160, sliced
    shiitake-mushrooms: 120, sliced
    rapeseed-oil: 12
    curry-powder: 10
    water: 750
    tofu-puffs: 100, sliced
    soy-sauce: 20
    mirin: 28
    cornflour: 18
    udon-noodles-dry: 150
    spring-onion: 25, sliced
  steps:
    - Fry the onion and shiitake in the oil over medium heat for 6 minutes and stir in the curry powder.
    - Add most of the water with the tofu puffs, soy sauce and mirin and simmer for 8 minutes. Meanwhile boil the udon for 9 minutes and rinse.
    - Blend the cornflour with the remaining water and stir into the broth until it coats a spoon.
    - Reheat the noodles in it for 1 minute and top with the spring onion.
- title: Yaki udon with mushrooms
  description: Thick, chewy noodles seared with mushrooms and spring greens in soy and mirin.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    udon-noodles-dry: 150
    edamame: 130
    rapeseed-oil: 20
    chestnut-mushrooms: 280, thickly sliced
    onion: 90, sliced
    spring-greens: 160, cut into ribbons
    soy-sauce: 20
    mirin: 25
    black-pepper: 1
  steps:
    - Boil the udon and edamame for 8 minutes, rinse and drain well.
    - Sear the mushrooms in the oil over high heat for 5 minutes, then add the onion and greens for 3 minutes.
    - Add the noodles and beans and leave for 1 minute to blister. Toss with the soy sauce, mirin and pepper until absorbed.
- title: Hoto (pumpkin and flat noodle stew)
  description: Yamanashi's winter pot, where hand-cut noodles and squash thicken a miso broth.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 60
  cover: noodle_soup
  ingredients:
    plain-flour: 300
    water: 1950
    butternut-squash: 600, or kabocha, in chunks
    chinese-cabbage: 300, chopped
    leek: 150, sliced
    shiitake-mushrooms: 150, halved
    tofu-puffs: 140, sliced
    miso: 80
  steps:
    - Knead the flour with about half its weight of the water to a stiff dough and rest for 25 minutes. Roll out as thin as a coin and cut into broad ribbons.
    - Simmer the squash, leek, shiitake and tofu puffs in the remaining water for 6 minutes.
    - Drop in the raw noodles and the cabbage and cook for 10 minutes, until the noodles are tender and the squash is fraying.
    - Dissolve the miso in the stew and keep it on the lowest heat for 2 minutes.
- title: Tofu sukiyaki
  description: Seared tofu, leek and mushrooms bubbling in a shallow pan of sweet soy broth.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    sushi-rice-dry: 200
    firm-tofu: 600, thickly sliced
    leek: 250, sliced on the slant
    rapeseed-oil: 20
    brown-sugar: 28
    soy-sauce: 54
    rice-wine: 80
    water: 400
    chinese-cabbage: 400, chopped
    enoki-mushrooms: 200
    glass-noodles-dry: 70
    watercress: 100
  steps:
    - Boil the rice for 12 minutes and drain. Meanwhile soak the noodles for 5 minutes.
    - Brown the tofu and leek in the oil in a wide pan over medium-high heat for 7 minutes. Sprinkle on the sugar and let it melt.
    - Add the soy sauce, rice wine and water, and tuck in the cabbage, enoki and noodles in separate heaps. Cover and simmer for 7 minutes.
    - Wilt the watercress on top and serve from the pan with the rice.
- title: Soya milk nabe
  description: A mellow white hot pot of tofu, daikon and greens, finished with rice in the leftover broth.
  cuisine: japanese
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    water: 500
    kombu: 12
    daikon: 200, thinly sliced
    carrot: 120, thinly sliced
    chinese-cabbage: 350, chopped
    oyster-mushrooms: 160
    firm-tofu: 360, cubed
    soya-milk: 500
    miso: 48
    sesame-seeds: 25, ground
    white-rice-cooked: 400
  steps:
    - Simmer the water, kombu, daikon and carrot in a casserole for 7 minutes and discard the kombu.
    - Pack in the cabbage, mushrooms and tofu, cover and cook for 7 minutes, until the cabbage slumps.
    - Mix the soya milk, miso and sesame seeds, pour in and heat on low until steaming, as boiling would split it.
    - Eat the tofu and vegetables first, then simmer the rice in the broth for 3 minutes, until piping hot.
- title: Yudofu (Kyoto simmered tofu)
  description: Tofu warmed in kombu broth and dipped in a fresh citrus ponzu.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    water: 700
    kombu: 15
    sushi-rice-dry: 130
    tamari: 22
    lemon-juice: 15
    orange-juice: 25
    soft-tofu: 550, cut into large cubes
    shiitake-mushrooms: 100
    pak-choi: 200, quartered
    spring-onion: 25, finely sliced
  steps:
    - Steep the kombu in the water in a casserole for 15 minutes. Meanwhile boil the rice separately for 12 minutes and drain.
    - Mix the tamari, lemon juice, orange juice and spring onion in dipping bowls.
    - Bring the casserole to a simmer with the shiitake, slide in the tofu and pak choi and cook on low for 6 minutes, until the tofu begins to sway.
    - Lift pieces into the ponzu and eat with the rice.
- title: Vegetable oden
  description: Thick rounds of daikon, potatoes and fried tofu steeped in broth, with a dab of hot mustard.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 80
  cover: stew
  ingredients:
    daikon: 600, cut into thick rounds
    water: 1500
    kombu: 40, tied in knots
    dried-shiitake: 20
    soy-sauce: 46
    mirin: 55
    new-potatoes: 800, peeled
    tofu-puffs: 220
    extra-firm-tofu: 350, cut into triangles
    mustard-powder: 6
  steps:
    - Score a cross in each round of daikon, parboil for 15 minutes and drain.
    - Put it in a wide pot with the water, kombu, shiitake, soy sauce and mirin and simmer very gently for 20 minutes.
    - Add the potatoes, tofu puffs and extra-firm tofu and cook for 35 minutes more, until the daikon is amber right through.
    - Mix the mustard powder to a paste with a little broth and smear it on the rim of each bowl.
- title: Seitan nikujaga (potato and onion stew)
  description: A homely sweet soy simmer of floury potatoes, onion and thin slices of seitan.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    seitan: 340, very thinly sliced
    rapeseed-oil: 28
    onion: 300, cut into wedges
    potato: 950, cut into large chunks
    carrot: 220, cut into chunks
    water: 550
    mirin: 55
    sugar: 14
    soy-sauce: 34
    glass-noodles-dry: 70
    mangetout: 100
  steps:
    - Brown the seitan in the oil over medium-high heat for 3 minutes, then turn the onion, potato and carrot in the pan for 3 minutes more.
    - Add the water, mirin, sugar and soy sauce, press a round of baking paper on the surface and simmer for 16 minutes.
    - Push the noodles into the liquid, add the mangetout and cook for 4 minutes, until the potato is soft.
    - Rest off the heat for 10 minutes so that the broth soaks in.
- title: Chikuzenni (simmered root vegetables)
  description: Lotus root, taro and bamboo braised with tempeh until the broth reduces to a shine.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    dried-shiitake: 25
    water: 550, warm
    tempeh: 300, cubed
    sesame-oil: 22
    lotus-root: 220, cut into chunks
    taro: 300, peeled and cut into chunks
    carrot: 180, cut into chunks
    bamboo-shoots: 140
    tamari: 46
    mirin: 60
    white-rice-dry: 200
  steps:
    - Soak the shiitake in the water for 20 minutes and halve them, keeping the liquid.
    - Fry the tempeh in the sesame oil over medium heat for 4 minutes. Add the lotus root, taro, carrot, bamboo shoots and shiitake and stir until coated.
    - Pour in the soaking liquid, tamari and mirin and simmer, half covered, for 20 minutes, until the taro is soft. Uncover and boil until nearly dry.
    - Meanwhile boil the rice for 11 minutes and drain it to serve alongside.
- title: Tofu hambagu with onion sauce
  description: Tender Japanese-style patties with a sweet grated onion sauce, rice and green beans.
  cuisine: japanese
  meal: dinner
  servings: 3
  minutes: 40
  cover: fritters
  ingredients:
    mushrooms: 180, minced
    rapeseed-oil: 26
    extra-firm-tofu: 400, squeezed dry
    breadcrumbs: 50
    cornflour: 22
    nutmeg: 0.5
    onion: 160, grated
    soy-sauce: 30
    mirin: 45
    rice-vinegar: 14
    white-rice-dry: 170
    green-beans: 240
  steps:
    - Fry the mushrooms in a third of the oil over medium-high heat for 6 minutes, until dry. Knead with the tofu, breadcrumbs, cornflour and nutmeg and shape into thick ovals.
    - Boil the rice for 11 minutes and the green beans for 4 minutes, and drain both.
    - Fry the patties in the remaining oil over medium heat for 5 minutes a side, until firm and brown, and lift on to plates.
    - Simmer the onion, soy sauce, mirin and vinegar in the pan for 5 minutes, until mellow, and spoon over. Serve with the rice and beans.
- title: Kabocha korokke (pumpkin croquettes)
  description: Sweet squash and butter bean croquettes baked in toasted panko, with shredded cabbage.
  cuisine: japanese
  meal: dinner
  servings: 3
  minutes: 55
  cover: fritters
  ingredients:
    butternut-squash: 450, or kabocha, cubed
    potato: 300, cubed
    butter-beans-cooked: 240
    onion: 120, minced
    rapeseed-oil: 36
    breadcrumbs: 85, panko
    salt: 2
    plain-flour: 40
    water: 70
    white-cabbage: 240, finely shredded
    ketchup: 45
  steps:
    - Steam the squash and potato for 15 minutes and let them dry. Soften the onion in a third of the oil over medium heat for 6 minutes, then mash everything with the beans and salt.
    - Toast the breadcrumbs in the remaining oil for 3 minutes, until golden.
    - Shape the mash into flat ovals, dip in the flour whisked with the water and coat in the crumbs.
    - Bake at 210°C (410°F) for 15 minutes, until crunchy, and serve against a heap of the cabbage with the ketchup.
- title: Kakiage don (vegetable tempura bowl)
  description: Tangled fritters of onion, sweet potato and carrot on rice, with a sweet soy drizzle.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    sushi-rice-dry: 120
    soy-sauce: 22
    mirin: 35
    onion: 100, thinly sliced
    sweet-potato: 100, cut into matchsticks
    carrot: 60, cut into matchsticks
    edamame: 90, thawed
    plain-flour: 60
    sparkling-water: 75, ice-cold
    sunflower-oil: 40, absorbed in frying, plus extra for shallow-frying
  steps:
    - Boil the rice for 12 minutes and drain. Bubble the soy sauce and mirin for 2 minutes, until slightly thickened.
    - Toss the onion, sweet potato, carrot and edamame in the flour, then stir in the sparkling water with a few strokes.
    - Heat the oil in a small frying pan to 175°C (350°F) and shallow-fry flat clumps for 3 minutes a side, until rigid and pale gold.
    - Prop on the rice and spoon the sauce over.
- title: Aubergine kabayaki don
  description: Aubergine steamed, opened flat and glazed like grilled eel, on edamame rice.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    aubergine: 450, slim, peeled
    sushi-rice-dry: 130
    edamame: 140
    cornflour: 14
    rapeseed-oil: 18
    tamari: 24
    mirin: 36
    brown-sugar: 8
    nori: 3, torn
    sichuan-pepper: 0.5, ground
  steps:
    - Steam the whole aubergines for 10 minutes, until soft. Meanwhile boil the rice for 12 minutes, with the edamame for the last 4 minutes, and drain.
    - Slit each aubergine, open it like a book, rake the flesh with a fork and dust with the cornflour.
    - Fry in the oil over medium-high heat for 3 minutes a side. Add the tamari, mirin and sugar and baste until dark and sticky.
    - Cover the rice with the nori, lay the aubergine over it and dust with the Sichuan pepper.
- title: Mushroom hayashi rice
  description: Mushrooms, lentils and onions in a dark red wine and tomato gravy beside white rice.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    onion: 350, sliced
    vegan-butter: 35
    portobello-mushrooms: 500, sliced
    plain-flour: 28
    red-wine: 150
    passata: 250
    water: 350
    lentils-cooked: 320
    soy-sauce: 32
    cocoa-powder: 3
    white-rice-dry: 260
  steps:
    - Brown the onion in the vegan butter over medium heat for 10 minutes, then add the mushrooms and cook for 6 minutes.
    - Stir in the flour for 1 minute, pour in the wine and boil until halved.
    - Add the passata, water, lentils, soy sauce and cocoa and simmer for 15 minutes, until glossy and mahogany.
    - Meanwhile boil the rice for 11 minutes, drain and serve with the gravy on the other half of the plate.
- title: Japanese cream stew
  description: Potato, carrot and broccoli in a mild milky sauce, a winter favourite with children.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    butter: 40
    onion: 200, cut into wedges
    plain-flour: 40
    vegetable-stock: 500
    potato: 450, cut into chunks
    carrot: 200, cut into chunks
    bay-leaves: 0.4
    whole-milk: 450
    broccoli: 250, in small florets
    cannellini-beans-cooked: 300
    miso: 20, white
    white-rice-dry: 160
  steps:
    - Soften the onion in the butter over medium-low heat for 5 minutes, stir in the flour and gradually add the stock.
    - Add the potato, carrot and bay leaves, cover and simmer on low for 16 minutes, stirring often. Meanwhile boil the rice for 11 minutes and drain.
    - Pour the milk into the stew, add the broccoli and beans and cook gently for 6 minutes, until everything is tender.
    - Remove the bay, stir in the miso and serve with the rice.
- title: Sapporo soup curry
  description: A thin, aromatic curry broth with big pieces of roasted vegetable and rice for dunking.
  cuisine: japanese
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    butternut-squash: 400, sliced
    aubergine: 300, cut into long wedges
    red-pepper: 240, quartered
    lotus-root: 150, sliced
    rapeseed-oil: 42
    onion: 200, minced
    ginger: 20, grated
    curry-powder: 16
    dried-basil: 2
    tomato-puree: 40
    red-lentils-dry: 100
    water: 1300
    salt: 5.5
    white-rice-dry: 240
  steps:
    - Roast the squash, aubergine, red pepper and lotus root in two thirds of the oil at 220°C (425°F) for 28 minutes, until well browned.
    - Meanwhile fry the onion in the remaining oil over medium heat for 10 minutes. Add the ginger, curry powder, basil and tomato puree for 1 minute.
    - Add the lentils, water and salt, simmer for 20 minutes and blend to a thin broth. Meanwhile boil the rice for 11 minutes and drain.
    - Stand the vegetables in bowls of broth and dip spoonfuls of rice in as you eat.
- title: Japanese dry curry with lentils
  description: A sauceless, finely chopped curry with green pepper and raisins, spread over rice.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    sushi-rice-dry: 120
    onion: 120, minced
    carrot: 100, minced
    green-pepper: 90, minced
    rapeseed-oil: 18
    ginger: 8, grated
    curry-powder: 9
    lentils-cooked: 320
    tomato-juice: 150
    raisins: 25
    salt: 1.5
  steps:
    - Boil the rice for 12 minutes, drain and keep warm.
    - Meanwhile fry the onion, carrot and green pepper in the oil over medium-high heat for 7 minutes, then the ginger and curry powder for 1 minute.
    - Add the lentils, tomato juice, raisins and salt and cook for 8 minutes, until a spoon leaves a dry track. Spread over the rice.
- title: Tofu karaage with cabbage and rice
  description: Craggy nuggets marinated in ginger and garlic, fried crisp and doused with lemon.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    extra-firm-tofu: 360, pressed and torn into nuggets
    tamari: 22
    rice-wine: 15
    ginger: 14, grated
    garlic: 8, grated
    white-rice-dry: 110
    cornflour: 45
    sunflower-oil: 32, absorbed in frying, plus extra for shallow-frying
    white-cabbage: 160, shaved
    lemon: 40, in wedges
  steps:
    - Turn the tofu in the tamari, rice wine, ginger and garlic and leave for 20 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Roll each nugget in the cornflour, squeezing it into the cracks.
    - Shallow-fry in the oil at 180°C (350°F) for 7 minutes, turning, until brown with frosty white patches.
    - Serve on the cabbage with the rice and lemon.
- title: Edamame and shiitake gyoza
  description: Crisp-bottomed dumplings with a green, garlicky filling and a vinegar and chilli dip.
  cuisine: japanese
  meal: dinner
  servings: 3
  minutes: 50
  cover: dumplings
  ingredients:
    edamame: 300, thawed
    shiitake-mushrooms: 180, minced
    savoy-cabbage: 160, minced
    sesame-oil: 28
    garlic: 12, grated
    miso: 12
    dumpling-wrappers: 240
    water: 120
    rice-vinegar: 30
    soy-sauce: 12
    chilli-oil: 6
  steps:
    - Fry the shiitake, cabbage and garlic in a third of the sesame oil over medium-high heat for 5 minutes. Pulse with the edamame and miso to a coarse paste.
    - Put a little on each wrapper, wet the rim, fold and pleat one side.
    - Fry in the remaining sesame oil over medium heat for 2 minutes. Add the water, cover for 5 minutes, then uncover until the bases are crisp again.
    - Turn out brown side up, with the vinegar, soy sauce and chilli oil mixed for dipping.
- title: Tempeh shogayaki (ginger stir-fry)
  description: Thin slices of tempeh and onion in a punchy ginger and apple sauce.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    tempeh: 250, thinly sliced
    rapeseed-oil: 16
    onion: 140, sliced
    ginger: 28, grated
    apple: 70, grated
    tamari: 24
    mirin: 35
    white-cabbage: 160, finely shredded
  steps:
    - Set the rice boiling for 11 minutes. Mix the ginger, apple, tamari and mirin.
    - Fry the tempeh in the oil over medium-high heat for 2 minutes a side, add the onion and cook for 4 minutes, until floppy.
    - Pour in the sauce and turn for 1 minute, until it clings.
    - Lean the slices against the raw cabbage so that the juices dress it, and serve with the drained rice.
- title: Tofu nanban with tartare sauce
  description: Egg-dipped fried tofu soaked in sweet vinegar and blanketed in chunky tartare.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    white-rice-dry: 110
    egg-boiled: 50, chopped
    mayonnaise: 28
    gherkins: 20, chopped
    firm-tofu: 300, cut into slabs
    plain-flour: 20
    egg: 50, beaten
    rapeseed-oil: 18
    rice-vinegar: 35
    soy-sauce: 16
    sugar: 16
    round-lettuce: 80
  steps:
    - Boil the rice for 11 minutes and drain. Mash the boiled egg with the mayonnaise and gherkins.
    - Coat the tofu in the flour, then the beaten egg, and fry in the oil over medium heat for 3 minutes a side, until frilly and golden.
    - Add the vinegar, soy sauce and sugar and turn for 1 minute while the coating drinks it up.
    - Set on the lettuce, spoon the tartare over and serve with the rice.
- title: Okinawan tofu champuru
  description: Bitter gourd stir-fried with well-browned tofu and soft egg.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    bitter-gourd: 220, deseeded and thinly sliced
    salt: 1
    white-rice-dry: 120
    extra-firm-tofu: 280, broken into chunks
    sesame-oil: 16
    onion: 80, sliced
    egg: 100, beaten
    soy-sauce: 14
  steps:
    - Rub the bitter gourd with the salt, leave for 10 minutes and squeeze. Meanwhile boil the rice for 11 minutes and drain.
    - Fry the tofu in the sesame oil over medium-high heat for 6 minutes, until brown on several sides. Add the gourd and onion for 3 minutes.
    - Pour in the egg, let it half set and fold through until cooked. Season with the soy sauce and serve with the rice.
- title: Japanese cabbage rolls in broth
  description: Soft cabbage parcels of rice and soya mince simmered in a light tomato and kombu broth.
  cuisine: japanese
  meal: dinner
  servings: 3
  minutes: 65
  cover: rolls
  ingredients:
    savoy-cabbage: 500, large leaves
    soya-mince-dry: 100
    onion: 140, minced
    carrot: 100, minced
    rapeseed-oil: 26
    white-rice-cooked: 450, short-grain
    miso: 24
    tomatoes-canned: 300
    water: 450
    kombu: 10
    soy-sauce: 14
  steps:
    - Boil the cabbage leaves for 3 minutes and shave down their ribs. Soak the soya mince for 8 minutes and squeeze it out.
    - Fry the onion, carrot and mince in the oil over medium heat for 7 minutes, then mix with the rice and miso.
    - Roll the filling tightly in the leaves and wedge them seam down in a pan on top of the kombu.
    - Add the tomatoes, water and soy sauce, cover and simmer for 30 minutes, until chopsticks can cut through a roll.
- title: Spinach and mushroom doria
  description: Yokohama's rice gratin, with white sauce and bubbling cheese.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 35
  cover: casserole
  ingredients:
    butter: 24
    onion: 90, sliced
    chestnut-mushrooms: 200, sliced
    plain-flour: 22
    semi-skimmed-milk: 350
    spinach: 160
    miso: 12
    white-rice-cooked: 340
    gouda: 60, grated
  steps:
    - Heat the oven to 220°C (425°F). Fry the onion and mushrooms in the butter over medium heat for 7 minutes.
    - Stir in the flour, add the milk by degrees and simmer for 3 minutes, until thick. Wilt in the spinach and add the miso.
    - Spread the rice in a baking dish, cover with the sauce and gouda and bake for 15 minutes, until browned and piping hot in the centre.
- title: Seitan and leek yakitori
  description: Charred skewers brushed again and again with a sticky tare glaze.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 30
  cover: skewers
  ingredients:
    sushi-rice-dry: 120
    mirin: 40
    soy-sauce: 14
    brown-sugar: 10
    seitan: 220, cut into chunks
    leek: 200, slim, cut into short lengths
    shiitake-mushrooms: 120
    rapeseed-oil: 14
    cucumber: 140, cut into sticks
  steps:
    - Boil the rice for 12 minutes and drain. Reduce the mirin, soy sauce and sugar over medium heat for 3 minutes to a thin syrup.
    - Thread the seitan, leek and shiitake alternately on metal skewers and brush with the oil.
    - Grill on high for 8 minutes, turning, then brush with glaze and grill for 3 minutes more, brushing every minute, until lacquered.
    - Serve across the rice with the cucumber.
- title: Itokoni (simmered squash and adzuki beans)
  description: The winter solstice dish of sweet squash and red beans, with brown rice and greens.
  cuisine: japanese
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    brown-rice-dry: 100
    butternut-squash: 420, or kabocha, in large cubes
    water: 250
    kombu: 10, shredded
    mirin: 28
    salt: 2.2
    adzuki-beans-cooked: 280
    kale: 140, shredded
    sesame-oil: 10
  steps:
    - Boil the rice for 25 minutes and drain.
    - Meanwhile set the squash in one layer in a pan with the water, kombu, mirin and salt. Cover and simmer for 10 minutes.
    - Add the beans and cook uncovered for 8 minutes, shaking instead of stirring, until the liquid has almost gone.
    - Toss the kale in the sesame oil over high heat for 3 minutes and serve with the squash and rice.
