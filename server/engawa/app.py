"""Builds the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
import structlog
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from engawa.calls.monitor import run_call_monitor
from engawa.context import Adapters, AppContext
from engawa.error_handlers import add_error_handlers
from engawa.errors import ErrorBody
from engawa.middleware import add_middleware
from engawa.pages.web_client import WebClientFiles
from engawa.realtime.send_queue import SendQueueMiddleware
from engawa.realtime.server import create_socket_server
from engawa.routers import EVENT_ROUTERS, HTTP_ROUTERS
from engawa.settings import Settings

logger = structlog.get_logger()


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.context.emitter.start_listener()
    async with run_call_monitor(app.state.context):
        yield
    await app.state.socket_server.shutdown()
    await app.state.context.close_connections()
    logger.info("stopped")


def create_api() -> FastAPI:
    """Declare the HTTP routes. This is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Engawa",
        version=version("engawa"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "Refusal"}},
        docs_url=None,
        redoc_url=None,
    )
    for router in HTTP_ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(settings, adapters)
    app.state.socket_server = create_socket_server(app.state.context, EVENT_ROUTERS)
    socket_app = socketio.ASGIApp(app.state.socket_server)
    app.router.add_websocket_route("/socket.io/", socket_app)
    app.mount("/static", StaticFiles(packages=[("engawa.pages", "static")]))
    app.router.default = GZipMiddleware(WebClientFiles(settings.web_directory), compresslevel=6)
    add_middleware(app, settings)
    # Outermost, so that an event passes through no other middleware.
    app.add_middleware(SendQueueMiddleware)
    return app
