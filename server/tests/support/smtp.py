"""A local SMTP server."""

import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP


class Inbox:
    def __init__(self):
        self.port = None
        self.messages = []
        self.pending_refusal_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.pending_refusal_count:
            self.pending_refusal_count -= 1
            return f"451 <{envelope.rcpt_tos[0]}>: Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@asynccontextmanager
async def run_smtp_server():
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox
