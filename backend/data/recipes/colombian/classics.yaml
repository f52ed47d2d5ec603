- title: Arepas with tofu perico
  description: Griddled corn cakes with a soft tomato and spring onion scramble.
  cuisine: colombian
  meal: breakfast
  servings: 2
  minutes: 25
  cover: flatbread
  ingredients:
    arepa-flour: 110
    water: 170, warm
    salt: 2.5
    sunflower-oil: 14
    spring-onion: 70, chopped
    tomato: 180, finely diced
    firm-tofu: 260, crumbled
    turmeric: 0.5
  steps:
    - Mix the arepa flour, water and half the salt, rest for 5 minutes and pat into thin discs.
    - Cook in a smear of the oil over medium heat for 5 minutes a side, until toasted in spots.
    - Stew the spring onion and tomato in the remaining oil for 5 minutes, then stir in the tofu, turmeric and remaining salt for 3 minutes.
    - Pile on to the arepas.
- title: Calentado paisa
  description: Rice and red beans refried in tomato and onion, with avocado on top.
  cuisine: colombian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    spring-onion: 60, chopped
    tomato: 170, chopped
    ground-cumin: 2
    sunflower-oil: 12
    kidney-beans-cooked: 260
    white-rice-cooked: 240
    salt: 2
    avocado: 80, sliced
  steps:
    - Cook the spring onion, tomato and cumin in the oil over medium heat for 6 minutes, until saucy.
    - Add the beans, rice and salt and turn for 6 minutes, until piping hot and catching on the base.
    - Top with the avocado.
- title: Changua (Bogotá milk and egg soup)
  description: Eggs poached in a milky spring onion broth and poured over stale bread.
  cuisine: colombian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: soup
  ingredients:
    whole-milk: 400
    water: 250
    spring-onion: 40, sliced
    salt: 1
    egg: 100
    baguette: 70, stale, torn
    coriander: 8, chopped
  steps:
    - Bring the milk, water, spring onion and salt to a bare simmer and hold it there for 4 minutes.
    - Slide in the eggs and poach for 4 minutes, until the whites are opaque.
    - Put the bread in bowls, ladle the eggs and broth over and add the coriander.
- title: Arepas de choclo
  description: Sweet fresh corn griddle cakes folded over melting cheese.
  cuisine: colombian
  meal: breakfast
  servings: 3
  minutes: 20
  cover: pancakes
  ingredients:
    sweetcorn: 350
    semi-skimmed-milk: 90
    arepa-flour: 75
    sugar: 12
    salt: 1
    butter: 15
    mozzarella: 100, sliced
  steps:
    - Blend the sweetcorn, milk, arepa flour, sugar and salt and let the batter thicken for 5 minutes.
    - Fry ladlefuls in the butter over medium-low heat for 4 minutes a side, until richly browned.
    - Sandwich in pairs with the mozzarella and cover for 1 minute to melt.
- title: Caldo de papa
  description: A clear morning broth of potato, garlic and coriander with broad beans.
  cuisine: colombian
  meal: breakfast
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    spring-onion: 60, chopped
    garlic: 8, crushed
    olive-oil: 12
    potato: 420, sliced
    water: 700
    ground-cumin: 1
    salt: 2.5
    broad-beans: 160
    coriander: 12, chopped
  steps:
    - Soften half the spring onion with the garlic in the oil over medium heat for 2 minutes.
    - Add the potato, water, cumin and salt and simmer for 15 minutes, until the slices begin to break.
    - Add the broad beans for 4 minutes and serve with the coriander and remaining spring onion.
- title: Cayeye (Caribbean coast plantain mash)
  description: Green plantain crushed with tomato hogao and topped with salty crumbled tofu.
  cuisine: colombian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    plantain: 320, green, sliced
    red-onion: 70, diced
    tomato: 160, diced
    paprika: 2
    vegan-butter: 20
    extra-firm-tofu: 130
    lime-juice: 12
    salt: 1.5
  steps:
    - Boil the plantain for 20 minutes, until it crushes easily.
    - Cook the onion, tomato and paprika in the vegan butter over medium heat for 8 minutes.
    - Drain the plantain and mash it roughly into the sauce.
    - Crumble the tofu with the lime juice and salt and scatter over.
- title: Colombian potato empanadas with ají
  description: Crunchy yellow corn pasties with a fresh, vinegary relish.
  cuisine: colombian
  meal: lunch
  servings: 4
  minutes: 55
  cover: dumplings
  ingredients:
    potato: 320, diced
    lentils-cooked: 240
    ground-cumin: 3
    spring-onion: 90, finely chopped
    salt: 4
    arepa-flour: 220
    water: 340, warm
    sunflower-oil: 55, absorbed in frying, plus extra to fill the pan 5 cm deep
    tomato: 140, finely chopped
    green-chilli: 10, finely chopped
    white-vinegar: 30
  steps:
    - Boil the potato for 10 minutes, drain and crush with the lentils, cumin, half the spring onion and half the salt.
    - Knead the arepa flour, water and remaining salt. Press balls thin between baking paper, fill, fold and seal.
    - Fry in the oil at 180°C (350°F) for 5 minutes, turning once, until hard and golden.
    - Mix the tomato, chilli, vinegar and remaining spring onion and spoon into each bite.
- title: Patacones with hogao and beans
  description: Wide, flat plantain crisps loaded with tomato-stewed beans.
  cuisine: colombian
  meal: lunch
  servings: 2
  minutes: 30
  cover: toast
  ingredients:
    plantain: 320, green, cut into long chunks
    sunflower-oil: 28
    tomato: 240, chopped
    spring-onion: 60, chopped
    garlic: 6, crushed
    salt: 2
    borlotti-beans-cooked: 240
    coriander: 6
  steps:
    - Boil the plantain for 12 minutes, drain and press each piece thin between two boards.
    - Cook the tomato, spring onion, garlic and salt in a little of the oil over medium heat for 8 minutes, then add the beans.
    - Fry the plantain in the remaining oil over medium-high heat for 3 minutes a side, until crunchy.
    - Top with the beans and coriander.
- title: Reina pepiada arepas with chickpeas
  description: Fat arepas from the Venezuelan border, split and stuffed with avocado salad.
  cuisine: colombian
  meal: lunch
  servings: 3
  minutes: 30
  cover: sandwich
  ingredients:
    arepa-flour: 180
    water: 290, warm
    salt: 2
    sunflower-oil: 10
    avocado: 180
    chickpeas-canned: 280
    red-onion: 40, finely chopped
    lime-juice: 25
    coriander: 10, chopped
  steps:
    - Stir the arepa flour into the water and salt, wait 5 minutes and form burger-sized cakes.
    - Cook in the oil, covered, over medium-low heat for 9 minutes a side, until they sound hollow.
    - Mash the avocado and chickpeas with the onion, lime juice and coriander.
    - Open the arepas like pockets and overfill them.
- title: Sopa de patacón
  description: Fried green plantain broken into a cumin broth, which it thickens as it softens.
  cuisine: colombian
  meal: lunch
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    plantain: 380, green, sliced
    rapeseed-oil: 28
    onion: 110, diced
    carrot: 120, grated
    ground-cumin: 3
    vegetable-stock: 600
    water: 500
    chickpeas-cooked: 280
    coriander: 12, chopped
  steps:
    - Fry the plantain in the oil in a soup pot over medium heat for 8 minutes, until golden. Lift out and smash.
    - Soften the onion, carrot and cumin in the pot for 4 minutes.
    - Add the stock, water, chickpeas and plantain and simmer for 18 minutes, until lightly thickened.
    - Serve green with the coriander.
- title: Cuchuco de cebada (Boyacá barley soup)
  description: A sturdy mountain soup of cracked barley, potato, peas and cabbage.
  cuisine: colombian
  meal: lunch
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    pearl-barley-dry: 170
    spring-onion: 90, chopped
    sunflower-oil: 25
    water: 1800
    salt: 5
    potato: 400, diced
    fava-beans-cooked: 300
    peas: 150
    savoy-cabbage: 180, shredded
    coriander: 12, chopped
  steps:
    - Crack the barley with a few pulses in a blender.
    - Fry the spring onion in the oil for 3 minutes, add the barley, water and salt and simmer for 20 minutes.
    - Add the potato for 12 minutes, then the fava beans, peas and cabbage for 8 minutes, stirring as it turns creamy.
    - Sprinkle each bowl with the coriander.
- title: Papas chorreadas
  description: Skin-on potatoes and green beans drenched in a tomato, cream and cheese sauce.
  cuisine: colombian
  meal: lunch
  servings: 3
  minutes: 25
  cover: skillet
  ingredients:
    new-potatoes: 750
    green-beans: 220
    spring-onion: 100, cut into lengths
    tomato: 280, chopped
    butter: 15
    salt: 1.5
    single-cream: 100
    mozzarella: 110, grated
  steps:
    - Boil the potatoes for 18 minutes, joined by the green beans for the final 5 minutes.
    - Meanwhile, melt the spring onion and tomato in the butter with the salt over medium heat for 9 minutes.
    - Stir in the cream and mozzarella until stringy.
    - Drain the vegetables, crack the potatoes open and pour the sauce over.
- title: Ajiaco santafereño
  description: Bogotá's thick potato soup with corn, capers and avocado.
  cuisine: colombian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    potato: 700, floury, thinly sliced
    new-potatoes: 400, halved
    spring-onion: 70, chopped
    dried-oregano: 3
    water: 1500
    salt: 4
    sweetcorn: 320
    extra-firm-tofu: 360, torn into shreds
    sunflower-oil: 15
    soya-cream: 100
    capers: 25
    avocado: 180, sliced
  steps:
    - Simmer the sliced potato, spring onion and salt in the water for 25 minutes, then whisk until it dissolves.
    - Add the new potatoes, sweetcorn and oregano and cook for 20 minutes, until tender.
    - Fry the tofu in the oil over medium-high heat for 6 minutes, until lightly golden.
    - Ladle out the soup and top with the tofu, soya cream, capers and avocado.
- title: Bandeja paisa
  description: Antioquia's loaded platter of red beans, rice, crumbled tempeh, plantain and avocado.
  cuisine: colombian
  meal: dinner
  servings: 4
  minutes: 40
  cover: bowl
  ingredients:
    tomato: 280, chopped
    spring-onion: 90, chopped
    sunflower-oil: 40
    kidney-beans-cooked: 560
    carrot: 80, grated
    water: 300
    salt: 5
    white-rice-dry: 180
    tempeh: 220, finely grated
    ground-cumin: 4
    plantain: 280, ripe, sliced lengthways
    avocado: 140
  steps:
    - Cook the tomato and spring onion in a third of the oil for 6 minutes. Add the beans, carrot, water and most of the salt and simmer for 20 minutes.
    - Meanwhile, boil the rice for 11 minutes and drain.
    - Fry the plantain in the remaining oil over medium heat for 2 minutes a side. Remove, then fry the tempeh with the cumin and remaining salt for 6 minutes, until like coarse crumbs.
    - Arrange everything in separate heaps with a wedge of avocado.
- title: Sancocho valluno
  description: A big, brothy pot of cassava, green plantain, corn and pigeon peas.
  cuisine: colombian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    onion: 140, chopped
    red-pepper: 120, chopped
    garlic: 14, crushed
    sunflower-oil: 25
    turmeric: 2
    plantain: 300, green, broken into chunks
    cassava: 380, sweet variety, peeled, cored and cut into chunks
    water: 1600
    salt: 5
    sweetcorn: 240
    pigeon-peas-cooked: 420
    coriander: 25, chopped
  steps:
    - Parboil the cassava for 10 minutes and drain.
    - Fry the onion, red pepper and garlic in the oil over medium heat for 6 minutes.
    - Add the turmeric, plantain, cassava, measured water and salt and simmer for 28 minutes, until the cassava opens.
    - Add the sweetcorn and pigeon peas for 8 minutes and finish with the coriander.
- title: Arroz con coco with stewed black-eyed beans
  description: Cartagena's toasted coconut and raisin rice with peppery beans.
  cuisine: colombian
  meal: dinner
  servings: 4
  minutes: 50
  cover: curry_rice
  ingredients:
    coconut-milk: 280
    brown-sugar: 15
    white-rice-dry: 240
    raisins: 35
    water: 480
    salt: 4.5
    red-onion: 130, diced
    red-pepper: 180, diced
    sunflower-oil: 12
    tomato: 280, chopped
    black-eyed-beans-cooked: 600
  steps:
    - Boil the coconut milk over medium heat for 15 minutes, stirring, until it splits into oil and brown crumbs. Add the sugar for the last minute.
    - Add the rice, raisins, water and half the salt, cover and cook on low for 18 minutes.
    - Meanwhile, fry the onion and red pepper in the oil for 6 minutes, add the tomato, beans and remaining salt and stew for 10 minutes.
    - Serve the beans beside the fluffed rice.
- title: Arroz atollado
  description: Cali's sticky, spoonable rice with potato, mushrooms and smoked tofu.
  cuisine: colombian
  meal: dinner
  servings: 4
  minutes: 40
  cover: rice
  ingredients:
    smoked-tofu: 300, diced
    mushrooms: 250, quartered
    sunflower-oil: 30
    spring-onion: 90, chopped
    tomato: 250, chopped
    ground-cumin: 3
    turmeric: 2
    paella-rice-dry: 250
    potato: 280, diced
    water: 1150
    salt: 4
    peas: 130
  steps:
    - Brown the tofu and mushrooms in the oil over high heat for 6 minutes.
    - Add the spring onion, tomato, cumin and turmeric and cook for 5 minutes, until it forms a paste.
    - Add the rice, potato, water and salt and simmer uncovered for 22 minutes, stirring often.
    - Stir in the peas for 3 minutes and serve while still loose and wet.
- title: Frijoles antioqueños with green plantain
  description: Speckled beans thickened with diced plantain, with a sharp cabbage salad.
  cuisine: colombian
  meal: dinner
  servings: 3
  minutes: 35
  cover: stew
  ingredients:
    onion: 120, diced
    tomato: 220, chopped
    olive-oil: 25
    ground-cumin: 3
    borlotti-beans-cooked: 620
    plantain: 240, green, finely diced
    water: 600
    salt: 3.5
    white-cabbage: 200, finely shredded
    lime-juice: 25
  steps:
    - Fry the onion, tomato and cumin in the oil over medium heat for 7 minutes.
    - Add the beans, plantain, water and most of the salt and simmer for 22 minutes, until the plantain is soft and the broth velvety.
    - Rub the cabbage with the lime juice and remaining salt and pile it on the beans.
- title: Aborrajados
  description: Battered ripe plantain fritters with a molten cheese middle.
  cuisine: colombian
  meal: snack
  servings: 4
  minutes: 25
  cover: fritters
  ingredients:
    plantain: 320, very ripe, thickly sliced
    sunflower-oil: 28
    mozzarella: 80, sliced
    egg: 50
    plain-flour: 35
    whole-milk: 30
  steps:
    - Fry the plantain in half the oil over medium heat for 2 minutes a side and flatten.
    - Press pairs together round the mozzarella.
    - Whisk the egg, flour and milk, dip the parcels and fry in the remaining oil for 2 minutes a side, until golden.
- title: Cocadas
  description: Chewy beach sweets of fresh coconut cooked in dark sugar.
  cuisine: colombian
  meal: snack
  servings: 10
  minutes: 60
  cover: cookies
  ingredients:
    fresh-coconut: 280, coarsely grated
    brown-sugar: 160
    coconut-water: 220
    cinnamon: 1
    lime-zest: 2
  steps:
    - Simmer the grated coconut, sugar, coconut water and cinnamon over medium-low heat for 25 minutes, stirring more as it dries, until it clumps.
    - Add the lime zest and drop in mounds on baking paper.
    - Leave for 30 minutes, until set on the outside.
- title: Salpicón de frutas
  description: Finely diced fruit in fresh watermelon juice, half drink and half dessert.
  cuisine: colombian
  meal: snack
  servings: 4
  minutes: 10
  cover: smoothie
  ingredients:
    watermelon: 600, cold
    orange-juice: 150
    papaya: 200, finely diced
    pineapple: 160, finely diced
    banana: 160, finely diced
  steps:
    - Crush the watermelon with a masher until it is mostly juice, picking out any seeds.
    - Stir in the orange juice, papaya, pineapple and banana.
    - Ladle into tall glasses and serve with long spoons.
