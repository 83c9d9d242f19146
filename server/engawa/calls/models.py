from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import Model, UuidPrimaryKey


class CallState(StrEnum):
    RINGING = "ringing"
    CONNECTED = "connected"
    DECLINED = "declined"
    MISSED = "missed"
    ENDED = "ended"
    FAILED = "failed"


class Call(Model):
    __tablename__ = "calls"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("ended_at IS NULL")),)

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), index=True)
    caller_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    callee_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    caller_profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    callee_profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    # The two devices in the call. No foreign key: the record outlives a sign-out.
    caller_session_id: Mapped[UUID]
    callee_session_id: Mapped[UUID | None]

    state: Mapped[CallState]
    version: Mapped[int] = mapped_column(default=1)
    is_busy: Mapped[bool]
    is_blocked: Mapped[bool]
    is_dismissed: Mapped[bool] = mapped_column(default=False)

    started_at: Mapped[datetime]
    connected_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # The end of the ring, and after the answer the end of the heartbeat lease.
    expires_at: Mapped[datetime]
    caller_heartbeat_at: Mapped[datetime]
    callee_heartbeat_at: Mapped[datetime]
    next_probe_at: Mapped[datetime | None]

    @property
    def is_visible_to_callee(self) -> bool:
        return not (self.is_blocked or self.is_busy)

    def is_on_another_device(self, user_id: UUID, session_id: UUID) -> bool:
        is_caller = user_id == self.caller_user_id
        call_session_id = self.caller_session_id if is_caller else self.callee_session_id
        return call_session_id not in (None, session_id)


IS_ACTIVE_CALL = Call.ended_at.is_(None)
