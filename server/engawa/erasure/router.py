from fastapi import APIRouter, Depends

from engawa.auth.dependencies import CurrentGuest, CurrentUser
from engawa.dependencies import Context, Database
from engawa.erasure import service
from engawa.groups.membership import build_membership_error
from engawa.guests.cookies import DeviceCookie, check_same_origin
from engawa.guests.devices import find_device
from engawa.guests.models import Guest
from engawa.guests.schemas import GuestSessionCreate

router = APIRouter(tags=["erasure"])


@router.delete("/users/me", status_code=204)
async def delete_account(db: Database, context: Context, user: CurrentUser) -> None:
    await service.erase_user(db, context.settings, user)
    await db.commit()


@router.delete("/guests/me", status_code=204)
async def delete_guest(db: Database, caller: CurrentGuest) -> None:
    guest = await db.get_one(Guest, caller.principal_id)
    await service.erase_guest(db, guest.group_id, guest.id)
    await db.commit()


@router.post("/guests/deletion", status_code=204, dependencies=[Depends(check_same_origin)])
async def delete_guest_by_device(
    db: Database, cookie: DeviceCookie, body: GuestSessionCreate
) -> None:
    """For a former or suspended guest, whose device key no longer opens a session."""
    device = await find_device(db, body.group_id, cookie, body.device_key)
    if device is None:
        raise build_membership_error(body.group_id)
    await service.erase_guest(db, device.group_id, device.guest_id)
    await db.commit()
