"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from engawa.context import AppContext
from engawa.database import DatabaseSession


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_database(request: Request, context: Context) -> AsyncIterator[DatabaseSession]:
    # Under READ COMMITTED, a transaction makes no difference to a request that only reads.
    async with context.open_database(is_autocommit=request.method == "GET") as db:
        yield db


# The function scope returns the connection before a slow client reads the response.
Database = Annotated[DatabaseSession, Depends(open_database, scope="function")]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
