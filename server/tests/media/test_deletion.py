from datetime import timedelta

import pytest
from sqlalchemy import select, update

from engawa.clock import get_current_time
from engawa.media.models import Attachment, FileDeletion
from engawa.media.staging import stage_files
from engawa.media.tasks import purge_expired_media
from engawa.moderation.models import Report, ReportStatus
from tests.support.clients import read_error_code
from tests.support.media import fetch_file, list_stored_files, upload_avatar, upload_photo


@pytest.fixture(params=["message", "account", "group"])
def delete_parent(request, creator, member, message):
    """Deletes the photo's message, its sender's account or its group."""
    return {
        "message": lambda: member.emit_event("message:delete", messageId=message["id"]),
        "account": lambda: member.http.delete("/users/me"),
        "group": lambda: creator.http.delete(creator.group_path),
    }[request.param]


async def purge_at_age(backend, age):
    await backend.execute_statement(update(Attachment).values(created_at=get_current_time() - age))
    await purge_expired_media(backend.context)


async def test_files_are_deleted_with_their_parent(backend, delete_parent):
    await delete_parent()
    await backend.run_jobs()

    assert list_stored_files(backend) == []


async def test_deletion_survives_a_lost_job(backend, delete_parent):
    await delete_parent()
    backend.adapters.job_queue.pending.clear()

    await purge_expired_media(backend.context)

    assert list_stored_files(backend) == []


async def test_files_stay_until_the_report_closes(backend, operator, photo, report, delete_parent):
    await delete_parent()
    await purge_expired_media(backend.context)
    assert len(await fetch_file(operator, photo["url"])) == photo["bytes"]

    await backend.execute_statement(update(Report).values(status=ReportStatus.ACTIONED))
    await purge_expired_media(backend.context)

    assert list_stored_files(backend) == []


async def test_members_lose_a_reported_file_at_once(creator, member, message, photo, report):
    await member.emit_event("message:delete", messageId=message["id"])

    assert read_error_code(await creator.http.get(photo["url"])) == "not_found"


async def test_account_deletion_publishes_the_attachment_as_unavailable(creator, member, message):
    socket = await creator.connect_socket()

    await member.http.delete("/users/me")

    event = await socket.wait_for_event("message:edit", id=message["id"])
    assert [item["status"] for item in event["attachments"]] == ["unavailable"]


@pytest.mark.parametrize("delete_parent", ["account", "group"], indirect=True)
async def test_avatar_and_unsent_upload_are_deleted(backend, member, delete_parent):
    await upload_avatar(member)
    await upload_photo(member)

    await delete_parent()
    await backend.run_jobs()

    assert list_stored_files(backend) == []


async def test_unrelated_files_are_kept(backend, delete_parent):
    other_creator = await backend.create_group("Choir")
    upload = await upload_photo(other_creator)

    await delete_parent()
    await backend.run_jobs()

    assert upload["storagePath"] in list_stored_files(backend)


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 2), (8, 0)])
async def test_unattached_upload_lasts_a_week(backend, creator, age_days, expected_file_count):
    await upload_photo(creator)

    await purge_at_age(backend, timedelta(days=age_days))

    assert len(list_stored_files(backend)) == expected_file_count


async def test_attached_upload_does_not_expire(backend, photo):
    await backend.execute_statement(update(FileDeletion).values(due_at=get_current_time()))

    await purge_at_age(backend, timedelta(days=365))

    assert photo["storagePath"] in list_stored_files(backend)


async def test_missing_file_does_not_stop_the_purge(backend, member, message, photo):
    backend.adapters.media_store.delete(photo["storagePath"])

    await member.emit_event("message:delete", messageId=message["id"])
    await backend.run_jobs()

    assert (await backend.execute_statement(select(FileDeletion.storage_path))).all() == []


async def test_file_of_an_interrupted_process_is_deleted(backend, creator, tmp_path):
    source_path = tmp_path / "photo.jpg"
    source_path.write_bytes(b"content")
    with pytest.raises(SystemExit):
        async with stage_files(backend.context, creator.group_id, [source_path]):
            raise SystemExit
    assert len(list_stored_files(backend)) == 1

    await backend.execute_statement(update(FileDeletion).values(due_at=get_current_time()))
    await purge_expired_media(backend.context)

    assert list_stored_files(backend) == []
