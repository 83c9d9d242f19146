from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class Block(Model):
    __tablename__ = "blocks"

    blocker_profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    SEXUAL = "sexual"
    VIOLENCE = "violence"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    REVIEWED = "reviewed"
    ACTIONED = "actioned"


class Report(Model):
    """A report outlives its message and its group, so it holds copies and no foreign key."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_profile_id", "message_id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    reason: Mapped[ReportReason]
    detail: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreationTime]

    group_id: Mapped[UUID]
    group_name: Mapped[str]

    reporter_profile_id: Mapped[UUID]
    reporter_principal_id: Mapped[UUID] = mapped_column(index=True)
    # NULL after the reporter's data is deleted.
    reporter_name: Mapped[str | None]

    target_profile_id: Mapped[UUID]
    target_principal_id: Mapped[UUID] = mapped_column(index=True)
    # NULL when the target's data was deleted before the report.
    target_name: Mapped[str | None]
    is_target_guest: Mapped[bool]

    message_id: Mapped[UUID | None]
    message_body: Mapped[str | None]
    message_created_at: Mapped[datetime | None]
    attachment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
