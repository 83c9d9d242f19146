"""Sends server events to sockets. Each socket is in one room, named after its session."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic
from uuid import UUID

import socketio
import structlog

from engawa.schemas import SchemaT
from engawa.settings import Settings

PUBLISH_TIMEOUT_SECONDS = 0.25

logger = structlog.get_logger()


@dataclass(frozen=True)
class ServerEvent(Generic[SchemaT]):
    name: str
    payload_type: type[SchemaT]


def get_session_room(session_id: UUID) -> str:
    return session_id.hex


class EventEmitter:
    def __init__(self, settings: Settings) -> None:
        self.manager = socketio.AsyncRedisManager(
            settings.redis_url,
            channel=f"{settings.redis_prefix}:socketio",
            # redis-py's default timeout ends an idle subscription.
            redis_options={"socket_timeout": None},
        )

    async def emit_event(
        self, event: ServerEvent[SchemaT], payload: SchemaT, session_ids: Sequence[UUID]
    ) -> None:
        """Deliver at most once. Clients recover a lost event by revision."""
        # python-socketio sends to every socket when the list of rooms is empty.
        if not session_ids:
            return
        rooms = [get_session_room(session_id) for session_id in session_ids]
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await self.manager.emit(event.name, payload.model_dump(mode="json"), "/", rooms)
        except TimeoutError:
            logger.warning("event publish timed out", event_name=event.name)
