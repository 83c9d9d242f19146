from fastapi import APIRouter

from engawa.dependencies import Context, Database
from engawa.groups.dependencies import CurrentProfile, LockedMembership
from engawa.meetings import queries, service
from engawa.meetings.schemas import MeetingData, MeetingUpdate

router = APIRouter(tags=["meetings"])


@router.get("/groups/{group_id}/meeting")
async def get_meeting(db: Database, profile: CurrentProfile) -> MeetingData:
    return await queries.load_meeting(db, profile.group_id)


@router.put("/groups/{group_id}/meeting")
async def save_meeting(
    db: Database, context: Context, membership: LockedMembership, body: MeetingUpdate
) -> MeetingData:
    meeting = await service.save_meeting(db, context, membership, body)
    await db.commit()
    return meeting


@router.delete("/groups/{group_id}/meeting", status_code=204)
async def clear_meeting(db: Database, membership: LockedMembership) -> None:
    await service.clear_meeting(db, membership)
    await db.commit()
