- title: Panzanella
  description: Stale bread revived in tomato juices with cucumber, red onion and basil.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    ciabatta: 320, stale, torn
    tomato: 850, in chunks
    cucumber: 250, sliced
    red-onion: 100, thinly sliced
    basil: 20
    red-wine-vinegar: 35
    olive-oil: 65
    salt: 2
  steps:
    - Toss the tomatoes and onion with the salt and vinegar and leave for 10 minutes to run with juice.
    - Add the ciabatta and squeeze it into the liquid with your hands. Leave for 10 minutes more, until moist right through.
    - Mix in the cucumber, basil and oil.
- title: Caprese salad with ciabatta
  description: Thick slices of tomato and mozzarella with basil and good oil.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 10
  cover: salad
  ingredients:
    tomato: 400, at room temperature
    mozzarella: 150
    basil: 10
    olive-oil: 20
    dried-oregano: 0.5
    ciabatta: 110
  steps:
    - Slice the tomatoes and mozzarella equally thick and blot the cheese dry.
    - Overlap them on plates with the basil tucked between, and dress with the oregano and oil.
    - Warm the ciabatta under the grill for 2 minutes and use it to mop the plate.
- title: Insalata di riso
  description: The cold rice salad of Italian beach days, dotted with pickles, peas and smoked tofu.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 25
  cover: rice
  ingredients:
    white-rice-dry: 260
    peas: 150
    smoked-tofu: 180, diced
    sweetcorn-canned: 140
    cherry-tomatoes: 200, quartered
    gherkins: 60, diced
    green-olives: 40, sliced
    olive-oil: 35
    lemon-juice: 25
  steps:
    - Boil the rice for 12 minutes, adding the peas near the end. Cool at once under the tap and drain thoroughly.
    - Separate the grains with the oil and lemon juice.
    - Fold in the tofu, sweetcorn, tomatoes, gherkins and olives. Keep chilled and eat within a day.
- title: Pasta fredda with grilled courgettes
  description: A picnic pasta salad with charred courgettes, chickpeas and mint.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 260, farfalle
    courgette: 500, sliced
    chickpeas-canned: 240
    sun-dried-tomatoes: 40, sliced
    mint: 12
    lemon-juice: 35
    olive-oil: 45
    salt: 3
  steps:
    - Boil the pasta for 10 minutes, drain, toss with half the oil and spread on a tray to cool.
    - Griddle the courgettes dry over high heat for 2 minutes a side, then drop them into the lemon juice, salt and remaining oil.
    - Combine with the pasta, chickpeas, sun-dried tomatoes and mint.
- title: Tuscan farro salad
  description: Nutty spelt with green beans, tomatoes and rocket in a basil dressing.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 40
  cover: salad
  ingredients:
    spelt-dry: 260
    green-beans: 200, chopped
    cannellini-beans-cooked: 240
    cherry-tomatoes: 300, halved
    rocket: 60
    basil: 25
    olive-oil: 45
    red-wine-vinegar: 20
    salt: 4
  steps:
    - Boil the spelt for 28 minutes, until chewy-tender, with the green beans for the last 5 minutes. Rinse cool.
    - Blend the basil, oil, vinegar and salt to a thin green dressing.
    - Stir it through the grain with the cannellini and tomatoes, and add the rocket when ready to eat.
- title: Fagioli e cipolla, bean and red onion salad
  description: Two kinds of beans with vinegar-softened onion, celery and plenty of parsley.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    borlotti-beans-cooked: 240
    cannellini-beans-cooked: 240
    red-onion: 80, finely sliced
    celery: 80, sliced
    parsley: 20, chopped
    red-wine-vinegar: 25
    olive-oil: 28
    salt: 2
  steps:
    - Rub the onion with the salt and vinegar and leave for 10 minutes, until bright pink.
    - Warm the borlotti and cannellini in the oil over low heat for 2 minutes so that they take up the dressing.
    - Tumble with the onion and its liquid, the celery and parsley.
- title: Sicilian orange and fennel salad with chickpeas
  description: Juicy orange wheels, shaved fennel and black olives make a bright winter lunch.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    orange: 380
    fennel: 280
    chickpeas-canned: 240
    black-olives: 40
    spring-onion: 30, sliced
    olive-oil: 25
    black-pepper: 0.5
  steps:
    - Pare the oranges and slice into wheels over a bowl to catch the drips. Whisk these with the oil and pepper.
    - Shave the fennel as thinly as you can and toss in the dressing with the chickpeas.
    - Layer with the orange and scatter with the olives and spring onion.
- title: Insalata pantesca
  description: Pantelleria's potato salad with capers, tomatoes, butter beans and oregano.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: salad
  ingredients:
    new-potatoes: 900, halved
    cherry-tomatoes: 350, halved
    butter-beans-cooked: 350
    red-onion: 100, sliced
    capers: 40, rinsed
    black-olives: 60
    dried-oregano: 2
    white-wine-vinegar: 25
    olive-oil: 50
  steps:
    - Boil the potatoes for 16 minutes, until a knife meets no resistance. Meanwhile, steep the onion in the vinegar.
    - Dress the hot potatoes with the onion, its vinegar, the oil and oregano.
    - When lukewarm, add the tomatoes, beans, capers and olives and turn once or twice.
- title: Caponata on toast
  description: Sweet-sour Sicilian aubergine with celery, olives and almonds.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 60
  cover: toast
  ingredients:
    aubergine: 800, cubed
    celery: 150, sliced
    onion: 150, sliced
    passata: 280
    green-olives: 40
    capers: 15
    red-wine-vinegar: 50
    sugar: 20
    flaked-almonds: 35, toasted
    olive-oil: 60
    sourdough-bread: 240, sliced
  steps:
    - Roast the aubergine in two thirds of the oil at 220°C (425°F) for 25 minutes, until bronzed.
    - Meanwhile, soften the onion and celery in the remaining oil for 8 minutes, add the passata, olives and capers and simmer for 10 minutes.
    - Add the vinegar, sugar and aubergine and cook for 4 minutes, until the sharp smell fades. Cool for 20 minutes.
    - Toast the bread until golden and load it with the caponata and almonds.
- title: Farinata with red onion and rosemary
  description: Genoa's baked chickpea pancake, crisp on top and custardy inside.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 155
  cover: flatbread
  ingredients:
    gram-flour: 280
    water: 820
    olive-oil: 60
    red-onion: 120, finely sliced
    rosemary: 3
    black-pepper: 1
    salt: 5
  steps:
    - Whisk the water slowly into the gram flour and leave for 2 hours. Skim off the foam and add the salt.
    - Heat a wide metal tin at 240°C (475°F), pour in the oil and then the batter, no deeper than 1 cm, and swirl with a fork.
    - Strew with the onion and rosemary and bake for 22 minutes, until set and cracked with gold. Grind over the pepper.
- title: Pane e panelle
  description: Palermo's street sandwich of thin chickpea fritters with a squeeze of lemon.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 55
  cover: sandwich
  ingredients:
    gram-flour: 180
    water: 540
    parsley: 12, chopped
    sunflower-oil: 45
    burger-bun: 260, split
    lemon-juice: 25
    salt: 3
  steps:
    - Whisk the gram flour, water and salt in a pan and stir over medium heat for 10 minutes, until very stiff. Add the parsley.
    - Quickly spread 4 mm thick on baking paper, cool for 25 minutes and cut into rectangles.
    - Fry in the oil over medium-high heat for 2 minutes a side, until puffed. Stack in the buns and sprinkle with the lemon juice.
- title: Piadina with garlicky greens
  description: Romagna's griddle bread folded over sautéed spinach and white bean cream.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 40
  cover: tacos
  ingredients:
    plain-flour: 280
    water: 145
    baking-powder: 3
    olive-oil: 50
    spinach: 450
    garlic: 8, sliced
    cannellini-beans-cooked: 260
    lemon-juice: 15
    salt: 4
  steps:
    - Knead the flour, baking powder, water and half the oil and salt, and rest for 15 minutes.
    - Cook the garlic and spinach in half the remaining oil over high heat for 4 minutes, until dry. Mash the beans with the lemon juice and the last of the oil and salt.
    - Roll one thin round per serving and cook in a dry pan over medium-high heat for 2 minutes a side, until spotted.
    - Spread with the beans, add the greens and fold while hot.
- title: Cannellini and cavolo nero crostoni
  description: Thick garlic toast dipped in cooking broth and heaped with kale and beans.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 20
  cover: toast
  ingredients:
    sourdough-bread: 150, thickly sliced
    cavolo-nero: 200, stripped
    cannellini-beans-cooked: 260
    garlic: 4
    olive-oil: 25
    lemon-juice: 10
    salt: 1
  steps:
    - Boil the cavolo nero for 10 minutes, until soft, adding the beans for the last 2 minutes.
    - Char the bread on a griddle, rub with the garlic and touch one side briefly to the liquid in the pot.
    - Drain the greens and beans, season with the salt and lemon juice, pile on the toast and soak with the oil.
- title: Frittata di zucchine
  description: A thin courgette and mint frittata, good warm or cold between slices of bread.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 25
  cover: pie
  ingredients:
    egg: 220
    courgette: 350, thinly sliced
    vegetarian-hard-cheese: 20, grated
    mint: 5, chopped
    olive-oil: 18
    ciabatta: 100
    salt: 0.5
  steps:
    - Sauté the courgettes in the oil over medium-high heat for 10 minutes, until golden and shrunken.
    - Beat the eggs with the cheese, mint and salt, pour in and cook over low heat for 6 minutes, until nearly set.
    - Flip with the help of a lid, give it 2 minutes more and serve in wedges with the ciabatta.
- title: Frittata di spaghetti
  description: The Neapolitan picnic cake of tomato spaghetti, fried until crunchy outside.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: pie
  ingredients:
    spaghetti-dry: 260
    egg: 220
    passata: 150
    vegetarian-hard-cheese: 50, grated
    olive-oil: 25
    black-pepper: 1
    salt: 2
  steps:
    - Boil the spaghetti for 8 minutes, drain and cool it by stirring in the passata.
    - Mix in the eggs beaten with the cheese, pepper and salt.
    - Press into the hot oil in a frying pan and cook over medium heat for 8 minutes. Turn out, slide back and fry for 6 minutes more, until firm in the centre.
- title: Chickpea frittata with artichokes
  description: An eggless farifrittata with artichoke hearts, peas and parsley.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 25
  cover: pie
  ingredients:
    gram-flour: 130
    water: 250
    artichoke-hearts: 140, sliced
    peas: 100
    spring-onion: 40, sliced
    parsley: 10, chopped
    olive-oil: 25
    black-salt: 1.5
  steps:
    - Whisk the gram flour, water, parsley and black salt until lump-free.
    - Fry the artichokes, peas and spring onion in half the oil over medium heat for 4 minutes and pour on the batter.
    - Cover for 8 minutes, until the surface is dry. Flip, trickle the remaining oil round the edge and cook for 6 minutes, until firm throughout.
- title: Torta pasqualina
  description: Liguria's Easter pie, with whole eggs hidden in chard and ricotta.
  cuisine: italian
  meal: lunch
  servings: 6
  minutes: 85
  cover: pie
  ingredients:
    filo-pastry: 270
    chard: 700, leaves chopped
    ricotta: 400
    egg: 385
    vegetarian-hard-cheese: 40, grated
    dried-marjoram: 2
    olive-oil: 50
  steps:
    - Steam the chard for 5 minutes and wring dry. Mix with the ricotta, hard cheese, marjoram and a quarter of the eggs, beaten.
    - Line a springform tin with two thirds of the filo, brushing each sheet with oil, and spoon in the filling.
    - Make deep hollows and crack in the remaining eggs. Cover with the rest of the oiled filo and roll in the edges.
    - Bake at 180°C (350°F) for 50 minutes, until crisp and amber, and cool for 15 minutes.
- title: Erbazzone
  description: A flat, thin-crusted pie of greens and spring onions from Reggio Emilia.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 70
  cover: pie
  ingredients:
    plain-flour: 240
    water: 115
    olive-oil: 60
    spinach: 500
    chard: 300, chopped
    spring-onion: 150, chopped
    nutritional-yeast: 25
    breadcrumbs: 25
    salt: 3
  steps:
    - Knead the flour, water and half the oil and salt to a smooth pastry and let it relax for 20 minutes.
    - Cook the spring onion, spinach and chard in most of the remaining oil over high heat for 12 minutes, until dry. Add the nutritional yeast, breadcrumbs and remaining salt.
    - Roll the pastry very thinly into a base and a lid and sandwich the cooled greens between them, letting the lid ruckle.
    - Prick all over, brush with the last of the oil and bake at 200°C (400°F) for 30 minutes, until blistered.
- title: Tramezzini with chickpeas and artichokes
  description: Venice's soft, crustless triangles, domed with a creamy caper filling.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 10
  cover: sandwich
  ingredients:
    white-bread: 150, crusts removed
    chickpeas-cooked: 180
    artichoke-hearts: 70, chopped
    capers: 6, chopped
    vegan-mayonnaise: 40
    round-lettuce: 30
  steps:
    - Crush the chickpeas to flakes and bind with the vegan mayonnaise, artichokes and capers.
    - Lay the lettuce on half the bread and mound the filling high in the centre.
    - Cover, press just the edges shut and cut corner to corner.
- title: Mozzarella in carrozza
  description: A fried, egg-dipped cheese sandwich with a tomato salad on the side.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 20
  cover: sandwich
  ingredients:
    white-bread: 130, crusts removed
    mozzarella: 110, sliced and dried
    egg: 55
    whole-milk: 30
    plain-flour: 15
    olive-oil: 25
    tomato: 250, sliced
    basil: 5
  steps:
    - Enclose the mozzarella in the bread, pinch the borders and halve into triangles.
    - Dust with the flour and soak in the egg beaten with the milk, sealing the cut sides too.
    - Fry in the oil over medium heat for 3 minutes a side, until golden and molten. Eat straight away with the tomato and basil.
- title: Focaccia barese
  description: Bari's potato-dough focaccia with crushed cherry tomatoes, olives and a fried base.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 170
  cover: pizza
  ingredients:
    strong-white-flour: 200
    semolina: 140
    potato-boiled: 100, mashed
    water: 250, lukewarm
    dried-yeast: 4
    cherry-tomatoes: 320
    black-olives: 50
    dried-oregano: 1
    olive-oil: 55
    salt: 5
  steps:
    - Beat the flour, semolina, potato, water, yeast and salt to a slack dough and leave for 90 minutes.
    - Pour two thirds of the oil into a round tin, stretch the dough in it and prove for 40 minutes.
    - Burst the tomatoes over the top and press them in with the olives. Add the oregano and remaining oil.
    - Bake at 240°C (475°F) for 23 minutes, until the rim is dark and crunchy.
- title: Scarpaccia, thin Tuscan courgette tart
  description: Courgettes bound in a batter of their own juice and baked as flat as a shoe sole.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 80
  cover: flatbread
  ingredients:
    courgette: 800, very thinly sliced
    red-onion: 150, very thinly sliced
    gram-flour: 170
    cornmeal: 80
    water: 90
    thyme: 3
    olive-oil: 55
    salt: 5
  steps:
    - Massage the courgettes and onion with the salt and leave under a weight for 30 minutes, keeping all the liquid.
    - Stir in the gram flour, thyme, water, most of the cornmeal and half the oil to make a clinging batter.
    - Spread 1 cm thick on a lined tray and top with the remaining cornmeal and oil.
    - Bake at 210°C (410°F) for 40 minutes, until the edges snap.
- title: Baked arancini with peas and ragù
  description: Saffron rice balls with a lentil and pea centre and a crunchy coat.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 95
  cover: bites
  ingredients:
    risotto-rice-dry: 250
    water: 720
    saffron: 0.2
    lentils-cooked: 130
    peas: 70
    passata: 160
    plain-flour: 45
    breadcrumbs: 90
    olive-oil: 45
    salt: 4
  steps:
    - Whisk the flour with just enough of the water to make a thin batter. Simmer the rice, saffron and salt in the rest for 17 minutes, until dry, then spread out and chill for 30 minutes.
    - Cook the lentils, peas and passata over medium heat for 10 minutes, until stiff.
    - Cup some rice in a wet palm, add a spoonful of ragù and close into a ball. Dip in the batter, then in the breadcrumbs rubbed with the oil.
    - Bake at 220°C (425°F) for 25 minutes, turning once, until deep gold.
- title: Condiglione, Ligurian summer salad
  description: Raw peppers, tomatoes and beans over vinegar-sprinkled rusks.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 20
  cover: salad
  ingredients:
    tomato: 350, in wedges
    yellow-pepper: 160, in thin rings
    cucumber: 150, sliced
    haricot-beans-cooked: 220
    rye-crispbread: 50
    black-olives: 35
    basil: 8
    red-wine-vinegar: 18
    olive-oil: 28
    salt: 1
  steps:
    - Break the crispbread into the bottom of a bowl and sprinkle with the vinegar.
    - Layer on the tomatoes, salt, pepper, cucumber, beans and olives and pour the oil over.
    - Leave for 10 minutes for the juices to sink, then toss with the basil.
- title: Lentil and grilled radicchio salad
  description: Charred bitter wedges with balsamic lentils, grapes and pumpkin seeds.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 15
  cover: salad
  ingredients:
    lentils-cooked: 380
    radicchio: 250, in wedges
    grapes: 140, halved
    pumpkin-seeds: 25
    shallot: 30, minced
    balsamic-vinegar: 25
    olive-oil: 22
    salt: 2
  steps:
    - Brush the radicchio with a little of the oil and griddle over high heat for 2 minutes a side, until the outer leaves brown.
    - Warm the lentils and shallot with the vinegar, salt and remaining oil for 3 minutes.
    - Spoon them over the wedges and add the grapes and pumpkin seeds.
- title: Zucchine alla scapece with bean purée
  description: Fried courgettes marinated in vinegar and mint, spooned over cool whipped butter beans.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 30
  cover: dip
  ingredients:
    courgette: 450, in coins
    butter-beans-cooked: 420
    white-wine-vinegar: 25
    garlic: 5, sliced
    mint: 8
    olive-oil: 35
    water: 50
    salt: 2
  steps:
    - Fry the courgettes in the oil over medium-high heat for 12 minutes, in batches, until well browned.
    - Layer them hot with the garlic, mint, vinegar and half the salt and leave for 15 minutes.
    - Whip the beans with the water, remaining salt and the oil from the pan. Spread on plates and cover with the courgettes.
- title: Fagiolini al pomodoro with borlotti
  description: Green beans stewed soft in Florentine fashion with tomato and fennel seed.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 30
  cover: stew
  ingredients:
    green-beans: 350
    borlotti-beans-cooked: 340
    tomatoes-canned: 300
    red-onion: 70, sliced
    fennel-seeds: 2, crushed
    water: 80
    olive-oil: 25
    salt: 1.5
  steps:
    - Fry the onion and fennel seeds in the oil over medium heat for 3 minutes.
    - Add the green beans, tomatoes, water and salt, cover and stew for 18 minutes, until they have lost their squeak.
    - Stir in the borlotti and cook uncovered for 4 minutes, until the sauce clings.
- title: Seitan porchetta panino
  description: Crisp shavings of seitan with fennel, rosemary and garlic in a crusty roll.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 15
  cover: sandwich
  ingredients:
    seitan: 170, shaved
    ciabatta: 160, split
    fennel-seeds: 2
    rosemary: 2
    garlic: 5
    lemon-zest: 2
    onion: 100, sliced
    rocket: 30
    olive-oil: 22
  steps:
    - Pound the fennel seeds, rosemary, garlic and lemon zest with the oil and rub over the seitan.
    - Fry with the onion over medium-high heat for 7 minutes, until the edges crackle.
    - Wipe the pan with the cut faces of the ciabatta, then fill with the seitan and rocket.
- title: Torta al testo with broccoli
  description: Umbrian pan bread, split and stuffed with chilli broccoli and browned tempeh.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 30
  cover: sandwich
  ingredients:
    plain-flour: 300
    baking-powder: 7
    water: 180
    tenderstem-broccoli: 350, chopped
    tempeh: 200, thinly sliced
    garlic: 8, sliced
    chilli-flakes: 1
    olive-oil: 40
    salt: 3
  steps:
    - Knead the flour, baking powder, water and half the salt briefly and roll into a disc as thick as a finger.
    - Prick it and cook in a heavy dry pan over medium heat for 7 minutes a side, until it sounds hollow.
    - Meanwhile, brown the tempeh in the oil, add the broccoli, garlic, chilli flakes and remaining salt and cover for 6 minutes.
    - Cut the bread into wedges, slit each and pack with the filling.
- title: Scaccia ragusana
  description: Thin semolina dough folded again and again around tomato, onion and basil.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 115
  cover: loaf
  ingredients:
    semolina: 320, fine
    water: 185, lukewarm
    dried-yeast: 2
    passata: 500
    onion: 250, sliced
    basil: 15
    olive-oil: 45
    salt: 5
  steps:
    - Knead the semolina, water, yeast and half the oil and salt for 10 minutes, then rest for 1 hour.
    - Meanwhile, soften the onion in the remaining oil, add the passata and remaining salt and reduce for 20 minutes, until spreadable.
    - Roll the dough almost transparent. Spread with sauce and basil, fold the sides in, spread again and keep folding into a flat loaf.
    - Bake at 220°C (425°F) for 35 minutes, until blackened in spots, and slice warm.
- title: Insalata di rinforzo
  description: Naples' Christmas cauliflower salad with pickles and peppers, filled out with beans.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 25
  cover: salad
  ingredients:
    cauliflower: 800, in florets
    cannellini-beans-cooked: 650
    carrot: 150, sliced
    roasted-red-peppers: 120, in strips
    gherkins: 50, sliced
    black-olives: 60
    white-wine-vinegar: 40
    olive-oil: 55
  steps:
    - Boil the cauliflower and carrot for 5 minutes, keeping some crunch, and drain.
    - Splash with the vinegar while steaming and leave for 10 minutes.
    - Add the beans, peppers, gherkins, olives and oil and mix without breaking the florets.
- title: Polenta crostoni with lentils and leeks
  description: Crisp grilled polenta squares carrying soft leeks and thyme lentils.
  cuisine: italian
  meal: lunch
  servings: 4
  minutes: 55
  cover: toast
  ingredients:
    polenta-dry: 190, quick-cook
    water: 760
    leek: 400, sliced
    lentils-cooked: 420
    thyme: 3
    white-wine: 70
    olive-oil: 45
    salt: 5
  steps:
    - Stir the polenta and half the salt into the boiling water for 5 minutes. Smooth 1.5 cm thick on a board and leave for 30 minutes.
    - Meanwhile, melt the leeks and thyme in two thirds of the oil over low heat for 15 minutes, then add the wine, lentils and remaining salt for 5 minutes.
    - Cut the polenta into squares, brush with the remaining oil and grill on high for 6 minutes a side, until crusty. Top with the lentils.
- title: Pasta alla checca
  description: Hot pasta tossed with cold marinated tomatoes for the hottest Roman days.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 20
  cover: pasta
  ingredients:
    wholewheat-pasta-dry: 170
    tomato: 400, finely diced
    green-olives: 30, chopped
    fennel-seeds: 1, crushed
    basil: 12, torn
    olive-oil: 28
    salt: 1
  steps:
    - Stir the tomatoes, olives, fennel seeds, basil, oil and salt in a serving bowl and leave at room temperature.
    - Boil the pasta for 11 minutes and shake it very dry.
    - Tip it onto the tomatoes, wait a minute for it to drink the juice, then toss.
- title: Carciofi e patate in tegame
  description: Artichokes and potatoes pan-braised with chickpeas, garlic and parsley.
  cuisine: italian
  meal: lunch
  servings: 2
  minutes: 30
  cover: skillet
  ingredients:
    artichoke-hearts: 220, halved
    potato: 380, in small wedges
    chickpeas-cooked: 180
    garlic: 8, sliced
    white-wine: 50
    water: 120
    parsley: 12, chopped
    olive-oil: 28
    salt: 0.5
  steps:
    - Brown the potatoes in the oil over medium-high heat for 7 minutes, then add the artichokes and garlic for 3 minutes.
    - Add the wine, water, chickpeas and salt, cover and cook over low heat for 12 minutes, until tender.
    - Uncover, let the juices reduce to a glaze and add the parsley.
