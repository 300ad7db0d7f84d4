"""Outgoing e-mail."""

from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate
from typing import Protocol
from urllib.parse import unquote
from uuid import UUID, uuid4

import aiosmtplib

from vitrine.config import Settings

# Below the app's 10 s request timeout, so that the app can show MAIL_NOT_SENT.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    # Determines the Message-ID, by which a mailbox recognizes a message that is sent again.
    id: UUID = field(default_factory=uuid4, compare=False)


class MailError(Exception):
    """The SMTP server did not accept the message."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send `mail`, or raise MailError."""


def escape_header_text(text: str) -> str:
    """Keep text that a user typed on one line, and from being decoded as RFC 2047.

    `EmailMessage` decodes an encoded word such as `=?utf-8?q?=0A?=`, line breaks included.
    """
    return " ".join(text.splitlines()).replace("=?", "=\N{ZERO WIDTH SPACE}?")


class SmtpMailer:
    """`smtps://` uses implicit TLS. `smtp://` upgrades with STARTTLS if the server offers it."""

    def __init__(self, settings: Settings) -> None:
        self._url = settings.smtp_url
        self._sender = settings.mail_from
        self._message_id_domain = settings.public_url.host

    async def send_mail(self, mail: Mail) -> None:
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                recipients=[mail.to],
                hostname=self._url.host,
                port=self._url.port,
                username=self._url.username and unquote(self._url.username),
                password=self._url.password and unquote(self._url.password),
                use_tls=self._url.scheme == "smtps",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(f"SMTP delivery failed with {type(error).__name__}") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.to
        message["Subject"] = escape_header_text(mail.subject)
        message["Date"] = formatdate()
        message["Message-ID"] = f"<{mail.id}@{self._message_id_domain}>"
        message.set_content(mail.text, cte="quoted-printable")
        return message
