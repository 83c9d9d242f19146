from uuid import UUID

from fastapi import APIRouter, Request, Response

from engawa.auth.dependencies import BearerToken, CurrentGuest
from engawa.auth.sessions import authenticate_token
from engawa.dependencies import Context, Database
from engawa.guests import cookies
from engawa.guests.schemas import DeviceCredential
from engawa.profiles.schemas import OwnProfileData
from engawa.text import OpaqueText
from engawa.transfers import acceptance, linked_devices, service
from engawa.transfers.schemas import GuestDevicePage, TransferData, TransferPreview, TransferResult

router = APIRouter(prefix="/guests", tags=["transfers"])


@router.post("/transfers")
async def create_transfer(db: Database, context: Context, guest: CurrentGuest) -> TransferData:
    transfer = await service.create_transfer(db, context.settings, guest)
    await db.commit()
    return transfer


@router.get("/transfers/{token}")
async def preview_transfer(db: Database, token: OpaqueText) -> TransferPreview:
    return await service.preview_transfer(db, token)


@router.delete("/transfers/{token}", status_code=204)
async def cancel_transfer(db: Database, guest: CurrentGuest, token: OpaqueText) -> None:
    await service.cancel_transfer(db, guest, token)
    await db.commit()


@router.post("/transfers/{token}/accept")
async def accept_transfer(
    db: Database,
    context: Context,
    bearer_token: BearerToken,
    cookie: cookies.DeviceCookie,
    request: Request,
    response: Response,
    token: OpaqueText,
    body: DeviceCredential | None = None,
) -> TransferResult:
    """A browser sends `deviceKey`. The app sends only its user's bearer token."""
    settings = context.settings
    device_key = body.device_key if body else None
    if bearer_token and device_key is None:
        caller = await authenticate_token(db, settings, bearer_token)
        if not caller.is_guest:
            profile = await acceptance.convert_guest(db, settings, token, caller.principal_id)
            await db.commit()
            return TransferResult(profile=OwnProfileData.model_validate(profile), token=None)
    await cookies.check_same_origin(request, context)
    browser = cookies.identify_browser(request, cookie, device_key)
    session = await acceptance.link_browser(db, settings, token, browser)
    await db.commit()
    cookies.set_device_cookie(response, settings, browser)
    return TransferResult.model_validate(session)


@router.get("/devices")
async def list_guest_devices(db: Database, guest: CurrentGuest) -> GuestDevicePage:
    return GuestDevicePage(items=await linked_devices.list_devices(db, guest), has_more=False)


@router.delete("/devices/{device_id}", status_code=204)
async def unlink_guest_device(db: Database, guest: CurrentGuest, device_id: UUID) -> None:
    await linked_devices.unlink_device(db, guest, device_id)
    await db.commit()
