from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.media.models import Attachment


async def attach_uploads(
    db: DatabaseSession, sender_profile_id: UUID, message_id: UUID, attachment_ids: Sequence[UUID]
) -> None:
    """Attach the sender's unused uploads in the given order.

    A profile belongs to one group, so matching the uploader also matches the group.
    """
    if not attachment_ids:
        return
    statement = (
        select(Attachment)
        .where(Attachment.id.in_(attachment_ids))
        .filter_by(uploader_profile_id=sender_profile_id, message_id=None, released_at=None)
        .with_for_update()
    )
    uploads = list(await db.scalars(statement))
    if len(uploads) != len(attachment_ids):
        raise ApiError(
            ErrorCode.ATTACHMENT_INVALID,
            f"attachmentIds must be distinct, unattached uploads of profile {sender_profile_id}",
        )
    for upload in uploads:
        upload.message_id = message_id
        upload.position = attachment_ids.index(upload.id)
    await db.flush()
