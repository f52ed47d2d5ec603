- title: İmam bayıldı with bulgur
  description: Whole aubergines slumped around slow-cooked onion, garlic and tomato.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 85
  cover: stuffed
  ingredients:
    aubergine: 1000, one per serving
    olive-oil: 75
    onion: 450, thinly sliced
    garlic: 25, sliced
    tomato: 450, chopped
    sugar: 6
    salt: 5
    water: 150
    bulgur-dry: 220
    parsley: 20, chopped
  steps:
    - Peel the aubergines in stripes, rub with a third of the oil and roast at 200°C (400°F) for 30 minutes.
    - Stew the onions and garlic in the remaining oil over medium-low heat for 18 minutes. Add the tomatoes, sugar and salt and cook for 6 minutes.
    - Slit the aubergines, ease them open and fill generously. Pour the water around and bake for 30 minutes, until completely soft.
    - Meanwhile, boil the bulgur for 10 minutes and drain. Serve the aubergines lukewarm on top, with the parsley.
- title: Kuru fasulye with rice
  description: Turkey's beloved white bean stew, simmered from dry until the sauce turns creamy.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 590
  cover: curry_rice
  ingredients:
    cannellini-beans-dry: 340
    olive-oil: 45
    onion: 220, finely chopped
    green-pepper: 100, chopped
    tomato-puree: 70
    paprika: 6
    dried-chillies: 2
    water: 1000
    salt: 5
    white-rice-dry: 200
  steps:
    - Soak the beans for 8 hours and drain. Boil hard in a fresh panful for 10 minutes and drain again.
    - Soften the onion and green pepper in the oil over medium heat for 8 minutes, then fry the tomato purée and paprika for 2 minutes.
    - Add the beans, dried chillies and water, cover and simmer on low for 75 minutes, until buttery. Add the salt near the end.
    - Meanwhile, boil the rice for 12 minutes, drain and ladle the beans over it.
- title: Türlü, baked summer vegetables
  description: A big dish of aubergine, courgette, beans and potato baked slowly in their own juices.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 85
  cover: tray_bake
  ingredients:
    aubergine: 400, in chunks
    courgette: 350, in chunks
    potato: 550, in chunks
    green-beans: 220, halved
    onion: 180, in wedges
    chickpeas-cooked: 400
    garlic: 18, sliced
    olive-oil: 60
    salt: 4
    dried-oregano: 3
    tomatoes-canned: 500
  steps:
    - Mix the aubergine, courgette, potato, green beans, onion, chickpeas and garlic with the oil, salt and oregano in a deep roasting dish.
    - Pour the tomatoes over, cover tightly and bake at 200°C (400°F) for 50 minutes.
    - Uncover, turn gently and bake for 20 minutes more, until the top catches and the potato is soft.
- title: Lentil karnıyarık
  description: Split aubergines with a peppery lentil filling, each crowned with tomato and a green chilli.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 70
  cover: stuffed
  ingredients:
    aubergine: 950, slim
    sunflower-oil: 45
    lentils-dry: 190
    onion: 180, chopped
    garlic: 12, chopped
    tomato-puree: 50
    black-pepper: 2
    salt: 5
    tomato: 200, sliced
    green-chilli: 40, mild, halved
    water: 280
    white-rice-dry: 190
  steps:
    - Rub the aubergines with half the oil and roast at 210°C (410°F) for 28 minutes. Boil the lentils for 20 minutes and drain.
    - Meanwhile, brown the onion and garlic in the remaining oil over medium heat for 8 minutes. Add the lentils, black pepper, salt and half the tomato purée.
    - Split and fill the aubergines and top with the tomato and chilli. Whisk the remaining purée into the water and pour it around.
    - Bake for 25 minutes, until the chilli blisters. Meanwhile, boil the rice for 12 minutes and drain it to serve alongside.
- title: Nohutlu pilav, street-cart chickpea rice
  description: Glossy rice and chickpeas topped with peppery shreds of oyster mushroom and a pickle.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    paella-rice-dry: 300, well rinsed
    olive-oil: 50
    chickpeas-cooked: 480
    water: 540, hot
    salt: 4
    oyster-mushrooms: 400, shredded
    black-pepper: 2
    gherkins: 80
  steps:
    - Stir the rice in two-thirds of the oil over medium heat for 3 minutes, until translucent.
    - Add the chickpeas, water and salt, cover and cook on low for 14 minutes. Rest for 10 minutes with a cloth under the lid.
    - Meanwhile, fry the mushrooms in the remaining oil over high heat for 7 minutes, until chewy and brown.
    - Lay them over the rice, dust heavily with the black pepper and serve with the gherkins.
- title: Biber dolması, peppers stuffed with herbed rice
  description: Green peppers with tomato lids, filled with dill rice and lentils and steamed in one pot.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 70
  cover: stuffed
  ingredients:
    olive-oil: 55
    onion: 280, finely chopped
    risotto-rice-dry: 230, rinsed
    tomato-puree: 30
    allspice: 2
    salt: 5
    water: 620
    lentils-cooked: 320
    dill: 25, chopped
    green-pepper: 800, small, cored
    tomato: 180, thickly sliced
  steps:
    - Soften the onion in two-thirds of the oil over medium heat for 9 minutes. Add the rice, tomato purée, allspice, salt and half the water and simmer for 7 minutes.
    - Stir in the lentils and dill, fill the peppers loosely and plug each with a slice of tomato.
    - Stand them in a snug pan with the remaining water and oil. Cover and cook on low for 40 minutes, until the skins wrinkle and the rice is soft.
- title: Green lentil mantı with garlic yogurt
  description: Tiny pinched dumplings from central Anatolia under yogurt and sizzling paprika butter.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 95
  cover: dumplings
  ingredients:
    plain-flour: 300
    egg: 50
    water: 110
    salt: 4
    butter: 45
    onion: 140, finely chopped
    lentils-cooked: 340
    plain-yogurt: 450
    garlic: 6, crushed
    paprika: 5
    dried-mint: 2
  steps:
    - Knead the flour, egg, water and half the salt to a stiff dough and rest for 30 minutes.
    - Brown the onion in a third of the butter over medium heat for 8 minutes and crush with the lentils and remaining salt.
    - Roll the dough very thin, cut into small squares, dot with filling and pinch the four corners together.
    - Boil for 8 minutes, until tender, and drain. Cover with the yogurt beaten with the garlic.
    - Sizzle the paprika and dried mint in the remaining butter and pour over.
- title: Walnut and lentil lahmacun
  description: Wafer-thin rounds with a spicy red topping, rolled around parsley and lemon.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 80
  cover: pizza
  ingredients:
    strong-white-flour: 320
    dried-yeast: 3
    water: 195
    salt: 5
    red-pepper: 160
    onion: 110
    walnuts: 60
    lentils-cooked: 340
    tomato-puree: 60
    chilli-flakes: 4
    olive-oil: 25
    parsley: 50
    lemon-juice: 35
  steps:
    - Knead the flour, yeast, water and half the salt and leave for 45 minutes. Heat a baking sheet at 250°C (480°F).
    - Pulse the red pepper, onion, walnuts, lentils, tomato purée, chilli flakes, oil and remaining salt to a spreadable mince.
    - Roll pieces of dough as thin as card and press the topping right to the edges.
    - Bake each for 5 minutes, until spotted underneath but still pliable. Roll up around the parsley with a sprinkle of the lemon juice.
- title: Mushroom and pepper pide
  description: Boat-shaped breads filled with sautéed mushrooms, peppers and melting cheese.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 95
  cover: pizza
  ingredients:
    strong-white-flour: 350
    dried-yeast: 5
    water: 220, warm
    salt: 3
    olive-oil: 30
    mushrooms: 420, sliced
    green-pepper: 160, diced
    tomato: 160, diced
    dried-oregano: 2
    mozzarella: 180, grated
  steps:
    - Knead the flour, yeast, water and salt for 8 minutes and leave to double, about 1 hour.
    - Fry the mushrooms and green pepper in half the oil over high heat for 8 minutes, then add the tomato and oregano.
    - Roll one long oval per serving, top with the mozzarella and vegetables, fold in the edges and pinch the ends to points.
    - Bake at 240°C (475°F) for 11 minutes, until bubbling, and brush the crusts with the remaining oil.
- title: Fellah köftesi, bulgur buttons in tomato sauce
  description: Dimpled bulgur and semolina dumplings in a very garlicky sauce with spinach.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 55
  cover: pasta
  ingredients:
    bulgur-dry: 250, fine
    semolina: 100
    water: 360, hot
    plain-flour: 50
    ground-cumin: 4
    salt: 4
    olive-oil: 50
    garlic: 22, crushed
    passata: 450
    spinach: 200
    pomegranate-molasses: 18
  steps:
    - Soak the bulgur and semolina in the water for 15 minutes. Add the flour, cumin and half the salt and knead for 8 minutes, until it holds firmly.
    - Roll into marbles and dent each with a fingertip. Simmer for 8 minutes, until they float and are tender, then drain.
    - Fry the garlic in the oil over medium heat for 1 minute, add the passata and remaining salt and cook for 8 minutes.
    - Wilt in the spinach, turn the dumplings in the sauce and drizzle with the pomegranate molasses.
- title: Seitan İskender
  description: Seared seitan slices over toasted bread, soaked in tomato sauce with cool soya yogurt beside.
  cuisine: turkish
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    olive-oil: 28
    tomato-puree: 35
    paprika: 3
    water: 180
    pitta: 110, cubed
    green-pepper: 140, in long strips
    seitan: 220, shaved
    dried-oregano: 1
    soya-yogurt: 180
  steps:
    - Fry the tomato purée and paprika in a third of the oil for 1 minute, add the water and simmer for 6 minutes, until it coats a spoon.
    - Toast the pitta in a wide dry pan over medium-high heat for 3 minutes and divide between plates. Blister the green pepper in the same pan and set aside.
    - Sear the seitan with the oregano in the remaining oil for 5 minutes, until crisp-edged.
    - Lay it on the bread, pour on the sauce and add the pepper and soya yogurt at the side.
- title: Mantar sote with bulgur pilaf
  description: Mushrooms flash-fried with peppers and thyme, beside a quick lentil and bulgur pilaf.
  cuisine: turkish
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    bulgur-dry: 130, coarse
    olive-oil: 28
    water: 270
    lentils-cooked: 160
    salt: 2.5
    mushrooms: 400, quartered
    red-pepper: 150, sliced
    garlic: 8, sliced
    tomato: 200, chopped
    dried-thyme: 1
  steps:
    - Stir the bulgur in a third of the oil for 1 minute. Add the water, lentils and half the salt, cover and cook on low for 13 minutes.
    - Meanwhile, fry the mushrooms in the remaining oil over high heat for 6 minutes, until their juices have gone.
    - Add the red pepper and garlic for 3 minutes, then the tomato, thyme and remaining salt for 5 minutes, until saucy. Serve with the pilaf.
- title: Kapuska, spicy cabbage stew
  description: Winter cabbage stewed until sweet with chilli, tomato, beans and a handful of bulgur.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    olive-oil: 55
    onion: 200, chopped
    tomato-puree: 70
    paprika: 7
    chilli-flakes: 4
    white-cabbage: 950, chopped
    water: 650
    salt: 5
    bulgur-dry: 120
    pinto-beans-cooked: 480
  steps:
    - Fry the onion in the oil over medium heat for 6 minutes, then the tomato purée, paprika and chilli flakes for 1 minute.
    - Add the cabbage and salt, cover and let it sink for 10 minutes.
    - Stir in the water, bulgur and beans and simmer covered for 25 minutes, until the cabbage is completely tender.
- title: Ispanak yemeği, spinach stewed with rice
  description: A weeknight pot of spinach, rice and chickpeas with garlicky soya yogurt.
  cuisine: turkish
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 24
    onion: 120, chopped
    tomato-puree: 30
    spinach: 480, chopped
    white-rice-dry: 65
    chickpeas-cooked: 180
    water: 260, hot
    salt: 1
    soya-yogurt: 180
    garlic: 3, crushed
  steps:
    - Soften the onion in the oil over medium heat for 5 minutes and stir in the tomato purée.
    - Wilt in the spinach, then add the rice, chickpeas, water and salt. Cover and cook on low for 17 minutes, until the rice is soft and the stew still juicy.
    - Beat the soya yogurt with the garlic and spoon it on top.
- title: Hünkar beğendi with mushrooms
  description: An Ottoman dish of smoky, cheesy aubergine purée with a rich mushroom ragout in the middle.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    aubergine: 1000
    olive-oil: 25
    portobello-mushrooms: 650, cubed
    onion: 160, chopped
    tomato: 320, chopped
    salt: 2
    butter: 40
    plain-flour: 40
    whole-milk: 420
    cheddar: 80, grated
    pitta: 180
  steps:
    - Prick the aubergines and grill on high for 25 minutes, until charred and soft. Peel and chop the flesh.
    - Meanwhile, brown the mushrooms and onion in the oil over high heat for 10 minutes. Add the tomato and salt and simmer for 12 minutes.
    - Cook the flour in the butter for 2 minutes, whisk in the milk and simmer until thick. Beat in the aubergine and cheddar.
    - Spread on plates, spoon the mushrooms into the centre and serve with the pitta.
- title: Taze fasulye with orzo pilaf
  description: Green beans layered with onion and tomato and left to braise, with a nutty chickpea and orzo pilaf.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    green-beans: 750, split lengthways
    onion: 200, finely chopped
    tomato: 500, grated
    sugar: 8
    salt: 5
    olive-oil: 60
    orzo-dry: 260
    water: 540
    chickpeas-cooked: 240
  steps:
    - Layer the onion, green beans and tomato in a wide pan. Add the sugar, half the salt and three-quarters of the oil.
    - Cover tightly and cook on low for 45 minutes without stirring, until the beans are limp and sweet.
    - Meanwhile, toast the orzo in the remaining oil over medium heat until half the grains are brown. Add the water, chickpeas and remaining salt, cover and cook on low for 12 minutes.
    - Serve the beans warm with the pilaf.
- title: Tepsi böreği with leek and cheese
  description: A tray of filo softened with milk and egg, layered with sweet leeks and white cheese.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 65
  cover: casserole
  ingredients:
    leek: 700, finely sliced
    olive-oil: 50
    feta: 100, crumbled
    ricotta: 150
    egg: 100
    semi-skimmed-milk: 200
    filo-pastry: 250
    nigella-seeds: 4
  steps:
    - Cook the leeks in a third of the oil over medium heat for 12 minutes, until soft and dry. Mix with the feta and ricotta.
    - Whisk the eggs, milk and remaining oil. Ruffle half the filo into a lined tin, wetting each sheet with this mixture.
    - Add the leeks, layer the rest of the filo in the same way, cut into squares and pour over any liquid left.
    - Sprinkle with the nigella seeds and bake at 180°C (350°F) for 35 minutes, until puffed and deep gold.
- title: İzmir köfte with beans and potatoes
  description: Cumin-scented kidney bean köfte baked among potato wedges and peppers in tomato sauce.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 60
  cover: tray_bake
  ingredients:
    potato: 700, in slim wedges
    olive-oil: 45
    kidney-beans-cooked: 600
    onion: 100, grated and squeezed
    breadcrumbs: 70
    garlic: 10, crushed
    ground-cumin: 6
    salt: 4
    green-pepper: 200, in strips
    passata: 420
    water: 150
  steps:
    - Toss the potatoes in half the oil and start them roasting at 210°C (410°F) for 10 minutes.
    - Mash the beans with the onion, breadcrumbs, garlic, cumin and half the salt and shape into stubby ovals.
    - Roll them in the remaining oil, add to the tin with the green pepper and bake for 20 minutes, until crusted.
    - Mix the passata, water and remaining salt, pour between the köfte and bake for 18 minutes, until thick.
- title: Adana-style seitan kebabs
  description: Hot, red-peppered seitan mince pressed onto skewers, with charred tomatoes and bulgur.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 40
  cover: skewers
  ingredients:
    seitan: 450
    pinto-beans-cooked: 220
    red-pepper: 130, minced and squeezed
    gram-flour: 45
    chilli-flakes: 5
    smoked-paprika: 5
    olive-oil: 45
    tomato: 400, halved
    bulgur-dry: 220
    red-onion: 140, thinly sliced
    sumac: 5
  steps:
    - Process the seitan to a mince, then pulse in the beans, red pepper, gram flour, chilli flakes, smoked paprika and half the oil until it clumps.
    - Squeeze along flat skewers, pinching ridges as you go, and brush with the remaining oil.
    - Grill on high on a lined tray with the tomatoes for 14 minutes, turning once, until firm and charred in places.
    - Meanwhile, boil the bulgur for 10 minutes and drain. Toss the red onion with the sumac and serve both with the kebabs.
- title: Nohut yemeği, Turkish chickpea stew
  description: Chickpeas and potato in a simple, glossy red pepper gravy.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 45
    onion: 200, finely chopped
    red-pepper: 220, finely chopped
    tomato-puree: 60
    paprika: 6
    ground-cumin: 3
    chickpeas-cooked: 850
    potato: 350, diced small
    water: 700, hot
    salt: 5
  steps:
    - Fry the onion and red pepper in the oil over medium-high heat for 5 minutes.
    - Add the tomato purée, paprika and cumin and stir until the oil runs red.
    - Add the chickpeas, potato, water and salt and simmer for 18 minutes, until the potato starts to fray and thicken the gravy.
- title: Cevizli erişte, noodles with walnuts and lentils
  description: Short village noodles cooked like a pilaf and tossed with lentils and toasted walnuts.
  cuisine: turkish
  meal: dinner
  servings: 2
  minutes: 22
  cover: noodles
  ingredients:
    olive-oil: 20
    walnuts: 40, chopped
    onion: 110, chopped
    spaghetti-dry: 140, broken into short lengths
    water: 400, hot
    salt: 2
    lentils-cooked: 220
    chilli-flakes: 1
    parsley: 15, chopped
  steps:
    - Toast the walnuts in the oil over medium heat for 2 minutes and scoop them out.
    - Fry the onion and spaghetti in the same pan for 4 minutes, until lightly browned.
    - Add the water and salt, cover and simmer for 10 minutes, until absorbed, adding the lentils for the last 3 minutes.
    - Toss with the walnuts, chilli flakes and parsley.
- title: Ali nazik with spiced chickpeas
  description: Warm smoked aubergine folded into garlic yogurt, topped with chickpeas fried in pepper butter.
  cuisine: turkish
  meal: dinner
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    aubergine: 550
    greek-yogurt: 240
    garlic: 5, crushed
    salt: 2
    butter: 24
    chickpeas-cooked: 320
    tomato-puree: 18
    chilli-flakes: 2
    parsley: 8, chopped
  steps:
    - Pierce the aubergines and char directly on the hob or under a fierce grill for 18 minutes, until collapsed.
    - Fry the chickpeas in the butter over medium heat for 6 minutes, then add the tomato purée, chilli flakes and half the salt for 2 minutes.
    - Peel and chop the aubergine and beat it, still hot, with the yogurt, garlic and remaining salt.
    - Spread on plates and top with the chickpeas, their red butter and the parsley.
- title: Mualle, Hatay aubergine and lentil stew
  description: Layers of aubergine, green lentils and minted tomato, cooked slowly with pomegranate molasses.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 90
  cover: stew
  ingredients:
    lentils-dry: 280
    tomato: 550, chopped
    onion: 200, chopped
    green-pepper: 140, chopped
    garlic: 18, sliced
    dried-mint: 5
    salt: 5
    aubergine: 700, in long strips
    olive-oil: 70
    pomegranate-molasses: 45
    water: 200
  steps:
    - Boil the lentils for 15 minutes and drain. Mix the tomato, onion, green pepper, garlic, dried mint and salt.
    - Layer the tomato mixture, aubergine and lentils in a casserole, beginning and ending with tomato.
    - Pour over the oil, pomegranate molasses and water. Cover and cook on low for 1 hour, until the aubergine is silky, and serve warm.
- title: Sinkonta, Aegean baked pumpkin and onions
  description: Sliced pumpkin baked over white beans under a sweet-sharp thatch of onions.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 70
  cover: tray_bake
  ingredients:
    cannellini-beans-cooked: 700
    pumpkin: 1000, thinly sliced
    onion: 400, thinly sliced
    plain-flour: 25
    salt: 5
    tomato-puree: 45
    olive-oil: 65
    red-wine-vinegar: 25
    dried-mint: 3
    water: 200
  steps:
    - Spread the beans in a baking dish and overlap the pumpkin on top.
    - Rub the onions with the flour and salt and scatter them over.
    - Whisk the tomato purée, oil, vinegar, dried mint and water and pour it evenly over everything.
    - Cover and bake at 200°C (400°F) for 30 minutes, then uncover for 25 minutes, until the onions are browned.
- title: Karnabahar musakka with soya mince
  description: Cauliflower florets steamed on top of a savoury tomato mince, served with rice.
  cuisine: turkish
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    olive-oil: 45
    onion: 170, chopped
    carrot: 150, diced small
    soya-mince-dry: 130
    tomato-puree: 70
    paprika: 6
    water: 700, hot
    salt: 5
    cauliflower: 750, in florets
    white-rice-dry: 220
  steps:
    - Fry the onion and carrot in the oil over medium-high heat for 5 minutes. Stir in the soya mince, tomato purée and paprika for 1 minute.
    - Add the water and salt, set the cauliflower on top, cover and simmer for 16 minutes, until the stalks are tender.
    - Meanwhile, boil the rice for 12 minutes and drain. Turn the florets through the sauce and serve with it.
- title: Mersin tantuni with tempeh
  description: Finely diced tempeh sizzled in paprika oil and rolled in bread that has mopped the pan.
  cuisine: turkish
  meal: dinner
  servings: 2
  minutes: 22
  cover: wrap
  ingredients:
    tempeh: 240, in tiny dice
    sunflower-oil: 18
    paprika: 4
    salt: 1
    water: 70
    flour-tortilla: 130
    red-onion: 70, thinly sliced
    sumac: 3
    tomato: 180, diced
    parsley: 20, chopped
    lemon-juice: 15
  steps:
    - Boil the tempeh for 5 minutes and drain. Rub the red onion with the sumac.
    - Fry the tempeh in the oil over high heat for 5 minutes. Add the paprika and salt, then splash in the water a little at a time so that it steams and stays juicy.
    - Press the tortillas onto the pan for a few seconds to soak up the red oil.
    - Fill with the tempeh, onion, tomato and parsley, add the lemon juice and roll up thinly.
