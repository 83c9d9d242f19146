"""Lists and unlinks the browsers of one guest."""

from uuid import UUID

from sqlalchemy import select

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import Caller, end_sessions
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.guests.models import GuestDevice
from engawa.transfers.schemas import GuestDeviceData
from engawa.transfers.service import delete_unused_transfers, get_current_device, lock_guest_profile


async def list_devices(db: DatabaseSession, caller: Caller) -> list[GuestDeviceData]:
    current_device = await get_current_device(db, caller)
    devices = await db.scalars(
        select(GuestDevice).filter_by(guest_id=caller.principal_id).order_by(GuestDevice.created_at)
    )
    return [
        GuestDeviceData(
            id=device.id,
            browser_name=device.browser_name,
            system_name=device.system_name,
            linked_at=device.created_at,
            last_used_at=device.last_used_at,
            is_current=device is current_device,
        )
        for device in devices
    ]


async def unlink_device(db: DatabaseSession, caller: Caller, device_id: UUID) -> None:
    """Only a member can unlink, since a banned guest would free the browser from the ban."""
    profile = await lock_guest_profile(db, caller)
    device = await db.get(GuestDevice, device_id)
    if device is None or device.guest_id != caller.principal_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"guest has no device {device_id}")
    # A link that the browser displayed would let it link itself again.
    await delete_unused_transfers(db, profile.id)
    await end_sessions(db, DeviceSession.guest_device_id == device.id)
    await db.delete(device)
