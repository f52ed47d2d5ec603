- title: Syrnyky, curd cheese pancakes
  description: Plump little cheese cakes fried golden and served with raspberries.
  cuisine: ukrainian
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    quark: 320
    egg-yolk: 18
    sugar: 20
    vanilla-extract: 3
    plain-flour: 70
    sunflower-oil: 18
    soured-cream: 40
    raspberries: 120
  steps:
    - Squeeze the quark in a cloth until dry and crumbly. Mix with the egg yolk, sugar, vanilla and two-thirds of the flour.
    - Shape into thick pucks, using the remaining flour to coat them.
    - Fry in the oil over medium-low heat for 5 minutes a side, until golden and springy. Serve with the soured cream and raspberries.
- title: Harbuzova kasha, pumpkin millet porridge
  description: Sunny millet porridge with grated pumpkin melted through it.
  cuisine: ukrainian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    millet-dry: 95
    pumpkin: 260, grated
    rice-milk: 380
    water: 140
    salt: 0.5
    sultanas: 30
    pumpkin-seeds: 25
  steps:
    - Scald the millet in a sieve to remove its bitterness.
    - Simmer it with the pumpkin, rice milk, water and salt, covered, on low for 23 minutes, stirring now and then, until soft.
    - Beat until the pumpkin disappears, stir in the sultanas and top with the pumpkin seeds.
- title: Kutia, wheat with poppy seeds
  description: Christmas Eve's sweet bowl of whole grains, ground poppy seeds, walnuts and fruit.
  cuisine: ukrainian
  meal: breakfast
  servings: 4
  minutes: 70
  cover: porridge
  ingredients:
    spelt-dry: 200
    poppy-seeds: 70
    apple-juice: 180
    maple-syrup: 45
    walnuts: 45, chopped
    raisins: 50
    dried-apricots: 50, chopped
  steps:
    - Boil the spelt for 55 minutes, until tender, and drain.
    - Meanwhile, simmer the poppy seeds for 15 minutes, drain in a fine sieve and grind until they turn milky.
    - Mix both with the apple juice, maple syrup, walnuts, raisins and apricots and leave for 10 minutes. Eat warm or cold.
- title: Lenten oladky with apple
  description: Thick, small pancakes made without eggs or dairy, moist with grated apple.
  cuisine: ukrainian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    plain-flour: 130
    baking-powder: 6
    sugar: 14
    sparkling-water: 140
    apple: 160, coarsely grated
    sunflower-oil: 20
    jam: 40
  steps:
    - Mix the flour, baking powder and sugar, then stir in the sparkling water and apple to make a batter that drops reluctantly.
    - Fry spoonfuls in the oil over medium heat, covered, for 3 minutes, then turn and cook for 2 minutes, until risen and brown.
    - Serve hot with the jam.
- title: Hrechka z molokom, buckwheat in warm milk
  description: Toasty buckwheat in a bowl of hot soya milk, with blackcurrants.
  cuisine: ukrainian
  meal: breakfast
  servings: 2
  minutes: 22
  cover: porridge
  ingredients:
    buckwheat-dry: 120
    water: 250
    salt: 0.5
    soya-milk: 420
    sugar: 16
    blackcurrants: 90
  steps:
    - Toast the buckwheat in a dry saucepan over medium heat for 3 minutes, until fragrant.
    - Add the water and salt, cover and cook on low for 13 minutes, until fluffy.
    - Pour in the soya milk, add the sugar and heat until steaming. Top with the blackcurrants.
- title: Ukrainian borshch with beans
  description: Deep red, sweet-sour beetroot soup thick with cabbage, potato and beans.
  cuisine: ukrainian
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    sunflower-oil: 48
    onion: 160, chopped
    carrot: 140, grated
    beetroot: 420, in matchsticks
    tomato-puree: 60
    cider-vinegar: 20
    potato: 420, cubed
    water: 1600
    salt: 5
    white-cabbage: 300, shredded
    kidney-beans-cooked: 440
    garlic: 12, crushed
    dill: 20, chopped
  steps:
    - Fry the onion and carrot in the oil over medium heat for 6 minutes. Add the beetroot, tomato purée and vinegar, cover and stew on low for 18 minutes.
    - Meanwhile, simmer the potato in the water with the salt for 10 minutes, then add the cabbage and beans for 6 minutes.
    - Stir in the beetroot mixture and simmer very gently for 8 minutes, so that it keeps its colour.
    - Add the garlic and dill and leave covered for 15 minutes before serving.
- title: Green borshch with egg
  description: A lemony springtime soup of sorrel and potato, with chopped egg and soured cream.
  cuisine: ukrainian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    sunflower-oil: 15
    onion: 90, chopped
    carrot: 90, grated
    potato: 360, diced
    water: 800
    salt: 2
    sorrel: 140, shredded
    dill: 10, chopped
    egg-boiled: 150, chopped
    soured-cream: 50
  steps:
    - Soften the onion and carrot in the oil over medium heat for 5 minutes.
    - Add the potato, water and salt and simmer for 14 minutes, until fully soft.
    - Add the sorrel and dill and cook for 2 minutes, until khaki. Serve with the egg and soured cream.
- title: Kapusniak, sauerkraut and millet soup
  description: A thick, sour soup with crushed potato, millet and white beans.
  cuisine: ukrainian
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    potato: 520, cubed
    millet-dry: 100, rinsed
    water: 1700
    bay-leaves: 0.5
    sunflower-oil: 42
    onion: 170, chopped
    carrot: 160, grated
    sauerkraut: 360, chopped
    haricot-beans-cooked: 320
    black-pepper: 1
  steps:
    - Simmer the potato, millet and bay in the water for 18 minutes, then crush the potato roughly in the pot.
    - Meanwhile, fry the onion and carrot in the oil over medium heat for 7 minutes, add the sauerkraut and cook for 8 minutes.
    - Tip into the soup with the beans and black pepper and simmer for 15 minutes.
- title: Rozsolnyk, gherkin and barley soup
  description: Barley, lentils and roots in a broth made tangy with fried gherkins.
  cuisine: ukrainian
  meal: lunch
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    pearl-barley-dry: 120
    lentils-dry: 120
    water: 1900
    potato: 420, diced
    sunflower-oil: 42
    onion: 160, chopped
    parsnip: 140, grated
    gherkins: 220, diced
    tomato-puree: 25
    dill: 15, chopped
  steps:
    - Simmer the barley and lentils in the water for 25 minutes, add the potato and cook for 12 minutes more.
    - Fry the onion and parsnip in the oil over medium heat for 8 minutes, then the gherkins and tomato purée for 4 minutes.
    - Add to the soup only once the potato is soft, simmer for 6 minutes and finish with the dill.
- title: Vinehret, beetroot and bean salad
  description: Ruby dice of beetroot, potato and beans with sauerkraut and sunflower oil.
  cuisine: ukrainian
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    carrot: 120, diced
    beetroot-cooked: 240, diced
    sunflower-oil: 26
    potato-boiled: 250, diced
    haricot-beans-cooked: 220
    sauerkraut: 90, chopped
    gherkins: 35, diced
    spring-onion: 30, sliced
  steps:
    - Boil the carrot for 6 minutes, until tender, and cool under the tap.
    - Coat the beetroot in the oil first, so that it bleeds less.
    - Fold in the carrot, potato, beans, sauerkraut, gherkins and spring onion.
- title: Deruny with soured cream
  description: Finely grated potato pancakes with frilly edges and soft middles.
  cuisine: ukrainian
  meal: lunch
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    onion: 90
    potato: 560
    egg: 50
    plain-flour: 22
    salt: 2
    sunflower-oil: 28
    soured-cream: 80
    dill: 6, chopped
  steps:
    - Grate the onion on the finest side of the grater, then the potatoes into it, stirring so that they stay white.
    - Pour off the loose liquid and mix in the egg, flour and salt.
    - Fry thin spoonfuls in the oil over medium-high heat for 3 minutes a side, until crisp. Serve with the soured cream and dill.
- title: Buckwheat soup with mushrooms
  description: A clear, nutty everyday soup with buckwheat, potato and fried mushrooms.
  cuisine: ukrainian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    buckwheat-dry: 90
    potato: 240, diced
    water: 900
    salt: 2.5
    sunflower-oil: 24
    mushrooms: 260, sliced
    onion: 90, chopped
    carrot: 90, grated
    parsley: 10, chopped
  steps:
    - Toast the buckwheat in a dry saucepan for 3 minutes. Add the potato, water and salt and simmer for 12 minutes.
    - Meanwhile, fry the mushrooms, onion and carrot in the oil over medium-high heat for 10 minutes, until golden.
    - Combine, simmer for 5 minutes and add the parsley.
- title: Okroshka with buttermilk and radishes
  description: A cold summer soup of crunchy vegetables, potato and egg in tangy buttermilk.
  cuisine: ukrainian
  meal: lunch
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    egg-boiled: 150
    dijon-mustard: 6
    buttermilk: 500, cold
    sparkling-water: 160, cold
    potato-boiled: 360, diced
    cucumber: 200, diced
    radish: 120, diced
    spring-onion: 35, sliced
    dill: 12, chopped
  steps:
    - Mash the egg yolks with the mustard and whisk in the buttermilk. Chop the whites.
    - Stir in the whites, potato, cucumber, radishes, spring onion and dill.
    - Add the sparkling water just before ladling into chilled bowls.
- title: Odesa aubergine ikra on rye
  description: Baked aubergine chopped with raw tomato and onion, on rye spread with crushed beans.
  cuisine: ukrainian
  meal: lunch
  servings: 2
  minutes: 50
  cover: toast
  ingredients:
    aubergine: 420
    red-pepper: 140
    tomato: 160, grated
    red-onion: 45, minced
    sunflower-oil: 24
    salt: 1
    butter-beans-cooked: 160
    rye-bread: 140
  steps:
    - Prick the aubergine and bake with the red pepper at 220°C (425°F) for 35 minutes, until collapsed. Peel both.
    - Chop to a pulp by hand and mix with the tomato, red onion, oil and salt.
    - Crush the butter beans onto the rye bread and heap the ikra on top.
- title: Halushky soup
  description: Soft pinched dumplings from Poltava in a golden vegetable broth with peas.
  cuisine: ukrainian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    plain-flour: 100
    soya-yogurt: 70
    salt: 2.5
    sunflower-oil: 20
    onion: 100, chopped
    carrot: 110, sliced
    potato: 180, diced
    water: 850
    peas: 110
    dill: 10, chopped
  steps:
    - Mix the flour, soya yogurt and a pinch of the salt to a soft dough and let it rest.
    - Fry the onion and carrot in the oil over medium heat for 5 minutes. Add the potato, water and remaining salt and simmer for 9 minutes.
    - Pinch small pieces of dough into the pot, add the peas and cook for 6 minutes, until the dumplings are swollen. Add the dill.
- title: Shuba salad with smoked tofu
  description: The layered party salad in a beetroot coat, with smoked tofu and nori at the bottom.
  cuisine: ukrainian
  meal: lunch
  servings: 4
  minutes: 100
  cover: salad
  ingredients:
    carrot: 280
    smoked-tofu: 280, finely diced
    nori: 5, crumbled
    red-onion: 70, minced
    cider-vinegar: 18
    potato-boiled: 560
    beetroot-cooked: 420
    vegan-mayonnaise: 110
  steps:
    - Boil the carrots whole for 18 minutes and cool. Mix the tofu with the nori, red onion and vinegar.
    - Grate the potato, carrots and beetroot into separate heaps.
    - Layer potato, tofu, carrot and beetroot in a dish, spreading a little vegan mayonnaise over each vegetable.
    - Chill for 1 hour and cut into squares.
- title: Varenyky with potato and fried onions
  description: Tender half-moon dumplings of peppery mash, tossed in sweet golden onions.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 80
  cover: dumplings
  ingredients:
    plain-flour: 350
    water: 195, hot
    salt: 5
    sunflower-oil: 60
    potato: 650, peeled and cubed
    onion: 400, diced
    black-pepper: 2
    dill: 10, chopped
  steps:
    - Knead the flour, water, half the salt and a splash of the oil until smooth. Rest for 30 minutes.
    - Meanwhile, boil the potato for 15 minutes and drain. Fry the onions in the remaining oil over medium heat for 18 minutes, then mash a third into the potato with the black pepper and remaining salt.
    - Roll the dough thinly, cut rounds with a glass, fill and pinch firmly into half-moons.
    - Boil in batches for 3 minutes after they float. Toss with the remaining onions and the dill.
- title: Holubtsi with buckwheat and mushrooms
  description: Cabbage parcels of buckwheat and mushrooms, baked in a carrot and tomato sauce.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 95
  cover: rolls
  ingredients:
    savoy-cabbage: 650, whole leaves
    buckwheat-dry: 270
    sunflower-oil: 55
    onion: 240, chopped
    mushrooms: 450, chopped
    salt: 4
    carrot: 180, grated
    passata: 420
    water: 300
    bay-leaves: 0.5
  steps:
    - Blanch the cabbage leaves for 3 minutes and pare down their ribs. Boil the buckwheat for 7 minutes and drain.
    - Brown the onion and mushrooms in two-thirds of the oil over medium-high heat for 10 minutes and mix with the buckwheat and half the salt.
    - Wrap in the leaves and pack seam down in a casserole.
    - Soften the carrot in the remaining oil, add the passata, water, bay and remaining salt and pour over. Cover and bake at 180°C (350°F) for 55 minutes, until tender.
- title: Banosh with mushrooms and brynza
  description: Hutsul cornmeal cooked in soured cream, topped with fried mushrooms and salty cheese.
  cuisine: ukrainian
  meal: dinner
  servings: 2
  minutes: 28
  cover: bowl
  ingredients:
    soured-cream: 160
    water: 430
    salt: 1
    cornmeal: 125
    sunflower-oil: 12
    chanterelles: 280, torn
    onion: 90, sliced
    feta: 60, crumbled
  steps:
    - Warm the soured cream, water and salt until nearly boiling and rain in the cornmeal.
    - Stir on low for 16 minutes, beating at the end, until it shines and leaves the side of the pan.
    - Meanwhile, fry the chanterelles and onion in the oil over high heat for 8 minutes. Spoon over the banosh with the feta.
- title: Hrechanyky, buckwheat patties in tomato sauce
  description: Lemko-style buckwheat and lentil patties, browned and briefly braised.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 50
  cover: fritters
  ingredients:
    buckwheat-dry: 220
    sunflower-oil: 50
    onion: 220, finely chopped
    lentils-cooked: 440
    ground-flaxseed: 22
    buckwheat-flour: 45
    garlic: 10, crushed
    salt: 4
    passata: 450
    dill: 14, chopped
  steps:
    - Boil the buckwheat for 15 minutes, until very soft, and drain well. Brown the onion in a third of the oil over medium heat.
    - Mash the buckwheat with the lentils, flaxseed, garlic, salt and half the onion. Shape into patties and coat in the buckwheat flour.
    - Fry in the remaining oil for 4 minutes a side, until crusty.
    - Simmer the passata with the remaining onion for 6 minutes, sit the patties in it for 3 minutes and sprinkle with the dill.
- title: Kartoplianyky, stuffed potato cakes
  description: Golden potato cakes hiding a mushroom and bean filling, with sauerkraut on the side.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 65
  cover: fritters
  ingredients:
    potato: 1050, peeled and quartered
    plain-flour: 100
    salt: 3
    sunflower-oil: 55
    onion: 160, chopped
    mushrooms: 320, chopped
    cannellini-beans-cooked: 260
    sauerkraut: 180
  steps:
    - Boil the potatoes for 18 minutes, drain, mash and cool. Work in the salt and two-thirds of the flour.
    - Fry the onion and mushrooms in a third of the oil over high heat for 9 minutes and crush in the beans.
    - Flatten handfuls of potato, fill, close into ovals and dust with the remaining flour.
    - Fry in the remaining oil over medium heat for 4 minutes a side, until golden. Serve with the sauerkraut.
- title: Kulish, Cossack millet pot
  description: A campfire pot of millet and potato with fried onions and smoky tofu crackling.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    millet-dry: 250, well rinsed
    potato: 450, diced
    water: 1400
    bay-leaves: 0.5
    salt: 3
    sunflower-oil: 45
    smoked-tofu: 300, finely diced
    onion: 260, chopped
    parsley: 15, chopped
  steps:
    - Simmer the millet and potato in the water with the bay and salt for 25 minutes, until between a soup and a porridge.
    - Meanwhile, fry the tofu in the oil over medium-high heat for 6 minutes, add the onion and cook for 9 minutes, until brown.
    - Stir half into the pot and put the rest on top with the parsley.
- title: Pechenia, potato and bean pot roast with prunes
  description: Browned potatoes, butter beans and prunes baked together in a covered pot.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 75
  cover: casserole
  ingredients:
    sunflower-oil: 48
    potato: 900, in chunks
    onion: 220, sliced
    carrot: 260, thickly sliced
    tomato-puree: 35
    butter-beans-cooked: 520
    prunes: 100
    allspice: 1.5
    water: 480
    salt: 5
    garlic: 12, crushed
  steps:
    - Brown the potatoes in the oil in a casserole over medium-high heat for 8 minutes. Add the onion and carrot for 5 minutes.
    - Stir in the tomato purée, beans, prunes, allspice, water and salt.
    - Cover and bake at 180°C (350°F) for 50 minutes, until the gravy is thick. Stir in the garlic as it comes out.
- title: Tushkovana kapusta, braised cabbage with beans
  description: Cabbage browned and braised with tomato and caraway, served with buckwheat.
  cuisine: ukrainian
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    sunflower-oil: 26
    white-cabbage: 450, finely shredded
    carrot: 110, grated
    tomato-puree: 35
    caraway-seeds: 2
    water: 140
    kidney-beans-cooked: 240
    salt: 2.5
    buckwheat-dry: 110
  steps:
    - Fry the cabbage and carrot in the oil over high heat for 8 minutes, until browning.
    - Add the tomato purée, caraway, water, beans and salt, cover and braise on medium-low for 15 minutes, until soft.
    - Meanwhile, boil the buckwheat for 12 minutes, drain and serve alongside.
- title: Horokhivka, pea mash with fried carrots
  description: Smooth yellow pea mash under a sweet heap of fried carrot and onion.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 70
  cover: bowl
  ingredients:
    split-peas-dry: 400, yellow, rinsed
    water: 1200
    salt: 3
    sunflower-oil: 50
    onion: 280, sliced
    carrot: 340, coarsely grated
    garlic: 10, crushed
    sunflower-seeds: 30
    gherkins: 100, sliced
  steps:
    - Simmer the split peas in the water, covered, for 1 hour, stirring towards the end, until they collapse. Beat in the salt.
    - Fry the onion and carrot in the oil over medium heat for 16 minutes, until caramelised, adding the garlic and sunflower seeds for the last 2 minutes.
    - Spoon over the mash with all the orange oil and serve with the gherkins.
- title: Shpundra with tempeh and beetroot
  description: An old sweet-sour braise of beetroot and browned tempeh, over millet.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    tempeh: 440, cubed
    sunflower-oil: 38
    onion: 200, sliced
    beetroot: 650, in batons
    rye-flour: 18
    apple-juice: 200
    water: 350
    cider-vinegar: 28
    salt: 4
    millet-dry: 200
    horseradish: 18
  steps:
    - Brown the tempeh in the oil over medium-high heat for 7 minutes. Add the onion and beetroot and fry for 6 minutes.
    - Stir in the rye flour, then the apple juice, water, vinegar and salt. Cover and simmer for 32 minutes, until the beetroot is tender.
    - Meanwhile, boil the millet for 15 minutes and drain. Stir the horseradish into the braise and serve on top.
- title: Nalysnyky with curd cheese and dill
  description: Thin pancakes rolled around dill curd cheese and baked in a little cream.
  cuisine: ukrainian
  meal: dinner
  servings: 4
  minutes: 65
  cover: rolls
  ingredients:
    plain-flour: 200
    egg: 200
    semi-skimmed-milk: 500
    sunflower-oil: 20
    cottage-cheese: 450, drained
    dill: 25, chopped
    spring-onion: 50, sliced
    single-cream: 140
    cucumber: 300, sliced
  steps:
    - Whisk the flour, milk and three-quarters of the beaten egg. Fry thin pancakes in the oil over medium-high heat for 1 minute a side.
    - Mash the cottage cheese with the dill, spring onion and remaining egg.
    - Roll the filling in the pancakes, tucking in the ends, and pack into a dish.
    - Pour on the cream and bake at 180°C (350°F) for 22 minutes, until puffed. Serve with the cucumber.
- title: Tovchanka, Ternopil bean and poppy seed mash
  description: Potatoes pounded with beans and ground poppy seeds, topped with fried peppers.
  cuisine: ukrainian
  meal: dinner
  servings: 2
  minutes: 28
  cover: bowl
  ingredients:
    potato: 420, peeled and diced
    haricot-beans-cooked: 260
    peas: 100
    poppy-seeds: 28
    salt: 2.5
    sunflower-oil: 22
    onion: 130, sliced
    red-pepper: 160, sliced
  steps:
    - Boil the potato for 13 minutes, adding the beans and peas for the last 3 minutes, and drain lightly.
    - Meanwhile, fry the onion and red pepper in the oil over medium heat for 12 minutes. Grind the poppy seeds.
    - Pound the potato, beans and peas with the poppy seeds and salt and top with the fried vegetables.
- title: Pampushky, garlic rolls
  description: Pillowy pull-apart rolls soaked with raw garlic and dill oil while hot.
  cuisine: ukrainian
  meal: snack
  servings: 8
  minutes: 125
  cover: muffins
  ingredients:
    strong-white-flour: 330
    dried-yeast: 5
    sugar: 15
    salt: 4
    water: 205, warm
    sunflower-oil: 48
    garlic: 16, crushed
    dill: 10, chopped
  steps:
    - Knead the flour, yeast, sugar, salt, water and half the oil for 10 minutes and leave for 1 hour.
    - Shape one ball per serving, set them almost touching in a lined tin and prove for 30 minutes.
    - Bake at 200°C (400°F) for 20 minutes, until golden. Mix the garlic, dill and remaining oil and spoon over at once.
- title: Cherry varenyky
  description: Summer dumplings that burst with hot cherry juice.
  cuisine: ukrainian
  meal: snack
  servings: 6
  minutes: 60
  cover: dumplings
  ingredients:
    cherries: 400, stoned
    sugar: 55
    plain-flour: 220
    water: 120, hot
    sunflower-oil: 14
    cornflour: 10
    lemon-juice: 12
  steps:
    - Toss the cherries with the sugar. Knead the flour, water and oil to a smooth dough and leave both for 25 minutes.
    - Drain the cherries, saving the juice, and dust with the cornflour. Seal a few inside each thinly rolled round of dough.
    - Boil for 4 minutes, until floating and tender. Bubble the juice with the lemon juice for 2 minutes and pour over.
- title: Uzvar, dried fruit drink
  description: An amber infusion of prunes, apricots and pear, served with its fruit.
  cuisine: ukrainian
  meal: snack
  servings: 4
  minutes: 145
  cover: smoothie
  ingredients:
    prunes: 80
    dried-apricots: 60
    dried-cherries: 35
    pear: 150, sliced
    water: 1100
  steps:
    - Rinse the prunes, apricots and dried cherries and bring to the boil with the pear and water.
    - Simmer on low for 15 minutes, then cover and steep off the heat for 2 hours, until deep amber.
    - Pour into glasses and share out the fruit.
- title: Kabachkova ikra, courgette spread
  description: Courgettes and carrots stewed to a sweet orange purée, on dark bread.
  cuisine: ukrainian
  meal: snack
  servings: 6
  minutes: 55
  cover: dip
  ingredients:
    sunflower-oil: 38
    onion: 150, chopped
    carrot: 180, grated
    courgette: 750, diced
    tomato-puree: 45
    salt: 1.5
    cider-vinegar: 8
    pumpernickel: 180
  steps:
    - Fry the onion and carrot in the oil over medium heat for 8 minutes. Add the courgettes and cook for 25 minutes, until collapsed.
    - Blend with the tomato purée, salt and vinegar, then cook on low for 12 minutes, until it mounds on a spoon.
    - Cool and spread on the pumpernickel.
