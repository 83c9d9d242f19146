from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    leave_group,
    list_profiles,
    moderate_member,
    request_guest_session,
    request_join,
)
from tests.support.transfers import (
    accept_transfer,
    create_transfer,
    get_transfer_path,
    request_acceptance,
    request_preview,
)

FIREFOX_USER_AGENT = (
    "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0"
)


async def list_devices(guest):
    return (await guest.get_json("/guests/devices"))["items"]


async def request_unlink(client, target):
    [device] = [device for device in await list_devices(target) if device["isCurrent"]]
    return await client.http.delete(f"/guests/devices/{device['id']}")


async def test_both_browsers_write_as_the_guest(guest, second_browser):
    messages = [await browser.send_message() for browser in (guest, second_browser)]

    assert {message["senderProfileId"] for message in messages} == {guest.profile_id}


async def test_second_browser_is_restored_by_its_cookie(guest, second_browser):
    second_browser.device_key = None

    session = read_json(await request_guest_session(second_browser, guest.group_id))

    assert session["profile"] == guest.profile


async def test_first_browser_is_told(backend, guest, transfer):
    socket = await guest.connect_socket()

    await accept_transfer(backend.create_client(), transfer)

    event = await socket.wait_for_event("transfer:accept")
    assert event == {"transferId": transfer["id"], "groupId": guest.group_id, "target": "browser"}


async def test_acceptance_needs_a_device_key_or_a_user(backend, transfer):
    path = f"{get_transfer_path(transfer)}/accept"

    response = await backend.create_client().http.post(path, json={})

    assert read_error_code(response) == "validation_failed"


async def test_first_browser_does_not_use_up_its_own_link(backend, guest, transfer):
    await accept_transfer(guest, transfer)

    assert (await request_preview(backend, transfer)).status_code == 200


async def test_browser_of_another_member_is_refused_and_loses_nothing(backend, creator, transfer):
    browser = await backend.add_guest(creator, "Tom")

    response = await request_acceptance(browser, transfer)

    assert read_error_code(response) == "already_member"
    assert (await browser.get_json(browser.group_path))["currentProfile"] == browser.profile
    assert (await request_preview(backend, transfer)).status_code == 200


async def test_banned_browser_is_refused(backend, creator, transfer):
    browser = await backend.add_guest(creator, "Sam")
    await moderate_member(creator, "ban", browser)

    assert read_error_code(await request_acceptance(browser, transfer)) == "member_banned"


async def test_former_profile_of_the_browser_stays_listed(backend, creator, guest, transfer):
    browser = await backend.add_guest(creator, "Mia 2")
    await leave_group(browser)

    await accept_transfer(browser, transfer)

    assert browser.profile_id == guest.profile_id
    assert [item["displayName"] for item in await list_profiles(browser)] == ["Ken", "Mia", "Mia 2"]


async def test_browser_keeps_its_other_groups(backend, transfer):
    browser = await backend.add_guest(await backend.create_group("Choir"))
    choir_profile = browser.profile

    await accept_transfer(browser, transfer)

    session = read_json(await request_guest_session(browser, choir_profile["groupId"]))
    assert session["profile"] == choir_profile


async def test_ban_covers_every_linked_browser(creator, guest, second_browser):
    await moderate_member(creator, "ban", guest)

    for browser in (guest, second_browser):
        assert read_error_code(await request_join(browser, creator, "Tom")) == "member_banned"


async def test_list_describes_each_browser(backend, guest, transfer):
    browser = backend.create_client()
    browser.http.headers["User-Agent"] = FIREFOX_USER_AGENT
    await accept_transfer(browser, transfer)

    devices = await list_devices(guest)

    assert [device["isCurrent"] for device in devices] == [True, False]
    assert (devices[1]["browserName"], devices[1]["systemName"]) == ("Firefox", "Windows")


async def test_returning_updates_the_last_use(guest):
    [before] = await list_devices(guest)

    await request_guest_session(guest, guest.group_id)

    [after] = await list_devices(guest)
    assert after["lastUsedAt"] > before["lastUsedAt"]
    assert after["linkedAt"] == before["linkedAt"]


async def test_unlinked_browser_loses_its_token_and_its_key(guest, second_browser):
    await request_unlink(guest, second_browser)

    token_response = await second_browser.http.get(guest.group_path)
    key_response = await request_guest_session(second_browser, guest.group_id)
    assert read_error_code(token_response) == "authentication_required"
    assert read_error_code(key_response) == "membership_required"


async def test_unlinked_browser_is_told(guest, second_browser):
    socket = await second_browser.connect_socket()

    await request_unlink(guest, second_browser)

    assert await socket.wait_for_event("session:end") == {}


async def test_browser_can_unlink_itself(guest, second_browser):
    await request_unlink(guest, guest)

    assert [device["isCurrent"] for device in await list_devices(second_browser)] == [True]


async def test_unlinked_browser_cannot_return_with_its_own_link(guest, second_browser):
    transfer = await create_transfer(second_browser)

    await request_unlink(guest, second_browser)

    response = await request_acceptance(second_browser, transfer)
    assert read_error_code(response) == "transfer_not_found"


async def test_guest_cannot_unlink_the_browser_of_another(backend, creator, guest):
    response = await request_unlink(await backend.add_guest(creator, "Tom"), guest)

    assert read_error_code(response) == "not_found"


async def test_banned_guest_cannot_unlink_a_browser(creator, guest):
    await moderate_member(creator, "ban", guest)

    assert read_error_code(await request_unlink(guest, guest)) == "membership_required"
