- title: Papas de milho with cinnamon
  description: Sweet Algarve maize porridge with lemon peel, figs and a cinnamon pattern.
  cuisine: portuguese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    cornmeal: 85, fine
    almond-milk: 580
    lemon-zest: 2, in a strip
    brown-sugar: 18
    dried-figs: 50, sliced
    flaked-almonds: 20
    cinnamon: 1
  steps:
    - Stir the cornmeal into the cold almond milk, add the lemon zest and sugar and bring slowly to the boil.
    - Cook over low heat for 10 minutes, stirring, until no longer gritty, and pull out the zest.
    - Pour into plates, draw lines with the cinnamon and add the figs and almonds.
- title: Tomatada with poached eggs
  description: An Alentejo pan of ripe tomatoes, onion and oregano with eggs and country bread.
  cuisine: portuguese
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    tomato: 500, peeled and chopped
    onion: 110, sliced
    dried-oregano: 1
    egg: 200
    sourdough-bread: 90
    olive-oil: 18
    salt: 1
  steps:
    - Soften the onion in the oil for 5 minutes, add the tomatoes and salt and cook over medium heat for 12 minutes, until broken down but juicy.
    - Slide in the eggs, spoon sauce over the whites and cover for 4 minutes.
    - Rub the oregano over the top and ladle onto the bread.
- title: Bolo do caco with garlic butter
  description: Madeira's soft sweet potato griddle bread, split and buttered hot.
  cuisine: portuguese
  meal: breakfast
  servings: 4
  minutes: 105
  cover: flatbread
  ingredients:
    strong-white-flour: 270
    sweet-potato-baked: 160, mashed
    water: 120, lukewarm
    dried-yeast: 4
    vegan-butter: 35, soft
    garlic: 5, crushed
    parsley: 6, chopped
    salt: 3
  steps:
    - Work the flour, sweet potato, water, yeast and salt to a tacky dough and leave for 1 hour.
    - Pat into one thick disc per serving and rest for 20 minutes.
    - Cook in a dry heavy pan over medium-low heat for 8 minutes a side, until dark-spotted and light for their size.
    - Split and spread with the vegan butter mashed with the garlic and parsley.
- title: Bolos lêvedos
  description: Sweet, lemony Azorean griddle muffins with a spoonful of jam.
  cuisine: portuguese
  meal: breakfast
  servings: 6
  minutes: 165
  cover: muffins
  ingredients:
    plain-flour: 380
    soya-milk: 220, lukewarm
    sugar: 65
    vegan-butter: 45, melted
    dried-yeast: 6
    lemon-zest: 3
    jam: 90
    salt: 2
  steps:
    - Knead the flour, soya milk, sugar, vegan butter, yeast, lemon zest and salt for 10 minutes. Let rise for 90 minutes.
    - Shape into balls, flatten to the thickness of a finger and prove for 45 minutes.
    - Cook in a covered dry pan over low heat for 7 minutes a side, until brown with pale, springy edges. Split and fill with the jam.
- title: Caldo verde
  description: Potato soup with hair-thin greens and smoky coins of tofu.
  cuisine: portuguese
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    potato: 850, diced
    onion: 150, chopped
    garlic: 10
    spring-greens: 300
    smoked-tofu: 180, in coins
    smoked-paprika: 3
    water: 1450
    olive-oil: 55
    salt: 4
  steps:
    - Boil the potatoes, onion and garlic in the water with the salt for 16 minutes, then blend with half the oil.
    - Roll the greens into a tight cigar, shave into threads and boil in the soup, uncovered, for 5 minutes.
    - Fry the tofu in the remaining oil until crisp, add the paprika and spoon onto each bowl with its red oil.
- title: Açorda alentejana
  description: Bread scalded with a pounded coriander and garlic broth and topped with a poached egg.
  cuisine: portuguese
  meal: lunch
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    sourdough-bread: 160, stale, sliced
    coriander: 40
    garlic: 10
    egg: 110
    water: 700
    olive-oil: 30
    salt: 0.8
  steps:
    - Pound the coriander, garlic and salt to a green paste and put it in a tureen with the oil.
    - Poach the eggs in the simmering water for 3 minutes and lift out.
    - Bring that water to the boil, pour it over the paste, sink in the bread for 2 minutes and set the eggs on top.
- title: Sopa da pedra
  description: Almeirim's stone soup, thick with red beans, potato and fresh coriander.
  cuisine: portuguese
  meal: lunch
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    kidney-beans-cooked: 620
    potato: 450, diced
    carrot: 140, diced
    onion: 140, chopped
    garlic: 12, chopped
    smoked-paprika: 5
    coriander: 20, chopped
    water: 1250
    olive-oil: 45
    salt: 5
  steps:
    - Fry the onion and garlic in the oil over medium heat for 6 minutes and add the paprika.
    - Purée a third of the beans with the water and pour in with the potatoes, carrot and salt. Simmer for 18 minutes.
    - Add the whole beans for 5 minutes, then the coriander off the heat.
- title: Sopa de grão com espinafres
  description: A smooth chickpea and pumpkin soup with whole spinach leaves.
  cuisine: portuguese
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    chickpeas-cooked: 640
    pumpkin: 400, diced
    onion: 140, chopped
    garlic: 8
    spinach: 250
    water: 1200
    olive-oil: 45
    salt: 4
  steps:
    - Boil the pumpkin, onion, garlic and three quarters of the chickpeas in the water with the salt for 18 minutes.
    - Blend until completely smooth and return to the heat.
    - Add the spinach and remaining chickpeas for 3 minutes and stir in the oil raw at the end.
- title: Sopa de feijão verde
  description: Slivered green beans and white beans in a carrot and tomato base.
  cuisine: portuguese
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    green-beans: 350, sliced on the slant
    potato: 600, diced
    carrot: 250, sliced
    tomato: 220, peeled
    onion: 130, chopped
    haricot-beans-cooked: 320
    water: 1350
    olive-oil: 50
    salt: 5
  steps:
    - Cook the potatoes, carrots, tomato and onion in the water with the salt for 20 minutes and purée in the pot.
    - Add the green beans and oil and simmer without a lid for 10 minutes, until tender.
    - Stir in the haricots and let them warm for 2 minutes.
- title: Salada de feijão frade
  description: Black-eyed beans with minced onion, red pepper and lots of herbs.
  cuisine: portuguese
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    black-eyed-beans-cooked: 460
    onion: 60, minced
    red-pepper: 100, finely diced
    parsley: 12, chopped
    coriander: 10, chopped
    white-wine-vinegar: 22
    olive-oil: 30
    salt: 2
  steps:
    - Rinse the onion in a sieve to tame it and stir it into the vinegar and salt.
    - Add the beans, pepper and oil and let them stand for 10 minutes.
    - Toss with the parsley and coriander and eat at room temperature.
- title: Peixinhos da horta with lemon mayonnaise
  description: Little fish of the garden, green beans fried in a light, crisp batter.
  cuisine: portuguese
  meal: lunch
  servings: 3
  minutes: 25
  cover: fritters
  ingredients:
    green-beans: 420
    plain-flour: 120
    cornflour: 30
    sparkling-water: 200, very cold
    sunflower-oil: 45, absorbed in frying, plus extra to fill the pan 5 cm deep
    vegan-mayonnaise: 40
    lemon-juice: 15
    salt: 2
  steps:
    - Blanch the green beans for 4 minutes and dry thoroughly.
    - Stir the flour, cornflour, salt and sparkling water together, ignoring small lumps.
    - Dip the beans in pairs and fry in the oil at 180°C (350°F) for 3 minutes, until pale gold. Serve with the vegan mayonnaise thinned with the lemon juice.
- title: Seitan bifana
  description: Thin slices simmered in garlic, wine and paprika and piled dripping into a roll.
  cuisine: portuguese
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    seitan: 190, very thinly sliced
    garlic: 12, sliced
    white-wine: 130
    paprika: 4
    bay-leaves: 0.2
    burger-bun: 140
    yellow-mustard: 10
    olive-oil: 22
  steps:
    - Fry the garlic, bay and seitan in the oil over medium-high heat for 4 minutes.
    - Add the paprika and wine and simmer for 8 minutes, until reduced to a red gravy. Discard the bay.
    - Dunk the cut sides of the buns in the pan, fill with the seitan and streak with the mustard.
- title: Migas beirãs with greens and black-eyed beans
  description: Toasted maize crumbs tossed with shredded greens, beans and garlic.
  cuisine: portuguese
  meal: lunch
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    spring-greens: 240, finely shredded
    black-eyed-beans-cooked: 260
    rye-bread: 80, crumbled
    cornmeal: 20
    garlic: 12, chopped
    olive-oil: 32
    salt: 1
  steps:
    - Scald the greens for 2 minutes and drain.
    - Fry the garlic, bread and cornmeal in the oil over medium heat for 6 minutes, until sandy and golden.
    - Add the damp greens, beans and salt and turn for 5 minutes, until the crumbs cling.
- title: Meia-desfeita with hearts of palm
  description: Lisbon's tavern chickpea salad, with flaked hearts of palm, onion and paprika.
  cuisine: portuguese
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    chickpeas-cooked: 380
    hearts-of-palm: 160
    onion: 55, minced
    garlic: 3, minced
    parsley: 12, chopped
    paprika: 1
    white-wine-vinegar: 18
    olive-oil: 26
  steps:
    - Simmer the chickpeas for 3 minutes to heat them and drain onto a platter.
    - Shred the hearts of palm with a fork and scatter over with the onion, garlic and parsley.
    - Beat the oil, vinegar and paprika and pour on while the chickpeas are warm.
- title: Algarve carrot salad with white beans
  description: Carrot coins marinated with garlic, cumin and coriander, with olives and beans.
  cuisine: portuguese
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    carrot: 380, in thick coins
    cannellini-beans-cooked: 320
    black-olives: 35
    garlic: 6, minced
    ground-cumin: 2
    coriander: 12, chopped
    white-wine-vinegar: 24
    olive-oil: 28
    salt: 1
  steps:
    - Boil the carrots for 6 minutes, until they only just yield.
    - Tip them hot into the garlic, cumin, vinegar, oil and salt and marinate for 20 minutes.
    - Add the beans, olives and coriander and stir up the dressing from the bottom.
- title: Ervilhas com ovos escalfados
  description: Peas stewed with onion and paprika, with eggs poached among them.
  cuisine: portuguese
  meal: lunch
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    peas: 400
    egg: 200
    onion: 100, chopped
    tomato-puree: 18
    smoked-paprika: 3
    water: 200
    coriander: 8, chopped
    olive-oil: 20
    salt: 1
  steps:
    - Gild the onion in the oil over medium heat for 6 minutes and stir in the tomato purée and paprika.
    - Add the peas, water and salt and simmer for 8 minutes.
    - Make hollows, break in the eggs and cover for 5 minutes, until filmed over. Sprinkle with the coriander.
- title: Alho francês à Brás
  description: Leeks and crisp straw potatoes bound in creamy egg, with olives and parsley.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 40
  cover: skillet
  ingredients:
    potato: 800, in fine matchsticks
    leek: 550, finely sliced
    egg: 330, beaten
    garlic: 10, chopped
    black-olives: 50
    parsley: 12, chopped
    olive-oil: 60
    salt: 3
  steps:
    - Rinse and dry the potatoes, toss in half the oil and bake at 220°C (425°F) for 25 minutes, until crisp.
    - Melt the leeks and garlic in the remaining oil with the salt over medium heat for 12 minutes.
    - Fold in the potatoes, then the eggs, and stir on low for 2 minutes, until just set. Top with the olives and parsley.
- title: Feijoada à transmontana
  description: Northern Portugal's red bean and cabbage stew with seitan, served with rice.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 45
  cover: curry_rice
  ingredients:
    kidney-beans-cooked: 600
    seitan: 220, cubed
    savoy-cabbage: 350, torn
    carrot: 160, sliced
    onion: 140, chopped
    passata: 200
    smoked-paprika: 6
    ground-cumin: 2
    water: 500
    white-rice-dry: 200
    olive-oil: 40
    salt: 3
  steps:
    - Brown the seitan and onion in the oil over medium-high heat for 7 minutes, then add the paprika, cumin, carrots and passata.
    - Add the water, cabbage and salt and simmer for 12 minutes, then the beans for 15 minutes, until the sauce is heavy.
    - Meanwhile, boil the rice for 11 minutes and serve it separately.
- title: Tofu com natas
  description: Flaked tofu, onions and fried potato baked in a nutmeg cream.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    firm-tofu: 450, coarsely grated
    potato: 850, in small cubes
    onion: 280, sliced
    nori: 4, crumbled
    cornflour: 22
    soya-milk: 400
    soya-cream: 180
    nutmeg: 0.5
    olive-oil: 50
    salt: 5
  steps:
    - Roast the potatoes in half the oil at 220°C (425°F) for 25 minutes.
    - Soften the onions in the remaining oil for 10 minutes, add the tofu, nori and salt and fry for 5 minutes.
    - Stir in the cornflour mixed with the soya milk and nutmeg, let it thicken and fold in the potatoes.
    - Spread in a dish, cover with the soya cream and bake for 18 minutes, until patched with brown.
- title: Tofu à lagareiro with punched potatoes
  description: Tofu and smashed potatoes roasted in the olive presser's quantity of garlic and oil.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 55
  cover: tray_bake
  ingredients:
    extra-firm-tofu: 560, in thick slabs
    new-potatoes: 900
    onion: 200, in rings
    garlic: 28, smashed
    spring-greens: 300, sliced
    lemon-juice: 25
    olive-oil: 70
    salt: 5
  steps:
    - Boil the potatoes for 15 minutes and crack each with your fist through a cloth.
    - Score the tofu, rub with the lemon juice and salt and put in a tin with the potatoes, onion, garlic and oil.
    - Roast at 210°C (410°F) for 30 minutes, basting twice, until golden.
    - Boil the greens for 4 minutes and turn them in the tin's juices.
- title: Arroz de feijão malandrinho
  description: Runny Portuguese rice with red beans, tomato and bay.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    paella-rice-dry: 270
    kidney-beans-canned: 480
    onion: 140, minced
    garlic: 10, minced
    tomato: 220, chopped
    kale: 160, shredded
    bay-leaves: 0.4
    water: 1050, hot
    olive-oil: 45
    salt: 2
  steps:
    - Fry the onion, garlic and bay in the oil over medium heat for 5 minutes, add the tomato and cook to a pulp.
    - Add the beans, water and salt, bring to the boil and stir in the rice and kale.
    - Simmer for 15 minutes, remove the bay and serve straight away, while it still runs across the plate.
- title: Pataniscas with tomato rice
  description: Flat vegetable and parsley fritters beside a saucy arroz de tomate.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 40
  cover: fritters
  ingredients:
    gram-flour: 170
    carrot: 160, grated
    courgette: 180, grated
    onion: 200, minced
    parsley: 20, chopped
    white-rice-dry: 230
    tomato: 450, chopped
    water: 850
    olive-oil: 60
    salt: 5
  steps:
    - Cook half the onion and the tomatoes in a third of the oil for 10 minutes. Add the rice, half the salt and four fifths of the water and simmer for 14 minutes.
    - Beat the gram flour with the remaining water and salt, then add the carrot, courgette, parsley and remaining onion.
    - Fry flattened spoonfuls in the remaining oil over medium heat for 3 minutes a side, until lacy, and serve with the rice.
- title: Seitan à alentejana
  description: Paprika-marinated seitan tossed with fried potato cubes, mushrooms, pickles and coriander.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 45
  cover: stir_fry
  ingredients:
    seitan: 420, cubed
    potato: 950, cubed
    mushrooms: 250, halved
    white-wine: 160
    garlic: 16, crushed
    paprika: 8
    gherkins: 50, chopped
    coriander: 18, chopped
    olive-oil: 55
  steps:
    - Steep the seitan in the wine, garlic and paprika. Roast the potatoes in half the oil at 220°C (425°F) for 32 minutes.
    - Lift out the seitan and fry with the mushrooms in the remaining oil over high heat for 7 minutes. Add the marinade and reduce by half.
    - Toss with the potatoes and top with the gherkins and coriander.
- title: Cataplana of sweet potato and chickpeas
  description: Algarve vegetables layered and steamed in wine under a tight lid.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    sweet-potato: 750, thinly sliced
    chickpeas-cooked: 520
    red-pepper: 220, in strips
    onion: 180, in rings
    tomato: 380, sliced
    garlic: 12, sliced
    white-wine: 150
    coriander: 18
    olive-oil: 50
    salt: 4
  steps:
    - Layer the onion, garlic, pepper, sweet potato, chickpeas and tomatoes in a wide pan, sprinkling with the salt.
    - Pour in the wine and oil, clamp on the lid and cook over medium heat for 22 minutes without peeking.
    - Check that the sweet potato is soft, throw in the coriander and open at the table.
- title: Jardineira with soya chunks
  description: The gardener's stew of potatoes, carrots and peas in light tomato gravy.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    soya-chunks-dry: 150
    potato: 750, cubed
    carrot: 260, cubed
    peas: 260
    onion: 140, chopped
    passata: 220
    white-wine: 100
    paprika: 4
    water: 650
    olive-oil: 45
    salt: 4
  steps:
    - Soak the soya chunks for 10 minutes, wring out and fry with the onion and paprika in the oil over medium-high heat for 6 minutes.
    - Add the wine, passata, carrots, potatoes, water and salt and simmer, covered, for 20 minutes.
    - Add the peas and cook for 6 minutes, until the potato is soft and the gravy clings.
- title: Favas à portuguesa
  description: Broad beans stewed with smoky tempeh, new potatoes and a bundle of coriander and mint.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    broad-beans: 900
    tempeh: 240, sliced
    new-potatoes: 400, sliced
    onion: 130, chopped
    smoked-paprika: 6
    coriander: 25
    mint: 6
    water: 400
    olive-oil: 45
    salt: 4
  steps:
    - Fry the tempeh and onion in the oil over medium-high heat for 6 minutes and coat with the paprika.
    - Add the beans, potatoes, water and salt, with the mint and half the coriander tied together.
    - Cover and simmer for 18 minutes, until soft. Swap the bundle for the remaining coriander, chopped.
- title: Rancho à moda de Viseu
  description: A barracks stew of chickpeas, macaroni, potato and cabbage.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chickpeas-cooked: 520
    pasta-dry: 170, macaroni
    potato: 350, diced
    spring-greens: 260, torn
    onion: 130, chopped
    tomato-puree: 35
    smoked-paprika: 6
    ground-cumin: 2
    water: 1300
    olive-oil: 45
    salt: 5
  steps:
    - Fry the onion in the oil for 4 minutes, then the tomato purée, paprika and cumin for 1 minute.
    - Add the water, salt, potatoes and chickpeas and boil for 7 minutes.
    - Add the pasta and greens and simmer for 12 minutes, until soft and only a little broth is left.
- title: Mushroom açorda
  description: Lisbon's soft, savoury bread mash with garlic, coriander and seared mushrooms.
  cuisine: portuguese
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    sourdough-bread: 220, stale, torn
    oyster-mushrooms: 320, torn
    garlic: 14, chopped
    red-chilli: 4, chopped
    water: 420, hot
    coriander: 20, chopped
    nutritional-yeast: 10
    olive-oil: 36
  steps:
    - Soak the bread in the water. Sear the mushrooms in half the oil over high heat for 6 minutes and set aside.
    - Fry the garlic and chilli in the remaining oil, add the bread and beat over medium heat for 8 minutes, until like loose mash.
    - Stir in the nutritional yeast, coriander and half the mushrooms, and top with the rest.
- title: Madeiran espetada with milho frito
  description: Bay and garlic mushroom skewers with crisp cubes of kale-flecked cornmeal.
  cuisine: portuguese
  meal: dinner
  servings: 4
  minutes: 90
  cover: skewers
  ingredients:
    portobello-mushrooms: 550, in chunks
    tempeh: 280, cubed
    garlic: 16, crushed
    bay-leaves: 1
    polenta-dry: 210, quick-cook
    kale: 100, finely shredded
    water: 850
    olive-oil: 60
    salt: 5
  steps:
    - Cook the polenta and kale in the water with half the salt for 7 minutes. Chill in a tin for 1 hour and cut into cubes.
    - Rub the mushrooms and tempeh with the garlic, remaining salt and half the oil, and skewer with the bay leaves between.
    - Grill on high for 12 minutes, turning, while you fry the cubes in the remaining oil until crisp. Leave the bay on the plate.
- title: Tofu à Gomes de Sá
  description: Porto's bake of sliced potatoes, golden onions and olives, with flakes of smoked tofu.
  cuisine: portuguese
  meal: dinner
  servings: 2
  minutes: 30
  cover: casserole
  ingredients:
    smoked-tofu: 220, torn into flakes
    potato: 480, sliced
    onion: 200, in rings
    garlic: 8, sliced
    black-olives: 30
    parsley: 10, chopped
    white-pepper: 0.5
    olive-oil: 34
  steps:
    - Boil the potatoes for 8 minutes. Meanwhile, cook the onions and garlic in the oil in an ovenproof pan until light gold.
    - Fold in the tofu, drained potatoes and white pepper.
    - Bake at 220°C (425°F) for 12 minutes, until sizzling, and garnish with the olives and parsley.
- title: Pastéis de nata
  description: Flaky custard tarts with scorched tops and a shake of cinnamon.
  cuisine: portuguese
  meal: snack
  servings: 12
  minutes: 55
  cover: muffins
  ingredients:
    puff-pastry: 300
    whole-milk: 300
    plain-flour: 28
    sugar: 150
    water: 75
    egg-yolk: 72
    lemon-zest: 2, in a strip
    cinnamon: 1
  steps:
    - Boil the sugar, water and lemon zest for 3 minutes. Whisk the flour into the milk and cook until thick, then add the syrup, cool for 10 minutes, add the yolks and strain.
    - Roll the pastry into a tight log, slice, and thumb each spiral up the sides of a muffin hole.
    - Fill three quarters full and bake at 250°C (480°F) for 14 minutes, until black-spotted. Dust with the cinnamon.
- title: Arroz doce
  description: Lemon-scented rice pudding, served flat on plates and patterned with cinnamon.
  cuisine: portuguese
  meal: snack
  servings: 6
  minutes: 60
  cover: pudding
  ingredients:
    paella-rice-dry: 150
    water: 320
    oat-milk: 750, hot
    sugar: 90
    lemon-zest: 4, in strips
    cinnamon: 2
  steps:
    - Simmer the rice in the water with the lemon zest for 9 minutes, until dry.
    - Stir in the oat milk bit by bit over low heat for 25 minutes, adding the sugar only once the grains are soft.
    - Remove the zest, spread on saucers and cool for 20 minutes. Pinch the cinnamon over in a lattice.
- title: Bolo de laranja
  description: A moist Algarve orange and olive oil cake drenched in juice.
  cuisine: portuguese
  meal: snack
  servings: 12
  minutes: 55
  cover: cake
  ingredients:
    self-raising-flour: 320
    sugar: 190
    orange-juice: 380
    orange-zest: 10
    olive-oil: 105
  steps:
    - Whisk the orange zest and oil with three quarters of the juice and sugar, then fold in the flour.
    - Bake in a lined tin at 180°C (350°F) for 38 minutes, until shrinking from the sides.
    - Boil the remaining juice and sugar for 2 minutes, prick the hot cake and spoon the syrup over.
- title: Queijo de figo
  description: A pressed Algarve sweet of figs, almonds and cocoa, cut in wedges like a cheese.
  cuisine: portuguese
  meal: snack
  servings: 12
  minutes: 80
  cover: cake
  ingredients:
    dried-figs: 230
    almonds: 200, toasted
    sugar: 60
    water: 80
    cocoa-powder: 15
    aniseed: 2, ground
    cinnamon: 2
  steps:
    - Grind the figs and most of the almonds separately.
    - Boil the water, sugar, cocoa, aniseed and cinnamon for 3 minutes, add the ground fruit and nuts and stir for 4 minutes, until it forms a mass.
    - Press into a small lined round tin, decorate with the whole almonds and leave for 1 hour to firm.
- title: Broas de batata-doce
  description: Soft Christmas biscuits of sweet potato, maize and coconut.
  cuisine: portuguese
  meal: snack
  servings: 12
  minutes: 30
  cover: cookies
  ingredients:
    sweet-potato-baked: 280, mashed
    brown-sugar: 120
    cornmeal: 100, fine
    ground-almonds: 60
    desiccated-coconut: 45
    orange-zest: 4
    golden-syrup: 20
  steps:
    - Stir the sweet potato and sugar over medium heat for 3 minutes, until glossy, then beat in the cornmeal, almonds, coconut and orange zest.
    - Shape into pointed ovals between wet spoons and flatten slightly on a lined tray.
    - Bake at 210°C (410°F) for 15 minutes, until the tips darken, and brush with the golden syrup.
