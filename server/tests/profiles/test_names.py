import asyncio

import pytest

from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    leave_group,
    list_member_names,
    list_outcomes,
    request_invite_acceptance,
    request_join,
    request_rename,
)


async def test_rename_reaches_the_other_members(creator, guest):
    socket = await creator.connect_socket()

    await guest.set_display_name(guest.group_id, "ミア")

    event = await socket.wait_for_event("profile:update", id=guest.profile_id)
    assert event["displayName"] == "ミア"


@pytest.mark.parametrize("name", ["ken", "Ｋｅｎ", "K\u200ben"])
async def test_equivalent_name_is_taken(member, name):
    response = await request_rename(member, member.group_id, name)

    assert read_error_code(response) == "display_name_taken"
    assert response.json()["params"] == {"displayName": name}


@pytest.mark.parametrize("name", ["KEN", "𠮷" * 30, "👩‍👩‍👧", "Ｏ’Ｎｅｉｌ  Jr."])
async def test_name_is_trimmed_and_otherwise_stored_as_written(creator, name):
    response = await request_rename(creator, creator.group_id, f"\u3000{name} ")

    assert read_json(response)["displayName"] == name


@pytest.mark.parametrize("name", ["", "\u2800", "a" * 31, "Ke\tn", "\u2067Ken"])
async def test_invalid_name_is_refused(creator, name):
    response = await request_rename(creator, creator.group_id, name)

    assert read_error_code(response) == "validation_failed"


async def test_one_of_several_concurrent_requests_gets_a_name(backend, creator, member, guest):
    responses = await asyncio.gather(
        request_rename(member, member.group_id, "Sora"),
        request_rename(guest, guest.group_id, "SORA"),
        request_join(backend.create_client(), creator, "sora"),
    )

    assert list_outcomes(responses) == ["display_name_taken", "display_name_taken", "ok"]


async def test_leaving_frees_the_name(backend, creator, member):
    await leave_group(member)

    await backend.add_guest(creator, "haruka")

    assert await list_member_names(creator) == ["Ken", "haruka"]


async def test_user_has_a_separate_name_in_each_group(backend, member):
    choir_creator = await backend.create_group("Choir")
    await request_invite_acceptance(member, choir_creator)

    await member.set_display_name(choir_creator.group_id, "Haru")

    groups = (await member.get_json("/groups"))["items"]
    names = {group["name"]: group["currentProfile"]["displayName"] for group in groups}
    assert names == {"Go Club": "Haruka", "Choir": "Haru"}
