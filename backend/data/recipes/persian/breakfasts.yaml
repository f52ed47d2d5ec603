- title: Adasi, Persian breakfast lentils
  description: Thick, gently spiced lentils with potato, the hot breakfast of Tehran's mountain walkers.
  cuisine: persian
  meal: breakfast
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    olive-oil: 15
    onion: 110, finely chopped
    turmeric: 1.5
    cinnamon: 1
    potato: 130, grated
    lentils-cooked: 400
    water: 380
    salt: 2
    lime-juice: 18
  steps:
    - Fry the onion in the oil over medium heat for 7 minutes, until golden, and add the turmeric and cinnamon.
    - Add the potato, lentils, water and salt and simmer for 14 minutes, until the potato has melted away.
    - Mash a little against the pan and sharpen with the lime juice.
- title: Haleem, wheat porridge with cinnamon
  description: Wheat beaten until stretchy with white beans, served sweet with cinnamon and sesame.
  cuisine: persian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    bulgur-dry: 100
    water: 380
    soya-milk: 300
    cannellini-beans-cooked: 130
    salt: 0.5
    vegan-butter: 10
    brown-sugar: 20
    cinnamon: 2
    sesame-seeds: 14, toasted
  steps:
    - Simmer the bulgur in the water, covered, for 15 minutes, until very soft.
    - Add the soya milk, beans and salt and blend in the pan until nearly smooth.
    - Beat over low heat for 8 minutes, until thick and elastic.
    - Top each bowl with the vegan butter, sugar, cinnamon and sesame seeds.
- title: Noon panir sabzi, bread with cheese and herbs
  description: Warm flatbread rolled around white cheese, walnuts and handfuls of fresh herbs.
  cuisine: persian
  meal: breakfast
  servings: 2
  minutes: 8
  cover: wrap
  ingredients:
    wholemeal-tortilla: 110
    feta: 60
    walnuts: 30, broken
    basil: 12
    mint: 10
    radish: 60, sliced
    grapes: 160
  steps:
    - Warm the tortillas in a dry pan over medium heat for 20 seconds a side.
    - Crush the feta over them and add the walnuts, whole basil and mint leaves and the radishes.
    - Roll up, cut on the slant and eat with the grapes.
- title: Omlet-e gojeh, teahouse tomato eggs
  description: Eggs stirred into deeply reduced tomato and turmeric, with raw onion and bread.
  cuisine: persian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    tomato: 400, grated
    sunflower-oil: 16
    tomato-puree: 18
    turmeric: 1
    salt: 1
    egg: 200
    wholemeal-pitta: 110
    spring-onion: 40, trimmed
  steps:
    - Boil the grated tomato in a dry frying pan over high heat for 8 minutes, until its liquid has gone.
    - Add the oil, tomato purée, turmeric and salt and fry for 2 minutes, until dark red.
    - Break in the eggs, let them begin to set, then stir over medium heat for 2 minutes. Eat with the pitta and bites of spring onion.
- title: Khorak-e loobia, warm pinto beans
  description: Soft pinto beans in a light tomato sauce, seasoned at the table with lime and olive oil.
  cuisine: persian
  meal: breakfast
  servings: 2
  minutes: 22
  cover: stew
  ingredients:
    olive-oil: 16
    onion: 100, finely chopped
    mushrooms: 120, sliced
    turmeric: 1
    tomato-puree: 35
    pinto-beans-cooked: 380
    water: 250
    salt: 2
    lime-juice: 20
  steps:
    - Fry the onion and mushrooms in half the oil over medium-high heat for 6 minutes, then the turmeric and tomato purée for 1 minute.
    - Add the beans, water and salt and simmer for 12 minutes, until the sauce turns velvety.
    - Serve in bowls with the lime juice and remaining oil poured on top.
- title: Gheysava, Tabriz date omelette
  description: Dates softened in butter, set in egg and sprinkled with cinnamon and walnuts.
  cuisine: persian
  meal: breakfast
  servings: 2
  minutes: 12
  cover: skillet
  ingredients:
    butter: 15
    medjool-dates: 90, stoned and halved
    egg: 200
    salt: 0.5
    cinnamon: 1
    walnuts: 20, chopped
  steps:
    - Turn the dates in the butter over low heat for 2 minutes, until soft and shiny; they scorch easily.
    - Beat the eggs loosely with the salt, pour around the dates and cover for 4 minutes, until set.
    - Finish with the cinnamon and walnuts.
- title: Nan-e barbari with tahini and dates
  description: Long, ridged flatbread with a golden glaze, eaten warm with tahini and soft dates.
  cuisine: persian
  meal: breakfast
  servings: 6
  minutes: 130
  cover: flatbread
  ingredients:
    strong-white-flour: 400
    dried-yeast: 5
    salt: 5
    water: 350, warm
    bicarbonate-of-soda: 1
    nigella-seeds: 5
    tahini: 90
    dates: 150
  steps:
    - Set aside a large pinch of the flour and a fifth of the water. Knead the rest with the yeast and salt for 10 minutes and leave for 1 hour.
    - Boil the reserved flour and water with the bicarbonate of soda for 1 minute to make a thin glaze.
    - Stretch the dough into long ovals and rest for 30 minutes. Brush with the glaze, press deep grooves along them and add the nigella seeds.
    - Bake on a hot sheet at 240°C (475°F) for 13 minutes, until golden. Tear and eat with the tahini and dates.
