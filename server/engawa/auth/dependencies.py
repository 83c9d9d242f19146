from typing import Annotated

from fastapi import Depends

from engawa.auth.backend import SessionStrategy, bearer_transport, fastapi_users, get_strategy
from engawa.auth.sessions import Caller, authenticate_token
from engawa.dependencies import Context, Database
from engawa.errors import ApiError, ErrorCode
from engawa.users.models import User

BearerToken = Annotated[str | None, Depends(bearer_transport.scheme)]
TokenStrategy = Annotated[SessionStrategy, Depends(get_strategy)]


async def get_caller(db: Database, context: Context, bearer_token: BearerToken) -> Caller:
    return await authenticate_token(db, context.settings, bearer_token)


# A user or a guest.
CurrentCaller = Annotated[Caller, Depends(get_caller)]
CurrentUser = Annotated[User, Depends(fastapi_users.current_user(active=True))]


async def get_guest(caller: CurrentCaller) -> Caller:
    if not caller.is_guest:
        raise ApiError(ErrorCode.GUEST_REQUIRED, "token belongs to an app user")
    return caller


async def get_operator(user: CurrentUser) -> User:
    if not user.is_superuser:
        raise ApiError(ErrorCode.OPERATOR_REQUIRED, "user does not have the operator role")
    return user


CurrentGuest = Annotated[Caller, Depends(get_guest)]
CurrentOperator = Annotated[User, Depends(get_operator)]
