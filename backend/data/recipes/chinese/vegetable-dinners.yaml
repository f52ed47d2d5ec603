- title: Yu xiang aubergine
  description: Buttery batons of aubergine in Sichuan's sweet, sour and garlicky chilli sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 35
  cover: curry_rice
  ingredients:
    aubergine: 560, cut into batons
    rapeseed-oil: 32
    white-rice-dry: 130
    doubanjiang: 24
    garlic: 16, minced
    ginger: 14, minced
    sugar: 12
    cornflour: 5
    water: 140
    black-vinegar: 22
    spring-onion: 40, sliced
  steps:
    - Toss the aubergine in two thirds of the oil and roast at 220°C (425°F) for 20 minutes, until golden. Meanwhile boil the rice for 11 minutes and drain.
    - Fry the doubanjiang, garlic and ginger in the remaining oil over medium heat for 1 minute.
    - Add the sugar and cornflour stirred into the water, then the aubergine, and simmer for 2 minutes.
    - Fold in the vinegar and spring onion and serve with the rice.
- title: Di san xian (potato, aubergine and pepper)
  description: The three earthly treasures of the north-east, fried and brought together in garlic sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    white-rice-dry: 100
    potato: 300, cut into thin wedges
    rapeseed-oil: 36
    aubergine: 320, cut into chunks
    cornflour: 16
    green-pepper: 160, cut into chunks
    garlic: 18, minced
    tamari: 24
    sugar: 5
    water: 100
  steps:
    - Boil the rice for 11 minutes and drain. Meanwhile fry the potato in half the oil over medium heat for 10 minutes, until tender, and remove.
    - Dust the aubergine with the cornflour and fry in the remaining oil for 7 minutes, adding the green pepper for the last 2 minutes.
    - Return the potato with the tamari, sugar, water and half the garlic and toss until glossy.
    - Stir in the remaining raw garlic and serve with the rice.
- title: Dry-fried green beans
  description: Beans blistered until wrinkled, then tossed with tempeh crumbs, chillies and Sichuan pepper.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    green-beans: 420, trimmed and dried
    rapeseed-oil: 24
    tempeh: 120, finely crumbled
    sauerkraut: 40, minced
    dried-chillies: 4
    sichuan-pepper: 1.5
    garlic: 12, minced
    tamari: 18
  steps:
    - Boil the rice for 11 minutes and drain.
    - Meanwhile fry the beans in half the oil over medium-high heat for 10 minutes, turning occasionally, until puckered and fully tender. Tip out.
    - Crisp the tempeh in the remaining oil for 4 minutes, then add the sauerkraut, chillies, Sichuan pepper and garlic for 1 minute.
    - Return the beans with the tamari, toss until dry and serve with the rice.
- title: Dry pot cauliflower
  description: Charred, still-crunchy cauliflower with slivers of smoked tofu and fresh chilli.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    jasmine-rice-dry: 120
    cauliflower: 500, in small long-stemmed florets
    rapeseed-oil: 24
    smoked-tofu: 150, thinly sliced
    red-chilli: 16, sliced
    garlic: 14, sliced
    red-onion: 90, sliced
    soy-sauce: 16
    rice-wine: 20
  steps:
    - Boil the jasmine rice for 10 minutes and drain.
    - Meanwhile fry the cauliflower in two thirds of the oil over high heat for 7 minutes, until well spotted.
    - Make a space, add the remaining oil and fry the tofu, chilli, garlic and onion for 3 minutes.
    - Splash in the soy sauce and rice wine, cover for 1 minute, toss and take the pan to the table with the rice.
- title: Hand-torn cabbage with chilli and vinegar
  description: Rough pieces of cabbage seared in a smoking wok with tofu puffs and black vinegar.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    white-rice-dry: 130
    white-cabbage: 500, preferably pointed
    rapeseed-oil: 20
    dried-chillies: 4, broken
    garlic: 16, smashed
    tofu-puffs: 100, torn
    soy-sauce: 22
    black-vinegar: 20
  steps:
    - While the rice boils for 11 minutes, tear the cabbage into palm-sized pieces and dry them thoroughly.
    - Fry the chillies and garlic in the oil for 20 seconds, add the cabbage and tofu puffs and stir-fry over the highest heat for 4 minutes, until singed and just wilting.
    - Pour the soy sauce and vinegar down the side of the wok, toss once and serve with the drained rice.
- title: Mushroom clay pot rice
  description: Marinated mushrooms steam on top of the rice while a golden crust forms beneath.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 40
  cover: rice
  ingredients:
    shiitake-mushrooms: 240, thickly sliced
    ginger: 12, shredded
    soy-sauce: 24
    cornflour: 4
    jasmine-rice-dry: 160, rinsed
    water: 220
    edamame: 110, thawed
    sesame-oil: 20
    chinese-broccoli: 160
    sugar: 5
  steps:
    - Toss the shiitake with the ginger, cornflour and half the soy sauce.
    - Boil the rice in the water in a heavy pot for 4 minutes, until craters appear. Spread the mushrooms and edamame on top, cover and cook on low for 12 minutes.
    - Trickle the sesame oil round the inside edge and cook on medium for 5 minutes, until it crackles. Rest for 8 minutes.
    - Blanch the Chinese broccoli for 2 minutes, lay it on top and pour on the remaining soy sauce mixed with the sugar.
- title: Braised shiitake with pak choi
  description: A Cantonese banquet plate of whole glossy mushrooms inside a wreath of greens.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 75
  cover: bowl
  ingredients:
    dried-shiitake: 60
    water: 500, hot
    rapeseed-oil: 22
    garlic: 12, whole cloves
    rice-wine: 24
    soy-sauce: 20
    brown-sugar: 7
    jasmine-rice-dry: 140
    pak-choi: 400, small, halved
    cornflour: 6
  steps:
    - Soak the shiitake in the water for 30 minutes, squeeze and snip off the stalks.
    - Fry them with the garlic in the oil over medium heat for 3 minutes. Add the soy sauce, sugar and soaking liquid, cover and simmer for 35 minutes, until velvety.
    - Meanwhile boil the jasmine rice for 10 minutes and the pak choi for 2 minutes. Drain and arrange the greens in a ring.
    - Thicken the mushroom juices with the cornflour mixed into the rice wine, spoon into the centre and serve with the rice.
- title: Chestnut and Chinese leaf braise
  description: A gentle Beijing autumn dish of melting cabbage, sweet chestnuts and butter beans.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    millet-dry: 90
    chestnuts-cooked: 160
    ginger: 12, shredded
    rapeseed-oil: 18
    chinese-cabbage: 520, cut into long wedges
    vegetable-stock: 300
    butter-beans-cooked: 200
    white-pepper: 0.5
    salt: 0.5
  steps:
    - Boil the millet for 14 minutes, drain and cover.
    - Meanwhile fry the chestnuts and ginger in the oil over medium heat for 2 minutes, then the cabbage for 4 minutes, until limp.
    - Add the stock, beans, white pepper and salt, cover and simmer for 10 minutes.
    - Crush a few chestnuts into the juices to thicken them and serve over the millet.
- title: Green bean braised noodles
  description: Northern men mian, where noodles steam over the beans and take up all their sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: noodles
  ingredients:
    wheat-noodles-dry: 160
    green-beans: 320, snapped
    extra-firm-tofu: 160, cut into strips
    rapeseed-oil: 24
    star-anise: 1
    tomato: 130, chopped
    dark-soy-sauce: 20
    water: 280
    garlic: 16, minced
  steps:
    - Boil the noodles for 1 minute, just to loosen, and toss with a little of the oil.
    - Fry the tofu and beans in the remaining oil over medium-high heat for 6 minutes. Add the star anise, tomato, soy sauce and water.
    - Spread the noodles over the top, clear of the liquid, cover and cook on medium-low for 11 minutes.
    - When the pan starts to sizzle, add the raw garlic and toss until evenly brown.
- title: Biang biang noodles with sizzled chilli
  description: Hand-pulled belts of dough seasoned by pouring hot oil over chilli and garlic.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 110
  cover: noodles
  ingredients:
    strong-white-flour: 230
    water: 118
    rapeseed-oil: 36
    pak-choi: 220, leaves separated
    garlic: 12, minced
    spring-onion: 30, minced
    gochugaru: 7
    soy-sauce: 22
    black-vinegar: 26
  steps:
    - Knead the flour and water for 10 minutes. Shape into thumb-thick logs, coat with a little of the oil, cover and rest for 80 minutes.
    - Flatten each log, press a groove along it with a chopstick and stretch, slapping it on the worktop. Rip in two along the groove.
    - Boil for 2 minutes with the pak choi and drain into bowls holding the soy sauce and vinegar.
    - Top with the garlic, spring onion and gochugaru. Heat the remaining oil until it shimmers, pour it over and mix.
- title: Cantonese crispy noodles with vegetables
  description: A golden noodle cake that slowly softens under saucy mushrooms and greens.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: noodles
  ingredients:
    egg-noodles-dry: 150, fine
    rapeseed-oil: 32
    oyster-mushrooms: 180, torn
    carrot: 70, thinly sliced
    pak-choi: 200, sliced
    ginger: 8, shredded
    vegetable-stock: 250
    soy-sauce: 10
    cornflour: 12
  steps:
    - Boil the noodles for 2 minutes and dry on a towel.
    - Spread them in two thirds of the oil in a frying pan and fry over medium heat for 5 minutes a side, until crisp. Slide on to a platter.
    - Stir-fry the mushrooms, carrot, pak choi and ginger in the remaining oil on high for 4 minutes.
    - Add the stock whisked with the soy sauce and cornflour, boil until thick and pour over the middle of the cake.
- title: Uyghur laghman noodles
  description: Thick noodles topped with a juicy cumin stir-fry of tomatoes, peppers and chickpeas.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 30
  cover: noodles
  ingredients:
    onion: 140, sliced
    yardlong-beans: 160, cut short
    rapeseed-oil: 32
    red-pepper: 200, diced
    celery: 100, sliced
    cumin-seeds: 5
    garlic: 16, chopped
    tomato: 420, chopped
    chickpeas-cooked: 280
    salt: 3
    wheat-noodles-dry: 230, thick
  steps:
    - Fry the onion and yardlong beans in the oil over high heat for 5 minutes, then the red pepper, celery, cumin and garlic for 2 minutes.
    - Add the tomato, chickpeas and salt, cover and cook on medium for 10 minutes, until there is plenty of red juice.
    - Meanwhile boil the noodles for 5 minutes, rinse briefly for extra chew and ladle the topping over.
- title: Uyghur carrot and chickpea polo
  description: Kashgar's pilaf of slowly fried carrots and dried apricots, with a raw onion salad.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 55
  cover: rice
  ingredients:
    red-onion: 260, sliced
    carrot: 600, cut into batons
    sunflower-oil: 50
    cumin-seeds: 6
    chickpeas-cooked: 450
    dried-apricots: 70
    salt: 5
    water: 540
    white-rice-dry: 300, rinsed
    tomato: 260, thinly sliced
    green-chilli: 14, sliced
  steps:
    - Fry two thirds of the onion in the oil over medium heat for 5 minutes, then the carrot and cumin for 12 minutes, until floppy.
    - Add the chickpeas, apricots, salt and water and bring to the boil. Level the rice on top without stirring.
    - Cover and cook on low for 22 minutes, then rest for 8 minutes and turn everything over.
    - Toss the tomato, chilli and remaining onion and serve on the side.
- title: Sticky orange cauliflower
  description: Roasted florets in a glossy orange and ginger sauce over edamame rice.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 40
  cover: bowl
  ingredients:
    cauliflower: 700, in florets
    rapeseed-oil: 28
    cornflour: 40
    jasmine-rice-dry: 170
    edamame: 220
    orange-juice: 220
    orange-zest: 5
    tamari: 32
    rice-vinegar: 24
    brown-sugar: 22
    ginger: 14, grated
  steps:
    - Toss the cauliflower with the oil and three quarters of the cornflour. Roast at 220°C (425°F) for 27 minutes, until crisp at the tips.
    - Boil the rice for 10 minutes, adding the edamame halfway, and drain.
    - Whisk the orange juice, zest, tamari, vinegar, sugar, ginger and remaining cornflour in a wok and boil for 3 minutes, until thick.
    - Fold in the cauliflower and spoon over the rice.
- title: Sesame chickpeas with broccoli
  description: A store-cupboard answer to takeaway sesame chicken, sweet, garlicky and quick.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    white-rice-dry: 100
    tenderstem-broccoli: 240
    chickpeas-cooked: 320, patted dry
    cornflour: 12
    sesame-oil: 20
    garlic: 14, minced
    tamari: 24
    maple-syrup: 28
    rice-vinegar: 16
    water: 60
    sesame-seeds: 18
  steps:
    - Boil the rice for 11 minutes, steaming the broccoli over it for the last 4 minutes.
    - Shake the chickpeas with the cornflour and fry in the sesame oil over medium heat for 6 minutes, until crusty.
    - Add the garlic, then the tamari, maple syrup, vinegar and water, and bubble for 2 minutes.
    - Stir in the sesame seeds and serve with the broccoli on the drained rice.
- title: Cashew and vegetable stir-fry
  description: Everything diced to the size of a cashew and tossed in a light ginger glaze.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 110
    cashews: 75
    groundnut-oil: 14
    carrot: 110, diced
    celery: 120, diced
    red-pepper: 130, diced
    peas: 140
    ginger: 12, minced
    vegetable-stock: 130
    cornflour: 5
    salt: 1.4
  steps:
    - Boil the rice for 10 minutes and drain. Stir the cashews in the oil over medium-low heat for 3 minutes, until golden, and scoop out.
    - Turn the heat to high and fry the ginger and carrot for 2 minutes, then the celery, red pepper and peas for 3 minutes.
    - Add the stock mixed with the cornflour and salt, toss until it shines and return the cashews. Serve with the rice.
- title: Xinjiang cumin mushroom skewers
  description: Night-market skewers crusted with cumin and chilli, pulled off into warm flatbread.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: skewers
  ingredients:
    cumin-seeds: 8
    chilli-flakes: 3
    salt: 1.4
    oyster-mushrooms: 400, torn into wide strips
    tempeh: 140, cubed
    red-onion: 110, cut into squares
    rapeseed-oil: 26
    wholemeal-pitta: 140
    tomato: 160, sliced
  steps:
    - Crush the cumin, chilli flakes and salt coarsely.
    - Concertina the mushrooms on to metal skewers with the tempeh and onion and brush with the oil.
    - Grill on high for 8 minutes, turning, then sprinkle all over with the cumin mixture and grill for 5 minutes more, until frizzled.
    - Warm the pitta underneath to catch the drips and serve with the tomato.
- title: Steamed pumpkin with garlic and black beans
  description: Sweet squash and tofu steamed together under a salty, savoury topping.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    brown-rice-dry: 120
    fermented-black-beans: 22, rinsed and chopped
    garlic: 18, minced
    red-chilli: 8, minced
    rapeseed-oil: 20
    pumpkin: 480, sliced finger thick
    firm-tofu: 260, sliced
    spring-onion: 20, sliced
  steps:
    - Boil the rice for 25 minutes and drain.
    - Meanwhile fry the black beans, garlic and chilli in the oil over medium-low heat for 2 minutes.
    - Overlap the pumpkin and tofu in a shallow dish, spoon the mixture over and steam on high for 16 minutes, until the pumpkin is soft.
    - Scatter with the spring onion and spoon, with the juices, over the rice.
- title: Dongbei potato, bean and sweetcorn stew
  description: A farmhouse iron-pot stew with little cornmeal cakes steamed on top.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    green-beans: 400, snapped
    leek: 120, sliced
    star-anise: 2
    rapeseed-oil: 40
    potato: 600, cut into chunks
    sweetcorn: 250
    pinto-beans-cooked: 380
    doenjang: 60
    water: 850
    cornmeal: 160, fine
    baking-powder: 4
  steps:
    - Fry the green beans, leek and star anise in the oil in a casserole over medium-high heat for 5 minutes.
    - Add the potato, sweetcorn, pinto beans, doenjang and four fifths of the water and simmer for 8 minutes.
    - Boil the remaining water, stir it into the cornmeal, cool slightly and work in the baking powder. Pat into small flat cakes.
    - Rest them on top of the stew, cover and cook on low for 22 minutes, until the cakes are firm and the potato is soft.
- title: Cantonese sticky rice with mushrooms
  description: Lo mai fan, stirred in the wok until chewy and glossy, with smoked tofu and peanuts.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 210
  cover: rice
  ingredients:
    sticky-rice-dry: 230
    dried-shiitake: 30
    water: 400
    smoked-tofu: 200, finely diced
    shallot: 70, minced
    carrot: 110, finely diced
    rapeseed-oil: 26
    dark-soy-sauce: 22
    roasted-peanuts: 40
    coriander: 12, chopped
  steps:
    - Soak the rice for 3 hours. Soak the shiitake separately in the water, then dice them and keep the liquid.
    - Fry the mushrooms, tofu, shallot and carrot in the oil over medium heat for 5 minutes and stir in the drained rice.
    - Add the liquid a splash at a time, covering for 2 minutes after each, for about 18 minutes, until the grains are tender.
    - Mix in the soy sauce and top with the peanuts and coriander.
- title: Fujian fried rice with mushroom gravy
  description: Plain egg fried rice hidden under a thick sauce of diced mushrooms and asparagus.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    egg: 150, beaten
    rapeseed-oil: 22
    white-rice-cooked: 400, cold
    chestnut-mushrooms: 200, diced
    asparagus: 140, sliced
    carrot: 70, finely diced
    water: 240
    soy-sauce: 20
    cornflour: 12
  steps:
    - Scramble the egg in half the oil over high heat, add the rice and fry for 5 minutes, until piping hot. Spread in a deep dish.
    - Brown the mushrooms in the remaining oil for 4 minutes and add the asparagus and carrot for 2 minutes.
    - Stir in the water, soy sauce and cornflour, mixed, simmer for 2 minutes and pour over the rice.
- title: Vegetable chop suey
  description: A crisp jumble of beansprouts, celery and bamboo with soya beans in a pale sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    onion: 100, sliced
    celery: 110, sliced
    mushrooms: 140, sliced
    sunflower-oil: 18
    bamboo-shoots: 90
    soya-beans-cooked: 140
    beansprouts: 240
    soy-sauce: 22
    cornflour: 8
    water: 110
  steps:
    - Boil the rice for 11 minutes. Meanwhile stir the soy sauce, cornflour and water together.
    - Meanwhile stir-fry the onion, celery and mushrooms in the oil over high heat for 3 minutes, then the bamboo shoots, soya beans and beansprouts for 2 minutes.
    - Pour in the sauce, toss until it clears and serve at once on the drained rice.
- title: Chinese takeaway mushroom curry
  description: Chunky onions, mushrooms and peas in that smooth, five-spiced yellow sauce.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    rapeseed-oil: 52
    plain-flour: 38
    curry-powder: 18
    five-spice: 2
    garlic-powder: 4
    vegetable-stock: 680
    sugar: 6
    basmati-rice-dry: 260
    mushrooms: 600, halved
    onion: 260, cut into squares
    peas: 360
  steps:
    - Cook the flour in two thirds of the oil over medium-low heat for 4 minutes, then add the curry powder, five-spice and garlic powder for 1 minute.
    - Whisk in the stock and sugar and simmer for 10 minutes, until smooth. Meanwhile boil the rice for 10 minutes and drain.
    - Sear the mushrooms and onion in the remaining oil over high heat for 5 minutes, leaving the onion a little crunchy.
    - Add the peas and sauce, bubble for 3 minutes and serve with the rice.
- title: Hoisin jackfruit bao
  description: Soft steamed buns sealed round a sweet, sticky filling of pulled jackfruit and beans.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 120
  cover: dumplings
  ingredients:
    plain-flour: 360
    dried-yeast: 5
    sugar: 18
    soya-milk: 225, lukewarm
    young-jackfruit-canned: 400, rinsed and shredded
    red-onion: 130, diced
    rapeseed-oil: 30
    adzuki-beans-cooked: 200
    hoisin-sauce: 80
    five-spice: 3
    cucumber: 280, sliced
  steps:
    - Knead the flour, yeast, sugar and soya milk for 10 minutes and leave to rise for 1 hour.
    - Fry the jackfruit and onion in the oil over medium-high heat for 10 minutes, until browned. Stir in the beans, hoisin and five-spice and cool.
    - Flatten egg-sized pieces of dough, fill, gather the edges and twist shut. Prove on baking paper for 15 minutes.
    - Steam for 12 minutes, rest under the lid for 4 minutes and serve with the cucumber.
- title: Five-spice tempeh and sweet potato tray bake
  description: Sweet potato, plums and tempeh roasted together until the fruit turns to sauce.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 45
  cover: tray_bake
  ingredients:
    sweet-potato: 700, cut into wedges
    tempeh: 330, cut into triangles
    rapeseed-oil: 28
    five-spice: 5
    plum: 240, quartered
    tenderstem-broccoli: 260
    tamari: 32
    ginger: 14, grated
    maple-syrup: 16
  steps:
    - Toss the sweet potato and tempeh with the oil and five-spice and roast at 200°C (400°F) for 22 minutes.
    - Mix the tamari, ginger and maple syrup. Add the plums and broccoli to the tray, pour it over and turn everything.
    - Roast for 12 minutes more, until the plums slump and the broccoli tips char.
- title: Salt and pepper butter beans and potatoes
  description: Liverpool's Chinese chippy seasoning on a tray of crisp potatoes and split butter beans.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 45
  cover: tray_bake
  ingredients:
    potato: 520, cut into thick chips
    rapeseed-oil: 30
    butter-beans-cooked: 320, patted dry
    onion: 110, sliced
    red-pepper: 150, sliced
    green-chilli: 14, sliced
    garlic: 12, chopped
    five-spice: 2
    white-pepper: 1
    sugar: 3
    salt: 2.6
  steps:
    - Roast the potato in two thirds of the oil at 220°C (425°F) for 20 minutes. Add the beans, turn and roast for 18 minutes more, until both are crisp.
    - Stir-fry the onion, red pepper, chilli and garlic in the remaining oil over high heat for 3 minutes.
    - Tip over the tray, sprinkle with the five-spice, white pepper, sugar and salt and shake well.
- title: Ginger and spring onion lentil stir-fry
  description: Pan-crisped lentils and greens dressed with the Cantonese ginger relish usually kept for chicken.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    jasmine-rice-dry: 100
    ginger: 30, finely minced
    spring-onion: 70, finely sliced
    salt: 2.6
    rapeseed-oil: 30
    lentils-cooked: 360, well drained
    spring-greens: 220, shredded
  steps:
    - Boil the rice for 10 minutes and drain.
    - Mix the ginger, spring onion and salt in a heatproof bowl. Heat the oil in a wok until shimmering and pour two thirds over them.
    - Fry the lentils in what remains over high heat for 4 minutes, until some pop, then add the greens for 3 minutes.
    - Stir in half the relish, pile on the rice and spoon the rest on top.
- title: Tiger-skin peppers with fried eggs
  description: Hunan's blistered green peppers braised with crisp-edged eggs and black beans.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    white-rice-dry: 120
    green-pepper: 360, long and thin-skinned, halved
    rapeseed-oil: 22
    egg: 200
    garlic: 14, chopped
    fermented-black-beans: 10
    soy-sauce: 10
    black-vinegar: 14
    water: 50
  steps:
    - Boil the rice for 11 minutes and drain. Press the peppers against a dry wok over medium-high heat for 7 minutes, until striped black, and remove.
    - Fry the eggs in the oil for 2 minutes a side, until crisp and set, and chop into quarters.
    - Add the garlic and black beans for 30 seconds, then the peppers, soy sauce, vinegar and water. Simmer for 2 minutes and serve on the rice.
- title: Courgette and egg boiled dumplings
  description: Light summer jiaozi with a pale green filling, dipped in vinegar and chilli oil.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 50
  cover: dumplings
  ingredients:
    courgette: 600, grated
    salt: 1.8
    egg: 250, beaten
    rapeseed-oil: 20
    ginger: 10, grated
    white-pepper: 1
    dumpling-wrappers: 270
    black-vinegar: 36
    chilli-oil: 14
  steps:
    - Mix the courgette with the salt, leave for 10 minutes and wring dry.
    - Scramble the egg in the rapeseed oil over medium heat for 2 minutes, chopping it fine. Cool and mix with the courgette, ginger and white pepper.
    - Fill the wrappers, dampen the edges and squeeze shut between your thumbs.
    - Boil in batches for 4 minutes, until puffed and floating. Serve with the vinegar and chilli oil.
- title: Macau coconut baked vegetables on rice
  description: Cauliflower and chickpeas in mild, golden Portuguese sauce, browned under a coconut crust.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 45
  cover: casserole
  ingredients:
    white-rice-dry: 210
    cauliflower: 420, in florets
    carrot: 160, sliced
    onion: 160, diced
    olive-oil: 20
    curry-powder: 9
    light-coconut-milk: 500
    cornflour: 14
    chickpeas-cooked: 420
    salt: 3.5
    black-olives: 50
    desiccated-coconut: 24
  steps:
    - Heat the oven to 220°C (425°F). Boil the rice for 10 minutes, drain and spread in a baking dish. Boil the cauliflower and carrot for 4 minutes.
    - Soften the onion in the oil over medium heat for 6 minutes and add the curry powder. Pour in the coconut milk whisked with the cornflour and salt and simmer until thick.
    - Fold in the vegetables, chickpeas and olives and spoon over the rice.
    - Sprinkle with the desiccated coconut and bake for 15 minutes, until blistered.
- title: Mangetout, asparagus and water chestnut stir-fry
  description: A clean Cantonese stir-fry seasoned only with garlic and salt, with broad beans and almonds.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 120
    broad-beans: 200
    asparagus: 180, cut on the slant
    mangetout: 160
    rapeseed-oil: 18
    almonds: 36, blanched
    garlic: 12, sliced
    water-chestnuts: 110, sliced
    salt: 2.4
  steps:
    - Boil the rice for 10 minutes. In another pan boil the broad beans for 3 minutes, adding the asparagus and mangetout for the last minute. Drain both.
    - Fry the almonds in the oil over medium heat for 2 minutes, then the garlic for 20 seconds.
    - Turn the heat to high, add the blanched vegetables, water chestnuts and salt and toss for 90 seconds. Serve with the rice.
- title: Sichuan pepper Brussels sprouts with peanuts
  description: Deeply roasted sprouts and chickpeas tossed in a tingling sweet vinegar glaze.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: tray_bake
  ingredients:
    brussels-sprouts: 450, halved
    chickpeas-cooked: 180
    groundnut-oil: 20
    brown-rice-dry: 90
    sichuan-pepper: 2, crushed
    chilli-flakes: 2
    black-vinegar: 26
    soy-sauce: 20
    brown-sugar: 14
    roasted-peanuts: 32
  steps:
    - Roast the sprouts, cut side down, and the chickpeas in the oil at 220°C (425°F) for 22 minutes, until dark and crisp. Meanwhile boil the rice for 25 minutes.
    - Toast the Sichuan pepper and chilli flakes in a small pan for 30 seconds, add the vinegar, soy sauce and sugar and boil for 1 minute.
    - Toss with the sprouts, chickpeas and peanuts on the tray and serve over the drained rice.
- title: Guizhou sour tomato and bean pot
  description: A red, tangy Miao-style broth of tomato and pickled cabbage with kidney beans and potato.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    tomato: 520, chopped
    red-chilli: 22, minced
    ginger: 20, minced
    rapeseed-oil: 26
    sauerkraut: 150, chopped
    water: 700
    potato: 260, sliced
    kidney-beans-cooked: 420
    salt: 1.5
    white-rice-dry: 140
    mint: 10
  steps:
    - Fry the tomato, chilli and ginger in the oil over medium heat for 10 minutes, until reduced to a red paste.
    - Add the sauerkraut, water, potato, beans and salt and simmer for 16 minutes, until the potato slices start to break.
    - Meanwhile boil the rice for 11 minutes and drain. Tear the mint into the pot and ladle it over the rice.
