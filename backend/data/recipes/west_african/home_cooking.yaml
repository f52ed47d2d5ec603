- title: Akara
  description: Airy black-eyed bean fritters with onion and scotch bonnet.
  cuisine: west_african
  meal: breakfast
  servings: 3
  minutes: 150
  cover: fritters
  ingredients:
    black-eyed-beans-dry: 230
    onion: 100
    scotch-bonnet: 5
    water: 130
    salt: 3
    sunflower-oil: 45, absorbed in frying, plus extra for shallow-frying
  steps:
    - Soak the beans for 2 hours, rub between your palms and float off the skins.
    - Blend with the onion, scotch bonnet and water until smooth, add the salt and whisk for 4 minutes, until light.
    - Shallow-fry spoonfuls in the oil over medium heat for 4 minutes a side, until golden and cooked through.
- title: Hausa koko
  description: Ghana's gingery millet porridge, topped with roasted peanuts.
  cuisine: west_african
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    millet-flour: 90
    water: 700
    ginger: 14, finely grated
    cloves: 0.3, ground
    cayenne: 0.3
    sugar: 28
    lemon-juice: 12
    roasted-peanuts: 40
  steps:
    - Slake the millet flour in a third of the water. Boil the rest with the ginger, cloves and cayenne.
    - Pour in the paste and stir over medium-low heat for 7 minutes, until smooth and drinkable.
    - Add the sugar and lemon juice and top with the peanuts.
- title: Boiled yam with egg sauce
  description: A Nigerian weekend breakfast of floury yam and peppery tomato eggs.
  cuisine: west_african
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    yam: 360, peeled and thickly sliced
    sunflower-oil: 16
    onion: 70, sliced
    tomato: 200, chopped
    scotch-bonnet: 3, minced
    dried-thyme: 0.5
    salt: 1.5
    egg: 165, beaten
  steps:
    - Boil the yam for 18 minutes, until a fork slides through.
    - Meanwhile fry the onion, tomato, scotch bonnet, thyme and salt in the oil over medium heat for 7 minutes.
    - Pour in the eggs, leave for 1 minute, then fold until set and serve with the drained yam.
- title: Tom brown porridge
  description: Roasted cornmeal porridge enriched with peanut butter.
  cuisine: west_african
  meal: breakfast
  servings: 2
  minutes: 20
  cover: porridge
  ingredients:
    cornmeal: 85, fine
    water: 380
    peanut-butter: 30
    soya-milk: 300
    brown-sugar: 20
    nutmeg: 0.3
  steps:
    - Roast the cornmeal in a dry saucepan over medium heat for 6 minutes, until light brown, and cool briefly.
    - Whisk in the water and peanut butter and simmer for 8 minutes, adding half the soya milk as it thickens.
    - Sweeten with the sugar and nutmeg and pour the remaining milk over.
- title: Moi moi
  description: Steamed Nigerian bean puddings, coral-coloured with red pepper.
  cuisine: west_african
  meal: lunch
  servings: 3
  minutes: 190
  cover: pudding
  ingredients:
    black-eyed-beans-dry: 260
    red-pepper: 220
    onion: 120
    scotch-bonnet: 5
    vegetable-stock: 330
    sunflower-oil: 38
    nutmeg: 0.5
    salt: 1.5
  steps:
    - Soak the beans for 2 hours, pulse briefly to split them and rinse away the skins.
    - Blend with the red pepper, onion, scotch bonnet and stock until silky, then add the oil, nutmeg and salt.
    - Pour into ramekins, cover with foil and steam for 45 minutes, until a knife comes out almost clean.
- title: Ndambe sandwich
  description: Dakar's baguette stuffed with spicy tomato-stewed beans.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 22
  cover: sandwich
  ingredients:
    groundnut-oil: 18
    onion: 130, minced
    tomato-puree: 40
    cayenne: 1
    black-eyed-beans-cooked: 280
    water: 140
    white-vinegar: 8
    baguette: 170
  steps:
    - Brown the onion in the oil, add the tomato purée and cayenne and fry for 2 minutes.
    - Add the beans and water and simmer for 10 minutes, until thick enough to stay in a sandwich. Stir in the vinegar.
    - Split the baguette and pack it with the hot beans.
- title: Boli with pepper sauce and groundnuts
  description: Roadside roasted plantain with a rough red pepper relish.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 30
  cover: tray_bake
  ingredients:
    plantain: 440, just ripe, peeled
    red-pepper: 160
    red-onion: 80
    scotch-bonnet: 4
    palm-oil: 14
    salt: 2
    roasted-peanuts: 45
  steps:
    - Grill the whole plantains on medium-high for 20 minutes, turning, until striped with char.
    - Pulse the red pepper, onion and scotch bonnet and fry in the oil with the salt for 10 minutes.
    - Split the plantains, fill with the sauce and serve with the peanuts.
- title: Mushroom pepper soup with yam
  description: A clear, fiery Nigerian broth scented with nutmeg and basil.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    onion: 90
    ginger: 15
    scotch-bonnet: 5
    water: 850
    yam: 480, peeled and cubed
    nutmeg: 0.8
    allspice: 1
    salt: 2.5
    oyster-mushrooms: 320, torn
    groundnut-oil: 10
    basil: 10, shredded
  steps:
    - Pound the onion, ginger and scotch bonnet and boil in the water with the yam, nutmeg, allspice and salt for 15 minutes.
    - Brown the mushrooms in the oil and add to the pot for 8 minutes more.
    - Throw in the basil and serve scalding.
- title: Nigerian fried rice
  description: Party rice cooked with curry powder and thyme, then fried with diced vegetables.
  cuisine: west_african
  meal: lunch
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    white-rice-dry: 220
    vegetable-stock: 420
    curry-powder: 7
    dried-thyme: 1.5
    sunflower-oil: 28
    frozen-mixed-vegetables: 350
    green-pepper: 110, diced
    spring-onion: 60, sliced
    white-pepper: 1
  steps:
    - Cook the rice in the stock with the curry powder and thyme, covered, for 14 minutes, then spread it out.
    - Stir-fry the mixed vegetables and green pepper in the oil over high heat for 5 minutes.
    - Add the rice, spring onion and white pepper and fry for 4 minutes, until the grains jump.
- title: Tofu suya
  description: Skewers crusted in smoky peanut and ginger spice, with raw onion and cabbage.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 30
  cover: skewers
  ingredients:
    roasted-peanuts: 45
    smoked-paprika: 4
    ground-ginger: 3
    cayenne: 1.5
    salt: 2
    extra-firm-tofu: 360, in strips
    groundnut-oil: 14
    red-onion: 70, sliced
    white-cabbage: 130, shredded
    tomato: 140, sliced
  steps:
    - Pulse the peanuts, paprika, ginger, cayenne and salt to a dry powder.
    - Skewer the tofu, brush with the oil and press into the powder, saving a little.
    - Grill on medium-high for 6 minutes a side and serve on the onion, cabbage and tomato, dusted with the rest.
- title: Salatu niebe
  description: Senegalese black-eyed bean salad with lime, parsley and crunchy vegetables.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    lime-juice: 35
    olive-oil: 24
    scotch-bonnet: 2, minced
    salt: 2
    black-eyed-beans-cooked: 440
    cucumber: 130, diced
    red-pepper: 110, diced
    spring-onion: 45, sliced
    parsley: 25, chopped
  steps:
    - Whisk the lime juice, oil, scotch bonnet and salt and marinate the beans in it for 10 minutes.
    - Add the cucumber, red pepper, spring onion and parsley and toss well.
- title: Adalu (beans and sweetcorn)
  description: A Yoruba pottage of creamy beans and corn in red palm oil.
  cuisine: west_african
  meal: lunch
  servings: 3
  minutes: 25
  cover: stew
  ingredients:
    red-pepper: 170
    onion: 120
    scotch-bonnet: 4
    palm-oil: 26
    pinto-beans-cooked: 520
    frozen-sweetcorn: 300
    water: 240
    salt: 3
  steps:
    - Blend the red pepper, onion and scotch bonnet and fry in the oil over medium heat for 6 minutes.
    - Add the beans, sweetcorn, water and salt and simmer for 14 minutes, stirring roughly so that some beans dissolve.
- title: Dodo and tofu in pepper sauce
  description: Sweet fried plantain and chewy tofu tossed in the style of Lagos gizdodo.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    sunflower-oil: 26
    plantain: 330, ripe, cubed
    smoked-tofu: 190, cubed
    red-pepper: 160, finely chopped
    tomato: 150, finely chopped
    onion: 80, chopped
    scotch-bonnet: 3, minced
    dried-thyme: 1
  steps:
    - Fry the plantain and tofu in the oil over medium-high heat for 9 minutes, until caramelised, and lift out.
    - Cook the red pepper, tomato, onion, scotch bonnet and thyme in the pan for 10 minutes, until thick.
    - Return the fried pieces and toss for 1 minute.
- title: Eto with eggs and avocado
  description: Ghanaian ceremonial mashed plantain with palm oil, peanuts and boiled egg.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    plantain: 340, half ripe, peeled
    palm-oil: 14
    onion: 70, minced
    red-chilli: 8, minced
    salt: 1.5
    roasted-peanuts: 25
    egg-boiled: 110, halved
    avocado: 90, sliced
  steps:
    - Boil the plantain for 15 minutes. Fry the onion and chilli in the oil for 4 minutes.
    - Pound the drained plantain with the onion, its oil and the salt to a coarse orange mash.
    - Mound up and decorate with the peanuts, egg and avocado.
- title: Dan wake
  description: Hausa bean-flour dumplings dressed with chilli oil, cabbage and tomato.
  cuisine: west_african
  meal: lunch
  servings: 2
  minutes: 30
  cover: dumplings
  ingredients:
    gram-flour: 110
    tapioca-flour: 50
    bicarbonate-of-soda: 1
    water: 105
    groundnut-oil: 22
    onion: 70, sliced
    cayenne: 1
    ground-ginger: 1
    salt: 1.5
    white-cabbage: 100, shredded
    tomato: 130, diced
  steps:
    - Beat the gram flour, tapioca flour, bicarbonate of soda and water into a sticky paste.
    - Flick small pieces into a boiling pan and cook for 12 minutes, then drain and rinse briefly.
    - Brown the onion in the oil with the cayenne, ginger and salt, pour over the dumplings and top with the cabbage and tomato.
- title: Jollof rice with plantain
  description: Smoky Nigerian party rice in a red pepper base, with fried ripe plantain.
  cuisine: west_african
  meal: dinner
  servings: 4
  minutes: 65
  cover: rice
  ingredients:
    red-pepper: 300
    tomato: 350
    onion: 200
    scotch-bonnet: 8
    sunflower-oil: 55
    tomato-puree: 60
    curry-powder: 7
    dried-thyme: 2
    white-rice-dry: 320, rinsed
    vegetable-stock: 420
    salt: 2.5
    plantain: 360, ripe, sliced
  steps:
    - Blend the red pepper, tomato, onion and scotch bonnet. Fry the tomato purée in two-thirds of the oil, add the blend, curry powder and thyme and reduce for 16 minutes.
    - Stir in the rice, stock and salt, seal with foil and a lid and cook on low for 28 minutes. Raise the heat for 3 minutes to scorch the base.
    - Fry the plantain in the remaining oil for 3 minutes a side and serve on top.
- title: Red red
  description: Ghanaian black-eyed beans in gingery palm oil sauce with soft plantain.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    palm-oil: 42
    onion: 180, sliced
    ginger: 18, grated
    scotch-bonnet: 5, minced
    tomatoes-canned: 330
    black-eyed-beans-cooked: 560
    salt: 2.5
    plantain: 450, very ripe, sliced
  steps:
    - Fry the onion in half the oil for 6 minutes, add the ginger, scotch bonnet and tomatoes and cook for 8 minutes.
    - Add the beans and salt and simmer on low for 10 minutes.
    - Meanwhile fry the plantain in the remaining oil until dark at the edges, and serve beside the beans.
- title: Vegetable maafe
  description: Sweet potato, cabbage and carrot in a rich Malian peanut sauce.
  cuisine: west_african
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    groundnut-oil: 16
    onion: 180, chopped
    tomato-puree: 60
    peanut-butter: 150
    water: 850
    sweet-potato: 420, in chunks
    carrot: 200, in chunks
    white-cabbage: 280, in wedges
    scotch-bonnet: 8, whole
    salt: 3.5
    white-rice-dry: 220
  steps:
    - Brown the onion in the oil and fry the tomato purée until it darkens. Whisk in the peanut butter and water.
    - Add the sweet potato, carrot, cabbage, scotch bonnet and salt and simmer for 32 minutes, until oil gathers on top.
    - Meanwhile boil the rice for 11 minutes, fish out the chilli and serve.
- title: Egusi soup with pounded yam
  description: Curds of ground melon seed with spinach and mushrooms, beside stretchy yam.
  cuisine: west_african
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    melon-seeds: 170, ground
    water: 500
    red-pepper: 220
    onion: 150
    scotch-bonnet: 7
    palm-oil: 35
    mushrooms: 260, quartered
    miso: 30
    salt: 2.5
    spinach: 300, shredded
    yam: 900, peeled and cubed
  steps:
    - Blend the red pepper, onion and scotch bonnet and fry in the oil for 8 minutes. Add the mushrooms, miso, salt and most of the water.
    - Wet the melon seeds with the rest, drop in lumps of the paste and cover for 18 minutes without stirring. Fold in the spinach.
    - Meanwhile boil the yam for 20 minutes, drain and pound or process until elastic. Shape into mounds for dipping.
- title: Efo riro with tofu
  description: Yoruba greens stirred into a coarse, fried pepper base, with rice.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 35
  cover: curry_rice
  ingredients:
    palm-oil: 32
    firm-tofu: 380, cubed
    red-pepper: 350
    red-onion: 140
    scotch-bonnet: 6
    miso: 35
    spinach: 550, chopped
    white-rice-dry: 170
  steps:
    - Brown the tofu in the oil and remove. Pulse the red pepper, onion and scotch bonnet coarsely and fry in the pan with the miso for 14 minutes, until dry.
    - Scald the spinach and squeeze hard. Meanwhile boil the rice for 11 minutes.
    - Stir the spinach and tofu into the peppers for 3 minutes and serve with the rice.
- title: Tofu yassa
  description: Senegalese lemon and mustard onions over browned tofu and rice.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 60
  cover: curry_rice
  ingredients:
    extra-firm-tofu: 450, in slabs
    onion: 600, sliced
    lemon-juice: 70
    dijon-mustard: 30
    scotch-bonnet: 4, minced
    groundnut-oil: 35
    bay-leaves: 0.5
    green-olives: 40
    water: 180
    jasmine-rice-dry: 170
  steps:
    - Marinate the tofu and onion in the lemon juice, mustard and scotch bonnet for 20 minutes.
    - Sear the tofu in half the oil and set aside. Cook the onion in the rest over medium heat for 20 minutes, until golden.
    - Add the marinade, bay, olives, water and tofu and simmer for 10 minutes. Meanwhile boil the rice for 10 minutes and drain.
- title: Asaro (yam pottage)
  description: Yam simmered in pepper sauce until half melted, with kale.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 40
  cover: stew
  ingredients:
    red-pepper: 240
    tomato: 200
    onion: 130
    scotch-bonnet: 5
    water: 500
    yam: 900, peeled and chunked
    palm-oil: 36
    smoked-paprika: 3
    salt: 3.5
    kale: 160, shredded
  steps:
    - Blend the red pepper, tomato, onion, scotch bonnet and water and pour over the yam in a pot.
    - Add the oil, paprika and salt, cover and boil gently for 26 minutes.
    - Crush a third of the yam into the sauce, stir in the kale and cook for 4 minutes.
- title: Ewa agoyin
  description: Very soft mashed beans under a nearly black chilli and onion sauce, with bread.
  cuisine: west_african
  meal: dinner
  servings: 4
  minutes: 90
  cover: stew
  ingredients:
    black-eyed-beans-dry: 360
    water: 1500
    salt: 3
    ancho-chillies: 25
    red-onion: 320
    ginger: 12
    palm-oil: 60
    white-bread: 200, thickly sliced
  steps:
    - Boil the beans in the water for 80 minutes, until collapsing, and mash with half the salt.
    - Meanwhile soak the chillies for 20 minutes and grind coarsely with half the onion and the ginger.
    - Slice the remaining onion and fry in the oil until very dark. Add the paste and remaining salt and fry on low for 25 minutes, until gritty.
    - Spoon over the beans and eat with the bread.
- title: Waakye with tomato gravy
  description: Ghanaian rice and beans cooked together, with a hot ginger stew.
  cuisine: west_african
  meal: dinner
  servings: 4
  minutes: 70
  cover: curry_rice
  ingredients:
    black-eyed-beans-dry: 220
    water: 1300
    bicarbonate-of-soda: 1.5
    jasmine-rice-dry: 260
    salt: 4
    coconut-oil: 38
    onion: 200, sliced
    ginger: 20, grated
    scotch-bonnet: 6, minced
    passata: 420
  steps:
    - Simmer the beans in the water with the bicarbonate of soda for 40 minutes, until nearly soft and brown.
    - Add the rice and half the salt, cover and cook on low for 18 minutes.
    - Meanwhile brown the onion in the oil, add the ginger, scotch bonnet, passata and remaining salt and fry down for 22 minutes. Serve on top.
- title: Kontomire stew with boiled plantain
  description: Ghana's palava sauce of greens and melon seeds with green plantain.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    plantain: 600, green, peeled
    palm-oil: 28
    onion: 140, sliced
    tomato: 280, chopped
    red-chilli: 12, minced
    melon-seeds: 95, ground
    water: 120
    spring-greens: 380, finely shredded
    salt: 3
  steps:
    - Boil the plantain for 20 minutes. Meanwhile fry the onion, tomato and chilli in the oil for 8 minutes.
    - Mix the melon seeds with the water, pour over the sauce and cover for 6 minutes, until set.
    - Break it up, add the spring greens and salt and cook for 9 minutes. Serve with the drained plantain.
- title: Vegetable thieboudienne
  description: Senegal's red rice, cooked in the broth of big-cut vegetables and tamarind.
  cuisine: west_african
  meal: dinner
  servings: 4
  minutes: 75
  cover: rice
  ingredients:
    groundnut-oil: 52
    onion: 200, minced
    tomato-puree: 100
    water: 1100
    salt: 5
    nori: 3, crumbled
    carrot: 250, halved
    turnip: 200, quartered
    white-cabbage: 320, in wedges
    aubergine: 260, quartered
    jasmine-rice-dry: 340
    tamarind-paste: 22
  steps:
    - Fry the onion and tomato purée in the oil for 9 minutes. Add the water, salt, nori, carrot, turnip, cabbage and aubergine and simmer for 30 minutes.
    - Lift out the vegetables with a ladle of broth and stir the tamarind into that.
    - Cook the rice in the remaining broth, covered, on low for 20 minutes. Spread on a platter and arrange the vegetables and sour sauce on top.
- title: Gambian domoda
  description: Pumpkin and chickpeas in a lemony groundnut sauce, over millet.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    millet-dry: 150
    peanut-butter: 95
    water: 500, hot
    tomato: 220, grated
    onion: 120, grated
    pumpkin: 480, cubed
    chickpeas-cooked: 240
    cayenne: 1.5
    salt: 2.5
    lemon-juice: 28
  steps:
    - Dissolve the peanut butter in the water in a saucepan and add the tomato, onion, cayenne and salt.
    - Add the pumpkin and chickpeas and simmer for 22 minutes, stirring along the bottom. Meanwhile boil the millet for 16 minutes.
    - Cut the richness with the lemon juice and serve over the millet.
- title: Okra soup with cornmeal swallow
  description: Quick, slippery Nigerian okra with mushrooms and greens.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    palm-oil: 32
    chestnut-mushrooms: 260, chopped
    scotch-bonnet: 5, minced
    miso: 40
    water: 1150
    okra: 450, finely chopped
    kale: 120, shredded
    cornmeal: 240, fine
  steps:
    - Fry the mushrooms and scotch bonnet in the oil for 5 minutes, then add the miso and a third of the water.
    - Add the okra and simmer uncovered for 5 minutes, until it draws into strings, then the kale for 3 minutes.
    - Beat the cornmeal into the remaining water at a boil and turn over low heat for 10 minutes, until stiff. Serve in balls with the soup.
- title: Groundnut soup with omo tuo
  description: Smooth Ghanaian peanut soup with soya chunks and soft rice balls.
  cuisine: west_african
  meal: dinner
  servings: 4
  minutes: 50
  cover: soup
  ingredients:
    tomato: 320
    onion: 170
    ginger: 22
    scotch-bonnet: 6
    water: 1900
    peanut-butter: 130
    soya-chunks-dry: 110
    salt: 4
    jasmine-rice-dry: 260
  steps:
    - Boil the whole tomato, onion, ginger and scotch bonnet in three-fifths of the water for 12 minutes and blend with the peanut butter.
    - Add the soya chunks and salt and simmer for 28 minutes.
    - Meanwhile cook the rice in the remaining water for 22 minutes, until very soft. Mash, shape one ball per serving and sit it in the soup.
- title: Garden egg stew with yam
  description: Crushed aubergine and white beans in a peppery tomato sauce.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    yam: 660, peeled and sliced
    aubergine: 480, peeled and chunked
    palm-oil: 32
    onion: 140, sliced
    tomato: 260, chopped
    scotch-bonnet: 4, minced
    haricot-beans-cooked: 260
    nutmeg: 0.5
    salt: 3.5
  steps:
    - Boil the yam for 20 minutes. Meanwhile boil the aubergine separately for 9 minutes, drain and crush.
    - Meanwhile fry the onion, tomato and scotch bonnet in the oil over medium heat for 9 minutes.
    - Add the aubergine, beans, nutmeg and salt for 7 minutes and serve with the yam.
- title: Ayamase with eggs
  description: Ofada-style green pepper stew with boiled eggs and brown rice.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 50
  cover: curry_rice
  ingredients:
    green-pepper: 650
    scotch-bonnet: 8
    palm-oil: 42
    red-onion: 200, chopped
    miso: 30
    egg-boiled: 300, peeled
    brown-rice-dry: 190
  steps:
    - Pulse the green pepper and scotch bonnet coarsely and drain in a sieve.
    - Brown the onion in the oil, add the miso and peppers and fry over medium heat for 25 minutes, until olive-dark. Meanwhile boil the rice for 25 minutes and drain.
    - Simmer the eggs in the stew for 6 minutes and serve with the rice.
- title: Liberian greens with kidney beans
  description: Finely cut greens fried soft with onion and hot pepper, over rice.
  cuisine: west_african
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 120
    sunflower-oil: 26
    onion: 130, minced
    scotch-bonnet: 4, minced
    spinach: 420, cut in threads
    smoked-paprika: 3
    kidney-beans-canned: 280, rinsed
    salt: 0.5
  steps:
    - Boil the rice for 11 minutes. Fry the onion and scotch bonnet in the oil for 5 minutes.
    - Add the spinach, paprika and salt and fry over medium-high heat for 9 minutes, until its liquid is gone and it glistens.
    - Heat the beans through in the greens and spoon over the rice.
- title: Vegetable kedjenou
  description: An Ivorian sealed-pot stew of aubergine and tempeh, shaken rather than stirred.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 50
  cover: curry_rice
  ingredients:
    tempeh: 330, in chunks
    aubergine: 350, cubed
    tomato: 450, chopped
    onion: 200, sliced
    ginger: 18, grated
    red-chilli: 14
    thyme: 3
    groundnut-oil: 18
    salt: 3.5
    couscous-dry: 170
    water: 220, boiling
  steps:
    - Put the tomato, onion, aubergine, tempeh, ginger, chilli, thyme, oil and salt in a heavy pot and seal with foil and a lid.
    - Cook on medium-low for 40 minutes, shaking every so often and never opening it.
    - Swell the couscous in the water for 6 minutes, fluff and serve with the stew.
- title: Nigerian coconut rice with beans
  description: Rice steamed in peppery coconut milk with carrots and brown beans.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    coconut-milk: 260
    water: 220
    onion: 110, minced
    scotch-bonnet: 4, minced
    dried-thyme: 1
    salt: 3.5
    white-rice-dry: 210, rinsed
    carrot: 140, finely diced
    red-pepper: 130, diced
    pinto-beans-cooked: 300
  steps:
    - Boil the coconut milk, water, onion, scotch bonnet, thyme and salt for 3 minutes.
    - Add the rice, cover and cook on low for 12 minutes.
    - Lay the carrot, red pepper and beans on top, steam for 8 minutes more and fork together.
- title: Miyan taushe with tuwo
  description: Northern Nigerian pumpkin, peanut and sorrel soup with mashed rice.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    pumpkin: 600, cubed
    red-pepper: 150, chopped
    onion: 110, chopped
    water: 1150
    roasted-peanuts: 90, ground
    palm-oil: 14
    salt: 3
    spinach: 180, shredded
    sorrel: 50, shredded
    risotto-rice-dry: 190
  steps:
    - Boil the pumpkin, red pepper and onion in half the water for 18 minutes and mash in the pot.
    - Meanwhile cook the rice in the remaining water, covered, on low for 25 minutes, until very soft.
    - Simmer the peanuts, oil and salt in the soup for 12 minutes, then the spinach and sorrel for 4 minutes.
    - Beat the rice to a smooth mass and serve in mounds with the soup.
- title: Frejon with pepper sauce
  description: Lagos's Good Friday purée of black beans and coconut, with toasted crumbs of cornmeal.
  cuisine: west_african
  meal: dinner
  servings: 3
  minutes: 25
  cover: soup
  ingredients:
    black-beans-cooked: 660
    coconut-milk: 270
    cloves: 0.3, ground
    sugar: 8
    salt: 3
    sunflower-oil: 14
    tomato: 240, minced
    red-onion: 90, minced
    scotch-bonnet: 4, minced
    cornmeal: 30
  steps:
    - Blend the beans, coconut milk, cloves, sugar and half the salt and stir over low heat for 12 minutes.
    - Toast the cornmeal in a dry pan until golden and tip out. Fry the tomato, onion, scotch bonnet and remaining salt in the oil for 10 minutes.
    - Top bowls of purée with the sauce and cornmeal.
- title: Kelewele
  description: Accra's night-market plantain cubes, hot with ginger and cloves.
  cuisine: west_african
  meal: snack
  servings: 4
  minutes: 25
  cover: nibbles
  ingredients:
    ginger: 22
    cayenne: 1.5
    cloves: 0.3
    aniseed: 1
    salt: 1.5
    plantain: 480, very ripe, cubed
    sunflower-oil: 30
  steps:
    - Pound the ginger, cayenne, cloves, aniseed and salt, coat the plantain and leave for 10 minutes.
    - Fry in the oil over medium-high heat for 7 minutes, turning, until dark and sticky at the corners.
- title: Puff-puff
  description: Chewy little nutmeg doughnuts found at every Nigerian party.
  cuisine: west_african
  meal: snack
  servings: 8
  minutes: 85
  cover: bites
  ingredients:
    plain-flour: 250
    sugar: 65
    dried-yeast: 5
    nutmeg: 1
    salt: 2
    water: 230, warm
    sunflower-oil: 55
  steps:
    - Beat the flour, sugar, yeast, nutmeg, salt and water and leave for 1 hour, until doubled and bubbly.
    - Heat the oil in the hollows of a dimpled pan over medium heat and drop in blobs of batter.
    - Fry in batches for 6 minutes, rolling them over, until brown all round and dry inside.
- title: Baked chin chin
  description: Tiny, crunchy coconut and nutmeg biscuits eaten by the handful.
  cuisine: west_african
  meal: snack
  servings: 8
  minutes: 40
  cover: nibbles
  ingredients:
    plain-flour: 250
    sugar: 55
    nutmeg: 1.5
    baking-powder: 2
    vegan-butter: 55
    coconut-milk: 95
  steps:
    - Rub the vegan butter into the flour, sugar, nutmeg and baking powder and bind with the coconut milk.
    - Roll 5 mm thick and cut into fingernail-sized squares.
    - Bake at 180°C (350°F) for 20 minutes, tossing halfway, until golden.
- title: Thiakry
  description: Senegalese millet folded into sweet vanilla yogurt with raisins.
  cuisine: west_african
  meal: snack
  servings: 4
  minutes: 40
  cover: pudding
  ingredients:
    millet-dry: 100
    plain-yogurt: 380
    condensed-milk: 70
    vanilla-extract: 3
    nutmeg: 0.4
    raisins: 30
  steps:
    - Boil the millet for 18 minutes, rinse cold and drain well.
    - Whisk the yogurt, condensed milk, vanilla and nutmeg, fold in the millet and raisins and chill for 15 minutes.
