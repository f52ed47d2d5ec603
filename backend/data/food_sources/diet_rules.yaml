# Classifies SR28 rows by description. The first matching rule wins, and a row that matches none is
# unknown. A common food's own diet type takes precedence. Groups are named in food_groups.csv; rows of
# other groups (meat, fish, baby food) are never read.
#   match, unless: case-insensitive regular expressions, each matched as whole words
#   result:        vegan, vegetarian, unknown, or excluded (left out of the table)

# Names that mention an animal product without containing one
- result: vegan
  groups: [legumes, spices, vegetables, fruit, fats]
  match: [vegan, ^meat extender, poultry seasoning, '^mushrooms, oyster', vegetable oyster, ^custard-apple,
    bread and butter pickles, '^oil, \w+ butter', '^refried beans, canned, vegetarian', cream style]
- result: vegetarian
  match: [morningstar, gardenburger, worthington, loma linda]
  unless: [parmesan]
- result: unknown
  match: [meatless, vegetarian (fillets|meatloaf), veggie burgers, saltines, fish-shaped, '^rolls, hamburger',
    ^pickle relish, animal crackers, '^cookies, animal', '^sauce, (duck|steak)', 'goldfish.*crackers',
    hamburger rolls, oyster crackers, limburger, parmesan garlic wings]

# Meat, fish and slaughter products
- result: excluded
  match: [beef\w*, pork, chicken, turkey, ham, bacon, lamb, mutton, veal, duck, goose, 'meats?', 'meatballs?', meaty,
    'sausages?', 'franks?', 'frankfurters?', pepperoni, salami, sirloin, steak, '\w*burgers?', 'hot ?dogs?', lard,
    tallow, animal fat, \w*fish, 'clams?', 'oysters?', shrimp, crab, lobster, tuna, salmon, shark, anchov\w+,
    'gelatins?', 'marshmallows?', "s'?mores?", rennin, worcestershire, caesar, green goddess, human, isinglass]
  unless: ['^egg, ', coconut meat, grated meat, steak (fries|cut), without meat, no meat]
- result: excluded # cheeses whose definition requires animal rennet
  match: [parmesan, romano, pecorino, gruyere, gorgonzola, roquefort, fontina]
- result: excluded # usually made with lard, suet, pork or gelatine
  match: ['^beans, baked, home', refried beans, ^chili with beans, '^beans, chili', rice krispies treats,
    lucky charms, frosted mini-wheats, pop-tarts.*frosted, starburst, '^pie, mince']
  unless: [vegetarian]

# Dishes are kept only when the name gives no reason to expect meat or meat stock
- result: vegetarian
  groups: [soups_sauces]
  match: [vegetarian, '^sauce, horseradish', '^sauce, (homemade, )?white']
- result: excluded
  groups: [soups_sauces]
  match: [gravy, chowder, gumbo, wonton, won ton, egg drop, hot and sour, consomme, bouillon, ramen, 'noodles?',
    scotch broth, 'pepper ?pot', wedding, '(soup,|french) onion', pot roast, rib, stew, fajita, chunky, sofrito,
    goldfish, 'shapes?', stars, alphabet, jambalaya, split pea, dumplings, scooby-doo, phineas, golden mushroom,
    tortilla, '(campbell.s|healthy request).*(vegetable|minestrone|lentil) soup']
- result: excluded
  groups: [fast_food, meals, restaurant]
  unless: [french fri\w+, 'hash ?browns?', hash brown rounds, onion rings, coleslaw, sundae, cone, shake, 'cookies?',
    hotcakes, french toast, cheese pizza, cheese topping, mozzarella sticks, 'breadsticks?', parfait, apple,
    '(macaroni|mac) (and|&|n.) cheese', cheese (enchilada|quesadilla|ravioli), 'lasagna, (cheese|vegetable)',
    'ravioli, cheese', tortellini, without meat, no meat, potato salad, 'potato, mashed', 'beans? and cheese',
    'egg rolls, vegetable', arepa, arroz con leche, bunuelos, side salad, 'cinnamon rolls?', mcflurry]
- result: vegan
  groups: [native]
  match: ['^\w*berr(y|ies), (wild|raw|low|high)', ^chokecherries, ^prickly pears, ^agave, ^cattail, ^lambsquarters,
    ^prairie turnips, ^rose hips, ^stinging nettles, ^hazelnuts, ^pinon nuts, ^plums, ^rhubarb, ^squash,
    '^corn, ', ^cornmeal, ^melon, '^willow, young', ^sourdock, ^fireweed, ^tea]
- result: excluded
  groups: [native]

# Dairy and eggs
- result: vegetarian
  groups: [dairy]
  match: ['^egg, ', ^eggnog, '^butter,', ^butter oil, '^milk, ', '^cream, (fluid|sour, cultured)', ^kefir,
    '^yogurt, (greek, )?plain', '^cream substitute, powdered', ^dulce de leche, '^cheese, (cottage|cream|ricotta)']
  unless: [filled, imitation, '^butter, light', with fruit, with vegetables, strawberry]
- result: vegetarian
  groups: [vegetables]
  match: ['^potatoes, (mashed|scalloped|au gratin), home', flakes without milk.*added, herbs and cheese,
    souffle, potato pancakes, corn pudding, potato salad, candied]
- result: vegetarian
  groups: [grains]
  match: ['^noodles, egg', made with egg, fresh-refrigerated]
- result: vegetarian
  groups: [sweets, fats, baked, nuts_seeds]
  match: ['^candies, butterscotch', '^candies, milk chocolate(, with almonds)?$', '^salad dressing, mayonnaise, (regular|soybean)',
    '^candies, (fudge|toffee|truffles|praline|divinity|peanut brittle).*recipe', '^cake, angelfood', honey roasted,
    '^(pancakes|waffles|muffins|french toast), .*from recipe']

# Plain plant foods
- result: vegan
  groups: [legumes, nuts_seeds]
  match: ['^peanut butter, (chunk|smooth) style', (almond|cashew|sesame|seed) butter, coconut (milk|cream),
    '^soymilk, .*unfortified', ^silk]
  unless: [omega-3, sweetened]
- result: vegan
  groups: [fruit, vegetables, nuts_seeds, legumes, grains, spices]
  unless: [milk, butter, cream, cheese, 'eggs?', honey, margarine, yogurt, soymilk, 'vitamins? .*\bd', fortified, fried,
    sauteed, hash brown, puffs, breaded, o'brien, au gratin, scalloped, '^potatoes, mashed', seasoned, seasoning,
    kimchi, smoothie, maraschino, candied, glazed, formulated, flavor\w*, restaurant, chow mein, spread,
    'potatoes, .*roasted', '^beans, baked', pie mix, spanish style, japanese style,
    ruby red, potato wedges, 'cooked, stewed', shellie, harvard, v-lite, antioxidants, '^vitasoy(?!.*tofu)',
    'nasoya.*(lite|tofu plus)', ^fruit cocktail, '^fruit salad.*cherry']
- result: vegan
  groups: [fats]
  match: ['^oil, ', '^vegetable oil, ', vinegar and oil]
  unless: [industrial, spray]
- result: vegan
  groups: [sweets]
  match: ['^sugars?, (brown|granulated|powdered|maple|turbinado)', '^syrups?, (corn|maple|malt|sorghum|cane)',
    ^fruit butters, '^cocoa, dry', ^jams, ^jellies, ^pectin]
- result: vegan
  groups: [drinks]
  match: ['water, tap', '^water, bottled', 'coffee, brewed', 'tea, .*brewed', 'coffee, instant, (regular|decaffeinated)',
    'distilled, (all|gin|rum|vodka|whiskey)']
- result: vegan
  groups: [cereals, baked, snacks]
  match: ['^cereals, (corn grits|oats, regular|whole wheat hot)', ^leavening agents, 'popcorn, air-popped',
    '^tortillas, .*corn', 'matzo, (plain|whole-wheat)']
