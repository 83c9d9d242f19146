from tests.support.media import send_photo, upload_photo


async def list_media(client, **params):
    return await client.get_json(f"{client.group_path}/media", **params)


async def test_item_has_the_sequence_sender_and_time_of_its_message(guest, message, photo):
    message_fields = {name: message[name] for name in ("sequence", "senderProfileId", "createdAt")}

    page = await list_media(guest)

    assert page["items"] == [photo | message_fields | {"messageId": message["id"]}]


async def test_pages_hold_whole_messages_newest_first(creator, photo):
    newer_ids = [(await upload_photo(creator))["id"] for _ in range(2)]
    await creator.send_message(attachmentIds=newer_ids)
    await creator.send_message("Text only")

    first = await list_media(creator, limit=1)
    second = await list_media(creator, limit=1, beforeSequence=first["items"][-1]["sequence"])

    assert ([item["id"] for item in first["items"]], first["hasMore"]) == (newer_ids, True)
    assert ([item["id"] for item in second["items"]], second["hasMore"]) == ([photo["id"]], False)


async def test_unsent_uploads_and_other_groups_are_excluded(backend, creator):
    await upload_photo(creator)
    await send_photo(await backend.create_group("Choir", email=creator.email))

    assert (await list_media(creator))["items"] == []


async def test_deleted_message_is_excluded(member, message):
    await member.emit_event("message:delete", messageId=message["id"])

    assert (await list_media(member))["items"] == []


async def test_media_of_deleted_account_is_excluded(creator, member, message):
    await member.http.delete("/users/me")

    assert (await list_media(creator))["items"] == []


async def test_blocked_sender_is_excluded_for_the_blocker_only(creator, member, guest, message):
    await guest.http.put(f"/blocks/{member.profile_id}")

    assert (await list_media(guest))["items"] == []
    assert len((await list_media(creator))["items"]) == 1
