from dataclasses import replace

import pytest

from app.content.food_table import load_food_table
from app.content.recipe_validation import library_checks
from app.content.recipe_validation.validator import index_foods_by_key, validate_recipe
from app.nutrition.diet import FoodDietType
from tests.content.recipe_factories import INGREDIENTS, STEPS, build_recipe


@pytest.fixture(scope="module")
def foods_by_key():
    return index_foods_by_key(load_food_table())


def extend_recipe(ingredients, step):
    return build_recipe(ingredients=INGREDIENTS | ingredients, steps=[*STEPS, step])


@pytest.mark.parametrize(
    ("ingredients", "step", "expected"),
    [
        ({"moon-dust": 5}, "Serve.", "unknown food key: moon-dust"),
        ({"spinach": 50}, "Serve.", "ingredient not named in the steps: spinach"),
        ({}, "Serve with rice.", "steps use an unlisted food: rice"),
        ({"water": 3000}, "Serve.", "grams per serving above"),
        ({"olive-oil": 200}, "Serve.", "kcal per serving above"),
        ({"red-lentils-dry": 20}, "Serve.", "kcal per serving below"),
        ({"salt": 10}, "Serve.", "sodium mg per serving above"),
        ({"nutmeg": 6}, "Add the nutmeg.", "nutmeg grams per serving above"),
        ({"paprika": 18, "turmeric": 18}, "Add the paprika and turmeric.", "spice grams per serving above"),
        ({}, "Bake at 200°C until set.", "temperature not in the form"),
        ({}, "Bake at 200°C (350°F) until set.", "°C and °F disagree"),
        ({}, "Add 100 ml of the water.", "step has an amount"),
        ({}, "Add 2 tablespoons of the oil.", "step has an amount"),
        ({}, "Chill for 2 hours.", "minutes below the longest step (120)"),
        ({}, "Chill overnight.", "minutes below the longest step"),
        ({"kidney-beans-dry": 50}, "Simmer the beans until soft.", "no step boils the beans hard"),
        ({}, "Simmer for 5 minutes, then rest for 3.", "duration without a unit: for 3"),
        ({}, "Simmer for 5 minutes, stir and cook for a further 2, until thick.", "duration without a unit"),
        ({}, "Simmer for 5 minutes, stir and cook for 2 to 3 more.", "duration without a unit"),
        ({}, "Cover and simmer, then serve.", "heating step without a duration or end condition"),
    ],
)
def test_fault_is_reported(foods_by_key, ingredients, step, expected):
    [message] = validate_recipe(extend_recipe(ingredients, step), foods_by_key)

    assert message.startswith(expected)


@pytest.mark.parametrize(
    ("ingredients", "step"),
    [
        ({"pasta-dry": 50}, "Add the penne."),
        ({"bay-leaves": 1, "green-chilli": 10}, "Add the bay leaf and chillies."),
        ({"zaatar": 3, "spring-greens": 50}, "Add the za'atar and greens."),
        ({}, "Chop until it looks like rice."),
        ({}, "Bake at 160°C (325°F) in a 900 g loaf tin until set."),
        ({}, "Simmer for 2 to 3 minutes, then for 1.5 minutes, then for 6 and a half minutes."),
        ({}, "Cook for 2 more minutes."),
        ({}, "Bring back to a simmer."),
        ({}, "It keeps warm for up to 2 hours."),
        ({"kidney-beans-dry": 50}, "Boil the beans hard for 10 minutes."),
    ],
)
def test_valid_wording_is_accepted(foods_by_key, ingredients, step):
    assert list(validate_recipe(extend_recipe(ingredients, step), foods_by_key)) == []


@pytest.mark.parametrize(
    ("last_step", "expected"),
    [
        ("Boil the rice for 11 minutes.", ["starch starts after the main dish has finished: rice"]),
        ("Meanwhile boil the rice for 11 minutes.", []),
    ],
)
def test_starch_must_cook_during_a_long_heating_step(foods_by_key, last_step, expected):
    recipe = build_recipe(
        ingredients=INGREDIENTS | {"white-rice-dry": 100}, steps=[*STEPS, "Simmer for 10 minutes.", last_step]
    )

    assert list(validate_recipe(recipe, foods_by_key)) == expected


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"allergens": None}, "unknown allergens: tomato"),
        ({"diet_type": FoodDietType.UNKNOWN}, "unknown diet type: tomato"),
    ],
)
def test_unclassified_food_is_reported(foods_by_key, changes, expected):
    foods = foods_by_key | {"tomato": replace(foods_by_key["tomato"], **changes)}

    assert list(validate_recipe(build_recipe(), foods)) == [expected]


def test_titles_with_the_same_slug_are_reported_on_both_recipes():
    faults = library_checks.check_unique_titles([build_recipe(title="Phở"), build_recipe(title="Pho")])

    assert [fault.title for fault in faults] == ["Phở", "Pho"]


@pytest.mark.parametrize(("shared_count", "expected_fault_count"), [(17, 0), (18, 2)])
def test_jaccard_similarity_may_reach_but_not_exceed_the_limit(shared_count, expected_fault_count):
    recipes = [
        build_recipe(ingredients={f"food-{index}": 1 for index in range(count)})
        for count in (shared_count, 20)
    ]

    assert len(list(library_checks.check_ingredient_similarity(recipes))) == expected_fault_count


def test_steps_that_differ_only_in_numbers_and_ingredients_are_repetitions(foods_by_key):
    recipes = [
        build_recipe(ingredients={"carrot": 1}, steps=["Roast the carrots for 20 minutes."]),
        build_recipe(
            ingredients={"leek": 1, "fennel": 1}, steps=["Roast the leek and fennel for 35 minutes."]
        ),
    ]

    assert len(library_checks.check_distinct_steps(recipes, foods_by_key)) == 1
