- title: Strawberry and silken tofu smoothie
  description: As thick and pink as a milkshake, with tofu in place of ice cream.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    silken-tofu: 160
    soya-milk: 220
    soya-protein-powder: 10
    agave-syrup: 12
    vanilla-extract: 2
    strawberries: 170, frozen
  steps:
    - Blend the tofu, soya milk, protein powder, agave and vanilla for 20 seconds, until creamy.
    - Add the strawberries and blend on high for 1 minute, until thick and evenly pink.
- title: Peanut butter and cocoa breakfast shake
  description: A frosty chocolate shake with banana and a salty hint of peanut.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    soya-milk: 320
    cocoa-powder: 8
    soya-protein-powder: 20
    peanut-butter: 14
    banana: 100, sliced and frozen
  steps:
    - Pour the soya milk into the blender first, so that the cocoa and protein powder do not stick, then add them both.
    - Drop in the peanut butter and banana and blend for 45 seconds, until the rattling stops.
- title: Spinach, mango and ginger smoothie
  description: Bright green but tasting of mango, with a warm kick of ginger.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    spinach: 50
    ginger: 6
    hemp-seeds: 22
    rice-milk: 250
    mango: 160, frozen
    lime-juice: 8
  steps:
    - Liquidise the spinach, ginger and hemp seeds with the rice milk until no leafy specks are left.
    - Add the mango and lime juice and blend for another 40 seconds, until frosty.
- title: Blueberry muffin smoothie
  description: Oats, vanilla and lemon zest give this purple smoothie a just-baked flavour.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 7
  cover: smoothie
  ingredients:
    rolled-oats: 28
    blueberries: 140, frozen
    soya-yogurt: 120
    soya-milk: 200
    dates: 16
    vanilla-extract: 2
    lemon-zest: 1
  steps:
    - Toast the oats in a dry pan over medium heat for 2 minutes, until they smell of biscuits.
    - Blend most of them with the blueberries, yogurt, soya milk, dates, vanilla and lemon zest for 1 minute, and sprinkle the rest on top.
- title: Coffee and banana breakfast smoothie
  description: Morning coffee and breakfast in one cold, frothy glass.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    oat-bran: 15
    soya-milk: 250
    banana: 110, sliced and frozen
    soya-protein-powder: 20
    cinnamon: 0.5
    espresso: 50, cooled
  steps:
    - Whizz the oat bran, soya milk, banana, protein powder and cinnamon for 1 minute, until foamy.
    - Pour into a tall glass, tip in the espresso and give it one stir.
- title: Cherry and almond protein smoothie
  description: Frozen dark cherries and almond butter with a flavour close to marzipan.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    cherries: 170, stoned and frozen
    almond-milk: 300
    almond-butter: 12
    soya-protein-powder: 28
    vanilla-extract: 2
  steps:
    - Check the cherries for stray stones, then pulse them with the almond milk to a slush.
    - Add the almond butter, protein powder and vanilla and run on high for 40 seconds, until velvety.
- title: Kale and pineapple smoothie
  description: A sharp, refreshing green smoothie made with coconut water.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 6
  cover: smoothie
  ingredients:
    kale: 45, stalks removed
    coconut-water: 260
    pineapple: 150, frozen
    banana: 80
    chia-seeds: 15
  steps:
    - Give the kale and coconut water a full minute in the blender, as the leaves are tough.
    - Blend in the pineapple, banana and chia until smooth, and drink before the seeds thicken it.
- title: Carrot and orange sunrise smoothie
  description: A creamy orange smoothie poured over a red layer of crushed raspberries.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 8
  cover: smoothie
  ingredients:
    raspberries: 50
    carrot: 80, finely grated
    orange: 160, peeled
    cashews: 25
    almond-milk: 160
    turmeric: 0.5
  steps:
    - Mash the raspberries in the bottom of a tall glass.
    - Blend the carrot, orange, cashews, almond milk and turmeric for 90 seconds, until no longer grainy.
    - Pour it slowly over the back of a spoon to keep the layers apart.
- title: Tahini, fig and banana shake
  description: A mellow sesame shake with the gentle crackle of fig seeds.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 13
  cover: smoothie
  ingredients:
    dried-figs: 30, chopped
    oat-milk: 280
    tahini: 20
    banana: 90, frozen
    nutmeg: 0.2
  steps:
    - Leave the figs in the oat milk in the blender jug for 10 minutes to soften.
    - Add the tahini and banana, blend for 1 minute and grate the nutmeg over the froth.
- title: Beetroot and berry smoothie
  description: A deep crimson blend of berries, apple juice and sweet cooked beetroot.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    beetroot-cooked: 80, without vinegar
    apple-juice: 140
    water: 80
    hemp-seeds: 25
    frozen-berries: 140
    ginger: 3
  steps:
    - Puree the beetroot, hemp seeds and ginger with the apple juice.
    - Add the berries and blend for 45 seconds, trickling in the water until it turns freely.
- title: Mint choc chip smoothie
  description: Fresh mint and spinach make it green, and dark chocolate adds the flecks.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    mint: 6, leaves only
    spinach: 30
    soya-milk: 300
    banana: 100, frozen
    soya-protein-powder: 20
    dark-chocolate: 9
  steps:
    - Blend the mint, spinach, soya milk, banana and protein powder for 1 minute, until pale green.
    - Break in the chocolate and pulse just a few times, so that it stays in chips.
- title: Peaches and cream smoothie
  description: Ripe peaches blended with yogurt and a breath of cardamom.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    peach: 200, sliced and frozen
    soya-milk: 160
    soya-protein-powder: 16
    cardamom: 0.2, ground
    soya-yogurt: 150
    maple-syrup: 6
  steps:
    - Blend the peach with the soya milk, protein powder, cardamom and two-thirds of the yogurt until the skins vanish.
    - Sweeten the remaining yogurt with the maple syrup and swirl it through the glass.
- title: Avocado and lime smoothie
  description: Silky and tart, like a drinkable lime pie.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    avocado: 70
    banana: 90, frozen
    rice-milk: 260
    lime-juice: 22
    spinach: 20
    lime-zest: 1
  steps:
    - Scoop the avocado into a blender with the banana, rice milk, lime juice and spinach.
    - Run it for 45 seconds, until glossy, and serve at once with the lime zest on top.
- title: Apple and oat breakfast smoothie
  description: A whole apple blended with oats, cinnamon and sunflower seed butter.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    rolled-oats: 25
    apple: 160, chilled and chopped
    oat-milk: 240
    sunflower-seed-butter: 16
    sultanas: 12
    cinnamon: 1
  steps:
    - Mill the oats to a powder in the dry blender.
    - Add the apple, oat milk, sunflower seed butter, sultanas and cinnamon and blend for 90 seconds, until only tiny flecks of peel remain.
- title: Raspberry and white bean smoothie
  description: Cannellini beans add creaminess and no flavour to this tart raspberry smoothie.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    cannellini-beans-cooked: 90, rinsed
    rice-milk: 250
    medjool-dates: 20
    raspberries: 130, frozen
    vanilla-extract: 2
  steps:
    - Blend the beans and dates with the rice milk for 1 minute, until as smooth as single cream.
    - Add the raspberries and vanilla and blend briefly, so that the seeds do not turn it gritty.
- title: Pumpkin pie smoothie
  description: A chilled, custardy glass of pumpkin, maple and sweet spice.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    pumpkin-puree: 110, chilled
    soya-milk: 280
    banana: 70, frozen
    soya-protein-powder: 20
    maple-syrup: 10
    mixed-spice: 1.5
  steps:
    - Put the pumpkin, soya milk, banana, protein powder and maple syrup in a blender with most of the mixed spice.
    - Blend for 40 seconds, until as thick as pouring custard, and dust with the last of the spice.
- title: Kiwi and buttermilk smoothie
  description: A tangy, pale green drink sweetened with honey and banana.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: smoothie
  ingredients:
    buttermilk: 250
    banana: 70
    honey: 10
    ground-flaxseed: 8
    kiwi: 140, peeled
  steps:
    - Blend the buttermilk, banana, honey and flaxseed for 30 seconds.
    - Pulse in the kiwi, leaving its seeds whole, and drink straight away before it turns bitter.
- title: Pear and hemp green smoothie
  description: Ripe pear and cucumber in a fresh hemp milk made in the same jug.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 6
  cover: smoothie
  ingredients:
    hemp-seeds: 35
    water: 200, ice-cold
    pear: 190, cored
    cucumber: 70
    spinach: 35
    lemon-juice: 10
  steps:
    - Blend the hemp seeds and water on high for 45 seconds, until milky.
    - Add the pear, cucumber, spinach and lemon juice and blend again until light and smooth.
- title: Purple berry smoothie bowl
  description: Berries blended as thick as sorbet and topped with banana and seeds.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 7
  cover: porridge
  ingredients:
    frozen-berries: 190
    soya-yogurt: 140
    soya-protein-powder: 24
    banana: 60, sliced
    pumpkin-seeds: 10
  steps:
    - Pulse the berries in a food processor until they look like snow.
    - Add the yogurt, protein powder and half the banana and process, scraping down, until it holds a peak.
    - Spread in a cold bowl and arrange the remaining banana and the pumpkin seeds on top.
- title: Mango and passion fruit smoothie bowl
  description: Soft-scoop mango with sharp passion fruit and a puffed rice crunch.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    mango: 380, frozen
    banana: 140
    light-coconut-milk: 140
    passion-fruit: 60, pulp only
    puffed-rice: 16
    hemp-seeds: 28
  steps:
    - Let the mango thaw for 5 minutes, then blend with the banana and coconut milk on low speed until it folds over itself.
    - Scoop into bowls and make a groove with the spoon.
    - Fill the groove with passion fruit and scatter the puffed rice and hemp seeds alongside.
- title: Chocolate hazelnut smoothie bowl
  description: Frozen banana whipped with cocoa and freshly toasted hazelnuts.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    hazelnuts: 40
    banana: 360, sliced and frozen
    cocoa-powder: 18
    oat-milk: 160
    strawberries: 120, sliced
  steps:
    - Toast the hazelnuts in a dry pan over medium heat for 4 minutes, cool, and grind two-thirds of them finely in a blender.
    - Add the banana, cocoa and oat milk and blend until it resembles soft ice cream.
    - Top with the strawberries and the other hazelnuts, chopped.
- title: Green edamame smoothie bowl
  description: Edamame gives body to a sweet, minty pineapple bowl.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 12
  cover: porridge
  ingredients:
    edamame: 90
    soya-milk: 130
    soya-protein-powder: 14
    mint: 3
    pineapple: 150, frozen
    kiwi: 60, sliced
  steps:
    - Boil the edamame for 5 minutes, until soft, and chill under the cold tap.
    - Blend the beans with the soya milk, protein powder and mint until smooth, then add the pineapple and blend until thick.
    - Turn into a bowl and cover with the kiwi.
