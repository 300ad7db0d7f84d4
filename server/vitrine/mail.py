"""Outgoing e-mail."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib

from vitrine.config import Settings

# Below the app's 10 s request timeout, so that the app can show MAIL_NOT_SENT.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class MailError(Exception):
    """The SMTP server did not accept the message."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send `mail`, or raise MailError."""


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
        # A subject may contain a name that a user typed, and a header holds one line.
        message["Subject"] = " ".join(mail.subject.splitlines())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._message_id_domain)
        message.set_content(mail.text, cte="quoted-printable")
        return message
