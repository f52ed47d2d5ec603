- title: French onion soup
  description: Mahogany onions in wine broth beneath a raft of bubbling cheese toast.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 80
  cover: stew
  ingredients:
    onion: 1000, thinly sliced
    unsalted-butter: 45
    white-wine: 160
    vegetable-stock: 550
    water: 600
    thyme: 3
    baguette: 160, sliced and toasted
    swiss-cheese: 130, grated
  steps:
    - Cook the onions in the butter over medium-low heat for 50 minutes, scraping often, until deep brown.
    - Dissolve the sticky base with the wine, add the stock, water and thyme and simmer for 20 minutes.
    - Ladle into heatproof bowls, float the baguette on top, cover with the cheese and grill for 3 minutes, until blistered.
- title: Soupe au pistou
  description: Provençal summer vegetable and bean soup with raw basil and garlic paste.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    haricot-beans-cooked: 420
    green-beans: 220, chopped
    courgette: 300, diced
    potato: 250, diced
    leek: 120, sliced
    tomato: 200, peeled and chopped
    pasta-dry: 70, small shapes
    water: 1500
    basil: 45
    garlic: 10
    olive-oil: 55
    salt: 5
  steps:
    - Simmer the leek, potato, green beans and courgette in the water with the salt for 18 minutes.
    - Add the haricot beans, pasta and half the tomato and cook for 10 minutes, until tender.
    - Pound the garlic and basil with the remaining tomato and the oil. Stir it in only once the pot is off the heat.
- title: Vichyssoise
  description: Ivory leek and potato soup, sieved and served very cold.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 220
  cover: soup
  ingredients:
    leek: 550, white parts, sliced
    potato: 650, peeled and diced
    vegan-butter: 45
    water: 800
    soya-milk: 300
    soya-cream: 180
    white-pepper: 0.5
    chives: 10, snipped
    salt: 4
  steps:
    - Sweat the leeks in the vegan butter over low heat for 12 minutes, allowing no colour.
    - Add the potatoes, water and salt and simmer for 20 minutes. Blend briefly with the soya milk and push through a sieve.
    - Chill for 3 hours, stir in the soya cream and white pepper and top with the chives.
- title: Potage Crécy
  description: Carrot soup thickened the old way with rice, with fried croutons.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    carrot: 850, thinly sliced
    onion: 130, sliced
    white-rice-dry: 90
    water: 1400
    thyme: 2
    vegan-butter: 60
    white-bread: 140, cubed
    salt: 3
  steps:
    - Glaze the carrots and onion in half the vegan butter over medium heat for 5 minutes.
    - Add the rice, thyme, water and salt, simmer for 18 minutes, until very soft, and blend.
    - Fry the bread in the remaining butter for 4 minutes, until golden, and drop it sizzling onto the soup.
- title: Potage Saint-Germain
  description: Split pea soup freshened at the end with lettuce and green peas.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 65
  cover: soup
  ingredients:
    split-peas-dry: 290, rinsed
    peas: 220
    round-lettuce: 120, shredded
    leek: 160, sliced
    water: 1600
    bay-leaves: 0.4
    olive-oil: 35
    salt: 5
  steps:
    - Soften the leek in the oil, add the split peas, bay and water and simmer for 50 minutes, until they lose their shape.
    - Remove the bay, add the lettuce, salt and half the green peas and cook for 3 minutes.
    - Blend smooth, then warm the remaining peas in the soup for 3 minutes.
- title: Garbure, Gascon cabbage and bean soup
  description: A Pyrenean soup that is ready when the ladle stands up in it.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    butter-beans-cooked: 520
    savoy-cabbage: 400, sliced
    potato: 450, in chunks
    turnip: 200, in chunks
    leek: 150, sliced
    garlic: 14, chopped
    smoked-paprika: 3
    water: 1300
    olive-oil: 45
    salt: 5
  steps:
    - Turn the leek, turnip and garlic in the oil over medium heat for 8 minutes, then add the paprika.
    - Add the potatoes, water and salt and simmer for 20 minutes.
    - Press in the cabbage and beans and cook for 25 minutes, until the potatoes have thickened the broth.
- title: Velouté of mushrooms and chestnuts
  description: A smooth, suede-coloured autumn soup with a few fried slices on top.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    mushrooms: 600, sliced
    chestnuts-cooked: 380
    shallot: 100, chopped
    vegetable-stock: 650
    oat-milk: 450
    olive-oil: 45
    sherry-vinegar: 8
  steps:
    - Brown the mushrooms in the oil over high heat for 8 minutes and save a few for the garnish.
    - Add the shallot for 2 minutes, then the chestnuts, stock and oat milk, and simmer for 12 minutes.
    - Blend with the vinegar until it coats a spoon and float the saved slices on top.
- title: Crème Dubarry
  description: A courtly white cauliflower soup, enriched with beans and browned hazelnuts.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    cauliflower: 800, chopped
    leek: 140, white part, sliced
    cannellini-beans-cooked: 380
    soya-milk: 450
    water: 600
    vegan-butter: 35
    hazelnuts: 45, chopped
    mace: 0.5
    salt: 4
  steps:
    - Soften the leek in half the vegan butter over low heat for 5 minutes.
    - Add the cauliflower, beans, water and salt and cook, covered, for 14 minutes. Blend with the soya milk and mace and reheat.
    - Toast the hazelnuts in the remaining butter for 2 minutes and spoon them over.
- title: Watercress potage with white beans
  description: Potage cressonnière, peppery and bright green with a base of potato.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    watercress: 200
    potato: 280, finely diced
    haricot-beans-cooked: 220
    shallot: 60, chopped
    water: 650
    olive-oil: 22
    salt: 2
  steps:
    - Cook the shallot and the chopped watercress stalks in the oil over medium heat for 3 minutes.
    - Add the potato, beans, water and salt and boil for 12 minutes, until soft.
    - Add the leaves for a single minute and blend immediately to hold the colour.
- title: Tourin, Périgord garlic soup
  description: Mellow garlic broth with threads of egg white and a vinegar and yolk finish.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 30
  cover: soup
  ingredients:
    garlic: 35, sliced
    olive-oil: 25
    plain-flour: 18
    water: 750
    egg: 110, separated
    red-wine-vinegar: 10
    sourdough-bread: 120, stale, sliced
    salt: 1.5
  steps:
    - Stew the garlic in the oil over low heat for 5 minutes. Stir in the flour, then the water and salt, and simmer for 15 minutes.
    - Trickle in the egg whites, stirring so that they set in strands.
    - Beat the yolks with the vinegar and a ladle of soup, return to the pan and stir below a simmer for 2 minutes. Pour over the bread.
- title: Auvergne lentil soup
  description: Green lentils and celeriac in a clove-scented broth, lifted with mustard.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 300, Puy
    celeriac: 250, diced
    carrot: 150, diced
    onion: 130, chopped
    cloves: 0.2, ground
    water: 1500
    dijon-mustard: 20
    rapeseed-oil: 35
    salt: 3
  steps:
    - Lightly brown the celeriac, carrot and onion in the oil over medium heat for 8 minutes.
    - Add the lentils, cloves and water and simmer for 30 minutes, until a lentil crushes easily.
    - Blend a couple of ladlefuls with the mustard and salt and stir them back in.
- title: Salade niçoise with chickpeas
  description: Potatoes, green beans, tomatoes and olives arranged around briny crushed chickpeas.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 25
  cover: salad
  ingredients:
    new-potatoes: 600, halved
    green-beans: 280
    chickpeas-cooked: 420
    tomato: 350, in wedges
    round-lettuce: 150
    black-olives: 70
    capers: 20
    dijon-mustard: 15
    red-wine-vinegar: 30
    olive-oil: 55
  steps:
    - Boil the potatoes for 14 minutes and the green beans for 4 minutes, then refresh both.
    - Shake the oil, vinegar and mustard in a jar. Crush the chickpeas and capers with a third of it.
    - Line a platter with the lettuce, set out the vegetables, tomatoes, olives and chickpeas in heaps and pour on the remaining dressing.
- title: Warm Puy lentil salad with Dijon vinaigrette
  description: The bistro classic, dressed while hot with shallot, cornichons and parsley.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    lentils-dry: 320, Puy
    carrot: 160, finely diced
    shallot: 60, minced
    gherkins: 50, chopped
    parsley: 25, chopped
    dijon-mustard: 25
    red-wine-vinegar: 35
    olive-oil: 50
    salt: 2
  steps:
    - Simmer the lentils for 22 minutes, adding the carrot for the last 6 minutes, until tender but intact.
    - Meanwhile, whisk the shallot, mustard, vinegar and salt, then the oil.
    - Drain the lentils straight into the dressing and after 5 minutes add the gherkins and parsley.
- title: Salade de chèvre chaud
  description: Honeyed goat's cheese toasts on leaves dressed with walnut oil.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    goats-cheese: 110, in rounds
    baguette: 90, sliced
    salad-leaves: 130
    walnuts: 25
    honey: 14
    walnut-oil: 15
    cider-vinegar: 12
  steps:
    - Grill the baguette on one side, turn, top with the goat's cheese and honey and grill for 3 minutes, until sagging and gold.
    - Toss the leaves with the walnut oil and vinegar.
    - Perch the toasts on the salad and scatter with the walnuts.
- title: Salade lyonnaise with smoked tofu lardons
  description: Bitter leaves with hot lardons, croutons and a dressing made in the pan.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    smoked-tofu: 200, in batons
    sourdough-bread: 90, cubed
    chicory: 140, separated
    lambs-lettuce: 70
    shallot: 35, minced
    red-wine-vinegar: 22
    dijon-mustard: 8
    olive-oil: 30
  steps:
    - Fry the tofu and bread in two thirds of the oil over medium-high heat for 7 minutes, until both are crisp. Tip onto the chicory and lamb's lettuce.
    - Add the shallot and remaining oil to the pan for a minute, then stir in the vinegar and mustard off the heat.
    - Pour over the salad while hot and toss.
- title: Céleri rémoulade with lentils
  description: Crunchy celeriac and apple matchsticks in mustard dressing on a bed of lentils.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    celeriac: 280, in fine matchsticks
    apple: 120, in matchsticks
    lentils-cooked: 300
    vegan-mayonnaise: 40
    soya-yogurt: 50
    dijon-mustard: 15
    lemon-juice: 20
    parsley: 10, chopped
  steps:
    - Massage the celeriac with the lemon juice and leave for 10 minutes, until pliable.
    - Coat it and the apple in the vegan mayonnaise, soya yogurt and mustard.
    - Mix the lentils with the parsley and twist the rémoulade into a mound on top.
- title: Assiette de crudités
  description: The café plate of grated carrot, beetroot and chickpeas, each separately dressed.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 15
  cover: bowl
  ingredients:
    carrot: 220, finely grated
    beetroot-cooked: 200, diced
    cucumber: 160, thinly sliced
    chickpeas-cooked: 260
    shallot: 25, minced
    chives: 6, snipped
    lemon-juice: 28
    dijon-mustard: 12
    sunflower-oil: 28
    salt: 1
  steps:
    - Whisk the lemon juice, mustard, salt and oil until thick.
    - Dress the carrot alone, the beetroot with the shallot, and the cucumber with the chives.
    - Roll the chickpeas in what is left and arrange everything in neat separate piles.
- title: Pommes à l'huile with smoked tofu
  description: Warm sliced potatoes steeped in white wine with rings of onion and carrot.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    new-potatoes: 900
    smoked-tofu: 320, in strips
    white-wine: 50
    onion: 90, in fine rings
    carrot: 110, in fine coins
    white-wine-vinegar: 30
    rapeseed-oil: 50
    dill: 10, chopped
    salt: 2
  steps:
    - Marinate the tofu, onion and carrot in the oil and vinegar while the potatoes boil for 20 minutes.
    - Slice the potatoes hot, sprinkle with the wine and salt and let them absorb it for 3 minutes.
    - Spoon the tofu, vegetables and all their marinade over and add the dill.
- title: Chicory, pear and blue cheese salad
  description: Crisp bitter leaves with ripe pear, walnuts and salty crumbles of cheese.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    chicory: 280
    pear: 220, sliced
    blue-cheese: 65
    walnuts: 35
    walnut-oil: 14
    sherry-vinegar: 12
    rye-bread: 70
  steps:
    - Toast the walnuts over medium heat for 3 minutes and break them up.
    - Mash a third of the cheese with the walnut oil and vinegar. Slice the chicory on the slant and toss in it with the pear.
    - Add the nuts and remaining cheese and serve with the rye bread.
- title: Camargue rice salad
  description: Nutty wholegrain rice with apricots, fennel and white beans.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    brown-rice-dry: 230
    haricot-beans-cooked: 260
    fennel: 200, diced
    apricot: 220, sliced
    spring-onion: 50, sliced
    sunflower-seeds: 35
    lemon-juice: 35
    olive-oil: 40
    salt: 4
  steps:
    - Boil the rice for 28 minutes, until the grains begin to split, and cool quickly in a sieve under the tap.
    - Meanwhile, let the fennel and spring onion soften in the lemon juice and salt.
    - Add the rice, beans and oil, then the apricots and sunflower seeds.
- title: Pan bagnat
  description: Nice's pressed sandwich, bathed in oil and tomato juice and filled with beans and olives.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 70
  cover: sandwich
  ingredients:
    ciabatta: 180, split
    tomato: 200, sliced
    butter-beans-cooked: 160, crushed
    green-pepper: 60, in rings
    radish: 40, sliced
    black-olives: 30
    basil: 6
    garlic: 3
    red-wine-vinegar: 12
    olive-oil: 28
  steps:
    - Rub the inside of the ciabatta with the garlic and drench with the oil and vinegar.
    - Layer in the beans, tomato, pepper, radish, olives and basil.
    - Wrap tightly and press under a heavy pan in the fridge for 1 hour before cutting.
- title: Croque forestier
  description: A croque monsieur filled with mushrooms and grilled under béchamel.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    white-bread: 150, sliced
    chestnut-mushrooms: 200, sliced
    swiss-cheese: 80, grated
    semi-skimmed-milk: 160
    plain-flour: 14
    unsalted-butter: 22
    dijon-mustard: 10
  steps:
    - Fry the mushrooms in half the butter over high heat for 5 minutes. Cook the flour in the rest, whisk in the milk and simmer for 3 minutes, until stiff.
    - Toast the bread until golden and sandwich it with the mustard, mushrooms and half the cheese.
    - Spread the sauce over the tops, add the remaining cheese and bake at 220°C (425°F) for 8 minutes, until browned.
- title: Pissaladière
  description: A Niçois tart of slowly melted onions, latticed with red pepper and olives.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 95
  cover: pizza
  ingredients:
    plain-flour: 250
    water: 150, lukewarm
    dried-yeast: 4
    onion: 1000, sliced
    thyme: 4
    roasted-red-peppers: 50, in thin strips
    black-olives: 50
    olive-oil: 60
    salt: 3
  steps:
    - Knead the flour, water, yeast, half the salt and a quarter of the oil and leave for 1 hour.
    - Meanwhile, cook the onions and thyme with the remaining oil and salt over low heat for 50 minutes, until a pale gold jam.
    - Roll the dough into a thin rectangle, cover with the onions and make diamonds with the peppers, an olive in each.
    - Bake at 220°C (425°F) for 20 minutes, until the base is crisp.
- title: Tofu quiche lorraine
  description: A creamy eggless quiche with smoky cubes and sweet onion.
  cuisine: french
  meal: lunch
  servings: 6
  minutes: 75
  cover: pie
  ingredients:
    shortcrust-pastry: 300
    silken-tofu: 450
    smoked-tofu: 220, diced
    soya-cream: 160
    cornflour: 30
    onion: 160, chopped
    nutmeg: 0.5
    rapeseed-oil: 15
    black-salt: 3
  steps:
    - Line a tart tin with the pastry and blind-bake at 190°C (375°F) for 15 minutes.
    - Brown the smoked tofu and onion in the oil for 8 minutes and scatter in the case.
    - Blend the silken tofu, soya cream, cornflour, nutmeg and black salt and pour over.
    - Bake for 35 minutes, until only the centre trembles, and cool for 15 minutes to set.
- title: Flamiche, Picardy leek pie
  description: Puff pastry enclosing little but leeks and cream.
  cuisine: french
  meal: lunch
  servings: 6
  minutes: 70
  cover: pie
  ingredients:
    puff-pastry: 380
    leek: 950, sliced
    vegan-butter: 25
    plain-flour: 15
    soya-cream: 170
    nutmeg: 0.5
    salt: 3
  steps:
    - Stew the leeks in the vegan butter with the salt over low heat for 20 minutes. Stir in the flour, nutmeg and nearly all the soya cream, and cool.
    - Roll the pastry into a base and a lid, spread the leeks between them and crimp.
    - Glaze with the last of the cream, score, cut a chimney and bake at 200°C (400°F) for 32 minutes, until risen and bronzed.
- title: Tomato and mustard tart
  description: A thin summer tart with a hidden layer of Dijon under the tomatoes.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 45
  cover: pie
  ingredients:
    puff-pastry: 280
    tomato: 650, sliced
    dijon-mustard: 45
    semolina: 15
    mixed-herbs: 2
    olive-oil: 14
  steps:
    - Drain the tomato slices on a cloth for 10 minutes. Fit the pastry into a shallow tin and prick it.
    - Spread with the mustard, dust with the semolina and overlap the tomatoes tightly in circles.
    - Sprinkle with the mixed herbs and oil and bake at 210°C (410°F) for 30 minutes, until the tomatoes shrivel and the base is dry.
- title: Tarte flambée
  description: Alsace's cracker-thin flatbread with tangy cream, onion and smoked tofu.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 25
  cover: pizza
  ingredients:
    plain-flour: 150
    water: 80
    rapeseed-oil: 18
    soya-yogurt: 70
    soya-cream: 50
    onion: 120, shaved
    smoked-tofu: 110, in matchsticks
    nutmeg: 0.3
    salt: 1.5
  steps:
    - Heat a tray at 250°C (480°F). Knead the flour, water, salt and two thirds of the oil, and roll out on paper as thinly as possible.
    - Mix the soya yogurt, soya cream and nutmeg and spread to the edges. Add the onion and the tofu tossed in the remaining oil.
    - Slide onto the tray and bake for 9 minutes, until the rim is singed.
- title: Socca with tomato salad
  description: Blistered chickpea pancake from the Nice market, black with pepper.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 30
  cover: flatbread
  ingredients:
    gram-flour: 130
    water: 260
    olive-oil: 32
    ground-cumin: 1
    black-pepper: 1
    tomato: 280, sliced
    salad-leaves: 50
    salt: 2
  steps:
    - Whisk the gram flour, water, cumin, salt and a third of the oil and rest for 15 minutes while a cast-iron pan heats under the grill.
    - Film the pan with more oil, pour in a thin layer of batter and grill for 5 minutes, until scorched in patches. Repeat with the rest.
    - Scrape out in rough pieces, cover with the pepper and serve with the tomato and leaves in the last of the oil.
- title: Buckwheat galettes with creamed spinach
  description: Crisp-edged Breton pancakes rolled around garlicky spinach and white beans.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 30
  cover: wrap
  ingredients:
    buckwheat-flour: 110
    water: 270
    spinach: 280
    haricot-beans-cooked: 160
    soya-cream: 80
    garlic: 5, crushed
    rapeseed-oil: 18
    salt: 2
  steps:
    - Whisk the buckwheat flour, water and half the salt until bubbly and leave for 10 minutes.
    - Wilt the spinach and garlic in a little of the oil, add the beans, soya cream and remaining salt and reduce for 4 minutes.
    - Cook thin galettes in the remaining oil over high heat for 2 minutes, until the edges lift, flip briefly and roll around the filling.
- title: Cake salé with olives and sun-dried tomatoes
  description: The savoury picnic loaf, moist with white wine and olive oil.
  cuisine: french
  meal: lunch
  servings: 5
  minutes: 65
  cover: loaf
  ingredients:
    plain-flour: 200
    gram-flour: 90
    baking-powder: 10
    oat-milk: 220
    white-wine: 70
    olive-oil: 70
    green-olives: 70, sliced
    sun-dried-tomatoes: 55, chopped
    nutritional-yeast: 20
    dried-thyme: 1
  steps:
    - Combine the plain flour, gram flour, baking powder, nutritional yeast and thyme, and toss the olives and tomatoes in it so that they will not sink.
    - Stir in the oat milk, wine and oil with as few strokes as possible.
    - Bake in a lined loaf tin at 180°C (350°F) for 45 minutes, until a skewer is clean. Slice when barely warm.
- title: Champignons à la grecque with bulgur
  description: Button mushrooms poached with coriander seed, lemon and wine and eaten cool.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    mushrooms: 700, button
    shallot: 180, quartered
    coriander-seeds: 5, cracked
    white-wine: 160
    tomato-puree: 45
    lemon-juice: 35
    sultanas: 40
    olive-oil: 55
    bulgur-dry: 210
    salt: 4
  steps:
    - Simmer the shallots, coriander seeds, wine, tomato purée, lemon juice, oil and salt under a lid for 8 minutes.
    - Add the mushrooms and sultanas and boil uncovered for 12 minutes, until the juices are syrupy. Cool for 25 minutes.
    - Meanwhile, boil the bulgur for 10 minutes, drain and use it as a bed for the mushrooms.
- title: Lentil pâté and cornichon baguette
  description: A coarse, peppery country pâté of lentils and walnuts in crusty bread.
  cuisine: french
  meal: lunch
  servings: 4
  minutes: 15
  cover: sandwich
  ingredients:
    lentils-cooked: 300
    walnuts: 70
    shallot: 70, chopped
    allspice: 1
    black-pepper: 1
    red-wine: 40
    olive-oil: 15
    baguette: 340
    gherkins: 60, sliced
  steps:
    - Fry the shallot and walnuts in the oil over medium heat for 5 minutes, add the allspice, pepper and wine and boil dry.
    - Pulse with the lentils, stopping while there is still some texture.
    - Split the baguette, pack thickly with the pâté and line with the gherkins.
- title: Petits pois à la française
  description: Peas braised with lettuce hearts, spring onions and baby potatoes.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    peas: 400
    new-potatoes: 280, sliced
    round-lettuce: 160, in wedges
    spring-onion: 90, in lengths
    vegan-butter: 30
    vegetable-stock: 220
    mint: 4
  steps:
    - Roll the spring onions and potatoes in half the vegan butter, add the stock, cover and simmer for 10 minutes.
    - Add the peas, lay the lettuce on top and cover for 6 minutes more, until wilted.
    - Shake in the remaining butter to bind the juices and add the mint.
- title: Asparagus with tofu gribiche
  description: Warm spears and potatoes under a chunky caper, gherkin and tarragon sauce.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    asparagus: 350
    new-potatoes: 320, halved
    firm-tofu: 170, finely chopped
    capers: 12, chopped
    gherkins: 25, chopped
    dijon-mustard: 10
    dried-tarragon: 0.5
    white-wine-vinegar: 15
    olive-oil: 28
  steps:
    - Boil the potatoes for 14 minutes, laying the asparagus on top for the last 3 minutes.
    - Beat the oil slowly into the mustard and vinegar, then fold in the tofu, capers, gherkins and tarragon.
    - Drain the vegetables on a cloth and spoon the sauce across them in a band.
- title: Poireaux vinaigrette with butter beans
  description: Silky steamed leeks in sharp dressing with beans and toasted hazelnuts.
  cuisine: french
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    leek: 450, slim, halved lengthways
    butter-beans-cooked: 280
    hazelnuts: 22, toasted and crushed
    wholegrain-mustard: 15
    sherry-vinegar: 18
    olive-oil: 24
    salt: 1
  steps:
    - Steam the leeks for 12 minutes, until a knife slips in, adding the beans for the last 2 minutes. Press the leeks gently dry.
    - Whisk the mustard, vinegar, salt and oil and work it between their layers.
    - Leave for 5 minutes, then top with the beans and hazelnuts.
