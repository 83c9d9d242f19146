"""The `engawa` command."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from asyncpg import PostgresError
from celery.signals import setup_logging

from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.errors import ApiError
from engawa.main import create_adapters, load_settings
from engawa.migrations.runner import upgrade_database
from engawa.monitoring.logs import configure_logging
from engawa.serving import serve_app
from engawa.users.addresses import normalize_email
from engawa.users.service import grant_operator_role, revoke_operator_role
from engawa.worker import create_worker

RoleChange = Callable[[DatabaseSession, str], Awaitable[None]]

cli = typer.Typer(
    help="Run and administer an Engawa server. Settings are environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        sys.exit(str(error))
    except (OSError, PostgresError) as error:
        sys.exit(f"Check DATABASE_URL: {error}")


def run_celery(*arguments: str) -> None:
    # Celery leaves logging alone when this signal has a receiver.
    setup_logging.connect(lambda **_: configure_logging(), weak=False)
    create_worker(load_settings(), create_adapters).start(["--quiet", *arguments])


async def apply_role_change(change_role: RoleChange, email: str) -> None:
    settings = load_settings()
    context = AppContext(settings, create_adapters(settings))
    async with context.open_database() as db:
        await change_role(db, normalize_email(email))
        await db.commit()
    await context.close_connections()


@cli.command("serve")
def run_api() -> None:
    """Serve HTTP, Socket.IO and the web client on HOST and PORT."""
    configure_logging()
    serve_app("engawa.main:create_production_app", load_settings())


@cli.command("worker")
def run_worker(
    concurrency: Annotated[int, typer.Option(min=1, help="Jobs that run at once.")] = 4,
) -> None:
    """Run background jobs: mail, push, video conversion and cleanup."""
    run_celery("worker", f"--concurrency={concurrency}", "--without-gossip", "--without-mingle")


@cli.command("beat")
def run_beat() -> None:
    """Publish the periodic jobs. Run exactly one beat process."""
    run_celery("beat")


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    with exit_on_error():
        upgrade_database(load_settings().database_url)
    typer.echo("The database is up to date.")


@cli.command()
def grant_operator(email: str) -> None:
    """Let EMAIL use the operator inbox. The address need not have signed in yet."""
    with exit_on_error():
        asyncio.run(apply_role_change(grant_operator_role, email))
    typer.echo(f"{email} is an operator.")


@cli.command()
def revoke_operator(email: str) -> None:
    """Remove the operator role from EMAIL."""
    with exit_on_error():
        asyncio.run(apply_role_change(revoke_operator_role, email))
    typer.echo(f"{email} is no longer an operator.")
