"""The nutrients that Sorrel tracks. Every nutrient map is keyed by these codes, in these units."""

from dataclasses import dataclass
from typing import Literal

NutrientUnit = Literal["kcal", "g", "mg", "µg"]
# A "form" is a part of another nutrient. It is stored only to apply that nutrient's upper limit.
NutrientGroup = Literal["energy", "macro", "vitamin", "mineral", "lipid", "amino_acid", "form"]
# An absent key means that the amount is unknown, not zero.
NutrientAmounts = dict[str, float]
# For each nutrient that only some of a recipe's ingredients state, the others' share of its kcal, 0 to 1.
UnknownKcalShares = dict[str, float]


@dataclass(frozen=True)
class Nutrient:
    code: str
    name: str
    name_es: str
    unit: NutrientUnit
    group: NutrientGroup


NUTRIENTS = (
    Nutrient("kcal", "Calories", "Calorías", "kcal", "energy"),
    Nutrient("protein", "Protein", "Proteína", "g", "macro"),
    Nutrient("carbs", "Carbs", "Hidratos", "g", "macro"),
    Nutrient("fat", "Fat", "Grasa", "g", "macro"),
    Nutrient("fibre", "Fibre", "Fibra", "g", "macro"),
    Nutrient("sugars", "Sugars", "Azúcares", "g", "macro"),
    Nutrient("b12", "Vitamin B12", "Vitamina B12", "µg", "vitamin"),
    Nutrient("vitamin_a", "Vitamin A", "Vitamina A", "µg", "vitamin"),
    Nutrient("vitamin_c", "Vitamin C", "Vitamina C", "mg", "vitamin"),
    Nutrient("vitamin_d", "Vitamin D", "Vitamina D", "µg", "vitamin"),
    Nutrient("vitamin_e", "Vitamin E", "Vitamina E", "mg", "vitamin"),
    Nutrient("vitamin_k", "Vitamin K", "Vitamina K", "µg", "vitamin"),
    Nutrient("thiamin", "Thiamin (B1)", "Tiamina (B1)", "mg", "vitamin"),
    Nutrient("riboflavin", "Riboflavin (B2)", "Riboflavina (B2)", "mg", "vitamin"),
    Nutrient("niacin", "Niacin (B3)", "Niacina (B3)", "mg", "vitamin"),
    Nutrient("pantothenic_acid", "Vitamin B5", "Vitamina B5", "mg", "vitamin"),
    Nutrient("vitamin_b6", "Vitamin B6", "Vitamina B6", "mg", "vitamin"),
    Nutrient("folate", "Folate", "Folato", "µg", "vitamin"),
    Nutrient("choline", "Choline", "Colina", "mg", "vitamin"),
    Nutrient("calcium", "Calcium", "Calcio", "mg", "mineral"),
    Nutrient("iron", "Iron", "Hierro", "mg", "mineral"),
    Nutrient("zinc", "Zinc", "Zinc", "mg", "mineral"),
    Nutrient("iodine", "Iodine", "Yodo", "µg", "mineral"),
    Nutrient("selenium", "Selenium", "Selenio", "µg", "mineral"),
    Nutrient("magnesium", "Magnesium", "Magnesio", "mg", "mineral"),
    Nutrient("potassium", "Potassium", "Potasio", "mg", "mineral"),
    Nutrient("phosphorus", "Phosphorus", "Fósforo", "mg", "mineral"),
    Nutrient("copper", "Copper", "Cobre", "mg", "mineral"),
    Nutrient("manganese", "Manganese", "Manganeso", "mg", "mineral"),
    Nutrient("sodium", "Sodium", "Sodio", "mg", "mineral"),
    Nutrient("ala", "Omega-3 (ALA)", "Omega-3 (ALA)", "g", "lipid"),
    Nutrient("epa", "Omega-3 (EPA)", "Omega-3 (EPA)", "mg", "lipid"),
    Nutrient("dha", "Omega-3 (DHA)", "Omega-3 (DHA)", "mg", "lipid"),
    Nutrient("saturated_fat", "Saturated fat", "Grasa saturada", "g", "lipid"),
    Nutrient("monounsaturated_fat", "Monounsaturated fat", "Grasa monoinsaturada", "g", "lipid"),
    Nutrient("polyunsaturated_fat", "Polyunsaturated fat", "Grasa poliinsaturada", "g", "lipid"),
    Nutrient("cholesterol", "Cholesterol", "Colesterol", "mg", "lipid"),
    Nutrient("histidine", "Histidine", "Histidina", "g", "amino_acid"),
    Nutrient("isoleucine", "Isoleucine", "Isoleucina", "g", "amino_acid"),
    Nutrient("leucine", "Leucine", "Leucina", "g", "amino_acid"),
    Nutrient("lysine", "Lysine", "Lisina", "g", "amino_acid"),
    Nutrient("methionine", "Methionine", "Metionina", "g", "amino_acid"),
    Nutrient("phenylalanine", "Phenylalanine", "Fenilalanina", "g", "amino_acid"),
    Nutrient("threonine", "Threonine", "Treonina", "g", "amino_acid"),
    Nutrient("tryptophan", "Tryptophan", "Triptófano", "g", "amino_acid"),
    Nutrient("valine", "Valine", "Valina", "g", "amino_acid"),
    Nutrient("retinol", "Retinol", "Retinol", "µg", "form"),
    Nutrient("folic_acid", "Folic acid", "Ácido fólico", "µg", "form"),
)

NUTRIENTS_BY_CODE = {nutrient.code: nutrient for nutrient in NUTRIENTS}
