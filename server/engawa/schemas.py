"""Base classes of the wire types."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

MAX_BIGINT = 2**63 - 1

# A revision or sequence sent by a client, bounded to what PostgreSQL can compare.
Counter = Annotated[int, Field(ge=0, lt=MAX_BIGINT)]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    has_more: bool


SchemaT = TypeVar("SchemaT", bound=Schema)
