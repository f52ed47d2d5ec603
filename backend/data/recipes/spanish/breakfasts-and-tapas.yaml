- title: Pan con tomate
  description: Spain's everyday breakfast of toast, grated tomato and olive oil.
  cuisine: spanish
  meal: breakfast
  servings: 2
  minutes: 5
  cover: toast
  ingredients:
    baguette: 160, split
    tomato: 260, very ripe
    garlic: 3
    olive-oil: 24
    salt: 0.5
  steps:
    - Halve the tomatoes and grate them coarsely down to the skins.
    - Toast the baguette for 2 minutes, until rough and crisp, and swipe once with the garlic.
    - Spoon on the pulp, then add the oil and salt.
- title: Revuelto of asparagus and oyster mushrooms
  description: Barely set eggs stirred through garlicky mushrooms and thin asparagus.
  cuisine: spanish
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    egg: 220
    asparagus: 160, in short lengths
    oyster-mushrooms: 150, torn
    garlic: 6, sliced
    olive-oil: 18
    baguette: 80
    salt: 0.5
  steps:
    - Sauté the asparagus and mushrooms in the oil over high heat for 5 minutes, adding the garlic and salt for the last minute.
    - Turn the heat low, crack the eggs straight in and stir for 90 seconds, until softly set in white and yellow streaks.
    - Serve at once with the baguette.
- title: Huevos a la flamenca
  description: Seville's baked eggs on tomato, peas, potato and strips of pepper.
  cuisine: spanish
  meal: breakfast
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    egg: 200
    potato-boiled: 200, diced
    tomatoes-canned: 260
    peas: 90
    roasted-red-peppers: 40, in strips
    onion: 70, chopped
    smoked-paprika: 2
    olive-oil: 18
  steps:
    - Fry the onion and potato in the oil over medium heat for 6 minutes. Add the paprika, tomatoes and peas and cook for 7 minutes more.
    - Divide between small earthenware dishes, break in the eggs and lay the peppers between them.
    - Bake at 200°C (400°F) for 9 minutes, until the whites turn opaque.
- title: Migas with grapes
  description: The shepherds' breakfast of crumbs fried with garlic and paprika, with cold sweet grapes.
  cuisine: spanish
  meal: breakfast
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    sourdough-bread: 180, stale, crumbled
    water: 60
    green-pepper: 110, in strips
    garlic: 12, smashed
    smoked-paprika: 2
    olive-oil: 30
    grapes: 160
  steps:
    - Sprinkle the bread with the water and leave under a cloth for 10 minutes.
    - Meanwhile, fry the garlic and pepper in the oil over medium heat for 6 minutes.
    - Add the paprika and crumbs and keep chopping and turning for 14 minutes, until loose and golden. Eat with the grapes.
- title: Torrijas
  description: Holy Week bread, steeped in lemon and cinnamon milk and fried.
  cuisine: spanish
  meal: breakfast
  servings: 4
  minutes: 30
  cover: toast
  ingredients:
    white-bread: 260, stale, thickly sliced
    almond-milk: 450
    lemon-zest: 3
    cinnamon: 3
    sugar: 50
    gram-flour: 50
    water: 100
    olive-oil: 40
  steps:
    - Warm the almond milk with the lemon zest and half the sugar and cinnamon. Pour over the bread and leave for 10 minutes.
    - Whisk the gram flour with the water and ease each sodden slice through it.
    - Fry in the oil over medium heat for 3 minutes a side, until golden, and dredge with the remaining sugar and cinnamon.
- title: Gachas dulces, Andalusian aniseed porridge
  description: A smooth toasted-flour porridge with cinnamon and fried croutons.
  cuisine: spanish
  meal: breakfast
  servings: 2
  minutes: 20
  cover: porridge
  ingredients:
    wholemeal-flour: 55
    soya-milk: 520
    aniseed: 2
    sugar: 25
    white-bread: 35, diced
    olive-oil: 18
    cinnamon: 1
  steps:
    - Fry the bread in the oil over medium heat until crisp and scoop it out. Toast the aniseed and flour in the pan for 2 minutes.
    - Whisk in the soya milk and sugar and stir for 10 minutes, until it bubbles like lava.
    - Pour into bowls and top with the croutons and cinnamon.
- title: Zarangollo with tofu
  description: Murcia's soft scramble of slow-cooked courgette, onion and potato.
  cuisine: spanish
  meal: breakfast
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    courgette: 400, thinly sliced
    onion: 140, sliced
    potato: 180, thinly sliced
    soft-tofu: 280
    dried-oregano: 1
    olive-oil: 24
    black-salt: 2
  steps:
    - Cook the onion and potato in the oil, covered, over medium heat for 8 minutes.
    - Add the courgettes and cook uncovered for 13 minutes, until falling apart but not brown.
    - Break in the tofu, add the oregano and black salt and stir for 3 minutes, until creamy.
- title: Sun-dried tomato sobrasada on toast
  description: A soft, brick-red Mallorcan-style spread of tomatoes, sunflower seeds and paprika.
  cuisine: spanish
  meal: breakfast
  servings: 4
  minutes: 20
  cover: toast
  ingredients:
    sun-dried-tomatoes: 70
    sunflower-seeds: 80
    smoked-paprika: 6
    garlic: 3
    olive-oil: 25
    water: 70, boiling
    wholemeal-bread: 280, sliced
    agave-syrup: 20
  steps:
    - Cover the tomatoes and sunflower seeds with the water and leave for 12 minutes.
    - Process it all with the paprika, garlic and oil to a slightly coarse paste.
    - Spread on the toasted bread, flash under the grill for a minute and thread with the agave syrup.
- title: Patatas bravas
  description: Crisp potato chunks with Madrid's hot paprika sauce.
  cuisine: spanish
  meal: snack
  servings: 6
  minutes: 45
  cover: nibbles
  ingredients:
    potato: 850, in rough chunks
    onion: 80, chopped
    smoked-paprika: 8
    cayenne: 1
    cornflour: 10
    vegetable-stock: 240, cold
    sherry-vinegar: 10
    olive-oil: 55
    salt: 2
  steps:
    - Parboil the potatoes for 5 minutes, shake with the salt and half the oil and roast at 230°C (450°F) for 30 minutes, until crunchy.
    - Soften the onion in the remaining oil, stir in the paprika and cayenne off the heat, then add the cornflour mixed into the stock.
    - Simmer for 6 minutes, blend with the vinegar and splash over the potatoes.
- title: Champiñones al ajillo
  description: Mushrooms sizzled with garlic and chilli and served in their oil.
  cuisine: spanish
  meal: snack
  servings: 4
  minutes: 15
  cover: skillet
  ingredients:
    mushrooms: 500, quartered
    garlic: 20, sliced
    dried-chillies: 1
    white-wine: 50
    parsley: 10, chopped
    olive-oil: 40
    salt: 2
  steps:
    - Fry the mushrooms in the oil over high heat for 6 minutes, until golden.
    - Lower the heat, add the garlic, chillies and salt and cook for 2 minutes.
    - Add the wine, let it spit and reduce, and serve sizzling with the parsley.
- title: Spinach and pine nut croquetas
  description: Crumbed bites with a molten centre of green béchamel.
  cuisine: spanish
  meal: snack
  servings: 8
  minutes: 220
  cover: fritters
  ingredients:
    spinach: 200, finely chopped
    onion: 80, minced
    pine-nuts: 25
    plain-flour: 75
    oat-milk: 520
    breadcrumbs: 100
    olive-oil: 95, plus extra to fill the pan 5 cm deep
    salt: 3
  steps:
    - Soften the onion and pine nuts in half the oil, wilt in the spinach and stir in the flour for 2 minutes.
    - Add the salt and all but a small cup of the oat milk gradually, beating over medium heat for 10 minutes, until it leaves the pan. Chill for 3 hours.
    - Shape into corks, dip in the remaining milk and coat well in the breadcrumbs.
    - Fry in the remaining oil at 180°C (350°F) for 3 minutes, turning, until golden.
- title: Berenjenas con miel de caña
  description: Málaga's crisp aubergine slices zigzagged with dark cane syrup.
  cuisine: spanish
  meal: snack
  servings: 4
  minutes: 30
  cover: fritters
  ingredients:
    aubergine: 350, thinly sliced
    gram-flour: 60
    olive-oil: 50
    black-treacle: 30
    salt: 1.5
  steps:
    - Soak the aubergine for 15 minutes, drain and toss while damp in the gram flour and salt.
    - Fry in the oil over medium-high heat for 2 minutes a side, until crisp, and drain on a rack.
    - Warm the treacle until runny and flick it over just before eating.
- title: Papas arrugadas with mojo verde
  description: Wrinkled Canarian potatoes with a sharp coriander and cumin sauce.
  cuisine: spanish
  meal: snack
  servings: 6
  minutes: 30
  cover: nibbles
  ingredients:
    new-potatoes: 750, small
    coriander: 40
    green-pepper: 50
    garlic: 6
    ground-cumin: 2
    white-wine-vinegar: 20
    olive-oil: 55
    salt: 5
  steps:
    - Boil the potatoes in their skins for 18 minutes and drain.
    - Return them to the pan with the salt and shake over low heat for 6 minutes, until wrinkled and frosted white.
    - Blend the coriander, pepper, garlic, cumin, vinegar and oil and serve for dipping.
- title: Churros with chocolate
  description: Ridged sticks of fried dough with a small cup of dipping chocolate.
  cuisine: spanish
  meal: snack
  servings: 6
  minutes: 30
  cover: rolls
  ingredients:
    plain-flour: 180
    water: 270, boiling
    sunflower-oil: 55, absorbed in frying, plus extra to fill the pan 5 cm deep
    sugar: 25
    dark-chocolate: 80
    oat-milk: 180
    salt: 2
  steps:
    - Beat the water into the flour and salt to a stiff paste. Pack into a bag with a star nozzle, pressing out all air, since smooth or air-filled churros can burst.
    - Pipe lengths onto paper and fry in the oil at 190°C (375°F) for 3 minutes, until rigid and gold. Roll in the sugar.
    - Melt the chocolate into the oat milk over low heat and serve in cups.
- title: Tarta de Santiago
  description: Galicia's moist, flourless almond cake with lemon and cinnamon.
  cuisine: spanish
  meal: snack
  servings: 12
  minutes: 60
  cover: cake
  ingredients:
    ground-almonds: 250
    sugar: 220
    egg: 250
    lemon-zest: 4
    cinnamon: 2
    icing-sugar: 12
  steps:
    - Stir the eggs and sugar together without whipping, then add the almonds, lemon zest and cinnamon.
    - Bake in a lined shallow tin at 175°C (350°F) for 32 minutes, until tanned and just firm.
    - Cool, lay a paper cross in the centre and sift the icing sugar over before lifting it off.
- title: Crema catalana
  description: A citrus and cinnamon stovetop custard with a crackling sugar lid.
  cuisine: spanish
  meal: snack
  servings: 4
  minutes: 150
  cover: pudding
  ingredients:
    soya-milk: 420
    soya-cream: 120
    cornflour: 32
    sugar: 90
    lemon-zest: 3, in strips
    orange-zest: 3, in strips
    cinnamon: 2, in a stick
    saffron: 0.1
  steps:
    - Heat the soya milk with the lemon zest, orange zest, cinnamon and saffron, infuse for 15 minutes and strain.
    - Whisk in the cornflour blended with the soya cream and half the sugar. Stir over medium heat for 4 minutes, until thick.
    - Chill in flat dishes for 2 hours, then cover with the remaining sugar and scorch with a torch.
- title: Panellets
  description: Catalan All Saints' sweets of almond and sweet potato rolled in pine nuts.
  cuisine: spanish
  meal: snack
  servings: 12
  minutes: 30
  cover: bites
  ingredients:
    ground-almonds: 200
    sugar: 130
    sweet-potato-baked: 90, mashed
    lemon-zest: 3
    pine-nuts: 100
    agave-syrup: 20
  steps:
    - Knead the almonds, sugar, sweet potato and lemon zest into a marzipan and roll into small balls.
    - Moisten the pine nuts with the agave syrup and press them all over the balls with cupped hands.
    - Bake at 210°C (410°F) for 9 minutes, until the nuts are toasted and the inside still soft.
- title: Horchata de almendra
  description: Almería's ice-cold almond drink with lemon peel and cinnamon.
  cuisine: spanish
  meal: snack
  servings: 4
  minutes: 490
  cover: smoothie
  ingredients:
    almonds: 130, blanched
    water: 900
    sugar: 55
    lemon-zest: 2
    cinnamon: 1
  steps:
    - Leave the almonds in the water with the lemon zest in the fridge overnight.
    - Blend everything with the sugar on high for 3 minutes, until milky and smooth.
    - Pour into frozen glasses and dust with the cinnamon.
