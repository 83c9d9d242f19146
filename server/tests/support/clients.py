"""Clients that call the server as the app and the browser do."""

import asyncio
from collections import defaultdict
from uuid import uuid4

import httpx
import socketio

TIMEOUT_SECONDS = 20


async def wait_until(predicate):
    """Return the first truthy result of `predicate`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (result := predicate()):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
    return result


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error_code(response):
    assert response.is_client_error, response.text
    return response.json()["code"]


class SocketClient:
    def __init__(self):
        self.events = defaultdict(list)
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events[name].append(payload))

    async def emit_event(self, name, payload):
        """Return the acknowledgement: `{data}` or `{error}`."""
        return await self.client.call(name, payload, timeout=TIMEOUT_SECONDS)

    async def wait_for_event(self, name, **fields):
        """Return the first received event that has the given field values."""
        matches = await wait_until(
            lambda: [event for event in self.events[name] if fields.items() <= event.items()]
        )
        return matches[0]


class Client:
    """One device, with its own cookies. `profile` is set once it has joined a group."""

    def __init__(self, url):
        self.url = url
        # Plain HTTP needs no certificates, and loading them takes longer than most tests.
        self.http = httpx.AsyncClient(base_url=url, timeout=TIMEOUT_SECONDS, verify=False)
        self.device_key = uuid4().hex
        self.email = None
        self.token = None
        self.profile = None
        self._socket = None

    @property
    def profile_id(self):
        return self.profile["id"]

    @property
    def group_id(self):
        return self.profile["groupId"]

    @property
    def group_path(self):
        return f"/groups/{self.group_id}"

    def set_token(self, token):
        self.token = token
        self.http.headers["Authorization"] = f"Bearer {token}"

    async def get_json(self, path, **params):
        return read_json(await self.http.get(path, params=params))

    async def connect_socket(self):
        """Return this device's socket, connecting it on the first call."""
        if self._socket is None:
            self._socket = SocketClient()
            await self._socket.client.connect(
                self.url,
                auth={"token": self.token},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
        return self._socket

    async def emit_event(self, name, **payload):
        return await (await self.connect_socket()).emit_event(name, payload)

    async def send_message(self, body="Hello", **fields):
        payload = {"groupId": self.group_id, "clientId": str(uuid4()), "body": body} | fields
        acknowledgement = await self.emit_event("message:send", **payload)
        assert "data" in acknowledgement, acknowledgement
        return acknowledgement["data"]

    async def get_invite_token(self):
        return (await self.get_json(f"{self.group_path}/invite"))["token"]

    async def set_display_name(self, group_id, display_name):
        body = {"displayName": display_name}
        self.profile = read_json(await self.http.put(f"/groups/{group_id}/profile", json=body))

    async def request_guest_join(self, invite_token, display_name):
        body = {
            "inviteToken": invite_token,
            "displayName": display_name,
            "deviceKey": self.device_key,
        }
        return await self.http.post("/guests/join", json=body)

    async def close_connections(self):
        if self._socket:
            await self._socket.client.disconnect()
        await self.http.aclose()
