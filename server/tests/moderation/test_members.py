from uuid import UUID

import pytest
from sqlalchemy import func, insert, literal, select, update

from engawa.groups.models import Group
from engawa.messages.models import Message
from tests.support.clients import read_error_code, read_json
from tests.support.moderation import (
    apply_member_action,
    get_listed_profile,
    request_member_action,
)


async def request_rejoin(creator, guest):
    return await guest.request_guest_join(await creator.get_invite_token(), "Mia")


async def list_bodies(client):
    messages = (await client.get_json(f"{client.group_path}/messages"))["items"]
    return [message["body"] for message in messages]


async def test_banned_guest_cannot_rejoin_from_the_same_browser(creator, guest):
    await apply_member_action(creator, "ban", guest)

    assert read_error_code(await request_rejoin(creator, guest)) == "member_banned"


async def test_banned_user_cannot_rejoin(creator, member):
    await apply_member_action(creator, "ban", member)

    response = await member.http.post(f"/invites/{await creator.get_invite_token()}/accept")

    assert read_error_code(response) == "member_banned"


async def test_ban_does_not_cover_the_ip_address(backend, creator, guest):
    await apply_member_action(creator, "ban", guest)

    assert (await backend.add_guest(creator, "Noor")).profile["isMember"]


async def test_removed_guest_rejoins_with_the_same_profile(creator, guest):
    await apply_member_action(creator, "remove", guest)

    assert read_json(await request_rejoin(creator, guest))["profile"]["id"] == guest.profile_id


@pytest.mark.parametrize(("action", "reason"), [("remove", "removed"), ("ban", "banned")])
async def test_targets_socket_is_told_the_reason(creator, guest, action, reason):
    socket = await guest.connect_socket()

    await apply_member_action(creator, action, guest)

    event = await socket.wait_for_event("membership:end")
    assert (event["groupId"], event["reason"]) == (guest.group_id, reason)


@pytest.mark.parametrize("action", ["remove", "ban"])
async def test_targets_socket_receives_no_later_message(backend, creator, member, action):
    other_creator = await backend.create_group("Choir", "Wei")
    await backend.add_member(other_creator, email=member.email)
    socket = await member.connect_socket()

    await apply_member_action(creator, action, member)
    await creator.send_message("Go Club only")
    await other_creator.send_message("Choir only")

    await socket.wait_for_event("message:new", body="Choir only")
    assert len(socket.events["message:new"]) == 1


async def test_members_receive_the_banned_profile(creator, member, guest):
    socket = await member.connect_socket()

    await apply_member_action(creator, "ban", guest)

    profile = await socket.wait_for_event("profile:update", id=guest.profile_id)
    assert profile["status"] == "banned"


@pytest.mark.parametrize(("action", "code"), [("remove", "self_removal"), ("ban", "self_ban")])
async def test_creator_cannot_target_own_profile(creator, action, code):
    assert read_error_code(await request_member_action(creator, action, creator)) == code


@pytest.mark.parametrize("action", ["remove", "ban", "unban"])
async def test_creator_cannot_target_another_groups_profile(backend, guest, action):
    other_creator = await backend.create_group("Choir", "Wei")

    response = await request_member_action(other_creator, action, guest)

    assert read_error_code(response) == "profile_not_found"


async def test_former_member_can_be_banned(creator, guest):
    await guest.http.delete(f"{guest.group_path}/profile")

    await apply_member_action(creator, "ban", guest)

    assert read_error_code(await request_rejoin(creator, guest)) == "member_banned"


async def test_removal_does_not_lift_a_ban(creator, guest):
    await apply_member_action(creator, "ban", guest)

    await apply_member_action(creator, "remove", guest)

    assert (await get_listed_profile(creator, guest))["status"] == "banned"


async def test_ban_keeps_messages_and_invite_by_default(creator, guest):
    token = await creator.get_invite_token()
    await guest.send_message("Hello")

    await apply_member_action(creator, "ban", guest)

    assert await list_bodies(creator) == ["Hello"]
    assert await creator.get_invite_token() == token


async def test_ban_can_delete_the_targets_messages(creator, guest):
    await guest.send_message("Spam")
    await creator.send_message("Please stop")
    await guest.send_message("More spam")

    await apply_member_action(creator, "ban", guest, deleteMessages=True)

    assert await list_bodies(creator) == ["", "Please stop", ""]


async def test_ban_can_replace_the_invite(backend, creator, guest):
    old_token = await creator.get_invite_token()

    await apply_member_action(creator, "ban", guest, replaceInvite=True)

    response = await backend.create_client().request_guest_join(old_token, "Mia")
    assert read_error_code(response) == "invite_revoked"
    assert await creator.get_invite_token() != old_token


async def test_unbanned_guest_returns_only_through_an_invite(creator, guest):
    await apply_member_action(creator, "ban", guest)

    await apply_member_action(creator, "unban", guest)

    assert (await get_listed_profile(creator, guest))["status"] == "removed"
    assert (await request_rejoin(creator, guest)).status_code == 200


async def test_unban_does_not_change_an_active_member(creator, guest):
    await apply_member_action(creator, "unban", guest)

    assert (await get_listed_profile(creator, guest))["status"] == "active"


async def test_members_receive_the_invite_that_a_ban_creates(creator, member, guest):
    socket = await member.connect_socket()

    await apply_member_action(creator, "ban", guest, replaceInvite=True)

    event = await socket.wait_for_event("invite:update")
    assert event["invite"]["token"] == await creator.get_invite_token()


async def insert_messages(backend, sender, message_count):
    revision = (await sender.get_json(sender.group_path))["revision"]
    sequence = func.generate_series(revision + 1, revision + message_count).column_valued()
    values = {
        "id": func.gen_random_uuid(),
        "client_id": func.gen_random_uuid(),
        "group_id": literal(UUID(sender.group_id)),
        "sender_profile_id": literal(UUID(sender.profile_id)),
        "sequence": sequence.label("sequence"),
        "revision": sequence.label("revision"),
        "body": literal("x"),
        "search_text": literal("x"),
        "created_at": func.now(),
    }
    await backend.execute_statement(
        insert(Message).from_select(list(values), select(*values.values()))
    )
    await backend.execute_statement(update(Group).values(revision=revision + message_count))


async def test_ban_deletes_more_messages_than_a_statement_has_parameters(backend, creator, guest):
    await insert_messages(backend, guest, message_count=2**15)

    await apply_member_action(creator, "ban", guest, deleteMessages=True)

    assert set(await list_bodies(creator)) == {""}
