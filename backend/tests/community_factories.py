from datetime import timedelta

from app import clock
from tests.api_requests import post_json
from tests.venue_factories import BERLIN_ID

MADRID_ID = 3117735
THREAD = {"category": "questions", "title": "Which tofu for frying?", "body": "Mine always sticks."}


async def create_thread(client, account, **fields):
    return (await post_json(client, account, "/threads", {**THREAD, **fields}))["id"]


async def create_reply(client, account, thread_id, body="Press it first."):
    return (await post_json(client, account, f"/threads/{thread_id}/replies", {"body": body}))["id"]


def build_event(**fields):
    starts_at = (clock.get_now() + timedelta(days=7)).isoformat()
    return {
        "title": "Picnic",
        "cityId": BERLIN_ID,
        "place": "The park",
        "startsAt": starts_at,
        "capacity": 2,
        **fields,
    }


async def create_event(client, account, **fields):
    return await post_json(client, account, "/events", build_event(**fields))


async def put_rsvp(client, account, event):
    return await client.put(f"/events/{event['id']}/rsvp", headers=account.headers)


async def post_report(client, account, target_type, target_id):
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam"}
    return await client.post("/reports", json=body, headers=account.headers)


async def create_reports(client, accounts, target_type, target_id):
    for account in accounts:
        (await post_report(client, account, target_type, target_id)).raise_for_status()


async def set_post_hidden(client, moderator, target_type, target_id, hidden):
    path = f"/moderation/posts/{target_type}/{target_id}/visibility"
    (await client.put(path, json={"hidden": hidden}, headers=moderator.headers)).raise_for_status()


async def suspend_account(client, moderator, account):
    body = {"dayCount": 1, "reason": "Advertising"}
    response = await client.put(
        f"/moderation/suspensions/{account.user.id}", json=body, headers=moderator.headers
    )
    response.raise_for_status()
