- title: Cashew fettuccine Alfredo
  description: Ribbons of pasta in a rich, garlicky white sauce with no cream.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    pasta-dry: 340, fettuccine
    cashews: 130
    soya-milk: 320
    garlic: 16, sliced
    olive-oil: 15
    nutritional-yeast: 20
    lemon-juice: 12
    salt: 5
    nutmeg: 0.3
    parsley: 8, chopped
  steps:
    - Boil the cashews for 10 minutes to soften them, and drain.
    - Soften the garlic in the oil over low heat for 2 minutes. Blend it with the cashews, soya milk, nutritional yeast, lemon juice, salt and nutmeg until no grain is left.
    - Boil the pasta for 9 minutes, until just tender, and save a mug of its water.
    - Toss pasta and sauce over low heat for 1 minute, loosening with the saved water as it thickens, and add the parsley.
- title: Pesto pasta with cherry tomatoes
  description: Fresh basil pesto, made while the pasta boils.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 20
  cover: pasta
  ingredients:
    pasta-dry: 340
    basil: 70
    pine-nuts: 45
    olive-oil: 55
    nutritional-yeast: 14
    garlic: 5
    lemon-juice: 10
    salt: 4
    cherry-tomatoes: 280, halved
  steps:
    - Boil the pasta for 10 minutes, until it has a little bite.
    - Meanwhile, shake the pine nuts in a dry pan over medium heat for 3 minutes, until golden.
    - Pulse them with the basil, garlic, nutritional yeast, lemon juice and salt, then run in the oil.
    - Drain the pasta, leaving it wet, and fold in the pesto and tomatoes away from the heat so that the basil stays green.
- title: Picnic pasta salad
  description: Cold pasta, crunchy vegetables and chickpeas in an oregano dressing.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 260
    chickpeas-canned: 240, drained
    cucumber: 200, diced
    cherry-tomatoes: 200, halved
    yellow-pepper: 140, diced
    black-olives: 50, sliced
    red-onion: 50, finely sliced
    olive-oil: 45
    red-wine-vinegar: 35
    dijon-mustard: 10
    dried-oregano: 2
    salt: 2
  steps:
    - Shake the oil, vinegar, mustard, oregano and salt in a jar, and pour it over the onion to take away its sting.
    - Boil the pasta for 11 minutes, until fully tender, since it firms as it cools. Rinse briefly and toss with the dressing and onion.
    - Fold in the chickpeas, cucumber, tomatoes, pepper and olives. It keeps, chilled, for the next day's lunch.
- title: Tomato and mozzarella pasta bake
  description: The weeknight tray of pasta with a bubbling top and crunchy corners.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: casserole
  ingredients:
    pasta-dry: 300
    passata: 700
    onion: 140, chopped
    garlic: 10, crushed
    olive-oil: 20
    dried-oregano: 2
    salt: 2
    mozzarella: 200, torn
    cheddar: 50, grated
    basil: 10
  steps:
    - Soften the onion in the oil over medium heat for 6 minutes. Add the garlic, oregano, passata and salt and simmer for 10 minutes.
    - Meanwhile, boil the pasta for 7 minutes, so that it is still firm, and stir it into the sauce with a ladle of its water.
    - Spread half in a baking dish, dot with half the mozzarella, and repeat. Cover with the cheddar.
    - Bake at 200°C (400°F) for 20 minutes, until browned in patches, and tear the basil over.
- title: Mushroom stroganoff
  description: Well-browned mushrooms in a tangy paprika cream, over ribbon pasta.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    chestnut-mushrooms: 600, thickly sliced
    onion: 160, sliced
    garlic: 10, chopped
    olive-oil: 30
    paprika: 5
    plain-flour: 15
    vegetable-stock: 300
    soya-cream: 200
    dijon-mustard: 15
    lemon-juice: 12
    salt: 3
    pasta-dry: 300, tagliatelle
    dill: 8
  steps:
    - Sear the mushrooms in two batches in most of the oil over high heat, for 5 minutes each, and set aside.
    - Lower the heat and cook the onion in the remaining oil for 5 minutes. Stir in the garlic, paprika and flour, then the stock, and simmer for 3 minutes, until thick.
    - Meanwhile, boil the pasta for 8 minutes and drain.
    - Return the mushrooms with the cream, mustard and salt and warm through for 2 minutes. Sharpen with the lemon juice and spoon over the pasta with the dill.
- title: Easy chickpea curry
  description: A mild coconut and tomato curry made almost entirely from tins.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    chickpeas-canned: 480, drained
    light-coconut-milk: 400
    tomatoes-canned: 400
    onion: 150, chopped
    garlic: 12, crushed
    curry-powder: 16
    rapeseed-oil: 20
    salt: 3
    lime-juice: 15
    basmati-rice-dry: 260
    coriander: 10
  steps:
    - Fry the onion in the oil over medium heat for 7 minutes, until golden, then the garlic and curry powder for 1 minute.
    - Add the tomatoes, coconut milk, chickpeas and salt. Simmer uncovered for 15 minutes, crushing a few chickpeas against the pan to thicken the sauce.
    - Meanwhile, boil the rice for 10 minutes, drain it and leave it covered.
    - Stir the lime juice into the curry and serve it on the rice with the coriander.
- title: Sticky orange tofu
  description: Crunchy torn tofu in a takeaway-style orange glaze, with rice.
  cuisine: everyday
  meal: dinner
  servings: 3
  minutes: 35
  cover: stir_fry
  ingredients:
    extra-firm-tofu: 450, patted dry
    cornflour: 40
    rapeseed-oil: 30
    orange-juice: 200
    orange-zest: 4
    soy-sauce: 36
    rice-vinegar: 20
    brown-sugar: 30
    ginger: 12, grated
    spring-onion: 30, sliced
    jasmine-rice-dry: 190
  steps:
    - Cook the rice in a covered pan with one and a half times its volume of water for 12 minutes, and leave it to steam.
    - Tear the tofu into rough chunks and toss with three quarters of the cornflour. Fry in the oil over medium-high heat for 10 minutes, turning, until crunchy, then lift out.
    - Whisk the remaining cornflour with the orange juice and zest, soy sauce, vinegar, sugar and ginger. Bubble it in the pan for 3 minutes, until clear and syrupy.
    - Turn the tofu through the glaze and serve at once on the rice, with the spring onion.
- title: Baked tofu nuggets
  description: Golden, crumbed bites for dipping, which children will eat.
  cuisine: everyday
  meal: lunch
  servings: 3
  minutes: 40
  cover: nibbles
  ingredients:
    extra-firm-tofu: 450, pressed
    plain-flour: 40
    soya-milk: 90
    breadcrumbs: 90
    nutritional-yeast: 10
    garlic-powder: 3
    paprika: 3
    salt: 2.5
    sunflower-oil: 25
    ketchup: 50
  steps:
    - Break the tofu into two-bite pieces; craggy edges hold more coating than cut ones.
    - Whisk the flour, soya milk, garlic powder and salt to a batter. In another bowl, rub the oil into the breadcrumbs, nutritional yeast and paprika.
    - Dip each piece in batter with one hand and roll it in crumbs with the other.
    - Bake on a lined tray at 210°C (410°F) for 25 minutes, turning once, until crisp. Serve with the ketchup.
- title: Sweet potato Buddha bowl
  description: Roasted sweet potato and chickpeas with quinoa, raw vegetables and tahini dressing.
  cuisine: everyday
  meal: lunch
  servings: 3
  minutes: 40
  cover: bowl
  ingredients:
    sweet-potato: 420, cubed
    chickpeas-canned: 240, drained
    olive-oil: 18
    ground-cumin: 3
    salt: 3
    quinoa-dry: 120, rinsed
    red-cabbage: 140, shredded
    spinach: 60
    avocado: 130, sliced
    tahini: 45
    lemon-juice: 30
    water: 40
  steps:
    - Toss the sweet potato and chickpeas with the oil, cumin and half the salt, and roast at 220°C (425°F) for 25 minutes, until caramelised.
    - Meanwhile, boil the quinoa for 13 minutes, until its tails uncurl, and drain well.
    - Stir the tahini with the lemon juice and remaining salt, then add the water little by little until it pours.
    - Arrange the quinoa, roasted vegetables, cabbage, spinach and avocado in separate heaps and drizzle with the dressing.
- title: Chickpea "tuna" sandwich
  description: Flaked chickpeas with nori, capers and mayonnaise taste of the seaside.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    chickpeas-cooked: 240
    vegan-mayonnaise: 40
    nori: 2, crumbled
    capers: 10, chopped
    celery: 50, finely diced
    red-onion: 25, finely diced
    lemon-juice: 10
    wholemeal-bread: 150, sliced
    round-lettuce: 30
  steps:
    - Press the chickpeas with a fork until they are flaky but not a paste.
    - Mix in the mayonnaise, nori, capers, celery, onion and lemon juice, and leave for 5 minutes for the nori to soften.
    - Line the bread with the lettuce, which keeps it dry, and pack in the filling.
- title: Egg salad sandwich
  description: Chopped eggs in mustard mayonnaise, with a thick layer of cress.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    egg: 200
    vegan-mayonnaise: 35, or ordinary mayonnaise
    dijon-mustard: 5
    black-pepper: 0.4
    cress: 20
    wholemeal-bread: 150, sliced
  steps:
    - Lower the eggs into boiling water for 9 minutes, then cool them under the tap and peel.
    - Mash the yolks with the mayonnaise, mustard and pepper, and fold in the chopped whites.
    - Spread over half the bread, snip the cress on top and close the sandwiches.
- title: Tofu "egg" salad sandwich
  description: Black salt gives crumbled tofu the taste of egg mayonnaise.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    firm-tofu: 250
    vegan-mayonnaise: 45
    yellow-mustard: 8
    black-salt: 1.2
    turmeric: 0.5
    chives: 8, snipped
    white-bread: 140, sliced
    watercress: 30
  steps:
    - Squeeze the tofu in a clean cloth, then dice half and crumble the rest.
    - Stir the mayonnaise, mustard, turmeric and black salt until evenly yellow, and fold in the tofu and chives.
    - Sandwich between the slices of bread with the watercress. The eggy aroma fades, so eat it the same day.
- title: Cream of mushroom soup
  description: A smooth, earthy soup with fried mushrooms on top and bread to dip.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 35
  cover: soup
  ingredients:
    mushrooms: 600, sliced
    leek: 160, sliced
    vegan-butter: 35
    plain-flour: 25
    vegetable-stock: 750
    soya-cream: 150
    thyme: 3
    black-pepper: 1
    sourdough-bread: 160
  steps:
    - Fry the mushrooms in the butter over high heat for 10 minutes, until their liquid has gone and they brown. Keep a few back.
    - Add the leek and thyme leaves and cook gently for 5 minutes, then stir in the flour.
    - Pour in the stock gradually and simmer for 10 minutes.
    - Blend with the cream and pepper, top with the reserved mushrooms and serve with the bread.
- title: Roasted vegetables with couscous
  description: Peppers, courgette and aubergine, roasted hard and tossed with lemony couscous.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 50
  cover: tray_bake
  ingredients:
    red-pepper: 280, in chunks
    courgette: 320, in chunks
    aubergine: 300, cubed
    red-onion: 200, in wedges
    olive-oil: 50
    mixed-herbs: 3
    salt: 5
    couscous-dry: 260
    water: 320, boiling
    lemon-juice: 25
    flaked-almonds: 50
  steps:
    - Toss the pepper, courgette, aubergine and onion with the oil, herbs and most of the salt. Spread them out with gaps between, or they will stay pale.
    - Roast at 220°C (425°F) for 35 minutes, turning once, and add the almonds for the last 4 minutes.
    - Meanwhile, cover the couscous with the water and remaining salt for 5 minutes, then fork in the lemon juice.
    - Tip the couscous into the tray and turn it through the juices.
