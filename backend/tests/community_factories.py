import io
from datetime import timedelta

from PIL import Image

from app import clock
from tests.factories import create_account

BERLIN_ID = 2950159
MADRID_ID = 3117735
THREAD = {"category": "questions", "title": "Which tofu for frying?", "body": "Mine always sticks."}


async def create_accounts(session, settings, count):
    return [await create_account(session, settings, profile=None) for _ in range(count)]


async def get_json(client, account, path, **params):
    return (await client.get(path, params=params, headers=account.headers)).raise_for_status().json()


async def post_json(client, account, path, body):
    return (await client.post(path, json=body, headers=account.headers)).raise_for_status().json()


async def list_item_ids(client, account, path, **params):
    return [item["id"] for item in (await get_json(client, account, path, **params))["items"]]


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


async def upload_image(client, account):
    file = io.BytesIO()
    Image.new("RGB", (8, 8)).save(file, "PNG")
    response = await client.post("/images", files={"file": file.getvalue()}, headers=account.headers)
    return response.json()["url"]
