- title: Xoi xeo (sticky rice with mung beans)
  description: Hanoi's yellow breakfast rice under shavings of mung bean paste and fried shallots.
  cuisine: vietnamese
  meal: breakfast
  servings: 4
  minutes: 290
  cover: rice
  ingredients:
    sticky-rice-dry: 250
    turmeric: 2
    mung-dal-dry: 150
    salt: 3.5
    shallot: 120, thinly sliced
    rapeseed-oil: 36
  steps:
    - Soak the rice with the turmeric for 4 hours or overnight, and the mung dal in a separate bowl.
    - Drain, toss each with half the salt and steam side by side for 30 minutes, until the dal crushes easily.
    - Fry the shallot in the oil over medium-low heat for 10 minutes, until crisp. Pound the hot dal and squeeze it into a tight ball.
    - Shave the ball over the rice and spoon on the shallots with their oil.
- title: Banh mi op la (fried egg baguette)
  description: Runny fried eggs in a crackling baguette with cucumber, coriander and a dash of soy.
  cuisine: vietnamese
  meal: breakfast
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    baguette: 150
    onion: 50, thinly sliced
    rapeseed-oil: 12
    egg: 200
    soy-sauce: 5
    black-pepper: 0.5
    cucumber: 90, cut into strips
    coriander: 8
    red-chilli: 5, sliced
  steps:
    - Warm the baguette under the grill for 2 minutes and split it.
    - Fry the onion in the oil over medium-high heat for 1 minute, crack the eggs on top and cook for 3 minutes, until the edges are lacy.
    - Season with the soy sauce and pepper and slide into the bread with the cucumber, coriander and chilli.
- title: Banh cuon (mushroom rice rolls)
  description: Gossamer rice sheets made in a frying pan and rolled round peppery mushrooms and tofu.
  cuisine: vietnamese
  meal: breakfast
  servings: 3
  minutes: 45
  cover: rolls
  ingredients:
    rice-flour: 110
    tapioca-flour: 60
    water: 480
    shallot: 70, minced
    rapeseed-oil: 24
    chestnut-mushrooms: 220, minced
    firm-tofu: 180, mashed
    black-pepper: 1
    tamari: 26
    lime-juice: 28
    sugar: 14
    mint: 10
  steps:
    - Whisk the rice flour and tapioca flour with all but a small glass of the water. Mix what is left with the tamari, lime juice and sugar for dipping.
    - Fry the shallot, mushrooms, tofu and pepper in half the oil over medium-high heat for 8 minutes, until dry.
    - Wipe a non-stick pan with oil, swirl in a film of batter, cover and cook on medium-low for 45 seconds, until translucent. Turn out on an oiled plate.
    - Fill and roll each sheet as the next one cooks. Serve with the mint and sauce.
- title: Chao dau xanh (mung bean rice porridge)
  description: Toasted rice and whole mung beans simmered soft, with black pepper and spring onion.
  cuisine: vietnamese
  meal: breakfast
  servings: 4
  minutes: 55
  cover: porridge
  ingredients:
    jasmine-rice-dry: 140
    mung-beans-dry: 190, rinsed
    water: 1900
    ginger: 15, sliced
    salt: 4.5
    spring-onion: 60, sliced
    rapeseed-oil: 22
    black-pepper: 1
  steps:
    - Stir the rice in a dry saucepan over medium heat for 4 minutes, until opaque and nutty.
    - Add the mung beans, water, ginger and salt and simmer, partly covered, for 45 minutes, until the beans have burst.
    - Sizzle the spring onion in the oil for 30 seconds and spoon it over the porridge with the pepper.
- title: Xoi lac (peanut sticky rice)
  description: Sticky rice dotted with soft boiled peanuts and dipped in sweet sesame salt.
  cuisine: vietnamese
  meal: breakfast
  servings: 4
  minutes: 60
  cover: rice
  ingredients:
    peanuts: 120, raw
    sticky-rice-dry: 260, rinsed
    water: 290
    light-coconut-milk: 60
    sesame-seeds: 30
    sugar: 14
    salt: 3
  steps:
    - Boil the peanuts for 30 minutes, until tender, and drain.
    - Put them in a heavy pan with the rice, water and coconut milk. Bring to a simmer, cover, cook on the lowest heat for 15 minutes and rest for 10 minutes.
    - Toast the sesame seeds for 3 minutes, crush with the sugar and salt and sprinkle thickly over the rice.
- title: Banh trang nuong (grilled rice paper)
  description: Da Lat's crackling night-market snack, spread with egg and spring onion.
  cuisine: vietnamese
  meal: snack
  servings: 2
  minutes: 10
  cover: pizza
  ingredients:
    rice-paper: 40
    butter: 8
    spring-onion: 30, finely sliced
    egg: 100, beaten
    sweetcorn-canned: 50
    sriracha: 10
  steps:
    - Lay a dry sheet of rice paper in a frying pan over medium-low heat and add a dab of butter, some spring onion and a spoonful of egg.
    - Spread to the edges, scatter with sweetcorn and cook for 2 minutes, until the egg is set and the base is crisp.
    - Zigzag with sriracha, fold in half and eat while you make the next.
- title: Che dau trang (black-eyed bean pudding)
  description: Sweet sticky rice and creamy beans with a salted coconut topping.
  cuisine: vietnamese
  meal: snack
  servings: 6
  minutes: 35
  cover: pudding
  ingredients:
    sticky-rice-dry: 100, rinsed
    water: 650
    black-eyed-beans-cooked: 300
    sugar: 70
    vanilla-extract: 3
    coconut-milk: 180
    tapioca-flour: 4
    salt: 1
  steps:
    - Simmer the rice in the water for 18 minutes, until the grains bloom.
    - Add the beans, sugar and vanilla and cook on low for 10 minutes, stirring gently to keep the beans whole.
    - Whisk the coconut milk, tapioca flour and salt over medium heat for 2 minutes, until lightly thickened, and spoon over each glass.
- title: Banh chuoi hap (steamed banana cake)
  description: A chewy, translucent cake of sliced bananas with coconut cream and sesame.
  cuisine: vietnamese
  meal: snack
  servings: 6
  minutes: 75
  cover: cake
  ingredients:
    banana: 480, very ripe, sliced
    sugar: 45
    tapioca-flour: 120
    rice-flour: 20
    water: 160
    coconut-cream: 100
    sesame-seeds: 10, toasted
  steps:
    - Toss the banana with the sugar and leave for 10 minutes.
    - Whisk the tapioca flour, rice flour and water, fold in the banana and pour into a lined shallow tin.
    - Steam over medium-high heat for 25 minutes, until glassy with no white patches, and cool for 35 minutes.
    - Cut into diamonds and top with the warmed coconut cream and sesame seeds.
- title: Sinh to bo (avocado shake)
  description: A pale green shake with condensed milk, thick enough to need a spoon.
  cuisine: vietnamese
  meal: snack
  servings: 2
  minutes: 5
  cover: smoothie
  ingredients:
    avocado: 170, ripe
    condensed-milk: 50
    semi-skimmed-milk: 180
    water: 140, frozen as ice cubes
  steps:
    - Blend the avocado, semi-skimmed milk, frozen water and most of the condensed milk for 1 minute, until no ice rattles.
    - Scrape into glasses and trail the last of the condensed milk over the top.
- title: Bap xao (street-style sweetcorn)
  description: Hot buttery kernels fried with spring onion and eaten from a cup with chilli sauce.
  cuisine: vietnamese
  meal: snack
  servings: 3
  minutes: 10
  cover: nibbles
  ingredients:
    vegan-butter: 20
    sweetcorn: 380, kernels
    spring-onion: 45, sliced
    sugar: 4
    salt: 1
    sriracha: 12
  steps:
    - Melt the vegan butter over medium-high heat and fry the sweetcorn for 5 minutes, until some kernels are toasted.
    - Stir in the spring onion, sugar and salt for 1 minute, spoon into cups and dot with the sriracha.
- title: Lemongrass tofu banh mi
  description: A crisp baguette filled with fragrant seared tofu, quick pickles and coriander.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    carrot: 80, cut into matchsticks
    daikon: 80, cut into matchsticks
    rice-vinegar: 35
    sugar: 12
    firm-tofu: 260, sliced
    rapeseed-oil: 12
    lemongrass: 18, minced
    soy-sauce: 9
    baguette: 170
    vegan-mayonnaise: 20
    coriander: 10
    jalapeno: 12, sliced
  steps:
    - Scrunch the carrot and daikon with the vinegar and two thirds of the sugar and leave for 15 minutes.
    - Fry the tofu in the oil over medium-high heat for 4 minutes a side. Add the lemongrass, soy sauce and remaining sugar and turn for 2 minutes, until crusted.
    - Crisp the baguette under the grill, split and spread with the mayonnaise. Fill with the tofu, drained pickles, coriander and jalapeno.
- title: Summer rolls with peanut sauce
  description: Cool rice paper rolls of tofu, noodles and mint with a hoisin peanut dip.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 30
  cover: rolls
  ingredients:
    rice-noodles-dry: 50, vermicelli
    extra-firm-tofu: 200, cut into fingers
    rapeseed-oil: 8
    rice-paper: 70
    round-lettuce: 70
    cucumber: 100, cut into strips
    mint: 14
    peanut-butter: 36
    hoisin-sauce: 32
    water: 50, hot
  steps:
    - Boil the noodles for 3 minutes and rinse. Fry the tofu in the oil over medium-high heat for 6 minutes, until golden.
    - Wet a sheet of rice paper briefly and lay it on a board while still stiff. Add lettuce, noodles, cucumber, mint and tofu.
    - Fold in the sides, roll tightly and repeat, keeping the rolls apart.
    - Stir the peanut butter, hoisin and water to a dip.
- title: Bo bia (warm vegetable rice paper rolls)
  description: Saigon school-gate rolls of sweet braised jicama, smoked tofu, peanuts and basil.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 30
  cover: rolls
  ingredients:
    smoked-tofu: 150, cut into thin strips
    rapeseed-oil: 12
    jicama: 300, cut into matchsticks
    carrot: 100, cut into matchsticks
    garlic: 6, minced
    rice-paper: 70
    thai-basil: 14
    roasted-peanuts: 28, crushed
    hoisin-sauce: 26
    sambal-oelek: 6
  steps:
    - Brown the tofu in the oil over medium-high heat for 3 minutes and lift out.
    - Cook the garlic, jicama and carrot in the same pan, covered, on medium for 8 minutes, until pliable, and drain off the juice into a cup.
    - Dampen the rice paper and roll it round the basil, warm vegetables, tofu and peanuts.
    - Thin the hoisin and sambal with the vegetable juice for dipping.
- title: Banh xeo (sizzling turmeric crepes)
  description: Brittle coconut rice crepes folded over mushrooms, mung beans and sprouts, eaten in lettuce.
  cuisine: vietnamese
  meal: lunch
  servings: 3
  minutes: 55
  cover: tacos
  ingredients:
    rice-flour: 160
    turmeric: 2
    light-coconut-milk: 130
    sparkling-water: 260
    salt: 3
    rapeseed-oil: 36
    oyster-mushrooms: 220, torn
    mung-beans-cooked: 200
    beansprouts: 200
    round-lettuce: 150
    mint: 15
    sweet-chilli-sauce: 45
    lime-juice: 28
  steps:
    - Whisk the rice flour, turmeric, coconut milk, sparkling water and salt and rest for 20 minutes.
    - For each crepe, sear a few mushrooms in a little oil over high heat for 1 minute, then pour in a thin layer of batter and swirl.
    - Add some mung beans and beansprouts and cover for 2 minutes. Uncover, trickle oil round the rim and cook on medium for 3 minutes, until crisp, then fold.
    - Wrap pieces in the lettuce with the mint and dip in the sweet chilli sauce mixed with the lime juice.
- title: Goi bap cai (Vietnamese cabbage salad)
  description: Finely shredded cabbage and tofu puffs in ginger lime dressing, with rice cakes for crunch.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    red-onion: 60, thinly sliced
    lime-juice: 40
    tamari: 20
    sugar: 14
    ginger: 8, grated
    tofu-puffs: 120, sliced
    white-cabbage: 320, finely shredded
    carrot: 90, shredded
    mint: 18, torn
    roasted-peanuts: 30, crushed
    rice-cakes: 28
  steps:
    - Steep the onion in the lime juice, tamari, sugar and ginger for 10 minutes.
    - Toast the tofu puffs in a dry pan over medium heat for 4 minutes, until their edges crisp.
    - Squeeze the cabbage and carrot lightly with the dressing, add the tofu, mint and peanuts and scoop up with shards of rice cake.
- title: Goi cu hu dua (heart of palm salad)
  description: A Mekong delta salad of tender palm hearts, here with mung beans, herbs and sesame.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    shallot: 60, thinly sliced
    rapeseed-oil: 18
    lime-juice: 35
    sugar: 14
    red-chilli: 8, minced
    hearts-of-palm: 240, rinsed and shredded
    mung-beans-cooked: 300
    carrot: 110, shredded
    cucumber: 130, shredded
    coriander: 15
    sesame-seeds: 20, toasted
  steps:
    - Fry the shallot in the oil over medium-low heat for 8 minutes, until crisp, and lift on to paper.
    - Stir the cooled oil with the lime juice, sugar and chilli.
    - Toss with the hearts of palm, mung beans, carrot, cucumber and coriander and top with the sesame seeds and shallot.
- title: Goi xoai (green mango salad) with tofu
  description: Sour shredded mango and basil with hot, crunchy strips of tofu and cashews.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    extra-firm-tofu: 280, cut into thin strips
    rice-flour: 22
    rapeseed-oil: 18
    tamari: 20
    lime-juice: 18
    sugar: 10
    garlic: 4, crushed
    mango: 360, unripe, shredded
    carrot: 80, shredded
    thai-basil: 14
    cashews: 24, toasted
  steps:
    - Roll the tofu in the rice flour and fry in the oil over medium-high heat for 8 minutes, until crunchy.
    - Stir the tamari, lime juice, sugar and garlic until dissolved and toss with the mango, carrot and basil.
    - Add the tofu and cashews only when you are ready to eat.
- title: Bun chay (vermicelli salad bowl)
  description: Cool noodles, lettuce and herbs with five-spice seitan and a sweet lime dressing.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    rice-noodles-dry: 120, vermicelli
    seitan: 170, thinly sliced
    onion: 80, sliced
    five-spice: 1.5
    rapeseed-oil: 16
    soy-sauce: 12
    lime-juice: 30
    sugar: 16
    water: 60
    romaine-lettuce: 120, shredded
    cucumber: 130, shredded
    carrot: 80, shredded
    mint: 14
  steps:
    - Boil the noodles for 3 minutes, rinse cold and drain well. Mix the soy sauce, lime juice, sugar and water.
    - Stir-fry the seitan, onion and five-spice in the oil over high heat for 5 minutes, until charred at the edges.
    - Put the lettuce, cucumber, carrot and mint in bowls, add the noodles and hot seitan and douse with the dressing.
- title: Bun dau (fried tofu and noodle platter)
  description: Golden tofu and pressed noodle squares with herbs and a frothy pineapple dip.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 30
  cover: bowl
  ingredients:
    rice-noodles-dry: 120, vermicelli
    firm-tofu: 380, cut into large cubes
    sunflower-oil: 22
    pineapple: 80
    miso: 28
    lime-juice: 18
    red-chilli: 6
    cucumber: 180, sliced
    thai-basil: 10
    mint: 10
  steps:
    - Boil the noodles for 3 minutes, drain without rinsing and press in a small box under a weight for 20 minutes. Cut into squares.
    - Meanwhile fry the tofu in the oil over medium-high heat for 10 minutes, turning, until crisp outside and soft inside.
    - Blend the pineapple, miso, lime juice and chilli until foamy.
    - Lay out the tofu, noodles, cucumber, basil and mint and dip a little of each together.
- title: Canh chua (sweet and sour tamarind soup)
  description: A bright southern soup of pineapple, tomato and okra with tofu and rice.
  cuisine: vietnamese
  meal: lunch
  servings: 3
  minutes: 25
  cover: stew
  ingredients:
    jasmine-rice-dry: 160
    garlic: 16, chopped
    rapeseed-oil: 18
    tomato: 260, cut into wedges
    pineapple: 200, sliced
    water: 1050
    tamarind-paste: 30
    sugar: 14
    salt: 4.5
    okra: 150, sliced
    soft-tofu: 380, cubed
    beansprouts: 140
  steps:
    - Boil the rice for 10 minutes and drain. Fry the garlic in the oil over medium-low heat for 2 minutes, until golden, and spoon it out.
    - Add the tomato and pineapple to the pan for 2 minutes, then the water, tamarind, sugar and salt, and simmer for 6 minutes.
    - Add the okra and tofu for 3 minutes and the beansprouts for 1 minute. Top with the garlic and serve with the rice.
- title: Canh bi do (pumpkin and peanut soup)
  description: A temple soup of soft pumpkin in broth made milky with crushed raw peanuts.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 35
  cover: stew
  ingredients:
    peanuts: 65, raw, coarsely crushed
    water: 850
    pumpkin: 480, cut into chunks
    salt: 2.5
    jasmine-rice-dry: 100
    spring-onion: 20, sliced
    coriander: 8, chopped
    black-pepper: 0.5
  steps:
    - Simmer the peanuts in the water for 15 minutes, skimming off the foam.
    - Add the pumpkin and salt and cook for 12 minutes, until soft but whole. Meanwhile boil the rice for 10 minutes and drain.
    - Add the spring onion, coriander and pepper and spoon the soup over the rice.
- title: Hu tieu chay (southern clear noodle soup)
  description: Noodles in a naturally sweet radish and apple broth with celery and fried garlic.
  cuisine: vietnamese
  meal: lunch
  servings: 4
  minutes: 50
  cover: noodle_soup
  ingredients:
    water: 2100
    daikon: 300, thickly sliced
    carrot: 200, thickly sliced
    apple: 160, quartered
    dried-shiitake: 22
    salt: 6
    tofu-puffs: 200, halved
    garlic: 24, chopped
    rapeseed-oil: 22
    rice-noodles-dry: 260
    celery: 90, thinly sliced
    chives: 25, cut into lengths
  steps:
    - Simmer the water, daikon, carrot, apple, shiitake and salt uncovered for 35 minutes. Discard the apple and add the tofu puffs for 5 minutes.
    - Fry the garlic in the oil over low heat for 4 minutes, until pale gold.
    - Meanwhile boil the noodles for 4 minutes, drain and toss with the garlic and its oil.
    - Top with the celery and chives and ladle on the broth with its vegetables.
- title: Mien xao (glass noodles with mushrooms)
  description: Peppery stir-fried glass noodles with shiitake, kohlrabi and edamame.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    glass-noodles-dry: 115
    shallot: 50, sliced
    rapeseed-oil: 20
    shiitake-mushrooms: 180, sliced
    kohlrabi: 160, cut into matchsticks
    edamame: 150, thawed
    tamari: 22
    water: 110
    black-pepper: 1.5
    coriander: 10
  steps:
    - Soak the noodles for 10 minutes and drain.
    - Fry the shallot and shiitake in the oil over high heat for 4 minutes, then the kohlrabi and edamame for 3 minutes.
    - Lower the heat, add the noodles, tamari and water and lift with chopsticks for 3 minutes, until clear and separate. Finish with the pepper and coriander.
- title: Banh canh (thick noodle soup)
  description: Fat, chewy hand-cut tapioca noodles in a lightly thickened mushroom and carrot broth.
  cuisine: vietnamese
  meal: lunch
  servings: 3
  minutes: 45
  cover: noodle_soup
  ingredients:
    rice-flour: 110
    tapioca-flour: 110
    water: 900
    leek: 100, minced
    rapeseed-oil: 22
    paprika: 2
    oyster-mushrooms: 260, torn
    carrot: 160, sliced
    vegetable-stock: 650
    peas: 180
    black-pepper: 1
  steps:
    - Boil the water and stir enough of it into the rice flour and tapioca flour to form a firm dough. Knead, roll out pencil thick and cut into strips.
    - Fry the leek, mushrooms and paprika in the oil over medium heat for 5 minutes. Add the carrot, stock and remaining water and simmer for 10 minutes.
    - Drop in the noodles and peas and cook for 6 minutes, until the noodles float and turn translucent. Season with the pepper.
- title: Com do (Vietnamese red rice) with egg
  description: Buttery tomato and garlic rice with a fried egg and peppery watercress.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    butter: 22
    garlic: 14, minced
    tomato-puree: 36
    white-rice-cooked: 380, cold
    soy-sauce: 14
    egg: 100
    watercress: 70
    lime-juice: 10
  steps:
    - Melt two thirds of the butter over medium heat and fry the garlic for 1 minute and the tomato puree for another.
    - Add the rice and soy sauce and fry on high for 5 minutes, until every grain is red and piping hot.
    - Fry the eggs in the remaining butter for 3 minutes and set on the rice, with the watercress tossed in the lime juice.
- title: Banh hoi with spring onion oil
  description: Little mats of the finest vermicelli brushed with onion oil and topped with sticky tempeh.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    rice-noodles-dry: 110, finest vermicelli
    tapioca-flour: 8
    spring-onion: 50, finely sliced
    rapeseed-oil: 22
    tempeh: 180, thinly sliced
    hoisin-sauce: 36
    lime-juice: 18
    round-lettuce: 120
    mint: 10
  steps:
    - Soak the noodles for 5 minutes, drain and toss with the tapioca flour. Spread in thin mats on baking paper and steam for 5 minutes, until they hold together.
    - Heat two thirds of the oil until shimmering, pour it over the spring onion and brush on the mats.
    - Fry the tempeh in the remaining oil over medium-high heat for 6 minutes and glaze with the hoisin and lime juice.
    - Roll a mat and some tempeh in each lettuce leaf with the mint.
- title: Nui xao (Vietnamese stir-fried macaroni)
  description: Macaroni tossed in the wok with seitan, tomato, greens and plenty of garlic.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 20
  cover: pasta
  ingredients:
    pasta-dry: 140, macaroni
    seitan: 140, thinly sliced
    rapeseed-oil: 18
    garlic: 14, chopped
    onion: 80, cut into wedges
    tomato-puree: 22
    mustard-greens: 180, chopped
    tomato: 130, cut into wedges
    soy-sauce: 14
  steps:
    - Boil the pasta for 9 minutes, rinse and shake dry.
    - Sear the seitan and onion in the oil over high heat for 3 minutes, then stir in the garlic and tomato puree.
    - Add the pasta and fry for 2 minutes, until lightly toasted. Toss in the greens, tomato and soy sauce for 2 minutes more.
- title: Com hen chay (Hue mushroom and herb rice)
  description: Cool rice with spicy minced mushrooms, sour apple and peanuts, and a cup of ginger broth.
  cuisine: vietnamese
  meal: lunch
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    jasmine-rice-dry: 120
    vegetable-stock: 260
    ginger: 10, sliced
    oyster-mushrooms: 260, finely chopped
    lemongrass: 14, minced
    chilli-oil: 16
    tamari: 10
    apple: 110, sharp, cut into matchsticks
    red-cabbage: 90, shaved
    mint: 14
    roasted-peanuts: 36
  steps:
    - Boil the rice for 10 minutes, drain and spread out to cool. Simmer the stock with the ginger for 5 minutes.
    - Fry the mushrooms and lemongrass in the chilli oil over high heat for 6 minutes, until chewy, and season with the tamari.
    - Top the rice with the mushrooms, apple, cabbage, mint and peanuts. Moisten with a little hot broth and sip the rest.
