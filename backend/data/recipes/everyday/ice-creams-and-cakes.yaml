- title: Vanilla ice cream
  description: A smooth, scoopable dairy-free ice cream on a cashew and coconut base.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 480
  cover: pudding
  ingredients:
    cashews: 150
    coconut-milk: 400
    oat-milk: 200
    sugar: 110
    golden-syrup: 40
    vanilla-extract: 14
    salt: 1
  steps:
    - Simmer the cashews in water for 15 minutes, until they squash between two fingers, and drain.
    - Blend with the coconut milk, oat milk, sugar, syrup, vanilla and salt for 3 minutes, until perfectly smooth. Chill for 3 hours.
    - Churn for 25 minutes, until it looks like soft serve. Without a machine, freeze it in a shallow tin and whisk every 30 minutes until stiff.
    - Freeze in a covered tub for 4 hours, and let it stand for 10 minutes before scooping.
- title: Chocolate ice cream
  description: Dark and fudgy, from a cocoa custard thickened with cornflour.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 480
  cover: pudding
  ingredients:
    soya-milk: 500
    coconut-cream: 200
    sugar: 120
    cocoa-powder: 40
    cornflour: 14
    dark-chocolate: 110, chopped
    salt: 1
  steps:
    - Whisk the sugar, cocoa, cornflour and salt in a pan, and work in the soya milk and coconut cream.
    - Stir over medium heat for 6 minutes, until it bubbles and thickens slightly.
    - Take it off the heat, add the chocolate and whisk until glossy. Cover the surface and chill for 3 hours.
    - Churn until thick, or freeze in ice cube trays and then blitz in a food processor. Firm up in the freezer for 4 hours.
- title: No-churn strawberry ice cream
  description: Whipped cream and condensed milk, rippled with cooked strawberries.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 430
  cover: pudding
  ingredients:
    strawberries: 450, chopped
    lemon-juice: 12
    double-cream: 400, cold
    condensed-milk: 300
  steps:
    - Cook the strawberries with the lemon juice over medium heat for 20 minutes, until reduced by half, since watery fruit freezes into ice. Cool completely.
    - Whip the cream and condensed milk together until they hold soft peaks.
    - Fold in two thirds of the fruit, scrape into a tub and swirl the rest through.
    - Cover and freeze for 6 hours.
- title: Easy chocolate cake
  description: A moist two-layer birthday cake with chocolate buttercream, and no eggs or dairy.
  cuisine: everyday
  meal: snack
  servings: 14
  minutes: 110
  cover: cake
  ingredients:
    plain-flour: 280
    sugar: 260
    cocoa-powder: 95
    bicarbonate-of-soda: 7
    salt: 2
    soya-milk: 240
    coffee: 200, hot
    sunflower-oil: 120
    cider-vinegar: 15
    vegan-butter: 130, soft
    icing-sugar: 250
  steps:
    - Whisk the flour, white sugar, bicarbonate of soda, salt and two thirds of the cocoa.
    - Keep back a splash of the soya milk and beat in the rest with the oil and vinegar, then the coffee. The batter will be thin.
    - Divide between two lined sandwich tins and bake at 180°C (350°F) for 28 to 32 minutes, until a skewer comes out clean. Cool completely.
    - Beat the butter, icing sugar, remaining cocoa and reserved milk for 4 minutes, until fluffy, and use it to fill and top the cake.
- title: Red velvet cake
  description: A soft cocoa sponge, tinted with beetroot, under cream cheese frosting.
  cuisine: american
  meal: snack
  servings: 14
  minutes: 115
  cover: cake
  ingredients:
    beetroot: 180, raw and finely grated
    soya-milk: 240
    lemon-juice: 35
    rapeseed-oil: 120
    sugar: 230
    plain-flour: 310
    cocoa-powder: 12
    baking-powder: 16
    vanilla-extract: 8
    vegan-cream-cheese: 150, cold
    vegan-butter: 60, soft
    icing-sugar: 260
  steps:
    - Blend the beetroot, soya milk, lemon juice, oil and vanilla until smooth. The acid keeps the colour red.
    - Fold into the flour, white sugar, cocoa and baking powder, and share between two lined round tins.
    - Bake at 175°C (350°F) for 30 minutes, until the sponges shrink from the sides, and cool on a rack.
    - Cream the butter with the icing sugar, then briefly beat in the cream cheese. Spread between and over the layers and keep the cake chilled.
- title: Vanilla cupcakes
  description: Light little sponges with a swirl of buttercream.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 70
  cover: muffins
  ingredients:
    self-raising-flour: 210
    sugar: 150
    soya-milk: 210
    cider-vinegar: 8
    sunflower-oil: 80
    vanilla-extract: 12
    vegan-butter: 100, soft
    icing-sugar: 200
  steps:
    - Curdle the soya milk with the vinegar for 5 minutes, then whisk in the white sugar, oil and two thirds of the vanilla.
    - Sift in the flour and whisk just until smooth. Fill paper cases two thirds full.
    - Bake at 180°C (350°F) for 18 to 20 minutes, until pale gold and springy, and leave until cold.
    - Whip the butter, icing sugar and remaining vanilla until almost white, and pipe it on.
- title: Banoffee pie
  description: Bananas and coconut toffee on an oat crust, under whipped coconut cream.
  cuisine: british
  meal: snack
  servings: 12
  minutes: 240
  cover: cake
  ingredients:
    oatcake: 240
    vegan-butter: 110, melted
    coconut-milk: 400
    brown-sugar: 150
    cornflour: 25
    banana: 360, sliced
    coconut-cream: 200, well chilled
    dark-chocolate: 15
  steps:
    - Crush the oatcakes finely, mix with the butter and a spoonful of the sugar, and press over the base and sides of a loose-bottomed tin.
    - Slake the cornflour with a little coconut milk. Boil the rest with the remaining sugar for 15 minutes, until toffee-coloured, then whisk in the cornflour for 2 minutes, until very thick.
    - Pour into the crust and chill for 3 hours.
    - Cover with the bananas. Whip the coconut cream to soft peaks, spoon it on and grate the chocolate over.
- title: Chocolate fudge
  description: Melt-and-set squares that need no sugar thermometer.
  cuisine: everyday
  meal: snack
  servings: 20
  minutes: 135
  cover: bars
  ingredients:
    dark-chocolate: 300, chopped
    coconut-cream: 150
    icing-sugar: 120, sifted
    cashew-butter: 60
    vanilla-extract: 5
    salt: 1
  steps:
    - Warm the coconut cream, icing sugar and cashew butter over low heat for 3 minutes, until smooth and steaming.
    - Off the heat, add the chocolate and vanilla, wait 2 minutes and stir slowly until glossy.
    - Spread in a small lined tin, sprinkle with the salt and chill for 2 hours. Cut with a hot knife.
- title: Vanilla custard with bananas
  description: A pouring custard without eggs, which also suits any crumble.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 12
  cover: pudding
  ingredients:
    soya-milk: 560
    cornflour: 32
    sugar: 45
    vanilla-extract: 8
    turmeric: 0.2, for colour
    banana: 240, sliced
  steps:
    - Mix the cornflour, sugar and turmeric to a paste with a little of the soya milk.
    - Heat the remaining milk until it steams, pour it onto the paste and return everything to the pan.
    - Whisk over medium heat for 3 minutes, until it bubbles and thickens. Add the vanilla and pour over the bananas.
- title: Hot chocolate
  description: Cocoa and real chocolate whisked into oat milk.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 6
  cover: smoothie
  ingredients:
    oat-milk: 480
    dark-chocolate: 30, chopped
    cocoa-powder: 10
    sugar: 12
  steps:
    - Stir the cocoa and sugar with a splash of the oat milk in a pan until there are no lumps.
    - Add the remaining milk and heat for 3 minutes, until steaming.
    - Drop in the chocolate and whisk hard until it melts and the top is frothy.
