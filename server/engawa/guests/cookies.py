"""The cookie that holds the device key. It outlives `localStorage` in Safari."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request, Response
from pydantic import TypeAdapter, ValidationError

from engawa.dependencies import Context
from engawa.errors import ApiError, ErrorCode
from engawa.guests.devices import Browser, list_device_keys
from engawa.guests.schemas import DeviceKey
from engawa.settings import Settings

# The longest lifetime that browsers accept.
COOKIE_LIFETIME = timedelta(days=400)
DEVICE_KEY_ADAPTER = TypeAdapter[str](DeviceKey)


def uses_https(settings: Settings) -> bool:
    return settings.public_url.startswith("https://")


def get_cookie_name(settings: Settings) -> str:
    return "__Host-engawa_device" if uses_https(settings) else "engawa_device"


def set_device_cookie(response: Response, settings: Settings, browser: Browser) -> None:
    response.set_cookie(
        get_cookie_name(settings),
        browser.device_keys[0],
        max_age=int(COOKIE_LIFETIME.total_seconds()),
        httponly=True,
        samesite="lax",
        secure=uses_https(settings),
    )


async def get_device_cookie(request: Request, context: Context) -> str | None:
    """A malformed cookie counts as absent, so that the key in `localStorage` replaces it."""
    cookie = request.cookies.get(get_cookie_name(context.settings))
    try:
        return DEVICE_KEY_ADAPTER.validate_python(cookie)
    except ValidationError:
        return None


DeviceCookie = Annotated[str | None, Depends(get_device_cookie)]


def identify_browser(request: Request, cookie: str | None, stored_key: str | None) -> Browser:
    return Browser(list_device_keys(cookie, stored_key), request.headers.get("user-agent", ""))


async def check_same_origin(request: Request, context: Context) -> None:
    """Prevent cross-site request forgery on the routes that set or exchange the cookie."""
    origin = request.headers.get("origin")
    request_origin = f"{request.url.scheme}://{request.url.netloc}"
    if origin not in (None, context.settings.public_url, request_origin):
        raise ApiError(ErrorCode.ORIGIN_NOT_ALLOWED, f"Origin {origin} is not this server")
    if not request.headers.get("content-type", "").startswith("application/json"):
        raise ApiError(ErrorCode.VALIDATION_FAILED, "Content-Type must be application/json")
