from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from engawa.database import DatabaseSession, is_in_array
from engawa.errors import ApiError, ErrorCode
from engawa.meetings.models import Meeting, Rsvp
from engawa.meetings.schemas import MeetingData
from engawa.profiles.models import IS_MEMBER, Profile

RSVP_JSON = func.json_build_object("profileId", Rsvp.profile_id, "answer", Rsvp.answer)
RSVP_ARRAY_JSON = func.json_agg(aggregate_order_by(RSVP_JSON, Rsvp.updated_at))
MEMBER_RSVPS_JSON = (
    select(func.coalesce(RSVP_ARRAY_JSON, literal_column("'[]'")))
    .join_from(Rsvp, Profile)
    # Without the group, the planner can choose to scan all profiles for each meeting.
    .where(Rsvp.meeting_id == Meeting.id, Profile.group_id == Meeting.group_id, IS_MEMBER)
    .scalar_subquery()
)
# Built once and without ORM entities, because every group list runs it.
MEETINGS_STATEMENT = select(Meeting.__table__, MEMBER_RSVPS_JSON.label("rsvps")).where(
    is_in_array(Meeting.group_id, "group_ids")
)


async def load_meetings(db: DatabaseSession, group_ids: Sequence[UUID]) -> dict[UUID, MeetingData]:
    """Return the meetings of `group_ids` by group ID, with the answers of current members."""
    result = await db.execute(MEETINGS_STATEMENT, {"group_ids": group_ids})
    return {row["group_id"]: MeetingData(**row) for row in result.mappings()}


async def find_meeting(db: DatabaseSession, group_id: UUID) -> Meeting | None:
    return (await db.scalars(select(Meeting).filter_by(group_id=group_id))).one_or_none()


async def load_meeting(db: DatabaseSession, group_id: UUID) -> MeetingData:
    meeting = (await load_meetings(db, [group_id])).get(group_id)
    if meeting is None:
        raise ApiError(ErrorCode.MEETING_NOT_FOUND, f"group {group_id} has no meeting")
    return meeting
