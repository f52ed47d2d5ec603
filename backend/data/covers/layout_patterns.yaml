# layout: title pattern, in English and Spanish. A recipe from the editor gets the layout of the first pattern
# that is found in its lower-case ASCII title.
smoothie: smoothie(?! bowl)|shake|lassi|latte|\bchai\b|juice|hot chocolate|batido|licuado|zumo
pizza: pizza|\bpide\b|\bcoca\b
burger: burger|hamburguesa
sandwich: sandwich|toastie|panini|bagel|baguette|banh mi|pitta|\bmelt\b|bocadillo|bocata
tacos: taco|fajita|quesadilla
wrap: wrap|burrito|shawarma|dosa
sushi: sushi|\bmaki\b|kimbap|gimbap|onigiri
dumplings: dumpling|gyoza|pierogi|momo|samosa|empanad|ravioli|\bbao\b|past(y|ies)
skewers: skewer|kebab|satay|brocheta|pincho
stuffed: stuffed|rellen[oa]
noodle_soup: ramen|\bpho\b|laksa|noodle soup
soup: soup|broth|chowder|bisque|gazpacho|minestrone|borscht|sopa|crema de|caldo
salad: salad|slaw|tabbouleh
casserole: lasa(gn|n)|gratin|casserole|moussaka|crumble|enchilada|(?<!tray )\bbake\b|(shepherd|cottage).* pie
noodles: noodle|spaghetti|linguine|tagliatelle|soba|udon|pad thai|chow mein|fideo|espagueti|tallarin
pasta: pasta|penne|rigatoni|macar|\bmac\b|gnocchi|noqui|orzo|fusilli|bolognese|bolonesa
pancakes: pancake|waffle|crepe|tortita|gofre
fritters: fritter|falafel|patties|cutlet|pakora|latke|croquet|bunuelo
muffins: muffin|cupcake|scone|\bbuns\b|magdalena
cookies: cookie|biscuit|shortbread|cracker|galleta
bars: \bbars\b|brownie|blondie|flapjack|squares|fudge|barrita
bites: \bballs\b|bites|truffles|bolita|trufa
cake: cake|torte|bizcocho|pastel
pie: \bpie\b|\btart|quiche|galette
flatbread: flatbread|focaccia|naan|paratha|\broti\b|chapati
loaf: loaf|bread|^pan\b
porridge: porridge|\boats\b|oatmeal|muesli|granola|congee|(smoothie|yogurt) bowl|gachas|avena
pudding: pudding|mousse|ice cream|sorbet|custard|parfait|pudin|helado|natilla|\bflan\b
toast: toast\b|bruschetta|tostada
rolls: \brolls\b|rollito
bowl: \bbowl|\bbol\b|\bpoke\b
dip: hummus|\bdip\b|guacamole|\bpate\b|spread
curry_rice: curry|korma|masala|tikka
stew: stew|\bdh?al\b|chil+i$|tagine|goulash|ragout|braised|beans$|lentils$|guiso|estofad|potaje|lentejas
rice: \brice\b|risotto|paella|pilaf|pulao|biryani|couscous|arroz|cuscus
stir_fry: stir.?fr|saltead|\bwok\b
skillet: skillet|scramble|omelet|frittata|shakshuka|\bhash\b|\beggs\b|tortilla|revuelto|huevos
tray_bake: tray.?bake|sheet.?pan|roast|asad[oa]|al horno
