from engawa.moderation.schemas import BLOCK_UPDATE
from engawa.realtime.routing import EventRouter

events = EventRouter(server_events=[BLOCK_UPDATE])
