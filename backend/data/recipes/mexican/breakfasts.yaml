- title: Huevos rancheros
  description: Fried eggs on soft corn tortillas under a hot tomato and jalapeño sauce.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    tomato: 300, chopped
    onion: 60, chopped
    jalapeno: 15
    salt: 1
    rapeseed-oil: 15
    refried-beans: 160
    corn-tortilla: 100
    egg: 200
    coriander: 6, chopped
  steps:
    - Pulse the tomato, onion, jalapeño and salt to a coarse sauce and simmer it over medium heat for 8 minutes, until brick red. Warm the refried beans in a second pan.
    - Heat the oil in a frying pan over medium-high heat and fry the tortillas for 15 seconds a side, so that they stay pliable.
    - Crack the eggs into the same pan and fry for 3 minutes, until the whites are set and lacy.
    - Slide an egg on to each tortilla, spoon the sauce around the yolk and serve with the beans and coriander.
- title: Chilaquiles rojos with black beans
  description: Oven-crisped tortilla wedges tossed in ancho sauce until half soft and half crunchy.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    corn-tortilla: 140, cut into wedges
    rapeseed-oil: 12
    ancho-chillies: 12, deseeded
    tomatoes-canned: 300
    garlic: 6
    salt: 1.5
    black-beans-cooked: 200
    avocado: 70, sliced
    red-onion: 30, cut into rings
  steps:
    - Toss the tortillas with the oil and bake at 200°C (400°F) for 12 minutes, until they snap.
    - Meanwhile, soak the ancho chillies in boiling water for 10 minutes, drain and blend with the tomatoes, garlic and salt.
    - Simmer the sauce with the black beans in a wide pan over medium heat for 6 minutes, until darkened.
    - Fold in the tortillas for just 30 seconds and serve at once under the avocado and red onion.
- title: Chilaquiles verdes with fried eggs
  description: Tortilla chips in sharp tomatillo salsa with a runny egg and crumbled cheese.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    tomatillo: 350, husked
    green-chilli: 12
    garlic: 5
    coriander: 15
    salt: 1
    sunflower-oil: 10
    egg: 100
    tortilla-chips: 90
    queso-fresco: 40
    soured-cream: 30
  steps:
    - Boil the tomatillos, chilli and garlic for 7 minutes, until olive green. Drain and blend with the coriander and salt.
    - Pour the salsa into half the oil in a hot pan and let it splutter over medium heat for 4 minutes.
    - Fry the eggs separately in the remaining oil for 3 minutes, until only the yolks wobble.
    - Turn the tortilla chips through the salsa, pile on to plates and top with the eggs, crumbled queso fresco and soured cream.
- title: Molletes with pico de gallo
  description: Crusty bread grilled with beans and cheese, then heaped with fresh tomato salsa.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    baguette: 130, split lengthways
    pinto-beans-cooked: 200
    water: 50
    gouda: 50, grated
    tomato: 150, diced
    onion: 30, finely chopped
    jalapeno: 10, finely chopped
    coriander: 6, chopped
    lime-juice: 10
  steps:
    - Mix the tomato, onion, jalapeño, coriander and lime juice and leave the juices to run.
    - Mash the beans with the water in a small pan over medium heat for 3 minutes, until spreadable.
    - Toast the cut sides of the baguette until golden, spread thickly with beans and cover with the gouda.
    - Grill on high for 3 minutes, until bubbling, and spoon the salsa over the top.
- title: Tex-Mex tofu migas
  description: Crisp tortilla strips scrambled with tofu, tomato and green chilli, as served in Austin.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    corn-tortilla: 80, cut into strips
    rapeseed-oil: 15
    onion: 70, diced
    jalapeno: 20, sliced
    firm-tofu: 300
    turmeric: 1
    black-salt: 2
    tomato: 120, diced
    nutritional-yeast: 10
    coriander: 8, chopped
  steps:
    - Fry the tortilla strips in the oil over medium-high heat for 4 minutes, until golden and stiff, then lift them out.
    - Soften the onion and jalapeño in the pan for 3 minutes. Crumble in the tofu, add the turmeric and cook for 4 minutes, until it stops steaming.
    - Stir in the tomato, nutritional yeast and black salt for 1 minute.
    - Return the strips at the last moment and shower with the coriander.
- title: Potato and tempeh chorizo breakfast tacos
  description: Crumbled tempeh fried with paprika and vinegar until it stains the potatoes red.
  cuisine: mexican
  meal: breakfast
  servings: 3
  minutes: 25
  cover: tacos
  ingredients:
    potato: 300, cut into small dice
    tempeh: 220, crumbled
    smoked-paprika: 6
    dried-oregano: 1
    garlic: 8, crushed
    cider-vinegar: 20
    salt: 2
    rapeseed-oil: 20
    corn-tortilla: 150
    salsa: 75
  steps:
    - Boil the potato for 5 minutes, until barely tender, and drain well.
    - Rub the tempeh with the paprika, oregano, garlic, vinegar and salt until evenly red.
    - Fry the potato in the oil over medium-high heat for 5 minutes, then add the tempeh and fry for 6 minutes more, until both have crusty edges.
    - Warm the tortillas in a dry pan, fill and top with the salsa.
- title: Pinto bean and potato breakfast burritos
  description: Northern-style burritos of soft fried potato, poblano and creamy crushed beans.
  cuisine: mexican
  meal: breakfast
  servings: 4
  minutes: 25
  cover: wrap
  ingredients:
    potato: 400, finely diced
    poblano: 120, diced
    onion: 100, diced
    sunflower-oil: 25
    salt: 2
    pinto-beans-cooked: 400
    ground-cumin: 3
    water: 80
    flour-tortilla: 240
  steps:
    - Fry the potato, poblano and onion in the oil with the salt, covered, over medium heat for 14 minutes, turning now and then until tender and browned.
    - Heat the beans with the cumin and water for 4 minutes, crushing about half of them.
    - Spread the beans down the tortillas, add the potatoes and roll up tightly.
    - Toast seam down in the empty pan for 1 minute to seal.
- title: Enfrijoladas (tortillas in black bean sauce)
  description: Warm tortillas dipped in a silky, smoky bean sauce and folded on the plate.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 20
  cover: tacos
  ingredients:
    onion: 80, sliced
    garlic: 6, sliced
    rapeseed-oil: 10
    black-beans-cooked: 300
    chipotle-paste: 12
    water: 250
    salt: 1.5
    corn-tortilla: 150
    radish: 40, sliced
    pumpkin-seeds: 15
  steps:
    - Brown the onion and garlic in the oil over medium heat for 6 minutes.
    - Blend them with the beans, chipotle paste, water and salt, return to the pan and simmer for 4 minutes, until the sauce coats a spoon.
    - Soften the tortillas in a hot dry pan, drag each through the sauce and fold into quarters.
    - Pour over what sauce is left and scatter with the radish and pumpkin seeds.
- title: Entomatadas with tofu queso fresco
  description: Folded tortillas bathed in mild tomato sauce around a tangy tofu crumble.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 25
  cover: tacos
  ingredients:
    tomato: 450
    garlic: 5
    onion: 60, finely chopped
    salt: 2
    olive-oil: 12
    extra-firm-tofu: 200
    lime-juice: 15
    nutritional-yeast: 6
    dried-oregano: 1
    corn-tortilla: 150
  steps:
    - Boil the tomatoes and garlic for 6 minutes, until the skins split. Drain and blend with half the onion and half the salt.
    - Fry the sauce in the oil over medium heat for 8 minutes, until it turns from pink to red.
    - Crumble the tofu finely with the lime juice, nutritional yeast, oregano and remaining onion and salt.
    - Warm the tortillas, dip them in the sauce and fold around most of the tofu. Cover with the remaining sauce and crumble.
- title: Huevos motuleños
  description: Yucatán's stack of tortilla, black beans and fried egg with peas and sweet plantain.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    passata: 200
    scotch-bonnet: 4, in one piece
    peas: 60
    salt: 1.5
    plantain: 130, very ripe, sliced
    rapeseed-oil: 18
    corn-tortilla: 50
    egg: 100
    black-beans-cooked: 160, mashed
    queso-fresco: 30
  steps:
    - Simmer the passata, scotch bonnet, peas and salt over low heat for 10 minutes, then remove the scotch bonnet.
    - Fry the plantain in half the oil over medium heat for 2 minutes a side, until caramelised, and set aside.
    - Crisp the tortillas in the remaining oil, lift them out and fry the eggs for 3 minutes, warming the beans at the side of the pan.
    - Stack the tortillas with beans, eggs and sauce, crumble on the queso fresco and ring with the plantain.
- title: Ejotes con huevo (green beans with egg)
  description: A homely scramble that is as much green bean as egg, scooped up in tortillas.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    green-beans: 220, cut into short lengths
    onion: 60, diced
    green-chilli: 8, chopped
    sunflower-oil: 10
    egg: 200
    salt: 1.5
    corn-tortilla: 100
  steps:
    - Boil the green beans for 5 minutes, until they lose their squeak, and drain.
    - Fry the onion and chilli in the oil over medium heat for 3 minutes, then add the beans and let them blister for 2 minutes.
    - Beat the eggs with the salt, pour in and fold for 2 minutes, until set in large curds.
    - Heat the tortillas in a dry pan and use them to scoop up the scramble.
- title: Atole de amaranto (warm amaranth drink)
  description: A thick, toasty cinnamon drink that is breakfast in a mug.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 20
  cover: smoothie
  ingredients:
    amaranth-dry: 70
    soya-milk: 550
    water: 200
    cinnamon: 2
    brown-sugar: 28
    vanilla-extract: 3
  steps:
    - Toast the amaranth in a dry saucepan over medium heat for 2 minutes, until it starts to pop, then grind to a flour in a blender.
    - Add the soya milk, water and cinnamon and blend until frothy.
    - Simmer over low heat for 12 minutes, whisking often, until as thick as pouring custard.
    - Dissolve the sugar in it, add the vanilla and pour into mugs.
- title: Gorditas with refried beans
  description: Plump griddled masa pockets split and stuffed with beans and limey cabbage.
  cuisine: mexican
  meal: breakfast
  servings: 3
  minutes: 30
  cover: flatbread
  ingredients:
    masa-harina: 180
    water: 240, warm
    salt: 1
    rapeseed-oil: 12
    refried-beans: 300
    white-cabbage: 100, finely shredded
    lime-juice: 15
    salsa: 45
  steps:
    - Knead the masa harina, water, salt and oil to a dough that does not crack when pressed, and pat into palm-sized discs as thick as a pencil.
    - Cook in a dry heavy pan over medium heat for 5 minutes a side, until speckled and slightly puffed.
    - Meanwhile, heat the refried beans and scrunch the cabbage with the lime juice.
    - Slit each gordita halfway round while hot and fill with beans, cabbage and salsa.
- title: Papas a la mexicana
  description: Potatoes cooked with tomato, onion and green chilli, with black beans on the side.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    potato: 400, diced
    sunflower-oil: 18
    onion: 80, diced
    green-chilli: 12, chopped
    tomato: 200, diced
    salt: 2
    black-beans-cooked: 220
    coriander: 8, chopped
  steps:
    - Fry the potato in the oil over medium-high heat for 8 minutes, until golden in patches.
    - Add the onion and chilli for 3 minutes, then the tomato and salt. Cover and cook over low heat for 8 minutes, until the potato is soft.
    - Push it to one side and heat the beans in the juices for 2 minutes.
    - Serve side by side, sprinkled with the coriander.
- title: Biónico (Guadalajara fruit bowl)
  description: Chopped tropical fruit under sweet vanilla yogurt, toasted oats and coconut.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    rolled-oats: 40
    desiccated-coconut: 15
    soya-yogurt: 300
    agave-syrup: 15
    vanilla-extract: 3
    papaya: 200, diced
    cantaloupe: 150, diced
    strawberries: 120, quartered
    raisins: 20
  steps:
    - Shake the oats and coconut in a dry pan over medium heat for 3 minutes, until biscuit-coloured, and tip out to cool.
    - Whisk the yogurt with the agave syrup and vanilla until pourable.
    - Heap the papaya, cantaloupe and strawberries in bowls, flood with the yogurt and finish with the toasted mixture and raisins.
- title: Camote enmielado (sweet potato in spiced syrup)
  description: Sweet potato simmered in dark cinnamon syrup and eaten in a bowl with cold milk.
  cuisine: mexican
  meal: breakfast
  servings: 4
  minutes: 50
  cover: porridge
  ingredients:
    sweet-potato: 800, scrubbed and thickly sliced
    brown-sugar: 70
    water: 250
    cinnamon: 3
    star-anise: 1
    oat-milk: 600
    pumpkin-seeds: 50
  steps:
    - Bring the sugar, water, cinnamon and star anise to the boil in a wide pan.
    - Lay in the sweet potato, cover and simmer over low heat for 30 minutes, until a knife meets no resistance.
    - Uncover and baste for 10 minutes, until the syrup is thick, then discard the star anise.
    - Spoon into bowls, pour the cold oat milk around and add the pumpkin seeds.
- title: Picadas veracruzanas
  description: Thin masa rounds with pinched rims that hold a pool of avocado salsa verde.
  cuisine: mexican
  meal: breakfast
  servings: 2
  minutes: 25
  cover: flatbread
  ingredients:
    masa-harina: 130
    water: 170, warm
    salt: 2
    tomatillo: 160, husked
    avocado: 80
    green-chilli: 8
    sunflower-oil: 8
    onion: 40, finely chopped
    hemp-seeds: 20
  steps:
    - Blend the raw tomatillos, avocado and chilli with half the salt.
    - Work the masa harina, water and remaining salt into a soft dough and press into rounds twice as thick as a tortilla.
    - Cook on a dry griddle over medium-high heat for 2 minutes a side, cool for a moment and pinch up a rim on each.
    - Return them to the griddle with the oil for 1 minute, fill with the salsa and sprinkle with the onion and hemp seeds.
- title: Plantain molotes with black beans
  description: Little torpedoes of sweet mashed plantain hiding a smoky bean centre.
  cuisine: mexican
  meal: breakfast
  servings: 3
  minutes: 40
  cover: fritters
  ingredients:
    plantain: 450, yellow with black spots, cut into chunks
    masa-harina: 40
    salt: 2
    black-beans-cooked: 220
    chipotle-paste: 10
    rapeseed-oil: 22
    salsa: 75
  steps:
    - Boil the plantain for 12 minutes, until soft. Drain, let it steam dry and mash with the masa harina and half the salt.
    - Crush the beans with the chipotle paste and remaining salt.
    - Flatten egg-sized pieces of dough in damp hands, enclose some beans in each and taper the ends.
    - Fry in the oil over medium heat for 7 minutes, rolling until deep gold all round, and serve with the salsa.
