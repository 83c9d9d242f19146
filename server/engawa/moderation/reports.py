"""Files reports for the operator inbox."""

from uuid import UUID

from sqlalchemy import select, update

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import lock_membership
from engawa.media.models import Attachment
from engawa.messages.models import Message
from engawa.moderation.models import Report, ReportStatus
from engawa.moderation.schemas import MAIL_OPERATORS, ReportCreate, ReportReference
from engawa.moderation.targets import get_target_profile
from engawa.profiles.models import Profile


async def check_not_duplicate(
    db: DatabaseSession, reporter: Profile, request: ReportCreate
) -> None:
    """A reporter has one report per message, and one open report per member without a message."""
    statement = select(Report.id).filter_by(
        reporter_profile_id=reporter.id,
        target_profile_id=request.target_profile_id,
        message_id=request.message_id,
    )
    if request.message_id is None:
        statement = statement.filter_by(status=ReportStatus.OPEN)
    if report_id := await db.scalar(statement):
        raise ApiError(ErrorCode.REPORT_DUPLICATE, f"caller already filed report {report_id}")


async def copy_message_evidence(db: DatabaseSession, report: Report, message_id: UUID) -> None:
    message = await db.scalar(
        select(Message).filter_by(id=message_id, sender_profile_id=report.target_profile_id)
    )
    if message is None:
        raise ApiError(
            ErrorCode.MESSAGE_NOT_FOUND,
            f"profile {report.target_profile_id} has no message {message_id}",
        )
    if message.deleted_at:
        raise ApiError(ErrorCode.MESSAGE_DELETED, f"message {message_id} is deleted")
    attachment_ids = await db.scalars(
        select(Attachment.id).filter_by(message_id=message_id).order_by(Attachment.position)
    )
    report.message_id = message_id
    report.message_body = message.body
    report.message_created_at = message.created_at
    report.attachment_ids = list(attachment_ids)


async def create_report(db: DatabaseSession, principal_id: UUID, request: ReportCreate) -> Report:
    """The group's row lock prevents an edit or a deletion while the evidence is copied."""
    target = await get_target_profile(db, request.target_profile_id)
    membership = await lock_membership(db, target.group_id, principal_id)
    # The target can be deleted or become an app user while this transaction waits for the lock.
    await db.refresh(target)
    reporter = membership.profile
    if target is reporter:
        raise ApiError(ErrorCode.SELF_REPORT, f"profile {target.id} belongs to the caller")
    await check_not_duplicate(db, reporter, request)
    report = Report(
        reason=request.reason,
        detail=request.detail,
        group_id=membership.group.id,
        group_name=membership.group.name,
        reporter_profile_id=reporter.id,
        reporter_principal_id=reporter.principal_id,
        reporter_name=reporter.display_name,
        target_profile_id=target.id,
        target_principal_id=target.principal_id,
        target_name=target.display_name,
        is_target_guest=target.is_guest,
    )
    if request.message_id:
        await copy_message_evidence(db, report, request.message_id)
    db.add(report)
    await db.flush()
    db.queue_job(MAIL_OPERATORS, ReportReference(report_id=report.id))
    return report


async def reassign_reports(db: DatabaseSession, guest_id: UUID, user_id: UUID) -> None:
    """Make the reports by and on a guest follow the guest's profile into an app account."""
    await db.execute(
        update(Report)
        .filter_by(target_principal_id=guest_id)
        .values(target_principal_id=user_id, is_target_guest=False)
    )
    await db.execute(
        update(Report)
        .filter_by(reporter_principal_id=guest_id)
        .values(reporter_principal_id=user_id)
    )
