import pytest

from tests.support.clients import read_error_code
from tests.support.meetings import request_meeting_save, save_meeting, set_rsvp, shift_meeting_times


async def test_saved_meeting_reaches_a_connected_guest(creator, guest):
    socket = await guest.connect_socket()

    meeting = await save_meeting(creator)

    assert await socket.wait_for_event("meeting:update") == {
        "groupId": creator.group_id,
        "revision": meeting["revision"],
        "meeting": meeting,
    }


async def test_member_reads_the_saved_details(creator, member):
    details = {
        "title": "囲碁の例会",
        "startsAt": "2100-04-10T05:00:00Z",
        "endsAt": "2100-04-10T08:00:00Z",
        "timeZone": "Asia/Calcutta",
        "place": "Room B",
        "note": "Bring a board.\nAnd tea.",
    }
    await save_meeting(creator, **details)

    meeting = await member.get_json(f"{member.group_path}/meeting")

    assert details.items() <= meeting.items()


async def test_group_list_and_changes_include_the_meeting(creator, member):
    meeting = (await set_rsvp(member, await save_meeting(creator)))["data"]

    [group] = (await member.get_json("/groups"))["items"]
    changes = await member.get_json(f"{member.group_path}/changes", afterRevision=0)

    assert group["meeting"] == changes["meeting"] == meeting


async def test_text_is_trimmed_and_blank_optional_text_is_null(creator):
    meeting = await save_meeting(creator, title="\u3000Practice ", place=" ", note="\u200b")

    assert (meeting["title"], meeting["place"], meeting["note"]) == ("Practice", None, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "\u3164"},
        {"title": "a" * 101},
        {"title": "two\nlines"},
        {"place": "a" * 201},
        {"note": "a" * 1001},
        {"note": "a\x00"},
        {"timeZone": "Mars/Olympus"},
        {"timeZone": "Asia"},
        {"timeZone": "localtime"},
        {"startsAt": "2100-04-10T14:00:00"},
        {"startsAt": "0001-01-01T00:00:00+14:00"},
        {"endsAt": "9999-12-31T23:59:59-12:00"},
    ],
)
async def test_invalid_field_is_refused(creator, fields):
    assert read_error_code(await request_meeting_save(creator, **fields)) == "validation_failed"


@pytest.mark.parametrize("ends_at", ["2100-04-10T14:00:00+09:00", "2100-04-10T04:59:00Z"])
async def test_end_must_be_after_start(creator, ends_at):
    response = await request_meeting_save(creator, endsAt=ends_at)

    assert read_error_code(response) == "meeting_end_not_after_start"


async def test_member_cannot_save(member):
    assert read_error_code(await request_meeting_save(member)) == "creator_required"


async def test_member_cannot_clear(creator, member):
    await save_meeting(creator)

    response = await member.http.delete(f"{member.group_path}/meeting")

    assert read_error_code(response) == "creator_required"


async def test_non_member_cannot_read(backend, creator):
    await save_meeting(creator)
    non_member = await backend.sign_in_user()

    response = await non_member.http.get(f"{creator.group_path}/meeting")

    assert read_error_code(response) == "membership_required"


async def test_group_without_a_meeting_returns_not_found(creator):
    response = await creator.http.get(f"{creator.group_path}/meeting")

    assert read_error_code(response) == "meeting_not_found"


async def test_repeated_save_changes_nothing(creator):
    meeting = await save_meeting(creator)

    assert await save_meeting(creator) == meeting


async def test_editing_an_upcoming_meeting_keeps_its_answers(creator, guest):
    await set_rsvp(guest, await save_meeting(creator))

    meeting = await save_meeting(creator, startsAt="2100-04-17T05:00:00Z")

    assert meeting["rsvps"] == [{"profileId": guest.profile_id, "answer": "going"}]


async def test_saving_over_a_started_meeting_creates_one_without_answers(backend, creator, guest):
    original = await save_meeting(creator)
    await set_rsvp(guest, original)
    await shift_meeting_times(backend, hours_until_start=-1)

    meeting = await save_meeting(creator)

    assert meeting["id"] != original["id"]
    assert meeting["rsvps"] == []


async def test_saving_after_clearing_starts_without_answers(creator, guest):
    await set_rsvp(guest, await save_meeting(creator))
    await creator.http.delete(f"{creator.group_path}/meeting")

    assert (await save_meeting(creator))["rsvps"] == []


async def test_clearing_is_published_with_the_next_revision(creator, guest):
    meeting = await save_meeting(creator)
    socket = await guest.connect_socket()

    await creator.http.delete(f"{creator.group_path}/meeting")

    change = await socket.wait_for_event("meeting:update", meeting=None)
    assert change["revision"] == meeting["revision"] + 1
