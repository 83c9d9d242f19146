"""Registers a domain's Socket.IO handlers. Their annotations define the wire types."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar, get_type_hints
from uuid import UUID

from engawa.auth.sessions import Caller, authenticate_session
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Schema


@dataclass(frozen=True)
class EventRequest:
    context: AppContext
    db: DatabaseSession
    session_id: UUID

    async def get_caller(self) -> Caller:
        """Authenticate again, since the session can be revoked while the socket is open."""
        return await authenticate_session(self.db, self.session_id)


EventHandler = Callable[[EventRequest, Any], Awaitable[Schema | None]]
HandlerT = TypeVar("HandlerT", bound=EventHandler)


@dataclass(frozen=True)
class ClientEvent:
    name: str
    handler: EventHandler
    payload_type: type[Schema]
    result_type: type[Schema | None]


class EventRouter:
    def __init__(self, server_events: Sequence[ServerEvent[Any]]) -> None:
        self.server_events = server_events
        self.client_events: list[ClientEvent] = []

    def handle_event(self, name: str) -> Callable[[HandlerT], HandlerT]:
        """Register `handler(request, payload)`. Its result is the acknowledgement's `data`."""

        def register_handler(handler: HandlerT) -> HandlerT:
            hints = get_type_hints(handler)
            self.client_events.append(ClientEvent(name, handler, hints["payload"], hints["return"]))
            return handler

        return register_handler
