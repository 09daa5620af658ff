"""A real SMTP server on a loopback port, in the test's event loop."""

import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class SmtpServer:
    """Records mail. A test changes `recipient_reply` to refuse it, or clears `is_responding`."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.recipient_reply = "250 OK"
        self.attempt_count = 0
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.attempt_count += 1
        await self.is_responding.wait()
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def run_smtp_server(*, ssl=None, **smtp_options):
    server = SmtpServer()
    listener = await asyncio.get_running_loop().create_server(
        lambda: SMTP(server, hostname="localhost", **smtp_options), "127.0.0.1", 0, ssl=ssl
    )
    server.port = listener.sockets[0].getsockname()[1]
    try:
        yield server
    finally:
        listener.close()


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()
