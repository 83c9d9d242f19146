from uuid import uuid4

from tests.support.clients import read_json
from tests.support.media import upload_photo


async def get_send_error(client, attachment_ids):
    acknowledgement = await client.emit_event(
        "message:send", groupId=client.group_id, clientId=str(uuid4()), attachmentIds=attachment_ids
    )
    return acknowledgement["error"]["code"]


async def test_attachments_keep_the_given_order(creator):
    first, second, third = [(await upload_photo(creator))["id"] for _ in range(3)]

    message = await creator.send_message(attachmentIds=[third, first, second])

    assert [item["id"] for item in message["attachments"]] == [third, first, second]


async def test_upload_is_attached_once(member, photo):
    assert await get_send_error(member, [photo["id"]]) == "attachment_invalid"


async def test_repeated_send_returns_the_stored_attachments(member, message, photo):
    repeat = await member.send_message(
        "", clientId=message["clientId"], attachmentIds=[photo["id"]]
    )

    assert repeat["attachments"] == [photo]


async def test_duplicate_id_is_rejected(creator):
    upload = await upload_photo(creator)

    assert await get_send_error(creator, [upload["id"]] * 2) == "attachment_invalid"


async def test_upload_of_another_member_is_rejected(creator, member):
    upload = await upload_photo(creator)

    assert await get_send_error(member, [upload["id"]]) == "attachment_invalid"


async def test_own_upload_in_another_group_is_rejected(backend, creator):
    upload = await upload_photo(await backend.create_group("Choir", email=creator.email))

    assert await get_send_error(creator, [upload["id"]]) == "attachment_invalid"


async def test_attachment_of_deleted_message_is_rejected(member, message, photo):
    await member.emit_event("message:delete", messageId=message["id"])

    assert await get_send_error(member, [photo["id"]]) == "attachment_invalid"


async def test_rejected_send_stores_no_message(creator):
    upload = await upload_photo(creator)

    assert await get_send_error(creator, [upload["id"], str(uuid4())]) == "attachment_invalid"
    assert read_json(await creator.http.get(f"{creator.group_path}/messages"))["items"] == []
