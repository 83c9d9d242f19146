"""Starts calls. Both users' row locks are held, so each user is in at most one call."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from engawa.auth.sessions import Caller
from engawa.calls.models import IS_ACTIVE_CALL, Call, CallState
from engawa.calls.queries import build_block_condition, build_participant_condition
from engawa.calls.service import apply_deadline, queue_call_push
from engawa.calls.transitions import connect_call, finish_call, lock_active_calls, publish_call
from engawa.clock import get_current_time
from engawa.context import AppContext
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import lock_membership
from engawa.profiles.models import Profile
from engawa.users.models import User


async def lock_participants(
    db: DatabaseSession, caller_user_id: UUID, callee_profile_id: UUID
) -> tuple[Profile, Profile]:
    """Return the profiles of the caller and the callee."""
    callee = await db.get(Profile, callee_profile_id)
    if callee is None:
        raise ApiError(ErrorCode.PROFILE_NOT_FOUND, f"profile {callee_profile_id} does not exist")
    await db.execute(
        select(User.id)
        .where(User.id.in_([caller_user_id, callee.principal_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    # Read before the refresh: a guest who has just become an app user has no locked row.
    is_guest = callee.is_guest
    caller = (await lock_membership(db, callee.group_id, caller_user_id)).profile
    await db.refresh(callee)
    if is_guest or callee is caller or not callee.is_member:
        raise ApiError(
            ErrorCode.CALLEE_UNAVAILABLE, f"profile {callee.id} is not another active app member"
        )
    return caller, callee


async def find_active_call(db: DatabaseSession, user_id: UUID) -> Call | None:
    statement = select(Call).where(IS_ACTIVE_CALL, build_participant_condition(user_id))
    return (await db.scalars(statement)).one_or_none()


async def join_ringing_call(
    db: DatabaseSession, device: Caller, callee: Profile, call: Call
) -> None:
    """Accept a repeated invitation, and treat one to the person who is calling as an answer."""
    is_ringing = call.state is CallState.RINGING
    is_repeat = call.caller_session_id == device.session_id and call.callee_profile_id == callee.id
    if is_ringing and call.caller_user_id == callee.principal_id:
        await connect_call(db, call, device.session_id)
    elif not (is_ringing and is_repeat):
        raise ApiError(ErrorCode.CALL_IN_PROGRESS, f"user is in call {call.id}")


async def dismiss_missed_calls(db: DatabaseSession, profile_ids: list[UUID]) -> None:
    statement = select(Call).where(
        Call.caller_profile_id.in_(profile_ids),
        Call.callee_profile_id.in_(profile_ids),
        Call.state == CallState.MISSED,
        ~Call.is_dismissed,
    )
    for call in await db.scalars(statement):
        call.is_dismissed = True


async def create_call(
    db: DatabaseSession, context: AppContext, session_id: UUID, caller: Profile, callee: Profile
) -> Call:
    block_condition = build_block_condition(caller.principal_id, callee.principal_id)
    is_blocked = (await db.scalars(select(block_condition))).one()
    now = get_current_time()
    call = Call(
        group_id=caller.group_id,
        caller_user_id=caller.principal_id,
        callee_user_id=callee.principal_id,
        caller_profile_id=caller.id,
        callee_profile_id=callee.id,
        caller_session_id=session_id,
        state=CallState.RINGING,
        is_blocked=is_blocked,
        is_busy=not is_blocked and await find_active_call(db, callee.principal_id) is not None,
        started_at=now,
        expires_at=now + timedelta(seconds=context.settings.call_ring_seconds),
        caller_heartbeat_at=now,
        callee_heartbeat_at=now,
    )
    db.add(call)
    await db.flush()
    return call


async def start_call(
    db: DatabaseSession, context: AppContext, device: Caller, callee_profile_id: UUID
) -> Call:
    caller, callee = await lock_participants(db, device.principal_id, callee_profile_id)
    involves_caller = build_participant_condition(caller.principal_id)
    involves_callee = build_participant_condition(callee.principal_id)
    for active_call in await lock_active_calls(db, involves_caller | involves_callee):
        await apply_deadline(db, context, active_call)

    if call := await find_active_call(db, caller.principal_id):
        await join_ringing_call(db, device, callee, call)
        return call

    call = await create_call(db, context, device.session_id, caller, callee)
    if call.is_busy:
        await finish_call(db, call, CallState.DECLINED)
    else:
        await dismiss_missed_calls(db, [caller.id, callee.id])
        await publish_call(db, call)
        queue_call_push(db, context, call)
    return call
