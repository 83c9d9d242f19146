import asyncio
import re
from datetime import datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from engawa.clock import get_current_time
from engawa.groups.membership import lock_group
from engawa.invites.models import Invite
from engawa.invites.service import revoke_invite
from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    get_browser_membership,
    list_group_names,
    list_outcomes,
    moderate_member,
    request_invite_acceptance,
    wait_for_blocked_request,
)


async def replace_invite(creator):
    return read_json(await creator.http.post(f"{creator.group_path}/invite"))


async def expire_invites(backend):
    await backend.execute_statement(update(Invite).values(expires_at=get_current_time()))


@pytest.fixture(params=["invite_revoked", "invite_expired"])
async def invalid_invite(request, backend, creator, member, guest):
    """The token with which `member` and `guest` joined, and the error code that it now causes."""
    token = await creator.get_invite_token()
    if request.param == "invite_revoked":
        await replace_invite(creator)
    else:
        await expire_invites(backend)
    return token, request.param


async def test_new_group_has_a_link_with_a_22_character_token(backend, creator):
    invite = await creator.get_json(f"{creator.group_path}/invite")

    assert re.fullmatch(r"[\w-]{22}", invite["token"])
    assert invite["url"] == f"{backend.url}/i/{invite['token']}"


async def test_invite_lasts_seven_days(creator):
    requested_at = get_current_time()

    expires_at = datetime.fromisoformat((await replace_invite(creator))["expiresAt"])

    assert requested_at <= expires_at - timedelta(days=7) <= get_current_time()


async def test_every_member_gets_the_same_invite(creator, member, guest):
    assert len({await client.get_invite_token() for client in (creator, member, guest)}) == 1


async def test_replacement_reaches_the_members(creator, guest):
    socket = await guest.connect_socket()

    invite = await replace_invite(creator)

    assert (await socket.wait_for_event("invite:update"))["invite"] == invite


async def test_only_the_creator_replaces_the_invite(member):
    response = await member.http.post(f"{member.group_path}/invite")

    assert read_error_code(response) == "creator_required"


async def test_expired_invite_stays_until_the_creator_replaces_it(backend, creator):
    await expire_invites(backend)

    assert (await creator.get_json(f"{creator.group_path}/invite"))["isExpired"] is True
    assert (await replace_invite(creator))["isExpired"] is False


async def test_concurrent_replacements_leave_one_active_invite(creator):
    invites = await asyncio.gather(*(replace_invite(creator) for _ in range(3)))

    responses = [await creator.http.get(f"/invites/{invite['token']}") for invite in invites]
    assert list_outcomes(responses) == ["invite_revoked", "invite_revoked", "ok"]


@pytest.mark.parametrize(("member_limit", "is_full"), [(3, False), (2, True)])
async def test_preview_needs_no_token(backend, guest, member_limit, is_full):
    backend.settings.max_group_members = member_limit

    preview = await backend.create_client().get_json(f"/invites/{await guest.get_invite_token()}")

    expected = {"groupName": "Go Club", "description": None, "memberCount": 2, "isFull": is_full}
    assert preview == expected


async def test_unknown_token_is_not_found(backend):
    response = await backend.create_client().http.get(f"/invites/{'a' * 22}")

    assert read_error_code(response) == "invite_not_found"


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_fetching_a_link_joins_nobody(backend, creator, method):
    user = await backend.sign_in_user()
    token = await creator.get_invite_token()

    for path in (f"/invites/{token}", f"/invites/{token}/accept"):
        await user.http.request(method, path)

    assert await list_group_names(user) == []


async def test_invalid_invite_hides_the_group_name(member, invalid_invite):
    token, expected_code = invalid_invite

    response = await member.http.get(f"/invites/{token}")

    assert read_error_code(response) == expected_code
    assert "Go Club" not in response.text


async def test_invalid_invite_admits_nobody(backend, invalid_invite):
    token, expected_code = invalid_invite

    responses = [
        await (await backend.sign_in_user()).http.post(f"/invites/{token}/accept"),
        await backend.create_client().request_guest_join(token, "Tom"),
    ]

    assert list_outcomes(responses) == [expected_code, expected_code]


async def test_invalid_invite_still_leads_members_to_their_group(member, guest, invalid_invite):
    token, _ = invalid_invite

    assert (await member.get_json(f"/invites/{token}/membership"))["groupId"] == member.group_id
    assert (await get_browser_membership(guest, token))["groupId"] == guest.group_id


async def test_membership_lookup_tells_a_non_member_nothing(backend, creator):
    user = await backend.sign_in_user()

    membership = await user.get_json(f"/invites/{await creator.get_invite_token()}/membership")

    assert membership == {"groupId": None, "displayName": None, "isBanned": False}


async def test_join_that_waits_for_a_revocation_is_refused(backend, creator):
    token = await creator.get_invite_token()

    async with backend.context.open_database() as db:
        group = await lock_group(db, UUID(creator.group_id))
        join_task = asyncio.create_task(backend.create_client().request_guest_join(token, "Mia"))
        await wait_for_blocked_request(backend)
        await revoke_invite(db, group.id)
        await db.commit()

    assert read_error_code(await join_task) == "invite_revoked"


async def test_accepting_again_keeps_the_profile(backend, creator, member):
    backend.settings.max_group_members = 2

    group = read_json(await request_invite_acceptance(member, creator))

    assert group["currentProfile"] == member.profile


async def test_banned_user_cannot_rejoin(creator, member):
    await moderate_member(creator, "ban", member)

    assert read_error_code(await request_invite_acceptance(member, creator)) == "member_banned"


async def test_full_group_is_reported_with_its_limit(backend, creator):
    backend.settings.max_group_members = 1

    response = await request_invite_acceptance(await backend.sign_in_user(), creator)

    assert read_error_code(response) == "group_full"
    assert response.json()["params"] == {"limit": 1}


async def test_user_at_the_group_limit_cannot_join(backend, member):
    backend.settings.max_groups_per_user = 1

    response = await request_invite_acceptance(member, await backend.create_group("Choir"))

    assert read_error_code(response) == "group_limit_reached"


async def test_new_member_sees_earlier_messages_as_read(backend, creator):
    await creator.send_message("Welcome")

    guest = await backend.add_guest(creator)

    page = await guest.get_json(f"{guest.group_path}/messages")
    assert [message["body"] for message in page["items"]] == ["Welcome"]
    assert (await guest.get_json(guest.group_path))["unreadCount"] == 0
