from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import Model


class ReadReceipt(Model):
    __tablename__ = "read_receipts"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    # No foreign key: a profile is deleted only with its group, which deletes the messages too.
    profile_id: Mapped[UUID] = mapped_column(primary_key=True)
    read_at: Mapped[datetime]
