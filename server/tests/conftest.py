"""Each test process serves the real application on a free port, with its own database."""

import asyncio
import socket

import hypothesis
import pytest
import uvicorn
from redis.asyncio import Redis

from dev.databases import create_database, drop_database, generate_database_url
from dev.push import FakePushGateway
from dev.settings import DevSettings
from engawa.app import create_app
from engawa.context import Adapters
from engawa.media.storage import create_media_store
from engawa.migrations.runner import upgrade_database
from engawa.models import Model
from tests.support.backend import Backend
from tests.support.clients import wait_until
from tests.support.fakes import FakeCredentialVerifier, FakeJobQueue, FakeMailer

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


def create_test_adapters(settings):
    return Adapters(
        credential_verifier=FakeCredentialVerifier(),
        job_queue=FakeJobQueue(),
        mailer=FakeMailer(),
        media_store=create_media_store(settings),
        push_gateway=FakePushGateway(),
    )


async def delete_stored_data(context):
    async with context.engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            await connection.execute(table.delete())
    async with Redis.from_url(context.settings.redis_url) as redis:
        if keys := await redis.keys(f"{context.settings.redis_prefix}:*"):
            await redis.delete(*keys)


@pytest.fixture(scope="session")
async def database_url():
    url = generate_database_url()
    await create_database(url)
    await asyncio.to_thread(upgrade_database, url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def app(database_url, tmp_path_factory):
    listener = socket.socket(proto=socket.IPPROTO_TCP)
    listener.bind(("127.0.0.1", 0))
    settings = DevSettings(
        database_url=database_url,
        public_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
        media_location=str(tmp_path_factory.mktemp("media")),
        web_directory=tmp_path_factory.mktemp("web"),
    )
    app = create_app(settings, create_test_adapters(settings))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    serve_task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    yield app
    server.should_exit = True
    await serve_task


@pytest.fixture
async def backend(app, tmp_path):
    """The server with no data and new fakes. A test may assign to `backend.settings` fields."""
    context = app.state.context
    default_settings = context.settings
    context.settings = default_settings.model_copy(
        update={"media_location": str(tmp_path / "media")}
    )
    context.adapters = create_test_adapters(context.settings)
    backend = Backend(app)
    yield backend
    await asyncio.gather(*(client.close_connections() for client in backend.clients))
    await context.flush_batches()
    context.settings = default_settings
    await delete_stored_data(context)


@pytest.fixture
async def creator(backend):
    """Ken, who created Go Club."""
    return await backend.create_group()


@pytest.fixture
async def member(backend, creator):
    """Haruka, an app member of Go Club."""
    return await backend.add_member(creator)


@pytest.fixture
async def guest(backend, creator):
    """Mia, a browser guest of Go Club."""
    return await backend.add_guest(creator)
