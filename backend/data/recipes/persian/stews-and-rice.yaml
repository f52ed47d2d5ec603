- title: Ghormeh sabzi with kidney beans
  description: Herbs fried until almost black, then stewed with kidney beans, mushrooms and lime.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 80
  cover: curry_rice
  ingredients:
    parsley: 200, finely chopped
    coriander: 110, finely chopped
    leek: 200, green part, finely chopped
    rapeseed-oil: 55
    onion: 170, chopped
    chestnut-mushrooms: 300, halved
    turmeric: 3
    fenugreek-seeds: 2, ground
    kidney-beans-cooked: 560
    water: 600
    salt: 5
    lime-juice: 50
    basmati-rice-dry: 240
  steps:
    - Fry the parsley, coriander and leek in two-thirds of the oil over medium heat for 18 minutes, stirring, until very dark and shrunken.
    - In a casserole, brown the onion and mushrooms in the remaining oil for 9 minutes and add the turmeric and fenugreek.
    - Add the herbs, beans, water and salt, cover and simmer on low for 45 minutes, until green oil rises. Stir in the lime juice.
    - Meanwhile, boil the rice for 9 minutes, drain, steam under the lid for 5 minutes and serve with the stew.
- title: Fesenjan with roast squash
  description: Ground walnuts simmered with pomegranate molasses into a dark, rich sauce for squash and chickpeas.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 75
  cover: curry_rice
  ingredients:
    walnuts: 170
    onion: 150, grated
    water: 650
    pomegranate-molasses: 85
    cinnamon: 1
    salt: 4
    butternut-squash: 650, in chunks
    rapeseed-oil: 14
    chickpeas-cooked: 260
    basmati-rice-dry: 200
  steps:
    - Grind the walnuts finely and stir in a dry pan over medium-low heat for 4 minutes. Add the onion and water and simmer, half covered, for 40 minutes, stirring often.
    - Meanwhile, roast the squash in the oil at 210°C (410°F) for 28 minutes, until browned.
    - Add the pomegranate molasses, cinnamon, salt and chickpeas to the sauce and cook for 15 minutes, until deep brown and glossy. Fold in the squash.
    - Meanwhile, boil the rice for 10 minutes, drain well and spoon the fesenjan beside it.
- title: Gheymeh, split pea stew with crisp potatoes
  description: Chana dal in a lime and cinnamon tomato sauce, topped with matchstick chips.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 70
  cover: curry_rice
  ingredients:
    rapeseed-oil: 50
    onion: 220, chopped
    turmeric: 3
    cinnamon: 2
    tomato-puree: 80
    chana-dal-dry: 250, rinsed
    water: 1050
    salt: 5
    lime-zest: 3
    lime-juice: 35
    potato: 350, in matchsticks
    basmati-rice-dry: 190
  steps:
    - Brown the onion in half the oil over medium heat for 10 minutes. Add the turmeric, cinnamon and tomato purée and fry for 2 minutes.
    - Add the chana dal and water, cover and simmer for 50 minutes, until tender but whole. Season with the salt, lime zest and lime juice.
    - Meanwhile, dry the potato, toss in the remaining oil and bake at 220°C (425°F) for 22 minutes, until crisp. Boil the rice for 10 minutes and drain.
    - Serve the stew with the rice and pile the potatoes on top.
- title: Khoresh bademjan, aubergine and tomato stew
  description: Long golden aubergine halves laid in a tart saffron tomato sauce with split peas.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    aubergine: 850, peeled and quartered lengthways
    sunflower-oil: 55
    onion: 200, sliced
    turmeric: 3
    tomatoes-canned: 450
    water: 300
    saffron: 0.2
    salt: 4
    split-peas-cooked: 380
    lemon-juice: 40
    basmati-rice-dry: 230
  steps:
    - Brush the aubergines with two-thirds of the oil and roast at 220°C (425°F) for 28 minutes, until well browned.
    - Meanwhile, fry the onion in the remaining oil over medium heat for 10 minutes. Add the turmeric, tomatoes, water, saffron and salt and simmer for 12 minutes.
    - Stir in the split peas and lemon juice, lay the aubergines on top, cover and cook on low for 18 minutes.
    - Meanwhile, boil the rice for 10 minutes and drain. Lift the aubergines onto it whole and spoon the sauce over.
- title: Khoresh karafs, celery and mint stew
  description: Celery braised until tender with fried mint, parsley and butter beans.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    olive-oil: 50
    onion: 180, chopped
    celery: 650, in thumb lengths
    turmeric: 3
    parsley: 120, finely chopped
    mint: 50, finely chopped
    butter-beans-cooked: 600
    water: 550
    salt: 3
    lime-juice: 45
    basmati-rice-dry: 240
  steps:
    - Fry the onion and celery in the oil over medium heat for 12 minutes. Add the turmeric, parsley and mint and fry for 6 minutes, until darkened.
    - Add the beans, water and salt, cover and simmer for 35 minutes, until the celery cuts with a spoon.
    - Meanwhile, boil the rice for 10 minutes and drain. Sour the stew with the lime juice and serve together.
- title: Adas polo, lentil rice with dates
  description: Lentil rice steamed over a potato crust and topped with cinnamon onions, dates and raisins.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 70
  cover: rice
  ingredients:
    lentils-dry: 200
    basmati-rice-dry: 250, rinsed
    salt: 5
    rapeseed-oil: 50
    potato: 200, thinly sliced
    onion: 280, sliced
    dates: 90, halved
    raisins: 50
    cinnamon: 3
    turmeric: 2
  steps:
    - Boil the lentils for 14 minutes, add the rice and boil for 5 minutes more. Drain and toss with the salt.
    - Heat half the oil in a non-stick pan, line it with the potato and mound the rice on top. Cover with a cloth-wrapped lid and cook on medium for 7 minutes, then low for 30 minutes.
    - Meanwhile, brown the onions in the remaining oil for 15 minutes, then add the dates, raisins, cinnamon and turmeric for 2 minutes.
    - Spoon out the rice, cover with the fruit and arrange the crisp potato around it.
- title: Baghali polo, dill and broad bean rice
  description: Fluffy rice layered green with dill and broad beans over a golden saffron crust.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 60
  cover: rice
  ingredients:
    basmati-rice-dry: 320, rinsed
    broad-beans: 650, skinned
    dill: 100, chopped
    garlic: 10, grated
    salt: 5
    saffron: 0.2, ground
    water: 70, hot
    olive-oil: 55
    radish: 200
  steps:
    - Boil the rice for 5 minutes, adding the broad beans for the last minute. Drain and fold with the dill, garlic and salt.
    - Steep the saffron in the water. Swirl half of it with half the oil in a non-stick pan and heap in the rice.
    - Cover with a cloth-wrapped lid and cook on medium for 8 minutes. Pour over the remaining saffron and oil and steam on low for 30 minutes.
    - Spoon onto a platter, break the crust over it and serve with the radishes.
- title: Zereshk polo with saffron tofu
  description: Tofu braised in saffron and tomato beside rice glittering with tart red berries.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    saffron: 0.3, ground
    water: 280, hot
    firm-tofu: 650, in thick triangles
    rapeseed-oil: 40
    onion: 180, thinly sliced
    tomato-puree: 40
    salt: 5
    basmati-rice-dry: 260
    dried-cranberries: 60, chopped
    lime-juice: 35
  steps:
    - Steep the saffron in the water. Brown the tofu in most of the oil over medium-high heat for 7 minutes, then add the onion for 5 minutes.
    - Add the tomato purée, salt and nearly all the saffron liquid and simmer for 12 minutes, until reduced to a glaze.
    - Meanwhile, boil the rice for 10 minutes and drain. Warm the cranberries with the lime juice and remaining oil and saffron for 2 minutes, until plump.
    - Stir a ladle of rice into the berries, scatter it over the rest and serve with the tofu.
- title: Loobia polo, green bean and cinnamon rice
  description: Rice layered with green beans and soya mince in a cinnamon-rich tomato sauce.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 70
  cover: rice
  ingredients:
    rapeseed-oil: 50
    onion: 190, chopped
    green-beans: 480, in short pieces
    soya-mince-dry: 110
    tomato-puree: 85
    cinnamon: 4
    turmeric: 3
    water: 400
    salt: 5
    basmati-rice-dry: 290, rinsed
  steps:
    - Fry the onion and green beans in half the oil over medium heat for 10 minutes.
    - Add the soya mince, tomato purée, cinnamon, turmeric, water and salt and simmer for 14 minutes, until nearly dry.
    - Meanwhile, boil the rice for 5 minutes and drain. Put the remaining oil in the pan and build alternate layers of rice and sauce.
    - Cover tightly and steam over medium-low heat for 35 minutes, until fluffy with a crust underneath.
- title: Spinach tahchin, baked saffron rice cake
  description: A crisp golden cake of yogurt rice with a seam of garlicky spinach and prunes.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 100
  cover: pie
  ingredients:
    basmati-rice-dry: 300, rinsed
    saffron: 0.3, ground
    greek-yogurt: 280
    egg: 100
    sunflower-oil: 55
    salt: 4
    onion: 160, sliced
    garlic: 10, chopped
    spinach: 450
    prunes: 80, chopped
  steps:
    - Boil the rice for 6 minutes and drain. Beat the saffron, yogurt, eggs, salt and half the oil and fold in the rice.
    - Brown the onion and garlic in a little of the oil over medium heat for 8 minutes. Add the spinach and prunes and cook until dry.
    - Coat a glass dish with the remaining oil. Press in half the rice, then the spinach, then the rest.
    - Cover with foil and bake at 200°C (400°F) for 65 minutes, until deep gold underneath. Rest for 10 minutes and turn out.
- title: Morasa polo, jewelled rice
  description: Wedding rice strewn with candied carrot, orange zest, pistachios and berries.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    basmati-rice-dry: 280, rinsed
    chickpeas-cooked: 300
    olive-oil: 40
    salt: 4
    carrot: 300, in matchsticks
    orange-zest: 10, in fine strips
    sugar: 18
    saffron: 0.2
    cardamom: 1, ground
    water: 100
    dried-cranberries: 55
    pistachios: 40, slivered
    flaked-almonds: 35
  steps:
    - Boil the rice for 6 minutes and drain. Return it to the pan with the chickpeas, salt and half the oil, cover tightly and steam on low for 25 minutes.
    - Soften the carrot in the remaining oil over medium heat for 4 minutes. Add the orange zest, sugar, saffron, cardamom and water and simmer for 8 minutes, until syrupy.
    - Stir in the cranberries, pistachios and almonds for 1 minute.
    - Layer the rice and carrot mixture on a platter, finishing with the brightest pieces.
- title: Baghali ghatogh, Gilan beans with dill
  description: Beans simmered with garlic, turmeric and a mass of dill, with eggs poached on top.
  cuisine: persian
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    basmati-rice-dry: 110
    butter: 22
    garlic: 16, chopped
    turmeric: 2
    dill: 45, chopped
    butter-beans-cooked: 340
    water: 260
    salt: 2
    egg: 100
  steps:
    - Boil the rice for 10 minutes, drain and keep covered.
    - Meanwhile, cook the garlic in the butter over medium heat for 1 minute, then add the turmeric, dill and beans and stir gently for 3 minutes.
    - Add the water and salt and simmer for 8 minutes. Break in the eggs, cover and cook for 4 minutes, until set, and serve over the rice.
- title: Kalam polo with chickpea flour dumplings
  description: Shiraz's rice with kohlrabi, basil and tarragon, dotted with tiny fried chickpea balls.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 65
  cover: rice
  ingredients:
    kohlrabi: 500, in matchsticks
    rapeseed-oil: 55
    turmeric: 3
    lemon-juice: 25
    basmati-rice-dry: 260, rinsed
    basil: 40, chopped
    dried-tarragon: 3
    salt: 5
    chickpeas-cooked: 300
    gram-flour: 70
    onion: 100, grated
  steps:
    - Fry the kohlrabi in a third of the oil over medium heat for 10 minutes, then add the turmeric and lemon juice.
    - Boil the rice for 5 minutes, drain and fold with the kohlrabi, basil, tarragon and half the salt. Steam in a covered pan with another third of the oil on low for 30 minutes.
    - Mash the chickpeas with the gram flour, onion and remaining salt and roll into marbles.
    - Fry in the last of the oil for 9 minutes, shaking, until brown and cooked through, and scatter over the rice.
- title: Meatless dizi with chickpeas and potato
  description: Two courses from one pot, with broth poured over torn bread and the rest pounded to a savoury mash.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    olive-oil: 45
    onion: 220, chopped
    turmeric: 4
    tomato-puree: 40
    potato: 500, halved
    tomato: 350, halved
    chickpeas-cooked: 380
    haricot-beans-cooked: 340
    water: 1300
    salt: 4
    lime-juice: 30
    wholemeal-pitta: 160
  steps:
    - Brown the onion in the oil over medium heat for 10 minutes and stir in the turmeric and tomato purée.
    - Add the potatoes, tomatoes, chickpeas, beans, water and salt, cover and simmer for 35 minutes, until the potatoes are crumbling. Add the lime juice.
    - Tear the pitta into bowls and strain the broth over it.
    - Pound what remains in the pot to a coarse mash and serve it alongside.
- title: Khoresh aloo esfenaj, spinach and prune stew
  description: Dark, silky spinach with sweet prunes, lentils and a splash of orange and lime.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    rapeseed-oil: 40
    onion: 220, sliced
    turmeric: 3
    frozen-spinach: 600, thawed
    lentils-cooked: 520
    prunes: 150
    water: 300
    orange-juice: 120
    salt: 4
    basmati-rice-dry: 220
    lime-juice: 30
  steps:
    - Fry the onion in the oil over medium-high heat for 6 minutes. Add the turmeric and spinach and fry for 4 minutes.
    - Add the lentils, prunes, water, orange juice and salt, cover and simmer for 16 minutes, until the prunes are swollen.
    - Meanwhile, boil the rice for 10 minutes and drain. Balance the stew with the lime juice and serve over it.
- title: Khoresh rivas, rhubarb and herb stew
  description: A spring stew of white beans and mint, soured with pieces of barely cooked rhubarb.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    sunflower-oil: 45
    onion: 200, sliced
    parsley: 120, chopped
    mint: 40, chopped
    cannellini-beans-cooked: 650
    saffron: 0.2
    water: 500
    salt: 5
    rhubarb: 380, in thumb lengths
    sugar: 20
    basmati-rice-dry: 230
  steps:
    - Fry the onion in the oil over medium heat for 8 minutes, then the parsley and mint for 6 minutes.
    - Add the beans, saffron, water and salt and simmer for 18 minutes.
    - Lay the rhubarb on top, sprinkle with the sugar, cover and cook for 7 minutes without stirring, until tender but intact.
    - Meanwhile, boil the rice for 10 minutes, drain and spoon the stew carefully beside it.
- title: Dal adas, Gulf coast tamarind lentils
  description: Hot and sour red lentils with potato and garlic from the ports of southern Iran.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    red-lentils-dry: 290, rinsed
    potato: 240, diced small
    water: 1100
    salt: 5
    basmati-rice-dry: 190
    sunflower-oil: 40
    onion: 180, chopped
    garlic: 22, chopped
    turmeric: 3
    cayenne: 1.5
    tomato-puree: 45
    tamarind-paste: 30
  steps:
    - Simmer the lentils and potato in the water with the salt for 18 minutes, until soft. Meanwhile boil the rice separately for 10 minutes and drain.
    - Meanwhile, brown the onion in the oil over medium heat for 10 minutes. Add the garlic, turmeric, cayenne and tomato purée and fry for 2 minutes.
    - Stir this into the lentils with the tamarind, simmer for 5 minutes and serve with the rice.
- title: Yatimcheh, aubergine and potato stew
  description: A humble Tehran pot of sliced aubergine, potato and tomato with lentils and fried mint.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    olive-oil: 60
    onion: 240, sliced
    garlic: 22, sliced
    turmeric: 4
    potato: 650, thickly sliced
    aubergine: 650, peeled and sliced
    lentils-cooked: 420
    tomato: 520, sliced
    salt: 5
    water: 220
    dried-mint: 3
  steps:
    - Fry the onion in three-quarters of the oil over medium heat for 9 minutes and add the garlic and turmeric.
    - Layer the potato, aubergine, lentils and tomato on top, sprinkling with the salt, and pour in the water.
    - Cover and cook on low for 38 minutes, until everything is soft and little liquid remains.
    - Warm the dried mint in the remaining oil until fragrant and trickle it over.
- title: Tempeh kabab torsh with kateh rice
  description: Sour Caspian skewers coated in walnut, pomegranate and herbs, with soft absorbed rice.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 65
  cover: skewers
  ingredients:
    tempeh: 480, cubed
    walnuts: 60
    pomegranate-molasses: 65
    garlic: 10
    mint: 15
    coriander: 20
    olive-oil: 25
    salt: 5
    basmati-rice-dry: 240, rinsed
    water: 440
    tomato: 360, halved
  steps:
    - Steam the tempeh for 10 minutes. Blend the walnuts, pomegranate molasses, garlic, mint, coriander and half the oil and salt, coat the warm tempeh and leave for 30 minutes.
    - Meanwhile, boil the rice with the water and the remaining oil and salt until craters appear, then cover and steam on low for 25 minutes.
    - Skewer the tempeh and grill with the tomatoes under medium-high heat for 10 minutes, turning, until dark and sticky. Serve on the rice.
- title: Dampokhtak, turmeric rice with split peas
  description: Soft, bright yellow one-pot rice with split peas and masses of fried onion.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 70
  cover: rice
  ingredients:
    sunflower-oil: 50
    onion: 420, sliced
    turmeric: 6
    split-peas-dry: 220, yellow
    water: 1100
    basmati-rice-dry: 230, rinsed
    salt: 4
    gherkins: 80, sliced
    tomato: 300, sliced
  steps:
    - Fry the onions in the oil over medium heat for 14 minutes, until brown, stir in the turmeric and set a third aside.
    - Add the split peas and water, cover and simmer for 28 minutes, until almost tender.
    - Stir in the rice and salt, cover with a cloth-wrapped lid and cook on low for 24 minutes, until soft and dry.
    - Top with the reserved onions and serve with the gherkins and tomato.
- title: Reshteh polo, noodle rice with raisins
  description: Rice threaded with toasted noodles and topped with chickpeas, raisins and orange-scented onion.
  cuisine: persian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    rapeseed-oil: 45
    spaghetti-dry: 100, broken small
    basmati-rice-dry: 200, rinsed
    water: 580
    saffron: 0.1
    salt: 5
    onion: 300, sliced
    chickpeas-cooked: 400
    raisins: 80
    cinnamon: 3
    orange-zest: 4
  steps:
    - Toast the spaghetti in a third of the oil over medium heat for 2 minutes, until brown. Add the rice, water, saffron and salt, cover and cook on low for 15 minutes.
    - Meanwhile, fry the onions in the remaining oil for 12 minutes. Add the chickpeas, raisins, cinnamon and orange zest and cook for 4 minutes, until the raisins puff.
    - Rest the rice for 5 minutes, fork it up and spoon the topping over.
