from uuid import UUID

from fastapi import APIRouter

from engawa.auth.dependencies import CurrentCaller
from engawa.dependencies import Context, Database
from engawa.groups.dependencies import LockedMembership
from engawa.moderation import blocks, members, reports
from engawa.moderation.schemas import BanCreate, BlockPage, ReportCreate, ReportData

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


@router.post("/reports")
async def create_report(
    db: Database, context: Context, caller: CurrentCaller, body: ReportCreate
) -> ReportData:
    rate_key = f"report:{caller.principal_id}"
    await context.rate_limiter.count_request(context.settings.report_rate, rate_key)
    report = await reports.create_report(db, caller.principal_id, body)
    await db.commit()
    return ReportData.model_validate(report)


@router.post("/groups/{group_id}/members/{profile_id}/remove", status_code=204)
async def remove_member(db: Database, membership: LockedMembership, profile_id: UUID) -> None:
    await members.remove_member(db, membership, profile_id)
    await db.commit()


@router.post("/groups/{group_id}/members/{profile_id}/ban", status_code=204)
async def ban_member(
    db: Database,
    context: Context,
    membership: LockedMembership,
    profile_id: UUID,
    body: BanCreate | None = None,
) -> None:
    await members.ban_member(db, context.settings, membership, profile_id, body or BanCreate())
    await db.commit()


@router.post("/groups/{group_id}/members/{profile_id}/unban", status_code=204)
async def unban_member(db: Database, membership: LockedMembership, profile_id: UUID) -> None:
    await members.unban_member(db, membership, profile_id)
    await db.commit()
