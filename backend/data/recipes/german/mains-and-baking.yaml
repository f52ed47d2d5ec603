- title: Käsespätzle
  description: Fresh egg noodles layered with mountain cheese and topped with browned onions.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 50
  cover: pasta
  ingredients:
    plain-flour: 340
    egg: 200
    water: 120
    salt: 4
    onion: 380, in thin rings
    butter: 38
    swiss-cheese: 190, grated
    chives: 10, snipped
  steps:
    - Beat the flour, eggs, water and salt until the batter blisters, and rest it for 15 minutes.
    - Fry the onions in the butter over medium heat for 22 minutes, until deep brown.
    - Press the batter through a colander into a boiling pan in batches, lifting the Spätzle out 1 minute after they rise. Layer in a dish with the cheese.
    - Bake at 180°C (350°F) for 8 minutes, until molten, and top with the onions and chives.
- title: Swabian lentils with Spätzle
  description: Vinegar-sharpened brown lentils ladled over eggless semolina Spätzle.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    rapeseed-oil: 38
    onion: 160, diced
    carrot: 160, finely diced
    tomato-puree: 25
    lentils-dry: 250
    water: 850
    bay-leaves: 0.5
    red-wine-vinegar: 35
    salt: 5
    plain-flour: 210
    semolina: 75
    soya-milk: 270
  steps:
    - Brown the onion and carrot in the oil over medium heat for 8 minutes and add the tomato purée.
    - Add the lentils, water and bay and simmer for 35 minutes, until thick. Season with the vinegar and half the salt.
    - Meanwhile, beat the flour, semolina, soya milk and remaining salt to a stretchy batter and rest it for 15 minutes.
    - Scrape thin strips off a wet board into a boiling pan, cook for 2 minutes, drain and cover with the lentils.
- title: Seitan schnitzel with parsley potatoes
  description: Thin seitan in a crisp golden crumb, with parsley potatoes and lemon.
  cuisine: german
  meal: dinner
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    new-potatoes: 420, halved
    plain-flour: 35
    sparkling-water: 65
    paprika: 2
    seitan: 220, in wide thin slices
    breadcrumbs: 55
    sunflower-oil: 34
    parsley: 14, chopped
    lemon-juice: 20
    cucumber: 200, thinly sliced
  steps:
    - Boil the potatoes for 15 minutes, drain and toss with the parsley and a little of the oil.
    - Whisk the flour, sparkling water and paprika. Dip the seitan in this and then lightly in the breadcrumbs.
    - Fry in the remaining oil over medium-high heat for 3 minutes a side, swirling the pan, until golden.
    - Sprinkle the lemon juice over the schnitzels and cucumber and serve with the potatoes.
- title: Tofu currywurst with oven chips
  description: Browned smoked tofu under Berlin's fruity curry sauce, with chips for the rest of it.
  cuisine: german
  meal: dinner
  servings: 2
  minutes: 45
  cover: stir_fry
  ingredients:
    potato: 560, cut into chips
    rapeseed-oil: 30
    onion: 80, minced
    curry-powder: 7
    passata: 240
    apple-juice: 100
    cider-vinegar: 12
    brown-sugar: 10
    smoked-tofu: 240, in thick batons
  steps:
    - Dry the potatoes, toss in half the oil and bake at 220°C (425°F) for 35 minutes, turning once.
    - Meanwhile, soften the onion in a little of the oil, add most of the curry powder, the passata, apple juice, vinegar and sugar and simmer for 15 minutes, until glossy.
    - Brown the tofu in the remaining oil over medium-high heat for 7 minutes and cut into chunks.
    - Smother with the sauce, dust with the last of the curry powder and serve with the chips.
- title: Semmelknödel with mushroom ragout
  description: Bavarian parsley bread dumplings in a pool of creamy mushrooms.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 55
  cover: dumplings
  ingredients:
    white-bread: 360, stale, diced
    soya-milk: 300, hot
    rapeseed-oil: 40
    onion: 220, finely chopped
    parsley: 28, chopped
    gram-flour: 45
    nutmeg: 0.6
    chestnut-mushrooms: 700, sliced
    white-wine: 100
    soya-cream: 240
    salt: 2
  steps:
    - Soak the bread in the soya milk for 15 minutes. Soften the onion in the oil over medium heat and add half to the bread.
    - Knead in the parsley, gram flour and nutmeg, press into firm balls with wet hands and steam for 20 minutes.
    - Brown the mushrooms with the remaining onion over high heat for 10 minutes. Boil off the wine, add the soya cream and salt and simmer for 4 minutes.
    - Serve the dumplings in the ragout.
- title: Spinach Maultaschen in broth
  description: Swabia's big pasta pockets of spinach and tofu, in broth with melted onions.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 85
  cover: dumplings
  ingredients:
    semolina: 160, fine
    plain-flour: 160
    water: 165
    rapeseed-oil: 45
    onion: 300, diced
    frozen-spinach: 340, thawed and squeezed
    firm-tofu: 300
    breadcrumbs: 45
    nutmeg: 1
    vegetable-stock: 750
    chives: 10, snipped
  steps:
    - Knead the semolina, flour and water for 8 minutes and rest for 30 minutes. Brown the onions in the oil over medium heat for 16 minutes.
    - Mash the spinach, tofu, breadcrumbs, nutmeg and half the onions together.
    - Roll the dough into thin, wide strips, spread with filling and fold over twice. Press into pockets with a spoon handle and cut apart.
    - Poach gently for 10 minutes and drain. Serve in the hot stock with the remaining onions and the chives.
- title: Schupfnudeln with sauerkraut
  description: Tapered potato noodles fried golden and tossed with sauerkraut, apple and caraway.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 50
  cover: skillet
  ingredients:
    potato-boiled: 820, cold
    plain-flour: 190
    semolina: 45
    nutmeg: 0.6
    rapeseed-oil: 55
    onion: 200, sliced
    apple: 160, diced
    sauerkraut: 400, drained
    caraway-seeds: 3
  steps:
    - Rice the potato and knead briefly with the flour, semolina and nutmeg. Roll small pieces under your palm into pointed fingers.
    - Simmer until they float, about 3 minutes, and drain on a cloth.
    - Cook the onion in a third of the oil over medium heat for 7 minutes, then add the apple, sauerkraut and caraway for 10 minutes.
    - Fry the noodles in the remaining oil for 7 minutes, until golden, and toss everything together.
- title: Zürcher Geschnetzeltes with tofu
  description: Strips of tofu and mushrooms in a white wine cream, with small crisp rösti.
  cuisine: german
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    potato-boiled: 400, cold, grated
    salt: 2.5
    rapeseed-oil: 30
    extra-firm-tofu: 240, in thin strips
    mushrooms: 220, sliced
    shallot: 60, minced
    white-wine: 90
    soya-cream: 140
    lemon-zest: 1
    parsley: 8, chopped
  steps:
    - Mix the potato with half the salt and fry in flat heaps in half the oil over medium heat for 7 minutes a side.
    - Meanwhile, sear the tofu in the remaining oil over high heat for 5 minutes, then add the mushrooms and shallot for 5 minutes.
    - Reduce the wine in the pan by half, add the soya cream, lemon zest and remaining salt and simmer for 3 minutes. Serve with the rösti and parsley.
- title: Älplermagronen with apple sauce
  description: Alpine herders' macaroni and potatoes in cheese, with fried onions and apple on the side.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    onion: 300, sliced
    butter: 28
    potato: 420, cubed
    pasta-dry: 260, macaroni
    single-cream: 200
    swiss-cheese: 150, grated
    nutmeg: 0.5
    salt: 3
    apple-sauce: 320
  steps:
    - Fry the onions in the butter over medium heat for 18 minutes, until brown.
    - Meanwhile, boil the potato for 3 minutes, add the pasta and cook for 9 minutes more. Drain loosely.
    - Stir in the cream, cheese, nutmeg and salt over low heat until melted. Top with the onions and serve with the apple sauce.
- title: Tiroler Gröstl with mushrooms
  description: A mountain-hut pan of crusty potatoes, mushrooms and tempeh with caraway.
  cuisine: german
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    rapeseed-oil: 28
    potato-boiled: 480, thickly sliced
    tempeh: 160, thinly sliced
    chestnut-mushrooms: 220, sliced
    onion: 130, sliced
    caraway-seeds: 2
    dried-marjoram: 1.5
    salt: 2.5
    parsley: 10, chopped
  steps:
    - Fry the potato in half the oil over medium-high heat for 9 minutes, until crusty, and tip out.
    - Brown the tempeh, mushrooms and onion in the remaining oil for 9 minutes.
    - Return the potato with the caraway, marjoram and salt, toss for 2 minutes and add the parsley.
- title: Königsberger Klopse with caper sauce
  description: Pale, tender tofu and bean balls in a lemony white caper sauce, with potatoes.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    firm-tofu: 320
    cannellini-beans-cooked: 240
    breadcrumbs: 70
    shallot: 70, minced
    ground-flaxseed: 18
    dijon-mustard: 16
    allspice: 1
    potato: 760, quartered
    vegan-butter: 38
    plain-flour: 34
    oat-milk: 520
    capers: 40
    lemon-juice: 22
  steps:
    - Mash the tofu and beans with the breadcrumbs, shallot, flaxseed, mustard and allspice. Rest for 10 minutes and roll into firm balls.
    - Boil the potatoes for 18 minutes, steaming the balls above them for the last 14 minutes.
    - Cook the flour in the vegan butter over medium heat for 1 minute, whisk in the oat milk and simmer for 5 minutes. Add the capers and lemon juice.
    - Turn the balls gently in the sauce and serve with the drained potatoes.
- title: Grünkohl with potatoes and smoked tofu
  description: North German kale stewed long with onion, oats and mustard, beside caramelised potatoes.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 65
  cover: curry_rice
  ingredients:
    rapeseed-oil: 48
    onion: 240, chopped
    kale: 720, chopped
    water: 520
    allspice: 1.5
    salt: 1
    rolled-oats: 40
    smoked-tofu: 360, thickly sliced
    wholegrain-mustard: 22
    new-potatoes: 800, small
    sugar: 14
  steps:
    - Soften the onion in half the oil over medium heat. Add the kale, water, allspice and salt, cover and stew for 35 minutes.
    - Stir in the oats and mustard, lay the tofu on top and cook for 15 minutes more.
    - Meanwhile, boil the potatoes for 16 minutes and drain. Fry them in the remaining oil with the sugar for 7 minutes, until glazed, and serve with the kale.
- title: Himmel und Erde with lentils
  description: Mashed potato rippled with stewed apple, under dark spiced lentils and onions.
  cuisine: german
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    potato: 460, peeled and diced
    apple: 260, tart, peeled and diced
    rapeseed-oil: 28
    onion: 180, in rings
    lentils-cooked: 300
    dried-marjoram: 2
    allspice: 1
    salt: 2.5
    balsamic-vinegar: 12
  steps:
    - Boil the potato for 14 minutes, adding the apple for the last 5 minutes. Drain and mash with a third of the oil and half the salt.
    - Meanwhile, brown the onions in the remaining oil over medium heat for 13 minutes.
    - Add the lentils, marjoram, allspice and remaining salt and fry for 5 minutes, until they start to crisp. Splash with the vinegar and spoon over the mash.
- title: Tempeh Sauerbraten with red cabbage
  description: Tempeh steeped in spiced wine and vinegar, in a Rhenish raisin gravy with cabbage and potatoes.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 120
  cover: curry_rice
  ingredients:
    red-wine: 240
    red-wine-vinegar: 55
    water: 480
    mixed-spice: 3
    tempeh: 440, in thick slices
    red-cabbage: 600, shredded
    apple: 160, grated
    salt: 5
    potato: 700, quartered
    rapeseed-oil: 36
    onion: 180, chopped
    pumpernickel: 45, crumbled
    raisins: 45
  steps:
    - Boil the wine, mixed spice and two-thirds each of the vinegar and water. Pour over the tempeh and leave for 1 hour.
    - Meanwhile, simmer the red cabbage with the apple, half the salt and the remaining vinegar and water, covered, for 45 minutes. Towards the end, boil the potatoes for 18 minutes and drain.
    - Dry the tempeh and brown it with the onion in the oil over medium-high heat for 9 minutes.
    - Add the marinade, pumpernickel, raisins and remaining salt and simmer for 18 minutes, until the bread thickens the gravy. Serve with the cabbage and potatoes.
- title: Pichelsteiner, Bavarian vegetable hotpot
  description: Roots, savoy cabbage and browned soya chunks layered in a pot and left to steam.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    soya-chunks-dry: 150
    rapeseed-oil: 50
    leek: 240, sliced
    carrot: 300, sliced
    celeriac: 240, cubed
    potato: 820, cubed
    savoy-cabbage: 360, in squares
    caraway-seeds: 3
    vegetable-stock: 720
    parsley: 22, chopped
  steps:
    - Boil the soya chunks for 6 minutes, squeeze dry and brown in the oil in a casserole over medium-high heat.
    - Layer the leek, carrot, celeriac, potato and cabbage on top, sprinkling with the caraway.
    - Pour in the stock, cover and simmer on low for 35 minutes without stirring, until tender. Mix once and add the parsley.
- title: Tyrolean Spinatknödel
  description: Green bread dumplings with brown butter and grated cheese.
  cuisine: german
  meal: dinner
  servings: 4
  minutes: 50
  cover: dumplings
  ingredients:
    white-bread: 300, stale, finely diced
    whole-milk: 140, warm
    frozen-spinach: 400, thawed and squeezed
    egg: 110
    garlic: 6
    nutmeg: 0.6
    unsalted-butter: 70
    onion: 120, minced
    plain-flour: 45
    vegetarian-hard-cheese: 55, grated
  steps:
    - Moisten the bread with the milk. Blend the spinach with the eggs, garlic and nutmeg. Soften the onion in a little of the butter.
    - Knead all three with the flour, rest for 15 minutes and shape into firm balls.
    - Poach at a bare simmer for 14 minutes and drain.
    - Cook the remaining butter over medium heat until nut brown, pour over and sprinkle with the cheese.
- title: Birnen und Bohnen, pear and green bean pot
  description: Hamburg's late-summer pot of green beans, firm pears and potatoes with smoky tofu.
  cuisine: german
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    rapeseed-oil: 20
    smoked-tofu: 190, in strips
    onion: 90, chopped
    new-potatoes: 340, quartered
    green-beans: 320, halved
    dried-thyme: 1.5
    water: 330
    salt: 1
    pear: 260, firm, quartered
  steps:
    - Brown the tofu in the oil over medium-high heat for 4 minutes and lift out. Soften the onion in the pot for 2 minutes.
    - Add the potatoes, green beans, thyme, water and salt and lay the pears on top. Cover and simmer for 18 minutes, until tender.
    - Crush a few potato pieces into the broth and return the tofu.
- title: Apfelstrudel
  description: Flaky pastry rolled around cinnamon apples, raisins and toasted crumbs.
  cuisine: german
  meal: snack
  servings: 8
  minutes: 65
  cover: loaf
  ingredients:
    breadcrumbs: 50
    vegan-butter: 65, melted
    apple: 750, tart, peeled and thinly sliced
    sugar: 55
    raisins: 55
    cinnamon: 4
    lemon-juice: 16
    filo-pastry: 170
    icing-sugar: 8
  steps:
    - Fry the breadcrumbs in a third of the vegan butter over medium heat until golden. Toss the apples with the sugar, raisins, cinnamon and lemon juice.
    - Stack the filo on a cloth, buttering each sheet. Lay the crumbs and then the apples along one side, fold in the ends and roll up.
    - Brush with the last of the butter and bake at 190°C (375°F) for 35 minutes, until crisp. Dust with the icing sugar.
- title: Laugenbrezeln, soft pretzels
  description: Dark, chewy pretzels with fat bellies and thin crisp arms.
  cuisine: german
  meal: snack
  servings: 10
  minutes: 115
  cover: muffins
  ingredients:
    strong-white-flour: 420
    dried-yeast: 6
    brown-sugar: 10
    vegan-butter: 28
    salt: 5
    water: 310
    bicarbonate-of-soda: 5
  steps:
    - Knead the flour, yeast, sugar, vegan butter, half the salt and three-quarters of the water to a stiff dough. Leave for 1 hour.
    - Roll one long rope per serving, thick in the middle, and twist into a pretzel. Chill uncovered on lined trays for 20 minutes.
    - Boil the remaining water with the bicarbonate of soda and brush it over twice while hot. Slash the bellies and sprinkle with the remaining salt.
    - Bake at 220°C (425°F) for 15 minutes, until deep brown.
- title: Lebkuchen
  description: Soft Nuremberg-style spiced nut biscuits with a dark chocolate coat.
  cuisine: german
  meal: snack
  servings: 14
  minutes: 75
  cover: cookies
  ingredients:
    hazelnuts: 130, ground
    ground-almonds: 120
    spelt-flour: 70
    brown-sugar: 90
    mixed-spice: 9
    baking-powder: 4
    marmalade: 100
    oat-milk: 55
    dark-chocolate: 100, melted
  steps:
    - Mix the hazelnuts, ground almonds, flour, sugar, mixed spice and baking powder, then stir in the marmalade and oat milk.
    - Spoon onto lined trays and smooth into low domes with wet fingers.
    - Bake at 165°C (330°F) for 20 minutes, until dry on top and soft within. Cool, coat with the chocolate and leave to set.
- title: Vanillekipferl
  description: Fragile Viennese almond crescents rolled warm in icing sugar.
  cuisine: german
  meal: snack
  servings: 12
  minutes: 90
  cover: cookies
  ingredients:
    plain-flour: 210
    ground-almonds: 90
    icing-sugar: 95
    vegan-butter: 155, cold
    vanilla-extract: 9
  steps:
    - Rub the flour, ground almonds, two-thirds of the icing sugar, the vegan butter and vanilla into a dough. Chill for 50 minutes.
    - Roll cherry-sized pieces into tapered lengths and bend into crescents.
    - Bake at 175°C (350°F) for 12 minutes, until the tips barely colour. Wait 5 minutes, then turn in the remaining sugar.
- title: Zwetschgendatschi, plum tray cake
  description: Tight rows of plums standing on a thin yeast base that soaks up their juice.
  cuisine: german
  meal: snack
  servings: 12
  minutes: 115
  cover: bars
  ingredients:
    plain-flour: 320
    dried-yeast: 6
    sugar: 95
    oat-milk: 175, warm
    vegan-butter: 55, soft
    semolina: 22
    plum: 1150, quartered
    cinnamon: 3
  steps:
    - Knead the flour, yeast, half the sugar, the oat milk and vegan butter for 8 minutes and leave for 1 hour.
    - Press thinly into a lined tray, sprinkle with the semolina and stand the plums on it in overlapping rows.
    - Bake at 190°C (375°F) for 33 minutes, until the fruit is soft and the edges brown. Sprinkle with the cinnamon and remaining sugar.
- title: Rote Grütze
  description: A tart northern pudding of red summer fruit with cold vanilla cream.
  cuisine: german
  meal: snack
  servings: 4
  minutes: 135
  cover: pudding
  ingredients:
    redcurrants: 180
    cherries: 180, stoned
    apple-juice: 200
    sugar: 45
    cornflour: 24
    raspberries: 170
    soya-cream: 120
    vanilla-extract: 3
  steps:
    - Simmer the redcurrants and cherries with the sugar and most of the apple juice for 3 minutes.
    - Slake the cornflour in the remaining juice, stir in and boil for 1 minute. Fold in the raspberries and chill for 2 hours.
    - Stir the vanilla into the soya cream and pour over.
- title: Gebrannte Mandeln, candied almonds
  description: Christmas market almonds in a craggy cinnamon sugar shell.
  cuisine: german
  meal: snack
  servings: 8
  minutes: 28
  cover: nibbles
  ingredients:
    sugar: 120
    water: 70
    cinnamon: 3
    almonds: 220
    vanilla-extract: 4
  steps:
    - Boil the sugar, water and cinnamon in a wide pan, add the almonds and stir over medium-high heat for 7 minutes, until the sugar turns dry and sandy.
    - Lower the heat and stir for 4 minutes, until it partly melts and shines. Add the vanilla.
    - Tip onto baking paper, separate with forks and cool for 15 minutes.
- title: Obatzda with radishes
  description: The beer-garden spread of ripe soft cheese, paprika and caraway.
  cuisine: german
  meal: snack
  servings: 6
  minutes: 10
  cover: dip
  ingredients:
    brie: 180, very ripe
    cream-cheese: 80
    beer: 25
    paprika: 4
    caraway-seeds: 1.5, crushed
    red-onion: 45, in thin rings
    radish: 300
  steps:
    - Crush the brie, rind and all, with a fork.
    - Work in the cream cheese, beer, paprika and caraway, leaving some lumps.
    - Top with the red onion and serve with the radishes.
- title: Linzer torte
  description: Spiced hazelnut pastry latticed over sharp red jam.
  cuisine: german
  meal: snack
  servings: 12
  minutes: 120
  cover: pie
  ingredients:
    plain-flour: 230
    hazelnuts: 160, ground
    sugar: 110
    cinnamon: 4
    cloves: 0.5, ground
    lemon-zest: 3
    vegan-butter: 150, cold
    water: 30
    jam: 260, redcurrant or raspberry
  steps:
    - Rub the flour, hazelnuts, sugar, cinnamon, cloves, lemon zest and vegan butter together, bind with the water and chill for 45 minutes.
    - Press two-thirds into a tart tin and spread with the jam. Roll the rest into thin ropes and lay them in a lattice.
    - Bake at 175°C (350°F) for 40 minutes, until browned and bubbling. Cool in the tin.
- title: Marmorkuchen, marble cake
  description: The Sunday coffee-table ring cake, swirled with vanilla and cocoa.
  cuisine: german
  meal: snack
  servings: 14
  minutes: 80
  cover: cake
  ingredients:
    plain-flour: 380
    sugar: 200
    baking-powder: 14
    sunflower-oil: 150
    soya-yogurt: 150
    vanilla-extract: 9
    sparkling-water: 240
    cocoa-powder: 30
  steps:
    - Grease a ring tin with a little of the oil. Stir the flour, sugar and baking powder with the rest, the soya yogurt, vanilla and most of the sparkling water.
    - Pour two-thirds into the tin. Mix the cocoa and remaining water into the last third, add it and spiral a fork through once.
    - Bake at 175°C (350°F) for 50 minutes, until a skewer comes out clean. Turn out after 15 minutes.
