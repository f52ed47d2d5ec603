- title: Golden turmeric milk
  description: A warm, gingery cup with a little black pepper.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 10
  cover: smoothie
  ingredients:
    oat-milk: 480
    turmeric: 2.5
    ginger: 10, sliced
    cinnamon: 1
    black-pepper: 0.2
    maple-syrup: 14
  steps:
    - Heat the oat milk with the turmeric, ginger, cinnamon and pepper over low heat for 7 minutes, without boiling.
    - Strain into mugs and sweeten with the maple syrup.
- title: High-protein hot cocoa
  description: A thick, frothy mug of proper cocoa.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 6
  cover: smoothie
  ingredients:
    cocoa-powder: 9
    soya-protein-powder: 14
    brown-sugar: 11
    soya-milk: 280
  steps:
    - Mix the cocoa, protein powder and sugar to a paste with a little of the cold soya milk.
    - Add the rest and whisk over medium-low heat for 4 minutes, stopping when it steams, as boiling makes it grainy.
- title: Iced green tea soy latte
  description: Strong green tea shaken with soya milk and mint until frothy.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 25
  cover: smoothie
  ingredients:
    green-tea: 100, very strong and hot
    mint: 2
    agave-syrup: 8
    soya-milk: 250, ice-cold
  steps:
    - Steep the mint in the tea with the agave for 3 minutes, remove it and chill the tea in the freezer for 20 minutes.
    - Shake hard in a jar with the soya milk and pour out with the foam on top.
- title: Iced coffee protein shake
  description: Cold, milky coffee with vanilla and a thick head of foam.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 4
  cover: smoothie
  ingredients:
    coffee: 130, strong and chilled
    soya-milk: 200, ice-cold
    soya-protein-powder: 20
    maple-syrup: 12
    vanilla-extract: 2
  steps:
    - Blend the soya milk, protein powder, maple syrup and vanilla for 30 seconds, until doubled in volume.
    - Pour the coffee into a tall glass and top it with the frothed milk.
- title: Fresh strawberry milk
  description: Pink milk flavoured with a quick syrup of real strawberries.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 20
  cover: smoothie
  ingredients:
    strawberries: 220, chopped
    sugar: 16
    soya-milk: 460, chilled
    soya-protein-powder: 18
  steps:
    - Cook the strawberries and sugar over medium heat for 6 minutes, sieve and leave to cool.
    - Whisk the protein powder into the soya milk, then stir in the syrup.
- title: Date and cinnamon almond milk
  description: Fresh almond milk with a gentle caramel sweetness.
  cuisine: everyday
  meal: snack
  servings: 3
  minutes: 490
  cover: smoothie
  ingredients:
    almonds: 75
    water: 700, cold
    medjool-dates: 45
    cinnamon: 1.5
  steps:
    - Soak the almonds in the fridge overnight, drain and pinch off their skins.
    - Blend with the water, dates and cinnamon for 3 minutes, until smooth enough to drink unstrained. Shake before pouring.
- title: Vanilla soy steamer
  description: Hot, foamy vanilla milk like a latte without the coffee.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    soya-milk: 300
    vanilla-extract: 3
    sugar: 5
    nutmeg: 0.1
  steps:
    - Warm the soya milk, vanilla and sugar over medium heat for 3 minutes, until tiny bubbles ring the pan.
    - Pump it in a cafetiere for 20 seconds to froth, pour and add the nutmeg.
- title: Watermelon and mint cooler
  description: A long, fizzy drink of watermelon and cucumber.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 7
  cover: smoothie
  ingredients:
    watermelon: 560, chilled
    cucumber: 80
    mint: 5
    lemon-juice: 18
    sparkling-water: 160
  steps:
    - Blend the watermelon, cucumber and lemon juice, adding the mint for the last few seconds.
    - Strain into glasses and top up with the sparkling water.
- title: Lime and chia refresher
  description: Coconut water and lime with softly swollen chia seeds.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 20
  cover: smoothie
  ingredients:
    coconut-water: 500, chilled
    chia-seeds: 20
    lime-juice: 35
    agave-syrup: 12
  steps:
    - Stir the chia into the coconut water and leave for 15 minutes, stirring twice, until each seed has a clear coat.
    - Add the lime juice and agave and stir again just before drinking.
- title: Carrot, apple and ginger juice
  description: A fiery, whole-fruit juice made in a blender.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 8
  cover: smoothie
  ingredients:
    carrot: 180, grated
    apple: 260, cored and chopped
    ginger: 12
    water: 300, cold
    lemon-juice: 15
  steps:
    - Blend the carrot and ginger with the water on top speed for 1 minute.
    - Add the apple and lemon juice, blend for another minute, until the pulp is very fine, and serve at once.
- title: Gingerbread oat latte
  description: Espresso with treacle-spiced oat milk.
  cuisine: everyday
  meal: snack
  servings: 1
  minutes: 6
  cover: smoothie
  ingredients:
    espresso: 40, hot
    black-treacle: 10
    ground-ginger: 0.8
    mixed-spice: 0.4
    oat-milk: 240
  steps:
    - Stir the treacle, ginger and mixed spice into the espresso in a mug.
    - Whisk the oat milk over medium heat for 3 minutes, until hot and foamy, and pour it in.
- title: Salted chocolate hemp milk
  description: A cold, creamy chocolate milk with no soaking or straining.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 5
  cover: smoothie
  ingredients:
    hemp-seeds: 50
    water: 480, ice-cold
    cocoa-powder: 12
    maple-syrup: 28
    salt: 0.5
  steps:
    - Blend the hemp seeds with a quarter of the water to a smooth cream.
    - Add the remaining water, the cocoa, maple syrup and salt and blend for 30 seconds more.
- title: Blackberry drinking yogurt
  description: A tart, pourable purple yogurt to take in a bottle.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 6
  cover: smoothie
  ingredients:
    blackberries: 160
    soya-milk: 220
    soya-yogurt: 220
    soya-protein-powder: 24
    agave-syrup: 12
  steps:
    - Puree the blackberries with the soya milk and sieve out the pips.
    - Whisk in the yogurt, protein powder and agave and keep cold until needed.
- title: Banana and honey bedtime milk
  description: Warm milk blended with banana and a little nutmeg.
  cuisine: everyday
  meal: snack
  servings: 2
  minutes: 7
  cover: smoothie
  ingredients:
    banana: 110, ripe
    semi-skimmed-milk: 420
    honey: 12
    nutmeg: 0.3
  steps:
    - Blend the banana with the cold milk until smooth.
    - Warm over low heat for 4 minutes, stirring, then add the honey and nutmeg.
- title: Warm spiced apple and orange cup
  description: Cloudy apple juice steeped with orange slices, cloves and star anise.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 18
  cover: smoothie
  ingredients:
    apple-juice: 900
    orange: 140, sliced
    cloves: 0.5
    star-anise: 1.5
    cinnamon: 4, stick
  steps:
    - Stud the orange slices with the cloves and put them in a pan with the apple juice, star anise and cinnamon.
    - Keep just below a simmer over low heat for 15 minutes, then strain into heatproof glasses.
