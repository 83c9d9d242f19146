"""Lists what changed in a group after a revision."""

from sqlalchemy import bindparam, select

from engawa.database import DatabaseSession
from engawa.groups.schemas import GroupChanges
from engawa.groups.summaries import get_group
from engawa.messages.models import Message
from engawa.messages.queries import SELECT_MESSAGES, load_messages
from engawa.profiles.models import Profile
from engawa.profiles.schemas import ProfileData

# Each revision belongs to at most one row, so this also bounds the size of a response.
REVISIONS_PER_PAGE = 200

CHANGED_MESSAGES = SELECT_MESSAGES.where(
    Message.group_id == bindparam("group_id"),
    Message.revision.between(bindparam("first_revision"), bindparam("last_revision")),
).order_by(Message.revision)
CHANGED_PROFILES = select(Profile).where(
    Profile.group_id == bindparam("group_id"),
    Profile.revision.between(bindparam("first_revision"), bindparam("last_revision")),
)


async def list_changes(db: DatabaseSession, profile: Profile, after_revision: int) -> GroupChanges:
    """`db` must read one snapshot, or a row that changes between two statements is missed."""
    group = await get_group(db, profile.group_id, profile.principal_id)
    last_revision = min(group.revision, after_revision + REVISIONS_PER_PAGE)
    parameters = {
        "group_id": group.id,
        "first_revision": after_revision + 1,
        "last_revision": last_revision,
    }
    profiles = await db.scalars(CHANGED_PROFILES, parameters)
    return GroupChanges(
        revision=last_revision,
        messages=await load_messages(db, CHANGED_MESSAGES, parameters),
        profiles=[ProfileData.model_validate(profile) for profile in profiles],
        group=group,
        meeting=group.meeting,
        has_more=last_revision < group.revision,
    )
