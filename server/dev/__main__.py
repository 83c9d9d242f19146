"""Prepares the development database, then runs the API and its jobs."""

import asyncio
import os
import signal
import subprocess
import sys
from contextlib import ExitStack, suppress
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from asyncpg import PostgresError
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database, drop_database, generate_database_url
from dev.demo.loading import load_demo_data
from dev.settings import DevSettings
from engawa.migrations.runner import upgrade_database
from engawa.serving import serve_app

WORKER_ARGUMENTS = [
    *("--quiet", "--app=dev.worker", "worker", "--beat", "--concurrency=2"),
    *("--without-gossip", "--without-mingle", "--without-heartbeat"),
]


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url).ping()
    except RedisError:
        sys.exit(f"Redis is unreachable at {make_url(redis_url)}: start it or set REDIS_URL.")


def prepare_database(database_url: str) -> None:
    try:
        asyncio.run(create_database(database_url))
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).partition("\n")[0]
        sys.exit(
            f"PostgreSQL is unreachable at {make_url(database_url)} ({reason}): "
            "start it or set DATABASE_URL."
        )
    upgrade_database(database_url)


def delete_temporary_data(settings: DevSettings) -> None:
    asyncio.run(drop_database(settings.database_url))
    redis = Redis.from_url(settings.redis_url)
    for key in redis.scan_iter(f"{settings.redis_prefix}:*"):
        redis.delete(key)


def run_server(
    demo: Annotated[bool, typer.Option(help="Load demo clubs into an empty database.")] = True,
    jobs: Annotated[bool, typer.Option(help="Run a Celery worker and beat.")] = True,
    temporary: Annotated[bool, typer.Option(help="Use new storage and delete it on exit.")] = False,
) -> None:
    # SIGTERM must unwind the stack as SIGINT does, so that the cleanup below runs.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as cleanup:
        if temporary:
            os.environ["DATABASE_URL"] = generate_database_url()
            os.environ["MEDIA_LOCATION"] = cleanup.enter_context(TemporaryDirectory())
        settings = DevSettings()
        check_redis(settings.redis_url)
        prepare_database(settings.database_url)
        if temporary:
            cleanup.callback(delete_temporary_data, settings)
        if demo:
            asyncio.run(load_demo_data(settings))
        if jobs:
            command = [sys.executable, "-m", "celery", *WORKER_ARGUMENTS]
            cleanup.callback(cleanup.enter_context(subprocess.Popen(command)).terminate)
        print(f"Database: {make_url(settings.database_url).database}")
        print(f"Server and web client: {settings.public_url}", flush=True)
        serve_app("dev.app:create_dev_app", settings)


typer.run(run_server)
