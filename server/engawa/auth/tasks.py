from datetime import timedelta

from sqlalchemy import delete

from engawa.auth.codes import FAILURE_WINDOW
from engawa.auth.models import AuthorizationCode, DeviceSession, SignInCode
from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.jobs.routing import JobRouter

jobs = JobRouter()


@jobs.schedule_job(timedelta(hours=1))
async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    async with context.open_database() as db:
        await db.execute(delete(SignInCode).where(SignInCode.created_at < now - FAILURE_WINDOW))
        await db.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at < now))
        await db.execute(delete(DeviceSession).where(DeviceSession.expires_at < now))
        await db.commit()
