- title: Black bean burgers
  description: Smoky, firm patties made with oven-dried beans, topped with avocado and salsa.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 35
  cover: burger
  ingredients:
    black-beans-cooked: 560
    red-onion: 100, grated and squeezed
    breadcrumbs: 50
    chipotle-paste: 20
    ground-cumin: 3
    salt: 1.5
    rapeseed-oil: 25
    burger-bun: 260
    avocado: 150, sliced
    salsa: 60
  steps:
    - Bake the beans on a tray at 180°C (350°F) for 12 minutes, until the skins split.
    - Mash with the onion, breadcrumbs, chipotle paste, cumin and salt and form one patty per serving.
    - Fry in the oil over medium heat for 5 minutes a side, until crusty.
    - Serve in the toasted buns with the avocado and salsa.
- title: Smash burgers with special sauce
  description: Thin, craggy soya patties stacked double with pickles and shredded lettuce.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: burger
  ingredients:
    soya-mince-dry: 170
    water: 280, boiling
    yeast-extract: 10
    onion-powder: 6
    plain-flour: 60
    sunflower-oil: 35
    vegan-mayonnaise: 55
    ketchup: 25
    gherkins: 50, chopped
    burger-bun: 260
    iceberg-lettuce: 90, shredded
  steps:
    - Dissolve the yeast extract in the water, pour over the soya mince and leave for 10 minutes. Knead in the onion powder and flour.
    - Put golf balls of the mixture into the oil in a very hot pan, smash flat and fry for 3 minutes a side, until the edges frill.
    - Mix the mayonnaise, ketchup and gherkins.
    - Stack the patties in pairs in the buns with the sauce and lettuce.
- title: Beetroot and quinoa burgers
  description: Ruby patties with a crisp shell, horseradish mayonnaise and rocket.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 45
  cover: burger
  ingredients:
    beetroot: 260, grated and squeezed
    quinoa-cooked: 240
    kidney-beans-cooked: 260, mashed
    ground-flaxseed: 22
    salt: 2.5
    olive-oil: 20
    vegan-mayonnaise: 50
    horseradish: 16
    burger-bun: 260
    rocket: 50
  steps:
    - Work the beetroot, quinoa, beans, flaxseed and salt together and rest for 5 minutes.
    - Shape into thick patties, brush with the oil and bake at 200°C (400°F) for 28 minutes, turning once, until firm.
    - Spread the buns with the mayonnaise and horseradish and fill with the patties and rocket.
- title: Mushroom Swiss burgers
  description: Lentil and walnut patties under buttery mushrooms and melted cheese.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 35
  cover: burger
  ingredients:
    chestnut-mushrooms: 450, sliced
    butter: 30
    lentils-cooked: 340
    walnuts: 55
    rolled-oats: 50
    dried-thyme: 1
    salt: 2
    swiss-cheese: 90, sliced
    burger-bun: 260
  steps:
    - Fry the mushrooms in half the butter over high heat for 10 minutes, until dry and brown.
    - Pulse half of them with the lentils, walnuts, oats, thyme and salt and shape into patties.
    - Fry in the remaining butter over medium heat for 4 minutes a side.
    - Top with the other mushrooms and the cheese, cover for 1 minute and slide into the buns.
- title: Portobello burgers with sweet potato fries
  description: Whole balsamic-glazed caps with basil bean spread and a heap of oven fries.
  cuisine: american
  meal: dinner
  servings: 2
  minutes: 35
  cover: burger
  ingredients:
    sweet-potato: 360, cut into thin fries
    olive-oil: 26
    salt: 1.5
    portobello-mushrooms: 240
    balsamic-vinegar: 20
    cannellini-beans-cooked: 140
    basil: 8
    garlic: 3
    burger-bun: 130
  steps:
    - Bake the sweet potato with a third of the oil and half the salt at 220°C (425°F) for 25 minutes.
    - Score the mushrooms, rub with the vinegar and another third of the oil and griddle over medium-high heat for 5 minutes a side, until juicy.
    - Blend the beans, basil, garlic and remaining oil and salt.
    - Spread on the buns, add the mushrooms and serve with the fries.
- title: Oklahoma onion burgers
  description: Minced seitan patties pressed into a nest of onions that fry into the crust.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 25
  cover: burger
  ingredients:
    seitan: 300
    pinto-beans-cooked: 240
    gram-flour: 35
    black-pepper: 1.5
    onion: 320, shaved paper thin
    sunflower-oil: 35
    burger-bun: 260
    yellow-mustard: 20
  steps:
    - Grind the seitan, beans, gram flour and black pepper in a processor and roll one ball per serving.
    - Set them in the oil over medium-high heat, bury in the onion and press flat.
    - Cook for 4 minutes, flip on to the onion side and rest the buns on top for 5 minutes, until the onions are dark.
    - Close in the steamed buns with the mustard.
- title: Hawaiian teriyaki tofu burgers
  description: Glazed tofu steaks with a ring of charred pineapple and red onion.
  cuisine: american
  meal: dinner
  servings: 2
  minutes: 20
  cover: burger
  ingredients:
    extra-firm-tofu: 300, cut into thick squares
    cornflour: 14
    rapeseed-oil: 16
    teriyaki-sauce: 28
    pineapple: 150, cut into rings
    red-onion: 60, cut into rings
    burger-bun: 130
    round-lettuce: 30
  steps:
    - Dust the tofu in the cornflour and fry in the oil over medium-high heat for 4 minutes a side.
    - Char the pineapple and onion in a dry pan for 2 minutes a side.
    - Pour the teriyaki sauce over the tofu and turn until sticky.
    - Stack in the buns on the lettuce.
- title: Barbecue tempeh burgers with slaw
  description: Tempeh simmered in a treacly home-made sauce, with crunchy red cabbage.
  cuisine: american
  meal: dinner
  servings: 2
  minutes: 25
  cover: burger
  ingredients:
    tempeh: 220, cut into bun-sized slabs
    rapeseed-oil: 12
    ketchup: 50
    black-treacle: 14
    smoked-paprika: 3
    cider-vinegar: 25
    water: 100
    red-cabbage: 120, shredded
    carrot: 60, grated
    burger-bun: 130
  steps:
    - Brown the tempeh in the oil over medium heat for 3 minutes a side.
    - Add the ketchup, treacle, paprika, water and half the vinegar and simmer for 10 minutes, turning, until reduced to a glaze.
    - Scrunch the cabbage and carrot with the remaining vinegar.
    - Fill the buns with tempeh and slaw.
- title: Chickpea and sweetcorn burgers
  description: Golden, gently spiced patties with sweet chilli sauce and cucumber.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 25
  cover: burger
  ingredients:
    chickpeas-canned: 480
    sweetcorn: 200
    coriander: 15
    ground-coriander: 3
    gram-flour: 50
    sunflower-oil: 30
    burger-bun: 260
    sweet-chilli-sauce: 40
    cucumber: 120, sliced
  steps:
    - Pulse the chickpeas, fresh and ground coriander and gram flour with half the sweetcorn, then stir in the whole kernels.
    - Press firmly into patties with wet hands.
    - Fry in the oil over medium heat for 5 minutes a side, until deep yellow and crisp.
    - Serve in the buns with the sweet chilli sauce and cucumber.
- title: Sweet potato and pinto burgers in lettuce
  description: Soft, smoky patties in a pumpkin seed crust, wrapped in cold iceberg leaves.
  cuisine: american
  meal: dinner
  servings: 3
  minutes: 25
  cover: fritters
  ingredients:
    sweet-potato-baked: 330, skinned
    pinto-beans-cooked: 400
    cornmeal: 50
    smoked-paprika: 4
    salt: 3
    pumpkin-seeds: 55, chopped
    rapeseed-oil: 22
    iceberg-lettuce: 200, whole leaves
    tomato: 150, sliced
  steps:
    - Mash the sweet potato and beans with the cornmeal, paprika and salt.
    - Form small patties and press both faces into the pumpkin seeds.
    - Fry in the oil over medium-low heat for 6 minutes a side, until the seeds are toasted.
    - Wrap in the lettuce with the tomato.
- title: Brown rice veggie burgers
  description: The original wholefood café burger, with grains, grated vegetables and seeds.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: burger
  ingredients:
    carrot: 130, grated
    mushrooms: 180, finely chopped
    olive-oil: 28
    brown-rice-cooked: 300
    sunflower-seeds: 70
    rolled-oats: 55
    tamari: 18
    burger-bun: 260
    hummus: 80
    alfalfa-sprouts: 30
  steps:
    - Fry the carrot and mushrooms in a third of the oil over high heat for 6 minutes.
    - Process with the rice, sunflower seeds, oats and tamari until sticky but still flecked, and shape into patties.
    - Fry in the remaining oil over medium heat for 5 minutes a side, until hot through.
    - Put in the buns with the hummus and alfalfa sprouts.
- title: Green chile cheeseburgers
  description: New Mexico's burger, with charred chillies held on a bean patty by melted cheese.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 35
  cover: burger
  ingredients:
    poblano: 260
    kidney-beans-cooked: 520
    tortilla-chips: 60, crushed fine
    egg: 50
    garlic-powder: 3
    salt: 1
    sunflower-oil: 20
    cheddar: 90, sliced
    burger-bun: 260
  steps:
    - Grill the poblanos on high for 10 minutes, until black, then peel, deseed and chop.
    - Mash the beans with the tortilla chips, egg, garlic powder and salt and make one patty per serving.
    - Fry in the oil over medium heat for 5 minutes, flip and top with the poblanos and cheddar.
    - Cover for 4 minutes, until melted, and serve in the buns.
- title: Cajun black-eyed bean burgers
  description: Blackened patties with celery and green pepper, and a grain mustard remoulade.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: burger
  ingredients:
    celery: 70, finely diced
    green-pepper: 110, finely diced
    rapeseed-oil: 30
    black-eyed-beans-cooked: 540
    oat-flour: 55
    cajun-seasoning: 8
    vegan-mayonnaise: 50
    wholegrain-mustard: 14
    burger-bun: 260
    tomato: 140, sliced
  steps:
    - Soften the celery and green pepper in a little of the oil for 5 minutes and mash with the beans and oat flour.
    - Shape into patties and pat the Cajun seasoning over the outside.
    - Fry in the remaining oil over medium-high heat for 4 minutes a side, until nearly black.
    - Mix the mayonnaise and mustard and layer in the buns with the patties and tomato.
- title: Three-bean chilli
  description: The dependable big pot of kidney, black and pinto beans, served over rice.
  cuisine: american
  meal: dinner
  servings: 6
  minutes: 45
  cover: curry_rice
  ingredients:
    onion: 220, diced
    red-pepper: 260, diced
    olive-oil: 35
    garlic: 16, crushed
    chilli-powder: 10
    ground-cumin: 7
    tomatoes-canned: 800
    kidney-beans-canned: 360
    black-beans-cooked: 360
    pinto-beans-cooked: 360
    water: 250
    salt: 3
    white-rice-dry: 330
  steps:
    - Fry the onion and red pepper in the oil over medium heat for 8 minutes, then the garlic, chilli powder and cumin for 1 minute.
    - Add the tomatoes, kidney beans, black beans, pinto beans, water and salt.
    - Simmer uncovered for 30 minutes, until dark and thick.
    - Boil the rice for the last 11 minutes, drain and ladle the chilli over.
- title: Chilli sin carne
  description: Soya mince and kidney beans in a rich sauce rounded off with dark chocolate.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    brown-rice-dry: 220
    onion: 160, diced
    rapeseed-oil: 25
    smoked-paprika: 6
    ground-cumin: 5
    cayenne: 1.5
    soya-mince-dry: 140
    passata: 500
    vegetable-stock: 450
    kidney-beans-canned: 260
    dark-chocolate: 18
  steps:
    - Get the rice boiling, as it needs 25 minutes.
    - Brown the onion in the oil over medium-high heat for 5 minutes, then stir in the paprika, cumin, cayenne and dry soya mince.
    - Add the passata, stock and beans and simmer for 18 minutes, until the mince is plump.
    - Melt in the chocolate and serve on the drained rice.
- title: Texas bowl of red
  description: No beans and no tomatoes, just seared chunks in pure dried chilli gravy.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    ancho-chillies: 40, deseeded
    water: 650, boiling
    chipotle-paste: 20
    seitan: 480, cubed
    onion: 180, diced
    rapeseed-oil: 38
    ground-cumin: 6
    coffee: 120
    masa-harina: 25
    corn-tortilla: 240
  steps:
    - Soak the ancho chillies in the water for 15 minutes and blend both with the chipotle paste.
    - Sear the seitan and onion in the oil over high heat for 8 minutes.
    - Add the cumin, chilli purée and coffee and simmer on low for 28 minutes.
    - Sprinkle in the masa harina, stir for 5 minutes, until thick, and serve with the warm tortillas.
- title: Cincinnati chilli on spaghetti
  description: A fine, cinnamon-scented lentil sauce served four-way with onions and cheddar.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 45
  cover: noodles
  ingredients:
    lentils-dry: 200
    onion: 200, finely chopped
    water: 800
    passata: 400
    chilli-powder: 8
    cinnamon: 2
    allspice: 1
    cocoa-powder: 6
    salt: 2
    spaghetti-dry: 280
    cheddar: 100, finely grated
  steps:
    - Simmer the lentils and three-quarters of the onion in the water for 20 minutes.
    - Add the passata, chilli powder, cinnamon, allspice, cocoa and salt and cook for 18 minutes, then mash to a loose sauce.
    - Meanwhile boil the spaghetti for 11 minutes, until soft, and drain.
    - Top with the chilli, remaining raw onion and a haystack of cheddar.
- title: White chilli
  description: Cannellini beans, green chillies and corn in a pale, limey broth.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 160, diced
    poblano: 200, diced
    jalapeno: 25, chopped
    olive-oil: 25
    ground-coriander: 4
    cannellini-beans-cooked: 850
    vegetable-stock: 700
    frozen-sweetcorn: 220
    lime-juice: 30
    tortilla-chips: 80
  steps:
    - Cook the onion, poblano and jalapeño in the oil over medium heat for 8 minutes without browning.
    - Blend a quarter of the beans with the stock and add with the whole beans and ground coriander.
    - Simmer for 12 minutes, add the sweetcorn for 3 minutes and stir in the lime juice.
    - Crumble the tortilla chips over each bowl.
- title: Sweet potato and black bean chilli
  description: Soft orange chunks and quinoa in a chipotle and orange sauce.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    red-onion: 160, diced
    sweet-potato: 620, cubed
    olive-oil: 25
    chipotle-paste: 30
    tomatoes-canned: 400
    quinoa-dry: 90, rinsed
    black-beans-cooked: 560
    water: 650
    salt: 3
    orange-juice: 70
  steps:
    - Fry the onion and sweet potato in the oil over medium-high heat for 6 minutes.
    - Add the chipotle paste, tomatoes, quinoa, beans, water and salt.
    - Cover and simmer for 22 minutes, until the quinoa has uncurled and the sweet potato is soft.
    - Stir in the orange juice off the heat.
- title: Colorado green chilli with tofu
  description: A tangy roasted tomatillo and poblano stew with browned tofu and potato.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    tomatillo: 450, husked
    poblano: 320, halved and deseeded
    onion: 150, quartered
    extra-firm-tofu: 600, torn
    sunflower-oil: 35
    potato: 650, cubed
    water: 550
    dried-oregano: 2
    salt: 5
  steps:
    - Grill the tomatillos, poblanos and onion on high for 12 minutes, until blackened in places, and pulse coarsely.
    - Brown the tofu in the oil in a casserole over high heat for 8 minutes.
    - Add the green sauce, potato, water, oregano and salt and simmer for 25 minutes, until the potato is crumbling at the edges.
- title: Chilli mac
  description: Macaroni cooked right in the chilli, in one pot.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    onion: 140, diced
    green-pepper: 140, diced
    rapeseed-oil: 20
    chilli-powder: 9
    tomatoes-canned: 400
    pinto-beans-cooked: 440
    pasta-dry: 280, macaroni
    water: 700
    salt: 3
    fortified-nutritional-yeast: 25
    soya-cream: 80
  steps:
    - Fry the onion and green pepper in the oil over medium-high heat for 5 minutes and add the chilli powder.
    - Add the tomatoes, beans, pasta, water and salt and simmer for 13 minutes, stirring often, until the pasta is tender.
    - Beat in the nutritional yeast and soya cream.
- title: Pumpkin and tempeh chilli
  description: An autumn chilli made velvety with pumpkin purée and brown ale.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    tempeh: 340, crumbled
    onion: 160, diced
    olive-oil: 25
    chilli-powder: 9
    cinnamon: 1
    beer: 250
    pumpkin-puree: 400
    tomatoes-canned: 400
    kidney-beans-cooked: 480
    salt: 3
    pumpkin-seeds: 30
  steps:
    - Fry the tempeh and onion in the oil over medium-high heat for 9 minutes, until nut brown.
    - Add the chilli powder and cinnamon, then the beer, and let the foam subside.
    - Stir in the pumpkin purée, tomatoes, beans and salt, cover and cook on low for 25 minutes.
    - Top with the pumpkin seeds.
- title: Corn chip chilli pie
  description: The football-stand supper of quick red lentil chilli ladled over crunchy chips.
  cuisine: american
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 170, finely diced
    sunflower-oil: 15
    tomato-puree: 70
    chilli-powder: 8
    ground-cumin: 4
    red-lentils-dry: 260
    water: 850
    salt: 2
    tortilla-chips: 170
    jalapeno: 30, sliced
  steps:
    - Soften most of the onion in the oil for 4 minutes, then fry the tomato purée, chilli powder and cumin for 2 minutes, until rust-coloured.
    - Add the lentils, water and salt and simmer for 18 minutes, until thick.
    - Put the tortilla chips in bowls, ladle the chilli over and top with the jalapeño and remaining onion.
