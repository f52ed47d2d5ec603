from app.nutrition.aisle import Aisle
from app.nutrition.food_suggestions import Deficit, FoodPortion, suggest_foods_for_deficit

CALCIUM_DEFICIT = Deficit("calcium", missing_amount=800, daily_minimum=1000)


def build_portion(key, *, aisle=Aisle.OTHER, thumbnail=None, kcal=100, **amounts):
    return FoodPortion(
        key=key,
        aisle=aisle,
        thumbnail=thumbnail or key,
        allergens=frozenset(),
        search_rank=1,
        grams=100,
        amounts={"kcal": kcal, **amounts},
    )


def suggest_keys(portions, deficits=(CALCIUM_DEFICIT,), **allowances):
    suggestions = suggest_foods_for_deficit(portions, deficits, {"kcal": 1000, **allowances})
    return [suggestion.portion.key for suggestion in suggestions]


def test_suggests_the_three_richest_sources_in_order():
    portions = [build_portion(f"food-{amount}", calcium=amount) for amount in (100, 300, 150, 200)]

    assert suggest_keys(portions) == ["food-300", "food-200", "food-150"]


def test_skips_food_with_a_negligible_amount():
    assert suggest_keys([build_portion("apple", calcium=10)]) == []


def test_keeps_all_suggestions_together_within_the_kcal_allowance():
    portions = [build_portion(key, calcium=200, kcal=100) for key in ("tofu", "kale", "figs")]

    assert len(suggest_keys(portions, kcal=250)) == 2


def test_suggests_food_that_needs_the_whole_kcal_allowance():
    assert suggest_keys([build_portion("tofu", calcium=300, kcal=140)], kcal=140) == ["tofu"]


def test_keeps_all_suggestions_together_within_an_upper_limit():
    portions = [
        build_portion("tofu", calcium=300, sodium=200),
        build_portion("cheese", calcium=250, sodium=200),
        build_portion("kale", calcium=100),
    ]

    assert suggest_keys(portions, sodium=300) == ["tofu", "kale"]


def test_suggests_one_food_of_each_kind():
    portions = [build_portion(key, thumbnail="milk", calcium=300) for key in ("soya-milk", "oat-milk")]

    assert suggest_keys(portions) == ["soya-milk"]


def test_prefers_another_aisle_to_a_slightly_richer_food():
    portions = [
        build_portion("tofu", aisle=Aisle.CHILLED, calcium=300),
        build_portion("yogurt", aisle=Aisle.CHILLED, calcium=200),
        build_portion("kale", aisle=Aisle.FRUIT_VEGETABLES, calcium=170),
    ]

    assert suggest_keys(portions)[:2] == ["tofu", "kale"]


def test_offers_alternatives_when_the_first_food_closes_the_deficit():
    portions = [build_portion("tofu", calcium=900), build_portion("kale", calcium=150)]

    assert suggest_keys(portions) == ["tofu", "kale"]


def test_turns_to_the_next_deficit_once_one_is_closed():
    portions = [
        build_portion("tofu", calcium=900),
        build_portion("yogurt", calcium=700),
        build_portion("lentils", iron=7),
    ]

    assert suggest_keys(portions, [CALCIUM_DEFICIT, Deficit("iron", 12, 18)])[:2] == ["tofu", "lentils"]


def test_prefers_a_priority_nutrient_to_an_equal_deficit():
    portions = [build_portion("banana", potassium=300), build_portion("tofu", calcium=300)]

    assert suggest_keys(portions, [Deficit("potassium", 800, 1000), CALCIUM_DEFICIT])[0] == "tofu"


def test_gives_spinach_no_credit_for_calcium():
    assert suggest_keys([build_portion("spinach-cooked", calcium=245)]) == []


def test_counts_tryptophan_towards_niacin():
    assert suggest_keys([build_portion("tofu", tryptophan=0.24)], [Deficit("niacin", 8, 14)]) == ["tofu"]
