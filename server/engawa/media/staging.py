"""Writes files to the object store so that a failure or a crash leaves none behind."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, update

from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.media.models import FileDeletion
from engawa.media.purging import delete_file_batch
from engawa.media.storage import generate_storage_path, put_file

STAGING_TIMEOUT = timedelta(hours=6)


@asynccontextmanager
async def stage_files(
    context: AppContext, group_id: UUID, source_paths: Sequence[Path]
) -> AsyncIterator[tuple[DatabaseSession, list[str]]]:
    """Store the files, then yield a transaction and their storage paths, and commit on exit.

    The files are scheduled for deletion before they are written. Only that commit cancels it.
    """
    storage_paths = [generate_storage_path(group_id, path.suffix) for path in source_paths]
    is_staged = FileDeletion.storage_path.in_(storage_paths)
    due_at = get_current_time() + STAGING_TIMEOUT
    async with context.open_database() as db:
        db.add_all(FileDeletion(storage_path=path, due_at=due_at) for path in storage_paths)
        await db.commit()
        try:
            for storage_path, source_path in zip(storage_paths, source_paths, strict=True):
                await put_file(context.adapters.media_store, storage_path, source_path)
            yield db, storage_paths
        except Exception:
            await db.rollback()
            await db.execute(
                update(FileDeletion).where(is_staged).values(due_at=get_current_time())
            )
            await db.commit()
            await delete_file_batch(context)
            raise
        await db.execute(delete(FileDeletion).where(is_staged))
        await db.commit()
