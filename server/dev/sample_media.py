"""Generates photos and videos for tests and benchmarks.

The default picture is blue with a red top-left quadrant, so a test can check its orientation.
"""

import os
from collections.abc import Mapping
from io import BytesIO
from pathlib import Path
from tempfile import NamedTemporaryFile

import av
import typer
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from dev.demo.pictures import encode_picture, open_picture

FRAME_RATE = 10
AUDIO_SAMPLE_RATE = 48_000
NOISE_SIZE = (1280, 720)
VIDEO_LOCATION = "+35.6586+139.7454/"
ENCODER_OPTIONS = {
    "libx264": {"preset": "superfast"},
    "libx265": {"preset": "ultrafast", "x265-params": "log-level=none"},
    "libvpx-vp9": {"deadline": "realtime"},
}

cli = typer.Typer()


def draw_picture(size: tuple[int, int], has_noise: bool = False) -> Image.Image:
    """Noise makes the picture at least as costly to compress as a photograph."""
    width, height = size
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, width // 2, height // 2))
    if has_noise:
        return Image.blend(image, Image.frombytes("RGB", size, os.urandom(width * height * 3)), 0.4)
    return image


def encode_image(image: Image.Image, format_name: str = "JPEG", **options: object) -> bytes:
    output = BytesIO()
    image.save(output, format_name, **options)
    return output.getvalue()


def create_silence(index: int) -> av.AudioFrame:
    """Create the audio that accompanies the video frame at `index`."""
    frame = av.AudioFrame("s16", "mono", AUDIO_SAMPLE_RATE // FRAME_RATE)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = AUDIO_SAMPLE_RATE
    frame.pts = index * frame.samples
    return frame


def generate_video(
    format_name: str = "mp4",
    video_codec: str = "libx264",
    audio_codec: str | None = "aac",
    *,
    size: tuple[int, int] = (320, 180),
    seconds: float = 1,
    rotation: int = 0,
    is_mirrored: bool = False,
    pixel_format: str = "yuv420p",
    container_options: Mapping[str, str] | None = None,
    picture: Image.Image | None = None,
) -> bytes:
    """Generate a video with location metadata. `rotation` is in degrees counterclockwise."""
    with NamedTemporaryFile() as file:
        with av.open(file.name, "w", format_name, container_options=container_options) as output:
            output.metadata["location"] = VIDEO_LOCATION
            video = output.add_stream(video_codec, FRAME_RATE, ENCODER_OPTIONS.get(video_codec))
            audio = output.add_stream(audio_codec, AUDIO_SAMPLE_RATE) if audio_codec else None
            assert isinstance(video, av.VideoStream)
            video.metadata["handler_name"] = VIDEO_LOCATION
            video.cctx.width, video.cctx.height = size
            video.cctx.pix_fmt = pixel_format
            video.set_display_rotation(rotation, hflip=is_mirrored)
            frame = av.VideoFrame.from_image(ImageOps.fit(picture or draw_picture(size), size))
            for index in range(round(seconds * FRAME_RATE)):
                frame.pts = index
                output.mux(video.encode(frame))
                if isinstance(audio, av.AudioStream):
                    output.mux(audio.encode(create_silence(index)))
            for stream in output.streams:
                output.mux(stream.drain())
        return file.read()


@cli.command("photo")
def write_photo(output_path: Path, width: int, height: int, noise: bool = False) -> None:
    """Write the format that the path's extension names. A PNG is transparent instead of blue."""
    register_heif_opener()
    picture = draw_picture((width, height), noise)
    if output_path.suffix == ".png":
        picture.putalpha(picture.getchannel("R"))
    picture.save(output_path, quality=80)


@cli.command("illustration")
def write_illustration(output_path: Path, name: str) -> None:
    """Write a picture of the demo content: as a JPEG, or as a video for a .mp4 path."""
    if output_path.suffix == ".mp4":
        picture = Image.open(open_picture(name))
        content = generate_video(audio_codec=None, size=(480, 540), seconds=42, picture=picture)
    else:
        content = encode_picture(name)
    output_path.write_bytes(content)


@cli.command("large-video")
def write_large_video(output_path: Path, byte_count: int) -> None:
    """Write H.264 noise that exceeds `byte_count` by at most one frame."""
    with av.open(output_path, "w") as output:
        options = {"preset": "ultrafast", "tune": "zerolatency", "qp": "10"}
        video = output.add_stream("libx264", FRAME_RATE, options)
        video.cctx.width, video.cctx.height = NOISE_SIZE
        written_count = 0
        while written_count < byte_count:
            packets = video.encode(av.VideoFrame.from_image(draw_picture(NOISE_SIZE, True)))
            written_count += sum(packet.size for packet in packets)
            output.mux(packets)


@cli.command("portrait-video")
def write_portrait_video(output_path: Path, seconds: float) -> None:
    """Write a 180x320 video: rotated H.264 as a phone records it, or VP9 for a .webm path."""
    if output_path.suffix == ".webm":
        content = generate_video("webm", "libvpx-vp9", "libopus", size=(180, 320), seconds=seconds)
    else:
        content = generate_video(rotation=-90, seconds=seconds)
    output_path.write_bytes(content)


if __name__ == "__main__":
    cli()
