- title: Mashed potatoes with gravy
  description: Buttery mash and a dark, savoury gravy that needs no roasting tin.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    potato: 1100, floury, peeled and quartered
    vegan-butter: 60
    oat-milk: 130, warm
    salt: 3
    onion: 200, finely sliced
    plain-flour: 25
    vegetable-stock: 450
    yeast-extract: 6
    black-pepper: 1
  steps:
    - Start the potatoes in cold water and simmer for 20 minutes, until they slip off a knife.
    - Meanwhile, brown the onion in a third of the butter over medium heat for 15 minutes. Stir in the flour, then the stock and yeast extract, and simmer for 5 minutes, until it coats a spoon.
    - Drain the potatoes and let them dry for 2 minutes. Mash with the remaining butter, then beat in the oat milk and salt.
    - Make a hollow in each helping, fill it with gravy and grind the pepper over.
- title: Crispy roast potatoes
  description: Fluffy inside with a thick, glassy crust.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 75
  cover: tray_bake
  ingredients:
    potato: 1300, floury, peeled and halved
    rapeseed-oil: 65
    semolina: 20
    salt: 6
    rosemary: 5
  steps:
    - Boil the potatoes for 9 minutes, until the outsides soften. Meanwhile, heat the oil in a roasting tin at 220°C (425°F).
    - Drain, add the semolina and salt, and shake the pan until the edges are fuzzy.
    - Turn them carefully in the hot oil and roast for 50 minutes, turning twice, until deep gold. Add the rosemary for the last 10 minutes.
- title: Sage and onion stuffing
  description: Baked in its own dish, so that there is plenty of crunchy top.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 55
  cover: casserole
  ingredients:
    sourdough-bread: 350, stale and torn small
    onion: 350, chopped
    celery: 120, diced
    vegan-butter: 60
    dried-sage: 5
    vegetable-stock: 320
    parsley: 15, chopped
    black-pepper: 1
  steps:
    - Cook the onion and celery in two thirds of the butter over medium-low heat for 12 minutes, until sweet and soft.
    - Mix with the bread, sage, parsley and pepper. Add the stock a splash at a time, until the bread is moist but holds its shape.
    - Pile loosely into a baking dish and dot with the remaining butter.
    - Bake at 190°C (375°F) for 30 minutes, until the peaks are brown.
- title: Creamy coleslaw
  description: Cabbage and carrot, salted first so that the dressing stays thick.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 35
  cover: salad
  ingredients:
    white-cabbage: 450, finely shredded
    carrot: 180, grated
    spring-onion: 30, sliced
    salt: 3
    vegan-mayonnaise: 100
    cider-vinegar: 18
    dijon-mustard: 10
    sugar: 6
  steps:
    - Toss the cabbage and carrot with the salt in a colander and leave for 20 minutes, then squeeze them lightly.
    - Whisk the mayonnaise, vinegar, mustard and sugar in a serving bowl.
    - Fold in the vegetables and spring onion, and chill until needed.
- title: Baked sweet potato fries
  description: A dusting of cornflour gives oven fries crisp edges.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 45
  cover: nibbles
  ingredients:
    sweet-potato: 700
    cornflour: 16
    rapeseed-oil: 28
    smoked-paprika: 2
    salt: 3
  steps:
    - Cut the sweet potatoes into sticks as thick as a pencil and dry them well.
    - Shake with the cornflour and paprika until no powder shows, then with the oil.
    - Bake in a single layer at 220°C (425°F) for 28 minutes, turning halfway, until the tips darken.
    - Add the salt only now, and leave on the tray for 5 minutes to firm up.
- title: Roasted Brussels sprouts
  description: Dark, nutty sprouts with a balsamic glaze.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 30
  cover: tray_bake
  ingredients:
    brussels-sprouts: 600, halved
    olive-oil: 28
    salt: 3
    balsamic-vinegar: 18
    maple-syrup: 12
  steps:
    - Rub the sprouts with the oil and salt and lay them cut side down on a tray, loose leaves included.
    - Roast at 220°C (425°F) for 20 minutes without moving them, until well browned underneath and just tender.
    - Toss on the hot tray with the vinegar and maple syrup.
- title: Baba ganoush
  description: Charred aubergine, chopped with tahini and topped with pomegranate, with pitta to scoop.
  cuisine: levantine
  meal: snack
  servings: 4
  minutes: 45
  cover: dip
  ingredients:
    aubergine: 650, whole
    tahini: 40
    lemon-juice: 25
    garlic: 4, crushed
    ground-cumin: 1
    salt: 3
    olive-oil: 15
    mint: 5, shredded
    pomegranate-seeds: 30
    wholemeal-pitta: 130
  steps:
    - Prick the aubergines and grill them on the highest setting for 25 minutes, turning, until black and collapsed.
    - Scoop the flesh into a sieve and let the bitter juice drain for 10 minutes.
    - Chop it to a rough pulp and beat in the tahini, lemon juice, garlic, cumin and salt.
    - Finish with the oil, mint and pomegranate, and serve with the pitta.
- title: Cashew cheese with chives
  description: A tangy, spreadable cheese for oatcakes, with no fermenting.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 150
  cover: dip
  ingredients:
    cashews: 200
    lemon-juice: 28
    nutritional-yeast: 12
    miso: 14
    garlic-powder: 1.5
    water: 70
    salt: 1.5
    chives: 10, snipped
    oatcake: 160
  steps:
    - Cover the cashews with water from the kettle, soak for 20 minutes and drain.
    - Blend with the lemon juice, nutritional yeast, miso, garlic powder, salt and measured water for 4 minutes, scraping down often, until completely smooth.
    - Stir in the chives and chill for 2 hours to firm up. Spread on the oatcakes.
- title: Homemade oat milk
  description: Very cold water and a short blend keep it from turning slimy.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 8
  cover: smoothie
  ingredients:
    rolled-oats: 80
    water: 950, ice cold
    maple-syrup: 14
    sunflower-oil: 10
    salt: 0.6
  steps:
    - Blend the oats, water, maple syrup, oil and salt for no more than 25 seconds.
    - Pour through a fine sieve twice, without pressing the pulp, which can go into porridge.
    - Keep chilled and shake before pouring. Unlike most cartons, it has no added calcium or B12.
