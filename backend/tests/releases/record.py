"""Records the rows that this release stores for the scenario, and how the API presents them.

Run `python -m tests.releases.record` for each release that has a new migration, and commit the new file.
"""

import asyncio
import gzip
import json
import re
from pathlib import Path

from sqlalchemy import text
from sqlmodel import SQLModel

from app import clock
from app.application import create_app
from app.database import connect_database
from app.resources import Resources
from benchmarks.environment import create_benchmark_settings
from tests.conftest import create_client, create_test_integrations
from tests.recipe_requests import build_recipe_body
from tests.system.scenario import create_scenario

RECORDING_DIRECTORY = Path(__file__).parent
PATHS_BY_CALLER = {
    "member": [
        "/me",
        "/me/targets/history",
        "/me/weight-entries",
        "/me/supplements",
        "/me/favourite-recipes",
        "/me/lesson-progress",
        "/me/replies",
        "/me/blocks",
        "/custom-foods",
        "/log-entries?startDate=2026-11-01&endDate=2026-12-31",
        "/recipes/$recipe",
        "/recipes/$draft_recipe",
        "/recipes/$custom_food_recipe",
        "/plans/$personal_plan",
        "/threads",
        "/channels/$city_channel",
        "/events/$event",
        "/venues/$venue",
    ],
    "moderator": [
        "/plans/$draft_plan",
        "/guides/$guide",
        "/moderation/courses/$course",
        "/moderation/lessons/$lesson",
        "/moderation/cases",
        "/moderation/suspensions",
        "/moderation/audit-entries",
        "/venue-suggestions",
    ],
}


async def list_rows(session_factory):
    """Return (table name, row as JSON) pairs, in an order that satisfies the foreign keys."""
    async with session_factory() as session:
        return [
            (table.name, row)
            for table in SQLModel.metadata.sorted_tables
            for row in await session.scalars(text(f"SELECT to_json(stored)::text FROM {table.name} stored"))
        ]


def remove_unreferenced_rows(rows, seeded_rows):
    """Keep the rows that the scenario wrote, and the seeded rows that those refer to, directly or not."""
    kept_rows = set(rows) - set(seeded_rows)
    seeded_ids = {row: str(json.loads(row[1]).get("id", "")) for row in seeded_rows}
    while True:
        words = {word for _table_name, row in kept_rows for word in re.findall(r"[\w.-]+", row)}
        referenced_rows = {row for row, row_id in seeded_ids.items() if row_id in words}
        if referenced_rows <= kept_rows:
            return [row for row in rows if row in kept_rows]
        kept_rows |= referenced_rows


async def record_response(scenario, caller, path):
    body = (await scenario.require_success(caller, f"GET {path}")).json()
    if path.startswith("/plans/"):
        # It is calculated on each request, by rules that a later release may change.
        del body["coverage"]
    return {"user_id": str(scenario.ids[caller]), "path": scenario.substitute_ids(path), "body": body}


async def record_release(settings):
    integrations = create_test_integrations(settings.media_directory)
    async with connect_database(settings) as session_factory:
        seeded_rows = await list_rows(session_factory)
        resources = Resources(settings, integrations, session_factory)
        async with create_client(create_app(settings, integrations), resources) as client:
            scenario = await create_scenario(client, resources)
            recipe = build_recipe_body(ingredients=[{"foodId": "$custom_food", "grams": 100}])
            await scenario.create_item("custom_food_recipe", "member", "POST /recipes", recipe)
            responses = [
                await record_response(scenario, caller, path)
                for caller, paths in PATHS_BY_CALLER.items()
                for path in paths
            ]
        rows = remove_unreferenced_rows(await list_rows(session_factory), seeded_rows)
        async with session_factory() as session:
            revision = await session.scalar(text("SELECT version_num FROM alembic_version"))
    return {"revision": revision, "now": clock.get_now().isoformat(), "rows": rows, "responses": responses}


if __name__ == "__main__":
    with create_benchmark_settings(database_suffix="recording") as recording_settings:
        recording = asyncio.run(record_release(recording_settings))
    output_path = RECORDING_DIRECTORY / f"{recording['revision']}.json.gz"
    output_path.write_bytes(gzip.compress(json.dumps(recording).encode()))
