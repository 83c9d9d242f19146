"""Writes files to the disk one chunk at a time.

Left in the page cache, a video is written back in one burst, which stalls every PostgreSQL commit
on that disk.
"""

import os
from pathlib import Path
from typing import BinaryIO

CHUNK_BYTES = 1024 * 1024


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
        os.fsync(self._file.fileno())
        self._unsynced_byte_count = 0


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
