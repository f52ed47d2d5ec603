- title: Tomato rasam with rice
  description: A thin, peppery Tamil broth of tomato and tamarind poured over soft rice.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    red-lentils-dry: 55
    tomato: 300, crushed by hand
    tamarind-paste: 15
    water: 750
    salt: 2.5
    white-rice-dry: 120
    cumin-seeds: 4
    black-pepper: 2.5
    garlic: 10
    sunflower-oil: 12
    curry-leaves: 2
  steps:
    - Simmer the lentils in the water for 12 minutes, add the tomato, tamarind and salt and cook for 10 minutes more. Boil the rice alongside for 14 minutes and drain.
    - Pound the cumin, pepper and garlic roughly and fry in the oil with the curry leaves for 1 minute.
    - Tip into the broth, take it off the heat as soon as it froths and ladle over the rice.
- title: Palak shorba with crisp chickpeas
  description: A velvety spinach soup warmed with cloves and topped with fried chickpeas.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    rapeseed-oil: 18
    onion: 100, sliced
    garlic: 10, sliced
    cloves: 0.2, ground
    cashews: 30
    water: 550
    spinach: 300
    salt: 2
    chickpeas-cooked: 220, patted dry
    ground-cumin: 2
  steps:
    - Soften the onion and garlic in half the oil for 5 minutes, add the cloves, cashews, water and salt and simmer for 8 minutes.
    - Meanwhile fry the chickpeas in the remaining oil over medium-high heat for 8 minutes, until they rattle, and dust with the cumin.
    - Push the spinach into the broth for 2 minutes, blend smooth and top with the chickpeas.
- title: Kosambari
  description: Karnataka's festival salad of mung dal, cucumber, carrot and coconut.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    mung-dal-dry: 140
    cucumber: 220, finely diced
    carrot: 130, grated
    fresh-coconut: 45, grated
    lemon-juice: 25
    salt: 2
    coconut-oil: 8
    mustard-seeds: 3
    green-chilli: 5, minced
  steps:
    - Boil the mung dal for 10 minutes, so that it keeps a little bite, then cool under the tap and drain well.
    - Combine with the cucumber, carrot and coconut.
    - Pop the mustard seeds and chilli in the oil and pour over. Add the lemon juice and salt only as you serve, to keep it crisp.
- title: Beach sundal with green mango
  description: Chennai's warm chickpea salad with coconut and tart unripe mango.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    coconut-oil: 10
    mustard-seeds: 3
    dried-chillies: 1, broken
    curry-leaves: 2
    chickpeas-cooked: 400
    salt: 2
    fresh-coconut: 35, grated
    mango: 120, unripe, finely diced
  steps:
    - Splutter the mustard seeds, chillies and curry leaves in the oil over medium heat.
    - Add the chickpeas and salt and shake the pan for 3 minutes, until hot and dry.
    - Take off the heat and mix in the coconut and mango.
- title: Chana chaat with guava
  description: A no-cook chickpea salad with guava, tomato and black salt.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    lemon-juice: 25
    black-salt: 1
    ground-cumin: 2
    cayenne: 0.5
    chickpeas-canned: 360, rinsed
    guava: 130, diced
    tomato: 120, diced
    red-onion: 50, minced
    roasted-peanuts: 35
    mint: 8, torn
  steps:
    - Mix the lemon juice, black salt, cumin and cayenne in a large bowl and let the chickpeas sit in it for 5 minutes.
    - Turn through the guava, tomato and onion.
    - Add the peanuts and mint just before eating.
- title: Pithla bhakri
  description: Maharashtrian farmers' garlicky gram flour curry with hand-patted millet bread.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: flatbread
  ingredients:
    groundnut-oil: 16
    mustard-seeds: 2
    garlic: 14, crushed
    green-chilli: 8, crushed
    onion: 90, chopped
    turmeric: 1
    gram-flour: 95
    water: 530
    salt: 2.5
    millet-flour: 130
  steps:
    - Fry the mustard seeds, garlic, chilli and onion in the oil over medium heat for 4 minutes.
    - Whisk the gram flour, turmeric and salt with four-fifths of the water, pour in and stir until thick. Cover and leave on low for 8 minutes.
    - Boil the remaining water, knead it into the millet flour and pat into thin rounds on baking paper.
    - Cook them on a hot dry griddle for 2 minutes a side, until spotted, and serve with the pithla.
- title: Spring onion zunka
  description: Spring onions steamed dry with toasted gram flour into savoury crumbs.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    gram-flour: 100
    groundnut-oil: 22
    cumin-seeds: 2
    spring-onion: 280, sliced
    kashmiri-chilli: 3
    salt: 1.5
    water: 60
    chapati: 100
  steps:
    - Stir the gram flour in a dry pan over medium heat for 3 minutes, until aromatic, and set aside.
    - Fry the cumin and spring onion in the oil for 3 minutes and season with the chilli and salt.
    - Shake in the flour, sprinkle on the water and stir into clumps. Cover on low for 6 minutes, until no longer sticky, and eat with the chapati.
- title: Dal dhokli
  description: Diamonds of spiced wheat dough poached in sweet-sour Gujarati dal.
  cuisine: indian
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    toor-dal-dry: 200
    water: 1700
    wholemeal-flour: 190
    turmeric: 3
    salt: 5
    groundnut-oil: 28
    peanuts: 45
    tamarind-paste: 22
    palm-sugar: 22
    mustard-seeds: 4
    cinnamon: 1
  steps:
    - Knead the flour with half each of the turmeric, salt and oil and enough of the water for a firm dough. Simmer the toor dal in the rest of the water for 35 minutes and whisk smooth.
    - Add the peanuts, tamarind, sugar and remaining turmeric and salt to the dal.
    - Roll the dough thin, cut into diamonds and drop them singly into the boiling dal. Cook for 12 minutes, until silky.
    - Pop the mustard seeds in the remaining oil with the cinnamon and stir in.
- title: Cabbage muthia
  description: Steamed Gujarati cabbage dumplings, sliced and crisped with sesame.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 45
  cover: dumplings
  ingredients:
    white-cabbage: 280, grated
    salt: 2
    wholemeal-flour: 85
    gram-flour: 75
    ginger: 10, grated
    sugar: 6
    lemon-juice: 20
    baking-powder: 2
    sunflower-oil: 20
    sesame-seeds: 18
    mustard-seeds: 3
  steps:
    - Rub the cabbage with the salt until wet, then squeeze in the wholemeal flour, gram flour, ginger, sugar, lemon juice and baking powder to form a dough.
    - Shape into logs 3 cm thick and steam for 20 minutes, until firm. Cool slightly and slice.
    - Crackle the mustard seeds and sesame in the oil and fry the slices over medium heat for 5 minutes, until golden.
- title: Beans paruppu usili
  description: Finely cut green beans tossed with spicy steamed lentil crumble, over rice.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 100
  cover: stir_fry
  ingredients:
    toor-dal-dry: 170
    dried-chillies: 3
    salt: 3.5
    green-beans: 400, finely sliced
    white-rice-dry: 140
    coconut-oil: 28
    mustard-seeds: 3
    curry-leaves: 3
  steps:
    - Soak the toor dal and chillies for 1 hour, drain and grind coarsely with the salt.
    - Steam the paste in flat lumps for 14 minutes, with the beans beside it for the last 6 minutes. Meanwhile boil the rice for 11 minutes.
    - Crumble the cooled dal finely. Pop the mustard seeds and curry leaves in the oil and fry the crumbs for 6 minutes, until lightly crisp.
    - Toss in the beans and serve on the drained rice.
- title: Cabbage thoran with rice
  description: Kerala stir-fried cabbage with crushed coconut, cumin and shallot.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    brown-rice-dry: 130, red if possible
    fresh-coconut: 60, grated
    shallot: 50
    green-chilli: 6
    cumin-seeds: 2
    turmeric: 1
    coconut-oil: 10
    mustard-seeds: 3
    white-cabbage: 400, finely chopped
    salt: 2
  steps:
    - Boil the rice for 25 minutes. Crush the coconut, shallot, chilli, cumin and turmeric in a mortar.
    - Pop the mustard seeds in the oil and stir in the cabbage and salt. Bury the coconut mixture in the middle, cover and cook over medium-low heat for 5 minutes.
    - Uncover and toss on high until dry and still a little crunchy, then serve with the drained rice.
- title: Beetroot poriyal with chana dal
  description: Sweet diced beetroot and nutty split chickpeas with curry leaves and rice.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 45
  cover: stir_fry
  ingredients:
    chana-dal-dry: 80
    white-rice-dry: 100
    sunflower-oil: 12
    dried-chillies: 2
    curry-leaves: 2
    beetroot: 350, finely diced
    water: 100
    salt: 2
    desiccated-coconut: 15
  steps:
    - Boil the chana dal for 35 minutes and the rice, separately, for 11 minutes, then drain both.
    - Fry the chillies and curry leaves in the oil until they darken, add the beetroot, water and salt and cover over medium heat for 14 minutes, until tender.
    - Boil off any liquid, stir in the dal and coconut and spoon beside the rice.
- title: Aloo posto
  description: Bengali potatoes in a mild, nutty poppy seed paste with plain rice.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    poppy-seeds: 60, preferably white
    green-chilli: 10
    water: 280
    mustard-oil: 25
    nigella-seeds: 2
    potato: 500, in small cubes
    salt: 3
    white-rice-dry: 160
  steps:
    - Mill the poppy seeds to a powder, then pound with half the chilli and a little of the water.
    - Fry the nigella and potato in most of the oil over medium heat for 5 minutes without browning.
    - Add the paste, salt and remaining water and chilli, cover and simmer for 14 minutes, until the sauce clings. Boil the rice meanwhile for 11 minutes.
    - Trickle the last of the oil over the potatoes and serve with the rice.
- title: Batata bhaji with chapati
  description: Yellow lunchbox potatoes with green chilli, peas and a squeeze of lime.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    groundnut-oil: 16
    cumin-seeds: 3
    curry-leaves: 2
    green-chilli: 7, chopped
    turmeric: 1.5
    potato-boiled: 380, cubed
    peas: 130
    salt: 1.5
    lime-juice: 15
    chapati: 100
  steps:
    - Fry the cumin, curry leaves and chilli in the oil over medium heat until the chilli blisters, then add the turmeric.
    - Turn the potato, peas and salt through, cover and heat for 6 minutes, until the edges go fuzzy.
    - Sprinkle with the lime juice and pack or serve with the chapati.
- title: Amritsari paneer bhurji
  description: Crumbled paneer in a buttery tomato masala thickened with gram flour.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 20
  cover: skillet
  ingredients:
    butter: 20
    gram-flour: 12
    onion: 140, minced
    ginger: 12, shredded
    tomato: 220, chopped
    kashmiri-chilli: 3
    whole-milk: 90
    paneer: 270, crumbled
    salt: 1.5
    chapati: 160
  steps:
    - Fry the onion and ginger in the butter over medium heat for 5 minutes, then stir in the gram flour until it smells roasted.
    - Add the tomato, chilli and salt and cook for 5 minutes.
    - Pour in the milk, add the paneer and bubble for only 2 minutes, so it stays soft. Eat with hot chapati.
- title: Odia santula with mung dal
  description: Lightly stewed green papaya, pumpkin and aubergine finished with fried garlic.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    mung-dal-dry: 70
    green-papaya: 180, cubed
    pumpkin: 180, cubed
    aubergine: 140, cubed
    water: 450
    salt: 1.5
    mustard-oil: 14
    fennel-seeds: 1
    nigella-seeds: 1
    garlic: 15, smashed
    chapati: 100
  steps:
    - Simmer the mung dal and papaya in the water for 10 minutes, then add the pumpkin, aubergine and salt for 14 minutes more, until all are soft.
    - Fry the fennel, nigella and garlic in the oil over medium heat until the garlic is well browned.
    - Tip the stew into the frying pan, crush lightly and serve with the chapati.
- title: Oying (Arunachal vegetable stew)
  description: An oil-free hill stew of mustard greens, potato and beans, sharp with ginger.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    white-rice-dry: 130
    water: 550
    potato: 260, cubed
    ginger: 20, pounded
    green-chilli: 8, slit
    salt: 2.5
    green-beans: 150, snapped
    mustard-greens: 280, torn
  steps:
    - Boil the potato in the water with the ginger, chilli and salt for 10 minutes, and cook the rice in a separate pan for 12 minutes.
    - Add the beans and mustard greens to the potato and simmer for 7 minutes, until tender.
    - Squash some potato against the pan to cloud the broth and ladle over the drained rice.
- title: Manipuri vegetable eromba
  description: A fiery mash of potato, broad beans and bamboo shoots with fermented soya beans.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    potato: 280, peeled and cubed
    dried-chillies: 3
    broad-beans: 160
    bamboo-shoots: 100, shredded
    white-rice-dry: 120
    natto: 50
    salt: 2
    spring-onion: 30, sliced
    coriander: 10, chopped
  steps:
    - Boil the potato and chillies for 10 minutes, add the broad beans and bamboo shoots for 5 minutes more and drain. Meanwhile boil the rice for 12 minutes.
    - Pound the softened chillies with the natto and salt, then mash in the vegetables, leaving some lumps.
    - Cover with the spring onion and coriander and eat with the rice.
- title: Dai nei iong (Khasi black sesame dal)
  description: Red lentils from Meghalaya, enriched with roasted and ground sesame.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    red-lentils-dry: 180
    water: 750
    white-rice-dry: 140
    sesame-seeds: 50, preferably black
    mustard-oil: 14
    garlic: 12, sliced
    ginger: 15, shredded
    salt: 3.5
  steps:
    - Simmer the lentils in the water for 18 minutes and boil the rice separately for 11 minutes.
    - Roast the sesame seeds until they crackle and grind to an oily powder.
    - Brown the garlic and ginger in the oil, stir in the sesame, then add the lentils and salt and simmer for 5 minutes, until creamy. Serve over the rice.
- title: Aloo pitika with dal and rice
  description: Assamese mustard-oil mashed potato beside plain red lentils and rice.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: bowl
  ingredients:
    red-lentils-dry: 150
    water: 650
    turmeric: 1.5
    salt: 3.5
    potato: 400, peeled and cubed
    white-rice-dry: 130
    mustard-oil: 20
    red-onion: 70, minced
    green-chilli: 8, minced
    coriander: 10, chopped
  steps:
    - Cook the lentils in the water with the turmeric and half the salt for 20 minutes, until thin and smooth.
    - Meanwhile boil the potato for 15 minutes and the rice for 11 minutes, and drain them.
    - Mash the potato with the oil, onion, chilli, coriander and remaining salt. Roll into a ball for each plate and set beside the rice and dal.
- title: Begun bhaja with masoor dal
  description: Thick fried aubergine rounds with nigella-scented lentils and rice.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: bowl
  ingredients:
    red-lentils-dry: 150
    water: 650
    aubergine: 450, in thick rounds
    turmeric: 3
    cayenne: 1
    sugar: 4
    salt: 3.5
    basmati-rice-dry: 140
    mustard-oil: 38
    nigella-seeds: 2
  steps:
    - Set the lentils to simmer in the water with half the salt for 20 minutes. Score the aubergine and rub with the turmeric, cayenne, sugar and remaining salt.
    - Fry the rounds in the oil over medium heat, covered, for 5 minutes a side, until mahogany and custardy. Meanwhile boil the rice for 10 minutes.
    - Sizzle the nigella in the emptied pan, swill it out with the dal and serve all three together.
- title: Bandhakopir torkari
  description: Bengali cabbage cooked down slowly with potato, peas and ginger.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 40
  cover: stir_fry
  ingredients:
    mustard-oil: 26
    potato: 250, cubed
    bay-leaves: 0.4
    ginger: 18, grated
    ground-cumin: 5
    tomato: 120, chopped
    white-cabbage: 600, finely shredded
    salt: 2
    peas: 160
    garam-masala: 2
    chapati: 160
  steps:
    - Fry the potato and bay in the oil over medium-high heat for 5 minutes, then add the ginger, cumin and tomato for 3 minutes.
    - Pile in the cabbage and salt, cover and cook on medium-low for 20 minutes in its own juice.
    - Add the peas and garam masala and fry uncovered for 5 minutes, until dry and sweet. Serve with the chapati.
- title: Mooli bhurji with makki roti
  description: Punjabi radish and greens stir-fry with rustic maize flatbreads.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: flatbread
  ingredients:
    mustard-oil: 24
    garlic: 10, chopped
    dried-chillies: 2
    daikon: 300, finely diced
    spring-greens: 200, shredded
    salt: 2
    cornmeal: 130, fine
    water: 130, boiling
  steps:
    - Fry the garlic and chillies in half the oil, add the daikon, spring greens and salt and cook over medium heat for 14 minutes, until tender and dry.
    - Meanwhile stir the boiling water into the cornmeal, knead when bearable and press into rounds between sheets of baking paper.
    - Griddle them with the remaining oil for 3 minutes a side, until crisp-edged, and top with the greens.
- title: Kurkuri bhindi with raita and rice
  description: Slivers of okra roasted crisp in gram flour, with cooling cucumber yogurt.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 35
  cover: bowl
  ingredients:
    okra: 320, quartered lengthways
    sunflower-oil: 20
    gram-flour: 40
    kashmiri-chilli: 3
    ground-coriander: 3
    salt: 2
    basmati-rice-dry: 100
    soya-yogurt: 200
    cucumber: 100, grated
  steps:
    - Toss the dry okra in the oil, then in the gram flour, chilli, coriander and most of the salt.
    - Spread out well and roast at 210°C (410°F) for 22 minutes, turning once, until crunchy.
    - Meanwhile boil the rice for 10 minutes. Stir the cucumber and remaining salt into the yogurt and serve both under the okra.
- title: Besan shimla mirch
  description: Green peppers fried with fennel and coated in nutty roasted gram flour.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    gram-flour: 80
    mustard-oil: 22
    fennel-seeds: 3
    green-pepper: 400, in squares
    ground-coriander: 4
    turmeric: 1
    salt: 1.5
    lemon-juice: 20
    chapati: 110
  steps:
    - Dry-fry the gram flour over low heat for 5 minutes, until a shade darker, and remove.
    - Fry the fennel and green pepper in the oil on medium-high for 5 minutes, until blistered, and add the coriander, turmeric and salt.
    - Dust in the flour, add the lemon juice and cover on low for 5 minutes, until it forms a moist crust. Serve with the chapati.
- title: Kothu chapati with egg
  description: Madurai street-style shredded flatbread chopped on the griddle with egg and masala.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 18
  cover: skillet
  ingredients:
    sunflower-oil: 16
    fennel-seeds: 2
    onion: 120, chopped
    curry-leaves: 2
    tomato: 160, chopped
    curry-powder: 6
    egg: 165
    chapati: 160, torn small
    black-pepper: 1.5
  steps:
    - Fry the fennel, onion and curry leaves in the oil over medium-high heat for 4 minutes, then the tomato and curry powder for 3 minutes.
    - Crack in the eggs and, when half set, add the chapati.
    - Chop and turn with two spatulas for 4 minutes, until finely minced and dry, and finish with the pepper.
- title: Mor kuzhambu with okra
  description: A quick Tamil buttermilk and coconut curry with fried okra.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 190
    coconut-oil: 18
    mustard-seeds: 3
    okra: 270, in short lengths
    fresh-coconut: 55
    cumin-seeds: 3
    green-chilli: 8
    gram-flour: 15
    turmeric: 1
    buttermilk: 550
    salt: 2
  steps:
    - Boil the rice for 11 minutes. Pop the mustard seeds in the oil and fry the okra over medium-high heat for 8 minutes, until no longer sticky.
    - Blend the coconut, cumin, chilli, gram flour, turmeric, salt and buttermilk.
    - Pour over the okra and stir on low for 5 minutes, until frothy at the rim but not boiling. Serve with the drained rice.
- title: Tomato saar with rice and peas
  description: A silky Konkan tomato and coconut broth, gently sweet and hot.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    tomato: 500, quartered
    water: 300
    fresh-coconut: 50
    garlic: 6
    palm-sugar: 10
    kashmiri-chilli: 2
    salt: 2.5
    basmati-rice-dry: 110
    peas: 130
    coconut-oil: 8
    cumin-seeds: 3
  steps:
    - Simmer the tomato in the water for 8 minutes, blend with the coconut, garlic, sugar, chilli and salt and sieve.
    - Meanwhile boil the rice for 10 minutes, adding the peas for the last 3 minutes, and drain.
    - Brown the cumin in the oil, pour in the broth and simmer for 5 minutes before ladling over the rice.
- title: Keerai masiyal with rice
  description: Tamil mashed spinach and mung dal with plenty of garlic.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    mung-dal-dry: 100
    water: 400
    garlic: 18, halved
    spinach: 350, chopped
    salt: 1.5
    white-rice-dry: 100
    sesame-oil: 12
    urad-dal-dry: 8
    dried-chillies: 2
  steps:
    - Simmer the mung dal and garlic in the water for 20 minutes, then add the spinach and salt for 4 minutes, uncovered. Meanwhile boil the rice for 11 minutes.
    - Churn the greens with a masher until almost a purée.
    - Fry the urad dal and chillies in the oil until the dal is brown and crunchy, and pour over the greens and rice.
- title: Goan mushroom chilli fry rolls
  description: Vinegary mushrooms, onions and peppers piled into crusty bread.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    coconut-oil: 22
    oyster-mushrooms: 350, torn
    onion: 160, thickly sliced
    green-pepper: 100, sliced
    green-chilli: 8, slit
    turmeric: 1
    black-pepper: 1.5
    cider-vinegar: 18
    ciabatta: 170
  steps:
    - Sear the mushrooms in the oil over high heat for 6 minutes, until their frills are brown.
    - Add the onion, green pepper, chilli, turmeric and black pepper and toss for 4 minutes, keeping some crunch.
    - Splash in the vinegar, let it steam away and stuff into the split, warmed ciabatta.
- title: Bharli vangi with chapati
  description: Small aubergines stuffed with peanut and sesame and braised until soft.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 45
  cover: stuffed
  ingredients:
    roasted-peanuts: 65
    sesame-seeds: 20
    garlic: 10
    garam-masala: 5
    kashmiri-chilli: 3
    palm-sugar: 10
    tamarind-paste: 15
    salt: 2
    aubergine: 550, small
    groundnut-oil: 22
    water: 280
    chapati: 160
  steps:
    - Grind the peanuts, sesame, garlic, garam masala, chilli, sugar, tamarind and salt to a rough paste.
    - Cut a deep cross in each aubergine, leaving the stalk whole, and pack it with paste.
    - Brown in the oil over medium heat for 6 minutes, add the water and any spare paste, cover and simmer for 22 minutes, until a knife meets no resistance. Serve with the chapati.
- title: Papeta par eeda
  description: Parsi eggs steamed on a bed of sliced cumin potatoes.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    sunflower-oil: 18
    cumin-seeds: 3
    onion: 110, sliced
    green-chilli: 6, chopped
    potato: 420, thinly sliced
    water: 60
    salt: 2
    egg: 220
    coriander: 10, chopped
  steps:
    - Soften the cumin, onion and chilli in the oil in a frying pan for 4 minutes.
    - Add the potato, water and salt, cover and cook over medium-low heat for 14 minutes, turning once, until tender.
    - Level the top, break the eggs over and cover for 4 minutes, until the whites set. Strew with coriander.
- title: Mathanga erissery (pumpkin and red beans)
  description: Kerala pumpkin and red beans under a drift of deeply toasted coconut.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    pumpkin: 500, cubed
    turmeric: 2
    water: 300
    salt: 3
    white-rice-dry: 130
    fresh-coconut: 90, grated
    cumin-seeds: 3
    green-chilli: 6
    adzuki-beans-cooked: 330
    coconut-oil: 10
    curry-leaves: 2
  steps:
    - Simmer the pumpkin with the turmeric, water and salt for 12 minutes and crush it. Meanwhile boil the rice for 11 minutes.
    - Grind two-thirds of the coconut with the cumin and chilli, add to the pumpkin with the beans and cook for 5 minutes.
    - Fry the remaining coconut and the curry leaves in the oil until chestnut brown, scatter over and serve with the rice.
- title: Vazhakkai fry with lemon dal
  description: Chilli-crusted green plantain slices with a light, lemony dal.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    mung-dal-dry: 120
    water: 550
    turmeric: 1.5
    salt: 2.5
    lemon-juice: 25
    plantain: 320, green, peeled and sliced
    kashmiri-chilli: 3
    fennel-seeds: 2, ground
    rice-flour: 12
    coconut-oil: 20
  steps:
    - Simmer the mung dal with the water, turmeric and half the salt for 22 minutes, then whisk in the lemon juice.
    - Meanwhile parboil the plantain for 4 minutes, drain and toss with the chilli, fennel, rice flour and remaining salt.
    - Fry in the oil over medium heat for 4 minutes a side, until crusty, and serve with bowls of the dal.
- title: Chilli tofu dry with rice
  description: Crisp tofu tossed Indo-Chinese style with green chillies, onion and soy.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    basmati-rice-dry: 100
    extra-firm-tofu: 300, cubed
    cornflour: 20
    sunflower-oil: 20
    red-onion: 100, in petals
    green-pepper: 120, in squares
    green-chilli: 12, slit
    garlic: 14, minced
    tamari: 16
    ketchup: 20
    white-vinegar: 10
  steps:
    - Boil the rice for 10 minutes. Roll the tofu in the cornflour and fry in the oil over medium-high heat for 8 minutes, until crunchy, then lift out.
    - Turn the heat to high and stir-fry the onion, green pepper, chilli and garlic for 2 minutes.
    - Add the tamari, ketchup and vinegar, toss the tofu back in until glazed and serve with the rice.
- title: Soya chunk sukka
  description: Mangalorean dry-fried soya with roasted coriander, pepper and coconut.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    soya-chunks-dry: 100
    white-rice-dry: 90
    coriander-seeds: 5
    dried-chillies: 3
    black-pepper: 1
    coconut-oil: 14
    onion: 130, sliced
    tamarind-paste: 12
    fresh-coconut: 35, grated
    salt: 2.5
  steps:
    - Boil the soya chunks for 5 minutes, cool, squeeze and halve. Boil the rice for 11 minutes.
    - Meanwhile toast the coriander seeds, chillies and pepper for 2 minutes and grind.
    - Brown the onion and chunks in the oil over medium-high heat for 8 minutes. Add the spice, tamarind, coconut and salt, fry for 3 minutes more and serve with the rice.
- title: Haak with rice and fried paneer
  description: Kashmiri greens in a clear mustard-oil broth with golden paneer.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 120
    mustard-oil: 16
    paneer: 110, sliced
    dried-chillies: 2
    garlic: 10, bruised
    water: 400
    salt: 2
    spring-greens: 380, in large pieces
  steps:
    - Brown the paneer in the oil in a saucepan for 2 minutes a side and remove. Start the rice boiling for 12 minutes.
    - Fry the chillies and garlic in the same oil for 1 minute, then carefully add the water and salt and bring to a fast boil.
    - Push in the spring greens and cook uncovered for 12 minutes, until silky. Serve with their broth over the drained rice and paneer.
- title: Pahadi aloo ke gutke with hemp chutney
  description: Kumaoni coriander-fried potatoes with a lemony toasted hemp seed relish.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    hemp-seeds: 55
    mint: 10
    green-chilli: 4
    lemon-juice: 30
    water: 40
    salt: 2.5
    mustard-oil: 16
    dried-chillies: 2
    ground-coriander: 6
    turmeric: 1.5
    potato-boiled: 520, in wedges
  steps:
    - Toast the hemp seeds for 2 minutes and blend with the mint, green chilli, lemon juice, water and half the salt.
    - Blacken the dried chillies lightly in the oil, add the coriander, turmeric, potato and remaining salt and fry over medium heat for 8 minutes, until crusted.
    - Serve hot with the chutney for dipping.
- title: Masala corn and bean bhel
  description: Charred sweetcorn and black-eyed beans with lime, chilli and crisp flakes.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    sunflower-oil: 12
    sweetcorn: 300
    kashmiri-chilli: 2
    black-salt: 1.5
    black-eyed-beans-cooked: 260
    tomato: 120, diced
    red-onion: 60, diced
    lime-juice: 25
    coriander: 12, chopped
    cornflakes: 25
  steps:
    - Fry the sweetcorn in the oil over high heat for 5 minutes, until it pops and scorches, and season with the chilli and black salt.
    - Mix with the beans, tomato, onion, lime juice and coriander.
    - Crush the cornflakes over each bowl at the table.
- title: Tandoori broccoli malai
  description: Broccoli roasted in cardamom, cream cheese and thick yogurt, with naan.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 25
  cover: tray_bake
  ingredients:
    broccoli: 420, in large florets
    greek-yogurt: 130
    cream-cheese: 50
    ground-almonds: 20
    garlic: 6, crushed
    cardamom: 1, ground
    white-pepper: 1
    naan: 130
  steps:
    - Blanch the broccoli for 1 minute and dry thoroughly.
    - Beat the yogurt, cream cheese, almonds, garlic, cardamom and pepper and massage deep into the florets.
    - Roast at 240°C (475°F) for 13 minutes, until the tips char, warming the naan for the last 2 minutes.
- title: Vegetable seekh kebabs
  description: Grilled skewers of minced soya, potato and mint with an onion salad.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 40
  cover: skewers
  ingredients:
    soya-mince-dry: 75
    potato-boiled: 250, mashed
    carrot: 80, finely grated
    gram-flour: 45
    mint: 10, chopped
    garam-masala: 4
    ginger: 10, grated
    salt: 2.5
    rapeseed-oil: 18
    red-onion: 90, in rings
    lemon-juice: 20
  steps:
    - Soak the soya mince in a just-boiled kettleful for 8 minutes and press it as dry as you can.
    - Knead with the potato, carrot, gram flour, mint, garam masala, ginger and salt and mould along skewers.
    - Brush with the oil and grill on medium-high for 15 minutes, turning, until firm and brown.
    - Serve on the onion tossed in the lemon juice.
- title: Koraishutir kochuri parathas
  description: Bengal's winter green pea breads, cooked on the griddle instead of deep-fried.
  cuisine: indian
  meal: lunch
  servings: 3
  minutes: 45
  cover: flatbread
  ingredients:
    plain-flour: 230
    water: 130
    sunflower-oil: 35
    salt: 3
    peas: 330, thawed
    ginger: 15
    green-chilli: 8
    fennel-seeds: 3
    sugar: 5
  steps:
    - Knead the flour, water, a quarter of the oil and half the salt until smooth, and cover.
    - Grind the peas, ginger, chilli, fennel, sugar and remaining salt, then fry in another quarter of the oil for 8 minutes, until the paste leaves the pan. Cool.
    - Enclose walnut-sized balls of it in the dough, roll out thinly and fry in the remaining oil over medium-high heat for 90 seconds a side, until puffed.
- title: Kothimbir vadi with yogurt
  description: Crisp squares of gram flour packed with fresh coriander and peanuts.
  cuisine: indian
  meal: lunch
  servings: 2
  minutes: 50
  cover: fritters
  ingredients:
    gram-flour: 130
    water: 260
    turmeric: 1
    green-chilli: 7, minced
    salt: 2
    coriander: 90, chopped
    roasted-peanuts: 25, crushed
    groundnut-oil: 20
    soya-yogurt: 160
  steps:
    - Whisk the gram flour, water, turmeric, chilli and salt in a pan and stir over medium-low heat for 8 minutes, until it balls up.
    - Beat in the coriander and peanuts, press 2 cm thick on a lined plate and cool for 25 minutes.
    - Cut into squares, fry in the oil for 3 minutes a side, until crunchy, and serve with the yogurt.
