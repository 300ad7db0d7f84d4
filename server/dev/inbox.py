"""A local SMTP server that keeps what it receives."""

import asyncio
import email
import email.policy
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from uuid import UUID

from aiosmtpd.smtp import SMTP, Envelope, Session

from vitrine.mail import Mail


class Inbox:
    def __init__(self, on_mail: Callable[[Mail], None] = lambda _: None) -> None:
        self.mails: list[Mail] = []
        self._on_mail = on_mail

    @asynccontextmanager
    async def serve_smtp(self, port: int = 0) -> AsyncIterator[int]:
        """Listen on loopback, by default on a free port, and yield the port's number."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
        )
        async with server:
            yield server.sockets[0].getsockname()[1]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        text = message.get_content().replace("\r\n", "\n")
        mail_id = UUID(message["Message-ID"].strip().removeprefix("<").partition("@")[0])
        for recipient in envelope.rcpt_tos:
            mail = Mail(to=recipient, subject=str(message["Subject"]), text=text, id=mail_id)
            self.mails.append(mail)
            self._on_mail(mail)
        return "250 OK"
