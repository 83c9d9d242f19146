from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from engawa.auth.sessions import list_session_ids
from engawa.database import DatabaseSession
from engawa.groups.membership import queue_group_event
from engawa.groups.models import Group
from engawa.input_limits import LIMITS
from engawa.messages.models import Message
from engawa.profiles.models import Profile
from engawa.receipts.models import ReadReceipt
from engawa.receipts.schemas import (
    READ_CURSOR_UPDATE,
    RECEIPT_READ,
    ReadCount,
    ReadCounts,
    ReadCursorData,
    ReceiptData,
)


async def load_read_counts(
    db: DatabaseSession, group_id: UUID, condition: ColumnElement[bool]
) -> ReadCounts:
    rows = await db.execute(
        select(Message.id, Message.read_count)
        .where(Message.group_id == group_id, condition)
        .order_by(Message.sequence.desc())
        .limit(LIMITS.receipt_batch_size)
    )
    counts = [ReadCount(message_id=message_id, read_count=count) for message_id, count in rows]
    return ReadCounts(group_id=group_id, counts=counts)


async def record_receipts(
    db: DatabaseSession, reader: Profile, message_ids: Sequence[UUID]
) -> None:
    readable_messages = select(Message.id, literal(reader.id), func.now()).where(
        Message.id.in_(message_ids),
        Message.group_id == reader.group_id,
        Message.sender_profile_id != reader.id,
    )
    statement = (
        insert(ReadReceipt)
        .from_select(["message_id", "profile_id", "read_at"], readable_messages)
        .on_conflict_do_nothing()
        .returning(ReadReceipt.message_id)
    )
    inserted_ids = list(await db.scalars(statement))
    if inserted_ids:
        counts = await load_read_counts(db, reader.group_id, Message.id.in_(inserted_ids))
        await queue_group_event(db, reader.group_id, RECEIPT_READ, counts)


async def list_receipts(db: DatabaseSession, message_id: UUID) -> list[ReceiptData]:
    receipts = await db.scalars(
        select(ReadReceipt).filter_by(message_id=message_id).order_by(ReadReceipt.read_at.desc())
    )
    return [ReceiptData.model_validate(receipt) for receipt in receipts]


async def advance_read_cursor(db: DatabaseSession, profile: Profile, sequence: int) -> None:
    """The cursor never moves backwards, or past the group's revision."""
    group_revision = select(Group.revision).filter_by(id=profile.group_id).scalar_subquery()
    stored_sequence = await db.scalar(
        update(Profile)
        .where(Profile.id == profile.id, Profile.last_read_sequence < sequence)
        .values(last_read_sequence=func.least(sequence, group_revision))
        .returning(Profile.last_read_sequence)
        .execution_options(synchronize_session=False)
    )
    if stored_sequence is not None:
        db.queue_event(
            READ_CURSOR_UPDATE,
            ReadCursorData(group_id=profile.group_id, sequence=stored_sequence),
            await list_session_ids(db, profile.principal_id),
        )
