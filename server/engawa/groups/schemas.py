from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from engawa.input_limits import LIMITS
from engawa.meetings.schemas import MeetingData
from engawa.messages.schemas import MessageData
from engawa.moderation.schemas import BlockData
from engawa.profiles.schemas import OwnProfileData, ProfileData
from engawa.realtime.emitter import ServerEvent
from engawa.receipts.schemas import ReadCount
from engawa.schemas import Counter, Page, Schema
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


class GroupList(GroupPage):
    blocks: list[BlockData] = Field(description="The items of `GET /blocks`.")


class ChangesQuery(Schema):
    after_revision: Counter
    first_sequence: Counter = Field(default=0, description="The first message in `readCounts`.")
    last_sequence: Counter = Field(default=0, description="The last message in `readCounts`.")


class GroupChanges(Schema):
    revision: int
    messages: list[MessageData]
    profiles: list[ProfileData]
    group: GroupData
    meeting: MeetingData | None
    read_counts: list[ReadCount]
    has_more: bool


GROUP_UPDATE = ServerEvent("group:update", GroupInfo)
