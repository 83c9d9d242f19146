"""The PostgreSQL engine, and the session that publishes events and jobs after a commit."""

from collections.abc import Awaitable, Callable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    URL,
    BigInteger,
    BindParameter,
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    create_async_engine,
)

from engawa.jobs.queue import Job, JobQueue, try_enqueue_job
from engawa.realtime.emitter import EventEmitter, ServerEvent
from engawa.schemas import SchemaT
from engawa.settings import Settings

PLANNER_SETTINGS = {
    # Compiling a statement or starting a parallel worker takes longer than any of our queries.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default of 4 assumes disk seeks, and scans a table of thousands of rows to join 25.
    "random_page_cost": "1.1",
}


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
        connect_args={"server_settings": PLANNER_SETTINGS},
    )


def inline_integer(value: int) -> ColumnElement[int]:
    """With a parameter as its LIMIT, PostgreSQL plans a prepared statement on every execution."""
    return literal_column(f"{value:d}", Integer())


def bind_opaque_integer(parameter_name: str) -> ColumnElement[int]:
    """A parameter whose value the planner cannot see.

    PostgreSQL plans a prepared statement on every execution while the actual values give a lower
    cost estimate than unknown ones. For a large statement that takes longer than running it.
    """
    return select(bindparam(parameter_name, type_=BigInteger())).scalar_subquery()


def bind_ids(parameter_name: str) -> BindParameter[Sequence[UUID]]:
    return bindparam(parameter_name, type_=ARRAY(Uuid(), dimensions=1))


def is_in_array(
    column: SQLColumnExpression[UUID | None], parameter_name: str
) -> ColumnElement[bool]:
    """Like IN, but with one prepared statement for every number of IDs."""
    return column == any_(bind_ids(parameter_name))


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
        self._commit_callbacks.append(partial(try_enqueue_job, self._job_queue, job, payload))

    async def commit(self) -> None:
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        await super().commit()
        for callback in callbacks:
            await callback()

    async def rollback(self) -> None:
        self._commit_callbacks = []
        await super().rollback()
