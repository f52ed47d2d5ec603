import asyncio
from uuid import uuid4

import pytest

from app.models.foods import Food
from tests.api_requests import list_all_pages
from tests.factories import COOKED_LENTILS_ID
from tests.recipe_requests import (
    LIBRARY_RECIPE_ID,
    build_ingredient,
    create_approved_recipe,
    create_recipe,
    get_recipe,
    list_items,
    post_recipe,
    put_recipe,
)


@pytest.fixture
async def custom_food(session, member):
    food = Food(
        id=uuid4(),
        source="custom",
        owner_id=member.user.id,
        name="Market seitan",
        diet_type="vegan",
        thumbnail="plate",
        per100g={"kcal": 140},
    )
    session.add(food)
    await session.commit()
    return food


@pytest.mark.parametrize(("is_draft", "expected_status"), [(False, "pending"), (True, "draft")])
async def test_create_recipe_sets_status(client, member, is_draft, expected_status):
    assert (await create_recipe(client, member, isDraft=is_draft))["status"] == expected_status


async def test_draft_needs_no_ingredients_or_steps(client, member):
    response = await post_recipe(client, member, isDraft=True, ingredients=[], steps=[])

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "a\x00b"}, "title"),
        ({"servings": 0}, "servings"),
        ({"servings": 21}, "servings"),
        ({"steps": []}, "steps"),
        ({"steps": ["Stir."] * 31}, "steps"),
        ({"steps": ["x" * 1001]}, "steps.0"),
        ({"ingredients": []}, "ingredients"),
        ({"ingredients": [{"foodId": COOKED_LENTILS_ID, "grams": 0}]}, "ingredients.0.grams"),
        ({"ingredients": [{"foodId": LIBRARY_RECIPE_ID, "grams": 1}]}, "ingredients.0.foodId"),
        ({"ingredients": [{"foodId": COOKED_LENTILS_ID, "grams": 5000}] * 3}, "servings"),
        ({"imageUrl": "photo.jpg"}, "imageUrl"),
        ({"id": LIBRARY_RECIPE_ID}, "id"),
    ],
)
async def test_create_recipe_names_invalid_field(client, member, fields, expected_field):
    response = await post_recipe(client, member, **fields)

    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("diet_type", "food_diet_type"),
    [("vegan", "vegetarian"), ("vegan", "unknown"), ("vegetarian", "unknown")],
)
async def test_create_recipe_names_ingredient_that_prevents_diet_type(
    client, member, diet_type, food_diet_type
):
    ingredients = [build_ingredient(key="water"), build_ingredient(diet_type=food_diet_type)]

    error = (await post_recipe(client, member, dietType=diet_type, ingredients=ingredients)).json()

    assert (error["code"], list(error["fields"])) == ("diet_type_conflict", ["ingredients.1"])


async def test_draft_never_claims_more_than_its_ingredients_allow(client, member):
    ingredients = [build_ingredient(diet_type="vegetarian")]

    recipe = await create_recipe(client, member, isDraft=True, dietType="vegan", ingredients=ingredients)

    assert recipe["dietType"] == "vegetarian"


async def test_simultaneous_creates_with_one_id_store_one_recipe(concurrent_client, committed_member):
    recipe_id = str(uuid4())

    await asyncio.gather(
        *(create_recipe(concurrent_client, committed_member, id=recipe_id) for _ in range(4))
    )

    assert len(await list_items(concurrent_client, committed_member, "/me/recipes")) == 1


async def test_create_recipe_rejects_id_of_another_members_recipe(client, member, other_member):
    recipe = await create_recipe(client, member)

    assert (await post_recipe(client, other_member, id=recipe["id"])).status_code == 409


async def test_update_returns_approved_recipe_to_pending(client, member, moderator):
    recipe = await create_approved_recipe(client, member, moderator)
    await list_items(client, member, origin="community")

    response = await put_recipe(client, member, recipe["id"])

    assert response.json()["status"] == "pending"
    assert await list_items(client, member, origin="community") == []


async def test_readers_see_custom_food_as_approved(client, session, member, moderator, custom_food):
    ingredients = [{"foodId": str(custom_food.id), "grams": 200}]
    recipe = await create_approved_recipe(client, member, moderator, ingredients=ingredients)
    custom_food.sqlmodel_update({"name": "Unreviewed name", "per100g": {"kcal": 1}})
    await session.commit()

    [ingredient] = (await get_recipe(client, moderator, recipe["id"])).json()["ingredients"]

    assert (ingredient["name"], ingredient["per100g"]) == ("Market seitan", {"kcal": 140})


async def test_create_recipe_rejects_another_members_custom_food(client, other_member, custom_food):
    response = await post_recipe(
        client, other_member, ingredients=[{"foodId": str(custom_food.id), "grams": 1}]
    )

    assert response.json()["code"] == "food_not_found"


async def test_own_recipes_page_from_newest_to_oldest(client, member):
    for title in ("First", "Second", "Third"):
        await create_recipe(client, member, title=title)

    recipes = await list_all_pages(client, member, "/me/recipes", limit=2)

    assert [recipe["title"] for recipe in recipes] == ["Third", "Second", "First"]


async def test_own_recipe_search_treats_wildcard_as_text(client, member):
    for title in ("100% rye", "100 beans"):
        await create_recipe(client, member, title=title)

    recipes = await list_items(client, member, "/me/recipes", q="100%")

    assert [recipe["title"] for recipe in recipes] == ["100% rye"]
