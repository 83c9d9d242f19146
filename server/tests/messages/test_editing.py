from datetime import timedelta
from uuid import uuid4

from tests.support.media import upload_photo
from tests.support.memberships import leave_group
from tests.support.messages import (
    backdate_message,
    make_group_read_only,
    request_deletion,
    request_edit,
)


async def test_edit_within_24_hours_is_marked_and_keeps_the_sequence(backend, guest):
    message = await guest.send_message("Room B")
    await backdate_message(backend, message, timedelta(hours=2))

    edited = (await request_edit(guest, message, "Room C"))["data"]

    assert edited["body"] == "Room C"
    assert edited["editedAt"] is not None
    assert (edited["sequence"], edited["revision"]) == (
        message["sequence"],
        message["revision"] + 1,
    )


async def test_members_receive_the_edit(creator, guest):
    socket = await guest.connect_socket()

    acknowledgement = await request_edit(creator, await creator.send_message(), "Room C")

    assert await socket.wait_for_event("message:edit") == acknowledgement["data"]


async def test_edit_after_24_hours_is_refused(backend, creator):
    message = await creator.send_message()
    await backdate_message(backend, message, timedelta(hours=25))

    acknowledgement = await request_edit(creator, message, "Room C")

    assert acknowledgement["error"]["code"] == "edit_window_expired"


async def test_creator_cannot_edit_the_message_of_another_member(creator, guest):
    acknowledgement = await request_edit(creator, await guest.send_message(), "Room C")

    assert acknowledgement["error"]["code"] == "sender_required"


async def test_edit_with_the_same_body_changes_nothing(creator):
    message = await creator.send_message("Room B")

    assert (await request_edit(creator, message, "Room B"))["data"] == message


async def test_edit_cannot_leave_a_message_empty(creator):
    acknowledgement = await request_edit(creator, await creator.send_message(), " ")

    assert acknowledgement["error"]["code"] == "message_empty"


async def test_edit_can_remove_the_caption_of_a_photo(creator):
    message = await creator.send_message(attachmentIds=[(await upload_photo(creator))["id"]])

    assert (await request_edit(creator, message, ""))["data"]["body"] == ""


async def test_deleted_message_cannot_be_edited(creator):
    message = await creator.send_message()
    await request_deletion(creator, message)

    assert (await request_edit(creator, message, "Room C"))["error"]["code"] == "message_deleted"


async def test_unknown_message_cannot_be_edited(creator):
    acknowledgement = await request_edit(creator, {"id": str(uuid4())}, "Room C")

    assert acknowledgement["error"]["code"] == "message_not_found"


async def test_former_member_cannot_edit(member):
    message = await member.send_message()
    await leave_group(member)

    assert (await request_edit(member, message, "Bye"))["error"]["code"] == "membership_required"


async def test_read_only_group_refuses_edits(backend, guest):
    message = await guest.send_message()
    await make_group_read_only(backend, guest.group_id)

    assert (await request_edit(guest, message, "Room C"))["error"]["code"] == "group_read_only"
