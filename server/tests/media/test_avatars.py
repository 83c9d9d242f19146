from dev.sample_media import generate_video
from tests.support.clients import read_error_code, read_json
from tests.support.media import fetch_image, list_stored_files, request_avatar_upload, upload_avatar


async def test_guest_avatar_is_served_to_members_as_a_square(creator, guest):
    profile = await upload_avatar(guest)

    assert (await fetch_image(creator, profile["avatarUrl"])).size == (384, 384)


async def test_members_receive_the_new_avatar(creator, member):
    socket = await creator.connect_socket()

    profile = await upload_avatar(member)

    event = await socket.wait_for_event("profile:update", id=member.profile_id)
    assert event["avatarUrl"] == profile["avatarUrl"]


async def test_avatar_applies_to_one_group(backend, creator):
    choir_creator = await backend.create_group("Choir", email=creator.email)

    await upload_avatar(creator)

    group = await creator.get_json(choir_creator.group_path)
    assert group["currentProfile"]["avatarUrl"] is None


async def test_incomplete_profile_reads_only_its_own_avatar(creator, incomplete_member):
    own, other = await upload_avatar(incomplete_member), await upload_avatar(creator)

    assert (await incomplete_member.http.get(own["avatarUrl"])).status_code == 200
    assert (await incomplete_member.http.get(other["avatarUrl"])).status_code == 403


async def test_avatar_does_not_list_an_incomplete_profile(creator, incomplete_member):
    await upload_avatar(incomplete_member)

    members = await creator.get_json(f"{creator.group_path}/members")
    assert [profile["id"] for profile in members["items"]] == [creator.profile_id]


async def test_replaced_avatar_is_deleted(backend, creator):
    await upload_avatar(creator)
    profile = await upload_avatar(creator)

    await backend.run_jobs()

    assert [f"/media/{path}" for path in list_stored_files(backend)] == [profile["avatarUrl"]]


async def test_avatar_can_be_removed(backend, creator):
    await upload_avatar(creator)

    profile = read_json(await creator.http.delete(f"{creator.group_path}/profile/avatar"))
    await backend.run_jobs()

    assert profile["avatarUrl"] is None
    assert list_stored_files(backend) == []


async def test_video_is_rejected_as_avatar(creator):
    response = await request_avatar_upload(creator, generate_video())

    assert read_error_code(response) == "media_unsupported"
