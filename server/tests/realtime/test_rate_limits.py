import pytest

from engawa.errors import ApiError
from engawa.rate_limits import RateLimiter


async def test_processes_share_a_limit(backend):
    await backend.context.rate_limiter.count_request("1/hour", "key")

    with pytest.raises(ApiError) as refusal:
        await RateLimiter(backend.settings).count_request("1/hour", "key")

    assert refusal.value.body.params["retryAfterSeconds"] == pytest.approx(3600, abs=60)


async def test_nothing_is_limited_without_redis(backend, unavailable_redis_url):
    limiter = RateLimiter(backend.settings.model_copy(update={"redis_url": unavailable_redis_url}))

    results = [await limiter.count_request("1/hour", "key") for _ in range(2)]

    assert results == [None, None]
