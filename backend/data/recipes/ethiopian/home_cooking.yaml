- title: Chechebsa
  description: Torn pan bread tossed in warm berbere oil.
  cuisine: ethiopian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    wholemeal-flour: 100
    teff-flour: 50
    water: 210
    salt: 1
    sunflower-oil: 26
    berbere: 5
    agave-syrup: 18
  steps:
    - Whisk the wholemeal flour, teff flour, water and salt and spread in a wide pan with a little of the oil. Cook over medium heat for 4 minutes a side.
    - Tear the bread into small pieces.
    - Warm the berbere in the remaining oil, toss the pieces until red all over and drizzle with the syrup.
- title: Kinche
  description: Fluffy cracked wheat with cardamom-scented onion oil.
  cuisine: ethiopian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: porridge
  ingredients:
    bulgur-dry: 140
    water: 380
    salt: 1.5
    olive-oil: 20
    red-onion: 60, minced
    cardamom: 0.5, ground
    nigella-seeds: 1
  steps:
    - Simmer the bulgur with the water and salt, covered, for 14 minutes, until soft.
    - Meanwhile stew the onion, cardamom and nigella in the oil over low heat for 8 minutes.
    - Stir the scented oil through the wheat.
- title: Genfo
  description: A mound of stiff teff porridge with a well of berbere butter and a moat of yogurt.
  cuisine: ethiopian
  meal: breakfast
  servings: 2
  minutes: 20
  cover: porridge
  ingredients:
    teff-flour: 130
    water: 420
    salt: 1
    ghee: 22
    berbere: 4
    plain-yogurt: 160
  steps:
    - Toast the teff flour for 3 minutes. Boil the water with the salt and beat in the flour, working it over low heat for 9 minutes, until smooth and stiff.
    - Mound in bowls and press a hollow in the top.
    - Melt the ghee with the berbere, fill the hollows and spoon the yogurt round.
- title: Enqulal firfir
  description: Ethiopian scrambled eggs with jalapeño, tomato and a crusty roll.
  cuisine: ethiopian
  meal: breakfast
  servings: 2
  minutes: 12
  cover: skillet
  ingredients:
    ghee: 12
    red-onion: 70, minced
    jalapeno: 20, diced
    tomato: 110, diced
    berbere: 2
    egg: 220, beaten
    baguette: 100
  steps:
    - Fry the onion and jalapeño in the ghee over medium-high heat for 3 minutes, then the tomato and berbere for 2 minutes.
    - Add the eggs and stir briskly for 2 minutes, into small, firm curds. Serve with the baguette.
- title: Addis ful with berbere
  description: Crushed fava beans with fried onion, green chilli and avocado.
  cuisine: ethiopian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: dip
  ingredients:
    sunflower-oil: 14
    red-onion: 90, minced
    berbere: 4
    fava-beans-cooked: 400
    water: 120
    salt: 1.5
    tomato: 90, diced
    jalapeno: 15, sliced
    avocado: 90, diced
  steps:
    - Soften most of the onion in the oil for 4 minutes and stir in the berbere.
    - Add the beans, water and salt and mash as they bubble for 6 minutes.
    - Top with little piles of tomato, jalapeño, avocado and the raw onion.
- title: Azifa
  description: Cold green lentil salad with mustard, lime and jalapeño.
  cuisine: ethiopian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    mustard-powder: 3
    lime-juice: 35
    olive-oil: 22
    salt: 2
    lentils-cooked: 480
    red-onion: 70, minced
    jalapeno: 25, minced
    tomato: 130, diced
  steps:
    - Whisk the mustard powder, lime juice, oil and salt and leave for 5 minutes to gain heat.
    - Crush about a third of the lentils with a fork, then mix them all with the dressing, onion, jalapeño and tomato.
- title: Buticha with pitta
  description: A lemony gram flour spread, forked up to look like scrambled egg.
  cuisine: ethiopian
  meal: lunch
  servings: 2
  minutes: 30
  cover: dip
  ingredients:
    gram-flour: 110
    water: 330
    salt: 1.5
    olive-oil: 18
    lemon-juice: 28
    red-onion: 50, minced
    jalapeno: 20, minced
    wholemeal-pitta: 120
  steps:
    - Whisk the gram flour, water and salt and stir over medium heat for 8 minutes, until very stiff. Spread on a plate to cool for 15 minutes.
    - Fluff with a fork, working in the oil, lemon juice, onion and jalapeño.
    - Scoop up with warm pitta.
- title: Timatim fitfit
  description: Torn teff pancake soaked in a juicy tomato and chilli salad.
  cuisine: ethiopian
  meal: lunch
  servings: 2
  minutes: 25
  cover: salad
  ingredients:
    teff-flour: 140
    water: 240
    baking-powder: 3
    tomato: 400, diced
    red-onion: 60, minced
    jalapeno: 22, minced
    olive-oil: 24
    lemon-juice: 35
    salt: 2
  steps:
    - Whisk the teff flour, water and baking powder. Cook thin pancakes in a covered non-stick pan over medium heat for 2 minutes, on one side only, and cool.
    - Mix the tomato, onion, jalapeño, oil, lemon juice and salt and let the juices run.
    - Tear in the pancakes and turn until soaked.
- title: Yemisir sambusa
  description: Crisp baked triangles of peppery lentils and green chilli.
  cuisine: ethiopian
  meal: lunch
  servings: 3
  minutes: 45
  cover: dumplings
  ingredients:
    sunflower-oil: 38
    onion: 170, minced
    jalapeno: 35, minced
    lentils-cooked: 420
    cardamom: 1, ground
    black-pepper: 1.5
    salt: 2
    filo-pastry: 170
  steps:
    - Soften the onion and jalapeño in a third of the oil, add the lentils, cardamom, pepper and salt and cook until dry.
    - Cut the filo into long strips, brush with the remaining oil and fold round spoonfuls of filling, corner to corner.
    - Bake at 200°C (400°F) for 18 minutes, until brown and shattering.
- title: Key sir and potato salad
  description: Pink Ethiopian beetroot and potato salad with white beans and lime.
  cuisine: ethiopian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    red-onion: 60, minced
    lime-juice: 35
    salt: 2
    beetroot-cooked: 250, diced
    potato-boiled: 300, diced
    haricot-beans-cooked: 180
    jalapeno: 20, minced
    sunflower-oil: 20
  steps:
    - Soak the onion in the lime juice and salt for 8 minutes.
    - Fold with the beetroot, potato, beans, jalapeño and oil until everything is stained pink.
- title: Suf fitfit
  description: Teff pancake steeped in a cool, savoury toasted sunflower seed milk.
  cuisine: ethiopian
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    teff-flour: 120
    water: 520
    sunflower-seeds: 75
    lemon-juice: 25
    salt: 2.5
    tomato: 140, diced
    spring-onion: 35, sliced
    jalapeno: 20, minced
  steps:
    - Make a thin batter from the teff flour and two-fifths of the water. Cook as covered pancakes in a non-stick pan, 3 minutes each, and cool.
    - Toast the sunflower seeds lightly and blend with the remaining water, lemon juice and salt until milky.
    - Add the tomato, spring onion and jalapeño, tear in the pancakes and leave for 5 minutes.
- title: Shorba misir
  description: A Lenten lentil and vegetable soup with broken pasta.
  cuisine: ethiopian
  meal: lunch
  servings: 3
  minutes: 45
  cover: stew
  ingredients:
    sunflower-oil: 22
    leek: 150, sliced
    carrot: 160, diced
    ginger: 10, minced
    lentils-dry: 180
    potato: 200, diced
    rosemary: 2
    water: 1300
    salt: 4
    spaghetti-dry: 60, broken
  steps:
    - Sweat the leek, carrot and ginger in the oil for 6 minutes.
    - Add the lentils, potato, rosemary and water and simmer for 24 minutes.
    - Add the salt and spaghetti and cook for 10 minutes, until the pasta is soft.
- title: Fosolia with millet
  description: Green beans and carrots slowly caramelised with onion and ginger.
  cuisine: ethiopian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    millet-dry: 120
    green-beans: 320, halved
    sunflower-oil: 24
    onion: 140, sliced
    carrot: 180, in batons
    tomato-puree: 20
    ginger: 10, minced
    salt: 2
  steps:
    - Boil the millet for 16 minutes. Meanwhile scorch the beans in a dry pan for 4 minutes, until they lose their squeak.
    - Add the oil, onion and carrot and fry over medium heat for 10 minutes.
    - Stir in the tomato purée, ginger and salt, cover for 10 minutes and serve on the drained millet.
- title: Ayib be gomen with kita
  description: Fresh cheese folded with spiced greens, on a quick griddle bread.
  cuisine: ethiopian
  meal: lunch
  servings: 2
  minutes: 25
  cover: flatbread
  ingredients:
    wholemeal-flour: 130
    water: 85
    kale: 220
    ghee: 16
    cardamom: 0.5, ground
    cayenne: 0.5
    cottage-cheese: 260, drained
  steps:
    - Knead the flour and water, press into one thin round per serving and cook in a dry pan over medium heat for 3 minutes a side.
    - Boil the kale for 5 minutes, squeeze and chop finely.
    - Melt the ghee with the cardamom and cayenne, mix with the kale and cottage cheese and pile on the bread.
- title: Misir wat with quick injera
  description: Red lentils in a deep, hot berbere and onion sauce on spongy teff pancakes.
  cuisine: ethiopian
  meal: dinner
  servings: 4
  minutes: 55
  cover: stew
  ingredients:
    red-onion: 350, minced
    sunflower-oil: 45
    berbere: 18
    garlic: 18, minced
    red-lentils-dry: 270
    water: 1250
    salt: 3
    teff-flour: 240
    baking-powder: 5
    cider-vinegar: 25
  steps:
    - Cook the onion in a dry pot for 8 minutes, add the oil, berbere and garlic and fry on low for 10 minutes.
    - Add the lentils, salt and two-thirds of the water and simmer for 25 minutes, until thick.
    - Whisk the teff flour, baking powder, vinegar and remaining water. Pour thin rounds into a hot non-stick pan, cover once holes form and cook for 2 minutes without turning.
    - Spoon the lentils on to the pancakes.
- title: Shiro wat
  description: A smooth, bubbling gram flour stew with berbere, over soft teff.
  cuisine: ethiopian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    teff-dry: 180
    water: 1300
    gram-flour: 140
    sunflower-oil: 36
    onion: 170, puréed
    tomato: 140, puréed
    garlic: 14, crushed
    berbere: 11
    salt: 3
  steps:
    - Simmer the teff in just under half the water, covered, for 18 minutes. Toast the gram flour in a dry pan for 4 minutes and tip out.
    - Meanwhile fry the onion in the oil for 6 minutes, then the tomato, garlic and berbere for 3 minutes.
    - Add the remaining water and salt, whisk in the flour and let it plop on low for 12 minutes. Serve over the teff.
- title: Kik alicha
  description: Mild yellow split peas with turmeric, ginger and garlic.
  cuisine: ethiopian
  meal: dinner
  servings: 4
  minutes: 65
  cover: curry_rice
  ingredients:
    onion: 260, minced
    rapeseed-oil: 38
    ginger: 22, minced
    garlic: 20, minced
    turmeric: 3
    split-peas-dry: 320, yellow
    water: 1200
    salt: 5
    jalapeno: 30, slit
    millet-dry: 220
  steps:
    - Soften the onion in the oil for 8 minutes without browning, then add the ginger, garlic and turmeric.
    - Add the split peas and water and simmer for 50 minutes, until creamy, putting in the salt and jalapeño for the last 5 minutes.
    - Meanwhile boil the millet for 16 minutes, drain and serve under the peas.
- title: Atakilt wat
  description: Cabbage, carrots and potatoes braised golden, with chickpeas.
  cuisine: ethiopian
  meal: dinner
  servings: 3
  minutes: 40
  cover: stew
  ingredients:
    olive-oil: 42
    onion: 160, sliced
    carrot: 260, in batons
    ginger: 15, minced
    turmeric: 3
    potato: 520, in wedges
    white-cabbage: 480, in squares
    water: 100
    salt: 3.5
    chickpeas-cooked: 300
  steps:
    - Fry the onion and carrot in the oil over medium heat for 6 minutes and add the ginger and turmeric.
    - Add the potato, cabbage, water and salt, cover and cook on medium-low for 22 minutes.
    - Fold in the chickpeas and leave uncovered for 5 minutes, until only oil remains in the pan.
- title: Gomen with black-eyed beans
  description: Garlicky Ethiopian greens and beans on a bed of teff.
  cuisine: ethiopian
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    teff-dry: 110
    water: 450
    sunflower-oil: 22
    red-onion: 120, chopped
    garlic: 16, minced
    spring-greens: 380, finely chopped
    cardamom: 0.5, ground
    salt: 2.5
    black-eyed-beans-cooked: 240
    jalapeno: 20, sliced
  steps:
    - Cook the teff in three-quarters of the water, covered, for 18 minutes.
    - Meanwhile fry the onion and garlic in the oil for 5 minutes, add the spring greens, cardamom, salt and remaining water and cover for 14 minutes.
    - Add the beans and jalapeño, cook until dry and serve on the teff.
- title: Shimbra asa wat
  description: Little fish-shaped chickpea crackers simmered in a fiery Lenten sauce.
  cuisine: ethiopian
  meal: dinner
  servings: 3
  minutes: 55
  cover: curry_rice
  ingredients:
    gram-flour: 190
    sunflower-oil: 42
    water: 650
    salt: 2.5
    red-onion: 320, minced
    berbere: 14
    tomato-puree: 30
    brown-rice-dry: 140
  steps:
    - Knead the gram flour with a third of the oil, half the salt and just enough of the water to bind. Cut into small fish shapes and bake at 190°C (375°F) for 16 minutes.
    - Cook the onion in the remaining oil for 15 minutes, add the berbere, tomato purée and remaining water and salt and simmer for 10 minutes.
    - Meanwhile boil the rice for 25 minutes. Give the shapes 12 minutes in the sauce, until tender.
- title: Ingudai tibs
  description: Sizzling mushrooms with rosemary, peppers and berbere over cracked wheat.
  cuisine: ethiopian
  meal: dinner
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    bulgur-dry: 140
    sunflower-oil: 28
    portobello-mushrooms: 480, in strips
    red-onion: 140, in wedges
    green-pepper: 120, sliced
    rosemary: 3
    berbere: 7
    tomato: 130, in wedges
    salt: 2
  steps:
    - Boil the bulgur for 11 minutes and drain.
    - Sear the mushrooms in the oil over very high heat for 6 minutes, then add the onion, green pepper and rosemary for 4 minutes.
    - Toss with the berbere, tomato and salt for 2 minutes and serve, still spitting, on the bulgur.
- title: Duba wat
  description: Squash and fava beans in a sweet, smoky berbere stew.
  cuisine: ethiopian
  meal: dinner
  servings: 3
  minutes: 45
  cover: curry_rice
  ingredients:
    pearl-barley-dry: 160
    sunflower-oil: 32
    red-onion: 240, minced
    berbere: 12
    butternut-squash: 620, in chunks
    water: 330
    salt: 3
    fava-beans-cooked: 280
  steps:
    - Boil the barley for 35 minutes. Meanwhile cook the onion in the oil over medium-low heat for 12 minutes, then the berbere for 2 minutes.
    - Add the squash, water and salt, cover and simmer for 18 minutes.
    - Add the beans for 5 minutes, shaking the pan so the squash stays whole, and serve on the drained barley.
- title: Dinich wat with eggs
  description: Potatoes and whole eggs in the dark, buttery sauce of a feast-day stew.
  cuisine: ethiopian
  meal: dinner
  servings: 3
  minutes: 65
  cover: stew
  ingredients:
    red-onion: 480, minced
    ghee: 42
    berbere: 14
    ginger: 15, minced
    potato: 700, in chunks
    water: 450
    salt: 2
    egg-boiled: 300, peeled and scored
  steps:
    - Sweat the onion in a dry, covered pot for 18 minutes, stirring often. Add the ghee, berbere and ginger and fry for 10 minutes.
    - Add the potato, water and salt and simmer for 22 minutes.
    - Bury the eggs in the sauce for 8 minutes, until stained red.
- title: Soya minchet abish
  description: Finely minced soya stewed with fenugreek and berbere, over rice.
  cuisine: ethiopian
  meal: dinner
  servings: 3
  minutes: 30
  cover: curry_rice
  ingredients:
    rapeseed-oil: 32
    red-onion: 260, minced
    berbere: 12
    fenugreek-seeds: 2, ground
    garlic: 14, minced
    soya-mince-dry: 150
    water: 600
    salt: 3
    white-rice-dry: 180
  steps:
    - Brown the onion in the oil over medium-high heat for 9 minutes and add the berbere, fenugreek and garlic.
    - Stir in the soya mince until red, add the water and salt and simmer for 15 minutes.
    - Meanwhile boil the rice for 11 minutes, drain and serve it underneath.
- title: Tofu awaze tibs
  description: Seared tofu in a berbere and red wine paste, with fried potatoes.
  cuisine: ethiopian
  meal: dinner
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    berbere: 8
    red-wine: 50
    salt: 2
    sunflower-oil: 26
    extra-firm-tofu: 340, cubed
    potato-boiled: 380, cubed
    onion: 130, sliced
    jalapeno: 28, in strips
    rosemary: 2
  steps:
    - Stir the berbere, wine and salt into a paste.
    - Fry the tofu and potato in the oil over high heat for 10 minutes, until crusty, then the onion, jalapeño and rosemary for 4 minutes.
    - Add the paste and toss for 2 minutes, until it has cooked on to everything.
- title: Defin misir alicha
  description: Whole lentils stewed mildly with ginger and basil, with rice.
  cuisine: ethiopian
  meal: dinner
  servings: 2
  minutes: 22
  cover: curry_rice
  ingredients:
    white-rice-dry: 110
    olive-oil: 20
    onion: 130, minced
    ginger: 14, minced
    turmeric: 1.5
    lentils-cooked: 420
    water: 200
    salt: 2.5
    basil: 8, torn
  steps:
    - Boil the rice for 11 minutes. Meanwhile soften the onion and ginger in the oil for 7 minutes, then add the turmeric.
    - Add the lentils, water and salt and simmer for 9 minutes, until saucy.
    - Stir in the basil and spoon beside the rice.
- title: Ethiopian pasta with berbere sugo
  description: Addis café spaghetti in a spicy tomato and lentil sauce.
  cuisine: ethiopian
  meal: dinner
  servings: 3
  minutes: 30
  cover: noodles
  ingredients:
    olive-oil: 28
    red-onion: 170, minced
    carrot: 110, grated
    berbere: 9
    tomatoes-canned: 400
    lentils-cooked: 240
    salt: 1.5
    spaghetti-dry: 260
  steps:
    - Fry the onion and carrot in the oil for 8 minutes and the berbere for 1 minute.
    - Add the tomatoes, lentils and salt and reduce over medium heat for 15 minutes.
    - Meanwhile boil the spaghetti for 10 minutes and toss it through the sauce until dyed red.
- title: Beyaynetu with fermented injera
  description: A fasting-day platter of sour teff bread, red lentils, greens and beetroot.
  cuisine: ethiopian
  meal: dinner
  servings: 4
  minutes: 1440
  cover: bowl
  ingredients:
    teff-flour: 320
    dried-yeast: 1
    water: 1200
    sunflower-oil: 52
    onion: 360, minced
    garlic: 22, minced
    salt: 4.5
    red-lentils-dry: 170
    berbere: 11
    kale: 300, chopped
    beetroot: 320, diced
  steps:
    - Whisk the teff flour, yeast and just under half the water and leave, covered, for 23 hours, until sour and bubbling.
    - Cook the onion, garlic and salt in the oil for 12 minutes and divide among three pans.
    - Add the lentils, berbere and most of the remaining water to one, the kale to another and the beetroot to the last, each with a splash. Cover and simmer for 22 minutes.
    - Spiral the batter into a hot non-stick pan, cover when pitted and cook for 2 minutes. Arrange mounds of each stew on top.
- title: Bamya alicha with chickpeas
  description: Okra stewed with tomato and cardamom, served on millet.
  cuisine: ethiopian
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    millet-dry: 110
    olive-oil: 22
    red-onion: 150, minced
    tomato: 260, chopped
    cardamom: 1, ground
    okra: 300, small
    chickpeas-cooked: 200
    jalapeno: 18, chopped
    salt: 2.5
  steps:
    - Boil the millet for 16 minutes. Meanwhile brown the onion lightly in the oil and cook the tomato and cardamom with it for 4 minutes.
    - Add the okra, chickpeas and salt and simmer, half covered, for 14 minutes.
    - Stir in the jalapeño and serve over the drained millet.
- title: Ethiopian bean firfir
  description: Spicy white bean and tomato sauce soaked up with torn teff pancakes.
  cuisine: ethiopian
  meal: dinner
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    teff-flour: 130
    sparkling-water: 230
    lemon-juice: 15
    sunflower-oil: 24
    onion: 160, minced
    berbere: 8
    passata: 280
    cannellini-beans-cooked: 260
    salt: 1.5
  steps:
    - Whisk the teff flour, sparkling water and lemon juice and cook thin pancakes, covered, in a non-stick pan for 2 minutes each.
    - Fry the onion in the oil for 8 minutes, add the berbere, passata, beans and salt and simmer for 8 minutes.
    - Tear in the pancakes and fold just until they have absorbed the sauce.
- title: Dabo kolo
  description: Crunchy little berbere dough nuggets for nibbling with coffee.
  cuisine: ethiopian
  meal: snack
  servings: 6
  minutes: 40
  cover: nibbles
  ingredients:
    plain-flour: 200
    sugar: 20
    berbere: 6
    salt: 2
    sunflower-oil: 32
    water: 95
  steps:
    - Knead the flour, sugar, berbere, salt, oil and water into a stiff dough.
    - Roll into pencil-thin ropes and snip into pea-sized pieces.
    - Bake at 180°C (350°F) for 20 minutes, shaking twice, until hard and lightly browned.
- title: Spris (layered fruit juice)
  description: Stripes of thick avocado, mango and papaya purée, eaten with a spoon.
  cuisine: ethiopian
  meal: snack
  servings: 2
  minutes: 10
  cover: smoothie
  ingredients:
    mango: 200
    papaya: 200
    avocado: 130
    water: 100
    sugar: 10
    lime-juice: 18
  steps:
    - Purée the mango, then the papaya, then the avocado with the water and sugar, keeping each separate.
    - Spoon into tall glasses in layers, green first, and squeeze the lime juice on top.
- title: Telba
  description: A nutty, cooling drink of toasted flaxseed.
  cuisine: ethiopian
  meal: snack
  servings: 2
  minutes: 20
  cover: smoothie
  ingredients:
    ground-flaxseed: 40
    water: 500, cold
    agave-syrup: 25
  steps:
    - Stir the flaxseed in a dry pan over low heat for 3 minutes, until it smells toasted.
    - Blend with the water and syrup and chill for 15 minutes, until slightly thickened.
- title: Kolo
  description: Roasted barley, peanuts and sunflower seeds with a dusting of spice.
  cuisine: ethiopian
  meal: snack
  servings: 6
  minutes: 45
  cover: nibbles
  ingredients:
    pearl-barley-dry: 160
    peanuts: 60
    sunflower-seeds: 30
    sunflower-oil: 6
    berbere: 3
    salt: 1.5
  steps:
    - Boil the barley for 15 minutes, drain and dry on a cloth.
    - Roast in a wide pan over medium heat for 18 minutes, until it crackles, adding the peanuts and sunflower seeds for the last 6 minutes.
    - Toss with the oil, berbere and salt and cool.
