from uuid import UUID

from sqlalchemy import select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.clock import get_now
from varanda.core.database import fetch_one, get_columns, insert_row
from varanda.core.errors import ConflictError
from varanda.core.i18n import format_money
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.identity.callers import Member
from varanda.savings import texts
from varanda.savings.alerts import refresh_alerts
from varanda.savings.locking import lock_condo_row
from varanda.savings.models import Contract, Tender, TenderStatus
from varanda.savings.schemas import ContractInput, ContractLine

CONTRACT_LINES = select(
    *get_columns(Contract, ContractLine),
    select(Tender.id)
    .where(Tender.contract_id == Contract.id, Tender.status == TenderStatus.OPEN)
    .label("open_tender_id"),
).where(Contract.ended_at.is_(None))


def list_contracts(condo_id: UUID, query: PageQuery) -> Page[ContractLine]:
    statement = CONTRACT_LINES.where(Contract.condo_id == condo_id)
    order = (Contract.renews_on, Contract.id)
    return fetch_page(statement, ContractLine, query, order, descending=False)


def get_contract(contract_id: UUID) -> ContractLine:
    return fetch_one(CONTRACT_LINES.where(Contract.id == contract_id), ContractLine)


def lock_contract(member: Member, contract_id: UUID) -> Contract:
    contract = lock_condo_row(member, Contract, contract_id)
    if contract.ended_at:
        raise ConflictError("contract_ended", f"Contract {contract_id} has ended")
    return contract


def record_saved_contract(member: Member, contract: Contract) -> None:
    amount = format_money(contract.monthly_cents)
    summary = texts.AUDIT_CONTRACT_SAVED.format(title=contract.title, amount=amount)
    record_audit(member, AuditArea.MONEY, summary)
    refresh_alerts(member.condo_id)


def create_contract(member: Member, details: ContractInput) -> Contract:
    contract = insert_row(Contract(condo_id=member.condo_id, **dict(details)))
    record_saved_contract(member, contract)
    return contract


def update_contract(member: Member, contract_id: UUID, details: ContractInput) -> None:
    contract = lock_contract(member, contract_id)
    if contract.renews_on != details.renews_on:
        contract.reminded_day_count = None
    for name, value in details:
        setattr(contract, name, value)
    record_saved_contract(member, contract)


def end_contract(member: Member, contract_id: UUID) -> None:
    contract = lock_contract(member, contract_id)
    contract.ended_at = get_now()
    record_audit(member, AuditArea.MONEY, texts.AUDIT_CONTRACT_ENDED.format(title=contract.title))
    refresh_alerts(member.condo_id)
