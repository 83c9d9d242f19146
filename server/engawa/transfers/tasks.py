from datetime import timedelta

from engawa.context import AppContext
from engawa.jobs.routing import JobRouter
from engawa.transfers import service

jobs = JobRouter()


@jobs.schedule_job(timedelta(hours=1))
async def delete_expired_transfers(context: AppContext) -> None:
    async with context.open_database() as db:
        await service.delete_expired_transfers(db)
        await db.commit()
