from engawa.groups.schemas import GROUP_UPDATE
from engawa.profiles.schemas import MEMBERSHIP_END, PROFILE_UPDATE
from engawa.realtime.routing import EventRouter

events = EventRouter(server_events=[GROUP_UPDATE, PROFILE_UPDATE, MEMBERSHIP_END])
