- title: Smashed chickpea and gherkin sandwich
  description: A chunky, tangy filling with dill and celery on wholemeal bread.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    chickpeas-cooked: 240
    tahini: 22
    yellow-mustard: 8
    lemon-juice: 18
    gherkins: 45, chopped
    celery: 50, finely diced
    dill: 5, chopped
    wholemeal-bread: 150
  steps:
    - Smash the chickpeas with the tahini, mustard and lemon juice until few remain whole.
    - Mix in the gherkins, celery and dill.
    - Pack between the slices of bread and press firmly before cutting.
- title: Tofu and cress sandwich
  description: A soft, mild filling with black salt for its eggy flavour and plenty of cress.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    firm-tofu: 340
    soya-yogurt: 60
    nutritional-yeast: 14
    dijon-mustard: 6
    black-salt: 1
    turmeric: 0.3
    wholemeal-bread: 145
    cress: 25
  steps:
    - Squeeze the tofu in a clean towel, then mash half and finely dice the rest.
    - Bind both with the yogurt, nutritional yeast, mustard, black salt and turmeric.
    - Spread over half the bread, snip on the cress and close.
- title: Seitan, mustard and rocket sandwich
  description: Folds of thin seitan on rye with hot mustard and red onion.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    vegan-mayonnaise: 20
    mustard-powder: 3
    cider-vinegar: 12
    red-onion: 40, in thin rings
    rye-bread: 130
    seitan: 210, ready to eat, shaved
    rocket: 40
    tomato: 100, sliced
  steps:
    - Mix the vegan mayonnaise with the mustard powder, and soak the onion in the vinegar, leaving both for 5 minutes.
    - Spread the bread with the mustard mixture and ruffle the seitan onto it.
    - Add the tomato, drained onion and rocket and sandwich together.
- title: Smoked tofu and beetroot sandwich
  description: Smoky slices with sweet beetroot and a nip of horseradish.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 8
  cover: sandwich
  ingredients:
    soya-yogurt: 50
    horseradish: 12
    wholemeal-bread: 140
    spinach: 40
    smoked-tofu: 270, thinly sliced
    beetroot-cooked: 110, sliced and blotted
  steps:
    - Stir the horseradish into the yogurt and spread it over all the bread.
    - Line the slices with spinach, which keeps the beetroot juice off them.
    - Fill with the tofu and beetroot and halve.
- title: Hummus and roasted vegetable baguette
  description: Soft roasted pepper, courgette and onion pressed into a crusty loaf.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: sandwich
  ingredients:
    red-pepper: 160, in strips
    courgette: 180, sliced
    red-onion: 90, in wedges
    olive-oil: 10
    mixed-herbs: 1
    baguette: 170
    hummus: 120
  steps:
    - Roast the pepper, courgette and onion with the oil and mixed herbs at 220°C (425°F) for 22 minutes, until limp and browned.
    - Split the baguette, warm it in the oven for 2 minutes and spread both sides with the hummus.
    - Stuff with the vegetables and lean on it to close.
- title: Tempeh, apple and slaw sandwich
  description: Cider-glazed tempeh with a crunchy red cabbage and apple slaw.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 18
  cover: sandwich
  ingredients:
    red-cabbage: 100, finely shredded
    apple: 90, grated
    vegan-mayonnaise: 20
    tempeh: 200, sliced
    rapeseed-oil: 5
    cider-vinegar: 14
    soy-sauce: 8
    wholemeal-bread: 145, toasted
  steps:
    - Bind the cabbage and apple with the vegan mayonnaise.
    - Fry the tempeh in the oil over medium heat for 7 minutes, turning once, then sizzle in the vinegar and soy sauce until absorbed.
    - Stack the hot tempeh and cold slaw between the toast.
- title: White bean and sun-dried tomato toastie
  description: Savoury mashed beans turn molten inside crisp sourdough.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    cannellini-beans-cooked: 220
    nutritional-yeast: 14
    oat-milk: 35
    sun-dried-tomatoes: 30, chopped
    basil: 8
    sourdough-bread: 170
    olive-oil: 12
  steps:
    - Mash the beans with the nutritional yeast and oat milk and stir in the tomatoes.
    - Sandwich in the sourdough with the basil and brush the outsides with the oil.
    - Cook under a heavy pan over medium heat for 4 minutes a side, until crunchy and hot in the centre.
- title: Cheddar, apple and onion toastie
  description: Sharp cheese melted over apple slices and quick balsamic onions.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: sandwich
  ingredients:
    red-onion: 120, sliced
    unsalted-butter: 14
    balsamic-vinegar: 14
    wholemeal-bread: 150
    cheddar: 85, grated
    apple: 110, thinly sliced
  steps:
    - Cook the onion in half the butter over medium heat for 9 minutes, add the vinegar and stir until jammy.
    - Layer the bread with cheddar, apple, onion and more cheddar.
    - Fry in the remaining butter over medium-low heat for 4 minutes a side, until the cheese oozes.
- title: Edamame and cucumber sandwich
  description: A pale green wasabi spread layered with cold cucumber.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 14
  cover: sandwich
  ingredients:
    edamame: 240
    firm-tofu: 150
    wasabi: 5
    rice-vinegar: 15
    salt: 0.6
    wholemeal-bread: 140
    cucumber: 130, thinly sliced
    alfalfa-sprouts: 20
  steps:
    - Cook the edamame at a boil for 6 minutes and cool completely.
    - Process with the tofu, wasabi, vinegar and salt to a stiff paste.
    - Spread on every slice of bread and close around the cucumber and alfalfa.
- title: Balsamic mushroom and seitan roll
  description: Hot seitan, mushrooms and onion with their juices soaking into ciabatta.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 18
  cover: sandwich
  ingredients:
    portobello-mushrooms: 220, sliced
    onion: 100, sliced
    olive-oil: 9
    seitan: 220, thinly sliced
    balsamic-vinegar: 20
    ciabatta: 130, split
    watercress: 30
  steps:
    - Fry the mushrooms and onion in the oil over medium-high heat for 8 minutes, until dark and soft.
    - Add the seitan for 3 minutes, then the vinegar, scraping the pan.
    - Load into the ciabatta with the watercress.
- title: Lentil pate and pickled onion sandwich
  description: A coarse lentil and walnut spread cut through with pink onions.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    red-onion: 60, finely sliced
    red-wine-vinegar: 25
    lentils-cooked: 220
    walnuts: 28
    yeast-extract: 6
    dried-thyme: 0.5
    wholemeal-bread: 150
    round-lettuce: 40
  steps:
    - Scrunch the onion with the vinegar and leave for 15 minutes, until bright pink.
    - Process the lentils, walnuts, yeast extract and thyme with a splash of the pickling liquid until spreadable.
    - Fill the bread with a thick layer of pate, the onion and the lettuce.
- title: Rainbow salad sandwich
  description: A tall sandwich of grated roots, avocado and hummus.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    wholemeal-bread: 160
    hummus: 100
    avocado: 100
    carrot: 80, grated
    beetroot: 70, grated
    yellow-pepper: 70, sliced
    salad-leaves: 30
  steps:
    - Spread half the bread with the hummus and squash the avocado onto the other half.
    - Build up level layers of beetroot, carrot, pepper and salad leaves and close.
    - Wrap tightly in baking paper and cut through the wrapping.
- title: Cottage cheese and egg rye sandwich
  description: Chopped egg bound with cottage cheese, chives and radish.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 8
  cover: sandwich
  ingredients:
    egg-boiled: 200
    cottage-cheese: 130
    chives: 8, snipped
    black-pepper: 0.5
    rye-bread: 125
    radish: 60, sliced
  steps:
    - Mash the egg yolks into the cottage cheese, then chop the whites and fold them in with the chives and pepper.
    - Cover half the rye bread with radish, spoon on the filling and top with the other slices.
- title: Crumbed tofu finger sandwich
  description: Crunchy nori-flecked tofu fingers in soft white bread with caper sauce.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    extra-firm-tofu: 260, in fingers
    soya-yogurt: 110
    breadcrumbs: 40
    nori: 2, crumbled
    rapeseed-oil: 14
    capers: 10, chopped
    lemon-juice: 8
    white-bread: 140
    iceberg-lettuce: 50, shredded
  steps:
    - Coat the tofu in half the yogurt, then in the breadcrumbs mixed with the nori.
    - Fry in the oil over medium heat for 2 minutes on each long side, until crunchy.
    - Stir the capers and lemon juice into the remaining yogurt, spread it on the bread and fill with the lettuce and fingers.
- title: Artichoke and butter bean sandwich
  description: A flaky, lemony filling with parsley and black pepper.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    butter-beans-cooked: 220
    olive-oil: 14
    lemon-zest: 2
    black-pepper: 0.5
    artichoke-hearts: 130, squeezed dry
    parsley: 10, chopped
    ciabatta: 160, split
    rocket: 30
  steps:
    - Crush the beans with the oil, lemon zest and pepper.
    - Pull the artichokes into flakes and fold them in with the parsley.
    - Spoon into the ciabatta on a bed of rocket.
- title: Pesto, courgette and mozzarella toastie
  description: Courgette ribbons and stretchy cheese with a hand-chopped basil pesto.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 18
  cover: sandwich
  ingredients:
    basil: 18
    pine-nuts: 12
    garlic: 2
    olive-oil: 12
    courgette: 160, in ribbons
    sourdough-bread: 150
    mozzarella: 100, sliced
  steps:
    - Chop the basil, pine nuts and garlic together very finely and moisten with half the oil.
    - Wilt the courgette in a hot dry pan for 2 minutes.
    - Fill the sourdough with the basil paste, courgette and mozzarella and fry in the remaining oil over medium heat for 4 minutes a side, until melted.
- title: Lemon and herb tofu pitta
  description: Oregano tofu with cucumber and garlic yogurt in a warm pocket.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 18
  cover: sandwich
  ingredients:
    extra-firm-tofu: 420, in thin strips
    olive-oil: 4
    lemon-juice: 25
    dried-oregano: 2
    salt: 1.2
    soya-yogurt: 100
    garlic: 2, crushed
    wholemeal-pitta: 120, warmed
    cucumber: 120, sliced
  steps:
    - Fry the tofu in the oil over medium-high heat for 9 minutes, until golden and chewy.
    - Add the lemon juice, oregano and salt and shake until the pan is dry.
    - Mix the yogurt and garlic and spoon into the pittas with the cucumber and tofu.
- title: Carrot, lentil and tahini pitta
  description: Warm spiced lentils and grated carrot with coriander and tahini.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    carrot: 160, grated
    ground-coriander: 2
    olive-oil: 5
    lentils-cooked: 240
    salt: 0.8
    lemon-juice: 15
    wholemeal-pitta: 130
    tahini: 30
  steps:
    - Cook the carrot and ground coriander in the oil over medium heat for 3 minutes, until just limp.
    - Add the lentils, salt and lemon juice and heat for 2 minutes.
    - Toast the pittas until puffed, split them, coat the insides with the tahini and fill.
- title: Crunchy peanut tofu wrap
  description: Seared tofu and raw red cabbage rolled up with a spicy peanut spread.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 18
  cover: wrap
  ingredients:
    firm-tofu: 260, in batons
    groundnut-oil: 5
    peanut-butter: 32
    sriracha: 12
    lime-juice: 18
    wholemeal-tortilla: 125
    red-cabbage: 110, shredded
    coriander: 10
  steps:
    - Sear the tofu in the oil over medium-high heat for 8 minutes, rolling it to colour each side.
    - Mix the peanut butter, sriracha and lime juice and spread over the tortillas.
    - Lay on the cabbage, coriander and tofu, fold in the sides and roll.
- title: Seitan and romaine wrap with caper dressing
  description: Warm peppered seitan and cold lettuce in a creamy, garlicky dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: wrap
  ingredients:
    silken-tofu: 100
    capers: 8
    nutritional-yeast: 10
    lemon-juice: 14
    garlic: 2
    seitan: 190, sliced
    black-pepper: 1
    olive-oil: 7
    romaine-lettuce: 140, chopped
    wholemeal-tortilla: 115
  steps:
    - Blend the tofu, capers, nutritional yeast, lemon juice and garlic and use it to coat the lettuce.
    - Season the seitan with the pepper and fry in the oil over high heat for 4 minutes, until browned.
    - Roll both up in the tortillas and cut on the slant.
- title: Sweet potato and black bean wrap
  description: Chipotle sweet potato mash with beans and spinach in a toasted wrap.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 18
  cover: wrap
  ingredients:
    sweet-potato: 280
    chipotle-paste: 12
    flour-tortilla: 125
    black-beans-cooked: 220
    spinach: 50
    spring-onion: 30, sliced
  steps:
    - Microwave the pricked sweet potato for 7 minutes, until soft, and mash its flesh with the chipotle paste.
    - Spread over the tortillas and press in the beans, spinach and spring onion.
    - Roll into parcels and toast in a dry pan over medium heat for 3 minutes a side, until hot through.
- title: Barbecue tempeh and pineapple wrap
  description: Sweet, smoky tempeh and caramelised pineapple with crisp lettuce.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 18
  cover: wrap
  ingredients:
    tempeh: 200, diced
    pineapple: 140, diced
    rapeseed-oil: 7
    ketchup: 35
    black-treacle: 6
    smoked-paprika: 2
    cider-vinegar: 10
    flour-tortilla: 120
    iceberg-lettuce: 80, shredded
  steps:
    - Fry the tempeh in the oil over medium-high heat for 5 minutes, add the pineapple and cook for 4 minutes more, until it browns.
    - Stir in the ketchup, treacle, paprika and vinegar and let it reduce for 1 minute.
    - Wrap in the tortillas with the lettuce.
- title: Halloumi and sweet chilli wrap
  description: Squeaky fried halloumi with crunchy salad and cool yogurt.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: wrap
  ingredients:
    halloumi: 100, in fingers
    sweet-chilli-sauce: 18
    wholemeal-tortilla: 110
    greek-yogurt: 70
    cucumber: 100, in batons
    red-pepper: 100, sliced
    salad-leaves: 40
  steps:
    - Dry-fry the halloumi over medium-high heat for 4 minutes, until golden all round, and brush with the sweet chilli sauce.
    - Spread the tortillas with the yogurt and add the cucumber, pepper and salad leaves.
    - Roll up around the halloumi and eat while it is still soft.
- title: Beetroot hummus and avocado wrap
  description: A magenta chickpea spread with avocado, rocket and seeds.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: wrap
  ingredients:
    chickpeas-cooked: 180
    beetroot-cooked: 100
    tahini: 16
    lemon-juice: 16
    ground-cumin: 1
    wholemeal-tortilla: 120
    avocado: 80, sliced
    rocket: 40
    sunflower-seeds: 12
  steps:
    - Process the chickpeas, beetroot, tahini, lemon juice and cumin to a thick paste.
    - Spread it to the edges of the tortillas and scatter with the sunflower seeds.
    - Put the avocado and rocket along one side and roll into a spiral.
- title: Red lentil wraps with smoked tofu
  description: Bendy flourless wraps made from soaked lentils, filled with tofu and salad.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 200
  cover: wrap
  ingredients:
    red-lentils-dry: 120, rinsed
    water: 250
    salt: 1
    rapeseed-oil: 4
    smoked-tofu: 200, sliced
    tomato: 120, sliced
    salad-leaves: 50
    hummus: 40
  steps:
    - Leave the lentils in the water for 3 hours, then liquidise the lot with the salt.
    - Spread ladlefuls thinly in a non-stick pan wiped with the oil and cook over medium heat for 3 minutes, then 2 minutes on the other side. Stack under a towel to stay soft.
    - Spread with the hummus and roll around the tofu, tomato and salad leaves.
- title: Spring green wraps with tempeh
  description: Blanched leaves rolled around miso tempeh, quinoa and carrot.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: rolls
  ingredients:
    spring-greens: 200, large whole leaves
    tempeh: 280, crumbled
    sesame-oil: 4
    miso: 24
    rice-vinegar: 18
    water: 30
    quinoa-cooked: 120
    carrot: 90, in matchsticks
  steps:
    - Pare the thick ribs of the spring greens flat, blanch the leaves for 1 minute and pat dry.
    - Brown the tempeh in the sesame oil over medium heat for 7 minutes, then stir in the miso, vinegar, water and quinoa.
    - Put some filling and carrot at the base of each leaf, fold in the sides and roll firmly.
- title: Toasted soy mince and pepper wrap
  description: A hot, sealed parcel of tomatoey mince and green pepper.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: wrap
  ingredients:
    green-pepper: 150, diced
    olive-oil: 6
    soya-mince-dry: 95
    passata: 160
    water: 150
    paprika: 3
    garlic-powder: 2
    nutritional-yeast: 12
    wholemeal-tortilla: 120
  steps:
    - Soften the pepper in the oil over medium heat for 4 minutes.
    - Add the soya mince, passata, water, paprika and garlic powder and simmer for 9 minutes, until no liquid runs, then stir in the nutritional yeast.
    - Fold into square parcels in the tortillas and toast in a dry pan for 2 minutes a side.
- title: Roasted cauliflower and hummus wrap
  description: Harissa cauliflower with hummus, mint and pomegranate seeds.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 28
  cover: wrap
  ingredients:
    cauliflower: 350, in small florets
    harissa: 14
    olive-oil: 8
    wholemeal-tortilla: 115
    hummus: 100
    pomegranate-seeds: 40
    mint: 6
  steps:
    - Massage the harissa and oil into the cauliflower and roast at 220°C (425°F) for 20 minutes, until tender and singed.
    - Lay the tortillas over the tray for the last minute to soften.
    - Spread them with the hummus, add the cauliflower, pomegranate and mint and roll.
- title: Chickpea and sweetcorn wrap
  description: A creamy lunchbox filling with spring onion and a hint of the sea.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 8
  cover: wrap
  ingredients:
    chickpeas-cooked: 220
    vegan-mayonnaise: 28
    nori: 1, finely crumbled
    sweetcorn-canned: 90
    spring-onion: 25, sliced
    flour-tortilla: 115
    round-lettuce: 50
  steps:
    - Flake the chickpeas with a fork and stir in the vegan mayonnaise, nori, sweetcorn and spring onion.
    - Cover the tortillas with lettuce leaves, spoon the filling along the centre and wrap snugly.
- title: Spinach and tofu folded tortilla
  description: A tortilla folded into a crisp, layered triangle with a creamy spinach filling.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: tacos
  ingredients:
    firm-tofu: 340
    nutritional-yeast: 22
    garlic-powder: 2
    salt: 0.6
    frozen-spinach: 140, thawed and squeezed
    wholemeal-tortilla: 115
    tomato-puree: 30
  steps:
    - Mash the tofu with the nutritional yeast, garlic powder, salt and spinach.
    - Slit each tortilla from the centre to the edge, spread a quarter with tomato puree and the rest with tofu, and fold quarter over quarter.
    - Toast in a dry, covered pan over medium-low heat for 4 minutes a side, until crisp and steaming inside.
- title: Tarragon seitan salad sandwich
  description: Shredded seitan with celery and tarragon in a light lemon dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    seitan: 200, ready to eat
    soya-yogurt: 70
    vegan-mayonnaise: 14
    dried-tarragon: 1
    lemon-juice: 8
    celery: 70, finely diced
    wholemeal-bread: 140
    lambs-lettuce: 30
  steps:
    - Pulse the seitan in a processor a few times, until shredded.
    - Mix with the yogurt, vegan mayonnaise, tarragon, lemon juice and celery and leave for 5 minutes for the herb to soften.
    - Sandwich in the bread with the lamb's lettuce.
- title: Smoky aubergine and white bean sandwich
  description: Paprika-grilled aubergine on a garlicky bean spread with tomato.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: sandwich
  ingredients:
    aubergine: 280, thinly sliced lengthways
    olive-oil: 16
    smoked-paprika: 3
    maple-syrup: 8
    haricot-beans-cooked: 180
    garlic: 2, crushed
    lemon-juice: 14
    sourdough-bread: 160, toasted
    tomato: 100, sliced
  steps:
    - Paint the aubergine with the oil, paprika and maple syrup and grill under a high heat for 6 minutes a side, until dark and floppy.
    - Mash the beans with the garlic and lemon juice and spread on the sourdough.
    - Fold in the aubergine, add the tomato and close.
