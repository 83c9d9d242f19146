from typing import Annotated

from fastapi import APIRouter, Query

from engawa.dependencies import Database
from engawa.groups.dependencies import CurrentProfile
from engawa.json_queries import RenderedJsonResponse
from engawa.messages.history import render_history_page
from engawa.messages.schemas import HistoryPage, HistoryQuery

router = APIRouter(tags=["messages"])


@router.get("/groups/{group_id}/messages", response_model=HistoryPage)
async def list_messages(
    db: Database, profile: CurrentProfile, query: Annotated[HistoryQuery, Query()]
) -> RenderedJsonResponse:
    return RenderedJsonResponse(await render_history_page(db, profile.group_id, query))
