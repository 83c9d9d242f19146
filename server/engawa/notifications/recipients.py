"""The one place that decides who may receive a notification."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import IS_UNEXPIRED_SESSION
from engawa.database import DatabaseSession
from engawa.languages import Language
from engawa.messages.queries import UNREAD_COUNT
from engawa.notifications.models import PushToken
from engawa.profiles.models import Profile
from engawa.users.models import User

IS_UNMUTED_MEMBER = Profile.is_member & ~Profile.is_muted


@dataclass(frozen=True)
class Recipient:
    profile_id: UUID
    user_id: UUID
    language: Language
    push_tokens: list[str]
    badge_count: int


async def load_badge_counts(db: DatabaseSession, user_ids: list[UUID]) -> dict[UUID, int]:
    """Sum each user's unread counts over their unmuted groups."""
    statement = (
        select(Profile.principal_id, func.sum(UNREAD_COUNT))
        .where(Profile.principal_id.in_(user_ids), IS_UNMUTED_MEMBER)
        .group_by(Profile.principal_id)
    )
    return {user_id: int(unread_count) for user_id, unread_count in await db.execute(statement)}


async def list_recipients(db: DatabaseSession, *conditions: ColumnElement[bool]) -> list[Recipient]:
    """List the profiles that match `conditions`, accept notifications and have a device."""
    statement = (
        select(Profile.id, User, func.array_agg(PushToken.token))
        .join(User, User.id == Profile.user_id)
        .join(DeviceSession, DeviceSession.principal_id == User.id)
        .join(PushToken, PushToken.session_id == DeviceSession.id)
        .where(IS_UNMUTED_MEMBER, IS_UNEXPIRED_SESSION, User.is_active, User.notifications_enabled)
        .where(*conditions)
        .group_by(Profile.id, User.id)
    )
    rows = (await db.execute(statement)).tuples().all()
    badge_counts = await load_badge_counts(db, [user.id for _, user, _ in rows])
    return [
        Recipient(profile_id, user.id, user.language, sorted(tokens), badge_counts.get(user.id, 0))
        for profile_id, user, tokens in rows
    ]
