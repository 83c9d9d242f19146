"""The production gateway, which posts signed JSON to the operator's relay."""

import hmac
from http import HTTPStatus
from typing import Literal
from uuid import UUID

import httpx
import structlog

from engawa.clock import get_current_time
from engawa.notifications.gateway import PushGateway, PushPayload, PushUnavailableError
from engawa.schemas import Schema
from engawa.settings import Settings

RELAY_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class RegisterRequest(Schema):
    type: Literal["register"] = "register"
    user_id: UUID
    push_token: str


class SendRequest(Schema):
    type: Literal["send"] = "send"
    user_id: UUID
    payload: PushPayload


class RelayPushGateway:
    def __init__(self, url: str, secret: str) -> None:
        self._url = url
        self._secret = secret.encode()
        self._client = httpx.AsyncClient(timeout=RELAY_TIMEOUT_SECONDS)

    async def register(self, user_id: UUID, push_token: str) -> None:
        await self._post_request(RegisterRequest(user_id=user_id, push_token=push_token))

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        await self._post_request(SendRequest(user_id=user_id, payload=payload))

    def _build_headers(self, body: str) -> dict[str, str]:
        timestamp = str(int(get_current_time().timestamp()))
        signature = hmac.digest(self._secret, f"{timestamp}.{body}".encode(), "sha256")
        return {
            "Content-Type": "application/json",
            "Engawa-Timestamp": timestamp,
            "Engawa-Signature": signature.hex(),
        }

    async def _post_request(self, request: Schema) -> None:
        body = request.model_dump_json()
        headers = self._build_headers(body)
        try:
            response = await self._client.post(self._url, content=body, headers=headers)
        except httpx.TransportError as error:
            raise PushUnavailableError(f"push relay is unreachable: {error!r}") from error
        if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise PushUnavailableError(f"push relay returned status {response.status_code}")
        if not response.is_success:
            logger.error("push relay rejected the request", status=response.status_code)


def create_push_gateway(settings: Settings) -> PushGateway | None:
    """Return None when the operator has configured no relay."""
    if not settings.push_relay_url:
        return None
    if not settings.push_relay_secret:
        raise ValueError("PUSH_RELAY_URL is set but PUSH_RELAY_SECRET is empty")
    return RelayPushGateway(settings.push_relay_url, settings.push_relay_secret.get_secret_value())
