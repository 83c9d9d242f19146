from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.jobs.queue import Job
from engawa.schemas import SchemaT


def queue_push_job(
    db: DatabaseSession, context: AppContext, job: Job[SchemaT], payload: SchemaT
) -> None:
    """Publish `job` after the commit, unless the server has no push gateway."""
    if context.adapters.push_gateway:
        db.queue_job(job, payload)
