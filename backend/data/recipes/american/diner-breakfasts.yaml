- title: Biscuits and gravy
  description: Tall, flaky biscuits split under a peppery white gravy with sage tempeh.
  cuisine: american
  meal: breakfast
  servings: 4
  minutes: 30
  cover: muffins
  ingredients:
    plain-flour: 240
    baking-powder: 9
    vegan-butter: 70, cold
    soya-milk: 600
    tempeh: 180, crumbled
    dried-sage: 2
    black-pepper: 2
    salt: 2
  steps:
    - Keep back an eighth of the flour. Rub three-quarters of the vegan butter into the rest with the baking powder, and bind with a quarter of the soya milk.
    - Fold the dough over a few times, cut thick rounds and bake at 220°C (425°F) for 14 minutes, until golden.
    - Brown the tempeh in the remaining butter for 5 minutes. Add the sage, black pepper, salt and reserved flour, then the remaining milk, and simmer until thick.
    - Split the biscuits and smother them.
- title: Cheese grits with soft eggs
  description: Creamy Southern corn grits with sharp cheddar and a dash of hot sauce.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    polenta-dry: 90, coarse
    water: 300
    whole-milk: 180
    cheddar: 50, grated
    egg: 100
    spring-onion: 20, sliced
    hot-sauce: 6
  steps:
    - Whisk the polenta into the simmering water and milk and cook on low for 20 minutes, stirring, until soft.
    - Boil the eggs for 6 and a half minutes, then peel and halve.
    - Melt the cheddar into the grits and top with the eggs, spring onion and hot sauce.
- title: Tofu Benedict
  description: Seared smoked tofu and spinach on toasted buns with a lemony cashew hollandaise.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 25
  cover: toast
  ingredients:
    cashews: 50
    water: 90, hot
    lemon-juice: 15
    dijon-mustard: 5
    turmeric: 0.4
    black-salt: 0.7
    smoked-tofu: 180, thickly sliced
    olive-oil: 8
    spinach: 140
    burger-bun: 110, split
  steps:
    - Boil the cashews for 10 minutes, drain and blend with the hot water, lemon juice, mustard, turmeric and black salt.
    - Sear the tofu in the oil over medium-high heat for 3 minutes a side, then wilt the spinach beside it.
    - Toast the buns until golden, stack with spinach and tofu and cloak in the warm sauce.
- title: Denver omelette
  description: A well-browned diner omelette with green pepper, onion, smoky cubes and cheddar.
  cuisine: american
  meal: breakfast
  servings: 1
  minutes: 12
  cover: tacos
  ingredients:
    butter: 8
    green-pepper: 60, diced
    onion: 40, diced
    smoked-tofu: 40, diced
    egg: 150, beaten
    cheddar: 20, grated
  steps:
    - Fry the green pepper, onion and tofu in the butter over medium-high heat for 5 minutes, until browned.
    - Pour in the eggs and draw the edges inwards for 2 minutes, until barely wet on top.
    - Add the cheddar, fold in half and give it 30 seconds more on each side.
- title: Red flannel hash
  description: New England's crimson hash of beetroot and potato with horseradish yogurt.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    onion: 90, diced
    seitan: 120, chopped
    rapeseed-oil: 18
    potato-boiled: 320, diced
    beetroot-cooked: 200, diced
    soya-yogurt: 70
    horseradish: 10
  steps:
    - Fry the onion and seitan in the oil over medium-high heat for 4 minutes.
    - Add the potato and beetroot, press flat and leave for 5 minutes to crust. Turn in sections and repeat.
    - Stir the horseradish into the yogurt and dollop on top.
- title: Rhode Island johnnycakes
  description: Small, crisp-edged griddle cakes of scalded cornmeal with apple sauce.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    cornmeal: 120, fine
    salt: 1
    water: 190, boiling
    rice-milk: 60
    sunflower-oil: 16
    apple-sauce: 140
    maple-syrup: 25
  steps:
    - Scald the cornmeal and salt with the water, leave for 5 minutes and thin with the rice milk to the texture of soft mash.
    - Drop spoonfuls into the oil over medium heat and cook undisturbed for 6 minutes a side, until crunchy.
    - Serve with the apple sauce and maple syrup.
- title: Dutch baby with lemon
  description: A billowing oven pancake that sinks into a buttery bowl for berries.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 30
  cover: pancakes
  ingredients:
    egg: 150
    whole-milk: 150
    plain-flour: 80
    unsalted-butter: 22
    blueberries: 100
    lemon-juice: 15
    icing-sugar: 15
  steps:
    - Heat an iron frying pan in the oven at 220°C (425°F). Blend the eggs, milk and flour.
    - Swirl the butter in the hot pan, pour in the batter and bake for 16 minutes with the door shut, until towering and brown.
    - Fill with the blueberries and finish with the lemon juice and icing sugar.
- title: Smothered hash browns
  description: A lacy raft of shredded potato under griddled onions, mushrooms and beans.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    potato: 450, coarsely grated
    salt: 2
    sunflower-oil: 28
    onion: 100, diced
    mushrooms: 140, sliced
    pinto-beans-cooked: 150
    pickled-jalapenos: 15
  steps:
    - Rinse the potato, wring it very dry and season with the salt.
    - Scatter loosely into two-thirds of the oil over medium-high heat and fry for 7 minutes a side, until deep gold.
    - Brown the onion and mushrooms in the remaining oil for 8 minutes, then add the beans to heat.
    - Tip over the hash browns and dot with the pickled jalapeños.
- title: Potatoes O'Brien with tempeh
  description: Crusty home fries with red and green peppers and paprika.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    new-potatoes: 380, diced
    tempeh: 160, diced
    rapeseed-oil: 20
    red-pepper: 90, diced
    green-pepper: 90, diced
    onion: 70, diced
    paprika: 3
    salt: 2
  steps:
    - Parboil the potatoes for 5 minutes and let them steam dry.
    - Fry with the tempeh in the oil over medium-high heat for 9 minutes, turning only occasionally.
    - Add the red and green peppers and onion for 5 minutes, until softened, and toss with the paprika and salt.
- title: Fried mushrooms and waffles
  description: Craggy, spiced oyster mushrooms on crisp waffles with hot maple syrup.
  cuisine: american
  meal: breakfast
  servings: 4
  minutes: 35
  cover: pancakes
  ingredients:
    self-raising-flour: 220
    oat-milk: 380
    sunflower-oil: 60
    oyster-mushrooms: 320
    cornflakes: 60, crushed
    smoked-paprika: 3
    maple-syrup: 60
    cayenne: 0.5
  steps:
    - Whisk the flour, oat milk and a third of the oil to a batter.
    - Brush the mushrooms with a little of it and press into the cornflakes mixed with the paprika.
    - Cook the remaining batter in a hot waffle iron for 5 minutes a batch, until the steam stops.
    - Fry the mushrooms in the rest of the oil over medium-high heat for 3 minutes a side.
    - Stack on the waffles and pour on the maple syrup warmed with the cayenne.
- title: Buttermilk short stack
  description: Plate-sized, tangy diner pancakes with butter melting down the sides.
  cuisine: american
  meal: breakfast
  servings: 3
  minutes: 25
  cover: pancakes
  ingredients:
    plain-flour: 180
    baking-powder: 5
    bicarbonate-of-soda: 2
    buttermilk: 320
    egg: 50
    unsalted-butter: 40
    maple-syrup: 60
  steps:
    - Melt half the butter and whisk with the buttermilk and egg.
    - Fold in the flour, baking powder and bicarbonate of soda, leaving lumps, and rest for 5 minutes.
    - Cook ladlefuls in a little more butter over medium heat for 3 minutes, until holes stay open, then flip for 1 minute.
    - Stack with the remaining butter and the maple syrup.
- title: Mushroom scrapple
  description: Pennsylvania's sage and cornmeal loaf, sliced and fried with apple rings.
  cuisine: american
  meal: breakfast
  servings: 4
  minutes: 160
  cover: fritters
  ingredients:
    chestnut-mushrooms: 280, finely chopped
    rapeseed-oil: 35
    lentils-cooked: 260
    dried-sage: 3
    black-pepper: 1.5
    vegetable-stock: 550
    cornmeal: 120
    buckwheat-flour: 35
    apple: 260, cut into rings
  steps:
    - Brown the mushrooms in a third of the oil over high heat for 7 minutes. Add the lentils, sage, black pepper and stock.
    - Whisk in the cornmeal and buckwheat flour and stir on low for 12 minutes, until very stiff.
    - Pack into a lined loaf tin and chill for 2 hours.
    - Slice and fry in the remaining oil over medium-high heat for 5 minutes a side, with the apple alongside.
- title: Bananas Foster French toast
  description: New Orleans brunch bread under bananas bubbling in brown sugar.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    almond-milk: 170
    cornflour: 15
    ground-flaxseed: 8
    cinnamon: 1.5
    white-bread: 150, stale, thickly sliced
    vegan-butter: 25
    brown-sugar: 25
    banana: 200, split
    orange-juice: 40
  steps:
    - Whisk the almond milk, cornflour, flaxseed and cinnamon and soak the bread for 20 seconds a side.
    - Fry in half the vegan butter over medium heat for 3 minutes a side, until mottled brown.
    - Bubble the sugar, orange juice and remaining butter in the pan, baste the banana in it for 2 minutes and tip over the toast.
- title: Hoppel poppel
  description: Milwaukee's skillet of potatoes, sausage-spiced seitan and scramble, all in together.
  cuisine: american
  meal: breakfast
  servings: 3
  minutes: 20
  cover: skillet
  ingredients:
    potato-boiled: 380, sliced
    seitan: 130, sliced
    onion: 100, sliced
    rapeseed-oil: 22
    caraway-seeds: 1.5
    firm-tofu: 320, crumbled
    soya-milk: 60
    fortified-nutritional-yeast: 12
    salt: 1.5
  steps:
    - Fry the potato, seitan, onion and caraway seeds in the oil over medium-high heat for 9 minutes, until browned.
    - Mash the tofu with the soya milk, nutritional yeast and salt.
    - Pour into the pan and turn gently for 4 minutes, until hot and clinging to the potatoes.
- title: New York egg and cheese on a roll
  description: The corner-shop breakfast, wrapped for a minute so that everything melts together.
  cuisine: american
  meal: breakfast
  servings: 1
  minutes: 8
  cover: sandwich
  ingredients:
    burger-bun: 65
    unsalted-butter: 7
    egg: 100, lightly beaten
    cheddar: 22, sliced
    ketchup: 10
    black-pepper: 0.3
  steps:
    - Toast the cut sides of the bun in half the butter over medium heat for 1 minute, until golden.
    - Spread the eggs thinly in the remaining butter and cook for 1 minute, then add the cheddar and black pepper and fold into a square.
    - Put in the bun with the ketchup and wrap in foil for 2 minutes before eating.
- title: Cinnamon rolls
  description: Soft, pull-apart spirals with a brown sugar filling and a thin vanilla glaze.
  cuisine: american
  meal: breakfast
  servings: 9
  minutes: 150
  cover: muffins
  ingredients:
    strong-white-flour: 450
    dried-yeast: 7
    soya-milk: 300, warm
    vegan-butter: 100, soft
    brown-sugar: 120
    salt: 4
    cinnamon: 10
    icing-sugar: 70
    vanilla-extract: 5
  steps:
    - Knead the flour, yeast and salt with nearly all the soya milk, half the vegan butter and a quarter of the brown sugar for 10 minutes. Leave for 1 hour.
    - Roll into a large rectangle and spread with the cinnamon and remaining butter and brown sugar.
    - Roll up, cut one slice per serving and prove in a lined tin for 35 minutes.
    - Bake at 180°C (350°F) for 25 minutes, until golden, and glaze with the icing sugar, vanilla and last of the milk.
- title: Southern tomato gravy over grits
  description: A thick, peppery skillet gravy with black-eyed beans on soft corn grits.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    polenta-dry: 90
    water: 520
    salt: 1
    vegan-butter: 18
    cornmeal: 12, fine
    tomatoes-canned: 300
    black-eyed-beans-cooked: 180
    black-pepper: 1
  steps:
    - Stir the polenta into the boiling water with the salt and let it plop over low heat for 20 minutes.
    - Meanwhile toast the cornmeal in the vegan butter over medium heat for 3 minutes, until hazelnut brown.
    - Add the tomatoes, beans and black pepper and simmer for 10 minutes, until thick, then ladle over the grits.
- title: Loco moco
  description: Hawaii's big breakfast of rice, a bean patty, onion gravy and a fried egg.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    sushi-rice-dry: 85
    adzuki-beans-cooked: 190
    breadcrumbs: 20
    onion: 110, finely chopped
    rapeseed-oil: 18
    cornflour: 8
    soy-sauce: 14
    water: 200
    egg: 100
  steps:
    - Boil the rice for 13 minutes, drain and keep covered.
    - Mash the beans with the breadcrumbs and a third of the onion, shape one patty per serving and fry in half the oil for 4 minutes a side. Remove.
    - Brown the remaining onion, add the cornflour mixed with the soy sauce and water and simmer for 2 minutes.
    - Fry the eggs in the remaining oil for 3 minutes, until the whites set, and stack rice, patty, gravy and egg.
- title: Bagel with tofu scallion schmear
  description: A deli bagel spread thick with whipped tofu, tomato, onion and capers.
  cuisine: american
  meal: breakfast
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    extra-firm-tofu: 180
    lemon-juice: 15
    sunflower-oil: 14
    spring-onion: 30, finely sliced
    bagel: 180
    tomato: 100, sliced
    capers: 10
    poppy-seeds: 4
  steps:
    - Process the tofu, lemon juice and oil for 3 minutes, until as smooth as cream, and stir in the spring onion.
    - Split and toast the bagels until golden.
    - Spread generously and top with the tomato, capers and poppy seeds.
