from engawa.schemas import Schema
from engawa.text import OpaqueText


class PushTokenUpdate(Schema):
    push_token: OpaqueText


class GroupMuteUpdate(Schema):
    is_muted: bool
