import asyncio
import json
from uuid import uuid4

from tests.support.calls import (
    connect_call,
    get_call_state,
    request_call,
    start_call,
    wait_for_call_event,
)


async def test_each_side_sees_the_other_profile(creator, member):
    await member.connect_socket()

    outgoing = await start_call(creator, member)

    incoming = await wait_for_call_event(member, "invite", state="ringing", groupName="Go Club")
    assert (outgoing["peer"]["displayName"], outgoing["isOutgoing"]) == ("Haruka", True)
    assert (incoming["peer"]["displayName"], incoming["isOutgoing"]) == ("Ken", False)


async def test_call_contains_no_user_id(creator, member):
    callee_user = await member.get_json("/users/me")

    assert callee_user["id"] not in json.dumps(await start_call(creator, member))


async def test_guest_cannot_call(creator, guest):
    assert (await request_call(guest, creator))["error"]["code"] == "app_user_required"


async def test_guest_cannot_be_called(creator, guest):
    assert (await request_call(creator, guest))["error"]["code"] == "callee_unavailable"


async def test_own_profile_cannot_be_called(creator):
    assert (await request_call(creator, creator))["error"]["code"] == "callee_unavailable"


async def test_former_member_cannot_be_called(creator, member):
    await member.http.delete(f"{member.group_path}/profile")

    assert (await request_call(creator, member))["error"]["code"] == "callee_unavailable"


async def test_non_member_cannot_call(backend, creator):
    acknowledgement = await request_call(await backend.sign_in_user(), creator)

    assert acknowledgement["error"]["code"] == "membership_required"


async def test_unknown_profile_cannot_be_called(creator):
    acknowledgement = await creator.emit_event("call:invite", calleeProfileId=str(uuid4()))

    assert acknowledgement["error"]["code"] == "profile_not_found"


async def test_busy_callee_is_logged_as_declined(backend, creator, member):
    first_call = await connect_call(creator, member)

    second_call = await start_call(await backend.add_member(creator, "Sora"), member)

    assert (second_call["state"], second_call["isBusy"]) == ("declined", True)
    assert await get_call_state(member, first_call) == "connected"


async def test_user_in_a_call_cannot_start_another(backend, creator, member):
    await connect_call(creator, member)

    acknowledgement = await request_call(creator, await backend.add_member(creator, "Sora"))

    assert acknowledgement["error"]["code"] == "call_in_progress"


async def test_repeated_invitation_returns_the_same_call(creator, member):
    call = await start_call(creator, member)

    assert await start_call(creator, member) == call


async def test_simultaneous_calls_become_one_connected_call(creator, member):
    await asyncio.gather(creator.connect_socket(), member.connect_socket())

    first, second = await asyncio.gather(start_call(creator, member), start_call(member, creator))

    assert first["id"] == second["id"]
    assert first["isOutgoing"] != second["isOutgoing"]
    assert await get_call_state(creator, first) == "connected"


async def test_concurrent_calls_from_two_groups_ring_once(backend, creator, member):
    second_creator = await backend.create_group("Choir", "Aya")
    second_membership = await backend.add_member(second_creator, email=member.email)
    await asyncio.gather(creator.connect_socket(), second_creator.connect_socket())

    calls = await asyncio.gather(
        start_call(creator, member), start_call(second_creator, second_membership)
    )

    assert sorted(call["state"] for call in calls) == ["declined", "ringing"]


async def test_invitations_are_rate_limited(backend, creator, member):
    backend.settings.call_rate = "1/hour"
    await start_call(creator, member)

    assert (await request_call(creator, member))["error"]["code"] == "rate_limited"
