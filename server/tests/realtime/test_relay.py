from uuid import UUID

from engawa.context import AppContext
from engawa.groups.membership import queue_group_event
from engawa.realtime import relay
from engawa.receipts.schemas import RECEIPT_READ, ReadCounts
from tests.support.memberships import leave_group
from tests.support.messages import get_bodies, request_send


async def test_members_on_two_servers_receive_each_message_once(
    connect_to_second_server, creator, guest
):
    remote_guest = await connect_to_second_server(guest)
    sockets = [await creator.connect_socket(), await remote_guest.connect_socket()]

    for sender, body in [(creator, "a"), (remote_guest, "b"), (creator, "c")]:
        await sender.send_message(body)
        for socket in sockets:
            await socket.wait_for_event("message:new", body=body)

    assert [get_bodies(socket.events["message:new"]) for socket in sockets] == [list("abc")] * 2


async def test_event_from_a_worker_reaches_sockets(backend, creator):
    socket = await creator.connect_socket()
    group_id = UUID(creator.group_id)
    worker_context = AppContext(backend.settings, backend.adapters)

    async with worker_context.open_database() as db:
        await queue_group_event(
            db, group_id, RECEIPT_READ, ReadCounts(group_id=group_id, counts=[])
        )
        await db.commit()

    assert await socket.wait_for_event("receipt:read", groupId=creator.group_id)
    await worker_context.close_connections()


async def test_chat_on_one_server_works_without_redis(
    unavailable_redis_url, connect_to_second_server, creator, monkeypatch
):
    monkeypatch.setattr(relay, "PUBLISH_TIMEOUT_SECONDS", 0.1)
    client = await connect_to_second_server(creator, redis_url=unavailable_redis_url)

    messages = [await client.send_message() for _ in range(3)]

    assert (await client.connect_socket()).events["message:new"] == messages


async def test_server_without_redis_sends_nothing_to_a_former_member(
    unavailable_redis_url, connect_to_second_server, creator, member, monkeypatch
):
    monkeypatch.setattr(relay, "PUBLISH_TIMEOUT_SECONDS", 0.1)
    remote_member = await connect_to_second_server(member, redis_url=unavailable_redis_url)
    creator.url = remote_member.url

    await leave_group(member)
    await creator.send_message()

    # An acknowledgement arrives after every event that was queued for the socket.
    await request_send(remote_member)
    assert (await remote_member.connect_socket()).events["message:new"] == []
