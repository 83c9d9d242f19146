import gc
import socket

import structlog
import uvicorn

from engawa.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a reverse proxy's idle timeout, so that the proxy never reuses a closed connection.
KEEP_ALIVE_SECONDS = 130
# With the default (700, 10, 10), collections run many times during one broadcast.
GC_THRESHOLDS = (20_000, 20, 20)

logger = structlog.get_logger()


class Server(uvicorn.Server):
    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        gc.collect()
        # Modules, routes and models are never freed, so later collections can skip them.
        gc.freeze()
        gc.set_threshold(*GC_THRESHOLDS)
        logger.info("listening", host=self.config.host, port=self.config.port)


def serve_app(factory: str, settings: Settings) -> None:
    """Serve the application that the import string `factory` creates, until SIGINT or SIGTERM.

    uvicorn trusts `X-Forwarded-For` and `X-Forwarded-Proto` from FORWARDED_ALLOW_IPS.
    """
    config = uvicorn.Config(
        factory,
        factory=True,
        host=settings.host,
        port=settings.port,
        log_config=None,
        log_level="warning",
        # Paths contain invite tokens and search queries.
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=settings.max_request_bytes,
        # Engine.IO sends its own pings.
        ws_ping_interval=None,
        # Compressing each event once per recipient costs more than it saves.
        ws_per_message_deflate=False,
    )
    Server(config).run()
