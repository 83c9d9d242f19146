import asyncio
from pathlib import Path
from uuid import UUID

import asyncpg
import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, inspect
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from dev.databases import create_database, drop_database, generate_database_url
from engawa.database import build_asyncpg_url
from engawa.groups.summaries import get_group
from engawa.migrations.runner import build_alembic_config, upgrade_database
from engawa.models import Model

RELEASED_DATA_SQL = (Path(__file__).parent / "data" / "revision_0002.sql").read_text()
GROUP_ID, USER_ID, KEN_ID, MIA_ID = (UUID(int=number) for number in (1, 2, 3, 4))


@pytest.fixture
async def empty_database_url():
    url = generate_database_url()
    await create_database(url)
    yield url
    await drop_database(url)


@pytest.fixture
async def upgraded_group(empty_database_url):
    """The group that release 1.0.0 stored, as its creator sees it after the upgrade."""
    await asyncio.to_thread(command.upgrade, build_alembic_config(empty_database_url), "0002")
    connection = await asyncpg.connect(empty_database_url)
    await connection.execute(RELEASED_DATA_SQL)
    await connection.close()
    await asyncio.to_thread(upgrade_database, empty_database_url)
    async with AsyncSession(create_test_engine(empty_database_url)) as db:
        return await get_group(db, GROUP_ID, USER_ID)


def create_test_engine(database_url):
    return create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool)


async def inspect_database(database_url, read_schema):
    async with create_test_engine(database_url).connect() as connection:
        return await connection.run_sync(read_schema)


async def test_migrations_match_the_models(database_url):
    differences = await inspect_database(
        database_url,
        lambda connection: compare_metadata(MigrationContext.configure(connection), Model.metadata),
    )

    assert differences == []


async def test_upgrade_keeps_the_answers_of_members(upgraded_group):
    answers = [(rsvp.profile_id, rsvp.answer) for rsvp in upgraded_group.meeting.rsvps]

    assert answers == [(MIA_ID, "maybe"), (KEN_ID, "going")]


async def test_upgrade_keeps_the_unread_messages(upgraded_group):
    assert (upgraded_group.last_message.body, upgraded_group.unread_count) == ("Room B", 1)


async def test_downgrade_removes_every_table(empty_database_url):
    await asyncio.to_thread(upgrade_database, empty_database_url)

    await asyncio.to_thread(command.downgrade, build_alembic_config(empty_database_url), "base")

    tables = await inspect_database(
        empty_database_url, lambda connection: inspect(connection).get_table_names()
    )
    assert tables == ["alembic_version"]
