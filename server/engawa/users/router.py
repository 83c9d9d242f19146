from fastapi import APIRouter

from engawa.auth.dependencies import CurrentUser
from engawa.dependencies import Database
from engawa.users import service
from engawa.users.schemas import UserData, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/users/me")
async def get_current_user(user: CurrentUser) -> UserData:
    return service.serialize_user(user)


@router.patch("/users/me")
async def update_current_user(db: Database, user: CurrentUser, body: UserUpdate) -> UserData:
    service.update_user(user, body)
    await db.commit()
    return service.serialize_user(user)
