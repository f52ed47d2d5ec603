import csv
import io

import pytest
from sqlmodel import SQLModel

from app.models.accounts import User
from app.services.accounts import export_service
from app.services.accounts.export_service import OWNER_COLUMNS
from tests.factories import PASSWORD_HASH, build_log_entry

DATES = ["2026-12-01", "2026-12-02", "2026-12-03"]


@pytest.fixture(autouse=True)
def reduce_batch_size(monkeypatch):
    """Make the log of `member_with_log` span two batches."""
    monkeypatch.setattr(export_service, "BATCH_SIZE", 2)


@pytest.fixture
async def member_with_log(client, member):
    without_food = {"foodId": None, "grams": None}
    for entry in [
        build_log_entry(date=DATES[0]),
        build_log_entry(date=DATES[1], name="=SUM(A1)", nutrients={"kcal": 1.234}, **without_food),
        build_log_entry(date=DATES[2], name="B12", nutrients={"b12": 25}, isSupplement=True, **without_food),
    ]:
        await client.post("/log-entries", json=entry, headers=member.headers)
    return member


async def get_export(client, account, name):
    return await client.get(f"/me/export/{name}", headers=account.headers)


async def read_log_column(client, account, header):
    text = (await get_export(client, account, "log.csv")).content.decode("utf-8-sig")
    return [row[header] for row in csv.DictReader(io.StringIO(text))]


async def transfer_export(client, name, source, destination):
    content = (await get_export(client, source, name)).content
    return (await client.post("/me/imports", files={"file": content}, headers=destination.headers)).json()


async def list_entries(client, account):
    params = {"startDate": DATES[0], "endDate": DATES[-1]}
    return (await client.get("/log-entries", params=params, headers=account.headers)).json()


def get_intake(entries):
    return [(entry["date"], entry["meal"], entry["isSupplement"], entry["nutrients"]) for entry in entries]


async def test_log_export_has_every_date(client, member_with_log):
    assert await read_log_column(client, member_with_log, "Date") == DATES


async def test_log_export_keeps_formula_as_text(client, member_with_log):
    assert (await read_log_column(client, member_with_log, "Name"))[1] == "'=SUM(A1)"


async def test_import_removes_formula_escape(client, member_with_log, other_member):
    await transfer_export(client, "log.csv", member_with_log, other_member)

    assert (await list_entries(client, other_member))[1]["name"] == "=SUM(A1)"


async def test_export_then_import_gives_same_intake(client, member_with_log, other_member):
    expected = get_intake(await list_entries(client, member_with_log))

    await transfer_export(client, "log.csv", member_with_log, other_member)

    assert get_intake(await list_entries(client, other_member)) == expected


@pytest.mark.parametrize("name", ["log.csv", "weights.csv"])
async def test_import_of_own_export_adds_nothing(client, member_with_log, name):
    summary = await transfer_export(client, name, member_with_log, member_with_log)

    assert (summary["newCount"], summary["skippedCount"]) == (0, 0)


async def test_weights_export_imports_into_another_account(client, member, other_member):
    await transfer_export(client, "weights.csv", member, other_member)

    assert len((await client.get("/me/weight-entries", headers=other_member.headers)).json()) == 2


async def test_account_export_has_the_log(client, member_with_log):
    export = (await get_export(client, member_with_log, "all.json")).json()

    assert sorted(entry["date"] for entry in export["logEntries"]) == DATES


@pytest.mark.parametrize("create_chunks", [export_service.export_log, export_service.export_account])
async def test_chunk_holds_at_most_one_batch_of_entries(session, member_with_log, create_chunks):
    entry_counts = [chunk.count(b'"lunch"') async for chunk in create_chunks(session, member_with_log.user)]

    assert max(entry_counts) == export_service.BATCH_SIZE


async def test_account_export_has_nothing_of_another_member(client, member_with_log, other_member):
    assert str(member_with_log.user.id) not in (await get_export(client, other_member, "all.json")).text


async def test_account_export_has_no_password_hash(client, member):
    assert PASSWORD_HASH not in (await get_export(client, member, "all.json")).text


@pytest.mark.usefixtures("app")
def test_account_export_covers_every_table_except_internal_ones():
    tables = SQLModel.metadata.tables.values()
    user_tables = {
        table.name for table in tables for key in table.foreign_keys if key.references(User.__table__)
    }

    assert user_tables - OWNER_COLUMNS.keys() == {
        "auth_sessions",
        "email_codes",
        "idempotency_keys",
        "audit_entries",
    }
