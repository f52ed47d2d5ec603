import json
import re

import pytest
import socketio
from fastapi.routing import iter_route_contexts

from tests.chat_clients import connect_chat_client, serve_app
from tests.system.access_table import EVENT_RULES, OK, REFUSED, ROUTE_RULES, Access, normalize_request_line
from tests.system.request_bodies import MEMBER_PROFILE
from tests.system.table_scans import list_user_rows

BODY_DATA_PATTERNS = [
    rf"birth_?year\W+{MEMBER_PROFILE['birthYear']}",
    rf"height_?cm\W+{MEMBER_PROFILE['heightCm']}",
    # A JSON field, or the column after the date in a CSV export.
    rf"(kg\W+|-\d\d,){re.escape(str(MEMBER_PROFILE['weightKg']))}",
]

parametrize_callers = pytest.mark.parametrize("caller", Access._fields)


def parametrize_rules(rules):
    return pytest.mark.parametrize("rule", rules, ids=lambda rule: rule.request)


def find_private_data(scenario, caller, response_text):
    """Return the patterns of other accounts' e-mail addresses and body data that `response_text` matches."""
    patterns = [account.user.email for name, account in scenario.accounts.items() if name != caller]
    if caller != "member":
        patterns += BODY_DATA_PATTERNS
    return [pattern for pattern in patterns if re.search(pattern, response_text.lower())]


@pytest.fixture(scope="module")
async def initial_member_rows(module_scenario, connection):
    return await list_user_rows(connection, module_scenario.ids["member"])


@pytest.fixture(scope="module")
async def server_url(app, module_scenario):
    async with serve_app(app) as url:
        yield url


async def send_event(server_url, scenario, caller, rule):
    token = None if caller == "anonymous" else scenario.accounts[caller].token
    try:
        async with connect_chat_client(server_url, token, channel_id=None) as chat:
            return await chat.socket.call(rule.request, scenario.substitute_ids(rule.body))
    except socketio.exceptions.ConnectionError:
        return {"ok": False, "error": {"code": REFUSED}}


def test_access_table_lists_every_route(app):
    routes = {
        normalize_request_line(f"{method} {route.path}")
        for route in iter_route_contexts(app.routes)
        for method in route.methods or []
        if method != "HEAD"
    }

    listed_routes = {normalize_request_line(rule.request) for rule in ROUTE_RULES}

    assert routes == listed_routes, "update ROUTE_RULES in tests/system/access_table.py"


def test_access_table_lists_every_socket_event(app):
    server = app.state.chat_server
    events = {event for handlers in server.handlers.values() for event in handlers} | {
        name.removeprefix("on_")
        for namespace in server.namespace_handlers.values()
        for name in dir(namespace)
        if name.startswith("on_")
    }

    listed_events = {"connect", "disconnect"} | {rule.request for rule in EVENT_RULES}

    assert events == listed_events, "update EVENT_RULES in tests/system/access_table.py"


async def test_private_data_patterns_match_the_account_export(scenario):
    response = await scenario.require_success("member", "GET /me/export/all.json")

    expected_patterns = [scenario.accounts["member"].user.email, *BODY_DATA_PATTERNS]
    assert find_private_data(scenario, "other_member", response.text) == expected_patterns


@parametrize_callers
@parametrize_rules(ROUTE_RULES)
async def test_route_enforces_its_access_rule(initial_member_rows, scenario, connection, rule, caller):
    response = await scenario.send_request(caller, rule.request, rule.body)

    outcome = OK if response.is_success else response.status_code
    assert outcome == getattr(rule.access, caller), response.text[:300]
    assert find_private_data(scenario, caller, response.text) == []
    if caller not in ("member", "moderator"):
        assert await list_user_rows(connection, scenario.ids["member"]) == initial_member_rows


@parametrize_callers
@parametrize_rules(EVENT_RULES)
async def test_socket_event_enforces_its_access_rule(server_url, scenario, rule, caller):
    acknowledgement = await send_event(server_url, scenario, caller, rule)

    outcome = OK if acknowledgement["ok"] else acknowledgement["error"]["code"]
    assert outcome == getattr(rule.access, caller)
    assert find_private_data(scenario, caller, json.dumps(acknowledgement)) == []
