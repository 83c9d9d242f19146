import pytest

from tests.support.clients import read_error_code
from tests.support.moderation import apply_report_action, create_report, request_report_action


async def request_sign_in(user):
    body = {"code": user.email, "codeVerifier": "v" * 43}
    return await user.http.post("/auth/session", json=body)


async def request_guest_session(guest):
    return await guest.http.post("/guests/session", json={"groupId": guest.group_id})


@pytest.mark.parametrize(
    ("kinds", "status"),
    [
        (["mark_reviewed"], "reviewed"),
        (["mark_actioned"], "actioned"),
        (["mark_actioned", "reopen"], "open"),
        (["delete_message", "suspend"], "open"),
    ],
)
async def test_status_follows_the_actions(operator, report, kinds, status):
    details = [await apply_report_action(operator, report, kind) for kind in kinds]

    assert details[-1]["status"] == status


async def test_history_records_who_acted_and_when(backend, operator, report):
    other_operator = await backend.sign_in_user("night@example.com", is_operator=True)
    await apply_report_action(operator, report, "suspend")

    first, second = (await apply_report_action(other_operator, report, "restore"))["actions"]

    assert (first["kind"], first["operatorEmail"]) == ("suspend", "ops@example.com")
    assert (second["kind"], second["operatorEmail"]) == ("restore", "night@example.com")
    assert report["createdAt"] < first["createdAt"] < second["createdAt"]


@pytest.mark.parametrize("kind", ["mark_reviewed", "delete_message", "suspend"])
async def test_repeated_action_is_recorded_once(operator, report, kind):
    await apply_report_action(operator, report, kind)

    detail = await apply_report_action(operator, report, kind)

    assert [action["kind"] for action in detail["actions"]] == [kind]


async def test_deleting_the_message_reaches_the_group(operator, member, report):
    socket = await member.connect_socket()

    await apply_report_action(operator, report, "delete_message")

    assert (await socket.wait_for_event("message:delete", id=report["messageId"]))["body"] == ""


async def test_deleting_needs_a_reported_message(operator, member, guest):
    report = await create_report(member, guest)

    response = await request_report_action(operator, report, "delete_message")

    assert read_error_code(response) == "message_not_found"


async def test_suspension_ends_an_open_socket_session(operator, guest, report):
    socket = await guest.connect_socket()

    detail = await apply_report_action(operator, report, "suspend")

    await socket.wait_for_event("session:end")
    assert detail["isTargetSuspended"]
    assert read_error_code(await guest.http.get(guest.group_path)) == "authentication_required"


async def test_suspended_guest_gets_no_session_until_restored(operator, guest, report):
    await apply_report_action(operator, report, "suspend")
    assert read_error_code(await request_guest_session(guest)) == "account_suspended"

    await apply_report_action(operator, report, "restore")
    assert (await request_guest_session(guest)).status_code == 200


async def test_suspended_guest_cannot_rejoin(operator, creator, guest, report):
    await apply_report_action(operator, report, "suspend")

    response = await guest.request_guest_join(await creator.get_invite_token(), "Sam")

    assert read_error_code(response) == "account_suspended"


async def test_suspended_user_cannot_sign_in_until_restored(operator, creator, member):
    report = await create_report(creator, member)

    await apply_report_action(operator, report, "suspend")
    assert read_error_code(await member.http.get("/groups")) == "authentication_required"
    assert read_error_code(await request_sign_in(member)) == "account_suspended"

    await apply_report_action(operator, report, "restore")
    assert (await request_sign_in(member)).status_code == 200


async def test_user_can_be_suspended_after_deleting_the_group(operator, creator, guest):
    report = await create_report(guest, creator)
    await creator.http.delete(creator.group_path)

    await apply_report_action(operator, report, "suspend")

    assert read_error_code(await request_sign_in(creator)) == "account_suspended"


async def test_guest_of_a_deleted_group_cannot_be_suspended(operator, creator, report):
    await creator.http.delete(creator.group_path)

    response = await request_report_action(operator, report, "suspend")

    assert read_error_code(response) == "profile_not_found"


async def test_operator_cannot_suspend_own_account(backend, creator, guest):
    report = await create_report(guest, creator)
    operator = await backend.sign_in_user(creator.email, is_operator=True)

    assert read_error_code(await request_report_action(operator, report, "suspend")) == "self_ban"
