- title: Medialunas
  description: Soft, sticky-glazed crescent rolls for dipping in morning coffee.
  cuisine: argentinian
  meal: breakfast
  servings: 8
  minutes: 210
  cover: muffins
  ingredients:
    strong-white-flour: 400
    dried-yeast: 7
    sugar: 80
    salt: 5
    whole-milk: 190
    egg: 50
    lemon-zest: 3
    unsalted-butter: 130, soft
    honey: 35, warmed
  steps:
    - Knead the flour, yeast, sugar, salt, milk, egg and lemon zest for 10 minutes and leave for 1 hour.
    - Roll out, spread with the butter and fold in three. Chill for 20 minutes, then roll, fold and chill twice more.
    - Roll thin, cut long triangles, roll into crescents and prove close together for 50 minutes.
    - Bake at 200°C (400°F) for 18 minutes, until golden, and brush with the honey while hot.
- title: Revuelto gramajo
  description: Matchstick potatoes, peas and smoky tofu tumbled through a soft scramble.
  cuisine: argentinian
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    potato: 340, cut into matchsticks
    sunflower-oil: 22
    smoked-tofu: 80, cut into slivers
    onion: 70, sliced
    peas: 90
    silken-tofu: 240
    black-salt: 2
    parsley: 6, chopped
  steps:
    - Dry the potato and fry in the oil over medium-high heat for 12 minutes, until crisp. Lift out.
    - Fry the smoked tofu and onion for 4 minutes.
    - Add the peas, silken tofu and black salt and stir for 3 minutes, until hot and curdy.
    - Fold in the potato and parsley and serve before it softens.
- title: Empanadas de humita
  description: Baked pastries filled with creamy sweetcorn, squash and basil.
  cuisine: argentinian
  meal: lunch
  servings: 4
  minutes: 55
  cover: dumplings
  ingredients:
    onion: 120, diced
    olive-oil: 12
    sweetcorn: 380, half crushed
    butternut-squash: 150, grated
    soya-milk: 150
    cornflour: 10
    basil: 8, torn
    salt: 1.5
    shortcrust-pastry: 320
  steps:
    - Soften the onion in the oil over medium heat for 5 minutes, then add the sweetcorn and squash for 5 minutes.
    - Stir in the cornflour slaked in the soya milk, boil until thick, add the basil and salt and cool.
    - Cut the pastry into palm-sized discs, fill, seal and join the two corners.
    - Bake at 220°C (425°F) for 20 minutes, until blistered.
- title: Empanadas mendocinas
  description: Juicy, onion-heavy mince empanadas with cumin, paprika and olive.
  cuisine: argentinian
  meal: lunch
  servings: 5
  minutes: 75
  cover: dumplings
  ingredients:
    plain-flour: 340
    olive-oil: 80
    water: 420
    salt: 4
    onion: 400, sliced
    soya-mince-dry: 110
    paprika: 8
    ground-cumin: 4
    green-olives: 60
  steps:
    - Knead the flour with two-thirds of the oil, half the salt and a generous third of the water, and rest for 30 minutes.
    - Stew the onion in the remaining oil over medium heat for 12 minutes. Add the soya mince, paprika, cumin and remaining water and salt, simmer for 6 minutes and cool.
    - Roll the dough into thin discs, fill each with mince and an olive and crimp the edge into a rope.
    - Bake at 230°C (450°F) for 16 minutes, until scorched in spots.
- title: Choripán with bean sausages
  description: Smoky home-made sausages split into crusty bread with plenty of chimichurri.
  cuisine: argentinian
  meal: lunch
  servings: 4
  minutes: 30
  cover: sandwich
  ingredients:
    kidney-beans-cooked: 420
    gram-flour: 55
    smoked-paprika: 7
    fennel-seeds: 2, crushed
    garlic: 14, crushed
    salt: 2
    olive-oil: 50
    parsley: 30, finely chopped
    dried-oregano: 2
    red-wine-vinegar: 25
    baguette: 300
  steps:
    - Mash the beans with the gram flour, paprika, fennel seeds, salt and half the garlic and shape one fat sausage per serving.
    - Fry in a third of the oil over medium heat for 12 minutes, turning, until crusty and firm.
    - Stir together the parsley, oregano, vinegar and remaining garlic and oil.
    - Toast lengths of baguette in the pan for 1 minute, add the sausages and soak with the chimichurri.
- title: Tarta pascualina
  description: An Easter spinach and ricotta pie with whole eggs baked inside.
  cuisine: argentinian
  meal: lunch
  servings: 6
  minutes: 65
  cover: pie
  ingredients:
    onion: 150, diced
    red-pepper: 110, diced
    olive-oil: 12
    frozen-spinach: 600, thawed and squeezed
    ricotta: 250
    vegetarian-hard-cheese: 45, grated
    nutmeg: 1
    puff-pastry: 360
    egg: 300
  steps:
    - Fry the onion and red pepper in the oil for 7 minutes and mix with the spinach, ricotta, hard cheese and nutmeg.
    - Line a tin with just over half the pastry and add the filling.
    - Make deep hollows, crack an egg into each and cover with the remaining pastry.
    - Bake at 190°C (375°F) for 42 minutes, until risen and brown, and serve warm.
- title: Provoleta with tomato salad
  description: A slab of oregano-crusted cheese seared until molten, with bread for scooping.
  cuisine: argentinian
  meal: lunch
  servings: 3
  minutes: 15
  cover: skillet
  ingredients:
    gouda: 170, in one thick slice
    plain-flour: 8
    dried-oregano: 2
    chilli-flakes: 1
    tomato: 400, sliced
    rocket: 70
    olive-oil: 12
    red-wine-vinegar: 12
    sourdough-bread: 160
  steps:
    - Dress the tomato and rocket with the oil and vinegar and toast the bread until golden.
    - Dust the gouda with the flour and press on the oregano and chilli flakes.
    - Sear in a small, very hot iron pan for 2 minutes a side, until crusted and slumping.
    - Serve in the pan with the toast and salad.
- title: Berenjenas en escabeche with white beans
  description: Vinegar-poached aubergine marinated with garlic and oregano, piled on toast.
  cuisine: argentinian
  meal: lunch
  servings: 3
  minutes: 50
  cover: toast
  ingredients:
    aubergine: 500, cut into strips
    white-wine-vinegar: 90
    water: 200
    garlic: 10, sliced
    dried-oregano: 2
    chilli-flakes: 1
    olive-oil: 35
    cannellini-beans-cooked: 330
    salt: 1.5
    sourdough-bread: 180
  steps:
    - Simmer the aubergine in the vinegar, water and salt, covered, for 10 minutes, then uncover until the liquid has nearly gone.
    - Mix while hot with the garlic, oregano, chilli flakes, oil and beans.
    - Leave for 30 minutes and spoon on to the toasted bread.
- title: Lomito de seitán
  description: Córdoba's steak sandwich, with griddled seitan and a sweet pepper salsa criolla.
  cuisine: argentinian
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    red-pepper: 80, finely diced
    onion: 40, finely diced
    tomato: 80, finely diced
    red-wine-vinegar: 15
    olive-oil: 20
    seitan: 180, thinly sliced
    black-pepper: 1
    ciabatta: 160
    round-lettuce: 40
  steps:
    - Mix the red pepper, onion and tomato with the vinegar and half the oil.
    - Rub the seitan with the black pepper and remaining oil and griddle over high heat for 2 minutes a side.
    - Toast the split ciabatta until golden and fill with the lettuce, seitan and dripping spoonfuls of the salsa.
- title: Buñuelos de acelga (chard fritters)
  description: Puffy green fritters with lemon and a grated carrot salad.
  cuisine: argentinian
  meal: lunch
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    chard: 300, leaves only
    gram-flour: 120
    baking-powder: 4
    water: 120
    garlic: 5, crushed
    nutmeg: 0.4
    sunflower-oil: 28
    carrot: 180, grated
    lemon-juice: 25
  steps:
    - Blanch the chard for 2 minutes, squeeze dry and chop.
    - Whisk the gram flour, baking powder, water, garlic and nutmeg and fold in the chard.
    - Fry spoonfuls in the oil over medium heat for 3 minutes a side, until puffed and cooked through.
    - Serve with the carrot, sprinkling the lemon juice over both.
- title: Aubergine milanesa a la napolitana
  description: Crumbed aubergine topped with tomato and mozzarella, with oven chips.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 50
  cover: fritters
  ingredients:
    potato: 750, cut into chips
    olive-oil: 45
    aubergine: 600, sliced lengthways
    egg: 100
    garlic: 8, crushed
    parsley: 10, chopped
    breadcrumbs: 130
    passata: 220
    mozzarella: 170, sliced
    dried-oregano: 1
  steps:
    - Toss the potato in half the oil and put in the oven at 210°C (410°F) for 38 minutes.
    - Meanwhile, beat the eggs with the garlic and parsley. Dip in the aubergine, then coat in the breadcrumbs.
    - Bake on a tray slicked with the remaining oil for 25 minutes, turning once, until tender.
    - Top with the passata, mozzarella and oregano and bake for 7 minutes more. Serve with the chips.
- title: Milanesas de soja with squash mash
  description: Thin, crisp soya bean cutlets with the mixed purée of every Argentine childhood.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 40
  cover: fritters
  ingredients:
    butternut-squash: 500, cubed
    potato: 400, cubed
    soya-beans-cooked: 450
    wholemeal-flour: 80
    garlic: 8
    parsley: 15
    salt: 4
    breadcrumbs: 70
    sunflower-oil: 40
    lemon: 80, cut into wedges
  steps:
    - Boil the squash and potato for 16 minutes, drain and mash with half the salt.
    - Process the soya beans, flour, garlic, parsley and remaining salt to a dough and roll into thin ovals.
    - Dampen them, press into the breadcrumbs and fry in the oil over medium heat for 4 minutes a side, until crisp.
    - Serve with the mash and lemon.
- title: Locro criollo
  description: The national-day stew of hominy, white beans and squash with red spring onion oil.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    leek: 160, sliced
    smoked-tofu: 220, diced
    olive-oil: 45
    butternut-squash: 700, diced
    hominy: 450, rinsed
    butter-beans-cooked: 480
    ground-cumin: 3
    water: 900
    spring-onion: 80, sliced
    paprika: 6
    chilli-flakes: 2
  steps:
    - Fry the leek and tofu in a third of the oil over medium heat for 6 minutes.
    - Add the squash, hominy, beans, cumin and water and simmer for 40 minutes, stirring, until the squash has dissolved.
    - Soften the spring onion in the remaining oil over low heat for 5 minutes and add the paprika and chilli flakes.
    - Spoon the red oil over each bowl.
- title: Carbonada criolla
  description: A sweet and savoury stew of sweet potato, corn, chickpeas and dried apricots.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    onion: 160, diced
    green-pepper: 140, diced
    olive-oil: 30
    white-wine: 100
    tomatoes-canned: 400
    sweet-potato: 450, cubed
    pumpkin: 350, cubed
    dried-apricots: 90, halved
    vegetable-stock: 550
    chickpeas-cooked: 460
    sweetcorn: 200
  steps:
    - Cook the onion and green pepper in the oil over medium heat for 7 minutes, add the wine and boil it away.
    - Add the tomatoes, sweet potato, pumpkin, apricots and stock, cover and simmer for 20 minutes.
    - Stir in the chickpeas and sweetcorn and cook uncovered for 8 minutes, until the fruit is plump and the juices are syrupy.
- title: Guiso de lentejas
  description: A Buenos Aires winter pot of lentils, red wine and two kinds of potato.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    onion: 160, diced
    red-pepper: 160, diced
    olive-oil: 35
    smoked-paprika: 6
    red-wine: 120
    lentils-dry: 320
    passata: 300
    water: 1150
    potato: 280, cubed
    sweet-potato: 250, cubed
    salt: 4.5
  steps:
    - Fry the onion and red pepper in the oil over medium heat for 8 minutes, then add the paprika and wine and reduce by half.
    - Add the lentils and water and simmer for 18 minutes.
    - Add the passata, potato, sweet potato and salt and cook for 22 minutes, until a spoon almost stands up.
- title: Ñoquis del 29 with tuco
  description: End-of-the-month gnocchi in a slow carrot, bay and mushroom tomato sauce.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 70
  cover: pasta
  ingredients:
    potato: 900, floury, whole
    plain-flour: 240
    nutmeg: 0.5
    salt: 4
    onion: 130, grated
    carrot: 120, grated
    chestnut-mushrooms: 250, finely chopped
    olive-oil: 35
    passata: 550
    bay-leaves: 0.4
  steps:
    - Boil the potatoes in their skins for 30 minutes, then peel, mash and cool a little.
    - Meanwhile, brown the onion, carrot and mushrooms in the oil for 10 minutes, add the passata, bay leaves and half the salt and simmer for 30 minutes.
    - Fold the flour, nutmeg and remaining salt into the potato, roll into ropes, cut and ridge on a fork.
    - Boil in batches for 2 minutes, until they bob up, and serve under the sauce without its bay.
- title: Fugazzeta
  description: La Boca's thick pizza, with no tomato, lots of cheese and a thatch of onions.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 120
  cover: pizza
  ingredients:
    strong-white-flour: 340
    dried-yeast: 5
    water: 230, warm
    salt: 3.5
    olive-oil: 35
    onion: 450, very thinly sliced
    mozzarella: 260, sliced
    dried-oregano: 3
  steps:
    - Knead the flour, yeast, water and salt for 8 minutes and leave for 1 hour. Soak the onion in cold water meanwhile.
    - Press the dough into a deep tin coated with half the oil and prove for 20 minutes.
    - Cover with the mozzarella, then the well-dried onion tossed in the oregano and remaining oil.
    - Bake low in the oven at 230°C (450°F) for 22 minutes, until the onion tips are burnt.
- title: Vegetable asado with chimichurri
  description: Tofu steaks, peppers and sweet potato grilled hard and dressed while hot.
  cuisine: argentinian
  meal: dinner
  servings: 4
  minutes: 35
  cover: tray_bake
  ingredients:
    parsley: 40, finely chopped
    garlic: 12, finely chopped
    dried-oregano: 3
    chilli-flakes: 2
    red-wine-vinegar: 40
    olive-oil: 60
    salt: 4
    sweet-potato: 750, thickly sliced
    extra-firm-tofu: 560, cut into steaks
    red-pepper: 320, quartered
    red-onion: 200, thickly sliced
  steps:
    - Mix the parsley, garlic, oregano, chilli flakes, vinegar, salt and two-thirds of the oil.
    - Parboil the sweet potato for 6 minutes and drain.
    - Brush it, the tofu, red pepper and onion with the remaining oil and barbecue or griddle over medium-high heat for 6 minutes a side, until well marked and tender.
    - Heap on a board and spoon the chimichurri over.
- title: Zapallitos rellenos
  description: Courgettes stuffed with their own flesh, rice and lentils under a walnut crust.
  cuisine: argentinian
  meal: dinner
  servings: 3
  minutes: 45
  cover: stuffed
  ingredients:
    courgette: 850, round if possible, halved
    onion: 130, diced
    olive-oil: 25
    brown-rice-cooked: 300
    lentils-cooked: 330
    tomato-puree: 35
    dried-oregano: 2
    salt: 3.5
    walnuts: 40, finely chopped
    nutritional-yeast: 12
  steps:
    - Boil the courgettes for 5 minutes, scoop out and chop the centres and drain the shells upside down.
    - Fry the onion and chopped flesh in the oil over high heat for 8 minutes, until dry. Add the rice, lentils, tomato purée, oregano and salt.
    - Fill the shells and top with the walnuts and nutritional yeast.
    - Bake at 200°C (400°F) for 20 minutes, until toasted.
- title: Alfajores de maicena
  description: Melting cornflour biscuits sandwiched with milk caramel and rolled in coconut.
  cuisine: argentinian
  meal: snack
  servings: 14
  minutes: 75
  cover: cookies
  ingredients:
    condensed-milk: 300
    unsalted-butter: 110, soft
    icing-sugar: 70
    egg-yolk: 54
    lemon-zest: 3
    cornflour: 170
    self-raising-flour: 110
    desiccated-coconut: 25
  steps:
    - Stir the condensed milk over low heat for 25 minutes, until thick and tan, and cool.
    - Cream the butter and icing sugar, add the egg yolks and lemon zest and fold in the cornflour and self-raising flour. Chill for 20 minutes.
    - Roll as thick as a pencil, cut small rounds and bake at 170°C (340°F) for 10 minutes, until set but white.
    - Cool, sandwich with the caramel and roll the edges in the coconut.
- title: Pasta frola (quince lattice tart)
  description: Soft, cakey pastry criss-crossed over a rosy quince filling.
  cuisine: argentinian
  meal: snack
  servings: 12
  minutes: 110
  cover: pie
  ingredients:
    quince: 500, peeled and diced
    water: 300
    sugar: 230
    self-raising-flour: 300
    vegan-butter: 130
    oat-milk: 55
    lemon-zest: 3
  steps:
    - Simmer the quince, water and two-thirds of the sugar for 50 minutes, until pink and thick, then mash and cool.
    - Rub the vegan butter into the flour, add the lemon zest and remaining sugar and bind with the oat milk.
    - Press most of the dough into a tart tin, spread with the quince and lay strips of the rest in a lattice.
    - Bake at 180°C (350°F) for 32 minutes, until light gold.
- title: Garrapiñadas (caramelised peanuts)
  description: Street-corner peanuts in a craggy vanilla sugar shell.
  cuisine: argentinian
  meal: snack
  servings: 8
  minutes: 25
  cover: nibbles
  ingredients:
    peanuts: 220, in their skins
    sugar: 130
    water: 90
    vanilla-extract: 5
  steps:
    - Boil the peanuts, sugar and water over medium heat for 10 minutes, stirring, until the syrup suddenly turns sandy.
    - Lower the heat and stir for 5 minutes more, until the sugar partly melts and glazes the nuts.
    - Add the vanilla, spread on baking paper and break apart when cool.
