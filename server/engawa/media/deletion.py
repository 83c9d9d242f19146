"""Marks media for deletion in the caller's transaction. `purging.py` deletes the files."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, union_all, update
from sqlalchemy.dialects.postgresql import insert

from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.groups.models import Group
from engawa.media.models import Attachment, AttachmentStatus, FileDeletion
from engawa.media.schemas import PURGE_MEDIA, MediaPurge
from engawa.messages.models import Message
from engawa.messages.publishing import publish_message
from engawa.messages.schemas import MESSAGE_EDIT
from engawa.profiles.models import Profile


async def queue_file_deletion(db: DatabaseSession, storage_paths: Sequence[str]) -> None:
    if not storage_paths:
        return
    rows = [{"storage_path": path, "due_at": get_current_time()} for path in storage_paths]
    await db.execute(insert(FileDeletion).on_conflict_do_nothing(), rows)
    db.queue_job(PURGE_MEDIA, MediaPurge())


async def list_profile_files(db: DatabaseSession, condition: ColumnElement[bool]) -> list[str]:
    """List the storage paths of every file of the profiles that match `condition`."""
    statement = union_all(
        select(Attachment.storage_path).join(Profile).where(condition),
        select(Attachment.thumbnail_path).join(Profile).where(condition),
        select(Profile.avatar_path).where(condition, Profile.avatar_path.is_not(None)),
    )
    return list(await db.scalars(statement))


async def release_message_attachments(db: DatabaseSession, message_ids: Sequence[UUID]) -> None:
    """Detach the attachments. Their files are deleted once no open report names them."""
    released_ids = await db.scalars(
        update(Attachment)
        .where(Attachment.message_id.in_(message_ids))
        .values(message_id=None, released_at=get_current_time())
        .returning(Attachment.id)
    )
    if released_ids.first():
        db.queue_job(PURGE_MEDIA, MediaPurge())


async def delete_group_media(db: DatabaseSession, group_id: UUID) -> None:
    """Call this before deleting the group's row, which cascades to the rows that name the files."""
    await queue_file_deletion(db, await list_profile_files(db, Profile.group_id == group_id))


async def delete_profile_media(db: DatabaseSession, group: Group, profile: Profile) -> None:
    """Delete the avatar and every upload, reported or not. Needs the group's row lock.

    The caller publishes the profile.
    """
    await queue_file_deletion(db, await list_profile_files(db, Profile.id == profile.id))
    profile.avatar_path = None
    is_upload = Attachment.uploader_profile_id == profile.id
    await db.execute(
        update(Attachment).where(is_upload).values(status=AttachmentStatus.UNAVAILABLE)
    )
    message_ids = select(Attachment.message_id).where(is_upload)
    for message in await db.scalars(select(Message).where(Message.id.in_(message_ids))):
        await publish_message(db, group, message, MESSAGE_EDIT)
