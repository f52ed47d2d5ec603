- title: Melanzane alla parmigiana
  description: Roasted aubergine layered with tomato, basil and two cheeses, with bread for the juices.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 90
  cover: casserole
  ingredients:
    aubergine: 1100, sliced lengthways
    passata: 600
    garlic: 8, sliced
    mozzarella: 180, sliced
    vegetarian-hard-cheese: 50, grated
    basil: 20
    olive-oil: 55
    ciabatta: 160
  steps:
    - Brush the aubergine with most of the oil and roast at 220°C (425°F) for 25 minutes, turning once, until floppy and tanned.
    - Fry the garlic in the remaining oil, add the passata and reduce for 15 minutes.
    - Build layers of sauce, aubergine, basil and mozzarella, and cover the last with the hard cheese.
    - Bake at 190°C (375°F) for 30 minutes. Let it settle for 15 minutes and eat with the ciabatta.
- title: Fagioli all'uccelletto with roast potatoes
  description: Tuscan white beans stewed with sage and tomato beside crunchy potatoes.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    cannellini-beans-cooked: 800
    tomatoes-canned: 400
    garlic: 14, sliced
    dried-sage: 2
    potato: 700, in small cubes
    olive-oil: 50
    black-pepper: 1
    salt: 4
  steps:
    - Coat the potatoes in half the oil and salt and roast at 220°C (425°F) for 30 minutes, until they rattle.
    - Meanwhile, infuse the remaining oil with the garlic and sage over low heat for 3 minutes, then roll the beans in it.
    - Add the tomatoes, pepper and remaining salt and let them blip for 20 minutes, until creamy. Spoon beside the potatoes.
- title: Soft polenta with mushroom ragù
  description: Dark, winey mushrooms and lentils pooled on buttery polenta.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    polenta-dry: 230, quick-cook
    water: 1100
    portobello-mushrooms: 600, thickly sliced
    lentils-cooked: 300
    garlic: 10, chopped
    rosemary: 3, chopped
    red-wine: 120
    passata: 250
    olive-oil: 25
    vegan-butter: 30
    salt: 4
  steps:
    - Sear the mushrooms in the oil over high heat for 8 minutes, adding the garlic and rosemary once they brown.
    - Add the wine, passata, lentils and half the salt and simmer for 12 minutes, until rich.
    - Meanwhile, boil the water with the remaining salt, whisk in the polenta and stir for 5 minutes. Beat in the vegan butter, pour onto plates and top with the ragù.
- title: Umbrian lentils with garlic toast
  description: Small lentils braised with celery, sage and tomato, ladled over grilled bread.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 340
    celery: 120, diced
    carrot: 120, diced
    garlic: 12
    dried-sage: 1
    passata: 220
    water: 1000
    sourdough-bread: 160, sliced
    olive-oil: 45
    salt: 3
  steps:
    - Chop most of the garlic and soften with the celery, carrot and sage in half the oil over medium heat for 7 minutes.
    - Add the lentils and water and simmer for 20 minutes, then the passata and salt for 12 minutes more, until tender but whole.
    - Grill the bread until charred at the edges, scrape it with the remaining garlic, bury it in lentils and pour on the rest of the oil.
- title: Ciambotta, southern summer vegetable stew
  description: Potatoes, peppers, aubergine and borlotti beans cooked down in their own juices.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    potato: 650, in chunks
    aubergine: 350, in chunks
    yellow-pepper: 300, in strips
    tomato: 500, chopped
    red-onion: 160, sliced
    borlotti-beans-cooked: 400
    olive-oil: 60
    basil: 15
    salt: 5
  steps:
    - Fry the aubergine, pepper and onion in the oil in a wide pot over medium-high heat for 10 minutes.
    - Add the potatoes, tomatoes and salt, cover tightly and cook over low heat for 30 minutes, until the potato gives.
    - Stir in the beans, simmer uncovered for 5 minutes and serve warm with the basil.
- title: Fave e cicoria, fava purée with bitter greens
  description: Puglia's creamy dried broad bean mash with a tangle of chilli-fried leaves.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 70
  cover: curry_rice
  ingredients:
    fava-beans-dry: 360, split and skinless
    potato: 220, sliced
    water: 1200
    mustard-greens: 400
    chicory: 250, quartered
    garlic: 10, sliced
    chilli-flakes: 1
    olive-oil: 60
    salt: 4
  steps:
    - Boil the fava beans and potato in the water for 10 minutes, skimming, then simmer part-covered for 45 minutes, until they disintegrate.
    - Blanch the mustard greens and chicory for 4 minutes, drain and sauté with the garlic and chilli flakes in a third of the oil.
    - Beat the salt and remaining oil into the beans with a wooden spoon until fluffy, and plate side by side with the greens.
- title: Tofu piccata with new potatoes
  description: Golden tofu slices in a sharp lemon and caper pan sauce.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    firm-tofu: 320, in thin slabs
    new-potatoes: 400, halved
    cornflour: 20
    olive-oil: 18
    white-wine: 90
    lemon-juice: 30
    capers: 18
    vegan-butter: 15
    parsley: 8, chopped
    salt: 1
  steps:
    - Boil the potatoes for 15 minutes. Pat the tofu dry and dust with the cornflour and salt.
    - Fry it in the oil over medium-high heat for 4 minutes a side, until crisp, and move to plates.
    - Boil the wine and capers in the pan for 2 minutes, then swirl in the lemon juice, vegan butter and parsley. Pour over the tofu and potatoes.
- title: Seitan scaloppine ai funghi
  description: Thin seitan escalopes in mushroom and white wine gravy with olive oil mash.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    seitan: 420, thinly sliced
    plain-flour: 25
    mushrooms: 400, sliced
    white-wine: 140
    water: 180
    thyme: 3
    potato: 900, diced
    olive-oil: 55
    salt: 2
  steps:
    - Boil the potatoes for 14 minutes and mash with the salt and a third of the oil.
    - Meanwhile, flour the seitan and brown in half the remaining oil over high heat for 2 minutes a side. Remove, and fry the mushrooms and thyme in the rest for 6 minutes.
    - Add the wine and water, return the seitan and simmer for 3 minutes, until the sauce coats it. Serve on the mash.
- title: Tempeh cacciatora with polenta
  description: A hunter's braise of tempeh, tomato, rosemary and black olives.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    tempeh: 400, in triangles
    onion: 140, sliced
    carrot: 120, diced
    rosemary: 4
    red-wine: 140
    tomatoes-canned: 600
    black-olives: 60
    olive-oil: 35
    polenta-dry: 200, quick-cook
    water: 950
    salt: 3
  steps:
    - Brown the tempeh on both faces in the oil over medium-high heat, about 7 minutes, then add the onion, carrot and rosemary for 5 minutes.
    - Pour in the wine and tomatoes, add the olives and braise, half covered, for 25 minutes, until the sauce darkens.
    - Stream the polenta into the boiling water with the salt, stir for 5 minutes, until thick, and spoon the braise over it.
- title: Tofu milanese with rocket and tomatoes
  description: Wide, crunchy breaded cutlets under a lemon-dressed salad.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    extra-firm-tofu: 320, in wide thin slices
    gram-flour: 35
    water: 65
    breadcrumbs: 85
    nutritional-yeast: 10
    olive-oil: 35, absorbed in frying, plus extra for shallow-frying
    rocket: 60
    cherry-tomatoes: 200, quartered
    lemon-juice: 20
    salt: 1.5
  steps:
    - Whisk the gram flour, water and salt to a batter. Dip the tofu in it, then press into the breadcrumbs mixed with the nutritional yeast.
    - Shallow-fry in the oil over medium heat for 4 minutes a side, until evenly golden.
    - Toss the rocket and tomatoes with the lemon juice and pile on the hot cutlets.
- title: Seitan alla pizzaiola
  description: Quick steaks simmered in the pizza maker's sauce of tomato, garlic and oregano.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    seitan: 240, in thin steaks
    cherry-tomatoes: 400, halved
    garlic: 10, sliced
    dried-oregano: 2
    olive-oil: 28
    new-potatoes: 380, sliced
    green-beans: 160
    salt: 0.5
  steps:
    - Boil the potatoes for 12 minutes, with the green beans for the last 5 minutes.
    - Sear the seitan in the oil over high heat for a minute a side and lift out. Add the garlic, tomatoes, oregano and salt and cook over medium heat for 8 minutes, until saucy.
    - Slide the steaks back under the sauce for 3 minutes and serve with the vegetables.
- title: Peposo, black pepper and red wine stew
  description: The Tuscan kiln workers' stew, made with soya chunks and served on crushed white beans.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 65
  cover: curry_rice
  ingredients:
    soya-chunks-dry: 180
    red-wine: 400
    vegetable-stock: 450
    garlic: 30, whole cloves
    black-pepper: 6, cracked
    tomato-puree: 40
    cannellini-beans-cooked: 650
    olive-oil: 55
    salt: 2
  steps:
    - Boil the soya chunks for 5 minutes, cool and squeeze dry. Brown in half the oil over high heat for 6 minutes.
    - Add the pepper, garlic, tomato purée, wine and most of the stock. Simmer, part-covered, for 45 minutes, until almost black and syrupy.
    - Heat the beans with the salt and the remaining stock and oil, crush them roughly and top with the stew.
- title: Spezzatino with potatoes and peas
  description: A homely pale stew of seitan, thickened by its own crumbling potatoes.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    seitan: 380, cubed
    potato: 850, in chunks
    peas: 300
    onion: 130, chopped
    carrot: 150, sliced
    white-wine: 100
    rosemary: 3
    water: 600
    olive-oil: 40
    salt: 2
  steps:
    - Colour the seitan in the oil over medium-high heat for 5 minutes. Add the onion, carrot and rosemary and cook for 5 minutes more.
    - Deglaze with the wine, add the potatoes, water and salt and simmer under a lid for 22 minutes.
    - Add the peas and cook uncovered for 6 minutes, shaking the pot until the gravy thickens.
- title: Polpette di melanzane
  description: Calabrian aubergine and mint balls, baked crisp and served over beans in tomato.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 55
  cover: fritters
  ingredients:
    aubergine: 800, cubed
    breadcrumbs: 160
    gram-flour: 40
    nutritional-yeast: 20
    mint: 10, chopped
    garlic: 8, crushed
    passata: 400
    cannellini-beans-cooked: 350
    olive-oil: 45
    salt: 3
  steps:
    - Boil the aubergine for 10 minutes, cool in a colander and press out all the liquid.
    - Mash with the gram flour, nutritional yeast, mint, garlic, salt and two thirds of the breadcrumbs. Form into golf balls and coat in the remaining crumbs.
    - Drizzle with most of the oil and bake at 210°C (410°F) for 25 minutes, until brown.
    - Simmer the passata and beans with the last of the oil for 10 minutes and set the polpette on top.
- title: Ceci in zimino, chickpeas with chard
  description: A Ligurian pot of chickpeas and greens, deepened with dried mushrooms.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chickpeas-cooked: 900
    chard: 450, stalks diced and leaves shredded
    dried-shiitake: 10, crumbled
    onion: 120, chopped
    garlic: 8, chopped
    passata: 200
    water: 400
    olive-oil: 45
    salt: 3
  steps:
    - Soften the onion, garlic and chard stalks in two thirds of the oil over medium heat for 6 minutes.
    - Add the chickpeas, shiitake, passata, water and salt and simmer for 12 minutes.
    - Pack in the chard leaves, cover for 6 minutes, until silky, and thread the remaining oil over each bowl.
- title: Peperonata with butter beans and griddled polenta
  description: Slippery sweet peppers with a dash of vinegar over bar-marked polenta slices.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    red-pepper: 500, in strips
    yellow-pepper: 350, in strips
    red-onion: 220, sliced
    passata: 250
    butter-beans-cooked: 400
    red-wine-vinegar: 18
    polenta-dry: 200, quick-cook
    water: 780
    olive-oil: 55
    salt: 5
  steps:
    - Cook the polenta in the boiling water with half the salt for 5 minutes, spread in a tin and leave for 40 minutes to set.
    - Meanwhile, stew the red and yellow peppers and onion in most of the oil, covered, over medium-low heat for 20 minutes.
    - Add the passata, beans, vinegar and remaining salt and reduce for 15 minutes.
    - Slice the polenta, brush with the remaining oil and griddle over high heat for 4 minutes a side. Top with the peppers.
- title: Pomodori al riso
  description: Roman tomatoes filled with basil rice and roasted among potato wedges.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 105
  cover: stuffed
  ingredients:
    tomato: 1500, large
    risotto-rice-dry: 190
    potato: 650, in thin wedges
    garlic: 8, crushed
    basil: 20, torn
    dried-oregano: 1
    olive-oil: 65
    salt: 5
  steps:
    - Cut lids from the tomatoes, scoop out the pulp and blend it. Stir in the raw rice, garlic, basil and half the oil and salt and soak for 30 minutes.
    - Fill the shells three quarters full, replace the lids and stand them in a roasting tin.
    - Toss the potatoes with the oregano, the remaining oil and salt and any spare juice, and wedge them between.
    - Bake at 180°C (350°F) for 1 hour, until the lids wrinkle and the rice is soft. Eat warm.
- title: Peperoni imbottiti, Neapolitan stuffed peppers
  description: Peppers packed with fried aubergine, bread, chickpeas and capers.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: stuffed
  ingredients:
    red-pepper: 750, halved
    aubergine: 400, diced
    sourdough-bread: 180, diced
    chickpeas-cooked: 300
    tomato: 250, chopped
    black-olives: 50, chopped
    capers: 20
    garlic: 8, chopped
    olive-oil: 60
  steps:
    - Bake the pepper halves at 200°C (400°F) for 15 minutes, until beginning to soften.
    - Fry the aubergine in two thirds of the oil over medium-high heat for 9 minutes. Add the garlic, tomatoes, olives and capers for 4 minutes, then the bread and chickpeas.
    - Mound into the peppers, moisten with the remaining oil and bake for 25 minutes, until the tops are crunchy.
- title: Polpettone genovese, green bean and potato bake
  description: A flat Ligurian bake scented with marjoram and scored with a fork.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 70
  cover: casserole
  ingredients:
    potato: 850, cubed
    green-beans: 500
    egg: 165
    ricotta: 120
    vegetarian-hard-cheese: 50, grated
    dried-marjoram: 2
    breadcrumbs: 40
    olive-oil: 25
    salt: 2
  steps:
    - Boil the potatoes and green beans together for 14 minutes. Chop the beans and mash the potatoes.
    - Once just warm, mix both with the eggs, ricotta, hard cheese, marjoram and salt.
    - Spread two fingers deep in a tin rubbed with half the oil, score a lattice and top with the breadcrumbs and remaining oil.
    - Bake at 190°C (375°F) for 35 minutes, until firm and golden.
- title: Gattò di patate with smoked tofu
  description: Neapolitan mashed potato cake with a smoky, creamy middle.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 75
  cover: casserole
  ingredients:
    potato: 1200, peeled
    smoked-tofu: 260, finely diced
    peas: 150
    soya-cream: 150
    vegan-butter: 40
    nutritional-yeast: 20
    nutmeg: 0.5
    breadcrumbs: 35
    salt: 2
  steps:
    - Boil the potatoes for 22 minutes and rice them. Beat in the nutritional yeast, nutmeg, salt and half the soya cream and vegan butter.
    - Press half into a dish, add the tofu and peas bound with the remaining cream, and seal with the rest.
    - Sprinkle with the breadcrumbs, dot with the remaining butter and bake at 200°C (400°F) for 30 minutes, until crusted. Wait 10 minutes before slicing.
- title: Frico, Friulian potato and cheese cake
  description: A pan cake with a crackling cheese crust, served with sharp cabbage salad.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 40
  cover: pie
  ingredients:
    potato: 850, coarsely grated
    onion: 150, thinly sliced
    gouda: 260, diced
    olive-oil: 25
    white-cabbage: 350, shaved
    cider-vinegar: 25
    caraway-seeds: 1
  steps:
    - Cook the onion and potato in the oil in a non-stick pan over medium heat for 15 minutes, turning, until soft.
    - Stir in the gouda until it melts, flatten and leave for 7 minutes to form a crust. Invert with a plate and brown the other side for 5 minutes.
    - Scrunch the cabbage with the vinegar and caraway and serve with hot wedges.
- title: Spinach canederli
  description: South Tyrolean bread dumplings, green with spinach and glossed with chive butter.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 55
  cover: dumplings
  ingredients:
    white-bread: 380, stale, finely diced
    frozen-spinach: 350, thawed and squeezed
    soya-milk: 240, warm
    gram-flour: 70
    onion: 110, finely chopped
    vegan-butter: 60
    nutmeg: 0.5
    chives: 12, snipped
  steps:
    - Soften the onion in a third of the vegan butter over medium heat for 6 minutes. Blend the spinach with the soya milk and nutmeg.
    - Knead both into the bread with the gram flour and leave for 20 minutes.
    - With wet hands, press into firm balls the size of a clementine and steam for 15 minutes, until springy.
    - Melt the remaining butter with the chives and spoon it over.
- title: Trapani couscous with vegetables and almonds
  description: Western Sicily's couscous, soaked in a tomato broth with cinnamon and bay.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    couscous-dry: 260
    cauliflower: 400, in florets
    fennel: 250, sliced
    chickpeas-cooked: 350
    tomato-puree: 60
    almonds: 50, chopped
    garlic: 10, chopped
    cinnamon: 1
    bay-leaves: 0.4
    water: 1100
    olive-oil: 35
    salt: 5
  steps:
    - Fry the fennel and garlic in the oil over medium heat for 4 minutes, then stir in the tomato purée, cinnamon and bay.
    - Add the water, salt, cauliflower and chickpeas and simmer for 12 minutes, until tender. Take out the bay.
    - Ladle enough broth over the couscous to cover it and leave under a plate for 7 minutes.
    - Fork in the almonds and serve with the vegetables and the rest of their broth.
- title: Toasted orzo with artichokes, Sardinian style
  description: Tiny pasta browned like fregola, then simmered with saffron and broad beans.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: rice
  ingredients:
    orzo-dry: 340
    artichoke-hearts: 280, quartered
    broad-beans: 250
    sun-dried-tomatoes: 35, chopped
    garlic: 8, chopped
    saffron: 0.2
    water: 900, hot
    olive-oil: 40
    salt: 3
  steps:
    - Shake the orzo in a dry pan over medium heat for 4 minutes, until unevenly brown, and tip out.
    - Fry the artichokes, garlic and sun-dried tomatoes in the oil for 3 minutes.
    - Return the orzo with the saffron, water and salt and simmer for 11 minutes, adding the broad beans halfway, until tender and still loose.
- title: Vignarola, Roman spring stew
  description: Artichokes, broad beans, peas and lettuce braised gently with new potatoes.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    artichoke: 400, trimmed to the hearts and sliced
    broad-beans: 450
    peas: 400
    new-potatoes: 500, quartered
    romaine-lettuce: 200, shredded
    spring-onion: 120, sliced
    water: 350
    mint: 8
    olive-oil: 60
    salt: 4
  steps:
    - Wilt the spring onion in the oil over low heat. Add the artichokes, potatoes, water and salt, cover and simmer for 15 minutes.
    - Add the broad beans and peas and cook for 8 minutes, until everything is soft and little liquid remains.
    - Fold in the lettuce and mint and let the pot stand for 5 minutes.
- title: Zucchine ripiene with lentils
  description: Courgette boats with a lentil and potato filling, baked under a seed crumb.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: stuffed
  ingredients:
    courgette: 1000, halved lengthways
    lentils-cooked: 500
    potato: 450, diced
    onion: 120, chopped
    dried-marjoram: 2
    nutritional-yeast: 20
    sunflower-seeds: 50, chopped
    olive-oil: 45
    salt: 5
  steps:
    - Boil the potato for 12 minutes, with the courgettes for the last 4 minutes. Hollow out the courgettes and chop their flesh.
    - Fry the flesh and onion in half the oil over medium-high heat for 8 minutes, until dry, and mash with the potato, lentils, marjoram and salt.
    - Fill the boats and top with the sunflower seeds, nutritional yeast and remaining oil. Bake at 200°C (400°F) for 25 minutes, until toasted.
- title: Polenta pasticciata
  description: Slabs of polenta baked like lasagne with a borlotti and tomato ragù.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 75
  cover: casserole
  ingredients:
    polenta-dry: 250, quick-cook
    water: 1000
    borlotti-beans-cooked: 480
    leek: 180, sliced
    carrot: 120, grated
    tomatoes-canned: 600
    dried-sage: 1
    nutritional-yeast: 20
    olive-oil: 45
    salt: 4
  steps:
    - Whisk the polenta into the boiling water with half the salt, cook for 5 minutes and pour onto a tray to set for 30 minutes.
    - Meanwhile, soften the leek, carrot and sage in half the oil, add the tomatoes, beans and remaining salt and simmer for 20 minutes, mashing lightly.
    - Layer slices of polenta with the ragù, finishing with polenta, the nutritional yeast and remaining oil.
    - Bake at 210°C (410°F) for 25 minutes, until the edges sizzle.
- title: Sicilian breadcrumbed spiedini
  description: Skewers of mushroom, tofu and onion in lemony crumbs, with orange salad.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: skewers
  ingredients:
    extra-firm-tofu: 560, cubed
    mushrooms: 300, small
    red-onion: 200, in petals
    breadcrumbs: 140
    lemon-zest: 4
    dried-oregano: 2
    orange: 450, peeled and sliced
    rocket: 80
    olive-oil: 60
    salt: 3
  steps:
    - Turn the tofu, mushrooms and onion in most of the oil, then in the breadcrumbs mixed with the lemon zest, oregano and salt.
    - Thread onto skewers, patting on any loose crumbs, and cook under a medium grill for 14 minutes, turning, until deep gold.
    - Dress the orange and rocket with the remaining oil and lay the skewers across.
- title: Zucca in agrodolce with chickpeas
  description: Roast squash doused in Palermo's sweet-sour garlic and mint dressing.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: tray_bake
  ingredients:
    butternut-squash: 1000, thinly sliced
    chickpeas-cooked: 650
    red-onion: 200, in wedges
    garlic: 14, sliced
    red-wine-vinegar: 70
    sugar: 20
    mint: 12
    olive-oil: 50
    salt: 4
  steps:
    - Spread the squash, chickpeas and onion on trays with the salt and two thirds of the oil. Roast at 220°C (425°F) for 25 minutes, until caramelised.
    - Fry the garlic in the remaining oil until pale gold, add the vinegar and sugar and boil for a minute.
    - Pour over the hot vegetables, strew with the mint and leave for 10 minutes to soak in.
- title: Cavolfiore affogato with lentils
  description: Cauliflower drowned in red wine with olives, as they cook it in Catania.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    cauliflower: 900, in small florets
    lentils-cooked: 750
    spring-onion: 140, sliced
    red-wine: 220
    black-olives: 70
    raisins: 40
    olive-oil: 55
    parsley: 15, chopped
    salt: 3
  steps:
    - Brown the cauliflower in the oil over medium-high heat for 6 minutes, then add the spring onion, olives, raisins and salt.
    - Pour in the wine, cover and cook over low heat for 14 minutes, until the florets are purple and yielding.
    - Fold in the lentils, boil off any thin liquid and finish with the parsley.
- title: Involtini di melanzane
  description: Aubergine slices rolled around rice, almonds and currants and baked in tomato.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 55
  cover: rolls
  ingredients:
    aubergine: 800, in long thin slices
    risotto-rice-dry: 170
    almonds: 70, chopped
    currants: 40
    capers: 20, chopped
    basil: 15, chopped
    passata: 500
    olive-oil: 50
    salt: 3
  steps:
    - Paint the aubergine with the oil and bake at 210°C (410°F) for 16 minutes, until bendy. Boil the rice for 13 minutes and drain.
    - Season the passata with the salt. Mix a quarter of it with the rice, almonds, currants, capers and basil.
    - Roll a spoonful inside each slice and sit the rolls snugly in the remaining passata.
    - Bake for 20 minutes, until the sauce has thickened around them.
- title: Pipi e patate with cannellini
  description: Calabrian fried peppers and potatoes, sticky at the edges and hot with chilli.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    potato: 450, in thin wedges
    red-pepper: 200, in strips
    green-pepper: 150, in strips
    cannellini-beans-cooked: 240
    red-chilli: 8, sliced
    olive-oil: 35
    dried-oregano: 1
    salt: 2
  steps:
    - Put the potatoes and the red and green peppers in the hot oil, cover and fry over medium heat for 12 minutes, shaking now and then.
    - Uncover, raise the heat and fry for 8 minutes, scraping up the crust, until browned and soft.
    - Toss in the beans, chilli, oregano and salt for a final 3 minutes.
- title: Capunet, Piedmontese cabbage parcels
  description: Savoy leaves wrapped around cheesy rice and browned in butter.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 55
  cover: rolls
  ingredients:
    savoy-cabbage: 650
    risotto-rice-dry: 220
    leek: 150, chopped
    egg: 110
    ricotta: 180
    vegetarian-hard-cheese: 60, grated
    butter: 35
    salt: 2
  steps:
    - Blanch the large cabbage leaves for 3 minutes and trim their ribs. Boil the rice in the same pot for 13 minutes.
    - Shred the cabbage heart and stew with the leek in half the butter for 10 minutes. Mix with the rice, eggs, ricotta, salt and half the hard cheese.
    - Wrap into small parcels, line up in a dish and top with the remaining butter and cheese.
    - Bake at 200°C (400°F) for 22 minutes, until firm and lightly scorched.
- title: Finocchi gratinati with white beans
  description: Fennel wedges and haricot beans baked in a light sauce under orange-scented crumbs.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: casserole
  ingredients:
    fennel: 900, in wedges
    haricot-beans-cooked: 600
    oat-milk: 450
    plain-flour: 25
    breadcrumbs: 70
    orange-zest: 3
    nutritional-yeast: 15
    olive-oil: 45
    salt: 3
  steps:
    - Boil the fennel for 8 minutes, drain well and arrange in a shallow dish with the beans.
    - Stir the flour into half the oil over medium heat, whisk in the oat milk and salt and simmer for 3 minutes. Pour over the fennel.
    - Rub the breadcrumbs with the orange zest, nutritional yeast and remaining oil, scatter on and bake at 200°C (400°F) for 22 minutes, until brown.
