import pytest

from tests.support.memberships import leave_group
from tests.support.messages import (
    get_revision,
    make_group_read_only,
    request_deletion,
    request_reaction,
)


@pytest.fixture
async def message(creator):
    return await creator.send_message()


async def test_reactions_are_grouped_by_emoji_in_the_order_added(creator, guest, message):
    await request_reaction(guest, message, "🙏")
    await request_reaction(creator, message, "👍")

    acknowledgement = await request_reaction(creator, message, "🙏")

    assert acknowledgement["data"]["reactions"] == [
        {"emoji": "🙏", "profileIds": [guest.profile_id, creator.profile_id]},
        {"emoji": "👍", "profileIds": [creator.profile_id]},
    ]


async def test_members_receive_the_reaction(creator, guest, message):
    socket = await creator.connect_socket()

    acknowledgement = await request_reaction(guest, message)

    assert await socket.wait_for_event("reaction:toggle") == acknowledgement["data"]


async def test_removal_keeps_the_reactions_of_other_members(creator, guest, message):
    await request_reaction(creator, message)
    await request_reaction(guest, message)

    acknowledgement = await request_reaction(guest, message, is_active=False)

    [reaction] = acknowledgement["data"]["reactions"]
    assert reaction["profileIds"] == [creator.profile_id]


@pytest.mark.parametrize("is_active", [True, False])
async def test_retry_uses_no_revision(creator, message, is_active):
    await request_reaction(creator, message)
    first = await request_reaction(creator, message, is_active=is_active)

    assert await request_reaction(creator, message, is_active=is_active) == first
    assert await get_revision(creator) == first["data"]["revision"]


async def test_variation_selectors_do_not_make_another_reaction(creator, message):
    for form in ("❤", "❤\ufe0e", "❤\ufe0f"):
        acknowledgement = await request_reaction(creator, message, form)

    assert acknowledgement["data"]["reactions"] == [
        {"emoji": "❤\ufe0f", "profileIds": [creator.profile_id]}
    ]


@pytest.mark.parametrize("emoji", ["👍🏽", "🇯🇵", "1\ufe0f\u20e3", "👨\u200d👩\u200d👧"])
async def test_emoji_of_several_code_points_is_accepted(creator, message, emoji):
    acknowledgement = await request_reaction(creator, message, emoji)

    assert acknowledgement["data"]["reactions"][0]["emoji"] == emoji


@pytest.mark.parametrize("text", ["", "a", "1", "👍👍", "👍 ", "🇯", "\ufe0f", "👍\u200d👍"])
async def test_anything_but_one_emoji_is_refused(creator, message, text):
    acknowledgement = await request_reaction(creator, message, text)

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_distinct_reactions_are_limited(backend, creator, message):
    backend.settings.max_reactions_per_message = 1
    await request_reaction(creator, message, "👍")

    error = (await request_reaction(creator, message, "🙏"))["error"]

    assert (error["code"], error["params"]) == ("reaction_limit_reached", {"limit": 1})


async def test_existing_emoji_can_be_added_at_the_limit(backend, creator, guest, message):
    backend.settings.max_reactions_per_message = 1
    await request_reaction(creator, message)

    assert "data" in await request_reaction(guest, message)


async def test_deleted_message_refuses_reactions(creator, message):
    await request_deletion(creator, message)

    assert (await request_reaction(creator, message))["error"]["code"] == "message_deleted"


async def test_former_member_cannot_react(member, message):
    await leave_group(member)

    assert (await request_reaction(member, message))["error"]["code"] == "membership_required"


async def test_read_only_group_refuses_reactions(backend, guest, message):
    await make_group_read_only(backend, guest.group_id)

    assert (await request_reaction(guest, message))["error"]["code"] == "group_read_only"
