"""Browser credentials: `device_key` stands for `localStorage`, `http.cookies` for the cookie."""

import hashlib
import json
from uuid import uuid4

import pytest
from sqlalchemy import select

from engawa.erasure.tasks import delete_unused_device_keys
from engawa.guests.models import DeviceKeyAlias, GuestDevice
from tests.support.clients import read_error_code, read_json
from tests.support.memberships import leave_group, request_guest_session, request_join


async def restore_profile_id(browser, group_id):
    return read_json(await request_guest_session(browser, group_id))["profile"]["id"]


async def list_browser_groups(browser):
    page = read_json(
        await browser.http.post("/guests/groups", json={"deviceKey": browser.device_key})
    )
    return sorted(group["name"] for group in page["items"])


async def regenerate_device_key(guest):
    guest.device_key = uuid4().hex
    await restore_profile_id(guest, guest.group_id)


async def test_returning_guest_reuses_the_session(guest):
    session = read_json(await request_guest_session(guest, guest.group_id))

    assert session == {"token": guest.token, "profile": guest.profile}


async def test_cookie_alone_restores_the_guest(guest):
    guest.device_key = None

    assert await restore_profile_id(guest, guest.group_id) == guest.profile_id


async def test_stored_key_alone_restores_the_guest_and_the_cookie(guest):
    guest.http.cookies.clear()

    assert await restore_profile_id(guest, guest.group_id) == guest.profile_id
    assert guest.http.cookies["engawa_device"] == guest.device_key


async def test_cookie_wins_over_the_stored_key(backend, creator, guest):
    guest.device_key = (await backend.add_guest(creator, "Tom")).device_key

    assert await restore_profile_id(guest, guest.group_id) == guest.profile_id


@pytest.mark.parametrize("cookie", ["short", "u" * 32], ids=["malformed", "unknown"])
async def test_unusable_cookie_falls_back_to_the_stored_key(guest, cookie):
    guest.http.cookies = {"engawa_device": cookie}

    assert await restore_profile_id(guest, guest.group_id) == guest.profile_id


@pytest.mark.parametrize("device_key", [None, "u" * 32])
async def test_unknown_browser_gets_no_session(backend, guest, device_key):
    browser = backend.create_client()
    browser.device_key = device_key

    response = await request_guest_session(browser, guest.group_id)

    assert read_error_code(response) == "membership_required"


async def test_regenerated_key_alone_restores_every_group(backend, guest):
    guest.device_key = uuid4().hex
    await request_join(guest, await backend.create_group("Choir"))

    guest.http.cookies.clear()

    assert await list_browser_groups(guest) == ["Choir", "Go Club"]
    assert await restore_profile_id(guest, guest.group_id) == guest.profile_id


async def test_guest_survives_losing_each_credential_in_turn(guest):
    for _ in range(3):
        await regenerate_device_key(guest)
        guest.http.cookies.clear()

        assert await restore_profile_id(guest, guest.group_id) == guest.profile_id


async def test_alias_is_deleted_with_the_last_group_of_its_browser(backend, creator, guest):
    choir_guest = await backend.add_guest(await backend.create_group("Choir"))
    await regenerate_device_key(guest)
    await regenerate_device_key(choir_guest)
    await creator.http.delete(creator.group_path)

    await delete_unused_device_keys(backend.context)

    result = await backend.execute_statement(select(DeviceKeyAlias.alias_hash))
    assert result.scalars().all() == [hashlib.sha256(choir_guest.device_key.encode()).digest()]


async def test_group_list_omits_former_groups(guest):
    await leave_group(guest)

    assert await list_browser_groups(guest) == []


async def test_device_key_is_stored_as_a_hash(backend, guest):
    result = await backend.execute_statement(select(GuestDevice.key_hash))

    assert result.scalar_one() == hashlib.sha256(guest.device_key.encode()).digest()


async def test_cookie_is_persistent_http_only_and_same_site(guest):
    response = await request_guest_session(guest, guest.group_id)

    _, *attributes = response.headers["set-cookie"].split("; ")
    assert set(attributes) == {"HttpOnly", "Max-Age=34560000", "Path=/", "SameSite=lax"}


async def test_cookie_is_secure_and_host_only_under_https(backend, guest):
    backend.settings.public_url = "https://engawa.example"

    response = await request_guest_session(guest, guest.group_id)

    assert response.headers["set-cookie"].startswith("__Host-engawa_device=")
    assert "Secure" in response.headers["set-cookie"].split("; ")


@pytest.mark.parametrize("route", ["join", "session", "groups", "membership", "transfers/a/accept"])
async def test_foreign_origin_is_refused(backend, route):
    response = await backend.create_client().http.post(
        f"/guests/{route}", json={}, headers={"Origin": "https://other.example"}
    )

    assert read_error_code(response) == "origin_not_allowed"


async def test_own_origin_is_accepted(backend, guest):
    guest.http.headers["Origin"] = backend.url

    assert await restore_profile_id(guest, guest.group_id) == guest.profile_id


@pytest.mark.parametrize("headers", [{}, {"Content-Type": "text/plain"}])
async def test_cookie_is_exchanged_only_for_json(guest, headers):
    content = json.dumps({"groupId": guest.group_id})

    response = await guest.http.post("/guests/session", content=content, headers=headers)

    assert read_error_code(response) == "validation_failed"
