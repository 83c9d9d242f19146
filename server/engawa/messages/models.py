from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from engawa.media.models import Attachment
from engawa.models import CreationTime, Model, UuidPrimaryKey
from engawa.receipts.models import ReadReceipt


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
        UniqueConstraint("group_id", "sequence"),
        UniqueConstraint("sender_profile_id", "client_id"),
        Index(None, "group_id", "revision"),
    )

    id: Mapped[UuidPrimaryKey] = mapped_column()
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    sender_profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    # The group revision that created the message, and the one that last changed it.
    sequence: Mapped[int]
    revision: Mapped[int]
    body: Mapped[str]
    # No foreign key: a message row is deleted only with its group.
    reply_to_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    deleted_by: Mapped[DeletedBy | None]

    read_count: Mapped[int] = column_property(
        select(func.count())
        .where(ReadReceipt.message_id == id)
        .correlate_except(ReadReceipt)
        .scalar_subquery(),
        deferred=True,
    )
    attachments: Mapped[list[Attachment]] = relationship(
        order_by=Attachment.position, viewonly=True, lazy="raise"
    )
    reactions: Mapped[list[Reaction]] = relationship(
        order_by=Reaction.created_at, viewonly=True, lazy="raise"
    )
