- title: Dan bing (rolled egg crepes)
  description: A chewy breakfast-shop crepe fused to a thin omelette, rolled round sweetcorn.
  cuisine: taiwanese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: wrap
  ingredients:
    plain-flour: 65
    tapioca-flour: 25
    water: 160
    spring-onion: 25, finely sliced
    rapeseed-oil: 12
    egg: 100, beaten
    sweetcorn-canned: 80
    kecap-manis: 18
  steps:
    - Whisk the plain flour, tapioca flour, water and spring onion.
    - Cook one thin crepe per serving in a little of the oil over medium heat for 90 seconds a side and slide out.
    - Pour a share of the egg into the pan, press a crepe on top and flip after 40 seconds, when set.
    - Add the sweetcorn, roll up, slice and drizzle with the kecap manis.
- title: Xian doujiang (savoury soya milk)
  description: Hot soya milk barely curdled with vinegar into a soft, savoury custard, with crisp fried bread.
  cuisine: taiwanese
  meal: breakfast
  servings: 2
  minutes: 10
  cover: soup
  ingredients:
    baguette: 90, torn
    sesame-oil: 10
    rice-vinegar: 24
    soy-sauce: 7
    spring-onion: 20, sliced
    radish: 30, finely chopped
    soya-milk: 650
    chilli-oil: 6
  steps:
    - Fry the baguette in the sesame oil over medium heat for 3 minutes, until crunchy.
    - Divide the vinegar, soy sauce, spring onion and radish between bowls.
    - Bring the soya milk just to the boil, pour it in from a height and leave untouched for 2 minutes to set.
    - Float the bread on top and add the chilli oil.
- title: Fan tuan (sticky rice breakfast rolls)
  description: A warm, tightly packed rice roll hiding crisp tofu floss, pickles and sweet peanuts.
  cuisine: taiwanese
  meal: breakfast
  servings: 2
  minutes: 30
  cover: rolls
  ingredients:
    sticky-rice-dry: 130, rinsed
    water: 170
    smoked-tofu: 120, coarsely grated
    rapeseed-oil: 10
    sauerkraut: 50, squeezed and chopped
    roasted-peanuts: 20, crushed
    sugar: 4
  steps:
    - Cook the rice in the water, covered, on the lowest heat for 15 minutes and rest for 8 minutes.
    - Meanwhile fry the tofu in the oil over medium heat for 8 minutes, until dry and crisp, adding the sauerkraut for the last minute.
    - Spread each serving of rice on baking paper and lay the tofu mixture, peanuts and sugar along the middle.
    - Roll up, twist the ends of the paper and squeeze hard to seal.
- title: Sweet potato congee with braised tofu
  description: Plain, loose rice porridge with chunks of sweet potato and a salty little side dish.
  cuisine: taiwanese
  meal: breakfast
  servings: 3
  minutes: 35
  cover: porridge
  ingredients:
    sushi-rice-dry: 130, rinsed
    sweet-potato: 330, cut into chunks
    water: 1250
    firm-tofu: 300, sliced
    sesame-oil: 12
    tamari: 24
    brown-sugar: 6
    five-spice: 0.5
  steps:
    - Boil the rice and sweet potato in all but a splash of the water, then simmer with the lid ajar for 25 minutes, until soft and soupy.
    - Fry the tofu in the sesame oil over medium heat for 3 minutes a side. Add the tamari, sugar, five-spice and reserved water and reduce for 4 minutes.
    - Take bites of the tofu between spoonfuls of unseasoned congee.
- title: Mi jiang (peanut and rice milk)
  description: A thick, warm, toasty breakfast drink made from dark-roasted peanuts and leftover rice.
  cuisine: taiwanese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: smoothie
  ingredients:
    peanuts: 70, skinned
    sesame-seeds: 10
    white-rice-cooked: 140
    water: 600
    brown-sugar: 26
  steps:
    - Toast the peanuts in a dry pan over medium-low heat for 9 minutes, until a deep reddish brown, adding the sesame seeds for the last minute.
    - Blend with the rice and water for 2 minutes, until perfectly smooth.
    - Bring to the boil with the sugar, stirring all the time, simmer for 3 minutes and pour into mugs.
- title: Gua bao with braised tofu and peanuts
  description: Folded steamed buns holding soy-braised tofu, sharp greens and sugared peanut powder.
  cuisine: taiwanese
  meal: lunch
  servings: 4
  minutes: 110
  cover: tacos
  ingredients:
    plain-flour: 280
    dried-yeast: 4
    water: 320, lukewarm
    rapeseed-oil: 26
    firm-tofu: 480, cut into slabs
    dark-soy-sauce: 36
    five-spice: 2
    brown-sugar: 30
    mustard-greens: 200, chopped
    rice-vinegar: 24
    roasted-peanuts: 45
    coriander: 15
  steps:
    - Knead the flour and yeast with half the water and leave for 1 hour. Roll into ovals, brush with a little of the oil, fold in half and prove for 15 minutes.
    - Brown the tofu in most of the remaining oil over medium-high heat. Add the soy sauce, five-spice, half the sugar and the rest of the water and simmer for 12 minutes.
    - Wilt the greens in the last of the oil for 3 minutes and add the vinegar. Grind the peanuts with the remaining sugar.
    - Steam the buns for 9 minutes and fill with tofu, greens, peanut powder and coriander.
- title: Taiwanese pumpkin rice vermicelli
  description: Fine noodles turned gold by shredded squash that melts as they cook.
  cuisine: taiwanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodles
  ingredients:
    rice-noodles-dry: 120, vermicelli
    shallot: 60, sliced
    shiitake-mushrooms: 120, sliced
    rapeseed-oil: 22
    butternut-squash: 320, coarsely grated
    water: 240
    salt: 2.2
    white-pepper: 1
    pumpkin-seeds: 30, toasted
  steps:
    - Soak the noodles for 8 minutes and drain.
    - Fry the shallot and shiitake in the oil over medium heat for 6 minutes, until brown. Add the squash, water and salt, cover and cook for 5 minutes.
    - Toss in the noodles for 4 minutes, until they have absorbed the orange sauce. Finish with the white pepper and pumpkin seeds.
- title: Run bing (fresh Taiwanese wraps)
  description: Fat, unfried spring rolls of curried cabbage, tofu and sweet ground peanuts.
  cuisine: taiwanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: wrap
  ingredients:
    smoked-tofu: 160, cut into strips
    rapeseed-oil: 12
    white-cabbage: 260, shredded
    carrot: 90, shredded
    beansprouts: 120
    curry-powder: 2
    roasted-peanuts: 40
    icing-sugar: 10
    spring-roll-wrappers: 100, large
    coriander: 10
  steps:
    - Brown the tofu in the oil over medium-high heat for 3 minutes. Add the cabbage, carrot, beansprouts and curry powder, cook for 5 minutes and drain in a sieve.
    - Grind the peanuts with the icing sugar.
    - Steam the wrappers for 2 minutes and overlap them in pairs.
    - Spread with peanut powder, which keeps them dry, add the filling and coriander and roll up.
- title: Taiwanese cabbage rice
  description: A homely one-pot rice, sweet with cabbage and savoury with fried shallot and mushroom.
  cuisine: taiwanese
  meal: lunch
  servings: 3
  minutes: 40
  cover: rice
  ingredients:
    shallot: 80, sliced
    sesame-oil: 24
    shiitake-mushrooms: 150, sliced
    white-cabbage: 450, roughly chopped
    tamari: 32
    sushi-rice-dry: 200, rinsed
    soya-beans-cooked: 180
    water: 250
    white-pepper: 1
  steps:
    - Fry the shallot and shiitake in the sesame oil in a casserole over medium heat for 7 minutes. Add the cabbage and tamari and stir until it shrinks.
    - Mix in the rice, soya beans and water, pushing the grains under the liquid.
    - Cover, cook on low for 16 minutes and rest for 10 minutes. Fluff with the white pepper.
- title: Mee sua (thick vermicelli soup)
  description: Spoonable noodles in a silky broth with oyster mushrooms, raw garlic and black vinegar.
  cuisine: taiwanese
  meal: lunch
  servings: 2
  minutes: 25
  cover: noodle_soup
  ingredients:
    shallot: 50, sliced
    rapeseed-oil: 20
    oyster-mushrooms: 220, shredded
    bamboo-shoots: 100, shredded
    water: 950
    dark-soy-sauce: 18
    wheat-noodles-dry: 120, very thin, broken
    tapioca-flour: 20
    garlic: 8, crushed
    black-vinegar: 24
    coriander: 10
  steps:
    - Fry the shallot in the oil over medium heat for 5 minutes, until golden, then the mushrooms for 4 minutes.
    - Add the bamboo shoots, soy sauce and most of the water, boil and cook the noodles in it for 5 minutes.
    - Stir in the tapioca flour mixed with the remaining water until the soup turns thick and glassy.
    - Top each bowl with the garlic, vinegar and coriander.
- title: Night market oyster mushroom omelette
  description: Crisp at the edges and stretchy in the middle, with greens and a sweet red sauce.
  cuisine: taiwanese
  meal: lunch
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    ketchup: 30
    miso: 14
    sugar: 8
    water: 200
    tapioca-flour: 70
    oyster-mushrooms: 200, torn
    rapeseed-oil: 24
    egg: 200
    pak-choi: 140, sliced
  steps:
    - Simmer the ketchup, miso and sugar with a quarter of the water for 1 minute. Whisk the tapioca flour with the rest.
    - For each omelette, brown a share of the mushrooms in oil over medium-high heat for 3 minutes and pour some batter around them.
    - When it turns clear, break eggs over it, spread the yolks and pile on pak choi. Flip and cook for 2 minutes, until the egg is set.
    - Turn out and cover with the sauce.
- title: Tainan danzai noodles
  description: Noodles in a little clear broth with a spoonful of shallot-rich braised mince.
  cuisine: taiwanese
  meal: lunch
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    shallot: 90, thinly sliced
    rapeseed-oil: 20
    soya-mince-dry: 50
    kecap-manis: 16
    five-spice: 1
    water: 400
    vegetable-stock: 250
    wheat-noodles-dry: 130
    beansprouts: 130
    garlic: 5, crushed
    coriander: 8
  steps:
    - Fry the shallot in the oil over medium heat for 8 minutes. Add the soya mince, kecap manis, five-spice and half the water and simmer for 12 minutes, until thick.
    - Heat the stock with the remaining water.
    - Meanwhile boil the noodles for 4 minutes, with the beansprouts for the last minute, and mound in bowls.
    - Pour the broth around and top with the mince, a dab of garlic and the coriander.
- title: Taiwanese fool's noodles with greens
  description: Taipei's simplest noodles, tossed in the bowl with black vinegar and spring onion.
  cuisine: taiwanese
  meal: lunch
  servings: 1
  minutes: 10
  cover: noodles
  ingredients:
    black-vinegar: 14
    soy-sauce: 8
    sesame-oil: 10
    chilli-flakes: 0.5
    spring-onion: 20, finely sliced
    wheat-noodles-dry: 90, thin
    water-spinach: 130, cut into lengths
  steps:
    - Put the vinegar, soy sauce, sesame oil, chilli flakes and spring onion in the bottom of a bowl.
    - Boil the noodles for 3 minutes, dropping in the water spinach for the last minute.
    - Lift both into the bowl, still wet, and toss quickly until the sauce disappears.
- title: Three-cup tofu with basil
  description: Tofu reduced in sesame oil, rice wine and soy with curled ginger and whole garlic.
  cuisine: taiwanese
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    white-rice-dry: 120
    ginger: 30, thinly sliced
    sesame-oil: 26
    firm-tofu: 380, cut into triangles
    garlic: 24, whole cloves
    red-chilli: 8, halved
    rice-wine: 70
    soy-sauce: 24
    sugar: 12
    thai-basil: 25
  steps:
    - Boil the white rice for 11 minutes and drain.
    - Meanwhile fry the ginger in the sesame oil over medium heat for 3 minutes, until its edges curl. Add the tofu and garlic and brown for 8 minutes.
    - Add the chilli, rice wine, soy sauce and sugar and boil for 5 minutes, until only a sticky coating is left.
    - Throw in the basil, cover for 20 seconds and serve with the rice.
- title: Mushroom lu rou fan (braised rice bowl)
  description: Diced mushrooms and lentils stewed with fried shallots into a dark gravy for rice.
  cuisine: taiwanese
  meal: dinner
  servings: 4
  minutes: 55
  cover: bowl
  ingredients:
    shallot: 180, thinly sliced
    rapeseed-oil: 42
    chestnut-mushrooms: 550, diced
    brown-sugar: 16
    five-spice: 3
    dark-soy-sauce: 42
    rice-wine: 50
    lentils-dry: 140, rinsed
    water: 650
    sushi-rice-dry: 260
    pak-choi: 360, halved
  steps:
    - Fry the shallot in the oil over medium heat for 9 minutes, until deep gold. Add the mushrooms and cook on high for 7 minutes.
    - Stir in the sugar, five-spice, soy sauce and rice wine, then the lentils and water. Cover and simmer for 32 minutes, until soft and sticky.
    - Meanwhile boil the sushi rice for 12 minutes and the pak choi for 2 minutes. Drain and ladle the braise on top.
- title: Taiwanese red-braised noodle soup
  description: The island's famous spiced tomato and chilli bean broth, with soya chunks and daikon.
  cuisine: taiwanese
  meal: dinner
  servings: 4
  minutes: 65
  cover: noodle_soup
  ingredients:
    soya-chunks-dry: 140
    rapeseed-oil: 36
    onion: 160, sliced
    ginger: 25, sliced
    doubanjiang: 26
    tomato: 320, chopped
    star-anise: 3
    soy-sauce: 24
    daikon: 320, cut into chunks
    water: 1900
    wheat-noodles-dry: 280, thick
    mustard-greens: 240, chopped
  steps:
    - Soak the soya chunks for 10 minutes, squeeze and brown in the oil over medium-high heat with the onion and ginger for 7 minutes.
    - Stir in the doubanjiang and tomato and cook for 3 minutes.
    - Add the star anise, soy sauce, daikon and water and simmer, half covered, for 40 minutes.
    - Meanwhile boil the noodles for 5 minutes, with the greens for the last 2 minutes. Drain into bowls and ladle on the soup.
- title: Sesame oil and ginger mushroom soup
  description: A warming winter broth of slow-fried ginger and rice wine, with thin noodles.
  cuisine: taiwanese
  meal: dinner
  servings: 2
  minutes: 30
  cover: noodle_soup
  ingredients:
    ginger: 45, sliced with its skin
    sesame-oil: 26
    oyster-mushrooms: 300, torn
    rice-wine: 110
    water: 750
    savoy-cabbage: 180, torn
    tofu-puffs: 70
    goji-berries: 12
    salt: 1.8
    wheat-noodles-dry: 120, thin
  steps:
    - Fry the ginger in the sesame oil over low heat for 7 minutes, until shrivelled. Add the mushrooms and brown on medium for 4 minutes.
    - Pour in the rice wine off the heat, then boil for 2 minutes. Add the water, cabbage and tofu puffs and simmer for 10 minutes. Meanwhile boil the noodles for 3 minutes and drain into bowls.
    - Stir in the goji berries and salt and ladle the soup over the noodles.
- title: Taiwanese railway bento
  description: A peppery fried-then-braised tempeh chop on rice with garlic cabbage and a soy egg.
  cuisine: taiwanese
  meal: dinner
  servings: 2
  minutes: 35
  cover: bowl
  ingredients:
    sushi-rice-dry: 110
    tempeh: 180, cut into thin chops
    tapioca-flour: 16
    five-spice: 1.5
    white-pepper: 1
    rapeseed-oil: 20
    soy-sauce: 22
    sugar: 8
    water: 170
    egg-boiled: 100
    white-cabbage: 260, torn
    garlic: 8, sliced
  steps:
    - Boil the rice for 12 minutes and drain. Dampen the tempeh and coat in the tapioca flour, five-spice and white pepper.
    - Fry in two thirds of the oil over medium-high heat for 3 minutes a side. Add the soy sauce, sugar, water and peeled eggs and simmer for 10 minutes, turning.
    - Stir-fry the garlic and cabbage in the remaining oil on high for 4 minutes.
    - Pack everything on the rice and moisten with the braising sauce.
- title: Lu wei (spiced soy-braised platter)
  description: Tofu, vegetables and noodles cooked in turn in one aromatic master stock.
  cuisine: taiwanese
  meal: dinner
  servings: 3
  minutes: 45
  cover: bowl
  ingredients:
    water: 1100
    soy-sauce: 36
    brown-sugar: 18
    star-anise: 2
    cinnamon: 2, in a stick
    fennel-seeds: 2
    extra-firm-tofu: 400, in thick slabs
    daikon: 240, thickly sliced
    shiitake-mushrooms: 160
    broccoli: 260, in florets
    wheat-noodles-dry: 190
    chilli-oil: 16
  steps:
    - Bring the water, soy sauce, sugar, star anise, cinnamon and fennel seeds to the boil.
    - Simmer the tofu, daikon and shiitake in it for 28 minutes, until stained brown, and lift out.
    - Cook the noodles and broccoli in the same pot for 4 minutes and lift on to a platter.
    - Slice the braised pieces over them and dress with the chilli oil and a ladle of the liquid.
- title: Hakka stir-fry with seitan and celery
  description: Chewy strips of seitan and pressed tofu fried hard with celery and spring onion.
  cuisine: taiwanese
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    white-rice-dry: 120
    seitan: 140, cut into strips
    extra-firm-tofu: 180, cut into strips
    rapeseed-oil: 22
    celery: 200, cut into thin lengths
    spring-onion: 70, cut into lengths
    red-chilli: 12, sliced
    soy-sauce: 14
    rice-wine: 22
    white-pepper: 1
  steps:
    - Boil the white rice for 11 minutes and drain.
    - Meanwhile fry the tofu and seitan in the oil over medium-high heat for 9 minutes, until dry, brown and chewy.
    - Add the soy sauce and rice wine and let them sizzle away. Toss in the celery, spring onion, chilli and white pepper for 2 minutes and serve with the rice.
- title: Cang ying tou (chive and black bean stir-fry)
  description: Finely chopped chives, soya mince and salty black beans, made for spooning over rice.
  cuisine: taiwanese
  meal: dinner
  servings: 2
  minutes: 20
  cover: stir_fry
  ingredients:
    jasmine-rice-dry: 130
    soya-mince-dry: 80
    rapeseed-oil: 24
    fermented-black-beans: 22, rinsed
    red-chilli: 16, finely sliced
    garlic: 12, minced
    sugar: 5
    chives: 180, preferably flowering garlic chives, chopped
  steps:
    - Boil the rice for 10 minutes and drain. Meanwhile soak the soya mince for 8 minutes and press dry.
    - Fry the mince in the oil over high heat for 5 minutes, until browned, then add the black beans, chilli, garlic and sugar for 1 minute.
    - Add the chives and toss for just 40 seconds, so that they stay crunchy. Spoon over the rice.
- title: Night market black pepper noodles
  description: Hotplate noodles in a buttery, very peppery onion sauce with a fried egg.
  cuisine: taiwanese
  meal: dinner
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    egg-noodles-dry: 150, thick
    butter: 26
    onion: 140, finely diced
    black-pepper: 3.5, cracked
    frozen-mixed-vegetables: 200
    ketchup: 28
    dark-soy-sauce: 12
    water: 120
    egg: 100
  steps:
    - Boil the noodles for 4 minutes and drain.
    - Soften the onion in two thirds of the butter over medium heat for 6 minutes and add the black pepper for 30 seconds.
    - Add the mixed vegetables, ketchup, soy sauce and water, simmer for 3 minutes, then toss in the noodles on high until sizzling.
    - Fry the eggs in the remaining butter for 3 minutes and slide on top.
- title: Taiwanese popcorn mushrooms
  description: Crunchy five-spice nuggets with glassy fried basil leaves.
  cuisine: taiwanese
  meal: snack
  servings: 4
  minutes: 25
  cover: nibbles
  ingredients:
    oyster-mushrooms: 360, torn into nuggets
    tamari: 20
    garlic: 10, grated
    five-spice: 2
    tapioca-flour: 75
    sunflower-oil: 42, absorbed in frying, plus extra for shallow-frying
    thai-basil: 15, thoroughly dried
    white-pepper: 1
  steps:
    - Squeeze the mushrooms with the tamari, garlic and five-spice and leave for 8 minutes, until wet. Coat in the tapioca flour.
    - Shallow-fry in the oil at 180°C (350°F) for 6 minutes, turning, until hard and golden.
    - Drop in the basil for 10 seconds, standing back as it spits. Drain together and dust with the white pepper.
- title: Brown sugar bubble tea
  description: Warm, chewy pearls in dark syrup streaking a glass of cold milky tea.
  cuisine: taiwanese
  meal: snack
  servings: 2
  minutes: 45
  cover: smoothie
  ingredients:
    tapioca-pearls: 60, large
    brown-sugar: 36
    water: 40
    black-tea: 240, strong, chilled
    oat-milk: 280, chilled
  steps:
    - Boil the pearls for 20 minutes, cover and leave off the heat for 15 minutes, until chewy right through. Drain.
    - Simmer them with the sugar and water for 4 minutes, until syrupy.
    - Spoon into glasses, tilting to streak the sides, and pour in the tea and oat milk.
- title: Douhua with ginger syrup and peanuts
  description: Thin scoops of silken tofu in hot ginger syrup with soft-boiled peanuts.
  cuisine: taiwanese
  meal: snack
  servings: 4
  minutes: 60
  cover: pudding
  ingredients:
    peanuts: 60, raw, skinned
    water: 700
    ginger: 35, smashed
    brown-sugar: 60
    silken-tofu: 520
  steps:
    - Simmer the peanuts in the water, covered, for 45 minutes, until tender.
    - Add the ginger and sugar and boil uncovered for 10 minutes, then remove the ginger.
    - Shave the tofu into bowls with a wide spoon and ladle the hot syrup and peanuts over it.
