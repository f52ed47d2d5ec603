import asyncio
from dataclasses import replace
from uuid import uuid4

from app.services.community import posting_service
from tests.api_requests import get_json, list_item_ids
from tests.community_factories import post_report, set_post_hidden
from tests.factories import create_accounts
from tests.recipe_requests import upload_picture


async def get_unread_count(client, account, channel_id):
    return (await get_json(client, account, f"/channels/{channel_id}"))["unreadCount"]


async def test_message_reaches_other_members(sender, receiver):
    acknowledgement = await sender.send_message("Hello")

    assert await receiver.receive_event("message") == acknowledgement["data"]


async def test_new_connection_receives_messages_of_joined_channels(open_chat, member, sender):
    second_device = await open_chat(member, should_join=False)

    await sender.send_message("Hello")

    assert (await second_device.receive_event("message"))["text"] == "Hello"


async def test_simultaneous_resends_store_and_deliver_one_message(sender, receiver):
    message_id = str(uuid4())

    acknowledgements = await asyncio.gather(*(sender.send_message("Once", id=message_id) for _ in range(5)))

    assert {acknowledgement["data"]["sequence"] for acknowledgement in acknowledgements} == {1}
    assert await receiver.list_history_texts() == ["Once"]
    assert receiver.events["message"].qsize() == 1


async def test_history_pages_newest_first(sender):
    for text in "abc":
        await sender.send_message(text)

    page = (await sender.send_request("history", limit=2))["data"]

    assert [message["text"] for message in page["items"]] == ["c", "b"]
    assert await sender.list_history_texts(before=page["nextCursor"]) == ["a"]


async def test_message_carries_the_senders_upload(client, member, sender):
    image_url = await upload_picture(client, member)

    assert (await sender.send_message("", imageUrl=image_url))["data"]["imageUrl"] == image_url


async def test_message_rejects_another_members_upload(client, other_member, sender):
    acknowledgement = await sender.send_message(imageUrl=await upload_picture(client, other_member))

    assert acknowledgement["error"]["code"] == "image_not_found"


async def test_invalid_text_gets_an_error_that_names_the_field(sender):
    for text in (" ", "\x00", "x" * 2001, 7):
        assert list((await sender.send_message(text))["error"]["fields"]) == ["text"]


async def test_malformed_payload_gets_an_error_acknowledgement(sender):
    for name in ("join", "message", "history", "read", "report"):
        for payload in (None, "text", (1, 2)):
            assert (await sender.socket.call(name, payload))["error"]["code"] == "validation_failed"


async def test_messages_are_rate_limited(sender, monkeypatch):
    monkeypatch.setattr(
        posting_service, "MESSAGE_LIMIT", replace(posting_service.MESSAGE_LIMIT, max_attempts=1)
    )
    await sender.send_message()

    assert (await sender.send_message())["error"]["code"] == "rate_limited"


async def test_unread_count_covers_others_messages_after_the_read_position(
    client, other_member, sender, receiver, channel_id
):
    for chat in (sender, sender, receiver, sender):
        await chat.send_message()

    await receiver.send_request("read", sequence=1)

    assert await get_unread_count(client, other_member, channel_id) == 2


async def test_channel_list_starts_with_the_latest_activity(client, member, sender):
    await sender.send_message("First")
    await sender.send_message("Latest")

    joined_channel, *topics = await get_json(client, member, "/channels")

    assert joined_channel["lastMessage"]["text"] == "Latest"
    assert {topic["isMember"] for topic in topics} == {False}


async def test_deleted_message_is_removed_live(client, member, sender, receiver):
    message_id = (await sender.send_message())["data"]["id"]

    await client.delete(f"/messages/{message_id}", headers=member.headers)

    assert (await receiver.receive_event("message_removed"))["id"] == message_id
    assert await receiver.list_history_texts() == []


async def test_account_deletion_erases_messages(client, member, sender, receiver):
    await sender.send_message()

    await client.delete("/me", headers=member.headers)

    assert await receiver.list_history_texts() == []


async def test_three_reports_hide_a_message_live(
    client, session, settings, open_chat, other_member, sender, receiver, channel_id
):
    message_id = (await sender.send_message())["data"]["id"]
    await sender.receive_event("message")

    for account in await create_accounts(session, settings, 3):
        reporter = await open_chat(account)
        await reporter.send_request("report", targetType="message", targetId=message_id, reason="spam")

    assert (await sender.receive_event("message"))["hidden"] is True
    assert (await receiver.receive_event("message_removed"))["id"] == message_id
    assert await receiver.list_history_texts() == []
    assert await get_unread_count(client, other_member, channel_id) == 0


async def test_restored_message_returns_live(client, moderator, sender, receiver):
    await sender.send_message()
    message = await receiver.receive_event("message")
    await set_post_hidden(client, moderator, "message", message["id"], True)

    await set_post_hidden(client, moderator, "message", message["id"], False)

    assert await receiver.receive_event("message") == message


async def test_case_of_a_message_shows_the_messages_before_it(
    client, other_member, moderator, sender, receiver
):
    await receiver.send_message("Earlier")
    await post_report(client, other_member, "message", (await sender.send_message("Rude"))["data"]["id"])

    [case_id] = await list_item_ids(client, moderator, "/moderation/cases")
    case = await get_json(client, moderator, f"/moderation/cases/{case_id}")

    assert [post["text"] for post in (*case["context"], case["target"])] == ["Earlier", "Rude"]
