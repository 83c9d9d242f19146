"""The jobs through which other domains request push notifications."""

from uuid import UUID

from engawa.jobs.queue import Job
from engawa.schemas import Schema


class NewMessages(Schema):
    message_ids: list[UUID]


class SavedMeeting(Schema):
    meeting_id: UUID
    # The meeting's `details_revision` after the save. A later save supersedes this job.
    details_revision: int
    is_new: bool


class ChangedCall(Schema):
    call_id: UUID
    # The call's `version` after the change. A later change supersedes this job.
    version: int


NOTIFY_NEW_MESSAGES = Job("notify_new_messages", NewMessages)
NOTIFY_MEETING = Job("notify_meeting", SavedMeeting)
NOTIFY_CALL = Job("notify_call", ChangedCall)
