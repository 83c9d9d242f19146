"""Saves and clears a group's meeting, and records answers."""

from datetime import datetime, timedelta
from uuid import UUID

from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import (
    Membership,
    check_creator,
    check_writable,
    lock_membership,
    queue_group_event,
)
from engawa.groups.models import Group
from engawa.meetings.models import Meeting, Rsvp
from engawa.meetings.queries import find_meeting, load_meeting, update_member_rsvps
from engawa.meetings.schemas import (
    MEETING_UPDATE,
    RSVP_SET,
    MeetingChange,
    MeetingData,
    MeetingUpdate,
    RsvpUpdate,
)
from engawa.notifications.jobs import NOTIFY_MEETING, SavedMeeting
from engawa.notifications.queueing import queue_push_job

REMINDER_LEAD_TIME = timedelta(days=1)


def compute_reminder_time(starts_at: datetime) -> datetime | None:
    """Return None at short notice, when the notification of the save is the reminder."""
    reminder_time = starts_at - REMINDER_LEAD_TIME
    return reminder_time if reminder_time > get_current_time() else None


def check_end_after_start(request: MeetingUpdate) -> None:
    if request.ends_at and request.ends_at <= request.starts_at:
        raise ApiError(
            ErrorCode.MEETING_END_NOT_AFTER_START,
            f"endsAt {request.ends_at} is not after startsAt {request.starts_at}",
        )


def apply_details(meeting: Meeting, request: MeetingUpdate) -> None:
    if meeting.starts_at != request.starts_at:
        meeting.reminder_due_at = compute_reminder_time(request.starts_at)
    for field_name, value in request:
        setattr(meeting, field_name, value)


async def publish_meeting(db: DatabaseSession, group: Group, meeting: MeetingData | None) -> None:
    change = MeetingChange(group_id=group.id, revision=group.revision, meeting=meeting)
    await queue_group_event(db, group.id, MEETING_UPDATE, change)


async def save_meeting(
    db: DatabaseSession, context: AppContext, membership: Membership, request: MeetingUpdate
) -> MeetingData:
    """Edit the upcoming meeting, or else create one with a new ID and no answers."""
    check_creator(membership.profile)
    check_end_after_start(request)
    group = membership.group
    meeting = await find_meeting(db, group.id)
    if meeting and meeting.has_started:
        await db.delete(meeting)
        await db.flush()
        meeting = None

    if meeting is None:
        meeting = Meeting(group_id=group.id)
        db.add(meeting)
    elif all(getattr(meeting, field_name) == value for field_name, value in request):
        return await load_meeting(db, group.id)
    else:
        meeting.edit_count += 1
    apply_details(meeting, request)
    meeting.revision = group.increment_revision()
    await db.flush()

    meeting_data = await load_meeting(db, group.id)
    await publish_meeting(db, group, meeting_data)
    saved_meeting = SavedMeeting(
        meeting_id=meeting.id,
        author_profile_id=membership.profile.id,
        edit_count=meeting.edit_count,
    )
    queue_push_job(db, context, NOTIFY_MEETING, saved_meeting)
    return meeting_data


async def clear_meeting(db: DatabaseSession, membership: Membership) -> None:
    check_creator(membership.profile)
    if meeting := await find_meeting(db, membership.group.id):
        await db.delete(meeting)
        membership.group.increment_revision()
        await publish_meeting(db, membership.group, None)


async def get_meeting(db: DatabaseSession, meeting_id: UUID) -> Meeting:
    meeting = await db.get(Meeting, meeting_id, populate_existing=True)
    if meeting is None:
        raise ApiError(ErrorCode.MEETING_NOT_FOUND, f"meeting {meeting_id} does not exist")
    return meeting


async def set_rsvp(db: DatabaseSession, principal_id: UUID, request: RsvpUpdate) -> MeetingData:
    group_id = (await get_meeting(db, request.meeting_id)).group_id
    membership = await lock_membership(db, group_id, principal_id)
    check_writable(membership.group)
    # The meeting can be edited or cleared while this transaction waits for the lock.
    meeting = await get_meeting(db, request.meeting_id)
    if meeting.has_started:
        raise ApiError(ErrorCode.MEETING_STARTED, f"meeting started at {meeting.starts_at}")
    await db.merge(
        Rsvp(
            meeting_id=meeting.id,
            profile_id=membership.profile.id,
            answer=request.answer,
            updated_at=get_current_time(),
        )
    )
    meeting.revision = membership.group.increment_revision()
    await update_member_rsvps(db, group_id)
    meeting_data = await load_meeting(db, group_id)
    await queue_group_event(db, group_id, RSVP_SET, meeting_data)
    return meeting_data
