from uuid import UUID

from fastapi import APIRouter, Response

from engawa.dependencies import Context, Database
from engawa.groups.dependencies import CurrentProfile, LockedMembership
from engawa.groups.membership import get_member_profile
from engawa.guests.file_access import FileReaderId
from engawa.meetings import queries, service
from engawa.meetings.calendar_file import build_calendar_file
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


@router.get("/groups/{group_id}/meeting.ics", response_class=Response)
async def download_meeting_calendar(
    db: Database, context: Context, reader_id: FileReaderId, group_id: UUID
) -> Response:
    await get_member_profile(db, group_id, reader_id)
    meeting = await queries.load_meeting(db, group_id)
    return Response(
        build_calendar_file(meeting, context.settings.public_url),
        media_type="text/calendar",
        headers={
            "Content-Disposition": 'attachment; filename="meeting.ics"',
            "Cache-Control": "no-store",
        },
    )
