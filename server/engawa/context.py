"""What a request, a socket event or a job needs from its process."""

from dataclasses import dataclass

from obstore.store import ObjectStore

from engawa.auth.credentials import CredentialVerifier
from engawa.database import DatabaseSession, create_engine
from engawa.jobs.queue import JobQueue
from engawa.mail.mailer import Mailer
from engawa.notifications.gateway import PushGateway
from engawa.rate_limits import RateLimiter
from engawa.realtime.emitter import EventEmitter
from engawa.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """External systems. The entry point chooses their implementations."""

    credential_verifier: CredentialVerifier
    job_queue: JobQueue
    mailer: Mailer
    media_store: ObjectStore
    push_gateway: PushGateway | None


class AppContext:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings)
        self.emitter = EventEmitter(settings)
        self.rate_limiter = RateLimiter(settings)

    def open_database(self) -> DatabaseSession:
        return DatabaseSession(self.engine, self.emitter, self.adapters.job_queue)

    async def close_connections(self) -> None:
        await self.engine.dispose()
