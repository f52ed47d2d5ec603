import json
from base64 import urlsafe_b64encode

import pytest

from app.models.recipes import Recipe
from tests.api_requests import list_all_pages
from tests.recipe_requests import (
    LIBRARY_RECIPE_ID,
    LIBRARY_RECIPE_TITLE,
    build_ingredient,
    create_approved_recipe,
    get_recipe,
    list_items,
)


async def test_list_recipes_pages_through_more_than_3000_distinct_recipes_with_covers(client, member):
    recipes = await list_all_pages(client, member, "/recipes", origin="library", limit=100)

    assert len({recipe["photoUrl"] for recipe in recipes}) == len(recipes) > 3000


async def test_first_page_has_a_different_kind_of_dish_in_each_position(client, session, member):
    recipes = await list_items(client, member)

    assert len({(await session.get(Recipe, recipe["id"])).cover_layout for recipe in recipes}) == 20


@pytest.mark.parametrize(
    ("params", "is_match"),
    [
        ({"veganOnly": True}, lambda recipe: recipe["dietType"] == "vegan"),
        ({"mealType": "snack"}, lambda recipe: recipe["mealType"] == "snack"),
        ({"cuisine": "thai"}, lambda recipe: recipe["cuisine"] == "thai"),
        ({"richIn": "iron"}, lambda recipe: "iron" in recipe["richIn"]),
        ({"maxKcal": 300}, lambda recipe: recipe["kcal"] <= 300),
        ({"maxMinutes": 15}, lambda recipe: recipe["minutes"] <= 15),
        ({"q": "gluten free bread"}, lambda recipe: "gluten" not in recipe["allergens"]),
        ({"q": "vegan pancakes"}, lambda recipe: recipe["dietType"] == "vegan"),
        ({"q": "high protein"}, lambda recipe: "protein" in recipe["richIn"]),
        ({"q": "quick dinner"}, lambda recipe: recipe["mealType"] == "dinner" and recipe["minutes"] <= 30),
        ({"q": "soup", "maxMinutes": 30}, lambda recipe: recipe["minutes"] <= 30),
        (
            {"excludedAllergens": ["soy", "nuts"]},
            lambda recipe: not {"soy", "nuts"} & set(recipe["allergens"]),
        ),
    ],
)
async def test_list_recipes_applies_filter(client, member, params, is_match):
    recipes = await list_items(client, member, limit=100, **params)

    assert {is_match(recipe) for recipe in recipes} == {True}


async def test_allergen_filter_leaves_out_recipe_with_unknown_allergens(client, member, moderator):
    ingredient = build_ingredient(diet_type="vegan", allergens=None)
    await create_approved_recipe(client, member, moderator, ingredients=[ingredient])

    assert await list_items(client, member, origin="community", excludedAllergens=["sesame"]) == []


@pytest.mark.parametrize(
    "query", ["pasta alla norma", "pasat alla normma", "norma aubergine", "norma berenjena"]
)
async def test_search_finds_recipe_by_title_and_ingredient_despite_typos(client, member, query):
    recipes = await list_items(client, member, q=query)

    assert recipes[0]["title"] == LIBRARY_RECIPE_TITLE


@pytest.mark.parametrize(
    ("query", "expected_words"),
    [
        ("lasaña", ["lasagne"]),
        ("veggie burger", ["burger"]),
        ("tortilla de patatas", ["española"]),
        ("ensalada de lentejas", ["lentil", "salad"]),
        ("crema de calabaza", ["soup"]),
        ("batido", ["smoothie"]),
        ("easy pasta recipes", ["pasta"]),
    ],
)
async def test_search_ranks_named_dish_first(client, member, query, expected_words):
    title = (await list_items(client, member, q=query))[0]["title"].lower()

    assert [word for word in expected_words if word in title] == expected_words


async def test_search_finds_desserts_without_the_word_in_their_title(client, member):
    recipes = await list_items(client, member, q="italian dessert", limit=100)

    assert any("Tiramisu" in recipe["title"] for recipe in recipes)


async def test_search_finds_title_that_names_another_meal(client, member, moderator):
    await create_approved_recipe(client, member, moderator, title="Dinner rolls", mealType="snack")

    assert len(await list_items(client, member, origin="community", q="dinner rolls")) == 1


async def test_search_results_do_not_depend_on_page_size(client, member):
    expected = await list_all_pages(client, member, "/recipes", q="tempeh", limit=100)

    assert await list_all_pages(client, member, "/recipes", q="tempeh", limit=7) == expected


async def test_community_lists_newest_approval_first(client, member, moderator):
    await create_approved_recipe(client, member, moderator, title="First")
    await create_approved_recipe(client, member, moderator, title="Second")

    recipes = await list_items(client, member, origin="community")

    assert [recipe["title"] for recipe in recipes] == ["Second", "First"]


@pytest.mark.parametrize("params", [{"cursor": "x"}, {"q": "a\x00"}, {"maxKcal": 10**30}, {"origin": "x"}])
async def test_list_recipes_names_invalid_parameter(client, member, params):
    response = await client.get("/recipes", params=params, headers=member.headers)

    assert response.json()["fields"].keys() == params.keys()


async def test_list_own_recipes_rejects_cursor_with_out_of_range_timestamp(client, member):
    cursor = urlsafe_b64encode(json.dumps(["0001-01-01T00:00:00+23:00", str(LIBRARY_RECIPE_ID)]).encode())

    response = await client.get("/me/recipes", params={"cursor": cursor.decode()}, headers=member.headers)

    assert list(response.json()["fields"]) == ["cursor"]


async def test_get_recipe_names_ingredients_in_both_languages(client, member):
    ingredient = (await get_recipe(client, member, LIBRARY_RECIPE_ID)).json()["ingredients"][1]

    expected = {"name": "Aubergine", "nameEs": "Berenjena", "grams": 600, "note": "cubed"}
    assert {field: ingredient[field] for field in expected} == expected


async def test_get_recipe_calculates_kcal_from_ingredients(client, member):
    recipe = (await get_recipe(client, member, LIBRARY_RECIPE_ID)).json()

    total_kcal = sum(item["per100g"]["kcal"] * item["grams"] / 100 for item in recipe["ingredients"])
    assert recipe["perServing"]["kcal"] == pytest.approx(total_kcal / recipe["servings"])
