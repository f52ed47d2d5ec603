- title: Bundás kenyér, savoury eggy bread
  description: Bread in a golden egg coat, rubbed with garlic and eaten with raw pepper.
  cuisine: hungarian
  meal: breakfast
  servings: 2
  minutes: 12
  cover: toast
  ingredients:
    egg: 150
    salt: 0.5
    white-bread: 140, day-old, sliced
    sunflower-oil: 20
    garlic: 3, halved
    soured-cream: 40
    yellow-pepper: 160, sliced
  steps:
    - Beat the eggs with the salt and turn the bread in them until soaked.
    - Fry in the oil over medium heat for 2 minutes a side, until puffed and golden.
    - Rub with the garlic and serve with the soured cream and yellow pepper.
- title: Tejbegríz, semolina with cocoa
  description: Smooth vanilla semolina with a layer of cocoa sugar melting on top.
  cuisine: hungarian
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    soya-milk: 600
    semolina: 75
    vanilla-extract: 3
    sugar: 26
    cocoa-powder: 8
    cherries: 120, stoned
  steps:
    - Heat the soya milk until steaming, whisk in the semolina and stir on low for 4 minutes, until thick.
    - Add the vanilla and half the sugar and pour onto soup plates.
    - Mix the cocoa with the remaining sugar, sprinkle it all over and add the cherries.
- title: Körözött on rye with peppers
  description: Curd cheese turned orange with paprika and caraway, on rye with crisp pepper rings.
  cuisine: hungarian
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    quark: 230
    butter: 16, soft
    paprika: 4
    caraway-seeds: 1, ground
    dijon-mustard: 5
    red-onion: 25, minced
    rye-bread: 130
    green-pepper: 120, in rings
  steps:
    - Cream the butter with the paprika, caraway and mustard.
    - Beat in the quark and red onion until evenly coloured.
    - Spread on the rye bread and top with the green pepper.
- title: Bableves, Hungarian bean soup
  description: Pinto beans and roots in a smoky broth thickened with a paprika roux.
  cuisine: hungarian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    carrot: 240, sliced
    parsnip: 170, sliced
    pinto-beans-cooked: 740
    bay-leaves: 0.6
    water: 1300
    salt: 5
    sunflower-oil: 42
    plain-flour: 28
    garlic: 12, crushed
    smoked-paprika: 8
    white-wine-vinegar: 14
  steps:
    - Simmer the carrot, parsnip, beans and bay in the water with the salt for 15 minutes.
    - Stir the flour in the oil over medium heat for 3 minutes, until blond. Add the garlic and smoked paprika off the heat.
    - Whisk in a ladle of broth, return it all to the pot and boil for 5 minutes. Season with the vinegar.
- title: Hungarian mushroom and paprika soup
  description: A rust-red, creamy mushroom soup with dill and lemon, with rye bread.
  cuisine: hungarian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    sunflower-oil: 24
    onion: 150, chopped
    mushrooms: 380, sliced
    paprika: 7
    plain-flour: 20
    water: 320
    soya-milk: 300
    salt: 1.5
    dill: 10, chopped
    lemon-juice: 12
    rye-bread: 90
  steps:
    - Fry the onion and mushrooms in the oil over medium-high heat for 10 minutes.
    - Lower the heat, stir in the paprika and flour, then gradually add the water, soya milk and salt.
    - Simmer for 12 minutes, until it coats the spoon. Add the dill and lemon juice off the heat and serve with the rye bread.
- title: Palócleves, green bean and dill soup
  description: A tangy paprika soup of green beans, potatoes and soya chunks.
  cuisine: hungarian
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    sunflower-oil: 35
    onion: 180, chopped
    paprika: 10
    caraway-seeds: 2
    soya-chunks-dry: 110
    water: 1550
    salt: 5
    potato: 560, cubed
    green-beans: 380, chopped
    soya-cream: 150
    lemon-juice: 25
    dill: 18, chopped
  steps:
    - Soften the onion in the oil over medium heat for 7 minutes and stir in the paprika and caraway off the heat.
    - Add the soya chunks, water and salt and simmer for 10 minutes, then the potato and green beans for 16 minutes, until tender.
    - Stir in the soya cream, lemon juice and dill and warm without boiling.
- title: Zöldborsóleves, pea soup with dumplings
  description: Sweet peas and carrots in a clear paprika broth with tiny semolina dumplings.
  cuisine: hungarian
  meal: lunch
  servings: 2
  minutes: 28
  cover: stew
  ingredients:
    semolina: 40
    plain-flour: 35
    water: 850
    salt: 2
    sunflower-oil: 22
    carrot: 140, sliced
    peas: 340
    paprika: 3
    parsley: 18, chopped
  steps:
    - Mix the semolina, flour and a pinch of the salt with just enough of the water to make a stiff paste.
    - Stew the carrot and peas in the oil over medium heat for 5 minutes. Add the paprika and the remaining water and salt and simmer for 8 minutes.
    - Flick in bean-sized bits of the paste and cook for 7 minutes, until tender. Add the parsley.
- title: Frankfurti leves with savoy cabbage
  description: A canteen favourite of savoy cabbage, potato and marjoram with fried smoked tofu.
  cuisine: hungarian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    sunflower-oil: 20
    smoked-tofu: 150, sliced
    onion: 90, chopped
    garlic: 8, crushed
    paprika: 4
    dried-marjoram: 2
    savoy-cabbage: 280, in ribbons
    potato: 280, diced
    water: 780
    salt: 1.5
    soya-yogurt: 90
  steps:
    - Brown the tofu in the oil over medium-high heat for 4 minutes and lift out. Soften the onion and garlic in the pan for 3 minutes.
    - Add the paprika, marjoram, cabbage, potato, water and salt and simmer for 16 minutes, until soft.
    - Take off the heat, stir in the soya yogurt and top with the tofu.
- title: Tökfőzelék, creamy dill marrow
  description: Shredded courgette in a sweet-sour dill sauce, topped with paprika-fried chickpeas.
  cuisine: hungarian
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    sunflower-oil: 22
    onion: 80, finely chopped
    courgette: 580, peeled and coarsely grated
    salt: 2.5
    plain-flour: 18
    oat-milk: 200
    dill: 18, chopped
    white-wine-vinegar: 14
    chickpeas-cooked: 260
    paprika: 3
  steps:
    - Soften the onion in half the oil over medium heat, add the courgette and salt and cook for 7 minutes.
    - Whisk the flour into the oat milk, pour in and simmer for 5 minutes, until thick. Add the dill and vinegar.
    - Fry the chickpeas in the remaining oil for 6 minutes, toss with the paprika and spoon on top.
- title: Spenótfőzelék with boiled eggs
  description: Garlicky creamed spinach thickened with milk-soaked bread, with eggs and potatoes.
  cuisine: hungarian
  meal: lunch
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    potato: 280, cubed
    white-bread: 40, crustless
    whole-milk: 280
    butter: 16
    garlic: 10, crushed
    frozen-spinach: 380, thawed
    salt: 0.5
    egg-boiled: 150, halved
  steps:
    - Boil the potato for 12 minutes and drain. Soak the bread in the milk.
    - Cook the garlic in the butter over medium heat for 1 minute, add the spinach, salt, bread and milk and simmer for 7 minutes.
    - Blend until smooth and serve with the potato and eggs.
- title: Karalábéleves, kohlrabi soup
  description: Delicate diced kohlrabi sweated with parsley and simmered with rice and butter beans.
  cuisine: hungarian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    sunflower-oil: 24
    kohlrabi: 420, diced small
    carrot: 90, diced
    parsley: 24, chopped
    white-rice-dry: 55
    water: 800
    salt: 2.5
    white-pepper: 0.5
    butter-beans-cooked: 220
  steps:
    - Sweat the kohlrabi, carrot and half the parsley in the oil, covered, over medium heat for 7 minutes.
    - Add the rice, water, salt and white pepper and simmer for 14 minutes, until tender.
    - Mash half the beans, stir them all in and heat for 3 minutes. Finish with the remaining parsley.
- title: Lángos with garlic and soured cream
  description: Lakeside fried bread, chewy at the rim and crisp in the middle, under soured cream and cheese.
  cuisine: hungarian
  meal: lunch
  servings: 4
  minutes: 90
  cover: flatbread
  ingredients:
    plain-flour: 280
    potato-boiled: 120, mashed
    dried-yeast: 5
    water: 165, warm
    salt: 3
    sunflower-oil: 50, absorbed in frying, plus extra for shallow-frying
    garlic: 10, crushed
    soured-cream: 150
    gouda: 90, grated
  steps:
    - Beat the flour, potato, yeast, water and salt to a sticky dough and leave for 1 hour.
    - Stretch one round per serving, thin in the centre and thicker at the edge.
    - Shallow-fry in the oil over medium-high heat for 2 to 3 minutes a side, until blistered and golden.
    - Smear with the garlic and top with the soured cream and gouda.
- title: Babsaláta, Hungarian bean and onion salad
  description: Speckled beans steeped in a sweet-sour marinade with red onion and yellow pepper.
  cuisine: hungarian
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    white-wine-vinegar: 30
    sugar: 8
    salt: 2
    dried-tarragon: 1
    red-onion: 100, in thin rings
    borlotti-beans-cooked: 420
    yellow-pepper: 150, sliced
    sunflower-oil: 16
    pumpkin-seeds: 20
  steps:
    - Warm the vinegar with the sugar, salt and tarragon until dissolved and pour over the red onion.
    - Add the beans and yellow pepper and leave for 15 minutes, turning twice.
    - Stir in the oil and scatter with the pumpkin seeds.
- title: Seitan gulyás
  description: The herdsman's brothy goulash, with slow-cooked onions, caraway and lots of sweet paprika.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    sunflower-oil: 52
    onion: 360, finely chopped
    seitan: 440, cubed
    paprika: 18
    caraway-seeds: 3
    tomato: 220, chopped
    yellow-pepper: 200, chopped
    carrot: 260, sliced
    water: 1200
    potato: 800, cubed
    salt: 1.5
  steps:
    - Cook the onions in the oil over medium-low heat for 15 minutes, until golden. Add the seitan and fry for 4 minutes.
    - Off the heat, stir in the paprika and caraway. Add the tomato, yellow pepper, carrot and water and simmer for 15 minutes.
    - Add the potato and salt and cook for 20 minutes more, until tender and the broth is deep red.
- title: Mushroom paprikash with nokedli
  description: Mushrooms in a silky paprika cream over little scraped dumplings.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    sunflower-oil: 42
    onion: 220, finely chopped
    chestnut-mushrooms: 720, quartered
    paprika: 14
    tomato: 180, chopped
    salt: 5
    soya-cream: 200
    lemon-juice: 14
    plain-flour: 280
    gram-flour: 45
    water: 260
  steps:
    - Soften the onion in the oil over medium heat for 7 minutes, add the mushrooms and cook for 7 minutes.
    - Add the paprika, tomato and half the salt, cover and simmer for 10 minutes. Stir in the soya cream and lemon juice.
    - Mix the plain flour, gram flour, water and remaining salt to a sticky batter and push it through a coarse grater into a boiling pan.
    - Scoop out the dumplings 2 minutes after they rise and serve under the sauce.
- title: Lecsó with rice and smoked tofu
  description: Yellow peppers and tomatoes stewed with paprika, with rice cooked in their juices.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    sunflower-oil: 45
    smoked-tofu: 340, sliced
    onion: 280, sliced
    yellow-pepper: 900, in strips
    paprika: 11
    tomato: 620, chopped
    white-rice-dry: 170
    water: 220
    salt: 3
  steps:
    - Brown the tofu in the oil over medium-high heat for 5 minutes and lift out.
    - Fry the onions and yellow peppers in the pan for 9 minutes, then stir in the paprika and tomatoes.
    - Add the rice, water and salt, cover and simmer for 20 minutes, stirring twice, until the rice is soft. Return the tofu.
- title: Paprikás krumpli
  description: Potato wedges simmered in paprika and onion until they make their own red gravy, with beans.
  cuisine: hungarian
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    sunflower-oil: 26
    onion: 140, finely chopped
    paprika: 6
    smoked-paprika: 2
    potato: 580, in slim wedges
    green-pepper: 120, sliced
    water: 380, hot
    salt: 2
    pinto-beans-cooked: 220
    gherkins: 50
  steps:
    - Fry the onion in the oil over medium heat for 5 minutes. Pull the pan aside and stir in the paprika and smoked paprika.
    - Add the potatoes, green pepper, water and salt, cover and simmer for 17 minutes.
    - Add the beans and shake over the heat for 3 minutes, until the gravy thickens. Serve with the gherkins.
- title: Rakott krumpli, layered potatoes and eggs
  description: Sliced potatoes, boiled eggs and smoky onions baked under soured cream.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 85
  cover: casserole
  ingredients:
    potato: 1050, waxy
    sunflower-oil: 24
    onion: 240, sliced
    smoked-paprika: 7
    egg-boiled: 300, sliced
    salt: 4
    soured-cream: 340
    breadcrumbs: 22
  steps:
    - Boil the potatoes in their skins for 24 minutes, then peel and slice.
    - Fry the onions in the oil over medium heat for 10 minutes and add the smoked paprika.
    - Layer the potatoes, eggs and onions in a dish with the salt and half the soured cream, ending with potato.
    - Spread with the remaining cream, sprinkle with the breadcrumbs and bake at 190°C (375°F) for 38 minutes, until browned.
- title: Lencsefőzelék, lentils with mustard and bay
  description: New Year's Day lentils in a creamy, mustard-sharp sauce, with bread.
  cuisine: hungarian
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    sunflower-oil: 22
    onion: 110, finely chopped
    plain-flour: 16
    paprika: 3
    oat-milk: 320
    lentils-cooked: 480
    bay-leaves: 0.5
    salt: 1
    dijon-mustard: 14
    lemon-juice: 14
    wholemeal-bread: 70
  steps:
    - Soften the onion in the oil over medium heat for 5 minutes, then stir in the flour and paprika for 1 minute.
    - Whisk in the oat milk, add the lentils, bay and salt and simmer for 12 minutes, until thick.
    - Stir in the mustard and lemon juice, remove the bay and serve with the bread.
- title: Káposztás tészta, peppery cabbage noodles
  description: Grated cabbage caramelised until brown and tossed with pasta and lots of black pepper.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 60
  cover: pasta
  ingredients:
    white-cabbage: 1100, coarsely grated
    salt: 5
    sunflower-oil: 60
    sugar: 18
    black-pepper: 4
    pasta-dry: 360, flat shapes
  steps:
    - Toss the cabbage with the salt, leave for 15 minutes and squeeze.
    - Melt the sugar in the oil over medium heat until amber. Add the cabbage carefully and cook for 35 minutes, stirring often, until deep brown.
    - Meanwhile, boil the pasta for 10 minutes, drain and toss with the cabbage and black pepper.
- title: Székely káposzta with tempeh
  description: Sauerkraut and tempeh stewed with paprika and mellowed with cream, over potatoes.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    sunflower-oil: 38
    tempeh: 420, cubed
    onion: 220, chopped
    paprika: 13
    caraway-seeds: 3
    sauerkraut: 420, rinsed
    white-cabbage: 250, shredded
    water: 480
    potato: 680, quartered
    soya-cream: 160
  steps:
    - Brown the tempeh and onion in the oil over medium-high heat for 10 minutes.
    - Add the paprika, caraway, sauerkraut, cabbage and water, cover and simmer for 35 minutes, until mellow.
    - Meanwhile, boil the potatoes for 18 minutes and drain. Stir the soya cream into the stew and serve with them.
- title: Töltött paprika in sweet tomato sauce
  description: Pale peppers stuffed with rice and soya mince, bobbing in a sweet celery-scented sauce.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 75
  cover: stuffed
  ingredients:
    white-rice-dry: 170
    soya-mince-dry: 110
    sunflower-oil: 48
    onion: 170, chopped
    dried-marjoram: 3
    salt: 4
    yellow-pepper: 820, cored
    plain-flour: 25
    passata: 750
    water: 380
    sugar: 20
    celery: 60, leafy stalks
  steps:
    - Boil the rice and soya mince together for 7 minutes and drain. Fry the onion in half the oil for 6 minutes, until golden, and mix in with the marjoram and half the salt. Fill the peppers.
    - Cook the flour in the remaining oil in a deep pan over medium heat for 2 minutes. Whisk in the passata, water, sugar and remaining salt and add the celery.
    - Stand the peppers in the sauce, cover and simmer on low for 45 minutes, until soft.
- title: Pásztortarhonya, shepherd's toasted pasta
  description: Pasta grains browned in the pot and cooked with potato, peppers and kidney beans.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    sunflower-oil: 45
    orzo-dry: 270
    onion: 170, chopped
    green-pepper: 200, diced
    smoked-paprika: 9
    tomato: 200, chopped
    potato: 380, diced small
    kidney-beans-cooked: 340
    water: 780, hot
    salt: 5
  steps:
    - Stir the orzo in the oil over medium heat for 4 minutes, until well browned. Add the onion and green pepper for 3 minutes.
    - Add the smoked paprika, tomato, potato, beans, water and salt.
    - Cover and cook on low for 16 minutes, stirring once, until the potato is tender and the liquid gone.
- title: Hortobágyi pancakes with lentils
  description: Savoury pancakes folded around paprika lentils and baked in their own creamy sauce.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 60
  cover: wrap
  ingredients:
    plain-flour: 210
    soya-milk: 320
    sparkling-water: 140
    salt: 4
    sunflower-oil: 45
    onion: 200, finely chopped
    red-pepper: 160, finely chopped
    paprika: 12
    passata: 300
    lentils-cooked: 480
    soya-cream: 200
  steps:
    - Whisk the flour, soya milk, sparkling water and a pinch of the salt. Fry thin pancakes in half the oil over medium-high heat, 1 minute a side.
    - Soften the onion and red pepper in the remaining oil, add the paprika, passata and remaining salt and simmer for 10 minutes.
    - Mix half of this with the lentils and fold inside the pancakes. Blend the rest with the soya cream.
    - Pour over the parcels and bake at 190°C (375°F) for 14 minutes, until bubbling.
- title: Sólet, slow-baked beans and barley
  description: Budapest's Sabbath pot of beans and barley, baked for hours with onion and paprika.
  cuisine: hungarian
  meal: dinner
  servings: 4
  minutes: 145
  cover: casserole
  ingredients:
    sunflower-oil: 55
    onion: 340, chopped
    garlic: 20, sliced
    paprika: 9
    smoked-paprika: 5
    pinto-beans-cooked: 800
    pearl-barley-dry: 160
    water: 850
    salt: 4
    gherkins: 100
  steps:
    - Brown the onions in the oil in a casserole over medium heat for 14 minutes. Add the garlic, paprika and smoked paprika off the heat.
    - Stir in the beans, barley, water and salt and bring to the boil.
    - Cover and bake at 150°C (300°F) for 2 hours, until dark and the liquid is absorbed. Serve with the gherkins.
- title: Potato pogácsa
  description: Small, tender savoury scones with a criss-cross top and caraway.
  cuisine: hungarian
  meal: snack
  servings: 10
  minutes: 100
  cover: muffins
  ingredients:
    plain-flour: 270
    vegan-butter: 110
    potato-boiled: 220, mashed
    dried-yeast: 5
    salt: 4
    oat-milk: 70, warm
    caraway-seeds: 4
  steps:
    - Rub the vegan butter into the flour, then knead with the potato, yeast, salt and most of the oat milk. Leave for 50 minutes.
    - Roll out, fold in three and roll again to a thumb's thickness. Score a fine lattice and cut small rounds.
    - Brush with the remaining milk, sprinkle with the caraway and bake at 200°C (400°F) for 22 minutes, until tall and golden.
- title: Szilvás gombóc, plum dumplings
  description: Potato dumplings with a cinnamon plum inside, rolled in toasted crumbs.
  cuisine: hungarian
  meal: snack
  servings: 8
  minutes: 50
  cover: bites
  ingredients:
    potato-boiled: 480, cold
    plain-flour: 150
    semolina: 30
    vegan-butter: 45
    plum: 380, small, stoned
    sugar: 55
    cinnamon: 3
    breadcrumbs: 80
  steps:
    - Mash the potato and knead with the flour, semolina and a third of the vegan butter. Roll out and cut into squares.
    - Mix the sugar and cinnamon, put a pinch in each plum and seal it in a square of dough.
    - Simmer for 5 minutes after they float. Brown the breadcrumbs in the remaining butter over medium heat.
    - Roll the dumplings in the crumbs and sprinkle with the remaining cinnamon sugar.
- title: Meggyleves, chilled cherry soup
  description: Cherries poached with cinnamon and cloves in a cold, creamy pink broth.
  cuisine: hungarian
  meal: snack
  servings: 4
  minutes: 140
  cover: soup
  ingredients:
    cherries: 450, stoned
    water: 550
    sugar: 35
    cinnamon: 1.5
    cloves: 0.3
    cornflour: 16
    soya-cream: 130
    lemon-juice: 28
  steps:
    - Simmer the cherries with the water, sugar, cinnamon and cloves for 8 minutes.
    - Whisk the cornflour into the soya cream, stir it in and cook for 2 minutes, until lightly thickened.
    - Cool, add the lemon juice and chill for 2 hours.
- title: Kókuszgolyó, cocoa and coconut balls
  description: No-bake cocoa sweets with a cherry hidden in each.
  cuisine: hungarian
  meal: snack
  servings: 8
  minutes: 25
  cover: bites
  ingredients:
    rolled-oats: 150
    cocoa-powder: 22
    apricot-jam: 110
    coconut-oil: 35, melted
    dried-cherries: 40
    desiccated-coconut: 30
  steps:
    - Toast the oats in a dry pan over medium heat for 5 minutes and grind them finely.
    - Knead with the cocoa, jam and coconut oil to a firm paste.
    - Wrap small pieces around the dried cherries, roll in the desiccated coconut and chill for 10 minutes.
