from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class DeviceSession(Model):
    """One signed-in device of a user or a guest. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    guest_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("guests.id", ondelete="CASCADE"), index=True
    )
    guest_device_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("guest_devices.id", ondelete="CASCADE"), unique=True
    )
    principal_id: Mapped[UUID] = mapped_column(Computed("COALESCE(user_id, guest_id)"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class SignInCode(Model):
    """An emailed code. The row outlives the code, because the limits count recent rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UuidPrimaryKey]
    email_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    code_challenge: Mapped[str]
    redirect_uri: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class AuthorizationCode(Model):
    """Proof of an email address, exchanged once by the holder of the PKCE verifier."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    email: Mapped[str]
    expires_at: Mapped[datetime]
