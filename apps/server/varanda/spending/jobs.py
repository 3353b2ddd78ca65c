from datetime import timedelta

from sqlalchemy import delete

from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.jobs import job
from varanda.spending.models import ExpenseImport

IMPORT_RETENTION = timedelta(days=1)


@job(every=timedelta(hours=1))
def delete_expired_expense_imports() -> None:
    cutoff = get_now() - IMPORT_RETENTION
    session.execute(delete(ExpenseImport).where(ExpenseImport.created_at < cutoff))
