- title: Mercimek çorbası, Turkish red lentil soup
  description: The velvety lentil, carrot and potato soup of every lokanta, with red pepper oil.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    olive-oil: 40
    onion: 160, chopped
    carrot: 180, grated
    potato: 220, grated
    red-lentils-dry: 300, rinsed
    water: 1600
    salt: 5
    paprika: 4
    chilli-flakes: 2
    lemon-juice: 40
  steps:
    - Sweat the onion and carrot in half the oil over medium heat for 4 minutes.
    - Add the potato, lentils, water and salt and simmer for 18 minutes, until everything is falling apart. Blend until very smooth.
    - Heat the remaining oil with the paprika and chilli flakes until it just fizzes. Drizzle over each bowl with the lemon juice.
- title: Ezogelin soup
  description: Red lentils, bulgur and rice in a rust-coloured broth full of dried mint.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    red-lentils-dry: 260, rinsed
    bulgur-dry: 70
    white-rice-dry: 40
    water: 1750
    olive-oil: 40
    onion: 160, finely chopped
    garlic: 12, crushed
    tomato-puree: 55
    dried-mint: 5
    chilli-flakes: 3
    salt: 5
  steps:
    - Simmer the lentils, bulgur and rice in the water for 20 minutes, stirring occasionally, until the lentils dissolve.
    - Meanwhile, soften the onion in the oil over medium heat for 8 minutes. Add the garlic, tomato purée, dried mint and chilli flakes and fry for 2 minutes.
    - Scrape this into the soup with the salt and simmer for 5 minutes, whisking to make it creamy without blending.
- title: Yayla çorbası, yogurt and mint soup
  description: A soothing highland soup of yogurt, rice and chickpeas with mint butter.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    white-rice-dry: 110
    water: 1300
    plain-yogurt: 550
    egg-yolk: 18
    plain-flour: 25
    chickpeas-cooked: 320
    salt: 4
    butter: 35
    dried-mint: 4
  steps:
    - Simmer the rice in the water for 15 minutes, until very soft.
    - Whisk the yogurt, egg yolk and flour, loosen with a ladle of the hot liquid and pour into the pan, stirring.
    - Add the chickpeas, stir until it returns to a simmer and cook on low for 8 minutes. Add the salt.
    - Foam the butter with the dried mint and swirl it through.
- title: Şehriye çorbası, tomato and orzo soup
  description: A homely soup of grated tomato, toasted orzo and green lentils.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    olive-oil: 20
    orzo-dry: 95
    tomato-puree: 25
    tomato: 300, grated
    water: 700
    salt: 2.5
    lentils-cooked: 200
    parsley: 12, chopped
    lemon-juice: 15
  steps:
    - Stir the orzo in the oil over medium heat for 2 minutes, until lightly tanned.
    - Add the tomato purée and grated tomato and cook for 4 minutes, until darker.
    - Add the water, salt and lentils and simmer for 11 minutes, until the orzo is plump. Finish with the parsley and lemon juice.
- title: Karalahana çorbası, Black Sea kale soup
  description: Dark greens, borlotti beans and corn in a broth thickened with cornmeal.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    olive-oil: 40
    onion: 160, chopped
    tomato-puree: 30
    chilli-flakes: 3
    cavolo-nero: 400, finely shredded
    water: 1500
    salt: 4
    borlotti-beans-cooked: 520
    frozen-sweetcorn: 180
    cornmeal: 65
  steps:
    - Fry the onion in the oil over medium heat for 6 minutes and stir in the tomato purée and chilli flakes.
    - Add the cavolo nero, water and salt and simmer for 15 minutes, then add the beans and sweetcorn.
    - Rain in the cornmeal, stirring hard, and cook on low for 12 minutes, until the broth has body and the greens are very soft.
- title: Kısır, spicy bulgur salad
  description: Fine bulgur kneaded red with tomato and chilli, then loaded with herbs and pomegranate sourness.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 25
  cover: salad
  ingredients:
    bulgur-dry: 290, fine
    water: 350, boiling
    tomato-puree: 65
    chilli-flakes: 4
    ground-cumin: 3
    salt: 4
    olive-oil: 55
    pomegranate-molasses: 40
    spring-onion: 100, sliced
    parsley: 60, chopped
    cucumber: 200, finely diced
    round-lettuce: 160
  steps:
    - Pour the water over the bulgur, cover and leave for 12 minutes.
    - Rub in the tomato purée, chilli flakes, cumin and salt with your hands until every grain is red.
    - Mix in the oil and pomegranate molasses, then the spring onion, parsley and cucumber. Serve on the lettuce leaves.
- title: Mercimek köftesi in lettuce leaves
  description: Soft red lentil and bulgur fingers, shaped in the fist and eaten cold with lemon.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 55
  cover: fritters
  ingredients:
    red-lentils-dry: 210, rinsed
    water: 680
    bulgur-dry: 160, fine
    olive-oil: 50
    onion: 160, finely chopped
    tomato-puree: 50
    ground-cumin: 5
    salt: 5
    parsley: 40, chopped
    romaine-lettuce: 260
    lemon-juice: 45
  steps:
    - Simmer the lentils in the water for 15 minutes, until soft and still wet. Stir in the bulgur, cover and leave off the heat for 20 minutes.
    - Fry the onion in the oil over medium heat for 8 minutes, adding the tomato purée and cumin at the end.
    - Knead into the lentils with the salt and, once cool, the parsley.
    - Squeeze into ridged fingers, lay each in a lettuce leaf and sprinkle with the lemon juice.
- title: Antalya piyaz, white beans in tahini
  description: White beans in a vinegary tahini sauce, topped with tomato, onion and boiled egg.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    haricot-beans-cooked: 360
    tahini: 45
    white-wine-vinegar: 22
    garlic: 3
    water: 70, warm
    salt: 2
    tomato: 180, diced
    red-onion: 60, thinly sliced
    parsley: 15, chopped
    egg-boiled: 100, quartered
  steps:
    - Blend a small handful of the beans with the tahini, vinegar, garlic, water and salt to a thin sauce.
    - Spread the remaining beans in shallow dishes and flood with the sauce.
    - Arrange the tomato, red onion, parsley and egg on top and eat with a spoon.
- title: Barbunya pilaki, borlotti beans in olive oil
  description: Borlotti beans braised with carrot and potato and served cool with lemon.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    olive-oil: 50
    onion: 180, finely chopped
    carrot: 200, diced
    garlic: 14, sliced
    potato: 200, diced
    tomato: 300, grated
    borlotti-beans-cooked: 720
    water: 350
    sugar: 5
    salt: 5
    lemon-juice: 35
  steps:
    - Soften the onion, carrot and garlic in the oil over medium-low heat for 8 minutes without browning.
    - Add the potato, tomato, beans, water, sugar and salt. Cover and simmer for 22 minutes, until the potato is tender and the sauce clings.
    - Cool in the pan for at least 20 minutes and sprinkle with the lemon juice.
- title: Zeytinyağlı pırasa, leeks with rice and lemon
  description: Sweet leeks and carrots gently braised with a little rice and some white beans.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 40
  cover: stew
  ingredients:
    olive-oil: 28
    carrot: 140, sliced on the slant
    leek: 450, in thick lengths
    white-rice-dry: 40
    cannellini-beans-cooked: 160
    water: 260
    sugar: 4
    salt: 2
    lemon-juice: 28
  steps:
    - Turn the carrot and leeks in the oil over medium heat for 5 minutes, until shiny.
    - Scatter in the rice and beans and add the water, sugar, salt and half the lemon juice.
    - Cover and cook on low for 20 minutes, until the leeks are soft but whole. Let it cool to lukewarm and add the remaining lemon juice.
- title: Zeytinyağlı enginar, artichokes with peas
  description: Artichokes, peas and diced potato in a light lemon and dill braise.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 30
    shallot: 80, chopped
    carrot: 120, diced small
    new-potatoes: 260, diced small
    water: 250
    lemon-juice: 25
    salt: 0.5
    artichoke-hearts: 240, rinsed
    peas: 240
    dill: 12, chopped
  steps:
    - Soften the shallot in the oil over medium heat for 3 minutes.
    - Add the carrot, potatoes, water, lemon juice and salt, cover and simmer for 12 minutes.
    - Nestle in the artichokes and peas and cook for 7 minutes, until the potato is tender and the juices are syrupy. Cover with the dill.
- title: Zeytinyağlı kereviz, celeriac braised in orange
  description: Wedges of celeriac turned golden in orange juice and olive oil, with chickpeas.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 26
    onion: 90, chopped
    celeriac: 420, in slim wedges
    carrot: 110, sliced
    chickpeas-cooked: 200
    orange-juice: 220
    lemon-juice: 15
    salt: 1
    dill: 10, chopped
  steps:
    - Cook the onion in the oil in a wide pan over medium heat for 3 minutes.
    - Add the celeriac, carrot, chickpeas, orange juice, lemon juice and salt, and press a circle of baking paper on top.
    - Cover and simmer for 20 minutes, until a knife slides through the celeriac. Serve warm or cold with the dill.
- title: Mücver, courgette and dill fritters
  description: Soft-centred courgette and feta fritters with a bowl of cold yogurt.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    courgette: 480, grated
    egg: 100
    plain-flour: 70
    feta: 60, crumbled
    spring-onion: 50, sliced
    dill: 18, chopped
    black-pepper: 1
    sunflower-oil: 24
    plain-yogurt: 160
  steps:
    - Wring the courgette in a tea towel until no more liquid comes out.
    - Mix it with the eggs, flour, feta, spring onion, dill and black pepper.
    - Fry flattened spoonfuls in the oil over medium heat for 3 to 4 minutes a side, until well browned and set. Serve with the yogurt.
- title: Çiğ köfte wrap
  description: Fiery kneaded bulgur and walnut paste rolled up with lettuce, mint and pomegranate molasses.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 40
  cover: wrap
  ingredients:
    bulgur-dry: 180, fine
    water: 190, hot
    onion: 70
    garlic: 8
    walnuts: 55
    tomato-puree: 70
    smoked-paprika: 6
    chilli-flakes: 5
    olive-oil: 22
    flour-tortilla: 240
    iceberg-lettuce: 180
    mint: 15
    pomegranate-molasses: 35
  steps:
    - Moisten the bulgur with the water and leave covered for 10 minutes.
    - Blend the onion, garlic, walnuts, tomato purée, smoked paprika, chilli flakes and oil to a paste.
    - Knead the paste into the bulgur for 15 minutes, until the grains are soft and it holds like clay.
    - Smear over the tortillas, add the lettuce, mint and pomegranate molasses and roll tightly.
- title: Gavurdağı, tomato and walnut salad
  description: A finely chopped, spoonable salad heavy with walnuts, with bread for its sour juices.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    tomato: 450
    green-pepper: 90
    red-onion: 60
    parsley: 25
    sumac: 3
    pomegranate-molasses: 22
    olive-oil: 14
    salt: 1
    walnuts: 60, chopped
    sourdough-bread: 110
  steps:
    - Chop the tomatoes, green pepper, red onion and parsley very small, saving all the juice.
    - Stir in the sumac, pomegranate molasses, oil and salt and leave for 5 minutes.
    - Cover with the walnuts and serve with the bread.
- title: Spinach and white cheese gözleme
  description: Market-stall flatbreads of quick yogurt dough, with spinach that steams inside.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 45
  cover: flatbread
  ingredients:
    plain-flour: 300
    plain-yogurt: 130
    water: 80
    spinach: 300, finely shredded
    feta: 160, crumbled
    spring-onion: 60, sliced
    chilli-flakes: 2
    butter: 25, melted
  steps:
    - Knead the flour, yogurt and water for 5 minutes and rest the dough for 15 minutes.
    - Scrunch the spinach with the feta, spring onion and chilli flakes.
    - Roll one large, thin round per serving, cover half with filling, fold over and seal.
    - Cook in a dry pan over medium heat for 3 to 4 minutes a side, until blistered, and brush with the butter.
- title: Kumpir, Istanbul loaded potato
  description: A huge baked potato whipped in its skin and heaped with corn, olives and quick-pickled cabbage.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 80
  cover: stuffed
  ingredients:
    potato: 700, one large per serving
    red-cabbage: 100, finely shredded
    lemon-juice: 15
    peas: 120
    vegan-butter: 20
    nutritional-yeast: 10
    sweetcorn-canned: 80
    green-olives: 25, sliced
    gherkins: 30, diced
    vegan-mayonnaise: 20
  steps:
    - Prick the potatoes and bake at 200°C (400°F) for 70 minutes, until soft to the centre.
    - Massage the red cabbage with the lemon juice. Boil the peas for 2 minutes and drain.
    - Split the potatoes and beat the flesh in the skins with the vegan butter and nutritional yeast until smooth.
    - Pile on the cabbage, peas, sweetcorn, olives and gherkins and top with the vegan mayonnaise.
- title: Batırık, cold bulgur and sesame soup
  description: A summer bowl from the Taurus mountains, with peanuts, tahini and crunchy vegetables in iced tomato broth.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    bulgur-dry: 90, fine
    tomato: 320, grated
    tomato-puree: 20
    roasted-peanuts: 40, ground
    tahini: 30
    dried-basil: 1
    salt: 2
    water: 380, iced
    lemon-juice: 30
    cucumber: 160, finely diced
    spring-onion: 30, sliced
  steps:
    - Soak the bulgur in the grated tomato for 20 minutes, until softened.
    - Knead in the tomato purée, peanuts, tahini, dried basil and salt for 3 minutes.
    - Thin with the water and lemon juice, then stir in the cucumber and spring onion and serve very cold.
- title: Börülce salatası, Aegean black-eyed bean salad
  description: Black-eyed beans with sweet red pepper, dill and rocket in a sharp dressing.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    red-onion: 60, finely sliced
    red-wine-vinegar: 20
    salt: 2
    black-eyed-beans-cooked: 460
    red-pepper: 150, diced
    dill: 18, chopped
    olive-oil: 25
    pomegranate-molasses: 12
    rocket: 50, chopped
  steps:
    - Leave the red onion in the vinegar and salt for 5 minutes, until it turns pink.
    - Add the beans, red pepper, oil and pomegranate molasses and stir until the dressing looks creamy.
    - Fold in the dill and rocket at the last moment.
- title: Şakşuka, aubergine and potato in tomato sauce
  description: The eggless Turkish meze of golden aubergine, potato and peppers under garlicky tomato.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 45
  cover: tray_bake
  ingredients:
    aubergine: 400, cubed
    potato: 380, cubed
    green-pepper: 140, in squares
    olive-oil: 36
    garlic: 12, sliced
    tomato: 350, grated
    red-wine-vinegar: 8
    salt: 2.5
    parsley: 10, chopped
  steps:
    - Toss the aubergine, potato and green pepper in most of the oil and oven-fry at 230°C (450°F) for 30 minutes, turning once, until well coloured.
    - Sizzle the garlic in the remaining oil, add the tomato, vinegar and salt and simmer over medium heat for 12 minutes, until thick.
    - Spoon the sauce over the vegetables, add the parsley and eat at room temperature.
- title: Nohut salatası with sumac onions
  description: Chickpeas warmed with paprika and tossed with sun-dried tomatoes and tangy onions.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    red-onion: 100, thinly sliced
    sumac: 4
    lemon-juice: 25
    salt: 1.5
    olive-oil: 20
    paprika: 2
    chickpeas-cooked: 400
    sun-dried-tomatoes: 30, sliced
    spinach: 70, shredded
    dill: 12, chopped
  steps:
    - Rub the red onion with the sumac, lemon juice and salt until limp.
    - Warm the oil and paprika over medium heat, add the chickpeas and sun-dried tomatoes and toss for 4 minutes.
    - Tip onto the spinach so that it softens slightly, then mix in the onion and dill.
- title: Patates salatası with green lentils
  description: A lemony Turkish potato salad with lentils, mint and chilli flakes.
  cuisine: turkish
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    new-potatoes: 420, halved
    olive-oil: 25
    lemon-juice: 35
    chilli-flakes: 1.5
    sumac: 2
    salt: 2
    lentils-cooked: 260
    spring-onion: 60, sliced
    mint: 12, chopped
  steps:
    - Boil the potatoes for 14 minutes, until tender, and drain.
    - Shake the oil, lemon juice, chilli flakes, sumac and salt together and pour over them while they steam.
    - After 5 minutes, fold in the lentils, spring onion and mint.
- title: Yalancı dolma, vine leaves with currants
  description: Slender Istanbul-style rolls of sweet onion rice with pine nuts and cinnamon.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 120
  cover: rolls
  ingredients:
    vine-leaves: 130
    olive-oil: 60
    onion: 350, finely chopped
    pine-nuts: 35
    risotto-rice-dry: 220, rinsed
    currants: 40
    cinnamon: 2
    dried-mint: 3
    water: 650
    lemon-juice: 50
  steps:
    - Soak the vine leaves for 20 minutes, rinse well and snip off the stalks.
    - Cook the onion and pine nuts in two-thirds of the oil over medium heat for 12 minutes. Add the rice, currants, cinnamon, dried mint and a third of the water and simmer until absorbed.
    - Roll a little filling in each leaf, tucking in the sides, and pack snugly in a pan.
    - Add the lemon juice and the remaining water and oil, weigh down with a plate and cook covered on low for 40 minutes, until tender. Cool in the pan.
- title: Topik, chickpea parcels with tahini onions
  description: Istanbul's Armenian Lenten dish of chickpea and potato dough around cinnamon-sweet onions.
  cuisine: turkish
  meal: lunch
  servings: 4
  minutes: 180
  cover: dumplings
  ingredients:
    onion: 600, sliced
    olive-oil: 15
    currants: 35
    cinnamon: 3
    allspice: 2
    tahini: 100
    chickpeas-cooked: 450
    potato-boiled: 260
    salt: 4
    lemon-juice: 30
  steps:
    - Cook the onions in the oil, covered, over low heat for 35 minutes, until melting. Uncover to dry them, then add the currants, allspice, most of the cinnamon and three-quarters of the tahini.
    - Process the chickpeas until fine and mash with the potato, salt and remaining tahini to a dough.
    - Pat one portion per serving into a square on cling film, add filling and use the film to fold the corners over.
    - Chill for 2 hours, until firm. Unwrap and finish with the lemon juice and the last of the cinnamon.
