- title: Hummus bi tahini
  description: Chickpeas simmered until collapsing and whipped with tahini and iced water until silky.
  cuisine: levantine
  meal: snack
  servings: 6
  minutes: 30
  cover: dip
  ingredients:
    chickpeas-cooked: 460
    bicarbonate-of-soda: 1
    tahini: 90
    lemon-juice: 50
    garlic: 5
    salt: 3
    water: 80, iced
    olive-oil: 12
    cucumber: 360, cut into sticks
  steps:
    - Boil the chickpeas with the bicarbonate of soda for 18 minutes, until their skins disintegrate, and drain.
    - Blend with the tahini, lemon juice, garlic and salt, then trickle in the water and run the machine for 4 minutes, until pale.
    - Swirl into a dish, pool the oil in the grooves and serve with the cucumber.
- title: Moutabal, smoky aubergine and tahini dip
  description: Flame-blackened aubergine mashed by hand with tahini, with sweet pepper for dipping.
  cuisine: levantine
  meal: snack
  servings: 4
  minutes: 35
  cover: dip
  ingredients:
    aubergine: 650
    tahini: 55
    lemon-juice: 30
    garlic: 4, crushed
    salt: 2
    pomegranate-seeds: 40
    red-pepper: 240, in strips
  steps:
    - Pierce the aubergines and blacken them over a gas flame or under a hot grill for 20 minutes, until completely soft.
    - Scoop the flesh into a sieve and let it drip for 10 minutes.
    - Mash with the tahini, lemon juice, garlic and salt, top with the pomegranate seeds and serve with the red pepper.
- title: Muhammara
  description: Aleppo's coarse red pepper and walnut dip, sweet, sour and gently hot.
  cuisine: levantine
  meal: snack
  servings: 6
  minutes: 15
  cover: dip
  ingredients:
    walnuts: 110
    roasted-red-peppers: 280, patted dry
    breadcrumbs: 40
    pomegranate-molasses: 30
    ground-cumin: 3
    chilli-flakes: 3
    olive-oil: 22
    chicory: 240, leaves separated
  steps:
    - Toast the walnuts in a dry pan over medium heat for 4 minutes, until fragrant.
    - Pulse the roasted peppers with the breadcrumbs, pomegranate molasses, cumin, chilli flakes and oil, then add the walnuts and pulse until nubbly.
    - Leave for 5 minutes to thicken and scoop up with the chicory.
- title: Mutabbal shamandar, beetroot and tahini dip
  description: A vivid Syrian dip of grated beetroot and sesame, speckled with nigella.
  cuisine: levantine
  meal: snack
  servings: 4
  minutes: 10
  cover: dip
  ingredients:
    beetroot-cooked: 350
    tahini: 55
    lemon-juice: 28
    garlic: 3, crushed
    salt: 1
    nigella-seeds: 2
    carrot: 260, cut into sticks
  steps:
    - Grate the beetroot finely, catching its juice in the bowl.
    - Beat in the tahini, lemon juice, garlic and salt until evenly pink.
    - Sprinkle with the nigella seeds and serve with the carrot sticks.
- title: Labneh with za'atar and cucumber
  description: Yogurt strained overnight until spreadable, under olive oil and za'atar.
  cuisine: levantine
  meal: snack
  servings: 4
  minutes: 730
  cover: dip
  ingredients:
    plain-yogurt: 600
    salt: 2
    olive-oil: 18
    zaatar: 6
    cucumber: 360, cut into spears
  steps:
    - Stir the salt into the yogurt and spoon it into a muslin-lined sieve over a bowl.
    - Refrigerate for 12 hours, until thick enough to hold a spoon upright.
    - Spread on a plate, top with the oil and za'atar and dip in the cucumber.
- title: Za'atar pitta crisps
  description: Thin, shattering triangles of pitta with a herby sesame crust.
  cuisine: levantine
  meal: snack
  servings: 4
  minutes: 15
  cover: nibbles
  ingredients:
    wholemeal-pitta: 180
    olive-oil: 25
    zaatar: 10
    lemon-zest: 2
  steps:
    - Split the pitta into single layers. Mix the oil, za'atar and lemon zest and brush it over the rough sides.
    - Cut into triangles and bake in one layer at 180°C (350°F) for 8 minutes, until golden.
    - Leave on the tray for a few minutes to turn fully crisp.
- title: Sfouf, Lebanese turmeric cake
  description: Bright yellow semolina squares flavoured with aniseed and baked in a tahini-lined tin.
  cuisine: levantine
  meal: snack
  servings: 12
  minutes: 45
  cover: bars
  ingredients:
    tahini: 20
    semolina: 200, fine
    plain-flour: 140
    turmeric: 7
    aniseed: 5, ground
    baking-powder: 9
    sugar: 180
    water: 270, warm
    sunflower-oil: 100
    sesame-seeds: 20
  steps:
    - Brush a square tin with the tahini and heat the oven to 180°C (350°F).
    - Mix the semolina, flour, turmeric, aniseed and baking powder. Dissolve the sugar in the water and whisk it in with the oil.
    - Pour into the tin, scatter with the sesame seeds and bake for 30 minutes, until a skewer comes out clean. Cut into diamonds when cool.
- title: Date maamoul
  description: Crumbly semolina biscuits scented with rose water around a soft date centre.
  cuisine: levantine
  meal: snack
  servings: 14
  minutes: 170
  cover: cookies
  ingredients:
    semolina: 260, fine
    plain-flour: 60
    vegan-butter: 140, melted
    icing-sugar: 30
    rose-water: 12
    water: 45
    medjool-dates: 260, stoned
    cinnamon: 2
  steps:
    - Rub the semolina, flour and half the icing sugar with the vegan butter, cover and leave for 2 hours so that the grains swell.
    - Work in the rose water and water to make a soft dough. Knead the dates with the cinnamon and roll into marbles.
    - Wrap each in a walnut-sized piece of dough, flatten slightly and pattern with a mould or fork.
    - Bake at 190°C (375°F) for 16 minutes, until golden underneath but pale on top. Cool and dust with the remaining icing sugar.
- title: Barazek, sesame and pistachio biscuits
  description: Wafer-thin Damascus biscuits with sesame on one face and pistachio on the other.
  cuisine: levantine
  meal: snack
  servings: 12
  minutes: 40
  cover: cookies
  ingredients:
    vegan-butter: 90, soft
    sugar: 70
    plain-flour: 180
    baking-powder: 3
    water: 35
    sesame-seeds: 90
    golden-syrup: 25, warmed
    pistachios: 45, chopped
  steps:
    - Cream the vegan butter and sugar, then mix in the flour, baking powder and water to form a dough.
    - Stir the sesame seeds with the golden syrup on one plate and spread the pistachios on another.
    - Press cherry-sized balls of dough into the pistachios, then flip and press very thin in the sesame.
    - Bake sesame side up at 170°C (340°F) for 15 minutes, until amber, and cool on the tray.
- title: Meghli, caraway and cinnamon rice pudding
  description: The spiced pudding made to welcome a new baby, topped with coconut and nuts.
  cuisine: levantine
  meal: snack
  servings: 6
  minutes: 150
  cover: pudding
  ingredients:
    rice-flour: 90
    sugar: 120
    caraway-seeds: 7, ground
    cinnamon: 6
    aniseed: 2, ground
    water: 1000
    desiccated-coconut: 25
    pistachios: 25
    walnuts: 25
  steps:
    - Whisk the rice flour, sugar, caraway, cinnamon and aniseed into the cold water.
    - Bring to the boil, stirring, and cook on low for 20 minutes, until it coats the spoon thickly.
    - Pour into glasses and chill for 2 hours. Cover with the coconut, pistachios and walnuts.
- title: Muhallabia, rose milk pudding
  description: A cool, softly set milk pudding with rose water and green pistachios.
  cuisine: levantine
  meal: snack
  servings: 4
  minutes: 135
  cover: pudding
  ingredients:
    whole-milk: 600
    cornflour: 42
    sugar: 50
    rose-water: 8
    pistachios: 24, finely chopped
  steps:
    - Slake the cornflour with a little of the milk. Heat the rest with the sugar until steaming.
    - Whisk in the paste and simmer over medium-low heat for 3 minutes, until thick and no longer chalky. Add the rose water.
    - Chill in small bowls for 2 hours and top with the pistachios.
- title: Jallab, date and rose cooler
  description: A dark, iced date and raisin drink with pine nuts floating on top.
  cuisine: levantine
  meal: snack
  servings: 2
  minutes: 20
  cover: smoothie
  ingredients:
    dates: 60, stoned
    raisins: 25
    water: 480
    pomegranate-molasses: 10
    rose-water: 4
    pine-nuts: 12
  steps:
    - Boil a quarter of the water, pour it over the dates and raisins and leave for 15 minutes. Put the rest in the freezer meanwhile.
    - Blend the fruit and its liquid with the pomegranate molasses, rose water and chilled water, then strain.
    - Pour into tall glasses and float the pine nuts on top.
