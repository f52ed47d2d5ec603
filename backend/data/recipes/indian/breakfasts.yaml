- title: Kanda poha
  description: Fluffy yellow flattened rice with soft onion, crunchy peanuts and lemon.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    flattened-rice: 130
    groundnut-oil: 15
    peanuts: 30
    mustard-seeds: 3
    onion: 130, finely chopped
    green-chilli: 6, sliced
    turmeric: 1
    salt: 2
    lemon-juice: 15
    coriander: 10, chopped
  steps:
    - Rinse the flattened rice in a sieve until every flake is wet, then leave it to drain and swell.
    - Fry the peanuts in the oil over medium heat for 2 minutes, add the mustard seeds and, once they pop, the onion and chilli. Soften for 5 minutes without browning.
    - Fold in the turmeric, salt and rice, cover and steam over low heat for 3 minutes.
    - Fork through the lemon juice and coriander.
- title: Rava upma
  description: Soft savoury semolina with ginger, peas and a crackle of mustard seeds.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: rice
  ingredients:
    semolina: 130
    sunflower-oil: 18
    mustard-seeds: 3
    urad-dal-dry: 8
    curry-leaves: 2
    onion: 80, finely chopped
    ginger: 8, grated
    peas: 80
    water: 400
    salt: 2
  steps:
    - Toast the semolina in a dry pan over medium heat for 4 minutes, until it smells nutty, and tip it out.
    - Heat the oil and fry the mustard seeds, urad dal and curry leaves until the dal is golden, then soften the onion and ginger for 3 minutes.
    - Add the peas, water and salt and bring to the boil. Rain in the semolina, stirring hard against lumps.
    - Cover and leave on the lowest heat for 3 minutes, then loosen with a fork.
- title: Semiya upma
  description: Fine rice vermicelli tossed with carrot, beans and golden cashews.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: noodles
  ingredients:
    rice-noodles-dry: 120, fine, broken short
    sunflower-oil: 14
    cashews: 20
    mustard-seeds: 2
    green-chilli: 5, slit
    onion: 70, sliced
    carrot: 80, finely diced
    green-beans: 80, finely sliced
    salt: 2
    lime-juice: 10
  steps:
    - Steep the noodles in a just-boiled kettleful for 3 minutes, then drain and rinse cold.
    - Fry the cashews and mustard seeds in the oil over medium heat until the nuts colour.
    - Add the chilli, onion, carrot, beans and salt, cover and cook for 7 minutes, until just tender.
    - Toss the noodles through for 2 minutes and finish with the lime juice.
- title: Besan chilla
  description: Quick gram flour pancakes flecked with onion, tomato and spinach.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    gram-flour: 140
    water: 190
    turmeric: 1
    cumin-seeds: 2
    salt: 2
    red-onion: 60, finely chopped
    tomato: 80, finely chopped
    spinach: 50, shredded
    green-chilli: 5, minced
    rapeseed-oil: 12
  steps:
    - Whisk the gram flour, water, turmeric, cumin and salt to a batter like double cream.
    - Stir in the onion, tomato, spinach and chilli.
    - Film a frying pan with oil over medium heat and spread a ladleful thinly. Cook for 2 minutes, until the top is dry, then flip and brown the other side; repeat with the rest.
- title: Moong dal chilla with paneer
  description: Thin golden lentil pancakes rolled round peppery crumbled paneer.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 145
  cover: wrap
  ingredients:
    mung-dal-dry: 120
    water: 130
    ginger: 8
    green-chilli: 5
    salt: 2
    paneer: 90, crumbled
    red-onion: 40, minced
    coriander: 10, chopped
    black-pepper: 1
    sunflower-oil: 10
  steps:
    - Soak the mung dal for 2 hours, drain, and blend smooth with the water, ginger, chilli and salt.
    - Mix the paneer with the onion, coriander and pepper.
    - Spiral a ladleful of batter across a medium-hot frying pan, trickle oil round the rim and cook for 2 minutes a side, until lightly crisp.
    - Spoon filling down the middle of each pancake and roll up while hot.
- title: Pesarattu with ginger chutney
  description: Andhra green mung crepes with a hot, sweet and sour ginger relish.
  cuisine: indian
  meal: breakfast
  servings: 4
  minutes: 400
  cover: wrap
  ingredients:
    mung-beans-dry: 280
    white-rice-dry: 40
    water: 340
    green-chilli: 10
    cumin-seeds: 4
    salt: 4
    ginger: 40, sliced
    sunflower-oil: 28
    tamarind-paste: 25
    palm-sugar: 25
    onion: 120, finely chopped
  steps:
    - Soak the mung beans and rice for 6 hours. Drain and blend with the chilli, cumin, salt and all but a splash of the water.
    - Fry the ginger in a little of the oil for 3 minutes, then grind it with the tamarind, sugar and remaining water.
    - Spread the batter thinly on a medium-hot griddle, press in some onion and drizzle with oil. Cook each crepe for 3 minutes, until the edges lift, and 30 seconds on the other side.
    - Fold and eat with the chutney.
- title: Masala dosa
  description: Crisp fermented rice and lentil crepes wrapped round mustard-seed potatoes.
  cuisine: indian
  meal: breakfast
  servings: 4
  minutes: 1080
  cover: wrap
  ingredients:
    white-rice-dry: 210
    urad-dal-dry: 70
    fenugreek-seeds: 2
    water: 340
    salt: 5
    potato: 500, peeled and cubed
    sunflower-oil: 40
    mustard-seeds: 4
    curry-leaves: 3
    onion: 150, sliced
    turmeric: 2
  steps:
    - Soak the rice, urad dal and fenugreek for 5 hours, drain and blend very smooth with the water and half the salt. Cover and leave somewhere warm for 12 hours, until bubbly.
    - Boil the potato for 12 minutes and drain. Pop the mustard seeds in a third of the oil, soften the curry leaves and onion for 6 minutes, then crush in the potato, turmeric and remaining salt.
    - Pour a ladleful of batter on a medium-hot griddle and spiral it outwards until very thin. Sprinkle with oil and cook for 3 minutes, until deep gold underneath.
    - Roll each dosa round some potato, wiping the griddle with a damp cloth before the next.
- title: Rava dosa
  description: Lacy, brittle semolina crepes that need no fermenting.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 45
  cover: wrap
  ingredients:
    semolina: 65
    rice-flour: 65
    plain-flour: 25
    water: 480
    cumin-seeds: 3
    black-pepper: 1, cracked
    salt: 2
    onion: 60, minced
    green-chilli: 5, minced
    sunflower-oil: 20
  steps:
    - Whisk the semolina, rice flour, plain flour, water, cumin, pepper and salt into a batter as thin as milk. Add the onion and chilli and rest for 20 minutes.
    - Stir well, then splash a ladleful into a very hot non-stick pan from a height, leaving the holes unfilled.
    - Drizzle with oil, lower the heat to medium and cook for 4 minutes, until brown and crisp. Fold without flipping, and repeat.
- title: Millet dosa with peanut chutney
  description: Earthy instant millet crepes with a creamy roasted peanut and garlic chutney.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: wrap
  ingredients:
    millet-flour: 100
    rice-flour: 35
    water: 460
    cumin-seeds: 2
    salt: 2
    roasted-peanuts: 45
    garlic: 3
    dried-chillies: 1
    tamarind-paste: 6
    groundnut-oil: 12
  steps:
    - Whisk the millet flour, rice flour, cumin and half the salt with four-fifths of the water and stand for 10 minutes.
    - Blend the peanuts, garlic, chillies and tamarind with the remaining water and salt until creamy.
    - Pour the runny batter into a hot pan brushed with the oil, working from the rim inwards. Give each dosa 3 minutes over medium heat, until it releases by itself, and serve with the chutney.
- title: Neer dosa with sweet coconut
  description: Soft, white Mangalorean rice crepes with coconut and palm sugar.
  cuisine: indian
  meal: breakfast
  servings: 4
  minutes: 275
  cover: pancakes
  ingredients:
    white-rice-dry: 250
    water: 600
    salt: 3
    fresh-coconut: 130, grated
    palm-sugar: 50, grated
    cardamom: 1, ground
    coconut-oil: 10
  steps:
    - Soak the rice for 4 hours, drain and blend with a little of the water until no grit remains. Thin with the rest and add the salt.
    - Rub the coconut, sugar and cardamom together until moist.
    - Wipe a medium-hot pan with the oil, swirl in a thin film of batter, cover and cook for 1 minute, until set but uncoloured.
    - Fold each crepe into a triangle and heap the sweet coconut beside it.
- title: Adai (mixed lentil pancakes)
  description: Thick, nubbly Tamil pancakes of three dals, red chilli and curry leaves.
  cuisine: indian
  meal: breakfast
  servings: 4
  minutes: 210
  cover: pancakes
  ingredients:
    white-rice-dry: 130
    chana-dal-dry: 90
    toor-dal-dry: 90
    urad-dal-dry: 40
    dried-chillies: 3
    water: 320
    salt: 4
    shallot: 120, finely chopped
    curry-leaves: 4, torn
    coconut-oil: 28
  steps:
    - Soak the rice, chana dal, toor dal, urad dal and chillies together for 3 hours.
    - Drain and pulse with the water and salt to a coarse, sandy batter, then add the shallot and curry leaves.
    - Spread thickly on a medium-hot griddle, poke a hole in the centre and spoon oil into it and round the edge. Cook for 3 minutes a side, until russet and crunchy.
- title: Idli with coconut chutney
  description: Light steamed rice cakes with a cool green-chilli and coconut chutney.
  cuisine: indian
  meal: breakfast
  servings: 4
  minutes: 1060
  cover: dumplings
  ingredients:
    white-rice-dry: 240
    urad-dal-dry: 80
    water: 420
    salt: 4
    sunflower-oil: 12
    fresh-coconut: 110, grated
    green-chilli: 8
    ginger: 6
    mustard-seeds: 3
  steps:
    - Soak the rice and urad dal separately for 5 hours and drain. Using three-quarters of the water, blend the dal until fluffy and the rice until slightly grainy.
    - Mix them with most of the salt and ferment in a warm place for 12 hours, until almost doubled.
    - Grease idli moulds or small cups with half the oil, fill and steam for 12 minutes, until springy.
    - Blend the coconut, chilli and ginger with the remaining water and salt. Pop the mustard seeds in the rest of the oil, pour over the chutney and serve with the idli.
- title: Rava idli
  description: Bangalore's quick semolina and yogurt cakes, each topped with carrot and cashew.
  cuisine: indian
  meal: breakfast
  servings: 3
  minutes: 40
  cover: dumplings
  ingredients:
    ghee: 20
    cashews: 25, split
    mustard-seeds: 3
    semolina: 180
    plain-yogurt: 200
    water: 160
    coriander: 10, chopped
    salt: 2
    carrot: 60, grated
    bicarbonate-of-soda: 2
  steps:
    - Brown the cashews in most of the ghee and lift them out. Pop the mustard seeds in the same pan, then stir the semolina in it over low heat for 4 minutes.
    - Cool a little, mix with the yogurt, water, coriander and salt and rest for 15 minutes.
    - Grease idli moulds with the remaining ghee and put cashews and carrot in each.
    - Beat the bicarbonate of soda into the batter, fill the moulds at once and steam for 12 minutes, until a skewer comes out clean.
- title: Quick onion and tomato uttapam
  description: Thick, tangy semolina pancakes with vegetables caramelised into the top.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: pancakes
  ingredients:
    semolina: 140
    soya-yogurt: 130
    water: 130
    salt: 1.5
    baking-powder: 2
    red-onion: 80, finely chopped
    tomato: 100, finely chopped
    green-chilli: 5, sliced
    coriander: 8, chopped
    sunflower-oil: 14
  steps:
    - Stir the semolina, yogurt, water and salt together, let it thicken for 12 minutes and add the baking powder.
    - Ladle saucer-sized rounds into a pan with a little of the oil over medium heat and press the onion, tomato, chilli and coriander into the wet tops.
    - Cover for 3 minutes, drizzle with more oil, then turn and cook for 2 minutes, until the onion catches.
- title: Ven pongal
  description: Buttery Tamil rice and mung dal porridge with whole pepper and cashews.
  cuisine: indian
  meal: breakfast
  servings: 3
  minutes: 40
  cover: porridge
  ingredients:
    mung-dal-dry: 100
    white-rice-dry: 130
    water: 1000
    salt: 3
    ghee: 30
    cashews: 25
    cumin-seeds: 4
    black-pepper: 3, barely cracked
    ginger: 12, minced
    curry-leaves: 2
  steps:
    - Dry-roast the mung dal in a saucepan for 3 minutes, until fragrant.
    - Add the rice, water and salt and simmer, partly covered, for 30 minutes, until soft enough to mash with the spoon.
    - Heat the ghee and fry the cashews, cumin, pepper, ginger and curry leaves for 2 minutes, until the nuts are golden, then beat everything into the pongal.
- title: Puttu with banana
  description: Kerala's crumbly steamed rice and coconut, eaten mashed with ripe banana.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    rice-flour: 130, coarse
    salt: 1
    water: 95
    fresh-coconut: 55, grated
    banana: 200
  steps:
    - Toast the rice flour over low heat for 4 minutes without colouring. Add the salt and rub in the water a sprinkle at a time, until it holds when squeezed but crumbles at a touch.
    - Rest for 10 minutes, then layer loosely with the coconut in a puttu mould or a small sieve.
    - Steam, covered, for 8 minutes, until set, and turn out beside the banana.
- title: Akki roti with dill
  description: Hand-patted Karnataka rice flatbreads full of dill, carrot and onion.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: flatbread
  ingredients:
    rice-flour: 150
    dill: 25, chopped
    carrot: 70, grated
    onion: 70, minced
    green-chilli: 5, minced
    cumin-seeds: 2
    salt: 2
    water: 150, hot
    sunflower-oil: 16
  steps:
    - Squeeze the rice flour, dill, carrot, onion, chilli, cumin and salt together, then work in the hot water to make a soft dough.
    - Pat lemon-sized pieces very thin on baking paper smeared with a little of the oil.
    - Invert on to a medium-hot pan, peel off the paper and cook with more oil for 2 to 3 minutes a side, until freckled.
- title: Thalipeeth
  description: Maharashtrian multigrain flatbreads with sesame and onion, crisp at the edges.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: flatbread
  ingredients:
    millet-flour: 55
    gram-flour: 55
    wholemeal-flour: 45
    onion: 90, minced
    sesame-seeds: 15
    ground-coriander: 3
    kashmiri-chilli: 2
    salt: 2
    water: 95
    groundnut-oil: 15
  steps:
    - Toast the millet flour, gram flour and wholemeal flour over low heat for 3 minutes.
    - Mix with the onion, sesame, coriander, chilli, salt and water into a soft, tacky dough.
    - Press balls of it into thin rounds on a damp cloth and poke a few holes in each.
    - Turn on to a medium-hot griddle, drip the oil into the holes and cook, covered, for 3 minutes, then uncovered for 2 minutes on the other side.
- title: Sabudana khichdi
  description: Chewy tapioca pearls with potato, crushed peanuts and green chilli.
  cuisine: indian
  meal: breakfast
  servings: 3
  minutes: 320
  cover: rice
  ingredients:
    tapioca-pearls: 170
    water: 160
    roasted-peanuts: 70, crushed
    salt: 3
    groundnut-oil: 20
    cumin-seeds: 3
    green-chilli: 8, chopped
    potato: 180, finely diced
    lemon-juice: 15
  steps:
    - Rinse the tapioca until it runs clear and soak in the water for 5 hours, until a pearl squashes easily. Toss with the peanuts and salt.
    - Sizzle the cumin and chilli in the oil, add the potato and fry over medium heat for 8 minutes, until tender.
    - Turn the pearls through for 4 minutes, stopping as soon as they are translucent, and add the lemon juice.
- title: Dudhi thepla
  description: Supple Gujarati flatbreads kept soft with grated bottle gourd, with yogurt to dip.
  cuisine: indian
  meal: breakfast
  servings: 3
  minutes: 30
  cover: flatbread
  ingredients:
    wholemeal-flour: 180
    gram-flour: 35
    bottle-gourd: 170, peeled and grated
    sesame-seeds: 12
    turmeric: 2
    kashmiri-chilli: 2
    salt: 3
    sunflower-oil: 22
    soya-yogurt: 270
  steps:
    - Knead the wholemeal flour, gram flour, gourd, sesame, turmeric, chilli and salt with a third of the oil and just enough of the yogurt to bind firmly.
    - Roll golf-ball pieces thin straight away, before the gourd weeps.
    - Cook on a hot griddle for about 1 minute a side, smearing with oil, until brown spots appear. Stack under a cloth and eat with the remaining yogurt.
- title: Aloo paratha
  description: Punjabi griddle breads stuffed with spiced potato and eaten with cold yogurt.
  cuisine: indian
  meal: breakfast
  servings: 4
  minutes: 55
  cover: flatbread
  ingredients:
    wholemeal-flour: 250
    water: 165
    potato: 420, peeled and quartered
    green-chilli: 8, minced
    coriander: 15, chopped
    garam-masala: 3
    salt: 4
    ghee: 32
    plain-yogurt: 300
  steps:
    - Knead the flour and water for 5 minutes and leave covered while you boil the potato for 18 minutes.
    - Drain, steam dry and mash the potato with the chilli, coriander, garam masala and salt, then cool.
    - Wrap an egg-sized ball of dough round a slightly larger ball of filling, pinch shut and roll gently to the size of a side plate.
    - Cook each on a medium-hot griddle for 2 minutes a side, brushing with ghee until blistered. Serve with the yogurt.
- title: Sattu paratha
  description: Bihari flatbreads with a sharp filling of roasted gram flour, garlic and mustard oil.
  cuisine: indian
  meal: breakfast
  servings: 4
  minutes: 45
  cover: flatbread
  ingredients:
    wholemeal-flour: 240
    water: 190
    gram-flour: 140
    red-onion: 80, minced
    garlic: 10, minced
    nigella-seeds: 2
    lemon-juice: 25
    salt: 4
    mustard-oil: 35
  steps:
    - Make a soft dough from the wholemeal flour and most of the water and rest it for 15 minutes.
    - Stir the gram flour in a dry pan over low heat for 10 minutes, until biscuit-coloured. Rub in the onion, garlic, nigella, lemon juice, salt, a third of the oil and the remaining water.
    - Hollow balls of dough into cups, pack with the crumbly filling, seal and roll out 4 mm thick.
    - Griddle over medium heat with the rest of the oil for 2 minutes a side, until puffed in places.
- title: Tofu bhurji with chapati
  description: Crumbled tofu scrambled with ginger, tomato and garam masala.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    rapeseed-oil: 10
    cumin-seeds: 2
    onion: 90, finely chopped
    ginger: 8, grated
    tomato: 140, chopped
    turmeric: 1
    garam-masala: 2
    firm-tofu: 300, crumbled
    black-salt: 1.5
    chapati: 90
  steps:
    - Crackle the cumin in the oil over medium-high heat, then fry the onion and ginger for 3 minutes.
    - Add the tomato, turmeric and garam masala and cook for 3 minutes, until pulpy.
    - Stir in the tofu for 4 minutes, keeping it moist, and add the black salt off the heat. Scoop up with warm chapati.
- title: Akuri (Parsi scrambled eggs)
  description: Barely set eggs with fried onion, green chilli and coriander on toast.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    unsalted-butter: 15
    onion: 80, finely chopped
    green-chilli: 6, minced
    tomato: 80, deseeded and diced
    ground-cumin: 1
    egg: 220
    salt: 0.5
    coriander: 12, chopped
    wholemeal-bread: 120
  steps:
    - Fry the onion in the butter over medium heat for 5 minutes, until golden, and add the chilli, tomato and cumin for 2 minutes more.
    - Beat the eggs with the salt, pour in and stir over low heat for 2 minutes, stopping while the curds are still creamy.
    - Toast the bread until golden, pile on the eggs and cover with coriander.
- title: Railway masala omelette
  description: A thin, well-browned chilli and onion omelette folded round sliced bread.
  cuisine: indian
  meal: breakfast
  servings: 1
  minutes: 10
  cover: sandwich
  ingredients:
    egg: 110
    red-onion: 35, minced
    green-chilli: 3, minced
    coriander: 5, chopped
    turmeric: 0.3
    black-pepper: 0.3
    sunflower-oil: 7
    white-bread: 70, sliced
    ketchup: 12
  steps:
    - Whisk the eggs with the onion, chilli, coriander, turmeric and pepper until frothy.
    - Pour into the oil in a wide, medium-hot pan. Lay the bread in the wet egg, turning once to coat.
    - After 2 minutes flip the whole thing, tuck in the overhanging omelette and fold into a sandwich. Brown for 1 minute a side and eat with the ketchup.
- title: Masala oats
  description: Savoury porridge with vegetables, cumin and tomato.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    rapeseed-oil: 10
    cumin-seeds: 2
    onion: 60, chopped
    tomato: 100, chopped
    frozen-mixed-vegetables: 160
    garam-masala: 2
    rolled-oats: 110
    water: 500
    salt: 2
    pumpkin-seeds: 20
  steps:
    - Fry the cumin and onion in the oil over medium heat for 3 minutes, then add the tomato, mixed vegetables and garam masala for 2 minutes more.
    - Tip in the oats, water and salt and bubble for 6 minutes, until thick and the vegetables are tender.
    - Ladle into bowls and top with the pumpkin seeds.
- title: Namkeen dalia
  description: Soft cracked wheat and mung dal simmered with carrot and peas.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    sunflower-oil: 10
    cumin-seeds: 2
    ginger: 6, grated
    bulgur-dry: 100
    mung-dal-dry: 50, rinsed
    carrot: 90, diced
    water: 620
    salt: 2
    peas: 80
  steps:
    - Warm the oil over medium heat and stir the cumin, ginger and bulgur in it for 2 minutes, until toasty.
    - Add the mung dal, carrot, water and salt, cover and simmer for 20 minutes, until the dal crushes easily.
    - Stir in the peas for a final 3 minutes; it should be loose enough to eat with a spoon.
- title: Millet kanji with cardamom
  description: A smooth South Indian millet flour porridge sweetened with palm sugar.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 12
  cover: porridge
  ingredients:
    millet-flour: 70
    water: 250
    soya-milk: 400
    palm-sugar: 25
    cardamom: 1, ground
    flaked-almonds: 20
  steps:
    - Whisk the millet flour into the cold water in a saucepan, then stir over medium heat for 4 minutes, until thick and glossy.
    - Loosen gradually with the soya milk and simmer for 4 minutes, until there is no floury taste.
    - Melt in the sugar and cardamom off the heat and finish with the almonds.
- title: Kuzhi paniyaram
  description: Crisp-shelled semolina dumplings with shallot and curry leaves, cooked in a dimpled pan.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: bites
  ingredients:
    semolina: 110
    rice-flour: 30
    soya-yogurt: 120
    water: 120
    salt: 1.5
    coconut-oil: 18
    mustard-seeds: 2
    shallot: 70, minced
    curry-leaves: 2, chopped
    bicarbonate-of-soda: 1
  steps:
    - Mix the semolina, rice flour, yogurt, water and salt and set aside for 10 minutes.
    - Pop the mustard seeds in a third of the oil, soften the shallot and curry leaves for 3 minutes and add to the batter with the bicarbonate of soda.
    - Share the remaining oil among the hollows of a paniyaram pan over medium heat and fill them. Cover for 4 minutes, turn with a skewer and brown for 3 minutes more.
- title: Sprouted moong usal
  description: Home-sprouted mung beans simmered with mustard seeds and topped with coconut.
  cuisine: indian
  meal: breakfast
  servings: 3
  minutes: 1440
  cover: stew
  ingredients:
    mung-beans-dry: 210
    groundnut-oil: 14
    mustard-seeds: 3
    onion: 120, chopped
    garlic: 8, crushed
    garam-masala: 3
    turmeric: 1
    water: 300
    salt: 3
    fresh-coconut: 30, grated
    lime-juice: 15
  steps:
    - Soak the mung beans for 8 hours, drain and keep under a damp cloth for about 15 hours, until white tips show. Rinse well.
    - Let the mustard seeds splutter in the oil, then fry the onion and garlic over medium heat for 5 minutes.
    - Add the garam masala, turmeric, sprouts, water and salt and simmer, covered, for 15 minutes, until tender but whole.
    - Top with the coconut and lime juice.
- title: Banarasi chura matar
  description: A Varanasi winter breakfast of flattened rice with plenty of peas and black pepper.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 18
  cover: rice
  ingredients:
    flattened-rice: 110
    sunflower-oil: 16
    cumin-seeds: 2
    ginger: 12, minced
    peas: 260
    water: 60
    salt: 2
    garam-masala: 2
    black-pepper: 1
    raisins: 20
    lime-juice: 12
  steps:
    - Dampen the flattened rice under the tap and let it soften in the sieve.
    - Fry the cumin and ginger in the oil for 1 minute, add the peas, water and salt and cover for 4 minutes over medium heat.
    - Stir in the garam masala, pepper, raisins and rice, and heat gently for 3 minutes, until the liquid is absorbed. Sprinkle with the lime juice.
- title: Bread upma
  description: Yesterday's bread, toasted in cubes and tossed in a tangy tomato masala.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 18
  cover: skillet
  ingredients:
    wholemeal-bread: 190, cubed
    sunflower-oil: 16
    mustard-seeds: 2
    curry-leaves: 2
    onion: 90, chopped
    green-pepper: 70, diced
    tomato: 180, chopped
    kashmiri-chilli: 2
    turmeric: 1
  steps:
    - Toss the bread in a dry frying pan over medium heat for 4 minutes, until crisp outside, and set aside.
    - Add the oil, mustard seeds and curry leaves, then the onion and green pepper, and fry for 4 minutes.
    - Cook the tomato, chilli and turmeric with them for 4 minutes, until saucy, and fold in the bread just long enough to coat it.
- title: Besan toast
  description: Eggless savoury French toast in a spiced gram flour batter.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    gram-flour: 80
    water: 130
    ground-cumin: 2
    kashmiri-chilli: 1
    black-salt: 1
    spring-onion: 30, finely sliced
    coriander: 8, finely chopped
    wholemeal-bread: 140, sliced
    rapeseed-oil: 14
  steps:
    - Beat the gram flour, water, cumin, chilli and black salt in a shallow dish and add the spring onion and coriander.
    - Dip the bread briefly, spooning the green bits on top.
    - Fry in the oil over medium-low heat for 3 minutes a side, pressing down, until golden with no wet batter left.
- title: Khaman dhokla
  description: Spongy steamed gram flour squares soaked in a sweet, sharp mustard-seed dressing.
  cuisine: indian
  meal: breakfast
  servings: 3
  minutes: 35
  cover: bars
  ingredients:
    gram-flour: 200
    water: 290
    lemon-juice: 35
    ginger: 8, grated
    salt: 1.5
    sunflower-oil: 22
    bicarbonate-of-soda: 3.5
    mustard-seeds: 4
    green-chilli: 10, slit
    sugar: 18
    coriander: 10, chopped
  steps:
    - Whisk the gram flour with three-quarters of the water, the lemon juice, ginger, salt and half the oil. Line a shallow tin and get a steamer boiling.
    - Stir in the bicarbonate of soda, pour the foaming batter into the tin and steam for 18 minutes, until it springs back.
    - Pop the mustard seeds and chilli in the remaining oil, cool briefly, then add the sugar and remaining water and boil up.
    - Cut into squares, spoon the dressing over and scatter with coriander.
- title: Ghugni muri
  description: Gingery Bengali chickpeas ladled over crisp puffed rice with raw onion.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    mustard-oil: 12
    red-onion: 100, finely chopped
    ginger: 12, grated
    tomato: 100, chopped
    ground-cumin: 3
    chickpeas-cooked: 280
    water: 180
    salt: 2
    tamarind-paste: 8
    puffed-rice: 40
  steps:
    - Brown most of the onion in the oil over medium-high heat for 4 minutes, then add the ginger, tomato and cumin for 3 minutes.
    - Simmer with the chickpeas, water and salt for 8 minutes, crushing a few to thicken, and stir in the tamarind.
    - Spoon over the puffed rice at the last moment and top with the remaining onion.
- title: Doi chira
  description: Softened flattened rice with yogurt, mango and banana, as eaten on hot Bengali mornings.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 10
  cover: porridge
  ingredients:
    flattened-rice: 80
    plain-yogurt: 350
    banana: 100
    mango: 150, diced
    palm-sugar: 16, grated
  steps:
    - Wash the flattened rice twice and let it sit, drained, for 5 minutes, until plump.
    - Mash the banana into the yogurt and fold in the rice.
    - Top with the mango and the sugar, which will melt into streaks.
- title: Millet upma with coconut
  description: Fluffy whole millet with green beans, crunchy fried dal and fresh coconut.
  cuisine: indian
  meal: breakfast
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    coconut-oil: 10
    mustard-seeds: 2
    chana-dal-dry: 15
    shallot: 60, sliced
    green-chilli: 5, slit
    millet-dry: 120
    green-beans: 120, chopped
    water: 320
    salt: 2
    fresh-coconut: 20, grated
  steps:
    - Fry the mustard seeds and chana dal in the oil over medium heat until the dal reddens, then add the shallot, chilli and millet for 2 minutes.
    - Add the beans, water and salt, cover tightly and cook on low for 18 minutes, until the grains have burst.
    - Stand for 5 minutes before fluffing with the coconut.
- title: Tomato bath
  description: Bangalore's breakfast rice, cooked red with tomatoes, mint and fennel.
  cuisine: indian
  meal: breakfast
  servings: 3
  minutes: 30
  cover: rice
  ingredients:
    sunflower-oil: 20
    fennel-seeds: 2
    cinnamon: 1
    onion: 100, sliced
    tomato: 350, chopped
    mint: 12, chopped
    kashmiri-chilli: 3
    white-rice-dry: 200, rinsed
    peas: 120
    water: 330
    salt: 3
  steps:
    - Fry the fennel, cinnamon and onion in the oil over medium-high heat for 3 minutes.
    - Add the tomato, mint and chilli and cook down for 6 minutes, until jammy.
    - Stir in the rice, peas, water and salt, cover and cook on low for 14 minutes, until dry. Rest briefly before turning over.
