from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import Model, UuidPrimaryKey


class Transfer(Model):
    """A single-use link that gives a guest's profile to another browser or to an app user."""

    __tablename__ = "transfers"

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
