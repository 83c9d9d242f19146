"""Enforces call deadlines and probes connected devices.

Every API process polls the deadlines in PostgreSQL, so they depend neither on the process that
started the call nor on the length of Celery's queue.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from sqlalchemy import select

from engawa.calls.models import IS_ACTIVE_CALL, Call, CallState
from engawa.calls.schemas import CALL_HEARTBEAT, CallReference
from engawa.calls.service import apply_deadline
from engawa.calls.transitions import PROBE_INTERVAL
from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.database import DatabaseSession

POLL_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()


def queue_probe(db: DatabaseSession, call: Call) -> None:
    """Request a heartbeat. Android stops a background app's timers, but not its socket."""
    call.next_probe_at = get_current_time() + PROBE_INTERVAL
    session_ids = list(filter(None, [call.caller_session_id, call.callee_session_id]))
    db.queue_event(CALL_HEARTBEAT, CallReference(call_id=call.id), session_ids)


async def process_due_calls(context: AppContext) -> None:
    now = get_current_time()
    statement = (
        select(Call)
        .where(IS_ACTIVE_CALL, (Call.expires_at <= now) | (Call.next_probe_at <= now))
        .with_for_update(skip_locked=True)
    )
    async with context.open_database() as db:
        for call in await db.scalars(statement):
            await apply_deadline(db, context, call)
            if call.state is CallState.CONNECTED:
                queue_probe(db, call)
        await db.commit()


async def poll_calls(context: AppContext, stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        try:
            await process_due_calls(context)
        except Exception as error:
            # The loop must outlive a database outage.
            logger.error("call deadlines not processed", error=type(error).__name__)
        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def run_call_monitor(context: AppContext) -> AsyncIterator[None]:
    # Cancelling the task instead could drop the events of a committed change.
    stop_event = asyncio.Event()
    task = asyncio.create_task(poll_calls(context, stop_event))
    try:
        yield
    finally:
        stop_event.set()
        await task
