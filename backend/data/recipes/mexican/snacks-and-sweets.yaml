- title: Guacamole with tortilla chips
  description: Chunky avocado folded into pounded onion, chilli and coriander.
  cuisine: mexican
  meal: snack
  servings: 4
  minutes: 10
  cover: dip
  ingredients:
    onion: 40, finely chopped
    green-chilli: 10, chopped
    coriander: 12, chopped
    salt: 1.5
    avocado: 320
    lime-juice: 20
    tortilla-chips: 80
  steps:
    - Pound the onion, chilli, salt and half the coriander to a wet paste.
    - Add the avocado and crush, leaving plenty of lumps.
    - Fold in the lime juice and remaining coriander and eat straight away with the tortilla chips.
- title: Pico de gallo with baked totopos
  description: Fresh chopped tomato salsa with home-baked corn chips.
  cuisine: mexican
  meal: snack
  servings: 4
  minutes: 20
  cover: dip
  ingredients:
    tomato: 400, finely diced
    salt: 2
    corn-tortilla: 150, cut into triangles
    sunflower-oil: 12
    onion: 80, finely diced
    jalapeno: 20, finely chopped
    coriander: 15, chopped
    lime-juice: 20
  steps:
    - Toss the tomato with the salt and leave to drip in a sieve for 15 minutes.
    - Meanwhile, rub the tortillas with the oil and bake in one layer at 190°C (375°F) for 12 minutes, until curled and crisp.
    - Mix the tomato with the onion, jalapeño, coriander and lime juice and scoop up with the warm chips.
- title: Sikil pak (Mayan pumpkin seed dip)
  description: Toasted seeds ground with charred tomato and a flicker of hot chilli.
  cuisine: mexican
  meal: snack
  servings: 5
  minutes: 20
  cover: dip
  ingredients:
    pumpkin-seeds: 140
    tomato: 250
    scotch-bonnet: 3, deseeded
    orange-juice: 30
    salt: 2.5
    chives: 10, snipped
    jicama: 300, cut into sticks
  steps:
    - Toast the pumpkin seeds over medium heat for 5 minutes, until tan, and grind to a coarse meal.
    - Blacken the whole tomatoes in the same pan over high heat for 8 minutes.
    - Pulse them into the seeds with the scotch bonnet, orange juice and salt.
    - Stir in the chives and serve with the jicama.
- title: Cashew queso
  description: A warm, pourable Tex-Mex dip with pickled jalapeños and pepper strips for dunking.
  cuisine: mexican
  meal: snack
  servings: 6
  minutes: 20
  cover: dip
  ingredients:
    cashews: 130
    carrot: 70, sliced
    water: 220
    fortified-nutritional-yeast: 20
    smoked-paprika: 2
    salt: 1.5
    pickled-jalapenos: 30, chopped
    tomato: 80, diced
    red-pepper: 350, cut into strips
  steps:
    - Boil the cashews and carrot for 12 minutes and drain.
    - Blend with the measured water, nutritional yeast, paprika and salt until no graininess is left.
    - Stir over low heat for 2 minutes, until thick and glossy, then add the pickled jalapeños and tomato.
    - Serve warm with the red pepper.
- title: Elotes (Mexican street corn)
  description: Charred corn cobs slathered with mayonnaise and rolled in cheese and chilli.
  cuisine: mexican
  meal: snack
  servings: 4
  minutes: 20
  cover: skewers
  ingredients:
    sweetcorn: 440, kernel weight, left on the cob
    mayonnaise: 35
    lime-juice: 20
    feta: 50, finely crumbled
    chilli-powder: 2
  steps:
    - Griddle the sweetcorn over high heat for 12 minutes, turning, until tender and blackened in patches.
    - Push a skewer into each cob and brush with the mayonnaise.
    - Roll in the feta, then finish with the chilli powder and lime juice.
- title: Cowboy caviar
  description: A Texan relish of black-eyed beans, corn and peppers in a sharp dressing.
  cuisine: mexican
  meal: snack
  servings: 6
  minutes: 30
  cover: salad
  ingredients:
    red-wine-vinegar: 35
    olive-oil: 20
    ground-cumin: 2
    salt: 2
    black-eyed-beans-cooked: 400
    sweetcorn-canned: 150
    red-pepper: 140, finely diced
    red-onion: 60, finely diced
    jalapeno: 20, chopped
    tortilla-chips: 80
  steps:
    - Shake the vinegar, oil, cumin and salt in a jar.
    - Pour over the beans, sweetcorn, red pepper, onion and jalapeño and marinate for 20 minutes, until the onion mellows.
    - Stir once more and serve with the tortilla chips as spoons.
- title: Cacahuates enchilados (chilli and lime peanuts)
  description: Cantina peanuts fried with whole garlic cloves and dried chillies.
  cuisine: mexican
  meal: snack
  servings: 8
  minutes: 20
  cover: nibbles
  ingredients:
    peanuts: 260
    groundnut-oil: 10
    garlic: 25, small cloves
    dried-chillies: 4
    lime-juice: 20
    cayenne: 1
    salt: 3
  steps:
    - Stir the peanuts and garlic in the oil over medium-low heat for 9 minutes, until golden.
    - Add the dried chillies for 1 minute, then the lime juice, stirring until it has evaporated.
    - Toss with the cayenne and salt and spread out to cool and turn crunchy.
- title: Horchata
  description: An ice-cold, milky drink of soaked rice, almonds and cinnamon.
  cuisine: mexican
  meal: snack
  servings: 5
  minutes: 490
  cover: smoothie
  ingredients:
    white-rice-dry: 100, rinsed
    almonds: 60
    cinnamon: 4, in a stick
    water: 1200
    sugar: 60
    vanilla-extract: 5
  steps:
    - Soak the rice, almonds and cinnamon in half the water in the fridge for 8 hours.
    - Blend it all for 3 minutes, until milky, and strain through muslin.
    - Stir in the sugar, vanilla and remaining water and serve very cold, stirring before each pour.
- title: Champurrado
  description: Hot chocolate thickened with masa and whisked to a froth.
  cuisine: mexican
  meal: snack
  servings: 4
  minutes: 15
  cover: smoothie
  ingredients:
    masa-harina: 50
    water: 400
    oat-milk: 550
    dark-chocolate: 60, chopped
    brown-sugar: 30
    cinnamon: 2
  steps:
    - Whisk the masa harina into the cold water and bring to a simmer over medium heat.
    - Add the oat milk, chocolate, sugar and cinnamon and cook gently for 8 minutes, until it coats the whisk.
    - Whisk hard to raise a foam and pour into cups.
- title: Mangonada
  description: Mango slush rippled with a sour, spicy apricot and tamarind sauce.
  cuisine: mexican
  meal: snack
  servings: 2
  minutes: 10
  cover: smoothie
  ingredients:
    apricot-jam: 30
    tamarind-paste: 8
    lime-juice: 40
    chilli-powder: 2
    mango: 380, frozen in chunks
    water: 160
  steps:
    - Stir the apricot jam, tamarind paste, half the lime juice and most of the chilli powder to a runny sauce.
    - Blend the mango with the water and remaining lime juice to a thick slush.
    - Drizzle the sauce down the inside of tall glasses, fill with the slush and dust with the last of the chilli powder.
- title: Alegrías (popped amaranth bars)
  description: Light, crisp bars of popped amaranth, seeds and raisins.
  cuisine: mexican
  meal: snack
  servings: 8
  minutes: 55
  cover: bars
  ingredients:
    amaranth-dry: 120
    pumpkin-seeds: 50
    raisins: 40
    brown-sugar: 70
    agave-syrup: 50
    lime-juice: 10
  steps:
    - Pop the amaranth a spoonful at a time in a very hot, dry, lidded pan, shaking for 10 seconds until white and tipping out at once.
    - Boil the sugar, agave syrup and lime juice over medium heat for 3 minutes, until a drop sets firm on a cold plate.
    - Quickly stir in the amaranth, pumpkin seeds and raisins and press hard into a lined tin.
    - Cut into bars while warm and leave for 30 minutes to set.
- title: Palanquetas (peanut and pumpkin seed brittle)
  description: Market-stall slabs of nuts held together with dark caramel.
  cuisine: mexican
  meal: snack
  servings: 10
  minutes: 30
  cover: bars
  ingredients:
    sugar: 150
    golden-syrup: 30
    water: 40
    roasted-peanuts: 180
    pumpkin-seeds: 60
    vegan-butter: 10
  steps:
    - Dissolve the sugar and golden syrup in the water, then boil over medium-high heat without stirring for 8 minutes, until amber.
    - Off the heat, stir in the vegan butter, peanuts and pumpkin seeds.
    - Scrape on to baking paper, cover with a second sheet and roll flat, taking care as it is very hot.
    - Score into bars at once and snap apart after 15 minutes.
- title: Flan napolitano
  description: A dense, silky caramel custard enriched with cream cheese.
  cuisine: mexican
  meal: snack
  servings: 10
  minutes: 320
  cover: pudding
  ingredients:
    sugar: 130
    condensed-milk: 397
    evaporated-milk: 350
    cream-cheese: 150
    egg: 250
    vanilla-extract: 8
  steps:
    - Melt the sugar over medium heat until deep amber and swirl over the base of a solid round tin.
    - Blend the condensed milk, evaporated milk, cream cheese, eggs and vanilla briefly and sieve into the tin.
    - Cover with foil and bake in a bain-marie at 170°C (340°F) for 60 minutes, until only the centre trembles.
    - Chill for 4 hours, loosen the edge and turn out on to a lipped plate.
- title: Capirotada (Lenten bread pudding)
  description: Toasted bread soaked in clove and cinnamon syrup with banana, raisins and peanuts.
  cuisine: mexican
  meal: snack
  servings: 8
  minutes: 55
  cover: casserole
  ingredients:
    baguette: 260, stale, sliced
    vegan-butter: 35, melted
    brown-sugar: 140
    water: 550
    cinnamon: 4, in a stick
    cloves: 0.5
    banana: 200, sliced
    raisins: 70
    peanuts: 60
  steps:
    - Brush the baguette with the vegan butter and toast at 180°C (350°F) for 10 minutes.
    - Simmer the sugar, water, cinnamon and cloves for 10 minutes and strain.
    - Layer the bread with the banana, raisins and peanuts, ladling syrup slowly over each layer.
    - Cover and bake for 20 minutes, then uncover for 10 minutes, until sticky on top.
- title: Seven-layer dip
  description: Beans, avocado, soured cream and salsa stacked in a dish for digging into.
  cuisine: mexican
  meal: snack
  servings: 10
  minutes: 15
  cover: dip
  ingredients:
    refried-beans: 380
    avocado: 250
    lime-juice: 20
    soured-cream: 180
    salsa: 150
    cheddar: 70, grated
    black-olives: 35, sliced
    spring-onion: 40, sliced
    tortilla-chips: 180
  steps:
    - Beat the refried beans to loosen them and level in a shallow glass dish.
    - Mash the avocado with the lime juice and spread on top, then seal it in with the soured cream.
    - Spoon over the salsa, leaving its liquid behind, and finish with the cheddar, olives and spring onion.
    - Serve cool with the tortilla chips.
