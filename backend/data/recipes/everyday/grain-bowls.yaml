- title: Crispy tofu and quinoa bowl
  description: Crunchy golden tofu on quinoa with broccoli, red cabbage and a lemon tahini dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    quinoa-dry: 90, rinsed
    broccoli: 200, in small florets
    firm-tofu: 320, patted dry and cubed
    tamari: 20
    cornflour: 14
    rapeseed-oil: 10
    tahini: 18
    lemon-juice: 20
    water: 25
    red-cabbage: 100, shredded
    carrot: 80, grated
  steps:
    - Boil the quinoa for 13 minutes, steaming the broccoli over it for the last 4 minutes, then drain and leave covered.
    - Toss the tofu with half the tamari, then the cornflour, and fry in the oil over medium-high heat for 10 minutes, until crisp all over.
    - Whisk the tahini, lemon juice, water and remaining tamari until pourable.
    - Arrange the tofu, broccoli, cabbage and carrot on the quinoa and drizzle with the dressing.
- title: Sweet potato and chickpea bowl with tahini
  description: Cumin-roasted sweet potato and chickpeas on brown rice and spinach.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 35
  cover: bowl
  ingredients:
    sweet-potato: 280, cubed
    chickpeas-cooked: 240
    olive-oil: 10
    ground-cumin: 3
    salt: 2
    brown-rice-dry: 70
    spinach: 80
    tahini: 28
    lemon-juice: 30
  steps:
    - Roast the sweet potato and chickpeas with the oil, cumin and salt at 210°C (410°F) for 27 minutes, until browned.
    - Meanwhile boil the rice for 25 minutes, drain and fold in the spinach to wilt.
    - Top the rice with everything from the tray, then the tahini and lemon juice.
- title: Peanut tempeh and brown rice bowl
  description: Tempeh coated in a lime and peanut sauce, with crisp raw vegetables.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    brown-rice-dry: 90
    peanut-butter: 30
    tamari: 18
    lime-juice: 20
    water: 50
    tempeh: 220, cubed
    groundnut-oil: 6
    mangetout: 100, sliced
    red-pepper: 120, sliced
  steps:
    - Cook the rice at a steady boil for 25 minutes and drain.
    - Meanwhile whisk the peanut butter, tamari, lime juice and water.
    - Brown the tempeh in the oil over medium heat for 8 minutes, then toss with half the sauce off the heat.
    - Serve on the rice with the mangetout, pepper and remaining sauce.
- title: Lemon pepper seitan and bulgur bowl
  description: Peppery seared seitan with parsley bulgur, cucumber and tomatoes.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    bulgur-dry: 100
    water: 190, boiling
    seitan: 250, in strips
    lemon-zest: 3
    black-pepper: 2, coarsely ground
    olive-oil: 14
    lemon-juice: 25
    parsley: 20, chopped
    cucumber: 150, diced
    cherry-tomatoes: 150, halved
  steps:
    - Cover the bulgur with the water and leave under a plate for 15 minutes.
    - Rub the seitan with the lemon zest and pepper, sear in the oil over high heat for 5 minutes and deglaze with the lemon juice.
    - Fork the parsley through the bulgur and add the cucumber, tomatoes, seitan and pan juices.
- title: Green goddess edamame bowl
  description: Three green vegetables on quinoa with a thick herb dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: bowl
  ingredients:
    quinoa-dry: 70, rinsed
    edamame: 300
    tenderstem-broccoli: 160
    silken-tofu: 160
    basil: 15
    chives: 10
    lemon-juice: 22
    salt: 2
    cucumber: 120, sliced
    hemp-seeds: 14
  steps:
    - Simmer the quinoa for 13 minutes, until its tails uncurl, and drain.
    - Boil the edamame and broccoli for 4 minutes and refresh under the cold tap.
    - Blend the tofu, basil, chives, lemon juice and salt until smooth and green.
    - Set the vegetables and cucumber on the quinoa, spoon on the dressing and add the hemp seeds.
- title: Beetroot, lentil and buckwheat bowl
  description: Earthy grains and lentils with beetroot, sauerkraut and walnuts.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    buckwheat-dry: 90
    lentils-cooked: 260
    olive-oil: 10
    cider-vinegar: 14
    dill: 8, chopped
    beetroot-cooked: 200, in wedges
    sauerkraut: 90
    walnuts: 24
  steps:
    - Boil the buckwheat for 10 minutes, adding the lentils for the final minute, and drain.
    - Dress while warm with the oil, vinegar and dill.
    - Add the beetroot and sauerkraut in separate heaps and break the walnuts over.
- title: Barbecue tofu bowl with slaw
  description: Torn tofu in a sticky, smoky glaze with rice and a yogurt slaw.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    brown-rice-dry: 65
    extra-firm-tofu: 460, torn
    rapeseed-oil: 4
    ketchup: 35
    smoked-paprika: 3
    tamari: 12
    cider-vinegar: 16
    white-cabbage: 180, shredded
    soya-yogurt: 90
  steps:
    - Put the rice on to boil for 25 minutes, and roast the tofu in the oil at 220°C (425°F) for 15 minutes.
    - Meanwhile mix the ketchup, paprika, tamari and half the vinegar, coat the tofu and roast for 8 minutes more, until tacky.
    - Toss the cabbage with the yogurt and remaining vinegar and serve beside the tofu on the drained rice.
- title: Roasted cauliflower and millet bowl
  description: Spiced cauliflower and butter beans on fluffy millet with pomegranate.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 35
  cover: bowl
  ingredients:
    cauliflower: 380, in florets
    butter-beans-cooked: 200
    olive-oil: 18
    ras-el-hanout: 5
    salt: 2
    millet-dry: 90
    water: 220
    pomegranate-seeds: 60
    mint: 8, torn
  steps:
    - Toss the cauliflower and beans with the oil, ras el hanout and salt and roast at 220°C (425°F) for 24 minutes, until charred at the tips.
    - Meanwhile simmer the millet in the water, covered, for 15 minutes, then rest for 8 minutes and fluff.
    - Pile the cauliflower and beans on top with the pomegranate and mint.
- title: Black bean, mango and lime rice bowl
  description: Warm cumin beans and zesty rice with a chunky mango relish.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    basmati-rice-dry: 90
    mango: 160, diced
    red-onion: 40, finely chopped
    coriander: 12, chopped
    lime-juice: 30
    black-beans-cooked: 320
    ground-cumin: 2
    olive-oil: 8
    salt: 2
  steps:
    - Boil the rice for 10 minutes, drain and sprinkle with half the lime juice.
    - Steep the mango, onion and coriander in the remaining juice.
    - Fry the beans with the cumin and salt in the oil over medium heat for 4 minutes and serve on the rice with the mango.
- title: Halloumi and courgette couscous bowl
  description: Griddled halloumi and courgette over minty chickpea couscous.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    couscous-dry: 90
    chickpeas-cooked: 140
    water: 130, boiling
    courgette: 280, sliced lengthways
    olive-oil: 8
    halloumi: 110, sliced
    mint: 8, chopped
    lemon-juice: 22
  steps:
    - Pour the water over the couscous and chickpeas and cover for 8 minutes.
    - Brush the courgette with the oil and griddle over high heat for 3 minutes a side, then the halloumi for 1 minute a side.
    - Fluff the couscous with the mint and lemon juice and lay the hot slices over it.
- title: Miso mushroom and barley bowl
  description: Glazed mushrooms, pak choi and edamame on chewy barley.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    pearl-barley-dry: 100
    edamame: 180
    chestnut-mushrooms: 300, halved
    sesame-oil: 10
    pak-choi: 180, quartered
    miso: 26
    mirin: 20
  steps:
    - Boil the barley for 30 minutes, add the edamame for 4 minutes more and drain.
    - Meanwhile fry the mushrooms in the sesame oil over medium-high heat for 7 minutes, then add the pak choi for 2 minutes.
    - Loosen the miso with the mirin, toss it through for 30 seconds, until shiny, and spoon over the barley.
- title: Ginger soy mince and cucumber bowl
  description: Gingery browned mince on rice with quick-pickled cucumber.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: bowl
  ingredients:
    soya-mince-dry: 115
    water: 240, boiling
    tamari: 22
    jasmine-rice-dry: 85
    cucumber: 220, thinly sliced
    rice-vinegar: 20
    ginger: 16, grated
    spring-onion: 50, sliced
    sesame-oil: 12
  steps:
    - Swell the soya mince in the water and tamari while the rice boils for 11 minutes and the cucumber sits in the vinegar.
    - Fry the ginger and spring onion in the sesame oil over medium-high heat for 1 minute, add the mince and cook for 7 minutes, until it starts to crisp.
    - Serve over the drained rice with the cucumber.
- title: Maple mustard tempeh and sprout bowl
  description: Roasted tempeh and sprouts in a sweet mustard glaze on quinoa.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    tempeh: 290, in triangles
    brussels-sprouts: 320, halved
    rapeseed-oil: 5
    quinoa-dry: 55, rinsed
    wholegrain-mustard: 18
    maple-syrup: 12
    tamari: 12
    cider-vinegar: 12
  steps:
    - Rub the tempeh and sprouts with the oil and roast at 210°C (410°F) for 18 minutes, boiling the quinoa for 13 minutes meanwhile.
    - Stir together the mustard, maple syrup, tamari and vinegar, toss it over the tray and roast for 4 minutes, until it clings.
    - Scrape everything onto the drained quinoa.
- title: Harvest wild rice bowl with squash
  description: Wild rice and lentils with roast squash, apple and pecans.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 50
  cover: bowl
  ingredients:
    wild-rice-dry: 170
    lentils-dry: 140
    butternut-squash: 560, cubed
    dried-sage: 2
    olive-oil: 28
    salt: 4
    cider-vinegar: 28
    apple: 200, sliced
    pecans: 45
  steps:
    - Boil the wild rice for 20 minutes, add the lentils and continue for 25 minutes, until the grains split.
    - Meanwhile roast the squash with the sage and half the oil at 200°C (400°F) for 30 minutes.
    - Drain the rice and lentils, season with the vinegar, salt and remaining oil, and top with the squash, apple and pecans.
- title: Soft egg and greens quinoa bowl
  description: Jammy eggs on garlicky greens and quinoa with a spoonful of chilli oil.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    egg: 200
    spring-greens: 200, shredded
    garlic: 6, sliced
    olive-oil: 6
    quinoa-cooked: 300
    tamari: 14
    chilli-oil: 8
  steps:
    - Lower the eggs into a boiling pan for 7 minutes, then chill and peel.
    - Fry the spring greens and garlic in the olive oil over high heat for 3 minutes, add the quinoa and tamari and toss until piping hot.
    - Top with the halved eggs and spot them with the chilli oil.
- title: Smoked tofu and cauliflower rice bowl
  description: Toasty grated cauliflower with seared smoked tofu, edamame and avocado.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    smoked-tofu: 280, cubed
    rapeseed-oil: 7
    cauliflower: 420, coarsely grated
    edamame: 160, thawed
    lime-juice: 18
    avocado: 60, sliced
    sriracha: 14
  steps:
    - Sear the tofu in half the oil over high heat for 5 minutes and lift it out.
    - Spread the cauliflower and edamame in the remaining oil and cook for 6 minutes, stirring rarely, until dry and freckled.
    - Season with the lime juice and top with the tofu, avocado and sriracha.
- title: Cumin carrot and lentil bowl
  description: Sweet blistered carrots on lentils and freekeh with an orange dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 35
  cover: bowl
  ingredients:
    carrot: 340, in batons
    cumin-seeds: 3
    olive-oil: 18
    lentils-dry: 110
    freekeh-dry: 60
    orange-juice: 50
    red-wine-vinegar: 10
    salt: 2
    rocket: 50
  steps:
    - Roast the carrots with the cumin and half the oil at 220°C (425°F) for 25 minutes, until the ends darken.
    - Meanwhile boil the lentils and freekeh together for 22 minutes and drain.
    - Stir the orange juice, vinegar, salt and remaining oil into the hot grains and add the carrots and rocket.
- title: Seitan and charred broccoli bowl
  description: Blackened broccoli and garlicky seitan on brown rice with sesame.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    brown-rice-dry: 90
    broccoli: 320, in flat slices
    olive-oil: 12
    seitan: 250, torn
    garlic: 10, sliced
    chilli-flakes: 1
    lemon-juice: 18
    sesame-seeds: 10
  steps:
    - Boil the rice until tender, about 25 minutes.
    - Meanwhile press the broccoli into half the oil in a very hot pan for 3 minutes a side, until charred, and remove.
    - Fry the seitan in the remaining oil for 4 minutes, adding the garlic and chilli for the last minute.
    - Serve both on the drained rice with the lemon juice and sesame seeds.
- title: Hummus bowl with warm spiced chickpeas
  description: A swoop of hummus with sizzled chickpeas, quinoa and chopped salad.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: bowl
  ingredients:
    chickpeas-cooked: 220
    olive-oil: 7
    baharat: 3
    salt: 0.8
    tomato: 160, diced
    cucumber: 140, diced
    sumac: 2
    hummus: 140
    quinoa-cooked: 200
  steps:
    - Shake the chickpeas in the oil over medium-high heat for 5 minutes, until they pop, and season with the baharat and salt.
    - Toss the tomato and cucumber with the sumac.
    - Sweep the hummus around the bowls and fill with the quinoa, salad and hot chickpeas.
- title: Hot sauce tempeh bowl with ranch yogurt
  description: Fiery tempeh strips cooled by celery, lettuce and a dill dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: bowl
  ingredients:
    bulgur-dry: 60
    tempeh: 290, in strips
    rapeseed-oil: 5
    hot-sauce: 35
    soya-yogurt: 140
    dill: 6, chopped
    garlic-powder: 1
    celery: 100, sliced
    romaine-lettuce: 140, shredded
  steps:
    - Boil the bulgur for 10 minutes and drain.
    - Crisp the tempeh in the oil over medium heat for 4 minutes a side, then roll it in the hot sauce.
    - Mix the yogurt, dill and garlic powder.
    - Fill bowls with the bulgur, celery and lettuce, add the tempeh and pour the dressing over.
- title: Butter bean and blistered tomato quinoa bowl
  description: Juicy tomatoes and fat beans with olives and basil over quinoa.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    quinoa-dry: 100, rinsed
    cherry-tomatoes: 320
    olive-oil: 14
    garlic: 8, sliced
    butter-beans-cooked: 300
    black-olives: 35
    salt: 1.2
    basil: 10
  steps:
    - Boil the quinoa for 13 minutes and let it steam dry in the sieve.
    - Meanwhile leave the tomatoes in the oil over high heat for 5 minutes, until they blister, then add the garlic, beans, olives and salt for 3 minutes.
    - Spoon over the quinoa with all the juice and tear the basil on top.
- title: Turmeric tofu and kale bowl
  description: Yogurt-marinated tofu grilled until spotted, with kale and basmati rice.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    soya-yogurt: 120
    turmeric: 3
    ginger: 10, grated
    salt: 2.2
    extra-firm-tofu: 440, cubed
    basmati-rice-dry: 70
    kale: 160, shredded
    lime-juice: 15
    nigella-seeds: 2
  steps:
    - Mix the yogurt, turmeric, ginger and salt, coat the tofu and leave for 10 minutes.
    - Grill on foil under a high heat for 12 minutes, turning once, until spotted brown.
    - Meanwhile boil the rice for 10 minutes, dropping in the kale for the last 3 minutes, and drain.
    - Top with the tofu, lime juice and nigella seeds.
- title: Rainbow bowl with carrot ginger dressing
  description: Crunchy raw vegetables and adzuki beans under a vivid orange dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    brown-rice-dry: 90
    carrot: 110, chopped
    ginger: 10
    rice-vinegar: 28
    sesame-oil: 16
    water: 40
    salt: 2
    adzuki-beans-cooked: 240
    red-cabbage: 100, shredded
    yellow-pepper: 120, sliced
    radish: 70, quartered
  steps:
    - Boil the rice for 25 minutes, then drain and spread it out to lose its steam.
    - Blend the carrot, ginger, vinegar, sesame oil, water and salt until nearly smooth.
    - Lay the beans, cabbage, pepper and radishes in stripes over the rice and spoon the dressing across.
- title: Smoky seitan and sweetcorn bowl
  description: Chipotle seitan with charred corn, pinto beans and crisp lettuce.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    sweetcorn: 160
    seitan: 230, diced
    rapeseed-oil: 8
    chipotle-paste: 14
    pinto-beans-cooked: 140
    quinoa-cooked: 160
    romaine-lettuce: 100, shredded
    lime-juice: 18
  steps:
    - Char the sweetcorn in a dry pan over high heat for 4 minutes and tip it out.
    - Brown the seitan in the oil for 4 minutes, then stir in the chipotle paste and beans until hot.
    - Build bowls of quinoa, lettuce, corn and seitan and squeeze the lime juice over.
- title: Spring barley bowl with peas and asparagus
  description: Lemon-dressed barley with tender green vegetables and toasted almonds.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    pearl-barley-dry: 110
    asparagus: 200, in short lengths
    peas: 160
    broad-beans: 120, podded
    olive-oil: 14
    lemon-juice: 25
    salt: 2
    chives: 10, snipped
    flaked-almonds: 20, toasted
  steps:
    - Simmer the barley for 32 minutes, until plump, and drain.
    - Blanch the asparagus, peas and broad beans for 3 minutes.
    - Shake the oil, lemon juice, salt and chives together and share it between the barley and the vegetables.
    - Spoon one over the other and add the almonds.
