import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

from email_validator import validate_email

SMTP_TIMEOUT_SECONDS = 10
PERMANENT_FAILURE_STATUS = 500


class MailDeliveryError(Exception):
    """The mail server was unreachable or rejected the message."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server cannot deliver to this address, so a retry fails too."""


class MailSender(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text mail, or raise `MailDeliveryError`."""


def submit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        connection.send_message(message)
    except smtplib.SMTPNotSupportedError as error:
        raise RecipientRefusedError("recipient needs SMTPUTF8, which the server lacks") from error
    except smtplib.SMTPRecipientsRefused as error:
        [(status, _)] = error.recipients.values()
        if status < PERMANENT_FAILURE_STATUS:
            raise MailDeliveryError(f"recipient was deferred with status {status}") from error
        raise RecipientRefusedError(f"recipient was refused with status {status}") from error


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
        # Only an accented local part needs SMTPUTF8; an accented domain has an ASCII form.
        address = validate_email(recipient, check_deliverability=False)
        message["To"] = address.ascii_email or recipient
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
                submit_message(connection, message)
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
