# Foods whose figures are those of a USDA FNDDS 2021–23 food. The fields are those of staples.yaml.
# `folate` is in dietary folate equivalents and `ala` is fatty acid 18:3. FNDDS makes its plant yogurts and ice
# cream from fortified plant milk, so the nutrients that are added to that milk are omitted. So is the B12 of
# miso soup, which depends on the stock.

# Drinks
kombucha:
  values: {kcal: 16, protein: 0.1, carbs: 3.98, fat: 0.01, fibre: 0, sugars: 3.99, b12: 0, vitamin_a: 0,
    vitamin_c: 0, vitamin_d: 0, vitamin_e: 0, vitamin_k: 0, thiamin: 0.003, riboflavin: 0.027, niacin: 0.014,
    vitamin_b6: 0.002, folate: 0, choline: 0, calcium: 0, iron: 0.01, zinc: 0, selenium: 0, magnesium: 0,
    potassium: 4, phosphorus: 0, copper: 0.002, sodium: 2, ala: 0, epa: 0, dha: 0, saturated_fat: 0,
    monounsaturated_fat: 0, polyunsaturated_fat: 0, cholesterol: 0, retinol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 92306920 (Tea, kombucha)
cider:
  values: {kcal: 56, protein: 0, carbs: 5.92, fat: 0, fibre: 0, sugars: 5.92, b12: 0, vitamin_a: 1,
    vitamin_c: 2.3, vitamin_d: 0, vitamin_e: 0.09, vitamin_k: 1.1, thiamin: 0.009, riboflavin: 0.013,
    niacin: 0.045, vitamin_b6: 0.021, folate: 1, choline: 1.7, calcium: 4, iron: 0.06, zinc: 0.02,
    selenium: 0, magnesium: 3, potassium: 54, phosphorus: 6, copper: 0.018, sodium: 4, ala: 0, epa: 0, dha: 0,
    saturated_fat: 0, monounsaturated_fat: 0, polyunsaturated_fat: 0, cholesterol: 0, retinol: 0,
    folic_acid: 0}
  source: USDA FNDDS 2021–23, food 93106500 (Hard cider)
sparkling-wine:
  values: {kcal: 75, protein: 0.07, carbs: 2.31, fat: 0, fibre: 0, sugars: 1, b12: 0, vitamin_a: 0,
    vitamin_c: 0, vitamin_d: 0, vitamin_e: 0, vitamin_k: 0.3, thiamin: 0.004, riboflavin: 0.014,
    niacin: 0.106, vitamin_b6: 0.044, folate: 1, choline: 4.4, calcium: 9, iron: 0.3, zinc: 0.11,
    selenium: 0.1, magnesium: 10, potassium: 74, phosphorus: 17, copper: 0.005, sodium: 5, ala: 0, epa: 0,
    dha: 0, saturated_fat: 0, monounsaturated_fat: 0, polyunsaturated_fat: 0, cholesterol: 0, retinol: 0,
    folic_acid: 0}
  source: USDA FNDDS 2021–23, food 93401005 (Wine, sparkling)
gin-and-tonic:
  values: {kcal: 84, protein: 0, carbs: 6.57, fat: 0, fibre: 0, sugars: 6.57, b12: 0, vitamin_a: 0,
    vitamin_c: 0, vitamin_d: 0, vitamin_e: 0, vitamin_k: 0, thiamin: 0.002, riboflavin: 0.001, niacin: 0.003,
    vitamin_b6: 0, folate: 0, choline: 0, calcium: 1, iron: 0.02, zinc: 0.08, selenium: 0, magnesium: 0,
    potassium: 1, phosphorus: 1, copper: 0.01, sodium: 9, ala: 0, epa: 0, dha: 0, saturated_fat: 0,
    monounsaturated_fat: 0, polyunsaturated_fat: 0, cholesterol: 0, retinol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 93301060 (Gin and tonic)

# Yogurts, dips, frozen desserts and chutney
sweetened-coconut-yogurt:
  values: {kcal: 108, protein: 2.37, carbs: 12.91, fat: 5.61, fibre: 1.2, sugars: 8.88, vitamin_c: 1.5,
    vitamin_e: 0.04, vitamin_k: 0, thiamin: 0.014, riboflavin: 0.014, niacin: 0.098, vitamin_b6: 0.011,
    folate: 8, choline: 6.6, iron: 0.86, zinc: 0.22, selenium: 1.5, magnesium: 5, potassium: 68,
    phosphorus: 32, copper: 0.097, sodium: 41, ala: 0.004, epa: 0, dha: 0, saturated_fat: 5.094,
    monounsaturated_fat: 0.189, polyunsaturated_fat: 0.077, cholesterol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 42401100 (Yogurt, coconut milk)
almond-yogurt:
  values: {kcal: 128, protein: 3.03, carbs: 12.98, fat: 7.03, fibre: 1.5, sugars: 7.8, vitamin_c: 1.3,
    vitamin_k: 0, thiamin: 0.022, riboflavin: 0.172, niacin: 0.512, vitamin_b6: 0.015, folate: 7, choline: 10,
    iron: 0.73, zinc: 0.48, selenium: 0.8, magnesium: 37, potassium: 122, phosphorus: 85, copper: 0.14,
    sodium: 49, ala: 0.001, epa: 0, dha: 0, saturated_fat: 0.531, monounsaturated_fat: 4.294,
    polyunsaturated_fat: 1.545, cholesterol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 42401200 (Yogurt, almond milk)
tzatziki:
  values: {kcal: 91, protein: 5.22, carbs: 4.1, fat: 6, fibre: 0.2, sugars: 2.5, b12: 0.42, vitamin_a: 23,
    vitamin_c: 1.8, vitamin_d: 0, vitamin_e: 0.74, vitamin_k: 9.8, thiamin: 0.043, riboflavin: 0.15,
    niacin: 0.171, vitamin_b6: 0.05, folate: 6, choline: 11, calcium: 70, iron: 0.03, zinc: 0.35,
    selenium: 5.6, magnesium: 10, potassium: 150, phosphorus: 81, copper: 0.031, sodium: 307, ala: 0.037,
    epa: 0, dha: 2, saturated_fat: 1.894, monounsaturated_fat: 2.905, polyunsaturated_fat: 0.605,
    cholesterol: 10, retinol: 21, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 11440060 (Tzatziki dip)
baba-ganoush:
  values: {kcal: 183, protein: 4.8, carbs: 8.15, fat: 14.98, fibre: 3.9, sugars: 2.81, b12: 0, vitamin_a: 7,
    vitamin_c: 7.1, vitamin_d: 0, vitamin_e: 0.72, vitamin_k: 24.3, thiamin: 0.23, riboflavin: 0.123,
    niacin: 1.624, vitamin_b6: 0.195, folate: 39, choline: 11, calcium: 35, iron: 1.69, zinc: 1.36,
    selenium: 9.7, magnesium: 83, potassium: 264, phosphorus: 164, copper: 0.394, sodium: 209, ala: 0.075,
    epa: 0, dha: 0, saturated_fat: 2.188, monounsaturated_fat: 6.131, polyunsaturated_fat: 5.561,
    cholesterol: 0, retinol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 75412030 (Eggplant dip)
vegan-ice-cream:
  values: {kcal: 159, protein: 0.87, carbs: 18.24, fat: 9.27, fibre: 0.1, sugars: 17.51, vitamin_c: 0,
    vitamin_k: 0.7, thiamin: 0.013, niacin: 0.076, vitamin_b6: 0.009, folate: 3, choline: 5.2, iron: 0.26,
    zinc: 0.16, selenium: 0.6, magnesium: 8, potassium: 40, phosphorus: 27, copper: 0.031, sodium: 39,
    ala: 0.048, epa: 0, dha: 0, saturated_fat: 7.041, monounsaturated_fat: 1.049, polyunsaturated_fat: 0.503,
    cholesterol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 41480020 (Frozen dessert, non-dairy)
sorbet:
  values: {kcal: 110, protein: 0.79, carbs: 27.12, fat: 0.05, fibre: 0.5, sugars: 25.78, b12: 0, vitamin_a: 0,
    vitamin_c: 5.2, vitamin_d: 0, vitamin_e: 0, vitamin_k: 0.4, thiamin: 0.006, riboflavin: 0.009,
    niacin: 0.082, vitamin_b6: 0.013, folate: 3, choline: 4, calcium: 3, iron: 0.17, zinc: 0.04,
    selenium: 0.2, magnesium: 2, potassium: 28, phosphorus: 3, copper: 0.007, sodium: 13, ala: 0.004, epa: 0,
    dha: 0, saturated_fat: 0, monounsaturated_fat: 0, polyunsaturated_fat: 0.015, cholesterol: 0, retinol: 0,
    folic_acid: 0}
  source: USDA FNDDS 2021–23, food 63430150 (Sorbet)
chutney:
  values: {kcal: 246, protein: 0.33, carbs: 60.6, fat: 0.06, fibre: 1, sugars: 42.68, b12: 0, vitamin_a: 0,
    vitamin_c: 7.7, vitamin_d: 0, vitamin_e: 0.11, vitamin_k: 0, thiamin: 0.014, riboflavin: 0.067,
    niacin: 0.032, vitamin_b6: 0.018, folate: 10, choline: 9, calcium: 19, iron: 0.43, zinc: 0.05,
    selenium: 1.8, magnesium: 4, potassium: 68, phosphorus: 17, copper: 0.089, sodium: 802, ala: 0, epa: 0,
    dha: 0, saturated_fat: 0.009, monounsaturated_fat: 0.033, polyunsaturated_fat: 0, cholesterol: 0,
    retinol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 63409020 (Chutney)

# Dishes and cakes
samosa:
  values: {kcal: 310, protein: 5.14, carbs: 33.16, fat: 17.47, fibre: 1.8, sugars: 1.28, b12: 0.1,
    vitamin_a: 54, vitamin_c: 0.4, vitamin_d: 0.1, vitamin_e: 2.38, vitamin_k: 14, thiamin: 0.309,
    riboflavin: 0.199, niacin: 2.578, vitamin_b6: 0.067, folate: 68, choline: 11.8, calcium: 33, iron: 2.16,
    zinc: 0.43, selenium: 6.1, magnesium: 16, potassium: 166, phosphorus: 73, copper: 0.063, sodium: 388,
    ala: 0.571, epa: 2, dha: 0, saturated_fat: 4.406, monounsaturated_fat: 6.161, polyunsaturated_fat: 5.031,
    cholesterol: 14, retinol: 49, folic_acid: 34}
  source: USDA FNDDS 2021–23, food 58124500 (Samosa)
dosa:
  values: {kcal: 210, protein: 5.7, carbs: 37.04, fat: 4.05, fibre: 1.8, sugars: 0.3, b12: 0, vitamin_a: 0,
    vitamin_c: 0.3, vitamin_d: 0, vitamin_e: 0.8, vitamin_k: 4.4, thiamin: 0.234, riboflavin: 0.035,
    niacin: 1.739, vitamin_b6: 0.101, folate: 132, choline: 14.3, calcium: 16, iron: 2.19, zinc: 0.75,
    selenium: 5.6, magnesium: 14, potassium: 104, phosphorus: 72, copper: 0.147, sodium: 309, ala: 0.187,
    epa: 0, dha: 0, saturated_fat: 0.576, monounsaturated_fat: 1.662, polyunsaturated_fat: 1.543,
    cholesterol: 0, retinol: 0, folic_acid: 57}
  source: USDA FNDDS 2021–23, food 55702100 (Dosa, plain)
vegetable-biryani:
  values: {kcal: 109, protein: 1.93, carbs: 17.91, fat: 3.2, fibre: 1.2, sugars: 1.18, b12: 0, vitamin_a: 64,
    vitamin_c: 4.1, vitamin_d: 0, vitamin_e: 0.12, vitamin_k: 2.9, thiamin: 0.103, riboflavin: 0.024,
    niacin: 0.981, vitamin_b6: 0.071, folate: 49, choline: 5.2, calcium: 17, iron: 1.04, zinc: 0.32,
    selenium: 2.9, magnesium: 11, potassium: 102, phosphorus: 35, copper: 0.069, sodium: 177, ala: 0.021,
    epa: 1, dha: 0, saturated_fat: 1.705, monounsaturated_fat: 0.676, polyunsaturated_fat: 0.152,
    cholesterol: 9, retinol: 27, folic_acid: 24}
  source: USDA FNDDS 2021–23, food 58160000 (Biryani with vegetables)
palak-paneer:
  values: {kcal: 101, protein: 5.42, carbs: 4.28, fat: 7.02, fibre: 0.9, sugars: 1.89, b12: 0.13,
    vitamin_a: 123, vitamin_c: 9.2, vitamin_d: 0, vitamin_e: 1.76, vitamin_k: 177.2, thiamin: 0.048,
    riboflavin: 0.129, niacin: 0.313, vitamin_b6: 0.108, folate: 32, choline: 13.4, calcium: 60, iron: 0.55,
    zinc: 0.36, selenium: 3.5, magnesium: 38, potassium: 244, phosphorus: 75, copper: 0.042, sodium: 242,
    ala: 0.276, epa: 0, dha: 0, saturated_fat: 1.81, monounsaturated_fat: 2.536, polyunsaturated_fat: 2.025,
    cholesterol: 7, retinol: 15, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 72125310 (Palak Paneer)
vegetable-chow-mein:
  values: {kcal: 121, protein: 4.77, carbs: 20.16, fat: 2.35, fibre: 1.3, sugars: 2.63, b12: 0, vitamin_a: 9,
    vitamin_c: 1.7, vitamin_d: 0.1, vitamin_e: 0.3, vitamin_k: 12.7, thiamin: 0.047, riboflavin: 0.124,
    niacin: 0.81, vitamin_b6: 0.068, folate: 28, choline: 8.9, calcium: 21, iron: 1.07, zinc: 0.36,
    selenium: 11.7, magnesium: 14, potassium: 105, phosphorus: 45, copper: 0.064, sodium: 430, ala: 0.145,
    epa: 0, dha: 0, saturated_fat: 0.464, monounsaturated_fat: 0.592, polyunsaturated_fat: 1.291,
    cholesterol: 0, retinol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 58136120 (Lo mein, meatless)
miso-soup:
  values: {kcal: 24, protein: 2.21, carbs: 2.3, fat: 0.85, fibre: 0.6, sugars: 0.77, vitamin_a: 5,
    vitamin_c: 1.9, vitamin_d: 0, vitamin_e: 0.07, vitamin_k: 22.4, thiamin: 0.024, riboflavin: 0.053,
    niacin: 0.526, vitamin_b6: 0.025, folate: 12, choline: 8.4, calcium: 25, iron: 0.47, zinc: 0.26,
    selenium: 1.7, magnesium: 8, potassium: 77, phosphorus: 27, copper: 0.051, sodium: 467, ala: 0.045,
    epa: 0, dha: 0, saturated_fat: 0.154, monounsaturated_fat: 0.181, polyunsaturated_fat: 0.367,
    cholesterol: 1, retinol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 41601070 (Soup, miso or tofu)
tabbouleh:
  values: {kcal: 127, protein: 1.64, carbs: 9.65, fat: 9.66, fibre: 1.8, sugars: 1.34, b12: 0, vitamin_a: 33,
    vitamin_c: 15.8, vitamin_d: 0, vitamin_e: 2.18, vitamin_k: 97.6, thiamin: 0.042, riboflavin: 0.027,
    niacin: 0.698, vitamin_b6: 0.069, folate: 20, choline: 5.9, calcium: 20, iron: 0.74, zinc: 0.3,
    selenium: 0.3, magnesium: 22, potassium: 154, phosphorus: 39, copper: 0.062, sodium: 495, ala: 0.065,
    epa: 0, dha: 0, saturated_fat: 1.503, monounsaturated_fat: 6.478, polyunsaturated_fat: 0.971,
    cholesterol: 0, retinol: 0, folic_acid: 0}
  source: USDA FNDDS 2021–23, food 58175110 (Tabbouleh)
stuffed-vine-leaves:
  values: {kcal: 168, protein: 2.28, carbs: 13.88, fat: 11.95, fibre: 3.1, sugars: 2.78, b12: 0,
    vitamin_a: 241, vitamin_c: 5.6, vitamin_d: 0, vitamin_e: 2.87, vitamin_k: 58.5, thiamin: 0.066,
    riboflavin: 0.089, niacin: 0.889, vitamin_b6: 0.126, folate: 47, choline: 5.8, calcium: 89, iron: 1.25,
    zinc: 0.34, selenium: 1.7, magnesium: 26, potassium: 152, phosphorus: 41, copper: 0.12, sodium: 166,
    ala: 0.235, epa: 0, dha: 0, saturated_fat: 1.871, monounsaturated_fat: 7.872, polyunsaturated_fat: 1.313,
    cholesterol: 0, retinol: 0, folic_acid: 13}
  source: USDA FNDDS 2021–23, food 58161510 (Grape leaves stuffed with rice)
spanakopita:
  values: {kcal: 212, protein: 8.27, carbs: 10.35, fat: 15.15, fibre: 1, sugars: 0.64, b12: 0.25,
    vitamin_a: 233, vitamin_c: 9.4, vitamin_d: 0.3, vitamin_e: 1.75, vitamin_k: 211.4, thiamin: 0.106,
    riboflavin: 0.259, niacin: 0.778, vitamin_b6: 0.104, folate: 63, choline: 46.6, calcium: 132, iron: 1.25,
    zinc: 0.94, selenium: 11.6, magnesium: 48, potassium: 264, phosphorus: 126, copper: 0.06, sodium: 392,
    ala: 0.157, epa: 2, dha: 0, saturated_fat: 6.55, monounsaturated_fat: 5.297, polyunsaturated_fat: 1.037,
    cholesterol: 79, retinol: 109, folic_acid: 7}
  source: USDA FNDDS 2021–23, food 58124250 (Spanakopita)
cheese-quiche:
  values: {kcal: 365, protein: 11.91, carbs: 13.74, fat: 29.23, fibre: 0.8, sugars: 2.21, b12: 0.62,
    vitamin_a: 239, vitamin_c: 0.5, vitamin_d: 1.2, vitamin_e: 0.85, vitamin_k: 3.3, thiamin: 0.088,
    riboflavin: 0.274, niacin: 0.729, vitamin_b6: 0.052, folate: 37, choline: 73.5, calcium: 267, iron: 1,
    zinc: 1.6, selenium: 17.5, magnesium: 17, potassium: 117, phosphorus: 229, copper: 0.035, sodium: 361,
    ala: 0.111, epa: 6, dha: 0, saturated_fat: 14.873, monounsaturated_fat: 8.139, polyunsaturated_fat: 2.015,
    cholesterol: 159, retinol: 238, folic_acid: 10}
  source: USDA FNDDS 2021–23, food 58125180 (Cheese quiche, meatless)
pain-au-chocolat:
  values: {kcal: 421, protein: 7.4, carbs: 49.4, fat: 22.79, fibre: 3.3, sugars: 19.87, b12: 0.13,
    vitamin_a: 165, vitamin_c: 0.2, vitamin_d: 0, vitamin_e: 0.72, vitamin_k: 2.6, thiamin: 0.322,
    riboflavin: 0.211, niacin: 1.837, vitamin_b6: 0.053, folate: 107, choline: 35.5, calcium: 36, iron: 2.25,
    zinc: 0.92, selenium: 19, magnesium: 36, potassium: 167, phosphorus: 110, copper: 0.203, sodium: 242,
    ala: 0.245, epa: 2, dha: 2, saturated_fat: 12.872, monounsaturated_fat: 6.409, polyunsaturated_fat: 1.069,
    cholesterol: 54, retinol: 162, folic_acid: 48}
  source: USDA FNDDS 2021–23, food 51166200 (Croissant, chocolate)
carrot-cake:
  values: {kcal: 374, protein: 2.49, carbs: 51.8, fat: 17.52, fibre: 1.1, sugars: 38.49, b12: 0.12,
    vitamin_a: 100, vitamin_c: 0.5, vitamin_d: 0.3, vitamin_e: 2.71, vitamin_k: 16.5, thiamin: 0.064,
    riboflavin: 0.237, niacin: 0.773, vitamin_b6: 0.039, folate: 32, choline: 33.6, calcium: 73, iron: 0.9,
    zinc: 0.28, selenium: 4.4, magnesium: 6, potassium: 74, phosphorus: 112, copper: 0.029, sodium: 288,
    ala: 0.762, epa: 0, dha: 0, saturated_fat: 3.192, monounsaturated_fat: 6.279, polyunsaturated_fat: 6.941,
    cholesterol: 47, retinol: 20, folic_acid: 10}
  source: USDA FNDDS 2021–23, food 53104260 (Cake or cupcake, carrot)
