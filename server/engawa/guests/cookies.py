"""The cookie that holds the device key. It outlives `localStorage` in Safari."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request, Response

from engawa.dependencies import Context
from engawa.errors import ApiError, ErrorCode
from engawa.settings import Settings

# The longest lifetime that browsers accept.
COOKIE_LIFETIME = timedelta(days=400)


def uses_https(settings: Settings) -> bool:
    return settings.public_url.startswith("https://")


def get_cookie_name(settings: Settings) -> str:
    return "__Host-engawa_device" if uses_https(settings) else "engawa_device"


def set_device_cookie(response: Response, settings: Settings, device_key: str) -> None:
    response.set_cookie(
        get_cookie_name(settings),
        device_key,
        max_age=int(COOKIE_LIFETIME.total_seconds()),
        httponly=True,
        samesite="lax",
        secure=uses_https(settings),
    )


async def get_device_cookie(request: Request, context: Context) -> str | None:
    return request.cookies.get(get_cookie_name(context.settings))


DeviceCookie = Annotated[str | None, Depends(get_device_cookie)]


async def check_same_origin(request: Request, context: Context) -> None:
    """Prevent cross-site request forgery on the routes that set or exchange the cookie."""
    origin = request.headers.get("origin")
    request_origin = f"{request.url.scheme}://{request.url.netloc}"
    if origin not in (None, context.settings.public_url, request_origin):
        raise ApiError(ErrorCode.ORIGIN_NOT_ALLOWED, f"Origin {origin} is not this server")
    if not request.headers.get("content-type", "").startswith("application/json"):
        raise ApiError(ErrorCode.VALIDATION_FAILED, "Content-Type must be application/json")
