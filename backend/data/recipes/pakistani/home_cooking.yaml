- title: Khagina
  description: Soft eggs stirred into cumin-fried tomatoes and scooped up with chapati.
  cuisine: pakistani
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    ghee: 12
    cumin-seeds: 2
    spring-onion: 50, sliced
    tomato: 200, chopped
    chilli-flakes: 1
    salt: 1
    egg: 220, beaten
    chapati: 100
  steps:
    - Fry the cumin and spring onion in the ghee for 2 minutes, then cook the tomato, chilli flakes and salt over medium heat for 5 minutes, until thick.
    - Pour in the eggs and fold slowly on low for 3 minutes, into large curds. Serve with the warmed chapati.
- title: Lahori chikar cholay
  description: Peppery breakfast chickpeas in a sauce thickened with melted lentils.
  cuisine: pakistani
  meal: breakfast
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    sunflower-oil: 25
    onion: 120, minced
    garlic: 12, crushed
    red-lentils-dry: 60
    chickpeas-cooked: 500
    water: 650
    black-pepper: 3
    ground-cumin: 5
    salt: 2.5
    chapati: 180
  steps:
    - Fry the onion and garlic in the oil over medium heat for 5 minutes.
    - Add the lentils, chickpeas, water, pepper, cumin and salt and simmer for 25 minutes, until the lentils disappear.
    - Beat hard with a spoon to make the sauce muddy and thick, and serve with the chapati.
- title: Karachi aloo tarkari
  description: Soft, soupy nigella potatoes from the Sunday breakfast stall.
  cuisine: pakistani
  meal: breakfast
  servings: 3
  minutes: 25
  cover: stew
  ingredients:
    sunflower-oil: 18
    nigella-seeds: 3
    chilli-flakes: 2
    turmeric: 2
    potato: 550, peeled and thinly sliced
    water: 450
    salt: 2
    lemon-juice: 15
    chapati: 150
  steps:
    - Warm the nigella, chilli flakes and turmeric in the oil for 30 seconds.
    - Add the potato, water and salt, cover and boil over medium heat for 17 minutes.
    - Mash about half, add the lemon juice and eat with hot chapati.
- title: Meetha dalia
  description: Toasted cracked wheat porridge with dates and cardamom.
  cuisine: pakistani
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    bulgur-dry: 90
    water: 250
    cardamom: 0.6
    soya-milk: 400
    dates: 55, chopped
    pistachios: 18, chopped
  steps:
    - Toast the bulgur in a dry saucepan for 3 minutes, add the water and cardamom and simmer for 8 minutes.
    - Add the soya milk and dates and stir over low heat for 10 minutes, until the fruit melts in.
    - Spoon out and sprinkle with the pistachios.
- title: Karachi bun kebab
  description: A spiced lentil patty fried in frothy egg and tucked in a bun with onion rings.
  cuisine: pakistani
  meal: lunch
  servings: 4
  minutes: 60
  cover: burger
  ingredients:
    chana-dal-dry: 170
    potato-boiled: 180
    garam-masala: 5
    chilli-flakes: 2
    salt: 2
    egg: 110
    sunflower-oil: 30
    burger-bun: 260
    tamarind-paste: 18
    red-onion: 70, in rings
    cucumber: 100, sliced
  steps:
    - Boil the chana dal for 40 minutes, drain well and mash with the potato, garam masala, chilli flakes and salt. Form one patty per serving.
    - Whisk the eggs to a foam, dunk the patties and fry in the oil over medium heat for 2 minutes a side.
    - Toast the buns in the pan for 1 minute, spread thinly with tamarind and fill with patty, onion and cucumber.
- title: Bean chapli kebab
  description: Wide, crusty Peshawari patties with crushed coriander, tomato and pomegranate.
  cuisine: pakistani
  meal: lunch
  servings: 3
  minutes: 30
  cover: fritters
  ingredients:
    kidney-beans-cooked: 430
    cornmeal: 50
    red-onion: 100, minced and squeezed
    coriander-seeds: 8, crushed
    chilli-flakes: 3
    pomegranate-molasses: 15
    salt: 2
    tomato: 130, thinly sliced
    sunflower-oil: 32
    chapati: 140
  steps:
    - Mash the beans and knead with the cornmeal, onion, coriander seeds, chilli flakes, molasses and salt.
    - Pat into thin, hand-sized rounds and press a tomato slice into each.
    - Fry in the oil over medium-high heat for 4 minutes a side, until dark and crackly, and serve on the chapati.
- title: Lobia chaat
  description: An iftar salad of black-eyed beans and potato in date and tamarind dressing.
  cuisine: pakistani
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    dates: 35
    tamarind-paste: 18
    water: 60, hot
    ground-cumin: 2
    black-salt: 2
    black-eyed-beans-cooked: 400
    potato-boiled: 180, diced
    tomato: 120, diced
    red-onion: 60, minced
    green-chilli: 5, minced
  steps:
    - Soften the dates in the hot water for 5 minutes and blend with the tamarind, cumin and black salt.
    - Pour over the beans and potato and let them absorb it for 5 minutes, then add the tomato, onion and chilli.
- title: Dahi phulki
  description: Puffy gram flour dumplings bathed in garlicky yogurt.
  cuisine: pakistani
  meal: lunch
  servings: 3
  minutes: 30
  cover: dumplings
  ingredients:
    gram-flour: 170
    baking-powder: 3
    salt: 2
    water: 240
    sunflower-oil: 32, absorbed in frying, plus extra for shallow-frying
    plain-yogurt: 480
    garlic: 4, crushed
    cumin-seeds: 4, toasted and crushed
    chilli-flakes: 1.5
    mint: 6
  steps:
    - Beat the gram flour, baking powder, half the salt and two-thirds of the water for 3 minutes.
    - Shallow-fry small blobs in the oil over medium heat for 2 minutes a side, until puffed.
    - Thin the yogurt with the remaining water, add the garlic and remaining salt and soak the dumplings in it for 10 minutes. Top with the cumin, chilli flakes and mint.
- title: Chana pulao
  description: Basmati stained brown by fried onions, with chickpeas and whole spices.
  cuisine: pakistani
  meal: lunch
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    sunflower-oil: 35
    onion: 200, thinly sliced
    cumin-seeds: 6
    cloves: 0.5
    cinnamon: 2
    water: 520
    chickpeas-canned: 480, rinsed
    salt: 3
    basmati-rice-dry: 270, rinsed
  steps:
    - Fry the onion in the oil over medium heat for 13 minutes, until dark brown, adding the cumin, cloves and cinnamon near the end.
    - Add the water, chickpeas and salt and boil for 3 minutes to colour the broth.
    - Add the rice, cover with a cloth-wrapped lid and cook on low for 14 minutes. Rest for 5 minutes.
- title: Mooli paratha
  description: Winter flatbreads stuffed with peppery white radish.
  cuisine: pakistani
  meal: lunch
  servings: 3
  minutes: 40
  cover: flatbread
  ingredients:
    daikon: 480, grated
    salt: 3.5
    wholemeal-flour: 270
    water: 90
    chilli-flakes: 2
    coriander: 15, chopped
    ground-cumin: 3
    sunflower-oil: 35
  steps:
    - Salt the daikon for 10 minutes and wring its juice into the flour. Add the water as needed and knead to a soft dough.
    - Season the daikon with the chilli flakes, coriander and cumin and seal it between pairs of thinly rolled rounds.
    - Cook on a medium-hot griddle for 3 minutes a side, spooning the oil round the edges until crisp.
- title: Hunza dowdo
  description: A mountain soup of hand-cut wheat noodles, greens and lentils.
  cuisine: pakistani
  meal: lunch
  servings: 3
  minutes: 40
  cover: noodle_soup
  ingredients:
    wholemeal-flour: 170
    water: 1300
    walnut-oil: 22
    onion: 130, chopped
    carrot: 130, diced
    lentils-cooked: 260
    salt: 3.5
    spinach: 180, shredded
    dried-thyme: 1
  steps:
    - Knead the flour with enough of the water for a stiff dough, roll thin and cut into short ribbons.
    - Soften the onion and carrot in the oil over medium-low heat for 7 minutes, add the remaining water, lentils, thyme and salt and bring to the boil.
    - Drop in the noodles for 7 minutes, until the broth thickens, and wilt in the spinach.
- title: Aloo ki katliyan
  description: Thin potato slices fried with cumin and red chilli, served over quick lentils.
  cuisine: pakistani
  meal: lunch
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    red-lentils-dry: 100
    water: 380
    salt: 2.5
    sunflower-oil: 20
    cumin-seeds: 4
    chilli-flakes: 2
    potato: 450, in thin rounds
    tomato: 110, sliced
    coriander: 8, chopped
  steps:
    - Simmer the lentils in the water with half the salt for 18 minutes.
    - Meanwhile fry the cumin and chilli flakes in the oil, coat the potato in it with the remaining salt and cover over medium-low heat for 12 minutes.
    - Lay the tomato on top for 4 minutes more, then slide on to the lentils and add the coriander.
- title: Shami kebab with soya and lentils
  description: Soft, finely spiced patties of chana dal and soya mince with a tomato salad.
  cuisine: pakistani
  meal: lunch
  servings: 3
  minutes: 65
  cover: fritters
  ingredients:
    chana-dal-dry: 170
    water: 680
    garlic: 14
    garam-masala: 6
    dried-chillies: 2
    soya-mince-dry: 85
    salt: 3.5
    mint: 12, chopped
    gram-flour: 25
    sunflower-oil: 32
    tomato: 240, sliced
    lemon-juice: 18
  steps:
    - Simmer the chana dal with the water, garlic, garam masala and chillies for 35 minutes. Add the soya mince and salt and stir until bone dry.
    - Process to a paste, work in the mint and gram flour and shape into smooth discs.
    - Fry in the oil over medium heat for 3 minutes a side and serve with the tomato dressed in lemon juice.
- title: Sindhi vegetable biryani
  description: A hot, tangy biryani layered with potatoes, prunes, tomato and mint.
  cuisine: pakistani
  meal: dinner
  servings: 4
  minutes: 70
  cover: rice
  ingredients:
    sunflower-oil: 45
    onion: 250, sliced
    tomato: 320, chopped
    garam-masala: 10
    cayenne: 3
    potato: 420, in chunks
    prunes: 65
    soya-yogurt: 220
    salt: 5.5
    peas: 200
    basmati-rice-dry: 300
    mint: 18
    lemon: 40, thinly sliced
  steps:
    - Brown the onion in the oil for 12 minutes. Add the tomato, garam masala, cayenne, potato, prunes, yogurt and salt, cover and cook on medium-low for 20 minutes.
    - Meanwhile boil the rice for 7 minutes and drain.
    - Lay the peas, mint and lemon over the masala, mound the rice on top and steam, tightly covered, on low for 18 minutes. Mix only lightly.
- title: Peshawari tofu karahi
  description: Tofu seared in a wok with nothing but tomatoes, ginger, chillies and black pepper.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 25
  cover: skillet
  ingredients:
    sunflower-oil: 35
    extra-firm-tofu: 500, torn
    garlic: 16, crushed
    tomato: 600, chopped
    salt: 2
    green-chilli: 18, slit
    black-pepper: 3, coarse
    ginger: 22, in matchsticks
    chapati: 190
  steps:
    - Fry the tofu in the oil in a wok over high heat for 6 minutes, then add the garlic.
    - Add the tomato and salt and keep the heat high for 12 minutes, crushing it, until the oil comes free.
    - Toss in the chilli, pepper and ginger for 1 minute and serve with the chapati.
- title: Dhaba daal mash
  description: Dry, separate-grained white lentils fried with ginger and tomato.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 40
  cover: skillet
  ingredients:
    urad-dal-dry: 230
    sunflower-oil: 32
    onion: 130, sliced
    tomato: 200, chopped
    chilli-flakes: 3
    coriander-seeds: 4, crushed
    salt: 2
    ginger: 20, shredded
    lemon-juice: 18
    chapati: 160
  steps:
    - Boil the urad dal for 22 minutes, until tender but holding its shape, and drain.
    - Fry the onion in the oil until golden, then the tomato, chilli flakes, coriander seeds and salt for 6 minutes.
    - Fold in the dal and steam, covered, on low for 6 minutes. Top with the ginger and lemon juice and serve with the chapati.
- title: Daal chawal with kachumber
  description: Pakistan's comfort plate of mung and red lentils, fried onion and rice.
  cuisine: pakistani
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    mung-dal-dry: 140
    red-lentils-dry: 140
    water: 1150
    garlic: 14, crushed
    cayenne: 2
    salt: 5
    basmati-rice-dry: 260
    sunflower-oil: 35
    red-onion: 180, thinly sliced
    cumin-seeds: 5
    cucumber: 220, diced
    lemon-juice: 20
  steps:
    - Simmer the mung dal and lentils with the water, garlic, cayenne and salt for 24 minutes. Meanwhile boil the rice for 10 minutes.
    - Fry two-thirds of the onion in the oil until deep brown, add the cumin and pour over the daal.
    - Toss the cucumber with the raw onion and lemon juice and serve beside the daal and rice.
- title: Mushroom haleem
  description: Wheat, barley and lentils beaten to a stretchy porridge with shredded oyster mushrooms.
  cuisine: pakistani
  meal: dinner
  servings: 4
  minutes: 100
  cover: stew
  ingredients:
    pearl-barley-dry: 90
    bulgur-dry: 110
    chana-dal-dry: 130
    red-lentils-dry: 90
    water: 2000
    salt: 5.5
    sunflower-oil: 50
    onion: 260, thinly sliced
    oyster-mushrooms: 400, finely shredded
    garam-masala: 12
    ginger: 25, shredded
    lemon-juice: 30
  steps:
    - Simmer the barley, bulgur, chana dal and lentils in the water with the salt for 70 minutes, then blend roughly.
    - Fry the onion in the oil until crisp and lift out. Brown the mushrooms in the same pan with the garam masala.
    - Beat the mushrooms into the grains over low heat for 15 minutes, until stringy. Top with the onion, ginger and lemon juice.
- title: Aloo palak with dill
  description: Spinach cooked down dark with potatoes and dill, with chapati and yogurt.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    sunflower-oil: 32
    garlic: 18, sliced
    dried-chillies: 3
    tomato: 160, chopped
    potato: 450, cubed
    spinach: 600, chopped
    dill: 25, chopped
    salt: 1
    chapati: 180
    soya-yogurt: 240
  steps:
    - Fry the garlic and chillies in the oil until golden and add the tomato and potato for 4 minutes.
    - Pack in the spinach, dill and salt, cover and cook over medium-low heat for 16 minutes.
    - Uncover and fry for 7 minutes, until all the liquid has gone. Serve with the chapati and yogurt.
- title: Karela chana daal
  description: Fried bitter gourd with sweet onions and firm split chickpeas.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 55
  cover: stir_fry
  ingredients:
    chana-dal-dry: 190
    bitter-gourd: 330, deseeded and sliced
    sunflower-oil: 35
    onion: 300, thickly sliced
    tomato: 200, chopped
    fennel-seeds: 3
    cayenne: 1.5
    salt: 2
    chapati: 160
  steps:
    - Boil the chana dal for 35 minutes and drain. Blanch the gourd for 3 minutes and squeeze it to temper the bitterness.
    - Meanwhile fry the gourd in the oil over medium-high heat for 8 minutes, add the onion for 6 minutes, then the tomato, fennel, cayenne and salt.
    - Fold in the dal, cover on low for 10 minutes and serve with the chapati.
- title: Shaljam ka bharta
  description: Punjabi turnips mashed with ginger, peas and a touch of sugar.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 35
  cover: skillet
  ingredients:
    turnip: 750, peeled and cubed
    mustard-oil: 35
    onion: 160, chopped
    ginger: 20, minced
    kashmiri-chilli: 4
    peas: 280
    brown-sugar: 10
    salt: 1.5
    chapati: 200
  steps:
    - Boil the turnip for 16 minutes, drain and crush.
    - Brown the onion and ginger in the oil, add the chilli, turnip, peas, sugar and salt and fry over medium-high heat for 10 minutes, until it starts to catch.
    - Serve with the chapati, warmed over the flame.
- title: Seitan nihari
  description: A silky, flour-thickened stew fragrant with fennel, mace and dried ginger.
  cuisine: pakistani
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    sunflower-oil: 42
    onion: 200, sliced
    seitan: 440, in large chunks
    fennel-seeds: 8, ground
    ground-ginger: 4
    mace: 1
    kashmiri-chilli: 6
    water: 1000
    salt: 1
    wholemeal-flour: 45
    basmati-rice-dry: 240
    green-chilli: 10, sliced
    lemon-juice: 25
  steps:
    - Brown the onion and seitan in the oil for 12 minutes. Add the fennel, ginger, mace, Kashmiri chilli, salt and most of the water and simmer for 20 minutes.
    - Toast the flour, whisk with the remaining water and stir in. Cook on low for 15 minutes, until red oil pools on top.
    - Meanwhile boil the rice for 10 minutes and finish the stew with the green chilli and lemon juice.
- title: Aloo anday ka salan
  description: Eggs and potatoes in a thin, red weeknight curry over rice.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    sunflower-oil: 26
    onion: 160, minced
    plain-yogurt: 90
    tomato-puree: 30
    ground-coriander: 7
    cayenne: 2
    potato: 350, in wedges
    water: 520
    salt: 2.5
    egg-boiled: 300, peeled
    basmati-rice-dry: 160
  steps:
    - Fry the onion in the oil until golden, then add the yogurt, tomato purée, coriander and cayenne and stir for 4 minutes, until it splits.
    - Add the potato, water and salt and simmer for 18 minutes, adding the eggs for the last 4 minutes.
    - Meanwhile boil the rice for 10 minutes and serve with plenty of the broth.
- title: Kabuli pulao with chickpeas
  description: Frontier-style rice topped with glazed carrots, raisins and almonds.
  cuisine: pakistani
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    sunflower-oil: 42
    carrot: 280, in matchsticks
    raisins: 70
    flaked-almonds: 35
    onion: 200, sliced
    cardamom: 2, ground
    ground-cumin: 6
    basmati-rice-dry: 280, rinsed
    chickpeas-cooked: 420
    water: 540
    salt: 5
  steps:
    - Fry the carrot in half the oil for 5 minutes, add the raisins and almonds until the fruit swells, and set aside.
    - Brown the onion deeply in the rest. Add the cardamom, cumin, rice, chickpeas, water and salt and boil until the surface is dry.
    - Heap the carrots on top, cover and steam on the lowest heat for 16 minutes.
- title: Sindhi bhee patata
  description: Lotus root and potato braised in a thick onion and coriander masala.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 50
  cover: stew
  ingredients:
    lotus-root: 380, sliced on the slant
    sunflower-oil: 32
    onion: 260, chopped
    tomato: 200, chopped
    ground-coriander: 8
    green-chilli: 10, chopped
    potato: 260, cubed
    water: 300
    salt: 1.5
    peas: 150
    chapati: 160
  steps:
    - Boil the lotus root for 15 minutes and drain. Meanwhile melt the onion in the oil over medium-low heat.
    - Add the tomato, coriander, chilli, lotus root, potato, water and salt, cover and braise for 22 minutes.
    - Add the peas, reduce until the sauce fills the holes in the root and serve with the chapati.
- title: Aloo baingan with lentil khichri
  description: Melting aubergine and potato curry beside fluffy red lentil rice.
  cuisine: pakistani
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    sunflower-oil: 45
    nigella-seeds: 3
    aubergine: 550, cubed
    potato: 350, cubed
    tomatoes-canned: 400
    cayenne: 2
    turmeric: 2
    salt: 4
    basmati-rice-dry: 210
    red-lentils-dry: 140
    water: 650
  steps:
    - Fry the nigella, aubergine and potato in the oil over medium-high heat for 8 minutes.
    - Add the tomatoes, cayenne, turmeric and half the salt, cover and cook on low for 20 minutes.
    - Meanwhile cook the rice and lentils with the water and remaining salt, covered, for 16 minutes, until dry. Serve together.
- title: Balochi dal with garlic and lime
  description: Creamy split peas with crushed coriander, sharpened with lime.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 20
  cover: stew
  ingredients:
    sunflower-oil: 28
    garlic: 22, sliced
    coriander-seeds: 6, crushed
    green-chilli: 12, slit
    split-peas-cooked: 600
    water: 280
    salt: 2
    lime-juice: 28
    chapati: 180
  steps:
    - Fry the garlic, coriander seeds and chilli in the oil over medium heat for 2 minutes and spoon out half.
    - Add the split peas, water and salt to the pan and simmer for 10 minutes, until creamy.
    - Stir in the lime juice, top with the reserved garlic and serve with the chapati.
- title: White vegetable handi
  description: Cauliflower, peppers and paneer in a creamy white pepper sauce.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    unsalted-butter: 20
    onion: 130, grated
    ginger: 15, grated
    cauliflower: 380, in small florets
    green-pepper: 130, diced
    greek-yogurt: 170
    water: 150
    white-pepper: 2
    salt: 1.5
    paneer: 170, cubed
    single-cream: 80
    chapati: 170
  steps:
    - Cook the onion and ginger in the butter over medium-low heat for 6 minutes, keeping them pale.
    - Stir in the yogurt, water, white pepper and salt, add the cauliflower and green pepper and cover for 13 minutes.
    - Add the paneer and cream, simmer for 3 minutes and serve with the chapati.
- title: Lobia ka salan with spinach
  description: Black-eyed beans and spinach in a quick, garlicky tomato broth.
  cuisine: pakistani
  meal: dinner
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    basmati-rice-dry: 120
    sunflower-oil: 16
    garlic: 14, crushed
    tomato-puree: 40
    garam-masala: 4
    chilli-flakes: 1.5
    black-eyed-beans-cooked: 380
    water: 300
    salt: 2
    spinach: 180
  steps:
    - Boil the rice for 10 minutes. Fry the garlic, tomato purée, garam masala and chilli flakes in the oil for 2 minutes, until the oil reddens.
    - Add the beans, water and salt and boil briskly for 8 minutes.
    - Collapse the spinach into the broth and ladle over the drained rice.
- title: Sabzi kata-kat
  description: Mushrooms and tofu chopped on a hot griddle with chillies, Burns Road style.
  cuisine: pakistani
  meal: dinner
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    sunflower-oil: 24
    mushrooms: 300, sliced
    firm-tofu: 240
    red-onion: 100, chopped
    tomato: 170, chopped
    green-chilli: 12, chopped
    cumin-seeds: 4, crushed
    garam-masala: 3
    salt: 1.5
    coriander: 15
    chapati: 130
  steps:
    - Sear the mushrooms, tofu and onion in the oil in a cast-iron pan over high heat for 7 minutes.
    - Add the tomato, chilli, cumin, garam masala and salt and chop everything with two metal spatulas for 6 minutes, until fine and sizzling.
    - Chop in the coriander and serve with the chapati.
- title: Turai with mung daal
  description: Courgettes melted with onions into yellow lentils, a light summer supper.
  cuisine: pakistani
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    sunflower-oil: 26
    onion: 170, sliced
    cumin-seeds: 4
    courgette: 550, sliced
    mung-dal-dry: 170, rinsed
    turmeric: 2
    chilli-flakes: 2
    water: 400
    salt: 3.5
    basmati-rice-dry: 160
  steps:
    - Soften the onion and cumin in the oil for 4 minutes.
    - Add the courgette, mung dal, turmeric, chilli flakes, water and salt, cover and cook over medium-low heat for 22 minutes, until the dal is tender and the pan almost dry.
    - Meanwhile boil the rice for 10 minutes, drain and serve it alongside.
- title: Fruit chaat
  description: Guava, banana and apple in orange juice with pepper and black salt.
  cuisine: pakistani
  meal: snack
  servings: 4
  minutes: 20
  cover: salad
  ingredients:
    orange-juice: 130
    black-salt: 1
    black-pepper: 0.5
    ground-cumin: 1
    guava: 200, thinly sliced
    banana: 220, sliced
    apple: 180, diced
    pomegranate-seeds: 80
  steps:
    - Season the orange juice with the black salt, pepper and cumin.
    - Cut the guava, banana and apple straight into it, add the pomegranate and chill for 10 minutes, until syrupy.
- title: Palak pakoray
  description: Crisp iftar fritters of shredded spinach and potato.
  cuisine: pakistani
  meal: snack
  servings: 4
  minutes: 20
  cover: fritters
  ingredients:
    spinach: 160, shredded
    potato: 110, grated
    gram-flour: 120
    coriander-seeds: 4, crushed
    chilli-flakes: 2
    salt: 2
    water: 60
    sunflower-oil: 38
  steps:
    - Toss the spinach and potato with the gram flour, coriander seeds, chilli flakes and salt, then add the water to make it cling.
    - Flatten spoonfuls into the oil over medium heat and fry for 4 minutes a side, until lacy and crisp.
- title: Zarda
  description: Sweet saffron wedding rice with orange zest, coconut and sultanas.
  cuisine: pakistani
  meal: snack
  servings: 6
  minutes: 35
  cover: rice
  ingredients:
    basmati-rice-dry: 190
    coconut-oil: 28
    cloves: 0.3
    sugar: 110
    orange-juice: 90
    orange-zest: 3
    saffron: 0.1
    sultanas: 35
    fresh-coconut: 25, slivered
  steps:
    - Boil the rice for 10 minutes, until fully tender, and drain.
    - Warm the cloves in the oil, then dissolve the sugar in it with the orange juice, zest and saffron.
    - Fold in the rice, sultanas and coconut, cover and steam on low for 15 minutes, until the syrup is absorbed.
- title: Sheer khurma
  description: Eid morning vermicelli in sweet milk with dates and nuts.
  cuisine: pakistani
  meal: snack
  servings: 6
  minutes: 30
  cover: pudding
  ingredients:
    ghee: 15
    almonds: 30, slivered
    wheat-noodles-dry: 60, fine vermicelli, broken
    whole-milk: 950
    dates: 80, sliced
    sugar: 30
    cardamom: 1
  steps:
    - Fry the almonds and noodles in the ghee over low heat for 3 minutes, until tan, and set aside.
    - Simmer the milk with the dates and cardamom for 15 minutes.
    - Add the noodles, nuts and sugar and cook for 6 minutes, stopping while it is still pourable.
