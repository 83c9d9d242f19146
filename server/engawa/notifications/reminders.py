"""Sends each meeting's reminder once, however many workers run."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.meetings.models import Meeting
from engawa.notifications.delivery import send_pushes
from engawa.notifications.meeting_pushes import build_reminder_pushes

# Longer than sending to the largest group takes when every request to the relay times out.
LEASE_DURATION = timedelta(minutes=15)


async def lease_due_reminder(context: AppContext, lease_expiry: datetime) -> UUID | None:
    """Postpone one due reminder, so that another worker sends it only if this one crashes."""
    statement = (
        select(Meeting)
        .where(Meeting.reminder_due_at <= get_current_time())
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with context.open_database() as db:
        meeting = await db.scalar(statement)
        if meeting is None:
            return None
        meeting.reminder_due_at = lease_expiry
        await db.commit()
        return meeting.id


async def complete_reminder(context: AppContext, meeting_id: UUID, lease_expiry: datetime) -> None:
    """A meeting that was rescheduled during the lease keeps its new reminder."""
    statement = update(Meeting).filter_by(id=meeting_id, reminder_due_at=lease_expiry)
    async with context.open_database() as db:
        await db.execute(statement.values(reminder_due_at=None))
        await db.commit()


async def send_due_reminders(context: AppContext) -> None:
    while True:
        lease_expiry = get_current_time() + LEASE_DURATION
        meeting_id = await lease_due_reminder(context, lease_expiry)
        if meeting_id is None:
            return
        async with context.open_database() as db:
            pushes = await build_reminder_pushes(db, meeting_id)
        await send_pushes(context, pushes)
        await complete_reminder(context, meeting_id, lease_expiry)
