import pytest

from tests.support.calls import connect_call, emit_call_event, start_call, wait_for_call_event

OFFER = {"type": "offer", "sdp": "v=0\r\n"}
CANDIDATE = {
    "candidate": "candidate:1 1 udp 1 192.0.2.1 9 typ host",
    "sdpMid": "0",
    "sdpMLineIndex": 0,
}


async def test_description_reaches_the_callee(creator, member):
    call = await connect_call(creator, member)

    await emit_call_event(creator, "signal", call, description=OFFER)

    assert (await wait_for_call_event(member, "signal", callId=call["id"]))["description"] == OFFER


async def test_candidate_reaches_the_caller(creator, member):
    call = await connect_call(creator, member)

    await emit_call_event(member, "signal", call, candidate=CANDIDATE)

    assert (await wait_for_call_event(creator, "signal"))["candidate"] == CANDIDATE


async def test_signal_reaches_no_other_session(backend, creator, member, guest):
    clients = [creator, guest, await backend.add_device(creator), await backend.add_device(member)]
    sockets = [await client.connect_socket() for client in clients]
    call = await connect_call(creator, member)

    await emit_call_event(creator, "signal", call, description=OFFER)

    # Events arrive in order, so a signal would precede this message.
    await member.send_message()
    for socket in sockets:
        await socket.wait_for_event("message:new")
        assert socket.events["call:signal"] == []


async def test_other_device_cannot_signal(backend, creator, member):
    call = await connect_call(creator, member)
    tablet = await backend.add_device(member)

    acknowledgement = await emit_call_event(tablet, "signal", call, description=OFFER)

    assert acknowledgement["error"]["code"] == "call_not_found"


async def test_signal_is_refused_before_the_answer(creator, member):
    call = await start_call(creator, member)

    acknowledgement = await emit_call_event(creator, "signal", call, description=OFFER)

    assert acknowledgement["error"]["code"] == "call_not_found"


async def test_signal_is_refused_after_the_end(creator, member):
    call = await connect_call(creator, member)
    await emit_call_event(member, "end", call)

    acknowledgement = await emit_call_event(creator, "signal", call, description=OFFER)

    assert acknowledgement["error"]["code"] == "call_ended"


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"description": OFFER, "candidate": CANDIDATE},
        {"description": OFFER | {"sdp": "a" * 32_769}},
        {"candidate": CANDIDATE | {"sdpMLineIndex": -1}},
    ],
)
async def test_malformed_signal_is_refused(creator, member, fields):
    call = await connect_call(creator, member)

    acknowledgement = await emit_call_event(creator, "signal", call, **fields)

    assert acknowledgement["error"]["code"] == "validation_failed"
