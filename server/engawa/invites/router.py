from fastapi import APIRouter

from engawa.auth.dependencies import CurrentUser
from engawa.dependencies import Context, Database
from engawa.groups import service as group_service
from engawa.groups import summaries
from engawa.groups.dependencies import CurrentProfile, LockedMembership
from engawa.groups.membership import find_profile
from engawa.groups.schemas import GroupData
from engawa.invites import service
from engawa.invites.schemas import InviteData, InviteMembership, InvitePreview
from engawa.text import OpaqueText

router = APIRouter(tags=["invites"])


@router.get("/groups/{group_id}/invite")
async def get_invite(db: Database, context: Context, profile: CurrentProfile) -> InviteData:
    invite = await service.get_group_invite(db, profile.group_id)
    return service.serialize_invite(context.settings, invite)


@router.post("/groups/{group_id}/invite")
async def replace_invite(
    db: Database, context: Context, membership: LockedMembership
) -> InviteData:
    invite = await service.replace_invite(db, context.settings, membership)
    await db.commit()
    return invite


@router.get("/invites/{token}")
async def preview_invite(db: Database, context: Context, token: OpaqueText) -> InvitePreview:
    return await service.preview_invite(db, context.settings, token)


@router.get("/invites/{token}/membership")
async def get_invite_membership(
    db: Database, user: CurrentUser, token: OpaqueText
) -> InviteMembership:
    invite = await service.get_invite(db, token)
    return service.serialize_membership(await find_profile(db, invite.group_id, user.id))


@router.post("/invites/{token}/accept")
async def accept_invite(
    db: Database, context: Context, user: CurrentUser, token: OpaqueText
) -> GroupData:
    await group_service.lock_user(db, user.id)
    group = await service.lock_invited_group(db, token)
    await group_service.join_group(db, context.settings, group, user.id)
    await db.commit()
    return await summaries.get_group(db, group.id, user.id)
