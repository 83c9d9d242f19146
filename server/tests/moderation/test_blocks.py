from uuid import uuid4

from tests.support.clients import read_error_code, read_json


async def block_profile(blocker, target):
    (await blocker.http.put(f"/blocks/{target.profile_id}")).raise_for_status()


async def list_blocked_names(client):
    blocks = (await client.get_json("/blocks"))["items"]
    return [(block["profile"]["displayName"], block["groupName"]) for block in blocks]


async def test_list_covers_every_group_newest_first(backend, member, guest):
    runner = await backend.create_group("Sunday Runners", "Victor")
    await backend.add_member(runner, "Haru", member.email)

    await block_profile(member, guest)
    await block_profile(member, runner)

    assert await list_blocked_names(member) == [("Victor", "Sunday Runners"), ("Mia", "Go Club")]


async def test_group_list_includes_the_blocks(member, guest):
    await block_profile(member, guest)

    [block] = (await member.get_json("/groups"))["blocks"]

    assert block["profile"]["id"] == guest.profile_id


async def test_repeated_block_is_stored_once(member, guest):
    await block_profile(guest, member)
    await block_profile(guest, member)

    assert await list_blocked_names(guest) == [("Haruka", "Go Club")]


async def test_unblock_removes_only_the_callers_block(creator, member, guest):
    await block_profile(creator, guest)
    await block_profile(member, guest)

    await member.http.delete(f"/blocks/{guest.profile_id}")

    assert await list_blocked_names(member) == []
    assert await list_blocked_names(creator) == [("Mia", "Go Club")]


async def test_block_outlasts_leaving_and_can_still_be_lifted(member, guest):
    await block_profile(member, guest)
    await member.http.delete(f"{member.group_path}/profile")
    assert await list_blocked_names(member) == [("Mia", "Go Club")]

    await member.http.delete(f"/blocks/{guest.profile_id}")

    assert await list_blocked_names(member) == []


async def test_block_outlasts_the_targets_rejoin(creator, guest):
    await block_profile(creator, guest)
    await guest.http.delete(f"{guest.group_path}/profile")

    read_json(await guest.request_guest_join(await creator.get_invite_token(), "Sam"))

    assert await list_blocked_names(creator) == [("Sam", "Go Club")]


async def test_block_rejects_own_profile(member):
    assert read_error_code(await member.http.put(f"/blocks/{member.profile_id}")) == "self_block"


async def test_block_rejects_unknown_profile(member):
    assert read_error_code(await member.http.put(f"/blocks/{uuid4()}")) == "profile_not_found"


async def test_blockers_other_device_receives_each_change(backend, member, guest):
    socket = await (await backend.add_device(member)).connect_socket()

    await block_profile(member, guest)
    await member.http.delete(f"/blocks/{guest.profile_id}")

    await socket.wait_for_event("block:update", isBlocked=False)
    assert socket.events["block:update"] == [
        {"groupId": guest.group_id, "profileId": guest.profile_id, "isBlocked": is_blocked}
        for is_blocked in (True, False)
    ]


async def test_blocked_profile_is_not_notified(member, guest):
    socket = await guest.connect_socket()
    revision = (await guest.get_json(guest.group_path))["revision"]

    await block_profile(member, guest)
    await member.send_message()

    assert (await socket.wait_for_event("message:new"))["revision"] == revision + 1
    assert list(socket.events) == ["message:new"]
