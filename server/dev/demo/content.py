"""The format of the files in `clubs/`. Members are referred to by their display name."""

import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from engawa.meetings.models import RsvpAnswer
from engawa.moderation.models import ReportReason

CLUB_DIRECTORY = Path(__file__).parent / "clubs"


class DemoModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class DemoMember(DemoModel):
    name: str
    # A member without an address is a guest.
    email: str | None = None
    avatar: str | None = None
    joined_days_ago: int
    # The number of messages at the end of the chat that the member has not read.
    unread_count: int = 0


class DemoReport(DemoModel):
    reporter: str
    reason: ReportReason
    detail: str | None = None


class DemoMessage(DemoModel):
    sender: str
    # An earlier day has `days_ago` and `local_time`; today has `minutes_ago`.
    days_ago: int = 0
    local_time: time | None = None
    minutes_ago: int = 0
    body: str = ""
    photos: list[str] = []
    # A name for `reply_to` in a later message.
    key: str | None = None
    reply_to: str | None = None
    reactions: dict[str, list[str]] = {}
    is_edited: bool = False
    report: DemoReport | None = None
    deleted_by: str | None = None

    def compute_send_time(self, now: datetime) -> datetime:
        sent_at = now - timedelta(days=self.days_ago, minutes=self.minutes_ago)
        return datetime.combine(sent_at, self.local_time or sent_at.time(), now.tzinfo)


class DemoMeeting(DemoModel):
    title: str
    place: str
    note: str | None = None
    # The next such weekday after today (1 is Monday), plus `extra_weeks`.
    weekday: int
    extra_weeks: int = 0
    local_time: time
    duration_hours: float
    answers: dict[RsvpAnswer, list[str]]

    def compute_start_time(self, now: datetime) -> datetime:
        day_count = (self.weekday - now.isoweekday()) % 7 or 7
        day = now + timedelta(days=day_count, weeks=self.extra_weeks)
        return datetime.combine(day, self.local_time, now.tzinfo)


class DemoClub(DemoModel):
    name: str
    description: str
    members: list[DemoMember]
    meeting: DemoMeeting | None = None
    messages: list[DemoMessage]

    @property
    def creator_email(self) -> str:
        """The first member is the creator."""
        if email := self.members[0].email:
            return email
        raise ValueError(f"members[0] of club {self.name} has no email")


def read_clubs() -> list[DemoClub]:
    paths = sorted(CLUB_DIRECTORY.glob("*.toml"))
    return [DemoClub.model_validate(tomllib.loads(path.read_text("utf-8"))) for path in paths]
