- title: Gazpacho andaluz
  description: Chilled raw tomato soup, blended silky with olive oil and topped with crunchy dice.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 135
  cover: soup
  ingredients:
    tomato: 1200, ripe
    cucumber: 250, peeled
    green-pepper: 130
    garlic: 5
    white-bread: 200, cubed
    sherry-vinegar: 30
    olive-oil: 80
    salt: 3
  steps:
    - Finely dice a little cucumber and pepper for the top. Blend the rest with the tomatoes, garlic, vinegar, salt and a third of the bread.
    - With the motor running, add most of the oil until the soup turns orange. Sieve and chill for 2 hours.
    - Fry the remaining bread in the last of the oil for 4 minutes and scatter over with the diced vegetables.
- title: Salmorejo cordobés
  description: Córdoba's thick, cold tomato and bread cream with chopped egg.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 25
  cover: soup
  ingredients:
    tomato: 1000, chilled
    white-bread: 220, stale
    garlic: 4
    olive-oil: 85
    egg-boiled: 150, chopped
    salt: 2.5
  steps:
    - Liquidise the tomatoes, sieve over the torn bread and leave for 15 minutes.
    - Blend with the garlic and salt, pouring in the oil slowly, for 3 minutes, until thick enough to hold a garnish.
    - Spoon into cold bowls and top with the egg.
- title: Ajoblanco with grapes
  description: A snow-white chilled almond and garlic soup from Málaga.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 20
  cover: soup
  ingredients:
    almonds: 170, blanched
    white-bread: 120, crustless
    garlic: 5
    water: 750, iced
    sherry-vinegar: 22
    olive-oil: 45
    grapes: 260, halved
    salt: 3
  steps:
    - Soak the bread in half the water for 10 minutes. Grind the almonds and garlic as finely as possible.
    - Add the wet bread and salt and blend to a paste, then the oil, vinegar and remaining water, until like single cream.
    - Serve very cold with the grapes dropped in.
- title: Tortilla española
  description: The thick potato and onion omelette, juicy in the middle.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 50
  cover: pie
  ingredients:
    potato: 750, thinly sliced
    onion: 200, thinly sliced
    egg: 350
    olive-oil: 70
    salt: 4
  steps:
    - Cook the potatoes and onion in the oil, covered, over medium-low heat for 25 minutes, turning, until soft but pale.
    - Lift into the eggs beaten with the salt and leave for 10 minutes.
    - Pour back into the oily pan and cook over medium heat for 5 minutes, tucking in the edge. Invert on a plate, slide back and cook for 3 minutes more.
- title: Tortilla paisana without eggs
  description: A country omelette of potato, pepper and peas set in chickpea batter.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 50
  cover: pie
  ingredients:
    potato: 550, diced
    red-pepper: 150, diced
    onion: 130, chopped
    peas: 110
    gram-flour: 160
    water: 300
    cider-vinegar: 8
    olive-oil: 55
    black-salt: 4
  steps:
    - Fry the potatoes, pepper and onion in most of the oil over medium heat for 18 minutes, until tender.
    - Whisk the gram flour, water, vinegar and black salt and stir in the hot vegetables and the peas.
    - Cook in the remaining oil over medium-low heat for 8 minutes a side, until firm when pressed. Rest for 10 minutes before cutting.
- title: Escalivada with white beans
  description: Catalan charred aubergine, peppers and onion, peeled and torn into ribbons.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 75
  cover: salad
  ingredients:
    aubergine: 650
    red-pepper: 550
    onion: 300
    haricot-beans-cooked: 520
    garlic: 5, minced
    sherry-vinegar: 18
    olive-oil: 55
    salt: 4
  steps:
    - Prick the aubergines and roast whole with the peppers and onions at 220°C (425°F) for 50 minutes, until blackened and sunken.
    - Cover for 15 minutes, then peel and tear into strips, saving the juices.
    - Whisk the juices with the garlic, vinegar, oil and salt. Lay the strips over the beans and dress.
- title: Espinacas con garbanzos
  description: Seville's spinach and chickpeas, thickened with pounded fried bread and cumin.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 25
  cover: stew
  ingredients:
    chickpeas-cooked: 620
    spinach: 600
    white-bread: 60
    garlic: 16
    ground-cumin: 4
    smoked-paprika: 5
    sherry-vinegar: 20
    water: 220
    olive-oil: 50
    salt: 3
  steps:
    - Fry the bread and garlic in the oil over medium heat for 4 minutes, until golden. Lift out and pound with the cumin, vinegar and salt.
    - Wilt the spinach in the same pan and stir in the paprika.
    - Add the paste, chickpeas and water and cook for 10 minutes, until thick and dark.
- title: Sopa de ajo
  description: Castilian garlic and bread soup, red with paprika and laced with egg.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    garlic: 25, sliced
    baguette: 120, stale, thinly sliced
    smoked-paprika: 5
    water: 800
    egg: 110, beaten
    olive-oil: 32
    salt: 1
  steps:
    - Turn the garlic gold in the oil over medium-low heat, add the bread and let it toast for 4 minutes.
    - Stir in the paprika off the heat, add the water and salt and simmer for 12 minutes, until the bread swells and frays.
    - Swirl in the eggs and cook for a minute, until they set in wisps.
- title: Empedrat, Catalan bean salad
  description: A cobblestone salad of white beans, peppers, tomato and olives.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    haricot-beans-cooked: 400
    tomato: 200
    green-pepper: 90
    hearts-of-palm: 80
    spring-onion: 40
    black-olives: 35
    sherry-vinegar: 16
    olive-oil: 28
    salt: 0.5
  steps:
    - Cut the tomato, pepper and spring onion to the size of the beans, and pull the hearts of palm into flakes.
    - Mix with the beans, vinegar, oil and salt and leave for 5 minutes.
    - Level in a flat dish and stud with the olives.
- title: Ensaladilla rusa
  description: The tapas bar potato salad, half crushed with carrots, peas and mayonnaise.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 60
  cover: salad
  ingredients:
    potato: 750, diced
    carrot: 200, diced
    peas: 160
    chickpeas-cooked: 220
    green-olives: 45, chopped
    roasted-red-peppers: 45, in strips
    vegan-mayonnaise: 120
  steps:
    - Boil the potatoes and carrots for 12 minutes, with the peas for the last 3 minutes. Drain and spread out to cool.
    - Crush roughly with the chickpeas, then bind with the olives and most of the vegan mayonnaise.
    - Smooth into a mound, ice with the rest, decorate with the peppers and chill for 30 minutes.
- title: Papas aliñás with butter beans
  description: Cádiz potatoes dressed warm with sherry vinegar, sweet onion and a flood of oil.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    new-potatoes: 480
    butter-beans-cooked: 200
    spring-onion: 60, finely chopped
    parsley: 12, chopped
    sherry-vinegar: 22
    olive-oil: 34
    salt: 2
  steps:
    - Boil the potatoes whole for 22 minutes, until very tender, and peel as soon as you can hold them.
    - Break into chunks and sprinkle with the salt and vinegar first.
    - Add the beans, spring onion, parsley and oil and stir until the edges go creamy.
- title: Xató salad with romesco
  description: Bitter leaves and beans coated in a pounded almond, hazelnut and dried pepper sauce.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    chicory: 220, torn
    cannellini-beans-cooked: 280
    almonds: 22
    hazelnuts: 18
    ancho-chillies: 6, seeded
    tomato: 110, halved
    garlic: 5
    red-wine-vinegar: 15
    olive-oil: 24
    salt: 2
  steps:
    - Soak the ancho for 15 minutes. Meanwhile, toast the almonds and hazelnuts in a dry pan, then char the tomato and garlic in it for 6 minutes.
    - Blend them all with the drained ancho, vinegar, oil and salt to a thick sauce.
    - Work it through the chicory and beans with your hands.
- title: Habas a la catalana
  description: Broad beans smothered with spring onion, mint and smoky tofu.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    broad-beans: 480
    smoked-tofu: 130, diced
    spring-onion: 80, sliced
    tomato: 110, grated
    white-wine: 60
    aniseed: 0.5
    mint: 6
    olive-oil: 24
    salt: 1
  steps:
    - Brown the tofu in the oil over medium heat for 4 minutes, then add the spring onion and tomato for 4 minutes more.
    - Add the beans, wine, aniseed, salt and half the mint. Cover tightly and cook over low heat for 12 minutes, shaking instead of stirring.
    - When the skins wrinkle, add the remaining mint.
- title: Porrusalda
  description: A plain and soothing Basque soup of leeks, potatoes and pumpkin.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    leek: 650, thickly sliced
    potato: 950
    pumpkin: 300, cubed
    carrot: 160, sliced
    garlic: 8, sliced
    water: 1100
    olive-oil: 55
    salt: 5
  steps:
    - Sweat the leeks and garlic in the oil over medium-low heat for 8 minutes.
    - Cut partway into the potatoes and snap off chunks so that they shed starch. Add with the pumpkin, carrot, water and salt.
    - Simmer for 25 minutes, then swirl the pot until the broth thickens slightly.
- title: Caldo gallego
  description: Galician broth with white beans, potato and peppery greens.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    cannellini-beans-cooked: 520
    potato: 600, in small chunks
    mustard-greens: 350, chopped
    turnip: 150, diced
    smoked-paprika: 3
    vegetable-stock: 700
    water: 650
    olive-oil: 45
  steps:
    - Boil the potatoes, turnip and beans in the stock and water for 12 minutes.
    - Add the greens and cook uncovered for 12 minutes, then squash some potato into the broth.
    - Heat the oil, take it off the flame, stir in the paprika and pour it into the pot.
- title: Canarian watercress potaje
  description: A La Gomera stew of watercress, pinto beans, sweet potato and corn.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    watercress: 350, chopped
    pinto-beans-cooked: 480
    sweet-potato: 400, cubed
    sweetcorn: 200
    garlic: 10
    cumin-seeds: 3
    paprika: 3
    water: 1200
    olive-oil: 40
    salt: 4
  steps:
    - Crush the garlic, cumin, paprika and salt in a mortar and stir in the oil.
    - Bring the water to the boil with the sweet potato, sweetcorn and beans, and scrape in the paste.
    - After 8 minutes add the watercress and simmer for 14 minutes more, until the sweet potato blurs at the edges.
- title: Crema de calabacín with crisp chickpeas
  description: The smooth courgette soup of Spanish homes, topped with paprika-fried chickpeas.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    courgette: 950, sliced
    potato: 350, diced
    leek: 160, sliced
    chickpeas-cooked: 400, dried on a cloth
    smoked-paprika: 2
    water: 650
    olive-oil: 55
    salt: 5
  steps:
    - Soften the leek in a third of the oil, add the courgettes, potato, water and salt and boil, covered, for 15 minutes.
    - Fry the chickpeas in another third over medium-high heat for 9 minutes, until they pop, and dust with the paprika.
    - Blend the soup with the remaining oil until pale and frothy and top with the chickpeas.
- title: Coca de trempó
  description: Mallorca's crisp, cheeseless flatbread under a chopped summer salad.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 55
  cover: flatbread
  ingredients:
    plain-flour: 260
    water: 100
    olive-oil: 75
    green-pepper: 220, finely diced
    tomato: 320, finely diced
    onion: 150, finely diced
    paprika: 3
    salt: 4
  steps:
    - Mix the pepper, tomato and onion with half the salt and drain for 15 minutes.
    - Stir the flour with the water, remaining salt and three quarters of the oil, and press very thinly over a tray.
    - Dress the vegetables with the paprika and remaining oil, spread to the edges and bake at 200°C (400°F) for 32 minutes, until the base is biscuity.
- title: Empanada gallega with mushrooms
  description: A flat Galician pie whose dough is made with the red oil from its filling.
  cuisine: spanish
  meal: lunch
  servings: 6
  minutes: 110
  cover: pie
  ingredients:
    plain-flour: 420
    water: 200, lukewarm
    dried-yeast: 4
    onion: 450, chopped
    red-pepper: 280, chopped
    oyster-mushrooms: 400, shredded
    passata: 130
    paprika: 5
    olive-oil: 100
    salt: 7
  steps:
    - Stew the onions, pepper and mushrooms in the oil over medium heat for 22 minutes. Add the paprika and drain in a sieve, keeping the oil, then mix in the passata and half the salt.
    - Knead that oil with the flour, water, yeast and remaining salt and rest for 40 minutes.
    - Roll into a thin base and lid, enclose the filling, twist the edge into a rope and cut a vent.
    - Bake at 190°C (375°F) for 38 minutes, until well browned.
- title: Bocadillo of fried oyster mushrooms
  description: Madrid's squid roll, remade with crisp floured mushrooms and lemon alioli.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    oyster-mushrooms: 220, in strips
    gram-flour: 45
    sparkling-water: 75
    nori: 2, crumbled
    baguette: 170
    vegan-mayonnaise: 28
    garlic: 2, crushed
    lemon-juice: 12
    olive-oil: 28
  steps:
    - Whisk the gram flour, nori and sparkling water and coat the mushrooms in it.
    - Fry in the oil over medium-high heat for 5 minutes, turning, until crackly.
    - Mix the vegan mayonnaise, garlic and lemon juice, spread inside the baguette and cram in the mushrooms.
- title: Serranito with tempeh
  description: Seville's hot roll with a whole fried green pepper, tomato and marinated tempeh.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    tempeh: 170, thinly sliced
    green-pepper: 180, halved
    tomato: 120, sliced
    baguette: 170, split
    garlic: 5, crushed
    smoked-paprika: 2
    lemon-juice: 12
    olive-oil: 24
  steps:
    - Rub the tempeh with the garlic, paprika and lemon juice.
    - Fry the pepper in the oil under a lid over medium heat for 9 minutes, until floppy. Remove and fry the tempeh for 3 minutes a side.
    - Toast the baguette in the pan for 1 minute and stack with the tomato, tempeh and pepper.
- title: Acelgas a la catalana with chickpeas
  description: Chard tossed with raisins, pine nuts and diced apple.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    chard: 380, chopped
    chickpeas-cooked: 260
    apple: 110, diced
    raisins: 35
    pine-nuts: 22
    garlic: 6, sliced
    olive-oil: 20
  steps:
    - Boil the chard for 3 minutes and press it dry.
    - Fry the pine nuts, garlic and apple in the oil over medium heat for 3 minutes, then the raisins until they puff.
    - Add the chickpeas and chard and toss for 4 minutes, until hot and shiny.
- title: Asadillo manchego with lentils
  description: Roasted red peppers and tomato in a cumin dressing from La Mancha.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 65
  cover: salad
  ingredients:
    red-pepper: 900
    tomato: 350
    lentils-cooked: 680
    garlic: 6
    cumin-seeds: 4, toasted
    olive-oil: 55
    salt: 4
  steps:
    - Roast the whole peppers and tomatoes at 200°C (400°F) for 45 minutes, until the skins lift. Cool a little, peel and slice the peppers.
    - Pound the garlic, cumin and salt, then mash in the peeled tomatoes, oil and tray juices.
    - Stir the sauce through the peppers and spoon over the lentils.
- title: Remojón granadino
  description: Granada's orange salad with potato, olives, beans and pomegranate.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    orange: 360, peeled
    potato-boiled: 260, cubed
    butter-beans-cooked: 180
    spring-onion: 45, sliced
    black-olives: 45
    pomegranate-seeds: 50
    paprika: 1
    olive-oil: 26
    salt: 1
  steps:
    - Chop the oranges into a bowl with all their juice and add the potato and beans.
    - Stir the paprika and salt into the oil, pour over and mix until the juice turns cloudy.
    - Top with the spring onion, olives and pomegranate seeds.
- title: Trinxat
  description: A Pyrenean cake of winter cabbage and potato with crisp garlic tempeh.
  cuisine: spanish
  meal: lunch
  servings: 4
  minutes: 40
  cover: skillet
  ingredients:
    potato: 800, in chunks
    savoy-cabbage: 550, chopped
    tempeh: 200, in thin rashers
    garlic: 16, sliced
    smoked-paprika: 2
    olive-oil: 50
    salt: 4
  steps:
    - Boil the potatoes and cabbage together for 20 minutes, drain very well and chop up with the salt.
    - Crisp the tempeh and garlic in the oil over medium heat for 5 minutes, lift out and dust with the paprika.
    - Press the mash into the pan and fry for 8 minutes, until crusted. Turn out and lay the rashers on top.
- title: Coliflor al ajoarriero
  description: Cauliflower and chickpeas with the muleteers' hot garlic, paprika and vinegar dressing.
  cuisine: spanish
  meal: lunch
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    cauliflower: 480, in florets
    chickpeas-canned: 280
    garlic: 14, sliced
    paprika: 4
    white-wine-vinegar: 18
    parsley: 8, chopped
    olive-oil: 32
    salt: 0.5
  steps:
    - Boil the cauliflower for 6 minutes, add the chickpeas to heat through, and drain into a dish.
    - Fry the garlic in the oil over medium heat for 2 minutes, until golden. Off the heat, add the paprika, then the vinegar and salt.
    - Pour it hissing over the cauliflower and sprinkle with the parsley.
