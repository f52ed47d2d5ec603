from tests.api_requests import list_all_pages
from tests.recipe_requests import (
    LIBRARY_RECIPE_ID,
    LIBRARY_RECIPE_TITLE,
    create_approved_recipe,
    create_recipe,
    get_recipe,
    list_items,
    post_decision,
    put_recipe,
    upload_picture,
)


async def test_queue_pages_pending_recipes_oldest_first(client, member, moderator):
    for title in ("First", "Draft", "Second"):
        await create_recipe(client, member, title=title, isDraft=title == "Draft")

    queue = await list_all_pages(client, moderator, "/moderation/recipes/pending", limit=1)

    assert [(item["title"], item["authorName"]) for item in queue] == [("First", "Ana"), ("Second", "Ana")]


async def test_approval_shows_recipe_in_community(client, member, other_member, moderator):
    await list_items(client, other_member, origin="community")

    recipe = await create_approved_recipe(client, member, moderator)

    assert [item["id"] for item in await list_items(client, other_member, origin="community")] == [
        recipe["id"]
    ]


async def test_approve_rejects_version_that_changed_after_it_was_opened(client, member, moderator):
    recipe = await create_recipe(client, member)
    await put_recipe(client, member, recipe["id"], title="Changed")

    response = await post_decision(client, moderator, recipe["id"], "approve", version=recipe["version"])

    assert response.json()["code"] == "recipe_changed"


async def test_approve_does_not_override_rejection(client, member, moderator):
    recipe = await create_recipe(client, member)
    await post_decision(client, moderator, recipe["id"], "reject", reason="Unclear")

    assert (await post_decision(client, moderator, recipe["id"], "approve")).status_code == 409


async def test_author_sees_rejection_reason(client, member, moderator):
    recipe = await create_recipe(client, member)

    await post_decision(client, moderator, recipe["id"], "reject", reason="Add the oven temperature.")

    [item] = await list_items(client, member, "/me/recipes")
    assert (item["status"], item["rejectReason"]) == ("rejected", "Add the oven temperature.")


async def test_reject_requires_reason(client, member, moderator):
    recipe = await create_recipe(client, member)

    assert (await post_decision(client, moderator, recipe["id"], "reject", reason=" ")).status_code == 422


async def test_audit_log_lists_each_decision_once_newest_first(client, member, moderator):
    recipe = await create_approved_recipe(client, member, moderator)
    await post_decision(client, moderator, recipe["id"], "approve")
    await post_decision(client, moderator, recipe["id"], "reject", reason="Copied")

    entries = await list_all_pages(client, moderator, "/moderation/audit-entries", limit=1)

    assert [
        (entry["moderatorName"], entry["action"], entry["reason"])
        for entry in entries
        if entry["targetId"] == recipe["id"]
    ] == [("Mo", "reject", "Copied"), ("Mo", "approve", "")]


async def test_moderators_new_library_recipe_is_listed_first(client, member, moderator):
    recipe = await create_recipe(client, moderator, origin="library")

    assert (await list_items(client, member))[0]["id"] == recipe["id"]


async def test_unpublish_removes_recipe_from_search(client, member, moderator):
    await post_decision(client, moderator, LIBRARY_RECIPE_ID, "unpublish")

    recipes = await list_items(client, member, q=LIBRARY_RECIPE_TITLE)

    assert LIBRARY_RECIPE_ID not in [recipe["id"] for recipe in recipes]


async def test_publish_restores_unpublished_recipe(client, member, moderator):
    await post_decision(client, moderator, LIBRARY_RECIPE_ID, "unpublish")
    [recipe] = await list_items(client, moderator, "/moderation/recipes/unpublished")

    await post_decision(client, moderator, recipe["id"], "publish")

    assert (await get_recipe(client, member, LIBRARY_RECIPE_ID)).status_code == 200


async def test_publish_rejects_incomplete_draft(client, moderator):
    recipe = await create_recipe(client, moderator, origin="library", isDraft=True, steps=[])

    assert (await post_decision(client, moderator, recipe["id"], "publish")).json()[
        "code"
    ] == "recipe_incomplete"


async def test_publish_does_not_replace_review_of_community_recipe(client, member, moderator):
    recipe = await create_recipe(client, member)

    assert (await post_decision(client, moderator, recipe["id"], "publish")).status_code == 404


async def test_moderators_photo_replaces_illustration(client, member, moderator):
    image_url = await upload_picture(client, moderator)

    await put_recipe(client, moderator, LIBRARY_RECIPE_ID, imageUrl=image_url)

    assert (await get_recipe(client, member, LIBRARY_RECIPE_ID)).json()["photoUrl"] == image_url


async def test_library_photo_outlives_moderators_account(client, member, moderator):
    image_url = await upload_picture(client, moderator)
    await put_recipe(client, moderator, LIBRARY_RECIPE_ID, imageUrl=image_url)

    await client.delete("/me", headers=moderator.headers)

    assert (await client.get(image_url, headers=member.headers)).status_code == 200
