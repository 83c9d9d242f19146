"""What a device can do with an existing call."""

from uuid import UUID

from engawa.auth.sessions import Caller, list_session_ids
from engawa.calls.models import Call, CallState
from engawa.calls.queries import get_call
from engawa.calls.schemas import CALL_SIGNAL, CallEnd, CallSignal
from engawa.calls.transitions import connect_call, finish_call, update_lease
from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.notifications.jobs import NOTIFY_CALL, ChangedCall
from engawa.notifications.queueing import queue_push_job


def queue_call_push(db: DatabaseSession, context: AppContext, call: Call) -> None:
    queue_push_job(db, context, NOTIFY_CALL, ChangedCall(call_id=call.id, version=call.version))


async def mark_call_missed(db: DatabaseSession, context: AppContext, call: Call) -> None:
    await finish_call(db, call, CallState.MISSED)
    queue_call_push(db, context, call)


async def apply_deadline(db: DatabaseSession, context: AppContext, call: Call) -> None:
    """Finish the call if its ring or its lease has expired. Needs the call's row lock."""
    if call.ended_at or call.expires_at > get_current_time():
        return
    if call.state is CallState.RINGING:
        await mark_call_missed(db, context, call)
    else:
        await finish_call(db, call, CallState.FAILED)


async def lock_call(
    db: DatabaseSession, context: AppContext, device: Caller, call_id: UUID
) -> Call:
    call = await get_call(db, device.principal_id, call_id, for_update=True)
    await apply_deadline(db, context, call)
    return call


def check_callee(call: Call, device: Caller) -> None:
    if device.principal_id != call.callee_user_id:
        raise ApiError(ErrorCode.CALL_NOT_FOUND, f"user is not the callee of call {call.id}")


def check_active(call: Call) -> None:
    if call.ended_at:
        raise ApiError(ErrorCode.CALL_ENDED, f"call {call.id} has state {call.state}")


async def answer_call(
    db: DatabaseSession, context: AppContext, device: Caller, call_id: UUID
) -> Call:
    call = await lock_call(db, context, device, call_id)
    check_callee(call, device)
    check_active(call)
    if call.state is CallState.RINGING:
        await connect_call(db, call, device.session_id)
    elif call.callee_session_id != device.session_id:
        raise ApiError(ErrorCode.CALL_IN_PROGRESS, f"another device answered call {call.id}")
    return call


async def decline_call(
    db: DatabaseSession, context: AppContext, device: Caller, call_id: UUID
) -> Call:
    """A call that has stopped ringing is returned unchanged."""
    call = await lock_call(db, context, device, call_id)
    check_callee(call, device)
    if call.state is CallState.RINGING:
        await finish_call(db, call, CallState.DECLINED)
    return call


async def end_call(
    db: DatabaseSession, context: AppContext, device: Caller, request: CallEnd
) -> Call:
    """A call that has finished, or that another device is in, is returned unchanged."""
    call = await lock_call(db, context, device, request.call_id)
    if call.ended_at or call.is_on_another_device(device.principal_id, device.session_id):
        return call
    if call.state is CallState.CONNECTED:
        await finish_call(db, call, CallState.FAILED if request.is_failed else CallState.ENDED)
    elif device.principal_id == call.caller_user_id:
        await mark_call_missed(db, context, call)
    else:
        await finish_call(db, call, CallState.DECLINED)
    return call


async def record_heartbeat(
    db: DatabaseSession, context: AppContext, device: Caller, call_id: UUID
) -> Call:
    call = await lock_call(db, context, device, call_id)
    if call.state is CallState.CONNECTED:
        if device.session_id == call.caller_session_id:
            call.caller_heartbeat_at = get_current_time()
        elif device.session_id == call.callee_session_id:
            call.callee_heartbeat_at = get_current_time()
        update_lease(call)
    return call


async def forward_signal(db: DatabaseSession, device: Caller, signal: CallSignal) -> None:
    call = await get_call(db, device.principal_id, signal.call_id)
    check_active(call)
    call_session_ids = (call.caller_session_id, call.callee_session_id)
    if call.state is not CallState.CONNECTED or device.session_id not in call_session_ids:
        raise ApiError(ErrorCode.CALL_NOT_FOUND, f"session is not connected in call {call.id}")
    is_caller = device.session_id == call.caller_session_id
    peer_user_id = call.callee_user_id if is_caller else call.caller_user_id
    recipient_ids = [
        session_id
        for session_id in await list_session_ids(db, peer_user_id)
        if session_id in call_session_ids
    ]
    db.queue_event(CALL_SIGNAL, signal, recipient_ids)


async def dismiss_missed_call(db: DatabaseSession, device: Caller, call_id: UUID) -> None:
    call = await get_call(db, device.principal_id, call_id, for_update=True)
    check_callee(call, device)
    call.is_dismissed = True
