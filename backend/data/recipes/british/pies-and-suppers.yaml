- title: Lentil shepherd's pie
  description: Rosemary-scented lentils and carrots under fork-ridged mash.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 70
  cover: casserole
  ingredients:
    onion: 160, diced
    carrot: 220, diced
    olive-oil: 45
    tomato-puree: 35
    rosemary: 3, chopped
    lentils-dry: 240
    vegetable-stock: 750
    peas: 130
    potato: 950, peeled and cubed
    salt: 1.5
  steps:
    - Fry the onion and carrot in a third of the oil for 7 minutes. Add the tomato purée, rosemary, lentils and stock, cover and simmer for 28 minutes, then add the peas.
    - Meanwhile, boil the potato for 15 minutes, drain and mash with the salt and remaining oil.
    - Spread over the lentils in a dish, working from the edge inwards, and rough up with a fork.
    - Bake at 200°C (400°F) for 25 minutes, until the ridges are brown.
- title: Cottage pie with a cheddar crust
  description: Savoury mince in dark gravy beneath potato and parsnip mash.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    potato: 700, peeled and cubed
    parsnip: 280, cubed
    butter: 40
    onion: 160, diced
    celery: 100, diced
    plain-flour: 18
    soya-mince-dry: 150
    yeast-extract: 16
    dried-thyme: 1.5
    water: 600
    cheddar: 80, grated
  steps:
    - Boil the potato and parsnip for 16 minutes, drain and mash with half the butter.
    - Brown the onion and celery in the remaining butter, stir in the flour, then the soya mince, yeast extract, thyme and water. Simmer for 12 minutes.
    - Put in a dish, top with the mash and cheddar and bake at 200°C (400°F) for 24 minutes, until gravy bubbles through.
- title: Bangers and mash with onion gravy
  description: Home-made sage and white bean sausages on a mound of mash.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    onion: 340, sliced
    rapeseed-oil: 45
    plain-flour: 20
    vegetable-stock: 500
    cannellini-beans-cooked: 300
    smoked-tofu: 220
    breadcrumbs: 65
    dried-sage: 3
    potato: 900, peeled and cubed
    soya-milk: 120
    salt: 1.5
  steps:
    - Cook the onion in half the oil over medium heat for 20 minutes, until deep brown. Add the flour and stock and simmer for 8 minutes.
    - Process the beans, tofu, breadcrumbs and sage and roll firmly into sausages.
    - Meanwhile, boil the potato for 15 minutes, drain and mash with the soya milk and salt.
    - Fry the sausages in the remaining oil for 10 minutes, turning, stick them in the mash and pour on the gravy.
- title: Toad in the hole
  description: Lentil sausages and red onion in a billowing Yorkshire batter.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    plain-flour: 140
    egg: 200
    semi-skimmed-milk: 220
    lentils-cooked: 400
    rolled-oats: 65
    mixed-herbs: 3
    wholegrain-mustard: 20
    salt: 3
    red-onion: 180, cut into wedges
    sunflower-oil: 40
    savoy-cabbage: 320, shredded
  steps:
    - Whisk the flour, eggs and milk with half the salt and let it stand.
    - Process the lentils, oats, mixed herbs, mustard and remaining salt and shape into sausages.
    - Roast them with the onion in the oil in a metal tin at 220°C (425°F) for 14 minutes.
    - Pour the batter into the smoking tin and bake for 26 minutes, unopened, until risen and brown.
    - Steam the cabbage for 4 minutes to serve with it.
- title: Mushroom Wellington
  description: Whole portobellos wrapped in chestnut stuffing, spinach and puff pastry.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 90
  cover: loaf
  ingredients:
    portobello-mushrooms: 400
    olive-oil: 22
    shallot: 150, chopped
    chestnuts-cooked: 180
    thyme: 3
    salt: 3
    spinach: 250
    puff-pastry: 320
    dijon-mustard: 15
    green-beans: 320
  steps:
    - Roast the mushrooms with half the oil at 200°C (400°F) for 15 minutes, then drain gills down until cold.
    - Soften the shallot in the remaining oil and mash with the chestnuts, thyme and salt. Wilt the spinach and squeeze it dry.
    - Spread the pastry with the mustard, spinach and stuffing, line the mushrooms down the middle, roll up and score.
    - Bake for 35 minutes, until deep gold. Rest while the green beans boil for 5 minutes, then carve.
- title: Nut roast with roast potatoes
  description: The Sunday centrepiece of toasted nuts, parsnip and red lentils.
  cuisine: british
  meal: dinner
  servings: 6
  minutes: 95
  cover: loaf
  ingredients:
    red-lentils-dry: 140
    vegetable-stock: 380
    onion: 170, chopped
    parsnip: 220, grated
    rapeseed-oil: 55
    hazelnuts: 100, toasted and chopped
    cashews: 100, toasted and chopped
    ground-flaxseed: 20
    dried-sage: 3
    salt: 4
    potato: 1100, cut into chunks
    brussels-sprouts: 450
  steps:
    - Simmer the lentils in the stock for 15 minutes, until dry. Fry the onion and parsnip in a third of the oil for 8 minutes.
    - Mix both with the hazelnuts, cashews, flaxseed, sage and half the salt and pack into a lined loaf tin.
    - Parboil the potato for 8 minutes, shake to roughen and toss in the remaining oil and salt.
    - Bake loaf and potatoes at 200°C (400°F) for 50 minutes, adding the sprouts to the potatoes halfway. Rest the loaf for 10 minutes before slicing.
- title: Mushroom and ale pie
  description: Mushrooms and seitan in bittersweet gravy under a puff pastry lid.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 75
  cover: pie
  ingredients:
    chestnut-mushrooms: 600, halved
    seitan: 240, cut into chunks
    onion: 180, sliced
    carrot: 200, sliced
    rapeseed-oil: 25
    plain-flour: 28
    beer: 330, brown ale
    water: 180
    black-treacle: 10
    salt: 1.5
    puff-pastry: 250
  steps:
    - Brown the mushrooms, seitan, onion and carrot in the oil over high heat for 12 minutes.
    - Stir in the flour, then the beer, water, treacle and salt, and simmer for 20 minutes.
    - Cool a little in a pie dish, cover with the pastry and cut a steam hole.
    - Bake at 200°C (400°F) for 28 minutes, until well risen.
- title: Battered tofu "fish" and chips
  description: Nori-wrapped tofu in crackling beer batter with chips and crushed peas.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 50
  cover: fritters
  ingredients:
    potato: 900, cut into chips
    sunflower-oil: 70, plus extra to fill the pan 5 cm deep
    firm-tofu: 560, cut into fillets
    lemon-juice: 30
    salt: 3
    nori: 8
    self-raising-flour: 130
    beer: 190, cold
    peas: 320
  steps:
    - Toss the potato in a third of the oil and bake at 220°C (425°F) for 38 minutes, turning once.
    - Season the tofu with the lemon juice and half the salt and press a piece of nori on to each fillet.
    - Whisk the flour and beer, dip the fillets and fry in the remaining oil at 180°C (350°F) for 3 minutes a side, until crisp.
    - Boil the peas for 4 minutes and crush. Serve with the tofu and the chips, sprinkled with the remaining salt.
- title: Lancashire hotpot
  description: Beans, roots and barley braised under overlapping slices of potato.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 100
  cover: casserole
  ingredients:
    onion: 260, sliced
    carrot: 240, sliced
    turnip: 180, diced
    vegan-butter: 45
    pearl-barley-dry: 60
    borlotti-beans-cooked: 500
    thyme: 3
    vegetable-stock: 700
    potato: 800, thinly sliced
  steps:
    - Brown the onion, carrot and turnip in half the vegan butter in a casserole for 9 minutes.
    - Add the barley, beans, thyme and stock and tile the potato over the top.
    - Cover and bake at 170°C (340°F) for 55 minutes.
    - Dot with the remaining butter and bake uncovered at 220°C (425°F) for 22 minutes, until the edges curl and crisp.
- title: Vegetarian haggis with neeps and tatties
  description: Peppery oats, lentils and seeds baked for Burns Night, with two mashes.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 70
  cover: curry_rice
  ingredients:
    onion: 150, finely chopped
    mushrooms: 160, finely chopped
    vegan-butter: 60
    lentils-cooked: 340
    rolled-oats: 120
    sunflower-seeds: 40
    allspice: 2
    black-pepper: 3
    vegetable-stock: 320
    swede: 550, cubed
    potato: 650, peeled and cubed
    salt: 2
  steps:
    - Fry the onion and mushrooms in a third of the vegan butter for 8 minutes.
    - Add the lentils, oats, sunflower seeds, allspice, black pepper and stock and stir for 5 minutes, until stiff.
    - Bake in a covered dish at 190°C (375°F) for 25 minutes and uncovered for 15 minutes.
    - Boil the swede for 25 minutes and the potato for 15 minutes, and mash separately with the remaining butter and the salt. Serve in three scoops.
- title: Cauliflower cheese with new potatoes
  description: Roasted florets in a mustardy cheddar sauce, browned on top.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 50
  cover: casserole
  ingredients:
    cauliflower: 850, in large florets
    new-potatoes: 650, halved
    rapeseed-oil: 15
    butter: 35
    plain-flour: 38
    semi-skimmed-milk: 560
    mustard-powder: 4
    cheddar: 170, grated
  steps:
    - Roast the cauliflower and potatoes with the oil in a large dish at 210°C (410°F) for 28 minutes.
    - Cook the butter and flour for 1 minute, whisk in the milk and simmer for 5 minutes. Add the mustard powder and most of the cheddar.
    - Pour over, add the remaining cheese and bake for 15 minutes, until blistered.
- title: Root vegetable stew with herb dumplings
  description: A winter pot of celeriac, carrots and lentils with fluffy parsley dumplings.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    leek: 220, sliced
    celeriac: 380, cubed
    carrot: 300, cut into chunks
    rapeseed-oil: 18
    lentils-dry: 150
    yeast-extract: 12
    water: 1300
    self-raising-flour: 170
    vegan-butter: 60, cold
    parsley: 15, chopped
  steps:
    - Colour the leek, celeriac and carrot in the oil over medium-high heat for 8 minutes.
    - Add the lentils, yeast extract and all but a small glass of the water and simmer for 22 minutes.
    - Rub the vegan butter into the flour, add the parsley and bind with the remaining water. Roll into walnut-sized balls.
    - Sit them on the stew, cover and simmer for 20 minutes, until doubled.
- title: Mince and tatties
  description: Scotland's plainest comfort, with carrots in the gravy and floury boiled potatoes.
  cuisine: british
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    potato: 800, peeled and halved
    onion: 150, diced
    carrot: 200, sliced
    rapeseed-oil: 28
    soya-mince-dry: 130
    vegetable-stock: 650
    oat-bran: 15
    white-pepper: 1
  steps:
    - Boil the potato for 20 minutes, drain and shake dry.
    - Meanwhile, brown the onion and carrot in the oil over medium-high heat for 7 minutes.
    - Add the soya mince, stock, oat bran and white pepper and simmer for 16 minutes, until the gravy is thick.
    - Ladle beside the potatoes, to be mashed in with a fork.
- title: Blind scouse
  description: Liverpool's meatless stew, thickened by its own potatoes and served with beetroot.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 65
  cover: stew
  ingredients:
    onion: 220, chopped
    rapeseed-oil: 35
    potato: 1100, half diced small and half in chunks
    carrot: 300, cut into chunks
    swede: 250, cubed
    red-lentils-dry: 140
    vegetable-stock: 800
    water: 500
    beetroot-cooked: 200, sliced
    cider-vinegar: 25
  steps:
    - Brown the onion in the oil over medium heat for 8 minutes.
    - Add the diced potato, lentils, stock and water and simmer for 20 minutes.
    - Add the potato chunks, carrot and swede and cook for 30 minutes, stirring, until the first batch has melted.
    - Douse the beetroot in the vinegar and serve on top.
- title: Woolton pie
  description: The wartime vegetable pie with an oat-thickened gravy and potato pastry.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 65
  cover: pie
  ingredients:
    cauliflower: 320, chopped
    carrot: 260, diced
    swede: 260, diced
    haricot-beans-cooked: 320
    rolled-oats: 25
    yeast-extract: 18
    water: 500
    wholemeal-flour: 180
    vegan-butter: 80
    potato-boiled: 160, mashed
  steps:
    - Simmer the cauliflower, carrot, swede, beans, oats and yeast extract in the water for 14 minutes, and tip into a pie dish.
    - Rub the vegan butter into the flour and knead in the potato to make a soft pastry.
    - Roll out, lay over the filling and slit the centre.
    - Bake at 200°C (400°F) for 30 minutes, until crisp.
- title: Creamy leek and tofu pie
  description: Golden tofu and leeks in tarragon sauce under scrunched filo.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 50
  cover: pie
  ingredients:
    extra-firm-tofu: 480, torn
    olive-oil: 48
    leek: 550, sliced
    plain-flour: 35
    soya-milk: 500
    wholegrain-mustard: 25
    dried-tarragon: 2
    salt: 2
    peas: 160
    filo-pastry: 150
  steps:
    - Fry the tofu in a third of the oil for 7 minutes, then add the leek and another third and cook, covered, for 8 minutes.
    - Stir in the flour and soya milk and simmer until thick. Add the mustard, tarragon, salt and peas.
    - Brush the filo with the remaining oil and crumple it over the filling in a dish.
    - Bake at 190°C (375°F) for 24 minutes, until brittle and gold.
- title: Pan haggerty
  description: Northumberland's frying-pan cake of sliced potato, onion and cheese.
  cuisine: british
  meal: dinner
  servings: 3
  minutes: 50
  cover: skillet
  ingredients:
    butter: 30
    potato: 780, very thinly sliced
    onion: 220, very thinly sliced
    cheddar: 130, grated
    black-pepper: 1
    salt: 1
    kale: 240, shredded
  steps:
    - Melt the butter in an ovenproof pan and layer in the potato, onion and cheddar, seasoning with the black pepper and salt.
    - Cover and cook over medium-low heat for 32 minutes, until a knife slides through.
    - Brown under a hot grill for 5 minutes while you steam the kale.
    - Cut into wedges and serve with the greens.
- title: Rumbledethumps with butter beans
  description: A Borders bake of potato, swede and cabbage, thumped together and browned.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    potato: 750, peeled and cubed
    swede: 380, diced
    savoy-cabbage: 350, shredded
    vegan-butter: 55
    butter-beans-cooked: 500
    fortified-nutritional-yeast: 25
    chives: 15, snipped
    salt: 3
  steps:
    - Boil the potato and swede for 18 minutes and drain.
    - Soften the cabbage in two-thirds of the vegan butter over medium heat for 6 minutes.
    - Mash everything roughly with the beans, nutritional yeast, chives and salt.
    - Pile into a dish, dot with the remaining butter and bake at 210°C (410°F) for 25 minutes, until crusty.
- title: Savoury faggots with peas and gravy
  description: Black Country-style balls of mushroom, beans and sage baked in onion gravy.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    portobello-mushrooms: 320, minced
    onion: 280, finely chopped
    rapeseed-oil: 35
    adzuki-beans-cooked: 420
    breadcrumbs: 85
    dried-sage: 3
    mace: 1
    cornflour: 16
    vegetable-stock: 550, cold
    peas: 360
    new-potatoes: 500
  steps:
    - Fry the mushrooms and half the onion in half the oil for 10 minutes. Mash with the beans, breadcrumbs, sage and mace and shape into large balls.
    - Bake in a dish at 200°C (400°F) for 20 minutes.
    - Brown the remaining onion in the rest of the oil, add the cornflour whisked into the stock and boil. Pour round the balls and bake for 10 minutes more.
    - Meanwhile, boil the potatoes for 18 minutes, with the peas for the last 4 minutes, and serve alongside.
- title: Chip shop curry with chickpeas
  description: Sweet, mild yellow curry sauce poured over a plate of oven chips.
  cuisine: british
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    potato: 800, cut into chips
    sunflower-oil: 38
    onion: 160, chopped
    apple: 130, chopped
    curry-powder: 12
    five-spice: 1
    cornflour: 10
    vegetable-stock: 480
    chickpeas-cooked: 360
    sultanas: 25
  steps:
    - Bake the potato in two-thirds of the oil at 220°C (425°F) for 38 minutes, until crisp.
    - Meanwhile, soften the onion and apple in the remaining oil for 9 minutes and stir in the curry powder, five-spice and cornflour.
    - Add the stock, simmer for 10 minutes and blend smooth.
    - Heat the chickpeas and sultanas in the sauce and pour over the chips.
- title: Birmingham vegetable balti
  description: A fast, fresh curry cooked over a fierce flame and scooped up with bread.
  cuisine: british
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    rapeseed-oil: 22
    onion: 130, chopped
    ginger: 12, grated
    green-pepper: 130, cut into squares
    mushrooms: 160, quartered
    tomato: 260, chopped
    kashmiri-chilli: 3
    garam-masala: 4
    chickpeas-cooked: 240
    salt: 1.5
    chapati: 130
  steps:
    - Stir-fry the onion and ginger in the oil in a thin wok over high heat for 4 minutes.
    - Add the green pepper and mushrooms for 4 minutes, then the tomato, Kashmiri chilli and salt.
    - Add the chickpeas and boil for 7 minutes, letting the sauce caramelise up the sides.
    - Stir in the garam masala and eat from the pan with the hot chapatis.
- title: Teesside tofu parmo
  description: A crumbed cutlet under thick white sauce and bubbling cheddar, with shredded salad.
  cuisine: british
  meal: dinner
  servings: 3
  minutes: 30
  cover: fritters
  ingredients:
    extra-firm-tofu: 420, cut into wide slabs
    plain-flour: 50
    whole-milk: 330
    breadcrumbs: 85
    sunflower-oil: 28
    butter: 18
    nutmeg: 0.4
    cheddar: 75, grated
    white-cabbage: 240, finely shredded
    lemon-juice: 20
  steps:
    - Whisk half the flour with a splash of the milk, dip the tofu and coat in the breadcrumbs. Fry in the oil over medium heat for 3 minutes a side.
    - Cook the butter and remaining flour for 1 minute, whisk in the remaining milk and nutmeg and boil until very thick.
    - Spread on the cutlets, cover with the cheddar and grill on high for 4 minutes.
    - Serve with the cabbage tossed in the lemon juice.
- title: Giant Yorkshire puddings with roast roots
  description: Plate-sized puddings filled with roast vegetables and lentil gravy.
  cuisine: british
  meal: dinner
  servings: 2
  minutes: 55
  cover: pie
  ingredients:
    plain-flour: 100
    egg: 100
    whole-milk: 140
    carrot: 200, cut into batons
    parsnip: 180, cut into batons
    sunflower-oil: 28
    shallot: 70, sliced
    lentils-cooked: 180
    vegetable-stock: 280
  steps:
    - Whisk all but a spoonful of the flour with the eggs and milk.
    - Roast the carrot and parsnip in a third of the oil at 220°C (425°F) for 38 minutes.
    - Heat another third in one sandwich tin per serving, pour in the batter and bake for the final 22 minutes, until the sides stand tall.
    - Brown the shallot in the remaining oil, add the reserved flour, lentils and stock and simmer for 6 minutes. Fill the puddings with roots and gravy.
- title: Scotch pies
  description: Straight-sided hot water crust pies of peppery mince, with beans in the rim.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 85
  cover: pie
  ingredients:
    plain-flour: 280
    coconut-oil: 75
    water: 380, boiling
    salt: 3
    soya-mince-dry: 120
    onion: 110, grated
    mace: 1
    white-pepper: 2
    baked-beans: 380
  steps:
    - Melt the coconut oil in a third of the water and stir into the flour with half the salt. Knead, and mould three-quarters into individual tins.
    - Soak the soya mince in the remaining water and mix with the onion, mace, white pepper and remaining salt.
    - Fill the cases, sink a pierced lid just below each rim and chill for 20 minutes.
    - Bake at 190°C (375°F) for 38 minutes, until firm, and top with the heated baked beans.
- title: Stuffed marrow with sage and onion
  description: Rings of overgrown courgette baked with lentil stuffing in tomato sauce.
  cuisine: british
  meal: dinner
  servings: 3
  minutes: 60
  cover: stuffed
  ingredients:
    courgette: 850, very large, cut into thick rings
    onion: 220, chopped
    olive-oil: 35
    wholemeal-bread: 130, crumbled
    lentils-cooked: 400
    dried-sage: 3
    salt: 2
    passata: 380
  steps:
    - Fry the onion in half the oil over medium heat for 9 minutes and mix with the bread, lentils, sage and salt.
    - Cut the seeds from the courgette rings, stand them in the passata in a dish and pack with the stuffing.
    - Drizzle with the remaining oil, cover and bake at 200°C (400°F) for 28 minutes, then uncover for 15 minutes, until tender and crisp on top.
- title: Butter beans in parsley sauce with new potatoes
  description: An old-fashioned spring supper with sweet carrots and a very green white sauce.
  cuisine: british
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    new-potatoes: 380
    carrot: 180, halved lengthways
    vegan-butter: 20
    cornflour: 16
    soya-milk: 330
    butter-beans-cooked: 320
    parsley: 35, finely chopped
    lemon-zest: 2
    salt: 1.8
  steps:
    - Boil the potatoes for 17 minutes, adding the carrot after 8 minutes.
    - Whisk the cornflour into the soya milk, add the vegan butter and salt and stir over medium heat for 4 minutes, until it coats the spoon.
    - Warm the beans in it, then add the parsley and lemon zest.
    - Pour over the drained vegetables.
- title: Tempeh stovies
  description: Potatoes and onions stewed slowly in a covered pot until they catch and crumble.
  cuisine: british
  meal: dinner
  servings: 3
  minutes: 45
  cover: skillet
  ingredients:
    onion: 280, sliced
    tempeh: 280, diced
    rapeseed-oil: 30
    potato: 850, peeled and unevenly sliced
    vegetable-stock: 380
    black-pepper: 1.5
    salt: 1
  steps:
    - Brown the onion and tempeh in the oil in a heavy pot over medium heat for 10 minutes.
    - Add the potato, stock, black pepper and salt and cover tightly.
    - Cook on low for 28 minutes, shaking now and then, until the thin slices have turned to mush.
    - Scrape up the brown base and stir it through.
- title: Hunter's tofu with wedges
  description: The pub plate of smoky steaks baked in barbecue sauce under melted cheese.
  cuisine: british
  meal: dinner
  servings: 2
  minutes: 40
  cover: tray_bake
  ingredients:
    potato: 440, cut into wedges
    rapeseed-oil: 16
    smoked-tofu: 240, cut into steaks
    passata: 140
    black-treacle: 16
    balsamic-vinegar: 15
    cheddar: 45, grated
    peas: 140
  steps:
    - Roast the potato and tofu in the oil at 220°C (425°F) for 22 minutes.
    - Boil the passata, treacle and vinegar for 5 minutes, until sticky.
    - Spoon over the tofu, add the cheddar and roast for 10 minutes more, until bubbling.
    - Serve with the peas, boiled for 3 minutes.
- title: Shropshire fidget pie
  description: A harvest pie of apple, onion, potato and smoked tofu with sage.
  cuisine: british
  meal: dinner
  servings: 4
  minutes: 80
  cover: pie
  ingredients:
    potato: 520, thinly sliced
    apple: 340, sharp, sliced
    onion: 180, thinly sliced
    smoked-tofu: 320, diced
    plain-flour: 15
    dried-sage: 2
    salt: 2
    apple-juice: 160
    shortcrust-pastry: 260
  steps:
    - Blanch the potato and onion for 4 minutes and drain.
    - Layer in a deep dish with the apple and tofu, dusting with the flour, sage and salt, and pour in the apple juice.
    - Cover with the pastry, cut a cross in the middle and fold back its points.
    - Bake at 180°C (350°F) for 55 minutes, until the filling is soft under a skewer.
