"""Turns a recipe's ingredients into the foods and colours that a template can refer to."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from app.content.covers.appearance import Appearance, find_appearance
from app.content.covers.assets import load_palettes
from app.content.covers.pigment import mix_pigments
from app.content.recipe_record import convert_to_ascii

TITLE_PROMINENCE_FACTOR = 3
TITLE_TINT_FACTOR = 1.6
# The default colour takes part in every mixture, so that a trace of one pigment cannot set the result.
DEFAULT_PIGMENT_WEIGHT = 25
DOUGH_GROUPS = ("flour", "bread", "flatbread", "oat")
# Foods of other groups are taken to be a topping or filling, unless the title names them.
BATTER_GROUPS = ("milk", "cream", "yogurt", "egg", "fat", "sugar", "cocoa", "chocolate", "paste", "dal")
UNNAMED_SPICE_BATTER_SHARE = 0.4
ACCOMPANIMENT_PATTERN = re.compile(r" (with|con) .*")


@dataclass(frozen=True)
class DishFood:
    appearance: Appearance
    prominence: float
    tint: float
    is_named_in_title: bool
    is_accompaniment: bool
    """True for a piece or garnish that the title names only after "with"."""

    @property
    def selector_names(self) -> set[str]:
        names = {self.appearance.role, self.appearance.group}
        return names | {"accompaniment"} if self.is_accompaniment and "piece" in names else names


@dataclass(frozen=True)
class Dish:
    title: str
    foods: Sequence[DishFood]
    """The foods that the title names, then the others, each in descending order of prominence."""

    def select_foods(self, selector: str) -> list[DishFood]:
        """Select by role or group. `fruit | nut seed` gives the fruit or, if none, the nuts and seeds."""
        for alternative in selector.split("|"):
            names = set(alternative.split())
            if foods := [food for food in self.foods if names & food.selector_names]:
                return foods
        return []


def build_dish(title: str, ingredients: Sequence[tuple[str, float]]) -> Dish:
    title = convert_to_ascii(title)
    main_title = ACCOMPANIMENT_PATTERN.sub("", title)
    foods = []
    for food_key, grams in ingredients:
        appearance = find_appearance(food_key, title)
        if appearance is None or appearance.role == "invisible" or grams <= 0:
            continue
        prominence, tint = grams * appearance.prominence, grams * appearance.tint
        is_named_in_title = _is_named_in_title(food_key, title)
        if is_named_in_title:
            prominence *= TITLE_PROMINENCE_FACTOR
            tint *= TITLE_TINT_FACTOR
        is_accompaniment = (
            appearance.role in ("piece", "garnish")
            and is_named_in_title
            and not _is_named_in_title(food_key, main_title)
        )
        foods.append(DishFood(appearance, prominence, tint, is_named_in_title, is_accompaniment))
    foods.sort(key=lambda food: (not food.is_named_in_title, -food.prominence, food.appearance.key))
    return Dish(title, foods)


def derive_colours(dish: Dish) -> dict[str, str]:
    """Return the colour of the most prominent food of each group and role, and of the four mixtures."""
    defaults = load_palettes().defaults
    colours = dict(defaults)
    mixtures = {
        name: [(defaults[name], float(DEFAULT_PIGMENT_WEIGHT))]
        for name in ("sauce", "blend", "batter", "dough")
    }
    for food in reversed(dish.foods):
        appearance = food.appearance
        colours[appearance.group] = colours[appearance.role] = appearance.colour
        dissolved_tint = food.tint * appearance.solubility
        mixtures["sauce"].append((appearance.colour, dissolved_tint))
        if food.is_accompaniment:
            continue
        mixtures["blend"].append(
            (appearance.colour, dissolved_tint if appearance.role == "base" else food.tint)
        )
        mixtures["batter"].append((appearance.colour, food.tint * _get_batter_share(food)))
        mixtures["dough"].append((appearance.colour, food.tint if appearance.group in DOUGH_GROUPS else 0))
    return colours | {name: mix_pigments(pigments) for name, pigments in mixtures.items()}


def _get_batter_share(food: DishFood) -> float:
    group = food.appearance.group
    if group in DOUGH_GROUPS:
        return 1
    if group in BATTER_GROUPS or food.is_named_in_title:
        return food.appearance.solubility
    return UNNAMED_SPICE_BATTER_SHARE if group == "spice" else 0


def _is_named_in_title(food_key: str, title: str) -> bool:
    noun = re.sub(r"-(dry|cooked|canned|boiled|baked|seeds|juice|zest|puree)$", "", food_key).rpartition("-")[
        2
    ]
    stem = re.sub(r"(ies|es|s)$", "", noun)
    return re.search(rf"\b{re.escape(stem)}(y|e|ies|es|s)?\b", title) is not None
