from datetime import timedelta

from sqlalchemy import update

from engawa.calls.models import Call


async def request_call(caller, callee):
    return await caller.emit_event("call:invite", calleeProfileId=callee.profile_id)


async def start_call(caller, callee):
    acknowledgement = await request_call(caller, callee)
    assert "data" in acknowledgement, acknowledgement
    return acknowledgement["data"]


async def emit_call_event(client, action, call, **fields):
    return await client.emit_event(f"call:{action}", callId=call["id"], **fields)


async def connect_call(caller, callee):
    call = await start_call(caller, callee)
    return (await emit_call_event(callee, "answer", call))["data"]


async def get_call_state(client, call):
    return (await client.get_json(f"/calls/{call['id']}"))["state"]


async def wait_for_call_event(client, action, **fields):
    return await (await client.connect_socket()).wait_for_event(f"call:{action}", **fields)


async def shift_call_times(backend, elapsed_seconds):
    """Simulate the passing of time by moving every deadline and heartbeat back."""
    columns = [
        Call.expires_at,
        Call.next_probe_at,
        Call.caller_heartbeat_at,
        Call.callee_heartbeat_at,
    ]
    values = {column: column - timedelta(seconds=elapsed_seconds) for column in columns}
    await backend.execute_statement(update(Call).values(values))
