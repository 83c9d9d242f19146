"""Restarts a server on its own database, where no other process can enforce a deadline."""

import asyncio
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn

from dev.databases import create_database, drop_database, generate_database_url
from engawa.app import create_app
from engawa.migrations.runner import upgrade_database
from tests.support.backend import Backend
from tests.support.calls import emit_call_event, shift_call_times, start_call, wait_for_call_event
from tests.support.clients import wait_until


@pytest.fixture(scope="module")
async def separate_database_url():
    url = generate_database_url()
    await create_database(url)
    await asyncio.to_thread(upgrade_database, url)
    yield url
    await drop_database(url)


@asynccontextmanager
async def run_server(settings, adapters):
    listener = socket.create_server(("127.0.0.1", 0))
    public_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    backend = Backend(create_app(settings.model_copy(update={"public_url": public_url}), adapters))
    server = uvicorn.Server(uvicorn.Config(backend.app, log_config=None))
    serve_task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    try:
        yield backend
    finally:
        await asyncio.gather(*(client.close_connections() for client in backend.clients))
        server.should_exit = True
        await serve_task


async def reconnect_client(backend, previous_client):
    client = backend.create_client()
    client.set_token(previous_client.token)
    await client.connect_socket()
    return client


@pytest.fixture
async def restarted_server(backend, separate_database_url):
    """The new server, and the reconnected caller and callee of a call that is still ringing."""
    overrides = {"database_url": separate_database_url, "call_ring_seconds": 600}
    settings = backend.settings.model_copy(update=overrides)
    async with run_server(settings, backend.adapters) as server:
        caller = await server.create_group()
        callee = await server.add_member(caller)
        await start_call(caller, callee)
    async with run_server(settings, backend.adapters) as server:
        yield server, await reconnect_client(server, caller), await reconnect_client(server, callee)


async def test_ringing_call_can_be_answered_after_a_restart(restarted_server):
    _, caller, callee = restarted_server

    await emit_call_event(callee, "answer", (await callee.get_json("/calls/current"))["call"])

    assert (await wait_for_call_event(caller, "answer"))["state"] == "connected"


async def test_ringing_call_expires_after_a_restart(restarted_server):
    server, caller, _ = restarted_server

    await shift_call_times(server, elapsed_seconds=server.settings.call_ring_seconds)

    assert (await wait_for_call_event(caller, "end"))["state"] == "missed"
