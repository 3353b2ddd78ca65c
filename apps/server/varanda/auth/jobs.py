from datetime import timedelta

from sqlalchemy import delete

from varanda.auth.models import SignInCode
from varanda.auth.sign_in import RATE_LIMIT_WINDOW
from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.jobs import job


@job(every=timedelta(hours=1))
def delete_old_sign_in_codes() -> None:
    session.execute(delete(SignInCode).where(SignInCode.created_at < get_now() - RATE_LIMIT_WINDOW))
