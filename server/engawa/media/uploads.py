from contextlib import nullcontext
from typing import BinaryIO

from engawa.context import AppContext
from engawa.groups.membership import check_writable, lock_membership
from engawa.media.formats import detect_file_format
from engawa.media.models import Attachment, AttachmentKind, AttachmentStatus
from engawa.media.photos import process_photo
from engawa.media.processing import process_file
from engawa.media.schemas import CONVERT_VIDEO, VideoConversion
from engawa.media.staging import stage_files
from engawa.media.videos import process_video
from engawa.profiles.models import Profile

PROCESSOR_BY_KIND = {AttachmentKind.PHOTO: process_photo, AttachmentKind.VIDEO: process_video}


async def create_attachment(context: AppContext, uploader: Profile, file: BinaryIO) -> Attachment:
    """Store `file` as an unattached upload, in a transaction of its own."""
    kind = detect_file_format(file).kind
    async with (
        context.video_lock if kind is AttachmentKind.VIDEO else nullcontext(),
        process_file(PROCESSOR_BY_KIND[kind], context.settings, file) as media,
        stage_files(context, uploader.group_id, [media.path, media.thumbnail_path]) as staged,
    ):
        db, [storage_path, thumbnail_path] = staged
        # The membership may have ended while the file was being received.
        membership = await lock_membership(db, uploader.group_id, uploader.principal_id)
        check_writable(membership.group)
        attachment = Attachment(
            uploader_profile_id=uploader.id,
            kind=media.kind,
            status=media.status,
            storage_path=storage_path,
            thumbnail_path=thumbnail_path,
            width=media.width,
            height=media.height,
            duration_sec=media.duration_sec,
            bytes=media.path.stat().st_size,
        )
        db.add(attachment)
        await db.flush()
        if attachment.status is AttachmentStatus.CONVERTING:
            db.queue_job(CONVERT_VIDEO, VideoConversion(attachment_id=attachment.id))
    return attachment
