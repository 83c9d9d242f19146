from pathlib import Path

from pydantic import Field, SecretStr

from dev.databases import DEFAULT_DATABASE_URL, get_database_name
from engawa.settings import BaseUrl, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """The production settings, with a local default for each required one."""

    database_url: str = DEFAULT_DATABASE_URL
    database_pool_size: int = 10
    redis_url: str = "redis://localhost:6379/0"
    redis_prefix: str = Field(
        default_factory=lambda values: get_database_name(values["database_url"])
    )
    public_url: BaseUrl = Field(default_factory=lambda values: f"http://localhost:{values['port']}")
    secret_key: SecretStr = SecretStr("development-secret-key-with-no-value")
    web_directory: Path = SERVER_DIRECTORY.parent / "web" / "dist"
    media_location: str = str(SERVER_DIRECTORY / ".data" / "media")
    operator_name: str = "Engawa Development"
    operator_email: str = "support@example.com"
