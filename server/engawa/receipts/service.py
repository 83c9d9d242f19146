from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from engawa.auth.sessions import list_session_ids
from engawa.database import DatabaseSession, bind_opaque_integer, inline_integer
from engawa.groups.models import Group
from engawa.input_limits import LIMITS
from engawa.json_queries import select_fields
from engawa.messages.models import Message
from engawa.messages.queries import READ_COUNT
from engawa.profiles.models import Profile
from engawa.receipts.models import ReadReceipt
from engawa.receipts.schemas import (
    READ_CURSOR_UPDATE,
    ReadCount,
    ReadCounts,
    ReadCursorData,
    ReceiptData,
)

# A range with more than `receipt_batch_size` messages yields its newest ones.
READ_COUNTS_IN_RANGE = (
    select_fields(ReadCount, message_id=Message.id, read_count=READ_COUNT)
    .where(
        Message.group_id == bindparam("group_id"),
        Message.sequence.between(
            bind_opaque_integer("first_sequence"), bind_opaque_integer("last_sequence")
        ),
    )
    .order_by(Message.sequence.desc())
    .limit(inline_integer(LIMITS.receipt_batch_size))
)


async def load_read_counts(
    db: DatabaseSession, group_id: UUID, first_sequence: int, last_sequence: int
) -> ReadCounts:
    parameters = {
        "group_id": group_id,
        "first_sequence": first_sequence,
        "last_sequence": last_sequence,
    }
    rows = await db.execute(READ_COUNTS_IN_RANGE, parameters)
    return ReadCounts(group_id=group_id, counts=[ReadCount.model_validate(row) for row in rows])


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
