- title: Bubur kacang hijau (mung bean porridge)
  description: Mung beans simmered with ginger and palm sugar until they burst, with coconut milk on top.
  cuisine: indonesian
  meal: breakfast
  servings: 4
  minutes: 55
  cover: porridge
  ingredients:
    mung-beans-dry: 260, rinsed
    water: 1400
    ginger: 25, bruised
    palm-sugar: 60
    salt: 1.5
    coconut-milk: 200
  steps:
    - Boil the beans hard in the water with the ginger for 10 minutes, then cover and simmer for 35 minutes, until split and soft.
    - Only now add the palm sugar and salt, and cook for 5 minutes more.
    - Remove the ginger, stir in half the coconut milk and pour the rest over the bowls.
- title: Bubur Manado (pumpkin and sweetcorn porridge)
  description: Sulawesi's savoury yellow rice porridge, thick with vegetables and scented with basil.
  cuisine: indonesian
  meal: breakfast
  servings: 4
  minutes: 40
  cover: porridge
  ingredients:
    white-rice-dry: 160, rinsed
    water: 1500
    lemongrass: 25, bruised
    pumpkin: 380, diced
    sweet-potato: 240, diced
    sweetcorn: 240, kernels
    salt: 3
    spinach: 200, chopped
    basil: 18
    sambal-oelek: 20
  steps:
    - Simmer the rice, water, lemongrass, pumpkin and sweet potato for 25 minutes, stirring from time to time.
    - Remove the lemongrass and mash the pumpkin into the rice. Add the sweetcorn and salt and cook for 5 minutes.
    - Wilt in the spinach and basil and serve with a dab of the sambal.
- title: Nasi uduk (Jakarta coconut rice)
  description: Fragrant morning rice with coriander-fried tempeh and cucumber.
  cuisine: indonesian
  meal: breakfast
  servings: 4
  minutes: 30
  cover: bowl
  ingredients:
    jasmine-rice-dry: 220, rinsed
    light-coconut-milk: 200
    water: 210
    lemongrass: 20, bruised
    bay-leaves: 0.5
    salt: 4
    tempeh: 280, thinly sliced
    ground-coriander: 4
    garlic: 8, crushed
    rapeseed-oil: 24
    cucumber: 220, sliced
  steps:
    - Bring the rice, coconut milk, lemongrass, bay leaves, half the salt and most of the water to a simmer. Cover, cook on low for 14 minutes and rest for 8 minutes.
    - Mix the remaining water and salt with the coriander and garlic and dip the tempeh in it.
    - Fry the slices in the oil over medium-high heat for 3 minutes a side, until crisp.
    - Pick the aromatics out of the rice and serve with the tempeh and cucumber.
- title: Tempeh orak-arik (cabbage and egg scramble)
  description: A quick Javanese scramble of shredded vegetables, tempeh and plenty of white pepper.
  cuisine: indonesian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    tempeh: 100, finely diced
    coconut-oil: 12
    shallot: 40, sliced
    white-cabbage: 150, shredded
    carrot: 80, grated
    egg: 100, beaten
    salt: 1.6
    white-pepper: 0.8
    white-rice-cooked: 200
  steps:
    - Fry the tempeh and shallot in the coconut oil over medium-high heat for 4 minutes, then the cabbage and carrot for 3 minutes.
    - Pour in the egg with the salt and white pepper and stir for 1 minute, until it sets in small flecks.
    - Serve over the rice, reheated until steaming hot.
- title: Gado-gado
  description: Blanched vegetables, potato and fried tofu under a generous tamarind peanut sauce.
  cuisine: indonesian
  meal: lunch
  servings: 3
  minutes: 30
  cover: salad
  ingredients:
    new-potatoes: 420, halved
    green-beans: 180, halved
    white-cabbage: 160, sliced
    beansprouts: 140
    firm-tofu: 280, cubed
    rapeseed-oil: 12
    roasted-peanuts: 100
    red-chilli: 10
    tamarind-paste: 14
    kecap-manis: 36
    water: 150, hot
    cucumber: 150, sliced
  steps:
    - Boil the potatoes for 15 minutes, adding the green beans for the last 4 minutes and the cabbage and beansprouts for the last 2 minutes. Drain well.
    - Fry the tofu in the oil over medium-high heat for 7 minutes, until golden.
    - Blend the peanuts, chilli, tamarind, kecap manis and water to a thick, slightly coarse sauce.
    - Arrange the vegetables, tofu and cucumber on plates and pour the sauce over.
- title: Ketoprak (tofu and vermicelli salad)
  description: A Jakarta pushcart plate of warm tofu, noodles and sprouts in raw-garlic peanut dressing.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    firm-tofu: 240, in slabs
    sunflower-oil: 12
    rice-noodles-dry: 90, vermicelli
    beansprouts: 160
    garlic: 7
    green-chilli: 6
    peanut-butter: 50
    water: 70, warm
    lime-juice: 14
    kecap-manis: 28
  steps:
    - Fry the tofu in the oil over medium-high heat for 3 minutes a side and cut into chunks.
    - Boil the noodles and beansprouts for 2 minutes and drain.
    - Grind the garlic and chilli to a paste and work in the peanut butter, water and lime juice.
    - Turn everything through the dressing and zigzag with the kecap manis.
- title: Karedok (raw vegetable and peanut salad)
  description: The Sundanese crunchy salad, tossed in the mortar with galangal, basil and peanuts.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    white-rice-dry: 90
    roasted-peanuts: 75
    galangal: 6, grated
    red-chilli: 8
    palm-sugar: 16
    salt: 2.2
    tamarind-paste: 10
    water: 70
    white-cabbage: 160, finely shredded
    cucumber: 160, diced
    mangetout: 130, finely sliced
    basil: 14
  steps:
    - Boil the rice for 11 minutes and drain.
    - Pound the galangal, chilli, palm sugar and salt, add the peanuts and grind to a paste. Loosen with the tamarind and water.
    - Fold in the cabbage, cucumber, mangetout and basil, bruising them slightly, and eat at once with the warm rice.
- title: Urap (vegetables with spiced coconut)
  description: Greens and black-eyed beans tossed in grated coconut seasoned with lime leaf and chilli.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    jasmine-rice-dry: 80
    red-chilli: 12
    garlic: 6
    lime-leaves: 2, ribs removed
    palm-sugar: 9
    salt: 2
    fresh-coconut: 85, grated
    yardlong-beans: 140, cut short
    spinach: 200
    black-eyed-beans-cooked: 200
  steps:
    - Boil the rice for 10 minutes and drain.
    - Pound the chilli, garlic, lime leaves, palm sugar and salt, mix with the coconut and stir in a dry pan over medium-low heat for 5 minutes, until fragrant but still moist.
    - Boil the yardlong beans for 4 minutes, adding the black-eyed beans and spinach for the last 30 seconds. Drain and press dry.
    - Toss with the coconut and serve with the rice.
- title: Nasi goreng
  description: Dark, smoky fried rice with sweet soy and shallot paste, topped with a crisp fried egg.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    shallot: 70
    garlic: 10
    red-chilli: 12
    miso: 10
    rapeseed-oil: 24
    white-rice-cooked: 380, cold
    kecap-manis: 26
    egg: 100
    tomato: 120, sliced
    cucumber: 120, sliced
  steps:
    - Pound the shallot, garlic, chilli and miso and fry in two thirds of the oil over medium heat for 3 minutes.
    - Add the rice and kecap manis and toss on high for 5 minutes, until piping hot and starting to caramelise.
    - Fry the eggs in the remaining oil for 2 minutes, until frilly, and serve on the rice with the tomato and cucumber.
- title: Mie goreng
  description: Sweet and sticky fried noodles with cabbage, greens and browned tempeh.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    wheat-noodles-dry: 130
    kecap-manis: 30
    sambal-oelek: 10
    tempeh: 130, cut into matchsticks
    rapeseed-oil: 20
    shallot: 50, sliced
    garlic: 10, minced
    savoy-cabbage: 140, shredded
    pak-choi: 130, sliced
    lime: 30, in wedges
  steps:
    - Boil the noodles for 3 minutes, drain and mix with the kecap manis and sambal.
    - Fry the tempeh in the oil over medium-high heat for 4 minutes, then the shallot and garlic for 2 minutes and the cabbage and pak choi for 2 minutes more.
    - Add the noodles and toss on high for 2 minutes, until they catch slightly. Squeeze the lime over.
- title: Soto with tofu and turmeric broth
  description: A clear yellow lemongrass soup poured over glass noodles, cabbage and fried potato.
  cuisine: indonesian
  meal: lunch
  servings: 3
  minutes: 40
  cover: noodle_soup
  ingredients:
    shallot: 90
    garlic: 14
    ginger: 16
    turmeric: 4
    rapeseed-oil: 32
    lemongrass: 28, bruised
    water: 1300
    salt: 4.5
    firm-tofu: 360, cubed
    potato: 220, very thinly sliced
    glass-noodles-dry: 110
    white-cabbage: 160, finely shredded
    lime-juice: 30
  steps:
    - Blend the shallot, garlic, ginger and turmeric and fry in a third of the oil over medium heat for 4 minutes. Add the lemongrass, water and salt and simmer for 20 minutes.
    - Meanwhile fry the potato in the remaining oil for 8 minutes, until crisp, and then the tofu for 6 minutes.
    - Meanwhile boil the noodles for 3 minutes and put in bowls with the cabbage and tofu.
    - Pour on the boiling broth and finish with the potato and lime juice.
- title: Sayur asem (tamarind vegetable soup)
  description: A refreshing sour soup of sweetcorn, chayote and boiled peanuts, spooned over rice.
  cuisine: indonesian
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    shallot: 90
    red-chilli: 16
    salt: 5
    water: 1500
    galangal: 18, sliced
    peanuts: 110, raw
    sweetcorn: 280
    chayote: 340, cubed
    yardlong-beans: 200, cut into lengths
    tamarind-paste: 36
    palm-sugar: 22
    white-rice-dry: 190
  steps:
    - Pound the shallot, chilli and salt and boil in the water with the galangal and peanuts for 15 minutes.
    - Add the sweetcorn and chayote for 10 minutes, then the yardlong beans for 5 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Stir the tamarind and palm sugar into the soup, remove the galangal and serve with the rice.
- title: Sayur bening (clear spinach soup) with tempeh
  description: The lightest Javanese soup, with spinach and sweetcorn, beside salty fried tempeh and rice.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    white-rice-dry: 90
    water: 650
    shallot: 40, thinly sliced
    ginger: 6, bruised
    sweetcorn: 150, kernels
    salt: 2.4
    spinach: 240
    tomato: 90, cut into wedges
    tempeh: 160, sliced
    coconut-oil: 14
  steps:
    - Boil the rice for 11 minutes and drain. Meanwhile simmer the water, shallot, ginger, sweetcorn and two thirds of the salt for 7 minutes.
    - Rub the tempeh with the remaining salt and fry in the coconut oil over medium-high heat for 3 minutes a side.
    - Add the spinach and tomato to the soup for 1 minute and serve straight away with the tempeh and rice.
- title: Tahu gejrot (tofu in sweet and sour dressing)
  description: Cirebon's tofu puffs soaked in thin palm sugar sauce with crushed raw shallot and chilli.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    jasmine-rice-dry: 90
    water: 150
    palm-sugar: 24
    tamarind-paste: 14
    tamari: 18
    tofu-puffs: 170
    shallot: 45
    green-chilli: 12
    cucumber: 180, diced
  steps:
    - Boil the rice for 10 minutes and drain. Meanwhile simmer the water, palm sugar, tamarind and tamari for 3 minutes.
    - Toast the tofu puffs in a dry pan over medium heat for 4 minutes and snip into pieces.
    - Crush the shallot and chilli roughly, stir into the sauce and pour over the tofu. Eat with the cucumber and rice.
- title: Tempeh penyet (smashed tempeh with sambal)
  description: Fried tempeh pressed into a fresh tomato sambal, with rice and raw cabbage.
  cuisine: indonesian
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    white-rice-dry: 100
    tempeh: 240, in thick slices, scored
    rapeseed-oil: 22
    tomato: 170, quartered
    red-chilli: 26
    garlic: 12
    salt: 2.6
    palm-sugar: 7
    white-cabbage: 120, in wedges
    basil: 8
  steps:
    - Boil the rice for 11 minutes and drain. Fry the tempeh in the oil over medium heat for 4 minutes a side and lift out.
    - Fry the tomato, chilli and garlic in the same pan for 6 minutes, until blistered, and grind with the salt and palm sugar.
    - Lay the tempeh on the sambal and crush it in with the pestle. Serve with the rice, cabbage and basil.
- title: Brenebon (Manado kidney bean soup)
  description: A Dutch-influenced red bean soup warmed with nutmeg and cloves.
  cuisine: indonesian
  meal: lunch
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    shallot: 90, sliced
    garlic: 12, chopped
    coconut-oil: 22
    nutmeg: 1
    cloves: 0.4
    kidney-beans-cooked: 520
    carrot: 160, diced
    vegetable-stock: 550
    water: 400
    celery: 70, sliced with its leaves
    white-rice-dry: 120
  steps:
    - Fry the shallot and garlic in the coconut oil over medium heat for 5 minutes and add the nutmeg and cloves.
    - Add the beans, carrot, stock and water and simmer for 18 minutes, mashing a ladleful of beans to thicken it.
    - Meanwhile boil the rice for 11 minutes and drain. Stir the celery into the soup and pour it over the rice.
- title: Jackfruit and kidney bean rendang
  description: Coconut and spice paste cooked right down until it fries the jackfruit dark and rich.
  cuisine: indonesian
  meal: dinner
  servings: 4
  minutes: 75
  cover: curry_rice
  ingredients:
    desiccated-coconut: 36
    shallot: 150
    garlic: 18
    red-chilli: 45
    galangal: 25
    lemongrass: 30, sliced
    ground-coriander: 6
    coconut-milk: 400
    young-jackfruit-canned: 560, rinsed
    lime-leaves: 3
    salt: 3
    kidney-beans-cooked: 420
    jasmine-rice-dry: 220
  steps:
    - Toast the desiccated coconut over medium-low heat for 5 minutes, until deep brown, and pound until oily.
    - Blend the shallot, garlic, chilli, galangal, lemongrass and coriander with the coconut milk. Simmer in a wide pan with the jackfruit, lime leaves and salt for 35 minutes.
    - Add the beans and toasted coconut and cook on low for 25 minutes, scraping often, until dry and dark.
    - Meanwhile boil the rice for 10 minutes, drain and serve with the rendang.
- title: Tempeh satay with peanut sauce
  description: Charred, sweet-soy skewers with warm peanut sauce, raw shallot and rice.
  cuisine: indonesian
  meal: dinner
  servings: 3
  minutes: 40
  cover: skewers
  ingredients:
    tempeh: 360, cubed
    kecap-manis: 45
    ground-coriander: 4
    rapeseed-oil: 12
    jasmine-rice-dry: 150
    peanut-butter: 65
    sambal-oelek: 12
    garlic: 6, grated
    water: 130
    lime-juice: 20
    shallot: 40, thinly sliced
    cucumber: 220, diced
  steps:
    - Steam the tempeh for 8 minutes, toss with the coriander, oil and two thirds of the kecap manis and leave for 15 minutes. Meanwhile boil the rice for 10 minutes and drain.
    - Simmer the peanut butter, sambal, garlic, water and remaining kecap manis for 3 minutes and add the lime juice.
    - Skewer the tempeh and grill on high for 8 minutes, turning, until charred at the corners.
    - Cover with the sauce and shallot and serve with the rice and cucumber.
- title: Tempeh orek (sweet soy tempeh)
  description: Crisp matchsticks of tempeh and green beans caramelised with galangal and chilli.
  cuisine: indonesian
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 110
    tempeh: 240, cut into matchsticks
    rapeseed-oil: 22
    green-beans: 180, sliced on the slant
    shallot: 50, sliced
    red-chilli: 14, sliced
    galangal: 8, grated
    kecap-manis: 36
    water: 50
  steps:
    - Boil the rice for 11 minutes and drain.
    - Meanwhile fry the tempeh in the oil over medium-high heat for 6 minutes, until golden. Add the beans, shallot, chilli and galangal for 4 minutes.
    - Pour in the kecap manis and water and stir for 2 minutes, until sticky and dry. Serve with the rice.
- title: Sayur lodeh (vegetables in coconut milk)
  description: A mild, soupy Javanese stew of chayote, aubergine, long beans and tempeh.
  cuisine: indonesian
  meal: dinner
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    shallot: 110
    garlic: 14
    ground-coriander: 4
    coconut-oil: 14
    galangal: 18, sliced
    water: 650
    chayote: 300, cubed
    tempeh: 280, cubed
    aubergine: 260, cubed
    yardlong-beans: 180, cut into lengths
    salt: 5.5
    coconut-milk: 280
    white-rice-dry: 220
  steps:
    - Grind the shallot, garlic and coriander and fry in the coconut oil with the galangal over medium heat for 3 minutes.
    - Add the water, chayote, tempeh and salt and simmer for 8 minutes, then the aubergine and beans for 8 minutes.
    - Meanwhile boil the rice for 11 minutes and drain.
    - Pour the coconut milk into the stew and stir gently for 4 minutes so that it does not split. Ladle over the rice.
- title: Terong balado (aubergine in chilli sambal)
  description: Roasted aubergine and chickpeas smothered in a coarse, bright red Padang sambal.
  cuisine: indonesian
  meal: dinner
  servings: 2
  minutes: 35
  cover: curry_rice
  ingredients:
    aubergine: 480, cut into long wedges
    chickpeas-cooked: 220
    rapeseed-oil: 32
    red-chilli: 28
    red-pepper: 110
    shallot: 70
    tomato: 130
    lime-leaves: 2
    salt: 2.8
    jasmine-rice-dry: 110
  steps:
    - Roast the aubergine and chickpeas in half the oil at 220°C (425°F) for 24 minutes, until the wedges are soft and brown.
    - Meanwhile pulse the chilli, red pepper, shallot and tomato coarsely. Fry in the remaining oil with the lime leaves and salt over medium heat for 12 minutes, until the oil separates.
    - While the sambal cooks, boil the rice for 10 minutes and drain. Turn the aubergine and chickpeas in the sambal and serve with it.
- title: Gulai telur (Padang egg curry)
  description: Boiled eggs and potatoes in a golden, gently sour coconut gravy.
  cuisine: indonesian
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    shallot: 90
    ginger: 14
    red-chilli: 22
    turmeric: 3
    rapeseed-oil: 12
    lemongrass: 20, bruised
    light-coconut-milk: 400
    water: 150
    potato: 260, cubed
    salt: 3
    egg-boiled: 300, peeled
    tamarind-paste: 10
    white-rice-dry: 150
  steps:
    - Blend the shallot, ginger, chilli and turmeric and fry in the oil with the lemongrass over medium heat for 4 minutes.
    - Add the coconut milk, water, potato and salt and simmer for 12 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Slit the eggs lightly, add them to the curry with the tamarind and cook for 8 minutes, until stained yellow. Serve with the rice.
- title: Opor tahu (white tofu curry)
  description: The pale, chilli-free Eid curry, creamy with coconut, coriander and ground nuts.
  cuisine: indonesian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    shallot: 120
    garlic: 16
    macadamias: 24
    ground-coriander: 7
    ground-cumin: 2
    rapeseed-oil: 16
    lemongrass: 25, bruised
    light-coconut-milk: 450
    water: 200
    firm-tofu: 640, cut into triangles
    oyster-mushrooms: 240, torn
    salt: 5.5
    jasmine-rice-dry: 230
  steps:
    - Grind the shallot, garlic, macadamias, coriander and cumin and fry in the oil over medium-low heat for 6 minutes without browning.
    - Add the lemongrass, coconut milk, water, tofu, mushrooms and salt.
    - Simmer uncovered for 22 minutes, until the sauce is like thin cream and the tofu has swollen.
    - Meanwhile boil the rice for 10 minutes, drain and serve with plenty of sauce.
- title: Tempeh bacem (Javanese braised tempeh)
  description: Tempeh simmered dry in coconut water and palm sugar, then seared to a dark caramel.
  cuisine: indonesian
  meal: dinner
  servings: 3
  minutes: 45
  cover: bowl
  ingredients:
    tempeh: 390, in thick slabs
    coconut-water: 450
    palm-sugar: 34
    coriander-seeds: 5, crushed
    garlic: 12, crushed
    tamarind-paste: 12
    bay-leaves: 0.5
    salt: 2.5
    brown-rice-dry: 160
    rapeseed-oil: 18
    water-spinach: 300
  steps:
    - Lay the tempeh in a pan with the coconut water, palm sugar, coriander seeds, garlic, tamarind, bay leaves and salt.
    - Simmer uncovered for 30 minutes, turning once, until the liquid has gone. Meanwhile boil the rice for 25 minutes and drain.
    - Fry the tempeh in the oil over medium heat for 1 minute a side, watching that the sugar does not burn.
    - Wilt the water spinach in the same pan for 2 minutes and serve it all together.
- title: Pepes tahu (steamed spiced tofu parcels)
  description: Mashed tofu with turmeric paste and basil, steamed in parcels and finished on the griddle.
  cuisine: indonesian
  meal: dinner
  servings: 2
  minutes: 45
  cover: rolls
  ingredients:
    shallot: 60
    red-chilli: 14
    cashews: 24
    turmeric: 2
    salt: 2.8
    firm-tofu: 400, squeezed and mashed
    mushrooms: 100, chopped
    tapioca-flour: 12
    thai-basil: 18
    tomato: 110, sliced
    jasmine-rice-dry: 120
  steps:
    - Grind the shallot, chilli, cashews, turmeric and salt and mix with the tofu, mushrooms, tapioca flour and basil.
    - Spoon on to squares of foil, top with the tomato and fold into flat parcels.
    - Steam for 20 minutes, until firm. Meanwhile boil the rice for 10 minutes and drain.
    - Griddle the parcels over high heat for 3 minutes a side and unwrap over the rice.
- title: Nasi kuning (festive turmeric rice)
  description: A cone of yellow coconut rice surrounded by crunchy sweet tempeh and peanuts.
  cuisine: indonesian
  meal: dinner
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    jasmine-rice-dry: 270, rinsed
    coconut-milk: 160
    water: 300
    turmeric: 4
    lime-leaves: 2
    salt: 5
    tempeh: 280, cut into slivers
    peanuts: 55
    rapeseed-oil: 26
    palm-sugar: 30
    tamarind-paste: 14
    cucumber: 240, sliced
    tomato: 240, sliced
  steps:
    - Bring the rice, coconut milk, water, turmeric, lime leaves and half the salt to a simmer, stirring. Cover, cook on low for 15 minutes and rest for 10 minutes.
    - Fry the tempeh and peanuts in the oil over medium heat for 10 minutes, until crunchy. Add the palm sugar, tamarind and remaining salt and stir until coated.
    - Press the rice into a cone or bowl, turn out and surround with the tempeh, cucumber and tomato.
- title: Sambal goreng kentang (spicy potatoes)
  description: Crisp potato cubes and broad beans in a rich red chilli and coconut coating.
  cuisine: indonesian
  meal: dinner
  servings: 3
  minutes: 45
  cover: stir_fry
  ingredients:
    potato: 650, diced
    rapeseed-oil: 30
    red-chilli: 36
    shallot: 90
    garlic: 12
    galangal: 10
    coconut-milk: 130
    broad-beans: 380
    palm-sugar: 10
    salt: 4
    white-rice-dry: 120
  steps:
    - Roast the potato in two thirds of the oil at 220°C (425°F) for 30 minutes, until crisp. Meanwhile boil the rice for 11 minutes and drain.
    - Blend the chilli, shallot, garlic and galangal and fry in the remaining oil over medium heat for 6 minutes.
    - Add the coconut milk, broad beans, palm sugar and salt and simmer for 5 minutes.
    - Fold in the potato until the sauce is absorbed and serve with the rice.
- title: Padang kale and coconut curry
  description: Kale stands in for cassava leaves in this thin, spicy gulai with pigeon peas.
  cuisine: indonesian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    shallot: 80
    garlic: 12
    green-chilli: 20
    ginger: 14
    turmeric: 3
    water: 350
    coconut-milk: 250
    salt: 3.6
    kale: 360, stalks removed
    pigeon-peas-cooked: 360
    white-rice-dry: 160
  steps:
    - Blend the shallot, garlic, chilli, ginger and turmeric with the water. Bring to the boil with the coconut milk and salt, stirring, and simmer for 5 minutes.
    - Add the kale and pigeon peas and cook for 18 minutes, until the leaves are dark and completely tender.
    - Meanwhile boil the rice for 11 minutes, drain and flood with the curry.
- title: Tongseng jamur (sweet spiced mushroom stew)
  description: Solo's peppery sweet soy and coconut stew, with cabbage and tomato added at the last moment.
  cuisine: indonesian
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    white-rice-dry: 120
    shallot: 60, minced
    oyster-mushrooms: 340, torn
    rapeseed-oil: 16
    ground-coriander: 4
    black-pepper: 1.5
    turmeric: 1
    light-coconut-milk: 200
    water: 200
    kecap-manis: 36
    tofu-puffs: 60, halved
    white-cabbage: 160, cut into squares
    tomato: 130, cut into wedges
  steps:
    - Boil the rice for 11 minutes and drain.
    - Brown the mushrooms and shallot in the oil over high heat for 6 minutes and stir in the coriander, pepper and turmeric.
    - Add the coconut milk, water, kecap manis and tofu puffs and simmer for 8 minutes.
    - Add the cabbage and tomato for 2 minutes, so that they keep some bite, and serve with the rice.
- title: Semur tahu (nutmeg and sweet soy stew)
  description: Tofu and potatoes in a dark, mild Betawi gravy scented with nutmeg and clove.
  cuisine: indonesian
  meal: dinner
  servings: 3
  minutes: 40
  cover: stew
  ingredients:
    firm-tofu: 480, cut into triangles
    rapeseed-oil: 24
    shallot: 90, minced
    nutmeg: 1
    cloves: 0.3
    cinnamon: 1
    potato: 380, thickly sliced
    tomato: 150, chopped
    kecap-manis: 52
    water: 500
    white-rice-dry: 130
  steps:
    - Fry the tofu in the oil over medium-high heat for 7 minutes. Add the shallot, nutmeg, cloves and cinnamon and cook for 3 minutes.
    - Add the potato, tomato, kecap manis and water and simmer for 22 minutes, until the potato is tender and brown at the edges.
    - Meanwhile boil the rice for 11 minutes, then drain and serve with the stew.
- title: Balinese tempeh with sambal matah
  description: Turmeric-fried tempeh heaped with a raw relish of shallot, lemongrass and lime.
  cuisine: indonesian
  meal: dinner
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    jasmine-rice-dry: 110
    green-beans: 180
    shallot: 80, very thinly sliced
    lemongrass: 22, tender core, shaved
    red-chilli: 12, sliced
    lime-leaves: 2, cut into threads
    salt: 2.6
    coconut-oil: 26
    lime-juice: 20
    tempeh: 240, sliced
    turmeric: 1.5
  steps:
    - Boil the rice for 10 minutes and the beans for 4 minutes, and drain.
    - Scrunch the shallot, lemongrass, chilli and lime leaves with half the salt. Heat half the coconut oil, pour it over and add the lime juice.
    - Rub the tempeh with the turmeric and remaining salt and fry in the rest of the oil over medium-high heat for 3 minutes a side.
    - Pile the relish on the tempeh and serve with the rice and beans.
- title: Tahu telur (tofu omelette with peanut sauce)
  description: A crisp East Javanese omelette full of tofu cubes, topped with sprouts and dark peanut sauce.
  cuisine: indonesian
  meal: dinner
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    white-rice-dry: 90
    beansprouts: 130
    egg: 150
    soft-tofu: 240, diced and drained
    rapeseed-oil: 20
    peanut-butter: 36
    kecap-manis: 28
    garlic: 4, crushed
    water: 60, hot
    celery: 30, finely sliced
  steps:
    - Boil the rice for 11 minutes and the beansprouts for 1 minute, and drain.
    - Beat the eggs, fold in the tofu and fry one thick omelette per serving in the oil over medium-high heat for 3 minutes a side, until crisp.
    - Whisk the peanut butter, kecap manis, garlic and water.
    - Set the omelettes on the rice and top with the sprouts, sauce and celery.
- title: Jukut undis (Balinese black bean soup)
  description: An inky, aromatic bean soup from the north of Bali, eaten with rice and lime.
  cuisine: indonesian
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    shallot: 70, minced
    garlic: 12, minced
    galangal: 12, grated
    red-chilli: 10, minced
    coconut-oil: 18
    black-beans-cooked: 400
    lemongrass: 18, bruised
    water: 520
    salt: 2.6
    chard: 120, shredded
    white-rice-dry: 100
    lime-juice: 16
  steps:
    - Fry the shallot, garlic, galangal and chilli in the coconut oil over medium heat for 5 minutes, until golden.
    - Add the beans, lemongrass, water and salt and simmer for 15 minutes, until the broth is black, then the chard for 3 minutes.
    - Meanwhile boil the rice for 11 minutes and drain. Remove the lemongrass, add the lime juice and serve side by side.
- title: Tempeh mendoan
  description: Thin sheets of tempeh in spring onion batter, fried briefly so that they stay soft.
  cuisine: indonesian
  meal: snack
  servings: 4
  minutes: 15
  cover: fritters
  ingredients:
    plain-flour: 60
    rice-flour: 18
    ground-coriander: 3
    water: 120
    spring-onion: 30, finely sliced
    tempeh: 200, cut into wide thin sheets
    sunflower-oil: 32, absorbed in frying, plus extra for shallow-frying
    kecap-manis: 28
    green-chilli: 8, sliced
  steps:
    - Whisk the plain flour, rice flour, coriander and water and stir in the spring onion.
    - Dip the tempeh and shallow-fry in the oil at 180°C (350°F) for 90 seconds a side, until the batter is cooked but still pale.
    - Eat hot, dipped in the kecap manis with the chilli.
- title: Bakwan sayur (vegetable fritters)
  description: Spiky roadside fritters of cabbage, carrot and beansprouts.
  cuisine: indonesian
  meal: snack
  servings: 5
  minutes: 25
  cover: fritters
  ingredients:
    plain-flour: 90
    rice-flour: 36
    garlic: 8, crushed
    white-pepper: 1
    salt: 3
    water: 140, cold
    white-cabbage: 160, shredded
    carrot: 100, shredded
    beansprouts: 80
    sunflower-oil: 45, absorbed in frying, plus extra for shallow-frying
  steps:
    - Mix the plain flour, rice flour, garlic, white pepper, salt and water to a thick batter.
    - Fold in the cabbage, carrot and beansprouts just before cooking.
    - Shallow-fry flat spoonfuls in the oil at 175°C (350°F) for 3 minutes a side, until the stray ends are brown and crunchy.
- title: Klepon (coconut rice balls)
  description: Chewy coconut-covered balls that burst with melted palm sugar.
  cuisine: indonesian
  meal: snack
  servings: 5
  minutes: 30
  cover: bites
  ingredients:
    glutinous-rice-flour: 150
    light-coconut-milk: 130, warm
    palm-sugar: 60, finely chopped
    fresh-coconut: 70, finely grated
    salt: 0.8
  steps:
    - Knead the rice flour with the coconut milk to a soft dough.
    - Hollow out large marble-sized pieces, fill with palm sugar and seal without a crack.
    - Boil until they have floated for 3 minutes, so that the sugar melts.
    - Roll in the grated coconut mixed with the salt and cool before eating.
- title: Rujak (fruit with tamarind chilli dressing)
  description: Crisp, tart fruit dipped in a thick sauce of palm sugar, chilli and peanuts.
  cuisine: indonesian
  meal: snack
  servings: 4
  minutes: 15
  cover: salad
  ingredients:
    red-chilli: 6
    salt: 1.2
    roasted-peanuts: 32
    palm-sugar: 55
    tamarind-paste: 16
    water: 26
    pineapple: 240, cut into chunks
    mango: 200, underripe, sliced
    jicama: 160, sliced
    cucumber: 160, sliced
  steps:
    - Grind the chilli, salt and peanuts in a mortar, then work in the palm sugar.
    - Add the tamarind and water and grind until it is a thick, dark syrup.
    - Pile the pineapple, mango, jicama and cucumber on a plate and drag each piece through the sauce.
- title: Kolak (sweet potato and banana in coconut)
  description: The warm, caramel-coloured compote that breaks the fast in Ramadan.
  cuisine: indonesian
  meal: snack
  servings: 5
  minutes: 25
  cover: pudding
  ingredients:
    water: 400
    palm-sugar: 55
    cinnamon: 2, in a stick
    sweet-potato: 300, cubed
    banana: 260, firm, thickly sliced
    coconut-milk: 200
    salt: 1
  steps:
    - Simmer the sweet potato in the water with the palm sugar and cinnamon for 12 minutes, until nearly tender.
    - Add the banana, coconut milk and salt and stir gently on low for 5 minutes.
    - Remove the cinnamon and serve warm or chilled.
