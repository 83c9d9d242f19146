import httpx
import pytest

from dev.settings import SERVER_DIRECTORY
from engawa.main import create_production_app, load_settings
from engawa.settings import Settings


@pytest.fixture
async def http(environment):
    transport = httpx.ASGITransport(create_production_app())
    async with httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1") as http:
        yield http


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "short-secret-0123"),
        ("SECRET_KEY", "changeme" * 8),
        ("SMTP_HOST", ""),
        ("MAIL_FROM", ""),
        ("MAIL_FROM", "engawa"),
        ("PUBLIC_URL", "http://chat.example.com"),
        ("PUBLIC_URL", "https://example.com/chat"),
        ("DATABASE_URL", "localhost"),
        ("WEB_DIRECTORY", "missing"),
        ("MESSAGE_RATE", "120"),
        ("MESSAGE_RATE", "0/minute"),
        ("TURN_URLS", "turn:example.com"),
        ("TURN_URLS", '["turn:example.com"]'),
        ("PUSH_RELAY_URL", "https://relay.example.com"),
    ],
)
def test_invalid_setting_is_named_in_one_line(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit) as raised:
        load_settings()

    [line] = str(raised.value).splitlines()
    assert name in line.upper()


def test_refused_secret_is_not_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit) as raised:
        load_settings()

    assert "hunter2" not in str(raised.value)


def test_deployment_guide_lists_every_setting():
    guide = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in guide] == []


async def test_production_app_has_no_test_login(http):
    response = await http.post("/dev/sessions", json={"email": "ken@example.com"})

    assert response.status_code == 404


async def test_production_app_sends_hsts(http):
    assert "max-age" in (await http.get("/")).headers["strict-transport-security"]
