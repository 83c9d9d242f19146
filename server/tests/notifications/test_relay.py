import hmac
import json
from dataclasses import replace
from uuid import uuid4

import pytest
from aiohttp import test_utils, web
from pydantic import SecretStr

from engawa.notifications.gateway import PushUnavailableError
from engawa.notifications.relay import create_push_gateway
from tests.support.calls import start_call
from tests.support.meetings import save_meeting
from tests.support.push import notify_messages, register_push_token

RELAY_SECRET = "relay-secret"


class FakeRelay:
    """A local HTTP server. It responds with each of `statuses` in turn, then with 204."""

    def __init__(self):
        self.statuses = []
        self.requests = []
        self.server = test_utils.RawTestServer(self.handle_request)

    async def handle_request(self, request):
        self.requests.append((request.headers, await request.read()))
        return web.Response(status=self.statuses.pop(0) if self.statuses else 204)

    def list_payloads(self):
        bodies = [json.loads(body) for _, body in self.requests]
        return [body["payload"] for body in bodies if body["type"] == "send"]


def install_configured_gateway(backend):
    gateway = create_push_gateway(backend.settings)
    backend.context.adapters = replace(backend.adapters, push_gateway=gateway)


@pytest.fixture
async def relay(backend):
    relay = FakeRelay()
    async with relay.server:
        backend.settings.push_relay_url = str(relay.server.make_url("/push"))
        backend.settings.push_relay_secret = SecretStr(RELAY_SECRET)
        install_configured_gateway(backend)
        yield relay


@pytest.fixture
def gateway(backend, relay):
    return backend.context.adapters.push_gateway


async def test_registration_is_posted(relay, gateway):
    user_id = uuid4()

    await gateway.register(user_id, "phone")

    [(_, body)] = relay.requests
    assert json.loads(body) == {"type": "register", "userId": str(user_id), "pushToken": "phone"}


async def test_notification_is_posted_with_a_signature(backend, relay, creator, recipient):
    await notify_messages(backend, await creator.send_message("こんにちは"))

    [(headers, body)] = relay.requests
    signed_content = headers["Engawa-Timestamp"].encode() + b"." + body
    expected_signature = hmac.new(RELAY_SECRET.encode(), signed_content, "sha256").hexdigest()
    assert headers["Engawa-Signature"] == expected_signature
    assert json.loads(body)["payload"]["body"] == "Ken: こんにちは"


@pytest.mark.parametrize("status", [429, 503])
async def test_overloaded_relay_is_a_temporary_failure(relay, gateway, status):
    relay.statuses = [status]

    with pytest.raises(PushUnavailableError, match=str(status)):
        await gateway.register(uuid4(), "phone")


async def test_stopped_relay_is_a_temporary_failure(relay, gateway):
    await relay.server.close()

    with pytest.raises(PushUnavailableError, match="unreachable"):
        await gateway.register(uuid4(), "phone")


async def test_only_the_failed_recipient_is_retried(backend, relay, creator, recipient):
    await register_push_token(await backend.add_member(creator, "Sora"), "tablet")
    await backend.run_jobs()
    relay.statuses = [503]

    await save_meeting(creator)
    await backend.run_jobs()

    failed, delivered, retried = relay.list_payloads()
    assert retried == failed != delivered


async def test_rejected_request_is_not_retried(backend, relay, creator, recipient):
    await backend.run_jobs()
    relay.statuses = [400]

    await save_meeting(creator)
    await backend.run_jobs()

    assert len(relay.list_payloads()) == 1


async def test_nothing_is_enqueued_without_a_relay(backend, creator, member):
    install_configured_gateway(backend)

    await register_push_token(member, "phone")
    await save_meeting(creator)
    await start_call(creator, member)
    await creator.send_message()
    await backend.context.flush_batches()

    assert backend.adapters.job_queue.pending == []


async def test_relay_url_requires_a_secret(backend, relay):
    backend.settings.push_relay_secret = None

    with pytest.raises(ValueError, match="PUSH_RELAY_SECRET"):
        create_push_gateway(backend.settings)


@pytest.fixture
async def undelivered_message(backend, creator, recipient, relay):
    """A message whose notification has failed once, and whose retry is the only pending job."""
    message = await creator.send_message()
    await backend.context.flush_batches()
    backend.adapters.job_queue.pending.clear()
    relay.statuses = [503]
    await notify_messages(backend, message)
    relay.requests.clear()
    return message


async def test_retry_delivers_the_message(backend, relay, undelivered_message):
    await backend.run_jobs()

    assert [payload["body"] for payload in relay.list_payloads()] == ["Ken: Hello"]


async def test_deletion_cancels_the_retry(backend, relay, creator, undelivered_message):
    await creator.emit_event("message:delete", messageId=undelivered_message["id"])

    await backend.run_jobs()

    assert relay.list_payloads() == []


async def test_block_cancels_the_retry(backend, relay, creator, recipient, undelivered_message):
    await recipient.http.put(f"/blocks/{creator.profile_id}")

    await backend.run_jobs()

    assert relay.list_payloads() == []
