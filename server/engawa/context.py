"""What a request, a socket event or a job needs from its process."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from typing import Any, Generic

from obstore.store import ObjectStore

from engawa.auth.credentials import CredentialVerifier
from engawa.batching import Batcher, ItemT
from engawa.database import DatabaseSession, create_engine
from engawa.jobs.queue import JobQueue
from engawa.mail.mailer import Mailer
from engawa.notifications.gateway import PushGateway
from engawa.rate_limits import RateLimiter
from engawa.realtime.emitter import EventEmitter
from engawa.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """External systems. The entry point chooses their implementations."""

    credential_verifier: CredentialVerifier
    job_queue: JobQueue
    mailer: Mailer
    media_store: ObjectStore
    push_gateway: PushGateway | None


@dataclass(frozen=True)
class BatchedOperation(Generic[ItemT]):
    """Work that each API process does for many requests at once."""

    handler: Callable[["AppContext", list[ItemT]], Awaitable[None]]
    interval_seconds: float


class AppContext:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings)
        # Shares the pool, and saves the round trips of BEGIN and COMMIT.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.emitter = EventEmitter(settings)
        self.rate_limiter = RateLimiter(settings)
        # One remuxed video at a time bounds the unsynced data, and leaves a decoder for photos.
        self.video_lock = asyncio.Lock()
        self._batchers: dict[BatchedOperation[Any], Batcher[Any]] = {}

    def open_database(self, *, is_autocommit: bool = False) -> DatabaseSession:
        engine = self.autocommit_engine if is_autocommit else self.engine
        return DatabaseSession(engine, self.emitter, self.adapters.job_queue)

    def add_to_batch(self, operation: BatchedOperation[ItemT], item: ItemT) -> None:
        if operation not in self._batchers:
            handle_batch = partial(operation.handler, self)
            self._batchers[operation] = Batcher(handle_batch, operation.interval_seconds)
        self._batchers[operation].add_item(item)

    async def flush_batches(self) -> None:
        for batcher in list(self._batchers.values()):
            await batcher.flush_items()

    async def close_connections(self) -> None:
        await self.flush_batches()
        await self.emitter.close_connections()
        await self.engine.dispose()
