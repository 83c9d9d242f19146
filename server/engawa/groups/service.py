"""Creates, changes and deletes groups."""

from uuid import UUID, uuid5

from sqlalchemy import func, select

from engawa.calls.transitions import end_group_calls
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import (
    PROFILE_SESSIONS,
    Membership,
    check_creator,
    find_profile,
    queue_group_event,
)
from engawa.groups.models import Group
from engawa.groups.schemas import GROUP_UPDATE, GroupCreate, GroupInfo, GroupUpdate
from engawa.invites import service as invite_service
from engawa.media.deletion import delete_group_media
from engawa.profiles import service as profile_service
from engawa.profiles.models import Profile, ProfileStatus, Role
from engawa.profiles.schemas import MEMBERSHIP_END, MembershipEnd, MembershipEndReason
from engawa.settings import Settings
from engawa.users.models import User


async def lock_user(db: DatabaseSession, user_id: UUID) -> None:
    """Serialize changes to one user's memberships. Take this lock before a group's."""
    user = await db.get_one(
        User, user_id, populate_existing=True, with_for_update={"key_share": True}
    )
    if user.deleted_at:
        raise ApiError(ErrorCode.AUTHENTICATION_REQUIRED, f"user was deleted at {user.deleted_at}")


async def check_group_limit(db: DatabaseSession, settings: Settings, user_id: UUID) -> None:
    statement = select(func.count()).where(Profile.principal_id == user_id, Profile.is_active)
    group_count = (await db.scalars(statement)).one()
    if group_count >= settings.max_groups_per_user:
        raise ApiError(
            ErrorCode.GROUP_LIMIT_REACHED,
            f"user is in {group_count} groups",
            {"limit": settings.max_groups_per_user},
        )


async def create_group(
    db: DatabaseSession, settings: Settings, user_id: UUID, request: GroupCreate
) -> UUID:
    """Create the group, its first invite and the creator's incomplete profile.

    The group ID is derived from `client_id`, so a repeated request returns the same group.
    Until the setup is complete it also saves its text, which the user may have corrected.
    """
    group_id = uuid5(user_id, str(request.client_id))
    await lock_user(db, user_id)
    if group := await db.get(Group, group_id, with_for_update=True):
        if group.member_count == 0:
            group.name, group.description = request.name, request.description
        return group_id
    await check_group_limit(db, settings, user_id)
    db.add(
        Group(
            id=group_id, name=request.name, description=request.description, creator_user_id=user_id
        )
    )
    await db.flush()
    db.add(Profile(group_id=group_id, user_id=user_id, role=Role.CREATOR))
    db.add(invite_service.build_invite(group_id))
    return group_id


async def join_group(db: DatabaseSession, settings: Settings, group: Group, user_id: UUID) -> None:
    """Give the user an active profile. Needs the user's and the group's row locks."""
    profile = await find_profile(db, group.id, user_id)
    if profile:
        profile_service.check_not_banned(profile)
        if profile.status is ProfileStatus.ACTIVE:
            return
    profile_service.check_capacity(settings, group)
    await check_group_limit(db, settings, user_id)
    if profile:
        await profile_service.restore_profile(db, settings, group, profile)
    else:
        db.add(Profile(group_id=group.id, user_id=user_id))


async def publish_group(db: DatabaseSession, group: Group) -> None:
    group.increment_revision()
    await queue_group_event(db, group.id, GROUP_UPDATE, GroupInfo.model_validate(group))


async def update_group(db: DatabaseSession, membership: Membership, request: GroupUpdate) -> None:
    check_creator(membership.profile)
    membership.group.name = request.name
    membership.group.description = request.description
    await publish_group(db, membership.group)


async def transfer_creator_role(
    db: DatabaseSession, membership: Membership, profile_id: UUID
) -> None:
    check_creator(membership.profile)
    group = membership.group
    successor = await profile_service.get_profile(db, group.id, profile_id)
    if successor is membership.profile or successor.is_guest or not successor.is_member:
        raise ApiError(
            ErrorCode.CREATOR_CANDIDATE_INVALID,
            f"profile {profile_id} is not another active app member",
        )
    membership.profile.role = Role.MEMBER
    successor.role = Role.CREATOR
    group.creator_user_id = successor.user_id
    await profile_service.publish_profile(db, group, successor)
    await profile_service.publish_profile(db, group, membership.profile)


async def fill_creator_role(
    db: DatabaseSession, settings: Settings, group: Group, profile: Profile
) -> None:
    """Make the first app member of a read-only group its creator, which reopens the group."""
    if not group.is_read_only or profile.is_guest:
        return
    profile.role = Role.CREATOR
    group.creator_user_id = profile.user_id
    await invite_service.replace_invite(db, settings, Membership(group, profile))
    await profile_service.publish_profile(db, group, profile)
    await publish_group(db, group)


async def delete_group(db: DatabaseSession, membership: Membership) -> None:
    check_creator(membership.profile)
    group = membership.group
    payload = MembershipEnd(group_id=group.id, reason=MembershipEndReason.GROUP_DELETED)
    # Incomplete profiles are included, since the group is in their list.
    session_ids = await db.scalars(
        PROFILE_SESSIONS.where(Profile.group_id == group.id, Profile.is_active)
    )
    db.queue_event(MEMBERSHIP_END, payload, list(session_ids))
    await end_group_calls(db, group.id)
    await delete_group_media(db, group.id)
    await db.delete(group)


async def leave_group(db: DatabaseSession, membership: Membership) -> None:
    """A creator who never completed the setup discards the group, if nobody has joined it."""
    group, profile = membership.group, membership.profile
    if profile.role is Role.MEMBER:
        await profile_service.end_membership(db, group, profile, ProfileStatus.LEFT)
    elif group.member_count == 0:
        await delete_group(db, membership)
    else:
        raise ApiError(
            ErrorCode.CREATOR_TRANSFER_REQUIRED, f"profile {profile.id} is the group's creator"
        )
