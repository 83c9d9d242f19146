from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from engawa.clock import get_current_time
from engawa.input_limits import LIMITS
from engawa.meetings.schemas import MeetingData
from engawa.messages.schemas import MessageData
from engawa.profiles.schemas import OwnProfileData, ProfileData
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Page, Schema
from engawa.text import BlankAsNone, NotBlank, SingleLine, Storable, Trimmed

GroupName = Annotated[
    str, StringConstraints(max_length=LIMITS.group_name_length), Trimmed, SingleLine, NotBlank
]
GroupDescription = Annotated[
    str, StringConstraints(max_length=LIMITS.group_description_length), Trimmed, Storable
]


class GroupUpdate(Schema):
    name: GroupName
    description: Annotated[GroupDescription | None, BlankAsNone] = None


class GroupCreate(GroupUpdate):
    client_id: UUID


class CreatorUpdate(Schema):
    profile_id: UUID


class GroupInfo(Schema):
    """The fields of a group that are the same for every member."""

    id: UUID
    name: str
    description: str | None
    revision: int
    member_count: int
    is_read_only: bool
    created_at: datetime


class GroupData(GroupInfo):
    current_profile: OwnProfileData
    last_message: MessageData | None
    last_message_sender: ProfileData | None
    unread_count: int = Field(description="Counted up to 100.")
    meeting: MeetingData | None


class GroupPage(Page[GroupData]):
    server_time: datetime = Field(description="Clients derive their clock offset from it.")


def build_group_page(groups: list[GroupData]) -> GroupPage:
    return GroupPage(items=groups, has_more=False, server_time=get_current_time())


class GroupChanges(Schema):
    revision: int
    messages: list[MessageData]
    profiles: list[ProfileData]
    group: GroupData
    meeting: MeetingData | None
    has_more: bool


GROUP_UPDATE = ServerEvent("group:update", GroupInfo)
