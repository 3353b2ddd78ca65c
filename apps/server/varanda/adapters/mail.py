import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The mail server was unreachable or rejected the message."""


class MailSender(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text mail, or raise `MailDeliveryError`."""


@dataclass(frozen=True)
class SmtpMailSender:
    host: str
    port: int
    sender: str
    security: Literal["starttls", "tls", "none"]
    username: str | None = None
    password: str = field(default="", repr=False)

    def send(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body, cte="quoted-printable")
        try:
            with self.open_connection() as connection:
                if self.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self.username:
                    connection.login(self.username, self.password)
                connection.send_message(message)
        except OSError as error:  # SMTPException and SSLError are subclasses.
            raise MailDeliveryError(f"SMTP {self.host}:{self.port} failed: {error}") from error

    def open_connection(self) -> smtplib.SMTP:
        if self.security == "tls":
            # smtplib verifies no certificate unless it is given a context.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS)
