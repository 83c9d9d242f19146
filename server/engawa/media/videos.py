"""Validates a video and copies its streams to a file without metadata. These functions block."""

import os
import struct
from pathlib import Path
from typing import BinaryIO

import av
from PIL import Image, ImageOps

from engawa.errors import ApiError, ErrorCode
from engawa.media.containers import VideoSource, create_video_file, get_display_matrix, open_video
from engawa.media.models import AttachmentKind, AttachmentStatus
from engawa.media.photos import save_thumbnail
from engawa.media.processing import ProcessedMedia
from engawa.media.storage import convert_storage_full_error
from engawa.settings import Settings

SUFFIX_BY_FORMAT = {"mp4": ".mp4", "mov": ".mov", "matroska": ".webm"}
PLAYABLE_H264_PROFILES = ("Constrained Baseline", "Baseline", "Main", "High")
# A 32-bit size, the type, and the 64-bit size that applies when the 32-bit size is 1.
BOX_HEADER = struct.Struct(">I4sQ")
MIN_BOX_BYTES = 8


def is_playable(source: VideoSource) -> bool:
    """Return whether every current browser plays these streams from an MP4 file."""
    codec = source.video.cctx
    is_video_playable = codec.name == "h264" and codec.profile in PLAYABLE_H264_PROFILES
    return is_video_playable and (source.audio is None or source.audio.cctx.name == "aac")


def apply_display_matrix(image: Image.Image, matrix: tuple[int, ...]) -> Image.Image:
    x_scale, y_shear, _, x_shear, y_scale, *_ = matrix
    if abs(y_shear) > abs(x_scale):
        image = image.transpose(Image.Transpose.TRANSPOSE)
        x_scale, y_scale = x_shear, y_shear
    if x_scale < 0:
        image = ImageOps.mirror(image)
    return ImageOps.flip(image) if y_scale < 0 else image


def render_first_frame(source: VideoSource) -> Image.Image:
    """Return the frame as a player shows it."""
    frame = source.decode_next_frame()
    width, height = source.get_display_size(frame)
    image = frame.to_image(width=width, height=height)
    matrix = get_display_matrix(frame)
    return apply_display_matrix(image, matrix) if matrix else image


def check_duration(settings: Settings, seconds: float) -> None:
    # Rounded, because a camera that stops at the limit overshoots it by a few frames.
    if round(seconds) > settings.max_video_seconds:
        raise ApiError(
            ErrorCode.VIDEO_TOO_LONG,
            f"video duration exceeds {settings.max_video_seconds} s",
            {"maxSeconds": settings.max_video_seconds},
        )


def has_truncated_box(file: BinaryIO) -> bool:
    """Return whether an MP4 or QuickTime file ends inside its index or its media data.

    The demuxer treats either as a normal end, and silently omits the missing frames or streams.
    """
    file_size = file.seek(0, os.SEEK_END)
    offset = 0
    while offset + BOX_HEADER.size <= file_size:
        file.seek(offset)
        short_size, box_type, long_size = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
        box_size = long_size if short_size == 1 else short_size
        # Size 0 means that the box extends to the end of the file.
        if box_size < MIN_BOX_BYTES:
            break
        offset += box_size
        if offset > file_size:
            return box_type in (b"moov", b"moof", b"mdat")
    return False


def is_shorter_than_declared(source: VideoSource, end_seconds: float) -> bool:
    declared_seconds = (source.container.duration or 0) / av.time_base
    tolerance_seconds = min(1, declared_seconds / 4)
    return declared_seconds - end_seconds > tolerance_seconds


def remux_video(
    settings: Settings, source: VideoSource, output_path: Path, format_name: str
) -> float:
    """Return the duration in seconds, measured from the packets: a live recording declares none."""
    start_seconds = max(0, (source.container.start_time or 0) / av.time_base)
    end_seconds = start_seconds
    with create_video_file(output_path, format_name) as output:
        output_streams = {
            stream.index: output.add_stream_from_template(stream, opaque=True)
            for stream in source.streams
        }
        for packet in source.container.demux(*source.streams):
            if packet.pts is None:
                continue
            packet_end = packet.pts + (packet.duration or 0)
            if not packet.is_discard:
                end_seconds = max(end_seconds, packet_end * float(packet.time_base))
            check_duration(settings, end_seconds - start_seconds)
            packet.stream = output_streams[packet.stream_index]
            output.mux(packet)
    if source.format_name == "matroska" and is_shorter_than_declared(source, end_seconds):
        raise ApiError(ErrorCode.MEDIA_CORRUPT, f"video is truncated at {end_seconds:.1f} s")
    return end_seconds - start_seconds


def process_video(settings: Settings, file: BinaryIO, output_directory: Path) -> ProcessedMedia:
    if has_truncated_box(file):
        raise ApiError(ErrorCode.MEDIA_CORRUPT, "video is truncated inside a top-level box")
    try:
        with open_video(file) as source:
            first_frame = render_first_frame(source)
        with open_video(file) as source, convert_storage_full_error():
            is_ready = is_playable(source)
            format_name = "mp4" if is_ready else source.format_name
            output_path = output_directory / f"video{SUFFIX_BY_FORMAT[format_name]}"
            seconds = remux_video(settings, source, output_path, format_name)
    except (av.FFmpegError, ValueError) as error:
        raise ApiError(
            ErrorCode.MEDIA_CORRUPT, f"video processing failed with {type(error).__name__}"
        ) from error
    return ProcessedMedia(
        kind=AttachmentKind.VIDEO,
        status=AttachmentStatus.READY if is_ready else AttachmentStatus.CONVERTING,
        path=output_path,
        thumbnail_path=save_thumbnail(first_frame, output_directory),
        width=first_frame.width,
        height=first_frame.height,
        duration_sec=max(1, round(seconds)),
    )
