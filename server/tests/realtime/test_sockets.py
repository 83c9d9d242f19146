import asyncio
import json
from uuid import UUID

import pytest
import socketio
from websockets.asyncio.client import connect

from engawa.auth.sessions import decode_token
from engawa.groups.membership import lock_group
from engawa.messages.schemas import MESSAGE_NEW, MessageData
from engawa.realtime import server
from tests.support.clients import wait_until
from tests.support.messages import (
    request_deletion,
    request_edit,
    request_reaction,
    request_receipts,
    request_send,
    revoke_session,
)

REQUESTS = {
    "send": lambda client, message: request_send(client),
    "edit": lambda client, message: request_edit(client, message, "Room C"),
    "delete": request_deletion,
    "react": request_reaction,
    "read": request_receipts,
}


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}, {"token": 1}])
async def test_handshake_without_a_valid_token_is_refused(backend, auth):
    client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
    errors = []
    client.on("connect_error", errors.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await client.connect(backend.url, auth=auth, transports=["websocket"], wait_timeout=20)

    assert errors[0]["data"]["code"] == "authentication_required"


@pytest.mark.parametrize("payload", [None, "text", [], {}, ({}, {})])
async def test_malformed_payload_is_acknowledged_with_an_error(creator, payload):
    socket = await creator.connect_socket()

    acknowledgement = await socket.emit_event("message:send", payload)

    assert acknowledgement["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("name", REQUESTS)
async def test_revoked_session_is_refused_on_an_open_socket(backend, member, name):
    message = await member.send_message()
    await revoke_session(backend, member)

    acknowledgement = await REQUESTS[name](member, message)

    assert acknowledgement["error"]["code"] == "authentication_required"


async def test_revoked_session_receives_no_events(backend, creator, member):
    socket = await member.connect_socket()
    await revoke_session(backend, member)

    await creator.send_message()

    # An acknowledgement arrives after every event that was queued for the socket.
    await request_send(member)
    assert socket.events["message:new"] == []


async def test_closing_one_tab_keeps_the_other_tab_of_the_session(backend, creator, guest):
    socket = await guest.connect_socket()
    other_tab = backend.create_client()
    other_tab.set_token(guest.token)
    await (await other_tab.connect_socket()).client.disconnect()

    message = await creator.send_message()

    assert await socket.wait_for_event("message:new") == message


async def test_unacknowledged_events_are_limited(backend, creator, monkeypatch):
    monkeypatch.setattr(server, "MAX_PENDING_EVENT_COUNT", 2)
    await creator.connect_socket()

    async with backend.context.open_database() as db:
        await lock_group(db, UUID(creator.group_id))
        acknowledgements = asyncio.as_completed([request_send(creator) for _ in range(3)])
        refusal = await next(acknowledgements)

    assert refusal["error"]["code"] == "rate_limited"
    assert ["data" in await acknowledgement for acknowledgement in acknowledgements] == [True] * 2


async def test_handshakes_beyond_the_pool_size_wait_for_a_connection(backend, creator):
    tabs = [backend.create_client() for _ in range(backend.settings.database_pool_size * 4)]
    for tab in tabs:
        tab.set_token(creator.token)

    sockets = await asyncio.gather(*(tab.connect_socket() for tab in tabs))

    assert all(socket.client.connected for socket in sockets)


async def test_client_that_stops_reading_loses_its_queue_and_its_socket(backend, creator, guest):
    message = MessageData.model_validate(await creator.send_message("😀" * 4000))
    session_id = decode_token(backend.settings.secret_key, guest.token)
    url = backend.url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"

    async with connect(url, compression=None, proxy=None) as websocket:
        engineio_sid = json.loads((await websocket.recv())[1:])["sid"]
        server_socket = backend.app.state.socket_server.eio.sockets[engineio_sid]
        await websocket.send("40" + json.dumps({"token": guest.token}))
        await websocket.recv()
        websocket.transport.pause_reading()

        # 48 MB, far more than the kernel's socket buffers hold.
        for _ in range(3000):
            await backend.context.emitter.emit_event(MESSAGE_NEW, message, [session_id])
            await asyncio.sleep(0)

        assert await wait_until(server_socket.queue.empty)
        await websocket.send("3")
        assert await wait_until(lambda: server_socket.closed)
        websocket.transport.abort()
