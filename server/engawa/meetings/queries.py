from uuid import UUID

from sqlalchemy import bindparam, select, update

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.json_queries import build_json_array, fetch_json_texts, select_fields, select_json_text
from engawa.meetings.models import Meeting, Rsvp
from engawa.meetings.schemas import MeetingData, RsvpData
from engawa.profiles.models import Profile

MEMBER_RSVPS = (
    select_fields(RsvpData, Rsvp)
    .join_from(Rsvp, Profile)
    # Without the group, the planner can choose to scan all profiles.
    .where(Rsvp.meeting_id == Meeting.id, Profile.group_id == Meeting.group_id, Profile.is_member)
    .order_by(Rsvp.updated_at)
    .correlate(Meeting)
)
UPDATE_MEMBER_RSVPS = (
    update(Meeting)
    .where(Meeting.group_id == bindparam("changed_group_id"))
    .values(member_rsvps=build_json_array(MEMBER_RSVPS))
    .execution_options(synchronize_session=False)
)
SELECT_MEETINGS = select_fields(MeetingData, Meeting, rsvps=Meeting.member_rsvps)
MEETING_TEXT = select_json_text(SELECT_MEETINGS.where(Meeting.group_id == bindparam("group_id")))


async def update_member_rsvps(db: DatabaseSession, group_id: UUID) -> None:
    """Call this under the group's row lock, after an answer or a membership changes."""
    await db.execute(UPDATE_MEMBER_RSVPS, {"changed_group_id": group_id})


async def find_meeting(db: DatabaseSession, group_id: UUID) -> Meeting | None:
    return (await db.scalars(select(Meeting).filter_by(group_id=group_id))).one_or_none()


async def load_meeting(db: DatabaseSession, group_id: UUID) -> MeetingData:
    text = (await fetch_json_texts(db, MEETING_TEXT, {"group_id": group_id})).first()
    if text is None:
        raise ApiError(ErrorCode.MEETING_NOT_FOUND, f"group {group_id} has no meeting")
    return MeetingData.model_validate_json(text)
