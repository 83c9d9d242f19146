import pytest
from hypothesis import given, strategies

from engawa.media.multipart import FilePartParser
from tests.support.clients import read_error_code
from tests.support.media import generate_photo

CONTENT_TYPE = "multipart/form-data; boundary=engawa-boundary"
BROWSER_HEADERS = b'Content-Disposition: form-data; name="file"; filename="a.jpg"'
BODY_END = b"\r\n--engawa-boundary--\r\n"


def build_body(content, part_headers=BROWSER_HEADERS):
    return b"--engawa-boundary\r\n" + part_headers + b"\r\n\r\n" + content + BODY_END


def extract_content(body, chunk_bytes=1024):
    content = bytearray()
    parser = FilePartParser(CONTENT_TYPE, content.extend)
    for offset in range(0, len(body), chunk_bytes):
        parser.parse_chunk(body[offset : offset + chunk_bytes])
    return content


@given(content=strategies.binary(), chunk_bytes=strategies.integers(1, 100))
def test_content_does_not_depend_on_the_chunk_size(content, chunk_bytes):
    assert extract_content(build_body(content), chunk_bytes) == content


@pytest.mark.parametrize(
    "part_headers",
    [
        b"content-disposition: form-data; name=file; filename=a.jpg",
        'Content-Disposition: form-data; name="file"; filename="写真; name=1.jpg"'.encode(),
        b"Content-Type: image/jpeg\r\n" + BROWSER_HEADERS + b"\r\nContent-Length: 5",
    ],
)
def test_part_headers_of_any_client_are_accepted(part_headers):
    assert extract_content(build_body(b"photo", part_headers)) == b"photo"


async def test_body_without_its_closing_boundary_is_rejected(creator):
    response = await creator.http.post(
        "/media",
        params={"groupId": creator.group_id},
        content=build_body(generate_photo()).removesuffix(BODY_END),
        headers={"Content-Type": CONTENT_TYPE},
    )

    assert read_error_code(response) == "validation_failed"
