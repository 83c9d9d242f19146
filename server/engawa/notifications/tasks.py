from datetime import timedelta

from sqlalchemy import exists, select

from engawa.auth.models import DeviceSession
from engawa.context import AppContext
from engawa.jobs.routing import JobRouter
from engawa.messages.models import Message
from engawa.messages.queries import build_visibility_condition
from engawa.notifications.call_pushes import build_call_pushes
from engawa.notifications.delivery import Push, send_push, send_pushes
from engawa.notifications.gateway import PushUnavailableError
from engawa.notifications.jobs import (
    NOTIFY_CALL,
    NOTIFY_MEETING,
    NOTIFY_NEW_MESSAGES,
    REGISTER_DEVICE,
    RETRY_PUSH,
    ChangedCall,
    FailedPush,
    NewMessages,
    RegisteredDevice,
    SavedMeeting,
)
from engawa.notifications.meeting_pushes import build_saved_meeting_pushes
from engawa.notifications.message_pushes import build_message_pushes
from engawa.notifications.models import PushToken
from engawa.notifications.recipients import list_recipients
from engawa.notifications.reminders import send_due_reminders
from engawa.profiles.models import Profile

jobs = JobRouter()


@jobs.handle_job(NOTIFY_NEW_MESSAGES)
async def notify_new_messages(context: AppContext, batch: NewMessages) -> None:
    async with context.open_database() as db:
        pushes = await build_message_pushes(db, batch.message_ids)
    await send_pushes(context, pushes)


@jobs.handle_job(NOTIFY_MEETING)
async def notify_meeting(context: AppContext, save: SavedMeeting) -> None:
    async with context.open_database() as db:
        pushes = await build_saved_meeting_pushes(db, save)
    await send_pushes(context, pushes)


@jobs.handle_job(NOTIFY_CALL, retry_on=(PushUnavailableError,))
async def notify_call(context: AppContext, change: ChangedCall) -> None:
    """The whole job is retried, so that a retry never announces a call that has ended."""
    async with context.open_database() as db:
        pushes = await build_call_pushes(db, change)
    for push in pushes:
        await send_push(context, push)


@jobs.handle_job(RETRY_PUSH, retry_on=(PushUnavailableError,))
async def retry_push(context: AppContext, failure: FailedPush) -> None:
    """A sign-out, a departure, a block or a message deletion since the failure cancels it."""
    conditions = [Profile.id == failure.profile_id]
    if failure.message_id:
        is_visible = build_visibility_condition(failure.profile_id)
        conditions.append(exists().where(Message.id == failure.message_id, is_visible))
    async with context.open_database() as db:
        recipients = await list_recipients(db, *conditions)
    for recipient in recipients:
        await send_push(context, Push(recipient, failure.content))


@jobs.handle_job(REGISTER_DEVICE, retry_on=(PushUnavailableError,))
async def register_device(context: AppContext, device: RegisteredDevice) -> None:
    statement = (
        select(DeviceSession.principal_id, PushToken.token)
        .join_from(DeviceSession, PushToken)
        .where(DeviceSession.id == device.session_id)
    )
    async with context.open_database() as db:
        row = (await db.execute(statement)).one_or_none()
    if row and (gateway := context.adapters.push_gateway):
        await gateway.register(row.principal_id, row.token)


@jobs.schedule_job(timedelta(minutes=1))
async def send_meeting_reminders(context: AppContext) -> None:
    await send_due_reminders(context)
