import pytest

from tests.support.calls import (
    connect_call,
    emit_call_event,
    shift_call_times,
    start_call,
    wait_for_call_event,
)


@pytest.fixture
async def blocker(creator, member):
    """Haruka, who has blocked Ken."""
    (await member.http.put(f"/blocks/{creator.profile_id}")).raise_for_status()
    return member


async def test_blocked_caller_sees_an_unanswered_call(backend, creator, blocker):
    call = await start_call(creator, blocker)

    await shift_call_times(backend, elapsed_seconds=30)

    assert call["state"] == "ringing"
    assert (await wait_for_call_event(creator, "end"))["state"] == "missed"


async def test_blocker_receives_only_the_calls_of_others(backend, creator, blocker):
    socket = await blocker.connect_socket()
    await emit_call_event(creator, "end", await start_call(creator, blocker))
    await start_call(creator, blocker)

    call = await start_call(await backend.add_member(creator, "Sora"), blocker)

    event = await wait_for_call_event(blocker, "invite", id=call["id"])
    assert (socket.events["call:invite"], socket.events["call:end"]) == ([event], [])


async def test_blocker_has_no_current_call(creator, blocker):
    await start_call(creator, blocker)

    assert await blocker.get_json("/calls/current") == {"call": None}


async def test_blocked_call_is_not_listed_after_unblocking(creator, blocker):
    await emit_call_event(creator, "end", await start_call(creator, blocker))

    await blocker.http.delete(f"/blocks/{creator.profile_id}")

    assert (await blocker.get_json("/calls/missed"))["items"] == []


async def test_blocked_caller_is_not_told_that_the_blocker_is_busy(backend, creator, blocker):
    await connect_call(await backend.add_member(creator, "Sora"), blocker)

    assert (await start_call(creator, blocker))["state"] == "ringing"


async def test_block_applies_in_other_groups(backend, creator, blocker):
    caller = await backend.create_group("Choir", "K", email=creator.email)
    callee = await backend.add_member(caller, "H", email=blocker.email)

    call = await start_call(caller, callee)

    assert (await emit_call_event(callee, "answer", call))["error"]["code"] == "call_not_found"
