from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, and_, false, text
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class Role(StrEnum):
    CREATOR = "creator"
    MEMBER = "member"


class ProfileStatus(StrEnum):
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"
    BANNED = "banned"


class Profile(Model):
    """The membership of one user or guest in one group."""

    __tablename__ = "profiles"
    __table_args__ = (
        UniqueConstraint("principal_id", "group_id"),
        Index(None, "group_id", "revision"),
        Index(
            None, "group_id", "name_key", unique=True, postgresql_where=text("status = 'active'")
        ),
    )
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    guest_id: Mapped[UUID | None] = mapped_column(ForeignKey("guests.id"), unique=True)
    # A former profile whose user took over a guest profile in the group. It authorizes nothing.
    is_superseded: Mapped[bool] = mapped_column(server_default=false())
    principal_id: Mapped[UUID] = mapped_column(
        Computed("CASE WHEN is_superseded THEN id ELSE COALESCE(user_id, guest_id) END")
    )
    # NULL before the first profile setup and after the owner's data is deleted.
    display_name: Mapped[str | None]
    # The normalized display name. NULL while the profile is incomplete.
    name_key: Mapped[str | None]
    avatar_path: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    status: Mapped[ProfileStatus] = mapped_column(default=ProfileStatus.ACTIVE)
    # 0 until the profile is first shown to the group.
    revision: Mapped[int] = mapped_column(default=0)
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    @property
    def is_guest(self) -> bool:
        return self.guest_id is not None

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def is_complete(self) -> bool:
        return self.name_key is not None

    @property
    def is_published(self) -> bool:
        """False until the first setup is complete. Other members must not learn of it earlier."""
        return self.revision > 0

    @property
    def is_member(self) -> bool:
        return self.status is ProfileStatus.ACTIVE and self.is_complete

    @property
    def avatar_url(self) -> str | None:
        return self.avatar_path and f"/media/{self.avatar_path}"


IS_ACTIVE = Profile.status == ProfileStatus.ACTIVE
IS_MEMBER = and_(IS_ACTIVE, Profile.name_key.is_not(None))
