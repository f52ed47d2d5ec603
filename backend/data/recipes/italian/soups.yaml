- title: Minestrone
  description: A big pot of vegetables, borlotti beans and small pasta that is even better next day.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    onion: 120, diced
    carrot: 150, diced
    celery: 100, diced
    courgette: 200, diced
    savoy-cabbage: 200, shredded
    tomatoes-canned: 400
    borlotti-beans-cooked: 400
    pasta-dry: 140, small shapes
    water: 1400
    olive-oil: 45
    basil: 10
    salt: 5
  steps:
    - Cook the onion, carrot and celery in the oil over medium heat for 10 minutes, until sweet.
    - Add the courgette, cabbage, tomatoes, water and salt and simmer for 20 minutes.
    - Add the beans and pasta and cook for 10 minutes, until the soup is crowded and the pasta tender. Tear in the basil.
- title: Ribollita
  description: Tuscan cavolo nero and bean soup, reboiled with stale bread until thick.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 65
  cover: stew
  ingredients:
    cannellini-beans-cooked: 600
    cavolo-nero: 350, shredded
    sourdough-bread: 180, stale, torn
    red-onion: 140, chopped
    carrot: 140, chopped
    tomato-puree: 30
    thyme: 3
    water: 1300
    olive-oil: 50
    salt: 3
  steps:
    - Sweat the onion, carrot and thyme in half the oil over low heat for 10 minutes. Blend half the beans with the water.
    - Add this to the pot with the tomato purée, cavolo nero and salt and simmer for 30 minutes.
    - Push in the bread and whole beans and leave off the heat for 15 minutes.
    - Bring back to the boil, stirring until the bread dissolves, and serve with the remaining oil.
- title: Pasta e fagioli
  description: Creamy borlotti broth with rosemary and short tubes of pasta.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    borlotti-beans-cooked: 650
    pasta-dry: 180, ditalini
    onion: 110, finely chopped
    celery: 70, finely chopped
    rosemary: 3, chopped
    passata: 180
    water: 1200
    olive-oil: 35
    salt: 5
  steps:
    - Fry the onion, celery and rosemary in the oil over medium heat for 5 minutes. Add the beans, passata, water and salt and boil for 10 minutes.
    - Plunge in a stick blender for a few seconds, leaving most beans whole.
    - Add the pasta and simmer for 10 minutes, stirring along the base, until just cooked.
- title: Pasta e ceci
  description: Rome's Friday bowl of chickpeas and broken spaghetti in a garlicky orange broth.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    chickpeas-canned: 260
    spaghetti-dry: 100, snapped short
    garlic: 10, smashed
    tomato-puree: 30
    rosemary: 2
    chilli-flakes: 0.5
    water: 650
    olive-oil: 25
    salt: 1.5
  steps:
    - Brown the garlic lightly in the oil with the rosemary and chilli flakes, then fry the tomato purée over medium heat for a minute.
    - Add the chickpeas, water and salt, simmer for 8 minutes and crush some with a fork.
    - Drop in the spaghetti and cook for 11 minutes, until the broth is reduced to a loose sauce.
- title: Pappa al pomodoro
  description: Ripe tomatoes and yesterday's bread beaten to a soft, basil-scented porridge.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 40
  cover: soup
  ingredients:
    tomato: 1100, peeled and chopped
    sourdough-bread: 320, stale, sliced
    garlic: 14, sliced
    basil: 25
    water: 500, hot
    olive-oil: 65
    salt: 2
  steps:
    - Let the garlic turn blond in half the oil, add the tomatoes and salt and cook over medium heat for 15 minutes.
    - Add the bread and water, simmer for 5 minutes and leave covered off the heat for 10 minutes.
    - Whisk until no lumps remain, then stir in the basil and remaining oil. Serve warm.
- title: Pasta e lenticchie
  description: Brown lentils and little pasta in one Neapolitan pot with cherry tomatoes.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 240
    pasta-dry: 180, tubetti
    cherry-tomatoes: 160, halved
    celery: 70, diced
    garlic: 8, chopped
    water: 1500
    olive-oil: 35
    parsley: 12, chopped
    salt: 5
  steps:
    - Put the lentils, tomatoes, celery, garlic, water and half the oil in a pot and simmer, covered, for 28 minutes, until soft.
    - Add the salt and pasta and cook uncovered for 11 minutes, stirring as it tightens.
    - Rest for a couple of minutes and finish with the parsley and remaining oil.
- title: Pasta e piselli
  description: Sweet peas, onion and small shells, eaten with a spoon.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    peas: 550
    pasta-dry: 260, small shells
    onion: 180, finely sliced
    water: 900, boiling
    nutritional-yeast: 15
    olive-oil: 40
    black-pepper: 1
    salt: 4
  steps:
    - Soften the onion in the oil over medium heat for 6 minutes, then stir in the peas and salt for 3 minutes.
    - Add the pasta and water and cook at a lively simmer for 12 minutes, until only a starchy cream is left.
    - Mix in the nutritional yeast and pepper, squashing a few peas as you go.
- title: Zuppa di farro
  description: Lucca's soup of chewy spelt suspended in a smooth bean purée.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    spelt-dry: 170
    borlotti-beans-cooked: 520
    onion: 120, chopped
    carrot: 120, chopped
    tomato-puree: 25
    dried-sage: 1
    cinnamon: 0.3
    water: 1500
    olive-oil: 40
    salt: 5
  steps:
    - Gild the onion and carrot in half the oil over medium heat for 8 minutes. Add the tomato purée, sage, cinnamon, beans and water, bring to the boil and blend.
    - Pour in the spelt and salt and simmer over low heat for 35 minutes, stirring regularly, until the grains swell.
    - Ladle out and draw a circle of the remaining oil on each bowl.
- title: Acquacotta with poached eggs
  description: The Maremma herdsmen's onion and tomato broth, poured over toast and an egg.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    red-onion: 500, sliced
    celery: 160, sliced
    tomatoes-canned: 400
    water: 900
    egg: 220
    sourdough-bread: 200, sliced and toasted
    vegetarian-hard-cheese: 30, grated
    olive-oil: 45
    salt: 1
  steps:
    - Cook the onions and celery in the oil over medium-low heat for 18 minutes, until very soft.
    - Add the tomatoes, water and salt and simmer for 20 minutes.
    - Slip in the eggs, spaced apart, and cover for 4 minutes, until the whites are opaque.
    - Put the bread in bowls, sprinkle with the cheese and ladle an egg and broth over each.
- title: Macco di fave
  description: A thick Sicilian soup of split broad beans with fennel bulb and seed.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 75
  cover: soup
  ingredients:
    fava-beans-dry: 360, split and skinless
    fennel: 250, chopped, fronds kept
    onion: 120, chopped
    fennel-seeds: 3
    water: 1600
    olive-oil: 45
    black-pepper: 1
    salt: 4
  steps:
    - Soften the onion, fennel and fennel seeds in half the oil over medium heat for 6 minutes.
    - Add the beans and water, boil for 10 minutes, then simmer for 50 minutes, crushing with a spoon until they form a rough cream.
    - Season with the salt and pepper and top with the fronds and remaining oil.
- title: Jota, Trieste bean and sauerkraut soup
  description: A tangy, smoky winter soup from Italy's north-eastern corner.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    borlotti-beans-cooked: 560
    sauerkraut: 320, rinsed
    potato: 500, diced
    garlic: 12, crushed
    caraway-seeds: 2
    smoked-paprika: 3
    water: 1200
    olive-oil: 45
  steps:
    - Simmer the potatoes and beans in the water for 15 minutes, then mash about half in the pot.
    - Meanwhile, fry the garlic and caraway in the oil for a minute, add the paprika and sauerkraut and cook over medium heat for 10 minutes, until lightly browned.
    - Scrape into the soup and simmer for 15 minutes to mellow the sourness.
- title: Mesciua, La Spezia's pulse and grain soup
  description: A dockside mixture of chickpeas, beans and spelt, dressed with raw oil and pepper.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    chickpeas-cooked: 400
    cannellini-beans-cooked: 400
    spelt-dry: 110
    vegetable-stock: 650
    water: 650
    bay-leaves: 0.4
    olive-oil: 45
    black-pepper: 2
  steps:
    - Simmer the spelt with the bay in the stock and water for 25 minutes.
    - Add the chickpeas and beans and keep at a low bubble for 20 minutes, until the broth turns cloudy and the grain is soft.
    - Lift out the bay and season each bowl at the table with the oil and pepper.
- title: Chestnut and chickpea soup
  description: Abruzzo's Christmas Eve soup, sweet with chestnuts and warm with chilli.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chickpeas-cooked: 560
    chestnuts-cooked: 280, crumbled
    celery: 90, finely chopped
    garlic: 8, chopped
    rosemary: 2, chopped
    chilli-flakes: 0.5
    tomato-puree: 20
    water: 1000
    olive-oil: 40
    salt: 4
  steps:
    - Fry the celery, garlic, rosemary and chilli flakes in the oil over medium heat for 4 minutes, then toast the chestnuts in it for 2 minutes.
    - Add the tomato purée, chickpeas, water and salt and simmer for 18 minutes.
    - Work a potato masher through the pot a few times, until the broth has body.
- title: Stracciatella soup with spinach and orzo
  description: Roman broth with ragged ribbons of egg, cheese and lemon zest.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    egg: 165
    vegetarian-hard-cheese: 25, grated
    orzo-dry: 110
    spinach: 100, shredded
    vegetable-stock: 300
    water: 550
    lemon-zest: 1
    nutmeg: 0.3
  steps:
    - Boil the orzo in the stock and water for 8 minutes, then add the spinach.
    - Beat the eggs with the cheese, lemon zest and nutmeg.
    - Lower to a simmer, pour them in, count to ten and rake with a fork for a minute, until set in shreds.
- title: Farinata di cavolo nero
  description: A Tuscan mountain soup of black kale and beans thickened with polenta.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    cavolo-nero: 400, finely shredded
    polenta-dry: 150, quick-cook
    borlotti-beans-cooked: 400
    leek: 140, sliced
    garlic: 8, chopped
    water: 1600
    olive-oil: 45
    salt: 5
  steps:
    - Soften the leek and garlic in half the oil over medium heat for 4 minutes.
    - Add the cavolo nero, beans, water and salt and boil for 14 minutes, until the leaves are tender.
    - Sprinkle in the polenta, stirring, and cook over low heat for 7 minutes, until like thin porridge. Pour the remaining oil on top.
- title: Scarola e fagioli, greens and beans
  description: Brothy cannellini with wilted bitter leaves, garlic and chilli.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    cannellini-beans-cooked: 460
    chicory: 200, sliced
    romaine-lettuce: 200, torn
    garlic: 12, sliced
    chilli-flakes: 0.5
    vegetable-stock: 380
    olive-oil: 25
  steps:
    - Sizzle the garlic and chilli flakes in the oil over medium heat until fragrant, add the chicory and lettuce and cover for 4 minutes.
    - Add the beans and stock and boil steadily for 10 minutes, so that the oil and broth turn milky together.
    - Crush a spoonful of beans against the side and serve in deep plates.
- title: Zuppa d'orzo, Alpine barley soup
  description: Trentino's pearl barley soup with finely diced roots and smoked tofu.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 60
  cover: stew
  ingredients:
    pearl-barley-dry: 180
    smoked-tofu: 200, finely diced
    leek: 150, sliced
    carrot: 160, finely diced
    celeriac: 160, finely diced
    potato: 250, diced
    water: 1700
    olive-oil: 35
    chives: 10, snipped
    salt: 4
  steps:
    - Brown the tofu in the oil over medium heat for 5 minutes, then add the leek, carrot and celeriac for 5 minutes more.
    - Add the barley, water and salt and simmer for 25 minutes.
    - Add the potato and continue for 20 minutes, until the soup is silky. Shower with the chives.
- title: Roman pasta and broccoli soup
  description: Broccoli simmered until it collapses around pieces of broken spaghetti.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: noodle_soup
  ingredients:
    broccoli: 700, in small florets
    spaghetti-dry: 240, broken
    garlic: 10, chopped
    red-chilli: 6, chopped
    passata: 120
    white-wine: 60
    water: 1400
    olive-oil: 45
    salt: 5
  steps:
    - Toss the broccoli, garlic and chilli in the oil over medium heat for 4 minutes, then add the wine and passata.
    - Pour in the water, add the salt and boil for 10 minutes.
    - Add the spaghetti and cook for 10 minutes more, until the florets have melted into the broth.
- title: Sicilian summer squash soup
  description: Minestra di cucuzza, with pale gourd, potatoes, greens and fresh tomato.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 40
  cover: stew
  ingredients:
    bottle-gourd: 700, peeled and diced
    potato: 400, diced
    tomato: 350, chopped
    spinach: 200
    pasta-dry: 170, small shapes
    onion: 120, chopped
    water: 1100
    basil: 15
    olive-oil: 50
    salt: 5
  steps:
    - Cook the onion and tomatoes in the oil over medium heat for 7 minutes, until pulpy.
    - Add the gourd, potatoes, water and salt and simmer for 15 minutes, until the gourd is translucent.
    - Add the pasta for 10 minutes, stir in the spinach and basil and let it cool a little before eating.
- title: Riso e verza
  description: A thick Lombard soup of rice and long-smothered Savoy cabbage.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    savoy-cabbage: 700, finely shredded
    risotto-rice-dry: 220
    onion: 130, sliced
    white-wine-vinegar: 12
    vegetable-stock: 750
    water: 650
    nutritional-yeast: 20
    olive-oil: 50
    black-pepper: 1
  steps:
    - Turn the onion and cabbage in the oil, add the vinegar, cover and cook over low heat for 30 minutes, until limp and beige.
    - Add the stock and water, bring to the boil and add the rice.
    - Simmer for 16 minutes, until dense but spoonable, and stir in the nutritional yeast and pepper.
- title: Zuppa di funghi with potatoes
  description: A rustic woodland soup of mixed mushrooms, potato and chickpeas.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chestnut-mushrooms: 450, sliced
    chanterelles: 200
    potato: 550, finely diced
    chickpeas-cooked: 350
    garlic: 10, chopped
    tomato-puree: 20
    water: 1000
    mint: 5, chopped
    olive-oil: 50
    salt: 5
  steps:
    - Fry the mushrooms and chanterelles in the oil over high heat for 7 minutes, until they squeak and colour.
    - Stir in the garlic and tomato purée, then the potatoes, chickpeas, water and salt.
    - Simmer for 15 minutes, until the potato starts to crumble, and add the mint off the heat.
- title: Crema di cannellini with rosemary oil
  description: A velvety white bean soup with frizzled garlic and rosemary on top.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 20
  cover: soup
  ingredients:
    cannellini-beans-cooked: 480
    shallot: 60, chopped
    garlic: 10, sliced
    rosemary: 3
    vegetable-stock: 350
    water: 200
    olive-oil: 28
    lemon-juice: 10
  steps:
    - Fry the garlic and rosemary in the oil over low heat for 3 minutes, until crisp, and spoon them into a cup with half the oil.
    - Soften the shallot in the pan, add the beans, stock and water and simmer for 8 minutes.
    - Blend with the lemon juice until glossy and top with the contents of the cup.
- title: Pastina in golden vegetable broth
  description: Tiny pasta in a blended carrot and red lentil broth, the comfort food of Italian childhoods.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    orzo-dry: 240
    red-lentils-dry: 100
    carrot: 280, thinly sliced
    celery: 90, sliced
    onion: 120, sliced
    water: 1700
    olive-oil: 35
    nutritional-yeast: 15
    salt: 5
  steps:
    - Boil the carrot, celery, onion and lentils in the water with the salt for 15 minutes, until soft, then blend smooth.
    - Return to a simmer, add the orzo and stir often for 9 minutes, until plump.
    - Enrich with the oil and nutritional yeast just before serving.
- title: Sardinian fennel and chickpea soup
  description: A shepherds' minestra with potatoes, sun-dried tomato and handfuls of dill.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: stew
  ingredients:
    chickpeas-cooked: 600
    fennel: 450, diced
    potato: 350, diced
    sun-dried-tomatoes: 30, chopped
    onion: 110, chopped
    dill: 20, chopped
    water: 1200
    olive-oil: 40
    salt: 4
  steps:
    - Cook the onion, fennel and sun-dried tomatoes in the oil over medium heat for 6 minutes, until the oil is tinted.
    - Add the potatoes, chickpeas, water and salt and boil gently for 18 minutes.
    - When the fennel is completely tender, stir in the dill and take off the heat.
