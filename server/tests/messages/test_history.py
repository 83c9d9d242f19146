import pytest

from tests.support.clients import read_error_code
from tests.support.memberships import leave_group
from tests.support.messages import get_bodies, list_messages


@pytest.mark.parametrize(
    ("cursor", "expected_bodies", "expected_flags"),
    [
        ({}, "def", {"hasMore", "hasOlder"}),
        ({"beforeSequence": "e"}, "bcd", {"hasMore", "hasOlder", "hasNewer"}),
        ({"beforeSequence": "d"}, "abc", {"hasNewer"}),
        ({"afterSequence": "b"}, "cde", {"hasMore", "hasOlder", "hasNewer"}),
        ({"afterSequence": "c"}, "def", {"hasOlder"}),
        ({"aroundSequence": "c"}, "bcd", {"hasMore", "hasOlder", "hasNewer"}),
    ],
)
async def test_page_is_oldest_first(creator, cursor, expected_bodies, expected_flags):
    sequences = {body: (await creator.send_message(body))["sequence"] for body in "abcdef"}
    params = {name: sequences[body] for name, body in cursor.items()}

    page = await creator.get_json(f"{creator.group_path}/messages", limit=3, **params)

    assert get_bodies(page["items"]) == list(expected_bodies)
    assert {name for name, value in page.items() if value is True} == expected_flags


async def test_new_member_sees_earlier_messages(backend, creator):
    message = await creator.send_message()

    assert await list_messages(await backend.add_guest(creator)) == [message]


async def test_history_excludes_other_groups(backend, creator):
    await (await backend.create_group("Chess Club")).send_message()

    assert await list_messages(creator) == []


async def test_former_member_cannot_read_history(member):
    await leave_group(member)

    response = await member.http.get(f"{member.group_path}/messages")

    assert read_error_code(response) == "membership_required"


@pytest.mark.parametrize(
    "params",
    [{"beforeSequence": 5, "afterSequence": 1}, {"limit": 201}, {"afterSequence": 2**63}],
)
async def test_invalid_query_is_refused(creator, params):
    response = await creator.http.get(f"{creator.group_path}/messages", params=params)

    assert read_error_code(response) == "validation_failed"
