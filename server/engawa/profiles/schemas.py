from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from engawa.input_limits import LIMITS
from engawa.profiles.models import ProfileStatus, Role
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Page, Schema
from engawa.text import NotBlank, SingleLine, Trimmed

DisplayName = Annotated[
    str, StringConstraints(max_length=LIMITS.display_name_length), Trimmed, SingleLine, NotBlank
]


class ProfileData(Schema):
    id: UUID
    group_id: UUID
    display_name: str | None
    avatar_url: str | None
    role: Role
    status: ProfileStatus
    is_member: bool = Field(description="The profile is active and complete.")
    is_guest: bool
    is_deleted: bool
    revision: int
    joined_at: datetime


class OwnProfileData(ProfileData):
    last_read_sequence: int
    is_muted: bool


class ProfilePage(Page[ProfileData]):
    pass


class ProfileUpdate(Schema):
    display_name: DisplayName


class MembershipEndReason(StrEnum):
    LEFT = "left"
    REMOVED = "removed"
    BANNED = "banned"
    GROUP_DELETED = "group_deleted"


class MembershipEnd(Schema):
    group_id: UUID
    reason: MembershipEndReason


PROFILE_UPDATE = ServerEvent("profile:update", ProfileData)
MEMBERSHIP_END = ServerEvent("membership:end", MembershipEnd)
