"""Carries events between processes over one Redis channel, at most once."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import uuid4

import orjson
import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

from engawa.settings import Settings

# Also bounds the backlog that accumulates while Redis is frozen.
PUBLISH_TIMEOUT_SECONDS = 2
RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


@dataclass(frozen=True)
class Delivery:
    # An encoded Socket.IO packet.
    packet: str
    session_ids: list[str]


class EventRelay:
    def __init__(self, settings: Settings) -> None:
        # redis-py's default timeout ends an idle subscription.
        self._redis = Redis.from_url(settings.redis_url, socket_timeout=None, socket_keepalive=True)
        self._channel = f"{settings.redis_prefix}:events"
        # Prefixes each message, so that a process skips its own without parsing them.
        self._publisher_id = uuid4().bytes

    async def publish_deliveries(self, deliveries: list[Delivery]) -> None:
        message = self._publisher_id + orjson.dumps(deliveries)
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await self._redis.publish(self._channel, message)
        except (RedisError, TimeoutError):
            logger.warning("events not relayed: Redis is unavailable", event_count=len(deliveries))

    async def receive_deliveries(self) -> AsyncIterator[Delivery]:
        """Yield what other processes publish, until cancelled."""
        while True:
            try:
                async with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    await subscription.subscribe(self._channel)
                    async for message in subscription.listen():
                        for delivery in self._parse_message(message["data"]):
                            yield delivery
            except RedisError:
                logger.warning("events not received: Redis is unavailable")
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def close_connections(self) -> None:
        await self._redis.aclose()

    def _parse_message(self, message: bytes) -> list[Delivery]:
        if message.startswith(self._publisher_id):
            return []
        return [Delivery(**fields) for fields in orjson.loads(message[len(self._publisher_id) :])]
