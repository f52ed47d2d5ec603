- title: Smashed avo with feta and dukkah
  description: The Melbourne café plate, with mint, lemon and a toasted hazelnut crunch.
  cuisine: australian
  meal: breakfast
  servings: 2
  minutes: 12
  cover: toast
  ingredients:
    hazelnuts: 14
    sesame-seeds: 6
    coriander-seeds: 2
    avocado: 180
    feta: 45
    mint: 4, shredded
    lemon-juice: 12
    sourdough-bread: 130
  steps:
    - Toast the hazelnuts, sesame seeds and coriander seeds over medium heat for 3 minutes and pound coarsely.
    - Crush the avocado with the feta, mint and lemon juice, keeping it chunky.
    - Toast the bread until golden, pile high and sprinkle with the dukkah.
- title: Sydney sweetcorn fritters
  description: Brunch fritters bursting with kernels, under avocado and tomato salsa.
  cuisine: australian
  meal: breakfast
  servings: 3
  minutes: 25
  cover: fritters
  ingredients:
    sweetcorn: 400
    gram-flour: 110
    baking-powder: 4
    water: 80
    salt: 2
    spring-onion: 45, sliced
    olive-oil: 22
    avocado: 130, diced
    cherry-tomatoes: 140, quartered
    lime-juice: 15
  steps:
    - Blend a third of the sweetcorn with the gram flour, baking powder, water and salt, and stir in the rest with the spring onion.
    - Fry heaped spoonfuls in the oil over medium heat for 3 minutes a side, until firm.
    - Toss the avocado, tomatoes and lime juice and spoon over the stacked fritters.
- title: Baked bean jaffles
  description: Sealed, crisp-edged toasties with a scalding bean centre.
  cuisine: australian
  meal: breakfast
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    wholemeal-bread: 145
    vegan-butter: 12
    baked-beans: 200
    fortified-nutritional-yeast: 8
    spinach: 30
  steps:
    - Spread the bread with the vegan butter and lay half, buttered side down, in a hot sandwich toaster.
    - Line with the spinach, fill with the baked beans and nutritional yeast and cover.
    - Clamp shut for 4 minutes, until brown, and wait a minute before biting.
- title: Zucchini slice
  description: The lunchbox bake of grated courgette, egg and cheese, good warm or cold.
  cuisine: australian
  meal: lunch
  servings: 4
  minutes: 45
  cover: bars
  ingredients:
    egg: 250
    self-raising-flour: 140
    olive-oil: 30
    courgette: 400, grated and squeezed
    onion: 110, grated
    cheddar: 100, grated
    smoked-paprika: 2
  steps:
    - Beat the eggs, flour and oil until smooth.
    - Stir in the courgette, onion, cheddar and paprika and pour into a lined shallow tin.
    - Bake at 180°C (350°F) for 32 minutes, until set and golden, and cut into slabs.
- title: Milk bar salad roll
  description: A soft roll stacked with beetroot, grated carrot and everything else in the cabinet.
  cuisine: australian
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    burger-bun: 150
    avocado: 110
    yeast-extract: 5
    smoked-tofu: 120, sliced
    beetroot-cooked: 90, sliced
    carrot: 80, grated
    cucumber: 60, sliced
    iceberg-lettuce: 50, shredded
  steps:
    - Scrape the yeast extract thinly over the bun bases and mash the avocado on to the lids.
    - Blot the beetroot so that it does not soak the bread.
    - Layer the lettuce, tofu, beetroot, carrot and cucumber, close and wrap tightly in paper to halve.
- title: Roast pumpkin and macadamia salad
  description: The bring-a-plate barbecue salad, with lentils, spinach and balsamic onions.
  cuisine: australian
  meal: lunch
  servings: 3
  minutes: 35
  cover: salad
  ingredients:
    pumpkin: 700, cubed
    red-onion: 150, cut into wedges
    olive-oil: 25
    salt: 2.5
    macadamias: 50, halved
    lentils-cooked: 380
    balsamic-vinegar: 28
    spinach: 120
  steps:
    - Roast the pumpkin and onion with the oil and salt at 220°C (425°F) for 25 minutes, adding the macadamias for the last 4 minutes.
    - Tip the lentils and vinegar on to the hot tray and scrape up the sticky bits.
    - Fold through the spinach so that it barely wilts.
- title: Cheesymite scrolls with tomatoes
  description: Bakery spirals of scone dough, yeast extract and cheese.
  cuisine: australian
  meal: lunch
  servings: 4
  minutes: 30
  cover: muffins
  ingredients:
    plain-flour: 260
    baking-powder: 9
    unsalted-butter: 35
    whole-milk: 165
    yeast-extract: 16
    cheddar: 110, grated
    cherry-tomatoes: 320
  steps:
    - Rub the butter into the flour and baking powder, bind with the milk and roll into a rectangle.
    - Spread with the yeast extract, cover with most of the cheddar, roll up and slice thickly.
    - Nestle on a lined tray, add the remaining cheese and bake at 210°C (410°F) for 17 minutes, until golden.
    - Eat warm with the tomatoes.
- title: Takeaway cabbage and barley rolls
  description: A baked take on the thick-skinned, peppery roll of Australian chip shops.
  cuisine: australian
  meal: lunch
  servings: 3
  minutes: 65
  cover: rolls
  ingredients:
    pearl-barley-dry: 70
    soya-mince-dry: 50
    white-cabbage: 280, finely shredded
    carrot: 110, grated
    celery: 70, finely diced
    sunflower-oil: 32
    white-pepper: 1.5
    salt: 2
    spring-roll-wrappers: 150
  steps:
    - Boil the barley for 30 minutes, adding the soya mince for the last 5 minutes, and drain well.
    - Fry the cabbage, carrot and celery in half the oil for 7 minutes and mix with the barley, white pepper and salt.
    - Roll in doubled wrappers to make fat cylinders and brush with the remaining oil.
    - Bake at 210°C (410°F) for 22 minutes, turning once, until hard and brown.
- title: Crunchy noodle cabbage salad
  description: Shredded wombok with toasted noodles, almonds and a sweet soy dressing.
  cuisine: australian
  meal: lunch
  servings: 3
  minutes: 25
  cover: salad
  ingredients:
    wheat-noodles-dry: 100, thin
    rapeseed-oil: 28
    flaked-almonds: 50
    edamame: 240
    soy-sauce: 20
    white-vinegar: 35
    sugar: 20
    chinese-cabbage: 450, shredded
    spring-onion: 60, sliced
  steps:
    - Boil the noodles for 2 minutes, dry, toss in half the oil and bake at 210°C (410°F) for 14 minutes, with the almonds for the last 4 minutes.
    - Boil the edamame for 4 minutes and cool.
    - Shake the soy sauce, vinegar, sugar and remaining oil and toss with the cabbage, spring onion and edamame.
    - Crush in the noodles and almonds just before eating.
- title: Aussie burger with the lot
  description: A lentil patty with beetroot, pineapple, onions and a fried egg.
  cuisine: australian
  meal: dinner
  servings: 2
  minutes: 30
  cover: burger
  ingredients:
    lentils-cooked: 220
    breadcrumbs: 35
    ketchup: 35
    rapeseed-oil: 22
    onion: 90, sliced
    pineapple-canned: 80, in rings
    egg: 100
    burger-bun: 140
    beetroot-cooked: 70, sliced
    iceberg-lettuce: 40
  steps:
    - Mash the lentils with the breadcrumbs and half the ketchup and press into wide patties.
    - Fry in the oil over medium heat for 4 minutes a side, browning the onion and pineapple around them.
    - Lift everything out and fry the eggs for 3 minutes.
    - Stack in the buns with the lettuce, beetroot and remaining ketchup, egg on top.
- title: Footy pies with tomato sauce
  description: Hand-sized pies of mince in dark gravy, short underneath and flaky on top.
  cuisine: australian
  meal: dinner
  servings: 4
  minutes: 65
  cover: pie
  ingredients:
    onion: 140, finely chopped
    rapeseed-oil: 12
    soya-mince-dry: 120
    yeast-extract: 12
    cornflour: 16
    water: 480
    ketchup: 70
    shortcrust-pastry: 230
    puff-pastry: 140
  steps:
    - Brown the onion in the oil for 7 minutes. Add the soya mince, yeast extract, half the ketchup and the cornflour stirred into the water, simmer for 10 minutes and cool.
    - Line individual tins with the shortcrust pastry, fill and seal with lids of puff pastry.
    - Bake on a hot tray at 200°C (400°F) for 28 minutes, until the bases are crisp.
    - Serve with the remaining ketchup on top.
- title: Adelaide pie floater
  description: A mushroom pie adrift in a bowl of thick green pea soup.
  cuisine: australian
  meal: dinner
  servings: 4
  minutes: 65
  cover: pie
  ingredients:
    split-peas-dry: 230, green
    water: 1100
    salt: 3
    chestnut-mushrooms: 480, chopped
    onion: 130, chopped
    olive-oil: 15
    tomato-puree: 25
    puff-pastry: 280
    cider-vinegar: 15
  steps:
    - Simmer the split peas in the water for 55 minutes, until collapsed, and add half the salt.
    - Meanwhile fry the mushrooms and onion in the oil over high heat for 12 minutes, add the tomato purée and remaining salt and cool.
    - Seal the filling between rounds of the pastry in a muffin tin and bake at 200°C (400°F) for 26 minutes, until brown.
    - Upend the pies in bowls of soup and sprinkle with the vinegar.
- title: Apricot tofu with rice
  description: The 1970s family bake in sweet onion and apricot sauce, made on the hob.
  cuisine: australian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    firm-tofu: 620, cut into slabs
    cornflour: 22
    olive-oil: 28
    onion: 220, sliced
    apricot: 420, halved
    apricot-jam: 45
    onion-powder: 7
    vegetable-stock: 450
    salt: 1.5
    white-rice-dry: 220
  steps:
    - Dust the tofu with the cornflour and salt and fry in the oil over medium-high heat for 3 minutes a side. Remove and brown the onion for 6 minutes.
    - Add the apricots, apricot jam, onion powder and stock.
    - Return the tofu and simmer for 12 minutes, until the fruit slumps into the sauce.
    - Meanwhile boil the rice for 11 minutes, drain and serve underneath.
- title: Aussie cabbage chow mein
  description: Nan's curried mince, cabbage and noodle skillet, which owes very little to China.
  cuisine: australian
  meal: dinner
  servings: 4
  minutes: 25
  cover: noodles
  ingredients:
    onion: 150, diced
    carrot: 180, grated
    rapeseed-oil: 35
    curry-powder: 12
    soya-mince-dry: 150
    vegetable-stock: 650
    water: 250
    rice-noodles-dry: 200, thin, broken
    white-cabbage: 500, shredded
    green-beans: 160, sliced
  steps:
    - Fry the onion, carrot and curry powder in the oil in a large pan over medium heat for 4 minutes.
    - Add the soya mince, stock, water, cabbage and green beans, cover and simmer for 8 minutes.
    - Push in the noodles and cook for 5 minutes, tossing, until they have absorbed the liquid.
- title: Barbecue rissoles with potato bake
  description: Fat bean and vegetable rissoles beside creamy sliced potatoes.
  cuisine: australian
  meal: dinner
  servings: 4
  minutes: 65
  cover: fritters
  ingredients:
    potato: 850, thinly sliced
    soya-cream: 220
    garlic: 8, crushed
    salt: 3.5
    kidney-beans-cooked: 500
    carrot: 100, grated
    courgette: 120, grated and squeezed
    gram-flour: 60
    mixed-herbs: 3
    ketchup: 40
    olive-oil: 24
  steps:
    - Layer the potato with the soya cream, garlic and half the salt, cover and bake at 190°C (375°F) for 35 minutes, then uncover for 20 minutes.
    - Meanwhile mash the beans with the carrot, courgette, gram flour, mixed herbs, ketchup and remaining salt and shape into plump rounds.
    - Cook in the oil on a hotplate over medium heat for 6 minutes a side, until well crusted, and serve with the bake.
- title: Lamingtons
  description: Cubes of vanilla sponge dipped in chocolate icing and rolled in coconut.
  cuisine: australian
  meal: snack
  servings: 16
  minutes: 120
  cover: bars
  ingredients:
    self-raising-flour: 270
    sugar: 150
    soya-milk: 340
    sunflower-oil: 85
    vanilla-extract: 7
    icing-sugar: 230
    cocoa-powder: 35
    desiccated-coconut: 120
  steps:
    - Whisk the flour, sugar, oil, vanilla and three-quarters of the soya milk and bake in a lined square tin at 180°C (350°F) for 27 minutes, until springy.
    - Cool, cut into cubes and freeze for 20 minutes.
    - Warm the remaining milk and beat in the icing sugar and cocoa.
    - Dip each cube on a fork, roll in the coconut and leave on a rack to set.
- title: Pavlova with passion fruit
  description: A crisp, marshmallow-centred meringue piled with cream and sharp fruit.
  cuisine: australian
  meal: snack
  servings: 8
  minutes: 220
  cover: cake
  ingredients:
    egg-white: 130
    sugar: 220
    cornflour: 8
    white-vinegar: 5
    double-cream: 230
    passion-fruit: 90
    kiwi: 150, sliced
    strawberries: 200, halved
  steps:
    - Whisk the egg whites to peaks, add the sugar slowly and whisk for 7 minutes, until no grit remains. Fold in the cornflour and vinegar.
    - Mound on baking paper and bake at 120°C (250°F) for 75 minutes, then leave in the closed oven for 2 hours.
    - Whip the cream, spread on top and add the kiwi, strawberries and passion fruit.
- title: Damper with golden syrup
  description: The stockman's campfire bread, torn hot and dripping with syrup.
  cuisine: australian
  meal: snack
  servings: 8
  minutes: 40
  cover: loaf
  ingredients:
    plain-flour: 340
    baking-powder: 13
    vegan-butter: 45
    water: 205
    golden-syrup: 90
  steps:
    - Rub the vegan butter into the flour and baking powder and mix in the water with a knife.
    - Pat into a low round and score into wedges.
    - Bake at 200°C (400°F) for 30 minutes, until it knocks hollow, and break open to eat with the golden syrup.
- title: Chocolate crackles
  description: Party cases of puffed rice set in cocoa and coconut.
  cuisine: australian
  meal: snack
  servings: 12
  minutes: 40
  cover: bites
  ingredients:
    coconut-oil: 100
    puffed-rice: 70
    icing-sugar: 90
    cocoa-powder: 22
    desiccated-coconut: 45
  steps:
    - Melt the coconut oil over low heat.
    - Sift the icing sugar and cocoa over the puffed rice, add the desiccated coconut and stir in the oil until every grain is brown.
    - Spoon into paper cases and chill for 30 minutes, until hard.
- title: Queensland pumpkin scones
  description: Soft, sunset-coloured scones from the country show table.
  cuisine: australian
  meal: snack
  servings: 10
  minutes: 25
  cover: muffins
  ingredients:
    vegan-butter: 50, soft
    sugar: 50
    pumpkin-puree: 230
    self-raising-flour: 300
    nutmeg: 0.7
  steps:
    - Cream the vegan butter and sugar and beat in the pumpkin purée.
    - Fold in the flour and nutmeg, pat out thickly and cut into rounds.
    - Set them shoulder to shoulder and bake high in the oven at 220°C (425°F) for 15 minutes, until risen and tinged brown.
- title: Apricot and coconut slice
  description: A chewy no-bake tuckshop slice with a thin lemon icing.
  cuisine: australian
  meal: snack
  servings: 14
  minutes: 75
  cover: bars
  ingredients:
    dried-apricots: 300
    desiccated-coconut: 130
    macadamias: 70
    golden-syrup: 40
    icing-sugar: 80
    lemon-juice: 16
  steps:
    - Scald the apricots for 5 minutes and drain well.
    - Process with most of the coconut, the macadamias and golden syrup until it clumps, and press into a lined tin.
    - Spread with the icing sugar mixed with the lemon juice, sprinkle on the remaining coconut and chill for 1 hour before slicing.
- title: Passion fruit melting moments
  description: Fork-pressed, crumbly biscuits sandwiched with a sharp fruit icing.
  cuisine: australian
  meal: snack
  servings: 12
  minutes: 55
  cover: cookies
  ingredients:
    vegan-butter: 200, soft
    icing-sugar: 170
    plain-flour: 180
    cornflour: 60
    passion-fruit: 25
  steps:
    - Cream four-fifths of the vegan butter with a third of the icing sugar and mix in the plain flour and cornflour.
    - Roll into small balls, press with a fork and bake at 160°C (325°F) for 16 minutes, until firm but still pale. Cool on the tray.
    - Beat the passion fruit with the remaining butter and icing sugar and use it to join the biscuits in pairs.
