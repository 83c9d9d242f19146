"""Serves a stored file. Starlette's `FileResponse` reads only local files and never answers 304."""

import re
from http import HTTPStatus
from pathlib import PurePosixPath

from fastapi import HTTPException, Request, Response
from fastapi.responses import StreamingResponse
from obstore.store import ObjectStore

from engawa.media.formats import CONTENT_TYPE_BY_SUFFIX
from engawa.media.storage import READ_CHUNK_BYTES

CACHE_CONTROL = "private, max-age=604800, immutable"
RANGE_PATTERN = re.compile(r"bytes=(?:([0-9]{1,19})-([0-9]{0,19})|-([0-9]{1,19}))")


def parse_byte_range(header: str, file_size: int) -> range | None:
    """Return the requested offsets, which are empty when the range is unsatisfiable.

    The result is `None` for a header to ignore (RFC 9110, 14.2): a malformed or multiple range.
    """
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last, suffix_length = match.groups()
    if suffix_length:
        return range(max(0, file_size - int(suffix_length)), file_size)
    return range(int(first), min(int(last) + 1, file_size) if last else file_size)


async def build_file_response(
    store: ObjectStore, request: Request, storage_path: str, is_download: bool
) -> Response:
    path = PurePosixPath(storage_path)
    # The content at a storage path never changes, so its name is a strong validator.
    etag = f'"{path.stem}"'
    headers = {"ETag": etag, "Cache-Control": CACHE_CONTROL, "Accept-Ranges": "bytes"}
    if etag in request.headers.get("if-none-match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

    metadata = await store.head_async(storage_path)
    file_size = metadata["size"]
    byte_range = parse_byte_range(request.headers.get("range", ""), file_size)
    if byte_range is None or request.headers.get("if-range", etag) != etag:
        status, byte_range = HTTPStatus.OK, range(file_size)
    elif byte_range:
        status = HTTPStatus.PARTIAL_CONTENT
        headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{file_size}"
    else:
        raise HTTPException(
            HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            f"Range is outside the file's {file_size} bytes",
            {"Content-Range": f"bytes */{file_size}"},
        )

    headers["Content-Length"] = str(len(byte_range))
    headers["Content-Type"] = CONTENT_TYPE_BY_SUFFIX[path.suffix]
    if is_download:
        file_name = f"engawa-{metadata['last_modified']:%Y%m%d}-{path.stem[:8]}{path.suffix}"
        headers["Content-Disposition"] = f'attachment; filename="{file_name}"'
    if request.method == "HEAD":
        return Response(status_code=status, headers=headers)
    result = await store.get_async(
        storage_path, options={"range": (byte_range.start, byte_range.stop)}
    )
    chunks = (memoryview(chunk) async for chunk in result.stream(READ_CHUNK_BYTES))
    return StreamingResponse(chunks, status, headers)
