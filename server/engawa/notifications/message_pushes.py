"""Builds one notification per group and recipient for a batch of new messages."""

from uuid import UUID

from sqlalchemy import select

from engawa.database import DatabaseSession, is_in_array
from engawa.groups.models import Group
from engawa.languages import Language
from engawa.media.models import Attachment, AttachmentKind
from engawa.messages.models import Message
from engawa.messages.queries import build_visibility_condition
from engawa.notifications.delivery import Push
from engawa.notifications.gateway import PushContent, PushData, PushKind
from engawa.notifications.recipients import list_recipients
from engawa.notifications.texts import TEXTS_BY_LANGUAGE, truncate_preview
from engawa.profiles.models import Profile
from engawa.schemas import Schema
from engawa.text import is_blank

IS_NEW_MESSAGE = is_in_array(Message.id, "message_ids")


class MessagePreview(Schema):
    id: UUID
    group_id: UUID
    group_name: str
    sender_name: str
    body: str
    attachment_kind: AttachmentKind | None


async def load_previews(db: DatabaseSession, message_ids: list[UUID]) -> dict[UUID, MessagePreview]:
    first_attachment_kind = (
        select(Attachment.kind)
        .where(Attachment.message_id == Message.id)
        .order_by(Attachment.position)
        .limit(1)
    )
    statement = (
        select(
            Message.id,
            Message.group_id,
            Message.body,
            Group.name.label("group_name"),
            Profile.display_name.label("sender_name"),
            first_attachment_kind.label("attachment_kind"),
        )
        .join(Group, Group.id == Message.group_id)
        .join(Profile, Profile.id == Message.sender_profile_id)
        .where(IS_NEW_MESSAGE, Profile.display_name.is_not(None))
    )
    rows = await db.execute(statement, {"message_ids": message_ids})
    return {row.id: MessagePreview.model_validate(row) for row in rows}


async def load_latest_unread_ids(
    db: DatabaseSession, profile_ids: list[UUID], message_ids: list[UUID]
) -> dict[UUID, UUID]:
    """Map each profile ID to the newest of `message_ids` that is unread for that profile."""
    statement = (
        select(Profile.id, Message.id)
        .join(Message, Message.group_id == Profile.group_id)
        .where(
            is_in_array(Profile.id, "profile_ids"),
            IS_NEW_MESSAGE,
            Message.sequence > Profile.last_read_sequence,
            Message.sender_profile_id != Profile.id,
            build_visibility_condition(Profile.id),
        )
        .distinct(Profile.id)
        .order_by(Profile.id, Message.sequence.desc())
    )
    rows = await db.execute(statement, {"profile_ids": profile_ids, "message_ids": message_ids})
    return dict(rows.tuples().all())


def build_message_content(message: MessagePreview, language: Language) -> PushContent:
    texts = TEXTS_BY_LANGUAGE[language]
    template = texts.message
    if is_blank(message.body):
        template = texts.video if message.attachment_kind is AttachmentKind.VIDEO else texts.photo
    return PushContent(
        title=message.group_name,
        body=template.format(name=message.sender_name, text=truncate_preview(message.body)),
        data=PushData(kind=PushKind.MESSAGE, group_id=message.group_id),
        collapse_key=f"message:{message.group_id}",
    )


async def build_message_pushes(db: DatabaseSession, message_ids: list[UUID]) -> list[Push]:
    group_ids = select(Message.group_id).where(IS_NEW_MESSAGE.params(message_ids=message_ids))
    recipients = await list_recipients(db, Profile.group_id.in_(group_ids))
    profile_ids = [recipient.profile_id for recipient in recipients]
    message_id_by_profile = await load_latest_unread_ids(db, profile_ids, message_ids)
    previews = await load_previews(db, list(set(message_id_by_profile.values())))
    return [
        Push(recipient, build_message_content(previews[message_id], recipient.language), message_id)
        for recipient in recipients
        if (message_id := message_id_by_profile.get(recipient.profile_id)) in previews
    ]
