- title: Fluffy pancakes
  description: The plain, thick kind for a weekend stack, made without eggs.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 25
  cover: pancakes
  ingredients:
    plain-flour: 250
    baking-powder: 12
    sugar: 25
    salt: 2
    soya-milk: 340
    cider-vinegar: 10
    rapeseed-oil: 35
    vanilla-extract: 4
    maple-syrup: 60, to serve
  steps:
    - Stir the vinegar into the soya milk and leave it for 5 minutes to thicken, then add the vanilla and two thirds of the oil.
    - Whisk the flour, baking powder, sugar and salt in a large bowl. Pour in the milk and stir only until no dry flour shows; lumps keep the pancakes light.
    - Wipe a frying pan with some of the remaining oil and set it over medium heat. Cook small ladlefuls for 2 to 3 minutes, until the bubbles burst and stay open, then flip and give them 1 minute more.
    - Keep the stack under a tea towel while you use up the batter, and pour the maple syrup over at the table.
- title: Classic waffles
  description: Crisp outside and soft within, from a buttermilk batter that needs no resting.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 30
  cover: pancakes
  ingredients:
    plain-flour: 200
    cornflour: 40
    baking-powder: 10
    sugar: 20
    egg: 100
    buttermilk: 360
    unsalted-butter: 60, melted
    strawberries: 200, halved
  steps:
    - Heat the waffle iron for 5 minutes and brush it with a little of the butter.
    - Beat the eggs with the buttermilk and the remaining butter, then fold in the flour, cornflour, baking powder and sugar.
    - Fill the iron two thirds full, close it and cook for 4 to 5 minutes, until the steam has almost stopped.
    - Rest each waffle on a rack, where it stays crisp, and top with the strawberries.
- title: Classic French toast
  description: Thick slices soaked in cinnamon custard and fried in butter.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    white-bread: 160, day-old and thickly sliced
    egg: 100
    whole-milk: 120
    cinnamon: 1
    vanilla-extract: 3
    butter: 15
    maple-syrup: 30
    raspberries: 80
  steps:
    - Beat the eggs, milk, cinnamon and vanilla in a shallow dish until no streaks of white remain.
    - Soak the bread for 30 seconds a side and let the excess drip off.
    - Fry in the foaming butter over medium-low heat for 3 minutes a side, until golden and springy in the centre.
    - Serve hot with the maple syrup and raspberries.
- title: Crêpes with lemon and sugar
  description: Thin, lacy pancakes for Pancake Day, with no eggs or dairy.
  cuisine: everyday
  meal: breakfast
  servings: 3
  minutes: 40
  cover: pancakes
  ingredients:
    plain-flour: 150
    cornflour: 15
    oat-milk: 380
    sunflower-oil: 25
    salt: 1
    sugar: 30
    lemon: 80, in wedges
  steps:
    - Whisk the oat milk gradually into the flour, cornflour and salt, then add half the oil. Rest the batter for 15 minutes; it should pour like single cream.
    - Rub a non-stick pan with oil and heat it over medium-high heat until a drop of batter sizzles.
    - Swirl in just enough batter to coat the base. Cook for 90 seconds, until the edge lifts and browns, then turn for 30 seconds.
    - Sprinkle each crêpe with sugar, squeeze lemon over it and fold it into quarters.
- title: Avocado toast
  description: Ripe avocado crushed with lemon on crunchy sourdough.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 7
  cover: toast
  ingredients:
    sourdough-bread: 140, sliced
    avocado: 200
    lemon-juice: 12
    salt: 1
    olive-oil: 6
    chilli-flakes: 0.5
  steps:
    - Toast the sourdough for 3 minutes, until it is firm enough to carry the topping.
    - Crush the avocado with the lemon juice and salt, leaving some chunks.
    - Spread it right to the crusts, and finish with the oil and chilli flakes.
- title: Eggs Florentine
  description: Poached eggs and buttery spinach on toast, under a quick hollandaise.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: toast
  ingredients:
    egg: 200, very fresh
    egg-yolk: 34
    unsalted-butter: 50, melted
    lemon-juice: 10
    spinach: 200
    white-bread: 100, thickly sliced
    white-wine-vinegar: 10
    salt: 1.5
  steps:
    - Whisk the yolks, lemon juice and half the salt in a bowl over barely simmering water for 3 minutes, until thick. Off the heat, whisk in all but a spoonful of the butter in a thin stream.
    - Wilt the spinach in the remaining butter and salt for 2 minutes, and press out its liquid.
    - Add the vinegar to the pan of water and poach the eggs for 3 to 4 minutes, until the whites are set.
    - Meanwhile, toast the bread until golden. Pile on the spinach and drained eggs, and spoon the sauce over.
- title: Oatmeal with brown sugar and cinnamon
  description: Plain, creamy porridge with a sugar crust that melts into it.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    rolled-oats: 100
    soya-milk: 300
    water: 250
    salt: 0.6
    brown-sugar: 24
    cinnamon: 1
  steps:
    - Bring the soya milk, water and salt to the edge of a boil, which takes about 3 minutes, and rain in the oats.
    - Simmer over low heat for 5 minutes, stirring now and then, until a spoon leaves a trail.
    - Divide between bowls, scatter with the sugar and cinnamon, and wait a minute for it to melt.
- title: Tempeh bacon sandwich
  description: Smoky, salty-sweet rashers in soft bread with ketchup.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    tempeh: 160
    reduced-salt-soy-sauce: 16
    maple-syrup: 14
    smoked-paprika: 3
    cider-vinegar: 8
    rapeseed-oil: 14
    white-bread: 140, sliced
    ketchup: 20
  steps:
    - Slice the tempeh as thinly as you can without breaking it.
    - Turn the slices in the soy sauce, maple syrup, paprika and vinegar, and leave for 10 minutes.
    - Fry in the oil over medium heat for 3 minutes a side, until the edges are dark and crisp. Tip in any marinade and let it bubble away.
    - Spread the bread with the ketchup and layer the rashers inside while they are hot.
