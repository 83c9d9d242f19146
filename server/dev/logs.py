import logging

import structlog


def configure_dev_logging() -> None:
    """Print only warnings and errors, so that sign-in codes are easy to find in the console."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )
