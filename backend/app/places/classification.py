from enum import StrEnum


class VenueDiet(StrEnum):
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    # Also serves meat or fish.
    VEGAN_OPTIONS = "vegan_options"


class VenueKind(StrEnum):
    RESTAURANT = "restaurant"
    SHOP = "shop"


class VenueCategory(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    FAST_FOOD = "fast_food"
    ICE_CREAM = "ice_cream"
    BAR = "bar"
    BAKERY = "bakery"
    GROCERY = "grocery"
    HEALTH_FOOD = "health_food"
    SWEETS = "sweets"
    SHOP = "shop"

    @property
    def kind(self) -> VenueKind:
        return VenueKind.SHOP if self in SHOP_CATEGORIES else VenueKind.RESTAURANT


MEAT_FREE_DIETS = (VenueDiet.VEGAN, VenueDiet.VEGETARIAN)
SHOP_CATEGORIES = {
    VenueCategory.BAKERY,
    VenueCategory.GROCERY,
    VenueCategory.HEALTH_FOOD,
    VenueCategory.SWEETS,
    VenueCategory.SHOP,
}
