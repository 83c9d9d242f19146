"""Runs the storage operations against moto's S3 server on loopback."""

import dataclasses
import os
from uuid import uuid4

import httpx
import pytest
from moto.server import ThreadedMotoServer

from dev.sample_media import generate_video
from engawa.media.storage import create_media_store, download_file, put_file
from tests.support.clients import read_error_code
from tests.support.media import fetch_file, list_stored_files, send_file


@pytest.fixture(scope="module")
def s3_endpoint():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture(autouse=True)
def s3_store(backend, s3_endpoint, monkeypatch):
    for name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(name)
    # Static credentials keep the client from asking an instance metadata service for any.
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_ENDPOINT_URL", s3_endpoint)
    monkeypatch.setenv("AWS_REGION", "us-east-1")
    bucket = uuid4().hex
    httpx.put(f"{s3_endpoint}/{bucket}", timeout=60).raise_for_status()
    backend.settings.media_location = f"s3://{bucket}/media"
    store = create_media_store(backend.settings)
    adapters = dataclasses.replace(backend.adapters, media_store=store)
    backend.adapters = backend.context.adapters = adapters
    return store


async def test_photo_is_served_from_the_bucket(s3_store, member, photo):
    stored = bytes(s3_store.get(photo["storagePath"]).bytes())

    response = await member.http.get(photo["url"], headers={"Range": "bytes=10-19"})

    assert response.content == stored[10:20]
    assert await fetch_file(member, photo["url"]) == stored


async def test_deleted_message_empties_the_bucket(backend, member, message):
    assert len(list_stored_files(backend)) == 2

    await member.emit_event("message:delete", messageId=message["id"])
    await backend.run_jobs()

    assert list_stored_files(backend) == []


async def test_missing_object_is_not_found(s3_store, member, photo):
    s3_store.delete(photo["storagePath"])

    assert read_error_code(await member.http.get(photo["url"])) == "not_found"


async def test_video_in_the_bucket_is_converted(backend, creator):
    await send_file(creator, generate_video("webm", "libvpx-vp9", None))

    await backend.run_jobs()

    [video] = (await creator.get_json(f"{creator.group_path}/media"))["items"]
    assert (await creator.http.get(video["url"])).headers["content-type"] == "video/mp4"


async def test_file_larger_than_one_part_is_stored_intact(s3_store, tmp_path):
    content = os.urandom(6 * 1024 * 1024)
    (tmp_path / "source").write_bytes(content)

    await put_file(s3_store, "video.mp4", tmp_path / "source")
    download_file(s3_store, "video.mp4", tmp_path / "copy")

    assert (tmp_path / "copy").read_bytes() == content
