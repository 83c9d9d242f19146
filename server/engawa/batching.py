"""Combines frequent small writes into occasional large ones."""

import asyncio
import contextvars
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

import structlog

ItemT = TypeVar("ItemT")

logger = structlog.get_logger()


class Batcher(Generic[ItemT]):
    """Calls `handle_batch` in the background, at most once per `interval_seconds`.

    An item that arrives after an idle interval is handled at once. A failed batch is logged
    and dropped.
    """

    def __init__(
        self, handle_batch: Callable[[list[ItemT]], Awaitable[None]], interval_seconds: float
    ) -> None:
        self._handle_batch = handle_batch
        self._interval_seconds = interval_seconds
        self._items: list[ItemT] = []
        self._lock = asyncio.Lock()
        self._task: asyncio.Task[None] | None = None

    def add_item(self, item: ItemT) -> None:
        self._items.append(item)
        if self._task is None or self._task.done():
            # An empty context keeps the first caller's request ID out of the batch's logs.
            self._task = asyncio.create_task(
                self._flush_periodically(), context=contextvars.Context()
            )

    async def flush_items(self) -> None:
        """Return once every item added so far is handled."""
        async with self._lock:
            items, self._items = self._items, []
            if not items:
                return
            try:
                await self._handle_batch(items)
            except Exception:
                logger.exception("batch dropped", item_count=len(items))

    async def _flush_periodically(self) -> None:
        while self._items:
            await self.flush_items()
            await asyncio.sleep(self._interval_seconds)
