import io

import pytest
from sqlmodel import delete

from app.content.learn import library
from app.models.content_versions import ContentVersion
from app.models.learn import RenderJob
from app.services.learn.learn_seed_service import get_bundled_id, seed_learning_content
from app.services.media.file_cleanup_service import delete_obsolete_files
from tests.learn_factories import build_guide

GUIDES = library.load_guides()
FIRST_GUIDE_ID = str(get_bundled_id(f"guides/{GUIDES[0].slug}"))


@pytest.fixture
def seed_guides(monkeypatch, client, session, member):
    """Return a function that seeds a new release of the guides, and returns their titles by id."""

    async def seed_release(guides):
        monkeypatch.setattr(library, "load_guides", lambda: guides)
        await session.exec(delete(ContentVersion))
        await seed_learning_content(session)
        await session.commit()
        response = await client.get("/guides", headers=member.headers)
        return {guide["id"]: guide["title"] for guide in response.json()}

    return seed_release


async def test_seeding_applies_a_changed_file(seed_guides):
    titles = await seed_guides([GUIDES[0].model_copy(update={"title": "Week one"})])

    assert titles[FIRST_GUIDE_ID] == "Week one"


async def test_seeding_removes_a_guide_whose_file_is_gone(seed_guides):
    assert FIRST_GUIDE_ID not in await seed_guides(GUIDES[1:])


async def test_seeding_keeps_an_edit(client, moderator, seed_guides):
    await client.put(f"/moderation/guides/{FIRST_GUIDE_ID}", json=build_guide(), headers=moderator.headers)

    assert (await seed_guides(GUIDES))[FIRST_GUIDE_ID] == "Winter greens"


async def test_seeding_keeps_a_deletion(client, moderator, seed_guides):
    await client.delete(f"/moderation/guides/{FIRST_GUIDE_ID}", headers=moderator.headers)

    assert FIRST_GUIDE_ID not in await seed_guides(GUIDES)


async def test_seeding_keeps_the_order(client, moderator, seed_guides):
    ids = list(await seed_guides(GUIDES))[::-1]
    await client.put("/moderation/guide-order", json={"ids": ids}, headers=moderator.headers)

    assert list(await seed_guides(GUIDES)) == ids


async def test_seeding_deletes_a_rendered_file_that_no_item_uses(session, integrations, seed_guides):
    storage, key = integrations.media_storage, "lessons/previous-release.mp4"
    storage.save_file(key, io.BytesIO(b"video"))
    session.add(RenderJob(storage_key=key, priority=0, specification={}, is_complete=True))

    await seed_guides(GUIDES)
    await delete_obsolete_files(session, storage)

    assert storage.find_file(key) is None
