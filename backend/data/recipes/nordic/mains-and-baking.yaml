- title: Swedish bean balls with gravy and mash
  description: Allspice-scented black bean balls in cream gravy, with mash and sharp red berries.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    potato: 850, peeled and quartered
    oat-milk: 460
    rapeseed-oil: 48
    onion: 160, minced
    black-beans-cooked: 520
    breadcrumbs: 70
    allspice: 2.5
    salt: 2
    plain-flour: 20
    soya-cream: 130
    soy-sauce: 20
    redcurrants: 140
  steps:
    - Boil the potatoes for 18 minutes, drain and mash with a third of the oat milk.
    - Soften the onion in a little of the oil. Mash with the beans, breadcrumbs, allspice and salt and roll into small balls.
    - Fry in the remaining oil over medium heat for 9 minutes, shaking, until brown, and lift out.
    - Stir the flour into the pan, whisk in the remaining milk, the soya cream and soy sauce and simmer for 4 minutes. Serve with the balls, mash and lightly crushed redcurrants.
- title: Pyttipanna with beetroot
  description: Swedish hash of tiny crisp cubes of potato, carrot and smoked tofu, with vinegared beetroot.
  cuisine: nordic
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    beetroot-cooked: 160, sliced
    white-vinegar: 14
    rapeseed-oil: 28
    carrot: 130, in small dice
    potato-boiled: 460, in small dice
    onion: 140, diced
    smoked-tofu: 190, in small dice
    white-pepper: 0.5
    salt: 1
    parsley: 8, chopped
  steps:
    - Sprinkle the beetroot with the vinegar and set aside.
    - Fry the carrot and potato in the oil over medium-high heat for 9 minutes, turning only occasionally.
    - Add the onion and tofu and fry for 8 minutes, until everything is browned. Season with the white pepper, salt and parsley and serve with the beetroot.
- title: Jansson's temptation with capers
  description: Matchstick potatoes baked in cream with sweet onions, capers and allspice, with peas alongside.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 80
  cover: casserole
  ingredients:
    onion: 340, thinly sliced
    vegan-butter: 34
    potato: 1050, in matchsticks
    capers: 45, chopped
    nori: 3, crumbled
    allspice: 1.5
    soya-cream: 300
    soya-milk: 220
    salt: 1.5
    breadcrumbs: 32
    peas: 380
  steps:
    - Soften the onions in half the vegan butter over medium heat for 10 minutes and add the capers, nori and allspice.
    - Layer with the potato in a dish and pour over the soya cream mixed with the soya milk and salt.
    - Top with the breadcrumbs and remaining butter and bake at 200°C (400°F) for 55 minutes, until tender and brown.
    - Boil the peas for 3 minutes, drain and serve with it.
- title: Kålpudding with lentils
  description: A Swedish bake of syrup-browned cabbage above and below peppery lentils and rice.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 80
  cover: casserole
  ingredients:
    white-cabbage: 950, chopped
    rapeseed-oil: 48
    golden-syrup: 32
    risotto-rice-dry: 130
    lentils-cooked: 580
    onion: 130, grated
    oat-milk: 170
    soy-sauce: 38
    allspice: 2
    white-pepper: 1
  steps:
    - Fry the cabbage in the oil over medium-high heat for 20 minutes, adding the golden syrup halfway, until brown. Meanwhile boil the rice for 12 minutes and drain.
    - Mash the lentils roughly with the rice, onion, oat milk, soy sauce, allspice and white pepper.
    - Sandwich this between layers of cabbage in a dish and bake at 180°C (350°F) for 40 minutes, until dark on top.
- title: Beetroot biff à la Lindström
  description: Bean patties studded with beetroot and capers, with potatoes and mustard.
  cuisine: nordic
  meal: dinner
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    new-potatoes: 360, halved
    borlotti-beans-cooked: 280
    rolled-oats: 45
    beetroot-cooked: 130, finely diced
    shallot: 40, minced
    capers: 16, chopped
    dijon-mustard: 16
    rapeseed-oil: 24
    watercress: 50
  steps:
    - Boil the potatoes for 16 minutes and drain.
    - Mash the beans with the oats and half the mustard, then work in the beetroot, shallot and capers. Shape into patties.
    - Fry in the oil over medium heat for 5 minutes a side, until crusted. Serve with the potatoes, watercress and remaining mustard.
- title: Lapskaus, Norwegian root stew
  description: Swede, potato and carrot simmered with beans until their edges melt into the broth.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    rapeseed-oil: 48
    leek: 240, sliced
    swede: 450, diced
    carrot: 300, diced
    potato: 760, floury, diced
    water: 780
    bay-leaves: 0.5
    yeast-extract: 14
    salt: 3
    borlotti-beans-cooked: 560
    black-pepper: 2
  steps:
    - Soften the leek in the oil over medium heat for 4 minutes.
    - Add the swede, carrot, potato, water, bay, yeast extract and salt, cover and simmer for 28 minutes.
    - Add the beans and black pepper and stir firmly over the heat for 6 minutes, until the potato thickens the stew.
- title: Brændende kærlighed with smoky tempeh
  description: Denmark's burning love, a crater of mash filled with sizzling tempeh and onions.
  cuisine: nordic
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    potato: 560, peeled and diced
    soya-milk: 130, warm
    nutmeg: 0.4
    rapeseed-oil: 26
    tempeh: 190, finely diced
    onion: 200, sliced
    tamari: 18
    smoked-paprika: 3
    beetroot-cooked: 110, diced
    chives: 6, snipped
  steps:
    - Boil the potato for 14 minutes, drain and beat with the soya milk and nutmeg.
    - Meanwhile, fry the tempeh and onions in the oil over medium-high heat for 13 minutes, until crisp and brown. Toss with the tamari and smoked paprika.
    - Hollow each mound of mash, fill with the tempeh and top with the beetroot and chives.
- title: Makaronilaatikko, Finnish macaroni bake
  description: Macaroni and savoury soya mince set in a mild custard, with the obligatory ketchup.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 65
  cover: casserole
  ingredients:
    pasta-dry: 290, macaroni
    soya-mince-dry: 115
    rapeseed-oil: 38
    onion: 190, chopped
    allspice: 2
    paprika: 4
    soya-milk: 620
    gram-flour: 45
    nutritional-yeast: 16
    salt: 4
    ketchup: 60
  steps:
    - Boil the pasta for 6 minutes and drain. Boil the soya mince for 3 minutes and press dry.
    - Brown the mince and onion in the oil over medium-high heat for 8 minutes with the allspice and paprika. Mix with the pasta in a dish.
    - Whisk the soya milk, gram flour, nutritional yeast and salt and pour over.
    - Bake at 190°C (375°F) for 38 minutes, until set and crunchy on top. Serve with the ketchup.
- title: Bruna bönor, sweet and sour beans
  description: Öland-style brown beans glossy with syrup and vinegar, with potatoes and fried onion.
  cuisine: nordic
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    new-potatoes: 320, halved
    pinto-beans-cooked: 440
    water: 220
    golden-syrup: 20
    black-treacle: 8
    white-vinegar: 22
    salt: 2.5
    rapeseed-oil: 20
    onion: 160, in rings
  steps:
    - Boil the potatoes for 15 minutes and drain.
    - Meanwhile, simmer the beans with the water, golden syrup, treacle, vinegar and salt for 14 minutes, crushing a few, until thick and shiny.
    - Fry the onion in the oil over medium-high heat for 10 minutes, until brown, and serve on the beans with the potatoes.
- title: Smoked tofu korv stroganoff with rice
  description: Sweden's weeknight favourite of smoky strips in a mild tomato and mustard cream.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 22
  cover: curry_rice
  ingredients:
    white-rice-dry: 260
    rapeseed-oil: 26
    smoked-tofu: 440, in batons
    onion: 200, sliced
    tomato-puree: 75
    soya-cream: 240
    oat-milk: 220
    dijon-mustard: 16
    parsley: 12, chopped
  steps:
    - Boil the rice for 12 minutes, then drain and cover it.
    - Meanwhile, fry the tofu and onion in the oil over medium-high heat for 7 minutes, add the tomato purée and stir for 1 minute.
    - Add the soya cream, oat milk and mustard and simmer for 6 minutes, until orange and thick. Serve over the rice with the parsley.
- title: Boller i karry with chickpea dumplings
  description: Soft chickpea balls in Denmark's gentle apple and curry sauce, over rice.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    chickpeas-cooked: 460
    onion: 240, finely chopped
    gram-flour: 75
    salt: 5
    white-rice-dry: 220
    rapeseed-oil: 36
    curry-powder: 11
    apple: 190, diced
    rice-milk: 520
  steps:
    - Process the chickpeas with a quarter of the onion, two-thirds of the gram flour and half the salt. Roll into balls and steam for 14 minutes, until firm.
    - Meanwhile, boil the rice for 12 minutes and drain.
    - Fry the curry powder, apple and remaining onion in the oil over medium heat for 7 minutes. Stir in the remaining flour and salt, then the rice milk, and simmer for 8 minutes.
    - Warm the balls in the sauce and serve on the rice.
- title: Lanttulaatikko, swede bake with lentils
  description: Finland's spiced, spoon-patterned Christmas swede bake, with thyme lentils.
  cuisine: nordic
  meal: dinner
  servings: 4
  minutes: 100
  cover: casserole
  ingredients:
    swede: 1100, cubed
    soya-cream: 190
    breadcrumbs: 70
    golden-syrup: 38
    ground-ginger: 2
    nutmeg: 1
    salt: 4
    rapeseed-oil: 32
    leek: 200, sliced
    lentils-cooked: 580
    dried-thyme: 2
  steps:
    - Boil the swede for 30 minutes and drain. Mash with the soya cream, golden syrup, ginger, nutmeg, half the salt and most of the breadcrumbs.
    - Spread in a dish, dent all over with a spoon and top with the remaining crumbs and half the oil. Bake at 175°C (350°F) for 55 minutes, until browned.
    - Towards the end, soften the leek in the remaining oil over medium heat, add the lentils, thyme and remaining salt and heat for 5 minutes. Serve alongside.
- title: Green pea Wallenbergare
  description: Light, bright green patties in a thin crumb, with crushed potatoes and cranberries.
  cuisine: nordic
  meal: dinner
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    potato: 400, diced
    cranberries: 80
    sugar: 14
    peas: 320, thawed
    soya-cream: 55
    gram-flour: 45
    white-pepper: 0.5
    salt: 1.5
    breadcrumbs: 40
    rapeseed-oil: 26
  steps:
    - Boil the potato for 13 minutes, drain and crush. Cook the cranberries with the sugar in a covered pan on low for 6 minutes, until burst.
    - Pulse the peas with the soya cream, gram flour, white pepper and salt. Drop mounds into the breadcrumbs and pat into soft cakes.
    - Fry in the oil over medium-low heat for 5 minutes a side, until pale gold and set. Serve with the potato and cranberries.
- title: Kanelbullar, Swedish cinnamon buns
  description: Knotted cardamom buns streaked with cinnamon butter.
  cuisine: nordic
  meal: snack
  servings: 14
  minutes: 140
  cover: muffins
  ingredients:
    strong-white-flour: 450
    dried-yeast: 7
    cardamom: 5, ground
    salt: 3
    sugar: 120
    oat-milk: 290, warm
    vegan-butter: 140, soft
    cinnamon: 12
    demerara-sugar: 18
  steps:
    - Knead the flour, yeast, cardamom, salt, half the sugar, nearly all the oat milk and half the vegan butter for 12 minutes. Leave for 1 hour.
    - Roll into a rectangle, spread with the cinnamon and the remaining butter and sugar and fold in three.
    - Cut one strip per serving, twist and wind into a knot. Prove for 35 minutes.
    - Brush with the last of the milk, sprinkle with the demerara and bake at 220°C (425°F) for 10 minutes, until brown.
- title: Chokladbollar
  description: Swedish no-bake oat and cocoa balls with a shot of coffee, rolled in coconut.
  cuisine: nordic
  meal: snack
  servings: 10
  minutes: 30
  cover: bites
  ingredients:
    vegan-butter: 95, soft
    sugar: 80
    cocoa-powder: 24
    espresso: 30, cold
    rolled-oats: 160
    desiccated-coconut: 32
  steps:
    - Beat the vegan butter and sugar until fluffy, then add the cocoa and espresso.
    - Squeeze in the oats by hand until the flakes break up a little.
    - Roll into walnut-sized balls, coat in the coconut and chill for 18 minutes, until firm.
- title: Kladdkaka, sticky chocolate cake
  description: A thin, deliberately underbaked chocolate cake with a papery crust.
  cuisine: nordic
  meal: snack
  servings: 10
  minutes: 150
  cover: cake
  ingredients:
    vegan-butter: 120
    sugar: 200
    oat-milk: 160
    vanilla-extract: 6
    plain-flour: 165
    cocoa-powder: 45
    baking-powder: 3
    salt: 1
  steps:
    - Melt the vegan butter and stir in the sugar, oat milk and vanilla off the heat.
    - Fold in the flour, cocoa, baking powder and salt without whisking and scrape into a lined round tin.
    - Bake at 180°C (350°F) for 19 minutes, until the rim is firm and the centre still soft. Chill for 2 hours before slicing.
- title: Fröknäcke, seed crispbread
  description: Brittle sheets made almost entirely of toasted seeds.
  cuisine: nordic
  meal: snack
  servings: 10
  minutes: 85
  cover: cookies
  ingredients:
    sunflower-seeds: 75
    sesame-seeds: 60
    pumpkin-seeds: 50
    ground-flaxseed: 35
    cornmeal: 85, fine
    rapeseed-oil: 35
    water: 220, boiling
    salt: 3
  steps:
    - Mix the sunflower seeds, sesame seeds, pumpkin seeds, flaxseed and cornmeal with the oil and water and leave for 10 minutes.
    - Roll very thinly between sheets of baking paper, peel off the top one and sprinkle with the salt.
    - Bake at 150°C (300°F) for 55 minutes, until dry in the centre. Cool and snap into pieces.
- title: Pepparkakor
  description: Very thin, snappy Swedish ginger biscuits with cinnamon and cloves.
  cuisine: nordic
  meal: snack
  servings: 16
  minutes: 280
  cover: cookies
  ingredients:
    vegan-butter: 100
    sugar: 115
    golden-syrup: 65
    ground-ginger: 6
    cinnamon: 7
    cloves: 2, ground
    water: 50
    plain-flour: 310
    bicarbonate-of-soda: 4
  steps:
    - Melt the vegan butter with the sugar, golden syrup, ginger, cinnamon and cloves. Add the water and cool.
    - Mix in the flour and bicarbonate of soda and chill for 4 hours.
    - Roll wafer thin, cut into hearts and bake at 190°C (375°F) for 6 minutes, until evenly brown.
- title: Blåbärssoppa, warm blueberry soup
  description: The hot, lightly thickened berry drink handed to cross-country skiers.
  cuisine: nordic
  meal: snack
  servings: 2
  minutes: 14
  cover: smoothie
  ingredients:
    blueberries: 260
    water: 380
    sugar: 20
    cardamom: 0.4, ground
    cornflour: 10
  steps:
    - Simmer the blueberries, sugar and cardamom in most of the water for 7 minutes, until they burst.
    - Stir the cornflour into the remaining cold water, add it and let the soup bubble for 1 minute.
    - Blend and drink hot from mugs.
- title: Potato lefse with cinnamon
  description: Soft Norwegian potato flatbreads rolled up with butter and cinnamon sugar.
  cuisine: nordic
  meal: snack
  servings: 8
  minutes: 35
  cover: wrap
  ingredients:
    potato-boiled: 450, cold
    vegan-butter: 60, soft
    salt: 1.5
    plain-flour: 140
    sugar: 40
    cinnamon: 4
  steps:
    - Rice the potato and mix with a third of the vegan butter, the salt and most of the flour.
    - Roll small balls out very thinly, using the remaining flour.
    - Cook in a dry pan over medium-high heat for 1 minute a side, until freckled, and stack under a cloth.
    - Spread with the remaining butter, sprinkle with the sugar and cinnamon and roll up.
- title: Mustikkapiirakka, Finnish blueberry pie
  description: Blueberries set in soured cream on a press-in rye and cardamom crust.
  cuisine: nordic
  meal: snack
  servings: 10
  minutes: 105
  cover: pie
  ingredients:
    butter: 110, soft
    sugar: 120
    egg: 100, beaten
    rye-flour: 80
    plain-flour: 100
    baking-powder: 4
    cardamom: 2, ground
    blueberries: 340
    soured-cream: 230
  steps:
    - Cream the butter with half the sugar and half the egg, then mix in the rye flour, plain flour, baking powder and cardamom.
    - Press into a tart dish and add the blueberries.
    - Whisk the soured cream with the remaining sugar and egg and pour over.
    - Bake at 190°C (375°F) for 32 minutes, until barely wobbling, and cool for 1 hour.
- title: Gammeldags æblekage, Danish apple trifle
  description: Vanilla apple compote layered in glasses with crunchy caramelised crumbs.
  cuisine: nordic
  meal: snack
  servings: 4
  minutes: 30
  cover: pudding
  ingredients:
    apple: 520, peeled and chopped
    water: 45
    vanilla-extract: 4
    vegan-butter: 26
    breadcrumbs: 70
    sugar: 42
    soya-yogurt: 160
  steps:
    - Cook the apples with the water and vanilla, covered, over medium heat for 12 minutes. Crush and spread on a plate to cool.
    - Stir the breadcrumbs and sugar in the vegan butter over medium heat for 5 minutes, until caramelised, and cool.
    - Layer the apple and crumbs in glasses just before eating and top with the soya yogurt.
- title: Hjónabandssæla, Icelandic rhubarb oat bars
  description: Happy marriage cake, with tart rhubarb jam between two layers of buttery oats.
  cuisine: nordic
  meal: snack
  servings: 12
  minutes: 90
  cover: bars
  ingredients:
    rhubarb: 450, chopped
    brown-sugar: 190
    rolled-oats: 190
    plain-flour: 160
    bicarbonate-of-soda: 3
    vegan-butter: 160, soft
  steps:
    - Cook the rhubarb with half the sugar over medium heat for 20 minutes, stirring, until jammy.
    - Rub the oats, flour, bicarbonate of soda, vegan butter and remaining sugar into clumps.
    - Press two-thirds into a lined tin, spread with the rhubarb and crumble the rest over.
    - Bake at 180°C (350°F) for 30 minutes, until golden, and cool before cutting.
