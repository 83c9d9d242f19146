"""Routes authorized by the device key. They use POST so that the key never appears in a URL."""

from fastapi import APIRouter, Depends, Response

from engawa.dependencies import ClientAddress, Context, Database
from engawa.groups.membership import build_membership_error
from engawa.groups.schemas import GroupPage
from engawa.guests import service
from engawa.guests.cookies import DeviceCookie, check_same_origin, set_device_cookie
from engawa.guests.schemas import (
    DeviceCredential,
    GuestJoin,
    GuestMembershipLookup,
    GuestSession,
    GuestSessionCreate,
)
from engawa.invites import service as invite_service
from engawa.invites.schemas import InviteMembership

router = APIRouter(prefix="/guests", tags=["guests"], dependencies=[Depends(check_same_origin)])


@router.post("/join")
async def join_as_guest(
    db: Database,
    context: Context,
    address: ClientAddress,
    cookie: DeviceCookie,
    response: Response,
    body: GuestJoin,
) -> GuestSession:
    settings = context.settings
    await context.rate_limiter.count_request(settings.guest_join_rate, f"join:{address}")
    device_key = cookie or body.device_key
    session = await service.join_group(
        db, settings, body.invite_token, body.display_name, device_key
    )
    await db.commit()
    set_device_cookie(response, settings, device_key)
    return session


@router.post("/session")
async def create_guest_session(
    db: Database,
    context: Context,
    cookie: DeviceCookie,
    response: Response,
    body: GuestSessionCreate,
) -> GuestSession:
    device_key = cookie or body.device_key
    if device_key is None:
        raise build_membership_error(body.group_id)
    session = await service.restore_session(db, context.settings, body.group_id, device_key)
    await db.commit()
    set_device_cookie(response, context.settings, device_key)
    return session


@router.post("/groups")
async def list_guest_groups(
    db: Database, cookie: DeviceCookie, body: DeviceCredential
) -> GroupPage:
    device_key = cookie or body.device_key
    groups = await service.list_device_groups(db, device_key) if device_key else []
    return GroupPage(items=groups, has_more=False)


@router.post("/membership")
async def get_guest_membership(
    db: Database, cookie: DeviceCookie, body: GuestMembershipLookup
) -> InviteMembership:
    invite = await invite_service.get_invite(db, body.invite_token)
    device = await service.find_device(db, invite.group_id, cookie or body.device_key)
    profile = await service.get_device_profile(db, device) if device else None
    return invite_service.serialize_membership(profile)
