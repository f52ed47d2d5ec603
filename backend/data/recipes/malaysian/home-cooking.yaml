- title: Nasi lemak with tempeh sambal
  description: Ginger-scented coconut rice with sweet onion sambal, fried peanuts and cucumber.
  cuisine: malaysian
  meal: breakfast
  servings: 4
  minutes: 35
  cover: bowl
  ingredients:
    basmati-rice-dry: 200, rinsed
    coconut-milk: 130
    water: 250
    ginger: 14, sliced
    salt: 2
    peanuts: 40
    tempeh: 200, finely diced
    rapeseed-oil: 24
    red-onion: 180, sliced
    sambal-oelek: 45
    tamarind-paste: 12
    palm-sugar: 18
    cucumber: 200, sliced
  steps:
    - Simmer the rice, coconut milk, water, ginger and salt, covered, on low for 13 minutes and rest for 10 minutes.
    - Meanwhile fry the peanuts in the oil over medium heat for 3 minutes and scoop out. Fry the tempeh and onion in the same pan for 9 minutes.
    - Add the sambal, tamarind and palm sugar and cook for 4 minutes, until dark and jammy.
    - Serve domes of rice with the sambal, peanuts and cucumber.
- title: Pumpkin kaya toast
  description: Coffee-shop toast with an egg-free coconut jam and cold slivers of butter.
  cuisine: malaysian
  meal: breakfast
  servings: 3
  minutes: 25
  cover: toast
  ingredients:
    pumpkin-puree: 160
    coconut-milk: 110
    palm-sugar: 40
    wholemeal-bread: 210, thinly sliced
    vegan-butter: 18, cold
  steps:
    - Stir the pumpkin puree, coconut milk and palm sugar over medium-low heat for 14 minutes, until glossy and thick enough to hold a trail. Cool slightly.
    - Toast the bread until very crisp.
    - Spread thickly with the kaya, add shavings of the vegan butter, sandwich and halve.
- title: Lempeng kelapa (coconut pancakes)
  description: Soft, chewy village pancakes full of grated coconut, with sugar and banana.
  cuisine: malaysian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    plain-flour: 115
    fresh-coconut: 65, grated
    salt: 1.2
    water: 190
    coconut-oil: 6
    brown-sugar: 10
    banana: 120, sliced
  steps:
    - Stir the flour, grated coconut, salt and water to a thick batter.
    - Grease a pan with the coconut oil, spread ladlefuls thinly with the back of a spoon and cook over medium-low heat for 3 minutes a side, until brown-spotted.
    - Sprinkle with the sugar and fold round the banana.
- title: Mee goreng mamak
  description: Indian Muslim fried noodles with potato, tofu and tomato in a sweet, spicy sauce.
  cuisine: malaysian
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    wheat-noodles-dry: 115
    potato-boiled: 140, cubed
    firm-tofu: 170, cubed
    rapeseed-oil: 22
    curry-powder: 4
    tomato: 110, cut into wedges
    mustard-greens: 130, chopped
    ketchup: 24
    kecap-manis: 20
    sambal-oelek: 12
    lime: 30, in wedges
  steps:
    - Boil the noodles for 3 minutes and drain.
    - Fry the potato and tofu in the oil over high heat for 6 minutes, until crusty. Add the curry powder, tomato and greens for 2 minutes.
    - Add the noodles, ketchup, kecap manis and sambal and chop and toss for 3 minutes, until slightly charred. Serve with the lime.
- title: Bihun goreng (fried rice vermicelli)
  description: Lunchbox vermicelli fried with a simple chilli paste, greens and tofu puffs.
  cuisine: malaysian
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    rice-noodles-dry: 130, vermicelli
    dried-chillies: 4, deseeded
    shallot: 60
    garlic: 10
    water: 110
    rapeseed-oil: 20
    carrot: 90, shredded
    chinese-broccoli: 160, sliced
    tofu-puffs: 80, sliced
    tamari: 22
  steps:
    - Soak the noodles and chillies separately for 10 minutes. Blend the chillies with the shallot, garlic and half the water.
    - Fry the paste in the oil over medium heat for 5 minutes, until it splits. Add the carrot, Chinese broccoli and tofu puffs for 2 minutes.
    - Add the drained noodles, tamari and remaining water and toss on high for 4 minutes, until tender and dry.
- title: Nasi ulam (herb rice salad)
  description: Cool rice tossed green with finely sliced herbs, toasted coconut and mung beans.
  cuisine: malaysian
  meal: lunch
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    basmati-rice-dry: 110
    desiccated-coconut: 34
    mung-beans-cooked: 240
    shallot: 45, finely sliced
    lemongrass: 16, tender core, shaved
    lime-leaves: 2
    mint: 16
    thai-basil: 16
    lime-juice: 20
    salt: 2.2
    black-pepper: 1
  steps:
    - Boil the rice for 10 minutes, drain and spread on a tray for 12 minutes to cool.
    - Toast the coconut over low heat for 5 minutes, until brown, and pound it lightly.
    - Roll the lime leaves, mint and basil into a cigar and slice as finely as you can.
    - Toss everything with the mung beans, shallot, lemongrass, lime juice, salt and pepper.
- title: Nasi goreng kampung (village fried rice)
  description: Pale, fiery fried rice with water spinach and crisp salty slivers of tempeh.
  cuisine: malaysian
  meal: lunch
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    tempeh: 140, cut into fine slivers
    rapeseed-oil: 24
    nori: 2, crumbled
    salt: 2.4
    green-chilli: 16
    shallot: 55
    garlic: 10
    white-rice-cooked: 360, cold
    water-spinach: 180, chopped
  steps:
    - Fry the tempeh in the oil over medium-high heat for 6 minutes, until brittle. Lift out and toss with the nori and a pinch of the salt.
    - Pound the chilli, shallot and garlic with the remaining salt and fry in the same wok for 2 minutes.
    - Add the rice and toss on high for 4 minutes, until piping hot, then the water spinach for 1 minute. Scatter with the tempeh.
- title: Pasembur (salad with sweet potato sauce)
  description: Penang's shredded cucumber and jicama with fried tofu under a warm, spicy-sweet gravy.
  cuisine: malaysian
  meal: lunch
  servings: 3
  minutes: 30
  cover: salad
  ingredients:
    sweet-potato: 280, diced
    water: 380
    sambal-oelek: 28
    tamarind-paste: 16
    palm-sugar: 20
    salt: 2
    extra-firm-tofu: 330, sliced
    potato-boiled: 300, sliced
    rapeseed-oil: 22
    cucumber: 220, shredded
    jicama: 200, shredded
    roasted-peanuts: 40, crushed
  steps:
    - Simmer the sweet potato in the water for 12 minutes, then blend it all with the sambal, tamarind, palm sugar and salt.
    - Fry the tofu and boiled potato in the oil over medium-high heat for 5 minutes a side, until crisp, and cut into strips.
    - Top them with the cucumber and jicama, ladle on the warm sauce and add the peanuts.
- title: Tauhu sumbat (stuffed tofu pockets)
  description: Crisp tofu puffs bursting with noodles and crunchy vegetables, with chilli peanut sauce.
  cuisine: malaysian
  meal: lunch
  servings: 2
  minutes: 20
  cover: stuffed
  ingredients:
    tofu-puffs: 170, large
    rice-noodles-dry: 45, vermicelli
    beansprouts: 90
    cucumber: 110, finely shredded
    carrot: 70, finely shredded
    sweet-chilli-sauce: 55
    tamarind-paste: 8
    roasted-peanuts: 22, ground
  steps:
    - Grill the tofu puffs for 3 minutes a side, until crisp, and slit each one open.
    - Boil the noodles and beansprouts for 2 minutes, drain, snip and mix with the cucumber and carrot.
    - Stuff the pockets until they gape. Stir the sweet chilli sauce, tamarind and peanuts together and spoon into each.
- title: Roti John (omelette baguette)
  description: A split loaf fried face down in curried onion egg, then filled with salad and chilli sauce.
  cuisine: malaysian
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    egg: 150
    red-onion: 70, finely chopped
    lentils-cooked: 90
    curry-powder: 4
    rapeseed-oil: 14
    baguette: 160, soft, split
    iceberg-lettuce: 60, shredded
    mayonnaise: 16
    sweet-chilli-sauce: 18
  steps:
    - Beat the eggs with the onion, lentils and curry powder.
    - Pour into the oil in a wide pan over medium heat and at once press the baguette on top, cut side down.
    - Cook for 3 minutes, until the egg is set and stuck fast, then flip and toast the crust for 1 minute.
    - Add the lettuce, mayonnaise and sweet chilli sauce, close and slice.
- title: Mee siam (tamarind noodles)
  description: Tangy, orange-red Nyonya vermicelli with fermented soya, chives and tofu.
  cuisine: malaysian
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    rice-noodles-dry: 125, vermicelli
    extra-firm-tofu: 200, cut into strips
    rapeseed-oil: 22
    red-onion: 90
    red-chilli: 22
    doenjang: 28
    tamarind-paste: 22
    sugar: 10
    water: 150
    beansprouts: 140
    chives: 24, cut into lengths
  steps:
    - Soak the noodles for 10 minutes. Brown the tofu in the oil over medium-high heat for 5 minutes and remove.
    - Blend the onion, chilli and doenjang and fry on medium for 4 minutes. Add the tamarind, sugar and water.
    - Toss in the drained noodles for 3 minutes, until they have drunk the sauce, then the beansprouts, chives and tofu for 2 minutes.
- title: ABC soup with butter beans
  description: The clear potato, carrot and tomato soup of Malaysian childhoods, with lots of white pepper.
  cuisine: malaysian
  meal: lunch
  servings: 3
  minutes: 45
  cover: stew
  ingredients:
    onion: 180, quartered
    rapeseed-oil: 18
    potato: 520, cut into large chunks
    carrot: 240, cut into large chunks
    tomato: 240, quartered
    sweetcorn: 200
    water: 1150
    white-pepper: 2
    butter-beans-cooked: 380
    salt: 4
  steps:
    - Brown the onion in the oil in a deep pan over medium-high heat for 4 minutes.
    - Add the potato, carrot, tomato, sweetcorn, water and white pepper and keep at a low simmer for 30 minutes, so that the broth stays clear.
    - Add the beans and salt and cook for 5 minutes more.
- title: Curry laksa
  description: Noodles, tofu puffs and aubergine in a rich coconut broth from a freshly blended paste.
  cuisine: malaysian
  meal: dinner
  servings: 4
  minutes: 40
  cover: noodle_soup
  ingredients:
    shallot: 130
    garlic: 16
    lemongrass: 32, sliced
    red-chilli: 32
    curry-powder: 14
    rapeseed-oil: 24
    vegetable-stock: 800
    water: 450
    coconut-milk: 360
    aubergine: 260, cut into batons
    tofu-puffs: 200, halved
    rice-noodles-dry: 240
    beansprouts: 200
    mint: 14
  steps:
    - Blend the shallot, garlic, lemongrass, chilli and curry powder with the oil and fry over medium-low heat for 9 minutes, until darkened.
    - Add the stock, water and aubergine and simmer for 10 minutes, then the coconut milk and tofu puffs for 5 minutes.
    - Meanwhile boil the noodles for 4 minutes, with the beansprouts for the last minute, and drain into bowls.
    - Ladle on the laksa and top with the mint.
- title: Assam laksa with jackfruit
  description: Penang's sour, coconut-free noodle soup, with flaked jackfruit, pineapple and mint.
  cuisine: malaysian
  meal: dinner
  servings: 3
  minutes: 40
  cover: noodle_soup
  ingredients:
    red-onion: 160
    red-chilli: 28
    lemongrass: 26, sliced
    nori: 5
    rapeseed-oil: 22
    water: 1200
    tamarind-paste: 45
    sugar: 16
    salt: 2.6
    young-jackfruit-canned: 280, rinsed and flaked
    chickpeas-cooked: 280, crushed
    rice-noodles-dry: 200, thick
    pineapple: 140, cut into matchsticks
    mint: 14
  steps:
    - Slice a quarter of the onion for the top. Blend the rest with the chilli, lemongrass and nori and fry in the oil over medium heat for 5 minutes.
    - Add the water, tamarind, sugar, salt, jackfruit and chickpeas and simmer for 22 minutes, until cloudy and thick with flakes.
    - Meanwhile boil the noodles for 8 minutes and drain. Cover with the soup, pineapple, mint and sliced onion.
- title: Char kway teow
  description: Flat rice noodles seared a plate at a time with chilli, smoked tofu and chives.
  cuisine: malaysian
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    rice-noodles-dry: 155, flat
    rapeseed-oil: 30
    smoked-tofu: 140, thinly sliced
    oyster-mushrooms: 130, torn
    garlic: 14, chopped
    sambal-oelek: 12
    dark-soy-sauce: 12
    beansprouts: 180
    chives: 30, cut into lengths
  steps:
    - Boil the noodles for 4 minutes, rinse and drain until dry.
    - Cooking one serving at a time, sear the tofu and mushrooms in the oil over the highest heat for 3 minutes and add the garlic.
    - Add the noodles, sambal and soy sauce and fry for 2 minutes, letting them stick and char.
    - Toss in the beansprouts and chives for 1 minute, until steaming.
- title: Mee rebus (noodles in sweet potato gravy)
  description: Yellow noodles in a thick, curried sweet potato sauce with egg, green chilli and lime.
  cuisine: malaysian
  meal: dinner
  servings: 3
  minutes: 35
  cover: noodle_soup
  ingredients:
    shallot: 90, chopped
    galangal: 12, grated
    rapeseed-oil: 20
    curry-powder: 9
    doenjang: 42
    sweet-potato: 380, diced
    water: 850
    roasted-peanuts: 32
    egg-noodles-dry: 190
    beansprouts: 160
    egg-boiled: 150, halved
    green-chilli: 12, sliced
    lime: 45, in wedges
  steps:
    - Fry the shallot and galangal in the oil over medium heat for 5 minutes, then the curry powder and doenjang for 1 minute.
    - Add the sweet potato, water and peanuts, simmer for 15 minutes and blend to a pouring gravy.
    - Meanwhile boil the noodles for 4 minutes, adding the beansprouts at the end, and drain.
    - Cover with the gravy and top with the egg, chilli and lime.
- title: Chilli pan mee
  description: Kuala Lumpur's dry noodles with mushroom mince, toasted chilli and a poached egg to stir in.
  cuisine: malaysian
  meal: dinner
  servings: 2
  minutes: 30
  cover: noodles
  ingredients:
    chilli-flakes: 6
    shallot: 50, minced
    garlic: 12, minced
    rapeseed-oil: 28
    chestnut-mushrooms: 260, minced
    dark-soy-sauce: 18
    wheat-noodles-dry: 150, flat
    spinach: 120
    egg: 100
  steps:
    - Fry the shallot and garlic in two thirds of the oil over medium-low heat for 6 minutes. Add the chilli flakes for 2 minutes, until dark and dry, and scrape out.
    - Brown the mushrooms in the remaining oil on high for 6 minutes and add the soy sauce.
    - Meanwhile boil the noodles for 4 minutes, wilt the spinach with them and lift into bowls. Poach the eggs in the same pan for 3 minutes.
    - Top the noodles with the mushrooms, egg and chilli and mix hard.
- title: Kuala Lumpur Hokkien mee
  description: Fat noodles braised almost black with cabbage and crunchy nuggets of seitan.
  cuisine: malaysian
  meal: dinner
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    udon-noodles-dry: 150
    seitan: 130, finely diced
    rapeseed-oil: 26
    garlic: 18, chopped
    white-cabbage: 260, cut into strips
    dark-soy-sauce: 14
    black-treacle: 14
    water: 200
    white-pepper: 1
  steps:
    - Boil the udon for 7 minutes and drain. Fry the seitan in the oil over medium-high heat for 6 minutes, until crunchy, and scoop out.
    - Fry the garlic and cabbage on high for 2 minutes. Add the noodles, soy sauce, treacle, water and white pepper and cover for 3 minutes.
    - Uncover and toss until the sauce is a sticky black coat, then stir the seitan back in.
- title: Tofu masak merah (spicy tomato tofu)
  description: Turmeric-fried tofu in the sweet, spiced red sauce served at Malay weddings.
  cuisine: malaysian
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 480, torn into chunks
    turmeric: 2
    salt: 3.6
    rapeseed-oil: 30
    red-onion: 160
    ginger: 16
    red-chilli: 26
    star-anise: 1
    cinnamon: 1
    passata: 320
    palm-sugar: 16
    peas: 120
    basmati-rice-dry: 170
  steps:
    - Rub the tofu with the turmeric and half the salt, fry in the oil over medium-high heat for 8 minutes and remove.
    - Blend the onion, ginger and chilli and fry with the star anise and cinnamon on medium for 6 minutes.
    - Add the passata, palm sugar and remaining salt and reduce for 8 minutes. Stir in the tofu and peas for 4 minutes.
    - Meanwhile boil the rice for 10 minutes, drain and serve alongside.
- title: Masak lemak labu (pumpkin in turmeric coconut)
  description: A bright yellow Negeri Sembilan curry with no frying, hot with small green chillies.
  cuisine: malaysian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    green-chilli: 18
    shallot: 70
    turmeric: 4
    water: 330
    lemongrass: 24, bruised
    pumpkin: 560, cubed
    salt: 3.8
    coconut-milk: 260
    cannellini-beans-cooked: 340
    spinach: 140
    jasmine-rice-dry: 160
  steps:
    - Blend the chilli, shallot and turmeric with the water and simmer with the lemongrass, pumpkin and salt for 12 minutes.
    - Meanwhile boil the rice for 10 minutes and drain.
    - Add the coconut milk and beans to the pumpkin and keep it moving with a ladle on low heat for 6 minutes.
    - Wilt in the spinach and serve with the rice.
- title: Dalca (Malaysian lentil and vegetable curry)
  description: A feast-day dal with big pieces of aubergine and carrot, tamarind and coconut.
  cuisine: malaysian
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    toor-dal-dry: 240, rinsed
    water: 1150
    carrot: 200, cut into batons
    aubergine: 280, cut into wedges
    curry-powder: 16
    salt: 5.5
    coconut-milk: 160
    tamarind-paste: 22
    onion: 140, sliced
    star-anise: 2
    curry-leaves: 3
    rapeseed-oil: 24
    basmati-rice-dry: 210
  steps:
    - Boil the dal in the water for 10 minutes, skim and simmer for 20 minutes more, until soft.
    - Add the carrot, aubergine, curry powder and salt and cook for 15 minutes, then stir in the coconut milk and tamarind.
    - Fry the onion, star anise and curry leaves in the oil over medium heat for 8 minutes, until brown, and tip into the pot.
    - Meanwhile boil the rice for 10 minutes, drain and serve with the dalca.
- title: Roti jala with potato curry
  description: Lacy turmeric net pancakes rolled up for mopping a potato and pea curry.
  cuisine: malaysian
  meal: dinner
  servings: 4
  minutes: 50
  cover: wrap
  ingredients:
    onion: 180, minced
    rapeseed-oil: 30
    curry-powder: 18
    potato: 560, cubed
    water: 750
    coconut-milk: 280
    salt: 5
    peas: 260
    plain-flour: 240
    egg: 100
    turmeric: 2
  steps:
    - Fry the onion in two thirds of the oil over medium heat for 7 minutes and add the curry powder. Add the potato and half each of the water, coconut milk and salt and simmer for 20 minutes, with the peas for the last 4 minutes.
    - Blend the flour, egg and turmeric with the remaining water, coconut milk and salt and strain into a squeezy bottle.
    - Scribble loops into a pan wiped with the remaining oil and cook on medium for 1 minute, on one side only.
    - Fold in the sides, roll up and serve with the curry.
- title: Lei cha (thunder tea rice)
  description: A Hakka bowl of finely chopped greens, tofu and peanuts with a vivid herb and tea broth.
  cuisine: malaysian
  meal: dinner
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    brown-rice-dry: 110
    extra-firm-tofu: 200, finely diced
    green-beans: 140, finely sliced
    kale: 140, finely shredded
    rapeseed-oil: 16
    salt: 2.6
    thai-basil: 30
    mint: 20
    sesame-seeds: 22, toasted
    roasted-peanuts: 40
    green-tea: 400, hot
  steps:
    - Boil the rice for 25 minutes and drain.
    - Fry the tofu, beans and kale one after another in the oil over medium-high heat, about 4 minutes each, seasoning with half the salt.
    - Blend the basil, mint, sesame seeds, half the peanuts and the remaining salt with a little of the tea until smooth, then stir in the rest.
    - Arrange the tofu, vegetables and remaining peanuts on the rice and pour the green broth over as you eat.
- title: Nyonya kapitan curry with chickpeas
  description: A thick Penang curry of fresh aromatics, finished with lime juice and shredded lime leaf.
  cuisine: malaysian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    shallot: 170
    red-chilli: 36
    lemongrass: 30, sliced
    galangal: 16
    turmeric: 3
    rapeseed-oil: 28
    chickpeas-cooked: 620
    cauliflower: 360, in florets
    coconut-milk: 240
    water: 220
    salt: 5
    lime-juice: 32
    lime-leaves: 3, finely shredded
    jasmine-rice-dry: 210
  steps:
    - Blend the shallot, chilli, lemongrass, galangal and turmeric and fry in the oil over medium-low heat for 10 minutes, until sweet-smelling.
    - Add the chickpeas, cauliflower, coconut milk, water and salt and simmer uncovered for 16 minutes, until the sauce clings.
    - Meanwhile boil the rice for 10 minutes and drain. Stir the lime juice and lime leaves into the curry and serve.
- title: Apam balik (peanut turnover pancake)
  description: A thick, honeycombed market pancake folded over peanuts, sugar and sweetcorn.
  cuisine: malaysian
  meal: snack
  servings: 6
  minutes: 35
  cover: pancakes
  ingredients:
    plain-flour: 160
    baking-powder: 6
    dried-yeast: 2
    sugar: 55
    soya-milk: 250, lukewarm
    vegan-butter: 20
    roasted-peanuts: 70, crushed
    sweetcorn-canned: 80
  steps:
    - Whisk the flour, baking powder, yeast, soya milk and half the sugar and rest for 20 minutes.
    - Pour a finger-deep layer into a pan greased with a little of the vegan butter and cook over medium-low heat for 4 minutes, until full of holes. Cover for 2 minutes to set the top.
    - Scatter with the peanuts, sweetcorn and remaining sugar and butter, fold in half and cut into wedges.
- title: Sago gula Melaka
  description: Chilled moulds of translucent pearls in coconut milk and smoky palm sugar syrup.
  cuisine: malaysian
  meal: snack
  servings: 5
  minutes: 150
  cover: pudding
  ingredients:
    tapioca-pearls: 140, small
    palm-sugar: 75
    water: 60
    coconut-milk: 190
    salt: 0.8
  steps:
    - Boil the pearls in a large pan for 10 minutes, cover and leave for 10 minutes more, until clear. Rinse, pack into cups and chill for 2 hours.
    - Melt the palm sugar in the water over medium heat for 4 minutes and cool.
    - Turn out the puddings and pour on the coconut milk, stirred with the salt, and then the syrup.
- title: Cekodok pisang (banana fritter balls)
  description: Squidgy teatime fritters that use up the blackest bananas.
  cuisine: malaysian
  meal: snack
  servings: 4
  minutes: 15
  cover: bites
  ingredients:
    banana: 300, overripe
    self-raising-flour: 95
    salt: 0.5
    sunflower-oil: 30, absorbed in frying, plus extra to fill the pan 5 cm deep
  steps:
    - Mash the bananas and fold in the flour and salt to make a batter that drops reluctantly.
    - Heat the oil in a small pan to 170°C (340°F) and drop in small spoonfuls.
    - Fry for 4 minutes, rolling them over, until dark brown and cooked in the middle.
- title: Kuih dadar (coconut-filled crepes)
  description: Soft green crepes rolled round juicy coconut cooked in palm sugar.
  cuisine: malaysian
  meal: snack
  servings: 6
  minutes: 30
  cover: rolls
  ingredients:
    palm-sugar: 65
    water: 180
    desiccated-coconut: 70
    spinach: 18
    light-coconut-milk: 180
    plain-flour: 120
    vanilla-extract: 3
    coconut-oil: 6
  steps:
    - Melt the palm sugar in half the water, add the desiccated coconut and stir over medium-low heat for 4 minutes, until moist but not wet.
    - Blend the spinach with the coconut milk and remaining water, strain and whisk in the flour and vanilla.
    - Cook small thin crepes in a pan wiped with the coconut oil on medium-low for 90 seconds, without browning.
    - Put a line of filling on each, tuck in the sides and roll.
