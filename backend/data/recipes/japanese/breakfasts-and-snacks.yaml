- title: Miso soup and rice breakfast
  description: The traditional morning tray of tofu and wakame soup, hot rice and natto.
  cuisine: japanese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    water: 450
    kombu: 8
    silken-tofu: 160, diced
    wakame: 16
    miso: 26
    white-rice-cooked: 300
    natto: 90
    spring-onion: 20, finely sliced
  steps:
    - Heat the water and kombu over medium-low heat for 8 minutes, removing the kombu just before it boils.
    - Warm the tofu and wakame in the broth for 2 minutes, then turn off the heat and dissolve the miso through a small sieve.
    - Reheat the rice until piping hot. Whip the natto with chopsticks until stringy, spoon it on the rice and scatter spring onion over both bowls.
- title: Tamagoyaki with rice and spinach
  description: A softly sweet omelette rolled in thin layers and cut into thick slices.
  cuisine: japanese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: rolls
  ingredients:
    egg: 200
    mirin: 18
    soy-sauce: 12
    water: 30
    rapeseed-oil: 8
    spinach: 160
    white-rice-cooked: 260
  steps:
    - Beat the eggs with the mirin, water and half the soy sauce.
    - Wipe a small pan with oil over medium heat, pour in a thin layer and roll it up when barely set. Repeat, lifting the roll so that each new layer runs underneath.
    - Blanch the spinach for 30 seconds, squeeze and sprinkle with the remaining soy sauce.
    - Slice the omelette and serve with the spinach and the rice, heated until steaming.
- title: Ochazuke (green tea over rice)
  description: Hot tea poured over rice, crisp smoked tofu and nori for a five-minute start.
  cuisine: japanese
  meal: breakfast
  servings: 1
  minutes: 8
  cover: porridge
  ingredients:
    smoked-tofu: 70, crumbled
    sesame-seeds: 6
    white-rice-cooked: 160
    nori: 1.5, shredded
    pickled-ginger: 8
    wasabi: 2
    green-tea: 220, freshly brewed
  steps:
    - Toast the tofu and sesame seeds in a dry non-stick pan over medium-high heat for 3 minutes.
    - Heat the rice until piping hot and top with the tofu, nori, pickled ginger and wasabi.
    - Pour the tea round the edge until the rice is half submerged.
- title: Okayu with spring herbs
  description: The plain white porridge of the seventh of January, flecked with turnip and peppery leaves.
  cuisine: japanese
  meal: breakfast
  servings: 2
  minutes: 40
  cover: porridge
  ingredients:
    sushi-rice-dry: 125, rinsed
    water: 850
    turnip: 110, finely diced
    watercress: 60, chopped
    parsley: 10, chopped
    salt: 1.6
    sesame-seeds: 20, toasted
  steps:
    - Bring the rice and water to the boil, stir once, then cook on the lowest heat, almost covered, for 20 minutes.
    - Add the turnip and cook for 10 minutes more without stirring.
    - Fold in the watercress, parsley and salt, cover for 3 minutes and sprinkle with the sesame seeds.
- title: Mushroom and egg zosui
  description: A light rice soup with enoki and soft ribbons of egg.
  cuisine: japanese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    water: 600
    enoki-mushrooms: 120, cut short
    carrot: 60, finely sliced
    tamari: 16
    white-rice-cooked: 280
    egg: 100, beaten
    chives: 6, snipped
  steps:
    - Simmer the enoki and carrot in the water and tamari for 5 minutes.
    - Rinse the rice to keep the broth clear, add it and boil gently for 3 minutes.
    - Pour in the egg in a spiral, cover and leave on low for 1 minute, until set. Add the chives.
- title: Kinako banana toast
  description: Thick toast spread with roasted soya flour paste and grilled banana.
  cuisine: japanese
  meal: breakfast
  servings: 1
  minutes: 8
  cover: toast
  ingredients:
    wholemeal-bread: 70, thickly sliced
    kinako: 20
    soya-milk: 30
    maple-syrup: 10
    banana: 100, sliced
    sesame-seeds: 4, black
  steps:
    - Toast the bread until pale gold. Stir most of the kinako with the soya milk and maple syrup to a spreadable paste.
    - Spread it on, overlap the banana on top and grill for 2 minutes, until the fruit softens.
    - Dust with the remaining kinako and the sesame seeds.
- title: Ogura toast with sweet adzuki beans
  description: Nagoya's coffee-shop breakfast of buttered toast under warm, chunky red bean jam.
  cuisine: japanese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    adzuki-beans-cooked: 200
    sugar: 32
    water: 70
    white-bread: 130, very thickly sliced
    vegan-butter: 14
  steps:
    - Simmer the beans, sugar and water over medium heat for 8 minutes, crushing about half, until jammy.
    - Score a grid into the bread and toast until golden.
    - Spread with half the vegan butter, heap on the beans and let the rest melt over them.
- title: Miso yaki onigiri (grilled rice balls)
  description: Crusty edamame rice triangles brushed with sweet miso and toasted.
  cuisine: japanese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: sushi
  ingredients:
    edamame: 90
    white-rice-cooked: 340, short-grain, hot
    sesame-oil: 8
    miso: 22
    mirin: 14
  steps:
    - Boil the edamame for 4 minutes, chop, mix into the rice and press very firmly into triangles.
    - Fry in the sesame oil over medium heat for 4 minutes a side, until a crust forms.
    - Brush with the miso loosened with the mirin and cook for 30 seconds more on each side, until it smells toasted.
- title: Iri dofu (Japanese scrambled tofu)
  description: Fluffy tofu crumbled with shiitake, carrot and mangetout in a little sweet soy.
  cuisine: japanese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    carrot: 70, finely shredded
    shiitake-mushrooms: 70, thinly sliced
    sesame-oil: 10
    firm-tofu: 320
    mangetout: 60, sliced
    tamari: 18
    mirin: 20
    brown-rice-cooked: 220
  steps:
    - Fry the carrot and shiitake in the sesame oil over medium-high heat for 3 minutes.
    - Crush in the tofu by hand and stir for 5 minutes, until its moisture has steamed away.
    - Add the mangetout, tamari and mirin and cook for 2 minutes. Spoon over the rice, reheated until piping hot.
- title: Chilli garlic edamame
  description: Izakaya-style beans blistered in sesame oil with garlic and chilli.
  cuisine: japanese
  meal: snack
  servings: 3
  minutes: 10
  cover: nibbles
  ingredients:
    edamame: 300, shelled
    sesame-oil: 8
    garlic: 10, minced
    chilli-flakes: 1
    tamari: 12
  steps:
    - Boil the edamame for 3 minutes and shake dry.
    - Fry in the sesame oil over high heat for 3 minutes, until spotted brown.
    - Lower the heat, add the garlic and chilli flakes for 30 seconds and toss with the tamari.
- title: Spinach goma-ae
  description: Cool blanched spinach in a sweet, freshly ground sesame dressing.
  cuisine: japanese
  meal: snack
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    spinach: 280
    sesame-seeds: 28
    sugar: 7
    soy-sauce: 9
  steps:
    - Blanch the spinach for 40 seconds, cool under the tap, squeeze into a log and cut into short lengths.
    - Toast the sesame seeds over medium heat for 2 minutes and grind until half are crushed.
    - Mix in the sugar and soy sauce, then the spinach, teasing the leaves apart.
- title: Hiyayakko (chilled tofu with ginger)
  description: A cold block of silken tofu with a few sharp toppings.
  cuisine: japanese
  meal: snack
  servings: 2
  minutes: 8
  cover: pudding
  ingredients:
    silken-tofu: 340, well chilled
    ginger: 8, finely grated
    spring-onion: 14, finely sliced
    nori: 1, snipped
    tamari: 12
    sesame-oil: 4
  steps:
    - Stand the tofu on kitchen paper for 5 minutes and cut one block per serving.
    - Top with the ginger, spring onion and nori, and pour on the tamari and sesame oil only as you sit down.
- title: Daigaku imo (candied sweet potatoes)
  description: Fluffy chunks of sweet potato in a shiny glaze speckled with black sesame.
  cuisine: japanese
  meal: snack
  servings: 4
  minutes: 25
  cover: nibbles
  ingredients:
    sweet-potato: 480, cut into irregular chunks
    rapeseed-oil: 22
    sugar: 36
    mirin: 20
    tamari: 5
    sesame-seeds: 8, black
  steps:
    - Rinse and dry the sweet potato. Fry in the oil over medium-low heat, covered, for 12 minutes, turning every few minutes.
    - Uncover and cook on medium-high for 3 minutes to crisp the edges.
    - Add the sugar, mirin and tamari, roll in the bubbling syrup for 1 minute and sprinkle with the sesame seeds.
- title: Mitarashi dango
  description: Skewers of soft, lightly charred rice dumplings in a sweet soy glaze.
  cuisine: japanese
  meal: snack
  servings: 4
  minutes: 30
  cover: skewers
  ingredients:
    glutinous-rice-flour: 120
    silken-tofu: 135
    sugar: 40
    soy-sauce: 16
    cornflour: 8
    water: 90
  steps:
    - Knead the rice flour with the tofu until smooth and roll into cherry-sized balls.
    - Boil until they have floated for 2 minutes, cool under the tap and thread on short skewers.
    - Brown in a dry non-stick pan over medium-high heat for 2 minutes a side.
    - Stir the sugar, soy sauce, cornflour and water over medium heat until thick and clear, and spoon over.
- title: Strawberry daifuku
  description: A whole strawberry wrapped in red bean paste and soft, stretchy mochi.
  cuisine: japanese
  meal: snack
  servings: 6
  minutes: 50
  cover: bites
  ingredients:
    adzuki-beans-cooked: 160
    sugar: 75
    strawberries: 130, small, hulled
    glutinous-rice-flour: 100
    water: 145
    cornflour: 18
  steps:
    - Blend the beans with two thirds of the sugar and stir over medium heat for 5 minutes, until stiff. Cool and mould round the strawberries.
    - Whisk the rice flour, water and remaining sugar in a bowl and steam for 14 minutes, stirring halfway, until translucent.
    - Scrape on to the cornflour, cool until you can handle it and cut one piece per berry.
    - Stretch each piece over a berry and pinch shut underneath. Eat the same day, in small bites.
- title: Dorayaki (red bean pancakes)
  description: Pairs of small honey pancakes sandwiched with sweet adzuki paste.
  cuisine: japanese
  meal: snack
  servings: 6
  minutes: 40
  cover: pancakes
  ingredients:
    egg: 100
    sugar: 100
    honey: 20
    plain-flour: 125
    baking-powder: 4
    water: 90
    adzuki-beans-cooked: 220
    sunflower-oil: 4
  steps:
    - Whisk the egg, honey and half the sugar until pale. Fold in the flour, baking powder and half the water and rest for 15 minutes.
    - Cook the beans with the remaining sugar and water over medium heat for 8 minutes, mashing, until they hold a mound.
    - Wipe a pan with the oil and cook small rounds of batter on medium-low for 90 seconds, until bubbly, then 30 seconds on the other side.
    - Sandwich with the paste and press the rims together.
- title: Mizu yokan (chilled adzuki jelly)
  description: A cool, smooth summer sweet of red beans barely set with agar.
  cuisine: japanese
  meal: snack
  servings: 6
  minutes: 150
  cover: bars
  ingredients:
    adzuki-beans-cooked: 300
    water: 400
    agar: 3, powdered
    brown-sugar: 90
    salt: 0.5
  steps:
    - Blend the beans with half the water and rub through a sieve.
    - Boil the agar in the remaining water for 2 minutes, add the sugar, salt and bean puree and simmer for 3 minutes.
    - Stir off the heat for 8 minutes, so that the beans do not settle, then pour into a small tin. Chill for 2 hours and cut into blocks.
- title: Cucumber and wakame sunomono
  description: Wafer-thin cucumber, seaweed and edamame in sweet rice vinegar.
  cuisine: japanese
  meal: snack
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    cucumber: 280, very thinly sliced
    salt: 0.8
    edamame: 90
    rice-vinegar: 36
    sugar: 12
    wakame: 24
    sesame-seeds: 8
  steps:
    - Rub the cucumber with the salt, leave for 8 minutes and squeeze firmly. Boil the edamame for 4 minutes and cool.
    - Dissolve the sugar in the vinegar, toss with the cucumber, edamame and wakame and top with the sesame seeds.
- title: Imo mochi (Hokkaido potato cakes)
  description: Chewy little potato rounds glazed with soy and wrapped in nori.
  cuisine: japanese
  meal: snack
  servings: 4
  minutes: 30
  cover: fritters
  ingredients:
    potato: 420, peeled and cubed
    tapioca-flour: 50
    vegan-butter: 16
    tamari: 14
    mirin: 26
    nori: 3, cut into strips
  steps:
    - Boil the potato for 12 minutes, drain, mash and knead in the tapioca flour while hot. Shape into small thick discs.
    - Fry in the vegan butter over medium-low heat, covered, for 4 minutes a side, until golden and springy.
    - Add the tamari and mirin, turn until glazed and wrap each in a strip of nori.
