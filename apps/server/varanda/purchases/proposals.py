"""Products that members suggest, with the quantity that each member would buy."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from varanda.core.database import AnySelect, fetch_one, get_columns, insert_row, lock_row, session
from varanda.core.errors import ConflictError, ForbiddenError, NotFoundError
from varanda.core.i18n import Text
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids
from varanda.identity.models import User
from varanda.purchases import texts
from varanda.purchases.lifecycle import Audience
from varanda.purchases.models import GroupPurchase, ProposalInterest, PurchaseProposal
from varanda.purchases.schemas import ProposalInput, ProposalLine


def select_proposals(member: Member) -> AnySelect:
    is_related = ProposalInterest.proposal_id == PurchaseProposal.id
    is_own = ProposalInterest.user_id == member.user_id
    total_qty = func.coalesce(func.sum(ProposalInterest.qty), 0)
    return (
        select(
            *get_columns(PurchaseProposal, ProposalLine),
            select_person("author"),
            select(func.count()).where(is_related).label("interested_count"),
            select(total_qty).where(is_related).label("total_qty"),
            select(ProposalInterest.qty).where(is_related, is_own).label("my_qty"),
        )
        .join_from(PurchaseProposal, User)
        .where(PurchaseProposal.condo_id == member.condo_id)
    )


def list_proposals(member: Member, query: PageQuery) -> Page[ProposalLine]:
    statement = select_proposals(member).where(PurchaseProposal.purchase_id.is_(None))
    order_by = (PurchaseProposal.created_at, PurchaseProposal.id)
    return fetch_page(statement, ProposalLine, query, order_by)


def get_proposal(member: Member, proposal_id: UUID) -> ProposalLine:
    statement = select_proposals(member).where(PurchaseProposal.id == proposal_id)
    return fetch_one(statement, ProposalLine)


def lock_open_proposal(condo_id: UUID, proposal_id: UUID) -> PurchaseProposal:
    proposal = lock_row(PurchaseProposal, proposal_id)
    if proposal.condo_id != condo_id:
        raise NotFoundError(f"PurchaseProposal {proposal_id} does not exist")
    if proposal.purchase_id:
        message = f"Proposal {proposal_id} already became purchase {proposal.purchase_id}"
        raise ConflictError("proposal_launched", message)
    return proposal


def set_interest(member: Member, proposal_id: UUID, qty: int) -> None:
    lock_open_proposal(member.condo_id, proposal_id)
    session.execute(
        insert(ProposalInterest)
        .values(proposal_id=proposal_id, user_id=member.user_id, qty=qty)
        .on_conflict_do_update(index_elements=("proposal_id", "user_id"), set_={"qty": qty})
    )


def withdraw_interest(member: Member, proposal_id: UUID) -> None:
    session.execute(
        delete(ProposalInterest).filter_by(proposal_id=proposal_id, user_id=member.user_id)
    )


def create_proposal(member: Member, details: ProposalInput) -> PurchaseProposal:
    proposal = insert_row(
        PurchaseProposal(
            condo_id=member.condo_id,
            author_id=member.user_id,
            title=details.title,
            description=details.description,
        )
    )
    set_interest(member, proposal.id, details.qty)
    manager_ids = list_manager_ids(member.condo_id) - {member.user_id}
    audience = Audience({member.condo_id: manager_ids}, "/purchases?segment=ideas")
    audience.notify(texts.PROPOSED, Text.verbatim(details.title))
    return proposal


def delete_proposal(member: Member, proposal_id: UUID) -> None:
    proposal = lock_open_proposal(member.condo_id, proposal_id)
    if proposal.author_id != member.user_id and not member.is_manager:
        raise ForbiddenError("role_forbidden", f"Proposal {proposal_id} has another author")
    session.delete(proposal)


def convert_proposal(proposal_id: UUID, purchase: GroupPurchase) -> set[UUID]:
    """Link the proposal to `purchase`, and return the ids of the interested users."""
    lock_open_proposal(purchase.condo_id, proposal_id).purchase_id = purchase.id
    return set(session.scalars(select(ProposalInterest.user_id).filter_by(proposal_id=proposal_id)))
