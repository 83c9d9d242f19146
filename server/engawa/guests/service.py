import hashlib
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import compute_session_expiry, encode_token
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import build_membership_error
from engawa.groups.schemas import GroupData
from engawa.groups.summaries import load_groups
from engawa.guests.models import Guest, GuestDevice
from engawa.guests.schemas import GuestSession
from engawa.invites.service import lock_invited_group
from engawa.profiles import service as profile_service
from engawa.profiles.models import Profile
from engawa.profiles.schemas import OwnProfileData
from engawa.settings import Settings


def hash_device_key(device_key: str) -> bytes:
    return hashlib.sha256(device_key.encode()).digest()


async def find_device(
    db: DatabaseSession, group_id: UUID, device_key: str | None
) -> GuestDevice | None:
    if device_key is None:
        return None
    statement = select(GuestDevice).filter_by(
        group_id=group_id, key_hash=hash_device_key(device_key)
    )
    return (await db.scalars(statement)).one_or_none()


async def get_device_profile(db: DatabaseSession, device: GuestDevice) -> Profile:
    """Return the profile of the device's guest, whatever its status, unless it is suspended."""
    guest = await db.get_one(Guest, device.guest_id)
    if guest.suspended_at:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, f"guest was suspended at {guest.suspended_at}")
    return (await db.scalars(select(Profile).filter_by(guest_id=guest.id))).one()


async def create_guest(db: DatabaseSession, group_id: UUID, device_key: str) -> GuestDevice:
    guest = Guest(group_id=group_id)
    db.add(guest)
    await db.flush()
    device = GuestDevice(guest_id=guest.id, group_id=group_id, key_hash=hash_device_key(device_key))
    db.add_all([device, Profile(group_id=group_id, guest_id=guest.id)])
    await db.flush()
    return device


async def open_session(
    db: DatabaseSession, settings: Settings, device: GuestDevice, profile: Profile
) -> GuestSession:
    """Create the device's session, or extend the one it has."""
    expires_at = compute_session_expiry()
    statement = (
        insert(DeviceSession)
        .values(guest_id=device.guest_id, guest_device_id=device.id, expires_at=expires_at)
        .on_conflict_do_update(index_elements=["guest_device_id"], set_={"expires_at": expires_at})
        .returning(DeviceSession.id)
    )
    session_id = (await db.scalars(statement)).one()
    return GuestSession(
        token=encode_token(settings, session_id), profile=OwnProfileData.model_validate(profile)
    )


async def join_group(
    db: DatabaseSession, settings: Settings, invite_token: str, display_name: str, device_key: str
) -> GuestSession:
    """Join or rejoin. A browser that is already a member keeps its profile and its name."""
    group = await lock_invited_group(db, invite_token)
    device = await find_device(db, group.id, device_key)
    if device is None:
        device = await create_guest(db, group.id, device_key)
    profile = await get_device_profile(db, device)
    profile_service.check_not_banned(profile)
    if not profile.is_member:
        await profile_service.set_display_name(db, settings, group, profile, display_name)
    return await open_session(db, settings, device, profile)


async def restore_session(
    db: DatabaseSession, settings: Settings, group_id: UUID, device_key: str
) -> GuestSession:
    device = await find_device(db, group_id, device_key)
    if device is None:
        raise build_membership_error(group_id)
    profile = await get_device_profile(db, device)
    if not profile.is_member:
        raise build_membership_error(group_id, profile)
    return await open_session(db, settings, device, profile)


async def list_device_groups(db: DatabaseSession, device_key: str) -> list[GroupData]:
    guest_ids = (
        select(Guest.id)
        .join(GuestDevice)
        .where(GuestDevice.key_hash == hash_device_key(device_key), Guest.suspended_at.is_(None))
    )
    return await load_groups(db, Profile.guest_id.in_(guest_ids))
