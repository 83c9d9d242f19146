"""Authorization within a group, and the recipients of its events.

Every durable change starts with `lock_membership` or `lock_group`. The row lock keeps the
revision gapless and prevents a ban from racing with a write.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import IS_UNEXPIRED_SESSION
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.models import Group
from engawa.profiles.models import IS_MEMBER, Profile, ProfileStatus, Role
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import SchemaT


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
    # FOR NO KEY UPDATE does not block inserts that only reference the group.
    statement = select(Group).where(Group.id == group_id).with_for_update(key_share=True)
    group = await db.scalar(statement.execution_options(populate_existing=True))
    if group is None:
        raise build_membership_error(group_id)
    return group


async def find_profile(db: DatabaseSession, group_id: UUID, principal_id: UUID) -> Profile | None:
    """Return the principal's profile, whatever its status."""
    statement = select(Profile).filter_by(group_id=group_id, principal_id=principal_id)
    return (await db.scalars(statement.execution_options(populate_existing=True))).one_or_none()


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


async def list_recipients(
    db: DatabaseSession, group_id: UUID, condition: ColumnElement[bool]
) -> list[UUID]:
    """List the session IDs of the group's profiles that match `condition`."""
    statement = (
        select(DeviceSession.id)
        .join(Profile, Profile.principal_id == DeviceSession.principal_id)
        .where(Profile.group_id == group_id, condition, IS_UNEXPIRED_SESSION)
    )
    return list(await db.scalars(statement))


async def queue_group_event(
    db: DatabaseSession, group_id: UUID, event: ServerEvent[SchemaT], payload: SchemaT
) -> None:
    """Send `event` after the commit to the members that the group has in this transaction."""
    db.queue_event(event, payload, await list_recipients(db, group_id, IS_MEMBER))
