import asyncio

import pytest
from sqlalchemy import select

from engawa.calls.models import Call, CallState
from tests.support.calls import (
    connect_call,
    emit_call_event,
    get_call_state,
    start_call,
    wait_for_call_event,
)
from tests.support.clients import read_error_code


async def test_declined_call_is_shown_to_the_caller_and_recorded(backend, creator, member):
    call = await start_call(creator, member)

    await emit_call_event(member, "decline", call)

    event = await wait_for_call_event(creator, "decline")
    assert (event["state"], event["isBusy"]) == ("declined", False)
    assert (await backend.execute_statement(select(Call.state))).scalar_one() is CallState.DECLINED


async def test_answer_connects_the_caller(creator, member):
    call = await start_call(creator, member)

    await emit_call_event(member, "answer", call)

    event = await wait_for_call_event(creator, "answer", state="connected")
    assert event["version"] > call["version"]
    assert event["connectedAt"] is not None


async def test_repeated_answer_changes_nothing(creator, member):
    call = await connect_call(creator, member)

    assert await emit_call_event(member, "answer", call) == {"data": call}


@pytest.mark.parametrize(("is_failed", "expected_state"), [(False, "ended"), (True, "failed")])
async def test_ending_reaches_the_other_side(creator, member, is_failed, expected_state):
    call = await connect_call(creator, member)

    await emit_call_event(member, "end", call, isFailed=is_failed)

    assert (await wait_for_call_event(creator, "end"))["state"] == expected_state


async def test_final_state_does_not_change(creator, member):
    call = await connect_call(creator, member)
    await emit_call_event(creator, "end", call)

    acknowledgement = await emit_call_event(member, "end", call, isFailed=True)

    assert acknowledgement["data"]["state"] == "ended"


async def test_cancelled_call_is_missed(creator, member):
    await member.connect_socket()

    await emit_call_event(creator, "end", await start_call(creator, member))

    assert (await wait_for_call_event(member, "end"))["state"] == "missed"


async def test_cancelled_call_cannot_be_answered(creator, member):
    call = await start_call(creator, member)
    await emit_call_event(creator, "end", call)

    assert (await emit_call_event(member, "answer", call))["error"]["code"] == "call_ended"


async def test_callee_ending_a_ringing_call_declines_it(creator, member):
    call = await start_call(creator, member)

    assert (await emit_call_event(member, "end", call))["data"]["state"] == "declined"


async def test_caller_cannot_answer(creator, member):
    call = await start_call(creator, member)

    assert (await emit_call_event(creator, "answer", call))["error"]["code"] == "call_not_found"


@pytest.mark.parametrize("action", ["answer", "decline", "end", "heartbeat"])
async def test_third_member_cannot_change_a_call(backend, creator, member, action):
    call = await start_call(creator, member)

    acknowledgement = await emit_call_event(await backend.add_member(creator, "Sora"), action, call)

    assert acknowledgement["error"]["code"] == "call_not_found"


async def test_third_member_cannot_read_a_call(creator, member, guest):
    call = await start_call(creator, member)

    assert read_error_code(await guest.http.get(f"/calls/{call['id']}")) == "call_not_found"


async def test_first_device_to_answer_takes_the_call(backend, creator, member):
    devices = [member, await backend.add_device(member)]
    call = await start_call(creator, member)

    results = await asyncio.gather(*(emit_call_event(item, "answer", call) for item in devices))

    assert [item["error"]["code"] for item in results if "error" in item] == ["call_in_progress"]


async def test_other_device_is_told_of_the_answer(backend, creator, member):
    tablet = await backend.add_device(member)
    await tablet.connect_socket()

    call = await connect_call(creator, member)

    assert not call["isOnAnotherDevice"]
    assert (await wait_for_call_event(tablet, "answer"))["isOnAnotherDevice"]


@pytest.mark.parametrize("action", ["decline", "end"])
async def test_other_device_cannot_end_an_answered_call(backend, creator, member, action):
    call = await connect_call(creator, member)

    await emit_call_event(await backend.add_device(member), action, call)

    assert await get_call_state(creator, call) == "connected"


@pytest.mark.parametrize("action", ["remove", "ban"])
async def test_call_ends_with_a_membership(creator, member, action):
    await connect_call(member, creator)

    await creator.http.post(f"{creator.group_path}/members/{member.profile_id}/{action}")

    assert (await wait_for_call_event(creator, "end"))["state"] == "ended"
    assert (await wait_for_call_event(member, "end"))["state"] == "ended"


async def test_call_ends_when_its_group_is_deleted(creator, member):
    await connect_call(creator, member)

    await creator.http.delete(creator.group_path)

    assert (await wait_for_call_event(member, "end"))["state"] == "ended"
