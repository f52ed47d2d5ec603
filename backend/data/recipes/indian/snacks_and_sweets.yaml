- title: Baked Punjabi samosas
  description: Short, crisp pastry cones filled with potato, peas and crushed coriander.
  cuisine: indian
  meal: snack
  servings: 8
  minutes: 75
  cover: dumplings
  ingredients:
    plain-flour: 250
    sunflower-oil: 70
    salt: 5
    water: 100
    coriander-seeds: 6, crushed
    ginger: 15, minced
    potato-boiled: 450, crumbled
    peas: 130
    garam-masala: 5
  steps:
    - Rub two-thirds of the oil and half the salt into the flour, bind with the water and rest for 20 minutes.
    - Fry the coriander seeds and ginger in a little oil, then add the potato, peas, garam masala and remaining salt for 4 minutes.
    - Roll the dough into thin ovals, halve them, fold into cones, fill and pinch shut.
    - Brush with the last of the oil and bake at 200°C (400°F) for 30 minutes, until golden.
- title: Onion bhajis
  description: Straggly, crunchy fritters that are more onion than batter.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 30
  cover: fritters
  ingredients:
    onion: 320, thinly sliced
    salt: 2.5
    gram-flour: 110
    rice-flour: 20
    cumin-seeds: 3
    cayenne: 1
    water: 30
    sunflower-oil: 40, absorbed in frying, plus extra for shallow-frying
  steps:
    - Scrunch the onion with the salt and leave for 10 minutes to draw its juice.
    - Work in the gram flour, rice flour, cumin, cayenne and water so the strands are just stuck together.
    - Shallow-fry loose, flat tangles in the oil over medium-high heat for 3 minutes a side, until deep gold.
- title: Masala vada
  description: Craggy tea-stall chana dal fritters with fennel and dill.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 145
  cover: fritters
  ingredients:
    chana-dal-dry: 220
    fennel-seeds: 4
    dried-chillies: 2
    salt: 3.5
    onion: 90, minced
    dill: 15, chopped
    groundnut-oil: 45, absorbed in frying, plus extra for shallow-frying
  steps:
    - Soak the chana dal for 2 hours and drain very well. Pulse with the fennel, chillies and salt, leaving some whole.
    - Add the onion and dill and flatten into biscuit-sized discs.
    - Shallow-fry in the oil over medium heat for 4 minutes a side, until hard and reddish.
- title: Khandvi
  description: Silky Gujarati gram flour rolls scattered with mustard seeds and coconut.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 30
  cover: rolls
  ingredients:
    gram-flour: 100
    buttermilk: 220
    water: 170
    turmeric: 1
    salt: 1.5
    sunflower-oil: 12
    mustard-seeds: 3
    fresh-coconut: 20, grated
  steps:
    - Whisk the gram flour, buttermilk, water, turmeric and salt and stir over medium-low heat for 9 minutes, until a smear peels off a cold plate.
    - Quickly spread paper-thin on upturned trays. After 5 minutes cut into strips and roll up.
    - Pop the mustard seeds in the oil and spoon over with the coconut.
- title: Gobi 65
  description: Red, gingery roasted cauliflower bites with crackling curry leaves.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 35
  cover: nibbles
  ingredients:
    soya-yogurt: 100
    rice-flour: 45
    kashmiri-chilli: 6
    ginger: 12, grated
    salt: 2
    cauliflower: 480, in small florets
    sunflower-oil: 28
    curry-leaves: 4
  steps:
    - Make a thick paste of the yogurt, rice flour, chilli, ginger, salt and two-thirds of the oil and rub it over the cauliflower.
    - Roast on a lined tray at 230°C (450°F) for 25 minutes, until dry and charred at the tips.
    - Crisp the curry leaves in the remaining oil and toss with the florets.
- title: Masala peanuts
  description: Peanuts baked in a knobbly chilli and gram flour crust.
  cuisine: indian
  meal: snack
  servings: 8
  minutes: 30
  cover: nibbles
  ingredients:
    peanuts: 250
    gram-flour: 55
    kashmiri-chilli: 5
    garlic-powder: 3
    black-salt: 3
    water: 40
    groundnut-oil: 15
  steps:
    - Wet the peanuts with the water and oil, then toss with the gram flour, chilli, garlic powder and black salt until coated.
    - Separate on a lined tray and bake at 170°C (340°F) for 20 minutes, stirring once.
    - Leave on the tray, where they crisp as they cool.
- title: Poha chivda
  description: A light Diwali mix of toasted rice flakes, nuts and raisins.
  cuisine: indian
  meal: snack
  servings: 8
  minutes: 20
  cover: nibbles
  ingredients:
    flattened-rice: 180, thin
    sunflower-oil: 30
    peanuts: 70
    cashews: 35
    raisins: 35
    curry-leaves: 4
    turmeric: 2
    icing-sugar: 10
    salt: 3.5
  steps:
    - Toast the flattened rice in a wide pan over low heat for 7 minutes, until a flake shatters, and tip out.
    - Fry the peanuts and cashews in the oil for 3 minutes, then the raisins, curry leaves and turmeric for 1 minute.
    - Toss with the rice, sugar and salt and cool fully before storing.
- title: Chana jor garam
  description: Flattened, roasted chickpeas tossed with onion and lime.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 45
  cover: nibbles
  ingredients:
    chickpeas-cooked: 380, dried well
    mustard-oil: 12
    cayenne: 1
    black-salt: 2
    red-onion: 50, minced
    lime-juice: 15
  steps:
    - Press each chickpea flat under a glass on a lined tray and brush with the oil.
    - Bake at 180°C (350°F) for 30 minutes, until brittle, and dust with the cayenne and black salt.
    - Mix with the onion and lime juice just before eating.
- title: Bhutta (monsoon corn)
  description: Blackened sweetcorn rubbed with lime, chilli and black salt.
  cuisine: indian
  meal: snack
  servings: 2
  minutes: 12
  cover: nibbles
  ingredients:
    sweetcorn: 300
    lime-juice: 18
    kashmiri-chilli: 1.5
    black-salt: 1
  steps:
    - Char the sweetcorn in a dry cast-iron pan over high heat for 7 minutes, until speckled black and popping.
    - Mix the lime juice, chilli and black salt and toss with the corn while it is too hot to touch.
- title: Baked mathri
  description: Flaky black pepper and cumin crackers for teatime.
  cuisine: indian
  meal: snack
  servings: 8
  minutes: 50
  cover: cookies
  ingredients:
    plain-flour: 190
    semolina: 45
    black-pepper: 3, cracked
    cumin-seeds: 4
    salt: 3.5
    sunflower-oil: 55
    water: 70
  steps:
    - Rub the oil into the flour, semolina, pepper, cumin and salt, then press together with the water without kneading. Rest for 15 minutes.
    - Squash marble-sized pieces into rough discs and prick with a fork.
    - Bake at 180°C (350°F) for 24 minutes, until pale brown and hard.
- title: Baked chakli
  description: Crunchy sesame and rice flour spirals.
  cuisine: indian
  meal: snack
  servings: 8
  minutes: 45
  cover: cookies
  ingredients:
    rice-flour: 170
    gram-flour: 60
    sesame-seeds: 18
    cayenne: 1.5
    salt: 3
    vegan-butter: 50
    water: 150, hot
  steps:
    - Rub the vegan butter into the rice flour, gram flour, sesame, cayenne and salt and add the water to form a soft dough.
    - Pipe tight spirals through a star nozzle on to lined trays.
    - Bake at 180°C (350°F) for 25 minutes, turning once, until dry right through.
- title: Dahi vada
  description: Soft lentil dumplings in chilled yogurt with tamarind and roasted cumin.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 330
  cover: dumplings
  ingredients:
    urad-dal-dry: 150
    water: 110
    salt: 3
    sunflower-oil: 22
    plain-yogurt: 500
    tamarind-paste: 20
    brown-sugar: 25
    ground-cumin: 3, toasted
  steps:
    - Soak the urad dal for 4 hours, drain, blend with the water and salt and whisk until a drop floats.
    - Cook spoonfuls in the oil in a dimpled pan over medium heat for 4 minutes a side.
    - Soak the dumplings in a warm bowlful from the kettle for 10 minutes, press gently, cover with the yogurt and chill for 1 hour.
    - Drizzle with the tamarind mixed with the sugar and dust with the cumin.
- title: Patra with chard
  description: Leaves spread with sweet-sour gram paste, rolled, steamed and sliced into pinwheels.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 50
  cover: rolls
  ingredients:
    gram-flour: 120
    tamarind-paste: 20
    palm-sugar: 20
    kashmiri-chilli: 2
    salt: 1
    water: 90
    chard: 180, large leaves without stalks
    groundnut-oil: 16
    sesame-seeds: 10
  steps:
    - Beat the gram flour, tamarind, sugar, chilli, salt and water into a spreadable paste.
    - Smear it over the chard, stacking the leaves a few deep, then roll tightly and steam for 20 minutes.
    - Cool, slice and fry with the sesame in the oil for 2 minutes a side.
- title: Pazham pori
  description: Kerala's ripe plantain fritters in a thin cardamom batter.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 20
  cover: fritters
  ingredients:
    plain-flour: 70
    rice-flour: 18
    sugar: 14
    cardamom: 0.5, ground
    water: 110
    plantain: 340, very ripe, sliced lengthways
    coconut-oil: 32, absorbed in frying, plus extra for shallow-frying
  steps:
    - Whisk the plain flour, rice flour, sugar, cardamom and water to a coating batter.
    - Dip the plantain and shallow-fry in the oil over medium heat for 3 minutes a side, until golden and soft within. Drain on a rack.
- title: Masala chai
  description: Strong tea boiled with ginger, cardamom and oat milk.
  cuisine: indian
  meal: snack
  servings: 2
  minutes: 10
  cover: smoothie
  ingredients:
    ginger: 12
    cardamom: 1
    cloves: 0.2
    black-tea: 250, very strong
    oat-milk: 300
    sugar: 18
  steps:
    - Bash the ginger, cardamom and cloves and simmer in the tea for 4 minutes.
    - Add the oat milk and sugar and let it rise up the pan twice, then strain into cups from a height.
- title: Mango lassi
  description: Ripe mango and yogurt whirled thick with a little cardamom.
  cuisine: indian
  meal: snack
  servings: 2
  minutes: 5
  cover: smoothie
  ingredients:
    mango: 280, very ripe
    plain-yogurt: 280
    water: 80, ice-cold
    sugar: 10
    cardamom: 0.4, ground
  steps:
    - Purée the mango with the sugar first, until no fibres remain.
    - Add the yogurt, water and cardamom and blend for 20 seconds, until frothy.
- title: Masala chaas
  description: Salty, minted buttermilk with roasted cumin for a hot afternoon.
  cuisine: indian
  meal: snack
  servings: 2
  minutes: 5
  cover: smoothie
  ingredients:
    cumin-seeds: 2
    plain-yogurt: 300
    water: 300, chilled
    mint: 5
    ginger: 4
    black-salt: 1
  steps:
    - Toast the cumin for 1 minute, until it darkens, and crush it.
    - Blend with the yogurt, water, mint, ginger and black salt until thin and foamy.
- title: Thandai
  description: The Holi cooler of almonds, fennel, pepper and rose.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 130
  cover: smoothie
  ingredients:
    almonds: 50
    melon-seeds: 18
    poppy-seeds: 12
    fennel-seeds: 5
    black-pepper: 1
    water: 150, hot
    almond-milk: 750, chilled
    sugar: 45
    rose-water: 5
  steps:
    - Steep the almonds, melon seeds, poppy seeds, fennel and pepper in the hot water for 2 hours.
    - Grind it all to a fine paste, then blend in the almond milk, sugar and rose water.
    - Strain through muslin, squeezing hard, and drink cold.
- title: Aam panna
  description: A tart green mango cooler with mint and cumin.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 40
  cover: smoothie
  ingredients:
    mango: 380, unripe, peeled and chopped
    water: 900
    palm-sugar: 55
    mint: 10
    ground-cumin: 2
    black-salt: 2
  steps:
    - Simmer the mango in a quarter of the water for 12 minutes, until pulpy, and let it cool.
    - Blend with the sugar, mint, cumin and black salt, then dilute with the rest of the water, well chilled.
- title: Haldi doodh
  description: Warm turmeric milk with black pepper and almonds for bedtime.
  cuisine: indian
  meal: snack
  servings: 2
  minutes: 8
  cover: smoothie
  ingredients:
    soya-milk: 500
    turmeric: 2
    black-pepper: 0.3
    ground-almonds: 14
    palm-sugar: 14
  steps:
    - Whisk the soya milk, turmeric, pepper and almonds over medium-low heat for 5 minutes, until steaming and deep yellow.
    - Take off the heat before dissolving the sugar, so it does not split.
- title: Rice kheer
  description: Basmati simmered slowly in milk with saffron and pistachios.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 55
  cover: pudding
  ingredients:
    whole-milk: 1100
    basmati-rice-dry: 65
    sugar: 70
    saffron: 0.1
    cardamom: 1, ground
    pistachios: 25, slivered
  steps:
    - Bring the milk and rice to the boil in a heavy pan, then cook on low for 40 minutes, scraping the skin from the sides back in.
    - Add the sugar, saffron and cardamom and simmer for 5 minutes, until it coats the spoon.
    - Serve warm or chilled under the pistachios.
- title: Gajar halwa
  description: Grated carrots cooked down in milk and ghee until fudgy.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 60
  cover: pudding
  ingredients:
    carrot: 650, grated
    whole-milk: 650
    sugar: 90
    ghee: 38
    cardamom: 1.5, ground
    cashews: 30, chopped
  steps:
    - Boil the carrot and milk in a wide pan over medium heat for 35 minutes, stirring, until the milk has vanished.
    - Add the sugar and cook until the liquid it releases has gone.
    - Add the ghee, cardamom and cashews and fry for 10 minutes, until dark orange and shining.
- title: Besan ladoo
  description: Melting balls of slowly roasted gram flour and cardamom.
  cuisine: indian
  meal: snack
  servings: 12
  minutes: 50
  cover: bites
  ingredients:
    ghee: 100
    gram-flour: 220
    icing-sugar: 120
    cardamom: 2, ground
  steps:
    - Stir the gram flour in the ghee over low heat for 22 minutes, until it loosens, turns amber and smells of toast.
    - Cool until just warm, then knead in the sugar and cardamom.
    - Squeeze into walnut-sized balls and leave to firm.
- title: Til ladoo
  description: Chewy sesame and palm sugar balls made for Makar Sankranti.
  cuisine: indian
  meal: snack
  servings: 10
  minutes: 25
  cover: bites
  ingredients:
    sesame-seeds: 190
    palm-sugar: 150
    water: 25
    cardamom: 1, ground
  steps:
    - Toast the sesame seeds over medium-low heat for 6 minutes, until plump.
    - Boil the sugar and water for 4 minutes, until a drop on a cold saucer rolls into a soft ball, and stir in the seeds and cardamom.
    - As soon as it is cool enough to touch, roll small balls with damp hands.
- title: Peanut chikki
  description: Glassy Lonavala brittle crammed with roasted peanuts.
  cuisine: indian
  meal: snack
  servings: 12
  minutes: 30
  cover: bars
  ingredients:
    palm-sugar: 200, chopped
    coconut-oil: 8
    roasted-peanuts: 240, split
  steps:
    - Melt the sugar with the oil over medium-low heat and bubble for 6 minutes, until a cooled drop snaps.
    - Stir in the peanuts, scrape on to baking paper and roll flat under a second sheet, minding the heat.
    - Score squares while warm and break apart when hard.
- title: Kaju katli
  description: Thin, smooth diamonds of cashew fudge with a hint of rose.
  cuisine: indian
  meal: snack
  servings: 12
  minutes: 40
  cover: bars
  ingredients:
    cashews: 260
    sugar: 130
    water: 75
    rose-water: 4
  steps:
    - Pulse the cashews to a fine powder, stopping before they turn oily, and sieve.
    - Dissolve the sugar in the water, add the powder and stir over low heat for 8 minutes, until it gathers into a soft dough.
    - Knead in the rose water while warm, roll 5 mm thick between baking paper and cut into diamonds once cool.
- title: Narkel naru
  description: Sticky Bengali coconut and palm sugar sweets.
  cuisine: indian
  meal: snack
  servings: 8
  minutes: 30
  cover: bites
  ingredients:
    fresh-coconut: 250, finely grated
    palm-sugar: 140, grated
    cardamom: 1, ground
  steps:
    - Knead the coconut and sugar together in a cold pan until damp.
    - Stir over medium-low heat for 15 minutes, until brown and tacky enough to hold a pinch.
    - Add the cardamom and roll into marbles while still warm.
- title: Parippu payasam
  description: Kerala's roasted mung dal pudding with coconut milk and dried ginger.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 45
  cover: pudding
  ingredients:
    mung-dal-dry: 130
    water: 600
    palm-sugar: 120
    coconut-milk: 300
    ground-ginger: 1.5
    coconut-oil: 8
    cashews: 25
  steps:
    - Roast the mung dal until golden, then simmer in the water for 25 minutes and half mash.
    - Add the sugar and boil for 5 minutes, then the coconut milk and ginger, heating only until it steams.
    - Fry the cashews in the oil for 2 minutes, until golden, and float them on top.
- title: Pineapple kesari
  description: Soft saffron semolina pudding studded with pineapple.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 25
  cover: pudding
  ingredients:
    coconut-oil: 45
    semolina: 150
    pineapple: 200, finely diced
    water: 460
    saffron: 0.1
    sugar: 100
  steps:
    - Fry the semolina in the oil over low heat for 6 minutes. In another pan boil the pineapple with the water and saffron for 5 minutes.
    - Pour the liquid carefully into the semolina and stir until absorbed.
    - Add the sugar, cook for 4 minutes, until it leaves the sides, and press into cups to unmould.
- title: Kesar shrikhand
  description: Thick, sweet saffron yogurt with nutmeg and pistachios.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 135
  cover: pudding
  ingredients:
    greek-yogurt: 520
    saffron: 0.1
    whole-milk: 15, hot
    icing-sugar: 55
    nutmeg: 0.3
    pistachios: 20, chopped
  steps:
    - Hang the yogurt in muslin in the fridge for 2 hours, and steep the saffron in the milk.
    - Beat both with the sugar and nutmeg until satiny, and top with the pistachios.
- title: Nankhatai
  description: Crumbly, crack-topped cardamom shortbreads from Surat.
  cuisine: indian
  meal: snack
  servings: 10
  minutes: 30
  cover: cookies
  ingredients:
    vegan-butter: 110, soft
    icing-sugar: 90
    plain-flour: 120
    gram-flour: 55
    semolina: 25
    cardamom: 2, ground
    baking-powder: 2
  steps:
    - Cream the vegan butter and sugar, then fold in the plain flour, gram flour, semolina, cardamom and baking powder.
    - Roll into walnut-sized balls, flatten slightly and cut a shallow cross in each.
    - Bake at 180°C (350°F) for 15 minutes, until cracked but pale, and leave on the tray to set.
- title: Khajur pak
  description: A sliced roll of dates, figs and nuts in a poppy seed coat.
  cuisine: indian
  meal: snack
  servings: 12
  minutes: 80
  cover: bars
  ingredients:
    almonds: 70, chopped
    pistachios: 50, chopped
    coconut-oil: 12
    dates: 300, chopped
    dried-figs: 90, minced
    poppy-seeds: 18
  steps:
    - Toast the almonds and pistachios in the oil for 3 minutes, add the dates and figs and mash over low heat for 5 minutes, until they form a mass.
    - Shape into a log, roll in the poppy seeds and wrap tightly.
    - Chill for 1 hour and cut into coins.
- title: Ukadiche modak
  description: Pleated steamed rice dumplings with a sweet coconut heart.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 55
  cover: dumplings
  ingredients:
    fresh-coconut: 150, grated
    palm-sugar: 90
    nutmeg: 0.5
    water: 220
    coconut-oil: 6
    salt: 1
    rice-flour: 160
  steps:
    - Cook the coconut, sugar and nutmeg over medium heat for 7 minutes, until moist but not wet.
    - Boil the water with the oil and salt, stir in the rice flour, cover for 5 minutes off the heat and knead smooth.
    - Press balls of dough into thin cups, fill, pleat the rims and pinch into peaks.
    - Steam for 12 minutes, until the skins shine.
- title: Mango coconut kulfi
  description: Dense, dairy-free frozen mango cream with cashews and saffron.
  cuisine: indian
  meal: snack
  servings: 6
  minutes: 390
  cover: pudding
  ingredients:
    coconut-milk: 400
    cashews: 45
    sugar: 55
    saffron: 0.1
    mango: 330, ripe
  steps:
    - Simmer the coconut milk with the cashews, sugar and saffron for 12 minutes, until reduced by a quarter, and cool.
    - Blend with the mango until perfectly smooth and pour into moulds.
    - Freeze for 6 hours, then roll each mould between your palms to release.
- title: Kachumber with roasted peanuts
  description: Finely chopped cucumber, tomato and onion with lime and crushed nuts.
  cuisine: indian
  meal: snack
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    cucumber: 200
    tomato: 150
    red-onion: 50
    lime-juice: 15
    ground-cumin: 1
    salt: 1
    roasted-peanuts: 35, crushed
  steps:
    - Cut the cucumber, tomato and onion into even, pea-sized dice.
    - Dress with the lime juice, cumin and salt and add the peanuts last, to soak up the juices.
- title: Mint and chilli tofu pakora
  description: Fingers of tofu spread with mint and fried in a gram flour jacket.
  cuisine: indian
  meal: snack
  servings: 4
  minutes: 20
  cover: fritters
  ingredients:
    mint: 15
    green-chilli: 5
    black-salt: 2
    firm-tofu: 300, in fingers
    gram-flour: 75
    turmeric: 1
    water: 85
    rapeseed-oil: 28, absorbed in frying, plus extra for shallow-frying
  steps:
    - Pound the mint, chilli and black salt and smear over the dried tofu.
    - Whisk the gram flour, turmeric and water into a thick batter and dip each finger.
    - Shallow-fry in the oil over medium-high heat for 6 minutes, turning on to every side, until crisp.
