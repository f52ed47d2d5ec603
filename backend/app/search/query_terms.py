"""Synonyms and optional qualifiers in food and recipe queries."""

from app.search.tokenizer import stem_token

_SYNONYM_GROUPS = (
    "soya soy",
    "yogurt yoghurt",
    "chilli chili chile",
    "canned tinned",
    "cooked boiled steamed sauteed",
    "baked roasted roast",
    "dry dried uncooked",
    "wholemeal wholewheat wholegrain",
    "veggie vegetarian meatless",
    "aubergine eggplant",
    "courgette zucchini",
    "coriander cilantro",
    "beetroot beet",
    "chickpea garbanzo",
    "hummus houmous",
    "lasagne lasagna",
    "biscuit cookie",
    "sandwich sarnie butty",
    "potato spud",
    "bocadillo bocata",
    "flavour flavor",
    "fibre fiber",
    "alubia frijol judia poroto",
    "patata papa",
    "zumo jugo",
    "cacahuete cacahuate mani",
    "cocido cocida hervido hervida salteado salteada",
    "conserva lata bote",
)
_SYNONYM_STEMS = [[stem_token(word) for word in group.split()] for group in _SYNONYM_GROUPS]
SYNONYMS_BY_STEM = {
    stem: [other for other in stems if other != stem] for stems in _SYNONYM_STEMS for stem in stems
}

# A document need not contain these: "Spinach" is a result for "raw spinach".
OPTIONAL_TOKENS = frozenset({
    "raw", "fresh", "plain", "organic", "ripe", "chopped", "sliced", "grated", "small", "medium", "large",
    "crudo", "cruda", "crudos", "crudas", "fresco", "fresca", "frescos", "frescas",
})  # fmt: skip
