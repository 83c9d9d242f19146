from engawa.groups import changes
from tests.support.clients import read_error_code
from tests.support.memberships import leave_group
from tests.support.messages import get_bodies, get_revision, request_edit


async def get_changes(client, after_revision):
    return await client.get_json(f"{client.group_path}/changes", afterRevision=after_revision)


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


async def test_next_page_starts_after_the_returned_revision(creator, monkeypatch):
    monkeypatch.setattr(changes, "REVISIONS_PER_PAGE", 2)
    revision = await get_revision(creator)
    for body in "abc":
        await creator.send_message(body)

    first_page = await get_changes(creator, revision)
    second_page = await get_changes(creator, first_page["revision"])

    assert (get_bodies(first_page["messages"]), first_page["hasMore"]) == (["a", "b"], True)
    assert (get_bodies(second_page["messages"]), second_page["hasMore"]) == (["c"], False)


async def test_former_member_cannot_read_changes(member):
    await leave_group(member)

    response = await member.http.get(f"{member.group_path}/changes?afterRevision=0")

    assert read_error_code(response) == "membership_required"
