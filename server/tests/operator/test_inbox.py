from uuid import uuid4

from tests.support.clients import read_error_code
from tests.support.media import upload_photo
from tests.support.moderation import apply_report_action, create_report, get_report_detail


async def create_reports(reporter, target, *reasons):
    return [
        await create_report(reporter, target, await target.send_message(), reason=reason)
        for reason in reasons
    ]


def list_ids(items):
    return [item["id"] for item in items]


async def test_list_filters_by_status_and_counts_every_status(operator, member, guest):
    reports = await create_reports(member, guest, "spam", "spam", "other")
    await apply_report_action(operator, reports[0], "mark_reviewed")

    page = await operator.get_json("/operator/reports", status="reviewed")

    assert list_ids(page["items"]) == [reports[0]["id"]]
    assert page["counts"] == {"open": 2, "reviewed": 1, "actioned": 0}


async def test_list_filters_by_reason(operator, member, guest):
    reports = await create_reports(member, guest, "spam", "violence")

    page = await operator.get_json("/operator/reports", reason="violence")

    assert list_ids(page["items"]) == [reports[1]["id"]]
    assert (page["matchCount"], page["counts"]["open"]) == (1, 2)


async def test_paging_continues_after_the_cursor_changes_status(operator, member, guest):
    oldest, middle, newest = await create_reports(member, guest, "spam", "spam", "spam")
    first_page = await operator.get_json("/operator/reports", limit=2)
    await apply_report_action(operator, middle, "mark_actioned")

    second_page = await operator.get_json("/operator/reports", limit=2, beforeId=middle["id"])

    assert list_ids(first_page["items"]) == list_ids([newest, middle])
    assert list_ids(second_page["items"]) == [oldest["id"]]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


async def test_detail_describes_the_group_and_both_members(operator, report):
    detail = await get_report_detail(operator, report)

    assert (detail["reporterName"], detail["targetName"]) == ("Haruka", "Mia")
    assert detail["group"] == {"memberCount": 3, "creatorName": "Ken"}
    assert detail["targetProfile"]["status"] == "active"
    assert (detail["isMessageEdited"], detail["isMessageDeleted"]) == (False, False)


async def test_text_outlasts_an_edit(operator, guest, report):
    await guest.emit_event("message:edit", messageId=report["messageId"], body="Good morning")

    detail = await get_report_detail(operator, report)

    assert (detail["messageBody"], detail["isMessageEdited"]) == ("Earn $500 a day", True)


async def test_text_outlasts_the_messages_deletion(operator, guest, report):
    await guest.emit_event("message:delete", messageId=report["messageId"])

    detail = await get_report_detail(operator, report)

    assert (detail["messageBody"], detail["isMessageDeleted"]) == ("Earn $500 a day", True)


async def test_text_and_names_outlast_the_groups_deletion(operator, creator, report):
    await creator.http.delete(creator.group_path)

    detail = await get_report_detail(operator, report)

    assert (detail["group"], detail["targetProfile"]) == (None, None)
    assert (detail["groupName"], detail["targetName"]) == ("Go Club", "Mia")
    assert detail["messageBody"] == "Earn $500 a day"


async def test_attachment_outlasts_the_groups_deletion(backend, operator, creator, guest):
    photo = await upload_photo(creator)
    message = await creator.send_message("", attachmentIds=[photo["id"]])
    report = await create_report(guest, creator, message)

    (await creator.http.delete(creator.group_path)).raise_for_status()
    await backend.run_jobs()

    [attachment] = (await get_report_detail(operator, report))["attachments"]
    assert (await operator.http.get(attachment["url"])).status_code == 200


async def test_earlier_reports_follow_a_user_across_groups(backend, operator, creator, member):
    earlier_report = await create_report(creator, member)
    await create_report(member, creator)
    other_creator = await backend.create_group("Choir", "Wei")
    same_user = await backend.add_member(other_creator, "Haru", member.email)
    report = await create_report(other_creator, same_user)

    detail = await get_report_detail(operator, report)

    assert list_ids(detail["earlierReports"]) == [earlier_report["id"]]
    assert detail["earlierReportCount"] == 1


async def test_unknown_report_is_not_found(operator):
    assert read_error_code(await operator.http.get(f"/operator/reports/{uuid4()}")) == "not_found"
