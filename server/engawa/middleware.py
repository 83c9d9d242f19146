from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from engawa.settings import Settings


def add_middleware(app: FastAPI, settings: Settings) -> None:
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=settings.max_request_bytes)
