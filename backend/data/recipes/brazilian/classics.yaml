- title: Tapioca crêpes with banana and coconut
  description: Chewy white pancakes made from nothing but damp starch, folded round warm banana.
  cuisine: brazilian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: tacos
  ingredients:
    tapioca-flour: 110
    water: 55
    banana: 180, sliced
    fresh-coconut: 45, grated
    cinnamon: 1
    brazil-nuts: 10, chopped
  steps:
    - Rub the water into the tapioca flour until it feels like damp sand.
    - Sieve an even layer straight into a dry non-stick pan over medium heat and cook for 1 minute, until it knits and the edges lift.
    - Flip, cover half with banana, coconut, cinnamon and Brazil nuts, fold and warm for 30 seconds.
- title: Cuscuz nordestino with tofu
  description: Fluffy steamed cornmeal from the north-east, tossed with tomato and fried tofu.
  cuisine: brazilian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    cornmeal: 120, coarse
    water: 110
    salt: 2
    firm-tofu: 200, diced
    olive-oil: 15
    tomato: 140, diced
    red-onion: 50, diced
    coriander: 8, chopped
  steps:
    - Moisten the cornmeal with the water and half the salt and leave for 10 minutes.
    - Spoon loosely into a cloth-lined steamer and steam for 17 minutes, until tender and fragrant.
    - Meanwhile, fry the tofu in the oil over medium-high heat for 6 minutes, then add the onion, tomato and remaining salt for 2 minutes.
    - Break the cornmeal into the pan and toss with the coriander.
- title: Crepioca with tomato and cheese
  description: A stretchy cross between an omelette and a tapioca pancake.
  cuisine: brazilian
  meal: breakfast
  servings: 1
  minutes: 10
  cover: tacos
  ingredients:
    egg: 100
    tapioca-flour: 28
    olive-oil: 4
    queso-fresco: 35, crumbled
    tomato: 70, sliced
    dried-oregano: 0.5
  steps:
    - Beat the eggs and tapioca flour until free of lumps.
    - Swirl into the oil in a pan over medium heat, cook for 2 minutes, until set, and turn.
    - Add the queso fresco, tomato and oregano, fold and cook for 1 minute to soften the cheese.
- title: Vitamina de abacate
  description: Brazil's sweet avocado breakfast shake, thick enough for a spoon.
  cuisine: brazilian
  meal: breakfast
  servings: 2
  minutes: 5
  cover: smoothie
  ingredients:
    avocado: 170
    papaya: 120
    soya-milk: 500, cold
    oat-bran: 25
    demerara-sugar: 20
  steps:
    - Blend the soya milk, oat bran and sugar for 30 seconds, until the sugar dissolves.
    - Add the avocado and blend again until velvety.
    - Pour into glasses, dice the papaya over the top and drink before it darkens.
- title: Mungunzá (hominy and coconut porridge)
  description: Chewy white corn simmered in coconut milk with clove and topped with peanuts.
  cuisine: brazilian
  meal: breakfast
  servings: 3
  minutes: 25
  cover: porridge
  ingredients:
    hominy: 450, well rinsed
    coconut-milk: 160
    rice-milk: 350
    sugar: 30
    cloves: 0.3
    cinnamon: 1
    peanuts: 35, toasted and crushed
  steps:
    - Simmer the hominy, coconut milk, rice milk, sugar and cloves over medium-low heat for 15 minutes.
    - Pick out the cloves, blend a ladleful and stir it back for 5 minutes, until creamy.
    - Serve warm under the cinnamon and peanuts.
- title: Acarajé with tomato vinagrete
  description: Bahian black-eyed bean fritters fried in red palm oil and split round a sharp salad.
  cuisine: brazilian
  meal: lunch
  servings: 4
  minutes: 520
  cover: fritters
  ingredients:
    black-eyed-beans-dry: 320
    onion: 180, chopped
    salt: 4
    palm-oil: 55, absorbed in frying, plus extra to fill the pan 5 cm deep
    tomato: 300, diced
    red-chilli: 10, chopped
    coriander: 12, chopped
    lime-juice: 25
  steps:
    - Soak the beans for 8 hours, rub off as many skins as you can and drain.
    - Process with two-thirds of the onion and the salt until smooth, then beat for 5 minutes, until airy.
    - Fry egg-shaped spoonfuls in the palm oil at 170°C (340°F) for 4 minutes a side, until deep orange and cooked to the centre.
    - Mix the tomato, chilli, coriander, lime juice and remaining onion and stuff into the split fritters.
- title: Hearts of palm coxinhas
  description: Teardrop croquettes of potato dough with a creamy tomato and palm heart centre.
  cuisine: brazilian
  meal: lunch
  servings: 4
  minutes: 70
  cover: fritters
  ingredients:
    potato-boiled: 250, mashed
    soya-milk: 380
    olive-oil: 45
    plain-flour: 200
    hearts-of-palm: 300, chopped
    onion: 100, finely chopped
    tomato-puree: 30
    parsley: 12, chopped
    breadcrumbs: 80
  steps:
    - Bring most of the soya milk and a third of the oil to the boil with the potato. Beat in the flour over low heat for 3 minutes, until it forms a ball, and cool.
    - Fry the onion in half the remaining oil for 5 minutes and stir in the hearts of palm, tomato purée and parsley.
    - Cup pieces of dough round the filling and pinch to a point. Dip in the last of the milk, then the breadcrumbs.
    - Drizzle with the rest of the oil and bake at 210°C (410°F) for 25 minutes, until golden.
- title: Caldinho de feijão
  description: The little bar-counter bean soup, made a meal with crisp greens and smoked tofu.
  cuisine: brazilian
  meal: lunch
  servings: 3
  minutes: 20
  cover: soup
  ingredients:
    smoked-tofu: 150, finely diced
    spring-greens: 120, finely shredded
    olive-oil: 25
    garlic: 16, chopped
    black-beans-cooked: 580
    water: 600
    salt: 2.5
    hot-sauce: 8
  steps:
    - Fry the tofu and spring greens in half the oil over high heat for 5 minutes, until crisp at the edges, and set aside.
    - Turn the garlic golden in the remaining oil over medium heat, add the beans, water and salt and simmer for 8 minutes.
    - Blend until drinkable and top with the tofu, greens and hot sauce.
- title: Chickpea salpicão
  description: A creamy holiday salad of carrot, apple and raisins under crisp potato straws.
  cuisine: brazilian
  meal: lunch
  servings: 3
  minutes: 30
  cover: salad
  ingredients:
    potato: 250, cut into fine straws
    sunflower-oil: 15
    chickpeas-canned: 360
    carrot: 180, grated
    apple: 140, diced
    sweetcorn-canned: 100
    raisins: 35
    vegan-mayonnaise: 50
    lime-juice: 20
  steps:
    - Rinse and dry the potato, toss with the oil and bake at 210°C (410°F) for 20 minutes, turning once, until brittle.
    - Roughly crush the chickpeas and combine with the carrot, apple, sweetcorn and raisins.
    - Bind with the mayonnaise and lime juice and bury under the straws at the last moment.
- title: Feijão tropeiro
  description: Cattle drovers' beans tossed with toasted meal, egg and ribbons of greens.
  cuisine: brazilian
  meal: lunch
  servings: 3
  minutes: 25
  cover: skillet
  ingredients:
    cornmeal: 60, coarse
    olive-oil: 28
    egg: 150, beaten
    onion: 120, diced
    garlic: 14, chopped
    smoked-paprika: 3
    pinto-beans-cooked: 480
    spring-greens: 180, finely shredded
    salt: 3
  steps:
    - Toast the cornmeal in a dry pan over medium heat for 5 minutes, until nutty, and tip out.
    - Scramble the eggs in a little of the oil and set them aside too.
    - Brown the onion and garlic in the rest, add the paprika, beans, greens and salt and toss for 5 minutes.
    - Return the egg and sprinkle in the cornmeal, stirring until every bean is dusted.
- title: Caldo de mandioca
  description: A thick, glossy cassava soup with browned mushrooms for cold June nights.
  cuisine: brazilian
  meal: lunch
  servings: 4
  minutes: 45
  cover: soup
  ingredients:
    cassava: 700, sweet variety, peeled and cubed
    vegetable-stock: 700
    water: 400
    shiitake-mushrooms: 300, sliced
    onion: 140, diced
    olive-oil: 35
    paprika: 4
    spring-onion: 40, sliced
  steps:
    - Boil the cassava for 25 minutes, until falling apart, then drain and discard any fibres.
    - Blend it with the stock and measured water.
    - Fry the mushrooms and onion in the oil over high heat for 8 minutes and add the paprika.
    - Pour in the purée, simmer for 6 minutes and finish with the spring onion.
- title: Cuscuz paulista
  description: A moulded savoury cornmeal cake studded with palm hearts, peas and tomato.
  cuisine: brazilian
  meal: lunch
  servings: 4
  minutes: 60
  cover: cake
  ingredients:
    onion: 130, diced
    olive-oil: 45
    passata: 250
    hearts-of-palm: 200, sliced
    peas: 220
    green-olives: 40, sliced
    water: 650
    salt: 1.5
    cornmeal: 230
    tomato: 130, sliced
  steps:
    - Grease a ring mould with a little of the oil and line it with the sliced tomato and some hearts of palm.
    - Soften the onion in the rest of the oil, add the passata, peas, olives, water, salt and remaining hearts of palm and bring to the boil.
    - Stir in the cornmeal and cook over low heat for 12 minutes, until it pulls from the pan.
    - Press into the mould, cool for 30 minutes and turn out.
- title: Torta de liquidificador (blender vegetable pie)
  description: A soft, savoury batter poured over corn, carrot and tomato and baked in squares.
  cuisine: brazilian
  meal: lunch
  servings: 6
  minutes: 50
  cover: casserole
  ingredients:
    egg: 150
    whole-milk: 360
    sunflower-oil: 70
    plain-flour: 260
    baking-powder: 10
    vegetarian-hard-cheese: 60, grated
    sweetcorn-canned: 200
    carrot: 160, grated
    tomato: 200, deseeded and diced
    peas: 150
  steps:
    - Blend the eggs, milk, oil, flour and half the cheese for 1 minute, then pulse in the baking powder.
    - Pour half into a lined tin, scatter with the sweetcorn, carrot, tomato and peas and cover with the rest.
    - Sprinkle on the remaining cheese and bake at 190°C (375°F) for 35 minutes, until a skewer comes out dry.
- title: Feijoada with greens and orange
  description: Smoky black bean stew with its classic partners of rice, garlicky greens and orange.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    smoked-tofu: 280, cubed
    onion: 170, chopped
    olive-oil: 32
    garlic: 22, chopped
    smoked-paprika: 6
    bay-leaves: 0.6
    black-beans-cooked: 700
    water: 550
    salt: 2
    white-rice-dry: 200
    spring-greens: 250, finely shredded
    orange: 260, sliced
  steps:
    - Brown the tofu and onion in two-thirds of the oil over medium-high heat for 8 minutes, then add most of the garlic and the paprika.
    - Add the beans, bay leaves, water and salt and simmer for 25 minutes, mashing some beans until the liquid is black and thick. Remove the bay.
    - Meanwhile, boil the rice for 11 minutes and drain.
    - Flash-fry the greens with the remaining garlic and oil for 2 minutes and serve everything with the orange.
- title: Plantain moqueca
  description: Ripe plantain layered with peppers and simmered in coconut milk and red palm oil.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    plantain: 500, ripe, thickly sliced
    lime-juice: 30
    salt: 4.5
    palm-oil: 20
    onion: 160, cut into rings
    red-pepper: 250, cut into rings
    tomato: 300, sliced
    chickpeas-cooked: 260
    coconut-milk: 300
    coriander: 20
    white-rice-dry: 180
  steps:
    - Turn the plantain in the lime juice and salt.
    - Melt the palm oil in a wide pot and layer in the onion, red pepper, tomato, chickpeas and plantain.
    - Pour on the coconut milk, cover and simmer over medium heat for 18 minutes, shaking instead of stirring, until the peppers are soft.
    - Meanwhile, boil the rice for 11 minutes and drain. Strew the moqueca with the coriander.
- title: Mushroom bobó
  description: Seared mushrooms in a velvety Bahian cream of cassava and coconut.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    cassava: 420, sweet variety, peeled and cubed
    light-coconut-milk: 400
    water: 200
    chestnut-mushrooms: 600, halved
    palm-oil: 28
    onion: 130, diced
    yellow-pepper: 150, diced
    tomato: 220, chopped
    ginger: 10, grated
    salt: 5
    white-rice-dry: 180
  steps:
    - Boil the cassava for 25 minutes, drain, remove the cores and blend with the coconut milk and measured water.
    - Sear the mushrooms in the palm oil over high heat for 7 minutes, then add the onion, yellow pepper, tomato, ginger and salt for 6 minutes.
    - Stir in the cassava cream and simmer on low for 6 minutes, until it falls in ribbons.
    - Meanwhile, boil the rice for 11 minutes, drain and serve it alongside.
- title: Baião de dois
  description: Rice and black-eyed beans cooked as one, with cubes of squeaky fried cheese.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    halloumi: 200, cubed
    ghee: 20
    red-onion: 150, diced
    green-pepper: 130, diced
    garlic: 12, chopped
    white-rice-dry: 240
    black-eyed-beans-cooked: 500
    water: 500
    coriander: 18, chopped
  steps:
    - Fry the halloumi in the ghee over medium-high heat for 3 minutes, until golden, and lift out.
    - Soften the onion, green pepper and garlic in the pan for 4 minutes.
    - Add the rice, beans and water, cover and cook on low for 16 minutes, until absorbed.
    - Fork the halloumi and coriander through.
- title: Lentil escondidinho
  description: Savoury lentils hidden under a stretchy, golden layer of cassava mash.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    cassava: 700, sweet variety, peeled and cubed
    light-coconut-milk: 250
    salt: 5
    onion: 150, diced
    garlic: 12, crushed
    olive-oil: 30
    lentils-cooked: 600
    tomatoes-canned: 300
    smoked-paprika: 4
    parsley: 15, chopped
  steps:
    - Boil the cassava for 25 minutes, until very soft. Drain, pick out the fibres and mash with the coconut milk and half the salt.
    - Fry the onion and garlic in most of the oil for 6 minutes, add the lentils, tomatoes, paprika and remaining salt and simmer for 8 minutes. Add the parsley.
    - Spread in a dish, hide completely under the mash and brush with the last of the oil.
    - Bake at 220°C (425°F) for 20 minutes, until browned in patches.
- title: Brazilian strogonoff with potato straws
  description: The pink, creamy weeknight favourite with soya pieces, rice and a crunchy topping.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    potato: 280, cut into fine straws
    sunflower-oil: 35
    soya-chunks-dry: 130
    white-rice-dry: 200
    mushrooms: 250, sliced
    onion: 120, diced
    passata: 220
    ketchup: 45
    yellow-mustard: 20
    soya-cream: 220
    salt: 2
  steps:
    - Dry the potato, coat in half the oil and bake at 210°C (410°F) for 20 minutes, until crisp.
    - Meanwhile, boil the rice for 11 minutes and, separately, the soya chunks for 6 minutes. Drain both, squeezing the chunks.
    - Brown the chunks, mushrooms and onion in the remaining oil over high heat for 7 minutes.
    - Add the passata, ketchup, mustard and salt for 3 minutes, then the soya cream until just hot. Serve with the rice and straws.
- title: Tutu à mineira
  description: Thick, garlicky bean purée from Minas Gerais with kale, rice and fried banana.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 190
    pinto-beans-cooked: 650
    water: 450
    salt: 4.5
    garlic: 22, chopped
    olive-oil: 38
    cornmeal: 40, fine
    banana: 300, halved lengthways
    kale: 250, shredded
  steps:
    - Boil the rice for 11 minutes and drain. Meanwhile, blend the beans with the water and salt.
    - Fry the garlic in half the oil over medium heat until golden, add the purée and sprinkle in the cornmeal. Stir for 10 minutes, until a spoon leaves a track.
    - Brown the banana in the remaining oil for 1 minute a side, then wilt the kale in the same pan for 3 minutes.
    - Serve all four side by side.
- title: Vatapá with roast cauliflower
  description: A rich Bahian cream of peanuts, cashews, bread and ginger.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 35
  cover: curry_rice
  ingredients:
    cauliflower: 700, in florets
    palm-oil: 28, melted
    salt: 3.5
    white-bread: 100, stale
    light-coconut-milk: 400
    water: 200
    peanuts: 60
    cashews: 50
    onion: 100
    ginger: 15
    red-chilli: 10
    white-rice-dry: 180
  steps:
    - Roast the cauliflower with half the palm oil and half the salt at 220°C (425°F) for 25 minutes.
    - Meanwhile, blend the bread, coconut milk, water, peanuts, cashews, onion, ginger, chilli and remaining salt until smooth.
    - Stir with the rest of the oil over medium-low heat for 15 minutes, until thick, yellow and no longer tasting of raw onion.
    - Meanwhile, boil the rice for 11 minutes and serve with the vatapá and cauliflower.
- title: Empadão de palmito
  description: A crumbly, covered pie with a creamy filling of palm hearts and peas.
  cuisine: brazilian
  meal: dinner
  servings: 6
  minutes: 75
  cover: pie
  ingredients:
    plain-flour: 380
    vegan-butter: 160
    soya-milk: 380
    leek: 200, sliced
    olive-oil: 15
    tomato: 200, diced
    hearts-of-palm: 450, chopped
    peas: 250
    nutmeg: 0.5
  steps:
    - Set aside a heaped spoonful of the flour. Rub the vegan butter into the rest, bind with a little of the soya milk and chill.
    - Soften the leek in the oil for 6 minutes, add the tomato and reserved flour, then nearly all the remaining milk, and simmer until thick.
    - Add the hearts of palm, peas and nutmeg and cool.
    - Press two-thirds of the pastry into a deep tin, fill, cover with the rest and brush with the last of the milk.
    - Bake at 190°C (375°F) for 40 minutes, until golden.
- title: Tofu moqueca capixaba
  description: The lighter moqueca of Espírito Santo, all tomato, lime and coriander.
  cuisine: brazilian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    firm-tofu: 500, cut into thick slices
    lime-juice: 35
    garlic: 12, crushed
    salt: 3.5
    olive-oil: 30
    paprika: 5
    onion: 170, diced
    tomato: 550, diced
    coriander: 30, chopped
    white-rice-dry: 180
  steps:
    - Rub the tofu with the lime juice, garlic and salt.
    - Warm the oil and paprika in a casserole and make a bed of half the onion, tomato and coriander. Add the tofu and cover with the other half.
    - Put on the lid and cook over medium heat for 20 minutes, until the vegetables have made their own broth.
    - Meanwhile, boil the rice until tender, drain and serve with the pot still bubbling.
- title: Angu with okra and white beans
  description: Soft cornmeal under a Minas-style braise of seared okra and turmeric.
  cuisine: brazilian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    cornmeal: 160, fine
    water: 1000
    salt: 3.5
    okra: 380, thickly sliced
    sunflower-oil: 30
    onion: 120, diced
    garlic: 12, chopped
    turmeric: 2
    haricot-beans-cooked: 400
    parsley: 10, chopped
  steps:
    - Whisk the cornmeal into four-fifths of the cold water with half the salt and cook over low heat for 20 minutes, stirring often.
    - Meanwhile, fry the okra in the oil over high heat for 7 minutes, until browned and no longer sticky.
    - Add the onion, garlic and turmeric for 4 minutes, then the beans and remaining water and salt for 6 minutes.
    - Spoon over the angu and sprinkle with the parsley.
- title: Arroz carreteiro with seitan
  description: The wagoners' rice of the south, cooked in one iron pot with well-browned seitan.
  cuisine: brazilian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    seitan: 380, diced
    sunflower-oil: 30
    onion: 180, diced
    garlic: 14, chopped
    tomato: 280, diced
    smoked-paprika: 4
    white-rice-dry: 290
    water: 560
    salt: 1.5
    parsley: 20, chopped
  steps:
    - Fry the seitan and onion in the oil over high heat for 7 minutes, letting the base of the pot go brown.
    - Add the garlic, tomato and paprika and scrape the browning into the juices.
    - Stir in the rice, water and salt, cover and cook on low for 16 minutes, until tender and slightly moist.
    - Toss with the parsley.
- title: Pão de queijo
  description: Little cheese puffs with crisp shells and stretchy middles.
  cuisine: brazilian
  meal: snack
  servings: 8
  minutes: 40
  cover: bites
  ingredients:
    whole-milk: 150
    sunflower-oil: 50
    tapioca-flour: 250
    egg: 50
    vegetarian-hard-cheese: 70, grated
    mozzarella: 70, grated
  steps:
    - Boil the milk and oil, pour over the tapioca flour and stir. Cool for 10 minutes.
    - Knead in the egg, hard cheese and mozzarella until smooth and tacky.
    - Roll into walnut-sized balls with wet hands and bake at 200°C (400°F) for 20 minutes, until puffed and freckled.
- title: Brigadeiros
  description: The fudgy chocolate balls found at every Brazilian birthday party.
  cuisine: brazilian
  meal: snack
  servings: 10
  minutes: 85
  cover: bites
  ingredients:
    condensed-milk: 397
    cocoa-powder: 30
    butter: 20
    dark-chocolate: 60, finely grated
  steps:
    - Stir the condensed milk, cocoa and butter over medium-low heat for 12 minutes, until the mixture slides from the base in one piece.
    - Spread on a plate and chill for 1 hour.
    - Roll into cherry-sized balls and coat in the chocolate.
- title: Paçoca (peanut crumble sweets)
  description: Sandy, salty-sweet peanut bites that melt on the tongue.
  cuisine: brazilian
  meal: snack
  servings: 10
  minutes: 25
  cover: bites
  ingredients:
    peanuts: 250, skinned
    cornmeal: 30, fine
    demerara-sugar: 80
    salt: 1.5
  steps:
    - Roast the peanuts and cornmeal on separate trays at 180°C (350°F) for 10 minutes, until golden, and cool slightly.
    - Process with the sugar and salt until the crumbs hold when pinched, stopping before they become butter.
    - Pack hard into a small cutter and push out in cork shapes.
- title: Bolo de fubá
  description: A tender cornmeal cake with fennel seeds, made for afternoon coffee.
  cuisine: brazilian
  meal: snack
  servings: 12
  minutes: 55
  cover: cake
  ingredients:
    cornmeal: 200, fine
    plain-flour: 160
    sugar: 180
    light-coconut-milk: 400
    sunflower-oil: 90
    baking-powder: 14
    fennel-seeds: 4
  steps:
    - Blend the cornmeal, sugar, coconut milk and nearly all the oil and leave for 10 minutes to soften. Grease a ring tin with the rest.
    - Whisk in the flour, baking powder and fennel seeds.
    - Bake at 180°C (350°F) for 35 minutes, until cracked and springy, and turn out while warm.
- title: Curau (sweetcorn pudding)
  description: Fresh corn blended and stirred until its own starch sets it to a custard.
  cuisine: brazilian
  meal: snack
  servings: 4
  minutes: 25
  cover: pudding
  ingredients:
    sweetcorn: 450
    oat-milk: 350
    coconut-milk: 80
    sugar: 50
    cornflour: 12
    cinnamon: 1
  steps:
    - Blend the sweetcorn with the oat milk and cornflour and press through a sieve.
    - Add the coconut milk and sugar and stir over medium-low heat for 15 minutes, until thick and glossy.
    - Pour into dishes, dust with the cinnamon and eat warm.
- title: Brazilian limeade
  description: Whole limes blitzed for seconds with coconut milk into a frothy cooler.
  cuisine: brazilian
  meal: snack
  servings: 4
  minutes: 5
  cover: smoothie
  ingredients:
    lime: 180, scrubbed and quartered
    water: 800, ice cold
    sugar: 65
    coconut-milk: 130
  steps:
    - Cut the white core from the limes and pulse them with the water for only 10 seconds, so that the peel does not turn bitter.
    - Strain, return the liquid to the blender and froth with the sugar and coconut milk.
    - Drink immediately.
