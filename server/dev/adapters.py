from dev.mailer import ConsoleMailer
from dev.push import FakePushGateway
from engawa.auth.credentials import AuthorizationCodeVerifier
from engawa.context import Adapters
from engawa.jobs.queue import CeleryJobQueue
from engawa.media.storage import create_media_store
from engawa.settings import Settings


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        credential_verifier=AuthorizationCodeVerifier(),
        job_queue=CeleryJobQueue(settings),
        mailer=ConsoleMailer(),
        media_store=create_media_store(settings),
        push_gateway=FakePushGateway(),
    )
