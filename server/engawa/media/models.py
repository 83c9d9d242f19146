from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class AttachmentKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class AttachmentStatus(StrEnum):
    READY = "ready"
    CONVERTING = "converting"
    UNAVAILABLE = "unavailable"


class Attachment(Model):
    __tablename__ = "attachments"

    id: Mapped[UuidPrimaryKey]
    uploader_profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    # NULL until a message claims the upload.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int] = mapped_column(default=0)
    kind: Mapped[AttachmentKind]
    status: Mapped[AttachmentStatus]
    storage_path: Mapped[str]
    thumbnail_path: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[int | None]
    bytes: Mapped[int]
    created_at: Mapped[CreationTime]

    @property
    def url(self) -> str:
        return f"/media/{self.storage_path}"

    @property
    def thumbnail_url(self) -> str:
        return f"/media/{self.thumbnail_path}"
