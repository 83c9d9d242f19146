"""The one statement that stores a new message.

It authorizes, deduplicates, applies the rate limit, increments the revision, inserts the row and
lists the recipients. It returns no row, and changes nothing, when a condition fails.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    Insert,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    bindparam,
    exists,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.orm import aliased

from engawa.auth.models import DeviceSession
from engawa.driver_statements import DriverStatement
from engawa.groups.membership import MEMBER_SESSIONS
from engawa.groups.models import Group
from engawa.messages.models import Message
from engawa.profiles.models import Profile

# SQLAlchemy reserves the column names of an INSERT, so these parameters have a prefix.
GROUP_ID = bindparam("new_group_id", type_=Uuid())
CLIENT_ID = bindparam("new_client_id", type_=Uuid())
REPLY_TO_ID = bindparam("new_reply_to_id", type_=Uuid())

RECIPIENTS = MEMBER_SESSIONS.where(Profile.group_id == GROUP_ID)


def select_rate_limit_start(sender_id: UUID | SQLColumnExpression[UUID]) -> Select[tuple[datetime]]:
    """Select the time of the oldest message that counts, if the sender has reached the limit."""
    return (
        select(Message.created_at)
        .where(
            Message.sender_profile_id == sender_id,
            Message.created_at > bindparam("rate_window_start"),
        )
        .order_by(Message.created_at.desc())
        .offset(bindparam("rate_offset"))
        .limit(1)
    )


def build_revision_update() -> CTE:
    is_repeat = exists().where(
        Message.sender_profile_id == Profile.id, Message.client_id == CLIENT_ID
    )
    has_reply_target = exists().where(Message.id == REPLY_TO_ID, Message.group_id == GROUP_ID)
    sender = (
        RECIPIENTS.with_only_columns(Profile.id, Profile.group_id)
        .where(
            DeviceSession.id == bindparam("session_id"),
            ~is_repeat,
            REPLY_TO_ID.is_(None) | has_reply_target,
            ~select_rate_limit_start(Profile.id).exists(),
        )
        .subquery("sender")
    )
    # The statement reads its snapshot before it waits for the row lock, and PostgreSQL then
    # rechecks only the locked row. A mismatch means that the sender and recipients are stale.
    snapshot = aliased(Group, name="snapshot")
    snapshot_revision = select(snapshot.membership_revision).where(snapshot.id == GROUP_ID)
    return (
        update(Group)
        .where(
            Group.membership_revision == snapshot_revision.scalar_subquery(),
            Group.creator_user_id.is_not(None),
            Group.id == sender.c.group_id,
        )
        .values(revision=Group.revision + 1)
        .returning(Group.revision, sender.c.id.label("sender_profile_id"))
        .cte("updated_group")
    )


def build_message_insert() -> Insert:
    updated_group = build_revision_update()
    values = {
        "id": func.gen_random_uuid(),
        "group_id": GROUP_ID,
        "client_id": CLIENT_ID,
        "sender_profile_id": updated_group.c.sender_profile_id,
        "sequence": updated_group.c.revision.label("sequence"),
        "revision": updated_group.c.revision,
        "body": bindparam("new_body", type_=Text()),
        "search_text": bindparam("new_search_text", type_=Text()),
        "reply_to_id": REPLY_TO_ID,
        # Unlike now(), this is read after the lock, so times increase with the sequence.
        "created_at": func.clock_timestamp(),
    }
    recipient_ids = func.array(RECIPIENTS.scalar_subquery(), type_=ARRAY(Uuid, dimensions=1))
    return (
        insert(Message)
        .from_select(list(values), select(*values.values()))
        .returning(
            Message.id,
            Message.sender_profile_id,
            Message.sequence,
            Message.created_at,
            recipient_ids.label("recipient_ids"),
        )
    )


INSERT_MESSAGE = DriverStatement(build_message_insert())
