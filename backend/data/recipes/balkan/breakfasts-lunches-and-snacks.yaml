- title: Banitsa
  description: Bulgaria's coiled morning pastry of filo, yogurt, eggs and white cheese.
  cuisine: balkan
  meal: breakfast
  servings: 6
  minutes: 60
  cover: pie
  ingredients:
    filo-pastry: 300
    feta: 190, crumbled
    egg: 165
    plain-yogurt: 240
    sunflower-oil: 55
    sparkling-water: 80
  steps:
    - Beat the eggs and yogurt, set a quarter aside and add the feta to the rest.
    - Spatter each filo sheet with oil and filling, roll loosely and coil into a round tin.
    - Whisk the reserved mixture with the sparkling water and pour over. Bake at 190°C (375°F) for 35 minutes, until puffed, and rest under a cloth for 10 minutes.
- title: Mekitsi with jam
  description: Soft, hand-stretched yogurt dough fried for a Bulgarian weekend breakfast.
  cuisine: balkan
  meal: breakfast
  servings: 4
  minutes: 30
  cover: flatbread
  ingredients:
    plain-flour: 260
    soya-yogurt: 200
    baking-powder: 8
    sunflower-oil: 45, absorbed in frying, plus extra to fill the pan 2 cm deep
    jam: 80
    icing-sugar: 8
  steps:
    - Knead the flour, soya yogurt and baking powder to a soft dough and rest for 12 minutes.
    - Stretch egg-sized pieces until nearly see-through in the middle and fry in the oil at 180°C (350°F) for 90 seconds a side, until blistered.
    - Dust with the icing sugar and spoon the jam into the hollows.
- title: Kačamak with white cheese
  description: Montenegrin highland porridge of cornmeal pounded with potato.
  cuisine: balkan
  meal: breakfast
  servings: 4
  minutes: 30
  cover: porridge
  ingredients:
    potato: 400, finely diced
    cornmeal: 170
    water: 850
    feta: 110, crumbled
    soured-cream: 100
    salt: 1
  steps:
    - Boil the potatoes in the water with the salt for 10 minutes.
    - Pour in the cornmeal and cook over low heat for 14 minutes, pounding with a masher until smooth and stiff.
    - Beat in half the feta and serve topped with the rest and the soured cream.
- title: Ajdovi žganci with mushrooms
  description: Slovenian buckwheat crumbles with fried onion and mushrooms in place of cracklings.
  cuisine: balkan
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    buckwheat-flour: 140
    water: 240, boiling
    mushrooms: 200, diced
    onion: 90, chopped
    pumpkin-seeds: 20
    sunflower-oil: 22
    salt: 2
  steps:
    - Toast the buckwheat flour in a dry pot over medium heat for 5 minutes. Stir in the water and salt so that it clumps, cover and steam on the lowest heat for 12 minutes.
    - Meanwhile, fry the onion, mushrooms and pumpkin seeds in the oil over medium-high heat for 10 minutes, until well browned.
    - Rake the buckwheat into crumbs with a fork and tip the panful over it.
- title: Uljevak, Bosnian poured courgette pie
  description: A stir-and-bake maize and courgette slice, eaten with cold yogurt.
  cuisine: balkan
  meal: breakfast
  servings: 4
  minutes: 45
  cover: pie
  ingredients:
    courgette: 450, grated
    cornmeal: 200, fine
    soya-yogurt: 400
    ground-flaxseed: 18
    baking-powder: 7
    sunflower-oil: 40
    salt: 2.5
  steps:
    - Heat a tin with half the oil at 220°C (425°F).
    - Stir the courgette, cornmeal, flaxseed, baking powder, salt and remaining oil with half the soya yogurt.
    - Pour a finger deep into the hot tin and bake for 32 minutes, until crusty. Cut into squares and serve with the remaining yogurt.
- title: Fasole bătută on toast
  description: Romanian whipped garlic beans with a topping of sweet paprika onions.
  cuisine: balkan
  meal: breakfast
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    cannellini-beans-cooked: 250
    garlic: 3
    water: 40
    onion: 140, sliced
    tomato-puree: 15
    paprika: 2
    rye-bread: 110, toasted
    sunflower-oil: 24
    salt: 0.5
  steps:
    - Fry the onion in two thirds of the oil over medium heat for 12 minutes, until golden, then stir in the tomato purée and paprika.
    - Whip the beans with the garlic, water, salt and remaining oil until as light as mayonnaise.
    - Swirl onto the bread and top with the paprika onions.
- title: Shopska salad
  description: Diced tomato, cucumber and pepper under a drift of finely grated white cheese.
  cuisine: balkan
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    tomato: 350, diced
    cucumber: 240, diced
    green-pepper: 130
    spring-onion: 40, sliced
    feta: 90, cold
    sunflower-oil: 24
    red-wine-vinegar: 12
    white-bread: 90
  steps:
    - Blister the pepper over a flame for 6 minutes, scrape off the skin and chop.
    - Mix with the tomato, cucumber, spring onion, oil and vinegar and mound in bowls.
    - Grate the feta over until the vegetables are hidden, and serve with the bread.
- title: Bulgarian tarator, cold cucumber soup
  description: Iced yogurt soup with finely diced cucumber, dill and pounded walnuts.
  cuisine: balkan
  meal: lunch
  servings: 2
  minutes: 15
  cover: soup
  ingredients:
    soya-yogurt: 500, cold
    cucumber: 350, very finely diced
    walnuts: 55
    garlic: 5
    dill: 12, chopped
    water: 200, iced
    lemon-juice: 15
    sunflower-oil: 12
    salt: 2
  steps:
    - Pound the garlic, salt and half the walnuts, mix with the cucumber and oil and leave for 5 minutes.
    - Beat the soya yogurt smooth, thin with the water and lemon juice and pour over.
    - Stir in the dill and crumble the remaining walnuts on top.
- title: Bob chorba
  description: Bulgarian monastery bean soup with red pepper and dried mint.
  cuisine: balkan
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    haricot-beans-cooked: 780
    onion: 140, chopped
    carrot: 130, diced
    red-pepper: 160, diced
    tomato: 240, grated
    paprika: 5
    dried-mint: 4
    water: 1100
    sunflower-oil: 40
    salt: 5
  steps:
    - Fry the onion, carrot and pepper in the oil over medium heat for 6 minutes and add the paprika.
    - Add the beans and water and boil for 12 minutes, then the tomato and salt for 8 minutes.
    - Rub in the mint between your palms, cover and take off the heat.
- title: Ciorbă de legume, Romanian sour soup
  description: A bright, tart vegetable soup with rice, beans and handfuls of herbs.
  cuisine: balkan
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    potato: 450, diced
    parsnip: 150, grated
    carrot: 150, grated
    celeriac: 130, grated
    borlotti-beans-cooked: 300
    white-rice-dry: 60
    passata: 220
    lemon-juice: 55
    parsley: 25, chopped
    water: 1600
    sunflower-oil: 40
    salt: 5
  steps:
    - Cook the parsnip, carrot and celeriac in the oil over medium heat for 6 minutes, until it turns yellow.
    - Add the water, potatoes, rice and salt and simmer for 18 minutes.
    - Only when the potato is soft, add the beans, passata and lemon juice. Boil for 5 minutes and add the parsley.
- title: Bulgarian spring spinach soup
  description: Spinach, sorrel and red lentils in a light broth with spring onions.
  cuisine: balkan
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    spinach: 400, chopped
    sorrel: 80, shredded
    red-lentils-dry: 200
    white-rice-dry: 80
    spring-onion: 130, sliced
    mint: 8, chopped
    water: 1600
    sunflower-oil: 45
    salt: 4
  steps:
    - Wilt the spring onions in the oil, add the lentils, rice and water and simmer for 16 minutes.
    - Add the spinach and salt and cook for 4 minutes.
    - Stir in the sorrel and mint and serve as soon as the sorrel turns khaki.
- title: Istrian maneštra with sweetcorn
  description: A thick summer pot of young corn, beans and potato with a garlic and parsley paste.
  cuisine: balkan
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    sweetcorn: 340
    borlotti-beans-cooked: 440
    potato: 450, halved
    garlic: 14
    parsley: 20
    tomato-puree: 20
    water: 1200
    olive-oil: 45
    salt: 5
  steps:
    - Chop the garlic and parsley together to a paste and mix with the oil.
    - Simmer it with the sweetcorn, beans, potatoes, tomato purée, water and salt for 30 minutes.
    - Fish out the potatoes, mash them and stir back in to thicken the pot.
- title: Krompiruša
  description: Bosnia's peppery potato and onion pie, rolled in filo.
  cuisine: balkan
  meal: lunch
  servings: 5
  minutes: 70
  cover: pie
  ingredients:
    filo-pastry: 300
    potato: 850, in tiny dice
    onion: 220, minced
    black-pepper: 3
    sunflower-oil: 75
    water: 90, boiling
    salt: 4
  steps:
    - Mix the raw potato and onion with the pepper, salt and a third of the oil.
    - Brush pairs of filo sheets with more oil, scatter filling along one edge, roll up and curl into snails on a tray.
    - Bake at 200°C (400°F) for 40 minutes, until a knife finds the potato soft.
    - Sprinkle with the water and last of the oil and cover for 10 minutes to soften.
- title: Albanian byrek with tomato and onion
  description: Thin, crisp layers around a sweet filling of onions cooked down with tomatoes.
  cuisine: balkan
  meal: lunch
  servings: 4
  minutes: 75
  cover: pie
  ingredients:
    filo-pastry: 270
    onion: 520, sliced
    tomato: 520, chopped
    black-pepper: 1
    olive-oil: 70
    salt: 2
  steps:
    - Soften the onions in a third of the oil for 12 minutes, add the tomatoes, salt and pepper and cook over medium heat for 15 minutes, until no juice runs.
    - Ripple the filo into a round tin, sprinkling each sheet with oil and spreading filling after every third one.
    - Cut into triangles and bake at 190°C (375°F) for 38 minutes, until russet.
- title: Sataraš with rice
  description: Yellow peppers, onion and tomato stewed to a sweet tangle.
  cuisine: balkan
  meal: lunch
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    yellow-pepper: 400, in strips
    onion: 160, sliced
    tomato: 320, chopped
    white-rice-dry: 110
    parsley: 6, chopped
    sunflower-oil: 26
    salt: 2
  steps:
    - Fry the onion in the oil over medium heat for 5 minutes, then the peppers with it for 9 minutes.
    - Add the tomatoes and salt and cook uncovered for 12 minutes, stirring as little as possible.
    - Meanwhile, boil the rice for 11 minutes. Drain and top with the peppers and parsley.
- title: Bean and lyutenitsa salad
  description: Red beans and raw leek bound in a quick Bulgarian pepper relish.
  cuisine: balkan
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    kidney-beans-cooked: 400
    red-pepper: 260, quartered
    tomato-puree: 35
    ground-cumin: 1
    leek: 80, finely sliced
    gherkins: 50, diced
    sunflower-oil: 24
    salt: 1
  steps:
    - Grill the pepper skin side up for 10 minutes, peel and chop to a pulp.
    - Fry it with the tomato purée, cumin and salt in the oil over medium heat for 6 minutes, until thick.
    - Fold in the beans, leek and gherkins and eat warm or cold.
- title: Dalmatian blitva with chickpeas
  description: Chard and potatoes half crushed together with garlic and olive oil.
  cuisine: balkan
  meal: lunch
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    chard: 400, in ribbons
    potato: 350, cubed
    chickpeas-cooked: 180
    garlic: 10, sliced
    olive-oil: 32
    salt: 0.5
  steps:
    - Boil the potatoes for 10 minutes, add the chard and cook for 5 minutes more, then drain loosely.
    - Warm the garlic and chickpeas in the oil over medium heat for 3 minutes.
    - Add the vegetables and salt and stir until the potato makes a creamy coating.
- title: Salată de vinete with tomatoes
  description: Romania's pale, fluffy aubergine spread on thick bread.
  cuisine: balkan
  meal: lunch
  servings: 2
  minutes: 45
  cover: toast
  ingredients:
    aubergine: 600
    onion: 35, grated
    sunflower-oil: 35
    lemon-juice: 10
    white-bread: 140, thickly sliced
    tomato: 200, sliced
    salt: 1
  steps:
    - Pierce the aubergines and grill on high for 22 minutes, until burnt all over. Peel and drain on a tilted board for 15 minutes.
    - Chop to a purée and whisk in the oil gradually until it lightens, then add the onion, lemon juice and salt.
    - Spread deeply on the bread and cover with the tomato.
- title: Fërgesë
  description: Tirana's baked peppers and tomatoes with melting curd cheese.
  cuisine: balkan
  meal: lunch
  servings: 4
  minutes: 45
  cover: casserole
  ingredients:
    red-pepper: 600, chopped
    tomato: 420, chopped
    onion: 130, chopped
    cottage-cheese: 240
    feta: 90
    plain-flour: 15
    olive-oil: 45
    sourdough-bread: 160
  steps:
    - Fry the onion and peppers in the oil over medium heat for 12 minutes, add the tomatoes and reduce for 10 minutes.
    - Stir in the flour, cottage cheese and feta until creamy.
    - Bake in clay dishes at 200°C (400°F) for 15 minutes, until a skin forms, and scoop up with the bread.
- title: Chiftele de ciuperci
  description: Romanian fast-day mushroom patties with dill, mustard and pickles.
  cuisine: balkan
  meal: lunch
  servings: 3
  minutes: 30
  cover: fritters
  ingredients:
    mushrooms: 520, finely chopped
    potato-boiled: 300, grated
    gram-flour: 100
    garlic: 10, crushed
    dill: 15, chopped
    sunflower-oil: 45
    yellow-mustard: 20
    gherkins: 70
    salt: 1
  steps:
    - Cook the mushrooms in a little of the oil over high heat for 9 minutes, until completely dry.
    - Mix with the potato, gram flour, garlic, dill and salt and flatten into small patties.
    - Fry in the remaining oil over medium heat for 4 minutes a side, until firm, and serve with the mustard and gherkins.
- title: Salată orientală
  description: A Romanian Lenten potato salad with olives, pickles, red onion and beans.
  cuisine: balkan
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    potato: 950, waxy, cubed
    haricot-beans-cooked: 280
    red-onion: 120, sliced
    gherkins: 110, sliced
    black-olives: 70
    radish: 100, sliced
    cider-vinegar: 35
    sunflower-oil: 50
    salt: 1
  steps:
    - Simmer the potatoes for 13 minutes, drain and let them steam dry for 10 minutes.
    - Crush the onion with the salt in your fist, then cover with the vinegar and oil.
    - Combine with the potatoes, beans, gherkins and radishes and dot with the olives.
- title: Ajvar
  description: The autumn relish of roasted red peppers and aubergine, stirred until spreadable.
  cuisine: balkan
  meal: snack
  servings: 6
  minutes: 95
  cover: dip
  ingredients:
    red-pepper: 1100
    aubergine: 280
    garlic: 6, crushed
    sunflower-oil: 60
    white-vinegar: 12
    salt: 4
  steps:
    - Roast the peppers and pricked aubergine at 240°C (475°F) for 30 minutes, until black. Cover for 15 minutes, then peel, seed and drain.
    - Mince coarsely and cook with the oil over low heat for 40 minutes, stirring, until the spoon leaves a clean path.
    - Add the garlic, vinegar and salt, cool and keep in the fridge for up to five days.
- title: Tikvenik
  description: Bulgarian filo rolls of grated pumpkin, walnuts and cinnamon.
  cuisine: balkan
  meal: snack
  servings: 10
  minutes: 60
  cover: rolls
  ingredients:
    filo-pastry: 270
    pumpkin: 650, grated
    walnuts: 90, chopped
    sugar: 110
    cinnamon: 5
    sunflower-oil: 70
  steps:
    - Cook the pumpkin and sugar over medium heat for 8 minutes, until dryish, and add the walnuts and cinnamon.
    - Drizzle the filo sheets with the oil, strew thinly with filling and roll into logs.
    - Bake side by side at 180°C (350°F) for 35 minutes, until crackly, and cut into short lengths.
- title: Tufahije
  description: Sarajevo's whole poached apples, stuffed with walnuts and chilled in syrup.
  cuisine: balkan
  meal: snack
  servings: 4
  minutes: 95
  cover: stuffed
  ingredients:
    apple: 600, peeled and cored
    sugar: 100
    water: 500
    lemon-juice: 20
    walnuts: 65, ground
  steps:
    - Poach the apples in the water, sugar and lemon juice for 12 minutes, turning once, until tender but intact.
    - Lift out and boil the syrup for about 5 minutes, until halved. Moisten the walnuts with a little and pack into the cores.
    - Pour the rest around and chill for 1 hour.
- title: Fritule
  description: Croatian spoon doughnuts with grated apple, raisins and citrus zest.
  cuisine: balkan
  meal: snack
  servings: 8
  minutes: 25
  cover: bites
  ingredients:
    self-raising-flour: 220
    apple: 130, grated
    soya-yogurt: 200
    raisins: 45
    lemon-zest: 3
    icing-sugar: 40
    sunflower-oil: 55, absorbed in frying, plus extra to fill the pan 5 cm deep
  steps:
    - Beat the flour, apple, soya yogurt, raisins, lemon zest and half the icing sugar to a dropping batter.
    - Push small blobs off a spoon into the oil at 170°C (340°F) and fry for 4 minutes, until they flip themselves and brown.
    - Drain and shake with the remaining sugar.
- title: Soparnik
  description: A wafer-thin Dalmatian chard pie, brushed with garlic oil and cut in diamonds.
  cuisine: balkan
  meal: snack
  servings: 8
  minutes: 60
  cover: flatbread
  ingredients:
    plain-flour: 250
    water: 140
    chard: 450, leaves shredded and dried
    spring-onion: 70, sliced
    garlic: 8, minced
    olive-oil: 55
    salt: 3
  steps:
    - Knead the flour, water, salt and a third of the oil, rest for 25 minutes and roll into a very thin base and lid.
    - Toss the chard and spring onion in another third of the oil, seal between the sheets and prick.
    - Bake at 220°C (425°F) for 18 minutes, until spotted, and brush with the garlic in the remaining oil.
- title: Oshav
  description: Bulgarian Christmas Eve compote of dried fruit with clove and lemon.
  cuisine: balkan
  meal: snack
  servings: 6
  minutes: 30
  cover: pudding
  ingredients:
    prunes: 140
    dried-apricots: 110
    pear: 220, sliced
    water: 800
    brown-sugar: 25
    cloves: 0.4
    lemon-zest: 2
  steps:
    - Simmer the prunes and apricots in the water with the cloves for 15 minutes, until swollen.
    - Add the pear, sugar and lemon zest and cook for 8 minutes more.
    - Remove the cloves and serve in glasses, warm or cold, with plenty of the juice.
