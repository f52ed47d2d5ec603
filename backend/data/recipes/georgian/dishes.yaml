- title: Chirbuli, Adjarian eggs with walnuts
  description: Eggs cooked in a tomato and onion sauce thickened with pounded walnuts.
  cuisine: georgian
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    butter: 14
    onion: 150, finely chopped
    tomato: 280, grated
    walnuts: 40, ground
    garlic: 5, crushed
    ground-coriander: 2
    water: 80
    salt: 1.5
    egg: 200
    dill: 6, chopped
  steps:
    - Soften the onion in the butter over medium heat for 7 minutes, add the tomato and cook for 5 minutes.
    - Stir in the walnuts, garlic, ground coriander, water and salt and simmer for 2 minutes.
    - Slip in the eggs, cover and cook on low for 5 minutes, until the whites are opaque. Scatter with the dill.
- title: Chvishtari, cheese cornbread
  description: Svaneti's pan-fried corn cakes, crusty outside with strings of cheese within.
  cuisine: georgian
  meal: breakfast
  servings: 4
  minutes: 28
  cover: fritters
  ingredients:
    cornmeal: 230, fine
    whole-milk: 220, hot
    mozzarella: 140, grated
    feta: 60, crumbled
    sunflower-oil: 24
    tomato: 320, in wedges
  steps:
    - Stir the milk into the cornmeal and leave for 5 minutes, then knead in the mozzarella and feta.
    - Pat into palm-sized ovals a finger thick.
    - Fry in the oil over medium-low heat for 6 minutes a side, covered for the first side, until deep gold. Eat hot with the tomato.
- title: Korkoti, wheat with walnuts and raisins
  description: Whole grains cooked until creamy and enriched with ground walnuts.
  cuisine: georgian
  meal: breakfast
  servings: 4
  minutes: 75
  cover: porridge
  ingredients:
    spelt-dry: 230
    water: 1100
    salt: 1
    raisins: 80
    walnuts: 70
    brown-sugar: 30
    pear: 240, sliced
  steps:
    - Simmer the spelt in the water with the salt, covered, for 1 hour, until burst and porridgy.
    - Grind most of the walnuts and stir in with the raisins and sugar. Cook on low for 6 minutes, until milky.
    - Top with the pear and the remaining walnuts.
- title: Lobiani, bean-filled bread
  description: A flat round loaf from Racha, stuffed edge to edge with peppery mashed beans.
  cuisine: georgian
  meal: lunch
  servings: 4
  minutes: 105
  cover: flatbread
  ingredients:
    plain-flour: 290
    dried-yeast: 4
    water: 180, warm
    salt: 5
    sunflower-oil: 45
    onion: 180, finely chopped
    kidney-beans-cooked: 480
    smoked-paprika: 3
    black-pepper: 2
  steps:
    - Knead the flour, yeast, water and half the salt until soft and leave for 1 hour.
    - Brown the onion in most of the oil over medium heat for 10 minutes and mash with the beans, smoked paprika, black pepper and remaining salt. Cool.
    - Wrap balls of filling in equal-sized rounds of dough, pinch shut and press out to a finger's thickness. Make a hole in the top.
    - Bake at 230°C (450°F) for 15 minutes, until browned, and brush with the remaining oil.
- title: Imeruli khachapuri
  description: A thin, round cheese bread made with quick yogurt dough and cooked in a pan.
  cuisine: georgian
  meal: lunch
  servings: 4
  minutes: 50
  cover: flatbread
  ingredients:
    plain-flour: 270
    baking-powder: 4
    plain-yogurt: 190
    mozzarella: 180, grated
    feta: 90, crumbled
    butter: 18
    cucumber: 300, sliced
  steps:
    - Mix the flour, baking powder and yogurt to a soft dough and rest for 20 minutes.
    - Squeeze the mozzarella and feta into one ball per serving. Gather a round of dough over each, seal and roll out gently to the size of a side plate.
    - Cook in a dry covered pan over medium-low heat for 5 minutes, turn and cook uncovered for 4 minutes, until spotted brown.
    - Rub with the butter and serve with the cucumber.
- title: Spinach pkhali with bread
  description: Cool balls of spinach and spiced walnut paste, each topped with pomegranate.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 25
  cover: bites
  ingredients:
    spinach: 400
    walnuts: 70
    garlic: 5
    coriander: 18
    fenugreek-seeds: 0.5, ground
    ground-coriander: 2
    white-wine-vinegar: 12
    salt: 0.5
    pomegranate-seeds: 40
    sourdough-bread: 110
  steps:
    - Blanch the spinach for 2 minutes, cool, squeeze hard and chop finely.
    - Grind the walnuts, garlic, fresh coriander, fenugreek, ground coriander, vinegar and salt to a paste.
    - Knead with the spinach, roll into walnut-sized balls and press the pomegranate seeds on top. Serve with the bread.
- title: Georgian tomato salad with walnut dressing
  description: Chunky tomatoes and cucumber in a creamy walnut dressing with basil, over white beans.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    walnuts: 60
    garlic: 4
    green-chilli: 6
    salt: 2
    red-wine-vinegar: 16
    water: 45
    tomato: 360, in wedges
    cucumber: 220, in chunks
    cannellini-beans-cooked: 220
    basil: 14, torn
  steps:
    - Pound the walnuts, garlic, chilli and salt until oily, then loosen with the vinegar and water.
    - Turn the beans, tomatoes and cucumber through the dressing with your hands.
    - Add the basil and serve before the tomatoes lose their juice.
- title: Lobio nigvzit, cold beans with walnuts
  description: Red beans bound in a tangy walnut and herb paste with raw onion and celery.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    walnuts: 50
    garlic: 5
    ground-coriander: 2
    cayenne: 0.5
    salt: 2
    pomegranate-juice: 70
    kidney-beans-cooked: 420
    red-onion: 60, thinly sliced
    celery: 80, thinly sliced
    coriander: 20, chopped
  steps:
    - Blend the walnuts, garlic, ground coriander, cayenne, salt and pomegranate juice to a thick sauce.
    - Stir it into the beans firmly enough to break a few.
    - Fold in the celery and fresh coriander and top with the red onion.
- title: Mushroom kharcho
  description: A sour, spicy rice soup with browned mushrooms, plums and ground walnuts.
  cuisine: georgian
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    sunflower-oil: 32
    chestnut-mushrooms: 520, quartered
    onion: 220, chopped
    plum: 200, tart, chopped
    tomato-puree: 50
    ground-coriander: 6
    chilli-flakes: 2
    water: 1450
    white-rice-dry: 140
    salt: 5
    walnuts: 80, ground
    garlic: 16, crushed
  steps:
    - Brown the mushrooms and onion in the oil over high heat for 10 minutes.
    - Add the plums, tomato purée, ground coriander and chilli flakes and cook for 5 minutes, until the fruit collapses.
    - Add the water, rice and salt and simmer for 14 minutes.
    - Stir in the walnuts and garlic, simmer for 4 minutes and rest briefly before serving.
- title: Matsvnis supi, Georgian yogurt soup
  description: A tangy warm soup of yogurt, sweet onions and rice, green with dill and mint.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 28
  cover: soup
  ingredients:
    butter: 18
    onion: 200, finely chopped
    white-rice-dry: 60
    water: 480
    salt: 2
    plain-yogurt: 400
    egg: 50
    dill: 12, chopped
    mint: 6, chopped
  steps:
    - Soften the onion in the butter over medium heat for 7 minutes. Add the rice, water and salt and simmer for 12 minutes.
    - Whisk the yogurt with the egg and a ladle of the broth, then pour into the pan.
    - Stir on low for 5 minutes, until steaming and slightly thickened, and add the dill and mint.
- title: Mtsvane lobio, herbed green beans
  description: Soft green beans and new potatoes stewed with tomato and three fresh herbs.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    green-beans: 420, snapped
    new-potatoes: 320, quartered
    sunflower-oil: 28
    onion: 140, chopped
    tomato: 280, chopped
    garlic: 8, crushed
    salt: 2
    basil: 12, chopped
    coriander: 15, chopped
    dill: 10, chopped
  steps:
    - Boil the green beans and potatoes together for 12 minutes and drain.
    - Meanwhile, fry the onion in the oil over medium heat for 7 minutes and add the tomato for 5 minutes.
    - Add the vegetables, garlic and salt, cover and stew for 8 minutes. Stir in the basil, coriander and dill off the heat.
- title: Shechamandi, spinach and cornmeal soup
  description: A quick fasting-day soup of spinach and leek, thickened with cornmeal and walnuts.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    sunflower-oil: 15
    leek: 180, finely sliced
    cornmeal: 55
    water: 800
    salt: 2
    spinach: 280, chopped
    walnuts: 50, ground
    garlic: 6, crushed
    white-wine-vinegar: 12
  steps:
    - Soften the leek in the oil over medium heat for 5 minutes and stir in the cornmeal.
    - Whisk in the water and salt and simmer for 10 minutes.
    - Add the spinach, walnuts and garlic and cook for 4 minutes, until the leaves are soft. Sharpen with the vinegar.
- title: Ispanakhi wrap with tofu and ajika
  description: Griddled flatbread filled with spinach, crumbled tofu and a raw red pepper relish.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 20
  cover: wrap
  ingredients:
    red-pepper: 100
    red-chilli: 12
    garlic: 6
    ground-coriander: 2
    salt: 1
    sunflower-oil: 14
    firm-tofu: 240, crumbled
    spinach: 200
    dried-tarragon: 1
    flour-tortilla: 120
  steps:
    - Pulse the red pepper, chilli, garlic, ground coriander and salt to a coarse relish and drain it briefly.
    - Fry the tofu in the oil over high heat for 5 minutes, then add the spinach and tarragon and cook until dry.
    - Spread the tortillas with the relish, add the filling and fold into parcels. Toast in the wiped pan for 2 minutes a side.
- title: Lobios supi, Georgian bean and leek soup
  description: A brothy borlotti soup with leek, celery leaves and a handful of dill.
  cuisine: georgian
  meal: lunch
  servings: 2
  minutes: 28
  cover: stew
  ingredients:
    sunflower-oil: 22
    leek: 220, sliced
    celery: 90, with leaves, chopped
    ground-coriander: 3
    borlotti-beans-cooked: 420
    water: 650
    bay-leaves: 0.3
    salt: 2.5
    dill: 15, chopped
    red-wine-vinegar: 10
  steps:
    - Cook the leek and celery in the oil over medium heat for 7 minutes, then add the ground coriander.
    - Mash a third of the beans and add with the rest, the water, bay and salt. Simmer for 15 minutes, until cloudy and rich.
    - Remove the bay and add the dill and vinegar.
- title: Lobio with mchadi corn cakes
  description: Half-crushed red beans with pounded coriander and garlic, with crusty corn cakes for dipping.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    sunflower-oil: 50
    onion: 260, chopped
    kidney-beans-cooked: 880
    water: 620, hot
    coriander: 45
    garlic: 16
    fenugreek-seeds: 2, ground
    salt: 5
    red-wine-vinegar: 18
    cornmeal: 240, fine
  steps:
    - Brown the onion in half the oil over medium heat for 8 minutes. Add the beans and two-thirds of the water and simmer for 12 minutes, crushing as you stir.
    - Pound the coriander, garlic, fenugreek and most of the salt and stir in with the vinegar.
    - Knead the cornmeal with the remaining water and salt and pat into small ovals.
    - Fry in the remaining oil over medium heat for 5 minutes a side, until crusty, and serve with the beans.
- title: Ajapsandali
  description: Georgia's late-summer stew of aubergine, peppers and potato, loaded with basil and coriander.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    sunflower-oil: 65
    aubergine: 800, in chunks
    onion: 220, sliced
    red-pepper: 350, sliced
    potato: 550, cubed
    tomato: 600, grated
    salt: 3
    garlic: 18, crushed
    basil: 25, chopped
    coriander: 35, chopped
    sourdough-bread: 200
  steps:
    - Brown the aubergine in two-thirds of the oil over medium-high heat, in batches, and set aside.
    - Soften the onion and red peppers in the remaining oil for 7 minutes. Add the potato, tomato, salt and aubergine, cover and simmer for 25 minutes, until tender.
    - Stir in the garlic, basil and coriander, rest for 5 minutes and serve with the bread.
- title: Mushroom khinkali
  description: Big pleated dumplings with a juicy, peppery mushroom filling, held by the knot and eaten by hand.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 85
  cover: dumplings
  ingredients:
    plain-flour: 400
    water: 300
    salt: 5
    sunflower-oil: 48
    onion: 220, finely chopped
    chestnut-mushrooms: 650, finely chopped
    caraway-seeds: 2, ground
    coriander: 25, chopped
    black-pepper: 3
  steps:
    - Knead the flour with two-thirds of the water and half the salt for 10 minutes, until stiff and smooth. Rest for 30 minutes.
    - Fry the onion and mushrooms in the oil over medium-high heat for 9 minutes. Add the caraway, coriander, half the black pepper and the remaining water and salt, and cool.
    - Roll the dough into thin saucer-sized rounds, fill, pleat all round and twist firmly shut.
    - Boil in batches for 8 minutes, until they float and swell. Serve with the remaining pepper.
- title: Adjaruli khachapuri
  description: A bread boat of molten cheese with an egg stirred in at the table.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 105
  cover: pizza
  ingredients:
    strong-white-flour: 330
    dried-yeast: 5
    semi-skimmed-milk: 230, warm
    salt: 1
    mozzarella: 200, grated
    feta: 90, crumbled
    ricotta: 130
    egg: 200, one per serving
    unsalted-butter: 24
  steps:
    - Knead the flour, yeast, milk and salt for 8 minutes and leave for 1 hour, until doubled.
    - Roll one oval per serving, roll the long sides inwards and twist the ends into a boat. Fill with the mozzarella, feta and ricotta mashed together.
    - Bake at 240°C (475°F) for 11 minutes. Crack an egg into each and bake for 3 to 4 minutes, until the white is just set.
    - Add the butter, stir it all together and dip in pieces of the crust.
- title: Mushroom chakapuli with tarragon
  description: A sharp green spring stew of oyster mushrooms, white wine and tarragon, with beans and potatoes.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    sunflower-oil: 48
    oyster-mushrooms: 650, torn
    spring-onion: 220, sliced
    white-wine: 220
    new-potatoes: 550, halved
    plum: 180, unripe, chopped
    dried-tarragon: 7
    water: 420
    salt: 5
    butter-beans-cooked: 420
    coriander: 60, chopped
  steps:
    - Fry the mushrooms in the oil over high heat for 7 minutes. Add the spring onions and wine and boil for 2 minutes.
    - Add the potatoes, plums, tarragon, water and salt, cover and simmer for 22 minutes, until the plums dissolve.
    - Stir in the beans and coriander and cook for 5 minutes more.
- title: Cauliflower satsivi with ghomi
  description: Roast cauliflower in a golden spiced walnut sauce, over soft cornmeal.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    cauliflower: 850, in florets
    sunflower-oil: 28
    onion: 180, finely chopped
    walnuts: 160
    garlic: 12
    ground-coriander: 5
    turmeric: 2
    cinnamon: 1
    water: 1350
    salt: 5
    white-wine-vinegar: 18
    polenta-dry: 190
  steps:
    - Roast the cauliflower in half the oil at 210°C (410°F) for 24 minutes. Soften the onion in the rest over medium heat for 9 minutes.
    - Meanwhile boil two thirds of the water with half the salt, whisk in the polenta and cook on low for 20 minutes, stirring often, until thick. Keep covered.
    - Blend the onion with the walnuts, garlic, ground coriander, turmeric, cinnamon and the remaining salt and water. Simmer for 6 minutes, then add the vinegar and cauliflower.
    - Spoon the polenta into bowls and ladle the satsivi beside it.
- title: Tofu chakhokhbili
  description: Browned tofu stewed with lots of onion and ripe tomato, finished with herbs and raw garlic.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 650, torn
    sunflower-oil: 40
    onion: 360, sliced
    tomato: 720, chopped
    ground-coriander: 5
    fenugreek-seeds: 1.5, ground
    chilli-flakes: 2
    salt: 5
    white-rice-dry: 220
    garlic: 14, crushed
    basil: 20, chopped
  steps:
    - Brown the tofu in the oil over high heat for 6 minutes, add the onions and fry for 5 minutes.
    - Add the tomatoes, ground coriander, fenugreek, chilli flakes and salt and simmer for 14 minutes, until broken down. Meanwhile, boil the rice for 12 minutes and drain.
    - Stir the garlic and basil into the stew off the heat and serve with the rice.
- title: Ojakhuri with oyster mushrooms
  description: A family-style fry of crisp potatoes, mushrooms and smoked tofu with onion and pomegranate.
  cuisine: georgian
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    potato: 500, in slim wedges
    sunflower-oil: 30
    oyster-mushrooms: 280, torn
    smoked-tofu: 140, cubed
    red-onion: 110, sliced
    garlic: 10, crushed
    ground-coriander: 3
    salt: 1.5
    pomegranate-seeds: 50
  steps:
    - Boil the potatoes for 6 minutes, drain and fry in two-thirds of the oil over medium-high heat for 12 minutes, until crisp.
    - In a second pan, sear the mushrooms and tofu in the remaining oil for 8 minutes, then add the red onion for 3 minutes.
    - Toss everything with the garlic, ground coriander and salt for 1 minute and scatter with the pomegranate seeds.
- title: Chanakhi, clay pot aubergine and beans
  description: Herb-stuffed baby aubergines baked slowly with potatoes, beans and tomato.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 105
  cover: casserole
  ingredients:
    coriander: 40, chopped
    parsley: 30, chopped
    garlic: 20, crushed
    sunflower-oil: 55
    salt: 4
    aubergine: 650, small
    potato: 620, quartered
    onion: 200, sliced
    borlotti-beans-cooked: 500
    tomatoes-canned: 550
    water: 180
  steps:
    - Mix the coriander, parsley, garlic and half the oil and salt. Slit the aubergines and push the mixture inside.
    - Layer the onion, potatoes, beans and aubergines in a deep pot. Add the tomatoes, water and remaining oil and salt.
    - Cover and bake at 180°C (350°F) for 85 minutes without stirring, until everything yields to a spoon.
- title: Tofu shkmeruli in garlic sauce
  description: Crisp slabs of tofu bubbling in an outrageously garlicky cream, with boiled potatoes.
  cuisine: georgian
  meal: dinner
  servings: 2
  minutes: 28
  cover: skillet
  ingredients:
    new-potatoes: 400, halved
    firm-tofu: 340, in slabs, patted dry
    cornflour: 14
    paprika: 2
    salt: 2.5
    sunflower-oil: 20
    garlic: 28, crushed
    soya-milk: 200
    soya-cream: 80
  steps:
    - Boil the potatoes for 16 minutes, until tender, and drain.
    - Meanwhile, dust the tofu with the cornflour, paprika and half the salt. Fry in the oil over medium-high heat under a weight for 4 minutes a side, then lift out.
    - Cook the garlic in the pan on low for 1 minute. Add the soya milk, soya cream and remaining salt, return the tofu and simmer for 4 minutes, until thickened. Serve with the potatoes.
- title: Elarji with tomato satsebeli
  description: Megrelian cornmeal beaten with cheese until it stretches, with a spicy tomato sauce.
  cuisine: georgian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    water: 1200
    salt: 2
    polenta-dry: 280
    tomato: 600, grated
    red-chilli: 14, minced
    garlic: 12, crushed
    coriander: 25, chopped
    mozzarella: 340, sliced
  steps:
    - Boil the water with half the salt, whisk in the polenta and cook on low for 30 minutes, stirring often.
    - Meanwhile, simmer the tomato with the chilli and remaining salt for 18 minutes, then add the garlic and coriander.
    - Beat the mozzarella into the polenta a handful at a time, until it lifts in long ropes. Serve at once with the sauce.
- title: Badrijani nigvzit, aubergine walnut rolls
  description: Soft aubergine strips rolled around garlicky walnut paste.
  cuisine: georgian
  meal: snack
  servings: 6
  minutes: 40
  cover: rolls
  ingredients:
    aubergine: 600, sliced lengthways
    sunflower-oil: 30
    walnuts: 120
    garlic: 7
    ground-coriander: 3
    fenugreek-seeds: 1, ground
    white-wine-vinegar: 14
    salt: 3
    water: 65
    pomegranate-seeds: 40
  steps:
    - Brush the aubergine with the oil and bake at 220°C (425°F) for 20 minutes, turning once, until golden and floppy. Cool.
    - Blend the walnuts, garlic, ground coriander, fenugreek, vinegar, salt and water until spreadable.
    - Spread on the slices, roll up and top with the pomegranate seeds.
- title: Beetroot pkhali
  description: A magenta beetroot and walnut pâté served in chicory leaves.
  cuisine: georgian
  meal: snack
  servings: 4
  minutes: 12
  cover: dip
  ingredients:
    walnuts: 65
    garlic: 4
    dill: 10
    ground-coriander: 2
    salt: 1
    beetroot-cooked: 300
    red-wine-vinegar: 14
    chicory: 160, leaves separated
  steps:
    - Process the walnuts, garlic, dill, ground coriander and salt to fine crumbs.
    - Add the beetroot and vinegar and pulse until it holds together but is not smooth.
    - Spoon into the chicory leaves.
- title: Gozinaki, honey walnut brittle
  description: New Year diamonds of toasted walnuts set in caramelised honey.
  cuisine: georgian
  meal: snack
  servings: 10
  minutes: 55
  cover: bars
  ingredients:
    walnuts: 250, sliced
    honey: 130
    sugar: 30
    salt: 0.5
  steps:
    - Toast the walnuts in a dry pan over medium heat for 5 minutes.
    - Boil the honey, sugar and salt for 5 minutes, until a drop hardens on a cold saucer. Add the nuts and stir for 3 minutes.
    - Tip onto baking paper, cover with another sheet and roll flat, taking care as it is very hot. Cut into diamonds while warm and cool for 30 minutes.
- title: Pelamushi, grape pudding
  description: A harvest-time pudding of dark grape juice set with fine cornmeal.
  cuisine: georgian
  meal: snack
  servings: 4
  minutes: 155
  cover: pudding
  ingredients:
    grapes: 800, black
    cornmeal: 50, fine
    cornflour: 18
    walnuts: 25, broken
  steps:
    - Blend the grapes and press the juice through a sieve.
    - Whisk in the cornmeal and cornflour, bring to the boil and stir on low for 18 minutes, until glossy and no longer gritty.
    - Pour into wetted cups and chill for 2 hours. Turn out and top with the walnuts.
