"""Settings, each read from the environment variable of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, SecretStr
from pydantic_settings import BaseSettings

from engawa.input_limits import LIMITS


def check_rate(rate: str) -> str:
    """Raise `ValueError` unless `rate` is in the notation of the `limits` package."""
    if limits.parse(rate).amount < 1:
        raise ValueError("must allow 1 or more requests")
    return rate


Rate = Annotated[str, AfterValidator(check_rate)]
BaseUrl = Annotated[str, AfterValidator(lambda url: url.strip().rstrip("/"))]


class Settings(BaseSettings):
    host: str = "127.0.0.1"
    port: int = 8000
    database_url: str
    database_pool_size: int = 20
    redis_url: str
    # Separates deployments that share a Redis server: channels ignore the database number.
    redis_prefix: str = "engawa"
    public_url: BaseUrl
    secret_key: SecretStr
    web_directory: Path

    sign_in_redirect_uris: list[str] = ["engawa://sign-in"]
    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = ""

    operator_name: str
    operator_email: str
    ios_app_ids: list[str] = []
    android_package_name: str = ""
    android_certificate_fingerprints: list[str] = []

    # A directory, or `s3://bucket/prefix`.
    media_location: str

    push_relay_url: str | None = None
    push_relay_secret: SecretStr | None = None

    stun_urls: list[str] = []
    turn_urls: list[str] = []
    turn_secret: SecretStr | None = None
    call_ring_seconds: float = 30

    metrics_token: SecretStr | None = None

    max_group_members: int = 2000
    max_groups_per_user: int = 200
    max_request_bytes: int = 256 * 1024
    max_photo_bytes: int = LIMITS.photo_bytes
    max_photo_pixels: int = 64_000_000
    max_video_bytes: int = LIMITS.video_bytes
    max_video_seconds: int = LIMITS.video_seconds
    max_reactions_per_message: int = 50
    sign_in_code_seconds: int = 600
    max_sign_in_attempts: int = 5
    max_sign_in_codes_per_hour: int = 5
    max_sign_in_failures_per_day: int = 20

    message_rate: Rate = "120/minute"
    upload_rate: Rate = "120/10 minutes"
    report_rate: Rate = "30/hour"
    call_rate: Rate = "20/10 minutes"
    guest_join_rate: Rate = "300/10 minutes"
    sign_in_rate: Rate = "300/hour"
