from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from engawa.clock import get_current_time
from engawa.models import Model, UuidPrimaryKey


class RsvpAnswer(StrEnum):
    GOING = "going"
    MAYBE = "maybe"
    NO = "no"


class Rsvp(Model):
    __tablename__ = "rsvps"

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    answer: Mapped[RsvpAnswer]
    updated_at: Mapped[datetime]


class Meeting(Model):
    __tablename__ = "meetings"

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), unique=True)
    revision: Mapped[int]
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime | None]
    time_zone: Mapped[str]
    place: Mapped[str | None]
    note: Mapped[str | None]
    # The answers of current members in their wire form, so that a group list reads no `Rsvp`.
    member_rsvps: Mapped[list[dict[str, str]]] = mapped_column(
        JSON, server_default="[]", deferred=True
    )
    # Unlike `revision`, this does not change with an answer.
    edit_count: Mapped[int] = mapped_column(default=0)
    # NULL when the reminder has been sent, or the meeting was saved too late for one.
    reminder_due_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def has_started(self) -> bool:
        return self.starts_at <= get_current_time()
