from uuid import UUID

from flask import Response, request

from varanda.billing import adjustments, charges, fee_runs, late_fees, payments, receipts
from varanda.billing.models import Charge, FeeRun
from varanda.billing.schemas import (
    Cancellation,
    ChargeBalance,
    ChargeDetail,
    ChargeLine,
    ChargeQuery,
    FeeDraft,
    FeeRunInput,
    FeeRunPreview,
    FeeRunSummary,
    LateFeeRates,
    PaymentAttempt,
    PaymentInput,
    Settlement,
)
from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import PUBLIC, build_download, route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member


@route("GET", "/condos/<uuid:condo_id>/fee-draft", MANAGERS)
def get_fee_draft(member: Member) -> FeeDraft:
    return fee_runs.get_fee_draft(member)


@route("POST", "/condos/<uuid:condo_id>/fee-runs/preview", MANAGERS)
def preview_fee_run(member: Member, body: FeeRunInput) -> FeeRunPreview:
    return FeeRunPreview(charges=fee_runs.preview_fee_run(member.condo_id, body))


@route("POST", "/condos/<uuid:condo_id>/fee-runs", MANAGERS, status=201)
def issue_fee_run(member: Member, body: FeeRunInput) -> FeeRunSummary:
    return fee_runs.get_fee_run(fee_runs.issue_fee_run(member, body).id)


@route("GET", "/condos/<uuid:condo_id>/fee-runs", MANAGERS)
def list_fee_runs(member: Member, query: PageQuery) -> Page[FeeRunSummary]:
    return fee_runs.list_fee_runs(member.condo_id, query)


@route("GET", "/fee-runs/<uuid:fee_run_id>", MANAGERS.of(FeeRun))
def get_fee_run(fee_run_id: UUID) -> FeeRunSummary:
    return fee_runs.get_fee_run(fee_run_id)


@route("POST", "/fee-runs/<uuid:fee_run_id>/cancel", MANAGERS.of(FeeRun))
def cancel_fee_run(member: Member, fee_run_id: UUID, body: Cancellation) -> None:
    fee_runs.cancel_fee_run(member, fee_run_id, body.note)


@route("GET", "/condos/<uuid:condo_id>/charges", MEMBERS)
def list_charges(member: Member, query: ChargeQuery) -> Page[ChargeLine]:
    return charges.list_charges(member, query)


@route("GET", "/condos/<uuid:condo_id>/my-balance", MEMBERS)
def get_charge_balance(member: Member) -> ChargeBalance:
    return charges.get_balance(member)


@route("GET", "/charges/<uuid:charge_id>", MEMBERS.of(Charge))
def get_charge(member: Member, charge_id: UUID) -> ChargeDetail:
    return charges.get_charge(member, charge_id)


@route("GET", "/charges/<uuid:charge_id>/receipt", MEMBERS.of(Charge))
def download_receipt(member: Member, charge_id: UUID) -> Response:
    return build_download(receipts.build_receipt(member, charge_id), "receipt.pdf")


@route("POST", "/charges/<uuid:charge_id>/cancel", MANAGERS.of(Charge))
def cancel_charge(member: Member, charge_id: UUID, body: Cancellation) -> None:
    adjustments.cancel_charge(member, charge_id, body.note)


@route("POST", "/charges/<uuid:charge_id>/waiver", MANAGERS.of(Charge))
def waive_late_fee(member: Member, charge_id: UUID, body: Cancellation) -> None:
    adjustments.waive_late_fee(member, charge_id, body.note)


@route("GET", "/condos/<uuid:condo_id>/late-fee-rates", MEMBERS)
def get_late_fee_rates(member: Member) -> LateFeeRates:
    return late_fees.get_rates(member.condo_id)


@route("PUT", "/condos/<uuid:condo_id>/late-fee-rates", MANAGERS)
def set_late_fee_rates(member: Member, body: LateFeeRates) -> None:
    late_fees.set_rates(member, body)


@route("POST", "/charges/<uuid:charge_id>/settle", MANAGERS.of(Charge))
def settle_charge(member: Member, charge_id: UUID, body: Settlement) -> None:
    adjustments.settle_charge(member, charge_id, body)


@route("POST", "/charges/<uuid:charge_id>/pay", MEMBERS.of(Charge), status=201, idempotent=False)
def pay_charge(member: Member, charge_id: UUID, body: PaymentInput) -> PaymentAttempt:
    """Start an attempt and return its checkout URL or Pix payload. The charge stays open."""
    return PaymentAttempt.model_validate(payments.start_payment(member, charge_id, body.method))


@route("POST", "/payments/webhook", PUBLIC)
def receive_payment_callback() -> None:
    """Receive the gateway's signed callback. The body's format belongs to the gateway adapter."""
    payments.receive_callback(request.get_data(), dict(request.headers))
