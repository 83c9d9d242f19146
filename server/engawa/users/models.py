from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from engawa.languages import Language
from engawa.models import CreationTime, Model, UuidPrimaryKey


class User(Model):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # Account deletion sets `auth_subject` to NULL and `email` to the empty string.
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str]
    # NULL means that the interface follows `device_language`.
    ui_language: Mapped[Language | None]
    device_language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    # fastapi-users defines these names. An inactive user is suspended; a superuser is an operator.
    is_active: Mapped[bool] = mapped_column(default=True)
    is_superuser: Mapped[bool] = mapped_column(default=False)
    is_verified = True
    hashed_password = ""

    @property
    def language(self) -> Language:
        return self.ui_language or self.device_language
