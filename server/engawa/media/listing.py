"""The "Photos and videos" list of a group."""

from sqlalchemy import exists, select

from engawa.database import DatabaseSession
from engawa.media.models import Attachment, AttachmentStatus
from engawa.media.schemas import AttachmentData, MediaItemData, MediaPage, MediaQuery
from engawa.messages.models import Message
from engawa.messages.queries import build_visibility_condition
from engawa.profiles.models import Profile

IS_AVAILABLE = Attachment.status != AttachmentStatus.UNAVAILABLE


async def list_media(db: DatabaseSession, viewer: Profile, query: MediaQuery) -> MediaPage:
    """A page holds whole messages, so the `sequence` of its last item is the next cursor."""
    statement = (
        select(Message.id)
        .where(
            Message.group_id == viewer.group_id,
            exists().where(Attachment.message_id == Message.id, IS_AVAILABLE),
            build_visibility_condition(viewer.id),
        )
        .order_by(Message.sequence.desc())
        .limit(query.limit + 1)
    )
    if query.before_sequence is not None:
        statement = statement.where(Message.sequence < query.before_sequence)
    message_ids = list(await db.scalars(statement))
    rows = await db.execute(
        select(Message, Attachment)
        .join(Attachment)
        .where(Message.id.in_(message_ids[: query.limit]), IS_AVAILABLE)
        .order_by(Message.sequence.desc(), Attachment.position)
    )
    items = [
        MediaItemData(
            **dict(AttachmentData.model_validate(attachment)),
            message_id=message.id,
            sequence=message.sequence,
            sender_profile_id=message.sender_profile_id,
            created_at=message.created_at,
        )
        for message, attachment in rows.tuples()
    ]
    return MediaPage(items=items, has_more=len(message_ids) > query.limit)
