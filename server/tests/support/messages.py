"""Socket.IO requests about messages. Each `request_*` function returns the acknowledgement."""

from uuid import uuid4

from sqlalchemy import delete, update

from engawa.auth.models import DeviceSession
from engawa.auth.sessions import decode_token
from engawa.groups.models import Group
from engawa.messages.models import Message


async def request_send(client, body="Hello", **fields):
    payload = {"groupId": client.group_id, "clientId": str(uuid4()), "body": body} | fields
    return await client.emit_event("message:send", **payload)


async def request_edit(client, message, body):
    return await client.emit_event("message:edit", messageId=message["id"], body=body)


async def request_deletion(client, message):
    return await client.emit_event("message:delete", messageId=message["id"])


async def request_reaction(client, message, emoji="👍", is_active=True):
    return await client.emit_event(
        "reaction:toggle", messageId=message["id"], emoji=emoji, isActive=is_active
    )


async def request_receipts(client, *messages):
    message_ids = [message["id"] for message in messages]
    return await client.emit_event("receipt:read", groupId=client.group_id, messageIds=message_ids)


async def list_messages(client, **params):
    return (await client.get_json(f"{client.group_path}/messages", **params))["items"]


def get_bodies(messages):
    return [message["body"] for message in messages]


async def get_revision(client):
    return (await client.get_json(client.group_path))["revision"]


async def block_member(blocker, blocked):
    (await blocker.http.put(f"/blocks/{blocked.profile_id}")).raise_for_status()


async def backdate_message(backend, message, age):
    statement = update(Message).filter_by(id=message["id"])
    await backend.execute_statement(statement.values(created_at=Message.created_at - age))


async def make_group_read_only(backend, group_id):
    statement = update(Group).filter_by(id=group_id).values(creator_user_id=None)
    await backend.execute_statement(statement)


async def revoke_session(backend, client):
    session_id = decode_token(backend.settings.secret_key, client.token)
    await backend.execute_statement(delete(DeviceSession).filter_by(id=session_id))
