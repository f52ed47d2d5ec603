- title: Jok (Thai rice porridge)
  description: Smooth broken-rice porridge with a softly poached egg, ginger and white pepper.
  cuisine: thai
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    jasmine-rice-dry: 110
    vegetable-stock: 300
    water: 600
    mushrooms: 100, finely chopped
    egg: 100
    ginger: 12, finely shredded
    spring-onion: 20, sliced
    white-pepper: 0.5
  steps:
    - Pulse the rice in a blender until it looks like coarse sand.
    - Simmer it with the stock, water and mushrooms over medium-low heat for 15 minutes, stirring often, until creamy.
    - Crack in the eggs, bury them in the porridge, cover and cook on low for 4 minutes, until the whites are set.
    - Scoop into bowls and top with the ginger, spring onion and white pepper.
- title: Khao tom (Thai breakfast rice soup)
  description: Whole grains of rice in a clear galangal broth with celery and golden fried garlic.
  cuisine: thai
  meal: breakfast
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    garlic: 16, chopped
    rapeseed-oil: 14
    firm-tofu: 200, crumbled
    water: 700
    galangal: 8, sliced
    white-rice-cooked: 280
    tamari: 20
    celery: 60, thinly sliced with its leaves
    coriander: 8
  steps:
    - Fry the garlic in the oil over low heat for 3 minutes, until golden, and spoon it out.
    - Turn the heat up, fry the tofu for 2 minutes, then add the water, galangal and tamari and boil for 3 minutes.
    - Add the rice and celery and boil for 3 minutes more. Remove the galangal and serve with the fried garlic and coriander.
- title: Khai jiao (Thai omelette on rice)
  description: A puffy, crisp-edged omelette dropped into very hot oil and eaten with chilli sauce.
  cuisine: thai
  meal: breakfast
  servings: 2
  minutes: 10
  cover: skillet
  ingredients:
    egg: 200
    shallot: 40, thinly sliced
    soy-sauce: 10
    lime-juice: 5
    sunflower-oil: 24
    white-rice-cooked: 280
    sriracha: 14
  steps:
    - Beat the egg with the shallot, soy sauce and lime juice until very frothy.
    - Heat the oil in a wok until it shimmers and pour in one serving at a time from a height. Fry for 1 minute a side, until puffed and brown.
    - Reheat the rice until steaming, lay the omelette on it and streak with the sriracha.
- title: Coconut sticky rice with black beans
  description: Soft, salty-sweet market rice with black beans and slices of banana.
  cuisine: thai
  meal: breakfast
  servings: 3
  minutes: 30
  cover: porridge
  ingredients:
    sticky-rice-dry: 130, rinsed
    water: 520
    black-beans-cooked: 240
    palm-sugar: 30
    light-coconut-milk: 250
    salt: 1
    banana: 180, sliced
  steps:
    - Simmer the rice in the water over medium-low heat for 18 minutes, stirring, until swollen and thick.
    - Add the beans, palm sugar and half the coconut milk and cook for 5 minutes.
    - Warm the remaining coconut milk with the salt and pour it over each bowl with the banana.
- title: Mango sticky rice
  description: Warm steamed rice drenched in sweet coconut milk beside cool, ripe mango.
  cuisine: thai
  meal: snack
  servings: 5
  minutes: 290
  cover: pudding
  ingredients:
    sticky-rice-dry: 180
    coconut-milk: 240
    sugar: 50
    salt: 2
    mango: 500, sliced
    sesame-seeds: 8, toasted
  steps:
    - Soak the rice for 4 hours, drain and steam in a cloth for 25 minutes, until translucent and chewy.
    - Warm the coconut milk, sugar and salt until dissolved. Stir three quarters into the hot rice, cover and leave for 20 minutes.
    - Serve with the mango, the remaining sauce and the sesame seeds.
- title: Tod man khao pod (sweetcorn fritters)
  description: Knobbly fritters fragrant with red curry paste and lime leaf.
  cuisine: thai
  meal: snack
  servings: 4
  minutes: 20
  cover: fritters
  ingredients:
    sweetcorn: 340, kernels
    red-curry-paste: 18
    water: 50
    rice-flour: 65
    lime-leaves: 2, finely shredded
    sunflower-oil: 32
    sweet-chilli-sauce: 36
  steps:
    - Blend a third of the sweetcorn with the curry paste and water.
    - Stir in the rice flour, lime leaves and whole kernels to make a stiff batter.
    - Fry flattened spoonfuls in the oil over medium heat for 3 minutes a side, until crisp, standing back as kernels may pop. Serve with the sweet chilli sauce.
- title: Kluai buat chi (bananas in coconut milk)
  description: Firm bananas poached in warm, lightly salted coconut milk.
  cuisine: thai
  meal: snack
  servings: 4
  minutes: 10
  cover: pudding
  ingredients:
    coconut-milk: 250
    water: 150
    palm-sugar: 28
    salt: 1
    banana: 400, barely ripe, quartered
  steps:
    - Heat the coconut milk, water, palm sugar and salt over medium heat until the sugar melts.
    - Slip in the bananas and simmer for 4 minutes, until tender but holding their shape. Serve warm in small bowls.
- title: Miang kham (leaf-wrapped bites)
  description: Toasted coconut, ginger, lime and peanuts folded in a leaf with sticky tamarind sauce.
  cuisine: thai
  meal: snack
  servings: 4
  minutes: 20
  cover: rolls
  ingredients:
    desiccated-coconut: 40
    palm-sugar: 40
    tamarind-paste: 12
    tamari: 10
    water: 40
    spinach: 60, large leaves
    roasted-peanuts: 45
    ginger: 18, finely diced
    shallot: 30, finely diced
    lime: 25, finely diced with its skin
    red-chilli: 6, sliced
  steps:
    - Stir the coconut in a dry pan over low heat for 4 minutes, until golden.
    - Boil the palm sugar, tamarind, tamari and water for 3 minutes, until it drips slowly from a spoon, and cool.
    - Fold each spinach leaf into a cone, add a pinch each of coconut, peanuts, ginger, shallot, lime and chilli, and top with sauce.
- title: Lime leaf and chilli cashews
  description: A Thai bar snack of hot cashews tangled with crisp-fried herbs.
  cuisine: thai
  meal: snack
  servings: 6
  minutes: 15
  cover: nibbles
  ingredients:
    lemongrass: 20, shaved into fine rings
    lime-leaves: 4, torn
    dried-chillies: 3, snipped
    sunflower-oil: 14
    cashews: 200
    salt: 2
    sugar: 4
  steps:
    - Fry the lemongrass in the oil over medium heat for 2 minutes, add the lime leaves and chillies for 40 seconds and lift out once brittle.
    - Stir the cashews in the same pan on medium-low for 6 minutes, until evenly golden.
    - Toss with the salt and sugar and crumble the fried herbs over.
- title: Tub tim krob (water chestnut rubies)
  description: Crunchy, jelly-coated red gems in ice-cold sweet coconut milk.
  cuisine: thai
  meal: snack
  servings: 4
  minutes: 50
  cover: pudding
  ingredients:
    water-chestnuts: 200, diced
    beetroot: 25, finely grated
    light-coconut-milk: 350
    sugar: 50
    tapioca-flour: 65
  steps:
    - Squeeze the juice from the beetroot over the water chestnuts and leave them to stain for 15 minutes.
    - Warm the coconut milk with the sugar just to dissolve it, then put in the freezer for 30 minutes.
    - Toss the water chestnuts in the tapioca flour, sieve off the excess and boil for 3 minutes, until they float and the coating is clear.
    - Cool under the tap and spoon into the cold coconut milk.
- title: Coconut tapioca with sweetcorn
  description: Tiny clear pearls and sweet kernels under a spoonful of salted coconut cream.
  cuisine: thai
  meal: snack
  servings: 4
  minutes: 25
  cover: pudding
  ingredients:
    water: 600
    tapioca-pearls: 85, small
    sweetcorn: 150, kernels
    sugar: 45
    coconut-cream: 100
    salt: 1
  steps:
    - Bring the water to a full boil, pour in the tapioca and simmer for 12 minutes, stirring, until only a pinpoint of white remains in each pearl.
    - Add the sweetcorn and sugar and cook for 4 minutes more.
    - Warm the coconut cream with the salt and float it on top of each cup.
- title: Som tam with sticky rice
  description: Green papaya bruised with lime, chilli and peanuts, with rice to mop up the juice.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    sticky-rice-dry: 120, rinsed
    water: 160
    garlic: 6
    red-chilli: 8
    palm-sugar: 18
    yardlong-beans: 70, cut into lengths and blanched
    cherry-tomatoes: 120, halved
    lime-juice: 40
    tamari: 20
    green-papaya: 320, shredded
    roasted-peanuts: 50
  steps:
    - Cook the rice in the water, tightly covered, on the lowest heat for 15 minutes and rest for 10 minutes.
    - Pound the garlic, chilli and palm sugar to a paste, then bruise the beans and tomatoes into it.
    - Add the lime juice, tamari and papaya and pound lightly, turning with a spoon, for 1 minute.
    - Mix in the peanuts and eat straight away with the rice.
- title: Tofu larb
  description: Warm crumbled tofu with lime, mint and nutty toasted rice powder, scooped up with cabbage.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    jasmine-rice-dry: 115
    extra-firm-tofu: 340, crumbled
    rapeseed-oil: 10
    shallot: 60, thinly sliced
    lime-juice: 40
    tamari: 22
    chilli-flakes: 2
    mint: 15
    coriander: 15
    white-cabbage: 160, cut into wedges
  steps:
    - Toast a heaped spoonful of the rice in a dry pan over medium heat for 6 minutes, until deep gold, and grind coarsely. Boil the rest for 10 minutes and drain.
    - Fry the tofu in the oil over high heat for 6 minutes, until lightly browned.
    - Off the heat, mix in the shallot, lime juice, tamari, chilli flakes and rice powder, then the mint and coriander.
    - Serve with the rice and raw cabbage.
- title: Mushroom nam tok (waterfall salad)
  description: Griddled portobellos sliced and dressed in their own juices with lime and chilli.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    sticky-rice-dry: 140
    water: 170
    portobello-mushrooms: 480
    rapeseed-oil: 18
    soy-sauce: 22
    lime-juice: 35
    chilli-flakes: 2
    red-onion: 70, thinly sliced
    spring-onion: 30, sliced
    mint: 15
  steps:
    - Brown a spoonful of the rice in a dry pan for 6 minutes and pound to a grit. Cook the rest in the water, covered, on low for 15 minutes and let it stand.
    - Meanwhile brush the mushrooms with the oil and griddle over high heat for 5 minutes a side, until charred and dripping.
    - Slice into a bowl with their juices and toss with the soy sauce, lime juice, chilli flakes, red onion, spring onion, mint and ground rice. Eat with the sticky rice.
- title: Yam woon sen (glass noodle salad)
  description: Warm glass noodles with soya mince, celery and tomato in a hot lime dressing.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    soya-mince-dry: 50
    glass-noodles-dry: 100
    red-chilli: 10, chopped
    garlic: 6, chopped
    lime-juice: 45
    tamari: 24
    sugar: 10
    tomato: 160, cut into wedges
    celery: 80, thinly sliced
    onion: 60, thinly sliced
    roasted-peanuts: 35
  steps:
    - Boil the soya mince for 4 minutes, add the noodles for 3 minutes more and drain both well.
    - Stir the chilli, garlic, lime juice, tamari and sugar in a large bowl and add the hot noodles and mince.
    - Toss with the tomato, celery and onion and top with the peanuts.
- title: Yam makhuea (smoky aubergine salad)
  description: Flame-blackened aubergine with shallots, lime and soft-boiled eggs.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    aubergine: 500, long and slim
    egg: 150
    jasmine-rice-dry: 100
    shallot: 50, thinly sliced
    green-chilli: 8, sliced
    lime-juice: 35
    soy-sauce: 18
    palm-sugar: 10
    coriander: 10
  steps:
    - Prick the aubergines and grill on high for 18 minutes, turning, until black and slumped. Peel and cut into lengths.
    - Meanwhile boil the eggs for 7 minutes and the rice for 10 minutes.
    - Mix the shallot, chilli, lime juice, soy sauce and palm sugar and spoon over the aubergine.
    - Add the peeled, halved eggs and coriander and serve with the drained rice.
- title: Yam khai dao (fried egg salad)
  description: Crisp, blistered fried eggs cut up and tossed with tomato, celery and chilli.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    jasmine-rice-dry: 100
    egg: 200
    sunflower-oil: 20
    lime-juice: 30
    tamari: 16
    sugar: 7
    red-chilli: 8, chopped
    cherry-tomatoes: 140, halved
    celery: 60, sliced with its leaves
    onion: 50, thinly sliced
    round-lettuce: 60
  steps:
    - Boil the rice for 10 minutes and drain.
    - Fry the eggs in the oil over high heat for 2 minutes, flip and cook for 1 minute more, until brown and lacy with fudgy yolks. Quarter them.
    - Mix the lime juice, tamari, sugar and chilli and toss with the tomatoes, celery, onion and eggs. Pile on the lettuce, beside the rice.
- title: Thai grapefruit and toasted coconut salad
  description: Yam som-o made with pink grapefruit, cashews, crisp shallots and rice noodles.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    rice-noodles-dry: 80, vermicelli
    desiccated-coconut: 22
    cashews: 50
    shallot: 60, thinly sliced
    rapeseed-oil: 12
    lime-juice: 20
    palm-sugar: 12
    salt: 2
    chilli-flakes: 1
    grapefruit: 380, segmented
    mint: 12
  steps:
    - Boil the noodles for 2 minutes, rinse and drain.
    - Toast the cashews in a dry pan over medium heat for 3 minutes, add the coconut for 1 minute more and tip out. Fry the shallot in the oil for 6 minutes, until crisp.
    - Dissolve the palm sugar and salt in the lime juice with the chilli flakes.
    - Toss gently with the noodles, grapefruit, mint, cashews and coconut and scatter the shallot over.
- title: Khao yam (southern Thai herb rice)
  description: Rice ringed with hair-fine herbs, sour mango and toasted coconut, mixed with tamarind sauce.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    jasmine-rice-dry: 120
    desiccated-coconut: 30
    miso: 28
    tamarind-paste: 14
    palm-sugar: 16
    water: 70
    lemongrass: 16, tender core, shaved
    lime-leaves: 2, cut into threads
    mangetout: 120, finely sliced
    mango: 130, unripe, shredded
    cucumber: 120, diced
    pumpkin-seeds: 24
  steps:
    - Boil the rice for 10 minutes, drain and spread out to cool. Toast the coconut over low heat for 4 minutes.
    - Simmer the miso, tamarind, palm sugar and water for 3 minutes, until syrupy.
    - Mound the rice and surround it with heaps of coconut, lemongrass, lime leaves, mangetout, mango, cucumber and pumpkin seeds. Pour on the sauce and mix well.
- title: Thai crispy rice salad
  description: Curry-stained rice baked to crunchy clusters and tossed with ginger, herbs and peanuts.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 35
  cover: salad
  ingredients:
    white-rice-cooked: 320, cold
    smoked-tofu: 120, crumbled
    red-curry-paste: 22
    rapeseed-oil: 18
    ginger: 14, finely shredded
    red-onion: 60, sliced
    lime-juice: 35
    roasted-peanuts: 30
    coriander: 15
    romaine-lettuce: 120
  steps:
    - Heat the oven to 220°C (425°F). Rub the rice and tofu with the curry paste and oil and spread on a lined tray in small clumps.
    - Bake for 22 minutes, turning once, until crunchy outside and still chewy within.
    - Steep the ginger and onion in the lime juice meanwhile, then toss with the hot rice, peanuts and coriander. Scoop up with the lettuce.
- title: Tom yum noodle soup
  description: Hot, sour lemongrass broth with mushrooms, tomatoes, tofu and rice noodles.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodle_soup
  ingredients:
    water: 900
    lemongrass: 30, bruised
    galangal: 15, sliced
    lime-leaves: 3, torn
    oyster-mushrooms: 180, torn
    tomato: 160, cut into wedges
    soft-tofu: 250, cubed
    rice-noodles-dry: 120
    tamari: 22
    sugar: 6
    lime-juice: 40
    chilli-oil: 12
  steps:
    - Boil the water with the lemongrass, galangal and lime leaves for 8 minutes, then scoop them out.
    - Add the mushrooms, tomato, tofu, tamari and sugar and simmer for 5 minutes. Meanwhile boil the noodles for 4 minutes and drain into bowls.
    - Take the soup off the heat, add the lime juice and chilli oil and ladle over the noodles.
- title: Tom kha with mushrooms
  description: A gentle, tangy coconut soup perfumed with plenty of galangal, served with rice.
  cuisine: thai
  meal: lunch
  servings: 3
  minutes: 25
  cover: stew
  ingredients:
    jasmine-rice-dry: 140
    vegetable-stock: 600
    galangal: 35, sliced
    lemongrass: 30, bruised
    lime-leaves: 3
    red-chilli: 10, split
    coconut-milk: 320
    mushrooms: 350, quartered
    cauliflower: 200, in small florets
    lime-juice: 40
    coriander: 10
  steps:
    - Boil the rice for 10 minutes and drain. Meanwhile simmer the stock with the galangal, lemongrass, lime leaves and chilli for 8 minutes.
    - Add the coconut milk, mushrooms and cauliflower and keep just below the boil for 7 minutes, until tender.
    - Finish with the lime juice and coriander. Serve with the rice, leaving the woody aromatics in the bowl.
- title: Gaeng jued (clear tofu soup)
  description: A mild, peppery broth with Chinese leaf, seaweed, glass noodles and silken tofu.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodle_soup
  ingredients:
    coriander: 16, stalks and leaves separated
    garlic: 12
    white-pepper: 1
    rapeseed-oil: 14
    vegetable-stock: 450
    water: 450
    carrot: 100, sliced
    chinese-cabbage: 250, chopped
    glass-noodles-dry: 95
    silken-tofu: 350, cubed
    nori: 3, torn
  steps:
    - Pound the coriander stalks, garlic and white pepper and fry in the oil over medium heat for 1 minute.
    - Add the stock, water and carrot and simmer for 5 minutes, then the cabbage for 3 minutes.
    - Slide in the noodles and tofu and cook for 3 minutes, until the noodles are clear. Add the nori and coriander leaves.
- title: Thai pumpkin and red lentil soup
  description: A thick, smooth soup warmed with red curry paste and sharpened with lime.
  cuisine: thai
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    coconut-milk: 260
    red-curry-paste: 40
    shallot: 100, chopped
    pumpkin: 800, cubed
    red-lentils-dry: 240, rinsed
    water: 1150
    salt: 2
    lime-juice: 30
    pumpkin-seeds: 40, toasted
  steps:
    - Fry the curry paste and shallot in a quarter of the coconut milk over medium heat for 3 minutes, until oily and fragrant.
    - Add the pumpkin, lentils, water and salt and simmer for 18 minutes, until both are falling apart.
    - Blend with the remaining coconut milk and the lime juice and top with the pumpkin seeds.
- title: Pineapple fried rice with cashews
  description: Yellow curried rice with seared pineapple, raisins and toasted nuts.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    cashews: 45
    rapeseed-oil: 16
    pineapple: 200, diced
    onion: 80, diced
    peas: 120
    white-rice-cooked: 340, cold
    curry-powder: 5
    raisins: 20
    tamari: 20
  steps:
    - Fry the cashews in the oil over medium heat for 2 minutes and scoop out.
    - Turn the heat to high and sear the pineapple and onion for 3 minutes, until browned at the corners.
    - Add the peas, rice, curry powder, raisins and tamari and toss for 5 minutes, until piping hot. Return the cashews.
- title: Thai basil fried rice
  description: Fiery street-stall rice with pounded garlic and chilli, tempeh and fistfuls of basil.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    garlic: 14
    red-chilli: 14
    tempeh: 150, finely diced
    rapeseed-oil: 20
    red-pepper: 120, diced
    white-rice-cooked: 360, cold
    soy-sauce: 22
    sugar: 4
    thai-basil: 25
    cucumber: 100, sliced
  steps:
    - Pound the garlic and chilli roughly. Fry the tempeh in the oil over high heat for 4 minutes, then add the pounded mixture and red pepper for 1 minute.
    - Add the rice, soy sauce and sugar and fry for 4 minutes, until hot and slightly toasted.
    - Fold in the basil off the heat and serve with the cucumber.
- title: Pad woon sen (stir-fried glass noodles)
  description: A mild home-style stir-fry of glass noodles, egg, cabbage and tomato.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    glass-noodles-dry: 110
    rapeseed-oil: 18
    garlic: 10, chopped
    egg: 150
    white-cabbage: 180, sliced
    tomato: 140, cut into wedges
    soy-sauce: 22
    water: 70
    white-pepper: 0.5
    spring-onion: 30, cut into lengths
  steps:
    - Soak the noodles for 10 minutes, drain and cut in half.
    - Fry the garlic in the oil over medium-high heat for 20 seconds, scramble in the egg and add the cabbage for 2 minutes.
    - Add the noodles, soy sauce and water and toss for 2 minutes, until clear. Stir in the tomato, spring onion and white pepper until just hot.
- title: Thai peanut quinoa salad
  description: A crunchy, keeps-till-tomorrow salad of red cabbage and quinoa in peanut lime dressing.
  cuisine: thai
  meal: lunch
  servings: 3
  minutes: 25
  cover: salad
  ingredients:
    quinoa-dry: 170, rinsed
    peanut-butter: 75
    lime-juice: 45
    maple-syrup: 16
    ginger: 10, grated
    salt: 2
    water: 45
    red-cabbage: 220, shredded
    carrot: 140, grated
    mangetout: 150, sliced
    coriander: 20, chopped
  steps:
    - Boil the quinoa for 13 minutes, drain and spread on a plate to cool.
    - Whisk the peanut butter, lime juice, maple syrup, ginger, salt and water until smooth.
    - Combine the quinoa, cabbage, carrot, mangetout and coriander and stir the dressing through.
- title: Thai mango and chickpea salad
  description: Firm mango and pan-crisped chickpeas with shallot, herbs and sweet chilli lime dressing.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    chickpeas-canned: 360, patted dry
    coconut-oil: 14
    sweet-chilli-sauce: 28
    lime-juice: 30
    shallot: 40, thinly sliced
    mango: 280, firm, cut into strips
    red-pepper: 110, thinly sliced
    thai-basil: 12
    watercress: 70
  steps:
    - Fry the chickpeas in the coconut oil over medium-high heat for 8 minutes, until golden and popping.
    - Mix the sweet chilli sauce, lime juice and shallot in a salad bowl.
    - Add the mango, red pepper, basil and watercress, toss and tip the hot chickpeas on top.
- title: Suki haeng (dry Thai sukiyaki)
  description: Glass noodles and lots of greens wok-fried in a tangy red sesame sauce.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    glass-noodles-dry: 90
    sriracha: 24
    miso: 16
    rice-vinegar: 18
    sugar: 10
    garlic: 10, crushed
    sesame-seeds: 14
    firm-tofu: 260, sliced
    rapeseed-oil: 16
    chinese-cabbage: 250, chopped
    water-spinach: 120, cut into lengths
  steps:
    - Soak the noodles for 10 minutes. Mix the sriracha, miso, vinegar, sugar, garlic and sesame seeds.
    - Brown the tofu in the oil over high heat for 5 minutes, then add the cabbage and water spinach for 2 minutes.
    - Add the drained noodles and half the sauce and toss for 3 minutes, until they soften in the vegetable juices. Spoon the remaining sauce over.
- title: Lemongrass lentil lettuce cups
  description: Warm lentils and brown rice with lemongrass, lime and mint in crisp leaves.
  cuisine: thai
  meal: lunch
  servings: 2
  minutes: 15
  cover: tacos
  ingredients:
    lemongrass: 20, tender core, minced
    shallot: 60, sliced
    red-chilli: 8, chopped
    rapeseed-oil: 16
    lentils-cooked: 340
    brown-rice-cooked: 160
    salt: 2.2
    lime-juice: 32
    mint: 14
    romaine-lettuce: 180, small leaves
  steps:
    - Fry the lemongrass, chilli and half the shallot in the oil over medium heat for 2 minutes.
    - Add the lentils, rice and salt and fry on high for 5 minutes, until hot through and a little crisp.
    - Stir in the lime juice, mint and remaining raw shallot and spoon into the lettuce.
