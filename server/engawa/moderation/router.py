from uuid import UUID

from fastapi import APIRouter

from engawa.auth.dependencies import CurrentCaller
from engawa.dependencies import Database
from engawa.moderation import blocks
from engawa.moderation.schemas import BlockPage

router = APIRouter(tags=["moderation"])


@router.get("/blocks")
async def list_blocks(db: Database, caller: CurrentCaller) -> BlockPage:
    return BlockPage(items=await blocks.list_blocks(db, caller.principal_id), has_more=False)


@router.put("/blocks/{profile_id}", status_code=204)
async def block_profile(db: Database, caller: CurrentCaller, profile_id: UUID) -> None:
    await blocks.block_profile(db, caller.principal_id, profile_id)
    await db.commit()


@router.delete("/blocks/{profile_id}", status_code=204)
async def unblock_profile(db: Database, caller: CurrentCaller, profile_id: UUID) -> None:
    await blocks.unblock_profile(db, caller.principal_id, profile_id)
    await db.commit()
