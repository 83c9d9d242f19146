from engawa.realtime.routing import EventRouter

events = EventRouter(server_events=[])
