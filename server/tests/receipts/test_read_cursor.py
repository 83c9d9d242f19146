async def update_cursor(client, sequence):
    """Return the group after the update."""
    response = await client.http.put(
        f"{client.group_path}/read-cursor", json={"sequence": sequence}
    )
    assert response.status_code == 204
    return await client.get_json(client.group_path)


async def test_messages_up_to_the_cursor_are_read(creator, guest):
    first, _ = [await guest.send_message() for _ in range(2)]

    assert (await update_cursor(creator, first["sequence"]))["unreadCount"] == 1


async def test_cursor_never_moves_backwards(creator, guest):
    first, second = [await guest.send_message() for _ in range(2)]
    await update_cursor(creator, second["sequence"])

    assert (await update_cursor(creator, first["sequence"]))["unreadCount"] == 0


async def test_cursor_stops_at_the_revision_of_the_group(creator):
    group = await update_cursor(creator, 2**62)

    assert group["currentProfile"]["lastReadSequence"] == group["revision"]


async def test_other_devices_of_the_user_receive_the_cursor(backend, creator, guest):
    message = await guest.send_message()
    socket = await (await backend.add_device(creator)).connect_socket()

    await update_cursor(creator, message["sequence"])

    event = await socket.wait_for_event("read-cursor:update")
    assert event == {"groupId": creator.group_id, "sequence": message["sequence"]}
