from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from engawa.mail.mailer import Mail, MailDeliveryError
from engawa.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Engawa",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=mail.subject,
            body=mail.text,
            subtype=MessageType.plain,
            # RFC 3834: automatic responders do not reply to this mail.
            headers={"Auto-Submitted": "auto-generated"},
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            # The worker logs this message, and a refusal quotes the address.
            reason = str(error).replace(mail.recipient, "(recipient)")
            raise MailDeliveryError(f"SMTP delivery failed: {reason}") from error
