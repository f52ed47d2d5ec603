- title: Peanut butter and banana overnight oats
  description: A thick, nutty jar sweetened with mashed banana.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    banana: 200
    peanut-butter: 32
    soya-milk: 280
    rolled-oats: 90
    chia-seeds: 12
    roasted-peanuts: 12, chopped
  steps:
    - Mash half the banana with the peanut butter and gradually loosen with the soya milk.
    - Stir in the oats and chia, divide between jars and refrigerate overnight.
    - Slice the remaining banana on top in the morning and add the peanuts.
- title: Tiramisu overnight oats
  description: Espresso-soaked oats under a vanilla cream and a thick dusting of cocoa.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: pudding
  ingredients:
    rolled-oats: 80
    espresso: 60, cooled
    soya-milk: 180
    maple-syrup: 24
    soya-yogurt: 260
    soya-protein-powder: 36
    vanilla-extract: 4
    cocoa-powder: 5
  steps:
    - Mix the oats with the espresso, soya milk and half the maple syrup and press into glasses.
    - Whisk the yogurt, protein powder, vanilla and remaining syrup until as thick as whipped cream, and spread it over the oats.
    - Cover and chill overnight, then sift over the cocoa just before eating.
- title: Strawberry cheesecake overnight oats
  description: Lemony cream cheese oats layered with crushed strawberries.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    cream-cheese: 40
    fat-free-greek-yogurt: 200
    honey: 20
    lemon-zest: 2
    semi-skimmed-milk: 160
    rolled-oats: 80
    strawberries: 220
  steps:
    - Beat the cream cheese with the yogurt, honey and lemon zest, then stir in the milk and oats.
    - Crush half the strawberries and layer them with the oats in jars.
    - Refrigerate overnight and top with the remaining strawberries, sliced.
- title: Black Forest overnight oats
  description: Cocoa oats with dark cherries, yogurt and chocolate shavings.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    cocoa-powder: 12
    maple-syrup: 18
    oat-milk: 260
    rolled-oats: 90
    cherries: 200, stoned and halved
    soya-yogurt: 120
    dark-chocolate: 14
  steps:
    - Work the cocoa and maple syrup to a paste with a splash of the oat milk, then whisk in the rest.
    - Fold in the oats and most of the cherries and leave, covered, in the fridge overnight.
    - Crown with the yogurt and remaining cherries and shave the chocolate over.
- title: Apple pie overnight oats
  description: Soft spiced apples on oats soaked with apple sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    apple: 220, diced
    raisins: 20
    mixed-spice: 2
    water: 40
    rolled-oats: 90
    oat-milk: 230
    apple-sauce: 80
    pecans: 22, crumbled
  steps:
    - Stew the apple, raisins and mixed spice in the water over medium heat for 6 minutes, until tender, and let them cool.
    - Combine the oats, oat milk and apple sauce in jars, spoon the fruit on top and chill overnight.
    - Add the pecans at the last moment so that they stay crisp.
- title: Pineapple and coconut overnight oats
  description: Coconut-milk oats with juicy pineapple and a lift of lime.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    rolled-oats: 90
    light-coconut-milk: 220
    pineapple-juice: 70
    chia-seeds: 12
    desiccated-coconut: 12
    pineapple: 200, diced
    lime-zest: 1
  steps:
    - Soak the oats and chia in the coconut milk and pineapple juice in the fridge overnight.
    - Toast the desiccated coconut in a dry pan over medium-low heat for 2 minutes, until sandy brown.
    - Pile the pineapple on the oats and sprinkle with the toasted coconut and lime zest.
- title: Lemon and poppy seed overnight oats
  description: Tangy, speckled oats that taste like a slice of drizzle cake.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    lemon-zest: 4
    sugar: 18
    soya-milk: 260
    soya-protein-powder: 34
    soya-yogurt: 200
    rolled-oats: 80
    poppy-seeds: 12
    lemon-juice: 20
  steps:
    - Rub the lemon zest into the sugar until damp and fragrant.
    - Whisk in the soya milk, protein powder and yogurt, then add the oats and poppy seeds.
    - Chill overnight and stir the lemon juice through in the morning.
- title: Green tea overnight oats with kiwi
  description: Light, fragrant oats soaked in green tea and topped with kiwi and pistachios.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    green-tea: 180, strong and hot
    rolled-oats: 90
    agave-syrup: 18
    soya-yogurt: 180
    kiwi: 160, sliced
    pistachios: 20, chopped
  steps:
    - Pour the tea over the oats, add the agave and leave for 20 minutes, until cool and swollen.
    - Fold in the yogurt, cover and refrigerate until morning.
    - Add the kiwi and pistachios only when serving, as kiwi turns yogurt bitter if it stands.
- title: Peach Melba overnight oats
  description: Vanilla oats with ripe peach and a fresh raspberry sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    rolled-oats: 95
    oat-milk: 290
    ground-flaxseed: 16
    vanilla-extract: 4
    raspberries: 130
    icing-sugar: 10
    peach: 220, sliced
  steps:
    - Shake the oats, oat milk, flaxseed and vanilla together in a large jar and refrigerate overnight.
    - Press the raspberries through a sieve and sweeten the sauce with the icing sugar.
    - Spoon the oats into bowls, lay the peach on top and pour the sauce over.
- title: Chocolate orange overnight oats
  description: Fudgy cocoa oats with orange zest and clementine segments.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    soya-milk: 400
    soya-protein-powder: 38
    cocoa-powder: 14
    dates: 35
    orange-zest: 4
    rolled-oats: 80
    clementine: 150, segmented
  steps:
    - Blend the soya milk, protein powder, cocoa, dates and orange zest for 1 minute to make a smooth chocolate milk.
    - Pour it over the oats, stir well and chill overnight, until thick enough to hold a spoon.
    - Serve with the clementine pressed into the top.
- title: Salted date caramel overnight oats
  description: Plain oats marbled with a sticky caramel of dates and sunflower seed butter.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    medjool-dates: 70
    water: 70, just boiled
    sunflower-seed-butter: 28
    salt: 0.8
    rolled-oats: 85
    oat-milk: 260
    chia-seeds: 10
  steps:
    - Soften the dates in the water for 10 minutes, then blend both with the sunflower seed butter and salt.
    - Stir the oats and chia into the oat milk and let them thicken for 10 minutes.
    - Spoon oats and caramel alternately into jars, drag a knife through and chill overnight.
- title: Buttermilk overnight oats with figs and honey
  description: Tangy soaked oats with chewy dried figs, walnuts and wheat germ.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    dried-figs: 55
    rolled-oats: 80
    wheat-germ: 14
    buttermilk: 360
    walnuts: 20
    honey: 16
  steps:
    - Snip the figs into slivers, discarding the stalks, and mix with the oats, wheat germ and buttermilk.
    - Cover and leave in the fridge overnight for the figs to plump.
    - Crumble the walnuts over each bowl and finish with the honey.
- title: Cookie dough overnight oats
  description: Blended oats and cashew butter that set into a spoonable dough with chocolate chunks.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: pudding
  ingredients:
    rolled-oats: 75
    soya-protein-powder: 44
    soya-milk: 340
    cashew-butter: 18
    brown-sugar: 16
    vanilla-extract: 5
    dark-chocolate: 14, chopped
  steps:
    - Pulse the oats to a coarse meal in a blender.
    - Add the protein powder, soya milk, cashew butter, sugar and vanilla and blend to a thick batter.
    - Stir in the chocolate, scrape into pots and refrigerate overnight, until doughy.
- title: Overnight buckwheat with pear and hazelnuts
  description: Soaked raw buckwheat whizzed into a cool, nutty cream.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    buckwheat-dry: 110
    pear: 260, cored
    almond-milk: 130
    dates: 25
    cardamom: 0.5, ground
    hazelnuts: 28, chopped
  steps:
    - Soak the buckwheat in the fridge overnight, then drain and rinse until it no longer feels slippery.
    - Blend two-thirds of it with half the pear, the almond milk, dates and cardamom until creamy.
    - Fold in the whole groats and top with the remaining pear, diced, and the hazelnuts.
- title: Vanilla chia pudding with crushed berries
  description: Softly set chia under berries that thaw overnight into their own sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: pudding
  ingredients:
    chia-seeds: 60
    rice-milk: 360
    vanilla-extract: 5
    frozen-berries: 200
    maple-syrup: 14
    pumpkin-seeds: 20
  steps:
    - Whisk the chia into the rice milk and vanilla, wait 10 minutes and whisk again to break up clumps.
    - Put the berries and maple syrup in a separate bowl and refrigerate both overnight.
    - Crush the berries with a fork and spoon them over the pudding with the pumpkin seeds.
- title: Mango and lime chia pudding
  description: Chia set in mango and coconut puree, with more mango on top.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 250
  cover: pudding
  ingredients:
    mango: 320, diced
    light-coconut-milk: 240
    lime-juice: 15
    chia-seeds: 50
    hemp-seeds: 16
    mint: 2
  steps:
    - Puree half the mango with the coconut milk and lime juice.
    - Stir in the chia and chill for at least 4 hours, stirring once early on, until set.
    - Top with the remaining mango, the hemp seeds and torn mint.
- title: Mocha chia breakfast pots
  description: Dark coffee and cocoa puddings with a cap of cool yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: pudding
  ingredients:
    soya-milk: 420
    instant-coffee: 4
    cocoa-powder: 10
    soya-protein-powder: 34
    maple-syrup: 28
    chia-seeds: 42
    soya-yogurt: 120
  steps:
    - Shake the soya milk, coffee, cocoa, protein powder and maple syrup hard in a jar until the granules dissolve.
    - Add the chia, shake again, and repeat after 10 minutes so that the seeds stay suspended.
    - Pour into pots, chill overnight and spread the yogurt on top.
- title: Cardamom and pistachio chia pudding
  description: A delicately perfumed pudding with rose water and pomegranate seeds.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 200
  cover: pudding
  ingredients:
    almond-milk: 380
    cardamom: 1, ground
    agave-syrup: 24
    chia-seeds: 60
    rose-water: 3
    pistachios: 30, chopped
    pomegranate-seeds: 90
  steps:
    - Warm the almond milk with the cardamom and agave over low heat for 3 minutes, until steaming.
    - Off the heat, whisk in the chia and rose water, then cool and refrigerate for 3 hours.
    - Loosen with a spoon and cover with the pistachios and pomegranate seeds.
- title: Overnight quinoa with apricots and pumpkin seeds
  description: Leftover quinoa soaked with orange juice and dried apricots for a ready-made breakfast.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    quinoa-cooked: 260, cold
    dried-apricots: 50, chopped
    chia-seeds: 20
    rice-milk: 180
    orange-juice: 80
    pumpkin-seeds: 30
  steps:
    - Fork the quinoa, apricots and chia together, then stir in the rice milk and orange juice.
    - Refrigerate in a lidded tub overnight, until the liquid has been taken up.
    - Toast the pumpkin seeds over medium heat for 2 minutes, until they pop, and scatter them on top.
- title: Blackberry tofu breakfast whip
  description: A purple, mousse-like pot thickened overnight with oat bran.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: pudding
  ingredients:
    silken-tofu: 350
    blackberries: 240
    soya-protein-powder: 24
    maple-syrup: 28
    lemon-juice: 10
    oat-bran: 45
  steps:
    - Blend the tofu, two-thirds of the blackberries, the protein powder, maple syrup and lemon juice for 2 minutes, until airy.
    - Fold in the oat bran and divide between glasses.
    - Chill overnight to firm up and serve with the remaining blackberries.
- title: Beetroot and raspberry overnight oats
  description: Shocking pink oats in which sharp raspberries balance sweet beetroot.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    beetroot-cooked: 80, without vinegar
    raspberries: 160
    maple-syrup: 18
    oat-milk: 250
    rolled-oats: 90
    hemp-seeds: 24
  steps:
    - Grate the beetroot finely and mash it with half the raspberries and the maple syrup.
    - Mix in the oat milk and oats until evenly pink, then cover and chill overnight.
    - Dot with the remaining raspberries and the hemp seeds.
- title: Cinnamon roll overnight oats
  description: Thick oats with a brown sugar swirl and a yogurt icing.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 480
  cover: porridge
  ingredients:
    soya-protein-powder: 38
    soya-milk: 320
    rolled-oats: 80
    ground-flaxseed: 8
    brown-sugar: 18
    cinnamon: 4
    apple-sauce: 50
    soya-yogurt: 140
  steps:
    - Whisk the protein powder into the soya milk, add the oats and flaxseed and divide between wide pots.
    - Mix the sugar, cinnamon and apple sauce and trail it through the oats in a spiral.
    - Refrigerate overnight, then beat the yogurt until runny and zigzag it over the top.
