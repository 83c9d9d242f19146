from engawa.meetings import service
from engawa.meetings.schemas import MEETING_UPDATE, RSVP_SET, MeetingData, RsvpUpdate
from engawa.realtime.routing import EventRequest, EventRouter

events = EventRouter(server_events=[MEETING_UPDATE, RSVP_SET])


@events.handle_event("rsvp:set")
async def set_rsvp(request: EventRequest, payload: RsvpUpdate) -> MeetingData:
    caller = await request.get_caller()
    meeting = await service.set_rsvp(request.db, caller.principal_id, payload)
    await request.db.commit()
    return meeting
