from uuid import UUID

from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import MEMBERS
from varanda.identity.callers import Member
from varanda.purchases import proposals
from varanda.purchases.models import PurchaseProposal
from varanda.purchases.schemas import ProposalInput, ProposalLine, QuantityInput

PATH = "/purchase-proposals/<uuid:proposal_id>"
PROPOSAL_MEMBERS = MEMBERS.of(PurchaseProposal)


@route("POST", "/condos/<uuid:condo_id>/purchase-proposals", MEMBERS, status=201)
def propose_purchase(member: Member, body: ProposalInput) -> ProposalLine:
    return proposals.get_proposal(member, proposals.create_proposal(member, body).id)


@route("GET", "/condos/<uuid:condo_id>/purchase-proposals", MEMBERS)
def list_purchase_proposals(member: Member, query: PageQuery) -> Page[ProposalLine]:
    return proposals.list_proposals(member, query)


@route("GET", PATH, PROPOSAL_MEMBERS)
def get_purchase_proposal(member: Member, proposal_id: UUID) -> ProposalLine:
    return proposals.get_proposal(member, proposal_id)


@route("DELETE", PATH, PROPOSAL_MEMBERS)
def delete_purchase_proposal(member: Member, proposal_id: UUID) -> None:
    """Delete a proposal, as its author or a manager."""
    proposals.delete_proposal(member, proposal_id)


@route("PUT", f"{PATH}/interest", PROPOSAL_MEMBERS)
def set_proposal_interest(member: Member, proposal_id: UUID, body: QuantityInput) -> None:
    proposals.set_interest(member, proposal_id, body.qty)


@route("DELETE", f"{PATH}/interest", PROPOSAL_MEMBERS)
def withdraw_proposal_interest(member: Member, proposal_id: UUID) -> None:
    proposals.withdraw_interest(member, proposal_id)
