"""Writes a meeting as an iCalendar file."""

from datetime import UTC, timedelta

import regex
from icalendar import Alarm, Calendar, Event, vText

from engawa.clock import get_current_time
from engawa.meetings.schemas import MeetingData
from engawa.meetings.service import REMINDER_LEAD_TIME

# RFC 5545 allows a tab in text, and line breaks are escaped.
FORBIDDEN_CONTROL_PATTERN = regex.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
# The second alarm serves a file that is added less than a day before the meeting.
ALARM_LEAD_TIMES = [REMINDER_LEAD_TIME, timedelta(hours=1)]


class LiteralText(vText):
    r"""Keeps every backslash. `vText` converts the `\N` of `C:\Notes` to a line break."""

    def to_ical(self) -> bytes:
        segments = FORBIDDEN_CONTROL_PATTERN.sub("", self).split("\\")
        return rb"\\".join(vText(segment).to_ical() for segment in segments)


def build_alarm(title: str, lead_time: timedelta) -> Alarm:
    alarm = Alarm()
    alarm.add("action", "DISPLAY")
    alarm.add("description", LiteralText(title))
    alarm.add("trigger", -lead_time)
    return alarm


def build_event(meeting: MeetingData, group_url: str) -> Event:
    event = Event()
    event.add("uid", str(meeting.id))
    event.add("sequence", meeting.revision)
    event.add("dtstamp", get_current_time())
    event.add("summary", LiteralText(meeting.title))
    event.add("url", group_url)
    event.add("dtstart", meeting.starts_at.astimezone(UTC))
    if meeting.ends_at:
        event.add("dtend", meeting.ends_at.astimezone(UTC))
    if meeting.place:
        event.add("location", LiteralText(meeting.place))
    if meeting.note:
        event.add("description", LiteralText(meeting.note))
    for lead_time in ALARM_LEAD_TIMES:
        event.add_component(build_alarm(meeting.title, lead_time))
    return event


def build_calendar_file(meeting: MeetingData, public_url: str) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Engawa//Meetings//EN")
    calendar.add("version", "2.0")
    calendar.add_component(build_event(meeting, f"{public_url}/g/{meeting.group_id}"))
    return bytes(calendar.to_ical())
