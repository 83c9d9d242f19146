"""Lists what changed in a group after a revision."""

from uuid import UUID

from sqlalchemy import BigInteger, Select, bindparam, func

from engawa.database import DatabaseSession
from engawa.groups.membership import build_membership_error, get_member_profile
from engawa.groups.models import Group
from engawa.groups.schemas import ChangesQuery, GroupChanges
from engawa.groups.summaries import IS_OWN_PROFILE, SUMMARY_OF_GROUP, VISIBLE_MEETING
from engawa.json_queries import (
    build_json_array,
    build_json_object,
    fetch_json_texts,
    select_fields,
    select_json_text,
)
from engawa.messages.models import Message
from engawa.messages.queries import SELECT_MESSAGES
from engawa.profiles.models import Profile
from engawa.profiles.schemas import ProfileData
from engawa.receipts.service import READ_COUNTS_IN_RANGE

# Each revision belongs to at most one row, so this also bounds the size of a response.
REVISIONS_PER_PAGE = 200


def select_changes() -> Select[tuple[str]]:
    """One statement reads one snapshot. With two, a row that changes between them is missed."""
    after_revision = bindparam("after_revision", type_=BigInteger())
    first_revision = after_revision + 1
    last_revision = after_revision + func.least(Group.revision - after_revision, REVISIONS_PER_PAGE)
    messages = SELECT_MESSAGES.where(
        Message.group_id == Group.id, Message.revision.between(first_revision, last_revision)
    )
    profiles = select_fields(ProfileData, Profile).where(
        Profile.group_id == Group.id, Profile.revision.between(first_revision, last_revision)
    )
    changes = select_fields(
        GroupChanges,
        revision=last_revision,
        messages=build_json_array(messages.order_by(Message.revision).correlate(Group)),
        profiles=build_json_array(profiles.correlate(Group)),
        group=build_json_object(SUMMARY_OF_GROUP),
        meeting=VISIBLE_MEETING,
        read_counts=build_json_array(READ_COUNTS_IN_RANGE),
        has_more=last_revision < Group.revision,
    )
    return select_json_text(
        changes.join_from(Group, Profile).where(
            Group.id == bindparam("group_id"), IS_OWN_PROFILE, Profile.is_member
        )
    )


CHANGES_TEXT = select_changes()


async def render_changes(
    db: DatabaseSession, group_id: UUID, principal_id: UUID, query: ChangesQuery
) -> str:
    parameters = {"group_id": group_id, "principal_id": principal_id, **dict(query)}
    text = (await fetch_json_texts(db, CHANGES_TEXT, parameters)).first()
    if text is None:
        # This raises the specific error, unless the principal joined after the statement.
        await get_member_profile(db, group_id, principal_id)
        raise build_membership_error(group_id)
    return text
