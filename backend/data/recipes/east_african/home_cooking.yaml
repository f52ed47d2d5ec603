- title: Ugandan rolex
  description: A cabbage and tomato omelette rolled up inside a chapati.
  cuisine: east_african
  meal: breakfast
  servings: 1
  minutes: 10
  cover: wrap
  ingredients:
    egg: 110
    white-cabbage: 45, finely shredded
    red-onion: 25, minced
    salt: 0.4
    sunflower-oil: 7
    chapati: 65
    tomato: 60, thinly sliced
  steps:
    - Beat the eggs in a mug with the cabbage, onion and salt.
    - Spread in the oil over medium-high heat to the width of the chapati and cook for 90 seconds a side, warming the chapati on top.
    - Turn out bread side down, add the tomato and roll tightly.
- title: Mbaazi za nazi
  description: Mombasa's breakfast pigeon peas in thick coconut milk.
  cuisine: east_african
  meal: breakfast
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    pigeon-peas-cooked: 380
    red-onion: 60, minced
    green-chilli: 6, slit
    turmeric: 0.5
    water: 100
    coconut-milk: 160
    salt: 2
  steps:
    - Simmer the pigeon peas, onion, chilli, turmeric and salt with the water and half the coconut milk for 12 minutes, until nearly dry.
    - Pour on the rest of the coconut milk and heat for 3 minutes, until it coats the peas.
- title: Uji wa wimbi
  description: Kenya's tangy millet porridge, drunk from a mug, with banana.
  cuisine: east_african
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    millet-flour: 80
    water: 450
    oat-milk: 250
    sugar: 20
    lemon-juice: 22
    banana: 180
  steps:
    - Stir the millet flour into the cold water, bring to the boil without pausing and simmer for 8 minutes.
    - Add the oat milk and sugar, heat through and sour with the lemon juice off the heat. Serve with the banana.
- title: Vitumbua
  description: Tanzanian coconut rice cakes, crisp outside and honeycombed within.
  cuisine: east_african
  meal: breakfast
  servings: 4
  minutes: 85
  cover: bites
  ingredients:
    rice-flour: 210
    coconut-milk: 200
    water: 130, warm
    sugar: 45
    dried-yeast: 4
    cardamom: 1.5, ground
    sunflower-oil: 20
  steps:
    - Whisk the rice flour, coconut milk, water, sugar, yeast and cardamom and leave for 1 hour, until foamy.
    - Put a little oil in each cup of a dimpled pan over medium-low heat and fill almost to the top.
    - Cook for 4 minutes, flip with a skewer and give them 3 minutes more.
- title: Githeri
  description: Kenyan maize and beans fried with tomato and topped with avocado.
  cuisine: east_african
  meal: lunch
  servings: 3
  minutes: 25
  cover: stew
  ingredients:
    sunflower-oil: 18
    red-onion: 130, chopped
    tomato: 280, chopped
    curry-powder: 5
    kidney-beans-cooked: 450
    sweetcorn: 330
    water: 180
    salt: 3
    avocado: 140, sliced
  steps:
    - Brown the onion in the oil, then cook the tomato and curry powder over medium heat for 5 minutes.
    - Add the beans, sweetcorn, water and salt and simmer for 12 minutes, until little liquid is left.
    - Serve with the avocado on top.
- title: Chipsi mayai
  description: Tanzania's chip omelette with a fresh tomato and onion salad.
  cuisine: east_african
  meal: lunch
  servings: 2
  minutes: 30
  cover: pie
  ingredients:
    potato: 420, in thin chips
    sunflower-oil: 26
    egg: 220
    salt: 2
    tomato: 160, sliced
    red-onion: 50, sliced
    lime-juice: 12
  steps:
    - Fry the potato in the oil over medium-high heat for 15 minutes, until golden and tender.
    - Beat the eggs with the salt, pour over and cook for 3 minutes, then invert and cook for 2 minutes.
    - Top with the tomato and onion tossed in the lime juice.
- title: Mukimo
  description: Kikuyu green mash of potato, peas and leaves, studded with corn.
  cuisine: east_african
  meal: lunch
  servings: 3
  minutes: 30
  cover: bowl
  ingredients:
    potato: 720, peeled and cubed
    peas: 260
    sweetcorn: 220
    spinach: 200
    sunflower-oil: 24
    spring-onion: 70, sliced
    salt: 3
  steps:
    - Boil the potato for 16 minutes, adding the peas and spinach for the last 3 minutes. Drain and mash until evenly green.
    - Fry the spring onion and sweetcorn in the oil with the salt for 5 minutes.
    - Beat into the mash and shape into mounds.
- title: Kachumbari with beans and avocado
  description: Paper-thin tomato and onion salad made into lunch with red beans.
  cuisine: east_african
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    red-onion: 90, shaved
    salt: 2
    tomato: 300, thinly sliced
    green-chilli: 6, sliced
    kidney-beans-cooked: 340
    avocado: 170, cubed
    lime-juice: 28
    coriander: 12
  steps:
    - Rub the onion with the salt and lime juice and leave for 8 minutes to lose its bite.
    - Layer with the tomato, chilli, beans and avocado, pour over the pink juices and add the coriander.
- title: Zanzibar urojo
  description: A tangy mango and turmeric soup loaded with potato and little fritters.
  cuisine: east_african
  meal: lunch
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    mango: 180, unripe
    gram-flour: 160
    water: 950
    turmeric: 2
    salt: 3.5
    sunflower-oil: 30
    potato-boiled: 420, cubed
    lime-juice: 30
    fresh-coconut: 30, grated
    red-chilli: 8, minced
  steps:
    - Blend the mango, turmeric, a quarter of the gram flour, half the salt and all but an eighth of the water. Simmer for 14 minutes, whisking.
    - Beat the remaining flour, salt and water and fry small spoonfuls in the oil for 2 minutes a side.
    - Put the potato and fritters in bowls, pour on the soup and add the lime juice, coconut and chilli.
- title: Viazi karai with ukwaju
  description: Swahili battered potatoes with a thin, sharp tamarind sauce.
  cuisine: east_african
  meal: lunch
  servings: 2
  minutes: 20
  cover: fritters
  ingredients:
    gram-flour: 75
    turmeric: 1.5
    salt: 2
    water: 150
    potato-boiled: 420, halved
    sunflower-oil: 26, absorbed in frying, plus extra for shallow-frying
    tamarind-paste: 25
    sugar: 8
    cayenne: 0.5
  steps:
    - Whisk the gram flour, turmeric, salt and half the water and coat the potato.
    - Shallow-fry in the oil over medium-high heat for 7 minutes, turning, until the shell is crisp.
    - Boil the tamarind, sugar, cayenne and remaining water for 2 minutes and serve for dipping.
- title: Kikomando
  description: Kampala's student lunch of sliced chapati drenched in fried beans.
  cuisine: east_african
  meal: lunch
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    sunflower-oil: 14
    onion: 80, chopped
    green-pepper: 70, chopped
    tomato: 180, grated
    paprika: 3
    borlotti-beans-cooked: 320
    water: 180
    salt: 1.5
    chapati: 130
  steps:
    - Fry the onion and green pepper in the oil for 4 minutes, and the tomato and paprika for 4 minutes more.
    - Add the beans, water and salt and boil for 8 minutes, until the gravy thickens.
    - Slice the warm chapati into strips and ladle the beans over.
- title: Sukuma wiki with ugali
  description: Kenyan shredded greens and beans with a firm cake of maize meal.
  cuisine: east_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    water: 720
    cornmeal: 240, white
    sunflower-oil: 28
    onion: 130, chopped
    tomato: 240, chopped
    kale: 450, cut in fine ribbons
    pinto-beans-cooked: 260
    salt: 3
  steps:
    - Boil the water, add the cornmeal by handfuls and press and turn it for 8 minutes. Cover and leave on low for 6 minutes.
    - Fry the onion and tomato in the oil for 6 minutes, add the kale, beans and salt and toss for 5 minutes, keeping it green.
    - Turn out the ugali, cut into wedges and serve with the greens.
- title: Maharagwe ya nazi
  description: Swahili red beans in cardamom coconut sauce with rice.
  cuisine: east_african
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    sunflower-oil: 15
    onion: 170, chopped
    tomato: 260, chopped
    cardamom: 1.5, ground
    turmeric: 2
    kidney-beans-canned: 720, rinsed
    coconut-milk: 350
    green-chilli: 10, slit
    white-rice-dry: 240
  steps:
    - Soften the onion in the oil, then cook the tomato, cardamom and turmeric with it for 5 minutes.
    - Add the beans, coconut milk and chilli and simmer over medium-low heat for 15 minutes, until blush pink and thick.
    - Meanwhile boil the rice for 11 minutes and serve under the beans.
- title: Ndengu stew with chapati
  description: Kenyan green gram stew with carrot and coriander.
  cuisine: east_african
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    mung-beans-dry: 320
    water: 1250
    sunflower-oil: 30
    red-onion: 170, chopped
    carrot: 200, diced
    tomato: 300, chopped
    curry-powder: 8
    salt: 3
    coriander: 18, chopped
    chapati: 240
  steps:
    - Simmer the mung beans in the water for 35 minutes, until bursting.
    - Fry the onion and carrot in the oil for 7 minutes, then the tomato, curry powder and salt for 5 minutes.
    - Combine, simmer for 8 minutes, add the coriander and serve with the chapati.
- title: Zanzibar vegetable pilau
  description: Brown, clove-scented rice with potatoes and soya chunks.
  cuisine: east_african
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    sunflower-oil: 42
    red-onion: 280, sliced
    cumin-seeds: 7
    cloves: 0.8
    cinnamon: 2
    black-pepper: 2
    garlic: 18, crushed
    potato: 380, quartered
    soya-chunks-dry: 100
    water: 850
    salt: 5
    basmati-rice-dry: 280
  steps:
    - Fry the onion in the oil for 14 minutes, until very dark, then add the cumin, cloves, cinnamon, pepper and garlic.
    - Add the potato, soya chunks, water and salt and simmer, covered, for 10 minutes.
    - Stir in the rice, cover and cook on low for 17 minutes, until dry.
- title: Matoke with groundnut sauce
  description: Ugandan steamed green bananas under a smooth pink peanut sauce.
  cuisine: east_african
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    plantain: 750, green, peeled
    peanuts: 140, red-skinned
    water: 520
    onion: 90, minced
    tomato: 160, minced
    mushrooms: 160, sliced
    salt: 3
  steps:
    - Steam the plantain for 35 minutes and mash it firmly.
    - Meanwhile grind the peanuts to powder, whisk into the water and bring to the boil, stirring.
    - Add the onion, tomato, mushrooms and salt and simmer for 25 minutes, until thick and glossy. Pour over the mash.
- title: Katogo with beans
  description: Cassava and beans stewed together in one Ugandan pot.
  cuisine: east_african
  meal: dinner
  servings: 3
  minutes: 45
  cover: stew
  ingredients:
    cassava: 500, peeled, cored and chunked
    sunflower-oil: 24
    onion: 130, chopped
    tomato: 260, chopped
    curry-powder: 6
    borlotti-beans-cooked: 430
    water: 400
    salt: 3.5
  steps:
    - Boil the cassava uncovered for 22 minutes and pour its cooking liquid away.
    - Fry the onion in the oil until golden and break down the tomato in it with the curry powder.
    - Add the cassava, beans, water and salt and simmer for 15 minutes, until thick and starchy.
- title: Isombe with rice
  description: Rwandan pounded greens with aubergine, leek and peanut.
  cuisine: east_african
  meal: dinner
  servings: 3
  minutes: 50
  cover: curry_rice
  ingredients:
    cavolo-nero: 450
    leek: 150
    garlic: 12
    aubergine: 240, diced
    water: 500
    salt: 2.5
    palm-oil: 18
    peanut-butter: 80
    white-rice-dry: 180
  steps:
    - Process the cavolo nero, leek and garlic to a coarse pulp.
    - Simmer with the aubergine, water and salt for 30 minutes, then add the oil and peanut butter for 10 minutes.
    - Meanwhile boil the rice for 11 minutes, drain and serve it alongside.
- title: Mchicha wa nazi
  description: Tanzanian spinach creamed with coconut and peanuts, over rice.
  cuisine: east_african
  meal: dinner
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    white-rice-dry: 125
    sunflower-oil: 8
    onion: 90, chopped
    carrot: 90, grated
    tomato: 130, chopped
    spinach: 420, chopped
    light-coconut-milk: 180
    roasted-peanuts: 45, ground
    salt: 1.5
  steps:
    - Boil the rice for 11 minutes. Meanwhile fry the onion, carrot and tomato in the oil for 6 minutes.
    - Wilt in the spinach, then add the coconut milk, peanuts and salt and simmer for 5 minutes, until creamy.
    - Serve over the drained rice.
- title: Somali bariis with chickpeas
  description: Spiced rice topped with sweet fried onions, peppers and raisins, with banana.
  cuisine: east_african
  meal: dinner
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    olive-oil: 40
    red-onion: 260, sliced
    ground-cumin: 6
    cardamom: 1.5
    tomato: 170, chopped
    basmati-rice-dry: 270
    chickpeas-cooked: 400
    water: 500
    salt: 5
    red-pepper: 150, sliced
    raisins: 45
    banana: 300
  steps:
    - Brown half the onion in half the oil and add the cumin, cardamom and tomato for 4 minutes.
    - Add the rice, chickpeas, water and salt, cover and cook on low for 15 minutes.
    - Fry the remaining onion, red pepper and raisins in the rest of the oil for 6 minutes and strew over. Eat with a slice of banana in each mouthful.
- title: Cambuulo
  description: A Somali supper of adzuki beans and rice with sesame oil and a little sugar.
  cuisine: east_african
  meal: dinner
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    white-rice-dry: 100
    water: 240
    salt: 2
    adzuki-beans-cooked: 380
    sesame-oil: 24
    sugar: 14
  steps:
    - Cook the rice in the water with the salt, covered, for 10 minutes.
    - Add the beans and steam together for 6 minutes, until the rice is tinged pink.
    - Dress each bowl with the sesame oil and sugar.
- title: Makande
  description: A Pare mountain pot of hominy and beans in coconut milk.
  cuisine: east_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    hominy: 480, rinsed
    kidney-beans-cooked: 500
    onion: 120, minced
    carrot: 140, diced
    green-pepper: 100, diced
    garlic: 10, crushed
    water: 280
    coconut-milk: 240
    salt: 1
  steps:
    - Boil the hominy, beans, onion, carrot, green pepper, garlic and salt in the water for 14 minutes.
    - Add the coconut milk and stir over low heat for 10 minutes, until a spoon leaves a trail.
- title: Makai paka with eggs
  description: Charred sweetcorn and boiled eggs in a lemony coastal coconut sauce.
  cuisine: east_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    sweetcorn: 330
    onion: 120
    tomato: 160
    green-chilli: 10
    turmeric: 2
    coconut-milk: 270
    salt: 2.5
    egg-boiled: 270, halved
    lemon-juice: 25
    basmati-rice-dry: 150
  steps:
    - Char the sweetcorn in a dry, hot pan for 5 minutes.
    - Blend the onion, tomato, chilli and turmeric, add to the pan and cook for 7 minutes. Add the coconut milk and salt and simmer for 10 minutes. Meanwhile boil the rice for 10 minutes and drain.
    - Warm the eggs in the sauce, add the lemon juice and serve with the rice.
- title: Kenyan minji stew
  description: Garden peas, potatoes and carrots in a simple tomato gravy with rice.
  cuisine: east_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    sunflower-oil: 24
    spring-onion: 80, sliced
    garlic: 10, crushed
    tomato-puree: 45
    potato: 330, diced
    carrot: 180, diced
    vegetable-stock: 480
    peas: 480
    white-rice-dry: 150
    coriander: 12, chopped
  steps:
    - Fry the spring onion, garlic and tomato purée in the oil for 3 minutes.
    - Add the potato, carrot and stock and simmer for 14 minutes, then the peas for 6 minutes. Meanwhile boil the rice for 11 minutes.
    - Finish the stew with the coriander and serve with the rice.
- title: Seitan mishkaki
  description: Tamarind and ginger skewers from Dar es Salaam, with roast sweet potato.
  cuisine: east_african
  meal: dinner
  servings: 2
  minutes: 40
  cover: skewers
  ingredients:
    sweet-potato: 480, in wedges
    sunflower-oil: 24
    tamarind-paste: 20
    tomato-puree: 20
    ginger: 14, grated
    ground-cumin: 3
    cayenne: 1
    seitan: 240, cubed
    green-pepper: 130, in squares
  steps:
    - Roast the sweet potato in half the oil at 220°C (425°F) for 28 minutes.
    - Meanwhile mix the tamarind, tomato purée, ginger, cumin, cayenne and remaining oil and marinate the seitan for 15 minutes.
    - Skewer with the green pepper and griddle over high heat for 9 minutes, turning, until sticky and charred.
- title: Baked mandazi
  description: Pillowy coconut and cardamom triangles for teatime.
  cuisine: east_african
  meal: snack
  servings: 8
  minutes: 110
  cover: muffins
  ingredients:
    plain-flour: 300
    sugar: 55
    dried-yeast: 5
    cardamom: 2, crushed
    coconut-milk: 210, warm
    coconut-oil: 15, melted
  steps:
    - Knead the flour, sugar, yeast, cardamom and coconut milk for 8 minutes and leave to rise for 1 hour.
    - Roll into rounds 1 cm thick, quarter them and prove for 20 minutes.
    - Brush with the oil and bake at 200°C (400°F) for 12 minutes, until puffed and golden.
- title: Kashata
  description: Swahili coconut and peanut sweets sold beside bitter coffee.
  cuisine: east_african
  meal: snack
  servings: 12
  minutes: 30
  cover: bars
  ingredients:
    sugar: 190
    water: 80
    desiccated-coconut: 110
    roasted-peanuts: 90, chopped
    cardamom: 1, ground
  steps:
    - Boil the sugar and water for 6 minutes, until the syrup spins a thread from the spoon.
    - Stir in the coconut, peanuts and cardamom until the mixture clumps.
    - Press flat on baking paper, cut into diamonds while warm and leave to harden.
- title: Chilli and lime mogo
  description: Roasted cassava chips as sold along the Mombasa seafront.
  cuisine: east_african
  meal: snack
  servings: 4
  minutes: 50
  cover: nibbles
  ingredients:
    cassava: 480, peeled, cored and cut in batons
    sunflower-oil: 20
    kashmiri-chilli: 2
    salt: 2
    lime-juice: 25
  steps:
    - Boil the cassava in an open pan for 20 minutes, until tender, and drain.
    - Toss in the oil and roast at 220°C (425°F) for 22 minutes, until the split edges crisp.
    - Sprinkle with the chilli, salt and lime juice.
- title: Kabalagala
  description: Chewy Ugandan pancakes of just ripe banana and cassava starch.
  cuisine: east_african
  meal: snack
  servings: 4
  minutes: 25
  cover: pancakes
  ingredients:
    banana: 200, very ripe
    tapioca-flour: 150
    black-pepper: 0.3
    sunflower-oil: 22
  steps:
    - Mash the banana and knead in the tapioca flour and pepper to make a soft dough.
    - Pat out 5 mm thick and stamp into rounds with a glass.
    - Fry in the oil over medium heat for 3 minutes a side, until deep brown.
