"""Extracts the file from a multipart body.

Starlette's parser offers no access to its temporary file until the body has ended, so that file
could not be synced in chunks.
"""

from collections.abc import Callable

from python_multipart.multipart import MultipartParser, parse_options_header

from engawa.errors import ApiError, ErrorCode


def build_body_error(message: str) -> ApiError:
    return ApiError(ErrorCode.VALIDATION_FAILED, message, {"field": "file"})


class FilePartParser:
    """Passes the content of the body's only part, `file`, to `write_content`."""

    def __init__(self, content_type: str, write_content: Callable[[bytes], None]) -> None:
        media_type, options = parse_options_header(content_type)
        if media_type.lower() != b"multipart/form-data" or b"boundary" not in options:
            raise build_body_error("Content-Type must be multipart/form-data with a boundary")
        self.is_complete = False
        self._header_value = b""
        self._is_file_part = False
        self._parser = MultipartParser(
            options[b"boundary"],
            {
                "on_header_value": self._extend_header_value,
                "on_header_end": self._parse_header_value,
                "on_headers_finished": self._check_part,
                "on_part_data": lambda data, start, end: write_content(data[start:end]),
                "on_part_end": self._complete_part,
            },
        )

    def parse_chunk(self, chunk: bytes) -> None:
        self._parser.write(chunk)

    def _extend_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _parse_header_value(self) -> None:
        value, options = parse_options_header(self._header_value)
        self._is_file_part |= value.lower() == b"form-data" and options.get(b"name") == b"file"
        self._header_value = b""

    def _check_part(self) -> None:
        if self.is_complete or not self._is_file_part:
            raise build_body_error("body must have one part, named file")

    def _complete_part(self) -> None:
        self.is_complete = True
