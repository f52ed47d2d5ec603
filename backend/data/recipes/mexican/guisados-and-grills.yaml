- title: Lentil picadillo
  description: Lentils, potato and carrot simmered in fresh tomato sauce to spoon into tortillas.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    potato: 400, finely diced
    carrot: 200, finely diced
    rapeseed-oil: 28
    tomato: 450
    onion: 110
    garlic: 10
    ground-cumin: 3
    water: 200
    salt: 5
    lentils-cooked: 600
    peas: 120
    corn-tortilla: 220
  steps:
    - Fry the potato and carrot in the oil over medium-high heat for 6 minutes.
    - Blend the tomato, onion, garlic, cumin, water and salt, pour in, cover and simmer for 12 minutes, until the potato is tender.
    - Add the lentils and peas and cook uncovered for 5 minutes, until the sauce clings.
    - Bring to the table with the tortillas, heated and wrapped in a cloth.
- title: Oyster mushroom carnitas
  description: Shredded mushrooms braised in orange and bay, then fried crisp for tacos.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 35
  cover: tacos
  ingredients:
    oyster-mushrooms: 800, pulled into shreds
    orange-juice: 180
    garlic: 14, crushed
    bay-leaves: 0.5
    dried-oregano: 2
    salt: 3
    sunflower-oil: 45
    refried-beans: 360
    corn-tortilla: 300
    onion: 80, finely chopped
    coriander: 15, chopped
  steps:
    - Put the mushrooms in a wide pan with the orange juice, garlic, bay leaves, oregano, salt and oil. Cover and simmer for 8 minutes.
    - Uncover and boil over high heat until the liquid has gone, then let them fry in the oil left behind for 10 minutes, until sticky and crisp. Discard the bay.
    - Heat the refried beans and smear them over warmed tortillas.
    - Add the carnitas and a pinch each of onion and coriander.
- title: Tofu pibil with pickled onions
  description: Torn tofu baked in a sour orange and allspice marinade, with fiery pink onions.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 700, torn
    orange-juice: 200
    lime-juice: 70
    paprika: 10
    allspice: 2
    garlic: 14
    rapeseed-oil: 30
    salt: 5
    red-onion: 160, thinly sliced
    scotch-bonnet: 5, finely sliced
    white-rice-dry: 240
  steps:
    - Blend the orange juice, half the lime juice, the paprika, allspice, garlic, oil and most of the salt, and pour over the tofu in a baking dish.
    - Cover and bake at 200°C (400°F) for 25 minutes, then uncover for 20 minutes, until the marinade is a thick red glaze.
    - Meanwhile, pickle the onion and scotch bonnet in the remaining lime juice and salt, and boil the rice for 11 minutes.
    - Shred the tofu with forks and serve on the drained rice with the onions.
- title: Mushroom birria tacos
  description: Chilli-braised mushrooms in red, griddled tortillas with a cup of broth for dipping.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 55
  cover: tacos
  ingredients:
    ancho-chillies: 30, deseeded
    tomato: 300
    onion: 180, chopped
    garlic: 14
    cinnamon: 1
    cloves: 0.4
    vegetable-stock: 800
    cider-vinegar: 20
    portobello-mushrooms: 700, thinly sliced
    rapeseed-oil: 45
    chickpeas-cooked: 300
    corn-tortilla: 300
  steps:
    - Simmer the ancho chillies, tomato, two-thirds of the onion, the garlic, cinnamon and cloves in the stock for 15 minutes, then blend with the vinegar.
    - Brown the mushrooms in half the oil over high heat for 10 minutes, add the broth and braise for 10 minutes.
    - Lift out the mushrooms and put the chickpeas in the broth to heat.
    - Dip the tortillas in the broth, fold around the mushrooms and fry in the remaining oil over medium heat for 2 minutes a side, until crisp.
    - Serve with cups of broth sprinkled with the remaining onion.
- title: Tempeh tinga
  description: Puebla's smoky tomato and onion stew made with grated tempeh and served over rice.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    tempeh: 450, coarsely grated
    rapeseed-oil: 25
    onion: 320, sliced
    garlic: 10, crushed
    tomatoes-canned: 600
    chipotle-paste: 35
    dried-thyme: 1
    salt: 2.5
    white-rice-dry: 220
    avocado: 120, sliced
  steps:
    - Fry the onion in the oil over medium-high heat for 6 minutes, until limp, then add the tempeh for 5 minutes, until flecked with brown.
    - Stir in the garlic, tomatoes, chipotle paste, thyme and salt and simmer, half covered, for 14 minutes.
    - Cook the rice in boiling water for 11 minutes while the tinga thickens, and drain.
    - Serve together with the avocado to cool the heat.
- title: Portobello fajitas
  description: Sizzling strips of lime-marinated mushroom and pepper with black beans.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 25
  cover: tacos
  ingredients:
    portobello-mushrooms: 550, thickly sliced
    lime-juice: 35
    smoked-paprika: 5
    ground-cumin: 4
    salt: 2
    rapeseed-oil: 30
    red-pepper: 320, sliced
    red-onion: 200, sliced
    black-beans-cooked: 320
    avocado: 160
    flour-tortilla: 280
  steps:
    - Toss the mushrooms with half the lime juice, the paprika, cumin, salt and half the oil.
    - Char the red pepper and onion in the remaining oil in a smoking-hot pan for 5 minutes and tip out.
    - Sear the mushrooms in batches for 3 minutes a side, then return everything with the beans for 2 minutes.
    - Crush the avocado with the remaining lime juice and let everyone fill their own warm tortillas.
- title: Tofu sofritas burrito bowl
  description: Chipotle-braised tofu crumbles with coriander and lime rice, beans and corn.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: bowl
  ingredients:
    basmati-rice-dry: 200
    coriander: 20, chopped
    lime-juice: 30
    firm-tofu: 560, sliced
    rapeseed-oil: 22
    poblano: 100, chopped
    tomato: 250
    chipotle-paste: 35
    salt: 3.5
    black-beans-cooked: 320
    sweetcorn: 200
    romaine-lettuce: 140, shredded
  steps:
    - Boil the rice for 10 minutes, drain and fork through the coriander and lime juice.
    - Meanwhile, brown the tofu in the oil over high heat for 4 minutes a side, then chop it to rubble in the pan.
    - Blend the poblano, tomato, chipotle paste and salt, add to the tofu and simmer for 10 minutes, until absorbed.
    - Heat the beans and sweetcorn for 3 minutes and arrange in bowls with the rice, sofritas and lettuce.
- title: Seitan asada with charred spring onions
  description: Citrus-marinated seitan griddled hard and sliced for Sonoran-style tacos.
  cuisine: mexican
  meal: dinner
  servings: 3
  minutes: 30
  cover: tacos
  ingredients:
    seitan: 360, cut into thin steaks
    orange-juice: 80
    lime-juice: 30
    garlic: 10, crushed
    ground-cumin: 2
    black-pepper: 1
    olive-oil: 22
    spring-onion: 180, whole
    corn-tortilla: 225
    avocado: 140, mashed
    radish: 60, sliced
  steps:
    - Marinate the seitan in the orange juice, lime juice, garlic, cumin, black pepper and oil for 15 minutes.
    - Griddle it with the spring onions over high heat for 3 minutes a side, brushing with the marinade, until barred with black.
    - Chop the seitan small and heat the tortillas on the griddle.
    - Fill with the avocado, seitan and radish and eat the spring onions between bites.
- title: Alambre (griddled peppers, seitan and cheese)
  description: A taquería tangle of seitan, smoked tofu and peppers under a lid of melted cheese.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 25
  cover: skillet
  ingredients:
    smoked-tofu: 150, diced
    seitan: 250, diced
    sunflower-oil: 25
    green-pepper: 320, diced
    onion: 220, diced
    mozzarella: 140, grated
    corn-tortilla: 280
    lime-juice: 25
  steps:
    - Fry the tofu and seitan in the oil in your widest pan over high heat for 5 minutes, until crusty.
    - Add the green pepper and onion and toss for 6 minutes, until singed but still juicy.
    - Cover with the mozzarella, put on a lid and leave over low heat for 2 minutes to melt.
    - Sprinkle with the lime juice and scoop from the pan with hot tortillas.
- title: Calabacitas with pinto beans
  description: Courgettes and sweetcorn stewed in their own juices with tomato and oregano.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 200
    onion: 140, diced
    jalapeno: 25, chopped
    olive-oil: 30
    courgette: 700, diced
    sweetcorn: 280
    tomato: 320, diced
    dried-oregano: 2
    salt: 5
    pinto-beans-cooked: 480
  steps:
    - Start the rice boiling, and drain it after 11 minutes.
    - Fry the onion and jalapeño in the oil over medium-high heat for 3 minutes, then the courgette and sweetcorn for 4 minutes.
    - Add the tomato, oregano, salt and beans, cover and cook over low heat for 9 minutes, until juicy and the courgette is just soft.
    - Spoon over the rice with all the juices.
- title: Chickpea albóndigas in chipotle broth
  description: Minted chickpea and rice balls in a smoky tomato broth with carrots and potato.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    chickpeas-cooked: 520
    white-rice-cooked: 200
    gram-flour: 45
    mint: 12
    onion: 160, chopped
    salt: 4
    olive-oil: 30
    passata: 400
    chipotle-paste: 25
    water: 800
    carrot: 220, sliced
    potato: 350, cubed
  steps:
    - Pulse the chickpeas, gram flour and mint with half the onion and half the salt, then knead in the rice and roll into walnut-sized balls.
    - Coat with half the oil and bake at 200°C (400°F) for 25 minutes, until firm.
    - Soften the remaining onion in the rest of the oil, add the passata, chipotle paste, water, carrot, potato and remaining salt and simmer for 20 minutes.
    - Put the albóndigas in bowls and ladle the broth over, so that they keep their shape.
- title: Tortitas de coliflor (cauliflower fritters in broth)
  description: Cheesy cauliflower cakes in light tomato caldillo, a Lenten favourite.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 45
  cover: fritters
  ingredients:
    cauliflower: 650, in florets
    egg: 200
    plain-flour: 50
    queso-fresco: 140, crumbled
    sunflower-oil: 40
    tomato: 500
    garlic: 8
    green-chilli: 8
    vegetable-stock: 350
    white-rice-dry: 180
  steps:
    - Boil the cauliflower for 5 minutes, drain very well and chop.
    - Blend the tomato, garlic, chilli and stock and simmer for 15 minutes. Meanwhile, boil the rice for 11 minutes and drain.
    - Whisk the eggs until tripled in volume and fold in the flour, queso fresco and cauliflower.
    - Fry heaped spoonfuls in the oil over medium heat for 3 minutes a side, until set and golden.
    - Slip them into the broth for 1 minute and serve with the rice.
- title: Tofu a la veracruzana
  description: Tofu steaks simmered with tomatoes, olives, capers and pickled chillies.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    firm-tofu: 640, cut into steaks
    olive-oil: 30
    onion: 160, sliced
    garlic: 12, sliced
    tomato: 700, chopped
    green-olives: 60, halved
    capers: 20
    pickled-jalapenos: 25
    bay-leaves: 0.5
    salt: 1
    white-rice-dry: 240
  steps:
    - Pat the tofu dry, sprinkle with the salt and sear in half the oil over high heat for 3 minutes a side. Remove.
    - Soften the onion and garlic in the remaining oil for 4 minutes, then add the tomato, olives, capers, pickled jalapeños and bay leaves and simmer for 8 minutes.
    - Bury the tofu in the sauce and cook gently for 7 minutes.
    - Meanwhile, boil the rice for 11 minutes, drain and serve with the steaks, leaving the bay behind.
- title: Fideo seco with chipotle
  description: Toasted noodles that soak up a smoky tomato sauce, topped with avocado and beans.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: noodles
  ingredients:
    spaghetti-dry: 320, thin, broken
    olive-oil: 30
    tomatoes-canned: 400
    onion: 100
    garlic: 8
    chipotle-paste: 30
    water: 600
    salt: 3
    black-beans-cooked: 300
    avocado: 170, sliced
    coriander: 10
  steps:
    - Toast the spaghetti in the oil in a wide pan over medium heat for 5 minutes, turning constantly, until reddish brown.
    - Blend the tomatoes, onion, garlic, chipotle paste and salt, add and let it sizzle for 3 minutes.
    - Pour in the water, cover and cook on low for 12 minutes, until the noodles are tender and the pan is dry.
    - Fold in the beans, rest for 3 minutes and top with the avocado and coriander.
- title: Espagueti verde
  description: Party spaghetti in a creamy roasted poblano sauce.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: noodles
  ingredients:
    poblano: 420
    spaghetti-dry: 360
    cream-cheese: 130
    semi-skimmed-milk: 220
    coriander: 25
    garlic: 6
    salt: 3
    queso-fresco: 80
    pumpkin-seeds: 30
  steps:
    - Char the poblanos under a high grill for 10 minutes, steam in a covered bowl for 5 minutes and strip off skins and seeds.
    - Meanwhile, boil the spaghetti for 9 minutes and drain.
    - Blend the poblanos with the cream cheese, milk, coriander, garlic and salt and simmer over low heat for 3 minutes.
    - Toss the pasta in the sauce until coated and top with crumbled queso fresco and the pumpkin seeds.
- title: Arroz rojo with frijoles de la olla
  description: The everyday plate of fluffy tomato rice and slow-cooked beans in their broth.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 140
  cover: curry_rice
  ingredients:
    pinto-beans-dry: 300, rinsed
    water: 1900
    onion: 180, halved
    salt: 5
    tomato: 250
    garlic: 10
    white-rice-dry: 240
    sunflower-oil: 30
    carrot: 100, finely diced
    peas: 80
  steps:
    - Boil the beans hard for 10 minutes in four-fifths of the water with half the onion. Cover and simmer for about 2 hours, until creamy, adding half the salt near the end.
    - Blend the tomato and garlic with the remaining onion and salt.
    - Fry the rice in the oil over medium heat for 5 minutes, until it sounds like sand, then add the purée and cook until dry.
    - Add the remaining water, carrot and peas, cover and cook on low for 15 minutes without stirring.
    - Fluff the rice and serve with a ladle of beans and broth.
- title: Arroz verde with seared tofu
  description: Rice cooked in a purée of poblano, spinach and coriander, with cumin-crusted tofu.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    poblano: 150, deseeded
    spinach: 100
    coriander: 35
    onion: 80
    water: 500
    salt: 5
    white-rice-dry: 280
    olive-oil: 35
    firm-tofu: 560, cubed
    ground-cumin: 4
    lime-juice: 25
  steps:
    - Liquidise the poblano, spinach, coriander, onion and water with two-thirds of the salt.
    - Fry the rice in half the oil over medium heat for 3 minutes, until chalky. Add the green liquid, cover and cook on low for 17 minutes.
    - Meanwhile, sear the tofu in the remaining oil over high heat for 8 minutes, adding the cumin and remaining salt for the last minute.
    - Fold the green layer on top of the rice back in, then add the tofu and lime juice.
- title: Loaded nachos
  description: A tray of chips, beans and bubbling cheese, layered so that no chip goes bare.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 20
  cover: tray_bake
  ingredients:
    black-beans-cooked: 420
    salsa: 120
    tortilla-chips: 220
    cheddar: 130, grated
    pickled-jalapenos: 25
    tomato: 200, diced
    avocado: 150, diced
    red-onion: 50, finely chopped
    soured-cream: 80
  steps:
    - Lightly crush the beans with the salsa.
    - Spread half the tortilla chips on a lined tray with half the beans and cheddar, then repeat and dot with the pickled jalapeños.
    - Bake at 200°C (400°F) for 9 minutes, until the cheese has melted right to the middle.
    - Scatter with the tomato, avocado and onion and spoon on the soured cream.
- title: Chile colorado with soya chunks
  description: Chihuahua's plain, brick-red chilli stew with potatoes and flour tortillas.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    soya-chunks-dry: 180
    ancho-chillies: 40, deseeded
    water: 750, hot
    garlic: 14
    ground-cumin: 3
    dried-oregano: 2
    salt: 3
    plain-flour: 18
    rapeseed-oil: 35
    potato: 400, cubed
    flour-tortilla: 180
  steps:
    - Boil the soya chunks for 5 minutes, drain and squeeze. Soak the ancho chillies in the hot water for 15 minutes.
    - Blend the chillies and their water with the garlic, cumin, oregano and salt.
    - Dust the chunks with the flour and brown in the oil over medium-high heat for 6 minutes.
    - Add the sauce and potato and simmer, covered, for 22 minutes, until thick as gravy. Serve with the warmed tortillas.
- title: Hongos al ajillo with rice
  description: Mushrooms and butter beans sizzled with slivers of garlic and rings of dried chilli.
  cuisine: mexican
  meal: dinner
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    white-rice-dry: 120
    olive-oil: 28
    garlic: 20, sliced
    ancho-chillies: 8, snipped into rings
    mushrooms: 400, quartered
    butter-beans-cooked: 220
    salt: 2.5
    lime-juice: 20
    parsley: 10, chopped
  steps:
    - While the rice boils for 11 minutes, warm the garlic in the oil over low heat for 3 minutes, until straw-coloured.
    - Add the ancho chillies for 20 seconds, then scoop both out before they turn bitter.
    - Fry the mushrooms in the scented oil over high heat for 7 minutes, add the beans and salt and toss until hot.
    - Return the garlic and chilli with the lime juice and parsley and serve on the drained rice.
- title: Acelgas con garbanzos (chard and chickpea guisado)
  description: Chard stalks and leaves stewed with chickpeas in a green chilli and tomato sauce.
  cuisine: mexican
  meal: dinner
  servings: 3
  minutes: 25
  cover: stew
  ingredients:
    chard: 450, stalks diced and leaves shredded
    onion: 110, diced
    olive-oil: 25
    garlic: 10, chopped
    green-chilli: 12, chopped
    tomato: 350, grated
    chickpeas-cooked: 480
    salt: 2
    corn-tortilla: 170
  steps:
    - Fry the chard stalks and onion in the oil over medium heat for 6 minutes, then the garlic and chilli for 1 minute.
    - Add the tomato, chickpeas and salt and bubble for 7 minutes.
    - Pack in the leaves, cover and cook for 4 minutes, until silky.
    - Toast the tortillas in a dry pan for 30 seconds a side and serve them with the stew.
- title: Discada norteña
  description: A ranch fry-up of soya mince, smoked tofu and peppers finished with beer.
  cuisine: mexican
  meal: dinner
  servings: 4
  minutes: 30
  cover: skillet
  ingredients:
    smoked-tofu: 280, diced
    rapeseed-oil: 30
    onion: 180, diced
    green-pepper: 200, diced
    jalapeno: 30, chopped
    smoked-paprika: 6
    soya-mince-dry: 110
    tomato: 350, diced
    beer: 300
    salt: 1
    corn-tortilla: 280
  steps:
    - Crisp the tofu in the oil in a wok over high heat for 5 minutes and push it up the sides.
    - Fry the onion, green pepper and jalapeño in the centre for 5 minutes.
    - Add the paprika, dry soya mince, tomato, beer and salt, stir everything together and simmer for 12 minutes, until the mince has drunk the beer.
    - Warm the tortillas around the rim and fill them straight from the wok.
- title: Entomatado with tempeh and potatoes
  description: Tempeh braised in chunky tomatillos until the sauce is tart and jammy.
  cuisine: mexican
  meal: dinner
  servings: 3
  minutes: 40
  cover: stew
  ingredients:
    tempeh: 360, cubed
    sunflower-oil: 25
    onion: 160, sliced
    tomatillo: 550, husked and quartered
    chipotle-paste: 18
    allspice: 1
    brown-sugar: 8
    new-potatoes: 500, halved
    water: 250
    salt: 3
  steps:
    - Brown the tempeh on all sides in the oil over medium-high heat for 6 minutes, then add the onion for 3 minutes.
    - Stir in the tomatillos, chipotle paste, allspice and sugar and cook until the juices start to run.
    - Add the potatoes, water and salt, cover and simmer for 20 minutes.
    - Uncover for 5 minutes, until the tomatillos have collapsed and the potatoes are tender.
