import asyncio

import pytest

from tests.support.clients import read_error_code
from tests.support.moderation import apply_report_action, create_report, request_report


async def test_report_reaches_the_inbox_as_open_with_its_message(backend, member, guest):
    operator = await backend.sign_in_user(is_operator=True)
    message = await guest.send_message("Earn $500 a day")

    await create_report(member, guest, message)

    [report] = (await operator.get_json("/operator/reports", status="open"))["items"]
    assert (report["status"], report["reason"]) == ("open", "spam")
    assert (report["messageId"], report["messageBody"]) == (message["id"], "Earn $500 a day")


async def test_concurrent_reports_of_one_message_store_one(member, guest):
    message = await guest.send_message()

    responses = await asyncio.gather(*(request_report(member, guest, message) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_message_cannot_be_reported_again_after_review(backend, member, guest):
    operator = await backend.sign_in_user(is_operator=True)
    message = await guest.send_message()
    report = await create_report(member, guest, message)
    await apply_report_action(operator, report, "mark_reviewed")

    assert read_error_code(await request_report(member, guest, message)) == "report_duplicate"


async def test_each_member_can_report_the_same_message(creator, member, guest):
    message = await member.send_message()
    await create_report(creator, member, message)

    assert (await request_report(guest, member, message)).status_code == 200


async def test_member_cannot_be_reported_again_while_the_report_is_open(member, guest):
    await create_report(member, guest)

    assert read_error_code(await request_report(member, guest)) == "report_duplicate"


async def test_member_can_be_reported_again_after_review(backend, member, guest):
    operator = await backend.sign_in_user(is_operator=True)
    await apply_report_action(operator, await create_report(member, guest), "mark_reviewed")

    assert (await request_report(member, guest)).status_code == 200


async def test_former_members_message_can_be_reported(member, guest):
    message = await guest.send_message()
    await guest.http.delete(f"{guest.group_path}/profile")

    assert (await request_report(member, guest, message)).status_code == 200


async def test_report_rejects_own_profile(member):
    assert read_error_code(await request_report(member, member)) == "self_report"


async def test_report_rejects_another_senders_message(creator, member, guest):
    message = await creator.send_message()

    assert read_error_code(await request_report(member, guest, message)) == "message_not_found"


async def test_report_rejects_deleted_message(member, guest):
    message = await guest.send_message()
    await guest.emit_event("message:delete", messageId=message["id"])

    assert read_error_code(await request_report(member, guest, message)) == "message_deleted"


@pytest.mark.parametrize(
    ("detail", "expected"),
    [("\u3000宣伝\nです ", "宣伝\nです"), (" \u200b", None), ("😀" * 1000, "😀" * 1000)],
    ids=["trimmed", "blank", "longest"],
)
async def test_detail_is_normalized(member, guest, detail, expected):
    assert (await create_report(member, guest, detail=detail))["detail"] == expected


@pytest.mark.parametrize("detail", ["a" * 1001, "a\x00"], ids=["too long", "NUL"])
async def test_report_rejects_invalid_detail(member, guest, detail):
    response = await request_report(member, guest, detail=detail)

    assert read_error_code(response) == "validation_failed"


async def test_reports_are_rate_limited_per_reporter(backend, creator, member, guest):
    backend.settings.report_rate = "1/hour"
    await create_report(member, guest)

    assert read_error_code(await request_report(member, creator)) == "rate_limited"
    assert (await request_report(guest, creator)).status_code == 200
