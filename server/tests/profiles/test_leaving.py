from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    leave_group,
    list_profiles,
    moderate_member,
    request_invite_acceptance,
    request_rename,
)


async def rejoin_group(user, inviter):
    return read_json(await request_invite_acceptance(user, inviter))["currentProfile"]


async def test_leaving_ends_access(member):
    await leave_group(member)

    assert read_error_code(await member.http.get(member.group_path)) == "membership_required"


async def test_former_member_is_listed_but_not_counted(creator, member):
    await leave_group(member)

    assert [profile["status"] for profile in await list_profiles(creator)] == ["active", "left"]
    assert (await creator.get_json(creator.group_path))["memberCount"] == 1


async def test_leaving_notifies_the_other_devices(backend, member):
    socket = await (await backend.add_device(member)).connect_socket()

    await leave_group(member)

    assert (await socket.wait_for_event("membership:end"))["reason"] == "left"


async def test_creator_must_transfer_the_role_before_leaving(creator, member):
    response = await creator.http.delete(f"{creator.group_path}/profile")

    assert read_error_code(response) == "creator_transfer_required"


async def test_rejoining_restores_the_profile(creator, member):
    await leave_group(member)

    profile = await rejoin_group(member, creator)

    expected = {"id": member.profile_id, "displayName": "Haruka", "isMember": True}
    assert profile.items() >= expected.items()


async def test_removed_member_can_rejoin(creator, member):
    await moderate_member(creator, "remove", member)

    profile = await rejoin_group(member, creator)

    assert (profile["id"], profile["isMember"]) == (member.profile_id, True)


async def test_rejoining_asks_for_another_name_when_it_was_taken(backend, creator, member):
    await leave_group(member)
    await backend.add_guest(creator, "HARUKA")

    restored = await rejoin_group(member, creator)
    renamed = read_json(await request_rename(member, member.group_id, "Haruka S."))

    assert restored["isMember"] is False
    assert (renamed["id"], renamed["isMember"]) == (member.profile_id, True)
