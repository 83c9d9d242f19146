"""Loads calls and builds each device's view of them."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select
from sqlalchemy.orm import aliased

from engawa.auth.sessions import Caller
from engawa.calls.models import IS_ACTIVE_CALL, Call, CallState
from engawa.calls.schemas import CallData, CallPage
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.groups.membership import get_member_profile
from engawa.groups.models import Group
from engawa.moderation.models import Block
from engawa.profiles.models import Profile
from engawa.profiles.schemas import ProfileData

MISSED_CALL_PAGE_SIZE = 20


def build_block_condition(
    caller_user_id: UUID | SQLColumnExpression[UUID], callee_user_id: UUID
) -> ColumnElement[bool]:
    """Match when the callee has blocked the caller in any group."""
    blocker, blocked = aliased(Profile), aliased(Profile)
    return exists().where(
        Block.blocker_profile_id == blocker.id,
        Block.blocked_profile_id == blocked.id,
        blocker.principal_id == callee_user_id,
        # Unlike `principal_id`, this also matches a superseded profile.
        blocked.user_id == caller_user_id,
    )


def build_participant_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the user's calls. A call from a blocked person does not involve its callee."""
    return (Call.caller_user_id == user_id) | ((Call.callee_user_id == user_id) & ~Call.is_blocked)


async def serialize_call(
    db: DatabaseSession, call: Call, user_id: UUID, session_id: UUID
) -> CallData:
    is_outgoing = user_id == call.caller_user_id
    peer_id = call.callee_profile_id if is_outgoing else call.caller_profile_id
    statement = (
        select(Profile, Group.name)
        .join(Group, Group.id == Profile.group_id)
        .where(Profile.id == peer_id)
    )
    peer, group_name = (await db.execute(statement)).tuples().one()
    return CallData(
        id=call.id,
        state=call.state,
        version=call.version,
        group_id=call.group_id,
        group_name=group_name,
        peer=ProfileData.model_validate(peer),
        is_outgoing=is_outgoing,
        is_busy=call.is_busy,
        is_on_another_device=call.is_on_another_device(user_id, session_id),
        started_at=call.started_at,
        ring_expires_at=call.expires_at if call.state is CallState.RINGING else None,
        connected_at=call.connected_at,
        ended_at=call.ended_at,
    )


async def get_call(
    db: DatabaseSession, user_id: UUID, call_id: UUID, *, for_update: bool = False
) -> Call:
    """Return a call that the user started or was rung for, in a group they still belong to."""
    call = await db.get(Call, call_id, with_for_update=for_update)
    if call is None or not (
        user_id == call.caller_user_id
        or (user_id == call.callee_user_id and call.is_visible_to_callee)
    ):
        raise ApiError(ErrorCode.CALL_NOT_FOUND, f"user has no call {call_id}")
    await get_member_profile(db, call.group_id, user_id)
    return call


async def find_current_call(db: DatabaseSession, device: Caller) -> CallData | None:
    """Return the call that this device is in, or that is ringing on it."""
    call = await db.scalar(
        select(Call).where(
            IS_ACTIVE_CALL,
            Call.expires_at > get_current_time(),
            build_participant_condition(device.principal_id),
        )
    )
    if call is None or call.is_on_another_device(device.principal_id, device.session_id):
        return None
    return await serialize_call(db, call, device.principal_id, device.session_id)


async def list_missed_calls(db: DatabaseSession, device: Caller) -> CallPage:
    """List the undismissed missed calls that the user can return, newest first."""
    user_id = device.principal_id
    member_ids = select(Profile.id).where(Profile.is_member)
    statement = (
        select(Call)
        .where(
            Call.callee_profile_id.in_(member_ids.where(Profile.principal_id == user_id)),
            Call.caller_profile_id.in_(member_ids),
            Call.state == CallState.MISSED,
            ~Call.is_dismissed,
            ~Call.is_blocked,
            ~build_block_condition(Call.caller_user_id, user_id),
        )
        .order_by(Call.started_at.desc())
        .limit(MISSED_CALL_PAGE_SIZE + 1)
    )
    calls = list(await db.scalars(statement))
    items = [
        await serialize_call(db, call, user_id, device.session_id)
        for call in calls[:MISSED_CALL_PAGE_SIZE]
    ]
    return CallPage(items=items, has_more=len(calls) > len(items))
