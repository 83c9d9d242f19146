from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class Guest(Model):
    """A person without an account, in one group."""

    __tablename__ = "guests"

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]


class GuestDevice(Model):
    """A browser linked to a guest. A browser uses the same device key in all its groups."""

    __tablename__ = "guest_devices"
    __table_args__ = (UniqueConstraint("key_hash", "group_id"),)

    id: Mapped[UuidPrimaryKey]
    guest_id: Mapped[UUID] = mapped_column(ForeignKey("guests.id", ondelete="CASCADE"), index=True)
    # A copy of the guest's group ID, for the unique constraint.
    group_id: Mapped[UUID]
    key_hash: Mapped[bytes]
    created_at: Mapped[CreationTime]
