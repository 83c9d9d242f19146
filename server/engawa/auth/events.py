from engawa.auth.schemas import SESSION_END
from engawa.realtime.routing import EventRouter

events = EventRouter(server_events=[SESSION_END])
