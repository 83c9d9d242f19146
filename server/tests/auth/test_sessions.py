import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select, update

from engawa.auth.credentials import AuthorizationCodeVerifier
from engawa.auth.models import AuthorizationCode, DeviceSession
from engawa.auth.tasks import delete_expired_credentials
from engawa.clock import get_current_time
from engawa.users.models import User
from tests.support.clients import read_error_code, read_json
from tests.support.sign_in import CODE_CHALLENGE, EMAIL, create_session, get_authorization_code


@pytest.fixture
async def authorization_code(backend, http, receive_code):
    verifier = AuthorizationCodeVerifier()
    backend.context.adapters = replace(backend.adapters, credential_verifier=verifier)
    return await get_authorization_code(http, await receive_code())


async def set_expiry(backend, model, **duration):
    expires_at = get_current_time() + timedelta(**duration)
    await backend.execute_statement(update(model).values(expires_at=expires_at))


async def test_authorization_code_is_exchanged_for_a_token(backend, http, authorization_code):
    session = read_json(await create_session(http, authorization_code))

    client = backend.create_client()
    client.set_token(session["token"])
    assert session["user"]["email"] == EMAIL
    assert await client.get_json("/users/me") == session["user"]


async def test_returning_user_gets_the_same_account(backend, http, authorization_code):
    first_device = await backend.sign_in_user(EMAIL)

    session = read_json(await create_session(http, authorization_code))

    assert session["user"] == await first_device.get_json("/users/me")


async def test_concurrent_exchanges_use_an_authorization_code_once(http, authorization_code):
    responses = await asyncio.gather(*(create_session(http, authorization_code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_challenge_is_not_accepted_as_the_verifier(http, authorization_code):
    response = await create_session(http, authorization_code, CODE_CHALLENGE)

    assert read_error_code(response) == "authorization_code_invalid"


async def test_expired_authorization_code_is_refused(backend, http, authorization_code):
    await set_expiry(backend, AuthorizationCode, seconds=-1)

    response = await create_session(http, authorization_code)

    assert read_error_code(response) == "authorization_code_invalid"


async def test_suspended_user_gets_no_session(backend, http, authorization_code):
    await backend.sign_in_user(EMAIL)
    await backend.execute_statement(update(User).values(is_active=False))

    assert read_error_code(await create_session(http, authorization_code)) == "account_suspended"


async def test_sign_out_revokes_only_this_device(backend, creator):
    other_device = await backend.add_device(creator)

    assert (await creator.http.delete("/auth/session")).status_code == 204

    assert read_error_code(await creator.http.get("/users/me")) == "authentication_required"
    assert (await other_device.http.get("/users/me")).status_code == 200


async def test_guest_can_sign_out(guest):
    assert (await guest.http.delete("/auth/session")).status_code == 204

    assert read_error_code(await guest.http.get(guest.group_path)) == "authentication_required"


async def test_signing_out_other_devices_keeps_this_one_and_other_users(backend, creator, member):
    other_device = await backend.add_device(creator)

    await creator.http.delete("/auth/other-sessions")

    responses = [await client.http.get("/users/me") for client in (other_device, creator, member)]
    assert [response.status_code for response in responses] == [401, 200, 200]


async def test_signed_out_device_receives_session_end(backend, creator):
    socket = await (await backend.add_device(creator)).connect_socket()

    await creator.http.delete("/auth/other-sessions")

    assert await socket.wait_for_event("session:end") == {}


async def test_guest_cannot_sign_out_other_devices(guest):
    assert read_error_code(await guest.http.delete("/auth/other-sessions")) == "app_user_required"


async def test_token_signed_with_another_secret_is_refused(backend, creator):
    backend.settings.secret_key = SecretStr("another-secret-key-of-sufficient-length")

    assert read_error_code(await creator.http.get("/users/me")) == "authentication_required"


async def test_expired_session_is_refused(backend, creator):
    await set_expiry(backend, DeviceSession, seconds=-1)

    assert read_error_code(await creator.http.get("/users/me")) == "authentication_required"


async def test_use_extends_a_session_to_ninety_days(backend, creator):
    await set_expiry(backend, DeviceSession, days=1)

    await creator.get_json("/users/me")

    expires_at = (await backend.execute_statement(select(DeviceSession.expires_at))).scalar_one()
    assert expires_at > get_current_time() + timedelta(days=89)


async def test_cleanup_deletes_only_expired_sessions(backend):
    await backend.sign_in_user()
    await set_expiry(backend, DeviceSession, seconds=-1)
    active_user = await backend.sign_in_user()

    await delete_expired_credentials(backend.context)

    result = await backend.execute_statement(select(User.email).join(DeviceSession))
    assert result.scalars().all() == [active_user.email]


@pytest.mark.usefixtures("authorization_code")
async def test_cleanup_deletes_expired_authorization_codes(backend):
    await set_expiry(backend, AuthorizationCode, seconds=-1)

    await delete_expired_credentials(backend.context)

    assert (await backend.execute_statement(select(AuthorizationCode))).all() == []
