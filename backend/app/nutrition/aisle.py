"""Shop sections, in shopping list order."""

from enum import StrEnum


class Aisle(StrEnum):
    FRUIT_VEGETABLES = "fruit_vegetables"
    HERBS = "herbs"
    SPICES = "spices"
    PULSES = "pulses"
    GRAINS = "grains"
    BAKERY = "bakery"
    NUTS_SEEDS = "nuts_seeds"
    CHILLED = "chilled"
    FROZEN = "frozen"
    TINS_JARS = "tins_jars"
    OILS_SAUCES = "oils_sauces"
    BAKING = "baking"
    DRINKS = "drinks"
    SNACKS = "snacks"
    OTHER = "other"
