- title: Paella de verduras
  description: Valencian garden paella with green beans, butter beans, artichokes and a toasted base.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 50
  cover: rice
  ingredients:
    paella-rice-dry: 320
    green-beans: 220, in lengths
    butter-beans-cooked: 240
    artichoke-hearts: 180, halved
    red-pepper: 160, in strips
    tomato: 200, grated
    paprika: 4
    saffron: 0.3
    rosemary: 2
    water: 1050
    olive-oil: 55
    salt: 4
  steps:
    - Brown the green beans, pepper and artichokes in the oil in a very wide pan for 8 minutes. Add the tomato and paprika and fry until dry.
    - Add the water, butter beans, saffron and salt and boil for 8 minutes.
    - Level in the rice and do not stir again. Cook for 8 minutes on high and 10 minutes on low, then raise the heat until it crackles.
    - Lay the rosemary on top and rest under a cloth for 5 minutes.
- title: Fideuà with mushrooms and alioli
  description: Short toasted noodles cooked paella-style until their tips stand up.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 30
  cover: noodles
  ingredients:
    spaghetti-dry: 340, thin, in short pieces
    oyster-mushrooms: 400, torn
    green-pepper: 130, diced
    passata: 160
    garlic: 12, crushed
    smoked-paprika: 4
    saffron: 0.2
    water: 800, hot
    vegan-mayonnaise: 60
    olive-oil: 40
    salt: 4
  steps:
    - Stir the spaghetti in half the oil over medium heat for 4 minutes, until nut brown, and remove.
    - Fry the mushrooms and pepper in the rest for 6 minutes, then add the passata, paprika and most of the garlic.
    - Return the noodles with the water, saffron and salt and boil undisturbed for 10 minutes. Grill for 2 minutes, until they bristle.
    - Serve with the vegan mayonnaise mixed with the last of the garlic.
- title: Arroz al horno
  description: Valencia's Lenten baked rice with chickpeas, potato, currants and a whole head of garlic.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 45
  cover: rice
  ingredients:
    paella-rice-dry: 280
    chickpeas-cooked: 340
    potato: 300, sliced
    tomato: 260, sliced
    garlic: 40, as a whole head
    currants: 40
    paprika: 4
    vegetable-stock: 650, boiling
    olive-oil: 50
  steps:
    - Fry the potato and the head of garlic in the oil in a shallow casserole over medium heat for 10 minutes, until golden. Lift out.
    - Stir in the rice, paprika, chickpeas and currants and pour on the stock. Put the garlic in the centre and ring it with the potato and tomato.
    - Bake uncovered at 220°C (425°F) for 22 minutes, until dry, and squeeze the soft cloves over each serving.
- title: Arroz caldoso with beans and turnips
  description: Arròs amb fesols i naps, a soupy saffron rice for cold days.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    paella-rice-dry: 230
    haricot-beans-cooked: 420
    turnip: 300, diced
    chard: 250, chopped
    tomato: 160, grated
    smoked-paprika: 4
    saffron: 0.2
    water: 1600
    olive-oil: 45
    salt: 4
  steps:
    - Fry the turnip in the oil over medium heat for 5 minutes, add the tomato and paprika and cook to a paste.
    - Add the water, beans, chard, saffron and salt and simmer for 15 minutes.
    - Add the rice and cook for 16 minutes. Serve immediately, while there is still plenty of broth.
- title: Fabada with smoked tofu
  description: Asturian butter beans in a silky broth stained with saffron and paprika.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    butter-beans-cooked: 1000
    smoked-tofu: 280, in thick coins
    onion: 160, minced
    garlic: 14, minced
    smoked-paprika: 8
    saffron: 0.2
    water: 700
    olive-oil: 55
    salt: 1
  steps:
    - Brown the tofu in the oil and remove. Cook the onion and garlic over low heat for 10 minutes, then add the paprika.
    - Add the beans, saffron, water and salt and return the tofu.
    - Keep at the barest simmer for 25 minutes, rocking the pot now and then, until the broth is thick and the beans still whole.
- title: Lentejas estofadas
  description: The weekly Spanish lentil stew with potato, carrot and a final dash of vinegar.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    lentils-dry: 340
    potato: 400, in chunks
    carrot: 180, sliced
    green-pepper: 110, chopped
    onion: 130, chopped
    garlic: 12, sliced
    smoked-paprika: 6
    water: 1450
    sherry-vinegar: 14
    olive-oil: 45
    salt: 5
  steps:
    - Start the lentils, potato, carrot, pepper and onion in the cold water, bring to a simmer and cook for 35 minutes.
    - Fry the garlic in the oil until golden, stir in the paprika off the heat and tip into the pot with the salt.
    - Simmer for 5 minutes more, until the broth is velvety, and add the vinegar.
- title: Potaje de vigilia
  description: Lenten chickpea, potato and spinach stew thickened with fried almonds.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chickpeas-cooked: 700
    potato: 400, diced
    spinach: 320
    onion: 130, chopped
    almonds: 40
    garlic: 12
    paprika: 5
    wakame: 30, chopped
    water: 950
    olive-oil: 35
    salt: 3
  steps:
    - Fry the almonds and garlic in the oil over medium heat for 2 minutes, scoop out and pound to a paste.
    - Soften the onion in the pot, add the paprika, potatoes, chickpeas, water and salt and boil for 15 minutes.
    - Stir in the paste, spinach and wakame and simmer for 5 minutes, until thickened.
- title: Pisto manchego with fried eggs
  description: Finely diced peppers and courgette cooked to a sweet jam, with an egg on top.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 55
  cover: skillet
  ingredients:
    courgette: 500, diced
    green-pepper: 220, diced
    red-pepper: 220, diced
    onion: 200, diced
    tomato: 700, grated
    egg: 220
    baguette: 200
    olive-oil: 65
    salt: 2.5
  steps:
    - Cook the onion with the green and red peppers in two thirds of the oil over medium-low heat for 15 minutes.
    - Add the courgettes, tomatoes and salt and cook for 30 minutes, until the mixture fries rather than bubbles.
    - Fry the eggs in the remaining very hot oil for 2 minutes, until frilly, and serve on the pisto with the baguette.
- title: Patatas a la riojana
  description: Potatoes stewed with dried pepper and paprika-spiced tempeh.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    potato: 1150, snapped into chunks
    tempeh: 280, cubed
    onion: 160, chopped
    green-pepper: 130, chopped
    garlic: 12, chopped
    ancho-chillies: 8, seeded and snipped
    smoked-paprika: 7
    water: 900
    olive-oil: 45
    salt: 5
  steps:
    - Brown the tempeh in the oil over medium-high heat for 5 minutes, add the onion, pepper and garlic and soften for 6 minutes.
    - Stir in the potatoes, ancho and paprika until everything is red.
    - Add the water and salt and simmer for 28 minutes, until the corners of the potatoes round off into the sauce.
- title: Patatas a la importancia
  description: Humble potato slices battered, fried and then simmered in saffron and wine.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 55
  cover: skillet
  ingredients:
    potato: 1000, in thick rounds
    gram-flour: 110
    water: 850
    onion: 140, minced
    peas: 180
    garlic: 10, crushed
    white-wine: 110
    saffron: 0.2
    parsley: 12, chopped
    olive-oil: 65
    salt: 5
  steps:
    - Make a batter with the gram flour and a fifth of the water. Dip the potatoes and fry in most of the oil over medium-high heat for 2 minutes a side.
    - Soften the onion and garlic in the remaining oil in a wide pan and add the wine, saffron, salt and remaining water.
    - Lay in the potatoes and simmer without stirring for 22 minutes, until tender, adding the peas and parsley for the last 5 minutes.
- title: Tumbet with chickpeas
  description: Mallorcan layers of potato, aubergine and pepper beneath garlicky tomato sauce.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 65
  cover: casserole
  ingredients:
    potato: 750, sliced
    aubergine: 550, sliced
    red-pepper: 320, in wide strips
    chickpeas-cooked: 340
    tomatoes-canned: 600
    garlic: 14, sliced
    dried-marjoram: 1
    olive-oil: 65
    salt: 3
  steps:
    - Roast the potatoes, aubergine and pepper on trays with the salt and most of the oil at 220°C (425°F) for 30 minutes.
    - Fry the garlic in the remaining oil, add the tomatoes, chickpeas and marjoram and reduce for 15 minutes.
    - Stack potato, aubergine and pepper in that order, blanket with the sauce and bake for 15 minutes. Serve warm.
- title: Olla gitana
  description: Murcia's chickpea and pumpkin stew, with pears and dried mint.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    chickpeas-cooked: 680
    pumpkin: 450, in chunks
    green-beans: 220, halved
    pear: 280, firm, quartered
    onion: 140, chopped
    tomato: 200, grated
    paprika: 4
    dried-mint: 2
    water: 1000
    olive-oil: 55
    salt: 5
  steps:
    - Simmer the chickpeas, pumpkin, green beans and pears in the water with the salt for 18 minutes.
    - Meanwhile, fry the onion in the oil over medium heat for 8 minutes, add the paprika and tomato and cook for 6 minutes, until thick.
    - Stir this into the pot with the mint and cook for 10 minutes, until the pumpkin starts to dissolve.
- title: Alubias de Tolosa with cabbage
  description: Basque black beans in their own chocolate-dark broth, with garlic cabbage and pickled chillies.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    black-beans-cooked: 1000
    onion: 150, minced
    water: 550
    white-cabbage: 500, shredded
    garlic: 14, sliced
    pickled-jalapenos: 30
    olive-oil: 60
    salt: 4
  steps:
    - Soften the onion in half the oil for 6 minutes, add the beans, water and most of the salt and simmer for 20 minutes, mashing a ladleful, until thick.
    - Meanwhile, boil the cabbage for 7 minutes and drain. Brown the garlic in the remaining oil and toss in the cabbage with the last of the salt.
    - Serve the beans with the cabbage and jalapeños at the side of the bowl.
- title: Pochas a la navarra
  description: Tender white beans in a smooth, sweet sauce of blended summer vegetables.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    cannellini-beans-cooked: 1050
    green-pepper: 140, chopped
    red-pepper: 140, chopped
    leek: 130, sliced
    carrot: 110, grated
    tomato: 220, chopped
    water: 600
    olive-oil: 55
    salt: 4
  steps:
    - Cook the leek, carrot and green and red peppers in the oil over medium heat for 9 minutes, then the tomato for 4 minutes.
    - Blend with the water and salt until orange and smooth.
    - Pour over the beans in the pot and simmer for 12 minutes, moving the pot in circles, until creamy.
- title: Albóndigas in almond sauce
  description: Soya and parsley balls in Granada's golden saffron and almond gravy.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    soya-mince-dry: 140
    vegetable-stock: 700, hot
    gram-flour: 70
    parsley: 15, chopped
    garlic: 14, chopped
    almonds: 65
    onion: 120, chopped
    white-wine: 100
    saffron: 0.2
    white-rice-dry: 200
    olive-oil: 45
  steps:
    - Swell the soya mince in a third of the stock for 10 minutes. Pulse with the gram flour, parsley and half the garlic and press into small balls.
    - Brown them in the oil over medium heat for 8 minutes and remove. Fry the almonds, onion and remaining garlic until golden.
    - Blend these with the wine, saffron and remaining stock and simmer for 8 minutes, then add the balls for 5 minutes.
    - Meanwhile, boil the rice for 11 minutes to go with them.
- title: Pinchos morunos
  description: Moorish-spiced seitan skewers with peppers, on lemony couscous.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 30
  cover: skewers
  ingredients:
    seitan: 460, cubed
    green-pepper: 280, in squares
    ground-cumin: 5
    smoked-paprika: 6
    turmeric: 2
    garlic: 10, crushed
    lemon-juice: 45
    couscous-dry: 240
    water: 330, boiling
    olive-oil: 50
  steps:
    - Mix the cumin, paprika, turmeric, garlic and oil with half the lemon juice and marinate the seitan and pepper for 12 minutes.
    - Meanwhile cover the couscous with the water and remaining lemon juice and let it swell for 6 minutes.
    - Skewer the pieces and griddle over high heat for 8 minutes, turning and basting, until charred. Serve on the fluffed couscous.
- title: Tofu en salsa verde
  description: Basque parsley and garlic sauce with tofu, asparagus, peas and sliced potato.
  cuisine: spanish
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    firm-tofu: 320, in fillets
    potato: 320, thinly sliced
    asparagus: 130
    peas: 100
    garlic: 10, minced
    parsley: 25, finely chopped
    cornflour: 12
    white-wine: 80
    vegetable-stock: 300
    olive-oil: 26
  steps:
    - Dust the tofu with the cornflour and seal in the oil over medium heat for 2 minutes a side. Remove, and let the garlic dance in the oil briefly.
    - Add the wine, stock and potato, cover and simmer for 12 minutes.
    - Add the asparagus, peas, tofu and parsley and swirl the pan for 6 minutes, until the sauce is green and lightly bound.
- title: Soya chunks al chilindrón
  description: An Aragonese braise of red peppers, tomato and rosemary with golden potatoes.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    soya-chunks-dry: 170
    red-pepper: 450, in strips
    onion: 180, sliced
    tomatoes-canned: 450
    white-wine: 140
    rosemary: 3
    smoked-paprika: 4
    potato: 750, cubed
    olive-oil: 55
    salt: 4
  steps:
    - Roast the potatoes with a third of the oil and salt at 220°C (425°F) for 35 minutes.
    - Meanwhile, boil the soya chunks for 6 minutes, press dry and brown in the remaining oil over high heat. Add the peppers and onion for 8 minutes.
    - Add the paprika, wine, tomatoes, rosemary and remaining salt and simmer, covered, for 22 minutes, until thick. Fold in the potatoes.
- title: Piquillo-style peppers stuffed with mushrooms
  description: Peeled roast peppers with a creamy filling, in a sauce made from their trimmings.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 65
  cover: stuffed
  ingredients:
    red-pepper: 850, small and pointed
    mushrooms: 400, minced
    onion: 130, minced
    plain-flour: 35
    soya-milk: 320
    soya-cream: 130
    white-rice-dry: 220
    olive-oil: 45
    salt: 5
  steps:
    - Grill the peppers for 15 minutes, turning, until blistered. Peel and seed them without splitting.
    - Fry the onion and mushrooms in the oil until dry, add the flour, soya milk and half the salt and stir for 5 minutes, until stiff.
    - Blend a quarter of the peppers with the soya cream and remaining salt. Fill the others, lay them in this sauce and bake at 190°C (375°F) for 15 minutes.
    - Meanwhile, boil the rice for 11 minutes and serve it to catch the sauce.
- title: Menestra de verduras
  description: Navarre's mixed vegetable braise, each green cooked just enough, with potatoes and almonds.
  cuisine: spanish
  meal: dinner
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    new-potatoes: 300, quartered
    carrot: 110, sliced
    asparagus: 150
    broad-beans: 160
    peas: 140
    artichoke-hearts: 120
    garlic: 8, sliced
    ground-almonds: 25
    vegetable-stock: 220
    olive-oil: 28
  steps:
    - Boil the potatoes and carrot for 9 minutes, add the broad beans, peas and asparagus for 3 minutes, and drain.
    - Brown the artichokes and garlic in the oil over medium heat for 4 minutes, then stir in the almonds and stock.
    - Add the vegetables and simmer for 5 minutes, until lightly coated.
- title: Huevos rotos with green peppers
  description: Soft fried potatoes and peppers with runny eggs slashed over the top.
  cuisine: spanish
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    potato: 550, in thin chips
    green-pepper: 180, in strips
    garlic: 8, smashed
    egg: 220
    smoked-paprika: 1
    olive-oil: 42
    salt: 2
  steps:
    - Cook the potatoes, pepper and garlic in the oil, covered, over medium heat for 14 minutes, then uncovered on high for 6 minutes to brown. Lift onto a platter and add the salt.
    - Fry the eggs in what is left in the pan for 2 minutes, keeping the yolks liquid.
    - Lay them on the potatoes, cut through roughly and dust with the paprika.
- title: Arroz a la cubana
  description: The Spanish childhood favourite of garlic rice, tomato sauce, fried egg and banana.
  cuisine: spanish
  meal: dinner
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    white-rice-dry: 150
    water: 320
    garlic: 6, smashed
    passata: 240
    egg: 110
    banana: 180, split
    olive-oil: 26
    salt: 2
  steps:
    - Fry the garlic and rice in a third of the oil for a minute, add the water and half the salt, cover and cook on low for 15 minutes.
    - Meanwhile reduce the passata with another third of the oil and the remaining salt for 10 minutes.
    - Brown the banana in the last of the oil for 2 minutes a side, then fry the eggs for 3 minutes, until the whites set. Mould the rice into domes, cap with the sauce and flank with both.
- title: Canarian ropa vieja with jackfruit
  description: Fried chickpeas, potato and shredded jackfruit in a thyme and pepper sofrito.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 40
  cover: skillet
  ingredients:
    chickpeas-cooked: 600
    young-jackfruit-canned: 280, shredded
    potato: 550, diced
    red-pepper: 180, chopped
    onion: 140, chopped
    tomato: 280, grated
    white-wine: 100
    paprika: 4
    dried-thyme: 1
    olive-oil: 55
    salt: 2.5
  steps:
    - Fry the potatoes in half the oil over medium-high heat for 14 minutes, until crisp, and set aside.
    - Brown the jackfruit and chickpeas in the remaining oil for 6 minutes, then add the onion and pepper for 6 minutes.
    - Add the paprika, thyme, tomato, wine and salt and cook for 8 minutes, until nearly dry. Toss the potatoes back in.
- title: Charred leeks with romesco and white beans
  description: A calçotada for the home grill, with sweet blackened leeks and nutty red sauce.
  cuisine: spanish
  meal: dinner
  servings: 2
  minutes: 30
  cover: tray_bake
  ingredients:
    leek: 500, slim
    tomato: 160, halved
    red-pepper: 130, halved
    garlic: 8, unpeeled
    hazelnuts: 35, toasted
    smoked-paprika: 2
    sherry-vinegar: 12
    haricot-beans-cooked: 340
    olive-oil: 28
    salt: 2
  steps:
    - Grill the leeks, tomato, pepper and garlic on high for 15 minutes, turning, until black outside. Wrap the leeks in foil to steam.
    - Peel the rest and blend with the hazelnuts, paprika, vinegar, salt and half the oil.
    - Fry the beans in the remaining oil for 4 minutes, until their skins crisp. Strip the burnt layer from the leeks and serve with both.
- title: Andrajos de Jaén
  description: Rags of homemade dough simmered in a minty stew of mushrooms and peppers.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    plain-flour: 260
    water: 1350
    chestnut-mushrooms: 350, sliced
    broad-beans: 280
    green-pepper: 130, chopped
    onion: 130, chopped
    tomato: 320, grated
    ground-cumin: 2
    mint: 8
    olive-oil: 55
    salt: 5
  steps:
    - Knead the flour with a tenth of the water and a pinch of the salt and leave covered.
    - Fry the onion, pepper and mushrooms in the oil for 10 minutes, add the tomato and cumin and reduce. Add the remaining water and salt and simmer for 10 minutes.
    - Roll the dough paper-thin and tear it into the boiling pot with the broad beans.
    - Cook for 10 minutes, until the rags are slippery, and add the mint.
- title: Cocido of chickpeas and cabbage
  description: Madrid's great boiled dinner in a meatless pot, finished with cumin tomato sauce.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    chickpeas-cooked: 720
    potato: 500, halved
    carrot: 240, halved
    white-cabbage: 450, in wedges
    vegetable-stock: 700
    water: 500
    garlic: 12, sliced
    passata: 200
    ground-cumin: 3
    olive-oil: 50
  steps:
    - Simmer the chickpeas, potatoes, carrots and cabbage in the stock and water for 30 minutes, until very tender.
    - Cook the passata with the cumin and half the oil for 10 minutes.
    - Lift out the cabbage, chop and fry with the garlic in the remaining oil for 5 minutes.
    - Drink the broth first, then eat the chickpeas and vegetables with the sauce.
- title: Menorcan stuffed aubergines
  description: Aubergine shells refilled with their flesh, sofrito and lentils under fine crumbs.
  cuisine: spanish
  meal: dinner
  servings: 4
  minutes: 65
  cover: stuffed
  ingredients:
    aubergine: 1100, halved
    lentils-cooked: 560
    onion: 180, minced
    green-pepper: 120, minced
    tomato: 280, grated
    paprika: 4
    breadcrumbs: 85
    olive-oil: 60
    salt: 4
  steps:
    - Boil the aubergine halves for 10 minutes, drain face down, then scoop out and chop the flesh.
    - Fry the onion and pepper in two thirds of the oil for 8 minutes. Add the tomato, flesh, paprika and salt for 10 minutes, then the lentils and half the breadcrumbs.
    - Fill the shells, cover with the remaining crumbs and oil and bake at 200°C (400°F) for 28 minutes, until crusty.
- title: Tofu en adobo with pipirrana
  description: Cádiz-style vinegar and cumin marinated bites, fried crisp, with a chopped potato salad.
  cuisine: spanish
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    extra-firm-tofu: 300, cubed
    sherry-vinegar: 40
    garlic: 8, crushed
    ground-cumin: 2
    dried-oregano: 1
    gram-flour: 40
    potato-boiled: 260, diced
    tomato: 200, diced
    green-pepper: 90, diced
    olive-oil: 34
    salt: 2
  steps:
    - Marinate the tofu in the garlic, cumin, oregano, half the salt and most of the vinegar for 15 minutes.
    - Mix the potato, tomato and pepper with the remaining salt and vinegar and a little of the oil.
    - Shake the wet tofu in the gram flour and fry in the remaining oil over medium-high heat for 7 minutes, until crisp. Serve on the salad.
