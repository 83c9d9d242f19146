from engawa.realtime.routing import EventRouter
from engawa.transfers.schemas import TRANSFER_ACCEPT

events = EventRouter(server_events=[TRANSFER_ACCEPT])
