"""Deletes released and expired attachments, and the files that are due for deletion."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import any_, delete, exists, or_, select

from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.media.deletion import queue_file_deletion
from engawa.media.models import Attachment, FileDeletion
from engawa.moderation.models import Report, ReportStatus

# Long enough for an outbox to retry a failed message without uploading its files again.
UNATTACHED_LIFETIME = timedelta(days=7)
DELETION_BATCH_SIZE = 100


async def delete_expired_attachments(context: AppContext) -> None:
    has_open_report = exists().where(
        Report.status == ReportStatus.OPEN, Attachment.id == any_(Report.attachment_ids)
    )
    is_expired = or_(
        Attachment.released_at.is_not(None),
        Attachment.created_at < get_current_time() - UNATTACHED_LIFETIME,
    )
    async with context.open_database() as db:
        rows = await db.execute(
            delete(Attachment)
            .where(Attachment.message_id.is_(None), is_expired, ~has_open_report)
            .returning(Attachment.storage_path, Attachment.thumbnail_path)
        )
        await queue_file_deletion(db, [path for row in rows for path in row])
        await db.commit()


async def delete_file_batch(context: AppContext) -> int:
    """Return the number of files deleted. A storage error leaves the batch for the next run."""
    due_paths = (
        select(FileDeletion.storage_path)
        .where(FileDeletion.due_at <= get_current_time())
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.open_database() as db:
        storage_paths = list(await db.scalars(due_paths))
        for storage_path in storage_paths:
            with suppress(FileNotFoundError):
                await context.adapters.media_store.delete_async(storage_path)
        await db.execute(delete(FileDeletion).where(FileDeletion.storage_path.in_(storage_paths)))
        await db.commit()
    return len(storage_paths)


async def delete_due_files(context: AppContext) -> None:
    while await delete_file_batch(context) == DELETION_BATCH_SIZE:
        pass
