- title: Banana and oat lunchbox muffins
  description: Sturdy, nut-free muffins that get most of their sweetness from the fruit.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 30
  cover: muffins
  ingredients:
    banana: 360, very ripe
    oat-milk: 150
    sunflower-oil: 55
    brown-sugar: 45
    self-raising-flour: 200
    rolled-oats: 100
    cinnamon: 3
  steps:
    - Mash the banana until runny and beat in the oat milk, oil and sugar.
    - Fold in the flour, cinnamon and most of the oats, spoon into paper cases and top with the other oats.
    - Bake at 190°C (375°F) for 20 minutes, until risen and springy.
- title: Raspberry protein muffins
  description: Soft vanilla muffins with tart pockets of raspberry.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 30
  cover: muffins
  ingredients:
    plain-flour: 120
    soya-protein-powder: 75
    baking-powder: 8
    sugar: 45
    soya-milk: 270
    apple-sauce: 120
    rapeseed-oil: 12
    vanilla-extract: 6
    raspberries: 140
  steps:
    - Whisk the flour, protein powder, baking powder and sugar together.
    - Stir in the soya milk, apple sauce, oil and vanilla, and layer the batter with the raspberries in silicone muffin cups.
    - Bake at 180°C (350°F) for 21 minutes, taking them out as soon as the tops are firm so that they stay moist.
- title: Carrot and sultana wholemeal muffins
  description: Spiced muffins with sultanas plumped in orange juice.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 40
  cover: muffins
  ingredients:
    sultanas: 90
    orange-juice: 220, warm
    carrot: 220, finely grated
    rapeseed-oil: 70
    brown-sugar: 80
    wholemeal-flour: 260
    baking-powder: 12
    mixed-spice: 5
  steps:
    - Soak the sultanas in the orange juice for 10 minutes, then add the carrot, oil and sugar.
    - Mix in the flour, baking powder and mixed spice until no dry patches show.
    - Fill lined muffin holes and bake at 190°C (375°F) for 23 minutes, until a skewer comes out clean.
- title: Chocolate courgette muffins
  description: Dark, damp muffins in which nobody spots the courgette.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 35
  cover: muffins
  ingredients:
    courgette: 260, finely grated
    sugar: 120
    oat-milk: 160
    sunflower-oil: 65
    self-raising-flour: 230
    cocoa-powder: 40
    dark-chocolate: 60, chopped
  steps:
    - Stir the courgette with the sugar and leave for 5 minutes to draw out its juice, then add the oat milk and oil.
    - Sift in the flour and cocoa and fold together with the chocolate.
    - Bake in muffin cases at 180°C (350°F) for 23 minutes, until the tops crack.
- title: Apple and buckwheat muffins
  description: Rustic, wheat-free muffins with chunks of apple and crunchy sugar lids.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 40
  cover: muffins
  ingredients:
    ground-flaxseed: 22
    rice-milk: 180
    apple-sauce: 140
    sunflower-oil: 50
    demerara-sugar: 80
    buckwheat-flour: 220
    baking-powder: 10
    apple: 220, diced
  steps:
    - Let the flaxseed thicken in the rice milk for 5 minutes, then whisk in the apple sauce, oil and most of the sugar.
    - Add the buckwheat flour, baking powder and apple, divide between cases and sprinkle with the remaining sugar.
    - Bake at 180°C (350°F) for 25 minutes, until firm, and cool in the tin as they are fragile when hot.
- title: Pear and ginger muffins
  description: Sticky spelt muffins with two kinds of ginger.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 35
  cover: muffins
  ingredients:
    golden-syrup: 110
    coconut-oil: 55
    ginger: 15, grated
    oat-milk: 160
    spelt-flour: 240
    ground-ginger: 5
    baking-powder: 11
    pear: 260, diced
  steps:
    - Melt the syrup and coconut oil with the fresh ginger over low heat, then add the oat milk.
    - Pour into the flour, ground ginger and baking powder, stir briefly and add the pear.
    - Spoon into a lined muffin tin and bake at 190°C (375°F) for 22 minutes, until deep gold.
- title: Orange and almond mini muffins
  description: Tiny flourless cakes, moist with honey and orange.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 25
  cover: muffins
  ingredients:
    egg: 100
    honey: 60
    orange-zest: 6
    orange-juice: 40
    ground-almonds: 160
    baking-powder: 4
  steps:
    - Whisk the eggs, honey and orange zest for 2 minutes, until pale and foamy.
    - Fold in the orange juice, ground almonds and baking powder.
    - Bake in mini muffin cases at 170°C (340°F) for 14 minutes, until just firm to a fingertip.
- title: Peanut butter blender muffins
  description: Chickpeas, banana and peanut butter bake into fudgy little cakes.
  cuisine: everyday
  meal: snack
  servings: 9
  minutes: 30
  cover: muffins
  ingredients:
    chickpeas-cooked: 240
    banana: 200
    peanut-butter: 110
    maple-syrup: 55
    baking-powder: 7
    roasted-peanuts: 20, chopped
  steps:
    - Blend the chickpeas, banana, peanut butter and maple syrup until perfectly smooth, then pulse in the baking powder.
    - Half fill muffin cases and sprinkle with the peanuts.
    - Bake at 180°C (350°F) for 22 minutes, until puffed. They settle and firm up as they cool.
- title: Sweet potato and date muffins
  description: Tender amber muffins with toffee-like pieces of date.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 35
  cover: muffins
  ingredients:
    dates: 150, chopped
    almond-milk: 230, hot
    sweet-potato-baked: 240, flesh only
    olive-oil: 50
    plain-flour: 210
    baking-powder: 11
    nutmeg: 1
  steps:
    - Blend half the dates with the hot almond milk, sweet potato and oil.
    - Fold the puree into the flour, baking powder and nutmeg with the remaining dates.
    - Scoop into cases and bake at 190°C (375°F) for 24 minutes, until a cocktail stick comes out dry.
- title: Spinach and feta muffins
  description: Savoury green-flecked muffins, best slightly warm.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 35
  cover: muffins
  ingredients:
    egg: 100
    semi-skimmed-milk: 220
    olive-oil: 45
    self-raising-flour: 260
    spinach: 130, finely shredded
    dried-dill: 2
    feta: 130, crumbled
  steps:
    - Beat the eggs, milk and oil in a jug.
    - Toss the flour with the spinach, dill and most of the feta, and stir in the liquid with a few strokes.
    - Divide between silicone muffin cups, dot with the remaining feta and bake at 190°C (375°F) for 22 minutes, until the cheese colours.
- title: Chickpea flour and vegetable muffins
  description: Light, savoury cups of peas and red pepper for lunchboxes.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 40
  cover: muffins
  ingredients:
    gram-flour: 150
    nutritional-yeast: 36
    baking-powder: 5
    salt: 2
    water: 270
    peas: 150
    red-pepper: 90, finely diced
    spring-onion: 40, sliced
  steps:
    - Whisk the gram flour, nutritional yeast, baking powder and salt with the water to a pouring batter.
    - Share the peas, pepper and spring onion between silicone muffin cups and pour the batter over.
    - Bake at 200°C (400°F) for 26 minutes, until split on top, and wait 5 minutes before turning out.
- title: Sun-dried tomato and olive muffins
  description: Olive oil muffins with a little cornmeal crunch and the flavours of pizza.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 30
  cover: muffins
  ingredients:
    plain-flour: 200
    cornmeal: 60
    baking-powder: 11
    dried-oregano: 3
    oat-milk: 270
    olive-oil: 55
    sun-dried-tomatoes: 55, chopped
    black-olives: 60, sliced
  steps:
    - Combine the flour, cornmeal, baking powder and oregano and make a well.
    - Pour in the oat milk and oil, add the tomatoes and olives and mix to a lumpy batter.
    - Bake in a lined muffin tin at 200°C (400°F) for 19 minutes, until crisp at the rims.
- title: Honey and yogurt bran muffins
  description: Soft, malty bran muffins with chopped prunes.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 40
  cover: muffins
  ingredients:
    wheat-bran: 90
    plain-yogurt: 340
    egg: 100
    honey: 110
    sunflower-oil: 55
    wholemeal-flour: 150
    bicarbonate-of-soda: 5
    prunes: 110, chopped
  steps:
    - Soften the bran in the yogurt for 10 minutes, then beat in the eggs, honey and oil.
    - Fold in the flour, bicarbonate of soda and prunes and fill muffin cases straight away.
    - Bake at 190°C (375°F) for 18 minutes, until well browned and bouncy.
- title: Mocha protein muffins
  description: Bittersweet coffee and cocoa muffins with a brownie-like middle.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 30
  cover: muffins
  ingredients:
    silken-tofu: 220
    coffee: 190, strong and cooled
    brown-sugar: 65
    oat-flour: 100
    soya-protein-powder: 65
    cocoa-powder: 25
    baking-powder: 8
    dark-chocolate: 20, chopped
  steps:
    - Liquidise the tofu with the coffee and sugar.
    - Stir into the oat flour, protein powder, cocoa and baking powder, spoon into silicone cups and top with the chocolate.
    - Bake at 180°C (350°F) for 19 minutes, until a skewer brings out only damp crumbs.
- title: Seed and oat loaf
  description: A dense, no-knead loaf that is nearly all seeds, for slicing thinly and toasting.
  cuisine: everyday
  meal: snack
  servings: 14
  minutes: 240
  cover: loaf
  ingredients:
    rolled-oats: 170
    sunflower-seeds: 110
    pumpkin-seeds: 90
    ground-flaxseed: 80
    chia-seeds: 40
    salt: 4
    water: 380
    black-treacle: 20
  steps:
    - Mix the oats, sunflower seeds, pumpkin seeds, flaxseed, chia and salt, then stir in the water and treacle.
    - Press into a lined loaf tin and leave for 2 hours, until solid.
    - Bake at 180°C (350°F) for 30 minutes, turn out and bake on the shelf for 35 minutes more. Cool fully before slicing.
- title: Red lentil and yogurt rolls
  description: Soft, flourless rolls made from soaked lentils and topped with nigella.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 225
  cover: muffins
  ingredients:
    red-lentils-dry: 250
    soya-yogurt: 160
    soya-protein-powder: 30
    ground-flaxseed: 24
    salt: 2.5
    baking-powder: 9
    nigella-seeds: 4
  steps:
    - Soak the lentils for 3 hours, drain well and process with the yogurt to a smooth paste.
    - Mix in the protein powder, flaxseed, salt and baking powder and leave for 10 minutes to stiffen.
    - Shape one roll per serving with wet hands, sprinkle with the nigella seeds and bake on a lined tray at 190°C (375°F) for 28 minutes, until cracked and golden.
- title: Banana and oat cookies
  description: Soft, chewy cookies from one bowl, with raisins and coconut.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 22
  cover: cookies
  ingredients:
    banana: 230, very ripe
    rolled-oats: 120
    raisins: 40
    desiccated-coconut: 20
    vanilla-extract: 3
  steps:
    - Mash the banana with the vanilla and stir in the oats, raisins and coconut.
    - Drop spoonfuls on a lined tray and flatten them, as they will not spread.
    - Bake at 180°C (350°F) for 15 minutes, until golden underneath.
- title: Smoked tofu and chive muffins
  description: Scone-like savoury muffins with smoky little cubes all through.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 35
  cover: muffins
  ingredients:
    smoked-tofu: 160, finely diced
    rapeseed-oil: 14
    wholemeal-flour: 160
    nutritional-yeast: 35
    baking-powder: 8
    soya-milk: 260
    dijon-mustard: 14
    chives: 14, snipped
  steps:
    - Fry the tofu in the oil over medium-high heat for 5 minutes, until chewy.
    - Mix the flour, nutritional yeast and baking powder and stir in the soya milk, mustard, chives and the tofu with its oil.
    - Bake in silicone muffin cups at 190°C (375°F) for 22 minutes, until craggy and browned.
