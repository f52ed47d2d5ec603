from uuid import uuid4

import pytest

from tests.learn_factories import build_guide

GUIDE_ID = str(uuid4())


async def save_guide(client, account, **fields):
    return await client.put(
        f"/moderation/guides/{GUIDE_ID}", json=build_guide(**fields), headers=account.headers
    )


async def get_guide(client, account):
    return await client.get(f"/guides/{GUIDE_ID}", headers=account.headers)


async def test_guide_resolves_its_recipe_links(client, moderator, member):
    await save_guide(client, moderator, body="Serve it beside [a curry](recipe:chana-masala).")

    response = await get_guide(client, member)

    assert [recipe["title"] for recipe in response.json()["recipes"]] == ["Chana masala"]


async def test_moderators_list_includes_a_draft_guide(client, moderator):
    await save_guide(client, moderator, isPublished=False)

    guide = (await client.get("/moderation/guides", headers=moderator.headers)).json()[-1]

    assert (guide["id"], guide["category"], guide["isPublished"]) == (GUIDE_ID, "cooking", False)


async def test_deleted_guide_is_hidden(client, moderator, member):
    await save_guide(client, moderator)

    await client.delete(f"/moderation/guides/{GUIDE_ID}", headers=moderator.headers)

    assert (await get_guide(client, member)).status_code == 404


async def test_new_guide_is_listed_last(client, moderator, member):
    await save_guide(client, moderator)

    assert (await client.get("/guides", headers=member.headers)).json()[-1]["id"] == GUIDE_ID


@pytest.mark.parametrize("link", ["recipe:no-such-dish", "nutrient:gold", "nutrient:retinol"])
async def test_save_guide_names_a_broken_link(client, moderator, link):
    response = await save_guide(client, moderator, body=f"Read more about [this subject]({link}).")

    assert (response.json()["code"], response.json()["fields"]) == ("broken_link", {"body": link})
