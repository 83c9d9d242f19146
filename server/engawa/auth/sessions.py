"""Session tokens. A token is a JWT that names a row in `sessions`, so it can be revoked."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, func, select, update

from engawa.auth.models import DeviceSession
from engawa.auth.schemas import SESSION_END, SessionEnd
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "engawa:session"
CACHED_TOKEN_COUNT = 10_000

IS_UNEXPIRED_SESSION = DeviceSession.expires_at > func.now()
SELECT_SESSION = select(
    DeviceSession.principal_id, DeviceSession.guest_id, DeviceSession.expires_at
).where(DeviceSession.id == bindparam("session_id"), IS_UNEXPIRED_SESSION)
SELECT_SESSION_IDS = select(DeviceSession.id).where(
    DeviceSession.principal_id == bindparam("principal_id"), IS_UNEXPIRED_SESSION
)


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    # The user ID or the guest ID.
    principal_id: UUID
    is_guest: bool


def check_app_user(caller: Caller) -> None:
    if caller.is_guest:
        raise ApiError(ErrorCode.APP_USER_REQUIRED, "token belongs to a guest")


def compute_session_expiry() -> datetime:
    return get_current_time() + SESSION_LIFETIME


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, session_id: UUID) -> str:
    claims = {"sub": str(session_id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=CACHED_TOKEN_COUNT)
def decode_token(secret_key: SecretStr, token: str | None) -> UUID:
    """Return the session ID in `token`. Only the session expires, so the result never changes."""
    key = load_signing_key(secret_key)
    try:
        claims = jwt.decode(token or "", key, [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise ApiError(ErrorCode.AUTHENTICATION_REQUIRED, "token is missing or invalid") from None
    return UUID(claims["sub"])


async def create_user_token(db: DatabaseSession, settings: Settings, user_id: UUID) -> str:
    session = DeviceSession(user_id=user_id, expires_at=compute_session_expiry())
    db.add(session)
    await db.flush()
    return encode_token(settings, session.id)


async def authenticate_session(db: DatabaseSession, session_id: UUID) -> Caller:
    """Call this before any write: it commits when it extends the session."""
    session = (await db.execute(SELECT_SESSION, {"session_id": session_id})).first()
    if session is None:
        raise ApiError(ErrorCode.AUTHENTICATION_REQUIRED, "session is revoked or expired")
    expires_at = compute_session_expiry()
    if session.expires_at < expires_at - RENEWAL_INTERVAL:
        await db.execute(
            update(DeviceSession).filter_by(id=session_id).values(expires_at=expires_at)
        )
        await db.commit()
    return Caller(session_id, session.principal_id, is_guest=session.guest_id is not None)


async def authenticate_token(db: DatabaseSession, settings: Settings, token: str | None) -> Caller:
    return await authenticate_session(db, decode_token(settings.secret_key, token))


async def list_session_ids(db: DatabaseSession, principal_id: UUID) -> list[UUID]:
    """List the recipients of an event for one user or guest."""
    return list(await db.scalars(SELECT_SESSION_IDS, {"principal_id": principal_id}))


async def end_sessions(db: DatabaseSession, *conditions: ColumnElement[bool]) -> None:
    """Revoke the sessions that match `conditions`, and tell their open sockets."""
    statement = delete(DeviceSession).where(*conditions).returning(DeviceSession.id)
    db.queue_event(SESSION_END, SessionEnd(), list(await db.scalars(statement)))


async def delete_session(db: DatabaseSession, session_id: UUID) -> None:
    await db.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
