"""Selects wire types as JSON.

PostgreSQL renders a nested response in one statement, several times faster than Python builds
and serializes its models. The text equals what the schema would produce.

SQLAlchemy correlates a subquery only to its direct parent by default, and these functions add
levels. A statement that refers to an enclosing row must therefore call `correlate`.
"""

from collections.abc import Mapping
from typing import Any

from fastapi import Response
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Label,
    ScalarResult,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
    select,
)

from engawa.database import DatabaseSession
from engawa.schemas import Schema


class RenderedJsonResponse(Response):
    media_type = "application/json"


def format_time(time: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Format as Pydantic does: in UTC, with a fraction only if it is not zero."""
    utc_time = func.timezone(literal_column("'UTC'"), time)
    text = func.to_char(utc_time, literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'"""))
    return func.replace(text, literal_column("'.000000'"), literal_column("''"))


def select_fields(
    schema: type[Schema], model: object = None, /, **expressions: SQLColumnExpression[Any]
) -> Select[Any]:
    """Select each field of `schema` under its wire name, from `expressions` or else `model`."""
    columns = []
    for name, field in schema.model_fields.items():
        expression = expressions[name] if name in expressions else getattr(model, name)
        column: Label[Any] = expression.label(field.alias)
        is_time = isinstance(column.type, DateTime)
        columns.append(format_time(expression).label(field.alias) if is_time else column)
    return select(*columns)


def build_json_object(statement: Select[Any]) -> ColumnElement[Any]:
    """The only row of `statement` as an object, or null without a row."""
    return select(func.to_json(statement.subquery().table_valued())).scalar_subquery()


def build_json_array(statement: Select[Any]) -> ColumnElement[Any]:
    rows = select(statement.subquery().table_valued()).scalar_subquery()
    return func.to_json(func.array(rows))


def select_json_text(statement: Select[Any]) -> Select[tuple[str]]:
    """Select each row of `statement` as the text of an object."""
    return select(cast(func.to_json(statement.subquery().table_valued()), Text))


async def fetch_json_texts(
    db: DatabaseSession, statement: Select[tuple[str]], parameters: Mapping[str, object]
) -> ScalarResult[str]:
    """Run a statement from `select_json_text`. It names no ORM entity, so it has no autoflush."""
    await db.flush()
    return await db.scalars(statement, parameters)
