- title: Chocolate chip cookies
  description: Chewy in the middle and crisp at the rim, with puddles of dark chocolate.
  cuisine: american
  meal: snack
  servings: 16
  minutes: 30
  cover: cookies
  ingredients:
    vegan-butter: 120, soft
    brown-sugar: 170
    oat-milk: 45
    vanilla-extract: 6
    plain-flour: 230
    bicarbonate-of-soda: 3
    dark-chocolate: 150, chopped
  steps:
    - Cream the vegan butter and sugar for 2 minutes and beat in the oat milk and vanilla.
    - Stir in the flour and bicarbonate of soda, then the chocolate.
    - Space golf balls of dough well apart on lined trays and bake at 180°C (350°F) for 11 minutes, until the edges are set and the centres look underdone.
    - Leave on the trays for 8 minutes.
- title: Fudge brownies
  description: Dense, dark squares with a papery, crackled top.
  cuisine: american
  meal: snack
  servings: 16
  minutes: 100
  cover: bars
  ingredients:
    dark-chocolate: 200
    unsalted-butter: 150
    egg: 150
    sugar: 220
    plain-flour: 90
    cocoa-powder: 30
    salt: 2
  steps:
    - Melt the chocolate and butter over low heat and cool slightly.
    - Whisk the eggs and sugar for 5 minutes, until pale and doubled, then fold in the chocolate, flour, cocoa and salt.
    - Bake in a lined square tin at 175°C (350°F) for 25 minutes, until shiny with a slight wobble.
    - Cool for 1 hour before cutting.
- title: Snickerdoodles
  description: Soft, tangy sugar cookies with a crinkled cinnamon coat.
  cuisine: american
  meal: snack
  servings: 14
  minutes: 25
  cover: cookies
  ingredients:
    vegan-butter: 110, soft
    sugar: 160
    apple-sauce: 45
    plain-flour: 210
    cream-of-tartar: 4
    bicarbonate-of-soda: 2.5
    cinnamon: 5
  steps:
    - Beat the vegan butter with most of the sugar, then add the apple sauce.
    - Mix in the flour, cream of tartar and bicarbonate of soda.
    - Roll walnut-sized balls in the cinnamon and remaining sugar.
    - Bake well spaced at 190°C (375°F) for 10 minutes, until puffed and cracked.
- title: Oatmeal raisin cookies
  description: Thick, nubbly lunchbox cookies with plump raisins.
  cuisine: american
  meal: snack
  servings: 16
  minutes: 30
  cover: cookies
  ingredients:
    raisins: 120
    ground-flaxseed: 12
    water: 60, hot
    coconut-oil: 90, melted
    brown-sugar: 130
    rolled-oats: 170
    wholemeal-flour: 110
    cinnamon: 3
    bicarbonate-of-soda: 2.5
  steps:
    - Soak the raisins and flaxseed in the water for 5 minutes, then beat in the oil and sugar.
    - Stir in the oats, flour, cinnamon and bicarbonate of soda.
    - Flatten heaped spoonfuls on lined trays and bake at 180°C (350°F) for 12 minutes, until brown round the edge. They firm as they cool.
- title: Criss-cross peanut butter cookies
  description: Sandy, fork-marked cookies made without any wheat.
  cuisine: american
  meal: snack
  servings: 14
  minutes: 30
  cover: cookies
  ingredients:
    peanut-butter: 250
    brown-sugar: 120
    gram-flour: 45
    almond-milk: 55
    baking-powder: 3
    vanilla-extract: 4
  steps:
    - Beat the peanut butter, sugar, almond milk and vanilla, then work in the gram flour and baking powder.
    - Roll into balls and press each twice with a fork to make a grid.
    - Bake at 180°C (350°F) for 12 minutes, until dry on top, and do not move them for 10 minutes.
- title: Banana bread with walnuts
  description: A moist, dark loaf that wants the blackest bananas in the bowl.
  cuisine: american
  meal: snack
  servings: 10
  minutes: 75
  cover: loaf
  ingredients:
    banana: 380, overripe
    brown-sugar: 100
    sunflower-oil: 70
    plain-flour: 230
    baking-powder: 10
    cinnamon: 3
    walnuts: 70, chopped
  steps:
    - Mash the banana until liquid and whisk in the sugar and oil.
    - Fold in the flour, baking powder, cinnamon and walnuts just until combined.
    - Bake in a lined loaf tin at 180°C (350°F) for 50 minutes, until a skewer in the crack comes out clean. Cool for 15 minutes in the tin.
- title: Skillet cornbread
  description: Crumbly golden wedges with a crust that fries as the batter hits the pan.
  cuisine: american
  meal: snack
  servings: 8
  minutes: 30
  cover: cake
  ingredients:
    soya-milk: 330
    cider-vinegar: 12
    cornmeal: 210
    plain-flour: 90
    sugar: 25
    baking-powder: 11
    salt: 2
    rapeseed-oil: 60
  steps:
    - Heat the oil in an iron frying pan in the oven at 220°C (425°F). Curdle the soya milk with the vinegar.
    - Mix the cornmeal, flour, sugar, baking powder and salt, then stir in the milk and most of the hot oil.
    - Pour into the sizzling pan and bake for 19 minutes, until it shrinks from the sides.
- title: Carrot cake with cream cheese frosting
  description: A damp, spiced traybake with pecans and a tangy white top.
  cuisine: american
  meal: snack
  servings: 16
  minutes: 110
  cover: cake
  ingredients:
    egg: 150
    brown-sugar: 180
    sunflower-oil: 150
    carrot: 300, grated
    self-raising-flour: 240
    cinnamon: 6
    pecans: 70, chopped
    cream-cheese: 200, cold
    icing-sugar: 80
  steps:
    - Whisk the eggs, brown sugar and oil, then fold in the carrot, flour, cinnamon and most of the pecans.
    - Bake in a lined square tin at 180°C (350°F) for 38 minutes, until it springs back, and cool completely.
    - Beat the cream cheese briefly with the icing sugar, swirl over and scatter with the remaining nuts.
- title: New York cheesecake
  description: Tall, smooth and lemon-scented, on a buttery oat crust.
  cuisine: american
  meal: snack
  servings: 14
  minutes: 390
  cover: cake
  ingredients:
    oat-flour: 140
    unsalted-butter: 65, melted
    sugar: 210
    cream-cheese: 700, at room temperature
    soured-cream: 160
    cornflour: 22
    egg: 150
    lemon-zest: 4
  steps:
    - Press the oat flour, butter and a fifth of the sugar into a springform tin and bake at 180°C (350°F) for 12 minutes.
    - Slowly beat the cream cheese with the remaining sugar, soured cream, cornflour and lemon zest, then the eggs.
    - Pour on to the base and bake at 140°C (275°F) for 60 minutes, until only the middle quivers.
    - Cool in the switched-off oven for 1 hour and chill for 4 hours.
- title: All-American apple pie
  description: A high double crust packed with cinnamon apples.
  cuisine: american
  meal: snack
  servings: 10
  minutes: 150
  cover: pie
  ingredients:
    plain-flour: 320
    vegan-butter: 170, cold
    water: 75, iced
    apple: 1000, peeled and sliced
    sugar: 110
    cornflour: 22
    cinnamon: 4
    lemon-juice: 15
  steps:
    - Cut the vegan butter into the flour, leaving pea-sized lumps, bind with the water and chill for 30 minutes.
    - Toss the apple with most of the sugar, the cornflour, cinnamon and lemon juice.
    - Line a pie dish with half the pastry, mound in the fruit, cover, crimp, cut vents and sprinkle with the remaining sugar.
    - Bake at 190°C (375°F) for 55 minutes, until juice bubbles through the vents. Cool for 45 minutes.
- title: Pumpkin pie
  description: A smooth, gently spiced filling set with coconut milk.
  cuisine: american
  meal: snack
  servings: 10
  minutes: 250
  cover: pie
  ingredients:
    shortcrust-pastry: 270
    pumpkin-puree: 425
    coconut-milk: 240
    brown-sugar: 125
    cornflour: 35
    cinnamon: 4
    ground-ginger: 3
    nutmeg: 1
  steps:
    - Line a pie dish with the pastry and flute the edge.
    - Whisk the pumpkin purée, coconut milk, sugar, cornflour, cinnamon, ginger and nutmeg and pour in.
    - Bake on a hot tray at 180°C (350°F) for 55 minutes, until darkened and set at the edge.
    - Cool, then chill for 3 hours to firm.
- title: Maple pecan pie bars
  description: Shortbread under a sticky layer of toasted pecans and maple caramel.
  cuisine: american
  meal: snack
  servings: 16
  minutes: 110
  cover: bars
  ingredients:
    plain-flour: 190
    vegan-butter: 140
    brown-sugar: 130
    maple-syrup: 110
    coconut-cream: 60
    cornflour: 12
    pecans: 200
  steps:
    - Rub together the flour, three-quarters of the vegan butter and a third of the sugar. Press into a lined tin and bake at 180°C (350°F) for 16 minutes.
    - Boil the remaining butter and sugar with the maple syrup, coconut cream and cornflour for 2 minutes and add the pecans.
    - Spread on the base and bake for 20 minutes, until bubbling all over. Cool for 1 hour before slicing.
- title: Key lime pie pots
  description: Sharp, creamy lime custard that sets without baking, over toasted crumbs.
  cuisine: american
  meal: snack
  servings: 8
  minutes: 135
  cover: pudding
  ingredients:
    rolled-oats: 90
    butter: 35
    demerara-sugar: 20
    condensed-milk: 397
    greek-yogurt: 220
    lime-juice: 120
    lime-zest: 5
  steps:
    - Fry the oats in the butter and sugar over medium heat for 5 minutes, until crisp, and divide between glasses.
    - Whisk the condensed milk, yogurt and lime juice for 1 minute, until it thickens.
    - Spoon over the cooled crumbs, top with the lime zest and chill for 2 hours.
- title: Georgia peach cobbler
  description: A buttery batter that rises up through the fruit as it bakes.
  cuisine: american
  meal: snack
  servings: 8
  minutes: 55
  cover: casserole
  ingredients:
    vegan-butter: 70
    self-raising-flour: 150
    sugar: 120
    almond-milk: 200
    peach: 750, sliced
    nutmeg: 0.5
  steps:
    - Melt the vegan butter in a baking dish in the oven at 180°C (350°F).
    - Whisk the flour, almond milk and three-quarters of the sugar and pour on to the butter without stirring.
    - Scatter on the peaches, nutmeg and remaining sugar.
    - Bake for 42 minutes, until golden and chewy at the edges.
- title: Devil's food cupcakes
  description: Very dark, soft little cakes with a glossy ganache top.
  cuisine: american
  meal: snack
  servings: 12
  minutes: 65
  cover: muffins
  ingredients:
    plain-flour: 190
    cocoa-powder: 45
    sugar: 180
    bicarbonate-of-soda: 5
    coffee: 240, cooled
    sunflower-oil: 75
    cider-vinegar: 14
    dark-chocolate: 110, chopped
    coconut-cream: 90
  steps:
    - Sift the flour, cocoa, sugar and bicarbonate of soda and whisk in the coffee, oil and vinegar.
    - Fill paper cases two-thirds full and bake at 180°C (350°F) for 19 minutes, until springy.
    - Pour the coconut cream, heated until steaming, over the chocolate and stir smooth.
    - Cool both for 30 minutes, then swirl the ganache on to the cakes.
- title: Lemon bars
  description: Puckering lemon curd on a shortbread base under a drift of sugar.
  cuisine: american
  meal: snack
  servings: 16
  minutes: 170
  cover: bars
  ingredients:
    plain-flour: 180
    vegan-butter: 110, melted
    icing-sugar: 60
    silken-tofu: 320
    lemon-juice: 140
    lemon-zest: 8
    sugar: 170
    cornflour: 35
  steps:
    - Mix the flour, vegan butter and most of the icing sugar, press into a lined tin and bake at 180°C (350°F) for 17 minutes.
    - Blend the tofu, lemon juice, lemon zest, sugar and cornflour and pour on the hot base.
    - Bake for 25 minutes, until barely set, then chill for 2 hours.
    - Cut and dust with the remaining icing sugar.
- title: New York crumb cake
  description: A plain, tender coffee-time cake carrying its own weight in cinnamon crumbs.
  cuisine: american
  meal: snack
  servings: 14
  minutes: 60
  cover: cake
  ingredients:
    plain-flour: 400
    brown-sugar: 110
    cinnamon: 6
    vegan-butter: 170, melted
    sugar: 110
    soya-yogurt: 240
    baking-powder: 8
    vanilla-extract: 6
  steps:
    - Squeeze half the flour with the brown sugar, cinnamon and just over half the vegan butter into big clumps.
    - Whisk the remaining butter with the white sugar, yogurt and vanilla and fold in the baking powder and remaining flour.
    - Spread in a lined square tin and cover with the crumbs.
    - Bake at 175°C (350°F) for 40 minutes, until a skewer comes out clean.
- title: Blueberry buckle
  description: A New England cake so full of berries that it sinks in the middle.
  cuisine: american
  meal: snack
  servings: 10
  minutes: 60
  cover: cake
  ingredients:
    vegan-butter: 85, soft
    sugar: 120
    oat-milk: 160
    self-raising-flour: 220
    cornmeal: 35
    blueberries: 400
    demerara-sugar: 25
  steps:
    - Cream the vegan butter and white sugar, then add the flour, cornmeal and oat milk by turns.
    - Fold in half the blueberries, spread in a lined round tin and top with the rest and the demerara sugar.
    - Bake at 180°C (350°F) for 45 minutes, until golden between the burst berries.
- title: Hush puppies
  description: Crunchy little balls of oniony cornmeal batter.
  cuisine: american
  meal: snack
  servings: 6
  minutes: 25
  cover: bites
  ingredients:
    cornmeal: 160
    self-raising-flour: 70
    onion: 80, grated
    oat-milk: 160
    cayenne: 0.5
    salt: 2
    sunflower-oil: 42, absorbed in frying, plus extra to fill the pan 5 cm deep
  steps:
    - Stir the cornmeal, flour, onion, oat milk, cayenne and salt together and leave for 10 minutes.
    - Drop small spoonfuls into the oil at 180°C (350°F).
    - Fry for 3 to 4 minutes, until they roll over and are brown all round, and drain well.
- title: Baked jalapeño poppers
  description: Halved chillies filled with cream cheese under crisp, smoky crumbs.
  cuisine: american
  meal: snack
  servings: 5
  minutes: 30
  cover: stuffed
  ingredients:
    jalapeno: 220, halved and deseeded
    cream-cheese: 140
    cheddar: 55, grated
    chives: 6, snipped
    breadcrumbs: 30
    smoked-paprika: 1
  steps:
    - Mash the cream cheese with the cheddar and chives and fill the jalapeños level.
    - Press face down into the breadcrumbs mixed with the paprika.
    - Bake face up at 200°C (400°F) for 17 minutes, until the chillies are soft and the tops brown.
- title: Buffalo cauliflower wings
  description: Battered, baked florets tossed in buttery hot sauce, with celery sticks.
  cuisine: american
  meal: snack
  servings: 5
  minutes: 45
  cover: bites
  ingredients:
    rice-flour: 90
    garlic-powder: 4
    water: 140
    cauliflower: 600, in florets
    hot-sauce: 50
    vegan-butter: 30, melted
    celery: 150, cut into sticks
  steps:
    - Whisk the rice flour, garlic powder and water and coat the cauliflower.
    - Bake on a lined tray at 230°C (450°F) for 22 minutes, until dry and spotted.
    - Toss in the hot sauce and vegan butter and bake for 10 minutes more. Serve with the celery.
- title: Kettle corn
  description: Fairground popcorn in a thin, salty-sweet glaze.
  cuisine: american
  meal: snack
  servings: 4
  minutes: 10
  cover: nibbles
  ingredients:
    sunflower-oil: 28
    popcorn-kernels: 90
    sugar: 45
    salt: 2
  steps:
    - Heat the oil with a few of the popcorn kernels in a large lidded pan over medium-high heat until they pop.
    - Stir in the rest with the sugar, cover and shake constantly for 3 minutes, until the popping slows.
    - Tip out immediately, sprinkle with the salt and cool until crisp.
- title: Ohio buckeyes
  description: Peanut butter fudge balls dipped to leave one pale eye showing.
  cuisine: american
  meal: snack
  servings: 12
  minutes: 55
  cover: bites
  ingredients:
    peanut-butter: 200, smooth
    vegan-butter: 35, soft
    icing-sugar: 140
    dark-chocolate: 130
  steps:
    - Beat the peanut butter, vegan butter and icing sugar to a stiff dough, roll into small balls and freeze for 20 minutes.
    - Melt the chocolate in a bowl over a pan on low heat.
    - Spear each ball and dip it three-quarters deep, then smooth the hole and chill for 15 minutes.
- title: Southern banana pudding
  description: Vanilla custard layered with sliced bananas and golden crumbs.
  cuisine: american
  meal: snack
  servings: 6
  minutes: 150
  cover: pudding
  ingredients:
    plain-flour: 80
    vegan-butter: 45
    sugar: 95
    soya-milk: 600
    cornflour: 42
    vanilla-extract: 8
    banana: 350, sliced
  steps:
    - Rub the flour, vegan butter and a third of the sugar into crumbs and bake at 180°C (350°F) for 14 minutes.
    - Whisk the soya milk, cornflour and remaining sugar over medium heat for 6 minutes, until thick, and add the vanilla.
    - Layer the crumbs, banana and warm custard in glasses and chill for 2 hours.
- title: Shoofly pie
  description: The Pennsylvania Dutch pie with a gooey treacle bottom and a crumb top.
  cuisine: american
  meal: snack
  servings: 12
  minutes: 90
  cover: pie
  ingredients:
    shortcrust-pastry: 260
    plain-flour: 170
    brown-sugar: 90
    vegan-butter: 55
    black-treacle: 130
    golden-syrup: 110
    water: 180, boiling
    bicarbonate-of-soda: 3
  steps:
    - Line a pie dish with the pastry. Rub the flour, sugar and vegan butter to crumbs.
    - Stir the treacle, golden syrup, water and bicarbonate of soda until foamy and mix in half the crumbs.
    - Pour into the case, cover with the rest and bake at 190°C (375°F) for 38 minutes, until puffed and just firm.
    - Cool for 35 minutes before cutting.
- title: Baked apple cider doughnuts
  description: Orchard-stand cake doughnuts rolled in cinnamon sugar.
  cuisine: american
  meal: snack
  servings: 10
  minutes: 45
  cover: muffins
  ingredients:
    apple-juice: 400, cloudy
    apple-sauce: 90
    vegan-butter: 60, melted
    sugar: 130
    self-raising-flour: 240
    cinnamon: 5
    mace: 0.5
  steps:
    - Boil the apple juice for 15 minutes, until reduced to a third, and cool a little.
    - Whisk in the apple sauce and two-thirds each of the vegan butter and sugar, then the flour, mace and half the cinnamon.
    - Pipe into a non-stick doughnut tin and bake at 180°C (350°F) for 13 minutes, until springy.
    - Brush with the remaining butter and roll in the remaining sugar and cinnamon.
- title: Loaded potato skins
  description: Crisp shells filled with cheddar, soured cream and spring onion.
  cuisine: american
  meal: snack
  servings: 6
  minutes: 75
  cover: stuffed
  ingredients:
    potato: 700, small
    olive-oil: 18
    smoked-paprika: 2
    cheddar: 90, grated
    soured-cream: 80
    spring-onion: 30, sliced
  steps:
    - Bake the potatoes at 200°C (400°F) for 45 minutes, halve and press the flesh down to make hollows.
    - Brush all over with the oil and paprika and bake at 230°C (450°F) for 14 minutes, until crisp.
    - Fill with the cheddar, melt for 4 minutes and top with the soured cream and spring onion.
