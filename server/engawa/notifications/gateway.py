"""The interface to whichever system delivers push notifications."""

from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from engawa.schemas import Schema


class PushKind(StrEnum):
    MESSAGE = "message"
    MEETING = "meeting"
    MEETING_REMINDER = "meeting_reminder"
    INCOMING_CALL = "incoming_call"
    MISSED_CALL = "missed_call"


class PushData(Schema):
    """What the app opens when the notification is tapped."""

    kind: PushKind
    group_id: UUID
    call_id: UUID | None = None


class PushContent(Schema):
    title: str
    body: str
    data: PushData
    # A notification replaces an earlier one that has the same key.
    collapse_key: str
    # The time after which an undelivered notification is discarded.
    expires_at: datetime | None = None


class PushPayload(PushContent):
    badge: int
    # The user's signed-in devices. No other device may receive the notification.
    push_tokens: list[str]


class PushUnavailableError(Exception):
    """A temporary failure. The job that raised it is retried."""


class PushGateway(Protocol):
    async def register(self, user_id: UUID, push_token: str) -> None: ...

    async def send(self, user_id: UUID, payload: PushPayload) -> None: ...
