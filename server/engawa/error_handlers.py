"""Converts exceptions to the error contract."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from engawa.errors import ApiError, ErrorCode

logger = structlog.get_logger()

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.AUTHENTICATION_REQUIRED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}

# SQLAlchemy does not wrap the exceptions that asyncpg raises while it connects.
OUTAGE_EXCEPTIONS: tuple[type[Exception], ...] = (
    OSError,
    PoolTimeoutError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.TooManyConnectionsError,
)


def is_outage(exception: Exception) -> bool:
    if isinstance(exception, DBAPIError):
        return exception.connection_invalidated
    return isinstance(exception, OUTAGE_EXCEPTIONS)


def build_validation_error(errors: Sequence[Mapping[str, Any]]) -> ApiError:
    """Describe the first of Pydantic's `errors`, without the rejected value."""
    error = errors[0]
    names = [part for part in error["loc"] if isinstance(part, str)]
    field = names[-1] if names else "payload"
    return ApiError(ErrorCode.VALIDATION_FAILED, f"{field}: {error['msg']}", {"field": field})


def convert_exception(exception: Exception) -> ApiError:
    """Return the error to report for `exception`, logging it when it is unexpected."""
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return build_validation_error(exception.errors())
        case HTTPException(status_code=status, detail=detail):
            return ApiError(CODE_BY_STATUS.get(status, ErrorCode.VALIDATION_FAILED), detail)
        case _ if is_outage(exception):
            logger.warning("dependency unavailable", error=type(exception).__name__)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a required service is unreachable")
        case _:
            logger.error("unhandled exception", exc_info=exception)
            return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled exception")


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    content = error.body.model_dump(mode="json")
    if isinstance(exception, HTTPException):
        return JSONResponse(content, exception.status_code, exception.headers)
    retry_after = error.body.params.get("retryAfterSeconds")
    headers = {"Retry-After": str(retry_after)} if retry_after else None
    return JSONResponse(content, error.code.status, headers)


def add_error_handlers(app: FastAPI) -> None:
    for exception_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(exception_class, handle_exception)
