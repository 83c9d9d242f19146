"""Substring search in one group.

The index finds every match before any can be sorted, which is slow for a common term. Scanning
the newest messages first fills the page for such a term without the index.
"""

from sqlalchemy import BigInteger, Integer, Select, Text, Uuid, bindparam, func, select

from engawa.database import DatabaseSession
from engawa.json_queries import select_json_text
from engawa.messages.models import SEARCH_KEYS, Message
from engawa.messages.queries import SELECT_MESSAGES, build_visibility_condition, load_messages
from engawa.messages.schemas import MessagePage
from engawa.profiles.models import Profile
from engawa.schemas import MAX_BIGINT
from engawa.search.schemas import SearchQuery

SCANNED_MESSAGE_COUNT = 2000

GROUP_ID = bindparam("group_id", type_=Uuid())
TERM = bindparam("term", type_=Text())
ROW_COUNT = bindparam("row_count", type_=Integer())

IS_BEFORE_CURSOR = Message.sequence < bindparam("before_sequence", type_=BigInteger())
# Unlike LIKE, strpos has no metacharacters.
IS_MATCH = (func.strpos(Message.search_text, TERM) > 0) & build_visibility_condition(
    bindparam("viewer_id", type_=Uuid())
)


def select_recent_matches() -> Select[tuple[int]]:
    newest_first = (
        select(Message.sequence)
        .where(Message.group_id == GROUP_ID, IS_BEFORE_CURSOR)
        .order_by(Message.sequence.desc())
        .correlate(None)
    )
    first_unscanned = newest_first.offset(bindparam("scanned_count")).limit(1).scalar_subquery()
    is_scanned = Message.sequence > func.coalesce(first_unscanned, 0)
    return newest_first.where(is_scanned, IS_MATCH).limit(ROW_COUNT)


def select_indexed_matches() -> Select[tuple[int]]:
    has_all_keys = SEARCH_KEYS.bool_op("@>")(func.build_search_keys(GROUP_ID, TERM))
    # With the group and the order outside the CTE, the planner can choose no other index.
    matches = (
        select(Message.group_id, Message.sequence)
        .where(has_all_keys, IS_BEFORE_CURSOR, IS_MATCH)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    return (
        select(matches.c.sequence)
        .where(matches.c.group_id == GROUP_ID)
        .order_by(matches.c.sequence.desc())
        .limit(ROW_COUNT)
    )


def select_results(sequences: Select[tuple[int]]) -> Select[tuple[str]]:
    messages = SELECT_MESSAGES.where(Message.group_id == GROUP_ID, Message.sequence.in_(sequences))
    return select_json_text(messages.order_by(Message.sequence.desc()))


RECENT_RESULTS = select_results(select_recent_matches())
INDEXED_RESULTS = select_results(select_indexed_matches())


async def search_messages(db: DatabaseSession, viewer: Profile, query: SearchQuery) -> MessagePage:
    parameters = {
        "group_id": viewer.group_id,
        "viewer_id": viewer.id,
        "term": query.q,
        "before_sequence": MAX_BIGINT if query.before_sequence is None else query.before_sequence,
        "scanned_count": SCANNED_MESSAGE_COUNT,
        "row_count": query.limit + 1,
    }
    messages = await load_messages(db, RECENT_RESULTS, parameters)
    if len(messages) <= query.limit:
        messages = await load_messages(db, INDEXED_RESULTS, parameters)
    return MessagePage(items=messages[: query.limit], has_more=len(messages) > query.limit)
