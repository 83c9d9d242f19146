import asyncio
import socket

import pytest
import uvicorn

from engawa.app import create_app
from tests.support.clients import Client, wait_until


@pytest.fixture
async def connect_to_second_server(backend):
    """Return a function that serves another application on the same database.

    The function returns a copy of `client` that is connected to that application.
    """
    servers = {}
    clients = []

    async def connect_client(client, **setting_overrides):
        listener = socket.create_server(("127.0.0.1", 0))
        app = create_app(backend.settings.model_copy(update=setting_overrides), backend.adapters)
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        servers[server] = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        copy = Client(f"http://127.0.0.1:{listener.getsockname()[1]}")
        copy.set_token(client.token)
        copy.profile = client.profile
        clients.append(copy)
        await copy.connect_socket()
        return copy

    yield connect_client
    for client in clients:
        await client.close_connections()
    for server, serve_task in servers.items():
        server.should_exit = True
        await serve_task


@pytest.fixture(params=["down", "frozen"])
def unavailable_redis_url(request):
    """A port that refuses connections, or that accepts them and never answers."""
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if request.param == "frozen":
            listener.listen()
        yield f"redis://127.0.0.1:{listener.getsockname()[1]}"
