from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey

MEDIA_URL_PREFIX = "/media/"


class AttachmentKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class AttachmentStatus(StrEnum):
    READY = "ready"
    CONVERTING = "converting"
    UNAVAILABLE = "unavailable"


class Attachment(Model):
    __tablename__ = "attachments"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("status = 'converting'")),)

    id: Mapped[UuidPrimaryKey]
    # NULL after the group is deleted.
    uploader_profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    # NULL until a message claims the upload, and again once it is released.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int] = mapped_column(default=0)
    kind: Mapped[AttachmentKind]
    status: Mapped[AttachmentStatus]
    storage_path: Mapped[str] = mapped_column(index=True)
    thumbnail_path: Mapped[str] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[int | None]
    bytes: Mapped[int]
    created_at: Mapped[CreationTime]
    # When its message, group or uploader was deleted. Only an open report keeps it after that.
    released_at: Mapped[datetime | None]
    conversion_started_at: Mapped[datetime | None]
    conversion_attempt_count: Mapped[int] = mapped_column(default=0)

    @hybrid_property
    def url(self) -> str:
        return MEDIA_URL_PREFIX + self.storage_path

    @hybrid_property
    def thumbnail_url(self) -> str:
        return MEDIA_URL_PREFIX + self.thumbnail_path


class FileDeletion(Model):
    """A stored file to delete. The row outlives a lost job, so the deletion is retried."""

    __tablename__ = "file_deletions"

    storage_path: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
