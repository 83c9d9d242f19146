from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from engawa.media.models import MEDIA_URL_PREFIX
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

    @hybrid_property
    def is_guest(self) -> bool:
        return self.guest_id != None

    @hybrid_property
    def is_deleted(self) -> bool:
        return self.deleted_at != None

    @hybrid_property
    def is_active(self) -> bool:
        return self.status == ProfileStatus.ACTIVE

    @hybrid_property
    def is_complete(self) -> bool:
        return self.name_key != None

    @hybrid_property
    def is_member(self) -> bool:
        return self.is_active & self.is_complete

    @property
    def is_published(self) -> bool:
        """False until the first setup is complete. Other members must not learn of it earlier."""
        return self.revision > 0

    @hybrid_property
    def avatar_url(self) -> str | None:
        # In SQL, the concatenation is NULL for a NULL path.
        return None if self.avatar_path is None else MEDIA_URL_PREFIX + self.avatar_path
