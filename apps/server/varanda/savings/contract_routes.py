from uuid import UUID

from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.savings import contracts, tenders
from varanda.savings.models import Contract, Tender
from varanda.savings.schemas import (
    BidChoice,
    BidInput,
    ContractInput,
    ContractLine,
    TenderAward,
    TenderDetail,
    TenderInput,
    TenderLine,
)
from varanda.spending.schemas import FinanceNote


@route("GET", "/condos/<uuid:condo_id>/contracts", MEMBERS)
def list_contracts(member: Member, query: PageQuery) -> Page[ContractLine]:
    return contracts.list_contracts(member.condo_id, query)


@route("POST", "/condos/<uuid:condo_id>/contracts", MANAGERS, status=201)
def create_contract(member: Member, body: ContractInput) -> ContractLine:
    return contracts.get_contract(contracts.create_contract(member, body).id)


@route("GET", "/contracts/<uuid:contract_id>", MEMBERS.of(Contract))
def get_contract(contract_id: UUID) -> ContractLine:
    return contracts.get_contract(contract_id)


@route("PUT", "/contracts/<uuid:contract_id>", MANAGERS.of(Contract))
def update_contract(member: Member, contract_id: UUID, body: ContractInput) -> None:
    contracts.update_contract(member, contract_id, body)


@route("POST", "/contracts/<uuid:contract_id>/end", MANAGERS.of(Contract))
def end_contract(member: Member, contract_id: UUID) -> None:
    contracts.end_contract(member, contract_id)


@route("GET", "/condos/<uuid:condo_id>/tenders", MEMBERS)
def list_tenders(member: Member, query: PageQuery) -> Page[TenderLine]:
    return tenders.list_tenders(member.condo_id, query)


@route("POST", "/condos/<uuid:condo_id>/tenders", MANAGERS, status=201)
def open_tender(member: Member, body: TenderInput) -> TenderDetail:
    return tenders.get_tender(member, tenders.open_tender(member, body).id)


@route("GET", "/tenders/<uuid:tender_id>", MEMBERS.of(Tender))
def get_tender(member: Member, tender_id: UUID) -> TenderDetail:
    return tenders.get_tender(member, tender_id)


@route("POST", "/tenders/<uuid:tender_id>/bids", MANAGERS.of(Tender), status=201)
def add_bid(member: Member, tender_id: UUID, body: BidInput) -> TenderDetail:
    tenders.add_bid(member, tender_id, body)
    return tenders.get_tender(member, tender_id)


@route("DELETE", "/tenders/<uuid:tender_id>/bids/<uuid:bid_id>", MANAGERS.of(Tender))
def remove_bid(member: Member, tender_id: UUID, bid_id: UUID) -> None:
    tenders.remove_bid(member, tender_id, bid_id)


@route("PUT", "/tenders/<uuid:tender_id>/vote", MEMBERS.of(Tender))
def vote_on_tender(member: Member, tender_id: UUID, body: BidChoice) -> None:
    tenders.vote_on_tender(member, tender_id, body.bid_id)


@route("POST", "/tenders/<uuid:tender_id>/award", MANAGERS.of(Tender))
def award_tender(member: Member, tender_id: UUID, body: TenderAward) -> None:
    tenders.award_tender(member, tender_id, body)


@route("POST", "/tenders/<uuid:tender_id>/cancel", MANAGERS.of(Tender))
def cancel_tender(member: Member, tender_id: UUID, body: FinanceNote) -> None:
    tenders.cancel_tender(member, tender_id, body.note)
