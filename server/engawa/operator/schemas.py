from datetime import datetime
from uuid import UUID

from pydantic import Field

from engawa.media.schemas import AttachmentData
from engawa.moderation.models import ReportReason, ReportStatus
from engawa.moderation.schemas import ReportData
from engawa.operator.models import ReportActionKind
from engawa.profiles.schemas import ProfileData
from engawa.schemas import Page, Schema


class ReportQuery(Schema):
    status: ReportStatus = ReportStatus.OPEN
    reason: ReportReason | None = None
    before_id: UUID | None = Field(None, description="The last report of the previous page.")
    limit: int = Field(50, ge=1, le=100)


class ReportSummaryData(ReportData):
    """A report with the names and the message as they were when it was filed."""

    group_id: UUID
    group_name: str
    reporter_name: str | None
    target_name: str | None
    is_target_guest: bool
    message_body: str | None
    message_created_at: datetime | None
    attachment_ids: list[UUID]


class ReportCountsData(Schema):
    open: int
    reviewed: int
    actioned: int


class ReportPage(Page[ReportSummaryData]):
    counts: ReportCountsData = Field(description="The reports of each status, for all reasons.")
    match_count: int = Field(description="The reports that match `status` and `reason`.")


class ReportedGroupData(Schema):
    member_count: int
    creator_name: str | None


class ReportActionData(Schema):
    id: UUID
    kind: ReportActionKind
    operator_email: str | None = Field(description="Null after the operator's account is deleted.")
    created_at: datetime


class ReportDetailData(ReportSummaryData):
    """A report with the current state of what it refers to."""

    group: ReportedGroupData | None = Field(description="Null after the group is deleted.")
    target_profile: ProfileData | None = Field(description="Null after the group is deleted.")
    is_target_suspended: bool
    is_message_edited: bool = Field(description="The text now differs from `messageBody`.")
    is_message_deleted: bool
    attachments: list[AttachmentData] = Field(description="Those of `attachmentIds` that remain.")
    earlier_reports: list[ReportSummaryData] = Field(
        description="The latest earlier reports on the same person, in any group."
    )
    earlier_report_count: int
    actions: list[ReportActionData] = Field(description="Oldest first.")


class ReportActionCreate(Schema):
    kind: ReportActionKind
