"""Maps a recipe to its search document. Most titles are English, so each gets a Spanish alias."""

from collections.abc import Iterable, Mapping

from app.search.text_index import SearchDocument
from app.search.tokenizer import stem_token, tokenize_text

# Maps a title word to its Spanish and regional equivalents. Ingredients come from the food table.
TITLE_WORD_EQUIVALENTS = {
    "bake": "gratinado", "baked": "horno", "balls": "bolitas", "bars": "barritas", "beans": "alubias",
    "biscuits": "galletas", "black": "negras", "bolognese": "boloñesa", "bowl": "bol", "bread": "pan",
    "broth": "caldo", "burger": "hamburguesa", "cake": "bizcocho tarta pastel", "cheese": "queso",
    "cheesecake": "tarta queso", "chickpeas": "garbanzos", "chips": "fries", "cookies": "galletas",
    "cornbread": "pan bread", "cream": "crema", "dal": "dahl dhal", "dip": "paté", "espanola": "patatas",
    "flatbread": "pan bread", "fried": "frito", "fries": "fritas", "fritters": "buñuelos", "green": "verde",
    "grilled": "plancha", "kulfi": "helado ice cream", "lasagne": "lasaña", "linguine": "pasta",
    "macaroni": "macarrones pasta", "mash": "puré", "meatballs": "albóndigas", "milk": "leche",
    "muffins": "magdalenas", "mushrooms": "champiñones setas", "nice": "helado ice", "noodles": "fideos",
    "oats": "avena oatmeal", "omelette": "tortilla omelet", "pancakes": "tortitas", "peas": "guisantes",
    "penne": "macarrones pasta", "peppers": "pimientos", "pie": "pastel", "porridge": "gachas oatmeal",
    "pudding": "pudin", "red": "rojas", "rice": "arroz", "rigatoni": "pasta", "roast": "asado",
    "roasted": "asado", "rolls": "rollitos", "salad": "ensalada", "sandwich": "bocadillo", "sauce": "salsa",
    "scramble": "revuelto scrambled", "scrambled": "revuelto", "skewers": "brochetas", "smoothie": "batido",
    "sorbet": "helado ice cream", "soup": "sopa crema", "spaghetti": "espaguetis pasta",
    "squash": "calabaza", "stew": "guiso estofado", "stir": "salteado", "stuffed": "rellenos",
    "tagliatelle": "pasta", "tart": "tarta", "toast": "tostada", "vegetable": "verduras",
    "waffles": "gofres", "white": "blancas",
}  # fmt: skip
CUISINE_EQUIVALENTS = {
    "chinese": "china", "french": "francesa", "greek": "griega", "indian": "india", "italian": "italiana",
    "japanese": "japonesa", "korean": "coreana", "levantine": "libanesa lebanese", "mexican": "mexicana",
    "moroccan": "marroquí", "peruvian": "peruana", "spanish": "española", "thai": "tailandesa",
    "turkish": "turca", "vietnamese": "vietnamita",
}  # fmt: skip

Glossary = Mapping[str, str]


def build_glossary(food_names: Iterable[tuple[str, str]]) -> Glossary:
    """Key the equivalents by stem. `food_names` holds (English, Spanish) pairs; one-word names are used."""
    words = {name.lower(): name_es for name, name_es in food_names if name.isalpha() and name_es}
    return {stem_token(word): text for word, text in (words | TITLE_WORD_EQUIVALENTS).items()}


def build_recipe_document(title: str, keywords: Iterable[str], glossary: Glossary) -> SearchDocument:
    alias = " ".join(glossary.get(stem_token(token), token) for token in tokenize_text(title))
    return SearchDocument(names=(title, alias), keywords=tuple(keywords))
