- title: Mujaddara with cucumber and tomato salad
  description: Lentils and rice stained brown by slowly fried onions, with a cool salad alongside.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 55
  cover: rice
  ingredients:
    onion: 600, thinly sliced
    olive-oil: 60
    lentils-dry: 260
    water: 950
    basmati-rice-dry: 180, rinsed
    ground-cumin: 6
    salt: 5
    cucumber: 250, diced
    tomato: 300, diced
    lemon-juice: 30
  steps:
    - Fry the onions in the oil over medium heat for 25 minutes, until mahogany brown.
    - Meanwhile, simmer the lentils in the water, covered, for 15 minutes.
    - Add the rice, cumin, salt and half the onions to the lentils. Cover, cook on low for 15 minutes, until dry, and rest for 10 minutes.
    - Toss the cucumber and tomato with the lemon juice. Heap the remaining onions on the mujaddara and serve with the salad.
- title: Maqluba, upside-down aubergine rice
  description: Spiced rice cooked over roast aubergine and cauliflower, then turned out like a cake.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 80
  cover: rice
  ingredients:
    aubergine: 500, thickly sliced
    cauliflower: 350, in florets
    olive-oil: 50
    tomato: 220, sliced
    chickpeas-cooked: 300
    basmati-rice-dry: 280, rinsed
    water: 560, hot
    baharat: 8
    turmeric: 2
    salt: 5
    flaked-almonds: 30, toasted
  steps:
    - Coat the aubergine and cauliflower in most of the oil and roast at 220°C (425°F) for 25 minutes, until browned.
    - Grease a deep pan with the remaining oil and layer in the tomato, aubergine, cauliflower, chickpeas and finally the rice.
    - Stir the baharat, turmeric and salt into the water and pour it in gently. Bring to the boil, cover and cook on low for 22 minutes, until absorbed.
    - Rest for 15 minutes, invert onto a platter and scatter with the almonds.
- title: Maghmour, Lebanese aubergine and chickpea stew
  description: Velvety aubergine and whole garlic cloves in a minted tomato sauce, served with pitta.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    aubergine: 800, in large chunks
    olive-oil: 55
    onion: 200, sliced
    garlic: 28, cloves halved
    tomatoes-canned: 500
    chickpeas-cooked: 480
    water: 200
    dried-mint: 3
    salt: 2
    pitta: 200
  steps:
    - Roast the aubergine in two-thirds of the oil at 220°C (425°F) for 25 minutes, until golden.
    - Meanwhile, soften the onion and garlic in the remaining oil over medium heat for 8 minutes. Add the tomatoes, chickpeas, water and salt and simmer for 10 minutes.
    - Push the aubergine under the sauce, add the dried mint and cook on low for 20 minutes without stirring.
    - Let it cool to warm before serving with the pitta.
- title: Mushroom musakhan with sumac onions
  description: Flatbread soaked with purple sumac onions and topped with roast oyster mushrooms and chickpeas.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 45
  cover: flatbread
  ingredients:
    red-onion: 700, chopped
    olive-oil: 65
    sumac: 16
    salt: 3
    oyster-mushrooms: 500, torn
    chickpeas-cooked: 300
    allspice: 3
    pitta: 280
    pine-nuts: 30
  steps:
    - Stew the red onions in three-quarters of the oil over medium-low heat for 25 minutes, until soft but not brown. Stir in the sumac and half the salt.
    - Meanwhile, toss the mushrooms and chickpeas with the allspice and the remaining oil and salt. Roast at 220°C (425°F) for 20 minutes, until the edges crisp.
    - Spread the onions and their oil over the pitta and top with the mushrooms, chickpeas and pine nuts.
    - Bake for 6 minutes, until the rims are crunchy.
- title: Loubieh bi zeit with vermicelli rice
  description: Green beans cooked until meltingly soft in garlic and tomato, beside toasted noodle rice.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    olive-oil: 55
    onion: 200, chopped
    garlic: 30, halved
    green-beans: 750, halved
    tomato: 600, chopped
    allspice: 2
    salt: 5
    spaghetti-dry: 60, thin, broken into short lengths
    white-rice-dry: 240, rinsed
    water: 560
  steps:
    - Soften the onion and garlic in three-quarters of the oil over medium heat for 6 minutes. Add the green beans, cover and sweat for 10 minutes.
    - Add the tomatoes, allspice and half the salt and cook covered on low for 30 minutes, until the beans have no squeak left.
    - Meanwhile, fry the spaghetti in the remaining oil for 2 minutes, until nut brown. Add the rice, water and remaining salt, cover and cook on low for 15 minutes.
    - Fluff the rice and serve the beans beside it.
- title: Bamia bi zeit, okra with pomegranate molasses
  description: Small whole okra in a sweet-sour tomato and coriander sauce over rice.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    okra: 600, left whole
    olive-oil: 50
    shallot: 160, quartered
    garlic: 20, sliced
    coriander: 40, chopped
    tomatoes-canned: 500
    pomegranate-molasses: 30
    butter-beans-cooked: 350
    salt: 3
    white-rice-dry: 240
  steps:
    - Fry the okra and shallots in the oil over high heat for 6 minutes, until blistered. Add the garlic and coriander for 1 minute.
    - Add the tomatoes, pomegranate molasses, butter beans and salt. Cover and simmer for 16 minutes, shaking the pan rather than stirring so that the pods stay whole.
    - While the okra softens, boil the rice for 12 minutes, drain and serve underneath.
- title: Baked pumpkin kibbeh
  description: A diamond-cut tray of pumpkin and bulgur with a layer of spinach, chickpeas and walnuts inside.
  cuisine: levantine
  meal: dinner
  servings: 6
  minutes: 80
  cover: casserole
  ingredients:
    pumpkin-puree: 700
    bulgur-dry: 350, fine, rinsed
    plain-flour: 50
    baharat: 8
    salt: 7
    olive-oil: 80
    onion: 400, sliced
    spinach: 350
    chickpeas-cooked: 400
    walnuts: 70, chopped
    sumac: 8
  steps:
    - Mix the pumpkin purée, bulgur, baharat and two-thirds of the salt. Leave for 30 minutes, then knead in the flour.
    - Fry the onions in a third of the oil over medium heat for 12 minutes. Wilt in the spinach and add the chickpeas, walnuts, sumac and remaining salt.
    - Press half the dough into a lightly oiled tin, add the filling and patch flattened handfuls of the rest over it.
    - Score into diamonds, pour on the remaining oil and bake at 200°C (400°F) for 35 minutes, until crusty.
- title: Rummaniyeh, lentils with aubergine and pomegranate
  description: A sour, dusky stew from Jaffa and Gaza in which the aubergine dissolves into the lentils.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    lentils-dry: 320
    water: 1150
    aubergine: 550, peeled and diced
    ground-cumin: 7
    fennel-seeds: 3, crushed
    salt: 5
    pomegranate-molasses: 60
    tahini: 40
    olive-oil: 35
    garlic: 22, sliced
    pomegranate-seeds: 100
  steps:
    - Simmer the lentils in the water for 10 minutes. Add the aubergine, cumin, fennel seeds and salt, cover and cook for 25 minutes, until it falls apart.
    - Beat in the pomegranate molasses and tahini and cook on low for 5 minutes, until thick.
    - Fry the garlic in the oil over medium heat until golden, about 90 seconds, and stir it in. Serve warm, covered with the pomegranate seeds.
- title: Harak osbao, Damascus lentils and pasta
  description: Lentils and pasta simmered with tamarind and buried under fried onions and garlicky coriander.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 45
  cover: pasta
  ingredients:
    lentils-dry: 250
    water: 1350
    onion: 400, sliced
    olive-oil: 55
    pasta-dry: 200, small shapes
    tamarind-paste: 35
    pomegranate-molasses: 25
    salt: 5
    garlic: 20, crushed
    coriander: 45, chopped
  steps:
    - Simmer the lentils in the water, covered, for 20 minutes. Meanwhile, fry the onions in the oil over medium heat until dark gold, about as long, and lift them out.
    - Add the pasta, tamarind, pomegranate molasses, salt and half the onions to the lentils. Cook for 12 minutes, stirring, until tender and saucy.
    - Fry the garlic and coriander in the onion pan for 1 minute.
    - Pour the lentils into a wide dish and top with stripes of the coriander and remaining onions.
- title: Burghul bi banadoura, tomato bulgur
  description: A juicy one-pan pilaf of coarse bulgur, ripe tomatoes and chickpeas.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    olive-oil: 45
    onion: 180, chopped
    tomato: 650, chopped
    tomato-puree: 35
    bulgur-dry: 300, coarse
    chickpeas-cooked: 360
    water: 400
    cinnamon: 1.5
    salt: 5
    cucumber: 300, sliced
  steps:
    - Soften the onion in the oil over medium heat for 4 minutes, then add the tomatoes and tomato purée and cook for 4 minutes, until they run.
    - Stir in the bulgur, chickpeas, water, cinnamon and salt. Cover and cook on low for 14 minutes, until the grains are tender and moist.
    - Stand for 5 minutes with the lid on and serve with the cucumber.
- title: Kousa mahshi, rice-stuffed courgettes
  description: Small courgettes hollowed, filled with herby rice and chickpeas and poached in minted tomato broth.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 85
  cover: stuffed
  ingredients:
    courgette: 1200, short and plump
    risotto-rice-dry: 200, rinsed
    chickpeas-cooked: 300, roughly crushed
    onion: 100, finely chopped
    parsley: 40, chopped
    olive-oil: 45
    allspice: 3
    salt: 4
    passata: 450
    water: 700
    garlic: 12, crushed
    dried-mint: 3
  steps:
    - Hollow the courgettes from one end with an apple corer, leaving thin walls. Chop the cores and spread them in a wide pan.
    - Mix the rice, chickpeas, onion, parsley, oil, allspice and half the salt, and fill the courgettes loosely, three-quarters full.
    - Lay them in the pan with the passata, water and remaining salt. Cover and simmer gently for 50 minutes, until the rice is soft.
    - Add the garlic and dried mint to the broth, simmer for 5 minutes and serve in shallow bowls.
- title: Mehshi silq, stuffed chard rolls
  description: Slim, lemony chard rolls cooked on a bed of potato slices that catch all the juices.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 95
  cover: rolls
  ingredients:
    chard: 600, large leaves
    risotto-rice-dry: 180
    chickpeas-cooked: 260
    tomato: 280, finely diced
    spring-onion: 70, sliced
    mint: 20, chopped
    salt: 2
    olive-oil: 60
    potato: 350, sliced
    lemon-juice: 80
    water: 480
  steps:
    - Cut the stalks from the chard, blanch the leaves for 30 seconds and cut them into hand-sized pieces.
    - Mix the rice, chickpeas, tomato, spring onion, mint, salt and half the oil. Roll a little in each leaf to the thickness of a thumb.
    - Line a pan with the potato and chard stalks and pack the rolls on top. Add the lemon juice, water and remaining oil and weigh down with a plate.
    - Cover and simmer on low for 45 minutes, until the rice is tender, then rest for 15 minutes before lifting out.
- title: Seitan shawarma plate
  description: Thin shavings of spiced seitan with crisp edges, sumac onions and tahini over bulgur.
  cuisine: levantine
  meal: dinner
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    seitan: 240, very thinly sliced
    baharat: 5
    garlic: 8, crushed
    red-wine-vinegar: 12
    olive-oil: 18
    bulgur-dry: 110
    red-onion: 70, thinly sliced
    sumac: 2
    tahini: 35
    lemon-juice: 20
    water: 30
    tomato: 200, sliced
  steps:
    - Toss the seitan with the baharat, garlic, vinegar and oil. Boil the bulgur for 10 minutes and drain.
    - Rub the red onion with the sumac. Stir the tahini, lemon juice and water into a sauce.
    - Sear the seitan in a wide pan over high heat for 6 minutes, turning only twice, until the edges char.
    - Serve on the bulgur with the tomato, onion and sauce.
- title: Tofu shish taouk
  description: Tofu skewers in a garlic, lemon and yogurt marinade, grilled with peppers and served on rice.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 60
  cover: skewers
  ingredients:
    soya-yogurt: 150
    garlic: 22, crushed
    lemon-juice: 50
    tomato-puree: 25
    paprika: 6
    dried-oregano: 2
    olive-oil: 30
    salt: 5
    extra-firm-tofu: 650, cubed
    green-pepper: 300, in squares
    basmati-rice-dry: 250
  steps:
    - Whisk the soya yogurt, garlic, lemon juice, tomato purée, paprika, oregano, oil and salt. Turn the tofu in it and leave for 30 minutes.
    - Thread onto skewers with the green pepper and grill on high for 14 minutes, turning and basting, until blackened at the corners.
    - Meanwhile, boil the rice for 10 minutes, drain and lay the skewers on top.
- title: Lentil kafta baked in tahini
  description: Parsley-flecked lentil patties and sliced potato bubbling in a lemony sesame sauce.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 55
  cover: casserole
  ingredients:
    potato: 600, thinly sliced
    olive-oil: 25
    lentils-cooked: 560
    onion: 110, grated and squeezed
    parsley: 40, chopped
    gram-flour: 55
    allspice: 4
    salt: 5
    tahini: 110
    lemon-juice: 60
    water: 320
  steps:
    - Toss the potato with half the oil in a baking dish and roast at 210°C (410°F) for 28 minutes, until tender.
    - Meanwhile, mash the lentils with the onion, parsley, gram flour, allspice and half the salt. Shape into short fingers, brush with the remaining oil and bake on a tray for 18 minutes, until firm.
    - Whisk the tahini, lemon juice, water and remaining salt.
    - Lay the kafta on the potato, pour the sauce around and bake for 10 minutes, until it thickens and bubbles.
- title: Yakhnet sabanekh, spinach and lemon stew
  description: A mound of spinach cooked down with soya mince, garlic and coriander, ladled over rice.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 25
  cover: curry_rice
  ingredients:
    soya-mince-dry: 130
    vegetable-stock: 500, hot
    white-rice-dry: 260
    olive-oil: 40
    onion: 170, chopped
    garlic: 20, crushed
    coriander: 35, chopped
    allspice: 3
    spinach: 750, chopped
    lemon-juice: 55
  steps:
    - Soak the soya mince in half the stock for 5 minutes. Put the rice on to boil for 12 minutes, then drain it.
    - Meanwhile, brown the onion and mince in the oil over medium-high heat for 7 minutes, then stir in the garlic, coriander and allspice.
    - Add the remaining stock and the spinach by the handful and simmer for 6 minutes, until dark and soft.
    - Add the lemon juice and ladle over the rice.
- title: Bazella w riz, pea and carrot stew
  description: The Lebanese family standby of sweet peas and carrots in cinnamon-scented tomato sauce.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    olive-oil: 40
    onion: 160, chopped
    carrot: 320, diced small
    garlic: 12, crushed
    tomato-puree: 80
    baharat: 4
    cinnamon: 1
    water: 650
    salt: 3
    peas: 700
    white-rice-dry: 250
  steps:
    - Fry the onion and carrots in the oil over medium heat for 6 minutes. Add the garlic, tomato purée, baharat and cinnamon and stir until it darkens.
    - Pour in the water, add the salt and simmer for 10 minutes, then add the peas for 8 minutes more, until the carrots are soft.
    - Meanwhile, boil the rice for 12 minutes and drain. Serve with plenty of the sauce.
- title: Fasolia bi zeit, Lebanese butter bean stew
  description: Big creamy beans in a red sauce finished with fried garlic and coriander, with brown rice.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    brown-rice-dry: 220
    olive-oil: 45
    onion: 170, chopped
    passata: 450
    water: 250
    butter-beans-cooked: 850
    black-pepper: 1
    salt: 4
    garlic: 24, crushed
    coriander: 40, chopped
  steps:
    - Boil the rice for 25 minutes, until tender, and drain.
    - Meanwhile, soften the onion in half the oil over medium heat for 5 minutes. Add the passata, water, butter beans, black pepper and salt and simmer for 18 minutes.
    - Fry the garlic and coriander in the remaining oil for 1 minute, until fragrant, swirl into the beans and serve with the rice.
- title: Freekeh pilaf with roast carrots and almonds
  description: Smoky green wheat cooked with lentils and topped with sticky pomegranate-glazed carrots.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    carrot: 650, halved lengthways
    olive-oil: 45
    pomegranate-molasses: 25
    onion: 180, chopped
    freekeh-dry: 280, cracked, rinsed
    cinnamon: 2
    allspice: 2
    water: 680
    salt: 5
    lentils-cooked: 300
    almonds: 55, halved
  steps:
    - Roast the carrots in half the oil at 210°C (410°F) for 25 minutes. Toss with the pomegranate molasses, add the almonds and roast for 6 minutes more.
    - Meanwhile, brown the onion in the remaining oil over medium heat for 8 minutes and stir in the freekeh, cinnamon and allspice.
    - Add the water and salt, cover and cook on low for 20 minutes, until chewy-tender. Fold in the lentils and rest for 5 minutes.
    - Mound on a platter with the carrots and almonds on top.
- title: Cauliflower mansaf
  description: Jordan's feast dish with roast cauliflower, yellow rice and a tangy hot yogurt sauce.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    cauliflower: 850, in wedges
    ghee: 35, melted
    baharat: 6
    white-rice-dry: 260, rinsed
    turmeric: 2
    water: 750
    salt: 5
    greek-yogurt: 550
    cornflour: 15
    cardamom: 1, ground
    flaked-almonds: 45, toasted
  steps:
    - Brush the cauliflower with two-thirds of the ghee, dust with the baharat and roast at 210°C (410°F) for 30 minutes, until tender at the core.
    - Meanwhile, cook the rice with the turmeric, remaining ghee, two-thirds of the water and half the salt, covered, on low for 15 minutes.
    - Whisk the yogurt, cornflour, cardamom and the remaining water and salt. Bring to a simmer over medium heat, stirring constantly, and cook for 5 minutes.
    - Set the cauliflower on the rice, drench with the sauce and scatter with the almonds.
- title: Sheikh el mahshi with lentils
  description: Baby aubergines filled with cinnamon lentils and pine nuts and baked in tomato.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 65
  cover: stuffed
  ingredients:
    aubergine: 850, small, peeled in stripes
    olive-oil: 45
    onion: 180, finely chopped
    pine-nuts: 35
    lentils-cooked: 420
    cinnamon: 2
    pomegranate-molasses: 20
    salt: 4
    passata: 450
    water: 150
    basmati-rice-dry: 200
  steps:
    - Rub the aubergines with two-thirds of the oil and roast at 210°C (410°F) for 25 minutes, until soft.
    - Fry the onion and pine nuts in the remaining oil over medium heat for 7 minutes. Add the lentils, cinnamon, pomegranate molasses and half the salt.
    - Slit the aubergines and fill them. Mix the passata, water and remaining salt, pour it around and bake for 25 minutes, until reduced.
    - Meanwhile, boil the rice for 10 minutes, drain and serve with the aubergines and their sauce.
- title: Sumaghiyyeh, Gazan sumac and chard stew
  description: Chard and chickpeas in a tart sumac infusion thickened with tahini and spiked with dill.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    sumac: 20
    water: 700, boiling
    olive-oil: 30
    onion: 200, chopped
    chard: 450, shredded
    chickpeas-cooked: 500
    plain-flour: 20
    garlic: 16
    green-chilli: 15
    dill: 15
    tahini: 65
    pitta: 220
  steps:
    - Steep the sumac in the water for 15 minutes, then strain and let the liquid cool a little.
    - Brown the onion in the oil over medium heat for 8 minutes, then add the chard and chickpeas and cook until wilted.
    - Whisk the sumac liquid gradually into the flour, pour into the pan and simmer for 10 minutes, until thickened.
    - Pound the garlic, chilli and dill, stir in with the tahini and cook for 3 minutes. Eat with the pitta.
- title: Qidreh, Hebron spiced rice with chickpeas
  description: Golden oven-baked rice studded with chickpeas and soft, sweet cloves of garlic.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    olive-oil: 50
    onion: 220, chopped
    garlic: 45, whole peeled cloves
    cardamom: 2, ground
    allspice: 3
    turmeric: 3
    basmati-rice-dry: 280, rinsed
    chickpeas-cooked: 520
    water: 540, boiling
    salt: 5
    tomato: 350, diced
    parsley: 20, chopped
  steps:
    - Cook the onion and garlic in the oil in a casserole over medium-low heat for 12 minutes, until golden.
    - Stir in the cardamom, allspice, turmeric, rice and chickpeas, then the water and salt.
    - Cover tightly and bake at 200°C (400°F) for 22 minutes, until the grains stand separate. Rest for 10 minutes.
    - Mix the tomato and parsley and spoon it over each helping.
- title: Maakaroun bi toum, garlic and lemon dumplings
  description: Chewy hand-rolled mountain dumplings and white beans in a fierce garlic dressing.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 55
  cover: pasta
  ingredients:
    plain-flour: 250
    wholemeal-flour: 100
    water: 200
    salt: 5
    cannellini-beans-cooked: 300
    garlic: 18
    olive-oil: 60
    lemon-juice: 60
    mint: 12, shredded
  steps:
    - Knead the plain flour, wholemeal flour, water and half the salt into a firm dough and rest it for 20 minutes.
    - Roll into pencil-thick ropes, cut into short lengths and drag each over the back of a sieve to hollow and pattern it.
    - Boil for 9 minutes, until cooked but chewy, adding the beans for the last minute, and drain.
    - Pound the garlic with the remaining salt, work in the oil and lemon juice and toss with the hot dumplings and the mint.
- title: Mushroom shish barak in yogurt sauce
  description: Little hat-shaped dumplings, baked and then simmered in warm yogurt with garlic and mint.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 80
  cover: dumplings
  ingredients:
    plain-flour: 260
    water: 350
    salt: 4
    olive-oil: 35
    chestnut-mushrooms: 450, minced
    onion: 130, minced
    baharat: 4
    plain-yogurt: 800
    cornflour: 20
    garlic: 12, crushed
    dried-mint: 3
  steps:
    - Knead the flour with half the salt and just under half the water to a firm dough. Rest for 20 minutes.
    - Fry the mushrooms, onion and baharat in half the oil over high heat for 10 minutes, until dry.
    - Roll the dough thinly, cut small rounds, fill, fold and join the tips. Bake at 190°C (375°F) for 12 minutes, until set.
    - Whisk the yogurt with the cornflour and the remaining water and salt and stir over medium heat until it simmers. Add the dumplings and cook for 8 minutes.
    - Sizzle the garlic and dried mint in the remaining oil and pour over.
- title: Ouzi, filo parcels of spiced rice and peas
  description: Crisp Damascene domes that break open on cardamom rice, peas and cashews.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 65
  cover: dumplings
  ingredients:
    olive-oil: 45
    cashews: 55
    carrot: 200, finely diced
    mushrooms: 250, diced
    basmati-rice-dry: 200, rinsed
    baharat: 6
    cardamom: 1, ground
    water: 360
    salt: 3
    peas: 320
    filo-pastry: 160
  steps:
    - Fry the cashews, carrot and mushrooms in a third of the oil over medium-high heat for 7 minutes.
    - Add the rice, baharat, cardamom, water and salt, cover and cook on low for 12 minutes. Stir in the peas and spread out to cool.
    - For each serving, line a small bowl with overlapping filo brushed with oil, pack with rice, fold the ends over and turn out onto a tray.
    - Brush with the last of the oil and bake at 190°C (375°F) for 22 minutes, until golden all over.
- title: Kibbet heeleh, bulgur dumplings in sour broth
  description: Lenten bulgur marbles simmered with kidney beans in a lemon and pomegranate broth.
  cuisine: levantine
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    bulgur-dry: 180, fine
    plain-flour: 90
    allspice: 2
    salt: 5
    water: 1400
    olive-oil: 45
    onion: 200, chopped
    garlic: 16, crushed
    kidney-beans-cooked: 480
    kale: 160, shredded
    pomegranate-molasses: 25
    lemon-juice: 40
  steps:
    - Soak the bulgur for 15 minutes and drain. Knead with the flour, allspice, half the salt and a splash of the water until sticky, then roll into marbles.
    - Brown the onion in the oil over medium heat for 9 minutes. Add the garlic, kidney beans and the remaining water and salt and bring to a simmer.
    - Slip in the dumplings and kale and cook gently for 15 minutes, until the dumplings are firm right through.
    - Sour the broth with the pomegranate molasses and lemon juice.
- title: Cauliflower and chickpea siniyeh
  description: A fast tray of roast cauliflower and chickpeas under a blanket of browned tahini.
  cuisine: levantine
  meal: dinner
  servings: 2
  minutes: 30
  cover: tray_bake
  ingredients:
    cauliflower: 450, in small florets
    red-onion: 120, in thin wedges
    chickpeas-cooked: 300
    olive-oil: 14
    baharat: 4
    salt: 2
    tahini: 60
    lemon-juice: 35
    water: 110
    cherry-tomatoes: 140, halved
  steps:
    - Toss the cauliflower, red onion and chickpeas with the oil, baharat and salt and roast at 230°C (450°F) for 18 minutes.
    - Whisk the tahini, lemon juice and water until smooth and pourable.
    - Pour it over the tray, dot with the cherry tomatoes and bake for 6 minutes, until just set and freckled.
