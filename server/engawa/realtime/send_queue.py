"""A bounded queue of outgoing messages for each WebSocket.

Engine.IO's own queue has no size limit, and starts a task and a timer for every packet. It drains
into this one, and the emitter writes here directly.
"""

import asyncio
from collections import deque
from contextlib import suppress

from starlette.status import WS_1008_POLICY_VIOLATION
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_QUEUED_CHARACTERS = 4_000_000
CLOSE_TIMEOUT_SECONDS = 1
SCOPE_KEY = "engawa.send_queue"


def count_characters(message: Message | None) -> int:
    return len(message.get("text") or "") if message else 0


class SendQueue:
    def __init__(self) -> None:
        self.has_overflowed = False
        # `asyncio.Queue` costs several times more per message. None ends the queue.
        self._messages: deque[Message | None] = deque()
        self._has_messages: asyncio.Future[None] = asyncio.Future()
        self._character_count = 0

    def put_message(self, message: Message | None) -> None:
        """After an overflow, discard every message, so that the pings time out."""
        self._character_count += count_characters(message)
        self.has_overflowed |= self._character_count > MAX_QUEUED_CHARACTERS
        if self.has_overflowed:
            return
        self._messages.append(message)
        if not self._has_messages.done():
            self._has_messages.set_result(None)

    async def write_messages(self, send: Send) -> None:
        """Return at the end of the queue, or when the client has disconnected."""
        with suppress(OSError):
            while True:
                await self._has_messages
                self._has_messages = asyncio.Future()
                while self._messages:
                    message = self._messages.popleft()
                    if message is None:
                        return
                    await send(message)
                    self._character_count -= count_characters(message)
                    if message["type"] == "websocket.close":
                        return


def get_send_queue(scope: Scope) -> SendQueue:
    queue: SendQueue = scope[SCOPE_KEY]
    return queue


class SendQueueMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            return await self._app(scope, receive, send)
        queue = scope[SCOPE_KEY] = SendQueue()

        async def receive_message() -> Message:
            message = await receive()
            if queue.has_overflowed:
                return {"type": "websocket.disconnect", "code": WS_1008_POLICY_VIOLATION}
            return message

        async def send_message(message: Message) -> None:
            queue.put_message(message)

        writer = asyncio.create_task(queue.write_messages(send))
        try:
            await self._app(scope, receive_message, send_message)
            queue.put_message(None)
            await asyncio.wait([writer], timeout=CLOSE_TIMEOUT_SECONDS)
        finally:
            writer.cancel()
