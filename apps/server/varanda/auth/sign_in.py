"""Sign-in by a single-use code sent by mail."""

import hmac
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from varanda.auth.models import SignInCode
from varanda.auth.schemas import CodeRequest, CodeVerification
from varanda.core.clock import get_now
from varanda.core.database import commit, insert_row, session
from varanda.core.errors import ApiError, RateLimitedError, UnauthorizedError
from varanda.core.i18n import Text
from varanda.core.runtime import get_settings
from varanda.identity.models import User, UserSession
from varanda.identity.tokens import encode_token
from varanda.notifications.mail import send_mail
from varanda.realtime.server import close_socket

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_WINDOW = 5

SUBJECT = Text("{code} is your Varanda code", "{code} é o seu código do Varanda")
BODY = Text(
    "Your Varanda code is {code}\n\nOr open this link on your phone:\n{link}\n\n"
    "The code works once and expires in 10 minutes. If you did not ask for it, ignore this e-mail.",
    "Seu código do Varanda é {code}\n\nOu abra este link no celular:\n{link}\n\n"
    "O código vale uma vez e expira em 10 minutos. Se você não o pediu, ignore este e-mail.",
)


def hash_code(email: str, code: str) -> bytes:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"code:{email}:{code}".encode(), "sha256")


def lock_address(email: str) -> None:
    """Serialize the sign-in requests of `email`, which may have no row to lock yet."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(email))))


def send_code(request: CodeRequest) -> None:
    lock_address(request.email)
    recent_count = session.execute(
        select(func.count()).where(
            SignInCode.email == request.email,
            SignInCode.created_at > get_now() - RATE_LIMIT_WINDOW,
        )
    ).scalar_one()
    if recent_count >= MAX_CODES_PER_WINDOW:
        raise RateLimitedError("rate_limited", f"email has {recent_count} unused codes this hour")

    code = f"{secrets.randbelow(1_000_000):06}"
    row = insert_row(SignInCode(email=request.email, code_hash=hash_code(request.email, code)))
    commit()  # Hold no lock while the mail server is called.
    query = urlencode({"email": request.email, "code": code})
    link = f"{get_settings().public_url}/open/verify?{query}"
    try:
        send_mail(
            request.email,
            SUBJECT.format(code=code).get(request.language),
            BODY.format(code=code, link=link).get(request.language),
        )
    except ApiError:
        session.execute(delete(SignInCode).where(SignInCode.id == row.id))
        commit()
        raise


def consume_code(email: str, code: str) -> None:
    """Check `code` against the newest code of `email`, then invalidate all of its codes."""
    lock_address(email)
    row = session.scalar(
        select(SignInCode).where(SignInCode.email == email).order_by(SignInCode.id.desc()).limit(1)
    )
    if row is None:
        raise UnauthorizedError("code_wrong", "email has no unused code")
    if get_now() > row.created_at + CODE_LIFETIME:
        raise UnauthorizedError("code_expired", f"code is older than {CODE_LIFETIME}")
    if row.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise UnauthorizedError("code_locked", f"code failed {MAX_FAILED_ATTEMPTS} attempts")
    if not hmac.compare_digest(row.code_hash, hash_code(email, code.strip())):
        row.failed_attempt_count += 1
        commit()
        raise UnauthorizedError("code_wrong", "code does not match the newest code of email")
    session.execute(delete(SignInCode).where(SignInCode.email == email))


def start_session(verification: CodeVerification) -> str:
    consume_code(verification.email, verification.code)
    user_id = session.execute(
        insert(User)
        .values(email=verification.email, language=verification.language)
        .on_conflict_do_update(
            index_elements=[User.email], set_={"language": verification.language}
        )
        .returning(User.id)
    ).scalar_one()
    return encode_token(insert_row(UserSession(user_id=user_id)).id)


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    statement = delete(UserSession).where(*conditions).returning(UserSession.socket_id)
    for socket_id in session.scalars(statement):
        close_socket(socket_id)
