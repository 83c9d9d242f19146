"""Writes files to the disk one chunk at a time.

Left in the page cache, a video is written back in one burst, which stalls every PostgreSQL commit
on that disk.
"""

import os
import sys
import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryFile
from typing import BinaryIO

import anyio.to_thread

CHUNK_BYTES = 1024 * 1024

# With one sync at a time, a commit waits for at most one chunk.
sync_lock = threading.Lock()


class SyncingWriter:
    """Its methods block."""

    def __init__(self, file: BinaryIO) -> None:
        self._file = file
        self._unsynced_byte_count = 0

    def write_data(self, data: bytes) -> None:
        self._unsynced_byte_count += self._file.write(data)
        if self._unsynced_byte_count >= CHUNK_BYTES:
            self.sync_file()

    def sync_file(self) -> None:
        self._file.flush()
        with sync_lock:
            os.fsync(self._file.fileno())
        if sys.platform == "linux":
            # Cached videos would evict PostgreSQL's pages.
            os.posix_fadvise(self._file.fileno(), 0, 0, os.POSIX_FADV_DONTNEED)
        self._unsynced_byte_count = 0


def truncate_in_chunks(file: BinaryIO) -> None:
    """Freeing all of a video's blocks at once stalls a disk that discards them."""
    for size in reversed(range(0, file.seek(0, os.SEEK_END), CHUNK_BYTES)):
        with sync_lock:
            file.truncate(size)


@asynccontextmanager
async def open_temporary_file() -> AsyncIterator[BinaryIO]:
    with TemporaryFile() as file:
        try:
            yield file
        finally:
            await anyio.to_thread.run_sync(truncate_in_chunks, file)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def copy_file_durably(source_path: Path, output_path: Path) -> None:
    """Block until the copy would survive a power failure."""
    directory = output_path.parent
    directory.mkdir(exist_ok=True)
    with source_path.open("rb") as source, output_path.open("wb") as output:
        writer = SyncingWriter(output)
        while chunk := source.read(CHUNK_BYTES):
            writer.write_data(chunk)
        writer.sync_file()
    sync_directory(directory)
    sync_directory(directory.parent)
