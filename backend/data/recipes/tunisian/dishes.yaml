- title: Shakshuka
  description: Eggs poached in peppers and tomatoes seasoned the Tunisian way, with harissa and caraway.
  cuisine: tunisian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    olive-oil: 20
    onion: 100, sliced
    red-pepper: 200, sliced
    garlic: 8, crushed
    harissa: 12
    caraway-seeds: 2, ground
    tomato: 420, chopped
    egg: 200
    baguette: 80
  steps:
    - Soften the onion and red pepper in the oil over medium heat for 8 minutes.
    - Add the garlic, harissa, caraway and tomatoes and cook for 11 minutes, until a spoon leaves a trail.
    - Break the eggs into hollows, cover and cook on low for 5 minutes, until the whites are set. Serve with the baguette.
- title: Droo, Tunisian sesame and ginger porridge
  description: A smooth, warming winter porridge, made here with millet flour and rippled with tahini.
  cuisine: tunisian
  meal: breakfast
  servings: 2
  minutes: 14
  cover: porridge
  ingredients:
    millet-flour: 75
    soya-milk: 480
    water: 120
    sugar: 22
    ground-ginger: 2
    tahini: 22
    sesame-seeds: 10, toasted
  steps:
    - Whisk the millet flour into the cold soya milk and water.
    - Stir over medium heat for 9 minutes, until thick and no longer raw-tasting, then add the sugar and ginger.
    - Pour into bowls, ripple with the tahini and sprinkle with the sesame seeds.
- title: Bsissa with dates and olive oil
  description: Toasted chickpea and wheat flours stirred with fennel and olive oil into a nutty breakfast paste.
  cuisine: tunisian
  meal: breakfast
  servings: 2
  minutes: 18
  cover: porridge
  ingredients:
    gram-flour: 60
    wholemeal-flour: 50
    fennel-seeds: 2, ground
    ground-coriander: 1
    olive-oil: 24
    water: 170, boiling
    dates: 70, chopped
    sesame-seeds: 10
  steps:
    - Toast the gram flour and wholemeal flour over medium-low heat for 11 minutes, stirring, until biscuit-coloured. Add the fennel and ground coriander.
    - Off the heat, stir in the oil, then beat in the water a little at a time to make a soft paste.
    - Top with the dates and sesame seeds.
- title: Tunisian farka, sweet date couscous
  description: Fine couscous soaked in melted dates and covered with toasted nuts.
  cuisine: tunisian
  meal: breakfast
  servings: 2
  minutes: 18
  cover: porridge
  ingredients:
    dates: 80, chopped
    water: 240
    orange-zest: 2
    couscous-dry: 110
    olive-oil: 8
    hazelnuts: 20, chopped
    pistachios: 15, chopped
  steps:
    - Simmer the dates in the water with the orange zest for 5 minutes, mashing until they dissolve.
    - Rub the couscous with the oil, stir it into the pan, cover and leave off the heat for 8 minutes.
    - Toast the hazelnuts and pistachios for 3 minutes in a dry pan. Fork up the couscous and scatter them on.
- title: Lablabi, chickpea and bread soup
  description: Garlicky chickpea broth ladled over stale bread and stirred up with harissa and capers.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 22
  cover: stew
  ingredients:
    chickpeas-cooked: 380
    water: 650
    garlic: 14, crushed
    ground-cumin: 5
    salt: 0.5
    sourdough-bread: 90, stale
    harissa: 18
    capers: 10, rinsed
    olive-oil: 22
    lemon-juice: 22
  steps:
    - Simmer the chickpeas in the water with the garlic, salt and half the cumin for 15 minutes.
    - Tear the bread into small pieces in deep bowls and ladle the chickpeas and broth over.
    - Top with the harissa, capers, oil, lemon juice and remaining cumin, and churn everything together before eating.
- title: Slata mechouia with white beans
  description: Blackened peppers, tomatoes and chillies chopped to a smoky relish with caraway.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 35
  cover: salad
  ingredients:
    green-pepper: 380
    tomato: 260
    green-chilli: 18
    garlic: 12, unpeeled
    caraway-seeds: 2, ground
    salt: 1.5
    olive-oil: 28
    haricot-beans-cooked: 320
    black-olives: 20
  steps:
    - Grill the peppers, tomatoes, chilli and garlic on high for 18 minutes, turning and removing each as it blackens.
    - Let them steam in a covered bowl for 8 minutes, then peel, deseed and chop finely with the caraway and salt.
    - Spread over the beans, pour on the oil and add the olives.
- title: Brik with egg and capers
  description: A crackling pastry triangle with a whole soft egg held in a ring of parsley potato.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 20
  cover: dumplings
  ingredients:
    potato-boiled: 220
    capers: 14, rinsed and chopped
    parsley: 20, chopped
    spring-onion: 30, finely sliced
    spring-roll-wrappers: 70, large
    egg: 200
    sunflower-oil: 28
    lemon-juice: 15
  steps:
    - Mash the potato with the capers, parsley and spring onion.
    - Heat the oil in a frying pan over medium-high heat. Lay a wrapper on a plate, make a ring of potato on one half, crack an egg into it and fold into a triangle.
    - Slide straight into the pan and fry for 2 minutes a side, until golden and the white is set. Repeat with the rest and sprinkle with the lemon juice.
- title: Kafteji, chopped fried vegetables
  description: Pumpkin, peppers, potato and fried eggs cut together with two knives into a spicy hash.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 45
  cover: skillet
  ingredients:
    potato: 300, in thin chips
    pumpkin: 260, sliced
    green-pepper: 180, quartered
    tomato: 180, halved
    olive-oil: 32
    egg: 110
    ground-coriander: 2
    harissa: 10
    salt: 1.5
  steps:
    - Coat the potato, pumpkin, green pepper and tomato in most of the oil and roast at 230°C (450°F) for 30 minutes, until well browned.
    - Fry the eggs in the remaining oil over medium heat for 3 minutes.
    - Put everything in a wide bowl with the ground coriander, harissa and salt and slice through it with crossed knives until finely chopped.
- title: Omek houria, harissa carrot salad plate
  description: Crushed carrots with garlic, caraway and harissa, topped with chickpeas and olives.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 25
  cover: dip
  ingredients:
    carrot: 480, sliced
    harissa: 15
    garlic: 4, crushed
    caraway-seeds: 2, ground
    red-wine-vinegar: 14
    olive-oil: 26
    chickpeas-cooked: 280
    black-olives: 20
    parsley: 10, chopped
  steps:
    - Boil the carrots for 14 minutes, until very soft, drain and let them steam dry.
    - Crush with the harissa, garlic, caraway, vinegar and half the oil.
    - Spread on plates and top with the chickpeas, olives, parsley and remaining oil.
- title: Chorba frik with chickpeas
  description: A brick-red Ramadan soup of cracked green wheat, celery and chickpeas.
  cuisine: tunisian
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    olive-oil: 42
    onion: 160, finely chopped
    celery: 140, with leaves, chopped
    tomato-puree: 75
    harissa: 15
    ground-coriander: 6
    water: 1700
    freekeh-dry: 170, cracked
    chickpeas-cooked: 400
    salt: 4
    lemon-juice: 40
  steps:
    - Soften the onion and celery in the oil over medium heat for 5 minutes. Add the tomato purée, harissa and ground coriander and fry for 3 minutes.
    - Add the water, bring to the boil and stir in the freekeh, chickpeas and salt.
    - Simmer for 30 minutes, stirring now and then, until the grain is soft. Finish with the lemon juice.
- title: Hsou, semolina and caper soup
  description: A fiery, silky winter soup with caraway, dried mint and lentils.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    olive-oil: 25
    tomato-puree: 40
    garlic: 12, crushed
    harissa: 12
    caraway-seeds: 2, ground
    water: 850
    semolina: 65
    lentils-cooked: 240
    capers: 16, rinsed
    dried-mint: 2
    salt: 1
  steps:
    - Fry the tomato purée, garlic, harissa and caraway in the oil over medium-low heat for 3 minutes.
    - Add the water and salt, bring to the boil and whisk in the semolina in a thin stream.
    - Add the lentils and capers and simmer for 12 minutes, until smooth and lightly thickened. Rub the dried mint over the top.
- title: Casse-croûte tunisien with chickpeas
  description: A baguette painted with harissa and crammed with potato, chopped salad and crushed chickpeas.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    baguette: 150
    harissa: 14
    olive-oil: 18
    chickpeas-cooked: 170
    lemon-juice: 14
    potato-boiled: 120, diced
    tomato: 100, diced
    cucumber: 80, diced
    black-olives: 15, sliced
  steps:
    - Split the baguette, loosen the harissa with half the oil and spread it over both cut sides.
    - Crush the chickpeas with the lemon juice and remaining oil.
    - Fill with the potato, chickpeas, tomato, cucumber and olives and press firmly shut.
- title: Slata tounsia with apple and lentils
  description: Tunisia's finely diced salad, with tart apple and dried mint among the tomatoes.
  cuisine: tunisian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    apple: 140, tart
    lemon-juice: 28
    tomato: 200
    cucumber: 160
    green-pepper: 90
    lentils-cooked: 360
    dried-mint: 2
    olive-oil: 28
    salt: 2
  steps:
    - Dice the apple very small and toss it in the lemon juice at once.
    - Cut the tomato, cucumber and green pepper to match.
    - Mix with the lentils, dried mint, oil and salt and serve cold.
- title: Tunisian red couscous with pumpkin
  description: Couscous stained red with its own spicy broth, under pumpkin, potatoes and fried chillies.
  cuisine: tunisian
  meal: dinner
  servings: 4
  minutes: 55
  cover: bowl
  ingredients:
    olive-oil: 50
    green-chilli: 50, mild, slit
    onion: 190, chopped
    tomato-puree: 80
    harissa: 22
    ground-coriander: 6
    water: 1150
    salt: 4
    potato: 380, halved
    carrot: 240, halved
    pumpkin: 450, in wedges
    chickpeas-cooked: 340
    couscous-dry: 280
  steps:
    - Blister the chillies in the oil over medium heat for 3 minutes and set aside. Fry the onion, tomato purée, harissa and ground coriander in the same pot for 6 minutes.
    - Add the water, salt, potatoes and carrots and simmer for 15 minutes, then the pumpkin and chickpeas for 15 minutes more.
    - Ladle the red, oily top of the broth over the couscous until just covered. Cover for 10 minutes and fluff.
    - Arrange the vegetables, chickpeas and chillies on top and moisten with more broth.
- title: Farfoucha, couscous with fennel and dill
  description: A Cap Bon couscous that is half greens, tossed with harissa onions and beans.
  cuisine: tunisian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    olive-oil: 55
    fennel: 450, with fronds, finely chopped
    spring-onion: 160, sliced
    garlic: 16, crushed
    tomato-puree: 50
    harissa: 25
    dill: 80, chopped
    fava-beans-cooked: 400
    water: 420
    salt: 3
    couscous-dry: 290
  steps:
    - Cook the fennel and spring onions in the oil over medium heat for 10 minutes, until soft.
    - Stir in the garlic, tomato purée and harissa for 2 minutes, then the dill, fava beans, water and salt, and bring to the boil.
    - Add the couscous, cover and leave off the heat for 8 minutes. Toss with forks until loose.
- title: Tajine sebnekh, spinach and bean egg bake
  description: The Tunisian tajine, a deep baked omelette of spinach, white beans, potato and cheese.
  cuisine: tunisian
  meal: dinner
  servings: 4
  minutes: 55
  cover: pie
  ingredients:
    olive-oil: 35
    potato: 420, diced small
    onion: 140, chopped
    spinach: 320, chopped
    turmeric: 2
    ground-coriander: 4
    haricot-beans-cooked: 300
    egg: 400
    gouda: 90, grated
    salt: 1.5
  steps:
    - Fry the potato and onion in the oil over medium heat for 13 minutes, until tender. Add the spinach, turmeric and ground coriander and cook until dry.
    - Cool slightly and mix with the beans, beaten eggs, gouda and salt.
    - Bake in a lined dish at 180°C (350°F) for 28 minutes, until firm in the centre. Cut into squares.
- title: Makrouna bil salsa, harissa pasta
  description: Pasta in a dark, hot sauce of well-fried tomato purée with chickpeas and bay.
  cuisine: tunisian
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    olive-oil: 48
    onion: 150, grated
    tomato-puree: 130
    harissa: 28
    garlic: 18, crushed
    caraway-seeds: 3, ground
    bay-leaves: 0.5
    water: 500
    salt: 3
    chickpeas-cooked: 360
    pasta-dry: 340
  steps:
    - Fry the onion in the oil over medium heat for 3 minutes. Add the tomato purée, harissa, garlic and caraway and stir for 4 minutes, until dark.
    - Add the bay, water, salt and chickpeas and simmer for 18 minutes, until the oil surfaces.
    - Meanwhile, boil the pasta for 10 minutes. Drain and stir through the sauce until every piece is red.
- title: Market jelbana, Tunisian pea stew
  description: Peas, potatoes and artichokes in a turmeric and tomato sauce.
  cuisine: tunisian
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 30
    onion: 110, chopped
    tomato-puree: 38
    turmeric: 2
    paprika: 3
    potato: 360, cubed
    water: 420, hot
    salt: 1
    peas: 400
    artichoke-hearts: 120, rinsed and halved
  steps:
    - Fry the onion in the oil over medium heat for 4 minutes, then the tomato purée, turmeric and paprika for 2 minutes.
    - Add the potato, water and salt, cover and simmer for 12 minutes.
    - Add the peas and artichokes and cook uncovered for 8 minutes, until the sauce coats them.
- title: Rouz jerbi, Djerba steamed rice
  description: Raw rice rubbed with spinach, herbs and harissa, then steamed until every grain is flavoured.
  cuisine: tunisian
  meal: dinner
  servings: 4
  minutes: 85
  cover: rice
  ingredients:
    white-rice-dry: 290
    spinach: 350, finely chopped
    parsley: 70, chopped
    onion: 150, finely chopped
    carrot: 160, finely diced
    chickpeas-cooked: 380
    tomato-puree: 75
    harissa: 22
    ground-coriander: 6
    olive-oil: 55
    salt: 3
  steps:
    - Soak the rice for 20 minutes and drain.
    - Mix the tomato purée, harissa, ground coriander, oil and salt, then work in the rice, spinach, parsley, onion, carrot and chickpeas with your hands.
    - Pile into a steamer, cover and steam over a brisk boil for 50 minutes, turning it over twice, until the rice is tender.
- title: Mhamsa-style orzo with lentils and chard
  description: Toasted beads of pasta cooked with lentils and chard to a spicy, spoonable stew.
  cuisine: tunisian
  meal: dinner
  servings: 2
  minutes: 28
  cover: stew
  ingredients:
    olive-oil: 25
    orzo-dry: 130
    onion: 100, chopped
    tomato-puree: 35
    paprika: 4
    caraway-seeds: 2, ground
    water: 600
    salt: 1.5
    lentils-cooked: 260
    chard: 160, shredded
  steps:
    - Toast the orzo and onion in the oil over medium heat for 5 minutes, until golden.
    - Stir in the tomato purée, paprika and caraway, then the water and salt, and simmer for 7 minutes.
    - Add the lentils and chard and cook for 7 minutes, stirring, until tender and still loose.
- title: Ojja with seitan merguez
  description: Fennel-spiced seitan and green peppers in a fast, hot, garlicky tomato sauce.
  cuisine: tunisian
  meal: dinner
  servings: 2
  minutes: 28
  cover: skillet
  ingredients:
    new-potatoes: 380, halved
    seitan: 220, in finger lengths
    fennel-seeds: 2, crushed
    smoked-paprika: 3
    olive-oil: 28
    green-pepper: 170, diced
    garlic: 14, crushed
    harissa: 14
    tomato: 420, grated
  steps:
    - Boil the potatoes for 15 minutes, until tender, and drain.
    - Meanwhile, roll the seitan in the fennel seeds and smoked paprika and brown in the oil over medium heat for 5 minutes.
    - Add the green pepper, garlic and harissa for 2 minutes, then the tomato, and bubble for 11 minutes, until thick. Serve with the potatoes for crushing into the sauce.
- title: Madfouna, slow-cooked chard and beans
  description: Chard fried until nearly black, then stewed with white beans into an intense Tunis speciality.
  cuisine: tunisian
  meal: dinner
  servings: 4
  minutes: 85
  cover: curry_rice
  ingredients:
    chard: 800, leaves finely chopped
    olive-oil: 65
    onion: 180, chopped
    garlic: 20, crushed
    cinnamon: 2
    dried-mint: 3
    cannellini-beans-cooked: 650
    water: 800, boiling
    salt: 2
    couscous-dry: 200
  steps:
    - Wilt the chard in a dry casserole over high heat until its moisture has gone. Add the oil and fry on medium-low for 25 minutes, stirring, until blackish green but not burnt.
    - Add the onion, garlic, cinnamon and dried mint for 5 minutes, then the beans, salt and two-thirds of the water. Cover and simmer for 40 minutes.
    - Swell the couscous in the remaining water for 6 minutes and serve the stew over it.
- title: Nwasser, pasta squares with chickpeas
  description: Little pasta squares finished in a cinnamon-scented red sauce with carrots and chickpeas.
  cuisine: tunisian
  meal: dinner
  servings: 4
  minutes: 45
  cover: pasta
  ingredients:
    lasagne-sheets-dry: 320
    olive-oil: 50
    onion: 300, sliced
    tomato-puree: 70
    paprika: 7
    cinnamon: 2
    carrot: 300, in batons
    chickpeas-cooked: 420
    water: 1050
    salt: 5
  steps:
    - Snap the lasagne sheets into stamp-sized pieces and rub with a third of the oil.
    - Soften the onions in the remaining oil over medium heat for 8 minutes. Add the tomato purée, paprika and cinnamon, then the carrots, chickpeas, water and salt, and simmer for 10 minutes.
    - Scatter in the pasta and cook on medium-low for 14 minutes, stirring often, until it has drunk the sauce. Rest covered for 5 minutes.
- title: Borghol jari, bulgur and broad bean pot
  description: A soupy cold-weather pot of bulgur, broad beans and kale with cumin and harissa.
  cuisine: tunisian
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 26
    garlic: 14, crushed
    tomato-puree: 35
    harissa: 14
    ground-cumin: 3
    water: 850
    salt: 1.5
    bulgur-dry: 120, coarse
    broad-beans: 240
    chickpeas-cooked: 130
    kale: 100, shredded
  steps:
    - Fry the garlic, tomato purée, harissa and cumin in the oil over medium-low heat for 3 minutes.
    - Add the water, salt and bulgur and simmer for 10 minutes.
    - Add the broad beans, chickpeas and kale and cook for 10 minutes, until the grain is swollen and the pot still runny.
- title: Ajlouk, courgette and caraway dip
  description: Crushed courgettes sharpened with lemon and harissa, on crispbread.
  cuisine: tunisian
  meal: snack
  servings: 4
  minutes: 22
  cover: dip
  ingredients:
    courgette: 520, thickly sliced
    harissa: 12
    garlic: 3, crushed
    caraway-seeds: 2, ground
    lemon-juice: 20
    olive-oil: 22
    rye-crispbread: 70
  steps:
    - Steam the courgettes for 12 minutes, until very soft, then crush in a colander and press out the liquid.
    - Beat with the harissa, garlic, caraway, lemon juice and oil.
    - Serve cool, heaped on the crispbread.
- title: Baked makroudh with dates
  description: Kairouan's semolina diamonds with an orange-scented date seam, dipped in syrup.
  cuisine: tunisian
  meal: snack
  servings: 14
  minutes: 85
  cover: cookies
  ingredients:
    semolina: 330
    olive-oil: 95
    water: 130, warm
    medjool-dates: 230, stoned
    orange-zest: 4
    cinnamon: 3
    agave-syrup: 100
    sesame-seeds: 12
  steps:
    - Rub the semolina with the oil, bind with the water without kneading and rest for 30 minutes.
    - Mash the dates with the orange zest and cinnamon and roll into thin ropes.
    - Shape the dough into logs, bury a date rope in each, flatten to a finger's thickness and cut into diamonds.
    - Bake at 190°C (375°F) for 27 minutes, until golden. Turn in the warmed agave syrup and sprinkle with the sesame seeds.
- title: Assidat boufriwa, hazelnut cream
  description: A festive spoon pudding of darkly roasted hazelnuts.
  cuisine: tunisian
  meal: snack
  servings: 6
  minutes: 150
  cover: pudding
  ingredients:
    hazelnuts: 130
    oat-milk: 700
    cornflour: 45
    sugar: 75
    pine-nuts: 15
  steps:
    - Roast the hazelnuts at 180°C (350°F) for 12 minutes, rub off the skins and grind to a paste.
    - Blend with the oat milk, cornflour and sugar, then stir over medium heat for 8 minutes, until thick and bubbling.
    - Chill in glasses for 2 hours and decorate with the pine nuts.
