"""Loads messages in their wire form."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, func, select
from sqlalchemy.orm import selectinload, undefer

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.messages.models import Message
from engawa.messages.schemas import MessageData, QuoteData, ReactionData
from engawa.moderation.models import Block
from engawa.profiles.models import Profile

MAX_UNREAD_COUNT = 100


def build_visibility_condition(viewer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match messages that are neither deleted nor from a profile that the viewer blocked."""
    is_blocked = exists().where(
        Block.blocker_profile_id == viewer_id,
        Block.blocked_profile_id == Message.sender_profile_id,
    )
    return and_(Message.deleted_at.is_(None), ~is_blocked.correlate_except(Block))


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


def serialize_quote(message: Message) -> QuoteData:
    return QuoteData.model_validate(
        vars(message) | {"attachment_kinds": [item.kind for item in message.attachments]}
    )


def serialize_message(message: Message, quote: QuoteData | None) -> MessageData:
    profile_ids_by_emoji = defaultdict(list)
    for reaction in message.reactions:
        profile_ids_by_emoji[reaction.emoji].append(reaction.profile_id)
    reactions = [
        ReactionData(emoji=emoji, profile_ids=profile_ids)
        for emoji, profile_ids in profile_ids_by_emoji.items()
    ]
    return MessageData.model_validate(vars(message) | {"reply_to": quote, "reactions": reactions})


async def load_messages(
    db: DatabaseSession, statement: Select[tuple[Message]]
) -> list[MessageData]:
    options = (
        undefer(Message.read_count),
        selectinload(Message.attachments),
        selectinload(Message.reactions),
    )
    messages = list(
        await db.scalars(statement.options(*options).execution_options(populate_existing=True))
    )
    quoted_ids = [message.reply_to_id for message in messages if message.reply_to_id]
    quoted = await db.scalars(select(Message).where(Message.id.in_(quoted_ids)).options(*options))
    quotes: dict[UUID | None, QuoteData] = {item.id: serialize_quote(item) for item in quoted}
    return [serialize_message(message, quotes.get(message.reply_to_id)) for message in messages]


async def load_message(db: DatabaseSession, message_id: UUID) -> MessageData:
    [message] = await load_messages(db, select(Message).filter_by(id=message_id))
    return message


async def get_message(db: DatabaseSession, message_id: UUID) -> Message:
    message = await db.get(Message, message_id, populate_existing=True)
    if message is None:
        raise ApiError(ErrorCode.MESSAGE_NOT_FOUND, f"message {message_id} does not exist")
    return message
