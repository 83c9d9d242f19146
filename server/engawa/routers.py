"""The HTTP routes, Socket.IO events and jobs of every domain."""

from engawa.auth.events import events as auth_events
from engawa.auth.router import router as auth_router
from engawa.auth.tasks import jobs as auth_jobs
from engawa.calls.events import events as calls_events
from engawa.calls.router import router as calls_router
from engawa.calls.tasks import jobs as calls_jobs
from engawa.erasure.router import router as erasure_router
from engawa.erasure.tasks import jobs as erasure_jobs
from engawa.groups.events import events as groups_events
from engawa.groups.router import router as groups_router
from engawa.guests.router import router as guests_router
from engawa.invites.events import events as invites_events
from engawa.invites.router import router as invites_router
from engawa.mail.tasks import jobs as mail_jobs
from engawa.media.router import router as media_router
from engawa.media.tasks import jobs as media_jobs
from engawa.meetings.events import events as meetings_events
from engawa.meetings.router import router as meetings_router
from engawa.messages.events import events as messages_events
from engawa.messages.router import router as messages_router
from engawa.moderation.events import events as moderation_events
from engawa.moderation.router import router as moderation_router
from engawa.monitoring.router import router as monitoring_router
from engawa.notifications.router import router as notifications_router
from engawa.notifications.tasks import jobs as notifications_jobs
from engawa.operator.router import router as operator_router
from engawa.operator.tasks import jobs as operator_jobs
from engawa.pages.router import router as pages_router
from engawa.profiles.router import router as profiles_router
from engawa.receipts.events import events as receipts_events
from engawa.receipts.router import router as receipts_router
from engawa.search.router import router as search_router
from engawa.transfers.events import events as transfers_events
from engawa.transfers.router import router as transfers_router
from engawa.transfers.tasks import jobs as transfers_jobs
from engawa.users.router import router as users_router

HTTP_ROUTERS = [
    auth_router,
    users_router,
    groups_router,
    profiles_router,
    invites_router,
    guests_router,
    transfers_router,
    messages_router,
    receipts_router,
    search_router,
    media_router,
    meetings_router,
    notifications_router,
    moderation_router,
    operator_router,
    erasure_router,
    calls_router,
    monitoring_router,
    pages_router,
]

EVENT_ROUTERS = [
    auth_events,
    groups_events,
    invites_events,
    transfers_events,
    messages_events,
    receipts_events,
    meetings_events,
    moderation_events,
    calls_events,
]

JOB_ROUTERS = [
    auth_jobs,
    mail_jobs,
    transfers_jobs,
    media_jobs,
    notifications_jobs,
    operator_jobs,
    erasure_jobs,
    calls_jobs,
]
