"""Requests and response checks that suit any route."""


async def get_json(client, account, path, **params):
    return (await client.get(path, params=params, headers=account.headers)).raise_for_status().json()


async def post_json(client, account, path, body):
    return (await client.post(path, json=body, headers=account.headers)).raise_for_status().json()


async def list_item_ids(client, account, path, **params):
    return [item["id"] for item in (await get_json(client, account, path, **params))["items"]]


async def list_all_pages(client, account, path, **params):
    items = []
    while True:
        page = await get_json(client, account, path, **params)
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert response.status_code == 422
    return list(response.json()["fields"])
