from sqlalchemy import select

from engawa.context import AppContext
from engawa.jobs.routing import JobRouter
from engawa.mail.mailer import SEND_MAIL
from engawa.moderation.models import Report
from engawa.moderation.schemas import MAIL_OPERATORS, ReportReference
from engawa.operator.report_mail import build_report_mail
from engawa.users.models import User

jobs = JobRouter()


@jobs.handle_job(MAIL_OPERATORS)
async def mail_operators(context: AppContext, reference: ReportReference) -> None:
    """Queue one job per operator, so that a retry for one address repeats no other mail."""
    async with context.open_database() as db:
        report = await db.get_one(Report, reference.report_id)
        for operator in await db.scalars(select(User).where(User.is_superuser, User.is_active)):
            db.queue_job(SEND_MAIL, build_report_mail(context.settings, operator, report))
        await db.commit()
