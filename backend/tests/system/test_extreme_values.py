"""Values that no schema describes, so that Schemathesis does not generate them."""

import base64
import json
from uuid import UUID

import pytest

from tests.system.access_table import RULES_BY_ROUTE, normalize_request_line


def list_paged_request_lines(app):
    return [
        RULES_BY_ROUTE[normalize_request_line(f"GET {path}")].request
        for path, path_item in app.openapi()["paths"].items()
        if any(parameter["name"] == "cursor" for parameter in path_item.get("get", {}).get("parameters", []))
    ]


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"])
async def test_no_paged_list_fails_on_a_cursor_that_overflows_in_utc(app, scenario, timestamp):
    cursor = base64.urlsafe_b64encode(json.dumps([timestamp, str(UUID(int=0))]).encode()).decode()

    for request_line in list_paged_request_lines(app):
        separator = "&" if "?" in request_line else "?"
        response = await scenario.send_request("moderator", f"{request_line}{separator}cursor={cursor}")
        assert response.status_code in (200, 422), request_line


async def test_log_entry_rejects_grams_too_small_to_rescale(scenario):
    response = await scenario.send_request("member", "PATCH /log-entries/$log_entry", {"grams": 5e-324})

    assert list(response.json()["fields"]) == ["grams"]
