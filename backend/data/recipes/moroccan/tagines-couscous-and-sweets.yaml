- title: Seven-vegetable couscous
  description: Friday's mound of couscous with big pieces of vegetable and a saffron and ginger broth.
  cuisine: moroccan
  meal: dinner
  servings: 6
  minutes: 70
  cover: curry_rice
  ingredients:
    olive-oil: 70
    onion: 280, sliced
    tomato: 300, grated
    ground-ginger: 6
    saffron: 0.2
    water: 2000
    salt: 8
    carrot: 380, halved lengthways
    turnip: 300, quartered
    white-cabbage: 350, in wedges
    pumpkin: 450, in large pieces
    courgette: 380, halved
    chickpeas-cooked: 480
    couscous-dry: 450
  steps:
    - Cook the onion, tomato, ginger and saffron in two-thirds of the oil over medium heat for 8 minutes.
    - Add the water, salt, carrots, turnips and cabbage and simmer for 22 minutes. Add the pumpkin, courgettes and chickpeas for 18 minutes more, until soft.
    - Rub the couscous with the remaining oil, just cover with hot broth and leave covered for 8 minutes. Rake until fluffy.
    - Heap it on a platter, lean the vegetables against it and pass the rest of the broth in bowls.
- title: Couscous tfaya with sweet onions and chickpeas
  description: Couscous topped with a sticky tangle of cinnamon onions, raisins and toasted almonds.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 50
  cover: bowl
  ingredients:
    onion: 700, thinly sliced
    olive-oil: 45
    raisins: 80
    cinnamon: 4
    sugar: 18
    chickpeas-cooked: 480
    ras-el-hanout: 6
    water: 650
    salt: 5
    couscous-dry: 270
    almonds: 40, toasted
  steps:
    - Cook the onions in the oil, covered, over medium-low heat for 20 minutes. Add the raisins, cinnamon and sugar and cook uncovered for 18 minutes, until amber.
    - Meanwhile, simmer the chickpeas with the ras el hanout, water and salt for 10 minutes.
    - Strain enough of their broth over the couscous to cover it, leave for 7 minutes and fork through.
    - Top with the chickpeas, remaining broth, onions and almonds.
- title: Berber vegetable tagine
  description: A cone of potato, carrot and courgette wedges steamed slowly in spiced olive oil.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 75
  cover: stew
  ingredients:
    olive-oil: 70
    ras-el-hanout: 8
    turmeric: 2
    salt: 3
    potato: 850, in long wedges
    carrot: 380, quartered lengthways
    courgette: 350, quartered lengthways
    onion: 260, in rings
    tomato: 220, sliced
    water: 220
    peas: 380
    green-olives: 45
  steps:
    - Mix the oil, ras el hanout, turmeric and salt and turn the potato, carrot and courgette in it.
    - Bed the onion in a tagine or casserole and build the vegetables into a cone, carrots innermost. Cap with the tomato and add the water.
    - Cover and cook on low for 50 minutes without stirring.
    - Scatter in the peas and olives and cook for 10 minutes, until the carrots are soft.
- title: Artichoke and pea tagine
  description: A spring tagine of artichokes and sweet peas in a yellow ginger sauce, with couscous.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    olive-oil: 50
    onion: 200, finely chopped
    garlic: 12, crushed
    ground-ginger: 4
    turmeric: 2
    water: 680, boiling
    peas: 700
    artichoke-hearts: 400, rinsed
    preserved-lemon: 20, sliced
    couscous-dry: 250
  steps:
    - Soften the onion and garlic in the oil over medium heat for 7 minutes and add the ginger and turmeric.
    - Add half the water and the peas, sit the artichokes and preserved lemon on top, cover and simmer for 12 minutes.
    - Steep the couscous in the remaining water for 6 minutes. Boil the tagine uncovered until the sauce is syrupy and serve over it.
- title: Squash tagine with prunes and almonds
  description: Saffron-braised squash and butter beans topped with cinnamon-glazed prunes.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    olive-oil: 45
    onion: 300, grated
    ground-ginger: 4
    saffron: 0.2
    butternut-squash: 850, in large chunks
    butter-beans-cooked: 520
    water: 520
    salt: 5
    prunes: 170
    cinnamon: 3
    almonds: 55, toasted
    sesame-seeds: 10
  steps:
    - Cook the onion, ginger and saffron in the oil over medium heat for 10 minutes.
    - Add the squash, beans, salt and two-thirds of the water, cover and simmer for 25 minutes, until tender.
    - Meanwhile, simmer the prunes with the cinnamon and remaining water for 15 minutes, until glazed.
    - Arrange them on the squash and scatter with the almonds and sesame seeds.
- title: Tofu mqualli with olives and lemon
  description: Golden tofu in a thick sauce of melted onions, saffron and preserved lemon, with potatoes.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    firm-tofu: 650, torn into large pieces
    olive-oil: 50
    onion: 520, finely chopped
    garlic: 16, crushed
    ground-ginger: 5
    saffron: 0.2
    new-potatoes: 650, halved
    water: 400
    salt: 1
    preserved-lemon: 30, in strips
    green-olives: 60
  steps:
    - Brown the tofu in half the oil over medium-high heat for 8 minutes and set aside.
    - Cook the onions in the remaining oil on medium-low for 15 minutes, then add the garlic, ginger and saffron.
    - Add the potatoes, tofu, water and salt, cover and simmer for 20 minutes.
    - Add the preserved lemon and olives and reduce uncovered for 7 minutes, until the onions form a paste.
- title: Loubia, Moroccan white beans
  description: White beans in a rich paprika and ginger sauce, with bread to wipe the bowl.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 48
    onion: 180, grated
    garlic: 20, crushed
    tomato: 480, grated
    paprika: 9
    ground-ginger: 4
    ground-cumin: 4
    cannellini-beans-cooked: 900
    water: 320
    salt: 3
    wholemeal-bread: 200
  steps:
    - Fry the onion and garlic in the oil over medium heat for 4 minutes. Add the tomato, paprika, ginger and cumin and cook for 6 minutes.
    - Add the beans, water and salt and simmer for 16 minutes, until the sauce is creamy and red oil gathers at the edge.
    - Serve in deep plates with the bread.
- title: Lentil kefta tagine with eggs
  description: Little cumin and mint lentil balls in tomato sauce, with eggs set in the gaps.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 45
  cover: skillet
  ingredients:
    lentils-cooked: 600
    breadcrumbs: 90
    onion: 110, grated
    mint: 14, chopped
    ground-cumin: 7
    salt: 2.5
    olive-oil: 48
    tomatoes-canned: 700
    paprika: 7
    egg: 200
  steps:
    - Mash the lentils with the breadcrumbs, onion, mint, salt and half the cumin and roll into cherry-sized balls.
    - Brown them in the oil in a wide pan over medium heat for 8 minutes and lift out.
    - Add the tomatoes, paprika and remaining cumin and simmer for 14 minutes.
    - Return the kefta, break the eggs between them, cover and cook for 6 minutes, until the whites are set.
- title: Chickpea and almond bastilla
  description: A crisp sweet-savoury pie of spiced chickpeas, mushrooms and almonds, dusted with cinnamon sugar.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 80
  cover: pie
  ingredients:
    olive-oil: 55
    onion: 480, chopped
    oyster-mushrooms: 300, shredded
    ras-el-hanout: 9
    chickpeas-cooked: 440, crushed
    coriander: 35, chopped
    salt: 3
    almonds: 80, toasted and chopped
    icing-sugar: 18
    cinnamon: 3
    filo-pastry: 190
  steps:
    - Cook the onions and mushrooms in half the oil over medium heat for 22 minutes, until brown and dry. Add the ras el hanout, chickpeas, coriander and salt.
    - Mix the almonds with half the icing sugar and half the cinnamon.
    - Line a round tin with overhanging filo, brushing each sheet with the remaining oil. Add the filling, then the almonds, and fold the pastry over.
    - Bake at 190°C (375°F) for 32 minutes, until crisp. Invert and decorate with the remaining sugar and cinnamon.
- title: Rfissa with lentils and fenugreek
  description: Shredded flatbread soaked in a heady broth of lentils, onions and fenugreek.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 65
  cover: stew
  ingredients:
    fenugreek-seeds: 9
    olive-oil: 50
    onion: 560, sliced
    ras-el-hanout: 9
    saffron: 0.2
    lentils-dry: 260
    water: 1300
    coriander: 30, chopped
    salt: 3
    chapati: 300
  steps:
    - Boil the fenugreek for 5 minutes and drain, to tame its bitterness.
    - Soften the onions in the oil over medium heat for 12 minutes. Add the ras el hanout, saffron, fenugreek, lentils and water and simmer covered for 38 minutes. Add the coriander and salt.
    - Tear the chapatis into ribbons and steam for 4 minutes, until soft.
    - Spread them in a wide dish and ladle over the lentils and all their broth.
- title: Chermoula tofu baked with potatoes and peppers
  description: Slabs of tofu in a coriander and lemon marinade, baked Essaouira-style on sliced vegetables.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 70
  cover: tray_bake
  ingredients:
    coriander: 60
    garlic: 18
    paprika: 8
    ground-cumin: 7
    lemon-juice: 55
    olive-oil: 55
    salt: 5
    firm-tofu: 650, in slabs
    potato: 800, thinly sliced
    green-pepper: 260, in rings
    tomato: 380, sliced
  steps:
    - Blend the coriander, garlic, paprika, cumin, lemon juice, oil and salt. Score the tofu and rub half of this into it.
    - Toss the potato with the rest, spread in a roasting tin and cover with the green pepper and tomato.
    - Cover with foil and bake at 210°C (410°F) for 30 minutes.
    - Lay the tofu on top and bake uncovered for 25 minutes, until its edges brown and the potato is soft.
- title: Seffa medfouna, vermicelli with hidden chickpeas
  description: A cinnamon-striped mound of fine noodles and sultanas concealing saffron chickpeas.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 30
  cover: noodles
  ingredients:
    olive-oil: 45
    onion: 360, finely chopped
    ground-ginger: 4
    saffron: 0.2
    chickpeas-cooked: 480
    water: 200
    salt: 4
    spaghetti-dry: 270, the thinnest kind, broken
    sultanas: 60
    ground-almonds: 40
    cinnamon: 3
  steps:
    - Fry the onions in two-thirds of the oil over medium heat for 9 minutes. Add the ginger, saffron, chickpeas, water and salt and simmer for 13 minutes, until thick.
    - Meanwhile, boil the spaghetti with the sultanas for 5 minutes, until just tender. Drain and toss with the remaining oil.
    - Spread a third on a platter, add the chickpeas and bury them under the rest. Run lines of ground almonds and cinnamon down the mound.
- title: Cauliflower mqualli tagine
  description: Browned cauliflower and chickpeas simmered with turmeric, ginger and olives.
  cuisine: moroccan
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    cauliflower: 500, in large florets
    olive-oil: 30
    onion: 150, grated
    ginger: 12, grated
    turmeric: 2
    chickpeas-cooked: 330
    water: 220
    salt: 1
    black-olives: 35
    lemon-juice: 20
    parsley: 12, chopped
  steps:
    - Fry the cauliflower in the oil over high heat for 5 minutes, until browned in patches.
    - Lower the heat to medium, add the onion, ginger and turmeric and cook for 4 minutes.
    - Add the chickpeas, water and salt, cover and simmer for 12 minutes, until the stalks are tender.
    - Add the olives, lemon juice and parsley and baste with the sauce.
- title: Sweet potato, apricot and chickpea tagine
  description: A quick, fruity tagine with a kick of harissa, served with millet.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    olive-oil: 35
    red-onion: 190, sliced
    ras-el-hanout: 8
    harissa: 20
    sweet-potato: 600, in small cubes
    dried-apricots: 90, halved
    chickpeas-cooked: 460
    water: 520, hot
    salt: 3
    millet-dry: 190
    coriander: 20, chopped
  steps:
    - Fry the red onion in the oil over medium-high heat for 4 minutes and stir in the ras el hanout and harissa.
    - Add the sweet potato, apricots, chickpeas, water and salt, cover and simmer for 17 minutes, until the cubes soften at the corners.
    - Meanwhile, boil the millet for 14 minutes, drain and let it steam dry. Serve with the tagine and the coriander.
- title: Seitan tangia with cumin and saffron
  description: Marrakech's sealed-pot stew, with seitan and mushrooms baked slowly among whole garlic cloves.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 110
  cover: curry_rice
  ingredients:
    seitan: 440, in large chunks
    chestnut-mushrooms: 400
    garlic: 45, peeled cloves
    preserved-lemon: 18, chopped
    ground-cumin: 9
    saffron: 0.3
    olive-oil: 55
    water: 640
    couscous-dry: 250
  steps:
    - Put the seitan, mushrooms, garlic, preserved lemon, cumin, saffron, oil and half the water in a small casserole and shake to mix.
    - Seal with baking paper and the lid and bake at 160°C (325°F) for 95 minutes, until the garlic has melted.
    - Meanwhile, boil the remaining water, pour over the couscous and cover for 6 minutes. Crush the garlic into the juices and serve together.
- title: Belboula, barley with turnips and broad beans
  description: A rustic Atlas dish of barley moistened with a peppery broth of turnips and their greens.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 45
  cover: bowl
  ingredients:
    pearl-barley-dry: 300
    olive-oil: 55
    onion: 220, sliced
    turmeric: 3
    black-pepper: 2
    turnip: 520, in wedges
    water: 700
    salt: 4
    broad-beans: 480
    spring-greens: 220, shredded
  steps:
    - Boil the barley for 32 minutes, until tender. Drain and toss with a third of the oil.
    - Meanwhile, soften the onion in the remaining oil over medium heat for 7 minutes. Add the turmeric, black pepper, turnips, water and salt and simmer for 15 minutes.
    - Add the broad beans and spring greens for 8 minutes, then ladle the vegetables and broth over the barley.
- title: Tempeh brochettes with cumin and tomato salad
  description: Roadside-grill skewers rubbed with onion and paprika, with chopped salad and bread.
  cuisine: moroccan
  meal: dinner
  servings: 2
  minutes: 30
  cover: skewers
  ingredients:
    tempeh: 250, in small cubes
    onion: 110
    paprika: 5
    ground-cumin: 4
    olive-oil: 22
    salt: 2
    tomato: 260, diced
    parsley: 15, chopped
    red-wine-vinegar: 10
    pitta: 110
  steps:
    - Simmer the tempeh for 6 minutes and drain. Grate half the onion, mix with the paprika, oil and half each of the cumin and salt, and coat the cubes.
    - Skewer and griddle over medium-high heat for 9 minutes, turning, until charred on every side.
    - Chop the remaining onion and mix with the tomato, parsley and vinegar. Serve with the skewers and pitta, with the remaining cumin and salt for dipping.
- title: Makfoul tagine of onions and tomatoes
  description: Stacked rounds of onion and tomato caramelised with cinnamon over gingery lentils.
  cuisine: moroccan
  meal: dinner
  servings: 4
  minutes: 85
  cover: casserole
  ingredients:
    lentils-dry: 320, rinsed
    ground-ginger: 5
    turmeric: 2
    water: 780, boiling
    olive-oil: 60
    red-onion: 520, in thick rounds
    tomato: 600, halved
    salt: 5
    cinnamon: 3
    brown-sugar: 20
  steps:
    - Stir the lentils, ginger, turmeric, water and half the oil together in a wide casserole.
    - Lay the onion rounds on top, sit a tomato half on each and sprinkle with the salt. Cover and bake at 190°C (375°F) for 50 minutes.
    - Sprinkle with the cinnamon, sugar and remaining oil and bake uncovered for 25 minutes, until wrinkled and caramelised.
- title: Chermoula aubergine with almond couscous
  description: Scored aubergine halves roasted with spice paste, on couscous with almonds and chickpeas.
  cuisine: moroccan
  meal: dinner
  servings: 2
  minutes: 50
  cover: stuffed
  ingredients:
    aubergine: 560, halved lengthways
    garlic: 10, crushed
    ground-cumin: 3
    smoked-paprika: 3
    lemon-juice: 28
    olive-oil: 32
    salt: 2.5
    couscous-dry: 100
    water: 130, boiling
    chickpeas-cooked: 150
    flaked-almonds: 25, toasted
    coriander: 20, chopped
  steps:
    - Cut a deep lattice in the aubergine flesh. Mix the garlic, cumin, smoked paprika, oil, salt and half the lemon juice and work it into the cuts.
    - Roast at 200°C (400°F) for 38 minutes, until soft to the skin.
    - Meanwhile, cover the couscous with the water for 6 minutes, then fork in the chickpeas, almonds, coriander and remaining lemon juice. Pile onto the aubergines.
- title: Orange slices with cinnamon
  description: Cold rounds of orange with cinnamon, mint and slivers of date.
  cuisine: moroccan
  meal: snack
  servings: 2
  minutes: 8
  cover: salad
  ingredients:
    orange: 380, chilled
    rose-water: 2
    medjool-dates: 30, slivered
    cinnamon: 1
    mint: 3
  steps:
    - Cut the peel and pith from the oranges, slice into thin rounds and overlap on a plate.
    - Mix the juice from the board with the rose water and spoon it over.
    - Add the dates, cinnamon and mint just before serving.
- title: Almond ghriba
  description: Crackle-topped almond biscuits, chewy inside and fragrant with lemon.
  cuisine: moroccan
  meal: snack
  servings: 10
  minutes: 30
  cover: cookies
  ingredients:
    ground-almonds: 240
    sugar: 85
    baking-powder: 4
    lemon-zest: 4
    egg: 55
    apricot-jam: 25
    icing-sugar: 30
  steps:
    - Mix the ground almonds, sugar, baking powder and lemon zest, then work in the egg and jam to a sticky paste.
    - Roll into walnut-sized balls with damp hands, coat thickly in the icing sugar and flatten a little.
    - Bake at 175°C (350°F) for 14 minutes, until cracked but still soft in the middle.
- title: Fekkas, twice-baked anise biscuits
  description: Thin, crunchy slices studded with almonds, raisins and sesame, for dipping in mint tea.
  cuisine: moroccan
  meal: snack
  servings: 14
  minutes: 170
  cover: cookies
  ingredients:
    orange-juice: 120
    sunflower-oil: 75
    sugar: 100
    aniseed: 5
    plain-flour: 320
    baking-powder: 8
    almonds: 80, chopped
    raisins: 70
    sesame-seeds: 30
  steps:
    - Whisk the orange juice, oil, sugar and aniseed, then mix in the flour, baking powder, almonds, raisins and sesame seeds.
    - Shape into slim logs and bake at 180°C (350°F) for 20 minutes, until just firm. Cool under a damp cloth for 2 hours.
    - Slice thinly and bake again at 170°C (340°F) for 15 minutes, until dry and golden.
- title: Sellou, toasted sesame and almond sweets
  description: Browned flour, sesame and almonds ground with aniseed and pressed into balls.
  cuisine: moroccan
  meal: snack
  servings: 10
  minutes: 30
  cover: bites
  ingredients:
    wholemeal-flour: 110
    sesame-seeds: 110
    almonds: 100
    aniseed: 3
    cinnamon: 4
    agave-syrup: 85
    olive-oil: 30
  steps:
    - Stir the flour in a dry pan over medium heat for 10 minutes, until tan, and tip out. Toast the sesame seeds and almonds for 5 minutes.
    - Grind the seeds and nuts with the aniseed and cinnamon until they begin to clump.
    - Knead with the flour, agave syrup and oil and squeeze into small balls.
- title: Vegetable briouats
  description: Crisp filo triangles of peppery cabbage, carrot and glass noodles.
  cuisine: moroccan
  meal: snack
  servings: 6
  minutes: 45
  cover: dumplings
  ingredients:
    glass-noodles-dry: 40
    olive-oil: 38
    white-cabbage: 200, finely shredded
    carrot: 160, grated
    ras-el-hanout: 4
    salt: 2
    coriander: 15, chopped
    filo-pastry: 160
  steps:
    - Boil the noodles for 3 minutes, drain and snip short.
    - Stir-fry the cabbage and carrot in a third of the oil over high heat for 6 minutes, then add the ras el hanout, salt, coriander and noodles.
    - Brush strips of filo with the remaining oil and fold into triangles around the filling.
    - Bake at 200°C (400°F) for 17 minutes, until golden.
- title: Moroccan avocado and date shake
  description: The thick, pale green juice-bar shake of avocado and almond milk.
  cuisine: moroccan
  meal: snack
  servings: 2
  minutes: 5
  cover: smoothie
  ingredients:
    medjool-dates: 55, stoned
    almond-milk: 420, very cold
    avocado: 140
    orange-juice: 80
  steps:
    - Blend the dates with half the almond milk for 1 minute, until no pieces remain.
    - Add the avocado, orange juice and remaining milk and blend until thick. Drink straight away.
- title: Tayb o hari, hot cumin chickpeas
  description: Steaming chickpeas and fava beans shaken with cumin and chilli, as sold in paper cones.
  cuisine: moroccan
  meal: snack
  servings: 4
  minutes: 12
  cover: nibbles
  ingredients:
    chickpeas-cooked: 280
    fava-beans-cooked: 180
    cumin-seeds: 4
    cayenne: 0.5
    salt: 2
  steps:
    - Steam the chickpeas and fava beans for 8 minutes, until very hot and soft.
    - Toast the cumin in a dry pan for 1 minute and grind with the cayenne and salt.
    - Shake the pulses with the seasoning and eat while hot.
