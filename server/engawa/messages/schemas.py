from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from engawa.input_limits import LIMITS
from engawa.media.models import AttachmentKind
from engawa.media.schemas import AttachmentData
from engawa.messages.emojis import normalize_emoji
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Counter, Page, Schema
from engawa.text import Storable

MessageBody = Annotated[str, StringConstraints(max_length=LIMITS.message_body_length), Storable]
Emoji = Annotated[
    str, StringConstraints(min_length=1, max_length=16), AfterValidator(normalize_emoji)
]


class QuoteData(Schema):
    """The message that a reply quotes."""

    id: UUID
    sequence: int
    revision: int
    sender_profile_id: UUID
    body: str
    attachment_kinds: list[AttachmentKind]
    deleted_at: datetime | None


class ReactionData(Schema):
    emoji: str
    profile_ids: list[UUID]


class MessageData(Schema):
    id: UUID
    group_id: UUID
    client_id: UUID
    sequence: int
    revision: int
    sender_profile_id: UUID
    body: str
    reply_to: QuoteData | None
    attachments: list[AttachmentData]
    reactions: list[ReactionData]
    read_count: int
    created_at: datetime
    edited_at: datetime | None
    deleted_at: datetime | None


class MessagePage(Page[MessageData]):
    pass


class HistoryPage(MessagePage):
    """`hasMore` refers to the direction of the request."""

    has_older: bool
    has_newer: bool


class HistoryQuery(Schema):
    before_sequence: Counter | None = None
    after_sequence: Counter | None = None
    around_sequence: Counter | None = None
    limit: int = Field(default=50, ge=1, le=200)

    @model_validator(mode="after")
    def check_single_cursor(self) -> Self:
        cursors = [self.before_sequence, self.after_sequence, self.around_sequence]
        if sum(cursor is not None for cursor in cursors) > 1:
            raise ValueError("beforeSequence, afterSequence and aroundSequence are exclusive")
        return self


class MessageSend(Schema):
    group_id: UUID
    client_id: UUID
    body: MessageBody = ""
    reply_to_id: UUID | None = None
    attachment_ids: list[UUID] = Field(default=[], max_length=LIMITS.attachment_count)


class MessageEdit(Schema):
    message_id: UUID
    body: MessageBody


class MessageDelete(Schema):
    message_id: UUID


class ReactionToggle(Schema):
    message_id: UUID
    emoji: Emoji
    is_active: bool


MESSAGE_NEW = ServerEvent("message:new", MessageData)
MESSAGE_EDIT = ServerEvent("message:edit", MessageData)
MESSAGE_DELETE = ServerEvent("message:delete", MessageData)
REACTION_TOGGLE = ServerEvent("reaction:toggle", MessageData)
