from uuid import UUID

from sqlalchemy import BigInteger, Select, bindparam, func, select

from engawa.database import DatabaseSession, inline_integer
from engawa.json_queries import build_json_array, fetch_json_texts, select_fields, select_json_text
from engawa.messages.models import Message
from engawa.messages.queries import SELECT_MESSAGES
from engawa.messages.schemas import HistoryPage, HistoryQuery
from engawa.schemas import MAX_BIGINT


def select_history_page() -> Select[tuple[str]]:
    """Select up to `older_count` messages before `pivot` and `newer_count` from `pivot` on."""
    pivot = bindparam("pivot", type_=BigInteger())
    older_count = bindparam("older_count", type_=BigInteger())
    newer_count = bindparam("newer_count", type_=BigInteger())
    is_in_group = Message.group_id == bindparam("group_id")
    sequence = select(Message.sequence).where(is_in_group).limit(inline_integer(1))
    older = sequence.where(Message.sequence < pivot).order_by(Message.sequence.desc())
    newer = sequence.where(Message.sequence >= pivot).order_by(Message.sequence)
    # The sequences next to the page. Each is NULL at its end of the history.
    bounds = (
        select(
            older.offset(older_count).scalar_subquery().label("lower"),
            newer.offset(newer_count).scalar_subquery().label("upper"),
        )
        .cte("bounds")
        .prefix_with("MATERIALIZED")
    )
    messages = SELECT_MESSAGES.where(
        is_in_group,
        Message.sequence > func.coalesce(bounds.c.lower, 0),
        Message.sequence < func.coalesce(bounds.c.upper, MAX_BIGINT),
    )
    has_older, has_newer = bounds.c.lower.is_not(None), bounds.c.upper.is_not(None)
    return select_json_text(
        select_fields(
            HistoryPage,
            items=build_json_array(messages.order_by(Message.sequence).correlate(bounds)),
            has_more=(has_older & (older_count > 0)) | (has_newer & (newer_count > 0)),
            has_older=has_older,
            has_newer=has_newer,
        )
    )


HISTORY_PAGE_TEXT = select_history_page()


async def render_history_page(db: DatabaseSession, group_id: UUID, query: HistoryQuery) -> str:
    if query.around_sequence is not None:
        pivot, older_count = query.around_sequence, query.limit // 2
    elif query.after_sequence is not None:
        pivot, older_count = query.after_sequence + 1, 0
    elif query.before_sequence is not None:
        pivot, older_count = query.before_sequence, query.limit
    else:
        pivot, older_count = MAX_BIGINT, query.limit
    parameters = {
        "group_id": group_id,
        "pivot": pivot,
        "older_count": older_count,
        "newer_count": query.limit - older_count,
    }
    return (await fetch_json_texts(db, HISTORY_PAGE_TEXT, parameters)).one()
