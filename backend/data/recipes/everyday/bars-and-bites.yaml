- title: Chewy apricot and seed bars
  description: Nut-free oat bars held together by a tangy apricot puree.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 55
  cover: bars
  ingredients:
    dried-apricots: 220
    apple-juice: 130
    rolled-oats: 170
    pumpkin-seeds: 70
    sunflower-seeds: 60
    golden-syrup: 40
  steps:
    - Simmer the apricots in the apple juice for 5 minutes and blend to a rough puree.
    - Mix with the oats, pumpkin seeds, sunflower seeds and syrup and press hard into a lined tin.
    - Bake at 170°C (340°F) for 24 minutes, until the edges brown, and cut when cool.
- title: No-bake chocolate protein bars
  description: Dense, fudgy cocoa bars striped with dark chocolate.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 75
  cover: bars
  ingredients:
    medjool-dates: 120
    soya-milk: 190
    almond-butter: 35
    soya-protein-powder: 130
    oat-flour: 50
    cocoa-powder: 22
    dark-chocolate: 20, melted
  steps:
    - Process the dates, soya milk and almond butter to a cream.
    - Add the protein powder, oat flour and cocoa and pulse to a stiff dough.
    - Flatten into a lined loaf tin, drizzle with the chocolate and chill for 1 hour before slicing. Keep refrigerated.
- title: Peanut and date bars
  description: Salty, chewy bars that need nothing but a food processor.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 40
  cover: bars
  ingredients:
    roasted-peanuts: 180
    medjool-dates: 260
    vanilla-extract: 4
    salt: 1
  steps:
    - Pulse the peanuts to rubble and tip half out.
    - Add the dates, vanilla and salt and process until a ball forms, then knead the reserved nuts back in.
    - Roll finger-thick between sheets of baking paper, chill for 30 minutes and cut into bars.
- title: Black bean brownies
  description: Squidgy, flourless brownies with no hint of the beans inside.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 60
  cover: bars
  ingredients:
    black-beans-cooked: 400, rinsed
    maple-syrup: 150
    coconut-oil: 45
    cocoa-powder: 50
    ground-flaxseed: 28
    baking-powder: 5
    dark-chocolate: 70, chopped
  steps:
    - Process the beans, maple syrup and coconut oil for 3 minutes, until no skins can be seen.
    - Blend in the cocoa, flaxseed and baking powder, stir in the chocolate and spread in a lined square tin.
    - Bake at 180°C (350°F) for 24 minutes, until dry on top, and leave for 30 minutes to set.
- title: Chickpea blondies
  description: Butterscotch-flavoured squares with almond butter and chocolate chunks.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 55
  cover: bars
  ingredients:
    chickpeas-canned: 400, rinsed
    almond-butter: 120
    brown-sugar: 110
    almond-milk: 40
    vanilla-extract: 10
    baking-powder: 4
    dark-chocolate: 55, chopped
  steps:
    - Blend the chickpeas, almond butter, sugar, almond milk, vanilla and baking powder to a thick, smooth batter.
    - Level it in a lined tin and push in the chocolate.
    - Bake at 180°C (350°F) for 25 minutes, until the edges are tan and the centre barely set. Cool before cutting.
- title: Puffed rice and tahini squares
  description: Light, crackly squares bound with a sesame toffee.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 70
  cover: bars
  ingredients:
    golden-syrup: 120
    tahini: 130
    salt: 1
    puffed-rice: 90
    sesame-seeds: 30, toasted
  steps:
    - Boil the syrup over medium heat for 1 minute, then take it off and stir in the tahini and salt.
    - Quickly fold in the puffed rice and sesame seeds.
    - Compact into a lined tin with a damp spoon and refrigerate for 1 hour before cutting.
- title: Cherry and almond oat bars
  description: Toasted oats and almonds with sour cherries, set in the fridge.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 110
  cover: bars
  ingredients:
    rolled-oats: 190
    almonds: 70, chopped
    almond-butter: 110
    agave-syrup: 100
    dried-cherries: 100
  steps:
    - Toast the oats and almonds at 180°C (350°F) for 10 minutes, until they smell nutty.
    - Tip them hot onto the almond butter and agave, add the cherries and stir until coated.
    - Press very firmly into a lined tin and chill for 90 minutes, then slice.
- title: Fig and walnut slices
  description: A dark fruit log with aniseed and orange, cut into coins.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 75
  cover: cookies
  ingredients:
    dried-figs: 300, stalks removed
    orange-juice: 20
    aniseed: 2
    walnuts: 90, broken
    sesame-seeds: 20
  steps:
    - Mince the figs in a processor with the orange juice and aniseed.
    - Knead in the walnuts, shape into a fat log and roll it in the sesame seeds.
    - Wrap tightly, chill for 1 hour and slice with a wet knife.
- title: Baked vanilla and blueberry protein squares
  description: Somewhere between sponge and baked cheesecake, and best eaten cold.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 100
  cover: bars
  ingredients:
    firm-tofu: 300
    soya-milk: 200
    maple-syrup: 75
    vanilla-extract: 10
    soya-protein-powder: 60
    rice-flour: 55
    baking-powder: 5
    blueberries: 160
  steps:
    - Blend the tofu, soya milk, maple syrup and vanilla, then blend in the protein powder, rice flour and baking powder.
    - Scrape into a small lined tin and cover with the blueberries.
    - Bake at 175°C (350°F) for 32 minutes, until set in the centre, and chill for 1 hour before cutting.
- title: Raspberry chia crumble bars
  description: A sharp raspberry layer between an oat base and a crumbly top.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 70
  cover: bars
  ingredients:
    raspberries: 300
    chia-seeds: 25
    maple-syrup: 110
    rolled-oats: 150
    oat-flour: 130
    coconut-oil: 75, melted
  steps:
    - Mash the raspberries with the chia and a quarter of the maple syrup.
    - Mix the oats, oat flour, coconut oil and remaining syrup and press two-thirds into a lined tin.
    - Spread with the fruit, crumble the rest over and bake at 180°C (350°F) for 30 minutes, until golden. Cool in the tin.
- title: Honey and nut snack bars
  description: Glassy, crunchy bars of whole nuts.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 70
  cover: bars
  ingredients:
    almonds: 130
    cashews: 100
    brazil-nuts: 30, chopped
    puffed-rice: 20
    honey: 110
    salt: 1
  steps:
    - Stir the almonds, cashews, brazil nuts and puffed rice with the honey and salt until everything shines.
    - Pack into a lined tin with no gaps and bake at 160°C (325°F) for 25 minutes, until amber.
    - Cut into bars after 20 minutes, while still slightly warm, and leave to harden.
- title: Pumpkin spice protein bars
  description: Soft baked bars with pumpkin, warm spice and a seeded top.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 45
  cover: bars
  ingredients:
    pumpkin-puree: 260
    soya-milk: 170
    brown-sugar: 55
    soya-protein-powder: 85
    oat-flour: 85
    mixed-spice: 5
    baking-powder: 5
    pumpkin-seeds: 22
  steps:
    - Whisk the pumpkin, soya milk and sugar, then beat in the protein powder, oat flour, mixed spice and baking powder.
    - Smooth into a lined tin and press the pumpkin seeds into the surface.
    - Bake at 180°C (350°F) for 23 minutes, until the middle no longer dents, and cool before slicing.
- title: Apple and cinnamon soft oat fingers
  description: Gentle, fruit-sweetened fingers for the after-school gap.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 35
  cover: bars
  ingredients:
    rolled-oats: 170
    apple: 160, grated
    apple-sauce: 160
    sunflower-seed-butter: 45
    currants: 45
    cinnamon: 4
  steps:
    - Work the oats, grated apple, apple sauce, sunflower seed butter, currants and cinnamon into a sticky mass.
    - Pat into a slab on a lined tray and score into fingers.
    - Bake at 180°C (350°F) for 23 minutes, until lightly coloured, and separate along the lines.
- title: Savoury lentil and seed slices
  description: A firm, cheesy-tasting red lentil bake to eat cold.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 65
  cover: bars
  ingredients:
    red-lentils-dry: 230, rinsed
    carrot: 100, grated
    water: 500
    nutritional-yeast: 45
    tomato-puree: 25
    gram-flour: 30
    salt: 3
    pumpkin-seeds: 30
  steps:
    - Simmer the lentils and carrot in the water for 15 minutes, stirring, until stiff and dry.
    - Beat in the nutritional yeast, tomato puree, gram flour and salt, spread in a lined tin and top with the pumpkin seeds.
    - Bake at 190°C (375°F) for 28 minutes, until crusty, and slice when cool.
- title: Crunchy peanut and soy bars
  description: Toasted soya mince gives these peanut bars a crisped-rice crunch.
  cuisine: everyday
  meal: snack
  servings: 10
  minutes: 75
  cover: bars
  ingredients:
    soya-mince-dry: 150, fine and unflavoured
    golden-syrup: 115
    peanut-butter: 85
    soya-milk: 45
    soya-protein-powder: 35
    vanilla-extract: 4
  steps:
    - Toast the soya mince in a dry pan over medium heat for 4 minutes, until golden, and tip into a bowl.
    - Bubble the syrup and peanut butter for 1 minute, then beat in the soya milk, protein powder and vanilla off the heat.
    - Stir in the mince, press hard into a lined tin and chill for 1 hour before cutting.
- title: Cocoa and hazelnut energy balls
  description: Praline-flavoured bites rolled in chopped roasted nuts.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 22
  cover: bites
  ingredients:
    hazelnuts: 110
    medjool-dates: 180
    cocoa-powder: 22
    salt: 0.5
  steps:
    - Roast the hazelnuts at 180°C (350°F) for 8 minutes and finely chop a quarter of them.
    - Process the rest until oily, then add the dates, cocoa and salt and run until clumping.
    - Roll into walnut-sized balls and coat in the chopped nuts.
- title: Lemon and coconut bites
  description: Snowy cashew and coconut balls with a real lemon tang.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 30
  cover: bites
  ingredients:
    cashews: 120
    desiccated-coconut: 75
    agave-syrup: 45
    lemon-juice: 25
    lemon-zest: 5
  steps:
    - Grind the cashews with most of the coconut to a fine meal.
    - Pulse in the agave, lemon juice and zest until it holds when pinched.
    - Form small balls, toss in the remaining coconut and chill for 20 minutes.
- title: Carrot cake bites
  description: Raw carrot, walnuts and raisins rolled into soft spiced mouthfuls.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 15
  cover: bites
  ingredients:
    carrot: 110, finely grated
    rolled-oats: 90
    walnuts: 65
    raisins: 130
    cinnamon: 3
    ground-ginger: 1
  steps:
    - Wring the carrot dry in a clean cloth.
    - Process the oats, walnuts, raisins, cinnamon and ginger until sticky, then pulse in the carrot so that flecks remain.
    - Roll into balls and store in the fridge for up to four days.
- title: Chickpea cookie dough bites
  description: Soft vanilla dough with chocolate chips, made to be eaten unbaked.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 30
  cover: bites
  ingredients:
    chickpeas-cooked: 240
    maple-syrup: 45
    cashew-butter: 22
    soya-milk: 35
    vanilla-extract: 6
    soya-protein-powder: 50
    dark-chocolate: 22, finely chopped
  steps:
    - Rub the chickpeas in a towel and discard the loose skins.
    - Process with the maple syrup, cashew butter, soya milk and vanilla until creamy, then add the protein powder to make a dough.
    - Knead in the chocolate, roll into balls and firm up in the fridge for 15 minutes.
- title: Peanut protein balls
  description: Quick, stir-together bites with the texture of peanut fudge.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 12
  cover: bites
  ingredients:
    peanut-butter: 55
    maple-syrup: 50
    soya-protein-powder: 70
    oat-bran: 45
    soya-milk: 90
  steps:
    - Cream the peanut butter with the maple syrup and rub in the protein powder and oat bran.
    - Add the soya milk a splash at a time, until the dough is smooth and no longer cracks.
    - Roll between your palms into bite-sized balls and keep chilled.
- title: Espresso protein truffles
  description: Dark, soft truffles of prune and coffee in a coat of cocoa.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 45
  cover: bites
  ingredients:
    prunes: 130
    espresso: 90, hot
    tahini: 24
    soya-protein-powder: 65
    cocoa-powder: 22
  steps:
    - Soak the prunes in the espresso for 10 minutes and puree them together with the tahini.
    - Work in the protein powder and two-thirds of the cocoa and chill for 25 minutes.
    - Shape into rough truffles and shake them in the remaining cocoa.
- title: Gingerbread sunflower bites
  description: Treacly, nut-free balls with a warming hit of ginger.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 18
  cover: bites
  ingredients:
    sunflower-seeds: 140
    dates: 130, soft
    black-treacle: 28
    ground-ginger: 5
    cloves: 0.3, ground
  steps:
    - Toast the sunflower seeds over medium heat for 4 minutes, cool a little and grind coarsely.
    - Add the dates, treacle, ginger and cloves and process until the mixture gathers on the blade.
    - Roll into balls and flatten each slightly with a fork.
- title: Apricot and hemp balls
  description: Tangy orange bites with cardamom and a soft hemp coating.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 12
  cover: bites
  ingredients:
    dried-apricots: 160, soft
    orange-juice: 55
    soya-protein-powder: 50
    cardamom: 0.6, ground
    hemp-seeds: 50
  steps:
    - Chop the apricots to a paste with the orange juice in a processor.
    - Add the protein powder, cardamom and half the hemp seeds and pulse until evenly mixed.
    - Shape with damp hands and roll in the remaining hemp.
- title: Lime and pistachio bites
  description: Green, zesty little balls sweetened with sultanas.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 12
  cover: bites
  ingredients:
    pistachios: 100
    pumpkin-seeds: 40
    sultanas: 140
    lime-zest: 3
    lime-juice: 12
  steps:
    - Grind the pistachios finely and save a spoonful for coating.
    - Add the pumpkin seeds, sultanas, lime zest and juice and process for 1 minute, until tacky.
    - Roll into marbles and dust with the saved pistachio.
- title: Almond-stuffed chocolate dates
  description: Soft dates filled with almond butter and half dipped in salted chocolate.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 25
  cover: bites
  ingredients:
    medjool-dates: 200
    almond-butter: 50
    dark-chocolate: 50
    salt: 0.5, flaky
  steps:
    - Slit the dates, remove the stones, fill with the almond butter and pinch shut.
    - Melt the chocolate in 20-second bursts in the microwave and dip in one end of each date.
    - Sprinkle with the salt and refrigerate on baking paper for 15 minutes, until hard.
- title: Frozen banana and peanut bites
  description: Tiny banana sandwiches that eat like ice cream.
  cuisine: everyday
  meal: snack
  servings: 4
  minutes: 100
  cover: bites
  ingredients:
    banana: 240, in thick coins
    peanut-butter: 40
    dark-chocolate: 40
    coconut-oil: 4
  steps:
    - Sandwich the banana coins in pairs with the peanut butter and freeze for 1 hour.
    - Melt the chocolate with the coconut oil over a pan on low heat and spoon it over them.
    - Freeze for 30 minutes more and eat straight from the freezer.
- title: Cinnamon and white bean protein bites
  description: Soft, doughnut-like balls tossed in cinnamon sugar.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 25
  cover: bites
  ingredients:
    cannellini-beans-cooked: 240
    apple-sauce: 90
    soya-protein-powder: 48
    ground-almonds: 25
    baking-powder: 3
    sugar: 36
    cinnamon: 4
  steps:
    - Puree the beans and apple sauce, then mix in the protein powder, ground almonds, baking powder and half the sugar.
    - Roll into small balls and coat in the remaining sugar mixed with the cinnamon.
    - Bake on a lined tray at 180°C (350°F) for 12 minutes, until crazed on the outside.
- title: Chocolate quinoa crisps
  description: Thin, snappy discs of dark chocolate and toasted quinoa.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 30
  cover: cookies
  ingredients:
    quinoa-dry: 70, rinsed and dried
    dark-chocolate: 130, chopped
    hemp-seeds: 20
    orange-zest: 2
  steps:
    - Shake the quinoa in a covered pan over medium-high heat for 4 minutes, until it crackles and turns gold.
    - Tip it over the chocolate and stir until melted, then add the hemp seeds and orange zest.
    - Spread spoonfuls thinly on baking paper and chill for 20 minutes.
- title: Cranberry and orange oat bites
  description: Chewy, hand-mixed bites that need no machine.
  cuisine: everyday
  meal: snack
  servings: 8
  minutes: 30
  cover: bites
  ingredients:
    cashew-butter: 90
    maple-syrup: 50
    orange-zest: 4
    rolled-oats: 100
    dried-cranberries: 60, chopped
    chia-seeds: 14
  steps:
    - Beat the cashew butter, maple syrup and orange zest with a wooden spoon.
    - Add the oats, cranberries and chia and refrigerate the bowl for 20 minutes, until mouldable.
    - Squeeze tightly into balls.
- title: Pumpkin seed and maple clusters
  description: Brittle little heaps of seeds with a pinch of salt.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 30
  cover: nibbles
  ingredients:
    pumpkin-seeds: 140
    chia-seeds: 14
    maple-syrup: 45
    cinnamon: 1
    salt: 0.8
  steps:
    - Coat the pumpkin seeds and chia in the maple syrup, cinnamon and salt.
    - Spoon small heaps onto a lined tray and bake at 160°C (325°F) for 16 minutes, until the syrup stops bubbling.
    - Leave for 10 minutes to turn brittle before lifting off.
