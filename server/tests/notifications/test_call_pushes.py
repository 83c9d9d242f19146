from datetime import datetime

from tests.support.calls import connect_call, emit_call_event, start_call
from tests.support.push import run_push_jobs


async def test_incoming_call_push_expires_with_the_ring(backend, creator, recipient):
    call = await start_call(creator, recipient)

    [payload] = await run_push_jobs(backend)

    assert (payload.body, payload.data.kind) == ("Ken is calling", "incoming_call")
    assert str(payload.data.call_id) == call["id"]
    assert payload.expires_at == datetime.fromisoformat(call["ringExpiresAt"])


async def test_missed_call_push_replaces_the_incoming_one(backend, creator, recipient):
    call = await start_call(creator, recipient)
    [incoming] = await run_push_jobs(backend)

    await emit_call_event(creator, "end", call)

    [missed] = await run_push_jobs(backend)
    assert (missed.body, missed.collapse_key) == ("Missed call from Ken", incoming.collapse_key)


async def test_call_answered_before_the_job_is_not_pushed(backend, creator, recipient):
    await connect_call(creator, recipient)

    assert await run_push_jobs(backend) == []


async def test_call_from_a_blocked_person_is_not_pushed(backend, creator, recipient):
    await recipient.http.put(f"/blocks/{creator.profile_id}")

    await start_call(creator, recipient)

    assert await run_push_jobs(backend) == []
