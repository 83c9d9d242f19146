"""Decides what happens to a group whose creator deleted their account."""

from sqlalchemy import select

from engawa.database import DatabaseSession
from engawa.groups.models import Group
from engawa.groups.service import publish_group
from engawa.invites.service import revoke_invite
from engawa.profiles.models import Profile, ProfileStatus, Role
from engawa.profiles.service import end_membership, publish_profile


async def make_group_read_only(db: DatabaseSession, group: Group) -> None:
    """Incomplete memberships end with the invite, so that no app member joins afterwards."""
    group.creator_user_id = None
    await revoke_invite(db, group.id)
    incomplete_profiles = await db.scalars(
        select(Profile).filter_by(group_id=group.id, status=ProfileStatus.ACTIVE, name_key=None)
    )
    for profile in incomplete_profiles:
        await end_membership(db, group, profile, ProfileStatus.LEFT)
    await publish_group(db, group)


async def reassign_creator_role(db: DatabaseSession, group: Group) -> None:
    """The former creator must no longer be a member. Needs the group's row lock."""
    successor = await db.scalar(
        select(Profile)
        .where(Profile.group_id == group.id, Profile.user_id.is_not(None), Profile.is_member)
        .order_by(Profile.joined_at)
        .limit(1)
    )
    if successor is None:
        await make_group_read_only(db, group)
        return
    successor.role = Role.CREATOR
    group.creator_user_id = successor.user_id
    await publish_profile(db, group, successor)
