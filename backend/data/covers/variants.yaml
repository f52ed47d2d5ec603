# layout: {template: title pattern}. The first pattern found in the lower-case ASCII title replaces the
# layout's own template.
skillet:
  omelette: omelet
tacos:
  omelette: omelet|banh xeo
  quesadilla: quesadilla|gozleme|sincronizada
wrap:
  crepes: dosa|crepe|pancake|pesarattu|blintz|nalesnik|palacsint|palacink|omelet|chilla|cheela
sandwich:
  burger: bagel|\b(buns?|baps?|muffins?|pav|arepas?|sliders?|sloppy)\b
  baguette: baguette|banh mi|\b(subs?|hoagies?|dogs?|rolls?)\b|bocadillo|choripan|po.? ?boy|ciabatta|cheesesteak
  tacos: pitta|pocket|sabich
pancakes:
  waffles: waffle
  crepes: crepe|blintz|nalesnik|palacsint|palacink
flatbread:
  focaccia: focaccia|schiacciata
dumplings:
  idli: idli
  samosas: samosa|sambus|samoosa|fatayer|triangle|briouat|\bbrik|singara|samusa
  pasties: empanad|past(y|ies|el|eis)|calzone|turnover|patt(y|ies)|\bpies\b|puffs?\b|pirozh|pyrizh|gujiya
  steamed_buns: momo|khinkali|\bbao|\bbuns?\b|modak|manti|siu mai
  ravioli: ravioli|tortell|agnolotti|maultasch
porridge:
  granola: granola
smoothie:
  hot_drink: ^(?!.*\b(iced|cold|smoothie|shake|bubble)).*\b(hot|latte|chai|tea|coffee|mulled|warm|atole|champurrado|sahlab|salep|golden milk|doodh|cocoa)\b
muffins:
  swirl_buns: cinnamon (bun|roll)|swirl|spiral|pinwheel|scroll|bullar|chelsea|cardamom bun
  buns: ^(?!.*(muffin|cupcake|cups|cakes|friand|magdalena))
pudding:
  ice_cream: ice cream|nice cream|sorbet|gelato|kulfi|frozen|granita
stuffed:
  stuffed_round: pepper|tomato|pomodori|mushroom|apple|onion|pumpkin|gemista|acorn|portobello
