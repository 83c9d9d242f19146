"""Builds the notifications of a saved meeting and of its reminder."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from engawa.database import DatabaseSession
from engawa.groups.models import Group
from engawa.meetings.models import Meeting, Rsvp, RsvpAnswer
from engawa.moderation.models import Block
from engawa.notifications.delivery import Push
from engawa.notifications.gateway import PushContent, PushData, PushKind
from engawa.notifications.jobs import SavedMeeting
from engawa.notifications.recipients import list_recipients
from engawa.notifications.texts import TEXTS_BY_LANGUAGE, PushTexts, format_meeting_time
from engawa.profiles.models import Profile


def select_template(texts: PushTexts, meeting: Meeting, kind: PushKind) -> str:
    if kind is PushKind.MEETING_REMINDER:
        return texts.meeting_reminder
    return texts.changed_meeting if meeting.edit_count else texts.new_meeting


async def build_meeting_pushes(
    db: DatabaseSession, meeting: Meeting, kind: PushKind, is_excluded: ColumnElement[bool]
) -> list[Push]:
    group = await db.get(Group, meeting.group_id)
    if group is None or meeting.has_started:
        return []
    content_by_language = {
        language: PushContent(
            title=group.name,
            body=select_template(texts, meeting, kind).format(
                title=meeting.title,
                time=format_meeting_time(meeting.starts_at, meeting.time_zone, language),
            ),
            data=PushData(kind=kind, group_id=group.id),
            collapse_key=f"meeting:{group.id}",
            expires_at=meeting.starts_at,
        )
        for language, texts in TEXTS_BY_LANGUAGE.items()
    }
    recipients = await list_recipients(db, Profile.group_id == group.id, ~is_excluded)
    return [Push(recipient, content_by_language[recipient.language]) for recipient in recipients]


async def build_saved_meeting_pushes(db: DatabaseSession, save: SavedMeeting) -> list[Push]:
    meeting = await db.get(Meeting, save.meeting_id)
    if meeting is None or meeting.edit_count != save.edit_count:
        return []
    author_id = save.author_profile_id
    blocker_ids = select(Block.blocker_profile_id).filter_by(blocked_profile_id=author_id)
    is_excluded = (Profile.id == author_id) | Profile.id.in_(blocker_ids)
    return await build_meeting_pushes(db, meeting, PushKind.MEETING, is_excluded)


async def build_reminder_pushes(db: DatabaseSession, meeting_id: UUID) -> list[Push]:
    meeting = await db.get(Meeting, meeting_id)
    if meeting is None:
        return []
    absent_ids = select(Rsvp.profile_id).filter_by(meeting_id=meeting_id, answer=RsvpAnswer.NO)
    is_excluded = Profile.id.in_(absent_ids)
    return await build_meeting_pushes(db, meeting, PushKind.MEETING_REMINDER, is_excluded)
