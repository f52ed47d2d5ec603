- title: Spaghetti al pomodoro
  description: Spaghetti in a sweet, glossy tomato sauce scented with basil.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: noodles
  ingredients:
    spaghetti-dry: 400
    tomatoes-canned: 800
    olive-oil: 45
    onion: 100, finely chopped
    garlic: 6, bruised
    basil: 20
    salt: 3
  steps:
    - Soften the onion and garlic in the oil over low heat for 6 minutes, without letting them colour.
    - Crush in the tomatoes, add the salt and basil stalks and simmer for 20 minutes, until the oil rises. Fish out the stalks.
    - Meanwhile, boil the spaghetti for 9 minutes, until still firm at the core.
    - Lift it into the sauce, toss over high heat for a minute and tear in the basil leaves.
- title: Spaghetti aglio, olio e peperoncino
  description: The midnight plate of spaghetti, slick with golden garlic and chilli.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 15
  cover: noodles
  ingredients:
    spaghetti-dry: 200
    olive-oil: 40
    garlic: 18, thinly sliced
    water: 120, taken from the pasta pot
    red-chilli: 10, sliced
    parsley: 15, chopped
    salt: 2
  steps:
    - Boil the spaghetti in a shallow pan for 8 minutes, so that the cooking liquid turns very starchy.
    - Put the oil, garlic and chilli in a cold frying pan and warm over low heat for 5 minutes, until the garlic is straw-coloured.
    - Add the spaghetti, salt and the water from the pot and toss hard over high heat for 2 minutes, until creamy. Finish with the parsley.
- title: Spaghetti alla puttanesca
  description: A punchy Neapolitan sauce of olives and capers, with nori for a hint of the sea.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: noodles
  ingredients:
    spaghetti-dry: 380
    tomatoes-canned: 600
    black-olives: 100, torn
    capers: 30, rinsed
    olive-oil: 40
    garlic: 12, sliced
    chilli-flakes: 1
    nori: 3, crumbled
    parsley: 15, chopped
  steps:
    - Sizzle the garlic, chilli flakes and nori in the oil over medium heat for 1 minute.
    - Add the olives, capers and tomatoes and bubble for 12 minutes, until a spoon leaves a trail.
    - Meanwhile, boil the spaghetti for 9 minutes, drain and turn it through the sauce with the parsley until every strand is red.
- title: Spaghetti with lentil bolognese
  description: A slow-simmered ragù of brown lentils, red wine and finely chopped vegetables.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 55
  cover: noodles
  ingredients:
    spaghetti-dry: 320
    lentils-dry: 180, rinsed
    onion: 120, finely chopped
    carrot: 120, finely chopped
    celery: 80, finely chopped
    olive-oil: 30
    tomato-puree: 40
    red-wine: 120
    passata: 450
    water: 600
    bay-leaves: 0.4
    salt: 4
  steps:
    - Cook the onion, carrot and celery in the oil over medium heat for 10 minutes, until turning gold.
    - Fry the tomato purée with them for a minute, then add the wine and let it boil away.
    - Add the lentils, water and bay and simmer for 15 minutes. Pour in the passata, add the salt and cook for 20 minutes more, until thick and tender.
    - Meanwhile, boil the spaghetti for 10 minutes and drain. Discard the bay, toss the pasta with half the ragù and spoon the rest on top.
- title: Smoked tofu carbonara
  description: Crisp smoky cubes and plenty of pepper in a silky sauce made without eggs.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 20
  cover: noodles
  ingredients:
    spaghetti-dry: 360
    smoked-tofu: 225, finely diced
    silken-tofu: 300
    nutritional-yeast: 25
    olive-oil: 30
    turmeric: 0.5
    black-salt: 3
    black-pepper: 3, coarsely ground
  steps:
    - Boil the spaghetti for 9 minutes and drain, saving a mug of the cooking liquid.
    - Meanwhile, fry the smoked tofu in the oil over medium-high heat for 7 minutes, until crisp, adding the pepper at the end.
    - Blend the silken tofu, nutritional yeast, turmeric and black salt until perfectly smooth.
    - Toss the pasta and sauce in the frying pan over low heat for a minute, loosening with the saved liquid until glossy.
- title: Cacio e pepe
  description: Roman spaghetti in nothing but melted cheese and toasted black pepper.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    spaghetti-dry: 200
    vegetarian-hard-cheese: 90, very finely grated
    black-pepper: 3, cracked
    water: 180, taken from the pasta pot
    olive-oil: 8
  steps:
    - Boil the spaghetti in a barely filled pan for 7 minutes, keeping the starchy water.
    - Toast the pepper in the oil over medium heat for a minute, add the pasta and two thirds of the water and simmer for 2 minutes.
    - Mash the cheese to a thick paste with the remaining water, cooled until just warm.
    - Let the pan stand off the heat for a minute, then beat in the paste until it melts into a cream.
- title: Spaghetti alla Nerano with fried courgettes
  description: Golden courgette coins melt into a cheese and basil sauce from the Sorrento coast.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 35
  cover: noodles
  ingredients:
    spaghetti-dry: 360
    courgette: 800, thinly sliced
    olive-oil: 55
    garlic: 6, crushed
    vegetarian-hard-cheese: 90, grated
    basil: 25
    salt: 1.5
  steps:
    - Fry the courgettes in the oil in batches over medium-high heat, 6 minutes a batch, until freckled brown. Add the garlic for the last minute.
    - Meanwhile, boil the spaghetti for 9 minutes. Blend a third of the courgettes with the salt and a ladle of the cooking liquid.
    - Drain the pasta and toss it with the purée and remaining courgettes. Off the heat, work in the cheese and basil until the sauce clings.
- title: Spaghetti all'assassina
  description: Bari's scorched spaghetti, cooked from raw in a frying pan with fiery tomato broth.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 35
  cover: noodles
  ingredients:
    spaghetti-dry: 190
    passata: 220
    tomato-puree: 60
    water: 650
    olive-oil: 35
    garlic: 8, chopped
    chilli-flakes: 2
    salt: 2
  steps:
    - Simmer the water, tomato purée, salt and half the passata for 5 minutes to make a broth.
    - In a frying pan wide enough for the spaghetti, fry the garlic and chilli flakes in the oil for a minute. Add the remaining passata and lay in the raw pasta.
    - Leave over medium-high heat for 4 minutes, until the underside chars, then turn it with a spatula.
    - Add the broth a ladle at a time, letting each dry out and the pasta catch again, for about 20 minutes, until chewy with crisp patches.
- title: Linguine al limone
  description: Long pasta in a pale cashew cream that is sharp with lemon zest and juice.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: noodles
  ingredients:
    pasta-dry: 380, linguine
    cashews: 100
    water: 250, boiling
    lemon-zest: 8
    lemon-juice: 60
    olive-oil: 25
    nutritional-yeast: 12
    salt: 4
    basil: 10
  steps:
    - Soak the cashews in the water for 15 minutes, then blend both with the nutritional yeast and salt to a thin cream.
    - Meanwhile, boil the pasta for 9 minutes. Warm the lemon zest in the oil over low heat for 2 minutes, until fragrant.
    - Add the cream and dripping pasta to the oil and toss for a minute, until thickened. Stir in the lemon juice and basil off the heat.
- title: Trenette with pesto, potatoes and green beans
  description: Genoa's way with basil pesto, where the vegetables boil in the pasta pot.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: noodles
  ingredients:
    pasta-dry: 320, trenette or linguine
    new-potatoes: 250, diced
    green-beans: 200, halved
    basil: 70
    pine-nuts: 40
    garlic: 4
    nutritional-yeast: 15
    olive-oil: 60
    salt: 4
  steps:
    - Pound or pulse the garlic, pine nuts and salt, then work in the basil, nutritional yeast and oil to make a bright paste.
    - Boil the potatoes for 3 minutes, add the pasta and green beans and boil for 10 minutes more, until all are tender.
    - Thin the pesto in a bowl with a splash from the pot. Drain everything and toss it in, away from the heat so that it stays green.
- title: Linguine with Trapanese almond pesto
  description: A raw Sicilian pesto of ripe tomatoes, toasted almonds and garlic.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 20
  cover: noodles
  ingredients:
    pasta-dry: 360, linguine
    cherry-tomatoes: 400
    almonds: 90
    basil: 40
    mint: 5
    garlic: 6
    olive-oil: 40
    salt: 4
  steps:
    - Toast the almonds in a dry pan over medium heat for 4 minutes. Chop a few and set them aside.
    - Pulse the rest with the garlic, basil, mint and salt, then add the tomatoes and oil and pulse to a coarse sauce.
    - Boil the pasta for 10 minutes, drain and fold through the uncooked pesto. Scatter with the chopped almonds.
- title: Tempeh amatriciana
  description: Smoky, crisp tempeh strips in a peppery tomato and white wine sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: noodles
  ingredients:
    spaghetti-dry: 340
    tempeh: 250, cut into matchsticks
    olive-oil: 35
    smoked-paprika: 4
    soy-sauce: 20
    white-wine: 70
    tomatoes-canned: 600
    chilli-flakes: 1
    nutritional-yeast: 12
  steps:
    - Fry the tempeh in the oil over medium-high heat for 7 minutes, until deep gold. Toss with the paprika and soy sauce and scoop out.
    - Pour the wine into the pan, scrape up the crust, then add the tomatoes and chilli flakes and simmer for 15 minutes.
    - Meanwhile, boil the spaghetti for 9 minutes and drain. Mix with the sauce and nutritional yeast, adding the tempeh last so that it stays crisp.
- title: Linguine ai funghi
  description: Hard-seared mushrooms with garlic, thyme and a buttery wine glaze.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: noodles
  ingredients:
    pasta-dry: 380, linguine
    chestnut-mushrooms: 400, sliced
    oyster-mushrooms: 250, torn
    olive-oil: 25
    garlic: 12, chopped
    thyme: 3
    white-wine: 100
    vegan-butter: 30
    parsley: 15, chopped
    salt: 4
  steps:
    - Sear the chestnut and oyster mushrooms in the oil over high heat for 10 minutes, until their juices have gone and the edges brown.
    - Add the garlic, thyme and salt, stir for a minute, then reduce the wine in the pan by half.
    - Meanwhile, boil the pasta for 9 minutes. Drag it into the mushrooms and swirl with the vegan butter and parsley until shiny.
- title: Pasta con le sarde a mare with fennel and raisins
  description: Palermo's saffron and fennel pasta, in the thrifty version that leaves the fish at sea.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 35
  cover: noodles
  ingredients:
    spaghetti-dry: 340
    fennel: 450, finely sliced
    onion: 120, chopped
    raisins: 45
    pine-nuts: 35
    saffron: 0.2
    dill: 20, chopped
    breadcrumbs: 40
    olive-oil: 45
    water: 150
    salt: 4
  steps:
    - Stir the breadcrumbs in a little of the oil over medium heat for 3 minutes, until brown, and tip them out.
    - Soften the fennel and onion in the remaining oil with the salt for 12 minutes.
    - Add the raisins, pine nuts, saffron and water, cover and stew for 10 minutes, until jammy.
    - Meanwhile, boil the spaghetti for 9 minutes, drain and toss with the sauce and dill. Pass the crumbs at the table.
- title: Spaghetti with cavolo nero sauce
  description: Tuscan kale blended with garlic and white beans into a vivid green sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: noodles
  ingredients:
    spaghetti-dry: 340
    cavolo-nero: 400, stalks removed
    cannellini-beans-cooked: 240
    garlic: 15, peeled
    olive-oil: 45
    nutritional-yeast: 15
    lemon-juice: 20
    salt: 4
  steps:
    - Boil the cavolo nero and garlic for 5 minutes, until soft but still bright, and lift them into a blender.
    - Cook the spaghetti in the same pot for 10 minutes.
    - Blend the greens with the beans, oil, nutritional yeast, salt and a ladle from the pot until velvety.
    - Drain the pasta, coat it in the sauce and sharpen with the lemon juice.
- title: Pici all'aglione
  description: Fat, hand-rolled Sienese noodles in a mellow garlic and tomato sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 80
  cover: noodles
  ingredients:
    plain-flour: 300
    semolina: 100
    water: 205, warm
    olive-oil: 50
    garlic: 40, crushed
    white-wine: 80
    tomato: 700, peeled and chopped
    salt: 5
  steps:
    - Knead the flour, semolina, water and a dash of the oil for 8 minutes, until smooth. Cover and rest for 30 minutes.
    - Melt the garlic in the remaining oil and the wine, covered, over very low heat for 12 minutes. Mash, add the tomatoes and salt and simmer for 25 minutes.
    - Flatten the dough, cut it into strips and roll each under your palms into a rope thinner than a pencil.
    - Boil the pici for 5 minutes, until pleasantly chewy, and turn them in the sauce.
- title: Spaghetti del poverello with fried eggs
  description: Soft fried eggs are broken through hot spaghetti to make their own sauce.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 15
  cover: noodles
  ingredients:
    spaghetti-dry: 180
    egg: 200
    olive-oil: 20
    garlic: 5, bruised
    vegetarian-hard-cheese: 30, grated
    black-pepper: 1
    salt: 1
  steps:
    - Put the spaghetti on to boil for 9 minutes. Brown the garlic in the oil over medium heat and discard it.
    - Fry the eggs in that oil with the salt for 3 minutes, until the whites set, and lift out one per serving.
    - Break up the others, add the wet pasta, cheese and pepper and toss until creamy. Crown each plate with a whole egg.
- title: Linguine with Sicilian pistachio pesto
  description: A rich, pale green pesto from the slopes of Etna, with peas and lemon zest.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 20
  cover: noodles
  ingredients:
    pasta-dry: 340, linguine
    pistachios: 120
    peas: 200
    basil: 20
    lemon-zest: 3
    garlic: 3
    olive-oil: 35
    water: 90, cold
    salt: 4
  steps:
    - Grind the pistachios coarsely and keep back a handful. Blend the rest with the basil, lemon zest, garlic, oil, water and salt.
    - Boil the pasta for 10 minutes, dropping in the peas for the last 3 minutes.
    - Drain loosely, stir in the pesto until creamy and sprinkle with the reserved pistachios.
- title: Venetian wholemeal spaghetti with melted onions
  description: Bigoli in salsa, with miso and capers seasoning a heap of slow-cooked onions.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 50
  cover: noodles
  ingredients:
    wholewheat-pasta-dry: 380, spaghetti or bigoli
    onion: 650, thinly sliced
    olive-oil: 50
    white-wine: 120
    miso: 35
    capers: 20, chopped
    parsley: 10, chopped
    black-pepper: 1
  steps:
    - Cover the onions, oil and wine and cook over low heat for 35 minutes, stirring now and then, until collapsed and blond.
    - Meanwhile, boil the pasta for 10 minutes. Slacken the miso with a ladle from the pot and mash it into the onions with the capers.
    - Drain the pasta and wind it through the sauce with the parsley and pepper.
- title: Lagane e ceci, pasta ribbons with chickpeas
  description: Wide homemade semolina ribbons from Basilicata with rosemary chickpeas and paprika oil.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: noodles
  ingredients:
    semolina: 300, fine
    water: 155, warm
    chickpeas-cooked: 500
    cherry-tomatoes: 150, halved
    garlic: 10, sliced
    rosemary: 3, chopped
    paprika: 4
    olive-oil: 45
    salt: 4
  steps:
    - Knead the semolina and water to a firm dough and rest it, covered, for 25 minutes. Roll 2 mm thick and cut into short, wide ribbons.
    - Fry the garlic and rosemary in half the oil over medium heat for a minute. Add the tomatoes, chickpeas and salt and cook, covered, for 10 minutes, crushing some.
    - Boil the ribbons for 4 minutes and move them to the chickpeas with enough cooking liquid to make a sauce.
    - Warm the paprika in the remaining oil for 20 seconds and trickle it over.
- title: Spaghetti with bean meatballs
  description: Oven-browned borlotti and oregano balls in a simple tomato sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: noodles
  ingredients:
    spaghetti-dry: 300
    borlotti-beans-cooked: 480
    breadcrumbs: 60
    ground-flaxseed: 15
    tomato-puree: 30
    dried-oregano: 2
    garlic: 12, crushed
    passata: 600
    olive-oil: 35
    salt: 4
  steps:
    - Heat the oven to 200°C (400°F). Mash the beans with the breadcrumbs, flaxseed, tomato purée, oregano and half the garlic and salt.
    - Squeeze into walnut-sized balls, roll in half the oil and bake for 20 minutes, until crusty.
    - Sizzle the remaining garlic in the rest of the oil, add the passata and remaining salt and simmer for 15 minutes.
    - Meanwhile, boil the spaghetti for 10 minutes. Turn the polpette in the sauce just to coat them and pile on the drained pasta.
- title: Linguine with artichokes and mint
  description: Browned artichoke hearts with the Roman seasoning of mint, garlic and white wine.
  cuisine: italian
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    pasta-dry: 190, linguine
    artichoke-hearts: 240, quartered and dried
    olive-oil: 28
    garlic: 8, sliced
    white-wine: 60
    mint: 8, shredded
    lemon-juice: 12
    black-pepper: 0.5
  steps:
    - Lay the artichokes cut side down in the oil and fry over medium-high heat for 6 minutes, until browned.
    - Add the garlic, then after a minute the wine, and crush a few pieces into the juices.
    - Meanwhile, boil the pasta for 9 minutes. Toss it in the pan, still dripping, with the mint, lemon juice and pepper.
