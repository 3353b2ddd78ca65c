import logging

from varanda.adapters.mail import MailDeliveryError, RecipientRefusedError
from varanda.adapters.registry import get_adapters
from varanda.core.errors import InvalidInputError, UnavailableError

logger = logging.getLogger(__name__)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a mail now, or raise an `ApiError`. Commit first, since the server may be slow."""
    try:
        get_adapters().mail.send(recipient, subject, body)
    except RecipientRefusedError as error:
        logger.warning("Mail was refused: %s", error)
        raise InvalidInputError("email_refused", str(error)) from error
    except MailDeliveryError as error:
        logger.error("Mail was not sent: %s", error)
        raise UnavailableError("mail_unavailable", "The mail server is unavailable") from error
