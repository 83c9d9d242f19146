from fastapi import APIRouter

from engawa.auth.dependencies import CurrentCaller
from engawa.dependencies import Context, Database
from engawa.groups.dependencies import LockedMembership
from engawa.notifications import tokens
from engawa.notifications.schemas import GroupMuteUpdate, PushTokenUpdate
from engawa.profiles.schemas import OwnProfileData

router = APIRouter(tags=["notifications"])


@router.put("/push-token", status_code=204)
async def set_push_token(
    db: Database, context: Context, caller: CurrentCaller, body: PushTokenUpdate
) -> None:
    await tokens.set_push_token(db, context, caller, body.push_token)
    await db.commit()


@router.delete("/push-token", status_code=204)
async def delete_push_token(db: Database, caller: CurrentCaller) -> None:
    await tokens.delete_push_token(db, caller.session_id)
    await db.commit()


@router.put("/groups/{group_id}/mute")
async def set_group_mute(
    db: Database, membership: LockedMembership, body: GroupMuteUpdate
) -> OwnProfileData:
    membership.profile.is_muted = body.is_muted
    await db.commit()
    return OwnProfileData.model_validate(membership.profile)
