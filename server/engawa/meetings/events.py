from engawa.meetings.schemas import MEETING_UPDATE, RSVP_SET
from engawa.realtime.routing import EventRouter

events = EventRouter(server_events=[MEETING_UPDATE, RSVP_SET])
