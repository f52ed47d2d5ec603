# Changes to ingredients.csv for dishes whose title says how a food is prepared. `title` is searched in the
# lower-case ASCII title and `food` in the food key. A `title` list holds alternatives. Every matching
# entry applies, in order.

# Sauces and batters
- title: &green
    - palak|saag|pesto(?! rosso| alla trapanese)|verdes?\b|ghormeh|callaloo|hariyali|aguadito|seco de|isombe
    - green (?!bean|pea|mango|lentil|banana)(\w+ )?(curry|sauce|goddess|smoothie|soup|shakshuka|borshch|rice|risotto)
    - spenot|cavolo nero sauce|parsley sauce|cafreal|lei cha|molokhia|kola kenda|kontomire|grunkohl|masiyal|sai bhaji
    - ^spinach pancakes|herb sauce
  food: spinach|-greens$|^(kale|cavolo-nero|rocket|chard|watercress)$
  values: { tint: 5, solubility: 1 }
- title: *green
  food: ^(basil|coriander|parsley|mint|sorrel|chives|green-curry-paste)$
  values: { colour: "#5aa335", tint: 12, solubility: 1 }
- title: rosso|trapanese|romesco|muhammara|pepper (cream|sauce)
  food: tomato|red-pepper
  values: { colour: "#d63f1f", tint: 5, solubility: 1 }
- title: asparagus cream|poblano (cream|sauce)|espagueti verde
  food: ^(asparagus|poblano)$
  values: { solubility: 1 }
- title: black sesame (and \w+ )?(porridge|dal)
  food: ^sesame-seeds$
  values: { colour: "#3a3632", tint: 6, solubility: 1 }
- title: gravy|french onion|alla genovese
  food: ^onion$
  values: { colour: "#a8642c", tint: 1.2, solubility: 1 }
- title: smoothie|shake|juice
  food: spinach|kale
  values: { tint: 10 }
- title: chocolate?\b(?![- ](chip|chunk|dipped))|brownie|truffle|mocha|fudge|sacher|brigadeiro|gianduia|cioccolat|caprese|chocolat\b|champ[ou]rr?ado
  food: -chocolate$
  values: { tint: 9 }
- title: milk\b|lassi|drinking yogurt|chlodnik|latte
  food: (milk|yogurt|kefir)$
  values: { tint: 1.1 }
- title: soya broth|moutabal|cashew queso
  food: tomato|pomegranate|red-pepper|salsa
  values: { tint: 0.1 }
- title: ginger nuts|gingerbread|pepparkakor|lebkuchen|pain d.epices
  food: ^ground-ginger$
  values: { colour: "#a85f22", tint: 30 }
- title: horchata|ajoblanco|thandai|almond milk
  food: ^almonds$
  values: { colour: "#fbf0da", tint: 1 }
- title: oat milk$
  food: ^rolled-oats$
  values: { colour: "#fbf0da", tint: 6, solubility: 1 }
- title: red velvet
  food: ^beetroot$
  values: { role: sauce, group: paste, colour: "#c8102e", tint: 30, solubility: 1 }
- title: \bclear\b|sinigang|canh chua|sopa de lima|abc soup|muguk|janchi|yellow lentil|mole amarillo
  food: ^(tomato|gochugaru)$
  values: { tint: 0.1 }
- title: with red cabbage|scouse|rhubarb and herb
  food: ^(red-cabbage|beetroot-cooked|rhubarb)$
  values: { solubility: 0 }
- title: cervelle|chive spread|tzatziki|avgolemono|almond granita
  food: ^(chives|parsley|cucumber|chicory|carrot|espresso)$
  values: { tint: 0.05 }
- title: crespelle
  food: ^passata$
  values: { tint: 0.05 }
- title: hobakjuk
  food: ^butternut-squash$
  values: { tint: 3, solubility: 1 }
- title: kalo dal|chainsoo|dal makhani
  food: ^urad-dal
  values: { colour: "#4a3a30" }
- title: fesenjan
  food: ^walnuts$
  values: { colour: "#6b3a22", tint: 5, solubility: 1 }
- title: papadzules
  food: ^pumpkin-seeds$
  values: { colour: "#9db356", tint: 8, solubility: 1 }
- title: enfrijoladas
  food: ^black-beans
  values: { solubility: 1 }
- title: shiro wat
  food: ^gram-flour$
  values: { colour: "#e89a35", tint: 12, solubility: 1 }
- title: strawberry (ice cream|frozen)|vispipuuro|chlodnik
  food: cream$|yogurt$|^(kefir|semolina)$
  values: { tint: 5, solubility: 1 }

# Coatings
- title: nuggets|popcorn (tofu|mushrooms)|karaage|nanban
  food: firm-tofu$|mushrooms$
  values: { shape: chunk, cooked_shape: chunk, colour: "#e5a84c" }
- title: roast|crisp|charred|fried|tray bake|taco|wrap|dry pot|shawarma|wings|steaks|siniyeh
  food: ^cauliflower$
  values: { colour: "#efc87a", accent: "#b9772f" }
- title: gobi|curried
  food: ^cauliflower$
  values: { colour: "#f5c94e", accent: "#c98a22" }
- title:
    - sticky|glazed|teriyaki|hoisin|kung pao|three-cup|shaking|jerk|maple|balsamic|bacem|orek|kabayaki|bulgogi
    - jorim|adobo|black pepper|sesame (tofu|chickpeas)|lu wei|daigaku|tamarind tofu|blackened|pulled tofu|red-braised|brown stew|semur
  food: &coated (firm|smoked)-tofu$|^(cauliflower|tempeh|paneer|tofu-puffs|oyster-mushrooms|young-jackfruit-canned)$
  values: { colour: "#c47a32", accent: "#7f3f17" }
- title:
    - yangnyeom|buffalo|barbecue|burnt ends|general tso|char siu|gochujang|gangjeong|dakgalbi|manchurian|\b65\b
    - tandoori|tikka|sweet and sour|hot sauce|chilli (tofu|tempeh|paneer)|devilled tofu|ghee roast|tocino
    - sticky orange|sambal|balado|harissa|al pastor|tinga|piri.piri|awaze|currywurst|nashville|kadai|karahi|pibil|suya
  food: *coated
  values: { colour: "#e2602c", accent: "#a52e16" }
- title: ^tteokbokki|dakgalbi|gochujang|harissa chickpeas
  food: ^korean-rice-cakes$|^chickpeas
  values: { colour: "#ee8a48" }
- title: cafreal|hariyali
  food: *coated
  values: { colour: "#8fb04a", accent: "#52772c" }
- title: baked beans|gigantes|plaki|prebranac|gravce|fasolka|loubia|pizza beans|bruna bonor
  food: ^(haricot|butter|cannellini)-beans
  values: { colour: "#e0914a" }
- title: turmeric
  food: *coated
  values: { colour: "#f7cb45", accent: "#d9962a" }

# Eggs and scrambles
- title:
    - scramble|bhurji|akuri|omelet|frittata|quiche|menemen|perico|migas|strapazz|ackee|iri dofu|\beggs?\b
    - piperade|zarangollo|revuelto|eggless
  food: tofu$|^paneer$
  values: { role: piece, group: protein, shape: curd, colour: "#f9d55e" }
- title:
    - \b(eggs?(?! drop| soup| zosui| custard)|beid|huevos|oeufs|uova|ovos|eeda|yumurta|gyeran|hash)\b
    - shakshuka|ojja|bismarck|a la cubana|loco moco|paisa|bibimbap|nasi goreng|fiorentina|adjaruli|chatamari
    - pyttipanna|grostl|kafteji|full english|ulster fry|changua|acorda|sopa de ajo|pan mee|ghatogh|^jok\b
  food: ^egg$
  values: { group: fried_egg, shape: fried-egg, solubility: 0 }
- title:
    - scramble|bhurji|akuri|menemen|fried rice|migas|perico|revuelto|stir-fr|strapatsada|brouilles|firfir|khagina
    - hoppel|bauernfr|kothu|shirishiri|mfaraket|con huevo|mirza|\ba bras|champuru|pad see|soboro|chirashi|egg sauce
    - hiyashi|omelette curry
  food: ^egg$
  values: { role: piece, group: protein, shape: curd, prominence: 2 }
- title: scramble|zunka
  food: ^gram-flour$
  values: { role: piece, group: protein, shape: curd, prominence: 8 }
- title: kaiserschmarrn
  food: ^egg$
  values: { role: piece, group: protein, shape: chunk, colour: "#f2c468", prominence: 8 }
- title:
    - (boiled|devilled|soft|tea|jammy|marinated|mayak|law) eggs?
    - (?<!fried )egg (curry|salad|masala|roast|halves)|ramen(?! salad)|nicoise|dukkah
  food: ^egg$
  values: { role: piece, group: protein, shape: egg-half, solubility: 0 }

# Starches
- title:
    - mash|champ\b|colcannon|shepherd|cottage pie|stamppot|parmentier|puree|tatties|aligot|himmel und|mukimo
    - kaerlighed|shore pie|rumbledethumps|tempeh au vin|onion gravy|scaloppine|pitika|skordalia|gatto|causa
    - rosti|hash browns|haggerty|trinxat|kacamak|lefse
  food: ^(potato|sweet-potato)$
  values: { role: base, group: mash }
- title: (squash|carrot|plantain|celeriac) mash|mangu|matoke|mofongo|pounded yam|^eto\b|escondidinho|lanttu
  food: ^(butternut-squash|carrot|celeriac|yam|cassava|swede)$|plantain$
  values: { role: base, group: mash, solubility: 0 }
- title: bean (mash|puree)|edamame mash
  food: ^(cannellini|butter)-beans|^edamame$
  values: { role: base, group: mash }
- title: polenta|grits|ugali|\bpap\b|sadza|mamaliga|banosh|cou-cou|kacamak|^angu\b|mayi|ghomi|elarji|swallow
  food: ^(polenta-dry|cornmeal)$
  values: { group: mash }
- title: yellow rice|saffron rice|caramelised rice|kuning|khichri
  food: -rice-dry$
  values: { colour: "#f7d25e" }
- title: arroz rojo|with tomato rice|red couscous
  food: -rice-dry$|^couscous
  values: { colour: "#ee8a48" }
- title: ^biko
  food: -rice-dry$
  values: { colour: "#b9783a" }
- title: sabudana
  food: ^potato$
  values: { shape: dice, cooked_shape: dice }
- title: dabo kolo|chin chin
  food: -flour$
  values: { role: piece, shape: dice, colour: "#e2a650" }
- title: pea mash
  food: ^split-peas
  values: { role: base, group: mash }
- title: with (spatzle|nokedli)
  food: ^plain-flour$
  values: { group: grain, shape: shred, colour: "#f9dd8e" }
- title: fries|chips|frites|poutine|saltado
  food: ^(potato|sweet-potato|cassava|parsnip)$
  values: { shape: chip }
- title: tofu fries|yuca fries|mogo
  food: firm-tofu$|^cassava$
  values: { shape: chip, colour: "#f5d582", accent: "#d99a3a" }
- title: crispy polenta
  food: ^polenta
  values: { role: piece, shape: slab, accent: "#d99a3a", prominence: 4 }
- title: shredded potatoes|jansson
  food: ^potato$
  values: { shape: julienne, cooked_shape: julienne }
- title: wedges
  food: ^(potato|sweet-potato)$
  values: { shape: wedge }
- title: crisps|gratin|dauphinois|hotpot|boulangere|sliced potatoes|katliyan|importancia
  food: ^(potato|sweet-potato|beetroot|parsnip)$
  values: { shape: crisp }
- title: \bmac\b|macaroni|pasta e |minestrone|fagioli|sopas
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

# Proteins
- title: mapo|sundubu|miso soup|silken|hiyayakko|agedashi
  food: ^silken-tofu$
  values: { role: piece, group: protein, solubility: 0 }
- title: agedashi|steamed silken
  food: tofu$
  values: { shape: tofu, colour: "#f5d595", accent: "#d98f3a" }
- title: ricotta|whipped tofu|tofu cream|skagen|schmear|herby tofu
  food: firm-tofu$
  values: { role: sauce, group: yogurt, shape: dollop, colour: "#fffaec" }
- title: sofritas|sisig|chorizo|keema|larb|laab|crumbs|ragu|bolognese|shredded tofu
  food: (firm|smoked)-tofu$|^tempeh$
  values: { shape: mince, colour: "#c98445" }
- title: falafel|ta.ameya|bean ball
  food: ^(chickpeas|fava-beans|\w+-beans-cooked)
  values: { group: protein, shape: ball, colour: "#a8642c", prominence: 4 }
- title: eggy bread
  food: ^silken-tofu$
  values: { role: sauce, group: milk }
- title: pulled tofu
  food: firm-tofu$
  values: { shape: strip }
- title: da+l\b
  food: -dal-dry$
  values: { prominence: 4 }

# Fruit and vegetables
- title: mac and cheese|rarebit|dauphinois|kibbeh
  food: -greens$|lettuce|^(salad-leaves|watercress|spinach)$
  values: { role: invisible }
- title: green mango|goi xoai
  food: ^mango$
  values: { shape: julienne, colour: "#dfe38a" }
- title: porridge|oats|slaw|bircher
  food: ^(courgette|carrot|beetroot)$
  values: { shape: julienne, cooked_shape: julienne }
- title: bharta|bhorta|mirza|thee thoke|makhuea|ensaladang|choka|vinete|aubergine ikra
  food: ^(aubergine|turnip)$
  values: { shape: curd, cooked_shape: curd, colour: "#cf9850" }
- title: cipolline|stifado|tatin
  food: ^(shallot|onion)$
  values: { shape: ball, colour: "#c9823a", prominence: 0.6 }
- title: tabbouleh|kachumber|shirazi|azifa|dagga|gavurdagi|fitfit
  food: ^(tomato|cucumber)$
  values: { shape: dice }
- title: tabbouleh
  food: ^parsley$
  values: { role: piece, group: vegetable, prominence: 8 }
- title: with tomato soup
  food: ^(onion|tomatoes-canned)$
  values: { role: invisible }
- title: cashew (cream|queso|cheese)|ice cream|kulfi
  food: ^cashews$
  values: { role: sauce, group: cream }
- title: au vin rouge|baked quinces
  food: ^(pear|quince)$
  values: { colour: "#b8344a", accent: "#7d1c30" }
- title: candied pumpkin
  food: ^(pumpkin|butternut-squash)$
  values: { shape: chunk }
- title: esquites
  food: ^black-beans
  values: { prominence: 0.1 }
- title: rubies
  food: ^water-chestnuts$
  values: { group: fruit, shape: cube, colour: "#e0355a" }
