import asyncio
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from engawa.groups.membership import lock_group
from engawa.profiles.models import ProfileStatus
from engawa.profiles.service import end_membership, get_profile
from tests.support.memberships import wait_for_blocked_request
from tests.support.messages import (
    get_bodies,
    list_messages,
    request_deletion,
    request_edit,
    request_reaction,
    request_send,
)

OPERATIONS = {
    "send": lambda client, message: request_send(client),
    "repeat": lambda client, message: request_send(client, clientId=message["id"]),
    "reply": lambda client, message: request_send(client, replyToId=message["id"]),
    "rolled_back_send": lambda client, message: request_send(client, attachmentIds=[message["id"]]),
    "edit": lambda client, message: request_edit(client, message, uuid4().hex),
    "react": request_reaction,
    "delete": request_deletion,
    "rename": lambda client, message: client.set_display_name(client.group_id, uuid4().hex[:20]),
}


@asynccontextmanager
async def ban_during_send(backend, target):
    """Hold the group's row lock, and commit the ban once a send is waiting for that lock."""
    async with backend.context.open_database() as db:
        group = await lock_group(db, UUID(target.group_id))
        profile = await get_profile(db, group.id, UUID(target.profile_id))
        await end_membership(db, group, profile, ProfileStatus.BANNED)
        yield
        await wait_for_blocked_request(backend)
        await db.commit()


async def test_send_that_waits_for_a_ban_of_its_sender_is_refused(backend, member):
    async with ban_during_send(backend, member):
        send_task = asyncio.create_task(request_send(member))

    assert (await send_task)["error"]["code"] == "membership_required"


async def test_send_that_waits_for_a_ban_skips_the_banned_member(backend, creator, member):
    socket = await member.connect_socket()

    async with ban_during_send(backend, member):
        send_task = asyncio.create_task(creator.send_message())
    await send_task

    # An acknowledgement arrives after every event that was queued for the socket.
    await request_send(member)
    assert socket.events["message:new"] == []


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    steps=st.lists(
        st.tuples(st.booleans(), st.sampled_from(list(OPERATIONS))), min_size=8, max_size=16
    )
)
async def test_concurrent_changes_announce_each_revision_once(creator, guest, steps):
    socket = await creator.connect_socket()
    message = await guest.send_message()

    await asyncio.gather(
        *(OPERATIONS[name](guest if is_guest else creator, message) for is_guest, name in steps)
    )

    # This acknowledgement arrives after the events of all the earlier changes.
    last_revision = (await creator.send_message())["revision"]
    revisions = [event["revision"] for events in socket.events.values() for event in events]
    socket.events.clear()
    assert sorted(revisions) == list(range(message["revision"], last_revision + 1))


async def test_send_succeeds_after_postgresql_closed_its_connection(backend, creator):
    await creator.send_message("before")
    async with backend.context.engine.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid != pg_backend_pid()"
            )
        )
    client_id = str(uuid4())

    # The first attempt can fail. The outbox makes three.
    await request_send(creator, "after", clientId=client_id)
    await request_send(creator, "after", clientId=client_id)

    assert get_bodies(await list_messages(creator)) == ["before", "after"]
