- title: Strapatsada
  description: Eggs scrambled into reduced summer tomatoes with feta and oregano.
  cuisine: greek
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    tomato: 400, grated
    egg: 200, beaten
    feta: 45
    dried-oregano: 1
    olive-oil: 20
    wholemeal-bread: 70, toasted
  steps:
    - Cook the tomatoes in a dry pan over high heat for 6 minutes, then add the oil and let them fry for 2 minutes.
    - Lower the heat, pour in the eggs and stir for 2 minutes, until in soft coral curds.
    - Crumble in the feta, add the oregano and pile on the bread.
- title: Koulouri Thessalonikis
  description: The slim, sesame-crusted bread rings bought on the way to work.
  cuisine: greek
  meal: breakfast
  servings: 6
  minutes: 95
  cover: muffins
  ingredients:
    strong-white-flour: 380
    water: 280, lukewarm
    dried-yeast: 6
    sugar: 35
    sesame-seeds: 110
    salt: 5
  steps:
    - Knead the flour, yeast, salt, half the sugar and five sixths of the water, and leave for 1 hour.
    - Roll into long, thin ropes and join into rings. Dissolve the remaining sugar in the remaining water, brush all over and bury the rings in the sesame seeds.
    - Bake at 200°C (400°F) for 16 minutes, until crunchy outside and still chewy within.
- title: Tiganites with walnuts and syrup
  description: Small village pancakes fried in olive oil, made without milk or eggs.
  cuisine: greek
  meal: breakfast
  servings: 4
  minutes: 30
  cover: pancakes
  ingredients:
    plain-flour: 220
    water: 280, warm
    dried-yeast: 7
    olive-oil: 40
    walnuts: 40, chopped
    agave-syrup: 55
    cinnamon: 1
    salt: 2
  steps:
    - Whisk the flour, water, yeast and salt and keep warm for 18 minutes, until bubbling.
    - Fry spoonfuls in the oil over medium-high heat for 90 seconds a side, until puffy with crisp borders.
    - Stack with the agave syrup, walnuts and cinnamon.
- title: Koliva breakfast bowl
  description: Boiled wheat with pomegranate, toasted sesame, raisins and a little parsley.
  cuisine: greek
  meal: breakfast
  servings: 4
  minutes: 55
  cover: porridge
  ingredients:
    spelt-dry: 200
    sesame-seeds: 45
    almonds: 45, chopped
    raisins: 70
    pomegranate-seeds: 160
    parsley: 5, chopped
    cinnamon: 3
  steps:
    - Simmer the spelt for 40 minutes, until plump, then rinse and roll in a cloth until dry.
    - Toast the sesame seeds and almonds over medium heat for 3 minutes and crush half to a powder.
    - Toss both with the grain, raisins, pomegranate seeds, parsley and cinnamon.
- title: Sfakian cheese pies with honey
  description: Pancake-thin Cretan pies with soft cheese rolled right into the dough.
  cuisine: greek
  meal: breakfast
  servings: 4
  minutes: 45
  cover: flatbread
  ingredients:
    plain-flour: 200
    water: 110
    ricotta: 160
    goats-cheese: 60
    olive-oil: 22
    honey: 50
    salt: 1.5
  steps:
    - Knead the flour, water, salt and half the oil and rest for 20 minutes. Mash the ricotta with the goat's cheese.
    - Wrap each portion of dough around a ball of cheese, seal and press gently out to the size of a side plate.
    - Cook in the remaining oil over medium heat for 3 minutes a side, until brown-spotted, and pour on the honey.
- title: Sfougato with tofu and courgette
  description: The herb-packed baked omelette of Lesbos, set with tofu and gram flour.
  cuisine: greek
  meal: breakfast
  servings: 4
  minutes: 55
  cover: pie
  ingredients:
    firm-tofu: 400
    gram-flour: 90
    soya-milk: 150
    courgette: 450, grated and squeezed
    spring-onion: 80, sliced
    dill: 15, chopped
    mint: 8, chopped
    nutritional-yeast: 15
    olive-oil: 28
    black-salt: 4
  steps:
    - Blend the tofu, gram flour, soya milk, nutritional yeast and black salt, then stir in the courgette, spring onion, dill and mint.
    - Spread in a dish with half the oil beneath and half on top.
    - Bake at 190°C (375°F) for 35 minutes, until golden and firm, and cut after 10 minutes.
- title: Tzatziki with warm pitta
  description: Thick yogurt with well-wrung cucumber and a proper amount of garlic.
  cuisine: greek
  meal: snack
  servings: 6
  minutes: 15
  cover: dip
  ingredients:
    greek-yogurt: 400
    cucumber: 250, grated
    garlic: 7, crushed
    red-wine-vinegar: 10
    olive-oil: 20
    pitta: 180
    salt: 2
  steps:
    - Mix the cucumber with the salt, wait 10 minutes and twist it dry in a cloth.
    - Fold into the yogurt with the garlic and vinegar and pool the oil on top.
    - Griddle the pitta for a minute a side and cut into triangles for dipping.
- title: Melitzanosalata
  description: Smoky hand-chopped aubergine with red pepper and vinegar, as made on Mount Athos.
  cuisine: greek
  meal: snack
  servings: 4
  minutes: 30
  cover: dip
  ingredients:
    aubergine: 650
    roasted-red-peppers: 50, diced
    garlic: 4, crushed
    parsley: 10, chopped
    red-wine-vinegar: 16
    olive-oil: 40
    salt: 1.5
  steps:
    - Prick the aubergines and char over a flame or under a fierce grill for 18 minutes, until collapsed.
    - Peel, drain for 5 minutes and chop with a knife.
    - Beat in the oil with a fork, followed by the garlic, vinegar, salt, peppers and parsley.
- title: Tirokafteri with cucumber
  description: Feta whipped with charred chilli and red pepper into a fiery spread.
  cuisine: greek
  meal: snack
  servings: 6
  minutes: 20
  cover: dip
  ingredients:
    feta: 180
    greek-yogurt: 110
    red-pepper: 120
    red-chilli: 15
    olive-oil: 20
    cucumber: 300, in sticks
  steps:
    - Grill the pepper and chilli for 10 minutes, until blistered, then peel and seed them.
    - Process with the feta, yogurt and oil until fluffy and pink.
    - Swirl into a bowl and surround with the cucumber.
- title: Santorini tomato fritters
  description: Domatokeftedes, craggy and sweet with tomato pulp, onion and mint.
  cuisine: greek
  meal: snack
  servings: 6
  minutes: 30
  cover: fritters
  ingredients:
    cherry-tomatoes: 420, chopped
    red-onion: 90, minced
    mint: 12, chopped
    dried-oregano: 1
    self-raising-flour: 130
    olive-oil: 50
    salt: 1
  steps:
    - Squash the tomatoes, onion, mint, oregano and salt together by hand and leave for 10 minutes.
    - Stir in the flour, using only their juice to make a thick batter.
    - Fry spoonfuls in the oil over medium heat for 3 minutes a side, until red-brown and cooked within.
- title: Melomakarona
  description: Spiced orange Christmas biscuits, dunked hot in syrup and topped with walnuts.
  cuisine: greek
  meal: snack
  servings: 14
  minutes: 55
  cover: cookies
  ingredients:
    plain-flour: 280
    semolina: 60
    olive-oil: 125
    orange-juice: 110
    baking-powder: 6
    mixed-spice: 4
    sugar: 130
    golden-syrup: 60
    water: 130
    walnuts: 50, chopped
  steps:
    - Boil the sugar, golden syrup and water for 3 minutes and leave to go cold.
    - Whisk the oil, orange juice and mixed spice, then fold in the flour, semolina and baking powder with a light hand.
    - Shape into small ovals, mark with a grater and bake at 180°C (350°F) for 24 minutes, until hard and brown.
    - Drop them hot into the syrup for 15 seconds, drain and sprinkle with the walnuts.
- title: Kourabiedes
  description: Crumbly toasted almond shortbreads buried in icing sugar.
  cuisine: greek
  meal: snack
  servings: 14
  minutes: 60
  cover: cookies
  ingredients:
    vegan-butter: 160, soft
    icing-sugar: 130
    plain-flour: 280
    almonds: 100, toasted and chopped
    rose-water: 10
  steps:
    - Whip the vegan butter with half the icing sugar for 8 minutes, until white, and fold in the flour and almonds.
    - Form into dimpled balls and bake at 170°C (340°F) for 22 minutes, until faintly cracked.
    - Flick with the rose water, cool for 20 minutes and roll in the remaining sugar.
- title: Fanouropita
  description: Saint Fanourios's spiced raisin cake, baked in the hope of finding lost things.
  cuisine: greek
  meal: snack
  servings: 14
  minutes: 60
  cover: cake
  ingredients:
    self-raising-flour: 370
    sugar: 160
    sunflower-oil: 140
    orange-juice: 320
    raisins: 100
    walnuts: 70, chopped
    cinnamon: 6
    cloves: 1, ground
  steps:
    - Beat the oil, sugar, orange juice, cinnamon and cloves for 3 minutes.
    - Fold in the flour, raisins and walnuts and pour into a wide lined tin.
    - Bake at 175°C (350°F) for 45 minutes, until chestnut brown and firm, and cut into squares when cool.
- title: Loukoumades
  description: Airy little doughnut puffs with lemon syrup and sesame.
  cuisine: greek
  meal: snack
  servings: 6
  minutes: 80
  cover: bites
  ingredients:
    plain-flour: 160
    cornflour: 45
    dried-yeast: 5
    water: 200, lukewarm
    sunflower-oil: 50, absorbed in frying, plus extra to fill the pan 5 cm deep
    agave-syrup: 80
    lemon-juice: 10
    sesame-seeds: 12
  steps:
    - Whisk the flour, cornflour, yeast and water and leave for 1 hour, until foamy and stretchy.
    - Drop small spoonfuls into the oil at 175°C (350°F) and fry for 4 minutes, rolling constantly, until crisp.
    - Warm the agave syrup with the lemon juice, pour over and scatter with the sesame seeds.
- title: Halvas Farsalon
  description: A translucent, wobbly caramel halva from the fairs of Thessaly.
  cuisine: greek
  meal: snack
  servings: 10
  minutes: 90
  cover: bars
  ingredients:
    cornflour: 140
    sugar: 270
    water: 520
    sunflower-oil: 65
    almonds: 60, blanched and toasted
  steps:
    - Mix the cornflour, water and two thirds of the sugar. In a deep pot, melt the remaining sugar in the oil over medium heat until amber.
    - Take off the heat for 2 minutes, then pour in the cornflour mixture at arm's length, as it spits.
    - Stir over medium heat for 15 minutes, until glassy and in one mass. Add the almonds, press into a tin and cool for 1 hour before slicing.
- title: Kydonia psita, baked quinces
  description: Quince halves baked slowly with cloves until rosy in their own jelly.
  cuisine: greek
  meal: snack
  servings: 6
  minutes: 130
  cover: pudding
  ingredients:
    quince: 900, halved and cored
    sugar: 130
    red-wine: 120
    water: 240
    cloves: 1
  steps:
    - Lay the quinces cut side down in a dish with the sugar, wine, water and cloves.
    - Cover and bake at 170°C (340°F) for 90 minutes, until soft.
    - Turn, baste and bake uncovered for 30 minutes, until glazed. Pick out the cloves and serve with the syrup.
- title: Sikomaida, Corfu fig cakes
  description: Peppery little rounds of dried fig, walnut and aniseed.
  cuisine: greek
  meal: snack
  servings: 8
  minutes: 20
  cover: bites
  ingredients:
    dried-figs: 300, stalks removed
    orange-juice: 40, warm
    walnuts: 55, chopped
    aniseed: 3, crushed
    black-pepper: 1
  steps:
    - Snip the figs into the orange juice and leave for 10 minutes.
    - Mince in a processor and knead in the walnuts, aniseed and pepper.
    - Pat into small, thick discs with damp hands and store between sheets of paper.
