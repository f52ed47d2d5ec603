- title: Kiribath with lunu miris
  description: Diamonds of coconut milk rice with a raw onion and chilli relish.
  cuisine: sri_lankan
  meal: breakfast
  servings: 4
  minutes: 40
  cover: bars
  ingredients:
    white-rice-dry: 250
    water: 550
    coconut-milk: 300
    salt: 4
    red-onion: 130, chopped
    chilli-flakes: 5
    lime-juice: 22
  steps:
    - Cook the rice in the water, covered, for 14 minutes. Add the coconut milk and two-thirds of the salt and stir over low heat for 8 minutes, until stiff.
    - Press 3 cm thick on a plate, cool for 10 minutes and cut into diamonds.
    - Pound the onion, chilli flakes and remaining salt, add the lime juice and spoon alongside.
- title: Pol roti
  description: Rustic coconut flatbreads with green chilli and onion.
  cuisine: sri_lankan
  meal: breakfast
  servings: 3
  minutes: 30
  cover: flatbread
  ingredients:
    plain-flour: 210
    fresh-coconut: 120, grated
    red-onion: 50, minced
    green-chilli: 7, minced
    curry-leaves: 2, shredded
    salt: 3
    water: 100
  steps:
    - Squeeze the coconut, onion, chilli, curry leaves and salt together, then add the flour and water and knead for 2 minutes.
    - Rest for 10 minutes and pat into rounds 5 mm thick.
    - Cook in a dry pan over medium heat for 3 minutes a side, until dappled dark brown.
- title: Mung ata with coconut
  description: A village breakfast of warm mung beans, grated coconut and crushed shallot.
  cuisine: sri_lankan
  meal: breakfast
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    mung-beans-cooked: 440
    shallot: 50
    red-chilli: 8
    salt: 2
    lime-juice: 12
    fresh-coconut: 60, grated
  steps:
    - Steam the mung beans for 5 minutes, until hot.
    - Crush the shallot, chilli and salt in a mortar and wet with the lime juice.
    - Cover the beans with the coconut and mix in the relish a little at a time as you eat.
- title: Kola kenda
  description: A green herbal rice porridge with coconut milk, sipped with a bite of palm sugar.
  cuisine: sri_lankan
  meal: breakfast
  servings: 2
  minutes: 20
  cover: porridge
  ingredients:
    brown-rice-cooked: 260
    garlic: 4
    water: 500
    salt: 1.5
    watercress: 100
    curry-leaves: 4
    coconut-milk: 130
    palm-sugar: 16, in pieces
  steps:
    - Simmer the rice, garlic and salt in two-thirds of the water for 10 minutes, crushing it as it softens.
    - Blend the watercress and curry leaves with the remaining water and strain into the pan with the coconut milk.
    - Heat for 3 minutes without boiling and serve with the sugar on the side.
- title: Egg hoppers
  description: Crisp, bowl-shaped rice and coconut pancakes with an egg set in the middle.
  cuisine: sri_lankan
  meal: breakfast
  servings: 4
  minutes: 160
  cover: pancakes
  ingredients:
    rice-flour: 190
    dried-yeast: 3
    sugar: 8
    water: 190, warm
    coconut-milk: 200
    salt: 3
    coconut-oil: 8
    egg: 400
    black-pepper: 1
  steps:
    - Whisk the rice flour, yeast, sugar and water and leave for 2 hours, until frothy. Thin with the coconut milk and salt.
    - Wipe a small wok with the oil over medium heat, add a ladleful and swirl it high up the sides.
    - Crack an egg into the centre, cover for 3 minutes, until the white sets and the rim browns, and season with pepper. Repeat.
- title: Vegetable kottu roti
  description: Shredded flatbread clattered on a hot griddle with leeks, cabbage and curry spices.
  cuisine: sri_lankan
  meal: lunch
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    coconut-oil: 15
    firm-tofu: 160, crumbled
    leek: 130, shredded
    white-cabbage: 130, shredded
    carrot: 100, grated
    curry-powder: 8
    chilli-flakes: 2
    chapati: 170, cut in ribbons
    light-coconut-milk: 100
    salt: 1
  steps:
    - Fry the tofu in the oil over high heat for 3 minutes, then the leek, cabbage and carrot for 3 minutes.
    - Add the curry powder, chilli flakes, salt and chapati and moisten with the coconut milk.
    - Chop and toss with a pair of spatulas for 4 minutes, until the bread has drunk it all.
- title: Kadala thel dala
  description: Chickpeas tempered with chilli flakes, onion and chips of coconut.
  cuisine: sri_lankan
  meal: lunch
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    coconut-oil: 14
    fresh-coconut: 35, in chips
    red-onion: 120, sliced
    garlic: 8, sliced
    chilli-flakes: 3
    chickpeas-canned: 450, rinsed
    lime-juice: 12
  steps:
    - Fry the coconut, onion and garlic in the oil over medium-high heat for 5 minutes, until the edges brown.
    - Add the chilli flakes and chickpeas and toss for 5 minutes, until their skins blister. Finish with the lime juice.
- title: String hoppers with kiri hodi
  description: Nests of rice noodles in golden fenugreek coconut gravy with soft tofu.
  cuisine: sri_lankan
  meal: lunch
  servings: 3
  minutes: 20
  cover: noodle_soup
  ingredients:
    shallot: 80, sliced
    fenugreek-seeds: 3
    green-chilli: 8, slit
    turmeric: 2
    water: 250
    salt: 3
    coconut-milk: 300
    soft-tofu: 240, cubed
    rice-noodles-dry: 190, fine
    lime-juice: 20
  steps:
    - Simmer the shallot, fenugreek, chilli, turmeric and salt in the water for 8 minutes.
    - Add the coconut milk and tofu and heat gently for 4 minutes, lifting with a ladle so it does not split. Add the lime juice off the heat.
    - Soak the noodles for 3 minutes in a hot bowlful from the kettle, coil into flat nests and pour the gravy over.
- title: Pol sambol with rice and green beans
  description: Fresh coconut pounded red with chilli and lime, on hot rice.
  cuisine: sri_lankan
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    white-rice-dry: 130
    green-beans: 260
    shallot: 50
    kashmiri-chilli: 4
    salt: 2
    fresh-coconut: 110, finely grated
    tomato: 60, minced
    lime-juice: 22
  steps:
    - Boil the rice for 11 minutes, with the beans steaming above it for the last 6 minutes.
    - Pound the shallot, chilli and salt to a paste, then work in the coconut until evenly orange. Add the tomato and lime juice.
    - Heap on the drained rice beside the beans.
- title: Kale mallung with lentils
  description: Hair-fine greens barely wilted with coconut and lime, tossed with lentils.
  cuisine: sri_lankan
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    kale: 220, very finely shredded
    fresh-coconut: 65, grated
    shallot: 50, minced
    green-chilli: 6, minced
    turmeric: 1
    salt: 2
    lentils-cooked: 380
    lime-juice: 20
  steps:
    - Massage the kale with the coconut, shallot, chilli, turmeric and salt.
    - Stir in a dry pan over medium heat for 3 minutes, until bright and just limp.
    - Add the lentils for 2 minutes to warm and season with the lime juice.
- title: Elawalu roti
  description: Triangular griddled parcels of peppery potato and leek.
  cuisine: sri_lankan
  meal: lunch
  servings: 4
  minutes: 100
  cover: dumplings
  ingredients:
    plain-flour: 270
    water: 160
    salt: 5
    sunflower-oil: 40
    leek: 200, finely sliced
    carrot: 130, grated
    curry-powder: 7
    black-pepper: 3
    potato-boiled: 400, crushed
  steps:
    - Knead the flour, water and half the salt, divide into egg-sized balls and rest for 1 hour, coated in two-thirds of the oil.
    - Soften the leek and carrot in the remaining oil and mix in the curry powder, pepper, potato and remaining salt.
    - Stretch each ball until translucent, add filling and fold over and over into a triangle.
    - Griddle over medium heat for 3 minutes a face, then stand on each edge to brown.
- title: Ala thel dala with chickpeas
  description: Devilled potatoes fried with sweet onions and a great deal of chilli.
  cuisine: sri_lankan
  meal: lunch
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    coconut-oil: 22
    onion: 180, sliced
    curry-leaves: 3
    cinnamon: 0.5
    chilli-flakes: 4
    potato-boiled: 400, in chunks
    chickpeas-cooked: 180
    salt: 2.5
  steps:
    - Fry the onion, curry leaves and cinnamon in the oil over medium heat for 8 minutes, until golden.
    - Add the chilli flakes for a few seconds, then the potato, chickpeas and salt.
    - Turn for 7 minutes, until red-flecked and crusty.
- title: Kaha bath with cashews and peas
  description: Festive yellow rice cooked in coconut milk with lemongrass.
  cuisine: sri_lankan
  meal: lunch
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    coconut-oil: 10
    cashews: 50
    shallot: 80, sliced
    basmati-rice-dry: 200, rinsed
    lemongrass: 12, bruised
    turmeric: 2
    light-coconut-milk: 220
    water: 200
    salt: 3
    peas: 200
  steps:
    - Brown the cashews and shallot in the oil and lift them out.
    - Put the rice, lemongrass, turmeric, coconut milk, water and salt in the pan, cover and cook on low for 13 minutes.
    - Add the peas, leave covered for 6 minutes, remove the lemongrass and fork in the nuts and shallot.
- title: Seeni sambol and egg sandwich
  description: Sticky, spiced tamarind onions with sliced egg in soft bread.
  cuisine: sri_lankan
  meal: lunch
  servings: 2
  minutes: 30
  cover: sandwich
  ingredients:
    coconut-oil: 14
    red-onion: 280, thinly sliced
    cardamom: 0.5, ground
    chilli-flakes: 2
    tamarind-paste: 12
    sugar: 10
    white-bread: 150, sliced
    egg-boiled: 150, sliced
  steps:
    - Cook the onion in the oil over medium heat for 18 minutes, until shrunken and brown.
    - Add the cardamom, chilli flakes, tamarind and sugar and stir for 4 minutes, until sticky.
    - Spread thickly on half the bread, add the egg and close.
- title: String hopper biryani
  description: Broken rice noodles stir-fried with leek, carrot, cashews and sultanas.
  cuisine: sri_lankan
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    rice-noodles-dry: 130, fine
    vegan-butter: 20
    cashews: 35
    sultanas: 20
    leek: 130, shredded
    carrot: 120, grated
    cardamom: 0.6, ground
    turmeric: 1
    salt: 1.5
  steps:
    - Scald the noodles for 3 minutes, drain and snip into short lengths.
    - Fry the cashews and sultanas in the vegan butter for 2 minutes, then the leek, carrot, cardamom, turmeric and salt for 4 minutes.
    - Toss in the noodles over high heat until dry, loose and yellow.
- title: Sri Lankan parippu
  description: Red lentils in coconut milk with cinnamon and a tangle of fried onion.
  cuisine: sri_lankan
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    red-lentils-dry: 280
    water: 700
    turmeric: 3
    cinnamon: 1.5
    coconut-milk: 250
    salt: 5
    white-rice-dry: 220
    coconut-oil: 16
    red-onion: 120, sliced
    mustard-seeds: 3
    chilli-flakes: 3
  steps:
    - Simmer the lentils with the water, turmeric and cinnamon for 13 minutes, then with the coconut milk and salt for 6 minutes.
    - Meanwhile boil the rice for 11 minutes. Fry the mustard seeds and onion in the oil until well browned and add the chilli flakes.
    - Stir half the onion into the lentils, put the rest on top and serve with the rice.
- title: Kaju maluwa (cashew curry)
  description: Soaked cashews simmered until tender with peas in a mild coconut sauce.
  cuisine: sri_lankan
  meal: dinner
  servings: 4
  minutes: 100
  cover: curry_rice
  ingredients:
    cashews: 220
    onion: 120, chopped
    lemongrass: 12, bruised
    curry-powder: 8
    water: 350
    salt: 4.5
    light-coconut-milk: 300
    peas: 250
    white-rice-dry: 220
  steps:
    - Cover the cashews from a hot kettle, soak for 1 hour and drain.
    - Simmer them with the onion, lemongrass, curry powder, water and salt for 25 minutes, until they squash like beans. Meanwhile boil the rice for 11 minutes and drain.
    - Add the coconut milk and peas and reduce for 8 minutes. Serve with the rice.
- title: Sri Lankan beetroot curry
  description: Beetroot matchsticks in a magenta coconut gravy, over rice and lentils.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    brown-rice-dry: 160
    lentils-dry: 100
    coconut-oil: 14
    onion: 110, sliced
    curry-leaves: 3
    beetroot: 500, in matchsticks
    ground-coriander: 5
    cayenne: 1.5
    white-vinegar: 10
    light-coconut-milk: 330
    salt: 3
  steps:
    - Boil the rice and lentils together for 25 minutes.
    - Meanwhile soften the onion and curry leaves in the oil, then stir-fry the beetroot with the coriander, cayenne and vinegar for 3 minutes.
    - Add the coconut milk and salt and simmer, half covered, for 17 minutes, until tender. Serve on the drained rice and lentils.
- title: Wattakka kalu pol
  description: Pumpkin curry darkened and thickened with toasted coconut and rice.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    white-rice-dry: 200
    desiccated-coconut: 40
    mustard-seeds: 4
    garlic: 12
    water: 330
    pumpkin: 700, in chunks
    curry-powder: 8
    salt: 3.5
    coconut-milk: 160
  steps:
    - Toast a tenth of the rice with the coconut until dark brown, then grind with the mustard seeds, garlic and a splash of the water.
    - Simmer the pumpkin with the curry powder, salt and remaining water for 12 minutes. Boil the rest of the rice for 11 minutes.
    - Add the paste and coconut milk to the pumpkin and cook for 8 minutes more.
- title: Wambatu moju with chickpea rice
  description: Caramelised aubergine in a sweet mustard pickle with whole shallots.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 50
  cover: curry_rice
  ingredients:
    aubergine: 700, in fingers
    shallot: 150, small
    green-chilli: 18, slit
    sunflower-oil: 42
    salt: 3
    cider-vinegar: 45
    sugar: 25
    mustard-powder: 5
    basmati-rice-dry: 160
    chickpeas-cooked: 260
  steps:
    - Toss the aubergine, shallots and chilli with the oil and salt and roast at 220°C (425°F) for 32 minutes, until dark and shrivelled.
    - Boil the vinegar, sugar and mustard powder for 1 minute, fold in the vegetables and leave for 10 minutes.
    - Meanwhile boil the rice for 10 minutes, adding the chickpeas at the end, and top with the pickle.
- title: Soya meat black curry
  description: Soya chunks in a dark gravy of deeply roasted spices and tamarind.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    soya-chunks-dry: 150
    curry-powder: 14
    black-pepper: 2
    coconut-oil: 22
    onion: 150, sliced
    lemongrass: 10, bruised
    tamarind-paste: 18
    light-coconut-milk: 300
    salt: 3.5
    white-rice-dry: 170
  steps:
    - Boil the soya chunks for 4 minutes and press dry. Roast the curry powder and pepper in a dry pan over low heat until the shade of dark wood.
    - Fry the onion, lemongrass and chunks in the oil for 7 minutes, then add the roasted spice, tamarind, coconut milk and salt.
    - Simmer for 12 minutes. Meanwhile boil the rice for 11 minutes, drain and serve together.
- title: Bonchi curry with potatoes
  description: Green beans and potato in a pale, fenugreek-scented coconut sauce.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    brown-rice-dry: 170
    potato: 300, cubed
    shallot: 80, sliced
    fenugreek-seeds: 2
    turmeric: 2
    green-chilli: 10, slit
    water: 250
    salt: 3.5
    green-beans: 400, cut on the slant
    coconut-milk: 240
  steps:
    - Boil the rice for 25 minutes.
    - Meanwhile simmer the potato, shallot, fenugreek, turmeric, chilli and salt in the water for 10 minutes.
    - Add the beans and coconut milk and cook uncovered for 10 minutes, until the potato's edges thicken the sauce. Serve on the drained rice.
- title: Devilled tofu
  description: Crisp tofu with chunky onion and peppers in a hot, sweet tomato glaze.
  cuisine: sri_lankan
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    firm-tofu: 340, cubed
    coconut-oil: 18
    onion: 130, in chunks
    yellow-pepper: 130, in chunks
    leek: 70, thickly sliced
    chilli-flakes: 4
    tomato: 130, in wedges
    ketchup: 40
    tamari: 12
  steps:
    - Boil the rice for 11 minutes. Fry the tofu in the oil over high heat for 8 minutes, until chewy and gold.
    - Add the onion, pepper and leek and toss for 3 minutes.
    - Add the chilli flakes, tomato, ketchup and tamari and cook for 2 minutes, until lacquered. Serve with the rice.
- title: Alu kesel curry
  description: Green plantain simmered in coconut milk, with a quick fry of spinach.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    plantain: 400, green, peeled and cubed
    curry-powder: 8
    cinnamon: 1
    onion: 100, sliced
    light-coconut-milk: 420
    salt: 3
    white-rice-dry: 140
    coconut-oil: 12
    garlic: 10, sliced
    spinach: 300
  steps:
    - Put the plantain, curry powder, cinnamon, onion, coconut milk and salt in a pan and simmer, covered, for 20 minutes, until floury.
    - Meanwhile boil the rice for 11 minutes.
    - Fry the garlic in the oil, wilt the spinach in it for 2 minutes and serve the three side by side.
- title: Amba maluwa (green mango curry)
  description: Tart mango wedges stewed sweet and spicy, with mung beans and rice.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    coconut-oil: 12
    mustard-seeds: 3
    onion: 110, sliced
    curry-powder: 9
    mango: 450, unripe, in wedges
    palm-sugar: 20
    light-coconut-milk: 300
    salt: 3.5
    white-rice-dry: 150
    mung-beans-cooked: 300
  steps:
    - Pop the mustard seeds in the oil, brown the onion and toast the curry powder with it for 1 minute.
    - Add the mango, sugar, coconut milk and salt and simmer for 22 minutes, until soft and glazed.
    - Meanwhile boil the rice for 11 minutes, heating the mung beans with it at the end, and serve under the curry.
- title: Bandakka curry with white beans
  description: Sliced okra and beans in a red, lightly soured coconut gravy.
  cuisine: sri_lankan
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 110
    coconut-oil: 14
    okra: 280, sliced on the slant
    red-onion: 90, sliced
    fenugreek-seeds: 1
    kashmiri-chilli: 4
    tomato: 130, chopped
    cannellini-beans-cooked: 220
    light-coconut-milk: 220
    salt: 2.5
  steps:
    - Fry the okra, onion and fenugreek in the oil over high heat for 6 minutes, stirring as little as possible. Boil the rice for 11 minutes.
    - Add the chilli and tomato to the okra, then the beans, coconut milk and salt.
    - Simmer uncovered for 8 minutes and spoon over the rice.
- title: Mushroom ambul thiyal
  description: The south coast's dry, sour black pepper curry, made with mushrooms and tempeh.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    tamarind-paste: 40
    black-pepper: 5
    garlic: 16
    cinnamon: 1
    salt: 3.5
    portobello-mushrooms: 400, in chunks
    tempeh: 280, cubed
    curry-leaves: 4
    coconut-oil: 16
    water: 150
    white-rice-dry: 180
  steps:
    - Grind the tamarind, pepper, garlic, cinnamon and salt to a black paste and coat the mushrooms and tempeh.
    - Pack in one layer over the curry leaves and oil, add the water, cover and simmer for 15 minutes.
    - Uncover and cook for 12 minutes, until dry and beginning to fry. Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Jaffna aubergine and chickpea kulambu
  description: Fried aubergine in a fiery northern gravy with fennel and tamarind.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    brown-rice-dry: 160
    sesame-oil: 32
    aubergine: 480, in batons
    garlic: 20, halved
    fennel-seeds: 4
    curry-powder: 10
    cayenne: 2
    tamarind-paste: 25
    light-coconut-milk: 320
    chickpeas-cooked: 270
    salt: 3.5
  steps:
    - Boil the rice for 25 minutes. Meanwhile fry the aubergine in the oil over medium-high heat for 10 minutes, until dark, adding the garlic and fennel halfway.
    - Add the curry powder, cayenne, tamarind, coconut milk, chickpeas and salt.
    - Reduce for 14 minutes, until thick and oily at the edges, and serve with the rice.
- title: Manioc curry with coconut sambol
  description: Soft cassava in turmeric coconut milk, topped with chilli coconut.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 45
  cover: stew
  ingredients:
    cassava: 620, peeled, cored and cubed
    light-coconut-milk: 400
    turmeric: 2
    red-onion: 120, minced
    curry-leaves: 3
    salt: 3.5
    peas: 180
    fresh-coconut: 45, grated
    chilli-flakes: 3
    lime-juice: 15
  steps:
    - Boil the cassava without a lid for 25 minutes, until soft right through, and drain.
    - Simmer it with the coconut milk, turmeric, curry leaves, salt and most of the onion for 10 minutes, adding the peas for the last 3 minutes.
    - Rub the grated coconut with the chilli flakes, lime juice and remaining onion and scatter over.
- title: Sri Lankan omelette curry
  description: Strips of onion omelette soaked in a spiced coconut gravy.
  cuisine: sri_lankan
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 120
    egg: 220
    shallot: 100, minced
    salt: 2
    coconut-oil: 12
    curry-leaves: 2
    tomato: 110, chopped
    curry-powder: 7
    light-coconut-milk: 260
  steps:
    - Boil the rice for 11 minutes. Beat the eggs with half the shallot and salt, cook as a firm omelette in half the oil for 4 minutes, roll up and slice thickly.
    - Fry the remaining shallot, curry leaves, tomato and curry powder in the rest of the oil for 5 minutes.
    - Add the coconut milk, remaining salt and omelette, simmer for 5 minutes and serve on the rice.
- title: Vegetable lamprais parcels
  description: Spiced rice, soya curry and sweet aubergine baked together in a packet.
  cuisine: sri_lankan
  meal: dinner
  servings: 4
  minutes: 75
  cover: bowl
  ingredients:
    aubergine: 450, diced
    red-onion: 250, sliced
    coconut-oil: 38, melted
    tamarind-paste: 20
    sugar: 12
    white-rice-dry: 260
    vegetable-stock: 500
    cardamom: 1.5
    soya-chunks-dry: 120
    curry-powder: 14
    coconut-milk: 260
    salt: 2
  steps:
    - Roast the aubergine and onion in the oil at 200°C (400°F) for 30 minutes and toss with the tamarind and sugar.
    - Meanwhile cook the rice in the stock with the cardamom, covered, for 14 minutes.
    - Boil the soya chunks for 5 minutes, squeeze, then simmer with the curry powder, coconut milk and salt for 10 minutes.
    - Wrap a mound of each in one baking-paper parcel per serving and bake for 18 minutes.
- title: Gowa mallung with fried tempeh
  description: Mustardy shredded cabbage and coconut with chilli-fried tempeh and rice.
  cuisine: sri_lankan
  meal: dinner
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    white-rice-dry: 110
    tempeh: 220, sliced
    kashmiri-chilli: 3
    lime-juice: 18
    salt: 2.5
    coconut-oil: 16
    savoy-cabbage: 300, finely shredded
    desiccated-coconut: 22
    mustard-powder: 2
    turmeric: 1
  steps:
    - Boil the rice for 11 minutes. Meanwhile rub the tempeh with the chilli, lime juice and half the salt and fry in the oil for 3 minutes a side.
    - Lift it out and add the still-wet cabbage, coconut, mustard powder, turmeric and remaining salt. Stir over medium heat for 4 minutes.
    - Arrange both on the drained rice.
- title: Pipinna curry with split peas
  description: Cucumber cooked until translucent in a delicate mustard and coconut sauce.
  cuisine: sri_lankan
  meal: dinner
  servings: 2
  minutes: 22
  cover: curry_rice
  ingredients:
    basmati-rice-dry: 110
    cucumber: 420, peeled, deseeded and chunked
    shallot: 60, sliced
    green-chilli: 8, slit
    turmeric: 1
    coconut-milk: 190
    salt: 2.5
    split-peas-cooked: 240
    mustard-powder: 3
  steps:
    - Simmer the cucumber, shallot, chilli, turmeric, coconut milk and salt, covered, for 10 minutes. Meanwhile boil the rice for 10 minutes.
    - Stir in the split peas and mustard powder and cook uncovered for 5 minutes, until lightly thickened.
    - Ladle over the drained rice.
- title: Nelum ala curry
  description: Lacy lotus root slices in a roasted-spice coconut curry.
  cuisine: sri_lankan
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    coconut-oil: 15
    onion: 120, chopped
    ginger: 12, minced
    curry-powder: 12
    lotus-root: 480, thinly sliced
    tomato: 130, chopped
    water: 300
    salt: 3
    coconut-milk: 190
    brown-rice-dry: 180
  steps:
    - Fry the onion and ginger in the oil for 5 minutes, then the curry powder until it darkens.
    - Add the lotus root, tomato, water and salt, cover and simmer for 25 minutes. Meanwhile boil the rice for 25 minutes and drain.
    - Pour the coconut milk into the curry and reduce for 8 minutes; the root will keep a pleasant crunch. Serve with the rice.
- title: Watalappan
  description: A dark, steamed coconut custard with palm sugar, cardamom and nutmeg.
  cuisine: sri_lankan
  meal: snack
  servings: 6
  minutes: 170
  cover: pudding
  ingredients:
    palm-sugar: 150, grated
    coconut-milk: 300
    egg: 250
    cardamom: 1, ground
    nutmeg: 0.5
    cashews: 25, toasted
  steps:
    - Melt the sugar in the coconut milk over low heat and cool to lukewarm.
    - Stir in the beaten eggs, cardamom and nutmeg, strain into cups and cover with foil.
    - Steam gently for 30 minutes, until just set. Chill for 2 hours and top with the cashews.
- title: Pani pol pancakes
  description: Thin yellow pancakes rolled round treacly spiced coconut.
  cuisine: sri_lankan
  meal: snack
  servings: 6
  minutes: 30
  cover: wrap
  ingredients:
    palm-sugar: 85
    water: 130
    fresh-coconut: 130, grated
    cloves: 0.2, ground
    plain-flour: 150
    turmeric: 0.5
    light-coconut-milk: 220
    coconut-oil: 8
  steps:
    - Melt the sugar in a third of the water, add the grated coconut and cloves and cook for 4 minutes, until sticky.
    - Whisk the flour, turmeric, coconut milk and remaining water and fry small, thin pancakes in the oil over medium heat, 1 minute a side.
    - Put a line of filling on each, fold in the ends and roll.
- title: Aggala
  description: Toasted rice and coconut balls with a surprising kick of black pepper.
  cuisine: sri_lankan
  meal: snack
  servings: 8
  minutes: 30
  cover: bites
  ingredients:
    rice-flour: 170
    desiccated-coconut: 55
    palm-sugar: 130
    water: 130
    black-pepper: 1
    salt: 1
  steps:
    - Toast the rice flour over medium-low heat for 10 minutes, until sandy brown, adding the coconut for the last 2 minutes. Save a spoonful.
    - Boil the sugar and water for 3 minutes and stir in the flour, pepper and salt.
    - Roll into balls while warm and dust with the saved flour.
- title: Sri Lankan avocado cream
  description: Ripe avocado whipped with palm sugar and lime, as served at roadside juice bars.
  cuisine: sri_lankan
  meal: snack
  servings: 2
  minutes: 5
  cover: pudding
  ingredients:
    avocado: 200, chilled
    light-coconut-milk: 100
    palm-sugar: 28, grated
    lime-juice: 10
  steps:
    - Blend the avocado, coconut milk, lime juice and most of the sugar until it stands in soft peaks.
    - Spoon into glasses and let the remaining sugar dissolve on top.
