import pytest

from tests.system.access_table import OK, ROUTE_RULES

UPLOAD_RULES = [rule for rule in ROUTE_RULES if isinstance(rule.body, bytes)]
REFUSALS = [
    (rule.request, caller, status)
    for rule in UPLOAD_RULES
    for caller, status in rule.access._asdict().items()
    if status != OK
]


def test_every_multipart_route_has_an_upload_rule(app):
    multipart_operations = [
        operation
        for path_item in app.openapi()["paths"].values()
        for operation in path_item.values()
        if "multipart/form-data" in operation.get("requestBody", {}).get("content", {})
    ]

    assert len(UPLOAD_RULES) == len(multipart_operations)


@pytest.mark.parametrize(("request_line", "caller", "expected_status"), REFUSALS)
async def test_upload_is_refused_before_its_body_is_read(scenario, request_line, caller, expected_status):
    is_body_read = False

    async def stream_body():
        nonlocal is_body_read
        is_body_read = True
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n'
        yield bytes(5_000_000)
        yield b"\r\n--part--\r\n"

    method, path = scenario.substitute_ids(request_line).split()
    headers = {**scenario.get_headers(caller), "Content-Type": "multipart/form-data; boundary=part"}
    response = await scenario.client.request(method, path, headers=headers, content=stream_body())

    assert (response.status_code, is_body_read) == (expected_status, False)
