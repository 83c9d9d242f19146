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
    browser_name: Mapped[str | None]
    system_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]


class DeviceKeyAlias(Model):
    """A key that a browser generated after losing `localStorage` while it kept its cookie."""

    __tablename__ = "device_key_aliases"

    alias_hash: Mapped[bytes] = mapped_column(primary_key=True)
    key_hash: Mapped[bytes]


class ConvertedDevice(Model):
    """A browser whose guest profile became an app profile. That profile's ban covers it."""

    __tablename__ = "converted_devices"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
