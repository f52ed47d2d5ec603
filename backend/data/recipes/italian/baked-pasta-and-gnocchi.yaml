- title: Lasagne al forno with lentil ragù
  description: Deep layers of lentil ragù and nutmeg béchamel with crisp corners.
  cuisine: italian
  meal: dinner
  servings: 6
  minutes: 95
  cover: casserole
  ingredients:
    lasagne-sheets-dry: 300
    lentils-cooked: 650
    onion: 160, finely chopped
    carrot: 150, finely chopped
    celery: 100, finely chopped
    passata: 950
    red-wine: 120
    olive-oil: 75
    plain-flour: 60
    soya-milk: 850
    nutritional-yeast: 25
    nutmeg: 1
    salt: 6
  steps:
    - Soften the onion, carrot and celery in a third of the oil over medium heat for 10 minutes. Add the wine, lentils, passata and half the salt and simmer for 15 minutes.
    - Cook the flour in the remaining oil for a minute, whisk in the soya milk and simmer for 5 minutes. Season with the nutritional yeast, nutmeg and remaining salt.
    - Layer ragù, lasagne sheets and béchamel in a deep dish, ending with a thick coat of béchamel.
    - Bake at 190°C (375°F) for 40 minutes, until a knife slides through, and rest for 10 minutes before cutting.
- title: Ligurian pesto lasagne
  description: Thin layers of pasta, basil béchamel and green beans, as served in Portofino.
  cuisine: italian
  meal: dinner
  servings: 6
  minutes: 70
  cover: casserole
  ingredients:
    lasagne-sheets-dry: 320
    basil: 90
    pine-nuts: 40
    garlic: 5
    olive-oil: 60
    vegetarian-hard-cheese: 100, grated
    butter: 50
    plain-flour: 55
    semi-skimmed-milk: 1100
    green-beans: 300, chopped
    salt: 2
  steps:
    - Blend the basil, pine nuts, garlic, oil and half the cheese to a pesto. Blanch the green beans for 4 minutes.
    - Melt the butter over medium heat, stir in the flour, then gradually add the milk and salt and simmer for 6 minutes to a thin sauce.
    - Stack the lasagne sheets in a dish, spreading each layer with sauce, pesto and beans. Finish with plain sauce and the remaining cheese.
    - Bake at 180°C (350°F) for 35 minutes, until tender and spotted gold.
- title: White lasagne with mushrooms and leeks
  description: An autumn lasagne of thyme-fried mushrooms in oat béchamel under a hazelnut crust.
  cuisine: italian
  meal: dinner
  servings: 6
  minutes: 85
  cover: casserole
  ingredients:
    lasagne-sheets-dry: 320
    chestnut-mushrooms: 900, sliced
    leek: 400, sliced
    thyme: 5
    olive-oil: 30
    vegan-butter: 60
    plain-flour: 65
    oat-milk: 1100
    nutritional-yeast: 30
    hazelnuts: 50, chopped
    salt: 5
  steps:
    - Brown the mushrooms in the oil in batches over high heat. Return them all to the pan with the leeks, thyme and half the salt and cook gently for 8 minutes.
    - Make a roux with the vegan butter and flour, whisk in the oat milk and simmer for 5 minutes. Add the nutritional yeast and remaining salt.
    - Alternate sauce, lasagne sheets and mushrooms in a dish, making sure that sauce covers the top sheet.
    - Cover and bake at 190°C (375°F) for 25 minutes, then scatter with the hazelnuts and bake uncovered for 15 minutes, until browned.
- title: Spinach and tofu cannelloni
  description: Pasta rolls filled with lemony tofu and spinach, baked in tomato sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    lasagne-sheets-dry: 240
    firm-tofu: 450
    frozen-spinach: 400, thawed and squeezed
    nutritional-yeast: 25
    lemon-juice: 25
    garlic: 8
    nutmeg: 0.5
    passata: 650
    soya-cream: 100
    olive-oil: 25
    salt: 4
  steps:
    - Boil the lasagne sheets for 5 minutes, until pliable, and lay them on a damp cloth.
    - Pulse the tofu, nutritional yeast, lemon juice, garlic, nutmeg and half the salt to curds, then mix in the spinach.
    - Stir the oil and remaining salt into the passata and spread half in a dish. Roll the filling in the sheets and pack them in, seam down.
    - Cover with the remaining sauce, streak with the soya cream and bake at 190°C (375°F) for 30 minutes, until bubbling in the middle.
- title: Sicilian pasta al forno
  description: Little pasta rings baked with aubergine, peas and ragù in a breadcrumb shell.
  cuisine: italian
  meal: dinner
  servings: 6
  minutes: 80
  cover: casserole
  ingredients:
    pasta-dry: 450, anelletti or macaroni
    aubergine: 500, diced
    soya-mince-dry: 100
    peas: 220
    onion: 140, chopped
    passata: 900
    water: 300
    breadcrumbs: 60
    olive-oil: 70
    salt: 6
  steps:
    - Toss the aubergine in half the oil and roast at 200°C (400°F) for 25 minutes, until brown.
    - Meanwhile, soften the onion in most of the remaining oil, add the soya mince, passata, water, peas and salt and simmer for 20 minutes.
    - Meanwhile, boil the pasta for 6 minutes, drain and mix with the sauce and aubergine.
    - Grease a deep tin with the last of the oil, line with half the breadcrumbs, press in the pasta and top with the rest. Bake for 30 minutes and let it firm up for 10 minutes.
- title: Ricotta and spinach ravioli with sage butter
  description: Homemade egg pasta pillows with a soft green filling and browned butter.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 90
  cover: dumplings
  ingredients:
    plain-flour: 300
    egg: 165
    ricotta: 250, drained
    spinach: 350
    vegetarian-hard-cheese: 60, grated
    nutmeg: 0.5
    butter: 50
    dried-sage: 1
    salt: 1.5
  steps:
    - Knead the flour and eggs for 10 minutes, until satiny, then wrap and rest for 30 minutes.
    - Wilt the spinach over high heat, wring it dry and chop. Mix with the ricotta, nutmeg, salt and half the hard cheese.
    - Roll the dough thin enough to see your hand through. Dot with filling, fold over, press out the air and cut into squares.
    - Brown the butter with the sage over medium heat for 3 minutes. Simmer the ravioli for 4 minutes, turn them in the butter and add the remaining cheese.
- title: Tortelli di zucca
  description: Mantua's sweet-savoury squash parcels, with almond, apricot and a prickle of mustard.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 100
  cover: dumplings
  ingredients:
    semolina: 320, fine
    water: 165, warm
    butternut-squash: 700, in wedges
    ground-almonds: 50
    apricot-jam: 25
    mustard-powder: 2
    nutritional-yeast: 15
    vegan-butter: 50
    dried-sage: 1
    salt: 4
  steps:
    - Bake the squash at 200°C (400°F) for 40 minutes, until soft and dry. Meanwhile, knead the semolina and water until elastic and leave covered.
    - Mash the squash with the almonds, jam, mustard powder, nutritional yeast and salt and let it cool.
    - Roll the dough 1 mm thick, cut into palm-sized squares, fill and fold into sealed rectangles.
    - Poach for 4 minutes, until the edges are tender, and bathe in the vegan butter melted with the sage.
- title: Culurgiones with potato and mint
  description: Plump, pleated Sardinian dumplings on a spoonful of tomato sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 90
  cover: dumplings
  ingredients:
    semolina: 180, fine
    plain-flour: 100
    water: 145
    potato: 600, peeled
    mint: 12, chopped
    garlic: 10, crushed
    nutritional-yeast: 25
    olive-oil: 55
    passata: 400
    salt: 5
  steps:
    - Work the semolina, flour and water into a supple dough and rest it under a bowl for 30 minutes.
    - Boil the potatoes for 20 minutes and mash with the mint, garlic, nutritional yeast and two thirds of the oil and salt. Cool.
    - Simmer the passata with the remaining oil and salt for 12 minutes.
    - Roll the dough thinly and stamp out 8 cm rounds. Fill each generously and pinch shut from alternate sides, like an ear of wheat.
    - Boil gently for 5 minutes, until they bob up, and set them on the sauce.
- title: Gnocchi alla sorrentina
  description: Gnocchi baked in tomato and basil under stretchy mozzarella.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: casserole
  ingredients:
    gnocchi: 720
    passata: 550
    mozzarella: 180, torn
    garlic: 6, sliced
    olive-oil: 30
    basil: 15
  steps:
    - Heat the oven to 240°C (475°F). Sizzle the garlic in the oil in an ovenproof pan, add the passata and simmer for 12 minutes.
    - Meanwhile, boil the gnocchi for 2 minutes, until they float, and fold into the sauce with the basil and half the mozzarella.
    - Top with the remaining mozzarella and bake for 8 minutes, until blistered.
- title: Potato gnocchi with peas and basil
  description: Light homemade gnocchi in a sweet, half-blended pea sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 95
  cover: pasta
  ingredients:
    potato: 1000, floury
    plain-flour: 230
    peas: 400
    shallot: 70, chopped
    basil: 20
    olive-oil: 40
    water: 200
    salt: 5
  steps:
    - Bake the potatoes at 200°C (400°F) for 1 hour. Rice the flesh, let the steam escape and fold in the flour and half the salt without kneading.
    - Roll into thumb-thick ropes, cut into pillows and ridge them on a fork.
    - Soften the shallot in the oil, add the peas, water and remaining salt and simmer for 4 minutes. Blend half with the basil and return it to the pan.
    - Simmer the gnocchi in batches for 2 minutes, until they surface, and lift them into the sauce.
- title: Gnocchi alla romana
  description: Overlapping semolina discs baked until golden, with wilted spinach alongside.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 75
  cover: casserole
  ingredients:
    semolina: 220
    semi-skimmed-milk: 900
    egg-yolk: 36
    butter: 45
    vegetarian-hard-cheese: 80, grated
    nutmeg: 0.5
    spinach: 300
  steps:
    - Bring the milk and nutmeg to a simmer, rain in the semolina and beat over low heat for 6 minutes, until it leaves the sides.
    - Off the heat, beat in the egg yolks and half the butter and cheese. Spread 1.5 cm thick and cool for 30 minutes.
    - Cut into discs, overlap in a dish and top with the remaining butter and cheese. Bake at 220°C (425°F) for 20 minutes, until the rims brown.
    - Wilt the spinach in a covered pan for 2 minutes and serve beside them.
- title: Pumpkin gnocchi with hazelnuts
  description: Rustic spoon-dropped gnocchi from Friuli in rosemary and hazelnut butter.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    pumpkin-puree: 600
    plain-flour: 340
    nutmeg: 1
    vegan-butter: 50
    hazelnuts: 60, chopped
    rosemary: 3, chopped
    nutritional-yeast: 15
    salt: 4
  steps:
    - Beat the pumpkin purée, flour, nutmeg and salt to a stiff, sticky batter.
    - Foam the vegan butter with the hazelnuts and rosemary over medium heat for 3 minutes, until the nuts colour.
    - Drop small blobs of batter from a wet spoon into a simmering pot and cook for 2 minutes after they rise.
    - Drain well, roll in the hazelnut butter and dust with the nutritional yeast.
- title: Tuscan gnudi with tomato sauce
  description: Tender chard and ricotta dumplings, like ravioli without their pasta.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: dumplings
  ingredients:
    ricotta: 450, well drained
    chard: 350, leaves only
    egg: 55
    plain-flour: 90
    semolina: 60
    vegetarian-hard-cheese: 60, grated
    passata: 450
    olive-oil: 30
  steps:
    - Blanch the chard for 3 minutes, squeeze it very dry and chop finely. Mix with the ricotta, egg, flour and hard cheese.
    - Shape into walnut-sized balls, roll in the semolina and chill for 30 minutes.
    - Reduce the passata with the oil over medium heat for 12 minutes.
    - Poach the gnudi at a bare simmer for 4 minutes, until they float, and nestle them in the sauce.
- title: Pisarei e fasò, bread gnocchi with beans
  description: Tiny breadcrumb dumplings from Piacenza in a thick borlotti sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 70
  cover: pasta
  ingredients:
    plain-flour: 230
    breadcrumbs: 90
    water: 210, hot
    borlotti-beans-cooked: 500
    onion: 120, finely chopped
    rosemary: 2, chopped
    passata: 350
    olive-oil: 35
    salt: 3
  steps:
    - Scald the breadcrumbs with the water, cool a little, then knead in the flour and rest for 20 minutes.
    - Soften the onion and rosemary in the oil over medium heat for 7 minutes. Add the beans, passata and salt and simmer, covered, for 20 minutes.
    - Roll the dough into thin ropes, pinch off bean-sized pieces and dent each with your thumb.
    - Boil for 4 minutes and spoon into the beans with enough cooking liquid to keep them saucy.
- title: Crespelle alla fiorentina
  description: Chickpea pancakes rolled around spinach and white beans, baked under béchamel.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    gram-flour: 200
    water: 380
    frozen-spinach: 450, thawed and squeezed
    cannellini-beans-cooked: 300
    soya-milk: 500
    cornflour: 25
    nutritional-yeast: 20
    nutmeg: 1
    passata: 100
    olive-oil: 45
    salt: 4
  steps:
    - Whisk the gram flour, water and half the salt. Fry thin pancakes in half the oil over medium heat, 2 minutes on the first side and 1 minute on the second.
    - Whisk the cornflour into the cold soya milk, add the nutritional yeast, nutmeg and remaining oil and salt and boil for 2 minutes, until thick.
    - Mash the beans with the spinach and a third of the sauce, and roll up in the pancakes.
    - Lay in a dish, coat with the remaining sauce, spot with the passata and bake at 200°C (400°F) for 20 minutes.
- title: Crisp gnocchi with mushrooms and cannellini
  description: Gnocchi fried straight from the packet until crunchy, with sage mushrooms and beans.
  cuisine: italian
  meal: dinner
  servings: 3
  minutes: 20
  cover: skillet
  ingredients:
    gnocchi: 500
    chestnut-mushrooms: 300, quartered
    cannellini-beans-cooked: 240
    spinach: 120
    garlic: 8, chopped
    dried-sage: 1
    olive-oil: 35
    balsamic-vinegar: 12
  steps:
    - Fry the unboiled gnocchi in half the oil over medium-high heat for 7 minutes, until crusted on both sides, and tip out.
    - Brown the mushrooms in the remaining oil for 6 minutes, then add the garlic, sage and beans for 2 minutes more.
    - Wilt in the spinach, return the gnocchi and sprinkle with the vinegar.
