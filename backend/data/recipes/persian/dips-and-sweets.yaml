- title: Mast-o-khiar, yogurt with cucumber and raisins
  description: Thick yogurt with crunchy cucumber, sweet fruit and dried mint.
  cuisine: persian
  meal: snack
  servings: 4
  minutes: 8
  cover: dip
  ingredients:
    greek-yogurt: 420
    cucumber: 260
    raisins: 40
    dried-mint: 2
    salt: 1
    pistachios: 20, chopped
  steps:
    - Dice the cucumber finely rather than grating it, so that it stays crisp.
    - Stir it into the yogurt with the raisins, salt and half the dried mint.
    - Draw lines of the remaining mint and the pistachios across the top.
- title: Zeytoon parvardeh, walnut-marinated olives
  description: Green olives in a sour Gilani paste of walnuts, mint and pomegranate.
  cuisine: persian
  meal: snack
  servings: 6
  minutes: 40
  cover: nibbles
  ingredients:
    green-olives: 150, stoned
    walnuts: 70
    garlic: 4
    mint: 12
    pomegranate-molasses: 35
    pomegranate-seeds: 100
  steps:
    - Rinse the olives well and pat them dry.
    - Grind the walnuts, garlic and mint finely and stir in the pomegranate molasses.
    - Fold in the olives and pomegranate seeds and chill for at least 30 minutes.
- title: Sholeh zard, saffron rice pudding
  description: A dairy-free golden pudding perfumed with rose water and patterned with cinnamon.
  cuisine: persian
  meal: snack
  servings: 6
  minutes: 125
  cover: pudding
  ingredients:
    jasmine-rice-dry: 120, rinsed
    water: 1100
    sugar: 140
    saffron: 0.3, ground
    cardamom: 1, ground
    flaked-almonds: 35
    rose-water: 18
    cinnamon: 2
  steps:
    - Simmer the rice in the water over low heat for 35 minutes, until the grains fall apart.
    - Add the sugar, saffron, cardamom and most of the almonds and stir for 20 minutes, until thick. Add the rose water.
    - Cool quickly in small bowls, chill for 1 hour and decorate with lines of cinnamon and the remaining almonds.
- title: Ranginak, date and walnut squares
  description: Walnut-stuffed dates set in toasted flour with cardamom and cinnamon.
  cuisine: persian
  meal: snack
  servings: 12
  minutes: 90
  cover: bars
  ingredients:
    walnuts: 90, quartered
    medjool-dates: 360, stoned
    plain-flour: 130
    sunflower-oil: 85
    cinnamon: 3
    cardamom: 1.5, ground
    icing-sugar: 20
  steps:
    - Toast the walnuts in a dry pan for 4 minutes, push them into the dates and pack the dates tightly in a shallow dish.
    - Stir the flour and oil over medium-low heat for 14 minutes, until caramel-coloured. Add the cinnamon and cardamom.
    - Pour over the dates, smooth and dust with the icing sugar. Cool for 1 hour before cutting.
- title: Nan-e nokhodchi, chickpea shortbread
  description: Tiny cardamom biscuits of toasted chickpea flour that melt on the tongue.
  cuisine: persian
  meal: snack
  servings: 10
  minutes: 100
  cover: cookies
  ingredients:
    gram-flour: 220
    coconut-oil: 100, soft
    icing-sugar: 95
    cardamom: 3, ground
    pistachios: 15, finely chopped
  steps:
    - Toast the gram flour in a dry pan over medium-low heat for 9 minutes, until it smells nutty. Cool and sift.
    - Beat the coconut oil with the icing sugar and cardamom, knead in the flour and rest somewhere cool for 45 minutes.
    - Pat out a finger thick, stamp into small clover shapes and top with the pistachios.
    - Bake at 150°C (300°F) for 16 minutes, until set but pale. Do not move them until cold.
- title: Ajil, Persian fruit and nut mix
  description: Lime-roasted nuts and seeds mixed with figs and sultanas for the longest night of the year.
  cuisine: persian
  meal: snack
  servings: 8
  minutes: 25
  cover: nibbles
  ingredients:
    almonds: 80
    pistachios: 70
    pumpkin-seeds: 60
    lime-juice: 25
    saffron: 0.1, ground
    salt: 1.5
    dried-figs: 90, quartered
    sultanas: 60
  steps:
    - Toast the almonds, pistachios and pumpkin seeds in a wide pan over medium heat for 6 minutes.
    - Mix the lime juice, saffron and salt, pour it in and stir on low for 5 minutes, until completely dry.
    - Cool on a tray and toss with the figs and sultanas.
