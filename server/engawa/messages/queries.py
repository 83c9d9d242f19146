"""Loads messages in their wire form.

Statements on frequent paths are module constants with bind parameters, because building one
costs more CPU than running it.
"""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    all_,
    and_,
    bindparam,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from engawa.database import DatabaseSession, inline_integer
from engawa.errors import ApiError, ErrorCode
from engawa.json_queries import (
    build_json_array,
    build_json_object,
    fetch_json_texts,
    select_fields,
    select_json_text,
)
from engawa.media.models import Attachment
from engawa.media.schemas import AttachmentData
from engawa.messages.models import Message, Reaction
from engawa.messages.schemas import MessageData, QuoteData, ReactionData
from engawa.moderation.models import Block
from engawa.profiles.models import Profile
from engawa.receipts.models import ReadReceipt

MAX_UNREAD_COUNT = 100


def build_visibility_condition(viewer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match messages that are neither deleted nor from a profile that the viewer blocked."""
    blocks = select(Block.blocked_profile_id).where(Block.blocker_profile_id == viewer_id)
    # An array is built once per viewer, where NOT EXISTS would run for each message.
    blocked_ids = func.array(blocks.correlate_except(Block).scalar_subquery())
    return and_(Message.deleted_at.is_(None), Message.sender_profile_id != all_(blocked_ids))


# These subqueries are correlated to the `Profile` of the enclosing statement.
VISIBLE_MESSAGE_IDS = (
    select(Message.id)
    .where(Message.group_id == Profile.group_id, build_visibility_condition(Profile.id))
    .order_by(Message.sequence.desc())
    .correlate(Profile)
)
LAST_MESSAGE_ID = VISIBLE_MESSAGE_IDS.limit(inline_integer(1)).scalar_subquery()
UNREAD_MESSAGE_IDS = VISIBLE_MESSAGE_IDS.where(
    Message.sequence > Profile.last_read_sequence, Message.sender_profile_id != Profile.id
).limit(inline_integer(MAX_UNREAD_COUNT))
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGE_IDS.subquery()).scalar_subquery()


def select_quote() -> Select[Any]:
    quoted = aliased(Message, name="quoted")
    attachment_kinds = (
        select(Attachment.kind)
        .where(Attachment.message_id == quoted.id)
        .order_by(Attachment.position)
        .scalar_subquery()
    )
    return (
        select_fields(QuoteData, quoted, attachment_kinds=func.array(attachment_kinds))
        .where(quoted.id == Message.reply_to_id)
        .correlate(Message)
    )


def select_reactions() -> Select[Any]:
    """Emoji, and the profiles of each, are in the order they were added."""
    profile_ids = func.array_agg(aggregate_order_by(Reaction.profile_id, Reaction.created_at))
    return (
        select_fields(ReactionData, Reaction, profile_ids=profile_ids)
        .where(Reaction.message_id == Message.id)
        .group_by(Reaction.emoji)
        .order_by(func.min(Reaction.created_at))
        .correlate(Message)
    )


def select_attachments() -> Select[Any]:
    return (
        select_fields(AttachmentData, Attachment)
        .where(Attachment.message_id == Message.id)
        .order_by(Attachment.position)
        .correlate(Message)
    )


READ_COUNT = (
    select(func.count())
    .where(ReadReceipt.message_id == Message.id)
    .correlate(Message)
    .scalar_subquery()
)
SELECT_MESSAGES = select_fields(
    MessageData,
    Message,
    reply_to=build_json_object(select_quote()),
    attachments=build_json_array(select_attachments()),
    reactions=build_json_array(select_reactions()),
    read_count=READ_COUNT,
)
MESSAGE_TEXT = select_json_text(SELECT_MESSAGES.where(Message.id == bindparam("message_id")))


async def load_messages(
    db: DatabaseSession, statement: Select[tuple[str]], parameters: Mapping[str, object]
) -> list[MessageData]:
    """`statement` selects rows of `SELECT_MESSAGES` as JSON text."""
    texts = await fetch_json_texts(db, statement, parameters)
    return [MessageData.model_validate_json(text) for text in texts]


async def load_message(db: DatabaseSession, message_id: UUID) -> MessageData:
    [message] = await load_messages(db, MESSAGE_TEXT, {"message_id": message_id})
    return message


async def get_message(db: DatabaseSession, message_id: UUID) -> Message:
    message = await db.get(Message, message_id, populate_existing=True)
    if message is None:
        raise ApiError(ErrorCode.MESSAGE_NOT_FOUND, f"message {message_id} does not exist")
    return message
