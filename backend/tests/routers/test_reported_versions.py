import pytest
from sqlmodel import select

from app.models.safety import ReportedVersion
from tests.api_requests import get_json, list_item_ids
from tests.community_factories import THREAD, create_reply, create_reports, create_thread, set_post_hidden
from tests.factories import create_accounts
from tests.recipe_requests import upload_picture
from tests.venue_factories import create_venue, save_review


@pytest.fixture
async def image_url(client, member):
    return await upload_picture(client, member)


@pytest.fixture
async def reported_thread_id(client, member, other_member, image_url):
    thread_id = await create_thread(client, member, imageUrl=image_url)
    await create_reports(client, [other_member], "thread", thread_id)
    return thread_id


@pytest.fixture
def edit_thread(client, member, reported_thread_id, image_url):
    async def put_thread(**changes):
        body = {**THREAD, "imageUrl": image_url, **changes}
        response = await client.put(f"/threads/{reported_thread_id}", json=body, headers=member.headers)
        response.raise_for_status()

    return put_thread


async def list_version_values(client, moderator, field_name):
    """Return `field_name` and `isCurrent` of each reported version in the only open case."""
    [case_id] = await list_item_ids(client, moderator, "/moderation/cases")
    case = await get_json(client, moderator, f"/moderation/cases/{case_id}")
    return [(version[field_name], version["isCurrent"]) for version in case["reportedVersions"]]


async def test_case_keeps_the_reported_body_of_a_thread(client, moderator, edit_thread):
    await edit_thread(body="Nothing to see.")

    assert await list_version_values(client, moderator, "text") == [(THREAD["body"], False)]


async def test_case_keeps_the_reported_title_of_a_thread(client, moderator, edit_thread):
    await edit_thread(title="Nothing to see")

    assert await list_version_values(client, moderator, "title") == [(THREAD["title"], False)]


async def test_case_keeps_the_reported_image_of_a_thread(client, moderator, edit_thread, image_url):
    await edit_thread(imageUrl=None)

    assert await list_version_values(client, moderator, "imageUrl") == [(image_url, False)]
    assert (await client.get(image_url, headers=moderator.headers)).status_code == 200


async def test_case_keeps_the_reported_body_of_a_reply(client, member, other_member, moderator):
    reply_id = await create_reply(client, member, await create_thread(client, member), "Buy my pans")
    await create_reports(client, [other_member], "reply", reply_id)

    await client.put(f"/replies/{reply_id}", json={"body": "Use more oil"}, headers=member.headers)

    assert await list_version_values(client, moderator, "text") == [("Buy my pans", False)]


@pytest.mark.parametrize(("field_name", "new_value"), [("text", "A pleasant lunch."), ("stars", 2)])
async def test_case_keeps_the_reported_fields_of_a_review(
    client, session, member, other_member, moderator, field_name, new_value
):
    review = (await save_review(client, member, await create_venue(session))).json()
    await create_reports(client, [other_member], "review", review["id"])

    await save_review(client, member, review["venueId"], **{field_name: new_value})

    assert await list_version_values(client, moderator, field_name) == [(review[field_name], False)]


async def test_queue_lists_the_reported_and_the_current_text(client, moderator, edit_thread):
    await edit_thread(body="Nothing to see.")

    [case] = (await get_json(client, moderator, "/moderation/cases"))["items"]

    assert [version["text"] for version in case["reportedVersions"]] == [THREAD["body"]]
    assert case["target"]["text"] == "Nothing to see."


async def test_edit_that_changes_no_content_keeps_the_version_current(client, moderator, edit_thread):
    await edit_thread(category="cooking")

    assert await list_version_values(client, moderator, "text") == [(THREAD["body"], True)]


async def test_case_lists_each_reported_version_once(
    client, session, settings, moderator, edit_thread, reported_thread_id
):
    await edit_thread(body="Never reported.")
    await edit_thread(body="Reported twice.")

    await create_reports(client, await create_accounts(session, settings, 2), "thread", reported_thread_id)

    expected_versions = [(THREAD["body"], False), ("Reported twice.", True)]
    assert await list_version_values(client, moderator, "text") == expected_versions


async def test_removed_image_stays_hidden_from_members_after_a_restoration(
    client, other_member, moderator, edit_thread, reported_thread_id, image_url
):
    await edit_thread(imageUrl=None)

    await set_post_hidden(client, moderator, "thread", reported_thread_id, False)

    assert (await client.get(image_url, headers=other_member.headers)).status_code == 404


@pytest.mark.parametrize("path_template", ["/threads/{}", "/me"])
async def test_deletion_removes_the_reported_version_and_its_image(
    client, session, member, moderator, edit_thread, reported_thread_id, image_url, path_template
):
    await edit_thread(body="Nothing to see.", imageUrl=None)
    [case_id] = await list_item_ids(client, moderator, "/moderation/cases")

    await client.delete(path_template.format(reported_thread_id), headers=member.headers)

    assert await session.scalar(select(ReportedVersion).filter_by(case_id=case_id)) is None
    assert (await client.get(image_url, headers=moderator.headers)).status_code == 404
