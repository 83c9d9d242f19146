from datetime import timedelta

from sqlalchemy import update

from engawa.clock import get_current_time
from engawa.meetings.models import Meeting
from tests.support.clients import read_json

MEETING_BODY = {"title": "Practice", "startsAt": "2100-04-10T05:00:00Z", "timeZone": "Asia/Tokyo"}


async def request_meeting_save(client, **fields):
    return await client.http.put(f"{client.group_path}/meeting", json=MEETING_BODY | fields)


async def save_meeting(client, **fields):
    return read_json(await request_meeting_save(client, **fields))


async def set_rsvp(client, meeting, answer="going"):
    return await client.emit_event("rsvp:set", meetingId=meeting["id"], answer=answer)


async def shift_meeting_times(backend, hours_until_start):
    """Simulate the passing of time by moving the start and the reminder together."""
    starts_at = get_current_time() + timedelta(hours=hours_until_start)
    reminder_due_at = Meeting.reminder_due_at - (Meeting.starts_at - starts_at)
    await backend.execute_statement(
        update(Meeting).values(starts_at=starts_at, reminder_due_at=reminder_due_at)
    )
