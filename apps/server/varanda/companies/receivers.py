from sqlalchemy import delete

from varanda.companies import access, service
from varanda.companies.models import StaffInvitation
from varanda.condos.signals import account_deleted
from varanda.core.database import get_row, session
from varanda.identity.callers import Caller
from varanda.identity.models import User


@account_deleted.connect
def leave_company(caller: Caller) -> None:
    if company := access.find_company(caller.user_id):
        access.lock_company(caller, company.id)
        if company.owner_user_id == caller.user_id:
            service.delete_company(caller, company)
        else:
            service.remove_staff(caller, company, caller.user_id)
    session.execute(delete(StaffInvitation).filter_by(email=get_row(User, caller.user_id).email))
