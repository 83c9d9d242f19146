"""Runs the server's entry points as real processes, on the test's database and Redis prefix."""

import asyncio
import os
import sys
from contextlib import asynccontextmanager
from pathlib import Path

from dev.settings import SERVER_DIRECTORY
from engawa.jobs.queue import create_celery

STARTUP_TIMEOUT_SECONDS = 90


class ChildProcess:
    def __init__(self, process):
        self.process = process
        self.lines = []

    async def read_output(self):
        async for line in self.process.stdout:
            self.lines.append(line.decode().rstrip())

    def find_lines(self, *fragments):
        return [line for line in self.lines if all(fragment in line for fragment in fragments)]

    async def wait_for_lines(self, *fragments, count=1):
        """Return the output lines that contain every fragment, once there are `count` of them."""
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while len(lines := self.find_lines(*fragments)) < count:
                assert not self.process.stdout.at_eof(), "\n".join(self.lines)
                await asyncio.sleep(0.02)
        return lines


def build_environment(settings):
    names = ["database_url", "redis_url", "redis_prefix", "public_url", "media_location"]
    return {name.upper(): getattr(settings, name) for name in names}


@asynccontextmanager
async def run_process(script_name, *arguments, environment):
    """Run a script of the virtual environment, and send it SIGTERM on exit."""
    process = await asyncio.create_subprocess_exec(
        Path(sys.executable).with_name(script_name),
        *arguments,
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    child = ChildProcess(process)
    output_task = asyncio.create_task(child.read_output())
    try:
        yield child
    finally:
        if process.returncode is None:
            process.terminate()
        await asyncio.gather(process.wait(), output_task)


def run_dev_worker(settings):
    """Run a Celery worker with the stand-ins, which print `Mail to ...` and `Push to ...`."""
    return run_process(
        *("celery", "--app=dev.worker", "worker", "--pool=solo", "--loglevel=info"),
        *("--without-gossip", "--without-mingle", "--without-heartbeat"),
        environment=build_environment(settings),
    )


async def run_periodic_job(worker, settings, job_name):
    """Publish a periodic job as beat does, and wait until `worker` has finished it."""
    fragments = (f"Task {job_name}[", "succeeded")
    run_count = len(worker.find_lines(*fragments))
    create_celery(settings).send_task(job_name)
    await worker.wait_for_lines(*fragments, count=run_count + 1)
