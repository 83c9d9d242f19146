"""Sends server events to the sockets of sessions, in this process and in the others."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic
from uuid import UUID

import engineio
import socketio

from engawa.batching import Batcher
from engawa.realtime.relay import Delivery, EventRelay
from engawa.realtime.send_queue import SendQueue
from engawa.schemas import SchemaT
from engawa.settings import Settings

# The longest that an event waits for its batch. Larger batches wake each socket less often.
RELAY_INTERVAL_SECONDS = 0.03


@dataclass(frozen=True)
class ServerEvent(Generic[SchemaT]):
    name: str
    payload_type: type[SchemaT]


class EventEmitter:
    """Replaces `AsyncServer.emit`, which starts one task per recipient and waits for Redis."""

    def __init__(self, settings: Settings) -> None:
        self._relay = EventRelay(settings)
        self._relay_batcher = Batcher(self._relay.publish_deliveries, RELAY_INTERVAL_SECONDS)
        self._listener: asyncio.Task[None] | None = None
        self._queues_by_session: dict[str, list[SendQueue]] = {}

    def start_listener(self) -> None:
        """Deliver the events of other processes. Only a process with sockets calls this."""
        self._listener = asyncio.create_task(self._deliver_relayed_events())

    def add_socket(self, session_id: UUID, queue: SendQueue) -> None:
        self._queues_by_session.setdefault(str(session_id), []).append(queue)

    def remove_socket(self, session_id: UUID, queue: SendQueue) -> None:
        queues = self._queues_by_session[str(session_id)]
        queues.remove(queue)
        if not queues:
            del self._queues_by_session[str(session_id)]

    async def emit_event(
        self, event: ServerEvent[SchemaT], payload: SchemaT, session_ids: Sequence[UUID]
    ) -> None:
        """Deliver at most once. Clients recover a lost event by revision."""
        # Equal to `socketio.packet.Packet.encode`, which would serialize the payload twice.
        packet = f'{socketio.packet.EVENT}["{event.name}",{payload.model_dump_json()}]'
        delivery = Delivery(packet, [str(session_id) for session_id in session_ids])
        self._relay_batcher.add_item(delivery)
        self._send_to_local_sockets(delivery)
        # A worker's event loop stops between jobs, so it cannot publish in the background.
        if self._listener is None:
            await self._relay_batcher.flush_items()

    async def close_connections(self) -> None:
        if self._listener:
            self._listener.cancel()
            await asyncio.wait([self._listener])
        await self._relay_batcher.flush_items()
        await self._relay.close_connections()

    async def _deliver_relayed_events(self) -> None:
        async for delivery in self._relay.receive_deliveries():
            self._send_to_local_sockets(delivery)

    def _send_to_local_sockets(self, delivery: Delivery) -> None:
        packet = engineio.packet.Packet(engineio.packet.MESSAGE, delivery.packet)
        message = {"type": "websocket.send", "text": packet.encode()}
        for session_id in delivery.session_ids:
            for queue in self._queues_by_session.get(session_id, ()):
                queue.put_message(message)
