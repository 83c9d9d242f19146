"""The creator's actions on a member: remove, ban and unban."""

from uuid import UUID

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import Membership, check_creator
from engawa.invites.service import replace_invite
from engawa.messages.service import erase_profile_messages
from engawa.moderation.schemas import BanCreate
from engawa.profiles.models import ProfileStatus
from engawa.profiles.service import end_membership, get_profile, publish_profile
from engawa.settings import Settings


async def remove_member(db: DatabaseSession, membership: Membership, profile_id: UUID) -> None:
    check_creator(membership.profile)
    if profile_id == membership.profile.id:
        raise ApiError(ErrorCode.SELF_REMOVAL, f"profile {profile_id} belongs to the caller")
    target = await get_profile(db, membership.group.id, profile_id)
    if target.status is ProfileStatus.ACTIVE:
        await end_membership(db, membership.group, target, ProfileStatus.REMOVED)


async def ban_member(
    db: DatabaseSession,
    settings: Settings,
    membership: Membership,
    profile_id: UUID,
    request: BanCreate,
) -> None:
    """A former member can be banned too, or leaving first would avoid the ban."""
    check_creator(membership.profile)
    if profile_id == membership.profile.id:
        raise ApiError(ErrorCode.SELF_BAN, f"profile {profile_id} belongs to the caller")
    target = await get_profile(db, membership.group.id, profile_id)
    if target.status is not ProfileStatus.BANNED:
        await end_membership(db, membership.group, target, ProfileStatus.BANNED)
    if request.delete_messages:
        await erase_profile_messages(db, membership.group, target.id)
    if request.replace_invite:
        await replace_invite(db, settings, membership)


async def unban_member(db: DatabaseSession, membership: Membership, profile_id: UUID) -> None:
    """The profile becomes `removed`, so its owner needs an invite to return."""
    check_creator(membership.profile)
    target = await get_profile(db, membership.group.id, profile_id)
    if target.status is ProfileStatus.BANNED:
        target.status = ProfileStatus.REMOVED
        await publish_profile(db, membership.group, target)
