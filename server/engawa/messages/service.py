from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from engawa.clock import get_current_time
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
from engawa.input_limits import LIMITS
from engawa.messages.models import DeletedBy, Message, Reaction
from engawa.messages.publishing import publish_message
from engawa.messages.queries import get_message, load_message
from engawa.messages.schemas import (
    MESSAGE_DELETE,
    MESSAGE_EDIT,
    MESSAGE_NEW,
    REACTION_TOGGLE,
    MessageData,
    MessageEdit,
    MessageSend,
    ReactionToggle,
)
from engawa.text import is_blank


async def send_message(
    db: DatabaseSession, principal_id: UUID, request: MessageSend
) -> MessageData:
    membership = await lock_membership(db, request.group_id, principal_id)
    key = {"sender_profile_id": membership.profile.id, "client_id": request.client_id}
    if stored_id := await db.scalar(select(Message.id).filter_by(**key)):
        return await load_message(db, stored_id)
    check_writable(membership.group)
    if is_blank(request.body) and not request.attachment_ids:
        raise ApiError(ErrorCode.MESSAGE_EMPTY, "body is blank and attachmentIds is empty")
    revision = membership.group.increment_revision()
    message = Message(
        **key,
        group_id=request.group_id,
        sequence=revision,
        revision=revision,
        body=request.body,
        reply_to_id=request.reply_to_id,
    )
    db.add(message)
    await db.flush()
    message_data = await load_message(db, message.id)
    await queue_group_event(db, request.group_id, MESSAGE_NEW, message_data)
    return message_data


async def lock_message(
    db: DatabaseSession, principal_id: UUID, message_id: UUID
) -> tuple[Membership, Message]:
    message = await get_message(db, message_id)
    membership = await lock_membership(db, message.group_id, principal_id)
    await db.refresh(message)
    return membership, message


async def edit_message(
    db: DatabaseSession, principal_id: UUID, request: MessageEdit
) -> MessageData:
    membership, message = await lock_message(db, principal_id, request.message_id)
    if message.sender_profile_id != membership.profile.id:
        raise ApiError(ErrorCode.SENDER_REQUIRED, f"message {message.id} has another sender")
    if get_current_time() - message.created_at > timedelta(seconds=LIMITS.edit_window_seconds):
        raise ApiError(ErrorCode.EDIT_WINDOW_EXPIRED, f"message was sent at {message.created_at}")
    message.body = request.body
    message.edited_at = get_current_time()
    return await publish_message(db, membership.group, message, MESSAGE_EDIT)


async def erase_message(
    db: DatabaseSession, group: Group, message: Message, deleted_by: DeletedBy
) -> MessageData:
    """Delete without authorizing. Needs the group's row lock."""
    message.body = ""
    message.deleted_at = get_current_time()
    message.deleted_by = deleted_by
    await db.execute(delete(Reaction).filter_by(message_id=message.id))
    return await publish_message(db, group, message, MESSAGE_DELETE)


async def delete_message(db: DatabaseSession, principal_id: UUID, message_id: UUID) -> MessageData:
    membership, message = await lock_message(db, principal_id, message_id)
    if message.sender_profile_id == membership.profile.id:
        return await erase_message(db, membership.group, message, DeletedBy.SENDER)
    check_creator(membership.profile)
    return await erase_message(db, membership.group, message, DeletedBy.CREATOR)


async def set_reaction(
    db: DatabaseSession, principal_id: UUID, request: ReactionToggle
) -> MessageData:
    membership, message = await lock_message(db, principal_id, request.message_id)
    key = {"message_id": message.id, "profile_id": membership.profile.id, "emoji": request.emoji}
    if request.is_active:
        await db.execute(insert(Reaction).values(key).on_conflict_do_nothing())
    else:
        await db.execute(delete(Reaction).filter_by(**key))
    return await publish_message(db, membership.group, message, REACTION_TOGGLE)
