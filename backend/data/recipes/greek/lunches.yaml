- title: Fasolada
  description: Greece's national soup of white beans, carrot and celery, made creamy by olive oil.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    haricot-beans-cooked: 780
    carrot: 260, in rounds
    celery: 160, sliced with its leaves
    onion: 150, chopped
    tomato-puree: 50
    chilli-flakes: 1
    water: 1200
    olive-oil: 60
    salt: 4
  steps:
    - Simmer the carrots, celery and onion in the water for 15 minutes.
    - Add the beans, tomato purée, chilli flakes and salt and cook for 15 minutes more.
    - Pour in the oil and boil briskly for 8 minutes, until the broth turns thick and orange.
- title: Fakes, lentil soup with vinegar
  description: Brown lentils with bay and oregano, sharpened at the table.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 320
    red-onion: 140, grated
    garlic: 14, sliced
    passata: 220
    bay-leaves: 0.6
    dried-oregano: 2
    water: 1450
    olive-oil: 50
    red-wine-vinegar: 28
    salt: 4
  steps:
    - Boil the lentils with the onion, garlic, bay and water over medium heat for 25 minutes.
    - Add the passata, oregano, oil and salt and cook for 15 minutes, until the lentils no longer sink.
    - Discard the bay and stir some vinegar into each bowl.
- title: Revithosoupa, lemony chickpea soup
  description: A pale island soup of chickpeas and onion with a frothy lemon finish.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chickpeas-cooked: 780
    onion: 220, minced
    water: 1050
    lemon-juice: 60
    cornflour: 12
    dried-oregano: 1
    olive-oil: 50
    salt: 4
  steps:
    - Let the onion turn translucent in the oil over medium heat, about 6 minutes.
    - Add the chickpeas, water, oregano and salt and simmer for 18 minutes.
    - Whisk the lemon juice and cornflour with a ladle of broth until foamy, pour back and boil for 2 minutes.
- title: Avgolemono with chickpeas
  description: Rice soup made velvety with whisked eggs and lemon.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    risotto-rice-dry: 130
    chickpeas-cooked: 330
    carrot: 150, diced
    vegetable-stock: 750
    water: 650
    egg: 165
    lemon-juice: 75
    dill: 8, chopped
    olive-oil: 25
  steps:
    - Simmer the rice, carrot and chickpeas in the stock, water and oil for 17 minutes.
    - Whisk the eggs to a foam, add the lemon juice, then trickle in several ladles of hot broth, still whisking.
    - Return to the pot and stir over the lowest heat for 3 minutes, until thickened, without boiling. Add the dill.
- title: Tahinosoupa
  description: The monasteries' Good Friday soup of orzo, tahini and lemon.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 20
  cover: soup
  ingredients:
    orzo-dry: 200
    tahini: 130
    carrot: 160, grated
    spring-onion: 60, sliced
    lemon-juice: 65
    water: 1500
    salt: 5
  steps:
    - Boil the orzo, carrot and spring onion in the water with the salt for 10 minutes.
    - Beat the tahini with the lemon juice, then thin it with broth until it goes from stiff to pourable.
    - Stir into the pot off the heat and cover for 2 minutes.
- title: Mushroom magiritsa
  description: The Easter midnight soup, green with lettuce, spring onions and dill.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    oyster-mushrooms: 350, chopped
    chestnut-mushrooms: 300, chopped
    romaine-lettuce: 350, shredded
    spring-onion: 160, sliced
    risotto-rice-dry: 120
    dill: 30, chopped
    tahini: 55
    lemon-juice: 60
    water: 1250
    olive-oil: 45
    salt: 5
  steps:
    - Brown the oyster and chestnut mushrooms in the oil over high heat for 9 minutes, then wilt in the spring onions and lettuce.
    - Add the water, rice and salt and simmer for 20 minutes.
    - Loosen the tahini with the lemon juice and some broth and swirl it in with the dill, off the boil.
- title: Greek salad (horiatiki)
  description: Chunky tomatoes, cucumber and olives under one slab of feta, with bread for the oil.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    tomato: 400
    cucumber: 220
    green-pepper: 80, in rings
    red-onion: 55, sliced
    black-olives: 35
    feta: 90
    dried-oregano: 1
    olive-oil: 35
    sourdough-bread: 70
  steps:
    - Cut the tomatoes into uneven wedges over the bowl, and add the cucumber in thick half moons.
    - Add the pepper, onion and olives and lay the feta on top, unbroken.
    - Cover with the oregano and oil, and keep the bread for the juices at the bottom.
- title: Cretan dakos with tofu feta
  description: Crunchy rye rusks under grated tomato and lemon-marinated tofu crumbles.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 25
  cover: toast
  ingredients:
    rye-bread: 140, thickly sliced
    tomato: 360, grated
    extra-firm-tofu: 170, crumbled
    lemon-juice: 20
    capers: 14
    dried-oregano: 1
    olive-oil: 32
    salt: 0.5
  steps:
    - Bake the bread at 160°C (320°F) for 18 minutes, until dry right through.
    - Meanwhile, mash the tofu lightly with the lemon juice, salt and a third of the oil.
    - Soak the rusks with the remaining oil and the tomato, then crown with the tofu, capers and oregano.
- title: Spanakopita
  description: Shattering filo around spinach, leek, dill and feta.
  cuisine: greek
  meal: lunch
  servings: 6
  minutes: 80
  cover: pie
  ingredients:
    filo-pastry: 300
    spinach: 800, chopped
    leek: 200, finely sliced
    feta: 230, crumbled
    egg: 110
    dill: 30, chopped
    olive-oil: 85
  steps:
    - Scrunch the raw spinach and leek hard until they shrink by half, and squeeze away the liquid. Mix with the feta, eggs and dill.
    - Layer half the filo in a tin, drizzling each sheet with oil. Add the filling and top with the remaining sheets in the same way.
    - Score into squares and bake low in the oven at 180°C (350°F) for 55 minutes, until the pie slides when the tin is shaken.
- title: Kolokithopita, savoury pumpkin coil
  description: A filo spiral filled with grated pumpkin, bulgur, onion and mint.
  cuisine: greek
  meal: lunch
  servings: 5
  minutes: 80
  cover: pie
  ingredients:
    filo-pastry: 270
    pumpkin: 850, grated
    onion: 240, chopped
    bulgur-dry: 85
    mint: 14, chopped
    ground-cumin: 2
    olive-oil: 80
    salt: 3
  steps:
    - Cook the onion and pumpkin with the salt in a third of the oil over medium heat for 12 minutes. Stir in the bulgur, cumin and mint and cool.
    - Brush the filo sheets with oil, run a line of filling along each and roll up loosely.
    - Wind the rolls into a coil in a round tin, brush with the last of the oil and bake at 180°C (350°F) for 45 minutes, until crisp.
- title: Plasto, cornmeal and greens pie
  description: A pastry-free pie from Epirus, with greens between two maize crusts.
  cuisine: greek
  meal: lunch
  servings: 5
  minutes: 75
  cover: pie
  ingredients:
    cornmeal: 300
    water: 560, hot
    kale: 280, finely chopped
    spinach: 400, chopped
    leek: 220, finely sliced
    dill: 20, chopped
    olive-oil: 85
    salt: 6
  steps:
    - Rub the kale, spinach, leek and dill with half the salt and a third of the oil until limp.
    - Stir the cornmeal with the remaining oil and salt and three quarters of the water. Pat two thirds over a lined tin and cover with the greens.
    - Thin the rest with the remaining water and dribble it over the top.
    - Bake at 190°C (375°F) for 50 minutes, until golden and crazed.
- title: Santorini fava with stewed onions
  description: Smooth yellow split pea purée, married to sweet onions and capers.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 55
  cover: dip
  ingredients:
    split-peas-dry: 320, yellow
    red-onion: 350, sliced
    water: 1000
    tomato-puree: 18
    capers: 28
    lemon-juice: 35
    olive-oil: 55
    salt: 3
  steps:
    - Simmer the split peas with a quarter of the onion in the water for 45 minutes, skimming, until mushy.
    - Meanwhile, cook the remaining onion in half the oil over low heat for 25 minutes, then add the tomato purée and capers for 3 minutes.
    - Blend the peas with the lemon juice, salt and remaining oil, and heap the onions in the centre.
- title: Beetroot and butter beans with skordalia
  description: Vinegared beetroot beside a powerful cold garlic and potato purée.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 30
  cover: bowl
  ingredients:
    potato: 600, diced
    garlic: 16
    beetroot-cooked: 520, in wedges
    butter-beans-cooked: 360
    red-wine-vinegar: 40
    parsley: 10, chopped
    olive-oil: 70
    salt: 4
  steps:
    - Boil the potatoes for 14 minutes. Pound the garlic with the salt to a cream.
    - Mash the two together by hand, beating in half the vinegar and most of the oil alternately, and leave to cool.
    - Dress the beetroot and beans with the parsley and the remaining vinegar and oil, and serve with a scoop of the skordalia.
- title: Kolokithokeftedes with dill yogurt
  description: Cretan courgette fritters, soft and herby inside a chickpea flour crust.
  cuisine: greek
  meal: lunch
  servings: 3
  minutes: 30
  cover: fritters
  ingredients:
    courgette: 650, grated
    gram-flour: 150
    spring-onion: 70, sliced
    mint: 12, chopped
    nutritional-yeast: 12
    soya-yogurt: 200
    dill: 10, chopped
    olive-oil: 45
    salt: 3
  steps:
    - Leave the courgettes with the salt for 10 minutes, then squeeze by the handful.
    - Mix with the gram flour, spring onion, mint and nutritional yeast and pat into small cakes.
    - Fry in the oil over medium heat for 4 minutes a side, until dark gold. Serve with the soya yogurt stirred with the dill.
- title: Revithokeftedes from Sifnos
  description: Chickpea and potato patties with marjoram, on sliced tomatoes.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 25
  cover: fritters
  ingredients:
    chickpeas-cooked: 520
    potato-boiled: 220
    onion: 110, grated and squeezed
    dried-marjoram: 3
    gram-flour: 55
    tomato: 400, sliced
    lemon-juice: 20
    olive-oil: 50
    salt: 4
  steps:
    - Crush the chickpeas and potato with the onion, marjoram, salt and half the gram flour.
    - Shape into flat patties and dust with the remaining flour.
    - Fry in the oil over medium-high heat for 3 minutes a side, until crusty, then set on the tomatoes and sprinkle with the lemon juice.
- title: Mavromatika with chard
  description: Black-eyed beans simmered with greens, fennel and lemon in the Peloponnese manner.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    black-eyed-beans-cooked: 420
    chard: 260, shredded
    fennel: 110, chopped
    spring-onion: 60, sliced
    water: 160
    lemon-juice: 25
    olive-oil: 30
    salt: 1
  steps:
    - Soften the fennel and spring onion in the oil over medium heat for 5 minutes.
    - Add the chard, beans, water and salt and cook, half covered, for 14 minutes, until only oily juices remain.
    - Add the lemon juice and let it cool slightly before eating.
- title: Horta with potatoes and tahini lemon sauce
  description: A big plate of boiled bitter greens, courgettes and potatoes.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    mustard-greens: 300
    kale: 150, stripped
    new-potatoes: 350, halved
    courgette: 180, halved
    tahini: 40
    lemon-juice: 35
    olive-oil: 14
    salt: 2
  steps:
    - Boil the potatoes for 8 minutes, add the courgettes, mustard greens and kale and cook uncovered for 8 minutes more, until the stems squash easily.
    - Whisk the tahini, lemon juice and salt with enough of the green cooking liquid to make it flow.
    - Lift the vegetables onto plates with tongs and dress with the sauce and oil.
- title: Mushroom gyros
  description: Crisp, spiced oyster mushroom shreds wrapped in pitta with garlic yogurt.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 25
  cover: wrap
  ingredients:
    oyster-mushrooms: 380, shredded
    paprika: 3
    dried-oregano: 2
    soya-yogurt: 120
    garlic: 3, crushed
    pitta: 160
    tomato: 120, sliced
    red-onion: 40, sliced
    olive-oil: 26
    salt: 1
  steps:
    - Toss the mushrooms with the paprika, oregano, salt and oil and roast at 230°C (450°F) for 17 minutes, until frizzled.
    - Lay the pittas over them for the last minute to soften. Mix the soya yogurt and garlic.
    - Spread the pittas with it, add the mushrooms, tomato and onion and roll into cones.
- title: Ladenia from Kimolos
  description: A thick, oil-rich island flatbread covered in tomato and onion.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 115
  cover: pizza
  ingredients:
    plain-flour: 320
    water: 210, lukewarm
    dried-yeast: 5
    tomato: 420, in thin wedges
    onion: 220, sliced
    dried-oregano: 3
    olive-oil: 70
    salt: 5
  steps:
    - Mix the flour, water, yeast and half the salt to a soft dough and let it double, about 1 hour.
    - Push it out in a tin holding half the oil, so that the oil laps over the edges.
    - Toss the tomatoes and onion with the oregano and remaining oil and salt, spread on top and bake at 200°C (400°F) for 42 minutes, until the onion tips char.
- title: Politiki cabbage salad with lentils
  description: A crunchy, half-pickled winter salad of cabbage, carrot and celery.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    white-cabbage: 260, shaved
    carrot: 110, grated
    red-pepper: 90, slivered
    celery: 60, sliced
    lentils-cooked: 340
    garlic: 3, crushed
    white-wine-vinegar: 30
    olive-oil: 28
    salt: 2
  steps:
    - Knead the cabbage with the salt and vinegar for 2 minutes, until it glistens.
    - Add the carrot, pepper, celery and garlic and press under a plate for 15 minutes.
    - Toss with the lentils and oil.
- title: Dolmadakia with dill and lemon
  description: Little vine leaf rolls of rice and spring onion, tart with lemon.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 100
  cover: rolls
  ingredients:
    vine-leaves: 110, well rinsed
    risotto-rice-dry: 220
    spring-onion: 200, finely chopped
    courgette: 150, grated
    dill: 30, chopped
    lemon-juice: 65
    water: 600
    olive-oil: 75
  steps:
    - Soften the spring onions and courgette in half the oil, add the rice and a third of the water and cook for 5 minutes. Stir in the dill.
    - Roll a little filling in each vine leaf, vein side in, and pack seam down in a pot lined with the torn leaves.
    - Add the lemon juice and the remaining oil and water, weight with a plate and simmer for 40 minutes, until absorbed. Cool in the pot for 20 minutes.
- title: Prasorizo
  description: Sweet leeks and rice cooked soft together with celery and lemon.
  cuisine: greek
  meal: lunch
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    leek: 850, in thick rounds
    risotto-rice-dry: 190
    celery: 90, chopped
    water: 750
    lemon-juice: 40
    olive-oil: 55
    black-pepper: 1
    salt: 4
  steps:
    - Cook the leeks and celery in the oil over medium heat for 12 minutes, until shiny and soft.
    - Add the rice, water and salt, cover and simmer for 18 minutes, shaking the pot occasionally.
    - Add the lemon juice and pepper while it is still wet, and rest for 5 minutes.
- title: Bouyiourdi with chickpeas
  description: Thessaloniki's bubbling pot of feta, tomato and hot green pepper.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 30
  cover: casserole
  ingredients:
    feta: 110
    tomato: 320, sliced
    chickpeas-cooked: 260
    green-pepper: 90, in rings
    green-chilli: 10, sliced
    dried-oregano: 1
    olive-oil: 22
  steps:
    - Put the chickpeas and half the tomatoes in a small clay dish and sit the feta on them.
    - Cover with the remaining tomatoes, the pepper, chilli, oregano and oil.
    - Bake at 210°C (410°F) under foil for 14 minutes and uncovered for 10 minutes, until the cheese is spoonable.
- title: Sesame tofu saganaki with watermelon
  description: Crusted slabs of lemony tofu with a drizzle of syrup and cold minted melon.
  cuisine: greek
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    firm-tofu: 280, in slabs
    lemon-juice: 30
    cornflour: 20
    sesame-seeds: 35
    watermelon: 400, cubed
    mint: 5
    agave-syrup: 14
    olive-oil: 20
    salt: 2
  steps:
    - Prick the tofu and soak in the lemon juice and salt for 10 minutes.
    - Stir the cornflour into the juice left in the dish, coat the slabs in this paste and press into the sesame seeds.
    - Fry in the oil over medium heat for 4 minutes a side, until toasted. Drizzle with the agave syrup and serve with the watermelon and mint.
