- title: Mieliepap with peanut butter
  description: Soft white maize porridge with peanut butter and golden syrup.
  cuisine: south_african
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    cornmeal: 100, white
    water: 560
    salt: 1
    peanut-butter: 35
    oat-milk: 200
    golden-syrup: 20
  steps:
    - Mix the cornmeal to a paste with some of the water, boil the rest with the salt and whisk the two together.
    - Cover and cook on low for 18 minutes, stirring now and then.
    - Beat in the peanut butter and serve with the oat milk and syrup.
- title: Umphokoqo
  description: Crumbly Xhosa maize meal with cold soured milk.
  cuisine: south_african
  meal: breakfast
  servings: 2
  minutes: 40
  cover: porridge
  ingredients:
    water: 190
    salt: 1
    cornmeal: 140, white
    buttermilk: 400, chilled
  steps:
    - Boil the water and salt, tip in the cornmeal in a heap and cover for 3 minutes.
    - Fork into crumbs, cover again and steam on the lowest heat for 25 minutes, forking twice.
    - Cool in a wide dish and pour the buttermilk over.
- title: Chakalaka beans on toast
  description: Baked beans livened up with curry powder, carrot and peppers.
  cuisine: south_african
  meal: breakfast
  servings: 2
  minutes: 18
  cover: toast
  ingredients:
    sunflower-oil: 12
    onion: 70, chopped
    green-pepper: 80, diced
    carrot: 110, grated
    curry-powder: 5
    green-chilli: 4, minced
    baked-beans: 260
    wholemeal-bread: 110
  steps:
    - Fry the onion, green pepper and carrot in the oil over medium heat for 7 minutes, adding the curry powder and chilli for the last 1 minute.
    - Stir in the baked beans and bubble for 4 minutes while you toast the bread, then pile on top.
- title: Braaibroodjie
  description: A fire-toasted sandwich of cheddar, tomato, onion and sweet apricot.
  cuisine: south_african
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    unsalted-butter: 16
    white-bread: 150, sliced
    apricot-jam: 25
    cider-vinegar: 5
    cheddar: 80, grated
    tomato: 110, sliced
    onion: 40, thinly sliced
  steps:
    - Butter the outsides of the bread. Sharpen the jam with the vinegar and spread it inside.
    - Fill with the cheddar, tomato and onion.
    - Toast over gentle coals or on a medium-low griddle for 10 minutes, turning often, until oozing.
- title: Vetkoek with curried lentils
  description: Golden fried bread rolls split and filled with sweet, mild curry.
  cuisine: south_african
  meal: lunch
  servings: 4
  minutes: 100
  cover: burger
  ingredients:
    plain-flour: 270
    dried-yeast: 4
    salt: 4.5
    water: 320, warm
    sunflower-oil: 48, plus extra for shallow-frying
    onion: 140, chopped
    curry-powder: 9
    lentils-cooked: 400
    apricot-jam: 25
  steps:
    - Knead the flour, yeast, half the salt and just over half the water and let it rise for 1 hour.
    - Fry the onion in a little of the oil, add the curry powder, lentils, jam and remaining water and salt and simmer for 10 minutes.
    - Flatten the dough into one bun per serving and shallow-fry in the remaining oil over medium-low heat, covered, for 5 minutes a side. Split and fill.
- title: Cape Town Gatsby with masala tofu
  description: A long roll crammed with soft vinegared chips and spicy tofu, cut to share.
  cuisine: south_african
  meal: lunch
  servings: 3
  minutes: 40
  cover: sandwich
  ingredients:
    potato: 380, in chips
    sunflower-oil: 26
    white-vinegar: 12
    firm-tofu: 260, sliced
    garam-masala: 5
    baguette: 230
    iceberg-lettuce: 70, shredded
    tomato: 120, sliced
    hot-sauce: 12
  steps:
    - Bake the potato in half the oil at 200°C (400°F) for 28 minutes, then douse with the vinegar and cover so that it goes floppy.
    - Dust the tofu with the garam masala and fry in the remaining oil for 3 minutes a side.
    - Load the baguette with the lettuce, tomato, tofu, chips and hot sauce, press shut and slice.
- title: South African butternut soup
  description: Butternut with apple, orange and mild curry, thickened with butter beans.
  cuisine: south_african
  meal: lunch
  servings: 3
  minutes: 35
  cover: soup
  ingredients:
    sunflower-oil: 22
    onion: 140, chopped
    curry-powder: 6
    butternut-squash: 750, cubed
    apple: 150, chopped
    water: 750
    salt: 3.5
    butter-beans-cooked: 330
    orange-juice: 110
    pumpkin-seeds: 35, toasted
  steps:
    - Soften the onion in the oil with the curry powder for 5 minutes.
    - Add the squash, apple, water and salt and simmer for 20 minutes.
    - Blend with the beans and orange juice, reheat and scatter with the pumpkin seeds.
- title: Sousboontjies with rye bread
  description: Old-fashioned sweet and sour beans in their own thick sauce.
  cuisine: south_african
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    borlotti-beans-cooked: 380
    shallot: 50, minced
    cider-vinegar: 40
    brown-sugar: 18
    mustard-powder: 2
    water: 110
    olive-oil: 12
    salt: 1
    rye-bread: 90
    watercress: 50
  steps:
    - Simmer the beans with the shallot, vinegar, sugar, mustard powder, water, oil and salt for 12 minutes, crushing a few.
    - Cool for 10 minutes, as the sauce thickens, and serve with the bread and watercress.
- title: Mielie fritters with tomato smoor
  description: Sweetcorn fritters with a spoonful of smothered tomato and onion.
  cuisine: south_african
  meal: lunch
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    sunflower-oil: 26
    onion: 100, sliced
    tomato: 260, chopped
    salt: 1.5
    sweetcorn: 300
    soya-milk: 90
    cornmeal: 45
    gram-flour: 55
    baking-powder: 3
  steps:
    - Stew the onion, tomato and half the salt in a third of the oil for 15 minutes.
    - Blend half the sweetcorn with the soya milk, then stir in the rest with the cornmeal, gram flour, baking powder and remaining salt.
    - Fry spoonfuls in the remaining oil over medium heat for 3 minutes a side and top with the tomato.
- title: Kerrie noodle salad
  description: The braai-day pasta salad with peaches, peppers and a curried dressing.
  cuisine: south_african
  meal: lunch
  servings: 3
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 190
    sunflower-oil: 28
    curry-powder: 7
    ketchup: 60
    cider-vinegar: 30
    red-onion: 70, minced
    green-pepper: 130, diced
    peach: 220, diced
    chickpeas-canned: 220, rinsed
  steps:
    - Boil the pasta for 10 minutes and rinse cold.
    - Warm the curry powder in the oil for 1 minute and whisk in the ketchup, vinegar and onion.
    - Toss with the pasta, green pepper, peach and chickpeas and stand for 10 minutes.
- title: Lentil bobotie
  description: Fruity curried lentils baked under a bay-topped savoury custard.
  cuisine: south_african
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    white-bread: 60
    whole-milk: 300
    sunflower-oil: 24
    onion: 240, chopped
    curry-powder: 14
    lentils-cooked: 680
    sultanas: 55
    apricot-jam: 35
    cider-vinegar: 20
    salt: 4
    egg: 165
    bay-leaves: 1
    basmati-rice-dry: 140
  steps:
    - Soak the bread in the milk. Brown the onion in the oil with the curry powder.
    - Squeeze the bread, saving the milk, and mash it into the onion with the lentils, sultanas, jam, vinegar and salt. Press into a dish.
    - Beat the eggs with the milk, pour over and lay the bay on top. Bake at 180°C (350°F) for 35 minutes, until set.
    - Meanwhile boil the rice for 10 minutes, drain and serve it alongside.
- title: Durban bean bunny chow
  description: A hollowed loaf filled with hot sugar bean curry and topped with carrot salad.
  cuisine: south_african
  meal: dinner
  servings: 4
  minutes: 45
  cover: stuffed
  ingredients:
    sunflower-oil: 32
    onion: 180, chopped
    curry-leaves: 3
    curry-powder: 16
    cayenne: 2
    tomato: 300, grated
    potato: 280, cubed
    water: 450
    salt: 1.5
    borlotti-beans-cooked: 600
    white-bread: 460, unsliced
    carrot: 140, grated
    white-vinegar: 15
  steps:
    - Fry the onion and curry leaves in the oil for 7 minutes, then add the curry powder, cayenne and tomato for 5 minutes.
    - Add the potato, beans, water and salt and simmer for 24 minutes, until the potato melts at the edges.
    - Cut the bread into one block per serving, hollow out and fill. Top with the carrot tossed in the vinegar and the plug of crumb.
- title: Umngqusho
  description: Xhosa samp and beans cooked creamy with potato and onion.
  cuisine: south_african
  meal: dinner
  servings: 3
  minutes: 40
  cover: stew
  ingredients:
    sunflower-oil: 32
    onion: 170, chopped
    curry-powder: 5
    potato: 280, diced
    hominy: 520, rinsed
    pinto-beans-cooked: 480
    water: 550
    salt: 1
    black-pepper: 1.5
  steps:
    - Fry the onion in the oil until golden and stir in the curry powder.
    - Add the potato, hominy, beans, water and salt and simmer for 28 minutes, stirring more as it thickens.
    - Beat until the potato disappears and season with the pepper.
- title: Vegetable potjiekos
  description: Layers of vegetables and apricots left to steam undisturbed in an iron pot.
  cuisine: south_african
  meal: dinner
  servings: 4
  minutes: 75
  cover: stew
  ingredients:
    olive-oil: 42
    onion: 220, in wedges
    coriander-seeds: 6, crushed
    new-potatoes: 650
    carrot: 260, in chunks
    butternut-squash: 420, in chunks
    butter-beans-cooked: 500
    dried-apricots: 70
    mushrooms: 250
    red-wine: 150
    passata: 380
    salt: 4
  steps:
    - Brown the onion and coriander seeds in the oil in a cast-iron pot.
    - Layer in the potatoes, carrot, squash, beans, apricots and mushrooms, in that order. Pour over the wine, passata and salt.
    - Cover and keep at a murmur for 55 minutes, stirring only as you serve.
- title: Pap with morogo and peanuts
  description: Stiff maize meal with soft greens, potato and crushed nuts.
  cuisine: south_african
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    water: 800
    cornmeal: 210, white
    sunflower-oil: 18
    onion: 120, chopped
    potato: 180, finely diced
    chard: 480, shredded
    roasted-peanuts: 75, crushed
    salt: 1.5
  steps:
    - Boil most of the water, beat in the cornmeal, cover and steam on low for 22 minutes.
    - Meanwhile fry the onion and potato in the oil for 5 minutes, add the chard, salt and remaining water and cover for 12 minutes.
    - Mash the peanuts into the greens and serve with the pap.
- title: Tomato bredie with butter beans
  description: A slow Cape stew of tomatoes and potato, warm with cinnamon and allspice.
  cuisine: south_african
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    sunflower-oil: 34
    onion: 280, sliced
    cinnamon: 2
    allspice: 1
    tomato: 900, very ripe, chopped
    sugar: 10
    salt: 4.5
    potato: 400, quartered
    butter-beans-cooked: 520
    white-rice-dry: 190
  steps:
    - Brown the onion in the oil with the cinnamon and allspice for 12 minutes.
    - Add the tomato, sugar, salt and potato, cover and braise on low for 30 minutes.
    - Add the beans and reduce uncovered for 12 minutes. Meanwhile boil the rice for 11 minutes and drain.
- title: Cape Malay curry with yellow rice
  description: Mild sweet potato and chickpea curry with apricots and raisin-studded rice.
  cuisine: south_african
  meal: dinner
  servings: 4
  minutes: 40
  cover: curry_rice
  ingredients:
    sunflower-oil: 30
    onion: 220, chopped
    ginger: 18, grated
    curry-powder: 12
    fennel-seeds: 3
    sweet-potato: 450, cubed
    chickpeas-cooked: 480
    dried-apricots: 60, halved
    water: 950
    salt: 4.5
    basmati-rice-dry: 210
    turmeric: 2
    raisins: 35
  steps:
    - Fry the onion in the oil for 8 minutes, then the ginger, curry powder and fennel for 1 minute.
    - Add the sweet potato, chickpeas, apricots, salt and just over half the water and simmer for 22 minutes.
    - Meanwhile cook the rice with the turmeric, raisins and remaining water, covered, for 13 minutes and serve alongside.
- title: Tofu and apricot sosaties
  description: Cape skewers in a sweet-sour curry marinade, on couscous.
  cuisine: south_african
  meal: dinner
  servings: 3
  minutes: 55
  cover: skewers
  ingredients:
    apricot-jam: 50
    cider-vinegar: 35
    curry-powder: 9
    sunflower-oil: 22
    salt: 3.5
    extra-firm-tofu: 480, cubed
    dried-apricots: 80
    red-onion: 160, in petals
    couscous-dry: 160
    water: 210, boiling
  steps:
    - Simmer the jam, vinegar, curry powder, oil and salt for 2 minutes, pour over the tofu, dried apricots and onion and leave for 30 minutes.
    - Thread alternately on skewers and grill on medium-high for 12 minutes, basting, until caramelised.
    - Meanwhile cover the couscous with the water for 6 minutes, fluff and serve underneath.
- title: Paptert
  description: A layered braai bake of maize meal, mushroom and tomato relish and cheese.
  cuisine: south_african
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    water: 950
    salt: 2
    cornmeal: 250
    sunflower-oil: 16
    onion: 160, chopped
    mushrooms: 320, sliced
    tomatoes-canned: 400
    cheddar: 150, grated
    single-cream: 130
  steps:
    - Cook the cornmeal in the water with the salt for 15 minutes, until thick but spreadable.
    - Brown the onion and mushrooms in the oil, add the tomatoes and reduce for 8 minutes.
    - Layer pap, relish and cheddar twice in a dish, pour the cream over and bake at 180°C (350°F) for 30 minutes.
- title: Green bean bredie with soya
  description: Green beans and potato stewed soft with white pepper and nutmeg.
  cuisine: south_african
  meal: dinner
  servings: 3
  minutes: 40
  cover: stew
  ingredients:
    sunflower-oil: 36
    onion: 220, sliced
    soya-chunks-dry: 120
    green-beans: 520, sliced
    potato: 680, cubed
    vegetable-stock: 580
    white-pepper: 1.5
    nutmeg: 0.6
  steps:
    - Brown the onion well in the oil over medium heat.
    - Add the soya chunks, beans, potato and stock, cover and simmer for 26 minutes.
    - Season with the pepper and nutmeg and stamp lightly with a masher so the potato binds the stew.
- title: Bean stew with dombolo
  description: Fluffy dumplings steamed on top of a paprika bean and carrot stew.
  cuisine: south_african
  meal: dinner
  servings: 4
  minutes: 95
  cover: stew
  ingredients:
    plain-flour: 280
    dried-yeast: 4
    sugar: 10
    salt: 5
    water: 850
    sunflower-oil: 30
    onion: 170, chopped
    carrot: 260, sliced
    paprika: 7
    tomato-puree: 55
    kidney-beans-cooked: 600
  steps:
    - Knead the flour, yeast, sugar and half the salt with a fifth of the water, warmed, and let it double for 55 minutes.
    - Fry the onion and carrot in the oil for 6 minutes, until soft, add the paprika, tomato purée, beans and remaining water and salt and bring to a simmer.
    - Set egg-sized balls of dough on top, cover and cook on low for 25 minutes without lifting the lid.
- title: Melktert pots
  description: The cinnamon-dusted filling of a milk tart, set in little cups.
  cuisine: south_african
  meal: snack
  servings: 4
  minutes: 80
  cover: pudding
  ingredients:
    whole-milk: 500
    egg: 55
    sugar: 55
    cornflour: 30
    unsalted-butter: 12
    vanilla-extract: 4
    cinnamon: 2
  steps:
    - Scald the milk and whisk it into the egg beaten with the sugar and cornflour.
    - Stir over medium-low heat for 5 minutes, until thick, and add the butter and vanilla.
    - Pour into cups, dust with the cinnamon and chill for 1 hour.
- title: Pampoenkoekies
  description: Soft pumpkin fritters rolled in cinnamon sugar.
  cuisine: south_african
  meal: snack
  servings: 4
  minutes: 20
  cover: fritters
  ingredients:
    pumpkin-puree: 280
    self-raising-flour: 100
    sunflower-oil: 26
    sugar: 32
    cinnamon: 2
  steps:
    - Fold the pumpkin and flour into a batter that drops slowly from a spoon.
    - Fry spoonfuls in the oil over medium heat for 3 minutes a side, until risen and springy.
    - Toss in the sugar and cinnamon while hot.
- title: Aniseed rusks
  description: Twice-baked buttermilk beskuit, made for dunking in morning coffee.
  cuisine: south_african
  meal: snack
  servings: 16
  minutes: 400
  cover: bars
  ingredients:
    self-raising-flour: 450
    wheat-bran: 40
    brown-sugar: 110
    aniseed: 7
    unsalted-butter: 130, melted
    buttermilk: 260
    egg: 55
  steps:
    - Mix the flour, bran, sugar and aniseed, then stir in the butter, buttermilk and egg to make a sticky dough.
    - Press 3 cm deep in a lined tin and bake at 180°C (350°F) for 40 minutes, until a skewer comes out clean.
    - Cool, cut into fingers and dry on a rack at 100°C (210°F) for 5 hours, until hard to the centre.
