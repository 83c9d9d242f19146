from datetime import timedelta

from engawa.calls.monitor import process_due_calls
from engawa.context import AppContext
from engawa.jobs.routing import JobRouter

jobs = JobRouter()


@jobs.schedule_job(timedelta(minutes=1))
async def expire_calls(context: AppContext) -> None:
    """Record and push missed calls while no API process is running."""
    await process_due_calls(context)
