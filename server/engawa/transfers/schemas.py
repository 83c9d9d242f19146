from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from engawa.profiles.schemas import OwnProfileData
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Page, Schema


class TransferData(Schema):
    id: UUID
    token: str
    url: str
    expires_at: datetime


class TransferPreview(Schema):
    group_name: str
    display_name: str
    expires_at: datetime


class TransferResult(Schema):
    profile: OwnProfileData
    token: str | None = Field(description="The guest token. Null for an app user.")


class TransferTarget(StrEnum):
    BROWSER = "browser"
    APP = "app"


class TransferAcceptance(Schema):
    transfer_id: UUID
    group_id: UUID
    target: TransferTarget


class GuestDeviceData(Schema):
    id: UUID
    browser_name: str | None
    system_name: str | None
    linked_at: datetime
    last_used_at: datetime
    is_current: bool


class GuestDevicePage(Page[GuestDeviceData]):
    pass


TRANSFER_ACCEPT = ServerEvent("transfer:accept", TransferAcceptance)
