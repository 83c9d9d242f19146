"""Builds the Celery application that the worker and beat processes run."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import cached_property

from celery import Celery

from engawa.context import Adapters, AppContext
from engawa.jobs.queue import create_celery
from engawa.jobs.routing import PeriodicJob, QueuedJob
from engawa.routers import JOB_ROUTERS
from engawa.schemas import SchemaT
from engawa.settings import Settings

# The delay doubles from 1 s, so the last retry is at most about 4 minutes after the failure.
MAX_RETRY_COUNT = 8

AdapterFactory = Callable[[Settings], Adapters]


class JobRunner:
    """Runs handlers on one event loop per worker process, since asyncpg pools belong to a loop.

    The loop and the context are created by the first job, which is after Celery forks.
    """

    def __init__(self, settings: Settings, create_adapters: AdapterFactory) -> None:
        self._settings = settings
        self._create_adapters = create_adapters
        self._runner = asyncio.Runner()

    @cached_property
    def _context(self) -> AppContext:
        return AppContext(self._settings, self._create_adapters(self._settings))

    def run_handler(self, handler: Callable[[AppContext], Awaitable[None]]) -> None:
        self._runner.get_loop().run_until_complete(handler(self._context))


def register_queued_job(celery: Celery, runner: JobRunner, queued_job: QueuedJob[SchemaT]) -> None:
    @celery.task(
        name=queued_job.job.name,
        autoretry_for=queued_job.retry_on,
        retry_backoff=True,
        max_retries=MAX_RETRY_COUNT,
        shared=False,
    )
    def run_job(payload_json: str) -> None:
        payload = queued_job.job.payload_type.model_validate_json(payload_json)
        runner.run_handler(lambda context: queued_job.handler(context, payload))


def register_periodic_job(celery: Celery, runner: JobRunner, job: PeriodicJob) -> None:
    @celery.task(name=job.name, shared=False)
    def run_job() -> None:
        runner.run_handler(job.handler)

    seconds = job.interval.total_seconds()
    # `expires` discards the runs that accumulate while no worker is running.
    celery.add_periodic_task(seconds, run_job.s(), name=job.name, expires=seconds)


def create_worker(settings: Settings, create_adapters: AdapterFactory) -> Celery:
    celery = create_celery(settings)
    # Deadlines are in PostgreSQL, so beat needs no state file.
    celery.conf.beat_scheduler = "celery.beat:Scheduler"
    runner = JobRunner(settings, create_adapters)
    for router in JOB_ROUTERS:
        for queued_job in router.queued_jobs:
            register_queued_job(celery, runner, queued_job)
        for periodic_job in router.periodic_jobs:
            register_periodic_job(celery, runner, periodic_job)
    return celery
