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


class JobPublishError(ConnectionError):
    """The broker did not accept a job."""


class JobQueue(Protocol):
    async def enqueue_job(self, job: Job[SchemaT], payload: SchemaT) -> None:
        """Publish the job, or raise `JobPublishError`."""


async def try_enqueue_job(queue: JobQueue, job: Job[SchemaT], payload: SchemaT) -> None:
    """Publish at most once. A periodic job must recover any work that cannot be lost."""
    try:
        await queue.enqueue_job(job, payload)
    except JobPublishError:
        logger.error("job not published: Redis is unavailable", job=job.name)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("engawa", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # A request waits for the publish, so an outage must fail at once. The one retry
        # replaces a pooled connection that a Redis restart closed.
        self._celery.conf.task_publish_retry_policy = {
            "max_retries": 1,
            "interval_start": 0,
            "interval_step": 0,
        }
        self._celery.conf.broker_transport_options |= {
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        }

    async def enqueue_job(self, job: Job[SchemaT], payload: SchemaT) -> None:
        try:
            async with asyncio.timeout(BROKER_TIMEOUT_SECONDS):
                # `argsrepr` keeps the payload out of the worker's log.
                await asyncio.to_thread(
                    self._celery.send_task, job.name, [payload.model_dump_json()], argsrepr="(...)"
                )
        except (OperationalError, TimeoutError) as error:
            raise JobPublishError(f"Redis did not accept job {job.name}") from error
