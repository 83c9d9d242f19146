"""Opens video files for reading and writing."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer, OutputContainer

from engawa.errors import ApiError, ErrorCode
from engawa.media.formats import detect_file_format

MAX_FRAME_PIXELS = 8192 * 4352
DECODER_OPTIONS = {"max_pixels": str(MAX_FRAME_PIXELS)}


@dataclass(frozen=True)
class VideoSource:
    """The first video and audio streams of a file. Other streams can hold a location."""

    format_name: str
    container: InputContainer
    video: av.VideoStream
    audio: av.AudioStream | None

    @property
    def streams(self) -> list[av.VideoStream | av.AudioStream]:
        return [self.video, self.audio] if self.audio else [self.video]

    def decode_next_frame(self) -> av.VideoFrame:
        frame = next(self.container.decode(self.video), None)
        if frame is None:
            raise ValueError("video stream has no decodable frame")
        return frame

    def get_display_size(self, frame: av.VideoFrame) -> tuple[int, int]:
        """Return the size of `frame` in square pixels, before rotation. No side is enlarged."""
        pixel_ratio = float(self.video.sample_aspect_ratio or 1)
        width, height = frame.width * min(pixel_ratio, 1), frame.height / max(pixel_ratio, 1)
        return max(1, round(width)), max(1, round(height))


@contextmanager
def open_video(file: BinaryIO) -> Iterator[VideoSource]:
    """Open `file` with the demuxer for its signature, which may open no other file or URL."""
    format_name = detect_file_format(file).name
    with av.open(
        file,
        "r",
        format=format_name,
        options=DECODER_OPTIONS,
        container_options={"protocol_whitelist": "none"},
    ) as container:
        # A stream has no codec context when FFmpeg cannot decode it.
        video = next((stream for stream in container.streams.video if stream.cctx), None)
        audio = next((stream for stream in container.streams.audio if stream.cctx), None)
        if video is None or av.stream.Disposition.attached_pic in video.disposition:
            raise ApiError(ErrorCode.MEDIA_UNSUPPORTED, "file has no decodable video stream")
        video.cctx.options.update(DECODER_OPTIONS)
        yield VideoSource(format_name, container, video, audio)


def create_video_file(output_path: Path, format_name: str) -> OutputContainer:
    # `faststart` puts the index first, so that playback starts before the download ends.
    options = {} if format_name == "matroska" else {"movflags": "faststart"}
    return av.open(output_path, "w", format=format_name, container_options=options)


def get_display_matrix(frame: av.VideoFrame) -> tuple[int, ...] | None:
    """Return the 3x3 matrix, row by row, with which a player rotates and mirrors `frame`."""
    side_data = frame.side_data.get("DISPLAYMATRIX")
    return None if side_data is None else struct.unpack("9i", bytes(side_data))
