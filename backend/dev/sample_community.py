"""Seeds the invented members, threads, events and conversations of sample_community.yaml."""

import io
from datetime import timedelta
from pathlib import Path
from typing import Any

import yaml
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.content.covers.render_pool import render_cover_file
from app.integrations.media_storage import FileSystemMediaStorage
from app.models.accounts import User
from app.models.chat import Channel, Message
from app.models.forum import Reply, Thread
from app.models.images import ImageSize
from app.models.recipes import Recipe
from app.models.safety import ReportTargetType
from app.schemas.chat import ReadPositionUpdate
from app.schemas.events import EventCreate
from app.schemas.forum import ThreadUpdate
from app.schemas.reports import ReportCreate
from app.services.accounts import operator_service
from app.services.community import (
    channel_access_service,
    event_service,
    message_service,
    report_service,
    thread_service,
)
from app.services.media import image_upload_service
from app.services.recipes.recipe_cover_service import COVER_SIDES, specify_recipe_cover
from app.services.recipes.recipe_ingredient_service import load_ingredients
from dev.sample_accounts import MEMBER_EMAIL, MODERATOR_EMAIL, SUBSCRIBER_EMAIL
from dev.settings import DevSettings

SAMPLES = yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text(encoding="utf-8"))
TEST_LOGIN_EMAILS = {"sam": MEMBER_EMAIL, "maya": SUBSCRIBER_EMAIL, "noor": MODERATOR_EMAIL}

Sample = dict[str, Any]
Members = dict[str, User]


def build_post_values(members: Members, sample: Sample) -> dict[str, Any]:
    created_at = clock.get_now() - timedelta(minutes=sample["age"])
    return {"author_id": members[sample["author"]].id, "created_at": created_at}


async def seed_members(session: AsyncSession) -> Members:
    """The invented members have no password, so nobody can sign in as one."""
    members = {
        key: User(email=f"{key}@community.example.com", display_name=name)
        for key, name in SAMPLES["members"].items()
    }
    session.add_all(members.values())
    for key, email in TEST_LOGIN_EMAILS.items():
        members[key] = await operator_service.get_user_by_email(session, email)
    return members


async def seed_post(session: AsyncSession, members: Members, post: Thread | Reply, sample: Sample) -> None:
    session.add(post)
    await session.flush()
    target_type = ReportTargetType.THREAD if isinstance(post, Thread) else ReportTargetType.REPLY
    for reporter_key, reason in sample.get("reports", {}).items():
        request = ReportCreate(target_type=target_type, target_id=post.id, reason=reason)
        await report_service.create_report(session, members[reporter_key], request)


async def upload_cover(session: AsyncSession, author: User, recipe_slug: str) -> str:
    """Upload a library recipe's cover in place of a photograph, and return its URL."""
    recipe = (await session.exec(select(Recipe).filter_by(slug=recipe_slug))).one()
    cover = specify_recipe_cover(recipe, await load_ingredients(session, recipe))
    file = io.BytesIO(await render_cover_file(cover, COVER_SIDES[ImageSize.FULL]))
    storage = FileSystemMediaStorage(DevSettings().media_directory)
    image, encoded_image = await image_upload_service.create_image(session, author, file)
    await image_upload_service.save_image_files(storage, image.id, encoded_image)
    return image.url


async def seed_thread(session: AsyncSession, members: Members, sample: Sample) -> None:
    content = ThreadUpdate(category=sample["category"], title=sample["title"], body=sample["text"])
    author = members[sample["author"]]
    if "cover_slug" in sample:
        content.image_url = await upload_cover(session, author, sample["cover_slug"])
    thread = Thread(**build_post_values(members, sample))
    await thread_service.set_thread_content(session, author, thread, content)
    await seed_post(session, members, thread, sample)
    for reply_sample in sample.get("replies", []):
        reply = Reply(
            thread_id=thread.id, body=reply_sample["text"], **build_post_values(members, reply_sample)
        )
        await seed_post(session, members, reply, reply_sample)


async def seed_event(session: AsyncSession, members: Members, sample: Sample) -> None:
    """The event takes place on its `weekday` of next week, where Monday is 0."""
    today = clock.get_now().date()
    date = today + timedelta(weeks=1, days=sample["weekday"] - today.weekday())
    request = EventCreate.model_validate({**sample, "starts_at": f"{date}T{sample['time']}"})
    await event_service.create_event(session, members[sample["organiser"]], request)
    for attendee_key in sample["attendees"]:
        await event_service.create_rsvp(session, members[attendee_key], request.id)


async def seed_conversation(
    session: AsyncSession, members: Members, name: str, samples: list[Sample]
) -> None:
    channel_id = (await session.exec(select(Channel.id).filter_by(name=name))).one()
    for sample in samples:
        author = members[sample["author"]]
        await channel_access_service.join_channel(session, author, channel_id)
        sequence = await message_service.allocate_sequence(session, channel_id)
        session.add(
            Message(
                channel_id=channel_id,
                sequence=sequence,
                text=sample["text"],
                **build_post_values(members, sample),
            )
        )
        await message_service.update_read_position(
            session, author, ReadPositionUpdate(channel_id=channel_id, sequence=sequence)
        )


async def seed_sample_community(session: AsyncSession) -> None:
    members = await seed_members(session)
    for sample in SAMPLES["threads"]:
        await seed_thread(session, members, sample)
    for sample in SAMPLES["events"]:
        await seed_event(session, members, sample)
    for name, samples in SAMPLES["conversations"].items():
        await seed_conversation(session, members, name, samples)
