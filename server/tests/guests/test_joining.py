import asyncio

import pytest
from sqlalchemy import update

from engawa.clock import get_current_time
from engawa.guests.models import Guest
from engawa.profiles.models import Profile
from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    get_browser_membership,
    leave_group,
    list_member_names,
    moderate_member,
    request_guest_session,
    request_join,
)


async def test_guest_appears_with_a_guest_badge(backend, creator):
    socket = await creator.connect_socket()

    await backend.add_guest(creator)

    assert (await socket.wait_for_event("profile:update", displayName="Mia"))["isGuest"] is True


async def test_invite_token_may_have_surrounding_spaces(backend, creator):
    token = await creator.get_invite_token()

    response = await backend.create_client().request_guest_join(f" {token}\u3000", "Mia")

    assert read_json(response)["profile"]["groupId"] == creator.group_id


async def test_concurrent_joins_of_one_browser_create_one_guest(backend, creator):
    browser = backend.create_client()

    responses = await asyncio.gather(*(request_join(browser, creator) for _ in range(3)))

    assert len({read_json(response)["token"] for response in responses}) == 1
    assert await list_member_names(creator) == ["Ken", "Mia"]


async def test_member_browser_keeps_its_name_on_another_join(creator, guest):
    assert read_json(await request_join(guest, creator, "Tom"))["profile"] == guest.profile


async def test_guest_token_is_valid_for_one_group(backend, guest):
    choir_creator = await backend.create_group("Choir")
    read_json(await request_join(guest, choir_creator))

    response = await guest.http.get(choir_creator.group_path)

    assert read_error_code(response) == "membership_required"


async def test_removed_guest_is_not_restored_without_an_invite(creator, guest):
    await moderate_member(creator, "remove", guest)

    response = await request_guest_session(guest, guest.group_id)

    assert read_error_code(response) == "membership_required"
    assert response.json()["params"] == {"reason": "removed"}


async def test_removed_guest_rejoins_with_the_same_profile(creator, guest):
    await moderate_member(creator, "remove", guest)

    assert read_json(await request_join(guest, creator))["profile"]["id"] == guest.profile_id


async def test_returning_guest_needs_another_name_when_it_was_taken(backend, creator, guest):
    await leave_group(guest)
    await backend.add_guest(creator, "MIA")

    assert read_error_code(await request_join(guest, creator, "Mia")) == "display_name_taken"


async def test_deleted_profile_is_not_restored(backend, creator, guest):
    await leave_group(guest)
    await backend.execute_statement(
        update(Profile).filter_by(id=guest.profile_id).values(deleted_at=get_current_time())
    )

    assert read_json(await request_join(guest, creator))["profile"]["id"] != guest.profile_id


async def test_banned_browser_cannot_rejoin_after_losing_its_cookie(creator, guest):
    await moderate_member(creator, "ban", guest)
    guest.http.cookies.clear()

    assert read_error_code(await request_join(guest, creator, "Tom")) == "member_banned"


async def test_banned_browser_cannot_rejoin_with_a_regenerated_key(creator, guest):
    await moderate_member(creator, "ban", guest)
    guest.device_key = "k" * 32

    assert read_error_code(await request_join(guest, creator, "Tom")) == "member_banned"


async def test_membership_lookup_reports_a_ban(creator, guest):
    await moderate_member(creator, "ban", guest)

    membership = await get_browser_membership(guest, await creator.get_invite_token())

    assert (membership["groupId"], membership["isBanned"]) == (None, True)


async def test_suspended_guest_gets_no_session(backend, guest):
    await backend.execute_statement(update(Guest).values(suspended_at=get_current_time()))

    response = await request_guest_session(guest, guest.group_id)

    assert read_error_code(response) == "account_suspended"


@pytest.mark.parametrize("device_key", ["k" * 31, "k" * 129, "鍵" * 32, "k" * 32 + "\n"])
async def test_malformed_device_key_is_refused(backend, device_key):
    browser = backend.create_client()
    browser.device_key = device_key

    response = await browser.request_guest_join("a" * 22, "Mia")

    assert response.json()["params"] == {"field": "deviceKey"}


async def test_joins_from_one_address_are_rate_limited(backend, creator):
    backend.settings.guest_join_rate = "1/hour"
    await backend.add_guest(creator)

    response = await request_join(backend.create_client(), creator, "Tom")

    assert read_error_code(response) == "rate_limited"
