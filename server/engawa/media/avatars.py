from typing import BinaryIO
from uuid import UUID

from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.groups.membership import get_active_profile, lock_group
from engawa.media.deletion import queue_file_deletion
from engawa.media.photos import process_avatar
from engawa.media.processing import process_file
from engawa.media.staging import stage_files
from engawa.profiles.models import Profile
from engawa.profiles.service import publish_profile


async def replace_avatar_path(
    db: DatabaseSession, group_id: UUID, principal_id: UUID, avatar_path: str | None
) -> Profile:
    group = await lock_group(db, group_id)
    profile = await get_active_profile(db, group_id, principal_id)
    if profile.avatar_path == avatar_path:
        return profile
    await queue_file_deletion(db, [profile.avatar_path])
    profile.avatar_path = avatar_path
    if profile.is_published:
        await publish_profile(db, group, profile)
    return profile


async def set_avatar(context: AppContext, profile: Profile, file: BinaryIO) -> Profile:
    """Store `file` as the avatar, in a transaction of its own, and return the changed profile."""
    async with (
        process_file(process_avatar, context.settings, file) as source_path,
        stage_files(context, profile.group_id, [source_path]) as (db, [avatar_path]),
    ):
        return await replace_avatar_path(db, profile.group_id, profile.principal_id, avatar_path)
