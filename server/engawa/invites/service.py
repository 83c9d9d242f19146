import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import Membership, check_creator, lock_group, queue_group_event
from engawa.groups.models import Group
from engawa.invites.models import Invite
from engawa.invites.schemas import (
    INVITE_UPDATE,
    InviteChange,
    InviteData,
    InviteMembership,
    InvitePreview,
)
from engawa.profiles.models import Profile, ProfileStatus
from engawa.settings import Settings

INVITE_LIFETIME = timedelta(days=7)
# 16 bytes are 22 URL-safe characters.
TOKEN_BYTES = 16


def build_invite(group_id: UUID) -> Invite:
    return Invite(
        group_id=group_id,
        token=secrets.token_urlsafe(TOKEN_BYTES),
        expires_at=get_current_time() + INVITE_LIFETIME,
    )


def is_expired(invite: Invite) -> bool:
    return invite.expires_at <= get_current_time()


def serialize_invite(settings: Settings, invite: Invite) -> InviteData:
    return InviteData(
        token=invite.token,
        url=f"{settings.public_url}/i/{invite.token}",
        expires_at=invite.expires_at,
        is_expired=is_expired(invite),
    )


def serialize_membership(profile: Profile | None) -> InviteMembership:
    if profile and profile.status is ProfileStatus.ACTIVE:
        return InviteMembership(
            group_id=profile.group_id, display_name=profile.display_name, is_banned=False
        )
    is_banned = profile is not None and profile.status is ProfileStatus.BANNED
    return InviteMembership(group_id=None, display_name=None, is_banned=is_banned)


async def get_group_invite(db: DatabaseSession, group_id: UUID) -> Invite:
    """Return the group's unrevoked invite, which may have expired."""
    invite = await db.scalar(select(Invite).filter_by(group_id=group_id, revoked_at=None))
    if invite is None:
        raise ApiError(ErrorCode.GROUP_READ_ONLY, f"group {group_id} has no invite")
    return invite


async def get_invite(db: DatabaseSession, token: str) -> Invite:
    invite = await db.scalar(select(Invite).filter_by(token=token))
    if invite is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, "token matches no invite")
    return invite


def check_valid(invite: Invite) -> None:
    if invite.revoked_at:
        raise ApiError(ErrorCode.INVITE_REVOKED, f"invite was revoked at {invite.revoked_at}")
    if is_expired(invite):
        raise ApiError(ErrorCode.INVITE_EXPIRED, f"invite expired at {invite.expires_at}")


async def preview_invite(db: DatabaseSession, settings: Settings, token: str) -> InvitePreview:
    invite = await get_invite(db, token)
    check_valid(invite)
    group = await db.get_one(Group, invite.group_id)
    return InvitePreview(
        group_name=group.name,
        description=group.description,
        member_count=group.member_count,
        is_full=group.member_count >= settings.max_group_members,
    )


async def lock_invited_group(db: DatabaseSession, token: str) -> Group:
    """Validate the invite under the group's row lock, so that no join follows a revocation."""
    invite = await get_invite(db, token)
    group = await lock_group(db, invite.group_id)
    await db.refresh(invite)
    check_valid(invite)
    return group


async def revoke_invite(db: DatabaseSession, group_id: UUID) -> None:
    await db.execute(
        update(Invite)
        .filter_by(group_id=group_id, revoked_at=None)
        .values(revoked_at=get_current_time())
    )


async def replace_invite(
    db: DatabaseSession, settings: Settings, membership: Membership
) -> InviteData:
    """Send the new invite to the members, whose devices still display the revoked one."""
    check_creator(membership.profile)
    await revoke_invite(db, membership.group.id)
    invite = build_invite(membership.group.id)
    db.add(invite)
    change = InviteChange(group_id=invite.group_id, invite=serialize_invite(settings, invite))
    await queue_group_event(db, invite.group_id, INVITE_UPDATE, change)
    return change.invite
