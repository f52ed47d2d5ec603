- title: Zaru soba with edamame
  description: Ice-cold buckwheat noodles dipped mouthful by mouthful in a kombu and mirin sauce.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    water: 160
    kombu: 10
    mirin: 25
    soy-sauce: 16
    edamame: 200
    soba-noodles-dry: 140
    nori: 2, shredded
    spring-onion: 20, finely sliced
    wasabi: 3
  steps:
    - Bring the water, kombu and mirin slowly to a simmer over 5 minutes. Remove the kombu, add the soy sauce and chill in a shallow dish.
    - Boil the edamame and soba for 5 minutes, then rub the noodles under the cold tap until they no longer feel slippery.
    - Drain well and top with the nori. Stir the spring onion and wasabi into cups of the sauce and dip.
- title: Kitsune udon
  description: Thick noodles in clear broth with sweet, juicy simmered fried tofu.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    water: 850
    kombu: 15
    dried-shiitake: 10
    tofu-puffs: 120, halved
    soy-sauce: 20
    mirin: 25
    sugar: 8
    udon-noodles-dry: 140
    spring-onion: 30, sliced
  steps:
    - Heat the water, kombu and shiitake on low for 15 minutes without boiling, then strain.
    - Scald the tofu puffs and squeeze out the grease. Simmer them with a ladle of the broth, the sugar and half the soy sauce for 8 minutes, until nearly dry.
    - Meanwhile boil the udon for 9 minutes and rinse. Season the remaining broth with the mirin and the rest of the soy sauce and bring to the boil.
    - Pour it over the noodles and top with the tofu and spring onion.
- title: Vegetable yakisoba
  description: Festival-stall fried noodles with cabbage, a fruity brown sauce and pickled ginger.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    wheat-noodles-dry: 150
    rapeseed-oil: 20
    white-cabbage: 220, cut into squares
    carrot: 80, thinly sliced
    onion: 80, sliced
    ketchup: 25
    soy-sauce: 14
    balsamic-vinegar: 15
    nori: 2, crumbled
    pickled-ginger: 12
  steps:
    - Boil the noodles for 3 minutes, rinse and drain. Mix the ketchup, soy sauce and vinegar.
    - Fry the onion, carrot and cabbage in half the oil over high heat for 4 minutes and push aside.
    - Add the remaining oil and noodles and leave for 2 minutes to scorch lightly.
    - Pour in the sauce, toss until it smells caramelised and top with the nori and pickled ginger.
- title: Hiyashi chuka (chilled ramen salad)
  description: Summer noodles under neat spokes of omelette, cucumber and tomato with a tart soy dressing.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    egg: 100, beaten
    sesame-oil: 14
    wheat-noodles-dry: 140
    cucumber: 140, shredded
    tomato: 160, sliced
    sweetcorn-canned: 70
    rice-vinegar: 35
    soy-sauce: 18
    sugar: 12
    water: 30
  steps:
    - Cook the egg in a little of the sesame oil over medium heat as paper-thin omelettes, 1 minute each. Roll up and shred.
    - Boil the noodles for 4 minutes and rinse until thoroughly cold.
    - Shake the vinegar, soy sauce, sugar, water and remaining oil in a jar.
    - Fan the omelette, cucumber, tomato and sweetcorn over the noodles and pour on the dressing.
- title: Chilled somen in sesame soya broth
  description: Thread-fine noodles in cold, nutty soya milk with tomatoes and drops of chilli oil.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 10
  cover: noodle_soup
  ingredients:
    miso: 26
    tahini: 30
    rice-vinegar: 8
    soya-milk: 450, well chilled
    wheat-noodles-dry: 140, somen
    cherry-tomatoes: 140, halved
    cress: 15
    chilli-oil: 6
  steps:
    - Work the miso, tahini and vinegar together, then gradually whisk in the soya milk.
    - Boil the noodles for 2 minutes, rinse under the cold tap and squeeze gently.
    - Twist into nests in cold bowls, pour the broth around and add the tomatoes, cress and chilli oil.
- title: Avocado and cucumber maki
  description: Simple nori rolls with a creamy, crunchy centre and edamame on the side.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 50
  cover: sushi
  ingredients:
    sushi-rice-dry: 150, rinsed
    water: 195
    rice-vinegar: 28
    sugar: 9
    nori: 8
    avocado: 130, sliced
    cucumber: 100, cut into long strips
    edamame: 140
    tamari: 18
    wasabi: 4
  steps:
    - Bring the rice and water to the boil, cover, cook on low for 12 minutes and rest for 10 minutes. Slice in the vinegar and sugar with a spatula and fan until barely warm.
    - Spread the rice over the nori with wet fingers, leaving the far edge bare. Add a streak of wasabi and a line of avocado and cucumber.
    - Roll firmly in a mat and cut with a wet knife.
    - Boil the edamame for 4 minutes and serve alongside, with the tamari for dipping.
- title: Inari sushi
  description: Sweet simmered tofu pouches stuffed with sesame and ginger sushi rice.
  cuisine: japanese
  meal: lunch
  servings: 3
  minutes: 50
  cover: sushi
  ingredients:
    sushi-rice-dry: 200, rinsed
    water: 520
    tofu-puffs: 180, large
    tamari: 28
    mirin: 25
    sugar: 24
    rice-vinegar: 35
    sesame-seeds: 15, toasted
    pickled-ginger: 20, chopped
  steps:
    - Cook the rice in half the water, covered, on low heat for 12 minutes and let it stand for 10 minutes.
    - Slit each tofu puff to make a pocket. Simmer with the remaining water, tamari, mirin and sugar for 15 minutes, until little liquid is left, and cool in the pan.
    - Fold the vinegar, sesame seeds and pickled ginger into the rice.
    - Press the pouches lightly, fill with small ovals of rice and set them opening down.
- title: Vegetable chirashi sushi
  description: Scattered sushi with sweet shiitake, lotus root and golden egg threads, no rolling needed.
  cuisine: japanese
  meal: lunch
  servings: 4
  minutes: 50
  cover: bowl
  ingredients:
    sushi-rice-dry: 300, rinsed
    water: 390
    rice-vinegar: 55
    sugar: 22
    shiitake-mushrooms: 160, sliced
    carrot: 100, shredded
    soy-sauce: 36
    mirin: 45
    lotus-root: 120, thinly sliced
    mangetout: 100
    egg: 200, beaten
    rapeseed-oil: 8
  steps:
    - Cook the rice in the water under a tight lid on low heat for 13 minutes. Rest for 10 minutes, then season with the vinegar and sugar.
    - Simmer the shiitake and carrot in the soy sauce and mirin, covered, for 6 minutes and fold through the rice.
    - Boil the lotus root for 4 minutes and the mangetout for 1 minute. Fry the egg in the oil in thin sheets until just set, then cut into threads.
    - Spread the rice in a wide dish and scatter with the egg, lotus root and mangetout.
- title: Tofu onigirazu (rice sandwiches)
  description: Nori-wrapped parcels of rice, glazed tofu and red cabbage that travel well.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: sushi
  ingredients:
    extra-firm-tofu: 220, cut into square slabs
    rapeseed-oil: 10
    teriyaki-sauce: 32
    nori: 10, whole sheets
    white-rice-cooked: 360, short-grain, warm
    red-cabbage: 70, finely shredded
    avocado: 80, sliced
  steps:
    - Fry the tofu in the oil over medium-high heat for 3 minutes a side, add the teriyaki sauce and turn until sticky.
    - Set a nori sheet with a corner towards you. In the centre stack a thin square of rice, cabbage, tofu, avocado and more rice.
    - Fold the corners in like an envelope and repeat with the rest. Leave seam down for 5 minutes to seal, then halve.
- title: Chickpea mayo onigiri
  description: Rice triangles hiding a creamy chickpea filling in the style of the corner-shop classic.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 40
  cover: sushi
  ingredients:
    sushi-rice-dry: 160, rinsed
    water: 215
    chickpeas-canned: 160
    vegan-mayonnaise: 30
    spring-onion: 15, minced
    lemon-juice: 6
    nori: 5
    salt: 1.5
  steps:
    - Simmer the rice in the water, covered, on the lowest heat for 12 minutes, then leave for 15 minutes, until cool enough to hold.
    - Crush the chickpeas to flakes and mix with the mayonnaise, spring onion, lemon juice and a little crumbled nori.
    - Wet your palms and rub them with the salt. Cup a handful of rice, bury some filling in it and press into a triangle.
    - Wrap each in a strip of the remaining nori just before eating.
- title: Tamago sando (Japanese egg sandwich)
  description: Velvety, faintly sweet egg salad between slices of the softest white bread.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    egg: 200
    mayonnaise: 35
    rice-vinegar: 4
    sugar: 2
    white-pepper: 0.3
    white-bread: 150, thickly sliced
    unsalted-butter: 10, soft
  steps:
    - Boil the eggs for 10 minutes, cool under the tap and peel.
    - Mash the yolks to a cream with the mayonnaise, vinegar, sugar and white pepper, then fold in the finely chopped whites.
    - Butter the bread and fill it, mounding the egg in the middle. Press under a plate for 5 minutes, trim the crusts and halve.
- title: Tofu katsu sando
  description: A crunchy crumbed cutlet with tangy sauce and a thick layer of shaved cabbage.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    extra-firm-tofu: 240, cut into one slab per serving
    plain-flour: 20
    water: 35
    breadcrumbs: 35, panko
    rapeseed-oil: 24
    ketchup: 24
    tamarind-paste: 6
    soy-sauce: 5
    white-bread: 140
    white-cabbage: 90, shaved
  steps:
    - Dry the tofu well. Whisk the flour and water, dip the slabs in it and press into the breadcrumbs.
    - Fry in the oil over medium heat for 4 minutes a side, until deep gold, and drain on a rack.
    - Mix the ketchup, tamarind and soy sauce and spread on the bread. Sandwich with the cutlets and cabbage and cut into fingers.
- title: Three-colour soboro don
  description: Stripes of gingery soya mince, sweetcorn and green beans over rice, good hot or in a lunchbox.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    sushi-rice-dry: 120
    soya-mince-dry: 70
    water: 190
    ginger: 12, grated
    tamari: 22
    mirin: 30
    sesame-oil: 12
    green-beans: 140, thinly sliced
    frozen-sweetcorn: 140
  steps:
    - Boil the rice for 12 minutes, drain and cover.
    - Meanwhile simmer the soya mince with the water, ginger, tamari and mirin for 8 minutes, until dry. Add the sesame oil and fry for 2 minutes to fine crumbs.
    - Boil the green beans for 3 minutes and scoop out, then the sweetcorn for 2 minutes.
    - Level the rice in bowls and cover with a band each of beans, mince and sweetcorn.
- title: Kenchinjiru (temple vegetable soup)
  description: Root vegetables and hand-torn tofu fried in sesame oil, then simmered in a clear broth.
  cuisine: japanese
  meal: lunch
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    sesame-oil: 25
    daikon: 250, quartered and sliced
    carrot: 160, sliced
    taro: 300, peeled and cubed
    shiitake-mushrooms: 120, quartered
    firm-tofu: 400, torn
    water: 1400
    kombu: 20
    tamari: 45
    brown-rice-cooked: 480
  steps:
    - Fry the daikon, carrot, taro and shiitake in the sesame oil over medium heat for 5 minutes, then add the tofu for 2 minutes.
    - Pour in the water, add the kombu and bring to a simmer. Remove the kombu, skim and cook for 18 minutes, until the taro is completely soft.
    - Season with the tamari. Reheat the rice until piping hot and serve it in separate bowls.
- title: Hiyajiru (chilled miso soup over rice)
  description: A Miyazaki farmers' lunch of toasted miso, ground sesame and cucumber for the hottest days.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    sesame-seeds: 35
    miso: 34
    water: 400, ice-cold
    cucumber: 180, sliced paper thin
    soft-tofu: 250
    ginger: 6, shredded
    white-rice-cooked: 320
    mint: 4, shredded
  steps:
    - Toast the sesame seeds over medium heat for 3 minutes and grind them. Mix with the miso, spread on foil and grill for 2 minutes, until spotted brown.
    - Whisk the paste into the water, add the cucumber and ginger and break in the tofu.
    - Reheat the rice until steaming, ladle the cold soup over and top with the mint.
- title: Shira-ae with green beans and rice
  description: Blanched vegetables in a creamy white dressing of mashed tofu, miso and sesame.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    firm-tofu: 240
    sushi-rice-dry: 110
    green-beans: 200, cut into lengths
    carrot: 80, cut into matchsticks
    sesame-seeds: 28, toasted
    miso: 28, white
    sugar: 8
  steps:
    - Press the tofu in a cloth under a weight for 15 minutes. Meanwhile boil the rice for 12 minutes and drain.
    - Boil the green beans and carrot for 3 minutes, cool and dry well.
    - Pound the sesame seeds, add the tofu, miso and sugar and grind until smooth.
    - Fold in the vegetables just before serving with the rice.
- title: Kinpira rice burgers
  description: Crisp-fried rice buns holding sweet and spicy matchsticks of parsnip and carrot.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 30
  cover: burger
  ingredients:
    white-rice-cooked: 400, short-grain, warm
    cornflour: 14
    sesame-oil: 20
    parsnip: 140, cut into matchsticks
    carrot: 100, cut into matchsticks
    chilli-flakes: 0.5
    soy-sauce: 20
    mirin: 24
    sesame-seeds: 10
    round-lettuce: 30
  steps:
    - Mash the rice lightly with the cornflour and pack it into two firm discs per serving.
    - Stir-fry the parsnip, carrot and chilli flakes in half the sesame oil over medium-high heat for 5 minutes. Add the soy sauce and mirin, boil dry and toss with the sesame seeds.
    - Fry the discs in the remaining oil over medium heat for 5 minutes a side, without nudging, until crusty.
    - Fill with the lettuce and vegetables and wrap in paper to eat.
- title: Okonomiyaki (cabbage pancake)
  description: A thick Osaka pancake that is mostly sweet cabbage, zigzagged with sauce and mayonnaise.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 30
  cover: pancakes
  ingredients:
    plain-flour: 100
    water: 90
    egg: 150
    white-cabbage: 320, finely chopped
    spring-onion: 40, sliced
    pickled-ginger: 15, chopped
    rapeseed-oil: 14
    ketchup: 30
    soy-sauce: 10
    mayonnaise: 20
    nori: 2, crumbled
  steps:
    - Whisk the flour, water and egg, then fold in the cabbage, spring onion and pickled ginger.
    - Heap one thick round per serving into the oil in a frying pan over medium heat. Cover and cook for 6 minutes, until browned beneath.
    - Flip without pressing and cook for 6 minutes more, until the centre is set.
    - Brush with the ketchup mixed with the soy sauce, then add the mayonnaise and nori.
- title: Omurice (omelette rice)
  description: Buttery ketchup rice tucked under a soft omelette, straight from the Japanese diner.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: tacos
  ingredients:
    butter: 22
    onion: 80, finely chopped
    mushrooms: 110, diced
    peas: 60
    ketchup: 60
    white-rice-cooked: 320
    egg: 200
    whole-milk: 30
  steps:
    - Fry the onion and mushrooms in half the butter over medium heat for 5 minutes. Add the peas and most of the ketchup and let it darken for 1 minute.
    - Stir in the rice, fry for 4 minutes until piping hot and mound on plates.
    - Beat the egg with the milk. Cook one omelette per serving in the remaining butter for about 1 minute, stirring at first, until just set.
    - Drape over the rice, tuck in the edges and stripe with the last of the ketchup.
- title: Wafu mushroom spaghetti
  description: Japanese-style pasta with three kinds of mushroom, buttery soy sauce and shredded nori.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    spaghetti-dry: 170
    olive-oil: 10
    shiitake-mushrooms: 120, sliced
    oyster-mushrooms: 120, torn
    enoki-mushrooms: 100, separated
    garlic: 8, sliced
    vegan-butter: 18
    soy-sauce: 20
    nori: 3, shredded
  steps:
    - Boil the spaghetti for 9 minutes, until al dente.
    - Meanwhile brown the shiitake and oyster mushrooms in the oil over high heat for 5 minutes. Add the enoki and garlic and cook for 3 minutes more.
    - Lift the pasta, still dripping, into the pan with the vegan butter and soy sauce and toss to a shiny sauce. Pile the nori on top.
- title: Spaghetti Napolitan
  description: The retro coffee-shop plate of soft spaghetti fried with ketchup, green pepper and smoked tofu.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    spaghetti-dry: 150
    olive-oil: 16
    smoked-tofu: 120, sliced
    onion: 100, sliced
    green-pepper: 110, cut into rings
    ketchup: 65
    tomato-puree: 25
    soya-milk: 40
    nutritional-yeast: 8
  steps:
    - Boil the spaghetti for a minute longer than the packet says and drain.
    - Fry the tofu, onion and green pepper in the oil over medium-high heat for 5 minutes.
    - Clear a space, add the ketchup and tomato puree and fry for 2 minutes, until brick red.
    - Toss in the spaghetti and soya milk, let it catch slightly and dust with the nutritional yeast.
- title: Soba salad with carrot ginger dressing
  description: Cold buckwheat noodles, radishes and tofu under a thick, bright orange dressing.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    soba-noodles-dry: 120
    carrot: 130, chopped
    ginger: 14
    miso: 14
    rice-vinegar: 30
    rapeseed-oil: 20
    water: 30
    romaine-lettuce: 140, sliced
    radish: 80, sliced
    firm-tofu: 200, cubed
  steps:
    - Boil the soba for 5 minutes, rinse until cold and shake dry.
    - Blend the carrot, ginger, miso, vinegar, oil and water for 1 minute, until almost smooth.
    - Toss the noodles with a third of the dressing, add the lettuce, radishes and tofu and spoon the rest over.
- title: Harusame salad
  description: Glass noodles with cucumber, wakame and smoked tofu in a light sweet vinegar.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    glass-noodles-dry: 110
    carrot: 80, shredded
    rice-vinegar: 40
    tamari: 10
    sugar: 10
    sesame-oil: 14
    cucumber: 160, thinly sliced
    wakame: 30
    smoked-tofu: 140, cut into matchsticks
    sesame-seeds: 10
  steps:
    - Boil the noodles for 4 minutes, adding the carrot for the last 30 seconds. Drain and cut into shorter lengths.
    - While still warm, mix with the vinegar, tamari, sugar and sesame oil and chill for 15 minutes to soak it up.
    - Squeeze the cucumber and wakame and fold in with the tofu and sesame seeds.
- title: Kabocha and white bean potage
  description: A gentle, velvety squash soup of the kind served in Japanese cafes, with toast.
  cuisine: japanese
  meal: lunch
  servings: 3
  minutes: 30
  cover: soup
  ingredients:
    onion: 140, thinly sliced
    vegan-butter: 22
    butternut-squash: 600, or kabocha, thinly sliced
    cannellini-beans-cooked: 280
    water: 400
    oat-milk: 350
    salt: 2
    white-bread: 130, toasted
  steps:
    - Sweat the onion in the vegan butter over medium-low heat for 6 minutes without browning.
    - Add the squash, beans, water and salt, cover and simmer for 13 minutes, until the squash crumbles.
    - Blend with the oat milk until very smooth, warm through and serve with the toasted bread.
- title: Sekihan (adzuki rice) with sesame greens
  description: Rosy celebration rice studded with red beans and sprinkled with sesame salt.
  cuisine: japanese
  meal: lunch
  servings: 4
  minutes: 85
  cover: rice
  ingredients:
    adzuki-beans-dry: 150, rinsed
    water: 1000
    sticky-rice-dry: 260, rinsed
    mustard-greens: 400, chopped
    sesame-oil: 12
    sesame-seeds: 32, black, toasted
    salt: 4
  steps:
    - Boil the beans hard in the water for 10 minutes, then simmer, covered, for 40 minutes, until tender but whole. Drain, saving the red liquid.
    - Put the rice in a pan with enough of the liquid to just cover and spread the beans on top. Cover, cook on low for 15 minutes and rest for 10 minutes.
    - Wilt the mustard greens in the sesame oil over high heat for 3 minutes.
    - Crush the sesame seeds lightly with the salt and sprinkle over both rice and greens.
- title: Mame gohan (pea rice) with glazed carrots
  description: Spring rice scented with kombu and full of peas, beside mirin-glossed carrots.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    sushi-rice-dry: 130, rinsed
    water: 180
    kombu: 8
    salt: 2
    peas: 260, thawed
    carrot: 240, cut into thin wedges
    sesame-oil: 10
    mirin: 30
    pumpkin-seeds: 25
  steps:
    - Bring the rice, water, kombu and two thirds of the salt to the boil, cover and cook on low for 12 minutes. Rest for 10 minutes.
    - Meanwhile fry the carrots in the sesame oil over medium heat for 4 minutes. Add the mirin and remaining salt, cover and cook on low for 6 minutes, until tender and shiny.
    - Boil the peas for 3 minutes. Remove the kombu, fold the peas into the rice and serve with the carrots and pumpkin seeds.
- title: Ninjin shirishiri (Okinawan carrot and egg)
  description: A heap of grated carrot fried until sweet and bound with a little egg.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    carrot: 380, coarsely shredded
    sesame-oil: 16
    tamari: 14
    mirin: 14
    egg: 150, beaten
    sesame-seeds: 8
    brown-rice-cooked: 300
  steps:
    - Fry the carrot in the sesame oil over medium heat for 6 minutes, until limp and the oil turns orange.
    - Add the tamari and mirin, pour in the egg and wait 30 seconds before stirring it into fine, set curds.
    - Heat the rice until steaming and top with the carrot and sesame seeds.
- title: Tofu and wakame salad with sesame dressing
  description: The izakaya salad of cool tofu and crisp leaves, made into lunch with pearl barley.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 35
  cover: salad
  ingredients:
    pearl-barley-dry: 90
    soft-tofu: 350
    sesame-seeds: 24, toasted
    vegan-mayonnaise: 28
    rice-vinegar: 20
    soy-sauce: 12
    salad-leaves: 100
    wakame: 35
    cherry-tomatoes: 160, halved
  steps:
    - Boil the barley for 28 minutes, until chewy, and rinse cold. Meanwhile drain the tofu on a folded cloth.
    - Grind the sesame seeds coarsely and stir in the mayonnaise, vinegar and soy sauce.
    - Toss the barley with the leaves, wakame and tomatoes, spoon the tofu on in large scoops and coat with the dressing.
- title: Miso sweet potato and kale bowl
  description: Roasted sweet potato and adzuki beans in a maple miso glaze, with crisp kale and brown rice.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    sweet-potato: 340, cubed
    rapeseed-oil: 16
    brown-rice-dry: 70
    miso: 26
    maple-syrup: 14
    rice-vinegar: 16
    adzuki-beans-cooked: 160
    kale: 140, torn
    sesame-seeds: 12
  steps:
    - Roast the sweet potato in half the oil at 210°C (410°F) for 22 minutes. Meanwhile boil the rice for 25 minutes and drain.
    - Mix the miso, maple syrup and vinegar and turn the sweet potato and beans through it on one half of the tray.
    - Rub the kale with the remaining oil, spread on the other half and roast for 7 minutes, until its edges are crisp.
    - Arrange on the rice and add the sesame seeds.
- title: Suiton (country dumpling soup)
  description: Chewy spoon-dropped dumplings in miso broth with turnip, leek and fried tofu.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    plain-flour: 130
    water: 950
    turnip: 160, sliced
    carrot: 80, sliced
    leek: 100, sliced
    oyster-mushrooms: 100, torn
    tofu-puffs: 70, sliced
    miso: 34
  steps:
    - Beat the flour with just enough of the water to make a sticky dough that falls slowly from a spoon, and let it rest.
    - Simmer the turnip, carrot, leek, mushrooms and tofu puffs in the remaining water for 12 minutes.
    - Drop in small scoops of dough and cook for 6 minutes, until they float and are no longer floury inside.
    - Turn off the heat and dissolve the miso in the broth.
- title: Japanese garlic fried rice with lettuce
  description: Teppanyaki-style rice with golden garlic chips, black pepper and barely wilted lettuce.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    garlic: 24, thinly sliced
    rapeseed-oil: 16
    white-rice-cooked: 380, cold
    edamame: 180, thawed
    vegan-butter: 10
    tamari: 18
    black-pepper: 1
    iceberg-lettuce: 150, torn
  steps:
    - Fry the garlic in the oil over low heat for 4 minutes, until straw coloured, and lift out to crisp.
    - Turn the heat to high and fry the rice and edamame in the garlicky oil for 5 minutes, until very hot.
    - Melt the vegan butter at the side of the pan, let the tamari sizzle in it and mix through with the pepper.
    - Fold in the lettuce for 15 seconds and top with the garlic chips.
- title: Sushi bowl with sesame beetroot
  description: Ruby cubes of beetroot marinated like tuna, on vinegared rice with avocado and nori.
  cuisine: japanese
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    beetroot-cooked: 240, cubed
    tamari: 16
    sesame-oil: 8
    wasabi: 4
    sushi-rice-dry: 120, rinsed
    water: 165
    rice-vinegar: 22
    edamame: 160
    avocado: 90, sliced
    radish: 60, sliced
    nori: 3, snipped
  steps:
    - Mix the tamari, sesame oil and wasabi and marinate the beetroot in it for 20 minutes.
    - Meanwhile cook the rice in the water, covered, on low for 12 minutes, rest for 8 minutes and fold in the vinegar. Boil the edamame for 4 minutes.
    - Top the rice with the beetroot, edamame, avocado, radishes and nori, and trickle over the pink marinade.
