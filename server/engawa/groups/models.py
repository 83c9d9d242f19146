from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from engawa.models import CreationTime, Model, UuidPrimaryKey


class Group(Model):
    __tablename__ = "groups"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    description: Mapped[str | None]
    # NULL when the creator deleted their account and no app member could take the role.
    creator_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    revision: Mapped[int] = mapped_column(default=0)
    # The revision of the latest profile change.
    membership_revision: Mapped[int] = mapped_column(default=0)
    member_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    @hybrid_property
    def is_read_only(self) -> bool:
        return self.creator_user_id == None

    def increment_revision(self) -> int:
        """Return the revision for one changed row. The group's row lock must be held."""
        self.revision += 1
        return self.revision
