import asyncio
from uuid import UUID

import pytest
from sqlmodel import delete, select

from app.models.safety import ModerationCase
from app.models.venues import Review, Venue
from app.services.places import review_service
from tests.factories import create_account
from tests.venue_factories import create_venue, get_venue, save_review


@pytest.fixture
async def venue_id(session):
    return await create_venue(session)


@pytest.fixture
async def committed_venue_id(session_factory):
    async with session_factory() as session:
        yield await create_venue(session)
        await session.exec(delete(Venue))
        await session.commit()


async def get_rating(client, account, venue_id):
    venue = await get_venue(client, account, venue_id)
    return venue["reviewCount"], venue["ratingAvg"]


async def set_hidden(session, response, is_hidden):
    review = await session.get(Review, UUID(response.json()["id"]))
    await review_service.set_review_hidden(session, review, is_hidden)
    await session.commit()


async def list_reviews(client, account, venue_id, **parameters):
    return (
        await client.get(f"/venues/{venue_id}/reviews", params=parameters, headers=account.headers)
    ).json()


async def test_save_review_updates_rating_and_distribution(client, member, other_member, venue_id):
    await save_review(client, member, venue_id, stars=5)
    await save_review(client, other_member, venue_id, stars=2)

    venue = await get_venue(client, member, venue_id)

    assert (venue["reviewCount"], venue["ratingAvg"], venue["starCounts"]) == (2, 3.5, [0, 1, 0, 0, 1])


async def test_save_review_edits_existing_review(client, member, venue_id):
    first_response = await save_review(client, member, venue_id, stars=5)

    second_response = await save_review(client, member, venue_id, stars=3)

    assert second_response.json()["id"] == first_response.json()["id"]
    assert await get_rating(client, member, venue_id) == (1, 3)


@pytest.mark.parametrize(
    "fields",
    [
        {"stars": 0},
        {"stars": 6},
        {"stars": 4.5},
        {"text": "too short   "},
        {"text": "x" * 2001},
        {"text": "\0" * 10},
    ],
)
async def test_save_review_rejects_invalid_field(client, member, venue_id, fields):
    response = await save_review(client, member, venue_id, **fields)

    assert response.json()["fields"].keys() == fields.keys()


async def test_save_review_rejects_closed_venue(client, member, moderator, venue_id):
    await client.put(f"/venues/{venue_id}/closure", json={"isClosed": True}, headers=moderator.headers)

    assert (await save_review(client, member, venue_id)).json()["code"] == "venue_closed"


async def test_delete_review_removes_only_own_review(client, member, other_member, venue_id):
    await save_review(client, member, venue_id, stars=5)
    await save_review(client, other_member, venue_id, stars=2)

    await client.delete(f"/venues/{venue_id}/review", headers=member.headers)

    assert await get_rating(client, member, venue_id) == (1, 2)


async def test_list_reviews_pages_newest_first(client, member, other_member, venue_id):
    await save_review(client, member, venue_id)
    await save_review(client, other_member, venue_id)

    first_page = await list_reviews(client, member, venue_id, limit=1)
    second_page = await list_reviews(client, member, venue_id, cursor=first_page["nextCursor"])

    assert [review["authorName"] for review in first_page["items"] + second_page["items"]] == ["Ben", "Ana"]


async def test_third_report_removes_review_from_rating(client, session, settings, member, venue_id):
    review_id = (await save_review(client, member, venue_id)).json()["id"]

    for _ in range(3):
        reporter = await create_account(session, settings)
        report = {"targetType": "review", "targetId": review_id, "reason": "spam"}
        await client.post("/reports", json=report, headers=reporter.headers)

    venue = await get_venue(client, member, venue_id)
    assert (venue["reviewCount"], venue["ratingAvg"], venue["starCounts"]) == (0, 0, [0] * 5)


async def test_hidden_review_is_listed_for_author_and_moderator_only(
    client, session, member, other_member, moderator, venue_id
):
    await set_hidden(session, await save_review(client, member, venue_id), True)

    pages = [await list_reviews(client, account, venue_id) for account in (member, moderator, other_member)]

    assert [len(page["items"]) for page in pages] == [1, 1, 0]


async def test_save_review_keeps_review_hidden(client, session, member, venue_id):
    await set_hidden(session, await save_review(client, member, venue_id), True)

    assert (await save_review(client, member, venue_id, stars=1)).json()["isHidden"] is True


async def test_delete_review_rejects_hidden_review(client, session, member, venue_id):
    await set_hidden(session, await save_review(client, member, venue_id), True)

    response = await client.delete(f"/venues/{venue_id}/review", headers=member.headers)

    assert (response.status_code, response.json()["code"]) == (409, "review_hidden")


async def test_deleting_and_rewriting_keeps_review_hidden(client, session, member, venue_id):
    await set_hidden(session, await save_review(client, member, venue_id), True)

    await client.delete(f"/venues/{venue_id}/review", headers=member.headers)

    assert (await save_review(client, member, venue_id)).json()["isHidden"] is True


async def test_account_deletion_removes_hidden_review(client, session, member, moderator, venue_id):
    await set_hidden(session, await save_review(client, member, venue_id), True)

    await client.delete("/me", headers=member.headers)

    assert (await list_reviews(client, moderator, venue_id))["items"] == []


async def test_restored_review_counts_again(client, session, member, venue_id):
    response = await save_review(client, member, venue_id, stars=4)
    await set_hidden(session, response, True)

    await set_hidden(session, response, False)

    assert await get_rating(client, member, venue_id) == (1, 4)


async def test_account_deletion_corrects_rating(client, member, other_member, venue_id):
    await save_review(client, member, venue_id, stars=1)
    await save_review(client, other_member, venue_id, stars=4)

    await client.delete("/me", headers=member.headers)

    assert await get_rating(client, other_member, venue_id) == (1, 4)


async def test_simultaneous_saves_by_one_member_store_one_review(
    concurrent_client, session_factory, settings, committed_venue_id
):
    async with session_factory() as session:
        account = await create_account(session, settings)

    responses = await asyncio.gather(
        *(save_review(concurrent_client, account, committed_venue_id) for _ in range(10))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_rating(concurrent_client, account, committed_venue_id) == (1, 5)


async def test_simultaneous_saves_and_deletions_keep_rating_exact(
    concurrent_client, session_factory, settings, committed_venue_id
):
    client, venue_id = concurrent_client, committed_venue_id
    requests = []
    for _ in range(8):
        async with session_factory() as session:
            writer, review_deleter, account_deleter = [
                await create_account(session, settings) for _ in range(3)
            ]
        await save_review(client, review_deleter, venue_id, stars=1)
        await save_review(client, account_deleter, venue_id, stars=2)
        requests += [
            save_review(client, writer, venue_id, stars=4),
            client.delete(f"/venues/{venue_id}/review", headers=review_deleter.headers),
            client.delete("/me", headers=account_deleter.headers),
        ]

    await asyncio.gather(*requests)

    assert await get_rating(client, writer, venue_id) == (8, 4)


async def test_delete_review_deletes_its_moderation_case(client, session, member, other_member, venue_id):
    review = (await save_review(client, member, venue_id)).json()
    report = {"targetType": "review", "targetId": review["id"], "reason": "spam"}
    (await client.post("/reports", json=report, headers=other_member.headers)).raise_for_status()

    await client.delete(f"/venues/{venue_id}/review", headers=member.headers)

    assert (await session.exec(select(ModerationCase))).all() == []
