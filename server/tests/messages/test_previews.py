from engawa.messages.queries import MAX_UNREAD_COUNT
from tests.support.memberships import add_incomplete_member
from tests.support.messages import block_member, request_deletion


async def get_listed_group(client):
    [group] = (await client.get_json("/groups"))["items"]
    return group


async def test_preview_is_the_last_message_with_its_sender(creator, guest):
    await creator.send_message()
    message = await guest.send_message()

    group = await get_listed_group(creator)

    assert group["lastMessage"] == message
    assert group["lastMessageSender"]["displayName"] == "Mia"


async def test_own_messages_are_not_unread(creator, guest):
    await guest.send_message()
    await creator.send_message()

    assert (await get_listed_group(creator))["unreadCount"] == 1


async def test_deleted_message_is_neither_previewed_nor_unread(creator, guest):
    message = await guest.send_message()
    await request_deletion(guest, await guest.send_message())

    group = await get_listed_group(creator)

    assert (group["lastMessage"], group["unreadCount"]) == (message, 1)


async def test_blocked_message_is_neither_previewed_nor_unread(creator, member, guest):
    message = await member.send_message()
    await guest.send_message()
    await block_member(creator, guest)

    group = await get_listed_group(creator)

    assert (group["lastMessage"], group["unreadCount"]) == (message, 1)


async def test_block_does_not_affect_other_members(creator, member, guest):
    message = await guest.send_message()
    await block_member(creator, guest)

    assert (await get_listed_group(member))["lastMessage"] == message


async def test_messages_from_before_joining_are_not_unread(backend, creator):
    await creator.send_message()

    assert (await get_listed_group(await backend.add_member(creator)))["unreadCount"] == 0


async def test_unread_count_stops_at_its_limit(creator, guest):
    for _ in range(MAX_UNREAD_COUNT + 1):
        await guest.send_message()

    assert (await get_listed_group(creator))["unreadCount"] == MAX_UNREAD_COUNT


async def test_incomplete_profile_gets_no_preview(backend, creator):
    await creator.send_message()
    user = await add_incomplete_member(backend, creator)

    group = await get_listed_group(user)

    assert (group["lastMessage"], group["unreadCount"]) == (None, 0)


async def test_group_with_the_newest_message_is_listed_first(backend, creator):
    await backend.create_group("Chess Club", email=creator.email)
    await creator.send_message()

    groups = (await creator.get_json("/groups"))["items"]

    assert [group["name"] for group in groups] == ["Go Club", "Chess Club"]
