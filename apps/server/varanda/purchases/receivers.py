from sqlalchemy import delete, select, update

from varanda.condos.signals import membership_ended
from varanda.core.database import lock_row, session
from varanda.identity.models import Membership
from varanda.purchases.commitments import delete_commitment, lock_first_unit_id
from varanda.purchases.lifecycle import accepts_writes
from varanda.purchases.models import (
    CampaignStatus,
    Commitment,
    GroupPurchase,
    ProposalInterest,
    PurchaseProposal,
)


@membership_ended.connect
def release_commitments(membership: Membership, has_left_condo: bool) -> None:
    """Cancel the unit's open commitments, or move them to another unit of the same user."""
    user_id, condo_id = membership.user_id, membership.condo_id
    is_affected = (Commitment.user_id == user_id) & (Commitment.unit_id == membership.unit_id)
    other_unit_id = lock_first_unit_id(user_id, condo_id)
    purchase_ids = session.scalars(
        select(GroupPurchase.id)
        .join(Commitment)
        .where(is_affected, GroupPurchase.status == CampaignStatus.OPEN)
        .order_by(GroupPurchase.id)
    ).all()
    for purchase_id in purchase_ids:
        purchase = lock_row(GroupPurchase, purchase_id)
        if other_unit_id:
            move = update(Commitment).values(unit_id=other_unit_id)
            session.execute(move.where(is_affected, Commitment.purchase_id == purchase_id))
        elif accepts_writes(purchase):
            delete_commitment(purchase, user_id)

    if has_left_condo:
        proposal_ids = select(PurchaseProposal.id).where(PurchaseProposal.condo_id == condo_id)
        session.execute(
            delete(ProposalInterest).where(
                ProposalInterest.user_id == user_id, ProposalInterest.proposal_id.in_(proposal_ids)
            )
        )
