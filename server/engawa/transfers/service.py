"""Creates, previews and cancels transfer links."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import Caller
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import get_member_profile, lock_group
from engawa.groups.models import Group
from engawa.guests.devices import hash_secret
from engawa.guests.models import Guest, GuestDevice
from engawa.guests.service import get_unsuspended_guest
from engawa.profiles.models import Profile
from engawa.profiles.service import check_not_banned
from engawa.settings import Settings
from engawa.transfers.models import Transfer
from engawa.transfers.schemas import TransferData, TransferPreview

TRANSFER_LIFETIME = timedelta(minutes=10)
# Until its row is deleted, an old link is reported as expired or used instead of unknown.
EXPIRED_TRANSFER_RETENTION = timedelta(days=1)
TOKEN_BYTES = 16


@dataclass(frozen=True)
class ValidTransfer:
    transfer: Transfer
    group: Group
    profile: Profile
    guest: Guest


async def get_current_device(db: DatabaseSession, caller: Caller) -> GuestDevice:
    device = await db.scalar(
        select(GuestDevice).join(DeviceSession).where(DeviceSession.id == caller.session_id)
    )
    if device is None:
        raise ApiError(ErrorCode.AUTHENTICATION_REQUIRED, "session's browser is unlinked")
    return device


async def lock_guest_profile(db: DatabaseSession, caller: Caller) -> Profile:
    """Authorize a write. The browser is checked again, in case an unlink held the lock."""
    group = await lock_group(db, (await get_current_device(db, caller)).group_id)
    await get_current_device(db, caller)
    return await get_member_profile(db, group.id, caller.principal_id)


async def delete_unused_transfers(db: DatabaseSession, profile_id: UUID) -> None:
    await db.execute(
        delete(Transfer)
        .filter_by(profile_id=profile_id, used_at=None)
        .where(Transfer.expires_at > get_current_time())
    )


async def create_transfer(db: DatabaseSession, settings: Settings, caller: Caller) -> TransferData:
    """Replace the guest's previous link, so that no forgotten one stays valid."""
    profile = await lock_guest_profile(db, caller)
    await delete_unused_transfers(db, profile.id)
    token = secrets.token_urlsafe(TOKEN_BYTES)
    transfer = Transfer(
        profile_id=profile.id,
        token_hash=hash_secret(token),
        expires_at=get_current_time() + TRANSFER_LIFETIME,
    )
    db.add(transfer)
    await db.flush()
    url = f"{settings.public_url}/t/{token}"
    return TransferData(id=transfer.id, token=token, url=url, expires_at=transfer.expires_at)


async def get_unused_transfer(db: DatabaseSession, token: str) -> tuple[Transfer, Profile]:
    statement = (
        select(Transfer, Profile).join(Profile).where(Transfer.token_hash == hash_secret(token))
    )
    result = await db.execute(statement.execution_options(populate_existing=True))
    row = result.tuples().one_or_none()
    if row is None:
        raise ApiError(ErrorCode.TRANSFER_NOT_FOUND, "token matches no transfer")
    transfer, profile = row
    if transfer.used_at:
        raise ApiError(ErrorCode.TRANSFER_USED, f"transfer was used at {transfer.used_at}")
    return transfer, profile


async def get_valid_transfer(db: DatabaseSession, token: str) -> ValidTransfer:
    transfer, profile = await get_unused_transfer(db, token)
    if transfer.expires_at <= get_current_time():
        raise ApiError(ErrorCode.TRANSFER_EXPIRED, f"transfer expired at {transfer.expires_at}")
    check_not_banned(profile)
    if not profile.is_member:
        raise ApiError(ErrorCode.TRANSFER_NOT_FOUND, "transfer's guest is no longer a member")
    group = await db.get_one(Group, profile.group_id)
    return ValidTransfer(transfer, group, profile, await get_unsuspended_guest(db, profile))


async def lock_transfer(db: DatabaseSession, token: str) -> ValidTransfer:
    """Validate the transfer under the group's row lock, so that only one request can use it."""
    _, profile = await get_unused_transfer(db, token)
    await lock_group(db, profile.group_id)
    return await get_valid_transfer(db, token)


async def preview_transfer(db: DatabaseSession, token: str) -> TransferPreview:
    source = await get_valid_transfer(db, token)
    return TransferPreview(
        group_name=source.group.name,
        display_name=source.profile.display_name,
        expires_at=source.transfer.expires_at,
    )


async def cancel_transfer(db: DatabaseSession, caller: Caller, token: str) -> None:
    profile = await lock_guest_profile(db, caller)
    transfer, _ = await get_unused_transfer(db, token)
    if transfer.profile_id != profile.id:
        raise ApiError(ErrorCode.TRANSFER_NOT_FOUND, "token belongs to another guest")
    await db.delete(transfer)


async def delete_expired_transfers(db: DatabaseSession) -> None:
    cutoff = get_current_time() - EXPIRED_TRANSFER_RETENTION
    await db.execute(delete(Transfer).where(Transfer.expires_at < cutoff))
