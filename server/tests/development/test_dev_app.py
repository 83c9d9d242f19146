import httpx
import pytest

from dev.app import create_dev_app
from dev.settings import DevSettings
from tests.support.clients import read_error_code, read_json
from tests.support.processes import build_environment


@pytest.fixture
async def dev_app(backend, monkeypatch, tmp_path):
    for name, value in build_environment(backend.settings).items():
        monkeypatch.setenv(name, value)
    monkeypatch.setenv("WEB_DIRECTORY", str(tmp_path / "web"))
    app = create_dev_app()
    yield app
    await app.state.context.close_connections()


async def request_test_login(app, client_address):
    transport = httpx.ASGITransport(app, client=(client_address, 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as http:
        return await http.post("/dev/sessions", json={"email": "ken@example.com"})


@pytest.mark.parametrize("client_address", ["127.0.0.1", "::1"])
async def test_test_login_signs_in_on_loopback(backend, dev_app, client_address):
    client = backend.create_client()

    client.set_token(read_json(await request_test_login(dev_app, client_address))["token"])

    assert (await client.get_json("/users/me"))["email"] == "ken@example.com"


async def test_test_login_refuses_another_host(dev_app):
    assert read_error_code(await request_test_login(dev_app, "192.0.2.10")) == "not_found"


@pytest.mark.parametrize(
    ("values", "expected_host"),
    [
        ({"public_url": "http://localhost:8000"}, "127.0.0.1"),
        ({"public_url": "http://192.0.2.10:8000"}, "0.0.0.0"),
        ({"public_url": "http://192.0.2.10:8000", "host": "127.0.0.1"}, "127.0.0.1"),
    ],
)
def test_listen_address_follows_the_public_url(monkeypatch, values, expected_host):
    monkeypatch.delenv("HOST", raising=False)

    assert DevSettings(**values).host == expected_host
