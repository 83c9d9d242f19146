from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import Caller, check_app_user
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.notifications.jobs import REGISTER_DEVICE, RegisteredDevice
from engawa.notifications.models import PushToken
from engawa.notifications.queueing import queue_push_job


async def delete_push_token(db: DatabaseSession, session_id: UUID) -> None:
    await db.execute(delete(PushToken).filter_by(session_id=session_id))


async def set_push_token(
    db: DatabaseSession, context: AppContext, caller: Caller, token: str
) -> None:
    """Replace the session's token, and take `token` from any other session that has it."""
    check_app_user(caller)
    session_id = caller.session_id
    # The lock serializes this with another registration and with a sign-out.
    session_lock = select(DeviceSession.id).filter_by(id=session_id).with_for_update(key_share=True)
    if await db.scalar(session_lock) is None:
        raise ApiError(ErrorCode.AUTHENTICATION_REQUIRED, "session is revoked")
    await delete_push_token(db, session_id)
    await db.execute(
        insert(PushToken)
        .values(session_id=session_id, token=token)
        .on_conflict_do_update(index_elements=[PushToken.token], set_={"session_id": session_id})
    )
    queue_push_job(db, context, REGISTER_DEVICE, RegisteredDevice(session_id=session_id))
