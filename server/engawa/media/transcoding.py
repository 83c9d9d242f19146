"""Encodes a video as H.264 and AAC in MP4. These functions block."""

import time
from fractions import Fraction
from pathlib import Path

import av
from av.container import OutputContainer
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc, VideoReformatter

from engawa.media.containers import VideoSource, create_video_file, get_display_matrix, open_video

MAX_LONG_SIDE = 1920
MAX_FRAME_RATE = 120
TIME_BASE = Fraction(1, 90_000)
AUDIO_SAMPLE_RATE = 48_000
# At 4 Mbit/s, 3 minutes stay under the upload limit of 100 MB.
H264_OPTIONS = {"preset": "veryfast", "crf": "23", "maxrate": "4M", "bufsize": "8M"}
HDR_TRANSFERS = (ColorTrc.ARIB_STD_B67, ColorTrc.SMPTE2084)


def compute_output_size(width: int, height: int) -> tuple[int, int]:
    """Fit within `MAX_LONG_SIDE`, with the even sides that 4:2:0 chroma subsampling requires."""
    scale = min(1, MAX_LONG_SIDE / max(width, height))
    return max(2, round(width * scale) // 2 * 2), max(2, round(height * scale) // 2 * 2)


def add_h264_stream(output: OutputContainer, source: VideoSource) -> av.VideoStream:
    """Configure the stream from the first frame of `source`, which this consumes."""
    frame = source.decode_next_frame()
    # The rate only guides the encoder: frames keep their timestamps.
    stream = output.add_stream("libx264", rate=30, options=H264_OPTIONS)
    stream.set_display_matrix(get_display_matrix(frame))
    codec = stream.cctx
    codec.width, codec.height = compute_output_size(*source.get_display_size(frame))
    codec.pix_fmt = "yuv420p"
    codec.time_base = TIME_BASE
    codec.colorspace = Colorspace.ITU709
    codec.color_range = ColorRange.MPEG
    codec.color_primaries = ColorPrimaries.BT709
    codec.color_trc = ColorTrc.BT709
    return stream


class FrameEncoder:
    def __init__(self, stream: av.VideoStream) -> None:
        self._stream = stream
        # Shared between frames, since it caches the tone-mapping table.
        self._reformatter = VideoReformatter()
        self._next_frame_seconds = 0.0

    def encode_frame(self, frame: av.VideoFrame) -> "list[av.Packet[av.VideoStream]]":
        """Drop a frame that follows the previous one too closely: timestamps must increase."""
        if frame.time is None or frame.time < self._next_frame_seconds:
            return []
        self._next_frame_seconds = frame.time + 1 / MAX_FRAME_RATE
        is_hdr = frame.color_trc in HDR_TRANSFERS
        codec = self._stream.cctx
        output_frame = self._reformatter.reformat(
            frame,
            codec.width,
            codec.height,
            codec.pix_fmt,
            dst_colorspace=codec.colorspace,
            dst_color_range=codec.color_range,
            dst_color_trc=codec.color_trc if is_hdr else None,
            dst_color_primaries=codec.color_primaries if is_hdr else None,
        )
        # The encoder would otherwise copy the source's choice of key frames.
        output_frame.pict_type = av.video.frame.PictureType.NONE
        return self._stream.encode(output_frame)


def transcode_video(source_path: Path, output_path: Path, timeout_seconds: float) -> None:
    deadline = time.monotonic() + timeout_seconds
    with source_path.open("rb") as file, create_video_file(output_path, "mp4") as output:
        with open_video(file) as source:
            video_stream = add_h264_stream(output, source)
        encoder = FrameEncoder(video_stream)
        with open_video(file) as source:
            source.video.cctx.thread_type = "AUTO"
            audio_stream = source.audio and output.add_stream("aac", rate=AUDIO_SAMPLE_RATE)
            for frame in source.container.decode(*source.streams):
                if time.monotonic() > deadline:
                    raise TimeoutError(f"transcoding exceeded {timeout_seconds} s")
                if isinstance(frame, av.VideoFrame):
                    output.mux(encoder.encode_frame(frame))
                elif isinstance(frame, av.AudioFrame) and audio_stream:
                    output.mux(audio_stream.encode(frame))
        for stream in output.streams:
            output.mux(stream.drain())
