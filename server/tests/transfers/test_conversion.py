from uuid import UUID

import pytest
from sqlalchemy import select

from engawa.moderation.models import Report
from engawa.moderation.reports import create_report
from engawa.moderation.schemas import ReportCreate
from engawa.operator.suspension import find_target
from engawa.profiles.models import Profile
from tests.support.calls import start_call
from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    add_incomplete_member,
    leave_group,
    list_member_names,
    list_profiles,
    moderate_member,
    request_guest_session,
    request_invite_acceptance,
    request_join,
)
from tests.support.transfers import accept_transfer, request_acceptance, request_preview

MEETING = {"title": "Ladder", "startsAt": "2100-01-09T14:00:00+09:00", "timeZone": "Asia/Tokyo"}


@pytest.fixture
async def user(backend):
    return await backend.sign_in_user()


async def test_profile_keeps_its_history(creator, guest, transfer, user):
    message = await creator.send_message()
    meeting = read_json(await creator.http.put(f"{creator.group_path}/meeting", json=MEETING))
    await guest.send_message()
    await guest.emit_event("reaction:toggle", messageId=message["id"], emoji="👍", isActive=True)
    await guest.emit_event("receipt:read", groupId=guest.group_id, messageIds=[message["id"]])
    await guest.emit_event("rsvp:set", meetingId=meeting["id"], answer="going")

    await accept_transfer(user, transfer)

    reacted, sent = (await user.get_json(f"{user.group_path}/messages"))["items"]
    [receipt] = (await user.get_json(f"/messages/{message['id']}/receipts"))["items"]
    [rsvp] = (await user.get_json(user.group_path))["meeting"]["rsvps"]
    [reactor_id] = reacted["reactions"][0]["profileIds"]
    profile_ids = {sent["senderProfileId"], reactor_id, receipt["profileId"], rsvp["profileId"]}
    assert profile_ids == {user.profile_id}


async def test_profile_keeps_its_blocks(creator, guest, transfer, user):
    await guest.http.put(f"/blocks/{creator.profile_id}")
    await creator.send_message()

    await accept_transfer(user, transfer)

    assert (await user.get_json(user.group_path))["unreadCount"] == 0


async def test_badge_changes_for_everyone(creator, guest, transfer, user):
    socket = await creator.connect_socket()

    await accept_transfer(user, transfer)

    assert (await socket.wait_for_event("profile:update", id=guest.profile_id))["isGuest"] is False


async def test_profile_can_be_called(creator, transfer, user):
    await accept_transfer(user, transfer)

    acknowledgement = await creator.emit_event("call:invite", calleeProfileId=user.profile_id)

    assert acknowledgement["data"]["state"] == "ringing"


async def test_guest_credentials_stop_working(guest, transfer, user):
    await accept_transfer(user, transfer)

    key_response = await request_guest_session(guest, guest.group_id)
    assert read_error_code(key_response) == "membership_required"
    assert read_error_code(await guest.http.get(guest.group_path)) == "authentication_required"


async def test_browser_learns_the_reason_by_the_time_its_session_ends(guest, transfer, user):
    socket = await guest.connect_socket()

    await accept_transfer(user, transfer)

    await socket.wait_for_event("session:end")
    assert socket.events["transfer:accept"][0]["target"] == "app"


async def test_member_is_refused_and_the_link_stays_usable(backend, member, transfer):
    assert read_error_code(await request_acceptance(member, transfer)) == "already_member"
    assert (await request_preview(backend, transfer)).status_code == 200


async def test_banned_user_is_refused(creator, member, transfer):
    await moderate_member(creator, "ban", member)

    assert read_error_code(await request_acceptance(member, transfer)) == "member_banned"


async def test_user_at_the_group_limit_is_refused(backend, transfer):
    backend.settings.max_groups_per_user = 1

    response = await request_acceptance(await backend.create_group("Choir"), transfer)

    assert read_error_code(response) == "group_limit_reached"


async def test_full_group_allows_the_conversion(backend, transfer, user):
    backend.settings.max_group_members = 2

    await accept_transfer(user, transfer)

    assert await list_member_names(user) == ["Ken", "Mia"]


async def test_guest_profile_replaces_an_incomplete_one(backend, creator, guest, transfer):
    backend.settings.max_groups_per_user = 1
    user = await add_incomplete_member(backend, creator)

    await accept_transfer(user, transfer)

    [group] = (await user.get_json("/groups"))["items"]
    assert group["currentProfile"]["id"] == guest.profile_id


async def test_former_profile_keeps_its_name_and_messages(member, transfer):
    message = await member.send_message()
    await leave_group(member)

    await accept_transfer(member, transfer)

    group = await member.get_json(member.group_path)
    assert group["currentProfile"]["displayName"] == "Mia"
    assert (group["lastMessage"], group["lastMessageSender"]["displayName"]) == (message, "Haruka")


async def test_rejoining_restores_the_converted_profile(creator, member, guest, transfer):
    await leave_group(member)
    await leave_group(await accept_transfer(member, transfer))

    group = read_json(await request_invite_acceptance(member, creator))

    assert group["currentProfile"]["id"] == guest.profile_id


async def test_account_deletion_erases_the_former_profile_too(creator, member, transfer):
    await leave_group(member)
    await accept_transfer(member, transfer)

    await member.http.delete("/users/me")

    assert [item["displayName"] for item in await list_profiles(creator)] == ["Ken", None, None]


async def test_ban_of_the_app_profile_covers_the_old_browser(creator, guest, transfer, user):
    await moderate_member(creator, "ban", await accept_transfer(user, transfer))

    assert read_error_code(await request_join(guest, creator, "Tom")) == "member_banned"


async def test_old_browser_can_join_as_a_new_guest(creator, guest, transfer, user):
    await accept_transfer(user, transfer)

    await request_join(guest, creator, "Tom")

    assert await list_member_names(creator) == ["Ken", "Mia", "Tom"]


async def test_report_about_the_guest_follows_them_to_the_account(
    backend, creator, guest, transfer, user
):
    await creator.http.post(
        "/reports", json={"targetProfileId": guest.profile_id, "reason": "spam"}
    )

    await accept_transfer(user, transfer)

    async with backend.context.open_database() as db:
        assert (await find_target(db, await db.scalar(select(Report)))).email == user.email


async def test_first_app_member_reopens_a_read_only_group(backend, creator, transfer, user):
    await creator.http.delete("/users/me")

    await accept_transfer(user, transfer)
    await backend.add_guest(user, "Tom")

    group = await user.get_json(user.group_path)
    assert (group["currentProfile"]["role"], group["isReadOnly"]) == ("creator", False)


async def test_guests_receive_the_invite_of_a_reopened_group(backend, creator, transfer, user):
    socket = await (await backend.add_guest(creator, "Tom")).connect_socket()
    await creator.http.delete("/users/me")

    await accept_transfer(user, transfer)

    event = await socket.wait_for_event("invite:update")
    assert event["invite"]["token"] == await user.get_invite_token()


async def test_block_of_the_former_profile_still_stops_calls(creator, member, transfer):
    await creator.http.put(f"/blocks/{member.profile_id}")
    await leave_group(member)
    await accept_transfer(member, transfer)

    await start_call(member, creator)

    assert await creator.get_json("/calls/current") == {"call": None}


async def test_blocks_by_the_former_profile_move_to_the_new_one(creator, member, guest, transfer):
    await member.http.put(f"/blocks/{creator.profile_id}")
    await member.http.put(f"/blocks/{guest.profile_id}")
    await leave_group(member)

    await accept_transfer(member, transfer)

    blocks = (await member.get_json("/blocks"))["items"]
    assert [block["profile"]["id"] for block in blocks] == [creator.profile_id]


async def test_report_that_races_with_the_conversion_names_the_account(
    backend, creator, guest, transfer, user
):
    async with backend.context.open_database() as db:
        reporter = await db.get(Profile, UUID(creator.profile_id))
        stale_target = await db.get(Profile, UUID(guest.profile_id))
        await accept_transfer(user, transfer)

        request = ReportCreate(target_profile_id=stale_target.id, reason="spam")
        report = await create_report(db, reporter.principal_id, request)

        assert (await find_target(db, report)).email == user.email
