from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from engawa.auth.dependencies import CurrentCaller
from engawa.dependencies import Database
from engawa.groups.dependencies import CurrentProfile
from engawa.groups.membership import get_member_profile
from engawa.messages.queries import get_message
from engawa.receipts import service
from engawa.receipts.schemas import ReadCounts, ReadCursorUpdate, ReceiptPage
from engawa.schemas import Counter

router = APIRouter(tags=["receipts"])


@router.get("/messages/{message_id}/receipts")
async def list_receipts(db: Database, caller: CurrentCaller, message_id: UUID) -> ReceiptPage:
    message = await get_message(db, message_id)
    await get_member_profile(db, message.group_id, caller.principal_id)
    return ReceiptPage(items=await service.list_receipts(db, message_id), has_more=False)


@router.get("/groups/{group_id}/read-counts")
async def list_read_counts(
    db: Database,
    profile: CurrentProfile,
    first_sequence: Annotated[Counter, Query(alias="firstSequence")],
    last_sequence: Annotated[Counter, Query(alias="lastSequence")],
) -> ReadCounts:
    return await service.load_read_counts(db, profile.group_id, first_sequence, last_sequence)


@router.put("/groups/{group_id}/read-cursor", status_code=204)
async def update_read_cursor(db: Database, profile: CurrentProfile, body: ReadCursorUpdate) -> None:
    await service.advance_read_cursor(db, profile, body.sequence)
    await db.commit()
