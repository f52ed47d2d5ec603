- title: Ash-e reshteh, herb and noodle soup
  description: The thick New Year soup of beans, greens and noodles, topped with fried mint and onions.
  cuisine: persian
  meal: lunch
  servings: 6
  minutes: 65
  cover: noodle_soup
  ingredients:
    rapeseed-oil: 60
    onion: 450, sliced
    turmeric: 4
    lentils-dry: 150
    water: 2300
    chickpeas-cooked: 300
    kidney-beans-cooked: 300
    spinach: 400, chopped
    parsley: 100, chopped
    dill: 50, chopped
    salt: 5
    wheat-noodles-dry: 200
    dried-mint: 5
    soya-yogurt: 200
  steps:
    - Fry the onions in two-thirds of the oil over medium heat for 18 minutes, until brown. Add the turmeric and lift out half.
    - Add the lentils, water, chickpeas, kidney beans, spinach, parsley, dill and salt and simmer for 30 minutes.
    - Break in the noodles and cook for 10 minutes, stirring, until soft and the soup is thick.
    - Heat the dried mint in the remaining oil for 20 seconds. Top the bowls with it, the soya yogurt and the reserved onions.
- title: Ash-e anar, pomegranate soup
  description: A sweet-sour winter soup of split peas, rice and herbs simmered with pomegranate juice.
  cuisine: persian
  meal: lunch
  servings: 4
  minutes: 75
  cover: stew
  ingredients:
    olive-oil: 35
    onion: 220, sliced
    garlic: 14, sliced
    turmeric: 3
    split-peas-dry: 200, yellow
    water: 1400
    basmati-rice-dry: 80
    pomegranate-juice: 400
    coriander: 60, chopped
    mint: 25, chopped
    salt: 5
    pomegranate-seeds: 80
  steps:
    - Brown the onion in the oil over medium heat for 10 minutes and add the garlic and turmeric.
    - Add the split peas and water and simmer for 35 minutes, until nearly soft.
    - Stir in the rice, pomegranate juice, coriander, mint and salt and cook on low for 25 minutes, until the rice thickens the soup.
    - Scatter with the pomegranate seeds.
- title: Ash-e jo, barley and bean soup
  description: Creamy barley with pinto beans, mung beans, leek and plenty of coriander.
  cuisine: persian
  meal: lunch
  servings: 4
  minutes: 75
  cover: stew
  ingredients:
    rapeseed-oil: 40
    leek: 300, finely sliced
    turmeric: 3
    pearl-barley-dry: 140
    mung-beans-dry: 100
    water: 1900
    pinto-beans-cooked: 300
    coriander: 70, chopped
    spinach: 200, chopped
    salt: 5
    garlic: 20, sliced
  steps:
    - Soften the leek in half the oil over medium heat for 6 minutes. Add the turmeric, barley, mung beans and water and simmer for 45 minutes.
    - Add the pinto beans, coriander, spinach and salt and cook for 18 minutes, stirring, until porridge-thick.
    - Fry the garlic in the remaining oil over medium-low heat until crisp and spoon it over.
- title: Eshkeneh, onion and fenugreek soup
  description: A golden, thrifty soup of onions and potato with eggs poached in it.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 35
  cover: stew
  ingredients:
    sunflower-oil: 22
    onion: 280, sliced
    turmeric: 2
    fenugreek-seeds: 1, ground
    plain-flour: 12
    potato: 300, diced small
    water: 750
    salt: 2
    egg: 150
    lime-juice: 15
  steps:
    - Fry the onions in the oil over medium heat for 12 minutes, until golden. Stir in the turmeric, fenugreek and flour.
    - Add the potato, water and salt and simmer for 14 minutes, until tender.
    - Crack in the eggs, wait 1 minute, then draw a fork through once and cook for 3 minutes, until set. Add the lime juice.
- title: Kuku sabzi, Persian herb frittata
  description: A dark green cake of herbs barely bound with egg, dotted with walnuts and tart berries.
  cuisine: persian
  meal: lunch
  servings: 4
  minutes: 35
  cover: pie
  ingredients:
    parsley: 110
    coriander: 110
    dill: 60
    spring-onion: 100
    egg: 350
    turmeric: 2
    salt: 2
    walnuts: 45, chopped
    dried-cranberries: 30, chopped
    rapeseed-oil: 35
    pitta: 200
  steps:
    - Chop the parsley, coriander, dill and spring onion finely. Beat the eggs with the turmeric and salt and stir in the herbs, walnuts and cranberries.
    - Heat two-thirds of the oil in a frying pan, press in the mixture, cover and cook over medium-low heat for 12 minutes, until set.
    - Cut into wedges, turn each over, add the remaining oil and cook uncovered for 6 minutes. Serve with the pitta.
- title: Kuku sibzamini, saffron potato patties
  description: Golden potato patties bound with gram flour and served with tomato and pickles.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 25
  cover: fritters
  ingredients:
    saffron: 0.1, ground
    water: 40, hot
    potato-boiled: 420, cold
    onion: 70
    gram-flour: 70
    salt: 1.5
    rapeseed-oil: 24
    tomato: 200, sliced
    gherkins: 40, sliced
  steps:
    - Steep the saffron in the water for 5 minutes. Grate the potato, then grate the onion and squeeze it dry.
    - Mix them with the saffron liquid, gram flour and salt and pat into flat ovals.
    - Fry in the oil over medium heat for 5 minutes a side, without moving them, until well crusted. Serve with the tomato and gherkins.
- title: Mirza ghasemi, smoked aubergine with eggs
  description: The Caspian dish of charred aubergine fried with lots of garlic, tomato and egg.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 45
  cover: skillet
  ingredients:
    aubergine: 550
    olive-oil: 24
    garlic: 20, chopped
    turmeric: 1.5
    tomato: 280, grated
    salt: 1.5
    egg: 110, beaten
    pitta: 110
  steps:
    - Prick the aubergines and burn them over a flame for 18 minutes, until soft. Peel and chop.
    - Fry the garlic in the oil over medium heat for 1 minute, then add the turmeric and aubergine for 5 minutes.
    - Add the tomato and salt and cook for 10 minutes, until the oil shows.
    - Clear a space, scramble the eggs in it until set and fold them through. Serve with the pitta.
- title: Shirazi salad with chickpeas and flatbread
  description: Tiny dice of cucumber, tomato and onion swimming in lime and dried mint.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 18
  cover: salad
  ingredients:
    cucumber: 260
    tomato: 280
    red-onion: 60
    chickpeas-cooked: 260
    lime-juice: 40
    olive-oil: 18
    dried-mint: 2
    salt: 1.5
    wholemeal-pitta: 80
  steps:
    - Cut the cucumber, tomatoes and red onion into very small, even dice.
    - Mix with the chickpeas, lime juice, oil and salt and rub the dried mint in between your palms.
    - Leave for 5 minutes to get juicy and serve in bowls with the pitta.
- title: Abdoogh khiar, chilled yogurt soup
  description: Iced yogurt with cucumber, herbs, raisins and walnuts, with dry bread crumbled in.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 12
  cover: soup
  ingredients:
    plain-yogurt: 450
    water: 220, iced
    salt: 1
    cucumber: 260, finely diced
    mint: 10, chopped
    basil: 10, chopped
    raisins: 45
    walnuts: 40, chopped
    pitta: 70
  steps:
    - Split the pitta and toast it until completely dry and crisp.
    - Whisk the yogurt with the water and salt, then stir in the cucumber, mint, basil, raisins and walnuts.
    - Crumble the bread into each bowl as you eat.
- title: Salad Olivieh with chickpeas
  description: Iran's picnic salad of crushed potato, peas and gherkins in a lemony mayonnaise.
  cuisine: persian
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    potato: 650, diced
    carrot: 180, diced
    peas: 200
    chickpeas-cooked: 440
    gherkins: 110, diced
    vegan-mayonnaise: 90
    lemon-juice: 35
    black-salt: 2
    romaine-lettuce: 200
  steps:
    - Boil the potato and carrot for 10 minutes, adding the peas for the last 2 minutes. Drain and spread out to cool for 10 minutes.
    - Crush the chickpeas into flakes with a fork, then lightly crush in the vegetables.
    - Fold in the gherkins, vegan mayonnaise, lemon juice and black salt. Smooth into a dome and serve with the lettuce for scooping.
- title: Sambuseh, southern Iranian potato parcels
  description: Thin flatbread folded into triangles around hot, herby potato and lentils.
  cuisine: persian
  meal: lunch
  servings: 4
  minutes: 30
  cover: dumplings
  ingredients:
    sunflower-oil: 40
    onion: 140, chopped
    turmeric: 2
    cayenne: 1
    potato-boiled: 400
    lentils-cooked: 260
    parsley: 45, chopped
    flour-tortilla: 280
    hot-sauce: 15
  steps:
    - Fry the onion in a quarter of the oil over medium heat for 6 minutes. Add the turmeric and cayenne and mash with the potato, lentils and parsley.
    - Warm the tortillas and cut into wide strips. Put filling at one end, fold over and over into a triangle and tuck in the tail.
    - Fry in the remaining oil for 2 to 3 minutes a side, until crisp, and serve with the hot sauce.
- title: Dopiazeh aloo, Shirazi potatoes and onions
  description: Potatoes and peas tossed with a double helping of turmeric onions and lime.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 28
  cover: skillet
  ingredients:
    potato: 450, cubed
    peas: 160
    rapeseed-oil: 25
    onion: 280, thickly sliced
    turmeric: 2
    ground-coriander: 2
    tomato: 220, chopped
    salt: 2
    lime-juice: 18
  steps:
    - Boil the potato for 10 minutes, adding the peas at the end, and drain.
    - Meanwhile, fry the onions in the oil over medium heat for 12 minutes, until golden. Add the turmeric, ground coriander, tomato and salt and cook for 4 minutes.
    - Fold in the potato and peas, fry for 4 minutes until coated and sprinkle with the lime juice.
- title: Shami-e lapeh, split pea patties
  description: Ring-shaped split pea patties with a crisp crust, eaten with basil and tomatoes.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 28
  cover: fritters
  ingredients:
    split-peas-cooked: 380, well drained
    onion: 80, grated and squeezed
    gram-flour: 40
    turmeric: 1.5
    cinnamon: 0.5
    salt: 2
    sunflower-oil: 24
    cherry-tomatoes: 200, halved
    basil: 15
  steps:
    - Mash the split peas and knead with the onion, gram flour, turmeric, cinnamon and salt until the mixture holds.
    - With wet hands, flatten small balls and poke a hole through the middle of each.
    - Fry in the oil over medium heat for 4 minutes a side, until dark gold. Serve with the cherry tomatoes and basil.
- title: Bandari sandwich with seitan
  description: A port-town baguette of seitan and onions fried in a hot tomato paste.
  cuisine: persian
  meal: lunch
  servings: 2
  minutes: 22
  cover: sandwich
  ingredients:
    sunflower-oil: 20
    onion: 240, sliced
    seitan: 160, sliced on the slant
    potato-boiled: 130, diced
    curry-powder: 4
    chilli-flakes: 1.5
    tomato-puree: 35
    water: 70
    baguette: 130
  steps:
    - Fry the onions in the oil over medium-high heat for 7 minutes, then add the seitan and potato and brown for 5 minutes.
    - Stir in the curry powder, chilli flakes and tomato purée, add the water and cook for 3 minutes, until sticky.
    - Split the baguette and pack the filling in while hot.
