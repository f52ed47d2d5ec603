import pytest
import socketio

from tests.api_requests import get_json
from tests.chat_clients import connect_chat_client
from tests.community_factories import create_event, post_report, put_rsvp, suspend_account


async def test_connection_needs_a_valid_token(server_url):
    with pytest.raises(socketio.exceptions.ConnectionError):
        async with connect_chat_client(server_url, "not-a-token", None):
            pass


@pytest.mark.parametrize("name", ["message", "history"])
async def test_non_member_gets_an_error_acknowledgement(open_chat, member, name):
    chat = await open_chat(member, should_join=False)

    assert (await chat.send_request(name, text="Hello"))["error"]["code"] == "not_channel_member"


async def test_non_member_cannot_report_a_message(client, other_member, sender):
    message_id = (await sender.send_message())["data"]["id"]

    assert (await post_report(client, other_member, "message", message_id)).status_code == 403


async def test_event_channel_needs_an_rsvp(client, open_chat, member, other_member):
    event = await create_event(client, member)
    chat = await open_chat(other_member, channel_id=event["chatChannelId"], should_join=False)

    assert (await chat.send_request("join"))["error"]["code"] == "not_channel_member"


async def test_cancelled_rsvp_ends_access_on_an_open_socket(client, open_chat, member, other_member):
    event = await create_event(client, member)
    await put_rsvp(client, other_member, event)
    organiser = await open_chat(member, channel_id=event["chatChannelId"])
    guest = await open_chat(other_member, channel_id=event["chatChannelId"])

    await client.delete(f"/events/{event['id']}/rsvp", headers=other_member.headers)
    await organiser.send_message()

    assert await guest.receive_event("access_ended") == {"channelId": event["chatChannelId"]}
    assert (await guest.send_message())["error"]["code"] == "not_channel_member"
    assert guest.events["message"].empty()


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
async def test_revoked_token_ends_access_on_an_open_socket(
    client, other_member, sender, receiver, method, path
):
    (await client.request(method, path, headers=other_member.headers)).raise_for_status()

    acknowledgement = await receiver.send_message()
    await sender.send_message()

    await receiver.receive_event("disconnect")
    assert acknowledgement["error"]["code"] == "unauthorized"
    assert receiver.events["message"].empty()


async def test_hidden_channel_ends_access_on_an_open_socket(client, member, moderator, sender, channel_id):
    path = f"/moderation/channels/{channel_id}/visibility"

    await client.put(path, json={"hidden": True}, headers=moderator.headers)

    assert await sender.receive_event("access_ended") == {"channelId": channel_id}
    assert (await sender.send_message())["error"]["code"] == "channel_hidden"
    assert channel_id not in [channel["id"] for channel in await get_json(client, member, "/channels")]


async def test_suspended_member_cannot_send(client, member, moderator, sender):
    await suspend_account(client, moderator, member)

    assert (await sender.send_message())["error"]["code"] == "posting_suspended"


async def test_blocked_members_messages_are_not_delivered(client, member, other_member, sender, receiver):
    await client.put(f"/me/blocks/{member.user.id}", headers=other_member.headers)

    await sender.send_message()

    assert await receiver.list_history_texts() == []
    assert receiver.events["message"].empty()
