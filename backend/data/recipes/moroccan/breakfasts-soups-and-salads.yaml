- title: Baghrir, thousand-hole pancakes
  description: Spongy semolina pancakes cooked on one side, their holes filled with warm buttery syrup.
  cuisine: moroccan
  meal: breakfast
  servings: 4
  minutes: 55
  cover: pancakes
  ingredients:
    semolina: 230, fine
    plain-flour: 50
    dried-yeast: 6
    baking-powder: 8
    salt: 1.5
    water: 480, warm
    vegan-butter: 35
    agave-syrup: 65
  steps:
    - Blend the semolina, flour, yeast, baking powder, salt and water for 1 minute. Leave for 30 minutes, until frothy.
    - Pour small ladlefuls into a dry non-stick pan over medium heat and cook for 2 minutes without turning, until covered in holes and dry on top.
    - Melt the vegan butter with the agave syrup and spoon it over.
- title: Harcha, semolina griddle breads
  description: Crumbly, golden semolina rounds split while warm and spread with apricot jam.
  cuisine: moroccan
  meal: breakfast
  servings: 4
  minutes: 30
  cover: pancakes
  ingredients:
    semolina: 270, fine
    sugar: 15
    baking-powder: 7
    salt: 1.5
    olive-oil: 55
    oat-milk: 150
    apricot-jam: 70
  steps:
    - Keep back a handful of the semolina. Rub the rest with the sugar, baking powder, salt and oil, stir in the oat milk and leave for 8 minutes to firm up.
    - Pat into finger-thick rounds and coat in the reserved semolina.
    - Cook in a dry pan over medium-low heat for 7 minutes a side, until speckled brown. Split and fill with the jam.
- title: Amlou on toast with orange
  description: The Souss valley's runny roast almond spread, with toast and sliced orange.
  cuisine: moroccan
  meal: breakfast
  servings: 4
  minutes: 25
  cover: toast
  ingredients:
    almonds: 130
    walnut-oil: 25
    agave-syrup: 30
    salt: 0.5
    wholemeal-bread: 260
    orange: 400, sliced
  steps:
    - Roast the almonds at 180°C (350°F) for 11 minutes, until tan in the middle.
    - Process while warm for 5 minutes, until they form a paste, then blend in the walnut oil, agave syrup and salt.
    - Toast the bread until golden, spoon the amlou over and serve with the orange.
- title: Bissara, split pea breakfast soup
  description: A thick, smooth market soup under a pool of olive oil, cumin and paprika.
  cuisine: moroccan
  meal: breakfast
  servings: 4
  minutes: 60
  cover: soup
  ingredients:
    split-peas-dry: 320, green, rinsed
    garlic: 18
    water: 1400
    salt: 4
    ground-cumin: 6
    paprika: 4
    olive-oil: 40
  steps:
    - Simmer the split peas and garlic in the water, partly covered, for 50 minutes, until they disintegrate.
    - Blend with the salt and half each of the cumin, paprika and oil.
    - Pour into bowls and finish with the remaining oil, cumin and paprika.
- title: Hssoua belboula, barley breakfast soup
  description: Cracked barley simmered with milk and aniseed, sipped between bites of date.
  cuisine: moroccan
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    pearl-barley-dry: 90
    water: 480
    olive-oil: 10
    aniseed: 1.5
    salt: 1
    soya-milk: 320
    dates: 60
  steps:
    - Pulse the barley in a blender until it looks like coarse grit.
    - Simmer it with the water, oil, aniseed and salt for 20 minutes, stirring often, until tender.
    - Add the soya milk, heat for 4 minutes without boiling over and serve with the dates.
- title: Msemen with onion and paprika
  description: Flaky square pan breads folded around spiced onion and parsley.
  cuisine: moroccan
  meal: breakfast
  servings: 4
  minutes: 65
  cover: flatbread
  ingredients:
    plain-flour: 190
    semolina: 100, fine
    salt: 4
    water: 185, warm
    sunflower-oil: 50
    onion: 240, finely chopped
    paprika: 5
    ground-cumin: 3
    parsley: 25, chopped
  steps:
    - Knead the flour, semolina, salt and water for 10 minutes. Shape into small balls, coat in a little of the oil and rest for 25 minutes.
    - Soften the onion in a little more oil over medium heat for 8 minutes and add the paprika, cumin and parsley.
    - Using the remaining oil on your hands and worktop, press each ball out until see-through. Scatter with onion and fold in thirds both ways.
    - Flatten the squares and fry over medium heat for 6 minutes, turning several times, until crisp and golden.
- title: Harira
  description: The silky tomato, lentil and chickpea soup that breaks the fast, warm with ginger and cinnamon.
  cuisine: moroccan
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    olive-oil: 35
    onion: 180, grated
    celery: 120, finely chopped
    ground-ginger: 4
    cinnamon: 2
    turmeric: 2
    lentils-dry: 140
    passata: 520
    water: 1500
    chickpeas-cooked: 320
    salt: 4
    spaghetti-dry: 50, broken small
    plain-flour: 30
    coriander: 40, chopped
  steps:
    - Soften the onion and celery in the oil over medium heat for 6 minutes with the ginger, cinnamon and turmeric.
    - Add the lentils, passata and most of the water and simmer for 30 minutes.
    - Add the chickpeas, salt and spaghetti. Whisk the flour into the remaining cold water and pour it in slowly, stirring.
    - Simmer for 12 minutes, until velvety, and stir in the coriander.
- title: Zaalouk with chickpeas and bread
  description: Aubergine and tomato cooked down to a cumin-scented jam and eaten warm.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 35
  cover: dip
  ingredients:
    aubergine: 420, diced small
    tomato: 340, chopped
    garlic: 12, crushed
    olive-oil: 28
    paprika: 4
    ground-cumin: 3
    salt: 1
    chickpeas-cooked: 160
    lemon-juice: 15
    sourdough-bread: 100
  steps:
    - Put the aubergine, tomato, garlic, oil, paprika, cumin and salt in a frying pan, cover and cook over medium heat for 18 minutes.
    - Uncover, crush with a fork and fry for 9 minutes, until thick and shiny.
    - Stir in the chickpeas and lemon juice and serve with the bread.
- title: Taktouka with butter beans
  description: Charred green peppers stewed with tomato and paprika, made into lunch with butter beans.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    green-pepper: 350, halved
    olive-oil: 28
    garlic: 10, chopped
    tomato: 380, grated
    paprika: 4
    salt: 2
    butter-beans-cooked: 360
    parsley: 15, chopped
  steps:
    - Grill the peppers skin side up on high for 10 minutes, until black. Cover for 5 minutes, then peel and dice.
    - Meanwhile, cook the garlic, tomato, paprika and salt in the oil over medium heat for 14 minutes.
    - Add the peppers and butter beans and fry for 7 minutes, until nearly dry. Stir in the parsley.
- title: Maakouda sandwich with harissa
  description: Turmeric potato cakes squashed into a baguette with tomato and fiery harissa.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    potato-boiled: 320
    garlic: 5, crushed
    coriander: 15, chopped
    ground-cumin: 2
    turmeric: 1
    gram-flour: 40
    water: 50
    sunflower-oil: 24
    baguette: 140
    harissa: 14
    tomato: 120, sliced
  steps:
    - Mash the potato with the garlic, coriander, cumin and turmeric and shape into small, thick cakes.
    - Whisk the gram flour and water to a batter. Dip the cakes and fry in the oil over medium heat for 4 minutes a side, until crisp.
    - Spread the split baguette with the harissa, add the tomato and press the hot cakes inside.
- title: Bakoula, greens with olives and lemon
  description: Finely chopped greens fried with cumin and preserved lemon, piled over white beans.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 22
  cover: stir_fry
  ingredients:
    spinach: 400
    parsley: 40
    olive-oil: 28
    garlic: 12, crushed
    ground-cumin: 3
    paprika: 3
    cannellini-beans-cooked: 320
    preserved-lemon: 10, chopped
    black-olives: 25
    lemon-juice: 15
  steps:
    - Steam the spinach and parsley for 4 minutes, press dry and chop finely.
    - Fry the garlic, cumin and paprika in the oil over medium heat for 1 minute, add the greens and stir for 6 minutes.
    - Fold in the beans, preserved lemon and lemon juice, heat through and dot with the olives.
- title: Khizou mchermel, chermoula carrots with lentils
  description: Tender carrot coins marinated warm in garlic, paprika and vinegar.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    carrot: 420, thickly sliced
    garlic: 12, whole cloves
    olive-oil: 26
    paprika: 3
    ground-cumin: 3
    white-wine-vinegar: 20
    salt: 1.5
    lentils-cooked: 340
    coriander: 20, chopped
  steps:
    - Boil the carrots with the garlic for 9 minutes, until just tender, and drain.
    - Mash the garlic with the oil, paprika, cumin, vinegar and salt in the hot pan, return the carrots and toss over low heat for 2 minutes.
    - Mix in the lentils and coriander and leave for 8 minutes before eating.
- title: L'adess, Moroccan stewed lentils
  description: A workers' café bowl of saucy lentils with ginger, paprika and chunks of pumpkin.
  cuisine: moroccan
  meal: lunch
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    olive-oil: 45
    onion: 170, chopped
    tomato: 350, grated
    garlic: 16, crushed
    paprika: 7
    ground-ginger: 3
    lentils-dry: 320, rinsed
    water: 1100
    pumpkin: 350, cubed
    salt: 5
  steps:
    - Cook the onion, tomato, garlic, paprika and ginger in the oil over medium heat for 8 minutes, until pulpy.
    - Add the lentils and water, cover and simmer for 18 minutes.
    - Add the pumpkin and salt and cook for 18 minutes more, until both are soft and there is still plenty of sauce.
- title: Chorba fassia, Fez vegetable soup
  description: A light saffron broth of finely diced roots, chickpeas and fine noodles.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    olive-oil: 20
    leek: 120, sliced
    carrot: 130, finely diced
    turnip: 130, finely diced
    potato: 160, finely diced
    tomato-puree: 18
    saffron: 0.1
    water: 900
    salt: 2.5
    chickpeas-cooked: 160
    rice-noodles-dry: 45, fine, crumbled
  steps:
    - Sweat the leek, carrot, turnip and potato in the oil over medium heat for 5 minutes.
    - Add the tomato purée, saffron, water, salt and chickpeas and simmer for 14 minutes, until the roots are tender.
    - Scatter in the rice noodles and cook for 3 minutes more.
- title: Moroccan beetroot, orange and chickpea salad
  description: Earthy beetroot and juicy orange with toasted cumin, cinnamon and pumpkin seeds.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    pumpkin-seeds: 25
    cumin-seeds: 2
    orange: 260
    olive-oil: 16
    cinnamon: 0.5
    salt: 1.5
    beetroot-cooked: 280, cubed
    chickpeas-cooked: 260
    red-onion: 40, finely chopped
    mint: 8
  steps:
    - Toast the pumpkin seeds and cumin over medium heat for 2 minutes, until they pop.
    - Peel and cut up the oranges over a bowl and whisk the oil, cinnamon and salt into the juice.
    - Toss in the beetroot, chickpeas and red onion, then top with the orange, mint and seeds.
- title: Batbout stuffed with grilled vegetables
  description: Puffy stovetop pocket breads filled with courgette, peppers and hummus.
  cuisine: moroccan
  meal: lunch
  servings: 4
  minutes: 85
  cover: sandwich
  ingredients:
    strong-white-flour: 160
    semolina: 120, fine
    dried-yeast: 4
    salt: 2.5
    water: 180, warm
    courgette: 350, sliced
    red-pepper: 280, in strips
    olive-oil: 24
    ras-el-hanout: 5
    hummus: 180
  steps:
    - Knead the flour, semolina, yeast, salt and water for 10 minutes. Roll into saucer-sized rounds, cover and leave for 50 minutes.
    - Toss the courgette and red pepper with the oil and ras el hanout and grill on high for 12 minutes, until charred.
    - Cook the breads in a dry pan over medium heat for 5 minutes, flipping often, until they balloon.
    - Slit, spread with the hummus and fill with the vegetables.
- title: Kalinti, Tangier chickpea flan
  description: A wobbly baked chickpea custard, sold hot by the slice with cumin and chilli.
  cuisine: moroccan
  meal: lunch
  servings: 4
  minutes: 80
  cover: pie
  ingredients:
    gram-flour: 270
    water: 650
    soya-milk: 250
    sunflower-oil: 55
    salt: 4
    ground-cumin: 4
    cayenne: 1
    tomato: 400, sliced
  steps:
    - Blend the gram flour, water, soya milk, oil and salt and rest the batter for 30 minutes.
    - Stir, pour into a wide non-stick tin and bake at 210°C (410°F) for 38 minutes, until blistered on top and softly set.
    - Wait 10 minutes, dust with the cumin and cayenne and serve in wedges with the tomato.
- title: Salade jardinière, Moroccan rice platter
  description: A dome of herbed rice ringed with separate little mounds of dressed vegetables.
  cuisine: moroccan
  meal: lunch
  servings: 4
  minutes: 30
  cover: bowl
  ingredients:
    white-rice-dry: 180
    potato: 350, diced
    carrot: 250, diced
    green-beans: 220, chopped
    olive-oil: 50
    white-wine-vinegar: 35
    dijon-mustard: 14
    salt: 2.5
    sweetcorn-canned: 140
    parsley: 20, chopped
    beetroot-cooked: 250, diced
  steps:
    - Boil the rice for 12 minutes, rinse cold and drain. Steam the potato, carrot and green beans side by side for 11 minutes, until tender.
    - Shake the oil, vinegar, mustard and salt together. Mix a third into the rice with the sweetcorn and parsley.
    - Dress the steamed vegetables and the beetroot separately with the rest and arrange them in heaps around the rice.
- title: Foul mchermel, broad beans in chermoula
  description: Spring broad beans simmered in red chermoula and spooned over couscous.
  cuisine: moroccan
  meal: lunch
  servings: 2
  minutes: 22
  cover: curry_rice
  ingredients:
    olive-oil: 24
    garlic: 10, crushed
    paprika: 4
    ground-cumin: 2
    broad-beans: 380
    water: 280, boiling
    salt: 1
    couscous-dry: 90
    preserved-lemon: 14, sliced
    coriander: 25, chopped
  steps:
    - Warm the garlic, paprika and cumin in the oil over medium heat for 1 minute. Add the broad beans, salt and half the water, cover and simmer for 12 minutes.
    - Meanwhile, soak the couscous in the remaining water for 5 minutes and fluff it.
    - Add the preserved lemon and coriander to the beans, boil until the sauce is oily and spoon over the couscous.
