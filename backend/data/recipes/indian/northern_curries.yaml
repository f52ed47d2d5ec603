- title: Palak paneer
  description: Soft paneer in a bright green spinach sauce with basmati rice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    spinach: 650
    green-chilli: 10
    basmati-rice-dry: 230
    ghee: 22
    onion: 150, minced
    garlic: 18, minced
    ginger: 15, minced
    garam-masala: 4
    salt: 3
    paneer: 360, cubed
    single-cream: 50
  steps:
    - Blanch the spinach for 1 minute, chill under the cold tap and blend, still wet, with the chilli. Boil the rice for 10 minutes.
    - Fry the onion in the ghee over medium heat for 7 minutes, then the garlic, ginger and garam masala for 2 minutes.
    - Add the purée, salt and paneer and simmer for just 4 minutes, to keep the colour. Swirl in the cream and serve with the rice.
- title: Paneer butter masala
  description: Paneer in a satiny tomato and cashew sauce, with naan.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    tomato: 650, chopped
    cashews: 45
    garlic: 14
    ginger: 14
    cardamom: 1
    water: 200
    unsalted-butter: 35
    kashmiri-chilli: 6
    honey: 12
    salt: 2
    paneer: 360, cubed
    naan: 300
  steps:
    - Simmer the tomato, cashews, garlic, ginger and cardamom in the water for 15 minutes, then blend and sieve.
    - Foam the butter with the chilli over low heat, pour in the sauce and add the honey and salt. Cook for 8 minutes, until glossy.
    - Warm the paneer in it for 3 minutes and serve with the heated naan.
- title: Matar paneer
  description: Fried paneer and sweet peas in an everyday Punjabi gravy.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    sunflower-oil: 22
    paneer: 320, cubed
    onion: 180
    ginger: 15
    tomatoes-canned: 300
    ground-coriander: 6
    garam-masala: 4
    peas: 380
    water: 280
    salt: 3.5
    basmati-rice-dry: 220
  steps:
    - Gild the paneer in the oil over medium-high heat and lift it out.
    - Blitz the onion and ginger, fry in the same pan for 7 minutes, then add the tomatoes, coriander and garam masala for 5 minutes. Meanwhile boil the rice for 10 minutes and drain.
    - Add the peas, water, salt and paneer and simmer for 8 minutes. Serve with the rice.
- title: Kadai paneer
  description: Paneer and crunchy peppers in coarsely crushed coriander and red chilli.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: stir_fry
  ingredients:
    coriander-seeds: 10
    dried-chillies: 3
    sunflower-oil: 22
    green-pepper: 240, in squares
    red-onion: 160, in petals
    garlic: 12, minced
    tomato: 330, finely chopped
    salt: 2
    paneer: 280, in batons
    ginger: 12, shredded
    chapati: 180
  steps:
    - Toast the coriander seeds and chillies for 2 minutes and crush roughly.
    - Blister the green pepper and onion in half the oil over high heat and set aside. Cook the garlic, tomato, salt and crushed spice in the rest for 8 minutes, until thick.
    - Toss in the paneer and vegetables for 3 minutes, top with the ginger and serve with the chapati.
- title: Baked malai kofta
  description: Tender paneer and potato dumplings in a pale cardamom cream sauce.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    paneer: 220, grated
    potato-boiled: 300, mashed
    cornflour: 25
    sultanas: 25, chopped
    salt: 4.5
    sunflower-oil: 22
    onion: 250, sliced
    cashews: 60
    water: 450
    cardamom: 1.5, ground
    garam-masala: 3
    single-cream: 90
    basmati-rice-dry: 200
  steps:
    - Knead the paneer, potato, cornflour, sultanas and half the salt, roll into walnut-sized balls and brush with half the oil. Bake at 210°C (410°F) for 22 minutes, until golden.
    - Soften the onion in the remaining oil without colour, add the cashews and water and simmer for 15 minutes. Blend very smooth.
    - Reheat with the cardamom, garam masala, cream and remaining salt while the rice boils for 10 minutes.
    - Pour the sauce over the kofta only at the table.
- title: Tofu tikka masala
  description: Grill-charred tofu in a creamy, smoky tomato sauce.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 600, torn in chunks
    soya-yogurt: 120
    garam-masala: 10
    smoked-paprika: 5
    salt: 4
    rapeseed-oil: 25
    onion: 200, minced
    garlic: 16, crushed
    ginger: 16, grated
    passata: 450
    soya-cream: 140
    basmati-rice-dry: 240
  steps:
    - Coat the tofu in the yogurt with half the garam masala, paprika and salt. Grill on high for 14 minutes, turning, until charred at the tips.
    - Fry the onion in the oil for 9 minutes, add the garlic, ginger and remaining garam masala, paprika and salt, then the passata. Simmer for 12 minutes.
    - Meanwhile boil the rice for 10 minutes. Stir the soya cream and tofu into the sauce and heat through.
- title: Aloo gobi
  description: Dry-cooked cauliflower and potato with ginger, served with chapati and yogurt.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 35
  cover: stir_fry
  ingredients:
    rapeseed-oil: 32
    cumin-seeds: 4
    potato: 400, in small wedges
    cauliflower: 550, in florets
    ginger: 22, shredded
    turmeric: 3
    ground-coriander: 6
    salt: 2
    chapati: 180
    soya-yogurt: 300
  steps:
    - Fry the cumin and potato in the oil over medium-high heat for 5 minutes, then the cauliflower for 5 minutes more, until spotted.
    - Add the ginger, turmeric, coriander and salt, cover and cook on low for 15 minutes, shaking now and then.
    - Uncover and fry until the edges crisp. Serve with the chapati and yogurt.
- title: Baingan bharta
  description: Flame-roasted aubergine mashed with onion, tomato and peas.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: skillet
  ingredients:
    aubergine: 850
    mustard-oil: 32
    onion: 200, chopped
    garlic: 16, chopped
    green-chilli: 10, chopped
    tomato: 280, chopped
    peas: 220
    salt: 2
    coriander: 15, chopped
    chapati: 210
  steps:
    - Prick the aubergines and char over a flame or under a fierce grill for 20 minutes, until collapsed. Peel and chop.
    - Fry the onion, garlic and chilli in the oil for 5 minutes, until just translucent, and add the tomato and salt for 5 minutes more.
    - Stir in the aubergine and peas and fry over medium heat for 8 minutes. Add the coriander and eat with the chapati.
- title: Bhindi do pyaza
  description: Okra with onions added twice, once melted and once crisp, beside a simple dal.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: stir_fry
  ingredients:
    red-lentils-dry: 140
    water: 550
    turmeric: 2
    salt: 2.5
    sunflower-oil: 34
    okra: 450, dried well and halved
    red-onion: 300, half minced and half in petals
    tomato: 150, chopped
    ground-coriander: 6
    cayenne: 1
    chapati: 150
  steps:
    - Simmer the lentils with the water, turmeric and half the salt for 20 minutes.
    - Meanwhile fry the okra and onion petals in two-thirds of the oil over medium-high heat for 9 minutes and remove.
    - Brown the minced onion in the rest, add the tomato, coriander, cayenne and remaining salt for 4 minutes, then return the okra for 3 minutes.
    - Serve with the dal and chapati.
- title: Sarson ka saag with makki roti
  description: Slow-cooked Punjabi mustard greens with maize flatbreads and a knob of butter.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 75
  cover: flatbread
  ingredients:
    mustard-greens: 750, chopped
    spinach: 300
    green-chilli: 12
    water: 650
    salt: 4
    cornmeal: 330, fine
    ghee: 45
    onion: 160, minced
    ginger: 25, minced
    unsalted-butter: 25
  steps:
    - Simmer the mustard greens, spinach, chilli and salt in half the water for 35 minutes. Blend coarsely, add a tenth of the cornmeal and cook for 15 minutes more.
    - Brown the onion and ginger in half the ghee and stir in.
    - Boil the remaining water, knead with the rest of the cornmeal and pat into rounds. Griddle in the remaining ghee for 3 minutes a side.
    - Melt the butter on top of the greens.
- title: Kashmiri dum aloo
  description: Pricked, fried baby potatoes steeped in a scarlet fennel and yogurt sauce.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    new-potatoes: 800
    mustard-oil: 45
    kashmiri-chilli: 10
    water: 350
    soya-yogurt: 400
    fennel-seeds: 8, ground
    ground-ginger: 4
    cloves: 0.4
    salt: 4
    basmati-rice-dry: 220
  steps:
    - Boil the potatoes for 12 minutes, drain and prick right through. Fry in the oil over medium-high heat for 10 minutes, until blistered.
    - Lower the heat, add the chilli stirred into the water, then the yogurt whisked with the fennel, ginger, cloves and salt.
    - Cover tightly and cook on low for 25 minutes, until the sauce has soaked in. Meanwhile boil the rice for 10 minutes to serve.
- title: Navratan korma
  description: Vegetables, pineapple and nuts in a mild Mughlai almond sauce.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    sunflower-oil: 25
    cashews: 35
    onion: 220, sliced
    ginger: 15, chopped
    ground-almonds: 70
    cardamom: 2, ground
    oat-milk: 500
    carrot: 180, diced
    cauliflower: 250, in small florets
    peas: 180
    salt: 4.5
    pineapple: 100, diced
    basmati-rice-dry: 230
  steps:
    - Toast the cashews in the oil and remove. Soften the onion and ginger in it over medium-low heat for 10 minutes, then blend with the almonds, cardamom and oat milk.
    - Simmer the carrot and cauliflower in this sauce with the salt, covered, for 15 minutes, stirring so it does not catch. Meanwhile boil the rice for 10 minutes and drain.
    - Add the peas and pineapple for 3 minutes. Top with the cashews and serve with the rice.
- title: Vegetable jalfrezi
  description: Hot, sharp stir-fried peppers, carrot and chickpeas in a clinging tomato sauce.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    basmati-rice-dry: 180
    rapeseed-oil: 26
    cumin-seeds: 4
    carrot: 150, in thin batons
    onion: 160, sliced
    red-pepper: 260, sliced
    green-chilli: 15, slit
    passata: 250
    garam-masala: 5
    chickpeas-cooked: 280
    salt: 3
    white-vinegar: 12
  steps:
    - Boil the rice for 10 minutes. Stir-fry the cumin and carrot in the oil over high heat for 3 minutes, then the onion, red pepper and chilli for 4 minutes.
    - Add the passata, garam masala, chickpeas and salt and toss for 5 minutes, until the sauce grips the vegetables.
    - Splash in the vinegar and serve at once with the rice.
- title: Mushroom rogan josh
  description: Meaty mushrooms and soya chunks braised in a deep red Kashmiri gravy.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    mustard-oil: 38
    portobello-mushrooms: 550, in thick wedges
    shallot: 200, sliced
    cardamom: 2
    cinnamon: 2
    kashmiri-chilli: 9
    fennel-seeds: 5, ground
    soya-yogurt: 220
    soya-chunks-dry: 110
    water: 550
    salt: 4.5
    basmati-rice-dry: 240
  steps:
    - Sear the mushrooms in half the oil over high heat and set aside. Brown the shallot in the rest with the cardamom and cinnamon for 9 minutes.
    - Add the chilli and fennel, then the yogurt a spoonful at a time, frying each until absorbed.
    - Add the soya chunks, water, salt and mushrooms and simmer for 22 minutes, until red oil floats. Meanwhile boil the rice for 10 minutes and serve together.
- title: Khumb matar
  description: Button mushrooms and peas in a quick cashew and tomato masala.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: stew
  ingredients:
    tomato: 300
    cashews: 45
    garlic: 12
    water: 200
    rapeseed-oil: 24
    onion: 140, minced
    mushrooms: 450, halved
    garam-masala: 5
    peas: 300
    salt: 2
    chapati: 190
  steps:
    - Blend the tomato, cashews, garlic and water until smooth.
    - Fry the onion and mushrooms in the oil over high heat for 8 minutes, until their juice has gone and they brown.
    - Add the garam masala, sauce, peas and salt and simmer for 10 minutes, until it deepens to orange. Serve with the chapati.
- title: Soya keema matar
  description: Richly browned soya mince with peas, cinnamon and mint over rice.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    sunflower-oil: 32
    onion: 220, minced
    ginger: 20, grated
    cinnamon: 2
    curry-powder: 14
    soya-mince-dry: 200
    tomatoes-canned: 400
    water: 500
    salt: 3.5
    peas: 280
    basmati-rice-dry: 220
    mint: 10, chopped
  steps:
    - Brown the onion in the oil over medium-high heat for 8 minutes. Stir in the ginger, cinnamon, curry powder and dry soya mince and toast for 2 minutes.
    - Add the tomatoes, water and salt and simmer for 12 minutes, while the rice boils for 10 minutes.
    - Add the peas and fry until almost dry, then fold in the mint and serve on the rice.
- title: Dhaba egg curry
  description: Blistered boiled eggs in a rustic, spicy onion gravy.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    mustard-oil: 26
    egg-boiled: 330, peeled and slashed
    turmeric: 2
    onion: 220, minced
    garlic: 14, crushed
    tomato: 260, grated
    kashmiri-chilli: 4
    garam-masala: 4
    water: 280
    salt: 2.5
    basmati-rice-dry: 190
  steps:
    - Roll the eggs in the oil and turmeric over medium heat for 3 minutes, until blistered, and lift out.
    - Brown the onion and garlic in the pan for 9 minutes, then fry the tomato, chilli and garam masala for 5 minutes.
    - Add the water, salt and eggs and simmer for 8 minutes. Meanwhile boil the rice for 10 minutes and serve with the curry.
- title: Aloo matar
  description: Potatoes and peas in a thin, cumin-scented tomato broth.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    sunflower-oil: 25
    cumin-seeds: 4
    ginger: 14, grated
    tomato: 300, grated
    turmeric: 2
    kashmiri-chilli: 3
    potato: 480, cubed
    water: 480
    salt: 2.5
    peas: 330
    chapati: 170
  steps:
    - Crackle the cumin in the oil, add the ginger, tomato, turmeric and chilli and fry over medium-high heat for 5 minutes.
    - Add the potato, water and salt, cover and simmer for 15 minutes.
    - Add the peas for 4 minutes, break a few potato pieces into the broth and serve with the chapati.
- title: Lauki kofta curry
  description: Soft bottle gourd and gram flour dumplings in a spiced tomato sauce.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    bottle-gourd: 600, peeled and grated
    gram-flour: 160
    green-chilli: 8, minced
    salt: 4.5
    sunflower-oil: 50, absorbed in frying, plus extra for shallow-frying
    onion: 200, minced
    garlic: 12, crushed
    passata: 300
    garam-masala: 6
    water: 450
    basmati-rice-dry: 230
  steps:
    - Squeeze the gourd, mix with the gram flour, chilli and half the salt and shape into small balls.
    - Shallow-fry in the oil over medium heat for 10 minutes, turning until brown all over, and lift out.
    - Fry the onion and garlic in the same pan for 8 minutes, add the passata, garam masala, water and remaining salt and simmer for 12 minutes.
    - Meanwhile boil the rice for 10 minutes, and give the kofta 4 minutes in the sauce.
- title: Khatta meetha kaddu with chickpeas
  description: Sweet and sour Uttar Pradesh pumpkin with fenugreek seeds and chapati.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    mustard-oil: 25
    fenugreek-seeds: 2
    fennel-seeds: 3
    dried-chillies: 2
    pumpkin: 750, cubed
    water: 120
    salt: 2
    chickpeas-cooked: 330
    palm-sugar: 18
    tamarind-paste: 20
    chapati: 170
  steps:
    - Fry the fenugreek, fennel and chillies in the oil for 20 seconds, no darker than amber.
    - Add the pumpkin, water and salt, cover and cook over medium heat for 15 minutes, until it slumps.
    - Stir in the chickpeas, sugar and tamarind and fry uncovered for 6 minutes, until jammy. Serve with the chapati.
- title: Achari baingan
  description: Aubergine wedges in pickling spices and tangy yogurt, with lentil rice.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 40
  cover: curry_rice
  ingredients:
    lentils-dry: 110
    basmati-rice-dry: 150
    mustard-oil: 38
    aubergine: 600, in wedges
    fennel-seeds: 4
    nigella-seeds: 2
    mustard-seeds: 3
    fenugreek-seeds: 1
    tomato: 260, chopped
    kashmiri-chilli: 4
    salt: 3.5
    soya-yogurt: 150
  steps:
    - Boil the lentils for 15 minutes, add the rice for 10 minutes more and drain.
    - Meanwhile brown the aubergine in most of the oil over medium-high heat for 10 minutes and push aside. Crackle the fennel, nigella, mustard seeds and fenugreek in the rest.
    - Add the tomato, chilli and salt, mix, cover and cook on low for 12 minutes. Fold in the yogurt off the heat and serve on the lentil rice.
- title: Saag aloo with butter beans
  description: Golden potatoes and creamy beans wrapped in garlicky spinach.
  cuisine: indian
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    potato: 420, cubed
    rapeseed-oil: 24
    mustard-seeds: 3
    garlic: 16, sliced
    red-chilli: 8, sliced
    turmeric: 2
    butter-beans-cooked: 280
    spinach: 320
    salt: 2
  steps:
    - Parboil the potato for 7 minutes and drain well.
    - Fry in the oil over medium-high heat for 8 minutes, until crusty, then add the mustard seeds, garlic, chilli and turmeric for 2 minutes.
    - Add the beans, spinach and salt and turn for 5 minutes, until the leaves cling and the pan is dry.
- title: Tofu makhani (butter tofu)
  description: Golden tofu in a dairy-free butter sauce of cashews and tomato.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    basmati-rice-dry: 170
    firm-tofu: 480, cubed and dried
    vegan-butter: 28
    garlic: 12, crushed
    tomato-puree: 90
    kashmiri-chilli: 4
    garam-masala: 5
    cashew-butter: 50
    water: 380
    sugar: 6
    salt: 2.5
  steps:
    - Boil the rice for 10 minutes. Meanwhile fry the tofu in half the vegan butter over medium-high heat for 7 minutes and remove.
    - Melt the rest and cook the garlic, tomato purée, chilli and garam masala for 3 minutes, until brick red.
    - Whisk in the cashew butter, water, sugar and salt, return the tofu and simmer for 6 minutes, until velvety. Serve over the rice.
- title: Gobi musallam
  description: A whole cauliflower roasted under a rich Awadhi almond and tomato masala.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 65
  cover: tray_bake
  ingredients:
    cauliflower: 900, whole
    sunflower-oil: 35
    onion: 220, sliced
    ginger: 18, chopped
    tomato: 320, chopped
    almonds: 80
    garam-masala: 8
    mace: 0.5
    water: 280
    salt: 4.5
    basmati-rice-dry: 220
    peas: 200
  steps:
    - Boil the cauliflower for 7 minutes and drain upside down.
    - Brown the onion in the oil, add the ginger, tomato, almonds, garam masala and mace for 7 minutes, then blend with the water and salt.
    - Coat the cauliflower with half the sauce and roast at 200°C (400°F) for 30 minutes, until a skewer slides in. Simmer the rest for 8 minutes.
    - Meanwhile boil the rice for 10 minutes with the peas, and serve under wedges of cauliflower and sauce.
- title: Seitan chaap masala
  description: Delhi-style seared seitan in a thick, smoky, creamy gravy.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    seitan: 330, thickly sliced
    soya-yogurt: 100
    kashmiri-chilli: 5
    mustard-oil: 26
    onion: 180, minced
    ginger: 14, grated
    tomato: 280, puréed
    garam-masala: 5
    soya-cream: 80
    basmati-rice-dry: 180
  steps:
    - Smear the seitan with the yogurt and chilli and sear in half the oil over high heat for 5 minutes, until blackened in spots. Remove.
    - Fry the onion and ginger in the remaining oil for 7 minutes, add the tomato and garam masala and cook for 6 minutes. Meanwhile boil the rice for 10 minutes.
    - Return the seitan with the soya cream, simmer for 4 minutes and serve with the rice.
- title: Nadru yakhni
  description: Lotus root in a white Kashmiri yogurt sauce with dried mint.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    lotus-root: 400, peeled and sliced
    plain-yogurt: 550
    water: 200
    fennel-seeds: 6, ground
    ground-ginger: 3
    cardamom: 1
    salt: 2.5
    ghee: 24
    dried-mint: 2
    basmati-rice-dry: 190
  steps:
    - Boil the lotus root for 20 minutes, drain and fry in the ghee for 4 minutes.
    - Whisk the yogurt and water in a saucepan and stir constantly over medium heat until boiling. Add the fennel, ginger, cardamom, salt and lotus root and simmer for 12 minutes.
    - Meanwhile boil the rice for 10 minutes and rub the mint over the curry as you serve.
- title: Garhwali kafuli
  description: A mountain spinach gravy thickened with rice flour, with tofu and millet.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    millet-dry: 190
    spinach: 450
    watercress: 100
    green-chilli: 8
    mustard-oil: 26
    firm-tofu: 330, cubed
    garlic: 16, chopped
    cumin-seeds: 3
    rice-flour: 15
    water: 220
    salt: 2.5
  steps:
    - Boil the millet for 15 minutes, drain and cover. Blanch the spinach, watercress and chilli for 2 minutes and chop to a rough paste.
    - Brown the tofu in the oil over medium-high heat, adding the garlic and cumin for the last minute.
    - Add the greens, salt and the rice flour stirred into the water. Simmer for 7 minutes, until thick, and serve on the millet.
- title: Arbi masala with dal
  description: Taro flattened and fried crisp with caraway, served with mung dal.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: bowl
  ingredients:
    taro: 650, small
    mung-dal-dry: 190
    water: 800
    turmeric: 2
    salt: 3.5
    mustard-oil: 32
    caraway-seeds: 2
    ground-coriander: 6
    cayenne: 1.5
    lemon-juice: 25
  steps:
    - Boil the taro for 20 minutes, until completely tender, then peel and press flat. Meanwhile simmer the mung dal with the water, turmeric and half the salt for 25 minutes.
    - Fry the caraway and taro in the oil over medium heat for 5 minutes a side.
    - Sprinkle with the coriander, cayenne, remaining salt and lemon juice, toss for 1 minute and serve with the dal.
- title: Vegetable balti
  description: A fast, high-heat curry of courgette, pepper and chickpeas, scooped up with flatbread.
  cuisine: indian
  meal: dinner
  servings: 2
  minutes: 22
  cover: skillet
  ingredients:
    rapeseed-oil: 22
    onion: 130, chopped
    courgette: 220, in half-moons
    yellow-pepper: 140, chopped
    garlic: 12, crushed
    curry-powder: 9
    tomato: 260, in wedges
    chickpeas-cooked: 260
    water: 100
    salt: 1.5
    coriander: 12, chopped
    chapati: 120
  steps:
    - Fry the onion, courgette and pepper in the oil in a wok over high heat for 5 minutes, letting them catch.
    - Add the garlic and curry powder, then the tomato, chickpeas, water and salt. Boil hard for 7 minutes, until the sauce caramelises round the rim.
    - Throw in the coriander and eat from the pan with the chapati.
- title: Tempeh bhuna
  description: Tempeh fried down with onions and tomato until the masala is dark and dry.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 40
  cover: curry_rice
  ingredients:
    rapeseed-oil: 28
    tempeh: 380, cubed
    onion: 300, finely sliced
    garlic: 15, crushed
    ground-cumin: 5
    ground-coriander: 6
    cayenne: 1.5
    tomato: 320, chopped
    water: 180
    salt: 3.5
    basmati-rice-dry: 170
  steps:
    - Brown the tempeh in half the oil and remove, then fry the onion in the rest over medium heat for 12 minutes.
    - Add the garlic, cumin, coriander, cayenne, tomato and salt. Fry for 12 minutes, adding the water a splash at a time whenever it sticks. Meanwhile boil the rice for 10 minutes and drain.
    - Turn the tempeh in the paste for 5 minutes and serve with the rice.
- title: Bharwa shimla mirch
  description: Peppers baked with a spiced potato, pea and tofu stuffing.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: stuffed
  ingredients:
    sunflower-oil: 30
    cumin-seeds: 3
    onion: 120, minced
    garam-masala: 5
    potato-boiled: 550, crushed
    firm-tofu: 300, crumbled
    peas: 180
    salt: 3.5
    lemon-juice: 20
    green-pepper: 600, small, tops and seeds removed
  steps:
    - Fry the cumin and onion in two-thirds of the oil for 5 minutes. Add the garam masala, potato, tofu, peas and salt, cook for 4 minutes more and add the lemon juice.
    - Pack into the peppers and rub their skins with the remaining oil.
    - Bake upright at 210°C (410°F) for 28 minutes, until wrinkled and browned on top.
- title: Banarasi matar nimona
  description: A winter curry of crushed green peas with fried potato and ginger.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    peas: 550, thawed
    coriander: 30
    ginger: 15
    green-chilli: 8
    mustard-oil: 28
    potato: 250, diced small
    bay-leaves: 0.4
    garam-masala: 4
    water: 500
    salt: 3
    basmati-rice-dry: 170
  steps:
    - Pulse the peas, coriander, ginger and chilli to a coarse paste.
    - Fry the potato and bay in the oil over medium-high heat for 6 minutes, add the paste and garam masala and stir for 6 minutes more, until it dries.
    - Add the water and salt and simmer for 10 minutes. Meanwhile boil the rice for 10 minutes and drain. Serve ladled over it.
- title: Gajar matar with missi roti
  description: Sweet carrots and peas with nutty gram flour and onion flatbreads.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 40
  cover: flatbread
  ingredients:
    gram-flour: 130
    wholemeal-flour: 110
    red-onion: 60, minced
    salt: 3
    water: 125
    mustard-oil: 30
    cumin-seeds: 4
    carrot: 480, diced
    peas: 260
    garam-masala: 3
  steps:
    - Knead the gram flour, wholemeal flour, onion, half the salt and the water into a firm dough and rest it.
    - Sizzle the cumin in half the oil, add the carrot and remaining salt and cover over medium-low heat for 12 minutes. Add the peas and garam masala for 5 minutes more.
    - Roll the dough into thickish rounds and griddle for 2 minutes a side, brushing with the remaining oil.
- title: Tandoori vegetable tray bake
  description: Cauliflower, sweet potato and chickpeas roasted in red spiced yogurt.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 45
  cover: tray_bake
  ingredients:
    soya-yogurt: 300
    mustard-oil: 28
    kashmiri-chilli: 6
    garam-masala: 6
    ginger: 15, grated
    salt: 3
    cauliflower: 450, in florets
    sweet-potato: 480, in chunks
    chickpeas-cooked: 380
    red-onion: 150, in wedges
    mint: 12, chopped
  steps:
    - Mix half the yogurt with the oil, chilli, garam masala, ginger and salt, and coat the cauliflower, sweet potato, chickpeas and onion.
    - Roast in one roomy layer at 220°C (425°F) for 32 minutes, turning once, until charred at the edges.
    - Stir the mint into the remaining yogurt and dollop over the tray.
- title: Tameta nu shaak with gram flour dumplings
  description: Gram flour drops poached in a sweet, hot tomato curry, with millet.
  cuisine: indian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    millet-dry: 170
    groundnut-oil: 28
    cumin-seeds: 3
    garlic: 12, crushed
    tomato: 520, chopped
    kashmiri-chilli: 5
    palm-sugar: 10
    water: 480
    salt: 3.5
    gram-flour: 150
  steps:
    - Boil the millet for 15 minutes and drain. Meanwhile fry the cumin and garlic in two-thirds of the oil, add the tomato, chilli and sugar and cook for 7 minutes.
    - Beat the gram flour with the remaining oil, half the salt and enough of the water for a stiff batter. Add the rest of the water and salt to the pan.
    - Drop in hazelnut-sized blobs, cover and simmer for 12 minutes, until cooked to the centre. Serve on the millet.
- title: Shahi paneer
  description: Paneer in a saffron, melon seed and yogurt sauce fit for a wedding.
  cuisine: indian
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    onion: 240, chopped
    melon-seeds: 35
    almonds: 30, blanched
    ginger: 12
    water: 400
    ghee: 18
    cardamom: 1.5
    plain-yogurt: 130
    saffron: 0.1
    white-pepper: 1
    salt: 4
    paneer: 340, in triangles
    basmati-rice-dry: 220
  steps:
    - Simmer the onion, melon seeds, almonds and ginger in the water for 12 minutes, cool slightly and blend with the yogurt.
    - Warm the cardamom in the ghee, add the sauce, saffron, pepper and salt and stir over low heat for 10 minutes. Meanwhile boil the rice for 11 minutes and drain.
    - Slide in the paneer for 3 minutes, until soft, and serve with the rice.
