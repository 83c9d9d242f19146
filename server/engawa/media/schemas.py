from uuid import UUID

from engawa.media.models import AttachmentKind, AttachmentStatus
from engawa.schemas import Schema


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
