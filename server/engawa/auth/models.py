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
