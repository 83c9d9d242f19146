"""Streams a multipart body to a temporary file.

Upload routes take the `Request`, because with an `UploadFile` parameter FastAPI would read the
whole body before it authenticates the caller.
"""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager
from typing import BinaryIO

import anyio.to_thread
from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.requests import ClientDisconnect

from engawa.context import AppContext
from engawa.media.formats import check_file_size, detect_file_format, detect_format
from engawa.media.multipart import FilePartParser, build_body_error
from engawa.media.storage import convert_storage_full_error
from engawa.media.synced_files import SyncingWriter, open_temporary_file
from engawa.profiles.models import Profile
from engawa.settings import Settings

# An upper bound for the boundaries and part headers around the file.
MULTIPART_OVERHEAD_BYTES = 16 * 1024

OPENAPI_FILE_BODY = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


async def stream_limited_body(request: Request, settings: Settings) -> AsyncGenerator[bytes, None]:
    """Stop as soon as the file proves unsupported or exceeds the size limit of its kind."""
    body_prefix = b""
    byte_count = 0
    async for chunk in request.stream():
        body_prefix += chunk[: MULTIPART_OVERHEAD_BYTES - len(body_prefix)]
        byte_count += len(chunk)
        if byte_count > MULTIPART_OVERHEAD_BYTES:
            _part_headers, _, file_prefix = body_prefix.partition(b"\r\n\r\n")
            kind = detect_format(file_prefix).kind
            check_file_size(settings, kind, byte_count - MULTIPART_OVERHEAD_BYTES)
        yield chunk


async def write_file_part(request: Request, settings: Settings, file: BinaryIO) -> None:
    content_type = request.headers.get("content-type", "")
    try:
        parser = FilePartParser(content_type, SyncingWriter(file).write_data)
        async with aclosing(stream_limited_body(request, settings)) as body:
            async for chunk in body:
                await anyio.to_thread.run_sync(parser.parse_chunk, chunk)
    except FormParserError as error:
        raise build_body_error("body is not valid multipart data") from error
    except ClientDisconnect as error:
        raise build_body_error("client disconnected before the end of the body") from error
    if not parser.is_complete:
        raise build_body_error("body has no complete part named file")


@asynccontextmanager
async def receive_file(
    context: AppContext, request: Request, uploader: Profile
) -> AsyncIterator[BinaryIO]:
    """Yield the body's only part, `file`. The rate limit applies before the body is read."""
    settings = context.settings
    await context.rate_limiter.count_request(
        settings.upload_rate, f"upload:{uploader.principal_id}"
    )
    with convert_storage_full_error():
        async with open_temporary_file() as file:
            await write_file_part(request, settings, file)
            byte_count = file.tell()
            check_file_size(settings, detect_file_format(file).kind, byte_count)
            yield file
