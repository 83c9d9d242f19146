from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from engawa.auth.dependencies import CurrentCaller, CurrentUser
from engawa.dependencies import Context, Database
from engawa.groups import changes, service, summaries
from engawa.groups.dependencies import LockedMembership
from engawa.groups.schemas import (
    ChangesQuery,
    CreatorUpdate,
    GroupChanges,
    GroupCreate,
    GroupData,
    GroupList,
    GroupUpdate,
)
from engawa.json_queries import RenderedJsonResponse

router = APIRouter(tags=["groups"])


@router.get("/groups", response_model=GroupList)
async def list_groups(db: Database, caller: CurrentCaller) -> RenderedJsonResponse:
    return RenderedJsonResponse(await summaries.render_group_list(db, caller.principal_id))


@router.post("/groups")
async def create_group(
    db: Database, context: Context, user: CurrentUser, body: GroupCreate
) -> GroupData:
    group_id = await service.create_group(db, context.settings, user.id, body)
    await db.commit()
    return await summaries.get_group(db, group_id, user.id)


@router.get("/groups/{group_id}")
async def get_group(db: Database, caller: CurrentCaller, group_id: UUID) -> GroupData:
    return await summaries.get_group(db, group_id, caller.principal_id)


@router.put("/groups/{group_id}")
async def update_group(db: Database, membership: LockedMembership, body: GroupUpdate) -> GroupData:
    await service.update_group(db, membership, body)
    await db.commit()
    return await summaries.get_group(db, membership.group.id, membership.profile.principal_id)


@router.delete("/groups/{group_id}", status_code=204)
async def delete_group(db: Database, membership: LockedMembership) -> None:
    await service.delete_group(db, membership)
    await db.commit()


@router.put("/groups/{group_id}/creator", status_code=204)
async def transfer_creator_role(
    db: Database, membership: LockedMembership, body: CreatorUpdate
) -> None:
    await service.transfer_creator_role(db, membership, body.profile_id)
    await db.commit()


@router.get("/groups/{group_id}/changes", response_model=GroupChanges)
async def list_changes(
    db: Database, caller: CurrentCaller, group_id: UUID, query: Annotated[ChangesQuery, Query()]
) -> RenderedJsonResponse:
    text = await changes.render_changes(db, group_id, caller.principal_id, query)
    return RenderedJsonResponse(text)
