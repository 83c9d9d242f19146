from engawa.context import AppContext
from engawa.jobs.routing import JobRouter
from engawa.mail.mailer import SEND_MAIL, Mail, MailDeliveryError

jobs = JobRouter()


@jobs.handle_job(SEND_MAIL, retry_on=(MailDeliveryError,))
async def send_mail(context: AppContext, mail: Mail) -> None:
    await context.adapters.mailer.send_mail(mail)
