- title: Chilli and lime roasted edamame
  description: Chewy-crisp beans with a sour, spicy dusting.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 35
  cover: nibbles
  ingredients:
    edamame: 360, thawed and dried
    lime-juice: 15
    cornflour: 10
    nutritional-yeast: 10
    chilli-powder: 2
    salt: 1.4
    lime-zest: 2
  steps:
    - Moisten the edamame with the lime juice and toss with the cornflour, nutritional yeast, chilli powder and salt.
    - Roast on a lined tray at 190°C (375°F) for 28 minutes, shaking twice, until browned and shrunken.
    - Rub the lime zest through while hot.
- title: Smoky roasted chickpeas
  description: Crunchy chickpeas, spiced after roasting so that the paprika does not burn.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 45
  cover: nibbles
  ingredients:
    chickpeas-canned: 480
    olive-oil: 12
    smoked-paprika: 4
    onion-powder: 2
    brown-sugar: 4
  steps:
    - Roll the chickpeas in a towel until matt and dry, then coat with the oil.
    - Roast at 200°C (400°F) for 32 minutes, until one is crunchy to the centre.
    - Toss with the paprika, onion powder and sugar and cool on the tray.
- title: Crunchy salt and vinegar lentils
  description: Tiny, sharp and moreish, to eat by the handful.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 65
  cover: nibbles
  ingredients:
    lentils-cooked: 420, firm
    cider-vinegar: 70
    rapeseed-oil: 5
    salt: 2
  steps:
    - Steep the lentils in the vinegar for 25 minutes, then drain and blot.
    - Toss with the oil and salt and spread in a single layer.
    - Bake at 190°C (375°F) for 30 minutes, stirring every 10 minutes, until they rattle on the tray.
- title: Black pepper tofu jerky
  description: Thin strips dried slowly until leathery, sweet and peppery.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 170
  cover: nibbles
  ingredients:
    extra-firm-tofu: 450, pressed
    tamari: 26
    maple-syrup: 22
    black-pepper: 3, cracked
    garlic-powder: 2
  steps:
    - Slice the tofu as thin as a coin and marinate in the tamari, maple syrup, pepper and garlic powder for 1 hour.
    - Lay on a rack and dry at 120°C (250°F) for 100 minutes, turning once, until dark and bendy.
    - Cool and keep in the fridge for up to five days.
- title: Barbecue seitan jerky
  description: Properly chewy strips with a smoky treacle glaze.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 70
  cover: nibbles
  ingredients:
    seitan: 320
    tomato-puree: 25
    black-treacle: 20
    cider-vinegar: 15
    smoked-paprika: 4
    cayenne: 0.4
  steps:
    - Cut the seitan into long, thin strips and massage with the tomato puree, treacle, vinegar, paprika and cayenne.
    - Bake well spaced on a lined tray at 130°C (265°F) for 55 minutes, flipping halfway, until no longer tacky.
    - Let the strips toughen as they cool, and store them chilled.
- title: Baked tempeh chips
  description: Wafer-thin tempeh baked crisp with coriander and garlic.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 28
  cover: nibbles
  ingredients:
    tempeh: 250
    water: 50
    ground-coriander: 3
    garlic: 5, crushed
    salt: 2
    rice-flour: 20
  steps:
    - Slice the tempeh as thinly as you can and dip it in the water mixed with the coriander, garlic and salt.
    - Dust with the rice flour and lay on a lined tray.
    - Bake at 190°C (375°F) for 18 minutes, turning once, until the slices snap.
- title: Popcorn tofu
  description: Craggy little nuggets in a crushed cornflake crust.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 35
  cover: nibbles
  ingredients:
    gram-flour: 30
    water: 55
    paprika: 3
    salt: 1.4
    extra-firm-tofu: 380, torn small
    cornflakes: 45, crushed
    nutritional-yeast: 20
  steps:
    - Whisk the gram flour, water, paprika and salt and stir the tofu through.
    - Shake the pieces in a tub with the cornflakes and nutritional yeast until covered.
    - Bake on a lined tray at 210°C (410°F) for 22 minutes, until crunchy.
- title: Crispy seitan bites with mustard dip
  description: Hot, crackly pieces of seitan with a sweet mustard sauce.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 14
  cover: nibbles
  ingredients:
    seitan: 280, torn
    cornflour: 18
    white-pepper: 0.6
    rapeseed-oil: 12
    soya-yogurt: 80
    dijon-mustard: 14
    agave-syrup: 10
  steps:
    - Dredge the seitan in the cornflour and pepper.
    - Fry in the oil over medium-high heat for 7 minutes, tossing, until the ragged edges are crisp.
    - Mix the yogurt, mustard and agave and serve for dipping.
- title: Cheesy kale crisps
  description: Brittle leaves in a savoury tahini and nutritional yeast coating.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 35
  cover: nibbles
  ingredients:
    kale: 180, torn and very dry
    tahini: 14
    lemon-juice: 14
    nutritional-yeast: 26
    salt: 0.6
  steps:
    - Rub the tahini and lemon juice into every fold of the kale, then sprinkle with the nutritional yeast and salt.
    - Spread over lined trays and bake at 140°C (275°F) for 25 minutes, until dry but still green.
    - Leave for 3 minutes to finish crisping.
- title: Nutritional yeast popcorn
  description: Hot popcorn with a fine, cheesy, garlicky dust.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 10
  cover: nibbles
  ingredients:
    nutritional-yeast: 24
    garlic-powder: 1.5
    salt: 1.8
    sunflower-oil: 22
    popcorn-kernels: 90
  steps:
    - Grind the nutritional yeast, garlic powder and salt to a powder so that it will cling.
    - Heat half the oil and the kernels in a covered pan over medium-high heat for 4 minutes, shaking, until the pops slow.
    - Toss with the remaining oil and then the powder.
- title: Tamari pumpkin and sunflower seeds
  description: Toasted seeds with a dark, salty crust.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 12
  cover: nibbles
  ingredients:
    pumpkin-seeds: 90
    sunflower-seeds: 80
    tamari: 18
    cayenne: 0.3
  steps:
    - Stir the pumpkin and sunflower seeds in a dry pan over medium heat for 5 minutes, until popping and golden.
    - Turn off the heat, add the tamari and cayenne and stir fast until dry, then cool on a plate.
- title: Rosemary roasted almonds
  description: Warm, fragrant almonds with lemon zest and black pepper.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 20
  cover: nibbles
  ingredients:
    almonds: 240
    olive-oil: 8
    rosemary: 5, finely chopped
    salt: 2
    black-pepper: 1
    lemon-zest: 2
  steps:
    - Coat the almonds with the oil, rosemary, salt and pepper.
    - Roast at 170°C (340°F) for 13 minutes, until tan inside when you cut one, and toss with the lemon zest.
- title: Seed crackers
  description: Thin shards of seeds held together by nothing but soaked chia and flax.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 80
  cover: cookies
  ingredients:
    chia-seeds: 45
    ground-flaxseed: 40
    sunflower-seeds: 100
    hemp-seeds: 45
    nigella-seeds: 5
    salt: 3
    water: 220
  steps:
    - Stir the chia, flaxseed, sunflower seeds, hemp, nigella and salt into the water and leave for 15 minutes to gel.
    - Spread one seed thick on lined trays.
    - Bake at 150°C (300°F) for 55 minutes, until rigid in the middle, and break up when cold.
- title: Chickpea and cumin crackers
  description: Snappy, golden gram flour crackers with whole cumin.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 30
  cover: cookies
  ingredients:
    gram-flour: 140
    nutritional-yeast: 40
    cumin-seeds: 4
    salt: 2.2
    olive-oil: 10
    water: 65
  steps:
    - Rub the oil into the gram flour, nutritional yeast, cumin and salt and bind with the water to a firm dough.
    - Roll very thinly between sheets of baking paper, prick all over and cut into diamonds.
    - Bake at 180°C (350°F) for 15 minutes, removing the outer ones early if they brown first.
- title: Garlic roasted peas
  description: Frozen peas dried in the oven until sweet and crunchy.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 55
  cover: nibbles
  ingredients:
    peas: 400, thawed
    olive-oil: 4
    garlic-powder: 3
    nutritional-yeast: 16
    salt: 0.8
  steps:
    - Dry the peas thoroughly, slick with the oil and spread over a large tray.
    - Roast at 180°C (350°F) for 45 minutes, stirring occasionally, until half their size and crisp.
    - Season with the garlic powder, nutritional yeast and salt.
- title: Paprika roasted broad beans
  description: Broad beans roasted in their skins until they split and crackle.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 40
  cover: nibbles
  ingredients:
    broad-beans: 480, podded
    olive-oil: 7
    paprika: 3
    ground-cumin: 1
    salt: 1.6
  steps:
    - Blanch the beans for 2 minutes and let them steam dry.
    - Toss with the oil and salt and roast at 200°C (400°F) for 27 minutes, until the skins are papery.
    - Add the paprika and cumin and give them 2 minutes more.
- title: Tofu fries with tomato dip
  description: Polenta-crusted sticks of tofu with a quick oregano dip.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 38
  cover: nibbles
  ingredients:
    extra-firm-tofu: 400, cut into chips
    polenta-dry: 40
    nutritional-yeast: 16
    salt: 2
    passata: 180
    dried-oregano: 1
    balsamic-vinegar: 8
  steps:
    - Roll the damp tofu in the polenta, nutritional yeast and salt.
    - Bake on a lined tray at 220°C (425°F) for 28 minutes, turning once, until stiff and golden.
    - Reduce the passata with the oregano and vinegar over medium heat for 6 minutes and serve as a dip.
- title: Smoked tofu and cucumber skewers
  description: Cold cocktail sticks of tofu, cucumber and pickled ginger.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 10
  cover: skewers
  ingredients:
    cucumber: 140, in chunks
    rice-vinegar: 10
    smoked-tofu: 160, cubed
    pickled-ginger: 16
    sesame-seeds: 2
  steps:
    - Sprinkle the cucumber with the vinegar and leave for 5 minutes.
    - Spear it on cocktail sticks with the tofu and a fold of pickled ginger, and dip the ends in the sesame seeds.
- title: Sticky ginger tempeh bites
  description: Glazed cubes with plenty of fresh ginger, eaten with cocktail sticks.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 16
  cover: nibbles
  ingredients:
    tempeh: 260, cubed
    sesame-oil: 3
    ginger: 16, grated
    orange-juice: 80
    tamari: 18
    brown-sugar: 14
  steps:
    - Toast the tempeh in the sesame oil in a non-stick pan over medium heat for 7 minutes.
    - Add the ginger, orange juice, tamari and sugar and boil for 4 minutes, rolling the cubes, until the pan is almost dry.
- title: Seitan pepperoni snack sticks
  description: Firm, spicy baked sticks with fennel and smoked paprika.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 75
  cover: rolls
  ingredients:
    vital-wheat-gluten: 180
    smoked-paprika: 9
    fennel-seeds: 4, crushed
    chilli-flakes: 2
    garlic-powder: 4
    salt: 4
    tomato-puree: 55
    olive-oil: 16
    water: 165
  steps:
    - Mix the wheat gluten, paprika, fennel seeds, chilli, garlic powder and salt, then knead in the tomato puree, oil and water for 2 minutes.
    - Roll into finger-thick sticks and wrap each tightly in baking paper and foil.
    - Bake at 165°C (330°F) for 45 minutes, until very firm, and cool before unwrapping. Keep in the fridge.
- title: Broccoli and cheddar tots
  description: Little baked barrels with crisp, cheesy edges.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 35
  cover: fritters
  ingredients:
    broccoli: 300
    egg: 50
    cheddar: 65, grated
    breadcrumbs: 50
    spring-onion: 25, minced
  steps:
    - Boil the broccoli for 2 minutes, chop finely and squeeze out the moisture.
    - Mix with the egg, cheddar, breadcrumbs and spring onion and mould into cork shapes.
    - Bake on a lined tray at 200°C (400°F) for 20 minutes, turning once, until browned.
- title: Baked lentil and herb bites
  description: Nubbly green bites of soaked red lentils, parsley and lemon.
  cuisine: everyday
  meal: snack
  servings: 5
  minutes: 150
  cover: bites
  ingredients:
    red-lentils-dry: 180
    parsley: 30
    spring-onion: 40
    nutritional-yeast: 24
    lemon-zest: 3
    baking-powder: 3
    salt: 2
    olive-oil: 5
  steps:
    - Soak the lentils for 2 hours and drain them thoroughly.
    - Grind with the parsley, spring onion, nutritional yeast, lemon zest, baking powder and salt to a damp, grainy paste.
    - Set small mounds on a lined tray, dab with the oil and bake at 200°C (400°F) for 20 minutes, until firm and cooked through.
- title: Courgette rolls with tofu ricotta
  description: Griddled ribbons curled around a basil and lemon filling.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 20
  cover: rolls
  ingredients:
    courgette: 320, thinly sliced lengthways
    firm-tofu: 240
    nutritional-yeast: 16
    basil: 10, chopped
    lemon-juice: 14
    salt: 1.5
  steps:
    - Griddle the courgette over high heat for 1 minute a side, until pliable.
    - Mash the tofu finely with the nutritional yeast, basil, lemon juice and salt.
    - Put a spoonful at the end of each ribbon, roll up and stand them on a plate.
- title: Mini peppers stuffed with herby tofu
  description: Sweet little peppers grilled with a savoury chive filling.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 18
  cover: stuffed
  ingredients:
    firm-tofu: 250
    miso: 18
    nutritional-yeast: 14
    chives: 10, snipped
    red-pepper: 280, mini, halved
    paprika: 1
  steps:
    - Cream the tofu, miso and nutritional yeast with a stick blender and add the chives.
    - Fill the pepper halves level and dust with the paprika.
    - Grill under a medium heat for 8 minutes, until the filling browns and the peppers just soften.
- title: Nori and tofu crisps
  description: Strips of seaweed spread with seasoned tofu and baked until they shatter.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 40
  cover: cookies
  ingredients:
    firm-tofu: 220, squeezed dry
    rice-flour: 16
    nutritional-yeast: 8
    tamari: 9
    wasabi: 3
    nori: 10, in sheets
  steps:
    - Blend the tofu, rice flour, nutritional yeast, tamari and wasabi to a paste.
    - Spread it very thinly over the nori and snip into strips.
    - Bake on a lined tray at 160°C (325°F) for 27 minutes, until dry and curling.
- title: Baked seitan puffs
  description: Scraps of gluten dough that balloon in the oven into hollow, crunchy puffs.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 40
  cover: nibbles
  ingredients:
    vital-wheat-gluten: 100
    onion-powder: 3
    salt: 1.8
    water: 115
    olive-oil: 7
    nutritional-yeast: 14
  steps:
    - Stir the wheat gluten, onion powder, salt and water to a rubbery dough and rest it for 10 minutes.
    - Snip into hazelnut-sized pieces, space widely on a lined tray and bake at 200°C (400°F) for 20 minutes with the door shut, until puffed and hard.
    - Toss with the oil and nutritional yeast.
- title: Soy mince and sage cocktail balls
  description: Bite-sized balls that taste of sage and onion stuffing.
  cuisine: everyday
  meal: snack
  servings: 5
  minutes: 38
  cover: bites
  ingredients:
    soya-mince-dry: 100
    vegetable-stock: 210, hot
    onion: 70, grated
    gram-flour: 45
    ground-flaxseed: 10
    dried-sage: 3
    salt: 1
    rapeseed-oil: 7
  steps:
    - Cover the soya mince with the stock for 8 minutes, then pulse with the onion, gram flour, flaxseed, sage and salt until sticky.
    - Roll into cherry-sized balls with the oil on your hands.
    - Bake at 200°C (400°F) for 20 minutes, shaking once, until brown all over.
- title: Cherry and seed trail mix
  description: A nut-free pocket mix with sour cherries and chocolate.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 20
  cover: nibbles
  ingredients:
    pumpkin-seeds: 90
    sunflower-seeds: 70
    dried-cherries: 80
    raisins: 40
    dark-chocolate: 45, in chunks
  steps:
    - Toast the pumpkin and sunflower seeds at 170°C (340°F) for 8 minutes, until lightly coloured.
    - Wait until they are quite cold, then shake in a jar with the cherries, raisins and chocolate.
- title: Boiled eggs with sesame salt
  description: Just-set eggs to dip in crushed toasted sesame and cumin.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 14
  cover: nibbles
  ingredients:
    egg: 200
    sesame-seeds: 8
    cumin-seeds: 1
    salt: 0.6
  steps:
    - Boil the eggs for 8 minutes and crack them under the cold tap to peel.
    - Toast the sesame and cumin over medium heat for 2 minutes and crush coarsely with the salt.
    - Halve the eggs and press the cut sides into the mixture.
- title: Parsnip and beetroot crisps
  description: Sweet, earthy crisps baked low and slow.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 55
  cover: nibbles
  ingredients:
    parsnip: 280
    beetroot: 260
    olive-oil: 16
    dried-thyme: 1
    salt: 1.2
  steps:
    - Shave the parsnip and beetroot paper-thin, blot them and brush with the oil.
    - Bake in single layers at 150°C (300°F), allowing about 25 minutes for the parsnip and 40 minutes for the beetroot, until ruffled and dry.
    - Sprinkle with the thyme and salt and cool on a rack.
