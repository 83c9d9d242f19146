from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class Invite(Model):
    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "ix_invites_unrevoked",
            "group_id",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
