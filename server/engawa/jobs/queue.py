"""Declares jobs and publishes them to Celery."""

import asyncio
from dataclasses import dataclass
from typing import Generic, Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from engawa.schemas import SchemaT
from engawa.settings import Settings

BROKER_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job(Generic[SchemaT]):
    name: str
    payload_type: type[SchemaT]


class JobQueue(Protocol):
    async def enqueue_job(self, job: Job[SchemaT], payload: SchemaT) -> None:
        """Publish at most once. A periodic job must recover any work that cannot be lost."""


def create_celery(settings: Settings) -> Celery:
    celery = Celery("engawa", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:"},
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)

    async def enqueue_job(self, job: Job[SchemaT], payload: SchemaT) -> None:
        try:
            async with asyncio.timeout(BROKER_TIMEOUT_SECONDS):
                # `argsrepr` keeps the payload out of the worker's log.
                await asyncio.to_thread(
                    self._celery.send_task, job.name, [payload.model_dump_json()], argsrepr="(...)"
                )
        except (OperationalError, TimeoutError):
            logger.error("job not published: Redis is unavailable", job=job.name)
