from uuid import uuid4

from tests.support.media import upload_photo
from tests.support.messages import list_messages, request_deletion, request_edit, request_send


async def test_reply_quotes_the_original(creator, guest):
    photo = await upload_photo(creator)
    original = await creator.send_message("Room B", attachmentIds=[photo["id"]])

    reply = await guest.send_message("OK", replyToId=original["id"])

    assert reply["replyTo"] == {
        "id": original["id"],
        "sequence": original["sequence"],
        "revision": original["revision"],
        "senderProfileId": creator.profile_id,
        "body": "Room B",
        "attachmentKinds": ["photo"],
        "deletedAt": None,
    }


async def test_members_receive_the_reply_with_its_quote(creator, guest):
    original = await creator.send_message()
    socket = await creator.connect_socket()

    reply = await guest.send_message(replyToId=original["id"])

    assert await socket.wait_for_event("message:new", id=reply["id"]) == reply


async def test_quote_follows_an_edit(creator):
    original = await creator.send_message("Room B")
    await creator.send_message(replyToId=original["id"])

    await request_edit(creator, original, "Room C")

    assert (await list_messages(creator))[-1]["replyTo"]["body"] == "Room C"


async def test_deletion_erases_the_quote(creator):
    photo = await upload_photo(creator)
    original = await creator.send_message("Room B", attachmentIds=[photo["id"]])
    await creator.send_message(replyToId=original["id"])

    deleted = (await request_deletion(creator, original))["data"]

    quote = (await list_messages(creator))[-1]["replyTo"]
    assert (quote["body"], quote["attachmentKinds"]) == ("", [])
    assert quote["deletedAt"] == deleted["deletedAt"]


async def test_queued_reply_is_accepted_after_the_original_is_deleted(creator, guest):
    original = await creator.send_message()
    await request_deletion(creator, original)

    reply = await guest.send_message(replyToId=original["id"])

    assert reply["replyTo"]["deletedAt"] is not None


async def test_reply_to_an_unknown_message_is_refused(creator):
    acknowledgement = await request_send(creator, replyToId=str(uuid4()))

    assert acknowledgement["error"]["code"] == "message_not_found"


async def test_reply_cannot_quote_another_group(backend, creator):
    foreign_message = await (await backend.create_group("Chess Club")).send_message()

    acknowledgement = await request_send(creator, replyToId=foreign_message["id"])

    assert acknowledgement["error"]["code"] == "message_not_found"
