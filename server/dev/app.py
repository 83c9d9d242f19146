"""The development API: the production application with stand-ins and the test login."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import create_dev_adapters
from dev.logs import configure_dev_logging
from dev.sessions import router as test_login_router
from dev.settings import DevSettings
from engawa.app import create_app

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app() -> FastAPI:
    configure_dev_logging()
    settings = DevSettings()
    # The API also runs before the first build of the web client.
    settings.web_directory.mkdir(parents=True, exist_ok=True)
    app = create_app(settings, create_dev_adapters(settings))
    app.include_router(test_login_router)
    # The browser preview of the phone app is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
