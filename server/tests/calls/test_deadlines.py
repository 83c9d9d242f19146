from datetime import datetime, timedelta

from tests.support.calls import (
    connect_call,
    emit_call_event,
    shift_call_times,
    start_call,
    wait_for_call_event,
)


async def test_ring_lasts_30_seconds(creator, member):
    call = await start_call(creator, member)

    started_at = datetime.fromisoformat(call["startedAt"])
    assert datetime.fromisoformat(call["ringExpiresAt"]) == started_at + timedelta(seconds=30)


async def test_unanswered_call_is_missed_without_a_worker(backend, creator, member):
    backend.settings.call_ring_seconds = 0.1
    await member.connect_socket()

    await start_call(creator, member)

    assert (await wait_for_call_event(creator, "end"))["state"] == "missed"
    assert (await wait_for_call_event(member, "end"))["state"] == "missed"


async def test_answer_after_the_deadline_is_refused(backend, creator, member):
    call = await start_call(creator, member)

    await shift_call_times(backend, elapsed_seconds=30)

    assert (await emit_call_event(member, "answer", call))["error"]["code"] == "call_ended"


async def test_server_probes_both_devices(backend, creator, member):
    call = await connect_call(creator, member)

    await shift_call_times(backend, elapsed_seconds=10)

    assert await wait_for_call_event(creator, "heartbeat") == {"callId": call["id"]}
    assert await wait_for_call_event(member, "heartbeat") == {"callId": call["id"]}


async def test_heartbeats_of_both_devices_extend_the_lease(backend, creator, member):
    call = await connect_call(creator, member)
    await shift_call_times(backend, elapsed_seconds=25)

    await emit_call_event(creator, "heartbeat", call)
    await emit_call_event(member, "heartbeat", call)
    await shift_call_times(backend, elapsed_seconds=25)

    assert (await emit_call_event(member, "heartbeat", call))["data"]["state"] == "connected"


async def test_call_fails_when_one_device_stops_responding(backend, creator, member):
    call = await connect_call(creator, member)
    await shift_call_times(backend, elapsed_seconds=25)

    await emit_call_event(creator, "heartbeat", call)
    await emit_call_event(await backend.add_device(member), "heartbeat", call)
    await shift_call_times(backend, elapsed_seconds=25)

    assert (await wait_for_call_event(creator, "end"))["state"] == "failed"


async def test_user_is_not_busy_after_the_lease_expires(backend, creator, member):
    second_caller = await backend.add_member(creator, "Sora")
    await connect_call(creator, member)

    await shift_call_times(backend, elapsed_seconds=45)

    assert (await start_call(second_caller, member))["state"] == "ringing"
