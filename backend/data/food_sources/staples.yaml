# Common foods that SR28 lacks, by key. Their figures are calculated from `ingredients`, if any.
#   ingredients: grams of each SR28 food number or common food key
#   yield_grams: finished weight, where cooking or drying changes it
#   values:      published amounts per 100 g, which replace the calculated ones; they need a `source`
#   unknown:     nutrients that the ingredients cannot predict

# Fortified and published figures
iodised-salt:
  ingredients: {salt: 100}
  values: {iodine: 5200}
  source: USDA, FDA and ODS-NIH iodine database, release 4 (78 µg in 1.5 g)
nori:
  ingredients: {"11446": 100}
  yield_grams: 16
  values: {iodine: 2320}
  unknown: [vitamin_c]
  source: USDA, FDA and ODS-NIH iodine database, release 4 (116 µg in 5 g)
oat-milk:
  ingredients: {rolled-oats: 7, rapeseed-oil: 2.1, salt: 0.1, water: 90.8}
  values: {kcal: 45, b12: 0.5, calcium: 148.5, vitamin_d: 1.7, potassium: 148, sugars: 2.32}
  unknown: [phosphorus, vitamin_a, retinol, riboflavin]
  source: USDA FNDDS 2021–23 (kcal, b12) and FoodData Central food 2257046 (the others)
soya-mince-dry:
  ingredients: {"16117": 100}
  values: {kcal: 366, protein: 51.1, b12: 0}
  source: USDA FNDDS 2021–23, textured vegetable protein
soya-chunks-dry:
  ingredients: {soya-mince-dry: 100}
soya-mince-cooked:
  ingredients: {soya-mince-dry: 100, water: 200}
nutritional-yeast:
  # Baker's yeast is the same species, Saccharomyces cerevisiae.
  ingredients: {dried-yeast: 100}
  unknown: [b12]
fortified-nutritional-yeast:
  ingredients: {dried-yeast: 100}
  values: {b12: 44}
  unknown: [folic_acid]
  source: the label of Marigold Engevita with B12, as transcribed in github.com/The-BRAIN-Diet/food-science

# Foods with published figures only. Carbohydrate includes fibre, as in SR28. An amount below the limit of
# quantification is omitted, except the protein of vegan-cheese (below 0.5 g), which is entered as 0.
vegan-cheese:
  values: {kcal: 272, protein: 0, carbs: 23.5, fat: 20.1, fibre: 2.3, sugars: 0.25, vitamin_e: 0.26,
    pantothenic_acid: 0.059, folate: 5.63, calcium: 46, iron: 0.15, zinc: 0.1, magnesium: 5.2,
    potassium: 34, phosphorus: 16, copper: 0.02, manganese: 0.03, sodium: 751, ala: 0.02,
    saturated_fat: 17.4, monounsaturated_fat: 1.45, polyunsaturated_fat: 0.4}
  source: Anses Ciqual 2020, food 1029
vegan-cream-cheese:
  values: {kcal: 175, protein: 12.8, carbs: 1.05, fat: 13.1, vitamin_e: 1.6, vitamin_k: 23.2,
    thiamin: 0.052, riboflavin: 0.047, niacin: 0.16, pantothenic_acid: 0.2, vitamin_b6: 0.056, folate: 74.3,
    calcium: 32, iron: 1.3, zinc: 1, magnesium: 32, potassium: 170, phosphorus: 120, copper: 0.28,
    manganese: 0.75, sodium: 459, ala: 0.66, saturated_fat: 1.87, monounsaturated_fat: 5.47,
    polyunsaturated_fat: 5.14}
  source: Anses Ciqual 2020, food 1027
vegan-sausage:
  values: {kcal: 231, protein: 14.6, carbs: 5.69, fat: 16.3, sugars: 0.5, vitamin_e: 7.78, vitamin_k: 12.8,
    thiamin: 0.042, riboflavin: 0.026, niacin: 0.18, pantothenic_acid: 0.19, vitamin_b6: 0.027,
    folate: 17.3, calcium: 140, iron: 2, zinc: 1.4, magnesium: 58, potassium: 120, phosphorus: 210,
    copper: 0.23, manganese: 0.86, sodium: 670, ala: 0.37, saturated_fat: 1.95, monounsaturated_fat: 4.99,
    polyunsaturated_fat: 8.61}
  source: Anses Ciqual 2020, food 20337
vegan-nuggets:
  values: {kcal: 251, protein: 15.5, carbs: 25.08, fat: 10.9, fibre: 5.38, sugars: 1.75, vitamin_e: 3.76,
    vitamin_k: 2.58, thiamin: 0.069, niacin: 0.61, pantothenic_acid: 0.34, vitamin_b6: 0.042, folate: 31.5,
    calcium: 61, iron: 2.4, zinc: 1, magnesium: 50, potassium: 330, phosphorus: 160, copper: 0.25,
    manganese: 0.89, sodium: 556, ala: 0.11, saturated_fat: 1.14, monounsaturated_fat: 6.05,
    polyunsaturated_fat: 3.17}
  source: Anses Ciqual 2020, food 25227
vegan-strips:
  values: {kcal: 157, protein: 21.3, carbs: 11.62, fat: 3.7, fibre: 4.86, sugars: 2.57, vitamin_e: 0.36,
    vitamin_k: 6.74, thiamin: 0.1, riboflavin: 0.066, niacin: 0.79, pantothenic_acid: 0.86,
    vitamin_b6: 0.12, folate: 48.7, calcium: 72, iron: 2.8, zinc: 2, magnesium: 84, potassium: 680,
    phosphorus: 220, copper: 0.54, manganese: 1, sodium: 670, ala: 0.17, saturated_fat: 0.66,
    monounsaturated_fat: 1.19, polyunsaturated_fat: 1.64}
  source: Anses Ciqual 2020, food 25223
matcha:
  values: {kcal: 237, protein: 29.6, carbs: 39.5, fat: 5.3, fibre: 38.5, b12: 0, vitamin_a: 2400,
    vitamin_c: 60, vitamin_d: 0, vitamin_e: 28, vitamin_k: 2900, thiamin: 0.6, riboflavin: 1.35, niacin: 4,
    pantothenic_acid: 3.7, vitamin_b6: 0.96, folate: 1200, calcium: 420, iron: 17, zinc: 6.3,
    magnesium: 230, potassium: 2700, phosphorus: 350, copper: 0.6, sodium: 6}
  source: MEXT Standard Tables of Food Composition in Japan 2020, food 16035

# Foods that are salted differently from the SR28 row that they resemble
smoked-tofu:
  ingredients: {"16160": 100}
  values: {sodium: 295, calcium: 62}
  source: Anses Ciqual 2020, food 20912
dijon-mustard:
  ingredients: {yellow-mustard: 100}
  values: {sodium: 1860}
  source: Anses Ciqual 2020, food 11013
wholegrain-mustard:
  ingredients: {yellow-mustard: 100}
  values: {sodium: 1960}
  source: Anses Ciqual 2020, food 11021
quark:
  # Dry-curd cottage cheese is salted and quark is not.
  ingredients: {"01014": 100}
  unknown: [sodium]
wheat-noodles-dry:
  # Noodle dough is salted and pasta dough is not.
  ingredients: {"20420": 100}
  unknown: [sodium]

# Vegan versions of foods whose SR28 row includes milk or added vitamins
dark-chocolate:
  ingredients: {"19904": 100}
  unknown: [b12, cholesterol, retinol]
burger-bun:
  ingredients: {"18350": 100}
  unknown: [b12, vitamin_a, retinol]
breadcrumbs:
  ingredients: {"18079": 100}
  unknown: [b12]
hoisin-sauce:
  ingredients: {"06175": 100}
  unknown: [cholesterol]
vegan-butter:
  ingredients: {"04611": 100}
  unknown: [b12, vitamin_a, vitamin_b6, vitamin_d, retinol]

# Protein foods and dairy alternatives
paneer:
  # Queso blanco is also an acid-set fresh cheese, but it is salted.
  ingredients: {"01229": 100}
  unknown: [sodium]
seitan:
  ingredients: {vital-wheat-gluten: 100, soy-sauce: 20, water: 180}
soya-cream:
  ingredients: {soya-milk: 85, sunflower-oil: 15}
cashew-cheese:
  ingredients: {cashews: 100, water: 60, lemon-juice: 15, nutritional-yeast: 5, salt: 2}
vegan-mayonnaise:
  ingredients: {rapeseed-oil: 68, soya-milk: 25, cider-vinegar: 4, yellow-mustard: 2, salt: 1}
vegan-pesto:
  ingredients: {basil: 50, olive-oil: 60, pine-nuts: 35, nutritional-yeast: 8, lemon-juice: 8, garlic: 4, salt: 2}
light-coconut-milk:
  ingredients: {coconut-milk: 35, water: 65}

# Spice blends
mixed-herbs:
  ingredients: {dried-thyme: 1, dried-oregano: 1, dried-marjoram: 1, dried-basil: 1}
garam-masala:
  ingredients: {coriander-seeds: 30, cumin-seeds: 25, black-pepper: 15, cinnamon: 12, cardamom: 12, cloves: 6}
five-spice:
  ingredients: {aniseed: 25, fennel-seeds: 25, cinnamon: 25, black-pepper: 15, cloves: 10}
berbere:
  ingredients: {paprika: 45, cayenne: 20, coriander-seeds: 10, fenugreek-seeds: 8, ground-ginger: 7, cardamom: 5, allspice: 5}
zaatar:
  ingredients: {dried-thyme: 35, sesame-seeds: 30, dried-oregano: 20, sumac: 10, salt: 5}
ras-el-hanout:
  ingredients: {cumin-seeds: 25, coriander-seeds: 20, cinnamon: 15, ground-ginger: 15, turmeric: 10, black-pepper: 10, allspice: 5}
baharat:
  ingredients: {black-pepper: 20, paprika: 20, cumin-seeds: 20, coriander-seeds: 15, cinnamon: 10, allspice: 10, nutmeg: 5}
cajun-seasoning:
  ingredients: {paprika: 40, garlic-powder: 15, onion-powder: 15, cayenne: 10, black-pepper: 10, dried-thyme: 10}
jerk-seasoning:
  ingredients: {allspice: 30, onion-powder: 20, dried-thyme: 15, cayenne: 15, garlic-powder: 10, black-pepper: 5, cinnamon: 5}

# Pastes and sauces
chilli-oil:
  ingredients: {rapeseed-oil: 90, cayenne: 10}
dark-soy-sauce:
  ingredients: {soy-sauce: 85, black-treacle: 15}
kecap-manis:
  ingredients: {brown-sugar: 60, soy-sauce: 35, water: 5}
gochujang:
  ingredients: {miso: 35, "19352": 25, cayenne: 12, sugar: 8, salt: 3, water: 17}
doubanjiang:
  ingredients: {red-chilli: 55, fava-beans-cooked: 25, salt: 13, plain-flour: 7}
sweet-chilli-sauce:
  ingredients: {sugar: 45, water: 28, white-vinegar: 12, red-chilli: 8, garlic: 3, cornflour: 2, salt: 2}
sambal-oelek:
  ingredients: {red-chilli: 85, white-vinegar: 10, salt: 5}
harissa:
  ingredients: {dried-chillies: 20, water: 50, olive-oil: 15, garlic: 7, coriander-seeds: 3, caraway-seeds: 2, salt: 3}
chipotle-paste:
  ingredients: {dried-chillies: 18, tomato-puree: 20, water: 42, cider-vinegar: 12, sugar: 5, salt: 3}
red-curry-paste:
  ingredients: {dried-chillies: 15, shallot: 22, lemongrass: 18, garlic: 15, ginger: 10, salt: 7, coriander-seeds: 3, water: 10}
green-curry-paste:
  ingredients: {green-chilli: 35, lemongrass: 18, shallot: 15, garlic: 13, ginger: 9, salt: 7, coriander-seeds: 3}
yellow-curry-paste:
  ingredients: {shallot: 25, lemongrass: 20, garlic: 17, ginger: 10, dried-chillies: 8, salt: 7, turmeric: 5, cumin-seeds: 3, water: 5}
tamarind-paste:
  ingredients: {"09322": 50, water: 50}
dried-hibiscus:
  ingredients: {"09311": 100}
  yield_grams: 15
  unknown: [vitamin_c]
pomegranate-molasses:
  ingredients: {pomegranate-juice: 500}
  yield_grams: 100
mirin:
  ingredients: {"43479": 70, sugar: 30}
preserved-lemon:
  ingredients: {lemon: 60, lemon-zest: 32, salt: 8}
creme-fraiche:
  ingredients: {double-cream: 85, buttermilk: 15}
guacamole:
  ingredients: {avocado: 200, tomato: 40, onion: 20, lime-juice: 15, salt: 2}

# Doughs and baked goods
chapati:
  ingredients: {wholemeal-flour: 100, water: 65, rapeseed-oil: 4, salt: 1}
  yield_grams: 145
shortcrust-pastry:
  ingredients: {plain-flour: 100, vegan-butter: 50, water: 18}
dumpling-wrappers:
  ingredients: {plain-flour: 100, water: 40, salt: 1}
gnocchi:
  ingredients: {potato-boiled: 100, plain-flour: 30, salt: 1}
korean-rice-cakes:
  ingredients: {rice-flour: 100, water: 60, salt: 1}
digestive-biscuit:
  ingredients: {plain-flour: 54, wholemeal-flour: 16, palm-oil: 20, sugar: 16, salt: 1}
  yield_grams: 100
oatcake:
  ingredients: {rolled-oats: 90, sunflower-oil: 12, salt: 1.5}
  yield_grams: 98
flapjack:
  ingredients: {rolled-oats: 250, butter: 125, brown-sugar: 100, golden-syrup: 60}
  yield_grams: 505
crumpet:
  ingredients: {plain-flour: 100, water: 120, baking-powder: 3, dried-yeast: 2, salt: 1.5}
  yield_grams: 195
scone:
  ingredients: {self-raising-flour: 225, whole-milk: 150, butter: 55, sugar: 25}
  yield_grams: 390

# Plant milks, yogurts, creams and cheeses, without fortification
coconut-yogurt:
  ingredients: {coconut-milk: 60, coconut-water: 36, cornflour: 4}
oat-yogurt:
  ingredients: {rolled-oats: 11, rapeseed-oil: 3, cornflour: 3, water: 83}
greek-style-soya-yogurt:
  ingredients: {unfortified-soya-milk: 97, soya-protein-powder: 3}
unfortified-oat-milk:
  ingredients: {rolled-oats: 7, rapeseed-oil: 2.1, salt: 0.1, water: 90.8}
cashew-milk:
  ingredients: {cashews: 4, salt: 0.1, water: 95.9}
hazelnut-milk:
  ingredients: {hazelnuts: 3, sugar: 3, salt: 0.1, water: 93.9}
hemp-milk:
  ingredients: {hemp-seeds: 4, salt: 0.1, water: 95.9}
oat-cream:
  ingredients: {rolled-oats: 9, rapeseed-oil: 12, salt: 0.1, water: 78.9}
vegan-parmesan:
  ingredients: {cashews: 100, nutritional-yeast: 20, salt: 4, garlic-powder: 1}
vegan-custard:
  ingredients: {unfortified-soya-milk: 88, sugar: 7, cornflour: 4.5, vanilla-extract: 0.5}
chocolate-soya-dessert:
  ingredients: {unfortified-soya-milk: 86, sugar: 8, cornflour: 4, cocoa-powder: 2}

# Meat alternatives
baked-tofu:
  ingredients: {extra-firm-tofu: 400, soy-sauce: 25, rapeseed-oil: 12, cornflour: 10}
  yield_grams: 310
tempeh-bacon:
  ingredients: {tempeh: 225, soy-sauce: 35, maple-syrup: 20, rapeseed-oil: 14, smoked-paprika: 3}
  yield_grams: 250
vegan-meatballs:
  ingredients: {soya-mince-cooked: 300, breadcrumbs: 50, onion: 60, rapeseed-oil: 35, gram-flour: 25, salt: 5}
  yield_grams: 420
vegan-chorizo:
  ingredients: {vital-wheat-gluten: 100, water: 140, olive-oil: 40, tomato-puree: 25, smoked-paprika: 12, garlic: 6, salt: 5}
vegan-deli-slices:
  ingredients: {vital-wheat-gluten: 100, firm-tofu: 100, water: 120, rapeseed-oil: 15, soy-sauce: 15, salt: 4}
vegan-schnitzel:
  ingredients: {vegan-nuggets: 100}
bean-burger:
  ingredients: {black-beans-cooked: 400, breadcrumbs: 70, onion: 80, sweetcorn: 60, rapeseed-oil: 30, salt: 5}
  yield_grams: 580
nut-roast:
  ingredients: {walnuts: 100, cashews: 100, red-lentils-cooked: 250, mushrooms: 150, onion: 120, carrot: 100, breadcrumbs: 90, egg: 100, olive-oil: 20, salt: 6}
  yield_grams: 900

# Dressings and gravy
tahini-dressing:
  ingredients: {tahini: 60, water: 55, lemon-juice: 30, garlic: 3, salt: 1.5}
vegan-gravy:
  ingredients: {vegetable-stock: 500, onion: 80, plain-flour: 25, rapeseed-oil: 15, soy-sauce: 15}
  yield_grams: 520
aioli:
  ingredients: {mayonnaise: 95, garlic: 5}

# Bars and snacks
vegan-protein-bar:
  ingredients: {soya-protein-powder: 30, dates: 25, peanut-butter: 18, agave-syrup: 15, dark-chocolate: 12}
date-nut-bar:
  ingredients: {dates: 52, cashews: 31, raisins: 17}
nut-bar:
  ingredients: {almonds: 35, roasted-peanuts: 30, golden-syrup: 20, dark-chocolate: 15}
energy-ball:
  ingredients: {dates: 200, almonds: 100, rolled-oats: 50, cocoa-powder: 15}
bombay-mix:
  ingredients: {gram-flour: 45, peanuts: 20, lentils-dry: 15, sunflower-oil: 22, curry-powder: 2, salt: 2}
  yield_grams: 100
seaweed-snack:
  ingredients: {nori: 60, rapeseed-oil: 30, sesame-oil: 7, salt: 3}
mixed-seeds:
  ingredients: {sunflower-seeds: 40, pumpkin-seeds: 30, ground-flaxseed: 15, sesame-seeds: 15}

# Vegan and other sweet baking
vegan-brownie:
  ingredients: {plain-flour: 180, sugar: 220, unfortified-soya-milk: 200, dark-chocolate: 120, rapeseed-oil: 90, cocoa-powder: 40, baking-powder: 4, salt: 2}
  yield_grams: 780
vegan-cookie:
  ingredients: {plain-flour: 250, brown-sugar: 170, vegan-butter: 125, dark-chocolate: 120, unfortified-soya-milk: 45, bicarbonate-of-soda: 3}
  yield_grams: 650
vegan-chocolate-cake:
  ingredients: {plain-flour: 250, sugar: 250, unfortified-soya-milk: 330, rapeseed-oil: 110, cocoa-powder: 80, icing-sugar: 200, vegan-butter: 100, baking-powder: 10}
  yield_grams: 1230
vegan-muffin:
  ingredients: {plain-flour: 250, unfortified-soya-milk: 220, blueberries: 170, sugar: 140, rapeseed-oil: 80, baking-powder: 10, salt: 2}
  yield_grams: 780
vegan-banana-bread:
  ingredients: {banana: 350, plain-flour: 225, brown-sugar: 100, rapeseed-oil: 70, baking-powder: 12}
  yield_grams: 680
vegan-pancakes:
  ingredients: {plain-flour: 150, unfortified-soya-milk: 250, sugar: 20, rapeseed-oil: 20, baking-powder: 10, salt: 1}
  yield_grams: 400
vegan-flapjack:
  ingredients: {rolled-oats: 250, vegan-butter: 125, brown-sugar: 100, golden-syrup: 60}
  yield_grams: 505
vegan-croissant:
  ingredients: {strong-white-flour: 500, water: 280, vegan-butter: 260, sugar: 55, salt: 7, dried-yeast: 8}
  yield_grams: 940
hot-cross-bun:
  ingredients: {strong-white-flour: 500, whole-milk: 300, sultanas: 170, sugar: 75, butter: 50, egg: 50, dried-yeast: 7, salt: 6, mixed-spice: 5}
  yield_grams: 1060
caramelised-biscuit:
  ingredients: {plain-flour: 50, brown-sugar: 38, palm-oil: 18, bicarbonate-of-soda: 0.6, cinnamon: 0.4, salt: 0.4}
  yield_grams: 100
churros:
  ingredients: {plain-flour: 250, water: 300, sunflower-oil: 85, salt: 4}
  yield_grams: 460
