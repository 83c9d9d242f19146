from uuid import UUID

from engawa.schemas import Schema


class FakePushGateway:
    async def register(self, user_id: UUID, push_token: str) -> None:
        print(f"Push registration of {user_id}", flush=True)

    async def send(self, user_id: UUID, payload: Schema) -> None:
        print(f"Push to {user_id}: {payload.model_dump_json()}", flush=True)
