import httpx
import pytest
from sqlalchemy import text

from dev.databases import create_maintenance_engine, get_database_name
from engawa.app import create_app
from tests.support.ports import find_free_port


@pytest.fixture
async def http_without_database(backend, tmp_path):
    (tmp_path / "index.html").write_text("<head></head>")
    database_url = f"postgresql://localhost:{find_free_port()}/engawa"
    changes = {"database_url": database_url, "web_directory": tmp_path}
    app = create_app(backend.settings.model_copy(update=changes), backend.adapters)
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=backend.url) as http:
        yield http


async def terminate_connections(database_url):
    statement = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
    )
    async with create_maintenance_engine(database_url).connect() as connection:
        await connection.execute(statement, {"name": get_database_name(database_url)})


async def test_health_is_ok(backend):
    assert await backend.create_client().get_json("/health") == {"status": "ok"}


async def test_health_is_degraded_without_redis(backend):
    backend.settings.redis_url = f"redis://127.0.0.1:{find_free_port()}"

    assert await backend.create_client().get_json("/health") == {"status": "degraded"}


@pytest.mark.parametrize("path", ["/health", "/invites/token"])
async def test_database_outage_is_service_unavailable(http_without_database, path):
    response = await http_without_database.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_invite_page_loads_during_a_database_outage(http_without_database):
    assert (await http_without_database.get("/i/token")).status_code == 200


async def test_pool_recovers_after_the_database_closes_its_connections(backend):
    http = backend.create_client().http
    await http.get("/health")
    await terminate_connections(backend.settings.database_url)

    first_response, second_response = [await http.get("/health") for _ in range(2)]

    # A background task can discard the closed connections before the first request.
    assert first_response.status_code in (200, 503)
    assert second_response.status_code == 200
