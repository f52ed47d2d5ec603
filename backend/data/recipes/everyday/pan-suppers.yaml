- title: Seitan steaks with peppercorn sauce
  description: Seared steaks in a creamy pepper sauce with new potatoes and watercress.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    new-potatoes: 440
    seitan: 300, one steak per serving
    rapeseed-oil: 10
    shallot: 60, minced
    black-pepper: 3, coarsely crushed
    vegetable-stock: 100
    soya-cream: 80
    watercress: 60
  steps:
    - Boil the potatoes for 17 minutes, until tender.
    - Sear the seitan in the oil over high heat for 3 minutes a side and keep warm.
    - Soften the shallot and pepper in the pan, add the stock and soya cream and boil for 2 minutes, until it coats a spoon.
    - Pour over the steaks and serve with the potatoes and watercress.
- title: Tofu steaks with herb sauce and crushed peas
  description: Criss-crossed tofu on peas and potatoes with a sharp green sauce.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    potato: 240, diced
    peas: 360
    extra-firm-tofu: 420, in thick slabs
    salt: 2
    olive-oil: 7
    parsley: 20
    mint: 8
    gherkins: 25
    soya-yogurt: 70
  steps:
    - Boil the potato for 9 minutes and the peas with it for 3 minutes more, then drain and crush with half the salt.
    - Score the tofu in diamonds, season with the remaining salt and fry in the oil over medium-high heat for 5 minutes a side.
    - Blitz the parsley, mint, gherkins and yogurt and spoon over the tofu on its bed of peas.
- title: Balsamic tempeh with white bean mash
  description: Dark, tangy tempeh and tomatoes on a soft rosemary mash.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 22
  cover: curry_rice
  ingredients:
    cannellini-beans-cooked: 380
    soya-milk: 120
    rosemary: 2, finely chopped
    tempeh: 260, in triangles
    olive-oil: 6
    cherry-tomatoes: 180
    balsamic-vinegar: 32
    tamari: 20
  steps:
    - Heat the beans, soya milk and rosemary over low heat for 6 minutes and mash.
    - Fry the tempeh in the oil over medium-high heat for 4 minutes a side, adding the tomatoes when you turn it.
    - Pour in the vinegar and tamari, let them bubble to a glaze and spoon everything over the mash.
- title: Blackened tofu with sweetcorn salad
  description: Spice-crusted tofu with a juicy salad of corn, beans and tomato.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    sweetcorn: 220
    black-eyed-beans-cooked: 280
    tomato: 180, diced
    lime-juice: 22
    extra-firm-tofu: 440, sliced
    paprika: 5
    cayenne: 0.6
    dried-thyme: 1.5
    salt: 2.4
    rapeseed-oil: 6
  steps:
    - Boil the sweetcorn for 3 minutes, drain and mix with the beans, tomato and lime juice.
    - Combine the paprika, cayenne, thyme and salt and press the tofu into it.
    - Cook in the oil in a heavy pan over high heat for 3 minutes a side, until nearly black, and serve on the salad.
- title: Homemade seitan cutlets with green beans
  description: Tender simmered cutlets, fried golden and served with lemony beans and potatoes.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 60
  cover: fritters
  ingredients:
    silken-tofu: 300
    onion-powder: 7
    salt: 4.5
    vital-wheat-gluten: 220
    new-potatoes: 750, halved
    green-beans: 450
    olive-oil: 28
    lemon-juice: 30
  steps:
    - Puree the tofu with the onion powder and salt, knead in the wheat gluten for 3 minutes and roll into thin cutlets.
    - Poach at the barest simmer for 25 minutes, as boiling makes them spongy, then drain and pat dry.
    - While they poach, boil the potatoes for 15 minutes, adding the beans for the last 5 minutes.
    - Fry the cutlets in the oil over medium heat for 3 minutes a side, then toss the vegetables in the pan with the lemon juice.
- title: Chickpea cutlets with lemony broccoli
  description: Chewy, crisp-coated cutlets of mashed chickpeas and thyme.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    chickpeas-cooked: 200
    vital-wheat-gluten: 65
    breadcrumbs: 45
    soy-sauce: 16
    water: 65
    dried-thyme: 1
    olive-oil: 14
    broccoli: 340, in spears
    lemon-zest: 3
  steps:
    - Mash the chickpeas thoroughly and knead with the wheat gluten, breadcrumbs, soy sauce, water and thyme until threads form.
    - Stretch into thin cutlets and fry in the oil, covered, over medium-low heat for 7 minutes a side, until firm in the middle.
    - Steam the broccoli for 4 minutes, toss with the lemon zest and serve alongside.
- title: Lentil and walnut patties with tomato salad
  description: Earthy, crisp patties against sharp tomatoes and red onion.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    walnuts: 40
    lentils-cooked: 360, well drained
    gram-flour: 35
    ground-cumin: 2
    salt: 2.2
    olive-oil: 14
    tomato: 340, sliced
    red-onion: 50, thinly sliced
    red-wine-vinegar: 12
  steps:
    - Chop the walnuts in a processor, then pulse in the lentils, gram flour, cumin and salt. Shape into small patties and rest for 10 minutes.
    - Fry in the oil over medium heat for 5 minutes a side, until crusted.
    - Sprinkle the tomato and onion with the vinegar and sit the patties on top.
- title: Edamame cakes with cucumber salad
  description: Gingery green cakes with ribbons of sweet and sour cucumber.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 28
  cover: fritters
  ingredients:
    edamame: 400
    ginger: 12
    spring-onion: 50
    gram-flour: 65
    tamari: 18
    water: 40
    rapeseed-oil: 8
    cucumber: 280, in ribbons
    rice-vinegar: 18
    sweet-chilli-sauce: 24
  steps:
    - Boil the edamame for 5 minutes, drain and process with the ginger, spring onion, gram flour, tamari and water to a coarse paste.
    - Pat into little cakes with wet hands and fry in the oil over medium heat for 4 minutes a side.
    - Dress the cucumber with the vinegar and sweet chilli sauce and serve with the hot cakes.
- title: Seitan and courgette skewers with herb couscous
  description: Charred, sumac-dusted skewers on couscous green with parsley.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: skewers
  ingredients:
    seitan: 280, cubed
    courgette: 280, in thick coins
    olive-oil: 16
    sumac: 4
    garlic: 5, crushed
    couscous-dry: 105
    water: 150, boiling
    parsley: 25, chopped
    salt: 0.6
  steps:
    - Toss the seitan and courgette with the oil, sumac and garlic and thread alternately onto metal skewers.
    - Grill under a high heat for 11 minutes, turning often, until charred at the edges.
    - Meanwhile, steep the couscous in the water and salt for 6 minutes, fork in the parsley and lay the skewers on it.
- title: Smoky tofu skewers with quinoa
  description: Tofu, mushrooms and onion grilled in a chipotle and orange glaze.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 40
  cover: skewers
  ingredients:
    chipotle-paste: 18
    orange-juice: 60
    tamari: 16
    rapeseed-oil: 6
    extra-firm-tofu: 420, in large cubes
    mushrooms: 200, small
    red-onion: 100, in squares
    quinoa-dry: 110, rinsed
  steps:
    - Mix the chipotle paste, orange juice, tamari and oil and marinate the tofu and mushrooms for 15 minutes.
    - Skewer them with the onion and grill on high for 14 minutes, turning and brushing with marinade.
    - Meanwhile, boil the quinoa for 13 minutes, drain and serve under the skewers with the juices from the grill pan.
- title: Tempeh steaks with onion gravy
  description: Browned tempeh smothered in slow-cooked onions, with mash and peas.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 40
  cover: curry_rice
  ingredients:
    tempeh: 260, in thin steaks
    rapeseed-oil: 12
    onion: 220, sliced
    plain-flour: 10
    water: 300
    soy-sauce: 22
    potato: 400, in chunks
    soya-milk: 70
    peas: 140
  steps:
    - Brown the tempeh in half the oil over medium-high heat for 3 minutes a side and remove.
    - Cook the onion in the remaining oil over medium-low heat for 16 minutes, stir in the flour, water and soy sauce and simmer the tempeh in it for 8 minutes.
    - Meanwhile, boil the potato for 16 minutes and mash with the soya milk, boil the peas for 3 minutes, and serve both with the gravy.
- title: Celeriac steaks with caper lentils
  description: Pan-roasted rounds of celeriac on piquant lentils.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 35
  cover: stir_fry
  ingredients:
    lentils-dry: 150
    celeriac: 450, in thick rounds
    olive-oil: 24
    thyme: 3
    water: 80
    capers: 22
    lemon-juice: 20
    rocket: 40
  steps:
    - Simmer the lentils for 24 minutes, until tender but whole, and drain.
    - Meanwhile, brown the celeriac in the oil with the thyme over medium heat for 5 minutes a side, add the water and cover for 12 minutes, until a knife meets no resistance.
    - Lift out the steaks, toss the lentils, capers and lemon juice in the pan and serve together with the rocket.
- title: Soft polenta with mushrooms and white beans
  description: Crisp-edged oyster mushrooms and beans in a wine sauce over creamy polenta.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 22
  cover: curry_rice
  ingredients:
    oyster-mushrooms: 300, torn
    olive-oil: 18
    garlic: 8, chopped
    white-wine: 70
    cannellini-beans-cooked: 240
    polenta-dry: 105, quick-cook
    water: 550
    salt: 2.4
    nutritional-yeast: 14
  steps:
    - Fry the mushrooms in the oil over high heat for 7 minutes, until frilled with brown, then add the garlic, wine and beans and simmer for 4 minutes.
    - Meanwhile, boil the water with the salt, whisk in the polenta and stir on low for 5 minutes.
    - Beat in the nutritional yeast, pour onto plates and spoon the mushrooms into the middle.
- title: Sweet potato and quinoa cakes
  description: Crunchy-coated orange cakes with kidney beans and an avocado salad.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    sweet-potato-baked: 260, flesh only
    kidney-beans-canned: 180
    quinoa-cooked: 200
    gram-flour: 25
    ground-coriander: 3
    salt: 1
    rapeseed-oil: 14
    avocado: 80, sliced
    salad-leaves: 60
    lime-juice: 15
  steps:
    - Mash the sweet potato with the beans and work in the quinoa, gram flour, coriander and salt.
    - Form into flat cakes and fry in the oil over medium heat for 5 minutes a side, until the quinoa on the outside crackles.
    - Serve with the avocado and salad leaves, dressed with the lime juice.
- title: Lemon and garlic seitan with spinach
  description: Thin, floured slices of seitan in a glossy lemon sauce with rice.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    basmati-rice-dry: 100
    seitan: 270, thinly sliced
    plain-flour: 14
    olive-oil: 15
    garlic: 14, sliced
    water: 160
    lemon-juice: 35
    spinach: 220
  steps:
    - Boil the rice for 10 minutes and drain.
    - Toss the seitan in the flour and fry in the oil over medium-high heat for 5 minutes, adding the garlic for the last minute.
    - Add the water and lemon juice, swirl until lightly thickened, then wilt in the spinach and serve with the rice.
- title: Sesame-crusted tofu with edamame mash
  description: Seed-coated tofu on a pale green wasabi mash.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 28
  cover: fritters
  ingredients:
    potato: 280, diced
    edamame: 220
    soya-milk: 90
    wasabi: 6
    firm-tofu: 340, in slabs
    tamari: 22
    cornflour: 10
    sesame-seeds: 28
    rapeseed-oil: 8
  steps:
    - Boil the potato and edamame for 12 minutes, drain and mash hard with the soya milk and wasabi.
    - Stir the tamari and cornflour to a paste, brush it over the tofu and press into the sesame seeds.
    - Fry in the oil over medium heat for 4 minutes a side, until the seeds are golden, and slice over the mash.
- title: Soy mince rissoles with carrot mash
  description: Old-fashioned oniony rissoles with a sweet orange mash.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 35
  cover: fritters
  ingredients:
    soya-mince-dry: 105
    water: 200, boiling
    yeast-extract: 14
    carrot: 280, sliced
    potato: 260, cubed
    onion: 60, grated
    gram-flour: 45
    mixed-herbs: 2
    rapeseed-oil: 14
    salt: 0.8
  steps:
    - Dissolve the yeast extract in the water and soak the soya mince in it for 10 minutes, while the carrot and potato boil for 18 minutes.
    - Knead the onion, gram flour and mixed herbs into the mince and press firmly into rissoles.
    - Fry in the oil over medium heat for 5 minutes a side, and serve with the vegetables, drained and mashed with the salt.
- title: Charred cabbage with butter beans and almonds
  description: Blackened wedges braised until silky among harissa beans.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    savoy-cabbage: 480, in wedges
    olive-oil: 20
    harissa: 18
    butter-beans-cooked: 420
    vegetable-stock: 240
    almonds: 30, toasted and chopped
    lemon-zest: 2
  steps:
    - Sear the cabbage in the oil over medium-high heat for 5 minutes on each cut side, until very dark.
    - Stir the harissa into the stock, pour it around with the beans, cover and simmer for 13 minutes.
    - When the cores are soft, scatter with the almonds and lemon zest.
- title: Hot honey halloumi with lentils
  description: Sticky chilli halloumi on warm lentils and tenderstem broccoli.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 18
  cover: stir_fry
  ingredients:
    tenderstem-broccoli: 220
    olive-oil: 8
    lentils-cooked: 380
    cider-vinegar: 14
    halloumi: 120, sliced
    honey: 22
    chilli-flakes: 1
  steps:
    - Fry the broccoli in the oil over medium-high heat for 6 minutes, warm the lentils with it, add the vinegar and divide between plates.
    - Brown the halloumi in the same pan for 2 minutes a side.
    - Add the honey and chilli, let it foam for 20 seconds and scrape it all over the lentils.
- title: Tempeh with red pepper sauce
  description: Crisp tempeh and bulgur with a smoky sauce of grilled peppers and almonds.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    red-pepper: 300, quartered
    almonds: 20
    garlic: 3
    sherry-vinegar: 12
    salt: 2.4
    bulgur-dry: 90
    tempeh: 250, in fingers
    olive-oil: 10
  steps:
    - Grill the peppers skin side up on high for 12 minutes, peel off the blackest parts and blend with the almonds, garlic, vinegar and salt.
    - Meanwhile, boil the bulgur for 10 minutes, and fry the tempeh in the oil over medium heat for 8 minutes, until crisp.
    - Pool the sauce beside the drained bulgur and stack the tempeh in it.
- title: Steamed bean and seitan sausages with kale
  description: Homemade fennel and paprika sausages with kale-streaked potatoes.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 65
  cover: fritters
  ingredients:
    pinto-beans-cooked: 180
    water: 220
    soy-sauce: 40
    fennel-seeds: 5, crushed
    smoked-paprika: 6
    vital-wheat-gluten: 190
    potato: 750, in chunks
    kale: 260, shredded
    olive-oil: 28
  steps:
    - Mash the beans with the water, soy sauce, fennel seeds and paprika and mix in the wheat gluten to make a soft dough.
    - Shape into sausages, roll each in foil with twisted ends and steam for 40 minutes, until firm.
    - Meanwhile, boil the potato for 16 minutes, with the kale for the last 4 minutes, then drain and crush with half the oil.
    - Unwrap the sausages and brown in the remaining oil over medium heat for 5 minutes.
- title: Pressed oyster mushrooms with pea puree
  description: Mushroom clusters seared under a weight, on sweet peas and chewy spelt.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 35
  cover: stir_fry
  ingredients:
    spelt-dry: 110, pearled
    peas: 340
    water: 80
    lemon-juice: 12
    oyster-mushrooms: 400, in clusters
    olive-oil: 20
    salt: 2
    chives: 6, snipped
  steps:
    - Boil the spelt for 25 minutes and drain. Simmer the peas in the water for 3 minutes and blend with the lemon juice and half the salt.
    - Put the mushrooms in the oil over medium-high heat, weigh them down with a second pan and cook for 5 minutes a side, until flat and crisp.
    - Season with the remaining salt and serve on the puree with the spelt and chives.
- title: Cornmeal-crusted tofu with braised greens
  description: Gritty-crisp tofu with garlicky greens, beans and a dash of hot sauce.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 28
  cover: fritters
  ingredients:
    spring-greens: 280, in ribbons
    garlic: 8, sliced
    pinto-beans-cooked: 200
    vegetable-stock: 180
    firm-tofu: 360, in triangles
    hot-sauce: 20
    cornmeal: 55
    sunflower-oil: 18
  steps:
    - Simmer the spring greens, garlic and beans in the stock, covered, for 15 minutes, until very tender.
    - Wet the tofu with the hot sauce and dredge in the cornmeal.
    - Fry in the oil over medium-high heat for 4 minutes a side, until it sounds hollow when tapped, and serve on the greens.
- title: Broccoli and feta fritters with bean salad
  description: Chunky, salty fritters with a tomato and borlotti salad.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    broccoli: 300
    egg: 100
    plain-flour: 50
    feta: 75, crumbled
    olive-oil: 14
    borlotti-beans-cooked: 220
    cherry-tomatoes: 180, halved
    red-wine-vinegar: 12
  steps:
    - Steam the broccoli for 5 minutes, break it up with a masher and mix with the eggs, flour and feta.
    - Fry heaped spoonfuls in the oil over medium heat for 3 minutes a side, until set and brown.
    - Toss the beans and tomatoes with the vinegar and serve with the fritters.
- title: Pulled tofu with apple slaw
  description: Smoky, saucy shreds of tofu over rice with a sharp, fresh slaw.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    brown-rice-dry: 100
    extra-firm-tofu: 400, coarsely grated
    rapeseed-oil: 12
    passata: 160
    brown-sugar: 14
    smoked-paprika: 4
    salt: 2.4
    apple: 140, in matchsticks
    kohlrabi: 160, in matchsticks
    cider-vinegar: 22
  steps:
    - Boil the rice for 25 minutes. Meanwhile, fry the tofu in the oil over medium-high heat for 12 minutes, until dry and chewy.
    - Add the passata, sugar, paprika, salt and half the vinegar and cook for 5 minutes, until sticky.
    - Toss the apple and kohlrabi in the remaining vinegar and serve with the tofu and drained rice.
- title: Griddled aubergine with whipped tofu and lentils
  description: Smoky aubergine and lentils on a cool, garlicky tofu cream.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    aubergine: 400, in rounds
    olive-oil: 9
    firm-tofu: 340
    lemon-juice: 30
    garlic: 3
    salt: 2.2
    lentils-cooked: 380
    zaatar: 5
    pomegranate-seeds: 30
  steps:
    - Brush the aubergine with the oil and griddle over medium-high heat for 5 minutes a side, until soft to the centre.
    - Whip the tofu, lemon juice, garlic and salt in a blender until light, and spread over plates.
    - Warm the lentils with the zaatar for 2 minutes and pile on top with the aubergine and pomegranate.
- title: Garlic and herb seitan roast with vegetables
  description: A carvable Sunday joint cooked alongside potatoes and carrots.
  cuisine: everyday
  meal: dinner
  servings: 6
  minutes: 115
  cover: tray_bake
  ingredients:
    haricot-beans-cooked: 240
    water: 300
    miso: 55
    garlic: 20
    dried-sage: 3
    vital-wheat-gluten: 320
    potato: 1100, in chunks
    carrot: 600, halved
    olive-oil: 45
    rosemary: 6, chopped
    salt: 2.5
  steps:
    - Blend the beans, water, miso, garlic and sage, add the wheat gluten and knead for 4 minutes.
    - Shape into a log, wrap in foil and steam for 1 hour, until springy.
    - Toss the potato and carrot with the oil, rosemary and salt and roast at 200°C (400°F) for 20 minutes.
    - Roll the unwrapped joint in the oily tray and roast with them for 25 minutes, until bronzed. Carve thinly.
- title: Glazed lentil and soy mince loaf
  description: A firm, savoury loaf with a tangy top, served with steamed broccoli.
  cuisine: everyday
  meal: dinner
  servings: 4
  minutes: 80
  cover: loaf
  ingredients:
    soya-mince-dry: 150
    water: 300, boiling
    soy-sauce: 28
    lentils-cooked: 420
    rolled-oats: 90
    ground-flaxseed: 28
    onion: 120, grated
    mixed-herbs: 4
    ketchup: 70
    broccoli: 500, in florets
  steps:
    - Soak the soya mince in the water and soy sauce for 8 minutes.
    - Pulse with the lentils, oats, flaxseed, onion and mixed herbs until it holds together, and pack into a lined loaf tin.
    - Spread with the ketchup and bake at 190°C (375°F) for 50 minutes, until the sides pull away.
    - Rest for 12 minutes before slicing, steaming the broccoli for 5 minutes meanwhile.
- title: Beetroot and chickpea cakes with dill potatoes
  description: Crimson, caraway-scented cakes with warm dressed potatoes.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: fritters
  ingredients:
    new-potatoes: 340, halved
    chickpeas-cooked: 260
    beetroot: 180, grated and squeezed
    gram-flour: 30
    caraway-seeds: 2
    salt: 2
    rapeseed-oil: 18
    dill: 10, chopped
    white-wine-vinegar: 12
  steps:
    - Boil the potatoes for 15 minutes.
    - Mash the chickpeas with the beetroot, gram flour, caraway and salt, shape into cakes and fry in two-thirds of the oil over medium heat for 6 minutes a side.
    - Drain the potatoes, shake with the dill, vinegar and remaining oil and serve with the cakes.
- title: Coffee-rubbed tempeh with squash mash
  description: A dark, bittersweet crust on tempeh, set against sweet squash and beans.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    butternut-squash: 480, cubed
    tempeh: 260, in steaks
    butter-beans-cooked: 160
    salt: 2.4
    instant-coffee: 3
    brown-sugar: 8
    chilli-powder: 3
    rapeseed-oil: 12
  steps:
    - Steam the squash with the tempeh on top for 14 minutes, then mash the squash with the beans and half the salt.
    - Crush the coffee with the sugar, chilli powder and remaining salt and pat it onto the damp tempeh.
    - Fry in the oil over medium heat for 3 minutes a side, until a crust forms, and slice over the mash.
- title: Tofu in creamy sun-dried tomato sauce
  description: Golden tofu in a rosy basil sauce, with couscous to soak it up.
  cuisine: everyday
  meal: dinner
  servings: 2
  minutes: 22
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 380, sliced
    olive-oil: 8
    garlic: 10, chopped
    sun-dried-tomatoes: 40, sliced
    soya-cream: 110
    water: 280, boiling
    salt: 2
    couscous-dry: 110
    basil: 12
  steps:
    - Fry the tofu in the oil over medium-high heat for 4 minutes a side, then add the garlic and tomatoes for 1 minute.
    - Pour in the soya cream, salt and half the water and simmer for 6 minutes, until blushing and thick.
    - Meanwhile, soak the couscous in the remaining water for 5 minutes and serve with the tofu and torn basil.
