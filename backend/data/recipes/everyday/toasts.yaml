- title: Avocado and white bean toast
  description: Avocado mashed with cannellini beans, lime and chilli on crunchy sourdough.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 8
  cover: toast
  ingredients:
    cannellini-beans-cooked: 180
    lime-juice: 15
    salt: 0.6
    avocado: 120
    sourdough-bread: 130
    chilli-flakes: 0.5
  steps:
    - Mash the beans well with the lime juice and salt, then fork in the avocado, keeping it lumpy.
    - Toast the sourdough until dark at the edges.
    - Spread the mixture right to the crusts and sprinkle with the chilli.
- title: Smashed edamame toast with radishes
  description: Lemony crushed edamame on rye, covered in peppery radish slices.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: toast
  ingredients:
    edamame: 300
    soya-yogurt: 60
    nutritional-yeast: 12
    lemon-juice: 15
    salt: 0.8
    rye-bread: 90, toasted
    radish: 70, thinly sliced
  steps:
    - Simmer the edamame for 6 minutes, until easy to squash, and drain.
    - Pulse with the yogurt, nutritional yeast, lemon juice and salt to a rough spread.
    - Heap onto the toast and overlap the radishes on top.
- title: Smoky cannellini beans on toast
  description: White beans in a thick paprika and tomato sauce made in ten minutes.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    shallot: 50, finely chopped
    olive-oil: 7
    smoked-paprika: 3
    passata: 220
    black-treacle: 8
    cannellini-beans-cooked: 300
    salt: 0.6
    wholemeal-bread: 120, toasted
  steps:
    - Soften the shallot in the oil over medium heat for 3 minutes and stir in the paprika.
    - Add the passata, treacle, beans and salt and simmer for 8 minutes, until the sauce clings.
    - Ladle over the toast.
- title: Creamy mushrooms and lentils on toast
  description: Tarragon mushrooms and lentils in a light, tangy sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    chestnut-mushrooms: 300, quartered
    olive-oil: 6
    lentils-cooked: 200
    soya-cream: 70
    dijon-mustard: 10
    dried-tarragon: 1
    sourdough-bread: 110, toasted
  steps:
    - Fry the mushrooms hard in the oil for 7 minutes, until their liquid has gone and they are nut brown.
    - Turn the heat low, add the lentils, soya cream, mustard and tarragon and let it bubble for 2 minutes.
    - Tip over the sourdough while the sauce is still loose.
- title: Tofu ricotta toast with roasted tomatoes
  description: Fluffy lemon tofu curds under hot, collapsing tomatoes.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    cherry-tomatoes: 220
    olive-oil: 4
    dried-oregano: 1
    firm-tofu: 300
    nutritional-yeast: 16
    lemon-juice: 15
    salt: 1
    wholemeal-bread: 100, toasted
  steps:
    - Roast the tomatoes with the oil and oregano at 220°C (425°F) for 14 minutes, until wrinkled.
    - Pulse the tofu, nutritional yeast, lemon juice and salt until it forms fine, soft curds.
    - Spread thickly on the toast and press the tomatoes into it.
- title: Peanut butter, banana and hemp toast
  description: The familiar favourite flashed under the grill until the banana softens.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 6
  cover: toast
  ingredients:
    wholemeal-bread: 72
    peanut-butter: 24
    banana: 90, sliced
    cinnamon: 0.5
    hemp-seeds: 8
  steps:
    - Toast the bread until pale gold, spread with the peanut butter and tile with the banana.
    - Dust with the cinnamon and grill on high for 90 seconds, until glistening, then add the hemp seeds.
- title: Hummus toast with carrot ribbons
  description: Thick hummus with a tangle of lemon-dressed carrot and toasted seeds.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    carrot: 140
    lemon-juice: 12
    sunflower-seeds: 18
    cumin-seeds: 1
    hummus: 130
    wholemeal-bread: 130, toasted
  steps:
    - Shave the carrot into ribbons and scrunch with the lemon juice until floppy.
    - Toast the sunflower and cumin seeds over medium heat for 2 minutes, until fragrant.
    - Swirl the hummus over the toast and pile on the carrot and seeds.
- title: Broad bean and mint toast
  description: Bright crushed broad beans on garlic-rubbed sourdough.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 18
  cover: toast
  ingredients:
    broad-beans: 300, podded
    mint: 6, chopped
    olive-oil: 12
    lemon-zest: 2
    salt: 0.6
    sourdough-bread: 120
    garlic: 3, halved
  steps:
    - Boil the beans for 4 minutes, cool under the tap and slip the larger ones from their skins.
    - Pound them roughly with the mint, oil, lemon zest and salt.
    - Griddle the sourdough for 2 minutes a side, rub with the garlic and top with the beans.
- title: Cottage cheese and tomato rye toast
  description: Cool curds and ripe tomato on dark toast with plenty of pepper.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 6
  cover: toast
  ingredients:
    tomato: 120, thickly sliced
    rye-bread: 55
    cottage-cheese: 130
    pumpkin-seeds: 8
    black-pepper: 0.4
    cress: 5
  steps:
    - Drain the tomato on kitchen paper while you toast the rye bread twice over, until really crisp.
    - Spoon on the cottage cheese, add the tomato and finish with the pumpkin seeds, pepper and cress.
- title: Ricotta, fig and honey toast
  description: Beaten ricotta with warm figs and crushed pistachios.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    fig: 180, halved
    honey: 18
    ricotta: 140
    sourdough-bread: 110, toasted
    pistachios: 14, crushed
  steps:
    - Set the figs cut side down in the honey in a small pan over medium heat for 2 minutes, until sticky.
    - Beat the ricotta until light and spread it on the sourdough.
    - Add the figs, the pan syrup and the pistachios.
- title: Almond butter toast with raspberry chia jam
  description: A sharp, ten-minute raspberry spread over melting almond butter.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    raspberries: 150
    maple-syrup: 10
    chia-seeds: 12
    wholemeal-bread: 140
    almond-butter: 44
  steps:
    - Cook the raspberries and maple syrup over medium heat for 3 minutes, until pulpy.
    - Stir in the chia and leave for 10 minutes to gel.
    - Toast the bread until golden, spread with the almond butter and ripple the raspberries over it.
- title: Tahini toast with warm pears
  description: Pan-softened pear and cardamom on sesame-rich rye toast.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    pear: 240, sliced
    orange-juice: 50
    cardamom: 0.4, ground
    rye-bread: 130, toasted
    tahini: 40
  steps:
    - Simmer the pear with the orange juice and cardamom in a frying pan for 5 minutes, until translucent and glazed.
    - Stir the tahini well and spread it over the toast.
    - Lay the pear on top and scrape over any syrup.
- title: Yeast extract toast with seared tofu
  description: Salty toast with golden slices of tofu and cool cucumber.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 12
  cover: toast
  ingredients:
    extra-firm-tofu: 160, thinly sliced
    rapeseed-oil: 3
    yeast-extract: 6
    water: 10, hot
    wholemeal-bread: 60, toasted
    cucumber: 60, sliced
  steps:
    - Pat the tofu dry and sear in the oil over high heat for 3 minutes a side.
    - Dissolve half the yeast extract in the water and turn the tofu in it off the heat.
    - Scrape the rest over the toast and layer on the cucumber and tofu.
- title: Tempeh and tomato toast
  description: Balsamic-glazed tempeh on toast soaked with grated tomato.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 14
  cover: toast
  ingredients:
    tempeh: 230, sliced
    olive-oil: 4
    balsamic-vinegar: 12
    soy-sauce: 10
    tomato: 200, halved
    wholemeal-bread: 85, toasted
    rocket: 30
  steps:
    - Brown the tempeh in the oil over medium heat for 4 minutes a side, then add the vinegar and soy sauce and let them evaporate.
    - Grate the tomatoes down to their skins and spoon the pulp over the toast.
    - Top with the rocket and hot tempeh.
- title: Harissa chickpeas on toast
  description: Spicy, tomatoey chickpeas with parsley and a thread of tahini.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: toast
  ingredients:
    harissa: 16
    olive-oil: 5
    tomato: 200, chopped
    chickpeas-cooked: 240
    sourdough-bread: 110, toasted
    tahini: 14
    parsley: 8, chopped
  steps:
    - Sizzle the harissa in the oil over medium heat for 30 seconds, add the tomato and cook for 4 minutes, until broken down.
    - Stir in the chickpeas and simmer for 4 minutes, crushing a few so that they stay put.
    - Pile on the sourdough and finish with the tahini and parsley.
- title: Sweet potato toasts with black beans
  description: Roasted planks of sweet potato topped with cumin beans and avocado.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 28
  cover: toast
  ingredients:
    sweet-potato: 340, sliced lengthways
    olive-oil: 6
    black-beans-cooked: 240
    ground-cumin: 2
    lime-juice: 18
    salt: 1.4
    avocado: 70, sliced
  steps:
    - Brush the sweet potato with the oil and bake at 220°C (425°F) for 20 minutes, turning once, until tender but firm enough to lift.
    - Warm the beans for 3 minutes over medium heat and mash with the cumin, lime juice and salt.
    - Spread over the slices and top with the avocado.
- title: Poached eggs and garlicky kale on toast
  description: Runny eggs over chilli-flecked greens.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 14
  cover: toast
  ingredients:
    kale: 160, shredded and rinsed
    garlic: 8, sliced
    chilli-flakes: 0.5
    olive-oil: 10
    egg: 200, very fresh
    sourdough-bread: 110, toasted
  steps:
    - Fry the garlic and chilli in the oil over medium heat for 1 minute, add the wet kale and cover for 4 minutes, until tender.
    - Slip the eggs into a barely simmering pan and poach for 3 minutes, until the whites are opaque and firm.
    - Nest the kale on the sourdough and set the drained eggs in it.
- title: Whipped tofu toast with strawberries
  description: A sweet vanilla tofu spread with strawberries and basil.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    firm-tofu: 240
    soya-yogurt: 70
    soya-protein-powder: 14
    maple-syrup: 14
    vanilla-extract: 3
    wholemeal-bread: 100, toasted
    strawberries: 160, sliced
    basil: 2
  steps:
    - Whip the tofu, yogurt, protein powder, maple syrup and vanilla in a small processor for 2 minutes, until it holds a swirl.
    - Let the toast cool for a moment, then mound the spread on it.
    - Cover with the strawberries and the smallest basil leaves.
- title: Devilled seitan on toast
  description: Seitan and mushrooms in a fiery mustard and cayenne sauce.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    seitan: 190, sliced
    mushrooms: 150, sliced
    rapeseed-oil: 8
    tomato-puree: 18
    mustard-powder: 3
    cayenne: 0.5
    oat-milk: 120
    sherry-vinegar: 6
    wholemeal-bread: 85, toasted
  steps:
    - Sear the seitan and mushrooms in the oil over high heat for 6 minutes.
    - Stir in the tomato puree, mustard powder and cayenne, then the oat milk, and simmer for 2 minutes, until it coats everything.
    - Sharpen with the vinegar and spoon over the toast.
- title: Savoury soy mince on toast
  description: Mince and peas in a dark gravy that soaks into the toast.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 18
  cover: toast
  ingredients:
    onion: 80, finely chopped
    rapeseed-oil: 7
    soya-mince-dry: 75
    plain-flour: 7
    water: 320
    yeast-extract: 10
    ketchup: 15
    peas: 80
    wholemeal-bread: 85, toasted
  steps:
    - Brown the onion in the oil over medium heat for 5 minutes, then stir in the dry soya mince and flour.
    - Add the water, yeast extract, ketchup and peas and simmer for 9 minutes, until the mince is soft and the gravy thick.
    - Serve on the toast with a knife and fork.
- title: Melted leeks and butter beans on toast
  description: Slowly softened leeks and creamy beans with thyme.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    leek: 260, sliced
    olive-oil: 10
    thyme: 2, leaves only
    salt: 0.8
    butter-beans-cooked: 240
    oat-milk: 100
    nutritional-yeast: 12
    wholemeal-bread: 110, toasted
  steps:
    - Stew the leeks with the oil, thyme and salt under a lid over low heat for 12 minutes, without letting them colour.
    - Add the beans, oat milk and nutritional yeast and simmer for 4 minutes, until creamy.
    - Heap onto the toast.
- title: Smoky carrot and tofu cream bagel
  description: Silky marinated carrot ribbons with dill, capers and a tangy tofu spread.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    carrot: 160, peeled into wide ribbons
    smoked-paprika: 2
    olive-oil: 6
    lemon-juice: 24
    firm-tofu: 160
    dill: 5
    bagel: 170, split and toasted
    capers: 10
  steps:
    - Steam the carrot for 4 minutes, until supple, and marinate for 15 minutes in the paprika, oil and half the lemon juice.
    - Blend the tofu with the dill and remaining juice until spreadable.
    - Spread it on the bagels, drape the carrot over and dot with the capers.
- title: Tofu breakfast bun with spinach
  description: A thick, golden slab of seasoned tofu in a soft bun with ketchup.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 14
  cover: burger
  ingredients:
    firm-tofu: 320, cut into bun-sized slabs
    nutritional-yeast: 16
    turmeric: 0.5
    black-salt: 0.8
    rapeseed-oil: 5
    spinach: 100
    burger-bun: 110, split
    ketchup: 20
  steps:
    - Mix the nutritional yeast, turmeric and black salt and press the damp tofu into it.
    - Fry in the oil over medium heat for 4 minutes a side, wilting the spinach beside it at the end.
    - Squeeze the spinach with the spatula and stack it in the buns with the tofu and ketchup.
- title: Seitan rasher breakfast sandwich
  description: Frazzled, smoky seitan and fried tomato between slices of soft bread.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    seitan: 180, shaved thinly
    smoked-paprika: 3
    maple-syrup: 8
    rapeseed-oil: 8
    tomato: 160, sliced
    wholemeal-bread: 130
  steps:
    - Rub the seitan with the paprika and maple syrup.
    - Fry in the oil over medium-high heat for 2 minutes a side, until the edges curl, then give the tomato 1 minute in the same pan.
    - Wipe the bread around the pan and sandwich everything inside.
- title: Scrambled tofu breakfast wrap
  description: A toasted wrap stuffed with tofu, sun-dried tomatoes and rocket.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 14
  cover: wrap
  ingredients:
    firm-tofu: 360, crumbled
    olive-oil: 3
    sun-dried-tomatoes: 20, chopped
    nutritional-yeast: 20
    onion-powder: 2
    soya-milk: 50
    wholemeal-tortilla: 100
    rocket: 40
  steps:
    - Cook the tofu and sun-dried tomatoes in the oil over medium-high heat for 4 minutes.
    - Stir in the nutritional yeast, onion powder and soya milk until the mixture holds together.
    - Roll up in the tortillas with the rocket and toast seam side down in the wiped pan for 2 minutes.
- title: Rolled egg and spinach tortilla
  description: A thin omelette cooked onto a tortilla and rolled up to eat in one hand.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 8
  cover: wrap
  ingredients:
    spinach: 40, chopped
    olive-oil: 3
    egg: 100, beaten
    wholemeal-tortilla: 50
    cheddar: 15, grated
  steps:
    - Wilt the spinach in the oil over medium heat, pour in the eggs and lay the tortilla on top while they are wet.
    - After 2 minutes, when the egg has set and stuck, flip the whole thing.
    - Sprinkle with the cheddar, let it melt for 1 minute and roll up tightly.
- title: Apple and peanut butter breakfast wrap
  description: A warm, crisp fold of apple, raisins and runny peanut butter.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 8
  cover: wrap
  ingredients:
    wholemeal-tortilla: 55
    peanut-butter: 26
    apple: 100, cut into matchsticks
    raisins: 12
    cinnamon: 0.5
  steps:
    - Spread the tortilla with the peanut butter and lay the apple, raisins and cinnamon down the middle.
    - Tuck in the ends, roll up and toast in a dry pan over medium heat for 2 minutes a side, until crackly.
- title: Tempeh sausage breakfast pitta
  description: Fennel and sage tempeh crumbles in a pitta with mustard yogurt.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 18
  cover: sandwich
  ingredients:
    tempeh: 250, crumbled
    water: 120
    soy-sauce: 10
    fennel-seeds: 2
    dried-sage: 1
    rapeseed-oil: 3
    soya-yogurt: 60
    dijon-mustard: 6
    wholemeal-pitta: 90, small, warmed
    watercress: 30
  steps:
    - Simmer the tempeh with the water, soy sauce, fennel seeds and sage for 6 minutes, until dry.
    - Add the oil and fry over medium-high heat for 5 minutes, until well browned.
    - Mix the yogurt and mustard, spread it inside the pittas and fill with the watercress and tempeh.
- title: Asparagus and lemon tofu toast
  description: Griddled asparagus on a smooth, garlicky lemon spread.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 14
  cover: toast
  ingredients:
    firm-tofu: 300
    miso: 12
    lemon-juice: 20
    garlic: 2
    asparagus: 240
    olive-oil: 3
    wholemeal-bread: 100
    hemp-seeds: 12
  steps:
    - Blend the tofu, miso, lemon juice and garlic to a thick cream.
    - Roll the asparagus in the oil and griddle over high heat for 5 minutes, until striped, toasting the bread alongside.
    - Spread the toast with the tofu, line up the spears on it and sprinkle with the hemp seeds.
- title: Cinnamon apple toast with sunflower butter
  description: Paper-thin apple grilled under cinnamon sugar on a nut-free spread.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    wholemeal-bread: 140
    sunflower-seed-butter: 44
    apple: 170, very thinly sliced
    demerara-sugar: 10
    cinnamon: 1.5
  steps:
    - Grill the bread on one side until golden, turn it and spread the soft side with the sunflower seed butter.
    - Overlap the apple to cover it completely and sprinkle with the sugar and cinnamon.
    - Grill under a medium heat for 4 minutes, until the sugar melts and the apple curls.
- title: Rice cakes with smoked tofu and cucumber
  description: A crunchy, no-cook savoury breakfast with a dill and mustard spread.
  cuisine: everyday
  meal: breakfast
  servings: 1
  minutes: 5
  cover: toast
  ingredients:
    soya-yogurt: 40
    wholegrain-mustard: 5
    dill: 2, chopped
    rice-cakes: 27
    smoked-tofu: 140, thinly sliced
    cucumber: 80, sliced
  steps:
    - Mix the yogurt, mustard and dill and spread it on the rice cakes.
    - Alternate slices of tofu and cucumber on top and eat before the rice cakes soften.
- title: Crushed pea toast with pumpkin seeds
  description: Sweet peas crushed with spring onion and basil, with popped seeds for crunch.
  cuisine: everyday
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    pumpkin-seeds: 24
    spring-onion: 30, sliced
    olive-oil: 6
    peas: 280
    water: 40
    basil: 6, torn
    wholemeal-bread: 120, toasted
  steps:
    - Pop the pumpkin seeds in a dry pan over medium heat for 2 minutes and set aside.
    - Add the oil, spring onion, peas and water to the pan, cover for 4 minutes, then crush with a masher and add the basil.
    - Press onto the toast and cover with the seeds.
