- title: Hummus with carrot and cucumber sticks
  description: A tub of hummus and something crunchy to dip in it.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 4
  cover: dip
  ingredients:
    hummus: 80
    carrot: 80
    cucumber: 80
  steps:
    - Cut the carrot and cucumber into finger-length sticks.
    - Spoon the hummus into a bowl, or into the bottom of a jar with the sticks standing in it if you are going out.
- title: Apple slices with peanut butter
  description: Crisp, sweet and salty, and enough to last until dinner.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: nibbles
  ingredients:
    apple: 160
    peanut-butter: 25
  steps:
    - Quarter and core the apple and cut it into thick wedges.
    - Stir the peanut butter well and spread a little on each wedge as you eat.
- title: Rice cakes with avocado
  description: A light, crunchy use for half an avocado.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: toast
  ingredients:
    rice-cakes: 27
    avocado: 75
    salt: 0.4
    black-pepper: 0.2
  steps:
    - Mash the avocado in its skin with the salt.
    - Heap it on the rice cakes at the last moment, so that they stay crisp, and add the pepper.
- title: Oatcakes with hummus and tomato
  description: A desk snack that takes no more than a knife.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: toast
  ingredients:
    oatcake: 36
    hummus: 45
    tomato: 70
  steps:
    - Slice the tomato thinly and shake off the loose seeds.
    - Spread the oatcakes thickly with the hummus and lay a slice on each.
- title: Yeast extract on toast
  description: Hot buttered toast with a thin, savoury scrape.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 4
  cover: toast
  ingredients:
    wholemeal-bread: 70, sliced
    vegan-butter: 10
    yeast-extract: 4
  steps:
    - Toast the bread for 2 minutes and spread the butter on straight away, so that it soaks in.
    - Dab the yeast extract over, scrape it out thinly and cut the toast into fingers.
- title: Tortilla chips with bean salsa
  description: Black beans turn a jar of salsa into something filling.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: dip
  ingredients:
    tortilla-chips: 30
    salsa: 50
    black-beans-cooked: 60
  steps:
    - Crush about half of the beans with a fork and stir them all into the salsa.
    - Scoop it up with the tortilla chips.
- title: Warm pitta with olive oil and za'atar
  description: Tear, dip in oil, dip in herbs.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 4
  cover: flatbread
  ingredients:
    wholemeal-pitta: 60
    olive-oil: 9
    zaatar: 4
  steps:
    - Sprinkle the pitta with water and toast it for 1 minute, until it puffs.
    - Put the oil and za'atar in two saucers, and dip torn pieces in one and then the other.
- title: Rye crispbread with tahini and cucumber
  description: Nutty, cool and very crunchy.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: toast
  ingredients:
    rye-crispbread: 30
    tahini: 20
    cucumber: 70
    salt: 0.4
  steps:
    - Spread the tahini on the dimpled side of the crispbread, which holds more.
    - Overlap thin slices of cucumber on top and season with the salt.
- title: Almonds and a clementine
  description: A snack for a coat pocket.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 2
  cover: nibbles
  ingredients:
    almonds: 30
    clementine: 80
  steps:
    - Count out a small handful of almonds, about two dozen for each person.
    - Peel the clementine when you are ready and eat a segment with every few nuts.
- title: Olives with walnuts and cherry tomatoes
  description: A small bowl for the hour before dinner.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: nibbles
  ingredients:
    green-olives: 25
    walnuts: 25
    cherry-tomatoes: 90
  steps:
    - Halve the tomatoes and break the walnuts into pieces.
    - Toss with the olives, whose brine is all the seasoning that they need.
- title: Hummus and spinach roll-up
  description: A tortilla rolled tight and cut into bites.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 4
  cover: wrap
  ingredients:
    flour-tortilla: 45
    hummus: 50
    spinach: 20
  steps:
    - Cover the tortilla with the hummus right to its edge and press the spinach leaves into it.
    - Roll it up as tightly as you can and cut it into thick slices.
- title: Chickpeas with lemon and cumin
  description: What to do with the other half of the tin.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: nibbles
  ingredients:
    chickpeas-canned: 130, drained
    olive-oil: 5
    lemon-juice: 8
    ground-cumin: 0.7
  steps:
    - Rinse the chickpeas with water from the kettle, which warms them and helps them take up the dressing.
    - Toss with the oil, lemon juice and cumin, and eat with a spoon.
- title: Rice cakes with peanut butter and chilli
  description: Tastes like satay, with nothing to cook.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 2
  cover: toast
  ingredients:
    rice-cakes: 18
    peanut-butter: 26
    lime-juice: 3
    chilli-flakes: 0.3
  steps:
    - Swirl the peanut butter over the rice cakes.
    - Add a few drops of lime juice and the chilli flakes.
- title: Sweetcorn cup with lime and pumpkin seeds
  description: Hot corn with a squeeze of lime, as street stalls sell it.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 5
  cover: nibbles
  ingredients:
    frozen-sweetcorn: 140
    pumpkin-seeds: 16
    lime-juice: 6
    smoked-paprika: 0.5
    salt: 0.5
  steps:
    - Microwave the sweetcorn in a covered mug for 2 minutes, until piping hot, and pour off any water.
    - Stir in the lime juice, paprika and salt, and top with the pumpkin seeds.
- title: Cheddar and apple on oatcakes
  description: A very small ploughman's lunch.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 3
  cover: toast
  ingredients:
    oatcake: 24
    cheddar: 25
    apple: 70
  steps:
    - Shave the cheddar with a peeler and slice the apple thinly.
    - Stack them on the oatcakes, cheese first so that the juice does not soften them.
- title: White beans crushed on crispbread
  description: A one-bowl spread with olive oil and plenty of pepper.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 4
  cover: toast
  ingredients:
    cannellini-beans-cooked: 80
    rye-crispbread: 20
    olive-oil: 6
    salt: 0.5
    black-pepper: 0.3
  steps:
    - Work the beans, oil and salt with the back of a fork until they hold together.
    - Pile onto the crispbread and grind the pepper over.
