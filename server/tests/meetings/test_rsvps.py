import asyncio

from tests.support.meetings import save_meeting, set_rsvp, shift_meeting_times
from tests.support.memberships import leave_group, request_invite_acceptance


async def test_guest_answer_reaches_the_creator(creator, guest):
    meeting = await save_meeting(creator)
    socket = await creator.connect_socket()

    acknowledgement = await set_rsvp(guest, meeting, "maybe")

    assert acknowledgement["data"]["rsvps"] == [{"profileId": guest.profile_id, "answer": "maybe"}]
    assert await socket.wait_for_event("rsvp:set") == acknowledgement["data"]


async def test_second_answer_replaces_the_first(creator):
    meeting = await save_meeting(creator)
    await set_rsvp(creator, meeting, "going")

    acknowledgement = await set_rsvp(creator, meeting, "no")

    assert acknowledgement["data"]["rsvps"] == [{"profileId": creator.profile_id, "answer": "no"}]


async def test_concurrent_answers_get_consecutive_revisions(creator, member, guest):
    meeting = await save_meeting(creator)

    results = await asyncio.gather(*(set_rsvp(item, meeting) for item in (creator, member, guest)))

    answer_count_by_offset = {
        result["data"]["revision"] - meeting["revision"]: len(result["data"]["rsvps"])
        for result in results
    }
    assert answer_count_by_offset == {1: 1, 2: 2, 3: 3}


async def test_started_meeting_refuses_answers(backend, creator):
    meeting = await save_meeting(creator)
    await shift_meeting_times(backend, hours_until_start=-1)

    assert (await set_rsvp(creator, meeting))["error"]["code"] == "meeting_started"


async def test_cleared_meeting_refuses_answers(creator):
    meeting = await save_meeting(creator)
    await creator.http.delete(f"{creator.group_path}/meeting")

    assert (await set_rsvp(creator, meeting))["error"]["code"] == "meeting_not_found"


async def test_non_member_cannot_answer(backend, creator):
    meeting = await save_meeting(creator)

    acknowledgement = await set_rsvp(await backend.sign_in_user(), meeting)

    assert acknowledgement["error"]["code"] == "membership_required"


async def test_former_member_is_not_counted(creator, member):
    await set_rsvp(member, await save_meeting(creator))

    await leave_group(member)

    assert (await creator.get_json(f"{creator.group_path}/meeting"))["rsvps"] == []


async def test_deleted_user_is_not_counted(creator, member):
    await set_rsvp(member, await save_meeting(creator))

    await member.http.delete("/users/me")

    assert (await creator.get_json(f"{creator.group_path}/meeting"))["rsvps"] == []


async def test_rejoining_restores_the_answer(creator, member):
    await set_rsvp(member, await save_meeting(creator), "maybe")
    await leave_group(member)

    await request_invite_acceptance(member, creator)

    meeting = await creator.get_json(f"{creator.group_path}/meeting")
    assert meeting["rsvps"] == [{"profileId": member.profile_id, "answer": "maybe"}]
