from typing import Literal
from uuid import UUID

from pydantic import Field

from engawa.languages import Language
from engawa.schemas import Schema

UiLanguage = Language | Literal["system"]


class UserData(Schema):
    id: UUID
    email: str
    ui_language: UiLanguage
    notifications_enabled: bool
    is_operator: bool


class UserUpdate(Schema):
    """An omitted field keeps its value."""

    ui_language: UiLanguage | None = None
    device_language: Language | None = Field(
        default=None, description="Used for mail and push while `uiLanguage` is `system`."
    )
    notifications_enabled: bool | None = None
