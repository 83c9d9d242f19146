from datetime import timedelta
from io import BytesIO

import av
import pytest
from sqlalchemy import update

from dev.sample_media import generate_video
from engawa.clock import get_current_time
from engawa.media import conversion
from engawa.media.models import Attachment
from engawa.media.tasks import recover_conversions
from tests.support.media import fetch_file, list_stored_files, send_file, upload_file


@pytest.fixture(scope="module")
def webm():
    return generate_video("webm", "libvpx-vp9", "libopus")


async def get_sent_video(client):
    [message] = (await client.get_json(f"{client.group_path}/messages"))["items"]
    return message["attachments"][0]


async def convert_file(backend, client, content):
    """Return the converted attachment and its opened file."""
    message = await send_file(client, content)
    assert message["attachments"][0]["status"] == "converting"
    await backend.run_jobs()
    video = await get_sent_video(client)
    return video, av.open(BytesIO(await fetch_file(client, video["url"])))


async def recover_lost_job(backend, **attachment_values):
    backend.adapters.job_queue.pending.clear()
    await backend.execute_statement(update(Attachment).values(attachment_values))
    await recover_conversions(backend.context)
    await backend.run_jobs()


@pytest.mark.parametrize(
    ("encoding", "pixel_format"),
    [
        (("webm", "libvpx-vp9", "libopus"), "yuv420p"),
        (("matroska", "libx264", "libopus"), "yuv420p"),
        (("mov", "libx265", "aac"), "yuv420p10le"),
        (("mov", "libx264", "pcm_s16le"), "yuv420p"),
        (("mp4", "libx264", "aac"), "yuv444p"),
    ],
)
async def test_video_is_converted_to_h264_and_aac(backend, creator, encoding, pixel_format):
    content = generate_video(*encoding, pixel_format=pixel_format)

    _, container = await convert_file(backend, creator, content)

    assert [stream.cctx.name for stream in container.streams] == ["h264", "aac"]
    assert [frame.format.name for frame in container.decode(video=0)] == ["yuv420p"] * 10
    assert container.duration / av.time_base == pytest.approx(1, abs=0.15)


async def test_conversion_keeps_the_rotation(backend, creator):
    content = generate_video("mov", "libx265", rotation=-90)

    video, container = await convert_file(backend, creator, content)

    assert (video["width"], video["height"]) == (180, 320)
    assert next(container.decode(video=0)).rotation == -90


@pytest.mark.parametrize(
    ("size", "expected_size"), [((101, 75), (100, 74)), ((3840, 64), (1920, 32))]
)
async def test_converted_size_is_even_and_bounded(backend, creator, size, expected_size):
    content = generate_video("webm", "libvpx-vp9", None, size=size, seconds=0.2)

    video, _ = await convert_file(backend, creator, content)

    assert (video["width"], video["height"]) == expected_size


async def test_members_receive_the_ready_video(backend, creator, guest, webm):
    socket = await guest.connect_socket()
    message = await send_file(creator, webm)

    await backend.run_jobs()

    event = await socket.wait_for_event("message:edit", id=message["id"])
    assert event["attachments"][0]["status"] == "ready"
    assert event["revision"] > message["revision"]
    assert event["editedAt"] is None


async def test_video_converted_before_sending_is_ready(backend, creator, webm):
    upload = await upload_file(creator, webm)
    await backend.run_jobs()

    message = await creator.send_message(attachmentIds=[upload["id"]])

    assert message["attachments"][0]["status"] == "ready"


async def test_unconverted_file_is_deleted(backend, creator, webm):
    await convert_file(backend, creator, webm)

    assert sorted(path.rpartition(".")[2] for path in list_stored_files(backend)) == ["jpg", "mp4"]


async def test_failed_conversion_makes_the_video_unavailable(backend, creator, webm, monkeypatch):
    monkeypatch.setattr(conversion, "TRANSCODING_TIMEOUT", timedelta(0))
    socket = await creator.connect_socket()
    await send_file(creator, webm)

    await backend.run_jobs()

    [video] = (await socket.wait_for_event("message:edit"))["attachments"]
    assert video["status"] == "unavailable"
    assert (await creator.http.get(video["url"])).status_code == 404


async def test_lost_job_is_recovered(backend, creator, webm):
    await send_file(creator, webm)

    await recover_lost_job(backend, conversion_started_at=None)

    assert (await get_sent_video(creator))["status"] == "ready"


@pytest.mark.parametrize(
    ("elapsed_minutes", "attempt_count", "expected_status"),
    [(1, 1, "converting"), (30, 1, "ready"), (30, 3, "unavailable")],
)
async def test_started_conversion_is_retried_after_its_lease_up_to_three_attempts(
    backend, creator, webm, elapsed_minutes, attempt_count, expected_status
):
    await send_file(creator, webm)
    started_at = get_current_time() - timedelta(minutes=elapsed_minutes)

    await recover_lost_job(
        backend, conversion_started_at=started_at, conversion_attempt_count=attempt_count
    )

    assert (await get_sent_video(creator))["status"] == expected_status


async def test_deletion_during_conversion_leaves_no_file(backend, creator, webm, monkeypatch):
    message = await send_file(creator, webm)
    save_result = conversion.save_result

    async def save_after_deletion(*args, **values):
        await creator.emit_event("message:delete", messageId=message["id"])
        await backend.run_jobs()
        await save_result(*args, **values)

    monkeypatch.setattr(conversion, "save_result", save_after_deletion)
    await backend.run_jobs()

    assert list_stored_files(backend) == []
