- title: Ratatouille with rice
  description: Summer vegetables browned one by one, then simmered together with thyme.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 65
  cover: curry_rice
  ingredients:
    aubergine: 450, cubed
    courgette: 450, thickly sliced
    red-pepper: 300, in squares
    onion: 180, sliced
    tomato: 600, chopped
    garlic: 12, chopped
    thyme: 4
    olive-oil: 70
    white-rice-dry: 250
    salt: 4
  steps:
    - Sharing the oil between them, brown the aubergine, the courgettes and then the pepper with the onion over high heat, about 6 minutes each.
    - Return them all to the pot with the tomatoes, garlic, thyme and salt. Simmer uncovered for 35 minutes, until glossy and no longer watery.
    - Meanwhile, boil the rice for 11 minutes, drain and serve alongside.
- title: Mushroom bourguignon with mash
  description: Mushrooms, carrots and whole shallots in a deep red wine sauce.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    chestnut-mushrooms: 800, halved
    shallot: 250, peeled
    carrot: 250, sliced
    red-wine: 380
    vegetable-stock: 300
    tomato-puree: 30
    plain-flour: 20
    thyme: 4
    potato: 950, in chunks
    oat-milk: 130
    olive-oil: 55
    salt: 3
  steps:
    - Sear the mushrooms in a third of the oil over high heat for 7 minutes and remove. Brown the shallots and carrots in another third.
    - Stir in the flour and tomato purée, then the wine, stock and thyme. Simmer for 20 minutes, return the mushrooms and cook for 12 minutes more, until glossy.
    - Meanwhile, boil the potatoes for 18 minutes, mash with the oat milk, salt and remaining oil and make a well for the stew.
- title: Cassoulet with smoked tofu
  description: Garlicky haricot beans baked slowly under a crust that is broken and formed again.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 85
  cover: casserole
  ingredients:
    haricot-beans-cooked: 800
    smoked-tofu: 280, in chunks
    onion: 160, chopped
    carrot: 160, diced
    garlic: 20, chopped
    tomato-puree: 40
    thyme: 4
    water: 600
    breadcrumbs: 60
    olive-oil: 50
    salt: 3
  steps:
    - Brown the tofu in half the oil in a casserole, add the onion, carrot and garlic and cook over medium heat for 8 minutes.
    - Stir in the beans, tomato purée, thyme, water and salt. Cover with half the breadcrumbs and bake at 170°C (340°F) for 35 minutes.
    - Push the crust down into the beans, add the remaining crumbs and oil and bake for 30 minutes, until brown and sticky at the rim.
- title: Lentil hachis parmentier
  description: Shallot and red wine lentils under a smooth, nutmeg-scented potato purée.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    lentils-cooked: 600
    mushrooms: 250, minced
    shallot: 150, chopped
    red-wine: 130
    parsley: 20, chopped
    potato: 1000, in chunks
    rice-milk: 180
    nutmeg: 0.5
    olive-oil: 55
    salt: 5
  steps:
    - Boil the potatoes for 20 minutes and purée with the rice milk, nutmeg and half the oil and salt.
    - Fry the shallots and mushrooms in the remaining oil over medium-high heat for 9 minutes. Add the wine, lentils and remaining salt, cook for 5 minutes and add the parsley.
    - Spread the purée over the lentils in a dish, rake with a fork and bake at 210°C (410°F) for 22 minutes, until the ridges brown.
- title: Provençal tian on chickpeas
  description: Upright slices of courgette, aubergine and tomato roasted over garlicky chickpeas.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 80
  cover: casserole
  ingredients:
    courgette: 450, in rounds
    aubergine: 350, in rounds
    tomato: 550, in rounds
    chickpeas-cooked: 650
    onion: 200, sliced
    garlic: 12, sliced
    mixed-herbs: 3
    olive-oil: 65
    salt: 4
  steps:
    - Soften the onion and garlic in a third of the oil for 8 minutes and spread in a dish with the chickpeas.
    - Stand the courgette, aubergine and tomato on edge on top, alternating in tight rows. Season with the mixed herbs, salt and remaining oil.
    - Bake at 180°C (350°F) for 30 minutes covered and 30 minutes uncovered, until the tips are candied.
- title: Gratin dauphinois with green salad
  description: Thin potato slices baked slowly in garlic cream until they cut like butter.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 85
  cover: casserole
  ingredients:
    potato: 1250, thinly sliced and not rinsed
    soya-milk: 480
    soya-cream: 300
    garlic: 10, crushed
    nutmeg: 0.5
    salad-leaves: 150
    walnut-oil: 25
    red-wine-vinegar: 12
    salt: 5
  steps:
    - Simmer the potatoes in the soya milk with the garlic, nutmeg and salt for 8 minutes, until the starch thickens it.
    - Slide into a shallow dish, pour on the soya cream and bake at 160°C (320°F) for 1 hour, until browned and tender.
    - Let it rest while you dress the leaves with the walnut oil and vinegar.
- title: Tartiflette
  description: Savoyard potatoes, onions and white wine under a whole layer of melting soft cheese.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    new-potatoes: 1050
    onion: 280, sliced
    brie: 260
    creme-fraiche: 80
    white-wine: 100
    smoked-paprika: 2
    butter: 20
  steps:
    - Boil the potatoes for 15 minutes and slice thickly.
    - Cook the onions in the butter over medium heat for 12 minutes, until golden. Add the paprika, wine and potatoes and toss for 3 minutes.
    - Put in a dish with the crème fraîche. Split the brie through its middle and lay it on top, rind up.
    - Bake at 200°C (400°F) for 20 minutes, until the rind is crisp.
- title: Blanquette of oyster mushrooms
  description: A gentle white stew with carrots, butter beans and a lemony cream sauce.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    oyster-mushrooms: 500, torn
    butter-beans-cooked: 300
    carrot: 280, sliced
    leek: 180, sliced
    vegetable-stock: 600
    vegan-butter: 35
    plain-flour: 30
    soya-cream: 140
    lemon-juice: 18
    white-rice-dry: 230
  steps:
    - Poach the carrots and leek in the stock for 10 minutes, add the mushrooms for 8 minutes more, then strain, keeping the broth.
    - Cook the flour in the vegan butter over low heat for 2 minutes without browning, whisk in the broth and simmer for 8 minutes. Meanwhile, boil the rice for 11 minutes.
    - Return the vegetables with the beans and soya cream, heat through and add the lemon juice. Serve on the drained rice.
- title: Tempeh au vin
  description: Tempeh braised in red wine with prunes and mushrooms, on celeriac and potato mash.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    tempeh: 400, in thick pieces
    red-wine: 400
    water: 200
    mushrooms: 250, button
    onion: 160, in wedges
    prunes: 60
    thyme: 3
    celeriac: 400, diced
    potato: 550, diced
    olive-oil: 50
    salt: 4
  steps:
    - Sear the tempeh in half the oil over medium-high heat for 6 minutes, add the onion and mushrooms and brown for 6 minutes more.
    - Add the wine, water, prunes, thyme and half the salt and simmer for 30 minutes, until the prunes melt and thicken the sauce.
    - Meanwhile, boil the celeriac and potato for 18 minutes, mash with the remaining oil and salt and serve beneath.
- title: Seitan steak au poivre with oven frites
  description: Pepper-crusted steaks in shallot cream with thin, crisp chips.
  cuisine: french
  meal: dinner
  servings: 2
  minutes: 40
  cover: stir_fry
  ingredients:
    seitan: 240, in steaks
    black-pepper: 4, crushed
    shallot: 50, minced
    white-wine: 60
    soya-cream: 100
    potato: 480, in thin chips
    sunflower-oil: 28
    watercress: 40
    salt: 0.5
  steps:
    - Dry the potato chips, toss with the salt and half the oil and bake at 220°C (425°F) for 30 minutes, turning once.
    - Press the pepper into the seitan and sear in the remaining oil over medium-high heat for 3 minutes a side. Keep warm.
    - Soften the shallot in the pan, reduce the wine to a spoonful and bubble with the soya cream for a minute. Pour over the steaks and add the frites and watercress.
- title: Daube provençale
  description: Soya chunks stewed with red wine, orange peel and olives, with steamed potatoes.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 85
  cover: stew
  ingredients:
    soya-chunks-dry: 170
    red-wine: 380
    water: 450, boiling
    carrot: 320, sliced
    onion: 160, sliced
    tomatoes-canned: 250
    black-olives: 60
    orange-zest: 5, in strips
    cloves: 0.3
    new-potatoes: 700
    olive-oil: 45
    salt: 3
  steps:
    - Soak the soya chunks in the water and wine with the orange zest and cloves for 20 minutes. Squeeze them out, saving the marinade.
    - Brown the chunks and onion in the oil over high heat for 8 minutes.
    - Add the marinade, carrots, tomatoes and salt, cover and simmer for 50 minutes, adding the olives for the last 10 minutes.
    - Meanwhile, steam the potatoes for 20 minutes and crush them into the sauce on the plate.
- title: Navarin of spring vegetables
  description: Glazed baby turnips, carrots and beans in a light tomato and tarragon broth.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    new-potatoes: 650, halved
    turnip: 300, quartered
    carrot: 300, in batons
    haricot-beans-cooked: 500
    peas: 220
    sugar: 8
    tomato-puree: 30
    vegetable-stock: 650
    dried-tarragon: 1
    olive-oil: 45
  steps:
    - Cook the turnips and carrots with the oil and sugar over medium-high heat for 7 minutes, until lightly caramelised.
    - Add the tomato purée, potatoes and stock, cover and simmer for 18 minutes.
    - Add the beans, peas and tarragon and cook uncovered for 6 minutes, until the broth just coats the vegetables.
- title: Vegetable pot-au-feu with sauce ravigote
  description: Big pieces of winter vegetable poached in clear broth, with a sharp caper and herb sauce.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    potato: 650, halved
    carrot: 300, halved
    swede: 300, in wedges
    leek: 300, in lengths
    onion: 150, halved
    chickpeas-cooked: 420
    water: 1500
    capers: 25, chopped
    parsley: 25, chopped
    dijon-mustard: 20
    olive-oil: 55
    salt: 2
  steps:
    - Blacken the cut faces of the onion in a dry pot over high heat to colour the broth.
    - Add the water, salt, carrots and swede and simmer for 15 minutes, then the potatoes, leeks and chickpeas for 30 minutes, until all are tender.
    - Whisk the mustard, oil, capers and parsley with a spoonful of broth. Serve the vegetables in a little of their liquid with the sauce on top.
- title: Fennel bouillabaisse with rouille
  description: A saffron and orange broth of fennel, potato and beans with fiery garlic toasts.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    fennel: 500, in wedges
    potato: 550, thickly sliced
    butter-beans-cooked: 400
    tomato: 400, chopped
    saffron: 0.3
    orange-zest: 3
    garlic: 14, crushed
    water: 1000
    olive-oil: 35
    vegan-mayonnaise: 55
    cayenne: 0.5
    baguette: 120, sliced and toasted
    salt: 3
  steps:
    - Colour the fennel in the oil over medium heat for 8 minutes, then add the tomatoes, orange zest and most of the garlic for 5 minutes.
    - Add the potatoes, beans, saffron, water and salt and boil hard for 18 minutes, so that the oil thickens the broth.
    - Stir the cayenne, remaining garlic and a spoonful of broth into the vegan mayonnaise. Spread on the baguette and float in the bowls.
- title: Petits farcis niçois
  description: Tomatoes and small peppers with a herby soya mince stuffing, baked on rice.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 75
  cover: stuffed
  ingredients:
    tomato: 700
    yellow-pepper: 400, small
    soya-mince-dry: 120
    onion: 140, minced
    garlic: 10, minced
    parsley: 20, chopped
    dried-thyme: 2
    white-rice-dry: 200
    water: 560, boiling
    olive-oil: 55
    salt: 5
  steps:
    - Cut caps off the tomatoes and peppers and hollow them. Soak the soya mince in the chopped tomato pulp and a quarter of the water for 10 minutes.
    - Fry the onion and garlic in half the oil, add the mince, thyme and half the salt and cook for 6 minutes. Add the parsley and fill the vegetables.
    - Put the rice in a dish with the remaining water and salt, sit the vegetables on it with their caps on and add the remaining oil.
    - Bake at 190°C (375°F), covered for 30 minutes and uncovered for 15 minutes, until the rice is tender.
- title: Choucroute garnie with smoked tofu
  description: Alsatian sauerkraut braised with apple and white wine, with potatoes steamed on top.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    sauerkraut: 320, well rinsed
    white-cabbage: 350, shredded
    smoked-tofu: 340, in slabs
    potato: 850, halved
    apple: 150, sliced
    onion: 140, sliced
    white-wine: 220
    water: 250
    caraway-seeds: 2
    rapeseed-oil: 45
  steps:
    - Soften the onion and cabbage in half the oil over medium heat for 8 minutes. Add the sauerkraut, apple, caraway, wine and water.
    - Set the potatoes on top, cover and cook over low heat for 40 minutes, until they are tender.
    - Fry the tofu in the remaining oil for 3 minutes a side and lay it over the mound.
- title: Seitan carbonnade
  description: A Flanders stew of onions and brown beer, thickened with mustard-spread bread.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    seitan: 420, in chunks
    onion: 450, sliced
    beer: 450, brown
    rye-bread: 45
    dijon-mustard: 15
    brown-sugar: 15
    mixed-spice: 1
    potato: 750, quartered
    rapeseed-oil: 40
  steps:
    - Brown the seitan in the oil over high heat and remove. Cook the onions and sugar in the pot over medium heat for 15 minutes.
    - Return the seitan with the beer and mixed spice. Spread the bread with the mustard, lay it on top and simmer, covered, for 30 minutes.
    - Meanwhile, boil the potatoes for 18 minutes. Stir the stew until the bread vanishes into the sauce and ladle over them.
- title: Tofu à la moutarde
  description: Browned tofu in Burgundy's two-mustard cream sauce, with rice and green beans.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 25
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 560, torn
    shallot: 90, chopped
    white-wine: 130
    soya-cream: 200
    dijon-mustard: 30
    wholegrain-mustard: 20
    green-beans: 320
    basmati-rice-dry: 220
    rapeseed-oil: 25
  steps:
    - Boil the rice for 10 minutes, steaming the green beans above it for the last 6 minutes.
    - Fry the tofu in the oil over medium-high heat for 9 minutes, until craggy and gold, adding the shallot for the last 2 minutes.
    - Reduce the wine around it by half, add the soya cream and stir in the Dijon and wholegrain mustards off the boil. Plate with the rice and beans.
- title: Chickpeas basquaise
  description: Chickpeas in a mildly hot Basque sauce of peppers and white wine, over rice.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    chickpeas-canned: 480
    red-pepper: 280, sliced
    green-pepper: 250, sliced
    onion: 140, sliced
    tomatoes-canned: 400
    white-wine: 100
    paprika: 4
    cayenne: 0.5
    white-rice-dry: 220
    olive-oil: 40
    salt: 1.5
  steps:
    - Fry the onion with the red and green peppers in the oil over high heat for 7 minutes, until their skins blister.
    - Add the paprika, cayenne, wine, tomatoes, chickpeas and salt and simmer for 18 minutes, until the peppers are silky.
    - Meanwhile, boil the rice for 11 minutes, pack into a cup and turn out beside the chickpeas.
- title: Petit salé of lentils and smoked tofu
  description: Green lentils simmered with carrots and bay under thick seared slices of tofu.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    lentils-dry: 320, Puy
    smoked-tofu: 380, thickly sliced
    carrot: 280, in rounds
    onion: 150, chopped
    bay-leaves: 0.4
    thyme: 3
    water: 950
    dijon-mustard: 20
    rapeseed-oil: 30
    salt: 1
  steps:
    - Sear the tofu in the oil in a casserole over medium-high heat for 3 minutes a side and lift out. Soften the onion in its place.
    - Add the lentils, carrots, bay, thyme and water, cover and simmer for 18 minutes.
    - Add the salt, lay the tofu on top and cook for 10 minutes, until the liquid is nearly gone. Discard the bay and serve with the mustard.
- title: Aligot with garlic mushrooms
  description: Aubrac's mashed potato, beaten with cheese until it stretches in ribbons.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    potato: 1000, in chunks
    mozzarella: 160, grated
    swiss-cheese: 140, grated
    creme-fraiche: 100
    garlic: 10, crushed
    portobello-mushrooms: 500, sliced
    butter: 25
    salt: 2
  steps:
    - Boil the potatoes for 20 minutes. Meanwhile, fry the mushrooms in the butter over high heat for 8 minutes, adding half the garlic at the end.
    - Rice the potatoes into their pan and stir in the crème fraîche, salt and remaining garlic over low heat.
    - Beat in the mozzarella and Swiss cheese by handfuls for 5 minutes, until elastic. Pour onto plates beside the mushrooms.
- title: Cheese soufflé
  description: A tall, golden soufflé with a soft centre, served with bread and lettuce.
  cuisine: french
  meal: dinner
  servings: 3
  minutes: 50
  cover: casserole
  ingredients:
    egg: 220, separated
    swiss-cheese: 110, grated
    whole-milk: 260
    butter: 40
    plain-flour: 32
    cayenne: 0.2
    round-lettuce: 120
    baguette: 120
  steps:
    - Grease a soufflé dish with a little of the butter. Cook the flour in the rest, whisk in the milk and boil for 2 minutes.
    - Off the heat, beat in the yolks, cheese and cayenne. Whip the egg whites to stiff peaks and fold in.
    - Fill the dish and bake at 190°C (375°F) for 27 minutes without opening the door, until well risen. Serve at once with the lettuce and baguette.
- title: Shallot tarte tatin
  description: Balsamic-caramelised shallots on upside-down pastry, with a lentil and rocket salad.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 60
  cover: pie
  ingredients:
    shallot: 650, halved
    puff-pastry: 260
    brown-sugar: 22
    balsamic-vinegar: 45
    thyme: 3
    olive-oil: 28
    lentils-cooked: 320
    rocket: 70
    salt: 3
  steps:
    - Brown the shallots cut side down in the oil in an ovenproof pan for 8 minutes. Add the sugar, thyme, salt and two thirds of the vinegar and cover for 10 minutes over low heat.
    - Tuck the pastry over them, pierce it and bake at 200°C (400°F) for 28 minutes, until well browned.
    - Wait 5 minutes and invert. Serve with the lentils and rocket tossed in the remaining vinegar.
- title: Le grand aïoli
  description: A Provençal feast of warm vegetables and chickpeas around a bowl of garlic mayonnaise.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 30
  cover: bowl
  ingredients:
    new-potatoes: 700
    carrot: 300, halved
    cauliflower: 400, in florets
    green-beans: 280
    chickpeas-cooked: 400
    soya-milk: 55, at room temperature
    garlic: 12
    lemon-juice: 15
    olive-oil: 105, mild
    salt: 4
  steps:
    - Steam the potatoes and carrots for 12 minutes, then add the cauliflower, green beans and chickpeas for 7 minutes, until just tender.
    - Blitz the soya milk, garlic, lemon juice and salt with a stick blender, trickling in the oil until it stands in peaks.
    - Group the vegetables on a platter with the aïoli in the middle.
- title: Artichokes à la barigoule
  description: Artichoke hearts braised in wine and olive oil with carrots and white beans.
  cuisine: french
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    artichoke-hearts: 260, halved
    cannellini-beans-cooked: 400
    carrot: 160, thinly sliced
    onion: 90, sliced
    garlic: 8, sliced
    coriander-seeds: 1
    white-wine: 120
    water: 180
    basil: 6
    olive-oil: 32
  steps:
    - Sweat the onion, carrots, garlic and coriander seeds in the oil over medium heat for 7 minutes.
    - Add the wine and water, cover and simmer for 8 minutes, then add the artichokes and beans.
    - Boil uncovered for 7 minutes, until the liquid turns creamy, and finish with the basil.
- title: Butter beans à la normande
  description: Beans and mushrooms in an apple and cream sauce with fried apple wedges.
  cuisine: french
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    butter-beans-cooked: 480
    apple: 180, in wedges
    mushrooms: 200, quartered
    shallot: 60, sliced
    apple-juice: 110
    cider-vinegar: 14
    soya-cream: 100
    vegan-butter: 22
    salt: 1.5
  steps:
    - Fry the apple in half the vegan butter over medium-high heat for 4 minutes, until golden, and set aside.
    - Brown the mushrooms and shallot in the rest, add the apple juice and vinegar and reduce by half.
    - Add the beans, soya cream and salt, simmer for 5 minutes and arrange the apple on top.
- title: Chou farci with chestnuts
  description: Savoy leaves layered with lentils and chestnuts and turned out like a cake.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 90
  cover: pie
  ingredients:
    savoy-cabbage: 750
    chestnuts-cooked: 300, crumbled
    lentils-cooked: 500
    onion: 150, chopped
    carrot: 150, grated
    ground-flaxseed: 25
    allspice: 1
    vegetable-stock: 160
    olive-oil: 50
    salt: 3
  steps:
    - Blanch the outer cabbage leaves for 4 minutes. Chop the heart and cook with the onion and carrot in two thirds of the oil for 12 minutes.
    - Mash in the lentils, chestnuts, flaxseed, allspice, stock and salt.
    - Line a round dish with the remaining oil and the best leaves. Alternate stuffing and leaves, then fold the overhang in.
    - Cover and bake at 180°C (350°F) for 45 minutes. Rest for 10 minutes and unmould.
- title: Gratin de courge
  description: A Provençal winter gratin of squash and rice with a garlicky almond topping.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 65
  cover: casserole
  ingredients:
    butternut-squash: 1100, diced
    white-rice-dry: 150
    onion: 160, chopped
    gram-flour: 45
    almond-milk: 220
    ground-almonds: 60
    garlic: 8, minced
    parsley: 15, chopped
    olive-oil: 50
    salt: 4
  steps:
    - Stew the squash and onion with the salt in half the oil, covered, over medium-low heat for 20 minutes. Parboil the rice for 8 minutes.
    - Crush the squash and stir in the drained rice and the gram flour whisked with the almond milk.
    - Spread in a dish, top with the ground almonds, garlic, parsley and remaining oil and bake at 190°C (375°F) for 30 minutes, until set and brown.
- title: Vol-au-vents with mushrooms and tofu
  description: Tall pastry cases spilling over with a creamy white wine filling.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 45
  cover: stuffed
  ingredients:
    puff-pastry: 300
    mushrooms: 400, quartered
    firm-tofu: 280, diced
    peas: 160
    vegan-butter: 28
    plain-flour: 25
    white-wine: 80
    soya-milk: 380
    salt: 3
  steps:
    - Cut the pastry into large discs and stamp the centres from half. Stack the rings on the bases, brush with a little soya milk and bake at 210°C (410°F) for 20 minutes.
    - Brown the mushrooms and tofu in the vegan butter over medium-high heat for 9 minutes and sprinkle in the flour.
    - Stir in the wine, remaining milk, peas and salt and simmer for 6 minutes. Press down the pastry centres and overfill them.
- title: Celeriac meunière with lentils
  description: Pan-fried celeriac steaks with foaming lemon butter and flaked almonds.
  cuisine: french
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    celeriac: 420, in finger-thick slices
    rice-flour: 20
    lentils-cooked: 360
    vegan-butter: 35
    flaked-almonds: 25
    lemon-juice: 25
    parsley: 10, chopped
    salt: 1
  steps:
    - Simmer the celeriac for 8 minutes, dry it and dust with the rice flour and salt.
    - Fry in half the vegan butter over medium heat for 5 minutes a side, until golden. Warm the lentils and set the steaks on them.
    - Toast the almonds in the remaining butter for 2 minutes, until golden, add the lemon juice and parsley and pour over while frothing.
- title: Root vegetable baeckeoffe
  description: The Alsatian baker's pot of potatoes, roots and beans, sealed and baked in white wine.
  cuisine: french
  meal: dinner
  servings: 4
  minutes: 125
  cover: casserole
  ingredients:
    potato: 950, sliced
    parsnip: 250, sliced
    carrot: 220, sliced
    leek: 250, sliced
    borlotti-beans-cooked: 420
    white-wine: 330
    vegetable-stock: 300
    thyme: 4
    rapeseed-oil: 45
    salt: 3
  steps:
    - Lay half the potatoes in a casserole, then the leek, parsnip, carrot and beans with the thyme and salt, then the remaining potatoes.
    - Pour in the wine, stock and oil and seal with foil under the lid.
    - Bake at 170°C (340°F) for 90 minutes, then open and give it 20 minutes at 220°C (425°F) to brown.
