"""Requests and lookups shared by the tests of groups, profiles, invites, guests and transfers."""

import asyncio
from uuid import uuid4

from sqlalchemy import func, select, text

from tests.support.clients import TIMEOUT_SECONDS, read_error_code, read_json

BLOCKED_CONNECTION_COUNT = (
    select(func.count())
    .select_from(text("pg_stat_activity"))
    .where(text("datname = current_database() AND wait_event_type = 'Lock'"))
)


def list_outcomes(responses):
    """Return "ok" or the error code of each response, sorted."""
    return sorted("ok" if item.is_success else read_error_code(item) for item in responses)


async def wait_for_blocked_request(backend):
    """Return once a request is waiting for a row lock."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (await backend.execute_statement(BLOCKED_CONNECTION_COUNT)).scalar():
            pass


async def request_group_creation(user, **fields):
    body = {"clientId": str(uuid4()), "name": "Go Club"} | fields
    return await user.http.post("/groups", json=body)


async def request_invite_acceptance(user, inviter):
    return await user.http.post(f"/invites/{await inviter.get_invite_token()}/accept")


async def request_rename(client, group_id, display_name):
    return await client.http.put(f"/groups/{group_id}/profile", json={"displayName": display_name})


async def request_join(browser, inviter, display_name="Mia"):
    return await browser.request_guest_join(await inviter.get_invite_token(), display_name)


async def request_guest_session(browser, group_id):
    body = {"groupId": group_id, "deviceKey": browser.device_key}
    return await browser.http.post("/guests/session", json=body)


async def get_browser_membership(browser, invite_token):
    body = {"inviteToken": invite_token, "deviceKey": browser.device_key}
    return read_json(await browser.http.post("/guests/membership", json=body))


async def add_incomplete_member(backend, inviter):
    """Return a user who accepted the invite and has not chosen a display name."""
    user = await backend.sign_in_user()
    user.profile = read_json(await request_invite_acceptance(user, inviter))["currentProfile"]
    return user


async def leave_group(client):
    (await client.http.delete(f"{client.group_path}/profile")).raise_for_status()


async def moderate_member(creator, action, target):
    path = f"{creator.group_path}/members/{target.profile_id}/{action}"
    (await creator.http.post(path)).raise_for_status()


async def list_profiles(client):
    return (await client.get_json(f"{client.group_path}/members"))["items"]


async def list_member_names(client):
    return [item["displayName"] for item in await list_profiles(client) if item["isMember"]]


async def list_group_names(client):
    return [group["name"] for group in (await client.get_json("/groups"))["items"]]
