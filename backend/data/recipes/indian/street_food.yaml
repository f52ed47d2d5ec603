- title: Pav bhaji
  description: Mumbai's buttery, brick-red vegetable mash with griddled rolls.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    potato: 450, peeled and cubed
    cauliflower: 250, chopped
    peas: 180
    vegan-butter: 45
    onion: 200, finely chopped
    green-pepper: 120, finely chopped
    tomato: 350, chopped
    garam-masala: 8
    kashmiri-chilli: 6
    salt: 2
    water: 250
    burger-bun: 260, split
    lemon-juice: 25
  steps:
    - Boil the potato, cauliflower and peas for 15 minutes, until collapsing, and drain.
    - Soften most of the onion and the green pepper in two-thirds of the vegan butter, then cook the tomato, garam masala, chilli and salt with them over medium heat for 7 minutes.
    - Add the boiled vegetables and water and mash in the pan as it bubbles for 8 minutes.
    - Fry the buns in the remaining butter for 1 minute a side, until golden. Top the bhaji with the raw onion and lemon juice.
- title: Vada pav
  description: A battered potato fritter in a soft roll with dry garlic and coconut chutney.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 35
  cover: burger
  ingredients:
    sunflower-oil: 50, plus extra for shallow-frying
    mustard-seeds: 3
    green-chilli: 10, minced
    turmeric: 2
    potato-boiled: 500, crushed
    salt: 3
    garlic: 15, sliced
    desiccated-coconut: 30
    kashmiri-chilli: 4
    gram-flour: 100
    water: 100
    burger-bun: 240
  steps:
    - Pop the mustard seeds in a little of the oil with the green chilli and turmeric. Mix with the potato and salt and shape one thick patty per serving.
    - Toast the garlic and coconut over low heat for 4 minutes and pound with the Kashmiri chilli.
    - Whisk the gram flour and water, coat the patties and shallow-fry in the remaining oil over medium-high heat for 3 minutes a side, rolling the edges to set them.
    - Dust the insides of the buns with the chutney and squash a fritter into each.
- title: Misal pav
  description: Fiery Kolhapur mung bean broth with a crunchy topping and bread for dunking.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    groundnut-oil: 30
    onion: 220, chopped
    desiccated-coconut: 30
    garlic: 15
    tomato: 200, chopped
    water: 700
    kashmiri-chilli: 8
    garam-masala: 6
    mung-beans-cooked: 600
    salt: 3
    roasted-peanuts: 40
    puffed-rice: 20
    burger-bun: 220
  steps:
    - Brown three-quarters of the onion with the coconut and garlic in half the oil for 7 minutes, then blend with the tomato and a little of the water.
    - Warm the chilli and garam masala in the remaining oil, add the paste and fry over medium heat for 4 minutes.
    - Add the mung beans, salt and remaining water and simmer for 12 minutes, until red oil rises.
    - Top with the peanuts, puffed rice and raw onion and serve with the buns.
- title: Kutchi dabeli
  description: Toasted buns of sweet-sour spiced potato with peanuts and pomegranate.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 25
  cover: burger
  ingredients:
    dates: 50
    tamarind-paste: 25
    water: 130, hot
    sunflower-oil: 28
    garam-masala: 6
    kashmiri-chilli: 4
    potato-boiled: 480, mashed
    salt: 2
    burger-bun: 260
    roasted-peanuts: 70
    pomegranate-seeds: 80
    red-onion: 70, minced
  steps:
    - Blend the dates, tamarind and hot water to a smooth chutney.
    - Bloom the garam masala and chilli in half the oil over low heat, then stir in the potato, salt and half the chutney for 4 minutes.
    - Spread the buns with the other half and pack with potato, peanuts, pomegranate and onion.
    - Press in a medium-hot pan with the remaining oil for 1 minute a side, until crisp.
- title: Ragda pattice
  description: Crusty potato cakes under a ladle of soft yellow peas and tamarind.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 60
  cover: fritters
  ingredients:
    split-peas-dry: 240, yellow
    water: 950
    turmeric: 2
    salt: 5
    potato-boiled: 600, mashed
    cornflour: 25
    sunflower-oil: 30
    tamarind-paste: 30
    palm-sugar: 25
    ground-cumin: 3
    red-onion: 90, minced
    coriander: 15, chopped
  steps:
    - Simmer the split peas in the water with the turmeric and half the salt for 45 minutes, until soft and soupy.
    - Knead the potato with the cornflour and remaining salt, shape into palm-sized cakes and fry in the oil over medium heat for 5 minutes a side.
    - Dissolve the tamarind, sugar and cumin in a spoonful of the hot pea liquid.
    - Cover the cakes with peas, streak with the tamarind sauce and add the onion and coriander.
- title: Bombay masala toastie
  description: Potato, beetroot and cucumber toasted between slices spread with green chutney.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    coriander: 35
    mint: 10
    green-chilli: 5
    roasted-peanuts: 20
    lemon-juice: 20
    white-bread: 160, sliced
    potato-boiled: 180, sliced
    beetroot-cooked: 70, sliced
    cucumber: 60, sliced
    ground-cumin: 1
    black-salt: 0.5
    vegan-butter: 16
  steps:
    - Pound or blend the coriander, mint, chilli, peanuts and lemon juice into a thick chutney and spread it over the bread.
    - Stack the potato, beetroot and cucumber on half the slices, seasoning the layers with the cumin and black salt, and close.
    - Spread the outsides with the vegan butter and toast under a weight over medium heat for 3 minutes a side.
- title: Paneer kathi roll
  description: Charred tikka-spiced paneer and peppers rolled up with limey onions.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: wrap
  ingredients:
    paneer: 160, in fingers
    greek-yogurt: 50
    kashmiri-chilli: 3
    garam-masala: 2
    ginger: 8, grated
    salt: 1
    red-onion: 70, thinly sliced
    lime-juice: 15
    sunflower-oil: 10
    green-pepper: 120, sliced
    chapati: 130
  steps:
    - Coat the paneer in the yogurt, chilli, garam masala, ginger and salt. Scrunch the onion with the lime juice.
    - Sear the green pepper in the oil over high heat for 2 minutes, add the paneer and turn for 4 minutes, until the coating is dry and spotted.
    - Heat the chapati, fill with the paneer and onion and roll tightly in paper.
- title: Kolkata egg roll
  description: Flatbread fried on to an omelette and wrapped round cucumber, onion and chilli.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 15
  cover: wrap
  ingredients:
    cucumber: 120, in matchsticks
    red-onion: 70, sliced
    green-chilli: 5, minced
    lime-juice: 12
    egg: 220
    black-pepper: 1
    sunflower-oil: 14
    chapati: 140
    ketchup: 20
  steps:
    - Toss the cucumber, onion and chilli in the lime juice.
    - Beat the eggs with the pepper. For each roll pour a share into a little oil over medium-high heat and press a chapati on top while it is still runny.
    - Flip after 90 seconds and crisp the bread side for 1 minute.
    - Lay the salad on the egg side, stripe with ketchup and roll.
- title: Mumbai vegetable frankie
  description: A tangy potato and pea cutlet rolled in chapati with vinegared cabbage.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: wrap
  ingredients:
    white-cabbage: 100, shredded
    green-chilli: 5, sliced
    white-vinegar: 15
    potato-boiled: 260
    peas: 100, thawed
    garam-masala: 3
    ground-coriander: 2
    black-salt: 1.5
    sunflower-oil: 15
    chapati: 130
  steps:
    - Leave the cabbage and chilli in the vinegar while you cook.
    - Mash the potato and peas with the garam masala, coriander and black salt and form one long sausage per serving.
    - Brown in the oil over medium-high heat for 7 minutes, turning, then warm the chapati in the same pan.
    - Wrap each cutlet with a handful of the cabbage.
- title: Aloo tikki chaat
  description: Hot potato patties heaped with chickpeas, cold yogurt and sweet tamarind.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: fritters
  ingredients:
    potato-boiled: 480, grated
    rice-flour: 25
    ginger: 10, grated
    black-salt: 3
    sunflower-oil: 28
    chickpeas-cooked: 280
    ground-cumin: 4
    tamarind-paste: 25
    agave-syrup: 25
    soya-yogurt: 220
    mint: 8, torn
  steps:
    - Mix the potato, rice flour, ginger and two-thirds of the black salt and press into flat patties.
    - Fry in the oil over medium heat for 6 minutes a side, until thickly crusted. Lift out and toss the chickpeas, cumin and remaining salt in the pan for 2 minutes.
    - Stir the tamarind into the syrup. Crack the patties open and pile on the chickpeas, yogurt, tamarind and mint.
- title: Delhi matar chaat with flatbread
  description: Warm mashed yellow peas sharpened with lime, ginger and raw tomato.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    cumin-seeds: 4
    split-peas-cooked: 400
    water: 100
    black-salt: 1.5
    tomato: 120, diced
    red-onion: 70, diced
    ginger: 10, in fine shreds
    green-chilli: 5, minced
    lime-juice: 25
    pitta: 120
  steps:
    - Roast the cumin in a dry saucepan until almost black-brown and crush it.
    - Heat the split peas with the water and black salt over medium heat for 5 minutes, half mashing them.
    - Fold in the cumin, tomato, onion, ginger, chilli and lime juice off the heat and eat with toasted pitta.
- title: Hara bhara kebab
  description: Green patties of spinach, peas and potato with a minted yogurt dip.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    gram-flour: 50
    spinach: 200
    peas: 180
    green-chilli: 5
    potato-boiled: 220, mashed
    garam-masala: 3
    salt: 2
    rapeseed-oil: 20
    soya-yogurt: 160
    mint: 8, chopped
  steps:
    - Toast the gram flour for 3 minutes and tip into a bowl. Wilt the spinach with the peas in the same pan and squeeze very dry.
    - Pulse the greens with the chilli and knead into the flour with the potato, garam masala and salt.
    - Shape small discs and fry in the oil over medium heat for 3 minutes a side, until crisp but still green.
    - Mix the yogurt and mint for dipping.
- title: Rajma galouti kebab
  description: Melting Lucknow-style kidney bean patties scented with cardamom and rose.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: fritters
  ingredients:
    onion: 180, sliced in rings
    sunflower-oil: 28
    cashews: 25
    gram-flour: 30
    kidney-beans-cooked: 420
    cardamom: 1, ground
    garam-masala: 4
    rose-water: 3
    salt: 2
    chapati: 150
    mint: 8
  steps:
    - Brown two-thirds of the onion in half the oil over medium-high heat for 8 minutes, adding the cashews and gram flour for the last 2 minutes.
    - Process with the beans, cardamom, garam masala, rose water and salt until completely smooth.
    - Pat into small rounds and fry in the remaining oil on medium for 3 minutes a side, turning carefully.
    - Serve on warm chapati with the mint and raw onion rings.
- title: Soya keema pav
  description: Irani café mince with dill and green chilli, mopped up with soft rolls.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 25
  cover: skillet
  ingredients:
    rapeseed-oil: 24
    onion: 170, minced
    garlic: 12, crushed
    green-chilli: 8, minced
    tomato-puree: 40
    garam-masala: 6
    soya-mince-dry: 140
    water: 450
    salt: 2
    dill: 15, chopped
    burger-bun: 180
  steps:
    - Fry the onion in the oil over medium-high heat for 7 minutes, then the garlic, chilli, tomato purée and garam masala for 2 minutes.
    - Add the dry soya mince, water and salt and simmer for 10 minutes, until swollen and just juicy.
    - Stir in the dill and serve with the buns, toasted on their cut sides.
- title: Tandoori tofu tikka
  description: Smoky red skewers of tofu, onion and pepper on warm chapati.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: skewers
  ingredients:
    soya-yogurt: 90
    gram-flour: 15
    mustard-oil: 10
    kashmiri-chilli: 4
    garam-masala: 3
    garlic: 8, crushed
    salt: 1.5
    extra-firm-tofu: 320, cubed
    red-onion: 100, in petals
    yellow-pepper: 130, in squares
    lemon-juice: 15
    chapati: 100
  steps:
    - Whisk the yogurt, gram flour, oil, chilli, garam masala, garlic and salt, and turn the tofu, onion and pepper in it. Leave for 10 minutes while the grill heats to high.
    - Thread on metal skewers and grill close to the element for 12 minutes, turning twice, until the corners blacken.
    - Slide on to the chapati and douse with the lemon juice.
- title: Shakarkandi chaat
  description: Delhi's winter plate of charred sweet potato with lime, cumin and chickpeas.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 35
  cover: salad
  ingredients:
    sweet-potato: 500, cubed
    sunflower-oil: 12
    chickpeas-cooked: 200
    ground-cumin: 3
    kashmiri-chilli: 1.5
    black-salt: 1.5
    lime-juice: 30
    pomegranate-seeds: 60
    coriander: 10, chopped
  steps:
    - Roast the sweet potato in the oil at 220°C (425°F) for 20 minutes, add the chickpeas and give it 8 minutes more, until the edges are dark.
    - Shake in a bowl while hot with the cumin, chilli, black salt and lime juice.
    - Finish with the pomegranate and coriander.
- title: Goan ros omelette
  description: An onion omelette drowned in spiced coconut gravy, with crusty bread.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    sunflower-oil: 14
    onion: 150, minced
    tomato: 100, chopped
    garam-masala: 4
    kashmiri-chilli: 3
    light-coconut-milk: 220
    salt: 1
    egg: 210
    coriander: 10, chopped
    baguette: 100
  steps:
    - Brown two-thirds of the onion in half the oil over medium heat, add the tomato, garam masala and chilli and fry for 3 minutes.
    - Pour in the coconut milk, add the salt and simmer for 7 minutes to a thin gravy.
    - Beat the eggs with the coriander and remaining onion and fry one omelette per serving in the remaining oil, 2 minutes a side.
    - Ladle the gravy over and serve with the baguette.
- title: Vegetable Hakka noodles
  description: Kolkata Chinatown noodles wok-tossed with shredded vegetables, vinegar and white pepper.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    wheat-noodles-dry: 150
    sunflower-oil: 22
    garlic: 12, minced
    green-chilli: 6, slit
    white-cabbage: 160, shredded
    carrot: 100, in matchsticks
    green-pepper: 100, shredded
    soy-sauce: 14
    white-vinegar: 10
    white-pepper: 1
    spring-onion: 40, sliced
  steps:
    - Boil the noodles a minute short of tender, rinse cold and slick with a little of the oil.
    - Get the rest smoking in a wok and stir-fry the garlic, chilli, cabbage, carrot and green pepper for 2 minutes.
    - Add the noodles, soy sauce, vinegar and white pepper and toss for 3 minutes, until lightly scorched. Throw in the spring onion.
- title: Manchow soup
  description: A dark, garlicky Indo-Chinese soup with tofu and a tangle of crisp noodles.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    wheat-noodles-dry: 70
    sunflower-oil: 22
    garlic: 18, minced
    ginger: 15, minced
    green-chilli: 6, minced
    mushrooms: 120, finely chopped
    carrot: 80, finely chopped
    firm-tofu: 180, diced small
    water: 700
    dark-soy-sauce: 18
    cornflour: 16
    rice-vinegar: 20
  steps:
    - Boil the noodles for 3 minutes, dry on a cloth and fry in most of the oil over medium-high heat for 7 minutes, until brittle.
    - Fry the garlic, ginger and chilli in the remaining oil until golden, add the mushrooms and carrot for 3 minutes, then the tofu, water and soy sauce.
    - Simmer for 5 minutes, stir in the cornflour slaked with the vinegar and boil until glossy. Crown with the noodles.
- title: Litti chokha
  description: Baked Bihari wheat balls with a tangy gram filling and smoky aubergine mash.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 75
  cover: dumplings
  ingredients:
    wholemeal-flour: 260
    water: 185
    mustard-oil: 45
    salt: 5
    gram-flour: 130
    garlic: 18, minced
    nigella-seeds: 2
    lemon-juice: 25
    aubergine: 500
    tomato: 250
    green-chilli: 10, minced
  steps:
    - Knead the wholemeal flour with most of the water and a third each of the oil and salt into a firm dough.
    - Toast the gram flour on low for 10 minutes and moisten with half the garlic, the nigella, lemon juice, remaining water and another third of the oil and salt. Seal spoonfuls inside egg-sized balls of dough.
    - Bake at 210°C (410°F) for 35 minutes, turning once, until cracked and brown, with the pricked aubergine and tomato on the shelf above.
    - Skin and mash the vegetables with the chilli and the remaining garlic, oil and salt, and break the litti into it.
- title: Handvo
  description: A sesame-crusted Gujarati lentil and bottle gourd cake, cut in wedges.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 310
  cover: pie
  ingredients:
    white-rice-dry: 160
    chana-dal-dry: 110
    toor-dal-dry: 60
    soya-yogurt: 220
    bottle-gourd: 280, grated
    ginger: 15, grated
    turmeric: 2
    salt: 3
    baking-powder: 6
    groundnut-oil: 35
    mustard-seeds: 4
    sesame-seeds: 30
  steps:
    - Soak the rice, chana dal and toor dal for 4 hours, drain and grind with the yogurt to the texture of wet semolina.
    - Mix in the gourd, ginger, turmeric, salt and baking powder and spread 3 cm deep in a lined tin.
    - Crackle the mustard seeds and sesame in the oil and spoon over the surface.
    - Bake at 190°C (375°F) for 45 minutes, until deeply browned, and cool for 10 minutes before cutting.
- title: Gobi paratha
  description: Wholemeal flatbreads stuffed with gingery grated cauliflower.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 45
  cover: flatbread
  ingredients:
    wholemeal-flour: 240
    water: 155
    cauliflower: 400, finely grated
    salt: 3.5
    ginger: 15, grated
    green-chilli: 8, minced
    coriander-seeds: 4, crushed
    rapeseed-oil: 28
    soya-yogurt: 300
  steps:
    - Work the flour and water into a pliable dough. Toss the cauliflower with the salt and leave both for 15 minutes.
    - Wring the cauliflower dry in a cloth and season with the ginger, chilli and coriander seeds.
    - Roll pairs of thin rounds, spread filling between them, press the rims shut and roll once more.
    - Fry in the oil on a medium-hot griddle for 3 minutes a side, until crisp, and serve with the yogurt.
- title: Jhal muri lunch bowl
  description: Kolkata's mustard-oil puffed rice shaken with chickpeas, potato and cucumber.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    chickpeas-cooked: 200
    potato-boiled: 130, diced
    cucumber: 130, diced
    red-onion: 50, minced
    green-chilli: 5, minced
    mustard-oil: 12
    lime-juice: 20
    black-salt: 2
    puffed-rice: 60
    roasted-peanuts: 35
  steps:
    - Stir the chickpeas, potato, cucumber, onion and chilli with the oil, lime juice and black salt.
    - Refresh the puffed rice in a dry pan over medium heat for 2 minutes, until it snaps.
    - Shake everything with the peanuts in a lidded tub and eat before it softens.
- title: Dal pakwan
  description: Sindhi chana dal scooped up with crisp baked cumin wafers.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 70
  cover: stew
  ingredients:
    chana-dal-dry: 260
    water: 1100
    turmeric: 2
    salt: 5
    plain-flour: 200
    cumin-seeds: 4
    sunflower-oil: 40
    tamarind-paste: 20
    kashmiri-chilli: 3
    red-onion: 90, minced
  steps:
    - Set aside a tenth of the water. Simmer the chana dal in the rest with the turmeric and two-thirds of the salt for 50 minutes, until soft but whole.
    - Rub the flour with the cumin, remaining salt and half the oil and bind with the reserved water. Roll into very thin discs, prick all over and brush with the remaining oil.
    - Bake at 200°C (400°F) for 12 minutes, until rigid and golden.
    - Stir the tamarind into the dal, top with the chilli and onion and serve with the wafers.
- title: Moonglet
  description: Delhi's thick, fluffy mung dal omelette loaded with peppers and beetroot.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 150
  cover: pancakes
  ingredients:
    mung-dal-dry: 170
    water: 130
    salt: 2
    red-pepper: 90, finely diced
    spring-onion: 40, sliced
    baking-powder: 4
    rapeseed-oil: 18
    beetroot: 50, in fine shreds
    ginger: 8, in fine shreds
  steps:
    - Soak the mung dal for 2 hours, drain and blend with the water and salt for a full 3 minutes, until pale and airy.
    - Fold in the red pepper, spring onion and baking powder.
    - Pour 2 cm deep into a small pan with some of the oil, strew with beetroot and ginger and cover over medium-low heat for 6 minutes.
    - Flip, slash the top, trickle in more oil and cook for 5 minutes, until dry in the centre.
- title: Chilli paneer toast
  description: Mumbai club-style toast grilled with paneer, cheddar and green chillies.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 12
  cover: toast
  ingredients:
    wholemeal-bread: 150, sliced
    paneer: 100, grated
    cheddar: 50, grated
    green-pepper: 80, minced
    green-chilli: 8, minced
    garlic: 4, crushed
    coriander: 8, chopped
  steps:
    - Toast one side of the bread under a hot grill for 1 minute, until golden.
    - Squeeze the paneer, cheddar, green pepper, chilli, garlic and coriander together and press over the untoasted side, right to the crusts.
    - Grill for 4 minutes, until bubbling and freckled, and cut into fingers.
- title: Kolkata beetroot chop
  description: Crumbed beetroot and peanut croquettes with sharp mustard and cucumber.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 45
  cover: fritters
  ingredients:
    sunflower-oil: 40, plus extra for shallow-frying
    peanuts: 40
    fennel-seeds: 3, crushed
    beetroot: 300, grated
    garam-masala: 4
    salt: 1.5
    potato-boiled: 330, mashed
    plain-flour: 25
    water: 55
    breadcrumbs: 70
    dijon-mustard: 15
    cucumber: 200, sliced
  steps:
    - Fry the peanuts and fennel in a quarter of the oil for 2 minutes, add the beetroot, garam masala and salt and cook over medium heat for 10 minutes, until dry.
    - Mix with the potato, cool and shape into short barrels.
    - Dip in the flour whisked with the water, roll in the breadcrumbs and shallow-fry in the remaining oil for 7 minutes, turning, until brown all round.
    - Serve with the mustard and cucumber.
