from io import BytesIO

import av
import pytest

from dev.sample_media import VIDEO_LOCATION, generate_video
from tests.support.clients import read_error_code
from tests.support.media import (
    fetch_file,
    fetch_image,
    find_red_corner,
    request_upload,
    upload_file,
)


def generate_live_webm(seconds):
    options = {"live": "1"}
    content = generate_video(
        "webm", "libvpx", "libopus", seconds=seconds, container_options=options
    )
    assert av.open(BytesIO(content)).duration is None
    return content


async def test_upload_describes_the_stored_video(creator):
    video = await upload_file(creator, generate_video(seconds=2))

    assert (video["kind"], video["status"], video["durationSec"]) == ("video", "ready", 2)
    assert (video["width"], video["height"]) == (320, 180)
    assert video["bytes"] == len(await fetch_file(creator, video["url"]))


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        ({"rotation": -90}, (180, 320), "top right"),
        ({"rotation": 90}, (180, 320), "bottom left"),
        ({"rotation": 180}, (320, 180), "bottom right"),
        ({"is_mirrored": True}, (320, 180), "top right"),
    ],
)
async def test_size_and_thumbnail_are_upright(creator, orientation, expected_size, expected_corner):
    video = await upload_file(creator, generate_video(**orientation))

    thumbnail = await fetch_image(creator, video["thumbnailUrl"])
    assert thumbnail.size == (video["width"], video["height"]) == expected_size
    assert find_red_corner(thumbnail) == expected_corner


async def test_served_video_keeps_its_frames_rotation_and_audio(creator):
    video = await upload_file(creator, generate_video(rotation=-90))

    container = av.open(BytesIO(await fetch_file(creator, video["url"])))
    assert [stream.cctx.name for stream in container.streams] == ["h264", "aac"]
    assert [frame.rotation for frame in container.decode(video=0)] == [-90] * 10


@pytest.mark.parametrize(
    "encoding", [("mp4", "libx264", "aac"), ("mov", "libx265", "aac"), ("webm", "libvpx", None)]
)
async def test_location_is_removed(creator, encoding):
    original = generate_video(*encoding)
    assert VIDEO_LOCATION.encode() in original

    content = await fetch_file(creator, (await upload_file(creator, original))["url"])

    assert VIDEO_LOCATION.encode() not in content
    assert "location" not in av.open(BytesIO(content)).metadata


async def test_h264_in_quicktime_is_served_as_fast_start_mp4(creator):
    video = await upload_file(creator, generate_video("mov"))

    response = await creator.http.get(video["url"])
    assert response.headers["content-type"] == "video/mp4"
    assert response.content.index(b"moov") < response.content.index(b"mdat")


async def test_duration_of_live_recording_is_measured(creator):
    assert (await upload_file(creator, generate_live_webm(2)))["durationSec"] == 2


@pytest.mark.parametrize("generate_content", [generate_video, generate_live_webm])
async def test_long_video_is_rejected(backend, creator, generate_content):
    backend.settings.max_video_seconds = 1

    response = await request_upload(creator, generate_content(seconds=2))

    assert read_error_code(response) == "video_too_long"
    assert response.json()["params"] == {"maxSeconds": 1}


async def test_video_a_few_frames_over_the_limit_is_accepted(backend, creator):
    backend.settings.max_video_seconds = 1

    assert (await upload_file(creator, generate_video(seconds=1.2)))["durationSec"] == 1
