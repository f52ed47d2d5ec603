# How shops sell the recipe ingredients, by food key. The weights are model-written estimates.
# A food that is not listed is bought by weight. Spices, oils and sauces are listed in spoons.

omitted: [water]

# food: [the food to buy, its grams for 1 g of the recipe's food]
bought_as:
  white-rice-cooked: [white-rice-dry, 0.36]
  brown-rice-cooked: [brown-rice-dry, 0.34]
  quinoa-cooked: [quinoa-dry, 0.33]
  split-peas-cooked: [split-peas-dry, 0.34]
  mung-beans-cooked: [mung-beans-dry, 0.3]
  chickpeas-cooked: [chickpeas-canned, 1]
  black-beans-cooked: [black-beans-canned, 1]
  kidney-beans-cooked: [kidney-beans-canned, 1]
  cannellini-beans-cooked: [cannellini-beans-canned, 1]
  potato-boiled: [potato, 1]
  sweet-potato-baked: [sweet-potato, 1.25]
  egg-boiled: [egg, 1]
  egg-white: [egg, 1.5]
  egg-yolk: [egg, 2.9]
  lemon-juice: [lemon, 1.3]
  lemon-zest: [lemon, 10]
  lime-juice: [lime, 2]
  lime-zest: [lime, 17]
  orange-zest: [orange, 13]

# unit: {food: the edible or drained grams of one unit}
units:
  piece:
    { onion: 110, red-onion: 110, shallot: 30, leek: 130, lemongrass: 15, red-chilli: 15, green-chilli: 10,
      jalapeno: 14, scotch-bonnet: 10, poblano: 74, red-pepper: 130, green-pepper: 130, yellow-pepper: 130,
      tomato: 120, cucumber: 300, courgette: 200, aubergine: 300, carrot: 70, fennel: 230, cauliflower: 580,
      romaine-lettuce: 400, iceberg-lettuce: 540, round-lettuce: 160, chicory: 100, portobello-mushrooms: 84,
      avocado: 140, apple: 160, granny-smith-apple: 160, pear: 160, banana: 118, plantain: 180, orange: 130,
      clementine: 74, grapefruit: 250, lemon: 58, lime: 67, peach: 150, nectarine: 140, apricot: 35,
      plum: 66, fig: 50, kiwi: 70, mango: 250, passion-fruit: 18, egg: 50, burger-bun: 50, bread-roll: 50,
      wholemeal-roll: 50, bagel: 95, english-muffin: 60, pitta: 60, wholemeal-pitta: 64, flour-tortilla: 55,
      wholemeal-tortilla: 55, corn-tortilla: 25, chapati: 45, naan: 90, baguette: 250, ciabatta: 270 }
  tin:
    { chickpeas-canned: 240, black-beans-canned: 240, kidney-beans-canned: 240, cannellini-beans-canned: 240,
      lentils-cooked: 240, pinto-beans-cooked: 240, haricot-beans-cooked: 240, butter-beans-cooked: 240,
      borlotti-beans-cooked: 240, black-eyed-beans-cooked: 240, adzuki-beans-cooked: 240,
      fava-beans-cooked: 240, pigeon-peas-cooked: 240, soya-beans-cooked: 240, tomatoes-canned: 400,
      baked-beans: 400, refried-beans: 400, coconut-milk: 400, light-coconut-milk: 400, sweetcorn-canned: 260,
      young-jackfruit-canned: 240 }
  bunch: { spring-onion: 100, basil: 30, thai-basil: 30, coriander: 30, parsley: 30, mint: 30, dill: 25,
      chives: 25, thyme: 20, rosemary: 20 }
  bulb: { garlic: 40 }
  slice: { white-bread: 35, wholemeal-bread: 36, multigrain-bread: 36, sourdough-bread: 50, rye-bread: 35,
      gluten-free-bread: 35 }
  sheet: { nori: 2.5, filo-pastry: 30, rice-paper: 9 }
  ml:
    { soya-milk: 1.03, oat-milk: 1.03, almond-milk: 1.03, rice-milk: 1.03, coconut-drink: 1.03, soya-cream: 1,
      whole-milk: 1.03, semi-skimmed-milk: 1.03, skimmed-milk: 1.03, buttermilk: 1.03, kefir: 1.03,
      single-cream: 1, double-cream: 1, vegetable-stock: 1, orange-juice: 1.04, apple-juice: 1.04,
      coconut-water: 1, sparkling-water: 1, red-wine: 1, white-wine: 1, beer: 1, coffee: 1 }
  tsp: { baking-powder: 4.6, bicarbonate-of-soda: 4.6, vanilla-extract: 4.2, rose-water: 5 }
