"""Runs decoders off the event loop, and describes their output."""

import asyncio
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO, TypeVar

from engawa.media.models import AttachmentKind, AttachmentStatus
from engawa.settings import Settings

ResultT = TypeVar("ResultT")

# Bounds CPU and memory use: one decoded 64-megapixel photo occupies 256 MB.
DECODER_THREAD_COUNT = 2

decoder_pool = ThreadPoolExecutor(DECODER_THREAD_COUNT, thread_name_prefix="media-decoder")


@dataclass(frozen=True)
class ProcessedMedia:
    kind: AttachmentKind
    status: AttachmentStatus
    path: Path
    thumbnail_path: Path
    width: int
    height: int
    duration_sec: int | None = None


@asynccontextmanager
async def process_file(
    processor: Callable[[Settings, BinaryIO, Path], ResultT], settings: Settings, file: BinaryIO
) -> AsyncIterator[ResultT]:
    """Yield the result of `processor`, whose output directory is deleted on exit."""
    directory = TemporaryDirectory()
    try:
        yield await asyncio.get_running_loop().run_in_executor(
            decoder_pool, processor, settings, file, Path(directory.name)
        )
    finally:
        await asyncio.to_thread(directory.cleanup)
