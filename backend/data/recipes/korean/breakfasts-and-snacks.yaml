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
    - Toast the bread in the remaining butter. Fill with the omelettes, sprinkle on the sugar, add the ketchup and close.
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
    - Add the water and simmer for 15 minutes, stirring more often as it thickens, with the peas for the last 3.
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
    sunflower-oil: 26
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
