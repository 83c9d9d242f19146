"""Passes notifications to the gateway."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from engawa.context import AppContext
from engawa.jobs.queue import try_enqueue_job
from engawa.notifications.gateway import PushContent, PushPayload, PushUnavailableError
from engawa.notifications.jobs import RETRY_PUSH, FailedPush
from engawa.notifications.recipients import Recipient

MAX_CONCURRENT_SENDS = 20


@dataclass(frozen=True)
class Push:
    recipient: Recipient
    content: PushContent
    # The message that `content` previews.
    message_id: UUID | None = None


async def send_push(context: AppContext, push: Push) -> None:
    recipient = push.recipient
    payload = PushPayload(
        **dict(push.content), badge=recipient.badge_count, push_tokens=recipient.push_tokens
    )
    if gateway := context.adapters.push_gateway:
        await gateway.send(recipient.user_id, payload)


async def send_pushes(context: AppContext, pushes: Sequence[Push]) -> None:
    """Retry each failure in its own job, so that no other recipient gets a duplicate."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_SENDS)

    async def send_or_enqueue_push(push: Push) -> None:
        async with semaphore:
            try:
                await send_push(context, push)
            except PushUnavailableError:
                failure = FailedPush(
                    profile_id=push.recipient.profile_id,
                    content=push.content,
                    message_id=push.message_id,
                )
                await try_enqueue_job(context.adapters.job_queue, RETRY_PUSH, failure)

    await asyncio.gather(*map(send_or_enqueue_push, pushes))
