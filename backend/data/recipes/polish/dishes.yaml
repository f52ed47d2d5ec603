- title: Twarożek with radishes on rye
  description: Fresh curd cheese crunchy with radishes and chives, piled on rye bread.
  cuisine: polish
  meal: breakfast
  servings: 2
  minutes: 8
  cover: toast
  ingredients:
    quark: 250
    soured-cream: 45
    black-pepper: 0.5
    radish: 130
    chives: 12, snipped
    rye-bread: 140
  steps:
    - Fork the quark with the soured cream and black pepper, leaving it a little lumpy.
    - Dice most of the radishes and stir in with the chives.
    - Spread thickly on the rye bread and slice the remaining radishes over the top.
- title: Racuchy, yeasted apple pancakes
  description: Puffy, doughnut-like pancakes with soft slices of apple inside.
  cuisine: polish
  meal: breakfast
  servings: 4
  minutes: 65
  cover: pancakes
  ingredients:
    plain-flour: 250
    dried-yeast: 5
    sugar: 20
    salt: 1
    oat-milk: 290, warm
    apple: 380, peeled and thinly sliced
    rapeseed-oil: 40
    icing-sugar: 14
  steps:
    - Beat the flour, yeast, sugar, salt and oat milk to a thick batter and leave for 40 minutes, until doubled.
    - Fold in the apples.
    - Fry heaped spoonfuls in the oil over medium-low heat for 3 minutes a side, until golden and cooked in the middle. Dust with the icing sugar.
- title: Jaglanka, millet porridge with plums
  description: Creamy millet topped with plums fried in cinnamon until they slump.
  cuisine: polish
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    millet-dry: 105, well rinsed
    soya-milk: 500
    plum: 260, quartered
    maple-syrup: 22
    cinnamon: 1.5
    ground-flaxseed: 14
  steps:
    - Simmer the millet in the soya milk on low, half covered, for 20 minutes, until the grains burst.
    - Meanwhile, cook the plums with the maple syrup and cinnamon over medium heat for 7 minutes, until juicy.
    - Beat the flaxseed into the porridge and spoon the plums over.
- title: Pasta bezjajeczna, Polish eggless spread
  description: Tofu and sunflower seeds mashed with mustard and black salt, on dark bread with cress.
  cuisine: polish
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    sunflower-seeds: 22
    firm-tofu: 220
    soya-yogurt: 55
    yellow-mustard: 8
    turmeric: 0.5
    black-salt: 1
    pumpernickel: 130
    cress: 14
  steps:
    - Grind the sunflower seeds and stir with the soya yogurt, mustard, turmeric and black salt to a yellow paste.
    - Mash in half the tofu, then dice the rest finely and fold it through.
    - Heap on the pumpernickel and snip the cress on top.
- title: White bean smalec on rye
  description: A savoury spread of beans, browned onion, apple and marjoram, with gherkins.
  cuisine: polish
  meal: breakfast
  servings: 4
  minutes: 22
  cover: toast
  ingredients:
    rapeseed-oil: 32
    onion: 220, diced
    apple: 120, diced
    dried-marjoram: 3
    allspice: 0.5
    cannellini-beans-cooked: 420
    salt: 1
    rye-bread: 260
    gherkins: 60, sliced
  steps:
    - Fry the onion in the oil over medium heat for 11 minutes, until well browned. Add the apple, marjoram and allspice for 4 minutes.
    - Blend the beans with the salt until smooth and stir in the contents of the pan.
    - Spread on the rye bread and top with the gherkins.
- title: Żurek with mushrooms and smoked tofu
  description: A shortcut sour rye soup with potato, marjoram and horseradish.
  cuisine: polish
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    rapeseed-oil: 35
    smoked-tofu: 280, cubed
    onion: 160, chopped
    mushrooms: 260, sliced
    potato: 620, cubed
    water: 1450
    salt: 3
    rye-flour: 65
    cider-vinegar: 30
    garlic: 12, crushed
    dried-marjoram: 4
    horseradish: 25
  steps:
    - Brown the tofu, onion and mushrooms in the oil over medium-high heat for 10 minutes.
    - Add the potato, salt and most of the water and simmer for 14 minutes, until tender.
    - Whisk the rye flour with the remaining cold water and the vinegar, pour in and stir for 6 minutes, until silky.
    - Add the garlic, marjoram and horseradish and simmer for 2 minutes.
- title: Chłodnik, chilled beetroot soup
  description: Shocking-pink buttermilk soup with cucumber, dill and egg, with warm potatoes on the side.
  cuisine: polish
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    beetroot-cooked: 260, grated
    buttermilk: 380, cold
    plain-yogurt: 160
    cucumber: 160, diced
    dill: 14, chopped
    lemon-juice: 14
    salt: 1
    new-potatoes: 300
    egg-boiled: 100, halved
  steps:
    - Stir the beetroot, buttermilk, yogurt, cucumber, dill, lemon juice and salt together and put in the fridge.
    - Boil the potatoes for 17 minutes, until tender, and drain.
    - Ladle the cold soup into bowls, float the egg on top and eat with the hot potatoes.
- title: Zupa ogórkowa, dill pickle soup
  description: A creamy, sour potato soup with grated gherkins and white beans.
  cuisine: polish
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    potato: 680, diced
    carrot: 200, grated
    celeriac: 120, grated
    water: 1350
    allspice: 1
    rapeseed-oil: 28
    gherkins: 240, coarsely grated
    cannellini-beans-cooked: 360
    soya-cream: 160
    dill: 18, chopped
  steps:
    - Simmer the potato, carrot and celeriac in the water with the allspice for 14 minutes, until soft.
    - Meanwhile, stew the gherkins in the oil over medium heat for 6 minutes.
    - Add them to the pot with the beans and simmer for 5 minutes. Stir in the soya cream and dill off the heat.
- title: Krupnik, Polish barley soup
  description: A gentle soup of barley and diced roots, deepened with dried mushrooms.
  cuisine: polish
  meal: lunch
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    rapeseed-oil: 42
    leek: 180, sliced
    pearl-barley-dry: 180
    dried-shiitake: 16, crumbled
    bay-leaves: 0.5
    water: 1900
    carrot: 220, diced
    parsnip: 160, diced
    potato: 420, diced
    salt: 5
    parsley: 20, chopped
  steps:
    - Soften the leek in the oil over medium heat for 4 minutes. Add the barley, dried shiitake, bay and water and simmer for 22 minutes.
    - Add the carrot, parsnip, potato and salt and cook for 20 minutes, until the barley has made the broth silky.
    - Stir in the parsley.
- title: Grochówka, split pea and marjoram soup
  description: Field-kitchen pea soup, smoky and thick enough to stand a spoon in.
  cuisine: polish
  meal: lunch
  servings: 4
  minutes: 70
  cover: stew
  ingredients:
    split-peas-dry: 300, yellow, rinsed
    water: 1750
    bay-leaves: 0.5
    potato: 360, diced
    carrot: 170, diced
    salt: 5
    rapeseed-oil: 36
    onion: 200, chopped
    garlic: 12, crushed
    smoked-paprika: 6
    dried-marjoram: 5
  steps:
    - Simmer the split peas with the water and bay for 40 minutes. Add the potato, carrot and salt and cook for 18 minutes more.
    - Meanwhile, brown the onion in the oil over medium heat for 12 minutes, then add the garlic and smoked paprika for 30 seconds.
    - Stir into the soup, rub in the marjoram and simmer for 5 minutes.
- title: Pomidorowa, tomato soup with rice
  description: Monday's creamy tomato soup, given body with red lentils and ladled over rice.
  cuisine: polish
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    rapeseed-oil: 25
    carrot: 200, grated
    parsnip: 120, grated
    red-lentils-dry: 120, rinsed
    water: 1100
    allspice: 1
    passata: 650
    salt: 4
    white-rice-dry: 170
    soya-cream: 120
    parsley: 12, chopped
  steps:
    - Soften the carrot and parsnip in the oil over medium heat for 3 minutes. Add the lentils, water and allspice and simmer for 13 minutes.
    - Add the passata and salt and cook for 8 minutes. Meanwhile, boil the rice for 12 minutes and drain.
    - Blend the soup with the soya cream, pour over the rice and sprinkle with the parsley.
- title: Zapiekanka, mushroom and cheese baguette
  description: Kraków's open toasted baguette with fried mushrooms and a zigzag of ketchup.
  cuisine: polish
  meal: lunch
  servings: 2
  minutes: 25
  cover: toast
  ingredients:
    rapeseed-oil: 14
    mushrooms: 320, coarsely grated
    onion: 90, chopped
    black-pepper: 1
    baguette: 140, halved lengthways
    swiss-cheese: 80, grated
    ketchup: 24
    chives: 6, snipped
  steps:
    - Fry the mushrooms and onion in the oil over high heat for 9 minutes, until dry, and season with the black pepper.
    - Spread on the baguette, cover with the cheese and bake at 210°C (410°F) for 8 minutes, until bubbling.
    - Finish with the ketchup and chives.
- title: Sałatka jarzynowa, Polish vegetable salad
  description: The holiday salad of neatly diced roots, peas and apple in mustard mayonnaise.
  cuisine: polish
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    potato: 520, finely diced
    carrot: 300, finely diced
    celeriac: 160, finely diced
    peas: 280
    apple: 170, finely diced
    gherkins: 110, finely diced
    haricot-beans-cooked: 260
    vegan-mayonnaise: 100
    dijon-mustard: 16
  steps:
    - Steam the potato, carrot and celeriac for 10 minutes, adding the peas for the last 2 minutes, until tender but sharp-edged.
    - Spread on a tray for 10 minutes to cool.
    - Fold with the apple, gherkins, beans, vegan mayonnaise and mustard.
- title: Lentil pasztet with gherkins
  description: A baked lentil and millet pâté with cranberries and nutmeg, sliced cold.
  cuisine: polish
  meal: lunch
  servings: 6
  minutes: 210
  cover: loaf
  ingredients:
    lentils-dry: 290
    millet-dry: 120
    rapeseed-oil: 70
    onion: 280, chopped
    carrot: 220, grated
    dried-marjoram: 5
    nutmeg: 1.5
    tamari: 28
    ground-flaxseed: 25
    dried-cranberries: 55
    gherkins: 180
  steps:
    - Boil the lentils for 28 minutes, adding the millet halfway, and drain well.
    - Brown the onion and carrot in the oil over medium heat for 14 minutes.
    - Blend both with the marjoram, nutmeg, tamari and flaxseed, fold in the cranberries and press into a lined loaf tin.
    - Bake at 180°C (350°F) for 45 minutes, until crusted. Chill for 2 hours, slice and serve with the gherkins.
- title: Cebularze, Lublin onion flatbreads
  description: Soft rounds of bread covered with sweet onion and poppy seeds.
  cuisine: polish
  meal: lunch
  servings: 4
  minutes: 115
  cover: flatbread
  ingredients:
    onion: 420, diced
    poppy-seeds: 32
    rapeseed-oil: 42
    salt: 5
    strong-white-flour: 320
    dried-yeast: 5
    sugar: 10
    soya-milk: 210, warm
  steps:
    - Blanch the onions for 2 minutes, drain and mix with the poppy seeds and half the oil and salt.
    - Knead the flour, yeast, sugar, soya milk and the remaining oil and salt for 8 minutes and leave for 1 hour.
    - Press into saucer-sized rounds, heap with the onions and prove for 20 minutes.
    - Bake at 200°C (400°F) for 18 minutes, until the rims are golden.
- title: Zupa kalafiorowa, cauliflower and dill soup
  description: A light summer soup of cauliflower and new potatoes, made creamy with sunflower seeds.
  cuisine: polish
  meal: lunch
  servings: 2
  minutes: 28
  cover: stew
  ingredients:
    sunflower-seeds: 50
    water: 850, boiling
    rapeseed-oil: 12
    leek: 100, sliced
    carrot: 110, sliced
    new-potatoes: 300, diced
    salt: 2.5
    cauliflower: 340, in small florets
    dill: 15, chopped
    lemon-juice: 10
  steps:
    - Soak the sunflower seeds in a quarter of the water. Soften the leek and carrot in the oil over medium heat for 4 minutes.
    - Add the potatoes, salt and remaining water and simmer for 7 minutes, then the cauliflower for 8 minutes.
    - Blend the seeds and their liquid until perfectly smooth and stir in with the dill and lemon juice.
- title: Leniwe, lazy curd cheese dumplings
  description: Soft milk-bar dumplings under buttery toasted breadcrumbs, with grated carrot and apple.
  cuisine: polish
  meal: lunch
  servings: 2
  minutes: 25
  cover: pasta
  ingredients:
    quark: 280, squeezed dry
    egg: 50
    plain-flour: 105
    salt: 1
    butter: 24
    breadcrumbs: 22
    carrot: 140, grated
    apple: 110, grated
  steps:
    - Mix the quark, egg, salt and most of the flour with a light hand. Roll into ropes in the remaining flour, flatten and cut on the slant.
    - Simmer for 2 minutes after they rise, then lift out.
    - Fry the breadcrumbs in the butter over medium heat for 3 minutes and spoon over. Toss the carrot with the apple to go alongside.
- title: Pierogi ruskie
  description: Dumplings filled with potato, curd cheese and plenty of pepper, with buttery onions.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 85
  cover: dumplings
  ingredients:
    plain-flour: 330
    water: 190, hot
    salt: 4
    potato: 520, peeled and cubed
    butter: 50
    onion: 300, finely diced
    quark: 280, squeezed dry
    black-pepper: 2
    soured-cream: 100
  steps:
    - Knead the flour, water and half the salt for 7 minutes and rest under a bowl for 30 minutes.
    - Meanwhile, boil the potato for 15 minutes, drain and mash. Cook the onions in the butter over medium-low heat for 16 minutes, until golden.
    - Mix the cooled potato with the quark, black pepper, remaining salt and half the onions. Seal inside thin rounds of dough and crimp.
    - Boil until they have floated for 2 minutes. Serve with the remaining onions and the soured cream.
- title: Sauerkraut and mushroom pierogi
  description: Christmas Eve pierogi with a dark, tangy filling, boiled and then crisped in the pan.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 100
  cover: dumplings
  ingredients:
    sauerkraut: 380, rinsed
    dried-shiitake: 25
    plain-flour: 370
    water: 210, hot
    rapeseed-oil: 60
    onion: 220, chopped
    chestnut-mushrooms: 300, chopped
    black-pepper: 2
  steps:
    - Boil the sauerkraut and dried shiitake together for 30 minutes, then drain, squeeze and chop.
    - Knead the flour, water and a quarter of the oil until elastic and rest for 30 minutes.
    - Brown the onion and chestnut mushrooms in half the remaining oil over medium-high heat. Add the sauerkraut mixture and black pepper, fry for 5 minutes and cool.
    - Fill thin rounds of dough, seal and boil for 4 minutes. Drain and fry in the last of the oil until blistered.
- title: Bigos with smoked tofu and prunes
  description: Hunter's stew of sour and fresh cabbage, cooked slowly with red wine and mushrooms.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 100
  cover: stew
  ingredients:
    rapeseed-oil: 45
    smoked-tofu: 300, cubed
    onion: 200, chopped
    white-cabbage: 550, shredded
    sauerkraut: 300, rinsed
    dried-shiitake: 20, crumbled
    prunes: 90, halved
    tomato-puree: 35
    red-wine: 140
    water: 480
    allspice: 2
    potato: 720, peeled
  steps:
    - Brown the tofu and onion in the oil in a casserole over medium-high heat for 10 minutes.
    - Add the cabbage, sauerkraut, shiitake, prunes, tomato purée, wine, water and allspice.
    - Cover and cook on low for 80 minutes, stirring occasionally, until brown and almost dry.
    - Meanwhile, boil the potatoes for 20 minutes, drain and serve with the bigos.
- title: Gołąbki with lentils and rice
  description: Plump cabbage rolls scented with marjoram, in a smooth, creamy tomato sauce.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 100
  cover: rolls
  ingredients:
    white-cabbage: 850, cored
    white-rice-dry: 180
    rapeseed-oil: 40
    onion: 240, chopped
    lentils-cooked: 500
    dried-marjoram: 4
    salt: 4
    water: 400
    passata: 450
    soya-cream: 90
  steps:
    - Simmer the cabbage whole, peeling off the leaves as they soften. Boil the rice for 8 minutes and drain.
    - Brown the onion in the oil over medium heat for 10 minutes and squeeze together with the rice, lentils, marjoram and salt.
    - Roll up in the large leaves and pack into a pan lined with the small ones. Add the water, cover and simmer for 45 minutes.
    - Add the passata and cook for 12 minutes more. Lift out the rolls, stir the soya cream into the sauce and pour it over.
- title: Fasolka po bretońsku
  description: Big white beans in a smoky tomato and marjoram sauce, with rye bread.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    rapeseed-oil: 38
    smoked-tofu: 220, diced
    onion: 200, chopped
    garlic: 12, crushed
    smoked-paprika: 5
    butter-beans-cooked: 880
    passata: 500
    water: 220
    dried-marjoram: 4
    salt: 1
    rye-bread: 160
  steps:
    - Fry the tofu and onion in the oil over medium-high heat for 8 minutes, until browned, then add the garlic and smoked paprika.
    - Add the beans, passata, water and salt and simmer for 16 minutes, until some beans break and thicken the sauce.
    - Crumble in the marjoram and serve with the rye bread.
- title: Kopytka with mushroom sauce
  description: Diamond-shaped potato dumplings in a creamy mushroom and thyme sauce.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 45
  cover: pasta
  ingredients:
    potato-boiled: 850, cold
    plain-flour: 210
    cornflour: 30
    salt: 5
    rapeseed-oil: 32
    onion: 160, chopped
    chestnut-mushrooms: 550, sliced
    dried-thyme: 1.5
    soya-cream: 220
    water: 140
  steps:
    - Fry the onion and mushrooms in the oil over high heat for 11 minutes. Add the thyme, soya cream, water and half the salt and simmer for 4 minutes.
    - Mash the potato very smoothly and knead briefly with the flour, cornflour and remaining salt.
    - Roll into ropes, flatten slightly and cut into diamonds.
    - Simmer in batches for 2 minutes after they surface and serve in the sauce.
- title: Celeriac kotlety with potatoes and surówka
  description: Crumbed celeriac cutlets with dill potatoes and a sharp cabbage slaw.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 50
  cover: fritters
  ingredients:
    celeriac: 650, in finger-thick slices
    potato: 750, peeled
    white-cabbage: 320, finely shredded
    cider-vinegar: 22
    salt: 3
    gram-flour: 80
    water: 120
    breadcrumbs: 110
    rapeseed-oil: 60
    dill: 14, chopped
  steps:
    - Boil the celeriac for 8 minutes and dry it. Boil the potatoes for 20 minutes. Scrunch the cabbage with the vinegar and half the salt.
    - Whisk the gram flour, water and remaining salt. Dip the celeriac in this and then in the breadcrumbs.
    - Fry in the oil over medium heat for 4 minutes a side, until golden.
    - Drain the potatoes, shake with the dill and serve with the cutlets and slaw.
- title: Kotlety jajeczne with mizeria
  description: Crisp patties of chopped egg and chives, with cucumbers in soured cream and new potatoes.
  cuisine: polish
  meal: dinner
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    new-potatoes: 360
    egg-boiled: 200, finely chopped
    egg: 40, beaten
    chives: 14, snipped
    breadcrumbs: 45
    salt: 1.5
    rapeseed-oil: 20
    cucumber: 260, very thinly sliced
    soured-cream: 60
  steps:
    - Boil the potatoes for 18 minutes and drain.
    - Mix the boiled eggs with the beaten egg, chives and half each of the breadcrumbs and salt. Shape into patties and coat in the remaining crumbs.
    - Fry in the oil over medium heat for 4 minutes a side, until golden.
    - Toss the cucumber with the soured cream and remaining salt and serve everything together.
- title: Kluski śląskie with red cabbage
  description: Springy, dimpled Silesian dumplings with sweet-sour cabbage and lentil gravy.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 65
  cover: dumplings
  ingredients:
    potato: 900, peeled and quartered
    tapioca-flour: 170
    salt: 2
    red-cabbage: 520, shredded
    cider-vinegar: 28
    apple: 140, grated
    rapeseed-oil: 42
    onion: 240, chopped
    lentils-cooked: 340
    tamari: 22
    water: 300
  steps:
    - Boil the potatoes for 20 minutes, drain and mash. Boil the red cabbage for 10 minutes, drain and toss with the vinegar, apple and a third of the oil.
    - Brown the onion deeply in the remaining oil over medium heat. Add the lentils, tamari and water and simmer for 10 minutes, mashing to a gravy.
    - Knead the warm potato with the tapioca flour and salt, roll into walnut-sized balls and press a dimple in each.
    - Simmer gently for 3 minutes after they float and serve with the gravy and cabbage.
- title: Łazanki, pasta with cabbage and mushrooms
  description: Pasta squares tossed with sauerkraut, browned mushrooms and smoky tempeh.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    rapeseed-oil: 42
    tempeh: 220, crumbled
    onion: 180, chopped
    mushrooms: 360, sliced
    smoked-paprika: 4
    savoy-cabbage: 280, in small squares
    sauerkraut: 300, chopped
    lasagne-sheets-dry: 300, broken into small squares
    black-pepper: 2
  steps:
    - Fry the tempeh, onion and mushrooms in the oil over high heat for 9 minutes, until browned.
    - Add the smoked paprika, cabbage and sauerkraut, cover and cook on medium-low for 13 minutes.
    - Meanwhile, boil the lasagne pieces for 9 minutes, stirring so that they do not stick. Drain and toss in the pan with the black pepper.
- title: Pęczotto with beetroot and white beans
  description: Poland's barley risotto, crimson with beetroot and lifted with horseradish.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    rapeseed-oil: 36
    red-onion: 180, chopped
    pearl-barley-dry: 280
    beetroot: 480, grated
    dried-marjoram: 3
    water: 1100, hot
    salt: 4
    haricot-beans-cooked: 380
    horseradish: 28
    lemon-juice: 22
    sunflower-seeds: 40, toasted
  steps:
    - Soften the red onion in the oil over medium heat for 5 minutes and toast the barley in it for 2 minutes.
    - Add the beetroot, marjoram, salt and half the water. Simmer for 35 minutes, adding the rest as it is absorbed, until the barley is tender.
    - Stir in the beans, horseradish and lemon juice, heat through and top with the sunflower seeds.
- title: Kartacze with lentil filling
  description: Large oval potato dumplings from Suwałki, stuffed with garlicky lentils.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 80
  cover: dumplings
  ingredients:
    rapeseed-oil: 50
    onion: 320, diced
    lentils-cooked: 400
    garlic: 10, crushed
    dried-marjoram: 4
    salt: 5
    potato: 1000, peeled
    potato-boiled: 420, mashed
    cornflour: 50
  steps:
    - Brown the onions in the oil over medium heat for 14 minutes. Mash half with the lentils, garlic, marjoram and half the salt.
    - Finely grate the raw potato and wring it dry in a cloth. Knead with the boiled potato, cornflour and remaining salt.
    - Flatten handfuls, fill with the lentils and close into smooth ovals with no cracks.
    - Poach at a bare simmer for 22 minutes, until slightly translucent, and serve under the remaining onions.
- title: Babka ziemniaczana, Podlasie potato bake
  description: Grated potato baked with onion and smoked tofu until thickly crusted.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 100
  cover: casserole
  ingredients:
    rapeseed-oil: 55
    smoked-tofu: 260, finely diced
    onion: 260, chopped
    potato: 1300, peeled
    gram-flour: 65
    dried-marjoram: 4
    black-pepper: 2
    salt: 3
    soya-yogurt: 200
  steps:
    - Fry the tofu and onion in the oil over medium heat for 10 minutes, until golden.
    - Finely grate the potatoes and pour off the puddle of liquid. Stir in the sizzling contents of the pan, the gram flour, marjoram, black pepper and salt.
    - Bake in a lined tin at 190°C (375°F) for 65 minutes, until dark brown. Rest for 10 minutes and serve in slabs with the soya yogurt.
- title: Tofu po grecku
  description: Nori-wrapped fried tofu under a sweet blanket of stewed carrots and roots.
  cuisine: polish
  meal: dinner
  servings: 4
  minutes: 45
  cover: casserole
  ingredients:
    rapeseed-oil: 50
    onion: 200, sliced
    carrot: 450, grated
    parsnip: 200, grated
    tomato-puree: 75
    allspice: 1.5
    water: 280
    salt: 3
    firm-tofu: 620, in slabs
    nori: 8
    cornflour: 30
    rye-bread: 180
  steps:
    - Soften the onion, carrot and parsnip in half the oil over medium heat for 8 minutes. Add the tomato purée, allspice, water and half the salt and stew covered for 18 minutes.
    - Season the tofu with the remaining salt, wrap each slab in a band of nori and dust with the cornflour.
    - Fry in the remaining oil over medium-high heat for 4 minutes a side.
    - Bury in the vegetables, leave for 10 minutes and serve with the rye bread.
- title: Szarlotka, Polish apple cake
  description: A thick layer of cinnamon apples between short pastry and a grated crumb top.
  cuisine: polish
  meal: snack
  servings: 12
  minutes: 130
  cover: cake
  ingredients:
    plain-flour: 340
    baking-powder: 6
    sugar: 110
    vegan-butter: 180, cold
    soya-yogurt: 50
    apple: 1200, tart, peeled and sliced
    cinnamon: 5
    icing-sugar: 10
  steps:
    - Rub the flour, baking powder, sugar and vegan butter to crumbs and bind with the soya yogurt. Freeze a third and press the rest into a lined tin.
    - Bake the base at 180°C (350°F) for 15 minutes. Cook the apples with the cinnamon over medium heat for 15 minutes, until soft and dry.
    - Spread them on the base, grate the frozen dough over and bake for 42 minutes, until golden.
    - Cool for 40 minutes and dust with the icing sugar.
- title: Piernik, Polish gingerbread loaf
  description: A dark, moist spice loaf with plum jam in the batter and chocolate on top.
  cuisine: polish
  meal: snack
  servings: 12
  minutes: 120
  cover: loaf
  ingredients:
    plain-flour: 200
    rye-flour: 100
    mixed-spice: 12
    cocoa-powder: 18
    bicarbonate-of-soda: 6
    brown-sugar: 110
    jam: 170, plum
    oat-milk: 250
    rapeseed-oil: 80
    dark-chocolate: 60, melted
  steps:
    - Sift the plain flour, rye flour, mixed spice, cocoa and bicarbonate of soda.
    - Whisk the sugar, jam, oat milk and oil and stir into the dry mixture.
    - Bake in a lined loaf tin at 175°C (350°F) for 50 minutes, until a skewer comes out clean. Cool and spread with the chocolate.
- title: Kisiel, warm berry pudding
  description: A glossy, softly thickened fruit pudding eaten warm from a mug.
  cuisine: polish
  meal: snack
  servings: 2
  minutes: 10
  cover: pudding
  ingredients:
    strawberries: 240, chopped
    sugar: 25
    water: 320
    cornflour: 24
    lemon-juice: 8
  steps:
    - Simmer the strawberries and sugar in three-quarters of the water for 4 minutes.
    - Mix the cornflour with the remaining cold water, pour in and stir for 2 minutes, until clear and thick.
    - Add the lemon juice and pour into mugs.
- title: Makówki, Silesian poppy seed pudding
  description: Bread layered with sweet milky poppy seeds, almonds and raisins, served cold.
  cuisine: polish
  meal: snack
  servings: 8
  minutes: 260
  cover: pudding
  ingredients:
    almond-milk: 700
    sugar: 70
    poppy-seeds: 150, ground
    raisins: 65
    orange-zest: 4
    white-bread: 170, stale, sliced
    flaked-almonds: 40
  steps:
    - Heat the almond milk with the sugar and set a third aside. Simmer the poppy seeds, raisins and orange zest in the rest for 8 minutes, stirring.
    - Dip the bread in the reserved milk and layer it in a bowl with the poppy seed mixture.
    - Cover with the almonds and chill for 4 hours.
- title: Bób, broad beans with garlic and dill
  description: July's bowl of hot broad beans, popped from their skins as you eat.
  cuisine: polish
  meal: snack
  servings: 4
  minutes: 14
  cover: nibbles
  ingredients:
    broad-beans: 520, podded
    rapeseed-oil: 14
    garlic: 6, crushed
    dill: 10, chopped
    salt: 2
  steps:
    - Boil the broad beans for 8 minutes, until floury inside, and drain.
    - Warm the garlic in the oil in the same pan for 30 seconds.
    - Shake the beans in it with the dill and salt.
