"""Creates and drops the databases used in development and tests."""

import os
from uuid import uuid4

from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from engawa.database import build_asyncpg_url

DEFAULT_DATABASE_URL = "postgresql://localhost/engawa_dev"


def generate_database_url() -> str:
    """Name a new database on the server in DATABASE_URL."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"engawa_test_{uuid4().hex}").render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def create_maintenance_engine(database_url: str) -> AsyncEngine:
    url = build_asyncpg_url(database_url).set(database="postgres")
    return create_async_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


async def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    async with create_maintenance_engine(database_url).connect() as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(lookup, {"name": name}):
            identifier = connection.dialect.identifier_preparer.quote(name)
            await connection.execute(
                text(f"CREATE DATABASE {identifier} ENCODING 'UTF8' TEMPLATE template0")
            )


async def drop_database(database_url: str) -> None:
    async with create_maintenance_engine(database_url).connect() as connection:
        identifier = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        await connection.execute(text(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)"))
