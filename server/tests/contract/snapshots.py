"""Restores the database between requests, which is faster than rebuilding it through the API."""

from contextlib import asynccontextmanager

from sqlalchemy import text

from engawa.models import Model


async def execute_block(backend, statements):
    await backend.execute_statement(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))


@asynccontextmanager
async def save_snapshot(backend):
    copies = [
        f"CREATE UNLOGGED TABLE snapshot.{table.name} AS TABLE {table.name}"
        for table in Model.metadata.sorted_tables
    ]
    await execute_block(backend, ["CREATE SCHEMA snapshot", *copies])
    yield
    await execute_block(backend, ["DROP SCHEMA snapshot CASCADE"])


async def restore_snapshot(backend):
    tables = Model.metadata.sorted_tables
    statements = [f"DELETE FROM {table.name}" for table in reversed(tables)]
    for table in tables:
        columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
        statements.append(
            f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM snapshot.{table.name}"
        )
    await backend.context.flush_batches()
    await execute_block(backend, statements)
