"""Connects fastapi-users to Engawa's revocable sessions."""

# mypy does not match `Mapped[...]` attributes to the plain attributes of `UserProtocol`.
# mypy: disable-error-code="type-var"

from uuid import UUID

from fastapi_users import BaseUserManager, FastAPIUsers, UUIDIDMixin
from fastapi_users.authentication import AuthenticationBackend, BearerTransport, Strategy
from fastapi_users.db import SQLAlchemyUserDatabase

from engawa.auth import sessions
from engawa.database import DatabaseSession
from engawa.dependencies import Context, Database
from engawa.errors import ApiError, ErrorCode
from engawa.settings import Settings
from engawa.users.models import User


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):
    pass


class SessionStrategy(Strategy[User, UUID]):
    def __init__(self, db: DatabaseSession, settings: Settings) -> None:
        self._db = db
        self._settings = settings

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[User, UUID]
    ) -> User:
        caller = await sessions.authenticate_token(self._db, self._settings, token)
        sessions.check_app_user(caller)
        return await user_manager.get(caller.principal_id)

    async def write_token(self, user: User) -> str:
        if not user.is_active:
            raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, f"user {user.id} is suspended")
        return await sessions.create_user_token(self._db, self._settings, user.id)

    async def destroy_token(self, token: str, user: User) -> None:
        session_id = sessions.decode_token(self._settings.secret_key, token)
        await sessions.delete_session(self._db, session_id)


async def get_user_manager(db: Database) -> UserManager:
    return UserManager(SQLAlchemyUserDatabase(db, User))


async def get_strategy(db: Database, context: Context) -> SessionStrategy:
    return SessionStrategy(db, context.settings)


bearer_transport = BearerTransport(tokenUrl="auth/session")
fastapi_users = FastAPIUsers[User, UUID](
    get_user_manager, [AuthenticationBackend("session", bearer_transport, get_strategy)]
)
