"""One group with every kind of caller, and valid arguments for every endpoint."""

from dataclasses import dataclass
from uuid import uuid4

import httpx
from pydantic.alias_generators import to_camel

from tests.contract.endpoints import OK
from tests.contract.snapshots import restore_snapshot
from tests.support.backend import Backend
from tests.support.calls import connect_call, start_call
from tests.support.clients import Client
from tests.support.media import send_photo
from tests.support.meetings import MEETING_BODY, save_meeting
from tests.support.memberships import add_incomplete_member
from tests.support.moderation import apply_member_action, create_report
from tests.support.transfers import create_transfer

CONSTANT_ARGUMENTS = MEETING_BODY | {
    "afterRevision": 0,
    "answer": "going",
    "body": "Hello",
    "candidate": {"candidate": ""},
    "code": "noor@example.com",
    "codeChallenge": "c" * 43,
    "codeVerifier": "v" * 43,
    "displayName": "Noor",
    "document": "terms",
    "email": "noor@example.com",
    "emoji": "👍",
    "firstSequence": 0,
    "isActive": True,
    "isMuted": True,
    "kind": "suspend",
    "language": "en",
    "lastSequence": 100,
    "name": "Shogi Club",
    "pushToken": "push-token",
    "q": "Hello",
    "reason": "spam",
    "redirectUri": "engawa://sign-in",
    "sequence": 100,
    "state": "state",
}


@dataclass(frozen=True)
class Scenario:
    backend: Backend
    callers: dict[str, Client]
    # An app member who is never the caller, and whom the callers block, report, ban and call.
    target: Client
    arguments: dict[str, object]

    async def prepare_arguments(self, endpoint, client):
        values = self.arguments | {"deviceKey": client.device_key}
        is_transfer = "/transfers/" in endpoint.path
        values["token"] = values["transferToken" if is_transfer else "inviteToken"]
        if endpoint.path == "/reports":
            values["messageId"] = values["targetMessageId"]
        # A call has deadlines, so it cannot be part of the snapshot.
        if "callId" in map(to_camel, endpoint.argument_names):
            needs_connection = endpoint.name in ("call:signal", "call:end")
            create_call = connect_call if needs_connection else start_call
            values["callId"] = (await create_call(self.target, self.callers["member"]))["id"]
        names = [name for name in endpoint.argument_names if to_camel(name) in values]
        return {name: values[to_camel(name)] for name in names}

    async def call_endpoint(self, endpoint, caller_name, overrides=None):
        """Send a valid request, except for `overrides`, and undo its effects."""
        client = self.callers[caller_name]
        cookies = httpx.Cookies(client.http.cookies)
        arguments = await self.prepare_arguments(endpoint, client)
        result = await endpoint.send_request(client, arguments | (overrides or {}))
        client.http.cookies = cookies
        is_write = result.outcome == OK and endpoint.method != "GET"
        if is_write or "callId" in map(to_camel, arguments):
            await restore_snapshot(self.backend)
        return result


async def create_callers(backend):
    creator = await backend.create_group()
    callers = {
        "anonymous": backend.create_client(),
        "non_member": await backend.create_group("Choir", "Wei"),
        "removed": await backend.add_member(creator, "Rick"),
        "banned_guest": await backend.add_guest(creator, "Sam"),
        "incomplete": await add_incomplete_member(backend, creator),
        "guest": await backend.add_guest(creator),
        "member": await backend.add_member(creator),
        "creator": creator,
        "operator": await backend.sign_in_user(is_operator=True),
    }
    callers["other_guest"] = await backend.add_guest(callers["non_member"], "Lucía")
    await apply_member_action(creator, "remove", callers["removed"])
    await apply_member_action(creator, "ban", callers["banned_guest"])
    return callers


async def create_scenario(backend):
    """`member` sent the message and receives the calls; `guest` owns the transfer and device."""
    callers = await create_callers(backend)
    creator, member, guest = callers["creator"], callers["member"], callers["guest"]
    target = await backend.add_member(creator, "Daniel")
    message = await send_photo(member)
    await guest.emit_event("receipt:read", groupId=guest.group_id, messageIds=[message["id"]])
    await creator.http.put(f"/blocks/{guest.profile_id}")
    arguments = CONSTANT_ARGUMENTS | {
        "calleeProfileId": target.profile_id,
        "clientId": str(uuid4()),
        "deviceId": (await guest.get_json("/guests/devices"))["items"][0]["id"],
        "fileName": message["attachments"][0]["url"].rpartition("/")[2],
        "groupId": creator.group_id,
        "meetingId": (await save_meeting(creator))["id"],
        "messageId": message["id"],
        "messageIds": [message["id"]],
        "profileId": target.profile_id,
        "reportId": (await create_report(member, target))["id"],
        "targetMessageId": (await target.send_message())["id"],
        "targetProfileId": target.profile_id,
        "inviteToken": await creator.get_invite_token(),
        "transferToken": (await create_transfer(guest))["token"],
    }
    return Scenario(backend, callers, target, arguments)
