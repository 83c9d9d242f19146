"""Lists what changed in a group after a revision."""

from sqlalchemy import select

from engawa.database import DatabaseSession
from engawa.groups.schemas import GroupChanges
from engawa.groups.summaries import get_group
from engawa.messages.models import Message
from engawa.messages.queries import load_messages
from engawa.profiles.models import Profile
from engawa.profiles.schemas import ProfileData

# Each revision belongs to at most one row, so this also bounds the size of a response.
REVISIONS_PER_PAGE = 200


async def list_changes(db: DatabaseSession, profile: Profile, after_revision: int) -> GroupChanges:
    """`db` must read one snapshot, or a row that changes between two statements is missed."""
    group = await get_group(db, profile.group_id, profile.principal_id)
    last_revision = min(group.revision, after_revision + REVISIONS_PER_PAGE)
    messages = await load_messages(
        db,
        select(Message)
        .where(
            Message.group_id == group.id,
            Message.revision.between(after_revision + 1, last_revision),
        )
        .order_by(Message.revision),
    )
    profiles = await db.scalars(
        select(Profile).where(
            Profile.group_id == group.id,
            Profile.revision.between(after_revision + 1, last_revision),
        )
    )
    return GroupChanges(
        revision=last_revision,
        messages=messages,
        profiles=[ProfileData.model_validate(profile) for profile in profiles],
        group=group,
        meeting=group.meeting,
        has_more=last_revision < group.revision,
    )
