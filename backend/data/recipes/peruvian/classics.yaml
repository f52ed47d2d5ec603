- title: Quinua con manzana (hot quinoa and apple drink)
  description: Lima's street-corner breakfast of quinoa simmered with fruit, cinnamon and clove.
  cuisine: peruvian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: smoothie
  ingredients:
    quinoa-dry: 100, rinsed
    water: 750
    apple: 200, grated
    pineapple: 120, finely chopped
    cinnamon: 2
    cloves: 0.2, ground
    brown-sugar: 25
  steps:
    - Simmer the quinoa in the water with the cinnamon and cloves for 15 minutes.
    - Add the apple, pineapple and sugar and cook over low heat for 10 minutes, until the grains have burst.
    - Blend half, stir it back and serve hot in glasses with a spoon.
- title: Pan con chicharrón de tempeh
  description: Sunday's breakfast roll of crisp tempeh, fried sweet potato and limey onion.
  cuisine: peruvian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    red-onion: 70, finely sliced
    lime-juice: 20
    mint: 4, shredded
    salt: 1
    sweet-potato: 150, thinly sliced
    tempeh: 150, sliced
    sunflower-oil: 18
    ciabatta: 130
  steps:
    - Rinse the onion and toss with the lime juice and mint.
    - Fry the sweet potato in half the oil over medium heat for 4 minutes a side, until soft and browned.
    - Fry the tempeh in the rest over higher heat for 3 minutes a side and sprinkle with the salt.
    - Stack sweet potato, tempeh and onion in the split ciabatta.
- title: Humitas (steamed fresh corn parcels)
  description: Soft Andean corn cakes with a little chilli and basil.
  cuisine: peruvian
  meal: breakfast
  servings: 4
  minutes: 60
  cover: rolls
  ingredients:
    sweetcorn: 750
    cornmeal: 100, fine
    onion: 120, finely chopped
    red-chilli: 10, chopped
    olive-oil: 35
    basil: 8, chopped
    salt: 3.5
  steps:
    - Cook the onion and chilli in the oil over medium heat for 6 minutes.
    - Process the sweetcorn to a coarse purée, add to the pan with the cornmeal and salt and stir for 5 minutes, until it holds a shape. Add the basil.
    - Wrap large spoonfuls in baking paper to make flat parcels.
    - Steam for 35 minutes, until firm, and cool for 5 minutes before unwrapping.
- title: Tacu tacu with fried banana
  description: Yesterday's rice and beans pressed into a crusty cake.
  cuisine: peruvian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: fritters
  ingredients:
    red-onion: 80, finely chopped
    red-chilli: 8, chopped
    rapeseed-oil: 22
    cannellini-beans-cooked: 260
    white-rice-cooked: 220
    dried-oregano: 1
    salt: 2
    banana: 120, halved lengthways
  steps:
    - Soften the onion and chilli in a third of the oil over medium heat for 4 minutes.
    - Mash with the beans, then work in the rice, oregano and salt.
    - Shape one oval per serving and fry in the remaining oil for 5 minutes a side, until crusted and steaming hot inside.
    - Brown the banana beside them for the last 2 minutes and lay it on top.
- title: Causa limeña
  description: Chilled layers of lime and chilli potato with avocado and chickpea mayonnaise.
  cuisine: peruvian
  meal: lunch
  servings: 4
  minutes: 70
  cover: casserole
  ingredients:
    potato: 850, floury, peeled
    yellow-pepper: 130, chopped
    red-chilli: 10, deseeded
    sunflower-oil: 25
    lime-juice: 50
    salt: 3
    chickpeas-canned: 300
    vegan-mayonnaise: 50
    avocado: 180, sliced
    black-olives: 20
  steps:
    - Boil the potato for 20 minutes, adding the yellow pepper and chilli for the last 8 minutes. Drain.
    - Blend the pepper and chilli with the oil, lime juice and salt, and knead into the finely mashed potato.
    - Crush the chickpeas with the mayonnaise.
    - Layer half the potato, the avocado, chickpeas and remaining potato in a dish. Chill for 30 minutes and decorate with the olives.
- title: Mushroom ceviche with sweet potato
  description: Blanched mushrooms in a bracing lime and ginger marinade, with corn and sweet potato.
  cuisine: peruvian
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    sweet-potato: 350, thickly sliced
    sweetcorn: 180
    mushrooms: 320, sliced
    lime-juice: 80
    celery: 30
    ginger: 6
    salt: 2
    red-onion: 70, finely sliced
    red-chilli: 8, sliced
    avocado: 90, diced
  steps:
    - Boil the sweet potato for 12 minutes, adding the sweetcorn for the last 3 minutes. Lift out, then blanch the mushrooms for 1 minute and chill in cold water.
    - Blend the lime juice, celery, ginger and salt and strain over the drained mushrooms.
    - Add the onion and chilli and leave for 10 minutes.
    - Serve in the marinade with the avocado, sweet potato and corn.
- title: Papa a la huancaína
  description: Cool sliced potatoes in a creamy yellow cheese and chilli sauce.
  cuisine: peruvian
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    new-potatoes: 900
    yellow-pepper: 180, chopped
    scotch-bonnet: 3, deseeded
    sunflower-oil: 20
    queso-fresco: 170
    evaporated-milk: 140
    round-lettuce: 80
    egg-boiled: 200, quartered
    black-olives: 30
  steps:
    - Boil the potatoes for 18 minutes, cool under the tap and slice thickly.
    - Fry the yellow pepper and scotch bonnet in the oil over medium heat for 8 minutes, until soft.
    - Blend with the queso fresco and evaporated milk to a coating sauce.
    - Lay the potatoes on the lettuce, cover with sauce and garnish with the eggs and olives.
- title: Solterito (Arequipa broad bean salad)
  description: Broad beans, corn and tomato with cubes of vinegar-marinated tofu.
  cuisine: peruvian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    firm-tofu: 180, diced
    red-wine-vinegar: 25
    salt: 1.5
    broad-beans: 260
    sweetcorn: 160
    tomato: 150, diced
    red-onion: 60, diced
    red-chilli: 8, chopped
    black-olives: 25, sliced
    olive-oil: 16
  steps:
    - Leave the tofu and onion in the vinegar and salt for 10 minutes.
    - Boil the broad beans and sweetcorn for 4 minutes and refresh in cold water.
    - Toss everything with the tomato, chilli, olives and oil.
- title: Sopa de quinua
  description: A clear highland soup of quinoa, potato and broad beans with oregano.
  cuisine: peruvian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    leek: 160, sliced
    carrot: 160, diced
    garlic: 10, chopped
    olive-oil: 28
    quinoa-dry: 180, rinsed
    potato: 400, cubed
    water: 1600
    salt: 5
    broad-beans: 280
    spinach: 120
    dried-oregano: 2
  steps:
    - Sweat the leek, carrot and garlic in the oil over medium heat for 5 minutes.
    - Add the quinoa, potato, water and salt and simmer for 15 minutes, until the grains show their tails.
    - Add the broad beans for 4 minutes and the spinach for 1 minute.
    - Rub the oregano between your palms over the pot.
- title: Aguadito (coriander and rice soup)
  description: A vivid green, restorative soup with rice, peas and chickpeas.
  cuisine: peruvian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    coriander: 70
    onion: 130
    garlic: 14
    green-chilli: 12
    water: 800
    rapeseed-oil: 25
    vegetable-stock: 700
    white-rice-dry: 130
    red-pepper: 140, diced
    chickpeas-cooked: 420
    peas: 160
    lime-juice: 30
  steps:
    - Blend the coriander, onion, garlic and chilli with a little of the water and fry in the oil over medium heat for 5 minutes.
    - Add the stock, remaining water, rice and red pepper and simmer for 13 minutes.
    - Add the chickpeas and peas for 4 minutes, until the rice is soft, and season with the lime juice.
- title: Papa rellena
  description: Golden potato ovals concealing spiced mince, raisins and olives.
  cuisine: peruvian
  meal: lunch
  servings: 4
  minutes: 55
  cover: fritters
  ingredients:
    potato: 950, floury, peeled
    salt: 3.5
    cornflour: 40
    red-onion: 130, diced
    sunflower-oil: 45
    soya-mince-dry: 80
    tomato: 160, chopped
    water: 160
    ground-cumin: 3
    raisins: 30
    black-olives: 35, chopped
  steps:
    - Boil the potato for 20 minutes, drain, mash with most of the salt and half the cornflour and cool.
    - Fry the onion in a little of the oil, add the soya mince, tomato, water, cumin, raisins, olives and remaining salt and cook for 10 minutes, until dry.
    - Mould handfuls of mash round the filling into potato shapes and dust with the remaining cornflour.
    - Fry in the rest of the oil over medium-high heat for 8 minutes, turning gently, until golden all over.
- title: Palta rellena with quinoa
  description: Avocado halves overflowing with quinoa, peas and carrot in lime mayonnaise.
  cuisine: peruvian
  meal: lunch
  servings: 2
  minutes: 15
  cover: stuffed
  ingredients:
    carrot: 90, finely diced
    peas: 110
    quinoa-cooked: 220
    vegan-mayonnaise: 22
    lime-juice: 25
    salt: 1.5
    avocado: 260, halved and peeled
    round-lettuce: 50
  steps:
    - Boil the carrot and peas for 4 minutes, drain and cool.
    - Mix with the quinoa, mayonnaise, salt and half the lime juice.
    - Brush the avocado with the remaining juice, settle it on the lettuce and heap the filling into the hollows.
- title: Ocopa arequipeña
  description: Potatoes and green beans under a minty toasted peanut sauce.
  cuisine: peruvian
  meal: lunch
  servings: 3
  minutes: 30
  cover: salad
  ingredients:
    new-potatoes: 650
    green-beans: 200
    peanuts: 75
    onion: 70, chopped
    green-chilli: 12
    sunflower-oil: 12
    mint: 10
    basil: 10
    silken-tofu: 220
    salt: 3
  steps:
    - Boil the potatoes for 18 minutes, with the green beans for the last 5 minutes, then drain and halve.
    - Fry the peanuts, onion and chilli in the oil over medium heat for 6 minutes, until toasted.
    - Blend with the mint, basil, tofu and salt until smooth and pale green.
    - Pour over the vegetables while they are just warm.
- title: Pastel de acelga (Lima chard pie)
  description: A bakery slice of chard, nutmeg and tofu in a crisp double crust.
  cuisine: peruvian
  meal: lunch
  servings: 6
  minutes: 60
  cover: pie
  ingredients:
    chard: 650, chopped
    onion: 160, diced
    olive-oil: 15
    firm-tofu: 400
    gram-flour: 35
    nutritional-yeast: 20
    nutmeg: 1
    shortcrust-pastry: 400
    lime: 70, cut into wedges
  steps:
    - Soften the onion in the oil over medium heat for 5 minutes, add the chard and cook for 8 minutes, until dry.
    - Mash the tofu with the gram flour, nutritional yeast and nutmeg and mix with the greens.
    - Line a tin with just over half the pastry, fill, cover with the rest and prick the top.
    - Bake at 190°C (375°F) for 35 minutes, until well browned, and serve with the lime to squeeze inside.
- title: Seitan saltado
  description: Lima's wok-fried tangle of onion, tomato and chips in soy sauce and vinegar.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 40
  cover: stir_fry
  ingredients:
    potato: 600, cut into chips
    rapeseed-oil: 40
    white-rice-dry: 170
    seitan: 340, cut into strips
    red-onion: 240, cut into wedges
    red-chilli: 15, sliced
    tomato: 320, cut into wedges
    soy-sauce: 25
    red-wine-vinegar: 30
    coriander: 12, chopped
  steps:
    - Bake the potato with half the oil at 220°C (425°F) for 30 minutes, until crisp. Meanwhile boil the rice for 11 minutes and drain.
    - Sear the seitan in the remaining oil in a smoking wok for 3 minutes.
    - Add the onion and chilli for 2 minutes, then the tomato, soy sauce and vinegar for 1 minute, so that nothing goes limp.
    - Toss in the chips and coriander and serve beside the rice.
- title: Ají de setas (mushrooms in yellow chilli cream)
  description: Shredded oyster mushrooms in a mellow sauce of pepper, pecans and bread.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    yellow-pepper: 280, chopped
    red-onion: 140, chopped
    scotch-bonnet: 4, deseeded
    sunflower-oil: 30
    turmeric: 2
    white-bread: 80
    soya-milk: 420
    pecans: 55
    salt: 4
    oyster-mushrooms: 550, shredded
    white-rice-dry: 240
  steps:
    - Fry the yellow pepper, onion and scotch bonnet in half the oil over medium heat for 10 minutes.
    - Blend with the turmeric, bread, soya milk, pecans and salt.
    - Brown the mushrooms in the remaining oil over high heat for 8 minutes, pour in the sauce and stir on low for 5 minutes, until thick. Meanwhile, boil the rice for 11 minutes and drain.
    - Press the rice into domes and spoon the mushrooms beside them.
- title: Locro de zapallo
  description: Squash stewed to a golden purée with potato, corn and fresh cheese.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    red-onion: 130, diced
    red-chilli: 12, chopped
    rapeseed-oil: 20
    butternut-squash: 800, cubed
    potato: 300, cubed
    water: 350
    salt: 2.5
    sweetcorn: 160
    peas: 140
    evaporated-milk: 110
    queso-fresco: 150, cubed
    white-rice-dry: 160
  steps:
    - Fry the onion and chilli in the oil over medium heat for 5 minutes.
    - Add the squash, potato, water and salt, cover and cook for 22 minutes, until the squash collapses. Boil the rice for 11 minutes meanwhile.
    - Stir hard, add the sweetcorn and peas and cook for 4 minutes.
    - Fold in the evaporated milk and queso fresco off the heat and serve with the drained rice.
- title: Seco de frejoles
  description: White beans, carrot and potato braised in a dark coriander and beer sauce.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    coriander: 80
    spinach: 60
    water: 350
    red-onion: 160, diced
    garlic: 14, crushed
    ground-cumin: 3
    rapeseed-oil: 30
    beer: 180
    carrot: 180, sliced
    potato: 300, quartered
    cannellini-beans-cooked: 620
    salt: 5
    white-rice-dry: 180
  steps:
    - Purée the coriander and spinach with the water.
    - Fry the onion, garlic and cumin in the oil over medium heat for 7 minutes, add the purée and beer and boil for 3 minutes.
    - Add the carrot, potato, beans and salt and simmer, half covered, for 22 minutes, until tender and forest green.
    - Meanwhile boil the rice for 11 minutes, drain and use it to catch the sauce.
- title: Quinoa chaufa
  description: Chinese-Peruvian fried rice made with quinoa, tofu and plenty of ginger.
  cuisine: peruvian
  meal: dinner
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    extra-firm-tofu: 240, diced
    rapeseed-oil: 16
    red-pepper: 140, diced
    ginger: 14, finely chopped
    quinoa-cooked: 420, cold
    ground-cumin: 1
    tamari: 24
    beansprouts: 100
    spring-onion: 60, sliced
    sesame-oil: 5
  steps:
    - Stir-fry the tofu in the rapeseed oil over high heat for 5 minutes, until golden.
    - Add the red pepper and ginger for 2 minutes, then the quinoa and cumin, tossing for 4 minutes until it crackles.
    - Pour the tamari round the edge of the wok and add the beansprouts for 2 minutes.
    - Finish with the spring onion and sesame oil.
- title: Tallarines verdes
  description: Spaghetti in Lima's creamy spinach and basil cousin of pesto.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 20
  cover: noodles
  ingredients:
    spaghetti-dry: 340
    red-onion: 90, chopped
    olive-oil: 20
    spinach: 320
    basil: 40
    queso-fresco: 150
    evaporated-milk: 180
    walnuts: 35
    salt: 1.5
  steps:
    - Cook the spaghetti in boiling water for 9 minutes.
    - Brown the onion in the oil over medium heat for 5 minutes, then wilt the spinach and basil with it.
    - Blend with most of the queso fresco, the evaporated milk, walnuts and salt.
    - Toss with the drained pasta over low heat for 1 minute and crumble on the remaining cheese.
- title: Mushroom anticuchos with potatoes and corn
  description: Street-grill skewers basted with a smoky vinegar and cumin marinade.
  cuisine: peruvian
  meal: dinner
  servings: 3
  minutes: 45
  cover: skewers
  ingredients:
    ancho-chillies: 18, deseeded
    red-wine-vinegar: 50
    garlic: 14
    ground-cumin: 4
    sunflower-oil: 40
    salt: 3.5
    portobello-mushrooms: 450, cut into chunks
    tempeh: 180, cubed
    new-potatoes: 500
    sweetcorn: 240
  steps:
    - Soften the ancho chillies in boiling water for 10 minutes, drain and blend with the vinegar, garlic, cumin, oil and salt.
    - Marinate the mushrooms and tempeh in this while the potatoes boil for 18 minutes, with the sweetcorn for the last 3 minutes.
    - Thread on skewers and griddle over high heat for 10 minutes, basting, until charred.
    - Halve the potatoes, brown them in the drippings and serve with the skewers and corn.
- title: Tofu cau cau
  description: Tiny cubes of tofu and potato in a turmeric sauce lifted with fresh mint.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    onion: 150, finely diced
    garlic: 12, crushed
    red-chilli: 12, chopped
    sunflower-oil: 25
    turmeric: 4
    potato: 500, diced
    firm-tofu: 520, diced
    vegetable-stock: 550
    peas: 150
    mint: 12, chopped
    white-rice-dry: 190
    salt: 1.5
  steps:
    - Cook the onion, garlic and chilli in the oil over medium heat for 5 minutes and stain with the turmeric.
    - Add the potato, tofu, stock and salt and simmer for 14 minutes, until the corners of the potato soften.
    - Boil the rice for 11 minutes at the same time and drain.
    - Add the peas to the stew for 2 minutes, stir in the mint and serve with the rice.
- title: Pesque de quinua
  description: Quinoa from the shores of Titicaca, beaten with milk and cheese like a risotto.
  cuisine: peruvian
  meal: dinner
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    quinoa-dry: 230, rinsed
    water: 550
    broad-beans: 220
    onion: 110, finely chopped
    garlic: 8, crushed
    butter: 20
    whole-milk: 280
    feta: 110, crumbled
  steps:
    - Simmer the quinoa in the water, covered, for 17 minutes, putting the broad beans on top for the last 5 minutes.
    - Cook the onion and garlic in the butter over medium-low heat for 8 minutes, until golden.
    - Add the quinoa, beans and milk and beat for 5 minutes, until creamy.
    - Stir in half the feta and scatter the rest on top.
- title: Peruvian lentejitas with salsa criolla
  description: Monday's lucky lentils with garlic rice and a heap of limey red onion.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    red-onion: 260, half diced and half finely sliced
    rapeseed-oil: 30
    tomato: 160, chopped
    smoked-paprika: 4
    lentils-dry: 300
    water: 1350
    salt: 5
    garlic: 14, crushed
    white-rice-dry: 220
    lime-juice: 40
    red-chilli: 10, sliced
  steps:
    - Fry the diced onion in half the oil for 5 minutes. Add the tomato, paprika, lentils, two-thirds of the water and half the salt and simmer for 32 minutes, until creamy.
    - Meanwhile sizzle the garlic in the remaining oil, add the rice and the rest of the water and salt, cover and cook on low for 15 minutes.
    - Rinse the sliced onion and dress with the lime juice and chilli.
    - Serve the lentils against the rice with the onion on top.
- title: Pallares guisados (Ica butter bean stew)
  description: Big, creamy beans in a yellow pepper sauce, with quinoa and tomato.
  cuisine: peruvian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    quinoa-dry: 160, rinsed
    yellow-pepper: 180
    onion: 110
    garlic: 12
    olive-oil: 30
    butter-beans-cooked: 600
    water: 220
    dried-oregano: 1
    salt: 3.5
    tomato: 180, diced
  steps:
    - Boil the quinoa for 14 minutes and drain.
    - Meanwhile process the yellow pepper, onion and garlic to a paste and fry in two-thirds of the oil over medium heat for 8 minutes, until the oil reappears.
    - Add the beans, water, oregano and salt and stir for 8 minutes, until some beans break down.
    - Spoon over the quinoa and finish with the tomato and remaining oil.
- title: Rocoto-style stuffed peppers
  description: Arequipa's fiery peppers filled with peanut and raisin mince, baked beside potatoes.
  cuisine: peruvian
  meal: dinner
  servings: 4
  minutes: 60
  cover: stuffed
  ingredients:
    red-pepper: 640, tops cut off and kept
    potato: 800, thinly sliced
    olive-oil: 40
    salt: 4.5
    red-onion: 180, diced
    scotch-bonnet: 5, chopped
    soya-mince-dry: 130
    water: 330
    ground-cumin: 3
    peanuts: 70, crushed
    raisins: 40
  steps:
    - Toss the potato with half the oil and half the salt and bake at 200°C (400°F) for 15 minutes. Blanch the red peppers for 4 minutes.
    - Meanwhile fry the onion and scotch bonnet in the remaining oil for 6 minutes.
    - Add the soya mince, water, cumin, peanuts, raisins and remaining salt and simmer for 8 minutes, until juicy but not wet.
    - Fill the peppers, replace their lids, stand among the potatoes and bake for 28 minutes, until wrinkled.
- title: Picarones
  description: Squash and sweet potato doughnut rings in spiced orange syrup.
  cuisine: peruvian
  meal: snack
  servings: 8
  minutes: 120
  cover: fritters
  ingredients:
    sweet-potato: 180, cubed
    butternut-squash: 180, cubed
    plain-flour: 240
    dried-yeast: 5
    aniseed: 2
    water: 90, warm
    brown-sugar: 110
    orange-juice: 130
    sunflower-oil: 65, absorbed in frying, plus extra to fill the pan 5 cm deep
  steps:
    - Boil the sweet potato and squash for 15 minutes, drain, mash and cool to lukewarm.
    - Beat in the flour, yeast, aniseed and water and leave the sticky dough for 75 minutes, until doubled.
    - Simmer the sugar and orange juice for 6 minutes to a syrup.
    - With wet fingers, poke a hole in lumps of dough and fry in the oil at 180°C (350°F) for 2 minutes a side. Serve doused in syrup.
- title: Arroz zambito
  description: Dark rice pudding with brown sugar, aniseed, coconut and pecans.
  cuisine: peruvian
  meal: snack
  servings: 6
  minutes: 40
  cover: pudding
  ingredients:
    risotto-rice-dry: 140
    water: 450
    aniseed: 1
    cinnamon: 2
    almond-milk: 500
    brown-sugar: 90
    raisins: 40
    desiccated-coconut: 30
    pecans: 30, chopped
  steps:
    - Simmer the rice with the water, aniseed and cinnamon for 14 minutes, until nearly dry.
    - Add the almond milk, sugar, raisins and most of the coconut and stir over low heat for 20 minutes, until the base of the pan shows.
    - Serve warm with the pecans and remaining coconut.
- title: Yuca fries with green ají
  description: Crisp-edged cassava batons with a hot, creamy coriander dip.
  cuisine: peruvian
  meal: snack
  servings: 5
  minutes: 50
  cover: tray_bake
  ingredients:
    cassava: 550, sweet variety, peeled, cored and cut into batons
    sunflower-oil: 20
    salt: 2
    coriander: 30
    jalapeno: 25
    vegan-mayonnaise: 50
    lime-juice: 20
  steps:
    - Boil the cassava for 20 minutes, until tender and fraying, and drain.
    - Toss with the oil and salt and roast at 220°C (425°F) for 22 minutes, until golden.
    - Blend the coriander, jalapeño, mayonnaise and lime juice for dipping.
- title: Frejol colado (sweet black bean pudding)
  description: An Afro-Peruvian sweet of sieved beans, clove and toasted sesame.
  cuisine: peruvian
  meal: snack
  servings: 6
  minutes: 30
  cover: pudding
  ingredients:
    black-beans-cooked: 450
    soya-milk: 250
    brown-sugar: 120
    cloves: 0.5, ground
    sesame-seeds: 20
  steps:
    - Toast the sesame seeds over medium heat for 2 minutes and tip out.
    - Blend the beans and soya milk and sieve into the pan.
    - Add the sugar and cloves and stir over medium-low heat for 20 minutes, until shiny and as thick as jam.
    - Spoon into small pots and cover with the sesame.
