"""Reads the operator inbox."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.models import Group
from engawa.media.models import Attachment
from engawa.media.schemas import AttachmentData
from engawa.messages.models import Message
from engawa.moderation.models import Report, ReportStatus
from engawa.operator.models import ReportAction
from engawa.operator.schemas import (
    ReportActionData,
    ReportCountsData,
    ReportDetailData,
    ReportedGroupData,
    ReportPage,
    ReportQuery,
    ReportSummaryData,
)
from engawa.operator.suspension import find_target, is_suspended
from engawa.profiles.models import Profile, Role
from engawa.profiles.schemas import ProfileData
from engawa.users.models import User

EARLIER_REPORT_LIMIT = 20


async def get_report(db: DatabaseSession, report_id: UUID) -> Report:
    report = await db.get(Report, report_id)
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report {report_id} does not exist")
    return report


def build_earlier_condition(report: Report) -> ColumnElement[bool]:
    return tuple_(Report.created_at, Report.id) < (report.created_at, report.id)


async def load_summaries(
    db: DatabaseSession, limit: int, *conditions: ColumnElement[bool]
) -> list[ReportSummaryData]:
    statement = select(Report).where(*conditions).limit(limit)
    reports = await db.scalars(statement.order_by(Report.created_at.desc(), Report.id.desc()))
    return [ReportSummaryData.model_validate(report) for report in reports]


async def count_reports(db: DatabaseSession, *conditions: ColumnElement[bool]) -> int:
    return (await db.scalars(select(func.count()).where(*conditions))).one()


async def count_reports_by_status(db: DatabaseSession) -> ReportCountsData:
    counts = [
        func.count().filter(Report.status == status).label(status.value) for status in ReportStatus
    ]
    return ReportCountsData.model_validate((await db.execute(select(*counts))).one())


async def list_reports(db: DatabaseSession, query: ReportQuery) -> ReportPage:
    """List the newest first. The cursor stays valid when its report changes status."""
    conditions = [Report.status == query.status]
    if query.reason:
        conditions.append(Report.reason == query.reason)
    match_count = await count_reports(db, *conditions)
    if query.before_id:
        conditions.append(build_earlier_condition(await get_report(db, query.before_id)))
    reports = await load_summaries(db, query.limit + 1, *conditions)
    return ReportPage(
        items=reports[: query.limit],
        has_more=len(reports) > query.limit,
        counts=await count_reports_by_status(db),
        match_count=match_count,
    )


async def load_group(db: DatabaseSession, group_id: UUID) -> ReportedGroupData | None:
    group = await db.get(Group, group_id)
    if group is None:
        return None
    creator_name = await db.scalar(
        select(Profile.display_name).filter_by(group_id=group_id, role=Role.CREATOR)
    )
    return ReportedGroupData(member_count=group.member_count, creator_name=creator_name)


async def load_attachments(db: DatabaseSession, report: Report) -> list[AttachmentData]:
    statement = select(Attachment).where(Attachment.id.in_(report.attachment_ids))
    attachments = await db.scalars(statement.order_by(Attachment.position))
    return [AttachmentData.model_validate(attachment) for attachment in attachments]


async def load_actions(db: DatabaseSession, report_id: UUID) -> list[ReportActionData]:
    operator_email = func.nullif(User.email, "").label("operator_email")
    rows = await db.execute(
        select(ReportAction.id, ReportAction.kind, ReportAction.created_at, operator_email)
        .join_from(ReportAction, User)
        .where(ReportAction.report_id == report_id)
        .order_by(ReportAction.created_at)
    )
    return [ReportActionData.model_validate(row) for row in rows]


async def load_detail(db: DatabaseSession, report: Report) -> ReportDetailData:
    profile = await db.get(Profile, report.target_profile_id)
    target = await find_target(db, report)
    current_body = await db.scalar(
        select(Message.body).filter_by(id=report.message_id, deleted_at=None)
    )
    earlier_conditions = (
        Report.target_principal_id == report.target_principal_id,
        build_earlier_condition(report),
    )
    return ReportDetailData(
        **dict(ReportSummaryData.model_validate(report)),
        group=await load_group(db, report.group_id),
        target_profile=ProfileData.model_validate(profile) if profile else None,
        is_target_suspended=target is not None and is_suspended(target),
        is_message_edited=current_body not in (None, report.message_body),
        is_message_deleted=report.message_id is not None and current_body is None,
        attachments=await load_attachments(db, report),
        earlier_reports=await load_summaries(db, EARLIER_REPORT_LIMIT, *earlier_conditions),
        earlier_report_count=await count_reports(db, *earlier_conditions),
        actions=await load_actions(db, report.id),
    )
