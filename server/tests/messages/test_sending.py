async def test_message_reaches_a_connected_guest(creator, guest):
    socket = await guest.connect_socket()

    message = await creator.send_message("Welcome!")

    assert await socket.wait_for_event("message:new") == message


async def test_reply_quotes_the_original(creator, member):
    original = await creator.send_message("Room B")

    reply = await member.send_message("Thanks", replyToId=original["id"])

    assert reply["replyTo"]["body"] == "Room B"


async def test_message_appears_in_changes(creator, guest):
    message = await creator.send_message()

    changes = await guest.get_json(f"{guest.group_path}/changes", afterRevision=0)

    assert changes["messages"] == [message]
    assert changes["group"]["unreadCount"] == 1
    assert (await guest.get_json(f"{guest.group_path}/messages", aroundSequence=1))["items"] == [
        message
    ]
