- title: Uova in purgatorio
  description: Neapolitan eggs poached in a fiery tomato sauce, with toast for dipping.
  cuisine: italian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    egg: 220
    passata: 350
    garlic: 5, sliced
    chilli-flakes: 1
    basil: 6
    olive-oil: 15
    ciabatta: 100, sliced and toasted
  steps:
    - Fry the garlic and chilli flakes in the oil for a minute, add the passata and simmer over medium heat for 8 minutes.
    - Break the eggs into the sauce, cover and cook over low heat for 4 minutes, until the whites have set around runny yolks.
    - Add the basil and bring the pan to the table with the ciabatta.
- title: Asparagi alla Bismarck
  description: Buttered asparagus under a fried egg and grated cheese.
  cuisine: italian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    asparagus: 350, trimmed
    egg: 200
    potato-boiled: 200, sliced
    butter: 20
    vegetarian-hard-cheese: 20, grated
    black-pepper: 0.5
  steps:
    - Blanch the asparagus for 3 minutes, then roll it and the potato in half the butter over medium-high heat for 4 minutes, until lightly coloured.
    - Move to plates and sprinkle with the cheese.
    - Fry the eggs in the remaining butter for 3 minutes, until lacy, slide them over the tips and add the pepper.
- title: Polenta dolce with stewed plums
  description: Milky breakfast polenta from the northern valleys with a pool of warm plums.
  cuisine: italian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    polenta-dry: 85, quick-cook
    soya-milk: 520
    plum: 260, quartered
    sugar: 22
    orange-juice: 40
    fennel-seeds: 0.5
  steps:
    - Cover the plums with the orange juice, fennel seeds and half the sugar and stew over medium heat for 8 minutes, until slumped.
    - Meanwhile bring the soya milk and remaining sugar to a simmer, whisk in the polenta and stir for 5 minutes, until it plops.
    - Pour into bowls and sink the plums and their syrup in the middle.
- title: Friselle with tomato and white beans
  description: Twice-baked bread, moistened with tomato juice as Puglian field workers ate it at dawn.
  cuisine: italian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    wholemeal-bread: 130, thickly sliced
    cherry-tomatoes: 260
    cannellini-beans-cooked: 160
    dried-oregano: 1
    olive-oil: 20
    salt: 0.5
  steps:
    - Dry the bread in the oven at 170°C (340°F) for 14 minutes, until hard as a rusk.
    - Halve the tomatoes and squeeze their seeds and juice over it to soften the surface.
    - Mix the squeezed halves with the beans, oregano, oil and salt and spoon on top.
- title: Sicilian almond granita with a soft roll
  description: The island's summer breakfast of snowy almond ice, a dash of coffee and bread to dunk.
  cuisine: italian
  meal: breakfast
  servings: 4
  minutes: 200
  cover: pudding
  ingredients:
    ground-almonds: 110
    almond-milk: 600
    sugar: 85
    espresso: 80, cold
    burger-bun: 220, soft and plain
  steps:
    - Blend the ground almonds, almond milk and sugar for 2 minutes, until the sugar has dissolved.
    - Freeze in a shallow tub for 3 hours, scraping with a fork every 40 minutes, until like wet snow.
    - Spoon into glasses, pour on the espresso and serve with the buns, lightly warmed.
- title: Ciambella, breakfast ring cake
  description: A plain lemon and yogurt cake made for dipping in the morning coffee.
  cuisine: italian
  meal: breakfast
  servings: 8
  minutes: 55
  cover: cake
  ingredients:
    plain-flour: 340
    sugar: 140
    soya-yogurt: 280
    soya-milk: 140
    sunflower-oil: 85
    baking-powder: 14
    lemon-zest: 6
    vanilla-extract: 5
  steps:
    - Grease a ring tin with a little of the oil. Rub the lemon zest into the sugar, then whisk in the soya yogurt, soya milk, vanilla and remaining oil.
    - Sift in the flour and baking powder and stir only until smooth.
    - Bake at 180°C (350°F) for 35 minutes, until split along the top and dry on a skewer. Unmould after 10 minutes.
- title: Pane e gianduia with pear
  description: Homemade Piedmontese hazelnut and cocoa spread on toast.
  cuisine: italian
  meal: breakfast
  servings: 4
  minutes: 25
  cover: toast
  ingredients:
    hazelnuts: 110
    cocoa-powder: 15
    icing-sugar: 35
    oat-milk: 60
    ciabatta: 240, sliced
    pear: 320, sliced
  steps:
    - Roast the hazelnuts at 180°C (350°F) for 9 minutes and rub off their skins in a cloth.
    - Process while warm for 6 minutes, until runny, then blend in the cocoa, icing sugar and oat milk.
    - Toast the ciabatta until golden, spread generously and fan the pear on top.
- title: Cuccìa, Sicilian wheat berry pudding
  description: Saint Lucy's Day grains in a cinnamon milk cream with orange and chocolate.
  cuisine: italian
  meal: breakfast
  servings: 4
  minutes: 50
  cover: porridge
  ingredients:
    spelt-dry: 200
    oat-milk: 600
    cornflour: 30
    sugar: 35
    orange-zest: 4
    cinnamon: 1
    dark-chocolate: 35, chopped
  steps:
    - Boil the spelt for 40 minutes, until the grains burst, and drain.
    - Whisk the cornflour and sugar into the cold oat milk, add the orange zest and stir over medium heat for 5 minutes, until it coats the spoon.
    - Fold in the grain and serve warm or chilled under the cinnamon and chocolate.
- title: Peperoni e tofu strapazzato
  description: Abruzzo's mid-morning peppers and eggs, made with soft curds of tofu.
  cuisine: italian
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    firm-tofu: 280
    green-pepper: 180, in strips
    red-pepper: 150, in strips
    garlic: 5, sliced
    nutritional-yeast: 8
    black-salt: 1.5
    olive-oil: 18
    ciabatta: 90
  steps:
    - Fry the green and red peppers in the oil over medium heat for 14 minutes, until wrinkled and sweet, adding the garlic near the end.
    - Crumble in the tofu in big pieces and turn for 4 minutes, until stained by the oil.
    - Season with the nutritional yeast and black salt and scoop up with the ciabatta.
- title: Bruschetta al pomodoro
  description: Charred garlic bread piled with diced tomato and basil.
  cuisine: italian
  meal: snack
  servings: 4
  minutes: 15
  cover: toast
  ingredients:
    ciabatta: 160, sliced
    tomato: 350, diced
    garlic: 4
    basil: 8, torn
    olive-oil: 25
    salt: 1
  steps:
    - Sprinkle the tomatoes with the salt and drain in a sieve for 10 minutes, then add the basil and half the oil.
    - Griddle the ciabatta over high heat for a minute a side and rasp the garlic across it.
    - Top with the tomatoes and remaining oil at the last moment.
- title: Focaccia genovese
  description: A low, dimpled focaccia whose hollows stay creamy with brine and oil.
  cuisine: italian
  meal: snack
  servings: 12
  minutes: 180
  cover: flatbread
  ingredients:
    strong-white-flour: 500
    water: 390, lukewarm
    dried-yeast: 5
    sugar: 5
    olive-oil: 70
    salt: 9
  steps:
    - Knead the flour, yeast, sugar, four fifths of the water, a third of the oil and two thirds of the salt. Leave for 1 hour.
    - Press into a tray slicked with a little more oil and prove for 45 minutes.
    - Shake the remaining water, salt and oil together, pour over and dimple hard with your fingertips. Leave for 40 minutes.
    - Bake at 230°C (450°F) for 17 minutes, until golden with pale hollows.
- title: Sesame grissini
  description: Long, knobbly Turin breadsticks stretched by hand.
  cuisine: italian
  meal: snack
  servings: 8
  minutes: 90
  cover: cookies
  ingredients:
    strong-white-flour: 250
    water: 145, lukewarm
    dried-yeast: 3
    olive-oil: 28
    sesame-seeds: 35
    salt: 4
  steps:
    - Knead the flour, water, yeast, oil and salt, pat into a narrow rectangle and leave covered for 1 hour.
    - Press the sesame seeds onto both sides, cut finger-wide strips and pull each to the length of your tray.
    - Bake at 200°C (400°F) for 17 minutes, until they snap cleanly.
- title: Fennel taralli
  description: Crumbly Puglian rings made with white wine, boiled and then baked.
  cuisine: italian
  meal: snack
  servings: 10
  minutes: 80
  cover: cookies
  ingredients:
    plain-flour: 300
    white-wine: 110
    olive-oil: 75
    fennel-seeds: 5
    salt: 5
  steps:
    - Work the flour, wine, oil, fennel seeds and salt into a tight dough and rest for 20 minutes.
    - Roll small pieces into little ropes and pinch into loops.
    - Drop into a boiling pot, lift out as soon as they float and dry on a cloth.
    - Bake at 190°C (375°F) for 32 minutes, until biscuit-coloured and hard.
- title: Cantucci
  description: Twice-baked Tuscan almond biscuits with orange zest.
  cuisine: italian
  meal: snack
  servings: 14
  minutes: 55
  cover: cookies
  ingredients:
    plain-flour: 270
    sugar: 150
    egg: 110
    almonds: 140
    baking-powder: 4
    orange-zest: 4
  steps:
    - Stir the eggs, sugar and orange zest together, then work in the flour, baking powder and almonds.
    - Shape with damp hands into flat logs and bake at 180°C (350°F) for 22 minutes, until firm.
    - Cool for 10 minutes, slice on the slant and bake cut side up for 10 minutes, until dry.
- title: Soft amaretti
  description: Crackled almond biscuits with a chewy marzipan middle.
  cuisine: italian
  meal: snack
  servings: 12
  minutes: 30
  cover: cookies
  ingredients:
    ground-almonds: 220
    sugar: 150
    egg-white: 66
    lemon-zest: 3
    icing-sugar: 25
  steps:
    - Whisk the egg whites to a soft foam and fold in the almonds, sugar and lemon zest.
    - Roll into cherry-sized balls and coat heavily in the icing sugar.
    - Bake at 170°C (340°F) for 16 minutes, until cracked but barely coloured, and let them firm on the tray.
- title: Tiramisu with cashew cream
  description: Espresso-soaked sponge and vanilla cream under a blanket of cocoa.
  cuisine: italian
  meal: snack
  servings: 8
  minutes: 285
  cover: pudding
  ingredients:
    self-raising-flour: 140
    sugar: 130
    soya-milk: 140
    sunflower-oil: 30
    cashews: 160
    silken-tofu: 250
    coconut-oil: 30, melted
    vanilla-extract: 8
    espresso: 180
    cocoa-powder: 10
  steps:
    - Whisk the flour, soya milk, sunflower oil and half the sugar. Spread thinly on a lined tray and bake at 180°C (350°F) for 15 minutes, until springy. Cool and cut into fingers.
    - Boil the cashews for 15 minutes, drain and blend with the tofu, coconut oil, vanilla and remaining sugar until satiny.
    - Dip the fingers quickly in the espresso and layer with the cream.
    - Chill for 4 hours and sift the cocoa over just before serving.
- title: Coconut panna cotta with raspberries
  description: A softly set vanilla cream with a sharp crushed berry sauce.
  cuisine: italian
  meal: snack
  servings: 4
  minutes: 135
  cover: pudding
  ingredients:
    coconut-milk: 350
    rice-milk: 150
    agar: 2, powdered
    sugar: 50
    vanilla-extract: 5
    raspberries: 180
  steps:
    - Whisk the agar and most of the sugar into the coconut milk and rice milk. Bring to the boil and simmer for 2 minutes.
    - Add the vanilla, pour into small moulds and chill for 2 hours, until set with a wobble.
    - Crush the raspberries with the remaining sugar and spoon around the turned-out creams.
- title: Amalfi lemon sorbet
  description: A clean, mouth-puckering ice infused with zest and a sprig of basil.
  cuisine: italian
  meal: snack
  servings: 6
  minutes: 300
  cover: pudding
  ingredients:
    lemon-juice: 220
    lemon-zest: 8
    sugar: 190
    water: 450
    basil: 4
  steps:
    - Boil the sugar and water for 3 minutes, add the lemon zest and basil and leave until cold.
    - Strain, stir in the lemon juice and freeze for 3 hours, until nearly solid.
    - Blend until white and smooth, then freeze for 1 hour more before scooping.
- title: Biancomangiare
  description: Modica's trembling white almond pudding with chopped pistachios.
  cuisine: italian
  meal: snack
  servings: 4
  minutes: 195
  cover: pudding
  ingredients:
    almond-milk: 520
    cornflour: 48
    sugar: 65
    lemon-zest: 2
    pistachios: 25, chopped
  steps:
    - Slake the cornflour with a little of the almond milk and heat the rest with the sugar and lemon zest.
    - Combine and whisk over medium heat for 3 minutes, until thick bubbles break.
    - Pour into wet cups, chill for 3 hours, unmould and sprinkle with the pistachios.
- title: Torta caprese
  description: Capri's flourless chocolate and almond cake, thin-crusted and damp within.
  cuisine: italian
  meal: snack
  servings: 12
  minutes: 90
  cover: cake
  ingredients:
    dark-chocolate: 180
    unsalted-butter: 130
    ground-almonds: 200
    sugar: 140
    egg: 220, separated
    icing-sugar: 8
  steps:
    - Melt the chocolate and butter over low heat. Beat the yolks with the sugar until pale and stir in the chocolate and almonds.
    - Whisk the egg whites to soft peaks and fold them in.
    - Bake in a lined tin at 170°C (340°F) for 38 minutes, until a skewer brings out moist crumbs. Cool and dust with the icing sugar.
- title: Apricot jam crostata
  description: A lattice tart in lemony oil pastry, as found in every Italian kitchen.
  cuisine: italian
  meal: snack
  servings: 10
  minutes: 75
  cover: pie
  ingredients:
    plain-flour: 300
    sugar: 90
    sunflower-oil: 80
    water: 70
    baking-powder: 6
    lemon-zest: 4
    apricot-jam: 300
  steps:
    - Dissolve the sugar in the water, add the oil and lemon zest, then mix in the flour and baking powder. Chill for 20 minutes.
    - Press two thirds into a tart tin and spread with the jam. Roll the rest into strips and criss-cross them on top.
    - Bake at 180°C (350°F) for 32 minutes, until the lattice is golden, and cool before cutting.
- title: Torta di mele
  description: A grandmother's cake with more apple than batter and a hint of olive oil.
  cuisine: italian
  meal: snack
  servings: 10
  minutes: 70
  cover: cake
  ingredients:
    apple: 650, peeled
    plain-flour: 260
    sugar: 130
    oat-milk: 200
    olive-oil: 75
    baking-powder: 12
    lemon-juice: 20
  steps:
    - Dice half the apples, slice the others thinly and moisten both with the lemon juice.
    - Whisk the oat milk, oil and most of the sugar, add the flour and baking powder and fold in the diced fruit.
    - Scrape into a lined tin, push the slices in like a sunburst and sprinkle with the last sugar.
    - Bake at 180°C (350°F) for 48 minutes, until the centre springs back.
- title: Salame di cioccolato
  description: A no-bake chocolate log studded with hazelnuts, figs and crisp rice.
  cuisine: italian
  meal: snack
  servings: 12
  minutes: 200
  cover: cookies
  ingredients:
    dark-chocolate: 220
    coconut-cream: 110
    hazelnuts: 80, toasted and chopped
    dried-figs: 80, chopped
    rice-cakes: 45, crumbled
    icing-sugar: 12
  steps:
    - Melt the chocolate with the coconut cream over very low heat and cool for 10 minutes.
    - Stir in the hazelnuts, figs and rice cakes, heap on baking paper and roll into a tight sausage.
    - Chill for 3 hours, until hard, rub with the icing sugar and slice.
- title: Ciambelline al vino
  description: Sugar-crusted red wine and aniseed rings from the hills outside Rome.
  cuisine: italian
  meal: snack
  servings: 12
  minutes: 40
  cover: cookies
  ingredients:
    plain-flour: 310
    red-wine: 100
    sunflower-oil: 85
    sugar: 115
    aniseed: 3
    baking-powder: 5
  steps:
    - Mix the wine, oil, aniseed and three quarters of the sugar, then add the flour and baking powder to make a soft dough.
    - Roll into finger-thick lengths, join into rings and press one face in the remaining sugar.
    - Bake sugar side up at 180°C (350°F) for 22 minutes, until browned underneath. They harden as they cool.
- title: Baci di dama
  description: Tiny hazelnut domes kissed together with dark chocolate.
  cuisine: italian
  meal: snack
  servings: 12
  minutes: 100
  cover: cookies
  ingredients:
    hazelnuts: 120, toasted
    rice-flour: 120
    vegan-butter: 90, cold
    sugar: 85
    dark-chocolate: 60
  steps:
    - Grind the hazelnuts with the sugar, then pulse in the rice flour and vegan butter until it clumps.
    - Roll into marbles, space on a tray and chill for 40 minutes.
    - Bake at 160°C (320°F) for 15 minutes, until just tinted, and do not touch until cold.
    - Melt the chocolate, let it thicken slightly and use a dab to join the biscuits in pairs.
- title: Pesche ripiene
  description: Piedmont's baked peaches with a cocoa and almond filling.
  cuisine: italian
  meal: snack
  servings: 4
  minutes: 40
  cover: stuffed
  ingredients:
    peach: 600, halved and stoned
    ground-almonds: 60
    cocoa-powder: 10
    brown-sugar: 35
    white-wine: 80
  steps:
    - Scoop a little flesh from each peach half and mash it with the almonds, cocoa and sugar.
    - Heap the paste into the hollows and stand the fruit in a dish with the wine.
    - Bake at 180°C (350°F) for 30 minutes, basting once, until the skins wrinkle.
- title: Gelo di melone
  description: Palermo's watermelon pudding, with chocolate chips standing in for the seeds.
  cuisine: italian
  meal: snack
  servings: 4
  minutes: 200
  cover: pudding
  ingredients:
    watermelon: 750
    cornflour: 50
    sugar: 40
    cinnamon: 0.5
    dark-chocolate: 20, chopped
  steps:
    - Blend and sieve the watermelon, then whisk in the cornflour, sugar and cinnamon.
    - Stir over medium heat for 7 minutes, until it boils and turns a clear, deep red.
    - Chill in glasses for 3 hours and dot with the chocolate.
- title: Cubbaita, Sicilian sesame brittle
  description: Amber diamonds of sesame and caramel scented with orange.
  cuisine: italian
  meal: snack
  servings: 12
  minutes: 30
  cover: bars
  ingredients:
    sesame-seeds: 230
    sugar: 110
    golden-syrup: 70
    orange-zest: 4
  steps:
    - Melt the sugar and golden syrup over medium heat, add the sesame seeds and stir for 6 minutes, until amber and toasty.
    - Add the orange zest, pour onto baking paper, cover with another sheet and roll flat, taking care as it is scalding.
    - Cut into diamonds while warm and leave for 15 minutes to harden.
- title: Cazzilli, Palermo potato croquettes
  description: Small uncrumbed croquettes of potato, mint and parsley.
  cuisine: italian
  meal: snack
  servings: 6
  minutes: 25
  cover: fritters
  ingredients:
    potato-boiled: 600, cold
    cornflour: 45
    mint: 6, chopped
    parsley: 8, chopped
    sunflower-oil: 40
    black-pepper: 1
    salt: 3
  steps:
    - Rice the potatoes and knead with the cornflour, mint, parsley, pepper and salt.
    - Shape into smooth, thumb-sized ovals with no cracks.
    - Fry in the oil over medium-high heat for 6 minutes, rolling only once a crust has formed, until gold all round.
- title: Crostini neri with mushrooms and capers
  description: Tuscany's dark antipasto pâté, made from mushrooms, lentils and sage.
  cuisine: italian
  meal: snack
  servings: 6
  minutes: 25
  cover: toast
  ingredients:
    chestnut-mushrooms: 220, chopped
    lentils-cooked: 130
    red-onion: 70, chopped
    capers: 15
    dried-sage: 1
    red-wine: 50
    olive-oil: 28
    baguette: 180, thinly sliced
  steps:
    - Fry the onion, mushrooms and sage in the oil over medium-high heat for 10 minutes, until very dark.
    - Add the wine, lentils and capers, cook until dry and pulse to a coarse paste.
    - Toast the baguette until golden and spread while the pâté is warm.
- title: Pinzimonio
  description: Crisp raw vegetables with little cups of peppery oil and lemon for dipping.
  cuisine: italian
  meal: snack
  servings: 4
  minutes: 15
  cover: bowl
  ingredients:
    fennel: 200
    carrot: 200
    celery: 120
    radish: 120
    olive-oil: 45
    lemon-juice: 20
    black-pepper: 1
    salt: 1.5
  steps:
    - Cut the fennel, carrot and celery into long sticks and halve the radishes. Crisp them in an iced bowl for 5 minutes.
    - Beat the oil, lemon juice, pepper and salt until cloudy.
    - Give everyone a small cup of it and stir with each stick as you dip.
- title: Cioccolata calda
  description: Italian hot chocolate, so thick that it needs a spoon.
  cuisine: italian
  meal: snack
  servings: 2
  minutes: 10
  cover: smoothie
  ingredients:
    oat-milk: 360
    dark-chocolate: 45, chopped
    cocoa-powder: 14
    cornflour: 9
    sugar: 14
  steps:
    - Mix the cocoa, cornflour and sugar in a small pan and whisk in the oat milk little by little.
    - Bring to a simmer over medium-low heat, add the chocolate and whisk for 2 minutes, until it falls in a ribbon. Pour into small cups.
- title: Cipolline in agrodolce
  description: Whole shallots glazed in balsamic syrup for the antipasto table.
  cuisine: italian
  meal: snack
  servings: 4
  minutes: 40
  cover: nibbles
  ingredients:
    shallot: 450, small, peeled
    balsamic-vinegar: 60
    brown-sugar: 18
    olive-oil: 20
    water: 120
    bay-leaves: 0.2
    salt: 1.5
  steps:
    - Brown the shallots in the oil over medium heat for 6 minutes, then let the sugar melt around them.
    - Add the vinegar, water, bay and salt, cover and simmer for 20 minutes, until soft to the centre.
    - Remove the lid and bay and boil, rolling them about, until lacquered.
