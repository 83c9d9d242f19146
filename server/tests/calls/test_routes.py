import base64
import hmac
import time

from pydantic import SecretStr

from tests.support.calls import connect_call, emit_call_event, start_call
from tests.support.clients import read_error_code


async def create_missed_call(caller, callee):
    return (await emit_call_event(caller, "end", await start_call(caller, callee)))["data"]


async def list_missed_call_ids(client):
    return [call["id"] for call in (await client.get_json("/calls/missed"))["items"]]


async def test_app_opened_during_the_ring_finds_the_call(creator, member):
    call = await start_call(creator, member)

    current_call = (await member.get_json("/calls/current"))["call"]

    assert (current_call["id"], current_call["state"]) == (call["id"], "ringing")


async def test_answered_call_is_current_only_on_the_answering_device(backend, creator, member):
    call = await connect_call(creator, member)
    tablet = await backend.add_device(member)

    assert await member.get_json("/calls/current") == {"call": call}
    assert await tablet.get_json("/calls/current") == {"call": None}


async def test_missed_call_is_listed_for_the_callee_only(creator, member):
    call = await create_missed_call(creator, member)

    assert await list_missed_call_ids(member) == [call["id"]]
    assert await list_missed_call_ids(creator) == []


async def test_only_the_latest_missed_call_of_a_person_is_listed(creator, member):
    await create_missed_call(creator, member)

    latest_call = await create_missed_call(creator, member)

    assert await list_missed_call_ids(member) == [latest_call["id"]]


async def test_dismissed_call_is_not_listed(creator, member):
    call = await create_missed_call(creator, member)

    await member.http.delete(f"/calls/missed/{call['id']}")

    assert await list_missed_call_ids(member) == []


async def test_calling_back_dismisses_the_missed_call(creator, member):
    await create_missed_call(creator, member)

    await start_call(member, creator)

    assert await list_missed_call_ids(member) == []


async def test_blocking_hides_earlier_missed_calls(creator, member):
    await create_missed_call(creator, member)

    await member.http.put(f"/blocks/{creator.profile_id}")

    assert await list_missed_call_ids(member) == []


async def test_missed_call_of_a_former_member_is_not_listed(creator, member):
    await create_missed_call(member, creator)

    await member.http.delete(f"{member.group_path}/profile")

    assert await list_missed_call_ids(creator) == []


async def test_there_is_no_default_ice_server(creator):
    assert await creator.get_json("/calls/ice-servers") == {"iceServers": []}


async def test_stun_server_has_no_credential(backend, creator):
    backend.settings.stun_urls = ["stun:turn.example.com"]

    [server] = (await creator.get_json("/calls/ice-servers"))["iceServers"]

    assert server == {"urls": ["stun:turn.example.com"], "username": None, "credential": None}


async def test_turn_credential_signs_an_expiring_username(backend, creator):
    backend.settings.turn_urls = ["turn:turn.example.com"]
    backend.settings.turn_secret = SecretStr("turn-secret")

    [server] = (await creator.get_json("/calls/ice-servers"))["iceServers"]

    expected_digest = hmac.new(b"turn-secret", server["username"].encode(), "sha1").digest()
    assert base64.b64decode(server["credential"]) == expected_digest
    assert 0 < int(server["username"].split(":")[0]) - time.time() <= 4 * 60 * 60


async def test_guest_gets_no_ice_servers(guest):
    assert read_error_code(await guest.http.get("/calls/ice-servers")) == "app_user_required"
