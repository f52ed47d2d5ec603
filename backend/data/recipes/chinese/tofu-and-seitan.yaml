- title: Mapo tofu
  description: Trembling cubes of tofu in a numbing, brick-red chilli bean sauce with minced shiitake.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    white-rice-dry: 130
    soft-tofu: 450, cubed
    shiitake-mushrooms: 110, minced
    rapeseed-oil: 26
    doubanjiang: 22
    fermented-black-beans: 6, rinsed
    chilli-flakes: 2
    garlic: 10, minced
    water: 220
    cornflour: 9
    spring-onion: 30, sliced
    sichuan-pepper: 2, toasted and ground
  steps:
    - Boil the rice for 11 minutes and drain. Poach the tofu for 3 minutes to firm it.
    - Fry the shiitake in the oil over medium heat for 4 minutes. Add the doubanjiang, black beans, chilli flakes and garlic and stir until the oil runs red.
    - Add most of the water and the drained tofu and simmer for 5 minutes, nudging with the back of a spoon.
    - Thicken in two goes with the cornflour mixed with the remaining water. Top with the spring onion and Sichuan pepper and serve with the rice.
- title: Kung pao tofu
  description: Golden tofu, scorched chillies and peanuts in a quick sweet and sour glaze.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    white-rice-dry: 110
    extra-firm-tofu: 300, diced
    cornflour: 16
    groundnut-oil: 20
    dried-chillies: 5, snipped
    sichuan-pepper: 1.5
    spring-onion: 90, cut into short chunks
    celery: 110, diced
    ginger: 10, sliced
    soy-sauce: 22
    black-vinegar: 24
    sugar: 14
    roasted-peanuts: 36
  steps:
    - Boil the rice for 11 minutes and drain. Mix the soy sauce, vinegar and sugar.
    - Toss the tofu in the cornflour, fry in two thirds of the oil over medium-high heat for 7 minutes and lift out.
    - Sizzle the chillies and Sichuan pepper in the remaining oil until just darkening, then add the ginger, spring onion and celery for 2 minutes.
    - Return the tofu with the sauce, toss until shiny and add the peanuts. Serve with the rice.
- title: Sichuan home-style tofu
  description: Fried tofu triangles braised with green pepper, bamboo and wood ear.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    dried-wood-ear: 8
    white-rice-dry: 120
    firm-tofu: 380, cut into thin triangles
    rapeseed-oil: 22
    doubanjiang: 24
    garlic: 10, sliced
    green-pepper: 150, cut into diamonds
    bamboo-shoots: 90
    water: 160
    sugar: 4
  steps:
    - Soak the wood ear for 15 minutes, and meanwhile boil the rice for 11 minutes and drain it.
    - Fry the tofu in the oil over medium-high heat for 3 minutes a side, until puckered and gold. Push it up the side of the wok.
    - Fry the doubanjiang and garlic for 1 minute, then add the green pepper, bamboo shoots, torn wood ear, water and sugar.
    - Simmer everything for 5 minutes, until the sauce has mostly soaked in, and serve with the rice.
- title: Red-braised tofu with shiitake
  description: Tofu and plump dried mushrooms simmered to mahogany in soy, rice wine and star anise.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 55
  cover: curry_rice
  ingredients:
    dried-shiitake: 45
    water: 500, hot
    firm-tofu: 750, cut into thick squares
    rapeseed-oil: 34
    brown-sugar: 20
    ginger: 20, sliced
    star-anise: 2
    rice-wine: 50
    dark-soy-sauce: 42
    carrot: 240, cut into chunks
    jasmine-rice-dry: 240
  steps:
    - Soak the shiitake in the water for 20 minutes and trim off the stalks.
    - Brown the tofu in the oil over medium-high heat for 4 minutes a side. Add the sugar, ginger and star anise and let the sugar melt.
    - Add the rice wine, soy sauce, carrot, mushrooms and their liquid. Cover and simmer for 15 minutes, then boil uncovered for 5 minutes, until syrupy.
    - Meanwhile boil the jasmine rice for 10 minutes, drain and spoon the braise over it.
- title: Salt and pepper tofu
  description: Dry, crunchy tofu tossed with fried garlic, chilli and onion in chip-shop style.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 110
    salt: 2.8
    white-pepper: 1.5
    five-spice: 1
    firm-tofu: 400, cubed and dried
    cornflour: 36
    sunflower-oil: 30
    onion: 80, diced
    green-pepper: 100, diced
    red-chilli: 12, sliced
    garlic: 14, chopped
  steps:
    - Boil the rice for 10 minutes and drain. Mix the salt, white pepper and five-spice and stir half into the cornflour.
    - Coat the tofu in it and fry in the oil over medium-high heat for 9 minutes, until crisp on all sides. Lift out.
    - Fry the onion, green pepper, chilli and garlic for 2 minutes, return the tofu and shower with the remaining seasoning. Eat at once with the rice.
- title: Sweet and sour tofu with pineapple
  description: The Cantonese takeaway favourite, with crisp tofu and peppers in a bright, tangy sauce.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 30
  cover: stir_fry
  ingredients:
    white-rice-dry: 230
    extra-firm-tofu: 600, torn into chunks
    cornflour: 55
    rapeseed-oil: 45
    red-pepper: 220, cut into squares
    onion: 150, cut into squares
    pineapple-canned: 260, in chunks
    ketchup: 80
    rice-vinegar: 60
    sugar: 28
    tamari: 28
    pineapple-juice: 120
  steps:
    - Boil the rice for 11 minutes and drain.
    - Roll the tofu in the cornflour and fry in the oil over medium-high heat for 9 minutes, until crunchy. Set aside.
    - Stir-fry the red pepper and onion for 2 minutes. Add the pineapple, ketchup, vinegar, sugar, tamari and pineapple juice and boil for 3 minutes, until the bubbles are large and slow.
    - Turn the tofu through the sauce for a few seconds and serve with the rice.
- title: General Tso's tofu
  description: Oven-crisped tofu in a dark, sweet and spicy garlic sauce, ringed with broccoli.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 40
  cover: bowl
  ingredients:
    extra-firm-tofu: 480, torn
    cornflour: 36
    rapeseed-oil: 28
    brown-rice-dry: 170
    broccoli: 360, in florets
    garlic: 16, minced
    ginger: 14, minced
    dried-chillies: 4
    hoisin-sauce: 40
    soy-sauce: 22
    rice-vinegar: 36
    brown-sugar: 20
    water: 90
  steps:
    - Toss the tofu with two thirds of the oil, then the cornflour, and bake at 220°C (425°F) for 25 minutes, turning once.
    - Meanwhile boil the rice for 25 minutes and steam the broccoli for 4 minutes.
    - Fry the garlic, ginger and chillies in the remaining oil over medium heat for 1 minute. Add the hoisin, soy sauce, vinegar, sugar and water and boil for 2 minutes.
    - Stir in the tofu until sticky and serve on the drained rice with the broccoli.
- title: Hunan tofu with black beans and chillies
  description: Peng's home-style tofu, salty and hot with fermented beans, fresh chilli and leek.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    white-rice-dry: 130
    firm-tofu: 400, sliced
    rapeseed-oil: 22
    fermented-black-beans: 18, rinsed
    red-chilli: 24, sliced
    garlic: 14, sliced
    leek: 160, sliced on the slant
    water: 120
    soy-sauce: 8
  steps:
    - Boil the rice for 11 minutes and drain. Meanwhile fry the tofu in the oil over medium-high heat for 4 minutes a side and remove.
    - Fry the black beans, chilli and garlic for 1 minute, until pungent, and add the leek for 2 minutes.
    - Return the tofu with the water and soy sauce and simmer for 4 minutes, until almost dry. Serve with the rice.
- title: Char siu tofu with pak choi
  description: Slabs of tofu roasted in a sticky five-spice barbecue glaze and sliced over rice.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 45
  cover: bowl
  ingredients:
    extra-firm-tofu: 380, cut into thick slabs
    hoisin-sauce: 44
    maple-syrup: 20
    dark-soy-sauce: 8
    five-spice: 2
    paprika: 2
    garlic: 6, grated
    sesame-oil: 10
    jasmine-rice-dry: 120
    pak-choi: 260, halved
  steps:
    - Heat the oven to 210°C (410°F). Mix the hoisin, maple syrup, soy sauce, five-spice, paprika, garlic and sesame oil.
    - Score the tofu, coat with half the glaze and roast on a lined tray for 20 minutes.
    - Turn, brush on the rest and roast for 12 minutes more, until the corners blacken.
    - Meanwhile boil the rice for 10 minutes and the pak choi for 2 minutes. Drain and top with the sliced tofu.
- title: Lion's head tofu balls with Chinese leaf
  description: Big, tender tofu and water chestnut balls braised on a mane of sweet cabbage.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    extra-firm-tofu: 560, squeezed dry
    water-chestnuts: 120, chopped
    breadcrumbs: 50
    cornflour: 45
    ginger: 18, grated
    spring-onion: 40, minced
    soy-sauce: 40
    rapeseed-oil: 38
    chinese-cabbage: 650, cut into long strips
    rice-wine: 30
    water: 300
    white-rice-dry: 220
  steps:
    - Knead the tofu, water chestnuts, breadcrumbs, cornflour, ginger, spring onion and half the soy sauce until sticky. Press into satsuma-sized balls.
    - Fry in the oil over medium heat for 10 minutes, rolling gently, until brown all over.
    - Put the cabbage in a casserole with the rice wine, water and remaining soy sauce, sit the balls on top, cover and simmer for 15 minutes.
    - Meanwhile boil the white rice for 11 minutes, drain and serve with the balls and broth.
- title: Hakka stuffed peppers
  description: Pepper boats filled with tofu and mushroom, fried face down and glossed with black bean sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 35
  cover: stuffed
  ingredients:
    firm-tofu: 300, squeezed dry
    shiitake-mushrooms: 80, minced
    cornflour: 24
    soy-sauce: 12
    white-pepper: 0.5
    green-pepper: 340, small, quartered
    rapeseed-oil: 22
    fermented-black-beans: 12, chopped
    garlic: 8, minced
    water: 140
    jasmine-rice-dry: 120
  steps:
    - Mash the tofu with the shiitake, soy sauce, white pepper and most of the cornflour. Dust the insides of the green peppers with the rest and pack in the filling.
    - Fry filling side down in the oil over medium heat for 5 minutes, until crusted, and turn over.
    - Add the black beans, garlic and water, cover and cook for 8 minutes, until the peppers are soft.
    - Meanwhile boil the rice for 10 minutes. Drain and serve with the peppers and pan sauce.
- title: Beijing shredded tofu in sweet bean sauce
  description: Glossy strips of tofu on a bed of raw leek, to roll in thin pancakes at the table.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: wrap
  ingredients:
    extra-firm-tofu: 340, cut into thin strips
    cornflour: 14
    rapeseed-oil: 18
    hoisin-sauce: 36
    rice-wine: 28
    tomato-puree: 10
    leek: 70, white part, very finely shredded
    carrot: 90, finely shredded
    flour-tortilla: 130, small and thin
  steps:
    - Soak the leek for 10 minutes to soften its bite, dry and spread on a plate with the carrot.
    - Dust the tofu with the cornflour and fry in the oil over medium-high heat for 6 minutes, until golden.
    - Lower the heat, add the hoisin, rice wine and tomato puree and stir for 1 minute. Pile on the leek.
    - Steam the tortillas for 1 minute and wrap a little of everything in each.
- title: Tofu and glass noodle clay pot
  description: A northern winter pot where noodles and spongy tofu drink up a cabbage-sweet broth.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    ginger: 12, sliced
    star-anise: 1
    sesame-oil: 16
    chinese-cabbage: 450, stalks and leaves separated
    water: 600
    tamari: 24
    firm-tofu: 240, sliced
    tofu-puffs: 60
    glass-noodles-dry: 120
    white-pepper: 1
  steps:
    - Fry the ginger and star anise in the sesame oil in a casserole over medium heat for 1 minute, then the cabbage stalks for 4 minutes.
    - Add the water, tamari, firm tofu and tofu puffs, cover and simmer for 10 minutes.
    - Push in the noodles and cabbage leaves and cook for 5 minutes, until the noodles are swollen. Dust with the white pepper.
- title: Sichuan water-boiled tofu in chilli broth
  description: Tofu and beansprouts in a red broth, finished with hot oil poured over crushed chillies.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 30
  cover: stew
  ingredients:
    white-rice-dry: 180
    rapeseed-oil: 42
    soya-beansprouts: 240
    romaine-lettuce: 200, torn
    doubanjiang: 38
    ginger: 14, minced
    water: 550
    soft-tofu: 560, sliced
    garlic: 18, minced
    dried-chillies: 7, crushed
    sichuan-pepper: 3, crushed
  steps:
    - Boil the rice for 11 minutes and drain. Stir-fry the beansprouts in a little of the oil over high heat for 4 minutes, wilt in the lettuce and tip into a deep heatproof bowl.
    - Fry the doubanjiang and ginger in a little more oil for 1 minute, add the water and tofu and simmer for 6 minutes. Pour over the vegetables.
    - Heap the garlic, chillies and Sichuan pepper on top. Heat the remaining oil until very hot and pour it over them. Serve with the rice.
- title: Golden carrot and silken tofu braise
  description: The Buddhist take on crab roe tofu, with a sandy orange sauce of slow-fried carrot.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: curry_rice
  ingredients:
    jasmine-rice-dry: 120
    carrot: 240, very finely grated
    rapeseed-oil: 24
    ginger: 14, minced
    water: 230
    silken-tofu: 420, diced
    peas: 90
    salt: 2.6
    cornflour: 8
    rice-vinegar: 8
  steps:
    - Boil the rice for 10 minutes and drain.
    - Fry the carrot and ginger in the oil over medium-low heat for 8 minutes, until it melts into a foaming paste.
    - Add most of the water with the tofu, peas and salt and simmer for 5 minutes.
    - Swirl in the cornflour slaked in the remaining water, boil for 1 minute, until thickened, add the vinegar and spoon over the rice.
- title: Cantonese lemon tofu
  description: Crisp tofu cutlets sliced and covered in a clear, sharp lemon sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: bowl
  ingredients:
    jasmine-rice-dry: 110
    mangetout: 160
    firm-tofu: 360, cut into cutlets
    salt: 2.4
    cornflour: 38
    rapeseed-oil: 24
    lemon-juice: 55
    lemon-zest: 3
    sugar: 30
    water: 120
  steps:
    - Boil the rice for 10 minutes and the mangetout for 1 minute, and drain.
    - Season the tofu with the salt and press into all but a spoonful of the cornflour. Fry in the oil over medium-high heat for 4 minutes a side.
    - Whisk the lemon juice, zest, sugar, water and remaining cornflour in a small pan and boil for 1 minute, until translucent.
    - Slice the cutlets, set on the rice with the mangetout and pour the sauce over.
- title: Mongolian seitan
  description: Crisp-edged seitan in brown sugar and soy with lengths of spring onion.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    seitan: 240, thinly sliced
    cornflour: 16
    rapeseed-oil: 22
    ginger: 10, minced
    garlic: 12, minced
    dark-soy-sauce: 12
    brown-sugar: 22
    water: 70
    spring-onion: 140, cut into lengths
  steps:
    - Boil the rice for 11 minutes and drain.
    - Dust the seitan with the cornflour and fry in the oil over high heat for 5 minutes, until the edges frizzle.
    - Add the ginger and garlic for 30 seconds, then the soy sauce, sugar and water, and boil to a glaze.
    - Toss in the spring onion for 1 minute and pile on the rice.
- title: Seitan and broccoli in garlic sauce
  description: Seared seitan and bright broccoli with enough brown sauce to soak the rice.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 120
    broccoli: 380, in florets
    seitan: 220, sliced
    rapeseed-oil: 14
    garlic: 20, minced
    soy-sauce: 14
    rice-wine: 24
    cornflour: 8
    water: 150
    sesame-oil: 5
  steps:
    - Boil the jasmine rice for 10 minutes and the broccoli for 2 minutes, and drain. Mix the soy sauce, rice wine, cornflour and water.
    - Sear the seitan in the rapeseed oil over high heat for 4 minutes and add the garlic for 20 seconds.
    - Add the broccoli and sauce and toss for 1 minute, until it thickens and fills the florets. Finish with the sesame oil and serve with the rice.
- title: Black pepper seitan with onions
  description: A Hong Kong sizzler of seitan, potato cubes and onion in buttery cracked pepper sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    potato: 480, cubed
    rapeseed-oil: 18
    seitan: 230, cubed
    red-onion: 160, cut into chunks
    red-pepper: 140, cut into chunks
    vegan-butter: 12
    black-pepper: 3.5, coarsely cracked
    soy-sauce: 12
    rice-wine: 36
    sugar: 5
  steps:
    - Parboil the potato for 6 minutes, drain and fry in the oil over medium-high heat for 8 minutes, until golden.
    - Add the seitan, onion and red pepper and fry on high for 5 minutes.
    - Melt the vegan butter in a gap and toast the black pepper in it for 20 seconds. Add the soy sauce, rice wine and sugar and toss until coated.
- title: Crispy aromatic seitan pancakes
  description: Five-spice seitan roasted to crisp shreds, with home-made pancakes and fresh plum sauce.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 60
  cover: wrap
  ingredients:
    plain-flour: 200
    water: 125, just boiled
    seitan: 330, torn into shreds
    five-spice: 4
    sesame-oil: 34
    plum: 200, chopped
    hoisin-sauce: 40
    cucumber: 200, cut into matchsticks
    spring-onion: 70, shredded
  steps:
    - Mix the flour and water, knead until smooth and rest for 20 minutes.
    - Toss the seitan with the five-spice and two thirds of the sesame oil and roast at 200°C (400°F) for 18 minutes. Stew the plums with the hoisin over medium-low heat for 12 minutes and mash.
    - Sandwich walnut-sized discs of dough in pairs with the remaining oil and roll very thin. Cook in a dry pan over medium heat for 45 seconds a side and peel apart.
    - Spread with the sauce and roll up with the seitan, cucumber and spring onion.
- title: Xinjiang big plate seitan with noodles
  description: A spiced stew of seitan, collapsing potatoes and peppers poured over belt noodles.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 45
  cover: noodles
  ingredients:
    seitan: 360, torn into chunks
    rapeseed-oil: 40
    doubanjiang: 22
    star-anise: 2
    cumin-seeds: 4
    dried-chillies: 5
    tomato: 250, chopped
    potato: 600, cut into chunks
    beer: 300
    water: 350
    green-pepper: 260, cut into chunks
    garlic: 24, chopped
    wheat-noodles-dry: 220, wide
  steps:
    - Brown the seitan in the oil over medium-high heat for 5 minutes. Add the doubanjiang, star anise, cumin and chillies for 1 minute.
    - Add the tomato, potato, beer and water, cover and simmer for 20 minutes, until the potato starts to thicken the sauce.
    - Stir in the green pepper and garlic and cook uncovered for 4 minutes.
    - Meanwhile boil the noodles for 5 minutes, drain on to a big platter and tip the stew over them.
- title: Shanghai braised wheat gluten with peanuts
  description: Kao fu, a sweet, dark braise with two kinds of mushroom that is as good cool as hot.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 60
  cover: curry_rice
  ingredients:
    dried-shiitake: 28
    dried-wood-ear: 14
    water: 550, hot
    seitan: 380, cubed
    groundnut-oil: 28
    peanuts: 70
    bamboo-shoots: 180
    cinnamon: 2, in a stick
    dark-soy-sauce: 26
    sugar: 30
    white-rice-dry: 230
  steps:
    - Soak the shiitake and wood ear in the water for 20 minutes and cut into bite-sized pieces.
    - Fry the seitan in the oil over medium heat for 7 minutes, until firm and brown.
    - Add both mushrooms with their strained liquid, the peanuts, bamboo shoots, cinnamon, soy sauce and sugar. Simmer, covered, for 22 minutes, then boil until just glazed.
    - While the braise cools a little, boil the rice for 11 minutes and drain. Serve them together.
- title: Crispy chilli tempeh
  description: Thin, crunchy strips of tempeh and carrot in a sticky sweet chilli sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    white-rice-dry: 100
    tempeh: 220, cut into thin strips
    tamari: 14
    cornflour: 26
    sunflower-oil: 26
    carrot: 140, finely shredded
    red-chilli: 14, shredded
    sweet-chilli-sauce: 45
    rice-vinegar: 24
    spring-onion: 30, shredded
  steps:
    - Boil the rice for 11 minutes and drain. Moisten the tempeh with the tamari and toss in the cornflour.
    - Fry in the oil over medium-high heat for 7 minutes, until hard and crunchy, and lift out.
    - Flash the carrot and red chilli in the wok for 1 minute, add the sweet chilli sauce and vinegar and boil until tacky.
    - Toss in the tempeh and spring onion and serve on the rice.
- title: Twice-cooked tempeh with leeks
  description: Tempeh simmered, thinly sliced and fried again with chilli bean paste and leeks.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    tempeh: 240, in one piece
    ginger: 12, sliced
    white-rice-dry: 110
    rapeseed-oil: 22
    doubanjiang: 16
    fermented-black-beans: 6
    hoisin-sauce: 12
    leek: 280, sliced on a steep slant
  steps:
    - Simmer the tempeh with the ginger for 10 minutes, drain and slice as thinly as you can. Meanwhile boil the rice for 11 minutes and drain.
    - Fry the slices in the oil over medium-high heat for 6 minutes, until browned and curling.
    - Add the doubanjiang, black beans and hoisin and stir for 1 minute, then the leek for 3 minutes, until just tender. Serve with the rice.
- title: Ants climbing a tree (glass noodles with soya mince)
  description: Spicy glass noodles with savoury crumbs clinging to every strand.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    glass-noodles-dry: 140
    soya-mince-dry: 70
    rapeseed-oil: 26
    doubanjiang: 20
    ginger: 10, minced
    garlic: 10, minced
    dark-soy-sauce: 5
    water: 320
    celery: 110, finely diced
  steps:
    - Soak the noodles and soya mince in separate bowls for 10 minutes. Drain, and squeeze the mince.
    - Fry the mince in the oil over medium-high heat for 5 minutes, then add the doubanjiang, ginger and garlic for 1 minute.
    - Pour in the water and soy sauce, add the noodles and simmer for 4 minutes, lifting and turning, until the pan is dry. Stir in the celery for crunch.
- title: Zhajiangmian (Beijing fried sauce noodles)
  description: Thick noodles with slow-fried bean sauce and a ring of crisp raw vegetables.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 30
  cover: noodles
  ingredients:
    extra-firm-tofu: 270, finely diced
    chestnut-mushrooms: 160, finely diced
    rapeseed-oil: 28
    spring-onion: 50, chopped
    doenjang: 32
    hoisin-sauce: 32
    water: 180
    wheat-noodles-dry: 230, thick
    edamame: 110
    cucumber: 180, shredded
    radish: 120, shredded
  steps:
    - Fry the tofu and mushrooms in the oil over medium-high heat for 8 minutes, until browned.
    - Add the spring onion, doenjang, hoisin and water and stir on low for 12 minutes, until the oil separates from the sauce.
    - Meanwhile boil the noodles and edamame for 5 minutes and drain.
    - Put a ladle of sauce in the centre of each bowl of noodles and surround with the cucumber and radish.
- title: Seitan chow fun
  description: Wide rice noodles dry-fried over fierce heat with seitan, ginger and beansprouts.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    rice-noodles-dry: 160, widest available
    rapeseed-oil: 28
    seitan: 180, thinly sliced
    ginger: 10, shredded
    beansprouts: 200
    spring-onion: 70, cut into lengths
    dark-soy-sauce: 14
    rice-wine: 20
  steps:
    - Boil the noodles for 6 minutes, rinse, drain and toss with a little of the oil.
    - Sear the seitan and ginger in the remaining oil over the highest heat for 3 minutes.
    - Spread in the noodles and leave for 1 minute to scorch. Pour the soy sauce and rice wine round the rim and toss without breaking them.
    - Add the beansprouts and spring onion for 2 minutes, until hot through.
- title: Cabbage and tofu potstickers
  description: Hand-rolled dumplings with juicy ginger filling and a crisp golden base.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 80
  cover: dumplings
  ingredients:
    plain-flour: 340
    water: 360, hot
    chinese-cabbage: 450, finely chopped
    salt: 2.5
    firm-tofu: 420, squeezed and crumbled
    ginger: 20, grated
    spring-onion: 60, minced
    soy-sauce: 26
    sesame-oil: 18
    rapeseed-oil: 26
    black-vinegar: 45
  steps:
    - Mix the flour with a little over half the water, knead for 6 minutes and rest for 30 minutes. Toss the cabbage with the salt, leave for 15 minutes and wring out.
    - Combine the cabbage, tofu, ginger, spring onion, soy sauce and sesame oil.
    - Roll cherry-sized pieces of dough into thin rounds, fill and pinch shut along the top.
    - Fry in rows in the rapeseed oil over medium heat for 2 minutes. Add the remaining water, cover for 7 minutes, then uncover until sizzling and crisp. Dip in the vinegar.
- title: Pearl balls in sticky rice
  description: Hubei banquet balls of tofu and lotus root, steamed in a glistening coat of rice.
  cuisine: chinese
  meal: dinner
  servings: 3
  minutes: 230
  cover: bites
  ingredients:
    sticky-rice-dry: 190
    extra-firm-tofu: 420, squeezed dry
    lotus-root: 120, minced
    shiitake-mushrooms: 90, minced
    ginger: 12, grated
    cornflour: 36
    tamari: 32
    sesame-oil: 18
    chinese-cabbage: 300, whole leaves
    goji-berries: 6
  steps:
    - Soak the rice for 3 hours and drain well.
    - Mash the tofu with the lotus root, shiitake, ginger, cornflour, tamari and sesame oil and shape into walnut-sized balls.
    - Roll in the rice, pressing it on, and space out in a steamer lined with the cabbage. Top each with a goji berry.
    - Steam over high heat for 25 minutes, until the rice is translucent, and eat with the soft leaves.
- title: Sichuan dry pot with tofu and potato
  description: Mala xiang guo, with all the spice of hot pot clinging to fried potato, lotus root and tofu.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    potato: 400, sliced
    lotus-root: 160, sliced
    broccoli: 160, in florets
    rapeseed-oil: 26
    tofu-puffs: 110, halved
    doubanjiang: 22
    dried-chillies: 5
    sichuan-pepper: 2
    fennel-seeds: 1
    garlic: 18, smashed
    rice-wine: 24
    coriander: 12
  steps:
    - Boil the potato and lotus root for 4 minutes, with the broccoli for the last minute, and drain until dry.
    - Fry the potato in the oil over medium-high heat for 6 minutes, until browned, and push aside.
    - Lower the heat and fry the doubanjiang, chillies, Sichuan pepper, fennel seeds and garlic for 2 minutes.
    - Add the lotus root, broccoli, tofu puffs and rice wine and toss everything on high for 3 minutes. Top with the coriander.
- title: Tomato hot pot with tofu and noodles
  description: A thick, sweet-sour tomato broth for cooking tofu, mushrooms and greens at the table.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 45
  cover: noodle_soup
  ingredients:
    tomato: 800, chopped
    onion: 140, chopped
    rapeseed-oil: 24
    tomato-puree: 50
    water: 1500
    tahini: 70
    tamari: 44
    garlic: 12, crushed
    firm-tofu: 480, sliced
    enoki-mushrooms: 250
    spinach: 300
    rice-noodles-dry: 220
  steps:
    - Cook the tomato and onion in the oil over medium heat for 12 minutes, until collapsed. Add the tomato puree and water and simmer for 15 minutes.
    - Mix the tahini, tamari and garlic with a little broth for dipping.
    - Keep the pot bubbling and cook the tofu and enoki in it for 4 minutes and the spinach for 30 seconds, lifting them out to dip.
    - Finally boil the noodles in the broth for 5 minutes and ladle out as soup.
- title: Buddha's delight
  description: The New Year braise of mushrooms, cabbage, tofu puffs and glass noodles, made without onion or garlic.
  cuisine: chinese
  meal: dinner
  servings: 4
  minutes: 40
  cover: stir_fry
  ingredients:
    dried-shiitake: 28
    dried-wood-ear: 12
    water: 450, hot
    jasmine-rice-dry: 200
    ginger: 15, sliced
    sesame-oil: 28
    miso: 60
    chinese-cabbage: 500, chopped
    carrot: 140, sliced
    tofu-puffs: 220, halved
    water-chestnuts: 120
    glass-noodles-dry: 70
    mangetout: 120
  steps:
    - Soak the shiitake and wood ear in the water for 20 minutes and slice. Meanwhile boil the rice for 10 minutes and drain.
    - Fry the ginger and both mushrooms in the sesame oil over medium-high heat for 2 minutes, then add the miso, cabbage and carrot for 3 minutes.
    - Add the tofu puffs, water chestnuts and soaking liquid, cover and simmer for 6 minutes.
    - Stir in the noodles and mangetout and cook for 4 minutes, until the liquid is absorbed. Serve with the rice.
- title: Egg foo young with gravy
  description: Thick, browned beansprout omelettes on rice under a savoury brown sauce.
  cuisine: chinese
  meal: dinner
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    white-rice-dry: 120
    egg: 250
    beansprouts: 150
    mushrooms: 90, finely sliced
    onion: 60, finely sliced
    rapeseed-oil: 22
    water: 200
    soy-sauce: 16
    cornflour: 10
    sesame-oil: 4
  steps:
    - Boil the rice for 11 minutes and drain. Whisk the water, soy sauce, cornflour and sesame oil over medium heat for 3 minutes to make a gravy.
    - Beat the eggs and fold in the beansprouts, mushrooms and onion.
    - Fry ladlefuls in the rapeseed oil over medium heat for 3 minutes a side, pushing stray egg back in, until brown and set.
    - Stack on the rice and cover with the gravy.
