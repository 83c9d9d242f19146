"""Blocks. Only the blocker's own devices learn of one, so it takes no group revision."""

from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from engawa.auth.sessions import list_session_ids
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import build_membership_error, find_profile, lock_membership
from engawa.groups.models import Group
from engawa.json_queries import build_json_object, fetch_json_texts, select_fields, select_json_text
from engawa.moderation.models import Block
from engawa.moderation.schemas import BLOCK_UPDATE, BlockData, BlockUpdate
from engawa.moderation.targets import get_target_profile
from engawa.profiles.models import Profile
from engawa.profiles.schemas import ProfileData

BLOCKER = aliased(Profile)
# Newest first. Former groups are included, since their blocks still stop calls.
BLOCKS_OF_PRINCIPAL = (
    select_fields(
        BlockData,
        Block,
        profile=build_json_object(select_fields(ProfileData, Profile).correlate(Profile)),
        group_name=Group.name,
    )
    .join_from(Block, Profile, Profile.id == Block.blocked_profile_id)
    .join(Group, Group.id == Profile.group_id)
    .join(BLOCKER, BLOCKER.id == Block.blocker_profile_id)
    .where(BLOCKER.principal_id == bindparam("principal_id"))
    .order_by(Block.created_at.desc())
)
BLOCK_TEXTS = select_json_text(BLOCKS_OF_PRINCIPAL)


async def list_blocks(db: DatabaseSession, principal_id: UUID) -> list[BlockData]:
    texts = await fetch_json_texts(db, BLOCK_TEXTS, {"principal_id": principal_id})
    return [BlockData.model_validate_json(text) for text in texts]


async def queue_block_update(
    db: DatabaseSession, principal_id: UUID, target: Profile, *, is_blocked: bool
) -> None:
    payload = BlockUpdate(group_id=target.group_id, profile_id=target.id, is_blocked=is_blocked)
    db.queue_event(BLOCK_UPDATE, payload, await list_session_ids(db, principal_id))


async def insert_block(db: DatabaseSession, blocker_id: UUID, blocked_id: UUID) -> None:
    statement = insert(Block).values(blocker_profile_id=blocker_id, blocked_profile_id=blocked_id)
    await db.execute(statement.on_conflict_do_nothing())


async def block_profile(db: DatabaseSession, principal_id: UUID, profile_id: UUID) -> None:
    target = await get_target_profile(db, profile_id)
    blocker = (await lock_membership(db, target.group_id, principal_id)).profile
    if target is blocker:
        raise ApiError(ErrorCode.SELF_BLOCK, f"profile {profile_id} belongs to the caller")
    await insert_block(db, blocker.id, target.id)
    await queue_block_update(db, principal_id, target, is_blocked=True)


async def unblock_profile(db: DatabaseSession, principal_id: UUID, profile_id: UUID) -> None:
    """A former member can unblock too."""
    target = await get_target_profile(db, profile_id)
    blocker = await find_profile(db, target.group_id, principal_id)
    if blocker is None:
        raise build_membership_error(target.group_id)
    await db.execute(
        delete(Block).filter_by(blocker_profile_id=blocker.id, blocked_profile_id=target.id)
    )
    await queue_block_update(db, principal_id, target, is_blocked=False)


async def reassign_blocks(db: DatabaseSession, source: Profile, target: Profile) -> None:
    """Move the blocks that `source` made to `target`, another profile of the same person."""
    blocked_ids = await db.scalars(
        delete(Block).filter_by(blocker_profile_id=source.id).returning(Block.blocked_profile_id)
    )
    for blocked_id in set(blocked_ids) - {target.id}:
        await insert_block(db, target.id, blocked_id)
