from pathlib import Path

from app.content.recipe_record import RecipeRecord

INGREDIENTS = {"red-lentils-dry": "200, rinsed", "water": 700, "salt": 2, "olive-oil": 20, "tomato": 150}
STEPS = [
    "Simmer the lentils, water and salt for 20 minutes, until soft.",
    "Fry the tomatoes in the oil for 5 minutes and stir them in.",
]
RECIPE_FIELDS = {
    "title": "Tomato dal",
    "description": "Soft lentils with fried tomatoes.",
    "cuisine": "indian",
    "meal": "dinner",
    "servings": 2,
    "minutes": 30,
    "cover": "stew",
    "ingredients": INGREDIENTS,
    "steps": STEPS,
}


def build_recipe(**overrides):
    return RecipeRecord.model_validate({"path": Path("indian/dals.yaml"), **RECIPE_FIELDS, **overrides})
