"""The push notification jobs. Other domains import this module to enqueue them."""

from uuid import UUID

from engawa.jobs.queue import Job
from engawa.notifications.gateway import PushContent
from engawa.schemas import Schema


class NewMessages(Schema):
    message_ids: list[UUID]


class SavedMeeting(Schema):
    meeting_id: UUID
    author_profile_id: UUID
    # The meeting's `edit_count` after the save. A later save supersedes this job.
    edit_count: int


class ChangedCall(Schema):
    call_id: UUID
    # The call's `version` after the change. A later change supersedes this job.
    version: int


class RegisteredDevice(Schema):
    session_id: UUID


class FailedPush(Schema):
    profile_id: UUID
    content: PushContent
    message_id: UUID | None


NOTIFY_NEW_MESSAGES = Job("notify_new_messages", NewMessages)
NOTIFY_MEETING = Job("notify_meeting", SavedMeeting)
NOTIFY_CALL = Job("notify_call", ChangedCall)
REGISTER_DEVICE = Job("register_device", RegisteredDevice)
RETRY_PUSH = Job("retry_push", FailedPush)
