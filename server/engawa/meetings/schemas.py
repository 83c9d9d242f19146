from datetime import datetime
from uuid import UUID

from engawa.meetings.models import RsvpAnswer
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Schema


class RsvpData(Schema):
    profile_id: UUID
    answer: RsvpAnswer


class MeetingData(Schema):
    id: UUID
    group_id: UUID
    revision: int
    title: str
    starts_at: datetime
    ends_at: datetime | None
    time_zone: str
    place: str | None
    note: str | None
    rsvps: list[RsvpData]


class MeetingChange(Schema):
    group_id: UUID
    revision: int
    meeting: MeetingData | None


MEETING_UPDATE = ServerEvent("meeting:update", MeetingChange)
RSVP_SET = ServerEvent("rsvp:set", MeetingData)
