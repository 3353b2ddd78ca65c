"""A local SMTP server that keeps what it receives, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import Message

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.processes import find_free_port


class Mailbox:
    """`recipient_reply` replaces the server's answer to RCPT, to imitate a refusal."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[Message] = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(  # noqa: N802
        self, _server: object, _session: object, envelope: Envelope, address: str, _options: object
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server() -> Iterator[Mailbox]:
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, enable_SMTPUTF8=False)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
