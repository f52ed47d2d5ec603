- title: Lentil and smoked tofu lunchbox salad
  description: A mustardy salad with crunchy pepper that improves by lunchtime.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    dijon-mustard: 12
    red-wine-vinegar: 20
    olive-oil: 8
    shallot: 30, finely chopped
    lentils-cooked: 340
    smoked-tofu: 220, diced
    red-pepper: 140, diced
    lambs-lettuce: 60
  steps:
    - Whisk the mustard, vinegar and oil and let the shallot mellow in it for 5 minutes.
    - Turn the lentils, tofu and pepper through the dressing.
    - Pack into boxes with the lamb's lettuce on top, to be mixed in when you eat.
- title: Crunchy edamame and cabbage salad
  description: A big shredded salad with tofu strips and a sesame ginger dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    edamame: 340
    chinese-cabbage: 240, finely shredded
    carrot: 90, in matchsticks
    extra-firm-tofu: 200, in thin strips
    tamari: 20
    rice-vinegar: 25
    sesame-oil: 8
    ginger: 8, grated
  steps:
    - Boil the edamame for 4 minutes and rinse until cold.
    - Mix the tamari, vinegar, sesame oil and ginger and soak the tofu in it for 5 minutes.
    - Add the cabbage, carrot and edamame and toss with your hands.
- title: Kale salad with tempeh croutons
  description: Softened kale in a sharp, creamy dressing with crunchy cubes of tempeh.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    tempeh: 260, in small cubes
    olive-oil: 6
    garlic-powder: 2
    salt: 1.6
    kale: 200, stalks removed
    lemon-juice: 25
    soya-yogurt: 100
    nutritional-yeast: 14
    dijon-mustard: 8
    cannellini-beans-cooked: 120
  steps:
    - Toss the tempeh with the oil, garlic powder and half the salt and bake at 210°C (410°F) for 18 minutes, until it rattles.
    - Knead the kale with the lemon juice and remaining salt for 2 minutes, until it halves in volume.
    - Stir in the yogurt, nutritional yeast, mustard and beans and scatter with the tempeh.
- title: Chopped seitan deli salad
  description: Everything diced small and tossed in an oregano vinaigrette.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    seitan: 220, ready to eat
    iceberg-lettuce: 200
    tomato: 160
    red-onion: 40
    chickpeas-cooked: 180
    olive-oil: 14
    red-wine-vinegar: 22
    dried-oregano: 1.5
  steps:
    - Chop the seitan, lettuce, tomato and onion to about the size of the chickpeas.
    - Rub the oregano between your palms into the oil and vinegar.
    - Toss everything together thoroughly and eat with a spoon.
- title: Chickpea, cucumber and dill lunchbox salad
  description: Cool and crunchy, with a lemony tahini dressing that does not go watery.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    cucumber: 280
    tahini: 30
    lemon-juice: 30
    water: 20
    salt: 2
    chickpeas-cooked: 380
    dill: 14, chopped
    spring-onion: 30, sliced
  steps:
    - Halve the cucumber, scrape out its seeds and slice it into thick crescents.
    - Beat the tahini with the lemon juice, water and salt until it turns pale.
    - Fold in the chickpeas, cucumber, dill and spring onion and keep chilled.
- title: Roasted pepper and butter bean salad
  description: Sweet jarred peppers and warm beans with sherry vinegar and almonds.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    almonds: 25, chopped
    garlic: 5, sliced
    olive-oil: 16
    smoked-paprika: 2
    sherry-vinegar: 16
    butter-beans-cooked: 420
    roasted-red-peppers: 120, in strips
    parsley: 20, leaves picked
  steps:
    - Fry the almonds and garlic in the oil over medium-low heat for 3 minutes, until straw-coloured.
    - Off the heat, add the paprika and vinegar, then the beans, and let them sit for 5 minutes.
    - Toss with the peppers and parsley.
- title: New potato, green bean and tofu salad
  description: Warm potatoes and beans with golden tofu in a caper dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    new-potatoes: 300, halved
    green-beans: 220
    extra-firm-tofu: 440, in fingers
    olive-oil: 6
    soya-yogurt: 90
    capers: 20, chopped
    dijon-mustard: 14
    white-wine-vinegar: 12
  steps:
    - Boil the potatoes for 11 minutes, add the green beans for 4 minutes more and drain.
    - Fry the tofu in the oil over medium-high heat for 8 minutes, until golden on two sides.
    - Mix the yogurt, capers, mustard and vinegar, coat the warm vegetables and lay the tofu on top.
- title: Broccoli, apple and sunflower salad
  description: Finely chopped raw broccoli with chickpeas, cranberries and a creamy seed dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    sunflower-seed-butter: 30
    cider-vinegar: 22
    water: 35
    salt: 1.8
    broccoli: 280, finely chopped
    chickpeas-cooked: 200
    apple: 150, diced
    dried-cranberries: 25
    sunflower-seeds: 16
  steps:
    - Whisk the sunflower seed butter, vinegar, water and salt to a smooth dressing.
    - Stir in the broccoli and chickpeas and leave for 15 minutes to soften a little.
    - Add the apple, cranberries and sunflower seeds.
- title: Quinoa, black bean and sweetcorn jar salad
  description: A layered salad that stays crisp until you shake it out.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    salsa: 100
    lime-juice: 18
    olive-oil: 10
    black-beans-cooked: 260
    sweetcorn-canned: 130
    quinoa-cooked: 220, cold
    romaine-lettuce: 100, chopped
    pumpkin-seeds: 20
  steps:
    - Stir the salsa, lime juice and oil together in the bottom of one large jar per serving.
    - Layer in the beans, sweetcorn, quinoa, lettuce and pumpkin seeds in that order.
    - Keep upright in the fridge, and upend into a bowl to eat.
- title: Beetroot, orange and lentil salad
  description: Juicy orange and beetroot over lentils with watercress and hazelnuts.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    orange: 240
    balsamic-vinegar: 14
    olive-oil: 10
    salt: 1.6
    lentils-cooked: 360
    watercress: 70
    beetroot-cooked: 200, sliced
    hazelnuts: 20, crushed
  steps:
    - Peel and slice the oranges over a bowl, then whisk the vinegar, oil and salt into the juice that collects.
    - Dress the lentils with it and spread them over the watercress.
    - Tuck in the beetroot and orange and finish with the hazelnuts.
- title: Warm squash and kale salad
  description: Roast squash crescents, crisped kale and borlotti beans with pomegranate molasses.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 38
  cover: salad
  ingredients:
    butternut-squash: 400, in thin crescents
    red-onion: 100, in wedges
    olive-oil: 16
    salt: 2
    kale: 130, torn
    borlotti-beans-cooked: 260
    pumpkin-seeds: 20
    pomegranate-molasses: 20
  steps:
    - Roast the squash and onion with half the oil and the salt at 210°C (410°F) for 23 minutes.
    - Rub the kale with the remaining oil, add it to the tray with the beans and pumpkin seeds and roast for 6 minutes, until its frills crisp.
    - Slide onto plates and streak with the pomegranate molasses.
- title: Watermelon, feta and quinoa salad
  description: A cold, juicy salad for hot days, with mint and pistachios.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    quinoa-cooked: 280, cold
    lime-juice: 22
    olive-oil: 8
    mint: 10, torn
    rocket: 50
    watermelon: 380, chilled and cubed
    feta: 90
    pistachios: 16
  steps:
    - Dress the quinoa with the lime juice and oil and mix in the mint and rocket.
    - Add the watermelon at the last minute, so that it does not flood the bowl.
    - Crumble over the feta and pistachios.
- title: Pear, walnut and white bean salad
  description: Bitter chicory and sweet pear with beans in a walnut dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    walnuts: 35
    wholegrain-mustard: 12
    cider-vinegar: 18
    olive-oil: 8
    salt: 1.2
    haricot-beans-cooked: 300
    chicory: 180, leaves separated
    pear: 200, sliced
  steps:
    - Toast the walnuts over medium heat for 3 minutes and pound half of them with the mustard, vinegar, oil and salt.
    - Stir the beans into this dressing.
    - Spoon over the chicory and pear and add the remaining walnuts.
- title: Three green bean salad with lemon and hemp
  description: Edamame, broad beans and green beans in a creamy blended hemp dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    edamame: 300
    broad-beans: 220, podded
    green-beans: 180, halved
    hemp-seeds: 36
    lemon-juice: 30
    water: 45
    garlic: 2
    salt: 2
    mint: 8, shredded
  steps:
    - Boil the edamame, broad beans and green beans together for 5 minutes, cool under the tap and dry on a towel.
    - Blend the hemp seeds, lemon juice, water, garlic and salt until white and creamy.
    - Coat the beans in the dressing and stir in the mint.
- title: Carrot, chickpea and raisin salad
  description: Grated carrot and chickpeas in a warm coriander seed dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    coriander-seeds: 3, crushed
    sesame-seeds: 14
    olive-oil: 14
    raisins: 35
    lemon-juice: 28
    salt: 1.6
    carrot: 280, coarsely grated
    chickpeas-cooked: 320
    parsley: 15, chopped
  steps:
    - Warm the coriander and sesame seeds in the oil over medium heat for 2 minutes, then add the raisins until they puff.
    - Take off the heat and add the lemon juice and salt.
    - Pour over the carrot, chickpeas and parsley and mix well.
- title: Griddled peach and tempeh salad
  description: Smoky-striped peaches and tempeh with rocket, edamame and basil.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    tempeh: 260, sliced
    balsamic-vinegar: 24
    tamari: 16
    olive-oil: 6
    peach: 260, in wedges
    edamame: 120
    rocket: 80
    basil: 8
  steps:
    - Marinate the tempeh in the vinegar and tamari for 10 minutes, and boil the edamame for 4 minutes.
    - Brush a hot griddle with the oil and cook the tempeh for 4 minutes a side and the peaches for 2 minutes, until well marked.
    - Arrange on the rocket, basil and edamame and sprinkle with the leftover marinade.
- title: Shaved sprout and seitan salad
  description: Raw sprouts wilted by hot, crisp seitan, with apple and white beans.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    brussels-sprouts: 300, finely shaved
    lemon-juice: 25
    nutritional-yeast: 10
    olive-oil: 14
    apple: 130, in matchsticks
    haricot-beans-cooked: 120
    seitan: 230, in small strips
  steps:
    - Toss the sprouts with the lemon juice, nutritional yeast and half the oil, then add the apple and beans.
    - Fry the seitan in the remaining oil over high heat for 5 minutes, until crunchy at the ends.
    - Tip it straight onto the salad and toss again.
- title: Tomato salad with marinated tofu and basil
  description: Slices of herb-steeped tofu and ripe tomato, with bread for the juices.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    firm-tofu: 420, sliced
    white-wine-vinegar: 25
    nutritional-yeast: 14
    dried-oregano: 1
    salt: 1.8
    tomato: 400, sliced
    basil: 12
    olive-oil: 8
    ciabatta: 80
  steps:
    - Blanch the tofu for 2 minutes, drain, and steep it while warm in the vinegar, nutritional yeast, oregano and salt for 20 minutes.
    - Interleave with the tomato and basil and pour over the marinade and oil.
    - Serve at room temperature with the ciabatta.
- title: Egg, lentil and watercress salad
  description: Fudgy boiled eggs on lentils with radishes and a mustard yogurt dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    egg: 200
    low-fat-yogurt: 80
    dijon-mustard: 14
    salt: 0.8
    lentils-cooked: 340
    radish: 100, sliced
    watercress: 80
  steps:
    - Boil the eggs for 8 minutes, cool, peel and quarter.
    - Stir the yogurt, mustard and salt together and fold half into the lentils and radishes.
    - Pile onto the watercress, add the eggs and spoon over the remaining dressing.
- title: Fennel, grapefruit and avocado salad
  description: Crisp fennel and sharp citrus with avocado, cannellini beans and quinoa.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    grapefruit: 260
    olive-oil: 8
    salt: 1.8
    fennel: 220, shaved, fronds kept
    cannellini-beans-cooked: 200
    quinoa-cooked: 160
    avocado: 110, sliced
  steps:
    - Cut the grapefruit into segments and squeeze the membranes over the oil and salt.
    - Toss the fennel, beans and quinoa in this dressing and leave for 5 minutes.
    - Slip in the segments and avocado and top with the fennel fronds.
- title: Roasted cauliflower and date salad
  description: Nutty browned cauliflower with sticky dates, lentils and tahini.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 32
  cover: salad
  ingredients:
    cauliflower: 450, in small florets
    olive-oil: 12
    allspice: 1
    salt: 1.8
    dates: 45, sliced
    red-onion: 40, thinly sliced
    lemon-juice: 30
    lentils-cooked: 260
    parsley: 20
    tahini: 22
  steps:
    - Roast the cauliflower with the oil, allspice and salt at 230°C (450°F) for 22 minutes, until deep brown.
    - Meanwhile, soak the dates and onion in the lemon juice.
    - Combine them with the cauliflower, lentils and parsley and trail the tahini over.
- title: Cottage cheese crunch salad
  description: Diced raw vegetables and chickpeas over cottage cheese, with crispbread shards.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    cucumber: 180, diced
    yellow-pepper: 140, diced
    chickpeas-cooked: 160
    lemon-juice: 15
    zaatar: 4
    cottage-cheese: 340
    pumpkin-seeds: 16
    rye-crispbread: 24
  steps:
    - Season the cucumber, pepper and chickpeas with the lemon juice and zaatar.
    - Spread the cottage cheese over plates and heap the vegetables in the middle.
    - Add the pumpkin seeds and snap the crispbread over the top.
- title: Warm mushroom, spinach and lentil salad
  description: Hot balsamic mushrooms and lentils that just wilt a bowl of spinach.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    mushrooms: 380, thickly sliced
    olive-oil: 8
    garlic: 8, chopped
    lentils-cooked: 420
    balsamic-vinegar: 20
    salt: 1.8
    spinach: 140
    hemp-seeds: 16
  steps:
    - Sear the mushrooms in the oil in a wide pan over high heat for 7 minutes, until golden.
    - Add the garlic, lentils and salt for 2 minutes, then the vinegar.
    - Toss at once with the spinach and sprinkle with the hemp seeds.
- title: Shredded tofu salad with lime and mint
  description: Chewy baked shreds of tofu with lettuce, herbs and a hot, sour dressing.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 28
  cover: salad
  ingredients:
    extra-firm-tofu: 480, coarsely grated
    tamari: 22
    rapeseed-oil: 5
    lime-juice: 35
    brown-sugar: 10
    red-chilli: 8, sliced
    romaine-lettuce: 180, shredded
    carrot: 120, shredded
    mint: 14
    roasted-peanuts: 22, crushed
  steps:
    - Mix the tofu with the oil and half the tamari, spread it out and bake at 210°C (410°F) for 18 minutes, stirring once, until chewy.
    - Dissolve the sugar in the lime juice and remaining tamari and add the chilli.
    - Toss the warm tofu with the lettuce, carrot, mint and dressing and top with the peanuts.
- title: Celery, grape and smoked tofu salad
  description: A creamy, crunchy salad spooned into lettuce leaves.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    soya-yogurt: 140
    lemon-juice: 12
    black-pepper: 0.5
    smoked-tofu: 330, diced
    celery: 150, sliced
    grapes: 140, halved
    round-lettuce: 100
    walnuts: 14, chopped
    rye-crispbread: 20
  steps:
    - Season the yogurt with the lemon juice and pepper.
    - Fold in the tofu, celery and grapes until lightly coated.
    - Spoon into the lettuce leaves, add the walnuts and serve with the crispbread.
- title: Charred courgette and cannellini salad
  description: Scorched courgettes marinated with chilli and mint over white beans.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    courgette: 450, in thick diagonal slices
    olive-oil: 16
    red-wine-vinegar: 18
    red-chilli: 8, chopped
    mint: 10, torn
    salt: 2
    cannellini-beans-cooked: 380
    pine-nuts: 16
  steps:
    - Cook the courgette on a dry, very hot griddle for 3 minutes a side, until barred with black.
    - Drop it into the oil, vinegar, chilli, mint and salt and leave for 10 minutes.
    - Fold in the beans and scatter with the pine nuts.
- title: Crispy soy mince lettuce cups
  description: Sticky, crisp mince with water chestnuts and rice in cold lettuce leaves.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: salad
  ingredients:
    white-rice-dry: 50
    soya-mince-dry: 115
    water: 220, boiling
    rapeseed-oil: 14
    water-chestnuts: 80, chopped
    five-spice: 2
    hoisin-sauce: 45
    iceberg-lettuce: 200, leaves separated
    spring-onion: 30, shredded
  steps:
    - Boil the rice for 11 minutes and drain, and let the soya mince absorb the boiling water.
    - Fry the mince in the oil over high heat for 8 minutes, until crisp, then stir in the water chestnuts, five-spice and hoisin for 1 minute.
    - Fill the lettuce leaves with rice, mince and spring onion.
- title: Brown rice salad with cashews and peppers
  description: A picnic rice salad with currants, peas and a garlicky tamari dressing.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 35
  cover: rice
  ingredients:
    brown-rice-dry: 260
    peas: 240
    tamari: 38
    sunflower-oil: 22
    lemon-juice: 30
    garlic: 4, crushed
    red-pepper: 260, diced
    currants: 50
    cashews: 80, toasted
  steps:
    - Boil the rice for 25 minutes, with the peas for the last 2 minutes, then rinse until cold and drain thoroughly.
    - Shake the tamari, oil, lemon juice and garlic in a jar and stir through the rice with the pepper and currants.
    - Keep chilled for up to a day, adding the cashews as you serve.
