import re

from app.tasks.email_codes import send_pending_email_codes
from tests.factories import PASSWORD, PROFILE, create_auth_headers

EMAIL = "ana@example.com"


async def register_user(client, **fields):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Ana", **fields}
    return await client.post("/auth/register", json=body)


async def post_credentials(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def is_token_accepted(client, token):
    return (await client.get("/me", headers=create_auth_headers(token))).is_success


async def put_profile(client, account, **fields):
    return await client.put("/me/profile", json={**PROFILE, **fields}, headers=account.headers)


async def receive_code(resources):
    """Run the worker's task, and return the code of the latest message."""
    await send_pending_email_codes(resources)
    return re.search(r"\d{6}", resources.integrations.mailer.messages[-1].body)[0]


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"
