import asyncio
import secrets
from typing import Literal

from fastapi import APIRouter, Request, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from redis.asyncio import Redis, RedisError
from sqlalchemy import select

from engawa.auth.dependencies import BearerToken
from engawa.dependencies import Context, Database
from engawa.errors import ApiError, ErrorCode
from engawa.monitoring.metrics import SOCKET_COUNT
from engawa.schemas import Schema

PROBE_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["monitoring"])


class HealthData(Schema):
    status: Literal["ok", "degraded"]


async def is_redis_available(redis_url: str) -> bool:
    try:
        async with asyncio.timeout(PROBE_TIMEOUT_SECONDS), Redis.from_url(redis_url) as redis:
            await redis.ping()
    except (RedisError, TimeoutError):
        return False
    return True


@router.get("/health")
async def get_health(db: Database, context: Context) -> HealthData:
    """Status 503 without PostgreSQL. `degraded` without Redis, when chat still works."""
    async with asyncio.timeout(PROBE_TIMEOUT_SECONDS), db.begin():
        await db.execute(select(1))
    has_redis = await is_redis_available(context.settings.redis_url)
    return HealthData(status="ok" if has_redis else "degraded")


@router.get("/metrics", include_in_schema=False)
async def get_metrics(request: Request, context: Context, bearer_token: BearerToken) -> Response:
    expected_token = context.settings.metrics_token
    if not (
        expected_token
        and bearer_token
        and secrets.compare_digest(
            bearer_token.encode(), expected_token.get_secret_value().encode()
        )
    ):
        raise ApiError(ErrorCode.AUTHENTICATION_REQUIRED, "bearer token is not METRICS_TOKEN")
    SOCKET_COUNT.set(len(request.app.state.socket_server.eio.sockets))
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
