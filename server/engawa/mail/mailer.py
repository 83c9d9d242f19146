from typing import Protocol

from engawa.jobs.queue import Job
from engawa.schemas import Schema


class Mail(Schema):
    recipient: str
    subject: str
    text: str


SEND_MAIL = Job("send_mail", Mail)


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the mail."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `MailDeliveryError`."""
