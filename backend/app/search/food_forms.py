"""Matches a food with its other forms by name: cooked, canned or dried, and its varieties."""

from collections.abc import Iterable

from app.search.tokenizer import stem_token, tokenize_text

FORM_WORDS = frozenset(
    {"boiled", "canned", "cooked", "desiccated", "dried", "dry", "flaked", "fresh", "fried", "frozen"}
    | {"ground", "mashed", "pickled", "raw", "roast", "roasted", "seeds", "sun"}
)
# Names that do not mention what the food is made from, or that mention an unrelated food.
NAME_REPLACEMENTS = {
    "butter beans": "butterbeans",
    "chana dal": "chickpea chana",
    "chestnut mushrooms": "brown mushrooms",
    "gram flour": "chickpea flour",
    "guacamole": "avocado guacamole",
    "hummus": "chickpea hummus",
    "olive oil": "oliveoil",
    "passata": "tomato passata",
    "sweet potato": "sweetpotato",
    "tahini": "sesame tahini",
    "water chestnuts": "waterchestnuts",
}


def get_name_stems(name: str) -> frozenset[str]:
    """Return the stems that identify a food: {"lentil"} for "Lentils, cooked"."""
    base_name = name.partition(",")[0].lower()
    for phrase, replacement in NAME_REPLACEMENTS.items():
        base_name = base_name.replace(phrase, replacement)
    return frozenset(stem_token(token) for token in tokenize_text(base_name) if token not in FORM_WORDS)


def select_food_forms(food_names: Iterable[str], candidate_names: Iterable[str]) -> frozenset[str]:
    """Return those of `candidate_names` that are a form or variety of any of `food_names`."""
    stem_sets = [stems for name in food_names if (stems := get_name_stems(name))]
    return frozenset(name for name in candidate_names if any(map(get_name_stems(name).issuperset, stem_sets)))
