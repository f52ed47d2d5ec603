- title: Tomato and red lentil soup
  description: A thick store-cupboard soup with basil and a savoury finish.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    onion: 160, chopped
    olive-oil: 10
    red-lentils-dry: 320, rinsed
    tomatoes-canned: 600
    water: 1200
    dried-basil: 3
    salt: 3.5
    nutritional-yeast: 44
    hemp-seeds: 24
  steps:
    - Cook the onion in the oil over medium heat for 5 minutes, until translucent.
    - Add the lentils and water and boil for 10 minutes, then add the tomatoes, basil and salt and simmer for 12 minutes.
    - Blend with the nutritional yeast and serve sprinkled with the hemp seeds.
- title: Pea, edamame and mint soup
  description: A vivid green soup that is ready in a quarter of an hour.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 15
  cover: soup
  ingredients:
    spring-onion: 60, chopped
    olive-oil: 6
    vegetable-stock: 350
    water: 300
    edamame: 320
    peas: 320
    mint: 10
    soya-yogurt: 100
  steps:
    - Wilt the spring onion in the oil over medium heat for 2 minutes, add the stock and water and bring to the boil.
    - Cook the edamame in it for 5 minutes and the peas for 2 minutes more.
    - Add the mint, blend for 2 minutes, until very smooth, and swirl in the yogurt.
- title: Broccoli and silken tofu soup
  description: A velvety, cheesy-tasting broccoli soup with toast for dunking.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: soup
  ingredients:
    leek: 120, sliced
    olive-oil: 5
    broccoli: 450, stalks sliced and florets separated
    water: 550
    salt: 1.8
    silken-tofu: 380
    nutritional-yeast: 28
    wholemeal-bread: 75, toasted
  steps:
    - Soften the leek and broccoli stalks in the oil over medium heat for 5 minutes.
    - Add the water and salt, simmer for 5 minutes, then add the florets for 5 minutes more, until tender but still green.
    - Blend with the tofu and nutritional yeast, reheat gently and serve with the toast.
- title: Carrot, ginger and butter bean soup
  description: Sweet carrots and hot ginger made creamy with beans.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 35
  cover: soup
  ingredients:
    carrot: 750, sliced
    onion: 150, chopped
    ginger: 35, chopped
    olive-oil: 24
    butter-beans-cooked: 640
    water: 1200
    salt: 4.5
    orange-juice: 100
    pumpkin-seeds: 45
  steps:
    - Sweat the carrot, onion and ginger in the oil, covered, over medium-low heat for 10 minutes.
    - Add the beans, water and salt and simmer for 15 minutes, until the carrots crush easily.
    - Puree with the orange juice and top with the pumpkin seeds.
- title: Roasted squash soup with crisp chickpeas
  description: Oven-sweetened squash blended smooth, with paprika chickpeas for croutons.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 50
  cover: soup
  ingredients:
    butternut-squash: 1000, in chunks
    red-onion: 180, quartered
    olive-oil: 30
    chickpeas-cooked: 480, patted dry
    smoked-paprika: 4
    vegetable-stock: 700
    water: 400
    tahini: 30
  steps:
    - Toss the squash and onion with half the oil on one tray, and the chickpeas with the paprika and remaining oil on another.
    - Roast both at 200°C (400°F) for 35 minutes, until the squash is caramelised and the chickpeas crunch.
    - Blend the vegetables with the stock, water and tahini, bring to a simmer and serve with the chickpeas on top.
- title: Seitan and barley broth
  description: A clear, homely broth of roots, barley and browned seitan.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    seitan: 440, diced
    rapeseed-oil: 18
    carrot: 240, diced
    swede: 240, diced
    onion: 150, chopped
    pearl-barley-dry: 160
    water: 1700
    yeast-extract: 14
    bay-leaves: 0.5
    parsley: 15, chopped
  steps:
    - Brown the seitan in the oil in a large pan over high heat for 5 minutes and set it aside.
    - Add the carrot, swede, onion, barley, water, yeast extract and bay and simmer for 35 minutes, until the barley is soft.
    - Return the seitan for 5 minutes, remove the bay and stir in the parsley.
- title: Creamy mushroom and tofu soup
  description: A deep, woodsy soup thickened with tofu and white beans.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 30
  cover: soup
  ingredients:
    chestnut-mushrooms: 500, sliced
    olive-oil: 9
    shallot: 70, chopped
    thyme: 3, leaves only
    cannellini-beans-cooked: 200
    water: 450
    tamari: 22
    silken-tofu: 350
    nutritional-yeast: 14
  steps:
    - Fry the mushrooms in the oil over high heat for 10 minutes, until well browned, and save a spoonful for the top.
    - Add the shallot and thyme for 2 minutes, then the beans, water and tamari, and simmer for 10 minutes.
    - Blend with the tofu and nutritional yeast, warm through and garnish with the saved mushrooms.
- title: Green lentil and kale soup
  description: A sturdy bowl of lentils and greens with rosemary and a splash of vinegar.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    celery: 140, diced
    onion: 140, diced
    garlic: 14, chopped
    rosemary: 3, chopped
    olive-oil: 12
    lentils-dry: 350
    water: 1800
    kale: 260, shredded
    salt: 5
    nutritional-yeast: 36
    red-wine-vinegar: 18
  steps:
    - Cook the celery, onion, garlic and rosemary in the oil over medium heat for 7 minutes.
    - Add the lentils and water and simmer for 25 minutes, until soft, then mash briefly to cloud the broth.
    - Stir in the kale and salt for 6 minutes and finish with the nutritional yeast and vinegar.
- title: Cauliflower and roasted garlic soup
  description: A mellow, ivory soup with white beans and toasted almonds.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 50
  cover: soup
  ingredients:
    cauliflower: 900, in florets
    garlic: 45, cloves left in their skins
    olive-oil: 28
    haricot-beans-cooked: 500
    almond-milk: 500
    water: 700
    salt: 4
    flaked-almonds: 40, toasted
  steps:
    - Roast the cauliflower and garlic in the oil at 200°C (400°F) for 28 minutes, until golden and soft.
    - Squeeze the garlic into a pan, add the cauliflower, beans, almond milk, water and salt and simmer for 8 minutes.
    - Blend until silky and scatter with the almonds.
- title: Sweet potato and red pepper soup
  description: A brick-red soup with a gentle chipotle warmth and lentils for body.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    red-pepper: 380, chopped
    onion: 140, chopped
    olive-oil: 22
    chipotle-paste: 18
    sweet-potato: 600, diced
    red-lentils-dry: 200, rinsed
    water: 1450
    salt: 4
    lime-juice: 25
  steps:
    - Fry the pepper and onion in the oil over high heat for 6 minutes, until the edges catch.
    - Stir in the chipotle paste, sweet potato, lentils, water and salt and boil gently for 17 minutes, until everything is soft.
    - Liquidise and balance the sweetness with the lime juice.
- title: Courgette, basil and white bean soup
  description: A light summer soup, as good at room temperature as it is hot.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    courgette: 550, sliced
    garlic: 10, sliced
    olive-oil: 20
    cannellini-beans-cooked: 360
    water: 400
    salt: 2.4
    basil: 25
    nutritional-yeast: 10
  steps:
    - Stew the courgette and garlic in most of the oil over medium heat for 12 minutes, until collapsing.
    - Add the beans, water and salt and simmer for 5 minutes.
    - Blend with the basil and nutritional yeast and finish with the last of the oil.
- title: Split pea soup with smoked tofu
  description: Slow-simmered split peas with crisp, smoky cubes on top.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 75
  cover: soup
  ingredients:
    split-peas-dry: 300, rinsed
    water: 1700
    leek: 180, sliced
    carrot: 160, diced
    dried-marjoram: 2
    salt: 1
    smoked-tofu: 340, finely diced
    rapeseed-oil: 8
  steps:
    - Boil the split peas in the water for 10 minutes, skimming off the foam.
    - Add the leek, carrot and marjoram and simmer, half covered, for 55 minutes, until the peas dissolve. Add the salt.
    - Fry the tofu in the oil over high heat for 6 minutes, stir half into the soup and scatter the rest over.
- title: Cabbage and soy mince soup
  description: All the flavour of stuffed cabbage in a sweet and sour tomato broth.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 38
  cover: stew
  ingredients:
    white-cabbage: 550, chopped
    onion: 150, chopped
    sunflower-oil: 22
    paprika: 8
    soya-mince-dry: 190
    white-rice-dry: 90
    tomatoes-canned: 600
    water: 1500
    salt: 4
    cider-vinegar: 20
  steps:
    - Fry the cabbage and onion in the oil over medium-high heat for 9 minutes, until lightly browned.
    - Stir in the paprika, then the soya mince, rice, tomatoes, water and salt.
    - Simmer for 20 minutes, until the rice is soft, and season with the vinegar.
- title: Parsnip, apple and lentil soup
  description: Sweet parsnip and tart apple with a mild curry warmth.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 35
  cover: soup
  ingredients:
    parsnip: 550, chopped
    onion: 140, chopped
    rapeseed-oil: 24
    curry-powder: 8
    apple: 260, peeled
    red-lentils-dry: 220, rinsed
    vegetable-stock: 750
    water: 800
  steps:
    - Colour the parsnip and onion in the oil over medium heat for 8 minutes and add the curry powder.
    - Chop in most of the apple, add the lentils, stock and water and simmer for 18 minutes.
    - Blend smooth and top with the remaining apple, cut into matchsticks.
- title: Lemony chickpea and quinoa soup
  description: A bright broth with dill, made silky with a little tahini.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    carrot: 200, diced
    leek: 180, sliced
    olive-oil: 14
    quinoa-dry: 110, rinsed
    chickpeas-cooked: 480
    water: 1500
    salt: 5
    tahini: 40
    lemon-juice: 60
    dill: 15, chopped
  steps:
    - Soften the carrot and leek in the oil over medium heat for 6 minutes.
    - Add the quinoa, chickpeas, water and salt and simmer for 15 minutes.
    - Whisk the tahini and lemon juice with a ladle of broth, stir it back in off the heat and add the dill.
- title: Spinach soup with tempeh crumbs
  description: A smooth, dark green soup under a heap of savoury fried crumbs.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    potato: 200, diced
    onion: 80, chopped
    water: 400
    soya-milk: 250
    spinach: 320
    nutmeg: 0.3
    tempeh: 200, finely crumbled
    olive-oil: 7
    tamari: 16
  steps:
    - Simmer the potato and onion in the water for 13 minutes, until soft.
    - Meanwhile, fry the tempeh in the oil over medium-high heat for 8 minutes, until crunchy, and season with the tamari.
    - Add the soya milk, spinach and nutmeg to the potatoes, heat for 2 minutes and blend. Serve with the crumbs.
- title: Beetroot and coconut soup
  description: A crimson soup scented with lemongrass and lime.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 45
  cover: soup
  ingredients:
    shallot: 120, sliced
    lemongrass: 20, bruised
    coconut-oil: 14
    beetroot: 700, peeled and diced
    red-lentils-dry: 180, rinsed
    water: 1200
    salt: 3.5
    coconut-milk: 240
    lime-juice: 30
  steps:
    - Fry the shallot and lemongrass in the coconut oil over medium heat for 4 minutes.
    - Add the beetroot, lentils, water and salt, cover and simmer for 30 minutes, until the beetroot is tender.
    - Fish out the lemongrass, blend with the lime juice and most of the coconut milk and marble the rest on top.
- title: Celeriac and hazelnut soup
  description: A pale, nutty winter soup with pear for sweetness.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 40
  cover: soup
  ingredients:
    hazelnuts: 70
    celeriac: 750, cubed
    onion: 140, chopped
    olive-oil: 18
    pear: 160, peeled and chopped
    butter-beans-cooked: 440
    water: 1250
    salt: 3.5
  steps:
    - Toast the hazelnuts in the dry soup pan over medium heat for 4 minutes, tip out and chop.
    - Cook the celeriac and onion in the oil for 8 minutes, then add the pear, beans, water and salt and simmer for 18 minutes.
    - Blend with half the nuts until completely smooth and sprinkle with the others.
- title: Ginger broth with tofu and greens
  description: A clear, restorative broth ladled over rice, tofu and pak choi.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 28
  cover: stew
  ingredients:
    ginger: 30, sliced
    dried-shiitake: 10
    water: 900
    jasmine-rice-dry: 60
    firm-tofu: 360, cubed
    edamame: 140
    pak-choi: 240, sliced
    tamari: 22
    sesame-oil: 4
  steps:
    - Simmer the ginger and shiitake in the water, covered, for 18 minutes, and boil the rice separately for 11 minutes.
    - Discard the ginger, slice the mushrooms and return them with the tofu, edamame, pak choi and tamari for 5 minutes.
    - Ladle over the drained rice and add the sesame oil in drops.
- title: Smoky black-eyed bean and tomato soup
  description: A chunky, paprika-red soup with green pepper and ribbons of greens.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 160, diced
    green-pepper: 200, diced
    olive-oil: 26
    smoked-paprika: 7
    dried-thyme: 2
    tomatoes-canned: 600
    black-eyed-beans-cooked: 900
    water: 800
    salt: 3.5
    spring-greens: 200, shredded
  steps:
    - Fry the onion and pepper in the oil over medium heat for 6 minutes, then add the paprika and thyme.
    - Pour in the tomatoes, beans, water and salt and simmer for 14 minutes, until slightly thickened.
    - Push the spring greens under the surface and cook for 4 minutes more.
- title: Chunky vegetable soup with cheddar toasts
  description: A fridge-clearing soup with bubbling cheese toasts floated on top.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    leek: 200, sliced
    butter: 18
    potato: 350, diced
    tomato-puree: 40
    water: 1300
    salt: 2
    frozen-mixed-vegetables: 450
    borlotti-beans-cooked: 240
    baguette: 140, sliced
    cheddar: 90, grated
  steps:
    - Melt the leek in the butter over medium heat for 5 minutes, add the potato, tomato puree, water and salt and simmer for 10 minutes.
    - Add the mixed vegetables and beans and cook for 8 minutes, until tender.
    - Grill the baguette with the cheddar on top for 2 minutes and float the toasts on the soup.
- title: Sweetcorn and smoked tofu soup
  description: Creamy half-blended corn with smoky tofu and green chilli.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 22
  cover: stew
  ingredients:
    smoked-tofu: 270, diced
    rapeseed-oil: 4
    spring-onion: 60, sliced
    green-chilli: 8, chopped
    frozen-sweetcorn: 320
    soya-milk: 400
    vegetable-stock: 180
    nutritional-yeast: 12
  steps:
    - Brown the tofu in the oil in a saucepan over medium-high heat for 5 minutes and scoop it out.
    - Add the spring onion, chilli and sweetcorn for 3 minutes, then the soya milk, stock and nutritional yeast, and simmer gently for 8 minutes.
    - Blend about half of the soup and stir the tofu back in.
- title: Asparagus soup with a poached egg
  description: A delicate spring soup enriched by a runny yolk.
  cuisine: everyday
  meal: lunch
  servings: 2
  minutes: 28
  cover: soup
  ingredients:
    shallot: 70, chopped
    unsalted-butter: 16
    potato: 180, finely diced
    vegetable-stock: 250
    water: 350
    asparagus: 420, chopped, tips kept whole
    egg: 100
    sourdough-bread: 80
  steps:
    - Soften the shallot in the butter over low heat for 4 minutes, add the potato, stock and water and simmer for 8 minutes.
    - Add the asparagus stems for 5 minutes and blend.
    - Poach the eggs and asparagus tips in another pan for 3 minutes, until the whites set, and lower them into the soup. Serve with the sourdough.
- title: Fennel and haricot bean soup
  description: Golden fennel and small beans in a saffron and tomato broth.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    fennel: 550, sliced
    olive-oil: 32
    garlic: 14, sliced
    tomato: 350, chopped
    saffron: 0.1
    orange-zest: 3
    haricot-beans-cooked: 800
    water: 1000
    salt: 4
  steps:
    - Cook the fennel in the oil over medium heat for 14 minutes, until soft and golden.
    - Add the garlic, tomato, saffron and orange zest and cook for 5 minutes, until pulpy.
    - Add the beans, water and salt and boil briskly for 12 minutes, so that the broth turns creamy.
- title: Leek, seitan and wild rice soup
  description: A creamy, thyme-scented soup with shreds of seitan and chewy rice.
  cuisine: everyday
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    leek: 420, sliced
    olive-oil: 18
    plain-flour: 20
    water: 1200
    wild-rice-dry: 130
    dried-thyme: 2
    salt: 1.5
    seitan: 440, shredded
    oat-milk: 300
    black-pepper: 1
  steps:
    - Sweat the leeks in the oil over medium-low heat for 7 minutes, stir in the flour and gradually add the water.
    - Add the wild rice, thyme and salt, cover and simmer for 42 minutes, until the grains burst.
    - Stir in the seitan, oat milk and pepper and heat for 5 minutes without boiling.
