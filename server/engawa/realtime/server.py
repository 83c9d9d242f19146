"""The Socket.IO server: handshake authentication and event dispatch."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

import socketio
from pydantic import ValidationError

from engawa.auth.sessions import authenticate_token
from engawa.context import AppContext
from engawa.error_handlers import build_validation_error, convert_exception
from engawa.errors import ApiError, ErrorCode
from engawa.realtime.routing import ClientEvent, EventRequest, EventRouter
from engawa.realtime.send_queue import SendQueue, get_send_queue
from engawa.schemas import Schema

# Each event runs in its own task, so this bounds the memory and connections one socket can hold.
MAX_PENDING_EVENT_COUNT = 100


@dataclass
class ConnectedSocket:
    session_id: UUID
    send_queue: SendQueue
    pending_event_count: int = 0


def check_pending_event_count(socket: ConnectedSocket) -> None:
    if socket.pending_event_count > MAX_PENDING_EVENT_COUNT:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"socket has more than {MAX_PENDING_EVENT_COUNT} unacknowledged events",
            {"retryAfterSeconds": 1},
        )


def parse_payload(event: ClientEvent, arguments: Sequence[object]) -> Schema:
    try:
        return event.payload_type.model_validate(arguments[0] if arguments else None)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from None


class SocketDispatcher:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._socket_by_sid: dict[str, ConnectedSocket] = {}

    async def handle_connect(self, sid: str, environ: dict[str, Any], auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            async with self._context.open_database(is_autocommit=True) as db:
                caller = await authenticate_token(
                    db, self._context.settings, token if isinstance(token, str) else None
                )
        except Exception as exception:
            body = convert_exception(exception).body
            raise socketio.exceptions.ConnectionRefusedError(
                body.code.value, body.model_dump(mode="json")
            ) from None
        send_queue = get_send_queue(environ["asgi.scope"])
        self._socket_by_sid[sid] = ConnectedSocket(caller.session_id, send_queue)
        self._context.emitter.add_socket(caller.session_id, send_queue)

    async def handle_disconnect(self, sid: str, reason: str) -> None:
        if socket := self._socket_by_sid.pop(sid, None):
            self._context.emitter.remove_socket(socket.session_id, socket.send_queue)

    async def handle_event(
        self, event: ClientEvent, sid: str, *arguments: object
    ) -> dict[str, Any] | None:
        """Return the acknowledgement. python-socketio sends none when a handler raises."""
        socket = self._socket_by_sid.get(sid)
        # The socket can close between the arrival of its event and the start of this task.
        if socket is None:
            return None
        socket.pending_event_count += 1
        try:
            check_pending_event_count(socket)
            result = await self._run_handler(event, socket, parse_payload(event, arguments))
        except Exception as exception:
            return {"error": convert_exception(exception).body.model_dump(mode="json")}
        finally:
            socket.pending_event_count -= 1
        return {"data": result and result.model_dump(mode="json")}

    async def _run_handler(
        self, event: ClientEvent, socket: ConnectedSocket, payload: Schema
    ) -> Schema | None:
        db = self._context.open_database()
        try:
            return await event.handler(EventRequest(self._context, db, socket.session_id), payload)
        finally:
            # `async with` would start a task even to close a session that has no connection.
            if db.in_transaction():
                await db.close()


def create_socket_server(
    context: AppContext, routers: Sequence[EventRouter]
) -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        # The handshake is authorized by a token, never by a cookie, so any origin is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=context.settings.max_request_bytes,
        allow_binary_packets=False,
    )
    dispatcher = SocketDispatcher(context)
    server.on("connect", dispatcher.handle_connect)
    server.on("disconnect", dispatcher.handle_disconnect)
    for router in routers:
        for event in router.client_events:
            server.on(event.name, partial(dispatcher.handle_event, event))
    return server
