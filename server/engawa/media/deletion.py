"""Marks media for deletion in the caller's transaction. `purging.py` deletes it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from engawa.clock import get_current_time
from engawa.database import DatabaseSession, is_in_array
from engawa.groups.models import Group
from engawa.media.models import Attachment, AttachmentStatus, FileDeletion
from engawa.media.schemas import PURGE_MEDIA, MediaPurge
from engawa.messages.models import Message
from engawa.messages.publishing import publish_message
from engawa.messages.schemas import MESSAGE_EDIT
from engawa.profiles.models import Profile


async def queue_file_deletion(db: DatabaseSession, storage_paths: Sequence[str | None]) -> None:
    """Empty and `None` paths are skipped."""
    rows = [{"storage_path": path, "due_at": get_current_time()} for path in storage_paths if path]
    if rows:
        await db.execute(insert(FileDeletion).on_conflict_do_nothing(), rows)
        db.queue_job(PURGE_MEDIA, MediaPurge())


async def release_attachments(db: DatabaseSession, condition: ColumnElement[bool]) -> None:
    """Hide the attachments from members. They are deleted once no open report names them."""
    released_ids = await db.scalars(
        update(Attachment)
        .where(condition)
        .values(message_id=None, released_at=get_current_time())
        .returning(Attachment.id)
    )
    if released_ids.first():
        db.queue_job(PURGE_MEDIA, MediaPurge())


async def release_message_attachments(db: DatabaseSession, message_ids: Sequence[UUID]) -> None:
    # IN takes one parameter per ID, and a statement has at most 32,767.
    condition = is_in_array(Attachment.message_id, "message_ids").params(message_ids=message_ids)
    await release_attachments(db, condition)


async def delete_group_media(db: DatabaseSession, group_id: UUID) -> None:
    """Call this before deleting the group's row, which cascades to its profiles."""
    profile_ids = select(Profile.id).filter_by(group_id=group_id)
    await release_attachments(db, Attachment.uploader_profile_id.in_(profile_ids))
    avatar_paths = await db.scalars(select(Profile.avatar_path).filter_by(group_id=group_id))
    await queue_file_deletion(db, avatar_paths.all())


def build_tombstone(attachment: Attachment) -> Attachment:
    """Build an attachment without files that keeps the layout of the message."""
    return Attachment(
        uploader_profile_id=attachment.uploader_profile_id,
        message_id=attachment.message_id,
        position=attachment.position,
        kind=attachment.kind,
        status=AttachmentStatus.UNAVAILABLE,
        storage_path="",
        thumbnail_path="",
        width=attachment.width,
        height=attachment.height,
        bytes=0,
    )


async def publish_attachment_changes(
    db: DatabaseSession, group: Group, attachments: Sequence[Attachment]
) -> None:
    """Publish the messages of `attachments` again. Needs the group's row lock."""
    message_ids = {attachment.message_id for attachment in attachments}
    for message in await db.scalars(select(Message).where(Message.id.in_(message_ids))):
        await publish_message(db, group, message, MESSAGE_EDIT)


async def delete_profile_media(db: DatabaseSession, group: Group, profile: Profile) -> None:
    """Delete the avatar and the uploads. The caller locks the group and publishes the profile."""
    await queue_file_deletion(db, [profile.avatar_path])
    profile.avatar_path = None
    is_upload = Attachment.uploader_profile_id == profile.id
    sent = await db.scalars(select(Attachment).where(is_upload, Attachment.message_id.is_not(None)))
    tombstones = [build_tombstone(attachment) for attachment in sent]
    await release_attachments(db, is_upload)
    db.add_all(tombstones)
    await publish_attachment_changes(db, group, tombstones)
