- title: Fattoush with chickpeas
  description: Crunchy garden vegetables and shards of toasted pitta in a sour sumac dressing.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    pitta: 80, split
    olive-oil: 25
    sumac: 4
    pomegranate-molasses: 15
    lemon-juice: 20
    salt: 1.5
    romaine-lettuce: 150, chopped
    tomato: 220, chopped
    cucumber: 160, sliced
    radish: 70, sliced
    mint: 12
    chickpeas-cooked: 220
  steps:
    - Brush the pitta with a little of the oil and bake at 200°C (400°F) for 6 minutes, until brittle.
    - Whisk the remaining oil with the sumac, pomegranate molasses, lemon juice and salt in a large bowl.
    - Toss in the chickpeas, lettuce, tomato, cucumber, radishes and mint, then break in the pitta just before eating.
- title: Tabbouleh with hummus and lettuce cups
  description: A properly green parsley salad with only a scattering of bulgur, scooped up in crisp leaves.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    bulgur-dry: 45, fine
    tomato: 280, finely diced
    lemon-juice: 40
    parsley: 120
    mint: 20
    spring-onion: 40
    olive-oil: 28
    salt: 1
    hummus: 160
    romaine-lettuce: 140, leaves separated
  steps:
    - Rinse the bulgur and leave it with the tomato and lemon juice for 20 minutes, until it has softened in their juices.
    - Dry the parsley and mint well, bunch them tightly and slice as finely as you can, along with the spring onion.
    - Toss everything with the oil and salt. Spread the lettuce leaves with the hummus and pile the tabbouleh into them.
- title: Falafel pitta with tarator
  description: Crisp, green-centred falafel made from soaked chickpeas, packed into pitta with tahini sauce.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 760
  cover: sandwich
  ingredients:
    chickpeas-dry: 220
    onion: 80
    garlic: 12
    parsley: 40
    ground-cumin: 5
    ground-coriander: 5
    salt: 3
    baking-powder: 3
    sunflower-oil: 45, absorbed in frying, plus extra for shallow-frying
    tahini: 50
    lemon-juice: 30
    water: 45
    pitta: 240
    tomato: 240, sliced
  steps:
    - Soak the chickpeas for 12 hours, then drain and dry them. Do not cook them.
    - Process them with the onion, garlic, parsley, cumin, ground coriander, salt and baking powder until like damp sand, and press into small, flat patties.
    - Shallow-fry in the oil over medium heat for 4 minutes a side, until deep brown and cooked through.
    - Whisk the tahini, lemon juice and water until smooth. Stuff the pitta with falafel and tomato and spoon in the sauce.
- title: Adas bil hamod, lemony lentil and chard soup
  description: A sharp, brothy Lebanese soup with potato, chard and fried coriander.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    olive-oil: 40
    onion: 160, chopped
    lentils-dry: 260, rinsed
    water: 1600
    potato: 320, diced
    chard: 350, shredded
    salt: 4
    garlic: 20, crushed
    coriander: 30, chopped
    lemon-juice: 80
  steps:
    - Soften the onion in half the oil over medium heat for 5 minutes, add the lentils and water and simmer for 15 minutes.
    - Add the potato, chard and salt and cook for 15 minutes more, until the lentils are soft.
    - Fry the garlic and coriander in the remaining oil for 1 minute and scrape into the soup.
    - Take off the heat and add the lemon juice; the broth should taste distinctly sour.
- title: Shorbat adas with pitta croutons
  description: Smooth red lentil soup thickened with rice and topped with sumac-dusted bread.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 30
  cover: soup
  ingredients:
    olive-oil: 35
    onion: 180, chopped
    red-lentils-dry: 280, rinsed
    white-rice-dry: 40
    ground-cumin: 6
    turmeric: 2
    water: 1500
    salt: 4
    pitta: 120, cut into squares
    sumac: 3
    lemon-juice: 45
  steps:
    - Fry the onion in half the oil over medium heat for 4 minutes. Add the lentils, rice, cumin, turmeric, water and salt and simmer for 20 minutes, until the rice bursts.
    - Meanwhile, fry the pitta in the remaining oil for 4 minutes, until crunchy, and toss with the sumac.
    - Blend the soup with the lemon juice and scatter the croutons on at the table.
- title: Makhlouta, Lebanese bean and grain soup
  description: A thick mountain soup that uses up the ends of the pulse jars, sweet with browned onion.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    lentils-dry: 130
    water: 1400
    olive-oil: 35
    onion: 260, chopped
    ground-cumin: 6
    bulgur-dry: 80, coarse
    borlotti-beans-cooked: 240
    chickpeas-cooked: 200
    cannellini-beans-cooked: 200
    salt: 5
  steps:
    - Simmer the lentils in the water for 18 minutes, until nearly tender.
    - Meanwhile, fry the onion in the oil over medium heat for 15 minutes, until well browned, and stir in the cumin.
    - Add the onion, bulgur, borlotti beans, chickpeas, cannellini beans and salt to the lentils.
    - Simmer for 20 minutes, stirring often, until the soup is thick enough to hold a trail.
- title: Rishta, lentil and noodle soup
  description: Brown lentils and short ribbons of noodle in a garlicky broth with spinach.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 40
  cover: noodle_soup
  ingredients:
    lentils-dry: 220
    water: 1700
    olive-oil: 35
    onion: 200, sliced
    garlic: 16, crushed
    coriander: 30, chopped
    wheat-noodles-dry: 140, broken
    spinach: 160
    salt: 3
    sumac: 5
  steps:
    - Cook the lentils in the water at a steady simmer for 25 minutes, until tender.
    - Meanwhile, brown the onion in the oil over medium heat for 12 minutes, adding the garlic and coriander for the last minute.
    - Drop the noodles and salt into the lentils and boil for 5 minutes, until soft.
    - Stir in the spinach and the onion mixture, and dust each bowl with sumac.
- title: Fatayer sabanekh, spinach and sumac pies
  description: Three-cornered bread pies with a tart filling of spinach, onion and walnuts.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 105
  cover: dumplings
  ingredients:
    plain-flour: 320
    dried-yeast: 5
    water: 180, warm
    olive-oil: 50
    salt: 4
    spinach: 450, chopped
    onion: 140, finely chopped
    sumac: 10
    lemon-juice: 30
    walnuts: 50, chopped
  steps:
    - Knead the flour, yeast, water, two-thirds of the oil and half the salt until silky. Cover and leave for 1 hour.
    - Rub the remaining salt into the spinach and onion until they collapse, then squeeze very dry. Mix with the sumac, lemon juice, walnuts and remaining oil.
    - Roll the dough thinly, cut out saucer-sized rounds and put filling on each. Lift three sides to the centre and pinch the seams hard.
    - Bake at 220°C (425°F) for 16 minutes, until golden underneath and on top.
- title: Itch, Aleppo tomato and bulgur salad
  description: Fine bulgur swollen in a hot pepper and tomato sauce, with white beans and cabbage leaves for scooping.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    olive-oil: 45
    onion: 180, finely chopped
    green-pepper: 150, finely chopped
    passata: 350
    water: 180
    paprika: 6
    salt: 3
    bulgur-dry: 230, fine
    haricot-beans-cooked: 300
    lemon-juice: 45
    parsley: 40, chopped
    white-cabbage: 200, tender leaves
  steps:
    - Soften the onion and green pepper in the oil over medium heat for 7 minutes.
    - Add the passata, water, paprika and salt and bring to the boil. Stir in the bulgur, cover and leave off the heat for 18 minutes, until tender.
    - Fork in the beans, lemon juice and parsley and serve just warm, scooped up in the cabbage leaves.
- title: Salatet el raheb, monk's aubergine salad
  description: Smoky aubergine chopped with raw pepper and tomato, spooned over lentils.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 30
  cover: salad
  ingredients:
    aubergine: 500
    green-pepper: 90, diced
    tomato: 180, diced
    spring-onion: 35, sliced
    garlic: 4, crushed
    lemon-juice: 30
    olive-oil: 25
    salt: 2
    lentils-cooked: 280
    pomegranate-seeds: 50
  steps:
    - Prick the aubergines and char them over a flame or under a very hot grill for 18 minutes, turning, until they slump.
    - Peel, drain for a few minutes and chop roughly.
    - Mix the garlic, lemon juice, oil and salt. Stir half into the lentils and the rest into the aubergine with the green pepper, tomato and spring onion.
    - Pile the salad on the lentils and finish with the pomegranate seeds.
- title: Hummus with spiced mushrooms and pine nuts
  description: Freshly blended hummus under a hot heap of mushrooms seared with baharat.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 25
  cover: dip
  ingredients:
    chickpeas-cooked: 480
    tahini: 70
    lemon-juice: 45
    garlic: 6
    water: 100, ice cold
    salt: 3
    olive-oil: 22
    chestnut-mushrooms: 450, diced
    pine-nuts: 25
    baharat: 5
    pitta: 200
  steps:
    - Blend the chickpeas, tahini, lemon juice, garlic, water and two-thirds of the salt for 4 minutes, until very smooth.
    - Sear the mushrooms in the oil over high heat for 8 minutes, until dry and browned. Add the pine nuts, baharat and remaining salt and toss for 2 minutes.
    - Spread the hummus over plates, tip the mushrooms into the middle and serve with the pitta.
- title: Arnabeet wrap with cauliflower and tahini
  description: Darkly roasted cauliflower rolled up with gherkins, parsley and lemony tahini.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 30
  cover: wrap
  ingredients:
    cauliflower: 450, in small florets
    olive-oil: 15
    ground-cumin: 3
    tahini: 45
    lemon-juice: 25
    water: 30
    flour-tortilla: 120
    gherkins: 30, sliced
    tomato: 120, sliced
    parsley: 15
  steps:
    - Toss the cauliflower with the oil and cumin and roast at 230°C (450°F) for 20 minutes, until well browned.
    - Beat the tahini with the lemon juice and water to a thick sauce.
    - Crush the cauliflower lightly along the tortillas, add the gherkins, tomato, parsley and sauce, and roll up.
    - Toast seam down in a dry pan over medium heat for 2 minutes to seal.
- title: Lentil and walnut arayes
  description: Pitta halves packed with spiced lentils and griddled until they crackle.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 25
  cover: tacos
  ingredients:
    onion: 100
    parsley: 30
    walnuts: 70
    lentils-cooked: 460
    tomato-puree: 30
    baharat: 7
    salt: 2
    pitta: 280, halved
    olive-oil: 25
    cucumber: 300, cut into spears
  steps:
    - Pulse the onion, parsley and walnuts until fine, then pulse in the lentils, tomato purée, baharat and salt to a coarse paste.
    - Spread a finger-thick layer inside each piece of pitta, press flat and brush the outsides with the oil.
    - Griddle over medium heat for 4 minutes a side, until crisp and hot through. Eat with the cucumber.
- title: Hindbeh, bitter greens with crisp onions
  description: Garlicky greens and butter beans under a tangle of deep brown onions.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 30
  cover: stir_fry
  ingredients:
    onion: 260, thinly sliced
    olive-oil: 32
    mustard-greens: 350, chopped
    chicory: 120, sliced
    garlic: 10, crushed
    butter-beans-cooked: 300
    salt: 2
    lemon-juice: 30
  steps:
    - Fry the onion in the oil over medium-high heat for 15 minutes, until dark and crisping. Lift out two-thirds.
    - Meanwhile, boil the mustard greens and chicory for 4 minutes, cool under the tap and squeeze dry.
    - Add the garlic, greens, butter beans and salt to the pan and fry for 6 minutes, until glossy.
    - Stir in the lemon juice and top with the reserved onion.
- title: Fasolia mtabbaleh, garlicky white bean salad
  description: Warm white beans that drink up a pounded garlic and lemon dressing.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    cannellini-beans-cooked: 460
    garlic: 6
    salt: 2
    lemon-juice: 35
    olive-oil: 24
    parsley: 30, chopped
    spring-onion: 40, sliced
    cherry-tomatoes: 180, halved
  steps:
    - Warm the beans in a pan of simmering water for 2 minutes and drain well.
    - Crush the garlic with the salt, whisk in the lemon juice and oil, and pour over the hot beans. Leave for 8 minutes.
    - Fold in the parsley, spring onion and cherry tomatoes once the beans are barely warm.
- title: Kibbet batata, potato and bulgur kibbeh
  description: A cool, herb-scented potato kibbeh spread on a platter with walnuts and olive oil.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 35
  cover: dip
  ingredients:
    potato: 750, peeled and quartered
    bulgur-dry: 170, fine
    onion: 70
    mint: 15
    basil: 10
    cinnamon: 1
    salt: 4
    olive-oil: 40
    walnuts: 60, chopped
    radish: 200
  steps:
    - Boil the potatoes for 18 minutes, until soft, then drain and mash. Meanwhile, soak the bulgur for 15 minutes and squeeze it dry.
    - Pound or process the onion, mint, basil, cinnamon and salt to a green paste.
    - Knead the paste with the bulgur, potato and half the oil until it holds together.
    - Spread on a platter, furrow with a fork and top with the walnuts and remaining oil. Serve with the radishes.
- title: Dagga, Gazan tomato and dill salad with lentils
  description: Tomatoes pounded with dill and hot green chilli, their juices soaking into lentils and tahini.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 12
  cover: salad
  ingredients:
    garlic: 5
    green-chilli: 14, chopped
    salt: 2
    dill: 20, chopped
    tomato: 380, chopped
    lemon-juice: 25
    lentils-cooked: 360
    tahini: 25
    olive-oil: 18
  steps:
    - Pound the garlic, chilli and salt in a large mortar, then bruise in the dill.
    - Add the tomatoes and crush until juicy but still chunky. Stir in the lemon juice.
    - Spoon over the lentils and finish with the tahini and oil.
- title: Shorbat freekeh, smoky green wheat soup
  description: Cracked freekeh and chickpeas in a Palestinian broth scented with cardamom.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 45
  cover: stew
  ingredients:
    olive-oil: 35
    onion: 170, chopped
    carrot: 180, diced
    freekeh-dry: 200, rinsed
    cardamom: 1.5, ground
    allspice: 2
    vegetable-stock: 700
    water: 900
    chickpeas-cooked: 400
    lemon-juice: 35
  steps:
    - Soften the onion and carrot in the oil over medium heat for 6 minutes.
    - Stir in the freekeh, cardamom and allspice and toast for 2 minutes, until it smells smoky.
    - Add the stock, water and chickpeas, half cover and simmer for 30 minutes, until the grains are tender. Add the lemon juice.
- title: Halloumi and za'atar kaak sandwich
  description: A pressed, sesame-crusted pocket of hot halloumi in the style of Beirut's street carts.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 12
  cover: sandwich
  ingredients:
    halloumi: 90, thinly sliced
    pitta: 130
    zaatar: 4
    tomato: 160, sliced
    rocket: 40
    olive-oil: 10
    sesame-seeds: 14
  steps:
    - Rinse and dry the halloumi, then brown it in a dry pan over medium-high heat for 1 minute a side.
    - Open the pitta and fill with the halloumi, za'atar and tomato. Brush with the oil and press both sides into the sesame seeds.
    - Toast over medium heat under a heavy pan for 2 minutes a side, until the seeds are golden, then tuck in the rocket.
- title: Ful akhdar, broad beans with coriander
  description: Green broad beans braised with garlic and a whole bunch of coriander, with bread for the juices.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 25
  cover: stew
  ingredients:
    olive-oil: 26
    onion: 120, chopped
    garlic: 14, crushed
    coriander: 40, chopped
    broad-beans: 420, podded
    water: 150
    salt: 1
    lemon-juice: 25
    wholemeal-pitta: 110
  steps:
    - Cook the onion in the oil over medium heat for 5 minutes, then add the garlic and half the coriander for 1 minute.
    - Add the broad beans, water and salt, cover and braise for 14 minutes, until the skins are soft.
    - Stir in the lemon juice and remaining coriander and eat warm with the pitta.
- title: Silq bi loubieh, chard with black-eyed beans
  description: A Lebanese village dish of silky chard and creamy beans with sweet onions.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 25
  cover: stir_fry
  ingredients:
    olive-oil: 26
    onion: 180, sliced
    chard: 320, stalks diced and leaves shredded
    garlic: 10, sliced
    ground-coriander: 3
    black-eyed-beans-cooked: 420
    salt: 1
    lemon-juice: 30
  steps:
    - Fry the onion in the oil over medium heat for 9 minutes, until golden.
    - Add the chard stalks, garlic and ground coriander and cook for 4 minutes.
    - Add the leaves, beans and salt, cover and cook on low for 7 minutes, until the chard is silky. Finish with the lemon juice.
- title: Safsouf, chickpea and bulgur salad
  description: The Bekaa Valley's heartier cousin of tabbouleh, with split chickpeas and shredded cabbage.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 25
  cover: salad
  ingredients:
    bulgur-dry: 180, fine
    water: 240, boiling
    chickpeas-cooked: 480
    white-cabbage: 250, finely shredded
    salt: 4
    mint: 30, chopped
    parsley: 60, chopped
    allspice: 2
    lemon-juice: 70
    olive-oil: 45
  steps:
    - Cover the bulgur with the water and leave for 15 minutes, until absorbed.
    - Roll the chickpeas under a tea towel to split them. Scrunch the cabbage with the salt until it softens.
    - Toss the bulgur, chickpeas and cabbage with the mint, parsley, allspice, lemon juice and oil.
- title: Mushroom sfiha with pomegranate molasses
  description: Open, square-pinched Baalbek pies with a sweet-sour mushroom and tahini filling.
  cuisine: levantine
  meal: lunch
  servings: 4
  minutes: 100
  cover: flatbread
  ingredients:
    plain-flour: 300
    dried-yeast: 4
    water: 175, warm
    olive-oil: 35
    salt: 5
    mushrooms: 500, finely chopped
    onion: 130, finely chopped
    tomato: 150, deseeded and diced
    tahini: 40
    pomegranate-molasses: 25
    baharat: 5
  steps:
    - Knead the flour, yeast and water with half the oil and half the salt for 8 minutes. Leave covered for 1 hour.
    - Fry the mushrooms and onion in the remaining oil over high heat for 10 minutes, until dry. Cool, then add the tomato, tahini, pomegranate molasses, baharat and remaining salt.
    - Roll walnut-sized pieces of dough into thin rounds, add filling and pinch four corners to make open squares.
    - Bake at 230°C (450°F) for 12 minutes, until the corners brown.
- title: Batata harra bowl with crisp chickpeas
  description: Roast potato cubes and chickpeas tossed in sizzling garlic, chilli and coriander.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 40
  cover: bowl
  ingredients:
    potato: 420, cubed
    chickpeas-cooked: 240, patted dry
    red-pepper: 140, diced
    olive-oil: 26
    salt: 2
    garlic: 14, crushed
    chilli-flakes: 2
    coriander: 25, chopped
    lemon-juice: 25
    rocket: 50
  steps:
    - Toss the potato and chickpeas with the salt and two-thirds of the oil. Roast at 220°C (425°F) for 30 minutes, adding the red pepper halfway, until crisp.
    - Sizzle the garlic, chilli flakes and coriander in the remaining oil over medium heat for 1 minute.
    - Tip in everything from the tray, toss with the lemon juice and serve on the rocket.
- title: Mnazaleh kousa, courgettes stewed with mint
  description: Courgettes melted with tomato, chickpeas and dried mint, as good cold as hot.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    olive-oil: 25
    onion: 120, chopped
    courgette: 450, thickly sliced
    tomato: 280, chopped
    chickpeas-cooked: 280
    salt: 2
    garlic: 8, crushed
    dried-mint: 2
  steps:
    - Fry the onion and courgettes in the oil over medium-high heat for 7 minutes, until patched with gold.
    - Add the tomatoes, chickpeas and salt, cover and stew on low for 15 minutes, until the courgettes give under a spoon.
    - Mash the garlic with the dried mint, stir it in and bubble uncovered for 2 minutes.
- title: Adas mtabbal, lentils with pomegranate
  description: Lentils turned in cumin and garlic oil, with cucumber and a dark, tangy dressing.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    olive-oil: 22
    garlic: 10, sliced
    cumin-seeds: 2
    lentils-cooked: 440
    pomegranate-molasses: 22
    salt: 2
    cucumber: 160, diced
    red-onion: 40, finely chopped
    coriander: 20, chopped
    pomegranate-seeds: 80
  steps:
    - Warm the garlic and cumin in the oil over medium-low heat for 2 minutes, until straw-coloured.
    - Add the lentils, stir for 2 minutes and take off the heat. Season with the pomegranate molasses and salt.
    - Cool for 5 minutes, then mix in the cucumber, red onion, coriander and pomegranate seeds.
- title: Shanklish-style cheese and tomato salad
  description: Feta rolled in thyme and chilli, crumbled through tomato, onion and bulgur.
  cuisine: levantine
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    bulgur-dry: 110
    feta: 100
    dried-thyme: 2
    chilli-flakes: 1
    tomato: 300, diced
    red-onion: 60, finely chopped
    parsley: 20, chopped
    olive-oil: 20
  steps:
    - Boil the bulgur for 10 minutes, until tender, rinse it cold and drain thoroughly.
    - Press the feta into the thyme and chilli flakes until coated, then break it into rough crumbs.
    - Lay the tomato, red onion, parsley and cheese in rows on the bulgur, pour on the oil and mix at the table.
