from datetime import datetime
from uuid import UUID

from pydantic import Field

from engawa.jobs.queue import Job
from engawa.media.models import AttachmentKind, AttachmentStatus
from engawa.schemas import Counter, Page, Schema


class AttachmentData(Schema):
    id: UUID
    kind: AttachmentKind
    status: AttachmentStatus
    storage_path: str
    url: str
    thumbnail_url: str
    width: int
    height: int
    duration_sec: int | None
    bytes: int


class MediaItemData(AttachmentData):
    """An attachment with the `sequence`, sender and creation time of its message."""

    message_id: UUID
    sequence: int
    sender_profile_id: UUID
    created_at: datetime


class MediaPage(Page[MediaItemData]):
    pass


class MediaQuery(Schema):
    before_sequence: Counter | None = None
    limit: int = Field(default=50, ge=1, le=100, description="Counts messages, not attachments.")


class MediaPurge(Schema):
    """Empty, since the job reads what to delete from the database."""


class VideoConversion(Schema):
    attachment_id: UUID


PURGE_MEDIA = Job("purge_media", MediaPurge)
CONVERT_VIDEO = Job("convert_video", VideoConversion)
