import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from engawa.search import service
from engawa.search.folding import fold_search_text
from tests.support.clients import read_error_code
from tests.support.memberships import leave_group
from tests.support.messages import (
    block_member,
    get_bodies,
    request_deletion,
    request_edit,
)

# No two of these fold into one character, so every generated query is long enough.
ALPHABET = "aÁＡ%_\\かが한😀"


async def search_bodies(client, query, **params):
    """Return the results of every page."""
    page = await client.get_json(f"{client.group_path}/search", q=query, **params)
    if not page["hasMore"]:
        return get_bodies(page["items"])
    params["beforeSequence"] = page["items"][-1]["sequence"]
    return get_bodies(page["items"]) + await search_bodies(client, query, **params)


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("practice room B", "room"),
        ("practice room B", "\u3000CE RO "),
        ("明日は囲碁の日", "囲碁"),
        ("我们下围棋吧", "围棋"),
        ("내일 바둑을 둡니다", "바둑"),
        ("Reunión mañana", "reunion manana"),
        ("Reunion", "unio\u0301n"),
        ("Ｒｏｏｍ２", "room2"),
        ("ｶﾞｲﾄﾞ", "ガイ"),
        ("Straße", "STRASSE"),
        ("100% C:\\go_club", "% c:\\go_"),
    ],
)
async def test_substring_matches(creator, body, query):
    await creator.send_message(body)

    assert await search_bodies(creator, query) == [body]


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("がっこう", "かっこう"),
        ("パン", "ハン"),
        ("いご", "イゴ"),
        ("바둑", "바두"),
        ("room", "r%m"),
        ("room", "r__m"),
        ("ab bc", "abc"),
    ],
)
async def test_other_differences_count(creator, body, query):
    await creator.send_message(body)

    assert await search_bodies(creator, query) == []


async def test_search_follows_an_edit(creator):
    await request_edit(creator, await creator.send_message("Monday"), "Friday")

    assert await search_bodies(creator, "monday") == []
    assert await search_bodies(creator, "friday") == ["Friday"]


async def test_deleted_message_is_excluded(creator):
    await request_deletion(creator, await creator.send_message("room"))

    assert await search_bodies(creator, "room") == []


async def test_blocked_sender_is_excluded_for_the_blocker_only(creator, member, guest):
    await guest.send_message("room")
    await block_member(creator, guest)

    assert await search_bodies(creator, "room") == []
    assert await search_bodies(member, "room") == ["room"]


async def test_other_groups_are_excluded(backend, creator):
    await (await backend.create_group("Chess Club")).send_message("room")
    await creator.send_message("Hello")

    assert await search_bodies(creator, "room") == []


async def test_former_member_cannot_search(member):
    await leave_group(member)

    response = await member.http.get(f"{member.group_path}/search?q=room")

    assert read_error_code(response) == "membership_required"


@pytest.mark.parametrize("query", ["", "a", " a\u3000", "ｶﾞ", "a\x00b", "a" * 101])
async def test_invalid_query_is_refused(creator, query):
    response = await creator.http.get(f"{creator.group_path}/search", params={"q": query})

    assert read_error_code(response) == "validation_failed"


@pytest.fixture
def sent_bodies(backend, monkeypatch):
    """Accumulates over the examples of a property test, as the stored messages do."""
    backend.settings.message_rate = "10000/second"
    monkeypatch.setattr(service, "SCANNED_MESSAGE_COUNT", 20)
    return []


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    bodies=st.lists(st.text(ALPHABET, min_size=4, max_size=30), min_size=1, max_size=4),
    query=st.text(ALPHABET, min_size=2, max_size=3),
    limit=st.integers(3, 10),
)
async def test_pages_agree_with_a_scan_of_every_message(creator, sent_bodies, bodies, query, limit):
    for body in bodies:
        sent_bodies.append((await creator.send_message(body))["body"])

    results = await search_bodies(creator, query, limit=limit)

    term = fold_search_text(query)
    assert results == [body for body in reversed(sent_bodies) if term in fold_search_text(body)]
