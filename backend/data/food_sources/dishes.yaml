# Dishes and drinks, each calculated from one model-written home recipe. The fields are those of staples.yaml.

# Simple dishes and drinks
porridge-soya:
  ingredients: {rolled-oats: 45, soya-milk: 270}
  yield_grams: 290
porridge-milk:
  ingredients: {rolled-oats: 45, semi-skimmed-milk: 270}
  yield_grams: 290
roast-potatoes:
  ingredients: {potato: 1000, rapeseed-oil: 35}
  yield_grams: 720
roasted-chickpeas:
  ingredients: {chickpeas-cooked: 250, olive-oil: 10, salt: 1}
  yield_grams: 125
dal:
  ingredients: {red-lentils-dry: 200, water: 750, onion: 100, tomato: 100, rapeseed-oil: 25, garlic: 10, turmeric: 3, salt: 5}
  yield_grams: 1000
lentil-soup:
  ingredients: {red-lentils-dry: 150, vegetable-stock: 1000, carrot: 150, onion: 110, olive-oil: 15}
  yield_grams: 1250
frozen-berries:
  ingredients: {"09318": 1, "09518": 1, "09054": 1, "09048": 1}
fruit-smoothie:
  ingredients: {strawberries: 80, banana: 70, apple-juice: 100}
latte:
  ingredients: {espresso: 60, semi-skimmed-milk: 240}
soya-latte:
  ingredients: {espresso: 60, soya-milk: 240}
oat-latte:
  ingredients: {espresso: 60, oat-milk: 240}
tea-with-milk:
  ingredients: {black-tea: 220, semi-skimmed-milk: 30}

# Everyday meals
peanut-butter-toast:
  ingredients: {wholemeal-bread: 40, peanut-butter: 16}
  yield_grams: 52
avocado-toast:
  ingredients: {sourdough-bread: 50, avocado: 68, lemon-juice: 2, salt: 0.3}
  yield_grams: 115
beans-on-toast:
  ingredients: {wholemeal-bread: 80, baked-beans: 208}
  yield_grams: 280
tomato-toast:
  ingredients: {baguette: 60, tomato: 50, olive-oil: 10, salt: 0.3}
  yield_grams: 115
hummus-wrap:
  ingredients: {flour-tortilla: 65, hummus: 60, carrot: 25, cucumber: 25, salad-leaves: 15}
falafel-wrap:
  ingredients: {flour-tortilla: 65, falafel: 51, hummus: 25, tomato: 29, salad-leaves: 15}
hummus-sandwich:
  ingredients: {wholemeal-bread: 80, hummus: 50, tomato: 35, salad-leaves: 15}
peanut-butter-sandwich:
  ingredients: {wholemeal-bread: 80, peanut-butter: 24, jam: 16}
cheese-sandwich:
  ingredients: {white-bread: 80, cheddar: 40, butter: 5}
vegan-burger-in-bun:
  ingredients: {vegan-burger: 110, burger-bun: 70, tomato: 25, iceberg-lettuce: 10, ketchup: 15, vegan-mayonnaise: 10}
vegan-sausage-roll:
  ingredients: {puff-pastry: 45, vegan-sausage: 50}
  yield_grams: 90
vegan-pizza:
  ingredients: {strong-white-flour: 200, water: 125, passata: 120, vegan-cheese: 100, mushrooms: 60, red-pepper: 60, olive-oil: 15, salt: 4, dried-yeast: 2}
  yield_grams: 600
vegan-burrito:
  ingredients: {flour-tortilla: 65, black-beans-cooked: 70, white-rice-cooked: 60, salsa: 35, guacamole: 25}
vegetable-curry:
  ingredients: {potato: 300, cauliflower: 300, peas: 120, onion: 150, tomatoes-canned: 400, coconut-milk: 250, rapeseed-oil: 30, curry-powder: 15, salt: 5}
  yield_grams: 1400
chickpea-curry:
  ingredients: {chickpeas-cooked: 600, tomatoes-canned: 400, onion: 200, water: 150, rapeseed-oil: 35, curry-powder: 15, garlic: 10, salt: 5}
  yield_grams: 1200
vegetable-stir-fry:
  ingredients: {broccoli: 200, red-pepper: 150, carrot: 100, beansprouts: 100, rapeseed-oil: 20, soy-sauce: 25}
  yield_grams: 500
tofu-stir-fry:
  ingredients: {firm-tofu: 300, vegetable-stir-fry: 450, rapeseed-oil: 10}
  yield_grams: 700
vegetable-fried-rice:
  ingredients: {white-rice-cooked: 400, mixed-vegetables-cooked: 150, rapeseed-oil: 20, soy-sauce: 20}
  yield_grams: 560
vegetable-paella:
  ingredients: {paella-rice-dry: 300, vegetable-stock: 900, red-pepper: 150, green-beans: 150, tomato: 150, peas: 100, olive-oil: 45}
  yield_grams: 1400
bean-chilli:
  ingredients: {kidney-beans-cooked: 400, black-beans-cooked: 240, tomatoes-canned: 600, onion: 150, red-pepper: 150, olive-oil: 25, chilli-powder: 10, salt: 4}
  yield_grams: 1400
tomato-pasta:
  ingredients: {pasta-cooked: 200, passata: 130, olive-oil: 7, garlic: 3, salt: 1}
  yield_grams: 320
soya-bolognese:
  ingredients: {pasta-cooked: 170, soya-mince-cooked: 60, passata: 120, onion: 25, olive-oil: 6, salt: 1}
  yield_grams: 350
tofu-scramble:
  ingredients: {firm-tofu: 200, olive-oil: 7, turmeric: 1, salt: 1}
  yield_grams: 170
mixed-salad:
  ingredients: {salad-leaves: 50, tomato: 65, cucumber: 50, olive-oil: 10, red-wine-vinegar: 5, salt: 0.5}
vegetable-sushi:
  ingredients: {white-rice-cooked: 130, avocado: 30, cucumber: 25, rice-vinegar: 8, sugar: 4, nori: 2.5, salt: 1}
spanish-omelette:
  ingredients: {potato: 600, egg: 300, onion: 150, olive-oil: 70, salt: 5}
  yield_grams: 850
gazpacho:
  ingredients: {tomato: 1000, cucumber: 150, green-pepper: 80, water: 150, olive-oil: 50, sherry-vinegar: 20, garlic: 4, salt: 6}
ratatouille:
  ingredients: {tomato: 500, courgette: 350, aubergine: 250, red-pepper: 200, onion: 150, olive-oil: 50, salt: 5}
  yield_grams: 1000
lentil-stew:
  ingredients: {lentils-dry: 280, water: 900, potato: 200, carrot: 120, onion: 120, olive-oil: 30, paprika: 4, salt: 6}
  yield_grams: 1400
tea-with-oat-milk:
  ingredients: {black-tea: 220, oat-milk: 30}
tea-with-soya-milk:
  ingredients: {black-tea: 220, soya-milk: 30}

# Breakfasts
porridge-oat-milk:
  ingredients: {rolled-oats: 45, oat-milk: 270}
  yield_grams: 290
overnight-oats:
  ingredients: {rolled-oats: 50, unfortified-soya-milk: 180, chia-seeds: 10, maple-syrup: 10}
chia-pudding:
  ingredients: {chia-seeds: 30, unfortified-soya-milk: 160, maple-syrup: 10}
smoothie-bowl:
  ingredients: {frozen-berries: 130, banana: 120, unfortified-soya-milk: 70, granola: 30}
buttered-toast:
  ingredients: {white-bread: 40, butter: 7}
  yield_grams: 43
jam-toast:
  ingredients: {white-bread: 40, jam: 15}
  yield_grams: 51
yeast-extract-toast:
  ingredients: {wholemeal-bread: 40, vegan-butter: 5, yeast-extract: 4}
  yield_grams: 45
  unknown: [b12]
cream-cheese-bagel:
  ingredients: {bagel: 95, cream-cheese: 30}
vegan-cooked-breakfast:
  ingredients: {vegan-sausage: 100, baked-beans: 130, mushrooms-cooked: 60, tomato: 70, wholemeal-bread: 40, rapeseed-oil: 5}
  yield_grams: 385
cheese-omelette:
  ingredients: {omelette: 120, cheddar: 30}
shakshuka:
  ingredients: {tomatoes-canned: 400, egg: 200, red-pepper: 120, onion: 100, olive-oil: 20, paprika: 3, salt: 2}
  yield_grams: 660

# Sandwiches, pastries and street food
egg-sandwich:
  ingredients: {wholemeal-bread: 80, egg-boiled: 65, mayonnaise: 15, cress: 5}
chickpea-sandwich:
  ingredients: {wholemeal-bread: 80, chickpeas-canned: 75, vegan-mayonnaise: 15, red-onion: 10, salad-leaves: 10}
  unknown: [b12]
vegan-sausage-sandwich:
  ingredients: {white-bread: 80, vegan-sausage: 85, ketchup: 15}
mozzarella-panini:
  ingredients: {ciabatta: 85, mozzarella: 50, tomato: 45, olive-oil: 4, basil: 2}
  yield_grams: 175
halloumi-wrap:
  ingredients: {flour-tortilla: 65, halloumi: 60, roasted-red-peppers: 30, salad-leaves: 15, sweet-chilli-sauce: 15}
tofu-wrap:
  ingredients: {flour-tortilla: 65, baked-tofu: 80, carrot: 25, salad-leaves: 15, vegan-mayonnaise: 10}
  unknown: [b12]
cheese-onion-pasty:
  ingredients: {puff-pastry: 55, potato-boiled: 40, cheddar: 22, onion: 25, salt: 0.5}
  yield_grams: 130
vegetable-empanada:
  ingredients: {shortcrust-pastry: 50, ratatouille: 50, salt: 0.5}
  yield_grams: 90
jacket-potato-beans:
  ingredients: {potato-baked: 250, baked-beans: 150}
bean-tacos:
  ingredients: {corn-tortilla: 26, black-beans-cooked: 45, salsa: 17, guacamole: 17}
vegetable-fajitas:
  ingredients: {flour-tortilla: 45, red-pepper: 55, onion: 25, mushrooms: 25, rapeseed-oil: 4, cajun-seasoning: 1, salt: 0.4}
  yield_grams: 130
vegetable-pizza:
  ingredients: {strong-white-flour: 200, water: 125, passata: 120, mozzarella: 125, mushrooms: 60, red-pepper: 60, olive-oil: 15, salt: 4, dried-yeast: 2}
  yield_grams: 630
vegetable-gyoza:
  ingredients: {dumpling-wrappers: 160, white-cabbage: 150, firm-tofu: 60, carrot: 50, shiitake-mushrooms: 50, soy-sauce: 15, rapeseed-oil: 15, sesame-oil: 5}
  yield_grams: 460
onion-bhaji:
  ingredients: {onion: 300, gram-flour: 120, water: 80, rapeseed-oil: 60, curry-powder: 5, salt: 4}
  yield_grams: 400

# Pasta, rice and oven dishes
mushroom-risotto:
  ingredients: {risotto-rice-dry: 300, vegetable-stock: 1000, mushrooms: 350, onion: 120, vegetarian-hard-cheese: 50, butter: 30, olive-oil: 20}
  yield_grams: 1400
pesto-pasta:
  ingredients: {pasta-cooked: 195, pesto: 30}
pasta-bake:
  ingredients: {tomato-pasta: 1000, mozzarella: 80, cheddar: 50}
  yield_grams: 1080
vegan-lasagne:
  ingredients: {lasagne-sheets-dry: 250, lentils-cooked: 450, passata: 700, unfortified-soya-milk: 500, onion: 150, carrot: 150, olive-oil: 55, plain-flour: 40, salt: 8}
  yield_grams: 2050
vegan-macaroni-cheese:
  ingredients: {pasta-cooked: 700, water: 250, cashews: 110, nutritional-yeast: 20, lemon-juice: 15, salt: 6}
lentil-shepherds-pie:
  ingredients: {potato-boiled: 900, lentils-cooked: 500, vegetable-stock: 300, carrot: 200, onion: 150, peas: 120, vegan-butter: 40, tomato-puree: 30, olive-oil: 20, salt: 5}
  yield_grams: 2000
cauliflower-cheese:
  ingredients: {cauliflower-cooked: 700, semi-skimmed-milk: 500, cheddar: 120, butter: 40, plain-flour: 40, salt: 2}
  yield_grams: 1250
yorkshire-pudding:
  ingredients: {plain-flour: 140, egg: 200, semi-skimmed-milk: 200, sunflower-oil: 40, salt: 2}
  yield_grams: 420
roasted-vegetables:
  ingredients: {courgette: 300, red-pepper: 300, aubergine: 200, red-onion: 200, olive-oil: 35, salt: 4}
  yield_grams: 720
vegetable-stew:
  ingredients: {vegetable-stock: 600, potato: 400, tomatoes-canned: 400, carrot: 250, butter-beans-cooked: 240, onion: 150, olive-oil: 30, salt: 3}
  yield_grams: 1800
potato-wedges:
  ingredients: {potato: 1000, rapeseed-oil: 30, paprika: 4, salt: 5}
  yield_grams: 680

# Curries, noodles and bowls
paneer-curry:
  ingredients: {paneer: 400, tomatoes-canned: 400, onion: 200, water: 150, single-cream: 100, plain-yogurt: 100, ghee: 30, garam-masala: 10, salt: 6}
  yield_grams: 1200
aloo-gobi:
  ingredients: {cauliflower: 500, potato: 400, onion: 150, tomato: 150, rapeseed-oil: 45, garam-masala: 8, salt: 6}
  yield_grams: 1000
dal-makhani:
  ingredients: {urad-dal-dry: 200, kidney-beans-cooked: 120, water: 800, passata: 200, onion: 120, single-cream: 80, butter: 50, garam-masala: 6, salt: 6}
  yield_grams: 1250
vegetable-korma:
  ingredients: {mixed-vegetables-cooked: 700, onion: 200, water: 150, single-cream: 150, plain-yogurt: 100, cashews: 60, ghee: 30, garam-masala: 8, salt: 6}
  yield_grams: 1250
pilau-rice:
  ingredients: {basmati-rice-cooked: 600, onion: 60, ghee: 20, cumin-seeds: 3, salt: 3}
  yield_grams: 650
thai-green-curry:
  ingredients: {coconut-milk: 400, firm-tofu: 350, aubergine: 200, green-beans: 150, red-pepper: 120, water: 200, green-curry-paste: 50, soy-sauce: 20, sugar: 10}
  yield_grams: 1350
tofu-katsu-curry:
  ingredients: {white-rice-cooked: 180, firm-tofu: 100, vegetable-stock: 130, onion: 30, carrot: 30, breadcrumbs: 20, rapeseed-oil: 16, plain-flour: 12, soy-sauce: 6, curry-powder: 4}
  yield_grams: 470
vegan-pad-thai:
  ingredients: {rice-noodles-cooked: 450, firm-tofu: 200, beansprouts: 120, soy-sauce: 35, roasted-peanuts: 30, rapeseed-oil: 30, tamarind-paste: 25, brown-sugar: 25}
  yield_grams: 860
tofu-ramen:
  ingredients: {vegetable-stock: 300, water: 95, wheat-noodles-dry: 60, firm-tofu: 70, pak-choi: 40, shiitake-mushrooms: 25, miso: 15, sesame-oil: 5}
  yield_grams: 570
egg-fried-rice:
  ingredients: {white-rice-cooked: 500, egg: 100, rapeseed-oil: 25, spring-onion: 25, soy-sauce: 15}
  yield_grams: 630
buddha-bowl:
  ingredients: {quinoa-cooked: 110, sweet-potato-baked: 80, chickpeas-cooked: 70, broccoli-cooked: 60, avocado: 30, tahini-dressing: 25}
tofu-poke-bowl:
  ingredients: {white-rice-cooked: 160, firm-tofu: 80, edamame: 40, avocado: 35, cucumber: 35, carrot: 25, soy-sauce: 12, sesame-oil: 4}
burrito-bowl:
  ingredients: {white-rice-cooked: 150, black-beans-cooked: 110, salsa: 50, guacamole: 45, sweetcorn-canned: 35, romaine-lettuce: 25}

# Salads and soups
greek-salad:
  ingredients: {tomato: 100, cucumber: 80, feta: 45, black-olives: 20, red-onion: 15, olive-oil: 12}
caprese-salad:
  ingredients: {tomato: 130, mozzarella: 70, olive-oil: 8, basil: 2}
quinoa-salad:
  ingredients: {quinoa-cooked: 140, cucumber: 40, tomato: 40, red-pepper: 20, olive-oil: 9, lemon-juice: 7, salt: 1}
lentil-salad:
  ingredients: {lentils-cooked: 150, tomato: 50, red-pepper: 25, red-onion: 15, olive-oil: 10, sherry-vinegar: 5, salt: 1}
chickpea-salad:
  ingredients: {chickpeas-cooked: 130, tomato: 50, cucumber: 45, red-onion: 15, olive-oil: 10, lemon-juice: 6, salt: 1}
couscous-salad:
  ingredients: {couscous-cooked: 150, roasted-vegetables: 100, olive-oil: 5, lemon-juice: 5, salt: 0.5}
pasta-salad:
  ingredients: {pasta-cooked: 150, tomato: 45, cucumber: 25, sweetcorn-canned: 20, black-olives: 12, olive-oil: 10, red-wine-vinegar: 5, salt: 1}
leek-potato-soup:
  ingredients: {vegetable-stock: 900, potato: 400, leek: 400, semi-skimmed-milk: 150, butter: 30}
  yield_grams: 1700
pumpkin-soup:
  ingredients: {pumpkin: 800, vegetable-stock: 600, potato: 150, onion: 120, olive-oil: 30, salt: 2}
  yield_grams: 1500
carrot-soup:
  ingredients: {vegetable-stock: 1000, carrot: 550, potato: 150, onion: 120, olive-oil: 20, coriander: 10}
  yield_grams: 1650
courgette-soup:
  ingredients: {courgette: 800, vegetable-stock: 500, potato: 200, onion: 120, olive-oil: 30, salt: 2}
  yield_grams: 1500
blended-vegetable-soup:
  ingredients: {vegetable-stock: 700, courgette: 300, potato: 250, carrot: 250, leek: 150, olive-oil: 30, salt: 2}
  yield_grams: 1500

# Spanish dishes
salmorejo:
  ingredients: {tomato: 1000, baguette: 180, olive-oil: 110, garlic: 5, salt: 6}
patatas-bravas:
  ingredients: {potato: 600, olive-oil: 55, passata: 120, smoked-paprika: 4, salt: 4}
  yield_grams: 520
padron-peppers:
  ingredients: {green-pepper: 250, olive-oil: 15, salt: 2}
  yield_grams: 200
spinach-chickpeas:
  ingredients: {chickpeas-cooked: 450, spinach-cooked: 400, water: 100, olive-oil: 45, baguette: 30, garlic: 12, smoked-paprika: 4, salt: 4}
  yield_grams: 980
white-bean-stew:
  ingredients: {cannellini-beans-cooked: 750, water: 400, tomato: 150, onion: 120, carrot: 120, green-pepper: 80, olive-oil: 30, paprika: 4, salt: 6}
  yield_grams: 1450
vegan-spanish-omelette:
  ingredients: {potato: 600, water: 220, onion: 150, gram-flour: 100, olive-oil: 70, salt: 5}
  yield_grams: 850
mushroom-croquettes:
  ingredients: {whole-milk: 500, mushrooms: 250, plain-flour: 70, breadcrumbs: 80, olive-oil: 60, butter: 50, egg: 50, salt: 5}
  yield_grams: 780
garlic-mushrooms:
  ingredients: {mushrooms: 500, olive-oil: 30, garlic: 15, parsley: 5, salt: 3}
  yield_grams: 360

# Café drinks and shakes
coffee-with-milk:
  ingredients: {coffee: 220, semi-skimmed-milk: 30}
coffee-with-oat-milk:
  ingredients: {coffee: 220, oat-milk: 30}
cortado:
  ingredients: {espresso: 35, whole-milk: 35}
almond-latte:
  ingredients: {espresso: 60, almond-milk: 240}
matcha-latte:
  ingredients: {oat-milk: 250, water: 48, matcha: 2}
chai-latte:
  ingredients: {semi-skimmed-milk: 180, black-tea: 102, sugar: 18}
vegan-hot-chocolate:
  ingredients: {unfortified-soya-milk: 240, sugar: 12, cocoa-powder: 8}
vegan-protein-shake:
  ingredients: {unfortified-soya-milk: 300, soya-protein-powder: 30}
green-smoothie:
  ingredients: {banana: 100, apple-juice: 100, water: 60, spinach: 40}
