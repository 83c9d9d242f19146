from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from engawa.database import DatabaseSession
from engawa.users.models import User


async def get_or_create_user(db: DatabaseSession, email: str) -> User:
    """`email` must be normalized."""
    auth_subject = f"email:{email}"
    await db.execute(
        insert(User).values(auth_subject=auth_subject, email=email).on_conflict_do_nothing()
    )
    return (await db.scalars(select(User).where(User.auth_subject == auth_subject))).one()
