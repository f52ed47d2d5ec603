- title: Gluten-free bread
  description: A sliceable sandwich loaf, held together by flaxseed and made from a batter with no kneading.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 200
  cover: loaf
  ingredients:
    rice-flour: 200
    buckwheat-flour: 130
    tapioca-flour: 130
    ground-flaxseed: 50
    water: 470, lukewarm
    dried-yeast: 7
    sugar: 15
    salt: 7
    olive-oil: 30
    cider-vinegar: 10
  steps:
    - Whisk the flaxseed, yeast and sugar into the water and leave for 10 minutes, until frothy and gelled.
    - Beat in the rice, buckwheat and tapioca flours with the salt, oil and vinegar for 3 minutes. The mixture should be like a stiff cake batter.
    - Scrape it into a lined loaf tin, smooth the top with wet fingers and leave somewhere warm for 40 minutes, until it has risen by half. Any higher and it will sink.
    - Bake at 200°C (400°F) for 55 to 60 minutes, until well browned and hollow-sounding underneath.
    - Cool on a rack for at least 80 minutes before slicing, because the crumb is gummy while warm.
- title: White sandwich bread
  description: A soft tin loaf for toast and packed lunches.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 210
  cover: loaf
  ingredients:
    strong-white-flour: 500
    dried-yeast: 7
    salt: 8
    sugar: 12
    water: 320, lukewarm
    sunflower-oil: 25
  steps:
    - Mix the flour, yeast, salt and sugar, add the water and oil, and knead for 10 minutes, until a piece stretches thin without tearing.
    - Cover and leave for 1 hour, until doubled.
    - Press the dough into a rectangle as wide as your loaf tin is long, roll it up tightly and set it in the lined tin, seam down. Leave for 45 minutes, until it domes above the rim.
    - Bake at 210°C (410°F) for 30 to 35 minutes, until the base sounds hollow. Wrap in a tea towel as it cools for a soft crust.
- title: No-knead wholemeal bread
  description: A moist, nutty loaf that is stirred together and rises once.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 130
  cover: loaf
  ingredients:
    wholemeal-flour: 500
    water: 420, lukewarm
    black-treacle: 15
    dried-yeast: 7
    salt: 8
    sunflower-seeds: 20
  steps:
    - Dissolve the treacle in the water, sprinkle on the yeast and wait 5 minutes for it to foam.
    - Stir in the flour and salt for a minute, to a dough that is too wet to handle.
    - Spoon it into a lined loaf tin, press the sunflower seeds on top and leave for 30 minutes, until it nears the rim.
    - Bake at 220°C (425°F) for 35 minutes, then out of the tin for 10 minutes to crisp the sides. Let it cool before cutting.
- title: Homemade bagels
  description: Chewy, glossy rings that are boiled before they are baked.
  cuisine: everyday
  meal: breakfast
  servings: 8
  minutes: 140
  cover: muffins
  ingredients:
    strong-white-flour: 500
    water: 290, lukewarm
    dried-yeast: 5
    salt: 9
    brown-sugar: 30
    poppy-seeds: 12
  steps:
    - Knead the flour, water, yeast, salt and half the sugar for 12 minutes to a stiff, smooth dough. Cover for 1 hour.
    - Shape a ball for each serving, push a thumb through the middle and twirl until the hole is three fingers wide. Rest on lined trays for 20 minutes.
    - Dissolve the remaining sugar in a wide pan of boiling water and poach the rings for 45 seconds a side.
    - Sprinkle with the poppy seeds while wet, and bake at 220°C (425°F) for 20 minutes, until deep gold.
- title: Garlic naan
  description: Soft, blistered flatbreads from a frying pan, with soya yogurt in the dough.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 95
  cover: flatbread
  ingredients:
    plain-flour: 300
    soya-yogurt: 100
    water: 110, lukewarm
    dried-yeast: 4
    sugar: 6
    salt: 5
    vegan-butter: 35
    garlic: 12, grated
    coriander: 8, chopped
  steps:
    - Work the flour, yogurt, water, yeast, sugar and salt into a slightly sticky dough, knead for 5 minutes and cover for 1 hour.
    - Warm the butter with the garlic over low heat for 2 minutes, until fragrant but pale.
    - Divide the dough into a piece per serving and stretch each into a teardrop as thick as a coin.
    - Cook in a very hot, dry pan with a lid for 90 seconds, until big bubbles rise, then flip for 1 minute to char them.
    - Brush with the garlic butter, scatter with the coriander and stack in a cloth.
- title: Garlic bread
  description: A baguette soaked with garlic and parsley butter, soft in the middle and crisp on top.
  cuisine: everyday
  meal: snack
  servings: 6
  minutes: 25
  cover: toast
  ingredients:
    baguette: 280
    vegan-butter: 70, soft
    garlic: 16, crushed
    parsley: 12, finely chopped
  steps:
    - Mash the butter with the garlic and parsley.
    - Cut deep, slanting slits along the baguette, stopping short of the base, and push the butter into each one.
    - Wrap in foil and bake at 200°C (400°F) for 12 minutes, then open the foil for 5 minutes, until the crust crackles.
- title: Soft dinner rolls
  description: Pull-apart rolls with a tender crumb, for soup or a holiday table.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 145
  cover: muffins
  ingredients:
    strong-white-flour: 450
    oat-milk: 290, lukewarm
    vegan-butter: 55, soft
    sugar: 30
    dried-yeast: 7
    salt: 7
  steps:
    - Mix the flour, oat milk, sugar, yeast and salt, then knead in three quarters of the butter for 10 minutes, until silky.
    - Leave covered for 1 hour, until doubled.
    - Roll a tight ball for each serving under a cupped hand and space them a finger apart in a lined tin. Prove for 40 minutes, until they touch.
    - Bake at 190°C (375°F) for 20 minutes, until golden, and rub the remaining butter over the hot tops.
- title: Flour tortillas
  description: Supple wraps from four cupboard ingredients and hot water.
  cuisine: mexican
  meal: snack
  servings: 8
  minutes: 55
  cover: flatbread
  ingredients:
    plain-flour: 320
    baking-powder: 3
    salt: 5
    rapeseed-oil: 45
    water: 185, hot
  steps:
    - Rub the oil into the flour, baking powder and salt, then stir in the water and knead for 3 minutes.
    - Divide into a ball per serving and rest under a bowl for 25 minutes, so that they roll without springing back.
    - Roll each ball until you can almost see the counter through it.
    - Cook in a dry pan over medium-high heat for 40 seconds a side, until puffed and freckled. Keep them wrapped so that the steam softens them.
- title: Blueberry muffins
  description: Domed, sugar-topped muffins with plenty of fruit.
  cuisine: everyday
  meal: snack
  servings: 12
  minutes: 40
  cover: muffins
  ingredients:
    plain-flour: 300
    sugar: 140
    baking-powder: 12
    salt: 2
    soya-yogurt: 150
    soya-milk: 150
    sunflower-oil: 85
    vanilla-extract: 5
    blueberries: 220
    demerara-sugar: 20
  steps:
    - Whisk the yogurt, soya milk, oil, vanilla and white sugar until smooth.
    - Toss the blueberries with the flour, baking powder and salt, which stops them sinking, and fold into the wet mixture in a dozen strokes.
    - Fill paper cases almost to the top and sprinkle with the demerara.
    - Bake at 200°C (400°F) for 22 to 25 minutes, until the tops spring back.
