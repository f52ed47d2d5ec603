"""Splits a query such as "quick gluten-free pasta recipes" into filters and the text to search for."""

from dataclasses import dataclass, field

from app.nutrition.diet import Allergen, Meal
from app.nutrition.nutrient_claims import ClaimNutrient
from app.search.tokenizer import tokenize_text

QUICK_MAX_MINUTES = 30

# Phrases are written as `tokenize_text` returns them: without accents or stop words.
ALLERGEN_NAMES = {
    (Allergen.GLUTEN,): ("gluten", "wheat", "trigo"),
    (Allergen.SOY,): ("soy", "soya", "soja"),
    (Allergen.NUTS, Allergen.PEANUTS): ("nut", "nuts", "frutos secos"),
    (Allergen.PEANUTS,): ("peanut", "peanuts", "cacahuete", "cacahuetes"),
    (Allergen.SESAME,): ("sesame", "sesamo"),
    (Allergen.MILK,): ("dairy", "milk", "lactose", "leche", "lactosa", "lacteos"),
    (Allergen.EGGS,): ("egg", "eggs", "huevo", "huevos"),
    (Allergen.MUSTARD,): ("mustard", "mostaza"),
    (Allergen.CELERY,): ("celery", "apio"),
}
EXCLUSION_TEMPLATES = ("{} free", "{}free", "no {}", "without {}", "sin {}")
NUTRIENT_NAMES = {
    ClaimNutrient.PROTEIN: ("protein", "proteina", "proteinas"),
    ClaimNutrient.IRON: ("iron", "hierro"),
    ClaimNutrient.CALCIUM: ("calcium", "calcio"),
    ClaimNutrient.OMEGA_3: ("omega 3",),
}
CLAIM_TEMPLATES = ("high {}", "rich {}", "{} rich", "alto {}", "alta {}", "rico {}", "rica {}", "ricas {}")
MEAL_NAMES = {
    Meal.BREAKFAST: ("breakfast", "brunch", "desayuno"),
    Meal.LUNCH: ("lunch", "lunches", "almuerzo"),
    Meal.DINNER: ("dinner", "supper", "cena"),
    Meal.SNACK: ("snack", "merienda", "tentempie"),
}
PLURAL_TEMPLATES = ("{}", "{}s")
VEGAN_WORDS = ("vegan", "vegano", "vegana")
QUICK_WORDS = ("quick", "fast", "rapido", "rapida")
IGNORED_WORDS = (
    *("recipe", "idea", "meal", "easy", "simple", "best", "healthy", "homemade", "vegetarian", "for", "n"),
    *("how to make", "receta", "facil", "faciles", "casero", "casera", "saludable", "vegetariano"),
    *("vegetariana", "para", "veggie", "food", "comida", "cocina", "something", "anything", "using"),
    *("leftover", "algo"),
)


@dataclass
class ParsedQuery:
    text: str
    excluded_allergens: set[Allergen] = field(default_factory=set)
    rich_in: set[ClaimNutrient] = field(default_factory=set)
    meal_types: set[Meal] = field(default_factory=set)
    is_vegan: bool = False
    is_quick: bool = False

    def remove_phrases(self, names: tuple[str, ...], templates: tuple[str, ...] = PLURAL_TEMPLATES) -> bool:
        """Remove each of `names` in each of `templates` from `text`. Return whether any occurred."""
        previous_text = self.text
        for name in (name for name in names if name in previous_text):
            for template in templates:
                self.text = f" {self.text} ".replace(f" {template.format(name)} ", " ").strip()
        return self.text != previous_text


def parse_recipe_query(text: str) -> ParsedQuery:
    query = ParsedQuery(" ".join(tokenize_text(text)) or text)
    for allergens, names in ALLERGEN_NAMES.items():
        if query.remove_phrases(names, EXCLUSION_TEMPLATES):
            query.excluded_allergens.update(allergens)
    for nutrient, names in NUTRIENT_NAMES.items():
        if query.remove_phrases(names, CLAIM_TEMPLATES):
            query.rich_in.add(nutrient)
    query.meal_types = {meal for meal, names in MEAL_NAMES.items() if query.remove_phrases(names)}
    query.is_vegan = query.remove_phrases(VEGAN_WORDS)
    query.is_quick = query.remove_phrases(QUICK_WORDS)
    query.remove_phrases(IGNORED_WORDS)
    return query
