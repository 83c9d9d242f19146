"""The object store: a directory, or an S3-compatible server configured by `AWS_*` variables."""

import errno
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import anyio.to_thread
from obstore.exceptions import GenericError
from obstore.store import LocalStore, ObjectStore, S3Store

from engawa.errors import ApiError, ErrorCode
from engawa.media.synced_files import copy_file_durably
from engawa.settings import Settings

READ_CHUNK_BYTES = 256 * 1024
# A part in flight is held in memory. S3 accepts none smaller than 5 MB.
S3_PART_BYTES = 5 * 1024 * 1024
MAX_CONCURRENT_PARTS = 2


def create_media_store(settings: Settings) -> ObjectStore:
    if settings.media_location.startswith("s3://"):
        return S3Store.from_url(
            settings.media_location,
            client_options={
                # The scheme of AWS_ENDPOINT_URL decides whether TLS is used.
                "allow_http": True,
                # The default of 30 s covers the whole body, and would cut off a slow viewer.
                "timeout": timedelta(hours=1),
                "read_timeout": timedelta(minutes=1),
            },
        )
    return LocalStore(settings.media_location, mkdir=True)


def generate_storage_path(group_id: UUID, suffix: str) -> str:
    """A path is never reused, so the content at a URL never changes."""
    return f"{group_id}/{uuid4().hex}{suffix}"


def parse_group_id(storage_path: str) -> UUID:
    return UUID(storage_path.partition("/")[0])


async def put_file(store: ObjectStore, storage_path: str, source_path: Path) -> None:
    # obstore does not sync a local file, so a committed row could outlive its content.
    if isinstance(store, LocalStore):
        output_path = Path(store.prefix or "/", storage_path)
        await anyio.to_thread.run_sync(copy_file_durably, source_path, output_path)
    else:
        await store.put_async(
            storage_path,
            source_path,
            chunk_size=S3_PART_BYTES,
            max_concurrency=MAX_CONCURRENT_PARTS,
        )


def download_file(store: ObjectStore, storage_path: str, output_path: Path) -> None:
    with output_path.open("wb") as output:
        output.writelines(store.get(storage_path).stream(READ_CHUNK_BYTES))


def is_storage_full(error: OSError | GenericError) -> bool:
    if isinstance(error, OSError):
        return error.errno in (errno.ENOSPC, errno.EDQUOT)
    # obstore exposes the S3 server's error code only as text.
    return "StorageFull" in str(error) or "QuotaExceeded" in str(error)


@contextmanager
def convert_storage_full_error() -> Iterator[None]:
    """Raise `storage_full` when the object store or the temporary directory has no space."""
    try:
        yield
    except (OSError, GenericError) as error:
        if is_storage_full(error):
            raise ApiError(ErrorCode.STORAGE_FULL, "media storage has no free space") from error
        raise
