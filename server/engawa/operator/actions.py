"""Applies and records an operator's action on a report."""

from uuid import UUID

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import lock_group
from engawa.messages.models import DeletedBy, Message
from engawa.messages.service import erase_message
from engawa.moderation.models import Report, ReportStatus
from engawa.operator.models import ReportAction, ReportActionKind
from engawa.operator.suspension import set_suspension


def set_status(report: Report, status: ReportStatus) -> bool:
    """Return whether the status changed."""
    is_changed = report.status is not status
    report.status = status
    return is_changed


async def delete_reported_message(db: DatabaseSession, report: Report) -> bool:
    """Return False if the message was already deleted."""
    message = await db.get(Message, report.message_id) if report.message_id else None
    if message is None:
        raise ApiError(ErrorCode.MESSAGE_NOT_FOUND, f"report {report.id} has no stored message")
    group = await lock_group(db, message.group_id)
    await db.refresh(message)
    if message.deleted_at:
        return False
    await erase_message(db, group, message, DeletedBy.OPERATOR)
    return True


async def apply_action(db: DatabaseSession, report: Report, kind: ReportActionKind) -> bool:
    """Return whether anything changed."""
    match kind:
        case ReportActionKind.MARK_REVIEWED:
            return set_status(report, ReportStatus.REVIEWED)
        case ReportActionKind.MARK_ACTIONED:
            return set_status(report, ReportStatus.ACTIONED)
        case ReportActionKind.REOPEN:
            return set_status(report, ReportStatus.OPEN)
        case ReportActionKind.DELETE_MESSAGE:
            return await delete_reported_message(db, report)
        case ReportActionKind.SUSPEND:
            return await set_suspension(db, report, should_suspend=True)
        case ReportActionKind.RESTORE:
            return await set_suspension(db, report, should_suspend=False)


async def create_action(
    db: DatabaseSession, operator_user_id: UUID, report: Report, kind: ReportActionKind
) -> None:
    """An action that changes nothing is not recorded, so a retry is harmless."""
    if kind is ReportActionKind.SUSPEND and report.target_principal_id == operator_user_id:
        raise ApiError(ErrorCode.SELF_BAN, f"the target of report {report.id} is the caller")
    if await apply_action(db, report, kind):
        db.add(ReportAction(report_id=report.id, operator_user_id=operator_user_id, kind=kind))
