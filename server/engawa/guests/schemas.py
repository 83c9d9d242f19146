from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from engawa.profiles.schemas import DisplayName, OwnProfileData
from engawa.schemas import Schema
from engawa.text import OpaqueText

DeviceKey = Annotated[str, StringConstraints(min_length=32, max_length=128, pattern=r"^[!-~]+$")]


class DeviceCredential(Schema):
    """The device key from `localStorage`. The cookie takes precedence over it."""

    device_key: DeviceKey | None = None


class GuestJoin(Schema):
    invite_token: OpaqueText
    display_name: DisplayName
    device_key: DeviceKey


class GuestSessionCreate(DeviceCredential):
    group_id: UUID


class GuestMembershipLookup(DeviceCredential):
    invite_token: OpaqueText


class GuestSession(Schema):
    token: str
    profile: OwnProfileData
