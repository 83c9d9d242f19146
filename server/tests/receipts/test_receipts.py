import asyncio
from uuid import uuid4

from tests.support.clients import read_error_code
from tests.support.memberships import leave_group
from tests.support.messages import get_revision, list_messages, request_receipts


async def list_receipts(client, message):
    return (await client.get_json(f"/messages/{message['id']}/receipts"))["items"]


async def test_readers_are_listed_latest_first(creator, member, guest):
    message = await creator.send_message()
    await request_receipts(member, message)
    await request_receipts(guest, message)

    receipts = await list_receipts(creator, message)

    assert [receipt["profileId"] for receipt in receipts] == [guest.profile_id, member.profile_id]


async def test_first_read_time_is_kept(creator, guest):
    message = await creator.send_message()
    await request_receipts(guest, message)
    [receipt] = await list_receipts(creator, message)

    assert await request_receipts(guest, message, message) == {"data": None}
    assert await list_receipts(creator, message) == [receipt]


async def test_sender_gets_no_receipt(creator):
    message = await creator.send_message()

    await request_receipts(creator, message)

    assert await list_receipts(creator, message) == []


async def test_message_of_another_group_gets_no_receipt(backend, creator):
    message = await creator.send_message()

    await request_receipts(await backend.create_group("Chess Club"), message)

    assert await list_receipts(creator, message) == []


async def test_unknown_message_does_not_fail_the_batch(creator, guest):
    message = await creator.send_message()

    await request_receipts(guest, {"id": str(uuid4())}, message)

    assert (await list_messages(creator))[0]["readCount"] == 1


async def test_receipt_uses_no_revision(creator, guest):
    message = await creator.send_message()

    await request_receipts(guest, message)

    assert await get_revision(creator) == message["revision"]


async def test_one_event_carries_the_counts_of_several_messages(creator, guest):
    messages = [await creator.send_message(), await creator.send_message()]
    socket = await creator.connect_socket()

    await request_receipts(guest, *messages)

    event = await socket.wait_for_event("receipt:read", groupId=creator.group_id)
    counts = {count["messageId"]: count["readCount"] for count in event["counts"]}
    assert counts == {message["id"]: 1 for message in messages}


async def test_event_reaches_the_total_of_concurrent_readers(creator, member, guest):
    message = await creator.send_message()
    socket = await creator.connect_socket()

    await asyncio.gather(request_receipts(member, message), request_receipts(guest, message))

    expected_counts = [{"messageId": message["id"], "readCount": 2}]
    assert await socket.wait_for_event("receipt:read", counts=expected_counts)


async def test_former_member_is_refused_without_affecting_other_readers(creator, member, guest):
    message = await creator.send_message()
    await leave_group(member)

    refusal, _ = await asyncio.gather(
        request_receipts(member, message), request_receipts(guest, message)
    )

    assert refusal["error"]["code"] == "membership_required"
    [receipt] = await list_receipts(creator, message)
    assert receipt["profileId"] == guest.profile_id


async def test_oversized_batch_is_refused(guest):
    acknowledgement = await request_receipts(guest, *[{"id": str(uuid4())}] * 201)

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_former_member_cannot_list_readers(creator, member):
    message = await creator.send_message()
    await leave_group(member)

    response = await member.http.get(f"/messages/{message['id']}/receipts")

    assert read_error_code(response) == "membership_required"


async def test_read_counts_are_listed_for_a_range(creator, guest):
    _, read, unread, _ = [await creator.send_message() for _ in range(4)]
    await request_receipts(guest, read)

    result = await creator.get_json(
        f"{creator.group_path}/read-counts",
        firstSequence=read["sequence"],
        lastSequence=unread["sequence"],
    )

    assert result["counts"] == [
        {"messageId": unread["id"], "readCount": 0},
        {"messageId": read["id"], "readCount": 1},
    ]
