"""Uses a transfer link from another browser or from the app."""

from uuid import UUID

from sqlalchemy import insert, literal, select

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import end_sessions, list_session_ids
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups import service as group_service
from engawa.groups.membership import find_profile
from engawa.guests import service as guest_service
from engawa.guests.devices import Browser, link_device
from engawa.guests.models import ConvertedDevice, GuestDevice
from engawa.guests.schemas import GuestSession
from engawa.moderation.blocks import reassign_blocks
from engawa.moderation.reports import reassign_reports
from engawa.profiles import service as profile_service
from engawa.profiles.models import Profile
from engawa.settings import Settings
from engawa.transfers.schemas import TRANSFER_ACCEPT, TransferAcceptance, TransferTarget
from engawa.transfers.service import ValidTransfer, lock_transfer


def check_replaceable(profile: Profile) -> None:
    """The transferred profile can replace only a former or incomplete one."""
    profile_service.check_not_banned(profile)
    if profile.is_member:
        raise ApiError(
            ErrorCode.ALREADY_MEMBER,
            f"caller already has profile {profile.id} in the group",
            {"groupId": str(profile.group_id)},
        )


async def consume_transfer(
    db: DatabaseSession, source: ValidTransfer, target: TransferTarget
) -> None:
    source.transfer.used_at = get_current_time()
    db.queue_event(
        TRANSFER_ACCEPT,
        TransferAcceptance(transfer_id=source.transfer.id, group_id=source.group.id, target=target),
        await list_session_ids(db, source.guest.id),
    )


async def link_browser(
    db: DatabaseSession, settings: Settings, token: str, browser: Browser
) -> GuestSession:
    """A browser that is already linked gets its session, and the link stays usable."""
    if not browser.device_keys:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, "deviceKey: Field required", {"field": "deviceKey"}
        )
    source = await lock_transfer(db, token)
    profile = await guest_service.find_browser_profile(db, source.group.id, *browser.device_keys)
    if profile is not source.profile:
        if profile:
            check_replaceable(profile)
        await consume_transfer(db, source, TransferTarget.BROWSER)
        await link_device(db, source.guest, browser)
    return await guest_service.open_session(db, settings, source.group.id, browser)


async def delete_converted_guest(db: DatabaseSession, source: ValidTransfer) -> None:
    """Keep only the key hashes of the guest's browsers, for a later ban of the profile."""
    key_hashes = select(GuestDevice.key_hash, literal(source.profile.id)).where(
        GuestDevice.guest_id == source.guest.id
    )
    await db.execute(insert(ConvertedDevice).from_select(["key_hash", "profile_id"], key_hashes))
    await end_sessions(db, DeviceSession.guest_id == source.guest.id)
    await db.delete(source.guest)


async def convert_guest(
    db: DatabaseSession, settings: Settings, token: str, user_id: UUID
) -> Profile:
    """The profile keeps its ID, and with it every row that refers to it."""
    await group_service.lock_user(db, user_id)
    source = await lock_transfer(db, token)
    group, profile = source.group, source.profile
    if previous_profile := await find_profile(db, group.id, user_id):
        check_replaceable(previous_profile)
        await profile_service.supersede_profile(db, group, previous_profile)
        await reassign_blocks(db, previous_profile, profile)
    await group_service.check_group_limit(db, settings, user_id)
    await consume_transfer(db, source, TransferTarget.APP)
    profile.user_id = user_id
    profile.guest_id = None
    await profile_service.publish_profile(db, group, profile)
    await reassign_reports(db, source.guest.id, user_id)
    await delete_converted_guest(db, source)
    await group_service.fill_creator_role(db, settings, group, profile)
    return profile
