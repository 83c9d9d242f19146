"""The PostgreSQL engine, and the session that publishes events and jobs after a commit."""

from collections.abc import Awaitable, Callable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from engawa.jobs.queue import Job, JobQueue
from engawa.realtime.emitter import EventEmitter, ServerEvent
from engawa.schemas import SchemaT
from engawa.settings import Settings


def build_asyncpg_url(database_url: str) -> URL:
    """Convert a libpq URL. asyncpg names the `sslmode` parameter `ssl`."""
    url = make_url(database_url)
    query = {("ssl" if name == "sslmode" else name): value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_asyncpg_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Keeps message text and tokens out of logged exceptions.
        hide_parameters=True,
    )


class DatabaseSession(AsyncSession):
    """Holds events and jobs until the commit, so none is published for a rolled-back row."""

    def __init__(self, engine: AsyncEngine, emitter: EventEmitter, job_queue: JobQueue) -> None:
        super().__init__(engine, expire_on_commit=False)
        self._emitter = emitter
        self._job_queue = job_queue
        self._commit_callbacks: list[Callable[[], Awaitable[None]]] = []

    def queue_event(
        self, event: ServerEvent[SchemaT], payload: SchemaT, session_ids: Sequence[UUID]
    ) -> None:
        self._commit_callbacks.append(
            partial(self._emitter.emit_event, event, payload, session_ids)
        )

    def queue_job(self, job: Job[SchemaT], payload: SchemaT) -> None:
        self._commit_callbacks.append(partial(self._job_queue.enqueue_job, job, payload))

    async def begin_snapshot(self) -> None:
        """Start a transaction whose statements all read one snapshot."""
        await self.rollback()
        await self.connection(execution_options={"isolation_level": "REPEATABLE READ"})

    async def commit(self) -> None:
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        await super().commit()
        for callback in callbacks:
            await callback()

    async def rollback(self) -> None:
        self._commit_callbacks = []
        await super().rollback()
