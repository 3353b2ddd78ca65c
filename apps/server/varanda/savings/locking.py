from typing import TypeVar
from uuid import UUID

from varanda.core.database import CondoEntity, get_row, lock_row
from varanda.core.errors import NotFoundError
from varanda.identity.callers import Member
from varanda.spending.ledger import lock_ledger

Row = TypeVar("Row", bound=CondoEntity)


def lock_condo_row(member: Member, model: type[Row], row_id: UUID) -> Row:
    """Lock the condo's books, then its row `row_id`, which may come from a request body."""
    lock_ledger(member.condo_id)
    if get_row(model, row_id).condo_id != member.condo_id:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return lock_row(model, row_id)
