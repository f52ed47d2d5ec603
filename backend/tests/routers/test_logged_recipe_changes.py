import pytest

from tests.api_requests import get_json
from tests.factories import build_log_entry
from tests.recipe_requests import create_approved_recipe, post_decision, put_recipe

PATH = "/me/logged-recipe-changes"
NO_CHANGES = {"editedFoods": [], "unavailableIds": []}


async def list_edited_names(client, account):
    return [food["name"] for food in (await get_json(client, account, PATH))["editedFoods"]]


@pytest.fixture
async def recipe_id(fixed_clock, client, member, other_member, moderator):
    """An approved recipe of `member`, which both members logged today."""
    recipe = await create_approved_recipe(client, member, moderator, title="First title")
    for account in (member, other_member):
        entry = build_log_entry(foodId=recipe["id"], date=str(fixed_clock.now.date()))
        (await client.post("/log-entries", json=entry, headers=account.headers)).raise_for_status()
    return recipe["id"]


@pytest.mark.usefixtures("recipe_id")
async def test_unchanged_recipe_is_not_listed(client, member):
    assert await get_json(client, member, PATH) == NO_CHANGES


async def test_author_gets_the_edited_food_at_once(client, member, recipe_id):
    recipe = (await put_recipe(client, member, recipe_id, servings=7)).json()

    assert (await get_json(client, member, PATH))["editedFoods"] == [recipe["food"]]


async def test_other_member_does_not_get_an_unreviewed_edit(client, member, other_member, recipe_id):
    await put_recipe(client, member, recipe_id, title="Second title")

    assert await list_edited_names(client, other_member) == ["First title"]


async def test_other_member_gets_an_approved_edit(client, member, other_member, moderator, recipe_id):
    await put_recipe(client, member, recipe_id, title="Second title")
    await post_decision(client, moderator, recipe_id, "approve", version=2)

    assert await list_edited_names(client, other_member) == ["Second title"]


async def test_draft_without_ingredients_is_unavailable(client, member, recipe_id):
    await put_recipe(client, member, recipe_id, isDraft=True, ingredients=[])

    assert await get_json(client, member, PATH) == {"editedFoods": [], "unavailableIds": [recipe_id]}


async def test_deleted_recipe_is_unavailable(client, member, other_member, recipe_id):
    await client.delete(f"/recipes/{recipe_id}", headers=member.headers)

    assert await get_json(client, other_member, PATH) == {"editedFoods": [], "unavailableIds": [recipe_id]}


async def test_recipe_that_only_others_logged_is_not_listed(client, member, subscriber, recipe_id):
    await client.delete(f"/recipes/{recipe_id}", headers=member.headers)

    assert await get_json(client, subscriber, PATH) == NO_CHANGES


async def test_recipe_logged_before_the_history_is_not_listed(fixed_clock, client, member, recipe_id):
    await client.delete(f"/recipes/{recipe_id}", headers=member.headers)
    fixed_clock.advance_time(days=32)

    assert await get_json(client, member, PATH) == NO_CHANGES
