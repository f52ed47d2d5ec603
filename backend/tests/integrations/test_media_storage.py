from io import BytesIO

import pytest

from app.integrations.media_storage import FileSystemMediaStorage


@pytest.fixture
def storage(tmp_path):
    storage = FileSystemMediaStorage(tmp_path / "media")
    storage.save_file("covers/dal.webp", BytesIO(b"first"))
    return storage


def test_save_replaces_content(storage):
    storage.save_file("covers/dal.webp", BytesIO(b"second"))

    assert storage.find_file("covers/dal.webp").read_bytes() == b"second"


def test_delete_is_idempotent(storage):
    storage.delete_file("covers/dal.webp")
    storage.delete_file("covers/dal.webp")

    assert storage.find_file("covers/dal.webp") is None


def test_key_outside_root_directory_is_rejected(storage):
    with pytest.raises(ValueError, match="key must stay inside"):
        storage.find_file("../outside.txt")
