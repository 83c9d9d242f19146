from datetime import UTC, datetime, timedelta
from uuid import uuid4

from hypothesis import example, given
from hypothesis import strategies as st
from icalendar import Calendar

from engawa.meetings.calendar_file import build_calendar_file
from engawa.meetings.schemas import MeetingData
from tests.support.clients import read_error_code
from tests.support.meetings import MEETING_BODY, save_meeting


async def download_event(client):
    response = await client.http.get(f"{client.group_path}/meeting.ics")
    assert response.headers["content-type"] == "text/calendar; charset=utf-8", response.text
    [event] = Calendar.from_ical(response.content).events
    return event


def build_content_lines(note):
    meeting = MeetingData(
        **MEETING_BODY,
        id=uuid4(),
        group_id=uuid4(),
        revision=1,
        ends_at=None,
        place=None,
        note=note,
        rsvps=[],
    )
    content = build_calendar_file(meeting, "https://example.com").decode()
    return content.replace("\r\n ", "").split("\r\n")


async def test_file_describes_the_meeting(creator):
    await save_meeting(creator, endsAt="2100-04-10T17:00:00+09:00", place="Room B", note="Tea")

    event = await download_event(creator)

    assert (event.summary, event.location, event.description) == ("Practice", "Room B", "Tea")
    assert event.start == datetime(2100, 4, 10, 5, tzinfo=UTC)
    assert event.end == datetime(2100, 4, 10, 8, tzinfo=UTC)


async def test_file_has_alarms_a_day_and_an_hour_before(creator):
    await save_meeting(creator)

    alarms = (await download_event(creator)).walk("VALARM")

    assert [alarm.TRIGGER for alarm in alarms] == [-timedelta(days=1), -timedelta(hours=1)]


async def test_edit_keeps_the_uid_and_increases_the_sequence(creator):
    await save_meeting(creator)
    original = await download_event(creator)

    await save_meeting(creator, title="Tournament")

    edited = await download_event(creator)
    assert edited.uid == original.uid
    assert edited.sequence > original.sequence


async def test_guest_cookie_authorizes_the_download(creator, guest):
    await save_meeting(creator)
    del guest.http.headers["Authorization"]

    assert (await download_event(guest)).summary == "Practice"


async def test_anonymous_download_is_refused(backend, creator):
    await save_meeting(creator)

    response = await backend.create_client().http.get(f"{creator.group_path}/meeting.ics")

    assert read_error_code(response) == "authentication_required"


async def test_former_member_cannot_download(creator, member):
    await save_meeting(creator)
    await member.http.delete(f"{member.group_path}/profile")

    response = await member.http.get(f"{member.group_path}/meeting.ics")

    assert read_error_code(response) == "membership_required"


@given(st.text(alphabet='aNn\\;,:"\n %2C囲👍', min_size=1, max_size=200))
@example("C:\\Notes")
@example("a\nEND:VEVENT\nBEGIN:VEVENT")
def test_note_is_one_escaped_content_line(note):
    escapes = str.maketrans({"\\": "\\\\", ";": "\\;", ",": "\\,", "\n": "\\n"})

    assert f"DESCRIPTION:{note.translate(escapes)}" in build_content_lines(note)


def test_control_characters_are_removed_or_escaped():
    assert "DESCRIPTION:ab\\nc\\nd" in build_content_lines("a\x1bb\rc\r\nd")
