"""Interprets the tags of an OpenStreetMap element."""

import re

from app.places.classification import MEAT_FREE_DIETS, VenueCategory, VenueDiet
from app.places.meat_detection import is_serving_meat
from app.places.venue_fields import MAX_CUISINE_COUNT

AMENITY_VALUES = {
    VenueCategory.RESTAURANT: {"restaurant", "food_court"},
    VenueCategory.CAFE: {"cafe"},
    VenueCategory.FAST_FOOD: {"fast_food"},
    VenueCategory.ICE_CREAM: {"ice_cream"},
    VenueCategory.BAR: {"pub", "bar", "biergarten"},
}
SHOP_VALUES = {
    VenueCategory.BAKERY: {"bakery", "pastry"},
    VenueCategory.GROCERY: {"supermarket", "convenience", "grocery", "greengrocer", "farm", "general"},
    VenueCategory.HEALTH_FOOD: {"health_food", "organic", "herbalist", "nutrition_supplements"},
    VenueCategory.SWEETS: {"confectionery", "chocolate", "ice_cream"},
    VenueCategory.SHOP: {
        *("alcohol", "beverages", "butcher", "cheese", "coffee", "dairy", "deli", "food", "frozen_food"),
        *("kiosk", "nuts", "pasta", "snack", "spices", "tea", "tofu", "wine", "yes"),
    },
}


def split_values(tag_value: str) -> list[str]:
    values = ("_".join(value.lower().split()) for value in re.split("[;,]", tag_value))
    return list(dict.fromkeys(filter(None, values)))


def get_category(tags: dict[str, str]) -> VenueCategory | None:
    for key, values_by_category in (("amenity", AMENITY_VALUES), ("shop", SHOP_VALUES)):
        tag_values = split_values(tags.get(key, ""))
        for category, values in values_by_category.items():
            if values.intersection(tag_values):
                return category
    return None


def get_tagged_diet(tags: dict[str, str]) -> VenueDiet | None:
    if tags.get("diet:vegan") == "only":
        return VenueDiet.VEGAN
    if tags.get("diet:vegetarian") == "only":
        return VenueDiet.VEGETARIAN
    return VenueDiet.VEGAN_OPTIONS if tags.get("diet:vegan") == "yes" else None


def get_diet(tags: dict[str, str]) -> VenueDiet | None:
    """Return the tagged diet, or at most vegan options for a venue that serves meat."""
    diet = get_tagged_diet(tags)
    if diet in MEAT_FREE_DIETS and is_serving_meat(tags):
        return VenueDiet.VEGAN_OPTIONS if tags.get("diet:vegan") in {"only", "yes"} else None
    return diet


def get_cuisines(tags: dict[str, str]) -> list[str]:
    """The diet tags are more reliable than a diet given as a cuisine, which is left out."""
    cuisines = split_values(tags.get("cuisine", ""))
    return [cuisine for cuisine in cuisines if cuisine not in MEAT_FREE_DIETS][:MAX_CUISINE_COUNT]


def is_closed_to_public(tags: dict[str, str]) -> bool:
    return "yes" in (tags.get("disused"), tags.get("abandoned")) or tags.get("access") in {"private", "no"}
