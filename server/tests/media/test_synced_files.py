import os
import random
import stat

import pytest

from engawa.media.synced_files import CHUNK_BYTES, copy_file_durably

CONTENT = random.Random(0).randbytes(2 * CHUNK_BYTES + 1)


@pytest.fixture
def source_path(tmp_path):
    path = tmp_path / "source"
    path.write_bytes(CONTENT)
    return path


def test_copy_creates_its_directory(source_path, tmp_path):
    output_path = tmp_path / "group" / "copy"

    copy_file_durably(source_path, output_path)

    assert output_path.read_bytes() == CONTENT


def test_copy_is_synced_after_every_chunk(source_path, tmp_path, monkeypatch):
    synced_stats = []
    monkeypatch.setattr(os, "fsync", lambda descriptor: synced_stats.append(os.fstat(descriptor)))

    copy_file_durably(source_path, tmp_path / "copy")

    synced_sizes = [item.st_size for item in synced_stats if stat.S_ISREG(item.st_mode)]
    assert synced_sizes == [CHUNK_BYTES, 2 * CHUNK_BYTES, len(CONTENT)]
