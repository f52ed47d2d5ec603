import asyncio

from app.services.recipes import favourite_recipe_service
from tests.factories import create_account
from tests.recipe_requests import LIBRARY_RECIPE_ID, create_approved_recipe, get_recipe, put_recipe


async def add_favourite(client, account, recipe_id=LIBRARY_RECIPE_ID):
    return await client.put(f"/me/favourite-recipes/{recipe_id}", headers=account.headers)


async def list_favourite_ids(client, account):
    return [
        item["id"] for item in (await client.get("/me/favourite-recipes", headers=account.headers)).json()
    ]


async def test_add_favourite_is_idempotent(client, member):
    await add_favourite(client, member)
    await add_favourite(client, member)

    assert await list_favourite_ids(client, member) == [LIBRARY_RECIPE_ID]


async def test_remove_favourite_affects_only_the_caller(client, member, other_member):
    await add_favourite(client, member)
    await add_favourite(client, other_member)

    await client.delete(f"/me/favourite-recipes/{LIBRARY_RECIPE_ID}", headers=member.headers)

    assert await list_favourite_ids(client, member) == []
    assert await list_favourite_ids(client, other_member) == [LIBRARY_RECIPE_ID]


async def test_favourite_is_hidden_while_its_recipe_awaits_review(client, member, other_member, moderator):
    recipe = await create_approved_recipe(client, member, moderator)
    await add_favourite(client, other_member, recipe["id"])

    await put_recipe(client, member, recipe["id"], title="Unreviewed title")

    assert await list_favourite_ids(client, other_member) == []


async def test_add_favourite_rejects_more_than_the_limit(client, member, monkeypatch):
    monkeypatch.setattr(favourite_recipe_service, "MAX_FAVOURITE_COUNT", 0)

    assert (await add_favourite(client, member)).json()["code"] == "too_many_favourites"


async def test_simultaneous_requests_count_each_member_once(concurrent_client, session_factory, settings):
    async with session_factory() as session:
        accounts = [await create_account(session, settings) for _ in range(3)]

    await asyncio.gather(*(add_favourite(concurrent_client, account) for account in accounts * 2))

    assert (await get_recipe(concurrent_client, accounts[0], LIBRARY_RECIPE_ID)).json()["favouriteCount"] == 3


async def test_account_deletion_lowers_favourite_count(client, member, other_member):
    await add_favourite(client, member)

    await client.delete("/me", headers=member.headers)

    assert (await get_recipe(client, other_member, LIBRARY_RECIPE_ID)).json()["favouriteCount"] == 0
