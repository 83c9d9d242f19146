"""ASGI middleware for HTTP requests. WebSocket connections pass through unchanged."""

import re
import secrets
import time
from dataclasses import dataclass
from http import HTTPStatus

import structlog
from fastapi import FastAPI, HTTPException, Request
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from engawa.error_handlers import handle_exception
from engawa.monitoring.metrics import REQUEST_DURATION
from engawa.settings import Settings

# These routes stream their bodies and apply the photo and video limits themselves.
UPLOAD_REQUEST_PATTERN = re.compile(r"POST /media|PUT /groups/[^/]+/profile/avatar")

logger = structlog.get_logger()


def build_default_headers(settings: Settings) -> dict[str, str]:
    # Safari before 15.4 does not match WebSocket URLs to 'self'.
    socket_origin = settings.public_url.replace("http", "ws", 1)
    content_security_policy = [
        "default-src 'self'",
        f"connect-src 'self' blob: {socket_origin}",
        "img-src 'self' blob: data:",
        "media-src 'self' blob:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": "; ".join(content_security_policy),
        # `fetch` still sends the real `Origin` in its default mode, `cors`. A form sends `null`.
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
        "X-Frame-Options": "DENY",
        "X-Robots-Tag": "noindex, nofollow",
    }
    if settings.public_url.startswith("https://"):
        headers["Strict-Transport-Security"] = "max-age=31536000"
    return headers


def record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    # Only the route template is recorded: URLs contain invite tokens and search queries.
    route = scope["route"].path if "route" in scope else "(no route)"
    REQUEST_DURATION.labels(scope["method"], route, status).observe(duration_seconds)
    logger.info(
        "request",
        method=scope["method"],
        route=route,
        status=status,
        duration_ms=round(duration_seconds * 1000, 1),
    )


@dataclass
class RequestLogMiddleware:
    """Gives each request an ID, a log entry and a duration metric."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
                record_request(scope, int(message["status"]), time.perf_counter() - start_time)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            await self.app(scope, receive, send_with_request_id)


@dataclass
class DefaultHeadersMiddleware:
    """Adds each of `headers` to the responses that do not have it."""

    app: ASGIApp
    headers: list[tuple[bytes, bytes]]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                names = {name for name, _ in message["headers"]}
                missing_headers = [header for header in self.headers if header[0] not in names]
                message["headers"] = [*message["headers"], *missing_headers]
            await send(message)

        await self.app(scope, receive, send_with_headers if scope["type"] == "http" else send)


@dataclass
class UnhandledExceptionMiddleware:
    """Answers in the error contract.

    FastAPI's handler for `Exception` runs outside all middleware and raises again, so its
    response would lack the headers and request ID, and uvicorn would close the connection.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as exception:
            if has_response_started:
                raise
            response = await handle_exception(Request(scope), exception)
            await response(scope, receive, send)


@dataclass
class BodyLimitMiddleware:
    """Limits request bodies. Starlette's limit answers in plain text, not in the error contract."""

    app: ASGIApp
    max_bytes: int

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > self.max_bytes:
                # FastAPI's body parser converts any other exception to status 400.
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body exceeds {self.max_bytes} bytes"
                )
            return message

        is_limited = scope["type"] == "http" and not UPLOAD_REQUEST_PATTERN.fullmatch(
            f"{scope['method']} {scope['path']}"
        )
        await self.app(scope, receive_with_limit if is_limited else receive, send)


def add_middleware(app: FastAPI, settings: Settings) -> None:
    """The middleware added last is the outermost."""
    app.add_middleware(BodyLimitMiddleware, settings.max_request_bytes)
    app.add_middleware(UnhandledExceptionMiddleware)
    app.add_middleware(DefaultHeadersMiddleware, Headers(build_default_headers(settings)).raw)
    app.add_middleware(RequestLogMiddleware)
