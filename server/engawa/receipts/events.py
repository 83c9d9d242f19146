from engawa.groups.membership import get_member_profile
from engawa.realtime.routing import EventRequest, EventRouter
from engawa.receipts import service
from engawa.receipts.schemas import READ_CURSOR_UPDATE, RECEIPT_READ, ReceiptBatch

events = EventRouter(server_events=[RECEIPT_READ, READ_CURSOR_UPDATE])


@events.handle_event("receipt:read")
async def record_receipts(request: EventRequest, payload: ReceiptBatch) -> None:
    caller = await request.get_caller()
    reader = await get_member_profile(request.db, payload.group_id, caller.principal_id)
    await service.record_receipts(request.db, reader, payload.message_ids)
    await request.db.commit()
