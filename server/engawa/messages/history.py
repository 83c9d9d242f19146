from uuid import UUID

from sqlalchemy import bindparam

from engawa.database import DatabaseSession
from engawa.messages.models import Message
from engawa.messages.queries import SELECT_MESSAGES, load_messages
from engawa.messages.schemas import HistoryPage, HistoryQuery
from engawa.schemas import MAX_BIGINT

GROUP_MESSAGES = SELECT_MESSAGES.where(Message.group_id == bindparam("group_id"))
OLDER_MESSAGES = (
    GROUP_MESSAGES.where(Message.sequence < bindparam("pivot"))
    .order_by(Message.sequence.desc())
    .limit(bindparam("older_limit"))
)
NEWER_MESSAGES = (
    GROUP_MESSAGES.where(Message.sequence >= bindparam("pivot"))
    .order_by(Message.sequence)
    .limit(bindparam("newer_limit"))
)


async def load_history(db: DatabaseSession, group_id: UUID, query: HistoryQuery) -> HistoryPage:
    """Load up to `older_count` messages before `pivot` and `newer_count` from `pivot` on."""
    if query.around_sequence is not None:
        pivot, older_count = query.around_sequence, query.limit // 2
    elif query.after_sequence is not None:
        pivot, older_count = query.after_sequence + 1, 0
    elif query.before_sequence is not None:
        pivot, older_count = query.before_sequence, query.limit
    else:
        pivot, older_count = MAX_BIGINT, query.limit
    newer_count = query.limit - older_count

    # The extra row on each side shows whether more messages follow.
    parameters = {
        "group_id": group_id,
        "pivot": pivot,
        "older_limit": older_count + 1,
        "newer_limit": newer_count + 1,
    }
    older = await load_messages(db, OLDER_MESSAGES, parameters)
    newer = await load_messages(db, NEWER_MESSAGES, parameters)
    has_older, has_newer = len(older) > older_count, len(newer) > newer_count
    return HistoryPage(
        items=[*reversed(older[:older_count]), *newer[:newer_count]],
        has_more=(has_older and older_count > 0) or (has_newer and newer_count > 0),
        has_older=has_older,
        has_newer=has_newer,
    )
