"""The outcome of a valid request to each endpoint, for each caller in `scenario.py`."""

from tests.contract.endpoints import HANDSHAKE_REFUSED, OK

GUESTS = ["other_guest", "banned_guest", "guest"]
APP_USERS = ["non_member", "removed", "incomplete", "member", "creator", "operator"]
NON_MEMBERS = ["non_member", "other_guest", "removed", "banned_guest", "operator"]
CALLER_NAMES = ["anonymous", *GUESTS, *APP_USERS]

PUBLIC = dict.fromkeys(CALLER_NAMES, OK)
AUTHENTICATED = PUBLIC | {"anonymous": "authentication_required"}
APP_USER = AUTHENTICATED | dict.fromkeys(GUESTS, "app_user_required")
GUEST = AUTHENTICATED | dict.fromkeys(APP_USERS, "guest_required")
ACTIVE_GUEST = GUEST | {"banned_guest": "membership_required"}
OPERATOR = APP_USER | dict.fromkeys(APP_USERS, "operator_required") | {"operator": OK}
ACTIVE_PROFILE = AUTHENTICATED | dict.fromkeys(NON_MEMBERS, "membership_required")
MEMBER = ACTIVE_PROFILE | {"incomplete": "profile_incomplete"}
CREATOR = MEMBER | {"guest": "creator_required", "member": "creator_required"}
GUEST_DEVICE = dict.fromkeys(CALLER_NAMES, "membership_required") | {"guest": OK}
CALL_PARTY = AUTHENTICATED | dict.fromkeys(GUESTS + APP_USERS, "call_not_found") | {"member": OK}
APP_CALL_PARTY = CALL_PARTY | dict.fromkeys(GUESTS, "app_user_required")

HTTP_EXPECTATIONS = {
    "POST /auth/codes": PUBLIC,
    "POST /auth/codes/verify": dict.fromkeys(CALLER_NAMES, "sign_in_code_expired"),
    "POST /auth/session": PUBLIC,
    "DELETE /auth/session": AUTHENTICATED,
    "DELETE /auth/other-sessions": APP_USER,
    "GET /users/me": APP_USER,
    "PATCH /users/me": APP_USER,
    "DELETE /users/me": APP_USER,
    "GET /groups": AUTHENTICATED,
    "POST /groups": APP_USER,
    "GET /groups/{group_id}": ACTIVE_PROFILE,
    "PUT /groups/{group_id}": CREATOR,
    "DELETE /groups/{group_id}": CREATOR,
    "PUT /groups/{group_id}/creator": CREATOR,
    "GET /groups/{group_id}/changes": MEMBER,
    "GET /groups/{group_id}/members": MEMBER,
    "PUT /groups/{group_id}/profile": ACTIVE_PROFILE,
    "DELETE /groups/{group_id}/profile": ACTIVE_PROFILE | {"creator": "creator_transfer_required"},
    "GET /groups/{group_id}/invite": MEMBER,
    "POST /groups/{group_id}/invite": CREATOR,
    "GET /invites/{token}": PUBLIC,
    "GET /invites/{token}/membership": APP_USER,
    "POST /invites/{token}/accept": APP_USER,
    "POST /guests/join": PUBLIC | {"banned_guest": "member_banned"},
    "POST /guests/session": GUEST_DEVICE,
    "POST /guests/groups": PUBLIC,
    "POST /guests/membership": PUBLIC,
    "DELETE /guests/me": GUEST,
    "POST /guests/deletion": GUEST_DEVICE | {"banned_guest": OK},
    "POST /guests/transfers": ACTIVE_GUEST,
    "GET /guests/transfers/{token}": PUBLIC,
    "DELETE /guests/transfers/{token}": ACTIVE_GUEST | {"other_guest": "transfer_not_found"},
    "POST /guests/transfers/{token}/accept": PUBLIC | {"banned_guest": "member_banned"},
    "GET /guests/devices": GUEST,
    "DELETE /guests/devices/{device_id}": ACTIVE_GUEST | {"other_guest": "not_found"},
    "GET /groups/{group_id}/messages": MEMBER,
    "GET /messages/{message_id}/receipts": MEMBER,
    "GET /groups/{group_id}/read-counts": MEMBER,
    "PUT /groups/{group_id}/read-cursor": MEMBER,
    "GET /groups/{group_id}/search": MEMBER,
    "POST /media": MEMBER,
    "GET /media/{group_id}/{file_name}": MEMBER,
    "GET /groups/{group_id}/media": MEMBER,
    "PUT /groups/{group_id}/profile/avatar": ACTIVE_PROFILE,
    "DELETE /groups/{group_id}/profile/avatar": ACTIVE_PROFILE,
    "GET /groups/{group_id}/meeting": MEMBER,
    "PUT /groups/{group_id}/meeting": CREATOR,
    "DELETE /groups/{group_id}/meeting": CREATOR,
    "GET /groups/{group_id}/meeting.ics": MEMBER,
    "PUT /push-token": APP_USER,
    "DELETE /push-token": AUTHENTICATED,
    "PUT /groups/{group_id}/mute": MEMBER,
    "GET /blocks": AUTHENTICATED,
    "PUT /blocks/{profile_id}": MEMBER,
    "DELETE /blocks/{profile_id}": ACTIVE_PROFILE | {"removed": OK, "banned_guest": OK},
    "POST /reports": MEMBER,
    "POST /groups/{group_id}/members/{profile_id}/remove": CREATOR,
    "POST /groups/{group_id}/members/{profile_id}/ban": CREATOR,
    "POST /groups/{group_id}/members/{profile_id}/unban": CREATOR,
    "GET /operator/reports": OPERATOR,
    "GET /operator/reports/{report_id}": OPERATOR,
    "POST /operator/reports/{report_id}/actions": OPERATOR,
    "GET /calls/current": AUTHENTICATED,
    "GET /calls/missed": AUTHENTICATED,
    "DELETE /calls/missed/{call_id}": CALL_PARTY,
    "GET /calls/ice-servers": APP_USER,
    "GET /calls/{call_id}": CALL_PARTY,
    "GET /health": PUBLIC,
    "GET /metrics": dict.fromkeys(CALLER_NAMES, "authentication_required"),
    "GET /": PUBLIC,
    "GET /g/{group_id}": PUBLIC,
    "GET /i/{token}": PUBLIC,
    "GET /t/{token}": PUBLIC,
    "GET /sign-in": PUBLIC,
    "GET /operator": PUBLIC,
    "GET /legal/{document}/{language}": PUBLIC,
    "GET /.well-known/apple-app-site-association": PUBLIC,
    "GET /.well-known/assetlinks.json": PUBLIC,
}

EVENT_EXPECTATIONS = {
    "message:send": MEMBER,
    "message:edit": MEMBER | {"guest": "sender_required", "creator": "sender_required"},
    "message:delete": CREATOR | {"member": OK},
    "reaction:toggle": MEMBER,
    "receipt:read": MEMBER,
    "rsvp:set": MEMBER,
    "call:invite": MEMBER | dict.fromkeys(GUESTS, "app_user_required"),
    "call:answer": APP_CALL_PARTY,
    "call:decline": APP_CALL_PARTY,
    "call:end": APP_CALL_PARTY,
    "call:heartbeat": APP_CALL_PARTY,
    "call:signal": APP_CALL_PARTY,
}

EXPECTATIONS = HTTP_EXPECTATIONS | {
    name: outcomes | {"anonymous": HANDSHAKE_REFUSED}
    for name, outcomes in EVENT_EXPECTATIONS.items()
}
