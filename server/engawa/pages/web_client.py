"""Serves the built web client in WEB_DIRECTORY."""

import re
from contextlib import suppress
from http import HTTPStatus
from pathlib import Path

import anyio
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.responses import HTMLResponse, Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from engawa.errors import ApiError, ErrorCode

# The name of each file in this directory contains a hash of its content.
HASHED_ASSET_PREFIX = "/assets/"
CACHE_IMMUTABLE = "public, max-age=31536000, immutable"
CACHE_REVALIDATED = "no-cache"
# Browsers list their encodings without weights.
BROTLI_PATTERN = re.compile(r"(^|,)\s*br\s*(,|$)")


async def render_app_shell(
    web_directory: Path, head_html: str = "", status: HTTPStatus = HTTPStatus.OK
) -> HTMLResponse:
    try:
        html = await anyio.Path(web_directory, "index.html").read_text(encoding="utf-8")
    except FileNotFoundError:
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE, "WEB_DIRECTORY has no index.html: build the web client"
        ) from None
    return HTMLResponse(
        html.replace("</head>", f"{head_html}</head>", 1),
        status,
        {"Cache-Control": CACHE_REVALIDATED},
    )


class WebClientFiles(StaticFiles):
    """Answers the requests that match no route."""

    def __init__(self, web_directory: Path) -> None:
        super().__init__(directory=web_directory, check_dir=False)
        self._web_directory = web_directory

    async def get_response(self, path: str, scope: Scope) -> Response:
        try:
            response = await self._get_file_response(path, scope)
        except HTTPException:
            if "text/html" not in Headers(scope=scope).get("accept", ""):
                raise ApiError(ErrorCode.NOT_FOUND, "path matches no route or file") from None
            # The web client renders the localized "not found" page.
            return await render_app_shell(self._web_directory, status=HTTPStatus.NOT_FOUND)
        is_hashed = scope["path"].startswith(HASHED_ASSET_PREFIX)
        response.headers["Cache-Control"] = CACHE_IMMUTABLE if is_hashed else CACHE_REVALIDATED
        return response

    async def _get_file_response(self, path: str, scope: Scope) -> Response:
        """Prefer the Brotli copy that the build writes beside each script and style sheet."""
        if BROTLI_PATTERN.search(Headers(scope=scope).get("accept-encoding", "")):
            with suppress(HTTPException):
                response = await super().get_response(f"{path}.br", scope)
                response.headers.update({"Content-Encoding": "br", "Vary": "Accept-Encoding"})
                return response
        return await super().get_response(path, scope)
