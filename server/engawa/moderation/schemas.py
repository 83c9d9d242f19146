from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from engawa.input_limits import LIMITS
from engawa.jobs.queue import Job
from engawa.moderation.models import ReportReason, ReportStatus
from engawa.profiles.schemas import ProfileData
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Page, Schema
from engawa.text import BlankAsNone, Storable, Trimmed

ReportDetail = Annotated[
    str, StringConstraints(max_length=LIMITS.report_detail_length), Trimmed, Storable
]


class BlockData(Schema):
    profile: ProfileData
    group_name: str
    created_at: datetime


class BlockPage(Page[BlockData]):
    pass


class BlockUpdate(Schema):
    group_id: UUID
    profile_id: UUID
    is_blocked: bool


class BanCreate(Schema):
    delete_messages: bool = False
    replace_invite: bool = False


class ReportCreate(Schema):
    target_profile_id: UUID
    message_id: UUID | None = None
    reason: ReportReason
    detail: Annotated[ReportDetail | None, BlankAsNone] = None


class ReportData(Schema):
    id: UUID
    reporter_profile_id: UUID
    target_profile_id: UUID
    message_id: UUID | None
    reason: ReportReason
    detail: str | None
    status: ReportStatus
    created_at: datetime


class ReportReference(Schema):
    report_id: UUID


BLOCK_UPDATE = ServerEvent("block:update", BlockUpdate)
MAIL_OPERATORS = Job("mail_operators", ReportReference)
