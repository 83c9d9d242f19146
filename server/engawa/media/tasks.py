from datetime import timedelta

from engawa.context import AppContext
from engawa.jobs.routing import JobRouter
from engawa.media import conversion, purging
from engawa.media.schemas import CONVERT_VIDEO, PURGE_MEDIA, MediaPurge, VideoConversion

jobs = JobRouter()


@jobs.handle_job(CONVERT_VIDEO)
async def convert_video(context: AppContext, payload: VideoConversion) -> None:
    await conversion.convert_video(context, payload.attachment_id)


@jobs.schedule_job(timedelta(minutes=2))
async def recover_conversions(context: AppContext) -> None:
    async with context.open_database() as db:
        await conversion.queue_pending_conversions(db)
        await db.commit()


@jobs.schedule_job(timedelta(minutes=10))
async def purge_expired_media(context: AppContext) -> None:
    await purging.delete_expired_attachments(context)
    await purging.delete_due_files(context)


@jobs.handle_job(PURGE_MEDIA)
async def purge_media(context: AppContext, payload: MediaPurge) -> None:
    await purge_expired_media(context)
