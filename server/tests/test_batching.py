import asyncio

from engawa.batching import Batcher
from engawa.context import AppContext, BatchedOperation
from tests.support.clients import wait_until

ONE_HOUR_SECONDS = 3600


def create_batcher(interval_seconds):
    batches = []

    async def record_batch(items):
        batches.append(items)
        if "invalid" in items:
            raise ValueError("items contains 'invalid'")

    return Batcher(record_batch, interval_seconds), batches


async def test_first_item_is_handled_at_once_and_later_ones_together():
    batcher, batches = create_batcher(ONE_HOUR_SECONDS)
    batcher.add_item("a")
    await wait_until(lambda: batches)

    batcher.add_item("b")
    await asyncio.sleep(0)
    batcher.add_item("c")
    await batcher.flush_items()

    assert batches == [["a"], ["b", "c"]]


async def test_failed_batch_does_not_stop_later_ones():
    batcher, batches = create_batcher(0.05)
    batcher.add_item("invalid")
    await wait_until(lambda: batches)

    batcher.add_item("a")

    assert await wait_until(lambda: batches[1:]) == [["a"]]


async def test_shutdown_handles_pending_items(backend):
    handled_items = []

    async def record_items(context, items):
        handled_items.extend(items)

    context = AppContext(backend.settings, backend.adapters)
    operation = BatchedOperation(record_items, ONE_HOUR_SECONDS)
    context.add_to_batch(operation, "a")
    await wait_until(lambda: handled_items)
    context.add_to_batch(operation, "b")

    await context.close_connections()

    assert handled_items == ["a", "b"]
