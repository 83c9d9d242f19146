"""Runs a statement directly on asyncpg, without the CPU cost of SQLAlchemy's execution."""

from collections.abc import Mapping

import asyncpg
from sqlalchemy import URL, Insert, PoolProxiedConnection

DIALECT = URL.create("postgresql+asyncpg").get_dialect()()


class DriverStatement:
    """Parameters and results skip SQLAlchemy's type conversion, and errors are asyncpg's own."""

    def __init__(self, statement: Insert) -> None:
        compiled = statement.compile(dialect=DIALECT)
        self._sql = compiled.string
        self._parameter_names = compiled.positiontup or []
        self._default_parameters = compiled.params

    async def fetch_row(
        self, connection: PoolProxiedConnection, parameters: Mapping[str, object]
    ) -> asyncpg.Record | None:
        values = {**self._default_parameters, **parameters}
        arguments = [values[name] for name in self._parameter_names]
        driver_connection: asyncpg.Connection = connection.driver_connection
        return await driver_connection.fetchrow(self._sql, *arguments)
