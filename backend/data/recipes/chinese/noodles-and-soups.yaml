- title: Dan dan noodles
  description: Noodles over a numbing sesame and chilli sauce, topped with crisp-fried soya mince.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    soya-mince-dry: 45
    rapeseed-oil: 10
    hoisin-sauce: 10
    tahini: 30
    chilli-oil: 14
    soy-sauce: 16
    black-vinegar: 12
    garlic: 6, crushed
    sichuan-pepper: 1.5, ground
    wheat-noodles-dry: 140
    pak-choi: 200, quartered
  steps:
    - Soak the soya mince for 8 minutes, squeeze dry and fry in the rapeseed oil over medium-high heat for 5 minutes, until crisp. Stir in the hoisin.
    - Divide the tahini, chilli oil, soy sauce, vinegar, garlic and Sichuan pepper between bowls.
    - Boil the noodles for 4 minutes, adding the pak choi for the last minute, and whisk a small ladle of the cooking liquid into each bowl.
    - Pile in the drained noodles and greens, top with the mince and mix at the table.
- title: Shanghai spring onion oil noodles
  description: Spring onions fried slowly to a sweet, brown tangle and tossed through glossy noodles.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    spring-onion: 130, shredded and dried well
    rapeseed-oil: 32
    dark-soy-sauce: 10
    soy-sauce: 10
    sugar: 9
    wheat-noodles-dry: 150
    edamame: 140
  steps:
    - Fry the spring onion in the oil over low heat for 15 minutes, until nut brown and crisp, and lift it out.
    - Add the dark soy sauce, soy sauce and sugar to the oil and let them foam for 30 seconds.
    - Boil the noodles and edamame together for 4 minutes, drain and turn through the sauce. Heap the onions on top.
- title: Sichuan cold sesame noodles
  description: Cool, springy noodles with cucumber and beansprouts in a sweet, sour and garlicky dressing.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    wheat-noodles-dry: 150
    beansprouts: 140
    sesame-oil: 6
    tahini: 45
    water: 40
    soy-sauce: 18
    black-vinegar: 20
    sugar: 7
    garlic: 6, crushed
    chilli-flakes: 2
    cucumber: 180, cut into matchsticks
  steps:
    - Boil the noodles until barely tender, adding the beansprouts for the final minute. Drain, toss with the sesame oil and spread on a tray to cool.
    - Beat the water into the tahini a little at a time, then add the soy sauce, vinegar, sugar, garlic and chilli flakes.
    - Mound the noodles with the cucumber and pour the dressing over just before eating.
- title: Wuhan hot dry noodles
  description: Chewy noodles thickly coated in sesame paste with crunchy quick-pickled radish.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    daikon: 120, finely diced
    rice-vinegar: 20
    sugar: 5
    tahini: 55
    sesame-oil: 8
    dark-soy-sauce: 18
    five-spice: 1
    water: 50, hot
    wheat-noodles-dry: 160
    spring-onion: 30, sliced
    red-chilli: 8, chopped
  steps:
    - Scrunch the daikon with the vinegar and sugar and leave for 12 minutes.
    - Stir the tahini with the sesame oil, soy sauce, five-spice and water until it runs off the spoon in a ribbon.
    - Boil the noodles for 4 minutes, shake very dry and mix at once with the paste.
    - Top with the drained daikon, spring onion and chilli and eat before the sauce stiffens.
- title: Suan la fen (hot and sour glass noodles)
  description: Slippery sweet potato noodles in a red, vinegary broth with peanuts and tofu puffs.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodle_soup
  ingredients:
    glass-noodles-dry: 130
    pak-choi: 160, leaves separated
    tofu-puffs: 70, halved
    garlic: 12, minced
    chilli-flakes: 4
    sichuan-pepper: 1, ground
    rapeseed-oil: 16
    black-vinegar: 40
    soy-sauce: 22
    water: 600, boiling
    roasted-peanuts: 30
    coriander: 10
  steps:
    - Boil the noodles for 6 minutes, until clear, adding the pak choi and tofu puffs for the last 2 minutes.
    - Share the garlic, chilli flakes and Sichuan pepper between heatproof bowls. Heat the oil until it shimmers and pour it over them.
    - Add the vinegar, soy sauce and water, then the drained noodles, greens and tofu. Finish with the peanuts and coriander.
- title: Chongqing noodles with yellow peas
  description: Wanza mian, where soft split peas melt into a fiery sauce and cling to every noodle.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    split-peas-cooked: 260, yellow
    water: 160
    chestnut-mushrooms: 120, minced
    chilli-oil: 18
    doubanjiang: 18
    ginger: 8, minced
    garlic: 8, minced
    wheat-noodles-dry: 130
    spinach: 100
    sichuan-pepper: 1, ground
  steps:
    - Simmer the split peas in the water for 8 minutes, until half of them have collapsed.
    - Fry the mushrooms in the chilli oil over medium-high heat for 5 minutes, then add the doubanjiang, ginger and garlic for 1 minute.
    - Meanwhile boil the noodles for 4 minutes, wilt the spinach in the same pan and drain both.
    - Spoon the peas over one side of the noodles and the mushrooms over the other, and dust with the Sichuan pepper.
- title: Singapore noodles
  description: Hong Kong's curry-yellow rice vermicelli with peppers, beansprouts and smoked tofu.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    rice-noodles-dry: 120, vermicelli
    rapeseed-oil: 20
    smoked-tofu: 140, cut into strips
    onion: 80, sliced
    red-pepper: 120, sliced
    curry-powder: 8
    turmeric: 1
    beansprouts: 120
    tamari: 14
    rice-wine: 20
  steps:
    - Soak the noodles in a bowl filled from the kettle for 2 minutes and drain thoroughly.
    - Stir-fry the tofu, onion and pepper in the oil over high heat for 4 minutes, then add the curry powder and turmeric for 20 seconds.
    - Add the noodles, beansprouts, tamari and rice wine. Lift and shake for 3 minutes, until evenly yellow and dry.
- title: Vegetable lo mein
  description: Soft egg noodles tossed with mangetout, carrot and mushrooms in a light sesame sauce.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: noodles
  ingredients:
    egg-noodles-dry: 150
    rapeseed-oil: 12
    mushrooms: 150, sliced
    carrot: 90, cut into matchsticks
    mangetout: 120
    garlic: 8, chopped
    soy-sauce: 22
    brown-sugar: 4
    sesame-oil: 6
  steps:
    - Boil the noodles for 4 minutes and drain, leaving them a little wet.
    - Sear the mushrooms in the rapeseed oil over high heat for 3 minutes. Add the carrot, mangetout and garlic and toss for 2 minutes, until bright.
    - Turn the heat down and fold in the noodles, soy sauce, sugar and sesame oil until slick and hot.
- title: Hot and sour soup
  description: A meal-sized pot of tofu, bamboo and wood ear that gets its heat from white pepper.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    dried-wood-ear: 8
    dried-shiitake: 14
    water: 950, hot
    bamboo-shoots: 100, shredded
    firm-tofu: 260, cut into strips
    glass-noodles-dry: 60
    soy-sauce: 24
    cornflour: 24
    black-vinegar: 45
    white-pepper: 2
    sesame-oil: 8
  steps:
    - Soak the wood ear and shiitake in the water for 15 minutes, slice them thinly and pour the liquid into a pan, leaving any grit behind.
    - Add both mushrooms, the bamboo shoots, tofu and soy sauce and simmer for 5 minutes, then the noodles for 3 minutes more.
    - Mix the cornflour with half the vinegar, stir it in and bubble until glossy.
    - Take off the heat before adding the white pepper, sesame oil and remaining vinegar, so that they stay sharp.
- title: Mushroom wonton soup
  description: Silky parcels of mushroom and water chestnut in clear ginger broth.
  cuisine: chinese
  meal: lunch
  servings: 4
  minutes: 50
  cover: dumplings
  ingredients:
    chestnut-mushrooms: 350, minced
    sesame-oil: 28
    firm-tofu: 280, mashed
    water-chestnuts: 90, chopped
    soy-sauce: 28
    dumpling-wrappers: 300
    water: 1400
    dried-shiitake: 12
    ginger: 25, sliced
    pak-choi: 300, halved
    spring-onion: 30, sliced
  steps:
    - Put the water, shiitake and ginger on to simmer while you make the wontons.
    - Fry the chestnut mushrooms in the sesame oil over medium heat for 8 minutes, until dry. Cool and mix with the tofu, water chestnuts and half the soy sauce.
    - Fold each wrapper over a little filling, seal with a wet finger and pinch the two corners together.
    - Boil the wontons and pak choi in a separate pan for 3 minutes, until the wontons float, and lift into bowls.
    - Season the broth with the remaining soy sauce, strain it over and add the spring onion.
- title: Sweetcorn egg drop soup
  description: Creamy crushed sweetcorn laced with ribbons of egg and cubes of silken tofu.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: soup
  ingredients:
    frozen-sweetcorn: 400, thawed
    vegetable-stock: 350
    water: 350
    cornflour: 14
    ginger: 8, grated
    silken-tofu: 150, diced
    egg: 150, beaten
    sesame-oil: 8
    spring-onion: 20, sliced
  steps:
    - Blend half the sweetcorn with the water and cornflour to a rough cream.
    - Bring it to the boil with the stock, ginger and whole sweetcorn, stirring, then add the tofu and simmer for 5 minutes.
    - Stir slowly in one direction and trickle in the egg. Leave for 30 seconds to set, then add the sesame oil and spring onion.
- title: Geda tang (tomato and dough drop soup)
  description: Tiny flour dumplings in a thick tomato soup, the comfort food of northern households.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    rapeseed-oil: 14
    spring-onion: 30, chopped
    tomato: 350, chopped
    water: 880
    plain-flour: 130
    soft-tofu: 200, crumbled
    spinach: 100, chopped
    salt: 3
    white-pepper: 0.5
  steps:
    - Fry the spring onion and tomato in the oil over medium heat for 6 minutes, until jammy. Add all but a small glass of the water and bring to the boil.
    - Drip the remaining water into the flour while stirring with chopsticks, stopping when it has all formed pea-sized lumps.
    - Scatter the lumps into the soup and simmer for 4 minutes, until they float and are cooked through.
    - Add the tofu, spinach, salt and white pepper and heat for 1 minute more.
- title: West Lake tofu and coriander soup
  description: A delicate, finely diced Hangzhou soup, green with coriander and ladled over rice.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    white-rice-dry: 100
    shiitake-mushrooms: 140, finely diced
    sesame-oil: 10
    vegetable-stock: 400
    water: 350
    silken-tofu: 350, finely diced
    peas: 80
    cornflour: 20
    white-pepper: 1
    coriander: 30, finely chopped
  steps:
    - Boil the rice for 11 minutes and drain into deep bowls.
    - Soften the shiitake in the sesame oil over medium heat for 3 minutes. Add the stock, most of the water, the tofu and peas and simmer for 4 minutes.
    - Thicken with the cornflour mixed with the remaining water, stirring gently until the tofu hangs in the broth.
    - Add the white pepper and coriander off the heat and pour over the rice.
- title: Yunnan little pot rice noodles
  description: Round rice noodles boiled in a tangy broth with pickled cabbage, chives and savoury mince.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodle_soup
  ingredients:
    rice-noodles-dry: 140
    chilli-oil: 16
    doubanjiang: 14
    tomato: 160, chopped
    soya-mince-dry: 50
    water: 800
    sauerkraut: 60
    beansprouts: 120
    chives: 30, cut into lengths
  steps:
    - Boil the noodles for 2 minutes less than the packet says and rinse.
    - Fry the doubanjiang and tomato in the chilli oil over medium heat for 3 minutes, until the tomato breaks down.
    - Add the soya mince, water and sauerkraut and boil briskly for 8 minutes.
    - Drop in the noodles, beansprouts and chives, boil for 2 minutes and serve bubbling.
- title: Shanghai pao fan (rice soup with greens)
  description: Yesterday's rice revived in a quick broth with chopped pak choi and broad beans.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    rapeseed-oil: 14
    oyster-mushrooms: 120, chopped
    ginger: 8, minced
    water: 750
    white-rice-cooked: 340
    broad-beans: 200
    pak-choi: 280, finely chopped
    salt: 2.5
  steps:
    - Fry the mushrooms and ginger in the oil in a saucepan over medium-high heat for 3 minutes, until golden.
    - Add the water, bring to the boil and tip in the rice and broad beans. Simmer for 5 minutes, keeping the grains whole.
    - Stir in the pak choi and salt and cook for 1 minute, until vivid green.
- title: Shaanxi saozi noodle soup
  description: Noodles in a sour, brick-red broth under a confetti of potato, carrot and tofu.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    firm-tofu: 160, finely diced
    rapeseed-oil: 16
    potato: 120, finely diced
    carrot: 90, finely diced
    leek: 60, finely chopped
    chilli-flakes: 3
    five-spice: 1
    black-vinegar: 35
    soy-sauce: 20
    water: 750
    wheat-noodles-dry: 130
  steps:
    - Fry the tofu in the oil over medium-high heat for 4 minutes, then add the potato, carrot and leek for 3 minutes more.
    - Stir in the chilli flakes and five-spice, pour the vinegar down the side of the pan and let it hiss for 30 seconds.
    - Add the soy sauce and water and simmer for 10 minutes, until the potato is tender.
    - Meanwhile boil the noodles separately for 4 minutes, drain and flood with the soup.
- title: Chilli crisp noodles with edamame
  description: Shallot and garlic fried to a crunchy chilli oil and tossed with rice noodles and greens.
  cuisine: chinese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    shallot: 50, thinly sliced
    garlic: 14, thinly sliced
    rapeseed-oil: 28
    chilli-flakes: 4
    sesame-seeds: 12
    tamari: 18
    rice-vinegar: 12
    rice-noodles-dry: 120
    edamame: 200
    kale: 100, shredded
  steps:
    - Start the shallot in the cold oil and fry over medium-low heat for 6 minutes. Add the garlic and cook for 3 minutes, until both are light gold.
    - Pour over the chilli flakes and sesame seeds in a large heatproof bowl.
    - Boil the noodles, edamame and kale together for 5 minutes, until tender, and drain.
    - Toss them with the tamari and vinegar, then through the chilli crisp.
