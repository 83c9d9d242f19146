from engawa.notifications.jobs import NewMessages
from engawa.notifications.tasks import notify_new_messages


async def register_push_token(client, push_token):
    response = await client.http.put("/push-token", json={"pushToken": push_token})
    assert response.status_code == 204, response.text


def drain_payloads(backend):
    gateway = backend.adapters.push_gateway
    payloads, gateway.payloads = gateway.payloads, []
    return payloads


async def run_push_jobs(backend):
    await backend.run_jobs()
    return drain_payloads(backend)


async def notify_messages(backend, *messages):
    """Process `messages` as one batch, without waiting for the batching interval."""
    batch = NewMessages(message_ids=[message["id"] for message in messages])
    await notify_new_messages(backend.context, batch)
    return drain_payloads(backend)
