from sqlalchemy import update

from engawa.auth.models import DeviceSession
from engawa.clock import get_current_time
from tests.support.clients import read_error_code
from tests.support.push import notify_messages, register_push_token


async def test_token_is_registered_with_the_gateway(backend, recipient):
    await backend.run_jobs()

    assert backend.adapters.push_gateway.registered_tokens == ["phone"]


async def test_payload_lists_every_device_of_the_user(backend, creator, recipient):
    await register_push_token(await backend.add_device(recipient), "tablet")

    [payload] = await notify_messages(backend, await creator.send_message())

    assert payload.push_tokens == ["phone", "tablet"]


async def test_new_token_replaces_the_previous_one(backend, creator, recipient):
    await register_push_token(recipient, "rotated")

    [payload] = await notify_messages(backend, await creator.send_message())

    assert payload.push_tokens == ["rotated"]


async def test_token_registered_by_another_account_leaves_the_first(backend, creator, recipient):
    await register_push_token(await backend.sign_in_user(), "phone")

    assert await notify_messages(backend, await creator.send_message()) == []


async def test_deleted_token_receives_nothing(backend, creator, recipient):
    await recipient.http.delete("/push-token")

    assert await notify_messages(backend, await creator.send_message()) == []


async def test_signed_out_device_receives_nothing(backend, creator, recipient):
    await recipient.http.delete("/auth/session")

    assert await notify_messages(backend, await creator.send_message()) == []


async def test_expired_session_receives_nothing(backend, creator, recipient):
    message = await creator.send_message()

    await backend.execute_statement(update(DeviceSession).values(expires_at=get_current_time()))

    assert await notify_messages(backend, message) == []


async def test_guest_cannot_register_a_token(guest):
    response = await guest.http.put("/push-token", json={"pushToken": "browser"})

    assert read_error_code(response) == "app_user_required"
