import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    add_incomplete_member,
    leave_group,
    list_group_names,
    list_outcomes,
    list_profiles,
    request_group_creation,
    request_join,
    request_rename,
)


@pytest.fixture
async def incomplete_member(backend, creator):
    return await add_incomplete_member(backend, creator)


async def test_incomplete_profile_is_not_listed_or_counted(creator, incomplete_member):
    assert [profile["id"] for profile in await list_profiles(creator)] == [creator.profile_id]
    assert (await creator.get_json(creator.group_path))["memberCount"] == 1


@pytest.mark.parametrize("resource", ["messages", "members", "invite", "changes?afterRevision=0"])
async def test_incomplete_profile_cannot_read(incomplete_member, resource):
    response = await incomplete_member.http.get(f"{incomplete_member.group_path}/{resource}")

    assert read_error_code(response) == "profile_incomplete"


async def test_incomplete_profile_cannot_send(incomplete_member):
    acknowledgement = await incomplete_member.emit_event(
        "message:send", groupId=incomplete_member.group_id, clientId=str(uuid4()), body="Hello"
    )

    assert acknowledgement["error"]["code"] == "profile_incomplete"


async def test_incomplete_profile_gets_no_preview(creator, incomplete_member):
    await creator.send_message()

    group = await incomplete_member.get_json(creator.group_path)

    assert (group["lastMessage"], group["unreadCount"]) == (None, 0)


async def test_events_start_with_the_profile_setup(creator, incomplete_member):
    socket = await incomplete_member.connect_socket()
    await creator.send_message("Before")

    await incomplete_member.set_display_name(creator.group_id, "Haruka")
    await creator.send_message("After")

    assert (await socket.wait_for_event("message:new"))["body"] == "After"


async def test_abandoned_setup_is_never_listed(creator, incomplete_member):
    await leave_group(incomplete_member)

    assert len(await list_profiles(creator)) == 1


async def test_creator_who_abandons_the_setup_discards_the_group(backend):
    user = await backend.sign_in_user()
    user.profile = read_json(await request_group_creation(user))["currentProfile"]

    await leave_group(user)

    assert await list_group_names(user) == []


async def test_concurrent_joins_stay_within_the_member_limit(backend, creator, incomplete_member):
    backend.settings.max_group_members = 2

    responses = await asyncio.gather(
        request_join(backend.create_client(), creator, "Mia"),
        request_join(backend.create_client(), creator, "Tom"),
        request_rename(incomplete_member, creator.group_id, "Haruka"),
    )

    assert list_outcomes(responses) == ["group_full", "group_full", "ok"]


async def test_setup_is_refused_when_the_group_filled_meanwhile(backend, incomplete_member):
    backend.settings.max_group_members = 1

    response = await request_rename(incomplete_member, incomplete_member.group_id, "Haruka")

    assert read_error_code(response) == "group_full"
