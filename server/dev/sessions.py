"""The test login."""

from ipaddress import ip_address

from fastapi import APIRouter

from engawa.auth.sessions import create_user_token
from engawa.dependencies import ClientAddress, Context, Database
from engawa.errors import ApiError, ErrorCode
from engawa.schemas import Schema
from engawa.text import OpaqueText
from engawa.users.service import get_or_create_user

router = APIRouter(include_in_schema=False)


class TestLogin(Schema):
    email: OpaqueText
    is_operator: bool = False


@router.post("/dev/sessions")
async def create_test_session(
    db: Database, context: Context, address: ClientAddress, body: TestLogin
) -> dict[str, str]:
    if not ip_address(address).is_loopback:
        raise ApiError(ErrorCode.NOT_FOUND, f"client address {address} is not loopback")
    user = await get_or_create_user(db, body.email.lower())
    user.is_superuser |= body.is_operator
    token = await create_user_token(db, context.settings, user.id)
    await db.commit()
    return {"token": token, "userId": str(user.id)}
