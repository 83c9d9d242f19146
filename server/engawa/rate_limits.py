"""Rate limits, counted in Redis so that all processes share them."""

import asyncio
import math
import time
from functools import cache

import limits
import structlog
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from engawa.errors import ApiError, ErrorCode
from engawa.settings import Settings

REDIS_TIMEOUT_SECONDS = 0.25

logger = structlog.get_logger()
parse_rate = cache(limits.parse)


def build_rate_error(rate: str, reset_timestamp: float) -> ApiError:
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"request rate exceeds {rate}",
        {"retryAfterSeconds": max(1, math.ceil(reset_timestamp - time.time()))},
    )


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._limiter = FixedWindowRateLimiter(
            RedisStorage(
                f"async+{settings.redis_url}",
                implementation="redispy",
                key_prefix=f"{settings.redis_prefix}:limits",
                wrap_exceptions=True,
            )
        )

    async def count_request(self, rate: str, key: str) -> None:
        """Raise `rate_limited` past `rate`. While Redis is unavailable, nothing is limited."""
        limit = parse_rate(rate)
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                if await self._limiter.hit(limit, key):
                    return
                window = await self._limiter.get_window_stats(limit, key)
        except (StorageError, TimeoutError):
            logger.warning("rate limit skipped: Redis is unavailable")
            return
        raise build_rate_error(rate, window.reset_time)
