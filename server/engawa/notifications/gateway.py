from typing import Protocol
from uuid import UUID

from engawa.schemas import Schema


class PushGateway(Protocol):
    async def register(self, user_id: UUID, push_token: str) -> None: ...

    async def send(self, user_id: UUID, payload: Schema) -> None: ...
