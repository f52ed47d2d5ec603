- title: Tomato and egg stir-fry
  description: Soft folds of egg in sweet, juicy tomatoes, spooned over rice.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 120
    egg: 200
    salt: 2
    rapeseed-oil: 18
    tomato: 400, cut into wedges
    sugar: 6
    spring-onion: 25, sliced
  steps:
    - Boil the rice for 10 minutes, drain and cover. Beat the egg with half the salt.
    - Pour the egg into two thirds of the oil in a very hot wok, fold for 40 seconds until puffed and barely set, and slide it out.
    - Cook the tomato in the remaining oil with the sugar and remaining salt for 4 minutes, until saucy.
    - Return the egg with the spring onion, break it into large pieces and spoon over the rice.
- title: Egg fried rice with peas
  description: Cold rice, a hot wok and plenty of egg make lunch in ten minutes.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 10
  cover: rice
  ingredients:
    rapeseed-oil: 16
    egg: 150, beaten
    white-rice-cooked: 380, cold
    peas: 140
    soy-sauce: 18
    spring-onion: 40, sliced
    white-pepper: 0.5
    sesame-oil: 4
  steps:
    - Heat the rapeseed oil in a wok over high heat, add the egg and stir for 20 seconds.
    - While it is still wet, add the rice and peas and fry for 5 minutes, pressing out lumps, until the grains jump and are piping hot.
    - Trickle the soy sauce round the rim and toss with the spring onion, white pepper and sesame oil.
- title: Shanghai vegetable rice
  description: One-pot cai fan with smoky tofu and a heap of pak choi folded in at the end.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    smoked-tofu: 160, diced
    rapeseed-oil: 18
    ginger: 8, minced
    white-rice-dry: 140, rinsed
    water: 230
    pak-choi: 350, chopped
    salt: 1
  steps:
    - Brown the tofu and ginger in half the oil in a heavy saucepan over medium heat for 3 minutes.
    - Add the rice and water, bring to the boil, cover and cook on low for 14 minutes.
    - Stir-fry the pak choi with the salt in the remaining oil for 1 minute, until just wilted.
    - Lay it on the rice, cover off the heat for 7 minutes, then fork everything together.
- title: San choy bow (lettuce cups)
  description: Hot, savoury tempeh and water chestnut crumbs in ice-cold lettuce leaves.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: tacos
  ingredients:
    rice-noodles-dry: 50, vermicelli
    tempeh: 200, crumbled
    rapeseed-oil: 14
    shiitake-mushrooms: 100, diced
    water-chestnuts: 100, diced
    garlic: 8, minced
    hoisin-sauce: 35
    soy-sauce: 8
    rice-wine: 20
    iceberg-lettuce: 200, leaves separated and chilled
  steps:
    - Boil the noodles for 2 minutes, drain and snip into short pieces.
    - Fry the tempeh in the oil over medium-high heat for 5 minutes, until browned. Add the shiitake, water chestnuts and garlic for 3 minutes.
    - Stir in the rice wine, hoisin, soy sauce and noodles and cook until the pan is dry.
    - Spoon into the lettuce leaves at the table so that they stay crisp.
- title: Smashed cucumber and tofu rice bowl
  description: Craggy cucumber and torn tofu soak up garlic, vinegar and chilli oil over warm rice.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    jasmine-rice-dry: 110
    cucumber: 400
    salt: 0.5
    firm-tofu: 280
    garlic: 8, crushed
    rice-vinegar: 25
    tamari: 18
    sugar: 5
    chilli-oil: 12
    sesame-seeds: 10
  steps:
    - Whack the cucumber with a rolling pin until it splits, chop roughly, toss with the salt and leave in a sieve for 10 minutes.
    - Meanwhile boil the rice for 10 minutes. In another pan simmer the tofu for 3 minutes, then drain and tear it into chunks.
    - Mix the garlic, vinegar, tamari, sugar and chilli oil and turn the cucumber and tofu through it.
    - Pile on the drained rice with all the juices and the sesame seeds.
- title: Hot and sour shredded potatoes with rice
  description: Potato matchsticks flashed in the wok with dried chillies and vinegar so that they keep a crunch.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    white-rice-dry: 90
    potato: 420, cut into fine matchsticks
    rapeseed-oil: 20
    dried-chillies: 3, snipped
    sichuan-pepper: 1
    garlic: 8, sliced
    green-pepper: 100, finely shredded
    rice-vinegar: 25
    salt: 2.5
  steps:
    - Boil the rice for 11 minutes and drain. Meanwhile rinse the potato until no more starch comes off, and dry it in a towel.
    - Sizzle the chillies, Sichuan pepper and garlic in the oil over medium heat for 30 seconds.
    - Turn the heat to high, add the potato and half the vinegar and toss for 4 minutes, until translucent and no longer raw-tasting.
    - Add the green pepper, salt and remaining vinegar for a final minute and eat with the rice.
- title: Tiger salad with pressed tofu
  description: A bracing northern salad in which coriander is the leaf, with green chilli and strips of tofu.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    brown-rice-cooked: 260
    smoked-tofu: 200, cut into thin strips
    coriander: 70, cut into lengths
    cucumber: 200, shredded
    spring-onion: 40, shredded
    green-chilli: 20, shredded
    rice-vinegar: 25
    sesame-oil: 12
    tamari: 8
    roasted-peanuts: 25
  steps:
    - Whisk the vinegar, sesame oil and tamari and steep the tofu in it for 5 minutes.
    - Reheat the rice until steaming throughout.
    - Toss the coriander, cucumber, spring onion and chilli with the tofu at the last moment, scatter with the peanuts and serve beside the rice.
- title: Spinach and glass noodle salad with black vinegar
  description: A cold Beijing dish with a mustard kick and plenty of peanuts.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    glass-noodles-dry: 100
    carrot: 80, shredded
    spinach: 350
    black-vinegar: 30
    soy-sauce: 14
    mustard-powder: 2
    garlic: 6, crushed
    sesame-oil: 10
    roasted-peanuts: 55
  steps:
    - Boil the noodles for 3 minutes, add the carrot and spinach for 30 seconds, then drain and cool under the tap.
    - Press out as much moisture as you can and cut through the heap a few times.
    - Mix the vinegar, soy sauce, mustard powder, garlic and sesame oil, work it through with your hands and top with the peanuts.
- title: Cumin seitan roujiamo (Xi'an filled flatbreads)
  description: Toasted bread pockets crammed with chopped seitan, green pepper and lots of cumin.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    seitan: 200, roughly chopped
    rapeseed-oil: 18
    red-onion: 90, chopped
    green-pepper: 120, chopped
    cumin-seeds: 6, crushed
    chilli-flakes: 2
    rice-wine: 20
    coriander: 12, chopped
    pitta: 130, round
  steps:
    - Fry the seitan in the oil over high heat for 4 minutes, until the edges catch.
    - Add the onion and green pepper for 3 minutes, then the cumin and chilli flakes for 30 seconds. Moisten with the rice wine and add the coriander.
    - Toast the pitta in a dry pan until spotted, slit open and pack tightly with the filling.
- title: Moo shu vegetables with pancakes
  description: Cabbage, wood ear and egg rolled in warm pancakes with a smear of hoisin.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 30
  cover: wrap
  ingredients:
    dried-wood-ear: 8
    egg: 150, beaten
    rapeseed-oil: 16
    white-cabbage: 250, finely shredded
    carrot: 80, shredded
    ginger: 8, shredded
    rice-wine: 15
    flour-tortilla: 120, small and thin
    hoisin-sauce: 30
  steps:
    - Soak the wood ear for 15 minutes and cut into ribbons.
    - Scramble the egg in half the oil over high heat for 1 minute and set aside.
    - Stir-fry the ginger, cabbage, carrot and wood ear in the remaining oil for 4 minutes, splash in the rice wine and return the egg.
    - Steam the tortillas for 1 minute until floppy, spread with hoisin and roll round the filling.
- title: Jiucai hezi (chive and egg pockets)
  description: Pan-fried half-moons bursting with garlic chives, egg and glass noodles.
  cuisine: chinese
  meal: lunch
  servings: 4
  minutes: 60
  cover: dumplings
  ingredients:
    plain-flour: 280
    water: 170, hot
    glass-noodles-dry: 50
    egg: 250, beaten
    rapeseed-oil: 30
    chives: 250, preferably garlic chives, chopped
    sesame-oil: 10
    salt: 4
  steps:
    - Mix the flour and water, knead until smooth and rest, covered, for 25 minutes. Boil the noodles for 3 minutes, drain and chop.
    - Scramble the egg into small curds in a third of the rapeseed oil. Cool, then mix with the noodles, chives, sesame oil and salt.
    - Roll egg-sized pieces of dough into thin rounds, fill, fold in half and crimp.
    - Fry in the remaining oil over medium heat, covered, for 3 to 4 minutes a side, until puffed and brown.
- title: Sweetcorn and pine nut stir-fry
  description: A sweet, colourful north-eastern dish of diced vegetables, best eaten with a spoon.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 90
    pine-nuts: 35
    rapeseed-oil: 10
    carrot: 90, finely diced
    frozen-sweetcorn: 280
    peas: 160
    spring-onion: 25, sliced
    salt: 2
  steps:
    - Put the rice on to boil for 11 minutes. Toast the pine nuts in a dry wok over low heat for 3 minutes, until golden, and tip them out.
    - Raise the heat, add the oil and fry the carrot for 2 minutes, then the sweetcorn and peas for 4 minutes, until hot and shiny.
    - Toss in the spring onion, salt and pine nuts and serve over the drained rice.
- title: Spring onion broad beans with rice
  description: A Shanghai spring dish of broad beans braised in sweet onion oil until their skins split.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 100
    spring-onion: 100, finely sliced
    rapeseed-oil: 22
    broad-beans: 450, podded
    water: 120
    sugar: 6
    salt: 2
  steps:
    - Boil the rice for 10 minutes, drain and keep it covered.
    - Soften half the spring onion in the oil over medium-low heat for 3 minutes, then turn the beans in it for 1 minute.
    - Add the water, sugar and salt, cover and simmer for 6 minutes, until the skins wrinkle and burst.
    - Boil until the liquid has gone, stir in the remaining spring onion and spoon on to the rice.
- title: Celery and smoked tofu stir-fry
  description: The everyday pairing of crunchy celery and firm, smoky tofu with a little red chilli.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    smoked-tofu: 220, cut into batons
    rapeseed-oil: 14
    celery: 280, sliced on the slant
    red-chilli: 10, shredded
    garlic: 8, sliced
    tamari: 8
    sesame-oil: 4
  steps:
    - While the rice boils for 11 minutes, fry the tofu in the rapeseed oil over high heat for 3 minutes, until blistered.
    - Add the garlic, chilli and celery and toss for 2 minutes, until the celery is hot but still snaps.
    - Season with the tamari and sesame oil and serve with the drained rice.
- title: Bang bang oyster mushroom salad
  description: Seared shreds of mushroom on noodles and cucumber, drenched in tingling peanut sauce.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    rice-noodles-dry: 80
    oyster-mushrooms: 350, torn into shreds
    rapeseed-oil: 8
    peanut-butter: 50
    tamari: 16
    rice-vinegar: 18
    chilli-oil: 8
    sichuan-pepper: 1, ground
    water: 45
    cucumber: 220, cut into batons
    spring-onion: 25, shredded
  steps:
    - Boil the noodles for 4 minutes, rinse cold and spread on a platter with the cucumber.
    - Sear the mushrooms in the rapeseed oil over high heat for 7 minutes, until golden and chewy, and let them cool a little.
    - Whisk the peanut butter, tamari, vinegar, chilli oil, Sichuan pepper and water until pourable.
    - Heap the mushrooms on the noodles, coat with the sauce and top with the spring onion.
- title: Steamed aubergine with garlic sesame dressing
  description: Silky strips of aubergine and edamame in a pungent dressing over fluffy millet.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    millet-dry: 100
    aubergine: 450, quartered lengthways
    edamame: 130
    tahini: 35
    garlic: 10, pounded
    tamari: 20
    rice-vinegar: 18
    coriander: 10, chopped
  steps:
    - Boil the millet for 14 minutes, drain and leave covered to fluff.
    - Meanwhile steam the aubergine on a plate over high heat for 12 minutes, until a chopstick meets no resistance, adding the edamame halfway.
    - Stir the tahini, garlic, tamari and vinegar with enough of the juices from the plate to make a cream.
    - Tear the aubergine into strips, lay it on the millet with the edamame and cover with the dressing and coriander.
- title: Yunnan grandma's potatoes
  description: Crushed potatoes and butter beans fried with chilli and pickled cabbage until crusty.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    potato: 480, cut into small chunks
    butter-beans-cooked: 220
    rapeseed-oil: 24
    garlic: 10, chopped
    chilli-flakes: 2
    fennel-seeds: 1, crushed
    sauerkraut: 90, chopped
    salt: 1
    spring-onion: 50, sliced
  steps:
    - Boil the potato for 12 minutes, until falling apart, drain and crush roughly with the butter beans.
    - Fry the garlic, chilli flakes, fennel seeds and sauerkraut in the oil over medium heat for 2 minutes.
    - Add the mash and salt and cook for 6 minutes, letting a crust form and folding it in. Finish with the spring onion.
- title: Chao bing (stir-fried flatbread with cabbage)
  description: Leftover flatbread cut into ribbons and fried like noodles with cabbage and raw garlic.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: noodles
  ingredients:
    rapeseed-oil: 18
    white-cabbage: 300, shredded
    carrot: 70, shredded
    soya-beansprouts: 160
    chapati: 180, cut into ribbons
    soy-sauce: 10
    black-vinegar: 14
    garlic: 12, minced
  steps:
    - Stir-fry the beansprouts, cabbage and carrot in the oil over high heat for 4 minutes, until they begin to give up their juice.
    - Lay the chapati ribbons on top, cover and steam on low for 3 minutes.
    - Add the soy sauce and toss over high heat for 1 minute, then stir in the vinegar and garlic as the pan leaves the hob.
- title: Steamed pak choi and mushroom buns
  description: Fluffy pleated baozi with a juicy, bright green filling.
  cuisine: chinese
  meal: lunch
  servings: 4
  minutes: 120
  cover: dumplings
  ingredients:
    plain-flour: 340
    dried-yeast: 4
    sugar: 12
    water: 195, lukewarm
    pak-choi: 550
    shiitake-mushrooms: 180, finely diced
    smoked-tofu: 160, finely diced
    sesame-oil: 28
    soy-sauce: 25
  steps:
    - Knead the flour, yeast, sugar and water for 8 minutes and leave for 1 hour, until doubled.
    - Blanch the pak choi for 40 seconds, chop finely and wring dry. Fry the shiitake in the sesame oil over medium heat for 4 minutes and mix with the greens, tofu and soy sauce.
    - Roll egg-sized pieces of dough into rounds with thin edges, fill and pleat shut. Rest on squares of baking paper for 15 minutes.
    - Steam over medium heat for 12 minutes and wait 5 minutes more before lifting the lid, so that they do not collapse.
- title: Ginger quinoa fried rice with edamame
  description: Cooked quinoa toasted in the wok with frizzled ginger, broccoli and edamame.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    ginger: 25, finely shredded
    rapeseed-oil: 18
    broccoli: 180, chopped small
    carrot: 80, diced
    edamame: 180
    quinoa-cooked: 360, cold
    tamari: 20
    spring-onion: 30, sliced
  steps:
    - Fry the ginger in the oil over medium heat for 2 minutes, until golden, and scoop out half.
    - Raise the heat and stir-fry the broccoli, carrot and edamame for 4 minutes.
    - Add the quinoa and cook for 4 minutes, stirring only now and then, until it crackles.
    - Season with the tamari and top with the spring onion and reserved ginger.
- title: Crunchy mandarin and cabbage salad
  description: Chinese leaf, chickpeas and toasted almonds with juicy citrus and a ginger dressing.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    flaked-almonds: 35
    clementine: 220
    ginger: 8, grated
    rice-vinegar: 25
    sesame-oil: 16
    salt: 1.5
    chickpeas-cooked: 260
    chinese-cabbage: 250, shredded
    red-cabbage: 100, shredded
    spring-onion: 25, sliced
  steps:
    - Toast the almonds in a dry pan over medium heat for 3 minutes, until the edges colour.
    - Squeeze a quarter of the clementines into a large bowl, whisk in the ginger, vinegar, sesame oil and salt and add the chickpeas.
    - Toss with the Chinese cabbage, red cabbage, spring onion and remaining clementine segments, and add the almonds last.
- title: Yunnan mint and red bean stir-fry
  description: Kidney beans fried to a crackling shell and tossed with whole mint leaves and chillies.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 90
    kidney-beans-cooked: 340
    cornflour: 18
    rapeseed-oil: 26
    dried-chillies: 3, snipped
    garlic: 10, sliced
    mint: 30, leaves picked
    spring-greens: 120, finely shredded
    salt: 2
  steps:
    - Boil the rice for 11 minutes and drain. Roll the damp beans in the cornflour.
    - Fry the beans in the oil in one layer over medium-high heat for 6 minutes, shaking occasionally, until they split and crisp.
    - Add the chillies, garlic and spring greens for 2 minutes, then the mint and salt for 20 seconds. Serve on the rice.
- title: Steamed silken tofu with sizzled spring onion
  description: Tofu treated like Cantonese steamed fish, with ginger, sweetened soy and smoking-hot oil.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    jasmine-rice-dry: 120
    silken-tofu: 500, thickly sliced
    chinese-broccoli: 200
    ginger: 15, finely shredded
    spring-onion: 40, finely shredded
    rapeseed-oil: 18
    tamari: 22
    sugar: 4
  steps:
    - Boil the rice for 10 minutes. At the same time steam the tofu on a plate for 6 minutes, with the Chinese broccoli alongside.
    - Tip the liquid off the plate and pile the ginger and spring onion on the tofu.
    - Heat the oil until it just smokes and pour it over so that they crackle.
    - Dissolve the sugar in the tamari, pour it round the tofu and eat with the greens and drained rice.
