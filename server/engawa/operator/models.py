from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class ReportActionKind(StrEnum):
    MARK_REVIEWED = "mark_reviewed"
    MARK_ACTIONED = "mark_actioned"
    REOPEN = "reopen"
    DELETE_MESSAGE = "delete_message"
    SUSPEND = "suspend"
    RESTORE = "restore"


class ReportAction(Model):
    """The audit record of one operator action."""

    __tablename__ = "report_actions"

    id: Mapped[UuidPrimaryKey]
    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), index=True
    )
    operator_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ReportActionKind]
    created_at: Mapped[CreationTime]
