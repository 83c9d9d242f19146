from engawa.groups.membership import get_member_profile
from engawa.realtime.routing import EventRequest, EventRouter
from engawa.receipts.recording import submit_receipts
from engawa.receipts.schemas import READ_CURSOR_UPDATE, RECEIPT_READ, ReceiptBatch

events = EventRouter(server_events=[RECEIPT_READ, READ_CURSOR_UPDATE])


@events.handle_event("receipt:read")
async def record_receipts(request: EventRequest, payload: ReceiptBatch) -> None:
    if not await submit_receipts(request.context, request.session_id, payload):
        # These raise the error that names the cause of the refusal.
        caller = await request.get_caller()
        await get_member_profile(request.db, payload.group_id, caller.principal_id)
