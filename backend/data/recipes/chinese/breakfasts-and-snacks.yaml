- title: Ginger and shiitake congee
  description: Rice simmered to a silky porridge under browned mushrooms, edamame and threads of ginger.
  cuisine: chinese
  meal: breakfast
  servings: 4
  minutes: 65
  cover: porridge
  ingredients:
    jasmine-rice-dry: 220, rinsed
    water: 2000
    ginger: 30, finely shredded
    shiitake-mushrooms: 250, sliced
    sesame-oil: 20
    edamame: 240
    tamari: 35
    spring-onion: 40, sliced
    white-pepper: 1
  steps:
    - Bring the rice, water and half the ginger to the boil, stirring once so that nothing sticks.
    - Simmer on low heat with the lid ajar for 50 minutes, then whisk hard until the grains break into a cream.
    - Brown the shiitake in the sesame oil over medium heat for 6 minutes. Add the edamame and tamari and cook for 3 minutes more.
    - Ladle out the congee and top with the mushrooms, spring onion, white pepper and remaining ginger.
- title: Millet and pumpkin congee
  description: The golden morning porridge of northern China, sweetened only by pumpkin and dates.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 35
  cover: porridge
  ingredients:
    millet-dry: 100, rinsed
    water: 900
    pumpkin: 300, diced
    dates: 30, sliced
    goji-berries: 10
    pumpkin-seeds: 30
  steps:
    - Bring the water to a rolling boil before adding the millet, pumpkin and dates.
    - Half cover and simmer gently for 25 minutes, until the millet bursts and a glossy skin forms on top.
    - Crush the pumpkin against the side of the pan, add the goji berries and leave for 3 minutes to plump. Scatter with the pumpkin seeds.
- title: Eight-treasure porridge
  description: A deep red Laba festival porridge of grains, beans, nuts and dried fruit that reheats well.
  cuisine: chinese
  meal: breakfast
  servings: 4
  minutes: 90
  cover: porridge
  ingredients:
    adzuki-beans-dry: 80
    mung-beans-dry: 50
    water: 1900
    sticky-rice-dry: 100
    millet-dry: 40
    peanuts: 40
    walnuts: 30, broken
    dates: 70, chopped
    goji-berries: 20
    brown-sugar: 20
  steps:
    - Rinse the adzuki and mung beans, boil them hard in the water for 10 minutes, then cover and simmer for 25 minutes.
    - Add the sticky rice, millet, peanuts and walnuts and cook on low heat for 40 minutes, scraping the bottom now and then.
    - When the beans squash easily, stir in the dates, goji berries and sugar and simmer for a last 10 minutes, until thick and sticky.
- title: Jianbing (Beijing breakfast crepes)
  description: Thin egg-coated crepes brushed with hoisin and folded around lettuce and a crackling wafer.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: wrap
  ingredients:
    plain-flour: 50
    millet-flour: 30
    water: 150
    rapeseed-oil: 14
    spring-roll-wrappers: 24
    egg: 100, beaten
    spring-onion: 20, sliced
    coriander: 8, chopped
    hoisin-sauce: 30
    chilli-oil: 5
    round-lettuce: 40
  steps:
    - Whisk the plain flour, millet flour and water to a batter as thin as single cream.
    - Fold the wrappers in half and fry them in the rapeseed oil in a wide non-stick pan for 40 seconds a side, until brittle. Lift out.
    - Swirl in enough batter for one thin crepe per serving and cook over medium heat for 1 minute. Spread with egg, scatter with spring onion and coriander and flip when nearly set.
    - Brush with the hoisin and chilli oil, lay the lettuce and a crisp wrapper in the middle and fold into a parcel.
- title: Savoury tofu pudding with mushroom gravy
  description: Beijing doufu nao, with warm spoonfuls of silken tofu under a star anise gravy and bread for dipping.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    dried-wood-ear: 6
    silken-tofu: 500
    shiitake-mushrooms: 100, thinly sliced
    water: 320
    star-anise: 1
    soy-sauce: 15
    cornflour: 14
    chilli-oil: 8
    coriander: 8, chopped
    baguette: 80, toasted
  steps:
    - Soak the wood ear for 15 minutes and shred it. Meanwhile steam the tofu in a dish for 8 minutes, until hot through.
    - Simmer the wood ear, shiitake, star anise and soy sauce in most of the water for 6 minutes.
    - Slake the cornflour with the remaining water, stir it in and boil until the gravy turns clear. Remove the star anise.
    - Scoop the tofu into bowls in wide slices, cover with gravy, chilli oil and coriander, and dip the baguette in as you eat.
- title: Hutazi (Beijing courgette pancakes)
  description: Soft, green-flecked pancakes dipped in a sharp garlic vinegar.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    courgette: 350, coarsely grated
    salt: 2
    egg: 100
    plain-flour: 100
    five-spice: 1
    rapeseed-oil: 14
    garlic: 4, crushed
    black-vinegar: 20
  steps:
    - Toss the courgette with the salt and leave for 8 minutes, keeping all the juice that runs out.
    - Beat in the egg, flour and five-spice to make a loose batter.
    - Spread ladlefuls thinly in the oil in a frying pan over medium heat and cook for 3 minutes a side, until freckled brown.
    - Stir the garlic into the vinegar and dip torn pieces of pancake in it.
- title: Chinese steamed egg custard with rice
  description: A trembling savoury custard with soy and sesame oil pooled on top.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: pudding
  ingredients:
    egg: 200
    water: 300, lukewarm
    white-rice-cooked: 280
    soy-sauce: 14
    sesame-oil: 6
    chives: 6, snipped
  steps:
    - Beat the egg with the water and pour it through a sieve into shallow heatproof bowls.
    - Cover each with a plate and steam over a gentle simmer for 11 to 13 minutes, until set with a slight wobble.
    - Reheat the rice until piping hot. Score the custard, pour on the soy sauce and sesame oil, add the chives and spoon it over the rice.
- title: Black sesame and walnut porridge
  description: A smooth, inky Cantonese bowl that tastes deeply of toasted seeds.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: porridge
  ingredients:
    sesame-seeds: 50, black
    walnuts: 20
    glutinous-rice-flour: 35
    soya-milk: 500
    brown-sugar: 20
  steps:
    - Toast the sesame seeds and walnuts in a dry pan over medium-low heat for 4 minutes, until the seeds crackle and crush easily.
    - Blend with the rice flour and soya milk for 2 minutes, until no grit remains.
    - Pour into a saucepan, add the sugar and stir over medium heat for 5 minutes, until it bubbles and coats the spoon thickly.
- title: Cantonese soy sauce breakfast noodles
  description: Thin, dry-fried noodles with beansprouts, as served in Hong Kong congee shops.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 15
  cover: noodles
  ingredients:
    wheat-noodles-dry: 130, thin
    rapeseed-oil: 18
    onion: 60, thinly sliced
    beansprouts: 200
    spring-onion: 50, cut into lengths
    dark-soy-sauce: 16
    sugar: 4
    sesame-seeds: 12, toasted
  steps:
    - Boil the noodles for a minute less than the packet says, drain and spread out to steam dry.
    - Fry them in two thirds of the oil over high heat for 2 minutes a side, until crisp in patches, and push to the edge of the wok.
    - Sear the onion, beansprouts and spring onion in the remaining oil for 2 minutes.
    - Add the soy sauce and sugar, toss until every strand is brown and sprinkle with the sesame seeds.
- title: Rice noodle rolls with sesame and hoisin
  description: Slippery cheung fun made the quick way from rice paper, with sweet and nutty sauces.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: rolls
  ingredients:
    rice-paper: 120
    spring-onion: 30, finely sliced
    sesame-oil: 5
    tahini: 35
    water: 35, warm
    hoisin-sauce: 28
    sriracha: 6
    sesame-seeds: 8
  steps:
    - Soak the rice papers in pairs until fully limp, lay each pair flat, scatter with spring onion and roll up snugly.
    - Set the rolls on a plate rubbed with the sesame oil and steam over high heat for 4 minutes, until soft and pearly.
    - Loosen the tahini with the water. Snip the rolls into short lengths and cover with the tahini, hoisin, sriracha and sesame seeds.
- title: Tudou si bing (shredded potato pancakes)
  description: Lacy pancakes of potato and carrot with a faint tingle of Sichuan pepper.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 25
  cover: pancakes
  ingredients:
    potato: 380, finely shredded
    carrot: 60, finely shredded
    spring-onion: 30, sliced
    salt: 2
    gram-flour: 60
    sichuan-pepper: 1, ground
    rapeseed-oil: 20
    rice-vinegar: 12
  steps:
    - Mix the unrinsed potato with the carrot, spring onion and salt and wait 5 minutes for it to turn wet.
    - Work in the gram flour and Sichuan pepper until the shreds cling together.
    - Press thin rounds into the oil in a frying pan over medium heat and cook for 5 minutes a side, until deep gold. Sprinkle with the vinegar.
- title: Hulatang (Henan pepper soup)
  description: A thick, fiercely peppery morning soup full of wheat gluten, glass noodles and peanuts.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    water: 800
    ginger: 12, minced
    five-spice: 2
    peanuts: 25
    seitan: 130, torn small
    glass-noodles-dry: 50, snipped
    spinach: 100, chopped
    cornflour: 22
    soy-sauce: 12
    white-pepper: 2
    black-vinegar: 25
  steps:
    - Keep back a little of the water and simmer the rest with the ginger, five-spice, peanuts and seitan for 8 minutes.
    - Add the noodles and cook for 4 minutes, until transparent, then stir in the spinach.
    - Mix the cornflour with the reserved water, pour it in and boil for 1 minute, until the soup is thick enough to suspend the peanuts.
    - Season off the heat with the soy sauce, white pepper and vinegar.
- title: Hong Kong tomato macaroni soup
  description: The cafe breakfast of macaroni in fresh tomato broth, topped with strips of smoked tofu.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 20
  cover: stew
  ingredients:
    pasta-dry: 110, macaroni
    smoked-tofu: 120, cut into strips
    rapeseed-oil: 8
    tomato: 300, chopped
    ketchup: 15
    vegetable-stock: 200
    water: 300
    frozen-mixed-vegetables: 120
  steps:
    - Boil the macaroni for 10 minutes, until quite soft, and drain the pasta.
    - Meanwhile brown the tofu in the oil in a saucepan over medium-high heat for 3 minutes and lift it out.
    - Cook the tomato and ketchup in the same pan for 4 minutes, until pulpy. Add the stock, water and mixed vegetables and simmer for 5 minutes.
    - Ladle the broth over the macaroni and lay the tofu on top.
- title: Spring onion pancakes
  description: Coiled and rolled flatbreads that fry into crisp, chewy layers.
  cuisine: chinese
  meal: snack
  servings: 6
  minutes: 60
  cover: flatbread
  ingredients:
    plain-flour: 250
    water: 155, just boiled
    sesame-oil: 18
    salt: 4
    spring-onion: 90, finely sliced
    rapeseed-oil: 25
  steps:
    - Stir the water into the flour, knead for 5 minutes once cool enough to handle, and rest under a bowl for 30 minutes.
    - Roll one piece per serving very thin, brush with sesame oil and scatter with the salt and spring onion.
    - Roll each into a rope, coil it like a snail and roll flat again.
    - Fry in the rapeseed oil over medium heat for 3 minutes a side, until blistered, then scrunch lightly to loosen the layers.
- title: Baked vegetable spring rolls
  description: Shattering oven-baked rolls packed with cabbage, carrot and glass noodles.
  cuisine: chinese
  meal: snack
  servings: 6
  minutes: 50
  cover: rolls
  ingredients:
    glass-noodles-dry: 40
    white-cabbage: 250, shredded
    carrot: 120, grated
    shiitake-mushrooms: 100, sliced
    rapeseed-oil: 30
    soy-sauce: 14
    five-spice: 1
    spring-roll-wrappers: 160
    sweet-chilli-sauce: 45
  steps:
    - Heat the oven to 210°C (410°F). Soak the noodles until pliable, drain and snip short.
    - Stir-fry the cabbage, carrot and shiitake in a third of the oil over high heat for 5 minutes, until dry. Add the noodles, soy sauce and five-spice and cool.
    - Lay filling across a corner of each wrapper, tuck in the sides and roll tightly, dampening the tip to seal.
    - Brush with the remaining oil and bake for 20 minutes, turning once, until golden. Dip in the sweet chilli sauce.
- title: Tea eggs
  description: Marbled eggs steeped overnight in black tea, soy and star anise.
  cuisine: chinese
  meal: snack
  servings: 4
  minutes: 500
  cover: bites
  ingredients:
    egg: 400, in the shell
    black-tea: 500, strongly brewed
    dark-soy-sauce: 22
    star-anise: 2
    cinnamon: 2, in a piece
    sugar: 6
  steps:
    - Boil the eggs for 8 minutes, cool them under the tap and crack the shells all over with a spoon without peeling.
    - Simmer the tea, soy sauce, star anise, cinnamon and sugar for 10 minutes and let it cool.
    - Submerge the eggs in the liquid in a snug container and refrigerate for at least 8 hours. Peel to reveal the marbling.
- title: Lo bak go (turnip cake)
  description: Steamed daikon and rice flour cake, sliced and fried until crusty like the dim sum favourite.
  cuisine: chinese
  meal: snack
  servings: 8
  minutes: 240
  cover: bars
  ingredients:
    dried-shiitake: 20
    shallot: 60, minced
    rapeseed-oil: 35
    daikon: 700, grated
    water: 360
    rice-flour: 200
    cornflour: 30
    salt: 6
    white-pepper: 1
  steps:
    - Soak the shiitake for 20 minutes, dice, and fry with the shallot in a third of the oil over medium heat for 4 minutes.
    - Add the daikon and a third of the water, cover and simmer for 10 minutes, until translucent.
    - Whisk the rice flour, cornflour, salt and pepper with the remaining water, pour in and stir on low heat to a thick paste.
    - Steam in a lined loaf tin for 50 minutes, until firm, then cool and chill for 2 hours.
    - Slice thickly and fry in the remaining oil for 4 minutes a side, until well browned.
- title: Five-spice boiled peanuts
  description: Tender, savoury peanuts left to cool in their spiced brine.
  cuisine: chinese
  meal: snack
  servings: 8
  minutes: 100
  cover: nibbles
  ingredients:
    peanuts: 280, raw with skins
    water: 700
    five-spice: 4
    star-anise: 2
    bay-leaves: 0.5
    ginger: 12, sliced
    salt: 5
  steps:
    - Put the peanuts in a saucepan with the water, five-spice, star anise, bay leaves, ginger and salt.
    - Cover and simmer for 35 minutes, until they are tender but keep a little snap.
    - Steep off the heat for 1 hour, then lift out with a slotted spoon and eat warm or chilled.
- title: Sesame tofu toast
  description: Takeaway-style fried triangles with a gingery tofu paste under a thick sesame crust.
  cuisine: chinese
  meal: snack
  servings: 4
  minutes: 20
  cover: toast
  ingredients:
    firm-tofu: 180, patted dry
    spring-onion: 25
    ginger: 8
    nori: 2, torn
    cornflour: 12
    soy-sauce: 8
    white-bread: 140, sliced
    sesame-seeds: 40
    rapeseed-oil: 28
  steps:
    - Process the tofu, spring onion, ginger, nori, cornflour and soy sauce to a sticky paste.
    - Spread it to the edges of the bread, press face down in the sesame seeds and cut into triangles.
    - Fry in the oil over medium heat, seed side first, for 3 minutes until golden, then for 1 minute on the back.
- title: Sticky rice siu mai
  description: Open-topped Shanghai dumplings filled with soy-stained rice and mushrooms.
  cuisine: chinese
  meal: snack
  servings: 6
  minutes: 60
  cover: dumplings
  ingredients:
    sticky-rice-dry: 150, rinsed
    water: 200
    shiitake-mushrooms: 120, finely diced
    bamboo-shoots: 60, finely diced
    sesame-oil: 18
    dark-soy-sauce: 18
    sugar: 5
    dumpling-wrappers: 150
    peas: 25
  steps:
    - Cook the rice in the water, covered, on the lowest heat for 15 minutes and rest for 10 minutes.
    - Fry the shiitake and bamboo shoots in the sesame oil over medium heat for 5 minutes, then mix in the soy sauce, sugar and rice.
    - Roll the rims of the wrappers thinner, cup each round a ball of filling and squeeze to form a neck. Crown with peas.
    - Steam on baking paper for 8 minutes, until the pleats are translucent.
- title: Black sesame tangyuan
  description: Chewy rice dumplings with a molten sesame centre, floating in ginger broth.
  cuisine: chinese
  meal: snack
  servings: 5
  minutes: 60
  cover: pudding
  ingredients:
    sesame-seeds: 60, black, toasted
    sugar: 55
    coconut-oil: 25, melted
    glutinous-rice-flour: 130
    water: 600
    ginger: 20, sliced
  steps:
    - Grind the sesame seeds with half the sugar, stir in the coconut oil and freeze for 20 minutes. Roll into hazelnut-sized balls.
    - Heat the water and work just enough of it into the rice flour to make a dough as soft as an earlobe. Simmer the rest with the ginger and remaining sugar for 10 minutes.
    - Wrap each sesame ball in a disc of dough and roll until seamless.
    - Boil gently in a separate pan until they have floated for 1 minute, then lift into bowls of the ginger broth.
- title: Sweet red bean soup with orange peel
  description: The sandy-textured adzuki dessert soup that ends a Cantonese banquet.
  cuisine: chinese
  meal: snack
  servings: 5
  minutes: 100
  cover: pudding
  ingredients:
    adzuki-beans-dry: 200, rinsed
    water: 1600
    orange-zest: 5, in strips
    tapioca-pearls: 25, small
    brown-sugar: 65
  steps:
    - Boil the beans hard in the water for 10 minutes, add the orange zest, cover and simmer for 1 hour, until they split.
    - Rain in the tapioca and cook for 20 minutes, stirring often, until the pearls are clear.
    - Remove the zest, dissolve the sugar in the soup and mash some of the beans to thicken it.
- title: Hong Kong mango pudding
  description: A softly set, bright yellow pudding of ripe mango and coconut milk.
  cuisine: chinese
  meal: snack
  servings: 4
  minutes: 135
  cover: pudding
  ingredients:
    mango: 450, very ripe, at room temperature
    coconut-milk: 150
    water: 170
    agar: 2.5, powdered
    sugar: 30
  steps:
    - Dice a quarter of the mango and blend the rest with the coconut milk until smooth.
    - Whisk the agar and sugar into the water, bring to the boil and simmer for 2 minutes to dissolve fully.
    - Whisk in the mango puree, pour straight into cups and chill for 2 hours. Top with the diced mango.
- title: Chinese almond biscuits
  description: Crumbly New Year biscuits, each with a whole almond pressed into its cracked top.
  cuisine: chinese
  meal: snack
  servings: 10
  minutes: 30
  cover: cookies
  ingredients:
    plain-flour: 130
    ground-almonds: 90
    icing-sugar: 70
    baking-powder: 4
    salt: 1
    sunflower-oil: 80
    almonds: 25, blanched
  steps:
    - Heat the oven to 175°C (350°F). Mix the flour, ground almonds, icing sugar, baking powder and salt.
    - Rub in the oil until the dough holds when squeezed, then roll into small walnut-sized balls.
    - Press a whole almond into each and bake on a lined tray for 15 minutes, until pale gold and cracked. Let them firm up on the tray.
- title: Steamed pears with ginger and dates
  description: Whole pears steamed until spoonable around a pool of their own gingery syrup.
  cuisine: chinese
  meal: snack
  servings: 2
  minutes: 50
  cover: stuffed
  ingredients:
    asian-pear: 450, whole
    dates: 24, sliced
    ginger: 6, shredded
    goji-berries: 8
    sugar: 10
  steps:
    - Cut a lid from each pear and scoop out the core without piercing the base.
    - Fill with the dates, ginger, goji berries and sugar, replace the lids and stand each pear in a small bowl.
    - Steam over medium heat for 40 minutes, until a spoon slides in, and serve with the juices from the bowl.
- title: Amber sesame walnuts
  description: Blanched walnuts in a thin, glassy sugar shell.
  cuisine: chinese
  meal: snack
  servings: 8
  minutes: 30
  cover: nibbles
  ingredients:
    walnuts: 200
    sugar: 55
    golden-syrup: 20
    water: 30
    salt: 1
    sesame-seeds: 20, toasted
  steps:
    - Boil the walnuts for 2 minutes to draw out their bitterness, drain and roast at 160°C (320°F) for 14 minutes, until dry.
    - Bubble the sugar, syrup, water and salt over medium heat for 4 minutes, until pale amber.
    - Quickly stir in the hot walnuts and sesame seeds, tip on to baking paper and pull apart with forks before they harden.
- title: Ma lai go (steamed brown sugar sponge)
  description: A tall, springy dim sum cake with a gentle caramel flavour.
  cuisine: chinese
  meal: snack
  servings: 8
  minutes: 70
  cover: cake
  ingredients:
    egg: 150
    brown-sugar: 120
    evaporated-milk: 90
    sunflower-oil: 50
    vanilla-extract: 4
    plain-flour: 160
    baking-powder: 9
  steps:
    - Whisk the egg and sugar for 5 minutes, until thick and doubled, then whisk in the evaporated milk, oil and vanilla.
    - Fold in the flour and baking powder and rest the batter for 25 minutes.
    - Pour into a lined tin and steam over high heat for 30 minutes without lifting the lid, until a skewer comes out clean. Cut while warm.
- title: Chewy pumpkin cakes
  description: Little pan-fried nangua bing with a sesame crust and a stretchy middle.
  cuisine: chinese
  meal: snack
  servings: 5
  minutes: 25
  cover: fritters
  ingredients:
    pumpkin-puree: 190
    sugar: 35
    glutinous-rice-flour: 160
    sesame-seeds: 30
    sunflower-oil: 22
  steps:
    - Warm the pumpkin puree with the sugar until steaming, then knead in the rice flour to make a smooth dough.
    - Shape into walnut-sized balls, flatten, dampen and press both sides in the sesame seeds.
    - Fry in the oil over medium-low heat, covered, for 4 minutes a side, until golden and slightly puffed.
- title: Cornmeal congee with sweet potato
  description: The thin, sunny maize porridge of northern farmhouses, sipped straight from the bowl.
  cuisine: chinese
  meal: breakfast
  servings: 2
  minutes: 25
  cover: porridge
  ingredients:
    sweet-potato: 280, cut into chunks
    water: 900
    cornmeal: 75, fine
    sunflower-seeds: 24, toasted
  steps:
    - Boil the sweet potato in three quarters of the water for 8 minutes.
    - Stir the cornmeal into the remaining cold water until free of lumps, then pour it into the pan in a stream.
    - Simmer on low for 12 minutes, stirring, until silky with no raw taste, and top with the sunflower seeds.
