from uuid import uuid4

import pytest

from engawa.languages import Language
from engawa.notifications.message_pushes import MessagePreview, build_message_content
from tests.support.clients import read_json
from tests.support.push import notify_messages, run_push_jobs


async def set_group_mute(client, is_muted):
    return read_json(await client.http.put(f"{client.group_path}/mute", json={"isMuted": is_muted}))


async def join_second_group(backend, recipient):
    """Return the second group's creator, and the recipient's client for that group."""
    creator = await backend.create_group("Choir", "Aya")
    return creator, await backend.add_member(creator, email=recipient.email)


async def test_message_is_pushed_by_a_job(backend, creator, recipient):
    await creator.send_message("Room B today")
    await backend.context.flush_batches()

    [payload] = await run_push_jobs(backend)

    assert payload.model_dump(mode="json") == {
        "title": "Go Club",
        "body": "Ken: Room B today",
        "data": {"kind": "message", "groupId": creator.group_id, "callId": None},
        "collapseKey": f"message:{creator.group_id}",
        "expiresAt": None,
        "badge": 1,
        "pushTokens": ["phone"],
    }


async def test_batch_is_coalesced_per_group(backend, creator, recipient):
    second_creator, _ = await join_second_group(backend, recipient)
    messages = [
        await creator.send_message("First"),
        await creator.send_message("Second"),
        await second_creator.send_message("Third"),
    ]

    payloads = await notify_messages(backend, *messages)

    assert sorted((payload.title, payload.body, payload.badge) for payload in payloads) == [
        ("Choir", "Aya: Third", 3),
        ("Go Club", "Ken: Second", 3),
    ]


async def test_badge_excludes_muted_groups(backend, creator, recipient):
    second_creator, second_membership = await join_second_group(backend, recipient)
    await set_group_mute(second_membership, True)
    await second_creator.send_message()

    [payload] = await notify_messages(backend, await creator.send_message())

    assert payload.badge == 1


async def test_user_text_is_unchanged_in_the_recipient_language(backend, creator, recipient):
    await recipient.http.patch("/users/me", json={"uiLanguage": "ja"})

    [payload] = await notify_messages(backend, await creator.send_message("{name} <b>%s</b>"))

    assert payload.body == "Ken：{name} <b>%s</b>"


async def test_long_message_is_truncated_between_graphemes(backend, creator, recipient):
    [payload] = await notify_messages(backend, await creator.send_message("a" + "🇯🇵" * 500))

    assert payload.body == "Ken: a" + "🇯🇵" * 99 + "…"


@pytest.mark.parametrize("kind", ["photo", "video"])
def test_message_without_text_names_its_attachment(kind):
    preview = MessagePreview(
        id=uuid4(),
        group_id=uuid4(),
        group_name="Go Club",
        sender_name="Ken",
        body="",
        attachment_kind=kind,
    )

    assert build_message_content(preview, Language.ENGLISH).body == f"Ken sent a {kind}"


async def test_sender_receives_nothing(backend, recipient):
    assert await notify_messages(backend, await recipient.send_message()) == []


async def test_blocked_message_is_left_out_of_the_batch(backend, creator, guest, recipient):
    await recipient.http.put(f"/blocks/{guest.profile_id}")
    messages = [await creator.send_message("Visible"), await guest.send_message("Blocked")]

    [payload] = await notify_messages(backend, *messages)

    assert (payload.body, payload.badge) == ("Ken: Visible", 1)


async def test_former_member_receives_nothing(backend, creator, recipient):
    message = await creator.send_message()

    await recipient.http.delete(f"{recipient.group_path}/profile")

    assert await notify_messages(backend, message) == []


async def test_user_with_notifications_disabled_receives_nothing(backend, creator, recipient):
    await recipient.http.patch("/users/me", json={"notificationsEnabled": False})

    assert await notify_messages(backend, await creator.send_message()) == []


async def test_muted_group_sends_nothing(backend, creator, recipient):
    profile = await set_group_mute(recipient, True)

    assert profile["isMuted"]
    assert await notify_messages(backend, await creator.send_message()) == []


async def test_unmuting_restores_notifications(backend, creator, recipient):
    await set_group_mute(recipient, True)

    await set_group_mute(recipient, False)

    assert len(await notify_messages(backend, await creator.send_message())) == 1


async def test_deleted_message_is_not_pushed(backend, creator, recipient):
    message = await creator.send_message()

    await creator.emit_event("message:delete", messageId=message["id"])

    assert await notify_messages(backend, message) == []


async def test_read_message_is_not_pushed(backend, creator, recipient):
    message = await creator.send_message()

    cursor = {"sequence": message["sequence"]}
    await recipient.http.put(f"{recipient.group_path}/read-cursor", json=cursor)

    assert await notify_messages(backend, message) == []
