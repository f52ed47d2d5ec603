- title: Crêpes with chestnut cream
  description: Lacy eggless crêpes folded around a quick Ardèche-style vanilla chestnut spread.
  cuisine: french
  meal: breakfast
  servings: 4
  minutes: 30
  cover: wrap
  ingredients:
    plain-flour: 170
    cornflour: 30
    soya-milk: 600
    chestnuts-cooked: 180
    brown-sugar: 40
    vanilla-extract: 4
    sunflower-oil: 25
  steps:
    - Whisk the flour and cornflour with three quarters of the soya milk and half the oil to a thin batter.
    - Simmer the chestnuts, sugar and remaining milk for 5 minutes and blend with the vanilla.
    - Wipe a pan with the remaining oil, swirl in a film of batter and cook over medium-high heat for a minute a side, until freckled.
    - Spread each crêpe with the cream and fold into quarters.
- title: Galette complète with mushrooms
  description: A Breton buckwheat pancake folded square around egg and melted cheese.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 25
  cover: wrap
  ingredients:
    buckwheat-flour: 85
    water: 200
    egg: 110
    swiss-cheese: 60, grated
    mushrooms: 140, sliced
    butter: 18
    salt: 1
  steps:
    - Beat the buckwheat flour, water and salt hard for 2 minutes. Let it stand while you brown the mushrooms in half the butter.
    - Grease a wide pan with the remaining butter, spread a ladle of batter thinly and cook over high heat for 2 minutes, until full of holes.
    - Lower the heat, crack an egg in the centre and surround with cheese and mushrooms. When the white sets, after about 3 minutes, fold in the sides.
- title: Omelette aux fines herbes
  description: A pale, soft rolled omelette flecked with chives, parsley and tarragon.
  cuisine: french
  meal: breakfast
  servings: 1
  minutes: 5
  cover: tacos
  ingredients:
    egg: 150
    butter: 10
    chives: 3, snipped
    parsley: 3, chopped
    dried-tarragon: 0.3
    baguette: 50
    salt: 0.3
  steps:
    - Beat the eggs with the chives, parsley, tarragon and salt until no streaks remain.
    - Pour into the foaming butter over medium-high heat and stir fast for 30 seconds, until creamy, then leave for 10 seconds.
    - Tilt the pan, roll the omelette onto a plate and eat with the baguette.
- title: Oeufs en cocotte with leeks
  description: Eggs baked in ramekins over buttery leeks and crème fraîche.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pudding
  ingredients:
    egg: 200
    leek: 160, finely sliced
    creme-fraiche: 50
    butter: 10
    nutmeg: 0.2
    baguette: 90, in toasted fingers
  steps:
    - Soften the leek in the butter over medium-low heat for 8 minutes and share between ramekins.
    - Break in the eggs and top with the crème fraîche and nutmeg.
    - Bake in a hot bain-marie at 180°C (350°F) for 13 minutes, until the whites are just firm. Dip in the baguette.
- title: Oeufs brouillés with chanterelles
  description: Slow-stirred eggs as smooth as custard, topped with golden mushrooms.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    egg: 240
    chanterelles: 150
    shallot: 25, minced
    unsalted-butter: 22
    single-cream: 20
    sourdough-bread: 90, toasted
    salt: 1
  steps:
    - Sauté the chanterelles and shallot in half the butter over high heat for 4 minutes.
    - Whisk the eggs with the salt and remaining butter in a small saucepan over very low heat for 8 minutes, until they thicken into tiny curds.
    - Stop the cooking with the cream, spoon onto the bread and add the mushrooms.
- title: Pain perdu with caramelised apples
  description: Stale baguette soaked in vanilla custard and fried, with Normandy-style apples.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    baguette: 140, stale, thickly sliced
    oat-milk: 200
    gram-flour: 25
    vanilla-extract: 4
    apple: 240, in wedges
    sugar: 22
    vegan-butter: 22
  steps:
    - Whisk the oat milk, gram flour and vanilla and soak the baguette in it for 5 minutes, turning.
    - Meanwhile, cook the apples with the sugar and half the vegan butter over medium-high heat for 6 minutes, until toffee-edged.
    - Fry the bread in the remaining butter over medium heat for 3 minutes a side and tip the apples over.
- title: Matefaim, Lyonnais pear pancake
  description: One thick, fruit-filled pancake, named for its power to beat hunger.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    spelt-flour: 120
    almond-milk: 170
    ground-flaxseed: 10
    baking-powder: 5
    pear: 250, thinly sliced
    sugar: 22
    rapeseed-oil: 14
  steps:
    - Mix the flour, flaxseed, baking powder, almond milk and half the sugar to a heavy batter and fold in the pears.
    - Spread in the hot oil in a frying pan, cover and cook over low heat for 10 minutes, until the top loses its shine.
    - Flip using a plate, cook for 6 minutes more and sprinkle with the remaining sugar.
- title: Radish tartine with herbed bean butter
  description: Peppery breakfast radishes on rye with a smooth chive and flageolet-style spread.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    rye-bread: 130, sliced
    haricot-beans-cooked: 170
    vegan-butter: 15, soft
    lemon-juice: 8
    chives: 6, snipped
    radish: 120, thinly sliced
    cress: 10
  steps:
    - Blend the beans with the vegan butter and lemon juice until whipped, then stir in the chives.
    - Toast the rye bread lightly and let it cool for a minute before spreading.
    - Overlap the radishes on top like scales and finish with the cress.
- title: Croûte aux champignons
  description: Jura mushrooms in a mustardy cream, soaking into fried country bread.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    mushrooms: 320, quartered
    shallot: 40, chopped
    soya-cream: 100
    wholegrain-mustard: 8
    wholemeal-bread: 130, thickly sliced
    rapeseed-oil: 18
    parsley: 6, chopped
  steps:
    - Fry the bread in half the oil over medium heat for 2 minutes a side and put it on plates.
    - Turn the heat to high and cook the mushrooms and shallot in the remaining oil for 6 minutes, until browned.
    - Bubble with the soya cream and mustard for a minute, add the parsley and spoon over the bread.
- title: Basque piperade with silken tofu
  description: Soft tofu curds folded through jammy peppers, onion and tomato.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    silken-tofu: 320, drained
    green-pepper: 220, sliced
    onion: 100, sliced
    tomato: 250, chopped
    potato-boiled: 200, diced
    paprika: 2
    cayenne: 0.2
    olive-oil: 22
    black-salt: 2
  steps:
    - Cook the pepper and onion in the oil over medium heat for 10 minutes, until limp.
    - Add the tomatoes, potato, paprika and cayenne and reduce for 10 minutes, until no liquid pools.
    - Drop in spoonfuls of tofu, season with the black salt and fold gently for 4 minutes, until hot.
- title: Pain d'épices
  description: Dijon's dense rye spice loaf, cut in thick slices for breakfast.
  cuisine: french
  meal: breakfast
  servings: 8
  minutes: 70
  cover: loaf
  ingredients:
    rye-flour: 220
    plain-flour: 130
    golden-syrup: 220
    marmalade: 70
    oat-milk: 260
    baking-powder: 12
    aniseed: 3, ground
    mixed-spice: 6
  steps:
    - Warm the oat milk, golden syrup and marmalade until they melt together.
    - Beat into the rye flour, plain flour, baking powder, aniseed and mixed spice.
    - Bake in a lined loaf tin at 160°C (320°F) for 55 minutes, until dark and firm. It grows stickier if kept wrapped.
- title: Pompe à l'huile
  description: Provence's soft olive oil and orange bread, torn by hand and never cut.
  cuisine: french
  meal: breakfast
  servings: 6
  minutes: 210
  cover: flatbread
  ingredients:
    strong-white-flour: 350
    olive-oil: 75
    sugar: 65
    orange-juice: 60
    orange-zest: 6
    water: 125, lukewarm
    dried-yeast: 7
    salt: 3
  steps:
    - Knead the flour, sugar, yeast, salt, orange juice, zest and water, then work in nearly all the oil a little at a time. Leave for 2 hours.
    - Pat into a round as thick as a thumb, cut slits like spokes and pull them open. Prove for 1 hour.
    - Bake at 180°C (350°F) for 18 minutes, until light gold, and brush with the last of the oil.
- title: Bourriols with blueberry compote
  description: Yeasted Auvergne buckwheat pancakes with a spoonful of hot berries.
  cuisine: french
  meal: breakfast
  servings: 4
  minutes: 80
  cover: pancakes
  ingredients:
    buckwheat-flour: 240
    rice-milk: 480, lukewarm
    dried-yeast: 4
    blueberries: 320
    sugar: 35
    sunflower-oil: 22
    salt: 2
  steps:
    - Whisk the buckwheat flour, rice milk, yeast and salt and leave for 1 hour, until frothy.
    - Cook the blueberries with the sugar over medium heat for 6 minutes, until they pop.
    - Fry ladlefuls of batter in the oil over medium heat for 2 minutes, until pitted, then flip for 1 minute more. Serve with the compote.
- title: Gaudes, toasted cornmeal porridge
  description: A nutty-tasting porridge from Bresse, made by browning the maize first.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    cornmeal: 90
    rice-milk: 450
    water: 200
    prunes: 60, chopped
    pumpkin-seeds: 25
    salt: 0.5
  steps:
    - Stir the cornmeal in a dry saucepan over medium heat for 5 minutes, until it smells of popcorn.
    - Off the heat, whisk in the water, salt and most of the rice milk. Simmer with the prunes for 15 minutes, until smooth.
    - Pour the remaining cold milk around each bowlful and add the pumpkin seeds.
- title: Crique ardéchoise
  description: A crisp grated potato cake with garlic and parsley, served with chive yogurt.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    potato: 480, grated
    gram-flour: 35
    garlic: 4, crushed
    parsley: 10, chopped
    rapeseed-oil: 22
    soya-yogurt: 120
    chives: 5, snipped
    salt: 2
  steps:
    - Squeeze the potato lightly and mix with the gram flour, garlic, parsley and salt.
    - Pat into a thin cake in the hot oil and fry over medium heat for 8 minutes a side, until crunchy and cooked through.
    - Stir the chives into the soya yogurt and spoon onto the wedges.
- title: Farçous, Aveyron chard pancakes
  description: Small green market-day pancakes with a sweet piece of prune in each.
  cuisine: french
  meal: breakfast
  servings: 2
  minutes: 20
  cover: fritters
  ingredients:
    chard: 160, leaves only
    gram-flour: 110
    water: 110
    onion: 50
    parsley: 20
    prunes: 40, halved
    sunflower-oil: 18
    salt: 1
  steps:
    - Chop the chard, onion and parsley finely in a processor and stir in the gram flour, water and salt.
    - Drop spoonfuls into the oil over medium heat and press a piece of prune into each.
    - Fry for 4 minutes a side, until brown outside and no longer pasty within.
