"""Authorizes `GET` of a file. An `<img>`, a `<video>` or a link cannot send a bearer token."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from engawa.auth.dependencies import BearerToken
from engawa.auth.sessions import authenticate_token
from engawa.dependencies import Context, Database
from engawa.groups.membership import build_membership_error
from engawa.guests.cookies import DeviceCookie
from engawa.guests.devices import find_device
from engawa.guests.service import get_device_profile


async def authenticate_file_reader(
    db: Database, context: Context, token: BearerToken, cookie: DeviceCookie, group_id: UUID
) -> UUID:
    """Return the principal ID of the bearer token or, without a token, of the guest cookie."""
    if token or not cookie:
        return (await authenticate_token(db, context.settings, token)).principal_id
    device = await find_device(db, group_id, cookie)
    if device is None:
        raise build_membership_error(group_id)
    return (await get_device_profile(db, device)).principal_id


FileReaderId = Annotated[UUID, Depends(authenticate_file_reader)]
