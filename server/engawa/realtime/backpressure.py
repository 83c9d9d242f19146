"""Drops WebSocket clients that stop reading. Engine.IO's send queue has no size limit."""

import asyncio

from starlette.status import WS_1008_POLICY_VIOLATION
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SEND_TIMEOUT_SECONDS = 10


class GuardedConnection:
    def __init__(self, receive: Receive, send: Send) -> None:
        self._receive = receive
        self._send = send
        self._is_stalled = False

    async def send_message(self, message: Message) -> None:
        """After a timeout, discard every message, so that the queue drains and pings time out."""
        if self._is_stalled:
            return
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._send(message)
        except TimeoutError:
            self._is_stalled = True

    async def receive_message(self) -> Message:
        message = await self._receive()
        if self._is_stalled:
            return {"type": "websocket.disconnect", "code": WS_1008_POLICY_VIOLATION}
        return message


class SendTimeoutMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        connection = GuardedConnection(receive, send)
        await self._app(scope, connection.receive_message, connection.send_message)
