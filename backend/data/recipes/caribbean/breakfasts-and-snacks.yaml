- title: Jamaican cornmeal porridge
  description: Smooth yellow porridge with coconut milk, bay and plenty of nutmeg.
  cuisine: caribbean
  meal: breakfast
  servings: 3
  minutes: 20
  cover: porridge
  ingredients:
    cornmeal: 130, fine
    water: 400
    light-coconut-milk: 200
    soya-milk: 400
    bay-leaves: 0.3
    brown-sugar: 35
    nutmeg: 1
    vanilla-extract: 5
  steps:
    - Bring the coconut milk, soya milk and bay leaves to a simmer.
    - Slake the cornmeal in the cold water and whisk it into the pan.
    - Cook over low heat for 15 minutes, whisking often, until no longer gritty.
    - Take out the bay and stir in the sugar, vanilla and nutmeg.
- title: Jamaican peanut porridge
  description: The thick, nutty porridge sold by the cup from Kingston handcarts.
  cuisine: caribbean
  meal: breakfast
  servings: 3
  minutes: 25
  cover: porridge
  ingredients:
    peanuts: 110, skinned
    plantain: 180, green, chopped
    water: 550
    soya-milk: 350
    cinnamon: 2
    brown-sugar: 30
    salt: 0.5
  steps:
    - Grind the peanuts in a blender, add the plantain and water and blend smooth.
    - Stir over medium heat for 5 minutes, until it thickens.
    - Add the soya milk, cinnamon and salt and cook on low for 15 minutes, scraping the base, until the raw taste has gone.
    - Sweeten with the sugar and serve in cups.
- title: Ackee-style tofu with fried plantain
  description: Soft, buttery curds of tofu folded through peppers, thyme and scotch bonnet.
  cuisine: caribbean
  meal: breakfast
  servings: 2
  minutes: 20
  cover: skillet
  ingredients:
    plantain: 220, ripe, sliced on the slant
    coconut-oil: 18
    red-pepper: 120, sliced
    spring-onion: 50, chopped
    tomato: 120, diced
    scotch-bonnet: 2, finely chopped
    thyme: 2
    turmeric: 1
    soft-tofu: 400, in large pieces
    salt: 2
  steps:
    - Fry the plantain in half the oil over medium heat for 2 minutes a side, until mahogany, and keep warm.
    - Cook the red pepper, spring onion, tomato, scotch bonnet, thyme and turmeric in the remaining oil for 5 minutes.
    - Lay the tofu on top, add the salt, cover and steam for 4 minutes.
    - Fold just once, so that the pieces stay whole, and serve with the plantain.
- title: Steamed callaloo with boiled yam
  description: A country breakfast of greens cooked down with onion and tomato beside floury yam.
  cuisine: caribbean
  meal: breakfast
  servings: 2
  minutes: 25
  cover: skillet
  ingredients:
    yam: 380, peeled and thickly sliced
    onion: 80, sliced
    garlic: 6, chopped
    coconut-oil: 15
    spring-greens: 200, shredded
    spinach: 200
    tomato: 120, chopped
    thyme: 2
    salt: 1.5
  steps:
    - Boil the yam for 20 minutes, until a fork slides in.
    - Meanwhile, soften the onion and garlic in the oil over medium heat for 3 minutes.
    - Pile in the spring greens, spinach, tomato, thyme and salt, cover and steam for 8 minutes, until tender but still green.
    - Drain the yam and spoon the greens and their liquor over it.
- title: Fried dumplings with spiced baked beans
  description: Crusty Jamaican johnny cakes with beans livened up by onion and allspice.
  cuisine: caribbean
  meal: breakfast
  servings: 4
  minutes: 30
  cover: fritters
  ingredients:
    plain-flour: 240
    baking-powder: 8
    vegan-butter: 20
    water: 140
    sunflower-oil: 35
    onion: 90, diced
    allspice: 1
    baked-beans: 500
  steps:
    - Rub the vegan butter into the flour and baking powder, add the water and knead briefly. Rest for 10 minutes.
    - Shape into golf balls and flatten slightly.
    - Fry in the oil over medium-low heat for 10 minutes, turning often, until golden and hollow-sounding.
    - Lift them out, brown the onion in the same pan and add the allspice and baked beans to heat through. Serve together.
- title: Tomato choka with sada roti
  description: Fire-blackened tomatoes crushed with sizzled garlic, with thick flatbread for scooping.
  cuisine: caribbean
  meal: breakfast
  servings: 3
  minutes: 30
  cover: flatbread
  ingredients:
    wholemeal-flour: 220
    baking-powder: 7
    water: 150
    tomato: 550
    scotch-bonnet: 3
    onion: 50, finely sliced
    salt: 2
    garlic: 12, sliced
    sunflower-oil: 22
  steps:
    - Knead the flour, baking powder and water to a soft dough and rest it for 15 minutes.
    - Meanwhile, grill the tomatoes and scotch bonnet on high for 12 minutes, until charred. Skin and crush with the onion and salt.
    - Fry the garlic in the oil until brown and pour it, spitting, over the tomatoes.
    - Roll one thick round of dough per serving and cook in a dry pan over medium-high heat for 2 minutes a side, until puffed.
- title: Hearts of palm buljol
  description: Trinidad's peppery breakfast salad, with flaked palm hearts, avocado and toast.
  cuisine: caribbean
  meal: breakfast
  servings: 2
  minutes: 10
  cover: toast
  ingredients:
    hearts-of-palm: 170
    yellow-pepper: 100, finely diced
    tomato: 130, diced
    onion: 40, finely diced
    nori: 1, crumbled
    olive-oil: 12
    lime-juice: 15
    wholemeal-bread: 130
    avocado: 100, sliced
  steps:
    - Flake the hearts of palm with a fork and mix with the yellow pepper, tomato, onion and nori.
    - Heat the oil over high heat for 1 minute, until shimmering, pour it over and toss with the lime juice.
    - Toast the bread until golden and load it with the avocado and buljol.
- title: Mangú with pickled onions and fried tofu
  description: Dominican green plantain mash with vinegary red onions and smoky fried slices.
  cuisine: caribbean
  meal: breakfast
  servings: 3
  minutes: 30
  cover: bowl
  ingredients:
    plantain: 500, green, cut into chunks
    red-onion: 140, cut into rings
    white-vinegar: 30
    olive-oil: 30
    smoked-tofu: 240, sliced
    water: 150, cold
    salt: 2
  steps:
    - Boil the plantain for 22 minutes, until very soft.
    - Fry the tofu in a third of the oil over medium-high heat for 3 minutes a side. Remove, then wilt the onion in the pan and add the vinegar, which turns it pink.
    - Drain the plantain and mash with the salt, remaining oil and cold water until smooth.
    - Serve topped with the onions, with the tofu alongside.
- title: Guyanese boil and fry channa
  description: Chickpeas tossed with browned onion, roasted cumin and hot pepper.
  cuisine: caribbean
  meal: breakfast
  servings: 2
  minutes: 15
  cover: skillet
  ingredients:
    cumin-seeds: 3
    sunflower-oil: 12
    onion: 110, sliced
    garlic: 8, chopped
    red-chilli: 6, chopped
    chickpeas-cooked: 360
    salt: 2
    spring-onion: 30, sliced
  steps:
    - Toast the cumin seeds in a dry pan over medium heat for 2 minutes, until dark, and crush them.
    - Fry the onion in the oil for 5 minutes, until the edges brown, then add the garlic and chilli.
    - Add the chickpeas and salt and toss for 5 minutes, until the skins begin to crisp.
    - Finish with the cumin and spring onion.
- title: Bake and pumpkin talkari
  description: Wedges of coconut bread with pumpkin melted down with garlic and cumin.
  cuisine: caribbean
  meal: breakfast
  servings: 4
  minutes: 45
  cover: flatbread
  ingredients:
    plain-flour: 250
    baking-powder: 9
    desiccated-coconut: 30
    light-coconut-milk: 180
    pumpkin: 700, diced
    garlic: 14, chopped
    cumin-seeds: 3
    rapeseed-oil: 18
    brown-sugar: 8
    salt: 2.5
  steps:
    - Knead the flour, baking powder, desiccated coconut and coconut milk, pat into a round as thick as your thumb and prick all over.
    - Bake at 200°C (400°F) for 25 minutes, until lightly browned.
    - Sizzle the garlic and cumin seeds in the oil, add the pumpkin, sugar and salt, cover and cook over low heat for 20 minutes.
    - Mash the pumpkin over high heat until dry, and stuff into split wedges of the bake.
- title: Tostones with garlic mojo
  description: Twice-fried, smashed green plantain with a sharp garlic dip.
  cuisine: caribbean
  meal: snack
  servings: 4
  minutes: 20
  cover: fritters
  ingredients:
    plantain: 420, green, thickly sliced
    sunflower-oil: 35
    garlic: 10
    salt: 2
    lime-juice: 20
    orange-juice: 30
  steps:
    - Fry the plantain in the oil over medium heat for 4 minutes a side, until tender but pale.
    - Squash each piece flat under a glass and fry again over high heat for 1 minute a side, until crisp.
    - Pound the garlic with the salt, stir in the lime and orange juices and serve for dipping.
- title: Pholourie with tamarind sauce
  description: Fluffy yellow fritters with a sweet and sour dip.
  cuisine: caribbean
  meal: snack
  servings: 6
  minutes: 80
  cover: bites
  ingredients:
    gram-flour: 100
    plain-flour: 120
    dried-yeast: 3
    turmeric: 2
    garlic: 8, crushed
    salt: 3
    water: 300, warm
    tamarind-paste: 35
    brown-sugar: 35
    sunflower-oil: 50, absorbed in frying, plus extra to fill the pan 5 cm deep
  steps:
    - Beat the gram flour, plain flour, yeast, turmeric, garlic and salt with two-thirds of the water and leave for 1 hour, until doubled.
    - Simmer the tamarind paste, sugar and remaining water for 5 minutes, until syrupy.
    - Drop small blobs of batter into oil at 175°C (350°F) and fry for 4 minutes, until round and golden.
    - Drain and serve hot with the sauce.
- title: Jamaican festival
  description: Sweet, crunchy fingers of fried cornmeal dough.
  cuisine: caribbean
  meal: snack
  servings: 6
  minutes: 30
  cover: rolls
  ingredients:
    self-raising-flour: 160
    cornmeal: 80
    sugar: 30
    nutmeg: 0.5
    water: 130
    vanilla-extract: 4
    sunflower-oil: 40, absorbed in frying, plus extra to fill the pan 5 cm deep
  steps:
    - Mix the flour, cornmeal, sugar and nutmeg, bind with the water and vanilla and rest for 15 minutes.
    - Roll between your palms into slim, tapering fingers.
    - Fry in the oil at 170°C (340°F) for 6 minutes, turning, until deep gold and split along one side.
- title: Toto (Jamaican coconut cake)
  description: Dense, spiced squares of brown sugar and coconut cake.
  cuisine: caribbean
  meal: snack
  servings: 12
  minutes: 50
  cover: bars
  ingredients:
    plain-flour: 260
    baking-powder: 10
    brown-sugar: 160
    desiccated-coconut: 100
    ground-ginger: 4
    allspice: 2
    raisins: 60
    light-coconut-milk: 320
    vegan-butter: 70, melted
  steps:
    - Stir the flour, baking powder, sugar, desiccated coconut, ginger, allspice and raisins together.
    - Mix in the coconut milk and vegan butter to make a stiff batter and spread in a lined square tin.
    - Bake at 180°C (350°F) for 35 minutes, until brown and firm in the centre, and cut into squares when cool enough to handle.
- title: Tembleque (Puerto Rican coconut pudding)
  description: A wobbling, snow-white pudding dusted with cinnamon.
  cuisine: caribbean
  meal: snack
  servings: 6
  minutes: 195
  cover: pudding
  ingredients:
    coconut-milk: 400
    rice-milk: 300
    cornflour: 60
    sugar: 75
    lime-zest: 1
    cinnamon: 1
  steps:
    - Whisk the cornflour with the rice milk, then add the coconut milk, sugar and lime zest.
    - Stir over medium heat for 7 minutes, until very thick and slowly bubbling.
    - Pour into wetted moulds and chill for 3 hours.
    - Turn out and dust with the cinnamon.
- title: Cassava pone
  description: A sticky, flourless bake of grated cassava, pumpkin and coconut.
  cuisine: caribbean
  meal: snack
  servings: 12
  minutes: 120
  cover: bars
  ingredients:
    cassava: 600, sweet variety, peeled, cored and finely grated
    pumpkin: 200, finely grated
    fresh-coconut: 150, grated
    brown-sugar: 170
    light-coconut-milk: 350
    vegan-butter: 40, melted
    cinnamon: 4
    black-pepper: 0.5
  steps:
    - Wring the cassava in a cloth and throw away the liquid.
    - Mix with the pumpkin, fresh coconut, sugar, coconut milk, vegan butter, cinnamon and black pepper and level in a lined shallow tin.
    - Bake at 180°C (350°F) for 75 minutes, until dark at the edges and translucent right through.
    - Cool for 25 minutes before cutting.
- title: Mango chow
  description: Half-ripe mango tossed with lime, garlic and hot pepper.
  cuisine: caribbean
  meal: snack
  servings: 3
  minutes: 20
  cover: salad
  ingredients:
    mango: 480, firm, cut into strips
    garlic: 4
    scotch-bonnet: 2, deseeded
    salt: 1.5
    lime-juice: 30
    coriander: 10, chopped
  steps:
    - Crush the garlic and scotch bonnet with the salt.
    - Put in a lidded tub with the mango, lime juice and coriander and shake hard.
    - Leave for 15 minutes, until a spicy juice collects at the bottom.
- title: Peanut punch
  description: A cold, creamy Trinidadian shake of peanut butter and nutmeg.
  cuisine: caribbean
  meal: snack
  servings: 2
  minutes: 5
  cover: smoothie
  ingredients:
    peanut-butter: 50
    soya-milk: 480, very cold
    brown-sugar: 16
    nutmeg: 0.4
    vanilla-extract: 3
  steps:
    - Blend the peanut butter, sugar and vanilla with a splash of the soya milk to loosen.
    - Add the rest and blend for 1 minute, until foamy.
    - Pour into chilled glasses and grate the nutmeg on top.
