- title: Tapenade toasts
  description: Marseille's black olive and caper paste, rounded with a little dried fig.
  cuisine: french
  meal: snack
  servings: 6
  minutes: 10
  cover: toast
  ingredients:
    black-olives: 140
    capers: 15, rinsed
    dried-figs: 25
    garlic: 3
    thyme: 1
    olive-oil: 30
    baguette: 140, thinly sliced
  steps:
    - Pulse the olives, capers, figs, garlic and thyme until finely chopped, then loosen with the oil.
    - Grill the baguette for a minute a side, until dry and crisp, and spread thinly with the paste.
- title: Gougères
  description: Hollow Burgundian cheese puffs, best eaten warm.
  cuisine: french
  meal: snack
  servings: 8
  minutes: 45
  cover: bites
  ingredients:
    water: 180
    butter: 65
    plain-flour: 105
    egg: 165, beaten
    swiss-cheese: 100, grated
    nutmeg: 0.3
  steps:
    - Boil the water with the butter, shoot in the flour and beat over medium heat for 2 minutes, until it forms a ball.
    - Cool for 5 minutes, beat in the eggs gradually, then the nutmeg and most of the cheese.
    - Spoon small mounds onto a tray, top with the remaining cheese and bake at 200°C (400°F) for 24 minutes, until puffed and rigid.
- title: Panisses
  description: Fat chickpea chips from L'Estaque with a crisp shell and soft middle.
  cuisine: french
  meal: snack
  servings: 6
  minutes: 90
  cover: fritters
  ingredients:
    gram-flour: 170
    water: 650
    olive-oil: 50, absorbed in frying, plus extra for shallow-frying
    black-pepper: 1
    salt: 3
  steps:
    - Whisk the gram flour into the warm water with the salt and cook over medium-low heat for 10 minutes, stirring, until it holds its shape.
    - Pack into a small tin, chill for 1 hour and cut into thick batons.
    - Shallow-fry in the oil over medium-high heat for 8 minutes, until gold on every side, and dust with the pepper.
- title: Lemon madeleines
  description: Shell-shaped butter and honey cakes with a proper hump.
  cuisine: french
  meal: snack
  servings: 9
  minutes: 85
  cover: cookies
  ingredients:
    egg: 110
    sugar: 80
    honey: 20
    plain-flour: 110
    baking-powder: 4
    unsalted-butter: 100, melted
    lemon-zest: 4
  steps:
    - Whisk the eggs, sugar and honey until foamy. Fold in the flour, baking powder, lemon zest and nearly all the butter, and chill for 1 hour.
    - Brush a madeleine tin with the last of the butter and fill the shells three quarters full.
    - Bake at 210°C (410°F) for 9 minutes, until domed with brown edges, and knock out at once.
- title: Mousse au chocolat
  description: The bistro mousse of dark chocolate and whipped cream, with a shot of coffee.
  cuisine: french
  meal: snack
  servings: 6
  minutes: 135
  cover: pudding
  ingredients:
    dark-chocolate: 150, chopped
    whole-milk: 80
    espresso: 25
    double-cream: 210, cold
    icing-sugar: 15
  steps:
    - Bring the milk to the boil, pour over the chocolate with the espresso and stir smooth. Cool to lukewarm.
    - Whip the cream and icing sugar to floppy peaks and fold in the chocolate in stages.
    - Spoon into pots and chill for 2 hours, until airy and set.
- title: Cherry clafoutis
  description: Limousin cherries baked in a tender almond batter made with silken tofu.
  cuisine: french
  meal: snack
  servings: 6
  minutes: 55
  cover: pie
  ingredients:
    cherries: 450, stoned
    silken-tofu: 300
    soya-milk: 150
    cornflour: 45
    ground-almonds: 50
    sugar: 80
    vanilla-extract: 5
    vegan-butter: 10
  steps:
    - Rub a shallow dish with the vegan butter, coat with a little of the sugar and fill with the cherries.
    - Blend the tofu, soya milk, cornflour, almonds, vanilla and remaining sugar and pour around the fruit.
    - Bake at 180°C (350°F) for 40 minutes, until coloured at the rim and just set. Serve lukewarm.
- title: Tarte fine aux pommes
  description: Wafer-thin apple slices on a flat disc of pastry, shining with apricot glaze.
  cuisine: french
  meal: snack
  servings: 6
  minutes: 40
  cover: pie
  ingredients:
    puff-pastry: 230
    apple: 480, very thinly sliced
    vegan-butter: 18, melted
    sugar: 25
    apricot-jam: 35, warmed
  steps:
    - Roll the pastry to a thin round, prick it well and spiral the apples over it, closely overlapped.
    - Brush with the vegan butter, sprinkle with the sugar and bake at 200°C (400°F) for 28 minutes, until the apple edges darken.
    - Dab with the jam while hot.
- title: Poires au vin rouge
  description: Whole pears stained ruby in spiced wine syrup.
  cuisine: french
  meal: snack
  servings: 4
  minutes: 50
  cover: pudding
  ingredients:
    pear: 620, firm, peeled
    red-wine: 450
    sugar: 70
    cinnamon: 2, in a stick
    star-anise: 1
    orange-zest: 3
  steps:
    - Bring the wine, sugar, cinnamon, star anise and orange zest to a simmer in a snug pan.
    - Poach the pears in it for 28 minutes, turning, until a skewer slides to the core.
    - Lift them out, boil the liquid for 10 minutes to a syrup and strain it over them.
- title: Crème brûlée
  description: Cold vanilla custard under a pane of burnt sugar.
  cuisine: french
  meal: snack
  servings: 6
  minutes: 240
  cover: pudding
  ingredients:
    double-cream: 280
    whole-milk: 180
    egg-yolk: 90
    sugar: 95
    vanilla-extract: 6
  steps:
    - Scald the cream and milk and stir into the yolks mixed with the vanilla and half the sugar.
    - Strain into shallow dishes and bake in a bain-marie at 140°C (285°F) for 35 minutes, until they quiver. Chill for 3 hours.
    - Cover evenly with the remaining sugar and torch or grill until dark amber.
- title: Palmiers
  description: Caramelised pastry hearts that shatter when bitten.
  cuisine: french
  meal: snack
  servings: 10
  minutes: 40
  cover: cookies
  ingredients:
    puff-pastry: 300
    demerara-sugar: 90
    cinnamon: 1
  steps:
    - Roll the pastry into a rectangle on the sugar and cinnamon, pressing them into both sides.
    - Fold the long edges to the middle twice over, close like a book and freeze for 15 minutes.
    - Slice 1 cm thick, space widely and bake at 210°C (410°F) for 10 minutes. Flip and bake for 5 minutes more, until glassy.
- title: Chambéry chocolate truffles
  description: Rough, cocoa-dusted nuggets of soft dark ganache.
  cuisine: french
  meal: snack
  servings: 12
  minutes: 145
  cover: bites
  ingredients:
    dark-chocolate: 220, finely chopped
    soya-cream: 130
    vegan-butter: 20
    vanilla-extract: 3
    cocoa-powder: 20
  steps:
    - Heat the soya cream until steaming, pour over the chocolate and wait 2 minutes. Stir from the centre, adding the vegan butter and vanilla.
    - Chill for 2 hours, until scoopable.
    - Shape quickly into uneven balls and shake in the cocoa.
- title: Mendiants
  description: Chocolate coins set with the dried fruit and nuts of a Provençal Christmas.
  cuisine: french
  meal: snack
  servings: 10
  minutes: 30
  cover: cookies
  ingredients:
    dark-chocolate: 180
    almonds: 30
    hazelnuts: 30
    dried-figs: 40, sliced
    raisins: 25
  steps:
    - Melt two thirds of the chocolate over a steaming pan, then stir in the rest off the heat until smooth.
    - Drop small pools onto baking paper and stud each with an almond, a hazelnut, a slice of fig and a raisin.
    - Chill for 15 minutes, until they peel away cleanly.
- title: Navettes de Marseille
  description: Hard little boat-shaped biscuits flavoured with orange and olive oil.
  cuisine: french
  meal: snack
  servings: 12
  minutes: 30
  cover: cookies
  ingredients:
    plain-flour: 260
    sugar: 105
    olive-oil: 50
    orange-juice: 75
    orange-zest: 5
  steps:
    - Knead the flour, sugar, oil, orange juice and zest just until they hold together.
    - Roll into short sausages, pinch both ends to points and slit deeply along the top.
    - Bake at 180°C (350°F) for 18 minutes, until the slits open and the tips colour.
- title: Cervelle de canut
  description: The Lyon silk weavers' fresh cheese dip with shallot and herbs.
  cuisine: french
  meal: snack
  servings: 4
  minutes: 10
  cover: dip
  ingredients:
    quark: 300
    shallot: 25, minced
    chives: 10, snipped
    garlic: 2, crushed
    walnut-oil: 18
    white-wine-vinegar: 8
    chicory: 200, separated
    salt: 1.5
  steps:
    - Steep the shallot and garlic in the vinegar and salt for 5 minutes.
    - Beat the quark with the walnut oil until light, then fold in the shallot mixture and chives.
    - Serve cold, using the chicory leaves as scoops.
- title: Riz au lait with salted caramel
  description: Breton-style stovetop rice pudding with a dark coconut caramel.
  cuisine: french
  meal: snack
  servings: 6
  minutes: 45
  cover: pudding
  ingredients:
    risotto-rice-dry: 130
    soya-milk: 900
    vanilla-extract: 5
    sugar: 95
    coconut-cream: 80, warm
    salt: 1
  steps:
    - Simmer the rice in the soya milk over low heat for 35 minutes, stirring, until soft and still runny. Add the vanilla and a quarter of the sugar.
    - Melt the remaining sugar in a dry pan until copper-coloured, then stand back and whisk in the coconut cream and salt.
    - Spoon the rice into pots and run the caramel over.
