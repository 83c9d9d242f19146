import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.sample_media import generate_video
from engawa.media.responses import parse_byte_range
from tests.support.clients import read_error_code
from tests.support.media import (
    fetch_file,
    generate_photo,
    request_upload,
    send_file,
    send_photo,
    upload_avatar,
)


async def test_member_and_guest_exchange_a_photo_and_a_portrait_video(member, guest):
    member_socket, guest_socket = await member.connect_socket(), await guest.connect_socket()

    await send_photo(member)
    await send_file(guest, generate_video(rotation=-90))

    to_guest = await guest_socket.wait_for_event("message:new", senderProfileId=member.profile_id)
    to_member = await member_socket.wait_for_event("message:new", senderProfileId=guest.profile_id)
    [photo], [video] = to_guest["attachments"], to_member["attachments"]
    assert len(await fetch_file(guest, photo["url"])) == photo["bytes"]
    assert len(await fetch_file(member, video["url"])) == video["bytes"]


async def test_guest_cookie_authorizes_a_read(guest, photo):
    del guest.http.headers["Authorization"]

    assert (await guest.http.get(photo["url"])).status_code == 200


async def test_guest_cookie_does_not_authorize_an_upload(guest):
    del guest.http.headers["Authorization"]

    response = await request_upload(guest, generate_photo())

    assert read_error_code(response) == "authentication_required"


async def test_anonymous_caller_is_refused(backend, photo):
    response = await backend.create_client().http.get(photo["url"])

    assert read_error_code(response) == "authentication_required"


async def test_cookie_of_another_group_is_refused(backend, photo):
    other_guest = await backend.add_guest(await backend.create_group("Choir"))
    del other_guest.http.headers["Authorization"]

    assert read_error_code(await other_guest.http.get(photo["url"])) == "membership_required"


async def test_file_is_not_served_under_another_group(backend, member, photo):
    other_creator = await backend.create_group("Choir")
    url = photo["url"].replace(member.group_id, other_creator.group_id)

    assert read_error_code(await other_creator.http.get(url)) == "not_found"


async def test_banned_uploader_is_refused(creator, member, photo):
    await creator.http.post(f"{creator.group_path}/members/{member.profile_id}/ban", json={})

    assert read_error_code(await member.http.get(photo["thumbnailUrl"])) == "membership_required"


async def test_cookie_of_removed_guest_is_refused(creator, guest, photo):
    await creator.http.post(f"{creator.group_path}/members/{guest.profile_id}/remove")
    del guest.http.headers["Authorization"]

    assert read_error_code(await guest.http.get(photo["url"])) == "membership_required"


async def test_incomplete_profile_is_refused(incomplete_member, photo):
    assert read_error_code(await incomplete_member.http.get(photo["url"])) == "profile_incomplete"


async def test_operator_reads_only_reported_attachments(operator, member, photo, report):
    [unreported] = (await send_photo(member))["attachments"]

    assert (await operator.http.get(photo["url"])).status_code == 200
    assert read_error_code(await operator.http.get(unreported["url"])) == "membership_required"


async def test_operator_reads_only_avatars_of_reported_members(operator, creator, member, report):
    reported, unreported = await upload_avatar(member), await upload_avatar(creator)

    assert (await operator.http.get(reported["avatarUrl"])).status_code == 200
    assert (await operator.http.get(unreported["avatarUrl"])).status_code == 403


async def test_reported_attachment_is_refused_to_other_users(backend, photo, report):
    user = await backend.sign_in_user()

    assert read_error_code(await user.http.get(photo["url"])) == "membership_required"


async def test_file_is_cached_privately(member, photo):
    response = await member.http.get(photo["url"])

    assert response.headers["cache-control"].startswith("private, max-age=")


async def test_matching_etag_gives_304(member, photo):
    etag = (await member.http.get(photo["url"])).headers["etag"]

    response = await member.http.get(photo["url"], headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_head_gives_the_type_and_length(member, photo):
    headers = (await member.http.head(photo["url"])).headers

    assert (headers["content-type"], int(headers["content-length"])) == (
        "image/jpeg",
        photo["bytes"],
    )


async def test_range_gives_partial_content(member, photo):
    content = await fetch_file(member, photo["url"])

    response = await member.http.get(photo["url"], headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, content[10:20])
    assert response.headers["content-range"] == f"bytes 10-19/{len(content)}"


async def test_range_past_the_end_gives_416(member, photo):
    response = await member.http.get(photo["url"], headers={"Range": f"bytes={photo['bytes']}-"})

    assert response.status_code == 416
    assert response.headers["content-range"] == f"bytes */{photo['bytes']}"


@pytest.mark.parametrize(
    "headers",
    [{"Range": "bytes=-"}, {"Range": "bytes=0-1,5-6"}, {"Range": "bytes=0-1", "If-Range": '"a"'}],
)
async def test_inapplicable_range_gives_the_whole_file(member, photo, headers):
    response = await member.http.get(photo["url"], headers=headers)

    assert (response.status_code, len(response.content)) == (200, photo["bytes"])


@given(first=st.integers(0, 30), last=st.integers(0, 30), file_size=st.integers(1, 20))
def test_byte_range_matches_slicing(first, last, file_size):
    offsets = range(file_size)

    assert parse_byte_range(f"bytes={first}-{last}", file_size) == offsets[first : last + 1]
    assert parse_byte_range(f"bytes={first}-", file_size) == offsets[first:]
    assert parse_byte_range(f"bytes=-{last + 1}", file_size) == offsets[-last - 1 :]


async def test_download_has_a_file_name(member, photo):
    response = await member.http.get(photo["url"], params={"download": "true"})

    disposition = response.headers["content-disposition"]
    assert re.fullmatch(r'attachment; filename="engawa-\d{8}-\w{8}\.jpg"', disposition)
