import pytest

from tests.support.ports import find_free_port
from tests.support.processes import build_environment
from tests.support.smtp import run_smtp_server


@pytest.fixture
async def inbox():
    async with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(autouse=True)
def environment(backend, inbox, tmp_path, monkeypatch):
    """Valid production settings, which are also set in this process."""
    (tmp_path / "index.html").write_text("<head></head>")
    variables = build_environment(backend.settings) | {
        "HOST": "127.0.0.1",
        "PORT": str(find_free_port()),
        "PUBLIC_URL": "https://chat.example.com",
        "SECRET_KEY": backend.settings.secret_key.get_secret_value(),
        "WEB_DIRECTORY": str(tmp_path),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(inbox.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "engawa@example.com",
        "OPERATOR_NAME": "Example Club Union",
        "OPERATOR_EMAIL": "support@example.com",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables
