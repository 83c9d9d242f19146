from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, StringConstraints

from engawa.input_limits import LIMITS
from engawa.meetings.models import RsvpAnswer
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Schema
from engawa.text import BlankAsNone, NotBlank, SingleLine, Storable, Trimmed

MIN_MEETING_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_MEETING_TIME = datetime(3000, 1, 1, tzinfo=UTC)
# The two excluded files are in the time zone database, but no client accepts their names.
TIME_ZONE_NAMES = available_timezones() - {"Factory", "localtime"}


def check_meeting_time(time: datetime) -> datetime:
    if not MIN_MEETING_TIME <= time < MAX_MEETING_TIME:
        raise ValueError(f"time is not between {MIN_MEETING_TIME} and {MAX_MEETING_TIME}")
    return time


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timeZone is not an IANA time zone name")
    return name


MeetingTime = Annotated[AwareDatetime, AfterValidator(check_meeting_time)]
MeetingTitle = Annotated[
    str, StringConstraints(max_length=LIMITS.meeting_title_length), Trimmed, SingleLine, NotBlank
]
MeetingPlace = Annotated[
    str, StringConstraints(max_length=LIMITS.meeting_place_length), Trimmed, SingleLine
]
MeetingNote = Annotated[
    str, StringConstraints(max_length=LIMITS.meeting_note_length), Trimmed, Storable
]


class MeetingUpdate(Schema):
    title: MeetingTitle
    starts_at: MeetingTime
    ends_at: MeetingTime | None = None
    time_zone: Annotated[str, AfterValidator(check_time_zone)]
    place: Annotated[MeetingPlace | None, BlankAsNone] = None
    note: Annotated[MeetingNote | None, BlankAsNone] = None


class RsvpUpdate(Schema):
    meeting_id: UUID
    answer: RsvpAnswer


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
