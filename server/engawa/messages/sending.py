"""Stores a new message and announces it."""

from contextlib import closing
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import asyncpg
from sqlalchemy import PoolProxiedConnection, select

from engawa.auth.sessions import authenticate_session
from engawa.clock import get_current_time
from engawa.context import AppContext, BatchedOperation
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import check_writable, lock_membership
from engawa.jobs.queue import try_enqueue_job
from engawa.media.attaching import attach_uploads
from engawa.messages.insertion import INSERT_MESSAGE, select_rate_limit_start
from engawa.messages.models import Message
from engawa.messages.queries import get_message, load_message
from engawa.messages.schemas import MESSAGE_NEW, MessageData, MessageSend
from engawa.messages.service import check_has_content
from engawa.notifications.jobs import NOTIFY_NEW_MESSAGES, NewMessages
from engawa.rate_limits import build_rate_error, parse_rate
from engawa.search.folding import fold_search_text
from engawa.settings import Settings

DISCONNECTION_ERRORS = (
    asyncpg.InterfaceError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
)


@dataclass
class InsertedMessage:
    message: MessageData
    recipient_ids: list[UUID]


async def enqueue_notifications(context: AppContext, message_ids: list[UUID]) -> None:
    payload = NewMessages(message_ids=message_ids)
    await try_enqueue_job(context.adapters.job_queue, NOTIFY_NEW_MESSAGES, payload)


ENQUEUE_NOTIFICATIONS = BatchedOperation(enqueue_notifications, interval_seconds=1)


def build_rate_parameters(settings: Settings) -> dict[str, object]:
    rate = parse_rate(settings.message_rate)
    return {
        "rate_window_start": get_current_time() - timedelta(seconds=rate.get_expiry()),
        "rate_offset": rate.amount - 1,
    }


async def check_message_rate(db: DatabaseSession, settings: Settings, sender_id: UUID) -> None:
    start = await db.scalar(select_rate_limit_start(sender_id), build_rate_parameters(settings))
    if start:
        window_seconds = parse_rate(settings.message_rate).get_expiry()
        raise build_rate_error(settings.message_rate, start.timestamp() + window_seconds)


async def check_reply_target(db: DatabaseSession, group_id: UUID, reply_to_id: UUID) -> None:
    if (await get_message(db, reply_to_id)).group_id != group_id:
        raise ApiError(ErrorCode.MESSAGE_NOT_FOUND, f"message {reply_to_id} does not exist")


async def insert_message(
    connection: PoolProxiedConnection, settings: Settings, session_id: UUID, request: MessageSend
) -> InsertedMessage | None:
    """Return the message without its quote and attachments, or None if a condition failed."""
    parameters = build_rate_parameters(settings) | {
        "session_id": session_id,
        "new_group_id": request.group_id,
        "new_client_id": request.client_id,
        "new_body": request.body,
        "new_search_text": fold_search_text(request.body),
        "new_reply_to_id": request.reply_to_id,
    }
    row = await INSERT_MESSAGE.fetch_row(connection, parameters)
    if row is None:
        return None
    message = MessageData(
        id=row["id"],
        group_id=request.group_id,
        client_id=request.client_id,
        sequence=row["sequence"],
        revision=row["sequence"],
        sender_profile_id=row["sender_profile_id"],
        body=request.body,
        reply_to=None,
        attachments=[],
        reactions=[],
        read_count=0,
        created_at=row["created_at"],
        edited_at=None,
        deleted_at=None,
    )
    return InsertedMessage(message, row["recipient_ids"])


async def insert_without_transaction(
    context: AppContext, session_id: UUID, request: MessageSend
) -> InsertedMessage | None:
    try:
        with closing(await context.engine.raw_connection()) as connection:
            return await insert_message(connection, context.settings, session_id, request)
    except asyncpg.UniqueViolationError:
        # A concurrent repeat of `client_id`. ON CONFLICT DO NOTHING would skip a revision.
        return None
    except DISCONNECTION_ERRORS:
        # SQLAlchemy replaces its connections only after it has seen such an error itself.
        return None


async def announce_message(context: AppContext, inserted: InsertedMessage) -> MessageData:
    """Call this after the commit."""
    await context.emitter.emit_event(MESSAGE_NEW, inserted.message, inserted.recipient_ids)
    if context.adapters.push_gateway is not None:
        context.add_to_batch(ENQUEUE_NOTIFICATIONS, inserted.message.id)
    return inserted.message


async def send_in_transaction(
    context: AppContext, db: DatabaseSession, session_id: UUID, request: MessageSend
) -> MessageData:
    caller = await authenticate_session(db, session_id)
    membership = await lock_membership(db, request.group_id, caller.principal_id)
    sender_id = membership.profile.id
    repeat = select(Message.id).filter_by(sender_profile_id=sender_id, client_id=request.client_id)
    if stored_id := await db.scalar(repeat):
        return await load_message(db, stored_id)
    check_writable(membership.group)
    await check_message_rate(db, context.settings, sender_id)
    if request.reply_to_id:
        await check_reply_target(db, request.group_id, request.reply_to_id)

    connection = await (await db.connection()).get_raw_connection()
    inserted = await insert_message(connection, context.settings, session_id, request)
    # The session is the only condition that the group's row lock does not protect.
    if inserted is None:
        raise ApiError(ErrorCode.AUTHENTICATION_REQUIRED, "session was revoked during the send")
    await attach_uploads(db, sender_id, inserted.message.id, request.attachment_ids)
    inserted.message = await load_message(db, inserted.message.id)
    await db.commit()
    return await announce_message(context, inserted)


async def send_message(
    context: AppContext, db: DatabaseSession, session_id: UUID, request: MessageSend
) -> MessageData:
    """Commit the message, or return the stored one for a repeated `client_id`.

    Plain text needs one round trip, and a reply two. The transaction runs the same INSERT under
    the group's row lock, where it can add attachments and name the cause of a refusal.
    """
    check_has_content(request.body, len(request.attachment_ids))
    inserted = (
        None
        if request.attachment_ids
        else await insert_without_transaction(context, session_id, request)
    )
    if inserted is None:
        return await send_in_transaction(context, db, session_id, request)
    if request.reply_to_id:
        inserted.message = await load_message(db, inserted.message.id)
    return await announce_message(context, inserted)
