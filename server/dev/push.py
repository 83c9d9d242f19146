from uuid import UUID

from engawa.notifications.gateway import PushPayload


class FakePushGateway:
    """Prints and records each call instead of delivering it."""

    def __init__(self) -> None:
        self.registered_tokens: list[str] = []
        self.payloads: list[PushPayload] = []

    async def register(self, user_id: UUID, push_token: str) -> None:
        self.registered_tokens.append(push_token)
        print(f"Push registration of {user_id}", flush=True)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.payloads.append(payload)
        print(f"Push to {user_id}: {payload.model_dump_json()}", flush=True)
