"""Dietary classifications of foods, recipes and members."""

from enum import StrEnum


class DietType(StrEnum):
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"


class FoodDietType(StrEnum):
    VEGAN = "vegan"
    VEGETARIAN = "vegetarian"
    UNKNOWN = "unknown"


class Allergen(StrEnum):
    GLUTEN = "gluten"
    SOY = "soy"
    NUTS = "nuts"
    PEANUTS = "peanuts"
    SESAME = "sesame"
    MILK = "milk"
    EGGS = "eggs"
    MUSTARD = "mustard"
    CELERY = "celery"


class Meal(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACK = "snack"
