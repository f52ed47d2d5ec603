- title: Gilgeori toast (Korean street sandwich)
  description: A cabbage omelette in buttery griddled bread with ketchup and a pinch of sugar.
  cuisine: korean
  meal: breakfast
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    egg: 150
    white-cabbage: 130, finely shredded
    carrot: 45, finely shredded
    spring-onion: 20, sliced
    unsalted-butter: 20
    white-bread: 140
    sugar: 5
    ketchup: 24
  steps:
    - Mix the eggs with the cabbage, carrot and spring onion.
    - Fry in half the butter over medium heat, nudged into bread-sized squares, for 3 minutes a side.
    - Toast the bread in the remaining butter for 1 minute a side. Fill with the omelettes, sprinkle on the sugar, add the ketchup and close.
- title: Hobakjuk (pumpkin porridge)
  description: Velvety golden squash porridge dotted with red beans.
  cuisine: korean
  meal: breakfast
  servings: 2
  minutes: 30
  cover: porridge
  ingredients:
    butternut-squash: 520, thinly sliced
    water: 520
    glutinous-rice-flour: 36
    adzuki-beans-cooked: 130
    brown-sugar: 12
    salt: 1
    pumpkin-seeds: 18
  steps:
    - Simmer the squash in three quarters of the water for 15 minutes and blend until smooth.
    - Whisk the rice flour with the remaining water, stir it in and cook on low for 5 minutes, until it plops.
    - Add the beans, sugar and salt, heat for 2 minutes and top with the pumpkin seeds.
- title: Yachaejuk (vegetable rice porridge)
  description: Cooked rice turned into a soft sesame-scented porridge with finely minced vegetables.
  cuisine: korean
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    carrot: 70, minced
    courgette: 110, minced
    onion: 50, minced
    sesame-oil: 14
    white-rice-cooked: 300
    water: 650
    peas: 90
    salt: 2
    nori: 2, crumbled
  steps:
    - Soften the carrot, courgette and onion in the sesame oil over medium heat for 3 minutes and stir in the rice.
    - Add the water and simmer for 15 minutes, stirring more often as it thickens, with the peas for the last 3 minutes.
    - Season with the salt at the very end and top with the nori.
- title: Jatjuk (pine nut porridge)
  description: An ivory porridge of just rice and pine nuts, smooth as cream.
  cuisine: korean
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    pine-nuts: 55
    water: 650
    rice-flour: 70
    salt: 1.2
    dates: 16, thinly sliced
  steps:
    - Blend most of the pine nuts with a third of the water until milky.
    - Whisk the rice flour into the remaining water and stir over medium heat for 6 minutes, until thick.
    - Pour in the nut milk gradually and cook on low for 4 minutes. Add the salt and garnish with the dates and remaining nuts.
- title: Gyeran bap (egg and sesame rice)
  description: Fried eggs chopped into hot rice with soy sauce, sesame oil and seaweed.
  cuisine: korean
  meal: breakfast
  servings: 1
  minutes: 6
  cover: bowl
  ingredients:
    white-rice-cooked: 160
    sesame-oil: 8
    egg: 100
    soy-sauce: 8
    nori: 2
  steps:
    - Heat the rice until piping hot.
    - Fry the eggs in the sesame oil over medium heat for 2 minutes, then add the soy sauce and let it bubble round the whites until they set.
    - Tip on to the rice, crush the nori over and chop it all together with a spoon.
- title: Kongnamul gukbap (beansprout soup with rice)
  description: Jeonju's restorative morning bowl of crunchy soya sprouts, rice and a little kimchi.
  cuisine: korean
  meal: breakfast
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    water: 750
    kombu: 10
    soya-beansprouts: 240
    garlic: 6, minced
    salt: 1.2
    white-rice-cooked: 300
    kimchi: 80, chopped
    green-chilli: 6, sliced
    sesame-seeds: 10
  steps:
    - Simmer the kombu in the water for 7 minutes and remove it.
    - Add the beansprouts, garlic and salt and boil uncovered for 5 minutes.
    - Add the rice and boil for 2 minutes more, then serve topped with the kimchi, chilli and sesame seeds.
- title: Dubu jeon (tofu breakfast patties)
  description: Small golden patties of mashed tofu, pepper and chives with a vinegar dip.
  cuisine: korean
  meal: breakfast
  servings: 2
  minutes: 20
  cover: fritters
  ingredients:
    firm-tofu: 320, squeezed dry
    red-pepper: 60, minced
    chives: 20, snipped
    gram-flour: 40
    rice-flour: 24
    rapeseed-oil: 16
    tamari: 16
    rice-vinegar: 12
  steps:
    - Knead the tofu with the red pepper, chives, gram flour, rice flour and half the tamari until it holds together.
    - Pat into thin, biscuit-sized rounds and fry in the oil over medium heat for 4 minutes a side, until golden.
    - Dip in the remaining tamari mixed with the vinegar.
- title: Hotteok (seed and cinnamon pancakes)
  description: Chewy yeasted pancakes with a molten brown sugar and seed filling.
  cuisine: korean
  meal: snack
  servings: 6
  minutes: 90
  cover: pancakes
  ingredients:
    plain-flour: 160
    glutinous-rice-flour: 45
    dried-yeast: 3
    salt: 2
    water: 150, lukewarm
    brown-sugar: 65
    cinnamon: 3
    sunflower-seeds: 36, chopped
    sunflower-oil: 28
  steps:
    - Beat the plain flour, rice flour, yeast, salt and water to a sticky dough and leave for 1 hour.
    - Mix the sugar, cinnamon and sunflower seeds. With oiled hands, flatten one piece of dough per serving, fill and pinch shut.
    - Fry seam down in the oil over medium heat for 1 minute, flip, press flat and cook for 2 minutes a side. Wait a little before biting, as the syrup is very hot.
- title: Gamja jeon (crisp potato pancakes)
  description: Gangwon pancakes of finely grated potato, crisp outside and almost chewy within.
  cuisine: korean
  meal: snack
  servings: 4
  minutes: 30
  cover: pancakes
  ingredients:
    potato: 600, peeled
    onion: 60
    salt: 2.5
    rapeseed-oil: 28
    green-chilli: 10, thinly sliced
  steps:
    - Grate the potato and onion to a pulp and press in a sieve over a bowl. After 10 minutes pour off the liquid, keeping the starch beneath.
    - Mix the starch with the pulp and salt.
    - Spread small rounds in the oil over medium heat, press in the chilli and fry for 4 minutes a side, until translucent and brown-edged.
- title: Yaksik (sweet rice with chestnuts)
  description: Dark, glossy squares of sticky rice with cinnamon, dates and sesame oil.
  cuisine: korean
  meal: snack
  servings: 8
  minutes: 100
  cover: bars
  ingredients:
    sticky-rice-dry: 260, rinsed
    water: 330
    chestnuts-cooked: 130, halved
    dates: 60, sliced
    brown-sugar: 65
    tamari: 18
    cinnamon: 2
    sesame-oil: 20
    pine-nuts: 22
  steps:
    - Cook the rice, water, chestnuts and dates, covered, on low heat for 16 minutes.
    - Fold in the sugar, tamari, cinnamon and sesame oil, cover again and leave on the lowest heat for 8 minutes, until absorbed.
    - Mix in the pine nuts, press into a lined tin and cool for 1 hour before cutting.
- title: Gim bugak (seaweed crisps)
  description: Nori backed with rice paper, which puffs into a snowy cracker in seconds.
  cuisine: korean
  meal: snack
  servings: 4
  minutes: 40
  cover: cookies
  ingredients:
    rice-paper: 60
    nori: 14
    sesame-seeds: 10
    salt: 0.8
    sunflower-oil: 26, absorbed in frying, plus extra to fill the pan 2 cm deep
  steps:
    - Wet each sheet of rice paper, smooth it on to a sheet of nori and sprinkle with the sesame seeds and salt.
    - Snip into squares and dry in the oven at 100°C (210°F) for 25 minutes, until stiff.
    - Heat the oil in a small pan to 190°C (375°F) and fry a few at a time for 5 seconds, until white and puffed. Drain on paper.
- title: Hobak jeon (courgette coins)
  description: Sweet rounds of courgette in a thin, tender coat of egg.
  cuisine: korean
  meal: snack
  servings: 3
  minutes: 20
  cover: fritters
  ingredients:
    courgette: 320, sliced into coins
    salt: 1.5
    plain-flour: 30
    egg: 100, beaten
    rapeseed-oil: 16
    red-chilli: 8, thinly sliced
  steps:
    - Sprinkle the courgette with the salt, wait 8 minutes and blot dry.
    - Dust with the flour, dip in the egg and lay in the oil over medium-low heat, pressing a ring of chilli on each.
    - Cook for 2 minutes a side, keeping them yellow rather than brown.
- title: Hwachae (watermelon punch)
  description: Scoops of melon and berries bobbing in a fizzy pink punch, eaten with a spoon.
  cuisine: korean
  meal: snack
  servings: 4
  minutes: 10
  cover: pudding
  ingredients:
    watermelon: 700, chilled
    honeydew-melon: 200, chilled
    blueberries: 100
    agave-syrup: 24
    sparkling-water: 250, chilled
  steps:
    - Scoop the honeydew and half the watermelon into balls and put in a large bowl with the blueberries.
    - Blend the remaining watermelon with the agave syrup and strain it over.
    - Add the sparkling water just before ladling into cups.
- title: Injeolmi (soya-dusted rice cakes)
  description: Soft, pounded pillows of sticky rice rolled in nutty roasted soya flour.
  cuisine: korean
  meal: snack
  servings: 5
  minutes: 30
  cover: bites
  ingredients:
    glutinous-rice-flour: 150
    sugar: 28
    salt: 1.2
    water: 160
    kinako: 40
  steps:
    - Mix the rice flour, sugar, salt and water in a heatproof bowl and steam for 18 minutes, until no longer chalky.
    - Pound with a wet pestle for 3 minutes, until very stretchy.
    - Turn on to the kinako, pat into a slab and cut into small pieces, rolling each to coat. Chew them well.
- title: Vegetable kimbap
  description: Sesame-scented seaweed rolls with stripes of spinach, carrot, pickled radish and tofu.
  cuisine: korean
  meal: lunch
  servings: 3
  minutes: 55
  cover: sushi
  ingredients:
    daikon: 100, cut into long strips
    rice-vinegar: 30
    sugar: 8
    sushi-rice-dry: 220, rinsed
    water: 290
    sesame-oil: 24
    salt: 2
    spinach: 200
    carrot: 140, shredded
    smoked-tofu: 200, cut into long strips
    nori: 12
  steps:
    - Steep the daikon in the vinegar and sugar. Cook the rice in the water, covered, on low for 12 minutes, rest for 10 minutes and season with the salt and a third of the sesame oil.
    - Blanch the spinach for 30 seconds and wring dry. Fry the carrot, then the tofu, in another third of the oil over medium heat for 3 minutes each.
    - Spread the rice thinly on the nori, lay the drained daikon, spinach, carrot and tofu across and roll tightly.
    - Polish the rolls with the remaining oil and slice.
- title: Kimchi fried rice
  description: Sour kimchi caramelised with rice and gochujang, with crumbled tofu and seaweed.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 15
  cover: rice
  ingredients:
    firm-tofu: 200, crumbled
    rapeseed-oil: 14
    kimchi: 170, chopped
    gochujang: 16
    white-rice-cooked: 380, cold
    sesame-oil: 8
    spring-onion: 30, sliced
    nori: 3, shredded
  steps:
    - Fry the tofu in the rapeseed oil over high heat for 4 minutes, add the kimchi and cook for 3 minutes, until its edges darken.
    - Work in the gochujang and rice and fry for 3 minutes, until red and piping hot.
    - Trickle the sesame oil round the edge, press flat and leave for 2 minutes to crust. Top with the spring onion and nori.
- title: Bibim guksu (spicy cold noodles)
  description: Thin chilled noodles in a sweet, sharp chilli sauce with lettuce, cucumber and egg.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 15
  cover: noodles
  ingredients:
    gochujang: 36
    rice-vinegar: 28
    apple: 60, grated
    sugar: 8
    sesame-oil: 12
    wheat-noodles-dry: 150, thin
    cucumber: 130, shredded
    round-lettuce: 60, sliced
    red-cabbage: 60, shredded
    egg-boiled: 100, halved
  steps:
    - Stir together the gochujang, vinegar, apple, sugar and sesame oil.
    - Boil the noodles for 3 minutes and scrub them under the cold tap until bouncy.
    - Mix by hand with the sauce, lettuce and cabbage, and crown with the cucumber and egg.
- title: Kongguksu (noodles in chilled soya broth)
  description: Noodles in a thick, ice-cold cream of soya beans, sesame and pine nuts.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 15
  cover: noodle_soup
  ingredients:
    soya-beans-cooked: 260, chilled
    sesame-seeds: 16, toasted
    pine-nuts: 12
    water: 520, ice-cold
    salt: 2
    wheat-noodles-dry: 130, thin
    cucumber: 110, cut into matchsticks
    cherry-tomatoes: 60, halved
  steps:
    - Blend the soya beans, sesame seeds, pine nuts, water and salt for 3 minutes, until as smooth as cream.
    - Boil the noodles for 3 minutes, rinse until cold and coil into bowls.
    - Pour the broth around them and top with the cucumber and tomatoes.
- title: Janchi guksu (banquet noodles)
  description: Wedding-day noodles in a clean radish and kelp broth with fine shreds of vegetables.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 35
  cover: noodle_soup
  ingredients:
    water: 1050
    daikon: 120, sliced
    dried-shiitake: 14
    kombu: 12
    courgette: 160, cut into matchsticks
    carrot: 90, cut into matchsticks
    sesame-oil: 16
    wheat-noodles-dry: 160, thin
    soy-sauce: 22
    gochugaru: 2
    spring-onion: 20, minced
  steps:
    - Simmer the water, daikon, shiitake and kombu for 20 minutes. Strain, and slice the shiitake.
    - Fry the courgette and carrot separately in half the sesame oil over medium heat for 2 minutes each, keeping their colour.
    - Mix the soy sauce, gochugaru, spring onion and remaining oil. Boil the noodles for 3 minutes and rinse.
    - Pour the boiling broth over the noodles, arrange the vegetables and mushrooms on top and season with the sauce.
- title: Makguksu (buckwheat noodle salad)
  description: A Chuncheon platter of buckwheat noodles and raw vegetables in pear and chilli dressing.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    asian-pear: 200
    gochugaru: 7
    garlic: 5
    cider-vinegar: 30
    mustard-powder: 2
    soy-sauce: 10
    sesame-oil: 14
    soba-noodles-dry: 140
    red-cabbage: 120, shredded
    romaine-lettuce: 100, shredded
    sunflower-seeds: 30, toasted
  steps:
    - Blend half the pear with the gochugaru, garlic, vinegar, mustard powder, soy sauce and sesame oil. Cut the other half into matchsticks.
    - Boil the soba for 5 minutes and rinse until very cold.
    - Ring the noodles with the cabbage, lettuce and pear, add the dressing and sunflower seeds and toss at the table.
- title: Pajeon (spring onion pancake)
  description: Whole spring onions laid side by side in a crisp batter, with a vinegar soy dip.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    plain-flour: 110
    rice-flour: 35
    water: 200, ice-cold
    spring-onion: 200, halved lengthways
    rapeseed-oil: 32
    red-chilli: 10, sliced
    soy-sauce: 20
    rice-vinegar: 15
    sesame-seeds: 5
  steps:
    - Stir the plain flour, rice flour and water to a thin batter without overmixing.
    - For each pancake, lay a raft of spring onions in some of the oil over medium-high heat, pour batter over and dot with chilli.
    - Fry for 4 minutes, flip, add a little more oil round the edge and press down for 3 minutes, until crisp.
    - Cut into squares and dip in the soy sauce mixed with the vinegar and sesame seeds.
- title: Kimchi jeon
  description: Tangy orange pancakes with frilly edges, the traditional answer to a rainy day.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 20
  cover: pancakes
  ingredients:
    kimchi: 240, chopped, with its juice
    onion: 70, thinly sliced
    plain-flour: 120
    cornflour: 20
    gochugaru: 3
    water: 130, cold
    rapeseed-oil: 30
    silken-tofu: 200, chilled and sliced
  steps:
    - Mix the kimchi, onion, flour, cornflour, gochugaru and water until no dry patches remain.
    - Spread thinly in the oil in a hot frying pan, in batches, and fry over medium-high heat for 3 minutes, until the top looks dry.
    - Turn and fry for 3 minutes more, swirling the pan. Tear up and eat with the cool tofu.
- title: Bindaetteok (mung bean pancakes)
  description: Thick, crunchy market pancakes of ground mung beans packed with beansprouts.
  cuisine: korean
  meal: lunch
  servings: 3
  minutes: 210
  cover: pancakes
  ingredients:
    mung-dal-dry: 220
    white-rice-dry: 35
    water: 180
    salt: 2
    beansprouts: 180, roughly chopped
    kimchi: 140, chopped
    spring-onion: 50, sliced
    rapeseed-oil: 42
    onion: 60, diced
    rice-vinegar: 30
  steps:
    - Soak the mung dal and rice for 3 hours. Drain and blend with the water and salt to a slightly gritty batter.
    - Fold in the beansprouts, kimchi and spring onion. Steep the onion in the vinegar.
    - Fry finger-thick rounds in the oil over medium heat for 5 minutes a side, until deep gold and cooked through.
    - Eat hot with a piece of vinegared onion on every bite.
- title: Tteokbokki
  description: Chewy rice cakes, cabbage and tofu puffs in a thick, sweet and fiery red sauce.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    korean-rice-cakes: 280
    water: 450
    kombu: 8
    gochujang: 36
    gochugaru: 4
    sugar: 14
    white-cabbage: 140, cut into squares
    tofu-puffs: 90, halved
    spring-onion: 50, cut into lengths
  steps:
    - Soak the rice cakes for 8 minutes while the water and kombu come to a simmer in a frying pan. Remove the kombu.
    - Stir in the gochujang, gochugaru and sugar, then add the rice cakes, cabbage and tofu puffs.
    - Boil over medium heat for 10 minutes, stirring often, until the cakes are soft and the sauce coats them. Add the spring onion for the last minute.
- title: Tteokguk (rice cake soup)
  description: New Year's soup of oval rice cakes in a cloudy mushroom broth with wisps of egg.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    korean-rice-cakes: 280, sliced
    oyster-mushrooms: 160, torn
    sesame-oil: 12
    garlic: 8, minced
    tamari: 16
    water: 850
    egg: 100, beaten
    spring-onion: 30, sliced
    nori: 2, crumbled
  steps:
    - Leave the rice cakes to soak. Fry the mushrooms in the sesame oil over medium heat for 5 minutes, then add the garlic and tamari.
    - Pour in the water and simmer for 10 minutes. Add the drained rice cakes and cook for 4 minutes, until they float.
    - Drizzle in the egg, let it set and serve with the spring onion and nori.
- title: Miyeokguk (seaweed soup) with rice
  description: The birthday soup of silky seaweed fried in sesame oil and simmered with tofu.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    wakame: 90, snipped
    shiitake-mushrooms: 100, sliced
    sesame-oil: 18
    garlic: 10, minced
    water: 850
    tamari: 14
    soft-tofu: 280, cubed
    sushi-rice-dry: 120
  steps:
    - Stir the wakame, shiitake and garlic in the sesame oil over medium heat for 4 minutes.
    - Add the water and tamari, cover and simmer for 20 minutes, until the broth looks milky, adding the tofu for the last 5 minutes.
    - Meanwhile boil the rice for 12 minutes. Drain and serve it to tip into the soup.
- title: Muguk (Korean radish soup)
  description: Sweet, translucent squares of radish in a peppery broth, with black bean rice.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    daikon: 400, cut into thin squares
    sesame-oil: 16
    gochugaru: 3
    garlic: 10, minced
    water: 800
    kombu: 12
    salt: 2.5
    leek: 70, sliced
    white-rice-dry: 100
    black-beans-cooked: 180
  steps:
    - Fry the daikon in the sesame oil over medium heat for 5 minutes, then stir in the gochugaru and garlic.
    - Add the water, kombu and salt and simmer for 15 minutes, until the radish is see-through. Swap the kombu for the leek and cook for 3 minutes more.
    - Meanwhile boil the rice for 11 minutes, adding the beans for the last 2 minutes, then drain and serve beside the soup.
- title: Gamjaguk (Korean potato soup)
  description: A plain, soothing soup of potato and tofu, enriched with ground toasted sesame.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    potato: 500, halved and thickly sliced
    onion: 100, sliced
    sesame-oil: 10
    water: 750
    garlic: 8, minced
    tamari: 22
    firm-tofu: 200, cubed
    sesame-seeds: 22, toasted and ground
    green-chilli: 8, sliced
  steps:
    - Turn the potato and onion in the sesame oil over medium heat for 3 minutes.
    - Add the water, garlic and tamari and simmer for 12 minutes, until the potato edges soften and round off.
    - Add the tofu, sesame seeds and chilli and bubble for 3 minutes more.
- title: Ssambap (lettuce wraps with tofu ssamjang)
  description: Warm rice and a nutty, savoury tofu relish bundled in leaves and eaten in one bite.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 20
  cover: rolls
  ingredients:
    sushi-rice-dry: 120
    onion: 60, minced
    garlic: 6, minced
    sesame-oil: 10
    firm-tofu: 240, mashed
    doenjang: 22
    gochujang: 16
    water: 60
    pumpkin-seeds: 20, chopped
    round-lettuce: 160, leaves separated
    cucumber: 120, cut into sticks
  steps:
    - Boil the rice for 12 minutes and drain.
    - Soften the onion and garlic in the sesame oil over medium heat for 3 minutes. Add the tofu, doenjang, gochujang and water and cook for 5 minutes, until thick, then stir in the pumpkin seeds.
    - Wrap a little rice, relish and cucumber in each lettuce leaf as you go.
- title: Jumeokbap (seaweed rice balls)
  description: Fist rice speckled with vegetables and rolled in crumbled seaweed, made for lunchboxes.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 15
  cover: bites
  ingredients:
    carrot: 80, minced
    broccoli: 100, minced
    sesame-oil: 14
    salt: 2
    white-rice-cooked: 400, short-grain, hot
    hemp-seeds: 25
    sesame-seeds: 14, toasted
    nori: 7, finely crumbled
  steps:
    - Fry the carrot and broccoli with the salt in half the sesame oil over medium heat for 3 minutes, until just tender.
    - Mix with the rice, hemp seeds, sesame seeds and remaining oil.
    - Squeeze firmly into golf-ball-sized rounds with damp hands and roll in the nori.
- title: Kongnamul bap (beansprout rice)
  description: Rice steamed under a thatch of nutty soya sprouts and mixed with chive sauce.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 30
  cover: rice
  ingredients:
    sushi-rice-dry: 140, rinsed
    water: 175
    soya-beansprouts: 300
    chives: 25, snipped
    tamari: 22
    gochugaru: 3
    sesame-oil: 12
    sesame-seeds: 8
  steps:
    - Put the rice and water in a heavy pan and heap the beansprouts on top.
    - Cover, bring to the boil and cook on low for 15 minutes, then rest for 8 minutes without lifting the lid.
    - Mix the chives, tamari, gochugaru, sesame oil and sesame seeds. Toss the rice and sprouts together and stir in the sauce to taste.
- title: Boribap (barley rice with seasoned greens)
  description: A country bowl of bouncy barley, doenjang-dressed chard and spicy radish salad.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    pearl-barley-dry: 100
    brown-rice-dry: 50
    chard: 240
    doenjang: 18
    sesame-oil: 14
    garlic: 5, crushed
    daikon: 180, shredded
    gochugaru: 3
    rice-vinegar: 14
    sugar: 4
    soya-beans-cooked: 100
  steps:
    - Boil the barley and rice together for 28 minutes, adding the soya beans at the end to warm, and drain.
    - Blanch the chard for 2 minutes, squeeze, chop and rub with the doenjang, garlic and half the sesame oil.
    - Scrunch the daikon with the gochugaru, vinegar and sugar until red and limp.
    - Put both on the grains, add the remaining oil and mix thoroughly.
- title: Dubu kimchi (warm tofu with fried kimchi)
  description: Plain poached tofu set around a mound of sweet, sizzling kimchi and mushrooms.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 15
  cover: stir_fry
  ingredients:
    firm-tofu: 400
    oyster-mushrooms: 120, torn
    onion: 80, sliced
    sesame-oil: 16
    kimchi: 240
    sugar: 6
    sesame-seeds: 6
    brown-rice-cooked: 220
  steps:
    - Poach the tofu in one piece for 5 minutes, drain and slice.
    - Fry the mushrooms and onion in the sesame oil over medium-high heat for 3 minutes. Add the kimchi and sugar and cook for 5 minutes, until soft and glossy.
    - Ring the kimchi with the tofu and sprinkle with the sesame seeds. Serve with the rice, reheated until piping hot.
- title: Mayak eggs on rice
  description: Jammy eggs soaked overnight in sweet soy with chillies, garlic and sesame.
  cuisine: korean
  meal: lunch
  servings: 3
  minutes: 390
  cover: bowl
  ingredients:
    egg: 300
    soy-sauce: 36
    water: 80
    honey: 28
    spring-onion: 40, minced
    green-chilli: 12, sliced
    garlic: 8, minced
    sesame-seeds: 12
    sushi-rice-dry: 190
    cucumber: 200, sliced
  steps:
    - Boil the eggs for 7 minutes, chill under the tap and peel carefully.
    - Mix the soy sauce, water, honey, spring onion, chilli, garlic and sesame seeds in a food bag, add the eggs and refrigerate for 6 hours.
    - Boil the rice for 12 minutes and drain. Split the eggs over it, spoon on the marinade and add the cucumber.
- title: Gochujang chickpea bowl
  description: Sticky, spicy chickpeas on quinoa with quick-pickled cucumber and sesame spinach.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 20
  cover: bowl
  ingredients:
    quinoa-dry: 90, rinsed
    cucumber: 160, thinly sliced
    rice-vinegar: 24
    spinach: 180
    sesame-oil: 16
    chickpeas-cooked: 300
    garlic: 8, grated
    gochujang: 36
    maple-syrup: 14
  steps:
    - Boil the quinoa for 13 minutes and drain. Toss the cucumber with half the vinegar.
    - Wilt the spinach in a little of the sesame oil over high heat for 1 minute and set aside.
    - Fry the chickpeas in the remaining oil over medium-high heat for 5 minutes. Add the garlic, gochujang, maple syrup and remaining vinegar and stir for 1 minute, until tacky.
    - Arrange on the quinoa with the spinach and cucumber.
- title: Korean barbecue tempeh wrap
  description: Caramelised tempeh strips rolled up with kimchi, carrot and crisp lettuce.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 15
  cover: wrap
  ingredients:
    tempeh: 200, cut into strips
    sesame-oil: 12
    apple-juice: 70
    soy-sauce: 8
    garlic: 6, grated
    brown-sugar: 6
    wholemeal-tortilla: 120
    kimchi: 60, squeezed
    carrot: 80, grated
    romaine-lettuce: 70
  steps:
    - Brown the tempeh in the sesame oil over medium heat for 3 minutes a side.
    - Add the apple juice, soy sauce, garlic and sugar and boil for 3 minutes, until it reduces to a dark coating.
    - Warm the tortillas, line with the lettuce and add the carrot, kimchi and tempeh. Fold in the ends and roll.
- title: Beoseot deopbap (mushroom rice bowl)
  description: Mixed mushrooms and peas in a light, peppery gravy poured over rice.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 20
  cover: curry_rice
  ingredients:
    white-rice-dry: 130
    leek: 80, sliced
    rapeseed-oil: 16
    chestnut-mushrooms: 240, sliced
    enoki-mushrooms: 120
    peas: 100
    tamari: 22
    water: 200
    cornflour: 8
    black-pepper: 1
  steps:
    - Boil the rice for 11 minutes. Meanwhile fry the leek in the oil over medium heat for 2 minutes to scent it.
    - Raise the heat, brown the chestnut mushrooms for 5 minutes and let the tamari scorch briefly at the side of the pan.
    - Add the enoki, peas and the water mixed with the cornflour. Simmer for 4 minutes, add the pepper and pour over the drained rice.
- title: Patjuk (adzuki soup with rice dumplings)
  description: A smooth, savoury red bean porridge with little chewy dumplings, eaten at midwinter.
  cuisine: korean
  meal: lunch
  servings: 2
  minutes: 25
  cover: soup
  ingredients:
    adzuki-beans-cooked: 400
    water: 650
    glutinous-rice-flour: 80
    salt: 2
    sugar: 6
    pine-nuts: 14
  steps:
    - Boil the water. Stir a splash of it into the rice flour to make a pliable dough and roll into marble-sized balls.
    - Blend the beans with the rest of the water until smooth and bring to a simmer with the salt and sugar.
    - Add the dumplings and cook on medium-low for 7 minutes, stirring along the bottom, until they swell and rise. Scatter with the pine nuts.
