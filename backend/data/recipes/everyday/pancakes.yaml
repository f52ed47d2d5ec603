- title: Banana oat blender pancakes
  description: Soft, naturally sweet pancakes poured straight from the blender jug.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    rolled-oats: 120
    banana: 220
    oat-milk: 180
    baking-powder: 6
    rapeseed-oil: 8
    maple-syrup: 20
  steps:
    - Blend the oats, half the banana, the oat milk and baking powder, and rest the batter for 5 minutes.
    - Wipe a frying pan with the oil and cook small rounds over medium-low heat for 2 minutes a side, turning when the edges look dry.
    - Stack with the remaining banana, sliced, and the maple syrup.
- title: Vanilla tofu protein pancakes
  description: Silken tofu keeps this tall vanilla stack tender.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    silken-tofu: 180
    soya-milk: 220
    vanilla-extract: 5
    sugar: 12
    plain-flour: 90
    soya-protein-powder: 36
    baking-powder: 7
    rapeseed-oil: 5
    raspberries: 120
  steps:
    - Blend the tofu, soya milk, vanilla and sugar, then fold in the flour, protein powder and baking powder by hand.
    - Brush a non-stick pan with the oil and cook spoonfuls over medium-low heat for 3 minutes, until puffed, then for 2 minutes on the other side.
    - Serve with the raspberries, lightly squashed.
- title: Buckwheat and blackberry pancakes
  description: Dark, nutty-tasting pancakes with blackberries cooked into them.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    buckwheat-flour: 120
    ground-flaxseed: 14
    baking-powder: 6
    rice-milk: 230
    sunflower-oil: 10
    blackberries: 150, halved
    maple-syrup: 25
  steps:
    - Whisk the buckwheat flour, flaxseed, baking powder and rice milk and leave for 10 minutes to thicken.
    - Heat the oil over medium heat, ladle in small pancakes and press a few blackberries into each.
    - Turn after 3 minutes, when holes stay open on top, and cook for 1 minute more. Serve with the maple syrup.
- title: Chickpea pancakes with tomatoes and rocket
  description: Crisp-edged savoury pancakes topped with a balsamic tomato salad.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    gram-flour: 130
    water: 220
    nutritional-yeast: 12
    salt: 1.5
    olive-oil: 10
    cherry-tomatoes: 200, halved
    rocket: 40
    balsamic-vinegar: 10
  steps:
    - Beat the gram flour, water, nutritional yeast and salt to a thin batter and rest it for 10 minutes.
    - Fry plate-sized pancakes in the oil over medium-high heat for 3 minutes, until lacy, then flip for 2 minutes more.
    - Dress the tomatoes and rocket with the vinegar and pile them on top.
- title: Red lentil pancakes with herb yogurt
  description: Soaked lentils blend into a flourless batter for golden, savoury pancakes.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 80
  cover: pancakes
  ingredients:
    red-lentils-dry: 140, rinsed
    water: 260, hot
    nutritional-yeast: 14
    garlic: 3
    salt: 1.8
    rapeseed-oil: 5
    soya-yogurt: 160
    dill: 6, chopped
    chives: 6, snipped
  steps:
    - Soak the lentils in the water for 1 hour, then blend them, undrained, with the nutritional yeast, garlic and salt.
    - Spread small ladlefuls in a non-stick pan brushed with the oil and cook over medium heat for 3 minutes a side, until firm right through.
    - Stir the dill and chives into the yogurt and spoon it over the hot pancakes.
- title: Sweet potato pancakes with pecans
  description: Leftover baked sweet potato makes moist, amber pancakes.
  cuisine: everyday
  meal: breakfast
  servings: 3
  minutes: 25
  cover: pancakes
  ingredients:
    sweet-potato-baked: 200, flesh only
    oat-milk: 280
    spelt-flour: 150
    baking-powder: 9
    nutmeg: 0.5
    rapeseed-oil: 12
    pecans: 30, chopped
    maple-syrup: 30
  steps:
    - Mash the sweet potato smooth, whisk in the oat milk and fold in the flour, baking powder and nutmeg.
    - Cook heaped spoonfuls in the oil over medium-low heat for 4 minutes a side, until the middles spring back.
    - Warm the pecans in the maple syrup in the empty pan and pour over the stack.
- title: Spinach pancakes with garlic mushrooms
  description: Thin green pancakes folded around juicy fried mushrooms.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    spinach: 80
    soya-milk: 280
    wholemeal-flour: 110
    salt: 1.8
    olive-oil: 14
    mushrooms: 300, sliced
    garlic: 6, chopped
  steps:
    - Blend the spinach, soya milk, flour and half the salt to a bright green batter.
    - Brown the mushrooms in half the oil over high heat for 6 minutes, adding the garlic and remaining salt for the last minute, and keep warm.
    - Swirl thin pancakes in the remaining oil over medium heat, giving them 90 seconds a side, and fold them around the mushrooms.
- title: Cottage cheese and oat pancakes
  description: Light, eggy pancakes with a slight tang, served with strawberries.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: pancakes
  ingredients:
    cottage-cheese: 220
    egg: 150
    rolled-oats: 80
    baking-powder: 3
    unsalted-butter: 6
    strawberries: 180, quartered
  steps:
    - Blend the cottage cheese, eggs, oats and baking powder for 30 seconds.
    - Melt the butter over medium-low heat and cook palm-sized pancakes for 2 minutes a side, turning gently once the undersides are brown.
    - Eat hot with the strawberries.
- title: Double chocolate protein pancakes
  description: Cocoa pancakes with melting chips of chocolate and a spoonful of yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    self-raising-flour: 80
    soya-protein-powder: 44
    cocoa-powder: 12
    brown-sugar: 14
    soya-milk: 300
    rapeseed-oil: 4
    dark-chocolate: 14, chopped
    soya-yogurt: 120
  steps:
    - Sift the flour, protein powder and cocoa together, add the sugar and stir in the soya milk to make a thick batter.
    - Spoon into a pan greased with the oil over medium-low heat and dot with the chocolate.
    - Flip after 3 minutes, when the tops turn matt, cook for 1 minute more and serve with the yogurt.
- title: Grated apple wholemeal pancakes
  description: Wholemeal drop pancakes threaded with apple and dusted with cinnamon sugar.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    wholemeal-flour: 120
    baking-powder: 6
    oat-milk: 190
    apple: 180, coarsely grated
    sunflower-oil: 12
    sugar: 14
    cinnamon: 2
  steps:
    - Stir the flour, baking powder and oat milk together, then fold in the apple and its juice.
    - Flatten spoonfuls in the oil over medium heat and fry for 3 minutes a side, until the stray shreds caramelise.
    - Mix the sugar and cinnamon and sprinkle it on while they are hot.
- title: Lemon ricotta pancakes
  description: Cloud-light pancakes lifted with whisked egg whites.
  cuisine: everyday
  meal: breakfast
  servings: 3
  minutes: 25
  cover: pancakes
  ingredients:
    egg: 100, separated
    ricotta: 250
    semi-skimmed-milk: 120
    lemon-zest: 5
    self-raising-flour: 110
    unsalted-butter: 12
    honey: 35
    lemon-juice: 15
  steps:
    - Beat the egg yolks with the ricotta, milk and lemon zest and stir in the flour.
    - Whisk the whites to soft peaks and fold them through.
    - Cook mounds of batter in the butter over medium-low heat for 3 minutes a side, until risen and golden.
    - Thin the honey with the lemon juice and pour it over.
- title: Almond flour pancakes with raspberries
  description: Small, rich pancakes with the crumb of an almond sponge.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    egg: 100
    almond-milk: 60
    maple-syrup: 20
    ground-almonds: 90
    baking-powder: 4
    coconut-oil: 5
    raspberries: 140
  steps:
    - Whisk the eggs, almond milk and maple syrup until frothy, then add the ground almonds and baking powder.
    - Melt the coconut oil over low heat and cook biscuit-sized pancakes, covered, for 3 minutes, until nearly set.
    - Turn carefully, give them 1 minute more and serve with the raspberries.
- title: Pea and mint pancakes
  description: Sweet green pancakes made with gram flour and served with lemony watercress.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    peas: 260, thawed
    mint: 8
    water: 130
    gram-flour: 100
    baking-powder: 4
    salt: 1
    olive-oil: 10
    watercress: 50
    lemon-juice: 10
  steps:
    - Blend half the peas with the mint and water, then stir in the gram flour, baking powder, salt and whole peas.
    - Fry spoonfuls in the oil over medium heat for 3 minutes a side, until no wet batter shows when pressed.
    - Serve under the watercress, tossed with the lemon juice.
- title: Coconut pancakes with seared pineapple
  description: Rice flour and coconut pancakes with caramelised pineapple.
  cuisine: everyday
  meal: breakfast
  servings: 3
  minutes: 30
  cover: pancakes
  ingredients:
    rice-flour: 120
    tapioca-flour: 30
    desiccated-coconut: 25
    baking-powder: 8
    light-coconut-milk: 260
    brown-sugar: 24
    coconut-oil: 10
    pineapple: 300, sliced
  steps:
    - Whisk the rice flour, tapioca flour, desiccated coconut, baking powder, coconut milk and half the sugar, and stand for 10 minutes.
    - Cook small pancakes in the coconut oil over medium heat for 2 minutes a side, until pale gold.
    - Sprinkle the pineapple with the remaining sugar, sear over high heat for 2 minutes a side and lay it on top.
- title: Peanut butter pancakes with warm strawberries
  description: Fluffy peanut pancakes under a quick, jammy strawberry sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    strawberries: 200, chopped
    sugar: 14
    peanut-butter: 40
    soya-milk: 220
    self-raising-flour: 105
    groundnut-oil: 5
  steps:
    - Bubble the strawberries and sugar over medium heat for 6 minutes, until syrupy.
    - Whisk the peanut butter into the soya milk, then stir in the flour, leaving a few lumps.
    - Cook ladlefuls in the oil over medium-low heat for 2 minutes a side, watching as they brown quickly, and pour the sauce over.
- title: Soaked quinoa pancakes with orange
  description: Whole quinoa blended with banana into a tender, flourless batter.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 260
  cover: pancakes
  ingredients:
    quinoa-dry: 130
    banana: 100
    rice-milk: 100
    baking-powder: 5
    orange-zest: 3
    sunflower-oil: 10
    orange: 200, segmented
  steps:
    - Soak the quinoa for 4 hours, then rinse and drain it well.
    - Blend it with the banana, rice milk, baking powder and orange zest for 2 minutes, until no grains remain.
    - Fry small rounds in the oil over medium heat for 3 minutes a side, until set and speckled, and top with the orange segments.
- title: Oat crepes with yogurt and cherries
  description: Thin oat pancakes rolled around thick yogurt and warm cherries.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 30
  cover: wrap
  ingredients:
    oat-flour: 70
    cornflour: 14
    soya-milk: 230
    rapeseed-oil: 5
    cherries: 160, stoned
    soya-yogurt: 240
    soya-protein-powder: 34
  steps:
    - Whisk the oat flour, cornflour and soya milk and rest for 10 minutes.
    - Brush a non-stick pan with the oil and cook thin crepes over medium heat for 2 minutes, until the edges lift, then flip for 30 seconds.
    - Soften the cherries in the hot pan for 2 minutes.
    - Thicken the yogurt with the protein powder, spread it on the crepes and roll up with the cherries.
- title: Cinnamon protein waffles
  description: Crisp wholemeal waffles with cinnamon, apple sauce and yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    wholemeal-flour: 90
    soya-protein-powder: 42
    baking-powder: 6
    cinnamon: 3
    soya-milk: 280
    apple-sauce: 160
    rapeseed-oil: 10
    soya-yogurt: 120
  steps:
    - Mix the flour, protein powder, baking powder and cinnamon, then whisk in the soya milk, a third of the apple sauce and half the oil.
    - Brush a hot waffle iron with the remaining oil and cook each waffle for 5 minutes, until the steam dies down.
    - Serve with the yogurt and the rest of the apple sauce.
- title: Savoury chickpea and chive waffles
  description: Golden gram flour waffles topped with avocado and tomato.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    gram-flour: 130
    baking-powder: 5
    garlic-powder: 1
    salt: 1
    water: 180
    chives: 12, snipped
    olive-oil: 12
    avocado: 80, diced
    tomato: 150, diced
  steps:
    - Whisk the gram flour, baking powder, garlic powder, salt, water, chives and half the oil, and let it sit while the waffle iron heats.
    - Grease the iron with the remaining oil and cook for 5 to 6 minutes, until the waffles release easily.
    - Tumble the avocado and tomato over them.
- title: Cornmeal and spring onion griddle cakes
  description: Crunchy-edged corn cakes served with warm black beans and salsa.
  cuisine: everyday
  meal: breakfast
  servings: 3
  minutes: 25
  cover: pancakes
  ingredients:
    cornmeal: 150
    salt: 1.5
    water: 300, boiling
    spring-onion: 50, sliced
    frozen-sweetcorn: 100, thawed
    rapeseed-oil: 18
    black-beans-cooked: 240
    salsa: 120
  steps:
    - Beat the boiling water into the cornmeal and salt, stand for 5 minutes and add the spring onion and sweetcorn.
    - Pat spoonfuls flat in the oil over medium heat and cook for 5 minutes a side, until crusty.
    - Warm the beans in the salsa for 3 minutes and spoon over the cakes.
- title: Silken tofu eggy bread with berries
  description: Wholemeal bread soaked in a cinnamon tofu custard and fried until golden.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    silken-tofu: 200
    soya-milk: 120
    soya-protein-powder: 24
    cinnamon: 2
    maple-syrup: 16
    wholemeal-bread: 150, slightly stale
    rapeseed-oil: 6
    frozen-berries: 140
  steps:
    - Blend the tofu, soya milk, protein powder, cinnamon and maple syrup and soak the bread in it for 2 minutes a side.
    - Fry in the oil in a non-stick pan over medium heat for 4 minutes a side, not moving it until a crust forms.
    - Meanwhile, simmer the berries for 4 minutes, until saucy, and pour them over.
- title: Savoury gram flour eggy bread
  description: Sourdough in a peppery chickpea batter, with tomatoes fried alongside.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    gram-flour: 60
    oat-milk: 150
    nutritional-yeast: 10
    black-salt: 0.7
    black-pepper: 0.5
    sourdough-bread: 140, sliced
    olive-oil: 12
    tomato: 200, halved
  steps:
    - Whisk the gram flour, oat milk, nutritional yeast, black salt and pepper in a shallow dish and turn the bread in it until sodden.
    - Lay the slices in the oil over medium heat with the tomatoes cut side down beside them.
    - Cook for 4 minutes a side, until the batter is browned and dry, and squash the tomatoes on top.
- title: Tray-baked berry pancake
  description: One big oven pancake, cut into squares so that everyone eats at once.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 25
  cover: bars
  ingredients:
    soya-milk: 380
    cider-vinegar: 10
    sunflower-oil: 25
    plain-flour: 240
    baking-powder: 12
    sugar: 35
    frozen-berries: 220
    soya-yogurt: 240
  steps:
    - Curdle the soya milk with the vinegar for 2 minutes, then whisk in the oil, flour, baking powder and sugar.
    - Spread a finger deep in a lined tray and scatter with the berries, still frozen.
    - Bake at 220°C (425°F) for 15 minutes, until the centre bounces back, and serve in squares with the yogurt.
- title: Courgette and edamame breakfast fritters
  description: Green, nubbly fritters with a lemon yogurt for dipping.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    courgette: 220, grated
    salt: 1.8
    edamame: 240
    gram-flour: 55
    nutritional-yeast: 14
    olive-oil: 6
    soya-yogurt: 120
    lemon-zest: 2
  steps:
    - Toss the courgette with the salt and leave it to weep while you boil the edamame for 5 minutes.
    - Crush the drained beans and mix with the courgette, its liquid, the gram flour and nutritional yeast.
    - Fry flattened spoonfuls in the oil over medium heat for 4 minutes a side, until firm.
    - Serve with the yogurt, mixed with the lemon zest.
- title: Smoked tofu and potato breakfast cakes
  description: Last night's potatoes mashed with grated smoked tofu, mustard and chives.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: fritters
  ingredients:
    potato-boiled: 240
    smoked-tofu: 260, grated
    gram-flour: 20
    wholegrain-mustard: 10
    chives: 10, snipped
    rapeseed-oil: 6
    spinach: 160
  steps:
    - Mash the potato and knead in the tofu, gram flour, mustard and chives.
    - Press into thin cakes and fry in the oil over medium heat for 5 minutes a side, until deeply crusted.
    - Wilt the spinach in the same pan for 1 minute and sit the cakes on it.
