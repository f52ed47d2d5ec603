- title: Risotto alla milanese
  description: Milan's golden saffron risotto, beaten with cold butter until it ripples.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    risotto-rice-dry: 340
    onion: 90, very finely chopped
    unsalted-butter: 60
    white-wine: 80
    vegetable-stock: 600
    water: 600
    saffron: 0.3
    vegetarian-hard-cheese: 70, grated
  steps:
    - Heat the stock and water with the saffron. Soften the onion in a third of the butter over low heat for 6 minutes.
    - Toast the rice with the onion for 2 minutes, add the wine, then ladle in the saffron broth over medium heat for 17 minutes, stirring often.
    - Take off the heat, beat in the cheese and remaining butter and cover for 2 minutes. It should flow when the plate is tilted.
- title: Mushroom risotto
  description: Dried mushrooms flavour the broth, and fresh ones are fried dark for the top.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    risotto-rice-dry: 330
    chestnut-mushrooms: 500, sliced
    dried-shiitake: 20
    water: 1300, boiling
    shallot: 90, chopped
    garlic: 8, chopped
    white-wine: 100
    olive-oil: 50
    nutritional-yeast: 20
    parsley: 12, chopped
    salt: 5
  steps:
    - Steep the shiitake in the water with the salt for 15 minutes, then chop them and keep the broth hot.
    - Meanwhile, fry the chestnut mushrooms in half the oil over high heat for 9 minutes and set half aside.
    - Add the shallot, garlic and shiitake to the pan for 3 minutes, then the rice and wine. Feed with broth over medium heat for 18 minutes, until creamy.
    - Beat in the nutritional yeast and remaining oil and top with the reserved mushrooms and parsley.
- title: Risi e bisi
  description: Venetian rice and peas, halfway between a risotto and a soup.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    risotto-rice-dry: 280
    peas: 600
    spring-onion: 100, sliced
    vegan-butter: 50
    vegetable-stock: 700
    water: 650
    nutritional-yeast: 15
    parsley: 20, chopped
  steps:
    - Blend a third of the peas with the water. Melt the spring onion in half the vegan butter over low heat for 4 minutes.
    - Add the rice and stock and simmer for 10 minutes, stirring occasionally.
    - Pour in the pea liquid and whole peas and simmer for 8 minutes, until the rice is tender and still needs a spoon.
    - Stir in the nutritional yeast, parsley and remaining butter.
- title: Squash and sage risotto
  description: Roasted butternut squash, half mashed into the rice and half left in sticky cubes.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    risotto-rice-dry: 300
    butternut-squash: 700, cubed
    onion: 120, chopped
    dried-sage: 2
    vegetable-stock: 750
    water: 450
    olive-oil: 45
    pumpkin-seeds: 40
    black-pepper: 1
  steps:
    - Roast the squash with the sage and half the oil at 220°C (425°F) for 30 minutes, adding the pumpkin seeds for the last 4 minutes.
    - Meanwhile, heat the stock with the water. Cook the onion in the remaining oil for 6 minutes and stir in the rice until hot to the touch.
    - Add the liquid by the ladle over medium heat for 18 minutes, until the grains have only a slight bite.
    - Mash in half the squash, season with the pepper and spoon the rest, with the seeds, on top.
- title: Asparagus and lemon risotto
  description: A spring risotto cooked in a broth made from the asparagus trimmings.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    risotto-rice-dry: 340
    asparagus: 500
    shallot: 80, chopped
    water: 1400
    white-wine: 80
    olive-oil: 30
    cashew-butter: 50
    lemon-zest: 4
    lemon-juice: 25
    salt: 5
  steps:
    - Snap off the asparagus ends, simmer them in the water and salt for 10 minutes and discard them. Slice the spears, leaving the tips whole.
    - Soften the shallot in the oil over medium heat, add the rice and let it drink the wine.
    - Stir in the broth gradually for 18 minutes, adding the sliced asparagus after 10 minutes and the tips after 14 minutes.
    - Finish off the heat with the cashew butter, lemon zest and lemon juice, beating until creamy.
- title: Red wine and radicchio risotto
  description: A bittersweet, garnet-coloured risotto from Treviso.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    risotto-rice-dry: 340
    radicchio: 350, shredded
    red-onion: 110, chopped
    red-wine: 250
    vegetable-stock: 650, hot
    water: 400, hot
    vegan-butter: 55
    balsamic-vinegar: 10
  steps:
    - Wilt the onion and two thirds of the radicchio in half the vegan butter over medium heat for 5 minutes.
    - Stir in the rice, pour in the wine and bubble for 3 minutes, until the grains are purple and nearly dry.
    - Add the stock and then the water a little at a time for 16 minutes, until tender.
    - Fold in the vinegar with the remaining radicchio and butter.
- title: Tomato risotto
  description: Rice simmered in tomato broth and topped with blistered cherry tomatoes.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    risotto-rice-dry: 340
    passata: 400
    cherry-tomatoes: 300
    water: 950
    onion: 100, chopped
    olive-oil: 50
    nutritional-yeast: 15
    basil: 15
    salt: 4
  steps:
    - Bring the passata, water and salt to a simmer. Blister the cherry tomatoes in half the oil over high heat for 3 minutes and lift them out.
    - Lower the heat to medium, soften the onion in the same pan for 4 minutes and add the rice.
    - Ladle in the red broth over 19 minutes, stirring well as tomato catches easily.
    - Beat in the nutritional yeast and remaining oil, then add the blistered tomatoes and basil.
- title: Beetroot risotto with walnuts
  description: Grated beetroot turns the rice crimson, with horseradish yogurt to cut its sweetness.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    risotto-rice-dry: 300
    beetroot: 400, grated
    red-onion: 110, chopped
    thyme: 3
    vegetable-stock: 600, hot
    water: 600, hot
    olive-oil: 30
    walnuts: 60, toasted
    soya-yogurt: 120
    horseradish: 15
  steps:
    - Cook the onion, beetroot and thyme in the oil over medium heat for 10 minutes, until limp.
    - Add the rice, then the stock and water in stages, stirring for 20 minutes, until both rice and beetroot are soft.
    - Mix the soya yogurt with the horseradish, swirl it into each plate and break the walnuts over.
- title: Panissa vercellese, risotto with borlotti beans
  description: The rice growers' supper from Piedmont, sturdy with beans, red wine and smoked tofu.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 35
  cover: rice
  ingredients:
    risotto-rice-dry: 270
    borlotti-beans-cooked: 420
    smoked-tofu: 180, crumbled
    onion: 120, chopped
    red-wine: 150
    tomato-puree: 25
    water: 1050, hot
    olive-oil: 35
    black-pepper: 2
    salt: 4
  steps:
    - Fry the tofu and onion in the oil over medium heat for 8 minutes, until browned.
    - Stir in the rice and tomato purée, add the wine and let it vanish.
    - Mash a third of the beans and add them with the whole ones and the salt. Work in the water gradually for 18 minutes, until thick.
    - Grind in the pepper and leave covered for 3 minutes.
- title: Leek orzotto
  description: Pearl barley cooked like risotto with sweet leeks and butter beans.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 55
  cover: rice
  ingredients:
    pearl-barley-dry: 290
    leek: 550, sliced
    butter-beans-cooked: 300
    vegetable-stock: 700
    water: 550
    white-wine: 80
    olive-oil: 40
    nutritional-yeast: 20
    chives: 10, snipped
  steps:
    - Sweat the leeks in the oil, covered, over low heat for 10 minutes.
    - Add the barley and wine, then the stock and water, and simmer for 35 minutes, stirring more often as it thickens, until plump.
    - Stir in the beans and nutritional yeast vigorously for 3 minutes to release the starch, and sprinkle with the chives.
- title: Farrotto with chestnuts and kale
  description: Chewy spelt simmered until creamy with rosemary, chestnuts and dark greens.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    spelt-dry: 300
    chestnuts-cooked: 180, broken
    kale: 250, shredded
    onion: 120, chopped
    rosemary: 3, chopped
    vegetable-stock: 700
    water: 500
    olive-oil: 45
    nutritional-yeast: 15
  steps:
    - Pulse the spelt briefly in a blender to crack some grains. Soften the onion in half the oil over medium heat for 5 minutes.
    - Add the spelt, stock and water and simmer for 30 minutes, then stir in the kale and nutritional yeast for 7 minutes more, until tender.
    - Fry the chestnuts and rosemary in the remaining oil for 3 minutes, until crisp at the edges, and spoon over.
- title: Green risotto with spinach and almonds
  description: A last-minute purée of spinach and parsley keeps this risotto emerald bright.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    risotto-rice-dry: 320
    spinach: 400
    parsley: 25
    onion: 100, chopped
    water: 1150, hot
    olive-oil: 40
    flaked-almonds: 50, toasted
    nutmeg: 0.5
    lemon-juice: 15
    salt: 4
  steps:
    - Cook the onion in half the oil over medium heat for 4 minutes. Add the rice and salt, then the water by degrees for 17 minutes.
    - Meanwhile, blanch the spinach and parsley for 30 seconds and blend, still wet, with the nutmeg and remaining oil.
    - Stir the purée into the tender rice for just a minute. Add the lemon juice and scatter with the almonds.
- title: Fennel risotto with goat's cheese
  description: Caramelised fennel and orange zest in a risotto finished with tangy cheese.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    risotto-rice-dry: 310
    fennel: 500, thinly sliced, fronds kept
    goats-cheese: 120
    white-wine: 100
    vegetable-stock: 550, hot
    water: 550, hot
    olive-oil: 30
    orange-zest: 3
  steps:
    - Cook the fennel in the oil over medium heat for 14 minutes, until golden and sweet.
    - Add the rice and wine, and once dry keep it just covered with the stock and water for 18 minutes, stirring.
    - Melt in half the goat's cheese with the orange zest. Crumble the rest on top with the fennel fronds.
- title: Tiella of rice, potatoes and courgettes
  description: Puglia's layered bake, where raw rice cooks in the juices of the vegetables.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 85
  cover: casserole
  ingredients:
    risotto-rice-dry: 240, rinsed
    potato: 600, thinly sliced
    courgette: 350, sliced
    tomato: 350, sliced
    onion: 180, sliced
    garlic: 10, chopped
    parsley: 20, chopped
    olive-oil: 60
    water: 580
    salt: 5
  steps:
    - Mix the garlic, parsley, salt and oil. Spread the onion in a deep dish and add half the potato, courgette and tomato, spooning on the seasoned oil as you go.
    - Level the rice over them and repeat the vegetables, finishing with potato. Pour the water down the side.
    - Cover and bake at 190°C (375°F) for 35 minutes, then uncovered for 25 minutes, until crusty and dry. Stand for 10 minutes.
- title: Pizza margherita
  description: A puffy-rimmed base with crushed tomato, mozzarella and basil.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 165
  cover: pizza
  ingredients:
    strong-white-flour: 460
    water: 300, lukewarm
    dried-yeast: 3
    salt: 4
    tomatoes-canned: 320, crushed
    mozzarella: 220, torn and drained
    basil: 12
    olive-oil: 20
  steps:
    - Knead the flour, water, yeast and salt for 10 minutes and leave to double, about 90 minutes. Shape one ball per serving and prove for 30 minutes more.
    - Heat a heavy tray at the top of the oven at 250°C (480°F). Press each ball out from the centre, sparing the rim.
    - Spread with the tomatoes, slide onto the tray and bake for 4 minutes. Add the mozzarella and bake for 4 minutes more, until the crust spots brown.
    - Finish with the basil and oil.
- title: Pizza marinara
  description: The oldest Neapolitan pizza needs only tomato, slivered garlic and oregano.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 540
  cover: pizza
  ingredients:
    strong-white-flour: 500
    water: 340
    dried-yeast: 1
    salt: 7
    passata: 450
    garlic: 16, shaved
    dried-oregano: 3
    olive-oil: 50
  steps:
    - In the morning, stir the flour, water, yeast and most of the salt to a shaggy dough. Cover and leave for 7 hours, until bubbly.
    - Fold into one tight ball per serving and rest for 1 hour. Preheat a baking stone or tray at 250°C (480°F).
    - Stretch the balls over your knuckles and top with the passata, remaining salt, garlic, oregano and a spiral of oil.
    - Bake singly for 7 minutes, until the rim is charred in places.
- title: Pizza ortolana
  description: A part-wholemeal pizza covered in griddled aubergine, courgette and peppers.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 105
  cover: pizza
  ingredients:
    strong-white-flour: 300
    wholemeal-flour: 150
    water: 300, lukewarm
    dried-yeast: 6
    passata: 300
    aubergine: 250, thinly sliced
    courgette: 250, thinly sliced
    red-pepper: 180, in strips
    olive-oil: 50
    basil: 10
    salt: 6
  steps:
    - Knead the white and wholemeal flours with the water, yeast and two thirds of the salt until springy, and leave for 1 hour.
    - Brush the aubergine, courgette and pepper with most of the oil and griddle over high heat for 3 minutes a side. Season with the remaining salt.
    - Roll the dough into thin rounds, spread with the passata and drape with the vegetables.
    - Bake on hot trays at 240°C (475°F) for 10 minutes, until crisp beneath, then add the basil and last of the oil.
- title: Pizza with potato and rosemary
  description: Roman bakery pizza shingled with paper-thin potato that curls and crisps.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 140
  cover: pizza
  ingredients:
    strong-white-flour: 400
    water: 300, lukewarm
    dried-yeast: 4
    potato: 550, shaved
    onion: 80, shaved
    rosemary: 5
    olive-oil: 55
    black-pepper: 1
    salt: 7
  steps:
    - Beat the flour, water, yeast and half the salt to a wet dough and let it rise for 90 minutes. Meanwhile, soak the potato slices.
    - Dry the potato well and toss with the onion, rosemary, pepper, remaining salt and two thirds of the oil.
    - Coax the dough across a tray greased with the remaining oil and overlap the potato right to the edges.
    - Bake low in the oven at 240°C (475°F) for 22 minutes, until the slices are tender and brown-tipped.
- title: Pizza ai funghi with garlic cashew cream
  description: A white pizza with thyme mushrooms on a garlicky cream that browns in the oven.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 105
  cover: pizza
  ingredients:
    strong-white-flour: 430
    water: 420, lukewarm
    dried-yeast: 6
    cashews: 110
    garlic: 8
    lemon-juice: 15
    chestnut-mushrooms: 450, sliced
    thyme: 3
    olive-oil: 30
    salt: 7
  steps:
    - Make a dough from the flour, yeast, two thirds of the water and half the salt. Knead well and let it rise for 1 hour while the cashews soak in the remaining water.
    - Blend the cashews and their water with the garlic, lemon juice and remaining salt.
    - Fry the mushrooms and thyme in the oil over high heat for 6 minutes to drive off their moisture.
    - Stretch the dough into rounds, spread with the cream, add the mushrooms and bake at 240°C (475°F) for 10 minutes, until golden.
- title: Pizza fiorentina
  description: Spinach and mozzarella pizza with a soft egg baked in the middle.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 95
  cover: pizza
  ingredients:
    strong-white-flour: 210
    water: 135, lukewarm
    dried-yeast: 3
    passata: 140
    spinach: 200
    mozzarella: 90, torn
    egg: 110
    nutmeg: 0.3
    olive-oil: 10
    salt: 1.5
  steps:
    - Knead the flour, water, yeast and salt until smooth and leave somewhere warm for 1 hour.
    - Wilt the spinach in the oil with the nutmeg over medium heat and press it dry in a sieve.
    - Shape one base per serving and top with the passata, mozzarella and a ring of spinach. Bake at 240°C (475°F) for 5 minutes.
    - Crack an egg into each ring and bake for 5 minutes more, until the white is set.
- title: Pizza capricciosa with smoked tofu
  description: A fully loaded pizza of artichokes, mushrooms, olives and shaved smoked tofu.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 105
  cover: pizza
  ingredients:
    strong-white-flour: 440
    water: 285, lukewarm
    dried-yeast: 6
    passata: 320
    smoked-tofu: 200, shaved
    artichoke-hearts: 140, quartered
    mushrooms: 150, thinly sliced
    black-olives: 40
    dried-oregano: 2
    olive-oil: 40
    salt: 3
  steps:
    - Work the flour, water, yeast and salt for 8 minutes, cover and leave for 70 minutes, until doubled.
    - Turn the tofu, mushrooms and artichokes in the oil and oregano so that they roast without drying.
    - Pull the dough into thin bases, cover with the passata and arrange the toppings and olives in one layer.
    - Bake on preheated trays at 250°C (480°F) for 9 minutes, until the tofu frills at the edges.
- title: Sfincione, Palermo's onion pizza
  description: A thick, spongy tray pizza under sweet onion sauce and oregano crumbs.
  cuisine: italian
  meal: dinner
  servings: 6
  minutes: 180
  cover: pizza
  ingredients:
    strong-white-flour: 350
    semolina: 200
    water: 410, lukewarm
    dried-yeast: 6
    onion: 550, sliced
    tomatoes-canned: 600
    capers: 25
    breadcrumbs: 70
    dried-oregano: 3
    olive-oil: 80
    salt: 6
  steps:
    - Beat the flour, semolina, water, yeast and salt for 5 minutes and leave the sticky dough for 90 minutes.
    - Meanwhile, stew the onions in a third of the oil over low heat for 20 minutes, add the tomatoes and capers and reduce for 20 minutes more. Cool.
    - Spread the dough in a tin with half the remaining oil and prove for 40 minutes.
    - Spoon on the sauce, then the breadcrumbs rubbed with the oregano and last of the oil. Bake at 220°C (425°F) for 27 minutes, until the base is fried gold.
- title: Calzone with tofu ricotta and broccoli
  description: Folded pizzas stuffed with garlicky tofu, broccoli and sun-dried tomato.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 105
  cover: dumplings
  ingredients:
    strong-white-flour: 380
    water: 240, lukewarm
    dried-yeast: 5
    firm-tofu: 380
    broccoli: 300, chopped
    sun-dried-tomatoes: 45, chopped
    nutritional-yeast: 20
    garlic: 8, crushed
    passata: 80
    olive-oil: 35
    salt: 6
  steps:
    - Knead the flour, water, dried yeast and half the salt to a firm dough and let it rise for 1 hour.
    - Steam the broccoli for 3 minutes. Mash the tofu with the nutritional yeast, garlic, oil and remaining salt, then add the broccoli and sun-dried tomatoes.
    - Roll one round per serving, heap filling on one side, fold and crimp tightly.
    - Smear the tops with the passata, cut a vent and bake at 230°C (450°F) for 17 minutes, until swollen and browned.
- title: Frying-pan pizza diavola
  description: A no-yeast pizza with spicy paprika seitan, started on the hob and finished under the grill.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 25
  cover: pizza
  ingredients:
    plain-flour: 180
    baking-powder: 5
    soya-yogurt: 150
    passata: 130
    seitan: 120, thinly sliced
    smoked-paprika: 3
    fennel-seeds: 1
    red-chilli: 10, sliced
    red-onion: 50, sliced
    olive-oil: 25
  steps:
    - Bring the flour, baking powder and soya yogurt together into a soft dough and roll one pan-sized round per serving.
    - Rub the seitan with the paprika, fennel seeds and half the oil. Heat the grill to high.
    - Cook each base in some of the remaining oil in an ovenproof pan over medium heat for 3 minutes, flip and top with the passata, seitan, onion and chilli.
    - Grill for 4 minutes, until the seitan sizzles.
- title: Pizza di scarola
  description: Naples' double-crust pizza of bitter leaves, olives, sultanas and pine nuts.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 125
  cover: pie
  ingredients:
    plain-flour: 400
    water: 240, lukewarm
    dried-yeast: 5
    chicory: 400, shredded
    romaine-lettuce: 400, shredded
    black-olives: 70
    sultanas: 40
    pine-nuts: 35
    garlic: 8, sliced
    olive-oil: 55
    salt: 5
  steps:
    - Knead the flour, water, yeast, salt and a third of the oil until soft, and let it rise for 70 minutes.
    - Fry the garlic, olives, sultanas and pine nuts in half the remaining oil for 2 minutes. Add the chicory and lettuce and cook over high heat for 12 minutes, until dry. Cool.
    - Line a round tin with just over half the dough, fill, cover with the rest and seal.
    - Prick, brush with the last of the oil and bake at 200°C (400°F) for 30 minutes, until golden.
- title: Pizza quattro formaggi
  description: A thin white pizza with mozzarella, blue cheese, ricotta and nutty Swiss cheese.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 105
  cover: pizza
  ingredients:
    strong-white-flour: 420
    water: 265, lukewarm
    dried-yeast: 5
    mozzarella: 140, torn
    blue-cheese: 70
    ricotta: 120
    swiss-cheese: 70, grated
    rocket: 50
    salt: 3
  steps:
    - Mix the flour, water, yeast and salt, knead until stretchy and leave covered for 75 minutes.
    - Roll into very thin rounds and spread with the ricotta. Scatter on the mozzarella and Swiss cheese, then dot with the blue cheese.
    - Bake on a hot tray at 250°C (480°F) for 7 minutes, until the cheeses run together, and top with the rocket.
