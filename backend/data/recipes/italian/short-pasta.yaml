- title: Penne all'arrabbiata
  description: Rome's angry pasta, with a quick tomato sauce full of chilli and garlic.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 400, penne
    tomatoes-canned: 700
    olive-oil: 45
    garlic: 15, sliced
    dried-chillies: 3, crumbled
    parsley: 15, chopped
    salt: 3
  steps:
    - Let the chillies and garlic fizz in the oil over medium-low heat for 3 minutes, until the oil turns orange.
    - Add the tomatoes and salt, raise the heat and cook briskly for 15 minutes, squashing them as they thicken.
    - Meanwhile, boil the pasta for 10 minutes, drain and give it a last minute in the sauce with the parsley.
- title: Pasta alla Norma
  description: Catania's rigatoni with fried aubergine, tomato and a snowfall of salty cheese.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 35
  cover: pasta
  ingredients:
    pasta-dry: 340, rigatoni
    aubergine: 600, cubed
    olive-oil: 55
    garlic: 10, sliced
    passata: 550
    basil: 15
    feta: 90, finely crumbled
    salt: 2
  steps:
    - Fry the aubergine in most of the oil over medium-high heat for 14 minutes, until brown outside and creamy within.
    - In another pan, colour the garlic in the remaining oil, add the passata and salt and simmer for 12 minutes.
    - Meanwhile, boil the pasta for 11 minutes, drain and mix with the sauce, basil and half the aubergine. Top with the rest and the feta.
- title: Orecchiette with broccoli and chilli crumbs
  description: Puglian pasta ears that scoop up soft, garlicky greens and fried breadcrumbs.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 360, orecchiette
    tenderstem-broccoli: 400, chopped
    mustard-greens: 200, shredded
    olive-oil: 50
    garlic: 16, sliced
    chilli-flakes: 2
    breadcrumbs: 50
    salt: 4
  steps:
    - Fry the breadcrumbs and chilli flakes in a third of the oil over medium heat for 3 minutes, until crunchy, and set aside.
    - Boil the pasta for 12 minutes, adding the broccoli and mustard greens halfway through.
    - Turn the garlic gold in the remaining oil, then add the loosely drained pasta, greens and salt. Stir until the florets break up and cover with the crumbs.
- title: Rigatoni in pink tomato cream sauce
  description: Caramelised tomato purée and soya cream make a smooth, gently spicy coating.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 20
  cover: pasta
  ingredients:
    pasta-dry: 400, rigatoni
    shallot: 90, finely chopped
    garlic: 8, crushed
    olive-oil: 25
    tomato-puree: 130
    chilli-flakes: 1
    soya-cream: 220
    basil: 10
    salt: 4
  steps:
    - Start the pasta boiling; it needs 11 minutes. Soften the shallot and garlic in the oil over medium heat for 4 minutes.
    - Add the tomato purée, chilli flakes and salt and stir for 4 minutes, until brick red and sticking.
    - Whisk in the soya cream and a ladle from the pasta pot, then fold in the drained rigatoni and the basil.
- title: Pasta e patate
  description: Neapolitan pasta and potatoes cooked in one pot until thick enough to hold a spoon.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 45
  cover: pasta
  ingredients:
    pasta-dry: 300, mixed small shapes
    potato: 700, diced
    onion: 100, chopped
    celery: 60, chopped
    tomato-puree: 25
    olive-oil: 45
    water: 1200
    smoked-paprika: 2
    nutritional-yeast: 20
    salt: 5
  steps:
    - Sweat the onion and celery in the oil over medium heat for 6 minutes, then stir in the potatoes, tomato purée and paprika.
    - Add the water and salt and simmer for 18 minutes. Crush about a third of the potato against the pot.
    - Tip in the pasta and cook for 12 minutes, scraping the base often, until tender and sticky.
    - Beat in the nutritional yeast and rest, covered, for 3 minutes.
- title: Pasta with Ligurian walnut sauce
  description: Salsa di noci, an ivory sauce of walnuts, soaked bread and marjoram.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 20
  cover: pasta
  ingredients:
    pasta-dry: 340, trofie or fusilli
    walnuts: 130
    white-bread: 40, crusts removed
    oat-milk: 220
    garlic: 4
    dried-marjoram: 1
    olive-oil: 20
    salt: 4
  steps:
    - Soak the bread in the oat milk. Blanch the walnuts for 3 minutes to draw out their bitterness, and drain.
    - Blend the bread and its milk with most of the walnuts, the garlic, marjoram, oil and salt until slightly grainy.
    - Boil the pasta for 10 minutes and dress it off the heat, thinning the sauce with cooking liquid. Crumble over the last walnuts.
- title: Sicilian cauliflower pasta with saffron
  description: Pasta chi vruoccoli arriminati, with cauliflower stirred to a cream among currants and pine nuts.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 35
  cover: pasta
  ingredients:
    pasta-dry: 340, ziti or penne
    cauliflower: 700, in florets
    onion: 130, chopped
    currants: 40
    pine-nuts: 35
    capers: 20
    saffron: 0.2
    olive-oil: 45
    salt: 3
  steps:
    - Boil the cauliflower for 7 minutes and lift it out, keeping the pot on the heat.
    - Soften the onion in the oil over medium heat for 6 minutes, then add the currants, pine nuts, capers, saffron and salt.
    - Add the cauliflower with a ladle from the pot and stir for 12 minutes, until it falls into a golden sauce.
    - Meanwhile, boil the pasta in the cauliflower pot for 10 minutes. Drain, combine and let stand for 2 minutes.
- title: Penne alla boscaiola
  description: The woodcutter's pasta, creamy with mushrooms, peas and smoked tofu.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 320, penne
    mushrooms: 400, sliced
    smoked-tofu: 200, diced
    peas: 160
    onion: 100, chopped
    passata: 150
    soya-cream: 160
    olive-oil: 25
    salt: 3
  steps:
    - Brown the tofu and onion in the oil over medium-high heat for 5 minutes, add the mushrooms and fry for 7 minutes, until dry.
    - Stir in the passata, peas, soya cream and salt and simmer gently for 5 minutes.
    - Meanwhile, boil the pasta for 10 minutes. Drain and stir it through until the tubes fill with sauce.
- title: Rigatoni with fennel-seed tempeh ragù
  description: Crumbled tempeh seasoned like Italian sausage and simmered with tomato and kale.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    wholewheat-pasta-dry: 300, rigatoni
    tempeh: 400, crumbled
    fennel-seeds: 5, crushed
    chilli-flakes: 1
    garlic: 12, chopped
    red-wine: 80
    tomatoes-canned: 600
    kale: 160, shredded
    olive-oil: 30
    salt: 3
  steps:
    - Fry the tempeh in the oil over medium-high heat for 8 minutes, until well browned. Add the fennel seeds, chilli flakes and garlic for a minute.
    - Splash in the wine, add the tomatoes and salt and simmer for 15 minutes.
    - Meanwhile, boil the pasta for 11 minutes, with the kale for the final 4 minutes, then drain both and fold into the ragù.
- title: Gluten-free fusilli with roasted pepper cream
  description: Jarred peppers and sunflower seeds blend into a sweet, sunset-coloured sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    gluten-free-pasta-dry: 340, fusilli
    roasted-red-peppers: 200, rinsed
    sunflower-seeds: 90
    red-onion: 120, sliced
    garlic: 8, sliced
    olive-oil: 25
    nutritional-yeast: 20
    water: 220
    rocket: 50
    salt: 1
  steps:
    - Cook the onion and garlic in the oil over medium heat for 6 minutes. Add the sunflower seeds, peppers and water and simmer, covered, for 10 minutes. Meanwhile boil the pasta for 8 minutes and drain.
    - Blend with the nutritional yeast and salt for a full 2 minutes, until no grit remains.
    - Fold the pasta gently into the sauce. Heap the rocket on top.
- title: Pasta with pumpkin and rosemary
  description: Small pasta cooked right in the pan with pumpkin that melts around it.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 40
  cover: pasta
  ingredients:
    pasta-dry: 360, ditali
    pumpkin: 800, diced
    garlic: 10, chopped
    rosemary: 3, chopped
    red-chilli: 6, chopped
    olive-oil: 40
    water: 850, hot
    pumpkin-seeds: 40, toasted
    salt: 5
  steps:
    - Warm the garlic, rosemary and chilli in the oil, add the pumpkin and salt and cook, covered, over medium-low heat for 15 minutes, until mashable.
    - Add the pasta and two thirds of the water and simmer for 13 minutes, stirring and adding the rest as it is absorbed.
    - When the pasta is tender in a thick orange cream, serve it under the pumpkin seeds.
- title: Pasta alla Genovese with onions and mushrooms
  description: Naples' Sunday onion sauce, cooked for hours with shreds of oyster mushroom.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 120
  cover: pasta
  ingredients:
    pasta-dry: 360, ziti
    onion: 1000, thinly sliced
    oyster-mushrooms: 400, shredded
    carrot: 90, finely diced
    celery: 50, finely diced
    white-wine: 150
    olive-oil: 55
    bay-leaves: 0.4
    salt: 5
  steps:
    - Brown the mushrooms in the oil in a heavy pot over high heat for 8 minutes.
    - Bury them under the onions, carrot, celery, bay and salt. Cover and cook over low heat for 1 hour.
    - Uncover and cook for 35 minutes, adding the wine in splashes whenever it sticks, until chestnut brown. Remove the bay.
    - Meanwhile, boil the pasta for 10 minutes, drain and stir it into the pot.
- title: Penne with radicchio, blue cheese and walnuts
  description: Bitter red leaves wilted into a melting blue cheese sauce.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 20
  cover: pasta
  ingredients:
    pasta-dry: 340, penne
    radicchio: 300, shredded
    blue-cheese: 130
    whole-milk: 120
    walnuts: 50, chopped
    shallot: 60, sliced
    olive-oil: 15
  steps:
    - While the pasta boils for 10 minutes, soften the shallot in the oil over medium heat.
    - Add most of the radicchio and wilt for 3 minutes, then lower the heat and melt in the cheese with the milk.
    - Stir in the drained pasta and top with the walnuts and the remaining raw radicchio.
- title: Malloreddus with saffron soya ragù
  description: Ridged Sardinian shells in a Campidanese sauce of mince, fennel seed and saffron.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    pasta-dry: 320, malloreddus or small shells
    soya-mince-dry: 130
    vegetable-stock: 320, hot
    onion: 120, finely chopped
    fennel-seeds: 3
    saffron: 0.2
    passata: 600
    olive-oil: 40
    salt: 2
  steps:
    - Stir the soya mince and saffron into the stock and leave to swell for 5 minutes.
    - Fry the onion and fennel seeds in the oil over medium-high heat for 3 minutes, add the mince and cook for 5 minutes, until it starts to catch.
    - Add the passata and salt and simmer for 15 minutes. Meanwhile, boil the pasta for 12 minutes, then drain and mix well.
- title: Pizzoccheri with cabbage and potato
  description: Alpine buckwheat ribbons layered with melting cheese and garlic butter.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 60
  cover: pasta
  ingredients:
    buckwheat-flour: 220
    plain-flour: 80
    water: 175
    potato: 300, cubed
    savoy-cabbage: 350, in strips
    swiss-cheese: 160, thinly sliced
    butter: 45
    garlic: 10, sliced
    salt: 4
  steps:
    - Knead the buckwheat flour, plain flour, water and salt for 5 minutes and rest for 20 minutes. Roll 3 mm thick and cut into finger-length ribbons.
    - Boil the potato and cabbage for 6 minutes, add the ribbons and simmer for 8 minutes more.
    - Scoop into a hot dish in layers with the cheese.
    - Fry the garlic in the butter over medium heat until nut brown, about 3 minutes, and pour it over without stirring.
- title: Gluten-free pasta all'ortolana
  description: The gardener's pasta, with summer vegetables and chickpeas in burst tomatoes.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 30
  cover: pasta
  ingredients:
    gluten-free-pasta-dry: 300
    aubergine: 250, finely diced
    courgette: 250, finely diced
    yellow-pepper: 160, diced
    cherry-tomatoes: 300, halved
    chickpeas-canned: 240
    garlic: 8, chopped
    olive-oil: 45
    basil: 15
    salt: 3
  steps:
    - Sauté the aubergine and pepper in the oil over high heat for 6 minutes, then the courgette and garlic with them for 4 minutes.
    - Add the tomatoes, chickpeas and salt, cover and cook over medium heat for 8 minutes, until juicy.
    - Meanwhile, boil the pasta for 8 minutes, until barely tender, and shake it through the vegetables with the basil.
- title: Cavatelli with rocket and potatoes
  description: A Foggia farmhouse dish of pasta, potato and wilted rocket in garlicky tomato oil.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 320, cavatelli
    potato: 400, diced
    rocket: 220
    cherry-tomatoes: 300, halved
    garlic: 10, sliced
    olive-oil: 50
    salt: 4
  steps:
    - Boil the potatoes for 4 minutes, add the pasta and cook for 10 minutes more, pushing in the rocket for the last 2 minutes.
    - Meanwhile, fry the garlic in the oil over medium heat until blond, add the tomatoes and salt and cook for 7 minutes, until slumped.
    - Drain the pot and stir everything together until the potato edges blur into the sauce.
- title: Pasta with broad beans and ricotta
  description: Spring shells with sweet broad beans, mint and cool spoonfuls of ricotta.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    pasta-dry: 320, shells
    broad-beans: 400, podded
    ricotta: 250
    spring-onion: 80, sliced
    mint: 10, torn
    olive-oil: 25
    black-pepper: 1
    salt: 3
  steps:
    - Blanch the broad beans for 3 minutes, scoop out and slip the larger ones from their skins. Boil the pasta in the same pot for 11 minutes.
    - Stew the spring onion and beans in the oil with the salt over low heat for 5 minutes.
    - Add the drained pasta, half the ricotta and a splash from the pot. Dot with the remaining ricotta, the mint and pepper.
- title: Fusilli with pesto rosso and butter beans
  description: Sun-dried tomato and pumpkin seed pesto clinging to wholewheat spirals.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 20
  cover: pasta
  ingredients:
    wholewheat-pasta-dry: 300, fusilli
    butter-beans-cooked: 400
    sun-dried-tomatoes: 90
    pumpkin-seeds: 60
    garlic: 5
    basil: 20
    balsamic-vinegar: 10
    olive-oil: 30
    spinach: 150
    salt: 3
  steps:
    - Boil the pasta for 10 minutes, adding the butter beans and spinach for the last minute.
    - Meanwhile, blitz the sun-dried tomatoes, pumpkin seeds, garlic, basil, vinegar, oil and salt with a ladle from the pot to a rough red paste.
    - Drain the pasta, leaving it quite wet, and stir in the pesto until it lodges in the spirals.
- title: Gluten-free penne with asparagus cream
  description: Asparagus stalks and white beans make the sauce, and the seared tips go on top.
  cuisine: italian
  meal: dinner
  servings: 4
  minutes: 25
  cover: pasta
  ingredients:
    gluten-free-pasta-dry: 340, penne
    asparagus: 550
    cannellini-beans-cooked: 240
    leek: 120, sliced
    vegetable-stock: 280
    olive-oil: 40
    lemon-zest: 3
    salt: 2
  steps:
    - Cut off the asparagus tips and slice the stalks. Sear the tips in a little of the oil over high heat for 3 minutes and set aside.
    - Soften the leek and stalks in the remaining oil over medium heat for 4 minutes. Add the stock, beans and salt, simmer for 6 minutes and blend.
    - Meanwhile, boil the pasta for 9 minutes, drain and coat in the green cream. Finish with the tips and lemon zest.
