"""Loads messages in their wire form.

Statements on frequent paths are module constants with bind parameters, because building one
costs more CPU than running it.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    ScalarSelect,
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

from engawa.database import DatabaseSession, is_in_array
from engawa.errors import ApiError, ErrorCode
from engawa.media.models import Attachment
from engawa.messages.models import Message, Reaction
from engawa.messages.schemas import MessageData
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
LAST_MESSAGE_ID = VISIBLE_MESSAGE_IDS.limit(1).scalar_subquery()
UNREAD_MESSAGE_IDS = VISIBLE_MESSAGE_IDS.where(
    Message.sequence > Profile.last_read_sequence, Message.sender_profile_id != Profile.id
).limit(MAX_UNREAD_COUNT)
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGE_IDS.subquery()).scalar_subquery()


def select_quote_json() -> ScalarSelect[Any]:
    quoted = aliased(Message, name="quoted")
    attachment_kinds = (
        select(Attachment.kind)
        .where(Attachment.message_id == quoted.id)
        .order_by(Attachment.position)
        .scalar_subquery()
    )
    quote = (
        select(
            quoted.id,
            quoted.sequence,
            quoted.revision,
            quoted.sender_profile_id,
            quoted.body,
            quoted.deleted_at,
            func.array(attachment_kinds).label("attachment_kinds"),
        )
        .where(quoted.id == Message.reply_to_id)
        .correlate(Message)
        .subquery("quote")
    )
    return select(func.to_json(quote.table_valued(), type_=JSON)).scalar_subquery()


def select_reactions_json() -> ColumnElement[Any]:
    """Emoji, and the profiles of each, are in the order they were added."""
    profile_ids = func.array_agg(aggregate_order_by(Reaction.profile_id, Reaction.created_at))
    reactions = (
        select(func.json_build_object("emoji", Reaction.emoji, "profile_ids", profile_ids))
        .where(Reaction.message_id == Message.id)
        .group_by(Reaction.emoji)
        .order_by(func.min(Reaction.created_at))
    )
    return func.to_json(func.array(reactions.scalar_subquery()), type_=JSON)


READ_COUNT = select(func.count()).where(ReadReceipt.message_id == Message.id).scalar_subquery()
ATTACHMENT_COUNT = select(func.count()).where(Attachment.message_id == Message.id).scalar_subquery()

SELECT_MESSAGES = select(
    Message.id,
    Message.group_id,
    Message.client_id,
    Message.sequence,
    Message.revision,
    Message.sender_profile_id,
    Message.body,
    Message.created_at,
    Message.edited_at,
    Message.deleted_at,
    select_quote_json().label("reply_to"),
    select_reactions_json().label("reactions"),
    READ_COUNT.label("read_count"),
    ATTACHMENT_COUNT.label("attachment_count"),
)
MESSAGE_BY_ID = SELECT_MESSAGES.where(Message.id == bindparam("message_id"))
ATTACHMENTS_OF_MESSAGES = (
    select(Attachment)
    .where(is_in_array(Attachment.message_id, "message_ids"))
    .order_by(Attachment.position)
    .execution_options(populate_existing=True)
)


async def load_attachments(
    db: DatabaseSession, message_ids: Sequence[UUID]
) -> defaultdict[UUID | None, list[Attachment]]:
    attachments_by_message = defaultdict(list)
    if message_ids:
        for attachment in await db.scalars(ATTACHMENTS_OF_MESSAGES, {"message_ids": message_ids}):
            attachments_by_message[attachment.message_id].append(attachment)
    return attachments_by_message


async def load_messages(
    db: DatabaseSession, statement: Select[Any], parameters: Mapping[str, object]
) -> list[MessageData]:
    """`statement` is `SELECT_MESSAGES` with conditions, an order and a limit."""
    result = await db.execute(statement, parameters)
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result]
    attachments = await load_attachments(db, [row["id"] for row in rows if row["attachment_count"]])
    return [
        MessageData.model_validate(row | {"attachments": attachments[row["id"]]}) for row in rows
    ]


async def load_message(db: DatabaseSession, message_id: UUID) -> MessageData:
    [message] = await load_messages(db, MESSAGE_BY_ID, {"message_id": message_id})
    return message


async def get_message(db: DatabaseSession, message_id: UUID) -> Message:
    message = await db.get(Message, message_id, populate_existing=True)
    if message is None:
        raise ApiError(ErrorCode.MESSAGE_NOT_FOUND, f"message {message_id} does not exist")
    return message
