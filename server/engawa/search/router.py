from typing import Annotated

from fastapi import APIRouter, Query

from engawa.dependencies import Database
from engawa.groups.dependencies import CurrentProfile
from engawa.messages.schemas import MessagePage
from engawa.search import service
from engawa.search.schemas import SearchQuery

router = APIRouter(tags=["search"])


@router.get("/groups/{group_id}/search")
async def search_messages(
    db: Database, profile: CurrentProfile, query: Annotated[SearchQuery, Query()]
) -> MessagePage:
    return await service.search_messages(db, profile, query)
