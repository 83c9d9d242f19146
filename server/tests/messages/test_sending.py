import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from engawa.notifications.jobs import NOTIFY_NEW_MESSAGES, NewMessages
from tests.support.media import upload_photo
from tests.support.memberships import add_incomplete_member, leave_group
from tests.support.messages import (
    backdate_message,
    get_revision,
    list_messages,
    make_group_read_only,
    request_send,
)


async def test_members_receive_the_acknowledged_message(creator, guest):
    socket = await guest.connect_socket()

    message = await creator.send_message("Hello")

    assert await socket.wait_for_event("message:new") == message


async def test_acknowledged_message_equals_the_stored_one(guest):
    message = await guest.send_message()

    assert await list_messages(guest) == [message]


async def test_message_takes_the_next_revision_as_its_sequence(creator):
    revision = await get_revision(creator)

    message = await creator.send_message()

    assert message["sequence"] == message["revision"] == revision + 1


@pytest.mark.parametrize(
    "body", ["  <b>ｶﾞ</b> 100%\n'; --\u3000", "😀" * 4000], ids=["markup", "longest"]
)
async def test_body_is_stored_as_written(creator, body):
    await creator.send_message(body)

    [message] = await list_messages(creator)
    assert message["body"] == body


@pytest.mark.parametrize("body", ["", " \n\u3000", "\u200b\u3164"])
async def test_blank_body_is_refused(creator, body):
    acknowledgement = await request_send(creator, body)

    assert acknowledgement["error"]["code"] == "message_empty"


@pytest.mark.parametrize("body", ["a" * 4001, "a\x00", "a\ud800"], ids=["long", "nul", "surrogate"])
async def test_invalid_body_is_refused(creator, body):
    acknowledgement = await request_send(creator, body)

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_attachments_need_no_text_and_keep_their_order(creator):
    photos = [await upload_photo(creator), await upload_photo(creator)][::-1]

    message = await creator.send_message("", attachmentIds=[photo["id"] for photo in photos])

    assert message["attachments"] == photos


async def test_invalid_attachment_stores_nothing(creator):
    revision = await get_revision(creator)

    acknowledgement = await request_send(creator, attachmentIds=[str(uuid4())])

    assert acknowledgement["error"]["code"] == "attachment_invalid"
    assert await list_messages(creator) == []
    assert await get_revision(creator) == revision


async def test_repeated_client_id_returns_the_stored_message(creator):
    message = await creator.send_message("First")

    repeat = await creator.send_message("Second", clientId=message["clientId"])

    assert repeat == message
    assert await get_revision(creator) == message["revision"]


async def test_repeated_message_with_an_attachment_is_acknowledged(creator):
    fields = {"clientId": str(uuid4()), "attachmentIds": [(await upload_photo(creator))["id"]]}
    message = await creator.send_message(**fields)

    assert await creator.send_message(**fields) == message


async def test_concurrent_repeats_store_and_announce_one_message(creator):
    socket = await creator.connect_socket()
    client_id = str(uuid4())

    messages = await asyncio.gather(*(creator.send_message(clientId=client_id) for _ in range(8)))

    assert messages == [messages[0]] * 8
    assert socket.events["message:new"] == [messages[0]]
    assert await get_revision(creator) == messages[0]["revision"]


async def test_two_senders_can_use_the_same_client_id(creator, guest):
    message = await creator.send_message("Ken's")

    other = await guest.send_message("Mia's", clientId=message["clientId"])

    assert other["body"] == "Mia's"


async def test_member_of_another_group_cannot_send(backend, creator):
    outsider = await backend.create_group("Chess Club")

    acknowledgement = await request_send(outsider, groupId=creator.group_id)

    assert acknowledgement["error"]["code"] == "membership_required"


async def test_former_member_cannot_send(member):
    await leave_group(member)

    assert (await request_send(member))["error"]["code"] == "membership_required"


async def test_incomplete_profile_cannot_send(backend, creator):
    user = await add_incomplete_member(backend, creator)

    assert (await request_send(user))["error"]["code"] == "profile_incomplete"


async def test_read_only_group_refuses_messages(backend, guest):
    await make_group_read_only(backend, guest.group_id)

    assert (await request_send(guest))["error"]["code"] == "group_read_only"


async def test_rate_limit_says_when_to_retry(backend, creator):
    backend.settings.message_rate = "2/hour"
    await backdate_message(backend, await creator.send_message(), timedelta(minutes=40))
    await creator.send_message()

    error = (await request_send(creator))["error"]

    assert error["code"] == "rate_limited"
    assert error["params"]["retryAfterSeconds"] == pytest.approx(20 * 60, abs=60)


async def test_rate_limit_ignores_messages_before_its_window(backend, creator):
    backend.settings.message_rate = "1/minute"
    await backdate_message(backend, await creator.send_message(), timedelta(seconds=61))

    assert "data" in await request_send(creator)


async def test_rate_limit_is_per_profile(backend, creator, guest):
    backend.settings.message_rate = "1/hour"
    await creator.send_message()

    assert "data" in await request_send(guest)


async def test_repeat_is_acknowledged_at_the_rate_limit(backend, creator):
    backend.settings.message_rate = "1/hour"
    message = await creator.send_message()

    assert await creator.send_message(clientId=message["clientId"]) == message


async def test_each_new_message_is_passed_to_the_notification_job_once(backend, creator):
    messages = [await creator.send_message() for _ in range(3)]
    await creator.send_message(clientId=messages[0]["clientId"])

    await backend.context.flush_batches()

    notified_ids = [
        str(message_id)
        for job, payload_json in backend.adapters.job_queue.pending
        if job == NOTIFY_NEW_MESSAGES
        for message_id in NewMessages.model_validate_json(payload_json).message_ids
    ]
    assert notified_ids == [message["id"] for message in messages]
