from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column, validates

from engawa.models import CreationTime, Model, UuidPrimaryKey
from engawa.search.folding import fold_search_text


class DeletedBy(StrEnum):
    SENDER = "sender"
    CREATOR = "creator"
    OPERATOR = "operator"


class Reaction(Model):
    __tablename__ = "reactions"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    emoji: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        # The included columns let an unread count skip the table.
        UniqueConstraint(
            "group_id", "sequence", postgresql_include=["sender_profile_id", "deleted_at"]
        ),
        UniqueConstraint("sender_profile_id", "client_id"),
        Index(None, "group_id", "revision"),
        # Serves the rate limit.
        Index(None, "sender_profile_id", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    sender_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    # The group revision that created the message, and the one that last changed it.
    sequence: Mapped[int]
    revision: Mapped[int]
    body: Mapped[str]
    # The folded body. Assigning `body` sets it; an INSERT or UPDATE statement must set both.
    search_text: Mapped[str]
    # No foreign key: a message row is deleted only with its group.
    reply_to_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    deleted_by: Mapped[DeletedBy | None]

    @validates("body")
    def update_search_text(self, attribute_name: str, body: str) -> str:
        self.search_text = fold_search_text(body)
        return body


# The first migration defines the function.
SEARCH_KEYS = func.build_search_keys(Message.group_id, Message.search_text)

Index(
    "ix_messages_search_keys",
    SEARCH_KEYS,
    postgresql_using="gin",
    # Merging the pending list would stall the send that happens to fill it.
    postgresql_with={"fastupdate": "off"},
)
