import uvicorn

from engawa.settings import Settings


def serve_app(factory: str, settings: Settings) -> None:
    """Serve the application that the import string `factory` creates, until SIGINT or SIGTERM."""
    uvicorn.run(
        factory,
        factory=True,
        host=settings.host,
        port=settings.port,
        # Paths contain invite tokens and search queries.
        access_log=False,
        log_level="warning",
        # Compressing each event once per recipient costs more than it saves.
        ws_per_message_deflate=False,
    )
