import asyncio

import pytest

from tests.support.clients import read_error_code, read_json, wait_until
from tests.support.media import list_stored_files, upload_photo
from tests.support.memberships import (
    add_incomplete_member,
    leave_group,
    list_group_names,
    list_profiles,
    request_join,
    request_rename,
)


async def request_role_transfer(client, successor):
    body = {"profileId": successor.profile_id}
    return await client.http.put(f"{client.group_path}/creator", json=body)


async def list_creator_names(client):
    profiles = await list_profiles(client)
    return [
        item["displayName"] for item in profiles if item["role"] == "creator" and item["isMember"]
    ]


async def test_edit_reaches_the_members(creator, guest):
    socket = await guest.connect_socket()
    fields = {"name": "囲碁部", "description": "Saturdays"}

    await creator.http.put(creator.group_path, json=fields)

    assert (await socket.wait_for_event("group:update")).items() >= fields.items()
    assert (await guest.get_json(guest.group_path)).items() >= fields.items()


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("PUT", "/creator")])
async def test_only_the_creator_manages_the_group(member, method, suffix):
    body = {"name": "Chess Club", "profileId": member.profile_id}

    response = await member.http.request(method, member.group_path + suffix, json=body)

    assert read_error_code(response) == "creator_required"


@pytest.mark.parametrize("suffix", ["", "/members", "/invite"])
async def test_non_member_cannot_read_the_group(backend, creator, suffix):
    user = await backend.sign_in_user()

    response = await user.http.get(creator.group_path + suffix)

    assert read_error_code(response) == "membership_required"


async def test_role_transfer_leaves_one_creator(creator, member):
    await request_role_transfer(creator, member)

    assert await list_creator_names(creator) == ["Haruka"]


async def test_former_creator_can_leave(creator, member):
    await request_role_transfer(creator, member)

    await leave_group(creator)

    assert await list_group_names(creator) == []


async def test_role_passes_only_to_another_active_app_member(backend, creator, member, guest):
    await leave_group(member)

    for candidate in (creator, member, guest, await add_incomplete_member(backend, creator)):
        response = await request_role_transfer(creator, candidate)
        assert read_error_code(response) == "creator_candidate_invalid"


async def test_role_cannot_pass_to_another_group(backend, creator):
    response = await request_role_transfer(creator, await backend.create_group("Choir"))

    assert read_error_code(response) == "profile_not_found"


async def test_group_keeps_a_creator_when_the_successor_leaves_concurrently(creator, member):
    await asyncio.gather(
        request_role_transfer(creator, member), member.http.delete(f"{member.group_path}/profile")
    )

    assert len(await list_creator_names(creator)) == 1


async def test_deletion_reaches_members_guests_and_incomplete_members(
    backend, creator, member, guest
):
    clients = [member, guest, await add_incomplete_member(backend, creator)]
    sockets = [await client.connect_socket() for client in clients]

    await creator.http.delete(creator.group_path)

    for socket in sockets:
        event = await socket.wait_for_event("membership:end")
        assert event == {"groupId": creator.group_id, "reason": "group_deleted"}


async def test_deleted_group_leaves_the_group_list(creator, member, guest):
    await guest.send_message()

    await creator.http.delete(creator.group_path)

    assert await list_group_names(member) == []


async def test_deletion_deletes_the_stored_files(backend, creator):
    await creator.send_message(attachmentIds=[(await upload_photo(creator))["id"]])

    await creator.http.delete(creator.group_path)
    await backend.run_jobs()

    assert list_stored_files(backend) == []


async def test_concurrent_changes_and_refusals_leave_no_revision_gap(backend, creator, member):
    socket = await creator.connect_socket()
    first_revision = (await creator.get_json(creator.group_path))["revision"] + 1
    guest_names = ["Mia", "Tom", "Ken", "Lucía"]

    await asyncio.gather(
        *(request_join(backend.create_client(), creator, name) for name in guest_names),
        request_rename(member, member.group_id, "はるか"),
        creator.http.put(creator.group_path, json={"name": "囲碁部"}),
        member.send_message(),
    )

    def list_revisions():
        return sorted(event["revision"] for events in socket.events.values() for event in events)

    await wait_until(lambda: len(list_revisions()) == 6)
    assert list_revisions() == list(range(first_revision, first_revision + 6))
    assert read_json(await creator.http.get(creator.group_path))["revision"] == first_revision + 5
