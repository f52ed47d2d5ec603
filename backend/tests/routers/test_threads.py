import base64
from uuid import uuid4

import pytest

from app.services.community import thread_query_service
from app.services.community.posting_service import POST_LIMIT
from app.services.shared.rate_limit_service import record_attempt
from tests.api_requests import get_json, list_item_ids
from tests.community_factories import THREAD, create_reply, create_thread
from tests.recipe_requests import upload_picture


async def test_list_threads_pages_newest_first(client, member):
    thread_ids = [await create_thread(client, member) for _ in range(3)]

    first_page = await get_json(client, member, "/threads", limit=2)
    second_page = await get_json(client, member, "/threads", limit=2, cursor=first_page["nextCursor"])

    assert [thread["id"] for thread in first_page["items"] + second_page["items"]] == thread_ids[::-1]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    "params",
    [{"category": "cooking"}, {"isMine": True}, {"q": "JALAPENO salsa"}, {"q": "smok"}, {"q": "jalapeños"}],
)
async def test_list_threads_applies_filter(client, member, other_member, params):
    await create_thread(client, other_member)
    expected_id = await create_thread(
        client, member, category="cooking", title="Salsa with jalapeño", body="Smoky!"
    )

    assert await list_item_ids(client, member, "/threads", **params) == [expected_id]


@pytest.mark.parametrize("query", ["%", "_", "\\", "!tempeh", "tempeh | tofu", "':*", "🌱"])
async def test_search_treats_pattern_characters_as_text(client, member, query):
    await create_thread(client, member)

    assert await list_item_ids(client, member, "/threads", q=query) == []


@pytest.mark.parametrize("scanned_thread_count", [1, 4, 1000])
async def test_search_pages_through_every_match_newest_first(
    client, member, monkeypatch, scanned_thread_count
):
    monkeypatch.setattr(thread_query_service, "MAX_SCANNED_THREAD_COUNT", scanned_thread_count)
    monkeypatch.setattr(
        thread_query_service, "select_thread_page", thread_query_service.select_thread_page.__wrapped__
    )
    thread_ids = [await create_thread(client, member, body=body) for body in ["Tempeh", "Seitan"] * 4]

    first_page = await get_json(client, member, "/threads", q="tempeh", limit=1)
    other_ids = await list_item_ids(client, member, "/threads", q="tempeh", cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["id"], *other_ids] == thread_ids[::2][::-1]


@pytest.mark.parametrize(
    ("body", "query"),
    [("ñ" * 5000, "ñ" * 100), ("Рецепт борща", "БОРЩ"), ("B12: 50µg", "50μg")],
    ids=["long", "cyrillic", "unit"],
)
async def test_search_finds_an_unusual_word(client, member, body, query):
    thread_id = await create_thread(client, member, body=body)

    assert await list_item_ids(client, member, "/threads", q=query) == [thread_id]


async def test_thread_shows_only_the_public_fields_of_its_author(client, member, other_member):
    thread = await get_json(client, other_member, f"/threads/{await create_thread(client, member)}")

    assert thread["author"] == {"id": str(member.user.id), "displayName": "Ana", "role": "member"}


async def test_resent_thread_is_stored_once(client, member):
    thread_id = await create_thread(client, member)

    await create_thread(client, member, id=thread_id)

    assert await list_item_ids(client, member, "/threads") == [thread_id]


async def test_create_thread_rejects_the_id_of_another_members_thread(client, member, other_member):
    body = {**THREAD, "id": await create_thread(client, member)}

    response = await client.post("/threads", json=body, headers=other_member.headers)

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "Hi"),
        ("title", "x" * 121),
        ("body", "x" * 5001),
        ("body", "\x00"),
        ("category", "cars"),
        ("imageUrl", "https://example.com/a.png"),
    ],
    ids=lambda value: repr(value[:10]),
)
async def test_create_thread_names_the_invalid_field(client, member, field, value):
    response = await client.post("/threads", json={**THREAD, field: value}, headers=member.headers)

    assert list(response.json()["fields"]) == [field]


async def test_create_thread_rejects_another_members_upload(client, member, other_member):
    body = {**THREAD, "imageUrl": await upload_picture(client, other_member)}

    response = await client.post("/threads", json=body, headers=member.headers)

    assert response.json()["code"] == "image_not_found"


async def test_update_thread_keeps_its_image(client, member, other_member):
    image_url = await upload_picture(client, member)
    thread_id = await create_thread(client, member, imageUrl=image_url)

    response = await client.put(
        f"/threads/{thread_id}", json={**THREAD, "imageUrl": image_url}, headers=member.headers
    )

    assert response.json()["imageUrl"] == image_url
    assert (await client.get(image_url, headers=other_member.headers)).status_code == 200


async def test_search_finds_the_edited_text(client, member):
    thread_id = await create_thread(client, member)

    await client.put(f"/threads/{thread_id}", json={**THREAD, "body": "Tempeh"}, headers=member.headers)

    assert await list_item_ids(client, member, "/threads", q="tempeh") == [thread_id]


async def test_delete_thread_removes_it_with_its_image(client, member):
    image_url = await upload_picture(client, member)
    thread_path = f"/threads/{await create_thread(client, member, imageUrl=image_url)}"

    await client.delete(thread_path, headers=member.headers)

    for path in (thread_path, image_url):
        assert (await client.get(path, headers=member.headers)).status_code == 404


@pytest.mark.parametrize("path_template", ["/threads/{}", "/me"])
async def test_deletion_erases_a_thread_but_keeps_other_members_replies(
    client, member, other_member, path_template
):
    thread_id = await create_thread(client, member, imageUrl=await upload_picture(client, member))
    reply_id = await create_reply(client, other_member, thread_id)

    await client.delete(path_template.format(thread_id), headers=member.headers)

    thread = await get_json(client, other_member, f"/threads/{thread_id}")
    assert (thread["author"], thread["title"], thread["body"], thread["imageUrl"]) == (None, "", "", None)
    assert await list_item_ids(client, other_member, f"/threads/{thread_id}/replies") == [reply_id]


async def test_posting_is_rate_limited(client, session, member):
    for _ in range(POST_LIMIT.max_attempts):
        await record_attempt(session, POST_LIMIT, str(member.user.id))
    await session.commit()

    assert (await client.post("/threads", json=THREAD, headers=member.headers)).status_code == 429


@pytest.mark.parametrize(
    ("timestamp", "expected_status"), [("2027-01-01T00:00+23:00", 200), ("0001-01-01T00:00+12:00", 422)]
)
async def test_list_threads_handles_an_extreme_cursor(client, member, timestamp, expected_status):
    cursor = base64.urlsafe_b64encode(f'["{timestamp}", "{uuid4()}"]'.encode()).decode()

    response = await client.get("/threads", params={"cursor": cursor}, headers=member.headers)

    assert response.status_code == expected_status
