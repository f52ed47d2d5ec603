- title: Manakish za'atar
  description: Soft bakery flatbreads spread with thyme, sumac and sesame, folded around tomato and mint.
  cuisine: levantine
  meal: breakfast
  servings: 4
  minutes: 90
  cover: flatbread
  ingredients:
    strong-white-flour: 300
    dried-yeast: 5
    salt: 3
    water: 195, warm
    olive-oil: 50
    zaatar: 24
    tomato: 240, sliced
    mint: 10
  steps:
    - Knead the flour, yeast, salt, water and a quarter of the oil for 8 minutes, then cover and leave for 1 hour, until doubled.
    - Heat a baking sheet in the oven at 240°C (475°F). Stir the za'atar into the remaining oil.
    - Roll out one thin round per serving, dimple it with your fingertips and spread with the za'atar paste.
    - Bake on the hot sheet for 6 minutes, until the rims are golden but still soft, and fold around the tomato and mint.
- title: Msabbaha, warm chickpeas in tahini
  description: Very soft whole chickpeas in a loose, lemony tahini sauce with a hit of green chilli.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    chickpeas-cooked: 260
    water: 250
    tahini: 45
    lemon-juice: 30
    garlic: 4, crushed
    salt: 1.5
    green-chilli: 8, finely chopped
    parsley: 10, chopped
    wholemeal-pitta: 100
  steps:
    - Simmer the chickpeas in the water over medium heat for 12 minutes, until they squash easily and the liquid has reduced by two-thirds.
    - Off the heat, crush a quarter of them and stir in the tahini, garlic, salt and half the lemon juice until creamy.
    - Mix the chilli and parsley with the remaining lemon juice, spoon it over and scoop up with warm pitta.
- title: Balila, chickpeas with cumin and lemon
  description: A Beirut breakfast of hot chickpeas bruised with garlic and plenty of cumin.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 12
  cover: stew
  ingredients:
    chickpeas-cooked: 380
    water: 120
    garlic: 5
    salt: 2
    ground-cumin: 3
    lemon-juice: 25
    olive-oil: 16
    spring-onion: 30, sliced
    radish: 100, quartered
  steps:
    - Heat the chickpeas with the water in a covered pan over medium heat for 7 minutes, until piping hot.
    - Pound the garlic and salt to a paste, then work in the cumin and lemon juice.
    - Stir the paste into the pan, bruising some chickpeas to thicken the juices. Top with the oil and spring onion and eat with the radishes.
- title: Aleppo-style ful with tahini
  description: Whole brown fava beans under a pale tahini sauce and a red slick of pepper oil.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    fava-beans-cooked: 420
    water: 160
    salt: 2
    tahini: 40
    lemon-juice: 30
    garlic: 4, crushed
    olive-oil: 10
    paprika: 3
    chilli-flakes: 1
    tomato: 140, cut into wedges
  steps:
    - Simmer the fava beans with the salt and three-quarters of the water for 8 minutes, keeping them whole.
    - Whisk the tahini with the lemon juice, garlic and remaining water until it pours easily.
    - Warm the oil with the paprika and chilli flakes over low heat for 30 seconds, until brick red.
    - Ladle the beans into bowls, cover with the sauce and the red oil, and tuck the tomato alongside.
- title: Galayet bandora, Jordanian fried tomatoes
  description: Ripe tomatoes cooked down in olive oil with garlic and chilli, eaten straight from the pan.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    olive-oil: 22
    pine-nuts: 15
    garlic: 10, sliced
    green-chilli: 10, sliced
    tomato: 500, chopped
    salt: 1
    pitta: 130
  steps:
    - Fry the pine nuts in the oil over medium heat for 1 minute, until golden, and lift them out.
    - Sizzle the garlic and chilli in the same pan for 1 minute, then add the tomatoes and salt.
    - Cook briskly for 12 minutes, until jammy and glistening. Scatter with the pine nuts and mop up with the pitta.
- title: Fatteh with chickpeas and yogurt
  description: Crisp pitta, hot chickpeas and cool tahini yogurt, finished with almonds in foaming butter.
  cuisine: levantine
  meal: breakfast
  servings: 4
  minutes: 20
  cover: bowl
  ingredients:
    pitta: 150, split and torn
    chickpeas-cooked: 460
    water: 150
    ground-cumin: 3
    plain-yogurt: 500
    tahini: 35
    garlic: 5, crushed
    salt: 2
    butter: 15
    flaked-almonds: 30
  steps:
    - Bake the pitta at 200°C (400°F) for 7 minutes, until it snaps.
    - Meanwhile, simmer the chickpeas with the water and cumin for 6 minutes. Whisk the yogurt with the tahini, garlic and salt.
    - Layer the pitta, the chickpeas with their liquid and the yogurt in a shallow dish.
    - Fry the almonds in the butter over medium heat for 2 minutes, until brown, pour over and eat at once.
- title: Tisqiyeh, Damascus bread and chickpea bowl
  description: Yesterday's flatbread soaked in cumin broth and covered with warm, whipped chickpeas.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 18
  cover: stew
  ingredients:
    chickpeas-cooked: 300
    water: 350
    ground-cumin: 2
    salt: 1.5
    pitta: 100, stale and torn
    garlic: 4
    lemon-juice: 25
    olive-oil: 22
    pomegranate-seeds: 50
  steps:
    - Simmer the chickpeas in the water with the cumin and salt for 10 minutes, until very soft.
    - Divide the pitta between bowls and moisten it with half the hot broth.
    - Blend half the chickpeas with the rest of the broth, the garlic, lemon juice and oil until pale and fluffy.
    - Spoon the whole chickpeas onto the bread, pour the purée over and scatter with the pomegranate seeds.
- title: Ejjeh, Lebanese herb omelettes
  description: Small, lacy-edged omelettes that are as much parsley and mint as egg.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 20
  cover: fritters
  ingredients:
    egg: 220
    plain-flour: 25
    allspice: 1
    salt: 1
    parsley: 45, finely chopped
    mint: 12, finely chopped
    spring-onion: 60, finely sliced
    olive-oil: 20
    cucumber: 160, sliced
  steps:
    - Beat the eggs with the flour, allspice and salt until smooth, then fold in the parsley, mint and spring onion.
    - Heat the oil in a frying pan over medium heat and ladle in palm-sized rounds.
    - Fry for 2 minutes a side, until puffed and brown at the edges, and serve with the cucumber.
- title: Arous labneh, rolled labneh sandwich
  description: The Lebanese school-run breakfast of thick salted yogurt, olives and cucumber rolled in thin bread.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 8
  cover: wrap
  ingredients:
    greek-yogurt: 200
    dried-mint: 1
    salt: 0.5
    wholemeal-tortilla: 120
    cucumber: 140, cut into batons
    tomato: 100, sliced
    black-olives: 20, torn
    olive-oil: 10
  steps:
    - Pour any whey off the yogurt and beat it with the dried mint and salt.
    - Spread it right to the edges of the tortillas and lay the cucumber, tomato and olives in a line down one side.
    - Trickle with the oil and roll up tightly.
- title: Mfaraket batata, potatoes with eggs
  description: Golden potato cubes bound with softly scrambled egg and a pinch of seven-spice.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    potato: 380, cut into small dice
    olive-oil: 18
    onion: 80, finely chopped
    baharat: 2
    salt: 1.5
    egg: 200, beaten
    parsley: 8, chopped
  steps:
    - Fry the potato in the oil over medium heat for 8 minutes, turning now and then.
    - Add the onion, baharat and salt, cover and cook for 7 minutes, until the potato is soft inside.
    - Pour in the eggs and fold over low heat for 2 minutes, until just set. Sprinkle with the parsley.
- title: Dibs wa tahini on warm pitta
  description: Quick date syrup swirled through tahini, with toasted bread and orange for dipping.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 12
  cover: dip
  ingredients:
    medjool-dates: 70, stoned
    water: 90
    tahini: 50
    wholemeal-pitta: 120
    orange: 200, segmented
  steps:
    - Simmer the dates in the water over low heat for 4 minutes, then blend to a smooth, thick syrup.
    - Pour the tahini into a saucer and marble the syrup through it with a knife.
    - Toast the pitta for 1 minute, until it puffs, and tear it for dipping. Serve the orange on the side.
- title: Qudsiyeh, hummus topped with ful
  description: Jerusalem's two breakfast staples in one bowl, sharpened with a green pepper relish.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 12
  cover: dip
  ingredients:
    fava-beans-cooked: 300
    water: 80
    ground-cumin: 2
    green-pepper: 70, very finely chopped
    garlic: 3, crushed
    lemon-juice: 25
    olive-oil: 8
    hummus: 180
    carrot: 160, cut into sticks
  steps:
    - Simmer the fava beans with the water and cumin for 6 minutes, crushing them lightly as they thicken.
    - Stir the green pepper, garlic, lemon juice and oil into a relish.
    - Sweep the hummus up the sides of shallow bowls, fill the hollow with the beans and top with the relish. Scoop with the carrot sticks.
- title: Sliqa, warm wheat with anise and pomegranate
  description: A quick bulgur version of the sweet, aniseed-scented wheat made for Saint Barbara's day.
  cuisine: levantine
  meal: breakfast
  servings: 2
  minutes: 20
  cover: porridge
  ingredients:
    bulgur-dry: 110
    water: 450
    aniseed: 2, crushed
    cinnamon: 1
    raisins: 35
    sugar: 12
    walnuts: 30, broken
    pomegranate-seeds: 90
  steps:
    - Simmer the bulgur in the water with the aniseed and cinnamon, covered, for 12 minutes.
    - Add the raisins and sugar and cook for 3 minutes more, until the fruit is plump and the grains are still a little soupy.
    - Ladle into bowls and cover with the walnuts and pomegranate seeds.
