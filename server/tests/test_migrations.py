import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, inspect
from sqlalchemy.ext.asyncio import create_async_engine

from dev.databases import create_database, drop_database, generate_database_url
from engawa.database import build_asyncpg_url
from engawa.migrations.runner import build_alembic_config, upgrade_database
from engawa.models import Model


async def inspect_database(database_url, read_schema):
    engine = create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        return await connection.run_sync(read_schema)


async def test_migrations_match_the_models(database_url):
    differences = await inspect_database(
        database_url,
        lambda connection: compare_metadata(MigrationContext.configure(connection), Model.metadata),
    )

    assert differences == []


async def test_downgrade_removes_every_table():
    database_url = generate_database_url()
    await create_database(database_url)
    try:
        await asyncio.to_thread(upgrade_database, database_url)
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")
        tables = await inspect_database(
            database_url, lambda connection: inspect(connection).get_table_names()
        )
    finally:
        await drop_database(database_url)

    assert tables == ["alembic_version"]
