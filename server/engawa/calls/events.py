from engawa.auth.sessions import Caller, check_app_user
from engawa.calls import dialing, service
from engawa.calls.models import Call
from engawa.calls.queries import serialize_call
from engawa.calls.schemas import (
    CALL_ANSWER,
    CALL_DECLINE,
    CALL_END,
    CALL_HEARTBEAT,
    CALL_INVITE,
    CALL_SIGNAL,
    CallData,
    CallEnd,
    CallInvite,
    CallReference,
    CallSignal,
)
from engawa.realtime.routing import EventRequest, EventRouter

events = EventRouter(
    server_events=[CALL_INVITE, CALL_ANSWER, CALL_DECLINE, CALL_END, CALL_SIGNAL, CALL_HEARTBEAT]
)


async def get_app_device(request: EventRequest) -> Caller:
    device = await request.get_caller()
    check_app_user(device)
    return device


async def commit_call(request: EventRequest, device: Caller, call: Call) -> CallData:
    call_data = await serialize_call(request.db, call, device.principal_id, device.session_id)
    await request.db.commit()
    return call_data


@events.handle_event("call:invite")
async def start_call(request: EventRequest, payload: CallInvite) -> CallData:
    device = await get_app_device(request)
    context = request.context
    rate_key = f"call:{device.principal_id}"
    await context.rate_limiter.count_request(context.settings.call_rate, rate_key)
    call = await dialing.start_call(request.db, context, device, payload.callee_profile_id)
    return await commit_call(request, device, call)


@events.handle_event("call:answer")
async def answer_call(request: EventRequest, payload: CallReference) -> CallData:
    device = await get_app_device(request)
    call = await service.answer_call(request.db, request.context, device, payload.call_id)
    return await commit_call(request, device, call)


@events.handle_event("call:decline")
async def decline_call(request: EventRequest, payload: CallReference) -> CallData:
    device = await get_app_device(request)
    call = await service.decline_call(request.db, request.context, device, payload.call_id)
    return await commit_call(request, device, call)


@events.handle_event("call:end")
async def end_call(request: EventRequest, payload: CallEnd) -> CallData:
    device = await get_app_device(request)
    call = await service.end_call(request.db, request.context, device, payload)
    return await commit_call(request, device, call)


@events.handle_event("call:heartbeat")
async def record_heartbeat(request: EventRequest, payload: CallReference) -> CallData:
    device = await get_app_device(request)
    call = await service.record_heartbeat(request.db, request.context, device, payload.call_id)
    return await commit_call(request, device, call)


@events.handle_event("call:signal")
async def forward_signal(request: EventRequest, payload: CallSignal) -> None:
    await service.forward_signal(request.db, await get_app_device(request), payload)
    await request.db.commit()
