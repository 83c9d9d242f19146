import asyncio
import errno
import tempfile
from contextlib import asynccontextmanager
from io import BytesIO

import av
import pytest
from obstore.exceptions import GenericError
from sqlalchemy import select

from dev.sample_media import create_silence, draw_picture, encode_image, generate_video
from engawa.media import staging
from engawa.media.models import Attachment
from tests.support.clients import TIMEOUT_SECONDS, read_error_code, read_json
from tests.support.media import generate_photo, list_stored_files, request_upload, upload_photo

MEGABYTE = 1024 * 1024
PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
CLOSING_BOUNDARY = b"\r\n--b--\r\n"


@asynccontextmanager
async def start_upload(client, file_size):
    """Send only the headers. The server answers 100 when it starts to read the body."""
    url = client.http.base_url
    reader, writer = await asyncio.open_connection(url.host, url.port)
    writer.write(
        f"POST /media?groupId={client.group_id} HTTP/1.1\r\nHost: {url.host}\r\n"
        f"Authorization: Bearer {client.token}\r\nExpect: 100-continue\r\n"
        "Content-Type: multipart/form-data; boundary=b\r\n"
        f"Content-Length: {len(PART_HEADER) + file_size + len(CLOSING_BOUNDARY)}\r\n\r\n".encode()
    )
    try:
        yield reader, writer
    finally:
        writer.close()


async def read_status(reader):
    headers = await asyncio.wait_for(reader.readuntil(b"\r\n\r\n"), TIMEOUT_SECONDS)
    return int(headers.split()[1])


async def test_authentication_precedes_the_body(creator):
    creator.set_token("invalid")

    async with start_upload(creator, MEGABYTE) as (reader, _):
        assert await read_status(reader) == 401


async def test_membership_check_precedes_the_body(member):
    await member.http.delete(f"{member.group_path}/profile")

    async with start_upload(member, MEGABYTE) as (reader, _):
        assert await read_status(reader) == 403


async def test_rate_limit_precedes_the_body(backend, creator):
    backend.settings.upload_rate = "1/hour"
    await upload_photo(creator)

    async with start_upload(creator, MEGABYTE) as (reader, _):
        assert await read_status(reader) == 429


async def test_upload_in_progress_holds_no_database_connection(backend, creator):
    async with start_upload(creator, MEGABYTE) as (reader, _):
        assert await read_status(reader) == 100

        assert backend.context.engine.pool.checkedout() == 0


async def test_oversized_file_is_rejected_before_its_end(backend, creator):
    backend.settings.max_photo_bytes = MEGABYTE
    async with start_upload(creator, 1000 * MEGABYTE) as (reader, writer):
        assert await read_status(reader) == 100

        writer.write(PART_HEADER + generate_photo() + bytes(2 * MEGABYTE))

        assert await read_status(reader) == 413


async def test_member_who_leaves_during_the_upload_stores_nothing(backend, member):
    content = generate_photo()
    async with start_upload(member, len(content)) as (reader, writer):
        assert await read_status(reader) == 100
        await member.http.delete(f"{member.group_path}/profile")

        writer.write(PART_HEADER + content + CLOSING_BOUNDARY)

        assert await read_status(reader) == 403
    assert list_stored_files(backend) == []


@pytest.mark.parametrize(
    ("kind", "generate_content"), [("photo", generate_photo), ("video", generate_video)]
)
async def test_size_limit_is_exact(backend, creator, kind, generate_content):
    setattr(backend.settings, f"max_{kind}_bytes", 2 * MEGABYTE)
    content = generate_content().ljust(2 * MEGABYTE, b"\0")

    assert (await request_upload(creator, content)).status_code == 200
    response = await request_upload(creator, content + b"\0")
    assert read_error_code(response) == f"{kind}_too_large"
    assert response.json()["params"] == {"maxMegabytes": 2}


async def test_high_resolution_is_rejected(backend, creator):
    backend.settings.max_photo_pixels = 1_000_000

    response = await request_upload(creator, generate_photo((1001, 1000)))

    assert read_error_code(response) == "photo_resolution_too_high"
    assert response.json()["params"] == {"maxMegapixels": 1}


async def test_empty_file_is_rejected(creator):
    assert read_error_code(await request_upload(creator, b"")) == "media_empty"


@pytest.mark.parametrize(
    "generate_content",
    [
        pytest.param(lambda: b"%PDF-1.7" + bytes(100_000), id="pdf"),
        pytest.param(lambda: b"<svg></svg>", id="svg"),
        pytest.param(lambda: b"#EXTM3U\n#EXTINF:1,\nsegment.mp4\n", id="playlist"),
        pytest.param(lambda: generate_video("avi", "mpeg4", None), id="avi"),
    ],
)
async def test_unsupported_content_labelled_as_jpeg_is_rejected(creator, generate_content):
    response = await request_upload(creator, generate_content(), "photo.jpg", "image/jpeg")

    assert read_error_code(response) == "media_unsupported"


async def test_mp4_without_video_is_rejected(creator):
    file = BytesIO()
    with av.open(file, "w", "mp4") as output:
        stream = output.add_stream("aac")
        output.mux(stream.encode(create_silence(0)) + stream.drain())

    assert read_error_code(await request_upload(creator, file.getvalue())) == "media_unsupported"


async def test_kind_comes_from_the_content(creator):
    response = await request_upload(creator, generate_photo(), "../動画.mp4", "video/mp4")

    assert read_json(response)["kind"] == "photo"


@pytest.mark.parametrize("format_name", ["JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF"])
async def test_truncated_photo_is_rejected(creator, format_name):
    content = encode_image(draw_picture((64, 64), has_noise=True), format_name)

    response = await request_upload(creator, content[: len(content) * 3 // 4])

    assert read_error_code(response) == "media_corrupt"


@pytest.mark.parametrize(
    ("encoding", "options"),
    [
        (("mp4",), {}),
        (("mp4",), {"movflags": "faststart"}),
        (("webm", "libvpx-vp9", "libopus"), {}),
    ],
)
async def test_truncated_video_is_rejected(creator, encoding, options):
    content = generate_video(*encoding, seconds=6, container_options=options)

    response = await request_upload(creator, content[: len(content) * 3 // 4])

    assert read_error_code(response) == "media_corrupt"


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"json": {"file": "a"}},
        {"files": {"photo": b"a"}},
        {"files": [("file", b"a"), ("file", b"b")]},
        {"content": b"a", "headers": {"Content-Type": "multipart/form-data"}},
        {"content": b"a", "headers": {"Content-Type": "multipart/form-data; boundary=b"}},
    ],
)
async def test_malformed_body_is_rejected(creator, body):
    response = await creator.http.post("/media", params={"groupId": creator.group_id}, **body)

    assert read_error_code(response) == "validation_failed"


async def test_rejected_file_leaves_nothing_behind(backend, creator, tmp_path_factory, monkeypatch):
    temporary_directory = tmp_path_factory.mktemp("uploads")
    monkeypatch.setattr(tempfile, "tempdir", str(temporary_directory))
    backend.settings.max_video_seconds = 1

    response = await request_upload(creator, generate_video(seconds=2))

    assert read_error_code(response) == "video_too_long"
    assert list(temporary_directory.iterdir()) == []
    assert list_stored_files(backend) == []
    assert (await backend.execute_statement(select(Attachment.id))).all() == []


@pytest.mark.parametrize(
    "error",
    [
        OSError(errno.ENOSPC, "No space left on device"),
        GenericError("Generic S3 error: <Error><Code>XMinioStorageFull</Code></Error>"),
    ],
)
async def test_storage_that_fills_after_one_file_keeps_nothing(
    backend, creator, monkeypatch, error
):
    put_file = staging.put_file

    async def put_first_file_only(*args):
        if list_stored_files(backend):
            raise error
        await put_file(*args)

    monkeypatch.setattr(staging, "put_file", put_first_file_only)
    response = await request_upload(creator, generate_photo())

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert list_stored_files(backend) == []
