- title: Blueberry almond porridge
  description: Creamy oats rippled with burst blueberries and topped with toasted almonds.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    flaked-almonds: 25
    rolled-oats: 100
    almond-milk: 500
    cinnamon: 1
    blueberries: 160
    almond-butter: 15
    maple-syrup: 15
  steps:
    - Toast the flaked almonds in a dry saucepan over medium heat for 2 minutes, until golden, and tip them out.
    - Add the oats, almond milk and cinnamon to the pan and simmer for 5 minutes, stirring, until creamy.
    - Stir in half the blueberries and cook for 1 minute, until they begin to burst.
    - Spoon into bowls and finish with the almond butter, remaining blueberries, toasted almonds and maple syrup.
- title: Carrot cake porridge
  description: Spiced oats with sweet grated carrot, plump raisins and a cool spoonful of yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    carrot: 130, finely grated
    soya-milk: 500
    raisins: 35
    mixed-spice: 2
    rolled-oats: 90
    soya-yogurt: 80
    walnuts: 20, broken
  steps:
    - Simmer the carrot in the soya milk with the raisins and mixed spice for 4 minutes, until the milk turns orange.
    - Add the oats and stir over medium-low heat for 6 minutes, until the carrot has lost its crunch.
    - Top each bowl with yogurt and walnuts.
- title: Apple and cinnamon porridge
  description: Half the apple melts into the oats and half goes on top in sticky cubes.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    apple: 260, cored
    rolled-oats: 100
    oat-milk: 480
    ground-flaxseed: 14
    brown-sugar: 12
    cinnamon: 3
    water: 30
  steps:
    - Grate half the apple into a pan, add the oats, oat milk and flaxseed and simmer gently for 6 minutes, until thick.
    - Dice the remaining apple and cook it with the sugar, cinnamon and water over medium heat for 5 minutes, until glazed.
    - Spoon the apple and its syrup over the porridge.
- title: Chocolate silken tofu porridge
  description: Blended tofu makes these cocoa oats as smooth as warm chocolate pudding.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    silken-tofu: 300
    soya-milk: 400
    cocoa-powder: 14
    soya-protein-powder: 20
    maple-syrup: 22
    rolled-oats: 75
    raspberries: 80
  steps:
    - Blend the tofu, soya milk, cocoa, protein powder and maple syrup until no white flecks remain.
    - Pour over the oats in a saucepan and stir over medium-low heat for 6 minutes, until glossy and thick.
    - Let it settle for a minute, then serve with the raspberries.
- title: Tahini and date porridge
  description: Dates dissolve into cardamom oats under a bittersweet drizzle of tahini.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    medjool-dates: 60, chopped
    water: 120
    rolled-oats: 90
    oat-milk: 380
    cardamom: 0.5, ground
    tahini: 30
    sesame-seeds: 8
  steps:
    - Simmer the dates in the water for 3 minutes, squashing them to a rough caramel.
    - Add the oats, oat milk and cardamom and cook over medium heat for 5 minutes, until the spoon leaves a trail.
    - Swirl the tahini through each bowl and sprinkle with the sesame seeds.
- title: Pear and ginger millet porridge
  description: Toasted millet simmered soft with fresh ginger and ripe pear.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    millet-dry: 100
    water: 300
    ginger: 8, grated
    rice-milk: 300
    pear: 240, diced
    pumpkin-seeds: 25
  steps:
    - Toast the millet in a dry saucepan over medium heat for 2 minutes, until it smells of popcorn.
    - Add the water and ginger, cover and simmer for 15 minutes.
    - Stir in the rice milk and most of the pear and cook uncovered for 10 minutes, until the grains burst and turn creamy.
    - Top with the remaining pear and the pumpkin seeds.
- title: Quinoa porridge with raspberries
  description: Vanilla-scented quinoa with crushed raspberries and hemp seeds.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    quinoa-dry: 110, rinsed
    water: 220
    soya-milk: 350
    vanilla-extract: 4
    raspberries: 150
    maple-syrup: 20
    hemp-seeds: 20
  steps:
    - Simmer the quinoa in the water, covered, for 10 minutes, until the pan is nearly dry.
    - Pour in the soya milk and vanilla and bubble gently for 10 minutes more, stirring, until loose and creamy.
    - Crush the raspberries with the maple syrup, ripple them through and scatter with the hemp seeds.
- title: Buckwheat porridge with roasted plums
  description: Earthy buckwheat under plums roasted with star anise until their juices run.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    plum: 260, halved and stoned
    brown-sugar: 18
    star-anise: 1
    buckwheat-dry: 120, rinsed
    almond-milk: 400
    water: 150
    hazelnuts: 20, chopped
  steps:
    - Roast the plums with the sugar and star anise at 200°C (400°F) for 18 minutes, until slumped.
    - Meanwhile, simmer the buckwheat in the almond milk and water for 18 minutes, then beat it until creamy.
    - Discard the star anise and spoon the plums, their juices and the hazelnuts over the porridge.
- title: Peanut butter and jam porridge
  description: Salty peanut oats with a pool of warm jam and fresh strawberries.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 8
  cover: porridge
  ingredients:
    rolled-oats: 50
    soya-milk: 260
    salt: 0.3
    peanut-butter: 20
    jam: 15
    strawberries: 60, chopped
  steps:
    - Microwave the oats, soya milk and salt in a deep bowl on full power for 3 minutes, stirring halfway, until thick.
    - Beat in the peanut butter while the oats are very hot.
    - Make a hollow in the middle, fill it with the jam and pile the strawberries around it.
- title: Savoury oats with mushrooms and smoked tofu
  description: Oats cooked like a quick risotto and heaped with browned mushrooms and tofu.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    olive-oil: 5
    chestnut-mushrooms: 200, sliced
    smoked-tofu: 180, diced
    thyme: 2, leaves only
    rolled-oats: 80
    water: 420
    salt: 1
    nutritional-yeast: 16
  steps:
    - Fry the mushrooms, tofu and thyme in the oil over high heat for 8 minutes, until well browned.
    - Meanwhile, simmer the oats with the water and salt for 5 minutes and beat in the nutritional yeast.
    - Ladle the oats into shallow bowls and scrape the mushrooms and tofu over them.
- title: Red lentil and oat savoury porridge
  description: A soft, golden bowl with cumin, spinach and juicy tomatoes.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    red-lentils-dry: 110, rinsed
    water: 700
    ground-cumin: 2
    rolled-oats: 40
    salt: 2
    spinach: 100
    nutritional-yeast: 18
    cherry-tomatoes: 120, quartered
    pumpkin-seeds: 12
  steps:
    - Simmer the lentils with the water and cumin for 14 minutes, until they start to fall apart.
    - Add the oats and salt and stir over low heat for 5 minutes.
    - Wilt in the spinach, add the nutritional yeast and top with the tomatoes and pumpkin seeds.
- title: Pumpkin porridge with pecans
  description: Deep orange oats with nutmeg and quickly candied pecans.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    pecans: 30
    maple-syrup: 28
    rolled-oats: 90
    pumpkin-puree: 180
    oat-milk: 420
    cinnamon: 2
    nutmeg: 0.4
  steps:
    - Stir the pecans and half the maple syrup in a saucepan over medium heat for 2 minutes, until sticky, then cool on baking paper.
    - In the same pan, simmer the oats, pumpkin, oat milk, cinnamon and nutmeg for 6 minutes, until thick.
    - Sweeten with the remaining syrup and break the pecans over the top.
- title: Coconut rice porridge with mango
  description: Flattened rice cooks in minutes into a gentle coconut porridge brightened with lime.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    flattened-rice: 90
    light-coconut-milk: 250
    rice-milk: 200
    mango: 220, diced
    lime-zest: 1
    hemp-seeds: 20
  steps:
    - Rinse the flattened rice in a sieve until just damp.
    - Simmer it in the coconut milk and rice milk over medium-low heat for 6 minutes, until the flakes swell and soften.
    - Toss the mango with the lime zest and heap it on the porridge with the hemp seeds.
- title: Caramelised banana porridge
  description: Plain, creamy oats topped with bananas fried to a toffee crust.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    rolled-oats: 90
    oat-milk: 460
    salt: 0.5
    coconut-oil: 6
    brown-sugar: 12
    banana: 220, halved lengthways
    sunflower-seeds: 16
  steps:
    - Bring the oats, oat milk and salt to a simmer and cook gently for 6 minutes, stirring now and then.
    - Melt the coconut oil and sugar in a frying pan over medium heat and fry the banana, cut side down, for 3 minutes, until amber.
    - Lay the banana on the porridge, toss the sunflower seeds in the sticky pan and scatter them over.
- title: Rhubarb and custard porridge
  description: Sharp pink rhubarb on oats thickened like vanilla custard.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    rhubarb: 220, cut into short lengths
    orange-juice: 50
    sugar: 30
    cornflour: 8
    soya-milk: 520
    rolled-oats: 80
    vanilla-extract: 6
  steps:
    - Cook the rhubarb with the orange juice and two-thirds of the sugar, covered, over low heat for 7 minutes, until tender.
    - Whisk the cornflour into the cold soya milk in another pan, then add the oats, vanilla and remaining sugar.
    - Stir over medium heat for 6 minutes, until it coats the spoon thickly, and serve under the rhubarb.
- title: Vanilla protein porridge with strawberries
  description: Smooth vanilla oats with strawberries steeped in lemon and maple.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 10
  cover: porridge
  ingredients:
    strawberries: 100, sliced
    maple-syrup: 8
    lemon-juice: 4
    rolled-oats: 42
    soya-milk: 320
    soya-protein-powder: 22
    vanilla-extract: 3
  steps:
    - Toss the strawberries with the maple syrup and lemon juice and leave them to turn juicy.
    - Simmer the oats in two-thirds of the soya milk for 5 minutes, until stiff.
    - Whisk the protein powder and vanilla into the remaining milk and beat it in off the heat, so that it stays smooth.
    - Spoon over the strawberries and their syrup.
- title: Golden turmeric porridge with apricots
  description: Sunny, gently peppery oats with dried apricots and pistachios.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    coconut-oil: 5
    turmeric: 1.5
    ground-ginger: 1
    black-pepper: 0.2
    rolled-oats: 100
    almond-milk: 520
    dried-apricots: 70, sliced
    pistachios: 20, chopped
  steps:
    - Warm the turmeric, ginger and pepper in the coconut oil over low heat for 30 seconds to take off their raw edge.
    - Add the oats, almond milk and apricots and simmer for 7 minutes, until the fruit is plump.
    - Serve scattered with the pistachios.
- title: Breakfast polenta with blackberries
  description: Soft, lemony polenta streaked purple with hot blackberries.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    rice-milk: 350
    water: 150
    polenta-dry: 90, quick-cook
    lemon-zest: 2
    blackberries: 180
    maple-syrup: 20
    sunflower-seeds: 25
  steps:
    - Bring the rice milk and water to a simmer, rain in the polenta and whisk over low heat for 6 minutes, until soft. Add the lemon zest.
    - Heat the blackberries with the maple syrup for 3 minutes, until they bleed.
    - Pour the polenta into bowls before it sets and top with the berries and sunflower seeds.
- title: Gingerbread porridge
  description: Dark, treacly oats with sultanas and crisp slices of pear.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    rolled-oats: 100
    ground-ginger: 3
    mixed-spice: 1
    soya-milk: 520
    black-treacle: 25
    sultanas: 25
    pear: 140, sliced
  steps:
    - Stir the oats, ginger and mixed spice in a dry pan over medium heat for 1 minute, until biscuity.
    - Add the soya milk, treacle and sultanas and simmer for 6 minutes, until thick and evenly brown.
    - Fan the pear over each bowl.
- title: Cheddar and spring onion porridge with a soft egg
  description: Cheesy, mustardy oats with a runny yolk to stir through.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    egg: 100
    rolled-oats: 90
    water: 280
    semi-skimmed-milk: 200
    spring-onion: 40, sliced
    cheddar: 45, grated
    dijon-mustard: 6
    black-pepper: 0.5
  steps:
    - Boil the eggs for 6 minutes, cool briefly under the tap and peel.
    - Meanwhile, simmer the oats with the water, milk and spring onion whites for 5 minutes, then melt in the cheddar and mustard.
    - Halve the eggs over the porridge and add the onion greens and pepper.
- title: Miso oats with edamame
  description: Savoury ginger oats with edamame, wobbly tofu and shreds of nori.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    rolled-oats: 65
    water: 420
    ginger: 6, grated
    edamame: 220
    miso: 22
    silken-tofu: 240, cubed
    nori: 2, shredded
    spring-onion: 20, sliced
  steps:
    - Simmer the oats, water, ginger and edamame for 6 minutes, until the beans are tender.
    - Turn the heat to its lowest, stir in the miso and rest the tofu on top, covered, for 2 minutes to warm through.
    - Serve with the nori and spring onion.
- title: Barley porridge with prunes and orange
  description: Chewy pearl barley slowly cooked with prunes, good reheated the next day.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 55
  cover: porridge
  ingredients:
    pearl-barley-dry: 200
    water: 650
    oat-milk: 600
    prunes: 120, halved
    cinnamon: 2
    orange: 280, segmented
    pumpkin-seeds: 40
  steps:
    - Simmer the barley in the water, covered, for 30 minutes, until almost tender and dry.
    - Add the oat milk, prunes and cinnamon and cook uncovered over low heat for 20 minutes, stirring often, until creamy.
    - Top with the orange segments and pumpkin seeds.
- title: Warm hemp and flax porridge
  description: A grain-free porridge of seeds that thickens in three minutes.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 7
  cover: porridge
  ingredients:
    hemp-seeds: 30
    ground-flaxseed: 15
    chia-seeds: 10
    rice-milk: 200
    cinnamon: 1
    apple-sauce: 50
    blueberries: 50
  steps:
    - Whisk the hemp, flaxseed, chia and cinnamon into the rice milk in a small pan.
    - Stir over medium-low heat for 3 minutes, until it bubbles and holds together, then stand for 2 minutes.
    - Swirl in the apple sauce and add the blueberries.
- title: Courgette bread porridge
  description: Finely grated courgette disappears into a big, cinnamon-sweet bowl of oats.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    courgette: 180, finely grated
    rolled-oats: 75
    soya-milk: 520
    cinnamon: 3
    currants: 25
    soya-protein-powder: 36
    maple-syrup: 14
    walnuts: 12, chopped
  steps:
    - Simmer the courgette, oats, cinnamon and currants in three-quarters of the soya milk for 7 minutes, until the courgette melts.
    - Mix the protein powder and maple syrup to a cream with the remaining milk.
    - Fold the cream into the porridge off the heat and top with the walnuts.
- title: Cherry Bakewell baked oats
  description: A soft almond bake studded with cherries and hiding little pockets of jam.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 40
  cover: casserole
  ingredients:
    rolled-oats: 180
    ground-almonds: 50
    baking-powder: 5
    almond-milk: 420
    maple-syrup: 30
    cherries: 260, stoned
    jam: 40
    flaked-almonds: 20
  steps:
    - Mix the oats, ground almonds and baking powder in a baking dish, then stir in the almond milk and maple syrup.
    - Push in the cherries and small blobs of jam and cover with the flaked almonds.
    - Bake at 180°C (350°F) for 30 minutes, until the centre is set and the almonds are golden.
- title: Banana bread baked oats
  description: Sliceable baked oats sweetened only with very ripe bananas and dates.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 40
  cover: casserole
  ingredients:
    banana: 360, very ripe
    oat-milk: 380
    ground-flaxseed: 20
    rolled-oats: 190
    baking-powder: 6
    mixed-spice: 3
    dates: 40, chopped
    sunflower-seeds: 30
  steps:
    - Mash two-thirds of the banana and whisk in the oat milk and flaxseed.
    - Fold in the oats, baking powder, mixed spice and dates and spread in a lined tin.
    - Slice the remaining banana over the top and add the sunflower seeds.
    - Bake at 180°C (350°F) for 30 minutes, until springy and browned at the edges.
- title: Lemon and blueberry baked protein oats
  description: Blended oats and yogurt baked into individual lemon sponges.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 30
  cover: pudding
  ingredients:
    rolled-oats: 80
    soya-protein-powder: 40
    baking-powder: 5
    soya-yogurt: 150
    soya-milk: 200
    maple-syrup: 25
    lemon-zest: 3
    blueberries: 120
  steps:
    - Grind the oats to flour in a blender, then blend in the protein powder, baking powder, yogurt, soya milk, maple syrup and lemon zest.
    - Pour into one ovenproof bowl per serving and drop in the blueberries.
    - Bake at 180°C (350°F) for 23 minutes, until domed but still slightly soft in the middle.
- title: Baked quinoa with apple and sultanas
  description: Quinoa and apples left to themselves in the oven until tender and toasty on top.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    quinoa-dry: 190, rinsed
    apple: 320, diced
    sultanas: 50
    rice-milk: 600
    apple-sauce: 120
    cinnamon: 4
    pumpkin-seeds: 50
  steps:
    - Spread the quinoa, apple and sultanas in a baking dish.
    - Whisk the rice milk with the apple sauce and cinnamon, pour it over and cover with foil.
    - Bake at 190°C (375°F) for 35 minutes, then uncover, add the pumpkin seeds and bake for 12 minutes more, until the liquid is absorbed.
- title: Cottage cheese porridge with peaches
  description: Cottage cheese melts into hot oats for a tangy, cheesecake-like bowl.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    rolled-oats: 80
    skimmed-milk: 380
    cottage-cheese: 240
    vanilla-extract: 3
    peach: 220, sliced
    honey: 12
  steps:
    - Cook the oats in the milk over medium heat for 5 minutes, until quite stiff.
    - Beat in the cottage cheese and vanilla and warm for 1 minute, until the curds soften.
    - Arrange the peach on top and trickle over the honey.
- title: Amaranth porridge with figs
  description: Tiny grains that keep a gentle pop, with fresh figs and a spoonful of tahini.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    amaranth-dry: 110
    water: 330
    rice-milk: 220
    orange-zest: 2
    fig: 160, quartered
    tahini: 24
    maple-syrup: 12
  steps:
    - Bring the amaranth and water to the boil, cover and cook over low heat for 20 minutes.
    - Add the rice milk and orange zest and stir for 6 minutes, until the grains are translucent.
    - Serve with the figs, drizzled with the tahini and maple syrup.
