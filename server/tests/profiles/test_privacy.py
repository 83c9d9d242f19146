import json

from sqlalchemy import select

from engawa.profiles.models import Profile


async def test_no_response_or_event_identifies_another_person(backend, creator):
    socket = await creator.connect_socket()
    member = await backend.add_member(creator)
    guest = await backend.add_guest(creator)
    await member.send_message()
    await socket.wait_for_event("message:new", id=(await guest.send_message())["id"])
    principal_ids = (await backend.execute_statement(select(Profile.principal_id))).scalars()

    suffixes = ["", "/members", "/messages", "/invite", "/changes?afterRevision=0"]
    responses = [await creator.http.get(creator.group_path + suffix) for suffix in suffixes]

    received_text = json.dumps(
        [socket.events, *(item.raise_for_status().text for item in responses)]
    )
    identifiers = [member.email, guest.device_key, *map(str, principal_ids)]
    assert [identifier for identifier in identifiers if identifier in received_text] == []
