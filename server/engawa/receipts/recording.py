"""Stores receipts and announces read counts, both in batches.

Every member reads every message, so one statement and one event per receipt would cost the
square of the group's size.
"""

import asyncio
from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Executable, func, select
from sqlalchemy.dialects.postgresql import insert

from engawa.auth.models import DeviceSession
from engawa.context import AppContext, BatchedOperation
from engawa.database import DatabaseSession, bind_ids, is_in_array
from engawa.groups.membership import MEMBER_SESSIONS, queue_group_event
from engawa.messages.models import Message
from engawa.messages.queries import READ_COUNT
from engawa.profiles.models import Profile
from engawa.receipts.models import ReadReceipt
from engawa.receipts.schemas import RECEIPT_READ, ReadCount, ReadCounts, ReceiptBatch


@dataclass(frozen=True, eq=False)
class Submission:
    session_id: UUID
    batch: ReceiptBatch
    is_authorized: asyncio.Future[bool] = field(default_factory=asyncio.Future)


def build_receipt_insert() -> Executable:
    submitted = (
        func.unnest(bind_ids("message_ids"), bind_ids("profile_ids"))
        .table_valued("message_id", "profile_id")
        .render_derived("submitted")
    )
    receipts = (
        select(Message.id, Profile.id, func.now())
        .join_from(submitted, Message, Message.id == submitted.c.message_id)
        .join(Profile, Profile.id == submitted.c.profile_id)
        .where(Message.group_id == Profile.group_id, Message.sender_profile_id != Profile.id)
        # One order in all processes prevents deadlocks between repeated receipts.
        .order_by(Message.id, Profile.id)
        # Skips the messages of a group that is being deleted, which would fail the whole batch.
        .with_for_update(read=True, key_share=True, skip_locked=True, of=Message)
    )
    return (
        insert(ReadReceipt)
        .from_select(["message_id", "profile_id", "read_at"], receipts)
        .on_conflict_do_nothing()
        .returning(ReadReceipt.message_id)
    )


INSERT_RECEIPTS = build_receipt_insert()
READERS = MEMBER_SESSIONS.add_columns(Profile.group_id, Profile.id).where(
    is_in_array(DeviceSession.id, "session_ids"), is_in_array(Profile.group_id, "group_ids")
)
READ_COUNTS = select(Message.group_id, Message.id, READ_COUNT).where(
    is_in_array(Message.id, "message_ids")
)


async def publish_read_counts(context: AppContext, message_ids: list[UUID]) -> None:
    async with context.open_database() as db:
        rows = await db.execute(READ_COUNTS, {"message_ids": list(set(message_ids))})
        counts_by_group = defaultdict(list)
        for group_id, message_id, count in rows:
            counts_by_group[group_id].append(ReadCount(message_id=message_id, read_count=count))
        for group_id, counts in counts_by_group.items():
            payload = ReadCounts(group_id=group_id, counts=counts)
            await queue_group_event(db, group_id, RECEIPT_READ, payload)
        await db.commit()


PUBLISH_READ_COUNTS = BatchedOperation(publish_read_counts, interval_seconds=1)


async def find_readers(
    db: DatabaseSession, submissions: list[Submission]
) -> dict[Submission, UUID]:
    """Return the profile ID for each submission that comes from a member."""
    parameters = {
        "session_ids": list({submission.session_id for submission in submissions}),
        "group_ids": list({submission.batch.group_id for submission in submissions}),
    }
    rows = await db.execute(READERS, parameters)
    profile_ids = {(session_id, group_id): profile_id for session_id, group_id, profile_id in rows}
    return {
        submission: profile_id
        for submission in submissions
        if (profile_id := profile_ids.get((submission.session_id, submission.batch.group_id)))
    }


async def insert_receipts(db: DatabaseSession, readers: dict[Submission, UUID]) -> set[UUID]:
    """Return the IDs of the messages that gained a receipt."""
    message_ids: list[UUID] = []
    profile_ids: list[UUID] = []
    for submission, profile_id in readers.items():
        message_ids += submission.batch.message_ids
        profile_ids += [profile_id] * len(submission.batch.message_ids)
    connection = await db.connection()
    parameters = {"message_ids": message_ids, "profile_ids": profile_ids}
    return set(await connection.scalars(INSERT_RECEIPTS, parameters))


async def store_submissions(context: AppContext, submissions: list[Submission]) -> None:
    try:
        async with context.open_database() as db:
            readers = await find_readers(db, submissions)
            message_ids = await insert_receipts(db, readers)
            await db.commit()
    except Exception as exception:
        for submission in submissions:
            submission.is_authorized.set_exception(exception)
        return
    for message_id in message_ids:
        context.add_to_batch(PUBLISH_READ_COUNTS, message_id)
    for submission in submissions:
        submission.is_authorized.set_result(submission in readers)


STORE_SUBMISSIONS = BatchedOperation(store_submissions, interval_seconds=0.1)


async def submit_receipts(context: AppContext, session_id: UUID, batch: ReceiptBatch) -> bool:
    """Wait until the receipts are committed. Return False if the session is not a member's."""
    submission = Submission(session_id, batch)
    context.add_to_batch(STORE_SUBMISSIONS, submission)
    return await asyncio.shield(submission.is_authorized)
