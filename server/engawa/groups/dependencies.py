"""Authorize the caller for the `group_id` in the path."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from engawa.auth.dependencies import CurrentCaller
from engawa.dependencies import Database
from engawa.groups.membership import Membership, get_member_profile, lock_membership
from engawa.profiles.models import Profile


async def get_current_profile(db: Database, caller: CurrentCaller, group_id: UUID) -> Profile:
    return await get_member_profile(db, group_id, caller.principal_id)


async def lock_current_membership(
    db: Database, caller: CurrentCaller, group_id: UUID
) -> Membership:
    return await lock_membership(db, group_id, caller.principal_id)


CurrentProfile = Annotated[Profile, Depends(get_current_profile)]
LockedMembership = Annotated[Membership, Depends(lock_current_membership)]
