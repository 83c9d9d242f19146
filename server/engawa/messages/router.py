from typing import Annotated

from fastapi import APIRouter, Query

from engawa.dependencies import Database
from engawa.groups.dependencies import CurrentProfile
from engawa.messages.history import load_history
from engawa.messages.schemas import HistoryPage, HistoryQuery

router = APIRouter(tags=["messages"])


@router.get("/groups/{group_id}/messages")
async def list_messages(
    db: Database, profile: CurrentProfile, query: Annotated[HistoryQuery, Query()]
) -> HistoryPage:
    return await load_history(db, profile.group_id, query)
