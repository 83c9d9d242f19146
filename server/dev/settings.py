from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, model_validator

from dev.databases import DEFAULT_DATABASE_URL, get_database_name
from engawa.settings import BaseUrl, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOSTS = {"localhost", "127.0.0.1"}
BROWSER_PREVIEW_URL = "http://localhost:8082"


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
    sign_in_redirect_uris: list[str] = Field(default=["engawa://sign-in", BROWSER_PREVIEW_URL])

    @model_validator(mode="after")
    def derive_host(self) -> Self:
        """Listen on every interface when PUBLIC_URL is for a phone on the local network."""
        is_loopback = urlsplit(self.public_url).hostname in LOOPBACK_HOSTS
        if not is_loopback and "host" not in self.model_fields_set:
            self.host = "0.0.0.0"
        return self
