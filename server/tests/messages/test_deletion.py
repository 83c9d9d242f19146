from uuid import UUID

from sqlalchemy import select

from engawa.groups.membership import lock_group
from engawa.messages.models import Message
from engawa.messages.service import MAX_DELETION_EVENT_COUNT, erase_profile_messages
from tests.support.media import upload_photo
from tests.support.messages import (
    get_bodies,
    get_revision,
    list_messages,
    make_group_read_only,
    request_deletion,
    request_reaction,
)


async def get_stored_message(backend):
    return (await backend.execute_statement(select(Message.__table__))).one()


async def erase_messages_of(backend, sender):
    async with backend.context.open_database() as db:
        group = await lock_group(db, UUID(sender.group_id))
        await erase_profile_messages(db, group, UUID(sender.profile_id))
        await db.commit()


async def test_deletion_erases_the_content_and_keeps_the_sequence(guest):
    message = await guest.send_message(attachmentIds=[(await upload_photo(guest))["id"]])
    await request_reaction(guest, message)

    await request_deletion(guest, message)

    [deleted] = await list_messages(guest)
    assert (deleted["body"], deleted["attachments"], deleted["reactions"]) == ("", [], [])
    assert deleted["deletedAt"] is not None
    assert deleted["sequence"] == message["sequence"]


async def test_deletion_leaves_no_text_in_the_database(backend, guest):
    await request_deletion(guest, await guest.send_message())

    stored = await get_stored_message(backend)
    assert (stored.body, stored.search_text, stored.deleted_by) == ("", "", "sender")


async def test_members_receive_the_deletion(creator, guest):
    socket = await guest.connect_socket()

    acknowledgement = await request_deletion(creator, await creator.send_message())

    assert await socket.wait_for_event("message:delete") == acknowledgement["data"]


async def test_creator_can_delete_the_message_of_another_member(backend, creator, guest):
    await request_deletion(creator, await guest.send_message())

    assert (await get_stored_message(backend)).deleted_by == "creator"


async def test_member_cannot_delete_the_message_of_another_member(member, guest):
    acknowledgement = await request_deletion(member, await guest.send_message())

    assert acknowledgement["error"]["code"] == "creator_required"


async def test_creator_of_another_group_cannot_delete(backend, guest):
    outsider = await backend.create_group("Chess Club")

    acknowledgement = await request_deletion(outsider, await guest.send_message())

    assert acknowledgement["error"]["code"] == "membership_required"


async def test_repeated_deletion_changes_nothing(creator):
    message = await creator.send_message()
    deleted = (await request_deletion(creator, message))["data"]

    assert (await request_deletion(creator, message))["data"] == deleted
    assert await get_revision(creator) == deleted["revision"]


async def test_sender_can_delete_in_a_read_only_group(backend, guest):
    message = await guest.send_message()
    await make_group_read_only(backend, guest.group_id)

    assert (await request_deletion(guest, message))["data"]["deletedAt"] is not None


async def test_bulk_deletion_keeps_the_messages_of_other_members(backend, creator, guest):
    await guest.send_message("Spam")
    await creator.send_message("Stop")

    await erase_messages_of(backend, guest)

    assert get_bodies(await list_messages(creator)) == ["", "Stop"]


async def test_bulk_deletion_announces_the_newest_and_lists_all_as_changes(backend, guest):
    messages = [await guest.send_message() for _ in range(MAX_DELETION_EVENT_COUNT + 2)]
    revision = messages[-1]["revision"]
    socket = await guest.connect_socket()

    await erase_messages_of(backend, guest)

    changes = await guest.get_json(f"{guest.group_path}/changes", afterRevision=revision)
    revisions = [message["revision"] for message in changes["messages"]]
    assert revisions == list(range(revision + 1, revision + len(messages) + 1))
    await socket.wait_for_event("message:delete", id=messages[-1]["id"])
    assert socket.events["message:delete"] == changes["messages"][2:]
