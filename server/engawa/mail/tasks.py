from engawa.context import AppContext
from engawa.jobs.routing import JobRouter
from engawa.mail.mailer import SEND_MAIL, Mail

jobs = JobRouter()


@jobs.handle_job(SEND_MAIL)
async def send_mail(context: AppContext, mail: Mail) -> None:
    await context.adapters.mailer.send_mail(mail)
