"""Edits and deletes stored messages."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from engawa.clock import get_current_time
from engawa.database import DatabaseSession, is_in_array
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import (
    Membership,
    check_creator,
    check_writable,
    lock_membership,
    queue_group_event,
)
from engawa.groups.models import Group
from engawa.input_limits import LIMITS
from engawa.media.deletion import release_message_attachments
from engawa.messages.models import DeletedBy, Message, Reaction
from engawa.messages.publishing import publish_message
from engawa.messages.queries import get_message, load_message
from engawa.messages.schemas import MESSAGE_DELETE, MESSAGE_EDIT, MessageData, MessageEdit
from engawa.text import is_blank

EDIT_WINDOW = timedelta(seconds=LIMITS.edit_window_seconds)
MAX_DELETION_EVENT_COUNT = 20


def check_has_content(body: str, attachment_count: int) -> None:
    if attachment_count == 0 and is_blank(body):
        raise ApiError(ErrorCode.MESSAGE_EMPTY, "body is blank and the message has no attachment")


def check_not_deleted(message: Message) -> None:
    if message.deleted_at:
        raise ApiError(ErrorCode.MESSAGE_DELETED, f"message {message.id} is deleted")


async def lock_message(
    db: DatabaseSession, principal_id: UUID, message_id: UUID
) -> tuple[Membership, Message]:
    message = await get_message(db, message_id)
    membership = await lock_membership(db, message.group_id, principal_id)
    # The message can change while this transaction waits for the lock.
    return membership, await get_message(db, message_id)


async def edit_message(
    db: DatabaseSession, principal_id: UUID, request: MessageEdit
) -> MessageData:
    """An edit that changes nothing, such as a retry, returns the message as it is."""
    membership, message = await lock_message(db, principal_id, request.message_id)
    if message.sender_profile_id != membership.profile.id:
        raise ApiError(ErrorCode.SENDER_REQUIRED, f"message {message.id} has another sender")
    check_not_deleted(message)
    current = await load_message(db, message.id)
    if request.body == current.body:
        return current
    check_writable(membership.group)
    if get_current_time() - message.created_at > EDIT_WINDOW:
        raise ApiError(ErrorCode.EDIT_WINDOW_EXPIRED, f"message was sent at {message.created_at}")
    check_has_content(request.body, len(current.attachments))
    message.body = request.body
    message.edited_at = get_current_time()
    return await publish_message(db, membership.group, message, MESSAGE_EDIT)


async def erase_messages(
    db: DatabaseSession, group: Group, condition: ColumnElement[bool], deleted_by: DeletedBy
) -> None:
    """Delete the matching messages that are not deleted yet, each with its own revision.

    Only the newest get an event. Clients see the gap in revisions and fetch the others.
    """
    revision = group.revision + func.row_number().over(order_by=Message.sequence)
    targets = (
        select(Message.id, revision.label("revision"))
        .where(Message.group_id == group.id, Message.deleted_at.is_(None), condition)
        .subquery()
    )
    result = await db.execute(
        update(Message)
        .where(Message.id == targets.c.id)
        .values(
            revision=targets.c.revision,
            body="",
            search_text="",
            deleted_at=get_current_time(),
            deleted_by=deleted_by,
        )
        .returning(Message.revision, Message.id)
        .execution_options(synchronize_session=False)
    )
    message_ids = [message_id for _, message_id in sorted(result.tuples())]
    group.revision += len(message_ids)
    await db.execute(
        delete(Reaction).where(is_in_array(Reaction.message_id, "message_ids")),
        {"message_ids": message_ids},
    )
    await release_message_attachments(db, message_ids)
    for message_id in message_ids[-MAX_DELETION_EVENT_COUNT:]:
        await queue_group_event(db, group.id, MESSAGE_DELETE, await load_message(db, message_id))


async def erase_message(
    db: DatabaseSession, group: Group, message: Message, deleted_by: DeletedBy
) -> MessageData:
    """Delete without authorizing. Needs the group's row lock."""
    await erase_messages(db, group, Message.id == message.id, deleted_by)
    await db.refresh(message)
    return await load_message(db, message.id)


async def erase_profile_messages(db: DatabaseSession, group: Group, profile_id: UUID) -> None:
    """Delete on the creator's behalf, without authorizing. Needs the group's row lock."""
    await erase_messages(db, group, Message.sender_profile_id == profile_id, DeletedBy.CREATOR)


async def delete_message(db: DatabaseSession, principal_id: UUID, message_id: UUID) -> MessageData:
    """Senders can delete their messages in a read-only group too."""
    membership, message = await lock_message(db, principal_id, message_id)
    if message.sender_profile_id == membership.profile.id:
        return await erase_message(db, membership.group, message, DeletedBy.SENDER)
    check_creator(membership.profile)
    return await erase_message(db, membership.group, message, DeletedBy.CREATOR)
