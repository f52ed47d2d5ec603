- title: Mushroom tacos al pastor
  description: Chilli-rubbed oyster mushrooms charred with pineapple and tucked into corn tortillas.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 30
  cover: tacos
  ingredients:
    ancho-chillies: 12, deseeded
    pineapple: 180, diced
    cider-vinegar: 15
    garlic: 6
    paprika: 4
    salt: 2
    rapeseed-oil: 20
    oyster-mushrooms: 400, torn
    corn-tortilla: 150
    onion: 40, finely chopped
    coriander: 10, chopped
  steps:
    - Soak the ancho chillies in boiling water for 8 minutes, drain and blend with a third of the pineapple, the vinegar, garlic, paprika, salt and oil.
    - Massage the paste into the mushrooms and spread on a tray with the remaining pineapple.
    - Grill on high for 14 minutes, turning once, until the tips blacken.
    - Chop roughly and serve in warmed tortillas with the onion and coriander.
- title: Baja cauliflower tacos
  description: Beer-battered cauliflower with crunchy cabbage and chipotle mayonnaise.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 30
  cover: tacos
  ingredients:
    red-cabbage: 200, shredded
    lime-juice: 30
    vegan-mayonnaise: 60
    chipotle-paste: 15
    plain-flour: 120
    salt: 3
    beer: 180, cold
    cauliflower: 550, in small florets
    sunflower-oil: 50, absorbed in frying, plus extra for shallow-frying
    corn-tortilla: 300
  steps:
    - Toss the cabbage with the lime juice, and stir the mayonnaise and chipotle paste together.
    - Whisk the flour, salt and beer to a batter and turn the cauliflower through it.
    - Shallow-fry in the oil over medium-high heat, in batches, for 6 minutes, turning until crisp outside and tender at the stalk.
    - Pile into hot tortillas with the cabbage and a streak of the mayonnaise.
- title: Tacos dorados de papa (crisp potato tacos)
  description: Tortillas folded over cumin mash and fried until they shatter.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 35
  cover: tacos
  ingredients:
    potato: 650, peeled and cubed
    ground-cumin: 3
    garlic-powder: 3
    salt: 3
    corn-tortilla: 300
    sunflower-oil: 45
    iceberg-lettuce: 160, shredded
    avocado: 140, diced
    salsa: 160
  steps:
    - Boil the potato for 12 minutes, drain and mash with the cumin, garlic powder and salt.
    - Warm the tortillas so that they bend without cracking, spread half of each with mash and press shut.
    - Fry in the oil over medium-high heat for 2 to 3 minutes a side, until rigid and golden.
    - Prise open a little and stuff with the lettuce, avocado and salsa.
- title: Rajas con crema tacos
  description: Strips of charred poblano and sweetcorn in soured cream.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 30
  cover: tacos
  ingredients:
    poblano: 320
    onion: 120, sliced
    butter: 10
    sweetcorn: 140
    soured-cream: 90
    salt: 1.5
    queso-fresco: 50
    corn-tortilla: 150
  steps:
    - Grill the poblanos on high for 10 minutes, turning until blackened. Cover for 5 minutes, then peel, deseed and cut into strips.
    - Meanwhile, soften the onion in the butter over medium heat for 7 minutes and add the sweetcorn for 3 minutes more.
    - Stir in the strips, soured cream and salt and warm through without boiling.
    - Spoon into heated tortillas and crumble the queso fresco over.
- title: Tacos de canasta (steamed basket tacos)
  description: Soft bean tacos brushed with chilli oil and left to sweat with onions.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 40
  cover: tacos
  ingredients:
    onion: 200, thinly sliced
    sunflower-oil: 45
    paprika: 6
    garlic: 8, crushed
    pinto-beans-cooked: 550
    water: 100
    salt: 3
    corn-tortilla: 320
    pickled-jalapenos: 40
  steps:
    - Stew the onion in the oil over medium-low heat for 8 minutes, then add the paprika and garlic for 1 minute, until the oil runs red.
    - Mash the beans with the water, salt and a little of that oil.
    - Warm the tortillas, fold them around the beans and overlap in a baking dish, spooning onions and oil between the layers.
    - Seal with foil and bake at 140°C (275°F) for 20 minutes, until limp and steamy. Eat with the pickled jalapeños.
- title: Carrot tinga tostadas
  description: Grated carrot stewed with chipotle and onion on crisp, bean-spread tortillas.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 25
  cover: tacos
  ingredients:
    corn-tortilla: 120
    rapeseed-oil: 18
    onion: 140, sliced
    carrot: 300, coarsely grated
    passata: 180
    chipotle-paste: 15
    dried-oregano: 1
    refried-beans: 200
    romaine-lettuce: 60, shredded
  steps:
    - Brush the tortillas with a third of the oil and bake on a rack at 200°C (400°F) for 9 minutes, until hard.
    - Cook the onion in the remaining oil over medium heat for 5 minutes, then add the carrot for 3 minutes.
    - Add the passata, chipotle paste and oregano and simmer for 8 minutes, until almost dry.
    - Spread the tostadas with warmed refried beans and heap on the tinga and lettuce.
- title: Hearts of palm ceviche tostadas
  description: Lime-soaked palm hearts, white beans and cucumber on crunchy tortillas.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 25
  cover: tacos
  ingredients:
    hearts-of-palm: 220, sliced
    haricot-beans-cooked: 150
    cucumber: 120, diced
    tomato: 140, diced
    red-onion: 50, finely chopped
    green-chilli: 8, chopped
    lime-juice: 45
    corn-tortilla: 120
    avocado: 130
    coriander: 10, chopped
  steps:
    - Stir together the hearts of palm, beans, cucumber, tomato, onion, chilli and lime juice and chill for 15 minutes.
    - Bake the tortillas directly on the oven shelf at 190°C (375°F) for 10 minutes, until dry and crisp.
    - Mash the avocado and spread it to their edges.
    - Add the coriander to the ceviche and lift it on to the tostadas with a slotted spoon.
- title: Sopes with lentil chorizo
  description: Thick little masa boats loaded with crumbly, vinegar-sharp spiced lentils.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 40
  cover: flatbread
  ingredients:
    masa-harina: 240
    water: 320, warm
    salt: 4
    rapeseed-oil: 40
    lentils-cooked: 480
    smoked-paprika: 8
    ground-cumin: 3
    cinnamon: 0.5
    cider-vinegar: 20
    iceberg-lettuce: 120, shredded
    salsa: 120
  steps:
    - Knead the masa harina with the water and half the salt and pat into small, thick rounds.
    - Griddle over medium heat for 2 minutes a side, then pinch the warm edges up into a wall.
    - Fry the lentils in half the oil over high heat for 5 minutes, crushing lightly. Add the paprika, cumin, cinnamon, vinegar and remaining salt and cook for 2 minutes, until crumbly.
    - Crisp the bases in the remaining oil for 2 minutes and fill with lentils, lettuce and salsa.
- title: Tlacoyos with fava beans
  description: Oval masa cakes stuffed with mashed favas and topped with a green bean salad.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 40
  cover: flatbread
  ingredients:
    fava-beans-cooked: 330
    garlic: 6, crushed
    olive-oil: 22
    salt: 3
    masa-harina: 200
    water: 260, warm
    green-beans: 180, sliced
    onion: 50, sliced
    lime-juice: 20
    coriander: 10, chopped
  steps:
    - Fry the garlic in the oil over medium heat for 1 minute, add the fava beans and half the salt and mash to a stiff paste.
    - Mix the masa harina, water and remaining salt. Flatten egg-sized pieces, fold them over a line of paste and pat into pointed ovals.
    - Cook in a dry pan over medium heat for 5 minutes a side, until freckled and firm.
    - Boil the green beans for 4 minutes, drain, toss with the onion, lime juice and coriander and pile on top.
- title: Tlayuda with black beans and avocado
  description: Oaxaca's crisp, open tortilla with bean paste, stringy cheese and cabbage.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 25
  cover: pizza
  ingredients:
    masa-harina: 100
    water: 180
    black-beans-cooked: 200
    aniseed: 0.5
    salt: 1.5
    mozzarella: 80, pulled into strings
    white-cabbage: 80, shredded
    tomato: 120, sliced
    avocado: 100, sliced
  steps:
    - Mix the masa harina with three-quarters of the water and roll between sheets of baking paper into one wide, thin round per serving.
    - Dry each in a large frying pan over medium heat for 3 minutes a side, until leathery and crisp at the rim.
    - Blend the beans with the aniseed, salt and remaining water and spread over the rounds.
    - Add the mozzarella, cover and heat for 2 minutes to melt, then top with the cabbage, tomato and avocado.
- title: Tetelas with black beans and chard
  description: Triangular masa parcels toasted on the griddle with beans and greens inside.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 35
  cover: dumplings
  ingredients:
    chard: 200, shredded
    spring-onion: 50, sliced
    rapeseed-oil: 15
    black-beans-cooked: 330
    chilli-flakes: 1
    salt: 2
    masa-harina: 190
    water: 250, warm
    salsa: 90
  steps:
    - Wilt the chard and spring onion in the oil over medium heat for 4 minutes. Add the beans, chilli flakes and salt and mash coarsely.
    - Knead the masa harina and water for 2 minutes and press lime-sized balls into thin rounds on baking paper.
    - Put filling in each centre and use the paper to fold three sides over it into a triangle.
    - Toast in a dry pan over medium-high heat for 3 minutes a side, until charred in spots, and serve with the salsa.
- title: Quesadillas de hongos (mushroom quesadillas)
  description: Market-style corn quesadillas with garlicky mushrooms and melting cheese.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 20
  cover: tacos
  ingredients:
    chestnut-mushrooms: 300, sliced
    onion: 70, chopped
    sunflower-oil: 12
    garlic: 8, chopped
    green-chilli: 8, chopped
    salt: 1
    corn-tortilla: 150
    mozzarella: 110, grated
  steps:
    - Fry the mushrooms and onion in the oil over high heat for 7 minutes, until their liquid has gone.
    - Add the garlic, chilli and salt for 1 minute and tip into a bowl.
    - Lay the tortillas in the pan over medium heat, add mozzarella and mushrooms and fold.
    - Cook for 2 minutes a side, letting the cheese that escapes turn brown and crisp.
- title: Torta de milanesa de tofu
  description: A crumbed tofu cutlet in a crusty roll with avocado and pickled chillies.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    extra-firm-tofu: 220, cut into thin slabs
    gram-flour: 20
    water: 40
    garlic-powder: 2
    breadcrumbs: 35
    rapeseed-oil: 20
    baguette: 150
    avocado: 80
    tomato: 100, sliced
    pickled-jalapenos: 15
  steps:
    - Whisk the gram flour, water and garlic powder. Dip the tofu in this, then press into the breadcrumbs.
    - Fry in the oil over medium heat for 4 minutes a side, until evenly browned.
    - Split the baguette, toast it in the pan for 1 minute and crush the avocado on to the base.
    - Layer in the cutlets, tomato and pickled jalapeños and squash shut.
- title: Pambazos (chilli-dipped potato rolls)
  description: Soft rolls painted with red chilli sauce, griddled and filled with spicy potato.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 35
  cover: sandwich
  ingredients:
    potato: 500, diced
    ancho-chillies: 25, deseeded
    soya-mince-dry: 80
    water: 180, hot
    garlic: 8
    salt: 2.5
    rapeseed-oil: 35
    smoked-paprika: 6
    burger-bun: 280
    iceberg-lettuce: 120, shredded
    soya-yogurt: 100
  steps:
    - Boil the potato and soya mince together for 8 minutes, until tender, and drain thoroughly.
    - Steep the ancho chillies in the hot water for 10 minutes and blend both with the garlic and salt.
    - Fry the potato mixture with the paprika in half the oil over medium-high heat for 7 minutes, then moisten with a third of the sauce.
    - Paint the outside of the buns with the rest and fry in the remaining oil for 1 minute a side, until dry to the touch.
    - Fill with the potato, lettuce and yogurt.
- title: Panuchos with pickled red onion
  description: Bean-filled fried tortillas topped with citrus-seared seitan and pink onions.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 30
  cover: tacos
  ingredients:
    red-onion: 90, thinly sliced
    lime-juice: 30
    salt: 1
    black-beans-cooked: 160
    corn-tortilla: 150
    rapeseed-oil: 22
    seitan: 130, shredded
    paprika: 3
    orange-juice: 60
    round-lettuce: 40
  steps:
    - Scald the onion with boiling water, drain and leave in the lime juice and salt for 20 minutes, until bright pink.
    - Mash the beans smooth and sandwich them thinly between pairs of tortillas.
    - Fry in most of the oil over medium-high heat for 2 minutes a side, until crisp at the edges.
    - Brown the seitan in the last of the oil for 3 minutes, add the paprika and orange juice and boil dry.
    - Top each panucho with lettuce, seitan and a tangle of onion.
- title: Papadzules (egg tortillas in pumpkin seed sauce)
  description: A Mayan dish of rolled tortillas and chopped egg under pale green seed sauce.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 30
  cover: wrap
  ingredients:
    tomato: 300
    scotch-bonnet: 3
    onion: 50
    pumpkin-seeds: 120
    water: 280, hot
    coriander: 10
    salt: 3
    corn-tortilla: 200
    egg-boiled: 200, chopped
  steps:
    - Blend the tomato, scotch bonnet and onion with half the salt and simmer over medium heat for 12 minutes, until thick.
    - Toast the pumpkin seeds over low heat for 4 minutes, until they swell but do not brown. Blend with the water, coriander and remaining salt until creamy.
    - Warm the tortillas, dip in the seed sauce and roll around most of the egg.
    - Coat with the remaining seed sauce, then add a stripe of tomato sauce and the last of the egg.
- title: Mission burrito
  description: San Francisco's foil-wrapped burrito of red rice, whole pinto beans and avocado.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 30
  cover: wrap
  ingredients:
    white-rice-dry: 130
    rapeseed-oil: 12
    tomato-puree: 25
    water: 280
    salt: 2
    pinto-beans-cooked: 440
    tomato: 200, diced
    onion: 50, finely chopped
    coriander: 12, chopped
    lime-juice: 20
    flour-tortilla: 280, large
    avocado: 200, sliced
  steps:
    - Stir the rice in the oil over medium heat for 2 minutes. Add the tomato purée, water and salt, cover and cook on low for 12 minutes.
    - Tip the beans on top, cover again and leave for 5 minutes to heat through.
    - Combine the diced tomato, onion, coriander and lime juice.
    - Steam the tortillas briefly until stretchy, fill with rice, beans, tomato mixture and avocado, tuck in the ends and roll tightly in foil.
- title: Taco salad with walnut and lentil crumble
  description: Cold, crisp romaine against warm spiced crumble and broken tortilla chips.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    walnuts: 40, finely chopped
    lentils-cooked: 280
    ground-cumin: 3
    smoked-paprika: 3
    salsa: 120
    romaine-lettuce: 220, chopped
    cherry-tomatoes: 150, halved
    sweetcorn-canned: 80
    lime-juice: 20
    tortilla-chips: 40
  steps:
    - Toast the walnuts in a frying pan over medium heat for 3 minutes, until fragrant.
    - Add the lentils, cumin, paprika and half the salsa and stir for 4 minutes, until the mixture clumps like mince.
    - Dress the lettuce, tomatoes and sweetcorn with the lime juice and remaining salsa.
    - Spoon the warm crumble on top and crush the tortilla chips over it.
- title: Baked black bean taquitos
  description: Tightly rolled, oven-crisp tortillas with an avocado sauce for dunking.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 30
  cover: rolls
  ingredients:
    black-beans-cooked: 380
    roasted-red-peppers: 80, chopped
    ground-cumin: 3
    onion-powder: 4
    salt: 2
    corn-tortilla: 225
    olive-oil: 18
    avocado: 140
    lime-juice: 25
    water: 50
  steps:
    - Mash the beans with the peppers, cumin, onion powder and salt.
    - Heat the tortillas until floppy, roll each round a finger of filling and set seam down on a tray.
    - Brush with the oil and bake at 220°C (425°F) for 16 minutes, until the ends are brown and brittle.
    - Blend the avocado, lime juice and water to a dipping sauce.
- title: Sweet potato and black bean quesadillas
  description: Smoky mashed sweet potato holds these golden wedges together without cheese.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 25
  cover: tacos
  ingredients:
    sweet-potato: 280, peeled and diced
    chipotle-paste: 12
    fortified-nutritional-yeast: 10
    black-beans-cooked: 200
    spring-onion: 40, sliced
    wholemeal-tortilla: 125
    rapeseed-oil: 8
    lime-juice: 10
  steps:
    - Boil the sweet potato for 10 minutes, drain and mash with the chipotle paste and nutritional yeast.
    - Spread over the tortillas, press the beans and spring onion into one half and fold.
    - Fry in the oil over medium heat for 3 minutes a side, pressing down, until blistered.
    - Cut into wedges and sprinkle with the lime juice.
- title: Tex-Mex crunch wraps
  description: Pleated, griddled parcels of spiced mince with a layer of crunch in the middle.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 25
  cover: wrap
  ingredients:
    soya-mince-dry: 65
    water: 170
    tomato-puree: 25
    chilli-powder: 3
    ground-cumin: 2
    flour-tortilla: 140, large
    tortilla-chips: 30
    vegan-mayonnaise: 25
    iceberg-lettuce: 60, shredded
    tomato: 80, diced
    rapeseed-oil: 8
  steps:
    - Simmer the soya mince, water, tomato purée, chilli powder and cumin over medium heat for 8 minutes, until no liquid remains.
    - Spoon into the centre of the tortillas and stack the tortilla chips, mayonnaise, lettuce and diced tomato on top.
    - Pleat the edges over the filling to make a flat hexagon.
    - Fry pleats down in the oil over medium heat for 3 minutes, until sealed, then brown the other side.
- title: Esquites salad with black beans
  description: Charred street corn with lime, mayonnaise and salty cheese, made into a meal.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    sweetcorn: 350
    sunflower-oil: 8
    jalapeno: 20, chopped
    mayonnaise: 25
    lime-juice: 30
    black-beans-cooked: 220
    spring-onion: 40, sliced
    coriander: 12, chopped
    feta: 50
    chilli-powder: 1
  steps:
    - Spread the sweetcorn in the oil in a very hot pan and leave for 3 minutes, until it pops and chars. Add the jalapeño and toss for 3 minutes more.
    - Loosen the mayonnaise with the lime juice in a large bowl.
    - Fold in the hot corn, beans, spring onion and coriander.
    - Crumble the feta over and dust with the chilli powder.
- title: Jicama, orange and pinto bean salad
  description: A juicy, crunchy chilli and lime salad in the style of Jalisco's fruit stalls.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    pumpkin-seeds: 40
    orange: 260, peeled
    lime-juice: 30
    chilli-powder: 2
    salt: 1.5
    jicama: 250, cut into batons
    cucumber: 150, cut into batons
    pinto-beans-cooked: 260
    coriander: 10
  steps:
    - Toast the pumpkin seeds over medium heat for 3 minutes, until they jump in the pan.
    - Slice the orange over a bowl and stir the lime juice, chilli powder and salt into the juice that collects.
    - Add the jicama, cucumber and beans and leave for 5 minutes to drink it up.
    - Top with the orange slices, seeds and coriander leaves.
- title: Chickpea salpicón
  description: A cold, oregano-scented chopped salad to pile on toasted tortillas.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    red-onion: 50, thinly sliced
    white-wine-vinegar: 25
    olive-oil: 15
    dried-oregano: 1.5
    chickpeas-canned: 280
    romaine-lettuce: 140, shredded
    radish: 80, sliced
    tomato: 140, diced
    avocado: 80, diced
    corn-tortilla: 100
  steps:
    - Steep the onion in the vinegar, oil and oregano for 5 minutes.
    - Add the chickpeas and press with a fork until most have split.
    - Toast the tortillas in a dry pan over medium heat for 3 minutes a side, until stiff.
    - Toss the lettuce, radish, tomato and avocado with the chickpeas and eat off the tortillas.
