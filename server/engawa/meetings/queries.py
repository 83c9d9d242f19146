from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from engawa.database import DatabaseSession
from engawa.meetings.models import Meeting
from engawa.meetings.schemas import MeetingData


async def load_meetings(db: DatabaseSession, group_ids: Sequence[UUID]) -> dict[UUID, MeetingData]:
    """Return the meetings of `group_ids`, by group ID."""
    meetings = await db.scalars(
        select(Meeting).where(Meeting.group_id.in_(group_ids)).options(selectinload(Meeting.rsvps))
    )
    return {meeting.group_id: MeetingData.model_validate(meeting) for meeting in meetings}
