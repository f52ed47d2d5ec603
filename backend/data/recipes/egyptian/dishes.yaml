- title: Ful medames
  description: Egypt's everyday breakfast of half-mashed fava beans with cumin, lemon and oil.
  cuisine: egyptian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: stew
  ingredients:
    fava-beans-cooked: 400
    water: 130
    ground-cumin: 3
    salt: 1.5
    lemon-juice: 25
    olive-oil: 20
    spring-onion: 40, sliced
    wholemeal-pitta: 110
  steps:
    - Simmer the fava beans with the water, cumin and salt over medium-low heat for 10 minutes, until the liquid turns thick and brown.
    - Mash about half of them in the pan and stir in the lemon juice.
    - Pour the oil over each bowl, add the spring onion and scoop up with the pitta.
- title: Ta'ameya, Egyptian broad bean falafel
  description: Flat, fluffy fava fritters, green with leek and dill and crusted with coriander and sesame.
  cuisine: egyptian
  meal: breakfast
  servings: 4
  minutes: 755
  cover: fritters
  ingredients:
    fava-beans-dry: 260, split and skinned
    leek: 110, sliced
    garlic: 14
    dill: 25
    parsley: 35
    salt: 4
    baking-powder: 3
    coriander-seeds: 7, crushed
    sesame-seeds: 25
    sunflower-oil: 50, absorbed in frying, plus extra for shallow-frying
    tomato: 320, sliced
  steps:
    - Soak the fava beans for 12 hours and drain very well.
    - Process with the leek, garlic, dill, parsley and salt for 3 minutes, until fine and airy, then beat in the baking powder.
    - Shape into thin discs with wet hands and press into the coriander seeds and sesame seeds.
    - Shallow-fry in the oil over medium heat for 4 minutes a side, until dark gold and cooked through. Serve with the tomato.
- title: Ful Iskandarani with peppers and tomato
  description: Alexandria's livelier ful, fried with peppers, chilli and tomato.
  cuisine: egyptian
  meal: breakfast
  servings: 2
  minutes: 18
  cover: skillet
  ingredients:
    sunflower-oil: 15
    onion: 90, chopped
    green-pepper: 130, diced
    green-chilli: 8, sliced
    tomato: 200, diced
    ground-coriander: 3
    fava-beans-cooked: 420
    salt: 2
    tahini: 20
    lime-juice: 15
  steps:
    - Fry the onion, green pepper and chilli in the oil over medium-high heat for 4 minutes, keeping a little crunch.
    - Add the tomato and ground coriander for 3 minutes, then the fava beans and salt, and bubble for 5 minutes.
    - Zigzag the tahini over the pan and sprinkle with the lime juice.
- title: Belila, warm wheat and milk
  description: Plump, chewy spelt grains in hot sweet soya milk with coconut and sultanas.
  cuisine: egyptian
  meal: breakfast
  servings: 4
  minutes: 65
  cover: porridge
  ingredients:
    spelt-dry: 220
    soya-milk: 800
    sugar: 35
    vanilla-extract: 4
    sultanas: 60
    desiccated-coconut: 28
  steps:
    - Boil the spelt for 50 minutes, until the grains split open, and drain.
    - Return it to the pan with the soya milk, sugar and vanilla and simmer on low for 8 minutes; it should stay milky.
    - Ladle into bowls and top with the sultanas and coconut.
- title: Beid bil dukkah, eggs with hazelnut spice
  description: Fudgy boiled eggs and oiled bread dipped in freshly pounded dukkah.
  cuisine: egyptian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: toast
  ingredients:
    egg: 200
    hazelnuts: 20
    sesame-seeds: 12
    coriander-seeds: 3
    cumin-seeds: 2
    salt: 0.5
    wholemeal-pitta: 110
    olive-oil: 10
  steps:
    - Lower the eggs into a boiling pan for 8 minutes, cool briefly and peel.
    - Toast the hazelnuts, sesame seeds, coriander seeds and cumin over medium heat for 3 minutes, then pound coarsely with the salt.
    - Warm the pitta, brush with the oil, top with the halved eggs and cover generously with the dukkah.
- title: Shaareya bil laban, sweet toasted vermicelli
  description: Fine noodles fried nut brown and simmered in oat milk, with banana on top.
  cuisine: egyptian
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    vegan-butter: 14
    spaghetti-dry: 100, the thinnest kind, broken small
    water: 200
    oat-milk: 350
    sugar: 18
    banana: 110, sliced
  steps:
    - Melt the vegan butter over medium heat and stir the spaghetti in it for 3 minutes, until evenly brown.
    - Add the water carefully, cover and cook for 5 minutes, until absorbed.
    - Pour in the oat milk, add the sugar and simmer for 4 minutes, until the strands are soft. Top with the banana.
- title: Egyptian yellow lentil soup with vermicelli
  description: Lentils boiled with whole vegetables, blended smooth and finished with toasted noodles.
  cuisine: egyptian
  meal: lunch
  servings: 4
  minutes: 35
  cover: soup
  ingredients:
    red-lentils-dry: 280, rinsed
    tomato: 200, quartered
    carrot: 160, sliced
    courgette: 150, sliced
    water: 1650
    sunflower-oil: 32
    spaghetti-dry: 70, thin, broken small
    garlic: 16, crushed
    ground-cumin: 6
    salt: 5
  steps:
    - Simmer the lentils, tomato, carrot and courgette in the water for 20 minutes, skimming the foam, then blend.
    - In a second pan, fry the spaghetti in the oil over medium heat for 2 minutes, until brown, and add the garlic and cumin for a few seconds.
    - Pour in the soup, add the salt and simmer for 8 minutes, stirring, until the strands are tender.
- title: Besara, herbed bean purée with fried onions
  description: Split fava beans cooked with armfuls of herbs into a green purée that sets as it cools.
  cuisine: egyptian
  meal: lunch
  servings: 4
  minutes: 80
  cover: dip
  ingredients:
    fava-beans-dry: 280, split and skinned
    water: 1100
    garlic: 18
    coriander: 50
    dill: 30
    dried-mint: 3
    salt: 4
    onion: 280, thinly sliced
    sunflower-oil: 45
    wholemeal-pitta: 160
  steps:
    - Boil the fava beans and garlic in the water for 10 minutes, then simmer for 35 minutes, until collapsing. Add the coriander, dill, dried mint and salt for the last 5 minutes.
    - Meanwhile, fry the onions in the oil over medium heat for 18 minutes, until brown and crisp.
    - Blend the beans with half the onions and all their oil. Pour into shallow dishes and leave for 20 minutes to set.
    - Top with the remaining onions and serve with the pitta.
- title: Mushroom hawawshi
  description: Cairo's oven-crisped bread pockets with a peppery mushroom and soya mince filling.
  cuisine: egyptian
  meal: lunch
  servings: 4
  minutes: 40
  cover: sandwich
  ingredients:
    mushrooms: 350
    onion: 180
    green-pepper: 140
    green-chilli: 15
    soya-mince-dry: 100
    passata: 150
    baharat: 8
    salt: 2
    sunflower-oil: 45
    wholemeal-pitta: 300, halved
  steps:
    - Mince the mushrooms, onion, green pepper and chilli in a processor. Mix with the soya mince, passata, baharat and salt.
    - Fry in half the oil over medium heat for 9 minutes, until the mince has softened in the juices.
    - Pack into the pitta, brush with the remaining oil and bake on a rack at 220°C (425°F) for 15 minutes, turning once, until crunchy.
- title: Eggah, Egyptian baked omelette
  description: A thick, sliceable omelette full of onion, pepper and parsley, with a rocket salad.
  cuisine: egyptian
  meal: lunch
  servings: 2
  minutes: 30
  cover: pie
  ingredients:
    sunflower-oil: 20
    onion: 140, chopped
    green-pepper: 100, diced
    plain-flour: 30
    ground-cumin: 2
    egg: 250
    parsley: 30, chopped
    salt: 1.5
    tomato: 130, sliced
    rocket: 50
  steps:
    - Soften the onion and green pepper in the oil in a small ovenproof pan over medium heat for 6 minutes. Stir in the flour and cumin for 1 minute.
    - Beat the eggs with the parsley and salt, stir into the pan and lay the tomato on top.
    - Bake at 200°C (400°F) for 15 minutes, until firm and browned. Cut into wedges and serve with the rocket.
- title: Betingan mekhalel sandwich
  description: Fried aubergine steeped in garlic, chilli and vinegar, stuffed into pitta with crushed beans.
  cuisine: egyptian
  meal: lunch
  servings: 2
  minutes: 25
  cover: sandwich
  ingredients:
    aubergine: 360, sliced
    sunflower-oil: 28
    garlic: 8, crushed
    red-chilli: 10, minced
    white-vinegar: 18
    ground-cumin: 2
    salt: 1
    fava-beans-cooked: 160
    wholemeal-pitta: 140
    rocket: 30
  steps:
    - Brush the aubergine with the oil and fry over medium-high heat for 4 minutes a side, until brown and soft.
    - Mix the garlic, chilli, vinegar, cumin and salt, spoon over the hot slices and leave for 10 minutes.
    - Crush the fava beans with the juices that collect, spread inside the pitta and add the aubergine and rocket.
- title: Alexandrian seitan and chilli rolls
  description: Slivers of seitan flash-fried with garlic, cumin and green chilli, in a soft roll with tahini.
  cuisine: egyptian
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    seitan: 180, in small slivers
    garlic: 16, crushed
    ground-cumin: 4
    lime-juice: 25
    sunflower-oil: 16
    green-pepper: 130, thinly sliced
    green-chilli: 16, sliced
    burger-bun: 120
    tahini: 25
  steps:
    - Rub the seitan with the garlic, cumin and half the lime juice.
    - Get the oil very hot and fry the seitan for 3 minutes, then add the green pepper and chilli for 3 minutes, until just blistered.
    - Add the remaining lime juice. Spread the buns with the tahini and fill them.
- title: Lesan asfour, toasted orzo soup
  description: Deeply toasted orzo in a clear cardamom and bay broth with carrots and white beans.
  cuisine: egyptian
  meal: lunch
  servings: 2
  minutes: 22
  cover: stew
  ingredients:
    sunflower-oil: 16
    orzo-dry: 100
    carrot: 130, finely diced
    vegetable-stock: 420
    water: 400
    cardamom: 0.5, pods bruised
    bay-leaves: 0.3
    haricot-beans-cooked: 200
    lime-juice: 18
  steps:
    - Fry the orzo in the oil over medium heat for 4 minutes, stirring constantly, until a rich brown.
    - Add the carrot, stock, water, cardamom and bay and simmer for 10 minutes, until the orzo is tender.
    - Warm the beans through in the soup, fish out the pods and leaves and add the lime juice.
- title: Ads bi gebba, Upper Egyptian brown lentils
  description: Whole lentils stewed plainly and woken up with a sizzle of garlic and ground coriander.
  cuisine: egyptian
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 350, rinsed
    onion: 180, chopped
    water: 1150
    passata: 220
    salt: 4
    sunflower-oil: 40
    garlic: 25, crushed
    ground-coriander: 6
    watercress: 100
  steps:
    - Simmer the lentils and onion in the water, half covered, for 28 minutes, until soft.
    - Add the passata and salt and cook for 10 minutes, until thick.
    - Fry the garlic and ground coriander in the oil over medium heat for 1 minute, until golden, and tip into the pot. Serve with the watercress.
- title: Koshari
  description: Cairo's great heap of rice, lentils and macaroni with vinegary tomato sauce and crisp onions.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 55
  cover: bowl
  ingredients:
    onion: 420, thinly sliced
    sunflower-oil: 55
    lentils-dry: 170
    white-rice-dry: 150, rinsed
    pasta-dry: 140, small macaroni
    garlic: 20, crushed
    ground-cumin: 6
    cayenne: 1
    white-vinegar: 28
    passata: 520
    salt: 4
    chickpeas-cooked: 180
  steps:
    - Fry the onions in the oil over medium-high heat for 18 minutes, until brown and crisp. Lift out, keeping what is left in the pan.
    - Boil the lentils for 14 minutes, add the rice and boil for 12 minutes more, then drain and toss with half the salt. Meanwhile, boil the pasta for 9 minutes and drain.
    - Fry the garlic, cumin and cayenne in the onion pan for 1 minute. Add the vinegar, passata and remaining salt and simmer for 10 minutes.
    - Layer the lentil rice, pasta, sauce, chickpeas and onions in deep bowls.
- title: Koshari asfar, Alexandrian lentil rice
  description: The coast's quick yellow koshari, with red lentils melting into cumin rice and garlicky tomatoes on the side.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 30
  cover: rice
  ingredients:
    sunflower-oil: 45
    onion: 200, chopped
    white-rice-dry: 250, rinsed
    red-lentils-dry: 230, rinsed
    turmeric: 3
    ground-cumin: 6
    water: 850, boiling
    salt: 5
    tomato: 450, in wedges
    garlic: 8, crushed
    white-vinegar: 20
  steps:
    - Brown the onion in the oil over medium-high heat for 6 minutes, then stir in the rice, lentils, turmeric and cumin.
    - Add the water and most of the salt, cover and cook on low for 17 minutes, until dry. Rest for 5 minutes.
    - Meanwhile, marinate the tomatoes with the garlic, vinegar and remaining salt. Spoon them and their juice over the rice.
- title: Mesa'a'ah, Egyptian aubergine and pepper bake
  description: Aubergine and green peppers baked with chickpeas in a garlic and vinegar tomato sauce.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 60
  cover: casserole
  ingredients:
    aubergine: 900, in rounds
    green-pepper: 320, in wide strips
    sunflower-oil: 55
    garlic: 24, sliced
    green-chilli: 15, sliced
    white-vinegar: 22
    passata: 550
    salt: 2
    chickpeas-cooked: 360
    wholemeal-pitta: 220
  steps:
    - Brush the aubergine and green peppers with most of the oil and roast at 230°C (450°F) for 25 minutes, until browned.
    - Fry the garlic and chilli in the remaining oil for 1 minute, splash in the vinegar, then add the passata, salt and chickpeas and simmer for 8 minutes.
    - Layer the vegetables and sauce in a dish and bake at 190°C (375°F) for 20 minutes, until the edges darken. Serve with the pitta.
- title: Mahshi cromb, dill and rice cabbage rolls
  description: Finger-thin cabbage rolls filled with tomato rice and three kinds of herb.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 110
  cover: rolls
  ingredients:
    white-cabbage: 1000, leaves separated
    sunflower-oil: 55
    onion: 240, finely chopped
    passata: 380
    risotto-rice-dry: 290, rinsed
    dill: 40, chopped
    parsley: 40, chopped
    coriander: 40, chopped
    ground-cumin: 5
    salt: 4
    water: 500, hot
  steps:
    - Blanch the cabbage leaves for 4 minutes, until floppy. Cut into palm-sized pieces and line a pan with the ribs.
    - Soften the onion in the oil over medium heat for 8 minutes, add the passata and reduce for 8 minutes. Off the heat, add the rice, dill, parsley, coriander, cumin and salt.
    - Roll a thin line of filling in each piece, leaving the ends open, and stack tightly in the pan.
    - Add the water, cover and cook on low for 50 minutes, until the rice is soft and the liquid absorbed.
- title: Lobia, Egyptian black-eyed bean stew
  description: Black-eyed beans in a smooth, garlicky tomato sauce with a whole chilli, over rice.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 30
  cover: curry_rice
  ingredients:
    sunflower-oil: 38
    onion: 200, grated
    garlic: 20, crushed
    ground-coriander: 5
    passata: 480
    water: 280
    black-eyed-beans-cooked: 850
    green-chilli: 15, slit
    salt: 4
    white-rice-dry: 220
  steps:
    - Fry the onion in the oil over medium-high heat for 6 minutes, until golden, then add the garlic and ground coriander.
    - Add the passata, water, beans, chilli and salt and simmer for 18 minutes, until the sauce darkens and thickens.
    - Meanwhile, boil the rice for 12 minutes. Drain, mould it in a cup and turn out beside the beans.
- title: Saneyet batates, potato and tomato bake
  description: Thick potato and onion rounds baked in spiced tomato juice until the top scorches.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 80
  cover: casserole
  ingredients:
    soya-chunks-dry: 120
    potato: 1100, thickly sliced
    onion: 260, in rings
    green-pepper: 150, in rings
    tomato: 700
    garlic: 22
    baharat: 7
    sunflower-oil: 50
    salt: 5
    water: 250
  steps:
    - Boil the soya chunks for 5 minutes, drain and squeeze. Arrange in a roasting dish with the potato, onion and green pepper.
    - Blend the tomatoes, garlic, baharat, oil, salt and water and pour over.
    - Cover and bake at 210°C (410°F) for 45 minutes, then uncover for 20 minutes, until the potato is soft and browned on top.
- title: Macarona béchamel with lentils
  description: Egypt's favourite pasta bake, with spiced lentils between two thick layers of creamy penne.
  cuisine: egyptian
  meal: dinner
  servings: 6
  minutes: 75
  cover: casserole
  ingredients:
    pasta-dry: 400, penne
    sunflower-oil: 80
    onion: 220, chopped
    lentils-cooked: 520
    passata: 320
    baharat: 8
    salt: 7
    plain-flour: 85
    soya-milk: 1100
    nutmeg: 1
  steps:
    - Boil the pasta for 8 minutes and drain. Brown the onion in a quarter of the oil, add the lentils, passata, baharat and half the salt and simmer for 8 minutes.
    - Cook the flour in the remaining oil over medium heat for 2 minutes. Whisk in the soya milk, nutmeg and remaining salt and simmer for 5 minutes, until thick.
    - Toss the pasta with half the sauce and layer it in a dish with the lentils in the middle. Spread the remaining sauce on top.
    - Bake at 200°C (400°F) for 35 minutes, until patched brown, and rest for 10 minutes before cutting.
- title: Qolqas, taro and chard stew
  description: Creamy cubes of taro in a broth turned green with fried chard, coriander and garlic.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 50
  cover: stew
  ingredients:
    taro: 900
    vegetable-stock: 550
    water: 550
    chickpeas-cooked: 380
    chard: 260, leaves chopped
    coriander: 55
    garlic: 24, crushed
    sunflower-oil: 40
    lemon-juice: 35
  steps:
    - Wearing gloves, peel and cube the taro, then rinse until it no longer feels slippery.
    - Simmer it in the stock and water for 25 minutes, until completely soft, and add the chickpeas.
    - Fry the garlic, chard and coriander in the oil over medium heat for 8 minutes, until dark, then blend with a ladle of the broth.
    - Stir the greens into the pot with the lemon juice and simmer for 3 minutes.
- title: Weika, Upper Egyptian mashed okra
  description: Okra whisked to a silky green stew with fried garlic, poured over lentil rice.
  cuisine: egyptian
  meal: dinner
  servings: 2
  minutes: 30
  cover: curry_rice
  ingredients:
    okra: 380, thinly sliced
    vegetable-stock: 380
    green-chilli: 8, chopped
    white-rice-dry: 120
    lentils-cooked: 200
    sunflower-oil: 24
    garlic: 16, crushed
    ground-coriander: 4
  steps:
    - Simmer the okra and chilli in the stock for 16 minutes, until very soft, then whisk hard to a rough purée.
    - Meanwhile, boil the rice for 12 minutes, adding the lentils for the last minute, and drain.
    - Fry the garlic and ground coriander in the oil over medium heat until golden, stir into the okra and ladle over the rice.
- title: Egyptian fattah with garlic and vinegar
  description: Feast-day layers of toasted bread, rice and seared mushrooms under a sharp red sauce.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 35
  cover: bowl
  ingredients:
    white-rice-dry: 230
    pitta: 160, in squares
    sunflower-oil: 50
    portobello-mushrooms: 550, in thick slices
    chickpeas-cooked: 280
    garlic: 28, crushed
    white-vinegar: 40
    vegetable-stock: 280
    passata: 360
  steps:
    - Boil the rice for 12 minutes and drain. Toss the pitta in a third of the oil and bake at 200°C (400°F) for 8 minutes, until crisp.
    - Sear the mushrooms and chickpeas in another third over high heat for 8 minutes.
    - Fry the garlic in the remaining oil until golden and add the vinegar. Stir half of this into the hot stock; add the passata to the rest and simmer for 6 minutes.
    - Moisten the bread with the stock and cover with the rice, sauce, mushrooms and chickpeas.
- title: Roz meammar, baked rice with peas
  description: Country-style rice baked in milk and cream until it forms a burnished lid.
  cuisine: egyptian
  meal: dinner
  servings: 4
  minutes: 65
  cover: casserole
  ingredients:
    ghee: 22
    risotto-rice-dry: 290, rinsed
    peas: 320
    salt: 4
    black-pepper: 1
    bay-leaves: 0.4
    whole-milk: 850, hot
    single-cream: 130
    rocket: 100
  steps:
    - Grease a deep earthenware dish with the ghee and mix the rice, peas, salt, black pepper and bay in it.
    - Pour in the milk and spoon the cream over the surface without stirring.
    - Bake at 190°C (375°F) for 45 minutes, until the top is deep brown and the rice soft. Rest for 10 minutes and serve with the rocket.
- title: Basbousa, semolina syrup cake
  description: A low, tender semolina and coconut cake drenched in syrup, with an almond on each piece.
  cuisine: egyptian
  meal: snack
  servings: 14
  minutes: 105
  cover: bars
  ingredients:
    sugar: 240
    water: 170
    lemon-juice: 10
    semolina: 320, coarse
    desiccated-coconut: 50
    baking-powder: 5
    vegan-butter: 120, melted
    soya-yogurt: 190
    almonds: 25
  steps:
    - Simmer three-quarters of the sugar with the water and lemon juice for 7 minutes.
    - Rub the semolina, coconut, baking powder and remaining sugar with the vegan butter, then barely mix in the soya yogurt.
    - Press into a shallow lined tin, score into diamonds and stud with the almonds. Bake at 190°C (375°F) for 28 minutes, until amber.
    - Pour the warm syrup over at once and leave for 1 hour.
- title: Om Ali
  description: Flakes of puff pastry baked in hot sweet milk with nuts and a browned cream top.
  cuisine: egyptian
  meal: snack
  servings: 8
  minutes: 40
  cover: casserole
  ingredients:
    puff-pastry: 220
    hazelnuts: 40, chopped
    sultanas: 45
    desiccated-coconut: 20
    whole-milk: 750
    sugar: 70
    double-cream: 70, softly whipped
  steps:
    - Bake the pastry at 210°C (410°F) for 16 minutes, until well risen and brown.
    - Break it into a dish with the hazelnuts, sultanas and coconut. Boil the milk with the sugar and pour it over.
    - Dot with the cream and bake for 13 minutes, until bubbling and patched with brown.
- title: Halabessa, hot chickpea cup
  description: A spicy tomato broth with chickpeas, sold by the glass along the Nile on winter nights.
  cuisine: egyptian
  meal: snack
  servings: 4
  minutes: 20
  cover: stew
  ingredients:
    tomato: 300
    garlic: 8
    water: 550
    chickpeas-cooked: 360
    ground-cumin: 4
    cayenne: 1
    salt: 2
    lime-juice: 30
  steps:
    - Blend the tomatoes and garlic with the water and strain into a pan.
    - Add the chickpeas, cumin, cayenne and salt and simmer for 14 minutes, until the froth has gone.
    - Ladle into heatproof glasses, add the lime juice and serve with long spoons.
- title: Sahlab with coconut and pistachios
  description: A hot, thick vanilla drink that is half sipped and half eaten with a spoon.
  cuisine: egyptian
  meal: snack
  servings: 2
  minutes: 10
  cover: smoothie
  ingredients:
    soya-milk: 450
    cornflour: 18
    sugar: 22
    vanilla-extract: 3
    desiccated-coconut: 8
    pistachios: 14, chopped
    cinnamon: 0.5
  steps:
    - Whisk the cornflour and sugar into the cold soya milk.
    - Stir over medium heat for 6 minutes, until it bubbles and thickens, then add the vanilla.
    - Pour into mugs and float the coconut, pistachios and cinnamon on top.
- title: Khoshaf, soaked dried fruit
  description: Dates, figs and apricots steeped until they make their own syrup, as served at sunset in Ramadan.
  cuisine: egyptian
  meal: snack
  servings: 4
  minutes: 250
  cover: pudding
  ingredients:
    dried-apricots: 80, halved
    dried-figs: 70, quartered
    prunes: 50
    water: 450, boiling
    dates: 60, halved
    orange-juice: 100
    flaked-almonds: 16
  steps:
    - Pour the water over the apricots, figs and prunes and leave until lukewarm.
    - Add the dates and orange juice and refrigerate for 3½ hours, until the fruit is swollen.
    - Serve cold in glasses with the liquid, sprinkled with the almonds.
