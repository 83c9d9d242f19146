"""Authorization within a group, and the recipients of its events.

Every durable change starts with `lock_membership` or `lock_group`. The row lock keeps the
revision gapless and prevents a ban from racing with a write.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import IS_UNEXPIRED_SESSION
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.models import Group
from engawa.profiles.models import Profile, ProfileStatus, Role
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import SchemaT

# These run on every request, and building a statement costs more CPU than executing it.
PROFILE_SESSIONS = (
    select(DeviceSession.id)
    .join_from(DeviceSession, Profile, Profile.principal_id == DeviceSession.principal_id)
    .where(IS_UNEXPIRED_SESSION)
)
MEMBER_SESSIONS = PROFILE_SESSIONS.where(Profile.is_member)
MEMBER_SESSIONS_OF_GROUP = MEMBER_SESSIONS.where(Profile.group_id == bindparam("group_id"))
LOCKED_GROUP = (
    select(Group)
    .filter_by(id=bindparam("group_id"))
    # FOR NO KEY UPDATE does not block inserts that only reference the group.
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
PROFILE_OF_PRINCIPAL = (
    select(Profile)
    .filter_by(group_id=bindparam("group_id"), principal_id=bindparam("principal_id"))
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Membership:
    group: Group
    profile: Profile


def build_membership_error(group_id: UUID, profile: Profile | None = None) -> ApiError:
    """A non-member gets the same error whether or not the group exists."""
    return ApiError(
        ErrorCode.MEMBERSHIP_REQUIRED,
        f"caller has no active profile in group {group_id}",
        {"reason": profile.status.value} if profile else {},
    )


async def lock_group(db: DatabaseSession, group_id: UUID) -> Group:
    group = (await db.scalars(LOCKED_GROUP, {"group_id": group_id})).one_or_none()
    if group is None:
        raise build_membership_error(group_id)
    return group


async def find_profile(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> Profile | None:
    """Return the principal's profile, whatever its status."""
    parameters = {"group_id": group_id, "principal_id": principal_id}
    return (await db.scalars(PROFILE_OF_PRINCIPAL, parameters)).one_or_none()


async def get_active_profile(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> Profile:
    """Return the principal's active profile, which may be incomplete."""
    profile = await find_profile(db, group_id, principal_id)
    if profile is None or profile.status is not ProfileStatus.ACTIVE:
        raise build_membership_error(group_id, profile)
    return profile


async def get_member_profile(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> Profile:
    """Authorize a read."""
    profile = await get_active_profile(db, group_id, principal_id)
    if not profile.is_complete:
        raise ApiError(ErrorCode.PROFILE_INCOMPLETE, f"profile {profile.id} has no display name")
    return profile


async def lock_membership(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> Membership:
    """Authorize a write."""
    group = await lock_group(db, group_id)
    return Membership(group, await get_member_profile(db, group_id, principal_id))


def check_creator(profile: Profile) -> None:
    if profile.role is not Role.CREATOR:
        raise ApiError(ErrorCode.CREATOR_REQUIRED, f"profile {profile.id} has role {profile.role}")


def check_writable(group: Group) -> None:
    if group.is_read_only:
        raise ApiError(ErrorCode.GROUP_READ_ONLY, f"group {group.id} has no creator")


async def queue_group_event(
    db: DatabaseSession, group_id: UUID, event: ServerEvent[SchemaT], payload: SchemaT
) -> None:
    """Send `event` after the commit to the members that the group has in this transaction."""
    session_ids = await db.scalars(MEMBER_SESSIONS_OF_GROUP, {"group_id": group_id})
    db.queue_event(event, payload, list(session_ids))
