from datetime import timedelta

from engawa.context import AppContext
from engawa.erasure.service import delete_erased_devices
from engawa.guests.devices import delete_orphaned_aliases
from engawa.jobs.routing import JobRouter

jobs = JobRouter()


@jobs.schedule_job(timedelta(hours=1))
async def delete_unused_device_keys(context: AppContext) -> None:
    async with context.open_database() as db:
        await delete_erased_devices(db)
        await delete_orphaned_aliases(db)
        await db.commit()
