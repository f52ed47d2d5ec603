- title: Sopa de tortilla
  description: Roasted tomato and ancho broth poured over crisp tortilla ribbons and avocado.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    tomato: 600, halved
    onion: 150, quartered
    garlic: 12
    ancho-chillies: 15, deseeded
    vegetable-stock: 700
    water: 500
    corn-tortilla: 220, cut into ribbons
    sunflower-oil: 30
    black-beans-cooked: 360
    avocado: 180, diced
    lime-juice: 25
  steps:
    - Grill the tomatoes, onion and garlic on high for 10 minutes, until scorched, removing the garlic once it browns.
    - Simmer them with the ancho chillies, stock and water for 15 minutes, then blend smooth and add the beans.
    - Meanwhile, fry the tortilla ribbons in the oil over medium-high heat for 5 minutes, until crunchy.
    - Divide the ribbons and avocado between bowls, ladle on the hot soup and add the lime juice.
- title: Sopa tarasca (Michoacán bean soup)
  description: A velvety pinto bean and tomato soup with a raisiny note of dried chilli.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 25
  cover: soup
  ingredients:
    onion: 150, chopped
    olive-oil: 20
    garlic: 10, sliced
    ancho-chillies: 14, deseeded and torn
    tomatoes-canned: 400
    pinto-beans-cooked: 700
    water: 800
    dried-marjoram: 1
    salt: 3
    soya-cream: 60
    tortilla-chips: 70
  steps:
    - Cook the onion in the oil over medium heat for 5 minutes, then add the garlic and ancho chillies for 1 minute, until they smell of dried fruit.
    - Add the tomatoes, beans, water, marjoram and salt and simmer for 14 minutes.
    - Blend for a full minute, until no flecks of skin remain.
    - Swirl in the soya cream and stand the tortilla chips in each bowl.
- title: Sopa de fideo (toasted noodle soup)
  description: Short noodles fried nut-brown and simmered in tomato broth with carrots and peas.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 25
  cover: noodle_soup
  ingredients:
    tomato: 400
    onion: 80
    garlic: 8
    spaghetti-dry: 200, thin, snapped into short lengths
    sunflower-oil: 22
    vegetable-stock: 600
    water: 500
    carrot: 140, finely diced
    peas: 160
    lime-juice: 15
  steps:
    - Purée the tomato, onion and garlic.
    - Stir the spaghetti in the oil over medium heat for 4 minutes, until the colour of toast.
    - Pour in the purée and cook for 3 minutes, then add the stock, water and carrot and simmer for 9 minutes.
    - Add the peas for 2 minutes, until the noodles are soft, and finish with the lime juice.
- title: Sopa de lentejas with plantain
  description: Oaxacan lentil soup with clove, pineapple and a topping of fried plantain.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 300
    water: 1400
    onion: 130, chopped
    garlic: 10, chopped
    rapeseed-oil: 28
    tomato: 300, chopped
    cloves: 0.4, ground
    pineapple: 150, diced
    salt: 5
    plantain: 260, ripe, sliced
  steps:
    - Simmer the lentils in the water over medium-low heat for 25 minutes.
    - Meanwhile, fry the onion and garlic in half the oil for 5 minutes, add the tomato and cloves and cook to a pulp.
    - Stir this into the lentils with the pineapple and salt and simmer for 10 minutes, until the lentils are creamy inside.
    - Brown the plantain in the remaining oil over medium heat for 2 minutes a side and float it on the soup.
- title: Sopa de habas (Lenten fava soup)
  description: Dried favas melted into a golden soup with saffron, tomato and mint.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 60
  cover: soup
  ingredients:
    fava-beans-dry: 380, split and skinned
    water: 1700
    tomato: 280, chopped
    onion: 120, chopped
    garlic: 10, chopped
    olive-oil: 35
    saffron: 0.1
    ground-cumin: 2
    salt: 5
    mint: 8, shredded
  steps:
    - Boil the fava beans in the water for 10 minutes, skim, then simmer for 30 minutes, until falling apart.
    - Fry the tomato, onion and garlic in half the oil over medium heat for 10 minutes, until jammy.
    - Add to the beans with the saffron, cumin and salt and simmer for 10 minutes, beating with a spoon to thicken.
    - Serve with the mint and the remaining oil trickled over.
- title: Caldo tlalpeño (chickpea and chipotle broth)
  description: A clear, smoky broth full of chickpeas, rice and vegetables.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 130, diced
    carrot: 220, sliced
    rapeseed-oil: 15
    chipotle-paste: 25
    vegetable-stock: 700
    water: 700
    white-rice-dry: 90
    chickpeas-cooked: 520
    green-beans: 200, halved
    avocado: 160, sliced
    lime-juice: 30
  steps:
    - Sweat the onion and carrot in the oil over medium heat for 5 minutes and stir in the chipotle paste.
    - Add the stock, water, rice and chickpeas and simmer for 8 minutes.
    - Drop in the green beans and cook for 7 minutes, until they and the rice are tender.
    - Ladle over the avocado in deep bowls and season with the lime juice.
- title: Sopa de lima (Yucatán lime soup)
  description: Fragrant citrus broth with shreds of browned tofu and crisp tortilla.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    extra-firm-tofu: 380, coarsely grated
    corn-tortilla: 160, cut into strips
    sunflower-oil: 30
    red-onion: 110, diced
    green-pepper: 120, diced
    tomato: 220, diced
    allspice: 1
    dried-oregano: 1
    vegetable-stock: 600
    water: 400
    lime-juice: 50
    lime-zest: 2
  steps:
    - Toss the tofu and tortilla strips with two-thirds of the oil, keep them at opposite ends of a tray and bake at 200°C (400°F) for 15 minutes, until golden.
    - Meanwhile, soften the onion, green pepper and tomato in the remaining oil over medium heat for 6 minutes.
    - Add the allspice, oregano, stock and water and simmer for 10 minutes.
    - Take off the heat before adding the lime juice and zest, then serve over the tofu with the strips on top.
- title: Sopa de milpa (cornfield soup)
  description: Corn, beans and courgette, which grow together, in one light green broth.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    onion: 140, diced
    poblano: 180, cut into strips
    olive-oil: 25
    sweetcorn: 400
    water: 1200
    salt: 5
    courgette: 400, diced
    borlotti-beans-cooked: 480
    spinach: 120
    corn-tortilla: 150
  steps:
    - Cook the onion and poblano in the oil over medium-high heat for 6 minutes, until lightly browned.
    - Blend a third of the sweetcorn with the water and pour in, with the remaining kernels and the salt. Simmer for 8 minutes.
    - Add the courgette and beans for 6 minutes, until the courgette turns translucent, then wilt in the spinach.
    - Serve with the tortillas, warmed and rolled up for dipping.
- title: Crema de elote (sweetcorn cream soup)
  description: Smooth, buttery corn soup dotted with poblano and fresh cheese.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 30
  cover: soup
  ingredients:
    butter: 22
    poblano: 100, diced
    onion: 110, chopped
    sweetcorn: 620
    masa-harina: 20
    water: 350
    whole-milk: 450
    salt: 2.5
    queso-fresco: 70, cubed
  steps:
    - Fry the poblano in the butter over medium heat for 4 minutes and lift out for the garnish.
    - Cook the onion and sweetcorn in the same pan for 7 minutes, without colouring.
    - Blend with the masa harina and water, sieve back into the pan and add the milk and salt.
    - Stir over low heat for 10 minutes, until thickened, and serve with the poblano and queso fresco.
- title: Sopa de hongos (mountain mushroom soup)
  description: The brothy red mushroom soup of roadside kitchens outside Mexico City.
  cuisine: mexican
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    oyster-mushrooms: 200, torn
    chestnut-mushrooms: 200, sliced
    onion: 90, sliced
    rapeseed-oil: 18
    garlic: 10, chopped
    dried-chillies: 2, crumbled
    passata: 120
    water: 600
    haricot-beans-cooked: 200
    salt: 2.5
    corn-tortilla: 100
  steps:
    - Sear the oyster and chestnut mushrooms with the onion in the oil over high heat for 8 minutes, until browned.
    - Add the garlic and dried chillies, and after 1 minute the passata, scraping the base clean.
    - Pour in the water, add the beans and salt and simmer for 12 minutes, until red oil beads on the surface.
    - Scorch the tortillas in a dry pan and serve alongside.
- title: Crema de chile poblano
  description: Roasted poblanos blended with cashews and potato into a gently warm green soup.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 35
  cover: soup
  ingredients:
    poblano: 400
    onion: 120, chopped
    olive-oil: 15
    potato: 350, peeled and diced
    cashews: 75
    water: 850
    salt: 3.5
    spinach: 60
    frozen-sweetcorn: 220
  steps:
    - Blister the poblanos under a hot grill for 10 minutes, cool under a bowl and pull away the skins and seeds.
    - Soften the onion in the oil over medium heat for 5 minutes. Add the potato, cashews, water and salt and simmer for 14 minutes, until soft.
    - Blend with the poblanos and spinach until completely smooth.
    - Return to the pan with the sweetcorn and simmer for 3 minutes.
- title: Frijoles charros (cowboy beans)
  description: Soupy pinto beans with crisp smoked tofu, tomato and jalapeño.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    smoked-tofu: 250, finely diced
    rapeseed-oil: 22
    onion: 140, diced
    jalapeno: 35, sliced
    garlic: 10, chopped
    tomato: 320, diced
    pinto-beans-cooked: 720
    water: 650
    salt: 1.5
    coriander: 15, chopped
  steps:
    - Fry the tofu in the oil in a deep pan over medium-high heat for 5 minutes, until chewy.
    - Add the onion, jalapeño and garlic for 4 minutes, then the tomato until it slumps.
    - Tip in the beans, water and salt and simmer for 15 minutes, crushing a ladleful of beans to cloud the broth.
    - Stir in the coriander and serve in bowls.
- title: Chileatole verde
  description: A bright green corn soup from Puebla, thickened with masa and spiked with chilli.
  cuisine: mexican
  meal: lunch
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    sweetcorn: 480
    chayote: 250, diced
    water: 1100
    salt: 3.5
    masa-harina: 60
    spinach: 100
    coriander: 25
    green-chilli: 15
    broad-beans: 250
    pumpkin-seeds: 50
    lime-juice: 25
  steps:
    - Simmer the sweetcorn and chayote in two-thirds of the water with the salt for 10 minutes.
    - Blend the masa harina, spinach, coriander and chilli with the remaining water.
    - Whisk this into the pan, add the broad beans and stir over medium-low heat for 8 minutes, until glossy with no raw taste.
    - Serve with the pumpkin seeds and lime juice.
- title: Black bean soup with chochoyotes
  description: Dimpled masa dumplings poached in an inky, anise-scented bean soup.
  cuisine: mexican
  meal: lunch
  servings: 4
  minutes: 35
  cover: stew
  ingredients:
    onion: 150, chopped
    garlic: 12, chopped
    olive-oil: 35
    fennel-seeds: 2
    black-beans-cooked: 720
    vegetable-stock: 700
    water: 600
    masa-harina: 130
    salt: 1
    radish: 60, sliced
  steps:
    - Fry the onion, garlic and fennel seeds in half the oil over medium heat for 7 minutes, until well browned.
    - Add the beans, stock and three-quarters of the water, blend and bring to a simmer.
    - Knead the masa harina with the salt and the remaining oil and water. Roll into cherry-sized balls and dent each with a fingertip.
    - Poach them gently in the soup for 12 minutes, until firm right through, and garnish with the radish.
