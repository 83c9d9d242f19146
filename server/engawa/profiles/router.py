from uuid import UUID

from fastapi import APIRouter

from engawa.auth.dependencies import CurrentCaller
from engawa.dependencies import Context, Database
from engawa.groups import service as group_service
from engawa.groups.dependencies import CurrentProfile
from engawa.groups.membership import Membership, get_active_profile, lock_group
from engawa.profiles import service
from engawa.profiles.schemas import OwnProfileData, ProfilePage, ProfileUpdate

router = APIRouter(tags=["profiles"])


@router.get("/groups/{group_id}/members")
async def list_members(db: Database, profile: CurrentProfile) -> ProfilePage:
    return ProfilePage(items=await service.list_profiles(db, profile.group_id), has_more=False)


@router.put("/groups/{group_id}/profile")
async def update_profile(
    db: Database, context: Context, caller: CurrentCaller, group_id: UUID, body: ProfileUpdate
) -> OwnProfileData:
    group = await lock_group(db, group_id)
    profile = await get_active_profile(db, group_id, caller.principal_id)
    await service.set_display_name(db, context.settings, group, profile, body.display_name)
    await db.commit()
    return OwnProfileData.model_validate(profile)


@router.delete("/groups/{group_id}/profile", status_code=204)
async def leave_group(db: Database, caller: CurrentCaller, group_id: UUID) -> None:
    group = await lock_group(db, group_id)
    profile = await get_active_profile(db, group_id, caller.principal_id)
    await group_service.leave_group(db, Membership(group, profile))
    await db.commit()
