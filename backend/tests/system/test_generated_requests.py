"""Sends the valid and invalid requests that Schemathesis generates from openapi.json.

For a longer search, set FUZZ_EXAMPLE_COUNT and FUZZ_SEED in the environment.
"""

import json
import os
from urllib.parse import parse_qsl, urlsplit

import hypothesis
import pytest
import schemathesis
from requests import Request

from app.settings import BACKEND_DIRECTORY
from tests.system.access_table import OK, RULES_BY_ROUTE, normalize_request_line
from tests.system.savepoints import roll_back_changes

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 4))
SEED = int(os.environ.get("FUZZ_SEED", 1))
BASE_URL = "http://test"
SCHEMA = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def generate_cases(operation, generation_mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def list_generation_modes(operation):
    """An operation without input has no invalid request."""
    has_input = operation.path_parameters or operation.query or operation.body
    return list(schemathesis.GenerationMode) if has_input else [schemathesis.GenerationMode.POSITIVE]


def select_caller(rule):
    """Prefer the moderator, unless only the item's owner or a subscriber passes the access check."""
    callers = ["moderator", "member", "subscriber"]
    return next((caller for caller in callers if getattr(rule.access, caller) == OK), "moderator")


def derive_requests(case, scenario, rule):
    """Yield the generated request, then variants of it that get past the lookups and the validation."""
    generated = case.as_transport_kwargs(BASE_URL)
    yield Request(**generated)

    valid_target = urlsplit(scenario.substitute_ids(rule.request).split()[1])
    url = BASE_URL + valid_target.path
    yield Request(**{**generated, "url": url})

    for name, value in (generated["params"] or {}).items():
        yield Request(case.method, url, params={**dict(parse_qsl(valid_target.query)), name: value})
    if case.media_type == "application/json" and isinstance(case.body, dict):
        for name, value in case.body.items():
            body = {**scenario.substitute_ids(rule.body), name: value}
            yield Request(case.method, url, headers={"Content-Type": case.media_type}, data=json.dumps(body))


async def send_isolated_request(scenario, connection, caller, request):
    """Roll the request back, so that it cannot revoke the token or use up a rate limit for the next one."""
    headers = {**request.headers, **scenario.get_headers(caller)}
    try:
        async with roll_back_changes(connection):
            return await scenario.client.request(
                request.method, request.url, headers=headers, content=request.body
            )
    except Exception as error:
        error.add_note(f"{request.method} {request.url} {request.body!r}")
        raise


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_cause_no_server_error(module_scenario, connection, operation):
    rule = RULES_BY_ROUTE[normalize_request_line(operation.label)]
    requests = [
        request.prepare()
        for generation_mode in list_generation_modes(operation)
        for case in generate_cases(operation, generation_mode)
        for request in derive_requests(case, module_scenario, rule)
    ]

    for request in {(request.url, request.body): request for request in requests}.values():
        response = await send_isolated_request(module_scenario, connection, select_caller(rule), request)
        assert response.status_code < 500, f"{request.method} {request.url} {request.body!r}"
