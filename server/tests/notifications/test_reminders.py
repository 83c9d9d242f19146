import asyncio
from datetime import timedelta

import pytest

from engawa.clock import get_current_time
from engawa.notifications.reminders import lease_due_reminder, send_due_reminders
from tests.support.meetings import save_meeting, set_rsvp, shift_meeting_times
from tests.support.processes import run_dev_worker, run_periodic_job
from tests.support.push import drain_payloads


@pytest.fixture
async def due_meeting(backend, creator, recipient):
    """A meeting that was planned long ago and starts in 23 hours."""
    await save_meeting(creator)
    await shift_meeting_times(backend, hours_until_start=23)
    return await creator.get_json(f"{creator.group_path}/meeting")


async def run_reminder_job(backend):
    await send_due_reminders(backend.context)
    return drain_payloads(backend)


async def test_celery_worker_delivers_once_across_a_restart(backend, due_meeting):
    reminder_counts = []

    for _ in range(2):
        async with run_dev_worker(backend.settings) as worker:
            await run_periodic_job(worker, backend.settings, "send_meeting_reminders")
            reminder_counts.append(len(worker.find_lines("Coming up: Practice")))

    assert reminder_counts == [1, 0]


async def test_concurrent_jobs_send_one_reminder(backend, due_meeting):
    await asyncio.gather(*(send_due_reminders(backend.context) for _ in range(4)))

    assert [payload.data.kind for payload in drain_payloads(backend)] == ["meeting_reminder"]


async def test_reminder_is_sent_after_the_lease_of_a_crashed_worker(backend, due_meeting):
    await lease_due_reminder(backend.context, lease_expiry=get_current_time())

    assert len(await run_reminder_job(backend)) == 1


async def test_reminder_is_not_sent_early(backend, due_meeting):
    await shift_meeting_times(backend, hours_until_start=25)

    assert await run_reminder_job(backend) == []


async def test_reminder_is_not_sent_after_the_start(backend, due_meeting):
    await shift_meeting_times(backend, hours_until_start=-1)

    assert await run_reminder_job(backend) == []


async def test_meeting_saved_at_short_notice_has_no_reminder(backend, creator, recipient):
    await save_meeting(creator, startsAt=(get_current_time() + timedelta(hours=3)).isoformat())

    assert await run_reminder_job(backend) == []


async def test_new_start_time_schedules_another_reminder(backend, creator, due_meeting):
    await run_reminder_job(backend)

    await save_meeting(creator, startsAt="2100-04-17T05:00:00Z")
    await shift_meeting_times(backend, hours_until_start=23)

    assert len(await run_reminder_job(backend)) == 1


async def test_new_title_does_not_repeat_the_reminder(backend, creator, due_meeting):
    await run_reminder_job(backend)

    await save_meeting(creator, title="Tournament", startsAt=due_meeting["startsAt"])

    assert await run_reminder_job(backend) == []


async def test_member_who_is_not_going_gets_no_reminder(backend, recipient, due_meeting):
    await set_rsvp(recipient, due_meeting, "no")

    assert await run_reminder_job(backend) == []
