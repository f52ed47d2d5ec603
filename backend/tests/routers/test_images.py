from dataclasses import replace

import pytest
from PIL import ExifTags, Image
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from app.services.media import image_upload_service
from app.services.media.image_upload_service import MAX_FILE_BYTES
from app.tasks.unused_files import delete_unused_files
from tests.recipe_requests import (
    create_recipe,
    decode_picture,
    encode_picture,
    list_stored_files,
    post_image,
    post_recipe,
    put_recipe,
    upload_picture,
)

ROTATE_90_ORIENTATION = 6


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_ORIENTATION
    exif[ExifTags.Base.Artist] = "Ana"
    return exif


async def download_picture(client, account, url):
    return decode_picture(await client.get(url, headers=account.headers))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_upload_is_reencoded_as_webp(client, member, image_format):
    url = await upload_picture(client, member, image_format=image_format)

    assert (await download_picture(client, member, url)).format == "WEBP"


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 800)), ("list", (640, 320))])
async def test_upload_is_resized(client, member, size, expected):
    url = await upload_picture(client, member, (2000, 1000))

    assert (await download_picture(client, member, url.replace("full", size))).size == expected


async def test_upload_is_rotated_by_its_exif_orientation(client, member):
    url = await upload_picture(client, member, (60, 40), exif=build_exif())

    assert (await download_picture(client, member, url)).size == (40, 60)


async def test_upload_loses_its_exif(client, member):
    url = await upload_picture(client, member, exif=build_exif())

    assert dict((await download_picture(client, member, url)).getexif()) == {}


async def test_transparent_pixels_become_white(client, member):
    url = await upload_picture(client, member, image_format="PNG", mode="RGBA")

    assert (await download_picture(client, member, url)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_picture(image_format="GIF"), encode_picture((900, 900))[:2000]],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_upload_rejects_unreadable_file(client, member, content):
    assert (await post_image(client, member, content)).json()["code"] == "invalid_image"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413), (1_000_000, 413)])
async def test_upload_is_limited_to_10_megabytes(client, member, excess_bytes, expected_status):
    content = encode_picture().ljust(MAX_FILE_BYTES + excess_bytes, b"\0")

    assert (await post_image(client, member, content)).status_code == expected_status


async def test_upload_rejects_more_than_40_megapixels_from_the_header_alone(client, member):
    header = encode_picture((8000, 5001), "PNG", "1")[:100]

    assert (await post_image(client, member, header)).status_code == 413


async def test_another_members_upload_cannot_be_attached(client, member, other_member):
    response = await post_recipe(client, other_member, imageUrl=await upload_picture(client, member))

    assert response.json()["code"] == "image_not_found"


async def test_upload_can_be_attached_only_once(client, member):
    url = await upload_picture(client, member)
    await create_recipe(client, member, imageUrl=url)

    assert (await post_recipe(client, member, imageUrl=url)).json()["code"] == "image_not_found"


@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 4), (25, 2)])
async def test_task_deletes_unattached_upload_after_a_day(
    client, resources, member, fixed_clock, age_hours, expected_file_count
):
    await create_recipe(client, member, imageUrl=await upload_picture(client, member))
    await upload_picture(client, member)
    fixed_clock.advance_time(hours=age_hours)

    await delete_unused_files(resources)

    assert len(list_stored_files(resources.integrations)) == expected_file_count


async def test_task_deletes_files_of_removed_photo(client, resources, member):
    recipe = await create_recipe(client, member, imageUrl=await upload_picture(client, member))
    await put_recipe(client, member, recipe["id"], imageUrl=None)

    await delete_unused_files(resources)

    assert list_stored_files(resources.integrations) == []


async def test_upload_whose_commit_fails_leaves_no_file(client, session, integrations, member):
    await session.exec(text("ALTER TABLE images ADD CHECK (false) NOT VALID"))
    await session.commit()

    with pytest.raises(IntegrityError):
        await post_image(client, member, encode_picture())

    assert list_stored_files(integrations) == []


async def test_rejected_upload_counts_toward_the_rate_limit(client, member, monkeypatch):
    monkeypatch.setattr(
        image_upload_service, "UPLOAD_LIMIT", replace(image_upload_service.UPLOAD_LIMIT, max_attempts=1)
    )
    await post_image(client, member, b"<svg/>")

    assert (await post_image(client, member, encode_picture())).status_code == 429
