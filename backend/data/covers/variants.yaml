# layout: {template: title pattern}. The first pattern found in the lower-case ASCII title replaces the
# layout's own template.
skillet:
  omelette: omelet(?!-e)
  potato_cake: rosti|hash browns|haggerty|bubble and squeak|trinxat
stir_fry:
  steaks: \bsteaks?\b|blackened|piccata|meuniere
tray_bake:
  steaks: \bsteaks?\b
  cutlets: crusted
toast:
  crackers: rice cakes|oatcakes|crispbread|patacones
bars:
  lollies: loll(y|ies)|popsicle|paleta|ice pop
fritters:
  rings: sel roti|picarones
  sausages: sausages
  cutlets: cutlet|schnitzel|milanes|parmo|country-fried|battered|crusted|kotlety|katsu|tortang
  croquettes: croquet|korokke|\btots\b|panisses|molotes|papa rellena|buthi|peixinhos|pazham|beetroot chop
curry_rice:
  sausages: bangers|sausages
  steaks: \bsteaks?\b|scaloppine|sauerbraten
bites:
  nibbles: wings|^tea eggs
cookies:
  sticks: grissini
  rings: ciambelline|taralli|chakli
  crescents: kipferl
rolls:
  sticks: churros|straws|sticks|festival
  tacos: miang kham
loaf:
  roulade: roly-poly|strudel|wellington|roulade|scaccia
tacos:
  omelette: omelet|banh xeo
  quesadilla: quesadilla|gozleme|sincronizada
  crackers: tostadas|panuchos
  casserole: enfrijoladas|entomatadas
wrap:
  crepes: dosa|crepe|pancake|pesarattu|blintz|nalesnik|palacsint|palacink|omelet|chilla|cheela|galette|lefse|roti jala|oatcakes
  casserole: enchiladas|enmoladas|papadzules
sandwich:
  burger: ^(?!.*\bdogs?\b).*(bagel|\b(buns?|baps?|muffins?|pav|arepas?|bagnat|muffuletta|sliders?|sloppy)\b)
  baguette: baguette|banh mi|\b(subs?|hoagies?|dogs?|rolls?)\b|bocadillo|choripan|po.? ?boy|ciabatta|cheesesteak
  tacos: pitta|pocket|sabich|flatbread|doner
pancakes:
  waffles: waffle
  crepes: crepe|blintz|nalesnik|palacsint|palacink|dosa
  large_pancake: okonomiyaki|jeon|bindaetteok|uttapam|chilla|moonglet|omelet|hutazi|^adai|ko roti|dutch baby|matefaim|hoppers|patties
flatbread:
  focaccia: focaccia|schiacciata
  quesadilla: gozleme
dumplings:
  idli: idli
  samosas: samosa|sambus|samoosa|fatayer|triangle|briouat|\bbrik|singara|samusa|tetelas|elawalu
  pasties: empanad|past(y|ies|el|eis)|calzone|turnover|patt(y|ies)|\bpies\b|puffs?\b|pirozh|pyrizh|gujiya
  steamed_buns: momo|khinkali|\bbao|\bbuns?\b|modak|siu mai
  ravioli: ravioli|tortell|agnolotti|maultasch|shish barak|mant[i ]|wonton soup|culurgiones
  round_dumplings: knodel|canederli|gnudi|kluski|kartacze|baati|litti|dahi (vada|phulki)|dan wake|topik|muthia
porridge:
  granola: granola
smoothie:
  hot_drink: ^(?!.*\b(iced|cold|smoothie|shake|bubble)).*\b(hot|latte|chai|tea|coffee|mulled|warm|atole|champurrado|sahlab|salep|golden (\w+ )?milk|steamer|bedtime|calda|doodh|cocoa)\b
muffins:
  swirl_buns: cinnamon (bun|roll)|swirl|spiral|pinwheel|scroll|bullar|chelsea|cardamom bun
  tartlets: pasteis|mince pies|tarts|tartlets|frittatas|egg cups
  crescents: medialuna|croissant|cornett
  rings: doughnut|simit|bagel|koulouri|pretzel
  buns: ^(?!.*(muffin|cupcake|cups|(?<!rock )cakes|friand|magdalena))
pudding:
  ice_cream: ice cream|nice cream|sorbet|gelato|kulfi|frozen|granita|\bice$
  moulded_pudding: \bflan\b|panna cotta|tembleque|biancomangiare|gelo di|summer pudding|watalappan|sago gula|moi moi|toffee pudding|pelamushi
  bowl: sticky rice
  nibbles: au vin rouge|baked quinces|poached pears|candied pumpkin
  round_dumplings: tangyuan
stuffed:
  tartlets: vol-au-vent
  stuffed_round: ^(?!.*(marrow|potato|aubergine|squash halves)).*(farcis|shimla|zapallitos|tufahije|peaches|pesche|pepper|tomato|pomodori|mushroom|apple|onion|pumpkin|gemista|acorn|portobello)
pie:
  tartlets: (footy|scotch) pies
