import pytest

from app.tasks.unused_files import delete_unused_files
from tests.factories import build_log_entry
from tests.recipe_requests import (
    create_approved_recipe,
    create_recipe,
    list_items,
    list_stored_files,
    put_recipe,
    upload_picture,
)


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/recipes/{id}"), ("GET", "{thumbnailUrl}"), ("PUT", "/me/favourite-recipes/{id}")],
)
async def test_pending_recipe_does_not_exist_for_other_member(client, member, other_member, method, path):
    recipe = await create_recipe(client, member)

    response = await client.request(method, path.format(**recipe), headers=other_member.headers)

    assert response.status_code == 404


@pytest.mark.parametrize(
    "path",
    ["/recipes?origin=community", "/recipes?origin=community&q=weekday", "/foods?q=weekday", "/me/recipes"],
)
async def test_pending_recipe_is_absent_from_other_members_lists(client, member, other_member, path):
    recipe = await create_recipe(client, member)

    response = await client.get(path, headers=other_member.headers)

    assert recipe["id"] not in response.raise_for_status().text


async def test_other_member_cannot_log_recipe_that_was_never_approved(client, member, other_member):
    entry = build_log_entry(foodId=(await create_recipe(client, member))["id"])

    response = await client.post("/log-entries", json=entry, headers=other_member.headers)

    assert response.status_code == 404


async def test_approval_shares_photo(client, member, moderator, other_member):
    image_url = await upload_picture(client, member)

    await create_approved_recipe(client, member, moderator, imageUrl=image_url)

    assert (await client.get(image_url, headers=other_member.headers)).status_code == 200


async def test_edit_makes_photo_private_again(client, member, moderator, other_member):
    image_url = await upload_picture(client, member)
    recipe = await create_approved_recipe(client, member, moderator, imageUrl=image_url)

    await put_recipe(client, member, recipe["id"], imageUrl=image_url)

    assert (await client.get(image_url, headers=other_member.headers)).status_code == 404


async def test_account_deletion_removes_recipe_from_community(client, member, moderator):
    await create_approved_recipe(client, member, moderator)
    await list_items(client, moderator, origin="community")

    await client.delete("/me", headers=member.headers)

    assert await list_items(client, moderator, origin="community") == []


async def test_account_deletion_removes_photos_covers_and_unused_uploads(client, resources, member):
    await create_recipe(client, member, imageUrl=await upload_picture(client, member))
    await client.get((await create_recipe(client, member))["thumbnailUrl"], headers=member.headers)
    await upload_picture(client, member)

    await client.delete("/me", headers=member.headers)
    await delete_unused_files(resources)

    assert list_stored_files(resources.integrations) == []
