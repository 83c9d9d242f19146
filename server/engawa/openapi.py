"""Prints the OpenAPI document, extended with the Socket.IO payloads and the input limits."""

import json
from collections.abc import Mapping
from typing import Any

from pydantic import BaseModel, create_model
from pydantic.json_schema import models_json_schema

from engawa.app import create_api
from engawa.input_limits import LIMITS
from engawa.routers import EVENT_ROUTERS


def create_event_map(name: str, type_by_event: Mapping[str, Any]) -> type[BaseModel]:
    """Create a model with one required field per event name."""
    fields: dict[str, Any] = {event: (type_, ...) for event, type_ in type_by_event.items()}
    return create_model(name, **fields)


def build_openapi_document() -> dict[str, Any]:
    client_events = [event for router in EVENT_ROUTERS for event in router.client_events]
    server_events = [event for router in EVENT_ROUTERS for event in router.server_events]
    client_payloads = {event.name: event.payload_type for event in client_events}
    client_results = {event.name: event.result_type for event in client_events}
    server_payloads = {event.name: event.payload_type for event in server_events}
    _, event_schemas = models_json_schema(
        [
            (create_event_map("ClientEventPayloads", client_payloads), "validation"),
            (create_event_map("ClientEventResults", client_results), "serialization"),
            (create_event_map("ServerEventPayloads", server_payloads), "serialization"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    document = create_api().openapi()
    schemas = event_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["x-limits"] = LIMITS.model_dump()
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
