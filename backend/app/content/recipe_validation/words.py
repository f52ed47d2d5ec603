"""Word normalisation for matching food names against step text."""

import re
from functools import cache

from app.content.food_table import FoodRecord
from app.content.recipe_record import convert_to_ascii

WORD = re.compile(r"[a-z]+")
IRREGULAR_PLURALS = {
    "leaves": "leaf",
    "loaves": "loaf",
    "halves": "half",
    "chillies": "chilli",
    "greens": "greens",
}

# Words of a food's name that do not identify the food.
QUALIFIER = re.compile(
    "a|and|or|of|in|with|for|to|the|on|no|all|dry|dried|raw|cooked|canned|tinned|frozen|fresh|ground|whole"
    "|plain|boiled|baked|roasted|toasted|drained|chopped|sliced|crushed|grated|red|green|white|black|brown"
    "|yellow|golden|dark|light|firm|soft|hard|smooth|hot|sweet|small|medium|large|extra|low|half|cooking"
)

# A step may call a food whose name matches the pattern by the generic term.
GENERIC_TERMS = {
    "pasta": "spaghetti|linguine|tagliatelle|penne|fusilli|macaroni|rigatoni|orzo|lasagne",
    "spaghetti linguine tagliatelle fettuccine pappardelle bucatini penne fusilli macaroni": "pasta",
    "rigatoni farfalle orecchiette ditalini ziti orzo shell vermicelli trofie": "pasta",
    "noodle": "udon|soba|ramen|vermicelli",
    "bread toast loaf": "bread|sourdough|baguette|ciabatta",
    "bean": "edamame|soybean",
    "berry": ".+berry",
    "nut": ".+nut|almond|cashew|pecan|pistachio|macadamia",
    "cheese": "cheddar|mozzarella|feta|halloumi|paneer|ricotta",
    "seed": ".+seed|chia|sesame",
    "dal": "lentil|split",
    "mushroom": "shiitake|portobello|porcini",
    "stock broth": "stock|broth",
    "flax": "flaxseed",
}


@cache
def get_singular(word: str) -> str:
    if word in IRREGULAR_PLURALS:
        return IRREGULAR_PLURALS[word]
    if word.endswith("ies"):
        return word[:-3] + "y"
    if word.endswith(("oes", "ches", "shes")):
        return word[:-2]
    return word if word.endswith("ss") else word.removesuffix("s")


def split_words(text: str) -> list[str]:
    """Return the words of `text` as lower-case ASCII singulars, without numbers or punctuation."""
    return [get_singular(word) for word in WORD.findall(convert_to_ascii(text).replace("'", ""))]


def get_food_words(food: FoodRecord) -> frozenset[str]:
    """Return the words by which a step may refer to `food`."""
    return _expand_names(" ".join((food.key or "", food.name, *food.aliases)))


@cache
def _expand_names(names: str) -> frozenset[str]:
    words = {word for word in split_words(names) if not QUALIFIER.fullmatch(word)}
    generic_words = {
        term
        for terms, pattern in GENERIC_TERMS.items()
        if any(re.fullmatch(pattern, word) for word in words)
        for term in split_words(terms)
    }
    return frozenset(words | generic_words)
