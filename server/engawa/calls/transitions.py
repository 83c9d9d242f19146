"""The call state machine. A function that takes a `Call` needs its row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from engawa.auth.sessions import list_session_ids
from engawa.calls.models import IS_ACTIVE_CALL, Call, CallState
from engawa.calls.queries import serialize_call
from engawa.calls.schemas import CALL_ANSWER, CALL_DECLINE, CALL_END, CALL_INVITE
from engawa.clock import get_current_time
from engawa.database import DatabaseSession

PROBE_INTERVAL = timedelta(seconds=10)
# Long enough for a socket to reconnect after a change of network.
LEASE_DURATION = timedelta(seconds=45)

EVENT_BY_STATE = {
    CallState.RINGING: CALL_INVITE,
    CallState.CONNECTED: CALL_ANSWER,
    CallState.DECLINED: CALL_DECLINE,
    CallState.MISSED: CALL_END,
    CallState.ENDED: CALL_END,
    CallState.FAILED: CALL_END,
}


async def lock_active_calls(db: DatabaseSession, condition: ColumnElement[bool]) -> list[Call]:
    """Lock order: users, then the group, then calls by ID."""
    statement = select(Call).where(IS_ACTIVE_CALL, condition).order_by(Call.id).with_for_update()
    return list(await db.scalars(statement))


async def publish_call(db: DatabaseSession, call: Call) -> None:
    """Send the state to the caller's device and to every device of the callee."""
    user_id_by_session = {}
    # The caller receives the ringing state in the acknowledgement of `call:invite`.
    if call.state is not CallState.RINGING:
        user_id_by_session[call.caller_session_id] = call.caller_user_id
    if call.is_visible_to_callee:
        for session_id in await list_session_ids(db, call.callee_user_id):
            user_id_by_session[session_id] = call.callee_user_id
    for session_id, user_id in user_id_by_session.items():
        call_data = await serialize_call(db, call, user_id, session_id)
        db.queue_event(EVENT_BY_STATE[call.state], call_data, [session_id])


def update_lease(call: Call) -> None:
    call.expires_at = min(call.caller_heartbeat_at, call.callee_heartbeat_at) + LEASE_DURATION


async def connect_call(db: DatabaseSession, call: Call, callee_session_id: UUID) -> None:
    now = get_current_time()
    call.state = CallState.CONNECTED
    call.version += 1
    call.callee_session_id = callee_session_id
    call.connected_at = call.caller_heartbeat_at = call.callee_heartbeat_at = now
    call.next_probe_at = now + PROBE_INTERVAL
    update_lease(call)
    await publish_call(db, call)


async def finish_call(db: DatabaseSession, call: Call, final_state: CallState) -> None:
    call.state = final_state
    call.version += 1
    # An expiry that is processed late, as after an outage, is recorded at its deadline.
    call.ended_at = min(get_current_time(), call.expires_at)
    await publish_call(db, call)


async def terminate_calls(db: DatabaseSession, condition: ColumnElement[bool]) -> None:
    for call in await lock_active_calls(db, condition):
        await finish_call(db, call, CallState.ENDED)


async def end_profile_calls(db: DatabaseSession, profile_id: UUID) -> None:
    """End the calls of a profile whose membership ends. Needs the group's row lock."""
    await terminate_calls(
        db, (Call.caller_profile_id == profile_id) | (Call.callee_profile_id == profile_id)
    )


async def end_user_calls(db: DatabaseSession, user_id: UUID) -> None:
    """End the calls of a user who is suspended or deleted. Needs the user's row lock."""
    await terminate_calls(db, (Call.caller_user_id == user_id) | (Call.callee_user_id == user_id))


async def end_group_calls(db: DatabaseSession, group_id: UUID) -> None:
    """End the calls of a group before it is deleted. Needs the group's row lock."""
    await terminate_calls(db, Call.group_id == group_id)
