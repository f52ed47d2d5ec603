from pathlib import Path

import pytest

from app.errors import ConflictError
from app.services.tracking import import_service

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "imports"
SERVINGS = (FIXTURE_DIRECTORY / "servings.csv").read_bytes()
SUMMARY = (FIXTURE_DIRECTORY / "dailysummary.csv").read_bytes()


async def post_file(client, account, content, path="/me/imports"):
    return await client.post(path, files={"file": ("export.csv", content)}, headers=account.headers)


async def list_entries(client, account):
    params = {"startDate": "2026-11-01", "endDate": "2026-11-30"}
    return (await client.get("/log-entries", params=params, headers=account.headers)).json()


async def test_import_stores_entries_in_file_order(client, member):
    await post_file(client, member, SERVINGS)

    assert [entry["name"] for entry in await list_entries(client, member)] == [
        "Oats, rolled (0.75 cup)",
        "B12 and D3 (1 tablet)",
        "Purée of lentils (full recipe)",
    ]


async def test_preview_stores_nothing(client, member):
    response = await post_file(client, member, SERVINGS, "/me/imports/preview")

    assert (response.json()["newCount"], await list_entries(client, member)) == (3, [])


@pytest.mark.parametrize("content", [SERVINGS, SUMMARY], ids=["servings", "summary"])
async def test_second_import_adds_nothing(client, member, content):
    await post_file(client, member, content)

    summary = (await post_file(client, member, content)).json()

    assert (summary["newCount"], summary["duplicateCount"]) == (0, 3)


@pytest.mark.parametrize(
    "files", [(SERVINGS, SUMMARY), (SUMMARY, SERVINGS)], ids=["servings-first", "summary-first"]
)
async def test_day_in_both_cronometer_files_is_counted_once(client, member, files):
    await post_file(client, member, files[0])

    summary = (await post_file(client, member, files[1])).json()

    assert [(row["reason"], row["value"]) for row in summary["skippedRows"]] == [
        ("day_already_imported", "2026-11-02")
    ] * 2


async def test_import_restores_deleted_entry(client, member):
    await post_file(client, member, SERVINGS)
    entry_id = (await list_entries(client, member))[0]["id"]
    await client.delete(f"/log-entries/{entry_id}", headers=member.headers)

    await post_file(client, member, SERVINGS)

    assert len(await list_entries(client, member)) == 3


async def test_failed_import_stores_nothing(client, member, monkeypatch):
    def raise_error(_pending_import):
        raise ConflictError("failure after the rows were inserted")

    monkeypatch.setattr(import_service, "summarize_import", raise_error)

    await post_file(client, member, SERVINGS)

    assert await list_entries(client, member) == []


async def test_import_rejects_file_above_20_mb(client, member):
    assert (await post_file(client, member, b"x" * 20_100_000)).status_code == 413
