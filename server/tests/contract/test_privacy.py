"""Profiles in different groups cannot be linked through a response or an event."""

import json

from engawa.auth.sessions import authenticate_token
from engawa.guests.devices import hash_secret
from tests.contract.endpoints import ENDPOINTS, SCHEMAS
from tests.support.clients import wait_until

# The server sends `call:heartbeat` on a timer, not in response to a request.
EXPECTED_EVENT_NAMES = set(SCHEMAS["ServerEventPayloads"]["properties"]) - {"call:heartbeat"}


async def list_identifiers(backend, client):
    async with backend.context.open_database() as db:
        principal_id = (await authenticate_token(db, backend.settings, client.token)).principal_id
    identifiers = [str(principal_id), principal_id.hex, client.token]
    if client.email:
        return [*identifiers, client.email]
    return [*identifiers, client.device_key, hash_secret(client.device_key).hex()]


async def test_no_response_or_event_identifies_another_person(backend, scenario):
    clients = {name: client for name, client in scenario.callers.items() if client.token}
    clients["target"] = scenario.target
    sockets = {name: await client.connect_socket() for name, client in clients.items()}
    owner_by_identifier = {
        identifier: name
        for name, client in clients.items()
        for identifier in await list_identifiers(backend, client)
    }

    responses = [
        (name, endpoint.name, (await scenario.call_endpoint(endpoint, name)).text)
        for name in ("guest", "member", "creator", "operator")
        for endpoint in ENDPOINTS
    ]
    await wait_until(
        lambda: not EXPECTED_EVENT_NAMES.difference(*(item.events for item in sockets.values()))
    )
    events = [
        (name, event_name, json.dumps(payloads))
        for name, socket in sockets.items()
        for event_name, payloads in socket.events.items()
    ]

    leaks = [
        f"{source} gave {recipient} the identifier {identifier} of {owner}"
        for recipient, source, text in responses + events
        for identifier, owner in owner_by_identifier.items()
        if owner != recipient and identifier in text
    ]
    assert not leaks, "\n".join(leaks)
