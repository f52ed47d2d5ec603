- title: Scones with jam
  description: Tall, light teatime scones to split while still warm.
  cuisine: british
  meal: snack
  servings: 8
  minutes: 25
  cover: muffins
  ingredients:
    self-raising-flour: 300
    vegan-butter: 70, cold
    sugar: 35
    soya-milk: 170
    lemon-juice: 6
    jam: 120
  steps:
    - Rub the vegan butter into the flour and add the sugar.
    - Sour the soya milk with the lemon juice and cut nearly all of it in with a knife.
    - Pat out two fingers thick, stamp out rounds without twisting and brush with the remaining milk.
    - Bake at 220°C (425°F) for 12 minutes, until risen, and serve with the jam.
- title: Victoria sponge
  description: Two buttery layers with raspberry jam between and sugar on top.
  cuisine: british
  meal: snack
  servings: 12
  minutes: 70
  cover: cake
  ingredients:
    unsalted-butter: 200, soft
    sugar: 210
    egg: 200
    self-raising-flour: 200
    whole-milk: 25
    jam: 140, raspberry
  steps:
    - Cream the butter with all but a spoonful of the sugar for 5 minutes and beat in the eggs gradually.
    - Fold in the flour and milk and divide between lined sandwich tins.
    - Bake at 180°C (350°F) for 22 minutes, until shrinking from the sides.
    - Cool, sandwich with the jam and sprinkle with the remaining sugar.
- title: Golden syrup flapjacks
  description: Chewy, buttery oat bars with toffee edges.
  cuisine: british
  meal: snack
  servings: 14
  minutes: 60
  cover: bars
  ingredients:
    vegan-butter: 170
    golden-syrup: 130
    demerara-sugar: 90
    rolled-oats: 350
  steps:
    - Melt the vegan butter, golden syrup and sugar over low heat and stir in the oats.
    - Press hard into a lined square tin and bake at 170°C (340°F) for 23 minutes, until golden at the rim and soft in the middle.
    - Mark into bars and leave in the tin for 30 minutes to set.
- title: Sticky toffee pudding
  description: Dark date sponge soaked in hot toffee sauce.
  cuisine: british
  meal: snack
  servings: 10
  minutes: 55
  cover: pudding
  ingredients:
    dates: 200, chopped
    oat-milk: 300
    bicarbonate-of-soda: 3
    vegan-butter: 130
    brown-sugar: 180
    self-raising-flour: 190
    black-treacle: 20
    soya-cream: 150
  steps:
    - Simmer the dates in the oat milk for 5 minutes, add the bicarbonate of soda and mash.
    - Beat in half the vegan butter and half the sugar, then the flour.
    - Bake in a lined dish at 180°C (350°F) for 30 minutes, until springy.
    - Boil the treacle, soya cream and remaining butter and sugar for 3 minutes and pour over the pricked sponge.
- title: Apple and blackberry crumble
  description: Hedgerow fruit bubbling purple through a rubbly topping.
  cuisine: british
  meal: snack
  servings: 8
  minutes: 55
  cover: casserole
  ingredients:
    apple: 700, peeled and chopped
    blackberries: 260
    demerara-sugar: 120
    plain-flour: 170
    vegan-butter: 100, cold
    rolled-oats: 45
  steps:
    - Toss the apple and blackberries with a quarter of the sugar in a baking dish.
    - Rub the vegan butter into the flour, add the oats and remaining sugar and pinch into clumps.
    - Scatter over without pressing and bake at 190°C (375°F) for 40 minutes, until brown and bubbling.
- title: Lemon drizzle cake
  description: A soft loaf with a sharp, crunchy sugar crust.
  cuisine: british
  meal: snack
  servings: 10
  minutes: 80
  cover: loaf
  ingredients:
    sugar: 230
    lemon-zest: 10
    sunflower-oil: 95
    soya-yogurt: 140
    soya-milk: 110
    self-raising-flour: 250
    lemon-juice: 70
  steps:
    - Rub the lemon zest into two-thirds of the sugar, then whisk in the oil, yogurt and soya milk.
    - Fold in the flour and bake in a lined loaf tin at 180°C (350°F) for 45 minutes, until a skewer is clean.
    - Stir the lemon juice with the remaining sugar and spoon over the hot, pricked cake.
    - Leave in the tin until the top has crystallised.
- title: Scottish shortbread
  description: Pale, sandy fingers that taste of little but good butter.
  cuisine: british
  meal: snack
  servings: 14
  minutes: 75
  cover: cookies
  ingredients:
    butter: 180, soft
    sugar: 90
    plain-flour: 210
    rice-flour: 60
  steps:
    - Beat the butter with most of the sugar and work in the plain flour and rice flour by hand.
    - Press into a shallow tin, prick in rows and chill for 20 minutes.
    - Bake at 150°C (300°F) for 42 minutes, until the colour of straw.
    - Cut into fingers while hot and dredge with the remaining sugar.
- title: Bakewell tart
  description: Jam and moist almond sponge in a crisp case, scattered with flaked almonds.
  cuisine: british
  meal: snack
  servings: 12
  minutes: 70
  cover: pie
  ingredients:
    shortcrust-pastry: 270
    jam: 130
    vegan-butter: 90, melted
    sugar: 120
    ground-almonds: 160
    self-raising-flour: 80
    almond-milk: 110
    flaked-almonds: 25
  steps:
    - Line a tart tin with the pastry and bake blind at 190°C (375°F) for 15 minutes. Spread with the jam.
    - Beat the vegan butter, sugar, ground almonds, flour and almond milk and smooth over the top.
    - Add the flaked almonds and bake at 180°C (350°F) for 35 minutes, until golden and set.
- title: Yorkshire parkin
  description: Bonfire Night's sticky oat gingerbread, which improves for a week in the tin.
  cuisine: british
  meal: snack
  servings: 16
  minutes: 80
  cover: bars
  ingredients:
    vegan-butter: 130
    black-treacle: 130
    golden-syrup: 130
    brown-sugar: 80
    rolled-oats: 170, coarsely ground
    self-raising-flour: 180
    ground-ginger: 12
    oat-milk: 170
  steps:
    - Warm the vegan butter, treacle, golden syrup and sugar until melted, without boiling.
    - Stir into the oats, flour and ginger and loosen with the oat milk.
    - Bake in a lined square tin at 150°C (300°F) for 65 minutes, until firm to a light press. Cool in the tin.
- title: Welsh cakes
  description: Sugared currant rounds cooked on a griddle.
  cuisine: british
  meal: snack
  servings: 10
  minutes: 25
  cover: cookies
  ingredients:
    self-raising-flour: 225
    vegan-butter: 105
    sugar: 80
    currants: 70
    mixed-spice: 2
    oat-milk: 45
  steps:
    - Rub the vegan butter into the flour, add the currants, mixed spice and most of the sugar and bind with the oat milk.
    - Roll as thick as your little finger and cut fluted rounds.
    - Cook in a dry heavy pan over medium-low heat for 3 to 4 minutes a side, until brown, and toss in the remaining sugar.
- title: Bara brith
  description: Welsh speckled loaf, made moist with tea-soaked fruit instead of fat.
  cuisine: british
  meal: snack
  servings: 12
  minutes: 200
  cover: loaf
  ingredients:
    sultanas: 200
    currants: 150
    black-tea: 330, hot and strong
    brown-sugar: 100
    marmalade: 45
    self-raising-flour: 280
    mixed-spice: 5
  steps:
    - Steep the sultanas, currants and sugar in the tea for 2 hours.
    - Stir in the marmalade, flour and mixed spice.
    - Bake in a lined loaf tin at 160°C (325°F) for 70 minutes, until a skewer comes out dry, and slice when cool.
- title: Eccles cakes
  description: Flaky, sugar-crusted rounds crammed with spiced currants.
  cuisine: british
  meal: snack
  servings: 8
  minutes: 40
  cover: cookies
  ingredients:
    vegan-butter: 25
    currants: 170
    demerara-sugar: 70
    orange-zest: 4
    nutmeg: 1
    puff-pastry: 320
    soya-milk: 15
  steps:
    - Melt the vegan butter and mix with the currants, orange zest, nutmeg and most of the sugar.
    - Cut the pastry into large rounds, gather each over a spoonful of filling, turn over and roll until the fruit shows.
    - Slash, brush with the soya milk and sprinkle with the remaining sugar.
    - Bake at 210°C (410°F) for 18 minutes, until caramelised.
- title: Mince pies
  description: Little star-topped pies with quick apple and orange mincemeat.
  cuisine: british
  meal: snack
  servings: 12
  minutes: 55
  cover: muffins
  ingredients:
    raisins: 150
    dried-cranberries: 60
    apple: 130, grated
    orange-juice: 90
    brown-sugar: 50
    mixed-spice: 4
    shortcrust-pastry: 380
    icing-sugar: 8
  steps:
    - Simmer the raisins, cranberries, apple, orange juice, brown sugar and mixed spice for 12 minutes, until sticky, and cool.
    - Line a bun tin with rounds of the pastry, fill and top with stars cut from the trimmings.
    - Bake at 200°C (400°F) for 18 minutes, until golden, and dust with the icing sugar.
- title: Hot cross buns
  description: Glossy spiced fruit buns for Good Friday.
  cuisine: british
  meal: snack
  servings: 12
  minutes: 180
  cover: muffins
  ingredients:
    strong-white-flour: 520
    dried-yeast: 8
    sugar: 65
    mixed-spice: 8
    salt: 5
    oat-milk: 310, warm
    vegan-butter: 55
    sultanas: 160
    water: 50
    apricot-jam: 35
  steps:
    - Keep back a tenth of the flour. Knead the rest with the yeast, sugar, mixed spice, salt, oat milk and vegan butter for 10 minutes, add the sultanas and leave for 80 minutes.
    - Shape one bun per serving and prove, almost touching, for 50 minutes.
    - Pipe on crosses of the reserved flour mixed with the water.
    - Bake at 200°C (400°F) for 19 minutes, until brown, and brush with the warmed apricot jam.
- title: Summer pudding
  description: A crimson dome of juice-soaked bread full of berries and currants.
  cuisine: british
  meal: snack
  servings: 6
  minutes: 500
  cover: pudding
  ingredients:
    raspberries: 450
    redcurrants: 200
    blackcurrants: 150
    sugar: 130
    white-bread: 230, sliced and crustless
  steps:
    - Heat the raspberries, redcurrants, blackcurrants and sugar over medium heat for 4 minutes, just until the juices run.
    - Line a pudding basin with most of the bread, dipped in the juice, leaving no gaps.
    - Fill with the fruit, cap with the remaining bread and chill under a weighted saucer for 8 hours.
    - Turn out and pour any spare juice over pale patches.
- title: Bread and butter pudding
  description: Soft nutmeg custard below and crisp, sugary points of bread above.
  cuisine: british
  meal: snack
  servings: 6
  minutes: 65
  cover: casserole
  ingredients:
    white-bread: 240, stale, sliced
    unsalted-butter: 40, soft
    sultanas: 65
    egg: 150
    whole-milk: 500
    demerara-sugar: 60
    nutmeg: 1
  steps:
    - Spread the bread with the butter, cut into triangles and overlap in a dish with the sultanas tucked between.
    - Whisk the eggs, milk and most of the sugar, pour over and soak for 20 minutes.
    - Sprinkle with the nutmeg and remaining sugar and bake at 170°C (340°F) for 35 minutes, until softly set.
- title: Treacle tart
  description: Golden syrup and breadcrumbs baked to a chewy filling, cut with lemon.
  cuisine: british
  meal: snack
  servings: 10
  minutes: 65
  cover: pie
  ingredients:
    shortcrust-pastry: 270
    golden-syrup: 380
    white-bread: 140, whizzed to crumbs
    lemon-juice: 35
    lemon-zest: 5
    ground-ginger: 1
  steps:
    - Bake the pastry blind in a shallow tart tin at 190°C (375°F) for 15 minutes.
    - Warm the golden syrup until runny and stir in the bread, lemon juice, lemon zest and ginger. Leave for 5 minutes to swell.
    - Pour into the case and bake at 180°C (350°F) for 28 minutes, until just set. Serve warm, not hot.
- title: Gooseberry fool
  description: Tart crushed fruit rippled through cold whipped coconut and yogurt.
  cuisine: british
  meal: snack
  servings: 4
  minutes: 60
  cover: pudding
  ingredients:
    gooseberries: 380, topped and tailed
    sugar: 65
    coconut-cream: 140, chilled
    soya-yogurt: 220
  steps:
    - Cook the gooseberries and sugar, covered, over low heat for 10 minutes, until they burst. Crush and chill for 40 minutes.
    - Whip the coconut cream to soft peaks and fold in the yogurt.
    - Ripple in the fruit and spoon into glasses.
- title: Cranachan
  description: Raspberries, honeyed cream and toasted oats layered in a glass.
  cuisine: british
  meal: snack
  servings: 4
  minutes: 15
  cover: pudding
  ingredients:
    rolled-oats: 50
    double-cream: 130
    greek-yogurt: 160
    honey: 45
    raspberries: 280
  steps:
    - Toast the oats in a dry pan over medium heat for 4 minutes, until nutty, and cool on a plate.
    - Whip the cream softly and fold in the yogurt, honey and most of the oats.
    - Crush half the raspberries, layer with the cream and top with the whole berries and remaining oats.
- title: Ginger nuts
  description: Hard, fiery, cracked biscuits built for dunking.
  cuisine: british
  meal: snack
  servings: 12
  minutes: 30
  cover: cookies
  ingredients:
    self-raising-flour: 200
    ground-ginger: 10
    bicarbonate-of-soda: 3
    sugar: 80
    vegan-butter: 85
    golden-syrup: 75
  steps:
    - Melt the vegan butter with the golden syrup and stir into the flour, ginger, bicarbonate of soda and sugar.
    - Roll into large marbles and flatten slightly on lined trays.
    - Bake at 180°C (350°F) for 14 minutes, until crazed and russet, and cool until they snap.
- title: Jam roly-poly
  description: The school-dinner spiral, steamed in the oven until soft and oozing.
  cuisine: british
  meal: snack
  servings: 8
  minutes: 70
  cover: loaf
  ingredients:
    self-raising-flour: 240
    coconut-oil: 85, frozen and grated
    sugar: 25
    oat-milk: 150
    jam: 170
  steps:
    - Toss the flour, coconut oil and sugar and bind with the oat milk.
    - Roll into a rectangle, spread with the jam short of the edges and roll up, pinching the ends.
    - Wrap loosely in pleated baking paper and foil.
    - Bake on a rack above a steaming bain-marie at 180°C (350°F) for 55 minutes, until swollen and firm.
- title: Cheese straws
  description: Twisted, flaky sticks with a savoury streak of yeast extract.
  cuisine: british
  meal: snack
  servings: 10
  minutes: 25
  cover: rolls
  ingredients:
    puff-pastry: 320
    yeast-extract: 12, warmed
    cheddar: 110, finely grated
    cayenne: 0.5
  steps:
    - Spread half the pastry thinly with the yeast extract and cover with the cheddar and cayenne.
    - Fold the bare half over, roll to seal and cut into narrow strips.
    - Twist each and bake at 210°C (410°F) for 13 minutes, until crisp and golden.
- title: Rock cakes
  description: Craggy fruit buns, crunchy outside and crumbly within.
  cuisine: british
  meal: snack
  servings: 10
  minutes: 25
  cover: muffins
  ingredients:
    spelt-flour: 240
    baking-powder: 9
    vegan-butter: 100, cold
    demerara-sugar: 80
    raisins: 130
    cinnamon: 2
    soya-milk: 75
  steps:
    - Rub the vegan butter into the flour and baking powder and add the sugar, raisins and cinnamon.
    - Fork in the soya milk to make a stiff, lumpy dough.
    - Drop rough heaps on a lined tray and bake at 190°C (375°F) for 16 minutes, until the peaks are brown.
