# Changes to ingredients.csv for dishes whose title says how a food is prepared. `title` is searched in the
# lower-case ASCII title and `food` in the food key. Every matching entry applies, in order.
- title: palak|saag|pesto|pistou|green (curry|sauce|goddess|smoothie|soup|shakshuka)|verdes?\b|ghormeh|callaloo|hariyali
  food: spinach|-greens$|^(basil|coriander|parsley|kale|rocket|chard)$
  values: { tint: 5, solubility: 1 }
- title: smoothie|shake|juice
  food: spinach|kale
  values: { tint: 10 }
- title: chocolate?\b(?![- ](chip|chunk|dipped))|brownie|truffle|mocha|fudge|sacher|brigadeiro|champ[ou]rr?ado
  food: -chocolate$
  values: { tint: 9 }
- title: scramble|bhurji|akuri|omelet|frittata|quiche|menemen|perico|\beggs?\b
  food: tofu$|^paneer$
  values: { role: piece, group: protein, shape: curd, colour: "#f9d55e" }
- title: scramble|bhurji|akuri|menemen|fried rice|migas|perico|revuelto|stir-fr|strapatsada
  food: ^egg$
  values: { role: piece, group: protein, prominence: 2 }
- title: (boiled|devilled|soft|tea|jammy|marinated) eggs?|egg (curry|salad|masala)|ramen|nicoise
  food: ^egg$
  values: { role: piece, group: protein, shape: egg-half, solubility: 0 }
- title: mash|champ\b|colcannon|shepherd|cottage|stamppot|parmentier|puree
  food: ^(potato|sweet-potato)$
  values: { role: base, group: mash }
- title: polenta|grits|ugali|\bpap\b|sadza|mamaliga|banosh|cou-cou|kacamak
  food: ^(polenta-dry|cornmeal)$
  values: { group: mash }
- title: fries|chips|frites|poutine|saltado
  food: ^(potato|sweet-potato|cassava|parsnip)$
  values: { shape: chip }
- title: wedges
  food: ^(potato|sweet-potato)$
  values: { shape: wedge }
- title: crisps|gratin|dauphinois|hotpot|boulangere
  food: ^(potato|sweet-potato|beetroot|parsnip)$
  values: { shape: crisp }
- title: \bmac\b|macaroni|minestrone|fagioli|sopas
  food: pasta-dry$
  values: { shape: macaroni }
- title: fusilli|pesto|pasta salad|trofie|rotini
  food: pasta-dry$
  values: { shape: fusilli }
- title: farfalle|primavera|bow
  food: pasta-dry$
  values: { shape: farfalle }
- title: orecchiette|shells|conchiglie
  food: pasta-dry$
  values: { shape: shell }
- title: tagliatelle|fettuccine|pappardelle|see ew|chow fun|ho fun|biang|kway|drunken|stroganoff
  food: (pasta|spaghetti|noodles)-dry$
  values: { group: noodle, shape: flat-noodle }
- title: vermicelli|singapore|bihon|bee hoon|\bbun\b|somen|angel hair
  food: (spaghetti|noodles)-dry$
  values: { shape: thin-noodle }
- title: mapo|sundubu|miso soup|silken|hiyayakko|agedashi
  food: ^silken-tofu$
  values: { role: piece, group: protein, solubility: 0 }
