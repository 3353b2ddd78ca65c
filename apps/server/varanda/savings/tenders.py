"""Bid comparisons: collect bids, take an advisory vote, award one."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.clock import get_now
from varanda.core.database import fetch_all, fetch_one, get_columns, insert_row, lock_row, session
from varanda.core.errors import ConflictError, NotFoundError
from varanda.core.i18n import Text
from varanda.core.months import add_months
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.core.search import fold_text
from varanda.files.service import list_attachments, require_own_files
from varanda.identity.callers import Member
from varanda.identity.directory import list_member_ids
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users
from varanda.savings import texts
from varanda.savings.alerts import IS_OPEN, refresh_alerts, resolve_alert
from varanda.savings.contracts import get_contract, lock_contract
from varanda.savings.initiatives import insert_initiative
from varanda.savings.models import (
    Bid,
    BidVote,
    Contract,
    Initiative,
    SpendingAlert,
    SpendingAlertStatus,
    Tender,
    TenderStatus,
)
from varanda.savings.schemas import (
    BidInput,
    BidLine,
    TenderAward,
    TenderDetail,
    TenderInput,
    TenderLine,
)
from varanda.savings.signals import bid_removed, tender_closed
from varanda.spending.ledger import lock_ledger

MAX_BID_COUNT = 12
BID_COUNT = select(func.count()).where(Bid.tender_id == Tender.id).label("bid_count")


def list_tenders(condo_id: UUID, query: PageQuery) -> Page[TenderLine]:
    statement = select(*get_columns(Tender, TenderLine), BID_COUNT).where(
        Tender.condo_id == condo_id
    )
    return fetch_page(statement, TenderLine, query, (Tender.id,))


def list_bids(member: Member, tender_id: UUID) -> list[BidLine]:
    """Return the bids, cheapest first year first."""
    is_vote = BidVote.bid_id == Bid.id
    statement = select(
        *get_columns(Bid, BidLine),
        select(func.count()).where(is_vote).label("vote_count"),
        exists().where(is_vote, BidVote.user_id == member.user_id).label("is_own_vote"),
    ).where(Bid.tender_id == tender_id)
    bids = fetch_all(statement, BidLine)
    files = list_attachments([file_id for bid in bids for file_id in bid.attachment_file_ids])
    for bid in bids:
        bid.attachments = [file for file in files if file.id in bid.attachment_file_ids]
    return sorted(bids, key=lambda bid: (bid.yearly_cents, bid.id))


def get_tender(member: Member, tender_id: UUID) -> TenderDetail:
    initiative_id = select(Initiative.id).where(Initiative.tender_id == Tender.id)
    statement = select(
        *get_columns(Tender, TenderDetail), BID_COUNT, initiative_id.label("initiative_id")
    )
    tender = fetch_one(statement.where(Tender.id == tender_id), TenderDetail)
    tender.bids = list_bids(member, tender_id)
    return tender


def open_tender(member: Member, details: TenderInput) -> Tender:
    alert_ids = {details.alert_id} if details.alert_id else set()
    if details.contract_id:
        lock_contract(member, details.contract_id)
        if get_contract(details.contract_id).open_tender_id:
            message = f"Contract {details.contract_id} has an open tender"
            raise ConflictError("tender_already_open", message)
        is_renewal = (SpendingAlert.contract_id == details.contract_id) & IS_OPEN
        alert_ids.update(session.scalars(select(SpendingAlert.id).where(is_renewal)))
    columns = details.model_dump(exclude={"alert_id"}, by_alias=False)
    tender = insert_row(Tender(condo_id=member.condo_id, **columns))
    for alert_id in alert_ids:
        alert = resolve_alert(member, alert_id, SpendingAlertStatus.ACTED, details.title)
        alert.tender_id = tender.id
    return tender


def lock_open_tender(tender_id: UUID) -> Tender:
    tender = lock_row(Tender, tender_id)
    if tender.status != TenderStatus.OPEN:
        raise ConflictError("tender_closed", f"Tender {tender_id} is {tender.status}")
    return tender


def get_bid(tender: Tender, bid_id: UUID) -> Bid:
    bid = session.get(Bid, bid_id)
    if bid is None or bid.tender_id != tender.id:
        raise NotFoundError(f"Tender {tender.id} has no bid {bid_id}")
    return bid


def notify_members(actor_id: UUID, tender: Tender, title: Text, body: Text) -> None:
    content = NotificationContent(
        Topic.SPENDING, tender.condo_id, title, body, f"/bids/{tender.id}"
    )
    notify_users(list_member_ids(tender.condo_id) - {actor_id}, content)


def add_bid(member: Member, tender_id: UUID, details: BidInput) -> Bid:
    tender = lock_open_tender(tender_id)
    require_own_files(member.user_id, details.attachment_file_ids, allow_pdf=True)
    return insert_bid(tender, details, member.user_id)


def insert_bid(tender: Tender, details: BidInput, actor_id: UUID) -> Bid:
    """Add a bid to a locked, open tender. The second bid invites members to vote."""
    bid_count = session.scalars(select(func.count()).where(Bid.tender_id == tender.id)).one()
    if bid_count >= MAX_BID_COUNT:
        raise ConflictError("too_many_bids", f"Tender {tender.id} has {bid_count} bids")
    if bid_count == 1:
        notify_members(
            actor_id, tender, texts.VOTE_TITLE.format(title=tender.title), texts.VOTE_BODY
        )
    return insert_row(Bid(condo_id=tender.condo_id, tender_id=tender.id, **dict(details)))


def remove_bid(member: Member, tender_id: UUID, bid_id: UUID) -> None:
    tender = lock_open_tender(tender_id)
    bid = get_bid(tender, bid_id)
    bid_removed.send(bid)
    session.delete(bid)
    summary = texts.AUDIT_BID_REMOVED.format(supplier=bid.supplier, title=tender.title)
    record_audit(member, AuditArea.MONEY, summary)


def vote_on_tender(member: Member, tender_id: UUID, bid_id: UUID | None) -> None:
    tender = lock_open_tender(tender_id)
    session.execute(delete(BidVote).filter_by(tender_id=tender_id, user_id=member.user_id))
    if bid_id:
        bid = get_bid(tender, bid_id)
        insert_row(BidVote(tender_id=tender_id, user_id=member.user_id, bid_id=bid.id))


def start_awarded_contract(member: Member, tender: Tender, bid: Bid, award: TenderAward) -> None:
    """Replace the tender's contract, and measure the bills of both suppliers against its price."""
    suppliers = {bid.supplier}
    if tender.contract_id:
        replaced = lock_row(Contract, tender.contract_id)
        replaced.ended_at = replaced.ended_at or get_now()
        suppliers.add(replaced.supplier)
    insert_row(
        Contract(
            condo_id=member.condo_id,
            title=tender.title,
            supplier=bid.supplier,
            category=tender.category,
            monthly_cents=bid.monthly_cents,
            renews_on=add_months(award.first_month, 12),
        )
    )
    if tender.current_monthly_cents:
        initiative = Initiative(
            condo_id=member.condo_id,
            title=tender.title,
            category=tender.category,
            baseline_cents=tender.current_monthly_cents,
            first_month=award.first_month,
            supplier_keys=sorted(set(map(fold_text, suppliers))),
            tender_id=tender.id,
        )
        insert_initiative(member, initiative)
    refresh_alerts(member.condo_id)


def award_tender(member: Member, tender_id: UUID, award: TenderAward) -> None:
    lock_ledger(member.condo_id)
    tender = lock_open_tender(tender_id)
    bid = get_bid(tender, award.bid_id)
    tender.status, tender.decision_note, bid.is_awarded = TenderStatus.AWARDED, award.note, True
    if bid.monthly_cents:
        start_awarded_contract(member, tender, bid, award)
    names = {"title": tender.title, "supplier": bid.supplier}
    record_audit(member, AuditArea.MONEY, texts.AUDIT_AWARDED.format(**names, note=award.note))
    tender_closed.send(tender, awarded_bid_id=bid.id)
    notify_members(
        member.user_id, tender, texts.AWARD_TITLE.format(**names), Text.verbatim(award.note)
    )


def cancel_tender(member: Member, tender_id: UUID, note: str) -> None:
    tender = lock_open_tender(tender_id)
    tender.status, tender.decision_note = TenderStatus.CANCELLED, note
    summary = texts.AUDIT_TENDER_CANCELLED.format(title=tender.title, note=note)
    record_audit(member, AuditArea.MONEY, summary)
    tender_closed.send(tender, awarded_bid_id=None)
