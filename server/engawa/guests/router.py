"""Routes authorized by the device key. They use POST so that the key never appears in a URL."""

from fastapi import APIRouter, Depends, Request, Response

from engawa.dependencies import ClientAddress, Context, Database
from engawa.groups.schemas import GroupPage
from engawa.guests import service
from engawa.guests.cookies import (
    DeviceCookie,
    check_same_origin,
    identify_browser,
    set_device_cookie,
)
from engawa.guests.schemas import (
    DeviceCredential,
    GuestJoin,
    GuestMembershipLookup,
    GuestSession,
    GuestSessionCreate,
)
from engawa.invites import service as invite_service
from engawa.invites.schemas import InviteMembership
from engawa.json_queries import RenderedJsonResponse

router = APIRouter(prefix="/guests", tags=["guests"], dependencies=[Depends(check_same_origin)])


@router.post("/join")
async def join_as_guest(
    db: Database,
    context: Context,
    address: ClientAddress,
    cookie: DeviceCookie,
    request: Request,
    response: Response,
    body: GuestJoin,
) -> GuestSession:
    settings = context.settings
    await context.rate_limiter.count_request(settings.guest_join_rate, f"join:{address}")
    browser = identify_browser(request, cookie, body.device_key)
    session = await service.join_group(db, settings, body.invite_token, body.display_name, browser)
    await db.commit()
    set_device_cookie(response, settings, browser)
    return session


@router.post("/session")
async def create_guest_session(
    db: Database,
    context: Context,
    cookie: DeviceCookie,
    request: Request,
    response: Response,
    body: GuestSessionCreate,
) -> GuestSession:
    browser = identify_browser(request, cookie, body.device_key)
    session = await service.restore_session(db, context.settings, body.group_id, browser)
    await db.commit()
    set_device_cookie(response, context.settings, browser)
    return session


@router.post("/groups", response_model=GroupPage)
async def list_guest_groups(
    db: Database, cookie: DeviceCookie, body: DeviceCredential
) -> RenderedJsonResponse:
    return RenderedJsonResponse(await service.render_device_groups(db, cookie, body.device_key))


@router.post("/membership")
async def get_guest_membership(
    db: Database, cookie: DeviceCookie, body: GuestMembershipLookup
) -> InviteMembership:
    invite = await invite_service.get_invite(db, body.invite_token)
    profile = await service.find_browser_profile(db, invite.group_id, cookie, body.device_key)
    return invite_service.serialize_membership(profile)
