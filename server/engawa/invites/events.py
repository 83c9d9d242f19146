from engawa.invites.schemas import INVITE_UPDATE
from engawa.realtime.routing import EventRouter

events = EventRouter(server_events=[INVITE_UPDATE])
