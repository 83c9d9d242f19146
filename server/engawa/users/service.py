from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.users.models import User
from engawa.users.schemas import UserData, UserUpdate


def serialize_user(user: User) -> UserData:
    return UserData(
        id=user.id,
        email=user.email,
        ui_language=user.ui_language or "system",
        notifications_enabled=user.notifications_enabled,
        is_operator=user.is_superuser,
    )


def build_auth_subject(email: str) -> str:
    """`email` must be normalized."""
    return f"email:{email}"


async def get_or_create_user(db: DatabaseSession, email: str) -> User:
    """Lock the user's row, so that a suspension or deletion cannot miss a new session."""
    statement = (
        insert(User)
        .values(auth_subject=build_auth_subject(email), email=email)
        .on_conflict_do_update(index_elements=[User.auth_subject], set_={"email": email})
        .returning(User)
    )
    return (await db.scalars(statement)).one()


def update_user(user: User, changes: UserUpdate) -> None:
    if changes.ui_language is not None:
        user.ui_language = None if changes.ui_language == "system" else changes.ui_language
    if changes.device_language is not None:
        user.device_language = changes.device_language
    if changes.notifications_enabled is not None:
        user.notifications_enabled = changes.notifications_enabled


async def grant_operator_role(db: DatabaseSession, email: str) -> None:
    user = await get_or_create_user(db, email)
    user.is_superuser = True


async def revoke_operator_role(db: DatabaseSession, email: str) -> None:
    user = await db.scalar(select(User).filter_by(auth_subject=build_auth_subject(email)))
    if user is None or not user.is_superuser:
        raise ApiError(ErrorCode.NOT_FOUND, f"{email} is not an operator")
    user.is_superuser = False
