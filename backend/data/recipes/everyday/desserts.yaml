- title: Silken tofu chocolate mousse
  description: A rich, dark mousse made in the blender.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 70
  cover: pudding
  ingredients:
    dark-chocolate: 100
    silken-tofu: 340, at room temperature
    maple-syrup: 25
    vanilla-extract: 4
    raspberries: 80
  steps:
    - Melt the chocolate in a bowl over a barely simmering pan.
    - Blend the tofu, maple syrup and vanilla, then pour in the chocolate with the motor running.
    - Chill in small cups for 1 hour, until set, and top with the raspberries.
- title: Banana nice cream
  description: Frozen bananas churned in a processor into instant soft scoop.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 190
  cover: pudding
  ingredients:
    banana: 400, very ripe
    rice-milk: 40
    vanilla-extract: 4
    dark-chocolate: 15, grated
  steps:
    - Slice the bananas and freeze on a tray for 3 hours, until solid.
    - Process with the rice milk and vanilla for 3 minutes, carrying on past the crumbly stage until suddenly creamy.
    - Scoop at once and sprinkle with the chocolate.
- title: Strawberry frozen soy yogurt
  description: A five-minute frozen yogurt with a bright berry flavour.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 6
  cover: pudding
  ingredients:
    soya-yogurt: 260
    soya-protein-powder: 45
    agave-syrup: 35
    lemon-juice: 10
    strawberries: 420, frozen
  steps:
    - Mix the yogurt, protein powder, agave and lemon juice in a food processor.
    - Drop in the strawberries a handful at a time and run until thick and smooth. Eat straight away.
- title: Berry yogurt bark
  description: Frozen shards of honeyed yogurt with berries and pistachios.
  cuisine: everyday
  meal: snack
  servings: 5
  minutes: 190
  cover: bars
  ingredients:
    greek-yogurt: 420
    honey: 35
    blueberries: 80
    strawberries: 100, sliced
    pistachios: 22, chopped
  steps:
    - Sweeten the yogurt with the honey and spread it pencil-thick on a lined tray.
    - Press in the blueberries, strawberries and pistachios.
    - Freeze for 3 hours, until hard, then snap into pieces and keep frozen.
- title: Lemon tofu cheesecake pots
  description: Sharp, creamy lemon pots on a toasted oat and date crumb.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 75
  cover: pudding
  ingredients:
    rolled-oats: 40
    dates: 30
    firm-tofu: 320
    soya-yogurt: 140
    soya-protein-powder: 32
    lemon-juice: 50
    lemon-zest: 5
    icing-sugar: 40
  steps:
    - Toast the oats over medium heat for 3 minutes, blitz to crumbs with the dates and press into glasses.
    - Blend the tofu, yogurt, protein powder, lemon juice, zest and icing sugar for 3 minutes, until there is no graininess.
    - Spoon over the bases and refrigerate for 1 hour.
- title: Chocolate protein mug cake
  description: A warm, soft-centred cake for one, ready in five minutes.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 5
  cover: pudding
  ingredients:
    soya-protein-powder: 18
    oat-flour: 16
    cocoa-powder: 7
    sugar: 10
    baking-powder: 2
    soya-milk: 80
    apple-sauce: 35
  steps:
    - Mix the protein powder, oat flour, cocoa, sugar and baking powder in a large mug.
    - Beat in the soya milk and apple sauce with a fork, reaching into the corners.
    - Microwave on full power for 70 seconds, until risen and just dry on top, and stand for 1 minute.
- title: Mango and lime sorbet
  description: A smooth, intense sorbet that needs no churn.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 45
  cover: pudding
  ingredients:
    mango: 520, frozen in chunks
    lime-juice: 35
    agave-syrup: 30
    water: 60
    lime-zest: 2
  steps:
    - Process the mango with the lime juice, agave and water, stopping to push it down, until velvety.
    - Firm it in the freezer for 35 minutes, then scoop and finish with the lime zest.
- title: Griddled pineapple with lime and mint
  description: Hot, caramel-striped wedges with a spoonful of coconut cream.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 14
  cover: skewers
  ingredients:
    pineapple: 600, in long wedges
    brown-sugar: 18
    lime-juice: 16
    mint: 5, shredded
    coconut-cream: 50
  steps:
    - Push each pineapple wedge onto a skewer and rub with the sugar.
    - Griddle over high heat for 3 minutes a side, until deeply marked.
    - Sprinkle with the lime juice and mint and drizzle with the coconut cream.
- title: Roasted peaches with almonds
  description: Peach halves baked with a soft marzipan-like centre.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 30
  cover: stuffed
  ingredients:
    peach: 560, halved and stoned
    ground-almonds: 50
    maple-syrup: 32
    flaked-almonds: 14
    orange-juice: 70
  steps:
    - Mix the ground almonds and maple syrup to a paste and press it into the peach hollows.
    - Top with the flaked almonds and pour the orange juice around them in a snug dish.
    - Roast at 190°C (375°F) for 22 minutes, until the skins wrinkle, and baste before serving.
- title: Avocado chocolate pots
  description: Thick, truffly pots sweetened with dates.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 45
  cover: pudding
  ingredients:
    medjool-dates: 100
    rice-milk: 140, warm
    avocado: 240, very ripe
    cocoa-powder: 36
    salt: 0.5
  steps:
    - Soak the dates in the rice milk for 10 minutes and blend to a syrup.
    - Add the avocado, cocoa and salt and blend until no green remains.
    - Divide between espresso cups and chill for 30 minutes.
- title: Vanilla protein pudding
  description: A smooth, old-fashioned milk pudding with a grating of nutmeg.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 130
  cover: pudding
  ingredients:
    soya-milk: 620
    cornflour: 28
    sugar: 38
    soya-protein-powder: 40
    vanilla-extract: 9
    nutmeg: 0.3
  steps:
    - Whisk the cornflour and sugar into two-thirds of the soya milk and stir over medium heat for 5 minutes, until it boils and thickens.
    - Shake the protein powder and vanilla with the remaining milk and whisk it in off the heat.
    - Pour into ramekins, grate over the nutmeg and chill for 2 hours.
- title: Raspberry yogurt lollies
  description: Creamy vanilla lollies rippled with crushed raspberries.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 310
  cover: bars
  ingredients:
    raspberries: 200
    icing-sugar: 35
    soya-yogurt: 320
    soya-protein-powder: 45
    soya-milk: 80
    vanilla-extract: 4
  steps:
    - Crush the raspberries with half the icing sugar.
    - Whisk the yogurt, protein powder, soya milk, vanilla and remaining sugar, and spoon into lolly moulds in turns with the fruit.
    - Tap out the bubbles, add sticks and freeze for 5 hours.
- title: Watermelon and lime ice
  description: Pink, fluffy crystals with a little fresh ginger.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 190
  cover: pudding
  ingredients:
    watermelon: 800, seeded
    sugar: 35
    lime-juice: 35
    ginger: 6, grated
  steps:
    - Liquidise the watermelon, sugar, lime juice and ginger and pour into a shallow tin.
    - Freeze for 3 hours, raking with a fork every 45 minutes, until it is all dry flakes. Serve in cold glasses.
- title: Chai-poached pears
  description: Pears stained amber by spiced tea, served in their reduced syrup.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 40
  cover: pudding
  ingredients:
    black-tea: 600
    brown-sugar: 50
    ginger: 15, sliced
    cardamom: 2, bruised pods
    cinnamon: 3, stick
    pear: 600, peeled and halved
  steps:
    - Bring the tea, sugar, ginger, cardamom and cinnamon to a simmer.
    - Poach the pears in it under a disc of baking paper for 20 minutes, until tender, and lift out.
    - Boil the liquid hard for 12 minutes, until syrupy, and strain it over them.
- title: Microwave apple and oat pot
  description: A single helping of hot apple with a buttery oat topping.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 7
  cover: pudding
  ingredients:
    apple: 150, diced
    mixed-spice: 0.5
    rolled-oats: 20
    vegan-butter: 7
    demerara-sugar: 8
  steps:
    - Microwave the apple and mixed spice in a covered ramekin for 90 seconds.
    - Rub the oats, vegan butter and sugar together and scatter on top.
    - Cook uncovered for 90 seconds more and let the topping firm for 2 minutes.
- title: Coffee tofu cream pots
  description: Light, cappuccino-coloured creams dusted with cocoa.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 70
  cover: pudding
  ingredients:
    espresso: 50, hot
    brown-sugar: 36
    silken-tofu: 340, well drained
    soya-protein-powder: 28
    cocoa-powder: 3
  steps:
    - Dissolve the sugar in the espresso and let it cool.
    - Blend with the tofu and protein powder on high for 90 seconds to beat in some air.
    - Chill in glasses for 1 hour and sift the cocoa over.
- title: Orange and passion fruit jellies
  description: Softly set fresh juice jellies with clementine inside.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 130
  cover: pudding
  ingredients:
    agar: 3.5, powder
    water: 140
    sugar: 28
    orange-juice: 420, at room temperature
    clementine: 140, segmented
    passion-fruit: 70, pulp only
  steps:
    - Whisk the agar and sugar into the water and boil for 2 minutes, until fully dissolved.
    - Stir in the orange juice and quickly pour over the clementine in glasses.
    - Refrigerate for 2 hours and top with the passion fruit.
- title: Baked bananas with dark chocolate
  description: Bananas baked in their skins around a seam of melting chocolate.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 20
  cover: stuffed
  ingredients:
    banana: 240, one per serving, skins left on
    dark-chocolate: 26, in pieces
    desiccated-coconut: 6
    cinnamon: 0.5
  steps:
    - Slit each banana along its inner curve and push in the chocolate.
    - Bake in a cradle of foil at 200°C (400°F) for 15 minutes, until the skins are black.
    - Open them up, sprinkle with the coconut and cinnamon and eat with a spoon.
- title: Honey-baked ricotta with apricots
  description: Warm, souffle-like ricotta puddings topped with fruit.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 35
  cover: pudding
  ingredients:
    ricotta: 250
    egg: 50
    honey: 45
    lemon-zest: 2
    apricot: 200, quartered
  steps:
    - Whisk the ricotta, egg, lemon zest and two-thirds of the honey and divide between ramekins.
    - Rest the apricots on top and bake at 180°C (350°F) for 24 minutes, until puffed with a slight wobble.
    - Glaze with the remaining honey.
- title: Baked blueberry yogurt custards
  description: Tangy little baked puddings with blueberries bursting through.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 45
  cover: pudding
  ingredients:
    soya-yogurt: 300
    silken-tofu: 200
    soya-protein-powder: 40
    cornflour: 18
    maple-syrup: 38
    blueberries: 140
  steps:
    - Blend the yogurt, tofu, protein powder, cornflour and maple syrup.
    - Pour into shallow dishes and drop in the blueberries.
    - Bake at 175°C (350°F) for 26 minutes, until set at the rim, and cool for 10 minutes before eating.
- title: Quinoa and coconut pudding
  description: A quicker, nubblier cousin of rice pudding, topped with papaya.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 30
  cover: pudding
  ingredients:
    quinoa-dry: 100, rinsed
    light-coconut-milk: 400
    water: 120
    palm-sugar: 35
    cardamom: 0.6, ground
    papaya: 180, diced
  steps:
    - Simmer the quinoa in the coconut milk and water over low heat for 24 minutes, stirring often, until very soft.
    - Stir in the palm sugar and cardamom until dissolved.
    - Serve warm or chilled with the papaya.
- title: Peanut butter tofu whip
  description: A light, salty-sweet mousse with crushed peanuts.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 38
  cover: pudding
  ingredients:
    silken-tofu: 340
    banana: 100
    peanut-butter: 24
    soya-protein-powder: 36
    maple-syrup: 26
    roasted-peanuts: 8, crushed
  steps:
    - Whip the tofu, banana, peanut butter, protein powder and maple syrup in a blender until pale and billowy.
    - Spoon into pots, chill for 30 minutes and add the peanuts just before serving.
