"""Converts a video that some browsers cannot play, and publishes the result."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import av
import structlog
from sqlalchemy import ColumnElement, and_, or_, select, update

from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.groups.models import Group
from engawa.media.containers import open_video
from engawa.media.deletion import publish_attachment_changes, queue_file_deletion
from engawa.media.models import Attachment, AttachmentStatus
from engawa.media.schemas import CONVERT_VIDEO, VideoConversion
from engawa.media.staging import stage_files
from engawa.media.storage import convert_storage_full_error, download_file, parse_group_id
from engawa.media.transcoding import transcode_video
from engawa.media.videos import render_first_frame

TRANSCODING_TIMEOUT = timedelta(minutes=20)
# After this long, the worker that started a conversion is assumed to have stopped.
CONVERSION_LEASE = TRANSCODING_TIMEOUT + timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


class ConversionObsoleteError(Exception):
    """The attachment was deleted, or converted by another worker, during the conversion."""


def build_pending_condition() -> ColumnElement[bool]:
    """Match videos that need conversion and that no worker is converting."""
    started_at = Attachment.conversion_started_at
    return and_(
        Attachment.status == AttachmentStatus.CONVERTING,
        or_(started_at.is_(None), started_at < get_current_time() - CONVERSION_LEASE),
    )


async def claim_conversion(context: AppContext, attachment_id: UUID) -> Attachment | None:
    async with context.open_database() as db:
        attachment = await db.scalar(
            update(Attachment)
            .where(Attachment.id == attachment_id, build_pending_condition())
            .values(
                conversion_started_at=get_current_time(),
                conversion_attempt_count=Attachment.conversion_attempt_count + 1,
            )
            .returning(Attachment)
        )
        await db.commit()
        return attachment


async def save_result(db: DatabaseSession, attachment: Attachment, **values: str | int) -> None:
    """Set the columns in `values`, delete the unconverted file and publish the message."""
    # The group is absent when only an open report keeps the attachment.
    group_id = parse_group_id(attachment.storage_path)
    group = await db.get(Group, group_id, with_for_update={"key_share": True})
    updated = await db.scalar(
        update(Attachment)
        .filter_by(id=attachment.id, status=AttachmentStatus.CONVERTING)
        .values(values)
        .returning(Attachment)
    )
    if updated is None:
        raise ConversionObsoleteError(f"attachment {attachment.id} is no longer converting")
    await queue_file_deletion(db, [attachment.storage_path])
    if group:
        await publish_attachment_changes(db, group, [updated])


async def mark_unavailable(context: AppContext, attachment: Attachment) -> None:
    async with context.open_database() as db:
        await save_result(db, attachment, status=AttachmentStatus.UNAVAILABLE)
        await db.commit()


def write_converted_file(
    context: AppContext, storage_path: str, output_path: Path
) -> tuple[int, int]:
    """Return the displayed size of the converted video."""
    source_path = output_path.with_name("source")
    download_file(context.adapters.media_store, storage_path, source_path)
    with convert_storage_full_error():
        transcode_video(source_path, output_path, TRANSCODING_TIMEOUT.total_seconds())
    with output_path.open("rb") as file, open_video(file) as converted:
        return render_first_frame(converted).size


async def attempt_conversion(context: AppContext, attachment: Attachment, directory: Path) -> None:
    """A storage error propagates, so that the conversion is retried when its lease expires."""
    output_path = directory / "video.mp4"
    try:
        width, height = await asyncio.to_thread(
            write_converted_file, context, attachment.storage_path, output_path
        )
    except (av.FFmpegError, ValueError, TimeoutError) as error:
        logger.warning("transcoding failed", attachment_id=str(attachment.id), error=repr(error))
        await mark_unavailable(context, attachment)
        return
    group_id = parse_group_id(attachment.storage_path)
    async with stage_files(context, group_id, [output_path]) as (db, [storage_path]):
        await save_result(
            db,
            attachment,
            status=AttachmentStatus.READY,
            storage_path=storage_path,
            width=width,
            height=height,
            bytes=output_path.stat().st_size,
        )


async def convert_video(context: AppContext, attachment_id: UUID) -> None:
    attachment = await claim_conversion(context, attachment_id)
    if attachment is None:
        return
    with TemporaryDirectory() as directory, suppress(ConversionObsoleteError):
        if attachment.conversion_attempt_count > MAX_ATTEMPT_COUNT:
            await mark_unavailable(context, attachment)
        else:
            await attempt_conversion(context, attachment, Path(directory))


async def queue_pending_conversions(db: DatabaseSession) -> None:
    for attachment_id in await db.scalars(select(Attachment.id).where(build_pending_condition())):
        db.queue_job(CONVERT_VIDEO, VideoConversion(attachment_id=attachment_id))
