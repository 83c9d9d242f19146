"""The life cycle of a profile. Each function needs the group's row lock, except the listing."""

from uuid import UUID

from sqlalchemy import exists, func, select

from engawa.auth.sessions import list_session_ids
from engawa.calls.transitions import end_profile_calls
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import queue_group_event
from engawa.groups.models import Group
from engawa.meetings.queries import update_member_rsvps
from engawa.profiles.models import Profile, ProfileStatus
from engawa.profiles.schemas import (
    MEMBERSHIP_END,
    PROFILE_UPDATE,
    MembershipEnd,
    MembershipEndReason,
    ProfileData,
)
from engawa.settings import Settings
from engawa.text import normalize_display_name


async def list_profiles(db: DatabaseSession, group_id: UUID) -> list[ProfileData]:
    """List current and former members, in the order they joined."""
    profiles = await db.scalars(
        select(Profile)
        .where(Profile.group_id == group_id, Profile.revision > 0)
        .order_by(Profile.joined_at)
    )
    return [ProfileData.model_validate(profile) for profile in profiles]


async def publish_profile(db: DatabaseSession, group: Group, profile: Profile) -> None:
    """Record a change that other members can see."""
    profile.revision = group.membership_revision = group.increment_revision()
    member_count = select(func.count()).where(Profile.group_id == group.id, Profile.is_member)
    group.member_count = (await db.scalars(member_count)).one()
    await update_member_rsvps(db, group.id)
    await queue_group_event(db, group.id, PROFILE_UPDATE, ProfileData.model_validate(profile))


def check_capacity(settings: Settings, group: Group) -> None:
    if group.member_count >= settings.max_group_members:
        raise ApiError(
            ErrorCode.GROUP_FULL,
            f"group {group.id} has {group.member_count} members",
            {"limit": settings.max_group_members},
        )


def check_not_banned(profile: Profile) -> None:
    if profile.status is ProfileStatus.BANNED:
        raise ApiError(ErrorCode.MEMBER_BANNED, f"profile {profile.id} is banned")


async def is_name_taken(db: DatabaseSession, profile: Profile, name_key: str) -> bool:
    """Return whether another member of the profile's group has `name_key`."""
    other_member = exists().where(
        Profile.group_id == profile.group_id,
        Profile.id != profile.id,
        Profile.name_key == name_key,
        Profile.is_member,
    )
    return (await db.scalars(select(other_member))).one()


async def set_display_name(
    db: DatabaseSession, settings: Settings, group: Group, profile: Profile, display_name: str
) -> None:
    """Rename the profile. This makes an incomplete or former profile a member."""
    name_key = normalize_display_name(display_name)
    if not profile.is_member:
        check_capacity(settings, group)
    if await is_name_taken(db, profile, name_key):
        raise ApiError(
            ErrorCode.DISPLAY_NAME_TAKEN,
            f"displayName is in use in group {group.id}",
            {"displayName": display_name},
        )
    if not profile.is_member:
        profile.status = ProfileStatus.ACTIVE
        profile.joined_at = get_current_time()
        # Earlier messages are visible but do not count as unread.
        profile.last_read_sequence = group.revision
    profile.display_name = display_name
    profile.name_key = name_key
    await publish_profile(db, group, profile)


async def set_status(
    db: DatabaseSession, group: Group, profile: Profile, status: ProfileStatus
) -> None:
    profile.status = status
    if profile.is_published:
        await publish_profile(db, group, profile)


async def restore_profile(
    db: DatabaseSession, settings: Settings, group: Group, profile: Profile
) -> None:
    """Reactivate a former profile. It is incomplete if another member took its name."""
    name = profile.display_name
    if name and not await is_name_taken(db, profile, normalize_display_name(name)):
        await set_display_name(db, settings, group, profile, name)
    else:
        profile.name_key = None
        await set_status(db, group, profile, ProfileStatus.ACTIVE)


async def end_membership(
    db: DatabaseSession, group: Group, profile: Profile, status: ProfileStatus
) -> None:
    """Set `status` to left, removed or banned, and notify the profile's devices."""
    await set_status(db, group, profile, status)
    await end_profile_calls(db, profile.id)
    db.queue_event(
        MEMBERSHIP_END,
        MembershipEnd(group_id=group.id, reason=MembershipEndReason(status.value)),
        await list_session_ids(db, profile.principal_id),
    )


async def get_profile(db: DatabaseSession, group_id: UUID, profile_id: UUID) -> Profile:
    profile = await db.get(Profile, profile_id, populate_existing=True)
    if profile is None or profile.group_id != group_id:
        raise ApiError(ErrorCode.PROFILE_NOT_FOUND, f"group {group_id} has no profile {profile_id}")
    return profile


async def supersede_profile(db: DatabaseSession, group: Group, profile: Profile) -> None:
    """Free a former or incomplete profile's user to own another profile in the group."""
    profile.is_superseded = True
    if profile.status is ProfileStatus.ACTIVE:
        await set_status(db, group, profile, ProfileStatus.LEFT)
    await db.flush()
