- title: Maple pecan granola
  description: Slow-baked oats and pecans with a little salt, served with cold almond milk.
  cuisine: everyday
  meal: breakfast
  servings: 8
  minutes: 60
  cover: porridge
  ingredients:
    rolled-oats: 320
    pecans: 100, broken
    maple-syrup: 100
    rapeseed-oil: 40
    vanilla-extract: 6
    salt: 2
    almond-milk: 1200
  steps:
    - Toss the oats and pecans with the maple syrup, oil, vanilla and salt until every flake is damp.
    - Spread on a lined tray and bake at 150°C (300°F) for 35 minutes, turning once, until evenly golden.
    - Cool on the tray to crisp, store in a jar and serve with the almond milk.
- title: Tahini and sesame granola
  description: A nut-free granola that tastes like halva, with chewy pieces of fig.
  cuisine: everyday
  meal: breakfast
  servings: 8
  minutes: 50
  cover: porridge
  ingredients:
    tahini: 100
    maple-syrup: 90
    rolled-oats: 280
    sesame-seeds: 45
    cinnamon: 4
    dried-figs: 100, chopped
    oat-milk: 1200
  steps:
    - Warm the tahini and maple syrup over low heat until runny, then stir in the oats, sesame seeds and cinnamon.
    - Scatter in clumps over a lined tray and bake at 160°C (325°F) for 22 minutes, until dry and lightly browned.
    - Let it go cold, mix in the figs and eat with the oat milk.
- title: Chocolate buckwheat granola
  description: Very crunchy cocoa clusters that turn the milk chocolatey.
  cuisine: everyday
  meal: breakfast
  servings: 8
  minutes: 55
  cover: porridge
  ingredients:
    coconut-oil: 35
    maple-syrup: 100
    cocoa-powder: 30
    buckwheat-dry: 260
    sunflower-seeds: 80
    ground-flaxseed: 25
    puffed-rice: 40
    rice-milk: 1200
  steps:
    - Melt the coconut oil with the maple syrup and cocoa, and coat the buckwheat, sunflower seeds and flaxseed in it.
    - Press thinly onto a lined tray and bake at 150°C (300°F) for 30 minutes, until dry to the touch.
    - Cool completely, snap into pieces and toss with the puffed rice. Serve with the rice milk.
- title: Peanut butter granola clusters
  description: Big, salty-sweet nuggets to eat with banana and cold milk.
  cuisine: everyday
  meal: breakfast
  servings: 6
  minutes: 45
  cover: porridge
  ingredients:
    peanut-butter: 90
    golden-syrup: 60
    rolled-oats: 220
    peanuts: 40, chopped
    soya-milk: 900
    banana: 360
  steps:
    - Soften the peanut butter and syrup together over low heat and work in the oats and peanuts.
    - Squeeze into rough nuggets on a lined tray and bake at 160°C (325°F) for 20 minutes without stirring, until tan.
    - Leave until hard, then serve with the soya milk and freshly sliced banana.
- title: Frying pan granola with yogurt
  description: A small batch of warm, crackly oats made while the kettle boils.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    coconut-oil: 6
    rolled-oats: 60
    pumpkin-seeds: 25
    maple-syrup: 20
    soya-yogurt: 350
    nectarine: 200, sliced
  steps:
    - Stir the oats and pumpkin seeds in the coconut oil over medium heat for 4 minutes, until toasted.
    - Add the maple syrup, let it sizzle for 1 minute and tip onto a plate to crisp for 5 minutes.
    - Scatter over bowls of yogurt and nectarine.
- title: Ginger and coconut quinoa granola
  description: An oat-free granola of crackling quinoa, seeds and coconut.
  cuisine: everyday
  meal: breakfast
  servings: 6
  minutes: 50
  cover: porridge
  ingredients:
    quinoa-dry: 160, rinsed and patted dry
    pumpkin-seeds: 80
    chia-seeds: 25
    ground-ginger: 5
    agave-syrup: 65
    sunflower-oil: 15
    desiccated-coconut: 40
    rice-milk: 900
  steps:
    - Mix the quinoa, pumpkin seeds, chia and ginger with the agave and oil and spread thinly on a lined tray.
    - Bake at 160°C (325°F) for 20 minutes, stir in the coconut and bake for 6 minutes more, until golden.
    - Crumble once cold and serve with the rice milk.
- title: Crunchy cinnamon soy granola
  description: Dry soya mince bakes into a light, crisp cereal with cinnamon and maple.
  cuisine: everyday
  meal: breakfast
  servings: 6
  minutes: 35
  cover: porridge
  ingredients:
    apple-sauce: 80
    maple-syrup: 70
    rapeseed-oil: 15
    cinnamon: 7
    soya-mince-dry: 190, unflavoured
    puffed-rice: 50
    soya-milk: 1200
    strawberries: 480, halved
  steps:
    - Whisk the apple sauce, maple syrup, oil and cinnamon and toss the dry soya mince through until coated.
    - Bake on a lined tray at 150°C (300°F) for 22 minutes, stirring twice, until dry and a shade darker.
    - Cool, mix with the puffed rice and serve with the soya milk and strawberries.
- title: Seeded muesli with apricots
  description: An unsweetened, nut-free muesli with three kinds of seed.
  cuisine: everyday
  meal: breakfast
  servings: 8
  minutes: 15
  cover: porridge
  ingredients:
    rolled-oats: 320
    dried-apricots: 140
    pumpkin-seeds: 60
    sunflower-seeds: 50
    ground-flaxseed: 35
    wheat-germ: 40
    oat-milk: 1300
  steps:
    - Chop the apricots with a handful of the oats, which stops them sticking to the knife.
    - Shake them in a large jar with the remaining oats, the pumpkin seeds, sunflower seeds, flaxseed and wheat germ.
    - To serve, pour on the oat milk and let it soften for 10 minutes.
- title: Toasted hazelnut and cranberry muesli
  description: Dry-toasted oats and hazelnuts with tart cranberries and fresh apple.
  cuisine: everyday
  meal: breakfast
  servings: 6
  minutes: 25
  cover: porridge
  ingredients:
    rolled-oats: 250
    hazelnuts: 75
    dried-cranberries: 75
    wheat-bran: 25
    soya-milk: 1000
    apple: 400
  steps:
    - Toast the oats and hazelnuts at opposite ends of a tray at 180°C (350°F) for 10 minutes, until the nut skins split.
    - Rub the skins off in a tea towel, crush the nuts and mix with the cooled oats, cranberries and bran.
    - Serve with the soya milk, grating apple over each bowl.
- title: Soy yogurt bowl with berries and hemp
  description: Yogurt whisked extra thick and covered in berries and soft hemp seeds.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: porridge
  ingredients:
    soya-yogurt: 250
    soya-protein-powder: 18
    maple-syrup: 7
    raspberries: 60
    blueberries: 60
    hemp-seeds: 12
  steps:
    - Whisk the protein powder and maple syrup into the yogurt and leave for 2 minutes to thicken.
    - Press half the raspberries into it with the back of a spoon to make pink streaks.
    - Cover with the other raspberries, the blueberries and hemp seeds.
- title: Greek yogurt with honey-roasted grapes
  description: Hot, wrinkled grapes with thyme and walnuts over cold, thick yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 22
  cover: porridge
  ingredients:
    grapes: 260
    honey: 18
    thyme: 1
    walnuts: 25
    greek-yogurt: 340
  steps:
    - Roll the grapes in the honey and thyme in a small dish and roast at 210°C (410°F) for 12 minutes.
    - Add the walnuts and roast for 4 minutes more, until the grapes split.
    - Cool slightly and spoon over the yogurt with all the juices.
- title: Breakfast banana split
  description: A split banana loaded with yogurt, strawberries, peanut sauce and crushed cornflakes.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 6
  cover: porridge
  ingredients:
    banana: 240
    soya-yogurt: 260
    peanut-butter: 28
    water: 20, hot
    strawberries: 140, chopped
    cornflakes: 24
  steps:
    - Split the bananas lengthways and spoon the yogurt between the halves.
    - Stir the hot water into the peanut butter until it pours.
    - Top with the strawberries and peanut sauce and crush the cornflakes over everything.
- title: Apple crumble yogurt pots
  description: Warm stewed apple and a stovetop oat crumble layered with thick yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: pudding
  ingredients:
    apple: 240, peeled and chopped
    water: 40
    cinnamon: 2
    rolled-oats: 36
    vegan-butter: 6
    demerara-sugar: 10
    soya-yogurt: 400
    soya-protein-powder: 36
  steps:
    - Cook the apple, water and cinnamon in a covered pan over medium heat for 8 minutes, until collapsing.
    - Fry the oats in the vegan butter with the sugar for 3 minutes, until golden, and cool on a plate.
    - Beat the yogurt with the protein powder and layer it in glasses with the apple, ending with the crumble.
- title: Grilled grapefruit with vanilla yogurt
  description: Bittersweet grapefruit with a ginger sugar crust, yogurt and pistachios.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    grapefruit: 400, peeled and thickly sliced
    demerara-sugar: 20
    ground-ginger: 1
    soya-yogurt: 360
    vanilla-extract: 4
    pistachios: 30, chopped
  steps:
    - Blot the grapefruit dry, lay it on foil and sprinkle with the sugar and ginger.
    - Grill close to a high heat for 4 minutes, until bubbling and scorched at the edges.
    - Stir the vanilla into the yogurt, slide the hot fruit on top and add the pistachios.
- title: Tea-soaked fruit compote with yogurt
  description: Prunes, apricots and figs plumped in black tea and orange zest.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 30
  cover: porridge
  ingredients:
    prunes: 100
    dried-apricots: 100
    dried-figs: 80, halved
    black-tea: 400
    orange-zest: 4, in strips
    soya-yogurt: 700
    sunflower-seeds: 40
  steps:
    - Simmer the prunes, apricots and figs in the tea with the orange zest over low heat for 12 minutes.
    - Cover and stand for 15 minutes, until the fruit is swollen and the tea syrupy.
    - Serve warm or chilled over the yogurt with the sunflower seeds.
- title: Tropical fruit salad with toasted coconut
  description: Papaya, pineapple and banana in passion fruit, with a crunchy seed topping.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    pumpkin-seeds: 35
    desiccated-coconut: 18
    passion-fruit: 50, pulp only
    lime-juice: 12
    papaya: 240, cubed
    pineapple: 220, cubed
    banana: 160, sliced
  steps:
    - Shake the pumpkin seeds in a dry pan over medium heat for 2 minutes, add the coconut and toast for 1 minute more.
    - Mix the passion fruit with the lime juice and turn the papaya, pineapple and banana in it.
    - Divide between bowls and add the warm topping.
- title: Whipped cottage cheese bowl with cherries
  description: Cottage cheese blended silky smooth, with cherries and flaked almonds.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 7
  cover: porridge
  ingredients:
    cottage-cheese: 300
    fat-free-greek-yogurt: 120
    honey: 16
    cherries: 220, stoned
    flaked-almonds: 18
  steps:
    - Blend the cottage cheese, yogurt and honey for a full minute, until no curds remain.
    - Tear the cherries in half over the bowls to catch their juice.
    - Spoon in the whipped cheese and finish with the almonds.
- title: Chocolate peanut yogurt bowl
  description: A thick cocoa yogurt with banana coins and crushed peanuts.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: porridge
  ingredients:
    banana: 90
    cocoa-powder: 7
    soya-protein-powder: 20
    soya-yogurt: 240
    roasted-peanuts: 12, crushed
  steps:
    - Mash half the banana to a puree in your bowl and work in the cocoa and protein powder.
    - Beat in the yogurt a little at a time, until smooth and mousse-like.
    - Slice the rest of the banana on top and sprinkle with the peanuts.
- title: Breakfast sweet potato with almond butter
  description: A fluffy sweet potato split and filled with almond butter, cinnamon and blueberries.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: stuffed
  ingredients:
    sweet-potato: 460, one per serving
    cinnamon: 2
    almond-butter: 40
    blueberries: 120
    hemp-seeds: 16
  steps:
    - Prick the sweet potatoes and microwave on full power for 8 to 10 minutes, turning once, until soft right through.
    - Split them and fork the cinnamon into the flesh.
    - Let the almond butter melt into the middle, then add the blueberries and hemp seeds.
- title: Peach and oat breakfast crisp
  description: Barely sweetened baked peaches under a loose almond and oat topping.
  cuisine: everyday
  meal: breakfast
  servings: 4
  minutes: 40
  cover: casserole
  ingredients:
    peach: 650, cut into wedges
    chia-seeds: 12
    rolled-oats: 130
    ground-almonds: 40
    coconut-oil: 22
    maple-syrup: 35
    soya-yogurt: 400
  steps:
    - Toss the peaches with the chia in a baking dish.
    - Rub the oats, ground almonds, coconut oil and maple syrup into damp crumbs and strew them over the fruit.
    - Bake at 180°C (350°F) for 28 minutes, until juice bubbles at the sides, and serve with the yogurt.
- title: Lemon tofu cream with warm blueberries
  description: A dense, tangy cream like quark, under blueberries hot from the pan.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    firm-tofu: 320
    soya-yogurt: 220
    lemon-juice: 25
    lemon-zest: 3
    agave-syrup: 24
    blueberries: 180
    hemp-seeds: 14
  steps:
    - Crumble the tofu into a blender with the yogurt, lemon zest, agave and most of the lemon juice and run for 2 minutes, until silky.
    - Heat the blueberries with the remaining juice over medium heat for 3 minutes, until a few burst.
    - Pour them over the cold cream and add the hemp seeds.
- title: Melon and mint yogurt bowl
  description: Chilled cantaloupe with mint sugar on lime-scented yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 8
  cover: porridge
  ingredients:
    mint: 5
    sugar: 8
    cantaloupe: 360, cubed
    soya-yogurt: 440
    soya-protein-powder: 30
    lime-zest: 2
    pumpkin-seeds: 20
  steps:
    - Pound the mint and sugar to a green sand and toss with the cantaloupe.
    - Stir the protein powder and lime zest briskly into the yogurt until smooth.
    - Heap the melon on the yogurt and finish with the pumpkin seeds.
