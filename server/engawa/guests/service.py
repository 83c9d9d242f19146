"""Joins a browser to a group and restores its session."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import compute_session_expiry, encode_token
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import build_membership_error, lock_group
from engawa.groups.schemas import GroupPage
from engawa.groups.summaries import build_page_fields
from engawa.guests.devices import Browser, find_device, link_device, list_key_hashes, record_aliases
from engawa.guests.models import ConvertedDevice, Guest, GuestDevice
from engawa.guests.schemas import GuestSession
from engawa.invites.service import lock_invited_group
from engawa.json_queries import fetch_json_texts, select_fields, select_json_text
from engawa.profiles import service as profile_service
from engawa.profiles.models import Profile, ProfileStatus
from engawa.profiles.schemas import OwnProfileData
from engawa.settings import Settings

DEVICE_GUEST_IDS = (
    select(Guest.id)
    .join(GuestDevice)
    .where(GuestDevice.key_hash.in_(bindparam("key_hashes")), Guest.suspended_at.is_(None))
)
DEVICE_GROUP_PAGE_TEXT = select_json_text(
    select_fields(GroupPage, **build_page_fields(Profile.guest_id.in_(DEVICE_GUEST_IDS)))
)


async def get_unsuspended_guest(db: DatabaseSession, profile: Profile) -> Guest:
    guest = await db.get_one(Guest, profile.guest_id)
    if guest.suspended_at:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, f"guest was suspended at {guest.suspended_at}")
    return guest


async def get_device_profile(db: DatabaseSession, device: GuestDevice) -> Profile:
    """Return the profile of the device's guest, whatever its status, unless it is suspended."""
    profile = (await db.scalars(select(Profile).filter_by(guest_id=device.guest_id))).one()
    await get_unsuspended_guest(db, profile)
    return profile


async def find_banned_app_profile(
    db: DatabaseSession, group_id: UUID, *device_keys: str | None
) -> Profile | None:
    """Return a banned profile that was converted from a guest of this browser."""
    statement = (
        select(Profile)
        .join(ConvertedDevice)
        .where(
            Profile.group_id == group_id,
            Profile.status == ProfileStatus.BANNED,
            ConvertedDevice.key_hash.in_(await list_key_hashes(db, *device_keys)),
        )
    )
    return (await db.scalars(statement)).first()


async def find_browser_profile(
    db: DatabaseSession, group_id: UUID, *device_keys: str | None
) -> Profile | None:
    """Return the profile that decides whether the browser is a member, banned or free to join."""
    device = await find_device(db, group_id, *device_keys)
    profile = await get_device_profile(db, device) if device else None
    if profile and profile.is_member:
        return profile
    return await find_banned_app_profile(db, group_id, *device_keys) or profile


async def create_guest(db: DatabaseSession, group_id: UUID, browser: Browser) -> Profile:
    guest = Guest(group_id=group_id)
    db.add(guest)
    await db.flush()
    profile = Profile(group_id=group_id, guest_id=guest.id)
    db.add(profile)
    await link_device(db, guest, browser)
    return profile


async def open_session(
    db: DatabaseSession, settings: Settings, group_id: UUID, browser: Browser
) -> GuestSession:
    """Create the browser's session, or extend the one it has. Needs the group's row lock."""
    device = await find_device(db, group_id, *browser.device_keys)
    if device is None:
        raise build_membership_error(group_id)
    # A suspension in progress would not see this session, so wait for it.
    await db.get(Guest, device.guest_id, populate_existing=True, with_for_update={"read": True})
    profile = await get_device_profile(db, device)
    if not profile.is_member:
        raise build_membership_error(group_id, profile)
    device.last_used_at = get_current_time()
    await record_aliases(db, browser)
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
    db: DatabaseSession, settings: Settings, invite_token: str, display_name: str, browser: Browser
) -> GuestSession:
    """Join or rejoin. A browser that is already a member keeps its profile and its name."""
    group = await lock_invited_group(db, invite_token)
    profile = await find_browser_profile(db, group.id, *browser.device_keys)
    if profile:
        profile_service.check_not_banned(profile)
    if profile is None or profile.is_deleted:
        profile = await create_guest(db, group.id, browser)
    if not profile.is_member:
        await profile_service.set_display_name(db, settings, group, profile, display_name)
    return await open_session(db, settings, group.id, browser)


async def restore_session(
    db: DatabaseSession, settings: Settings, group_id: UUID, browser: Browser
) -> GuestSession:
    await lock_group(db, group_id)
    return await open_session(db, settings, group_id, browser)


async def render_device_groups(db: DatabaseSession, *device_keys: str | None) -> str:
    key_hashes = await list_key_hashes(db, *device_keys)
    return (await fetch_json_texts(db, DEVICE_GROUP_PAGE_TEXT, {"key_hashes": key_hashes})).one()
