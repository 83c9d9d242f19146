"""JSON logs, one object per line, for Engawa and the libraries that it runs."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def describe_exception(exc_info: ExcInfo) -> str:
    """Format the stack and the exception type. The message is left out: it can quote user text."""
    exception_type, _, stack = exc_info
    frames = "".join(traceback.format_tb(stack))
    return f"{frames}{exception_type.__module__}.{exception_type.__qualname__}"


def redact_job_failure(record: logging.LogRecord) -> bool:
    """Celery formats the exception's message into the entry of a failed job. Keep only its type."""
    if record.exc_info and isinstance(record.args, dict):
        record.args = record.args | {"exc": type(record.exc_info[1]).__name__}
    return True


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *shared_processors],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    logging.getLogger("celery.app.trace").addFilter(redact_job_failure)
    # httpx logs the URL of each request, and PUSH_RELAY_URL can contain credentials.
    logging.getLogger("httpx").setLevel(logging.WARNING)
