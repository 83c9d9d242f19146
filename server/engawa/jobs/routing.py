"""Registers a domain's job handlers. Every handler must be idempotent."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Generic, TypeAlias

from engawa.context import AppContext
from engawa.jobs.queue import Job
from engawa.schemas import SchemaT

JobHandler: TypeAlias = Callable[[AppContext, SchemaT], Awaitable[None]]
PeriodicHandler: TypeAlias = Callable[[AppContext], Awaitable[None]]


@dataclass(frozen=True)
class QueuedJob(Generic[SchemaT]):
    job: Job[SchemaT]
    handler: JobHandler[SchemaT]
    retry_on: tuple[type[Exception], ...]


@dataclass(frozen=True)
class PeriodicJob:
    name: str
    interval: timedelta
    handler: PeriodicHandler


class JobRouter:
    def __init__(self) -> None:
        self.queued_jobs: list[QueuedJob[Any]] = []
        self.periodic_jobs: list[PeriodicJob] = []

    def handle_job(
        self, job: Job[SchemaT], retry_on: tuple[type[Exception], ...] = ()
    ) -> Callable[[JobHandler[SchemaT]], JobHandler[SchemaT]]:
        """Register the handler of `job`. An exception in `retry_on` is retried with backoff."""

        def register_handler(handler: JobHandler[SchemaT]) -> JobHandler[SchemaT]:
            self.queued_jobs.append(QueuedJob(job, handler, retry_on))
            return handler

        return register_handler

    def schedule_job(self, interval: timedelta) -> Callable[[PeriodicHandler], PeriodicHandler]:
        def register_handler(handler: PeriodicHandler) -> PeriodicHandler:
            self.periodic_jobs.append(PeriodicJob(handler.__name__, interval, handler))
            return handler

        return register_handler
