"""The production entry point: checked settings and the real adapters."""

import sys
from pathlib import Path
from typing import Annotated

from fastapi import FastAPI
from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import SettingsConfigDict, SettingsError
from starlette.datastructures import URL

from engawa.app import create_app
from engawa.auth.credentials import AuthorizationCodeVerifier
from engawa.context import Adapters
from engawa.jobs.queue import CeleryJobQueue
from engawa.mail.smtp import SmtpMailer
from engawa.media.storage import create_media_store
from engawa.notifications.relay import create_push_gateway
from engawa.settings import BaseUrl, Settings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def check_secret_strength(secret: SecretStr) -> SecretStr:
    text = secret.get_secret_value()
    if len(text) < MIN_SECRET_LENGTH or len(set(text)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be {MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)"
        )
    return secret


def check_https_origin(public_url: str) -> str:
    if public_url != f"https://{URL(public_url).netloc}":
        raise ValueError("must be an https:// URL without a path")
    return public_url


def check_web_build(web_directory: Path) -> Path:
    if not (web_directory / "index.html").is_file():
        raise ValueError(f"{web_directory} has no index.html")
    return web_directory


class ProductionSettings(Settings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    public_url: Annotated[BaseUrl, AfterValidator(check_https_origin)]
    secret_key: Annotated[SecretStr, AfterValidator(check_secret_strength)]
    web_directory: Annotated[Path, AfterValidator(check_web_build)]
    smtp_host: str = Field(min_length=1)
    mail_from: EmailStr = Field()
    operator_email: EmailStr

    @field_validator("push_relay_secret", "turn_secret")
    @classmethod
    def check_service_secret(cls, secret: SecretStr | None, info: ValidationInfo) -> object:
        url_setting = "turn_urls" if info.field_name == "turn_secret" else "push_relay_url"
        if info.data.get(url_setting) and not secret:
            raise ValueError(f"must be set when {url_setting.upper()} is set")
        return secret


def load_settings() -> Settings:
    """Exit with one line that names each missing or invalid setting, and no secret value."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [
            f"{str(problem['loc'][0]).upper()}: {problem['msg'].removeprefix('Value error, ')}"
            for problem in error.errors()
        ]
        sys.exit(f"Invalid settings. {'; '.join(problems)}")
    except SettingsError as error:
        sys.exit(f"Invalid settings. A list must be a JSON array: {error}")


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        credential_verifier=AuthorizationCodeVerifier(),
        job_queue=CeleryJobQueue(settings),
        mailer=SmtpMailer(settings),
        media_store=create_media_store(settings),
        push_gateway=create_push_gateway(settings),
    )


def create_production_app() -> FastAPI:
    settings = load_settings()
    return create_app(settings, create_adapters(settings))
