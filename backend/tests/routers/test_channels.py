from app.models.chat import ChannelTopic
from app.services.community.community_seed_service import seed_channels
from tests.api_requests import get_json
from tests.community_factories import create_event, put_rsvp
from tests.venue_factories import BERLIN_ID


async def list_joined_names(client, account):
    return [
        channel["name"] for channel in await get_json(client, account, "/channels") if channel["isMember"]
    ]


async def join_berlin_channel(client, account):
    return (await client.put(f"/cities/{BERLIN_ID}/channel-membership", headers=account.headers)).json()["id"]


async def test_seeding_again_leaves_one_channel_per_topic(client, session, member):
    await seed_channels(session)
    await session.commit()

    channels = await get_json(client, member, "/channels")

    assert sorted(channel["topic"] for channel in channels) == sorted(ChannelTopic)


async def test_members_share_one_channel_per_city(client, member, other_member):
    assert await join_berlin_channel(client, member) == await join_berlin_channel(client, other_member)


async def test_leave_channel_ends_the_membership(client, member):
    channel_id = await join_berlin_channel(client, member)

    await client.delete(f"/channels/{channel_id}/membership", headers=member.headers)

    assert await list_joined_names(client, member) == []


async def test_rsvp_joins_the_event_channel(client, member, other_member):
    await put_rsvp(client, other_member, await create_event(client, member, title="Picnic"))

    assert await list_joined_names(client, other_member) == ["Picnic"]
