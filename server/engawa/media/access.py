"""Decides who may read a stored file."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, exists, false, or_, select

from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import find_profile, get_member_profile
from engawa.media.models import Attachment
from engawa.media.storage import parse_group_id
from engawa.moderation.models import Report
from engawa.profiles.models import Profile, ProfileStatus
from engawa.users.models import User


def build_file_not_found_error(storage_path: str) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"file {storage_path} does not exist")


def build_path_condition(storage_path: str) -> ColumnElement[bool]:
    return or_(Attachment.storage_path == storage_path, Attachment.thumbnail_path == storage_path)


def build_member_condition(reader: Profile | None, storage_path: str) -> ColumnElement[bool]:
    """A member reads the group's files; an incomplete profile reads only its own avatar."""
    if reader is None or reader.status is not ProfileStatus.ACTIVE:
        return false()
    is_avatar = exists().where(
        Profile.group_id == reader.group_id, Profile.avatar_path == storage_path
    )
    if not reader.is_complete:
        return is_avatar.where(Profile.id == reader.id)
    is_attachment = exists().where(
        build_path_condition(storage_path), Attachment.released_at.is_(None)
    )
    return or_(is_attachment, is_avatar)


def build_operator_condition(user_id: UUID, storage_path: str) -> ColumnElement[bool]:
    """An operator reads reported attachments and the avatars of reported members."""
    is_operator = exists().where(User.id == user_id, User.is_superuser, User.is_active)
    is_reported_attachment = exists().where(
        build_path_condition(storage_path), Attachment.id == any_(Report.attachment_ids)
    )
    is_reported_avatar = exists().where(
        Profile.avatar_path == storage_path, Profile.id == Report.target_profile_id
    )
    return and_(is_operator, or_(is_reported_attachment, is_reported_avatar))


async def check_file_access(db: DatabaseSession, principal_id: UUID, storage_path: str) -> None:
    group_id = parse_group_id(storage_path)
    reader = await find_profile(db, group_id, principal_id)
    if await db.scalar(select(build_member_condition(reader, storage_path))):
        return
    if await db.scalar(select(build_operator_condition(principal_id, storage_path))):
        return
    # Raises for a non-member, who must not learn whether the file exists.
    await get_member_profile(db, group_id, principal_id)
    raise build_file_not_found_error(storage_path)
