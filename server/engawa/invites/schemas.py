from datetime import datetime
from uuid import UUID

from pydantic import Field

from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Schema


class InviteData(Schema):
    token: str
    url: str
    expires_at: datetime
    is_expired: bool


class InviteChange(Schema):
    group_id: UUID
    invite: InviteData


class InvitePreview(Schema):
    group_name: str
    description: str | None
    member_count: int
    is_full: bool


class InviteMembership(Schema):
    """The caller's relation to the group of an invite, even a revoked or expired one."""

    group_id: UUID | None = Field(description="Set when the caller is already in the group.")
    display_name: str | None
    is_banned: bool


INVITE_UPDATE = ServerEvent("invite:update", InviteChange)
