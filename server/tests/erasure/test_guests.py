import pytest
from sqlalchemy import select

from engawa.erasure.tasks import delete_unused_device_keys
from engawa.guests.models import GuestDevice
from tests.support.clients import read_error_code, read_json
from tests.support.media import list_stored_files, upload_photo
from tests.support.moderation import (
    apply_member_action,
    apply_report_action,
    create_report,
    get_listed_profile,
)


async def delete_with_token(guest):
    assert (await guest.http.delete("/guests/me")).status_code == 204


async def delete_with_cookie(guest):
    del guest.http.headers["Authorization"]
    response = await guest.http.post("/guests/deletion", json={"groupId": guest.group_id})
    assert response.status_code == 204


async def test_members_receive_the_deleted_profile(creator, guest):
    socket = await creator.connect_socket()

    await delete_with_token(guest)

    profile = await socket.wait_for_event("profile:update", id=guest.profile_id)
    assert (profile["isDeleted"], profile["displayName"]) == (True, None)


async def test_session_and_device_are_deleted(backend, guest):
    await delete_with_token(guest)

    assert read_error_code(await guest.http.get(guest.group_path)) == "authentication_required"
    assert (await backend.execute_statement(select(GuestDevice.id))).all() == []


async def test_unsent_upload_is_removed_from_storage(backend, guest):
    await upload_photo(guest)

    await delete_with_token(guest)
    await backend.run_jobs()

    assert not list_stored_files(backend)


async def test_same_browser_rejoins_as_a_new_guest(creator, guest):
    await delete_with_token(guest)

    session = read_json(await guest.request_guest_join(await creator.get_invite_token(), "Mia"))

    assert session["profile"]["id"] != guest.profile_id


async def test_browsers_other_groups_are_kept(backend, guest):
    other_creator = await backend.create_group("Choir", "Wei")
    read_json(await guest.request_guest_join(await other_creator.get_invite_token(), "Mia"))

    await delete_with_token(guest)

    groups = read_json(await guest.http.post("/guests/groups", json={}))["items"]
    assert [group["name"] for group in groups] == ["Choir"]


@pytest.mark.parametrize("delete_data", [delete_with_token, delete_with_cookie])
@pytest.mark.parametrize("action", ["remove", "ban"])
async def test_removed_or_banned_guest_can_delete_data(creator, guest, action, delete_data):
    await apply_member_action(creator, action, guest)

    await delete_data(guest)

    assert (await get_listed_profile(creator, guest))["isDeleted"]


@pytest.mark.parametrize("delete_data", [delete_with_token, delete_with_cookie])
async def test_guest_who_left_can_delete_data(creator, guest, delete_data):
    await guest.http.delete(f"{guest.group_path}/profile")

    await delete_data(guest)

    assert (await get_listed_profile(creator, guest))["isDeleted"]


async def test_ban_outlasts_the_deletion(creator, guest):
    await apply_member_action(creator, "ban", guest)

    await delete_with_token(guest)

    response = await guest.request_guest_join(await creator.get_invite_token(), "Sam")
    assert read_error_code(response) == "member_banned"


async def test_suspension_outlasts_the_deletion(backend, creator, guest):
    operator = await backend.sign_in_user(is_operator=True)
    await apply_report_action(operator, await create_report(creator, guest), "suspend")

    await delete_with_cookie(guest)

    response = await guest.request_guest_join(await creator.get_invite_token(), "Sam")
    assert read_error_code(response) == "account_suspended"


async def test_unban_does_not_revive_a_deleted_profile(creator, guest):
    await apply_member_action(creator, "ban", guest)
    await delete_with_token(guest)

    await apply_member_action(creator, "unban", guest)

    session = read_json(await guest.request_guest_join(await creator.get_invite_token(), "Sam"))
    assert session["profile"]["id"] != guest.profile_id


async def count_devices_after_cleanup(backend):
    await delete_unused_device_keys(backend.context)
    return len((await backend.execute_statement(select(GuestDevice.id))).all())


async def test_key_hash_is_kept_only_until_the_ban_is_lifted(backend, creator, guest):
    await apply_member_action(creator, "ban", guest)
    await delete_with_token(guest)
    assert await count_devices_after_cleanup(backend) == 1

    await apply_member_action(creator, "unban", guest)

    assert await count_devices_after_cleanup(backend) == 0


async def test_key_hash_is_kept_only_until_the_suspension_is_lifted(backend, creator, guest):
    operator = await backend.sign_in_user(is_operator=True)
    report = await create_report(creator, guest)
    await apply_report_action(operator, report, "suspend")
    await delete_with_cookie(guest)
    assert await count_devices_after_cleanup(backend) == 1

    await apply_report_action(operator, report, "restore")

    assert await count_devices_after_cleanup(backend) == 0


async def test_cleanup_keeps_the_device_of_a_removed_guest(backend, creator, guest):
    await apply_member_action(creator, "remove", guest)

    assert await count_devices_after_cleanup(backend) == 1
