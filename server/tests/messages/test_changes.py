from sqlalchemy import update

from engawa.groups.changes import REVISIONS_PER_PAGE
from engawa.groups.models import Group
from tests.support.clients import read_error_code
from tests.support.memberships import leave_group
from tests.support.messages import get_bodies, get_revision, request_edit, request_receipts


async def get_changes(client, after_revision, **params):
    return await client.get_json(
        f"{client.group_path}/changes", afterRevision=after_revision, **params
    )


async def test_current_client_gets_only_the_group(creator):
    revision = (await creator.send_message())["revision"]

    page = await get_changes(creator, revision)

    assert (page["messages"], page["profiles"], page["hasMore"]) == ([], [], False)
    assert page["revision"] == page["group"]["revision"] == revision


async def test_changed_message_is_listed_once_in_its_latest_state(creator):
    message = await creator.send_message("Room A")
    await request_edit(creator, message, "Room B")
    edited = (await request_edit(creator, message, "Room C"))["data"]

    assert (await get_changes(creator, message["revision"]))["messages"] == [edited]


async def test_changed_profile_is_listed(creator, member):
    revision = await get_revision(creator)
    await leave_group(member)

    [profile] = (await get_changes(creator, revision))["profiles"]

    assert (profile["id"], profile["status"]) == (member.profile_id, "left")


async def test_next_page_starts_after_the_returned_revision(backend, creator):
    revision = await get_revision(creator)
    await creator.send_message("first")
    skipped_count = REVISIONS_PER_PAGE - 2
    await backend.execute_statement(update(Group).values(revision=Group.revision + skipped_count))
    await creator.send_message("last")
    await creator.send_message("next")

    first_page = await get_changes(creator, revision)
    second_page = await get_changes(creator, first_page["revision"])

    assert (get_bodies(first_page["messages"]), first_page["hasMore"]) == (["first", "last"], True)
    assert (get_bodies(second_page["messages"]), second_page["hasMore"]) == (["next"], False)


async def test_read_counts_cover_the_requested_range(creator, guest):
    _, message, latest = [await creator.send_message() for _ in range(3)]
    await request_receipts(guest, message)

    page = await get_changes(
        creator,
        latest["revision"],
        firstSequence=message["sequence"],
        lastSequence=message["sequence"],
    )

    assert page["readCounts"] == [{"messageId": message["id"], "readCount": 1}]


async def test_former_member_cannot_read_changes(member):
    await leave_group(member)

    response = await member.http.get(f"{member.group_path}/changes?afterRevision=0")

    assert read_error_code(response) == "membership_required"
