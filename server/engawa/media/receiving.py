"""Streams a multipart body to a temporary file.

Upload routes take the `Request`, because with an `UploadFile` parameter FastAPI would read the
whole body before it authenticates the caller.
"""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager
from typing import BinaryIO

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from engawa.context import AppContext
from engawa.errors import ApiError, ErrorCode
from engawa.media.formats import check_file_size, detect_file_format, detect_format
from engawa.media.storage import convert_storage_full_error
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


def build_body_error(message: str) -> ApiError:
    return ApiError(ErrorCode.VALIDATION_FAILED, message, {"field": "file"})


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


async def parse_form(request: Request, settings: Settings) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise build_body_error("Content-Type must be multipart/form-data")
    try:
        async with aclosing(stream_limited_body(request, settings)) as body:
            return await MultiPartParser(request.headers, body, max_files=1, max_fields=0).parse()
    except MultiPartException as error:
        raise build_body_error(error.message) from error
    except ClientDisconnect as error:
        raise build_body_error("client disconnected before the end of the body") from error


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
        form = await parse_form(request, settings)
        try:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise build_body_error("body has no part named file")
            check_file_size(settings, detect_file_format(upload.file).kind, upload.size or 0)
            yield upload.file
        finally:
            await form.close()
