"""Detects a file's format from its first bytes. Its name and Content-Type are ignored."""

import re
from dataclasses import dataclass
from typing import BinaryIO

from engawa.errors import ApiError, ErrorCode
from engawa.media.models import AttachmentKind
from engawa.settings import Settings

SIGNATURE_BYTES = 12
MEGABYTE = 1024 * 1024

CONTENT_TYPE_BY_SUFFIX = {
    ".jpg": "image/jpeg",
    ".mp4": "video/mp4",
    ".mov": "video/quicktime",
    ".webm": "video/webm",
}


@dataclass(frozen=True)
class MediaFormat:
    kind: AttachmentKind
    # The name of the Pillow plugin or the FFmpeg container format.
    name: str
    signature_pattern: bytes


# The first match applies: HEIF, AVIF and QuickTime also match the pattern of MP4.
MEDIA_FORMATS = [
    MediaFormat(AttachmentKind.PHOTO, "JPEG", rb"\xff\xd8\xff"),
    MediaFormat(AttachmentKind.PHOTO, "PNG", rb"\x89PNG"),
    MediaFormat(AttachmentKind.PHOTO, "GIF", rb"GIF8[79]a"),
    MediaFormat(AttachmentKind.PHOTO, "WEBP", rb"RIFF.{4}WEBP"),
    MediaFormat(AttachmentKind.PHOTO, "AVIF", rb".{4}ftypavi[fs]"),
    MediaFormat(AttachmentKind.PHOTO, "HEIF", rb".{4}ftyp(he[iv][cxms]|mif1|msf1)"),
    MediaFormat(AttachmentKind.VIDEO, "mov", rb".{4}(ftypqt  |moov|mdat|wide)"),
    MediaFormat(AttachmentKind.VIDEO, "mp4", rb".{4}ftyp"),
    MediaFormat(AttachmentKind.VIDEO, "matroska", rb"\x1a\x45\xdf\xa3"),
]


def detect_format(first_bytes: bytes) -> MediaFormat:
    if not first_bytes:
        raise ApiError(ErrorCode.MEDIA_EMPTY, "file has 0 bytes")
    for media_format in MEDIA_FORMATS:
        if re.match(media_format.signature_pattern, first_bytes, re.DOTALL):
            return media_format
    raise ApiError(ErrorCode.MEDIA_UNSUPPORTED, "file has no supported photo or video signature")


def detect_file_format(file: BinaryIO) -> MediaFormat:
    """Leave `file` positioned at its start."""
    file.seek(0)
    first_bytes = file.read(SIGNATURE_BYTES)
    file.seek(0)
    return detect_format(first_bytes)


def check_file_size(settings: Settings, kind: AttachmentKind, byte_count: int) -> None:
    if kind is AttachmentKind.PHOTO:
        code, max_bytes = ErrorCode.PHOTO_TOO_LARGE, settings.max_photo_bytes
    else:
        code, max_bytes = ErrorCode.VIDEO_TOO_LARGE, settings.max_video_bytes
    if byte_count > max_bytes:
        raise ApiError(
            code, f"{kind} exceeds {max_bytes} bytes", {"maxMegabytes": max_bytes // MEGABYTE}
        )
