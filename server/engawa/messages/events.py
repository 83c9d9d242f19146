from engawa.messages import reactions, sending, service
from engawa.messages.schemas import (
    MESSAGE_DELETE,
    MESSAGE_EDIT,
    MESSAGE_NEW,
    REACTION_TOGGLE,
    MessageData,
    MessageDelete,
    MessageEdit,
    MessageSend,
    ReactionToggle,
)
from engawa.realtime.routing import EventRequest, EventRouter

events = EventRouter(server_events=[MESSAGE_NEW, MESSAGE_EDIT, MESSAGE_DELETE, REACTION_TOGGLE])


@events.handle_event("message:send")
async def send_message(request: EventRequest, payload: MessageSend) -> MessageData:
    return await sending.send_message(request.context, request.db, request.session_id, payload)


@events.handle_event("message:edit")
async def edit_message(request: EventRequest, payload: MessageEdit) -> MessageData:
    caller = await request.get_caller()
    message = await service.edit_message(request.db, caller.principal_id, payload)
    await request.db.commit()
    return message


@events.handle_event("message:delete")
async def delete_message(request: EventRequest, payload: MessageDelete) -> MessageData:
    caller = await request.get_caller()
    message = await service.delete_message(request.db, caller.principal_id, payload.message_id)
    await request.db.commit()
    return message


@events.handle_event("reaction:toggle")
async def set_reaction(request: EventRequest, payload: ReactionToggle) -> MessageData:
    caller = await request.get_caller()
    message = await reactions.set_reaction(
        request.db, request.context.settings, caller.principal_id, payload
    )
    await request.db.commit()
    return message
